// Rules for the commands that Siri and the Live Activity write to the inbox. A command can wait
// there, so each rule compares the stored sessions with its `issuedAt`.
import { isActivePriority } from './priorityRules';
import { isValidId, isValidTimestamp } from './recordValidation';
import { isRunningSession, MAX_ENTERED_DURATION_MS } from './sessionRules';
import { getNameKey } from './text';
import { MINUTE_MS } from './time';

function hasValidPriority({ priorityId, priorityName = '' }) {
  return typeof priorityId === 'string' && typeof priorityName === 'string';
}

function hasValidParameters(command) {
  switch (command.type) {
    case 'start':
      return hasValidPriority(command);
    case 'stop':
      return command.sessionId === undefined || isValidId(command.sessionId);
    case 'log':
      return (
        hasValidPriority(command) &&
        Number.isInteger(command.durationMs) &&
        Number.isInteger(command.endAt ?? command.issuedAt)
      );
    default:
      return false;
  }
}

/** Returns the command in the JSON string `payload`, or null if that is malformed. */
export function parseIntentCommand(payload) {
  let command;
  try {
    command = JSON.parse(payload);
  } catch {
    return null;
  }
  const isValid =
    isValidId(command?.id) && isValidTimestamp(command.issuedAt) && hasValidParameters(command);
  return isValid ? command : null;
}

/**
 * Returns the active `{ priority }` of a command, or `{ error }`. Siri has ids only for the active
 * priorities, so any other arrives as the `priorityName` that the user said.
 */
export function resolveIntentPriority({ priorityId, priorityName = '' }, priorities) {
  const nameMatches = priorities.filter(
    ({ name }) => getNameKey(name) === getNameKey(priorityName),
  );
  const priority =
    priorities.find(({ id }) => id === priorityId) ??
    nameMatches.find(isActivePriority) ??
    nameMatches[0];
  if (!priority) return { error: { code: 'priorityUnknown' } };
  if (priority.archived) return { error: { code: 'priorityArchived', name: priority.name } };
  return { priority };
}

/** Returns `{ range }` for a log command, or `{ error }`. */
export function resolveLogRange({ durationMs, endAt, issuedAt }) {
  if (durationMs < MINUTE_MS) return { error: { code: 'durationTooShort' } };
  if (durationMs > MAX_ENTERED_DURATION_MS) return { error: { code: 'durationTooLong' } };

  const startAt = (endAt ?? issuedAt) - durationMs;
  if (!isValidTimestamp(startAt)) return { error: { code: 'endInvalid' } };
  return { range: { startAt, endAt: startAt + durationMs } };
}

/** Returns whether the user started, resumed or entered `session` after `issuedAt`. */
function isNewerSession(session, issuedAt) {
  if (session.startAt > issuedAt) return true;
  if (isRunningSession(session)) return session.updatedAt > issuedAt;
  // Commands are handled in order, so a late `createdAt` from an intent is an earlier command's.
  return session.source !== 'intent' && session.createdAt > issuedAt;
}

function createNewerSessionError(session, now) {
  return session.startAt > now ? { code: 'clockBehind', session } : { code: 'sessionNewer' };
}

/**
 * Decides how a start on `priorityId` applies. `sessions` are the live sessions that run or end
 * after `issuedAt`, oldest first. Returns `{ error }` or one of these actions:
 *
 * - 'none': the priority was already running at `issuedAt`.
 * - 'start': nothing has happened since `issuedAt`.
 * - 'log': a later start or stop would have ended the session at `endAt`.
 */
export function planIntentStart({ priorityId, issuedAt, sessions, now }) {
  const [session] = sessions;
  if (!session) return { action: 'start' };

  const coversIssuedAt = session.startAt <= issuedAt;
  if (coversIssuedAt && session.priorityId === priorityId) return { action: 'none' };

  const endAt = coversIssuedAt ? session.endAt : session.startAt;
  if (endAt !== null && endAt <= now) {
    const trimSessionIds = isNewerSession(session, issuedAt) ? [] : [session.id];
    const maxEndAt = issuedAt + MAX_ENTERED_DURATION_MS;
    return { action: 'log', endAt: Math.min(endAt, maxEndAt), trimSessionIds };
  }

  const runningSession = sessions.find(isRunningSession);
  const isSuperseded = runningSession && isNewerSession(runningSession, issuedAt);
  return isSuperseded
    ? { error: createNewerSessionError(runningSession, now) }
    : { action: 'start' };
}

/**
 * Returns the `{ session }` that was running when a stop command was issued, or `{ error }`.
 * `sessions` is as in `planIntentStart`.
 */
export function findSessionToStop({ sessionId, issuedAt, sessions, now }) {
  const [session] = sessions;
  // A session that ends after `now` means that the clock moved back, not that the command is late.
  if (!session || (session.endAt ?? now) > now) return { error: { code: 'nothingRunning' } };
  if (sessionId && sessionId !== session.id) return { error: { code: 'sessionEnded' } };
  if (isNewerSession(session, issuedAt)) return { error: createNewerSessionError(session, now) };
  return { session };
}
