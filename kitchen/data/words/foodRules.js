// How foods bear on each other within one name. Lists are read by names/foodGroups.js.

const PRODUCE = '@fruit @vegetables @leafyGreens @mushrooms';
const FLESH = '@meat @seafood';
const RAW_FLESH = '@meat fish shrimp squid octopus -cooked_chicken -cooked_turkey -meatballs -burger_patty -veggie_burger -plant_chicken -meat_skewers';
const SWEET = '@fruit dried_fruit vanilla honey chocolate cocoa_powder coffee dulce_de_leche toffee cinnamon maple_syrup cookies jam matcha granola breakfast_cereal';
const PLANT_MILKS = '@nutsAndSeeds -dried_fruit @grains @pulses coconut coconut_milk plant_milk peas';
const ANY_SOURCE = `${PRODUCE} ${FLESH} @nutsAndSeeds @grains @pulses @herbs @spices @deli -salt`;

/** Sold in many flavours, so that a flavour named after them is not the head: "Sparkling Water Lime". */
export const CARRIERS = `@snacks @desserts @drinks -ice -water -marshmallows @household @ready yogurt flavoured_yogurt plant_yogurt drinking_yogurt kefir
  plant_milk coffee_creamer cream_cheese cottage_cheese crackers tortilla_chips crispbread granola breakfast_cereal bagel jam salad_dressing salsa
  pasta_sauce stock jerky instant_noodles sausage ravioli tortellini boxed_macaroni_cheese cake_mix waffles peanut_butter almond_butter applesauce`;

export const FLAVOURS = `@fruit @herbs @spices @nutsAndSeeds @vegetables vanilla honey chocolate white_chocolate cocoa_powder dulce_de_leche maple_syrup
  peanut_butter cheese butter cream sour_cream vinegar roasted_red_pepper barbecue_sauce spinach kale chicken beef olive_oil milk sugar oats marshmallows`;

/** With another food in tow, these are a dish: "chicken with broccoli". */
export const DISH_BASES = `${RAW_FLESH} @vegetables @leafyGreens @mushrooms rice lentils chickpeas beans egg`;

/** Still themselves with another food after an "and": "minced beef and pork". */
export const BLENDED = 'ground_meat salt black_pepper cooking_oil';

/** What food is packed in, and the foods that are then preserves. */
export const PACKING = 'water cooking_oil salt juice golden_syrup tomato_sauce vinegar';
export const PACKED = '@seafood @fruit tomato chicken artichoke';

/** Whatever is named after one of these is an imitation too. */
export const IMITATIONS = 'vegan_cheese vegan_butter plant_mince plant_chicken veggie_sausage';

/** One-character names that end the names of their own kinds: 多宝鱼. */
export const SHORT_HEADS = 'fish mushroom shrimp crab vinegar salt';

const DRIED_HERBS = Object.fromEntries(
  'parsley basil cilantro mint dill chives thyme rosemary sage tarragon'.split(' ').map((herb) => [herb, `dried_${herb}`]),
);
const FLAVOURED_YOGURT = [['plant_milk coconut_milk cashew', 'plant_yogurt'], [SWEET, 'flavoured_yogurt']];
const MILK = [[PLANT_MILKS, 'plant_milk'], [SWEET, 'flavoured_milk']];
const NOT_PLAIN = [[ANY_SOURCE, null]];
const PASTA = [['rice corn lentils chickpeas quinoa gluten_free_pasta', 'gluten_free_pasta'], [`${FLESH} @deli @cheese @sauces`, null]];
const RICE = [['cauliflower', 'cauliflower_rice'], [`${FLESH} @deli @cheese @sauces @vegetables @mushrooms beans`, null]];
const SWEETMEAT = [['chocolate white_chocolate', 'chocolates']];
const BEEF_CUT = [[`${PRODUCE} -garlic -onion -lemon tofu`, null]];

