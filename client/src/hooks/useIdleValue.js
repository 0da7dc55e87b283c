import { useEffect, useState } from 'react';

/**
 * Follows `value` at once while `isUrgent`, and otherwise when it has stood for `restMs`. Until the
 * first of those it is null.
 */
export const useIdleValue = (value, isUrgent, restMs) => {
  const [held, setHeld] = useState(null);
  if (isUrgent && held !== value) setHeld(value);
  useEffect(() => {
    if (held === value) return undefined;
    const timer = setTimeout(() => setHeld(value), restMs);
    return () => clearTimeout(timer);
  }, [held, value, restMs]);
  return isUrgent ? value : held;
};
