import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useHeldValue } from './useHeldValue';

/**
 * False from when a stacked screen covers the tabs until this tab next shows. In a browser covered
 * rows have no height, and a FlashList left there draws ever more of them.
 */
export const useIsTabLaidOut = () => {
  const tabs = useNavigation().getParent();
  const watch = useCallback(
    (listener) => {
      const stops = ['focus', 'blur'].map((event) => tabs.addListener(event, listener));
      return () => stops.forEach((stop) => stop());
    },
    [tabs],
  );
  const areTabsInView = useSyncExternalStore(watch, tabs.isFocused);
  const isFocused = useIsFocused();
  return useHeldValue(isFocused, areTabsInView && !isFocused);
};
