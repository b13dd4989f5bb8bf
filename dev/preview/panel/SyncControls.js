import React, { useState } from 'react';
import {
  createSecretRef,
  createTombstone,
  isLive,
  updateRecord,
} from '../../../src/Domain/records';
import { createFakeCloud } from '../../fakes/fakeCloud';
import { FaultToggle, PanelSection } from './controls';

const SLOW_DELAY = 3000;

function getLiveEntries(cloud) {
  return cloud.getEntries().filter(entry => isLive(entry.record));
}

/** The service that Home lists first. */
function findFirstService(cloud) {
  return getLiveEntries(cloud)
    .filter(entry => entry.collectionName === 'services')
    .map(entry => entry.record)
    .sort((first, second) => first.name.localeCompare(second.name))[0];
}

function raisePrice(cloud, service) {
  const price = (service.price ?? 0) + 100;
  cloud.saveRecord('services', updateRecord(service, { price }));
}

function deleteCard(cloud, { id }) {
  getLiveEntries(cloud)
    .filter(({ record }) => record.id === id || record.serviceId === id)
    .forEach(({ collectionName, record }) =>
      cloud.saveRecord(collectionName, createTombstone(collectionName, record)),
    );
}

function addKeyWithoutSecret(cloud, { id }) {
  const secretRef = createSecretRef({ serviceId: id, label: 'other device' });
  cloud.saveRecord('secretRefs', secretRef);
}

const REMOTE_ACTIONS = {
  'Raise the first card’s price': raisePrice,
  'Delete the first card': deleteCard,
  'Add a key without its secret': addKeyWithoutSecret,
};

function SyncControls({ syncStore }) {
  const { faults } = syncStore;
  const [cloudsByLabel] = useState(() => ({
    'Sign in': syncStore.getCloud(),
    'Switch account': createFakeCloud({ accountId: 'account-2' }),
    'Sign out': null,
  }));
  const cloud = syncStore.getCloud();

  function runRemoteAction(action) {
    const service = findFirstService(cloud);
    if (service) {
      action(cloud, service);
    }
  }

  return (
    <>
      <PanelSection
        title={`iCloud (${cloud?.getEntries().length ?? 0} records)`}
      >
        {Object.entries(cloudsByLabel).map(([label, accountCloud]) => (
          <button
            key={label}
            aria-pressed={cloud === accountCloud}
            onClick={() => syncStore.setCloud(accountCloud)}
          >
            {label}
          </button>
        ))}
        <label>
          <input
            type="checkbox"
            onChange={event => {
              faults.delay = event.target.checked ? SLOW_DELAY : 0;
            }}
          />
          Delay requests
        </label>
        <FaultToggle label="Disconnect" faults={faults} name="offline" />
        <FaultToggle label="Refuse requests" faults={faults} name="refuse" />
        <FaultToggle label="Fill the storage" faults={faults} name="full" />
        <button disabled={!cloud} onClick={() => cloud.deleteData()}>
          Delete the iCloud data
        </button>
        <button
          disabled={!cloud}
          onClick={() => cloud.deleteData({ isByUser: false })}
        >
          Force a first sync
        </button>
      </PanelSection>
      <PanelSection title="On another device">
        {Object.entries(REMOTE_ACTIONS).map(([label, action]) => (
          <button
            key={label}
            disabled={!cloud}
            onClick={() => runRemoteAction(action)}
          >
            {label}
          </button>
        ))}
        <p>
          The app sees these at its next sync: within a minute, or on Sync now.
        </p>
      </PanelSection>
    </>
  );
}

export default SyncControls;
