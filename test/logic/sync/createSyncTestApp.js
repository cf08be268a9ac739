import { createFakeDeviceLink } from '../../../dev/watch/createFakeDeviceLink';
import { listOutboxEntries } from '../../../src/database/outboxRepository';
import { createRecord } from '../../../src/domain/records';
import {
  createAcknowledgement,
  createRecordMessage,
  decodeMessage,
  encodeMessage,
} from '../../../src/domain/syncMessages';
import { selectWatchStatus } from '../../../src/store/syncSlice';
import { createTestApp } from '../../support/createTestApp';
import { parseLocalTime } from '../../support/parseLocalTime';

/** Resolves once the in-memory link has delivered every message and every reply to one. */
export function waitForDeliveries() {
  return new Promise(setImmediate);
}

/** Returns a session as the watch writes it: last updated at its end, or at its start if it runs. */
export function createWatchSession(priority, { id = 'watch-session', startAt, endAt = null }) {
  const range = { startAt: parseLocalTime(startAt), endAt: parseLocalTime(endAt) };
  const fields = { id, priorityId: priority.id, ...range, note: null, source: 'watch' };
  return { ...createRecord(fields, range.startAt), updatedAt: range.endAt ?? range.startAt };
}

/** Creates a test app on a fake link. The test plays the watch through the added methods. */
export function createSyncTestApp({ status, isReachable, ...options } = {}) {
  const deviceLink = createFakeDeviceLink({ status, isReachable });
  const app = createTestApp({ ...options, deviceLink });
  const receivedMessages = [];
  deviceLink.watchLink.onReceive((payload) => receivedMessages.push(decodeMessage(payload)));

  async function deliverPayload(payload) {
    await deviceLink.watchLink.sendMessage(payload);
    await waitForDeliveries();
  }

  return Object.assign(app, {
    deliverPayload,
    deliverMessage: (message) => deliverPayload(encodeMessage(message)),
    deliverRecord: (entity, record) => app.deliverMessage(createRecordMessage({ entity, record })),
    acknowledgeRecord: (entity, record) =>
      app.deliverMessage(createAcknowledgement({ entity, record })),

    async acknowledgeOutbox() {
      for (const { entity, record } of app.listOutboxEntries()) {
        await app.acknowledgeRecord(entity, record);
      }
      await app.takeSentMessages();
    },

    /** Returns the messages that reached the watch since the previous call. */
    async takeSentMessages() {
      await waitForDeliveries();
      return receivedMessages.splice(0);
    },
    takeSentRecords: async () =>
      (await app.takeSentMessages()).flatMap(({ record }) => record ?? []),

    listOutboxEntries: () => listOutboxEntries(app.getDatabase(), Number.MAX_SAFE_INTEGER),
    listQueuedRecords: () => app.listOutboxEntries().map(({ record }) => record),
    countChangedRows: () =>
      app.getDatabase().getFirstSync('SELECT total_changes() AS rowCount').rowCount,

    async getWatchStatus() {
      await waitForDeliveries();
      return selectWatchStatus(app.getState());
    },
  });
}

/** Returns an app whose priorities were created at 08:00 and acknowledged. The time is then 12:00. */
export async function createSyncedApp() {
  const app = createSyncTestApp({ now: '08:00' });
  const reading = app.createPriority({ name: 'Reading' });
  const exercise = app.createPriority({ name: 'Exercise', alarmLeadMin: 5 });
  await app.acknowledgeOutbox();
  app.setNow('12:00');
  return { app, reading, exercise };
}
