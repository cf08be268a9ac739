import { View } from 'react-native';

/** Exposes the props that the app passes to the native picker. */
export function FakeDateTimePicker(pickerProps) {
  return <View testID="native-picker" {...pickerProps} />;
}