/** What a food becomes beside another: the first row that lists the other decides. */
export const BLENDS = {
  milk: MILK,
  whole_milk: MILK,
  skim_milk: MILK,
  yogurt: FLAVOURED_YOGURT,
  greek_yogurt: FLAVOURED_YOGURT,
  skyr: FLAVOURED_YOGURT,
  flavoured_yogurt: FLAVOURED_YOGURT.slice(0, 1),
  butter: [['peanut', 'peanut_butter'], ['almond', 'almond_butter'], ['@nutsAndSeeds', 'nut_butter'], ['@fruit cookies cocoa_powder pumpkin', null]],
  cream: [[PLANT_MILKS, 'plant_cream'], [`${ANY_SOURCE} ${SWEET} @cheese @drinks`, null]],
  cheese: [['cashew plant_milk', 'vegan_cheese'], ['goat_meat goat_milk', 'goat_cheese']],
  ice_cream: [['plant_milk coconut_milk', 'plant_ice_cream']],
  egg: [['chocolate', 'chocolates'], ['@seafood', 'fish_roe'], ['quail', 'quail_egg'], ['duck', 'duck_egg']],
  flour: [['almond', 'almond_flour'], ['rice', 'rice_flour'], ['corn', 'cornmeal'], ['farro', 'spelt_flour'], ...NOT_PLAIN],
  cooking_oil: [['olive', 'olive_oil'], ['sesame_seeds', 'sesame_oil'], ['coconut', 'coconut_oil'], ['nuts', 'nut_oil'], ['chili', 'chili_oil'], ...NOT_PLAIN],
  water: [['coconut', 'coconut_water'], [`${ANY_SOURCE} @drinks`, null]],
  ice: [[`${ANY_SOURCE} ${SWEET} @dairy @drinks`, null]],
  sugar: [['coconut', 'palm_sugar'], ['@fruit @nutsAndSeeds @herbs milk', null]],
  salt: [['garlic onion @herbs', 'seasoned_salt']],
  juice: [['tomato', 'tomato_juice'], ['@vegetables @leafyGreens', 'vegetable_juice'], [`${FLESH} pickles`, null]],
  stock: [['chicken turkey', 'chicken_stock'], ['beef veal beef_bones', 'beef_stock'], ['pork ham cured_ham', 'pork_stock'], ['@seafood', 'fish_stock'], ['@vegetables @mushrooms', 'vegetable_stock']],
  golden_syrup: [['maple_syrup', 'maple_syrup'], ['chocolate', 'chocolate_syrup'], [`${SWEET} @herbs @nutsAndSeeds`, 'cordial']],
  potato_chips: [['corn tortilla', 'tortilla_chips'], ['@fruit -lime -lemon', 'dried_fruit'], ['kale beetroot plantain sweet_potato carrot cassava', 'vegetable_chips']],
  salad_greens: [[`${FLESH} @deli @grains @pulses @noodles @fruit @cheese egg potato tomato cucumber`, null]],
  rice: RICE,
  cooked_rice: RICE,
  pasta: PASTA,
  spaghetti: PASTA,
  penne: PASTA,
  fusilli: PASTA,
  macaroni: PASTA,
  wheat_noodles: [['rice', 'rice_noodles'], ['buckwheat', 'soba'], [`${FLESH} @vegetables @sauces`, null]],
  almond: SWEETMEAT,
  cashew: SWEETMEAT,
  hazelnut: SWEETMEAT,
  peanut: SWEETMEAT,
  raisins: SWEETMEAT,
  olive: [['anchovy', 'anchovy_olives']],
  black_tea: [['@herbs lemongrass ginger turmeric', 'herbal_tea']],
  soup: [['ramen_noodles instant_noodles', 'instant_noodles']],
  lasagna_sheets: [[`${FLESH} @cheese @sauces @vegetables`, 'baked_lasagna']],
  bread_roll: [['@ready @seafood', null]],
  beef_steak: BEEF_CUT,
  beef: [['ground_pork', 'ground_meat']],
  pork: [['ground_beef', 'ground_meat']],
  ground_beef: [['pork', 'ground_meat']],
  ground_pork: [['beef', 'ground_meat']],
  burger_patty: [[`@pulses @grains quorn seitan`, 'veggie_burger'], ['@seafood', null]],
  sausage: [['chicken turkey', 'chicken_sausage'], ['tofu', 'veggie_sausage']],
  bacon: [['turkey', 'turkey_bacon'], ['tempeh tofu coconut', null]],
  ham: [['turkey turkey_breast', 'deli_turkey'], ['chicken', 'deli_chicken']],
  beans: [['coffee', 'coffee'], ['vanilla', 'vanilla'], ['chocolate cocoa_powder', null]],
  mixed_seeds: NOT_PLAIN,
  cake: [['@seafood', 'fish_cake'], ['rice', 'puffed_rice_cakes'], ['potato', null]],
  fruit_pie: [[`${FLESH} @deli`, 'meat_pie'], ['@cheese spinach', null]],
  wine: [['mirin', 'mirin'], ['rice sake', 'sake']],
  white_wine: [['mirin', 'mirin'], ['rice sake', 'sake']],
};

