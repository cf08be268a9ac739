// A copy is a database file that is being shared or restored. Copies live in the cache, which no
// system backup includes, each in a directory named with its creation time in epoch ms.
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseSync } from 'expo-sqlite';

// By default, closing also finalizes the statements of an FTS table that a SQLite tool added, which
// FTS then finalizes again in a native crash: https://github.com/expo/expo/issues/38168
const OPEN_OPTIONS = { useNewConnection: true, finalizeUnusedStatementsBeforeClosing: false };

function getRootDirectory() {
  return new Directory(Paths.cache, 'database-copies');
}

/** Deletes the copy's directory, which also holds any WAL and shared-memory file. */
export function deleteCopy({ uri }) {
  const directory = new File(uri).parentDirectory;
  if (directory.exists) directory.delete();
}

/** Returns a new File that `writeFile(file)` has filled. Leaves nothing behind if that throws. */
export function createCopy(fileName, writeFile) {
  const file = new File(getRootDirectory(), String(Date.now()), fileName);
  file.parentDirectory.create({ intermediates: true });
  try {
    writeFile(file);
  } catch (error) {
    deleteCopy(file);
    throw error;
  }
  return file;
}

export function openCopy({ uri }) {
  const file = new File(uri);
  return openDatabaseSync(file.name, OPEN_OPTIONS, file.parentDirectory.uri);
}

export function deleteCopiesCreatedBefore(cutoffAt) {
  const rootDirectory = getRootDirectory();
  if (!rootDirectory.exists) return;
  for (const directory of rootDirectory.list()) {
    if (Number(directory.name) < cutoffAt) directory.delete();
  }
}
