import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** Each of `options` is `{ value, label, spokenLabel }`. `value` may match none of them. */
export function SegmentedControl({ label, options, value, onChange }) {
  const { colors, shadows } = useTheme();
  const selectedStyle = { backgroundColor: colors.surface, boxShadow: shadows.control };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.spokenLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <AppText variant="label" color={isSelected ? 'accent' : 'textMuted'}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  target: { flexGrow: 1, minWidth: MIN_TARGET_SIZE, paddingVertical: SPACING.xs },
  segment: {
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.inset,
  },
});
