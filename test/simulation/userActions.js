// What a user does on each device. A command that the device refuses is part of the schedule.
import { findRunningSession } from '../../src/database/sessionRepository';
import { SWATCHES } from '../../src/domain/swatches';
import { MINUTE_MS } from '../../src/domain/time';
import {
  addPriority,
  archivePriority,
  deletePriority,
  editPriority,
  unarchivePriority,
} from '../../src/features/priorities/services/priorityCommands';
import {
  deleteSession,
  editSession,
  logSession,
} from '../../src/features/sessions/services/sessionCommands';
import { startSession, stopSession } from '../../src/features/sessions/services/timerCommands';
import { undoSessionWrite } from '../../src/features/sessions/services/undoSessionWrite';

// Few names and few targets make concurrent writes collide.
const NAMES = ['Reading', 'READING', 'Reading 2', 'Чтение', 'Exercise', '🇩🇪'.repeat(30)];
const NOTES = ['Chapter 3', 'Two\nlines with "quotes" and a \\', '📚'];
const TARGET_COUNT = 3;

function drawPriorityFields(random) {
  return {
    name: random.pickItem(NAMES),
    dailyBudgetMin: random.pickItem([5, 30, 960]),
    colour: random.pickItem(Object.values(SWATCHES)),
  };
}

/** Returns an action that dispatches `createCommand(values)` with randomly drawn values. */
function definePhoneAction(createCommand) {
  return ({ phone, random }) => {
    const startAt = phone.clock.now() - random.drawInteger(12) * 10 * MINUTE_MS;
    const { undoSteps } = phone.dispatch(
      createCommand({
        priorityId: random.pickItem(phone.listPriorities().slice(0, TARGET_COUNT))?.id ?? 'none',
        sessionId: random.pickItem(phone.listSessions().slice(-TARGET_COUNT))?.id ?? 'none',
        runningId: findRunningSession(phone.getDatabase())?.id ?? 'none',
        fields: drawPriorityFields(random),
        note: random.pickItem(NOTES),
        startAt,
        endAt: startAt + random.pickItem([10, 30]) * MINUTE_MS,
      }),
    );
    if (undoSteps && random.drawInteger(4) === 0) phone.dispatch(undoSessionWrite({ undoSteps }));
  };
}

export const PHONE_ACTIONS = [
  ({ fields }) => addPriority({ ...fields, alarmLeadMin: 5 }),
  ({ priorityId, fields }) => editPriority({ id: priorityId, changes: fields }),
  ({ priorityId }) => archivePriority({ id: priorityId }),
  ({ priorityId }) => unarchivePriority({ id: priorityId }),
  ({ priorityId }) => deletePriority({ id: priorityId }),
  ({ priorityId }) => startSession({ priorityId }),
  ({ priorityId }) => startSession({ priorityId, source: 'intent' }),
  () => stopSession(),
  ({ priorityId, startAt, endAt, note }) => logSession({ priorityId, startAt, endAt, note }),
  ({ sessionId, startAt }) => editSession({ id: sessionId, changes: { startAt } }),
  ({ runningId, priorityId, note }) =>
    editSession({ id: runningId, changes: { priorityId, note } }),
  ({ sessionId }) => deleteSession({ id: sessionId }),
].map(definePhoneAction);

async function pickWatchPriorityId({ runWatchCommand, random }) {
  const { snapshot } = await runWatchCommand('read');
  return random.pickItem(snapshot.priorities.slice(0, TARGET_COUNT))?.id ?? 'none';
}

export async function startOnWatch(simulation) {
  const priorityId = await pickWatchPriorityId(simulation);
  await simulation.runWatchCommand('start', { id: simulation.createId(), priorityId });
}

export async function editOnWatch(simulation) {
  const id = await pickWatchPriorityId(simulation);
  const fields = { id, ...drawPriorityFields(simulation.random) };
  await simulation.runWatchCommand('edit', { fields });
}
