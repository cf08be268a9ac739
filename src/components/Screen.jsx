import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { AppText, COMPACT_FONT_SCALE } from './AppText';

/** A full screen under a fixed header, with a button on either side of its title. */
export function Screen({ title, overline, leadingButton, trailingButton, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      <View style={styles.header}>
        {leadingButton}
        <View style={styles.titles}>
          {overline && (
            <AppText variant="detail" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {overline}
            </AppText>
          )}
          <AppText
            role="heading"
            variant="screenHeading"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {title}
          </AppText>
        </View>
        {trailingButton}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  titles: { flex: 1 },
});
