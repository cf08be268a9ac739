import { FlatList, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { CardSegment } from '../../../../components/CardSegment';
import { SPACING } from '../../../../constants/theme';
import { listSessionsInRange } from '../../../../database/sessionRepository';
import { createDayLog } from '../../../../domain/dayLog';
import { hasOverlap } from '../../../../domain/ranges';
import { getWeekRange } from '../../../../domain/weekChart';
import { useBottomInsets } from '../../../../hooks/useBottomInsets';
import { useDatabaseQuery } from '../../../../hooks/useDatabaseQuery';
import { selectNow, selectTodayStartAt } from '../../../../store/selectors';
import { WeekChartCard } from '../chart/WeekChartCard';
import { DayHeading } from './DayHeading';
import { DayLogRow } from './DayLogRow';
import { DayTimeline } from './DayTimeline';
import { EmptyDay } from './EmptyDay';

/** The chart, the timeline and the rows of `day`, all from one query for its week. */
export function DayLogList({ day, onSelectDay }) {
  const { tabBarInset } = useBottomInsets();
  const now = useSelector(selectNow);
  const week = getWeekRange(day.startAt, useSelector(selectTodayStartAt));
  const weekSessions = useDatabaseQuery(listSessionsInRange, week);
  const daySessions = weekSessions.filter((session) => hasOverlap(session, day));
  const entries = createDayLog(daySessions, day, now);

  function renderEntry({ item, index }) {
    return <DayLogRow entry={item} dayAt={day.startAt} isLast={index === entries.length - 1} />;
  }

  return (
    <FlatList
      data={entries}
      renderItem={renderEntry}
      windowSize={3}
      ListHeaderComponent={
        <>
          <WeekChartCard
            week={week}
            sessions={weekSessions}
            selectedDayStartAt={day.startAt}
            onSelectDay={onSelectDay}
          />
          <DayHeading day={day} sessions={daySessions} onSelectDay={onSelectDay} />
          <CardSegment isFirst>
            <DayTimeline day={day} sessions={daySessions} />
          </CardSegment>
        </>
      }
      ListEmptyComponent={
        <CardSegment isLast>
          <EmptyDay dayAt={day.startAt} />
        </CardSegment>
      }
      contentContainerStyle={[styles.content, { paddingBottom: tabBarInset }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
});
