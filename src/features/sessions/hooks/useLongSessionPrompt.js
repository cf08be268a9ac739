import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useSelector, useStore } from 'react-redux';
import { useServices } from '../../../context/RuntimeContext';
import { isLongSession } from '../../../domain/longSession';
import { selectKeptSessionId } from '../../../store/longSessionSlice';
import { selectForegroundCount, selectRunningSession } from '../../../store/selectors';

/** Opens "Still working on X?" at launch and on each return to the foreground, when it applies. */
export function useLongSessionPrompt() {
  const navigation = useNavigation();
  const store = useStore();
  const { clock } = useServices();
  const foregroundCount = useSelector(selectForegroundCount);

  const openPromptIfDue = useEffectEvent(() => {
    const session = selectRunningSession(store.getState());
    if (!session || session.id === selectKeptSessionId(store.getState())) return;
    if (isLongSession(session, clock.now()))
      navigation.navigate('LongSession', { sessionId: session.id });
  });

  useEffect(() => {
    openPromptIfDue();
  }, [foregroundCount]);
}
