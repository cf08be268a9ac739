import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { RADIUS, SPACING } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';

/** Shows `columns`, each `{ label, priorityCount, sessionCount }`, side by side. */
export function CountTable({ columns }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.table}>
      {columns.map(({ label, priorityCount, sessionCount }) => (
        <View
          key={label}
          accessible
          style={[styles.column, { backgroundColor: colors.surfaceMuted }]}
        >
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
          <AppText weight="semibold">
            {t('restore.priorityCount', { count: priorityCount })}
          </AppText>
          <AppText weight="semibold">{t('restore.sessionCount', { count: sessionCount })}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  column: { flexGrow: 1, minWidth: '45%', gap: 2, padding: 14, borderRadius: RADIUS.control },
});
