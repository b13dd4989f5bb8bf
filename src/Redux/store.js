import { configureStore } from '@reduxjs/toolkit';
import { createTaskQueue } from '../Utils/createTaskQueue';
import { createSecretClipboard } from './secretClipboard';
import remindersReducer from './slices/remindersSlice';
import secretProblemsReducer from './slices/secretProblemsSlice';
import sessionReducer from './slices/sessionSlice';
import syncReducer from './slices/syncSlice';
import { createSyncScheduler } from './sync/syncScheduler';
import { dataCommitted } from './transaction';

/** `database` is the result of `openDatabase`. Thunks receive the adapters as their extra argument. */
export function createAppStore(adapters, database, extraMiddleware = []) {
  const extraArgument = {
    ...adapters,
    writeData: database.writeData,
    enqueueTransaction: createTaskQueue(),
    secretClipboard: createSecretClipboard(adapters),
  };
  const store = configureStore({
    reducer: {
      data: (state = database.data, action) =>
        dataCommitted.match(action) ? action.payload : state,
      session: sessionReducer,
      secretProblems: secretProblemsReducer,
      reminders: remindersReducer,
      sync: syncReducer,
    },
    // Both checks walk every record on every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(extraMiddleware),
    devTools: false,
  });
  extraArgument.syncScheduler = createSyncScheduler(store, adapters.syncStore);
  return store;
}
