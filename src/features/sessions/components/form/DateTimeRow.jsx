import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { NativePicker } from '../../../../components/NativePicker';
import { useRevealedRef } from '../../../../components/sheet/useScrollReveal';
import { useDateFormatter } from '../../../../hooks/useDateFormatter';
import { TimeButton } from './TimeButton';
import { TimeRow } from './TimeRow';

/**
 * Edits `valueAt` with separate date and time pickers, since Android has no combined one.
 * `openMode` is 'date', 'time' or null. `onPick` receives the mode and the picked instant.
 */
export function DateTimeRow({ label, valueAt, hasError, openMode, onOpenModeChange, onPick }) {
  const { t } = useTranslation();
  const { formatShortDate, formatTime } = useDateFormatter();
  const rowRef = useRevealedRef(openMode);

  function togglePicker(mode) {
    Keyboard.dismiss();
    onOpenModeChange(mode === openMode ? null : mode);
  }

  function getHighlightColor(mode) {
    if (hasError && mode === 'time') return 'danger';
    return mode === openMode ? 'accent' : undefined;
  }

  function renderButton(mode, text) {
    return (
      <TimeButton
        text={text}
        highlightColor={getHighlightColor(mode)}
        aria-label={t(`sessions.form.${mode}Label`, { label, value: text })}
        aria-expanded={mode === openMode}
        onPress={() => togglePicker(mode)}
      />
    );
  }

  return (
    <View ref={rowRef} collapsable={false}>
      <TimeRow label={label}>
        {renderButton('date', formatShortDate(valueAt))}
        {renderButton('time', formatTime(valueAt))}
      </TimeRow>
      {openMode && (
        <NativePicker
          key={openMode}
          mode={openMode}
          valueAt={valueAt}
          onPick={(pickedAt) => onPick(openMode, pickedAt)}
          onClose={() => onOpenModeChange(null)}
        />
      )}
    </View>
  );
}
