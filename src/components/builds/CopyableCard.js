import { StyleSheet } from 'react-native';
import { useCopyText } from '../../hooks/useCopyText.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import CardHeader from '../common/CardHeader.js';
import TextButton from '../common/TextButton.js';

export default function CopyableCard({ label, text, hint }) {
  const copyText = useCopyText();

  return (
    <Card style={styles.card}>
      <CardHeader label={label}>
        <TextButton
          label="Copy"
          aria-label={`Copy ${label.toLowerCase()}`}
          onPress={() => copyText(text, `${label} copied`)}
          style={styles.copyButton}
        />
      </CardHeader>
      <AppText selectable variant="code">
        {text}
      </AppText>
      {hint && <AppText variant="secondary">{hint}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  // The touch target overlaps the card's padding instead of making the header taller.
  copyButton: { marginVertical: -14, alignItems: 'flex-end' },
});
