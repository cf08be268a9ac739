import { STATE_ACKNOWLEDGEMENT, STATE_REQUEST } from '../../../src/domain/syncMessages';
import { MINUTE_MS } from '../../../src/domain/time';
import { createSyncedApp, createSyncTestApp, waitForDeliveries } from './createSyncTestApp';

function logOneMinuteSessions(app, priority, sessionCount) {
  return Array.from({ length: sessionCount }, (_, index) => {
    const startAt = app.clock.now() - (sessionCount - index) * MINUTE_MS;
    return app.logSession(priority, { startAt, endAt: startAt + MINUTE_MS });
  });
}

async function createAppWithUnacknowledgedSession() {
  const { app, reading } = await createSyncedApp();
  const session = app.startSession(reading);
  await app.takeSentMessages();
  return { app, session };
}

describe('sending', () => {
  test('sends a write to a reachable watch', async () => {
    const { app, reading } = await createSyncedApp();

    const record = app.startSession(reading);

    expect(await app.takeSentMessages()).toEqual([{ type: 'record', entity: 'session', record }]);
  });

  test('sends only the newest 100 rows, newest first', async () => {
    const { app, reading } = await createSyncedApp();

    const sessions = logOneMinuteSessions(app, reading, 101);

    expect(await app.takeSentRecords()).toEqual(sessions.slice(1).reverse());
  });

  test('sends the next row, and no other, after an acknowledgement', async () => {
    const { app, reading } = await createSyncedApp();
    const sessions = logOneMinuteSessions(app, reading, 101);
    await app.takeSentMessages();

    await app.acknowledgeRecord('session', sessions.at(-1));

    expect(await app.takeSentRecords()).toEqual([sessions[0]]);
  });

  test('hands a refused version to queueTransfer once per launch', async () => {
    const app = createSyncTestApp({ isReachable: false });
    const queueTransfer = jest.spyOn(app.deviceLink, 'queueTransfer');
    app.createPriority({ name: 'Reading' });
    await waitForDeliveries();

    app.appState.enterForeground();
    await waitForDeliveries();

    expect(queueTransfer).toHaveBeenCalledTimes(1);
  });

  test('a link that never answers does not block the next write', async () => {
    const { app, reading } = await createSyncedApp();
    jest.spyOn(app.deviceLink, 'sendMessage').mockReturnValueOnce(new Promise(() => {}));
    app.startSession(reading);
    await app.waitForSubscribers();

    const stoppedSession = app.stopSession();

    expect(await app.takeSentRecords()).toEqual([stoppedSession]);
  });

  test('keeps the row when both the message and the transfer are refused', async () => {
    const app = createSyncTestApp({ isReachable: false });
    jest.spyOn(app.deviceLink, 'queueTransfer').mockRejectedValue(new Error('transfer refused'));

    const reading = app.createPriority({ name: 'Reading' });
    await waitForDeliveries();

    expect(app.listQueuedRecords()).toEqual([reading]);
  });

  test.each(['activating', 'notPaired', 'notInstalled'])(
    'sends nothing while %s',
    async (status) => {
      const app = createSyncTestApp({ status });

      app.createPriority({ name: 'Reading' });

      expect(await app.takeSentMessages()).toEqual([]);
    },
  );
});

describe('acknowledgements', () => {
  test('removes the acknowledged row', async () => {
    const { app, session } = await createAppWithUnacknowledgedSession();

    await app.acknowledgeRecord('session', session);

    expect(app.listQueuedRecords()).toEqual([]);
  });

  test('keeps a row that is newer than the acknowledged version', async () => {
    const { app, session } = await createAppWithUnacknowledgedSession();
    const stoppedSession = app.stopSession();

    await app.acknowledgeRecord('session', session);

    expect(app.listQueuedRecords()).toEqual([stoppedSession]);
  });

  test('a repeated acknowledgement writes nothing', async () => {
    const { app, reading } = await createSyncedApp();
    const changedRowCount = app.countChangedRows();

    await app.acknowledgeRecord('priority', reading);

    expect(app.countChangedRows()).toBe(changedRowCount);
  });

  test.each([
    ['the next write', (app) => app.createPriority({ name: 'Family' })],
    ['a reconnect', (app) => app.deviceLink.setReachable(true)],
    ['a return to the foreground', (app) => app.appState.enterForeground()],
    ['a restart', (app) => app.restart()],
  ])('resends an unacknowledged record after %s', async (_, triggerRetry) => {
    const { app, session } = await createAppWithUnacknowledgedSession();

    await triggerRetry(app);

    expect(await app.takeSentRecords()).toContainEqual(session);
  });
});

describe('initial state', () => {
  test('sends the priorities and the sessions since yesterday’s midnight', async () => {
    const { app, reading, exercise } = await createSyncedApp();
    app.logSession(reading, { startAt: '2027-01-06T09:00', endAt: '2027-01-06T10:00' });
    const range = { startAt: '2027-01-06T23:30', endAt: '2027-01-07T00:30' };
    const recentSession = app.logSession(reading, range);
    const runningSession = app.startSession(exercise);
    await app.acknowledgeOutbox();

    await app.deliverMessage(STATE_REQUEST);

    expect(await app.takeSentRecords()).toEqual([exercise, reading, runningSession, recentSession]);
  });

  test('acknowledges the request when there is nothing to send', async () => {
    const app = createSyncTestApp();

    await app.deliverMessage(STATE_REQUEST);

    expect(await app.takeSentMessages()).toEqual([STATE_ACKNOWLEDGEMENT]);
  });

  test('transfers a version again that went to the previous installation', async () => {
    const app = createSyncTestApp();
    jest.spyOn(app.deviceLink, 'sendMessage').mockRejectedValue(new Error('not reachable'));
    const reading = app.createPriority({ name: 'Reading' });
    await app.takeSentMessages();

    await app.deliverMessage(STATE_REQUEST);

    expect(await app.takeSentRecords()).toEqual([reading]);
  });
});
