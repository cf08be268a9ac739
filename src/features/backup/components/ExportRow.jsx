import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { SettingRow } from '../../../components/SettingRow';
import { useExport } from '../hooks/useExport';

export function ExportRow() {
  const { t } = useTranslation();
  const { isExporting, startExport } = useExport();
  return (
    <SettingRow
      hasDivider
      icon={Share}
      title={t('backup.export.title')}
      description={t(isExporting ? 'backup.export.busy' : 'backup.export.description')}
      isBusy={isExporting}
      onPress={startExport}
    />
  );
}
