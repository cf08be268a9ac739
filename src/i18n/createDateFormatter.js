import { DAY_MS, getDayStartAt } from '../domain/time';
import { translate } from './translate';

/**
 * Returns functions that format instants for the device's locale, relative to `todayStartAt`.
 * Intl captures the time zone, so the result is recreated whenever the locale is reloaded.
 */
export function createDateFormatter({ languageTag, uses24HourClock }, todayStartAt) {
  // Constructing an Intl.DateTimeFormat is slow, and a background launch needs almost none.
  function createLazyFormat(options) {
    let format;
    return (at) => {
      format ??= new Intl.DateTimeFormat(languageTag, options);
      return format.format(at);
    };
  }

  /** The returned function adds the year to a date outside the current one. */
  function createDateFormat(options) {
    const formatWithoutYear = createLazyFormat(options);
    const formatWithYear = createLazyFormat({ ...options, year: 'numeric' });
    const currentYear = new Date(todayStartAt).getFullYear();
    return (at) =>
      new Date(at).getFullYear() === currentYear ? formatWithoutYear(at) : formatWithYear(at);
  }

  const hourOptions = uses24HourClock
    ? { hour: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', hourCycle: 'h12' };
  const formatHour = createLazyFormat(hourOptions);
  const formatTime = createLazyFormat({ ...hourOptions, minute: '2-digit' });

  const formatShortDate = createDateFormat({ weekday: 'short', day: 'numeric', month: 'short' });

  /** Returns 'today', 'yesterday' or 'other', for selecting a string by the day of `at`. */
  function getRelativeDay(at) {
    const dayStartAt = getDayStartAt(at);
    if (dayStartAt === todayStartAt) return 'today';
    return dayStartAt === getDayStartAt(todayStartAt, -1) ? 'yesterday' : 'other';
  }

  /** Returns "09:00 – 11:05", or "15:00 – now". A range of a day or more has both its dates. */
  function formatRange({ startAt, endAt }, hasStartDate = false) {
    const isMultiDay = endAt !== null && endAt - startAt >= DAY_MS;
    const formatEdge = (at, hasDate) =>
      hasDate ? `${formatShortDate(at)} ${formatTime(at)}` : formatTime(at);
    return translate('time.range', {
      start: formatEdge(startAt, hasStartDate || isMultiDay),
      end: endAt === null ? translate('time.now') : formatEdge(endAt, isMultiDay),
    });
  }

  function createRelativeFormat(key) {
    return (at) =>
      translate(`${key}.${getRelativeDay(at)}`, {
        date: formatShortDate(at),
        time: formatTime(at),
      });
  }

  return {
    getRelativeDay,
    formatTime,
    formatShortDate,
    formatHour,
    /** Like formatHour, for the midnight that ends a day. */
    formatDayEnd: (at) => (uses24HourClock ? '24' : formatHour(at)),
    formatWeekday: createLazyFormat({ weekday: 'short' }),
    formatMonthDay: createDateFormat({ day: 'numeric', month: 'long' }),
    formatShortMonthDay: createDateFormat({ day: 'numeric', month: 'short' }),
    formatLongDate: createDateFormat({ weekday: 'long', day: 'numeric', month: 'long' }),
    /** Returns "since 15:00" or "since yesterday, 21:30". */
    formatSince: createRelativeFormat('time.since'),
    /** Returns "today at 15:00" or "Wed 6 Jan at 21:30". */
    formatDayAndTime: createRelativeFormat('time.dayAndTime'),
    /** Uses a fixed date, because today can lack `hour` when daylight saving begins. */
    formatHourOfDay: (hour) => formatTime(new Date(2001, 0, 1, hour).getTime()),
    formatRange,
    /** Like formatRange, and names the day unless the range starts today. */
    formatDatedRange: (range) => formatRange(range, getRelativeDay(range.startAt) !== 'today'),
  };
}
