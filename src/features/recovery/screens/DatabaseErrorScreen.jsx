import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { useTranslation } from 'react-i18next';
import { dismissToast, showErrorToast } from '../../../components/showToast';
import { useRuntime } from '../../../context/RuntimeContext';
import { selectOpenErrorCode } from '../../../store/selectors';
import { RecoveryView } from '../components/RecoveryView';

export function DatabaseErrorScreen({ errorCode }) {
  const { t } = useTranslation();
  const { openDatabase, store } = useRuntime();

  function retryOpening() {
    openDatabase();
    if (selectOpenErrorCode(store.getState())) showErrorToast(t('recovery.retryFailed'));
    else dismissToast();
  }

  return <RecoveryView icon={DatabaseZap} textKey={errorCode} onRetry={retryOpening} />;
}
