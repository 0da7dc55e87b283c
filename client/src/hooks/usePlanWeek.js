import { exclusionsOf, lastPlanStart, weekOf } from '@meal-planner/kitchen';
import { useMemo } from 'react';
import { useToday } from '../store/clock';
import { usePreferences } from '../store/preferences';
import { useRecords } from '../store/tables';

/** The 21 meals from today; or, for a plan that can't be changed, those last planned. */
export const usePlanWeek = (canEdit) => {
  const today = useToday();
  const entries = useRecords('plan');
  const cached = useRecords('recipes');
  const preferences = usePreferences();
  return useMemo(
    () =>
      weekOf(
        canEdit ? today : lastPlanStart(entries, today),
        entries,
        (id) => cached.find((record) => record.id === id)?.recipe,
        exclusionsOf(preferences),
      ),
    [canEdit, today, entries, cached, preferences],
  );
};
