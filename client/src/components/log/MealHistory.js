import { dayOf } from '@meal-planner/kitchen';
import { useWords } from '../../hooks/useWords';
import { useToday } from '../../store/clock';
import { loggedDayInWords } from '../../utils/mealWording';
import ListHead from '../common/ListHead';
import RowList from '../common/RowList';
import MealRow from './MealRow';

const dayEaten = (meal) => meal && dayOf(new Date(meal.eatenAt));

const MealHistory = ({ meals }) => {
  const t = useWords();
  const today = useToday();
  // A day's first meal carries the heading, so only the rows in view need their day worked out.
  const renderMeal = ({ item, index }) => (
    <>
      {dayEaten(item) !== dayEaten(meals[index - 1]) && (
        <ListHead title={loggedDayInWords(t, dayEaten(item), today)} />
      )}
      <MealRow meal={item} />
    </>
  );
  return <RowList data={meals} renderItem={renderMeal} />;
};

export default MealHistory;
