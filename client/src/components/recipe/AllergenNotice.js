import { ALLERGENS, marksOfIngredients } from '@meal-planner/kitchen';
import { useWords } from '../../hooks/useWords';
import { listOf } from '../../utils/wording';
import Notice from '../common/Notice';

/** The dish's allergens, those of the cook's own stand-ins included, and the reminder to check. */
const AllergenNotice = ({ assessment: { recipe, lines } }) => {
  const t = useWords();
  const used = marksOfIngredients(
    lines.flatMap(({ draws }) => draws.map(({ entry }) => entry.code)),
  );
  const held = ALLERGENS.filter(
    (allergen) => recipe.allergens.includes(allergen) || used.allergens.includes(allergen),
  );
  const contents =
    held.length > 0
      ? t('recipe.contains', {
          allergens: listOf(
            t,
            held.map((allergen) => t(`allergens.${allergen}`)),
          ),
        })
      : t('recipe.noAllergens');
  return <Notice tone="soon" icon="warning" message={`${contents}\n${t('recipe.checkLabels')}`} />;
};

export default AllergenNotice;
