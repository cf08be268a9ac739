import { isDiskFullError } from '../database/sqliteErrors';

/**
 * Returns a thunk creator for the synchronous `runCommand(context, parameters)`, where `context` is
 * the runtime's services plus `dispatch` and `getState`.
 *
 * Dispatching the thunk never throws. It returns an object whose `error` is `{ code, ...details }`
 * when the command was refused or a statement failed; nothing has changed in either case.
 */
export function defineCommand(runCommand) {
  return (parameters) => (dispatch, getState, services) => {
    try {
      return runCommand({ ...services, dispatch, getState }, parameters);
    } catch (cause) {
      services.reportError(cause);
      const code = isDiskFullError(cause) ? 'storageFull' : 'writeFailed';
      return { error: { code, cause } };
    }
  };
}
