import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { RepeatButton } from './RepeatButton';

/** Moves `value` to the adjacent multiple of `step` within [min, max]. `isInline` fits it in a row. */
export function Stepper({
  label,
  value,
  valueText,
  limits: { min, max, step },
  isInline,
  onChange,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const changeToMultiple = (multiple) => onChange(Math.min(max, Math.max(min, multiple * step)));

  return (
    <View
      style={[styles.row, !isInline && [styles.panel, { backgroundColor: colors.surfaceMuted }]]}
    >
      <RepeatButton
        icon={Minus}
        label={t('common.decrease', { label })}
        aria-valuetext={valueText}
        disabled={value <= min}
        onStep={() => changeToMultiple(Math.ceil(value / step) - 1)}
      />
      <AppText
        variant={isInline ? 'body' : 'screenHeading'}
        weight={isInline ? 'semibold' : 'bold'}
        style={styles.value}
      >
        {valueText}
      </AppText>
      <RepeatButton
        icon={Plus}
        label={t('common.increase', { label })}
        aria-valuetext={valueText}
        disabled={value >= max}
        onStep={() => changeToMultiple(Math.floor(value / step) + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  panel: { justifyContent: 'space-between', padding: 10, borderRadius: RADIUS.control },
  value: {
    flexShrink: 1,
    minWidth: 76,
    paddingHorizontal: SPACING.xs,
    textAlign: 'center',
  },
});
