import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, SPACING } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** `action` is an optional `{ label, onPress }`. */
export function ToastCard({ icon: Icon, iconColor = 'text', message, action }) {
  const { colors, shadows } = useTheme();
  useAnnouncement(message);
  const themeStyle = {
    backgroundColor: colors.surfaceMuted,
    borderColor: colors.border,
    boxShadow: shadows.floating,
  };
  return (
    <View style={[styles.card, themeStyle]}>
      <Icon size={18} color={colors[iconColor]} />
      <AppText role="alert" variant="label" weight="medium" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
          <AppText weight="semibold" color="accent">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.xl,
    paddingHorizontal: 18,
    borderRadius: 20,
    borderWidth: 1,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
