import { amendRecord, hasChangedFields, updateRecord } from './records';

/** Returns `record` itself when it already has `fields`, so that it is restored row for row. */
export function amendChangedFields(record, fields) {
  return hasChangedFields(record, fields) ? amendRecord(record, fields) : record;
}

/** Returns `record` with an `updatedAt` that wins over `tombstone`, if there is one, in a sync. */
export function supersedeTombstone(record, tombstone, now) {
  if (!tombstone) return record;
  const updatedAt = Math.max(record.updatedAt, tombstone.updatedAt);
  return updateRecord({ ...record, updatedAt }, {}, now);
}
