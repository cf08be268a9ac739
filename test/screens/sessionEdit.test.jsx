import { createSessionsTestApp, parseRange } from '../support/createSessionsTestApp';
import { renderApp, runAndSettle } from '../support/renderApp';
import {
  enterText,
  getButton,
  pickDateTime,
  pressButton,
  queryHeading,
  reportPickerValue,
  selectOption,
} from '../support/screenActions';

/** The timer ran Deep work from 14:00:12, and was switched to Reading at 15:00:27. It is 15:12. */
async function renderTimedSessions() {
  const { app, deepWork, reading } = createSessionsTestApp({ now: '14:00:12' });
  app.startSession(deepWork);
  app.setNow('15:00:27');
  app.startSession(reading);
  app.setNow('15:12');
  await renderApp(app);
  return { app, reading };
}

describe('a past session', () => {
  async function openPastSession() {
    const result = await renderTimedSessions();
    await pressButton('Sessions');
    await pressButton(/^Deep work, 1 hour/);
    return result;
  }

  test('keeps its exact times when its priority and note change', async () => {
    const { app, reading } = await openPastSession();

    await selectOption('Reading');
    await enterText('Note', 'Chapter 4');
    await pressButton('Save session');

    expect(app.listSessions()[0]).toMatchObject({
      priorityId: reading.id,
      note: 'Chapter 4',
      ...parseRange('14:00:12', '15:00:27'),
    });
  });

  test('shows a new duration in the list', async () => {
    await openPastSession();

    await selectOption('45 minutes');
    await pressButton('Save session');

    expect(getButton('Deep work, 45 minutes, 14:00 – 14:45')).toBeOnTheScreen();
  });

  test('is deleted from its form', async () => {
    const { app } = await openPastSession();

    await pressButton('Delete');

    expect(app.listSessions()).toHaveLength(1);
  });

  test('returns on Undo after a delete from its form', async () => {
    const { app } = await openPastSession();
    await pressButton('Delete');

    await pressButton('Undo');

    expect(app.listSessions()).toHaveLength(2);
  });
});

describe('the running session', () => {
  async function openFromBanner() {
    const result = await renderTimedSessions();
    await pressButton(/^Reading is running/);
    return result;
  }

  test('opens from the list', async () => {
    await renderTimedSessions();
    await pressButton('Sessions');

    await pressButton(/15:00 – now$/);

    expect(queryHeading('Running session')).toBeOnTheScreen();
  });

  test('changes its priority from the banner', async () => {
    await openFromBanner();

    await selectOption('Deep work');
    await pressButton('Save session');

    expect(getButton(/^Deep work is running since 15:00/)).toBeOnTheScreen();
  });

  test('takes over the ten minutes of a late switch', async () => {
    const { app } = await openFromBanner();

    await pickDateTime('Start time', '14:50');
    await pressButton('End Deep work at 14:50');
    await pressButton('Save session');

    expect(app.listSessions()).toMatchObject([
      parseRange('14:00:12', '14:50'),
      parseRange('14:50', null),
    ]);
  });

  test('takes over a late switch across a mistaken tap', async () => {
    const { app, deepWork, reading } = createSessionsTestApp({ now: '15:00:03' });
    app.logSession(deepWork, parseRange('15:00:00', '15:00:03'));
    app.startSession(reading);
    await renderApp(app);
    await pressButton(/^Reading is running/);

    await pickDateTime('Start time', '14:50');
    await pressButton('Remove that session of under a minute');
    await pressButton('Save session');

    expect(app.listSessions()).toMatchObject([parseRange('14:50', null)]);
  });

  test('can be ended at an earlier time', async () => {
    const { app } = await openFromBanner();

    await pressButton('Still running. Set an end time');
    await reportPickerValue('15:05');
    await pressButton('Save session');

    expect(app.listSessions()[1]).toMatchObject(parseRange('15:00:27', '15:05'));
  });

  test('stays stopped when it was stopped elsewhere while the form was open', async () => {
    const { app } = await openFromBanner();
    await enterText('Note', 'Chapter 4');
    await runAndSettle(app.stopSession);

    await pressButton('Save session');

    expect(app.listSessions()[1]).toMatchObject({
      note: 'Chapter 4',
      ...parseRange('15:00:27', '15:12'),
    });
  });

  test('takes a new start when it was switched elsewhere while the form was open', async () => {
    const { app } = await openFromBanner();
    await pickDateTime('Start time', '15:05');
    await runAndSettle(() => app.startSession(app.listPriorities()[0]));

    await pressButton('Save session');

    expect(app.listSessions()[1]).toMatchObject(parseRange('15:05', '15:12'));
  });
});
