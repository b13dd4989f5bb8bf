import { configureStore } from '@reduxjs/toolkit';
import { createTaskQueue } from '../Utils/createTaskQueue';
import { createSecretClipboard } from './secretClipboard';
import remindersReducer from './slices/remindersSlice';
import secretProblemsReducer from './slices/secretProblemsSlice';
import sessionReducer from './slices/sessionSlice';
import { dataCommitted } from './transaction';

/** `database` is the result of `openDatabase`. Thunks receive the adapters as their extra argument. */
export function createAppStore(adapters, database, extraMiddleware = []) {
  const extraArgument = {
    ...adapters,
    writeData: database.writeData,
    enqueueTransaction: createTaskQueue(),
    secretClipboard: createSecretClipboard(adapters),
  };
  return configureStore({
    reducer: {
      data: (state = database.data, action) =>
        dataCommitted.match(action) ? action.payload : state,
      session: sessionReducer,
      secretProblems: secretProblemsReducer,
      reminders: remindersReducer,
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
}
