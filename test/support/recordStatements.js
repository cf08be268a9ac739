import { STATEMENT_METHODS } from './injectStatementFailure';

/** Returns an array that receives `{ sql, parameters, result }` for each later statement. */
export function recordStatements(database) {
  const statements = [];
  for (const methodName of STATEMENT_METHODS) {
    const runStatement = database[methodName];
    database[methodName] = (sql, parameters) => {
      const result = runStatement(sql, parameters);
      statements.push({ sql, parameters, result });
      return result;
    };
  }
  return statements;
}
