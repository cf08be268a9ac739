import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText, COMPACT_FONT_SCALE } from '../../../components/AppText';
import { SectionLabel } from '../../../components/SectionLabel';
import { Touchable } from '../../../components/Touchable';
import { SPACING } from '../../../constants/theme';
import { useCommandRunner } from '../../../hooks/useCommandRunner';
import { selectPriorities } from '../../../store/selectors';
import { unarchivePriority } from '../services/priorityCommands';
import { PriorityListRow } from './PriorityListRow';

export function ArchivedPriorities() {
  const { t } = useTranslation();
  const runCommand = useCommandRunner();
  const priorities = useSelector(selectPriorities).filter((priority) => priority.archived);
  if (priorities.length === 0) return null;

  return (
    <>
      <SectionLabel>{t('priorities.archivedHeading')}</SectionLabel>
      {priorities.map((priority, index) => (
        <PriorityListRow
          key={priority.id}
          priority={priority}
          description={t('priorities.historyKept')}
          isFirst={index === 0}
          isLast={index === priorities.length - 1}
        >
          <Touchable
            aria-label={t('priorities.unarchiveLabel', { name: priority.name })}
            onPress={() => runCommand(unarchivePriority({ id: priority.id }))}
            style={styles.action}
          >
            <AppText variant="label" color="accent" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {t('priorities.unarchive')}
            </AppText>
          </Touchable>
        </PriorityListRow>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  action: { padding: SPACING.md },
});
