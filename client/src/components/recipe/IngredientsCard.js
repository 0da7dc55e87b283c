import { View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { useRecords } from '../../store/tables';
import Card from '../common/Card';
import Stepper from '../common/Stepper';
import IngredientRow from './IngredientRow';

const MOST_SERVINGS = 24;

const IngredientsCard = ({ assessment: { recipe, lines }, servings, onServings }) => {
  const t = useWords();
  const listed = useRecords('shopping').filter(
    ({ bought, needs }) => !bought && needs.some(({ recipeId }) => recipeId === recipe.id),
  );
  return (
    <Card title={t('recipe.ingredients')}>
      {servings && (
        <Stepper
          label={t('recipe.servings')}
          value={servings}
          least={1}
          most={MOST_SERVINGS}
          onChange={onServings}
        />
      )}
      <View>
        {lines.map((line) => (
          <IngredientRow
            key={line.ingredient.code}
            recipe={recipe}
            line={line}
            isListed={listed.some(({ ingredientCode }) => ingredientCode === line.ingredient.code)}
          />
        ))}
      </View>
    </Card>
  );
};

export default IngredientsCard;
