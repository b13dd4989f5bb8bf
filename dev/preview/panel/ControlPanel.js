import React, { useEffect, useReducer } from 'react';
import { FaultToggle, PanelSection } from './controls';
import ReminderControls from './ReminderControls';
import SyncControls from './SyncControls';

const POLL_INTERVAL = 300;
const SERVICE_COUNTS = [1, 12, 60, 600, 2000];
const APP_STATES = ['active', 'inactive', 'background'];

function loadSamples(serviceCount) {
  const url = new URL(window.location.href);
  url.searchParams.set('serviceCount', serviceCount);
  window.location.assign(url);
}

function ControlPanel({ adapters }) {
  const {
    appLifecycle,
    biometrics,
    clipboard,
    keychain,
    notifications,
    screenCapture,
    storage,
    syncStore,
  } = adapters;
  const [, refreshPanel] = useReducer(count => count + 1, 0);

  useEffect(() => {
    const timer = setInterval(refreshPanel, POLL_INTERVAL);
    return () => clearInterval(timer);
  }, []);

  return (
    <>
      <h1>Device controls</h1>
      <PanelSection title="Data">
        <button onClick={() => loadSamples(0)}>Fresh install</button>
        {SERVICE_COUNTS.map(count => (
          <button key={count} onClick={() => loadSamples(count)}>
            Load {count}
          </button>
        ))}
        <FaultToggle
          label="Fail storage writes"
          faults={storage.faults}
          name="write"
        />
      </PanelSection>
      <PanelSection title="App state and lock">
        {APP_STATES.map(state => (
          <button
            key={state}
            aria-pressed={appLifecycle.getState() === state}
            onClick={() => appLifecycle.setState(state)}
          >
            Move to {state}
          </button>
        ))}
        <FaultToggle
          label="Fail authentication"
          faults={biometrics.faults}
          name="fail"
        />
        <FaultToggle
          label="Remove the passcode"
          faults={biometrics.faults}
          name="noPasscode"
        />
      </PanelSection>
      <PanelSection title="Keychain">
        <FaultToggle label="Hide items" faults={keychain.faults} name="hide" />
        <FaultToggle label="Fail reads" faults={keychain.faults} name="read" />
        <FaultToggle
          label="Fail writes"
          faults={keychain.faults}
          name="write"
        />
        <FaultToggle
          label="Fail removals"
          faults={keychain.faults}
          name="remove"
        />
      </PanelSection>
      <PanelSection title="Clipboard and capture">
        <p>
          Clipboard: <code>{clipboard.peekText() || '(empty)'}</code>
        </p>
        <p>Screen capture: {screenCapture.isBlocked ? 'blocked' : 'allowed'}</p>
        <button onClick={() => clipboard.copyText('Other text')}>
          Copy other text
        </button>
      </PanelSection>
      {syncStore.isSupported && <SyncControls syncStore={syncStore} />}
      <ReminderControls notifications={notifications} />
    </>
  );
}

export default ControlPanel;
