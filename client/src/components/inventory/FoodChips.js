import { useDeferredValue } from 'react';
import { sizes } from '../../constants/tokens';
import { capitalised } from '../../utils/wording';
import Chip from '../common/Chip';
import FoodArt from '../common/FoodArt';

// As many as a row shows. Any more are drawn just after them.
const DRAWN_FIRST = 3;

/** A chip for each food `{ name, code }`. `labelOf(name)` says what tapping it does. */
const FoodChips = ({ foods, onPick, labelOf, ...chip }) => {
  const count = Math.max(DRAWN_FIRST, useDeferredValue(foods.length, 0));
  return foods.slice(0, count).map((food, at) => (
    <Chip
      // Offers change with every keystroke: keyed by place, the chips are reused.
      key={at}
      title={capitalised(food.name)}
      label={labelOf?.(food.name)}
      leading={<FoodArt code={food.code} size={sizes.icon} />}
      onPress={() => onPick(food)}
      {...chip}
    />
  ));
};

export default FoodChips;
