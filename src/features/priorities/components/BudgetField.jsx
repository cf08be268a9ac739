import { useTranslation } from 'react-i18next';
import { createDurationOption } from '../../../components/createDurationOption';
import { Field } from '../../../components/Field';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Stepper } from '../../../components/Stepper';
import { BUDGET_LIMITS_MIN } from '../../../domain/priorityRules';
import { formatDuration } from '../../../i18n/formatDuration';

const PRESETS_MIN = [15, 30, 60, 120, 240, 480];

export function BudgetField({ value, onChange }) {
  const { t } = useTranslation();
  const controlProps = { label: t('priorities.dailyBudget'), value, onChange };
  return (
    <Field label={controlProps.label}>
      <Stepper valueText={formatDuration(value)} limits={BUDGET_LIMITS_MIN} {...controlProps} />
      <SegmentedControl options={PRESETS_MIN.map(createDurationOption)} {...controlProps} />
    </Field>
  );
}
