import { Toaster } from 'sonner-native';
import { useBottomInsets } from '../hooks/useBottomInsets';

const TOAST_DURATION_MS = 7000;

export function ToastHost() {
  const { tabBarInset } = useBottomInsets();
  // iOS's full-window overlay is modal to VoiceOver, which would hide the screen behind a toast.
  return (
    <Toaster
      fullWindowOverlay={false}
      position="bottom-center"
      offset={tabBarInset}
      duration={TOAST_DURATION_MS}
    />
  );
}
