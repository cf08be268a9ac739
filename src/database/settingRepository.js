export const DEFAULT_SETTINGS = { appearance: 'system', neglectHour: 14, lastSyncAt: null };

export function readSettings(database) {
  const rows = database.getAllSync('SELECT key, value FROM Setting');
  const values = {
    ...DEFAULT_SETTINGS,
    ...Object.fromEntries(rows.map(({ key, value }) => [key, value])),
  };
  return {
    appearance: values.appearance,
    neglectHour: Number(values.neglectHour),
    lastSyncAt: values.lastSyncAt === null ? null : Number(values.lastSyncAt),
  };
}

export function writeSetting(database, key, value) {
  database.runSync('INSERT OR REPLACE INTO Setting (key, value) VALUES (?, ?)', [
    key,
    String(value),
  ]);
}
