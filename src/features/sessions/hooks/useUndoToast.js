import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { dismissToast, showToast } from '../../../components/showToast';
import { useCommandRunner } from '../../../hooks/useCommandRunner';
import { undoSessionWrite } from '../services/undoSessionWrite';

export function useUndoToast() {
  const { t } = useTranslation();
  const runCommand = useCommandRunner();

  function showUndoToast({ icon, message, undoSteps }) {
    function undoWrite() {
      const { error } = runCommand(undoSessionWrite({ undoSteps }));
      if (!error) dismissToast();
    }
    showToast({ icon, message, action: { label: t('common.undo'), onPress: undoWrite } });
  }

  function showDeletionToast(undoSteps) {
    showUndoToast({ icon: Trash2, message: t('sessions.deleted'), undoSteps });
  }

  return { showUndoToast, showDeletionToast };
}
