import Archive from 'lucide-react-native/icons/archive';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useTranslation } from 'react-i18next';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import { IconButton } from '../../../components/IconButton';
import { showToast } from '../../../components/showToast';
import { RADIUS } from '../../../constants/theme';
import { useServices } from '../../../context/RuntimeContext';
import { useTheme } from '../../../context/ThemeContext';
import { useCommandRunner } from '../../../hooks/useCommandRunner';
import { formatDuration, formatSpokenDuration } from '../../../i18n/formatDuration';
import { createAccessibilityActionProps } from '../../../utils/createAccessibilityActionProps';
import { archivePriority } from '../services/priorityCommands';
import { PriorityListRow } from './PriorityListRow';

// A drag that began on touch-down could outlive a quick tap and leave the row lifted.
const HANDLE_DRAG_DELAY_MS = 100;

export function ActivePriorityRow({ priority, index, rowCount, onMove }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { colors, shadows } = useTheme();
  const runCommand = useCommandRunner();
  const activateDrag = useReorderableDrag();
  const isDragging = useIsActive();
  const { id, name, dailyBudgetMin, alarmLeadMin } = priority;

  const moveActions = [
    { name: 'moveUp', to: index - 1 },
    { name: 'moveDown', to: index + 1 },
  ]
    .filter(({ to }) => to >= 0 && to < rowCount)
    .map((action) => ({
      name: action.name,
      label: t(`priorities.${action.name}`),
      onAction: () => onMove({ from: index, to: action.to }),
    }));
  const moveActionProps = createAccessibilityActionProps(moveActions);

  const describeBudget = (formatMinutes) =>
    t(alarmLeadMin > 0 ? 'priorities.budgetWithAlarm' : 'priorities.budget', {
      budget: formatMinutes(dailyBudgetMin),
      lead: formatMinutes(alarmLeadMin),
    });

  function startDrag() {
    haptics.playSelection();
    activateDrag();
  }

  function handleArchive() {
    const { error } = runCommand(archivePriority({ id }));
    if (!error) showToast({ icon: Archive, message: t('priorities.archivedToast', { name }) });
  }

  return (
    <PriorityListRow
      priority={priority}
      description={describeBudget(formatDuration)}
      spokenDescription={describeBudget(formatSpokenDuration)}
      isFirst={index === 0}
      isLast={index === rowCount - 1}
      style={
        isDragging && {
          backgroundColor: colors.accentMuted,
          borderRadius: RADIUS.card,
          boxShadow: shadows.floating,
        }
      }
      onLongPress={startDrag}
      {...moveActionProps}
    >
      <IconButton
        isPlain
        icon={Archive}
        label={t('priorities.archiveLabel', { name })}
        onPress={handleArchive}
      />
      <IconButton
        isPlain
        icon={GripVertical}
        label={t('priorities.reorderLabel', { name })}
        delayLongPress={HANDLE_DRAG_DELAY_MS}
        onLongPress={startDrag}
        {...moveActionProps}
      />
    </PriorityListRow>
  );
}
