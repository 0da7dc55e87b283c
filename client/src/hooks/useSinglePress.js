import { useRef } from 'react';

/** Ignores presses while the promise of the last one is unsettled, so a double tap saves once. */
export const useSinglePress = (onPress) => {
  const isBusy = useRef(false);
  return () => {
    if (isBusy.current) return;
    const result = onPress();
    if (!result?.finally) return;
    isBusy.current = true;
    result.finally(() => {
      isBusy.current = false;
    });
  };
};
