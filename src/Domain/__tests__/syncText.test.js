import { formatSyncTime } from '../syncText';

describe('formatSyncTime', () => {
  afterEach(() => global.resetTimeZone());

  it.each([
    ['2027-01-10T08:05:00.000Z', /^today, 8:05/],
    ['2027-01-09T08:05:00.000Z', /^yesterday, 8:05/],
    ['2027-01-02T08:05:00.000Z', /^Jan 2, 2027, 8:05/],
    [null, /^never$/],
  ])('formats %s', (timestamp, expectedPattern) => {
    expect(formatSyncTime(timestamp, '2027-01-10')).toMatch(expectedPattern);
  });

  it('follows a change of time zone', () => {
    global.setTimeZone('Pacific/Auckland');

    expect(formatSyncTime('2027-01-09T18:05:00.000Z', '2027-01-10')).toMatch(
      /^today, 7:05/,
    );
  });
});
