import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { MINUTE_MS } from '../../src/domain/time';
import { fileExporter } from '../../src/platform/fileExporter';
import { deletePhoneFiles, listFileUris, writePhoneFile } from '../support/phoneFiles';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ defaultDatabaseDirectory: '/mock/document/SQLite' }));

const DATABASE_URI = 'file:///mock/document/SQLite/timebudget.sqlite';
const FILE_NAME = 'timebudget-2027-01-08.sqlite';

beforeEach(() => {
  jest.useFakeTimers({ now: 1000 });
  writePhoneFile(DATABASE_URI, 'database pages');
});

afterEach(() => {
  jest.restoreAllMocks();
  deletePhoneFiles();
});

function injectPartialCopy(message) {
  jest.spyOn(File.prototype, 'copySync').mockImplementation((destination) => {
    destination.write('data');
    throw new Error(message);
  });
}

describe('copyDatabase', () => {
  test('copies the database into the cache under the given name', () => {
    const { uri } = fileExporter.copyDatabase(FILE_NAME);

    expect(uri).toBe(`file:///mock/cache/database-copies/1000/${FILE_NAME}`);
    expect(new File(uri).textSync()).toBe('database pages');
  });

  test('copies a WAL that holds writes', () => {
    writePhoneFile(`${DATABASE_URI}-wal`, 'wal frames');

    const { uri, hasWal } = fileExporter.copyDatabase(FILE_NAME);

    expect(hasWal).toBe(true);
    expect(new File(`${uri}-wal`).textSync()).toBe('wal frames');
  });

  test('ignores an empty WAL', () => {
    writePhoneFile(`${DATABASE_URI}-wal`, '');

    expect(fileExporter.copyDatabase(FILE_NAME).hasWal).toBe(false);
  });

  test('keeps an earlier copy with the same name', () => {
    const firstCopy = fileExporter.copyDatabase(FILE_NAME);
    jest.advanceTimersByTime(MINUTE_MS);

    const secondCopy = fileExporter.copyDatabase(FILE_NAME);

    expect(listFileUris(Paths.cache)).toEqual([firstCopy.uri, secondCopy.uri]);
  });

  test('leaves no partial file after a failure', () => {
    injectPartialCopy('I/O error');

    expect(() => fileExporter.copyDatabase(FILE_NAME)).toThrow('I/O error');

    expect(listFileUris(Paths.cache)).toEqual([]);
  });

  test('throws ENOSPC when the free space is below the size of the database', () => {
    injectPartialCopy('Nicht genügend Speicherplatz');
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(13);

    expect(() => fileExporter.copyDatabase(FILE_NAME)).toThrow(
      expect.objectContaining({ code: 'ENOSPC' }),
    );
  });

  test('throws ENOSPC when the message names it, whatever the free space', () => {
    injectPartialCopy('write failed: ENOSPC (No space left on device)');

    expect(() => fileExporter.copyDatabase(FILE_NAME)).toThrow(
      expect.objectContaining({ code: 'ENOSPC' }),
    );
  });
});

test('shareCopy opens the share sheet with the SQLite media type', async () => {
  const copy = fileExporter.copyDatabase(FILE_NAME);

  await fileExporter.shareCopy(copy);

  expect(shareAsync).toHaveBeenCalledWith(copy.uri, { mimeType: 'application/vnd.sqlite3' });
});

test('deleteCopy deletes the copy and its WAL, and not the database', () => {
  writePhoneFile(`${DATABASE_URI}-wal`, 'wal frames');

  fileExporter.deleteCopy(fileExporter.copyDatabase(FILE_NAME));

  expect(listFileUris(Paths.cache)).toEqual([]);
  expect(listFileUris(Paths.document)).toEqual([DATABASE_URI, `${DATABASE_URI}-wal`]);
});

describe('deleteOldExports', () => {
  test('deletes only the copies that are over an hour old', () => {
    fileExporter.copyDatabase(FILE_NAME);
    jest.advanceTimersByTime(2 * MINUTE_MS);
    const recentCopy = fileExporter.copyDatabase(FILE_NAME);
    jest.advanceTimersByTime(59 * MINUTE_MS);

    fileExporter.deleteOldExports();

    expect(listFileUris(Paths.cache)).toEqual([recentCopy.uri]);
  });

  test('accepts a cache without copies', () => {
    expect(() => fileExporter.deleteOldExports()).not.toThrow();
  });
});
