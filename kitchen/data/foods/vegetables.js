export default {
  onion: {
    en: 'onions|yellow onion|brown onion|sweet onion|vidalia onion|spanish onion|cooking onion|pearl onion|cipollini|alliums',
    fr: 'oignons|oignon jaune|oignon doux|oignons grelots|ognon',
    es: 'cebollas|cebolla amarilla|cebolla dulce|cebolla cabezona|cebollitas francesas',
    ja: '玉ねぎ|たまねぎ|玉葱|新玉ねぎ|新たまねぎ|オニオン|ペコロス', ko: '양파|햇양파|깐양파', zh: '洋葱|圆葱|黄洋葱|元葱|洋葱头|葱头',
    standIns: ['shallot', 'leek'], alsoMeans: ['shallot', 'spring_onion', 'leek'], section: 'produce', place: 'pantry', unit: 'piece', art: 'onion',
    days: { pantry: 30, fridge: 60, freezer: 330 }, kcal: 40, grams: { piece: 110, cup: 160, slice: 14 }, // SR 11282, FoodKeeper 294
  },
  red_onion: {
    en: 'red onions|purple onion', fr: 'oignons rouges', es: 'cebollas moradas|cebolla roja|cebolla colorada',
    ja: '赤玉ねぎ|紫玉ねぎ|あかたまねぎ|むらさきたまねぎ|紫たまねぎ|赤たまねぎ|レッドオニオン', ko: '적양파|자색양파', zh: '紫洋葱|红洋葱|紫皮洋葱',
    parent: 'onion', standIns: ['onion', 'shallot'],
  },
  white_onion: {
    en: 'white onions', fr: 'oignons blancs', es: 'cebollas blancas',
    ja: '白玉ねぎ|しろたまねぎ|サラダ玉ねぎ', ko: '흰양파|백양파', zh: '白洋葱|白皮洋葱',
    parent: 'onion', standIns: ['onion', 'shallot'],
  },
  shallot: {
    en: 'shallots|echalion|banana shallot|eschalot',
    fr: 'échalotes|échalote française|échalote grise|échalion',
    es: 'chalotas|chalote|echalote|escalonia',
    ja: 'エシャロット|ベルギーエシャロット', ko: '샬롯|셜롯', zh: '红葱头|干葱|干葱头|小洋葱',
    standIns: ['onion'], section: 'produce', place: 'pantry', unit: 'piece', art: 'onion',
    days: { pantry: 30, fridge: 30, freezer: 300 }, kcal: 72, grams: { piece: 30, cup: 160 }, // SR 11677
  },
  spring_onion: {
    en: 'spring onions|green onion|scallion|salad onion|welsh onion|negi',
    fr: 'oignons nouveaux|oignons verts|cébette|ciboule|oignon botte|échalote verte|cive|oignon frais',
    es: 'cebolletas|cebolla de verdeo|cebollitas cambray|cebolla cambray|cebolla larga|cebolla china|cebolla verde|cebolla tierna|cebolla de rama|calçots',
    ja: 'ねぎ|葱|長ねぎ|長葱|ながねぎ|白ねぎ|しろねぎ|青ねぎ|あおねぎ|小ねぎ|こねぎ|万能ねぎ|ばんのうねぎ|細ねぎ|九条ねぎ|刻みねぎ|白髪ねぎ|わけぎ|分葱', ko: '대파|파|쪽파|실파|다진파|파채|깐대파|흙대파', zh: '葱|小葱|大葱|香葱|葱花|青葱|葱段|葱白|葱末|葱丝|京葱',
    standIns: ['chives', 'shallot'], section: 'produce', place: 'fridge', unit: 'bunch', art: 'spring-onion',
    days: { fridge: 7, freezer: 330 }, kcal: 32, grams: { piece: 15, cup: 100, bunch: 100 }, // SR 11291, FoodKeeper 295
  },
  leek: {
    en: 'leeks', fr: 'poireaux|blanc de poireau|blancs de poireaux', es: 'puerros|poro|ajo porro|ajoporro',
    ja: 'リーキ|ポロねぎ|西洋ねぎ', ko: '리크|서양대파', zh: '韭葱|西洋大葱',
    standIns: ['onion'], section: 'produce', place: 'fridge', unit: 'piece', art: 'spring-onion',
    days: { fridge: 11, freezer: 330 }, kcal: 61, grams: { piece: 120, cup: 89, bunch: 400 }, // SR 11246, FoodKeeper 289
  },
  garlic: {
    en: 'garlic|garlic clove|clove of garlic|cloves of garlic|cloves garlic|garlic bulb|garlic paste|garlic puree|minced garlic',
    fr: 'ail|gousse d’ail|tête d’ail|ail rose|ail violet|aulx',
    es: 'ajo|diente de ajo|cabeza de ajo|ajo morado',
    ja: 'にんにく|大蒜|ガーリック|おろしにんにく|にんにくチューブ', ko: '마늘|다진마늘|깐마늘|통마늘|간마늘|편마늘', zh: '大蒜|蒜|蒜头|蒜瓣|蒜末|蒜蓉|蒜泥|蒜片|独头蒜',
    standIns: ['garlic_powder'], section: 'produce', place: 'pantry', unit: 'piece', art: 'garlic',
    days: { pantry: 30, fridge: 21, freezer: 180 }, kcal: 149, grams: { piece: 40, clove: 3, cup: 136 }, // SR 11215, FoodKeeper 285
  },
  garlic_scapes: {
    en: 'garlic scapes|garlic stems|garlic shoots', fr: 'fleurs d’ail|tiges d’ail', es: 'tallos de ajo|escapos de ajo',
    ja: 'にんにくの芽|にんにくのめ|茎にんにく', ko: '마늘종|마늘쫑', zh: '蒜薹|蒜苔|蒜毫',
    contains: ['garlic'], standIns: ['garlic_chives'], section: 'produce', place: 'fridge', unit: 'bunch', art: 'spring-onion',
    days: { fridge: 14, freezer: 240 }, kcal: 45, grams: { piece: 12, cup: 120, bunch: 250 },
  },
  green_garlic: {
    en: 'green garlic|spring garlic|garlic sprouts', fr: 'aillet|ail vert', es: 'ajos tiernos|ajetes',
    ja: '葉にんにく|はにんにく', ko: '풋마늘|풋마늘대', zh: '蒜苗|青蒜|蒜黄',
    contains: ['garlic'], standIns: ['spring_onion', 'leek'], section: 'produce', place: 'fridge', unit: 'bunch', art: 'spring-onion',
    days: { fridge: 7, freezer: 180 }, kcal: 40, grams: { piece: 20, cup: 100, bunch: 150 },
  },
  ginger: {
    en: 'ginger|ginger root|root ginger|gingerroot|ginger paste|ginger puree', fr: 'gingembre|racine de gingembre', es: 'jengibre|kion|raíz de jengibre',
    ja: 'しょうが|生姜|生しょうが|おろししょうが|おろし生姜|新生姜|根生姜|ジンジャー', ko: '생강|다진생강|간생강|생강즙', zh: '姜|生姜|老姜|嫩姜|姜片|姜末|姜丝|仔姜|小黄姜',
    section: 'produce', place: 'fridge', unit: 'g', art: 'ginger-root',
    days: { pantry: 4, fridge: 18, freezer: 180 }, kcal: 80, grams: { piece: 30, cup: 96, slice: 2 }, // SR 11216, FoodKeeper 286
  },
  galangal: {
    en: 'galangal|galanga|thai ginger', fr: 'galanga', es: 'galanga|galangal',
    ja: 'ガランガル|なんきょう', ko: '갈랑갈|양강근', zh: '南姜|高良姜|良姜',
    standIns: ['ginger'], section: 'produce', place: 'fridge', unit: 'g', art: 'ginger-root',
    days: { fridge: 14, freezer: 180 }, kcal: 71, grams: { piece: 30, cup: 96, slice: 3 },
  },
  lemongrass: {
    en: 'lemongrass|lemon grass|lemongrass paste', fr: 'citronnelle', es: 'hierba limón|citronela|limoncillo|zacate limón|hierba de limón',
    ja: 'レモングラス', ko: '레몬그라스', zh: '香茅|柠檬草',
    section: 'produce', place: 'fridge', unit: 'piece', art: 'spring-onion',
    days: { fridge: 8, freezer: 180 }, kcal: 99, grams: { piece: 20, cup: 67, bunch: 100 }, // SR 11972, FoodKeeper 505
  },
  potato: {
    en: 'potatoes|russet|russet potato|baking potato|yukon gold|red potato|maris piper|king edward|spud|jacket potato|idaho potato',
    fr: 'pommes de terre|patates|pdt|bintje|pomme de terre',
    es: 'patatas|papas|papa blanca|papa amarilla',
    ja: 'じゃがいも|じゃが芋|馬鈴薯|ばれいしょ|メークイン|男爵いも|男爵|きたあかり|ポテト', ko: '감자|수미감자', zh: '土豆|马铃薯|洋芋|薯仔',
    section: 'produce', place: 'pantry', unit: 'g', art: 'potato',
    days: { pantry: 45, fridge: 21 }, kcal: 77, grams: { piece: 170, cup: 150 }, // SR 11352, FoodKeeper 297
  },
  new_potato: {
    en: 'new potatoes|baby potatoes|salad potatoes|fingerling potatoes|fingerlings|jersey royals|charlotte potatoes|creamer potatoes',
    fr: 'pommes de terre nouvelles|pommes de terre grenaille|grenailles|rattes|patates grelots|pommes de terre primeur',
    es: 'patatas nuevas|papas cambray|patatas de guarnición|papines|papa criolla|patatas baby',
    ja: '新じゃが|新じゃがいも|しんじゃが', ko: '알감자|햇감자|조림감자', zh: '小土豆|新土豆',
    parent: 'potato', standIns: ['potato'], days: { pantry: 14, fridge: 14 }, grams: { piece: 45, cup: 150 },
  },
  sweet_potato: {
    en: 'sweet potatoes|yams|kumara|garnet yam', fr: 'patates douces|patate douce', es: 'boniatos|batata|camote|papa dulce',
    ja: 'さつまいも|さつま芋|薩摩芋|紅はるか|安納芋|紫芋', ko: '고구마|호박고구마|밤고구마|꿀고구마', zh: '红薯|地瓜|番薯|甘薯|紫薯|蜜薯|白薯|山芋',
    standIns: ['butternut_squash', 'kabocha'], section: 'produce', place: 'pantry', unit: 'g', art: 'roasted-sweet-potato',
    days: { pantry: 18 }, kcal: 86, grams: { piece: 200, cup: 133 }, // SR 11507, FoodKeeper 422
  },
  carrot: {
    en: 'carrots|baby carrots|chantenay', fr: 'carottes', es: 'zanahorias',
    ja: 'にんじん|人参|キャロット', ko: '당근|흙당근|홍당무', zh: '胡萝卜|红萝卜|甘荀',
    section: 'produce', place: 'fridge', unit: 'g', art: 'carrot',
    days: { fridge: 18, freezer: 330 }, kcal: 41, grams: { piece: 70, cup: 128, bunch: 500 }, // SR 11124, FoodKeeper 279
  },
  parsnip: {
    en: 'parsnips', fr: 'panais', es: 'chirivías|pastinaca',
    ja: 'パースニップ', ko: '파스닙', zh: '欧防风|欧洲萝卜',
    standIns: ['carrot'], section: 'produce', place: 'fridge', unit: 'g', art: 'daikon',
    days: { fridge: 18, freezer: 330 }, kcal: 75, grams: { piece: 130, cup: 133 }, // SR 11298, FoodKeeper 279
  },
  turnip: {
    en: 'turnips', fr: 'navets|rabiole', es: 'nabos',
    ja: 'かぶ|蕪|小かぶ|かぶら', ko: '순무', zh: '芜菁|蔓菁',
    standIns: ['daikon', 'rutabaga', 'kohlrabi'], section: 'produce', place: 'fridge', unit: 'g', art: 'radish',
    days: { fridge: 14, freezer: 270 }, kcal: 28, grams: { piece: 120, cup: 130 }, // SR 11564, FoodKeeper 307
  },
  rutabaga: {
    en: 'swede|rutabaga|neeps', fr: 'rutabaga|chou-navet', es: 'colinabo|nabicol',
    ja: 'ルタバガ', ko: '루타바가', zh: '芜菁甘蓝',
    standIns: ['turnip'], section: 'produce', place: 'fridge', unit: 'piece', art: 'radish',
    days: { pantry: 7, fridge: 18, freezer: 270 }, kcal: 37, grams: { piece: 500, cup: 140 }, // SR 11435, FoodKeeper 301
  },
  kohlrabi: {
    en: 'kohlrabi', fr: 'chou-rave', es: 'colirrábano',
    ja: 'コールラビ', ko: '콜라비', zh: '苤蓝|球茎甘蓝',
    standIns: ['turnip'], section: 'produce', place: 'fridge', unit: 'piece', art: 'radish',
    days: { fridge: 7, freezer: 300 }, kcal: 27, grams: { piece: 250, cup: 135 }, // SR 11241, FoodKeeper 494
  },
  radish: {
    en: 'radishes|red radish', fr: 'radis|radis roses', es: 'rabanitos|rábanos',
    ja: 'ラディッシュ|二十日大根|はつかだいこん', ko: '래디시|래디쉬|적환무', zh: '樱桃萝卜|水萝卜|小萝卜',
    standIns: ['daikon'], alsoMeans: ['daikon'], section: 'produce', place: 'fridge', unit: 'bunch', art: 'radish',
    days: { fridge: 12 }, kcal: 16, grams: { piece: 10, cup: 116, bunch: 200 }, // SR 11429, FoodKeeper 299
  },
  daikon: {
    en: 'daikon|mooli|daikon radish|white radish|korean radish',
    fr: 'radis blanc|daïkon|radis chinois|radis noir',
    es: 'rábano daikon|daikon|rábano blanco',
    ja: '大根|だいこん|大根おろし', ko: '무|무우|조선무|무채', zh: '白萝卜|萝卜|青萝卜|大萝卜',
    standIns: ['turnip'], section: 'produce', place: 'fridge', unit: 'piece', art: 'daikon',
    days: { fridge: 12 }, kcal: 18, grams: { piece: 800, cup: 116, slice: 30 }, // SR 11430, FoodKeeper 299
  },
  beetroot: {
    en: 'beetroot|beets|red beet|golden beet', fr: 'betteraves|betterave rouge', es: 'remolacha|betabel|betarraga',
    ja: 'ビーツ', ko: '비트|레드비트', zh: '甜菜根|红菜头|甜菜',
    section: 'produce', place: 'fridge', unit: 'g', art: 'beetroot',
    days: { pantry: 1, fridge: 11, freezer: 210 }, kcal: 43, grams: { piece: 100, cup: 136, bunch: 450 }, // SR 11080, FoodKeeper 274
  },
  celeriac: {
    en: 'celeriac|celery root', fr: 'céleri-rave|céleri boule', es: 'apionabo|raíz de apio',
    ja: 'セロリアック|根セロリ', ko: '셀러리악', zh: '根芹|芹菜根',
    contains: ['celery'], allergens: ['celery'], section: 'produce', place: 'fridge', unit: 'piece', art: 'radish',
    days: { fridge: 7 }, kcal: 42, grams: { piece: 600, cup: 156 }, // SR 11141, FoodKeeper 661
  },
  celery: {
    en: 'celery|celery stalk|celery rib|celery stick|celery heart', fr: 'céleri|céleri branche|branche de céleri', es: 'apio|rama de apio|apio verde',
    ja: 'セロリ|セロリー', ko: '셀러리|샐러리', zh: '芹菜|西芹|香芹|旱芹',
    allergens: ['celery'], section: 'produce', place: 'fridge', unit: 'bunch', art: 'celery',
    days: { fridge: 11, freezer: 330 }, kcal: 16, grams: { piece: 40, cup: 101, bunch: 450 }, // SR 11143, FoodKeeper 281
  },
  fennel: {
    en: 'fennel|fennel bulb', fr: 'fenouil|bulbe de fenouil', es: 'hinojo|bulbo de hinojo',
    ja: 'フェンネル|ういきょう', ko: '펜넬', zh: '球茎茴香|茴香头|茴香',
    section: 'produce', place: 'fridge', unit: 'piece', art: 'celery',
    days: { fridge: 7, freezer: 300 }, kcal: 31, grams: { piece: 234, cup: 87 }, // SR 11957
  },
  lotus_root: {
    en: 'lotus root|renkon', fr: 'racine de lotus', es: 'raíz de loto',
    ja: 'れんこん|蓮根', ko: '연근', zh: '莲藕|藕|藕片',
    section: 'produce', place: 'fridge', unit: 'g', art: 'potato',
    days: { fridge: 10, freezer: 90 }, kcal: 74, grams: { piece: 200, cup: 120, slice: 8 }, // SR 11254
  },
  burdock: {
    en: 'burdock root|burdock|gobo', fr: 'bardane|racine de bardane', es: 'bardana|raíz de bardana',
    ja: 'ごぼう|牛蒡', ko: '우엉|우엉채', zh: '牛蒡',
    section: 'produce', place: 'fridge', unit: 'piece', art: 'daikon',
    days: { fridge: 14, freezer: 90 }, kcal: 72, grams: { piece: 150, cup: 118 }, // SR 11104
  },
  taro: {
    en: 'taro|eddoe|dasheen|malanga', fr: 'taro|dachine', es: 'malanga|taro|yautía|ocumo',
    ja: '里芋|さといも|里いも|タロイモ', ko: '토란', zh: '芋头|芋艿|香芋|毛芋',
    standIns: ['potato'], section: 'produce', place: 'pantry', unit: 'g', art: 'potato',
    days: { pantry: 7, fridge: 3, freezer: 180 }, kcal: 112, grams: { piece: 50, cup: 104 }, // SR 11518, FoodKeeper 305
  },
  nagaimo: {
    en: 'Chinese yam|nagaimo|mountain yam', fr: 'igname de Chine|nagaimo', es: 'ñame chino|nagaimo',
    ja: '長芋|ながいも|長いも|山芋|やまいも|山いも|大和芋|とろろ', ko: '참마|마|장마|산마', zh: '山药|淮山|铁棍山药',
    section: 'produce', place: 'fridge', unit: 'g', art: 'daikon',
    days: { fridge: 14, freezer: 30 }, kcal: 67, grams: { piece: 350, cup: 136 }, // SR 11258
  },
  white_yam: {
    en: 'white yam|african yam|puna yam', fr: 'igname', es: 'ñame',
    ja: 'ヤムイモ', ko: '얌', zh: '参薯|大薯',
    standIns: ['potato', 'cassava'], section: 'produce', place: 'pantry', unit: 'g', art: 'roasted-sweet-potato',
    days: { pantry: 14, freezer: 180 }, kcal: 118, grams: { piece: 700, cup: 150 }, // SR 11601
  },
  cassava: {
    en: 'cassava|yuca|manioc', fr: 'manioc', es: 'yuca|mandioca',
    ja: 'キャッサバ', ko: '카사바', zh: '木薯',
    standIns: ['potato'], section: 'produce', place: 'pantry', unit: 'g', art: 'roasted-sweet-potato',
    days: { pantry: 7, fridge: 3, freezer: 45 }, kcal: 160, grams: { piece: 400, cup: 206 }, // SR 11134, FoodKeeper 308
  },
  plantain: {
    en: 'plantains', fr: 'bananes plantain|plantain|banane plantain', es: 'plátanos macho|plátano macho|plátano verde|plátano maduro|plátano para freír',
    ja: 'プランテン|調理用バナナ', ko: '플랜테인', zh: '大蕉|芭蕉',
    section: 'produce', place: 'pantry', unit: 'piece', art: 'banana',
    days: { pantry: 7, fridge: 4, freezer: 330 }, kcal: 122, grams: { piece: 180, cup: 148 }, // SR 09277, FoodKeeper 268
  },
  jerusalem_artichoke: {
    en: 'Jerusalem artichokes|sunchoke', fr: 'topinambours', es: 'tupinambos|topinambur|pataca',
    ja: '菊芋|きくいも', ko: '돼지감자', zh: '菊芋|洋姜',
    section: 'produce', place: 'fridge', unit: 'g', art: 'ginger-root',
    days: { fridge: 14 }, kcal: 73, grams: { piece: 60, cup: 150 }, // SR 11226
  },
  jicama: {
    en: 'jicama', fr: 'jicama|pois patate', es: 'jícama',
    ja: 'ヒカマ|くずいも', ko: '히카마|얌빈', zh: '豆薯|凉薯|沙葛',
    standIns: ['water_chestnut'], section: 'produce', place: 'fridge', unit: 'piece', art: 'potato',
    days: { fridge: 18 }, kcal: 38, grams: { piece: 600, cup: 130 }, // SR 11603, FoodKeeper 492
  },
  salsify: {
    en: 'salsify', fr: 'salsifis|scorsonère', es: 'salsifí',
    ja: 'サルシフィ|西洋ごぼう', ko: '서양우엉', zh: '婆罗门参',
    standIns: ['parsnip'], section: 'produce', place: 'fridge', unit: 'g', art: 'daikon',
    days: { fridge: 10, freezer: 240 }, kcal: 82, grams: { piece: 80, cup: 133 }, // SR 11437
  },
  bellflower_root: {
    en: 'bellflower root|doraji', fr: 'racine de campanule', es: 'raíz de campanilla',
    ja: '桔梗の根|トラジ', ko: '도라지|깐도라지', zh: '桔梗',
    section: 'produce', place: 'fridge', unit: 'g', art: 'daikon',
    days: { fridge: 7, freezer: 90 }, kcal: 70, grams: { piece: 20, cup: 100 },
  },
  deodeok: {
    en: 'deodeok root|deodeok', fr: 'racine de codonopsis', es: 'raíz de codonopsis',
    ja: 'ツルニンジン|トドク', ko: '더덕', zh: '羊乳根|沙参',
    section: 'produce', place: 'fridge', unit: 'g', art: 'daikon',
    days: { fridge: 10, freezer: 90 }, kcal: 78, grams: { piece: 25 },
  },
  tomato: {
    en: 'tomatoes|roma tomato|plum tomato|vine tomato|beefsteak tomato|beef tomato|heirloom tomato|tomatoes on the vine',
    fr: 'tomates|tomate grappe|tomate cœur de bœuf|tomate coeur de boeuf|tomate ronde|tomate italienne',
    es: 'tomates|jitomate|tomate pera|tomate rama|tomate de ensalada|tomate raf|tomate canario|kumato',
    ja: 'トマト|完熟トマト|フルーツトマト', ko: '토마토|완숙토마토|찰토마토', zh: '西红柿|番茄|蕃茄',
    section: 'produce', place: 'pantry', unit: 'g', art: 'tomato',
    days: { pantry: 5, fridge: 7, freezer: 60 }, kcal: 18, grams: { piece: 123, cup: 180, slice: 20 }, // SR 11529, FoodKeeper 306
  },
  cherry_tomato: {
    en: 'cherry tomatoes|grape tomatoes|baby plum tomatoes|baby tomatoes|cocktail tomatoes',
    fr: 'tomates cerises|tomate cerise|tomates cocktail|tomates raisins',
    es: 'tomates cherry|tomate cherry|tomate cereza|tomatitos|jitomate cherry',
    ja: 'ミニトマト|プチトマト|チェリートマト', ko: '방울토마토|대추방울토마토|대추토마토', zh: '圣女果|小番茄|樱桃番茄|小西红柿',
    parent: 'tomato', standIns: ['tomato'],
    days: { pantry: 10, fridge: 5, freezer: 60 }, grams: { piece: 17, cup: 149 }, // FoodKeeper 600
  },
  tomatillo: {
    en: 'tomatillos|husk tomato', fr: 'tomatilles|tomatillo', es: 'tomatillos|tomate verde|miltomate|tomate de cáscara',
    ja: 'トマティーヨ', ko: '토마티요', zh: '墨西哥酸浆|粘果酸浆',
    section: 'produce', place: 'fridge', unit: 'g', art: 'tomato',
    days: { fridge: 14, freezer: 180 }, kcal: 32, grams: { piece: 34, cup: 132 }, // SR 11954
  },
  cucumber: {
    en: 'cucumbers|english cucumber|persian cucumber|kirby cucumber', fr: 'concombres', es: 'pepinos|pepino holandés|cohombro',
    ja: 'きゅうり|胡瓜', ko: '오이|백오이|다다기오이|취청오이|가시오이', zh: '黄瓜|青瓜|小黄瓜',
    section: 'produce', place: 'fridge', unit: 'piece', art: 'cucumber',
    days: { fridge: 5 }, kcal: 15, grams: { piece: 250, cup: 120, slice: 7 }, // SR 11205, FoodKeeper 283
  },
  zucchini: {
    en: 'zucchini|courgette|summer squash|yellow squash|zucchini squash|marrow squash|pattypan squash|zoodles|italian squash',
    fr: 'courgettes|zucchini|pâtisson',
    es: 'calabacines|calabacín|calabacita|zapallito|zapallo italiano|zucchini',
    ja: 'ズッキーニ', ko: '애호박|주키니|쥬키니|호박|주키니호박|돼지호박', zh: '西葫芦|角瓜|小瓜|茭瓜',
    contains: ['squash'], section: 'produce', place: 'fridge', unit: 'piece', art: 'zucchini',
    days: { fridge: 7, freezer: 300 }, kcal: 17, grams: { piece: 200, cup: 124 }, // SR 11477, FoodKeeper 547
  },
  eggplant: {
    en: 'eggplants|aubergine|brinjal', fr: 'aubergines', es: 'berenjenas',
    ja: 'なす|茄子|なすび|長なす|米なす', ko: '가지', zh: '茄子|长茄子|圆茄子|矮瓜',
    section: 'produce', place: 'fridge', unit: 'piece', art: 'eggplant',
    days: { pantry: 1, fridge: 6, freezer: 210 }, kcal: 25, grams: { piece: 300, cup: 82 }, // SR 11209, FoodKeeper 284
  },
  squash: {
    en: 'squash|winter squash', fr: 'courge', es: 'calabaza|zapallo|auyama|ahuyama|ayote',
    ja: '西洋かぼちゃ|スクワッシュ', ko: '겨울호박|스쿼시', zh: '南瓜|倭瓜',
    standIns: ['sweet_potato'], section: 'produce', place: 'pantry', unit: 'piece', art: 'pumpkin',
    days: { pantry: 28, fridge: 60, freezer: 330 }, opened: { fridge: 5 }, kcal: 34, grams: { piece: 900, cup: 130 }, // SR 11643, FoodKeeper 303
  },
  butternut_squash: {
    en: 'butternut squash|butternut',
    fr: 'courge butternut|butternut|doubeurre|courge musquée',
    es: 'calabaza cacahuete|calabaza violín|calabaza butternut|zapallo anco',
    ja: 'バターナッツかぼちゃ|バターナッツ', ko: '땅콩호박|버터넛스쿼시|버터넛호박', zh: '奶油南瓜',
    parent: 'squash', standIns: ['squash', 'kabocha', 'pumpkin', 'sweet_potato'], kcal: 45, // SR 11485
  },
  kabocha: {
    en: 'kabocha squash|kabocha|japanese pumpkin|red kuri squash|buttercup squash',
    fr: 'potimarron|kabocha',
    es: 'calabaza kabocha|kabocha|zapallo cabutia',
    ja: 'かぼちゃ|南瓜|栗かぼちゃ', ko: '단호박|밤호박|미니단호박', zh: '贝贝南瓜|板栗南瓜|日本南瓜',
    parent: 'squash', standIns: ['squash', 'butternut_squash', 'pumpkin', 'sweet_potato'], alsoMeans: ['squash'],
  },
  pumpkin: {
    en: 'pumpkin|sugar pumpkin|pie pumpkin', fr: 'potiron|citrouille', es: 'calabaza de Castilla|calabaza redonda',
    ja: 'パンプキン|ペポかぼちゃ', ko: '늙은호박|맷돌호박', zh: '老南瓜|大南瓜',
    parent: 'squash', standIns: ['squash', 'butternut_squash', 'kabocha'], alsoMeans: ['squash'],
    days: { pantry: 75, fridge: 120, freezer: 330 }, kcal: 26, grams: { piece: 2000, cup: 116 }, // SR 11422, FoodKeeper 298
  },
  acorn_squash: {
    en: 'acorn squash|delicata squash', fr: 'courge poivrée|courge gland', es: 'calabaza bellota',
    ja: 'どんぐりかぼちゃ', ko: '도토리호박', zh: '橡果南瓜',
    parent: 'squash', standIns: ['squash'], kcal: 40, grams: { piece: 430, cup: 140 }, // SR 11482
  },
  spaghetti_squash: {
    en: 'spaghetti squash', fr: 'courge spaghetti', es: 'calabaza espagueti',
    ja: 'そうめんかぼちゃ|金糸瓜', ko: '국수호박', zh: '金丝瓜',
    contains: ['squash'], section: 'produce', place: 'pantry', unit: 'piece', art: 'pumpkin',
    days: { pantry: 60, fridge: 11 }, kcal: 31, grams: { piece: 900, cup: 101 }, // SR 11492, FoodKeeper 596
  },
  winter_melon: {
    en: 'winter melon|wax gourd|ash gourd', fr: 'courge cireuse|melon d’hiver', es: 'calabaza china|melón de invierno',
    ja: '冬瓜|とうがん', ko: '동아|동과', zh: '冬瓜|节瓜',
    section: 'produce', place: 'fridge', unit: 'g', art: 'melon',
    days: { fridge: 10, freezer: 90 }, kcal: 13, grams: { piece: 2000, cup: 132 }, // SR 11593
  },
  bitter_melon: {
    en: 'bitter melon|bitter gourd|karela', fr: 'margose|melon amer|concombre amer', es: 'melón amargo|cundeamor',
    ja: 'ゴーヤ|ゴーヤー|にがうり|苦瓜', ko: '여주', zh: '苦瓜|凉瓜',
    section: 'produce', place: 'fridge', unit: 'piece', art: 'cucumber',
    days: { fridge: 5, freezer: 90 }, kcal: 17, grams: { piece: 200, cup: 93 }, // SR 11024
  },
  luffa: {
    en: 'luffa|sponge gourd|loofah squash', fr: 'luffa|courge éponge', es: 'lufa',
    ja: 'へちま|糸瓜', ko: '수세미오이', zh: '丝瓜|胜瓜',
    standIns: ['zucchini'], section: 'produce', place: 'fridge', unit: 'piece', art: 'zucchini',
    days: { fridge: 5 }, kcal: 20, grams: { piece: 250, cup: 95 }, // SR 11220
  },
  bottle_gourd: {
    en: 'bottle gourd|calabash|lauki|opo squash', fr: 'calebasse', es: 'calabaza de peregrino',
    ja: '夕顔|ゆうがお', ko: '조롱박', zh: '瓠瓜|葫芦|瓠子',
    standIns: ['zucchini'], section: 'produce', place: 'fridge', unit: 'piece', art: 'zucchini',
    days: { fridge: 7 }, kcal: 14, grams: { piece: 700, cup: 116 }, // SR 11218
  },
  chayote: {
    en: 'chayote|mirliton', fr: 'chayote|christophine', es: 'chayotes|güisquil|guatila',
    ja: 'はやとうり|隼人瓜', ko: '차요테', zh: '佛手瓜',
    standIns: ['zucchini'], section: 'produce', place: 'fridge', unit: 'piece', art: 'zucchini',
    days: { fridge: 21 }, kcal: 19, grams: { piece: 200, cup: 132 }, // SR 11149
  },
  nopales: {
    en: 'nopales|cactus paddles', fr: 'nopal|raquettes de cactus', es: 'nopales|nopal|nopalitos',
    ja: 'ウチワサボテン|ノパル', ko: '노팔선인장', zh: '食用仙人掌|仙人掌',
    section: 'produce', place: 'fridge', unit: 'g', art: 'leafy-green',
    days: { fridge: 7 }, kcal: 16, grams: { piece: 80, cup: 86 }, // SR 11963
  },
  bell_pepper: {
    en: 'bell peppers|sweet pepper|capsicum|mixed peppers|mini peppers|pointed pepper|romano pepper|peppers',
    fr: 'poivrons|piment doux',
    es: 'pimientos|pimiento morrón|morrón|pimiento tricolor|chile morrón|pimiento dulce|ají morrón',
    ja: 'パプリカ|カラーピーマン', ko: '파프리카|미니파프리카', zh: '彩椒|甜椒|灯笼椒|柿子椒',
    section: 'produce', place: 'fridge', unit: 'piece', art: 'bell-pepper',
    days: { fridge: 9, freezer: 210 }, kcal: 31, grams: { piece: 120, cup: 149 }, // SR 11821, FoodKeeper 296
  },
  red_bell_pepper: {
    en: 'red bell peppers|red pepper|red capsicum|red sweet pepper|sweet red pepper',
    fr: 'poivrons rouges',
    es: 'pimientos rojos|morrón rojo|pimiento morrón rojo',
    ja: '赤パプリカ|赤ピーマン|あかぱぷりか', ko: '빨간 파프리카|빨강파프리카|홍피망|홍파프리카', zh: '红甜椒|红彩椒|红椒',
    parent: 'bell_pepper', standIns: ['bell_pepper', 'yellow_bell_pepper', 'green_bell_pepper'],
  },
  green_bell_pepper: {
    en: 'green bell peppers|green pepper|green capsicum|cubanelle',
    fr: 'poivrons verts',
    es: 'pimientos verdes|pimiento italiano|morrón verde|pimiento de freír',
    ja: 'ピーマン|緑ピーマン', ko: '피망|청피망', zh: '青椒|菜椒|圆椒',
    parent: 'bell_pepper', standIns: ['bell_pepper', 'red_bell_pepper', 'yellow_bell_pepper', 'poblano'], alsoMeans: ['bell_pepper'],
    kcal: 20, // SR 11333
  },
  yellow_bell_pepper: {
    en: 'yellow bell peppers|yellow pepper|orange pepper|orange bell pepper',
    fr: 'poivrons jaunes|poivron orange',
    es: 'pimientos amarillos|morrón amarillo|pimiento naranja',
    ja: '黄パプリカ|黄ピーマン|きぱぷりか|黄色パプリカ', ko: '노란 파프리카|노랑파프리카|주황파프리카', zh: '黄甜椒|黄彩椒|黄椒',
    parent: 'bell_pepper', standIns: ['bell_pepper', 'red_bell_pepper', 'green_bell_pepper'], kcal: 27, // SR 11951
  },
  chili: {
    en: 'chili peppers|chili|chilli|chile|chilies|chillies|chile pepper|chilli pepper|hot pepper|spicy food',
    fr: 'piments|piment fort|piment frais|plats épicés|cuisine épicée|nourriture épicée',
    es: 'chiles|guindilla|ají|chile fresco|ají picante|comida picante',
    ja: '生唐辛子|なまとうがらし|チリ|唐辛子|とうがらし|トウガラシ|辛いもの|辛い物|からいもの|辛い料理', ko: '고추|생고추|매운고추|매운 음식|매운 것|매운거', zh: '辣椒|鲜辣椒|辛辣食物|辣的',
    standIns: ['chili_flakes', 'dried_chili', 'cayenne'], section: 'produce', place: 'fridge', unit: 'piece', art: 'hot-pepper',
    days: { fridge: 7, freezer: 270 }, kcal: 40, grams: { piece: 15, cup: 150 }, // SR 11819, FoodKeeper 548
  },
  jalapeno: {
    en: 'jalapeños|jalapeno pepper|jalapeno chili|jalapeno chilies|jalapeno chile',
    fr: 'piments jalapeño|jalapeño',
    es: 'jalapeños|chile jalapeño|cuaresmeño',
    ja: 'ハラペーニョ', ko: '할라피뇨|할라페뇨', zh: '墨西哥辣椒',
    parent: 'chili', standIns: ['chili', 'green_chili', 'serrano', 'pickled_jalapeno'],
    kcal: 29, grams: { piece: 14, cup: 90 }, // SR 11979
  },
  serrano: {
    en: 'serrano peppers|serrano|serrano chile|serrano chili|serrano chilies', fr: 'piments serrano', es: 'chiles serranos|chile serrano',
    ja: 'セラーノペッパー', ko: '세라노고추', zh: '塞拉诺辣椒',
    parent: 'chili', standIns: ['chili', 'jalapeno'], kcal: 32, grams: { piece: 6, cup: 105 }, // SR 11977
  },
  birds_eye_chili: {
    en: 'bird’s eye chilies|birds eye chili|birds eye chilli|bird’s eye chillies|thai chili|thai chile|thai chilli|thai chilies|bird chili',
    fr: 'piments oiseau|piment oiseau|piment thaï',
    es: 'chiles ojo de pájaro|chile tailandés|chile piquín',
    ja: 'プリッキーヌ|島唐辛子|しまとうがらし', ko: '쥐똥고추|태국고추', zh: '小米辣|小米椒|朝天椒|指天椒',
    parent: 'chili', standIns: ['chili', 'red_chili', 'chili_flakes'], grams: { piece: 2, cup: 130 },
  },
  green_chili: {
    en: 'green chilies|green chili|green chilli|green chillies|green chile|green chili pepper|green chile pepper',
    fr: 'piments verts',
    es: 'chiles verdes|guindilla verde|ají verde',
    ja: '青唐辛子|あおとうがらし|青とうがらし', ko: '청양고추|풋고추|청고추|땡초|청량고추', zh: '尖椒|青辣椒|青尖椒|线椒|杭椒|螺丝椒|二荆条',
    parent: 'chili', standIns: ['chili', 'jalapeno', 'red_chili'], kcal: 40, // SR 11670
  },
  red_chili: {
    en: 'red chilies|red chili|red chilli|red chillies|red chile|red chili pepper|fresno chili|fresno pepper',
    fr: 'piments rouges',
    es: 'chiles rojos|guindilla roja|ají rojo',
    ja: '生赤唐辛子|なまあかとうがらし', ko: '홍고추|붉은고추|빨간고추', zh: '红辣椒|红尖椒|美人椒',
    parent: 'chili', standIns: ['chili', 'birds_eye_chili', 'green_chili', 'chili_flakes'],
  },
  habanero: {
    en: 'habaneros|habanero pepper|habanero chile|scotch bonnet|scotch bonnet pepper',
    fr: 'piments habanero|piment antillais',
    es: 'habaneros|chile habanero|rocoto',
    ja: 'ハバネロ', ko: '하바네로', zh: '哈瓦那辣椒|黄灯笼椒',
    parent: 'chili', standIns: ['chili'], grams: { piece: 8, cup: 130 },
  },
  poblano: {
    en: 'poblano peppers|poblano|poblano chile|poblano chilies|anaheim pepper|anaheim chile|hatch chile',
    fr: 'piments poblano|poblano',
    es: 'chiles poblanos|chile poblano|poblano',
    ja: 'ポブラノ', ko: '포블라노고추|포블라노', zh: '波布拉诺辣椒',
    contains: ['chili'], standIns: ['green_bell_pepper'], section: 'produce', place: 'fridge', unit: 'piece', art: 'bell-pepper',
    days: { fridge: 9, freezer: 210 }, kcal: 20, grams: { piece: 90, cup: 150 }, // FoodKeeper 296
  },
  shishito_pepper: {
    en: 'shishito peppers|shishito', fr: 'piments shishito', es: 'pimientos shishito',
    ja: 'ししとう|獅子唐|ししとうがらし|万願寺とうがらし|甘長とうがらし', ko: '꽈리고추|오이고추|아삭이고추', zh: '狮子椒|日本小青椒',
    contains: ['bell_pepper', 'chili'], standIns: ['padron_pepper', 'green_bell_pepper'], section: 'produce', place: 'fridge', unit: 'g', art: 'hot-pepper',
    days: { fridge: 7, freezer: 270 }, kcal: 24, grams: { piece: 6, cup: 80 }, // FoodKeeper 548
  },
  padron_pepper: {
    en: 'Padrón peppers', fr: 'piments de Padrón|poivrons de Padrón', es: 'pimientos de Padrón|pimiento Padrón|pimientos de Gernika',
    ja: 'パドロンペッパー', ko: '파드론고추', zh: '帕德龙辣椒',
    contains: ['bell_pepper', 'chili'], standIns: ['shishito_pepper'], section: 'produce', place: 'fridge', unit: 'g', art: 'hot-pepper',
    days: { fridge: 7, freezer: 270 }, kcal: 24, grams: { piece: 8, cup: 80 }, // FoodKeeper 548
  },
  broccoli: {
    en: 'broccoli|broccoli florets|broccoli crown|calabrese', fr: 'brocoli|fleurettes de brocoli', es: 'brócoli|brécol|bróculi',
    ja: 'ブロッコリー|ブロッコリ', ko: '브로콜리|브로컬리', zh: '西兰花|西蓝花|绿菜花|青花菜',
    standIns: ['cauliflower'], section: 'produce', place: 'fridge', unit: 'piece', art: 'broccoli',
    days: { fridge: 4, freezer: 330 }, kcal: 34, grams: { piece: 350, cup: 91, bunch: 500 }, // SR 11090, FoodKeeper 276
  },
  broccolini: {
    en: 'broccolini|tenderstem|tenderstem broccoli|sprouting broccoli|baby broccoli', fr: 'broccolini|bimi', es: 'bimi|broccolini',
    ja: 'スティックセニョール|茎ブロッコリー', ko: '브로콜리니', zh: '西兰苔',
    parent: 'broccoli', standIns: ['broccoli'], grams: { piece: 20, cup: 91, bunch: 220 },
  },
  cauliflower: {
    en: 'cauliflower|cauliflower florets|romanesco', fr: 'chou-fleur|choux-fleurs|chou romanesco|romanesco', es: 'coliflor|romanesco',
    ja: 'カリフラワー|ロマネスコ', ko: '콜리플라워|컬리플라워', zh: '花菜|菜花|花椰菜|松花菜',
    standIns: ['broccoli'], section: 'produce', place: 'fridge', unit: 'piece', art: 'cauliflower',
    days: { fridge: 4, freezer: 330 }, kcal: 25, grams: { piece: 588, cup: 107 }, // SR 11135, FoodKeeper 280
  },
  cauliflower_rice: {
    en: 'cauliflower rice|riced cauliflower', fr: 'riz de chou-fleur', es: 'arroz de coliflor',
    ja: 'カリフラワーライス', ko: '콜리플라워라이스', zh: '花菜米',
    contains: ['cauliflower'], section: 'frozen', place: 'freezer', unit: 'g', art: 'cauliflower',
    days: { fridge: 4, freezer: 420 }, kcal: 25, grams: { cup: 107 }, // SR 11135, FoodKeeper 331
  },
  brussels_sprouts: {
    en: 'Brussels sprouts|brussel sprouts', fr: 'choux de Bruxelles|chou de Bruxelles', es: 'coles de Bruselas|col de Bruselas|repollitos de Bruselas',
    ja: '芽キャベツ|めきゃべつ', ko: '방울양배추|미니양배추', zh: '抱子甘蓝|球芽甘蓝',
    section: 'produce', place: 'fridge', unit: 'g', art: 'cabbage',
    days: { fridge: 4, freezer: 330 }, kcal: 43, grams: { piece: 19, cup: 88 }, // SR 11098, FoodKeeper 277
  },
  asparagus: {
    en: 'asparagus|asparagus spears|asparagus tips',
    fr: 'asperges|asperges vertes|asperges blanches',
    es: 'espárragos|espárragos verdes|espárragos trigueros|trigueros',
    ja: 'アスパラガス|アスパラ|グリーンアスパラ', ko: '아스파라거스', zh: '芦笋',
    section: 'produce', place: 'fridge', unit: 'bunch', art: 'asparagus',
    days: { fridge: 4, freezer: 150 }, kcal: 20, grams: { piece: 16, cup: 134, bunch: 400 }, // SR 11011, FoodKeeper 271
  },
  green_beans: {
    en: 'green beans|french beans|string beans|runner beans|fine beans|snap beans|wax beans|haricots verts|fresh beans',
    fr: 'haricots verts|haricots beurre|haricots plats|haricots jaunes|fèves vertes|haricots frais',
    es: 'judías verdes|ejotes|vainitas|chauchas|porotos verdes|habichuelas verdes|judía plana|judía redonda|judías frescas',
    ja: 'いんげん|さやいんげん|隠元|モロッコいんげん', ko: '그린빈|껍질콩|줄기콩|그린빈스', zh: '四季豆|豆角|芸豆|扁豆角',
    section: 'produce', place: 'fridge', unit: 'g', art: 'pea-pod',
    days: { fridge: 4, freezer: 240 }, kcal: 31, grams: { piece: 6, cup: 100, can: 240 }, // SR 11052, FoodKeeper 273
  },
  long_beans: {
    en: 'long beans|yardlong beans|snake beans', fr: 'haricots kilomètre', es: 'judías largas|judía de metro',
    ja: '十六ささげ|ささげ', ko: '롱빈|줄콩', zh: '豇豆|长豆角|长豇豆',
    parent: 'green_beans', standIns: ['green_beans'], kcal: 47, grams: { piece: 12, cup: 91, bunch: 350 }, // SR 11199
  },
  snow_peas: {
    en: 'snow peas|mangetout|mange tout|sugar snap peas|snap peas|sugar snaps',
    fr: 'pois gourmands|pois mange-tout|mange-tout',
    es: 'tirabeques|arvejas chinas|chícharo chino|holantao',
    ja: '絹さや|きぬさや|さやえんどう|スナップえんどう', ko: '스노우피|깍지완두|스냅피', zh: '荷兰豆|甜豆|蜜豆',
    contains: ['peas'], section: 'produce', place: 'fridge', unit: 'g', art: 'pea-pod',
    days: { fridge: 4, freezer: 240 }, kcal: 42, grams: { piece: 3, cup: 63 }, // SR 11300, FoodKeeper 273
  },
  peas: {
    en: 'peas|green peas|garden peas|petits pois|sweet peas', fr: 'petits pois|pois verts|pois', es: 'guisantes|arvejas|chícharos|petipuá',
    ja: 'グリーンピース|グリンピース|えんどう豆|えんどうまめ', ko: '완두콩|완두', zh: '豌豆|青豆|青豌豆|豌豆粒',
    standIns: ['edamame'], section: 'frozen', place: 'freezer', unit: 'g', art: 'pea-pod',
    days: { fridge: 4, freezer: 240 }, kcal: 81, grams: { cup: 145, can: 250 }, // SR 11304, FoodKeeper 273
  },
  edamame: {
    en: 'edamame|edamame beans|green soybeans', fr: 'edamame|fèves de soja', es: 'edamame|vainas de soja',
    ja: '枝豆|えだまめ|えだ豆|むき枝豆', ko: '풋콩|에다마메|자숙대두', zh: '毛豆|毛豆仁',
    contains: ['soybeans'], standIns: ['peas', 'fava_beans'], allergens: ['soy'], section: 'frozen', place: 'freezer', unit: 'g', art: 'pea-pod',
    days: { fridge: 4, freezer: 240 }, kcal: 147, grams: { cup: 155 }, // SR 11450, FoodKeeper 273
  },
  fava_beans: {
    en: 'fava beans|broad beans|favas', fr: 'fèves|gourganes|févettes', es: 'habas|habitas',
    ja: 'そら豆|そらまめ|空豆|蚕豆', ko: '잠두|누에콩|잠두콩', zh: '蚕豆|胡豆',
    section: 'produce', place: 'fridge', unit: 'g', art: 'pea-pod',
    days: { fridge: 4, freezer: 240 }, kcal: 72, grams: { cup: 126, can: 250 }, // SR 11088, FoodKeeper 273
  },
  corn: {
    en: 'corn|sweetcorn|sweet corn|corn on the cob|corn kernels|corn cob|maize',
    fr: 'maïs|maïs doux|épi de maïs|blé d’Inde|maïs en grains',
    es: 'maíz|maíz dulce|elote|choclo|mazorca|jojoto',
    ja: 'とうもろこし|コーン|玉蜀黍|スイートコーン|ホールコーン|とうきび', ko: '옥수수|찰옥수수|초당옥수수|스위트콘|옥수수알', zh: '玉米|甜玉米|玉米粒|糯玉米|苞米|粟米',
    section: 'produce', place: 'fridge', unit: 'piece', art: 'ear-of-corn',
    days: { fridge: 2, freezer: 240 }, kcal: 86, grams: { piece: 100, cup: 150, can: 260 }, // SR 11167, FoodKeeper 282
  },
  baby_corn: {
    en: 'baby corn|baby sweetcorn', fr: 'mini-maïs|maïs miniature', es: 'mazorquitas|elotitos|maíz baby',
    ja: 'ヤングコーン|ベビーコーン', ko: '영콘|베이비콘', zh: '玉米笋',
    contains: ['corn'], section: 'produce', place: 'fridge', unit: 'pack', art: 'ear-of-corn',
    days: { fridge: 5, freezer: 240 }, kcal: 26, grams: { piece: 10, cup: 140, can: 220 },
  },
  okra: {
    en: 'okra|bhindi', fr: 'gombos|okra', es: 'okra|quimbombó|molondrón',
    ja: 'オクラ', ko: '오크라', zh: '秋葵|黄秋葵',
    section: 'produce', place: 'fridge', unit: 'g', art: 'pea-pod',
    days: { pantry: 1, fridge: 3, freezer: 330 }, kcal: 33, grams: { piece: 12, cup: 100 }, // SR 11278, FoodKeeper 293
  },
  artichoke: {
    en: 'artichokes|globe artichoke', fr: 'artichauts|artichaut poivrade', es: 'alcachofas|alcaucil',
    ja: 'アーティチョーク', ko: '아티초크', zh: '洋蓟|朝鲜蓟',
    section: 'produce', place: 'fridge', unit: 'piece', art: 'leafy-green',
    days: { pantry: 2, fridge: 11 }, kcal: 47, grams: { piece: 128, cup: 168 }, // SR 11007, FoodKeeper 270
  },
  cardoon: {
    en: 'cardoons', fr: 'cardons', es: 'cardo',
    ja: 'カルドン', ko: '카르둔', zh: '刺菜蓟',
    section: 'produce', place: 'fridge', unit: 'g', art: 'celery',
    days: { fridge: 7, freezer: 240 }, kcal: 17, grams: { piece: 100, cup: 178 }, // SR 11122
  },
  bean_sprouts: {
    en: 'bean sprouts|beansprouts|mung bean sprouts',
    fr: 'pousses de haricot mungo|germes de soja|pousses de soja|fèves germées',
    es: 'brotes de soja|germinado de soya|brotes de judía mungo|frijol chino',
    ja: 'もやし|緑豆もやし|萌やし', ko: '숙주|숙주나물', zh: '豆芽|绿豆芽|银芽|豆芽菜',
    contains: ['mung_beans'], section: 'produce', place: 'fridge', unit: 'pack', art: 'seedling',
    days: { pantry: 0, fridge: 3 }, kcal: 30, grams: { cup: 104 }, // SR 11043
  },
  soybean_sprouts: {
    en: 'soybean sprouts|soy sprouts|kongnamul', fr: 'pousses de soja jaune', es: 'brotes de soja amarilla',
    ja: '豆もやし|大豆もやし|まめもやし', ko: '콩나물', zh: '黄豆芽|大豆芽',
    contains: ['soybeans'], standIns: ['bean_sprouts'], allergens: ['soy'], section: 'produce', place: 'fridge', unit: 'pack', art: 'seedling',
    days: { pantry: 0, fridge: 3 }, kcal: 122, grams: { cup: 70 }, // SR 11452
  },
  bamboo_shoots: {
    en: 'bamboo shoots', fr: 'pousses de bambou', es: 'brotes de bambú',
    ja: 'たけのこ|筍|竹の子|たけのこ水煮', ko: '죽순', zh: '竹笋|笋|春笋|冬笋|笋片|笋丝',
    section: 'produce', place: 'fridge', unit: 'g', art: 'seedling',
    days: { fridge: 14 }, opened: { fridge: 5 }, kcal: 27, grams: { piece: 200, cup: 151, can: 140 }, // SR 11026, FoodKeeper 272
  },
  water_chestnut: {
    en: 'water chestnuts', fr: 'châtaignes d’eau', es: 'castañas de agua',
    ja: 'くわい|慈姑|黒くわい', ko: '물밤|남방개', zh: '荸荠|马蹄',
    standIns: ['jicama'], section: 'pantry', place: 'pantry', unit: 'can', art: 'chestnut',
    days: { pantry: 1278, fridge: 10 }, opened: { fridge: 4 }, kcal: 97, grams: { piece: 9, cup: 124, can: 140 }, // SR 11588, FoodKeeper 372
  },
  water_bamboo: {
    en: 'water bamboo|wild rice stem', fr: 'tiges de zizanie', es: 'tallo de arroz silvestre',
    ja: 'マコモダケ', ko: '줄풀줄기', zh: '茭白|茭笋',
    standIns: ['bamboo_shoots'], section: 'produce', place: 'fridge', unit: 'g', art: 'celery',
    days: { fridge: 5 }, kcal: 26, grams: { piece: 80, cup: 120 },
  },
  celtuce: {
    en: 'celtuce|stem lettuce', fr: 'laitue asperge|celtuce', es: 'lechuga espárrago',
    ja: '茎レタス|くきれたす|山くらげ', ko: '줄기상추|궁채', zh: '莴笋|莴苣|青笋|贡菜',
    contains: ['lettuce'], section: 'produce', place: 'fridge', unit: 'piece', art: 'celery',
    days: { fridge: 7 }, kcal: 18, grams: { piece: 350, cup: 130 }, // SR 11145
  },
  fiddleheads: {
    en: 'fiddleheads|fernbrake|bracken|gosari', fr: 'têtes de violon|crosses de fougère', es: 'brotes de helecho',
    ja: 'わらび|ぜんまい|こごみ|蕨', ko: '고사리|삶은고사리', zh: '蕨菜',
    section: 'produce', place: 'fridge', unit: 'g', art: 'seedling',
    days: { fridge: 4, freezer: 240 }, kcal: 34, grams: { cup: 130 }, // SR 11995
  },
  mixed_vegetables: {
    en: 'mixed vegetables|mixed veg|vegetable medley|stir fry vegetables|peas and carrots|vegetable mix|vegetables',
    fr: 'mélange de légumes|macédoine de légumes|macédoine|jardinière de légumes|poêlée de légumes|julienne de légumes|petits pois carottes',
    es: 'verduras variadas|menestra|menestra de verduras|mezcla de verduras|verduras mixtas|salteado de verduras',
    ja: 'ミックスベジタブル|野菜ミックス|カット野菜', ko: '혼합채소|냉동야채|야채믹스|볶음밥용 야채', zh: '什锦蔬菜|杂菜|混合蔬菜',
    contains: ['carrot', 'peas', 'corn', 'green_beans'], section: 'frozen', place: 'freezer', unit: 'g', art: 'broccoli',
    days: { fridge: 4, freezer: 420 }, kcal: 72, grams: { cup: 140, can: 250 }, // SR 11583, FoodKeeper 331
  },
  soup_vegetables: {
    en: 'soup vegetables|mirepoix|soffritto|stew pack',
    fr: 'légumes pour potage|légumes pour pot-au-feu|mirepoix',
    es: 'verduras para caldo|verduras para cocido|preparado para caldo',
    ja: '香味野菜|こうみやさい', ko: '육수용 채소', zh: '煲汤蔬菜',
    contains: ['carrot', 'onion', 'celery', 'leek', 'turnip'], allergens: ['celery'], section: 'produce', place: 'fridge', unit: 'pack', art: 'carrot',
    days: { fridge: 5, freezer: 240 }, kcal: 35, grams: { cup: 140 },
  },
  avocado: {
    en: 'avocados|hass avocado', fr: 'avocats', es: 'aguacates|palta',
    ja: 'アボカド|アボガド', ko: '아보카도', zh: '牛油果|鳄梨',
    section: 'produce', place: 'pantry', unit: 'piece', art: 'avocado',
    days: { pantry: 4, fridge: 4 }, kcal: 160, grams: { piece: 150, cup: 150 }, // SR 09037, FoodKeeper 250
  },
};
