import { getReminderChanges } from '../../Domain/reminderChanges';
import { createTaskQueue } from '../../Utils/createTaskQueue';
import { selectSecretRefsById, selectServicesById } from '../selectors/records';
import { selectSettings, selectToday } from '../selectors/session';
import {
  permissionChecked,
  reconciliationFailed,
  reminderPressed,
  remindersReconciled,
} from '../slices/remindersSlice';
import { watchState } from './watchState';

const INPUT_SELECTORS = [
  selectServicesById,
  selectSecretRefsById,
  selectSettings,
  selectToday,
  state => state.reminders.isPermitted,
];

async function checkPermission(store, notifications) {
  const isPermitted = await notifications.isPermitted();
  store.dispatch(permissionChecked(isPermitted));
  return isPermitted;
}

async function reconcileReminders(store, notifications, mayHaveLostAlarms) {
  const isPermitted = await checkPermission(store, notifications);
  const pending = await notifications.listPending();
  const state = store.getState();
  const { plan, idsToCancel, remindersToSchedule } = getReminderChanges(
    pending,
    {
      services: Object.values(selectServicesById(state)),
      secretRefs: Object.values(selectSecretRefsById(state)),
      settings: selectSettings(state),
      now: new Date(),
    },
  );
  // Cancelling first keeps the count under the platform's limit.
  for (const notificationId of idsToCancel) {
    await notifications.cancel(notificationId);
  }
  const reminders = mayHaveLostAlarms ? plan : remindersToSchedule;
  for (const reminder of isPermitted ? reminders : []) {
    // Scheduling throws for a time that has passed during this loop.
    if (Date.parse(reminder.fireAt) > Date.now()) {
      await notifications.schedule(reminder);
    }
  }
  store.dispatch(remindersReconciled({ isNeeded: plan.length > 0 }));
}

/** Keeps the pending notifications equal to the plan, and records taps on them. */
export function startReminderListener(store, { notifications }) {
  const enqueueTask = createTaskQueue();
  let isQueued = false;
  let wasInBackground = false;
  let mayHaveLostAlarms = notifications.losesAlarmsOnForceStop;

  function requestReconciliation() {
    if (isQueued) {
      return;
    }
    isQueued = true;
    enqueueTask(async () => {
      isQueued = false;
      await reconcileReminders(store, notifications, mayHaveLostAlarms);
      mayHaveLostAlarms = false;
    }).catch(() => store.dispatch(reconciliationFailed()));
  }

  // Becoming active without leaving, as after Face ID, can change only the permission.
  function handleAppState(appState) {
    if (appState === 'background') {
      wasInBackground = true;
    } else if (appState === 'active' && wasInBackground) {
      wasInBackground = false;
      requestReconciliation();
    } else if (appState === 'active') {
      checkPermission(store, notifications).catch(requestReconciliation);
    }
  }

  requestReconciliation();
  return [
    ...INPUT_SELECTORS.map(selectInput =>
      watchState(store, selectInput, requestReconciliation),
    ),
    watchState(store, state => state.session.appState, handleAppState),
    notifications.subscribeToPresses(serviceId =>
      store.dispatch(reminderPressed(serviceId)),
    ),
  ];
}
