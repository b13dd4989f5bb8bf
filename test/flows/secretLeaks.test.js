import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import React from 'react';
import ErrorBoundary from '../../src/Components/ErrorBoundary';
import * as storeModule from '../../src/Redux/store';
import { buildService } from '../support/builders';
import * as app from '../support/renderApp';

const MARKER = 'MARKER';

/** Collects, as text, everything that the app hands to something other than the keychain and clipboard. */
function recordOutputs(adapters) {
  const outputs = [];
  const recordValues = (...values) => outputs.push(JSON.stringify(values));
  const { createAppStore } = storeModule;
  const recorder = store => next => action => {
    const result = next(action);
    recordValues(action, store.getState());
    return result;
  };
  jest
    .spyOn(storeModule, 'createAppStore')
    .mockImplementation((...parameters) =>
      createAppStore(...parameters, [recorder]),
    );
  const sinks = [
    [adapters.storage, 'setItem'],
    [adapters.notifications, 'schedule'],
    [adapters.syncStore, 'pushRecord'],
    ...['log', 'info', 'debug'].map(methodName => [console, methodName]),
  ];
  const spies = sinks.map(([target, methodName]) =>
    jest.spyOn(target, methodName),
  );
  return {
    recordScreen() {
      recordValues(
        screen
          .UNSAFE_getByType(NavigationContainer)
          .props.ref.current.getRootState(),
      );
      recordValues(
        screen
          .queryAllByRole('alert')
          .map(alert =>
            alert
              .findAllByType('Text')
              .map(text =>
                text.children.filter(child => typeof child === 'string'),
              ),
          ),
      );
    },
    getText: () =>
      outputs.join() + JSON.stringify(spies.map(spy => spy.mock.calls)),
  };
}

describe('a marker secret', () => {
  it('reaches no stored value, action, state, route, notification, cloud record, log or error', async () => {
    const adapters = await app.createAdapters({
      seed: { records: { services: [buildService()] } },
    });
    const { recordScreen, getText } = recordOutputs(adapters);
    const copiedTexts = jest.spyOn(adapters.clipboard, 'copySecret');
    const pressAll = async (...names) => {
      for (const name of names) {
        await app.press(name);
        recordScreen();
      }
    };
    await app.renderApp({ adapters });

    await pressAll(/^Nimbus,/, 'Add key');
    await app.fill('Label', 'prod');
    await app.choose('Access key');
    await app.fill('Access key ID', `${MARKER}-id`);
    await app.fill('Secret value', `${MARKER}-key`);
    await app.pickDate('Expiry date', '2027-03-01');
    jest
      .spyOn(adapters.keychain, 'setItem')
      .mockImplementationOnce(async (_key, text) => {
        throw new Error(`Cannot write ${text}`);
      });
    await pressAll('Save');
    adapters.storage.faults.write = true;
    await pressAll('Save');
    adapters.storage.faults.write = false;
    await pressAll(
      'Save',
      'Reveal prod',
      'Copy prod',
      'Copy access key ID of prod',
      'Edit prod',
      'Show secret value',
    );
    await app.fill('Secret value', `${MARKER}-rotated`);
    await app.setAppState(adapters, 'background', 'active');
    await pressAll('Unlock', 'Save', 'Add account');
    await app.fill('Username', 'dev');
    await app.fill('Password', `${MARKER}-password`);
    await pressAll(
      'Save',
      'Reveal password of dev',
      'Copy password of dev',
      'Back',
    );
    await app.openTab('Keys');
    await pressAll('Copy prod, Nimbus');
    adapters.keychain.items.forEach((text, key, items) =>
      items.set(key, text.slice(0, -9)),
    );
    await pressAll(
      'Copy prod, Nimbus',
      /^prod, Nimbus/,
      'Delete card',
      'Delete',
    );
    await app.advanceTime(31000);

    expect(
      copiedTexts.mock.calls.map(([value]) => value.replace(MARKER, '')),
    ).toEqual(['-key', '-id', '-password', '-rotated']);
    expect(getText()).toContain('keychainKey');
    expect(getText()).not.toContain(MARKER);
  });

  it('is not shown by the error boundary when a crash quotes it', () => {
    function CrashingChild() {
      throw new Error(`Cannot render ${MARKER}`);
    }
    // React's development build logs the error that a boundary catches.
    console.error.mockImplementation(() => {});

    render(
      <ErrorBoundary>
        <CrashingChild />
      </ErrorBoundary>,
    );

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(screen.queryByText(new RegExp(MARKER))).toBeNull();
  });
});
