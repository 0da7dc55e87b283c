export default {
  apple: {
    en: 'apples|granny smith|gala apple|honeycrisp|fuji apple|pink lady|bramley|braeburn|golden delicious',
    fr: 'pommes|pomme golden|reinette|pomme gala',
    es: 'manzanas|manzana golden|manzana reineta',
    ja: 'りんご|林檎|サンふじ|紅玉|アップル', ko: '사과|부사|홍로|아오리', zh: '苹果|红富士|青苹果',
    standIns: ['pear'], section: 'produce', place: 'fridge', unit: 'piece', art: 'red-apple',
    days: { pantry: 21, fridge: 35, freezer: 240 }, kcal: 52, grams: { piece: 165, cup: 125 }, // SR 09003, FoodKeeper 248
  },
  pear: {
    en: 'pears|bartlett|anjou pear|bosc|conference pear', fr: 'poires|poire williams|poire conférence', es: 'peras|pera conferencia',
    ja: '洋梨|洋なし|ようなし|ラフランス', ko: '서양배', zh: '西洋梨|啤梨',
    standIns: ['apple'], section: 'produce', place: 'fridge', unit: 'piece', art: 'pear',
    days: { pantry: 4, fridge: 7, freezer: 60 }, kcal: 57, grams: { piece: 170, cup: 140 }, // SR 09252, FoodKeeper 266
  },
  asian_pear: {
    en: 'Asian pears|nashi|korean pear|nashi pear', fr: 'nashis|poire asiatique|poire nashi', es: 'peras asiáticas|nashi|pera nashi',
    ja: '梨|和梨|わなし|幸水|豊水', ko: '배|신고배|나주배', zh: '梨|雪梨|鸭梨|香梨|梨子|皇冠梨',
    parent: 'pear', standIns: ['pear', 'apple'],
    days: { pantry: 7, fridge: 30 }, kcal: 42, grams: { piece: 275, cup: 140 }, // SR 09340
  },
  quince: {
    en: 'quinces', fr: 'coings', es: 'membrillos',
    ja: 'マルメロ|花梨', ko: '모과|마르멜로', zh: '榅桲',
    section: 'produce', place: 'fridge', unit: 'piece', art: 'pear',
    days: { pantry: 7, fridge: 30 }, kcal: 57, grams: { piece: 180 }, // SR 09296
  },
  banana: {
    en: 'bananas', fr: 'bananes', es: 'plátanos|banana|banano|guineo|plátano de Canarias|cambur',
    ja: 'バナナ', ko: '바나나', zh: '香蕉',
    section: 'produce', place: 'pantry', unit: 'piece', art: 'banana',
    days: { pantry: 5, fridge: 3, freezer: 75 }, kcal: 89, grams: { piece: 118, cup: 150, bunch: 700 }, // SR 09040, FoodKeeper 251
  },
  citrus: {
    en: 'citrus fruit|citrus', fr: 'agrumes', es: 'cítricos',
    ja: '柑橘類|かんきつ類|かんきつるい', ko: '감귤류|시트러스', zh: '柑橘类|柑橘类水果',
    alsoMeans: ['orange', 'mandarin', 'grapefruit', 'pomelo', 'lemon', 'lime', 'yuzu', 'sudachi', 'kumquat', 'makrut_lime_leaf'],
    section: 'produce', place: 'fridge', unit: 'piece', art: 'tangerine',
    days: { pantry: 10, fridge: 16 }, kcal: 47, grams: { piece: 130 },
  },
  orange: {
    en: 'oranges|navel orange|blood orange|orange zest|orange peel|cara cara',
    fr: 'oranges|orange sanguine|zeste d’orange|orange à jus',
    es: 'naranjas|naranja de zumo|naranja de mesa|ralladura de naranja',
    ja: 'オレンジ|ネーブル', ko: '오렌지', zh: '橙子|橙|脐橙|甜橙|血橙',
    standIns: ['mandarin'], section: 'produce', place: 'fridge', unit: 'piece', art: 'tangerine',
    days: { pantry: 10, fridge: 16 }, kcal: 47, grams: { piece: 131, cup: 180 }, // SR 09200, FoodKeeper 256
  },
  mandarin: {
    en: 'mandarins|mandarin orange|clementine|tangerine|satsuma|easy peelers|tangelo|minneola', fr: 'clémentines|mandarines', es: 'mandarinas|clementinas',
    ja: 'みかん|蜜柑|温州みかん|デコポン|不知火|いよかん|ぽんかん', ko: '귤|감귤|밀감|한라봉|천혜향|레드향', zh: '橘子|桔子|柑橘|砂糖橘|沃柑|蜜橘|丑橘',
    standIns: ['orange'], section: 'produce', place: 'fridge', unit: 'piece', art: 'tangerine',
    days: { pantry: 10, fridge: 16 }, kcal: 53, grams: { piece: 76, cup: 195 }, // SR 09218, FoodKeeper 256
  },
  grapefruit: {
    en: 'grapefruit|pink grapefruit', fr: 'pamplemousses|pomelo', es: 'pomelos|toronja',
    ja: 'グレープフルーツ', ko: '자몽', zh: '西柚|葡萄柚',
    standIns: ['orange'], section: 'produce', place: 'fridge', unit: 'piece', art: 'tangerine',
    days: { pantry: 10, fridge: 16 }, kcal: 32, grams: { piece: 250, cup: 230 }, // FoodKeeper 256
  },
  pomelo: {
    en: 'pomelos|pummelo', fr: 'pamplemousses chinois', es: 'pomelos chinos|pamplemusa',
    ja: '文旦|ぶんたん|ざぼん|八朔|はっさく|甘夏', ko: '포멜로', zh: '柚子|蜜柚|沙田柚',
    standIns: ['grapefruit'], section: 'produce', place: 'fridge', unit: 'piece', art: 'tangerine',
    days: { pantry: 10, fridge: 16 }, kcal: 38, grams: { piece: 609, cup: 190 }, // SR 09295, FoodKeeper 256
  },
  lemon: {
    en: 'lemons|lemon zest|lemon peel|lemon rind|lemon wedge|meyer lemon',
    fr: 'citrons|citron jaune|zeste de citron',
    es: 'limones|limón|limón amarillo|ralladura de limón',
    ja: 'レモン|檸檬|レモンの皮', ko: '레몬|레몬제스트', zh: '柠檬|黄柠檬|柠檬皮',
    standIns: ['lime', 'lemon_juice'], section: 'produce', place: 'fridge', unit: 'piece', art: 'lemon',
    days: { pantry: 10, fridge: 16 }, kcal: 29, grams: { piece: 58, cup: 244, slice: 7 }, // SR 09150, FoodKeeper 256
  },
  lime: {
    en: 'limes|lime zest|lime wedge|key lime', fr: 'citrons verts|lime', es: 'limas|limón verde|limón sutil|ralladura de lima',
    ja: 'ライム', ko: '라임', zh: '青柠|青柠檬|酸橙',
    standIns: ['lemon', 'lime_juice'], section: 'produce', place: 'fridge', unit: 'piece', art: 'lime',
    days: { pantry: 10, fridge: 16 }, kcal: 30, grams: { piece: 50, cup: 242, slice: 7 }, // SR 09159, FoodKeeper 256
  },
  lemon_juice: {
    en: 'lemon juice|juice of lemon', fr: 'jus de citron', es: 'zumo de limón|jugo de limón',
    ja: 'レモン汁|レモン果汁|れもんじる|ポッカレモン', ko: '레몬즙|레몬주스', zh: '柠檬汁',
    contains: ['lemon'], standIns: ['lemon', 'lime_juice', 'lime'], allergens: ['sulphites'], section: 'pantry', place: 'fridge', unit: 'bottle', art: 'lemon',
    days: { pantry: 450, fridge: 450 }, opened: { fridge: 60 }, kcal: 17, grams: { cup: 244 }, // SR 09153, FoodKeeper 448
  },
  lime_juice: {
    en: 'lime juice', fr: 'jus de citron vert|jus de lime', es: 'zumo de lima|jugo de lima',
    ja: 'ライム果汁|ライム汁|らいむじる', ko: '라임즙|라임주스', zh: '青柠汁',
    contains: ['lime'], standIns: ['lime', 'lemon_juice', 'lemon'], allergens: ['sulphites'], section: 'pantry', place: 'fridge', unit: 'bottle', art: 'lime',
    days: { pantry: 450, fridge: 450 }, opened: { fridge: 60 }, kcal: 21, grams: { cup: 246 }, // SR 09161, FoodKeeper 447
  },
  yuzu: {
    en: 'yuzu', fr: 'yuzu', es: 'yuzu',
    ja: 'ゆず|柚子|ゆず皮', ko: '유자', zh: '日本柚子|香橙',
    standIns: ['lemon'], section: 'produce', place: 'fridge', unit: 'piece', art: 'lemon',
    days: { fridge: 6, freezer: 180 }, kcal: 53, grams: { piece: 70 }, // FoodKeeper 664
  },
  sudachi: {
    en: 'sudachi|kabosu|calamansi', fr: 'sudachi|calamondin', es: 'sudachi|calamansi',
    ja: 'すだち|かぼす|シークワーサー', ko: '영귤|청귤|깔라만시', zh: '小青柠|青金桔|酢橘',
    standIns: ['lime', 'lemon'], section: 'produce', place: 'fridge', unit: 'piece', art: 'lime',
    days: { pantry: 10, fridge: 16 }, kcal: 25, grams: { piece: 20 }, // FoodKeeper 256
  },
  kumquat: {
    en: 'kumquats', fr: 'kumquats', es: 'kumquats|quinotos|naranja enana',
    ja: '金柑|きんかん', ko: '금귤|낑깡', zh: '金桔|金橘',
    section: 'produce', place: 'fridge', unit: 'g', art: 'tangerine',
    days: { fridge: 21 }, kcal: 71, grams: { piece: 19 }, // SR 09149, FoodKeeper 414
  },
  berries: {
    en: 'berries|mixed berries|berry medley|summer fruits|forest fruits',
    fr: 'fruits rouges|fruits des bois|petits fruits|baies',
    es: 'frutos rojos|frutos del bosque|frutas del bosque|bayas',
    ja: 'ミックスベリー|ベリー', ko: '믹스베리|베리|베리믹스', zh: '莓果|浆果|混合莓',
    section: 'produce', place: 'fridge', unit: 'g', art: 'blueberries',
    days: { fridge: 5, freezer: 360 }, kcal: 48, grams: { cup: 145 }, // FoodKeeper 253
  },
  strawberry: {
    en: 'strawberries', fr: 'fraises|gariguette', es: 'fresas|fresón|frutilla',
    ja: 'いちご|苺|ストロベリー|あまおう|とちおとめ', ko: '딸기|설향', zh: '草莓',
    parent: 'berries', standIns: ['berries', 'raspberry', 'blueberry'], art: 'strawberry',
    days: { fridge: 3, freezer: 300 }, kcal: 32, grams: { piece: 12, cup: 152 }, // SR 09316, FoodKeeper 481
  },
  blueberry: {
    en: 'blueberries|bilberries', fr: 'myrtilles|bleuets', es: 'arándanos|arándano azul|mora azul',
    ja: 'ブルーベリー', ko: '블루베리', zh: '蓝莓',
    parent: 'berries', standIns: ['berries', 'raspberry', 'blackberry'],
    days: { fridge: 11, freezer: 300 }, kcal: 57, grams: { cup: 148 }, // SR 09050, FoodKeeper 254
  },
  raspberry: {
    en: 'raspberries', fr: 'framboises', es: 'frambuesas',
    ja: 'ラズベリー|フランボワーズ|木いちご', ko: '라즈베리|산딸기', zh: '树莓|覆盆子',
    parent: 'berries', standIns: ['berries', 'blackberry', 'strawberry'], art: 'raspberry',
    days: { fridge: 3, freezer: 300 }, kcal: 52, grams: { piece: 2, cup: 123 }, // SR 09302, FoodKeeper 482
  },
  blackberry: {
    en: 'blackberries|boysenberries', fr: 'mûres', es: 'moras|zarzamora',
    ja: 'ブラックベリー', ko: '블랙베리|복분자', zh: '黑莓',
    parent: 'berries', standIns: ['berries', 'raspberry', 'blueberry'], art: 'raspberry',
    kcal: 43, grams: { piece: 5, cup: 144 }, // SR 09042
  },
  mulberry: {
    en: 'mulberries', fr: 'mûres de mûrier', es: 'moras de morera',
    ja: '桑の実|くわのみ|マルベリー', ko: '오디', zh: '桑葚|桑椹',
    parent: 'berries', standIns: ['blackberry'], art: 'raspberry', days: { fridge: 3, freezer: 300 }, kcal: 43, // SR 09190
  },
  redcurrant: {
    en: 'redcurrants|red currants', fr: 'groseilles|gadelles', es: 'grosellas|grosella roja',
    ja: '赤すぐり|レッドカラント', ko: '레드커런트', zh: '红醋栗|红加仑',
    parent: 'berries', standIns: ['raspberry'], kcal: 56, grams: { cup: 112 }, // SR 09084
  },
  blackcurrant: {
    en: 'blackcurrants|black currants', fr: 'cassis', es: 'grosellas negras',
    ja: 'カシス|黒すぐり', ko: '블랙커런트', zh: '黑加仑|黑醋栗',
    parent: 'berries', standIns: ['blackberry'], kcal: 63, grams: { cup: 112 }, // SR 09083
  },
  gooseberry: {
    en: 'gooseberries', fr: 'groseilles à maquereau', es: 'grosellas espinosas|uva espina',
    ja: 'グーズベリー|西洋すぐり', ko: '구스베리', zh: '鹅莓|醋栗',
    contains: ['berries'], section: 'produce', place: 'fridge', unit: 'g', art: 'grapes',
    days: { fridge: 7, freezer: 360 }, kcal: 44, grams: { cup: 150 }, // SR 09107, FoodKeeper 252
  },
  cranberry: {
    en: 'cranberries', fr: 'canneberges|cranberries|airelles|atocas', es: 'arándanos rojos',
    ja: 'クランベリー', ko: '크랜베리', zh: '蔓越莓',
    contains: ['berries'], section: 'produce', place: 'fridge', unit: 'g', art: 'cherries',
    days: { fridge: 60, freezer: 360 }, kcal: 46, grams: { cup: 100 }, // SR 09078, FoodKeeper 259
  },
  cherry: {
    en: 'cherries|sweet cherries|sour cherries', fr: 'cerises|griottes|bigarreau', es: 'cerezas|picotas|guindas',
    ja: 'さくらんぼ|チェリー|アメリカンチェリー|桜桃', ko: '체리|앵두', zh: '樱桃|车厘子',
    section: 'produce', place: 'fridge', unit: 'g', art: 'cherries',
    days: { fridge: 7, freezer: 360 }, kcal: 63, grams: { piece: 8, cup: 154 }, // SR 09070, FoodKeeper 252
  },
  grape: {
    en: 'grapes|seedless grapes|red grapes|green grapes', fr: 'raisin|raisin blanc|raisin noir|chasselas', es: 'uvas|uva blanca|uva negra',
    ja: 'ぶどう|葡萄|巨峰|シャインマスカット|マスカット|デラウェア|ピオーネ', ko: '포도|청포도|샤인머스캣|샤인머스켓|거봉|적포도', zh: '葡萄|提子|阳光玫瑰|红提|青提',
    section: 'produce', place: 'fridge', unit: 'g', art: 'grapes',
    days: { pantry: 1, fridge: 7, freezer: 30 }, kcal: 69, grams: { piece: 5, cup: 151, bunch: 450 }, // SR 09132, FoodKeeper 261
  },
  peach: {
    en: 'peaches|white peach|flat peach', fr: 'pêches|pêche plate', es: 'melocotones|melocotón|durazno|paraguayo',
    ja: '桃|もも|白桃|黄桃|ピーチ', ko: '복숭아|백도|황도', zh: '桃子|桃|水蜜桃|黄桃|蟠桃',
    standIns: ['apricot', 'plum', 'canned_peach'], section: 'produce', place: 'fridge', unit: 'piece', art: 'peach',
    days: { pantry: 3, fridge: 4, freezer: 60 }, kcal: 39, grams: { piece: 150, cup: 154 }, // SR 09236, FoodKeeper 266
  },
  nectarine: {
    en: 'nectarines', fr: 'nectarines|brugnon', es: 'nectarinas|pelón',
    ja: 'ネクタリン', ko: '천도복숭아', zh: '油桃',
    parent: 'peach', standIns: ['peach', 'apricot', 'plum'], kcal: 44, grams: { piece: 142, cup: 143 }, // SR 09191
  },
  apricot: {
    en: 'apricots', fr: 'abricots', es: 'albaricoques|damasco|chabacano',
    ja: 'あんず|杏|アプリコット', ko: '살구', zh: '杏|杏子',
    standIns: ['peach', 'plum'], section: 'produce', place: 'fridge', unit: 'g', art: 'peach',
    days: { pantry: 2, fridge: 4 }, kcal: 48, grams: { piece: 35, cup: 165 }, // SR 09021, FoodKeeper 249
  },
  plum: {
    en: 'plums|greengage|damson|pluot', fr: 'prunes|mirabelles|quetsches|reine-claude', es: 'ciruelas',
    ja: 'すもも|プラム', ko: '자두', zh: '李子|西梅|黑布林',
    standIns: ['peach', 'apricot'], section: 'produce', place: 'fridge', unit: 'g', art: 'plum',
    days: { pantry: 3, fridge: 4, freezer: 60 }, kcal: 46, grams: { piece: 66, cup: 165 }, // SR 09279, FoodKeeper 266
  },
  ume: {
    en: 'green ume plums|ume', fr: 'prunes ume', es: 'ciruelas ume',
    ja: '青梅|あおうめ|完熟梅', ko: '매실|청매실', zh: '青梅|梅子',
    contains: ['plum'], section: 'produce', place: 'fridge', unit: 'g', art: 'green-apple',
    days: { fridge: 5, freezer: 180 }, kcal: 33, grams: { piece: 20 },
  },
  fig: {
    en: 'figs', fr: 'figues', es: 'higos|brevas',
    ja: 'いちじく|無花果', ko: '무화과', zh: '无花果',
    section: 'produce', place: 'fridge', unit: 'piece', art: 'plum',
    days: { fridge: 3, freezer: 240 }, kcal: 74, grams: { piece: 50, cup: 150 }, // SR 09089
  },
  kiwi: {
    en: 'kiwis|kiwi fruit|kiwifruit', fr: 'kiwis', es: 'kiwis',
    ja: 'キウイ|キウイフルーツ|キウィ', ko: '키위|참다래|골드키위', zh: '猕猴桃|奇异果',
    section: 'produce', place: 'fridge', unit: 'piece', art: 'kiwi-fruit',
    days: { pantry: 4, fridge: 14 }, kcal: 61, grams: { piece: 69, cup: 180 }, // SR 09148, FoodKeeper 263
  },
  mango: {
    en: 'mangoes|mangos', fr: 'mangues', es: 'mangos',
    ja: 'マンゴー', ko: '망고|애플망고', zh: '芒果',
    standIns: ['peach', 'papaya'], section: 'produce', place: 'fridge', unit: 'piece', art: 'mango',
    days: { pantry: 4, fridge: 7, freezer: 210 }, kcal: 60, grams: { piece: 250, cup: 165 }, // SR 09176, FoodKeeper 265
  },
  pineapple: {
    en: 'pineapple', fr: 'ananas', es: 'piña|ananá',
    ja: 'パイナップル|パイン', ko: '파인애플', zh: '菠萝|凤梨',
    standIns: ['canned_pineapple', 'mango'], section: 'produce', place: 'fridge', unit: 'piece', art: 'pineapple',
    days: { pantry: 2, fridge: 6, freezer: 330 }, opened: { fridge: 4 }, kcal: 50, grams: { piece: 905, cup: 165, slice: 84 }, // SR 09266, FoodKeeper 267
  },
  papaya: {
    en: 'papayas|pawpaw|green papaya', fr: 'papayes', es: 'papayas|lechosa|fruta bomba',
    ja: 'パパイヤ|パパイア', ko: '파파야', zh: '木瓜|青木瓜',
    standIns: ['mango'], section: 'produce', place: 'fridge', unit: 'piece', art: 'mango',
    days: { pantry: 4, fridge: 7, freezer: 210 }, kcal: 43, grams: { piece: 400, cup: 145 }, // SR 09226, FoodKeeper 265
  },
  melon: {
    en: 'melon|cantaloupe|honeydew|honeydew melon|galia melon|rockmelon',
    fr: 'melon|melon charentais|cantaloup|melon miel',
    es: 'melón|melón piel de sapo|melón galia|melón cantalupo',
    ja: 'メロン|マスクメロン', ko: '멜론|메론', zh: '哈密瓜|甜瓜|蜜瓜|网纹瓜',
    section: 'produce', place: 'fridge', unit: 'piece', art: 'melon',
    days: { pantry: 3, fridge: 10, freezer: 360 }, opened: { fridge: 3 }, kcal: 34, grams: { piece: 700, cup: 160, slice: 70 }, // SR 09181, FoodKeeper 496
  },
  korean_melon: {
    en: 'Korean melons|chamoe', fr: 'melons coréens', es: 'melones coreanos',
    ja: 'まくわうり|真桑瓜', ko: '참외', zh: '香瓜|羊角蜜',
    parent: 'melon', standIns: ['melon'], grams: { piece: 300, cup: 160 },
  },
  watermelon: {
    en: 'watermelon', fr: 'pastèque|melon d’eau', es: 'sandía|patilla',
    ja: 'すいか|西瓜', ko: '수박', zh: '西瓜',
    standIns: ['melon'], section: 'produce', place: 'fridge', unit: 'piece', art: 'watermelon',
    days: { pantry: 2, fridge: 4, freezer: 360 }, opened: { fridge: 3 }, kcal: 30, grams: { piece: 3000, cup: 152, slice: 286 }, // SR 09326, FoodKeeper 495
  },
  pomegranate: {
    en: 'pomegranates|pomegranate seeds|pomegranate arils', fr: 'grenades|graines de grenade', es: 'granadas',
    ja: 'ざくろ|石榴', ko: '석류', zh: '石榴',
    section: 'produce', place: 'fridge', unit: 'piece', art: 'red-apple',
    days: { pantry: 4, fridge: 60, freezer: 330 }, opened: { fridge: 5 }, kcal: 83, grams: { piece: 160, cup: 174 }, // FoodKeeper 269
  },
  persimmon: {
    en: 'persimmons|sharon fruit|kaki', fr: 'kakis|plaquemine', es: 'caquis|kaki|persimón',
    ja: '柿|富有柿|ふゆうがき', ko: '감|단감|홍시|연시|대봉', zh: '柿子|脆柿',
    section: 'produce', place: 'fridge', unit: 'piece', art: 'tangerine',
    days: { pantry: 4, fridge: 14, freezer: 90 }, kcal: 70, grams: { piece: 168, cup: 165 }, // SR 09263
  },
  rhubarb: {
    en: 'rhubarb', fr: 'rhubarbe', es: 'ruibarbo',
    ja: 'ルバーブ', ko: '루바브', zh: '食用大黄|大黄',
    section: 'produce', place: 'fridge', unit: 'g', art: 'celery',
    days: { fridge: 5, freezer: 300 }, kcal: 21, grams: { piece: 51, cup: 122, bunch: 450 }, // SR 09307, FoodKeeper 300
  },
  passion_fruit: {
    en: 'passion fruit|passionfruit', fr: 'fruits de la passion|fruit de la passion|maracuja', es: 'maracuyá|fruta de la pasión|parchita|granadilla',
    ja: 'パッションフルーツ', ko: '패션프루트|백향과|패션후르츠', zh: '百香果',
    section: 'produce', place: 'fridge', unit: 'piece', art: 'plum',
    days: { pantry: 4, fridge: 7, freezer: 210 }, kcal: 97, grams: { piece: 18, cup: 236 }, // SR 09231, FoodKeeper 265
  },
  guava: {
    en: 'guavas', fr: 'goyaves', es: 'guayabas',
    ja: 'グアバ', ko: '구아바', zh: '番石榴|芭乐',
    section: 'produce', place: 'fridge', unit: 'piece', art: 'green-apple',
    days: { pantry: 3, fridge: 3 }, kcal: 68, grams: { piece: 55, cup: 165 }, // SR 09139, FoodKeeper 262
  },
  lychee: {
    en: 'lychees|litchi', fr: 'litchis', es: 'lichis',
    ja: 'ライチ', ko: '리치', zh: '荔枝',
    section: 'produce', place: 'fridge', unit: 'g', art: 'cherries',
    days: { fridge: 7, freezer: 360 }, kcal: 66, grams: { piece: 10, cup: 190 }, // SR 09164, FoodKeeper 252
  },
  longan: {
    en: 'longans', fr: 'longanes', es: 'longanes|ojo de dragón',
    ja: '竜眼|りゅうがん', ko: '용안', zh: '龙眼|桂圆',
    standIns: ['lychee'], section: 'produce', place: 'fridge', unit: 'g', art: 'grapes',
    days: { fridge: 7, freezer: 360 }, kcal: 60, grams: { piece: 4, cup: 150 }, // SR 09172, FoodKeeper 252
  },
  rambutan: {
    en: 'rambutans', fr: 'ramboutans', es: 'rambutanes',
    ja: 'ランブータン', ko: '람부탄', zh: '红毛丹',
    standIns: ['lychee'], section: 'produce', place: 'fridge', unit: 'g', art: 'cherries',
    days: { fridge: 7 }, kcal: 75, grams: { piece: 9, cup: 150 },
  },
  dragon_fruit: {
    en: 'dragon fruit|pitaya', fr: 'fruits du dragon|pitaya', es: 'pitahayas|pitaya|fruta del dragón',
    ja: 'ドラゴンフルーツ', ko: '용과', zh: '火龙果',
    section: 'produce', place: 'fridge', unit: 'piece', art: 'mango',
    days: { pantry: 4, fridge: 18, freezer: 330 }, kcal: 60, grams: { piece: 250, cup: 180 }, // FoodKeeper 480
  },
  star_fruit: {
    en: 'star fruit|carambola', fr: 'caramboles', es: 'carambolas',
    ja: 'スターフルーツ', ko: '스타프루트', zh: '杨桃',
    section: 'produce', place: 'fridge', unit: 'piece', art: 'lemon',
    days: { pantry: 7, fridge: 11, freezer: 330 }, kcal: 31, grams: { piece: 91, cup: 108 }, // SR 09060, FoodKeeper 478
  },
  cherimoya: {
    en: 'cherimoyas|custard apple', fr: 'chérimoles|anone', es: 'chirimoyas|anón',
    ja: 'チェリモヤ', ko: '체리모야', zh: '释迦果|番荔枝',
    section: 'produce', place: 'fridge', unit: 'piece', art: 'green-apple',
    days: { pantry: 3, fridge: 4, freezer: 330 }, kcal: 75, grams: { piece: 235, cup: 160 }, // SR 09062, FoodKeeper 255
  },
  soursop: {
    en: 'soursop', fr: 'corossol', es: 'guanábana',
    ja: 'サワーソップ', ko: '그라비올라', zh: '刺果番荔枝',
    section: 'produce', place: 'fridge', unit: 'piece', art: 'green-apple',
    days: { pantry: 3, fridge: 4, freezer: 180 }, kcal: 66, grams: { piece: 625, cup: 225 }, // SR 09315
  },
  loquat: {
    en: 'loquats', fr: 'nèfles', es: 'nísperos',
    ja: 'びわ|枇杷', ko: '비파', zh: '枇杷',
    standIns: ['apricot'], section: 'produce', place: 'fridge', unit: 'g', art: 'peach',
    days: { pantry: 3, fridge: 7 }, kcal: 47, grams: { piece: 16, cup: 149 }, // SR 09174
  },
  prickly_pear: {
    en: 'prickly pears|cactus pear', fr: 'figues de Barbarie', es: 'higos chumbos|tuna roja',
    ja: 'カクタスペア', ko: '백년초', zh: '仙人掌果',
    section: 'produce', place: 'fridge', unit: 'piece', art: 'pear',
    days: { pantry: 4, fridge: 11, freezer: 330 }, kcal: 41, grams: { piece: 103, cup: 149 }, // SR 09287, FoodKeeper 479
  },
  physalis: {
    en: 'physalis|golden berries|cape gooseberries', fr: 'physalis|cerises de terre', es: 'uchuvas|aguaymanto|physalis',
    ja: '食用ほおずき|ほおずき', ko: '골든베리', zh: '灯笼果|姑娘果',
    section: 'produce', place: 'fridge', unit: 'g', art: 'cherries',
    days: { fridge: 14 }, kcal: 53, grams: { piece: 5, cup: 140 }, // SR 09138
  },
  jackfruit: {
    en: 'jackfruit', fr: 'jacquier|fruit du jacquier', es: 'yaca',
    ja: 'ジャックフルーツ', ko: '잭프루트', zh: '菠萝蜜',
    section: 'produce', place: 'fridge', unit: 'g', art: 'melon',
    days: { fridge: 5, freezer: 60 }, kcal: 95, grams: { cup: 165, can: 280 }, // SR 09144
  },
  durian: {
    en: 'durian', fr: 'durian', es: 'durián',
    ja: 'ドリアン', ko: '두리안', zh: '榴莲',
    section: 'produce', place: 'fridge', unit: 'g', art: 'melon',
    days: { fridge: 4, freezer: 90 }, kcal: 147, grams: { piece: 602, cup: 243 }, // SR 09422
  },
  mangosteen: {
    en: 'mangosteens', fr: 'mangoustans', es: 'mangostanes',
    ja: 'マンゴスチン', ko: '망고스틴', zh: '山竹',
    section: 'produce', place: 'fridge', unit: 'g', art: 'plum', days: { fridge: 10 }, kcal: 73, grams: { piece: 30 },
  },
  bayberry: {
    en: 'Chinese bayberries|bayberries|yangmei', fr: 'fraises chinoises', es: 'fresas chinas',
    ja: 'やまもも', ko: '소귀나무열매', zh: '杨梅',
    section: 'produce', place: 'fridge', unit: 'g', art: 'raspberry',
    days: { fridge: 3, freezer: 180 }, kcal: 30, grams: { piece: 10, cup: 140 },
  },
  hawthorn: {
    en: 'hawthorn berries|hawthorn|haws', fr: 'cenelles', es: 'tejocotes|majuelas',
    ja: 'さんざし|山査子', ko: '산사열매', zh: '山楂',
    section: 'produce', place: 'fridge', unit: 'g', art: 'red-apple',
    days: { fridge: 21, freezer: 180 }, kcal: 100, grams: { piece: 8, cup: 130 },
  },
  coconut: {
    en: 'coconut|fresh coconut|whole coconut', fr: 'noix de coco', es: 'coco',
    ja: 'ココナッツ|やしの実', ko: '코코넛', zh: '椰子|椰肉',
    standIns: ['desiccated_coconut'], section: 'produce', place: 'pantry', unit: 'piece', art: 'coconut',
    days: { pantry: 7, fridge: 18 }, opened: { fridge: 5 }, kcal: 354, grams: { piece: 397, cup: 80 }, // SR 12104, FoodKeeper 258
  },
  fruit_salad: {
    en: 'fruit salad|mixed fruit|fruit cup|cut fruit', fr: 'salade de fruits|mélange de fruits', es: 'macedonia de frutas|macedonia|ensalada de frutas',
    ja: 'カットフルーツ|ミックスフルーツ', ko: '과일샐러드|컵과일', zh: '水果沙拉|水果拼盘|果切',
    contains: ['melon', 'pineapple', 'grape', 'apple', 'orange', 'kiwi', 'strawberry'], section: 'produce', place: 'fridge', unit: 'g', art: 'melon',
    days: { pantry: 0, fridge: 4 }, kcal: 50, grams: { cup: 165 },
  },
  applesauce: {
    en: 'applesauce|apple sauce|apple puree', fr: 'compote de pommes|compote|purée de pommes', es: 'compota de manzana|puré de manzana',
    ja: 'アップルソース|りんごピューレ', ko: '사과퓌레|사과퓨레|애플소스', zh: '苹果泥|苹果酱',
    contains: ['apple'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'jar',
    days: { pantry: 450, fridge: 10, freezer: 60 }, opened: { fridge: 8 }, kcal: 42, grams: { cup: 244 }, // SR 09019, FoodKeeper 370
  },
};
