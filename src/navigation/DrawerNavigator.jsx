import { createDrawerNavigator } from '@react-navigation/drawer';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { useLongSessionPrompt } from '../features/sessions/hooks/useLongSessionPrompt';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { DrawerMenu } from './DrawerMenu';
import { TabNavigator } from './TabNavigator';
import { useTodayLinks } from './useTodayLinks';

const Drawer = createDrawerNavigator();

export function DrawerNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useTodayLinks();
  useLongSessionPrompt();
  return (
    <Drawer.Navigator
      drawerContent={(props) => <DrawerMenu {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: styles.drawer,
        overlayColor: colors.backdrop,
        overlayAccessibilityLabel: t('common.closeMenu'),
      }}
    >
      <Drawer.Screen name="Tabs" component={TabNavigator} />
      <Drawer.Screen name="Settings" component={SettingsScreen} />
    </Drawer.Navigator>
  );
}

const styles = StyleSheet.create({
  drawer: { width: 280, borderTopRightRadius: RADIUS.sheet, borderBottomRightRadius: RADIUS.sheet },
});
