import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const SLIDE_TIMING = { duration: 280, easing: Easing.out(Easing.cubic) };
const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;

/**
 * Slides the panel in on mount. `dragGesture` moves it and, after a pull down, calls `onDismiss`,
 * which returns whether the sheet is closing.
 */
export function useSheetMotion(onDismiss) {
  const offsetY = useSharedValue(useWindowDimensions().height / 2);
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => {
    offsetY.set(withTiming(0, SLIDE_TIMING));
  }, [offsetY]);

  function handleRelease(isDismissal) {
    const isClosing = isDismissal && onDismiss();
    if (!isClosing) offsetY.set(withTiming(0, SLIDE_TIMING));
  }

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate((event) => {
      offsetY.set(Math.max(0, event.translationY));
    })
    .onEnd((event) => {
      const isDismissal =
        event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY;
      scheduleOnRN(handleRelease, isDismissal);
    });

  return { panelStyle, dragGesture };
}
