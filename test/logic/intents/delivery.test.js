import {
  deleteSession,
  editSession,
} from '../../../src/features/sessions/services/sessionCommands';
import { parseLocalTime } from '../../support/parseLocalTime';
import { createIntentApp } from './createIntentApp';

const flushPromises = () => new Promise(setImmediate);

test('handles a command that arrived before launch', async () => {
  const { app, reading } = createIntentApp();
  await app.runtime.dispose();
  const pendingReply = app.sendStart(reading);
  app.setNow('12:05');

  await app.restart();
  await pendingReply;

  expect(app.describeSessions()).toEqual(['Reading 12:00-now']);
});

test('withholds the reply until the snapshot is written', async () => {
  const snapshotWriter = { writeSnapshot: () => new Promise(() => {}) };
  const { app, reading } = createIntentApp({ snapshotWriter });
  const handleReply = jest.fn();

  app.sendStart(reading).then(handleReply);
  await flushPromises();

  expect(app.describeSessions()).toEqual(['Reading 12:00-now']);
  expect(handleReply).not.toHaveBeenCalled();
});

test('a malformed entry does not block the next one', async () => {
  const { app, reading } = createIntentApp();

  await Promise.all([app.intentInbox.sendPayload(''), app.sendStart(reading)]);

  expect(app.describeSessions()).toEqual(['Reading 12:00-now']);
});

describe('a repeated command', () => {
  const fields = { id: 'command', issuedAt: '12:00' };

  test('gets the same reply', async () => {
    const { app, reading } = createIntentApp();
    await app.sendStart(reading, { issuedAt: '11:50' });
    await app.sendStop(fields);

    expect((await app.sendStop(fields)).text).toBe('Stopped Reading after 10 minutes.');
  });

  test('logs once across a restart', async () => {
    const { app, reading } = createIntentApp();
    await app.sendLog(reading, 20, fields);
    const sessions = app.listSessions();
    app.setNow('12:05');
    await app.restart();

    await app.sendLog(reading, 20, fields);

    expect(app.listSessions()).toEqual(sessions);
  });

  test('does not restore a session that the user deleted', async () => {
    const { app, reading } = createIntentApp();
    await app.sendStart(reading, fields);
    app.dispatch(deleteSession({ id: 'command' }));
    await app.restart();

    await app.sendStart(reading, fields);

    expect(app.listSessions()).toEqual([]);
  });

  test('does not stop the next session', async () => {
    const { app, reading, exercise } = createIntentApp();
    await app.sendStart(reading, { issuedAt: '11:50' });
    await app.sendStop(fields);
    app.setNow('12:00:05');
    app.startSession(exercise);
    await app.restart();

    await app.sendStop(fields);

    expect(app.describeSessions()).toEqual(['Reading 11:50-12:00', 'Exercise 12:00-now']);
  });

  test('does not revert an edit of the end', async () => {
    const { app, reading } = createIntentApp();
    await app.sendStart(reading, { id: 'session', issuedAt: '11:50' });
    await app.sendStop(fields);
    app.setNow('12:30');
    app.dispatch(editSession({ id: 'session', changes: { endAt: parseLocalTime('12:20') } }));

    await app.sendStop(fields);

    expect(app.describeSessions()).toEqual(['Reading 11:50-12:20']);
  });
});

describe('a failed write', () => {
  test('is spoken to the waiting intent', async () => {
    const { app, reading } = createIntentApp();
    app.getDatabase().execSync('PRAGMA query_only = ON');

    expect(await app.sendStart(reading)).toEqual({
      isRefusal: true,
      text: 'Couldn’t save. Nothing was changed, so you can try again.',
    });
  });

  test('of a queued command is retried on the next foreground', async () => {
    const { app, reading } = createIntentApp();
    app.getDatabase().execSync('PRAGMA query_only = ON');
    const command = { type: 'start', priorityId: reading.id };
    const pendingReply = app.intentInbox.sendCommand(command, { isAwaited: false });
    await flushPromises();
    app.getDatabase().execSync('PRAGMA query_only = OFF');

    app.appState.enterForeground();
    await pendingReply;

    expect(app.describeSessions()).toEqual(['Reading 12:00-now']);
  });
});
