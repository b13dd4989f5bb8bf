import { combineReducers } from '@reduxjs/toolkit';
import keychainDeletionsReducer from './slices/keychainDeletionsSlice';
import { createCollectionReducer } from './slices/recordsSlice';
import settingsReducer from './slices/settingsSlice';
import {
  changeTagsReducer,
  dirtyRecordsReducer,
  invalidEntriesReducer,
  syncStateReducer,
} from './slices/syncDataSlices';

/** The persisted state. Its actions go through `runTransaction`, not `dispatch`. */
export const dataReducer = combineReducers({
  services: createCollectionReducer('services'),
  secretRefs: createCollectionReducer('secretRefs'),
  accounts: createCollectionReducer('accounts'),
  settings: settingsReducer,
  keychainDeletions: keychainDeletionsReducer,
  dirtyRecords: dirtyRecordsReducer,
  changeTags: changeTagsReducer,
  invalidEntries: invalidEntriesReducer,
  syncState: syncStateReducer,
});
