import { findPriority } from '../../../src/database/priorityRepository';
import { findSession } from '../../../src/database/sessionRepository';
import { DAY_MS } from '../../../src/domain/time';
import { deletePriority } from '../../../src/features/priorities/services/priorityCommands';
import { createSyncedApp, createSyncTestApp } from './createSyncTestApp';

function createAppWithTombstones(status) {
  const app = createSyncTestApp({ status });
  const priority = app.createPriority({ name: 'Reading' });
  const session = app.logSession(priority, { startAt: '09:00', endAt: '10:00' });
  app.dispatch(deletePriority(priority));

  function countTombstones() {
    const database = app.getDatabase();
    const records = [findPriority(database, priority.id), findSession(database, session.id)];
    return records.filter(Boolean).length;
  }
  return { app, countTombstones };
}

async function restartAfterDays(app, dayCount) {
  app.setNow(app.clock.now() + dayCount * DAY_MS);
  await app.restart();
  await app.waitForSubscribers();
}

test.each([
  [30, 2],
  [31, 0],
])('after %i days, %i acknowledged tombstones remain', async (dayCount, expectedCount) => {
  const { app, countTombstones } = createAppWithTombstones('installed');
  await app.acknowledgeOutbox();

  await restartAfterDays(app, dayCount);

  expect(countTombstones()).toBe(expectedCount);
});

test.each([
  ['installed', 2],
  ['activating', 2],
  ['notInstalled', 0],
  ['notPaired', 0],
  ['unsupported', 0],
])('with status %s, %i unacknowledged tombstones remain', async (status, expectedCount) => {
  const { app, countTombstones } = createAppWithTombstones(status);

  await restartAfterDays(app, 31);

  expect(countTombstones()).toBe(expectedCount);
});

test('purges once the link has activated', async () => {
  const { app, countTombstones } = createAppWithTombstones('activating');
  await restartAfterDays(app, 31);

  app.deviceLink.setStatus('notPaired');

  expect(countTombstones()).toBe(0);
});

test('without a watch, the outbox holds only the writes of the last 30 days', async () => {
  const app = createSyncTestApp({ status: 'notPaired' });
  const reading = app.createPriority({ name: 'Reading' });

  for (let dayIndex = 0; dayIndex < 90; dayIndex += 1) {
    app.logSession(reading, { startAt: app.clock.now() - 1000, endAt: app.clock.now() });
    await restartAfterDays(app, 1);
  }

  expect(app.listQueuedRecords()).toHaveLength(30);
});

test('a launch with only live records writes nothing', async () => {
  const { app, reading } = await createSyncedApp();
  app.logSession(reading, { startAt: '09:00', endAt: '10:00' });
  await app.acknowledgeOutbox();
  const changedRowCount = app.countChangedRows();

  await restartAfterDays(app, 31);

  expect(app.countChangedRows()).toBe(changedRowCount);
});
