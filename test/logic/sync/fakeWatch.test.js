import { createFakeDeviceLink } from '../../../dev/watch/createFakeDeviceLink';
import { createFakeWatch } from '../../../dev/watch/createFakeWatch';
import { createTestApp } from '../../support/createTestApp';
import { parseLocalTime } from '../../support/parseLocalTime';
import { waitForDeliveries } from './createSyncTestApp';

async function createPairedDevices() {
  const deviceLink = createFakeDeviceLink();
  const app = createTestApp({ now: '12:00', deviceLink });
  const exercise = app.createPriority({ name: 'Exercise' });
  const watch = createFakeWatch({ deviceLink, clock: app.clock });
  await waitForDeliveries();
  return { app, watch, exercise };
}

test('a new watch receives the priorities', async () => {
  const { watch, exercise } = await createPairedDevices();

  expect(watch.getState()).toMatchObject({ priorities: [exercise], pendingCount: 0 });
});

test('a start out of range does not reach the phone', async () => {
  const { app, watch, exercise } = await createPairedDevices();
  watch.setInRange(false);

  watch.startPriority(exercise.id);
  await waitForDeliveries();

  expect(app.listSessions()).toEqual([]);
});

test('back in range, the phone runs the session from the watch’s start time', async () => {
  const { app, watch, exercise } = await createPairedDevices();
  watch.setInRange(false);
  watch.startPriority(exercise.id);
  app.setNow('12:40');

  watch.setInRange(true);
  await waitForDeliveries();

  expect(app.listSessions()).toMatchObject([{ startAt: parseLocalTime('12:00'), endAt: null }]);
});

test('the watch stops a session that the phone started', async () => {
  const { app, watch, exercise } = await createPairedDevices();
  app.startSession(exercise);
  await waitForDeliveries();
  app.setNow('12:25');

  watch.stopSession();
  await waitForDeliveries();

  expect(app.listSessions()).toMatchObject([{ endAt: parseLocalTime('12:25') }]);
});
