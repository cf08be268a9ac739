// These commands change no live record, so they do not reload the store's data.
import { deleteTombstonesBefore } from '../../../database/deleteTombstonesBefore';
import {
  deleteOutboxRowsBefore,
  dequeueRecord,
  findQueuedRecord,
} from '../../../database/outboxRepository';
import { runTransaction } from '../../../database/runTransaction';
import { writeSetting } from '../../../database/settingRepository';
import { DAY_MS } from '../../../domain/time';
import { defineCommand } from '../../../store/defineCommand';
import { enqueueWatchState } from '../../../store/enqueueWatchState';
import { isWatchAppAbsent } from '../../../store/syncSlice';

const RETENTION_MS = 30 * DAY_MS;

/** Removes a record's outbox row, unless that row holds a version other than `updatedAt`. */
export const applyAcknowledgement = defineCommand(({ database, clock }, acknowledgement) => {
  const { entity, id, updatedAt } = acknowledgement;
  if (findQueuedRecord(database, entity, id)?.updatedAt !== updatedAt) return {};

  runTransaction(database, () => {
    dequeueRecord(database, entity, id);
    writeSetting(database, 'lastSyncAt', clock.now());
  });
  return {};
});

export const enqueueInitialState = defineCommand(({ database, clock }) => {
  runTransaction(database, () => enqueueWatchState(database, clock.now()));
  return {};
});

/** Removes expired tombstones, and before them the expired outbox rows if no watch app exists. */
export const purgeExpiredRows = defineCommand(({ database, clock }, { linkStatus }) => {
  const cutoffAt = clock.now() - RETENTION_MS;
  runTransaction(database, () => {
    if (isWatchAppAbsent(linkStatus)) deleteOutboxRowsBefore(database, cutoffAt);
    deleteTombstonesBefore(database, cutoffAt);
  });
  return {};
});
