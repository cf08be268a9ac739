import { findLatestSession } from '../../../database/sessionRepository';
import { validateSessionPriority } from '../../../domain/sessionRules';
import { planStart, planStop } from '../../../domain/timer';
import { commitChanges } from '../../../store/commitChanges';
import { defineCommand } from '../../../store/defineCommand';
import { selectPriorityById, selectRunningSession } from '../../../store/selectors';
import { createResumeStep, createUndoStep } from './undoSessionWrite';

/**
 * Starts a session on `priorityId` and stops the running one. Returns `{ startedSession }`, plus
 * `stoppedSession` and `undoSteps` after a switch, or `{}` if that priority is already running.
 */
export const startSession = defineCommand((context, parameters) => {
  const {
    priorityId,
    id = context.createId(),
    source = 'phone',
    at = context.clock.now(),
  } = parameters;
  const state = context.getState();
  if (selectRunningSession(state)?.priorityId === priorityId) return {};

  const latestSession = findLatestSession(context.database);
  const plan = planStart({ id, priorityId, source, latestSession, at });
  const { startedSession, stoppedSession } = plan;
  const error =
    plan.error ?? validateSessionPriority(startedSession, selectPriorityById(state, priorityId));
  if (error) return { error };

  if (!stoppedSession) {
    commitChanges(context, { sessions: [startedSession] });
    return { startedSession };
  }
  commitChanges(context, { sessions: [stoppedSession, startedSession] });
  const undoSteps = [
    createUndoStep(startedSession, { deleted: true }),
    createResumeStep(stoppedSession),
  ];
  return { startedSession, stoppedSession, undoSteps };
});

/** Stops the running session. Returns `{ stoppedSession, undoSteps }`. */
export const stopSession = defineCommand((context, { at = context.clock.now() } = {}) => {
  const runningSession = selectRunningSession(context.getState());
  if (!runningSession) return { error: { code: 'nothingRunning' } };

  const { stoppedSession, error } = planStop(runningSession, at);
  if (error) return { error };
  commitChanges(context, { sessions: [stoppedSession] });
  return { stoppedSession, undoSteps: [createResumeStep(stoppedSession)] };
});
