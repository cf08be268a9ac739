import { screen } from '@testing-library/react-native';
import { createSessionsTestApp } from '../support/createSessionsTestApp';
import { renderApp, runAndSettle } from '../support/renderApp';
import {
  getButton,
  openMenuItem,
  pressButton,
  queryHeading,
  selectOption,
} from '../support/screenActions';

async function openSettings(options) {
  const { app } = createSessionsTestApp(options);
  const screenAdapters = await renderApp(app);
  await openMenuItem('Settings');
  return { app, ...screenAdapters };
}

test('a later neglect hour removes the badges', async () => {
  await openSettings({ now: '15:00' });

  await pressButton(/^Neglect hour, 14:00/);
  await selectOption('17:00');
  await pressButton('Save');
  await openMenuItem('Today');

  expect(getButton('Reading, 30 minutes left')).toBeOnTheScreen();
});

test('the Priorities row opens the list', async () => {
  await openSettings();

  await pressButton('Priorities, 2 active');

  expect(queryHeading('Active · 2 of 12')).toBeOnTheScreen();
});

test.each([
  ['granted', /^Notifications, On/],
  ['denied', /^Notifications, Off/],
  ['undetermined', /^Notifications, Not set up/],
])('the notification permission %s reads %s', async (permission, expectedLabel) => {
  await openSettings({ permission });

  expect(getButton(expectedLabel)).toBeOnTheScreen();
});

test('the Notifications row opens the system settings', async () => {
  const { openSystemSettings } = await openSettings({ permission: 'denied' });

  await pressButton(/^Notifications/);

  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

test('the Notifications row updates on a return from the system settings', async () => {
  const { app } = await openSettings({ permission: 'denied' });

  app.notifier.setPermission('granted');
  await runAndSettle(app.appState.enterForeground);

  expect(getButton(/^Notifications, On/)).toBeOnTheScreen();
});

test('Settings says that the data is kept out of cloud backups', async () => {
  await openSettings();

  expect(screen.getByText(/out of cloud backups/)).toBeOnTheScreen();
});
