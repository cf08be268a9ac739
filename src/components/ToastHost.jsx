import { Toaster } from 'sonner-native';
import { useBottomInsets } from '../hooks/useBottomInsets';

const TOAST_DURATION_MS = 7000;

export function ToastHost() {
  const { tabBarInset } = useBottomInsets();
  return <Toaster position="bottom-center" offset={tabBarInset} duration={TOAST_DURATION_MS} />;
}
