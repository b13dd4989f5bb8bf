import { selectDirtyRecords, selectIsInBackground } from '../selectors/sync';
import { getSyncScheduler } from '../thunks/sync';
import { watchState } from './watchState';

/** Syncs on launch, on foreground, after an edit and after an account change. */
export function startSyncListener(store, { syncStore }) {
  const scheduler = store.dispatch(getSyncScheduler());
  scheduler.requestSync();
  return [
    watchState(store, selectDirtyRecords, scheduler.handleEdit),
    watchState(store, selectIsInBackground, scheduler.handleBackgroundChange),
    syncStore.subscribeToAccountChanges(scheduler.requestSync),
    scheduler.stop,
  ];
}
