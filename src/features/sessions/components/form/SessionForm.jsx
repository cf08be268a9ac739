import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ChipGroup } from '../../../../components/ChipGroup';
import { Field } from '../../../../components/Field';
import { Sheet, SHEET_PADDING } from '../../../../components/sheet/Sheet';
import { SheetActions } from '../../../../components/sheet/SheetActions';
import { TextField } from '../../../../components/TextField';
import { getNoteLength, MAX_NOTE_LENGTH, validateNote } from '../../../../domain/sessionRules';
import { normalizeNote } from '../../../../domain/text';
import { useErrorMessage } from '../../../../hooks/useErrorMessage';
import { selectPriorities } from '../../../../store/selectors';
import { useRangeForm } from '../../hooks/useRangeForm';
import { TimeField } from './TimeField';

// The heights are fixed, so that an error that appears does not move the time controls.
const SHEET_HEIGHT = 730;
const RUNNING_SHEET_HEIGHT = 624;

/** The sheet of Log Session and Session Edit. `onSave` receives the fields and `trimSessionIds`. */
export function SessionForm({
  title,
  storedSession,
  initialRange = storedSession,
  dayAt,
  failureMessage,
  onSave,
  onDelete,
}) {
  const { t } = useTranslation();
  const priorities = useSelector(selectPriorities).filter(
    (priority) => !priority.archived || priority.id === storedSession?.priorityId,
  );
  const initialNote = storedSession?.note ?? null;
  const initialPriorityId = storedSession?.priorityId ?? priorities[0].id;
  const [priorityId, setPriorityId] = useState(initialPriorityId);
  const [noteText, setNoteText] = useState(initialNote ?? '');
  const rangeForm = useRangeForm({ initialRange, storedSession, dayAt });
  const note = normalizeNote(noteText);
  const noteErrorMessage = useErrorMessage(validateNote(note));

  const saveAction = {
    label: t('sessions.form.save'),
    disabled: rangeForm.error !== null || noteErrorMessage !== null,
    onPress: () => onSave({ priorityId, ...rangeForm.range, note }, rangeForm.trimSessionIds),
  };

  return (
    <Sheet
      title={title}
      height={rangeForm.range.endAt === null ? RUNNING_SHEET_HEIGHT : SHEET_HEIGHT}
      hasUnsavedChanges={
        note !== initialNote || priorityId !== initialPriorityId || rangeForm.isEdited
      }
      failureMessage={failureMessage}
      footer={
        <SheetActions
          primaryAction={saveAction}
          destructiveAction={onDelete && { label: t('common.delete'), onPress: onDelete }}
        />
      }
    >
      <Field label={t('sessions.form.priority')}>
        <ChipGroup
          label={t('sessions.form.priority')}
          options={priorities}
          selectedId={priorityId}
          parentPadding={SHEET_PADDING}
          onSelect={setPriorityId}
        />
      </Field>
      <TimeField rangeForm={rangeForm} />
      <TextField
        multiline
        label={t('sessions.form.note')}
        placeholder={t('sessions.form.notePlaceholder')}
        value={noteText}
        length={getNoteLength(note)}
        maxLength={MAX_NOTE_LENGTH}
        errorMessage={noteErrorMessage}
        onChangeText={setNoteText}
      />
    </Sheet>
  );
}
