import { formatDuration, formatSpokenDuration } from '../i18n/formatDuration';

/** Returns a SegmentedControl option for a duration of `minutes`. */
export function createDurationOption(minutes) {
  return {
    value: minutes,
    label: formatDuration(minutes),
    spokenLabel: formatSpokenDuration(minutes),
  };
}
