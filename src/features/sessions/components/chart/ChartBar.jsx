import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { AppText } from '../../../../components/AppText';
import { Touchable } from '../../../../components/Touchable';
import { RADIUS } from '../../../../constants/theme';
import { useTheme } from '../../../../context/ThemeContext';
import { countWholeMinutes } from '../../../../domain/time';
import { useDateFormatter } from '../../../../hooks/useDateFormatter';
import { formatSpokenDuration } from '../../../../i18n/formatDuration';

export const PLOT_HEIGHT = 112;
const MIN_BAR_HEIGHT = 4;

export function ChartBar({ bar, budgetMin, heightPerMs, isSelected, onPress }) {
  const { t } = useTranslation();
  const { colors, getPriorityColor } = useTheme();
  const { formatLongDate, formatWeekday } = useDateFormatter();
  const height = Math.max(MIN_BAR_HEIGHT, bar.usedMs * heightPerMs);
  const heightStyle = useAnimatedStyle(() => ({ height: withTiming(height) }));

  const describeTime = (usedMs) => formatSpokenDuration(countWholeMinutes(usedMs));
  const labelParts = [
    t('sessions.chart.barLabel', {
      date: formatLongDate(bar.dayStartAt),
      used: describeTime(bar.usedMs),
      budget: formatSpokenDuration(budgetMin),
    }),
    ...bar.segments.map(({ priority, usedMs }) => `${priority.name} ${describeTime(usedMs)}`),
  ];

  return (
    <Touchable
      aria-label={labelParts.join(', ')}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.column, isSelected && { backgroundColor: colors.accentMuted }]}
    >
      <View style={styles.plot}>
        <Animated.View
          style={[styles.bar, bar.usedMs === 0 && { backgroundColor: colors.border }, heightStyle]}
        >
          {bar.segments.map(({ priority, usedMs }) => (
            <View
              key={priority.id}
              style={{ flex: usedMs, backgroundColor: getPriorityColor(priority.colour) }}
            />
          ))}
        </Animated.View>
      </View>
      <AppText
        variant="caption"
        weight={isSelected ? 'bold' : 'medium'}
        color={isSelected ? 'accent' : 'textMuted'}
        allowFontScaling={false}
      >
        {formatWeekday(bar.dayStartAt)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center', gap: 6, paddingBottom: 6, borderRadius: RADIUS.inset },
  plot: { width: '58%', height: PLOT_HEIGHT, justifyContent: 'flex-end' },
  bar: { flexDirection: 'column-reverse', gap: 1, borderRadius: 7, overflow: 'hidden' },
});
