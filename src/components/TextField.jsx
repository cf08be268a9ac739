import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { RADIUS, SPACING, TYPOGRAPHY } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText, MAX_FONT_SCALE } from './AppText';
import { Field } from './Field';
import { useRevealedRef } from './sheet/useScrollReveal';

/** Shows `length` against `maxLength` but never truncates, so that pasted text is not lost. */
export function TextField({ label, length, maxLength, errorMessage, ...inputProps }) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const fieldRef = useRevealedRef(errorMessage ?? isFocused);
  useAnnouncement(errorMessage);

  const validBorderColor = isFocused ? colors.accent : colors.surfaceMuted;
  const themeStyle = {
    color: colors.text,
    backgroundColor: colors.surfaceMuted,
    borderColor: errorMessage ? colors.danger : validBorderColor,
  };

  return (
    <Field
      ref={fieldRef}
      label={label}
      detail={t('common.characterCount', { length, maxLength })}
      detailColor={length > maxLength ? 'danger' : 'textMuted'}
    >
      <TextInput
        aria-label={label}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, themeStyle]}
        {...inputProps}
      />
      {errorMessage && (
        <AppText role="alert" variant="label" weight="regular" color="danger" style={styles.error}>
          {errorMessage}
        </AppText>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    // The border shows focus, so the platform's own outline is off.
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  error: { paddingHorizontal: 2 },
});
