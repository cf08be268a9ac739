import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { IconButton } from '../../../../components/IconButton';
import { SummaryHeading } from '../../../../components/SummaryHeading';
import { SPACING } from '../../../../constants/theme';
import { countWholeMinutes, getDayStartAt } from '../../../../domain/time';
import { sumUsedMs } from '../../../../domain/usage';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import { useDateFormatter } from '../../../../hooks/useDateFormatter';
import { selectNow } from '../../../../store/selectors';

export function DayHeading({ day, sessions, onSelectDay }) {
  const { t } = useTranslation();
  const { getRelativeDay, formatMonthDay, formatLongDate } = useDateFormatter();
  const totalMin = countWholeMinutes(sumUsedMs(sessions, day, useSelector(selectNow)));
  const relativeDay = getRelativeDay(day.startAt);
  const title = t(`sessions.dayTitle.${relativeDay}`, {
    monthDay: formatMonthDay(day.startAt),
    date: formatLongDate(day.startAt),
  });
  const formatSummary = (formatMinutes) =>
    t('sessions.daySummary', { count: sessions.length, duration: formatMinutes(totalMin) });
  useAnnouncement(title);

  return (
    <View style={styles.row}>
      <SummaryHeading isStacked title={title} formatSummary={formatSummary} style={styles.texts} />
      <IconButton
        icon={ChevronLeft}
        label={t('sessions.previousDay')}
        onPress={() => onSelectDay(getDayStartAt(day.startAt, -1))}
      />
      <IconButton
        icon={ChevronRight}
        label={t('sessions.nextDay')}
        disabled={relativeDay === 'today'}
        onPress={() => onSelectDay(day.endAt)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: SPACING.md },
  texts: { flex: 1, paddingLeft: SPACING.xs },
});
