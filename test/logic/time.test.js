import { getDayRange } from '../../src/domain/time';
import { createDateFormatter } from '../../src/i18n/createDateFormatter';
import {
  formatDuration,
  formatElapsed,
  formatRemaining,
  formatSessionLength,
  formatSpokenDuration,
} from '../../src/i18n/formatDuration';
import { selectDateFormatter, selectDayTotals } from '../../src/store/selectors';
import { createSessionsTestApp, parseRange } from '../support/createSessionsTestApp';
import { parseLocalTime } from '../support/parseLocalTime';
import { recordStatements } from '../support/recordStatements';

describe('usage', () => {
  test('sums milliseconds before rounding down', () => {
    const { app, reading } = createSessionsTestApp();

    ['09', '10', '11'].forEach((hour) =>
      app.logSession(reading, parseRange(`${hour}:00:00`, `${hour}:00:40`)),
    );

    expect(app.getUsage(reading).usedMin).toBe(2);
  });

  test('gains a minute when the total does, not when the wall clock does', () => {
    const { app, reading } = createSessionsTestApp({ now: '15:12:00' });
    app.logSession(reading, parseRange('09:00:00', '09:00:40'));
    app.startSession(reading);

    app.setNow('15:12:20');

    expect(app.getUsage(reading).usedMin).toBe(1);
  });

  test('counts only today’s part of a session that has run since yesterday', () => {
    const { app, reading } = createSessionsTestApp({ now: '2027-01-07T23:30' });
    app.startSession(reading);

    app.setNow('00:20');

    expect(app.getUsage(reading).usedMin).toBe(20);
  });

  test('one priority’s overrun does not reduce the time left today', () => {
    const { app, reading } = createSessionsTestApp();

    app.logSession(reading, parseRange('09:00', '10:00'));

    expect(selectDayTotals(app.getState())).toEqual({
      usedMin: 60,
      budgetMin: 210,
      remainingMin: 180,
    });
  });

  test('a start in Berlin and a stop in London store the true length', () => {
    const { app, reading } = createSessionsTestApp({ now: '2027-01-08T10:00+01:00' });
    app.startSession(reading);
    app.setNow('2027-01-08T10:30+00:00');

    const { startAt, endAt } = app.stopSession();

    expect(formatSessionLength(endAt - startAt)).toBe('1h 30m');
  });

  test('the midnight rollover only reads', async () => {
    const { app } = createSessionsTestApp({ now: '23:59' });
    await app.waitForSubscribers();
    const statements = recordStatements(app.getDatabase());

    app.setNow('2027-01-09T00:01');
    await app.waitForSubscribers();

    expect(new Set(statements.map(({ sql }) => sql.split(' ')[0]))).toEqual(new Set(['SELECT']));
  });

  test('a return to the foreground follows a clock that was set to another day', () => {
    const { app, reading } = createSessionsTestApp();
    app.logSession(reading, parseRange('09:00', '09:30'));
    app.setNow('2027-01-07T12:00');

    app.appState.enterForeground();

    expect(app.getUsage(reading).usedMin).toBe(0);
  });
});

describe('neglect', () => {
  test.each([
    ['13:59:59', false],
    ['14:00:00', true],
  ])('of an unused priority at %s is %s', (now, expected) => {
    const { app, reading } = createSessionsTestApp({ now });

    expect(app.getUsage(reading).isNeglected).toBe(expected);
  });

  test('never applies to the running priority', () => {
    const { app, reading } = createSessionsTestApp();

    app.startSession(reading);

    expect(app.getUsage(reading).isNeglected).toBe(false);
  });

  test('remains after a mistaken tap of under a minute', () => {
    const { app, reading } = createSessionsTestApp();

    app.logSession(reading, parseRange('09:00:00', '09:00:05'));

    expect(app.getUsage(reading).isNeglected).toBe(true);
  });
});

test('the 365 days of a year follow one another without a gap', () => {
  let dayStartAt = parseLocalTime('2027-01-01T00:00');

  for (let index = 0; index < 365; index += 1) {
    const day = getDayRange(dayStartAt);
    expect(day.startAt).toBe(dayStartAt);
    dayStartAt = day.endAt;
  }

  expect(dayStartAt).toBe(parseLocalTime('2028-01-01T00:00'));
});

describe('text', () => {
  test.each([
    ['09:00', '10:00', /^09:00 – 10:00$/],
    ['2027-01-07T09:00', '2027-01-07T10:00', /^Thu,? 7 Jan 09:00 – 10:00$/],
    ['2027-01-06T15:00', '17:00', /^Wed,? 6 Jan 15:00 – Fri,? 8 Jan 17:00$/],
  ])('an error names the range from %s to %s as %s', (startTime, endTime, expected) => {
    const formatter = selectDateFormatter(createSessionsTestApp().app.getState());

    expect(formatter.formatDatedRange(parseRange(startTime, endTime))).toMatch(expected);
  });

  test.each([
    [0, '0m'],
    [45, '45m'],
    [60, '1h'],
    [75, '1h 15m'],
    [2277, '37h 57m'],
  ])('a duration of %i minutes reads %s', (minutes, expected) => {
    expect(formatDuration(minutes)).toBe(expected);
  });

  test.each([
    [1, '1 minute'],
    [61, '1 hour 1 minute'],
    [150, '2 hours 30 minutes'],
  ])('a duration of %i minutes is spoken as %s', (minutes, expected) => {
    expect(formatSpokenDuration(minutes)).toBe(expected);
  });

  test.each([
    [35, '35m left'],
    [0, '0m left'],
    [-10, 'over by 10m'],
  ])('%i remaining minutes read %s', (remainingMin, expected) => {
    expect(formatRemaining(remainingMin)).toBe(expected);
  });

  test.each([
    [-5000, '0:00'],
    [744_999, '12:24'],
    [3_600_000, '1:00:00'],
    [90_061_000, '25:01:01'],
  ])('a timer at %i ms reads %s', (elapsedMs, expected) => {
    expect(formatElapsed(elapsedMs)).toBe(expected);
  });

  test.each([
    ['en-US', true, '13:05', /^13:05$/],
    ['en-US', true, '00:05', /^00:05$/],
    ['en-US', false, '13:05', /^1:05\sPM$/],
    ['en-GB', false, '12:05', /^12:05\spm$/],
  ])('%s with uses24HourClock %s formats %s', (languageTag, uses24HourClock, time, expected) => {
    const formatter = createDateFormatter(
      { languageTag, uses24HourClock },
      parseLocalTime('00:00'),
    );

    expect(formatter.formatTime(parseLocalTime(time))).toMatch(expected);
  });
});
