import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { SPACING, TAB_BAR_HEIGHT } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { useBottomInsets } from '../hooks/useBottomInsets';
import { applyOpacity } from '../utils/applyOpacity';
import { TabBarItem } from './TabBarItem';

// Android draws no blur here, so its surface hides the content behind the labels by itself.
const SURFACE_OPACITY = Platform.OS === 'android' ? 0.97 : 0.8;
// From top to bottom: content fades out as it scrolls behind the bar.
const FADE_OPACITIES = [0, 0.8, 0.95, 1];

export function FloatingTabBar({ state, navigation }) {
  const { t } = useTranslation();
  const { colors, shadows, scheme } = useTheme();
  const { homeBarInset, tabBarInset } = useBottomInsets();
  const activeRoute = state.routes[state.index];
  const surfaceStyle = {
    backgroundColor: applyOpacity(colors.surface, SURFACE_OPACITY),
    borderColor: colors.border,
  };

  const getTabProps = (routeName) => ({
    isSelected: activeRoute.name === routeName,
    onPress: () => navigation.navigate(routeName),
  });

  return (
    <>
      <LinearGradient
        colors={FADE_OPACITIES.map((opacity) => applyOpacity(colors.background, opacity))}
        style={[styles.fade, { height: tabBarInset + SPACING.md }]}
      />
      <View style={[styles.bar, { bottom: homeBarInset, boxShadow: shadows.floating }]}>
        <BlurView intensity={60} tint={scheme} style={styles.blur} />
        <View style={[styles.surface, surfaceStyle]}>
          <TabBarItem icon={Sun} label={t('today.title')} {...getTabProps('Today')} />
          <TabBarItem
            icon={CirclePlus}
            label={t('sessions.log')}
            onPress={() => navigation.navigate('LogSession', { dayAt: activeRoute.params?.dayAt })}
          />
          <TabBarItem
            icon={ChartNoAxesColumn}
            label={t('sessions.title')}
            {...getTabProps('Sessions')}
          />
        </View>
      </View>
    </>
  );
}

const borderRadius = TAB_BAR_HEIGHT / 2;

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    width: 288,
    height: TAB_BAR_HEIGHT,
    borderRadius,
  },
  blur: { position: 'absolute', inset: 0, overflow: 'hidden', borderRadius },
  surface: { flex: 1, flexDirection: 'row', padding: SPACING.xs, borderWidth: 1, borderRadius },
});
