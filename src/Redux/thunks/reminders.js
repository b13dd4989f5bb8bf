import { selectSettings } from '../selectors/session';
import { permissionChecked } from '../slices/remindersSlice';
import { runSystemPrompt, saveSettings } from './session';

/** Shows the system prompt. After an earlier refusal it may not appear, so the system settings open. */
export function enableNotifications() {
  return async (dispatch, getState, { notifications }) => {
    const wasRequested =
      selectSettings(getState()).notificationPrompt === 'requested';
    await dispatch(saveSettings({ notificationPrompt: 'requested' }));
    const isPermitted = await dispatch(
      runSystemPrompt(() => notifications.requestPermission()),
    );
    dispatch(permissionChecked(isPermitted));
    if (!isPermitted && wasRequested) {
      await notifications.openSettings();
    }
  };
}
