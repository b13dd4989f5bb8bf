import { createFakeFiles } from '../fakes/fakeFiles';

export function createBrowserFiles() {
  return createFakeFiles();
}
