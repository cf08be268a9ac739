import { StyleSheet } from 'react-native';
import { AppText, COMPACT_FONT_SCALE } from '../components/AppText';
import { Touchable } from '../components/Touchable';
import { RADIUS } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';

export function TabBarItem({ icon: Icon, label, isSelected, onPress }) {
  const { colors } = useTheme();
  const color = isSelected ? 'accent' : 'textMuted';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.item, isSelected && { backgroundColor: colors.accentMuted }]}
    >
      <Icon size={22} color={colors[color]} />
      <AppText
        variant="caption"
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.pill,
  },
});
