import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { AppText, COMPACT_FONT_SCALE } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Touchable } from '../../../components/Touchable';
import { SPACING, TINT_OPACITY } from '../../../constants/theme';
import { applyOpacity } from '../../../utils/applyOpacity';

export const BANNER_RING_SIZE = 104;
const BORDER_RADIUS = 28;

/** The frame of both banners. Its height is fixed, so that starting a session moves no row. */
export function Banner({
  tintColor,
  titleIcon,
  title,
  value,
  caption,
  ring,
  onPress,
  ...accessibilityProps
}) {
  const TextContainer = onPress ? Touchable : View;
  const tintStyle = {
    borderColor: applyOpacity(tintColor, 0.3),
    boxShadow: `0 8px 24px ${applyOpacity(tintColor, TINT_OPACITY.soft)}`,
  };
  return (
    <Card style={[styles.banner, tintStyle]}>
      <LinearGradient
        colors={[
          applyOpacity(tintColor, TINT_OPACITY.strong),
          applyOpacity(tintColor, TINT_OPACITY.faint),
        ]}
        start={[0, 0]}
        end={[1, 1]}
        style={styles.gradient}
      />
      <TextContainer accessible onPress={onPress} style={styles.texts} {...accessibilityProps}>
        <View style={styles.titleRow}>
          {titleIcon}
          <AppText
            weight="semibold"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
        </View>
        {value}
        <AppText
          variant="detail"
          color="textMuted"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {caption}
        </AppText>
      </TextContainer>
      {ring}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    height: 144,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    paddingRight: 18,
    borderRadius: BORDER_RADIUS,
    zIndex: 1,
  },
  gradient: { position: 'absolute', inset: 0, borderRadius: BORDER_RADIUS - 1 },
  texts: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', paddingLeft: 20 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flexShrink: 1 },
});
