import Scissors from 'lucide-react-native/icons/scissors';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Notice } from '../../../../components/Notice';
import { useRevealedRef } from '../../../../components/sheet/useScrollReveal';
import { moveEdge } from '../../../../domain/rangeDraft';
import { findTrimmedEdge } from '../../../../domain/ranges';
import { findNeighbourChanges } from '../../../../domain/sessionEdits';
import { useDateFormatter } from '../../../../hooks/useDateFormatter';
import { useErrorMessage } from '../../../../hooks/useErrorMessage';
import { selectPriorities } from '../../../../store/selectors';

/** The error of `rangeForm` with its one-tap fixes, and the neighbours that saving will shorten. */
export function RangeNotices({ rangeForm, isPickerOpen }) {
  const { range, error, trims, updateDraft, addTrim, removeTrim } = rangeForm;
  const { t } = useTranslation();
  const { formatTime } = useDateFormatter();
  const priorities = useSelector(selectPriorities);
  const errorMessage = useErrorMessage(error);
  // Scrolling to the error would move an open picker under the user's finger.
  const errorRef = useRevealedRef(!isPickerOpen && errorMessage);

  /** `changes` has one key: 'startAt', 'endAt' or 'deleted'. */
  function describeChanges(textKey, changes, session) {
    const { name } = priorities.find((priority) => priority.id === session.priorityId);
    const time = changes.deleted ? undefined : formatTime(changes.startAt ?? changes.endAt);
    return t(`sessions.form.${textKey}.${Object.keys(changes)[0]}`, { name, time });
  }

  function listFixes(otherSession) {
    const ownEdge = findTrimmedEdge(range, otherSession);
    const otherChanges = findNeighbourChanges(otherSession, range);
    return [
      ownEdge && {
        label: describeChanges('moveOwnEdge', ownEdge, otherSession),
        onPress: () => updateDraft(moveEdge, ownEdge),
      },
      otherChanges && {
        label: describeChanges('trimOther', otherChanges, otherSession),
        onPress: () => addTrim(otherSession.id),
      },
    ].filter(Boolean);
  }

  return (
    <>
      {trims.map(({ session, changes }) => (
        <Notice
          key={session.id}
          tone="accent"
          icon={Scissors}
          message={describeChanges('pendingTrim', changes, session)}
          actions={[{ label: t('common.undo'), onPress: () => removeTrim(session.id) }]}
        />
      ))}
      {error && (
        <Notice
          ref={errorRef}
          tone="danger"
          message={errorMessage}
          actions={error.code === 'overlap' ? listFixes(error.session) : []}
        />
      )}
    </>
  );
}
