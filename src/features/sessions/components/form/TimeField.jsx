import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { createDurationOption } from '../../../../components/createDurationOption';
import { Field } from '../../../../components/Field';
import { SegmentedControl } from '../../../../components/SegmentedControl';
import { Stepper } from '../../../../components/Stepper';
import {
  moveEdge,
  pickDuration,
  pickEndDate,
  pickEndTime,
  pickStartDate,
  pickStartTime,
} from '../../../../domain/rangeDraft';
import { MAX_ENTERED_DURATION_MS } from '../../../../domain/sessionRules';
import { countWholeMinutes, MINUTE_MS } from '../../../../domain/time';
import { formatSessionLength } from '../../../../i18n/formatDuration';
import { selectNow } from '../../../../store/selectors';
import { DateTimeRow } from './DateTimeRow';
import { RangeNotices } from './RangeNotices';
import { TimeButton } from './TimeButton';
import { TimePanel } from './TimePanel';
import { TimeRow } from './TimeRow';

const DURATION_PRESETS_MIN = [15, 30, 45, 60, 120];
const DURATION_LIMITS_MIN = { min: 5, max: MAX_ENTERED_DURATION_MS / MINUTE_MS, step: 5 };
const PICK_FUNCTIONS = {
  start: { date: pickStartDate, time: pickStartTime },
  end: { date: pickEndDate, time: pickEndTime },
};

/** Returns the row to mark for `error`: 'start' or 'end'. */
function getInvalidEdge(error, range) {
  if (error.code === 'startInFuture' || range.endAt === null) return 'start';
  return error.session?.startAt <= range.startAt ? 'start' : 'end';
}

/** The start, end and duration of `rangeForm`, the result of useRangeForm. */
export function TimeField({ rangeForm }) {
  const { t } = useTranslation();
  const now = useSelector(selectNow);
  const [openPicker, setOpenPicker] = useState({ edge: null, mode: null });
  const { range, error, updateDraft } = rangeForm;

  function openEndPicker() {
    updateDraft(moveEdge, { endAt: now });
    setOpenPicker({ edge: 'end', mode: 'time' });
  }

  function renderDateTimeRow(edge, valueAt) {
    return (
      <DateTimeRow
        label={t(`sessions.form.${edge}`)}
        valueAt={valueAt}
        hasError={error !== null && getInvalidEdge(error, range) === edge}
        openMode={openPicker.edge === edge ? openPicker.mode : null}
        onOpenModeChange={(mode) => setOpenPicker({ edge, mode })}
        onPick={(mode, pickedAt) => updateDraft(PICK_FUNCTIONS[edge][mode], pickedAt)}
      />
    );
  }

  if (range.endAt === null) {
    return (
      <Field label={t('sessions.form.time')}>
        <TimePanel>
          {renderDateTimeRow('start', range.startAt)}
          <TimeRow label={t('sessions.form.end')}>
            <TimeButton
              text={t('sessions.form.stillRunning')}
              aria-label={t('sessions.form.setEnd')}
              onPress={openEndPicker}
            />
          </TimeRow>
        </TimePanel>
        <RangeNotices rangeForm={rangeForm} isPickerOpen={openPicker.mode !== null} />
      </Field>
    );
  }

  const durationMs = range.endAt - range.startAt;
  const durationProps = {
    label: t('sessions.form.duration'),
    value: countWholeMinutes(durationMs),
    onChange: (minutes) => updateDraft(pickDuration, minutes * MINUTE_MS),
  };

  return (
    <Field label={t('sessions.form.time')}>
      <TimePanel>
        {renderDateTimeRow('start', range.startAt)}
        {renderDateTimeRow('end', range.endAt)}
        <TimeRow label={durationProps.label}>
          <Stepper
            isInline
            valueText={
              durationMs > 0 ? formatSessionLength(durationMs) : t('sessions.form.noDuration')
            }
            limits={DURATION_LIMITS_MIN}
            {...durationProps}
          />
        </TimeRow>
      </TimePanel>
      <RangeNotices rangeForm={rangeForm} isPickerOpen={openPicker.mode !== null} />
      <SegmentedControl
        options={DURATION_PRESETS_MIN.map(createDurationOption)}
        {...durationProps}
      />
    </Field>
  );
}
