import { useState } from 'react';

/** Returns `[width, handleLayout]`. The width is 0 until the first layout. */
export function useMeasuredWidth() {
  const [width, setWidth] = useState(0);
  return [width, (event) => setWidth(event.nativeEvent.layout.width)];
}
