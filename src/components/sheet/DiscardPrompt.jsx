import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../AppText';
import { SheetActions } from './SheetActions';

export function DiscardPrompt({ onDiscard, onResume }) {
  const { t } = useTranslation();
  useAnnouncement(t('common.discardQuestion'));
  return (
    <>
      <AppText weight="semibold">{t('common.discardQuestion')}</AppText>
      <SheetActions
        destructiveAction={{ label: t('common.discard'), onPress: onDiscard }}
        primaryAction={{ label: t('common.keepEditing'), onPress: onResume }}
      />
    </>
  );
}
