import { screen } from '@testing-library/react-native';
import { createFakeDeviceLink } from '../../dev/watch/createFakeDeviceLink';
import { createFakeWatch } from '../../dev/watch/createFakeWatch';
import { createTestApp } from '../support/createTestApp';
import { renderApp, runAndSettle } from '../support/renderApp';
import { getButton, openMenuItem, queryButton } from '../support/screenActions';

async function renderPairedApp() {
  const app = createTestApp({ now: '12:00', deviceLink: createFakeDeviceLink() });
  const watch = createFakeWatch(app);
  const exercise = app.createPriority({ name: 'Exercise', dailyBudgetMin: 45 });
  await renderApp(app);
  return { app, watch, exercise };
}

test('a session started on the watch while apart appears with the watch’s start time', async () => {
  const { app, watch, exercise } = await renderPairedApp();
  await runAndSettle(() => {
    watch.setInRange(false);
    app.setNow('12:05');
    watch.startPriority(exercise.id);
    app.setNow('12:25');
  });
  expect(queryButton('Stop')).toBeNull();

  await runAndSettle(() => watch.setInRange(true));

  expect(getButton('Exercise is running since 12:05, 25 minutes left')).toBeOnTheScreen();
});

describe('the watch row in Settings', () => {
  test('shows the last sync time when up to date', async () => {
    await renderPairedApp();

    await openMenuItem('Settings');

    expect(
      screen.getByLabelText('Apple Watch, Up to date, Last synced today at 12:00'),
    ).toBeOnTheScreen();
  });

  test('counts the changes that wait while out of range', async () => {
    const { app, watch, exercise } = await renderPairedApp();
    await openMenuItem('Settings');

    await runAndSettle(() => watch.setInRange(false));
    await runAndSettle(() => app.startSession(exercise));

    expect(screen.getByText('1 waiting')).toBeOnTheScreen();
  });

  test.each([
    ['notPaired', 'Not paired'],
    ['notInstalled', 'Not installed'],
  ])('reads the link status %s as %j', async (status, expectedText) => {
    const { app } = await renderPairedApp();
    await openMenuItem('Settings');

    await runAndSettle(() => app.deviceLink.setStatus(status));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('is hidden where the link is unsupported', async () => {
    await renderApp(createTestApp());

    await openMenuItem('Settings');

    expect(screen.queryByText('Apple Watch')).toBeNull();
  });
});
