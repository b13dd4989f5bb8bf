import { isLive } from './records';

function pickLaterRecord(localRecord, cloudRecord) {
  return localRecord.updatedAt > cloudRecord.updatedAt
    ? localRecord
    : cloudRecord;
}

function pickSecretRef(localRecord, cloudRecord) {
  if (isLive(localRecord) !== isLive(cloudRecord)) {
    const [liveRecord, tombstone] = isLive(localRecord)
      ? [localRecord, cloudRecord]
      : [cloudRecord, localRecord];
    // The deletion removes every keychain item that is not later than it.
    return liveRecord.secretUpdatedAt > tombstone.deletedAt
      ? liveRecord
      : tombstone;
  }
  const winner = pickLaterRecord(localRecord, cloudRecord);
  const { secretUpdatedAt } =
    winner === localRecord ? cloudRecord : localRecord;
  // Without this, a rename would beat a rotation, the rotation a tombstone and
  // the tombstone the rename, and three devices would overwrite each other forever.
  return isLive(winner) && secretUpdatedAt > winner.secretUpdatedAt
    ? { ...winner, secretUpdatedAt }
    : winner;
}

/**
 * The version that both sides keep: the later `updatedAt`, or `cloudRecord` on a tie.
 * The result is one of the arguments, except that a live SecretRef that beat a
 * rotation is copied with that rotation's `secretUpdatedAt`.
 */
export function pickWinner(collectionName, localRecord, cloudRecord) {
  return collectionName === 'secretRefs'
    ? pickSecretRef(localRecord, cloudRecord)
    : pickLaterRecord(localRecord, cloudRecord);
}
