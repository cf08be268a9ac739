import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../context/RuntimeContext';
import { createTabParams } from '../utils/createTabParams';

/** Shows Today when the user taps an alarm, or a widget or the Live Activity opens daywell://today. */
export function useTodayLinks() {
  const navigation = useNavigation();
  const { notifier, appState } = useServices();

  useEffect(() => {
    function showToday() {
      // The same tap brings the app to the foreground, which can have just opened this prompt.
      const isPromptOpen = navigation.getState().routes.at(-1).name === 'LongSession';
      if (!isPromptOpen) navigation.navigate('Main', createTabParams('Today'), { pop: true });
    }
    const removeListeners = [notifier.onOpen(showToday), appState.onOpenUrl(showToday)];
    return () => removeListeners.forEach((removeListener) => removeListener());
  }, [navigation, notifier, appState]);
}
