import { StyleSheet } from 'react-native';
import { MAX_MESSAGE_LENGTH } from '../../../domain/messageBody.js';
import { formatCount } from '../../../domain/text.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import AppText from '../common/AppText.js';

const MIN_SHOWN_LENGTH = MAX_MESSAGE_LENGTH - 200;
const TOO_LONG_MESSAGE = 'Too long to send';

export default function LengthCounter({ length }) {
  const isTooLong = length > MAX_MESSAGE_LENGTH;
  useAnnouncement(isTooLong && TOO_LONG_MESSAGE);
  if (length < MIN_SHOWN_LENGTH) return null;

  const counter = `${length.toLocaleString('en-US')} of ${formatCount(MAX_MESSAGE_LENGTH, 'character')}`;
  return (
    <AppText
      variant="secondary"
      color={isTooLong ? 'dangerText' : 'textSecondary'}
      isTabular
      style={styles.counter}
    >
      {isTooLong ? `${TOO_LONG_MESSAGE}: ${counter}` : counter}
    </AppText>
  );
}

const styles = StyleSheet.create({ counter: { textAlign: 'right' } });
