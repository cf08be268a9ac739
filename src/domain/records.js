import { SECOND_MS } from './time';

export function createRecord(fields, now) {
  return { ...fields, createdAt: now, updatedAt: now, deleted: false };
}

/** Applies a user's write. `updatedAt` increases even when the clock is behind the record. */
export function updateRecord(record, changes, now) {
  return { ...record, ...changes, updatedAt: Math.max(now, record.updatedAt + SECOND_MS) };
}

/** Applies a write that must lose to any user's write still in transit from the other device. */
export function amendRecord(record, changes) {
  return { ...record, ...changes, updatedAt: record.updatedAt + 1 };
}

/** Returns the entries of `fields` whose values differ from those of `record`. */
export function getChangedFields(record, fields) {
  return Object.fromEntries(Object.entries(fields).filter(([key, value]) => record[key] !== value));
}

export function hasChangedFields(record, fields) {
  return Object.keys(getChangedFields(record, fields)).length > 0;
}
