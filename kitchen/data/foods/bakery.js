export default {
  bread: {
    en: 'bread|loaf|white bread|crusty bread|country bread|italian bread|stale bread|bloomer|toast',
    fr: 'pain|pain blanc|pain de campagne|pain rassis|miche',
    es: 'pan|pan blanco|hogaza|pan de pueblo|pan duro|pan rústico',
    ja: 'パン|カンパーニュ', ko: '빵|캄파뉴|깜빠뉴', zh: '面包|白面包|欧包',
    contains: ['flour', 'yeast'], section: 'bakery', place: 'pantry', unit: 'piece', art: 'bread',
    days: { pantry: 4, freezer: 90 }, kcal: 266, grams: { piece: 500, cup: 40, slice: 35 }, // SR 18069
  },
  sandwich_bread: {
    en: 'sandwich bread|sliced bread|sandwich loaf|toastie bread|white sandwich bread|texas toast',
    fr: 'pain de mie|pain tranché',
    es: 'pan de molde|pan de caja|pan lactal|pan bimbo|pan tajado',
    ja: '食パン|しょくぱん|サンドイッチ用パン|超熟|トースト', ko: '식빵|우유식빵|토스트|샌드위치 식빵', zh: '吐司|切片面包|吐司面包|土司|面包片',
    parent: 'bread', contains: ['flour', 'yeast', 'milk', 'soybeans'], standIns: ['bread'], allergens: ['soy', 'milk'], place: 'pantry',
    days: { pantry: 7, freezer: 120 }, grams: { piece: 570, cup: 40, slice: 30 },
  },
  whole_wheat_bread: {
    en: 'whole wheat bread|wholemeal bread|brown bread|wholegrain bread|whole grain bread|multigrain bread|granary bread|wheat bread',
    fr: 'pain complet|pain de blé entier|pain aux céréales|pain de mie complet',
    es: 'pan integral|pan de molde integral|pan multicereales',
    ja: '全粒粉パン|ぜんりゅうふんパン|全粒粉食パン', ko: '통밀빵|통밀식빵|곡물빵|잡곡식빵', zh: '全麦面包|全麦吐司|杂粮面包',
    parent: 'bread', standIns: ['bread'], allergens: ['soy'], kcal: 252, // SR 18075, FoodKeeper 461
  },
  baguette: {
    en: 'baguette|french bread|french stick',
    fr: 'baguette|baguette tradition|ficelle|pain baguette',
    es: 'barra de pan|baguette|pan francés',
    ja: 'バゲット|フランスパン|バタール', ko: '바게트|바게뜨', zh: '法棍|法式长棍|法棍面包',
    parent: 'bread', standIns: ['bread'], place: 'pantry', art: 'baguette-bread',
    days: { pantry: 2, freezer: 90 }, kcal: 272, grams: { piece: 250, slice: 20 }, // SR 18029
  },
  sourdough: {
    en: 'sourdough|sourdough bread|sourdough loaf', fr: 'pain au levain', es: 'pan de masa madre',
    ja: 'サワードウ|天然酵母パン', ko: '사워도우|사워도우 빵', zh: '酸种面包|酸面包',
    parent: 'bread', standIns: ['bread'], kcal: 272, grams: { piece: 700, slice: 50 }, // SR 18029
  },
  rye_bread: {
    en: 'rye bread|pumpernickel', fr: 'pain de seigle|pain noir', es: 'pan de centeno|pan negro',
    ja: 'ライ麦パン|らいむぎパン', ko: '호밀빵|호밀식빵', zh: '黑麦面包|大列巴',
    parent: 'bread', contains: ['flour', 'rye_flour', 'yeast'], standIns: ['bread'], kcal: 259, // SR 18060
  },
  ciabatta: {
    en: 'ciabatta|focaccia|panini rolls|ciabatta bread', fr: 'ciabatta|focaccia|fougasse', es: 'chapata|ciabatta|focaccia',
    ja: 'チャバタ|フォカッチャ', ko: '치아바타|포카치아', zh: '恰巴塔|佛卡夏',
    parent: 'bread', standIns: ['bread', 'baguette'], grams: { piece: 270, slice: 35 },
  },
  bread_roll: {
    en: 'bread rolls|dinner rolls|rolls|baps|hoagie rolls|sub rolls|kaiser rolls',
    fr: 'petits pains',
    es: 'panecillos|bolillos|teleras|molletes|marraquetas',
    ja: 'ロールパン|バターロール|テーブルロール', ko: '모닝빵|모닝롤|디너롤', zh: '餐包|小面包',
    parent: 'bread', standIns: ['bread', 'burger_bun'], allergens: ['milk', 'egg', 'soy'],
    kcal: 310, grams: { piece: 50 }, // SR 18342
  },
  gluten_free_bread: {
    en: 'gluten-free bread|gluten-free loaf|gluten-free rolls', fr: 'pain sans gluten', es: 'pan sin gluten',
    ja: 'グルテンフリーパン', ko: '글루텐프리 빵', zh: '无麸质面包',
    parent: 'bread', contains: ['rice', 'corn', 'potato', 'yeast'], allergens: ['egg', 'soy'], freeOf: ['gluten'],
    kcal: 248,
  },
  seeded_bread: {
    en: 'seeded bread|seeded loaf|sesame bread', fr: 'pain aux graines|pain au sésame', es: 'pan de semillas|pan con semillas',
    ja: 'ごまパン|雑穀パン', ko: '씨앗빵|참깨빵', zh: '芝麻面包|多籽面包',
    parent: 'bread', contains: ['flour', 'yeast', 'sesame_seeds', 'sunflower_seeds', 'flaxseed'], standIns: ['bread'],
  },
  brioche: {
    en: 'brioche|brioche bread|challah', fr: 'brioche|pain brioché|pain au lait|gâche', es: 'brioche|pan brioche|pan de leche',
    ja: 'ブリオッシュ', ko: '브리오슈', zh: '布里欧修|黄油面包',
    contains: ['flour', 'egg', 'butter', 'sugar', 'yeast'], standIns: ['sandwich_bread'],
    section: 'bakery', place: 'pantry', unit: 'piece', art: 'bread',
    days: { pantry: 7, freezer: 90 }, kcal: 350, grams: { piece: 400, slice: 35 },
  },
  burger_bun: {
    en: 'burger buns|hamburger buns|buns|brioche buns|burger rolls|slider buns',
    fr: 'pains à burger|pains à hamburger|pain burger',
    es: 'panes de hamburguesa|pan de hamburguesa|pan para hamburguesa',
    ja: 'バンズ|ハンバーガーバンズ', ko: '햄버거빵|버거번|햄버거 번', zh: '汉堡胚|汉堡面包|汉堡坯',
    contains: ['bread', 'sesame_seeds', 'egg', 'milk', 'soybeans'], standIns: ['bread_roll', 'english_muffin'], allergens: ['milk', 'egg', 'soy'],
    section: 'bakery', place: 'pantry', unit: 'piece', art: 'bread',
    days: { pantry: 7, freezer: 90 }, kcal: 279, grams: { piece: 55 }, // SR 18350
  },
  hot_dog_bun: {
    en: 'hot dog buns|hot dog rolls|finger rolls', fr: 'pains à hot-dog', es: 'pan de perrito|pan para hot dog|medias noches',
    ja: 'ホットドッグ用パン|コッペパン|ドッグパン', ko: '핫도그빵|핫도그 번', zh: '热狗面包|热狗胚',
    contains: ['bread', 'milk', 'soybeans'], standIns: ['bread_roll'], allergens: ['milk', 'soy'],
    section: 'bakery', place: 'pantry', unit: 'piece', art: 'bread',
    days: { pantry: 7, freezer: 90 }, kcal: 279, grams: { piece: 45 }, // SR 18350
  },
  bagel: {
    en: 'bagels', fr: 'bagels', es: 'bagels',
    ja: 'ベーグル', ko: '베이글', zh: '贝果|百吉饼',
    contains: ['bread', 'sesame_seeds'], standIns: ['english_muffin'], allergens: ['sesame'],
    section: 'bakery', place: 'pantry', unit: 'piece', art: 'bagel',
    days: { pantry: 4, freezer: 90 }, kcal: 264, grams: { piece: 100 }, // SR 18001
  },
  english_muffin: {
    en: 'English muffins', fr: 'muffins anglais', es: 'muffins ingleses|panecillos ingleses',
    ja: 'イングリッシュマフィン', ko: '잉글리시 머핀|잉글리쉬 머핀', zh: '英式松饼|英式马芬',
    contains: ['bread', 'milk', 'soybeans'], standIns: ['bagel', 'bread'], allergens: ['milk', 'soy'],
    section: 'bakery', place: 'pantry', unit: 'piece', art: 'bread',
    days: { pantry: 7, freezer: 90 }, kcal: 227, grams: { piece: 57 }, // SR 18258
  },
  crumpet: {
    en: 'crumpets', fr: 'crumpets', es: 'crumpets',
    ja: 'クランペット', ko: '크럼펫', zh: '英式烤饼',
    contains: ['flour', 'yeast'], section: 'bakery', place: 'pantry', unit: 'piece', art: 'pancakes',
    days: { pantry: 4, freezer: 90 }, kcal: 180, grams: { piece: 55 },
  },
  croissant: {
    en: 'croissants|butter croissants', fr: 'croissants|croissants au beurre', es: 'cruasanes|croissants|medialunas|cuernitos',
    ja: 'クロワッサン', ko: '크루아상|크로와상|크로아상', zh: '牛角包|可颂|羊角面包',
    contains: ['flour', 'butter', 'egg', 'yeast'], section: 'bakery', place: 'pantry', unit: 'piece', art: 'croissant',
    days: { pantry: 2, freezer: 60 }, kcal: 406, grams: { piece: 57 }, // SR 18239
  },
  pita: {
    en: 'pita|pitta|pita bread|pitta bread|flatbread|lavash',
    fr: 'pain pita|pitas|pain libanais',
    es: 'pan de pita|pan pita|pita|pan árabe',
    ja: 'ピタパン|ピタ', ko: '피타|피타빵|플랫브레드', zh: '皮塔饼|口袋饼',
    contains: ['bread'], standIns: ['naan', 'flour_tortilla'],
    section: 'bakery', place: 'pantry', unit: 'piece', art: 'flatbread',
    days: { pantry: 4, freezer: 90 }, kcal: 275, grams: { piece: 60 }, // SR 18041
  },
  naan: {
    en: 'naan|naan bread|garlic naan', fr: 'naans|pain naan', es: 'naan|pan naan',
    ja: 'ナン', ko: '난|난 빵', zh: '印度烤饼|馕',
    contains: ['bread', 'yogurt', 'egg'], standIns: ['pita', 'chapati'], allergens: ['egg'],
    section: 'bakery', place: 'pantry', unit: 'piece', art: 'flatbread',
    days: { pantry: 4, freezer: 90 }, kcal: 291, grams: { piece: 90 }, // SR 28307
  },
  chapati: {
    en: 'chapatis|roti|paratha', fr: 'chapatis', es: 'chapatis',
    ja: 'チャパティ|ロティ', ko: '차파티|로티', zh: '印度薄饼|印度飞饼',
    contains: ['flour'], standIns: ['flour_tortilla'], allergens: ['milk'],
    section: 'bakery', place: 'pantry', unit: 'piece', art: 'flatbread',
    days: { pantry: 4, freezer: 90 }, kcal: 299, grams: { piece: 50 }, // SR 28285
  },
  tortilla: {
    en: 'tortillas', fr: 'tortillas', es: 'tortillas|tortillas mexicanas',
    ja: 'トルティーヤ', ko: '토르티야|또띠아|또띠야|토티야', zh: '墨西哥薄饼|墨西哥饼|卷饼',
    contains: ['flour', 'corn'], section: 'bakery', place: 'pantry', unit: 'pack', art: 'flatbread',
    days: { pantry: 30, fridge: 75, freezer: 180 }, opened: { fridge: 14 }, kcal: 306, grams: { piece: 45 }, // SR 18364
  },
  flour_tortilla: {
    en: 'flour tortillas|wraps|tortilla wraps|wheat tortillas|whole wheat tortillas',
    fr: 'tortillas de blé|wraps|galettes de blé',
    es: 'tortillas de harina|tortillas de trigo|wraps',
    ja: 'フラワートルティーヤ', ko: '밀 또띠아|통밀 또띠아|밀 토르티야', zh: '小麦卷饼|面粉薄饼|全麦卷饼',
    parent: 'tortilla', contains: ['flour', 'soybeans'], standIns: ['tortilla', 'corn_tortilla'], allergens: ['soy'],
  },
  corn_tortilla: {
    en: 'corn tortillas', fr: 'tortillas de maïs', es: 'tortillas de maíz',
    ja: 'コーントルティーヤ', ko: '옥수수 또띠아|옥수수 토르티야', zh: '玉米薄饼|墨西哥玉米饼',
    parent: 'tortilla', contains: ['corn'], standIns: ['tortilla', 'flour_tortilla'], freeOf: ['gluten'], place: 'pantry',
    days: { pantry: 35, fridge: 75 }, kcal: 218, grams: { piece: 26 }, // SR 18363, FoodKeeper 553
  },
  taco_shells: {
    en: 'taco shells|tostadas|tostada shells', fr: 'coquilles à tacos', es: 'tostadas de maíz|tostadas|tacos dorados',
    ja: 'タコシェル', ko: '타코쉘', zh: '塔可脆饼',
    contains: ['corn'], standIns: ['corn_tortilla'], section: 'pantry', place: 'pantry', unit: 'pack', art: 'flatbread',
    days: { pantry: 180 }, kcal: 476, grams: { piece: 13 }, // SR 18360
  },
  breadcrumbs: {
    en: 'breadcrumbs|bread crumbs|italian breadcrumbs|matzo meal', fr: 'chapelure|panure', es: 'pan rallado|pan molido|miga de pan',
    ja: 'パン粉|ぱんこ|乾燥パン粉', ko: '빵가루', zh: '面包糠|面包屑',
    contains: ['bread', 'soybeans'], standIns: ['panko', 'bread'], allergens: ['soy'], section: 'pantry', place: 'pantry', unit: 'g', art: 'flour',
    days: { pantry: 180 }, kcal: 395, grams: { cup: 108 }, // SR 18079, FoodKeeper 643
  },
  panko: {
    en: 'panko|panko breadcrumbs|panko bread crumbs',
    fr: 'panko|chapelure panko|chapelure japonaise',
    es: 'panko|pan rallado japonés',
    ja: 'なまぱんこ', ko: '습식 빵가루|판코', zh: '日式面包糠',
    parent: 'breadcrumbs', standIns: ['breadcrumbs'], grams: { cup: 55 },
  },
  puff_pastry: {
    en: 'puff pastry|puff pastry sheets|ready rolled puff pastry',
    fr: 'pâte feuilletée|pâte feuilletée pur beurre',
    es: 'hojaldre|masa de hojaldre|pasta hojaldre',
    ja: 'パイシート|パイ生地|冷凍パイシート', ko: '퍼프 페이스트리|파이지|페이스트리 생지', zh: '酥皮|千层酥皮|起酥皮',
    contains: ['flour', 'butter', 'soybeans'], allergens: ['soy'], section: 'dairy', place: 'fridge', unit: 'piece', art: 'pie',
    days: { fridge: 14, freezer: 360 }, opened: { fridge: 2 }, kcal: 400, grams: { piece: 250, sheet: 250 },
  },
  shortcrust_pastry: {
    en: 'shortcrust pastry|pie crust|pie dough|pie shell|pastry|pastry case',
    fr: 'pâte brisée|pâte à tarte|pâte sablée|croûte à tarte|abaisse',
    es: 'masa quebrada|masa brisa|pasta brisa|masa para tarta',
    ja: 'タルト生地|タルトきじ|タルト台', ko: '타르트지|타르트 반죽|파이 크러스트', zh: '派皮|挞皮|蛋挞皮',
    contains: ['flour', 'butter', 'soybeans'], standIns: ['puff_pastry'], allergens: ['soy'], section: 'dairy', place: 'fridge', unit: 'piece', art: 'pie',
    days: { fridge: 14, freezer: 60 }, opened: { fridge: 2 }, kcal: 445, grams: { piece: 230, sheet: 230 },
  },
  pizza_dough: {
    en: 'pizza dough|pizza base|pizza crust', fr: 'pâte à pizza', es: 'masa de pizza|masa para pizza|base de pizza|prepizza',
    ja: 'ピザ生地|ピザきじ|ピザクラスト', ko: '피자 도우|피자 반죽', zh: '披萨饼底|披萨面团|披萨饼皮',
    contains: ['flour', 'yeast', 'soybeans'], allergens: ['soy'], section: 'dairy', place: 'fridge', unit: 'piece', art: 'flatbread',
    days: { fridge: 7, freezer: 90 }, opened: { fridge: 2 }, kcal: 260, grams: { piece: 400, sheet: 400 },
  },
  filo_pastry: {
    en: 'filo pastry|filo|phyllo|phyllo dough|phyllo pastry|brick pastry',
    fr: 'pâte filo|feuilles de brick|pâte phyllo|feuilles de filo',
    es: 'pasta filo|masa filo|pasta brick',
    ja: 'フィロ生地|パートフィロ', ko: '필로 페이스트리|필로 도우', zh: '菲罗酥皮|薄酥皮',
    contains: ['flour'], section: 'dairy', place: 'fridge', unit: 'pack', art: 'pie',
    days: { fridge: 21, freezer: 270 }, opened: { fridge: 4 }, kcal: 299, grams: { piece: 19, sheet: 19 }, // SR 18338
  },
  empanada_wrappers: {
    en: 'empanada wrappers|empanada discs',
    fr: 'disques à empanadas',
    es: 'obleas para empanadillas|tapas de empanada|masa de empanada|obleas',
    ja: 'エンパナーダの皮', ko: '엠파나다 피', zh: '馅饼皮',
    contains: ['flour', 'lard'], standIns: ['shortcrust_pastry'], section: 'dairy', place: 'fridge', unit: 'pack', art: 'pie',
    days: { fridge: 21, freezer: 90 }, kcal: 320, grams: { piece: 20, sheet: 20 },
  },
  tortilla_chips: {
    en: 'tortilla chips|nachos|corn chips|doritos|tostitos',
    fr: 'chips de maïs|chips tortilla|nachos|croustilles de maïs',
    es: 'totopos|nachos|doritos',
    ja: 'トルティーヤチップス|ドリトス|ナチョス', ko: '나초|나쵸|토르티야 칩|도리토스', zh: '玉米片|墨西哥玉米片|多力多滋',
    contains: ['corn'], standIns: ['taco_shells'], section: 'pantry', place: 'pantry', unit: 'pack', art: 'tortilla-chips',
    days: { pantry: 60 }, opened: { pantry: 10 }, kcal: 472, grams: { cup: 28 }, // SR 19056
  },
  crackers: {
    en: 'crackers|saltines|water biscuits|cream crackers|ritz|oatcakes|matzo|snack crackers|sandwich crackers',
    fr: 'crackers|craquelins|biscuits salés|tuc|biscuits apéritifs',
    es: 'galletas saladas|crackers|galletas de soda|galletitas de agua',
    ja: 'クラッカー|リッツ', ko: '크래커|참크래커|리츠', zh: '苏打饼干|咸饼干|梳打饼干',
    contains: ['flour', 'milk', 'soybeans'], allergens: ['soy', 'milk'], section: 'pantry', place: 'pantry', unit: 'pack', art: 'rice-cracker',
    days: { pantry: 240 }, opened: { pantry: 30 }, kcal: 418, grams: { piece: 4, cup: 70 }, // SR 18228, FoodKeeper 377
  },
  crispbread: {
    en: 'crispbread|rusks|melba toast|ryvita|breadsticks|grissini',
    fr: 'biscottes|pain grillé|cracottes|gressins',
    es: 'biscotes|pan tostado|picos|colines|regañás',
    ja: 'ラスク|グリッシーニ', ko: '러스크|그리시니', zh: '面包干|脆面包',
    contains: ['flour', 'rye_flour'], standIns: ['crackers'], allergens: ['sesame'],
    section: 'pantry', place: 'pantry', unit: 'pack', art: 'bread',
    days: { pantry: 240 }, kcal: 366, grams: { piece: 10 }, // SR 18216
  },
  croutons: {
    en: 'croutons', fr: 'croûtons', es: 'picatostes|crutones',
    ja: 'クルトン', ko: '크루통', zh: '面包丁',
    contains: ['bread'], allergens: ['milk'], section: 'pantry', place: 'pantry', unit: 'pack', art: 'bread',
    days: { pantry: 165 }, kcal: 407, grams: { cup: 30 }, // SR 18242, FoodKeeper 682
  },
  stuffing_mix: {
    en: 'stuffing mix|stuffing', fr: 'mélange à farce', es: 'mezcla para relleno',
    ja: 'スタッフィングミックス', ko: '스터핑 믹스', zh: '面包填料',
    contains: ['bread', 'onion', 'celery', 'sage', 'chicken'], allergens: ['soy'], notFor: ['pescatarian'],
    section: 'pantry', place: 'pantry', unit: 'pack', art: 'bread',
    days: { pantry: 315 }, kcal: 386, grams: { cup: 60 }, // SR 18081, FoodKeeper 464
  },
  garlic_bread: {
    en: 'garlic bread|garlic baguette', fr: 'pain à l’ail', es: 'pan de ajo',
    ja: 'ガーリックトースト|ガーリックフランス', ko: '마늘빵|마늘바게트', zh: '蒜香面包|蒜蓉面包',
    contains: ['bread', 'garlic', 'butter'], section: 'bakery', place: 'fridge', unit: 'piece', art: 'baguette-bread',
    days: { fridge: 5, freezer: 120 }, kcal: 350, grams: { piece: 200, slice: 40 },
  },
  cornbread: {
    en: 'cornbread|corn bread|corn muffins', fr: 'pain de maïs', es: 'pan de maíz|pan de elote',
    ja: 'コーンブレッド', ko: '옥수수빵|콘브레드', zh: '玉米面包',
    contains: ['cornmeal', 'flour', 'egg', 'milk'], section: 'bakery', place: 'pantry', unit: 'piece', art: 'bread',
    days: { pantry: 4, freezer: 90 }, kcal: 330, grams: { piece: 60 },
  },
  arepa: {
    en: 'arepas', fr: 'arepas', es: 'arepas',
    ja: 'アレパ', ko: '아레파', zh: '阿雷帕玉米饼',
    contains: ['corn'], section: 'bakery', place: 'fridge', unit: 'piece', art: 'flatbread',
    days: { fridge: 10, freezer: 90 }, kcal: 215, grams: { piece: 90 },
  },
  mantou: {
    en: 'steamed buns|mantou|bao buns', fr: 'pains vapeur|pains bao|mantou', es: 'pan bao|pan al vapor',
    ja: 'マントウ|花巻|中華蒸しパン', ko: '꽃빵|만터우', zh: '馒头|花卷|荷叶饼',
    contains: ['flour', 'yeast'], section: 'bakery', place: 'fridge', unit: 'piece', art: 'bread',
    days: { fridge: 4, freezer: 90 }, kcal: 223, grams: { piece: 80 },
  },
  scallion_pancake: {
    en: 'scallion pancakes|spring onion pancakes', fr: 'galettes à la ciboule', es: 'tortitas de cebolleta',
    ja: '葱油餅|ねぎもち', ko: '총유빙', zh: '手抓饼|葱油饼',
    contains: ['flour', 'spring_onion'], allergens: ['soy', 'sesame', 'milk'],
    section: 'frozen', place: 'freezer', unit: 'piece', art: 'flatbread',
    days: { freezer: 270, fridge: 2 }, kcal: 310, grams: { piece: 80 },
  },
  youtiao: {
    en: 'youtiao|chinese doughnut sticks', fr: 'youtiao', es: 'youtiao',
    ja: '油条|ヨウティヤオ', ko: '유탸오|요우티아오', zh: '油条',
    contains: ['flour'], section: 'bakery', place: 'pantry', unit: 'piece', art: 'baguette-bread',
    days: { pantry: 1, freezer: 90 }, kcal: 388, grams: { piece: 60 },
  },
  buckwheat_galette: {
    en: 'buckwheat galettes|buckwheat crepes', fr: 'galettes de sarrasin|galettes de blé noir', es: 'crepes de trigo sarraceno',
    ja: 'そば粉のガレット|ガレット', ko: '메밀 갈레트', zh: '荞麦可丽饼',
    contains: ['buckwheat'], section: 'bakery', place: 'fridge', unit: 'piece', art: 'flatbread',
    days: { fridge: 10, freezer: 90 }, kcal: 160, grams: { piece: 50 },
  },
  pancakes: {
    en: 'pancakes|crepes|blinis', fr: 'crêpes|pancakes|blinis', es: 'tortitas|crepes|panqueques|hot cakes',
    ja: 'パンケーキ|ホットケーキ|クレープ', ko: '팬케이크|핫케이크|크레페', zh: '松饼|可丽饼',
    contains: ['flour', 'egg', 'milk'], section: 'bakery', place: 'fridge', unit: 'piece', art: 'pancakes',
    days: { fridge: 4, freezer: 60 }, kcal: 227, grams: { piece: 40 }, // SR 18293
  },
  waffles: {
    en: 'waffles|eggo', fr: 'gaufres', es: 'gofres|waffles',
    ja: 'ワッフル', ko: '와플|크로플', zh: '华夫饼',
    contains: ['flour', 'egg', 'milk', 'sugar'], allergens: ['soy'],
    section: 'bakery', place: 'pantry', unit: 'piece', art: 'waffle',
    days: { pantry: 14, freezer: 120 }, kcal: 291, grams: { piece: 50 }, // SR 18367
  },
  biscuit_dough: {
    en: 'biscuit dough|crescent rolls|buttermilk biscuits|crescent dough', fr: 'pâte à croissants', es: 'masa para bísquets|bísquets',
    ja: 'ビスケット生地', ko: '비스킷 생지|크루아상 생지', zh: '司康面团',
    contains: ['flour', 'milk'], allergens: ['soy'], section: 'dairy', place: 'fridge', unit: 'can', art: 'croissant',
    days: { fridge: 90 }, kcal: 310, grams: { piece: 55 }, // FoodKeeper 552
  },
};
