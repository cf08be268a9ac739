import { screen } from '@testing-library/react-native';
import { StatusBar, useColorScheme } from 'react-native';
import { App } from '../../src/App';
import { saveSettings } from '../../src/features/settings/services/saveSettings';
import { createSessionsTestApp } from '../support/createSessionsTestApp';
import { renderApp } from '../support/renderApp';
import { openMenuItem, pressButton, queryHeading, selectOption } from '../support/screenActions';

const LIGHT_TEXT = { color: '#1E1B2E' };
const DARK_TEXT = { color: '#F4F1FB' };

async function launchApp({ appearance, systemScheme = 'light' }) {
  useColorScheme.mockReturnValue(systemScheme);
  const { app } = createSessionsTestApp();
  app.dispatch(saveSettings({ appearance }));
  await app.restart();
  return { app, ...(await renderApp(app)) };
}

test.each([
  ['system', 'light', LIGHT_TEXT],
  ['system', 'dark', DARK_TEXT],
  ['light', 'dark', LIGHT_TEXT],
  ['dark', 'light', DARK_TEXT],
])(
  'the setting %s on a %s device gives the text %j',
  async (appearance, systemScheme, expected) => {
    await launchApp({ appearance, systemScheme });

    expect(queryHeading('Today')).toHaveStyle(expected);
  },
);

test('System follows a change on the device', async () => {
  const { app } = await launchApp({ appearance: 'system' });

  useColorScheme.mockReturnValue('dark');
  screen.rerender(<App runtime={app.runtime} />);

  expect(queryHeading('Today')).toHaveStyle(DARK_TEXT);
});

test('a choice in Settings applies at once', async () => {
  await launchApp({ appearance: 'system' });
  await openMenuItem('Settings');

  await selectOption('Dark');

  expect(queryHeading('Settings')).toHaveStyle(DARK_TEXT);
});

test('a choice in the drawer reaches the native colour scheme', async () => {
  const { setColorScheme } = await launchApp({ appearance: 'dark' });

  await openMenuItem('System');

  expect(setColorScheme.mock.calls).toEqual([['dark'], ['system']]);
});

describe('Dark on a light device', () => {
  test('never sets a light root background', async () => {
    const { setRootBackgroundColor } = await launchApp({ appearance: 'dark' });

    expect(setRootBackgroundColor.mock.calls).toEqual([['#0F071A']]);
  });

  test('is applied before the splash screen hides', async () => {
    const { setColorScheme, hideSplashScreen } = await launchApp({ appearance: 'dark' });

    expect(setColorScheme.mock.invocationCallOrder[0]).toBeLessThan(
      hideSplashScreen.mock.invocationCallOrder[0],
    );
  });

  test('reaches the status bar', async () => {
    await launchApp({ appearance: 'dark' });

    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
  });

  test('reaches the keyboard', async () => {
    await launchApp({ appearance: 'dark' });

    await pressButton('Log');

    expect(screen.getByLabelText('Note')).toHaveProp('keyboardAppearance', 'dark');
  });

  test('reaches the pickers', async () => {
    await launchApp({ appearance: 'dark' });
    await pressButton('Log');

    await pressButton(/^Start time/);

    expect(screen.getByTestId('native-picker')).toHaveProp('themeVariant', 'dark');
  });

  test('reaches toasts', async () => {
    await launchApp({ appearance: 'dark' });
    await pressButton(/^Reading/);

    await pressButton('Stop');

    expect(screen.getByRole('alert')).toHaveStyle(DARK_TEXT);
  });
});
