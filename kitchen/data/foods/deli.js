export default {
  bacon: {
    en: 'bacon|streaky bacon|back bacon|rashers|bacon rashers|smoked bacon|bacon strips|canadian bacon', fr: 'bacon|poitrine fumée|lard|lard fumé', es: 'beicon|bacon|tocino|tocineta',
    ja: 'ベーコン|ハーフベーコン', ko: '베이컨', zh: '培根|烟肉',
    contains: ['pork'], standIns: ['turkey_bacon'], section: 'meat_fish', place: 'fridge', unit: 'pack', art: 'bacon',
    days: { fridge: 7, freezer: 30 }, opened: { fridge: 7 }, kcal: 417, grams: { piece: 25, slice: 25, cup: 150 }, // SR 10123, FoodKeeper 79
  },
  lardons: {
    en: 'lardons|bacon lardons|diced bacon|bacon pieces', fr: 'lardons|lardons fumés|allumettes de lardons|lardons nature', es: 'tiras de beicon|taquitos de bacon|bacon en tiras',
    ja: '角切りベーコン|ブロックベーコン|ベーコンブロック', ko: '깍둑 베이컨|통베이컨|라르동', zh: '培根丁|培根碎',
    parent: 'bacon', standIns: ['bacon', 'pancetta'], unit: 'g', kcal: 300,
  },
  pancetta: {
    en: 'pancetta|guanciale', fr: 'pancetta|ventrèche|guanciale', es: 'panceta|panceta curada|guanciale',
    ja: 'パンチェッタ|グアンチャーレ', ko: '판체타|관찰레', zh: '意式培根|意大利咸肉',
    parent: 'bacon', standIns: ['bacon', 'lardons'], unit: 'g',
    days: { fridge: 21, freezer: 30 }, grams: { piece: 10, slice: 10, cup: 150 },
  },
  turkey_bacon: {
    en: 'turkey bacon', fr: 'bacon de dinde|lardons de volaille', es: 'tocino de pavo|bacon de pavo',
    ja: 'ターキーベーコン', ko: '칠면조 베이컨', zh: '火鸡培根',
    contains: ['turkey'], standIns: ['bacon'], section: 'meat_fish', place: 'fridge', unit: 'pack', art: 'bacon',
    days: { fridge: 14, freezer: 60 }, opened: { fridge: 7 }, kcal: 226, grams: { piece: 15, slice: 15 }, // SR 07254, FoodKeeper 431
  },
  salt_pork: {
    en: 'salt pork|fatback', fr: 'lard salé|petit salé', es: 'tocino salado|unto',
    ja: '塩豚|しおぶた', ko: '염장 돼지고기', zh: '咸肉',
    contains: ['pork'], standIns: ['bacon'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'bacon',
    days: { fridge: 30, freezer: 120 }, kcal: 748, grams: { slice: 28 }, // SR 10165
  },
  ham: {
    en: 'ham|cooked ham|deli ham|honey ham|smoked ham|black forest ham|honey roast ham|ham steak', fr: 'jambon|jambon blanc|jambon cuit|jambon de Paris|dés de jambon|jambon supérieur|jbon', es: 'jamón|jamón cocido|jamón york|jamón de york|jamón dulce|lacón|jamón de pierna',
    ja: 'ハム|ロースハム|ボンレスハム', ko: '햄|슬라이스햄|샌드위치햄|김밥햄|잠봉', zh: '火腿|火腿片|方腿|三明治火腿',
    contains: ['pork', 'milk', 'soybeans'], standIns: ['deli_turkey', 'deli_chicken', 'cured_ham'], alsoMeans: ['cured_ham', 'gammon'], allergens: ['milk', 'soy'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'ham',
    days: { fridge: 14, freezer: 30 }, opened: { fridge: 3 }, kcal: 163, grams: { piece: 28, slice: 28, cup: 140 }, // SR 07029, FoodKeeper 515
  },
  gammon: {
    en: 'gammon|gammon steaks|gammon joint|bacon joint', fr: 'jambon à cuire|palette demi-sel', es: 'jamón para hornear|chuleta ahumada|chuleta de Sajonia',
    ja: 'ガモン|骨付きハム', ko: '개먼|통햄', zh: '腌猪腿肉',
    contains: ['pork'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'ham',
    days: { fridge: 7, freezer: 30 }, kcal: 170, grams: { piece: 200 }, // FoodKeeper 89
  },
  cured_ham: {
    en: 'cured ham|prosciutto|parma ham|serrano ham|iberico ham|prosciutto crudo|speck|country ham', fr: 'jambon cru|jambon sec|jambon de Bayonne|jambon de Parme|jambon serrano|prosciutto|speck', es: 'jamón serrano|jamón ibérico|jamón curado|jamón crudo|taquitos de jamón|paleta ibérica|prosciutto',
    ja: '生ハム|なまハム|プロシュート|ハモンセラーノ', ko: '생햄|프로슈토|하몽', zh: '生火腿|金华火腿|帕尔马火腿|西班牙火腿|宣威火腿',
    contains: ['pork'], standIns: ['ham'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'ham',
    days: { pantry: 2, fridge: 60, freezer: 30 }, opened: { fridge: 5 }, kcal: 250, grams: { piece: 15, slice: 15, cup: 140 }, // FoodKeeper 675
  },
  cured_pork_loin: {
    en: 'cured pork loin|coppa|capicola|lonza', fr: 'coppa|lonzo|filet de porc séché', es: 'lomo embuchado|caña de lomo|lomo curado',
    ja: 'コッパ', ko: '코파', zh: '风干猪里脊',
    contains: ['pork', 'garlic'], standIns: ['cured_ham'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'ham',
    days: { pantry: 2, fridge: 60 }, opened: { fridge: 7 }, kcal: 300, grams: { slice: 8 },
  },
  deli_turkey: {
    en: 'deli turkey|sliced turkey|turkey slices|smoked turkey|turkey ham|turkey lunch meat|oven roasted turkey|roasted turkey breast', fr: 'blanc de dinde|jambon de dinde|dinde fumée', es: 'fiambre de pavo|pechuga de pavo|jamón de pavo|pavo en lonchas',
    ja: 'ターキーハム|スモークターキー', ko: '칠면조 햄|터키햄', zh: '火鸡火腿|火鸡肉片',
    contains: ['turkey'], standIns: ['ham', 'deli_chicken', 'cooked_chicken'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'ham',
    days: { fridge: 14, freezer: 30 }, opened: { fridge: 3 }, kcal: 106, grams: { piece: 20, slice: 20, cup: 140 }, // SR 07081, FoodKeeper 514
  },
  deli_chicken: {
    en: 'deli chicken|chicken slices|wafer thin chicken', fr: 'jambon de poulet|blanc de poulet en tranches|jambon de volaille', es: 'fiambre de pollo|jamón de pollo|pechuga de pollo lonchas',
    ja: '鶏ハム|チキンハム', ko: '닭가슴살 햄', zh: '鸡肉火腿',
    contains: ['chicken'], standIns: ['deli_turkey', 'ham'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'ham',
    days: { fridge: 14, freezer: 30 }, opened: { fridge: 3 }, kcal: 100, grams: { piece: 20, slice: 20 }, // FoodKeeper 517
  },
  cold_cuts: {
    en: 'cold cuts|deli meat|lunch meat|charcuterie', fr: 'charcuterie|viandes froides|assortiment de charcuterie', es: 'fiambre|embutidos|carnes frías',
    ja: 'ハム盛り合わせ|シャルキュトリー', ko: '모둠햄|샤퀴테리', zh: '冷切肉|熟食拼盘',
    contains: ['pork', 'beef', 'chicken', 'turkey', 'milk', 'soybeans'], alsoMeans: ['ham', 'cured_ham', 'salami', 'chorizo', 'mortadella', 'deli_turkey', 'deli_chicken', 'pastrami', 'pate'], allergens: ['milk', 'soy', 'mustard'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'ham',
    days: { fridge: 3, freezer: 30 }, kcal: 250, grams: { slice: 20 }, // FoodKeeper 184
  },
  roast_beef: {
    en: 'roast beef|deli roast beef', fr: 'rosbif cuit|rôti de bœuf cuit', es: 'rosbif|carne mechada',
    ja: 'ローストビーフ', ko: '로스트비프', zh: '烤牛肉|酱牛肉|卤牛肉',
    contains: ['beef', 'wheat', 'soybeans'], standIns: ['pastrami'], allergens: ['soy', 'gluten'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'ham',
    days: { fridge: 3, freezer: 30 }, kcal: 130, grams: { slice: 25 }, // FoodKeeper 184
  },
  pastrami: {
    en: 'pastrami|smoked meat', fr: 'pastrami|viande fumée|smoked meat', es: 'pastrami|pastrón',
    ja: 'パストラミ', ko: '파스트라미', zh: '烟熏牛肉',
    contains: ['beef', 'garlic'], standIns: ['roast_beef'], allergens: ['mustard'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'ham',
    days: { fridge: 14, freezer: 30 }, opened: { fridge: 3 }, kcal: 147, grams: { slice: 28 }, // SR 13355, FoodKeeper 192
  },
  bresaola: {
    en: 'bresaola|dried beef', fr: 'viande des Grisons|bresaola', es: 'cecina|bresaola',
    ja: 'ブレザオラ', ko: '브레사올라', zh: '意式风干牛肉',
    contains: ['beef'], standIns: ['cured_ham'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'ham',
    days: { fridge: 45 }, opened: { fridge: 5 }, kcal: 160, grams: { slice: 8 },
  },
  salami: {
    en: 'salami|genoa salami|hard salami|soppressata|summer sausage|cured sausage', fr: 'saucisson|saucisson sec|salami|rosette|saucisse sèche', es: 'salami|salchichón|fuet|salame|espetec',
    ja: 'サラミ|カルパス', ko: '살라미', zh: '萨拉米|莎乐美肠|意式香肠',
    contains: ['pork', 'beef', 'garlic', 'milk'], allergens: ['milk'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'sausage',
    days: { pantry: 14, fridge: 21, freezer: 30 }, opened: { fridge: 14 }, kcal: 407, grams: { piece: 200, slice: 10, cup: 140 }, // SR 07071, FoodKeeper 104
  },
  pepperoni: {
    en: 'pepperoni', fr: 'pepperoni', es: 'pepperoni|peperoni',
    ja: 'ペパロニ', ko: '페퍼로니|페페로니', zh: '意式辣香肠|辣香肠',
    parent: 'salami', contains: ['pork', 'beef', 'garlic', 'paprika', 'chili'], standIns: ['salami', 'chorizo'], allergens: ['mustard'],
    kcal: 504, grams: { piece: 200, slice: 2, cup: 140 }, // SR 07057
  },
  chorizo: {
    en: 'chorizo|chorizo sausage|spanish chorizo|mexican chorizo|linguica', fr: 'chorizo', es: 'chorizo|chistorra|longaniza|chorizo ibérico',
    ja: 'チョリソー|チョリソ', ko: '초리조|초리소', zh: '西班牙辣肠|西班牙香肠',
    contains: ['pork', 'paprika', 'garlic', 'chili', 'milk', 'soybeans'], standIns: ['smoked_sausage', 'pepperoni'], allergens: ['milk', 'soy', 'sulphites'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'sausage',
    days: { fridge: 7, freezer: 30 }, kcal: 455, grams: { piece: 60, slice: 5, cup: 140 }, // SR 07019, FoodKeeper 631
  },
  sobrasada: {
    en: 'sobrasada|nduja', fr: 'soubressade|nduja', es: 'sobrasada',
    ja: 'ソブラサーダ|ンドゥイヤ', ko: '소브라사다|은두야', zh: '西班牙辣肉酱',
    contains: ['pork', 'paprika', 'chili'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'sausage',
    days: { pantry: 2, fridge: 60 }, opened: { fridge: 21 }, kcal: 590, grams: { cup: 230 },
  },
  mortadella: {
    en: 'mortadella|bologna|baloney', fr: 'mortadelle|saucisson de Bologne|cervelas|saucisson à l’ail', es: 'mortadela|chopped|bolonia',
    ja: 'モルタデッラ|ボロニアソーセージ', ko: '모르타델라|볼로냐 소시지', zh: '摩泰台拉香肚|博洛尼亚香肠',
    contains: ['pork', 'beef', 'garlic', 'pistachio'], standIns: ['ham'], allergens: ['milk', 'soy'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'ham',
    days: { fridge: 14, freezer: 30 }, opened: { fridge: 3 }, kcal: 311, grams: { slice: 20 }, // SR 07050, FoodKeeper 192
  },
  sausage: {
    en: 'sausages|pork sausages|italian sausage|breakfast sausage|sausage links|bratwurst|brats|chipolatas|bangers|cumberland sausages|sausage patties', fr: 'saucisses|chipolatas|saucisses de Toulouse|saucisses italiennes|saucisses de porc|crépinettes', es: 'salchichas|salchichas frescas|butifarra|salchicha italiana',
    ja: 'ソーセージ|生ソーセージ|サルシッチャ', ko: '소시지|소세지|수제 소시지', zh: '香肠|烤肠|肉肠',
    contains: ['pork', 'garlic', 'onion', 'wheat', 'milk', 'soybeans'], standIns: ['veggie_sausage'], alsoMeans: ['chorizo', 'salami', 'chinese_sausage', 'black_pudding', 'white_pudding'], allergens: ['gluten', 'sulphites', 'milk', 'soy'], notFor: ['pescatarian'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'sausage',
    days: { fridge: 1, freezer: 30 }, kcal: 288, grams: { piece: 70, cup: 140 }, // SR 07063, FoodKeeper 102
  },
  smoked_sausage: {
    en: 'smoked sausage|kielbasa|andouille|andouille sausage|polish sausage|kabanos', fr: 'saucisse fumée|saucisses fumées|saucisse de Morteau|saucisses de Montbéliard|kielbasa', es: 'salchicha ahumada|salchicha polaca',
    ja: 'スモークソーセージ|あらびきソーセージ', ko: '훈제 소시지|킬바사', zh: '烟熏香肠|红肠|哈尔滨红肠',
    parent: 'sausage', contains: ['pork', 'beef', 'garlic', 'wheat', 'milk', 'soybeans'], standIns: ['sausage', 'chorizo', 'hot_dog'], allergens: ['milk', 'soy', 'mustard'],
    days: { fridge: 7, freezer: 30 }, kcal: 310, grams: { piece: 85, cup: 140 }, // FoodKeeper 103
  },
  hot_dog: {
    en: 'hot dogs|hotdogs|frankfurters|franks|wieners|beef franks|vienna sausages', fr: 'saucisses de Strasbourg|saucisses de Francfort|knacks|knacki|saucisses à hot-dog', es: 'salchichas de Frankfurt|frankfurt|salchichas de Viena|vienesas|perritos calientes|salchichas de pavo',
    ja: 'ウインナー|ウィンナー|ウインナーソーセージ|フランクフルト|シャウエッセン|アルトバイエルン', ko: '비엔나소시지|비엔나|프랑크소시지|후랑크|비엔나소세지', zh: '热狗肠|火腿肠|法兰克福香肠|脆皮肠|热狗',
    parent: 'sausage', contains: ['pork', 'beef', 'chicken', 'turkey', 'garlic', 'wheat', 'milk', 'soybeans'], standIns: ['smoked_sausage', 'sausage'], allergens: ['milk', 'soy', 'mustard'], unit: 'pack', art: 'sausage',
    days: { fridge: 14, freezer: 30 }, opened: { fridge: 7 }, kcal: 290, grams: { piece: 45, cup: 140 }, // FoodKeeper 98
  },
  merguez: {
    en: 'merguez|lamb sausages', fr: 'merguez', es: 'merguez',
    ja: 'メルゲーズ', ko: '메르게즈', zh: '北非羊肉肠',
    parent: 'sausage', contains: ['lamb', 'beef', 'chili', 'garlic', 'cumin'], standIns: ['sausage', 'chorizo'],
    kcal: 300, grams: { piece: 55 },
  },
  chicken_sausage: {
    en: 'chicken sausages|turkey sausages', fr: 'saucisses de volaille|saucisses de poulet', es: 'salchichas de pollo',
    ja: 'チキンソーセージ', ko: '닭가슴살 소시지|치킨 소시지', zh: '鸡肉肠',
    parent: 'sausage', contains: ['chicken', 'turkey', 'garlic', 'pork'], standIns: ['sausage'], kcal: 170,
  },
  sausage_meat: {
    en: 'sausage meat|sausagemeat|ground sausage|bulk sausage', fr: 'chair à saucisse', es: 'carne de salchicha',
    ja: 'ソーセージミート', ko: '소시지 반죽', zh: '香肠肉馅',
    parent: 'sausage', standIns: ['sausage', 'ground_pork'], art: 'mince',
    grams: { piece: 70, cup: 225 },
  },
  white_pudding: {
    en: 'white pudding|weisswurst', fr: 'boudin blanc', es: 'morcilla blanca|butifarra blanca',
    ja: 'ヴァイスヴルスト|白ソーセージ', ko: '화이트 소시지', zh: '白香肠',
    contains: ['pork', 'milk', 'egg', 'onion'], allergens: ['gluten'], section: 'meat_fish', place: 'fridge', unit: 'piece', art: 'sausage',
    days: { fridge: 7, freezer: 30 }, kcal: 250, grams: { piece: 120 }, // FoodKeeper 103
  },
  black_pudding: {
    en: 'black pudding|blood sausage', fr: 'boudin noir|boudin', es: 'morcilla|moronga|morcilla de Burgos|prieta',
    ja: 'ブラッドソーセージ|スンデ', ko: '순대|찰순대', zh: '血肠|猪血肠',
    contains: ['pork', 'onion', 'rice', 'oats', 'milk', 'soybeans'], allergens: ['gluten', 'milk', 'soy'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'sausage',
    days: { fridge: 7, freezer: 30 }, kcal: 379, grams: { piece: 120, slice: 25 }, // SR 07005, FoodKeeper 103
  },
  blood_curd: {
    en: 'blood curd|blood tofu', fr: 'sang caillé', es: 'sangre cocida',
    ja: '血豆腐', ko: '선지', zh: '鸭血|猪血|血豆腐',
    contains: ['duck', 'pork', 'beef'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'cut-of-meat',
    days: { fridge: 3 }, kcal: 55, grams: { piece: 300 },
  },
  andouillette: {
    en: 'andouillette', fr: 'andouillette|andouille', es: 'andouillette',
    ja: 'アンドゥイエット', ko: '앙두예트', zh: '法式猪肠香肠',
    contains: ['pork', 'onion'], allergens: ['mustard', 'sulphites'], section: 'meat_fish', place: 'fridge', unit: 'piece', art: 'sausage',
    days: { fridge: 7, freezer: 30 }, kcal: 235, grams: { piece: 150 },
  },
  chinese_sausage: {
    en: 'Chinese sausage|lap cheong|lap chong', fr: 'saucisse chinoise|saucisses chinoises|lap cheong', es: 'salchicha china|lap cheong',
    ja: '中華ソーセージ|腸詰|ちょうづめ', ko: '중국 소시지|라창', zh: '腊肠|广式腊肠|川味香肠|广味香肠',
    contains: ['pork', 'soy_sauce', 'sugar'], standIns: ['bacon', 'chinese_bacon'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'sausage',
    days: { pantry: 14, fridge: 90, freezer: 180 }, opened: { fridge: 21 }, kcal: 500, grams: { piece: 40, cup: 140 },
  },
  chinese_bacon: {
    en: 'Chinese cured pork|chinese bacon|lap yuk', fr: 'lard chinois', es: 'tocino chino',
    ja: '中華ベーコン|ラーロウ', ko: '중국식 베이컨|라러우', zh: '腊肉|湖南腊肉|四川腊肉',
    contains: ['pork', 'soy_sauce'], standIns: ['bacon', 'chinese_sausage'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'bacon',
    days: { pantry: 14, fridge: 90, freezer: 180 }, opened: { fridge: 21 }, kcal: 500, grams: { piece: 250, slice: 12 },
  },
  char_siu: {
    en: 'char siu|chashu|chinese bbq pork', fr: 'porc laqué|char siu', es: 'cerdo char siu|chashu',
    ja: 'チャーシュー|焼豚|焼き豚|やきぶた|煮豚', ko: '차슈', zh: '叉烧|叉烧肉',
    contains: ['pork', 'soy_sauce', 'honey', 'garlic', 'egg', 'sesame_seeds'], standIns: ['ham'], allergens: ['egg', 'sesame'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'ham',
    days: { fridge: 4, freezer: 60 }, kcal: 230, grams: { slice: 20, cup: 140 },
  },
  pulled_pork: {
    en: 'pulled pork|cooked pork|carnitas|roast pork', fr: 'porc effiloché|rôti de porc cuit|effiloché de porc', es: 'carnitas|cerdo deshebrado|cochinita pibil',
    ja: 'プルドポーク|ローストポーク|角煮', ko: '풀드포크|수육|보쌈', zh: '手撕猪肉|熟猪肉|卤肉',
    contains: ['pork', 'garlic', 'onion'], allergens: ['mustard', 'soy', 'gluten'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'cut-of-meat',
    days: { fridge: 3, freezer: 60 }, kcal: 230, grams: { cup: 140 }, // FoodKeeper 173
  },
  luncheon_meat: {
    en: 'luncheon meat|Spam|canned ham|pork luncheon meat', fr: 'jambon en conserve|Spam|pain de viande en conserve', es: 'carne enlatada|Spam|magro de cerdo en lata|jamonilla',
    ja: 'ランチョンミート|スパム|ポークランチョンミート', ko: '스팸|런천미트|통조림 햄|리챔', zh: '午餐肉|世棒',
    contains: ['pork', 'chicken', 'garlic', 'wheat', 'milk', 'soybeans'], standIns: ['ham', 'hot_dog'], allergens: ['soy', 'milk', 'gluten'], section: 'pantry', place: 'pantry', unit: 'can', art: 'meat-tin',
    days: { pantry: 730 }, opened: { fridge: 3 }, kcal: 315, grams: { piece: 340, can: 340, slice: 40, cup: 150 }, // SR 07908, FoodKeeper 372
  },
  corned_beef: {
    en: 'corned beef|salt beef|bully beef', fr: 'corned-beef|bœuf salé', es: 'carne en conserva|corned beef',
    ja: 'コンビーフ|コーンビーフ', ko: '콘비프', zh: '咸牛肉|咸牛肉罐头',
    contains: ['beef'], standIns: ['pastrami'], section: 'pantry', place: 'pantry', unit: 'can', art: 'meat-tin',
    days: { pantry: 730 }, opened: { fridge: 3 }, kcal: 250, grams: { can: 340, slice: 28, cup: 140 }, // SR 13348, FoodKeeper 372
  },
  canned_chicken: {
    en: 'canned chicken|tinned chicken|chunk chicken', fr: 'poulet en conserve', es: 'pollo en lata|pollo enlatado',
    ja: 'ささみ缶|チキン缶', ko: '닭가슴살 통조림|닭가슴살캔', zh: '鸡肉罐头',
    contains: ['chicken'], standIns: ['cooked_chicken'], allergens: ['soy'], section: 'pantry', place: 'pantry', unit: 'can', art: 'meat-tin',
    days: { pantry: 730 }, opened: { fridge: 3 }, kcal: 185, grams: { can: 140, cup: 205 }, // SR 05311, FoodKeeper 372
  },
  pate: {
    en: 'pâté|liver pâté|liverwurst|chicken liver pâté|terrine', fr: 'pâté|pâté de campagne|terrine|mousse de canard|pâté de foie|cretons', es: 'paté|paté de hígado',
    ja: 'パテ|レバーペースト|テリーヌ', ko: '파테|리버 페이스트', zh: '肝酱|法式肉酱',
    contains: ['pork', 'chicken', 'duck', 'onion', 'wheat', 'egg', 'milk'], allergens: ['milk', 'egg', 'gluten', 'sulphites'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'ham',
    days: { fridge: 7, freezer: 30 }, opened: { fridge: 2 }, kcal: 319, grams: { cup: 210, slice: 30 }, // SR 07055, FoodKeeper 563
  },
  rillettes: {
    en: 'rillettes|potted meat', fr: 'rillettes|rillettes du Mans|rillettes de porc', es: 'rillettes',
    ja: 'リエット', ko: '리예트', zh: '法式熟肉酱',
    contains: ['pork', 'duck'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'jar',
    days: { fridge: 21 }, opened: { fridge: 4 }, kcal: 420, grams: { cup: 210 },
  },
  foie_gras: {
    en: 'foie gras', fr: 'foie gras|foie gras de canard', es: 'foie gras|foie',
    ja: 'フォアグラ', ko: '푸아그라', zh: '鹅肝|鸭肝',
    contains: ['duck', 'goose'], allergens: ['sulphites'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'ham',
    days: { fridge: 30, freezer: 90 }, opened: { fridge: 3 }, kcal: 462, grams: { slice: 40 }, // SR 05282
  },
  duck_confit: {
    en: 'duck confit|confit duck', fr: 'confit de canard|cuisses de canard confites', es: 'confit de pato',
    ja: '鴨のコンフィ', ko: '오리 콩피', zh: '油封鸭',
    contains: ['duck'], section: 'meat_fish', place: 'fridge', unit: 'piece', art: 'poultry-leg',
    days: { fridge: 30, freezer: 90 }, opened: { fridge: 3 }, kcal: 280, grams: { piece: 150 },
  },
  smoked_duck: {
    en: 'smoked duck|roast duck', fr: 'magret fumé|magret séché|canard laqué', es: 'pato ahumado|jamón de pato',
    ja: '合鴨スモーク|鴨スモーク', ko: '훈제오리|오리훈제', zh: '烟熏鸭胸|烤鸭|烧鸭|盐水鸭',
    contains: ['duck'], allergens: ['soy', 'gluten', 'milk', 'egg'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'ham',
    days: { fridge: 14, freezer: 60 }, opened: { fridge: 3 }, kcal: 310, grams: { slice: 12 },
  },
  jerky: {
    en: 'jerky|beef jerky|biltong|meat sticks', fr: 'bœuf séché|jerky', es: 'carne seca|charqui|machaca|tasajo',
    ja: 'ビーフジャーキー|ジャーキー', ko: '육포', zh: '牛肉干|肉干|猪肉脯|肉脯',
    contains: ['beef', 'pork', 'soy_sauce'], section: 'pantry', place: 'pantry', unit: 'pack', art: 'bacon',
    days: { pantry: 360 }, opened: { fridge: 60 }, kcal: 410, grams: { piece: 20 }, // SR 19002, FoodKeeper 109
  },
  pork_floss: {
    en: 'pork floss|rousong|meat floss', fr: 'porc séché effiloché', es: 'hilo de cerdo',
    ja: '肉でんぶ|ロウソン', ko: '러우쑹', zh: '肉松|猪肉松',
    contains: ['pork', 'soy_sauce', 'sugar', 'peas'], section: 'pantry', place: 'pantry', unit: 'g', art: 'jar',
    days: { pantry: 180 }, opened: { pantry: 30 }, kcal: 400, grams: { cup: 60 },
  },
};
