import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';

/** One row of a card whose rows are separate items of a virtualized list. */
export function CardSegment({ isFirst, isLast, style, children }) {
  const { colors } = useTheme();
  const themeStyle = { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <View
      style={[styles.segment, themeStyle, isFirst && styles.first, isLast && styles.last, style]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
