import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { dismissToast, showToast } from '../../../components/showToast';
import { useCommandRunner } from '../../../hooks/useCommandRunner';
import { formatSessionLength } from '../../../i18n/formatDuration';
import { selectPriorityById } from '../../../store/selectors';
import { undoSessionWrite } from '../services/undoSessionWrite';

/** Returns a function for each kind of write that offers Undo. */
export function useUndoToast() {
  const { t } = useTranslation();
  const store = useStore();
  const runCommand = useCommandRunner();
  const getName = (session) => selectPriorityById(store.getState(), session.priorityId).name;

  function showUndoToast(icon, message, undoSteps) {
    function undoWrite() {
      const { error } = runCommand(undoSessionWrite({ undoSteps }));
      if (!error) dismissToast();
    }
    showToast({ icon, message, action: { label: t('common.undo'), onPress: undoWrite } });
  }

  return {
    showSwitchToast(startedSession, undoSteps) {
      showUndoToast(
        ArrowLeftRight,
        t('today.switched', { name: getName(startedSession) }),
        undoSteps,
      );
    },
    showStopToast(stoppedSession, undoSteps) {
      const duration = formatSessionLength(stoppedSession.endAt - stoppedSession.startAt);
      showUndoToast(
        CircleCheck,
        t('today.stopped', { name: getName(stoppedSession), duration }),
        undoSteps,
      );
    },
    showDeletionToast(undoSteps) {
      showUndoToast(Trash2, t('sessions.deleted'), undoSteps);
    },
  };
}
