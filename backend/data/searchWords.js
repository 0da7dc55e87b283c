// What search understands besides foods, categories, cuisines and titles. Model-written.
// `|` parts the names of one thing; the first is the one offered as a near spelling.

export const slots = {
  breakfast: { en: 'breakfast|brunch|morning', fr: 'petit-déjeuner|petit déj|matin', es: 'desayuno|desayunar', ja: '朝食|朝ごはん|朝ご飯|あさごはん|ちょうしょく|モーニング', ko: '아침|아침밥|조식|브런치', zh: '早餐|早饭|早点' },
  lunch: { en: 'lunch|midday', fr: 'déjeuner|midi', es: 'almuerzo|almorzar|mediodía', ja: '昼食|昼ごはん|昼ご飯|ひるごはん|お昼|ランチ', ko: '점심|점심밥|런치', zh: '午餐|午饭|中饭' },
  dinner: { en: 'dinner|supper|tonight|evening|main course', fr: 'dîner|souper|soir|plat principal', es: 'cena|cenar|noche', ja: '夕食|夕飯|晩ごはん|晩ご飯|晩御飯|夕ごはん|夜ごはん|ばんごはん|ディナー', ko: '저녁|저녁밥|석식', zh: '晚餐|晚饭' },
};

export const moods = {
  quick: { en: 'quick|fast|easy|simple|speedy|minutes', fr: 'rapide|express|vite|facile|simple|minutes', es: 'rápido|rápida|exprés|fácil|sencillo|sencilla|minutos', ja: '時短|簡単|かんたん|手軽|お手軽|手早く|すぐできる|早い', ko: '간단|간단한|간편|간편한|빠른|빠르게|초간단|쉬운', zh: '快手|快速|分钟|简单|省时|快' },
  light: { en: 'light|healthy', fr: 'léger|légère|sain|saine', es: 'ligero|ligera|saludable|sano|sana', ja: 'あっさり|さっぱり|軽め|軽い|ヘルシー', ko: '가벼운|가볍게|담백한|건강한|다이어트', zh: '清淡|清爽|轻食|健康' },
  comforting: { en: 'comforting|comfort|cosy|cozy|hearty|warming', fr: 'réconfortant|réconfortante|réconfort|copieux', es: 'reconfortante|contundente', ja: 'ほっこり|ほっとする|がっつり', ko: '든든한|든든하게|포근한|푸근한', zh: '暖心|暖胃|治愈' },
  adventurous: { en: 'adventurous|exotic|unusual', fr: 'dépaysant|dépaysante|audacieux|exotique|original', es: 'atrevido|atrevida|aventurero|exótico|exótica', ja: '冒険|珍しい|変わり種', ko: '색다른|색다르게|이색|도전', zh: '尝鲜|新奇|异国' },
};

export const diets = {
  vegetarian: { en: 'vegetarian|veggie|meatless', fr: 'végétarien|végétarienne|végé', es: 'vegetariano|vegetariana', ja: 'ベジタリアン|菜食', ko: '채식|베지테리언', zh: '素食|素菜|蛋奶素' },
  vegan: { en: 'vegan|plant based', fr: 'végane|végan|végétalien|végétalienne', es: 'vegano|vegana', ja: 'ヴィーガン|ビーガン', ko: '비건', zh: '纯素|全素' },
  pescatarian: { en: 'pescatarian|pescetarian', fr: 'pescétarien|pescétarienne', es: 'pescetariano|pescetariana', ja: 'ペスカタリアン', ko: '페스코|페스카테리언', zh: '鱼素' },
};

export const regions = {
  asian: { cuisines: 'japanese korean chinese indian thai vietnamese indonesian malaysian filipino', en: 'Asian|Asia', fr: 'asiatique|Asie', es: 'asiática|asiático|Asia', ja: 'アジア|アジアン', ko: '아시아|아시안', zh: '亚洲' },
  southeast_asian: { cuisines: 'thai vietnamese indonesian malaysian filipino', en: 'Southeast Asian', fr: 'Asie du Sud-Est', es: 'Sudeste Asiático', ja: '東南アジア|エスニック', ko: '동남아|동남아시아', zh: '东南亚' },
  mediterranean: { cuisines: 'italian spanish greek turkish middle_eastern north_african', en: 'Mediterranean', fr: 'méditerranéenne|méditerranéen', es: 'mediterránea|mediterráneo', ja: '地中海', ko: '지중해', zh: '地中海' },
  western: { cuisines: 'french spanish italian greek portuguese american british german nordic eastern_european', en: 'Western', fr: 'occidentale', es: 'occidental', ja: '洋食|洋風', ko: '양식|서양', zh: '西餐|西式' },
};

