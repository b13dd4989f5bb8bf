import { selectAttentionEntries } from '../selectors/credentials';

// The lock screen has been drawn by then, and the app is waiting for the user.
const INDEX_DELAY = 300;

/** Fills the selectors of the Keys tab after launch, so that it opens as fast with many keys as with few. */
export function startIndexListener(store) {
  const timer = setTimeout(
    () => selectAttentionEntries(store.getState()),
    INDEX_DELAY,
  );
  return [() => clearTimeout(timer)];
}
