import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useTheme } from '../../../context/ThemeContext';
import { formatDuration, formatSpokenDuration } from '../../../i18n/formatDuration';
import { selectDayTotals, selectPriorityUsages } from '../../../store/selectors';
import { Banner, BANNER_RING_SIZE } from './Banner';
import { BannerValue } from './BannerValue';
import { BudgetRing } from './BudgetRing';

export function IdleBanner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const usages = useSelector(selectPriorityUsages);
  const { remainingMin, usedMin } = useSelector(selectDayTotals);
  const isEveryBudgetMet = remainingMin === 0;
  const textKey = isEveryBudgetMet ? 'today.complete' : 'today.idle';
  const displayedMin = isEveryBudgetMet ? usedMin : remainingMin;
  const budgets = usages.map(({ priority, usedMin }) => ({ ...priority, usedMin }));

  return (
    <Banner
      tintColor={colors.accent}
      title={t(`${textKey}.title`)}
      value={<BannerValue text={formatDuration(displayedMin)} />}
      caption={t(`${textKey}.caption`)}
      ring={
        <BudgetRing
          size={BANNER_RING_SIZE}
          budgets={budgets}
          center={isEveryBudgetMet && <Check size={36} strokeWidth={2.5} color={colors.success} />}
        />
      }
      aria-label={t(`${textKey}.label`, { duration: formatSpokenDuration(displayedMin) })}
    />
  );
}
