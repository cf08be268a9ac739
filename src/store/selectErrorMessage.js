import { translate } from '../i18n/translate';
import { selectDateFormatter, selectPriorityById } from './selectors';

/** Returns the user's sentence for a command's `error`, naming `error.session` when it has one. */
export function selectErrorMessage(state, { code, session, ...details }) {
  if (!session) return translate(`errors.${code}`, details);
  return translate(`errors.${code}`, {
    name: selectPriorityById(state, session.priorityId).name,
    range: selectDateFormatter(state).formatDatedRange(session),
  });
}
