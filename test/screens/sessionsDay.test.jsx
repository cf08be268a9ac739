import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createSessionsTestApp, parseRange } from '../support/createSessionsTestApp';
import { createTestApp } from '../support/createTestApp';
import { renderApp, runAndSettle } from '../support/renderApp';
import {
  getButton,
  listButtonLabels,
  performAccessibilityAction,
  pressButton,
  queryButton,
  queryHeading,
  reportPickerValue,
} from '../support/screenActions';

const ROW_LABEL = /\d\d:\d\d – /;

/** Opens Sessions with a Reading session in each of `ranges`. */
async function openSessions(ranges = []) {
  const { app, reading } = createSessionsTestApp();
  ranges.forEach((range) => app.logSession(reading, range));
  await renderApp(app);
  await pressButton('Sessions');
  return { app, reading };
}

describe('a day', () => {
  test('offers to add a priority when there is none', async () => {
    await renderApp(createTestApp());

    await pressButton('Sessions');

    expect(queryHeading('Your days will show here')).toBeOnTheScreen();
  });

  test('says when it has no sessions', async () => {
    await openSessions();

    expect(screen.getByText('No sessions this day.')).toBeOnTheScreen();
  });

  test('lists its sessions newest first', async () => {
    await openSessions([parseRange('08:00', '09:00'), parseRange('09:00', '09:25')]);

    expect(listButtonLabels(ROW_LABEL)).toEqual([
      'Reading, 25 minutes, 09:00 – 09:25',
      'Reading, 1 hour, 08:00 – 09:00',
    ]);
  });

  test('shows a session’s note', async () => {
    await openSessions([{ ...parseRange('08:00', '09:00'), note: 'Chapter 4' }]);

    expect(screen.getByText('08:00 – 09:00 · Chapter 4')).toBeOnTheScreen();
  });

  test('lists only the gaps of 5 minutes or more', async () => {
    await openSessions([
      parseRange('08:00', '09:00'),
      parseRange('09:04:59', '10:00'),
      parseRange('10:05', '10:30'),
    ]);

    expect(listButtonLabels(/untracked/)).toEqual(['5 minutes untracked, 10:00 – 10:05']);
  });

  test('totals its sessions, the running one up to now', async () => {
    const { app, reading } = await openSessions([parseRange('08:00', '09:00')]);
    await runAndSettle(() => app.startSession(reading));

    await runAndSettle(() => app.advanceMinutes(12));

    expect(screen.getByText('2 sessions · 1h 12m')).toBeOnTheScreen();
  });
});

describe('a session from 23:30 to 00:20', () => {
  const RANGE = parseRange('2027-01-07T23:30', '00:20');

  test('counts 20 minutes today', async () => {
    await openSessions([RANGE]);

    expect(screen.getByText('1 session · 20m')).toBeOnTheScreen();
    expect(listButtonLabels(ROW_LABEL)).toEqual([
      'Reading, 20 minutes, from yesterday, 23:30 – 00:20',
    ]);
  });

  test('counts 30 minutes yesterday', async () => {
    await openSessions([RANGE]);

    await pressButton('Previous day');

    expect(screen.getByText('1 session · 30m')).toBeOnTheScreen();
    expect(listButtonLabels(ROW_LABEL)).toEqual([
      'Reading, 30 minutes, into next day, 23:30 – 00:20',
    ]);
  });
});

describe('choosing a day', () => {
  test('Next day is disabled on today', async () => {
    await openSessions();

    expect(getButton('Next day')).toBeDisabled();
  });

  test('the native calendar selects any earlier day', async () => {
    await openSessions();

    await pressButton('Choose a day');
    await reportPickerValue('2022-03-15T12:00');
    if (Platform.OS === 'ios') await pressButton(/^Show Tue/);

    expect(queryHeading(/^Tuesday,? 15 March 2022$/)).toBeOnTheScreen();
  });

  test('a return to today follows it across midnight', async () => {
    const { app } = await openSessions();
    await pressButton('Previous day');
    await pressButton('Next day');

    await runAndSettle(() => app.setNow('2027-01-09T00:01'));

    expect(queryHeading('Today, 9 January')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  const RANGE = parseRange('08:00', '09:00');

  test('a swipe reveals Delete', async () => {
    const { app } = await openSessions([RANGE]);
    expect(queryButton('Delete')).toBeNull();

    fireEvent(getButton(ROW_LABEL), 'swipeableWillOpen');
    await pressButton('Delete');

    expect(app.listSessions()).toEqual([]);
  });

  test('the release of a swipe does not open the session', async () => {
    await openSessions([RANGE]);

    fireEvent(getButton(ROW_LABEL), 'swipeableOpenStartDrag');
    await pressButton(ROW_LABEL);

    expect(queryHeading('Edit session')).toBeNull();
  });

  test('Undo restores a session deleted through the accessibility action', async () => {
    await openSessions([RANGE]);
    await performAccessibilityAction(ROW_LABEL, 'delete');

    await pressButton('Undo');

    expect(listButtonLabels(ROW_LABEL)).toEqual(['Reading, 1 hour, 08:00 – 09:00']);
  });
});
