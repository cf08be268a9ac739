import { screen } from '@testing-library/react-native';
import { AppText } from '../../src/components/AppText';
import { MINUTE_MS } from '../../src/domain/time';
import { createSessionsTestApp } from '../support/createSessionsTestApp';
import { createTestApp } from '../support/createTestApp';
import { generateHistory, writeHistory } from '../support/generateHistory';
import { parseLocalTime } from '../support/parseLocalTime';
import { recordStatements } from '../support/recordStatements';
import { renderApp, runAndSettle } from '../support/renderApp';
import { listButtonLabels, pressButton } from '../support/screenActions';

async function renderRunningApp() {
  const { app, reading } = createSessionsTestApp({ now: '12:00:00' });
  app.startSession(reading);
  await renderApp(app);
  return app;
}

/** A component that renders passes a new props object to each AppText in it. */
async function listRenderedTexts(execute) {
  const listTextProps = () => screen.UNSAFE_getAllByType(AppText).map((text) => text.props);
  const propsBefore = new Set(listTextProps());
  await runAndSettle(execute);
  return listTextProps()
    .filter((props) => !propsBefore.has(props))
    .map((props) => props.children);
}

test('a tick of one second renders the timer alone', async () => {
  const app = await renderRunningApp();

  expect(await listRenderedTexts(() => app.setNow('12:00:01'))).toEqual(['0:01']);
});

test('a tick of one minute renders the running row and no other', async () => {
  const app = await renderRunningApp();

  const renderedTexts = await listRenderedTexts(() => app.setNow('12:01:00'));

  expect(renderedTexts).toContain('29m left');
  expect(renderedTexts).not.toContain('Deep work');
});

test.each(['12:00:01', '12:01:00'])('the tick at %s runs no query', async (time) => {
  const app = await renderRunningApp();
  const statements = recordStatements(app.getDatabase());

  await runAndSettle(() => app.setNow(time));

  expect(statements).toEqual([]);
});

test('a write leaves the unchanged rows of Sessions unrendered', async () => {
  const { app, reading } = createSessionsTestApp();
  app.logSession(reading, { startAt: '08:00', endAt: '09:00' });
  await renderApp(app);
  await pressButton('Sessions');

  const renderedTexts = await listRenderedTexts(() => app.startSession(reading));

  expect(renderedTexts).toContain('15:12 – now');
  expect(renderedTexts).not.toContain('08:00 – 09:00');
});

test('a day with 200 sessions mounts only its first rows', async () => {
  const { app, reading } = createSessionsTestApp();
  for (let index = 0; index < 200; index += 1) {
    const startAt = parseLocalTime('01:00') + index * 2 * MINUTE_MS;
    app.logSession(reading, { startAt, endAt: startAt + MINUTE_MS });
  }
  await renderApp(app);

  await pressButton('Sessions');

  expect(screen.getByText('200 sessions · 3h 20m')).toBeOnTheScreen();
  expect(listButtonLabels(/^Reading, 1 minute/)).toHaveLength(10);
});

test('opening Sessions reads one week of a year’s history', async () => {
  const app = createTestApp();
  writeHistory(
    app.getDatabase(),
    generateHistory({ seed: 1, dayCount: 365, now: app.clock.now() }),
  );
  await app.restart();
  await renderApp(app);
  const statements = recordStatements(app.getDatabase());

  await pressButton('Sessions');

  // The history has 20 sessions on each of the six days before today.
  expect(statements.map((statement) => statement.result.length)).toEqual([120]);
});
