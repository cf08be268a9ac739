import { Pressable } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useDoubleTapGuard } from '../hooks/useDoubleTapGuard';

const ScalingPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_TIMING = { duration: 110 };
const PRESSED_OPACITY_LOSS = 0.2;
const DISABLED_OPACITY = 0.4;

/** The base of every control: a button that shrinks and dims slightly while pressed. */
export function Touchable({ style, disabled, onPress, onPressIn, onPressOut, ...pressableProps }) {
  const handlePress = useDoubleTapGuard(onPress);
  const pressProgress = useSharedValue(0);
  const pressedScaleLoss = useReducedMotion() ? 0 : 0.025;
  const pressStyle = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : 1 - pressProgress.get() * PRESSED_OPACITY_LOSS,
    transform: [{ scale: 1 - pressProgress.get() * pressedScaleLoss }],
  }));

  function handlePressIn() {
    pressProgress.set(withTiming(1, PRESS_TIMING));
    onPressIn?.();
  }

  function handlePressOut() {
    pressProgress.set(withTiming(0, PRESS_TIMING));
    onPressOut?.();
  }

  return (
    <ScalingPressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      onPressIn={handlePressIn}
      onPressOut={handlePressOut}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
