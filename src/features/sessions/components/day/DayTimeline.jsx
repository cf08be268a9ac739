import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText, COMPACT_FONT_SCALE } from '../../../../components/AppText';
import { SPACING } from '../../../../constants/theme';
import { useTheme } from '../../../../context/ThemeContext';
import { getOverlapMs } from '../../../../domain/ranges';
import { getHourStartAt } from '../../../../domain/time';
import { useDateFormatter } from '../../../../hooks/useDateFormatter';
import { selectNow, selectPriorities } from '../../../../store/selectors';

const INNER_TICK_HOURS = [6, 12, 18];
const TICK_WIDTH = 64;

/** The whole day as one strip. It repeats the rows below it, so screen readers skip it. */
export function DayTimeline({ day, sessions }) {
  const { colors, getPriorityColor } = useTheme();
  const { formatHour, formatDayEnd } = useDateFormatter();
  const now = useSelector(selectNow);
  const priorities = useSelector(selectPriorities);
  const getWidth = (durationMs) => `${(100 * durationMs) / (day.endAt - day.startAt)}%`;
  const getLeft = (at) => getWidth(Math.max(0, at - day.startAt));

  function renderSession(session) {
    const { colour } = priorities.find((priority) => priority.id === session.priorityId);
    const blockStyle = {
      left: getLeft(session.startAt),
      width: getWidth(getOverlapMs(session, day, now)),
      backgroundColor: getPriorityColor(colour),
    };
    return <View key={session.id} style={[styles.block, blockStyle]} />;
  }

  function renderTick(at, style) {
    return (
      <AppText
        key={at}
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={style}
      >
        {at === day.endAt ? formatDayEnd(at) : formatHour(at)}
      </AppText>
    );
  }

  return (
    <View aria-hidden style={styles.timeline}>
      <View style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
        {sessions.map(renderSession)}
      </View>
      {now < day.endAt && (
        <View style={[styles.nowMarker, { left: getLeft(now), backgroundColor: colors.text }]} />
      )}
      <View style={styles.ticks}>
        {renderTick(day.startAt)}
        {INNER_TICK_HOURS.map((hour) => getHourStartAt(day.startAt, hour)).map((at) =>
          renderTick(at, [styles.innerTick, { left: getLeft(at) }]),
        )}
        {renderTick(day.endAt)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: 6, margin: SPACING.lg, marginBottom: 6 },
  track: { height: 24, borderRadius: 8, overflow: 'hidden' },
  block: { position: 'absolute', top: 0, bottom: 0, minWidth: 2, borderRadius: 4 },
  nowMarker: {
    position: 'absolute',
    top: -4,
    width: 2,
    height: 32,
    marginLeft: 1,
    borderRadius: 1,
  },
  ticks: { flexDirection: 'row', justifyContent: 'space-between' },
  innerTick: {
    position: 'absolute',
    width: TICK_WIDTH,
    marginLeft: -TICK_WIDTH / 2,
    textAlign: 'center',
  },
});
