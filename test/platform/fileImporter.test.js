import { getDocumentAsync } from 'expo-document-picker';
import { Paths } from 'expo-file-system';
import { openDatabaseSync } from 'expo-sqlite';
import { DAY_MS } from '../../src/domain/time';
import { fileExporter } from '../../src/platform/fileExporter';
import { fileImporter } from '../../src/platform/fileImporter';
import { deletePhoneFiles, listFileUris, writePhoneFile } from '../support/phoneFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

// An Android document provider can omit the size.
const ASSET = {
  uri: 'file:///mock/cache/DocumentPicker/1f0c.bin',
  name: 'my backup.bin',
  size: null,
};

beforeEach(() => {
  jest.useFakeTimers({ now: 1000 });
  writePhoneFile(ASSET.uri, 'database pages');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });
});

afterEach(deletePhoneFiles);

describe('pickFile', () => {
  test('requests a cached copy of a file of any type', async () => {
    await fileImporter.pickFile();

    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
  });

  test('resolves to the picked name and the measured size', async () => {
    expect(await fileImporter.pickFile()).toMatchObject({ name: 'my backup.bin', byteCount: 14 });
  });

  test('leaves a single copy in the cache', async () => {
    const { uri } = await fileImporter.pickFile();

    expect(listFileUris(Paths.cache)).toEqual([uri]);
  });

  test('resolves to null on a cancel', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await fileImporter.pickFile()).toBeNull();
  });
});

test('openCopy opens the copy in a new connection', async () => {
  fileImporter.openCopy(await fileImporter.pickFile());

  expect(openDatabaseSync).toHaveBeenCalledWith(
    'import.sqlite',
    { useNewConnection: true, finalizeUnusedStatementsBeforeClosing: false },
    'file:///mock/cache/database-copies/1000',
  );
});

test('deleteCopy is idempotent', async () => {
  const file = await fileImporter.pickFile();

  fileImporter.deleteCopy(file);
  fileImporter.deleteCopy(file);

  expect(listFileUris(Paths.cache)).toEqual([]);
});

test('a later launch deletes a copy that a killed app left', async () => {
  await fileImporter.pickFile();
  jest.advanceTimersByTime(DAY_MS);

  fileExporter.deleteOldExports();

  expect(listFileUris(Paths.cache)).toEqual([]);
});
