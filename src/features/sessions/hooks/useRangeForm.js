import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../../../context/RuntimeContext';
import { listSessionsInRange } from '../../../database/sessionRepository';
import { createFixedDraft, createSuggestedDraft } from '../../../domain/rangeDraft';
import { getNeighbourTrims, validateSessionTimes } from '../../../domain/sessionEdits';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { selectNow } from '../../../store/selectors';
import { listSessionsNearStart } from '../services/listSessionsNearStart';

/**
 * Holds and validates the times of a session form. It starts from `initialRange` or, without one,
 * from the latest free time on the day of `dayAt`. `storedSession` is the session being edited.
 */
export function useRangeForm({ initialRange, storedSession, dayAt }) {
  const { database } = useServices();
  const now = useSelector(selectNow);
  const isNeighbour = (session) => session.id !== storedSession?.id;
  const context = {
    now,
    dayAt: dayAt ?? now,
    listNeighbours: (range) => listSessionsInRange(database, range).filter(isNeighbour),
  };

  const [editedDraft, setDraft] = useState(() =>
    initialRange ? createFixedDraft(initialRange) : createSuggestedDraft(context),
  );
  const [trimSessionIds, setTrimSessionIds] = useState([]);
  // A running session can be stopped elsewhere while its form is open.
  const draft = { ...editedDraft, endAt: editedDraft.endAt ?? storedSession.endAt };
  const range = { startAt: draft.startAt, endAt: draft.endAt };
  const neighbours = useDatabaseQuery(listSessionsNearStart, range).filter(isNeighbour);

  return {
    range,
    trimSessionIds,
    trims: getNeighbourTrims(range, neighbours, trimSessionIds),
    error: validateSessionTimes({ session: range, storedSession, neighbours, trimSessionIds, now }),
    /** `applyPick` is a function of domain/rangeDraft. */
    updateDraft: (applyPick, value) => setDraft(applyPick(draft, value, context)),
    addTrim: (sessionId) => setTrimSessionIds([...trimSessionIds, sessionId]),
    removeTrim: (sessionId) => setTrimSessionIds(trimSessionIds.filter((id) => id !== sessionId)),
  };
}
