import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE } from '../theme';

const MIN_BOTTOM_INSET = 12;
const TAB_BAR_GAP = 12;

/**
 * The padding that keeps a screen's content clear of the floating header, the
 * home indicator and, on a tab, the floating tab bar.
 */
export function useContentInsets(): {
  paddingTop: number;
  paddingBottom: number;
} {
  const insets = useSafeAreaInsets();
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  return {
    paddingTop: insets.top + SIZE.header,
    paddingBottom:
      Math.max(insets.bottom, MIN_BOTTOM_INSET) +
      (isTabScreen ? SIZE.tabBar + TAB_BAR_GAP : 0),
  };
}
