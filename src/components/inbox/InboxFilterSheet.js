import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics.js';
import OptionRow from '../common/OptionRow.js';
import SectionHeader from '../common/SectionHeader.js';
import Sheet from '../common/Sheet.js';

export default function InboxFilterSheet({ optionGroups, onClose }) {
  function handleSelect(group, value) {
    onClose();
    group.setValue(value);
  }

  return (
    <Sheet title="Filter" onClose={onClose}>
      {optionGroups.map((group) => (
        <View key={group.title} role="radiogroup" aria-label={group.title}>
          <SectionHeader title={group.title} style={styles.header} />
          {group.options.map((option) => (
            <OptionRow
              key={String(option.value)}
              option={option}
              isChecked={option.value === group.value}
              onSelect={(value) => handleSelect(group, value)}
            />
          ))}
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: SPACING.card } });
