import { createFakeFiles } from '../fakes/fakeFiles';

function chooseFile() {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const [file] = input.files;
      resolve({
        name: file.name,
        size: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      });
    });
    input.click();
  });
}

function storeFile({ name, mimeType, text }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Picks with the browser's file dialog and saves as a download. */
export function createBrowserFiles() {
  return createFakeFiles({ chooseFile, storeFile });
}
