// Whoever avoids the dried herb avoids the fresh one.
const driedKindOf = (herb) => ({
  parent: herb, alsoMeans: [herb],
  diluted: true, section: 'pantry', place: 'pantry', unit: 'g',
  days: { pantry: 365 }, // FoodKeeper 236
});

export default {
  parsley: {
    en: 'parsley|flat leaf parsley|italian parsley|curly parsley', fr: 'persil|persil plat|persil frisé', es: 'perejil',
    ja: 'パセリ|イタリアンパセリ', ko: '파슬리', zh: '欧芹|法香|洋香菜|欧芹碎',
    standIns: ['chives', 'chervil'], section: 'produce', place: 'fridge', unit: 'bunch', art: 'herb',
    days: { fridge: 9, freezer: 105 }, kcal: 36, grams: { cup: 60, bunch: 60, sprig: 1 }, // SR 11297, FoodKeeper 288
  },
  cilantro: {
    en: 'cilantro|coriander|fresh coriander|coriander leaves|coriander leaf|chinese parsley',
    fr: 'coriandre|coriandre fraîche|feuilles de coriandre',
    es: 'cilantro|culantro|hojas de cilantro',
    ja: 'パクチー|香菜|シャンツァイ|コリアンダー', ko: '고수|고수잎', zh: '香菜|芫荽|芫茜',
    standIns: ['parsley'], alsoMeans: ['ground_coriander'], section: 'produce', place: 'fridge', unit: 'bunch', art: 'herb',
    days: { fridge: 9, freezer: 45 }, kcal: 23, grams: { cup: 16, bunch: 60, sprig: 2 }, // SR 11165, FoodKeeper 288
  },
  basil: {
    en: 'basil|basil leaves|sweet basil', fr: 'basilic|feuilles de basilic', es: 'albahaca',
    ja: 'バジル|バジリコ|スイートバジル', ko: '바질|바질잎|생바질', zh: '罗勒|罗勒叶|甜罗勒',
    section: 'produce', place: 'fridge', unit: 'bunch', art: 'herb',
    days: { pantry: 5, fridge: 10, freezer: 45 }, kcal: 23, grams: { cup: 42, bunch: 30, sprig: 2, piece: 0.5 }, // SR 02044, FoodKeeper 509
  },
  thai_basil: {
    en: 'Thai basil|holy basil', fr: 'basilic thaï', es: 'albahaca tailandesa',
    ja: 'タイバジル|ホーリーバジル|ホーラパー', ko: '타이바질', zh: '九层塔|金不换|泰国罗勒',
    parent: 'basil', standIns: ['basil'],
  },
  mint: {
    en: 'mint|mint leaves|spearmint', fr: 'menthe|feuilles de menthe', es: 'menta|hierbabuena|yerbabuena',
    ja: 'ミント|スペアミント', ko: '민트|애플민트|박하', zh: '薄荷|薄荷叶',
    section: 'produce', place: 'fridge', unit: 'bunch', art: 'herb',
    days: { fridge: 9, freezer: 45 }, kcal: 44, grams: { cup: 45, bunch: 30, sprig: 2 }, // SR 02065, FoodKeeper 288
  },
  dill: {
    en: 'dill|dill weed', fr: 'aneth', es: 'eneldo',
    ja: 'ディル', ko: '딜', zh: '莳萝|刁草',
    standIns: ['parsley', 'chives'], section: 'produce', place: 'fridge', unit: 'bunch', art: 'herb',
    days: { fridge: 9, freezer: 45 }, kcal: 43, grams: { cup: 45, bunch: 25, sprig: 1 }, // SR 02045, FoodKeeper 288
  },
  chives: {
    en: 'chives', fr: 'ciboulette', es: 'cebollino|ciboulette|cebollín',
    ja: 'チャイブ|あさつき|浅葱', ko: '차이브', zh: '细香葱|虾夷葱',
    contains: ['onion'], standIns: ['spring_onion'], section: 'produce', place: 'fridge', unit: 'bunch', art: 'herb',
    days: { fridge: 9, freezer: 45 }, kcal: 30, grams: { cup: 48, bunch: 25, sprig: 1 }, // SR 11156, FoodKeeper 288
  },
  garlic_chives: {
    en: 'garlic chives|chinese chives|nira', fr: 'ciboulette chinoise|ciboule de Chine', es: 'cebollino chino',
    ja: 'にら|韮|黄にら', ko: '부추|영양부추|정구지', zh: '韭菜|韭黄|韭菜苔',
    contains: ['onion', 'garlic'], standIns: ['spring_onion', 'chives'], section: 'produce', place: 'fridge', unit: 'bunch', art: 'spring-onion',
    days: { fridge: 5, freezer: 45 }, kcal: 25, grams: { cup: 48, bunch: 100 },
  },
  thyme: {
    en: 'thyme|thyme leaves|lemon thyme', fr: 'thym|thym citron', es: 'tomillo',
    ja: 'タイム', ko: '타임', zh: '百里香',
    standIns: ['mixed_herbs', 'oregano', 'rosemary'], section: 'produce', place: 'fridge', unit: 'bunch', art: 'herb',
    days: { pantry: 11, fridge: 18, freezer: 180 }, kcal: 101, grams: { cup: 38, bunch: 20, sprig: 1 }, // SR 02049, FoodKeeper 513
  },
  rosemary: {
    en: 'rosemary', fr: 'romarin', es: 'romero',
    ja: 'ローズマリー', ko: '로즈마리|로즈메리', zh: '迷迭香',
    standIns: ['thyme', 'mixed_herbs'], section: 'produce', place: 'fridge', unit: 'bunch', art: 'herb',
    days: { pantry: 11, fridge: 18, freezer: 180 }, kcal: 131, grams: { cup: 27, bunch: 20, sprig: 2 }, // SR 02063, FoodKeeper 511
  },
  sage: {
    en: 'sage|sage leaves', fr: 'sauge', es: 'salvia',
    ja: 'セージ', ko: '세이지', zh: '鼠尾草',
    standIns: ['thyme', 'rosemary'], section: 'produce', place: 'fridge', unit: 'bunch', art: 'herb',
    days: { fridge: 9, freezer: 45 }, kcal: 60, grams: { cup: 32, bunch: 20, sprig: 2, piece: 0.5 }, // FoodKeeper 288
  },
  tarragon: {
    en: 'tarragon', fr: 'estragon', es: 'estragón',
    ja: 'タラゴン|エストラゴン', ko: '타라곤', zh: '龙蒿',
    standIns: ['chervil', 'dill'], section: 'produce', place: 'fridge', unit: 'bunch', art: 'herb',
    days: { fridge: 9, freezer: 45 }, kcal: 50, grams: { cup: 40, bunch: 20, sprig: 1 }, // FoodKeeper 288
  },
  chervil: {
    en: 'chervil', fr: 'cerfeuil', es: 'perifollo',
    ja: 'チャービル|セルフィーユ', ko: '처빌', zh: '细叶芹',
    standIns: ['parsley'], section: 'produce', place: 'fridge', unit: 'bunch', art: 'herb',
    days: { fridge: 9, freezer: 45 }, kcal: 40, grams: { cup: 40, bunch: 20, sprig: 1 }, // FoodKeeper 288
  },
  sorrel: {
    en: 'sorrel', fr: 'oseille', es: 'acedera',
    ja: 'ソレル|すいば', ko: '수영잎|소렐', zh: '酸模',
    section: 'produce', place: 'fridge', unit: 'bunch', art: 'leafy-green',
    days: { fridge: 3, freezer: 330 }, kcal: 22, grams: { cup: 40, bunch: 100 }, // SR 11616, FoodKeeper 287
  },
  lemon_balm: {
    en: 'lemon balm', fr: 'mélisse', es: 'melisa|toronjil',
    ja: 'レモンバーム', ko: '레몬밤', zh: '香蜂草',
    standIns: ['mint'], section: 'produce', place: 'fridge', unit: 'bunch', art: 'herb',
    days: { fridge: 9, freezer: 45 }, kcal: 44, grams: { cup: 40, bunch: 20, sprig: 2 }, // FoodKeeper 288
  },
  epazote: {
    en: 'epazote', fr: 'épazote', es: 'epazote|paico',
    ja: 'エパソーテ', ko: '에파조테', zh: '土荆芥',
    section: 'produce', place: 'fridge', unit: 'bunch', art: 'herb',
    days: { fridge: 9, freezer: 45 }, kcal: 32, grams: { cup: 20, bunch: 30, sprig: 2 }, // SR 11984, FoodKeeper 288
  },
  wild_garlic: {
    en: 'wild garlic|ramps|ramsons', fr: 'ail des ours|ail des bois', es: 'ajo de oso|ajo silvestre',
    ja: '行者にんにく|ぎょうじゃにんにく', ko: '명이나물|산마늘', zh: '熊葱|茖葱',
    contains: ['garlic'], standIns: ['garlic_chives'], section: 'produce', place: 'fridge', unit: 'bunch', art: 'herb',
    days: { fridge: 4, freezer: 90 }, kcal: 35, grams: { cup: 40, bunch: 60 },
  },
  wild_chives: {
    en: 'wild chives|dallae', fr: 'ciboulette sauvage', es: 'cebollino silvestre',
    ja: 'のびる|野蒜', ko: '달래', zh: '野葱|小根蒜',
    contains: ['garlic', 'onion'], standIns: ['garlic_chives', 'chives'], section: 'produce', place: 'fridge', unit: 'bunch', art: 'spring-onion',
    days: { fridge: 5 }, kcal: 35, grams: { cup: 48, bunch: 80 },
  },
  shiso: {
    en: 'shiso|shiso leaves', fr: 'shiso|feuilles de shiso', es: 'shiso|hojas de shiso',
    ja: '大葉|おおば|しそ|紫蘇|青じそ|青紫蘇|あおじそ', ko: '시소|차조기|자소엽', zh: '紫苏|紫苏叶',
    standIns: ['perilla_leaf'], section: 'produce', place: 'fridge', unit: 'pack', art: 'herb',
    days: { fridge: 9, freezer: 45 }, kcal: 37, grams: { piece: 1, cup: 25, bunch: 10, sheet: 1 }, // FoodKeeper 288
  },
  perilla_leaf: {
    en: 'perilla leaves|perilla leaf|kkaennip|sesame leaves', fr: 'feuilles de périlla', es: 'hojas de perilla',
    ja: 'えごまの葉|えごまのは|荏胡麻の葉', ko: '깻잎|깻순', zh: '苏子叶|白苏叶',
    standIns: ['shiso'], section: 'produce', place: 'fridge', unit: 'pack', art: 'herb',
    days: { fridge: 9, freezer: 45 }, kcal: 41, grams: { piece: 2, cup: 25, bunch: 20, sheet: 2 }, // FoodKeeper 288
  },
  mitsuba: {
    en: 'mitsuba|japanese parsley', fr: 'mitsuba|persil japonais', es: 'mitsuba|perejil japonés',
    ja: '三つ葉|みつば|三ツ葉', ko: '참나물|파드득나물', zh: '鸭儿芹|三叶芹',
    standIns: ['parsley', 'minari'], section: 'produce', place: 'fridge', unit: 'bunch', art: 'herb',
    days: { fridge: 5 }, kcal: 18, grams: { cup: 30, bunch: 50, sprig: 2 },
  },
  minari: {
    en: 'water dropwort|minari', fr: 'œnanthe de Java|minari', es: 'minari|apio de agua',
    ja: 'せり|芹', ko: '미나리|돌미나리', zh: '水芹|水芹菜',
    standIns: ['watercress', 'mitsuba'], section: 'produce', place: 'fridge', unit: 'bunch', art: 'herb',
    days: { fridge: 5 }, kcal: 18, grams: { cup: 40, bunch: 150, sprig: 5 },
  },
  myoga: {
    en: 'myoga|japanese ginger', fr: 'myoga|gingembre japonais', es: 'myoga|jengibre japonés',
    ja: 'みょうが|茗荷', ko: '양하|묘가', zh: '茗荷|阳荷',
    section: 'produce', place: 'fridge', unit: 'pack', art: 'ginger-root',
    days: { fridge: 7, freezer: 60 }, kcal: 12, grams: { piece: 15, cup: 90 },
  },
  mugwort: {
    en: 'mugwort', fr: 'armoise', es: 'artemisa',
    ja: 'よもぎ|蓬', ko: '쑥', zh: '艾草|艾叶',
    section: 'produce', place: 'fridge', unit: 'g', art: 'herb',
    days: { fridge: 4, freezer: 180 }, kcal: 43, grams: { cup: 30, bunch: 100 },
  },
  makrut_lime_leaf: {
    en: 'makrut lime leaves|makrut lime leaf|kaffir lime leaves|kaffir lime leaf|lime leaves|lime leaf',
    fr: 'feuilles de combava|feuilles de lime kaffir|combava',
    es: 'hojas de lima kaffir|hojas de lima',
    ja: 'こぶみかんの葉|バイマックルー', ko: '카피르라임잎|라임잎', zh: '青柠叶|柠檬叶',
    section: 'produce', place: 'fridge', unit: 'pack', art: 'herb',
    days: { fridge: 14, freezer: 360 }, kcal: 50, grams: { piece: 0.5, cup: 20 },
  },
  curry_leaf: {
    en: 'curry leaves|curry leaf', fr: 'feuilles de curry|kaloupilé', es: 'hojas de curry',
    ja: 'カレーリーフ', ko: '커리잎|카레잎', zh: '咖喱叶',
    section: 'produce', place: 'fridge', unit: 'pack', art: 'herb',
    days: { fridge: 14, freezer: 180 }, kcal: 100, grams: { piece: 0.2, cup: 20, sprig: 2 },
  },
  dried_parsley: {
    en: 'dried parsley|parsley flakes', fr: 'persil séché', es: 'perejil seco',
    ja: '乾燥パセリ', ko: '말린 파슬리|파슬리가루', zh: '干欧芹',
    ...driedKindOf('parsley'), kcal: 292,
  },
  dried_basil: {
    en: 'dried basil', fr: 'basilic séché', es: 'albahaca seca',
    ja: '乾燥バジル', ko: '말린 바질', zh: '干罗勒',
    ...driedKindOf('basil'), kcal: 233,
  },
  dried_cilantro: {
    en: 'dried cilantro', fr: 'coriandre séchée', es: 'cilantro seco',
    ja: '乾燥パクチー', ko: '말린 고수', zh: '干香菜',
    ...driedKindOf('cilantro'), kcal: 279,
  },
  dried_mint: {
    en: 'dried mint', fr: 'menthe séchée', es: 'menta seca',
    ja: '乾燥ミント', ko: '말린 민트', zh: '干薄荷',
    ...driedKindOf('mint'), kcal: 285,
  },
  dried_dill: {
    en: 'dried dill', fr: 'aneth séché', es: 'eneldo seco',
    ja: '乾燥ディル', ko: '말린 딜', zh: '干莳萝',
    ...driedKindOf('dill'), kcal: 253,
  },
  dried_chives: {
    en: 'dried chives', fr: 'ciboulette séchée', es: 'cebollino seco',
    ja: '乾燥チャイブ', ko: '말린 차이브', zh: '干细香葱',
    ...driedKindOf('chives'), kcal: 311,
  },
  dried_thyme: {
    en: 'dried thyme', fr: 'thym séché', es: 'tomillo seco',
    ja: '乾燥タイム', ko: '말린 타임', zh: '干百里香',
    ...driedKindOf('thyme'), kcal: 276,
  },
  dried_rosemary: {
    en: 'dried rosemary', fr: 'romarin séché', es: 'romero seco',
    ja: '乾燥ローズマリー', ko: '말린 로즈마리', zh: '干迷迭香',
    ...driedKindOf('rosemary'), kcal: 331,
  },
  dried_sage: {
    en: 'dried sage', fr: 'sauge séchée', es: 'salvia seca',
    ja: '乾燥セージ', ko: '말린 세이지', zh: '干鼠尾草',
    ...driedKindOf('sage'), kcal: 315,
  },
  dried_tarragon: {
    en: 'dried tarragon', fr: 'estragon séché', es: 'estragón seco',
    ja: '乾燥タラゴン', ko: '말린 타라곤', zh: '干龙蒿',
    ...driedKindOf('tarragon'), kcal: 295,
  },
};
