import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { dismissToast } from '../../../components/showToast';
import { useServices } from '../../../context/RuntimeContext';
import { useCommandRunner } from '../../../hooks/useCommandRunner';
import { formatSessionLength } from '../../../i18n/formatDuration';
import { selectPriorityById } from '../../../store/selectors';
import { useUndoToast } from '../../sessions/hooks/useUndoToast';
import { startSession, stopSession } from '../../sessions/services/timerCommands';

/** Returns the start and stop actions of Today, with their haptics and Undo toasts. */
export function useTimerActions() {
  const { t } = useTranslation();
  const store = useStore();
  const { haptics } = useServices();
  const runCommand = useCommandRunner();
  const { showUndoToast } = useUndoToast();
  const getName = (priorityId) => selectPriorityById(store.getState(), priorityId).name;

  function startTimer(priorityId) {
    const { startedSession, undoSteps } = runCommand(startSession({ priorityId }));
    if (!startedSession) return;
    haptics.playStart();
    if (undoSteps) {
      const message = t('today.switched', { name: getName(priorityId) });
      showUndoToast({ icon: ArrowLeftRight, message, undoSteps });
    } else {
      dismissToast();
    }
  }

  function stopTimer() {
    const { stoppedSession, undoSteps } = runCommand(stopSession());
    if (!stoppedSession) return;
    haptics.playStop();
    const message = t('today.stopped', {
      name: getName(stoppedSession.priorityId),
      duration: formatSessionLength(stoppedSession.endAt - stoppedSession.startAt),
    });
    showUndoToast({ icon: CircleCheck, message, undoSteps });
  }

  return { startTimer, stopTimer };
}
