import { findPriority } from '../../../src/database/priorityRepository';
import {
  archivePriority,
  deletePriority,
  editPriority,
} from '../../../src/features/priorities/services/priorityCommands';
import { createFileTestApp } from '../../support/createFileTestApp';
import { deleteTemporaryDirectories } from '../../support/temporaryDirectories';

const NO_RECORDS = { priorityCount: 0, sessionCount: 0 };

let oldApp;
let newApp;
let reading;

beforeEach(() => {
  oldApp = createFileTestApp();
  newApp = createFileTestApp();
  reading = oldApp.createPriority({ name: 'Reading', dailyBudgetMin: 30 });
  oldApp.logSession(reading, { startAt: '09:00', endAt: '09:20' });
});

afterEach(deleteTemporaryDirectories);

async function restoreIntoNewApp() {
  return newApp.restoreFile(await oldApp.exportFile());
}

describe('a missing priority', () => {
  test('is added as it was exported', async () => {
    await restoreIntoNewApp();

    expect(newApp.listPriorities()).toEqual([reading]);
  });

  test('follows the stored priorities, in the order of the file', async () => {
    oldApp.createPriority({ name: 'Piano' });
    ['Chess', 'Walking'].forEach((name) => newApp.createPriority({ name }));

    await restoreIntoNewApp();

    const names = newApp.listPriorities().map((priority) => priority.name);
    expect(names).toEqual(['Chess', 'Walking', 'Reading', 'Piano']);
  });

  test('is not added when the file has it as a tombstone', async () => {
    oldApp.dispatch(deletePriority({ id: reading.id }));

    expect(await restoreIntoNewApp()).toMatchObject({ addedCounts: NO_RECORDS, invalidCount: 0 });
  });
});

describe('a live priority', () => {
  beforeEach(restoreIntoNewApp);

  test('keeps its fields when the file has a newer version', async () => {
    oldApp.dispatch(editPriority({ id: reading.id, changes: { name: 'Books' } }));

    await restoreIntoNewApp();

    expect(newApp.listPriorities()).toEqual([reading]);
  });

  test('is not deleted by a tombstone in the file', async () => {
    oldApp.dispatch(deletePriority({ id: reading.id }));

    await restoreIntoNewApp();

    expect(newApp.listPriorities()).toEqual([reading]);
  });

  test('stays archived', async () => {
    newApp.dispatch(archivePriority({ id: reading.id }));

    await restoreIntoNewApp();

    expect(newApp.listPriorities()).toMatchObject([{ archived: true }]);
  });
});

describe('a priority deleted here', () => {
  beforeEach(async () => {
    await restoreIntoNewApp();
    newApp.dispatch(deletePriority({ id: reading.id }));
  });

  test('returns with its sessions', async () => {
    await restoreIntoNewApp();

    expect(newApp.getUsage(reading).usedMin).toBe(20);
  });

  test('returns newer than its tombstone, even after the clock moved back', async () => {
    const tombstone = findPriority(newApp.getDatabase(), reading.id);
    newApp.setNow('11:00');

    await restoreIntoNewApp();

    expect(newApp.listPriorities()[0].updatedAt).toBe(tombstone.updatedAt + 1000);
  });

  test('is merged into a replacement with its name', async () => {
    const replacement = newApp.createPriority({ name: 'Reading' });

    await restoreIntoNewApp();

    expect(newApp.listPriorities()).toEqual([replacement]);
    expect(newApp.getUsage(replacement).usedMin).toBe(20);
  });
});

describe('a priority with the name of an active one', () => {
  test.each([
    ['Reading', 'READING'],
    ['Чтение', 'чтение'],
  ])('merges %s into %s, which keeps its fields', async (exportedName, storedName) => {
    oldApp.dispatch(editPriority({ id: reading.id, changes: { name: exportedName } }));
    const storedPriority = newApp.createPriority({ name: storedName, dailyBudgetMin: 60 });

    await restoreIntoNewApp();

    expect(newApp.listPriorities()).toEqual([storedPriority]);
    expect(newApp.getUsage(storedPriority).usedMin).toBe(20);
  });

  test('adds nothing in a second restore', async () => {
    newApp.createPriority({ name: 'Reading' });
    await restoreIntoNewApp();

    expect(await restoreIntoNewApp()).toMatchObject({
      addedCounts: NO_RECORDS,
      overlappingCount: 0,
    });
  });

  test('is merged when the file has it archived', async () => {
    oldApp.dispatch(archivePriority({ id: reading.id }));
    const storedPriority = newApp.createPriority({ name: 'Reading' });

    await restoreIntoNewApp();

    expect(newApp.getUsage(storedPriority).usedMin).toBe(20);
  });

  test('stays separate when it is archived and the active one is from the same file', async () => {
    const { id } = oldApp.createPriority({ name: 'Books' });
    oldApp.dispatch(archivePriority({ id }));
    oldApp.dispatch(editPriority({ id, changes: { name: 'Reading' } }));

    await restoreIntoNewApp();

    expect(newApp.listPriorities()).toEqual(oldApp.listPriorities());
  });
});

test('does not merge into an archived priority', async () => {
  newApp.dispatch(archivePriority({ id: newApp.createPriority({ name: 'Reading' }).id }));

  await restoreIntoNewApp();

  expect(newApp.listPriorities()).toMatchObject([
    { archived: true },
    { id: reading.id, archived: false },
  ]);
});

describe('a priority beyond the 12th', () => {
  beforeEach(() => {
    oldApp.logSession(oldApp.createPriority({ name: 'Piano' }), {
      startAt: '10:00',
      endAt: '10:20',
    });
    [...'ABCDEFGHIJK'].forEach((name) => newApp.createPriority({ name }));
  });

  test('is archived', async () => {
    await restoreIntoNewApp();

    expect(newApp.listPriorities().slice(11)).toMatchObject([
      { name: 'Reading', archived: false },
      { name: 'Piano', archived: true },
    ]);
  });

  test('keeps its sessions', async () => {
    const { addedCounts } = await restoreIntoNewApp();

    expect(addedCounts).toEqual({ priorityCount: 2, sessionCount: 2 });
  });

  test('adds nothing in a second restore', async () => {
    await restoreIntoNewApp();

    expect(await restoreIntoNewApp()).toMatchObject({ addedCounts: NO_RECORDS });
  });
});
