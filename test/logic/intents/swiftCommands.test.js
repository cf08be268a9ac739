// IntentCommandTests.swift asserts that Swift encodes exactly these commands.
import { v4 as createUuid } from 'uuid';
import { MINUTE_MS } from '../../../src/domain/time';
import commands from '../../vectors/intentCommands.json';
import { createIntentApp } from './createIntentApp';

async function runCommands(...orderedCommands) {
  const createId = jest.fn(createUuid).mockReturnValueOnce('reading');
  const { app } = createIntentApp({ createId });
  for (const command of orderedCommands) {
    app.setNow(command.issuedAt);
    await app.intentInbox.sendCommand(command);
  }
  return app;
}

describe('start', () => {
  test('stores a running session with source "intent"', async () => {
    const app = await runCommands(commands.start);

    expect(app.listSessions()).toMatchObject([
      { priorityId: 'reading', startAt: commands.start.issuedAt, endAt: null, source: 'intent' },
    ]);
  });

  test('schedules the alarm', async () => {
    const app = await runCommands(commands.start);

    expect(app.notifier.listPending()).toMatchObject([
      { fireAt: commands.start.issuedAt + 25 * MINUTE_MS },
    ]);
  });

  test('puts the running session in the snapshot', async () => {
    const app = await runCommands(commands.start);

    expect(app.snapshotWriter.getSnapshot().runningSession.id).toBe('start-command');
  });
});

describe.each(['stop', 'stopButton'])('%s', (name) => {
  test('ends the session', async () => {
    const app = await runCommands(commands.start, commands[name]);

    expect(app.listSessions()).toMatchObject([{ endAt: commands[name].issuedAt }]);
  });

  test('cancels the alarm', async () => {
    const app = await runCommands(commands.start, commands[name]);

    expect(app.notifier.listPending()).toEqual([]);
  });

  test('clears the running session in the snapshot', async () => {
    const app = await runCommands(commands.start, commands[name]);

    expect(app.snapshotWriter.getSnapshot().runningSession).toBeNull();
  });
});

describe('log', () => {
  test('stores 20 minutes that end at issuedAt', async () => {
    const endAt = commands.log.issuedAt;

    const app = await runCommands(commands.log);

    expect(app.listSessions()).toMatchObject([
      { priorityId: 'reading', startAt: endAt - 20 * MINUTE_MS, endAt, source: 'intent' },
    ]);
  });

  test('reduces the remaining time in the snapshot', async () => {
    const app = await runCommands(commands.log);

    expect(app.snapshotWriter.getSnapshot().priorities[0].remainingMin).toBe(10);
  });

  test('uses the given end time', async () => {
    const { endAt } = commands.logWithEnd;

    const app = await runCommands(commands.logWithEnd);

    expect(app.listSessions()).toMatchObject([{ startAt: endAt - 90 * MINUTE_MS, endAt }]);
  });
});
