import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import { wrapSqlJsConnection } from './wrapSqlJsConnection';

const FILE_URL = '/timebudget.sqlite';

/** Holds the database file in the browser's cache storage, and simulates storage failures. */
export async function createBrowserStorage() {
  const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
  const cache = await caches.open('daywell-preview');
  let fileBytes = await (await cache.match(FILE_URL))?.bytes();
  let latestSave = Promise.resolve();
  let condition = new URLSearchParams(location.search).get('storage') ?? 'normal';

  function assertReadable() {
    if (condition === 'unreadable') throw new Error('disk I/O error');
  }

  function assertWritable() {
    assertReadable();
    if (condition === 'full') throw new Error('database or disk is full');
  }

  function openDatabase() {
    assertReadable();
    const connection = new Database(fileBytes);
    const database = wrapSqlJsConnection(connection);
    let hasUnsavedWrites = false;

    // Transactions are synchronous, so none is open when this promise callback runs.
    async function saveFile() {
      if (!hasUnsavedWrites || condition === 'volatile') return;
      hasUnsavedWrites = false;
      fileBytes = connection.export();
      await cache.put(FILE_URL, new Response(fileBytes));
    }

    return {
      ...database,
      getAllSync(sql, parameters) {
        assertReadable();
        return database.getAllSync(sql, parameters);
      },
      runSync(sql, parameters) {
        assertWritable();
        database.runSync(sql, parameters);
        hasUnsavedWrites = true;
        latestSave = latestSave.then(saveFile);
      },
      closeSync() {
        latestSave = latestSave.then(database.closeSync);
      },
    };
  }

  return {
    openDatabase,
    openBytes: (bytes) => wrapSqlJsConnection(new Database(bytes)),
    copyFile() {
      assertWritable();
      return new Blob([fileBytes]);
    },
    deleteFile: () => latestSave.then(() => cache.delete(FILE_URL)),
    waitForSave: () => latestSave,
    /** `nextCondition` is 'normal', 'full', 'unreadable' or 'volatile', which saves nothing. */
    setCondition(nextCondition) {
      condition = nextCondition;
    },
  };
}
