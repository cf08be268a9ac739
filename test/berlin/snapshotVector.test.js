import { SWATCHES } from '../../src/domain/swatches';
import { createFakeSnapshotWriter } from '../fakes/createFakeSnapshotWriter';
import { createTestApp } from '../support/createTestApp';
import idleSnapshot from '../vectors/snapshotIdle.json';
import runningSnapshot from '../vectors/snapshotRunning.json';

function createVectorApp() {
  let idCount = 0;
  const createId = () => `id-${(idCount += 1)}`;
  const app = createTestApp({ now: '12:00', createId, snapshotWriter: createFakeSnapshotWriter() });
  const [deepWork, , family, music, reading] = [
    { name: 'Deep work', dailyBudgetMin: 180, colour: SWATCHES.violet },
    { name: 'Exercise', dailyBudgetMin: 45, colour: SWATCHES.green },
    { name: 'Family', dailyBudgetMin: 90, colour: SWATCHES.orange },
    { name: 'Музыка "🎹"', dailyBudgetMin: 20, colour: SWATCHES.pink },
    { name: 'Reading', dailyBudgetMin: 30, colour: SWATCHES.blue },
  ].map(app.createPriority);
  app.logSession(family, { startAt: '2027-01-07T23:30', endAt: '00:20' });
  app.logSession(reading, { startAt: '07:00', endAt: '07:10' });
  app.logSession(deepWork, { startAt: '09:00', endAt: '11:05:40' });
  app.logSession(music, { startAt: '11:15', endAt: '11:45' });
  return { app, reading };
}

test('writes the idle snapshot that the Swift tests decode', async () => {
  const { app } = createVectorApp();

  await app.waitForSubscribers();

  expect(app.snapshotWriter.getSnapshot()).toEqual(idleSnapshot);
});

test('writes the running snapshot that the Swift tests decode', async () => {
  const { app, reading } = createVectorApp();

  app.startSession(reading);
  await app.waitForSubscribers();

  expect(app.snapshotWriter.getSnapshot()).toEqual(runningSnapshot);
});
