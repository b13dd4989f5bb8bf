import debounce from 'lodash-es/debounce';
import { selectAttentionEntries } from '../selectors/credentials';
import { watchState } from './watchState';

// The screen has been drawn by then, and the app is waiting for the user.
const INDEX_DELAY = 300;

/** Fills the selectors of the Keys tab after launch and each save, so that the tab opens at once. */
export function startIndexListener(store) {
  const buildIndex = debounce(
    () => selectAttentionEntries(store.getState()),
    INDEX_DELAY,
  );
  buildIndex();
  return [
    watchState(store, state => state.data, buildIndex),
    buildIndex.cancel,
  ];
}
