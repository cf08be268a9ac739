import { Text } from 'react-native';
import { FONT_FAMILIES, TYPOGRAPHY } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';

export const MAX_FONT_SCALE = 2;

/** The limit for text inside a shape of fixed size, such as the tab bar or a chart. */
export const COMPACT_FONT_SCALE = 1.2;

/** `variant` is a key of TYPOGRAPHY, `color` of the theme's colours and `weight` of FONT_FAMILIES. */
export function AppText({ variant = 'body', color = 'text', weight, style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color] },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
