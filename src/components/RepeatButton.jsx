import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../constants/theme';
import { IconButton } from './IconButton';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 90;

/** Calls `onStep` once for a tap, and repeatedly while held. */
export function RepeatButton({ onStep, disabled, ...buttonProps }) {
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(onStep);

  useEffect(() => {
    if (!isHeld || disabled) return undefined;
    repeatStep();
    const intervalId = setInterval(repeatStep, REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isHeld, disabled]);

  return (
    <IconButton
      disabled={disabled}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={onStep}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      style={styles.button}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.inset, borderWidth: 0 },
});
