import { View } from 'react-native';
import { createThemedStyles } from '../../theme/theme.js';
import ItemStatusButton from './ItemStatusButton.js';
import ItemSummary from './ItemSummary.js';

export default function ItemRow({ item, getMember, sprintName, isSelected, onSelect }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      <ItemStatusButton item={item} />
      <ItemSummary
        item={item}
        getMember={getMember}
        sprintName={sprintName}
        isSelected={isSelected}
        onPress={() => onSelect(item.id)}
        style={styles.summary}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row' },
  selected: { backgroundColor: colors.primaryTint },
  summary: { flex: 1, paddingLeft: 0 },
}));
