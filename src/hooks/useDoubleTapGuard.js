import { useId } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_RADIUS = 32;

// Shared by all controls, because the two taps land on different ones.
let previousPress = null;

function isRetargetedTap(press) {
  if (previousPress === null || press.controlId === previousPress.controlId) return false;
  const distance = Math.hypot(press.x - previousPress.x, press.y - previousPress.y);
  return distance < DOUBLE_TAP_RADIUS && press.at - previousPress.at < DOUBLE_TAP_INTERVAL_MS;
}

function acceptPress(controlId, { timeStamp, nativeEvent }) {
  const press = { controlId, at: timeStamp, x: nativeEvent.pageX, y: nativeEvent.pageY };
  if (isRetargetedTap(press)) return false;
  previousPress = press;
  return true;
}

/**
 * Wraps `onPress` to ignore the second tap of a double tap whose first tap brought this control
 * under the finger, such as the confirmation that follows Delete.
 */
export function useDoubleTapGuard(onPress) {
  const controlId = useId();
  return (event) => {
    if (acceptPress(controlId, event)) onPress?.();
  };
}
