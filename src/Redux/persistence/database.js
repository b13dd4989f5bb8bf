import isPlainObject from 'lodash-es/isPlainObject';
import {
  createMigrate,
  createPersistoid,
  createTransform,
} from 'redux-persist';
import { dataReducer } from '../dataReducer';
import { createChunkedStorage } from './chunkedStorage';

const FORMAT_VERSION = 1;

// The entry with key N converts data of format N - 1 to format N.
const MIGRATIONS = {};

const migrateState = createMigrate(MIGRATIONS);

export class NewerFormatError extends Error {
  constructor(version) {
    super(`Stored format version ${version} is newer than ${FORMAT_VERSION}.`);
    this.name = 'NewerFormatError';
  }
}

async function parseData(text) {
  const initialData = dataReducer(undefined, { type: 'init' });
  if (text === null) {
    return initialData;
  }
  const storedState = JSON.parse(text);
  const { version } = storedState._persist;
  if (version > FORMAT_VERSION) {
    throw new NewerFormatError(version);
  }
  const { _persist, ...data } = await migrateState(storedState, FORMAT_VERSION);
  const invalidSliceName = Object.keys(initialData).find(
    name => !isPlainObject(data[name]),
  );
  if (invalidSliceName) {
    throw new Error(`Stored slice "${invalidSliceName}" is not an object.`);
  }
  return data;
}

// The persistoid serializes only the slices that changed. Joining their JSON
// texts avoids its default second pass, which escapes the whole state again.
function createWriter(chunkedStorage) {
  const persistoid = createPersistoid({
    key: 'root',
    serialize: false,
    transforms: [createTransform(slice => JSON.stringify(slice))],
    storage: {
      setItem: (_key, sliceTexts) => {
        const members = Object.entries(sliceTexts).map(
          ([name, text]) => `"${name}":${text}`,
        );
        return chunkedStorage.writeText(`{${members.join(',')}}`);
      },
    },
    // By default flush() resolves after a failed write.
    writeFailHandler: error => {
      throw error;
    },
  });
  return function writeData(data) {
    persistoid.update({ ...data, _persist: { version: FORMAT_VERSION } });
    return persistoid.flush();
  };
}

/**
 * Resolves with `{ data, writeData }`. It rejects when the data cannot be read,
 * and then no writer exists that could overwrite it.
 */
export async function openDatabase(storage) {
  const chunkedStorage = createChunkedStorage(storage);
  const data = await parseData(await chunkedStorage.readText('current'));
  return { data, writeData: createWriter(chunkedStorage) };
}

export async function hasPreviousCopy(storage) {
  try {
    const text = await createChunkedStorage(storage).readText('previous');
    await parseData(text);
    return text !== null;
  } catch {
    return false;
  }
}

export async function restorePreviousCopy(storage) {
  const chunkedStorage = createChunkedStorage(storage);
  if ((await chunkedStorage.readText('previous')) === null) {
    throw new Error('No previous copy exists.');
  }
  await chunkedStorage.commitLastRead();
}
