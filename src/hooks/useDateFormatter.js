import { useSelector } from 'react-redux';
import { selectDateFormatter } from '../store/selectors';

export function useDateFormatter() {
  return useSelector(selectDateFormatter);
}
