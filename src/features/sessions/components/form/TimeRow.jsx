import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { SPACING } from '../../../../constants/theme';

/** A row of a TimePanel: `label`, then the controls, which wrap below it under large text. */
export function TimeRow({ label, children }) {
  return (
    <View style={styles.row}>
      <AppText style={styles.label}>{label}</AppText>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.xs,
    paddingVertical: 5,
  },
  label: { paddingLeft: SPACING.sm },
  controls: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 6,
    marginLeft: 'auto',
  },
});
