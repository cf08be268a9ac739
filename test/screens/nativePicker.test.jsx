import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createSessionsTestApp } from '../support/createSessionsTestApp';
import { parseLocalTime } from '../support/parseLocalTime';
import { renderApp, runAndSettle } from '../support/renderApp';
import { getButton, pressButton, reportPickerValue } from '../support/screenActions';

async function openPicker(buttonName, options) {
  const { app } = createSessionsTestApp(options);
  await renderApp(app);
  await pressButton('Log');
  await pressButton(buttonName);
  return app;
}

const getPickerProps = () => screen.getByTestId('native-picker').props;

test.each([
  ['date', Platform.select({ ios: 'inline', android: 'default' })],
  ['time', Platform.select({ ios: 'spinner', android: 'default' })],
])('the %s has its own picker with the display %s', async (mode, display) => {
  await openPicker(new RegExp(`^Start ${mode}`));

  expect(getPickerProps()).toMatchObject({ mode, display });
});

test('a pick closes Android’s dialog and leaves iOS’s wheel open', async () => {
  await openPicker(/^Start time/);

  await reportPickerValue('09:00');

  expect(screen.queryAllByTestId('native-picker')).toHaveLength(
    Platform.select({ ios: 1, android: 0 }),
  );
});

test('the callbacks keep their identity across a minute tick', async () => {
  const app = await openPicker(/^Start time/);
  const { onValueChange, onDismiss } = getPickerProps();

  await runAndSettle(() => app.advanceMinutes(1));

  expect(getPickerProps()).toMatchObject({ onValueChange, onDismiss });
});

test('the calendar ends today', async () => {
  await openPicker(/^Start date/);

  expect(getPickerProps().maximumDate.getTime()).toBe(parseLocalTime('23:59:59.999'));
});

test.each([
  [true, /^13:05$/],
  [false, /^1:05\sPM$/],
])(
  'en-US with uses24HourClock %s applies to the label and the picker',
  async (uses24HourClock, expectedText) => {
    const getLocale = () => ({ languageTag: 'en-US', uses24HourClock });

    await openPicker(/^End time/, { now: '13:05', getLocale });

    expect(getButton(/^End time/)).toHaveTextContent(expectedText);
    expect(getPickerProps().is24Hour).toBe(uses24HourClock);
  },
);
