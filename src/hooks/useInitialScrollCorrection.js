import { useRef, useState } from 'react';

/**
 * FlashList's initial scroll stops at the end of the content, and does not follow rows that grow
 * just afterwards, as their names, cards and reactions load. `correctScroll` scrolls again, to
 * `initialRowIndex` or else to the end, until `stopCorrection` is called or `lastRowId` changes.
 */
export function useInitialScrollCorrection(listRef, { initialRowIndex, lastRowId }) {
  const [initialLastRowId] = useState(lastRowId);
  const isStoppedRef = useRef(false);

  function correctScroll() {
    const list = listRef.current;
    if (!list || isStoppedRef.current || lastRowId !== initialLastRowId) return;
    if (initialRowIndex === undefined) {
      list.scrollToEnd({ animated: false });
      return;
    }
    const offset = list.getLayout(initialRowIndex)?.y;
    if (offset) list.scrollToOffset({ offset, animated: false, skipFirstItemOffset: false });
  }

  function stopCorrection() {
    isStoppedRef.current = true;
  }

  return { correctScroll, stopCorrection };
}
