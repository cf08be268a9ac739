import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { hasOverlap } from '../../../domain/ranges';
import { getDayRange } from '../../../domain/time';
import { selectTodayStartAt } from '../../../store/selectors';
import { createTabParams } from '../../../utils/createTabParams';

/** Returns functions that close the open sheet and show a day in Sessions. */
export function useSessionDayNavigation() {
  const navigation = useNavigation();
  const todayStartAt = useSelector(selectTodayStartAt);

  /** Today is stored as an undefined `dayAt`, so that the screen follows it across midnight. */
  function createDayParams(at) {
    return { dayAt: at < todayStartAt ? at : undefined };
  }

  function showDay(at) {
    navigation.popTo('Main', createTabParams('Sessions', createDayParams(at)));
  }

  /** Stays on the day of `viewedDayAt` if `session` is listed there. */
  function showDayOfSession(session, viewedDayAt = todayStartAt) {
    showDay(hasOverlap(session, getDayRange(viewedDayAt)) ? viewedDayAt : session.startAt);
  }

  return { createDayParams, showDay, showDayOfSession };
}
