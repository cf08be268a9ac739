import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../../components/Field';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SPACING } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import { findSwatchName, SWATCHES } from '../../../domain/swatches';

export function SwatchField({ value, onChange }) {
  const { t } = useTranslation();
  const { colors, getPriorityColor } = useTheme();
  const getSwatchLabel = (colour) => t(`priorities.colours.${findSwatchName(colour)}`);

  return (
    <Field label={t('priorities.colour')} detail={getSwatchLabel(value)}>
      <View role="radiogroup" aria-label={t('priorities.colour')} style={styles.grid}>
        {Object.values(SWATCHES).map((colour) => {
          const isSelected = colour === value;
          const color = getPriorityColor(colour);
          return (
            <Touchable
              key={colour}
              role="radio"
              aria-label={getSwatchLabel(colour)}
              aria-checked={isSelected}
              onPress={() => onChange(colour)}
              style={styles.cell}
            >
              <View style={[styles.outline, { borderColor: isSelected ? color : 'transparent' }]}>
                <View style={[styles.swatch, { backgroundColor: color }]}>
                  {isSelected && <Check size={20} strokeWidth={2.5} color={colors.onAccent} />}
                </View>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 2, marginHorizontal: -SPACING.xs },
  cell: { width: '16.66%', alignItems: 'center' },
  outline: { width: '88%', aspectRatio: 1, padding: 2, borderWidth: 2, borderRadius: RADIUS.pill },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
