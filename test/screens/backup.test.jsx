import { writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import { screen } from '@testing-library/react-native';
import { createFileTestApp } from '../support/createFileTestApp';
import { parseRange } from '../support/createSessionsTestApp';
import { renderApp, runAndSettle } from '../support/renderApp';
import {
  getButton,
  openMenuItem,
  pressButton,
  pressElement,
  queryHeading,
} from '../support/screenActions';
import { createTemporaryPath, deleteTemporaryDirectories } from '../support/temporaryDirectories';

afterEach(deleteTemporaryDirectories);

async function openSettings() {
  const app = createFileTestApp();
  await renderApp(app);
  await openMenuItem('Settings');
  return app;
}

describe('export', () => {
  test('shares a file named with the date', async () => {
    const app = await openSettings();

    await pressButton(/^Export database/);

    expect(app.fileExporter.sharedPaths.map((path) => basename(path))).toEqual([
      'timebudget-2027-01-08.sqlite',
    ]);
  });

  test('is busy until the share sheet closes', async () => {
    const app = await openSettings();
    app.fileExporter.shareCopy = () => new Promise(() => {});

    await pressButton(/^Export database/);

    expect(getButton(/^Export database/)).toBeBusy();
  });

  test('reports a lack of storage in a toast', async () => {
    const app = await openSettings();
    app.fileExporter.setStorageFull(true);

    await pressButton(/^Export database/);

    expect(screen.getByRole('alert')).toHaveTextContent('Export failed: not enough storage.');
  });
});

describe('restore', () => {
  /** The file holds Reading with one session, from 09:00 to 09:10. */
  async function pickExport() {
    const oldApp = createFileTestApp();
    oldApp.logSession(oldApp.createPriority({ name: 'Reading' }), parseRange('09:00', '09:10'));
    const app = await openSettings();
    app.fileImporter.setPickedPath(await oldApp.exportFile());
    await pressButton('Restore from export');
    return app;
  }

  test('brings the history to Today', async () => {
    await pickExport();

    await pressButton('Restore');
    await pressButton('Done');
    await openMenuItem('Today');

    expect(getButton('Reading, 20 minutes left')).toBeOnTheScreen();
  });

  test('is busy before it writes', async () => {
    await pickExport();

    pressElement(getButton('Restore'));

    expect(getButton('Restoring…')).toBeBusy();
    await runAndSettle(() => {});
  });

  test('reports what it added', async () => {
    await pickExport();

    await pressButton('Restore');

    expect(screen.getByText('Added 1 priority and 1 session.')).toBeOnTheScreen();
  });

  test('reports what it skipped', async () => {
    const app = await pickExport();
    await runAndSettle(() =>
      app.logSession(app.createPriority({ name: 'Guitar' }), parseRange('09:05', '09:30')),
    );

    await pressButton('Restore');

    expect(screen.getByRole('alert')).toHaveTextContent('Skipped 1 session that overlaps another.');
  });

  test('reports a failed write', async () => {
    const app = await pickExport();
    app.getDatabase().execSync('PRAGMA query_only = ON');

    await pressButton('Restore');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Restore failed\. Nothing was changed/);
  });

  test('Cancel leaves neither records nor a copy of the file', async () => {
    const app = await pickExport();

    await pressButton('Cancel');

    expect(app.listPriorities()).toEqual([]);
    expect(app.fileImporter.countCopies()).toBe(0);
  });

  test('a cancelled picker stays on Settings', async () => {
    await openSettings();

    await pressButton('Restore from export');

    expect(queryHeading('Settings')).toBeOnTheScreen();
  });

  test('a refusal names its cause', async () => {
    const app = await openSettings();
    const filePath = createTemporaryPath('notes.txt');
    writeFileSync(filePath, 'Shopping list');
    app.fileImporter.setPickedPath(filePath);

    await pressButton('Restore from export');

    expect(screen.getByRole('alert')).toHaveTextContent(/^That file isn’t a SQLite database/);
  });
});
