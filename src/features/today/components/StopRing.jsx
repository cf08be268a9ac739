import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, COMPACT_FONT_SCALE } from '../../../components/AppText';
import { RingArc } from '../../../components/RingArc';
import { RingCanvas } from '../../../components/RingCanvas';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SPACING, TINT_OPACITY } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import { useTimerActions } from '../hooks/useTimerActions';
import { BANNER_RING_SIZE } from './Banner';

const ARC_SHAPE = { radius: 45.5, strokeWidth: 9 };

export function StopRing({ color, usedFraction }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { stopTimer } = useTimerActions();

  const stopButton = (
    <Touchable
      aria-label={t('today.stop')}
      onPress={stopTimer}
      style={[styles.button, { backgroundColor: colors.text }]}
    >
      <View style={[styles.stopIcon, { backgroundColor: colors.surface }]} />
      <AppText
        variant="caption"
        weight="semibold"
        color="surface"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {t('today.stop')}
      </AppText>
    </Touchable>
  );

  return (
    <RingCanvas size={BANNER_RING_SIZE} center={stopButton}>
      <RingArc {...ARC_SHAPE} color={color} lengthFraction={1} opacity={TINT_OPACITY.strong} />
      <RingArc {...ARC_SHAPE} color={color} lengthFraction={usedFraction} />
    </RingCanvas>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 70,
    height: 70,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  stopIcon: { width: 16, height: 16, borderRadius: 4 },
});
