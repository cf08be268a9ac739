import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { IS_PICKER_A_DIALOG, NativePicker } from '../../../components/NativePicker';

export function DayPickerButton({ dayAt, onSelectDay }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function openCalendar() {
    if (IS_PICKER_A_DIALOG) setIsDialogOpen(true);
    else navigation.navigate('DayPicker', { dayAt });
  }

  return (
    <>
      <IconButton icon={CalendarDays} label={t('sessions.chooseDay')} onPress={openCalendar} />
      {isDialogOpen && (
        <NativePicker
          mode="date"
          valueAt={dayAt}
          onPick={onSelectDay}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
