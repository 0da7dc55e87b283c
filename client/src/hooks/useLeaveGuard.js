import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/**
 * Calls `ask(leave)` before a screen with unsaved typing closes. Gives a function that lets the
 * next leaving through, for after a save.
 */
export const useLeaveGuard = (hasUnsaved, ask) => {
  const navigation = useNavigation();
  const isSettled = useRef(false);
  useEffect(() => navigation.addListener('focus', () => (isSettled.current = false)), [navigation]);
  usePreventRemove(hasUnsaved, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (isSettled.current) leave();
    else ask(leave);
  });
  return () => {
    isSettled.current = true;
  };
};
