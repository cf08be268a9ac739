import {
  archivePriority,
  deletePriority,
} from '../../../src/features/priorities/services/priorityCommands';
import {
  deleteSession,
  editSession,
  logSession,
} from '../../../src/features/sessions/services/sessionCommands';
import { stopSession } from '../../../src/features/sessions/services/timerCommands';
import { undoSessionWrite } from '../../../src/features/sessions/services/undoSessionWrite';
import { createSessionsTestApp, parseRange } from '../../support/createSessionsTestApp';
import { parseLocalTime } from '../../support/parseLocalTime';

/** Deep work took 09:00 to 10:00, Reading has been running since 15:00, and it is 15:12. */
function createAppWithSessions() {
  const { app, deepWork, reading } = createSessionsTestApp({ now: '15:00' });
  const pastSession = app.logSession(deepWork, parseRange('09:00', '10:00'));
  const runningSession = app.startSession(reading);
  app.setNow('15:12');
  const tryLogSession = (fields) => app.dispatch(logSession({ priorityId: reading.id, ...fields }));
  return { app, pastSession, runningSession, tryLogSession };
}

describe('logging', () => {
  test.each([
    ['11:00', '11:00', 'endNotAfterStart'],
    ['11:00', '10:30', 'endNotAfterStart'],
    ['16:00', '17:00', 'startInFuture'],
    ['14:00', '15:13', 'endInFuture'],
    ['2027-01-06T08:00', '2027-01-07T08:01', 'durationTooLong'],
    ['09:30', '09:45', 'overlap'],
    ['08:00', '11:00', 'overlap'],
    ['15:05', '15:10', 'overlap'],
  ])('%s to %s is refused as %s', (startTime, endTime, expectedCode) => {
    const { tryLogSession } = createAppWithSessions();

    expect(tryLogSession(parseRange(startTime, endTime)).error.code).toBe(expectedCode);
  });

  test.each([
    ['touches both neighbours', '10:00', '15:00'],
    ['lasts exactly 24 hours', '2027-01-06T08:00', '2027-01-07T08:00'],
  ])('accepts a session that %s', (_, startTime, endTime) => {
    const { tryLogSession } = createAppWithSessions();

    expect(tryLogSession(parseRange(startTime, endTime)).error).toBeUndefined();
  });

  test.each([
    [200, undefined],
    [201, 'noteTooLong'],
  ])('a note of %i graphemes gives the error %s', (graphemeCount, expectedCode) => {
    const { tryLogSession } = createAppWithSessions();

    const { error } = tryLogSession({
      ...parseRange('11:00', '12:00'),
      note: '🇩🇪'.repeat(graphemeCount),
    });

    expect(error?.code).toBe(expectedCode);
  });

  test('shortens the neighbours on both sides when asked to', () => {
    const { app, pastSession, runningSession, tryLogSession } = createAppWithSessions();

    tryLogSession({
      ...parseRange('09:50', '15:05'),
      trimSessionIds: [pastSession.id, runningSession.id],
    });

    expect(app.listSessions()).toMatchObject([
      parseRange('09:00', '09:50'),
      parseRange('09:50', '15:05'),
      parseRange('15:05', null),
    ]);
  });

  test('shortens no neighbour when the session is refused', () => {
    const { app, pastSession, runningSession, tryLogSession } = createAppWithSessions();

    tryLogSession({ ...parseRange('09:50', '15:05'), trimSessionIds: [pastSession.id] });

    expect(app.listSessions()).toEqual([pastSession, runningSession]);
  });

  test('never shortens a neighbour to nothing', () => {
    const { pastSession, tryLogSession } = createAppWithSessions();

    const { error } = tryLogSession({
      ...parseRange('09:00', '10:30'),
      trimSessionIds: [pastSession.id],
    });

    expect(error.code).toBe('overlap');
  });
});

describe('editing', () => {
  test('the note and priority of a timer longer than 24 hours', () => {
    const { app, pastSession, runningSession } = createAppWithSessions();
    app.setNow('2027-01-10T15:00');
    app.stopSession();
    const changes = { note: 'Forgot to stop', priorityId: pastSession.priorityId };

    app.dispatch(editSession({ id: runningSession.id, changes }));

    expect(app.listSessions()[1]).toMatchObject(changes);
  });

  test('a past session sets updatedAt to now', () => {
    const { app, pastSession } = createAppWithSessions();

    const { session } = app.dispatch(
      editSession({ id: pastSession.id, changes: { note: 'Draft' } }),
    );

    expect(session.updatedAt).toBe(parseLocalTime('15:12'));
  });

  test('a deleted session is refused', () => {
    const { app, pastSession } = createAppWithSessions();
    app.dispatch(deleteSession({ id: pastSession.id }));

    const { error } = app.dispatch(editSession({ id: pastSession.id, changes: { note: 'Draft' } }));

    expect(error.code).toBe('sessionMissing');
  });
});

describe('undo', () => {
  test('of a deleted running session resumes it', () => {
    const { app, runningSession } = createAppWithSessions();
    const { undoSteps } = app.dispatch(deleteSession({ id: runningSession.id }));

    app.dispatch(undoSessionWrite({ undoSteps }));

    expect(app.listSessions()[1]).toMatchObject(parseRange('15:00', null));
  });

  test('is a newer write than the one that it reverses', () => {
    const { app } = createAppWithSessions();
    const { undoSteps } = app.dispatch(stopSession());

    app.dispatch(undoSessionWrite({ undoSteps }));

    expect(app.listSessions()[1].updatedAt).toBe(parseLocalTime('15:12:01'));
  });

  test('of a delete is refused once the time is taken', () => {
    const { app, pastSession, tryLogSession } = createAppWithSessions();
    const { undoSteps } = app.dispatch(deleteSession({ id: pastSession.id }));
    tryLogSession(parseRange('09:30', '09:45'));

    expect(app.dispatch(undoSessionWrite({ undoSteps })).error.code).toBe('undoOverlap');
  });

  test('of a stop is refused once the session has been edited', () => {
    const { app, runningSession } = createAppWithSessions();
    const { undoSteps } = app.dispatch(stopSession());
    app.dispatch(editSession({ id: runningSession.id, changes: { note: 'Chapter 4' } }));

    expect(app.dispatch(undoSessionWrite({ undoSteps })).error.code).toBe('undoStale');
  });

  test.each([
    ['priorityArchived', archivePriority],
    ['priorityMissing', deletePriority],
  ])('of a stop is refused with %s once the priority is gone', (expectedCode, removePriority) => {
    const { app, runningSession } = createAppWithSessions();
    const { undoSteps } = app.dispatch(stopSession());
    app.dispatch(removePriority({ id: runningSession.priorityId }));

    expect(app.dispatch(undoSessionWrite({ undoSteps })).error.code).toBe(expectedCode);
  });
});
