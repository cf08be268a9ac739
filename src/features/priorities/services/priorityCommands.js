import { listSessionsOfPriority } from '../../../database/sessionRepository';
import { getNextSortOrder, validatePriority } from '../../../domain/priorityRules';
import { createRecord, hasChangedFields, updateRecord } from '../../../domain/records';
import { normalizeName } from '../../../domain/text';
import { planStop } from '../../../domain/timer';
import { commitChanges } from '../../../store/commitChanges';
import { defineCommand } from '../../../store/defineCommand';
import {
  selectPriorities,
  selectPriorityById,
  selectRunningSession,
} from '../../../store/selectors';

/** Defines a command on the priority with `parameters.id`, which is refused if that is deleted. */
function definePriorityCommand(runCommand) {
  return defineCommand((context, { id, ...parameters }) => {
    const priority = selectPriorityById(context.getState(), id);
    if (!priority) return { error: { code: 'priorityMissing' } };
    return runCommand(context, priority, parameters);
  });
}

function commitValidPriority(context, unnormalizedPriority) {
  const priority = { ...unnormalizedPriority, name: normalizeName(unnormalizedPriority.name) };
  const error = validatePriority(priority, selectPriorities(context.getState()));
  if (error) return { error };
  commitChanges(context, { priorities: [priority] });
  return { priority };
}

function readNextSortOrder(context) {
  return getNextSortOrder(selectPriorities(context.getState()));
}

/** Takes `{ name, dailyBudgetMin, colour, alarmLeadMin }`. Returns `{ priority }`. */
export const addPriority = defineCommand((context, fields) => {
  const id = context.createId();
  const sortOrder = readNextSortOrder(context);
  const priority = createRecord({ ...fields, id, sortOrder, archived: false }, context.clock.now());
  return commitValidPriority(context, priority);
});

/** Takes `{ id, changes }`. Fields outside `changes` keep their stored values. */
export const editPriority = definePriorityCommand((context, priority, { changes }) => {
  if (!hasChangedFields(priority, changes)) return { priority };
  return commitValidPriority(context, updateRecord(priority, changes, context.clock.now()));
});

export const unarchivePriority = definePriorityCommand((context, priority) => {
  const changes = { archived: false, sortOrder: readNextSortOrder(context) };
  return commitValidPriority(context, updateRecord(priority, changes, context.clock.now()));
});

export const archivePriority = definePriorityCommand((context, priority) => {
  const now = context.clock.now();
  const runningSession = selectRunningSession(context.getState());
  const sessions = [];
  if (runningSession?.priorityId === priority.id) {
    const { stoppedSession, error } = planStop(runningSession, now);
    if (error) return { error };
    sessions.push(stoppedSession);
  }
  commitChanges(context, {
    priorities: [updateRecord(priority, { archived: true }, now)],
    sessions,
  });
  return {};
});

/** Deletes the priority along with its sessions. */
export const deletePriority = definePriorityCommand((context, priority) => {
  const now = context.clock.now();
  const sessions = listSessionsOfPriority(context.database, priority.id).map((session) => {
    const endAt = session.endAt ?? Math.max(now, session.startAt);
    return updateRecord(session, { endAt, deleted: true }, now);
  });
  commitChanges(context, {
    priorities: [updateRecord(priority, { deleted: true }, now)],
    sessions,
  });
  return {};
});

/** Gives each priority in `orderedIds` its index as `sortOrder`. */
export const reorderPriorities = defineCommand((context, { orderedIds }) => {
  const now = context.clock.now();
  const priorities = orderedIds.flatMap((id, sortOrder) => {
    const priority = selectPriorityById(context.getState(), id);
    const hasMoved = priority && priority.sortOrder !== sortOrder;
    return hasMoved ? [updateRecord(priority, { sortOrder }, now)] : [];
  });
  commitChanges(context, { priorities });
  return {};
});
