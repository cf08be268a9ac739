import { format } from 'date-fns/format';
import {
  archivePriority,
  deletePriority,
} from '../../../src/features/priorities/services/priorityCommands';
import { editSession } from '../../../src/features/sessions/services/sessionCommands';
import { parseLocalTime } from '../../support/parseLocalTime';
import { createSyncedApp, createWatchSession } from './createSyncTestApp';

function deliverSession(app, priority, fields) {
  return app.deliverRecord('session', createWatchSession(priority, fields));
}

function describeSessions(app) {
  const formatTime = (at) => (at === null ? 'now' : format(at, 'HH:mm'));
  return app
    .listSessions()
    .map(({ source, startAt, endAt }) => `${source} ${formatTime(startAt)}-${formatTime(endAt)}`);
}

describe('overlaps', () => {
  test.each([
    ['09:30', '10:30', ['phone 09:00-09:30', 'watch 09:30-10:30']],
    ['08:30', '09:30', ['watch 08:30-09:00', 'phone 09:00-10:00']],
    ['09:15', '09:30', ['phone 09:00-09:15', 'watch 09:15-09:30']],
    ['08:30', null, ['watch 08:30-09:00', 'phone 09:00-10:00']],
    ['10:00', null, ['phone 09:00-10:00', 'watch 10:00-now']],
    ['09:00', '09:30', ['phone 09:00-10:00']],
    ['09:00', '10:30', ['watch 09:00-10:30']],
  ])('merges %s to %s with a session from 09:00 to 10:00', async (startAt, endAt, expected) => {
    const { app, reading, exercise } = await createSyncedApp();
    app.logSession(reading, { startAt: '09:00', endAt: '10:00' });

    await deliverSession(app, exercise, { startAt, endAt });

    expect(describeSessions(app)).toEqual(expected);
  });

  test('ends the earlier of two running sessions', async () => {
    const { app, reading, exercise } = await createSyncedApp();
    app.startSession(reading);

    await deliverSession(app, exercise, { startAt: '12:20' });

    expect(describeSessions(app)).toEqual(['phone 12:00-12:20', 'watch 12:20-now']);
  });

  test('a session that replaces one with an equal start still ends at the next', async () => {
    const { app, reading, exercise } = await createSyncedApp();
    app.logSession(reading, { startAt: '09:00', endAt: '09:10' });
    app.logSession(reading, { startAt: '10:00', endAt: '11:00' });

    await deliverSession(app, exercise, { startAt: '09:00' });

    expect(describeSessions(app)).toEqual(['watch 09:00-10:00', 'phone 10:00-11:00']);
  });

  test('a stop that arrives after the next start wins over the repair', async () => {
    const { app, reading, exercise } = await createSyncedApp();
    await deliverSession(app, reading, { id: 'first', startAt: '09:00' });
    await deliverSession(app, exercise, { id: 'second', startAt: '11:00' });

    await deliverSession(app, reading, { id: 'first', startAt: '09:00', endAt: '10:00' });

    expect(describeSessions(app)).toEqual(['watch 09:00-10:00', 'watch 11:00-now']);
  });
});

describe('priorities', () => {
  test('sends back a tombstone for the session of a deleted priority', async () => {
    const { app, reading } = await createSyncedApp();
    app.dispatch(deletePriority(reading));
    await app.acknowledgeOutbox();

    await deliverSession(app, reading, { startAt: '11:00' });

    expect(await app.takeSentRecords()).toMatchObject([{ id: 'watch-session', deleted: true }]);
  });

  test('the session of an unknown priority shortens no other', async () => {
    const { app, reading } = await createSyncedApp();
    app.startSession(reading);

    await deliverSession(app, { id: 'unknown' }, { startAt: '12:20' });

    expect(describeSessions(app)).toEqual(['phone 12:00-now']);
  });

  test.each([
    ['11:00', ['watch 11:00-12:00']],
    ['12:01', []],
  ])('stops an archived priority’s session that runs from %s', async (startAt, expected) => {
    const { app, reading } = await createSyncedApp();
    app.dispatch(archivePriority(reading));

    await deliverSession(app, reading, { startAt });

    expect(describeSessions(app)).toEqual(expected);
  });
});

describe('a stop on the watch after an edit on the phone', () => {
  async function editAndStopAt(app, changes, endAt) {
    const [reading] = app.listPriorities();
    await deliverSession(app, reading, { startAt: '11:00' });
    app.dispatch(editSession({ id: 'watch-session', changes }));
    await deliverSession(app, reading, { startAt: '11:00', endAt });
  }

  test('keeps the edited note, priority and start', async () => {
    const { app, exercise } = await createSyncedApp();
    const changes = { note: 'Park', priorityId: exercise.id, startAt: parseLocalTime('10:45') };

    await editAndStopAt(app, changes, '11:30');

    expect(app.listSessions()).toMatchObject([{ ...changes, endAt: parseLocalTime('11:30') }]);
  });

  test('drops an edited start that is later than the stop', async () => {
    const { app } = await createSyncedApp();

    await editAndStopAt(app, { startAt: parseLocalTime('11:45') }, '11:30');

    expect(describeSessions(app)).toEqual(['watch 11:00-11:30']);
  });
});
