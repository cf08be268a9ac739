import { DAY_MS } from '../../../src/domain/time';
import { createIntentApp } from './createIntentApp';

describe('a late start', () => {
  test('begins at issuedAt', async () => {
    const { app, reading } = createIntentApp();
    app.setNow('12:30');

    await app.sendStart(reading, { issuedAt: '12:10' });

    expect(app.describeSessions()).toEqual(['Reading 12:10-now']);
  });

  test('ends where a newer session begins', async () => {
    const { app, reading, exercise } = createIntentApp();
    app.startSession(exercise);

    await app.sendStart(reading, { issuedAt: '11:40' });

    expect(app.describeSessions()).toEqual(['Reading 11:40-12:00', 'Exercise 12:00-now']);
  });

  test('does not switch a session that is seconds newer', async () => {
    const { app, reading, exercise } = createIntentApp();
    app.startSession(exercise);

    await app.sendStart(reading, { issuedAt: '11:59:50' });

    expect(app.describeSessions()).toEqual(['Reading 11:59-12:00', 'Exercise 12:00-now']);
  });

  test('takes over the rest of the session that was running at issuedAt', async () => {
    const { app, reading, exercise } = createIntentApp();
    app.startSession(exercise);
    app.setNow('12:30');
    app.stopSession();

    await app.sendStart(reading, { issuedAt: '12:10' });

    expect(app.describeSessions()).toEqual(['Exercise 12:00-12:10', 'Reading 12:10-12:30']);
  });

  test('does not shorten a session that the user logged afterwards', async () => {
    const { app, reading, exercise } = createIntentApp();
    app.logSession(exercise, { startAt: '11:00', endAt: '11:50' });

    await app.sendStart(reading, { issuedAt: '11:30' });

    expect(app.describeSessions()).toEqual(['Exercise 11:00-11:50']);
  });

  test('keeps 24 hours when the newer session is days later', async () => {
    const { app, reading, exercise } = createIntentApp();
    app.startSession(exercise);

    await app.sendStart(reading, { issuedAt: '2027-01-05T09:00' });

    const [{ startAt, endAt }] = app.listSessions();
    expect(endAt - startAt).toBe(DAY_MS);
  });
});

describe('a late stop', () => {
  test('ends the session at issuedAt', async () => {
    const { app, reading } = createIntentApp();
    app.startSession(reading);
    app.setNow('15:00');

    await app.sendStop({ issuedAt: '12:10' });

    expect(app.describeSessions()).toEqual(['Reading 12:00-12:10']);
  });

  test('does not stop a session that is seconds newer', async () => {
    const { app, reading } = createIntentApp();
    app.startSession(reading);

    const reply = await app.sendStop({ issuedAt: '11:59:50' });

    expect(reply.text).toBe('A session was started after you asked, so nothing was changed.');
    expect(app.describeSessions()).toEqual(['Reading 12:00-now']);
  });

  test('shortens the session that a later switch ended', async () => {
    const { app, reading, exercise } = createIntentApp();
    app.startSession(reading);
    app.setNow('12:30');
    app.startSession(exercise);

    await app.sendStop({ issuedAt: '12:10' });

    expect(app.describeSessions()).toEqual(['Reading 12:00-12:10', 'Exercise 12:30-now']);
  });

  test('does not shorten a session that the user logged afterwards', async () => {
    const { app, reading } = createIntentApp();
    app.logSession(reading, { startAt: '11:00', endAt: '11:50' });

    await app.sendStop({ issuedAt: '11:30' });

    expect(app.describeSessions()).toEqual(['Reading 11:00-11:50']);
  });
});

test('a late log ends at issuedAt', async () => {
  const { app, reading } = createIntentApp();

  await app.sendLog(reading, 20, { issuedAt: '10:00' });

  expect(app.describeSessions()).toEqual(['Reading 09:40-10:00']);
});

test('several late commands apply in order before a newer session', async () => {
  const { app, reading, exercise } = createIntentApp();
  app.startSession(reading);

  await Promise.all([
    app.sendStart(reading, { issuedAt: '09:00' }),
    app.sendStart(exercise, { issuedAt: '09:20' }),
    app.sendStop({ issuedAt: '10:00' }),
  ]);

  expect(app.describeSessions()).toEqual([
    'Reading 09:00-09:20',
    'Exercise 09:20-10:00',
    'Reading 12:00-now',
  ]);
});

describe('after the clock has moved back', () => {
  test('a stop does not shorten an ended session', async () => {
    const { app, reading } = createIntentApp();
    await app.sendLog(reading, 60);
    app.setNow('11:30');

    await app.sendStop();

    expect(app.describeSessions()).toEqual(['Reading 11:00-12:00']);
  });

  test('a start does not replace a session that begins seconds from now', async () => {
    const { app, reading, exercise } = createIntentApp();
    app.startSession(exercise);
    app.setNow('11:59:50');

    await app.sendStart(reading);

    expect(app.describeSessions()).toEqual(['Exercise 12:00-now']);
  });

  test('a start follows a session that ends seconds from now', async () => {
    const { app, reading, exercise } = createIntentApp();
    app.logSession(exercise, { startAt: '11:00', endAt: '12:00' });
    app.setNow('11:59:50');

    await app.sendStart(reading);

    expect(app.describeSessions()).toEqual(['Exercise 11:00-12:00', 'Reading 12:00-now']);
  });
});

test('a stop after the clock has moved back names the clock as the cause', async () => {
  const { app, reading } = createIntentApp();
  app.startSession(reading);
  app.setNow('11:00');

  const { text } = await app.sendStop();

  expect(text).toMatch(/^The clock is earlier than Reading, 12:00 – now/);
});
