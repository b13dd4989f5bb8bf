import { getRetryDelay } from '../syncErrors';

describe('getRetryDelay', () => {
  it('doubles with each failure', () => {
    expect([1, 2, 3].map(count => getRetryDelay(count, 1))).toEqual([
      5000, 10000, 20000,
    ]);
  });

  it('is half as long with the least jitter', () => {
    expect(getRetryDelay(3, 0)).toBe(10000);
  });

  it.each([9, 5000])('is capped at 15 minutes after %d failures', count => {
    expect(getRetryDelay(count, 1)).toBe(15 * 60 * 1000);
  });
});
