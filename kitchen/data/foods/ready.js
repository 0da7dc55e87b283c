export default {
  leftovers: {
    en: 'leftovers|cooked food|leftover food|meal prep', fr: 'restes|plat cuisiné maison', es: 'sobras|restos de comida|recalentado',
    ja: '残り物|のこりもの|作り置き|つくりおき|残りもの', ko: '남은 음식|먹다 남은 음식', zh: '剩菜|剩饭剩菜|剩余饭菜',
    section: 'other', place: 'fridge', unit: 'piece', art: 'bento-box',
    days: { fridge: 3, freezer: 90 }, kcal: 150, grams: { piece: 350, cup: 240 }, // FoodKeeper 173
  },
  ready_meal: {
    en: 'ready meal|frozen dinner|tv dinner|frozen meal|microwave meal|frozen entree|prepared meal', fr: 'plat préparé|plat cuisiné|repas surgelé', es: 'plato preparado|comida preparada|plato precocinado',
    ja: '惣菜|そうざい|お惣菜|弁当|べんとう|冷凍食品', ko: '간편식|도시락|즉석식품|냉동식품|밀키트', zh: '预制菜|便当|盒饭|方便菜|熟食',
    contains: ['meat', 'onion', 'garlic'], allergens: ['gluten', 'milk', 'egg', 'soy', 'celery'], section: 'other', place: 'fridge', unit: 'pack', art: 'bento-box',
    days: { fridge: 3, freezer: 90 }, kcal: 140, grams: { piece: 400 }, // FoodKeeper 185
  },
  dumplings: {
    en: 'dumplings|gyoza|potstickers|pot stickers|mandu|dim sum|pork dumplings', fr: 'raviolis chinois|gyozas|dumplings|raviolis japonais', es: 'gyozas|empanadillas chinas|dumplings|empanadillas japonesas',
    ja: '餃子|ぎょうざ|ギョーザ|水餃子', ko: '만두|교자|왕교자|물만두|군만두|고기만두|김치만두|왕만두', zh: '饺子|水饺|锅贴|煎饺|蒸饺|猪肉水饺',
    contains: ['flour', 'pork', 'chicken', 'cabbage', 'garlic_chives', 'onion', 'garlic', 'ginger', 'soy_sauce', 'shrimp', 'oyster_sauce', 'egg', 'sesame_seeds'], allergens: ['gluten', 'soy', 'sesame', 'egg', 'crustaceans', 'molluscs'], section: 'frozen', place: 'freezer', unit: 'pack', art: 'dumpling',
    days: { freezer: 270, fridge: 2 }, kcal: 136, grams: { piece: 25 }, // SR 32013
  },
  vegetable_dumplings: {
    en: 'vegetable dumplings|vegetable gyoza|veggie dumplings', fr: 'gyozas aux légumes|raviolis chinois aux légumes', es: 'gyozas de verduras',
    ja: '野菜餃子|やさいぎょうざ', ko: '채식만두|비건 만두', zh: '素饺子|素水饺|素馅饺子',
    parent: 'dumplings', contains: ['flour', 'cabbage', 'garlic_chives', 'mushroom', 'onion', 'garlic', 'ginger', 'tofu', 'soy_sauce'], freeOf: ['pescatarian', 'vegetarian', 'crustaceans', 'molluscs'],
    kcal: 150,
  },
  wontons: {
    en: 'wontons', fr: 'wontons|raviolis wonton', es: 'wantanes|wontons',
    ja: 'ワンタン|雲呑', ko: '완탕|훈툰', zh: '馄饨|云吞|抄手',
    parent: 'dumplings', standIns: ['dumplings'], grams: { piece: 15 },
  },
  shumai: {
    en: 'shumai|siu mai|har gow', fr: 'bouchées vapeur|siu mai', es: 'siu mai|shumai',
    ja: 'シュウマイ|焼売|シューマイ', ko: '슈마이|딤섬|하가우', zh: '烧卖|烧麦|虾饺',
    contains: ['flour', 'pork', 'shrimp', 'onion', 'soy_sauce'], allergens: ['egg', 'sesame', 'molluscs', 'milk'], section: 'frozen', place: 'freezer', unit: 'pack', art: 'dumpling',
    days: { freezer: 270, fridge: 2 }, kcal: 195, grams: { piece: 20 },
  },
  filled_buns: {
    en: 'steamed pork buns|baozi|pork buns|soup dumplings|filled buns', fr: 'brioches farcies à la vapeur|baozi', es: 'baozi|bollos rellenos al vapor',
    ja: '肉まん|にくまん|豚まん|中華まん|小籠包', ko: '호빵|고기찐빵|야채호빵', zh: '包子|肉包|小笼包|叉烧包|灌汤包|生煎包',
    contains: ['flour', 'pork', 'onion', 'soy_sauce'], allergens: ['sesame', 'milk', 'egg', 'molluscs'], section: 'frozen', place: 'freezer', unit: 'piece', art: 'dumpling',
    days: { freezer: 180, fridge: 3 }, kcal: 240, grams: { piece: 80 },
  },
  spring_rolls: {
    en: 'spring rolls|egg rolls', fr: 'nems|rouleaux de printemps|pâtés impériaux|rouleaux impériaux', es: 'rollitos de primavera|rollos primavera',
    ja: '春巻き|春巻|はるまき', ko: '춘권|스프링롤|짜조', zh: '春卷',
    contains: ['flour', 'pork', 'cabbage', 'carrot', 'onion', 'shrimp', 'soy_sauce'], allergens: ['egg', 'sesame', 'fish', 'celery'], section: 'frozen', place: 'freezer', unit: 'pack', art: 'burrito',
    days: { freezer: 270, fridge: 2 }, kcal: 222, grams: { piece: 50 }, // SR 22953
  },
  samosa: {
    en: 'samosas', fr: 'samoussas', es: 'samosas',
    ja: 'サモサ', ko: '사모사', zh: '咖喱角',
    contains: ['flour', 'potato', 'peas', 'onion', 'chili', 'meat'], allergens: ['mustard', 'milk'], section: 'frozen', place: 'freezer', unit: 'pack', art: 'dumpling',
    days: { freezer: 270, fridge: 3 }, kcal: 250, grams: { piece: 50 },
  },
  empanada: {
    en: 'empanadas|pasties|cornish pasty', fr: 'empanadas', es: 'empanadas|empanadillas|empanada gallega',
    ja: 'エンパナーダ', ko: '엠파나다', zh: '西班牙馅饼',
    contains: ['flour', 'beef', 'canned_tuna', 'onion', 'tomato'], allergens: ['egg', 'milk'], section: 'other', place: 'fridge', unit: 'piece', art: 'pie',
    days: { fridge: 3, freezer: 90 }, kcal: 300, grams: { piece: 90 },
  },
  pierogi: {
    en: 'pierogi|perogies|pelmeni', fr: 'pierogis|pirojki', es: 'pierogi',
    ja: 'ピエロギ|ペリメニ', ko: '피에로기', zh: '波兰饺子',
    contains: ['flour', 'potato', 'cheese', 'onion', 'pork'], allergens: ['egg', 'soy'], section: 'frozen', place: 'freezer', unit: 'pack', art: 'dumpling',
    days: { freezer: 270, fridge: 3 }, kcal: 195, grams: { piece: 38 },
  },
  tamales: {
    en: 'tamales', fr: 'tamales', es: 'tamales|tamal|hallacas|humitas',
    ja: 'タマレス', ko: '타말레', zh: '墨西哥粽子',
    contains: ['masa_harina', 'pork', 'chicken', 'lard', 'chili', 'onion'], section: 'other', place: 'fridge', unit: 'piece', art: 'burrito',
    days: { fridge: 3, freezer: 180 }, kcal: 190, grams: { piece: 130 },
  },
  zongzi: {
    en: 'zongzi|sticky rice dumplings', fr: 'zongzi', es: 'zongzi',
    ja: '中華ちまき|ちまき', ko: '쭝쯔', zh: '粽子|肉粽',
    contains: ['glutinous_rice', 'pork', 'soy_sauce'], allergens: ['egg', 'peanuts'], section: 'frozen', place: 'freezer', unit: 'piece', art: 'rice-ball',
    days: { freezer: 180, fridge: 3 }, kcal: 200, grams: { piece: 130 },
  },
  french_fries: {
    en: 'French fries|fries|oven chips|frozen chips|potato wedges|sweet potato fries|steak fries', fr: 'frites|pommes frites|frites au four|potatoes', es: 'patatas fritas congeladas|papas a la francesa|patatas prefritas|papas fritas congeladas|patatas gajo',
    ja: 'フライドポテト|フレンチフライ|シューストリング', ko: '감자튀김|프렌치프라이|웨지감자', zh: '薯条|炸薯条|薯角',
    contains: ['potato', 'wheat'], allergens: ['gluten'], section: 'frozen', place: 'freezer', unit: 'g', art: 'french-fries',
    days: { freezer: 360, fridge: 2 }, kcal: 147, grams: { cup: 120 }, // SR 11402, FoodKeeper 313
  },
  hash_browns: {
    en: 'hash browns|hashbrowns|tater tots|rösti|potato waffles', fr: 'galettes de pommes de terre|rösti|pommes noisettes|pommes rissolées|pommes dauphines', es: 'hash browns|tortitas de patata|papas hash brown',
    ja: 'ハッシュドポテト|ハッシュポテト', ko: '해시브라운|해쉬브라운', zh: '薯饼',
    contains: ['potato', 'onion'], allergens: ['gluten'], section: 'frozen', place: 'freezer', unit: 'g', art: 'french-fries',
    days: { freezer: 360, fridge: 2 }, kcal: 170, grams: { piece: 60, cup: 210 }, // FoodKeeper 313
  },
  mashed_potato: {
    en: 'mashed potatoes|mash', fr: 'purée de pommes de terre|purée', es: 'puré de patatas|puré de papa',
    ja: 'マッシュポテト', ko: '매시드 포테이토|으깬 감자', zh: '土豆泥',
    contains: ['potato', 'milk', 'butter'], allergens: ['sulphites'], section: 'other', place: 'fridge', unit: 'g', art: 'bowl-with-spoon',
    days: { fridge: 3, freezer: 60 }, kcal: 105, grams: { cup: 210 }, // FoodKeeper 174
  },
  onion_rings: {
    en: 'onion rings', fr: 'beignets d’oignon|rondelles d’oignon panées', es: 'aros de cebolla',
    ja: 'オニオンリング', ko: '어니언링', zh: '洋葱圈',
    contains: ['onion', 'flour'], allergens: ['milk'], section: 'frozen', place: 'freezer', unit: 'g', art: 'french-fries',
    days: { freezer: 360, fridge: 2 }, kcal: 260, grams: { piece: 15 },
  },
  croquettes: {
    en: 'croquettes|korokke', fr: 'croquettes|croquettes de pommes de terre', es: 'croquetas|croquetas de jamón|croquetas de pollo',
    ja: 'コロッケ|クリームコロッケ|メンチカツ', ko: '고로케|크로켓', zh: '可乐饼',
    contains: ['potato', 'breadcrumbs', 'milk', 'egg', 'onion', 'pork', 'beef', 'chicken'], allergens: ['soy'], section: 'frozen', place: 'freezer', unit: 'pack', art: 'falafel',
    days: { freezer: 270, fridge: 2 }, kcal: 220, grams: { piece: 45 },
  },
  pizza: {
    en: 'pizza|frozen pizza|cheese pizza|margherita pizza|pepperoni pizza|pizza margherita', fr: 'pizza|pizza margherita|pizza quatre fromages|pizza jambon fromage', es: 'pizza|pizza margarita|pizza cuatro quesos|pizza jamón y queso',
    ja: 'ピザ|ピッツァ|マルゲリータ', ko: '피자|냉동피자', zh: '披萨|比萨|比萨饼',
    contains: ['flour', 'tomato', 'mozzarella', 'pork', 'onion', 'garlic'], allergens: ['soy'], section: 'frozen', place: 'freezer', unit: 'piece', art: 'pizza',
    days: { freezer: 360, fridge: 3 }, kcal: 268, grams: { piece: 400, slice: 100 }, // SR 21224, FoodKeeper 571
  },
  chicken_nuggets: {
    en: 'chicken nuggets|nuggets|chicken goujons|breaded chicken|chicken dippers|popcorn chicken|chicken fingers', fr: 'nuggets de poulet|nuggets|poulet pané|croquettes de poulet', es: 'nuggets de pollo|nuggets|pollo empanado|milanesa de pollo|fingers de pollo',
    ja: 'チキンナゲット|ナゲット|チキンカツ', ko: '치킨너겟|너겟|치킨텐더|치킨너깃', zh: '炸鸡块|鸡米花|上校鸡块|鸡排',
    contains: ['chicken', 'breadcrumbs', 'flour'], allergens: ['egg', 'milk', 'soy', 'celery'], section: 'frozen', place: 'freezer', unit: 'g', art: 'poultry-leg',
    days: { freezer: 90, fridge: 2 }, kcal: 280, grams: { piece: 18 }, // FoodKeeper 134
  },
  fried_chicken: {
    en: 'fried chicken|karaage', fr: 'poulet frit', es: 'pollo frito',
    ja: '唐揚げ|からあげ|から揚げ|フライドチキン|鶏の唐揚げ|竜田揚げ', ko: '프라이드치킨|치킨|후라이드 치킨|양념치킨|닭강정', zh: '炸鸡',
    contains: ['chicken', 'flour', 'garlic'], standIns: ['chicken_nuggets'], allergens: ['egg', 'milk', 'soy'], section: 'other', place: 'fridge', unit: 'g', art: 'poultry-leg',
    days: { fridge: 3, freezer: 120 }, kcal: 270, grams: { piece: 60 }, // FoodKeeper 136
  },
  breaded_cutlet: {
    en: 'breaded cutlets|tonkatsu|schnitzel|cordon bleu|chicken kiev', fr: 'escalopes panées|cordons bleus|cordon bleu', es: 'milanesas|san jacobos|escalope empanado|flamenquín',
    ja: 'とんかつ|豚カツ|ロースかつ|ヒレかつ', ko: '돈가스|돈까스', zh: '炸猪排',
    contains: ['pork', 'chicken', 'breadcrumbs', 'egg'], allergens: ['milk', 'soy'], section: 'other', place: 'fridge', unit: 'piece', art: 'cut-of-meat',
    days: { fridge: 2, freezer: 90 }, kcal: 270, grams: { piece: 120 },
  },
  fish_fingers: {
    en: 'fish fingers|fish sticks|breaded fish|battered fish|breaded cod|battered cod', fr: 'poisson pané|bâtonnets de poisson|colin pané', es: 'varitas de merluza|palitos de pescado|pescado empanado|varitas de pescado',
    ja: '白身魚フライ|フィッシュフライ|あじフライ', ko: '생선가스|생선까스|피시핑거', zh: '炸鱼条|鱼排|鳕鱼排',
    contains: ['pollock', 'cod', 'breadcrumbs'], allergens: ['milk', 'egg', 'mustard'], section: 'frozen', place: 'freezer', unit: 'pack', art: 'white-fillet',
    days: { freezer: 540, fridge: 2 }, kcal: 277, grams: { piece: 28 }, // SR 15027, FoodKeeper 311
  },
  breaded_shrimp: {
    en: 'breaded shrimp|tempura prawns|breaded scampi|popcorn shrimp', fr: 'beignets de crevettes|crevettes panées', es: 'gambas rebozadas|camarones empanizados',
    ja: 'えびフライ|海老フライ|えび天', ko: '새우튀김', zh: '炸虾|面包虾',
    contains: ['shrimp', 'breadcrumbs', 'egg'], allergens: ['soy', 'milk'], section: 'frozen', place: 'freezer', unit: 'pack', art: 'fried-shrimp',
    days: { freezer: 360, fridge: 2 }, kcal: 240, grams: { piece: 25 },
  },
  takoyaki: {
    en: 'takoyaki', fr: 'takoyaki', es: 'takoyaki',
    ja: 'たこ焼き|たこやき|たこ焼', ko: '타코야키|타코야끼', zh: '章鱼小丸子|章鱼烧',
    contains: ['octopus', 'flour', 'egg', 'dashi', 'cabbage', 'spring_onion'], allergens: ['soy', 'milk', 'crustaceans'], section: 'frozen', place: 'freezer', unit: 'pack', art: 'falafel',
    days: { freezer: 270, fridge: 2 }, kcal: 150, grams: { piece: 25 },
  },
  baked_lasagna: {
    en: 'baked lasagna|beef lasagna|beef lasagne|meat lasagna|lasagne al forno', fr: 'lasagnes à la bolognaise|lasagnes bolognaise', es: 'lasaña boloñesa|lasaña de carne|canelones de carne',
    ja: 'ミートラザニア', ko: '미트 라자냐', zh: '肉酱千层面',
    contains: ['pasta', 'beef', 'pork', 'tomato', 'cheese', 'onion', 'garlic'], allergens: ['egg', 'celery'], section: 'other', place: 'fridge', unit: 'pack', art: 'spaghetti',
    days: { fridge: 3, freezer: 90 }, kcal: 124, grams: { piece: 400 }, // SR 22916, FoodKeeper 185
  },
  fried_rice: {
    en: 'fried rice|egg fried rice', fr: 'riz cantonais|riz frit', es: 'arroz frito|arroz tres delicias|arroz chaufa',
    ja: 'チャーハン|炒飯|焼き飯|ピラフ', ko: '볶음밥|냉동볶음밥', zh: '炒饭|蛋炒饭|扬州炒饭',
    contains: ['rice', 'egg', 'pork', 'shrimp', 'peas', 'onion', 'soy_sauce'], allergens: ['sesame', 'molluscs'], section: 'frozen', place: 'freezer', unit: 'pack', art: 'cooked-rice',
    days: { freezer: 270, fridge: 2 }, kcal: 175, grams: { cup: 140 },
  },
  ready_curry: {
    en: 'ready-made curry|curry pouch|chicken tikka masala|ready curry', fr: 'curry cuisiné|poulet tikka masala', es: 'curry preparado',
    ja: 'レトルトカレー', ko: '즉석카레|3분카레', zh: '即食咖喱|咖喱料理包',
    contains: ['beef', 'chicken', 'onion', 'garlic', 'curry_powder'], allergens: ['gluten', 'milk', 'soy', 'peanuts', 'tree_nuts', 'mustard'], section: 'pantry', place: 'pantry', unit: 'pack', art: 'curry-rice',
    days: { pantry: 365 }, opened: { fridge: 3 }, kcal: 110, grams: { piece: 200 },
  },
  canned_stew: {
    en: 'canned stew|canned chili|chili con carne|beef stew|canned ravioli', fr: 'cassoulet|raviolis en boîte|choucroute garnie|petit salé aux lentilles', es: 'fabada|cocido madrileño|lentejas con chorizo|estofado en lata',
    ja: 'シチューの缶詰|チリコンカン', ko: '스튜 통조림|칠리 콘 카르네', zh: '炖肉罐头|红烧肉罐头',
    contains: ['pork', 'beef', 'beans', 'tomato', 'onion', 'garlic'], allergens: ['gluten', 'celery', 'soy', 'milk'], section: 'pantry', place: 'pantry', unit: 'can', art: 'tin',
    days: { pantry: 730 }, opened: { fridge: 3 }, kcal: 120, grams: { can: 420, cup: 250 }, // FoodKeeper 372
  },
  meat_pie: {
    en: 'meat pie|pot pie|chicken pot pie|pork pie|steak pie|chicken pie', fr: 'tourte à la viande|tourtière|pâté en croûte|pâté au poulet', es: 'pastel de carne',
    ja: 'ミートパイ', ko: '미트파이', zh: '肉派|肉馅饼',
    contains: ['shortcrust_pastry', 'pork', 'beef', 'chicken', 'onion'], allergens: ['egg', 'milk', 'celery'], section: 'other', place: 'fridge', unit: 'piece', art: 'pie',
    days: { fridge: 3, freezer: 90 }, kcal: 204, grams: { piece: 250 }, // SR 22906
  },
  shepherds_pie: {
    en: 'shepherd’s pie|cottage pie', fr: 'hachis parmentier|pâté chinois', es: 'pastel de papa|pastel de patata',
    ja: 'シェパーズパイ', ko: '셰퍼드 파이', zh: '牧羊人派',
    contains: ['potato', 'beef', 'lamb', 'onion', 'milk'], allergens: ['gluten', 'celery'], section: 'other', place: 'fridge', unit: 'pack', art: 'pie',
    days: { fridge: 3, freezer: 90 }, kcal: 125, grams: { piece: 400 },
  },
  sausage_roll: {
    en: 'sausage rolls', fr: 'friands|roulés à la saucisse', es: 'hojaldres de salchicha',
    ja: 'ソーセージロール', ko: '소시지롤', zh: '香肠卷',
    contains: ['sausage', 'puff_pastry'], allergens: ['egg', 'milk', 'mustard'], section: 'other', place: 'fridge', unit: 'piece', art: 'pie',
    days: { fridge: 3, freezer: 90 }, kcal: 330, grams: { piece: 60 },
  },
  quiche: {
    en: 'quiche|quiche lorraine', fr: 'quiche|quiche lorraine|tarte salée', es: 'quiche',
    ja: 'キッシュ', ko: '키슈|키쉬', zh: '法式咸派|乳蛋饼',
    contains: ['shortcrust_pastry', 'egg', 'cream', 'cheese', 'bacon', 'onion'], section: 'other', place: 'fridge', unit: 'piece', art: 'pie',
    days: { fridge: 3, freezer: 60 }, kcal: 270, grams: { piece: 400, slice: 100 }, // FoodKeeper 24
  },
  spanish_omelette: {
    en: 'Spanish omelette|spanish tortilla|spanish omelet', fr: 'tortilla espagnole|omelette espagnole', es: 'tortilla de patatas|tortilla española|tortilla de papas',
    ja: 'スパニッシュオムレツ', ko: '스페인식 오믈렛', zh: '西班牙土豆蛋饼',
    contains: ['egg', 'potato', 'onion'], section: 'other', place: 'fridge', unit: 'piece', art: 'egg',
    days: { fridge: 3 }, kcal: 155, grams: { piece: 500 }, // FoodKeeper 24
  },
  quenelles: {
    en: 'quenelles', fr: 'quenelles|quenelles de brochet', es: 'quenelles',
    ja: 'クネル', ko: '크넬', zh: '法式鱼肉丸',
    contains: ['semolina', 'egg', 'butter', 'fish', 'chicken'], section: 'other', place: 'fridge', unit: 'pack', art: 'dumpling',
    days: { fridge: 14, freezer: 90 }, opened: { fridge: 2 }, kcal: 200, grams: { piece: 40 },
  },
  burrito: {
    en: 'burritos|taquitos', fr: 'burritos', es: 'burritos|flautas',
    ja: 'ブリトー', ko: '부리토|부리또', zh: '墨西哥卷|墨西哥卷饼',
    contains: ['flour_tortilla', 'beans', 'beef', 'cheese', 'chili', 'onion'], allergens: ['soy'], section: 'frozen', place: 'freezer', unit: 'piece', art: 'burrito',
    days: { freezer: 360, fridge: 3 }, kcal: 239, grams: { piece: 140 }, // SR 22917, FoodKeeper 330
  },
  sandwich: {
    en: 'sandwich|chicken sandwich|ham sandwich|tuna sandwich|egg sandwich|panini', fr: 'sandwich|croque-monsieur|jambon-beurre', es: 'sándwich|bocadillo|emparedado',
    ja: 'サンドイッチ|サンドウィッチ|たまごサンド|ミックスサンド', ko: '샌드위치', zh: '三明治|三文治',
    contains: ['bread', 'meat', 'cheese', 'mayonnaise'], allergens: ['soy', 'fish'], section: 'other', place: 'fridge', unit: 'piece', art: 'sandwich',
    days: { fridge: 2 }, kcal: 240, grams: { piece: 180 },
  },
  sushi: {
    en: 'sushi|sushi rolls|california roll|maki', fr: 'sushis|makis', es: 'sushi|makis',
    ja: '寿司|すし|お寿司|にぎり寿司|巻き寿司|いなり寿司', ko: '초밥|스시|유부초밥', zh: '寿司',
    contains: ['rice', 'fish', 'nori', 'rice_vinegar', 'soy_sauce'], allergens: ['crustaceans', 'molluscs', 'egg', 'sesame', 'mustard'], section: 'other', place: 'fridge', unit: 'pack', art: 'sushi',
    days: { fridge: 1 }, kcal: 150, grams: { piece: 30 },
  },
  gimbap: {
    en: 'gimbap|kimbap', fr: 'kimbap', es: 'kimbap',
    ja: 'キンパ|キムパ', ko: '김밥|참치김밥', zh: '紫菜包饭',
    contains: ['rice', 'nori', 'egg', 'ham', 'crab_stick', 'carrot', 'sesame_oil'], section: 'other', place: 'fridge', unit: 'piece', art: 'sushi',
    days: { fridge: 1, freezer: 90 }, kcal: 160, grams: { piece: 230 },
  },
  onigiri: {
    en: 'onigiri|rice balls', fr: 'onigiri', es: 'onigiri',
    ja: 'おにぎり|おむすび|焼きおにぎり', ko: '삼각김밥|주먹밥', zh: '饭团',
    contains: ['rice', 'nori', 'fish'], allergens: ['soy', 'gluten', 'egg', 'sesame'], section: 'other', place: 'fridge', unit: 'piece', art: 'rice-ball',
    days: { fridge: 1, freezer: 30 }, kcal: 175, grams: { piece: 110 },
  },
  banchan: {
    en: 'side dishes|banchan', fr: 'banchan', es: 'banchan',
    ja: 'ナムル|韓国惣菜', ko: '반찬|밑반찬', zh: '小菜|凉菜|凉拌菜',
    contains: ['garlic', 'soy_sauce', 'sesame_oil', 'chili'], allergens: ['fish', 'crustaceans'], section: 'other', place: 'fridge', unit: 'pack', art: 'bento-box',
    days: { fridge: 4 }, kcal: 90, grams: { cup: 150 },
  },
  soup: {
    en: 'soup|fresh soup|vegetable soup|minestrone|lentil soup|stew|chowder|clam chowder|bisque|gumbo', fr: 'soupe|potage|velouté|soupe de légumes', es: 'sopa|crema de verduras|sopa de verduras|crema de calabaza',
    ja: 'スープ|ポタージュ|コーンスープ|ミネストローネ', ko: '수프|스프|국|찌개', zh: '汤|浓汤|例汤',
    contains: ['stock', 'onion', 'garlic'], allergens: ['celery', 'gluten', 'milk'], notFor: ['pescatarian'], section: 'other', place: 'fridge', unit: 'ml', art: 'steaming-bowl',
    days: { fridge: 3, freezer: 60 }, kcal: 45, grams: { cup: 245, can: 400 }, // FoodKeeper 193
  },
  canned_soup: {
    en: 'canned soup|tinned soup|chicken noodle soup|chicken soup', fr: 'soupe en conserve|soupe en brique|soupe poulet et nouilles', es: 'sopa en lata|sopa de pollo|sopa enlatada',
    ja: 'スープ缶|缶スープ', ko: '수프 통조림', zh: '罐头汤|汤罐头',
    parent: 'soup', contains: ['stock', 'chicken', 'onion', 'garlic'], allergens: ['egg', 'soy'], section: 'pantry', place: 'pantry', unit: 'can', art: 'tin',
    days: { pantry: 730 }, opened: { fridge: 3 }, // FoodKeeper 372
  },
  tomato_soup: {
    en: 'tomato soup|cream of tomato soup', fr: 'soupe à la tomate|velouté de tomates', es: 'sopa de tomate|crema de tomate',
    ja: 'トマトスープ', ko: '토마토 수프', zh: '番茄汤|番茄浓汤',
    parent: 'soup', contains: ['tomato', 'onion', 'cream'], freeOf: ['pescatarian', 'vegetarian'], section: 'pantry', place: 'pantry', unit: 'can', art: 'canned-food',
    days: { pantry: 450 }, opened: { fridge: 5 }, // FoodKeeper 373
  },
  condensed_soup: {
    en: 'condensed cream soup|cream of mushroom soup|cream of chicken soup|cream of celery soup|condensed soup', fr: 'crème de champignons|soupe condensée', es: 'crema de champiñones|sopa condensada',
    ja: '濃縮クリームスープ', ko: '농축 크림수프', zh: '奶油蘑菇汤|浓缩汤',
    contains: ['mushroom', 'chicken', 'cream', 'flour', 'onion'], allergens: ['celery', 'soy'], section: 'pantry', place: 'pantry', unit: 'can', art: 'tin',
    days: { pantry: 730 }, opened: { fridge: 3 }, kcal: 85, grams: { can: 298, cup: 250 }, // FoodKeeper 372
  },
  instant_soup: {
    en: 'instant soup|soup mix|cup a soup|onion soup mix|instant miso soup|miso soup', fr: 'soupe déshydratée|soupe instantanée|soupe miso', es: 'sopa de sobre|sopa de miso',
    ja: 'インスタントスープ|カップスープ|即席みそ汁|味噌汁|みそ汁|みそしる', ko: '즉석국|컵수프|분말수프', zh: '速食汤|即食汤|味噌汤',
    contains: ['stock', 'onion'], allergens: ['gluten', 'milk', 'soy', 'fish', 'celery', 'egg'], section: 'pantry', place: 'pantry', unit: 'pack', art: 'steaming-bowl',
    days: { pantry: 365 }, kcal: 350, grams: { piece: 20 }, // FoodKeeper 396
  },
  gazpacho: {
    en: 'gazpacho|salmorejo', fr: 'gaspacho', es: 'gazpacho|salmorejo',
    ja: 'ガスパチョ', ko: '가스파초', zh: '西班牙冷汤',
    contains: ['tomato', 'cucumber', 'bell_pepper', 'onion', 'garlic', 'bread', 'wine_vinegar'], section: 'other', place: 'fridge', unit: 'ml', art: 'bowl-with-spoon',
    days: { fridge: 14 }, opened: { fridge: 4 }, kcal: 45, grams: { cup: 244 },
  },
  coleslaw: {
    en: 'coleslaw|slaw', fr: 'salade de chou|coleslaw', es: 'ensalada de col|coleslaw',
    ja: 'コールスロー', ko: '코울슬로|콜슬로', zh: '凉拌卷心菜|卷心菜沙拉',
    contains: ['cabbage', 'carrot', 'onion', 'mayonnaise'], allergens: ['milk'], section: 'other', place: 'fridge', unit: 'g', art: 'green-salad',
    days: { fridge: 3 }, kcal: 150, grams: { cup: 190 }, // FoodKeeper 603
  },
  potato_salad: {
    en: 'potato salad', fr: 'salade de pommes de terre', es: 'ensalada de patata|ensalada de papa',
    ja: 'ポテトサラダ|ポテサラ', ko: '감자 샐러드', zh: '土豆沙拉',
    contains: ['potato', 'mayonnaise', 'onion', 'ham'], allergens: ['celery', 'milk'], section: 'other', place: 'fridge', unit: 'g', art: 'green-salad',
    days: { fridge: 3 }, kcal: 157, grams: { cup: 250 }, // SR 22971, FoodKeeper 191
  },
  russian_salad: {
    en: 'Russian salad', fr: 'macédoine mayonnaise|salade piémontaise|salade russe', es: 'ensaladilla rusa|ensaladilla|ensalada rusa',
    ja: 'ロシア風サラダ', ko: '러시안 샐러드', zh: '俄式沙拉',
    contains: ['potato', 'carrot', 'peas', 'mayonnaise', 'canned_tuna', 'olive', 'ham'], section: 'other', place: 'fridge', unit: 'g', art: 'green-salad',
    days: { fridge: 3 }, kcal: 170, grams: { cup: 230 },
  },
  pasta_salad: {
    en: 'pasta salad|macaroni salad', fr: 'salade de pâtes', es: 'ensalada de pasta',
    ja: 'マカロニサラダ|パスタサラダ', ko: '파스타 샐러드|마카로니 샐러드', zh: '意面沙拉',
    contains: ['pasta', 'mayonnaise', 'onion', 'ham'], allergens: ['milk', 'celery'], section: 'other', place: 'fridge', unit: 'g', art: 'green-salad',
    days: { fridge: 3 }, kcal: 200, grams: { cup: 180 }, // FoodKeeper 420
  },
  chicken_salad: {
    en: 'chicken salad', fr: 'salade de poulet', es: 'ensalada de pollo',
    ja: 'チキンサラダ', ko: '치킨 샐러드', zh: '鸡肉沙拉',
    contains: ['chicken', 'mayonnaise', 'celery', 'onion'], section: 'other', place: 'fridge', unit: 'g', art: 'green-salad',
    days: { fridge: 3 }, kcal: 230, grams: { cup: 220 }, // FoodKeeper 418
  },
  tuna_salad: {
    en: 'tuna salad|tuna mayo', fr: 'salade de thon|rillettes de thon', es: 'ensalada de atún',
    ja: 'ツナサラダ|ツナマヨ', ko: '참치 샐러드|참치마요', zh: '金枪鱼沙拉',
    contains: ['canned_tuna', 'mayonnaise', 'celery', 'onion'], allergens: ['milk'], section: 'other', place: 'fridge', unit: 'g', art: 'green-salad',
    days: { fridge: 3 }, kcal: 187, grams: { cup: 205 }, // SR 15128, FoodKeeper 417
  },
  egg_salad: {
    en: 'egg salad|egg mayo|egg mayonnaise', fr: 'salade d’œufs|œufs mayonnaise', es: 'ensalada de huevo',
    ja: 'たまごサラダ|卵サラダ', ko: '에그 샐러드|달걀 샐러드', zh: '鸡蛋沙拉',
    contains: ['egg', 'mayonnaise'], section: 'other', place: 'fridge', unit: 'g', art: 'green-salad',
    days: { fridge: 3 }, kcal: 250, grams: { cup: 220 }, // FoodKeeper 190
  },
  tabbouleh: {
    en: 'tabbouleh|couscous salad', fr: 'taboulé|taboulé oriental', es: 'tabulé',
    ja: 'タブーリ|タブレ', ko: '타불레', zh: '塔布勒沙拉',
    contains: ['bulgur', 'couscous', 'parsley', 'mint', 'tomato', 'onion', 'lemon'], section: 'other', place: 'fridge', unit: 'g', art: 'green-salad',
    days: { fridge: 4 }, kcal: 150, grams: { cup: 160 },
  },
  hummus: {
    en: 'hummus|houmous|humous|hommus', fr: 'houmous|hoummous|hummus', es: 'hummus|humus',
    ja: 'フムス', ko: '후무스|허머스', zh: '鹰嘴豆泥|胡姆斯酱',
    contains: ['chickpeas', 'tahini', 'garlic', 'lemon'], allergens: ['sesame'], section: 'other', place: 'fridge', unit: 'g', art: 'chickpeas',
    days: { fridge: 7, freezer: 90 }, opened: { fridge: 5 }, kcal: 166, grams: { cup: 246 }, // SR 16158, FoodKeeper 183
  },
  guacamole: {
    en: 'guacamole|guac', fr: 'guacamole', es: 'guacamole',
    ja: 'ワカモレ|グアカモレ|アボカドディップ', ko: '과카몰리|과카몰레', zh: '牛油果酱|鳄梨酱',
    contains: ['avocado', 'lime', 'onion', 'tomato', 'cilantro', 'chili', 'garlic'], standIns: ['avocado'], section: 'other', place: 'fridge', unit: 'g', art: 'avocado',
    days: { fridge: 3, freezer: 90 }, kcal: 155, grams: { cup: 230 }, // FoodKeeper 180
  },
  falafel: {
    en: 'falafel', fr: 'falafels', es: 'falafel',
    ja: 'ファラフェル', ko: '팔라펠', zh: '炸鹰嘴豆丸子|法拉费',
    contains: ['chickpeas', 'fava_beans', 'onion', 'garlic', 'parsley', 'cilantro', 'cumin', 'wheat', 'sesame_seeds'], allergens: ['gluten', 'sesame'], section: 'other', place: 'fridge', unit: 'g', art: 'falafel',
    days: { fridge: 5, freezer: 180 }, opened: { fridge: 3 }, kcal: 333, grams: { piece: 20 }, // SR 16138
  },
  tzatziki: {
    en: 'tzatziki|raita', fr: 'tzatziki', es: 'tzatziki',
    ja: 'ザジキ|ツァジキ', ko: '차지키|짜지키', zh: '酸奶黄瓜酱',
    contains: ['yogurt', 'cucumber', 'garlic', 'dill', 'mint'], standIns: ['greek_yogurt', 'yogurt'], section: 'other', place: 'fridge', unit: 'g', art: 'yogurt',
    days: { fridge: 7 }, opened: { fridge: 3 }, kcal: 100, grams: { cup: 240 },
  },
  baba_ganoush: {
    en: 'baba ganoush|eggplant dip|aubergine dip', fr: 'caviar d’aubergine|baba ganoush', es: 'baba ganoush|mutabal',
    ja: 'ババガヌーシュ', ko: '바바 가누쉬', zh: '中东茄泥酱',
    contains: ['eggplant', 'tahini', 'garlic', 'lemon'], standIns: ['hummus'], allergens: ['milk', 'egg'], section: 'other', place: 'fridge', unit: 'g', art: 'bowl-with-spoon',
    days: { fridge: 7 }, opened: { fridge: 3 }, kcal: 160, grams: { cup: 230 },
  },
  taramasalata: {
    en: 'taramasalata', fr: 'tarama', es: 'tarama',
    ja: 'タラモサラタ', ko: '타라마살라타', zh: '希腊鱼子泥',
    contains: ['fish_roe', 'breadcrumbs', 'lemon'], allergens: ['milk', 'egg'], section: 'other', place: 'fridge', unit: 'g', art: 'bowl-with-spoon',
    days: { fridge: 10 }, opened: { fridge: 3 }, kcal: 500, grams: { cup: 230 },
  },
  creamy_dip: {
    en: 'creamy dip|dip|onion dip|spinach dip|sour cream and chive dip', fr: 'trempette|sauce apéritif', es: 'dip|dip de cebolla',
    ja: 'ディップ|サワークリームディップ', ko: '딥소스', zh: '奶油蘸酱',
    contains: ['sour_cream', 'mayonnaise', 'onion', 'garlic'], allergens: ['soy'], section: 'other', place: 'fridge', unit: 'g', art: 'bowl-with-spoon',
    days: { fridge: 14 }, opened: { fridge: 7 }, kcal: 200, grams: { cup: 240 }, // FoodKeeper 16
  },
  cheese_dip: {
    en: 'cheese dip', fr: 'trempette au fromage', es: 'dip de queso|queso para nachos',
    ja: 'チーズディップ', ko: '치즈딥|나초치즈', zh: '芝士蘸酱',
    contains: ['cheese', 'chili', 'onion'], allergens: ['soy'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'jar',
    days: { pantry: 365, fridge: 10 }, opened: { fridge: 14 }, kcal: 145, grams: { cup: 250 },
  },
};
