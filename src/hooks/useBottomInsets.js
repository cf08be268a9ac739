import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, TAB_BAR_HEIGHT } from '../constants/theme';

/** Returns the distances from the screen's bottom edge that clear the home bar and the tab bar. */
export function useBottomInsets() {
  const homeBarInset = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  return { homeBarInset, tabBarInset: homeBarInset + TAB_BAR_HEIGHT + SPACING.md };
}
