import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { pickFields } from '../../../domain/collections.js';
import { getErrorMessage } from '../../config/errorMessages.js';
import { useCopyText } from '../../hooks/useCopyText.js';
import { removeWrite, retryWrite } from '../../store/slices/queue.js';
import AppText from './AppText.js';
import Card from './Card.js';
import TextButton from './TextButton.js';

const FREE_TEXT_FIELDS = [
  'title',
  'name',
  'text',
  'goal',
  'description',
  'body',
  'steps',
  'specText',
  'category',
  'note',
];

export default function RejectedChangeCard({ entry }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const copyText = useCopyText();
  const record = entry.record ?? entry.before;
  const title = FREE_TEXT_FIELDS.map((fieldName) => record[fieldName]).find(Boolean);
  const typedText = Object.values(pickFields(entry.fields, FREE_TEXT_FIELDS))
    .filter(Boolean)
    .join('\n\n');

  return (
    <Card style={styles.card}>
      <AppText variant="rowTitle" numberOfLines={2}>
        {title}
      </AppText>
      <AppText variant="secondary" color="dangerText">
        {getErrorMessage(entry.error)}
      </AppText>
      {typedText !== '' && typedText !== title && (
        <AppText variant="secondary" numberOfLines={6}>
          {typedText}
        </AppText>
      )}
      <View style={styles.actions}>
        {entry.collectionName === 'docs' && entry.operation === 'update' && (
          <TextButton
            label="Open in editor"
            onPress={() =>
              navigation.navigate('DocEditor', {
                projectId: entry.projectId,
                docId: entry.recordId,
              })
            }
          />
        )}
        {entry.error.code !== 'stale-revision' && (
          <TextButton label="Try again" onPress={() => dispatch(retryWrite(entry.id))} />
        )}
        {typedText !== '' && <TextButton label="Copy text" onPress={() => copyText(typedText)} />}
        <TextButton
          label="Discard"
          color="dangerText"
          onPress={() => dispatch(removeWrite(entry.id))}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingBottom: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 20 },
});
