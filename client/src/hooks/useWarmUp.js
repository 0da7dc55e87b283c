import { foodName } from '@meal-planner/kitchen';
import { useEffect } from 'react';
import { draftOfLine } from '../store/drafts';
import { offerFoods } from '../store/habits';
import { BLANK_FORM, itemFormSchema } from '../store/itemForm';
import { preloadTab } from '../utils/navigate';
import { useWords } from './useWords';

const PAUSE_MS = 300;
const HALF_A_NAME = 5;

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
        const halfTyped = foodName('cucumber', each).slice(0, HALF_A_NAME);
        offerFoods(draftOfLine(`2 ${halfTyped}`, each).name, each, 1);
      }),
      () => itemFormSchema(language).safeParse(BLANK_FORM),
      () => preloadTab('List'),
      () => preloadTab('Log'),
    ];
    const timers = chores.map((chore, at) => setTimeout(chore, PAUSE_MS * (at + 1)));
    return () => timers.forEach(clearTimeout);
  }, [isReady, language]);
};
