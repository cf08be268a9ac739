import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const directories = [];

/** Returns the path of a new empty directory, which exists until `deleteTemporaryDirectories`. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'daywell-'));
  directories.push(directory);
  return directory;
}

export function createTemporaryPath(fileName = 'timebudget.sqlite') {
  return join(createTemporaryDirectory(), fileName);
}

export function deleteTemporaryDirectories() {
  directories.splice(0).forEach((directory) => rmSync(directory, { recursive: true, force: true }));
}
