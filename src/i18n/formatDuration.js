import { countWholeMinutes, MINUTE_MS, SECOND_MS } from '../domain/time';
import { translate } from './translate';

function joinHoursAndMinutes(totalMinutes, style) {
  const hourCount = Math.floor(totalMinutes / 60);
  const minuteCount = totalMinutes % 60;
  const parts = [];
  if (hourCount > 0) parts.push(translate(`time.${style}.hours`, { count: hourCount }));
  if (minuteCount > 0 || hourCount === 0) {
    parts.push(translate(`time.${style}.minutes`, { count: minuteCount }));
  }
  return parts.join(' ');
}

/** Returns "45m", "1h" or "1h 15m". */
export function formatDuration(totalMinutes) {
  return joinHoursAndMinutes(totalMinutes, 'short');
}

/** Returns "1 hour 15 minutes", for screen readers and Siri. */
export function formatSpokenDuration(totalMinutes) {
  return joinHoursAndMinutes(totalMinutes, 'spoken');
}

/** Returns the length of one session, which reads "<1m" rather than "0m". */
export function formatSessionLength(durationMs) {
  if (durationMs < MINUTE_MS) return translate('time.underMinute');
  return formatDuration(countWholeMinutes(durationMs));
}

/** Returns "35m left", or "over by 10m" for a negative `remainingMin`. */
export function formatRemaining(remainingMin, formatMinutes = formatDuration) {
  const duration = formatMinutes(Math.abs(remainingMin));
  return translate(remainingMin < 0 ? 'time.over' : 'time.left', { duration });
}

/** Returns "12:24", or "1:02:24" from one hour on. A negative `elapsedMs` reads "0:00". */
export function formatElapsed(elapsedMs) {
  const totalSeconds = Math.max(0, Math.floor(elapsedMs / SECOND_MS));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
