import { useEffect, useState } from 'react';

/**
 * Follows `value` once it has stood for `lagMs`. React's own deferring won't do for a list's data:
 * FlashList drops its layouts as it renders, and throws if the old rows are measured before that commits.
 */
export const useLaggingValue = (value, lagMs) => {
  const [lagging, setLagging] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setLagging(value), lagMs);
    return () => clearTimeout(timer);
  }, [value, lagMs]);
  return lagging;
};
