import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ColorDot } from '../../../components/ColorDot';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SPACING, TINT_OPACITY } from '../../../constants/theme';
import { useServices } from '../../../context/RuntimeContext';
import { useTheme } from '../../../context/ThemeContext';
import { formatRemaining, formatSpokenDuration } from '../../../i18n/formatDuration';
import { applyOpacity } from '../../../utils/applyOpacity';
import { createAccessibilityActionProps } from '../../../utils/createAccessibilityActionProps';
import { useTimerActions } from '../hooks/useTimerActions';
import { BudgetBar } from './BudgetBar';

/** Takes only primitives, so that it renders when its own minute changes and not on other ticks. */
export const PriorityRow = memo(function PriorityRow({
  priorityId,
  name,
  colour,
  budgetMin,
  usedMin,
  remainingMin,
  isRunning,
  isNeglected,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { colors, getPriorityColor } = useTheme();
  const { startTimer } = useTimerActions();
  const color = getPriorityColor(colour);
  const labelParts = [
    name,
    formatRemaining(remainingMin, formatSpokenDuration),
    isRunning && t('today.running'),
    isNeglected && t('today.neglected'),
  ];
  const iconBackground = isRunning ? color : applyOpacity(color, TINT_OPACITY.soft);

  function openQuickEdit() {
    haptics.playSelection();
    navigation.navigate('PriorityEdit', { priorityId, isQuickEdit: true });
  }

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityHint={isRunning ? undefined : t('today.startHint')}
      onPress={() => startTimer(priorityId)}
      onLongPress={openQuickEdit}
      {...createAccessibilityActionProps([
        { name: 'quickEdit', label: t('priorities.quickEdit'), onAction: openQuickEdit },
      ])}
    >
      <Card
        style={[
          styles.card,
          isRunning && { borderColor: color, boxShadow: `0 0 0 0.5px ${color}` },
        ]}
      >
        <View style={styles.summary}>
          <View style={styles.textRow}>
            <View style={styles.nameGroup}>
              <ColorDot colour={colour} />
              <AppText weight="semibold" style={styles.name}>
                {name}
              </AppText>
            </View>
            {isNeglected && (
              <View style={[styles.badge, { backgroundColor: colors.warningMuted }]}>
                <AppText variant="caption" weight="semibold" color="warning">
                  {t('today.neglected')}
                </AppText>
              </View>
            )}
            <AppText
              variant="label"
              color={remainingMin < 0 ? 'danger' : 'text'}
              style={styles.remaining}
            >
              {formatRemaining(remainingMin)}
            </AppText>
          </View>
          <BudgetBar color={color} usedMin={usedMin} budgetMin={budgetMin} />
        </View>
        <View style={[styles.iconCircle, { backgroundColor: iconBackground }]}>
          {isRunning ? (
            <Timer size={20} color={colors.onAccent} />
          ) : (
            <Play size={16} color={color} fill={color} />
          )}
        </View>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingLeft: 18,
    paddingRight: 14,
    paddingVertical: 13,
  },
  summary: { flex: 1, gap: SPACING.sm },
  textRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: 2,
  },
  nameGroup: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flexShrink: 1 },
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: 2, borderRadius: RADIUS.pill },
  remaining: { marginLeft: 'auto' },
  iconCircle: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
