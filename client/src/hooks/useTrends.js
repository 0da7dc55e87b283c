import {
  TREND_RANGES,
  dailyLatest,
  dailyTotals,
  daysUpTo,
  suggestActivity,
} from '@meal-planner/kitchen';
import { useCallback, useMemo } from 'react';
import { useToday } from '../store/clock';
import { readShared, readingOfMeal, readingOfWeight, useHealthShare } from '../store/healthLink';
import { useRecords } from '../store/tables';
import { useAnswer } from './useAnswer';

const NO_READINGS = [];

// The longest range is read once, so that a change of range shows at once.
const useShared = (toggle, today, isActive) => {
  const isOn = useHealthShare()[toggle] && isActive;
  const { answer = NO_READINGS, hasFailed } = useAnswer(
    useCallback(
      async () => (isOn ? readShared(toggle, daysUpTo(today, TREND_RANGES.at(-1))) : NO_READINGS),
      [isOn, toggle, today],
    ),
  );
  return [answer, hasFailed];
};

/** The series of the last `range` days, and the week's activity suggestion. */
export const useTrends = (range, isActive) => {
  const today = useToday();
  const meals = useRecords('meals');
  const weights = useRecords('weights');
  const [energy, energyFailed] = useShared('readActiveEnergy', today, isActive);
  const [sharedWeights, weightsFailed] = useShared('readWeight', today, isActive);

  const trends = useMemo(() => {
    const days = daysUpTo(today, range);
    return {
      days,
      eaten: dailyTotals(meals.map(readingOfMeal), days),
      burned: dailyTotals(energy, days),
      ownWeight: dailyLatest(weights.map(readingOfWeight), days),
      sharedWeight: dailyLatest(sharedWeights, days),
      activity: suggestActivity(energy, today),
    };
  }, [today, range, meals, weights, energy, sharedWeights]);

  return { ...trends, hasFailed: energyFailed || weightsFailed };
};
