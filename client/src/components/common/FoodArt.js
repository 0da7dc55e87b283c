import { describeIngredient } from '@meal-planner/kitchen';
import { Image } from 'expo-image';
import foodPictures from '../../constants/foodPictures';
import { sizes } from '../../constants/tokens';

const UNKNOWN_FOOD = 'package';

const FoodArt = ({ code, size = sizes.art }) => (
  <Image
    accessibilityLabel=""
    source={foodPictures[describeIngredient(code)?.art ?? UNKNOWN_FOOD]}
    style={{ width: size, height: size }}
  />
);

export default FoodArt;
