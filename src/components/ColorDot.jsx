import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';

/** `colour` is a priority's stored colour. */
export function ColorDot({ colour, size = 12 }) {
  const backgroundColor = useTheme().getPriorityColor(colour);
  return <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }} />;
}
