import {
  buildCard,
  buildService,
  KEY_VALUE,
  PASSWORD,
} from '../../../test/support/builders';
import {
  buildLoginsCsv,
  getLiveRecords,
  getSecretsByLabel,
  importText,
  reviewText,
} from '../../../test/support/importText';
import {
  installFakeClock,
  startDevice,
} from '../../../test/support/startDevice';
import { MAX_IMPORT_BYTES, MAX_SERVICE_COUNT } from '../../Constants/limits';
import { findInvalidField } from '../../Domain/recordValidation';
import { COLLECTION_NAMES } from '../../Domain/records';
import { appLocked } from '../slices/sessionSlice';
import { pickImportFile } from '../thunks/importFiles';

const { service, seed } = buildCard();
const LOGIN_HEADER = 'name,url,username,password,note\n';
const FILES = {
  'a spreadsheet':
    'Name,Price,Cycle,Due,API key\nOrbit,€5,monthly,2027-02-01,key-1\nOrbit,€5,monthly,2027-02-09,\nGym,,,,',
  logins: `${LOGIN_HEADER}a.example,https://a.example,sam,pw-1,note-1\nAdmin,http://a.example,sam,pw-2,note-2\ngithub.com,https://github.com,sam,,`,
  'logins that share a title': `${LOGIN_HEADER}Orbit,https://a.example,sam,pw-1,\nAdmin,https://a.example,kim,pw-2,\nAdmin,https://github.com,,pw-3,\nAdmin,https://b.example,kim,pw-4,`,
  'AWS keys': 'Access key ID,Secret access key\nid-1,key-1\nid-2,key-2',
  'a .env file': 'A=1\nB=2',
};

const getBadgeTexts = item => item.badges.map(badge => badge.text);

beforeEach(() => installFakeClock());

describe.each(Object.entries(FILES))('importing %s', (_name, text) => {
  it('saves valid records', async () => {
    const device = await startDevice({ seed });
    await importText(device, text, { targetCard: service });

    const invalidFields = COLLECTION_NAMES.flatMap(name =>
      getLiveRecords(device, name).map(record =>
        findInvalidField(name, record),
      ),
    );
    expect(invalidFields.filter(Boolean)).toEqual([]);
  });

  it('offers nothing the second time', async () => {
    const device = await startDevice({ seed });
    await importText(device, text, { targetCard: service });

    const items = await reviewText(device, text, service);
    expect(items.filter(item => item.isSelectable)).toEqual([]);
  });
});

describe('the review', () => {
  it('preselects only the logins that match a card or the catalogue', async () => {
    const device = await startDevice({ seed });
    const rows = [
      'console.nimbus.example',
      'github.com',
      'library.example',
    ].map(host => `,https://${host},sam,pw,`);
    const items = await reviewText(device, LOGIN_HEADER + rows.join('\n'));

    expect(items.map(item => [item.card.name, item.isPreselected])).toEqual([
      ['Nimbus', true],
      ['GitHub', true],
      ['library.example', false],
    ]);
  });

  it('leaves a section heading unselected', async () => {
    const device = await startDevice();
    const items = await reviewText(device, 'Name,Plan\nHOUSEHOLD,\nOrbit,Pro');

    expect(items.filter(item => item.isPreselected)).toMatchObject([
      { title: 'Orbit' },
    ]);
  });

  it('marks a row that repeats an earlier one', async () => {
    const items = await reviewText(
      await startDevice(),
      'Name,Plan\nOrbit,Pro\norbit,Pro',
    );

    expect(getBadgeTexts(items[1])).toEqual(['Repeats an earlier row']);
  });

  it('leaves a service unselected when its name is stored with other terms', async () => {
    const [item] = await reviewText(
      await startDevice({ seed }),
      'Name,Price,Cycle\nNimbus,€99,yearly',
    );

    expect(item).toMatchObject({ isSelectable: true, isPreselected: false });
  });

  it.each([
    ['another value', {}, 'Replaces a different saved value'],
    ['an unreadable value', { read: true }, 'Replaces a different saved value'],
    [
      'no value on this device',
      { hide: true },
      'On the card, with no value on this device',
    ],
  ])(
    'leaves a .env name unselected when the card has it with %s',
    async (_state, faults, badgeText) => {
      const device = await startDevice({ seed });
      Object.assign(device.keychain.faults, faults);
      const [item] = await reviewText(device, 'prod=rotated', service);

      expect([item.isPreselected, getBadgeTexts(item)]).toEqual([
        false,
        [badgeText],
      ]);
    },
  );

  it('reads no stored secret while the app is locked', async () => {
    const device = await startDevice({ seed, isLocked: true });

    await expect(reviewText(device, 'prod=rotated', service)).rejects.toThrow(
      /Unlock/,
    );
  });
});

