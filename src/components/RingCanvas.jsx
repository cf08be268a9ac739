import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

/** A square of 100 × 100 SVG units with the origin in the middle, under an optional `center` view. */
export function RingCanvas({ size, center, children }) {
  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="-50 -50 100 100">
          {children}
        </Svg>
      </View>
      {center}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
});
