import BellOff from 'lucide-react-native/icons/bell-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createDurationOption } from '../../../components/createDurationOption';
import { Field } from '../../../components/Field';
import { Notice } from '../../../components/Notice';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useRevealedRef } from '../../../components/sheet/useScrollReveal';
import { ALARM_LEADS_MIN } from '../../../domain/priorityRules';
import { useNotificationPermission } from '../../alarms/hooks/useNotificationPermission';

export function AlarmField({ value, dailyBudgetMin, onChange }) {
  const { t } = useTranslation();
  const { permission, changePermission } = useNotificationPermission();
  const options = ALARM_LEADS_MIN.map((leadMin) =>
    leadMin === 0 ? { value: 0, label: t('alarms.off') } : createDurationOption(leadMin),
  );
  const isBlocked = permission === 'denied' || (permission === 'undetermined' && value > 0);
  const cannotFire = value >= dailyBudgetMin;
  const [pickedLeadMin, setPickedLeadMin] = useState(0);
  // On a short screen, the notice that a pick causes would otherwise be outside the viewport.
  const fieldRef = useRevealedRef(pickedLeadMin);

  function handleChange(leadMin) {
    onChange(leadMin);
    setPickedLeadMin(leadMin);
    if (leadMin > 0 && permission === 'undetermined') changePermission();
  }

  return (
    <Field ref={fieldRef} label={t('alarms.leadLabel')}>
      <SegmentedControl
        label={t('alarms.leadLabel')}
        options={options}
        value={value}
        onChange={handleChange}
      />
      {cannotFire && <Notice tone="warning" message={t('alarms.cannotFire')} />}
      {isBlocked && (
        <Notice
          tone="warning"
          icon={BellOff}
          message={t('alarms.notificationsOff')}
          actions={[{ label: t(`alarms.enable.${permission}`), onPress: changePermission }]}
        />
      )}
    </Field>
  );
}
