import { useCallback, useLayoutEffect, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useServices } from '../context/RuntimeContext';
import { useTheme } from '../context/ThemeContext';
import { getDayRange } from '../domain/time';
import { selectLocale, selectTodayStartAt } from '../store/selectors';

/** Android shows a picker as a dialog that reports once. iOS draws it inline and reports each change. */
export const IS_PICKER_A_DIALOG = Platform.OS === 'android';

const INLINE_DISPLAYS = { date: 'inline', time: 'spinner' };

/** The platform's picker for `mode` 'date' or 'time'. Only a dialog calls `onClose`. */
export function NativePicker({ mode, valueAt, onPick, onClose }) {
  const { DateTimePicker } = useServices();
  const { colors, scheme } = useTheme();
  const { uses24HourClock } = useSelector(selectLocale);
  const lastDay = getDayRange(Math.max(useSelector(selectTodayStartAt), valueAt));

  // Android resets an open dialog when a callback's identity changes, so both stay stable.
  const handlersRef = useRef(null);
  useLayoutEffect(() => {
    handlersRef.current = { onPick, onClose };
  });
  const handleDismiss = useCallback(() => {
    if (IS_PICKER_A_DIALOG) handlersRef.current.onClose();
  }, []);
  const handleValueChange = useCallback(
    (event, date) => {
      handleDismiss();
      handlersRef.current.onPick(date.getTime());
    },
    [handleDismiss],
  );

  return (
    <DateTimePicker
      mode={mode}
      value={new Date(valueAt)}
      maximumDate={mode === 'date' ? new Date(lastDay.endAt - 1) : undefined}
      display={IS_PICKER_A_DIALOG ? 'default' : INLINE_DISPLAYS[mode]}
      is24Hour={uses24HourClock}
      themeVariant={scheme}
      accentColor={colors.accent}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
