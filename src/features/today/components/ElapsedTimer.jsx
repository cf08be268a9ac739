import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../../context/RuntimeContext';
import { SECOND_MS } from '../../../domain/time';
import { formatElapsed } from '../../../i18n/formatDuration';
import { BannerValue } from './BannerValue';

/** The only component that renders every second. It reads the clock, not the store. */
export function ElapsedTimer({ startAt }) {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.now);

  useEffect(() => {
    let cancelTick;
    function scheduleTick() {
      const delayMs = SECOND_MS - (Math.max(0, clock.now() - startAt) % SECOND_MS);
      cancelTick = clock.schedule(() => {
        setNow(clock.now());
        scheduleTick();
      }, delayMs);
    }
    scheduleTick();
    return () => cancelTick();
  }, [clock, startAt]);

  return <BannerValue text={formatElapsed(now - startAt)} style={styles.timer} />;
}

const styles = StyleSheet.create({
  timer: { fontVariant: ['tabular-nums'] },
});
