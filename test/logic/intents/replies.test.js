import { archivePriority } from '../../../src/features/priorities/services/priorityCommands';
import { parseLocalTime } from '../../support/parseLocalTime';
import { createIntentApp } from './createIntentApp';

describe('confirmations', () => {
  test('a start names the priority', async () => {
    const { app, reading } = createIntentApp();

    expect(await app.sendStart(reading)).toEqual({ isRefusal: false, text: 'Started Reading.' });
  });

  test('a switch names both priorities', async () => {
    const { app, reading, exercise } = createIntentApp();
    app.startSession(reading);
    app.setNow('12:10');

    const reply = await app.sendStart(exercise);

    expect(reply.text).toBe('Stopped Reading and started Exercise.');
  });

  test('a start of the running priority says so and changes nothing', async () => {
    const { app, reading } = createIntentApp();
    const session = app.startSession(reading);
    app.setNow('12:10');

    const reply = await app.sendStart(reading);

    expect(reply).toEqual({ isRefusal: false, text: 'Reading is already running.' });
    expect(app.listSessions()).toEqual([session]);
  });

  test.each([
    ['13:15', 'Stopped Reading after 1 hour 15 minutes.'],
    ['12:00:40', 'Stopped Reading after less than a minute.'],
  ])('a stop at %s says "%s"', async (time, expectedText) => {
    const { app, reading } = createIntentApp();
    app.startSession(reading);
    app.setNow(time);

    expect(await app.sendStop()).toEqual({ isRefusal: false, text: expectedText });
  });

  test('a log names the duration', async () => {
    const { app, reading } = createIntentApp();

    expect((await app.sendLog(reading, 20)).text).toBe('Logged 20 minutes of Reading.');
  });

  test('a name with markup characters is spoken as written', async () => {
    const { app } = createIntentApp();
    const priority = app.createPriority({ name: 'R&D *%@* $t(time.now)' });

    expect((await app.sendStart(priority)).text).toBe('Started R&D *%@* $t(time.now).');
  });

  test('a spoken name selects the active priority over an archived namesake', async () => {
    const { app, reading } = createIntentApp();
    app.dispatch(archivePriority({ id: reading.id }));
    app.createPriority({ name: 'READING' });

    const reply = await app.sendStart({ id: 'unknown' }, { priorityName: 'reading' });

    expect(reply.text).toBe('Started READING.');
  });
});

describe('refusals', () => {
  async function expectRefusal(app, sendCommand, expectedText) {
    const previousSessions = app.listSessions();

    expect(await sendCommand()).toEqual({ isRefusal: true, text: expectedText });
    expect(app.listSessions()).toEqual(previousSessions);
  }

  describe.each([
    ['start', (app, priority, fields) => app.sendStart(priority, fields)],
    ['log', (app, priority, fields) => app.sendLog(priority, 20, fields)],
  ])('a %s', (type, sendCommand) => {
    const ARCHIVED_TEXT = 'Reading is archived. Unarchive it to time it again.';

    test('of an unknown priority', async () => {
      const { app } = createIntentApp();

      await expectRefusal(
        app,
        () => sendCommand(app, { id: 'Piano' }, { priorityName: 'Piano' }),
        'That isn’t one of your priorities in Daywell.',
      );
    });

    test('of an archived priority, given by id', async () => {
      const { app, reading } = createIntentApp();
      app.dispatch(archivePriority({ id: reading.id }));

      await expectRefusal(app, () => sendCommand(app, reading), ARCHIVED_TEXT);
    });

    test('of an archived priority, given by name', async () => {
      const { app, reading } = createIntentApp();
      app.dispatch(archivePriority({ id: reading.id }));

      await expectRefusal(
        app,
        () => sendCommand(app, { id: 'unknown' }, { priorityName: 'reading' }),
        ARCHIVED_TEXT,
      );
    });
  });

  test('a stop with nothing running', async () => {
    const { app } = createIntentApp();

    await expectRefusal(app, () => app.sendStop(), 'No session is running.');
  });

  test('the Stop button of an older session', async () => {
    const { app, reading, exercise } = createIntentApp();
    const { id: sessionId } = app.startSession(reading);
    app.setNow('12:10');
    app.startSession(exercise);
    app.setNow('12:20');

    await expectRefusal(app, () => app.sendStop({ sessionId }), 'That session has already ended.');
  });

  test.each([
    [0, 'A session must be at least one minute long.'],
    [-5, 'A session must be at least one minute long.'],
    [1441, 'A session can’t be longer than 24 hours.'],
    [1e30, 'A session can’t be longer than 24 hours.'],
  ])('a log of %d minutes', async (durationMin, expectedText) => {
    const { app, reading } = createIntentApp();

    await expectRefusal(app, () => app.sendLog(reading, durationMin), expectedText);
  });

  test.each([
    ['12:10', 'A session can’t end in the future.'],
    ['1960-01-01T12:00', 'That end date is out of range.'],
  ])('a log that ends at %s', async (time, expectedText) => {
    const { app, reading } = createIntentApp();
    const endAt = parseLocalTime(time);

    await expectRefusal(app, () => app.sendLog(reading, 20, { endAt }), expectedText);
  });

  test('a log that overlaps a session', async () => {
    const { app, reading, exercise } = createIntentApp();
    app.logSession(exercise, { startAt: '11:00', endAt: '11:50' });

    await expectRefusal(app, () => app.sendLog(reading, 20), 'Overlaps Exercise, 11:00 – 11:50.');
  });

  test.each([
    '{"id":',
    'null',
    '{"id":"a","type":"stop"}',
    '{"id":"a","issuedAt":1,"type":"pause"}',
    '{"id":"a","issuedAt":1,"type":"start"}',
    '{"id":"a","issuedAt":1,"type":"stop","sessionId":""}',
    '{"id":"a","issuedAt":1,"type":"log","priorityId":"b","durationMs":"20"}',
  ])('the malformed payload %s', async (payload) => {
    const { app } = createIntentApp();

    await expectRefusal(
      app,
      () => app.intentInbox.sendPayload(payload),
      'Daywell couldn’t understand that request.',
    );
  });
});
