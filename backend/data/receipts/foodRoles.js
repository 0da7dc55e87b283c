// What part a food may play in a line that names several. Lists are read by kitchen's foodGroups.js.

/** Named after one of the MAINS, these only season it. */
export const SEASONINGS = '@fruit @herbs dried_fruit garlic ginger honey maple_syrup vanilla cinnamon salt black_pepper chili';
export const MAINS = '@meat @seafood @deli @cheese @bakery @grains nuts peanut chocolate white_chocolate olive pickles tofu';

/** Named after FLESH, these make a dish of it. */
export const FILLINGS = '@vegetables @leafyGreens @mushrooms @cheese egg rice pasta beans mayonnaise';
export const FLESH = '@meat @seafood @deli';

/** Printed as the flavour of something else more often than bought beside an unknown word. */
export const FLAVOURS = 'lemon lime orange strawberry raspberry blueberry cherry banana peach mango grape fig coconut watermelon pineapple vanilla dulce_de_leche toffee mint cinnamon honey almond hazelnut matcha';

/** So seldom bought by their bare name that any unknown word is likelier to be the product. */
export const ESSENCES = 'vanilla dulce_de_leche toffee';

/** Finished goods. A guess at one beats a flavour, and a word such as "bowl" doesn't overrule one. */
export const FINISHED = '@ready @household @desserts @snacks @drinks -water -ice bread crackers bagel yogurt flavoured_yogurt jam salad_dressing breakfast_cereal granola';

/** What a product word gives where the vocabulary may know better: "ice cream sandwich". */
export const VAGUE = 'ready_meal ready_curry sandwich mixed_vegetables soft_drink snack_mix bread sweet_buns cleaner dish_soap';
