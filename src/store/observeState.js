/** Calls `onChange(value, previousValue)` whenever the selected value changes. Returns an unsubscribe. */
export function observeState(store, selectValue, onChange) {
  let currentValue = selectValue(store.getState());
  return store.subscribe(() => {
    const previousValue = currentValue;
    currentValue = selectValue(store.getState());
    if (currentValue !== previousValue) onChange(currentValue, previousValue);
  });
}

/** Resolves when `isExpected(state)` holds, or after `timeoutMs`. */
export function waitForState(store, isExpected, timeoutMs) {
  return new Promise((resolve) => {
    const timer = setTimeout(stopWaiting, timeoutMs);
    const unsubscribe = observeState(store, isExpected, stopWaiting);
    function stopWaiting() {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
    if (isExpected(store.getState())) stopWaiting();
  });
}
