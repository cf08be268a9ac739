import { APPLICATION_ID, MIGRATIONS, SCHEMA_VERSION } from './migrations';
import { runTransaction } from './runTransaction';

export class NewerSchemaError extends Error {
  constructor(schemaVersion) {
    super(`schemaVersion ${schemaVersion} is greater than SCHEMA_VERSION ${SCHEMA_VERSION}`);
  }
}

export function readSchemaVersion(database) {
  return database.getFirstSync('PRAGMA user_version').user_version;
}

/** Configures the connection and migrates the file. Leaves a file with a newer schema untouched. */
export function prepareDatabase(database) {
  const schemaVersion = readSchemaVersion(database);
  if (schemaVersion > SCHEMA_VERSION) throw new NewerSchemaError(schemaVersion);

  // secure_delete zeroes purged rows, which would otherwise remain in an export's free pages.
  database.execSync(
    'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA secure_delete = ON',
  );
  if (schemaVersion === SCHEMA_VERSION) return;

  runTransaction(database, () => {
    MIGRATIONS.slice(schemaVersion).forEach((migration) => database.execSync(migration));
    database.execSync(`PRAGMA application_id = ${APPLICATION_ID}`);
    database.execSync(`PRAGMA user_version = ${SCHEMA_VERSION}`);
  });
}
