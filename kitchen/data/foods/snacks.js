export default {
  potato_chips: {
    en: 'potato chips|crisps|chips|pringles|lay’s|kettle chips|potato crisps|salt and vinegar crisps|cheese and onion crisps|sour cream and onion chips',
    fr: 'chips|croustilles|chips de pomme de terre|pringles',
    es: 'patatas chips|papitas|patatas fritas de bolsa|sabritas|pringles|chips|patatas fritas lisas|patatas fritas onduladas',
    ja: 'ポテトチップス|ポテチ|じゃがりこ|プリングルズ|チップスター', ko: '감자칩|포카칩|프링글스|포테이토칩|허니버터칩', zh: '薯片|乐事',
    contains: ['potato'], allergens: ['milk', 'gluten'], section: 'pantry', place: 'pantry', unit: 'pack', art: 'french-fries',
    days: { pantry: 60 }, opened: { pantry: 10 }, kcal: 532, grams: { cup: 25 }, // SR 19411, FoodKeeper 392
  },
  vegetable_chips: {
    en: 'vegetable chips|vegetable crisps|veggie chips|sweet potato chips|plantain chips|veggie straws',
    fr: 'chips de légumes|chips de plantain',
    es: 'chips de verduras|platanitos|chifles',
    ja: '野菜チップス|芋けんぴ|さつまいもチップス', ko: '야채칩|고구마칩', zh: '蔬菜脆|果蔬脆|红薯片',
    contains: ['sweet_potato', 'beetroot', 'carrot', 'potato', 'plantain'],
    section: 'pantry', place: 'pantry', unit: 'pack', art: 'rice-cracker',
    days: { pantry: 120 }, opened: { pantry: 10 }, kcal: 500, grams: { cup: 28 },
  },
  pita_chips: {
    en: 'pita chips|bagel chips|pitta chips', fr: 'chips de pita', es: 'chips de pita',
    ja: 'ピタチップス|ベーグルチップス', ko: '피타칩|베이글칩', zh: '皮塔脆片',
    contains: ['pita'], allergens: ['sesame'], section: 'pantry', place: 'pantry', unit: 'pack', art: 'rice-cracker',
    days: { pantry: 120 }, opened: { pantry: 10 }, kcal: 457, grams: { cup: 40 },
  },
  cheese_puffs: {
    en: 'cheese puffs|cheetos|wotsits|cheese crackers|cheez-it|goldfish crackers|corn puffs',
    fr: 'soufflés au fromage|crackers au fromage|cheetos',
    es: 'gusanitos|cheetos|ganchitos|chizitos',
    ja: 'コーンスナック|うまい棒|チートス|スナック菓子', ko: '치토스|꼬깔콘|콘칩|치즈볼 과자', zh: '膨化食品|奇多|妙脆角',
    contains: ['corn', 'cheese', 'flour'], allergens: ['soy'],
    section: 'pantry', place: 'pantry', unit: 'pack', art: 'rice-cracker',
    days: { pantry: 120 }, opened: { pantry: 10 }, kcal: 560, grams: { cup: 30 },
  },
  prawn_crackers: {
    en: 'prawn crackers|shrimp chips|shrimp crackers', fr: 'chips de crevette', es: 'pan de gambas',
    ja: 'えびせん|かっぱえびせん|えびせんべい', ko: '새우깡|새우칩|알새우칩', zh: '虾片|虾条',
    contains: ['shrimp', 'flour', 'cassava'], allergens: ['soy', 'milk'],
    section: 'pantry', place: 'pantry', unit: 'pack', art: 'rice-cracker',
    days: { pantry: 120 }, opened: { pantry: 10 }, kcal: 510, grams: { cup: 20 },
  },
  popcorn: {
    en: 'popcorn|microwave popcorn|kettle corn|butter popcorn|caramel corn',
    fr: 'pop-corn|maïs soufflé|popcorn',
    es: 'palomitas|palomitas de maíz|pochoclo|crispetas|cotufas',
    ja: 'ポップコーン', ko: '팝콘|강냉이', zh: '爆米花',
    contains: ['corn'], allergens: ['milk'], section: 'pantry', place: 'pantry', unit: 'pack', art: 'popcorn',
    days: { pantry: 75 }, opened: { pantry: 10 }, kcal: 500, grams: { cup: 11 }, // FoodKeeper 390
  },
  popcorn_kernels: {
    en: 'popcorn kernels|popping corn', fr: 'maïs à éclater|maïs à pop-corn', es: 'maíz para palomitas|maíz palomero',
    ja: 'ポップコーン豆', ko: '팝콘 옥수수', zh: '爆米花玉米粒',
    contains: ['corn'], section: 'pantry', place: 'pantry', unit: 'g', art: 'popcorn',
    days: { pantry: 730 }, opened: { pantry: 365 }, kcal: 375, grams: { cup: 200 }, // FoodKeeper 389
  },
  pretzels: {
    en: 'pretzels|pretzel sticks', fr: 'bretzels', es: 'pretzels',
    ja: 'プレッツェル|プリッツ', ko: '프레첼|프레즐', zh: '椒盐卷饼|百力滋',
    contains: ['flour'], section: 'pantry', place: 'pantry', unit: 'pack', art: 'pretzel',
    days: { pantry: 195 }, opened: { pantry: 21 }, kcal: 384, grams: { cup: 40 }, // SR 19047, FoodKeeper 394
  },
  rice_crackers: {
    en: 'rice crackers|senbei', fr: 'crackers de riz', es: 'galletas de arroz',
    ja: 'せんべい|煎餅|おせんべい|おかき|あられ', ko: '쌀과자|센베이|전병', zh: '米饼|仙贝|雪饼|锅巴',
    contains: ['rice', 'soy_sauce'], allergens: ['sesame'],
    section: 'pantry', place: 'pantry', unit: 'pack', art: 'rice-cracker',
    days: { pantry: 120 }, opened: { pantry: 10 }, kcal: 390, grams: { piece: 8 },
  },
  puffed_rice_cakes: {
    en: 'puffed rice cakes|rice cakes|corn cakes',
    fr: 'galettes de riz soufflé|galettes de maïs',
    es: 'tortitas de arroz|tortitas de maíz',
    ja: 'ライスケーキ|ポン菓子', ko: '뻥튀기|누룽지', zh: '米花饼|米花糖',
    contains: ['rice', 'corn'], section: 'pantry', place: 'pantry', unit: 'pack', art: 'rice-cracker',
    days: { pantry: 240 }, kcal: 387, grams: { piece: 9 }, // SR 19051
  },
  snack_mix: {
    en: 'snack mix|chex mix|bombay mix', fr: 'mélange apéritif|gâteaux apéritifs', es: 'cóctel de aperitivos|aperitivos|botanas',
    ja: '柿の種|かきのたね|柿ピー|おつまみ|お菓子', ko: '과자|스낵|맛동산|오징어땅콩', zh: '零食|小零食',
    contains: ['flour', 'rice', 'peanut', 'corn'], allergens: ['soy', 'milk', 'sesame', 'tree_nuts'],
    section: 'pantry', place: 'pantry', unit: 'pack', art: 'rice-cracker',
    days: { pantry: 120 }, opened: { pantry: 10 }, kcal: 460, grams: { cup: 60 },
  },
  pork_rinds: {
    en: 'pork rinds|pork scratchings|chicharrones',
    fr: 'couennes de porc frites|grattons',
    es: 'cortezas de cerdo|chicharrones|torreznos',
    ja: 'ポークスキン|チチャロン', ko: '돼지껍질 튀김', zh: '炸猪皮|猪油渣',
    contains: ['pork'], section: 'pantry', place: 'pantry', unit: 'pack', art: 'bacon',
    days: { pantry: 120 }, kcal: 544, grams: { cup: 30 }, // SR 19041, FoodKeeper 556
  },
  poppadoms: {
    en: 'poppadoms|papadums', fr: 'papadums', es: 'papadums',
    ja: 'パパド', ko: '파파덤', zh: '印度脆饼',
    contains: ['lentils'], section: 'pantry', place: 'pantry', unit: 'pack', art: 'rice-cracker',
    days: { pantry: 120 }, opened: { pantry: 10 }, kcal: 371, grams: { piece: 10 },
  },
  latiao: {
    en: 'spicy gluten sticks|latiao', fr: 'latiao', es: 'latiao',
    ja: 'ラーティアオ', ko: '라티아오', zh: '辣条|卫龙',
    contains: ['flour', 'chili'], allergens: ['soy', 'sesame'],
    section: 'pantry', place: 'pantry', unit: 'pack', art: 'rice-cracker',
    days: { pantry: 120 }, opened: { pantry: 10 }, kcal: 430,
  },
  cookies: {
    en: 'cookies|biscuits|digestives|digestive biscuits|graham crackers|rich tea|shortbread|butter cookies|sugar cookies|graham cracker crumbs|animal crackers',
    fr: 'biscuits|petits-beurre|sablés|gâteaux secs|palets bretons|biscuits Graham',
    es: 'galletas|galletas María|galletitas|galletas de mantequilla',
    ja: 'クッキー|ビスケット|サブレ', ko: '쿠키|비스킷|비스켓|버터쿠키|버터링', zh: '饼干|曲奇|曲奇饼干|消化饼|黄油曲奇',
    contains: ['flour', 'sugar', 'butter', 'egg'], allergens: ['soy'],
    section: 'pantry', place: 'pantry', unit: 'pack', art: 'cookie',
    days: { pantry: 150, freezer: 300 }, opened: { pantry: 21 }, kcal: 470, grams: { piece: 12, cup: 100 }, // FoodKeeper 200
  },
  chocolate_cookies: {
    en: 'chocolate cookies|chocolate chip cookies|oreos|chocolate biscuits|sandwich cookies|chocolate digestives|jaffa cakes|pocky',
    fr: 'biscuits au chocolat|cookies|oreo|cookies au chocolat',
    es: 'galletas de chocolate|oreo|cookies|galletas con chispas de chocolate',
    ja: 'チョコチップクッキー|チョコクッキー|オレオ|ポッキー|カントリーマアム|きのこの山|たけのこの里', ko: '초코쿠키|초코칩 쿠키|오레오|빼빼로|칙촉', zh: '巧克力饼干|奥利奥|夹心饼干|趣多多',
    parent: 'cookies', contains: ['flour', 'sugar', 'butter', 'egg', 'chocolate'], kcal: 490,
  },
  oat_cookies: {
    en: 'oat cookies|oatmeal cookies|oatmeal raisin cookies|hobnobs', fr: 'biscuits à l’avoine', es: 'galletas de avena',
    ja: 'オートミールクッキー', ko: '오트밀 쿠키', zh: '燕麦饼干',
    parent: 'cookies', contains: ['flour', 'sugar', 'butter', 'egg', 'oats', 'raisins'], kcal: 450,
  },
  ginger_cookies: {
    en: 'ginger biscuits|gingerbread|ginger snaps|gingersnaps|speculoos|biscoff|ginger nuts|ginger cookies',
    fr: 'spéculoos|pain d’épices|biscuits au gingembre',
    es: 'galletas de jengibre|pan de jengibre',
    ja: 'ジンジャークッキー', ko: '생강쿠키|로투스', zh: '姜饼|焦糖饼干',
    parent: 'cookies', contains: ['flour', 'sugar', 'butter', 'ginger', 'cinnamon'],
  },
  nut_cookies: {
    en: 'nut cookies|biscotti|almond cookies|peanut butter cookies|amaretti',
    fr: 'biscuits aux amandes|financiers|croquants',
    es: 'polvorones|mantecados|almendrados',
    ja: 'ビスコッティ|アーモンドクッキー|フィナンシェ', ko: '비스코티|아몬드쿠키|휘낭시에', zh: '桃酥|杏仁饼',
    parent: 'cookies', contains: ['flour', 'sugar', 'butter', 'egg', 'almond', 'walnut', 'peanut'],
  },
  ladyfingers: {
    en: 'ladyfingers|sponge fingers|savoiardi', fr: 'boudoirs|biscuits à la cuillère', es: 'bizcochos de soletilla|soletas',
    ja: 'フィンガービスケット', ko: '레이디핑거|사보이아르디', zh: '手指饼干',
    contains: ['flour', 'egg', 'sugar'], section: 'pantry', place: 'pantry', unit: 'pack', art: 'cookie',
    days: { pantry: 150 }, opened: { pantry: 21 }, kcal: 365, grams: { piece: 11 }, // SR 18175
  },
  wafers: {
    en: 'wafers|wafer biscuits|vanilla wafers', fr: 'gaufrettes|cornets à glace', es: 'barquillos|galletas wafer|cucuruchos',
    ja: 'ウエハース', ko: '웨하스|웨이퍼', zh: '威化饼干|威化|蛋卷',
    contains: ['flour', 'sugar', 'milk'], allergens: ['soy', 'tree_nuts', 'egg'],
    section: 'pantry', place: 'pantry', unit: 'pack', art: 'cookie',
    days: { pantry: 150 }, opened: { pantry: 21 }, kcal: 500, grams: { piece: 9 },
  },
  macarons: {
    en: 'macarons|macaroons', fr: 'macarons', es: 'macarons',
    ja: 'マカロン', ko: '마카롱', zh: '马卡龙',
    contains: ['almond', 'egg', 'sugar', 'butter'], section: 'bakery', place: 'fridge', unit: 'pack', art: 'cookie',
    days: { fridge: 5, freezer: 90 }, kcal: 430, grams: { piece: 15 },
  },
  meringues: {
    en: 'meringues|meringue nests', fr: 'meringues', es: 'merengues|suspiros',
    ja: 'メレンゲクッキー|焼きメレンゲ', ko: '머랭쿠키', zh: '蛋白糖|蛋白霜饼干',
    contains: ['egg', 'sugar'], section: 'pantry', place: 'pantry', unit: 'pack', art: 'cookie',
    days: { pantry: 150 }, opened: { pantry: 21 }, kcal: 390, grams: { piece: 13 },
  },
  cookie_dough: {
    en: 'cookie dough', fr: 'pâte à biscuits|pâte à cookies', es: 'masa de galletas',
    ja: 'クッキー生地', ko: '쿠키 반죽|쿠키 생지', zh: '曲奇面团',
    contains: ['flour', 'sugar', 'butter', 'egg', 'chocolate'], section: 'dairy', place: 'fridge', unit: 'pack', art: 'cookie',
    days: { fridge: 30, freezer: 60 }, kcal: 450,
  },
  cereal_bar: {
    en: 'cereal bars|granola bars|flapjacks|snack bars|breakfast bars|oat bars|nut bars|fruit bars|nutrition bar|energy bar',
    fr: 'barres de céréales|barres tendres',
    es: 'barritas de cereales|barras de cereal|barras de granola',
    ja: 'シリアルバー|グラノーラバー', ko: '시리얼바|그래놀라바|에너지바', zh: '谷物棒|燕麦棒|坚果棒',
    contains: ['oats', 'sugar', 'nuts', 'peanut', 'honey', 'dried_fruit'], allergens: ['soy', 'milk'],
    section: 'pantry', place: 'pantry', unit: 'pack', art: 'chocolate-bar',
    days: { pantry: 270 }, kcal: 430, grams: { piece: 30 }, // FoodKeeper 658
  },
  protein_bar: {
    en: 'protein bars|energy bars|clif bar',
    fr: 'barres protéinées|barres énergétiques',
    es: 'barritas de proteínas|barritas energéticas|barras de proteína',
    ja: 'プロテインバー|カロリーメイト', ko: '프로틴바|단백질바', zh: '蛋白棒|能量棒',
    contains: ['milk', 'nuts', 'peanut', 'oats', 'chocolate'],
    section: 'pantry', place: 'pantry', unit: 'pack', art: 'chocolate-bar',
    days: { pantry: 270 }, kcal: 390, grams: { piece: 55 }, // FoodKeeper 658
  },
  toaster_pastries: {
    en: 'toaster pastries|pop-tarts', fr: 'tartelettes à griller', es: 'pop-tarts',
    ja: 'ポップタルト', ko: '팝타르트', zh: '果酱吐司饼',
    contains: ['flour', 'sugar', 'gelatine'], allergens: ['soy', 'milk'],
    section: 'pantry', place: 'pantry', unit: 'pack', art: 'cookie',
    days: { pantry: 270 }, opened: { pantry: 10 }, kcal: 390, grams: { piece: 50 }, // FoodKeeper 399
  },
  snack_cakes: {
    en: 'snack cakes|choco pie|twinkies|cake bars|mini rolls',
    fr: 'gâteaux moelleux|petits gâteaux',
    es: 'pastelitos|gansito|alfajores',
    ja: 'チョコパイ', ko: '초코파이|몽쉘|오예스|카스타드', zh: '蛋黄派|巧克力派|沙琪玛',
    contains: ['flour', 'sugar', 'egg', 'chocolate', 'gelatine'],
    section: 'pantry', place: 'pantry', unit: 'pack', art: 'cupcake',
    days: { pantry: 90 }, kcal: 430, grams: { piece: 35 },
  },
  cake: {
    en: 'cake|sponge cake|birthday cake|pound cake|cupcakes|swiss roll|lemon cake|lemon drizzle cake|coffee cake|angel food cake|victoria sponge',
    fr: 'gâteau|quatre-quarts|génoise|cake|gâteau au yaourt',
    es: 'pastel|bizcocho|tarta|queque|bizcochuelo|panqué|tres leches',
    ja: 'ケーキ|ショートケーキ|ロールケーキ|カステラ|スポンジケーキ|バウムクーヘン|パウンドケーキ', ko: '케이크|케익|카스테라|롤케이크|파운드케이크|생크림 케이크', zh: '蛋糕|戚风蛋糕|瑞士卷|生日蛋糕|奶油蛋糕',
    contains: ['flour', 'egg', 'sugar', 'butter'], allergens: ['soy'],
    section: 'bakery', place: 'pantry', unit: 'piece', art: 'shortcake',
    days: { pantry: 5, fridge: 8, freezer: 180 }, kcal: 370, grams: { piece: 500, slice: 70 }, // FoodKeeper 197
  },
  chocolate_cake: {
    en: 'chocolate cake|brownies|chocolate brownies|fudge cake',
    fr: 'gâteau au chocolat|brownies|fondant au chocolat|moelleux au chocolat',
    es: 'tarta de chocolate|pastel de chocolate|brownies|bizcocho de chocolate',
    ja: 'チョコレートケーキ|チョコケーキ|ブラウニー|ガトーショコラ', ko: '초코케이크|초콜릿 케이크|브라우니', zh: '巧克力蛋糕|布朗尼',
    parent: 'cake', contains: ['flour', 'egg', 'sugar', 'butter', 'chocolate'], allergens: ['tree_nuts'],
    kcal: 400,
  },
  carrot_cake: {
    en: 'carrot cake', fr: 'gâteau aux carottes', es: 'tarta de zanahoria|pastel de zanahoria',
    ja: 'キャロットケーキ', ko: '당근케이크', zh: '胡萝卜蛋糕',
    parent: 'cake', contains: ['flour', 'egg', 'sugar', 'carrot', 'walnut', 'cream_cheese'], kcal: 410,
  },
  banana_bread: {
    en: 'banana bread|banana cake|banana loaf', fr: 'pain aux bananes|cake à la banane', es: 'pan de plátano|bizcocho de plátano',
    ja: 'バナナブレッド|バナナケーキ', ko: '바나나 브레드|바나나빵', zh: '香蕉面包|香蕉蛋糕',
    parent: 'cake', contains: ['flour', 'egg', 'sugar', 'butter', 'banana', 'walnut'], kcal: 326, // SR 18019
  },
  fruit_cake: {
    en: 'fruit cake|fruitcake|panettone|christmas pudding|stollen|malt loaf',
    fr: 'cake aux fruits|panettone',
    es: 'panettone|pan dulce navideño|roscón de Reyes',
    ja: 'フルーツケーキ|シュトーレン|パネトーネ', ko: '과일 케이크|슈톨렌|파네토네', zh: '水果蛋糕|潘妮托尼',
    parent: 'cake', contains: ['flour', 'egg', 'sugar', 'butter', 'raisins', 'almond', 'orange'], allergens: ['sulphites'],
    place: 'pantry',
    days: { pantry: 180, freezer: 360 }, kcal: 324, // SR 18110, FoodKeeper 203
  },
  muffins: {
    en: 'muffins|blueberry muffins|chocolate muffins|madeleines',
    fr: 'muffins|madeleines',
    es: 'magdalenas|muffins|mantecadas|sobaos',
    ja: 'マフィン|マドレーヌ|蒸しパン', ko: '머핀|마들렌', zh: '玛芬|纸杯蛋糕|马芬',
    contains: ['flour', 'egg', 'sugar', 'milk'], allergens: ['soy'],
    section: 'bakery', place: 'pantry', unit: 'piece', art: 'cupcake',
    days: { pantry: 5, freezer: 90 }, kcal: 375, grams: { piece: 90 }, // SR 18274, FoodKeeper 452
  },
  scones: {
    en: 'scones', fr: 'scones', es: 'scones',
    ja: 'スコーン', ko: '스콘', zh: '司康',
    contains: ['flour', 'butter', 'egg', 'sugar'], section: 'bakery', place: 'pantry', unit: 'piece', art: 'shortcake',
    days: { pantry: 3, freezer: 90 }, kcal: 360, grams: { piece: 65 },
  },
  doughnuts: {
    en: 'doughnuts|donuts|churros', fr: 'beignets|donuts|beignes|churros', es: 'dónuts|donas|rosquillas|churros|buñuelos',
    ja: 'ドーナツ|ドーナッツ|チュロス', ko: '도넛|도너츠|꽈배기|츄러스', zh: '甜甜圈|麻花',
    contains: ['flour', 'egg', 'sugar', 'milk'], allergens: ['soy'],
    section: 'bakery', place: 'pantry', unit: 'piece', art: 'doughnut',
    days: { pantry: 1, fridge: 2, freezer: 60 }, kcal: 421, grams: { piece: 60 }, // SR 18255, FoodKeeper 202
  },
  sweet_pastries: {
    en: 'pastries|danish pastries|pain au chocolat|chocolate croissants|almond croissants',
    fr: 'viennoiseries|pains au chocolat|chocolatines|pains aux raisins|chaussons aux pommes|palmiers',
    es: 'bollería|napolitanas|palmeras|facturas|ensaimadas',
    ja: 'デニッシュ|パンオショコラ', ko: '페이스트리|데니쉬|뺑오쇼콜라', zh: '丹麦酥|蝴蝶酥|糕点',
    contains: ['flour', 'butter', 'egg', 'sugar', 'chocolate', 'almond'],
    section: 'bakery', place: 'pantry', unit: 'piece', art: 'croissant',
    days: { pantry: 3, freezer: 60 }, kcal: 410, grams: { piece: 70 },
  },
  sweet_buns: {
    en: 'sweet buns|cinnamon rolls|cinnamon buns|hot cross buns|teacakes|iced buns',
    fr: 'brioches à la cannelle|roulés à la cannelle',
    es: 'pan dulce|conchas|rollos de canela|bollos',
    ja: '菓子パン|かしパン|あんパン|メロンパン|クリームパン|シナモンロール', ko: '단팥빵|소보로빵|크림빵|시나몬롤|호떡', zh: '甜面包|肉桂卷|菠萝包|豆沙面包',
    contains: ['flour', 'butter', 'egg', 'sugar', 'cinnamon'], allergens: ['soy'],
    section: 'bakery', place: 'pantry', unit: 'piece', art: 'bread',
    days: { pantry: 2, freezer: 90 }, kcal: 360, grams: { piece: 80 }, // FoodKeeper 635
  },
  fruit_pie: {
    en: 'fruit pie|apple pie|cherry pie|pie|fruit tart|apple crumble|pumpkin pie|lemon tart',
    fr: 'tarte aux fruits|tarte aux pommes|tarte Tatin|tarte au citron|crumble',
    es: 'tarta de manzana|tarta de frutas|pay de manzana|pay de limón',
    ja: 'アップルパイ|フルーツタルト|タルト', ko: '애플파이|사과파이|타르트', zh: '苹果派|水果挞|水果派',
    contains: ['flour', 'butter', 'sugar', 'egg', 'apple', 'cherry', 'lemon', 'pumpkin'],
    section: 'bakery', place: 'fridge', unit: 'piece', art: 'pie',
    days: { fridge: 7, pantry: 1, freezer: 240 }, kcal: 237, grams: { piece: 800, slice: 125 }, // SR 18301, FoodKeeper 207
  },
  nut_pie: {
    en: 'nut pie|pecan pie|bakewell tart|frangipane tart',
    fr: 'galette des rois|tarte aux noix|tarte amandine',
    es: 'tarta de Santiago|tarta de almendras|pay de nuez',
    ja: 'ピーカンパイ|ガレットデロワ', ko: '호두파이|피칸파이', zh: '核桃派|坚果挞',
    contains: ['flour', 'butter', 'sugar', 'egg', 'pecan', 'almond', 'walnut'],
    section: 'bakery', place: 'fridge', unit: 'piece', art: 'pie',
    days: { fridge: 3, freezer: 45 }, kcal: 407, grams: { piece: 700, slice: 110 }, // SR 18324, FoodKeeper 209
  },
  egg_tart: {
    en: 'egg tarts|custard tarts|pastel de nata', fr: 'pastéis de nata|flan pâtissier', es: 'pasteles de nata|pasteles de Belém',
    ja: 'エッグタルト', ko: '에그타르트', zh: '蛋挞|葡式蛋挞',
    contains: ['flour', 'butter', 'egg', 'milk', 'sugar'], section: 'bakery', place: 'fridge', unit: 'piece', art: 'custard',
    days: { fridge: 3, freezer: 60 }, kcal: 300, grams: { piece: 60 },
  },
  mooncake: {
    en: 'mooncakes', fr: 'gâteaux de lune', es: 'pasteles de luna',
    ja: '月餅|げっぺい', ko: '월병', zh: '月饼|蛋黄酥',
    contains: ['flour', 'sugar', 'egg', 'nuts', 'peanut', 'sesame_seeds', 'lard'], allergens: ['milk'],
    section: 'bakery', place: 'pantry', unit: 'piece', art: 'pie',
    days: { pantry: 30, freezer: 90 }, kcal: 420, grams: { piece: 100 },
  },
  wagashi: {
    en: 'Japanese sweets|daifuku|dorayaki|wagashi|dango',
    fr: 'pâtisseries japonaises|daifuku|dorayaki',
    es: 'dulces japoneses|daifuku|dorayaki',
    ja: '和菓子|わがし|大福|だいふく|どら焼き|団子|だんご|羊羹|ようかん|饅頭|まんじゅう|たい焼き', ko: '화과자|찹쌀떡|양갱|도라야키|붕어빵', zh: '和果子|大福|铜锣烧|麻薯|羊羹',
    contains: ['glutinous_rice', 'adzuki_beans', 'sugar', 'flour', 'egg'], allergens: ['soy'],
    section: 'bakery', place: 'pantry', unit: 'piece', art: 'rice-ball',
    days: { pantry: 3, freezer: 60 }, kcal: 250, grams: { piece: 60 },
  },
  sweet_rice_cakes: {
    en: 'sweet rice cakes|songpyeon|injeolmi|yakgwa', fr: 'gâteaux de riz sucrés', es: 'pasteles de arroz dulces',
    ja: '韓国餅菓子|ソンピョン|薬菓', ko: '송편|인절미|백설기|약과|꿀떡|절편|시루떡', zh: '韩式打糕|青团|米糕|绿豆糕',
    contains: ['rice', 'sugar', 'sesame_seeds', 'honey', 'flour'], allergens: ['soy', 'tree_nuts'],
    section: 'bakery', place: 'pantry', unit: 'piece', art: 'rice-ball',
    days: { pantry: 1, freezer: 60 }, kcal: 230, grams: { piece: 25 },
  },
  candy: {
    en: 'sweets|candy|hard candy|lollipops|boiled sweets|skittles|candies|jelly beans|turkish delight',
    fr: 'bonbons|sucettes|confiseries',
    es: 'caramelos|dulces|piruletas|golosinas|chupa chups',
    ja: '飴|あめ|キャンディ|キャンディー|のど飴', ko: '사탕|캔디|막대사탕', zh: '糖果|硬糖|棒棒糖|水果糖',
    contains: ['sugar'], section: 'pantry', place: 'pantry', unit: 'pack', art: 'candy',
    days: { pantry: 365 }, kcal: 394, grams: { piece: 6 }, // SR 19107
  },
  gummies: {
    en: 'gummies|gummy bears|haribo|fruit snacks|wine gums|gummy candy|jelly babies|gummy worms|fruit gums',
    fr: 'bonbons gélifiés|haribo|oursons gélifiés',
    es: 'gominolas|gomitas|chuches|haribo',
    ja: 'グミ|果汁グミ|ハイチュウ', ko: '구미|곰젤리|하리보|마이구미|마이쮸', zh: '软糖|橡皮糖|QQ糖',
    contains: ['sugar', 'gelatine'], section: 'pantry', place: 'pantry', unit: 'pack', art: 'candy',
    days: { pantry: 225 }, kcal: 340, grams: { piece: 3 }, // FoodKeeper 380
  },
  marshmallows: {
    en: 'marshmallows|mini marshmallows|marshmallow fluff', fr: 'guimauves|chamallows', es: 'malvaviscos|nubes',
    ja: 'マシュマロ', ko: '마시멜로|마시멜로우', zh: '棉花糖',
    contains: ['sugar', 'gelatine'], section: 'pantry', place: 'pantry', unit: 'pack', art: 'candy',
    days: { pantry: 365 }, opened: { pantry: 30 }, kcal: 318, grams: { piece: 7, cup: 50 }, // SR 19116, FoodKeeper 381
  },
  toffee: {
    en: 'toffees|fudge|caramels|butterscotch', fr: 'caramels mous|fudge', es: 'tofes|caramelos de leche',
    ja: 'キャラメル|ミルクキャラメル', ko: '캐러멜|카라멜|밀크캬라멜', zh: '太妃糖|奶糖|大白兔',
    contains: ['sugar', 'butter', 'milk'], allergens: ['soy'], section: 'pantry', place: 'pantry', unit: 'pack', art: 'candy',
    days: { pantry: 365 }, kcal: 382, grams: { piece: 10 }, // SR 19074
  },
  liquorice: {
    en: 'liquorice|licorice|twizzlers', fr: 'réglisse', es: 'regaliz',
    ja: 'リコリス', ko: '감초 사탕', zh: '甘草糖',
    contains: ['sugar', 'flour', 'gelatine'], section: 'pantry', place: 'pantry', unit: 'pack', art: 'candy',
    days: { pantry: 365 }, kcal: 350,
  },
  mints: {
    en: 'breath mints|mint candy|tic tac|mentos|peppermints',
    fr: 'bonbons à la menthe|pastilles à la menthe',
    es: 'caramelos de menta|pastillas de menta',
    ja: 'ミントタブレット|フリスク|ミンティア', ko: '박하사탕|민트 캔디', zh: '薄荷糖',
    contains: ['sugar', 'mint'], section: 'pantry', place: 'pantry', unit: 'pack', art: 'candy',
    days: { pantry: 365 }, kcal: 390,
  },
  chewing_gum: {
    en: 'chewing gum|gum|bubble gum|spearmint gum|peppermint gum', fr: 'chewing-gum|gomme à mâcher', es: 'chicles|goma de mascar',
    ja: 'ガム|チューインガム', ko: '껌|자일리톨껌', zh: '口香糖',
    allergens: ['soy'], section: 'pantry', place: 'pantry', unit: 'pack', art: 'candy',
    days: { pantry: 365 }, kcal: 360, grams: { piece: 3 }, // SR 19163
  },
  chocolates: {
    en: 'chocolate sweets|candy bars|chocolate truffles|snickers|kit kat|kitkat|m&m’s|twix|mars bar|reese’s|peanut butter cups|pralines|ferrero rocher|maltesers|box of chocolates|easter egg',
    fr: 'bonbons au chocolat|barres chocolatées|pralinés|truffes au chocolat|kinder|kit kat|snickers',
    es: 'bombones|chocolatinas|trufas de chocolate|kinder|kit kat|snickers',
    ja: 'チョコ菓子|キットカット|アーモンドチョコ|生チョコ|スニッカーズ', ko: '초코바|스니커즈|킷캣|자유시간|페레로로쉐', zh: '夹心巧克力|士力架|巧克力棒|费列罗',
    contains: ['chocolate', 'milk', 'hazelnut', 'almond', 'peanut', 'flour'], allergens: ['egg'],
    section: 'pantry', place: 'pantry', unit: 'pack', art: 'chocolate-bar',
    days: { pantry: 270 }, kcal: 500, grams: { piece: 45 },
  },
  nougat: {
    en: 'nougat|turron|peanut brittle', fr: 'nougat|touron', es: 'turrón|palanqueta|guirlache',
    ja: 'ヌガー', ko: '누가|땅콩강정', zh: '牛轧糖|花生糖|雪花酥',
    contains: ['almond', 'peanut', 'honey', 'egg', 'sugar'], allergens: ['milk', 'gluten'],
    section: 'pantry', place: 'pantry', unit: 'pack', art: 'candy',
    days: { pantry: 365 }, kcal: 470,
  },
  halva: {
    en: 'halva|halvah|sesame snaps', fr: 'halva', es: 'halva',
    ja: 'ハルヴァ', ko: '할바|깨강정', zh: '芝麻糖|哈尔瓦',
    contains: ['sesame_seeds', 'sugar'], allergens: ['tree_nuts'],
    section: 'pantry', place: 'pantry', unit: 'pack', art: 'candy',
    days: { pantry: 365 }, kcal: 469, // SR 19117
  },
  haw_flakes: {
    en: 'haw flakes|hawthorn candy', fr: 'bonbons à l’aubépine', es: 'dulces de espino',
    ja: 'さんざし菓子', ko: '산사편', zh: '山楂片|山楂糕|果丹皮|山楂条',
    contains: ['sugar', 'hawthorn'], section: 'pantry', place: 'pantry', unit: 'pack', art: 'candy',
    days: { pantry: 365 }, kcal: 370,
  },
  candied_fruit: {
    en: 'candied fruit|glacé cherries|mixed peel|candied peel|maraschino cherries|crystallised ginger|candied ginger',
    fr: 'fruits confits|cerises confites|écorces d’orange confites|gingembre confit',
    es: 'fruta confitada|fruta escarchada|guindas en almíbar',
    ja: '砂糖漬けフルーツ|ドレンチェリー|オレンジピール', ko: '과일 정과|오렌지필|편강', zh: '蜜饯',
    contains: ['sugar', 'cherry', 'orange', 'ginger'], allergens: ['sulphites'],
    section: 'pantry', place: 'pantry', unit: 'pack', art: 'dried-fruit',
    days: { pantry: 365 }, kcal: 322, grams: { cup: 170 }, // SR 09426
  },
};
