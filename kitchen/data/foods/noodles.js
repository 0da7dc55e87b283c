export default {
  pasta: {
    en: 'pasta|dried pasta|short pasta|whole wheat pasta|wholemeal pasta',
    fr: 'pâtes|pâtes alimentaires|pâtes complètes|pâtes sèches',
    es: 'pasta|pasta seca|pasta integral|pasta corta',
    ja: 'パスタ|ショートパスタ', ko: '파스타|파스타면', zh: '意大利面|意面|意粉',
    contains: ['flour'], section: 'pantry', place: 'pantry', unit: 'g', art: 'pasta',
    days: { pantry: 730 }, opened: { pantry: 365 }, kcal: 371, grams: { cup: 100 }, // SR 20120, FoodKeeper 335
  },
  spaghetti: {
    en: 'spaghetti|linguine|linguini|bucatini|angel hair|angel hair pasta|capellini|spaghettini|spaghetti pasta|spaghetti noodles',
    fr: 'spaghettis|spaghetti|linguine|capellini',
    es: 'espaguetis|espagueti|spaghetti|linguini',
    ja: 'スパゲッティ|スパゲティ|スパゲッティーニ|リングイネ|カッペリーニ', ko: '스파게티|스파게티면|링귀니|카펠리니', zh: '意大利长面|直条意面|天使细面',
    parent: 'pasta', standIns: ['pasta', 'tagliatelle'], art: 'spaghetti',
  },
  penne: {
    en: 'penne|penne pasta|penne rigate|rigatoni|ziti', fr: 'penne|penne rigate|rigatoni', es: 'plumas|penne|rigatoni',
    ja: 'ペンネ|リガトーニ', ko: '펜네|리가토니', zh: '斜管面|笔管面|斜管意面',
    parent: 'pasta', standIns: ['pasta', 'fusilli', 'macaroni'],
  },
  macaroni: {
    en: 'macaroni|elbow macaroni|elbow pasta|ditalini|cavatappi', fr: 'macaronis|coquillettes', es: 'macarrones|coditos|codos',
    ja: 'マカロニ', ko: '마카로니', zh: '通心粉|通心面|弯管面',
    parent: 'pasta', standIns: ['pasta', 'penne', 'fusilli'],
  },
  fusilli: {
    en: 'fusilli|rotini|pasta spirals|pasta twists|fusilli pasta',
    fr: 'fusillis|torsades|torsettes',
    es: 'espirales|fusilli|hélices|tornillos',
    ja: 'フジッリ|フリッジ', ko: '푸실리', zh: '螺旋面|螺旋意面|螺丝意面',
    parent: 'pasta', standIns: ['pasta', 'penne', 'macaroni'],
  },
  tagliatelle: {
    en: 'tagliatelle|fettuccine|fettucine|fettuccini|pappardelle',
    fr: 'tagliatelles|fettuccine|pappardelle',
    es: 'tallarines|tagliatelle|fetuccini|cintas',
    ja: 'タリアテッレ|フェットチーネ', ko: '탈리아텔레|페투치네|페투치니', zh: '意式宽面|宽意面',
    parent: 'pasta', standIns: ['pasta', 'spaghetti'], allergens: ['egg'],
  },
  farfalle: {
    en: 'farfalle|bow-tie pasta|bowtie pasta|pasta bows', fr: 'farfalles|pâtes papillons', es: 'pajaritas|farfalle|moñitos',
    ja: 'ファルファッレ', ko: '파르팔레', zh: '蝴蝶面|蝴蝶意面',
    parent: 'pasta', standIns: ['pasta', 'penne'],
  },
  pasta_shells: {
    en: 'pasta shells|conchiglie|orecchiette|shell pasta',
    fr: 'conchiglie|orecchiette|conchiglioni',
    es: 'conchas de pasta|caracolas|orecchiette',
    ja: 'コンキリエ|オレキエッテ', ko: '콘킬리에|오레키에테', zh: '贝壳面|贝壳意面',
    parent: 'pasta', standIns: ['pasta', 'penne'],
  },
  gluten_free_pasta: {
    en: 'gluten-free pasta|gluten-free spaghetti|gluten-free penne|gluten-free fusilli|corn pasta|rice pasta',
    fr: 'pâtes sans gluten|spaghettis sans gluten',
    es: 'pasta sin gluten|espaguetis sin gluten|macarrones sin gluten',
    ja: 'グルテンフリーパスタ|米粉パスタ', ko: '글루텐프리 파스타|쌀 파스타', zh: '无麸质意面|无麸质意大利面',
    parent: 'pasta', contains: ['rice', 'corn'], freeOf: ['gluten'], kcal: 357, // SR 20091
  },
  fresh_pasta: {
    en: 'fresh egg pasta|fresh pasta|egg pasta', fr: 'pâtes fraîches|pâtes aux œufs', es: 'pasta fresca|pasta al huevo',
    ja: '生パスタ|なまパスタ', ko: '생파스타|생면 파스타', zh: '鲜意面|鸡蛋意面',
    parent: 'pasta', contains: ['flour', 'egg'], standIns: ['pasta'], place: 'fridge',
    days: { fridge: 14, freezer: 60 }, opened: { fridge: 2 }, kcal: 288, // SR 20093
  },
  orzo: {
    en: 'orzo|risoni|orzo pasta', fr: 'orzo|risoni|langues d’oiseau', es: 'orzo|piñones de pasta|risoni',
    ja: 'リゾーニ|オルゾ', ko: '오르조', zh: '米粒面|米形意面',
    contains: ['pasta'], standIns: ['soup_pasta'], section: 'pantry', place: 'pantry', unit: 'g', art: 'pasta',
    days: { pantry: 730 }, kcal: 371, grams: { cup: 170 }, // SR 20120, FoodKeeper 335
  },
  soup_pasta: {
    en: 'soup pasta|pastina|stelline|fideo|alphabet pasta',
    fr: 'vermicelles|pâtes à potage|cheveux d’ange',
    es: 'fideos|fideo fino|pasta para sopa|estrellitas|fideuá',
    ja: 'スープ用パスタ|アルファベットパスタ', ko: '수프용 파스타', zh: '汤用意面|字母面',
    contains: ['pasta'], standIns: ['orzo', 'spaghetti'], section: 'pantry', place: 'pantry', unit: 'g', art: 'pasta',
    days: { pantry: 730 }, kcal: 371, grams: { cup: 120 }, // SR 20120, FoodKeeper 335
  },
  lasagna_sheets: {
    en: 'lasagna sheets|lasagne sheets|lasagna noodles|lasagna|lasagne|cannelloni|manicotti',
    fr: 'feuilles de lasagne|lasagnes|pâtes à lasagne|plaques de lasagne|cannellonis',
    es: 'placas de lasaña|láminas de lasaña|lasaña|canelones',
    ja: 'ラザニアシート|ラザニア', ko: '라자냐 면|라자냐', zh: '千层面皮|千层面',
    contains: ['pasta', 'egg'], allergens: ['egg'], section: 'pantry', place: 'pantry', unit: 'g', art: 'pasta',
    days: { pantry: 730 }, kcal: 371, grams: { piece: 20, sheet: 20 }, // SR 20120, FoodKeeper 335
  },
  gnocchi: {
    en: 'gnocchi|potato gnocchi', fr: 'gnocchis|gnocchis de pomme de terre|gnocchis à poêler', es: 'ñoquis|gnocchi|ñoquis de patata',
    ja: 'ニョッキ', ko: '뇨끼|뇨키', zh: '意式土豆团子|意式面疙瘩',
    contains: ['potato', 'flour', 'egg', 'milk'], allergens: ['egg', 'milk', 'sulphites'], section: 'pantry', place: 'fridge', unit: 'g', art: 'pasta',
    days: { fridge: 30, freezer: 60 }, opened: { fridge: 3 }, kcal: 150, grams: { cup: 150 },
  },
  tortellini: {
    en: 'tortellini|tortelloni|cheese tortellini|cappelletti|filled pasta',
    fr: 'tortellinis|tortelloni|pâtes farcies',
    es: 'tortellini|tortelloni|pasta rellena',
    ja: 'トルテッリーニ|トルテリーニ', ko: '토르텔리니', zh: '意式馄饨|意大利馄饨',
    contains: ['pasta', 'egg', 'parmesan', 'ricotta', 'pork', 'beef'], standIns: ['ravioli'], notFor: ['pescatarian'],
    section: 'pantry', place: 'fridge', unit: 'g', art: 'pasta',
    days: { fridge: 21, freezer: 60 }, opened: { fridge: 2 }, kcal: 307, grams: { cup: 108 }, // SR 22901
  },
  ravioli: {
    en: 'ravioli|cheese ravioli', fr: 'raviolis|ravioles', es: 'raviolis|ravioles|sorrentinos',
    ja: 'ラビオリ', ko: '라비올리', zh: '意式饺子|意大利饺',
    contains: ['pasta', 'egg', 'parmesan', 'ricotta', 'pork', 'beef'], standIns: ['tortellini'], notFor: ['pescatarian'],
    section: 'pantry', place: 'fridge', unit: 'g', art: 'pasta',
    days: { fridge: 21, freezer: 60 }, opened: { fridge: 2 }, kcal: 250, grams: { cup: 120 },
  },
  wheat_noodles: {
    en: 'noodles|wheat noodles|chinese noodles|stir fry noodles',
    fr: 'nouilles|nouilles de blé|nouilles chinoises',
    es: 'fideos de trigo|fideos chinos|noodles|fideos orientales',
    ja: '麺|めん', ko: '국수|면|칼국수면|칼국수|중면', zh: '面条|挂面|面',
    contains: ['flour'], standIns: ['spaghetti'], section: 'pantry', place: 'pantry', unit: 'g', art: 'noodles',
    days: { pantry: 365 }, kcal: 356, grams: { piece: 90, cup: 80 }, // SR 20116
  },
  fresh_noodles: {
    en: 'fresh wheat noodles', fr: 'nouilles fraîches', es: 'fideos frescos',
    ja: '生麺|生めん', ko: '생면', zh: '鲜面条|手擀面|刀削面|切面',
    parent: 'wheat_noodles', standIns: ['wheat_noodles'], place: 'fridge',
    days: { fridge: 3, freezer: 60 }, kcal: 280, grams: { piece: 130 },
  },
  egg_noodles: {
    en: 'egg noodles|chow mein noodles|lo mein noodles|wonton noodles|spaetzle',
    fr: 'nouilles aux œufs|spätzle',
    es: 'fideos de huevo|fideos al huevo',
    ja: '卵麺|たまごめん|玉子麺', ko: '에그누들|계란면', zh: '鸡蛋面|鸡蛋挂面|全蛋面|伊面',
    parent: 'wheat_noodles', contains: ['flour', 'egg'], standIns: ['wheat_noodles', 'ramen_noodles'], place: 'pantry',
    days: { pantry: 730 }, opened: { pantry: 45 }, kcal: 384, grams: { piece: 65, cup: 38 }, // SR 20109, FoodKeeper 336
  },
  udon: {
    en: 'udon|udon noodles', fr: 'udon|nouilles udon', es: 'udon|fideos udon',
    ja: 'うどん|饂飩|ゆでうどん|讃岐うどん|きしめん', ko: '우동면|우동|우동사리', zh: '乌冬面|乌冬|乌龙面',
    parent: 'wheat_noodles', standIns: ['wheat_noodles'], place: 'fridge',
    days: { fridge: 10, freezer: 90 }, opened: { fridge: 2 }, kcal: 130, grams: { piece: 200, cup: 175 },
  },
  somen: {
    en: 'somen|somen noodles|somyeon', fr: 'somen|nouilles somen', es: 'somen|fideos somen',
    ja: 'そうめん|素麺|ひやむぎ|冷麦|揖保乃糸', ko: '소면|세면', zh: '素面|龙须面|细面|面线',
    parent: 'wheat_noodles', standIns: ['wheat_noodles'], place: 'pantry',
    days: { pantry: 730 }, kcal: 356, grams: { piece: 50, cup: 80 }, // SR 20116
  },
  ramen_noodles: {
    en: 'ramen noodles|ramen|yakisoba noodles|fresh ramen', fr: 'nouilles ramen|ramen', es: 'fideos ramen|ramen',
    ja: '中華麺|ちゅうかめん|中華めん|ラーメン|焼きそば麺|焼きそば|やきそば|蒸し麺|生ラーメン', ko: '중화면|라멘|생라면|쫄면|쫄면사리', zh: '拉面|碱水面|日式拉面|油面',
    parent: 'wheat_noodles', contains: ['flour', 'egg'], standIns: ['wheat_noodles', 'egg_noodles', 'instant_noodles'], allergens: ['egg'], place: 'fridge',
    days: { fridge: 14, freezer: 60 }, opened: { fridge: 2 }, kcal: 250, grams: { piece: 130, cup: 140 },
  },
  instant_noodles: {
    en: 'instant noodles|instant ramen|cup noodles|pot noodle|top ramen|ramyun|ramyeon',
    fr: 'nouilles instantanées|ramen instantané',
    es: 'fideos instantáneos|sopa instantánea|maruchan|ramen instantáneo',
    ja: 'インスタントラーメン|インスタント麺|即席麺|袋麺|カップ麺|カップラーメン|カップヌードル|チキンラーメン|サッポロ一番',
    ko: '라면|라면사리|사리면|신라면|진라면|컵라면|짜파게티|너구리|불닭볶음면|안성탕면|비빔면',
    zh: '方便面|泡面|速食面|即食面|面饼|红烧牛肉面',
    contains: ['flour', 'onion', 'garlic', 'pork', 'beef', 'chicken', 'shrimp', 'oyster_sauce', 'egg', 'milk', 'soybeans', 'sesame_seeds', 'peanut', 'fish'], standIns: ['ramen_noodles'], allergens: ['soy', 'egg', 'milk', 'sesame', 'celery', 'fish', 'crustaceans', 'molluscs', 'peanuts'], notFor: ['pescatarian'],
    section: 'pantry', place: 'pantry', unit: 'pack', art: 'steaming-bowl',
    days: { pantry: 180 }, kcal: 440, grams: { piece: 100 }, // SR 06583
  },
  soba: {
    en: 'soba|soba noodles|buckwheat noodles', fr: 'soba|nouilles soba|nouilles de sarrasin', es: 'soba|fideos soba',
    ja: 'そば|蕎麦|日本そば', ko: '메밀면|메밀국수|소바|막국수', zh: '荞麦面|荞麦面条|荞麦挂面',
    contains: ['buckwheat', 'flour'], alsoMeans: ['buckwheat'], section: 'pantry', place: 'pantry', unit: 'g', art: 'noodles',
    days: { pantry: 365 }, kcal: 336, grams: { piece: 90 }, // SR 20114
  },
  naengmyeon: {
    en: 'naengmyeon|korean cold noodles', fr: 'naengmyeon', es: 'naengmyeon',
    ja: '冷麺|れいめん', ko: '냉면|냉면사리|물냉면|비빔냉면', zh: '冷面|朝鲜冷面',
    contains: ['buckwheat', 'flour', 'sweet_potato'], standIns: ['soba'],
    section: 'pantry', place: 'fridge', unit: 'g', art: 'noodles',
    days: { fridge: 30, freezer: 180 }, kcal: 270, grams: { piece: 160 },
  },
  rice_noodles: {
    en: 'rice noodles|rice vermicelli|rice sticks|pad thai noodles|pho noodles|rice stick noodles|vermicelli noodles',
    fr: 'nouilles de riz|vermicelles de riz',
    es: 'fideos de arroz|tallarines de arroz',
    ja: 'ビーフン|フォー|米粉麺|ライスヌードル', ko: '쌀국수|쌀국수면|버미셀리', zh: '米粉|米线|河粉|粿条',
    contains: ['rice'], standIns: ['glass_noodles'], section: 'pantry', place: 'pantry', unit: 'g', art: 'noodles',
    days: { pantry: 365 }, kcal: 364, grams: { cup: 90 }, // SR 20133
  },
  glass_noodles: {
    en: 'glass noodles|cellophane noodles|bean thread noodles|sweet potato noodles|mung bean noodles|dangmyeon',
    fr: 'vermicelles de soja|vermicelles de haricot mungo|nouilles de patate douce|vermicelles transparents',
    es: 'fideos de cristal|fideos celofán|fideos de batata',
    ja: '春雨|はるさめ|緑豆春雨|マロニー|くずきり', ko: '당면|납작당면|중국당면', zh: '粉丝|粉条|红薯粉|红薯粉条|龙口粉丝|宽粉|粉皮',
    contains: ['mung_beans', 'sweet_potato'], standIns: ['rice_noodles'],
    section: 'pantry', place: 'pantry', unit: 'g', art: 'noodles',
    days: { pantry: 730 }, kcal: 351, grams: { piece: 50, cup: 140 }, // SR 16082
  },
  rice_paper: {
    en: 'rice paper|rice paper wrappers|summer roll wrappers',
    fr: 'galettes de riz|feuilles de riz',
    es: 'papel de arroz|obleas de arroz',
    ja: 'ライスペーパー|生春巻きの皮', ko: '라이스페이퍼|월남쌈', zh: '米纸|越南春卷皮',
    contains: ['rice', 'cassava'], section: 'pantry', place: 'pantry', unit: 'pack', art: 'flatbread',
    days: { pantry: 365 }, kcal: 330, grams: { piece: 9, sheet: 9 },
  },
  dumpling_wrappers: {
    en: 'dumpling wrappers|gyoza wrappers|wonton wrappers|wonton skins|dumpling skins|potsticker wrappers',
    fr: 'pâte à raviolis chinois|feuilles à gyoza|pâte à wonton',
    es: 'obleas para gyozas|masa para wonton|pasta wonton',
    ja: '餃子の皮|ぎょうざのかわ|ぎょうざの皮|ワンタンの皮|シュウマイの皮|焼売の皮', ko: '만두피|왕만두피|완탕피', zh: '饺子皮|馄饨皮|云吞皮|烧卖皮',
    contains: ['flour', 'egg'], allergens: ['egg'], section: 'pantry', place: 'fridge', unit: 'pack', art: 'dumpling',
    days: { fridge: 14, freezer: 90 }, opened: { fridge: 3 }, kcal: 291, grams: { piece: 8, sheet: 8 }, // SR 18368
  },
  spring_roll_wrappers: {
    en: 'spring roll wrappers|egg roll wrappers|spring roll pastry',
    fr: 'feuilles pour rouleaux de printemps|pâte à egg roll',
    es: 'obleas para rollitos|masa para rollitos de primavera',
    ja: '春巻きの皮|春巻の皮|はるまきのかわ', ko: '춘권피|스프링롤 피', zh: '春卷皮|春饼',
    contains: ['flour'], standIns: ['filo_pastry'], allergens: ['egg'],
    section: 'pantry', place: 'fridge', unit: 'pack', art: 'flatbread',
    days: { fridge: 14, freezer: 180 }, opened: { fridge: 3 }, kcal: 291, grams: { piece: 14, sheet: 14 }, // SR 18368
  },
  boxed_macaroni_cheese: {
    en: 'macaroni and cheese|mac and cheese|mac n cheese|macaroni cheese|kraft dinner',
    fr: 'macaroni au fromage',
    es: 'macarrones con queso',
    ja: 'マカロニチーズ|マッケンチーズ', ko: '맥앤치즈', zh: '芝士通心粉',
    contains: ['macaroni', 'cheese'], section: 'pantry', place: 'pantry', unit: 'pack', art: 'pasta',
    days: { pantry: 365 }, kcal: 370,
  },
};
