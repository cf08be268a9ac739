function convertRow(row) {
  return { ...row, archived: row.archived === 1, deleted: row.deleted === 1 };
}

/** Returns the active and archived priorities in the user's order. */
export function listPriorities(database) {
  return database
    .getAllSync('SELECT * FROM Priority WHERE deleted = 0 ORDER BY sortOrder, id')
    .map(convertRow);
}

/** Returns the priority with `id`, which can be a tombstone, or null. */
export function findPriority(database, id) {
  const row = database.getFirstSync('SELECT * FROM Priority WHERE id = ?', [id]);
  return row && convertRow(row);
}

export function upsertPriority(database, priority) {
  database.runSync(
    `INSERT OR REPLACE INTO Priority
       (id, name, colour, dailyBudgetMin, alarmLeadMin, sortOrder, archived, createdAt, updatedAt, deleted)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      priority.id,
      priority.name,
      priority.colour,
      priority.dailyBudgetMin,
      priority.alarmLeadMin,
      priority.sortOrder,
      Number(priority.archived),
      priority.createdAt,
      priority.updatedAt,
      Number(priority.deleted),
    ],
  );
}
