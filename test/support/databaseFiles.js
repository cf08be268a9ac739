import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { prepareDatabase } from '../../src/database/prepareDatabase';
import { runAndClose } from '../../src/database/runAndClose';
import { writeHistory } from './generateHistory';
import { openNodeDatabase } from './openNodeDatabase';
import { createTemporaryPath } from './temporaryDirectories';

export const PAGE_BYTE_COUNT = 4096;

/** Returns the path of a new database file that holds `history`. */
export function createHistoryFile(history) {
  const filePath = createTemporaryPath();
  runAndClose(openNodeDatabase(filePath), (database) => {
    prepareDatabase(database);
    writeHistory(database, history);
  });
  return filePath;
}

/** Runs `sql` on the file as a SQLite tool would. */
export function editFile(filePath, sql) {
  runAndClose(openNodeDatabase(filePath), (database) => database.execSync(sql));
}

export function queryFile(filePath, sql) {
  return runAndClose(openNodeDatabase(filePath), (database) => database.getAllSync(sql));
}

/** Overwrites the bytes in [startOffset, endOffset) with 0xFF. */
export function corruptFile(filePath, startOffset, endOffset) {
  writeFileSync(filePath, readFileSync(filePath).fill(0xff, startOffset, endOffset));
}

/** Copies an open database and its WAL as a killed process leaves them. Returns the new path. */
export function copyWithWal(databasePath) {
  const filePath = createTemporaryPath();
  copyFileSync(databasePath, filePath);
  copyFileSync(`${databasePath}-wal`, `${filePath}-wal`);
  return filePath;
}

/** Returns every row of every table, by table name. */
export function readTables(database) {
  const tables = database.getAllSync("SELECT name FROM sqlite_schema WHERE type = 'table'");
  return Object.fromEntries(
    tables.map(({ name }) => [name, database.getAllSync(`SELECT * FROM ${name} ORDER BY 1`)]),
  );
}
