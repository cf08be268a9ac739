import { StyleSheet } from 'react-native';
import { AppText } from '../components/AppText';
import { Touchable } from '../components/Touchable';
import { RADIUS, SPACING } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';

export function DrawerMenuItem({ icon: Icon, label, isSelected, onPress }) {
  const { colors } = useTheme();
  const color = isSelected ? 'accent' : 'text';
  const style = [styles.item, isSelected && { backgroundColor: colors.accentMuted }];
  return (
    <Touchable role="link" aria-selected={isSelected} onPress={onPress} style={style}>
      <Icon size={20} color={colors[color]} />
      <AppText weight="semibold" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
  },
});
