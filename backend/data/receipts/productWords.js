// Words that tell what a product is where the vocabulary would take its flavour or filling for it.
// Each is a pattern under a food's code, and the first to match counts. Case, accents and the kind
// of kana are free. In Latin letters a pattern matches whole words, with short forms spelled out.

const MEAT = '(?:chicken|beef|turkey|pork|ham|bacon|sausage|steak|shrimp|prawn|tuna|salmon|lamb)';
const END = '(?=[^a-z]*(?:(?:g|oz|ct|pk|ea|each)[^a-z]*)?$)';
const NO_SAUCE = '(?!.*(?:sauce|paste|mix|seasoning|spice|kit|dressing|soup|stock))';
const CJK_END = '(?=[ -~×]*$)';

/** Goods whose names borrow a food's, and that the vocabulary lacks: "gift wrap", "cream cardigan". */
export const NOT_FOOD = {
  en: 'gift|paint|t?shirt|tee|socks?|sweater|cardigan|hoodie|coat|skirt|blouse|pants|shorts|leggings|jeans|scarf|shoes?|(?:wo)?mens|ladies|towel set|pillow|curtain|rug|shelf|lamp|frame|vase|cable|charger|toy|lego|doll|puzzle|stickers?|banner|book|magazine|lottery|postage|balloon|floral|unleaded|diesel|pump \\d+|deposit',
  fr: 'cadeau|peinture|chaussettes?|jouet|homme|femme|robe|jupe|pantalon|pull|tapis|laine|bague|carte(?! noire| d.?or)|consigne',
  es: 'regalo|pintura|camiseta|playera|blusa|pantalon|calcetin(?:es)?|juguete|recarga|cortina|silla|tornillos?|dama|caballero',
};

/** This food, whatever else is named. */
export const DECISIVE = {
  en: {
    milk: 'full cream(?!.*(?:yogurt|cheese|powder|ricotta|condensed|evaporated|milk))',
    cat_food: 'cat (?:fd|food|trts?|treats?)|kitten',
    dog_food: 'dog (?:fd|food|trts?|treats?|chews?|biscuits?)(?<!hot dog.*)|puppy',
    shower_gel: 'b(?:o?dy)? ?wa?sh|shwr',
    shampoo: 'shmp|shamp|shmpo+',
    dish_soap: 'wash(?:ing)? up|w/up|dish (?:liq|liquid|det|detergent)',
    cleaner: 'clnr',
    candles: 'cndle?s?',
    medicine: 'cough|lozenges?|antacid',
    potato_chips: '(?:cocktail|onion|vinegar|salted|bacon|chicken|beef) crisps?',
    cookies: '(?:custard|bourbon|sandwich) cre[ae]?me?s|newtons|shortbread|grahams',
    cake: '(?:lemon|orange) drizzle',
    sweet_pastries: `danish${END}|(?:cheese|chocolate|cinnamon) (?:twists?|swirls?)|turnovers?|strudel|(?:apple|cherry|blueberry) fritters?`,
    soft_drink: 'limeade|cherryade|orangeade|(?:orange|grape|strawberry) crush',
    pickles: 'dills|kosher dill|dill (?:spears?|chips?|slices)',
    condensed_soup: 'cream of (?:mu?sh|chi?c?k|cel)\\w*',
    white_wine: 'chard(?=\\W*(?:750|75 ?cl|1\\.5))',
    bread: `honey (?:wheat|oat)${END}`,
    sandwich: `(?:sandwich|s/wich|sub|hoagie|melt|blt)${END}|(?:${MEAT}|feta|falafel|caesar|hummus) .*(?:wrap|baguette|biscuit)${END}`,
    mixed_vegetables: `(?<!${MEAT}.*)(?:stir ?fry|s/fry)${NO_SAUCE}(?!.*(?:${MEAT}|noodle|oil))|stir ?fry (?:mix|blend|medley)|(?:california|normandy|fiesta|oriental) (?:blend|medley)|(?:vegetables?|veggie) tray`,
    ready_curry: `(?:tikka masala|korma|jalfrezi|vindaloo|rogan josh|balti|biryani|butter chicken|${MEAT} curry)${NO_SAUCE}`,
    ready_meal: `(?<!(?:salad|sugar|mixing|paper|soup|cereal|toilet|fruit) )bowl|entree|bhajis?|pakoras?|(?:hamb\\w*|tuna|chicken) helper|(?:${MEAT}|spaghetti|penne|fettuccine) (?:alfredo|bolognese|carbonara|stroganoff|parmigiana|marsala|bake|casserole|dinner|meal|risotto|paella|enchiladas?|quesadilla|chow mein|lo mein|pad thai|caesar)${NO_SAUCE}|(?:orange|sesame|kung pao|general tso.?s?|sour) chicken${END}`,
  },
  fr: {
    shampoo: 'shp|shamp|shpg',
    shower_gel: 'dche|gel dch',
    toothpaste: '^dent|dentif',
    cleaner: 'nett|nettoy',
    dish_soap: 'liq(?:uide)?\\W*vaiss?',
    laundry_detergent: '^less',
    cat_food: '(?:croq|terrine|patee|sachets?).* chats?',
    herbal_tea: '^inf|infus',
    cheese: '^rape(?=.*(?:from|\\d ?g))',
    sandwich: '^(?:sand|sandw|sdw|sdwich|club|wrap(?=.*(?:poulet|thon|jambon|saumon)))',
    mixed_vegetables: 'poelee|wok (?:de )?legumes',
    ready_meal: 'bowl|pasta ?box|^(?:blanquette de|tajine|risotto|paella|cassoulet|gratin|couscous (?:royal|poulet))',
  },
  es: {
    dish_soap: 'lavav|lavavaj|lavatr|lavatrastes',
    cleaner: '^limp|limpiad|^fregas',
    air_freshener: 'ambient|^amb|aromatiz',
    shower_gel: '^gel(?! *(?:fij|atina|hidro))',
    herbal_tea: '^inf|infus',
    ice_pop: '^(?:paleta|polo)s? (?:de )?(?:hielo|mango|fresa|limon|uva|coco|naranja)',
    sandwich: '^(?:sandw?|bocad|bocata)',
    mixed_vegetables: '(?:salteado|wok|parrillada) (?:de )?verd\\w*',
    chicken_stock: '(?:knorr|consome|avecrem)(?!.*(?:sopa|crema|arroz)).* pollo',
    ready_meal: 'bowl|poke|^(?:paella|fideua|risotto|canelones (?:de )?(?:carne|atun|pollo))',
  },
  ja: {
    potato_chips: 'ポテトチッ',
    onigiri: 'おにぎり|おむすび|^手巻(?!き?(?:寿司|すし|のり|海苔))|^直巻',
    gummies: '(?<!メ)グミ',
    candy: 'のど飴|キャンデ',
    ice_cream: '^アイス(?!コ|ティ|プラ|ラテ)',
    sandwich: `サンド(?:イッチ|ウィッチ)?${CJK_END}`,
    sweet_buns: `(?<![食ン]|ロール|フランス|フライ|ライ麦|ジャ)パン${CJK_END}`,
    hard_seltzer: `(?:サワー|チューハイ|酎ハイ)${CJK_END}`,
    milk_tea: '(?:抹茶|茶|ティー)(?:ラテ|オレ)',
    mixed_vegetables: '野菜炒め(?:用|ミ|セ)|炒め(?:用)?野菜|カット野菜',
    ready_meal: `弁当(?!用|箱)|(?:弁|丼|重|(?:いか|えび|海老|とり|鶏|いも|なす)天|南蛮|グラタン|ドリア|炒め|フライ)${CJK_END}`,
  },
  ko: {
    bin_bags: '재사용.*봉투|쓰레기봉',
    onigiri: '삼각|주먹밥',
    snack_mix: `(?:깡|킥|칩|스낵)${CJK_END}`,
    ice_pop: `(?:수박|메론|멜론|딸기|포도|사과|망고|스크류|죠스|돼지)바${CJK_END}`,
    ready_meal: `도시락(?!김|용)|덮밥|컵밥|컵반|비빔밥|밀키트|(?:볶음|조림|찌개|전골|무침)${CJK_END}`,
  },
  'zh-Hans': {
    dumplings: '(?:思念|三全|湾仔码头).*(?:猪肉|三鲜|白菜|韭菜|虾仁)(?!.*(?:包|馄饨|云吞))',
    soft_drink: '(?<![奶乳茶]|运动|功能)饮料',
    ready_meal: '盖饭|套餐|便当|鱼香|宫保|糖醋(?:里脊|排骨)|回锅肉',
  },
};

