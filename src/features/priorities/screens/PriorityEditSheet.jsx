import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/sheet/Sheet';
import { SheetActions } from '../../../components/sheet/SheetActions';
import { TextField } from '../../../components/TextField';
import { getNameLength, MAX_NAME_LENGTH } from '../../../domain/priorityRules';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { selectPriorityById } from '../../../store/selectors';
import { AlarmField } from '../components/AlarmField';
import { BudgetField } from '../components/BudgetField';
import { RemovePriorityChoice } from '../components/RemovePriorityChoice';
import { SwatchField } from '../components/SwatchField';
import { usePriorityForm } from '../hooks/usePriorityForm';

/** Priority Edit, or Quick Edit with `isQuickEdit`. Without `priorityId` it adds a priority. */
export function PriorityEditSheet({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const storedPriority = useSelector((state) => selectPriorityById(state, params.priorityId));
  const { fields, error, hasUnsavedChanges, createSetter, createSaveCommand } =
    usePriorityForm(storedPriority);
  const { submitCommand, failureMessage } = useFormSubmission();
  const errorMessage = useErrorMessage(error);
  const [step, setStep] = useState(params.isQuickEdit ? 'quickEdit' : 'edit');
  const [hasTriedSaving, setHasTriedSaving] = useState(false);

  if (step === 'remove') {
    return (
      storedPriority && (
        <RemovePriorityChoice priority={storedPriority} onCancel={() => setStep('edit')} />
      )
    );
  }

  const isAtLimit = error?.code === 'priorityLimit';
  const showsNameError = !isAtLimit && (error?.code !== 'nameEmpty' || hasTriedSaving);
  const canDelete = step === 'edit' && storedPriority !== undefined;

  function savePriority() {
    setHasTriedSaving(true);
    if (!error) submitCommand(createSaveCommand(), () => navigation.pop());
  }

  return (
    <Sheet
      title={t(storedPriority ? `priorities.${step}` : 'priorities.new')}
      hasUnsavedChanges={hasUnsavedChanges}
      failureMessage={failureMessage}
      footer={
        <SheetActions
          primaryAction={{ label: t('common.save'), disabled: isAtLimit, onPress: savePriority }}
          destructiveAction={
            canDelete && { label: t('common.delete'), onPress: () => setStep('remove') }
          }
        />
      }
    >
      {isAtLimit && (
        <Notice
          tone="warning"
          message={errorMessage}
          actions={[
            { label: t('priorities.manage'), onPress: () => navigation.replace('Priorities') },
          ]}
        />
      )}
      <TextField
        label={t('priorities.name')}
        placeholder={t('priorities.namePlaceholder')}
        autoFocus={!storedPriority && !isAtLimit}
        value={fields.name}
        length={getNameLength(fields.name)}
        maxLength={MAX_NAME_LENGTH}
        errorMessage={showsNameError ? errorMessage : null}
        onChangeText={createSetter('name')}
      />
      <BudgetField value={fields.dailyBudgetMin} onChange={createSetter('dailyBudgetMin')} />
      <SwatchField value={fields.colour} onChange={createSetter('colour')} />
      {step === 'quickEdit' ? (
        <Button
          variant="secondary"
          label={t('priorities.moreOptions')}
          onPress={() => setStep('edit')}
        />
      ) : (
        <AlarmField
          value={fields.alarmLeadMin}
          dailyBudgetMin={fields.dailyBudgetMin}
          onChange={createSetter('alarmLeadMin')}
        />
      )}
    </Sheet>
  );
}
