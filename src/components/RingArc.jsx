import Animated, { useAnimatedProps, withTiming } from 'react-native-reanimated';
import { Circle, G } from 'react-native-svg';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** An arc inside a RingCanvas. The fractions are of a full turn, clockwise from the top. */
export function RingArc({
  radius,
  strokeWidth,
  startFraction = 0,
  lengthFraction,
  color,
  opacity = 1,
}) {
  const circumference = 2 * Math.PI * radius;
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(circumference * (1 - lengthFraction)),
  }));
  return (
    <G transform={`rotate(${startFraction * 360 - 90})`}>
      <AnimatedCircle
        r={radius}
        fill="none"
        stroke={color}
        // A round cap would draw a dot for an arc of no length.
        strokeOpacity={lengthFraction > 0 ? opacity : 0}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeDasharray={[circumference, circumference]}
        animatedProps={animatedProps}
      />
    </G>
  );
}
