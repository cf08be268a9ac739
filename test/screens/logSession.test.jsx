import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createSessionsTestApp, parseRange } from '../support/createSessionsTestApp';
import { createTestApp } from '../support/createTestApp';
import { renderApp, runAndSettle } from '../support/renderApp';
import {
  enterText,
  getButton,
  pickDateTime,
  pressButton,
  queryButton,
  queryHeading,
  selectOption,
} from '../support/screenActions';

/** It is 15:12, and Deep work took 09:00 to 10:00. */
async function openLogSession() {
  const { app, deepWork, reading } = createSessionsTestApp();
  app.logSession(deepWork, parseRange('09:00', '10:00'));
  await renderApp(app);
  await pressButton('Log');
  return { app, reading };
}

async function pickRange(startTime, endTime) {
  await pickDateTime('Start time', startTime);
  await pickDateTime('End time', endTime);
}

describe('saving', () => {
  test('the last half hour takes three taps from Today', async () => {
    const { app, reading } = await openLogSession();

    await selectOption('Reading');
    await pressButton('Save session');

    expect(app.listSessions()[1]).toMatchObject({
      priorityId: reading.id,
      ...parseRange('14:42', '15:12'),
    });
  });

  test('a gap takes three taps from Sessions, and is filled exactly', async () => {
    const { app, deepWork, reading } = createSessionsTestApp();
    app.logSession(deepWork, parseRange('09:00', '10:00:27'));
    app.logSession(deepWork, parseRange('11:00:42', '12:00'));
    await renderApp(app);
    await pressButton('Sessions');

    await pressButton(/^1 hour untracked/);
    await selectOption('Reading');
    await pressButton('Save session');

    expect(app.listSessions()[1]).toMatchObject({
      priorityId: reading.id,
      ...parseRange('10:00:27', '11:00:42'),
    });
  });

  test('40 minutes against a 30-minute budget reads "over by 10m"', async () => {
    await openLogSession();

    await selectOption('Reading');
    await pressButton('Increase Duration');
    await pressButton('Increase Duration');
    await pressButton('Save session');
    await pressButton('Today');

    expect(getButton(/^Reading/)).toHaveTextContent(/over by 10m/);
  });

  test('returns to Sessions on the session’s day', async () => {
    await openLogSession();

    await pickDateTime('Start date', '2027-01-07T12:00');
    await enterText('Note', ' Outline ');
    await pressButton('Save session');

    expect(queryHeading('Yesterday, 7 January')).toBeOnTheScreen();
    expect(getButton('Deep work, 30 minutes, 14:42 – 15:12, Outline')).toBeOnTheScreen();
  });
});

describe('opening', () => {
  test('from an earlier day suggests a time on that day', async () => {
    await renderApp(createSessionsTestApp().app);
    await pressButton('Sessions');
    await pressButton('Previous day');

    await pressButton('Log');

    expect(getButton(/^Start date/)).toHaveTextContent(/7 Jan$/);
  });

  test('moves the suggestion when its time is taken elsewhere', async () => {
    const { app, reading } = await openLogSession();

    await runAndSettle(() => app.logSession(reading, parseRange('14:27', '15:12')));

    expect(getButton('End time, 14:27')).toBeOnTheScreen();
  });

  test('without priorities leads to Priority Edit', async () => {
    await renderApp(createTestApp());

    await pressButton('Log');
    await pressButton('Add priority');

    expect(queryHeading('New priority')).toBeOnTheScreen();
  });
});

describe('errors', () => {
  test.each([
    [
      'A session can’t start in the future.',
      [
        ['Start date', '12:00'],
        ['Start time', '18:00'],
      ],
    ],
    ['A session can’t end in the future.', [['End time', '18:00']]],
    ['The end must be after the start.', [['End date', '2027-01-07T12:00']]],
    [
      'A session can’t be longer than 24 hours.',
      [
        ['End date', '2027-01-07T12:00'],
        ['Start date', '2027-01-05T12:00'],
      ],
    ],
    [
      'Overlaps Deep work, 09:00 – 10:00.',
      [
        ['Start time', '09:30'],
        ['End time', '09:45'],
      ],
    ],
  ])('%j blocks saving', async (expectedMessage, picks) => {
    await openLogSession();

    for (const [field, time] of picks) await pickDateTime(field, time);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(getButton('Save session')).toBeDisabled();
  });

  test('a note of 201 characters blocks saving and is kept whole', async () => {
    await openLogSession();

    await enterText('Note', 'a'.repeat(201));

    expect(screen.getByRole('alert')).toHaveTextContent('Keep the note to 200 characters.');
    expect(getButton('Save session')).toBeDisabled();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('a'.repeat(201));
  });

  test('are announced to a screen reader', async () => {
    await openLogSession();

    await pickDateTime('End time', '18:00');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'A session can’t end in the future.',
    );
  });
});

describe('fixing an overlap', () => {
  test.each([
    ['09:50', '10:30', 'Start at 10:00 instead', ['09:00', '10:00', '10:30']],
    ['09:50', '10:30', 'End Deep work at 09:50', ['09:00', '09:50', '10:30']],
    ['08:30', '09:10', 'End at 09:00 instead', ['08:30', '09:00', '10:00']],
    ['08:30', '09:10', 'Start Deep work at 09:10', ['08:30', '09:10', '10:00']],
  ])(
    'of %s to %s takes one tap on %j',
    async (startTime, endTime, fixLabel, [first, shared, last]) => {
      const { app } = await openLogSession();
      await pickRange(startTime, endTime);

      await pressButton(fixLabel);
      await pressButton('Save session');

      expect(app.listSessions()).toMatchObject([
        parseRange(first, shared),
        parseRange(shared, last),
      ]);
    },
  );

  test('is not offered inside another session', async () => {
    await openLogSession();

    await pickRange('09:30', '09:45');

    expect(queryButton(/ at \d\d:\d\d/)).toBeNull();
  });

  test('shortens nothing when the form is closed', async () => {
    const { app } = await openLogSession();
    await pickRange('09:50', '10:30');
    await pressButton('End Deep work at 09:50');

    await pressButton('Close');
    await pressButton('Discard');

    expect(app.listSessions()).toMatchObject([parseRange('09:00', '10:00')]);
  });

  test('can be undone before saving', async () => {
    await openLogSession();
    await pickRange('09:50', '10:30');
    await pressButton('End Deep work at 09:50');

    await pressButton('Undo');

    expect(screen.getByRole('alert')).toHaveTextContent('Overlaps Deep work, 09:00 – 10:00.');
  });
});
