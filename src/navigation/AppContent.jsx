import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { ToastHost } from '../components/ToastHost';
import { useServices } from '../context/RuntimeContext';
import { CrashBoundary } from '../features/recovery/components/CrashBoundary';
import { DatabaseErrorScreen } from '../features/recovery/screens/DatabaseErrorScreen';
import { selectOpenErrorCode } from '../store/selectors';
import { RootNavigator } from './RootNavigator';

const FONT_FILES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

/** Keeps the splash screen up until the first frame can be drawn in the right font and theme. */
export function AppContent() {
  const { hideSplashScreen } = useServices();
  const openErrorCode = useSelector(selectOpenErrorCode);
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady, hideSplashScreen]);

  if (!isReady) return null;
  return (
    <>
      <CrashBoundary>
        {openErrorCode ? <DatabaseErrorScreen errorCode={openErrorCode} /> : <RootNavigator />}
      </CrashBoundary>
      <ToastHost />
    </>
  );
}
