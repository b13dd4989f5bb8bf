import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme';

/** The style that keeps the end of a scrolling page clear of the home indicator. */
export function useBottomPadding() {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return { paddingBottom: spacing.xl + (isAboveTabBar ? 0 : insets.bottom) };
}
