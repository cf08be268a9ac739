import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme';
import { AppText } from './AppText';

export function SectionLabel({ children }) {
  return (
    <AppText role="heading" variant="label" color="textMuted" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: 6, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
