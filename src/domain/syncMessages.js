import {
  isValidId,
  isValidPriorityRecord,
  isValidSessionRecord,
  isValidTimestamp,
} from './recordValidation';

const PROTOCOL_VERSION = 1;
const VALIDATOR_BY_ENTITY = new Map([
  ['priority', isValidPriorityRecord],
  ['session', isValidSessionRecord],
]);

export const STATE_REQUEST = { type: 'stateRequest' };
export const STATE_ACKNOWLEDGEMENT = { type: 'stateAcknowledgement' };

export function createRecordMessage({ entity, record }) {
  return { type: 'record', entity, record };
}

export function createAcknowledgement({ entity, record }) {
  return { type: 'acknowledgement', entity, id: record.id, updatedAt: record.updatedAt };
}

/** Returns a key that is equal for a message and its acknowledgement. */
export function getMessageKey(message) {
  if (!message.entity) return 'state';
  const { id, updatedAt } = message.record ?? message;
  return `${message.entity}:${id}:${updatedAt}`;
}

function isValidMessage({ type, entity, record, id, updatedAt }) {
  switch (type) {
    case 'record':
      return VALIDATOR_BY_ENTITY.has(entity) && VALIDATOR_BY_ENTITY.get(entity)(record);
    case 'acknowledgement':
      return VALIDATOR_BY_ENTITY.has(entity) && isValidId(id) && isValidTimestamp(updatedAt);
    default:
      return type === STATE_REQUEST.type || type === STATE_ACKNOWLEDGEMENT.type;
  }
}

export function encodeMessage(message) {
  return JSON.stringify({ version: PROTOCOL_VERSION, ...message });
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Returns the message in the JSON `payload`, or null if it is malformed or of another version. */
export function decodeMessage(payload) {
  const { version, ...message } = parseJson(payload) ?? {};
  return version === PROTOCOL_VERSION && isValidMessage(message) ? message : null;
}
