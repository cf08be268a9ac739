import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { MenuButton } from '../../../components/MenuButton';
import { Screen } from '../../../components/Screen';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import {
  selectActivePriorities,
  selectRunningSession,
  selectTodayStartAt,
} from '../../../store/selectors';
import { AddPriorityButton } from '../../priorities/components/AddPriorityButton';
import { IdleBanner } from '../components/IdleBanner';
import { PriorityList } from '../components/PriorityList';
import { RunningBanner } from '../components/RunningBanner';
import { TodayEmptyState } from '../components/TodayEmptyState';

export function TodayScreen() {
  const { t } = useTranslation();
  const { formatLongDate } = useDateFormatter();
  const todayStartAt = useSelector(selectTodayStartAt);
  const hasActivePriority = useSelector((state) => selectActivePriorities(state).length > 0);
  const runningSession = useSelector(selectRunningSession);

  return (
    <Screen
      title={t('today.title')}
      overline={formatLongDate(todayStartAt)}
      leadingButton={<MenuButton />}
      trailingButton={<AddPriorityButton />}
    >
      {hasActivePriority ? (
        <>
          {runningSession ? <RunningBanner session={runningSession} /> : <IdleBanner />}
          <PriorityList />
        </>
      ) : (
        <TodayEmptyState />
      )}
    </Screen>
  );
}
