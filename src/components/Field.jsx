import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { AppText } from './AppText';

/** A labelled group in a form. `detail` appears opposite the label. */
export function Field({ label, detail, detailColor = 'textMuted', ref, children }) {
  return (
    <View ref={ref} collapsable={false} style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        {detail && (
          <AppText variant="caption" color={detailColor}>
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  labelRow: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 2, marginBottom: -2 },
  label: { flex: 1 },
});
