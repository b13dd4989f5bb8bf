import { NavigationContainer } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';
import * as storeModule from '../../src/Redux/store';
import { buildCard, KEY_VALUE } from '../support/builders';
import {
  advanceTime,
  fill,
  openCard,
  openTab,
  press,
  renderApp,
  setAppState,
  toggle,
} from '../support/renderApp';

const MARKER = 'MARKER';
const LOGINS = [
  'name,url,username,password,note',
  `github.com,https://github.com,sam,${MARKER}-1,${MARKER}-2`,
  `vercel.com,https://vercel.com,sam,${MARKER}-3,`,
  `Shifted,https://a.example,sam,${MARKER}-4,${MARKER}-5,${MARKER}-6`,
].join('\n');

async function openImportExport(options) {
  const adapters = await renderApp(options);
  await openTab('Settings');
  await press(/^Import and export/);
  return adapters;
}

async function chooseFile(adapters, content, buttonName = 'Choose a file') {
  adapters.files.nextFile = { name: 'export.txt', content };
  await press(buttonName);
}

async function startImport(content, options) {
  const adapters = await openImportExport(options);
  await chooseFile(adapters, content);
  return adapters;
}

/** Makes the next keychain write wait for the returned function. */
function holdKeychainWrite({ keychain }) {
  const { setItem } = keychain;
  let release;
  const released = new Promise(resolve => (release = resolve));
  jest
    .spyOn(keychain, 'setItem')
    .mockImplementationOnce((...parameters) =>
      released.then(() => setItem(...parameters)),
    );
  return async () => {
    release();
    await advanceTime();
  };
}

const getStoredValues = ({ keychain }) =>
  [...keychain.items.values()].map(text => JSON.parse(text).value);

afterEach(() => jest.restoreAllMocks());

describe('importing', () => {
  it('adds a spreadsheet to the empty Home after its questions', async () => {
    const adapters = await renderApp();
    await press('Import from a file');
    await chooseFile(
      adapters,
      'Name,Price,Cycle,Due\nOrbit,$120,yearly,03/04/2027',
    );
    await press(/^CAD/);
    await press(/^April 3, 2027/);
    expect(
      screen.getByText('120.00 CAD yearly · Apr 3, 2027'),
    ).toBeOnTheScreen();
    await press('Import 1 item');
    await press('Done');

    expect(screen.getByTestId('monthly-total')).toHaveTextContent(/10\.00 CAD/);
  });

  it('saves only the selected items, and says to delete the file', async () => {
    const adapters = await startImport(LOGINS);
    await toggle(/^GitHub/);
    await press('Import 1 item');

    expect(getStoredValues(adapters)).toEqual([`${MARKER}-3`]);
    expect(screen.getByText('Delete the original file')).toBeOnTheScreen();
  });

  it('blocks capture during the review', async () => {
    const adapters = await startImport(LOGINS);

    expect(adapters.screenCapture.isBlocked).toBe(true);
  });

  it('puts pasted .env text on a new card', async () => {
    await renderApp();
    await press('Import from a file');
    await press('Paste .env text');
    await fill('Variables', 'API_KEY=example');
    await press('Continue');
    await fill('Search, or name a new card', 'Orbit');
    await press(/^New card/);
    await press('Import 1 item');
    await press('Done');
    await openCard('Orbit');

    expect(screen.getByText('API_KEY')).toBeOnTheScreen();
  });

  it('does not overwrite a stored key through "Select all"', async () => {
    const adapters = await startImport('prod=rotated\nother=added', {
      seed: buildCard().seed,
    });
    await press(/^Nimbus/);
    await press('Select none');
    await press('Select all');
    await press('Import 1 item');

    expect(getStoredValues(adapters)).toEqual(
      expect.arrayContaining([KEY_VALUE, 'added']),
    );
  });

  it('asks before Back discards a review', async () => {
    await startImport(LOGINS);
    await press('Back');
    await press('Discard');

    expect(
      screen.getByRole('button', { name: 'Choose a file' }),
    ).toBeOnTheScreen();
  });

  it('takes another file after an unusable one', async () => {
    const adapters = await startImport('{"encrypted":true}');
    expect(screen.getByText(/This export is encrypted/)).toBeOnTheScreen();
    await chooseFile(adapters, LOGINS, 'Choose another file');

    expect(
      screen.getByRole('button', { name: 'Import 2 items' }),
    ).toBeOnTheScreen();
  });
});

