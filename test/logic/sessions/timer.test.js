import { archivePriority } from '../../../src/features/priorities/services/priorityCommands';
import { startSession, stopSession } from '../../../src/features/sessions/services/timerCommands';
import { selectErrorMessage } from '../../../src/store/selectErrorMessage';
import { createSessionsTestApp, parseRange } from '../../support/createSessionsTestApp';

test('a running session survives a restart', async () => {
  const { app, reading } = createSessionsTestApp();
  app.startSession(reading);
  app.advanceMinutes(10);

  await app.restart();

  expect(app.getUsage(reading)).toMatchObject({ isRunning: true, usedMin: 10 });
});

test('a stopped timer keeps a length of over 24 hours', () => {
  const { app, reading } = createSessionsTestApp({ now: '2027-01-06T09:00' });
  app.startSession(reading);
  app.setNow('10:00');

  expect(app.stopSession()).toMatchObject(parseRange('2027-01-06T09:00', '10:00'));
});

test('an archived priority does not start', () => {
  const { app, reading } = createSessionsTestApp();
  app.dispatch(archivePriority({ id: reading.id }));

  expect(app.dispatch(startSession({ priorityId: reading.id })).error.code).toBe(
    'priorityArchived',
  );
});

test('a stop with nothing running is refused', () => {
  const { app } = createSessionsTestApp();

  expect(app.dispatch(stopSession()).error.code).toBe('nothingRunning');
});

describe('after the clock has moved back', () => {
  test('by one minute, a start begins where the last session ended', () => {
    const { app, deepWork, reading } = createSessionsTestApp();
    app.logSession(deepWork, parseRange('14:00', '15:00'));
    app.setNow('14:59');

    expect(app.startSession(reading)).toMatchObject(parseRange('15:00', null));
  });

  test('by over a minute, a start is refused with the session in the way', () => {
    const { app, deepWork, reading } = createSessionsTestApp();
    app.logSession(deepWork, parseRange('14:00', '15:00'));
    app.setNow('14:58:59');

    const { error } = app.dispatch(startSession({ priorityId: reading.id }));

    expect(selectErrorMessage(app.getState(), error)).toMatch(
      /^The clock is earlier than Deep work, 14:00 – 15:00\./,
    );
  });

  test('to just before the start, a stop stores no negative length', () => {
    const { app, reading } = createSessionsTestApp({ now: '15:00:00' });
    app.startSession(reading);
    app.setNow('14:59:30');

    app.stopSession();

    expect(app.listSessions()).toEqual([]);
  });

  test('to the day before the start, a stop is refused', () => {
    const { app, reading } = createSessionsTestApp();
    app.startSession(reading);
    app.setNow('2027-01-07T15:00');
    app.appState.enterForeground();

    expect(app.dispatch(stopSession()).error.code).toBe('clockBehind');
  });
});
