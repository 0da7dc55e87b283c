export default {
  legumes: {
    en: 'legumes and pulses|dried pulses', fr: 'légumineuses|légumes secs', es: 'legumbres|leguminosas',
    ja: '豆類|まめるい', ko: '콩류|두류', zh: '豆类',
    alsoMeans: ['beans', 'chickpeas', 'lentils', 'peas', 'green_beans', 'fava_beans', 'mung_beans', 'adzuki_beans', 'urad_dal', 'soybeans', 'lupini_beans', 'lupin_flour', 'peanut'],
    section: 'pantry', place: 'pantry', unit: 'g', art: 'beans',
    days: { pantry: 365 }, kcal: 340,
  },
  beans: {
    en: 'beans|mixed beans|canned beans', fr: 'haricots|haricots en conserve', es: 'alubias|frijoles|judías|porotos|habichuelas|fríjol|frejoles',
    ja: '豆の水煮|ミックスビーンズ|ビーンズ', ko: '믹스빈|콩통조림|혼합콩', zh: '豆子|杂豆|豆罐头',
    standIns: ['chickpeas'], alsoMeans: ['green_beans', 'fava_beans', 'adzuki_beans', 'mung_beans'], section: 'pantry', place: 'pantry', unit: 'can', art: 'beans',
    days: { pantry: 1278, freezer: 90 }, opened: { fridge: 4 }, kcal: 114, grams: { cup: 172, can: 250 }, // FoodKeeper 372
  },
  black_beans: {
    en: 'black beans|black turtle beans', fr: 'haricots noirs', es: 'frijoles negros|alubias negras|caraotas|porotos negros|judías negras',
    ja: '黒いんげん豆|くろいんげんまめ|ブラックビーンズ', ko: '블랙빈|검은강낭콩', zh: '黑芸豆|黑腰豆',
    parent: 'beans', standIns: ['beans', 'pinto_beans', 'kidney_beans'], kcal: 120,
  },
  kidney_beans: {
    en: 'kidney beans|red kidney beans|red beans|rajma',
    fr: 'haricots rouges',
    es: 'alubias rojas|frijoles rojos|judías rojas|habichuelas rojas|porotos rojos',
    ja: '金時豆|きんときまめ|キドニービーンズ|赤いんげん豆|レッドキドニー', ko: '강낭콩|키드니빈', zh: '红腰豆|红芸豆|腰豆',
    parent: 'beans', standIns: ['beans', 'pinto_beans', 'black_beans'], kcal: 124, // SR 16145
  },
  white_beans: {
    en: 'white beans|cannellini|cannellini beans|navy beans|haricot beans|great northern beans|white kidney beans',
    fr: 'haricots blancs|lingots|mogettes|cocos de Paimpol',
    es: 'alubias blancas|judías blancas|frijoles blancos|fabes|pochas|porotos blancos',
    ja: '白いんげん豆|しろいんげんまめ|白いんげん|手亡豆', ko: '흰강낭콩|화이트빈', zh: '白芸豆|白腰豆',
    parent: 'beans', standIns: ['beans', 'chickpeas', 'pinto_beans'], kcal: 114, // SR 16051
  },
  pinto_beans: {
    en: 'pinto beans|borlotti beans|borlotti|cranberry beans|pink beans',
    fr: 'haricots pinto|haricots borlotti|haricots romains',
    es: 'frijoles pintos|alubias pintas|judías pintas|frijoles bayos|frijol peruano',
    ja: 'うずら豆|うずらまめ|ピントビーンズ', ko: '핀토빈|호랑이콩', zh: '花芸豆|花豆|斑豆',
    parent: 'beans', standIns: ['beans', 'kidney_beans', 'black_beans'], kcal: 114, // SR 16146
  },
  butter_beans: {
    en: 'butter beans|lima beans', fr: 'haricots de Lima|haricots de Soissons', es: 'judiones|garrofón|pallares',
    ja: 'ライ豆|白花豆|しろはなまめ', ko: '리마콩', zh: '利马豆|棉豆',
    parent: 'white_beans', standIns: ['white_beans', 'beans'], kcal: 105,
  },
  flageolet_beans: {
    en: 'flageolet beans|flageolets', fr: 'flageolets|flageolets verts', es: 'alubias verdinas|verdinas',
    ja: 'フラジョレ豆', ko: '플래절렛콩', zh: '笛豆',
    parent: 'beans', standIns: ['white_beans'], kcal: 90,
  },
  black_eyed_peas: {
    en: 'black-eyed peas|black-eyed beans|cowpeas|blackeye peas',
    fr: 'haricots cornille|cornilles|doliques à œil noir',
    es: 'alubias carillas|frijol de ojo negro|caupí',
    ja: '黒目豆|くろめまめ', ko: '동부콩', zh: '眉豆|黑眼豆',
    parent: 'beans', standIns: ['beans', 'white_beans'], kcal: 110,
  },
  pigeon_peas: {
    en: 'pigeon peas|gungo peas', fr: 'pois d’Angole', es: 'gandules|guandú',
    ja: 'きまめ|樹豆', ko: '비둘기콩', zh: '木豆',
    parent: 'beans', standIns: ['black_eyed_peas'], kcal: 110,
  },
  dried_beans: {
    en: 'dried beans|dry beans|dried black beans|dried kidney beans|dried white beans|dried pinto beans|dried cannellini beans',
    fr: 'haricots secs|haricots blancs secs|haricots rouges secs',
    es: 'alubias secas|frijoles secos|judías secas|frijol crudo',
    ja: '乾燥いんげん豆|乾燥豆|かんそうまめ', ko: '말린 강낭콩|건강낭콩', zh: '干芸豆|干腰豆',
    contains: ['beans'], section: 'pantry', place: 'pantry', unit: 'g', art: 'beans',
    days: { pantry: 548 }, kcal: 333, grams: { cup: 184 }, // SR 16027, FoodKeeper 333
  },
  chickpeas: {
    en: 'chickpeas|chick peas|garbanzo beans|garbanzos|chana', fr: 'pois chiches', es: 'garbanzos',
    ja: 'ひよこ豆|ひよこまめ|ガルバンゾ', ko: '병아리콩|칙피', zh: '鹰嘴豆',
    standIns: ['white_beans'], section: 'pantry', place: 'pantry', unit: 'can', art: 'chickpeas',
    days: { pantry: 1278, freezer: 90 }, opened: { fridge: 4 }, kcal: 139, grams: { cup: 164, can: 250 }, // SR 16358, FoodKeeper 372
  },
  dried_chickpeas: {
    en: 'dried chickpeas|dry chickpeas|dried garbanzo beans', fr: 'pois chiches secs', es: 'garbanzos secos',
    ja: '乾燥ひよこ豆|かんそうひよこまめ', ko: '건병아리콩|말린 병아리콩', zh: '干鹰嘴豆',
    contains: ['chickpeas'], section: 'pantry', place: 'pantry', unit: 'g', art: 'chickpeas',
    days: { pantry: 548 }, kcal: 378, grams: { cup: 200 }, // SR 16056, FoodKeeper 333
  },
  lentils: {
    en: 'lentils|green lentils|brown lentils|puy lentils|beluga lentils|black lentils',
    fr: 'lentilles|lentilles vertes|lentilles du Puy|lentilles blondes',
    es: 'lentejas|lenteja pardina|lenteja castellana',
    ja: 'レンズ豆|れんずまめ', ko: '렌틸콩|렌틸|렌즈콩', zh: '小扁豆|兵豆|绿扁豆',
    standIns: ['cooked_lentils'], alsoMeans: ['toor_dal', 'chana_dal', 'urad_dal'], section: 'pantry', place: 'pantry', unit: 'g', art: 'lentils',
    days: { pantry: 365 }, kcal: 352, grams: { cup: 192 }, // SR 16069, FoodKeeper 334
  },
  red_lentils: {
    en: 'red lentils|split red lentils|masoor dal|yellow lentils', fr: 'lentilles corail|lentilles rouges', es: 'lentejas rojas|lenteja coral',
    ja: '赤レンズ豆|あかれんずまめ', ko: '레드렌틸|빨간 렌틸콩', zh: '红扁豆|红小扁豆',
    contains: ['lentils'], section: 'pantry', place: 'pantry', unit: 'g', art: 'lentils', days: { pantry: 365 }, kcal: 358, grams: { cup: 192 }, // SR 16144
  },
  cooked_lentils: {
    en: 'canned lentils|tinned lentils', fr: 'lentilles en conserve', es: 'lentejas en conserva|lentejas de bote',
    ja: 'レンズ豆水煮|れんずまめみずに', ko: '렌틸콩 통조림', zh: '小扁豆罐头',
    contains: ['lentils'], section: 'pantry', place: 'pantry', unit: 'can', art: 'lentils',
    days: { pantry: 1278, freezer: 90 }, opened: { fridge: 4 }, kcal: 116, grams: { cup: 198, can: 250 }, // FoodKeeper 372
  },
  split_peas: {
    en: 'split peas|yellow split peas|green split peas|dried peas',
    fr: 'pois cassés|pois jaunes',
    es: 'guisantes partidos|arvejas partidas|guisantes secos',
    ja: 'スプリットピー|乾燥えんどう豆', ko: '말린 완두콩|스플릿피', zh: '干豌豆|去皮豌豆',
    contains: ['peas'], standIns: ['lentils', 'toor_dal', 'red_lentils'], section: 'pantry', place: 'pantry', unit: 'g', art: 'lentils',
    days: { pantry: 365 }, kcal: 352, grams: { cup: 196 }, // SR 16085, FoodKeeper 337
  },
  toor_dal: {
    en: 'toor dal|tuvar dal|arhar dal|split pigeon peas', fr: 'toor dal', es: 'toor dal',
    ja: 'トゥールダル', ko: '투르달', zh: '去皮木豆',
    contains: ['pigeon_peas'], standIns: ['split_peas', 'red_lentils'], section: 'pantry', place: 'pantry', unit: 'g', art: 'lentils',
    days: { pantry: 365 }, kcal: 343, grams: { cup: 205 }, // SR 16101, FoodKeeper 337
  },
  chana_dal: {
    en: 'chana dal|split chickpeas', fr: 'chana dal', es: 'chana dal',
    ja: 'チャナダル', ko: '차나달', zh: '去皮鹰嘴豆',
    contains: ['chickpeas'], standIns: ['split_peas'], section: 'pantry', place: 'pantry', unit: 'g', art: 'lentils',
    days: { pantry: 365 }, kcal: 378, grams: { cup: 200 }, // SR 16056, FoodKeeper 337
  },
  urad_dal: {
    en: 'urad dal|black gram', fr: 'urad dal|haricots urd', es: 'urad dal',
    ja: 'ウラドダル', ko: '우라드달', zh: '黑吉豆',
    section: 'pantry', place: 'pantry', unit: 'g', art: 'lentils',
    days: { pantry: 365 }, kcal: 341, grams: { cup: 207 }, // SR 16083, FoodKeeper 337
  },
  mung_beans: {
    en: 'mung beans|moong dal|mung dal|green gram', fr: 'haricots mungo|soja vert', es: 'judías mungo|soja verde|frijol mungo',
    ja: '緑豆|りょくとう|ムング豆', ko: '녹두|깐녹두', zh: '绿豆',
    section: 'pantry', place: 'pantry', unit: 'g', art: 'beans',
    days: { pantry: 365, freezer: 365 }, kcal: 347, grams: { cup: 207 }, // SR 16080, FoodKeeper 680
  },
  adzuki_beans: {
    en: 'adzuki beans|azuki beans|aduki beans|adzuki', fr: 'haricots azuki|azukis', es: 'judías azuki|azukis|frijol adzuki',
    ja: '小豆|あずき', ko: '팥|적두', zh: '红豆|赤小豆|红小豆|赤豆',
    section: 'pantry', place: 'pantry', unit: 'g', art: 'beans',
    days: { pantry: 548 }, kcal: 329, grams: { cup: 197 }, // SR 16001, FoodKeeper 333
  },
  soybeans: {
    en: 'soybeans|soya beans|soy beans|soy products', fr: 'graines de soja|soja jaune|soja', es: 'soja en grano|habas de soja|frijol de soya|soja|soya',
    ja: '大豆|だいず|蒸し大豆|大豆水煮|大豆製品', ko: '대두|콩|백태|메주콩', zh: '黄豆|大豆|豆制品',
    allergens: ['soy'], section: 'pantry', place: 'pantry', unit: 'g', art: 'chickpeas',
    days: { pantry: 548 }, kcal: 446, grams: { cup: 186 }, // SR 16108, FoodKeeper 333
  },
  black_soybeans: {
    en: 'black soybeans', fr: 'soja noir', es: 'soja negra',
    ja: '黒豆|くろまめ|黒大豆', ko: '검은콩|서리태|검정콩|흑태', zh: '黑豆',
    parent: 'soybeans', standIns: ['soybeans'], art: 'beans',
  },
  lupini_beans: {
    en: 'lupini beans|lupin beans', fr: 'lupins|graines de lupin', es: 'altramuces|chochos|tarwi',
    ja: 'ルピナス豆', ko: '루피니빈|루핀콩', zh: '羽扇豆',
    allergens: ['lupin'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'chickpeas',
    days: { pantry: 365 }, opened: { fridge: 10 }, kcal: 119, grams: { cup: 166 },
  },
  baked_beans: {
    en: 'baked beans|beans in tomato sauce',
    fr: 'haricots blancs à la tomate|haricots à la sauce tomate|baked beans',
    es: 'alubias con tomate|frijoles horneados',
    ja: 'ベイクドビーンズ', ko: '베이크드빈|베이크드빈스', zh: '茄汁焗豆|焗豆',
    contains: ['white_beans', 'tomato', 'sugar', 'onion'], section: 'pantry', place: 'pantry', unit: 'can', art: 'tin',
    days: { pantry: 1278 }, opened: { fridge: 4 }, kcal: 94, grams: { cup: 254, can: 415 }, // SR 16006, FoodKeeper 372
  },
  pork_and_beans: {
    en: 'pork and beans|boston baked beans', fr: 'fèves au lard', es: 'frijoles con puerco|frijoles charros',
    ja: 'ポークビーンズ', ko: '포크앤빈스', zh: '猪肉焗豆',
    parent: 'baked_beans', contains: ['white_beans', 'tomato', 'sugar', 'pork', 'onion'], standIns: ['baked_beans'], allergens: ['mustard'], notFor: ['pescatarian'],
    kcal: 106, // SR 16009
  },
  refried_beans: {
    en: 'refried beans', fr: 'haricots frits|purée de haricots', es: 'frijoles refritos|frijoles molidos|frijoles volteados',
    ja: 'リフライドビーンズ', ko: '리프라이드빈', zh: '墨西哥豆泥',
    contains: ['pinto_beans', 'onion', 'lard'], standIns: ['pinto_beans', 'black_beans'], notFor: ['pescatarian'], section: 'pantry', place: 'pantry', unit: 'can', art: 'tin',
    days: { pantry: 1095 }, opened: { fridge: 3 }, kcal: 90, grams: { cup: 238, can: 450 }, // SR 16103, FoodKeeper 499
  },
  vegetarian_refried_beans: {
    en: 'vegetarian refried beans|vegan refried beans',
    fr: 'haricots frits végétariens',
    es: 'frijoles refritos vegetarianos|frijoles refritos sin manteca',
    ja: '植物性リフライドビーンズ', ko: '비건 리프라이드빈', zh: '素墨西哥豆泥',
    parent: 'refried_beans', contains: ['pinto_beans', 'onion'], standIns: ['pinto_beans', 'black_beans'], freeOf: ['pescatarian', 'vegetarian', 'vegan'],
    kcal: 83, // SR 16171
  },
  tofu: {
    en: 'tofu|bean curd|beancurd', fr: 'tofu|tofu nature', es: 'tofu|queso de soja',
    ja: '豆腐|とうふ', ko: '두부|찌개두부|찌개용 두부', zh: '豆腐',
    contains: ['soybeans'], allergens: ['soy'], section: 'dairy', place: 'fridge', unit: 'pack', art: 'tofu',
    days: { fridge: 7, freezer: 150 }, opened: { fridge: 3 }, kcal: 76, grams: { piece: 350, cup: 248, slice: 40 }, // SR 16427, FoodKeeper 168
  },
  firm_tofu: {
    en: 'firm tofu|extra firm tofu|super firm tofu', fr: 'tofu ferme|tofu extra-ferme', es: 'tofu firme|tofu duro',
    ja: '木綿豆腐|もめん豆腐|もめんどうふ|木綿とうふ|焼き豆腐', ko: '부침두부|부침용 두부|단단한 두부|손두부', zh: '老豆腐|北豆腐|卤水豆腐',
    parent: 'tofu', standIns: ['tofu', 'atsuage', 'smoked_tofu'], kcal: 78, // SR 16126
  },
  smoked_tofu: {
    en: 'smoked tofu|baked tofu|pressed tofu|five spice tofu', fr: 'tofu fumé', es: 'tofu ahumado',
    ja: '燻製豆腐|くんせいどうふ|豆腐干|豆腐バー', ko: '훈제두부', zh: '豆腐干|香干|豆干|熏干',
    contains: ['tofu', 'soybeans', 'soy_sauce'], standIns: ['firm_tofu'], section: 'dairy', place: 'fridge', unit: 'pack', art: 'tofu',
    days: { fridge: 21, freezer: 120 }, opened: { fridge: 3 }, kcal: 160, grams: { piece: 200, cup: 150, slice: 40 },
  },
  silken_tofu: {
    en: 'silken tofu|soft tofu', fr: 'tofu soyeux|tofu mou', es: 'tofu sedoso|tofu suave|tofu blando',
    ja: '絹ごし豆腐|絹豆腐|きぬごしどうふ|きぬどうふ|絹とうふ|おぼろ豆腐', ko: '순두부|연두부', zh: '嫩豆腐|内酯豆腐|南豆腐|绢豆腐|豆花',
    parent: 'tofu', standIns: ['tofu'],
    days: { fridge: 7 }, opened: { fridge: 2 }, kcal: 61, grams: { piece: 300 }, // SR 16127
  },
  aburaage: {
    en: 'fried tofu pouches|aburaage|abura-age|tofu puffs', fr: 'aburaage|poches de tofu frit', es: 'aburaage|bolsitas de tofu frito',
    ja: '油揚げ|あぶらあげ|油あげ|薄揚げ|うすあげ|きざみ揚げ', ko: '유부', zh: '油豆腐|豆泡|豆腐泡',
    contains: ['tofu'], standIns: ['atsuage'], allergens: ['soy'], section: 'dairy', place: 'fridge', unit: 'pack', art: 'tofu',
    days: { fridge: 5, freezer: 60 }, kcal: 377, grams: { piece: 30, sheet: 30, cup: 60 },
  },
  atsuage: {
    en: 'thick fried tofu|atsuage|fried tofu', fr: 'tofu frit|atsuage', es: 'tofu frito|atsuage',
    ja: '厚揚げ|あつあげ|生揚げ|なまあげ|絹厚揚げ', ko: '튀긴 두부|아츠아게', zh: '炸豆腐|厚炸豆腐',
    contains: ['tofu'], standIns: ['firm_tofu', 'tofu'], allergens: ['soy'], section: 'dairy', place: 'fridge', unit: 'pack', art: 'tofu',
    days: { fridge: 5, freezer: 30 }, kcal: 143, grams: { piece: 150, cup: 170 },
  },
  ganmodoki: {
    en: 'tofu fritters|ganmodoki', fr: 'ganmodoki', es: 'ganmodoki',
    ja: 'がんもどき|がんも', ko: '간모도키', zh: '炸豆腐饼',
    contains: ['tofu', 'carrot', 'nagaimo', 'sesame_seeds', 'hijiki'], standIns: ['atsuage'], allergens: ['soy'], section: 'dairy', place: 'fridge', unit: 'pack', art: 'tofu',
    days: { fridge: 4, freezer: 30 }, kcal: 223, grams: { piece: 60 },
  },
  koya_tofu: {
    en: 'freeze-dried tofu|koya tofu', fr: 'tofu lyophilisé', es: 'tofu liofilizado',
    ja: '高野豆腐|こうやどうふ|こうや豆腐|凍り豆腐', ko: '동결건조두부', zh: '高野豆腐',
    contains: ['tofu'], allergens: ['soy'], section: 'pantry', place: 'pantry', unit: 'pack', art: 'tofu',
    days: { pantry: 180 }, kcal: 477, grams: { piece: 17 }, // SR 16128
  },
  tofu_skin: {
    en: 'tofu skin|yuba|bean curd sticks|bean curd sheets', fr: 'peau de tofu|yuba', es: 'piel de tofu|yuba',
    ja: '湯葉|ゆば', ko: '푸주|유바|두부피', zh: '腐竹|油豆皮|腐皮|豆皮',
    contains: ['soybeans'], allergens: ['soy'], section: 'pantry', place: 'pantry', unit: 'g', art: 'tofu',
    days: { pantry: 270 }, kcal: 460, grams: { piece: 15, sheet: 15 },
  },
  tofu_sheets: {
    en: 'tofu sheets|tofu noodles', fr: 'feuilles de tofu', es: 'láminas de tofu',
    ja: '干し豆腐|押し豆腐|おしどうふ', ko: '포두부|건두부|두부면|쌈두부', zh: '千张|百叶|豆腐皮|干豆腐|豆腐丝',
    contains: ['tofu'], allergens: ['soy'], section: 'dairy', place: 'fridge', unit: 'g', art: 'tofu',
    days: { fridge: 5, freezer: 90 }, kcal: 260, grams: { sheet: 80, piece: 80, cup: 100 },
  },
  okara: {
    en: 'okara|soy pulp', fr: 'okara', es: 'okara',
    ja: 'おから|おからパウダー', ko: '콩비지|비지', zh: '豆渣',
    contains: ['soybeans'], allergens: ['soy'], section: 'dairy', place: 'fridge', unit: 'g', art: 'tofu',
    days: { fridge: 3, freezer: 60 }, kcal: 76, grams: { cup: 122 }, // SR 16130
  },
  tempeh: {
    en: 'tempeh', fr: 'tempeh', es: 'tempeh|tempe',
    ja: 'テンペ', ko: '템페', zh: '天贝|丹贝',
    contains: ['soybeans'], standIns: ['firm_tofu', 'smoked_tofu'], allergens: ['soy'], section: 'dairy', place: 'fridge', unit: 'pack', art: 'tofu',
    days: { fridge: 10, freezer: 180 }, kcal: 192, grams: { piece: 225, cup: 166 }, // SR 16114, FoodKeeper 328
  },
  natto: {
    en: 'natto|fermented soybeans', fr: 'natto', es: 'natto',
    ja: '納豆|なっとう|ひきわり納豆', ko: '낫토|낫또|나또', zh: '纳豆',
    contains: ['soybeans', 'soy_sauce', 'fish'], allergens: ['soy', 'gluten', 'mustard', 'fish'], section: 'dairy', place: 'fridge', unit: 'pack', art: 'beans',
    days: { fridge: 8, freezer: 60 }, kcal: 211, grams: { piece: 45, cup: 175 }, // SR 16113
  },
};
