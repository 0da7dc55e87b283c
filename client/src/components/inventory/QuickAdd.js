import { foldText, readEntry } from '@meal-planner/kitchen';
import { useWords } from '../../hooks/useWords';
import { draftOf } from '../../store/drafts';
import { offerFoods, recogniseFood } from '../../store/habits';
import { capitalised } from '../../utils/wording';
import ChipStrip from '../common/ChipStrip';
import FoodChips from './FoodChips';
import { addDrafts } from './itemActions';

const OFFERS = 4;

/** Offers to add what is typed in the filter field: a known food, or the cook's own words. */
const QuickAdd = ({ text, onAdded }) => {
  const t = useWords();
  const { name: read, quantity, unit } = readEntry(text, t.language);
  const typed = read ?? text.trim();
  const offers = offerFoods(typed, t.language, OFFERS);
  if (!offers.some(({ name }) => foldText(name) === foldText(typed))) {
    offers.push({ name: typed, code: recogniseFood(typed, t.language) });
  }
  const add = async ({ name, code }) =>
    (await addDrafts([draftOf({ name: capitalised(name), code, quantity, unit }, t.language)])) &&
    onAdded();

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
