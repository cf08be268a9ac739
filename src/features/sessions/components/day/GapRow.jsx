import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { AppText } from '../../../../components/AppText';
import { Touchable } from '../../../../components/Touchable';
import { MIN_TARGET_SIZE, SPACING } from '../../../../constants/theme';
import { useTheme } from '../../../../context/ThemeContext';
import { countWholeMinutes } from '../../../../domain/time';
import { useDateFormatter } from '../../../../hooks/useDateFormatter';
import { formatDuration, formatSpokenDuration } from '../../../../i18n/formatDuration';

export function GapRow({ range, dayAt }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { formatRange } = useDateFormatter();
  const gapMin = countWholeMinutes(range.endAt - range.startAt);

  return (
    <Touchable
      aria-label={t('sessions.gap.label', {
        duration: formatSpokenDuration(gapMin),
        range: formatRange(range),
      })}
      accessibilityHint={t('sessions.gap.hint')}
      onPress={() => navigation.navigate('LogSession', { dayAt, range })}
      style={styles.row}
    >
      <Svg width={4} height={36}>
        <Line
          x1={2}
          y1={3}
          x2={2}
          y2={35}
          stroke={colors.textMuted}
          strokeOpacity={0.4}
          strokeWidth={2}
          strokeLinecap="round"
          strokeDasharray="0.1 6"
        />
      </Svg>
      <AppText variant="detail" color="textMuted" style={styles.text}>
        {t('sessions.gap.text', { duration: formatDuration(gapMin) })}
      </AppText>
      <Plus size={16} color={colors.accent} />
      <AppText variant="label" color="accent">
        {t('sessions.log')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  text: { flex: 1, paddingLeft: SPACING.sm },
});