const PLANT_BASED = {
  milk: 'plant_milk', flavoured_milk: 'plant_milk', yogurt: 'plant_yogurt', flavoured_yogurt: 'plant_yogurt', cream: 'plant_cream', creme_fraiche: 'plant_cream',
  butter: 'vegan_butter', margarine: 'vegan_butter', cheese: 'vegan_cheese', cream_cheese: 'vegan_cheese', ice_cream: 'plant_ice_cream', ice_cream_bar: 'plant_ice_cream',
};
const MEATLESS = {
  ground_meat: 'plant_mince', meat: 'plant_mince', beef: 'plant_mince', burger_patty: 'veggie_burger', sausage: 'veggie_sausage', chicken: 'plant_chicken',
  chicken_nuggets: 'plant_chicken', stock: 'vegetable_stock', dashi: 'kombu_dashi', dumplings: 'vegetable_dumplings', kimchi: 'vegan_kimchi', refried_beans: 'vegetarian_refried_beans',
};
const SAME_WHEN_FREE = '@snacks @bakery @baking @drinks @ready @noodles -gelatine -honey';

/**
 * What a word such as "canned" makes of a food. A food that `lacks` the mark is unchanged; one that
 * `becomes` doesn't list is unchanged if it is among `stays`, or else if it is not among `spoils`.
 */
