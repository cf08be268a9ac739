import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'accentMuted', foreground: 'accent' },
  danger: { background: 'dangerMuted', foreground: 'danger' },
};

export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  isBusy,
  style,
  onPress,
  disabled,
}) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {Icon && !isBusy && <Icon size={20} color={colors[foreground]} />}
      <AppText weight="semibold" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
