import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { NativePicker } from '../../../components/NativePicker';
import { Sheet } from '../../../components/sheet/Sheet';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { selectTodayStartAt } from '../../../store/selectors';
import { useSessionDayNavigation } from '../hooks/useSessionDayNavigation';

/** Hosts iOS's inline calendar. It needs a confirmation, because its month wheel also reports picks. */
export function DayPickerSheet({ route }) {
  const { t } = useTranslation();
  const { formatShortDate } = useDateFormatter();
  const { showDay } = useSessionDayNavigation();
  const todayStartAt = useSelector(selectTodayStartAt);
  const [pickedAt, setPickedAt] = useState(route.params.dayAt);

  return (
    <Sheet
      title={t('sessions.chooseDay')}
      footer={
        <>
          <Button
            label={t('sessions.showDay', { date: formatShortDate(pickedAt) })}
            onPress={() => showDay(pickedAt)}
          />
          <Button
            variant="secondary"
            label={t('sessions.showToday')}
            onPress={() => showDay(todayStartAt)}
          />
        </>
      }
    >
      <NativePicker mode="date" valueAt={pickedAt} onPick={setPickedAt} />
    </Sheet>
  );
}
