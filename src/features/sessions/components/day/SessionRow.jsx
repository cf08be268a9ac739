import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../../components/AppText';
import { SPACING } from '../../../../constants/theme';
import { useTheme } from '../../../../context/ThemeContext';
import { countWholeMinutes } from '../../../../domain/time';
import { useCommandRunner } from '../../../../hooks/useCommandRunner';
import { useDateFormatter } from '../../../../hooks/useDateFormatter';
import { formatSessionLength, formatSpokenDuration } from '../../../../i18n/formatDuration';
import { selectPriorityById } from '../../../../store/selectors';
import { useUndoToast } from '../../hooks/useUndoToast';
import { deleteSession } from '../../services/sessionCommands';
import { SwipeToDelete } from './SwipeToDelete';

/** `shareMs` is the part of `session` that lies in the day of `dayAt`. */
export function SessionRow({ session, dayAt, shareMs, startsBeforeDay, endsAfterDay }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runCommand = useCommandRunner();
  const { getPriorityColor } = useTheme();
  const { formatRange } = useDateFormatter();
  const { showDeletionToast } = useUndoToast();
  const priority = useSelector((state) => selectPriorityById(state, session.priorityId));

  const details = [formatRange(session), session.note].filter(Boolean);
  const marks = [
    startsBeforeDay && t('sessions.fromYesterday'),
    endsAfterDay && t('sessions.intoNextDay'),
  ].filter(Boolean);
  const spokenDuration = formatSpokenDuration(countWholeMinutes(shareMs));

  function handleDelete() {
    const { undoSteps } = runCommand(deleteSession({ id: session.id }));
    if (undoSteps) showDeletionToast(undoSteps);
  }

  return (
    <SwipeToDelete
      aria-label={[priority.name, spokenDuration, ...marks, ...details].join(', ')}
      accessibilityHint={t('sessions.editHint')}
      onPress={() => navigation.navigate('SessionEdit', { session, dayAt })}
      onDelete={handleDelete}
      style={styles.row}
    >
      <View style={[styles.colorStrip, { backgroundColor: getPriorityColor(priority.colour) }]} />
      <View style={styles.texts}>
        <AppText weight="semibold">{priority.name}</AppText>
        <AppText variant="detail" color="textMuted">
          {details.join(' · ')}
        </AppText>
      </View>
      <View style={styles.share}>
        <AppText variant="label">{formatSessionLength(shareMs)}</AppText>
        {marks.map((mark) => (
          <AppText key={mark} variant="caption" color="accent" style={styles.mark}>
            {mark}
          </AppText>
        ))}
      </View>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 7,
  },
  colorStrip: { alignSelf: 'stretch', width: 4, marginVertical: 3, borderRadius: 2 },
  texts: { flex: 1 },
  share: { maxWidth: '45%', alignItems: 'flex-end' },
  mark: { textAlign: 'right' },
});
