export default {
  cooking_oil: {
    en: 'cooking oil|oil|frying oil|neutral oil|cooking spray|nonstick spray|oil spray',
    fr: 'huile|huile de cuisson|huile de friture|huile neutre',
    es: 'aceite|aceite de cocina|aceite para freír',
    ja: '油|あぶら|食用油|揚げ油', ko: '식용유|기름|오일', zh: '食用油|油|炒菜油',
    basic: true, section: 'pantry', place: 'pantry', unit: 'bottle', art: 'oil',
    days: { pantry: 270 }, opened: { pantry: 120 }, kcal: 884, grams: { cup: 218 }, // SR 04044, FoodKeeper 227
  },
  vegetable_oil: {
    en: 'vegetable oil|salad oil|vegetable oil cooking spray', fr: 'huile végétale', es: 'aceite vegetal|aceite de semillas',
    ja: 'サラダ油|サラダあぶら|サラダオイル|植物油', ko: '식물성 기름|식물성 오일|식물성유', zh: '植物油|色拉油|调和油',
    parent: 'cooking_oil', standIns: ['cooking_oil', 'sunflower_oil', 'canola_oil', 'olive_oil'], basic: true,
  },
  olive_oil: {
    en: 'olive oil|extra virgin olive oil|evoo|virgin olive oil|olive oil spray',
    fr: 'huile d’olive|huile d’olive vierge extra',
    es: 'aceite de oliva|aceite de oliva virgen extra|aove',
    ja: 'オリーブオイル|オリーブ油|エキストラバージンオリーブオイル', ko: '올리브유|올리브오일|엑스트라버진 올리브유', zh: '橄榄油|特级初榨橄榄油',
    parent: 'cooking_oil', standIns: ['cooking_oil', 'vegetable_oil'], basic: true,
    kcal: 884, grams: { cup: 216 }, // SR 04053
  },
  sunflower_oil: {
    en: 'sunflower oil|safflower oil|sunflower seed oil', fr: 'huile de tournesol', es: 'aceite de girasol',
    ja: 'ひまわり油|べに花油|紅花油', ko: '해바라기유|해바라기씨유', zh: '葵花籽油|葵花油',
    parent: 'vegetable_oil', standIns: ['vegetable_oil', 'cooking_oil'], basic: true, place: 'pantry',
    days: { pantry: 365 }, // FoodKeeper 522
  },
  canola_oil: {
    en: 'canola oil|rapeseed oil', fr: 'huile de colza|huile de canola', es: 'aceite de canola|aceite de colza',
    ja: 'キャノーラ油|なたね油|菜種油', ko: '카놀라유|유채유', zh: '菜籽油|菜油|芥花油',
    parent: 'vegetable_oil', standIns: ['vegetable_oil', 'cooking_oil'], basic: true, place: 'pantry',
    days: { pantry: 365 }, // FoodKeeper 520
  },
  corn_oil: {
    en: 'corn oil', fr: 'huile de maïs', es: 'aceite de maíz',
    ja: 'コーン油', ko: '옥수수유|옥수수 식용유', zh: '玉米油|玉米胚芽油',
    parent: 'vegetable_oil', contains: ['corn'], standIns: ['vegetable_oil'],
  },
  soybean_oil: {
    en: 'soybean oil|soya oil', fr: 'huile de soja', es: 'aceite de soja|aceite de soya',
    ja: '大豆油|だいずゆ', ko: '콩기름|대두유', zh: '大豆油|豆油',
    parent: 'vegetable_oil', contains: ['soybeans'], standIns: ['vegetable_oil'], allergens: ['soy'],
  },
  grapeseed_oil: {
    en: 'grapeseed oil|grape seed oil', fr: 'huile de pépins de raisin', es: 'aceite de pepita de uva',
    ja: 'グレープシードオイル', ko: '포도씨유', zh: '葡萄籽油',
    parent: 'vegetable_oil', standIns: ['vegetable_oil'],
  },
  rice_bran_oil: {
    en: 'rice bran oil', fr: 'huile de son de riz', es: 'aceite de salvado de arroz',
    ja: '米油|こめ油|こめあぶら', ko: '현미유|미강유', zh: '稻米油|米糠油',
    parent: 'vegetable_oil', contains: ['rice'], standIns: ['vegetable_oil'],
  },
  avocado_oil: {
    en: 'avocado oil', fr: 'huile d’avocat', es: 'aceite de aguacate',
    ja: 'アボカドオイル', ko: '아보카도 오일|아보카도유', zh: '牛油果油',
    parent: 'cooking_oil', contains: ['avocado'], standIns: ['cooking_oil'], place: 'pantry',
    days: { pantry: 730 }, opened: { pantry: 180 }, // FoodKeeper 668
  },
  peanut_oil: {
    en: 'peanut oil|groundnut oil', fr: 'huile d’arachide', es: 'aceite de cacahuete|aceite de maní|aceite de cacahuate',
    ja: 'ピーナッツオイル|落花生油', ko: '땅콩기름|땅콩유', zh: '花生油',
    parent: 'cooking_oil', contains: ['peanut'], standIns: ['cooking_oil', 'vegetable_oil'], allergens: ['peanuts'],
    kcal: 884, // SR 04042
  },
  sesame_oil: {
    en: 'sesame oil|toasted sesame oil|dark sesame oil', fr: 'huile de sésame', es: 'aceite de sésamo|aceite de ajonjolí',
    ja: 'ごま油|胡麻油|ごまあぶら', ko: '참기름', zh: '香油|芝麻油|麻油',
    contains: ['sesame_seeds'], standIns: ['perilla_oil'], allergens: ['sesame'],
    section: 'pantry', place: 'pantry', unit: 'bottle', art: 'oil',
    days: { pantry: 730 }, opened: { pantry: 180 }, kcal: 884, grams: { cup: 218 }, // SR 04058, FoodKeeper 612
  },
  perilla_oil: {
    en: 'perilla oil', fr: 'huile de périlla', es: 'aceite de perilla',
    ja: 'えごま油|荏胡麻油|しそ油', ko: '들기름', zh: '紫苏籽油|苏子油',
    contains: ['perilla_seeds'], standIns: ['sesame_oil'], section: 'pantry', place: 'fridge', unit: 'bottle', art: 'oil',
    days: { fridge: 180 }, opened: { fridge: 60 }, kcal: 884, grams: { cup: 218 },
  },
  chili_oil: {
    en: 'chili oil|chilli oil|chile oil|rayu', fr: 'huile pimentée|huile de piment', es: 'aceite de chile|aceite picante',
    ja: 'ラー油|らーゆ|辣油', ko: '고추기름|라유', zh: '辣椒油|红油|油泼辣子',
    contains: ['chili', 'sesame_oil', 'soybeans'], standIns: ['chili_crisp'], allergens: ['soy'], section: 'pantry', place: 'pantry', unit: 'bottle', art: 'oil',
    days: { pantry: 365 }, opened: { pantry: 180 }, kcal: 884, grams: { cup: 218 },
  },
  sichuan_pepper_oil: {
    en: 'Sichuan pepper oil', fr: 'huile de poivre du Sichuan', es: 'aceite de pimienta de Sichuan',
    ja: '花椒油', ko: '화자오 기름|산초기름', zh: '花椒油|藤椒油',
    contains: ['sichuan_pepper'], section: 'pantry', place: 'pantry', unit: 'bottle', art: 'oil',
    days: { pantry: 365 }, kcal: 884, grams: { cup: 218 },
  },
  coconut_oil: {
    en: 'coconut oil', fr: 'huile de coco|huile de noix de coco', es: 'aceite de coco',
    ja: 'ココナッツオイル', ko: '코코넛오일', zh: '椰子油',
    contains: ['coconut'], standIns: ['vegetable_oil'],
    section: 'pantry', place: 'pantry', unit: 'jar', art: 'coconut',
    days: { pantry: 1095 }, kcal: 892, grams: { cup: 218 }, // SR 04047, FoodKeeper 454
  },
  nut_oil: {
    en: 'nut oil|walnut oil|hazelnut oil|almond oil', fr: 'huile de noix|huile de noisette', es: 'aceite de nuez|aceite de avellana',
    ja: 'くるみ油|ナッツオイル', ko: '호두기름|호두오일', zh: '核桃油|坚果油',
    contains: ['walnut', 'hazelnut', 'almond'], standIns: ['olive_oil'], allergens: ['tree_nuts'],
    section: 'pantry', place: 'pantry', unit: 'bottle', art: 'oil',
    days: { pantry: 270 }, opened: { pantry: 165 }, kcal: 884, grams: { cup: 218 }, // SR 04528, FoodKeeper 228
  },
  flaxseed_oil: {
    en: 'flaxseed oil|linseed oil', fr: 'huile de lin', es: 'aceite de linaza|aceite de lino',
    ja: 'アマニ油|亜麻仁油', ko: '아마씨유', zh: '亚麻籽油|胡麻油',
    contains: ['flaxseed'], section: 'pantry', place: 'fridge', unit: 'bottle', art: 'oil',
    days: { fridge: 180 }, opened: { fridge: 60 }, kcal: 884, grams: { cup: 218 },
  },
  mustard_oil: {
    en: 'mustard oil', fr: 'huile de moutarde', es: 'aceite de mostaza',
    ja: 'マスタードオイル', ko: '겨자기름', zh: '芥末油|芥子油',
    contains: ['mustard_seeds'], section: 'pantry', place: 'pantry', unit: 'bottle', art: 'oil',
    days: { pantry: 365 }, kcal: 884, grams: { cup: 218 }, // SR 04583
  },
  truffle_oil: {
    en: 'truffle oil', fr: 'huile de truffe|huile à la truffe', es: 'aceite de trufa',
    ja: 'トリュフオイル', ko: '트러플오일', zh: '松露油',
    contains: ['mushroom'], section: 'pantry', place: 'pantry', unit: 'bottle', art: 'oil',
    days: { pantry: 365 }, kcal: 884, grams: { cup: 218 },
  },
  lard: {
    en: 'lard|pork fat|bacon grease|bacon fat|bacon drippings', fr: 'saindoux|graisse de porc', es: 'manteca de cerdo|manteca',
    ja: 'ラード|豚脂|背脂', ko: '라드|돼지기름', zh: '猪油|猪板油',
    contains: ['pork'], standIns: ['butter', 'vegetable_oil', 'shortening'], notFor: ['pescatarian'],
    section: 'pantry', place: 'fridge', unit: 'g', art: 'butter',
    days: { pantry: 30, fridge: 180, freezer: 360 }, kcal: 902, grams: { cup: 205 }, // SR 04002
  },
  duck_fat: {
    en: 'duck fat|goose fat', fr: 'graisse de canard|graisse d’oie', es: 'grasa de pato',
    ja: '鴨脂|かもあぶら', ko: '오리기름', zh: '鸭油|鹅油',
    contains: ['duck'], standIns: ['lard'], notFor: ['pescatarian'], section: 'pantry', place: 'fridge', unit: 'jar', art: 'jar',
    days: { fridge: 30 }, kcal: 882, grams: { cup: 205 }, // SR 04574, FoodKeeper 524
  },
  beef_dripping: {
    en: 'beef dripping|tallow|suet|beef tallow', fr: 'graisse de bœuf|suif', es: 'sebo|grasa de res',
    ja: '牛脂|ぎゅうし', ko: '우지|소기름', zh: '牛脂|牛板油',
    contains: ['beef'], standIns: ['lard'], notFor: ['pescatarian'],
    section: 'pantry', place: 'fridge', unit: 'g', art: 'butter',
    days: { pantry: 30, fridge: 180, freezer: 360 }, kcal: 902, grams: { cup: 205 }, // SR 04001
  },
  shortening: {
    en: 'shortening|vegetable shortening|crisco', fr: 'graisse végétale|végétaline', es: 'manteca vegetal',
    ja: 'ショートニング', ko: '쇼트닝', zh: '起酥油',
    standIns: ['butter', 'margarine'], allergens: ['soy'], section: 'pantry', place: 'pantry', unit: 'g', art: 'oil',
    days: { pantry: 547 }, opened: { pantry: 270 }, kcal: 884, grams: { cup: 205 }, // FoodKeeper 230
  },
  vinegar: {
    en: 'vinegar|white vinegar|distilled vinegar|distilled white vinegar|spirit vinegar',
    fr: 'vinaigre|vinaigre blanc|vinaigre d’alcool',
    es: 'vinagre|vinagre blanco',
    ja: '酢|お酢', ko: '식초|양조식초|2배식초', zh: '醋|白醋|食醋',
    section: 'pantry', place: 'pantry', unit: 'bottle', art: 'sauce-bottle',
    days: { pantry: 730 }, kcal: 18, grams: { cup: 239 }, // SR 02053, FoodKeeper 361
  },
  wine_vinegar: {
    en: 'wine vinegar|red wine vinegar|white wine vinegar|champagne vinegar',
    fr: 'vinaigre de vin|vinaigre de vin rouge|vinaigre de vin blanc',
    es: 'vinagre de vino|vinagre de vino tinto|vinagre de vino blanco',
    ja: 'ワインビネガー|白ワインビネガー|赤ワインビネガー', ko: '와인식초|와인비네거|화이트와인 식초|레드와인 식초', zh: '葡萄酒醋|红酒醋|白葡萄酒醋',
    parent: 'vinegar', contains: ['grape'], standIns: ['vinegar', 'cider_vinegar', 'sherry_vinegar'], allergens: ['sulphites'],
    kcal: 19, // SR 02068
  },
  cider_vinegar: {
    en: 'cider vinegar|apple cider vinegar|apple vinegar', fr: 'vinaigre de cidre', es: 'vinagre de manzana|vinagre de sidra',
    ja: 'りんご酢|林檎酢|アップルビネガー', ko: '사과식초|애플사이다비니거', zh: '苹果醋',
    parent: 'vinegar', contains: ['apple'], standIns: ['vinegar', 'wine_vinegar', 'rice_vinegar'], allergens: ['sulphites'],
    kcal: 21, // SR 02048
  },
  rice_vinegar: {
    en: 'rice vinegar|rice wine vinegar', fr: 'vinaigre de riz', es: 'vinagre de arroz',
    ja: '米酢|こめず|よねず', ko: '쌀식초|현미식초', zh: '米醋|糯米醋',
    parent: 'vinegar', contains: ['rice'], standIns: ['vinegar', 'cider_vinegar'],
  },
  balsamic_vinegar: {
    en: 'balsamic vinegar|balsamic|balsamic glaze',
    fr: 'vinaigre balsamique|balsamique|crème de balsamique',
    es: 'vinagre balsámico|vinagre de Módena|aceto balsámico',
    ja: 'バルサミコ酢|バルサミコ', ko: '발사믹 식초|발사믹|발사믹 글레이즈', zh: '意大利黑醋|巴萨米克醋',
    parent: 'vinegar', contains: ['grape'], standIns: ['wine_vinegar', 'sherry_vinegar', 'vinegar'], allergens: ['sulphites'],
    place: 'pantry',
    days: { pantry: 1460 }, kcal: 88, grams: { cup: 255 }, // SR 02069, FoodKeeper 669
  },
  black_vinegar: {
    en: 'black vinegar|chinkiang vinegar|chinese black vinegar', fr: 'vinaigre noir', es: 'vinagre negro',
    ja: '黒酢|くろず', ko: '흑초|흑식초', zh: '香醋|陈醋|老陈醋|镇江香醋|黑醋',
    parent: 'vinegar', contains: ['rice', 'wheat'], standIns: ['rice_vinegar', 'balsamic_vinegar', 'vinegar'], allergens: ['gluten'],
    kcal: 30,
  },
  sherry_vinegar: {
    en: 'sherry vinegar', fr: 'vinaigre de Xérès', es: 'vinagre de Jerez',
    ja: 'シェリービネガー', ko: '셰리 식초', zh: '雪莉醋',
    parent: 'vinegar', contains: ['grape'], standIns: ['wine_vinegar', 'vinegar'], allergens: ['sulphites'],
  },
  malt_vinegar: {
    en: 'malt vinegar|grain vinegar', fr: 'vinaigre de malt', es: 'vinagre de malta',
    ja: '穀物酢|こくもつす|モルトビネガー', ko: '맥아식초|곡물식초', zh: '麦芽醋',
    parent: 'vinegar', contains: ['barley'], standIns: ['vinegar'],
  },
  sushi_vinegar: {
    en: 'sushi vinegar|seasoned rice vinegar', fr: 'vinaigre à sushi', es: 'vinagre para sushi',
    ja: 'すし酢|寿司酢|すしず|カンタン酢|甘酢', ko: '단촛물|배합초', zh: '寿司醋',
    contains: ['rice_vinegar', 'sugar'], standIns: ['rice_vinegar'],
    section: 'pantry', place: 'pantry', unit: 'bottle', art: 'sauce-bottle',
    days: { pantry: 730 }, kcal: 140, grams: { cup: 239 }, // FoodKeeper 361
  },
};