// Broad kinds of food. `among` is a list as kitchen's rules write them; a food must also have one of
// the `marks` (allergens or broken diets), where those are given.
export const broadKinds = {
  seafood: { among: '@seafood -bonito_flakes -salted_shrimp', en: 'seafood', fr: 'produits de la mer', es: 'productos del mar', ja: '魚介|魚介類|シーフード|海鮮', ko: '해산물|해물', zh: '海鲜|水产' },
  fish: { among: '@seafood -bonito_flakes', marks: 'fish', en: 'fish', fr: 'poisson', es: 'pescado', ja: '魚|さかな|お魚', ko: '생선', zh: '鱼|鱼肉|鱼类' },
  shellfish: { among: '@seafood -salted_shrimp', marks: 'crustaceans molluscs', en: 'shellfish', fr: 'fruits de mer', es: 'marisco', ja: '貝・甲殻類', ko: '조개·갑각류', zh: '虾蟹贝类' },
  meat: { among: '@meat @deli', marks: 'pescatarian', en: 'meat', fr: 'viande', es: 'carne', ja: '肉|お肉|にく', ko: '고기|육류', zh: '肉|肉类|荤菜' },
  poultry: { among: 'chicken cooked_chicken ground_chicken turkey cooked_turkey ground_turkey duck goose quail guinea_fowl', en: 'poultry', fr: 'volaille', es: 'aves', ja: '家禽', ko: '가금류', zh: '禽肉' },
  vegetables: { among: '@vegetables @leafyGreens -onion -shallot -spring_onion -garlic -ginger -galangal -lemongrass -chili', en: 'vegetables|veg', fr: 'légumes', es: 'verduras|hortalizas|vegetales', ja: '野菜|やさい', ko: '채소|야채', zh: '蔬菜' },
  greens: { among: '@leafyGreens', en: 'leafy greens', fr: 'légumes feuilles', es: 'verduras de hoja', ja: '葉物|葉物野菜|青菜', ko: '잎채소', zh: '绿叶菜|叶菜' },
  fruit: { among: '@fruit -lemon -lime', en: 'fruit', fr: 'fruits', es: 'fruta', ja: '果物|くだもの|フルーツ', ko: '과일', zh: '水果' },
  herbs: { among: '@herbs', en: 'herbs', fr: 'herbes|fines herbes', es: 'hierbas', ja: 'ハーブ', ko: '허브', zh: '香草' },
  mushrooms: { among: '@mushrooms', en: 'mushrooms', fr: 'champignons', es: 'setas|hongos', ja: 'きのこ', ko: '버섯', zh: '菌菇|蘑菇' },
  pulses: { among: 'beans dried_beans chickpeas dried_chickpeas lentils split_peas toor_dal chana_dal mung_beans adzuki_beans soybeans baked_beans refried_beans', en: 'pulses|legumes', fr: 'légumineuses|légumes secs', es: 'legumbres', ja: '豆類|豆', ko: '콩류', zh: '豆类' },
  cheese: { among: '@cheese', en: 'cheese|cheesy', fr: 'fromage', es: 'queso', ja: 'チーズ', ko: '치즈', zh: '奶酪|芝士|起司' },
  spicy: { isTaste: true, among: 'chili dried_chili chili_flakes chili_powder cayenne gochujang gochugaru doubanjiang harissa sambal sriracha hot_sauce chipotle_in_adobo chili_crisp chili_oil red_curry_paste green_curry_paste kimchi', en: 'spicy', fr: 'pimenté|pimentée|épicé|épicée|piquant', es: 'picante', ja: '辛い|ピリ辛|激辛|辛く', ko: '매운|맵지|매콤|매콤한|얼큰한', zh: '辣|香辣|辣味' },
  nuts: { marks: 'tree_nuts peanuts', en: 'nuts|tree nuts', fr: 'fruits à coque', es: 'frutos secos', ja: 'ナッツ', ko: '견과류|견과', zh: '坚果' },
  dairy: { marks: 'milk', en: 'dairy|lactose', fr: 'produits laitiers|laitages|lactose', es: 'lácteos|lactosa', ja: '乳製品|乳', ko: '유제품', zh: '乳制品|奶制品|奶|乳糖' },
  gluten: { marks: 'gluten', en: 'gluten', fr: 'gluten', es: 'gluten', ja: 'グルテン', ko: '글루텐', zh: '麸质' },
  wheat: { among: 'wheat bulgur whole_wheat_flour whole_wheat_bread', marks: 'gluten', en: 'wheat', fr: 'blé', es: 'trigo', ja: '小麦', ko: '밀', zh: '小麦' },
  soy: { among: 'soybeans tofu edamame tempeh soy_milk', marks: 'soy', en: 'soy|soya', fr: 'soja', es: 'soja|soya', ja: '大豆', ko: '대두', zh: '大豆' },
  crustaceans: { among: '@seafood', marks: 'crustaceans', en: 'crustaceans', fr: 'crustacés', es: 'crustáceos', ja: '甲殻類', ko: '갑각류', zh: '甲壳类' },
  molluscs: { among: '@seafood', marks: 'molluscs', en: 'molluscs|mollusks', fr: 'mollusques', es: 'moluscos', ja: '軟体動物', ko: '연체동물', zh: '软体动物' },
  sulphites: { marks: 'sulphites', en: 'sulphites|sulfites', fr: 'sulfites', es: 'sulfitos', ja: '亜硫酸塩', ko: '아황산염', zh: '亚硫酸盐' },
};

