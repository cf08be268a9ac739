import { useSelector } from 'react-redux';
import { selectErrorMessage } from '../store/selectErrorMessage';

/** Returns the user's sentence for a validation `error`, or null when there is none. */
export function useErrorMessage(error) {
  return useSelector((state) => (error ? selectErrorMessage(state, error) : null));
}
