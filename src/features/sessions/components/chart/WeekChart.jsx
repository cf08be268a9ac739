import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { AppText } from '../../../../components/AppText';
import { SPACING } from '../../../../constants/theme';
import { useTheme } from '../../../../context/ThemeContext';
import { MINUTE_MS } from '../../../../domain/time';
import { formatDuration } from '../../../../i18n/formatDuration';
import { ChartBar, PLOT_HEIGHT } from './ChartBar';

const MAX_BAR_HEIGHT = PLOT_HEIGHT - 12;
const BUDGET_LABEL_SIZE = { width: 56, height: 32 };

/** Draws `chart`, the result of createWeekChart, with its budget as a dashed line. */
export function WeekChart({ chart: { bars, budgetMin }, selectedDayStartAt, onSelectDay }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const budgetMs = budgetMin * MINUTE_MS;
  const heightPerMs =
    MAX_BAR_HEIGHT / Math.max(budgetMs, MINUTE_MS, ...bars.map((bar) => bar.usedMs));
  const budgetTop = PLOT_HEIGHT - budgetMs * heightPerMs - BUDGET_LABEL_SIZE.height / 2;

  return (
    <View style={styles.chart}>
      <View style={styles.bars}>
        {bars.map((bar) => (
          <ChartBar
            key={bar.dayStartAt}
            bar={bar}
            budgetMin={budgetMin}
            heightPerMs={heightPerMs}
            isSelected={bar.dayStartAt === selectedDayStartAt}
            onPress={() => onSelectDay(bar.dayStartAt)}
          />
        ))}
      </View>
      {budgetMin > 0 && (
        <View aria-hidden style={[styles.budget, { top: budgetTop }]}>
          <View style={styles.budgetLine}>
            <Svg width="100%" height={2}>
              <Line
                x1={0}
                y1={1}
                x2="100%"
                y2={1}
                stroke={colors.textMuted}
                strokeDasharray="3 3"
              />
            </Svg>
          </View>
          <View style={styles.budgetLabel}>
            <AppText variant="caption" weight="regular" color="textMuted" allowFontScaling={false}>
              {t('sessions.chart.budget')}
            </AppText>
            <AppText variant="caption" weight="semibold" allowFontScaling={false}>
              {formatDuration(budgetMin)}
            </AppText>
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginLeft: -SPACING.sm, marginRight: -SPACING.md },
  bars: { flexDirection: 'row', marginRight: BUDGET_LABEL_SIZE.width + SPACING.xs },
  budget: {
    position: 'absolute',
    left: SPACING.sm,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    pointerEvents: 'none',
  },
  budgetLine: { flex: 1 },
  budgetLabel: BUDGET_LABEL_SIZE,
});
