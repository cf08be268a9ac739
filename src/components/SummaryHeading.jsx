import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { formatDuration, formatSpokenDuration } from '../i18n/formatDuration';
import { AppText } from './AppText';

/**
 * A heading with a summary beside it, or below it if `isStacked`. `formatSummary` receives the
 * function that formats minutes, once for display and once for screen readers.
 */
export function SummaryHeading({ title, formatSummary, isStacked, style }) {
  return (
    <View style={[!isStacked && styles.row, style]}>
      <AppText role="heading" variant="cardHeading">
        {title}
      </AppText>
      <AppText variant="detail" color="textMuted" aria-label={formatSummary(formatSpokenDuration)}>
        {formatSummary(formatDuration)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
