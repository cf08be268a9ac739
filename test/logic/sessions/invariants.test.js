import * as fc from 'fast-check';
import { listSessionsInRange } from '../../../src/database/sessionRepository';
import { DAY_MS, getDayRange, getDayStartAt, HOUR_MS, MINUTE_MS } from '../../../src/domain/time';
import { sumUsedMs } from '../../../src/domain/usage';
import {
  deleteSession,
  editSession,
  logSession,
} from '../../../src/features/sessions/services/sessionCommands';
import { startSession, stopSession } from '../../../src/features/sessions/services/timerCommands';
import { undoSessionWrite } from '../../../src/features/sessions/services/undoSessionWrite';
import { readTodayData } from '../../../src/store/loadData';
import { createSessionsTestApp } from '../../support/createSessionsTestApp';
import { parseLocalTime } from '../../support/parseLocalTime';

const RUN_OPTIONS = { seed: 20270108, numRuns: 150 };

const DAYS_OF_YEAR = Array.from({ length: 365 }, (_, index) =>
  getDayRange(getDayStartAt(parseLocalTime('00:00'), index)),
);
const DST_DAYS = DAYS_OF_YEAR.filter((day) => day.endAt - day.startAt !== DAY_MS);

const offsetMs = fc.oneof(
  fc.integer({ min: -2 * MINUTE_MS, max: 2 * MINUTE_MS }),
  fc.noBias(fc.integer({ min: -2 * HOUR_MS, max: 9 * HOUR_MS })),
);

/** Each returns the command for a step, or undefined when the step has nothing to act on. */
const COMMAND_FACTORIES = {
  start: ({ priorityId }) => startSession({ priorityId }),
  stop: () => stopSession(),
  log: ({ priorityId, now, firstMs, secondMs, trimSessionIds }) =>
    logSession({
      priorityId,
      startAt: now - firstMs - secondMs,
      endAt: now - firstMs,
      trimSessionIds,
    }),
  editStart: ({ session, firstMs, trimSessionIds }) =>
    session &&
    editSession({
      id: session.id,
      changes: { startAt: session.startAt - firstMs },
      trimSessionIds,
    }),
  editEnd: ({ session, firstMs, trimSessionIds }) =>
    session &&
    editSession({ id: session.id, changes: { endAt: session.startAt + firstMs }, trimSessionIds }),
  delete: ({ session }) => session && deleteSession({ id: session.id }),
  undo: ({ undoSteps }) => undoSteps && undoSessionWrite({ undoSteps }),
};

const scenario = fc.record({
  initialNow: fc.constantFrom(DAYS_OF_YEAR[0], ...DST_DAYS).map((day) => day.startAt - 3 * HOUR_MS),
  steps: fc.array(
    fc.record({
      type: fc.constantFrom(...Object.keys(COMMAND_FACTORIES)),
      clockChangeMs: offsetMs,
      firstMs: offsetMs,
      secondMs: offsetMs,
      index: fc.nat(20),
      shouldTrim: fc.boolean(),
    }),
    { minLength: 10, maxLength: 40 },
  ),
});

/** Runs random scenarios, and calls `assertInvariant(app)` after every step. */
function checkInvariant(assertInvariant) {
  const property = fc.property(scenario, ({ initialNow, steps }) => {
    const { app } = createSessionsTestApp({ now: initialNow });
    let undoSteps;
    for (const step of steps) {
      app.setNow(app.clock.now() + step.clockChangeMs);
      const sessions = app.listSessions();
      const command = COMMAND_FACTORIES[step.type]({
        ...step,
        undoSteps,
        now: app.clock.now(),
        priorityId: app.listPriorities()[step.index % 2].id,
        session: sessions[step.index % sessions.length],
        trimSessionIds: step.shouldTrim ? sessions.map((session) => session.id) : [],
      });
      if (command) undoSteps = app.dispatch(command).undoSteps ?? undoSteps;
      assertInvariant(app);
    }
  });
  fc.assert(property, RUN_OPTIONS);
}

test('the scenarios include both daylight-saving days of the time zone', () => {
  expect(DST_DAYS).toHaveLength(2);
});

test('no command violates a database constraint', () => {
  checkInvariant((app) => expect(app.reportedErrors).toEqual([]));
});

test('the store holds the same sessions as the database', () => {
  checkInvariant((app) => {
    const { recentSessions, dayStartAt } = app.getState().data;
    expect(recentSessions).toEqual(readTodayData(app.getDatabase(), dayStartAt).recentSessions);
  });
});

test('at most one session runs', () => {
  checkInvariant((app) => {
    const runningSessions = app.listSessions().filter((session) => session.endAt === null);
    expect(runningSessions.length).toBeLessThanOrEqual(1);
  });
});

test('no two sessions overlap', () => {
  checkInvariant((app) => {
    const boundaries = app
      .listSessions()
      .flatMap(({ startAt, endAt }) => [startAt, endAt ?? Infinity]);
    expect(boundaries).toEqual([...boundaries].sort((first, second) => first - second));
  });
});

test('the days’ shares add up to the sessions’ lengths', () => {
  checkInvariant((app) => {
    const now = app.clock.now();
    const ranges = app
      .listSessions()
      .map(({ startAt, endAt }) => ({ startAt, endAt: endAt ?? Math.max(now, startAt) }));
    const lengthMs = ranges.reduce((totalMs, range) => totalMs + range.endAt - range.startAt, 0);

    let shareMs = 0;
    for (let at = ranges[0]?.startAt; at < ranges.at(-1)?.endAt; at = getDayStartAt(at, 1)) {
      const day = getDayRange(at);
      shareMs += sumUsedMs(listSessionsInRange(app.getDatabase(), day), day, now);
    }

    expect(shareMs).toBe(lengthMs);
  });
});
