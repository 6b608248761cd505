import { StyleSheet, View } from 'react-native';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';

/** `item` and `list` are AST nodes. */
export default function MarkdownListItem({ item, list, children }) {
  const task = item.sourceMeta;
  const number = Number(list.attributes.start ?? 1) + item.index;

  return (
    <View style={styles.item}>
      {task ? (
        <View accessible role="img" aria-label={task.isChecked ? 'Done' : 'Not done'}>
          <Icon
            name={task.isChecked ? 'checkbox' : 'square-outline'}
            color={task.isChecked ? 'successText' : 'textSecondary'}
          />
        </View>
      ) : (
        <AppText color="textSecondary" isTabular isCentered style={styles.marker}>
          {list.type === 'ordered_list' ? `${number}.` : '•'}
        </AppText>
      )}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'flex-start', gap: 7 },
  marker: { minWidth: 20 },
  content: { flex: 1, gap: 6 },
});
