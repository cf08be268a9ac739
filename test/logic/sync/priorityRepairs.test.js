import { updateRecord } from '../../../src/domain/records';
import { archivePriority } from '../../../src/features/priorities/services/priorityCommands';
import { parseLocalTime } from '../../support/parseLocalTime';
import { createSyncedApp } from './createSyncTestApp';

function deliverEdit(app, priority, changes) {
  app.setNow('13:00');
  return app.deliverRecord('priority', updateRecord(priority, changes, app.clock.now()));
}

test('archives a 13th active priority', async () => {
  const { app, reading } = await createSyncedApp();
  app.dispatch(archivePriority(reading));
  for (let index = 0; index < 11; index += 1) app.createPriority({ name: `Priority ${index}` });

  await deliverEdit(app, reading, { name: 'Novels' });

  expect(app.listPriorities()[0]).toMatchObject({ name: 'Novels', archived: true });
});

test.each([
  [['Family'], 'FAMILY', 'FAMILY 2'],
  [['Чтение', 'Чтение 2'], 'чтение', 'чтение 3'],
  [['👨‍👩‍👧'.repeat(30)], '👨‍👩‍👧'.repeat(30), `${'👨‍👩‍👧'.repeat(28)} 2`],
])('beside %j, stores the name %s as %s', async (usedNames, name, expectedName) => {
  const { app, reading } = await createSyncedApp();
  usedNames.forEach((usedName) => app.createPriority({ name: usedName }));

  await deliverEdit(app, reading, { name });

  expect(app.listPriorities()[0].name).toBe(expectedName);
});

test('sends a repair back, 1 ms newer than the received version', async () => {
  const { app, reading } = await createSyncedApp();

  await deliverEdit(app, reading, { name: 'Exercise' });

  expect(await app.takeSentRecords()).toEqual([
    { ...reading, name: 'Exercise 2', updatedAt: parseLocalTime('13:00') + 1 },
  ]);
});

test('stops the running session of a priority that arrives archived', async () => {
  const { app, reading } = await createSyncedApp();
  app.startSession(reading);

  await deliverEdit(app, reading, { archived: true });

  expect(app.listSessions()).toMatchObject([{ endAt: parseLocalTime('13:00') }]);
});

test('deletes the sessions of a priority that arrives deleted', async () => {
  const { app, reading } = await createSyncedApp();
  app.logSession(reading, { startAt: '09:00', endAt: '10:00' });
  app.startSession(reading);

  await deliverEdit(app, reading, { deleted: true });

  expect(app.listSessions()).toEqual([]);
});
