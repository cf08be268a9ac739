import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { Sheet } from '../../../../components/sheet/Sheet';
import { listSessionsInRange } from '../../../../database/sessionRepository';
import { getSuggestedEndAt } from '../../../../domain/longSession';
import { pickEndDate, pickEndTime } from '../../../../domain/rangeDraft';
import { getDayRange } from '../../../../domain/time';
import { useDatabaseQuery } from '../../../../hooks/useDatabaseQuery';
import { useDateFormatter } from '../../../../hooks/useDateFormatter';
import { useFormSubmission } from '../../../../hooks/useFormSubmission';
import { formatSessionLength } from '../../../../i18n/formatDuration';
import { longSessionKept } from '../../../../store/longSessionSlice';
import { selectNow, selectPriorityById } from '../../../../store/selectors';
import { useRangeForm } from '../../hooks/useRangeForm';
import { useUndoToast } from '../../hooks/useUndoToast';
import { editSession } from '../../services/sessionCommands';
import { DateTimeRow } from './DateTimeRow';
import { RangeNotices } from './RangeNotices';
import { TimePanel } from './TimePanel';

export function LongSessionForm({ runningSession }) {
  const { id, priorityId, startAt } = runningSession;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { formatDayAndTime, formatTime } = useDateFormatter();
  const { submitCommand, failureMessage } = useFormSubmission();
  const { showStopToast } = useUndoToast();
  const [openMode, setOpenMode] = useState(null);

  const now = useSelector(selectNow);
  const priority = useSelector((state) => selectPriorityById(state, priorityId));
  const sessions = useDatabaseQuery(listSessionsInRange, getDayRange(startAt));
  const initialRange = {
    startAt,
    endAt: getSuggestedEndAt({ runningSession, priority, sessions, now }),
  };
  const rangeForm = useRangeForm({ initialRange, storedSession: runningSession });
  const { endAt } = rangeForm.range;

  function endSession() {
    submitCommand(editSession({ id, changes: { endAt } }), ({ session, undoSteps }) =>
      showStopToast(session, undoSteps),
    );
  }

  function keepSession() {
    dispatch(longSessionKept(id));
    navigation.pop();
  }

  return (
    <Sheet
      title={t('sessions.long.title', { name: priority.name })}
      failureMessage={failureMessage}
      footer={
        <>
          <Button
            label={t('sessions.long.end', { time: formatTime(endAt) })}
            disabled={rangeForm.error !== null}
            onPress={endSession}
          />
          <Button variant="secondary" label={t('sessions.long.keep')} onPress={keepSession} />
        </>
      }
    >
      <AppText color="textMuted">
        {t('sessions.long.description', {
          duration: formatSessionLength(now - startAt),
          start: formatDayAndTime(startAt),
        })}
      </AppText>
      <TimePanel>
        <DateTimeRow
          label={t('sessions.long.endLabel')}
          valueAt={endAt}
          hasError={rangeForm.error !== null}
          openMode={openMode}
          onOpenModeChange={setOpenMode}
          onPick={(mode, pickedAt) =>
            rangeForm.updateDraft(mode === 'date' ? pickEndDate : pickEndTime, pickedAt)
          }
        />
      </TimePanel>
      <RangeNotices rangeForm={rangeForm} isPickerOpen={openMode !== null} />
    </Sheet>
  );
}
