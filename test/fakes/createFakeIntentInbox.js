import { v4 as createUuid } from 'uuid';
import { createEmitter } from './createEmitter';

/** An in-memory intent inbox, with methods that play the part of the App Intents. */
export function createFakeIntentInbox({ clock }) {
  const entriesById = new Map();
  const entryEmitter = createEmitter();

  /** Resolves to the reply, `{ isRefusal, text }`. An intent that timed out is not `isAwaited`. */
  function sendPayload(payload, { isAwaited = true } = {}) {
    return new Promise((resolveReply) => {
      const id = createUuid();
      entriesById.set(id, { entry: { id, payload, isAwaited }, resolveReply });
      entryEmitter.emit();
    });
  }

  return {
    listEntries: async () => [...entriesById.values()].map(({ entry }) => entry),
    async completeEntry(id, reply) {
      entriesById.get(id)?.resolveReply(reply);
      entriesById.delete(id);
    },
    onEntry: entryEmitter.addListener,

    sendPayload,
    /**
     * Like `sendPayload`, for `{ type: 'start', priorityId }`, `{ type: 'stop', sessionId? }` or
     * `{ type: 'log', priorityId, durationMs, endAt? }`. `id` and `issuedAt` have defaults.
     */
    sendCommand: (command, options) =>
      sendPayload(JSON.stringify({ id: createUuid(), issuedAt: clock.now(), ...command }), options),
  };
}
