import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/sheet/Sheet';
import { countSessionsOfPriority } from '../../../database/sessionRepository';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { archivePriority, deletePriority } from '../services/priorityCommands';

/** The confirmation behind Delete: archive and keep the history, or delete the sessions too. */
export function RemovePriorityChoice({ priority, onCancel }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { submitCommand, failureMessage } = useFormSubmission();
  const count = useDatabaseQuery(countSessionsOfPriority, priority.id);
  const submitRemoval = (createCommand) =>
    submitCommand(createCommand({ id: priority.id }), () => navigation.pop());

  return (
    <Sheet
      title={t('priorities.remove.title', { name: priority.name })}
      failureMessage={failureMessage}
      footer={
        <>
          {!priority.archived && (
            <Button
              icon={Archive}
              label={t('priorities.remove.archive')}
              onPress={() => submitRemoval(archivePriority)}
            />
          )}
          <Button
            variant="danger"
            icon={Trash2}
            label={t('priorities.remove.delete', { count })}
            onPress={() => submitRemoval(deletePriority)}
          />
          <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
        </>
      }
    >
      <AppText color="textMuted">
        {t('priorities.remove.deleteEffect', { count })}
        {!priority.archived && ` ${t('priorities.remove.archiveEffect')}`}
      </AppText>
    </Sheet>
  );
}
