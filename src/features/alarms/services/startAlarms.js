import { deleteScheduledAlarm, replaceScheduledAlarm } from '../../../database/alarmRepository';
import { getAlarmFireAt } from '../../../domain/alarm';
import { translate } from '../../../i18n/translate';
import { notificationPermissionLoaded } from '../../../store/deviceSlice';
import {
  selectNotificationPermission,
  selectPriorityById,
  selectRunningSession,
  selectRecentSessions,
} from '../../../store/selectors';

// Scheduling under one fixed id replaces the previous alarm, so a crash can never orphan one.
const NOTIFICATION_ID = 'budget-alarm';

/** Returns `{ sessionId, fireAt, text }` for the alarm that the stored state calls for, or null. */
function selectExpectedAlarm(state, now) {
  const runningSession = selectRunningSession(state);
  if (!runningSession || selectNotificationPermission(state) !== 'granted') return null;

  const priority = selectPriorityById(state, runningSession.priorityId);
  const sessions = selectRecentSessions(state);
  const fireAt = getAlarmFireAt({ runningSession, priority, sessions, now });
  if (fireAt === null) return null;

  const text = translate('alarms.text', { minutes: priority.alarmLeadMin, name: priority.name });
  return { sessionId: runningSession.id, fireAt, text };
}

async function applyAlarm({ database, notifier }, alarm) {
  if (alarm && (await notifier.schedule(NOTIFICATION_ID, alarm.fireAt, alarm.text)) !== 'denied') {
    replaceScheduledAlarm(database, { ...alarm, notificationId: NOTIFICATION_ID });
    return;
  }
  await notifier.cancel(NOTIFICATION_ID);
  deleteScheduledAlarm(database);
}

/** Keeps the scheduled notification and the ScheduledAlarm table equal to the expected alarm. */
export function startAlarms({ store, services, addSubscriber }) {
  // Unset at launch, so the first run always applies: Android drops alarms on a force stop.
  let appliedAlarmJson;

  addSubscriber(async function reconcileAlarm() {
    store.dispatch(notificationPermissionLoaded(await services.notifier.permission()));
    const alarm = selectExpectedAlarm(store.getState(), services.clock.now());
    const alarmJson = JSON.stringify(alarm);
    if (alarmJson === appliedAlarmJson) return;

    appliedAlarmJson = undefined;
    await applyAlarm(services, alarm);
    appliedAlarmJson = alarmJson;
  });
}
