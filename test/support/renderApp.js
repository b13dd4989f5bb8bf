import { act, fireEvent, render, screen } from '@testing-library/react-native';
import React from 'react';
import { Platform } from 'react-native';
import App from '../../App';
import { createFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import FakeDatePicker from '../../dev/fakes/FakeDatePicker';
import { seedDevice } from '../../dev/seedDevice';
import { installFakeClock } from './startDevice';

// Longer than a stack transition.
const SETTLE_DURATION = 700;

export function advanceTime(duration = SETTLE_DURATION) {
  return act(() => jest.advanceTimersByTimeAsync(duration));
}

async function pressElement(role, name) {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await advanceTime(0);
  await advanceTime();
}

export const press = name => pressElement('button', name);
export const choose = name => pressElement('radio', name);
export const toggle = name => pressElement('checkbox', name);
export const openTab = name => pressElement('tab', name);
export const openCard = name => press(new RegExp(`^${name},`));

export async function fill(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(100);
}

export async function pickDate(label, date) {
  await press(new RegExp(`^${label},`));
  await fill('Date as YYYY-MM-DD', date);
  await press('Done');
}

export async function setAppState(adapters, ...states) {
  for (const state of states) {
    await act(async () => adapters.appLifecycle.setState(state));
  }
  await advanceTime(0);
}

/** The fakes for the platform under test, at 08:00 on 2027-01-10. */
export async function createAdapters({
  seed,
  isNotificationGranted = true,
} = {}) {
  installFakeClock();
  const adapters = {
    ...createFakeAdapters({ platform: Platform.OS }),
    DatePicker: FakeDatePicker,
  };
  if (seed) {
    await seedDevice(adapters, seed);
  }
  if (isNotificationGranted) {
    await adapters.notifications.requestPermission();
  }
  return adapters;
}

/** Renders the real app over the fakes and returns them. Passing `adapters` again is a restart. */
export async function renderApp({
  adapters: existingAdapters,
  isLocked = false,
  ...adapterOptions
} = {}) {
  const adapters = existingAdapters ?? (await createAdapters(adapterOptions));
  render(<App adapters={adapters} />);
  await advanceTime(0);
  await advanceTime();
  if (!isLocked) {
    await press('Unlock');
  }
  return adapters;
}

export async function restartApp(adapters, options) {
  screen.unmount();
  return renderApp({ adapters, ...options });
}