describe('an interrupted import', () => {
  it('says what was saved before Cancel', async () => {
    const releaseWrite = holdKeychainWrite(await startImport(LOGINS));
    await press('Import 2 items');
    await press('Cancel');
    await releaseWrite();

    expect(screen.getByText(/Saved the first 1 of 2 items/)).toBeOnTheScreen();
  });

  it('continues after a lock during the save', async () => {
    const adapters = await startImport(LOGINS);
    const releaseWrite = holdKeychainWrite(adapters);
    await press('Import 2 items');
    await setAppState(adapters, 'background', 'active');
    await releaseWrite();
    await press('Unlock');
    expect(
      screen.getByText(/Renewkey locked during the import/),
    ).toBeOnTheScreen();
    await press('Import the rest');

    expect(
      screen.getByText('Added 2 cards, 1 key and 2 accounts.'),
    ).toBeOnTheScreen();
  });

  it('shows the review after a lock during the picker', async () => {
    const adapters = await openImportExport({ seed: buildCard().seed });
    const { pickFile } = adapters.files;
    jest
      .spyOn(adapters.files, 'pickFile')
      .mockImplementation(async maxByteCount => {
        adapters.appLifecycle.setState('background');
        jest.setSystemTime(Date.now() + 120000);
        adapters.appLifecycle.setState('active');
        return pickFile(maxByteCount);
      });
    await chooseFile(adapters, `${LOGINS}\nNimbus,,admin@example.com,changed,`);
    await press('Unlock');

    expect(
      screen.getByText('Replaces a different saved value'),
    ).toBeOnTheScreen();
  });
});

describe('exporting', () => {
  it('shows a failed save', async () => {
    const adapters = await openImportExport({ seed: buildCard().seed });
    adapters.files.faults.write = true;
    await press(/^Backup,/);

    expect(screen.getByText(/Couldn’t save the file/)).toBeOnTheScreen();
  });
});

describe('a marker secret in an imported file', () => {
  it('reaches no action, stored value, screen, route, export, cloud record or log', async () => {
    const outputs = [];
    const { createAppStore } = storeModule;
    const recordAction = () => next => action => {
      outputs.push(action);
      return next(action);
    };
    jest
      .spyOn(storeModule, 'createAppStore')
      .mockImplementation((...parameters) =>
        createAppStore(...parameters, [recordAction]),
      );
    const adapters = await openImportExport();
    const spies = [
      jest.spyOn(adapters.storage, 'setItem'),
      jest.spyOn(adapters.syncStore, 'pushRecord'),
      ...['log', 'info', 'debug', 'warn', 'error'].map(name =>
        jest.spyOn(console, name),
      ),
    ];
    const steps = [
      () => chooseFile(adapters, `{"items":[${MARKER}`),
      () => chooseFile(adapters, LOGINS, 'Choose another file'),
      ...[
        'Import 2 items',
        'Import another file',
        /^Spreadsheet,/,
        /^Backup,/,
      ].map(name => () => press(name)),
    ];
    for (const runStep of steps) {
      await runStep();
      outputs.push(
        screen
          .UNSAFE_getByType(NavigationContainer)
          .props.ref.current.getRootState(),
        screen
          .queryAllByText(new RegExp(MARKER), { includeHiddenElements: true })
          .map(() => MARKER),
        screen
          .queryAllByLabelText(new RegExp(MARKER), {
            includeHiddenElements: true,
          })
          .map(() => MARKER),
      );
    }

    expect([
      getStoredValues(adapters).length,
      adapters.files.savedFiles.length,
    ]).toEqual([3, 2]);
    expect(
      JSON.stringify([
        outputs,
        adapters.files.savedFiles,
        spies.map(spy => spy.mock.calls),
      ]),
    ).not.toContain(MARKER);
  });
});
