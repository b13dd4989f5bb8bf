import { screen } from '@testing-library/react-native';
import { createTombstone, updateRecord } from '../../src/Domain/records';
import { buildKey } from '../support/builders';
import { fill, openCard, press } from '../support/renderApp';
import { renderSyncedApp, waitForNextSync } from '../support/syncApp';

async function openSyncedCard() {
  const setup = await renderSyncedApp();
  await openCard('Nimbus');
  return setup;
}

async function receiveRecord(cloud, collectionName, record) {
  await cloud.saveRecord(collectionName, record);
  await waitForNextSync();
}

async function receiveCardDeletion(cloud) {
  for (const { collectionName, record } of cloud.getEntries()) {
    await cloud.saveRecord(
      collectionName,
      createTombstone(collectionName, record),
    );
  }
  await waitForNextSync();
}

async function saveAndGetCloudRecord(cloud, { id }) {
  await press('Save');
  await waitForNextSync();
  return cloud.getEntry(id).record;
}

describe('an open card', () => {
  it('shows a pulled edit', async () => {
    const { cloud, service } = await openSyncedCard();

    await receiveRecord(
      cloud,
      'services',
      updateRecord(service, { notes: 'From afar' }),
    );

    expect(screen.getByText('From afar')).toBeOnTheScreen();
  });

  it('says that it was deleted', async () => {
    const { cloud } = await openSyncedCard();

    await receiveCardDeletion(cloud);

    expect(screen.getByText('This card was deleted')).toBeOnTheScreen();
  });

  it('shows a pulled key whose secret has not arrived', async () => {
    const { cloud, service } = await openSyncedCard();

    await receiveRecord(
      cloud,
      'secretRefs',
      buildKey(service, { label: 'staging' }),
    );

    expect(screen.getByText(/^Not on this device yet/)).toBeOnTheScreen();
  });
});

describe('a card form', () => {
  async function typePlan() {
    const setup = await openSyncedCard();
    await press('Edit card');
    await fill('Plan', 'Typed');
    return setup;
  }

  it('saves its field beside a pulled edit of another', async () => {
    const { cloud, service } = await typePlan();

    await receiveRecord(
      cloud,
      'services',
      updateRecord(service, { notes: 'From afar' }),
    );

    expect(await saveAndGetCloudRecord(cloud, service)).toMatchObject({
      plan: 'Typed',
      notes: 'From afar',
    });
  });

  it('restores a card that was deleted meanwhile', async () => {
    const { cloud, service } = await typePlan();

    await receiveCardDeletion(cloud);

    expect(await saveAndGetCloudRecord(cloud, service)).toMatchObject({
      plan: 'Typed',
      price: service.price,
      deletedAt: null,
    });
  });
});

describe('a key form', () => {
  async function typeLabel() {
    const setup = await openSyncedCard();
    await press(/^Edit.*prod/);
    await fill('Label', 'typed');
    return setup;
  }

  it('saves its label beside a pulled expiry date', async () => {
    const { cloud, key } = await typeLabel();

    await receiveRecord(
      cloud,
      'secretRefs',
      updateRecord(key, { expiryDate: '2028-01-01' }),
    );

    expect(await saveAndGetCloudRecord(cloud, key)).toMatchObject({
      label: 'typed',
      expiryDate: '2028-01-01',
    });
  });

  it('restores a deleted key with the typed value', async () => {
    const { adapters, cloud, key } = await typeLabel();
    await fill('Secret value', 'example-typed');

    await receiveCardDeletion(cloud);

    expect(await saveAndGetCloudRecord(cloud, key)).toMatchObject({
      label: 'typed',
      deletedAt: null,
    });
    expect(adapters.keychain.items.get(key.keychainKey)).toContain(
      'example-typed',
    );
  });

  it('keeps the label and asks for the value of a deleted key', async () => {
    const { cloud } = await typeLabel();
    await receiveCardDeletion(cloud);

    await press('Save');

    expect(screen.getByText(/no longer on this device/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('typed');
  });
});

describe('an account form', () => {
  it('restores an account that was deleted meanwhile', async () => {
    const { cloud, account } = await openSyncedCard();
    await press(/^Edit.*admin@example.com/);
    await fill('Account ID', '1234');

    await receiveCardDeletion(cloud);

    expect(await saveAndGetCloudRecord(cloud, account)).toMatchObject({
      accountId: '1234',
      deletedAt: null,
    });
  });
});

describe('the form of a card whose trial has ended', () => {
  it('keeps a renewal date that was pulled while the notes were edited', async () => {
    const { cloud, service } = await openSyncedCard();
    const endedTrial = updateRecord(service, {
      nextRenewal: '2026-12-15',
      trialEndDate: '2026-12-15',
    });
    await receiveRecord(cloud, 'services', endedTrial);
    await press('Edit card');
    await fill('Notes', 'Typed here');
    await receiveRecord(
      cloud,
      'services',
      updateRecord(endedTrial, { nextRenewal: '2027-02-20' }),
    );

    expect(await saveAndGetCloudRecord(cloud, service)).toMatchObject({
      notes: 'Typed here',
      nextRenewal: '2027-02-20',
    });
  });
});