export const FORMS = {
  canned: {
    anywhere: true,
    becomes: {
      tomato: 'canned_tomato', corn: 'canned_corn', peach: 'canned_peach', pear: 'canned_pear', pineapple: 'canned_pineapple', mandarin: 'canned_mandarin',
      fruit_salad: 'fruit_cocktail', pumpkin: 'pumpkin_puree', artichoke: 'artichoke_hearts', red_bell_pepper: 'roasted_red_pepper', chicken: 'canned_chicken', ham: 'luncheon_meat',
      salmon: 'canned_salmon', sardine: 'canned_sardines', mackerel: 'canned_mackerel', saury: 'canned_saury', fresh_tuna: 'canned_tuna', skipjack: 'canned_tuna',
      clams: 'canned_clams', mussels: 'canned_mussels', lentils: 'cooked_lentils', soup: 'canned_soup',
    },
    spoils: `${RAW_FLESH} @fruit -lychee -jackfruit -lemon_juice -lime_juice -applesauce`,
  },
  dried: {
    becomes: {
      ...DRIED_HERBS,
      tomato: 'sun_dried_tomato', chili: 'dried_chili', shiitake: 'dried_shiitake', mushroom: 'dried_mushrooms', beans: 'dried_beans', chickpeas: 'dried_chickpeas',
      apricot: 'dried_apricot', cranberry: 'dried_cranberry', fig: 'dried_fig', mango: 'dried_mango', apple: 'dried_apple', cherry: 'dried_cherry', persimmon: 'dried_persimmon',
      grape: 'raisins', plum: 'prunes', coconut: 'desiccated_coconut', berries: 'dried_fruit', banana: 'dried_fruit', pineapple: 'dried_fruit', peach: 'dried_fruit', pear: 'dried_fruit',
      papaya: 'dried_fruit', milk: 'milk_powder', shrimp: 'dried_shrimp', squid: 'dried_squid', scallops: 'dried_scallops', anchovy: 'dried_anchovy', pollock: 'dried_pollock',
      cod: 'salt_cod', beef: 'jerky', daikon: 'dried_radish', garlic: 'garlic_powder', onion: 'onion_powder', ginger: 'ground_ginger', peas: 'split_peas', ham: 'cured_ham', sausage: 'salami',
    },
    spoils: `${PRODUCE} ${RAW_FLESH} egg tofu -wood_ear -snow_fungus -morel`,
  },
  smoked: {
    becomes: {
      salmon: 'smoked_salmon', trout: 'smoked_trout', mackerel: 'smoked_mackerel', haddock: 'smoked_haddock', herring: 'kipper', duck: 'smoked_duck', tofu: 'smoked_tofu',
      paprika: 'smoked_paprika', turkey: 'deli_turkey', chicken: 'deli_chicken', pork_belly: 'bacon', egg: 'boiled_egg',
    },
    spoils: `${RAW_FLESH} oyster mussels eel`,
  },
  powder: {
    becomes: {
      ...DRIED_HERBS,
      garlic: 'garlic_powder', onion: 'onion_powder', ginger: 'ground_ginger', chili: 'cayenne', milk: 'milk_powder', mustard: 'mustard_powder', cilantro: 'ground_coriander',
      chocolate: 'hot_chocolate', almond: 'almond_flour', coconut: 'desiccated_coconut', custard: 'custard_powder', green_tea: 'matcha', coffee: 'instant_coffee', soup: 'instant_soup',
      rice: 'rice_flour', chicken: 'chicken_stock', nori: 'aonori', bonito_flakes: 'bonito_flakes',
    },
    stays: `@spices @herbs @household @baking -honey -peanut_butter -jam @drinks stock dashi fish_stock kombu_dashi parmesan sesame_seeds perilla_seeds flaxseed wasabi gravy`,
  },
  ground: {
    becomes: {
      ...DRIED_HERBS,
      beef: 'ground_beef', pork: 'ground_pork', chicken: 'ground_chicken', turkey: 'ground_turkey', lamb: 'ground_lamb', veal: 'ground_veal', meat: 'ground_meat',
      ginger: 'ground_ginger', garlic: 'garlic_powder', cilantro: 'ground_coriander', mustard: 'mustard_powder', almond: 'almond_flour', chili: 'cayenne', red_bell_pepper: 'cayenne', sausage: 'sausage_meat',
    },
  },
  minced: {
    becomes: { beef: 'ground_beef', pork: 'ground_pork', chicken: 'ground_chicken', turkey: 'ground_turkey', lamb: 'ground_lamb', veal: 'ground_veal', meat: 'ground_meat' },
  },
  cooked: {
    becomes: { rice: 'cooked_rice', chicken: 'cooked_chicken', turkey: 'cooked_turkey', egg: 'boiled_egg', lentils: 'cooked_lentils', beef: 'roast_beef' },
    spoils: `${RAW_FLESH} -shrimp -octopus`,
  },
  fried: {
    becomes: { rice: 'fried_rice', cooked_rice: 'fried_rice', chicken: 'fried_chicken', onion: 'fried_onions', shallot: 'fried_onions', tofu: 'atsuage', potato: 'french_fries', tomato: 'tomato_sauce' },
    spoils: `${PRODUCE} ${RAW_FLESH} egg @noodles`,
  },
  breaded: {
    becomes: { chicken: 'chicken_nuggets', fish: 'fish_fingers', shrimp: 'breaded_shrimp', pork: 'breaded_cutlet', veal: 'breaded_cutlet', onion: 'onion_rings' },
    spoils: `${PRODUCE} ${FLESH} @cheese`,
  },
  pickled: {
    becomes: {
      cucumber: 'pickles', onion: 'pickled_onion', chili: 'pickled_jalapeno', beetroot: 'pickled_beetroot', garlic: 'pickled_garlic', ginger: 'pickled_ginger', lemon: 'preserved_lemon',
      daikon: 'pickled_radish', radish: 'pickled_radish', herring: 'pickled_herring', mustard_greens: 'pickled_mustard_greens', cabbage: 'sauerkraut', mussels: 'canned_mussels',
    },
    spoils: `${PRODUCE} ${RAW_FLESH} egg`,
  },
  sparkling: { anywhere: true, becomes: { water: 'sparkling_water', white_wine: 'sparkling_wine', juice: 'soft_drink' }, spoils: '@fruit -lemon_juice' },
  dish: { becomes: {}, stays: '@ready @snacks @nutsAndSeeds @sauces @spices @deli @bakery' },
  coated: { becomes: {}, spoils: `${PRODUCE} ${RAW_FLESH} @nutsAndSeeds egg rice` },
  // These name the product itself, so they count only `asHead`: "egg salad", but not "salad potatoes".
  drink: {
    asHead: true,
    becomes: { almond: 'almond_milk', oats: 'oat_milk', soybeans: 'soy_milk', rice: 'rice_milk', cashew: 'cashew_milk', nuts: 'plant_milk', coconut: 'plant_milk', yogurt: 'drinking_yogurt', flavoured_yogurt: 'drinking_yogurt' },
    stays: '@drinks plant_milk coconut_milk milk flavoured_milk kefir',
  },
  salad: { asHead: true, becomes: {}, stays: '@leafyGreens coleslaw potato_salad pasta_salad fruit_salad' },
  mix: {
    asHead: true,
    becomes: { cake: 'cake_mix', muffins: 'cake_mix', cookies: 'cake_mix', pancakes: 'pancake_mix', waffles: 'pancake_mix', soup: 'instant_soup' },
    stays: '@leafyGreens @nutsAndSeeds @spices @herbs @drinks @mushrooms @meat @seafood @cheese @sauces berries mixed_vegetables bell_pepper flour',
  },
  seasoning: { asHead: true, becomes: {}, stays: '@spices @herbs @sauces' },
  sauce: { asHead: true, becomes: { tomato: 'tomato_sauce', chili: 'hot_sauce' }, stays: '@sauces -mustard -stock' },
  paste: { asHead: true, becomes: { tomato: 'tomato_paste', sesame_seeds: 'tahini' }, stays: '@sauces garlic ginger galangal lemongrass anchovy vanilla' },
  spread: { asHead: true, becomes: { cheese: 'cheese_spread', chocolate: 'chocolate_spread' }, stays: '@cheese butter margarine vegan_butter jam hummus peanut_butter almond_butter nut_butter mayonnaise' },
  seed: {
    becomes: { cilantro: 'ground_coriander', mustard: 'mustard_seeds', fennel: 'fennel_seeds', squash: 'pumpkin_seeds', perilla_leaf: 'perilla_seeds' },
    spoils: '@vegetables @leafyGreens @herbs @fruit -pomegranate',
  },
  glutenFree: {
    anywhere: true,
    lacks: 'gluten',
    becomes: { pasta: 'gluten_free_pasta', bread: 'gluten_free_bread', flour: 'gluten_free_flour', self_raising_flour: 'gluten_free_flour', soy_sauce: 'tamari' },
    spoils: 'wheat_noodles couscous semolina bulgur',
  },
  lactoseFree: { anywhere: true, becomes: { milk: 'lactose_free_milk' } },
  dairyFree: { anywhere: true, lacks: 'milk', becomes: PLANT_BASED, spoils: '@dairy @cheese -coffee_creamer' },
  vegetarian: { lacks: 'vegetarian', becomes: MEATLESS, stays: `${SAME_WHEN_FREE} @cheese` },
  vegan: { lacks: 'vegan', becomes: { ...PLANT_BASED, ...MEATLESS, mayonnaise: 'vegan_mayonnaise' }, stays: `${SAME_WHEN_FREE} coffee_creamer` },
};
