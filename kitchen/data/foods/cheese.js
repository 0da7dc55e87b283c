export default {
  cheese: {
    en: 'cheese|shredded cheese|grated cheese|cheese blend|mexican cheese blend|mexican blend|hard cheese|chs', fr: 'fromage|fromage râpé|râpé', es: 'queso|queso rallado|queso tierno|mezcla de quesos',
    ja: 'チーズ|ピザ用チーズ|とろけるチーズ|シュレッドチーズ|ミックスチーズ|ナチュラルチーズ', ko: '치즈|슈레드 치즈|자연치즈', zh: '奶酪|芝士|起司|干酪|乳酪|芝士碎',
    contains: ['milk'], standIns: ['vegan_cheese'], allergens: ['milk'], section: 'dairy', place: 'fridge', unit: 'g', art: 'cheese-wedge',
    days: { fridge: 30, freezer: 105 }, opened: { fridge: 21 }, kcal: 404, grams: { cup: 113, slice: 21, piece: 200 }, // SR 01009, FoodKeeper 5
  },
  cheddar: {
    en: 'cheddar|cheddar cheese|sharp cheddar|mature cheddar|red leicester|colby|double gloucester|wensleydale', fr: 'cheddar', es: 'queso cheddar|cheddar',
    ja: 'チェダーチーズ|チェダー', ko: '체다치즈|체더치즈|체다', zh: '切达奶酪|车达芝士|车打芝士|切达',
    parent: 'cheese', standIns: ['cheese', 'monterey_jack', 'gouda', 'emmental', 'gruyere'],
    days: { pantry: 14, fridge: 180, freezer: 180 }, opened: { fridge: 24 }, // FoodKeeper 3
  },
  mozzarella: {
    en: 'mozzarella|mozzarella cheese|bocconcini|buffalo mozzarella|pizza cheese|mozz', fr: 'mozzarella|mozza|bocconcini', es: 'mozzarella|queso mozzarella|muzzarella|mozarela',
    ja: 'モッツァレラチーズ|モッツァレラ|モツァレラ', ko: '모차렐라|모짜렐라|모짜렐라 치즈|모차렐라 치즈|피자치즈', zh: '马苏里拉|马苏里拉奶酪|马苏里拉芝士|莫扎瑞拉',
    parent: 'cheese', standIns: ['provolone', 'monterey_jack', 'oaxaca_cheese'], art: 'white-cheese',
    days: { fridge: 21, freezer: 105 }, opened: { fridge: 5 }, kcal: 300, grams: { piece: 125, cup: 112, slice: 28 }, // SR 01026
  },
  burrata: {
    en: 'burrata|stracciatella cheese', fr: 'burrata', es: 'burrata',
    ja: 'ブッラータ|ブラータ', ko: '부라타|부라타 치즈', zh: '布拉塔奶酪',
    parent: 'mozzarella', standIns: ['mozzarella'],
    days: { fridge: 7 }, opened: { fridge: 1 }, kcal: 260,
  },
  string_cheese: {
    en: 'string cheese|cheese sticks|Babybel|cheestrings', fr: 'fromage à effilocher|Babybel|Ficello', es: 'palitos de queso|Babybel',
    ja: 'さけるチーズ|ストリングチーズ', ko: '스트링치즈', zh: '手撕奶酪|奶酪棒',
    parent: 'cheese', unit: 'piece', art: 'white-cheese',
    days: { fridge: 150 }, kcal: 295, grams: { piece: 25, cup: 112 }, // SR 01029, FoodKeeper 544
  },
  parmesan: {
    en: 'parmesan|parmesan cheese|parmigiano reggiano|parmigiano|parm', fr: 'parmesan|parmigiano reggiano', es: 'parmesano|queso parmesano|reggianito',
    ja: 'パルメザンチーズ|パルメザン|粉チーズ|こなチーズ|パルミジャーノ', ko: '파르메산 치즈|파마산 치즈|파마산|파르미지아노|치즈가루', zh: '帕玛森奶酪|帕玛森|帕尔马干酪|巴马臣|芝士粉',
    parent: 'cheese', standIns: ['pecorino', 'asiago'], notFor: ['vegetarian'],
    days: { pantry: 14, fridge: 180, freezer: 180 }, opened: { fridge: 28 }, kcal: 392, grams: { cup: 100, piece: 200, slice: 10 }, // SR 01033, FoodKeeper 3
  },
  grana_padano: {
    en: 'Grana Padano', fr: 'grana padano', es: 'grana padano',
    ja: 'グラナパダーノ', ko: '그라나파다노', zh: '哥瑞纳帕达诺奶酪',
    parent: 'parmesan', standIns: ['parmesan', 'pecorino'], allergens: ['egg'],
  },
  pecorino: {
    en: 'pecorino|pecorino romano|romano cheese|pecorino romano cheese', fr: 'pecorino', es: 'pecorino|queso pecorino',
    ja: 'ペコリーノ|ペコリーノロマーノ', ko: '페코리노', zh: '佩科里诺奶酪|佩科里诺',
    parent: 'cheese', standIns: ['parmesan', 'manchego'], notFor: ['vegetarian'],
    days: { pantry: 14, fridge: 180, freezer: 180 }, opened: { fridge: 28 }, kcal: 387, grams: { cup: 100, piece: 200, slice: 10 }, // SR 01038, FoodKeeper 3
  },
  asiago: {
    en: 'asiago|asiago cheese', fr: 'asiago', es: 'queso asiago',
    ja: 'アジアーゴ', ko: '아시아고', zh: '阿齐亚戈奶酪',
    parent: 'cheese', standIns: ['parmesan'], notFor: ['vegetarian'],
    days: { pantry: 14, fridge: 180, freezer: 180 }, kcal: 390,
  },
  gruyere: {
    en: 'Gruyère|gruyere cheese|appenzeller', fr: 'gruyère|gruyère râpé|appenzeller', es: 'gruyer|queso gruyère',
    ja: 'グリュイエール|グリュイエールチーズ', ko: '그뤼에르|그뤼에르 치즈', zh: '格鲁耶尔奶酪|格吕耶尔',
    parent: 'cheese', standIns: ['comte', 'emmental', 'cheddar', 'cheese'], notFor: ['vegetarian'],
    days: { pantry: 14, fridge: 180, freezer: 180 }, opened: { fridge: 24 }, kcal: 413, // SR 01023, FoodKeeper 3
  },
  emmental: {
    en: 'Emmental|swiss cheese|emmenthal|jarlsberg|maasdam|Leerdammer|emmentaler|swiss', fr: 'emmental|emmental râpé|fromage suisse|Leerdammer|maasdam', es: 'emmental|queso emmental|queso suizo',
    ja: 'エメンタール|エメンタールチーズ', ko: '에멘탈|에멘탈 치즈', zh: '埃门塔尔奶酪|大孔奶酪|瑞士奶酪',
    parent: 'cheese', standIns: ['gruyere', 'comte', 'gouda', 'cheddar', 'cheese'],
    days: { pantry: 14, fridge: 180, freezer: 180 }, opened: { fridge: 24 }, kcal: 393, // SR 01040, FoodKeeper 3
  },
  comte: {
    en: 'Comté|beaufort', fr: 'comté|beaufort|abondance', es: 'comté|queso comté',
    ja: 'コンテチーズ|コンテ', ko: '콩테 치즈|콩테', zh: '孔泰奶酪',
    parent: 'cheese', standIns: ['gruyere', 'emmental', 'cheddar', 'cheese'], notFor: ['vegetarian'],
    days: { pantry: 14, fridge: 90, freezer: 180 }, kcal: 415,
  },
  gouda: {
    en: 'Gouda|gouda cheese|smoked gouda', fr: 'gouda', es: 'gouda|queso gouda',
    ja: 'ゴーダチーズ|ゴーダ', ko: '고다치즈|고다', zh: '高达奶酪|豪达奶酪',
    parent: 'cheese', standIns: ['edam', 'cheddar', 'emmental', 'cheese'],
    days: { pantry: 14, fridge: 180, freezer: 180 }, kcal: 356, // SR 01022, FoodKeeper 3
  },
  edam: {
    en: 'Edam', fr: 'édam|mimolette', es: 'queso edam|edam|queso de bola',
    ja: 'エダムチーズ|ミモレット', ko: '에담치즈', zh: '艾登奶酪|红波奶酪',
    parent: 'cheese', standIns: ['gouda', 'cheddar', 'cheese'],
    days: { pantry: 14, fridge: 180, freezer: 180 }, kcal: 357, // SR 01018, FoodKeeper 3
  },
  monterey_jack: {
    en: 'Monterey Jack|monterey jack cheese|jack cheese|pepper jack|colby jack', fr: 'Monterey Jack', es: 'Monterey Jack|queso Monterey',
    ja: 'モントレージャック', ko: '몬테레이잭|콜비잭', zh: '蒙特利杰克奶酪',
    parent: 'cheese', standIns: ['cheddar', 'mozzarella', 'gouda', 'cheese'],
    days: { fridge: 180, freezer: 180 }, kcal: 373, // SR 01025, FoodKeeper 3
  },
  provolone: {
    en: 'provolone|provolone cheese|scamorza', fr: 'provolone|scamorza', es: 'provolone|provoleta',
    ja: 'プロヴォローネ|スカモルツァ', ko: '프로볼로네', zh: '波萝伏洛奶酪',
    parent: 'cheese', standIns: ['mozzarella', 'cheese'], notFor: ['vegetarian'],
    days: { fridge: 90, freezer: 180 }, kcal: 351, // SR 01035
  },
  fontina: {
    en: 'fontina|fontina cheese|taleggio', fr: 'fontina|taleggio', es: 'fontina|queso fontina',
    ja: 'フォンティーナ|タレッジョ', ko: '폰티나', zh: '芳提娜奶酪',
    parent: 'cheese', standIns: ['gruyere', 'gouda'], notFor: ['vegetarian'], kcal: 389, // SR 01020
  },
  havarti: {
    en: 'Havarti|muenster|muenster cheese', fr: 'havarti', es: 'havarti|queso havarti|queso mantecoso',
    ja: 'ハバティ', ko: '하바티|하바티 치즈', zh: '哈瓦蒂奶酪',
    parent: 'cheese', standIns: ['gouda', 'monterey_jack', 'cheese'], kcal: 368, // SR 01030
  },
  manchego: {
    en: 'Manchego|manchego cheese|idiazabal', fr: 'manchego|ossau-iraty|fromage de brebis', es: 'queso manchego|manchego|queso curado|queso semicurado|queso de oveja|idiazábal|queso viejo',
    ja: 'マンチェゴ', ko: '만체고', zh: '曼彻格奶酪',
    parent: 'cheese', standIns: ['pecorino', 'comte', 'cheddar', 'cheese'], notFor: ['vegetarian'],
    days: { pantry: 14, fridge: 180, freezer: 180 }, kcal: 420, // FoodKeeper 3
  },
  tomme: {
    en: 'tomme|cantal', fr: 'tomme|tomme de Savoie|cantal|saint-nectaire|morbier|fromage Oka|saint-paulin', es: 'queso tomme|queso cantal',
    ja: 'トムチーズ|カンタル', ko: '톰 치즈', zh: '多姆奶酪',
    parent: 'cheese', standIns: ['gouda', 'raclette', 'cheese'], notFor: ['vegetarian'], kcal: 360,
  },
  feta: {
    en: 'feta|feta cheese|greek salad cheese', fr: 'feta|fromage feta', es: 'feta|queso feta',
    ja: 'フェタチーズ|フェタ', ko: '페타치즈|페타', zh: '菲达奶酪|菲达|飞达芝士',
    parent: 'cheese', standIns: ['goat_cheese', 'queso_fresco'], art: 'white-cheese',
    days: { fridge: 45, freezer: 90 }, opened: { fridge: 7 }, kcal: 264, grams: { cup: 150, piece: 200 }, // SR 01019
  },
  goat_cheese: {
    en: 'goat cheese|goat’s cheese|goats cheese|chèvre', fr: 'fromage de chèvre|chèvre|bûche de chèvre|crottin|chèvre frais', es: 'queso de cabra|rulo de cabra',
    ja: 'シェーブルチーズ|ヤギのチーズ|シェーブル', ko: '염소치즈|고트치즈', zh: '山羊奶酪',
    parent: 'cheese', standIns: ['feta'], art: 'white-cheese',
    days: { fridge: 14, freezer: 180 }, opened: { fridge: 7 }, kcal: 264, grams: { cup: 140, piece: 150, slice: 20 }, // SR 01159, FoodKeeper 7
  },
  blue_cheese: {
    en: 'blue cheese|stilton|gorgonzola|roquefort|bleu cheese|danish blue', fr: 'fromage bleu|bleu|roquefort|bleu d’Auvergne|gorgonzola|fourme d’Ambert', es: 'queso azul|cabrales|roquefort|gorgonzola',
    ja: 'ブルーチーズ|ゴルゴンゾーラ|ロックフォール', ko: '블루치즈|고르곤졸라', zh: '蓝纹奶酪|蓝纹芝士',
    parent: 'cheese', standIns: ['goat_cheese', 'feta'], notFor: ['vegetarian'],
    days: { fridge: 30, freezer: 180 }, opened: { fridge: 14 }, kcal: 353, grams: { cup: 135, piece: 150 }, // SR 01004
  },
  brie: {
    en: 'Brie|brie cheese', fr: 'brie|coulommiers|brie de Meaux|Caprice des Dieux', es: 'brie|queso brie',
    ja: 'ブリーチーズ', ko: '브리치즈', zh: '布里奶酪|布里芝士',
    parent: 'cheese', standIns: ['camembert'], art: 'white-cheese',
    days: { fridge: 10, freezer: 180 }, opened: { fridge: 7 }, kcal: 334, grams: { cup: 144, piece: 200, slice: 25 }, // SR 01006, FoodKeeper 7
  },
  camembert: {
    en: 'Camembert', fr: 'camembert', es: 'camembert|queso camembert',
    ja: 'カマンベール|カマンベールチーズ', ko: '카망베르|까망베르|까망베르 치즈|카망베르 치즈', zh: '卡门贝尔奶酪|金文毕',
    parent: 'cheese', standIns: ['brie'], art: 'white-cheese',
    days: { fridge: 10, freezer: 180 }, opened: { fridge: 7 }, kcal: 300, grams: { cup: 144, piece: 250, slice: 25 }, // SR 01007, FoodKeeper 7
  },
  reblochon: {
    en: 'Reblochon', fr: 'reblochon|fromage à tartiflette', es: 'reblochon',
    ja: 'ルブロション', ko: '르블로숑', zh: '瑞布罗申奶酪',
    parent: 'cheese', standIns: ['raclette', 'camembert', 'brie'], notFor: ['vegetarian'],
    days: { fridge: 14, freezer: 180 }, opened: { fridge: 7 }, kcal: 330, grams: { piece: 450, cup: 140, slice: 30 },
  },
  munster: {
    en: 'Munster|époisses|washed-rind cheese', fr: 'munster|maroilles|époisses|pont-l’évêque|livarot|Mont d’Or', es: 'queso munster|torta del Casar',
    ja: 'ウォッシュチーズ|マンステール', ko: '묑스테르', zh: '洗浸奶酪',
    parent: 'cheese', standIns: ['reblochon'], notFor: ['vegetarian'],
    days: { fridge: 14, freezer: 180 }, opened: { fridge: 7 }, kcal: 340,
  },
  raclette: {
    en: 'raclette|raclette cheese', fr: 'fromage à raclette|raclette', es: 'queso raclette|raclette',
    ja: 'ラクレット|ラクレットチーズ', ko: '라클렛|라클레트', zh: '拉可雷特奶酪',
    parent: 'cheese', standIns: ['gruyere', 'emmental', 'reblochon'], notFor: ['vegetarian'],
    days: { fridge: 30, freezer: 180 }, opened: { fridge: 10 }, kcal: 355, grams: { slice: 28, cup: 113, piece: 400 },
  },
  processed_cheese: {
    en: 'processed cheese|american cheese|cheese slices|Kraft singles|Velveeta|cheese singles', fr: 'fromage fondu|tranches de fromage fondu|toastinette', es: 'queso en lonchas|queso fundido|queso americano|queso amarillo|tranchetes',
    ja: 'スライスチーズ|プロセスチーズ|ベビーチーズ|6Pチーズ', ko: '슬라이스 치즈|가공치즈|체다 슬라이스', zh: '芝士片|奶酪片|再制干酪',
    parent: 'cheese', contains: ['milk', 'soybeans'], standIns: ['cheddar', 'cheese', 'gouda'], allergens: ['soy'], unit: 'pack',
    days: { fridge: 24 }, kcal: 366, grams: { piece: 19, slice: 19, cup: 113 }, // SR 01042, FoodKeeper 6
  },
  queso_fresco: {
    en: 'queso fresco|queso blanco|panela cheese|fresh cheese', fr: 'queso fresco', es: 'queso fresco|queso panela|queso blanco|queso de Burgos|queso ranchero',
    ja: 'ケソフレスコ', ko: '케소 프레스코', zh: '墨西哥鲜奶酪',
    parent: 'cheese', standIns: ['feta', 'cotija'], art: 'white-cheese',
    days: { fridge: 14, freezer: 60 }, opened: { fridge: 5 }, kcal: 299, grams: { cup: 122, piece: 250, slice: 30 }, // SR 01228
  },
  cotija: {
    en: 'cotija|cotija cheese', fr: 'cotija', es: 'queso cotija|cotija|queso añejo|queso costeño',
    ja: 'コティハチーズ', ko: '코티하 치즈', zh: '科蒂哈奶酪',
    parent: 'cheese', standIns: ['feta', 'parmesan', 'queso_fresco'], notFor: ['vegetarian'], art: 'white-cheese',
    kcal: 373, // SR 01165
  },
  oaxaca_cheese: {
    en: 'Oaxaca cheese|asadero|chihuahua cheese|quesadilla cheese', fr: 'fromage Oaxaca', es: 'queso Oaxaca|quesillo|queso asadero|queso Chihuahua|queso de hebra',
    ja: 'オアハカチーズ', ko: '오악사카 치즈', zh: '瓦哈卡奶酪',
    parent: 'cheese', standIns: ['mozzarella', 'monterey_jack'], art: 'white-cheese',
    days: { fridge: 21, freezer: 90 }, opened: { fridge: 7 }, kcal: 356, // SR 01166
  },
  cheese_curds: {
    en: 'cheese curds', fr: 'fromage en grains|fromage à poutine', es: 'cuajada de queso',
    ja: 'チーズカード', ko: '치즈 커드', zh: '奶酪凝块',
    parent: 'cheese', standIns: ['mozzarella'], art: 'white-cheese',
    days: { fridge: 14, freezer: 120 }, opened: { fridge: 7 }, kcal: 390, // FoodKeeper 628
  },
  cream_cheese: {
    en: 'cream cheese|Philadelphia|soft cheese|neufchatel|crm cheese', fr: 'fromage à tartiner|fromage à la crème|Philadelphia|St Môret|fromage frais|cream cheese', es: 'queso crema|queso de untar|Philadelphia|queso para untar',
    ja: 'クリームチーズ|フィラデルフィア', ko: '크림치즈|필라델피아', zh: '奶油奶酪|奶油芝士|忌廉芝士',
    contains: ['cheese'], standIns: ['mascarpone', 'ricotta'], section: 'dairy', place: 'fridge', unit: 'g', art: 'white-cheese',
    days: { fridge: 14 }, opened: { fridge: 10 }, kcal: 350, grams: { cup: 232, piece: 226 }, // SR 01017, FoodKeeper 10
  },
  herb_cream_cheese: {
    en: 'garlic and herb cheese|Boursin|herb cream cheese|garlic and herb cream cheese', fr: 'fromage ail et fines herbes|Boursin', es: 'queso de untar a las finas hierbas|Boursin',
    ja: 'ブルサン|ハーブクリームチーズ', ko: '허브 크림치즈|부르생', zh: '蒜香奶油奶酪',
    contains: ['cream_cheese', 'garlic', 'parsley', 'chives'], standIns: ['cream_cheese'], section: 'dairy', place: 'fridge', unit: 'g', art: 'white-cheese',
    days: { fridge: 21 }, opened: { fridge: 7 }, kcal: 400, grams: { cup: 232, piece: 150 },
  },
  cheese_spread: {
    en: 'cheese spread|Laughing Cow|cheese triangles|Dairylea|Cheez Whiz', fr: 'crème de fromage|Vache qui rit|Kiri|cancoillotte', es: 'quesitos|queso en porciones|El Caserío',
    ja: 'チーズスプレッド', ko: '치즈 스프레드|포션치즈', zh: '涂抹奶酪|乐芝牛',
    contains: ['cheese'], standIns: ['cream_cheese'], section: 'dairy', place: 'fridge', unit: 'pack', art: 'white-cheese',
    days: { fridge: 90 }, opened: { fridge: 14 }, kcal: 290, grams: { piece: 17, cup: 240 }, // SR 01048
  },
  cottage_cheese: {
    en: 'cottage cheese', fr: 'cottage cheese|fromage cottage', es: 'queso cottage|cottage',
    ja: 'カッテージチーズ', ko: '코티지 치즈', zh: '茅屋奶酪|乡村奶酪',
    contains: ['cheese'], standIns: ['ricotta', 'fromage_blanc'], section: 'dairy', place: 'fridge', unit: 'g', art: 'white-cheese',
    days: { fridge: 14 }, opened: { fridge: 7 }, kcal: 98, grams: { cup: 220 }, // SR 01012, FoodKeeper 9
  },
  ricotta: {
    en: 'ricotta|ricotta cheese', fr: 'ricotta|brousse|brocciu', es: 'ricota|ricotta|requesón|mató',
    ja: 'リコッタ|リコッタチーズ', ko: '리코타|리코타 치즈', zh: '里科塔奶酪|乳清奶酪|瑞可塔',
    contains: ['cheese'], standIns: ['cottage_cheese', 'cream_cheese', 'mascarpone'], section: 'dairy', place: 'fridge', unit: 'g', art: 'white-cheese',
    days: { fridge: 14, freezer: 60 }, opened: { fridge: 7 }, kcal: 174, grams: { cup: 246 }, // SR 01036, FoodKeeper 490
  },
  mascarpone: {
    en: 'mascarpone|mascarpone cheese', fr: 'mascarpone', es: 'mascarpone|queso mascarpone',
    ja: 'マスカルポーネ', ko: '마스카르포네|마스카포네', zh: '马斯卡彭|马斯卡彭奶酪',
    contains: ['cheese', 'cream'], standIns: ['cream_cheese', 'creme_fraiche'], section: 'dairy', place: 'fridge', unit: 'g', art: 'white-cheese',
    days: { fridge: 21 }, opened: { fridge: 4 }, kcal: 430, grams: { cup: 230 },
  },
  paneer: {
    en: 'paneer|paneer cheese', fr: 'paneer|panir', es: 'paneer|queso paneer',
    ja: 'パニール', ko: '파니르', zh: '印度奶酪|印度奶豆腐',
    contains: ['cheese'], standIns: ['firm_tofu', 'halloumi'], section: 'dairy', place: 'fridge', unit: 'g', art: 'white-cheese',
    days: { fridge: 14, freezer: 90 }, opened: { fridge: 4 }, kcal: 320, grams: { cup: 150, piece: 225 },
  },
  halloumi: {
    en: 'halloumi|halloumi cheese|grilling cheese', fr: 'halloumi|fromage à griller', es: 'halloumi|queso para asar|queso para freír',
    ja: 'ハルーミ|ハルミチーズ', ko: '할루미|구워먹는 치즈', zh: '哈罗米奶酪|哈罗米',
    contains: ['cheese'], standIns: ['paneer'], section: 'dairy', place: 'fridge', unit: 'g', art: 'white-cheese',
    days: { fridge: 120, freezer: 180 }, opened: { fridge: 4 }, kcal: 320, grams: { piece: 225, slice: 28, cup: 150 },
  },
  cheese_fondue: {
    en: 'cheese fondue', fr: 'fondue savoyarde|fondue au fromage', es: 'fondue de queso',
    ja: 'チーズフォンデュ', ko: '치즈 퐁뒤|치즈 퐁듀', zh: '奶酪火锅|芝士火锅',
    contains: ['gruyere', 'emmental', 'white_wine'], section: 'dairy', place: 'fridge', unit: 'pack', art: 'pot-of-food',
    days: { fridge: 60 }, opened: { fridge: 3 }, kcal: 230, grams: { cup: 215 },
  },
  vegan_cheese: {
    en: 'vegan cheese|dairy-free cheese|plant-based cheese|Violife|vegan cheddar|vegan mozzarella', fr: 'fromage végétal|faux-mage|râpé végétal', es: 'queso vegano|queso vegetal',
    ja: 'ヴィーガンチーズ|植物性チーズ|豆乳チーズ', ko: '비건 치즈|식물성 치즈', zh: '纯素奶酪|植物奶酪',
    contains: ['coconut_oil', 'cashew'], allergens: ['soy'], section: 'dairy', place: 'fridge', unit: 'g', art: 'tofu',
    days: { fridge: 120 }, opened: { fridge: 5 }, kcal: 285, grams: { cup: 113, slice: 20 }, // FoodKeeper 545
  },
};
