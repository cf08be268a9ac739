import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { createFileTestApp } from '../support/createFileTestApp';
import { createSessionsTestApp } from '../support/createSessionsTestApp';
import { editFile } from '../support/databaseFiles';
import { renderApp } from '../support/renderApp';
import { getButton, pressButton, queryHeading } from '../support/screenActions';
import { createTemporaryPath, deleteTemporaryDirectories } from '../support/temporaryDirectories';

afterEach(deleteTemporaryDirectories);

describe('a database that cannot be opened', () => {
  async function launchWithDamagedFile() {
    const databasePath = createTemporaryPath();
    writeFileSync(databasePath, 'damaged content');
    const app = createFileTestApp({ databasePath });
    await renderApp(app);
    return app;
  }

  test('can be exported as it is', async () => {
    const app = await launchWithDamagedFile();

    await pressButton('Export database');

    expect(readFileSync(app.fileExporter.sharedPaths[0], 'utf8')).toBe('damaged content');
  });

  test('says so when Retry fails as well', async () => {
    await launchWithDamagedFile();

    await pressButton('Retry');

    expect(screen.getByRole('alert')).toHaveTextContent('Your data still can’t be opened.');
  });

  test('opens on Retry once the cause is gone', async () => {
    const app = await launchWithDamagedFile();
    rmSync(app.databasePath);

    await pressButton('Retry');

    expect(queryHeading('Today')).toBeOnTheScreen();
  });
});

test('a newer database asks for an update', async () => {
  const databasePath = createTemporaryPath();
  editFile(databasePath, 'PRAGMA user_version = 999');

  await renderApp(createFileTestApp({ databasePath }));

  expect(queryHeading('Update Daywell to continue')).toBeOnTheScreen();
});

test('a crashed screen recovers on Retry with the timer still running', async () => {
  const { app, reading } = createSessionsTestApp();
  app.startSession(reading);
  await renderApp(app);
  jest.spyOn(app.getDatabase(), 'getAllSync').mockImplementation(() => {
    throw new Error('disk I/O error');
  });
  // React logs the error that the boundary catches.
  console.error.mockImplementation(() => {});
  await pressButton('Sessions');
  console.error.mockClear();

  await pressButton('Retry');

  expect(getButton(/^Reading is running/)).toBeOnTheScreen();
});
