// The room that scrolling content leaves for the home bar.
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** None above an action bar or the tabs, which leave it themselves. */
export function useBottomGap(hasActionBar: boolean): number {
  const { bottom } = useSafeAreaInsets();
  const aboveTabs = use(BottomTabBarHeightContext) !== undefined;
  return hasActionBar || aboveTabs ? 0 : bottom;
}
