import { useMemo } from 'react';
import { useToday } from '../store/clock';
import { stockOf } from '../store/stock';

/** The given inventory items as recipes see them today. */
export const useStock = (items, preferences) => {
  const today = useToday();
  return useMemo(() => stockOf(items, preferences, today), [items, preferences, today]);
};
