import { StyleSheet, View } from 'react-native';
import { AppText, COMPACT_FONT_SCALE } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SPACING } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import { useAppearanceChoice } from '../hooks/useAppearanceChoice';
import { ThemeThumbnail } from './ThemeThumbnail';

export function AppearancePicker() {
  const { colors } = useTheme();
  const choice = useAppearanceChoice();
  return (
    <Card role="radiogroup" aria-label={choice.label} style={styles.card}>
      {choice.options.map(({ value, label }) => {
        const isSelected = value === choice.value;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => choice.onChange(value)}
            style={styles.option}
          >
            <View
              style={[styles.outline, { borderColor: isSelected ? colors.accent : 'transparent' }]}
            >
              <View style={[styles.thumbnail, { borderColor: colors.border }]}>
                <ThemeThumbnail appearance={value} />
              </View>
            </View>
            <AppText
              variant="label"
              color={isSelected ? 'accent' : 'textMuted'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.xs, padding: 10 },
  option: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  outline: { alignSelf: 'stretch', padding: 2, borderWidth: 2, borderRadius: RADIUS.control },
  thumbnail: {
    aspectRatio: 100 / 72,
    borderWidth: 1,
    borderRadius: RADIUS.inset,
    overflow: 'hidden',
  },
});
