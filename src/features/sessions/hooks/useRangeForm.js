import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../../../context/RuntimeContext';
import { listSessionsInRange } from '../../../database/sessionRepository';
import { createRangeDraft, createSuggestedDraft, pickDuration } from '../../../domain/rangeDraft';
import { getNeighbourTrims, validateSessionTimes } from '../../../domain/sessionEdits';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { selectNow } from '../../../store/selectors';
import { listSessionsInEnteredRange } from '../services/listSessionsInEnteredRange';

/**
 * Holds and validates the times of a session form. It starts from `initialRange` or, without one,
 * from the latest free time on the day of `dayAt`. `storedSession` is the session being edited.
 */
export function useRangeForm({ initialRange, storedSession, dayAt }) {
  const { database } = useServices();
  const now = useSelector(selectNow);
  const [openedAt] = useState(now);
  const isNeighbour = (session) => session.id !== storedSession?.id;
  const context = {
    now,
    dayAt: dayAt ?? openedAt,
    listNeighbours: (range) => listSessionsInRange(database, range).filter(isNeighbour),
  };

  const [initialDraft] = useState(() =>
    initialRange ? createRangeDraft(initialRange) : createSuggestedDraft(context),
  );
  const [editedDraft, setDraft] = useState(initialDraft);
  const [trimSessionIds, setTrimSessionIds] = useState([]);
  // While the form is open, Siri or the watch can stop the session or take the suggested time.
  const draft = editedDraft.isStartPicked
    ? { ...editedDraft, endAt: editedDraft.endAt ?? storedSession.endAt }
    : pickDuration(editedDraft, editedDraft.durationMs, { ...context, now: openedAt });
  const range = { startAt: draft.startAt, endAt: draft.endAt };
  const neighbours = useDatabaseQuery(listSessionsInEnteredRange, range).filter(isNeighbour);

  return {
    range,
    isEdited: editedDraft !== initialDraft,
    trimSessionIds,
    trims: getNeighbourTrims(range, neighbours, trimSessionIds),
    error: validateSessionTimes({ session: range, storedSession, neighbours, trimSessionIds, now }),
    /** `applyPick` is a function of domain/rangeDraft. */
    updateDraft: (applyPick, value) => setDraft(applyPick(draft, value, context)),
    addTrim: (sessionId) => setTrimSessionIds([...trimSessionIds, sessionId]),
    removeTrim: (sessionId) => setTrimSessionIds(trimSessionIds.filter((id) => id !== sessionId)),
  };
}
