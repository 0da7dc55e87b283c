// What a name says of the state that a food is in. It is still that food, but it keeps differently.
// Of two states in one name, the first here counts. Lists of foods are read by names/foodGroups.js.

export const STATE_WORDS = {
  leftover: {
    en: 'leftover|left over|reheated', fr: 'reste|restant|restante|réchauffé|réchauffée', es: 'sobra|sobrante|resto|recalentado|recalentada',
    ja: '残り|残りの|残り物|残った|余った|余り|食べ残し|食べかけ|作り置き', ko: '남은|먹다 남은|먹던', zh: '剩|剩下|剩余|吃剩|隔夜',
  },
  cooked: {
    en: 'cooked|boiled|steamed|poached|braised|stewed|mashed|soaked', fr: 'cuit|cuite|bouilli|mijoté|mijotée|trempé|trempée',
    es: 'cocido|cocida|cocinado|cocinada|hervido|hervida|guisado|guisada|remojado|remojada',
    ja: 'ゆで|茹で|ゆでた|茹でた|蒸し|蒸した|ボイル|炊いた|煮た|調理済み', ko: '삶은|찐|익힌|자숙|데친|불린|조리된', zh: '煮|煮熟|煮好|煮过|水煮|蒸|蒸熟|炖|泡发|水发',
  },
  // Said of supper, but also of nuts, tea and joints that are still raw.
  roasted: {
    en: 'roast|roasted|oven roasted|baked|grilled|fried|sauteed|precooked', fr: 'rôti|rôtie|grillé|grillée|sauté|sautée|frit|au four',
    es: 'asado|asada|al horno|horneado|horneada|frito|frita',
    ja: '焼き|焼いた|炒めた|揚げた', ko: '구운|볶은|튀긴', zh: '熟|烤|卤|炒|煎|炸',
  },
  homemade: {
    en: 'homemade', fr: 'maison|fait maison|faite maison', es: 'casero|casera|hecho en casa|hecha en casa',
    ja: '自家製|手作り|手づくり', ko: '수제|홈메이드|직접 만든|집에서 만든', zh: '自制|自己做',
  },
  opened: {
    en: 'opened|open', fr: 'ouvert|ouverte|entamé|entamée', es: 'abierto|abierta|empezado|empezada',
    ja: '開封|開封済|開封済み|開封後|開けた|使いかけ|飲みかけ', ko: '개봉|개봉한|개봉됨|뜯은|쓰던', zh: '开封|已开封|已开|开过|打开|开了',
  },
  fresh: {
    en: 'fresh', fr: 'frais|fraîche', es: 'fresco|fresca',
    ja: '生|なま|フレッシュ', ko: '생|신선한', zh: '鲜|新鲜',
  },
  longLife: {
    en: 'uht|long life|shelf stable', fr: 'uht|longue conservation', es: 'uht|larga vida',
    ja: 'ロングライフ|常温保存', ko: '멸균', zh: '常温|灭菌',
  },
  // These hold a word above, and deny it or are a label's own.
  untouched: {
    en: 'unopened|not opened|not open|not cooked|easy open|kettle cooked|homemade style|amazon fresh|open nature|open pit',
    fr: 'pas ouvert|pas ouverte|pas cuit|pas cuite|façon maison|style maison', es: 'sin abrir|estilo casero',
    ja: '未開封|早ゆで|早茹で|手作り風', ko: '미개봉|수제비', zh: '未开封|没开封|未煮|三鲜',
  },
};

/** So dry, sweet, salty or sour that they keep whoever made them, roasted or not. */
export const LASTING = `@bakery @baking @snacks @nutsAndSeeds @spices @cheese -yeast -breadcrumbs -oregano -marjoram -chestnut -red_bean_paste -lemon_curd
  granola breakfast_cereal coffee black_tea green_tea oolong_tea herbal_tea barley_tea alcohol wine white_wine red_wine sherry port vermouth sake shaoxing_wine mirin plum_wine cordial
  vinegar sesame_oil perilla_oil soy_sauce fish_sauce hot_sauce ketchup mustard miso doenjang gochujang kimchi radish_kimchi sauerkraut pickles umeboshi nori jerky`;

/** Sold to be cooked with water: once cooked or left over, no recipe can start from them. */
export const DRY_STAPLES = `@grains @noodles @pulses -granola -breakfast_cereal -cooked_rice -rice_paper -dumpling_wrappers -spring_roll_wrappers
  -beans -chickpeas -cooked_lentils -baked_beans -refried_beans -tofu -smoked_tofu -aburaage -atsuage -tempeh -natto`;

/** The names of these also name a dish. */
const DISH_NAMESAKES = 'curry_powder curry_roux stew_roux chili lasagna_sheets';

const RAW_CUTS = '@meat fish squid -cooked_chicken -cooked_turkey';

/** "Roasted" or "fried" is how these come from the shop, or how they are to be cooked. */
export const SOLD_ROASTED = `${LASTING} ${RAW_CUTS} @sauces @preserves buckwheat barley baked_beans french_fries salmon_flakes`;

/** In each state, the foods that are a meal by then and no longer an ingredient. */
export const MEALS = {
  // Half an onion is left over raw; potatoes seldom are.
  leftover: `${DRY_STAPLES} ${DISH_NAMESAKES} ${RAW_CUTS} potato sweet_potato`,
  cooked: `${DRY_STAPLES} ${DISH_NAMESAKES} ${RAW_CUTS} @vegetables @leafyGreens @mushrooms -soba -beetroot -corn -edamame -bamboo_shoots -fiddleheads -wood_ear`,
  roasted: `${DRY_STAPLES} @vegetables @leafyGreens @mushrooms -beetroot -garlic -chili`,
  homemade: DISH_NAMESAKES,
};

/** Sold both for the shelf or the freezer and fresh, from the chiller. */
export const ALSO_SOLD_FRESH = '@noodles @pulses @sauces @preserves @ready @seafood @vegetables @mushrooms oregano marjoram yeast breadcrumbs plant_milk tomato_juice vegetable_juice coconut_water applesauce';

export const ALSO_SOLD_LONG_LIFE = 'milk flavoured_milk cream juice';

/** Chilled foods that come out of the freezer unharmed. */
export const FREEZE_WELL = '@cheese @oils butter margarine vegan_butter miso doenjang gochujang perilla_seeds';
