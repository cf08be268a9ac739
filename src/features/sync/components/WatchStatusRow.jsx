import Watch from 'lucide-react-native/icons/watch';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { SettingRow } from '../../../components/SettingRow';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { selectWatchStatus } from '../../../store/syncSlice';

const VALUE_COLORS = { upToDate: 'success', waiting: 'warning' };

export function WatchStatusRow() {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormatter();
  const { status, pendingCount, lastSyncAt } = useSelector(selectWatchStatus);
  if (status === 'unsupported') return null;

  function getDescription() {
    if (status === 'notPaired' || status === 'notInstalled') return t(`sync.hint.${status}`);
    if (lastSyncAt === null) return t('sync.neverSynced');
    return t('sync.lastSynced', { dayAndTime: formatDayAndTime(lastSyncAt) });
  }

  return (
    <SettingRow
      hasDivider
      icon={Watch}
      title={t('sync.title')}
      description={getDescription()}
      value={t(`sync.status.${status}`, { count: pendingCount })}
      valueColor={VALUE_COLORS[status]}
    />
  );
}
