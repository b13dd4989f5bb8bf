import fc from 'fast-check';
import { buildKey, buildService } from '../../../test/support/builders';
import { pickWinner } from '../merge';

const getTimestamp = minute => new Date(minute * 60000).toISOString();
const service = buildService();
const key = buildKey(service);

const buildVersion = (minute, fields) => ({
  ...service,
  updatedAt: getTimestamp(minute),
  ...fields,
});
const buildLiveKey = (secretMinute, updatedMinute = secretMinute) => ({
  ...key,
  label: `saved at ${updatedMinute}`,
  secretUpdatedAt: getTimestamp(secretMinute),
  updatedAt: getTimestamp(updatedMinute),
});
const buildKeyTombstone = minute => ({
  ...buildLiveKey(0, minute),
  deletedAt: getTimestamp(minute),
});
const pickKey = (local, cloud) => pickWinner('secretRefs', local, cloud);

describe.each(['services', 'accounts'])('pickWinner for %s', name => {
  const cloudRecord = buildVersion(5);

  it('picks a later local record', () => {
    const localRecord = buildVersion(6);

    expect(pickWinner(name, localRecord, cloudRecord)).toBe(localRecord);
  });

  it('picks the cloud record on a tie', () => {
    expect(pickWinner(name, buildVersion(5), cloudRecord)).toBe(cloudRecord);
  });

  it('picks a later cloud record', () => {
    expect(pickWinner(name, buildVersion(4), cloudRecord)).toBe(cloudRecord);
  });

  it('picks an edit made after a deletion', () => {
    const tombstone = buildVersion(4, { deletedAt: getTimestamp(4) });

    expect(pickWinner(name, tombstone, cloudRecord)).toBe(cloudRecord);
  });
});

describe('pickWinner for secretRefs', () => {
  it.each([
    ['a tombstone', 'a later rename', buildKeyTombstone(5), buildLiveKey(1, 7)],
    [
      'a tombstone',
      'an earlier rotation',
      buildKeyTombstone(5),
      buildLiveKey(4),
    ],
    [
      'a tombstone',
      'a simultaneous rotation',
      buildKeyTombstone(5),
      buildLiveKey(5),
    ],
    [
      'a rotation',
      'an earlier tombstone',
      buildLiveKey(6),
      buildKeyTombstone(5),
    ],
    [
      'a tombstone',
      'an earlier one',
      buildKeyTombstone(6),
      buildKeyTombstone(5),
    ],
    ['a rotation', 'an earlier rename', buildLiveKey(6), buildLiveKey(1, 5)],
  ])('picks %s over %s on either side', (_winner, _loser, winner, loser) => {
    expect(pickKey(winner, loser)).toBe(winner);
    expect(pickKey(loser, winner)).toBe(winner);
  });

  it('gives a later rename the secretUpdatedAt of the rotation that it beat', () => {
    const [rename, rotation] = [buildLiveKey(1, 7), buildLiveKey(6)];

    expect(pickKey(rename, rotation)).toEqual(buildLiveKey(6, 7));
    expect(pickKey(rotation, rename)).toEqual(buildLiveKey(6, 7));
  });

  it('leaves the cloud copy alone once every version was merged twice', () => {
    const minute = fc.nat(8);
    const version = fc.oneof(
      minute.map(buildKeyTombstone),
      fc
        .tuple(minute, minute)
        .map(([secret, gap]) => buildLiveKey(secret, secret + gap)),
    );
    const mergeAll = (versions, cloudRecord) =>
      versions.reduce((winner, local) => pickKey(local, winner), cloudRecord);

    fc.assert(
      fc.property(fc.array(version, { minLength: 1 }), versions => {
        const settled = mergeAll([...versions, ...versions], versions[0]);

        versions.forEach(local =>
          expect(pickKey(local, settled)).toBe(settled),
        );
      }),
    );
  });
});
