import {
  selectAuthenticationStatus,
  selectIsLocked,
} from '../selectors/session';
import {
  authenticationEnded,
  authenticationStarted,
  systemPromptClosed,
  systemPromptOpened,
} from '../slices/sessionSlice';
import { settingsChanged } from '../slices/settingsSlice';
import { commitAction } from '../transaction';

/**
 * Wraps a `task` that opens system UI, such as a file picker. Android reports the
 * app as backgrounded meanwhile, and this keeps that from locking it at once.
 */
export function runSystemPrompt(task) {
  return async dispatch => {
    dispatch(systemPromptOpened());
    try {
      return await task();
    } finally {
      dispatch(systemPromptClosed());
    }
  };
}

export function unlockApp() {
  return async (dispatch, getState, { biometrics }) => {
    if (
      !selectIsLocked(getState()) ||
      selectAuthenticationStatus(getState()) === 'pending'
    ) {
      return;
    }
    dispatch(authenticationStarted());
    const result = await dispatch(
      runSystemPrompt(() => biometrics.authenticate('Unlock Renewkey')),
    );
    dispatch(authenticationEnded(result));
  };
}

export function saveSettings(changes) {
  return commitAction(settingsChanged(changes));
}