// Words that titles use for one another: a query for any of a group finds them all.
export const titleSynonyms = {
  en: ['satay|sate', 'omelette|omelet', 'mac and cheese|macaroni cheese|macaroni and cheese', 'burger|hamburger|cheeseburger', 'skewers|kebab|kabob', 'bolognese|ragù', 'porridge|oatmeal|congee', 'dal|dahl|dhal|daal', 'gimbap|kimbap', 'shakshuka|shakshouka', 'kofta|köfte|kefta', 'scrambled|scramble'],
  fr: ['satay|saté', 'burger|hamburger', 'tajine|tagine', 'chakchouka|shakshuka', 'riz cantonais|riz sauté|riz frit', 'dal|dahl|dhal'],
  es: ['satay|saté', 'brochetas|pinchos|pinchitos', 'arroz frito|arroz chaufa|arroz tres delicias', 'revuelto|revueltos'],
  ja: ['サテ|サテー|サテイ', '味噌汁|みそ汁|みそしる|お味噌汁', '唐揚げ|から揚げ|からあげ', 'とんかつ|豚カツ', 'チャーハン|炒飯|焼き飯', '生姜焼き|しょうが焼き|しょうがやき', '照り焼き|照焼|てりやき', '卵焼き|玉子焼き|たまごやき|だし巻き', '焼きそば|やきそば', 'おにぎり|おむすび', '丼|どんぶり|丼もの', '鍋|なべ|鍋もの|鍋物', '寿司|すし|ずし', '親子丼|おやこどん', '牛丼|ぎゅうどん', '麻婆|マーボー', 'お好み焼き|おこのみやき', '豚汁|とんじる|ぶたじる', '肉じゃが|にくじゃが', 'すき焼き|すきやき'],
  ko: ['사테|사태이|사테이', '돈가스|돈까스|돈카츠', '짜장|자장', '계란말이|달걀말이', '계란찜|달걀찜', '계란국|달걀국', '오믈렛|오믈레트', '제육볶음|제육|두루치기', '닭볶음탕|닭도리탕'],
  zh: ['沙爹|沙嗲', '宫保|宫爆', '炒蛋|炒鸡蛋', '川菜|川味|四川|麻婆|宫保|回锅|鱼香', '凉菜|凉拌|拍黄瓜', '盖饭|盖浇饭', '馄饨|云吞|抄手'],
};

// Words that name nothing. `without` rules out what follows it, and `free` what comes before;
// `and` carries that on through a list, and `with` ends it.
export const littleWords = {
  filler: {
    en: 'a|an|the|of|on|to|any|added|free range|that|is|has|i|me|my|some|something|anything|want|have|make|made|cook|using|use|what|can|how|recipe|dish|meal|food|cuisine|cooking|idea|style|best|good|tasty|delicious|please|leftover',
    fr: 'en|un|une|ajouté|ce|je|veux|que|faire|recette|plat|repas|cuisine|idée|façon|bon|bonne|meilleur|reste',
    es: 'en|un|una|añadido|algo|qué|quiero|hacer|receta|plato|comida|cocina|idea|estilo|rico|rica|mejor|sobras',
    ja: 'を|に|な|が|は|風|料理|レシピ|メニュー|献立|おかず|作る|作り方|人気|おいしい|美味しい|おすすめ',
    ko: '을|를|이|가|은|는|의|에|식|풍|만든|요리|음식|식사|레시피|메뉴|만들기|만드는 법|반찬|맛있는|추천',
    zh: '做|菜|式|风味|料理|食谱|菜谱|做法|美食|怎么做|好吃|推荐',
  },
  and: { en: 'and|or', fr: 'et|ou', es: 'y|e|o|u', ja: 'と|や|か|とか|も', ko: '와|과|랑|이랑|하고|및|그리고|또는|나|이나|도', zh: '和|与|跟|及|或|或者' },
  with: { en: 'with|plus|in|for|but', fr: 'avec|à|au|aux|pour|mais avec', es: 'con|a|al|para|pero', ja: 'の|で|入り|使った|使う', ko: '로|으로|넣은|들어간', zh: '加|配|的|用' },
  without: {
    en: 'without|no|non|not|nor|neither|free from|except|excluding|minus|avoid|hold the|allergic to',
    fr: 'sans|ni|pas|non|sauf',
    es: 'sin|libre de|ni|no|nada|excepto|no lleve|no tenga',
    ja: 'ノン',
    ko: '안',
    zh: '不含|不要|不加|不放|不用|不吃|不带|不|没有|无|免|别放|去掉|除了',
  },
  free: {
    en: 'free|allergy',
    fr: '',
    es: '',
    ja: 'なし|無し|抜き|ぬき|フリー|不使用|以外|除去|アレルギー|ない|のない|使わない|使わず|入れない|入っていない|入ってない|の入っていない',
    ko: '없는|없이|없음|빼고|뺀|프리|제외|말고|않은|알레르기|안 들어간|안 들어가는|안 넣은|안 넣고|넣지 않은|들어가지 않은',
    zh: '',
  },
};
