export default {
  water: {
    en: 'water|tap water|bottled water|mineral water|spring water|still water|ice water', fr: 'eau|eau minérale|eau de source|eau plate|Evian|Cristaline', es: 'agua|agua mineral|agua sin gas|agua purificada',
    ja: '水|みず|お湯|湯|熱湯|ぬるま湯|ミネラルウォーター|天然水', ko: '물|생수|삼다수|정수|쌀뜨물', zh: '水|清水|开水|温水|矿泉水|纯净水|饮用水',
    basic: true, section: 'pantry', place: 'pantry', unit: 'ml', art: 'droplet',
    days: { pantry: 730, fridge: 730 }, kcal: 0, grams: { cup: 237 }, // FoodKeeper 413
  },
  sparkling_water: {
    en: 'sparkling water|soda water|club soda|seltzer|carbonated water|Perrier|LaCroix', fr: 'eau gazeuse|eau pétillante|Perrier|Badoit', es: 'agua con gas|agua carbonatada|sifón',
    ja: '炭酸水|たんさんすい|強炭酸水', ko: '탄산수|트레비', zh: '苏打水|气泡水',
    section: 'pantry', place: 'pantry', unit: 'bottle', art: 'droplet',
    days: { pantry: 365, fridge: 365 }, opened: { fridge: 3 }, kcal: 0, grams: { cup: 237 },
  },
  ice: {
    en: 'ice|ice cubes|crushed ice', fr: 'glaçons|glace pilée', es: 'hielo|cubitos de hielo',
    ja: '氷|こおり|ロックアイス', ko: '얼음|각얼음', zh: '冰块|食用冰',
    section: 'frozen', place: 'freezer', unit: 'g', art: 'ice',
    days: { fridge: 0, freezer: 365 }, kcal: 0, grams: { piece: 20, cup: 140 },
  },
  juice: {
    en: 'juice|fruit juice|nectar|juice boxes', fr: 'jus de fruits|jus|nectar|jus multifruits', es: 'zumo|jugo|zumo de frutas|jugo de frutas|néctar',
    ja: 'ジュース|果汁|フルーツジュース', ko: '주스|쥬스|과일주스', zh: '果汁',
    section: 'pantry', place: 'fridge', unit: 'ml', art: 'beverage-box',
    days: { fridge: 21, pantry: 180, freezer: 240 }, opened: { fridge: 8 }, kcal: 48, grams: { cup: 248 }, // FoodKeeper 404
  },
  orange_juice: {
    en: 'orange juice|OJ', fr: 'jus d’orange', es: 'zumo de naranja|jugo de naranja',
    ja: 'オレンジジュース|みかんジュース|オレンジ果汁', ko: '오렌지주스|감귤주스|오렌지 쥬스', zh: '橙汁|橘子汁',
    parent: 'juice', contains: ['orange'], standIns: ['orange'],
    days: { fridge: 21, freezer: 240 }, kcal: 49, // SR 09209, FoodKeeper 455
  },
  apple_juice: {
    en: 'apple juice|apple cider', fr: 'jus de pomme', es: 'zumo de manzana|jugo de manzana',
    ja: 'りんごジュース|アップルジュース|りんご果汁', ko: '사과주스|사과즙', zh: '苹果汁',
    parent: 'juice', contains: ['apple'], kcal: 46, // SR 09016
  },
  grape_juice: {
    en: 'grape juice', fr: 'jus de raisin', es: 'zumo de uva|jugo de uva|mosto',
    ja: 'ぶどうジュース|グレープジュース', ko: '포도주스|포도즙', zh: '葡萄汁',
    parent: 'juice', contains: ['grape'], allergens: ['sulphites'], kcal: 60,
  },
  pineapple_juice: {
    en: 'pineapple juice', fr: 'jus d’ananas', es: 'zumo de piña|jugo de piña',
    ja: 'パイナップルジュース|パインジュース', ko: '파인애플주스', zh: '菠萝汁',
    parent: 'juice', contains: ['pineapple'], kcal: 53,
  },
  cranberry_juice: {
    en: 'cranberry juice', fr: 'jus de canneberge|jus de cranberry', es: 'zumo de arándanos|jugo de arándano',
    ja: 'クランベリージュース', ko: '크랜베리주스', zh: '蔓越莓汁',
    parent: 'juice', contains: ['cranberry'], kcal: 46,
  },
  grapefruit_juice: {
    en: 'grapefruit juice', fr: 'jus de pamplemousse', es: 'zumo de pomelo|jugo de toronja',
    ja: 'グレープフルーツジュース', ko: '자몽주스', zh: '西柚汁',
    parent: 'juice', contains: ['grapefruit'], kcal: 34, // SR 09123
  },
  mango_juice: {
    en: 'mango juice|mango nectar', fr: 'jus de mangue', es: 'zumo de mango|jugo de mango|néctar de mango',
    ja: 'マンゴージュース', ko: '망고주스', zh: '芒果汁',
    parent: 'juice', contains: ['mango'], kcal: 51,
  },
  peach_juice: {
    en: 'peach juice|peach nectar', fr: 'jus de pêche|nectar de pêche', es: 'zumo de melocotón|jugo de durazno',
    ja: 'ピーチジュース|桃ジュース', ko: '복숭아주스', zh: '桃汁',
    parent: 'juice', contains: ['peach'], kcal: 54,
  },
  pomegranate_juice: {
    en: 'pomegranate juice', fr: 'jus de grenade', es: 'zumo de granada|jugo de granada',
    ja: 'ざくろジュース', ko: '석류주스|석류즙', zh: '石榴汁',
    parent: 'juice', contains: ['pomegranate'], kcal: 54,
  },
  pear_juice: {
    en: 'pear juice', fr: 'jus de poire', es: 'zumo de pera|jugo de pera',
    ja: '梨ジュース', ko: '배즙|배주스|갈아만든 배', zh: '梨汁',
    parent: 'juice', contains: ['pear'],
  },
  tomato_juice: {
    en: 'tomato juice', fr: 'jus de tomate', es: 'zumo de tomate|jugo de tomate',
    ja: 'トマトジュース', ko: '토마토주스', zh: '番茄汁',
    contains: ['tomato'], standIns: ['passata'], section: 'pantry', place: 'pantry', unit: 'ml', art: 'beverage-box',
    days: { pantry: 540, fridge: 30 }, opened: { fridge: 6 }, kcal: 17, grams: { cup: 243 }, // FoodKeeper 567
  },
  vegetable_juice: {
    en: 'vegetable juice|V8|carrot juice', fr: 'jus de légumes|jus de carotte', es: 'zumo de verduras|jugo de verduras|jugo de zanahoria',
    ja: '野菜ジュース|やさいジュース|野菜生活|にんじんジュース|青汁', ko: '야채주스|채소주스|당근주스', zh: '蔬菜汁|果蔬汁|胡萝卜汁',
    contains: ['tomato', 'carrot', 'celery', 'spinach'], section: 'pantry', place: 'pantry', unit: 'ml', art: 'beverage-box',
    days: { pantry: 540, fridge: 30 }, opened: { fridge: 6 }, kcal: 25, grams: { cup: 243 }, // FoodKeeper 567
  },
  smoothie: {
    en: 'smoothie', fr: 'smoothie', es: 'smoothie|licuado',
    ja: 'スムージー', ko: '스무디', zh: '思慕雪|果昔',
    contains: ['banana', 'apple', 'strawberry', 'mango'], allergens: ['milk'], section: 'pantry', place: 'fridge', unit: 'ml', art: 'cup-with-straw',
    days: { fridge: 10, freezer: 90 }, opened: { fridge: 3 }, kcal: 55, grams: { cup: 245 },
  },
  coconut_water: {
    en: 'coconut water', fr: 'eau de coco', es: 'agua de coco',
    ja: 'ココナッツウォーター', ko: '코코넛워터', zh: '椰子水',
    contains: ['coconut'], section: 'pantry', place: 'pantry', unit: 'ml', art: 'coconut',
    days: { pantry: 360, fridge: 360 }, opened: { fridge: 2 }, kcal: 18, grams: { cup: 245 }, // SR 14090, FoodKeeper 660
  },
  soft_drink: {
    en: 'soft drink|soda|pop|fizzy drink|Sprite|Fanta|7up|root beer|orange soda|fruit punch', fr: 'soda|boisson gazeuse|Orangina|Sprite|Fanta', es: 'refresco|gaseosa|Fanta|Sprite|soda',
    ja: '炭酸飲料|たんさんいんりょう|サイダー|ソーダ|ファンタ', ko: '탄산음료|사이다|칠성사이다|환타|음료수', zh: '汽水|碳酸饮料|雪碧|芬达|饮料',
    contains: ['sugar'], section: 'pantry', place: 'pantry', unit: 'bottle', art: 'cup-with-straw',
    days: { pantry: 270, fridge: 270 }, opened: { fridge: 2 }, kcal: 41, grams: { cup: 246, can: 355 }, // FoodKeeper 407
  },
  cola: {
    en: 'cola|Coke|Coca-Cola|Pepsi|Diet Coke|Dr Pepper', fr: 'cola|Coca-Cola|coca|Pepsi', es: 'refresco de cola|Coca-Cola|Pepsi',
    ja: 'コーラ|コカコーラ|ペプシ', ko: '콜라|코카콜라|펩시', zh: '可乐|可口可乐|百事可乐',
    parent: 'soft_drink', kcal: 41, // SR 14147
  },
  ginger_ale: {
    en: 'ginger ale|ginger beer', fr: 'ginger ale|soda au gingembre', es: 'ginger ale|cerveza de jengibre',
    ja: 'ジンジャーエール', ko: '진저에일', zh: '姜汁汽水',
    parent: 'soft_drink', contains: ['ginger', 'sugar'], kcal: 34, // SR 14136
  },
  tonic_water: {
    en: 'tonic water|tonic', fr: 'tonic|eau tonique|Schweppes', es: 'tónica|agua tónica',
    ja: 'トニックウォーター', ko: '토닉워터', zh: '汤力水',
    parent: 'soft_drink', kcal: 34,
  },
  lemonade: {
    en: 'lemonade', fr: 'limonade|citronnade', es: 'limonada',
    ja: 'レモネード', ko: '레모네이드', zh: '柠檬水|柠檬汽水',
    parent: 'soft_drink', contains: ['lemon', 'sugar'],
  },
  energy_drink: {
    en: 'energy drink|Red Bull', fr: 'boisson énergisante|Red Bull', es: 'bebida energética|Red Bull',
    ja: 'エナジードリンク|栄養ドリンク|レッドブル', ko: '에너지 드링크|박카스|핫식스', zh: '能量饮料|红牛|功能饮料',
    contains: ['sugar'], section: 'pantry', place: 'pantry', unit: 'can', art: 'cup-with-straw',
    days: { pantry: 365, fridge: 365 }, opened: { fridge: 2 }, kcal: 45, grams: { cup: 246, can: 250 },
  },
  sports_drink: {
    en: 'sports drink|Gatorade|Powerade|Lucozade', fr: 'boisson isotonique|Gatorade', es: 'bebida isotónica|Aquarius|Gatorade',
    ja: 'スポーツドリンク|ポカリスエット|アクエリアス', ko: '이온음료|포카리스웨트|게토레이', zh: '运动饮料|脉动|宝矿力',
    contains: ['sugar'], section: 'pantry', place: 'pantry', unit: 'bottle', art: 'cup-with-straw',
    days: { pantry: 270, fridge: 270 }, opened: { fridge: 4 }, kcal: 26, grams: { cup: 244 },
  },
  cordial: {
    en: 'cordial|fruit cordial|orange squash|grenadine|Ribena', fr: 'sirop de fruits|sirop de grenadine|sirop de menthe|grenadine', es: 'granadina|concentrado de frutas',
    ja: 'かき氷シロップ|グレナデンシロップ', ko: '과일 농축액|그레나딘', zh: '浓缩果汁|红石榴糖浆',
    contains: ['sugar'], allergens: ['sulphites'], section: 'pantry', place: 'pantry', unit: 'bottle', art: 'tumbler-glass',
    days: { pantry: 365 }, opened: { fridge: 30 }, kcal: 200, grams: { cup: 300 },
  },
  protein_shake: {
    en: 'protein shake|protein drink', fr: 'boisson protéinée', es: 'batido de proteínas',
    ja: 'プロテインドリンク|ザバス', ko: '단백질 음료|프로틴 음료', zh: '蛋白饮料|蛋白奶昔',
    contains: ['milk'], allergens: ['soy'], section: 'pantry', place: 'pantry', unit: 'bottle', art: 'cup-with-straw',
    days: { pantry: 270, fridge: 270 }, opened: { fridge: 2 }, kcal: 50, grams: { cup: 250 },
  },
  kombucha: {
    en: 'kombucha', fr: 'kombucha', es: 'kombucha',
    ja: 'コンブチャ', ko: '콤부차', zh: '康普茶',
    contains: ['black_tea', 'sugar'], section: 'pantry', place: 'fridge', unit: 'bottle', art: 'tumbler-glass',
    days: { fridge: 60 }, opened: { fridge: 5 }, kcal: 15, grams: { cup: 240 },
  },
  horchata: {
    en: 'horchata', fr: 'horchata', es: 'horchata|horchata de chufa',
    ja: 'オルチャータ', ko: '오르차타', zh: '欧洽塔',
    contains: ['rice', 'sugar', 'cinnamon'], allergens: ['milk', 'tree_nuts'], section: 'pantry', place: 'fridge', unit: 'ml', art: 'cup-with-straw',
    days: { fridge: 14 }, opened: { fridge: 3 }, kcal: 70, grams: { cup: 245 },
  },
  sweet_rice_drink: {
    en: 'sweet rice drink|amazake|sikhye', fr: 'amazake', es: 'amazake',
    ja: '甘酒|あまざけ', ko: '식혜|감주', zh: '酒酿|醪糟|甜酒酿',
    contains: ['rice'], allergens: ['gluten'], section: 'pantry', place: 'fridge', unit: 'ml', art: 'cup-with-straw',
    days: { fridge: 30 }, opened: { fridge: 4 }, kcal: 80, grams: { cup: 250 },
  },
  eggnog: {
    en: 'eggnog', fr: 'lait de poule', es: 'ponche de huevo|rompope',
    ja: 'エッグノッグ', ko: '에그노그', zh: '蛋奶酒|蛋酒',
    contains: ['milk', 'egg', 'sugar', 'nutmeg'], section: 'dairy', place: 'fridge', unit: 'ml', art: 'glass-of-milk',
    days: { fridge: 3, freezer: 180 }, kcal: 88, grams: { cup: 254 }, // SR 01057, FoodKeeper 20
  },
  coffee: {
    en: 'coffee|ground coffee|coffee beans|espresso|decaf|french roast|dark roast', fr: 'café|café moulu|café en grains|expresso|décaféiné', es: 'café|café molido|café en grano|café descafeinado',
    ja: 'コーヒー|珈琲|コーヒー豆|レギュラーコーヒー|ドリップコーヒー', ko: '커피|원두|원두커피|드립백', zh: '咖啡|咖啡豆|咖啡粉|挂耳咖啡',
    diluted: true, section: 'pantry', place: 'pantry', unit: 'g', art: 'hot-beverage',
    days: { pantry: 120, freezer: 365 }, opened: { pantry: 30 }, kcal: 2, grams: { cup: 237 }, // FoodKeeper 401
  },
  instant_coffee: {
    en: 'instant coffee|coffee granules|espresso powder|Nescafé', fr: 'café soluble|café instantané|Nescafé', es: 'café soluble|café instantáneo|Nescafé',
    ja: 'インスタントコーヒー|ネスカフェ', ko: '인스턴트 커피|커피가루|카누', zh: '速溶咖啡',
    parent: 'coffee', standIns: ['coffee'], unit: 'jar',
    days: { pantry: 365 }, opened: { pantry: 75 }, kcal: 353, grams: { cup: 48 }, // SR 14214, FoodKeeper 402
  },
  coffee_pods: {
    en: 'coffee pods|coffee capsules|K-cups|Nespresso', fr: 'capsules de café|dosettes de café|dosettes|Nespresso', es: 'cápsulas de café|café en cápsulas|Nespresso',
    ja: 'コーヒーカプセル', ko: '캡슐커피|커피캡슐', zh: '胶囊咖啡|咖啡胶囊',
    parent: 'coffee', unit: 'pack',
    days: { pantry: 365 }, opened: { pantry: 365 }, grams: { piece: 6, cup: 237 },
  },
  coffee_mix: {
    en: 'coffee mix|3-in-1 coffee', fr: 'cappuccino soluble', es: 'capuchino soluble',
    ja: 'スティックコーヒー', ko: '커피믹스|믹스커피|맥심 모카골드', zh: '三合一咖啡',
    contains: ['coffee', 'sugar'], allergens: ['milk', 'soy'], section: 'pantry', place: 'pantry', unit: 'pack', art: 'hot-beverage',
    days: { pantry: 365 }, kcal: 420, grams: { piece: 12 },
  },
  iced_coffee: {
    en: 'iced coffee|cold brew|latte|caffè latte', fr: 'café glacé|café au lait', es: 'café frío|café con leche',
    ja: 'アイスコーヒー|缶コーヒー|カフェオレ|カフェラテ', ko: '아이스커피|캔커피|카페라떼|콜드브루', zh: '冰咖啡|拿铁|即饮咖啡',
    contains: ['coffee', 'milk', 'sugar'], section: 'pantry', place: 'fridge', unit: 'bottle', art: 'cup-with-straw',
    days: { fridge: 21 }, opened: { fridge: 3 }, kcal: 50, grams: { cup: 245 },
  },
  black_tea: {
    en: 'black tea|tea|tea bags|teabags|earl grey|english breakfast|chai', fr: 'thé noir|thé|sachets de thé|earl grey', es: 'té negro|té|bolsitas de té',
    ja: '紅茶|こうちゃ|ティーバッグ|アールグレイ', ko: '홍차|얼그레이|티백', zh: '红茶|茶叶|茶|茶包',
    diluted: true, section: 'pantry', place: 'pantry', unit: 'pack', art: 'hot-beverage',
    days: { pantry: 730 }, opened: { pantry: 270 }, kcal: 1, grams: { piece: 2, cup: 237 }, // FoodKeeper 410
  },
  green_tea: {
    en: 'green tea|sencha|jasmine tea|hojicha|genmaicha', fr: 'thé vert|thé au jasmin|thé à la menthe', es: 'té verde|té de jazmín',
    ja: '緑茶|りょくちゃ|お茶|煎茶|せんちゃ|ほうじ茶|玄米茶', ko: '녹차|현미녹차', zh: '绿茶|龙井|茉莉花茶|碧螺春',
    diluted: true, section: 'pantry', place: 'pantry', unit: 'pack', art: 'teacup-without-handle',
    days: { pantry: 730 }, opened: { pantry: 270 }, kcal: 1, grams: { piece: 2, cup: 237 }, // FoodKeeper 412
  },
  matcha: {
    en: 'matcha|matcha powder|green tea powder', fr: 'matcha|thé matcha', es: 'matcha|té matcha',
    ja: '抹茶|まっちゃ|抹茶パウダー', ko: '말차|말차가루|녹차가루', zh: '抹茶|抹茶粉',
    contains: ['green_tea'], section: 'pantry', place: 'pantry', unit: 'g', art: 'teacup-without-handle',
    days: { pantry: 365, fridge: 365 }, opened: { fridge: 60 }, kcal: 325, grams: { cup: 96 },
  },
  oolong_tea: {
    en: 'oolong tea|pu-erh tea', fr: 'thé oolong|thé pu-erh', es: 'té oolong|té rojo',
    ja: '烏龍茶|ウーロン茶|プーアル茶', ko: '우롱차|보이차', zh: '乌龙茶|铁观音|普洱茶|普洱',
    standIns: ['black_tea'], diluted: true, section: 'pantry', place: 'pantry', unit: 'pack', art: 'teacup-without-handle',
    days: { pantry: 730 }, kcal: 1, grams: { piece: 2, cup: 237 }, // FoodKeeper 412
  },
  herbal_tea: {
    en: 'herbal tea|chamomile tea|peppermint tea|mint tea|rooibos|ginger tea|hibiscus tea|herbal infusion', fr: 'tisane|infusion|camomille|verveine|rooibos', es: 'infusión|manzanilla|poleo menta|tila|rooibos|flor de Jamaica',
    ja: 'ハーブティー|ルイボスティー|カモミールティー', ko: '허브차|캐모마일|루이보스|둥굴레차', zh: '花草茶|菊花茶|花茶',
    diluted: true, section: 'pantry', place: 'pantry', unit: 'pack', art: 'teacup-without-handle',
    days: { pantry: 730 }, kcal: 1, grams: { piece: 2, cup: 237 }, // FoodKeeper 410
  },
  barley_tea: {
    en: 'barley tea|mugicha', fr: 'thé d’orge', es: 'té de cebada',
    ja: '麦茶|むぎちゃ', ko: '보리차', zh: '大麦茶',
    contains: ['barley'], allergens: ['gluten'], diluted: true, section: 'pantry', place: 'pantry', unit: 'pack', art: 'teacup-without-handle',
    days: { pantry: 365 }, opened: { pantry: 90 }, kcal: 1, grams: { piece: 8, cup: 237 },
  },
  yerba_mate: {
    en: 'yerba mate', fr: 'maté', es: 'yerba mate|yerba|mate',
    ja: 'マテ茶', ko: '마테차', zh: '马黛茶',
    diluted: true, section: 'pantry', place: 'pantry', unit: 'g', art: 'teacup-without-handle',
    days: { pantry: 730 }, kcal: 1, grams: { cup: 237 },
  },
  iced_tea: {
    en: 'iced tea|ice tea|sweet tea', fr: 'thé glacé|ice tea', es: 'té helado|té frío|Nestea',
    ja: 'アイスティー|レモンティー', ko: '아이스티', zh: '冰红茶|冰茶|柠檬茶|凉茶',
    contains: ['black_tea', 'sugar'], section: 'pantry', place: 'pantry', unit: 'bottle', art: 'cup-with-straw',
    days: { pantry: 270, fridge: 270 }, opened: { fridge: 5 }, kcal: 30, grams: { cup: 245 },
  },
  milk_tea: {
    en: 'milk tea|bubble tea', fr: 'thé au lait|bubble tea', es: 'té con leche',
    ja: 'ミルクティー', ko: '밀크티|버블티', zh: '奶茶|珍珠奶茶',
    contains: ['black_tea', 'milk', 'sugar'], section: 'pantry', place: 'fridge', unit: 'bottle', art: 'cup-with-straw',
    days: { fridge: 14 }, opened: { fridge: 2 }, kcal: 50, grams: { cup: 245 },
  },
  hot_chocolate: {
    en: 'hot chocolate|drinking chocolate|hot cocoa|hot cocoa mix|Nesquik|Ovaltine|Milo', fr: 'chocolat chaud|chocolat en poudre|Nesquik|Banania', es: 'cacao soluble|Cola Cao|Nesquik|chocolate a la taza|chocolate caliente',
    ja: 'ミルクココア|調整ココア|ミロ', ko: '핫초코|제티|네스퀵', zh: '热巧克力|热可可|高乐高|阿华田',
    contains: ['cocoa_powder', 'sugar'], allergens: ['milk', 'soy', 'gluten'], section: 'pantry', place: 'pantry', unit: 'g', art: 'hot-beverage',
    days: { pantry: 540 }, opened: { pantry: 180 }, kcal: 400, grams: { cup: 130 },
  },
  alcohol: {
    en: 'alcohol|alcoholic drinks|booze', fr: 'alcool|boissons alcoolisées', es: 'alcohol|bebidas alcohólicas',
    ja: 'アルコール|酒類', ko: '술|알코올|주류', zh: '酒类|酒精|酒水',
    section: 'pantry', place: 'pantry', unit: 'bottle', art: 'wine-glass',
    days: { pantry: 365 }, kcal: 83,
  },
  wine: {
    en: 'wine|table wine', fr: 'vin|vin de table', es: 'vino|vino de mesa',
    ja: 'ワイン', ko: '와인|포도주', zh: '葡萄酒',
    contains: ['grape', 'alcohol'], alsoMeans: ['shaoxing_wine'], allergens: ['sulphites'], section: 'pantry', place: 'pantry', unit: 'bottle', art: 'wine-glass',
    days: { pantry: 540, fridge: 540 }, opened: { fridge: 3 }, kcal: 83, grams: { cup: 236 }, // SR 14084, FoodKeeper 463
  },
  white_wine: {
    en: 'white wine|dry white wine|chardonnay|sauvignon blanc|pinot grigio|riesling|white cooking wine|cooking wine', fr: 'vin blanc|vin blanc sec|muscadet|chardonnay|sauvignon|riesling|chablis', es: 'vino blanco|vino blanco seco|verdejo|albariño|chardonnay',
    ja: '白ワイン|しろワイン|シャルドネ', ko: '화이트와인|백포도주', zh: '白葡萄酒|干白|干白葡萄酒',
    contains: ['wine'], standIns: ['vermouth', 'sherry', 'rose_wine', 'sake'], allergens: ['sulphites'], section: 'pantry', place: 'pantry', unit: 'bottle', art: 'wine-glass',
    days: { pantry: 540, fridge: 540 }, opened: { fridge: 3 }, kcal: 82, grams: { cup: 236 }, // SR 14106, FoodKeeper 463
  },
  red_wine: {
    en: 'red wine|dry red wine|merlot|cabernet sauvignon|pinot noir|shiraz|malbec|rioja|chianti', fr: 'vin rouge|bordeaux|côtes du Rhône|beaujolais|merlot|pinot noir', es: 'vino tinto|tinto|rioja|ribera del Duero|malbec|tempranillo',
    ja: '赤ワイン|あかワイン', ko: '레드와인|적포도주', zh: '红葡萄酒|红酒|干红|干红葡萄酒',
    contains: ['wine'], allergens: ['sulphites'], section: 'pantry', place: 'pantry', unit: 'bottle', art: 'wine-glass',
    days: { pantry: 1460 }, opened: { fridge: 3 }, kcal: 85, grams: { cup: 236 }, // SR 14096, FoodKeeper 462
  },
  rose_wine: {
    en: 'rosé wine|rosé', fr: 'vin rosé|rosé', es: 'vino rosado',
    ja: 'ロゼワイン|ロゼ', ko: '로제와인', zh: '桃红葡萄酒',
    parent: 'wine', standIns: ['white_wine'],
  },
  sparkling_wine: {
    en: 'sparkling wine|champagne|prosecco|cava', fr: 'vin mousseux|champagne|crémant|prosecco', es: 'vino espumoso|cava|champán|prosecco',
    ja: 'スパークリングワイン|シャンパン', ko: '스파클링 와인|샴페인', zh: '起泡酒|香槟',
    parent: 'wine', standIns: ['white_wine'],
  },
  sherry: {
    en: 'sherry|dry sherry|cooking sherry|fino sherry', fr: 'xérès|sherry', es: 'vino de Jerez|jerez|oloroso|Pedro Ximénez',
    ja: 'シェリー酒|シェリー', ko: '셰리|셰리주', zh: '雪利酒|雪莉酒',
    contains: ['wine'], standIns: ['shaoxing_wine', 'white_wine', 'vermouth'], section: 'pantry', place: 'pantry', unit: 'bottle', art: 'wine-glass',
    days: { pantry: 730 }, opened: { fridge: 30 }, kcal: 152, grams: { cup: 236 }, // SR 14536
  },
  port: {
    en: 'port|port wine|marsala|madeira wine|marsala wine', fr: 'porto|madère|marsala', es: 'oporto|vino dulce|moscatel|marsala',
    ja: 'ポートワイン|マルサラ酒|マデラ酒', ko: '포트와인|마르살라', zh: '波特酒|马沙拉酒',
    contains: ['wine'], standIns: ['sherry'], section: 'pantry', place: 'pantry', unit: 'bottle', art: 'wine-glass',
    days: { pantry: 1095 }, opened: { fridge: 30 }, kcal: 160, grams: { cup: 236 }, // SR 14057
  },
  vermouth: {
    en: 'vermouth|dry vermouth', fr: 'vermouth|Noilly Prat', es: 'vermut|vermú',
    ja: 'ベルモット', ko: '베르무트', zh: '味美思',
    contains: ['wine'], standIns: ['white_wine', 'sherry'], section: 'pantry', place: 'pantry', unit: 'bottle', art: 'wine-glass',
    days: { pantry: 730 }, opened: { fridge: 60 }, kcal: 120, grams: { cup: 236 },
  },
  beer: {
    en: 'beer|lager|ale|IPA|stout|pale ale|Guinness|Heineken|pilsner', fr: 'bière|bière blonde|bière brune|bière ambrée|Heineken', es: 'cerveza|cerveza rubia|cerveza negra|Mahou|Heineken',
    ja: 'ビール|生ビール|発泡酒|はっぽうしゅ|スーパードライ|一番搾り', ko: '맥주|캔맥주|흑맥주', zh: '啤酒|黑啤|青岛啤酒',
    contains: ['barley', 'alcohol'], allergens: ['gluten'], section: 'pantry', place: 'pantry', unit: 'can', art: 'beer-mug',
    days: { pantry: 180, fridge: 180 }, opened: { fridge: 1 }, kcal: 43, grams: { cup: 237, can: 355 }, // SR 14003
  },
  cider: {
    en: 'cider|hard cider|dry cider', fr: 'cidre|cidre brut|cidre doux', es: 'sidra',
    ja: 'シードル', ko: '시드르|사과주', zh: '苹果酒|西打酒',
    contains: ['apple', 'alcohol'], standIns: ['white_wine', 'apple_juice'], allergens: ['sulphites'], section: 'pantry', place: 'pantry', unit: 'bottle', art: 'beer-mug',
    days: { pantry: 365, fridge: 365 }, opened: { fridge: 2 }, kcal: 50, grams: { cup: 237, can: 355 },
  },
  sake: {
    en: 'sake|cooking sake|japanese rice wine', fr: 'saké|saké de cuisine', es: 'sake|sake para cocinar',
    ja: '酒|料理酒|りょうりしゅ|日本酒|にほんしゅ|清酒|お酒|純米酒', ko: '청주|정종|사케|청하', zh: '清酒|日本清酒|日本酒',
    contains: ['rice', 'alcohol'], standIns: ['shaoxing_wine', 'white_wine', 'sherry'], alsoMeans: ['alcohol'], section: 'pantry', place: 'pantry', unit: 'bottle', art: 'sake',
    days: { pantry: 365, fridge: 365 }, opened: { fridge: 60 }, kcal: 134, grams: { cup: 233 }, // SR 43479
  },
  shaoxing_wine: {
    en: 'Shaoxing wine|chinese cooking wine|chinese rice wine|rice wine|shaoxing rice wine|shaohsing wine', fr: 'vin de Shaoxing|vin de riz|alcool de riz', es: 'vino de Shaoxing|vino de arroz',
    ja: '紹興酒|しょうこうしゅ|老酒', ko: '소흥주|사오싱주', zh: '料酒|绍兴酒|黄酒|花雕酒|绍酒|米酒|花雕',
    contains: ['rice', 'wheat', 'alcohol'], standIns: ['sake', 'sherry', 'white_wine'], allergens: ['gluten'], section: 'pantry', place: 'pantry', unit: 'bottle', art: 'sake',
    days: { pantry: 730 }, opened: { pantry: 180 }, kcal: 110, grams: { cup: 236 },
  },
  mirin: {
    en: 'mirin|sweet rice wine|aji-mirin', fr: 'mirin', es: 'mirin',
    ja: 'みりん|味醂|本みりん|みりん風調味料', ko: '맛술|미림|미향|요리술', zh: '味醂|味淋|味啉',
    contains: ['rice', 'alcohol'], standIns: ['sake'], section: 'pantry', place: 'pantry', unit: 'bottle', art: 'sake',
    days: { pantry: 540 }, opened: { pantry: 90 }, kcal: 240, grams: { cup: 288 },
  },
  soju: {
    en: 'soju|shochu', fr: 'soju|shochu', es: 'soju|shochu',
    ja: '焼酎|しょうちゅう|泡盛|ソジュ', ko: '소주|참이슬|처음처럼', zh: '烧酒|韩国烧酒',
    contains: ['rice', 'barley', 'sweet_potato', 'alcohol'], standIns: ['sake', 'vodka'], section: 'pantry', place: 'pantry', unit: 'bottle', art: 'sake',
    days: { pantry: 730, fridge: 730 }, kcal: 130, grams: { cup: 232 },
  },
  makgeolli: {
    en: 'makgeolli', fr: 'makgeolli', es: 'makgeolli',
    ja: 'マッコリ', ko: '막걸리|탁주|동동주', zh: '马格利|韩国米酒',
    contains: ['rice', 'alcohol'], allergens: ['gluten'], section: 'pantry', place: 'fridge', unit: 'bottle', art: 'sake',
    days: { fridge: 14 }, opened: { fridge: 2 }, kcal: 50, grams: { cup: 240 },
  },
  plum_wine: {
    en: 'plum wine|umeshu', fr: 'vin de prune|umeshu', es: 'licor de ciruela|umeshu',
    ja: '梅酒|うめしゅ', ko: '매실주', zh: '梅酒|青梅酒',
    contains: ['plum', 'sugar', 'alcohol'], allergens: ['sulphites'], section: 'pantry', place: 'pantry', unit: 'bottle', art: 'sake',
    days: { pantry: 730 }, kcal: 155, grams: { cup: 250 },
  },
  hard_seltzer: {
    en: 'hard seltzer|canned cocktail|alcopop', fr: 'cocktail en canette|hard seltzer', es: 'cóctel en lata|tinto de verano|sangría',
    ja: 'チューハイ|酎ハイ|ハイボール|レモンサワー', ko: '하이볼|캔 칵테일', zh: '预调鸡尾酒|鸡尾酒',
    contains: ['sugar', 'alcohol'], allergens: ['gluten', 'sulphites'], section: 'pantry', place: 'pantry', unit: 'can', art: 'tumbler-glass',
    days: { pantry: 365, fridge: 365 }, opened: { fridge: 1 }, kcal: 50, grams: { cup: 237, can: 350 },
  },
  spirits: {
    en: 'spirits|liquor', fr: 'spiritueux|eau-de-vie', es: 'aguardiente|orujo|pisco',
    ja: '蒸留酒|スピリッツ', ko: '증류주|양주', zh: '烈酒|洋酒',
    contains: ['alcohol'], section: 'pantry', place: 'pantry', unit: 'bottle', art: 'tumbler-glass',
    days: { pantry: 730 }, kcal: 231, grams: { cup: 222 }, // SR 14037, FoodKeeper 539
  },
  vodka: {
    en: 'vodka', fr: 'vodka', es: 'vodka',
    ja: 'ウォッカ', ko: '보드카', zh: '伏特加',
    parent: 'spirits', standIns: ['gin'],
  },
  gin: {
    en: 'gin', fr: 'gin', es: 'ginebra|gin',
    ja: 'ドライジン', ko: '드라이진', zh: '金酒|杜松子酒',
    parent: 'spirits', standIns: ['vodka'],
  },
  rum: {
    en: 'rum|dark rum|white rum', fr: 'rhum|rhum ambré|rhum blanc', es: 'ron|ron añejo',
    ja: 'ラム酒', ko: '럼|럼주', zh: '朗姆酒',
    parent: 'spirits', standIns: ['brandy', 'whisky'],
  },
  whisky: {
    en: 'whisky|whiskey|bourbon|bourbon whiskey|scotch', fr: 'whisky|bourbon', es: 'whisky|güisqui|bourbon',
    ja: 'ウイスキー|バーボン', ko: '위스키|버번', zh: '威士忌',
    parent: 'spirits', contains: ['barley', 'alcohol'], standIns: ['brandy', 'rum'],
  },
  brandy: {
    en: 'brandy|cognac|calvados|armagnac', fr: 'cognac|armagnac|calvados|brandy', es: 'brandy|coñac',
    ja: 'ブランデー|コニャック', ko: '브랜디|코냑', zh: '白兰地|干邑',
    parent: 'spirits', contains: ['grape', 'alcohol'], standIns: ['whisky', 'rum'],
  },
  tequila: {
    en: 'tequila|mezcal', fr: 'tequila|mezcal', es: 'tequila|mezcal',
    ja: 'テキーラ', ko: '테킬라|데킬라', zh: '龙舌兰酒',
    parent: 'spirits', kcal: 231,
  },
  baijiu: {
    en: 'baijiu', fr: 'baijiu', es: 'baijiu',
    ja: '白酒|パイチュウ', ko: '고량주|백주', zh: '白酒|二锅头|高粱酒|高度白酒',
    parent: 'spirits', standIns: ['vodka'], allergens: ['gluten'], kcal: 295,
  },
  liqueur: {
    en: 'liqueur|triple sec|Cointreau|Grand Marnier|amaretto|Kahlúa|Aperol|Campari', fr: 'liqueur|Cointreau|Grand Marnier|pastis|crème de cassis|amaretto', es: 'licor|Cointreau|pacharán|amaretto|licor de hierbas',
    ja: 'リキュール|コアントロー|カルーア', ko: '리큐어|리큐르|깔루아', zh: '利口酒|力娇酒|君度',
    contains: ['sugar', 'alcohol'], allergens: ['tree_nuts'], section: 'pantry', place: 'pantry', unit: 'bottle', art: 'tumbler-glass',
    days: { pantry: 730 }, kcal: 320, grams: { cup: 260 }, // FoodKeeper 539
  },
  cream_liqueur: {
    en: 'cream liqueur|Irish cream|Baileys', fr: 'crème de whisky|Baileys', es: 'crema de whisky|Baileys|crema de orujo',
    ja: 'クリームリキュール|ベイリーズ', ko: '크림 리큐어|베일리스', zh: '奶油利口酒|百利甜',
    contains: ['cream', 'whisky', 'sugar'], section: 'pantry', place: 'pantry', unit: 'bottle', art: 'tumbler-glass',
    days: { pantry: 210, fridge: 210 }, kcal: 327, grams: { cup: 250 }, // FoodKeeper 540
  },
};
