import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { SettingRow } from '../../../components/SettingRow';
import { pickExportFile } from '../services/pickExportFile';

export function RestoreRow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [isPicking, setIsPicking] = useState(false);

  async function pickFile() {
    setIsPicking(true);
    const inspection = await dispatch(pickExportFile());
    setIsPicking(false);
    if (!inspection.isCancelled) navigation.navigate('Restore', inspection);
  }

  return (
    <SettingRow
      icon={ArchiveRestore}
      title={t('restore.title')}
      isBusy={isPicking}
      onPress={pickFile}
    />
  );
}
