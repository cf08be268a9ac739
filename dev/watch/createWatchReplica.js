import { shouldApplyRecord } from '../../src/domain/merge';
import {
  createAcknowledgement,
  createRecordMessage,
  decodeMessage,
  getMessageKey,
  STATE_REQUEST,
} from '../../src/domain/syncMessages';
import {
  createMessageSender,
  MAX_IN_FLIGHT_COUNT,
} from '../../src/features/sync/services/createMessageSender';

/** The fake watch's in-memory records and outbox. It starts empty and requests the initial state. */
export function createWatchReplica({ watchLink, onChange }) {
  const recordsByEntity = { priority: new Map(), session: new Map() };
  const sender = createMessageSender({ deviceLink: watchLink, reportError: console.error });
  let outbox = [STATE_REQUEST];

  function flushOutbox() {
    sender.sendPending(outbox.slice(0, MAX_IN_FLIGHT_COUNT));
    onChange();
  }

  function replaceRecord({ entity, record }) {
    recordsByEntity[entity].set(record.id, record);
    outbox = outbox.filter((message) => message.record?.id !== record.id);
  }

  function applyRecord(message) {
    const receivedRecord = message.record;
    const storedRecord = recordsByEntity[message.entity].get(receivedRecord.id);
    if (shouldApplyRecord({ receivedRecord, storedRecord, sender: 'phone' })) {
      replaceRecord(message);
    }
    sender.sendAcknowledgement(createAcknowledgement(message));
  }

  function applyAcknowledgement(acknowledgement) {
    outbox = outbox.filter((message) => getMessageKey(message) !== getMessageKey(acknowledgement));
    sender.markAcknowledged(acknowledgement);
  }

  watchLink.onReceive((payload) => {
    const message = decodeMessage(payload);
    if (message.type === 'record') applyRecord(message);
    else applyAcknowledgement(message);
    flushOutbox();
  });
  watchLink.onStatusChange(() => {
    sender.clearSent();
    flushOutbox();
  });
  flushOutbox();

  return {
    listLiveRecords: (entity) =>
      [...recordsByEntity[entity].values()].filter((record) => !record.deleted),
    getPendingCount: () => outbox.length,
    commitRecord(entity, record) {
      replaceRecord({ entity, record });
      outbox.unshift(createRecordMessage({ entity, record }));
      flushOutbox();
    },
  };
}
