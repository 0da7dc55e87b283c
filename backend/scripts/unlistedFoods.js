import {
  describeIngredient,
  foldText,
  ingredientCodes,
  lineageOf,
  namesOf,
} from '../../kitchen/index.js';

const LONGEST_NAME = 4;
// Words for what the steps make or do, which also happen to be names of things in shops.
const COOKING_WORDS = new Set(
  `sauce soup broth dressing marinade batter dough paste puree mash filling topping glaze gravy crumb juice
  salad vegetable green leaf meat fruit herb spice seasoning fat zest peel skin bone fillet steak chop
  patty cake ball meatball pancake crepe omelette fritter dumpling toast sandwich wrap roll crust crouton
  curry stew porridge smoothie mince slice piece strip stick ring chip crisp round wedge cube shell seed
  white yolk curd ice mix roast brown sweet syrup pickle liquid sprout stock base heart rib breast leg
  fry sprinkle thinly sliced chopped diced dip`.split(/\s+/),
);

const singular = (word) =>
  word
    .replace(/ies$/, 'y')
    .replace(/ves$/, 'f')
    .replace(/(?<=o|ch|sh)es$|(?<!s)s$/, '');
const wordsOf = (text) =>
  foldText(text)
    .split(/[^a-z0-9]+/)
    .filter(Boolean)
    .map(singular);
const phraseOf = (text) => wordsOf(text).join(' ');

const foodsByPhrase = new Map(
  ingredientCodes
    .filter((code) => describeIngredient(code).section !== 'household')
    .flatMap((code) => namesOf(code, 'en').map((name) => [phraseOf(name), code])),
);

const mentionsIn = (clause) => {
  const words = wordsOf(clause);
  const mentions = [];
  for (let at = 0; at < words.length; at += 1) {
    for (let length = Math.min(LONGEST_NAME, words.length - at); length > 0; length -= 1) {
      const phrase = words.slice(at, at + length).join(' ');
      if (!foodsByPhrase.has(phrase)) continue;
      mentions.push({ phrase, code: foodsByPhrase.get(phrase) });
      at += length - 1;
      break;
    }
  }
  return mentions;
};

/** Foods that the English steps name and the list lacks: each could be a hidden allergen. */
export const findUnlistedFoods = ({ ingredients, text }) => {
  const listed = ingredients.map(({ code }) => code);
  const kinds = new Set(listed.flatMap(lineageOf));
  const ownWords = new Set(
    [...kinds].flatMap((code) => [code, namesOf(code, 'en')[0]]).flatMap(wordsOf),
  );
  const isAccountedFor = ({ phrase, code }) =>
    kinds.has(code) ||
    code === 'water' ||
    phrase.split(' ').every((word) => ownWords.has(word) || COOKING_WORDS.has(word)) ||
    // A dish may go by its own name, unless that is the name of something that could be listed.
    (phraseOf(text.en.title).includes(phrase) && describeIngredient(code).contains.length > 1);

  const mentions = text.en.steps.flatMap((step) => step.split(/[,.;:]/)).flatMap(mentionsIn);
  return [
    ...new Set(mentions.filter((mention) => !isAccountedFor(mention)).map(({ phrase }) => phrase)),
  ];
};
