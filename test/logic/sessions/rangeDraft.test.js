import {
  createRangeDraft,
  createSuggestedDraft,
  pickDuration,
  pickEndDate,
  pickEndTime,
  pickStartDate,
  pickStartTime,
} from '../../../src/domain/rangeDraft';
import { MINUTE_MS } from '../../../src/domain/time';
import { applyPicks, createDraftContext } from '../../support/applyPicks';
import { parseRange } from '../../support/createSessionsTestApp';
import { parseLocalTime } from '../../support/parseLocalTime';

function editNewDraft(picks, contextOptions) {
  const context = createDraftContext(contextOptions);
  return applyPicks(createSuggestedDraft(context), context, picks);
}

function editStoredRange(range, picks, contextOptions) {
  return applyPicks(createRangeDraft(range), createDraftContext(contextOptions), picks);
}

describe('before a time is picked', () => {
  test('the range is the last 30 whole minutes', () => {
    expect(editNewDraft([], { now: '15:12:24' })).toMatchObject(parseRange('14:42', '15:12'));
  });

  test('the range ends where the running session starts', () => {
    const draft = editNewDraft([], { neighbours: [parseRange('15:00:27', null)] });

    expect(draft).toMatchObject(parseRange('14:30:27', '15:00:27'));
  });

  test('the range skips a gap that is too short', () => {
    const neighbours = [parseRange('13:00', '14:40'), parseRange('15:00', '15:05')];

    expect(editNewDraft([], { neighbours })).toMatchObject(parseRange('12:30', '13:00'));
  });

  test('a longer duration moves the range to a gap that fits it', () => {
    const draft = editNewDraft([[pickDuration, 40 * MINUTE_MS]], {
      neighbours: [parseRange('14:35', '14:40')],
    });

    expect(draft).toMatchObject(parseRange('13:55', '14:35'));
  });

  test('the range ends on the day being viewed', () => {
    const draft = editNewDraft([], { dayAt: '2027-01-05T00:00' });

    expect(draft).toMatchObject(parseRange('2027-01-05T23:30', '2027-01-06T00:00'));
  });
});

describe('the day of a picked start time', () => {
  test.each([
    ['00:05', '00:20', '2027-01-08T00:05'],
    ['23:30', '00:45', '2027-01-07T23:30'],
  ])('%s, picked at %s, is %s', (startTime, now, expectedStart) => {
    const draft = editNewDraft([[pickStartTime, startTime]], { now });

    expect(draft.startAt).toBe(parseLocalTime(expectedStart));
  });

  test('is today again after the wheel has passed a later time', () => {
    const draft = editNewDraft([
      [pickStartTime, '18:00'],
      [pickStartTime, '09:00'],
    ]);

    expect(draft.startAt).toBe(parseLocalTime('09:00'));
  });
});

describe('once a start is picked', () => {
  test('the end follows it by the duration', () => {
    expect(editNewDraft([[pickStartTime, '09:00']])).toMatchObject(parseRange('09:00', '09:30'));
  });

  test('the end that follows it stops at the current minute', () => {
    expect(editNewDraft([[pickStartTime, '15:00']])).toMatchObject(parseRange('15:00', '15:12'));
  });

  test('the duration moves the end', () => {
    const draft = editNewDraft([
      [pickStartTime, '09:00'],
      [pickDuration, 45 * MINUTE_MS],
    ]);

    expect(draft).toMatchObject(parseRange('09:00', '09:45'));
  });
});

describe('the end', () => {
  test.each([
    ['2027-01-08T09:00', '10:00', '2027-01-08T10:00'],
    ['2027-01-07T23:30', '00:20', '2027-01-08T00:20'],
  ])('of %s to %s is %s', (startTime, endTime, expectedEnd) => {
    const draft = editNewDraft([
      [pickStartTime, startTime],
      [pickEndTime, endTime],
    ]);

    expect(draft).toMatchObject(parseRange(startTime, expectedEnd));
  });

  test('is the same when it is picked before the start', () => {
    const draft = editNewDraft([
      [pickEndTime, '10:00'],
      [pickStartTime, '09:00'],
    ]);

    expect(draft).toMatchObject(parseRange('09:00', '10:00'));
  });

  test('moves with the start date', () => {
    const draft = editStoredRange(parseRange('09:00', '10:00'), [
      [pickStartDate, '2027-01-05T12:00'],
    ]);

    expect(draft).toMatchObject(parseRange('2027-01-05T09:00', '2027-01-05T10:00'));
  });

  test('stays on a picked end date', () => {
    const draft = editStoredRange(parseRange('09:00', '10:00'), [
      [pickEndDate, '12:00'],
      [pickEndTime, '08:00'],
    ]);

    expect(draft).toMatchObject(parseRange('09:00', '08:00'));
  });
});

describe('seconds', () => {
  const TIMED_RANGE = parseRange('09:00:12.345', '10:00:27.891');

  test('a picked time is a whole minute', () => {
    const picks = [
      [pickStartTime, '08:00:59'],
      [pickEndTime, '12:00:59'],
    ];

    expect(editNewDraft(picks, { now: '14:10:59' })).toMatchObject(parseRange('08:00', '12:00'));
  });

  test('picking the minute that is shown keeps the exact instant', () => {
    const draft = editStoredRange(TIMED_RANGE, [
      [pickStartTime, '09:00'],
      [pickEndTime, '10:00'],
    ]);

    expect(draft).toMatchObject(TIMED_RANGE);
  });

  test('the end keeps its exact instant after the start has passed it and returned', () => {
    const draft = editStoredRange(TIMED_RANGE, [
      [pickStartTime, '11:00'],
      [pickStartTime, '09:30'],
    ]);

    expect(draft).toMatchObject(parseRange('09:30', '10:00:27.891'));
  });

  test('a start snaps to a neighbour’s end within the picked minute', () => {
    const draft = editNewDraft([[pickStartTime, '13:00']], {
      neighbours: [parseRange('12:00', '13:00:27')],
    });

    expect(draft).toMatchObject(parseRange('13:00:27', '13:30:27'));
  });

  test('an end snaps to a neighbour’s start within the picked minute', () => {
    const neighbours = [parseRange('11:00:27', '12:00')];

    const draft = editStoredRange(parseRange('09:00', '10:00'), [[pickEndTime, '11:00']], {
      neighbours,
    });

    expect(draft).toMatchObject(parseRange('09:00', '11:00:27'));
  });

  test('a duration does not overlap a neighbour by seconds', () => {
    const neighbours = [parseRange('11:00', '12:00')];

    const draft = editStoredRange(TIMED_RANGE, [[pickDuration, 120 * MINUTE_MS]], { neighbours });

    expect(draft).toMatchObject(parseRange('09:00:12.345', '11:00'));
  });
});
