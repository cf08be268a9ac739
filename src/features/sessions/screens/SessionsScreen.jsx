import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { CenteredScrollView } from '../../../components/CenteredScrollView';
import { MenuButton } from '../../../components/MenuButton';
import { MessageView } from '../../../components/MessageView';
import { Screen } from '../../../components/Screen';
import { getDayRange } from '../../../domain/time';
import { selectPriorities, selectTodayStartAt } from '../../../store/selectors';
import { PrioritySetupButton } from '../../priorities/components/PrioritySetupButton';
import { DayLogList } from '../components/day/DayLogList';
import { DayPickerButton } from '../components/DayPickerButton';
import { useSessionDayNavigation } from '../hooks/useSessionDayNavigation';

/** Shows the day of the param `dayAt`, or today without it. */
export function SessionsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { createDayParams } = useSessionDayNavigation();
  const hasPriority = useSelector(selectPriorities).length > 0;
  const todayStartAt = useSelector(selectTodayStartAt);
  const day = getDayRange(Math.min(route.params?.dayAt ?? todayStartAt, todayStartAt));
  const selectDay = (at) => navigation.setParams(createDayParams(at));

  return (
    <Screen
      title={t('sessions.title')}
      leadingButton={<MenuButton />}
      trailingButton={
        hasPriority && <DayPickerButton dayAt={day.startAt} onSelectDay={selectDay} />
      }
    >
      {hasPriority ? (
        <DayLogList day={day} onSelectDay={selectDay} />
      ) : (
        <CenteredScrollView>
          <MessageView
            icon={ChartNoAxesColumn}
            title={t('sessions.noPriorities.title')}
            description={t('sessions.noPriorities.description')}
          >
            <PrioritySetupButton />
          </MessageView>
        </CenteredScrollView>
      )}
    </Screen>
  );
}
