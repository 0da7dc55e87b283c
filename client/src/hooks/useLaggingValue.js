import { useEffect, useState } from 'react';

const LAG_MS = 120;

/**
 * Follows `value` a moment later. React's own deferring won't do for a list's data: FlashList
 * drops its layouts as it renders, and throws if the old rows are measured before that commits.
 */
export const useLaggingValue = (value) => {
  const [lagging, setLagging] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setLagging(value), LAG_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return lagging;
};
