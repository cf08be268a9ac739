import { useTranslation } from 'react-i18next';
import { findSession } from '../../../database/sessionRepository';
import { getChangedFields } from '../../../domain/records';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { SessionForm } from '../components/form/SessionForm';
import { useSessionDayNavigation } from '../hooks/useSessionDayNavigation';
import { useUndoToast } from '../hooks/useUndoToast';
import { deleteSession, editSession } from '../services/sessionCommands';

/**
 * Takes the params `session`, as it was when tapped, `dayAt` and `isFromToday`. It saves only the
 * fields that the user changed, so that a stop by Siri or the watch meanwhile is kept.
 */
export function SessionEditSheet({ navigation, route }) {
  const { session: tappedSession, dayAt, isFromToday } = route.params;
  const currentEndAt = useDatabaseQuery(findSession, tappedSession.id).endAt;
  const session = { ...tappedSession, endAt: tappedSession.endAt ?? currentEndAt };
  const { t } = useTranslation();
  const { submitCommand, failureMessage } = useFormSubmission();
  const { showDayOfSession } = useSessionDayNavigation();
  const { showDeletionToast, showStopToast } = useUndoToast();

  function handleSave(fields, trimSessionIds) {
    const changes = getChangedFields(session, fields);
    submitCommand(editSession({ id: session.id, changes, trimSessionIds }), (result) => {
      if (isFromToday) navigation.pop();
      else showDayOfSession(result.session, dayAt);
      if (result.undoSteps) showStopToast(result.session, result.undoSteps);
    });
  }

  function handleDelete() {
    submitCommand(deleteSession({ id: session.id }), ({ undoSteps }) => {
      navigation.pop();
      showDeletionToast(undoSteps);
    });
  }

  return (
    <SessionForm
      title={t(session.endAt === null ? 'sessions.form.runningTitle' : 'sessions.form.editTitle')}
      storedSession={session}
      dayAt={dayAt}
      failureMessage={failureMessage}
      onSave={handleSave}
      onDelete={handleDelete}
    />
  );
}
