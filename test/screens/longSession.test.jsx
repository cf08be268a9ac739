import { screen } from '@testing-library/react-native';
import { createSessionsTestApp, parseRange } from '../support/createSessionsTestApp';
import { renderApp, runAndSettle } from '../support/renderApp';
import { getButton, pickDateTime, pressButton, queryHeading } from '../support/screenActions';

const START_TIME = '2027-01-07T18:00';
const queryPrompt = () => queryHeading('Still working on Deep work?');

/** Deep work, with a budget of 3 hours, has been running since START_TIME. */
async function launchWithTimer({ now = '15:12', earlierRange } = {}) {
  const { app, deepWork } = createSessionsTestApp({ now: START_TIME });
  if (earlierRange) app.logSession(deepWork, earlierRange);
  app.startSession(deepWork);
  app.setNow(now);
  await renderApp(app);
  return app;
}

describe('the prompt', () => {
  test('does not appear at exactly 16 hours', async () => {
    await launchWithTimer({ now: '10:00' });

    expect(queryPrompt()).toBeNull();
  });

  test('appears at launch after 16 hours', async () => {
    await launchWithTimer({ now: '10:01' });

    expect(
      screen.getByText('This session has been running for 16h 1m, since yesterday at 18:00.'),
    ).toBeOnTheScreen();
  });

  test('appears on a return to the foreground', async () => {
    const app = await launchWithTimer({ now: '09:00' });
    await runAndSettle(() => app.setNow('11:00'));

    await runAndSettle(app.appState.enterForeground);

    expect(queryPrompt()).toBeOnTheScreen();
  });

  test('stays open when the app was opened from a widget', async () => {
    const app = await launchWithTimer();

    await runAndSettle(() => app.appState.openUrl({ url: 'daywell://today' }));

    expect(queryPrompt()).toBeOnTheScreen();
  });

  test('closes when the session is stopped elsewhere', async () => {
    const app = await launchWithTimer();

    await runAndSettle(app.stopSession);

    expect(queryHeading('Today')).toBeOnTheScreen();
  });
});

describe('the end time', () => {
  test.each([
    ['when the budget ran out', '2027-01-07T10:00', 'End at 20:00'],
    ['30 minutes in if no budget was left', '2027-01-07T12:00', 'End at 18:30'],
  ])('opens %s', async (_, earlierEndTime, expectedLabel) => {
    await launchWithTimer({ earlierRange: parseRange('2027-01-07T09:00', earlierEndTime) });

    expect(getButton(expectedLabel)).toBeOnTheScreen();
  });

  test('can be a time after midnight', async () => {
    const app = await launchWithTimer();

    await pickDateTime('End at time', '2027-01-07T00:30');
    await pressButton('End at 00:30');

    expect(app.listSessions()).toMatchObject([parseRange(START_TIME, '2027-01-08T00:30')]);
  });

  test('can be undone', async () => {
    const app = await launchWithTimer();
    await pressButton('End at 21:00');

    await pressButton('Undo');

    expect(app.listSessions()).toMatchObject([parseRange(START_TIME, null)]);
  });

  test('cannot be in the future', async () => {
    await launchWithTimer();

    await pickDateTime('End at time', '17:00');

    expect(getButton('End at 17:00')).toBeDisabled();
  });
});

describe('after "Keep it running"', () => {
  test('a return to the foreground does not ask again', async () => {
    const app = await launchWithTimer();
    await pressButton('Keep it running');

    await runAndSettle(app.appState.enterForeground);

    expect(queryPrompt()).toBeNull();
  });

  test('the next launch asks again', async () => {
    const app = await launchWithTimer();
    await pressButton('Keep it running');
    screen.unmount();

    await app.restart();
    await renderApp(app);

    expect(queryPrompt()).toBeOnTheScreen();
  });
});
