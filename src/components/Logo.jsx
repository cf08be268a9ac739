import { LinearGradient } from 'expo-linear-gradient';
import logo from '../constants/logo.json';
import { BRAND_GRADIENT } from '../constants/theme';
import { RingArc } from './RingArc';
import { RingCanvas } from './RingCanvas';

export function Logo({ size }) {
  return (
    <LinearGradient
      colors={BRAND_GRADIENT}
      start={[0, 0]}
      end={[1, 1]}
      style={{ borderRadius: size / 4 }}
    >
      <RingCanvas size={size}>
        {logo.arcs.map(({ endFraction, ...arc }) => (
          <RingArc
            key={endFraction}
            radius={logo.radius}
            strokeWidth={logo.strokeWidth}
            lengthFraction={endFraction - arc.startFraction}
            {...arc}
          />
        ))}
      </RingCanvas>
    </LinearGradient>
  );
}