/** This food if no other is named: a till leaves out what its shoppers take for granted. */
export const IMPLIED = {
  en: {
    milk: '(?<![\\d.])(?:[12]|3\\.25) ?%(?! ?(?:off|cash|disc|reward|fee|tax)).*|skim|skimmed|(?:whole|vit(?:amin)? d|fat free).*(?:gal|gallon|\\d ?(?:l|pt|pints?))',
    chicken_thigh: 'thighs?',
    chicken_breast: 'breasts?',
    whole_chicken: 'fryer|roaster',
    cooked_chicken: 'rotisserie',
    chicken: 'leg (?:qtrs?|quarters?)|chicken stir ?fry',
    beef: 'beef stir ?fry',
    beef_steak: '(?:ny|new york|kc) strip|t.bone|porterhouse',
    egg: '(?:large|medium|jumbo|free range|cage free|grade aa?).*(?:doz|dozen|dz|1[28] ?(?:ct|pk))|free range',
    cheese: '(?:mexican|mex|fiesta|italian|pizza).*(?:shredded|shreds)|shredded.*blend|(?:co|colby).?jack|swiss|(?<!cream )(?:cheese|cheddar) bar',
    cheddar: '(?:extra )?sharp|mature|tasty',
    bread: 'wholemeal|whole ?wheat|multi ?grain|\\d+ grain|baton|tiger|farmhouse|(?:white|medium|thick) sliced',
    kidney_beans: '(?:red|dark|light) kidney',
    potato_chips: 'crisps',
    biscuit_dough: 'crescents?',
    soup: 'chicken noodle',
    chicken_nuggets: 'chicken patt(?:y|ies)',
    macaroni: 'elbows?',
    salad_greens: '(?:spring|salad) (?:mix|blend|kit)|(?:caesar|chopped|garden) (?:salad|kit)|baby leaf|^salad$',
    pizza: 'margherita|(?:thin|rising|stuffed) crust|deep pan|stonebaked',
    plant_milk: 'silk|alpro|califia',
  },
  fr: {
    milk: '(?:demi|1/2).?(?:ecreme|e)|uht',
    egg: 'plein air',
    lardons: 'allum(?:ettes?)?',
    stewing_beef: 'bourguignon|pot au feu',
    baguette: 'tradition|flute|ficelle',
    yogurt: 'brasses?',
  },
  es: {
    milk: 'semi(?= (?:\\d|sin|p\\W))|semidesnatada|desnatada|entera|deslactosada',
    greek_yogurt: 'griego',
    yogurt: 'bifidus',
    cheese: 'semicurado|rallado',
    coffee_pods: 'caps|capsulas?',
    sunflower_oil: 'girasol',
    olive_oil: 'virgen extra',
  },
};
