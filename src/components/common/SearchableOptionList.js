import { BottomSheetFlatList, BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { normalizeText } from '../../../domain/text.js';
import { SPACING } from '../../theme/metrics.js';
import NoMatches from './NoMatches.js';
import OptionRow from './OptionRow.js';
import SearchInput from './SearchInput.js';

/** Lists the selected option first, where it is in view. */
export default function SearchableOptionList({ options, value, onSelect }) {
  const { bottom } = useSafeAreaInsets();
  const [searchText, setSearchText] = useState('');
  const searchTerm = normalizeText(searchText.trim());
  const orderedOptions = [
    ...options.filter((option) => option.value === value),
    ...options.filter((option) => option.value !== value),
  ];
  const matchingOptions = orderedOptions.filter(({ label, description = '', keywords = '' }) =>
    normalizeText(`${label} ${description} ${keywords}`).includes(searchTerm),
  );

  return (
    <>
      <SearchInput
        placeholder="Search"
        value={searchText}
        onChangeText={setSearchText}
        InputComponent={BottomSheetTextInput}
        style={styles.search}
      />
      <BottomSheetFlatList
        data={matchingOptions}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => (
          <OptionRow option={item} isChecked={item.value === value} onSelect={onSelect} />
        )}
        ListEmptyComponent={<NoMatches criterion={searchText} onClear={() => setSearchText('')} />}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.rows, { paddingBottom: bottom + SPACING.gutter }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.gutter, marginBottom: 6 },
  rows: { paddingHorizontal: SPACING.gutter - SPACING.card },
});
