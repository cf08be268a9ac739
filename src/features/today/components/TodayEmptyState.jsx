import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { CenteredScrollView } from '../../../components/CenteredScrollView';
import { MessageView } from '../../../components/MessageView';
import { PrivacyNote } from '../../../components/PrivacyNote';
import { useTheme } from '../../../context/ThemeContext';
import { SWATCHES } from '../../../domain/swatches';
import { selectPriorities } from '../../../store/selectors';
import { PrioritySetupButton } from '../../priorities/components/PrioritySetupButton';
import { BudgetRing } from './BudgetRing';

const SHORT_SCREEN_HEIGHT = 660;

const ILLUSTRATION_BUDGETS = [
  { colour: SWATCHES.violet, dailyBudgetMin: 120, usedMin: 90 },
  { colour: SWATCHES.blue, dailyBudgetMin: 55, usedMin: 28 },
  { colour: SWATCHES.green, dailyBudgetMin: 70, usedMin: 50 },
  { colour: SWATCHES.orange, dailyBudgetMin: 65, usedMin: 25 },
];

export function TodayEmptyState() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasArchivedPriority = useSelector((state) => selectPriorities(state).length > 0);
  const ringSize = useWindowDimensions().height < SHORT_SCREEN_HEIGHT ? 96 : 176;
  const textKey = hasArchivedPriority ? 'today.allArchived' : 'today.empty';

  return (
    <CenteredScrollView>
      <MessageView
        illustration={
          <BudgetRing
            size={ringSize}
            budgets={ILLUSTRATION_BUDGETS}
            center={<Sun size={ringSize * 0.3} color={colors.accent} />}
          />
        }
        title={t(`${textKey}.title`)}
        description={t(`${textKey}.description`)}
      >
        <PrioritySetupButton />
        <PrivacyNote>{t('today.privacyNote')}</PrivacyNote>
      </MessageView>
    </CenteredScrollView>
  );
}
