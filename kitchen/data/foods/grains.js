export default {
  rice: {
    en: 'rice|white rice|uncooked rice|raw rice|instant rice|minute rice', fr: 'riz|riz blanc|riz cru', es: 'arroz|arroz blanco',
    ja: '米|お米|こめ|おこめ|白米|はくまい|精米|無洗米|むせんまい', ko: '쌀|백미|흰쌀|멥쌀|햅쌀|입쌀', zh: '大米|米|白米|稻米',
    section: 'pantry', place: 'pantry', unit: 'g', art: 'sheaf-of-rice',
    days: { pantry: 730 }, opened: { pantry: 365 }, kcal: 365, grams: { cup: 185 }, // SR 20044, FoodKeeper 338
  },
  long_grain_rice: {
    en: 'long-grain rice|long grain white rice|parboiled rice|easy cook rice|converted rice',
    fr: 'riz long|riz long grain|riz à grains longs|riz étuvé|riz incollable',
    es: 'arroz largo|arroz de grano largo|arroz vaporizado|arroz parbolizado',
    ja: '長粒米|ちょうりゅうまい|インディカ米', ko: '장립종 쌀|안남미|인디카 쌀', zh: '长粒米|籼米|丝苗米|长粒香',
    parent: 'rice', standIns: ['rice'],
  },
  basmati_rice: {
    en: 'basmati rice|basmati', fr: 'riz basmati|basmati', es: 'arroz basmati|basmati',
    ja: 'バスマティライス|バスマティ米', ko: '바스마티 쌀|바스마티', zh: '印度香米|巴斯马蒂米',
    parent: 'long_grain_rice', standIns: ['long_grain_rice', 'jasmine_rice', 'rice'],
  },
  jasmine_rice: {
    en: 'jasmine rice|thai rice|fragrant rice',
    fr: 'riz thaï|riz jasmin|riz au jasmin|riz parfumé',
    es: 'arroz jazmín|arroz tailandés',
    ja: 'ジャスミンライス|ジャスミン米|タイ米', ko: '자스민 쌀|재스민 쌀|태국쌀', zh: '茉莉香米|泰国香米|香米',
    parent: 'long_grain_rice', standIns: ['long_grain_rice', 'basmati_rice', 'rice'],
  },
  short_grain_rice: {
    en: 'short-grain rice|sushi rice|japanese rice|medium grain rice|calrose rice|pudding rice|short grain white rice',
    fr: 'riz rond|riz à sushi|riz japonais|riz à grains courts',
    es: 'arroz redondo|arroz de grano corto|arroz para sushi',
    ja: 'うるち米|うるちまい|コシヒカリ|あきたこまち|ひとめぼれ|ななつぼし|ゆめぴりか|つや姫', ko: '단립종 쌀|신동진|고시히카리|추청|초밥용 쌀', zh: '粳米|东北大米|珍珠米|寿司米|五常大米|圆粒米',
    parent: 'rice', standIns: ['rice', 'risotto_rice', 'paella_rice'], kcal: 360, grams: { cup: 195 }, // SR 20050
  },
  risotto_rice: {
    en: 'risotto rice|arborio rice|arborio|carnaroli|carnaroli rice',
    fr: 'riz à risotto|riz arborio|riz pour risotto|riz carnaroli',
    es: 'arroz arborio|arroz para risotto|arroz carnaroli',
    ja: 'リゾット米|カルナローリ|アルボリオ米', ko: '리소토 쌀|아르보리오|리조또 쌀', zh: '意大利米|烩饭米',
    parent: 'rice', standIns: ['paella_rice', 'short_grain_rice'], kcal: 360, grams: { cup: 195 }, // SR 20050
  },
  paella_rice: {
    en: 'paella rice|bomba rice|calasparra rice',
    fr: 'riz à paella|riz bomba',
    es: 'arroz bomba|arroz para paella|arroz de calasparra',
    ja: 'パエリア米|ボンバ米', ko: '파에야 쌀|봄바 쌀', zh: '西班牙海鲜饭米|邦巴米',
    parent: 'rice', standIns: ['risotto_rice', 'short_grain_rice', 'rice'],
    kcal: 360, grams: { cup: 195 }, // SR 20050
  },
  brown_rice: {
    en: 'brown rice|wholegrain rice|whole grain rice|brown basmati rice|red rice',
    fr: 'riz complet|riz brun|riz semi-complet|riz rouge',
    es: 'arroz integral|arroz rojo',
    ja: '玄米|げんまい|発芽玄米', ko: '현미|발아현미|현미쌀', zh: '糙米|红米|玄米',
    parent: 'rice', place: 'pantry', days: { pantry: 365 }, kcal: 367, // SR 20036, FoodKeeper 339
  },
  glutinous_rice: {
    en: 'glutinous rice|sticky rice|sweet rice', fr: 'riz gluant', es: 'arroz glutinoso|arroz pegajoso',
    ja: 'もち米|もちごめ|餅米', ko: '찹쌀|찰현미', zh: '糯米|江米',
    contains: ['rice'], section: 'pantry', place: 'pantry', unit: 'g', art: 'sheaf-of-rice',
    days: { pantry: 365 }, kcal: 370, grams: { cup: 185 }, // SR 20054
  },
  black_rice: {
    en: 'black rice|forbidden rice', fr: 'riz noir|riz vénéré', es: 'arroz venere|arroz negro integral',
    ja: '黒米|くろまい|古代米', ko: '흑미|검정쌀|찰흑미', zh: '黑米|紫米',
    contains: ['rice'], section: 'pantry', place: 'pantry', unit: 'g', art: 'sheaf-of-rice',
    days: { pantry: 365 }, kcal: 356, grams: { cup: 185 },
  },
  wild_rice: {
    en: 'wild rice', fr: 'riz sauvage', es: 'arroz salvaje|arroz silvestre',
    ja: 'ワイルドライス', ko: '와일드라이스|야생쌀', zh: '野米|菰米',
    section: 'pantry', place: 'pantry', unit: 'g', art: 'sheaf-of-rice',
    days: { pantry: 730 }, kcal: 357, grams: { cup: 160 }, // SR 20088, FoodKeeper 338
  },
  mixed_grains: {
    en: 'mixed grains|multigrain mix|grain blend',
    fr: 'mélange de céréales|céréales gourmandes',
    es: 'mezcla de cereales|mezcla de granos',
    ja: '雑穀|ざっこく|雑穀米|十六穀米|五穀米', ko: '잡곡|혼합곡|혼합잡곡|오곡', zh: '杂粮|五谷杂粮|杂粮米|八宝米',
    contains: ['rice', 'barley', 'millet', 'beans'], allergens: ['soy'],
    section: 'pantry', place: 'pantry', unit: 'g', art: 'sheaf-of-rice',
    days: { pantry: 365 }, kcal: 355, grams: { cup: 185 },
  },
  cooked_rice: {
    en: 'cooked rice|leftover rice|steamed rice|cooked white rice|cooked brown rice|microwave rice|boiled rice|day-old rice|ready rice',
    fr: 'riz cuit|reste de riz|riz précuit',
    es: 'arroz cocido|arroz cocinado|arroz hervido',
    ja: 'ご飯|ごはん|御飯|白ご飯|白飯|冷やご飯|パックご飯|サトウのごはん|ライス', ko: '밥|쌀밥|흰밥|찬밥|햇반|즉석밥|공기밥|현미밥|잡곡밥|오뚜기밥', zh: '米饭|白米饭|剩饭|隔夜饭|剩米饭|白饭|饭',
    contains: ['rice'], standIns: ['rice'], section: 'pantry', place: 'fridge', unit: 'g', art: 'cooked-rice',
    days: { fridge: 3, freezer: 60 }, kcal: 130, grams: { cup: 160 }, // SR 20045
  },
  rice_cakes_tteok: {
    en: 'Korean rice cakes|rice cakes tteok|tteok|tteokbokki|topokki|nian gao',
    fr: 'gâteaux de riz coréens|tteok|tteokbokki',
    es: 'pasteles de arroz coreanos|tteok|tteokbokki',
    ja: 'トック|トッポギ|トッポッキ', ko: '떡|떡볶이떡|떡국떡|가래떡|쌀떡|조랭이떡', zh: '年糕|年糕条|年糕片|韩式年糕|宁波年糕',
    contains: ['rice', 'wheat'], allergens: ['gluten'], section: 'pantry', place: 'fridge', unit: 'g', art: 'rice-ball',
    days: { fridge: 14, freezer: 90 }, opened: { fridge: 3 }, kcal: 230, grams: { piece: 10, cup: 150 },
  },
  mochi: {
    en: 'mochi|kirimochi', fr: 'mochi', es: 'mochi',
    ja: '餅|もち|お餅|おもち|切り餅|切餅|きりもち|丸餅', ko: '모찌|키리모찌|찰떡', zh: '日式年糕|糍粑|麻糬',
    contains: ['glutinous_rice'], section: 'pantry', place: 'pantry', unit: 'g', art: 'rice-ball',
    days: { pantry: 365, freezer: 365 }, opened: { fridge: 7 }, kcal: 223, grams: { piece: 50 },
  },
  oats: {
    en: 'oats|rolled oats|oatmeal|porridge oats|porridge|quick oats|old fashioned oats|steel cut oats|oat flakes',
    fr: 'flocons d’avoine|avoine|gruau|porridge',
    es: 'copos de avena|avena|hojuelas de avena|avena en hojuelas',
    ja: 'オートミール|オーツ麦|えん麦|ロールドオーツ', ko: '오트밀|귀리|압착귀리', zh: '燕麦片|燕麦|麦片|燕麦米',
    allergens: ['gluten'], section: 'pantry', place: 'pantry', unit: 'g', art: 'oats',
    days: { pantry: 360 }, opened: { pantry: 270 }, kcal: 389, grams: { cup: 85 }, // SR 20038, FoodKeeper 375
  },
  quinoa: {
    en: 'quinoa', fr: 'quinoa', es: 'quinoa|quinua',
    ja: 'キヌア', ko: '퀴노아', zh: '藜麦',
    standIns: ['bulgur'], section: 'pantry', place: 'pantry', unit: 'g', art: 'seeds',
    days: { pantry: 912 }, kcal: 368, grams: { cup: 170 }, // SR 20035, FoodKeeper 425
  },
  couscous: {
    en: 'couscous|pearl couscous|giant couscous|israeli couscous',
    fr: 'couscous|semoule de couscous|graine de couscous',
    es: 'cuscús|couscous|cous cous',
    ja: 'クスクス', ko: '쿠스쿠스', zh: '古斯米|库斯库斯|北非小米',
    contains: ['semolina', 'wheat'], standIns: ['bulgur', 'quinoa'], section: 'pantry', place: 'pantry', unit: 'g', art: 'sheaf-of-rice',
    days: { pantry: 365 }, kcal: 376, grams: { cup: 173 }, // SR 20028
  },
  bulgur: {
    en: 'bulgur|bulgur wheat|bulghur|bulgar wheat|cracked wheat',
    fr: 'boulgour|boulghour|blé concassé',
    es: 'bulgur|trigo bulgur|burgol',
    ja: 'ブルグル', ko: '불구르', zh: '布格麦|碎小麦',
    contains: ['wheat'], standIns: ['couscous', 'quinoa'], allergens: ['gluten'], section: 'pantry', place: 'pantry', unit: 'g', art: 'sheaf-of-rice',
    days: { pantry: 270 }, kcal: 342, grams: { cup: 140 }, // SR 20012, FoodKeeper 637
  },
  barley: {
    en: 'barley|pearl barley|pot barley|pearled barley', fr: 'orge|orge perlé|orge mondé', es: 'cebada|cebada perlada',
    ja: '大麦|おおむぎ|押し麦|押麦|おしむぎ|もち麦|もちむぎ', ko: '보리|보리쌀|찰보리|압맥|찰보리쌀', zh: '大麦|大麦仁|青稞',
    standIns: ['farro'], allergens: ['gluten'], section: 'pantry', place: 'pantry', unit: 'g', art: 'sheaf-of-rice',
    days: { pantry: 180, freezer: 360 }, kcal: 352, grams: { cup: 200 }, // SR 20005, FoodKeeper 577
  },
  millet: {
    en: 'millet', fr: 'millet', es: 'mijo',
    ja: 'きび|もちきび|もちあわ|ひえ', ko: '기장|좁쌀|차조|찰기장', zh: '小米|黄小米|大黄米|黄米',
    standIns: ['quinoa'], section: 'pantry', place: 'pantry', unit: 'g', art: 'seeds',
    days: { pantry: 180, freezer: 360 }, kcal: 378, grams: { cup: 200 }, // SR 20031, FoodKeeper 583
  },
  buckwheat: {
    en: 'buckwheat|buckwheat groats|kasha', fr: 'sarrasin|kasha|blé noir', es: 'trigo sarraceno|alforfón',
    ja: 'そばの実|そばのみ|蕎麦の実|そば米', ko: '메밀|메밀쌀', zh: '荞麦|荞麦米|苦荞',
    section: 'pantry', place: 'pantry', unit: 'g', art: 'seeds',
    days: { pantry: 180, freezer: 360 }, kcal: 343, grams: { cup: 170 }, // SR 20008, FoodKeeper 579
  },
  cornmeal: {
    en: 'cornmeal|corn meal|polenta|grits|maize meal',
    fr: 'semoule de maïs|polenta|farine de maïs',
    es: 'harina de maíz|polenta|sémola de maíz',
    ja: 'コーンミール|コーングリッツ|ポレンタ', ko: '옥수수가루|콘밀|폴렌타', zh: '玉米面|玉米糁|玉米碴|棒子面|玉米粉',
    contains: ['corn'], section: 'pantry', place: 'pantry', unit: 'g', art: 'flour',
    days: { pantry: 270 }, kcal: 370, grams: { cup: 157 }, // SR 20022, FoodKeeper 218
  },
  semolina: {
    en: 'semolina|semolina flour|durum flour|farina|cream of wheat|sooji|rava',
    fr: 'semoule|semoule de blé|semoule fine',
    es: 'sémola|sémola de trigo|semolina',
    ja: 'セモリナ粉|セモリナ', ko: '세몰리나', zh: '粗粒小麦粉|杜兰小麦粉',
    contains: ['flour'], section: 'pantry', place: 'pantry', unit: 'g', art: 'flour',
    days: { pantry: 365 }, kcal: 360, grams: { cup: 167 }, // SR 20066
  },
  granola: {
    en: 'granola', fr: 'granola|muesli croustillant|cruesli', es: 'granola|muesli crujiente',
    ja: 'グラノーラ|フルグラ|フルーツグラノーラ', ko: '그래놀라|그라놀라', zh: '格兰诺拉|烤燕麦|格兰诺拉麦片',
    contains: ['oats', 'nuts', 'honey', 'dried_fruit', 'raisins', 'soybeans', 'peanut'], standIns: ['muesli'], allergens: ['peanuts', 'soy'],
    section: 'pantry', place: 'pantry', unit: 'g', art: 'oats',
    days: { pantry: 225 }, kcal: 470, grams: { cup: 115 }, // FoodKeeper 555
  },
  muesli: {
    en: 'muesli|bircher muesli', fr: 'muesli|musli', es: 'muesli|musli',
    ja: 'ミューズリー', ko: '뮤즐리', zh: '什锦麦片|水果麦片|木斯里',
    parent: 'granola', contains: ['oats', 'nuts', 'dried_fruit', 'raisins'], standIns: ['granola'], allergens: ['milk'],
    kcal: 360, grams: { cup: 85 },
  },
  breakfast_cereal: {
    en: 'breakfast cereal|cereal|cornflakes|corn flakes|cheerios|weetabix|bran flakes|rice krispies|shredded wheat|frosted flakes|special k|raisin bran|coco pops|cinnamon toast crunch|oatmeal squares',
    fr: 'céréales|céréales du petit déjeuner|corn flakes|pétales de maïs|chocapic|miel pops',
    es: 'cereales|cereales de desayuno|copos de maíz|hojuelas de maíz|zucaritas|choco krispis',
    ja: 'シリアル|コーンフレーク|コーンフロスティ|オールブラン', ko: '시리얼|씨리얼|콘플레이크|콘푸로스트|콘푸라이트|첵스', zh: '早餐谷物|玉米脆片|谷物圈|早餐麦片',
    contains: ['corn', 'flour', 'sugar'], standIns: ['granola'],
    section: 'pantry', place: 'pantry', unit: 'g', art: 'bowl-with-spoon',
    days: { pantry: 270 }, opened: { pantry: 75 }, kcal: 375, grams: { cup: 30 }, // FoodKeeper 374
  },
  wheat: {
    en: 'wheat grain|wheat berries', fr: 'blé|froment|ebly|blé précuit', es: 'trigo|trigo en grano',
    ja: '小麦粒|こむぎ', ko: '밀|통밀', zh: '小麦|麦仁',
    allergens: ['gluten'], section: 'pantry', place: 'pantry', unit: 'g', art: 'sheaf-of-rice',
    days: { pantry: 180, freezer: 360 }, kcal: 327, grams: { cup: 192 },
  },
  farro: {
    en: 'farro|spelt|freekeh|emmer',
    fr: 'épeautre|petit épeautre',
    es: 'espelta|farro',
    ja: 'スペルト小麦|ファッロ', ko: '파로|카무트|스펠트밀', zh: '斯佩尔特小麦',
    contains: ['wheat'], standIns: ['barley'], allergens: ['gluten'], section: 'pantry', place: 'pantry', unit: 'g', art: 'sheaf-of-rice',
    days: { pantry: 180, freezer: 360 }, kcal: 338, grams: { cup: 174 }, // SR 20140, FoodKeeper 581
  },
  sorghum: {
    en: 'sorghum', fr: 'sorgho', es: 'sorgo',
    ja: 'たかきび|ソルガム', ko: '수수|찰수수', zh: '高粱米|高粱',
    section: 'pantry', place: 'pantry', unit: 'g', art: 'sheaf-of-rice',
    days: { pantry: 120, freezer: 240 }, kcal: 329, grams: { cup: 192 }, // SR 20067, FoodKeeper 589
  },
  amaranth_grain: {
    en: 'amaranth grain|amaranth', fr: 'amarante|graines d’amarante', es: 'amaranto|kiwicha',
    ja: 'アマランサス', ko: '아마란스', zh: '苋菜籽|籽粒苋',
    standIns: ['quinoa'], section: 'pantry', place: 'pantry', unit: 'g', art: 'seeds',
    days: { pantry: 120, freezer: 240 }, kcal: 371, grams: { cup: 193 }, // SR 20001, FoodKeeper 575
  },
  jobs_tears: {
    en: 'Job’s tears|coix seed|adlay', fr: 'larmes de Job', es: 'lágrimas de Job',
    ja: 'はと麦|はとむぎ', ko: '율무', zh: '薏米|薏仁|薏苡仁',
    section: 'pantry', place: 'pantry', unit: 'g', art: 'sheaf-of-rice',
    days: { pantry: 365 }, kcal: 360, grams: { cup: 180 },
  },
  bran: {
    en: 'bran|wheat bran|oat bran|wheat germ',
    fr: 'son de blé|son d’avoine|germe de blé',
    es: 'salvado|salvado de trigo|salvado de avena|germen de trigo',
    ja: '小麦ふすま|ふすま|小麦胚芽|オートブラン', ko: '밀기울|밀배아|오트브란', zh: '麦麸|小麦胚芽|燕麦麸',
    contains: ['wheat'], allergens: ['gluten'], section: 'pantry', place: 'pantry', unit: 'g', art: 'oats',
    days: { pantry: 180 }, kcal: 216, grams: { cup: 58 }, // SR 20077
  },
  hominy: {
    en: 'hominy', fr: 'maïs lessivé|hominy', es: 'maíz pozolero|maíz para pozole|maíz cacahuazintle',
    ja: 'ホミニー', ko: '호미니', zh: '碱煮玉米粒',
    contains: ['corn'], section: 'pantry', place: 'pantry', unit: 'can', art: 'ear-of-corn',
    days: { pantry: 1277 }, opened: { fridge: 3 }, kcal: 72, grams: { cup: 165, can: 260 }, // SR 20030, FoodKeeper 372
  },
  tapioca: {
    en: 'tapioca|tapioca pearls|sago|boba', fr: 'tapioca|perles du Japon', es: 'tapioca|perlas de tapioca',
    ja: 'タピオカ', ko: '타피오카|타피오카 펄', zh: '西米|珍珠粉圆|粉圆',
    contains: ['cassava'], section: 'pantry', place: 'pantry', unit: 'g', art: 'sheaf-of-rice',
    days: { pantry: 360 }, kcal: 358, grams: { cup: 152 }, // SR 20068, FoodKeeper 243
  },
};
