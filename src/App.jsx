import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { RuntimeContext } from './context/RuntimeContext';
import { ThemeProvider } from './context/ThemeContext';
import { i18n } from './i18n/translate';
import { AppContent } from './navigation/AppContent';

export function App({ runtime }) {
  const { SafeAreaProvider } = runtime.services;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <RuntimeContext value={runtime}>
          <Provider store={runtime.store}>
            <I18nextProvider i18n={i18n}>
              <ThemeProvider>
                <AppContent />
              </ThemeProvider>
            </I18nextProvider>
          </Provider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
