import { assessRecipe } from '@meal-planner/kitchen';
import { useState } from 'react';
import EmptyState from '../components/common/EmptyState';
import Page from '../components/common/Page';
import AllergenNotice from '../components/recipe/AllergenNotice';
import IngredientsCard from '../components/recipe/IngredientsCard';
import RecipeActions from '../components/recipe/RecipeActions';
import RecipeHero from '../components/recipe/RecipeHero';
import StepsCard from '../components/recipe/StepsCard';
import { useStock } from '../hooks/useStock';
import { useWords } from '../hooks/useWords';
import { useLikes } from '../store/likes';
import { usePreferences } from '../store/preferences';
import { useRecords } from '../store/tables';
import { goBack } from '../utils/navigate';

const RecipeScreen = ({ route }) => {
  const t = useWords();
  const { recipe, slot, mood } = route.params;
  const stock = useStock(useRecords('inventory'), usePreferences());
  const like = useLikes().get(recipe.id);
  const [servings, setServings] = useState(recipe.servings);

  if (stock.exclusions.causeAgainst(recipe)) {
    return (
      <Page onBack={goBack}>
        <EmptyState icon="eye-off-outline" title={t('recipe.excluded')} />
      </Page>
    );
  }

  const scale = servings ? servings / recipe.servings : 1;
  const assessment = assessRecipe(recipe, stock, { like, scale });
  return (
    <Page
      title={t('recipe.title')}
      onBack={goBack}
      footer={
        <RecipeActions assessment={assessment} servings={servings} scale={scale} slot={slot} />
      }
    >
      <RecipeHero assessment={assessment} mood={mood} />
      <AllergenNotice assessment={assessment} />
      <IngredientsCard assessment={assessment} servings={servings} onServings={setServings} />
      <StepsCard instructions={recipe.instructions} />
    </Page>
  );
};

export default RecipeScreen;
