import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Touchable } from '../../../../components/Touchable';
import { MIN_TARGET_SIZE, RADIUS } from '../../../../constants/theme';
import { useTheme } from '../../../../context/ThemeContext';

/** A value in a TimeRow. `highlightColor`, a key of the theme's colours, outlines it. */
export function TimeButton({ text, highlightColor, ...touchableProps }) {
  const { colors } = useTheme();
  const themeStyle = {
    backgroundColor: colors.surface,
    borderColor: colors[highlightColor ?? 'surface'],
  };
  return (
    <Touchable style={[styles.button, themeStyle]} {...touchableProps}>
      <AppText weight="medium" color={highlightColor}>
        {text}
      </AppText>
    </Touchable>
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
