import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { NativePicker } from '../../../../components/NativePicker';
import { useRevealedRef } from '../../../../components/sheet/useScrollReveal';
import { Touchable } from '../../../../components/Touchable';
import { MIN_TARGET_SIZE, RADIUS } from '../../../../constants/theme';
import { useTheme } from '../../../../context/ThemeContext';
import { useDateFormatter } from '../../../../hooks/useDateFormatter';
import { TimeRow } from './TimeRow';

/**
 * Edits `valueAt` with separate date and time pickers, since Android has no combined one.
 * `openMode` is 'date', 'time' or null. `onPick` receives the mode and the picked instant.
 */
export function DateTimeRow({ label, valueAt, hasError, openMode, onOpenModeChange, onPick }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatShortDate, formatTime } = useDateFormatter();
  const rowRef = useRevealedRef(openMode);

  function togglePicker(mode) {
    Keyboard.dismiss();
    onOpenModeChange(mode === openMode ? null : mode);
  }

  function renderButton(mode, text) {
    const highlight = (hasError && mode === 'time' && 'danger') || (mode === openMode && 'accent');
    return (
      <Touchable
        aria-label={t(`sessions.form.${mode}Label`, { label, value: text })}
        aria-expanded={mode === openMode}
        onPress={() => togglePicker(mode)}
        style={[
          styles.button,
          { backgroundColor: colors.surface, borderColor: colors[highlight || 'surface'] },
        ]}
      >
        <AppText weight="medium" color={highlight || 'text'}>
          {text}
        </AppText>
      </Touchable>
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

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: 70,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderWidth: 1.5,
    borderRadius: RADIUS.inset,
  },
});
