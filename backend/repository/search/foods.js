import { describeIngredient, lineageOf, needsServedBy, originsOf } from '../../../kitchen/index.js';
import { among } from '../../../kitchen/names/foodGroups.js';
import { listUnder } from '../positions.js';

// To a cook, ground chicken is chicken and cooked rice is rice; butter is not milk.
const isStillItsSource = among('@meat @seafood cooked_rice dried_beans dried_chickpeas');

/** Which recipes list each ingredient, and which ingredients a searched food accounts for. */
export const indexFoods = (recipes) => {
  const [byCode, kindsOf] = [new Map(), new Map()];
  recipes.forEach(({ ingredients }, position) => {
    for (const { code } of ingredients) listUnder(byCode, code, position);
  });
  for (const code of byCode.keys()) {
    const sources = isStillItsSource(code) ? originsOf(code) : [];
    const animals = sources.filter((source) => isStillItsSource(source) || source === 'rice');
    for (const kind of [...lineageOf(code), ...animals]) listUnder(kindsOf, kind, code);
  }

  return {
    codes: [...byCode.keys()],
    dishesWith: (code) => byCode.get(code) ?? [],
    /** The ingredients that are this food or a kind of it; for a word such as "citrus", what it means. */
    kindsOf: (code) =>
      kindsOf.get(code) ??
      describeIngredient(code).alsoMeans.flatMap((meant) => kindsOf.get(meant) ?? []),
    /** The ingredients that this food can take the place of. */
    servedBy: (code) =>
      needsServedBy(code)
        .map(({ need }) => need)
        .filter((need) => byCode.has(need)),
  };
};
