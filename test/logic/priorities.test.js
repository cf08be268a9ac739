import { getDefaultPriorityFields } from '../../src/domain/priorityRules';
import { SWATCHES } from '../../src/domain/swatches';
import {
  addPriority,
  archivePriority,
  deletePriority,
  editPriority,
  reorderPriorities,
  unarchivePriority,
} from '../../src/features/priorities/services/priorityCommands';
import { createSessionsTestApp, parseRange } from '../support/createSessionsTestApp';
import { createTestApp } from '../support/createTestApp';

function tryAddPriority(app, fields) {
  return app.dispatch(addPriority({ ...getDefaultPriorityFields([]), name: 'Reading', ...fields }));
}

function addNumberedPriorities(app, priorityCount) {
  for (let index = 0; index < priorityCount; index += 1)
    app.createPriority({ name: `Priority ${index}` });
}

function createAppWithArchivedReading() {
  const app = createTestApp();
  const { id } = app.createPriority({ name: 'Reading' });
  app.dispatch(archivePriority({ id }));
  return { app, id };
}

describe('names', () => {
  test.each([
    ['  Reading ', 'Reading'],
    ['Deep\u00A0 work\n', 'Deep work'],
    ['\u200BCafe\u0301', 'Café'],
    ["'); DROP TABLE Priority; --", "'); DROP TABLE Priority; --"],
  ])('%j is stored as %j', (name, expected) => {
    const app = createTestApp();

    tryAddPriority(app, { name });

    expect(app.listPriorities()[0].name).toBe(expected);
  });

  test.each([
    ['', 'nameEmpty'],
    [' \u200B ', 'nameEmpty'],
    ['a'.repeat(31), 'nameTooLong'],
    ['👨‍👩‍👧'.repeat(31), 'nameTooLong'],
  ])('%j is refused as %s', (name, expectedCode) => {
    expect(tryAddPriority(createTestApp(), { name }).error.code).toBe(expectedCode);
  });

  test('30 graphemes of several code points each are accepted', () => {
    expect(tryAddPriority(createTestApp(), { name: '👨‍👩‍👧'.repeat(30) }).error).toBeUndefined();
  });

  test.each([
    ['Reading', ' reading '],
    ['Чтение', 'чтение'],
    ['Café', 'CAFE\u0301'],
    ['Straße', 'STRASSE'],
    ['Yoga', 'Ｙｏｇａ'],
  ])('%j and %j are duplicates', (firstName, secondName) => {
    const app = createTestApp();
    app.createPriority({ name: firstName });

    expect(tryAddPriority(app, { name: secondName }).error.code).toBe('nameDuplicate');
  });

  test('the name of an archived priority can be reused', () => {
    const { app } = createAppWithArchivedReading();

    expect(tryAddPriority(app, { name: 'Reading' }).error).toBeUndefined();
  });
});

describe('adding', () => {
  test('defaults to 30 minutes, the first unused colour and no alarm', () => {
    const app = createTestApp();
    app.createPriority({ name: 'Reading', colour: SWATCHES.red });
    app.createPriority({ name: 'Guitar', colour: SWATCHES.amber });

    expect(getDefaultPriorityFields(app.listPriorities())).toEqual({
      name: '',
      dailyBudgetMin: 30,
      colour: SWATCHES.orange,
      alarmLeadMin: 0,
    });
  });

  test.each([0, 32, 965])('refuses a budget of %i minutes', (dailyBudgetMin) => {
    expect(tryAddPriority(createTestApp(), { dailyBudgetMin }).error.code).toBe('budgetInvalid');
  });

  test('refuses a 13th active priority', () => {
    const app = createTestApp();
    addNumberedPriorities(app, 12);

    expect(tryAddPriority(app).error.code).toBe('priorityLimit');
  });
});

describe('archiving', () => {
  test('the running priority stops its session and keeps it', () => {
    const { app, reading } = createSessionsTestApp({ now: '12:00' });
    app.startSession(reading);
    app.setNow('12:10');

    app.dispatch(archivePriority({ id: reading.id }));

    expect(app.listSessions()).toMatchObject([parseRange('12:00', '12:10')]);
  });

  test('another priority leaves the timer running', () => {
    const { app, deepWork, reading } = createSessionsTestApp();
    app.startSession(reading);

    app.dispatch(archivePriority({ id: deepWork.id }));

    expect(app.getUsage(reading).isRunning).toBe(true);
  });
});

describe('an archived priority', () => {
  test('is not unarchived beyond the limit of 12', () => {
    const { app, id } = createAppWithArchivedReading();
    addNumberedPriorities(app, 12);

    expect(app.dispatch(unarchivePriority({ id })).error.code).toBe('priorityLimit');
  });

  test('is not unarchived while its name is taken', () => {
    const { app, id } = createAppWithArchivedReading();
    app.createPriority({ name: 'READING' });

    expect(app.dispatch(unarchivePriority({ id })).error.code).toBe('nameDuplicate');
  });

  test('can be renamed at the limit of 12', () => {
    const { app, id } = createAppWithArchivedReading();
    addNumberedPriorities(app, 12);

    const { priority } = app.dispatch(editPriority({ id, changes: { name: 'Novels' } }));

    expect(priority).toMatchObject({ name: 'Novels', archived: true });
  });

  test('can be deleted', () => {
    const { app, id } = createAppWithArchivedReading();

    app.dispatch(deletePriority({ id }));

    expect(app.listPriorities()).toEqual([]);
  });
});

test('deleting a priority deletes its past and running sessions, and no others', () => {
  const { app, deepWork, reading } = createSessionsTestApp();
  const otherSession = app.logSession(deepWork, parseRange('08:00', '09:00'));
  app.logSession(reading, parseRange('09:00', '10:00'));
  app.startSession(reading);

  app.dispatch(deletePriority({ id: reading.id }));

  expect(app.listSessions()).toEqual([otherSession]);
});

test('a new order survives a restart', async () => {
  const { app, deepWork, reading } = createSessionsTestApp();
  app.dispatch(reorderPriorities({ orderedIds: [reading.id, deepWork.id] }));

  await app.restart();

  expect(app.listPriorities().map((priority) => priority.name)).toEqual(['Reading', 'Deep work']);
});
