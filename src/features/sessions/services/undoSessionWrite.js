import { findSession, listSessionsInRange } from '../../../database/sessionRepository';
import { updateRecord } from '../../../domain/records';
import { validateSessionPriority } from '../../../domain/sessionRules';
import { commitChanges } from '../../../store/commitChanges';
import { defineCommand } from '../../../store/defineCommand';
import { selectPriorityById } from '../../../store/selectors';

/** `changes` reverses the write that produced `session`. */
export function createUndoStep(session, changes) {
  return { session, changes };
}

export function createResumeStep(stoppedSession) {
  return createUndoStep(stoppedSession, { endAt: null, deleted: false });
}

function validateRestoredSession(context, restoredSession, undoneIds) {
  const overlappingSession = listSessionsInRange(context.database, restoredSession).find(
    (session) => !undoneIds.includes(session.id),
  );
  if (overlappingSession) return { code: 'undoOverlap', session: overlappingSession };

  const priority = selectPriorityById(context.getState(), restoredSession.priorityId);
  return validateSessionPriority(restoredSession, priority);
}

/** Applies `undoSteps` as a new write. Exactly one of the steps leaves a live session. */
export const undoSessionWrite = defineCommand((context, { undoSteps }) => {
  const now = context.clock.now();
  const sessions = undoSteps.map(({ session, changes }) => updateRecord(session, changes, now));
  const restoredSession = sessions.find((session) => !session.deleted);
  const undoneIds = sessions.map((session) => session.id);
  const error = validateRestoredSession(context, restoredSession, undoneIds);
  if (error) return { error };

  const isStale = undoSteps.some(
    ({ session }) => findSession(context.database, session.id)?.updatedAt !== session.updatedAt,
  );
  if (isStale) return { error: { code: 'undoStale' } };

  commitChanges(context, { sessions });
  return {};
});
