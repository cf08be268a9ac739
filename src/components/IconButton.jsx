import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE, RADIUS } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { Touchable } from './Touchable';

/** `isPlain` omits the outlined tile, for an icon inside a row. */
export function IconButton({ icon: Icon, label, isPlain, style, ...touchableProps }) {
  const { colors } = useTheme();
  const tileStyle = { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 };
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, !isPlain && tileStyle, style]}
      {...touchableProps}
    >
      <Icon size={20} color={isPlain ? colors.textMuted : colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
