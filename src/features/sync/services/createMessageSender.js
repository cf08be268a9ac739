import { encodeMessage, getMessageKey } from '../../../domain/syncMessages';

export const MAX_IN_FLIGHT_COUNT = 100;

/**
 * Sends over `deviceLink`, and remembers until the next launch what awaits an acknowledgement.
 * No method waits for the link, so a slow one delays neither a write nor an intent's reply.
 */
export function createMessageSender({ deviceLink, reportError }) {
  const sentKeys = new Set();
  const transferredKeys = new Set();

  async function sendPendingMessage(message) {
    const key = getMessageKey(message);
    if (sentKeys.has(key)) return;
    sentKeys.add(key);

    const payload = encodeMessage(message);
    try {
      await deviceLink.sendMessage(payload);
    } catch {
      if (transferredKeys.has(key)) return;
      transferredKeys.add(key);
      await deviceLink.queueTransfer(payload).catch(reportError);
    }
  }

  return {
    /** Sends the unsent `messages`, which are newest first. After a new write it retries them all. */
    sendPending(messages) {
      const hasNewWrite = messages.length > 0 && !sentKeys.has(getMessageKey(messages[0]));
      if (hasNewWrite) sentKeys.clear();
      messages.forEach(sendPendingMessage);
    },

    sendAcknowledgement(acknowledgement) {
      const payload = encodeMessage(acknowledgement);
      deviceLink
        .sendMessage(payload)
        .catch(() => deviceLink.queueTransfer(payload))
        .catch(reportError);
    },

    markAcknowledged(acknowledgement) {
      sentKeys.delete(getMessageKey(acknowledgement));
      transferredKeys.delete(getMessageKey(acknowledgement));
    },

    /** Makes the next `sendPending` retry every message. */
    clearSent: () => sentKeys.clear(),

    /** Lets every version be transferred again, for a new watch that received none of them. */
    clearTransferred: () => transferredKeys.clear(),
  };
}
