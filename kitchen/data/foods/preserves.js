export default {
  canned_tomato: {
    en: 'canned tomatoes|tinned tomatoes|chopped tomatoes|diced tomatoes|crushed tomatoes|peeled tomatoes|whole peeled tomatoes|stewed tomatoes|fire roasted tomatoes|san marzano tomatoes',
    fr: 'tomates en conserve|tomates pelées|tomates concassées|pulpe de tomate|tomates en dés|tomates en boîte',
    es: 'tomate en lata|tomate triturado|tomate troceado|tomate pelado|tomate entero pelado|tomate en conserva|tomates enlatados',
    ja: 'トマト缶|とまとかん|ホールトマト|カットトマト|トマト水煮|ダイストマト', ko: '토마토 통조림|홀토마토|토마토홀|다이스토마토|캔토마토', zh: '番茄罐头|去皮番茄|罐装番茄',
    contains: ['tomato'], standIns: ['passata', 'tomato'], section: 'pantry', place: 'pantry', unit: 'can', art: 'canned-food',
    days: { pantry: 450, freezer: 60 }, opened: { fridge: 6 }, kcal: 16, grams: { cup: 240, can: 400 }, // SR 11531, FoodKeeper 373
  },
  tomato_paste: {
    en: 'tomato paste|tomato purée|tomato concentrate',
    fr: 'concentré de tomate|double concentré de tomate|pâte de tomate',
    es: 'concentrado de tomate|tomate concentrado|pasta de tomate|extracto de tomate',
    ja: 'トマトペースト', ko: '토마토 페이스트', zh: '番茄膏|浓缩番茄酱',
    contains: ['tomato'], section: 'pantry', place: 'pantry', unit: 'can', art: 'red-sauce',
    days: { pantry: 810, freezer: 75 }, opened: { fridge: 5 }, kcal: 82, grams: { cup: 262, can: 170 }, // SR 11546, FoodKeeper 501
  },
  passata: {
    en: 'passata|strained tomatoes|sieved tomatoes|tomato passata',
    fr: 'coulis de tomate|purée de tomate|passata',
    es: 'puré de tomate|passata|tomate tamizado',
    ja: 'トマトピューレ|パッサータ', ko: '토마토 퓌레|토마토퓨레|파사타', zh: '番茄泥|番茄蓉',
    contains: ['tomato'], standIns: ['canned_tomato', 'tomato'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'red-sauce',
    days: { pantry: 450, freezer: 60 }, opened: { fridge: 5 }, kcal: 38, grams: { cup: 250, can: 400 }, // SR 11547, FoodKeeper 373
  },
  tomato_sauce: {
    en: 'tomato sauce|canned tomato sauce', fr: 'sauce tomate', es: 'tomate frito|salsa de tomate',
    ja: 'トマトソース', ko: '토마토소스', zh: '番茄调味汁',
    parent: 'passata', contains: ['tomato', 'onion', 'garlic'], standIns: ['passata', 'canned_tomato', 'pasta_sauce'], section: 'pantry', place: 'pantry', unit: 'can',
    days: { pantry: 450, freezer: 60 }, kcal: 24, grams: { cup: 245, can: 425 }, // SR 11549
  },
  sun_dried_tomato: {
    en: 'sun-dried tomatoes|sundried tomatoes|dried tomatoes|semi-dried tomatoes',
    fr: 'tomates séchées|tomates confites',
    es: 'tomates secos|tomate deshidratado',
    ja: 'ドライトマト', ko: '선드라이 토마토|썬드라이토마토|말린 토마토', zh: '番茄干|油浸番茄|风干番茄',
    contains: ['tomato'], allergens: ['sulphites'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'jar',
    days: { pantry: 365 }, opened: { fridge: 135 }, kcal: 213, grams: { piece: 4, cup: 110 }, // SR 11956, FoodKeeper 397
  },
  roasted_red_pepper: {
    en: 'roasted red peppers|roasted peppers|piquillo peppers|pimentos|pimientos',
    fr: 'poivrons grillés|poivrons marinés|piquillos',
    es: 'pimientos asados|pimientos del piquillo|piquillos',
    ja: 'ローストパプリカ|パプリカの瓶詰', ko: '구운 파프리카', zh: '烤红椒|烤甜椒',
    contains: ['red_bell_pepper'], standIns: ['red_bell_pepper'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'jar',
    days: { pantry: 450 }, opened: { fridge: 7 }, kcal: 23, grams: { piece: 70, cup: 192, can: 200 }, // SR 11943, FoodKeeper 373
  },
  olive: {
    en: 'olives|black olives|green olives|kalamata|kalamata olives|pitted olives',
    fr: 'olives|olives noires|olives vertes',
    es: 'aceitunas|olivas|aceitunas negras|aceitunas verdes|aceituna manzanilla',
    ja: 'オリーブ|ブラックオリーブ|オリーブの実', ko: '올리브|블랙올리브|그린올리브', zh: '橄榄|黑橄榄|青橄榄',
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'olive',
    days: { pantry: 450 }, opened: { fridge: 14 }, kcal: 145, grams: { piece: 4, cup: 135, can: 170 }, // SR 09195, FoodKeeper 352
  },
  anchovy_olives: {
    en: 'anchovy-stuffed olives|anchovy olives',
    fr: 'olives farcies aux anchois|olives aux anchois',
    es: 'aceitunas rellenas de anchoa|aceitunas con anchoa|aceitunas rellenas|aceitunas sabor anchoa',
    ja: 'アンチョビオリーブ', ko: '앤초비 올리브', zh: '凤尾鱼酿橄榄',
    parent: 'olive', contains: ['anchovy'], standIns: ['olive'], allergens: ['fish'],
  },
  capers: {
    en: 'capers|caperberries', fr: 'câpres', es: 'alcaparras|alcaparrones',
    ja: 'ケッパー|ケイパー|ケーパー', ko: '케이퍼', zh: '刺山柑|酸豆|水瓜柳',
    standIns: ['olive', 'pickles'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'jar',
    days: { pantry: 365 }, opened: { fridge: 180 }, kcal: 23, grams: { cup: 138 }, // SR 02054, FoodKeeper 614
  },
  pickles: {
    en: 'pickles|gherkins|dill pickles|cornichons|pickled cucumbers', fr: 'cornichons', es: 'pepinillos|pepinillos en vinagre|encurtidos',
    ja: 'ピクルス', ko: '피클|오이피클', zh: '酸黄瓜|腌黄瓜',
    contains: ['cucumber', 'vinegar'], allergens: ['mustard', 'sulphites'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'cucumber',
    days: { pantry: 365 }, opened: { fridge: 60 }, kcal: 12, grams: { piece: 35, cup: 143, slice: 7 }, // SR 11937, FoodKeeper 353
  },
  pickle_relish: {
    en: 'pickle relish|relish|sweet relish', fr: 'relish', es: 'relish de pepinillo',
    ja: 'レリッシュ', ko: '렐리시|렐리쉬', zh: '酸黄瓜酱',
    contains: ['pickles', 'sugar', 'onion', 'bell_pepper'], standIns: ['pickles'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'jar',
    days: { pantry: 900, fridge: 270 }, opened: { fridge: 270 }, kcal: 130, grams: { cup: 245 }, // SR 11945, FoodKeeper 500
  },
  pickled_onion: {
    en: 'pickled onions|cocktail onions|silverskin onions', fr: 'oignons au vinaigre|oignons marinés', es: 'cebollitas en vinagre|cebolla encurtida',
    ja: '玉ねぎのピクルス', ko: '양파장아찌|양파절임', zh: '腌洋葱',
    contains: ['onion', 'vinegar'], allergens: ['sulphites', 'gluten'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'jar',
    days: { pantry: 365 }, opened: { fridge: 60 }, kcal: 35, grams: { piece: 10, cup: 160 }, // FoodKeeper 353
  },
  pickled_jalapeno: {
    en: 'pickled jalapeños|pickled chilies|pickled peppers|pepperoncini|banana peppers',
    fr: 'piments marinés|piments au vinaigre',
    es: 'jalapeños en escabeche|chiles en vinagre|guindillas en vinagre|piparras',
    ja: 'ハラペーニョの酢漬け', ko: '할라피뇨 피클', zh: '泡椒|野山椒|泡辣椒',
    contains: ['chili', 'vinegar'], standIns: ['jalapeno'], allergens: ['sulphites'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'hot-pepper',
    days: { pantry: 365 }, opened: { fridge: 60 }, kcal: 27, grams: { piece: 15, cup: 104 }, // FoodKeeper 353
  },
  pickled_beetroot: {
    en: 'pickled beetroot|pickled beets', fr: 'betteraves marinées', es: 'remolacha en vinagre|remolacha encurtida',
    ja: 'ビーツのピクルス', ko: '비트피클', zh: '腌甜菜',
    contains: ['beetroot', 'vinegar', 'sugar'], standIns: ['beetroot'], allergens: ['gluten'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'beetroot',
    days: { pantry: 365 }, opened: { fridge: 45 }, kcal: 65, grams: { piece: 40, cup: 227 }, // SR 11609, FoodKeeper 633
  },
  pickled_garlic: {
    en: 'pickled garlic', fr: 'ail mariné', es: 'ajos encurtidos',
    ja: 'にんにく漬け|にんにくづけ', ko: '마늘장아찌', zh: '糖蒜|腊八蒜',
    contains: ['garlic', 'vinegar', 'sugar', 'soy_sauce'], section: 'pantry', place: 'fridge', unit: 'jar', art: 'garlic',
    days: { fridge: 180 }, opened: { fridge: 90 }, kcal: 110, grams: { clove: 3, piece: 3, cup: 150 },
  },
  preserved_lemon: {
    en: 'preserved lemons', fr: 'citrons confits', es: 'limones en conserva|limón encurtido',
    ja: '塩レモン|しおれもん', ko: '소금레몬', zh: '盐渍柠檬|咸柠檬',
    contains: ['lemon'], standIns: ['lemon'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'lemon',
    days: { pantry: 365 }, opened: { fridge: 180 }, kcal: 25, grams: { piece: 50, cup: 200 },
  },
  sauerkraut: {
    en: 'sauerkraut', fr: 'choucroute|choucroute crue', es: 'chucrut',
    ja: 'ザワークラウト', ko: '사우어크라우트|사워크라우트', zh: '德国酸菜',
    contains: ['cabbage'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'jar',
    days: { pantry: 450 }, opened: { fridge: 30 }, kcal: 19, grams: { cup: 142, can: 400 }, // SR 11439, FoodKeeper 373
  },
  kimchi: {
    en: 'kimchi|kimchee|cabbage kimchi', fr: 'kimchi', es: 'kimchi',
    ja: 'キムチ|白菜キムチ', ko: '김치|배추김치|신김치|묵은지|포기김치|익은김치|맛김치|김장김치|김칫국물', zh: '韩式泡菜|辣白菜|泡菜|辛奇',
    contains: ['napa_cabbage', 'daikon', 'garlic', 'ginger', 'spring_onion', 'onion', 'gochugaru', 'fish_sauce', 'shrimp'], allergens: ['fish', 'crustaceans'], section: 'pantry', place: 'fridge', unit: 'g', art: 'jar',
    days: { pantry: 2, fridge: 270 }, opened: { fridge: 90 }, kcal: 15, grams: { cup: 150 }, // SR 11118
  },
  vegan_kimchi: {
    en: 'vegan kimchi', fr: 'kimchi végétalien|kimchi vegan', es: 'kimchi vegano',
    ja: 'ヴィーガンキムチ', ko: '비건김치|채식김치', zh: '纯素泡菜',
    parent: 'kimchi', contains: ['napa_cabbage', 'daikon', 'garlic', 'ginger', 'spring_onion', 'onion', 'gochugaru'], allergens: ['soy'], freeOf: ['fish', 'crustaceans', 'vegetarian', 'vegan'],
  },
  radish_kimchi: {
    en: 'radish kimchi|kkakdugi', fr: 'kimchi de radis', es: 'kimchi de rábano',
    ja: 'カクテキ', ko: '깍두기|총각김치|열무김치|알타리김치|석박지', zh: '萝卜泡菜|辣萝卜块',
    contains: ['daikon', 'garlic', 'ginger', 'spring_onion', 'gochugaru', 'fish_sauce', 'shrimp'], standIns: ['kimchi'], allergens: ['fish', 'crustaceans'], section: 'pantry', place: 'fridge', unit: 'g', art: 'jar',
    days: { pantry: 2, fridge: 120 }, opened: { fridge: 60 }, kcal: 33, grams: { cup: 150 },
  },
  cucumber_kimchi: {
    en: 'cucumber kimchi', fr: 'kimchi de concombre', es: 'kimchi de pepino',
    ja: 'オイキムチ', ko: '오이소박이|오이김치', zh: '黄瓜泡菜',
    contains: ['cucumber', 'garlic_chives', 'garlic', 'gochugaru', 'fish_sauce', 'shrimp'], allergens: ['fish', 'crustaceans'], section: 'pantry', place: 'fridge', unit: 'g', art: 'cucumber',
    days: { fridge: 10 }, kcal: 25, grams: { cup: 150 },
  },
  white_kimchi: {
    en: 'white kimchi|water kimchi|dongchimi', fr: 'kimchi blanc', es: 'kimchi blanco',
    ja: '水キムチ|みずきむち', ko: '백김치|동치미|물김치|나박김치', zh: '白泡菜|水泡菜',
    contains: ['napa_cabbage', 'daikon', 'garlic', 'ginger', 'spring_onion', 'asian_pear', 'fish_sauce', 'shrimp'], allergens: ['fish', 'crustaceans'], section: 'pantry', place: 'fridge', unit: 'g', art: 'jar',
    days: { fridge: 30 }, kcal: 12, grams: { cup: 170 },
  },
  pickled_radish: {
    en: 'pickled radish|takuan|danmuji|pickled daikon', fr: 'radis mariné|takuan', es: 'rábano encurtido|takuan',
    ja: 'たくあん|沢庵|たくわん|べったら漬け', ko: '단무지|쌈무|치킨무|무피클', zh: '腌萝卜|酸萝卜|大根咸菜',
    contains: ['daikon', 'sugar', 'vinegar'], section: 'pantry', place: 'fridge', unit: 'pack', art: 'daikon',
    days: { fridge: 90 }, opened: { fridge: 14 }, kcal: 43, grams: { cup: 140, slice: 8, piece: 20 },
  },
  pickled_perilla: {
    en: 'pickled perilla leaves|pickled perilla', fr: 'feuilles de périlla marinées', es: 'hojas de perilla encurtidas',
    ja: 'えごまの葉の醤油漬け', ko: '깻잎장아찌|깻잎절임|깻잎지', zh: '腌苏子叶',
    contains: ['perilla_leaf', 'soy_sauce', 'garlic', 'gochugaru', 'sesame_seeds', 'fish_sauce'], section: 'pantry', place: 'fridge', unit: 'pack', art: 'herb',
    days: { fridge: 60 }, opened: { fridge: 30 }, kcal: 80, grams: { piece: 4, cup: 150 },
  },
  tsukemono: {
    en: 'Japanese pickles|tsukemono', fr: 'tsukemono', es: 'encurtidos japoneses|tsukemono',
    ja: '漬物|つけもの|漬け物|浅漬け|ぬか漬け|しば漬け|福神漬け|福神漬', ko: '일본식 절임|쓰케모노', zh: '日式腌菜|福神渍',
    contains: ['cucumber', 'daikon', 'eggplant', 'soy_sauce'], allergens: ['fish'], section: 'pantry', place: 'fridge', unit: 'pack', art: 'cucumber',
    days: { fridge: 14 }, opened: { fridge: 7 }, kcal: 40, grams: { cup: 140 },
  },
  rakkyo: {
    en: 'pickled rakkyo|rakkyo', fr: 'rakkyo', es: 'rakkyo',
    ja: 'らっきょう|らっきょ', ko: '락교|염교', zh: '藠头|荞头',
    contains: ['shallot', 'vinegar', 'sugar'], section: 'pantry', place: 'fridge', unit: 'jar', art: 'onion',
    days: { fridge: 180 }, opened: { fridge: 60 }, kcal: 117, grams: { piece: 5, cup: 160 },
  },
  pickled_ginger: {
    en: 'pickled ginger|sushi ginger|beni shoga', fr: 'gingembre mariné|gingembre vinaigré', es: 'jengibre encurtido',
    ja: '紅しょうが|紅生姜|べにしょうが|ガリ|甘酢生姜', ko: '초생강|생강초절임|베니쇼가', zh: '寿司姜|红姜|泡姜',
    contains: ['ginger', 'vinegar', 'sugar'], section: 'pantry', place: 'fridge', unit: 'jar', art: 'ginger-root',
    days: { fridge: 180 }, opened: { fridge: 60 }, kcal: 45, grams: { cup: 150 },
  },
  umeboshi: {
    en: 'umeboshi|pickled plums|umeboshi paste', fr: 'umeboshi|prunes salées', es: 'umeboshi|ciruela encurtida',
    ja: '梅干し|うめぼし|梅干|梅肉|ねり梅|梅', ko: '우메보시|매실장아찌', zh: '日式梅干|咸梅|盐渍梅',
    contains: ['ume', 'shiso'], section: 'pantry', place: 'fridge', unit: 'jar', art: 'plum',
    days: { pantry: 180, fridge: 365 }, kcal: 29, grams: { piece: 10, cup: 250 },
  },
  pickled_mustard_greens: {
    en: 'pickled mustard greens|suan cai', fr: 'feuilles de moutarde marinées|moutarde fermentée', es: 'hojas de mostaza encurtidas',
    ja: '高菜漬け|たかなづけ|高菜|たかな|野沢菜', ko: '갓절임|쏸차이', zh: '酸菜|雪菜|雪里蕻|芽菜|碎米芽菜|老坛酸菜',
    contains: ['mustard_greens'], standIns: ['zha_cai', 'sauerkraut'], allergens: ['mustard', 'sulphites'], section: 'pantry', place: 'fridge', unit: 'pack', art: 'leafy-green',
    days: { pantry: 180, fridge: 180 }, opened: { fridge: 14 }, kcal: 28, grams: { cup: 140 },
  },
  zha_cai: {
    en: 'zha cai|sichuan preserved vegetable', fr: 'zha cai', es: 'zha cai',
    ja: 'ザーサイ|搾菜', ko: '짜사이|자차이', zh: '榨菜|榨菜丝',
    contains: ['mustard_greens', 'chili'], standIns: ['pickled_mustard_greens'], allergens: ['mustard'], section: 'pantry', place: 'pantry', unit: 'pack', art: 'jar',
    days: { pantry: 365 }, opened: { fridge: 30 }, kcal: 33, grams: { cup: 140 },
  },
  dried_mustard_greens: {
    en: 'dried mustard greens|mei cai', fr: 'feuilles de moutarde séchées', es: 'hojas de mostaza secas',
    ja: 'メイガンツァイ', ko: '메이간차이', zh: '梅干菜|梅菜|霉干菜',
    contains: ['mustard_greens'], allergens: ['mustard'], section: 'pantry', place: 'pantry', unit: 'g', art: 'leafy-green',
    days: { pantry: 365 }, kcal: 120, grams: { cup: 60 },
  },
  pickled_long_beans: {
    en: 'pickled long beans', fr: 'haricots kilomètre fermentés', es: 'judías largas encurtidas',
    ja: 'ささげの漬物', ko: '줄콩절임', zh: '酸豆角|酸豇豆',
    contains: ['long_beans', 'chili'], section: 'pantry', place: 'fridge', unit: 'pack', art: 'pea-pod',
    days: { fridge: 180 }, opened: { fridge: 14 }, kcal: 25, grams: { cup: 140 },
  },
  menma: {
    en: 'menma|seasoned bamboo shoots', fr: 'menma', es: 'menma',
    ja: 'メンマ|しなちく', ko: '멘마', zh: '调味笋干|笋干',
    contains: ['bamboo_shoots', 'soy_sauce', 'sesame_oil'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'jar',
    days: { pantry: 365 }, opened: { fridge: 7 }, kcal: 60, grams: { cup: 140 },
  },
  dried_radish: {
    en: 'dried radish|kiriboshi daikon', fr: 'radis séché', es: 'rábano seco',
    ja: '切り干し大根|切干大根|きりぼしだいこん', ko: '무말랭이', zh: '萝卜干|菜脯',
    contains: ['daikon'], section: 'pantry', place: 'pantry', unit: 'g', art: 'daikon',
    days: { pantry: 180 }, kcal: 271, grams: { cup: 50 }, // SR 11432
  },
  kanpyo: {
    en: 'kanpyo|dried gourd strips', fr: 'kanpyo', es: 'kanpyo',
    ja: 'かんぴょう|干瓢', ko: '박고지', zh: '葫芦条|干瓢',
    contains: ['bottle_gourd'], allergens: ['sulphites'], section: 'pantry', place: 'pantry', unit: 'g', art: 'daikon',
    days: { pantry: 180 }, kcal: 258, grams: { cup: 54 }, // SR 11237
  },
  lily_buds: {
    en: 'dried lily buds|lily buds|golden needles', fr: 'fleurs de lys séchées', es: 'flores de lirio secas',
    ja: '金針菜|きんしんさい', ko: '원추리꽃', zh: '黄花菜|金针菜',
    allergens: ['sulphites'], section: 'pantry', place: 'pantry', unit: 'g', art: 'seedling',
    days: { pantry: 365 }, kcal: 214, grams: { cup: 50 },
  },
  artichoke_hearts: {
    en: 'artichoke hearts|marinated artichokes|canned artichokes',
    fr: 'cœurs d’artichaut|coeurs d’artichaut|fonds d’artichaut|artichauts marinés',
    es: 'corazones de alcachofa|alcachofas en conserva',
    ja: 'アーティチョークの瓶詰', ko: '아티초크 하트', zh: '洋蓟心',
    parent: 'artichoke', standIns: ['artichoke'], section: 'pantry', place: 'pantry', unit: 'jar',
    days: { pantry: 1278 }, opened: { fridge: 4 }, kcal: 45, grams: { piece: 30, cup: 168, can: 240 }, // FoodKeeper 372
  },
  hearts_of_palm: {
    en: 'hearts of palm|palm hearts', fr: 'cœurs de palmier|coeurs de palmier', es: 'palmitos',
    ja: 'パルミット', ko: '야자순', zh: '棕榈心',
    section: 'pantry', place: 'pantry', unit: 'can', art: 'tin',
    days: { pantry: 1278 }, opened: { fridge: 4 }, kcal: 28, grams: { piece: 33, cup: 146, can: 220 }, // SR 11961, FoodKeeper 372
  },
  canned_corn: {
    en: 'canned corn|tinned sweetcorn|canned sweetcorn', fr: 'maïs en conserve|maïs en boîte', es: 'maíz en lata|maíz en conserva|elote en lata',
    ja: 'コーン缶|こーんかん', ko: '옥수수 통조림|캔옥수수|콘옥수수|옥수수캔|통조림옥수수', zh: '玉米罐头|罐装玉米',
    parent: 'corn', standIns: ['corn'], section: 'pantry', place: 'pantry', unit: 'can',
    days: { pantry: 1278 }, opened: { fridge: 4 }, kcal: 67, grams: { cup: 164, can: 260 }, // SR 11172, FoodKeeper 372
  },
  creamed_corn: {
    en: 'creamed corn|cream style corn', fr: 'maïs en crème', es: 'maíz en crema',
    ja: 'クリームコーン', ko: '크림콘', zh: '玉米蓉',
    contains: ['corn', 'sugar', 'cornstarch'], section: 'pantry', place: 'pantry', unit: 'can', art: 'tin',
    days: { pantry: 1278 }, opened: { fridge: 4 }, kcal: 72, grams: { cup: 256, can: 418 }, // FoodKeeper 372
  },
  pumpkin_puree: {
    en: 'pumpkin purée|canned pumpkin', fr: 'purée de citrouille|purée de potiron', es: 'puré de calabaza',
    ja: 'かぼちゃペースト|かぼちゃピューレ', ko: '호박퓨레|단호박퓨레', zh: '南瓜泥',
    contains: ['pumpkin'], section: 'pantry', place: 'pantry', unit: 'can', art: 'pumpkin',
    days: { pantry: 1278, freezer: 90 }, opened: { fridge: 4 }, kcal: 34, grams: { cup: 245, can: 425 }, // FoodKeeper 372
  },
  mushy_peas: {
    en: 'mushy peas', fr: 'purée de pois', es: 'puré de guisantes',
    ja: 'マッシーピー', ko: '머시피|으깬 완두콩', zh: '豌豆泥',
    contains: ['peas'], section: 'pantry', place: 'pantry', unit: 'can', art: 'tin',
    days: { pantry: 1278 }, opened: { fridge: 3 }, kcal: 85, grams: { cup: 240, can: 300 }, // FoodKeeper 372
  },
  vine_leaves: {
    en: 'vine leaves|grape leaves', fr: 'feuilles de vigne', es: 'hojas de parra',
    ja: 'ぶどうの葉|ぶどうのは', ko: '포도잎', zh: '葡萄叶',
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'leafy-green',
    days: { pantry: 450 }, opened: { fridge: 14 }, kcal: 69, grams: { piece: 4 }, // FoodKeeper 373
  },
  canned_peach: {
    en: 'canned peaches|tinned peaches|peaches in syrup', fr: 'pêches au sirop', es: 'melocotón en almíbar|duraznos en almíbar',
    ja: '桃缶|ももかん|黄桃缶|白桃缶', ko: '황도 통조림|복숭아통조림|황도캔', zh: '黄桃罐头|桃罐头',
    contains: ['peach', 'sugar'], standIns: ['peach'], section: 'pantry', place: 'pantry', unit: 'can', art: 'peach',
    days: { pantry: 450 }, opened: { fridge: 6 }, kcal: 61, grams: { piece: 80, cup: 222, can: 250 }, // SR 09438, FoodKeeper 373
  },
  canned_pear: {
    en: 'canned pears|tinned pears|pears in syrup', fr: 'poires au sirop', es: 'peras en almíbar',
    ja: '洋梨缶|ようなしかん', ko: '배 통조림', zh: '梨罐头',
    contains: ['pear', 'sugar'], standIns: ['pear'], section: 'pantry', place: 'pantry', unit: 'can', art: 'pear',
    days: { pantry: 450 }, opened: { fridge: 6 }, kcal: 62, grams: { piece: 75, cup: 200, can: 240 }, // SR 09440, FoodKeeper 373
  },
  canned_pineapple: {
    en: 'canned pineapple|tinned pineapple|pineapple rings|crushed pineapple|pineapple in juice',
    fr: 'ananas au sirop|ananas en conserve',
    es: 'piña en almíbar|piña en su jugo|piña en lata',
    ja: 'パイン缶|ぱいんかん|パイナップル缶', ko: '파인애플 통조림|통조림파인애플', zh: '菠萝罐头',
    parent: 'pineapple', standIns: ['pineapple'], section: 'pantry', place: 'pantry', unit: 'can',
    days: { pantry: 450 }, opened: { fridge: 6 }, kcal: 60, grams: { cup: 181, slice: 35, can: 340 }, // SR 09354, FoodKeeper 373
  },
  canned_mandarin: {
    en: 'canned mandarins|tinned mandarins', fr: 'mandarines au sirop', es: 'mandarinas en almíbar',
    ja: 'みかん缶|みかんかん|みかんの缶詰', ko: '귤 통조림|밀감통조림', zh: '橘子罐头',
    contains: ['mandarin', 'sugar'], standIns: ['mandarin'], section: 'pantry', place: 'pantry', unit: 'can', art: 'tangerine',
    days: { pantry: 450 }, opened: { fridge: 6 }, kcal: 38, grams: { cup: 189, can: 175 }, // SR 09383, FoodKeeper 373
  },
  fruit_cocktail: {
    en: 'fruit cocktail|canned fruit|tinned fruit', fr: 'cocktail de fruits|fruits au sirop', es: 'cóctel de frutas|frutas en almíbar',
    ja: 'フルーツ缶|ふるーつかん|フルーツカクテル', ko: '후르츠칵테일|과일통조림|프루트칵테일', zh: '什锦水果罐头|水果罐头',
    contains: ['peach', 'pear', 'pineapple', 'grape', 'cherry', 'sugar'], section: 'pantry', place: 'pantry', unit: 'can', art: 'tin',
    days: { pantry: 540 }, opened: { fridge: 6 }, kcal: 57, grams: { cup: 242, can: 410 }, // SR 09099, FoodKeeper 432
  },
  sea_vegetables: {
    en: 'sea vegetables|edible seaweed', fr: 'algues marines|algues comestibles', es: 'algas marinas|algas comestibles',
    ja: '海藻|海草|かいそう|海藻類', ko: '해조류|해초', zh: '海藻|藻类',
    section: 'pantry', place: 'pantry', unit: 'pack', art: 'seaweed',
    days: { pantry: 270 }, opened: { fridge: 5 }, kcal: 45,
  },
  nori: {
    en: 'nori|nori sheets|seaweed|roasted seaweed|dried seaweed|laver|sushi nori',
    fr: 'nori|feuilles de nori|algue nori|algues',
    es: 'alga nori|nori|algas',
    ja: 'のり|海苔|焼きのり|焼き海苔|焼海苔|刻みのり|きざみのり|もみのり', ko: '김|김밥김|마른김|구운김|김밥용 김|돌김|파래김', zh: '紫菜|海苔|寿司海苔',
    contains: ['sea_vegetables'], standIns: ['seasoned_seaweed'], alsoMeans: ['sea_vegetables'], section: 'pantry', place: 'pantry', unit: 'pack', art: 'seaweed',
    days: { pantry: 270 }, opened: { pantry: 30 }, kcal: 300, grams: { sheet: 3, piece: 3, cup: 15 },
  },
  seasoned_seaweed: {
    en: 'seasoned seaweed|seaweed snacks|korean seaweed', fr: 'algues assaisonnées', es: 'alga sazonada|snack de algas',
    ja: '味付けのり|味付け海苔|あじつけのり|韓国のり|韓国海苔|味のり', ko: '조미김|김가루|김자반|도시락김|들기름김', zh: '调味海苔|海苔碎|拌饭海苔',
    parent: 'nori', contains: ['sesame_oil', 'soy_sauce', 'shrimp'], standIns: ['nori'], allergens: ['sesame', 'fish'],
    days: { pantry: 150 }, opened: { pantry: 7 }, kcal: 480, grams: { sheet: 2, piece: 2, cup: 20 },
  },
  aonori: {
    en: 'aonori|green laver|sea lettuce', fr: 'aonori|laitue de mer', es: 'aonori|lechuga de mar',
    ja: '青のり|青海苔|あおのり|あおさ', ko: '파래|파래가루|매생이', zh: '青海苔|海苔粉|浒苔',
    contains: ['sea_vegetables'], standIns: ['nori'], section: 'pantry', place: 'pantry', unit: 'pack', art: 'seaweed',
    days: { pantry: 270 }, opened: { pantry: 60 }, kcal: 250, grams: { cup: 32 },
  },
  kombu: {
    en: 'kombu|kelp|dried kelp|dashima', fr: 'kombu|algue kombu', es: 'alga kombu|kombu',
    ja: '昆布|こんぶ|だし昆布|出汁昆布|とろろ昆布', ko: '다시마|건다시마', zh: '海带|昆布|干海带|海带结|海带丝',
    contains: ['sea_vegetables'], section: 'pantry', place: 'pantry', unit: 'g', art: 'seaweed',
    days: { pantry: 365 }, kcal: 170, grams: { piece: 5, sheet: 10, cup: 50 },
  },
  shio_kombu: {
    en: 'salted kombu|shio kombu', fr: 'kombu salé', es: 'kombu salado',
    ja: '塩昆布|しおこんぶ|塩こんぶ|昆布の佃煮', ko: '시오콘부|염장다시마채', zh: '盐昆布',
    contains: ['kombu', 'soy_sauce', 'sugar'], section: 'pantry', place: 'pantry', unit: 'pack', art: 'seaweed',
    days: { pantry: 270 }, opened: { pantry: 60 }, kcal: 190, grams: { cup: 60 },
  },
  wakame: {
    en: 'wakame|dried wakame|miyeok', fr: 'wakamé|algue wakamé', es: 'alga wakame|wakame',
    ja: 'わかめ|若布|乾燥わかめ|カットわかめ', ko: '미역|건미역|자른미역|마른미역', zh: '裙带菜|海带芽',
    contains: ['sea_vegetables'], section: 'pantry', place: 'pantry', unit: 'g', art: 'seaweed', days: { pantry: 365 }, kcal: 186, grams: { cup: 40 },
  },
  mekabu: {
    en: 'mekabu', fr: 'mekabu', es: 'mekabu',
    ja: 'めかぶ|和布蕪', ko: '미역귀', zh: '裙带菜根',
    contains: ['wakame', 'soy_sauce'], allergens: ['fish'], section: 'pantry', place: 'fridge', unit: 'pack', art: 'seaweed',
    days: { fridge: 7, freezer: 60 }, kcal: 14, grams: { piece: 40, cup: 200 },
  },
  mozuku: {
    en: 'mozuku', fr: 'mozuku', es: 'mozuku',
    ja: 'もずく|もずく酢', ko: '큰실말|모즈쿠', zh: '海蕴',
    contains: ['vinegar', 'soy_sauce', 'sea_vegetables'], allergens: ['fish'], section: 'pantry', place: 'fridge', unit: 'pack', art: 'seaweed',
    days: { fridge: 14, freezer: 60 }, kcal: 20, grams: { piece: 70, cup: 200 },
  },
  hijiki: {
    en: 'hijiki', fr: 'hijiki|algue hijiki', es: 'alga hijiki|hijiki',
    ja: 'ひじき|芽ひじき|乾燥ひじき|鹿尾菜', ko: '톳', zh: '羊栖菜|鹿尾菜',
    contains: ['sea_vegetables'], section: 'pantry', place: 'pantry', unit: 'g', art: 'seaweed', days: { pantry: 365 }, kcal: 180, grams: { cup: 50 },
  },
  konjac: {
    en: 'konjac|konnyaku', fr: 'konjac', es: 'konjac',
    ja: 'こんにゃく|蒟蒻|板こんにゃく', ko: '곤약', zh: '魔芋|魔芋豆腐|蒟蒻',
    standIns: ['shirataki'], section: 'pantry', place: 'fridge', unit: 'pack', art: 'tofu',
    days: { pantry: 60, fridge: 90 }, opened: { fridge: 5 }, kcal: 7, grams: { piece: 250, cup: 200 },
  },
  shirataki: {
    en: 'shirataki noodles|shirataki|konjac noodles',
    fr: 'shirataki|nouilles de konjac|vermicelles de konjac',
    es: 'fideos shirataki|shirataki|fideos de konjac',
    ja: 'しらたき|白滝|糸こんにゃく|いとこんにゃく', ko: '실곤약|곤약면', zh: '魔芋丝|魔芋面|魔芋结',
    parent: 'konjac', standIns: ['konjac'], art: 'noodles', grams: { piece: 200, cup: 200 },
  },
  acorn_jelly: {
    en: 'acorn jelly|dotorimuk', fr: 'gelée de gland', es: 'gelatina de bellota',
    ja: 'どんぐりこんにゃく|トトリムク', ko: '도토리묵', zh: '橡子凉粉',
    allergens: ['tree_nuts'], section: 'pantry', place: 'fridge', unit: 'pack', art: 'tofu',
    days: { fridge: 14 }, opened: { fridge: 3 }, kcal: 45, grams: { piece: 300, cup: 240 },
  },
  coconut_milk: {
    en: 'coconut milk|canned coconut milk|light coconut milk', fr: 'lait de coco|lait de noix de coco', es: 'leche de coco',
    ja: 'ココナッツミルク|ココナツミルク', ko: '코코넛밀크|코코넛우유', zh: '椰浆|椰奶',
    contains: ['coconut'], standIns: ['coconut_cream'], section: 'pantry', place: 'pantry', unit: 'can', art: 'coconut',
    days: { pantry: 1278, freezer: 90 }, opened: { fridge: 4 }, kcal: 197, grams: { cup: 226, can: 400 }, // SR 12118, FoodKeeper 602
  },
  coconut_cream: {
    en: 'coconut cream|creamed coconut', fr: 'crème de coco', es: 'crema de coco|nata de coco para cocinar',
    ja: 'ココナッツクリーム', ko: '코코넛크림', zh: '浓椰浆|椰子奶油',
    contains: ['coconut'], standIns: ['coconut_milk'], section: 'pantry', place: 'pantry', unit: 'can', art: 'coconut',
    days: { pantry: 1278, freezer: 90 }, opened: { fridge: 4 }, kcal: 330, grams: { cup: 240, can: 400 }, // SR 12115, FoodKeeper 601
  },
};
