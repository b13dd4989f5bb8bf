export function createFakeAppLifecycle() {
  const listeners = new Set();
  let state = 'active';
  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setState(nextState) {
      if (nextState !== state) {
        state = nextState;
        [...listeners].forEach(listener => listener(state));
      }
    },
  };
}
