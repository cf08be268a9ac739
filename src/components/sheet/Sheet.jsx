import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { Notice } from '../Notice';
import { dismissToast } from '../showToast';
import { DiscardPrompt } from './DiscardPrompt';
import { SheetHeader } from './SheetHeader';
import { useDiscardPrompt } from './useDiscardPrompt';
import { RevealContext, useScrollReveal } from './useScrollReveal';
import { useSheetMotion } from './useSheetMotion';

export const SHEET_PADDING = 20;

/**
 * The content of every `transparentModal` route. `children` scroll, while `failureMessage` and
 * `footer` stay above the keyboard. With `hasUnsavedChanges`, a dismissal asks first. The panel fits
 * its content unless it has a `height`, and shrinks to the screen in both cases.
 */
export function Sheet({
  title,
  height,
  footer,
  failureMessage,
  hasUnsavedChanges = false,
  children,
}) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const discardPrompt = useDiscardPrompt(hasUnsavedChanges);
  const { panelStyle, dragGesture } = useSheetMotion(requestDismissal);
  const { scrollViewProps, revealView } = useScrollReveal();
  const handleBackdropPress = useDoubleTapGuard(requestDismissal);

  // A toast from the screen behind would cover the footer.
  useEffect(dismissToast, []);

  function requestDismissal() {
    navigation.goBack();
    return !hasUnsavedChanges;
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the panel's bottom inset may slide under it.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.backdrop, { backgroundColor: colors.backdrop, paddingTop: insets.top }]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={handleBackdropPress}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        role="dialog"
        aria-modal
        onAccessibilityEscape={requestDismissal}
        style={[
          styles.panel,
          { height, backgroundColor: colors.surface, paddingBottom: insets.bottom },
          panelStyle,
        ]}
      >
        <SheetHeader title={title} dragGesture={dragGesture} onClose={requestDismissal} />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
          {...scrollViewProps}
        >
          <RevealContext value={revealView}>{children}</RevealContext>
        </ScrollView>
        <View style={styles.footer}>
          {failureMessage && <Notice tone="danger" message={failureMessage} />}
          {discardPrompt.isVisible ? (
            <DiscardPrompt
              onDiscard={discardPrompt.discardChanges}
              onResume={discardPrompt.resumeEditing}
            />
          ) : (
            footer
          )}
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end' },
  panel: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  content: { gap: 14, paddingHorizontal: SHEET_PADDING, paddingVertical: SPACING.sm },
  footer: { gap: 10, paddingHorizontal: SHEET_PADDING, paddingVertical: 10 },
});
