import { editPriority } from '../../src/features/priorities/services/priorityCommands';
import { deleteSession, editSession } from '../../src/features/sessions/services/sessionCommands';
import { createTestApp } from '../support/createTestApp';
import { parseLocalTime } from '../support/parseLocalTime';

function createAppWithReading(options) {
  const app = createTestApp({ now: '12:00', ...options });
  const reading = app.createPriority({ name: 'Reading', dailyBudgetMin: 30, alarmLeadMin: 5 });
  return { app, reading };
}

function findScheduledAlarm(database) {
  return database.getFirstSync('SELECT * FROM ScheduledAlarm');
}

async function listFireTimes(app) {
  await app.waitForSubscribers();
  return app.notifier.listPending().map((notification) => notification.fireAt);
}

describe('scheduling', () => {
  test('warns 25 minutes into a 30-minute budget with a 5-minute lead', async () => {
    const { app, reading } = createAppWithReading();
    app.startSession(reading);
    await app.waitForSubscribers();

    app.advanceMinutes(25);

    expect(app.notifier.deliveredTexts).toEqual(['5 minutes left for Reading today.']);
  });

  test('subtracts the time already used today', async () => {
    const { app, reading } = createAppWithReading();
    app.logSession(reading, { startAt: '09:00', endAt: '09:10' });

    app.startSession(reading);

    expect(await listFireTimes(app)).toEqual([parseLocalTime('12:15')]);
  });

  test('stores the alarm in ScheduledAlarm', async () => {
    const { app, reading } = createAppWithReading();

    const session = app.startSession(reading);
    await app.waitForSubscribers();

    expect(findScheduledAlarm(app.getDatabase())).toEqual({
      sessionId: session.id,
      notificationId: 'budget-alarm',
      fireAt: parseLocalTime('12:25'),
    });
  });

  test('leaves later writes durable', async () => {
    const { app, reading } = createAppWithReading();

    app.startSession(reading);
    await app.waitForSubscribers();

    // 2 is FULL.
    expect(app.getDatabase().getFirstSync('PRAGMA synchronous')).toEqual({ synchronous: 2 });
  });

  test('schedules nothing when the remaining time equals the lead', async () => {
    const { app, reading } = createAppWithReading();
    app.logSession(reading, { startAt: '09:00', endAt: '09:25' });

    app.startSession(reading);

    expect(await listFireTimes(app)).toEqual([]);
  });

  test('schedules nothing when the alarm is off', async () => {
    const app = createTestApp();

    app.startSession(app.createPriority({ name: 'Reading', alarmLeadMin: 0 }));

    expect(await listFireTimes(app)).toEqual([]);
  });

  test.each(['23:50', '23:35'])('uses the new day’s budget for a start at %s', async (now) => {
    const { app, reading } = createAppWithReading({ now });

    app.startSession(reading);

    expect(await listFireTimes(app)).toEqual([parseLocalTime('2027-01-09T00:25')]);
  });

  test('does not schedule a time that has passed', async () => {
    const { app, reading } = createAppWithReading();
    const { id } = app.startSession(reading);

    app.dispatch(editSession({ id, changes: { startAt: parseLocalTime('11:30') } }));

    expect(await listFireTimes(app)).toEqual([]);
  });
});

describe('reconciliation', () => {
  async function createAppWithAlarm() {
    const { app, reading } = createAppWithReading();
    const session = app.startSession(reading);
    await app.waitForSubscribers();
    return { app, reading, session };
  }

  test('cancels the notification on stop', async () => {
    const { app } = await createAppWithAlarm();

    app.stopSession();

    expect(await listFireTimes(app)).toEqual([]);
  });

  test('empties ScheduledAlarm on stop', async () => {
    const { app } = await createAppWithAlarm();

    app.stopSession();
    await app.waitForSubscribers();

    expect(findScheduledAlarm(app.getDatabase())).toBeNull();
  });

  test('cancels the notification when the running session is deleted', async () => {
    const { app, session } = await createAppWithAlarm();

    app.dispatch(deleteSession({ id: session.id }));

    expect(await listFireTimes(app)).toEqual([]);
  });

  test('replaces the alarm on a switch', async () => {
    const { app } = await createAppWithAlarm();

    app.startSession(app.createPriority({ name: 'Guitar', dailyBudgetMin: 60, alarmLeadMin: 10 }));

    expect(await listFireTimes(app)).toEqual([parseLocalTime('12:50')]);
  });

  test('reschedules after a budget edit', async () => {
    const { app, reading } = await createAppWithAlarm();

    app.dispatch(editPriority({ id: reading.id, changes: { dailyBudgetMin: 60 } }));

    expect(await listFireTimes(app)).toEqual([parseLocalTime('12:55')]);
  });

  test('reschedules after an earlier session is logged', async () => {
    const { app, reading } = await createAppWithAlarm();

    app.logSession(reading, { startAt: '09:00', endAt: '09:20' });

    expect(await listFireTimes(app)).toEqual([parseLocalTime('12:05')]);
  });

  test('rewrites the text after a rename', async () => {
    const { app, reading } = await createAppWithAlarm();

    app.dispatch(editPriority({ id: reading.id, changes: { name: 'R&D' } }));
    await app.waitForSubscribers();

    expect(app.notifier.listPending()).toMatchObject([{ text: '5 minutes left for R&D today.' }]);
  });

  test('restores at launch an alarm that the system dropped', async () => {
    const { app } = await createAppWithAlarm();
    await app.notifier.cancel('budget-alarm');

    await app.restart();

    expect(await listFireTimes(app)).toEqual([parseLocalTime('12:25')]);
  });

  test('does not reschedule after an unrelated write', async () => {
    const { app } = await createAppWithAlarm();

    app.createPriority({ name: 'Guitar' });
    await app.waitForSubscribers();

    expect(app.notifier.calls.filter((call) => call.method === 'schedule')).toHaveLength(1);
  });
});

describe('permission', () => {
  test('is not requested at launch', async () => {
    const app = createTestApp({ permission: 'undetermined' });

    await app.waitForSubscribers();

    expect(app.notifier.calls).not.toContainEqual({ method: 'requestPermission' });
  });

  test('timing works while it is denied', async () => {
    const { app, reading } = createAppWithReading({ permission: 'denied' });

    app.startSession(reading);
    await app.waitForSubscribers();
    app.advanceMinutes(10);

    expect(app.getUsage(reading)).toMatchObject({ isRunning: true, usedMin: 10 });
  });

  test('a grant in the system settings schedules the alarm on foreground', async () => {
    const { app, reading } = createAppWithReading({ permission: 'denied' });
    app.startSession(reading);
    await app.waitForSubscribers();

    app.notifier.setPermission('granted');
    app.appState.enterForeground();

    expect(await listFireTimes(app)).toEqual([parseLocalTime('12:25')]);
  });
});
