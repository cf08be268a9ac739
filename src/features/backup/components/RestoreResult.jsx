import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/sheet/Sheet';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { CountTable } from './CountTable';

export function RestoreResult({
  countsBefore,
  countsAfter,
  addedCounts,
  overlappingCount,
  invalidCount,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasAddedRecords = addedCounts.priorityCount + addedCounts.sessionCount > 0;
  const summary = t(hasAddedRecords ? 'restore.result.added' : 'restore.result.nothingAdded', {
    priorities: t('restore.priorityCount', { count: addedCounts.priorityCount }),
    sessions: t('restore.sessionCount', { count: addedCounts.sessionCount }),
  });
  useAnnouncement(summary);

  return (
    <Sheet
      title={t('restore.result.title')}
      footer={<Button label={t('common.done')} onPress={() => navigation.pop()} />}
    >
      <AppText color="textMuted">{summary}</AppText>
      <CountTable
        columns={[
          { label: t('restore.result.before'), ...countsBefore },
          { label: t('restore.result.after'), ...countsAfter },
        ]}
      />
      {overlappingCount > 0 && (
        <Notice
          tone="warning"
          message={t('restore.result.overlapping', { count: overlappingCount })}
        />
      )}
      {invalidCount > 0 && (
        <Notice tone="warning" message={t('restore.result.invalid', { count: invalidCount })} />
      )}
    </Sheet>
  );
}
