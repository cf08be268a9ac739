import { Appearance } from 'react-native';

/** `appearance` is 'system', 'light' or 'dark'. */
export function setColorScheme(appearance) {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}
