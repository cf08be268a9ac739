import { findSession, listSessionsInRange } from '../../../database/sessionRepository';
import {
  findSessionToStop,
  planIntentStart,
  resolveIntentPriority,
  resolveLogRange,
} from '../../../domain/intentCommands';
import { isRunningSession } from '../../../domain/sessionRules';
import { countWholeMinutes } from '../../../domain/time';
import { formatSpokenDuration } from '../../../i18n/formatDuration';
import { translate } from '../../../i18n/translate';
import { selectPriorities, selectPriorityById } from '../../../store/selectors';
import { editSession, logSession } from '../../sessions/services/sessionCommands';
import { startSession, stopSession } from '../../sessions/services/timerCommands';

function readSessionsSince({ database, clock }, issuedAt) {
  const sessions = listSessionsInRange(database, { startAt: issuedAt, endAt: null });
  return { issuedAt, sessions, now: clock.now() };
}

function getPriorityName(store, session) {
  return selectPriorityById(store.getState(), session.priorityId).name;
}

function runStart({ store, services }, command) {
  const { priority, error } = resolveIntentPriority(command, selectPriorities(store.getState()));
  if (error) return { error };

  const { id: priorityId, name } = priority;
  const text = translate('intents.started', { name });
  if (findSession(services.database, command.id)) return { text };

  const plan = planIntentStart({ priorityId, ...readSessionsSince(services, command.issuedAt) });
  if (plan.error) return plan;
  if (plan.action === 'none') return { text: translate('intents.alreadyRunning', { name }) };

  const fields = { id: command.id, priorityId, source: 'intent' };
  const { endAt, trimSessionIds } = plan;
  const result = store.dispatch(
    plan.action === 'log'
      ? logSession({ ...fields, startAt: command.issuedAt, endAt, trimSessionIds })
      : startSession({ ...fields, at: command.issuedAt }),
  );
  if (!result.stoppedSession) return { error: result.error, text };

  const stoppedName = getPriorityName(store, result.stoppedSession);
  return { text: translate('intents.switched', { name, stoppedName }) };
}

function runStop({ store, services }, { sessionId, issuedAt }) {
  const target = findSessionToStop({ sessionId, ...readSessionsSince(services, issuedAt) });
  if (target.error) return target;

  const { session } = target;
  const { error } = store.dispatch(
    isRunningSession(session)
      ? stopSession({ at: issuedAt })
      : editSession({ id: session.id, changes: { endAt: issuedAt } }),
  );
  const durationMin = countWholeMinutes(issuedAt - session.startAt);
  const text = translate(durationMin === 0 ? 'intents.stoppedUnderMinute' : 'intents.stopped', {
    name: getPriorityName(store, session),
    duration: formatSpokenDuration(durationMin),
  });
  return { error, text };
}

function runLog({ store, services }, command) {
  const { priority, error } = resolveIntentPriority(command, selectPriorities(store.getState()));
  const { range, error: rangeError } = resolveLogRange(command);
  if (error ?? rangeError) return { error: error ?? rangeError };

  const duration = formatSpokenDuration(countWholeMinutes(command.durationMs));
  const text = translate('intents.logged', { name: priority.name, duration });
  if (findSession(services.database, command.id)) return { text };

  const fields = { id: command.id, priorityId: priority.id, source: 'intent', ...range };
  return { error: store.dispatch(logSession(fields)).error, text };
}

const RUNNERS_BY_TYPE = { start: runStart, stop: runStop, log: runLog };

/**
 * Applies `command` at its `issuedAt` through the same commands as the screens. Returns
 * `{ error, text }`, where `text` is the confirmation to speak if there is no `error`.
 * A new session takes the id of `command`, so that a replay finds it and stores no second one.
 */
export function runIntentCommand(runtime, command) {
  return RUNNERS_BY_TYPE[command.type](runtime, command);
}
