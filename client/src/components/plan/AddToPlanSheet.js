import { planDaysFrom } from '@meal-planner/kitchen';
import { useState } from 'react';
import { slotLooks } from '../../constants/tokens';
import { usePlanWeek } from '../../hooks/usePlanWeek';
import { useWords } from '../../hooks/useWords';
import { isSubscribed } from '../../store/entitlement';
import { openSheet } from '../../store/sheet';
import { goTo } from '../../utils/navigate';
import ActionRow from '../common/ActionRow';
import Words from '../common/Words';
import { aboutMeal, chooseForMeal } from './mealActions';
import WeekStrip from './WeekStrip';

const AddToPlanSheet = ({ recipe }) => {
  const t = useWords();
  const week = usePlanWeek(true);
  const days = planDaysFrom(week[0].date);
  const [chosen, setChosen] = useState(null);
  const day = days.includes(chosen) ? chosen : days[0];
  return (
    <>
      <Words variant="title">{t('plan.add')}</Words>
      <WeekStrip days={days} value={day} onChange={setChosen} />
      {week
        .filter(({ date }) => date === day)
        .map((meal) => (
          <ActionRow
            key={meal.slot}
            {...slotLooks[meal.slot]}
            title={t(`slots.${meal.slot}`)}
            detail={meal.recipe ? t('plan.replaces', aboutMeal(t, meal)) : aboutMeal(t, meal).dish}
            onPress={() => chooseForMeal(meal, recipe)}
          />
        ))}
    </>
  );
};

/** "Add to plan". Without a subscription it leads to the paywall. */
export const offerToPlan = (recipe) =>
  isSubscribed() ? openSheet(AddToPlanSheet, { recipe }) : goTo('Paywall');

export default AddToPlanSheet;
