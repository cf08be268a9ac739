import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from '../../../../components/Card';
import { ChipGroup } from '../../../../components/ChipGroup';
import { SummaryHeading } from '../../../../components/SummaryHeading';
import { SPACING } from '../../../../constants/theme';
import { createWeekChart, listChartablePriorities } from '../../../../domain/weekChart';
import { useDateFormatter } from '../../../../hooks/useDateFormatter';
import { selectNow, selectPriorities } from '../../../../store/selectors';
import { WeekChart } from './WeekChart';

const ALL_OPTION_ID = 'all';

export function WeekChartCard({ week, sessions, selectedDayStartAt, onSelectDay }) {
  const { t } = useTranslation();
  const { formatShortMonthDay } = useDateFormatter();
  const now = useSelector(selectNow);
  const priorities = listChartablePriorities(useSelector(selectPriorities), sessions);
  const [selectedId, setSelectedId] = useState(ALL_OPTION_ID);
  const selectedPriority = priorities.find((priority) => priority.id === selectedId);
  const chart = createWeekChart({ week, priorities, selectedPriority, sessions, now });

  const formatAverage = (formatMinutes) =>
    t('sessions.chart.average', { duration: formatMinutes(chart.averageMin) });
  const title =
    now < week.endAt
      ? t('sessions.chart.currentWeek')
      : t('time.range', {
          start: formatShortMonthDay(week.startAt),
          end: formatShortMonthDay(week.endAt - 1),
        });

  return (
    <Card style={styles.card}>
      <SummaryHeading title={title} formatSummary={formatAverage} />
      <ChipGroup
        isCompact
        label={t('sessions.chart.filter')}
        options={[{ id: ALL_OPTION_ID, name: t('sessions.chart.all') }, ...priorities]}
        selectedId={selectedPriority?.id ?? ALL_OPTION_ID}
        parentPadding={SPACING.lg}
        onSelect={setSelectedId}
      />
      <WeekChart chart={chart} selectedDayStartAt={selectedDayStartAt} onSelectDay={onSelectDay} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingTop: 14, paddingBottom: 10 },
});
