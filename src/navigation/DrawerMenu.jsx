import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Settings from 'lucide-react-native/icons/settings';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { Logo } from '../components/Logo';
import { PrivacyNote } from '../components/PrivacyNote';
import { SegmentedControl } from '../components/SegmentedControl';
import { SPACING } from '../constants/theme';
import { useAppearanceChoice } from '../features/settings/hooks/useAppearanceChoice';
import { DrawerMenuItem } from './DrawerMenuItem';

const MENU_ITEMS = [
  { routeName: 'Today', isTab: true, icon: Sun, labelKey: 'today.title' },
  { routeName: 'Sessions', isTab: true, icon: ChartNoAxesColumn, labelKey: 'sessions.title' },
  { routeName: 'Priorities', icon: ListOrdered, labelKey: 'priorities.title' },
  { routeName: 'Settings', icon: Settings, labelKey: 'settings.title' },
];

function getActiveRouteName(drawerState) {
  const route = drawerState.routes[drawerState.index];
  return route.name === 'Tabs' ? (getFocusedRouteNameFromRoute(route) ?? 'Today') : route.name;
}

export function DrawerMenu({ state, navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const appearanceChoice = useAppearanceChoice();

  function openItem({ routeName, isTab }) {
    navigation.closeDrawer();
    if (isTab) navigation.navigate('Tabs', { screen: routeName });
    else navigation.navigate(routeName);
  }

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={{ marginTop: insets.top, marginBottom: insets.bottom }}
      contentContainerStyle={styles.content}
    >
      <View style={styles.brand}>
        <Logo size={52} />
        <View style={styles.brandTexts}>
          <AppText variant="sheetHeading">{t('common.appName')}</AppText>
          <AppText variant="detail" color="textMuted">
            {t('common.tagline')}
          </AppText>
        </View>
      </View>
      <View style={styles.items}>
        {MENU_ITEMS.map((item) => (
          <DrawerMenuItem
            key={item.routeName}
            icon={item.icon}
            label={t(item.labelKey)}
            isSelected={item.routeName === getActiveRouteName(state)}
            onPress={() => openItem(item)}
          />
        ))}
      </View>
      <SegmentedControl {...appearanceChoice} />
      <PrivacyNote>{t('common.privacyNote')}</PrivacyNote>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, padding: 14 },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.sm },
  brandTexts: { flex: 1 },
  items: { flexGrow: 1 },
});
