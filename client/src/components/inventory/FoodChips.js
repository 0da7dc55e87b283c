import { sizes } from '../../constants/tokens';
import { capitalised } from '../../utils/wording';
import Chip from '../common/Chip';
import FoodArt from '../common/FoodArt';

/** A chip for each food `{ name, code }`. `labelOf(name)` says what tapping it does. */
const FoodChips = ({ foods, onPick, labelOf, ...chip }) =>
  foods.map((food, at) => (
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

export default FoodChips;
