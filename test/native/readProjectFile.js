import fs from 'node:fs';
import path from 'node:path';

export function resolveProjectPath(...segments) {
  return path.join(__dirname, '../..', ...segments);
}

export function readProjectFile(file) {
  return fs.readFileSync(resolveProjectPath(file), 'utf8');
}

/** Strips comments, so a commented-out element cannot satisfy a test. */
export function readXmlFile(file) {
  return readProjectFile(file).replace(/<!--.*?-->/gs, '');
}
