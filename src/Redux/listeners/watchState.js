/** Calls `onChange(value)` whenever `selectValue` changes. Returns the unsubscribe function. */
export function watchState(store, selectValue, onChange) {
  let lastValue = selectValue(store.getState());
  return store.subscribe(() => {
    const value = selectValue(store.getState());
    if (value !== lastValue) {
      lastValue = value;
      onChange(value);
    }
  });
}
