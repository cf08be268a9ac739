import { screen } from '@testing-library/react-native';
import { archivePriority } from '../../src/features/priorities/services/priorityCommands';
import { createSessionsTestApp, parseRange } from '../support/createSessionsTestApp';
import { renderApp } from '../support/renderApp';
import {
  getButton,
  listButtonLabels,
  pressButton,
  queryHeading,
  selectOption,
} from '../support/screenActions';

async function openChart() {
  const { app, deepWork, reading } = createSessionsTestApp();
  const spanish = app.createPriority({ name: 'Spanish' });
  app.logSession(deepWork, parseRange('2027-01-05T09:00', '2027-01-05T11:00'));
  app.logSession(reading, parseRange('2027-01-05T20:00', '2027-01-05T20:20'));
  app.logSession(spanish, parseRange('2026-12-30T09:00', '2026-12-30T09:15'));
  app.dispatch(archivePriority({ id: spanish.id }));
  await renderApp(app);
  await pressButton('Sessions');
}

async function selectEarlierWeek() {
  await pressButton(/^Saturday/);
  await pressButton('Previous day');
}

function listFilterLabels() {
  return screen.getAllByRole('radio').map((chip) => chip.props.accessibilityLabel);
}

test('has a bar for each of the last 7 days', async () => {
  await openChart();

  const dayNumbers = listButtonLabels(/January, .* of /).map((label) => Number(label.match(/\d+/)));

  expect(dayNumbers).toEqual([2, 3, 4, 5, 6, 7, 8]);
});

test('stacks all priorities against the active budgets', async () => {
  await openChart();

  expect(getButton(/^Tuesday/)).toHaveAccessibleName(
    /2 hours 20 minutes of 3 hours 30 minutes, Deep work 2 hours, Reading 20 minutes$/,
  );
});

test('charts one priority against its own budget', async () => {
  await openChart();

  await selectOption('Reading');

  expect(getButton(/^Tuesday/)).toHaveAccessibleName(
    /, 20 minutes of 30 minutes, Reading 20 minutes$/,
  );
});

test('shows the daily average', async () => {
  await openChart();

  expect(screen.getByText('20m a day')).toBeOnTheScreen();
});

test('tapping a bar selects its day', async () => {
  await openChart();

  await pressButton(/^Tuesday/);

  expect(screen.getByText('2 sessions · 2h 20m')).toBeOnTheScreen();
});

test('pages back by 7 days when an earlier day is selected', async () => {
  await openChart();

  await selectEarlierWeek();

  expect(queryHeading('26 Dec 2026 – 1 Jan')).toBeOnTheScreen();
});

test('omits an archived priority in a week where it has no time', async () => {
  await openChart();

  expect(listFilterLabels()).toEqual(['All', 'Deep work', 'Reading']);
});

test('includes an archived priority in a week where it has time', async () => {
  await openChart();

  await selectEarlierWeek();

  expect(listFilterLabels()).toEqual(['All', 'Deep work', 'Reading', 'Spanish']);
});
