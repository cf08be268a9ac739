import { selectWatchStatus } from '../../../src/store/syncSlice';
import { createTestApp } from '../../support/createTestApp';
import { parseLocalTime } from '../../support/parseLocalTime';
import { createSyncedApp, createSyncTestApp, createWatchSession } from './createSyncTestApp';

test('is unsupported on a platform without a watch app', async () => {
  const app = createTestApp();
  app.createPriority({ name: 'Reading' });
  await app.waitForSubscribers();

  expect(selectWatchStatus(app.getState()).status).toBe('unsupported');
});

test.each([
  ['notPaired', 'notPaired', 0],
  ['notInstalled', 'notInstalled', 0],
  ['activating', 'waiting', 1],
  ['installed', 'waiting', 1],
])('with one queued record and link status %s, is %s', async (linkStatus, status, pendingCount) => {
  const app = createSyncTestApp();
  app.createPriority({ name: 'Reading' });

  app.deviceLink.setStatus(linkStatus);

  expect(await app.getWatchStatus()).toEqual({ status, pendingCount, lastSyncAt: null });
});

test('is up to date since the last acknowledgement, also after a restart', async () => {
  const { app } = await createSyncedApp();

  await app.restart();

  expect(await app.getWatchStatus()).toEqual({
    status: 'upToDate',
    pendingCount: 0,
    lastSyncAt: parseLocalTime('08:00'),
  });
});

test('a received record sets lastSyncAt', async () => {
  const { app, reading } = await createSyncedApp();

  await app.deliverRecord('session', createWatchSession(reading, { startAt: '11:00' }));

  expect((await app.getWatchStatus()).lastSyncAt).toBe(parseLocalTime('12:00'));
});

test('keeps its identity while nothing changes', async () => {
  const { app } = await createSyncedApp();
  const watchStatus = await app.getWatchStatus();

  app.appState.enterForeground();

  expect(await app.getWatchStatus()).toBe(watchStatus);
});
