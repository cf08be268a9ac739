import { dismissToast } from '../../../components/showToast';
import { useServices } from '../../../context/RuntimeContext';
import { useCommandRunner } from '../../../hooks/useCommandRunner';
import { useUndoToast } from '../../sessions/hooks/useUndoToast';
import { startSession, stopSession } from '../../sessions/services/timerCommands';

/** Returns the start and stop actions of Today, with their haptics and Undo toasts. */
export function useTimerActions() {
  const { haptics } = useServices();
  const runCommand = useCommandRunner();
  const { showSwitchToast, showStopToast } = useUndoToast();

  function startTimer(priorityId) {
    const { startedSession, undoSteps } = runCommand(startSession({ priorityId }));
    if (!startedSession) return;
    haptics.playStart();
    if (undoSteps) showSwitchToast(startedSession, undoSteps);
    else dismissToast();
  }

  function stopTimer() {
    const { stoppedSession, undoSteps } = runCommand(stopSession());
    if (!stoppedSession) return;
    haptics.playStop();
    showStopToast(stoppedSession, undoSteps);
  }

  return { startTimer, stopTimer };
}
