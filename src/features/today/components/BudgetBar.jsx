import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext';
import { applyOpacity } from '../../../utils/applyOpacity';

const BAR_HEIGHT = 10;
// The gradient shades towards the text colour, which can only raise the contrast with the track.
const SHADE_OPACITIES = [0, 0.14];
const STRIPE_SPACING = 6;
const STRIPE_COUNT = 160;
const STRIPES_PATH = Array.from(
  { length: STRIPE_COUNT },
  (_, index) => `M${(index - 1) * STRIPE_SPACING} 12 l8 -14`,
).join('');

/** Used time against the budget. An overrun is striped, so that it does not depend on colour. */
export function BudgetBar({ color, usedMin, budgetMin }) {
  const { colors } = useTheme();
  const isOver = usedMin > budgetMin;
  const filledPercent = 100 * (isOver ? budgetMin / usedMin : usedMin / budgetMin);
  const fillStyle = useAnimatedStyle(() => ({ width: withTiming(`${filledPercent}%`) }));

  return (
    <View
      testID="budget-bar"
      aria-valuenow={usedMin}
      aria-valuemin={0}
      aria-valuemax={Math.max(usedMin, budgetMin)}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      <Animated.View style={[usedMin > 0 && styles.visibleFill, fillStyle]}>
        <LinearGradient
          colors={SHADE_OPACITIES.map((opacity) => applyOpacity(colors.text, opacity))}
          start={[0, 0]}
          end={[1, 0]}
          style={[styles.gradient, { backgroundColor: color }]}
        />
      </Animated.View>
      {isOver && (
        <View style={styles.overrun}>
          <Svg width="100%" height={BAR_HEIGHT}>
            <Path d={STRIPES_PATH} stroke={colors.danger} strokeWidth={2.2} />
          </Svg>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: BAR_HEIGHT,
    flexDirection: 'row',
    borderRadius: BAR_HEIGHT / 2,
    overflow: 'hidden',
  },
  visibleFill: { minWidth: BAR_HEIGHT },
  gradient: { flex: 1, borderRadius: BAR_HEIGHT / 2 },
  overrun: { flex: 1, marginLeft: 2 },
});
