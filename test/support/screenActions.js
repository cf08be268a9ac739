import { fireEvent, screen } from '@testing-library/react-native';
import { parseLocalTime } from './parseLocalTime';
import { runAndSettle } from './renderApp';

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

export function listButtonLabels(name) {
  return screen.getAllByRole('button', { name }).map((button) => button.props.accessibilityLabel);
}

export function queryHeading(name) {
  return screen.queryByRole('heading', { name });
}

/** Every press lands on the same point, so only the fake time separates two of them. */
export function pressElement(element) {
  fireEvent.press(element, { timeStamp: Date.now(), nativeEvent: { pageX: 0, pageY: 0 } });
}

export function pressButton(name) {
  return runAndSettle(() => pressElement(getButton(name)));
}

export function longPressButton(name) {
  return runAndSettle(() => fireEvent(getButton(name), 'longPress'));
}

export function performAccessibilityAction(name, actionName) {
  return runAndSettle(() =>
    fireEvent(getButton(name), 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

/** Selects the radio named `name`. `index` chooses among several groups that have one. */
export function selectOption(name, index = 0) {
  return runAndSettle(() => pressElement(screen.getAllByRole('radio', { name })[index]));
}

export function enterText(label, text) {
  return runAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** The drawer unhides its content through an animated prop, which Jest's renderer never applies. */
export async function openMenuItem(name) {
  await pressButton('Open menu');
  const item = screen.getAllByText(name, { includeHiddenElements: true }).at(-1);
  await runAndSettle(() => pressElement(item));
}

/** Reports `time`, in any form that parseLocalTime accepts, from the open native picker. */
export function reportPickerValue(time) {
  const date = new Date(parseLocalTime(time));
  return runAndSettle(() =>
    fireEvent(screen.getByTestId('native-picker'), 'valueChange', {}, date),
  );
}

/** Opens the picker of `field`, such as 'Start time', and picks `time`. */
export async function pickDateTime(field, time) {
  await pressButton(new RegExp(`^${field},`));
  await reportPickerValue(time);
}
