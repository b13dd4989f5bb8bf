import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { createAdapterError, runOperation } from './adapterError';

const { fs } = ReactNativeBlobUtil;

// keepLocalCopy writes to <caches>/<UUID>/<fileName>. The fixed name tells our
// directories from those of other libraries.
const COPY_FILE_NAME = 'renewkey-import';
const UUID_NAME = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const EXPORT_DIRECTORY_NAME = 'renewkey-export';

const getPath = uri => decodeURIComponent(uri.replace(/^file:\/\//, ''));

async function listPaths(directory, isIncluded) {
  const names = await fs.ls(directory);
  return names.filter(isIncluded).map(name => `${directory}/${name}`);
}

async function removeCachedCopies() {
  const { CacheDir } = fs.dirs;
  const exportDirectory = `${CacheDir}/${EXPORT_DIRECTORY_NAME}`;
  const paths = await listPaths(
    CacheDir,
    name => UUID_NAME.test(name) || name === EXPORT_DIRECTORY_NAME,
  );
  await Promise.all(
    paths.map(async path => {
      if (
        path === exportDirectory ||
        (await fs.exists(`${path}/${COPY_FILE_NAME}`))
      ) {
        await fs.unlink(path);
      }
    }),
  );
}

// iOS copies the picked file to tmp/<bundle id>-Inbox, and keepLocalCopy moves it
// from there. blob-util has no constant for tmp, which is beside Documents.
async function removeInboxCopies() {
  const temporaryDirectory = fs.dirs.DocumentDir.replace(/[^/]+\/?$/, 'tmp');
  const inboxes = await listPaths(temporaryDirectory, name =>
    name.endsWith('-Inbox'),
  );
  const paths = await Promise.all(
    inboxes.map(inbox => listPaths(inbox, Boolean)),
  );
  await Promise.all(paths.flat().map(path => fs.unlink(path)));
}

async function removeTemporaryCopies() {
  await Promise.all([
    removeCachedCopies(),
    Platform.OS === 'ios' && removeInboxCopies(),
  ]);
}

async function runPicker(task, cancelResult) {
  try {
    return await task();
  } catch (error) {
    if (error?.code === errorCodes.OPERATION_CANCELED) {
      return cancelResult;
    }
    throw error;
  } finally {
    // The next launch repeats a removal that fails.
    await removeTemporaryCopies().catch(() => {});
  }
}

function assertSize(byteCount, maxByteCount) {
  if (byteCount > maxByteCount) {
    throw createAdapterError('files.pickFile', 'E_TOO_LARGE');
  }
}

async function pickFile(maxByteCount) {
  // In 'open' mode, keepLocalCopy would move the user's original on iOS. No type
  // is set, because a .env file has none.
  const [{ uri, name, size }] = await pick({ mode: 'import' });
  assertSize(size, maxByteCount);
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    // Android reports the copy of an empty file as an error.
    if (size === 0) {
      return { name: name ?? '', base64: '' };
    }
    throw createAdapterError('files.pickFile', 'E_COPY_FAILED');
  }
  const path = getPath(copy.localUri);
  // A cloud provider may report no size.
  assertSize(Number((await fs.stat(path)).size), maxByteCount);
  return { name: name ?? '', base64: await fs.readFile(path, 'base64') };
}

async function saveFile({ name, mimeType, text }) {
  const path = `${fs.dirs.CacheDir}/${EXPORT_DIRECTORY_NAME}/${name}`;
  await fs.writeFile(path, text, 'utf8');
  const [result] = await saveDocuments({
    sourceUris: [`file://${encodeURI(path)}`],
    fileName: name,
    mimeType,
    copy: true,
  });
  if (result.error) {
    throw createAdapterError('files.saveFile', 'E_COPY_FAILED');
  }
  return true;
}

/**
 * The system's file dialogs. Neither leaves a copy in the app's directories. Errors
 * contain only the operation name and a `code`.
 *
 * - `pickFile(maxByteCount)` resolves with `{ name, base64 }`, or null on cancel. For a
 *   larger file it rejects with the code `E_TOO_LARGE`, without reading it.
 * - `saveFile({ name, mimeType, text })` writes UTF-8. It resolves with false on cancel.
 * - `removeTemporaryCopies()` removes what an interrupted call left behind.
 */
export const files = {
  pickFile: maxByteCount =>
    runOperation('files.pickFile', () =>
      runPicker(() => pickFile(maxByteCount), null),
    ),
  saveFile: file =>
    runOperation('files.saveFile', () =>
      runPicker(() => saveFile(file), false),
    ),
  removeTemporaryCopies: () =>
    runOperation('files.removeTemporaryCopies', removeTemporaryCopies),
};
