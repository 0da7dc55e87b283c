export default {
  flour: {
    en: 'flour|all-purpose flour|plain flour|wheat flour|white flour|ap flour|cake flour|pastry flour|00 flour|maida',
    fr: 'farine|farine de blé|farine tout usage|farine T45|farine T55|farine de froment',
    es: 'harina|harina de trigo|harina de repostería|harina común',
    ja: '小麦粉|こむぎこ|薄力粉|はくりきこ|中力粉', ko: '밀가루|중력분|박력분|중력밀가루', zh: '面粉|中筋面粉|低筋面粉|小麦粉|普通面粉|低粉|饺子粉',
    contains: ['wheat'], allergens: ['gluten'], section: 'pantry', place: 'pantry', unit: 'g', art: 'flour',
    days: { pantry: 270 }, opened: { pantry: 210 }, kcal: 364, grams: { cup: 125 }, // SR 20081, FoodKeeper 222
  },
  whole_wheat_flour: {
    en: 'whole wheat flour|wholemeal flour|atta|wholewheat flour',
    fr: 'farine complète|farine de blé entier',
    es: 'harina integral|harina de trigo integral',
    ja: '全粒粉|ぜんりゅうふん', ko: '통밀가루', zh: '全麦粉|全麦面粉',
    parent: 'flour', standIns: ['flour'], place: 'pantry',
    days: { pantry: 135 }, opened: { pantry: 135 }, kcal: 340, grams: { cup: 120 }, // SR 20080, FoodKeeper 223
  },
  bread_flour: {
    en: 'bread flour|strong flour|strong white flour|strong white bread flour',
    fr: 'farine à pain|farine de gruau|farine T65',
    es: 'harina de fuerza|harina panadera',
    ja: '強力粉|きょうりきこ', ko: '강력분|강력밀가루', zh: '高筋面粉|高粉|面包粉',
    parent: 'flour', standIns: ['flour'], kcal: 361, grams: { cup: 137 }, // SR 20083
  },
  spelt_flour: {
    en: 'spelt flour', fr: 'farine d’épeautre', es: 'harina de espelta',
    ja: 'スペルト小麦粉', ko: '스펠트 밀가루', zh: '斯佩尔特面粉',
    parent: 'flour', standIns: ['flour'], place: 'pantry',
    days: { pantry: 90, freezer: 180 }, opened: { pantry: 90 }, // FoodKeeper 592
  },
  gluten_free_flour: {
    en: 'gluten-free flour|gluten-free plain flour|gluten-free all-purpose flour', fr: 'farine sans gluten', es: 'harina sin gluten',
    ja: 'グルテンフリー粉|グルテンフリーミックス粉', ko: '글루텐프리 밀가루|글루텐프리 가루', zh: '无麸质面粉',
    parent: 'flour', contains: ['rice', 'potato', 'corn'], freeOf: ['gluten'], kcal: 355,
  },
  self_raising_flour: {
    en: 'self-raising flour|self-rising flour',
    fr: 'farine à gâteaux|farine avec levure incorporée',
    es: 'harina leudante|harina con levadura|harina bizcochona',
    ja: 'セルフライジングフラワー', ko: '셀프라이징 밀가루', zh: '自发粉|自发面粉',
    contains: ['flour', 'baking_powder'], section: 'pantry', place: 'pantry', unit: 'g', art: 'flour',
    days: { pantry: 365 }, kcal: 354, grams: { cup: 125 }, // SR 20082
  },
  rye_flour: {
    en: 'rye flour|rye', fr: 'farine de seigle|seigle', es: 'harina de centeno|centeno',
    ja: 'ライ麦粉|ライ麦|らいむぎ', ko: '호밀가루|호밀', zh: '黑麦粉|黑麦',
    allergens: ['gluten'], section: 'pantry', place: 'pantry', unit: 'g', art: 'flour',
    days: { pantry: 90, freezer: 180 }, kcal: 349, grams: { cup: 102 }, // SR 20064, FoodKeeper 588
  },
  buckwheat_flour: {
    en: 'buckwheat flour', fr: 'farine de sarrasin|farine de blé noir', es: 'harina de trigo sarraceno|harina de alforfón',
    ja: 'そば粉|そばこ|蕎麦粉', ko: '메밀가루', zh: '荞麦粉|荞麦面粉',
    contains: ['buckwheat'], section: 'pantry', place: 'pantry', unit: 'g', art: 'flour',
    days: { pantry: 90, freezer: 180 }, kcal: 335, grams: { cup: 120 }, // SR 20011, FoodKeeper 580
  },
  rice_flour: {
    en: 'rice flour|ground rice|brown rice flour', fr: 'farine de riz', es: 'harina de arroz',
    ja: '米粉|こめこ|上新粉|じょうしんこ', ko: '쌀가루|멥쌀가루', zh: '粘米粉|大米粉',
    contains: ['rice'], section: 'pantry', place: 'pantry', unit: 'g', art: 'flour',
    days: { pantry: 365 }, kcal: 366, grams: { cup: 158 }, // SR 20061
  },
  glutinous_rice_flour: {
    en: 'glutinous rice flour|sweet rice flour|mochiko|sticky rice flour',
    fr: 'farine de riz gluant',
    es: 'harina de arroz glutinoso',
    ja: '白玉粉|しらたまこ|もち粉|だんご粉', ko: '찹쌀가루', zh: '糯米粉|水磨糯米粉',
    contains: ['glutinous_rice'], section: 'pantry', place: 'pantry', unit: 'g', art: 'flour',
    days: { pantry: 365 }, kcal: 366, grams: { cup: 130 },
  },
  chickpea_flour: {
    en: 'chickpea flour|gram flour|besan|garbanzo flour', fr: 'farine de pois chiche', es: 'harina de garbanzo',
    ja: 'ひよこ豆粉|ベサン粉', ko: '병아리콩가루', zh: '鹰嘴豆粉',
    contains: ['chickpeas'], section: 'pantry', place: 'pantry', unit: 'g', art: 'flour',
    days: { pantry: 180 }, kcal: 387, grams: { cup: 92 }, // SR 16157
  },
  almond_flour: {
    en: 'almond flour|ground almonds|almond meal',
    fr: 'poudre d’amande|amandes en poudre|farine d’amande',
    es: 'harina de almendra|almendra molida',
    ja: 'アーモンドプードル|アーモンドパウダー', ko: '아몬드가루|아몬드 파우더', zh: '杏仁粉|扁桃仁粉',
    contains: ['almond'], allergens: ['tree_nuts'], section: 'pantry', place: 'pantry', unit: 'g', art: 'flour',
    days: { pantry: 120, freezer: 300 }, kcal: 590, grams: { cup: 100 },
  },
  coconut_flour: {
    en: 'coconut flour', fr: 'farine de coco', es: 'harina de coco',
    ja: 'ココナッツフラワー', ko: '코코넛 밀가루', zh: '椰子面粉',
    contains: ['coconut'], section: 'pantry', place: 'pantry', unit: 'g', art: 'flour',
    days: { pantry: 180, fridge: 315, freezer: 315 }, kcal: 400, grams: { cup: 112 }, // FoodKeeper 654
  },
  oat_flour: {
    en: 'oat flour', fr: 'farine d’avoine', es: 'harina de avena',
    ja: 'オーツ麦粉|オートミール粉', ko: '귀리가루', zh: '燕麦粉|莜面',
    contains: ['oats'], section: 'pantry', place: 'pantry', unit: 'g', art: 'flour',
    days: { pantry: 60, freezer: 120 }, kcal: 404, grams: { cup: 104 }, // SR 20132, FoodKeeper 586
  },
  lupin_flour: {
    en: 'lupin flour|lupine flour', fr: 'farine de lupin', es: 'harina de altramuz|harina de lupino',
    ja: 'ルピナス粉|ルパン豆粉', ko: '루핀 가루', zh: '羽扇豆粉',
    allergens: ['lupin'], section: 'pantry', place: 'pantry', unit: 'g', art: 'flour',
    days: { pantry: 180 }, kcal: 371, grams: { cup: 120 },
  },
  soy_flour: {
    en: 'soy flour|soya flour|kinako|roasted soybean flour', fr: 'farine de soja|kinako', es: 'harina de soja|harina de soya',
    ja: 'きな粉|きなこ|黄な粉|大豆粉', ko: '콩가루|볶은 콩가루|날콩가루', zh: '黄豆粉|黄豆面',
    contains: ['soybeans'], allergens: ['soy'], section: 'pantry', place: 'pantry', unit: 'g', art: 'flour',
    days: { pantry: 180 }, kcal: 434, grams: { cup: 84 }, // SR 16115
  },
  masa_harina: {
    en: 'masa harina|masa|maseca|corn masa flour',
    fr: 'masa harina|farine de maïs nixtamalisé',
    es: 'harina de maíz nixtamalizado|masa harina|maseca|masa de maíz',
    ja: 'マサ粉|マサ', ko: '마사 가루|마사 하리나', zh: '墨西哥玉米粉|马萨粉',
    contains: ['corn'], section: 'pantry', place: 'pantry', unit: 'g', art: 'flour',
    days: { pantry: 270 }, kcal: 363, grams: { cup: 114 }, // SR 20017
  },
  arepa_flour: {
    en: 'arepa flour|masarepa|harina pan|precooked cornmeal',
    fr: 'farine de maïs précuite|farine à arepas',
    es: 'harina de maíz precocida|harina pan|masarepa|harina para arepas',
    ja: 'アレパ粉', ko: '아레파 가루', zh: '预熟玉米粉',
    contains: ['corn'], section: 'pantry', place: 'pantry', unit: 'g', art: 'flour',
    days: { pantry: 270 }, kcal: 360, grams: { cup: 150 },
  },
  cornstarch: {
    en: 'cornstarch|corn starch|cornflour|corn flour|starch',
    fr: 'fécule de maïs|maïzena|amidon de maïs|fécule',
    es: 'maicena|maizena|fécula de maíz|almidón de maíz',
    ja: 'コーンスターチ', ko: '옥수수전분|옥수수 녹말|콘스타치', zh: '玉米淀粉|淀粉|生粉|水淀粉|粟粉',
    contains: ['corn'], standIns: ['potato_starch', 'tapioca_starch', 'sweet_potato_starch'],
    section: 'pantry', place: 'pantry', unit: 'g', art: 'flour',
    days: { pantry: 630 }, opened: { pantry: 540 }, kcal: 381, grams: { cup: 128 }, // SR 20027, FoodKeeper 220
  },
  potato_starch: {
    en: 'potato starch|potato flour|katakuriko',
    fr: 'fécule de pomme de terre',
    es: 'fécula de patata|fécula de papa|almidón de patata',
    ja: '片栗粉|かたくりこ|水溶き片栗粉', ko: '감자전분|전분|전분가루|녹말가루|녹말|전분물', zh: '土豆淀粉|马铃薯淀粉|太白粉',
    contains: ['potato'], standIns: ['cornstarch', 'tapioca_starch', 'sweet_potato_starch'],
    section: 'pantry', place: 'pantry', unit: 'g', art: 'flour',
    days: { pantry: 630 }, kcal: 357, grams: { cup: 160 }, // SR 11413
  },
  tapioca_starch: {
    en: 'tapioca starch|tapioca flour|cassava flour',
    fr: 'fécule de manioc|farine de manioc|fécule de tapioca',
    es: 'almidón de yuca|harina de yuca|fécula de mandioca',
    ja: 'タピオカ粉', ko: '타피오카 전분', zh: '木薯淀粉|木薯粉',
    contains: ['cassava'], standIns: ['cornstarch', 'potato_starch'],
    section: 'pantry', place: 'pantry', unit: 'g', art: 'flour',
    days: { pantry: 365 }, kcal: 358, grams: { cup: 120 },
  },
  sweet_potato_starch: {
    en: 'sweet potato starch', fr: 'fécule de patate douce', es: 'almidón de batata',
    ja: 'さつまいもでん粉|わらび餅粉', ko: '고구마전분', zh: '红薯淀粉|地瓜粉',
    contains: ['sweet_potato'], standIns: ['potato_starch', 'cornstarch'],
    section: 'pantry', place: 'pantry', unit: 'g', art: 'flour',
    days: { pantry: 365 }, kcal: 345, grams: { cup: 130 },
  },
  arrowroot: {
    en: 'arrowroot|arrowroot powder|kuzu', fr: 'arrow-root', es: 'arrurruz',
    ja: '葛粉|くずこ|くず粉', ko: '칡전분', zh: '葛根粉|葛粉',
    standIns: ['cornstarch'], section: 'pantry', place: 'pantry', unit: 'g', art: 'flour',
    days: { pantry: 365 }, kcal: 357, grams: { cup: 128 }, // SR 20003
  },
  batter_mix: {
    en: 'batter mix|tempura flour|tempura batter|korean pancake mix',
    fr: 'farine à tempura|préparation pour beignets',
    es: 'harina para rebozar|harina de tempura',
    ja: '天ぷら粉|てんぷらこ|お好み焼き粉|たこ焼き粉|から揚げ粉|唐揚げ粉|チヂミ粉', ko: '부침가루|튀김가루|치킨튀김가루', zh: '炸粉|脆炸粉|炸鸡粉|天妇罗粉',
    contains: ['flour', 'cornstarch', 'garlic', 'onion'], allergens: ['egg', 'soy', 'milk', 'fish'],
    section: 'pantry', place: 'pantry', unit: 'g', art: 'flour',
    days: { pantry: 365 }, kcal: 350, grams: { cup: 120 },
  },
  pancake_mix: {
    en: 'pancake mix|waffle mix|bisquick|baking mix',
    fr: 'préparation pour crêpes|mélange à crêpes|préparation pour pancakes',
    es: 'preparado para tortitas|harina para hot cakes',
    ja: 'ホットケーキミックス|パンケーキミックス', ko: '핫케이크 가루|팬케이크 믹스|핫케이크 믹스|호떡믹스', zh: '松饼粉|松饼预拌粉',
    contains: ['flour', 'sugar', 'baking_powder'], allergens: ['milk', 'egg', 'soy'],
    section: 'pantry', place: 'pantry', unit: 'g', art: 'flour',
    days: { pantry: 270 }, kcal: 368, grams: { cup: 125 }, // FoodKeeper 214
  },
  cake_mix: {
    en: 'cake mix|brownie mix|muffin mix|cookie mix',
    fr: 'préparation pour gâteau|mélange à gâteau',
    es: 'preparado para bizcocho|harina para pastel|premezcla',
    ja: 'ケーキミックス|クッキーミックス', ko: '케이크 믹스|브라우니 믹스|쿠키 믹스', zh: '蛋糕预拌粉|预拌粉|蛋糕粉',
    contains: ['flour', 'sugar'], allergens: ['milk', 'egg', 'soy'],
    section: 'pantry', place: 'pantry', unit: 'pack', art: 'flour',
    days: { pantry: 450 }, kcal: 400, grams: { cup: 130 }, // FoodKeeper 215
  },
  wheat_gluten: {
    en: 'gluten|wheat gluten|vital wheat gluten', fr: 'gluten|gluten de blé', es: 'gluten|gluten de trigo',
    ja: 'グルテン|グルテン粉', ko: '글루텐|활성 글루텐', zh: '麸质|谷朊粉',
    contains: ['wheat'], alsoMeans: ['wheat', 'barley', 'rye_flour', 'oats'], section: 'pantry', place: 'pantry', unit: 'g', art: 'flour',
    days: { pantry: 365 }, kcal: 370, grams: { cup: 120 },
  },
  baking_powder: {
    en: 'baking powder',
    fr: 'levure chimique|poudre à pâte|poudre à lever',
    es: 'levadura química|polvo de hornear|polvo para hornear|impulsor|levadura en polvo',
    ja: 'ベーキングパウダー|ふくらし粉', ko: '베이킹파우더', zh: '泡打粉|发粉',
    contains: ['wheat', 'cornstarch'], allergens: ['gluten'], section: 'pantry', place: 'pantry', unit: 'g', art: 'flour',
    days: { pantry: 360 }, opened: { pantry: 135 }, kcal: 53, grams: { cup: 220 }, // SR 18369, FoodKeeper 212
  },
  baking_soda: {
    en: 'baking soda|bicarbonate of soda|bicarb|sodium bicarbonate',
    fr: 'bicarbonate de soude|bicarbonate|bicarbonate alimentaire',
    es: 'bicarbonato|bicarbonato de sodio|bicarbonato sódico',
    ja: '重曹|じゅうそう|ベーキングソーダ', ko: '베이킹소다|식소다', zh: '小苏打|食用碱|苏打粉',
    section: 'pantry', place: 'pantry', unit: 'g', art: 'flour',
    days: { pantry: 912 }, opened: { pantry: 180 }, kcal: 0, grams: { cup: 220 }, // SR 18372, FoodKeeper 213
  },
  yeast: {
    en: 'yeast|active dry yeast|instant yeast|dry yeast|fast action yeast',
    fr: 'levure de boulanger|levure boulangère|levure|levure sèche',
    es: 'levadura|levadura de panadería|levadura seca',
    ja: 'ドライイースト|イースト|酵母', ko: '이스트|드라이이스트|효모', zh: '酵母|干酵母|酵母粉|发酵粉',
    section: 'pantry', place: 'pantry', unit: 'g', art: 'flour',
    days: { pantry: 730, freezer: 180 }, opened: { fridge: 120 }, kcal: 325, grams: { piece: 7, cup: 192 }, // SR 18375, FoodKeeper 561
  },
  nutritional_yeast: {
    en: 'nutritional yeast|yeast flakes', fr: 'levure maltée|levure nutritionnelle', es: 'levadura nutricional',
    ja: 'ニュートリショナルイースト', ko: '뉴트리셔널 이스트|영양효모', zh: '营养酵母',
    contains: ['yeast'], section: 'pantry', place: 'pantry', unit: 'g', art: 'flour',
    days: { pantry: 365 }, kcal: 380, grams: { cup: 60 },
  },
  cream_of_tartar: {
    en: 'cream of tartar', fr: 'crème de tartre', es: 'cremor tártaro',
    ja: 'クリームタータ|クリームオブタータ', ko: '주석산|타르타르 크림', zh: '塔塔粉',
    section: 'pantry', place: 'pantry', unit: 'g', art: 'flour',
    days: { pantry: 912 }, kcal: 258, grams: { cup: 144 }, // SR 18373
  },
  xanthan_gum: {
    en: 'xanthan gum|guar gum', fr: 'gomme xanthane|gomme de guar', es: 'goma xantana|goma guar',
    ja: 'キサンタンガム', ko: '잔탄검', zh: '黄原胶',
    section: 'pantry', place: 'pantry', unit: 'g', art: 'flour',
    days: { pantry: 730 }, kcal: 330, grams: { cup: 150 },
  },
  gelatine: {
    en: 'gelatine|gelatin|leaf gelatine|gelatin sheets|unflavored gelatin',
    fr: 'gélatine|feuilles de gélatine',
    es: 'gelatina neutra|gelatina|grenetina|hojas de gelatina|cola de pescado',
    ja: 'ゼラチン|粉ゼラチン|板ゼラチン', ko: '젤라틴|판젤라틴', zh: '吉利丁|吉利丁片|吉利丁粉|明胶|鱼胶粉',
    contains: ['pork', 'beef'], notFor: ['pescatarian'], section: 'pantry', place: 'pantry', unit: 'pack', art: 'flour',
    days: { pantry: 1095 }, kcal: 335, grams: { piece: 2, cup: 150, sheet: 2 }, // SR 19177, FoodKeeper 226
  },
  agar: {
    en: 'agar|agar-agar', fr: 'agar-agar', es: 'agar-agar',
    ja: '寒天|かんてん|粉寒天|アガー', ko: '한천|한천가루', zh: '琼脂|寒天粉',
    contains: ['sea_vegetables'], section: 'pantry', place: 'pantry', unit: 'pack', art: 'flour',
    days: { pantry: 730 }, kcal: 306, grams: { cup: 130 }, // SR 11663
  },
  pectin: {
    en: 'pectin', fr: 'pectine', es: 'pectina',
    ja: 'ペクチン', ko: '펙틴', zh: '果胶',
    section: 'pantry', place: 'pantry', unit: 'pack', art: 'flour',
    days: { pantry: 365 }, kcal: 325, grams: { cup: 150 }, // SR 19310
  },
  sugar: {
    en: 'sugar|granulated sugar|white sugar|caster sugar|castor sugar|superfine sugar|cane sugar|sugar cubes',
    fr: 'sucre|sucre en poudre|sucre semoule|sucre blanc|sucre de canne|sucre en morceaux',
    es: 'azúcar|azúcar blanco|azúcar blanca|azúcar de caña',
    ja: '砂糖|さとう|お砂糖|上白糖|グラニュー糖|てんさい糖', ko: '설탕|백설탕|흰설탕|하얀설탕', zh: '白糖|糖|白砂糖|砂糖|细砂糖|绵白糖',
    standIns: ['powdered_sugar'], section: 'pantry', place: 'pantry', unit: 'g', art: 'sugar',
    days: { pantry: 730 }, opened: { pantry: 630 }, kcal: 387, grams: { cup: 200 }, // SR 19335, FoodKeeper 240
  },
  brown_sugar: {
    en: 'brown sugar|demerara sugar|muscovado|muscovado sugar|turbinado sugar|light brown sugar|dark brown sugar|demerara',
    fr: 'cassonade|sucre roux|vergeoise|sucre brun',
    es: 'azúcar moreno|azúcar morena|azúcar mascabado|azúcar rubia',
    ja: 'ブラウンシュガー|三温糖|さんおんとう|黒糖|こくとう|黒砂糖|きび砂糖', ko: '흑설탕|황설탕|갈색설탕', zh: '红糖|黑糖|黄糖|赤砂糖',
    parent: 'sugar', standIns: ['sugar'], kcal: 380, grams: { cup: 220 }, // SR 19334
  },
  rock_sugar: {
    en: 'rock sugar', fr: 'sucre candi', es: 'azúcar cande|azúcar piedra',
    ja: '氷砂糖|こおりざとう', ko: '얼음설탕|빙탕', zh: '冰糖|黄冰糖|老冰糖',
    contains: ['sugar'], standIns: ['sugar'], section: 'pantry', place: 'pantry', unit: 'g', art: 'sugar', days: { pantry: 730 }, opened: { pantry: 630 }, kcal: 387, grams: { cup: 200, piece: 5 },
  },
  palm_sugar: {
    en: 'palm sugar|coconut sugar|jaggery|piloncillo',
    fr: 'sucre de palme|sucre de coco',
    es: 'panela|piloncillo|azúcar de coco|azúcar de palma|chancaca',
    ja: 'パームシュガー|ココナッツシュガー', ko: '팜슈가|코코넛 설탕', zh: '棕榈糖|椰糖|片糖',
    parent: 'sugar', standIns: ['brown_sugar', 'sugar'],
  },
  powdered_sugar: {
    en: 'powdered sugar|icing sugar|confectioners sugar|confectioners’ sugar',
    fr: 'sucre glace|sucre à glacer',
    es: 'azúcar glas|azúcar glass|azúcar impalpable|azúcar en polvo',
    ja: '粉砂糖|こなざとう|粉糖', ko: '슈가파우더|슈거파우더|분당', zh: '糖粉|糖霜',
    contains: ['sugar', 'cornstarch'], section: 'pantry', place: 'pantry', unit: 'g', art: 'sugar',
    days: { pantry: 730 }, opened: { pantry: 630 }, kcal: 389, grams: { cup: 120 }, // SR 19336, FoodKeeper 241
  },
  vanilla_sugar: {
    en: 'vanilla sugar', fr: 'sucre vanillé', es: 'azúcar avainillado|azúcar de vainilla',
    ja: 'バニラシュガー', ko: '바닐라 설탕', zh: '香草糖',
    contains: ['sugar', 'vanilla'], standIns: ['vanilla'], section: 'pantry', place: 'pantry', unit: 'pack', art: 'sugar',
    days: { pantry: 730 }, kcal: 390, grams: { piece: 8, cup: 200 },
  },
  sweetener: {
    en: 'sweetener|stevia|splenda|erythritol|sugar substitute|xylitol|allulose',
    fr: 'édulcorant|stévia|sucrettes',
    es: 'edulcorante|sacarina|estevia|stevia',
    ja: '甘味料|かんみりょう|ラカント|パルスイート', ko: '감미료|스테비아|알룰로스|뉴슈가', zh: '代糖|甜味剂|木糖醇|赤藓糖醇',
    section: 'pantry', place: 'pantry', unit: 'g', art: 'sugar',
    days: { pantry: 730 }, kcal: 0, grams: { cup: 190 }, // FoodKeeper 242
  },
  honey: {
    en: 'honey|runny honey|clear honey|manuka honey|clover honey',
    fr: 'miel|miel liquide|miel de fleurs|miel d’acacia',
    es: 'miel|miel de abeja|miel de flores',
    ja: 'はちみつ|蜂蜜', ko: '꿀|벌꿀|아카시아꿀|사양벌꿀', zh: '蜂蜜|槐花蜜|洋槐蜜',
    standIns: ['maple_syrup', 'agave_syrup'], notFor: ['vegan'],
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'honey-pot',
    days: { pantry: 730 }, kcal: 304, grams: { cup: 339 }, // SR 19296, FoodKeeper 345
  },
  maple_syrup: {
    en: 'maple syrup', fr: 'sirop d’érable', es: 'sirope de arce|jarabe de arce|miel de maple|jarabe de maple',
    ja: 'メープルシロップ', ko: '메이플시럽', zh: '枫糖浆|枫糖',
    standIns: ['honey', 'agave_syrup'], section: 'pantry', place: 'pantry', unit: 'bottle', art: 'honey-pot',
    days: { pantry: 730 }, opened: { fridge: 365 }, kcal: 260, grams: { cup: 315 }, // SR 19353
  },
  agave_syrup: {
    en: 'agave syrup|agave|agave nectar', fr: 'sirop d’agave', es: 'sirope de agave|miel de agave|jarabe de agave',
    ja: 'アガベシロップ', ko: '아가베시럽', zh: '龙舌兰糖浆',
    standIns: ['honey', 'maple_syrup'], section: 'pantry', place: 'pantry', unit: 'bottle', art: 'honey-pot',
    days: { pantry: 730 }, kcal: 310, grams: { cup: 330 }, // SR 19912
  },
  golden_syrup: {
    en: 'golden syrup|syrup|pancake syrup|simple syrup|sugar syrup',
    fr: 'sirop de sucre|sirop de sucre de canne|golden syrup',
    es: 'sirope|almíbar|jarabe',
    ja: 'シロップ|ゴールデンシロップ|ガムシロップ', ko: '시럽|설탕시럽', zh: '糖浆|转化糖浆',
    contains: ['sugar'], standIns: ['honey', 'corn_syrup'], section: 'pantry', place: 'pantry', unit: 'bottle', art: 'honey-pot',
    days: { pantry: 365 }, kcal: 310, grams: { cup: 335 }, // FoodKeeper 398
  },
  corn_syrup: {
    en: 'corn syrup|light corn syrup|glucose syrup', fr: 'sirop de maïs|sirop de glucose', es: 'jarabe de maíz|jarabe de glucosa',
    ja: '水あめ|水飴|みずあめ|コーンシロップ', ko: '물엿|올리고당|요리당', zh: '玉米糖浆|水饴',
    contains: ['corn'], standIns: ['honey', 'golden_syrup'],
    section: 'pantry', place: 'pantry', unit: 'bottle', art: 'honey-pot',
    days: { pantry: 1095 }, kcal: 283, grams: { cup: 341 }, // SR 19350, FoodKeeper 650
  },
  malt_syrup: {
    en: 'malt syrup|rice syrup|maltose|malt extract', fr: 'sirop de malt|sirop de riz', es: 'sirope de arroz|extracto de malta',
    ja: '麦芽糖|米飴|こめあめ', ko: '조청|쌀엿|쌀조청', zh: '麦芽糖|饴糖',
    contains: ['rice', 'barley'], standIns: ['corn_syrup', 'honey'],
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'honey-pot',
    days: { pantry: 730 }, kcal: 318, grams: { cup: 332 }, // SR 19352
  },
  molasses: {
    en: 'molasses|treacle|black treacle', fr: 'mélasse', es: 'melaza|miel de caña',
    ja: '糖蜜|黒蜜|くろみつ|モラセス', ko: '당밀', zh: '糖蜜|黑糖浆',
    contains: ['sugar'], allergens: ['sulphites'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'honey-pot',
    days: { pantry: 547 }, opened: { pantry: 180 }, kcal: 290, grams: { cup: 337 }, // SR 19304, FoodKeeper 384
  },
  plum_syrup: {
    en: 'green plum syrup|maesil cheong|plum extract|plum syrup', fr: 'sirop de prune verte', es: 'sirope de ciruela verde',
    ja: '梅シロップ|うめシロップ', ko: '매실청|매실액|매실액기스|매실원액', zh: '青梅糖浆|梅子酱',
    contains: ['plum', 'sugar'], section: 'pantry', place: 'pantry', unit: 'bottle', art: 'honey-pot',
    days: { pantry: 730 }, kcal: 220, grams: { cup: 310 },
  },
  vanilla: {
    en: 'vanilla|vanilla extract|vanilla essence|vanilla bean|vanilla pod|vanilla bean paste|vanilla paste',
    fr: 'vanille|extrait de vanille|gousse de vanille|arôme vanille',
    es: 'vainilla|extracto de vainilla|esencia de vainilla|vaina de vainilla',
    ja: 'バニラエッセンス|バニラ|バニラビーンズ|バニラオイル', ko: '바닐라 익스트랙|바닐라|바닐라빈|바닐라 에센스', zh: '香草精|香草荚|香草',
    standIns: ['vanilla_sugar'], section: 'pantry', place: 'pantry', unit: 'bottle', art: 'sauce-bottle',
    days: { pantry: 730 }, opened: { pantry: 360 }, kcal: 288, grams: { piece: 3, cup: 208 }, // SR 02050, FoodKeeper 530
  },
  almond_extract: {
    en: 'almond extract|almond essence', fr: 'extrait d’amande amère|arôme d’amande', es: 'esencia de almendra|extracto de almendra',
    ja: 'アーモンドエッセンス', ko: '아몬드 익스트랙', zh: '杏仁香精',
    contains: ['almond'], section: 'pantry', place: 'pantry', unit: 'bottle', art: 'sauce-bottle',
    days: { pantry: 730 }, opened: { pantry: 360 }, kcal: 250, grams: { cup: 208 }, // FoodKeeper 527
  },
  flower_water: {
    en: 'rose water|orange blossom water|rosewater|flower water',
    fr: 'eau de fleur d’oranger|fleur d’oranger|eau de rose',
    es: 'agua de azahar|agua de rosas',
    ja: 'ローズウォーター', ko: '로즈워터', zh: '玫瑰水|橙花水',
    section: 'pantry', place: 'pantry', unit: 'bottle', art: 'droplet',
    days: { pantry: 730 }, kcal: 0, grams: { cup: 237 },
  },
  food_colouring: {
    en: 'food colouring|food coloring|food dye', fr: 'colorant alimentaire', es: 'colorante alimentario|colorante',
    ja: '食用色素|食紅|しょくべに', ko: '식용색소', zh: '食用色素|红曲粉',
    section: 'pantry', place: 'pantry', unit: 'bottle', art: 'droplet',
    days: { pantry: 730 }, kcal: 0, grams: { cup: 240 },
  },
  sprinkles: {
    en: 'sprinkles|hundreds and thousands|cake decorations',
    fr: 'vermicelles en sucre|décors en sucre',
    es: 'fideos de colores|chispas de colores|grageas',
    ja: 'カラースプレー|アラザン', ko: '스프링클', zh: '装饰糖|彩糖',
    contains: ['sugar'], allergens: ['soy'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'candy',
    days: { pantry: 730 }, kcal: 390, grams: { cup: 190 },
  },
  frosting: {
    en: 'frosting|icing|fondant icing|buttercream', fr: 'glaçage|pâte à sucre', es: 'glaseado|betún|fondant',
    ja: 'アイシング|フロスティング', ko: '아이싱|프로스팅', zh: '翻糖|奶油霜',
    contains: ['sugar'], allergens: ['milk', 'soy'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'cupcake',
    days: { pantry: 330 }, opened: { fridge: 17 }, kcal: 418, grams: { cup: 260 }, // FoodKeeper 224
  },
  marzipan: {
    en: 'marzipan|almond paste', fr: 'pâte d’amande|massepain', es: 'mazapán|pasta de almendra',
    ja: 'マジパン', ko: '마지팬', zh: '杏仁膏|杏仁糖膏',
    contains: ['almond', 'sugar'], allergens: ['tree_nuts', 'egg'], section: 'pantry', place: 'pantry', unit: 'g', art: 'candy',
    days: { pantry: 365 }, opened: { fridge: 30 }, kcal: 458, grams: { cup: 227 }, // SR 12071
  },
  custard_powder: {
    en: 'custard powder|pudding mix|instant pudding',
    fr: 'préparation pour flan|poudre à crème',
    es: 'preparado para flan|polvo para natillas',
    ja: 'プリンの素|カスタードパウダー', ko: '커스터드 파우더|푸딩 믹스', zh: '吉士粉|布丁粉',
    contains: ['cornstarch', 'sugar'], allergens: ['milk'], section: 'pantry', place: 'pantry', unit: 'pack', art: 'custard',
    days: { pantry: 365 }, opened: { pantry: 105 }, kcal: 370, grams: { cup: 130 }, // FoodKeeper 395
  },
  cocoa_powder: {
    en: 'cocoa powder|cocoa|cacao powder|unsweetened cocoa|cacao|cacao nibs',
    fr: 'cacao en poudre|cacao|poudre de cacao',
    es: 'cacao en polvo|cacao|cocoa|cacao puro',
    ja: 'ココアパウダー|純ココア|カカオ', ko: '코코아가루|코코아 파우더|카카오|카카오닙스', zh: '可可粉|可可',
    section: 'pantry', place: 'pantry', unit: 'g', art: 'chocolate-bar',
    days: { pantry: 730 }, opened: { pantry: 365 }, kcal: 228, grams: { cup: 86 }, // SR 19165, FoodKeeper 217
  },
  chocolate: {
    en: 'chocolate|chocolate bar|cooking chocolate|baking chocolate',
    fr: 'chocolat|tablette de chocolat|chocolat pâtissier|chocolat à cuire',
    es: 'chocolate|tableta de chocolate|chocolate para fundir|chocolate de cobertura',
    ja: 'チョコレート|チョコ|板チョコ', ko: '초콜릿|초콜렛|초코|커버춰', zh: '巧克力|朱古力',
    contains: ['cocoa_powder', 'sugar'], allergens: ['milk', 'soy'],
    section: 'pantry', place: 'pantry', unit: 'g', art: 'chocolate-bar',
    days: { pantry: 547 }, opened: { pantry: 365 }, kcal: 546, grams: { piece: 100, cup: 170 }, // SR 19902, FoodKeeper 216
  },
  dark_chocolate: {
    en: 'dark chocolate|bittersweet chocolate|semisweet chocolate|plain chocolate|semi-sweet chocolate|unsweetened chocolate',
    fr: 'chocolat noir|chocolat mi-sucré',
    es: 'chocolate negro|chocolate amargo|chocolate semiamargo',
    ja: 'ダークチョコレート|ビターチョコレート|ビターチョコ|ブラックチョコレート', ko: '다크초콜릿|다크초코', zh: '黑巧克力|黑巧',
    parent: 'chocolate', standIns: ['chocolate', 'chocolate_chips'], kcal: 598, // SR 19904
  },
  milk_chocolate: {
    en: 'milk chocolate|dairy milk|milk chocolate bar', fr: 'chocolat au lait', es: 'chocolate con leche',
    ja: 'ミルクチョコレート|ミルクチョコ', ko: '밀크초콜릿|가나초콜릿', zh: '牛奶巧克力',
    parent: 'chocolate', contains: ['cocoa_powder', 'sugar', 'milk'], standIns: ['chocolate'],
    kcal: 535, // SR 19120
  },
  chocolate_chips: {
    en: 'chocolate chips|choc chips|chocolate chunks|semisweet chocolate chips|dark chocolate chips|milk chocolate chips',
    fr: 'pépites de chocolat|brisures de chocolat',
    es: 'pepitas de chocolate|chispas de chocolate|gotas de chocolate',
    ja: 'チョコチップ|チョコレートチップ', ko: '초코칩|초콜릿칩', zh: '巧克力豆|耐烤巧克力豆',
    parent: 'chocolate', standIns: ['chocolate', 'dark_chocolate'], kcal: 480, grams: { cup: 170 }, // SR 19080
  },
  white_chocolate: {
    en: 'white chocolate|white chocolate chips', fr: 'chocolat blanc', es: 'chocolate blanco',
    ja: 'ホワイトチョコレート|ホワイトチョコ', ko: '화이트초콜릿', zh: '白巧克力',
    contains: ['milk', 'sugar', 'cocoa_powder'], allergens: ['soy'],
    section: 'pantry', place: 'pantry', unit: 'g', art: 'chocolate-bar',
    days: { pantry: 365 }, kcal: 539, grams: { piece: 100, cup: 170 }, // SR 19087
  },
  jam: {
    en: 'jam|preserves|fruit spread|conserve|fruit jam|jelly', fr: 'confiture|gelée', es: 'mermelada|confitura|jalea',
    ja: 'ジャム', ko: '잼|쨈|과일잼', zh: '果酱',
    contains: ['sugar'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'jar',
    days: { pantry: 360 }, opened: { fridge: 270 }, kcal: 278, grams: { cup: 320 }, // SR 19297, FoodKeeper 347
  },
  strawberry_jam: {
    en: 'strawberry jam|strawberry preserves|strawberry jelly',
    fr: 'confiture de fraises',
    es: 'mermelada de fresa|mermelada de frutilla',
    ja: 'いちごジャム|苺ジャム|ストロベリージャム', ko: '딸기잼|딸기쨈', zh: '草莓酱|草莓果酱',
    parent: 'jam', contains: ['strawberry', 'sugar'], standIns: ['jam'],
  },
  berry_jam: {
    en: 'berry jam|raspberry jam|blueberry jam|blackberry jam|blackcurrant jam|raspberry preserves|redcurrant jelly',
    fr: 'confiture de fruits rouges|confiture de framboises|confiture de myrtilles|gelée de groseille',
    es: 'mermelada de frutos rojos|mermelada de frambuesa|mermelada de arándanos|mermelada de mora',
    ja: 'ベリージャム|ブルーベリージャム|ラズベリージャム', ko: '베리잼|블루베리잼|라즈베리잼', zh: '莓果酱|蓝莓酱|蓝莓果酱|树莓酱',
    parent: 'jam', contains: ['berries', 'raspberry', 'blueberry', 'blackberry', 'sugar'], standIns: ['jam'],
  },
  apricot_jam: {
    en: 'apricot jam|apricot preserves', fr: 'confiture d’abricots', es: 'mermelada de albaricoque|mermelada de chabacano',
    ja: 'あんずジャム|アプリコットジャム', ko: '살구잼', zh: '杏酱|杏子酱',
    parent: 'jam', contains: ['apricot', 'sugar'], standIns: ['jam'], kcal: 242, // SR 19719
  },
  grape_jelly: {
    en: 'grape jelly|grape jam', fr: 'gelée de raisin', es: 'mermelada de uva|jalea de uva',
    ja: 'ぶどうジャム', ko: '포도잼', zh: '葡萄果酱',
    parent: 'jam', contains: ['grape', 'sugar'], standIns: ['jam'],
  },
  marmalade: {
    en: 'marmalade|orange marmalade', fr: 'marmelade|confiture d’oranges|marmelade d’orange', es: 'mermelada de naranja',
    ja: 'マーマレード', ko: '마멀레이드|오렌지잼', zh: '橙子酱|橘子酱',
    parent: 'jam', contains: ['orange', 'sugar'], standIns: ['jam'], kcal: 246, // SR 19303
  },
  lemon_curd: {
    en: 'lemon curd', fr: 'crème de citron|lemon curd', es: 'crema de limón',
    ja: 'レモンカード', ko: '레몬커드', zh: '柠檬凝乳',
    contains: ['lemon', 'egg', 'butter', 'sugar'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'jar',
    days: { pantry: 365 }, opened: { fridge: 28 }, kcal: 300, grams: { cup: 300 },
  },
  quince_paste: {
    en: 'quince paste|membrillo|guava paste', fr: 'pâte de coing', es: 'dulce de membrillo|carne de membrillo|ate|pasta de guayaba',
    ja: 'メンブリージョ', ko: '멤브리요', zh: '榅桲膏',
    contains: ['sugar', 'quince'], section: 'pantry', place: 'pantry', unit: 'g', art: 'jar',
    days: { pantry: 365 }, opened: { fridge: 60 }, kcal: 260, grams: { slice: 25 },
  },
  dulce_de_leche: {
    en: 'dulce de leche|caramel sauce|salted caramel|caramel',
    fr: 'confiture de lait|caramel au beurre salé|caramel',
    es: 'dulce de leche|cajeta|arequipe|manjar',
    ja: 'キャラメルソース|ミルクジャム', ko: '캐러멜 소스|카라멜 소스|밀크잼', zh: '焦糖酱|焦糖',
    contains: ['milk', 'sugar'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'jar',
    days: { pantry: 365 }, opened: { fridge: 21 }, kcal: 315, grams: { cup: 304 }, // SR 01225
  },
  chocolate_syrup: {
    en: 'chocolate syrup|chocolate sauce', fr: 'sauce au chocolat|coulis de chocolat', es: 'sirope de chocolate|jarabe de chocolate',
    ja: 'チョコレートソース|チョコソース|チョコシロップ', ko: '초코시럽|초콜릿 시럽', zh: '巧克力糖浆',
    contains: ['cocoa_powder', 'sugar'], allergens: ['milk', 'soy'],
    section: 'pantry', place: 'pantry', unit: 'bottle', art: 'jar',
    days: { pantry: 730 }, opened: { fridge: 180 }, kcal: 279, grams: { cup: 300 }, // SR 14181, FoodKeeper 376
  },
  peanut_butter: {
    en: 'peanut butter|crunchy peanut butter|smooth peanut butter|creamy peanut butter',
    fr: 'beurre de cacahuète|beurre d’arachide|pâte d’arachide',
    es: 'crema de cacahuete|mantequilla de maní|crema de cacahuate|mantequilla de cacahuete',
    ja: 'ピーナッツバター|ピーナツバター|ピーナッツクリーム', ko: '땅콩버터|땅콩잼|피넛버터', zh: '花生酱',
    contains: ['peanut'], standIns: ['almond_butter', 'nut_butter'], allergens: ['peanuts'],
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'peanuts',
    days: { pantry: 450 }, opened: { pantry: 75 }, kcal: 598, grams: { cup: 258 }, // SR 16098, FoodKeeper 387
  },
  almond_butter: {
    en: 'almond butter', fr: 'purée d’amande|beurre d’amande', es: 'crema de almendras|mantequilla de almendras',
    ja: 'アーモンドバター', ko: '아몬드버터', zh: '杏仁酱|巴旦木酱',
    contains: ['almond'], standIns: ['peanut_butter', 'nut_butter'], allergens: ['tree_nuts'],
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'nuts',
    days: { pantry: 365 }, kcal: 614, grams: { cup: 250 }, // SR 12195, FoodKeeper 466
  },
  nut_butter: {
    en: 'nut butter|cashew butter|hazelnut butter|pistachio cream|sunflower butter|sunflower seed butter|sunbutter',
    fr: 'purée d’oléagineux|purée de noisette|beurre de cajou|crème de pistache',
    es: 'crema de frutos secos|crema de anacardos|crema de pistacho',
    ja: 'ナッツバター|カシューバター', ko: '넛버터|캐슈버터', zh: '坚果酱|腰果酱|开心果酱',
    contains: ['nuts', 'cashew', 'hazelnut', 'pistachio'], standIns: ['almond_butter'], allergens: ['tree_nuts'],
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'nuts',
    days: { pantry: 90 }, kcal: 587, grams: { cup: 256 }, // SR 12088, FoodKeeper 467
  },
  tahini: {
    en: 'tahini|tahina|sesame paste|tahini paste|chinese sesame paste',
    fr: 'tahini|tahin|purée de sésame|crème de sésame',
    es: 'tahini|tahina|pasta de sésamo',
    ja: '練りごま|ねりごま|練り胡麻|タヒニ|芝麻醤', ko: '타히니|참깨 페이스트|즈마장', zh: '芝麻酱|麻酱',
    contains: ['sesame_seeds'], allergens: ['sesame'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'jar',
    days: { pantry: 365 }, opened: { fridge: 21 }, kcal: 595, grams: { cup: 240 }, // SR 12166, FoodKeeper 416
  },
  chocolate_spread: {
    en: 'chocolate spread|nutella|hazelnut spread|chocolate hazelnut spread',
    fr: 'pâte à tartiner|nutella|tartinade au chocolat',
    es: 'crema de cacao|nutella|nocilla|crema de avellanas',
    ja: 'チョコスプレッド|ヌテラ|チョコクリーム', ko: '초코 스프레드|누텔라|초코잼', zh: '巧克力酱|榛子巧克力酱|能多益',
    contains: ['hazelnut', 'cocoa_powder', 'milk', 'sugar'], allergens: ['tree_nuts', 'soy'],
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'chocolate-bar',
    days: { pantry: 365 }, kcal: 541, grams: { cup: 296 }, // SR 19125, FoodKeeper 615
  },
  chestnut_spread: {
    en: 'chestnut spread|chestnut purée', fr: 'crème de marrons|purée de marrons', es: 'crema de castañas',
    ja: 'マロンクリーム|マロンペースト', ko: '밤잼|밤 페이스트', zh: '栗子酱|栗子泥',
    contains: ['chestnut', 'sugar'], allergens: ['tree_nuts'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'chestnut',
    days: { pantry: 365 }, opened: { fridge: 14 }, kcal: 250, grams: { cup: 300 },
  },
  red_bean_paste: {
    en: 'red bean paste|anko|sweet red bean paste', fr: 'pâte de haricots rouges|anko', es: 'pasta de judía roja|anko',
    ja: 'あんこ|餡子|こしあん|つぶあん|粒あん|ゆであずき', ko: '팥앙금|단팥|앙금', zh: '红豆沙|豆沙|豆沙馅',
    contains: ['adzuki_beans', 'sugar'], section: 'pantry', place: 'pantry', unit: 'g', art: 'beans',
    days: { pantry: 365 }, opened: { fridge: 7 }, kcal: 244, grams: { cup: 290 },
  },
  yeast_extract: {
    en: 'yeast extract|marmite|vegemite', fr: 'extrait de levure', es: 'extracto de levadura',
    ja: 'マーマイト|ベジマイト', ko: '마마이트|베지마이트', zh: '酵母酱|马麦酱',
    contains: ['yeast', 'barley'], allergens: ['celery'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'jar',
    days: { pantry: 540 }, kcal: 185, grams: { cup: 288 }, // SR 43406
  },
};
