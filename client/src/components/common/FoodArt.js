import { describeIngredient } from '@meal-planner/kitchen';
import { memo } from 'react';
import foodPictures from '../../constants/foodPictures';
import { squareOf } from '../../constants/paints';
import { sizes } from '../../constants/tokens';
import Picture from './Picture';

const UNKNOWN_FOOD = 'package';

const FoodArt = ({ code, size = sizes.art }) => (
  <Picture
    source={foodPictures[describeIngredient(code)?.art ?? UNKNOWN_FOOD]}
    style={squareOf(size)}
  />
);

export default memo(FoodArt);
