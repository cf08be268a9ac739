import { SWATCHES } from '../src/domain/swatches';
import { floorToMinute, getDayStartAt, MINUTE_MS } from '../src/domain/time';
import { addPriority, archivePriority } from '../src/features/priorities/services/priorityCommands';
import { logSession } from '../src/features/sessions/services/sessionCommands';
import { startSession } from '../src/features/sessions/services/timerCommands';

const PRIORITY_FIELDS = {
  deepWork: { name: 'Deep work', colour: SWATCHES.violet, dailyBudgetMin: 180, alarmLeadMin: 5 },
  reading: { name: 'Reading', colour: SWATCHES.blue, dailyBudgetMin: 30, alarmLeadMin: 5 },
  exercise: { name: 'Exercise', colour: SWATCHES.green, dailyBudgetMin: 45, alarmLeadMin: 0 },
  family: { name: 'Family', colour: SWATCHES.orange, dailyBudgetMin: 90, alarmLeadMin: 0 },
  guitar: { name: 'Guitar', colour: SWATCHES.pink, dailyBudgetMin: 20, alarmLeadMin: 0 },
  spanish: { name: 'Spanish', colour: SWATCHES.teal, dailyBudgetMin: 15, alarmLeadMin: 0 },
};

// `durationsMin` has one value for each earlier day, from yesterday backwards.
const DAILY_SESSIONS = [
  {
    key: 'exercise',
    startMinute: 420,
    durationsMin: [40, 0, 0, 50, 0, 75, 45, 30, 0, 45, 40, 0, 60],
  },
  {
    key: 'deepWork',
    startMinute: 540,
    durationsMin: [150, 205, 165, 190, 25, 0, 170, 185, 140, 200, 160, 0, 0],
  },
  { key: 'spanish', startMinute: 780, durationsMin: [0, 0, 0, 0, 0, 0, 0, 20, 15, 15, 25, 0, 10] },
  {
    key: 'family',
    startMinute: 1020,
    durationsMin: [85, 130, 65, 70, 150, 170, 90, 80, 95, 60, 75, 180, 140],
  },
  {
    key: 'guitar',
    startMinute: 1215,
    durationsMin: [10, 20, 15, 0, 30, 25, 20, 0, 20, 15, 0, 35, 20],
  },
  {
    key: 'reading',
    startMinute: 1415,
    durationsMin: [20, 0, 30, 20, 35, 45, 25, 20, 0, 25, 25, 20, 15],
  },
];

/** Returns functions that write sample records, with times in minutes from `baseAt`. */
function createSampleWriter({ dispatch, now }, fieldsByKey = PRIORITY_FIELDS) {
  const idsByKey = {};
  for (const [key, fields] of Object.entries(fieldsByKey)) {
    idsByKey[key] = dispatch(addPriority(fields)).priority.id;
  }
  const getInstant = (minute, baseAt = floorToMinute(now)) => baseAt + minute * MINUTE_MS;

  return {
    archivePriority: (key) => dispatch(archivePriority({ id: idsByKey[key] })),
    startSession: (key, startMinute) =>
      dispatch(startSession({ priorityId: idsByKey[key], at: getInstant(startMinute) })),
    logSession(key, { baseAt, startMinute, durationMin, note }) {
      const startAt = getInstant(startMinute, baseAt);
      const endAt = startAt + durationMin * MINUTE_MS;
      dispatch(logSession({ priorityId: idsByKey[key], startAt, endAt, note }));
    },
  };
}

function loadWeek(context) {
  const writer = createSampleWriter(context);
  writer.logSession('family', { startMinute: -477, durationMin: 55 });
  writer.logSession('deepWork', { startMinute: -372, durationMin: 125 });
  writer.logSession('guitar', { startMinute: -117, durationMin: 30, note: 'Barre chords' });
  writer.startSession('reading', -12);
  // logSession refuses the entries that have no length or that overlap the sessions above.
  for (const { key, startMinute, durationsMin } of DAILY_SESSIONS) {
    durationsMin.forEach((durationMin, index) => {
      writer.logSession(key, {
        baseAt: getDayStartAt(context.now, -1 - index),
        startMinute,
        durationMin,
      });
    });
  }
  writer.archivePriority('spanish');
}

function loadLongNames(context) {
  const fieldsByIndex = Object.values(SWATCHES).map((colour, index) => ({
    name: `Weekend woodworking project ${String(index + 1).padStart(2, '0')}`,
    colour,
    dailyBudgetMin: 960 - index * 85,
    alarmLeadMin: 15,
  }));
  const writer = createSampleWriter(context, fieldsByIndex);
  writer.logSession(2, {
    startMinute: -800,
    durationMin: 655,
    note: 'Sanded the top. '.repeat(12),
  });
  writer.startSession(0, -75);
}

function loadBudgetsMet(context) {
  const writer = createSampleWriter(context);
  let startMinute = 0;
  for (const [key, { dailyBudgetMin }] of Object.entries(PRIORITY_FIELDS)) {
    startMinute -= dailyBudgetMin;
    writer.logSession(key, { startMinute, durationMin: dailyBudgetMin });
  }
}

function loadAllArchived(context) {
  Object.keys(PRIORITY_FIELDS).forEach(createSampleWriter(context).archivePriority);
}

function loadForgottenTimer(context) {
  createSampleWriter(context).startSession('reading', -1062);
}

/** The keys are the values of the preview's `sample` query parameter. */
export const SAMPLE_LOADERS = {
  week: loadWeek,
  longNames: loadLongNames,
  budgetsMet: loadBudgetsMet,
  allArchived: loadAllArchived,
  forgottenTimer: loadForgottenTimer,
};
