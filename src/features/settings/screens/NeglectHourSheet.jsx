import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/sheet/Sheet';
import { Stepper } from '../../../components/Stepper';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { selectNeglectHour } from '../../../store/selectors';
import { saveSettings } from '../services/saveSettings';

const HOUR_LIMITS = { min: 0, max: 23, step: 1 };
const PRESET_HOURS = [12, 14, 17, 20];

export function NeglectHourSheet({ navigation }) {
  const { t } = useTranslation();
  const { formatHourOfDay } = useDateFormatter();
  const { submitCommand, failureMessage } = useFormSubmission();
  const [neglectHour, setNeglectHour] = useState(useSelector(selectNeglectHour));
  const title = t('settings.neglectHour.title');
  const controlProps = { label: title, value: neglectHour, onChange: setNeglectHour };
  const presets = PRESET_HOURS.map((hour) => ({ value: hour, label: formatHourOfDay(hour) }));
  const saveHour = () => submitCommand(saveSettings({ neglectHour }), () => navigation.pop());

  return (
    <Sheet
      title={title}
      failureMessage={failureMessage}
      footer={<Button label={t('common.save')} onPress={saveHour} />}
    >
      <AppText color="textMuted">{t('settings.neglectHour.description')}</AppText>
      <Stepper valueText={formatHourOfDay(neglectHour)} limits={HOUR_LIMITS} {...controlProps} />
      <SegmentedControl options={presets} {...controlProps} />
    </Sheet>
  );
}
