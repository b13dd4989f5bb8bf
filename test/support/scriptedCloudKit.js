// Answers as the Swift code of modules/cloud-sync does, with CloudKit's documented limits.
const MAX_REQUEST_RECORD_COUNT = 400;
const MAX_REQUEST_BYTES = 2 * 1024 * 1024;
const MAX_RECORD_BYTES = 1024 * 1024;

const createFailure = (code, retryAfterSeconds = 0) => ({
  error: { code, retryAfterSeconds },
});

/** The server side. `zoneError` is the code that requests fail with while no zone exists. */
export function createScriptedServer() {
  const server = {
    pageSize: 400,
    zoneError: 'zoneNotFound',
    generation: 0,
    log: [],
    recordsById: new Map(),
    savePayload(id, payload) {
      const changeTag = `${server.generation}-${server.log.length}`;
      const record = { id, payload, changeTag };
      server.log.push(record);
      server.recordsById.set(id, record);
      return changeTag;
    },
    deleteData({ isByUser = true } = {}) {
      server.zoneError = isByUser ? 'userDeletedZone' : 'zoneNotFound';
      server.generation += 1;
      server.log = [];
      server.recordsById.clear();
    },
  };
  return server;
}

function saveItem(server, faults, { id, payload, changeTag }) {
  const serverRecord = server.recordsById.get(id);
  if (server.zoneError) {
    return createFailure(server.zoneError);
  }
  if (serverRecord && serverRecord.changeTag !== changeTag) {
    return { error: { code: 'serverRecordChanged', serverRecord } };
  }
  if (Buffer.byteLength(payload) > MAX_RECORD_BYTES) {
    return createFailure('limitExceeded');
  }
  return faults.full
    ? createFailure('quotaExceeded')
    : { changeTag: server.savePayload(id, payload) };
}

function saveRecords(server, faults, items) {
  const byteCount = Buffer.byteLength(items.map(item => item.payload).join(''));
  if (
    items.length > MAX_REQUEST_RECORD_COUNT ||
    byteCount > MAX_REQUEST_BYTES
  ) {
    return createFailure('limitExceeded');
  }
  const results = items.map(item => saveItem(server, faults, item));
  return faults.dropResponses
    ? createFailure('serverResponseLost')
    : { results };
}

function fetchChanges(server, changeToken) {
  if (server.zoneError) {
    return createFailure(server.zoneError);
  }
  const [generation, startIndex] = changeToken
    ? changeToken.split(':').map(Number)
    : [server.generation, 0];
  if (generation !== server.generation) {
    return createFailure('changeTokenExpired');
  }
  const endIndex = Math.min(startIndex + server.pageSize, server.log.length);
  return {
    records: server.log
      .slice(startIndex, endIndex)
      .filter(record => server.recordsById.get(record.id) === record),
    changeToken: `${generation}:${endIndex}`,
    moreComing: endIndex < server.log.length,
  };
}

/** One device's native module. Its `faults` are those of the fake SyncStore, and `signedOut`. */
export function createScriptedModule(server = createScriptedServer()) {
  const faults = {};

  async function runRequest(getResponse) {
    if (faults.delay > 0) {
      await new Promise(resolve => setTimeout(resolve, faults.delay));
    }
    if (faults.signedOut) {
      return createFailure('notAuthenticated');
    }
    if (faults.offline) {
      return createFailure('networkUnavailable');
    }
    return faults.refuse
      ? createFailure('requestRateLimited', faults.retryAfterSeconds)
      : getResponse();
  }

  return {
    faults,
    getAccount: async () =>
      faults.signedOut
        ? { accountStatus: 'noAccount' }
        : { accountStatus: 'available', accountId: 'account-1' },
    createZone: () =>
      runRequest(() => {
        server.zoneError = null;
        return {};
      }),
    saveRecords: items => runRequest(() => saveRecords(server, faults, items)),
    fetchChanges: token => runRequest(() => fetchChanges(server, token)),
  };
}
