import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ColorDot } from '../../../components/ColorDot';
import { useTheme } from '../../../context/ThemeContext';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { formatRemaining, formatSpokenDuration } from '../../../i18n/formatDuration';
import { selectPriorityUsages } from '../../../store/selectors';
import { Banner } from './Banner';
import { ElapsedTimer } from './ElapsedTimer';
import { StopRing } from './StopRing';

export function RunningBanner({ session }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors, getPriorityColor } = useTheme();
  const { formatSince, getRelativeDay } = useDateFormatter();
  const { priority, usedMin, remainingMin } = useSelector(selectPriorityUsages).find(
    (usage) => usage.isRunning,
  );
  const priorityColor = getPriorityColor(priority.colour);
  const since = formatSince(session.startAt);
  const hasStartedToday = getRelativeDay(session.startAt) === 'today';

  return (
    <Banner
      tintColor={priorityColor}
      titleIcon={<ColorDot colour={priority.colour} size={10} />}
      title={priority.name}
      value={<ElapsedTimer startAt={session.startAt} />}
      caption={
        hasStartedToday
          ? t('today.runningCaption', { remaining: formatRemaining(remainingMin), since })
          : since
      }
      ring={
        <StopRing
          color={remainingMin < 0 ? colors.danger : priorityColor}
          usedFraction={Math.min(1, usedMin / priority.dailyBudgetMin)}
        />
      }
      aria-label={t('today.runningLabel', {
        name: priority.name,
        since,
        remaining: formatRemaining(remainingMin, formatSpokenDuration),
      })}
      accessibilityHint={t('today.runningHint')}
      onPress={() => navigation.navigate('SessionEdit', { session, isFromToday: true })}
    />
  );
}
