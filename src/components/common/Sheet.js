import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme/metrics.js';
import { IsInSheetContext } from '../forms/inputContexts.js';
import SheetFrame from './SheetFrame.js';
import SheetHeader from './SheetHeader.js';

/** A bottom sheet as tall as its content, open while mounted. Rows need no `isPadded`. */
export default function Sheet({ title, isPadded, onClose, children }) {
  const { bottom } = useSafeAreaInsets();
  const titleRef = useRef(null);

  return (
    <SheetFrame title={title} titleRef={titleRef} onClose={onClose}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <SheetHeader title={title} titleRef={titleRef} onClose={onClose} />
        <View
          style={[
            isPadded ? styles.padded : styles.rows,
            { paddingBottom: bottom + SPACING.gutter },
          ]}
        >
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: SPACING.gutter - SPACING.card },
  padded: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter },
});
