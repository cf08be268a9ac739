import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../context/RuntimeContext';
import { selectDataVersion } from '../store/selectors';

/** Returns `runQuery(database, parameter)`. Reruns after a write, or when `parameter` differs in value. */
export function useDatabaseQuery(runQuery, parameter) {
  const { database } = useServices();
  const dataVersion = useSelector(selectDataVersion);
  const queryKey = JSON.stringify({ dataVersion, parameter });
  return useMemo(
    () => runQuery(database, JSON.parse(queryKey).parameter),
    [runQuery, database, queryKey],
  );
}
