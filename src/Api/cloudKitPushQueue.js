import chunk from 'lodash-es/chunk';
import { resolveConflict } from '../Domain/cloudEntries';
import { createSyncError } from '../Domain/syncErrors';
import { createTaskQueue } from '../Utils/createTaskQueue';
import {
  convertError,
  convertNativeRecord,
  createZone,
  serializePayload,
} from './cloudKitRequests';

const MAX_REQUEST_RECORD_COUNT = 400;
const MAX_REQUEST_BYTES = 2 * 1000 * 1000;
// A UTF-16 code unit takes at most 3 bytes in UTF-8.
const MAX_BYTES_PER_CODE_UNIT = 3;
const RECORD_OVERHEAD_BYTES = 1000;
const MAX_ATTEMPT_COUNT = 4;

// A push is `{ entry, payload, resolve, reject }`.
function createPush(entry, { resolve, reject }) {
  return { entry, payload: serializePayload(entry), resolve, reject };
}

function splitIntoBatches(pushes) {
  const batches = [];
  let batch = null;
  let batchBytes = 0;
  for (const push of pushes) {
    const byteCount =
      push.payload.length * MAX_BYTES_PER_CODE_UNIT + RECORD_OVERHEAD_BYTES;
    if (
      batch === null ||
      batch.length === MAX_REQUEST_RECORD_COUNT ||
      batchBytes + byteCount > MAX_REQUEST_BYTES
    ) {
      batch = [];
      batchBytes = 0;
      batches.push(batch);
    }
    batch.push(push);
    batchBytes += byteCount;
  }
  return batches;
}

/** Resolves with one result for each push of `batch`. */
async function sendBatch(nativeModule, batch) {
  const { results, error } = await nativeModule.saveRecords(
    batch.map(({ entry: { id, changeTag }, payload }) => ({
      id,
      changeTag,
      payload,
    })),
  );
  if (!error) {
    return results;
  }
  // The server can lower its limits.
  if (error.code === 'limitExceeded' && batch.length > 1) {
    const halfResults = [];
    for (const half of chunk(batch, Math.ceil(batch.length / 2))) {
      halfResults.push(...(await sendBatch(nativeModule, half)));
    }
    return halfResults;
  }
  if (['limitExceeded', 'zoneNotFound'].includes(error.code)) {
    return batch.map(() => ({ error }));
  }
  throw convertError(error);
}

/** Settles `push` and returns null, or returns the push to send next. */
function handleResult(push, { changeTag, error }) {
  const { entry } = push;
  if (!error) {
    push.resolve({ ...entry, changeTag });
    return null;
  }
  if (error.serverRecord) {
    const cloudEntry = convertNativeRecord(error.serverRecord);
    const record = resolveConflict(entry, cloudEntry);
    if (record === null) {
      push.resolve(cloudEntry);
      return null;
    }
    return createPush(
      { ...entry, record, changeTag: cloudEntry.changeTag },
      push,
    );
  }
  // With no tag the next attempt creates the record or reports the server's copy.
  if (
    ['serverRecordChanged', 'unknownItem', 'zoneNotFound'].includes(error.code)
  ) {
    return { ...push, entry: { ...entry, changeTag: null } };
  }
  push.reject(convertError(error, 'E_RECORD_REJECTED'));
  return null;
}

async function sendPushes(nativeModule, pushes) {
  let remainingPushes = pushes;
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    const retries = [];
    for (const batch of splitIntoBatches(remainingPushes)) {
      const results = await sendBatch(nativeModule, batch);
      retries.push(
        ...batch.map((push, index) => handleResult(push, results[index])),
      );
      if (results.some(({ error }) => error?.code === 'zoneNotFound')) {
        await createZone(nativeModule);
      }
    }
    remainingPushes = retries.filter(Boolean);
  }
  remainingPushes.forEach(push =>
    push.reject(createSyncError('E_RECORD_REJECTED')),
  );
}

/** Returns `pushRecord`. Calls made before the next request starts share it. */
export function createPushQueue(nativeModule) {
  const enqueueTask = createTaskQueue();
  let queuedPushes = [];

  async function sendQueuedPushes() {
    const pushes = queuedPushes;
    queuedPushes = [];
    try {
      await sendPushes(nativeModule, pushes);
    } catch (error) {
      // A push that has already settled ignores this.
      pushes.forEach(push => push.reject(error));
    }
  }

  return entry =>
    new Promise((resolve, reject) => {
      queuedPushes.push(createPush(entry, { resolve, reject }));
      if (queuedPushes.length === 1) {
        enqueueTask(sendQueuedPushes);
      }
    });
}
