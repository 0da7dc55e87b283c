import { completeFood, foodName, readEntry } from '@meal-planner/kitchen';
import { useEffect } from 'react';
import { preloadTab } from '../utils/navigate';
import { useWords } from './useWords';

const PAUSE_MS = 300;

/** After launch, a piece at a time, does the work that the first keystroke or tab would wait for. */
export const useWarmUp = (isReady) => {
  const { language } = useWords();
  useEffect(() => {
    if (!isReady) return undefined;
    // A word that one language lacks is looked up in the others of its script.
    const languages = new Set([language, 'en', 'fr', 'es']);
    const chores = [
      () => preloadTab('Inventory'),
      ...[...languages].map((each) => () => {
        const name = foodName('tomato', each);
        readEntry(`2 ${name}`, each);
        completeFood(name, each);
      }),
      () => preloadTab('List'),
      () => preloadTab('Log'),
    ];
    const timers = chores.map((chore, at) => setTimeout(chore, PAUSE_MS * (at + 1)));
    return () => timers.forEach(clearTimeout);
  }, [isReady, language]);
};
