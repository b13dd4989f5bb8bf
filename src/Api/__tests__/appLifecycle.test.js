import { AppState } from 'react-native';
import { appLifecycle } from '../appLifecycle';

const STATE_MAPPINGS = [
  ['active', 'active'],
  ['inactive', 'inactive'],
  ['background', 'background'],
  ['unknown', 'inactive'],
];

const subscription = { remove: jest.fn() };

beforeEach(() => {
  subscription.remove.mockClear();
  AppState.addEventListener.mockReset().mockReturnValue(subscription);
});

describe('appLifecycle', () => {
  it.each(STATE_MAPPINGS)('reads the state %s as %s', (state, expected) => {
    AppState.currentState = state;

    expect(appLifecycle.getState()).toBe(expected);
  });

  it.each(STATE_MAPPINGS)('emits a change to %s as %s', (state, expected) => {
    const listener = jest.fn();
    appLifecycle.subscribe(listener);
    const [, emitChange] = AppState.addEventListener.mock.lastCall;

    emitChange(state);

    expect(listener.mock.calls).toEqual([[expected]]);
  });

  it('subscribes to change events and not to blur events', () => {
    appLifecycle.subscribe(jest.fn());

    expect(AppState.addEventListener.mock.calls).toEqual([
      ['change', expect.any(Function)],
    ]);
  });

  it('removes the subscription on unsubscribe', () => {
    const unsubscribe = appLifecycle.subscribe(jest.fn());

    unsubscribe();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});
