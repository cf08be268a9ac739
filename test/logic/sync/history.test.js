import { STATE_REQUEST } from '../../../src/domain/syncMessages';
import { DAY_MS, HOUR_MS } from '../../../src/domain/time';
import { createSyncedApp, createWatchSession } from './createSyncTestApp';

/** Returns a function that lists the query plan steps of every statement run since this call. */
function recordQueryPlans(database) {
  const spies = ['runSync', 'getAllSync', 'getFirstSync'].map((name) => jest.spyOn(database, name));
  return () =>
    spies
      .flatMap((spy) => spy.mock.calls)
      .flatMap(([sql, parameters]) => database.getAllSync(`EXPLAIN QUERY PLAN ${sql}`, parameters))
      .map((step) => step.detail);
}

test('no delivery, flush or purge scans the Session table', async () => {
  const { app, reading } = await createSyncedApp();
  const listPlanSteps = recordQueryPlans(app.getDatabase());

  await app.deliverRecord('session', createWatchSession(reading, { startAt: '11:00' }));
  await app.deliverRecord('priority', { ...reading, updatedAt: app.clock.now() });
  await app.deliverMessage(STATE_REQUEST);
  await app.acknowledgeOutbox();
  await app.restart();

  const accessMethods = listPlanSteps().flatMap((step) => step.match(/^\w+(?= Session\b)/) ?? []);
  expect(new Set(accessMethods)).toEqual(new Set(['SEARCH']));
});

test('a running session that starts before the whole history does not load it', async () => {
  const { app, reading } = await createSyncedApp();
  for (let dayCount = 1; dayCount <= 50; dayCount += 1) {
    const startAt = app.clock.now() - dayCount * DAY_MS;
    app.logSession(reading, { startAt, endAt: startAt + HOUR_MS });
  }
  await app.acknowledgeOutbox();
  const getAllSync = jest.spyOn(app.getDatabase(), 'getAllSync');

  await app.deliverRecord('session', createWatchSession(reading, { startAt: '2020-01-01T09:00' }));

  const rowCounts = getAllSync.mock.results.map(({ value }) => value.length);
  expect(Math.max(...rowCounts)).toBeLessThanOrEqual(3);
});
