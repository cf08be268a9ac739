export const STATEMENT_METHODS = ['execSync', 'runSync', 'getAllSync', 'getFirstSync'];

/**
 * Runs the synchronous `execute`, during which the statement of `database` at `failingIndex` throws
 * instead of running. Returns `{ result, failedSql }`; `failedSql` is null if fewer statements ran.
 */
export function injectStatementFailure(database, failingIndex, execute) {
  const originalMethods = { ...database };
  let statementCount = 0;
  let failedSql = null;

  for (const method of STATEMENT_METHODS) {
    database[method] = (sql, parameters) => {
      statementCount += 1;
      if (statementCount - 1 !== failingIndex) return originalMethods[method](sql, parameters);
      failedSql = sql;
      throw new Error(`injected failure at failingIndex ${failingIndex}`);
    };
  }
  try {
    const result = execute();
    return { result, failedSql };
  } finally {
    Object.assign(database, originalMethods);
  }
}
