import { findSession, listSessionsInRange } from '../../../database/sessionRepository';
import { createRecord, hasChangedFields, updateRecord } from '../../../domain/records';
import { applySessionEdit, planSessionSave } from '../../../domain/sessionEdits';
import { isRunningSession } from '../../../domain/sessionRules';
import { normalizeNote } from '../../../domain/text';
import { commitChanges } from '../../../store/commitChanges';
import { defineCommand } from '../../../store/defineCommand';
import { selectPriorityById } from '../../../store/selectors';
import { createResumeStep, createUndoStep } from './undoSessionWrite';

/** Defines a command on the session with `parameters.id`, which is refused if that is deleted. */
function defineSessionCommand(runCommand) {
  return defineCommand((context, { id, ...parameters }) => {
    const storedSession = findSession(context.database, id);
    if (!storedSession || storedSession.deleted) return { error: { code: 'sessionMissing' } };
    return runCommand(context, storedSession, parameters);
  });
}

function commitValidSession(context, enteredSession, { storedSession, trimSessionIds = [] }) {
  const session = { ...enteredSession, note: normalizeNote(enteredSession.note) };
  const { sessions, error } = planSessionSave({
    session,
    storedSession,
    trimSessionIds,
    priority: selectPriorityById(context.getState(), session.priorityId),
    neighbours: listSessionsInRange(context.database, session),
    now: context.clock.now(),
  });
  if (error) return { error };
  commitChanges(context, { sessions });
  return { session };
}

/**
 * Stores a past session and returns `{ session }`. The overlapping sessions in `trimSessionIds` are
 * shortened in the same transaction, or deleted where `findNeighbourChanges` allows that.
 */
export const logSession = defineCommand((context, parameters) => {
  const { priorityId, startAt, endAt, note, trimSessionIds } = parameters;
  const { id = context.createId(), source = 'phone' } = parameters;
  const session = createRecord(
    { id, priorityId, startAt, endAt, note, source },
    context.clock.now(),
  );
  return commitValidSession(context, session, { trimSessionIds });
});

/**
 * Takes `{ id, changes, trimSessionIds }`. Fields outside `changes` keep their stored values.
 * Returns `{ session }`, plus `undoSteps` if the edit stopped it.
 */
export const editSession = defineSessionCommand((context, storedSession, parameters) => {
  const { changes, trimSessionIds } = parameters;
  if (!hasChangedFields(storedSession, changes)) return { session: storedSession };
  const session = applySessionEdit(storedSession, changes, context.clock.now());
  const result = commitValidSession(context, session, { storedSession, trimSessionIds });
  const hasStopped = !result.error && isRunningSession(storedSession) && !isRunningSession(session);
  return hasStopped ? { ...result, undoSteps: [createResumeStep(result.session)] } : result;
});

/** Takes `{ id }`. Returns `{ undoSteps }`. */
export const deleteSession = defineSessionCommand((context, storedSession) => {
  const tombstone = updateRecord(storedSession, { deleted: true }, context.clock.now());
  commitChanges(context, { sessions: [tombstone] });
  return { undoSteps: [createUndoStep(tombstone, { deleted: false })] };
});
