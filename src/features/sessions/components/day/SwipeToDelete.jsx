import Trash2 from 'lucide-react-native/icons/trash-2';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText, COMPACT_FONT_SCALE } from '../../../../components/AppText';
import { Touchable } from '../../../../components/Touchable';
import { RADIUS, SPACING } from '../../../../constants/theme';
import { useTheme } from '../../../../context/ThemeContext';
import { createAccessibilityActionProps } from '../../../../utils/createAccessibilityActionProps';

/** A pressable row that reveals Delete on a swipe, and offers it as an accessibility action. */
export function SwipeToDelete({ onPress, onDelete, ...touchableProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  // Releasing a swipe also completes the press that it began with.
  const hasSwipedRef = useRef(false);
  const label = t('common.delete');

  function setHasSwiped(hasSwiped) {
    hasSwipedRef.current = hasSwiped;
  }

  function handlePress() {
    if (!hasSwipedRef.current) onPress();
  }

  const renderDeleteButton = () => (
    <Touchable
      aria-hidden={!isOpen}
      aria-label={label}
      onPress={onDelete}
      style={[styles.deleteButton, { backgroundColor: colors.danger }]}
    >
      <Trash2 size={18} color={colors.onAccent} />
      <AppText variant="label" color="onAccent" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );

  return (
    <Swipeable
      overshootFriction={8}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={() => setHasSwiped(true)}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
    >
      <Touchable
        onPressIn={() => setHasSwiped(false)}
        onPress={handlePress}
        {...createAccessibilityActionProps([{ name: 'delete', label, onAction: onDelete }])}
        {...touchableProps}
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  deleteButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginRight: 10,
    marginVertical: SPACING.xs,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
  },
});
