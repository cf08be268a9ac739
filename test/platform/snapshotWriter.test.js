import { requireNativeModule } from 'expo';
import { createSnapshotWriter } from '../../src/platform/snapshotWriter';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

function createWriter(writeSnapshot) {
  requireNativeModule.mockImplementationOnce((name) => ({ Snapshot: { writeSnapshot } })[name]);
  return createSnapshotWriter();
}

test('passes the snapshot to the native module as JSON', async () => {
  const writeSnapshot = jest.fn();

  await createWriter(writeSnapshot).writeSnapshot({ version: 1, runningSession: null });

  expect(writeSnapshot).toHaveBeenCalledWith('{"version":1,"runningSession":null}');
});

test('rejects when the native write fails', async () => {
  const writer = createWriter(() => Promise.reject(new Error('disk is full')));

  await expect(writer.writeSnapshot({})).rejects.toThrow('disk is full');
});
