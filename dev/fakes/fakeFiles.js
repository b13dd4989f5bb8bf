import { toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import { assertNoFault } from './faults';

/**
 * `chooseFile()` stands for the open dialog and resolves with `{ name, size, readBytes }`
 * or null. `storeFile(file)` stands for the save dialog. By default, `nextFile`
 * (`{ name, content }`, as text or bytes) is picked and `savedFiles` collects the saves.
 */
export function createFakeFiles({ chooseFile, storeFile } = {}) {
  const faults = { read: false, write: false };

  async function chooseNextFile() {
    if (!files.nextFile) {
      return null;
    }
    const { name, content } = files.nextFile;
    const bytes =
      typeof content === 'string' ? utf8fromString(content) : content;
    return { name, size: bytes.length, readBytes: async () => bytes };
  }

  const files = {
    faults,
    nextFile: null,
    savedFiles: [],
    temporaryCopies: new Set(),
    async pickFile(maxByteCount) {
      const file = await (chooseFile ?? chooseNextFile)();
      if (!file) {
        return null;
      }
      if (file.size > maxByteCount) {
        throw Object.assign(
          new Error(
            `The file has ${file.size} bytes; maxByteCount is ${maxByteCount}.`,
          ),
          { code: 'E_TOO_LARGE' },
        );
      }
      assertNoFault(faults, 'read');
      return { name: file.name, base64: toBase64(await file.readBytes()) };
    },
    async saveFile(file) {
      assertNoFault(faults, 'write');
      files.savedFiles.push(file);
      storeFile?.(file);
      return true;
    },
    removeTemporaryCopies: async () => files.temporaryCopies.clear(),
  };
  return files;
}
