import { StyleSheet, View } from 'react-native';
import { useContentInsets } from '../../hooks/useContentInsets.js';
import { SPACING } from '../../theme/metrics.js';
import SearchInput from '../common/SearchInput.js';

/** A search input that stays above a scrolling list, with `children` such as filters beneath it. */
export default function SearchHeader({ children, ...inputProps }) {
  const { paddingTop, paddingHorizontal } = useContentInsets();
  return (
    <View style={[styles.header, { paddingTop, paddingHorizontal }]}>
      <SearchInput {...inputProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.gap, paddingBottom: 6 } });
