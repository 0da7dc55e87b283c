export default {
  salt: {
    en: 'salt|sea salt|kosher salt|table salt|coarse salt|rock salt|himalayan salt|sea salt flakes',
    fr: 'sel|sel fin|gros sel|fleur de sel|sel de mer',
    es: 'sal|sal marina|sal fina|sal gorda|sal gruesa',
    ja: '塩|しお|お塩|食塩|粗塩|岩塩', ko: '소금|천일염|꽃소금|굵은소금|맛소금', zh: '盐|食盐|海盐|精盐|食用盐',
    basic: true, section: 'pantry', place: 'pantry', unit: 'g', art: 'salt',
    days: { pantry: 1825 }, kcal: 0, grams: { cup: 292 }, // SR 02047, FoodKeeper 468
  },
  black_pepper: {
    en: 'black pepper|pepper|peppercorns|black peppercorns|ground pepper|cracked pepper',
    fr: 'poivre|poivre noir|poivre en grains',
    es: 'pimienta|pimienta negra',
    ja: 'こしょう|胡椒|黒こしょう|黒胡椒|くろこしょう|ブラックペッパー', ko: '후추|후춧가루|흑후추|통후추|후추가루', zh: '黑胡椒|胡椒|胡椒粉|黑胡椒粉|黑胡椒碎',
    standIns: ['white_pepper'], basic: true, section: 'pantry', place: 'pantry', unit: 'jar', art: 'spice',
    days: { pantry: 730 }, kcal: 251, grams: { cup: 110 }, // SR 02030, FoodKeeper 469
  },
  white_pepper: {
    en: 'white pepper|white peppercorns', fr: 'poivre blanc', es: 'pimienta blanca',
    ja: '白こしょう|白胡椒|しろこしょう|ホワイトペッパー', ko: '백후추|흰후추', zh: '白胡椒|白胡椒粉',
    standIns: ['black_pepper'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'spice',
    days: { pantry: 912 }, kcal: 296, grams: { cup: 115 }, // SR 02032, FoodKeeper 238
  },
  pink_peppercorns: {
    en: 'pink peppercorns', fr: 'baies roses|poivre rose', es: 'pimienta rosa',
    ja: 'ピンクペッパー', ko: '핑크페퍼', zh: '粉红胡椒',
    allergens: ['tree_nuts'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'spice',
    days: { pantry: 912 }, kcal: 250, grams: { cup: 60 }, // FoodKeeper 238
  },
  cumin: {
    en: 'cumin|ground cumin|cumin seeds|jeera', fr: 'cumin|graines de cumin', es: 'comino',
    ja: 'クミン|クミンシード|クミンパウダー', ko: '쿠민|큐민|커민|쯔란', zh: '孜然|孜然粉|孜然粒',
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'spice',
    days: { pantry: 1277 }, kcal: 375, grams: { cup: 100 }, // SR 02014, FoodKeeper 473
  },
  ground_coriander: {
    en: 'ground coriander|coriander seeds|coriander powder',
    fr: 'coriandre moulue|graines de coriandre|coriandre en poudre',
    es: 'cilantro molido|semillas de cilantro|coriandro',
    ja: 'コリアンダーパウダー|コリアンダーシード', ko: '코리앤더 가루|고수씨|코리앤더 파우더', zh: '芫荽粉|芫荽籽|香菜籽',
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'spice',
    days: { pantry: 912 }, kcal: 298, grams: { cup: 80 }, // SR 02013, FoodKeeper 238
  },
  paprika: {
    en: 'paprika|sweet paprika|hungarian paprika|hot paprika', fr: 'paprika|paprika doux', es: 'pimentón|pimentón dulce|paprika',
    ja: 'パプリカパウダー|パプリカ粉', ko: '파프리카 가루|파프리카 파우더', zh: '红椒粉|甜椒粉',
    contains: ['bell_pepper'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'spice',
    days: { pantry: 912 }, kcal: 282, grams: { cup: 109 }, // SR 02028, FoodKeeper 238
  },
  smoked_paprika: {
    en: 'smoked paprika|pimentón', fr: 'paprika fumé', es: 'pimentón ahumado|pimentón de la Vera',
    ja: 'スモークパプリカ|スモークパプリカパウダー', ko: '훈제 파프리카 가루|훈제 파프리카 파우더', zh: '烟熏红椒粉|烟熏辣椒粉',
    parent: 'paprika', standIns: ['paprika'],
  },
  chili_flakes: {
    en: 'chili flakes|chilli flakes|red pepper flakes|crushed red pepper|crushed chillies|aleppo pepper|chile flakes|pul biber',
    fr: 'flocons de piment|piment en flocons|piment d’Espelette|piment concassé',
    es: 'hojuelas de chile|copos de chile|chile triturado|ají molido',
    ja: 'チリフレーク|粗挽き唐辛子|一味唐辛子|一味|いちみ', ko: '크러쉬드 레드페퍼|칠리 플레이크|레드페퍼', zh: '辣椒碎|粗辣椒面',
    contains: ['chili'], standIns: ['dried_chili', 'cayenne', 'gochugaru'],
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'hot-pepper',
    days: { pantry: 912 }, kcal: 318, grams: { cup: 85 }, // SR 02031, FoodKeeper 238
  },
  cayenne: {
    en: 'cayenne|cayenne pepper|ground red pepper|red chili powder|red chilli powder|kashmiri chili powder',
    fr: 'piment de Cayenne|poivre de Cayenne|cayenne',
    es: 'cayena|pimienta de Cayena|pimentón picante',
    ja: 'カイエンペッパー|チリペッパー|レッドペッパー', ko: '카이엔 페퍼|카옌페퍼', zh: '卡宴辣椒粉|辣椒粉|辣椒面',
    contains: ['chili'], standIns: ['chili_flakes'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'spice',
    days: { pantry: 912 }, kcal: 318, grams: { cup: 85 }, // SR 02031, FoodKeeper 238
  },
  chili_powder: {
    en: 'chili powder|chilli powder|chile powder|ancho chile powder|chili seasoning|chipotle powder',
    fr: 'piment en poudre|poudre de chili|piment moulu|assaisonnement au chili',
    es: 'chile en polvo|ají en polvo|chile molido|tajín',
    ja: 'チリパウダー', ko: '칠리파우더|칠리 가루', zh: '墨西哥辣椒粉|混合辣椒粉',
    contains: ['chili', 'cumin', 'garlic', 'oregano'], standIns: ['paprika', 'taco_seasoning'],
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'spice',
    days: { pantry: 730 }, kcal: 282, grams: { cup: 128 }, // SR 02009, FoodKeeper 232
  },
  gochugaru: {
    en: 'gochugaru|korean chili flakes|korean red pepper flakes|korean chili powder|red pepper powder',
    fr: 'gochugaru|piment coréen',
    es: 'gochugaru|chile coreano en polvo',
    ja: '韓国唐辛子|粉唐辛子|こなとうがらし|コチュカル', ko: '고춧가루|고추가루|고운 고춧가루|굵은 고춧가루', zh: '韩式辣椒粉|韩国辣椒粉',
    contains: ['chili'], standIns: ['chili_flakes'], section: 'pantry', place: 'pantry', unit: 'g', art: 'hot-pepper',
    days: { pantry: 180, fridge: 365, freezer: 730 }, kcal: 318, grams: { cup: 100 }, // SR 02031
  },
  dried_chili: {
    en: 'dried chilies|dried chili|dried chillies|dried chilli|dried red chilies|dried chiles|dried red chile peppers|chile de árbol',
    fr: 'piments séchés|piment sec',
    es: 'chiles secos|guindilla seca|chile de árbol|ají seco',
    ja: '鷹の爪|たかのつめ|乾燥唐辛子|輪切り唐辛子|赤唐辛子|赤とうがらし', ko: '건고추|마른 고추|페페론치노|페퍼론치노', zh: '干辣椒|干红辣椒|辣椒干|干辣椒段',
    contains: ['chili'], standIns: ['chili_flakes'], section: 'pantry', place: 'pantry', unit: 'pack', art: 'hot-pepper',
    days: { pantry: 365 }, kcal: 324, grams: { piece: 0.5, cup: 37 }, // SR 11962
  },
  ancho_chili: {
    en: 'ancho chilies|ancho|guajillo|ancho chiles|guajillo chiles|pasilla|ancho chile pepper',
    fr: 'piments ancho|piment guajillo',
    es: 'chiles anchos|chile guajillo|guajillo|chile pasilla|ñora|pimiento choricero',
    ja: 'アンチョ|ワヒージョ', ko: '안초 고추|과히요', zh: '安丘辣椒',
    contains: ['chili'], standIns: ['chili_powder'], section: 'pantry', place: 'pantry', unit: 'pack', art: 'hot-pepper',
    days: { pantry: 365 }, kcal: 281, grams: { piece: 17, cup: 100 }, // SR 11978
  },
  turmeric: {
    en: 'turmeric|ground turmeric|turmeric powder|tumeric|haldi', fr: 'curcuma', es: 'cúrcuma|palillo',
    ja: 'ターメリック|ウコン', ko: '강황|강황가루|울금', zh: '姜黄|姜黄粉',
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'spice',
    days: { pantry: 912 }, kcal: 312, grams: { cup: 150 }, // SR 02043, FoodKeeper 238
  },
  curry_powder: {
    en: 'curry powder|curry|madras curry powder',
    fr: 'curry|curry en poudre|poudre de curry|cari|colombo',
    es: 'curry|curry en polvo',
    ja: 'カレー粉|カレーこ|カレーパウダー', ko: '카레가루|커리 파우더|카레분', zh: '咖喱粉|咖喱',
    contains: ['turmeric', 'cumin', 'ground_coriander', 'fenugreek', 'chili', 'ginger', 'garlic', 'wheat'], standIns: ['garam_masala'], allergens: ['mustard', 'celery', 'gluten'],
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'spice',
    days: { pantry: 547 }, kcal: 325, grams: { cup: 100 }, // SR 02015, FoodKeeper 233
  },
  garam_masala: {
    en: 'garam masala|masala', fr: 'garam masala', es: 'garam masala',
    ja: 'ガラムマサラ', ko: '가람마살라', zh: '葛拉姆马萨拉|印度综合香料|玛莎拉',
    contains: ['cumin', 'ground_coriander', 'cinnamon', 'cardamom', 'cloves', 'black_pepper'], standIns: ['curry_powder'],
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'spice',
    days: { pantry: 365 }, kcal: 380, grams: { cup: 100 }, // FoodKeeper 598
  },
  cinnamon: {
    en: 'cinnamon|ground cinnamon|cinnamon sticks|cassia bark',
    fr: 'cannelle|bâton de cannelle',
    es: 'canela|canela en rama|canela en polvo',
    ja: 'シナモン|シナモンパウダー|シナモンスティック', ko: '계피|계핏가루|계피가루|시나몬|시나몬 가루', zh: '肉桂|桂皮|肉桂粉',
    standIns: ['mixed_spice'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'spice',
    days: { pantry: 1277 }, kcal: 247, grams: { piece: 3, cup: 125 }, // SR 02010, FoodKeeper 472
  },
  nutmeg: {
    en: 'nutmeg|ground nutmeg|mace', fr: 'noix de muscade|muscade|macis', es: 'nuez moscada|macis',
    ja: 'ナツメグ', ko: '넛맥|육두구|넛메그', zh: '肉豆蔻|肉豆蔻粉',
    standIns: ['allspice'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'spice',
    days: { pantry: 1277 }, kcal: 525, grams: { piece: 5, cup: 112 }, // SR 02025, FoodKeeper 476
  },
  cloves: {
    en: 'cloves|ground cloves|whole cloves', fr: 'clous de girofle|girofle', es: 'clavos de olor|clavo',
    ja: 'クローブ|丁子', ko: '정향|클로브', zh: '丁香',
    standIns: ['allspice'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'spice',
    days: { pantry: 912 }, kcal: 274, grams: { piece: 0.1, cup: 104 }, // SR 02011, FoodKeeper 238
  },
  cardamom: {
    en: 'cardamom|cardamom pods|green cardamom|black cardamom', fr: 'cardamome', es: 'cardamomo',
    ja: 'カルダモン', ko: '카다멈|카르다몸', zh: '小豆蔻|豆蔻|白蔻|草果',
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'spice',
    days: { pantry: 912 }, kcal: 311, grams: { piece: 0.2, cup: 93 }, // SR 02006, FoodKeeper 238
  },
  allspice: {
    en: 'allspice|allspice berries', fr: 'piment de la Jamaïque', es: 'pimienta de Jamaica|pimienta gorda',
    ja: 'オールスパイス', ko: '올스파이스', zh: '多香果|众香子',
    standIns: ['mixed_spice'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'spice',
    days: { pantry: 912 }, kcal: 263, grams: { piece: 0.1, cup: 96 }, // SR 02001, FoodKeeper 238
  },
  star_anise: {
    en: 'star anise', fr: 'badiane|anis étoilé', es: 'anís estrellado|anís estrella',
    ja: '八角|はっかく|スターアニス', ko: '팔각|스타아니스', zh: '八角|大料|大茴香',
    standIns: ['five_spice'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'spice',
    days: { pantry: 1277 }, kcal: 337, grams: { piece: 1, cup: 100 }, // FoodKeeper 237
  },
  aniseed: {
    en: 'aniseed|anise|anise seeds', fr: 'anis vert|graines d’anis|anis', es: 'anís en grano|matalahúva|anís',
    ja: 'アニス|アニスシード', ko: '아니스', zh: '茴芹籽',
    standIns: ['fennel_seeds'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'spice',
    days: { pantry: 912 }, kcal: 337, grams: { cup: 107 }, // SR 02002, FoodKeeper 238
  },
  five_spice: {
    en: 'five-spice|five-spice powder|chinese five spice|5 spice',
    fr: 'cinq-épices|5 épices',
    es: 'cinco especias|cinco especias chinas',
    ja: '五香粉|ウーシャンフェン', ko: '오향분|오향가루', zh: '五香粉|十三香',
    contains: ['star_anise', 'cinnamon', 'cloves', 'fennel_seeds', 'sichuan_pepper'],
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'spice',
    days: { pantry: 547 }, kcal: 350, grams: { cup: 100 }, // FoodKeeper 233
  },
  sichuan_pepper: {
    en: 'Sichuan pepper|sichuan peppercorns|szechuan pepper|szechuan peppercorns|szechwan peppercorns|sansho',
    fr: 'poivre du Sichuan|poivre de Sichuan',
    es: 'pimienta de Sichuan',
    ja: '花椒|ホアジャオ|山椒|さんしょう|粉山椒', ko: '화자오|산초|산초가루|초피', zh: '花椒|花椒粉|麻椒|花椒粒|藤椒',
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'spice',
    days: { pantry: 912 }, kcal: 300, grams: { cup: 70 }, // FoodKeeper 238
  },
  saffron: {
    en: 'saffron|saffron threads|saffron strands', fr: 'safran', es: 'azafrán|hebras de azafrán',
    ja: 'サフラン', ko: '사프란|샤프란', zh: '藏红花|番红花',
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'spice',
    days: { pantry: 912 }, kcal: 310, grams: { cup: 34 }, // SR 02037, FoodKeeper 238
  },
  bay_leaf: {
    en: 'bay leaves|bay leaf', fr: 'laurier|feuilles de laurier', es: 'laurel|hojas de laurel',
    ja: 'ローリエ|ローレル|月桂樹の葉|ベイリーフ', ko: '월계수잎|월계수', zh: '香叶|月桂叶',
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'herb',
    days: { pantry: 547 }, kcal: 313, grams: { piece: 0.2, cup: 29 }, // SR 02004, FoodKeeper 236
  },
  oregano: {
    en: 'oregano|dried oregano|mexican oregano', fr: 'origan', es: 'orégano',
    ja: 'オレガノ', ko: '오레가노', zh: '牛至|牛至叶|披萨草',
    standIns: ['mixed_herbs', 'marjoram', 'thyme'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'herb',
    days: { pantry: 547, fridge: 10 }, kcal: 265, grams: { cup: 48, sprig: 1 }, // SR 02027, FoodKeeper 236
  },
  marjoram: {
    en: 'marjoram', fr: 'marjolaine', es: 'mejorana',
    ja: 'マジョラム', ko: '마조람', zh: '马郁兰',
    standIns: ['oregano', 'mixed_herbs'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'herb',
    days: { pantry: 547 }, kcal: 271, grams: { cup: 27 }, // SR 02023, FoodKeeper 236
  },
  mixed_herbs: {
    en: 'mixed herbs|italian seasoning|herbes de provence|dried herbs|italian herbs|bouquet garni|poultry seasoning|summer savoury|summer savory',
    fr: 'herbes de Provence|bouquet garni|fines herbes|herbes séchées',
    es: 'hierbas provenzales|finas hierbas|hierbas italianas|hierbas de olor',
    ja: 'ミックスハーブ|ハーブミックス|エルブドプロバンス|ブーケガルニ', ko: '허브 믹스|이탈리안 시즈닝|말린 허브', zh: '混合香草|意式混合香料|普罗旺斯香草',
    contains: ['oregano', 'thyme', 'rosemary', 'basil'], standIns: ['oregano', 'thyme'],
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'herb',
    days: { pantry: 547 }, kcal: 270, grams: { cup: 48 }, // FoodKeeper 236
  },
  garlic_powder: {
    en: 'garlic powder|granulated garlic|garlic granules',
    fr: 'ail en poudre|poudre d’ail|ail semoule',
    es: 'ajo en polvo|ajo granulado|ajo molido',
    ja: 'ガーリックパウダー|にんにくパウダー', ko: '마늘가루|갈릭파우더', zh: '蒜粉|大蒜粉',
    contains: ['garlic'], standIns: ['garlic'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'spice',
    days: { pantry: 1277 }, kcal: 331, grams: { cup: 155 }, // SR 02020, FoodKeeper 474
  },
  onion_powder: {
    en: 'onion powder|onion granules|onion flakes', fr: 'oignon en poudre|poudre d’oignon', es: 'cebolla en polvo',
    ja: 'オニオンパウダー', ko: '양파가루|어니언파우더', zh: '洋葱粉',
    contains: ['onion'], standIns: ['garlic_powder'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'spice',
    days: { pantry: 1277 }, kcal: 341, grams: { cup: 110 }, // SR 02026, FoodKeeper 475
  },
  ground_ginger: {
    en: 'ground ginger|ginger powder', fr: 'gingembre moulu|gingembre en poudre', es: 'jengibre molido|jengibre en polvo',
    ja: 'ジンジャーパウダー|生姜パウダー', ko: '생강가루', zh: '姜粉|干姜',
    contains: ['ginger'], standIns: ['ginger'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'spice',
    days: { pantry: 912 }, kcal: 335, grams: { cup: 86 }, // SR 02021, FoodKeeper 238
  },
  mustard_seeds: {
    en: 'mustard seeds|black mustard seeds', fr: 'graines de moutarde', es: 'semillas de mostaza|mostaza en grano',
    ja: 'マスタードシード', ko: '겨자씨|머스터드 씨드', zh: '芥末籽|芥菜籽',
    allergens: ['mustard'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'seeds',
    days: { pantry: 1277 }, kcal: 508, grams: { cup: 160 }, // SR 02024, FoodKeeper 237
  },
  mustard_powder: {
    en: 'mustard powder|dry mustard|ground mustard', fr: 'moutarde en poudre|moutarde sèche', es: 'mostaza en polvo',
    ja: '粉からし|マスタードパウダー', ko: '겨자가루|겨잣가루', zh: '芥末粉',
    contains: ['mustard_seeds'], standIns: ['mustard'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'spice',
    days: { pantry: 912 }, kcal: 508, grams: { cup: 100 }, // SR 02024, FoodKeeper 238
  },
  caraway: {
    en: 'caraway|caraway seeds', fr: 'carvi|graines de carvi', es: 'alcaravea',
    ja: 'キャラウェイ|キャラウェイシード', ko: '캐러웨이', zh: '葛缕子',
    standIns: ['fennel_seeds'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'seeds',
    days: { pantry: 1277 }, kcal: 333, grams: { cup: 107 }, // SR 02005, FoodKeeper 237
  },
  fennel_seeds: {
    en: 'fennel seeds|ground fennel', fr: 'graines de fenouil', es: 'semillas de hinojo',
    ja: 'フェンネルシード', ko: '회향씨|펜넬씨드', zh: '小茴香|茴香籽',
    contains: ['fennel'], standIns: ['caraway', 'aniseed'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'seeds',
    days: { pantry: 1277 }, kcal: 345, grams: { cup: 93 }, // SR 02018, FoodKeeper 237
  },
  fenugreek: {
    en: 'fenugreek|fenugreek seeds|methi|kasuri methi', fr: 'fenugrec', es: 'fenogreco|alholva',
    ja: 'フェヌグリーク|カスリメティ', ko: '호로파|페누그릭', zh: '葫芦巴',
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'seeds',
    days: { pantry: 912 }, kcal: 323, grams: { cup: 178 }, // SR 02019, FoodKeeper 238
  },
  celery_salt: {
    en: 'celery salt|celery seeds', fr: 'sel de céleri|graines de céleri', es: 'sal de apio|semillas de apio',
    ja: 'セロリソルト|セロリシード', ko: '셀러리 소금|셀러리 씨드', zh: '芹菜盐|芹菜籽',
    contains: ['celery'], allergens: ['celery'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'spice',
    days: { pantry: 912 }, kcal: 200, grams: { cup: 200 }, // FoodKeeper 238
  },
  nigella_seeds: {
    en: 'nigella seeds|kalonji|black onion seeds', fr: 'graines de nigelle|nigelle', es: 'semillas de nigela|comino negro',
    ja: 'ニゲラ|カロンジ', ko: '니겔라|블랙커민', zh: '黑种草籽',
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'seeds',
    days: { pantry: 912 }, kcal: 375, grams: { cup: 130 }, // FoodKeeper 238
  },
  juniper_berries: {
    en: 'juniper berries', fr: 'baies de genièvre|genièvre', es: 'bayas de enebro|enebro',
    ja: 'ジュニパーベリー', ko: '주니퍼베리', zh: '杜松子',
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'spice',
    days: { pantry: 912 }, kcal: 300, grams: { piece: 0.1, cup: 80 }, // FoodKeeper 238
  },
  asafoetida: {
    en: 'asafoetida|hing|asafetida', fr: 'ase fétide', es: 'asafétida',
    ja: 'ヒング', ko: '아위', zh: '阿魏',
    allergens: ['gluten'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'spice',
    days: { pantry: 912 }, kcal: 297, grams: { cup: 150 }, // FoodKeeper 238
  },
  annatto: {
    en: 'annatto|achiote|achiote paste', fr: 'roucou', es: 'achiote|pasta de achiote|onoto',
    ja: 'アナトー', ko: '아나토', zh: '胭脂树籽',
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'spice',
    days: { pantry: 912 }, kcal: 300, grams: { cup: 150 }, // FoodKeeper 238
  },
  sumac: {
    en: 'sumac', fr: 'sumac', es: 'zumaque|sumac',
    ja: 'スマック', ko: '수막', zh: '漆树粉',
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'spice',
    days: { pantry: 912 }, kcal: 240, grams: { cup: 130 }, // FoodKeeper 238
  },
  zaatar: {
    en: 'za’atar|zaatar|zatar', fr: 'zaatar', es: 'zaatar|zatar',
    ja: 'ザアタル|ザータル', ko: '자타르', zh: '扎塔香料|中东混合香料',
    contains: ['thyme', 'sumac', 'sesame_seeds', 'wheat'], allergens: ['gluten'],
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'spice',
    days: { pantry: 547 }, kcal: 330, grams: { cup: 110 }, // FoodKeeper 233
  },
  ras_el_hanout: {
    en: 'ras el hanout|baharat|moroccan seasoning',
    fr: 'ras el hanout|épices à couscous|épices à tajine',
    es: 'ras el hanout|especias morunas',
    ja: 'ラスエルハヌート', ko: '라스 엘 하누트', zh: '摩洛哥混合香料',
    contains: ['cumin', 'ground_coriander', 'cinnamon', 'ginger', 'turmeric', 'chili'], standIns: ['garam_masala'],
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'spice',
    days: { pantry: 547 }, kcal: 340, grams: { cup: 100 }, // FoodKeeper 233
  },
  taco_seasoning: {
    en: 'taco seasoning|fajita seasoning|taco seasoning mix|mexican seasoning',
    fr: 'épices à tacos|épices mexicaines|assaisonnement à tacos|épices à fajitas',
    es: 'sazonador para tacos|sazonador para fajitas',
    ja: 'タコスシーズニング', ko: '타코 시즈닝', zh: '塔可调味料',
    contains: ['chili', 'cumin', 'paprika', 'garlic', 'onion', 'oregano'], standIns: ['chili_powder', 'cajun_seasoning'], allergens: ['gluten'],
    section: 'pantry', place: 'pantry', unit: 'pack', art: 'spice',
    days: { pantry: 547 }, kcal: 322, grams: { cup: 137 }, // SR 02075, FoodKeeper 233
  },
  cajun_seasoning: {
    en: 'Cajun seasoning|creole seasoning|cajun spice|old bay|old bay seasoning|blackening seasoning|cajun',
    fr: 'épices cajun',
    es: 'sazonador cajún|especias cajún',
    ja: 'ケイジャンスパイス|ケイジャンシーズニング', ko: '케이준 시즈닝', zh: '卡真调味料|卡津粉',
    contains: ['paprika', 'cayenne', 'garlic', 'onion', 'thyme', 'oregano'], standIns: ['chili_powder'], allergens: ['celery', 'mustard'],
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'spice',
    days: { pantry: 547 }, kcal: 250, grams: { cup: 140 }, // FoodKeeper 471
  },
  jerk_seasoning: {
    en: 'jerk seasoning|jerk paste', fr: 'épices jerk', es: 'sazonador jerk',
    ja: 'ジャークシーズニング', ko: '저크 시즈닝', zh: '牙买加烤肉调料',
    contains: ['allspice', 'chili', 'thyme', 'onion', 'garlic'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'spice',
    days: { pantry: 547 }, kcal: 250, grams: { cup: 140 }, // FoodKeeper 233
  },
  shichimi: {
    en: 'shichimi|shichimi togarashi|togarashi|japanese seven spice', fr: 'shichimi|togarashi', es: 'shichimi|togarashi',
    ja: '七味唐辛子|七味|しちみ|しちみとうがらし|七味とうがらし', ko: '시치미', zh: '七味粉|七味唐辛子',
    contains: ['chili', 'sesame_seeds', 'sichuan_pepper', 'nori', 'mandarin'], standIns: ['chili_flakes'],
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'spice',
    days: { pantry: 547 }, kcal: 380, grams: { cup: 100 }, // FoodKeeper 233
  },
  mixed_spice: {
    en: 'mixed spice|pumpkin pie spice|pumpkin spice|apple pie spice',
    fr: 'quatre-épices|4 épices|épices à pain d’épices',
    es: 'mezcla de especias dulces',
    ja: 'ミックススパイス', ko: '펌킨 스파이스', zh: '南瓜派香料',
    contains: ['cinnamon', 'nutmeg', 'cloves', 'ginger', 'allspice'], standIns: ['cinnamon', 'allspice'],
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'spice',
    days: { pantry: 547 }, kcal: 342, grams: { cup: 90 }, // SR 02035, FoodKeeper 233
  },
  seasoned_salt: {
    en: 'seasoned salt|seasoning salt|garlic salt|all-purpose seasoning|steak seasoning|adobo seasoning|sazon|lemon pepper|bbq rub',
    fr: 'sel aux herbes|sel d’ail|épices à steak|épices pour grillades',
    es: 'sazonador|sal de ajo|sazón|adobo',
    ja: 'シーズニング|ハーブソルト|クレイジーソルト|味塩こしょう', ko: '허브솔트|시즈닝|스테이크 시즈닝', zh: '椒盐|烧烤料|蒜盐|调味盐',
    contains: ['garlic', 'onion', 'paprika'], allergens: ['celery', 'mustard'],
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'salt',
    days: { pantry: 547 }, kcal: 60, grams: { cup: 230 }, // FoodKeeper 233
  },
  msg: {
    en: 'MSG|monosodium glutamate|ajinomoto', fr: 'glutamate|glutamate monosodique', es: 'glutamato|glutamato monosódico|ajinomoto',
    ja: 'うま味調味料|味の素|あじのもと', ko: '미원|MSG', zh: '味精|味素',
    section: 'pantry', place: 'pantry', unit: 'g', art: 'salt',
    days: { pantry: 1825 }, kcal: 0, grams: { cup: 200 },
  },
  furikake: {
    en: 'furikake|rice seasoning', fr: 'furikake', es: 'furikake',
    ja: 'ふりかけ|のりたま|お茶漬けの素', ko: '후리카케|후리가케|밥이랑', zh: '拌饭料|香松',
    contains: ['sesame_seeds', 'nori', 'bonito_flakes', 'egg', 'soy_sauce', 'chicken'], allergens: ['milk'], notFor: ['pescatarian'],
    section: 'pantry', place: 'pantry', unit: 'pack', art: 'spice',
    days: { pantry: 365 }, kcal: 420, grams: { cup: 110 },
  },
  dried_tangerine_peel: {
    en: 'dried tangerine peel|chenpi', fr: 'écorce de mandarine séchée', es: 'piel de mandarina seca',
    ja: '陳皮|ちんぴ', ko: '진피|말린 귤껍질', zh: '陈皮',
    contains: ['mandarin'], section: 'pantry', place: 'pantry', unit: 'g', art: 'spice',
    days: { pantry: 912 }, kcal: 280, grams: { piece: 2, cup: 100 }, // FoodKeeper 238
  },
  fried_onions: {
    en: 'crispy onions|fried onions|fried shallots|french fried onions', fr: 'oignons frits', es: 'cebolla frita|cebolla crujiente',
    ja: 'フライドオニオン', ko: '양파 플레이크|튀긴 양파', zh: '油葱酥|炸洋葱',
    contains: ['onion', 'flour'], section: 'pantry', place: 'pantry', unit: 'pack', art: 'onion',
    days: { pantry: 270 }, opened: { pantry: 30 }, kcal: 590, grams: { cup: 56 },
  },
  tenkasu: {
    en: 'tempura flakes|tenkasu', fr: 'tenkasu', es: 'tenkasu',
    ja: '天かす|てんかす|揚げ玉|あげだま', ko: '텐카스|튀김 부스러기', zh: '天妇罗碎',
    contains: ['flour'], allergens: ['crustaceans', 'molluscs'],
    section: 'pantry', place: 'pantry', unit: 'pack', art: 'rice-cracker',
    days: { pantry: 120 }, opened: { fridge: 14 }, kcal: 600, grams: { cup: 60 },
  },
  liquid_smoke: {
    en: 'liquid smoke', fr: 'fumée liquide', es: 'humo líquido',
    ja: 'くん液', ko: '훈연액', zh: '烟熏液',
    section: 'pantry', place: 'pantry', unit: 'bottle', art: 'sauce-bottle',
    days: { pantry: 730 }, kcal: 0, grams: { cup: 240 },
  },
};
