import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { MessageView } from '../../../components/MessageView';
import { Sheet } from '../../../components/sheet/Sheet';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { selectActivePriorities } from '../../../store/selectors';
import { PrioritySetupButton } from '../../priorities/components/PrioritySetupButton';
import { SessionForm } from '../components/form/SessionForm';
import { useSessionDayNavigation } from '../hooks/useSessionDayNavigation';
import { logSession } from '../services/sessionCommands';

/** Takes the optional params `dayAt`, the day being viewed, and `range`, a gap to fill. */
export function LogSessionSheet({ route }) {
  const { dayAt, range } = route.params;
  const { t } = useTranslation();
  const hasActivePriority = useSelector(selectActivePriorities).length > 0;
  const { submitCommand, failureMessage } = useFormSubmission();
  const { showDayOfSession } = useSessionDayNavigation();
  const title = t('sessions.form.logTitle');

  if (!hasActivePriority) {
    return (
      <Sheet title={title} footer={<PrioritySetupButton replacesRoute />}>
        <MessageView
          isCompact
          icon={ListOrdered}
          title={t('sessions.form.noPriorities.title')}
          description={t('sessions.form.noPriorities.description')}
        />
      </Sheet>
    );
  }

  function saveSession(fields, trimSessionIds) {
    submitCommand(logSession({ ...fields, trimSessionIds }), ({ session }) =>
      showDayOfSession(session, dayAt),
    );
  }

  return (
    <SessionForm
      title={title}
      initialRange={range}
      dayAt={dayAt}
      failureMessage={failureMessage}
      onSave={saveSession}
    />
  );
}
