import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A row of a Settings card. Without `onPress` it only displays a status. */
export function SettingRow({
  icon: Icon,
  title,
  description,
  value,
  valueColor = 'textMuted',
  hasDivider,
  isBusy,
  onPress,
}) {
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      aria-label={[title, value, description].filter(Boolean).join(', ')}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.row, hasDivider && { borderBottomWidth: 1, borderColor: colors.border }]}
    >
      <View style={[styles.iconTile, { backgroundColor: colors.accentMuted }]}>
        <Icon size={18} color={colors.accent} />
      </View>
      <View style={styles.content}>
        <View style={styles.titles}>
          <AppText>{title}</AppText>
          {description && (
            <AppText variant="caption" weight="regular" color="textMuted">
              {description}
            </AppText>
          )}
        </View>
        {value && (
          <AppText variant="label" weight="regular" color={valueColor}>
            {value}
          </AppText>
        )}
      </View>
      {isBusy && <ActivityIndicator color={colors.accent} />}
      {onPress && !isBusy && <ChevronRight size={18} color={colors.textMuted} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  iconTile: { padding: SPACING.sm, borderRadius: RADIUS.inset },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
});
