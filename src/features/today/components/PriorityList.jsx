import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { SummaryHeading } from '../../../components/SummaryHeading';
import { SPACING } from '../../../constants/theme';
import { useBottomInsets } from '../../../hooks/useBottomInsets';
import { selectDayTotals, selectPriorityUsages } from '../../../store/selectors';
import { PriorityRow } from './PriorityRow';

// The list begins behind the banner, so that rows scroll out of sight under its rounded corners.
const BANNER_OVERLAP = 28;

export function PriorityList() {
  const { t } = useTranslation();
  const { tabBarInset } = useBottomInsets();
  const usages = useSelector(selectPriorityUsages);
  const totals = useSelector(selectDayTotals);
  const formatTotals = (formatMinutes) =>
    t('today.totals', {
      used: formatMinutes(totals.usedMin),
      budget: formatMinutes(totals.budgetMin),
    });

  return (
    <ScrollView
      style={styles.list}
      contentContainerStyle={[styles.content, { paddingBottom: tabBarInset }]}
    >
      <SummaryHeading
        title={t('priorities.title')}
        formatSummary={formatTotals}
        style={styles.heading}
      />
      {usages.map(({ priority, usedMin, remainingMin, isRunning, isNeglected }) => (
        <PriorityRow
          key={priority.id}
          priorityId={priority.id}
          name={priority.name}
          colour={priority.colour}
          budgetMin={priority.dailyBudgetMin}
          usedMin={usedMin}
          remainingMin={remainingMin}
          isRunning={isRunning}
          isNeglected={isNeglected}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: -BANNER_OVERLAP },
  content: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: BANNER_OVERLAP + SPACING.lg,
  },
  heading: { paddingHorizontal: SPACING.xs },
});
