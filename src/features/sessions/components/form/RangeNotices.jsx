import Scissors from 'lucide-react-native/icons/scissors';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Notice } from '../../../../components/Notice';
import { useRevealedRef } from '../../../../components/sheet/useScrollReveal';
import { moveEdge } from '../../../../domain/rangeDraft';
import { findTrimmedEdge } from '../../../../domain/ranges';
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

  function describeEdge(textKey, edge, session) {
    const [[edgeName, edgeAt]] = Object.entries(edge);
    const { name } = priorities.find((priority) => priority.id === session.priorityId);
    return t(`sessions.form.${textKey}.${edgeName}`, { name, time: formatTime(edgeAt) });
  }

  function listFixes(otherSession) {
    const ownEdge = findTrimmedEdge(range, otherSession);
    const otherEdge = findTrimmedEdge(otherSession, range);
    return [
      ownEdge && {
        label: describeEdge('moveOwnEdge', ownEdge, otherSession),
        onPress: () => updateDraft(moveEdge, ownEdge),
      },
      otherEdge && {
        label: describeEdge('trimOther', otherEdge, otherSession),
        onPress: () => addTrim(otherSession.id),
      },
    ].filter(Boolean);
  }

  return (
    <>
      {trims.map(({ session, edge }) => (
        <Notice
          key={session.id}
          tone="accent"
          icon={Scissors}
          message={describeEdge('pendingTrim', edge, session)}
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
