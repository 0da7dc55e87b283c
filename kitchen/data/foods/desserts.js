export default {
  ice_cream: {
    en: 'ice cream|gelato|vanilla ice cream|chocolate ice cream|strawberry ice cream|Häagen-Dazs', fr: 'glace|crème glacée|glace à la vanille|glace vanille|glace au chocolat', es: 'helado|helado de vainilla|helado de chocolate|helado de fresa',
    ja: 'アイスクリーム|アイス|バニラアイス|ジェラート|ハーゲンダッツ', ko: '아이스크림|바닐라 아이스크림|젤라토', zh: '冰淇淋|冰激凌|香草冰淇淋',
    contains: ['milk', 'cream', 'sugar', 'egg'], allergens: ['soy'], section: 'frozen', place: 'freezer', unit: 'ml', art: 'ice-cream',
    days: { fridge: 0, freezer: 180 }, opened: { freezer: 60 }, kcal: 207, grams: { cup: 132 }, // SR 19095, FoodKeeper 317
  },
  ice_cream_bar: {
    en: 'ice cream bars|ice cream sandwiches|ice cream cones|chocolate ices|Magnum|Cornetto', fr: 'bâtonnets glacés|cônes glacés|esquimaux', es: 'bombón helado|conos de helado|sándwich de helado',
    ja: 'アイスバー|アイスモナカ|チョコアイス', ko: '아이스바|아이스콘', zh: '雪糕|甜筒',
    contains: ['ice_cream', 'chocolate'], allergens: ['gluten', 'tree_nuts', 'peanuts'], section: 'frozen', place: 'freezer', unit: 'piece', art: 'ice-cream',
    days: { fridge: 0, freezer: 180 }, kcal: 310, grams: { piece: 75 }, // FoodKeeper 317
  },
  plant_ice_cream: {
    en: 'dairy-free ice cream|vegan ice cream|plant ice cream', fr: 'glace végétale', es: 'helado vegano',
    ja: '豆乳アイス', ko: '비건 아이스크림', zh: '植物冰淇淋',
    contains: ['coconut_milk', 'sugar'], allergens: ['soy', 'tree_nuts', 'gluten'], section: 'frozen', place: 'freezer', unit: 'ml', art: 'ice',
    days: { fridge: 0, freezer: 180 }, kcal: 200, grams: { cup: 132 },
  },
  frozen_yogurt: {
    en: 'frozen yogurt|frozen yoghurt|froyo', fr: 'yaourt glacé|yogourt glacé', es: 'yogur helado',
    ja: 'フローズンヨーグルト', ko: '요거트 아이스크림', zh: '酸奶冰淇淋',
    contains: ['yogurt', 'sugar'], standIns: ['ice_cream'], allergens: ['egg'], section: 'frozen', place: 'freezer', unit: 'ml', art: 'ice-cream',
    days: { fridge: 0, freezer: 180 }, kcal: 130, grams: { cup: 174 },
  },
  sorbet: {
    en: 'sorbet|sherbet', fr: 'sorbet', es: 'sorbete|granizado',
    ja: 'シャーベット|ソルベ', ko: '셔벗|샤베트|소르베', zh: '雪葩|雪芭',
    contains: ['sugar'], allergens: ['egg', 'milk'], section: 'frozen', place: 'freezer', unit: 'ml', art: 'ice-cream',
    days: { fridge: 0, freezer: 270 }, kcal: 144, grams: { cup: 148 }, // SR 19097, FoodKeeper 324
  },
  ice_pop: {
    en: 'ice pops|popsicles|ice lollies|ice lolly', fr: 'glaces à l’eau|sucettes glacées', es: 'polos|paletas heladas|paletas de hielo',
    ja: 'アイスキャンディー|氷菓|ガリガリ君', ko: '막대 아이스크림|빙과|쭈쭈바', zh: '冰棍|冰棒|棒冰',
    contains: ['sugar'], section: 'frozen', place: 'freezer', unit: 'piece', art: 'ice',
    days: { fridge: 0, freezer: 270 }, kcal: 80, grams: { piece: 55 }, // FoodKeeper 318
  },
  custard: {
    en: 'custard|vanilla pudding|pudding|pudding cups|pastry cream', fr: 'crème anglaise|crème dessert|crème pâtissière|Danette|pouding', es: 'natillas|crema pastelera|crema inglesa',
    ja: 'カスタード|カスタードクリーム', ko: '커스터드|커스터드 크림', zh: '卡仕达酱|蛋奶酱|蛋挞液',
    contains: ['milk', 'egg', 'sugar', 'vanilla'], section: 'dairy', place: 'fridge', unit: 'g', art: 'custard',
    days: { fridge: 10 }, opened: { fridge: 2 }, kcal: 130, grams: { piece: 125, cup: 250 }, // SR 19201, FoodKeeper 28
  },
  creme_caramel: {
    en: 'crème caramel|flan|crème brûlée', fr: 'crème caramel|flan|crème brûlée|œufs au lait|île flottante', es: 'flan|flan de huevo|crema catalana|tocino de cielo',
    ja: 'プリン|焼きプリン|カスタードプリン', ko: '푸딩', zh: '布丁|焦糖布丁',
    contains: ['milk', 'egg', 'sugar'], section: 'dairy', place: 'fridge', unit: 'piece', art: 'custard',
    days: { fridge: 10 }, opened: { fridge: 2 }, kcal: 145, grams: { piece: 100 }, // SR 19094
  },
  chocolate_mousse: {
    en: 'chocolate mousse|chocolate pudding|mousse', fr: 'mousse au chocolat|liégeois|crème au chocolat', es: 'mousse de chocolate|natillas de chocolate',
    ja: 'チョコレートムース|ムース', ko: '초콜릿 무스|초코 푸딩', zh: '巧克力慕斯|慕斯',
    contains: ['chocolate', 'milk', 'egg', 'sugar', 'gelatine'], notFor: ['pescatarian'], section: 'dairy', place: 'fridge', unit: 'piece', art: 'custard',
    days: { fridge: 10 }, opened: { fridge: 2 }, kcal: 142, grams: { piece: 80 }, // SR 19183
  },
  rice_pudding: {
    en: 'rice pudding', fr: 'riz au lait|pouding au riz', es: 'arroz con leche',
    ja: 'ライスプディング', ko: '라이스 푸딩', zh: '米布丁',
    contains: ['rice', 'milk', 'sugar'], allergens: ['egg'], section: 'dairy', place: 'fridge', unit: 'piece', art: 'bowl-with-spoon',
    days: { fridge: 10 }, opened: { fridge: 2 }, kcal: 110, grams: { piece: 125, cup: 250 },
  },
  jelly_dessert: {
    en: 'jelly dessert|Jell-O|jello|jelly pots|gelatin dessert', fr: 'gelée de fruits en pot|dessert gélifié', es: 'gelatina de sabores|gelatina de fresa',
    ja: 'ゼリー|フルーツゼリー|コーヒーゼリー', ko: '과일젤리|컵젤리', zh: '果冻',
    contains: ['sugar', 'gelatine'], notFor: ['pescatarian'], section: 'dairy', place: 'fridge', unit: 'piece', art: 'custard',
    days: { fridge: 21 }, opened: { fridge: 2 }, kcal: 62, grams: { piece: 100 }, // SR 19173
  },
  panna_cotta: {
    en: 'panna cotta', fr: 'panna cotta', es: 'panacota|panna cotta',
    ja: 'パンナコッタ', ko: '판나코타', zh: '意式奶冻|奶冻',
    contains: ['cream', 'sugar', 'gelatine'], notFor: ['pescatarian'], section: 'dairy', place: 'fridge', unit: 'piece', art: 'custard',
    days: { fridge: 5 }, kcal: 220, grams: { piece: 100 },
  },
  almond_jelly: {
    en: 'almond jelly|annin tofu', fr: 'gelée d’amande', es: 'gelatina de almendra',
    ja: '杏仁豆腐|あんにんどうふ', ko: '행인두부', zh: '杏仁豆腐',
    contains: ['milk', 'almond', 'sugar', 'gelatine'], notFor: ['pescatarian'], section: 'dairy', place: 'fridge', unit: 'piece', art: 'custard',
    days: { fridge: 10 }, kcal: 100, grams: { piece: 130 },
  },
  cheesecake: {
    en: 'cheesecake', fr: 'cheesecake|gâteau au fromage', es: 'tarta de queso|pay de queso|cheesecake',
    ja: 'チーズケーキ|レアチーズケーキ', ko: '치즈케이크|치즈케익', zh: '芝士蛋糕|乳酪蛋糕',
    contains: ['cream_cheese', 'egg', 'sugar', 'flour'], allergens: ['soy'], section: 'bakery', place: 'fridge', unit: 'piece', art: 'shortcake',
    days: { fridge: 5, freezer: 90 }, kcal: 321, grams: { piece: 600, slice: 100 }, // SR 18147
  },
  tiramisu: {
    en: 'tiramisu', fr: 'tiramisu', es: 'tiramisú',
    ja: 'ティラミス', ko: '티라미수', zh: '提拉米苏',
    contains: ['mascarpone', 'egg', 'coffee', 'flour', 'sugar', 'cocoa_powder', 'gelatine'], allergens: ['soy', 'sulphites'], notFor: ['pescatarian'], section: 'dairy', place: 'fridge', unit: 'piece', art: 'shortcake',
    days: { fridge: 3, freezer: 90 }, kcal: 280, grams: { piece: 100 },
  },
  trifle: {
    en: 'trifle', fr: 'trifle|bagatelle', es: 'trifle|sopa inglesa',
    ja: 'トライフル', ko: '트라이플', zh: '乳脂松糕',
    contains: ['custard', 'cream', 'flour', 'strawberry', 'gelatine'], allergens: ['sulphites'], notFor: ['pescatarian'], section: 'dairy', place: 'fridge', unit: 'piece', art: 'shortcake',
    days: { fridge: 3 }, kcal: 160, grams: { piece: 150 },
  },
  cream_puff: {
    en: 'cream puffs|profiteroles|éclairs|mille-feuille', fr: 'choux à la crème|profiteroles|éclairs|mille-feuille', es: 'profiteroles|petisús',
    ja: 'シュークリーム|エクレア', ko: '슈크림|에클레어', zh: '泡芙',
    contains: ['flour', 'egg', 'cream', 'sugar'], allergens: ['soy'], section: 'bakery', place: 'fridge', unit: 'piece', art: 'cupcake',
    days: { fridge: 2, freezer: 60 }, kcal: 290, grams: { piece: 70 },
  },
  tangyuan: {
    en: 'tangyuan|sweet rice balls', fr: 'tangyuan', es: 'tangyuan',
    ja: '湯圓|タンユエン', ko: '탕위안', zh: '汤圆|元宵|黑芝麻汤圆',
    contains: ['glutinous_rice', 'sugar', 'sesame_seeds', 'peanut', 'lard'], section: 'frozen', place: 'freezer', unit: 'pack', art: 'dumpling',
    days: { freezer: 270 }, kcal: 310, grams: { piece: 20 },
  },
};
