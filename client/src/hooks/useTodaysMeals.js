import { SLOTS, pickMeals } from '@meal-planner/kitchen';
import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { candidatesOf, looserWishes } from '../store/candidates';
import { useToday } from '../store/clock';
import { restingDishes, useDayChoices } from '../store/dayChoices';
import { useIdeas } from '../store/ideas';
import { cookingHistoryOf } from '../store/meals';
import { useSheet } from '../store/sheet';
import { useRecords } from '../store/tables';
import { useAssessor } from './useAssessor';
import { useHeldValue } from './useHeldValue';
import { useIdeasRefresh } from './useIdeasRefresh';
import { useVisibleRecords } from './useVisibleRecords';
import { useWords } from './useWords';

const blockerOf = (slot, cache, assess, wish) =>
  looserWishes(wish).find((looser) => candidatesOf(cache, assess, looser.wish)[slot].length > 0)
    ?.blocker ?? 'exclusions';

/**
 * Today's picks, from the cache, filtered and scored afresh on every showing. A reply that comes
 * while `isTouched`, or under a sheet, waits, so that no card moves under the finger.
 */
export const useTodaysMeals = (isTouched) => {
  const { language } = useWords();
  const today = useToday();
  const wish = useIdeas((ideas) => ideas.wish);
  const { items, preferences, stock, assess } = useAssessor();
  const { chosen, dismissed } = useDayChoices(today);
  const logged = useVisibleRecords('meals');
  const history = useMemo(() => cookingHistoryOf(logged), [logged]);

  const isFocused = useIsFocused();
  const isHeld = useSheet(({ sheet }) => isFocused && sheet !== null) || isTouched;
  const recipes = useHeldValue(useRecords('recipes'), isHeld);
  const suggestions = useHeldValue(useRecords('suggestions'), isHeld);

  const cook = useMemo(
    () => ({
      stock,
      preferences,
      language,
      assess,
      resting: restingDishes(dismissed, history, today),
    }),
    [stock, preferences, language, assess, dismissed, history, today],
  );
  const refresh = useIdeasRefresh(wish, cook);

  const meals = useMemo(() => {
    const cache = { recipes, suggestions, language };
    const picked = pickMeals(candidatesOf(cache, assess, wish), { chosen, resting: cook.resting });
    return SLOTS.map((slot) => {
      const { pick, alternatives } = picked[slot];
      const blocker =
        !pick && (alternatives.length > 0 ? 'resting' : blockerOf(slot, cache, assess, wish));
      return { slot, pick, alternatives, blocker };
    });
  }, [recipes, suggestions, language, assess, wish, chosen, cook]);

  return {
    ...refresh,
    meals,
    wish,
    items,
    hasCache: recipes.length > 0,
  };
};
