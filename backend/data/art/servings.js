/** How a food looks once served, as `shape colour [second colour]`. A food's code wins over its art. */
export const servedByArt = {
  tofu: 'cube #fbeecb', 'leafy-green': 'leaf #3f9f45', 'green-salad': 'leaf #7cc952', cabbage: 'leaf #c4e08a',
  onion: 'sliver #f6dfae', 'pea-pod': 'baton #58b547', tomato: 'slice #e8392b #ff7a5c', herb: 'fleck #2f9440',
  'cheese-wedge': 'shred #ffdf6e', 'white-cheese': 'chunk #fffaf0', beans: 'beans #8c3a2c', lentils: 'beans #c9853c',
  chickpeas: 'pearls #ebc072', zucchini: 'slice #3f9645 #eef0b0', cucumber: 'slice #368c45 #d9f0b4',
  'spring-onion': 'rings #5cbb48', potato: 'chunk #f7cf6a', carrot: 'slice #f57c1f #ff9d3c', 'bell-pepper': 'baton #ea4630',
  avocado: 'wedge #4f9a3a #cfe27a', pumpkin: 'cube #f99b2a', nuts: 'beans #c08848', peanuts: 'beans #dcab66',
  blueberries: 'pearls #54489e', oats: 'beans #dcb878', peach: 'wedge #f0703c #ffbf57', 'red-apple': 'wedge #dd3b36 #fdeebb',
  banana: 'slice #f3d271 #fdf0bd', tangerine: 'wedge #f78a1e #ffad3d', grapes: 'pearls #8a489e', mango: 'cube #ffb52b',
  pineapple: 'cube #ffd944', watermelon: 'cube #f7555c', melon: 'cube #dcebab', olive: 'rings #5b6228',
  ham: 'strip #f29a98 #fdd5cd', plum: 'wedge #7d2f6b #f5a856', pear: 'wedge #a9c44c #fbf2c8', strawberry: 'wedge #e62a3f #ff7b7b',
  cherries: 'pearls #b3203c', 'kiwi-fruit': 'slice #74b833 #b9de62', 'dried-fruit': 'beans #6e3524', egg: 'chunk #ffd54a',
  bacon: 'strip #bd4d34 #f3c39b', sausage: 'slice #9c3f24 #cf6d48', 'brown-mushroom': 'mushroom #8f5f3a #ead2ac',
  'white-fillet': 'fillet #fcefd9 #dfbf90', 'salmon-fillet': 'fillet #fa8c58 #ffd6b8', fish: 'fillet #d9b482 #96744e',
  'cut-of-meat': 'fillet #8f4e2c #5f2f18', 'meat-on-bone': 'fillet #964724 #5f2a14', 'poultry-leg': 'fillet #e3a152 #b26a28',
  mince: 'crumbs #85492b', hamburger: 'chunk #74402a', 'hot-dog': 'baton #c25a3a', falafel: 'chunk #9c6a30',
  'hot-pepper': 'rings #dd2f26', 'roasted-sweet-potato': 'cube #f58a35', beetroot: 'cube #9c2152', asparagus: 'baton #5fa83f',
  broccoli: 'floret #3a9a44 #a5d474', cauliflower: 'floret #f9ecc6 #e6d6a4', shrimp: 'curl #fb8a62 #ffdac4',
  radish: 'slice #e8486e #fff5ee', daikon: 'chunk #f5e8c8', celery: 'sliver #abd56c', 'ear-of-corn': 'beans #ffd232',
  eggplant: 'slice #552a66 #e2c184', seedling: 'shred #f8f0cf', seaweed: 'strip #274a36 #3a6549', oyster: 'shell #7d6a62 #f7cf9a',
  squid: 'sliver #fdeee2', octopus: 'slice #b9505e #fdeee2', crab: 'strip #f2684c #fff1e6', chestnut: 'chunk #d9ad66',
  'rice-ball': 'baton #fdf3e0', 'french-fries': 'baton #f9cb55', 'fish-cake-with-swirl': 'strip #e3b56e #f7e2b8', dumpling: 'parcel #fbecc9 #dcbc84',
};

export const servedByCode = {
  canned_tuna: 'chunk #dfb594', canned_salmon: 'chunk #f7a27c', canned_sardines: 'fillet #b9ab98 #7d7468',
  canned_mackerel: 'fillet #c9ab84 #7d7468', corned_beef: 'crumbs #b5564a', luncheon_meat: 'cube #e8907c',
  baked_beans: 'beans #e58240', black_beans: 'beans #3d2b30', white_beans: 'beans #f7e9c8', natto: 'beans #b98445',
  peas: 'pearls #6cc043', fava_beans: 'beans #8fb85a', red_onion: 'sliver #b45a96', leek: 'slice #9bce62 #eef4c4',
  green_bell_pepper: 'baton #43a047', poblano: 'baton #2f7d3c', green_chili: 'rings #43a047', jalapeno: 'rings #43a047',
  padron_pepper: 'baton #43a047', shishito_pepper: 'baton #43a047', chili_flakes: 'fleck #c22f20', kimchi: 'strip #e04a26 #f79b5c',
  sauerkraut: 'shred #efe2a8', sesame_seeds: 'fleck #fbeecb', basil: 'leaf #36a046', pomegranate: 'beans #c91f43',
  meatballs: 'chunk #85492b', mussels: 'shell #34364a #f9a85a', scallops: 'slice #d9a05a #fcebd0', salmon_roe: 'pearls #fa6a2a',
  tempeh: 'cube #d49c52', atsuage: 'cube #e8b560', aburaage: 'strip #dfa44c #f0c878', tomatillo: 'chunk #8fbf4a',
  bonito_flakes: 'shred #d9a47c', shirasu: 'shred #f2ece0', gnocchi: 'chunk #fbe2a0',
  // These melt into the dish.
  hummus: null, peanut_butter: null, hot_sauce: null, sriracha: null, sambal: null, harissa: null, gochugaru: null,
  pate: null, kombu: null, dried_anchovy: null, bay_leaf: null, lemongrass: null, cream_cheese: null,
};

/** Art that is worth showing beside a dish though the food is not seen in it. */
export const besideOnly = ['garlic', 'lemon', 'lime', 'ginger-root', 'coconut', 'honey-pot', 'yogurt', 'butter', 'glass-of-milk', 'flour', 'chocolate-bar', 'hot-beverage', 'pasta'];

/** Art that shows a whole dish or another food, and so would promise what a recipe lacks. */
export const neverBeside = ['hamburger', 'hot-dog', 'rice-ball', 'green-salad', 'seedling', 'fish-cake-with-swirl', 'dumpling'];

/** Foods that their art only approximates. */
export const unlikeTheirArt = [
  'pomegranate', 'persimmon', 'papaya', 'fig', 'umeboshi', 'artichoke', 'rhubarb', 'fennel', 'lotus_root', 'burdock', 'konjac',
  'okra', 'tomatillo', 'celeriac', 'cassava', 'water_chestnut', 'pate', 'chicken_liver', 'liver', 'maple_syrup', 'baking_powder',
  'baking_soda', 'kimchi', 'sauerkraut', 'canned_tuna', 'canned_salmon', 'canned_sardines', 'canned_mackerel', 'corned_beef',
  'luncheon_meat', 'baked_beans', 'salmon_roe', 'sesame_seeds', 'bonito_flakes', 'eel', 'cornstarch', 'potato_starch',
];
