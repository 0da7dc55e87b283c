import { foldText } from '@meal-planner/kitchen';
import { useWords } from '../../hooks/useWords';
import { datedFoodOf, draftOfLine, errorOfFood } from '../../store/drafts';
import { offerFoods } from '../../store/habits';
import { capitalised } from '../../utils/wording';
import ChipStrip from '../common/ChipStrip';
import FieldFrame from '../common/FieldFrame';
import FoodChips from './FoodChips';
import { addDrafts } from './itemActions';

const OFFERS = 4;

/** Offers to add what is typed in the filter field: a known food, or the cook's own words. */
const QuickAdd = ({ text, onTaken, onFailed }) => {
  const t = useWords();
  const typed = datedFoodOf(text, t.language);
  const error = errorOfFood(typed);
  if (error) return <FieldFrame error={t(error)} />;

  const offers = offerFoods(typed.name, t.language, OFFERS);
  if (!offers.some(({ name }) => foldText(name) === foldText(typed.name))) offers.push(typed);
  const add = async ({ name, code }) => {
    const saving = addDrafts([draftOfLine(text, t.language, { name: capitalised(name), code })]);
    // The field empties at once, ready for the next food, and gets its text back if the save fails.
    onTaken();
    if (!(await saving)) onFailed(text);
  };

  return (
    <ChipStrip>
      <FoodChips
        foods={offers}
        icon="add"
        tone="good"
        labelOf={(name) => t('inventory.addNamed', { name })}
        onPick={add}
      />
    </ChipStrip>
  );
};

export default QuickAdd;
