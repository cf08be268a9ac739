import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/sheet/Sheet';
import { RestoreConfirmation } from '../components/RestoreConfirmation';
import { RestoreResult } from '../components/RestoreResult';

/** Takes the result of `pickExportFile` as its params. */
export function RestoreSheet({ navigation, route }) {
  const { t } = useTranslation();
  const [result, setResult] = useState(null);
  const { error, ...inspection } = route.params;

  if (result) return <RestoreResult {...result} />;
  if (!error) return <RestoreConfirmation {...inspection} onRestored={setResult} />;
  return (
    <Sheet
      title={t('restore.refusal.title')}
      footer={<Button label={t('common.done')} onPress={() => navigation.pop()} />}
    >
      <Notice tone="danger" message={t(`backup.errors.${error.code}`)} />
      <AppText color="textMuted">{t('restore.refusal.description')}</AppText>
    </Sheet>
  );
}
