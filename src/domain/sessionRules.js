import { countGraphemes } from 'unicode-segmenter/grapheme';
import { hasOverlap } from './ranges';
import { normalizeNote } from './text';
import { DAY_MS } from './time';

export const MAX_NOTE_LENGTH = 200;
export const MAX_ENTERED_DURATION_MS = DAY_MS;
export const SESSION_SOURCES = ['phone', 'watch', 'intent'];

export function isRunningSession(session) {
  return session.endAt === null && !session.deleted;
}

export function getNoteLength(note) {
  return countGraphemes(normalizeNote(note) ?? '');
}

export function validateNote(note) {
  const isTooLong = getNoteLength(note) > MAX_NOTE_LENGTH;
  return isTooLong ? { code: 'noteTooLong', maxLength: MAX_NOTE_LENGTH } : null;
}

/** Validates times that a user entered. A timer's own times are exempt from these limits. */
export function validateEnteredRange({ startAt, endAt }, now) {
  if (startAt > now) return { code: 'startInFuture' };
  if (endAt !== null && endAt <= startAt) return { code: 'endNotAfterStart' };
  if (endAt !== null && endAt > now) return { code: 'endInFuture' };
  if ((endAt ?? now) - startAt > MAX_ENTERED_DURATION_MS) return { code: 'durationTooLong' };
  return null;
}

/** `priority` is undefined when it has been deleted. Only an active priority can be running. */
export function validateSessionPriority(session, priority) {
  if (!priority) return { code: 'priorityMissing' };
  if (priority.archived && isRunningSession(session)) {
    return { code: 'priorityArchived', name: priority.name };
  }
  return null;
}

export function findOverlappingSession(session, sessions) {
  return sessions.find((other) => other.id !== session.id && hasOverlap(session, other));
}
