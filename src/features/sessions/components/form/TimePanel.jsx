import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../../../constants/theme';
import { useTheme } from '../../../../context/ThemeContext';

/** Groups rows on one surface, with a divider between each two. */
export function TimePanel({ children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.panel, { backgroundColor: colors.surfaceMuted }]}>
      {Children.map(children, (row, index) => (
        <View style={index > 0 && { borderTopWidth: 1, borderColor: colors.border }}>{row}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: 6, borderRadius: RADIUS.control },
});
