import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { createAssessor } from '../store/candidates';
import { useLikes } from '../store/likes';
import { usePreferences } from '../store/preferences';
import { useIdleValue } from './useIdleValue';
import { useStock } from './useStock';
import { useVisibleRecords } from './useVisibleRecords';

// A covered screen follows new exclusions just after the tick has shown, and doesn't wait for
// focus: a swipe back uncovers it before that.
const COVERED_REST_MS = 100;

/** The kitchen for a screen of recipe cards: `items`, `preferences`, `stock`, and `assess(recipe)`. */
export const useAssessor = () => {
  const items = useVisibleRecords('inventory');
  const latest = usePreferences();
  const preferences = useIdleValue(latest, useIsFocused(), COVERED_REST_MS) ?? latest;
  const stock = useStock(items, preferences);
  const likes = useLikes();
  const assess = useMemo(() => createAssessor(stock, likes), [stock, likes]);
  return { items, preferences, stock, assess };
};
