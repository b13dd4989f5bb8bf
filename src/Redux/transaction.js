import { createAction } from '@reduxjs/toolkit';
import { UserError } from '../Utils/errors';
import { dataReducer } from './dataReducer';

export const dataCommitted = createAction('data/committed');

/**
 * Runs `work({ commit, getState, keychain })` with no other transaction in progress,
 * so `work` must not wait for another one. `commit(action)` writes the next data to
 * disk and only then puts it in the store: a failed write changes nothing.
 */
export function runTransaction(work) {
  return (dispatch, getState, { enqueueTransaction, writeData, keychain }) => {
    async function commit(action) {
      const { data } = getState();
      const nextData = dataReducer(data, action);
      if (nextData === data) {
        return;
      }
      try {
        await writeData(nextData);
      } catch {
        throw new UserError(
          'Couldn’t save. Check that this device has free space, then try again.',
        );
      }
      dispatch(dataCommitted(nextData));
    }
    return enqueueTransaction(() => work({ commit, getState, keychain }));
  };
}

export function commitAction(action) {
  return runTransaction(({ commit }) => commit(action));
}
