import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { selectRunningSession } from '../../../store/selectors';
import { LongSessionForm } from '../components/form/LongSessionForm';

/** "Still working on X?" for the param `sessionId`. It closes once that session ends, from any source. */
export function LongSessionSheet({ navigation, route }) {
  const runningSession = useSelector(selectRunningSession);
  const isStillRunning = runningSession?.id === route.params.sessionId;

  useEffect(() => {
    if (!isStillRunning) navigation.pop();
  }, [isStillRunning, navigation]);

  return isStillRunning ? <LongSessionForm runningSession={runningSession} /> : null;
}
