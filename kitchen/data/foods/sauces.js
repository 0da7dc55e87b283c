export default {
  soy_sauce: {
    en: 'soy sauce|soya sauce|shoyu|low sodium soy sauce|kikkoman',
    fr: 'sauce soja|sauce soya|sauce de soja|sauce soja salée',
    es: 'salsa de soja|salsa de soya|sillao|salsa soya',
    ja: 'しょうゆ|醤油|しょう油|お醤油|正油|濃口醤油|濃口しょうゆ', ko: '간장|진간장|양조간장|맛간장|왜간장', zh: '酱油|豉油|味极鲜|蒸鱼豉油',
    contains: ['wheat', 'soybeans'], allergens: ['soy', 'gluten'], section: 'pantry', place: 'pantry', unit: 'bottle', art: 'sauce-bottle',
    days: { pantry: 1095 }, opened: { fridge: 180 }, kcal: 53, grams: { cup: 255 }, // SR 16123
  },
  light_soy_sauce: {
    en: 'light soy sauce|soup soy sauce|usukuchi', fr: 'sauce soja claire', es: 'salsa de soja clara|salsa de soja ligera',
    ja: '薄口しょうゆ|薄口醤油|うすくちしょうゆ|淡口醤油|白醤油', ko: '국간장|조선간장|집간장', zh: '生抽|生抽酱油',
    parent: 'soy_sauce', standIns: ['soy_sauce'],
  },
  dark_soy_sauce: {
    en: 'dark soy sauce', fr: 'sauce soja foncée|sauce soja épaisse', es: 'salsa de soja oscura',
    ja: '中国たまり醤油|老抽', ko: '노추|노두유', zh: '老抽|红烧酱油|老抽酱油',
    parent: 'soy_sauce', standIns: ['soy_sauce'],
  },
  tamari: {
    en: 'tamari|gluten-free soy sauce|tamari soy sauce|liquid aminos',
    fr: 'tamari|sauce soja sans gluten',
    es: 'tamari|salsa de soja sin gluten',
    ja: 'たまり醤油|たまりしょうゆ|グルテンフリー醤油', ko: '타마리 간장|글루텐프리 간장', zh: '无麸质酱油|溜酱油',
    parent: 'soy_sauce', contains: ['soybeans'], standIns: ['soy_sauce'], freeOf: ['gluten'], kcal: 60, // SR 16124
  },
  coconut_aminos: {
    en: 'coconut aminos', fr: 'aminos de coco', es: 'aminos de coco',
    ja: 'ココナッツアミノ', ko: '코코넛 아미노', zh: '椰子酱油',
    contains: ['coconut'], standIns: ['soy_sauce'],
    section: 'pantry', place: 'pantry', unit: 'bottle', art: 'sauce-bottle',
    days: { pantry: 540 }, opened: { fridge: 180 }, kcal: 100, grams: { cup: 255 },
  },
  kecap_manis: {
    en: 'kecap manis|sweet soy sauce|ketjap manis', fr: 'sauce soja sucrée|kecap manis', es: 'salsa de soja dulce|kecap manis',
    ja: 'ケチャップマニス', ko: '케찹 마니스', zh: '甜酱油|印尼甜酱油',
    contains: ['soy_sauce', 'sugar'], section: 'pantry', place: 'pantry', unit: 'bottle', art: 'sauce-bottle',
    days: { pantry: 540 }, opened: { fridge: 180 }, kcal: 270, grams: { cup: 320 },
  },
  fish_sauce: {
    en: 'fish sauce|nam pla|nuoc mam|thai fish sauce', fr: 'sauce de poisson|nuoc-mâm|sauce poisson|nuoc mam|sauce nuoc-mâm', es: 'salsa de pescado',
    ja: 'ナンプラー|魚醤|ぎょしょう|ニョクマム', ko: '액젓|멸치액젓|까나리액젓|피시소스|피쉬소스|참치액|참치액젓', zh: '鱼露',
    contains: ['anchovy'], standIns: ['soy_sauce'], allergens: ['fish'],
    section: 'pantry', place: 'pantry', unit: 'bottle', art: 'sauce-bottle',
    days: { pantry: 1095 }, opened: { fridge: 365 }, kcal: 35, grams: { cup: 288 }, // SR 06179
  },
  oyster_sauce: {
    en: 'oyster sauce', fr: 'sauce d’huître|sauce aux huîtres|sauce huître', es: 'salsa de ostras|salsa de ostión',
    ja: 'オイスターソース|かき油', ko: '굴소스', zh: '蚝油|耗油',
    contains: ['oyster', 'sugar', 'wheat', 'soybeans'], standIns: ['hoisin_sauce'], allergens: ['molluscs', 'gluten', 'soy'],
    section: 'pantry', place: 'pantry', unit: 'bottle', art: 'sauce-bottle',
    days: { pantry: 630 }, opened: { fridge: 135 }, kcal: 51, grams: { cup: 288 }, // SR 06176, FoodKeeper 434
  },
  hoisin_sauce: {
    en: 'hoisin sauce|hoisin|char siu sauce', fr: 'sauce hoisin', es: 'salsa hoisin',
    ja: '海鮮醤|ホイシンソース', ko: '해선장|호이신 소스', zh: '海鲜酱|叉烧酱|柱侯酱',
    contains: ['sugar', 'garlic', 'chili', 'vinegar', 'wheat', 'soybeans', 'sesame_seeds'], standIns: ['sweet_bean_sauce'], allergens: ['soy', 'gluten', 'sesame'],
    section: 'pantry', place: 'pantry', unit: 'bottle', art: 'sauce-bottle',
    days: { pantry: 630 }, opened: { fridge: 135 }, kcal: 220, grams: { cup: 256 }, // SR 06175, FoodKeeper 435
  },
  mentsuyu: {
    en: 'mentsuyu|tsuyu|noodle soup base|shiro dashi', fr: 'mentsuyu|tsuyu', es: 'mentsuyu|tsuyu',
    ja: 'めんつゆ|麺つゆ|つゆの素|白だし|しろだし|そばつゆ|だし醤油', ko: '쯔유|멘쯔유|가쓰오 장국|국시장국', zh: '日式面汁|日式蘸面汁|鲣鱼酱油',
    contains: ['soy_sauce', 'mirin', 'sugar', 'bonito_flakes', 'kombu'], section: 'pantry', place: 'pantry', unit: 'bottle', art: 'sauce-bottle',
    days: { pantry: 365 }, opened: { fridge: 21 }, kcal: 98, grams: { cup: 275 },
  },
  ponzu: {
    en: 'ponzu|ponzu sauce', fr: 'ponzu|sauce ponzu', es: 'ponzu|salsa ponzu',
    ja: 'ポン酢|ぽんず|ポン酢しょうゆ|味ぽん', ko: '폰즈|폰즈소스', zh: '柚子醋|橙醋|柑橘醋',
    contains: ['soy_sauce', 'vinegar', 'lemon', 'bonito_flakes', 'kombu', 'yuzu', 'mirin'],
    section: 'pantry', place: 'pantry', unit: 'bottle', art: 'sauce-bottle',
    days: { pantry: 365 }, opened: { fridge: 60 }, kcal: 60, grams: { cup: 260 },
  },
  teriyaki_sauce: {
    en: 'teriyaki sauce|teriyaki|teriyaki marinade|eel sauce', fr: 'sauce teriyaki|sauce yakitori', es: 'salsa teriyaki',
    ja: '照り焼きのたれ|てりやきソース|照り焼きソース|焼き鳥のたれ|うなぎのたれ', ko: '데리야끼 소스|데리야키 소스', zh: '照烧酱|照烧汁',
    contains: ['soy_sauce', 'sugar', 'mirin', 'garlic', 'ginger', 'sesame_seeds'], allergens: ['sesame'],
    section: 'pantry', place: 'pantry', unit: 'bottle', art: 'sauce-bottle',
    days: { pantry: 1095 }, opened: { fridge: 30 }, kcal: 89, grams: { cup: 288 }, // SR 06112, FoodKeeper 360
  },
  yakiniku_sauce: {
    en: 'yakiniku sauce|bulgogi sauce|korean barbecue sauce|bulgogi marinade',
    fr: 'sauce yakiniku|sauce bulgogi',
    es: 'salsa yakiniku|salsa bulgogi',
    ja: '焼肉のたれ|焼き肉のたれ|やきにくのたれ|黄金の味', ko: '불고기양념|갈비양념|소불고기양념|돼지갈비양념', zh: '烤肉酱|烤肉汁',
    contains: ['soy_sauce', 'sugar', 'garlic', 'onion', 'apple', 'pear', 'sesame_oil'], standIns: ['teriyaki_sauce'],
    section: 'pantry', place: 'pantry', unit: 'bottle', art: 'sauce-bottle',
    days: { pantry: 365 }, opened: { fridge: 30 }, kcal: 165, grams: { cup: 280 },
  },
  stir_fry_sauce: {
    en: 'stir-fry sauce|wok sauce|pad thai sauce', fr: 'sauce wok|sauce pour sauté', es: 'salsa para wok|salsa para saltear',
    ja: '炒め物のたれ|麻婆豆腐の素|クックドゥ', ko: '볶음소스|팟타이 소스|마파두부 소스', zh: '炒菜酱|红烧汁|麻婆豆腐调料',
    contains: ['soy_sauce', 'oyster_sauce', 'garlic', 'ginger', 'sesame_oil', 'chicken'], allergens: ['fish'], notFor: ['pescatarian'],
    section: 'pantry', place: 'pantry', unit: 'bottle', art: 'sauce-bottle',
    days: { pantry: 540 }, opened: { fridge: 30 }, kcal: 120, grams: { cup: 270 },
  },
  tonkatsu_sauce: {
    en: 'tonkatsu sauce|katsu sauce|okonomiyaki sauce|yakisoba sauce',
    fr: 'sauce tonkatsu|sauce okonomiyaki',
    es: 'salsa tonkatsu|salsa okonomiyaki|salsa yakisoba',
    ja: 'とんかつソース|中濃ソース|ちゅうのうソース|お好みソース|お好み焼きソース|焼きそばソース|ソース', ko: '돈가스소스|돈까스소스|오코노미야키 소스', zh: '猪排酱|日式猪排酱|大阪烧酱',
    contains: ['tomato', 'apple', 'onion', 'vinegar', 'sugar', 'wheat', 'soybeans'], standIns: ['worcestershire_sauce', 'brown_sauce'], allergens: ['soy', 'gluten', 'celery'],
    section: 'pantry', place: 'pantry', unit: 'bottle', art: 'sauce-bottle',
    days: { pantry: 540 }, opened: { fridge: 60 }, kcal: 130, grams: { cup: 285 },
  },
  sweet_chili_sauce: {
    en: 'sweet chili sauce|sweet chilli sauce|thai sweet chili sauce',
    fr: 'sauce chili douce|sauce piment doux',
    es: 'salsa de chile dulce',
    ja: 'スイートチリソース', ko: '스위트 칠리소스', zh: '甜辣酱|泰式甜辣酱',
    contains: ['chili', 'sugar', 'garlic', 'vinegar'], section: 'pantry', place: 'pantry', unit: 'bottle', art: 'sauce-bottle',
    days: { pantry: 540 }, opened: { fridge: 180 }, kcal: 220, grams: { cup: 300 },
  },
  sweet_and_sour_sauce: {
    en: 'sweet and sour sauce', fr: 'sauce aigre-douce', es: 'salsa agridulce',
    ja: '甘酢あん|酢豚の素', ko: '탕수육 소스', zh: '糖醋酱|糖醋汁|酸甜酱',
    contains: ['sugar', 'vinegar', 'tomato', 'pineapple'], allergens: ['soy', 'gluten'],
    section: 'pantry', place: 'pantry', unit: 'bottle', art: 'sauce-bottle',
    days: { pantry: 540 }, opened: { fridge: 30 }, kcal: 150, grams: { cup: 280 }, // SR 27050
  },
  plum_sauce: {
    en: 'plum sauce|duck sauce', fr: 'sauce aux prunes', es: 'salsa de ciruela',
    ja: 'プラムソース', ko: '플럼소스', zh: '苏梅酱|酸梅酱',
    contains: ['plum', 'sugar', 'vinegar', 'ginger'], section: 'pantry', place: 'pantry', unit: 'bottle', art: 'sauce-bottle',
    days: { pantry: 540 }, opened: { fridge: 180 }, kcal: 184, grams: { cup: 305 }, // SR 06151
  },
  hot_sauce: {
    en: 'hot sauce|tabasco|hot pepper sauce|chili sauce|chilli sauce|pepper sauce|buffalo sauce|peri peri sauce|cholula|tabasco sauce',
    fr: 'sauce piquante|tabasco|sauce pimentée',
    es: 'salsa picante|tabasco|salsa Valentina|salsa tabasco|salsa brava',
    ja: 'ホットソース|タバスコ|チリソース', ko: '핫소스|타바스코|칠리소스', zh: '辣酱|辣椒仔|辣椒汁',
    contains: ['chili', 'vinegar', 'garlic'], standIns: ['sambal'], section: 'pantry', place: 'pantry', unit: 'bottle', art: 'hot-pepper',
    days: { pantry: 180 }, kcal: 11, grams: { cup: 226 }, // SR 06168, FoodKeeper 559
  },
  sriracha: {
    en: 'sriracha|sriracha sauce', fr: 'sriracha|sauce sriracha', es: 'sriracha|salsa sriracha',
    ja: 'シラチャーソース|シラチャー|スリラチャ', ko: '스리라차|스리라차 소스', zh: '是拉差|是拉差辣椒酱',
    parent: 'hot_sauce', contains: ['chili', 'garlic', 'vinegar', 'sugar'], standIns: ['hot_sauce', 'sambal'], allergens: ['sulphites'],
    place: 'pantry',
    days: { pantry: 730 }, opened: { fridge: 180 }, kcal: 93, grams: { cup: 300 }, // SR 06631
  },
  ketchup: {
    en: 'ketchup|tomato ketchup|catsup', fr: 'ketchup', es: 'kétchup|cátsup|salsa cátsup',
    ja: 'ケチャップ|トマトケチャップ', ko: '케첩|케찹|토마토케첩|케챂', zh: '番茄酱|番茄沙司',
    contains: ['tomato', 'vinegar', 'sugar', 'onion', 'garlic'], allergens: ['celery'],
    section: 'pantry', place: 'pantry', unit: 'bottle', art: 'red-sauce',
    days: { pantry: 365 }, opened: { fridge: 180 }, kcal: 101, grams: { cup: 272 }, // SR 11935, FoodKeeper 348
  },
  barbecue_sauce: {
    en: 'barbecue sauce|bbq sauce|barbeque sauce', fr: 'sauce barbecue|sauce bbq', es: 'salsa barbacoa|salsa bbq',
    ja: 'バーベキューソース|BBQソース', ko: '바비큐 소스|바베큐 소스', zh: '烧烤酱',
    contains: ['tomato', 'vinegar', 'sugar', 'onion', 'garlic', 'wheat', 'soybeans'], allergens: ['mustard', 'celery', 'gluten', 'soy'],
    section: 'pantry', place: 'pantry', unit: 'bottle', art: 'red-sauce',
    days: { pantry: 365 }, opened: { fridge: 120 }, kcal: 172, grams: { cup: 280 }, // SR 06150, FoodKeeper 340
  },
  brown_sauce: {
    en: 'brown sauce|hp sauce|steak sauce|a1 sauce', fr: 'sauce à steak', es: 'salsa para carne',
    ja: 'ステーキソース', ko: '스테이크 소스', zh: '牛排酱|黑椒酱|黑椒汁',
    contains: ['tomato', 'malt_vinegar', 'sugar', 'onion', 'tamarind'], allergens: ['soy'],
    section: 'pantry', place: 'pantry', unit: 'bottle', art: 'sauce-bottle',
    days: { pantry: 540 }, opened: { fridge: 180 }, kcal: 95, grams: { cup: 272 }, // SR 27048
  },
  worcestershire_sauce: {
    en: 'Worcestershire sauce|worcester sauce|worcestershire|lea & perrins',
    fr: 'sauce Worcestershire|sauce anglaise|sauce worcester',
    es: 'salsa inglesa|salsa Worcestershire|salsa Perrins',
    ja: 'ウスターソース', ko: '우스터소스', zh: '伍斯特酱|辣酱油|喼汁',
    contains: ['anchovy', 'malt_vinegar', 'tamarind', 'onion', 'garlic', 'sugar', 'soybeans'], standIns: ['tonkatsu_sauce', 'soy_sauce'], allergens: ['fish', 'gluten', 'soy'],
    section: 'pantry', place: 'pantry', unit: 'bottle', art: 'sauce-bottle',
    days: { pantry: 365 }, kcal: 78, grams: { cup: 275 }, // SR 06971, FoodKeeper 362
  },
  seasoning_sauce: {
    en: 'liquid seasoning|maggi|maggi seasoning|seasoning sauce', fr: 'arôme Maggi|arôme saveur', es: 'jugo Maggi|jugo sazonador',
    ja: 'シーズニングソース', ko: '연두|요리에센스', zh: '鲜味汁|美极鲜',
    contains: ['wheat', 'soybeans'], standIns: ['soy_sauce'], allergens: ['gluten', 'soy'],
    section: 'pantry', place: 'pantry', unit: 'bottle', art: 'sauce-bottle',
    days: { pantry: 540 }, opened: { fridge: 180 }, kcal: 70, grams: { cup: 280 },
  },
  salad_dressing: {
    en: 'salad dressing|dressing', fr: 'sauce salade|sauce crudités', es: 'aderezo|aliño|aderezo para ensalada',
    ja: 'ドレッシング', ko: '드레싱|샐러드 드레싱|샐러드 소스', zh: '沙拉汁|沙拉调味汁',
    contains: ['vinegar'], allergens: ['mustard', 'egg', 'milk', 'soy'],
    section: 'pantry', place: 'pantry', unit: 'bottle', art: 'sauce-bottle',
    days: { pantry: 330 }, opened: { fridge: 60 }, kcal: 350, grams: { cup: 240 }, // FoodKeeper 356
  },
  vinaigrette: {
    en: 'vinaigrette|italian dressing|french dressing|balsamic vinaigrette|balsamic dressing',
    fr: 'vinaigrette|vinaigrette balsamique',
    es: 'vinagreta|aderezo italiano',
    ja: 'フレンチドレッシング|イタリアンドレッシング|ビネグレット', ko: '비네그레트|발사믹 드레싱|이탈리안 드레싱', zh: '油醋汁',
    parent: 'salad_dressing', contains: ['wine_vinegar', 'mustard'], standIns: ['salad_dressing'], freeOf: ['egg', 'milk', 'vegan'],
    place: 'pantry',
    days: { pantry: 180 }, opened: { fridge: 28 }, kcal: 240, // SR 04114, FoodKeeper 625
  },
  ranch_dressing: {
    en: 'ranch dressing|ranch|blue cheese dressing|ranch dip', fr: 'sauce ranch', es: 'aderezo ranch|salsa ranch',
    ja: 'ランチドレッシング', ko: '랜치 드레싱|랜치소스', zh: '牧场沙拉酱|田园沙拉酱',
    parent: 'salad_dressing', contains: ['mayonnaise', 'buttermilk', 'garlic', 'onion'], kcal: 430, // SR 04639
  },
  caesar_dressing: {
    en: 'Caesar dressing|caesar salad dressing', fr: 'sauce César|vinaigrette César', es: 'salsa César|aderezo César',
    ja: 'シーザードレッシング', ko: '시저 드레싱', zh: '凯撒沙拉酱|凯撒酱',
    parent: 'salad_dressing', contains: ['mayonnaise', 'parmesan', 'anchovy', 'garlic'], kcal: 542, // SR 43015
  },
  sesame_dressing: {
    en: 'sesame dressing|goma dressing', fr: 'sauce sésame|vinaigrette au sésame', es: 'aderezo de sésamo',
    ja: 'ごまドレッシング|胡麻ドレッシング|ごまだれ|ごまドレ', ko: '참깨 드레싱|흑임자 드레싱|참깨소스', zh: '芝麻沙拉汁|焙煎芝麻沙拉汁',
    parent: 'salad_dressing', contains: ['sesame_seeds', 'soy_sauce', 'mayonnaise'], kcal: 400,
  },
  soy_dressing: {
    en: 'soy dressing|wafu dressing', fr: 'vinaigrette au soja', es: 'aderezo de soja',
    ja: '和風ドレッシング|青じそドレッシング|中華ドレッシング', ko: '오리엔탈 드레싱', zh: '和风沙拉汁|和风汁',
    parent: 'salad_dressing', contains: ['soy_sauce', 'vinegar', 'onion', 'sesame_oil', 'dashi'],
    kcal: 180,
  },
  thousand_island: {
    en: 'thousand island dressing|thousand island|burger sauce|marie rose sauce',
    fr: 'sauce burger|sauce cocktail|sauce mille-îles|sauce andalouse|sauce samouraï',
    es: 'salsa rosa|aderezo mil islas|salsa golf|salsa cóctel',
    ja: 'サウザンアイランド|オーロラソース', ko: '사우전드 아일랜드', zh: '千岛酱',
    parent: 'salad_dressing', contains: ['mayonnaise', 'ketchup', 'pickles'], kcal: 379, // SR 04017
  },
  miso: {
    en: 'miso|miso paste|white miso|red miso|white miso paste', fr: 'miso|pâte miso|pâte de miso', es: 'miso|pasta de miso',
    ja: '味噌|みそ|お味噌|白味噌|白みそ|赤味噌|赤みそ|合わせ味噌|合わせみそ|麦味噌|八丁味噌|八丁みそ', ko: '미소|미소된장|일본된장', zh: '味噌|味增|白味噌',
    contains: ['rice', 'soybeans', 'barley'], standIns: ['doenjang'], allergens: ['soy', 'gluten'],
    section: 'pantry', place: 'fridge', unit: 'g', art: 'jar',
    days: { pantry: 90, fridge: 365 }, opened: { fridge: 180 }, kcal: 198, grams: { cup: 275 }, // SR 16112
  },
  doenjang: {
    en: 'doenjang|korean soybean paste|soybean paste', fr: 'doenjang|pâte de soja coréenne', es: 'doenjang|pasta de soja coreana',
    ja: 'テンジャン|韓国味噌', ko: '된장|재래식 된장|집된장|청국장', zh: '大酱|韩式大酱|黄豆酱|黄酱|干黄酱',
    contains: ['wheat', 'soybeans'], standIns: ['miso'], allergens: ['soy', 'gluten'], section: 'pantry', place: 'fridge', unit: 'g', art: 'jar',
    days: { pantry: 90, fridge: 540 }, opened: { fridge: 365 }, kcal: 180, grams: { cup: 275 },
  },
  gochujang: {
    en: 'gochujang|korean chili paste|korean red pepper paste|gochujang paste|red pepper paste',
    fr: 'gochujang|pâte de piment coréenne',
    es: 'gochujang|pasta de chile coreana',
    ja: 'コチュジャン', ko: '고추장|찰고추장|태양초 고추장', zh: '韩式辣酱|韩国辣酱|韩式辣椒酱',
    contains: ['chili', 'rice', 'corn_syrup', 'wheat', 'soybeans'], allergens: ['soy', 'gluten'],
    section: 'pantry', place: 'fridge', unit: 'g', art: 'red-sauce',
    days: { pantry: 90, fridge: 540 }, opened: { fridge: 365 }, kcal: 220, grams: { cup: 300 },
  },
  chogochujang: {
    en: 'chogochujang|vinegared gochujang', fr: 'chogochujang', es: 'chogochujang',
    ja: 'チョジャン', ko: '초고추장|초장|비빔장', zh: '韩式醋辣酱',
    contains: ['gochujang', 'vinegar', 'garlic', 'sesame_seeds'],
    section: 'pantry', place: 'pantry', unit: 'bottle', art: 'red-sauce',
    days: { pantry: 365 }, opened: { fridge: 180 }, kcal: 190, grams: { cup: 290 },
  },
  ssamjang: {
    en: 'ssamjang', fr: 'ssamjang', es: 'ssamjang',
    ja: 'サムジャン', ko: '쌈장', zh: '包饭酱|韩式包饭酱',
    contains: ['doenjang', 'gochujang', 'garlic', 'onion', 'sesame_oil'], standIns: ['doenjang'],
    section: 'pantry', place: 'fridge', unit: 'g', art: 'jar',
    days: { fridge: 365 }, opened: { fridge: 90 }, kcal: 210, grams: { cup: 285 },
  },
  doubanjiang: {
    en: 'doubanjiang|chili bean paste|chilli bean sauce|toban djan|chilli bean paste|chili bean sauce',
    fr: 'doubanjiang|pâte de fèves pimentée',
    es: 'doubanjiang|pasta de habas picante',
    ja: '豆板醤|トウバンジャン', ko: '두반장', zh: '豆瓣酱|郫县豆瓣酱|郫县豆瓣|红油豆瓣酱',
    contains: ['fava_beans', 'chili', 'wheat', 'soybeans'], standIns: ['gochujang'], allergens: ['soy', 'gluten'],
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'red-sauce',
    days: { pantry: 540 }, opened: { fridge: 365 }, kcal: 120, grams: { cup: 280 },
  },
  black_bean_sauce: {
    en: 'black bean sauce|black bean garlic sauce|fermented black beans|douchi',
    fr: 'sauce aux haricots noirs|haricots noirs fermentés',
    es: 'salsa de judías negras|salsa de frijol negro',
    ja: '豆豉醤|トウチジャン|豆豉|トウチ', ko: '블랙빈 소스|두치', zh: '豆豉酱|豆豉|蒜蓉豆豉酱',
    contains: ['garlic', 'soy_sauce'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'jar',
    days: { pantry: 630 }, opened: { fridge: 135 }, kcal: 160, grams: { cup: 270 }, // FoodKeeper 433
  },
  chunjang: {
    en: 'chunjang|korean black bean paste|jjajang paste', fr: 'chunjang', es: 'chunjang',
    ja: 'チュンジャン|春醤', ko: '춘장|볶음춘장|짜장소스|짜장가루', zh: '春酱|韩式炸酱',
    contains: ['wheat', 'soybeans'], standIns: ['sweet_bean_sauce'], allergens: ['soy', 'gluten'], section: 'pantry', place: 'pantry', unit: 'g', art: 'jar',
    days: { pantry: 365 }, opened: { fridge: 180 }, kcal: 200, grams: { cup: 280 },
  },
  sweet_bean_sauce: {
    en: 'sweet bean sauce|tianmianjiang|sweet bean paste|sweet flour sauce',
    fr: 'sauce de haricots sucrée|tianmianjiang',
    es: 'salsa dulce de soja fermentada|tianmianjiang',
    ja: '甜麺醤|テンメンジャン', ko: '첨면장|텐멘장', zh: '甜面酱|面酱',
    contains: ['flour', 'sugar', 'soybeans', 'sesame_seeds'], standIns: ['hoisin_sauce', 'chunjang'], allergens: ['soy', 'sesame'],
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'jar',
    days: { pantry: 365 }, opened: { fridge: 180 }, kcal: 230, grams: { cup: 290 },
  },
  fermented_tofu: {
    en: 'fermented tofu|fermented bean curd', fr: 'tofu fermenté', es: 'tofu fermentado',
    ja: '腐乳|ふにゅう|豆腐よう', ko: '부유|삭힌 두부', zh: '腐乳|豆腐乳|南乳|红腐乳',
    contains: ['tofu'], allergens: ['soy', 'gluten'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'jar',
    days: { pantry: 365 }, opened: { fridge: 180 }, kcal: 116, grams: { piece: 11, cup: 250 }, // SR 16132
  },
  shio_koji: {
    en: 'shio koji', fr: 'shio koji', es: 'shio koji',
    ja: '塩麹|塩こうじ|しおこうじ|塩糀', ko: '소금누룩|시오코지', zh: '盐曲|盐麹',
    contains: ['rice'], section: 'pantry', place: 'fridge', unit: 'jar', art: 'jar',
    days: { fridge: 180 }, opened: { fridge: 90 }, kcal: 160, grams: { cup: 280 },
  },
  chili_crisp: {
    en: 'chili crisp|chilli crisp|lao gan ma|chili crunch',
    fr: 'huile pimentée croustillante|chili crisp',
    es: 'chile crujiente|salsa macha',
    ja: '食べるラー油', ko: '라오간마|칠리 크리스프', zh: '老干妈|油辣椒|香辣脆|风味豆豉',
    contains: ['chili', 'onion', 'garlic', 'peanut'], standIns: ['chili_oil'], allergens: ['soy', 'sesame'],
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'hot-pepper',
    days: { pantry: 365 }, opened: { fridge: 180 }, kcal: 650, grams: { cup: 230 },
  },
  xo_sauce: {
    en: 'XO sauce', fr: 'sauce XO', es: 'salsa XO',
    ja: 'XO醤|エックスオージャン', ko: 'XO소스', zh: 'XO酱',
    contains: ['scallops', 'dried_shrimp', 'ham', 'chili', 'garlic'], allergens: ['soy', 'gluten'],
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'jar',
    days: { pantry: 365 }, opened: { fridge: 30 }, kcal: 450, grams: { cup: 230 },
  },
  shacha_sauce: {
    en: 'shacha sauce|sha cha sauce', fr: 'sauce shacha', es: 'salsa shacha',
    ja: '沙茶醤|サーチャージャン', ko: '사차장', zh: '沙茶酱',
    contains: ['dried_shrimp', 'fish', 'garlic', 'shallot', 'peanut'], allergens: ['soy', 'sesame', 'gluten'],
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'jar',
    days: { pantry: 365 }, opened: { fridge: 90 }, kcal: 650, grams: { cup: 230 },
  },
  shrimp_paste: {
    en: 'shrimp paste|belacan|terasi', fr: 'pâte de crevettes', es: 'pasta de gambas|pasta de camarón',
    ja: 'シュリンプペースト|カピ', ko: '새우 페이스트', zh: '虾酱|虾膏',
    contains: ['shrimp'], allergens: ['crustaceans'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'jar',
    days: { pantry: 365 }, opened: { fridge: 180 }, kcal: 150, grams: { cup: 280 },
  },
  hot_pot_base: {
    en: 'hot pot base|hotpot soup base|mala sauce', fr: 'base pour fondue chinoise', es: 'base para hot pot',
    ja: '鍋の素|鍋つゆ|なべつゆ|火鍋の素|キムチ鍋の素|鍋キューブ', ko: '훠궈 소스|마라소스|마라탕 소스|샤브샤브 육수', zh: '火锅底料|麻辣香锅底料|火锅料',
    contains: ['doubanjiang', 'sichuan_pepper', 'garlic', 'ginger', 'beef_dripping'], allergens: ['fish', 'sesame'],
    section: 'pantry', place: 'pantry', unit: 'pack', art: 'stock',
    days: { pantry: 365 }, opened: { fridge: 30 }, kcal: 550, grams: { cup: 230 },
  },
  satay_sauce: {
    en: 'satay sauce|peanut sauce', fr: 'sauce satay|sauce cacahuète', es: 'salsa satay|salsa de cacahuete',
    ja: 'サテソース|ピーナッツソース', ko: '땅콩소스|사테 소스', zh: '沙爹酱',
    contains: ['peanut', 'coconut_milk', 'soy_sauce', 'chili', 'garlic'],
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'peanuts',
    days: { pantry: 365 }, opened: { fridge: 14 }, kcal: 257, grams: { cup: 270 }, // SR 27059
  },
  curry_roux: {
    en: 'curry roux|japanese curry|golden curry|japanese curry roux|curry cubes',
    fr: 'roux de curry|curry japonais',
    es: 'curry japonés|pastillas de curry',
    ja: 'カレールウ|カレールー|カレーの素|バーモントカレー|ジャワカレー|こくまろ|ゴールデンカレー', ko: '고형카레|카레|카레 루|골든카레|오뚜기 카레', zh: '咖喱块|日式咖喱|百梦多咖喱',
    contains: ['flour', 'curry_powder', 'onion', 'garlic', 'beef', 'pork', 'milk', 'soybeans', 'sesame_seeds', 'peanut'], allergens: ['milk', 'soy', 'peanuts', 'celery', 'mustard', 'sesame'], notFor: ['pescatarian'],
    section: 'pantry', place: 'pantry', unit: 'pack', art: 'curry-paste',
    days: { pantry: 540 }, opened: { fridge: 90 }, kcal: 475, grams: { piece: 20, cup: 200 },
  },
  stew_roux: {
    en: 'stew roux|cream stew mix|demi-glace', fr: 'roux pour ragoût|demi-glace', es: 'roux para estofado|demi-glace',
    ja: 'シチューの素|シチュールウ|クリームシチュー|ハヤシライスルウ|デミグラスソース', ko: '스튜 루|하이라이스|데미글라스 소스', zh: '炖菜块|奶油炖菜块',
    contains: ['flour', 'milk', 'onion', 'chicken', 'beef', 'pork'], allergens: ['soy', 'celery'],
    section: 'pantry', place: 'pantry', unit: 'pack', art: 'curry-paste',
    days: { pantry: 540 }, opened: { fridge: 90 }, kcal: 470, grams: { piece: 20 },
  },
  thai_curry_paste: {
    en: 'Thai curry paste|curry paste|yellow curry paste|massaman curry paste|panang curry paste',
    fr: 'pâte de curry|pâte de curry thaï|pâte de curry jaune',
    es: 'pasta de curry|pasta de curry tailandés|pasta de curry amarillo',
    ja: 'タイカレーペースト|カレーペースト|イエローカレーペースト', ko: '커리 페이스트|태국 커리 페이스트|옐로커리 페이스트', zh: '泰式咖喱酱|咖喱酱|黄咖喱酱|咖喱膏',
    contains: ['chili', 'lemongrass', 'galangal', 'garlic', 'shallot', 'shrimp_paste'], allergens: ['crustaceans', 'fish'],
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'curry-paste',
    days: { pantry: 730 }, opened: { fridge: 14 }, kcal: 120, grams: { cup: 255 },
  },
  red_curry_paste: {
    en: 'red curry paste|thai red curry paste|red thai curry paste', fr: 'pâte de curry rouge', es: 'pasta de curry rojo',
    ja: 'レッドカレーペースト', ko: '레드커리 페이스트', zh: '红咖喱酱|红咖喱',
    parent: 'thai_curry_paste', contains: ['chili', 'lemongrass', 'galangal', 'garlic', 'shallot', 'shrimp_paste', 'fish'], standIns: ['thai_curry_paste', 'green_curry_paste'], art: 'red-sauce',
  },
  green_curry_paste: {
    en: 'green curry paste|thai green curry paste|green thai curry paste', fr: 'pâte de curry vert', es: 'pasta de curry verde',
    ja: 'グリーンカレーペースト', ko: '그린커리 페이스트', zh: '绿咖喱酱|青咖喱酱|绿咖喱',
    parent: 'thai_curry_paste', contains: ['chili', 'lemongrass', 'galangal', 'garlic', 'shallot', 'shrimp_paste', 'fish'], standIns: ['thai_curry_paste', 'red_curry_paste'], art: 'jar',
  },
  tom_yum_paste: {
    en: 'tom yum paste|laksa paste', fr: 'pâte tom yum', es: 'pasta tom yum',
    ja: 'トムヤムペースト', ko: '똠얌 페이스트', zh: '冬阴功酱',
    contains: ['lemongrass', 'galangal', 'chili', 'shallot', 'shrimp_paste'], allergens: ['fish', 'soy'],
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'jar',
    days: { pantry: 365 }, opened: { fridge: 30 }, kcal: 250, grams: { cup: 260 },
  },
  indian_curry_paste: {
    en: 'Indian curry paste|tikka paste|tandoori paste|korma paste|tikka masala paste|madras paste',
    fr: 'pâte de curry indien|pâte tandoori',
    es: 'pasta de curry indio|pasta tandoori',
    ja: 'タンドリーペースト', ko: '탄두리 페이스트', zh: '印度咖喱酱',
    contains: ['curry_powder', 'tomato', 'garlic', 'ginger'], standIns: ['curry_powder'],
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'curry-paste',
    days: { pantry: 365 }, opened: { fridge: 42 }, kcal: 270, grams: { cup: 255 },
  },
  curry_sauce: {
    en: 'curry sauce|tikka masala sauce|korma sauce|butter chicken sauce',
    fr: 'sauce curry|sauce tikka masala',
    es: 'salsa de curry|salsa curry',
    ja: 'カレーソース', ko: '커리 소스|카레소스', zh: '咖喱汁',
    contains: ['curry_powder', 'tomato', 'onion', 'garlic', 'cream'], allergens: ['tree_nuts'],
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'curry-paste',
    days: { pantry: 365 }, opened: { fridge: 3 }, kcal: 110, grams: { cup: 250 },
  },
  tamarind: {
    en: 'tamarind|tamarind paste|tamarind concentrate|tamarind pulp',
    fr: 'tamarin|pâte de tamarin',
    es: 'tamarindo|pasta de tamarindo',
    ja: 'タマリンド|タマリンドペースト', ko: '타마린드', zh: '罗望子|罗望子酱|酸角',
    standIns: ['lime'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'jar',
    days: { pantry: 270 }, opened: { fridge: 75 }, kcal: 239, grams: { cup: 250 }, // SR 09322, FoodKeeper 231
  },
  pomegranate_molasses: {
    en: 'pomegranate molasses', fr: 'mélasse de grenade', es: 'melaza de granada',
    ja: 'ザクロシロップ', ko: '석류 농축액', zh: '石榴糖浆',
    contains: ['pomegranate'], section: 'pantry', place: 'pantry', unit: 'bottle', art: 'jar',
    days: { pantry: 365 }, opened: { fridge: 180 }, kcal: 270, grams: { cup: 320 },
  },
  sambal: {
    en: 'sambal|sambal oelek|chili paste|chilli paste|chili garlic sauce|garlic chili sauce',
    fr: 'sambal|sambal oelek|purée de piment|pâte de piment',
    es: 'sambal|pasta de chile',
    ja: 'サンバル|チリペースト', ko: '삼발|삼발소스', zh: '辣椒酱|参巴酱|蒜蓉辣椒酱|剁椒|剁辣椒',
    contains: ['chili', 'vinegar', 'garlic', 'shrimp_paste'], standIns: ['sriracha', 'hot_sauce'],
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'hot-pepper',
    days: { pantry: 365 }, opened: { fridge: 180 }, kcal: 50, grams: { cup: 255 },
  },
  harissa: {
    en: 'harissa|harissa paste|rose harissa', fr: 'harissa', es: 'harissa',
    ja: 'ハリッサ', ko: '하리사', zh: '哈里萨辣酱',
    contains: ['chili', 'garlic', 'caraway', 'ground_coriander'], standIns: ['sambal'],
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'hot-pepper',
    days: { pantry: 365 }, opened: { fridge: 42 }, kcal: 110, grams: { cup: 255 },
  },
  aji_paste: {
    en: 'ají amarillo paste|aji amarillo|aji panca|aji paste',
    fr: 'pâte d’ají amarillo',
    es: 'pasta de ají amarillo|pasta de ají panca|ají panca',
    ja: 'アヒ・アマリージョ', ko: '아히 아마리요', zh: '秘鲁黄辣椒酱',
    contains: ['chili'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'hot-pepper',
    days: { pantry: 365 }, opened: { fridge: 30 }, kcal: 60, grams: { cup: 250 },
  },
  chipotle_in_adobo: {
    en: 'chipotles in adobo|chipotle in adobo|chipotle|chipotle paste|chipotle peppers|chipotle chiles|adobo sauce|chipotle peppers in adobo sauce|chipotle chiles in adobo',
    fr: 'piments chipotle|chipotle|chipotle en adobo',
    es: 'chipotles en adobo|chipotle|chiles chipotles|chipotles adobados',
    ja: 'チポトレ', ko: '치폴레|치포틀레', zh: '奇波雷辣椒|烟熏辣椒酱',
    contains: ['chili', 'tomato', 'vinegar', 'onion', 'garlic', 'wheat'], standIns: ['smoked_paprika'], allergens: ['gluten'],
    section: 'pantry', place: 'pantry', unit: 'can', art: 'hot-pepper',
    days: { pantry: 730 }, opened: { fridge: 14 }, kcal: 70, grams: { piece: 12, cup: 250, can: 200 },
  },
  mole: {
    en: 'mole|mole paste|mole sauce', fr: 'mole poblano', es: 'mole|mole poblano|pasta de mole',
    ja: 'モレソース', ko: '몰레 소스', zh: '墨西哥魔力酱',
    contains: ['dried_chili', 'chocolate', 'peanut', 'sesame_seeds', 'almond', 'bread'],
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'jar',
    days: { pantry: 365 }, opened: { fridge: 60 }, kcal: 500, grams: { cup: 260 },
  },
  salsa: {
    en: 'salsa|tomato salsa|pico de gallo|taco sauce|picante sauce|salsa roja',
    fr: 'salsa|sauce salsa|sauce mexicaine',
    es: 'salsa mexicana|salsa roja|pico de gallo|salsa taquera|salsa ranchera',
    ja: 'サルサ|サルサソース', ko: '살사|살사소스', zh: '莎莎酱|萨尔萨酱',
    contains: ['tomato', 'onion', 'chili', 'garlic', 'cilantro'], standIns: ['salsa_verde'],
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'red-sauce',
    days: { pantry: 365, fridge: 10 }, opened: { fridge: 30 }, kcal: 29, grams: { cup: 260 }, // SR 06164, FoodKeeper 357
  },
  salsa_verde: {
    en: 'salsa verde|green salsa|tomatillo salsa|green enchilada sauce', fr: 'salsa verde', es: 'salsa verde',
    ja: 'サルサベルデ', ko: '살사 베르데', zh: '绿莎莎酱',
    contains: ['tomatillo', 'onion', 'chili', 'garlic', 'cilantro'], standIns: ['salsa'],
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'jar',
    days: { pantry: 365, fridge: 10 }, opened: { fridge: 30 }, kcal: 38, grams: { cup: 250 }, // SR 27047
  },
  enchilada_sauce: {
    en: 'enchilada sauce|red enchilada sauce', fr: 'sauce enchilada', es: 'salsa para enchiladas|salsa de enchilada',
    ja: 'エンチラーダソース', ko: '엔칠라다 소스', zh: '安琪拉达酱',
    contains: ['tomato', 'chili', 'garlic', 'onion'], standIns: ['salsa'], allergens: ['gluten'],
    section: 'pantry', place: 'pantry', unit: 'can', art: 'red-sauce',
    days: { pantry: 540 }, opened: { fridge: 5 }, kcal: 30, grams: { cup: 250, can: 283 }, // SR 27063
  },
  chimichurri: {
    en: 'chimichurri|mojo verde', fr: 'chimichurri', es: 'chimichurri|mojo verde',
    ja: 'チミチュリ', ko: '치미추리', zh: '阿根廷青酱',
    contains: ['parsley', 'garlic', 'wine_vinegar', 'oregano', 'chili'],
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'herb',
    days: { pantry: 365, fridge: 10 }, opened: { fridge: 14 }, kcal: 350, grams: { cup: 230 },
  },
  romesco: {
    en: 'romesco|romesco sauce', fr: 'sauce romesco', es: 'romesco|salsa romesco',
    ja: 'ロメスコソース', ko: '로메스코 소스', zh: '罗梅斯科酱',
    contains: ['bell_pepper', 'tomato', 'almond', 'hazelnut', 'garlic', 'bread'],
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'red-sauce',
    days: { pantry: 365, fridge: 10 }, opened: { fridge: 7 }, kcal: 330, grams: { cup: 240 },
  },
  pasta_sauce: {
    en: 'pasta sauce|marinara|marinara sauce|spaghetti sauce|pizza sauce|tomato basil sauce|tomato and basil sauce|arrabbiata sauce|tomato pasta sauce|vodka sauce',
    fr: 'sauce pour pâtes|sauce tomate basilic|sauce napolitaine|sauce provençale|sauce à pizza|sauce marinara',
    es: 'salsa para pasta|salsa marinara|salsa napolitana|salsa para pizza|sofrito',
    ja: 'パスタソース|ピザソース|マリナーラ', ko: '파스타소스|스파게티소스|피자소스|토마토 파스타소스', zh: '意面酱|意大利面酱|披萨酱|番茄意面酱',
    contains: ['tomato', 'onion', 'garlic'], standIns: ['passata', 'canned_tomato'], allergens: ['celery'],
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'red-sauce',
    days: { pantry: 540, freezer: 120 }, opened: { fridge: 4 }, kcal: 50, grams: { cup: 257 }, // SR 06931, FoodKeeper 359
  },
  bolognese_sauce: {
    en: 'bolognese sauce|meat sauce|ragù|bolognese',
    fr: 'sauce bolognaise|bolognaise|sauce à la viande',
    es: 'salsa boloñesa|boloñesa',
    ja: 'ミートソース|ボロネーゼ', ko: '미트소스|볼로네제 소스|라구소스', zh: '肉酱|意式肉酱',
    contains: ['tomato', 'beef', 'pork', 'onion', 'garlic', 'celery', 'carrot'], allergens: ['gluten', 'milk'],
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'red-sauce',
    days: { pantry: 540, freezer: 90 }, opened: { fridge: 3 }, kcal: 100, grams: { cup: 250 },
  },
  alfredo_sauce: {
    en: 'Alfredo sauce|carbonara sauce|cream sauce', fr: 'sauce Alfredo|sauce carbonara', es: 'salsa Alfredo|salsa carbonara',
    ja: 'カルボナーラソース|クリームソース', ko: '크림소스|알프레도 소스|까르보나라 소스|로제소스', zh: '奶油意面酱|奶油白酱',
    contains: ['cream', 'parmesan', 'garlic', 'egg'], standIns: ['bechamel'], allergens: ['gluten'],
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'jar',
    days: { pantry: 270 }, opened: { fridge: 4 }, kcal: 160, grams: { cup: 250 },
  },
  cheese_sauce: {
    en: 'cheese sauce|nacho cheese|queso dip', fr: 'sauce au fromage|sauce fromagère', es: 'salsa de queso',
    ja: 'チーズソース', ko: '치즈소스', zh: '芝士酱',
    contains: ['cheese', 'milk'], allergens: ['gluten'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'jar',
    days: { pantry: 270 }, opened: { fridge: 7 }, kcal: 174, grams: { cup: 252 }, // SR 06930
  },
  bechamel: {
    en: 'béchamel|white sauce|bechamel sauce',
    fr: 'béchamel|sauce béchamel|sauce blanche',
    es: 'bechamel|salsa bechamel|besamel|salsa blanca',
    ja: 'ホワイトソース|ベシャメルソース', ko: '베샤멜 소스|화이트소스', zh: '白酱|白汁',
    contains: ['milk', 'butter', 'flour'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'jar',
    days: { pantry: 270 }, opened: { fridge: 3 }, kcal: 147, grams: { cup: 250 }, // SR 06166, FoodKeeper 342
  },
  hollandaise: {
    en: 'hollandaise|hollandaise sauce|béarnaise|bearnaise sauce',
    fr: 'sauce hollandaise|sauce béarnaise|béarnaise|hollandaise',
    es: 'salsa holandesa|salsa bearnesa',
    ja: 'オランデーズソース', ko: '홀랜다이즈 소스', zh: '荷兰酱',
    contains: ['egg', 'butter', 'lemon'], allergens: ['mustard'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'jar',
    days: { pantry: 270 }, opened: { fridge: 3 }, kcal: 480, grams: { cup: 240 },
  },
  gravy: {
    en: 'gravy|gravy granules|gravy mix|bisto|brown gravy', fr: 'sauce brune|jus de rôti|sauce à poutine', es: 'gravy|salsa de asado',
    ja: 'グレイビーソース|グレービー', ko: '그레이비|그레이비 소스', zh: '肉汁|肉汁酱',
    contains: ['flour', 'onion', 'beef', 'chicken'], allergens: ['soy', 'celery', 'milk'], diluted: true,
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'jar',
    days: { pantry: 730 }, opened: { fridge: 1 }, kcal: 53, grams: { cup: 233 }, // SR 06116, FoodKeeper 344
  },
  pesto: {
    en: 'pesto|basil pesto|green pesto|pesto sauce|pesto genovese',
    fr: 'pesto|pistou|pesto au basilic|pesto vert',
    es: 'pesto|salsa pesto|pesto genovés',
    ja: 'バジルペースト|ジェノベーゼ|バジルソース|ジェノベーゼソース', ko: '바질페스토|페스토', zh: '青酱|罗勒青酱|罗勒酱',
    contains: ['basil', 'pine_nuts', 'cashew', 'parmesan', 'garlic', 'egg'], standIns: ['red_pesto'], allergens: ['tree_nuts', 'milk', 'egg'],
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'herb',
    days: { pantry: 180, fridge: 14, freezer: 30 }, opened: { fridge: 3 }, kcal: 418, grams: { cup: 252 }, // SR 06626, FoodKeeper 354
  },
  red_pesto: {
    en: 'red pesto|sun-dried tomato pesto|pesto rosso', fr: 'pesto rosso|pesto rouge', es: 'pesto rojo',
    ja: 'トマトペスト', ko: '토마토 페스토', zh: '番茄青酱',
    contains: ['sun_dried_tomato', 'basil', 'cashew', 'pine_nuts', 'parmesan', 'garlic'], standIns: ['pesto'], allergens: ['egg'],
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'red-sauce',
    days: { pantry: 180, fridge: 14, freezer: 30 }, opened: { fridge: 3 }, kcal: 350, grams: { cup: 252 }, // FoodKeeper 354
  },
  tapenade: {
    en: 'tapenade|olive paste', fr: 'tapenade', es: 'tapenade|olivada|paté de aceitunas',
    ja: 'タプナード', ko: '타프나드', zh: '橄榄酱',
    contains: ['olive', 'capers', 'anchovy', 'garlic'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'olive',
    days: { pantry: 270, fridge: 10 }, opened: { fridge: 14 }, kcal: 280, grams: { cup: 240 },
  },
  mayonnaise: {
    en: 'mayonnaise|mayo|mayonaise|kewpie|miracle whip|salad cream|hellmann’s', fr: 'mayonnaise|mayo', es: 'mayonesa|mahonesa',
    ja: 'マヨネーズ|マヨ|キユーピーマヨネーズ', ko: '마요네즈|마요', zh: '蛋黄酱|美乃滋|沙拉酱',
    contains: ['egg', 'vinegar', 'soybeans'], standIns: ['vegan_mayonnaise', 'aioli'], allergens: ['egg', 'mustard', 'soy'],
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'jar',
    days: { pantry: 135 }, opened: { fridge: 60 }, kcal: 680, grams: { cup: 220 }, // SR 04025, FoodKeeper 350
  },
  vegan_mayonnaise: {
    en: 'vegan mayonnaise|vegan mayo|egg-free mayonnaise|vegenaise',
    fr: 'mayonnaise végane|mayonnaise sans œuf|mayonnaise vegan',
    es: 'mayonesa vegana|veganesa|mayonesa sin huevo',
    ja: '卵不使用マヨネーズ|豆乳マヨネーズ', ko: '비건 마요네즈|소이마요', zh: '纯素蛋黄酱',
    contains: ['vinegar'], standIns: ['mayonnaise'], allergens: ['mustard', 'soy'],
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'jar',
    days: { pantry: 135 }, opened: { fridge: 60 }, kcal: 600, grams: { cup: 220 },
  },
  aioli: {
    en: 'aioli|garlic mayonnaise|garlic mayo|garlic sauce', fr: 'aïoli|ailloli|rouille', es: 'alioli|allioli|ajoaceite|salsa de ajo',
    ja: 'アイオリソース|アイオリ', ko: '아이올리|갈릭마요|갈릭소스', zh: '蒜香蛋黄酱',
    contains: ['mayonnaise', 'garlic'], standIns: ['mayonnaise'], section: 'pantry', place: 'fridge', unit: 'jar', art: 'jar',
    days: { fridge: 60 }, opened: { fridge: 14 }, kcal: 680, grams: { cup: 220 },
  },
  tartar_sauce: {
    en: 'tartar sauce|tartare sauce|remoulade', fr: 'sauce tartare|rémoulade', es: 'salsa tártara',
    ja: 'タルタルソース', ko: '타르타르소스', zh: '塔塔酱',
    contains: ['mayonnaise', 'pickles', 'capers', 'onion'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'jar',
    days: { pantry: 270 }, opened: { fridge: 60 }, kcal: 211, grams: { cup: 240 }, // SR 27049
  },
  cocktail_sauce: {
    en: 'cocktail sauce|seafood sauce', fr: 'sauce à fruits de mer', es: 'salsa coctelera',
    ja: 'カクテルソース', ko: '칵테일소스', zh: '鸡尾酒酱',
    contains: ['ketchup', 'horseradish', 'worcestershire_sauce'], allergens: ['egg', 'mustard'],
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'red-sauce',
    days: { pantry: 365 }, opened: { fridge: 180 }, kcal: 124, grams: { cup: 240 }, // SR 27051, FoodKeeper 348
  },
  mustard: {
    en: 'mustard|yellow mustard|english mustard|prepared mustard|brown mustard|american mustard',
    fr: 'moutarde|moutarde jaune|moutarde douce',
    es: 'mostaza|mostaza amarilla',
    ja: 'マスタード|からし|辛子|練りからし|和からし', ko: '머스터드|머스타드|겨자|연겨자', zh: '黄芥末|黄芥末酱|芥末酱',
    contains: ['mustard_seeds', 'vinegar'], alsoMeans: ['mustard_seeds'], allergens: ['mustard', 'sulphites'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'jar',
    days: { pantry: 547 }, opened: { fridge: 365 }, kcal: 60, grams: { cup: 250 }, // SR 02046, FoodKeeper 351
  },
  dijon_mustard: {
    en: 'Dijon mustard|dijon', fr: 'moutarde de Dijon|moutarde forte', es: 'mostaza de Dijon|mostaza Dijon',
    ja: 'ディジョンマスタード', ko: '디종 머스터드|디종 머스타드', zh: '第戎芥末酱|第戎芥末',
    parent: 'mustard', standIns: ['mustard', 'wholegrain_mustard'], allergens: ['sulphites'], kcal: 150,
  },
  wholegrain_mustard: {
    en: 'wholegrain mustard|whole grain mustard|grainy mustard|stone ground mustard',
    fr: 'moutarde à l’ancienne|moutarde en grains',
    es: 'mostaza a la antigua|mostaza antigua',
    ja: '粒マスタード|つぶマスタード', ko: '홀그레인 머스터드|홀그레인 머스타드|씨겨자', zh: '颗粒芥末酱|芥末籽酱',
    parent: 'mustard', standIns: ['mustard', 'dijon_mustard'], allergens: ['sulphites'], kcal: 160,
  },
  honey_mustard: {
    en: 'honey mustard|honey mustard dressing', fr: 'moutarde au miel', es: 'mostaza con miel|salsa de miel y mostaza',
    ja: 'ハニーマスタード', ko: '허니머스터드|허니머스타드', zh: '蜂蜜芥末酱',
    contains: ['mustard', 'honey', 'egg'], standIns: ['mustard'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'jar',
    days: { pantry: 365 }, opened: { fridge: 180 }, kcal: 300, grams: { cup: 250 },
  },
  wasabi: {
    en: 'wasabi|wasabi paste', fr: 'wasabi', es: 'wasabi',
    ja: 'わさび|山葵|練りわさび|本わさび', ko: '와사비|고추냉이|연와사비|생와사비', zh: '青芥末|芥末|山葵|青芥辣',
    contains: ['horseradish', 'mustard_seeds', 'milk', 'soybeans'], standIns: ['horseradish'], allergens: ['mustard', 'soy'], freeOf: ['egg'],
    section: 'pantry', place: 'pantry', unit: 'piece', art: 'jar',
    days: { pantry: 365 }, opened: { fridge: 90 }, kcal: 265, grams: { cup: 250 },
  },
  yuzu_kosho: {
    en: 'yuzu kosho', fr: 'yuzu kosho', es: 'yuzu kosho',
    ja: '柚子胡椒|ゆずこしょう|柚子こしょう|ゆず胡椒', ko: '유즈코쇼|유자후추', zh: '柚子胡椒',
    contains: ['chili', 'yuzu'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'jar',
    days: { pantry: 365 }, opened: { fridge: 180 }, kcal: 40, grams: { cup: 260 },
  },
  horseradish: {
    en: 'horseradish|prepared horseradish|horseradish sauce', fr: 'raifort', es: 'rábano picante|rábano rusticano',
    ja: 'ホースラディッシュ|西洋わさび|山わさび', ko: '홀스래디시|호스래디시', zh: '辣根|辣根酱',
    standIns: ['wasabi'], allergens: ['sulphites', 'egg', 'milk', 'mustard'], section: 'pantry', place: 'fridge', unit: 'jar', art: 'jar',
    days: { fridge: 360 }, opened: { fridge: 105 }, kcal: 48, grams: { cup: 240 }, // SR 02055, FoodKeeper 346
  },
  chutney: {
    en: 'chutney|mango chutney|onion chutney|branston pickle', fr: 'chutney|confit d’oignons', es: 'chutney|cebolla caramelizada',
    ja: 'チャツネ', ko: '처트니', zh: '酸辣酱|芒果酸辣酱',
    contains: ['mango', 'onion', 'vinegar', 'sugar'], allergens: ['mustard', 'sulphites', 'gluten'],
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'jar',
    days: { pantry: 365 }, opened: { fridge: 45 }, kcal: 240, grams: { cup: 300 }, // FoodKeeper 341
  },
  cranberry_sauce: {
    en: 'cranberry sauce', fr: 'sauce aux canneberges', es: 'salsa de arándanos',
    ja: 'クランベリーソース', ko: '크랜베리 소스', zh: '蔓越莓酱',
    contains: ['cranberry', 'sugar'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'jar',
    days: { pantry: 730 }, opened: { fridge: 10 }, kcal: 159, grams: { cup: 277 }, // SR 09081, FoodKeeper 565
  },
  mint_sauce: {
    en: 'mint sauce|mint jelly', fr: 'sauce à la menthe', es: 'salsa de menta',
    ja: 'ミントソース', ko: '민트소스', zh: '薄荷酱',
    contains: ['mint', 'vinegar', 'sugar'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'jar',
    days: { pantry: 365 }, opened: { fridge: 180 }, kcal: 100, grams: { cup: 260 },
  },
  stock: {
    en: 'stock|broth|bouillon|stock cubes|bouillon cubes|stock powder|stock pots|oxo',
    fr: 'bouillon|bouillon cube|cube de bouillon|kub or',
    es: 'caldo|pastilla de caldo|cubito de caldo|consomé|avecrem',
    ja: 'コンソメ|ブイヨン|スープの素|固形コンソメ|顆粒コンソメ|スープストック', ko: '육수|스톡|콘소메|코인육수', zh: '高汤|浓汤宝|清汤|汤块',
    contains: ['onion', 'chicken', 'beef', 'garlic', 'wheat', 'milk', 'soybeans'], allergens: ['celery', 'gluten', 'soy', 'milk'], notFor: ['pescatarian'], diluted: true,
    section: 'pantry', place: 'pantry', unit: 'pack', art: 'stock',
    days: { pantry: 365, freezer: 75 }, opened: { fridge: 3 }, kcal: 6, grams: { piece: 500, cup: 240 },
  },
  chicken_stock: {
    en: 'chicken stock|chicken broth|chicken bouillon|chicken stock cubes|chicken bouillon cubes|turkey stock|turkey broth|chicken base|chicken powder|chicken bone broth',
    fr: 'bouillon de volaille|bouillon de poulet|fond de volaille|bouillon de poule',
    es: 'caldo de pollo|consomé de pollo|caldo de gallina|caldo de ave',
    ja: '鶏がらスープ|鶏がらスープの素|とりがらスープ|チキンブイヨン|チキンコンソメ|中華だし|中華スープの素|ウェイパー|創味シャンタン', ko: '치킨스톡|닭육수|치킨 육수|치킨파우더', zh: '鸡汤|鸡精|鸡粉|鸡汁|鸡高汤',
    parent: 'stock', contains: ['chicken', 'onion', 'garlic', 'wheat', 'milk', 'soybeans'], standIns: ['stock', 'vegetable_stock'], kcal: 6, // SR 06194, FoodKeeper 486
  },
  beef_stock: {
    en: 'beef stock|beef broth|beef bouillon|beef stock cubes|bone broth|veal stock|beef consommé|beef base',
    fr: 'bouillon de bœuf|fond de veau|fond brun',
    es: 'caldo de carne|caldo de res|caldo de ternera',
    ja: 'ビーフブイヨン|ビーフコンソメ|牛だし|ダシダ|フォンドボー', ko: '소고기 육수|사골육수|다시다|쇠고기 다시다|비프스톡|사골곰탕|소고기 다시다', zh: '牛肉高汤|牛骨汤|牛肉汤',
    parent: 'stock', contains: ['beef', 'onion', 'garlic'], standIns: ['stock', 'chicken_stock', 'vegetable_stock'],
    kcal: 7, // SR 06008, FoodKeeper 485
  },
  pork_stock: {
    en: 'pork stock|pork broth|ham stock', fr: 'bouillon de porc', es: 'caldo de cerdo|caldo de jamón|caldo de cocido',
    ja: '豚骨スープ|とんこつスープ', ko: '돈골육수|돼지 육수', zh: '猪骨汤|骨汤|猪骨高汤',
    parent: 'stock', contains: ['pork', 'onion', 'garlic'], standIns: ['stock', 'chicken_stock'],
  },
  vegetable_stock: {
    en: 'vegetable stock|vegetable broth|vegetable bouillon|veggie stock|veg stock|veggie broth|vegetable stock cubes',
    fr: 'bouillon de légumes',
    es: 'caldo de verduras|caldo vegetal|caldo de vegetales',
    ja: '野菜ブイヨン|野菜だし|野菜コンソメ|やさいだし', ko: '채수|채소 육수|야채 육수|야채스톡', zh: '蔬菜高汤|素高汤|蔬菜汤底',
    parent: 'stock', contains: ['onion', 'carrot', 'celery', 'garlic', 'wheat', 'soybeans'], standIns: ['stock', 'chicken_stock'], freeOf: ['pescatarian', 'vegetarian', 'vegan', 'milk'],
    kcal: 5, // SR 06700, FoodKeeper 487
  },
  fish_stock: {
    en: 'fish stock|fish broth|seafood stock|clam juice|shrimp stock|fish bouillon',
    fr: 'fumet de poisson|bouillon de poisson|court-bouillon|fumet',
    es: 'caldo de pescado|fumet|caldo de marisco|caldo de camarón',
    ja: '魚のブイヨン|フュメ・ド・ポワソン|魚介スープ', ko: '생선 육수|해물 육수|피시스톡', zh: '鱼高汤|鱼汤|海鲜高汤',
    contains: ['fish', 'onion', 'shrimp', 'mussels', 'wheat'], standIns: ['vegetable_stock', 'dashi'], allergens: ['fish', 'crustaceans', 'molluscs', 'celery', 'gluten'], diluted: true,
    section: 'pantry', place: 'pantry', unit: 'pack', art: 'stock',
    days: { pantry: 365, freezer: 75 }, opened: { fridge: 3 }, kcal: 16, grams: { piece: 500, cup: 240 }, // SR 06174
  },
  dashi: {
    en: 'dashi|dashi stock|dashi powder|hondashi|anchovy stock|anchovy broth', fr: 'dashi|bouillon dashi', es: 'dashi|caldo dashi',
    ja: 'だし|出汁|だし汁|だしの素|ほんだし|和風だし|顆粒だし|だしパック|かつおだし|あごだし', ko: '다시 육수|멸치육수|다시팩|혼다시|멸치 다시마 육수|다시물|멸치다시팩', zh: '日式高汤|出汁|木鱼精|鲣鱼高汤',
    contains: ['bonito_flakes', 'kombu', 'wheat', 'milk'], standIns: ['kombu_dashi', 'fish_stock', 'vegetable_stock'], allergens: ['fish', 'gluten', 'milk'], diluted: true,
    section: 'pantry', place: 'pantry', unit: 'pack', art: 'stock',
    days: { pantry: 365, freezer: 75 }, opened: { fridge: 3 }, kcal: 2, grams: { piece: 500, cup: 240 },
  },
  kombu_dashi: {
    en: 'kombu dashi|kelp stock|vegan dashi', fr: 'dashi de kombu', es: 'dashi de kombu',
    ja: '昆布だし|こんぶだし|昆布出汁', ko: '다시마 육수|다시마물', zh: '昆布高汤|海带高汤',
    contains: ['kombu'], standIns: ['dashi', 'vegetable_stock'], diluted: true,
    section: 'pantry', place: 'pantry', unit: 'pack', art: 'stock',
    days: { pantry: 365, freezer: 75 }, opened: { fridge: 3 }, kcal: 4, grams: { piece: 500, cup: 240 },
  },
};
