// Checks for records that come from outside the app: a sync message or a restored file.
import { validatePriorityFields } from './priorityRules';
import { SESSION_SOURCES, validateNote } from './sessionRules';

const MAX_ID_LENGTH = 64;
const MAX_TIMESTAMP = Date.UTC(9999, 0, 1);

export function isValidId(value) {
  return typeof value === 'string' && value.length > 0 && value.length <= MAX_ID_LENGTH;
}

export function isValidTimestamp(value) {
  return Number.isInteger(value) && value >= 0 && value <= MAX_TIMESTAMP;
}

function hasValidMetadata(record) {
  return (
    isValidId(record?.id) &&
    isValidTimestamp(record.createdAt) &&
    isValidTimestamp(record.updatedAt) &&
    typeof record.deleted === 'boolean'
  );
}

/** Only a tombstone can have no length. */
function hasValidEnd({ startAt, endAt, deleted }) {
  return endAt === null || (isValidTimestamp(endAt) && (endAt > startAt || deleted));
}

export function isValidPriorityRecord(record) {
  return (
    hasValidMetadata(record) &&
    typeof record.name === 'string' &&
    typeof record.archived === 'boolean' &&
    Number.isInteger(record.dailyBudgetMin) &&
    Number.isSafeInteger(record.sortOrder) &&
    validatePriorityFields(record) === null
  );
}

export function isValidSessionRecord(record) {
  return (
    hasValidMetadata(record) &&
    isValidId(record.priorityId) &&
    isValidTimestamp(record.startAt) &&
    hasValidEnd(record) &&
    (record.note === null || (typeof record.note === 'string' && !validateNote(record.note))) &&
    SESSION_SOURCES.includes(record.source)
  );
}
