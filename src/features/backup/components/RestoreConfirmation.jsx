import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/sheet/Sheet';
import { waitForPaint } from '../../../utils/waitForPaint';
import { discardExportFile, restoreExportFile } from '../services/restoreCommands';
import { CountTable } from './CountTable';

export function RestoreConfirmation({ file, fileCounts, currentCounts, onRestored }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [isRestoring, setIsRestoring] = useState(false);
  const [errorCode, setErrorCode] = useState(null);

  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(discardExportFile({ file }))),
    [navigation, dispatch, file],
  );

  async function restoreFile() {
    setErrorCode(null);
    setIsRestoring(true);
    await waitForPaint();
    const result = dispatch(restoreExportFile({ file }));
    setIsRestoring(false);
    if (result.error) setErrorCode(result.error.code);
    else onRestored(result);
  }

  return (
    <Sheet
      title={t('restore.confirmation.title')}
      failureMessage={errorCode && t(`backup.errors.${errorCode}`)}
      footer={
        <>
          <Button
            label={t(isRestoring ? 'restore.confirmation.busy' : 'restore.confirmation.action')}
            isBusy={isRestoring}
            onPress={restoreFile}
          />
          <Button
            variant="secondary"
            label={t('common.cancel')}
            disabled={isRestoring}
            onPress={() => navigation.pop()}
          />
        </>
      }
    >
      <AppText color="textMuted">
        {t('restore.confirmation.description', { fileName: file.name })}
      </AppText>
      <CountTable
        columns={[
          { label: t('restore.confirmation.inFile'), ...fileCounts },
          { label: t('restore.confirmation.onPhone'), ...currentCounts },
        ]}
      />
    </Sheet>
  );
}