describe('saving', () => {
  it('replaces the value of a selected .env name under the same reference', async () => {
    const device = await startDevice({ seed });
    await importText(device, 'prod=rotated', { targetCard: service });

    expect(getLiveRecords(device, 'secretRefs')).toHaveLength(2);
    expect(getSecretsByLabel(device).prod).toBe('rotated');
  });

  it('replaces the password of a selected account', async () => {
    const device = await startDevice({ seed });
    await importText(
      device,
      `${LOGIN_HEADER}Nimbus,,ADMIN@example.com,changed,`,
    );

    expect(getSecretsByLabel(device)).toEqual({
      prod: KEY_VALUE,
      'admin@example.com': 'changed',
    });
  });

  it('adds a second AWS key under a numbered label', async () => {
    const device = await startDevice();
    await importText(device, 'Access key ID,Secret access key\nid-1,key-1');
    await importText(device, 'Access key ID,Secret access key\nid-2,key-2');

    expect(getSecretsByLabel(device)).toEqual({
      'Access key': 'key-1',
      'Access key #2': 'key-2',
    });
  });

  it('gives a contract to the card that a login created', async () => {
    const device = await startDevice();
    await importText(
      device,
      `${LOGIN_HEADER}github.com,https://github.com,sam,${PASSWORD},`,
    );
    await importText(device, 'Name,Price,Cycle\ngithub,€4,monthly');

    expect(getLiveRecords(device, 'services')).toMatchObject([
      { name: 'GitHub', price: 400 },
    ]);
  });

  it('changes nothing when the selection exceeds the service limit', async () => {
    const services = Array.from({ length: MAX_SERVICE_COUNT - 1 }, () =>
      buildService(),
    );
    const device = await startDevice({
      seed: { records: { services } },
      platform: 'android',
    });

    await expect(importText(device, buildLoginsCsv(2))).rejects.toThrow(
      /5,000 services/,
    );
    expect(device.keychain.items.size).toBe(0);
  });

  it('keeps the items before a cancellation and no later secret', async () => {
    const device = await startDevice();
    let doneCount = 0;
    const result = await importText(device, buildLoginsCsv(250), {
      onProgress: count => (doneCount = count),
      isCancelled: () => doneCount === 130,
    });

    expect(result).toMatchObject({
      savedCount: 130,
      accountCount: 130,
      stop: { reason: 'cancelled' },
    });
    expect([
      getLiveRecords(device, 'accounts').length,
      device.keychain.items.size,
    ]).toEqual([130, 130]);
  });

  it('stops at a lock and keeps the items before it', async () => {
    const device = await startDevice();
    const result = await importText(device, buildLoginsCsv(5), {
      onProgress: count => count === 2 && device.store.dispatch(appLocked()),
    });

    expect(result).toMatchObject({ savedCount: 2, stop: { reason: 'locked' } });
    expect(getSecretsByLabel(device)).toEqual({
      user0: 'password-0',
      user1: 'password-1',
    });
  });
});

describe('picking a file', () => {
  it.each([
    ['is not UTF-8', new Uint8Array([0x43, 0x61, 0x66, 0xe9]), /isn’t UTF-8/],
    [
      'is over the size limit',
      new Uint8Array(MAX_IMPORT_BYTES + 1),
      /over 25 MB/,
    ],
  ])('names the cause when it %s', async (_cause, content, message) => {
    const device = await startDevice();
    device.files.nextFile = { name: 'file.csv', content };

    await expect(device.run(pickImportFile())).rejects.toThrow(message);
  });

  it('stays unlocked while the picker puts the app in the background', async () => {
    const device = await startDevice({ platform: 'android' });
    device.files.pickFile = async () => {
      ['background', 'active'].forEach(device.appLifecycle.setState);
      return null;
    };
    await device.run(pickImportFile());

    expect(device.store.getState().session.isLocked).toBe(false);
  });
});
