import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, RADIUS } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { ColorDot } from './ColorDot';
import { Touchable } from './Touchable';

export function Chip({ label, colour, isSelected, isCompact, ...touchableProps }) {
  const { colors } = useTheme();
  const themeStyle = isSelected
    ? { backgroundColor: colors.accentMuted, borderColor: colors.accent }
    : { backgroundColor: colors.surfaceMuted, borderColor: colors.surfaceMuted };
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      style={styles.target}
      {...touchableProps}
    >
      <View style={[styles.chip, isCompact && styles.compactChip, themeStyle]}>
        {colour && <ColorDot colour={colour} size={8} />}
        <AppText
          variant={isCompact ? 'detail' : 'label'}
          weight="semibold"
          color={isSelected ? 'accent' : 'text'}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 13,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
  },
  compactChip: { minHeight: 32, paddingHorizontal: 10 },
});
