// The Swift tests of the watch core run the same vectors.
import { getAlarmFireAt } from '../../src/domain/alarm';
import { resolveOverlaps, shouldApplyRecord } from '../../src/domain/merge';
import { validatePriority } from '../../src/domain/priorityRules';
import { decodeMessage } from '../../src/domain/syncMessages';
import { normalizeName } from '../../src/domain/text';
import { getPriorityUsages } from '../../src/domain/usage';
import { parseLocalTime } from '../support/parseLocalTime';
import alarmVectors from '../vectors/alarmTime.json';
import lastWriterVectors from '../vectors/lastWriterWins.json';
import overlapVectors from '../vectors/overlaps.json';
import quickEditVectors from '../vectors/quickEdit.json';
import usageVectors from '../vectors/sessionUsage.json';
import messageVectors from '../vectors/syncMessages.json';

function parseDay({ dailyBudgetMin, alarmLeadMin, sessions, now }) {
  return {
    priority: { id: 'reading', dailyBudgetMin, alarmLeadMin },
    sessions: sessions.map(({ startAt, endAt }) => ({
      priorityId: 'reading',
      startAt: parseLocalTime(startAt),
      endAt: parseLocalTime(endAt),
    })),
    now: parseLocalTime(now),
  };
}

test.each(usageVectors)('usage: $name', (vector) => {
  const { priority, sessions, now } = parseDay(vector);

  const [usage] = getPriorityUsages({ priorities: [priority], sessions, neglectHour: 14, now });

  expect(usage.remainingMin).toBe(vector.expectedRemainingMin);
});

test.each(alarmVectors)('alarm time: $name', (vector) => {
  const day = parseDay(vector);

  const fireAt = getAlarmFireAt({ ...day, runningSession: day.sessions.at(-1) });

  expect(fireAt).toBe(parseLocalTime(vector.expectedFireAt));
});

test.each(quickEditVectors)('Quick Edit: $name', (vector) => {
  const { enteredName, dailyBudgetMin, colour } = vector;
  const priority = { id: 'edited', name: enteredName, dailyBudgetMin, colour, alarmLeadMin: 0 };

  const error = validatePriority(priority, [{ id: 'other', name: vector.otherName }]);

  expect(error?.code ?? normalizeName(enteredName)).toBe(
    vector.expectedCode ?? vector.expectedName,
  );
});

test.each(messageVectors)('message validation: $name', ({ payload, isValid }) => {
  expect(decodeMessage(payload) !== null).toBe(isValid);
});

test.each(lastWriterVectors)('last writer wins: $name', (vector) => {
  const versions = {
    receivedRecord: { updatedAt: vector.receivedUpdatedAt },
    storedRecord: vector.storedUpdatedAt && { updatedAt: vector.storedUpdatedAt },
  };

  expect(shouldApplyRecord({ ...versions, sender: 'watch' })).toBe(vector.isAppliedByPhone);
  expect(shouldApplyRecord({ ...versions, sender: 'phone' })).toBe(vector.isAppliedByWatch);
});

test.each(overlapVectors)('overlaps: $name', ({ sessions, expected }) => {
  expect(resolveOverlaps(sessions).filter((session) => !session.deleted)).toEqual(expected);
});
