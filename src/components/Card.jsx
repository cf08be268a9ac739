import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';

export function Card({ style, ...viewProps }) {
  const { colors, shadows } = useTheme();
  const themeStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    boxShadow: shadows.card,
  };
  return <View style={[styles.card, themeStyle, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1 },
});
