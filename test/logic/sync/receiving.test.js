import { createAcknowledgement } from '../../../src/domain/syncMessages';
import { deleteSession } from '../../../src/features/sessions/services/sessionCommands';
import { parseLocalTime } from '../../support/parseLocalTime';
import messageVectors from '../../vectors/syncMessages.json';
import { createSyncedApp, createWatchSession } from './createSyncTestApp';

async function createAppWithWatchSession() {
  const { app, exercise } = await createSyncedApp();
  return { app, record: createWatchSession(exercise, { startAt: '11:50' }) };
}

describe('a valid record', () => {
  test.each([
    ['newer', 1, 'Novels'],
    ['equally old', 0, 'Reading'],
    ['older', -1, 'Reading'],
  ])('that is %s by %i ms leaves the name %s', async (_, offsetMs, expectedName) => {
    const { app, reading } = await createSyncedApp();
    const updatedAt = reading.updatedAt + offsetMs;

    await app.deliverRecord('priority', { ...reading, name: 'Novels', updatedAt });

    expect(app.listPriorities()[0].name).toBe(expectedName);
  });

  test('is acknowledged every time, and never sent back', async () => {
    const { app, record } = await createAppWithWatchSession();

    await app.deliverRecord('session', record);
    await app.deliverRecord('session', record);

    const acknowledgement = createAcknowledgement({ entity: 'session', record });
    expect(await app.takeSentMessages()).toEqual([acknowledgement, acknowledgement]);
  });

  test('writes nothing when it is a duplicate', async () => {
    const { app, record } = await createAppWithWatchSession();
    await app.deliverRecord('session', record);
    const changedRowCount = app.countChangedRows();

    await app.deliverRecord('session', record);

    expect(app.countChangedRows()).toBe(changedRowCount);
  });

  test('removes the outbox row of the version that it replaces', async () => {
    const { app, reading } = await createSyncedApp();
    const { id } = app.startSession(reading);
    const record = createWatchSession(reading, { id, startAt: '12:00', endAt: '12:10' });

    await app.deliverRecord('session', record);

    expect(app.listQueuedRecords()).toEqual([]);
  });

  test('does not replace a newer tombstone', async () => {
    const { app, record } = await createAppWithWatchSession();
    await app.deliverRecord('session', record);
    app.dispatch(deleteSession(record));

    await app.deliverRecord('session', record);

    expect(app.listSessions()).toEqual([]);
  });

  test('schedules the alarm of a session that the watch started', async () => {
    const { app, record } = await createAppWithWatchSession();

    await app.deliverRecord('session', record);

    expect(app.notifier.listPending()).toMatchObject([{ fireAt: parseLocalTime('12:15') }]);
  });

  test('is not acknowledged when the commit fails', async () => {
    const { app, record } = await createAppWithWatchSession();
    app.getDatabase().execSync('PRAGMA query_only = ON');

    await app.deliverRecord('session', record);

    expect(await app.takeSentMessages()).toEqual([]);
  });

  test('is applied after a malformed payload', async () => {
    const { app, record } = await createAppWithWatchSession();
    await app.deliverPayload('{');

    await app.deliverRecord('session', record);

    expect(app.listSessions()).toEqual([record]);
  });
});

test.each(messageVectors.filter(({ isValid }) => !isValid))(
  'ignores $name',
  async ({ payload }) => {
    const { app } = await createSyncedApp();
    const changedRowCount = app.countChangedRows();

    await app.deliverPayload(payload);

    expect(app.countChangedRows()).toBe(changedRowCount);
    expect(await app.takeSentMessages()).toEqual([]);
    expect(app.reportedErrors).toEqual([]);
  },
);
