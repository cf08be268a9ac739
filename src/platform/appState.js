import { addEventListener as addLinkingListener } from 'expo-linking';
import { AppState } from 'react-native';

/** Each method returns a function that removes `listener`. */
export const appState = {
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') listener();
    });
    return () => subscription.remove();
  },

  onOpenUrl(listener) {
    const subscription = addLinkingListener('url', listener);
    return () => subscription.remove();
  },
};
