import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

const PHONE_INSETS = { top: 54, bottom: 26, left: 0, right: 0 };

export function PhoneInsetsProvider({ children }) {
  return <SafeAreaInsetsContext value={PHONE_INSETS}>{children}</SafeAreaInsetsContext>;
}
