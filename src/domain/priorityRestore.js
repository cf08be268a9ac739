import { getNextSortOrder, isActivePriority, MAX_ACTIVE_PRIORITY_COUNT } from './priorityRules';
import { isValidPriorityRecord } from './recordValidation';
import { amendChangedFields } from './restoredRecords';
import { getNameKey, normalizeName } from './text';

function normalizePriority(priority) {
  const { name, colour } = priority;
  if (typeof name !== 'string' || typeof colour !== 'string') return priority;
  return { ...priority, name: normalizeName(name), colour: colour.trim().toUpperCase() };
}

/** Returns the valid ones of `exportedPriorities`, with the name and colour in their stored form. */
export function listRestorablePriorities(exportedPriorities) {
  return exportedPriorities.map(normalizePriority).filter(isValidPriorityRecord);
}

/** An archived priority and an active one of the same export are distinct even with one name. */
function findMergeTarget(priority, activePriorities, exportedIds) {
  const nameKey = getNameKey(priority.name);
  const target = activePriorities.find((active) => getNameKey(active.name) === nameKey);
  return priority.archived && exportedIds.has(target?.id) ? undefined : target;
}

/**
 * Returns the `addedPriorities` to store beside the live `storedPriorities`, and `targetById`, which
 * maps the `priorityId` of an exported session to the live priority that receives the session.
 */
export function planPriorityRestore(exportedPriorities, storedPriorities) {
  const exportedIds = new Set(exportedPriorities.map((priority) => priority.id));
  const sortOrderOffset = getNextSortOrder(storedPriorities);
  const targetById = new Map(storedPriorities.map((priority) => [priority.id, priority]));
  const activePriorities = storedPriorities.filter(isActivePriority);
  const addedPriorities = [];

  function addPriority(exportedPriority) {
    const priority = amendChangedFields(exportedPriority, {
      archived: exportedPriority.archived || activePriorities.length >= MAX_ACTIVE_PRIORITY_COUNT,
      sortOrder: exportedPriority.sortOrder + sortOrderOffset,
    });
    addedPriorities.push(priority);
    if (isActivePriority(priority)) activePriorities.push(priority);
    return priority;
  }

  for (const priority of exportedPriorities) {
    if (targetById.has(priority.id)) continue;
    const mergeTarget = findMergeTarget(priority, activePriorities, exportedIds);
    targetById.set(priority.id, mergeTarget ?? addPriority(priority));
  }
  return { addedPriorities, targetById };
}
