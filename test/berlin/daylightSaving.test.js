import {
  createRangeDraft,
  pickDuration,
  pickEndTime,
  pickStartTime,
} from '../../src/domain/rangeDraft';
import { getOverlapMs } from '../../src/domain/ranges';
import { getDayRange, HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { getWeekRange } from '../../src/domain/weekChart';
import { applyPicks, createDraftContext } from '../support/applyPicks';
import { createSessionsTestApp, parseRange } from '../support/createSessionsTestApp';
import { parseLocalTime } from '../support/parseLocalTime';

test.each([
  ['2022-03-27T12:00', 23],
  ['2022-10-30T12:00', 25],
])('the day of %s has %i hours', (time, expectedHours) => {
  const { startAt, endAt } = getDayRange(parseLocalTime(time));

  expect((endAt - startAt) / HOUR_MS).toBe(expectedHours);
});

test('a night across the spring change counts 60 and 360 minutes', () => {
  const session = parseRange('2022-03-26T23:00', '2022-03-27T07:00');

  const sharesMs = [session.startAt, session.endAt].map((at) =>
    getOverlapMs(session, getDayRange(at)),
  );

  expect(sharesMs).toEqual([60 * MINUTE_MS, 360 * MINUTE_MS]);
});

test('the neglect hour follows the wall clock on a day of 25 hours', () => {
  const { app, reading } = createSessionsTestApp({ now: '2022-10-30T13:30' });

  expect(app.getUsage(reading).isNeglected).toBe(false);
});

test('a chart page across the spring change has 7 whole days', () => {
  const week = getWeekRange(parseLocalTime('2022-03-23T00:00'), parseLocalTime('2022-04-05T00:00'));

  expect(week).toEqual(parseRange('2022-03-23T00:00', '2022-03-30T00:00'));
});

describe('in the repeated hour', () => {
  const getFirstPass = (time) => `2022-10-30T${time}+02:00`;
  const getSecondPass = (time) => `2022-10-30T${time}+01:00`;

  function applyPick(startTime, endTime, pick) {
    return applyPicks(createRangeDraft(parseRange(startTime, endTime)), createDraftContext(), [
      pick,
    ]);
  }

  test('an unchanged end stays in the second pass', () => {
    const draft = applyPick(getFirstPass('01:00'), getSecondPass('02:30:27'), [
      pickStartTime,
      getFirstPass('01:15'),
    ]);

    expect(draft).toMatchObject(parseRange(getFirstPass('01:15'), getSecondPass('02:30:27')));
  });

  test('an adjusted start stays in the second pass', () => {
    const draft = applyPick(getSecondPass('02:30'), getSecondPass('04:00'), [
      pickStartTime,
      getFirstPass('02:40'),
    ]);

    expect(draft).toMatchObject(parseRange(getSecondPass('02:40'), getSecondPass('04:00')));
  });

  test('an end that reads earlier than the start is in the second pass', () => {
    const draft = applyPick(getFirstPass('02:50'), getSecondPass('04:00'), [
      pickEndTime,
      getFirstPass('02:10'),
    ]);

    expect(draft).toMatchObject(parseRange(getFirstPass('02:50'), getSecondPass('02:10')));
  });

  test('a duration is elapsed time', () => {
    const draft = applyPick(getFirstPass('02:30'), getSecondPass('04:00'), [pickDuration, HOUR_MS]);

    expect(draft).toMatchObject(parseRange(getFirstPass('02:30'), getSecondPass('02:30')));
  });
});
