export default {
  egg: {
    en: 'eggs|hen’s eggs|egg yolks|yolks|free range eggs|egg wash', fr: 'œufs|oeufs|jaunes d’œufs|jaune d’œuf', es: 'huevos|yemas|yemas de huevo|blanquillos|huevos camperos',
    ja: '卵|たまご|玉子|鶏卵|生卵|卵黄|溶き卵|全卵', ko: '달걀|계란|유정란|특란|대란|왕란|노른자|달걀노른자', zh: '鸡蛋|蛋|土鸡蛋|鲜鸡蛋|蛋黄|蛋液|草鸡蛋|柴鸡蛋',
    allergens: ['egg'], section: 'dairy', place: 'fridge', unit: 'piece', art: 'egg',
    days: { pantry: 14, fridge: 28 }, kcal: 143, grams: { piece: 50, cup: 243 }, // SR 01123, FoodKeeper 21
  },
  egg_white: {
    en: 'egg whites|liquid egg whites', fr: 'blancs d’œufs|blanc d’œuf', es: 'claras de huevo|claras',
    ja: '卵白|らんぱく', ko: '달걀흰자|계란 흰자|흰자|난백', zh: '蛋清|鸡蛋清',
    contains: ['egg'], standIns: ['egg'], section: 'dairy', place: 'fridge', unit: 'ml', art: 'egg',
    days: { fridge: 7, freezer: 360 }, opened: { fridge: 3 }, kcal: 52, grams: { piece: 33, cup: 243 }, // SR 01124, FoodKeeper 17
  },
  boiled_egg: {
    en: 'hard-boiled eggs|boiled eggs', fr: 'œufs durs|œuf dur', es: 'huevos duros|huevos cocidos',
    ja: 'ゆで卵|ゆでたまご|茹で卵|温泉卵|温泉たまご', ko: '삶은 달걀|삶은 계란|구운란|반숙란|구운 계란|훈제란', zh: '水煮蛋|煮鸡蛋|温泉蛋',
    contains: ['egg'], standIns: ['egg'], section: 'dairy', place: 'fridge', unit: 'piece', art: 'egg',
    days: { fridge: 7 }, kcal: 155, grams: { piece: 50, cup: 136 }, // SR 01129, FoodKeeper 23
  },
  quail_egg: {
    en: 'quail eggs', fr: 'œufs de caille', es: 'huevos de codorniz',
    ja: 'うずらの卵|うずら卵|うずらのたまご|うずら', ko: '메추리알|깐메추리알', zh: '鹌鹑蛋',
    contains: ['egg'], section: 'dairy', place: 'fridge', unit: 'piece', art: 'egg',
    days: { fridge: 21 }, kcal: 158, grams: { piece: 9 }, // SR 01140
  },
  duck_egg: {
    en: 'duck eggs', fr: 'œufs de cane', es: 'huevos de pato',
    ja: 'あひるの卵', ko: '오리알', zh: '鸭蛋',
    parent: 'egg', standIns: ['egg'], kcal: 185, grams: { piece: 70, cup: 243 }, // SR 01138
  },
  century_egg: {
    en: 'century eggs|preserved eggs', fr: 'œufs de cent ans', es: 'huevos centenarios',
    ja: 'ピータン|皮蛋', ko: '피단|송화단', zh: '皮蛋|松花蛋',
    contains: ['duck_egg'], section: 'pantry', place: 'pantry', unit: 'piece', art: 'egg',
    days: { pantry: 90, fridge: 120 }, kcal: 170, grams: { piece: 60 },
  },
  salted_egg: {
    en: 'salted duck eggs|salted eggs|salted egg yolks', fr: 'œufs de cane salés', es: 'huevos de pato salados',
    ja: '塩漬け卵|シエンタン', ko: '염장 오리알', zh: '咸鸭蛋|咸蛋|咸蛋黄',
    contains: ['duck_egg'], section: 'pantry', place: 'pantry', unit: 'piece', art: 'egg',
    days: { pantry: 60, fridge: 90 }, kcal: 190, grams: { piece: 60 },
  },
  dairy: {
    en: 'dairy products|dairy|lactose', fr: 'produits laitiers|laitages|lactose', es: 'lácteos|productos lácteos|lactosa',
    ja: '乳製品|にゅうせいひん|乳糖', ko: '유제품|유당', zh: '乳制品|奶制品|乳糖',
    alsoMeans: ['milk'], allergens: ['milk'], section: 'dairy', place: 'fridge', unit: 'pack', art: 'glass-of-milk',
    days: { fridge: 7 }, kcal: 61,
  },
  milk: {
    en: 'milk|semi-skimmed milk|semi skimmed|2% milk|1% milk|low-fat milk|reduced fat milk|cow’s milk|mlk', fr: 'lait|lait demi-écrémé|lait de vache|lait 1/2 écrémé|lait partiellement écrémé', es: 'leche|leche semidesnatada|leche semidescremada|leche de vaca|leche semi',
    ja: '牛乳|ぎゅうにゅう|ミルク|低脂肪乳|低脂肪牛乳', ko: '우유|흰우유|저지방 우유', zh: '牛奶|纯牛奶|鲜奶|鲜牛奶|低脂牛奶|牛乳|纯奶',
    standIns: ['plant_milk'], allergens: ['milk'], section: 'dairy', place: 'fridge', unit: 'ml', art: 'glass-of-milk',
    days: { pantry: 90, fridge: 7, freezer: 90 }, opened: { fridge: 7 }, kcal: 50, grams: { cup: 244 }, // SR 01079, FoodKeeper 27
  },
  whole_milk: {
    en: 'whole milk|full-fat milk|full cream milk|homogenized milk|vitamin d milk', fr: 'lait entier|lait homogénéisé', es: 'leche entera',
    ja: '成分無調整牛乳|全乳|特濃牛乳', ko: '전지우유|일반 우유', zh: '全脂牛奶|全脂奶|全脂纯牛奶',
    parent: 'milk', standIns: ['milk'], kcal: 61, // SR 01077
  },
  skim_milk: {
    en: 'skim milk|skimmed milk|fat free milk|nonfat milk', fr: 'lait écrémé', es: 'leche desnatada|leche descremada',
    ja: '無脂肪乳|無脂肪牛乳|むしぼうにゅう', ko: '무지방 우유|탈지우유', zh: '脱脂牛奶|脱脂奶|脱脂纯牛奶',
    parent: 'milk', standIns: ['milk'], kcal: 34, // SR 01085
  },
  lactose_free_milk: {
    en: 'lactose-free milk|Lactaid|lactofree milk', fr: 'lait sans lactose|lait délactosé', es: 'leche sin lactosa|leche deslactosada',
    ja: '乳糖ゼロ牛乳|アカディ', ko: '락토프리 우유|소화가 잘되는 우유', zh: '无乳糖牛奶|舒化奶|零乳糖牛奶',
    parent: 'milk', standIns: ['milk'], days: { pantry: 90, fridge: 21, freezer: 90 },
  },
  goat_milk: {
    en: 'goat’s milk|goat milk|sheep’s milk', fr: 'lait de chèvre|lait de brebis', es: 'leche de cabra|leche de oveja',
    ja: 'ヤギミルク|山羊乳', ko: '산양유', zh: '羊奶',
    parent: 'milk', standIns: ['milk'], kcal: 69, // SR 01106
  },
  flavoured_milk: {
    en: 'flavoured milk|flavored milk|chocolate milk|strawberry milk|milkshake|banana milk', fr: 'lait aromatisé|lait chocolaté|lait au chocolat|milk-shake', es: 'batido|batido de chocolate|leche con chocolate|leche chocolatada|malteada',
    ja: 'フレーバーミルク|いちごミルク|コーヒー牛乳|いちご牛乳|フルーツ牛乳', ko: '가공유|초코우유|딸기우유|바나나우유|바나나맛 우유|커피우유', zh: '调味奶|巧克力奶|巧克力牛奶|草莓牛奶|早餐奶|奶昔',
    contains: ['milk', 'sugar', 'cocoa_powder', 'strawberry', 'banana'], section: 'dairy', place: 'fridge', unit: 'ml', art: 'cup-with-straw',
    days: { fridge: 10 }, opened: { fridge: 5 }, kcal: 76, grams: { cup: 250 }, // SR 01103
  },
  milk_powder: {
    en: 'milk powder|powdered milk|dry milk|dried milk|skimmed milk powder', fr: 'lait en poudre', es: 'leche en polvo',
    ja: '脱脂粉乳|スキムミルク|だっしふんにゅう|全粉乳', ko: '탈지분유|전지분유', zh: '奶粉|全脂奶粉|脱脂奶粉',
    contains: ['milk'], section: 'pantry', place: 'pantry', unit: 'g', art: 'glass-of-milk',
    days: { pantry: 540 }, opened: { pantry: 90 }, kcal: 362, grams: { cup: 120 }, // SR 01091
  },
  buttermilk: {
    en: 'buttermilk|cultured buttermilk', fr: 'babeurre|lait ribot|lait fermenté|lait de beurre', es: 'suero de mantequilla|suero de leche|buttermilk',
    ja: 'バターミルク', ko: '버터밀크', zh: '酪乳|白脱牛奶',
    contains: ['milk'], standIns: ['kefir', 'yogurt'], section: 'dairy', place: 'fridge', unit: 'ml', art: 'glass-of-milk',
    days: { fridge: 10, freezer: 90 }, kcal: 40, grams: { cup: 245 }, // SR 01088, FoodKeeper 2
  },
  butter: {
    en: 'butter|unsalted butter|salted butter|sweet cream butter|spreadable butter|Lurpak|bttr', fr: 'beurre|beurre doux|beurre demi-sel|beurre salé|noisette de beurre|noix de beurre', es: 'mantequilla|mantequilla sin sal|mantequilla con sal',
    ja: 'バター|無塩バター|有塩バター|発酵バター', ko: '버터|무염버터|가염버터', zh: '黄油|无盐黄油|白脱',
    contains: ['milk'], standIns: ['margarine', 'ghee', 'vegan_butter'], section: 'dairy', place: 'fridge', unit: 'g', art: 'butter',
    days: { pantry: 7, fridge: 45, freezer: 225 }, kcal: 717, grams: { cup: 227, slice: 10 }, // SR 01001, FoodKeeper 1
  },
  ghee: {
    en: 'ghee|clarified butter', fr: 'ghee|beurre clarifié', es: 'ghee|mantequilla clarificada',
    ja: 'ギー|澄ましバター', ko: '기버터|정제버터', zh: '酥油|澄清黄油',
    contains: ['butter'], standIns: ['butter', 'cooking_oil'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'butter',
    days: { pantry: 210, fridge: 540 }, kcal: 876, grams: { cup: 205 }, // SR 01003, FoodKeeper 649
  },
  margarine: {
    en: 'margarine|buttery spread|vegetable spread|Flora', fr: 'margarine', es: 'margarina',
    ja: 'マーガリン|ファットスプレッド|ネオソフト', ko: '마가린', zh: '人造黄油|麦淇淋|植物黄油',
    standIns: ['butter', 'vegan_butter'], allergens: ['milk', 'soy'], section: 'dairy', place: 'fridge', unit: 'g', art: 'butter',
    days: { pantry: 7, fridge: 180, freezer: 360 }, kcal: 717, grams: { cup: 227 }, // SR 04610, FoodKeeper 26
  },
  vegan_butter: {
    en: 'vegan butter|plant butter|dairy-free butter|dairy-free spread|plant-based butter', fr: 'beurre végétal|margarine végétale', es: 'mantequilla vegana|mantequilla vegetal',
    ja: '豆乳バター|植物性バター', ko: '비건 버터|식물성 버터', zh: '纯素黄油',
    standIns: ['margarine', 'butter'], allergens: ['soy', 'tree_nuts'], section: 'dairy', place: 'fridge', unit: 'g', art: 'oil',
    days: { fridge: 90, freezer: 180 }, kcal: 700, grams: { cup: 227 },
  },
  cream: {
    en: 'cream|cooking cream|pouring cream', fr: 'crème|crème liquide|crème à cuisson|crème de cuisine', es: 'nata|nata para cocinar|crema de leche|nata líquida|crema para cocinar',
    ja: 'クリーム|料理用クリーム', ko: '크림|쿠킹크림|요리용 크림', zh: '奶油|烹饪奶油',
    contains: ['milk'], standIns: ['creme_fraiche', 'plant_cream', 'evaporated_milk'], section: 'dairy', place: 'fridge', unit: 'ml', art: 'cream',
    days: { fridge: 10, freezer: 90 }, opened: { fridge: 5 }, kcal: 292, grams: { cup: 238 }, // SR 01052, FoodKeeper 14
  },
  heavy_cream: {
    en: 'heavy cream|double cream|whipping cream|heavy whipping cream|hvy cream', fr: 'crème entière|crème liquide entière|crème fleurette|crème à fouetter|crème 35', es: 'nata para montar|crema para batir|crema espesa',
    ja: '生クリーム|なまクリーム|純生クリーム', ko: '생크림|휘핑크림', zh: '淡奶油|鲜奶油|动物奶油|稀奶油',
    parent: 'cream', standIns: ['cream', 'creme_fraiche'], kcal: 340, // SR 01053
  },
  light_cream: {
    en: 'light cream|single cream|half and half|half & half|table cream', fr: 'crème légère|crème allégée|crème 15|crème à café', es: 'nata ligera|media crema',
    ja: '低脂肪クリーム|ライトクリーム', ko: '저지방 크림|하프앤하프', zh: '低脂奶油|半对半奶油',
    parent: 'cream', standIns: ['cream', 'heavy_cream', 'evaporated_milk'],
    days: { fridge: 7, freezer: 90 }, kcal: 191, // SR 01050, FoodKeeper 15
  },
  whipped_cream: {
    en: 'whipped cream|squirty cream|whipped topping|Cool Whip', fr: 'chantilly|crème chantilly|crème fouettée', es: 'nata montada|crema batida|chantilly',
    ja: 'ホイップクリーム|ホイップ', ko: '스프레이 휘핑크림|휘핑 스프레이', zh: '打发奶油|喷射奶油',
    contains: ['cream', 'sugar'], standIns: ['heavy_cream'], section: 'dairy', place: 'fridge', unit: 'can', art: 'cream',
    days: { fridge: 24 }, kcal: 257, grams: { cup: 60, can: 250 }, // SR 01054, FoodKeeper 30
  },
  clotted_cream: {
    en: 'clotted cream', fr: 'crème caillée', es: 'nata cuajada',
    ja: 'クロテッドクリーム', ko: '클로티드 크림', zh: '凝脂奶油',
    contains: ['cream'], standIns: ['mascarpone'], section: 'dairy', place: 'fridge', unit: 'g', art: 'cream',
    days: { fridge: 14, freezer: 90 }, opened: { fridge: 4 }, kcal: 585, grams: { cup: 230 },
  },
  sour_cream: {
    en: 'sour cream|soured cream|mexican crema|crema', fr: 'crème aigre|crème sure', es: 'crema agria|crema|crema ácida|nata agria|crema mexicana',
    ja: 'サワークリーム', ko: '사워크림|사우어크림', zh: '酸奶油',
    contains: ['cream'], standIns: ['creme_fraiche', 'greek_yogurt', 'yogurt'], section: 'dairy', place: 'fridge', unit: 'g', art: 'cream',
    days: { fridge: 21 }, opened: { fridge: 10 }, kcal: 198, grams: { cup: 230 }, // SR 01056, FoodKeeper 29
  },
  creme_fraiche: {
    en: 'crème fraîche', fr: 'crème fraîche|crème épaisse|crème fraîche épaisse', es: 'crème fraîche|nata fresca|crema fresca',
    ja: 'クレームフレーシュ', ko: '크렘 프레슈', zh: '法式酸奶油',
    contains: ['cream'], standIns: ['sour_cream', 'heavy_cream', 'cream'], section: 'dairy', place: 'fridge', unit: 'g', art: 'cream',
    days: { fridge: 21 }, opened: { fridge: 5 }, kcal: 295, grams: { cup: 235 },
  },
  coffee_creamer: {
    en: 'coffee creamer|creamer|Coffee mate|coffee whitener', fr: 'colorant à café', es: 'crema para café|sustituto de crema',
    ja: 'コーヒーフレッシュ|クリープ|コーヒーミルク', ko: '커피 크리머|프림|프리마', zh: '咖啡伴侣|植脂末|奶精',
    contains: ['sugar'], allergens: ['milk', 'soy'], section: 'dairy', place: 'fridge', unit: 'ml', art: 'cream',
    days: { fridge: 21 }, opened: { fridge: 14 }, kcal: 136, grams: { cup: 240 }, // SR 01067, FoodKeeper 8
  },
  yogurt: {
    en: 'yogurt|yoghurt|plain yogurt|natural yogurt|natural yoghurt|yogourt|dahi|ygrt', fr: 'yaourt|yaourt nature|yogourt|yogourt nature|yaourt brassé|bifidus', es: 'yogur|yogur natural|yogurt|yoghurt|yogures|bífidus',
    ja: 'ヨーグルト|プレーンヨーグルト|無糖ヨーグルト|ブルガリアヨーグルト', ko: '플레인 요거트|요거트|요구르트|플레인 요구르트', zh: '酸奶|原味酸奶|无糖酸奶|老酸奶|酸牛奶|发酵乳',
    contains: ['milk'], standIns: ['plant_yogurt', 'fromage_blanc'], section: 'dairy', place: 'fridge', unit: 'g', art: 'yogurt',
    days: { fridge: 10, freezer: 45 }, opened: { fridge: 5 }, kcal: 61, grams: { piece: 125, cup: 245 }, // SR 01116, FoodKeeper 33
  },
  greek_yogurt: {
    en: 'Greek yogurt|greek yoghurt|greek style yogurt|greek style yoghurt|strained yogurt|labneh|Fage|grk yogurt', fr: 'yaourt grec|yaourt à la grecque|yogourt grec|labné', es: 'yogur griego|yogurt griego',
    ja: 'ギリシャヨーグルト|水切りヨーグルト|オイコス', ko: '그릭요거트|그릭 요구르트', zh: '希腊酸奶',
    parent: 'yogurt', standIns: ['yogurt', 'fromage_blanc'],
    kcal: 97, grams: { piece: 150, cup: 250 }, // SR 01293
  },
  skyr: {
    en: 'skyr|icelandic yogurt', fr: 'skyr', es: 'skyr',
    ja: 'スキール|スキル', ko: '스키르', zh: '冰岛酸奶',
    parent: 'yogurt', standIns: ['greek_yogurt', 'yogurt'], kcal: 63,
  },
  flavoured_yogurt: {
    en: 'flavoured yogurt|flavored yogurt|fruit yogurt|strawberry yogurt|vanilla yogurt|blueberry yogurt|peach yogurt|raspberry yogurt|fruit yoghurt|strawberry yoghurt|vanilla yoghurt|Activia|Yoplait', fr: 'yaourt aux fruits|yaourt aromatisé|yaourt à la vanille|yaourt vanille|yaourt à la fraise|yaourt fraise|yogourt aux fruits|Activia', es: 'yogur de sabores|yogur de frutas|yogur de fresa|yogur de vainilla|yogur de limón|yogur de coco|Activia',
    ja: 'フルーツヨーグルト|加糖ヨーグルト|いちごヨーグルト|アロエヨーグルト|ブルーベリーヨーグルト', ko: '과일 요거트|딸기 요거트|요플레|블루베리 요거트', zh: '果味酸奶|风味酸奶|草莓酸奶|果粒酸奶|风味发酵乳|黄桃酸奶',
    contains: ['yogurt', 'sugar', 'strawberry', 'peach'], standIns: ['yogurt'], section: 'dairy', place: 'fridge', unit: 'piece', art: 'yogurt',
    days: { fridge: 10, freezer: 45 }, opened: { fridge: 3 }, kcal: 102, grams: { piece: 125, cup: 245 }, // SR 01121, FoodKeeper 33
  },
  drinking_yogurt: {
    en: 'drinking yogurt|yogurt drink|Yakult|Actimel|lassi|ayran', fr: 'yaourt à boire|Yop|Actimel|yogourt à boire', es: 'yogur líquido|yogur bebible|yogur para beber|Actimel|Yakult',
    ja: '飲むヨーグルト|のむヨーグルト|ヤクルト|乳酸菌飲料|ラッシー', ko: '마시는 요거트|야쿠르트|드링킹 요거트|불가리스', zh: '乳酸菌饮料|养乐多|酸奶饮品|优酸乳',
    contains: ['yogurt', 'sugar'], section: 'dairy', place: 'fridge', unit: 'bottle', art: 'yogurt',
    days: { fridge: 14 }, opened: { fridge: 3 }, kcal: 70, grams: { cup: 250 },
  },
  kefir: {
    en: 'kefir', fr: 'kéfir', es: 'kéfir',
    ja: 'ケフィア', ko: '케피어', zh: '开菲尔',
    contains: ['milk'], standIns: ['buttermilk', 'yogurt'], section: 'dairy', place: 'fridge', unit: 'ml', art: 'glass-of-milk',
    days: { fridge: 7 }, opened: { fridge: 2 }, kcal: 41, grams: { cup: 243 }, // SR 01289, FoodKeeper 25
  },
  fromage_blanc: {
    en: 'fromage blanc|fromage frais|quark', fr: 'fromage blanc|faisselle|petits-suisses|petit suisse', es: 'queso fresco batido|queso batido|quark',
    ja: 'フロマージュブラン|クワルク', ko: '프로마주 블랑|크박', zh: '法式白奶酪|夸克奶酪',
    contains: ['milk'], standIns: ['greek_yogurt', 'yogurt', 'ricotta'], section: 'dairy', place: 'fridge', unit: 'g', art: 'yogurt',
    days: { fridge: 9 }, opened: { fridge: 4 }, kcal: 75, grams: { piece: 100, cup: 245 }, // FoodKeeper 546
  },
  condensed_milk: {
    en: 'condensed milk|sweetened condensed milk', fr: 'lait concentré sucré|lait condensé', es: 'leche condensada|La Lechera',
    ja: '練乳|れんにゅう|コンデンスミルク|加糖練乳', ko: '연유', zh: '炼乳|炼奶',
    contains: ['milk', 'sugar'], section: 'pantry', place: 'pantry', unit: 'can', art: 'tin',
    days: { pantry: 360 }, opened: { fridge: 4 }, kcal: 321, grams: { can: 397, cup: 306 }, // SR 01095, FoodKeeper 383
  },
  evaporated_milk: {
    en: 'evaporated milk', fr: 'lait concentré non sucré|lait évaporé|lait concentré', es: 'leche evaporada',
    ja: 'エバミルク|無糖練乳', ko: '무가당 연유|증발유', zh: '淡奶|淡炼乳|花奶',
    contains: ['milk'], standIns: ['light_cream', 'cream'], section: 'pantry', place: 'pantry', unit: 'can', art: 'tin',
    days: { pantry: 360 }, opened: { fridge: 4 }, kcal: 134, grams: { can: 354, cup: 252 }, // SR 01096, FoodKeeper 383
  },
  plant_milk: {
    en: 'plant milk|plant-based milk|non-dairy milk|dairy-free milk|vegan milk', fr: 'boisson végétale|lait végétal', es: 'bebida vegetal|leche vegetal',
    ja: '植物性ミルク', ko: '식물성 우유|식물성 음료', zh: '植物奶',
    contains: ['soybeans', 'almond', 'oats'], standIns: ['milk'], allergens: ['soy', 'tree_nuts', 'gluten'], section: 'dairy', place: 'pantry', unit: 'ml', art: 'plant-milk',
    days: { pantry: 180, fridge: 30 }, opened: { fridge: 8 }, kcal: 40, grams: { cup: 243 }, // FoodKeeper 408
  },
  soy_milk: {
    en: 'soy milk|soya milk|soymilk|soya drink|soy beverage', fr: 'lait de soja|boisson au soja|boisson de soya|boisson soja', es: 'leche de soja|bebida de soja|leche de soya',
    ja: '豆乳|とうにゅう|無調整豆乳|調製豆乳', ko: '두유|베지밀|콩물|콩국', zh: '豆浆|豆奶|豆乳',
    parent: 'plant_milk', contains: ['soybeans'], standIns: ['plant_milk'], allergens: ['soy'], freeOf: ['tree_nuts', 'gluten'],
    kcal: 54, // SR 16120
  },
  oat_milk: {
    en: 'oat milk|oatmilk|oat drink|Oatly', fr: 'lait d’avoine|boisson à l’avoine|boisson avoine', es: 'leche de avena|bebida de avena',
    ja: 'オーツミルク', ko: '귀리우유|오트밀크|귀리 음료', zh: '燕麦奶',
    parent: 'plant_milk', contains: ['oats'], standIns: ['plant_milk', 'soy_milk', 'almond_milk', 'milk'], allergens: ['gluten'], freeOf: ['tree_nuts', 'soy'],
    kcal: 46,
  },
  almond_milk: {
    en: 'almond milk|almondmilk|almond drink|Almond Breeze', fr: 'lait d’amande|boisson à l’amande|boisson aux amandes', es: 'leche de almendras|bebida de almendras',
    ja: 'アーモンドミルク|アーモンド効果', ko: '아몬드 우유|아몬드밀크|아몬드브리즈', zh: '杏仁奶|巴旦木奶|杏仁露',
    parent: 'plant_milk', contains: ['almond'], standIns: ['plant_milk', 'oat_milk', 'soy_milk', 'milk'], allergens: ['tree_nuts'], freeOf: ['soy', 'gluten'],
    kcal: 15, // SR 14091
  },
  rice_milk: {
    en: 'rice milk|rice drink', fr: 'lait de riz|boisson au riz', es: 'leche de arroz|bebida de arroz',
    ja: 'ライスミルク', ko: '쌀우유|라이스밀크', zh: '米奶|米浆',
    parent: 'plant_milk', contains: ['rice'], standIns: ['plant_milk', 'oat_milk'], freeOf: ['soy', 'gluten', 'tree_nuts'],
    kcal: 47,
  },
  cashew_milk: {
    en: 'cashew milk', fr: 'lait de cajou', es: 'leche de anacardos',
    ja: 'カシューミルク', ko: '캐슈밀크', zh: '腰果奶',
    parent: 'plant_milk', contains: ['cashew'], standIns: ['plant_milk', 'almond_milk'], freeOf: ['soy', 'gluten'],
    kcal: 23,
  },
  plant_yogurt: {
    en: 'plant-based yogurt|plant yogurt|soy yogurt|soya yogurt|vegan yogurt|coconut yogurt|dairy-free yogurt|almond yogurt', fr: 'yaourt végétal|yaourt au soja|yaourt de soja|Sojasun', es: 'yogur vegetal|yogur de soja|yogur vegano',
    ja: '豆乳ヨーグルト|ソイヨーグルト|植物性ヨーグルト', ko: '식물성 요거트|두유 요거트|비건 요거트', zh: '植物酸奶|豆乳酸奶',
    contains: ['coconut_milk', 'soybeans'], standIns: ['yogurt'], allergens: ['soy', 'tree_nuts'], section: 'dairy', place: 'fridge', unit: 'g', art: 'yogurt',
    days: { fridge: 14 }, opened: { fridge: 5 }, kcal: 60, grams: { piece: 125, cup: 245 },
  },
  oat_yogurt: {
    en: 'oat yogurt|oatgurt', fr: 'yaourt à l’avoine', es: 'yogur de avena',
    ja: 'オーツヨーグルト', ko: '귀리 요거트', zh: '燕麦植物酸奶',
    parent: 'plant_yogurt', contains: ['oats'], standIns: ['plant_yogurt'], allergens: ['gluten'],
  },
  plant_cream: {
    en: 'plant-based cream|soy cream|soya cream|oat cream|vegan cream|plant cream', fr: 'crème végétale|crème de soja|soja cuisine|crème d’avoine', es: 'nata vegetal|nata de soja|crema vegetal',
    ja: '豆乳クリーム', ko: '식물성 크림|두유 크림', zh: '纯素奶油|豆乳奶油',
    contains: ['soybeans'], standIns: ['coconut_milk', 'cream'], allergens: ['soy', 'gluten'], section: 'dairy', place: 'pantry', unit: 'ml', art: 'plant-milk',
    days: { pantry: 180, fridge: 30 }, opened: { fridge: 5 }, kcal: 160, grams: { cup: 240 },
  },
};
