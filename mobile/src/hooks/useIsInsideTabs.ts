import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';

export function useIsInsideTabs(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}
