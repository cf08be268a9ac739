import { v4 as createUuid } from 'uuid';
import { upsertPriority } from '../../src/database/priorityRepository';
import { runTransaction } from '../../src/database/runTransaction';
import { upsertSessions } from '../../src/database/sessionBatchRepository';
import { ALARM_LEADS_MIN } from '../../src/domain/priorityRules';
import { createRecord } from '../../src/domain/records';
import { SESSION_SOURCES } from '../../src/domain/sessionRules';
import { SWATCHES } from '../../src/domain/swatches';
import { getDayStartAt, HOUR_MS, MINUTE_MS } from '../../src/domain/time';

const PRIORITY_NAMES = [
  'Deep work',
  'Reading',
  'Exercise',
  'Family',
  'Piano',
  'Spanish',
  'Cooking',
  'Writing',
  'Friends',
  'Garden',
  'Meditation',
  'Walking',
];
const NOTES = ['Chapter 4', 'Don\'t "skip" this\nnext time', 'Café with Zoë ☕', '散歩 👨‍👩‍👧'];
const DAILY_SESSION_COUNT = 20;

// Each session lies inside its own interval; the 20 intervals fit even a day of 23 hours.
const FIRST_INTERVAL_OFFSET_MS = 6 * HOUR_MS;
const INTERVAL_MS = 48 * MINUTE_MS;

/** Returns `getInteger(bound)`, which yields integers in [0, bound) from a Lehmer generator. */
function createIntegerGenerator(seed) {
  const modulus = 2 ** 31 - 1;
  let state = (Math.abs(seed) % (modulus - 1)) + 1;
  return (bound) => {
    state = (state * 48_271) % modulus;
    return Math.floor((state / modulus) * bound);
  };
}

function generateId(getInteger) {
  return createUuid({ random: Uint8Array.from({ length: 16 }, () => getInteger(256)) });
}

function pickElement(getInteger, elements) {
  return elements[getInteger(elements.length)];
}

function generatePriority(getInteger, sortOrder, createdAt) {
  const fields = {
    id: generateId(getInteger),
    name: PRIORITY_NAMES[sortOrder],
    colour: Object.values(SWATCHES)[sortOrder],
    dailyBudgetMin: 35 + 5 * getInteger(12),
    alarmLeadMin: pickElement(getInteger, ALARM_LEADS_MIN),
    sortOrder,
    archived: false,
  };
  return createRecord(fields, createdAt);
}

function generateSession(getInteger, priorities, intervalStartAt) {
  const durationMs = MINUTE_MS + getInteger(INTERVAL_MS - MINUTE_MS);
  const startAt = intervalStartAt + getInteger(INTERVAL_MS - durationMs);
  const fields = {
    id: generateId(getInteger),
    priorityId: pickElement(getInteger, priorities).id,
    startAt,
    endAt: startAt + durationMs,
    note: getInteger(5) === 0 ? pickElement(getInteger, NOTES) : null,
    source: pickElement(getInteger, SESSION_SOURCES),
  };
  return { ...createRecord(fields, startAt), updatedAt: fields.endAt };
}

/**
 * Returns `{ priorities, sessions }`: 12 priorities, and 20 sessions on each of the `dayCount` days
 * before the day of `now`, oldest first. The integer `seed` determines every value.
 */
export function generateHistory({ seed, dayCount, now }) {
  const getInteger = createIntegerGenerator(seed);
  const createdAt = getDayStartAt(now, -dayCount);
  const priorities = PRIORITY_NAMES.map((_, index) =>
    generatePriority(getInteger, index, createdAt),
  );
  const sessions = [];
  for (let dayOffset = -dayCount; dayOffset < 0; dayOffset += 1) {
    const firstStartAt = getDayStartAt(now, dayOffset) + FIRST_INTERVAL_OFFSET_MS;
    for (let index = 0; index < DAILY_SESSION_COUNT; index += 1) {
      sessions.push(generateSession(getInteger, priorities, firstStartAt + index * INTERVAL_MS));
    }
  }
  return { priorities, sessions };
}

/** Stores a history in the migrated `database`. Neither queues it nor reloads the store. */
export function writeHistory(database, { priorities, sessions }) {
  runTransaction(database, () => {
    priorities.forEach((priority) => upsertPriority(database, priority));
    upsertSessions(database, sessions);
  });
}
