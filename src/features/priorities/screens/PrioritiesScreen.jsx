import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import { useSelector } from 'react-redux';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { MessageView } from '../../../components/MessageView';
import { Screen } from '../../../components/Screen';
import { SectionLabel } from '../../../components/SectionLabel';
import { SPACING } from '../../../constants/theme';
import { MAX_ACTIVE_PRIORITY_COUNT } from '../../../domain/priorityRules';
import { useBottomInsets } from '../../../hooks/useBottomInsets';
import { useCommandRunner } from '../../../hooks/useCommandRunner';
import { selectActivePriorities } from '../../../store/selectors';
import { ActivePriorityRow } from '../components/ActivePriorityRow';
import { AddPriorityButton } from '../components/AddPriorityButton';
import { ArchivedPriorities } from '../components/ArchivedPriorities';
import { reorderPriorities } from '../services/priorityCommands';

const OPAQUE_DRAGGED_ROW = { opacity: 1 };

export function PrioritiesScreen({ navigation }) {
  const { t } = useTranslation();
  const runCommand = useCommandRunner();
  const { homeBarInset } = useBottomInsets();
  const priorities = useSelector(selectActivePriorities);
  // Only a clear vertical move activates the list's gesture, which leaves taps and the back swipe.
  const [panGesture] = useState(() => Gesture.Pan().activeOffsetY([-10, 10]));

  function movePriority({ from, to }) {
    const orderedIds = reorderItems(priorities, from, to).map((priority) => priority.id);
    runCommand(reorderPriorities({ orderedIds }));
  }

  return (
    <Screen
      title={t('priorities.title')}
      leadingButton={
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      }
      trailingButton={<AddPriorityButton />}
    >
      <ReorderableList
        data={priorities}
        keyExtractor={(priority) => priority.id}
        renderItem={({ item, index }) => (
          <ActivePriorityRow
            priority={item}
            index={index}
            rowCount={priorities.length}
            onMove={movePriority}
          />
        )}
        initialNumToRender={MAX_ACTIVE_PRIORITY_COUNT}
        panGesture={panGesture}
        cellAnimations={OPAQUE_DRAGGED_ROW}
        shouldUpdateActiveItem
        onReorder={movePriority}
        ListHeaderComponent={
          <SectionLabel>
            {t('priorities.activeHeading', {
              activeCount: priorities.length,
              maxCount: MAX_ACTIVE_PRIORITY_COUNT,
            })}
          </SectionLabel>
        }
        ListEmptyComponent={
          <Card style={styles.emptyCard}>
            <MessageView
              isCompact
              icon={ListOrdered}
              title={t('priorities.noneActive.title')}
              description={t('priorities.noneActive.description')}
            />
          </Card>
        }
        ListFooterComponent={ArchivedPriorities}
        contentContainerStyle={[styles.content, { paddingBottom: homeBarInset + SPACING.lg }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  emptyCard: { padding: SPACING.md },
});
