import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { showErrorToast } from '../components/showToast';
import { selectErrorMessage } from '../store/selectErrorMessage';

/** Returns a function that dispatches a command, shows its error in a toast and returns its result. */
export function useCommandRunner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore();

  /** Links to the session in the way, which Sessions cannot list if it lies on a future day. */
  function showError(error) {
    const { session } = error;
    const action = session && {
      label: t('common.edit'),
      onPress: () => navigation.navigate('SessionEdit', { session }),
    };
    showErrorToast(selectErrorMessage(store.getState(), error), action);
  }

  return function runCommand(command) {
    const result = store.dispatch(command);
    if (result.error) showError(result.error);
    return result;
  };
}
