import { useMemo } from 'react';
import { createAssessor } from '../store/candidates';
import { useLikes } from '../store/likes';
import { useStock } from './useStock';
import { useVisibleRecords } from './useVisibleRecords';

/** The kitchen for a screen of recipe cards: its `items`, their `stock`, and `assess(recipe)`. */
export const useAssessor = () => {
  const items = useVisibleRecords('inventory');
  const stock = useStock(items);
  const likes = useLikes();
  return { items, stock, assess: useMemo(() => createAssessor(stock, likes), [stock, likes]) };
};
