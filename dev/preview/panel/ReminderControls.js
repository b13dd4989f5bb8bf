import React from 'react';
import { FaultToggle, PanelSection } from './controls';

function ReminderControls({ notifications }) {
  const pending = notifications.getPending();

  function renderReminder(reminder, isPending) {
    return (
      <li key={`${reminder.notificationId}.${reminder.fireAt}.${isPending}`}>
        <span>
          <b>
            {isPending
              ? new Date(reminder.fireAt).toLocaleString()
              : 'Delivered'}
          </b>{' '}
          {reminder.body}
        </span>
        {isPending && (
          <button onClick={() => notifications.deliver(reminder)}>
            Deliver
          </button>
        )}
        <button onClick={() => notifications.press(reminder)}>Tap</button>
      </li>
    );
  }

  return (
    <PanelSection title={`Reminders (${pending.length} pending)`}>
      <FaultToggle
        label="Deny the permission"
        faults={notifications.faults}
        name="deny"
      />
      <p>
        The app reads the permission when it becomes active. System settings
        opened: {notifications.settingsOpenCount}
      </p>
      <ul>
        {notifications.delivered
          .slice(-1)
          .map(reminder => renderReminder(reminder, false))}
        {pending.map(reminder => renderReminder(reminder, true))}
      </ul>
    </PanelSection>
  );
}

export default ReminderControls;
