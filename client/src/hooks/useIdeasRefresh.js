import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useOnline } from '../store/connection';
import { refreshIdeas, useIdeas } from '../store/ideas';

const RETRY_MS = 10_000;

/** Refreshes Today's ideas whenever their inputs change in view, and retries by itself after a failure. */
export const useIdeasRefresh = (wish, cook) => {
  const isFocused = useIsFocused();
  const online = useOnline();
  const { isLoading, hasFailed } = useIdeas();
  const asked = useRef(null);

  const refresh = useEffectEvent(() => refreshIdeas(wish, cook));

  useEffect(() => {
    if (!online) asked.current = null;
    if (!isFocused || !online || (asked.current?.wish === wish && asked.current.cook === cook))
      return;
    asked.current = { wish, cook };
    refresh();
  }, [isFocused, online, wish, cook]);

  useEffect(() => {
    if (!hasFailed || isLoading || !isFocused || !online) return undefined;
    const timer = setTimeout(() => refresh(), RETRY_MS);
    return () => clearTimeout(timer);
  }, [hasFailed, isLoading, isFocused, online]);

  return {
    isOffline: !online || hasFailed,
    isLoading: online && isLoading,
    retry: () => refreshIdeas(wish, cook),
  };
};
