export default {
  mushroom: {
    en: 'mushrooms|mixed mushrooms|wild mushrooms|fungi',
    fr: 'champignons|champignons des bois|mélange forestier',
    es: 'setas|hongos|setas variadas|callampas',
    ja: 'きのこ|茸|きのこミックス', ko: '버섯|모둠버섯|모듬버섯', zh: '蘑菇|菌菇|鲜菇|菇|菌类',
    section: 'produce', place: 'fridge', unit: 'g', art: 'brown-mushroom',
    days: { fridge: 5, freezer: 330 }, kcal: 22, grams: { piece: 18, cup: 70, can: 150 }, // SR 11260, FoodKeeper 292
  },
  button_mushroom: {
    en: 'button mushrooms|white mushrooms|cremini|crimini|cremini mushrooms|crimini mushrooms|chestnut mushrooms|baby bella|baby bella mushrooms|closed cup mushrooms',
    fr: 'champignons de Paris|champignon de Paris|champignons blancs|champignons bruns',
    es: 'champiñones|champiñón',
    ja: 'マッシュルーム', ko: '양송이버섯|양송이', zh: '口蘑|白蘑菇|双孢菇|洋菇',
    parent: 'mushroom', standIns: ['mushroom', 'portobello', 'oyster_mushroom', 'shiitake'], alsoMeans: ['mushroom'],
  },
  shiitake: {
    en: 'shiitake mushrooms|shiitake|shitake', fr: 'shiitakés|champignons shiitake|lentin', es: 'setas shiitake|shiitake|hongos shiitake',
    ja: 'しいたけ|椎茸|生しいたけ|しい茸', ko: '표고버섯|표고|생표고', zh: '香菇|鲜香菇|冬菇',
    parent: 'mushroom', standIns: ['mushroom', 'dried_shiitake', 'button_mushroom', 'king_oyster_mushroom'],
    kcal: 34, // SR 11238
  },
  oyster_mushroom: {
    en: 'oyster mushrooms', fr: 'pleurotes', es: 'setas de ostra|gírgolas|seta ostra|orellanas',
    ja: 'ひらたけ|平茸', ko: '느타리버섯|느타리|애느타리|맛타리버섯', zh: '平菇|秀珍菇|蚝菇',
    parent: 'mushroom', standIns: ['mushroom', 'shimeji', 'king_oyster_mushroom', 'button_mushroom'],
    kcal: 33, grams: { piece: 15, cup: 86 }, // SR 11987
  },
  enoki: {
    en: 'enoki mushrooms|enoki', fr: 'énokis|champignons enoki', es: 'setas enoki|enoki',
    ja: 'えのき|えのきだけ|えのき茸|えのきたけ|榎茸', ko: '팽이버섯|팽이', zh: '金针菇',
    parent: 'mushroom', standIns: ['shimeji', 'oyster_mushroom', 'mushroom'], section: 'produce', place: 'fridge', unit: 'pack',
    kcal: 37, grams: { piece: 150, cup: 65, bunch: 150 }, // SR 11950
  },
  shimeji: {
    en: 'shimeji mushrooms|shimeji|beech mushrooms', fr: 'shimeji|champignons shimeji', es: 'setas shimeji|shimeji',
    ja: 'しめじ|ぶなしめじ|ブナピー', ko: '만가닥버섯|백만송이버섯', zh: '蟹味菇|白玉菇|海鲜菇|真姬菇',
    parent: 'mushroom', standIns: ['mushroom', 'oyster_mushroom', 'maitake', 'enoki'], section: 'produce', place: 'fridge', unit: 'pack',
    kcal: 22, grams: { piece: 100, cup: 70, bunch: 100 },
  },
  king_oyster_mushroom: {
    en: 'king oyster mushrooms|king trumpet mushrooms|eryngii', fr: 'pleurotes du panicaut|eryngii', es: 'setas de cardo|seta de cardo|eryngii',
    ja: 'エリンギ', ko: '새송이버섯|새송이', zh: '杏鲍菇',
    parent: 'mushroom', standIns: ['mushroom', 'oyster_mushroom', 'shiitake'], kcal: 31, grams: { piece: 60, cup: 80 },
  },
  maitake: {
    en: 'maitake mushrooms|maitake|hen of the woods', fr: 'maïtaké|poule des bois', es: 'setas maitake|maitake',
    ja: 'まいたけ|舞茸', ko: '잎새버섯', zh: '舞茸|灰树花',
    parent: 'mushroom', standIns: ['mushroom', 'shimeji', 'oyster_mushroom'], section: 'produce', place: 'fridge', unit: 'pack',
    kcal: 31, grams: { piece: 100, cup: 70 }, // SR 11993
  },
  portobello: {
    en: 'portobello mushrooms|portobello|portabella|portabello|flat mushrooms',
    fr: 'champignons portobello|portobello',
    es: 'champiñones portobello|portobello',
    ja: 'ポートベロー|ジャンボマッシュルーム', ko: '포토벨로버섯', zh: '大褐菇|波特菇',
    parent: 'mushroom', standIns: ['mushroom', 'button_mushroom'], kcal: 22, grams: { piece: 84, cup: 86 }, // SR 11265
  },
  chanterelle: {
    en: 'chanterelles|chanterelle mushrooms', fr: 'girolles|chanterelles', es: 'rebozuelos|cantarelas',
    ja: 'あんずたけ|ジロール茸', ko: '꾀꼬리버섯', zh: '鸡油菌',
    parent: 'mushroom', standIns: ['mushroom'], kcal: 38, grams: { piece: 6, cup: 54 }, // SR 11239
  },
  porcini: {
    en: 'porcini|porcini mushrooms|ceps', fr: 'cèpes|bolets', es: 'boletus|hongos porcini',
    ja: 'ポルチーニ', ko: '포르치니', zh: '牛肝菌',
    parent: 'mushroom', standIns: ['mushroom'], kcal: 30, grams: { piece: 50, cup: 70 },
  },
  morel: {
    en: 'morels|morel mushrooms', fr: 'morilles', es: 'colmenillas|morillas',
    ja: 'あみがさたけ|モリーユ', ko: '곰보버섯', zh: '羊肚菌',
    contains: ['mushroom'], standIns: ['mushroom'], section: 'produce', place: 'fridge', unit: 'g', art: 'brown-mushroom',
    days: { fridge: 5, freezer: 330 }, kcal: 31, grams: { piece: 13, cup: 66 }, // SR 11240, FoodKeeper 292
  },
  saffron_milk_cap: {
    en: 'saffron milk caps', fr: 'lactaires', es: 'níscalos|rovellones',
    ja: 'あかはつたけ', ko: '맛젖버섯', zh: '松乳菇',
    parent: 'mushroom', standIns: ['mushroom'], kcal: 25, grams: { piece: 30, cup: 70 },
  },
  matsutake: {
    en: 'matsutake|pine mushrooms', fr: 'matsutake', es: 'matsutake',
    ja: '松茸|まつたけ', ko: '송이버섯|자연송이', zh: '松茸',
    parent: 'mushroom', kcal: 32, grams: { piece: 40, cup: 70 },
  },
  nameko: {
    en: 'nameko mushrooms|nameko', fr: 'nameko', es: 'setas nameko|nameko',
    ja: 'なめこ', ko: '나메코|맛버섯', zh: '滑子菇|滑菇',
    contains: ['mushroom'], standIns: ['enoki', 'shimeji'], section: 'produce', place: 'fridge', unit: 'pack', art: 'brown-mushroom',
    days: { fridge: 5, freezer: 330 }, kcal: 21, grams: { cup: 150 }, // FoodKeeper 292
  },
  straw_mushroom: {
    en: 'straw mushrooms', fr: 'champignons de paille', es: 'setas de paja',
    ja: 'ふくろたけ', ko: '초고버섯|풀버섯', zh: '草菇',
    parent: 'mushroom', standIns: ['mushroom'], kcal: 32, grams: { piece: 8, cup: 182, can: 200 }, // SR 11989
  },
  tea_tree_mushroom: {
    en: 'tea tree mushrooms|pioppino', fr: 'pholiotes du peuplier', es: 'setas de chopo',
    ja: 'やなぎまつたけ', ko: '버들송이', zh: '茶树菇',
    parent: 'mushroom', standIns: ['mushroom'], kcal: 30, grams: { piece: 6, cup: 70 },
  },
  dried_shiitake: {
    en: 'dried shiitake|dried shiitake mushrooms|dried chinese mushrooms',
    fr: 'shiitakés séchés|champignons parfumés',
    es: 'shiitake seco|shiitake deshidratado',
    ja: '干ししいたけ|干し椎茸|ほししいたけ|乾燥しいたけ|乾しいたけ|どんこ', ko: '건표고버섯|건표고|말린 표고버섯|마른표고', zh: '干香菇|花菇|干冬菇',
    contains: ['shiitake'], standIns: ['shiitake', 'dried_mushrooms'], section: 'pantry', place: 'pantry', unit: 'g', art: 'brown-mushroom',
    days: { pantry: 548 }, opened: { pantry: 90 }, kcal: 296, grams: { piece: 4, cup: 35 }, // SR 11268, FoodKeeper 385
  },
  dried_mushrooms: {
    en: 'dried mushrooms|dried porcini|dried porcini mushrooms',
    fr: 'champignons séchés|cèpes séchés|morilles séchées',
    es: 'setas deshidratadas|hongos secos|boletus deshidratados',
    ja: '乾燥きのこ|乾燥ポルチーニ|かんそうきのこ', ko: '말린 버섯|건버섯', zh: '干蘑菇|榛蘑|干菌菇',
    contains: ['mushroom'], standIns: ['dried_shiitake'], section: 'pantry', place: 'pantry', unit: 'g', art: 'brown-mushroom',
    days: { pantry: 548 }, opened: { pantry: 90 }, kcal: 296, grams: { cup: 30 }, // FoodKeeper 385
  },
  wood_ear: {
    en: 'wood ear mushrooms|wood ear|black fungus|cloud ear',
    fr: 'champignons noirs|oreilles de Judas',
    es: 'setas oreja de Judas|oreja de madera|hongo negro',
    ja: 'きくらげ|木耳', ko: '목이버섯|목이|건목이버섯', zh: '木耳|黑木耳|云耳|干木耳',
    contains: ['mushroom'], section: 'pantry', place: 'pantry', unit: 'g', art: 'brown-mushroom',
    days: { pantry: 548 }, opened: { pantry: 90 }, kcal: 284, grams: { piece: 1, cup: 28 }, // SR 11988, FoodKeeper 385
  },
  snow_fungus: {
    en: 'snow fungus|white fungus|tremella', fr: 'trémelle', es: 'hongo de nieve',
    ja: '白きくらげ|しろきくらげ', ko: '흰목이버섯|은이버섯', zh: '银耳|白木耳|雪耳',
    contains: ['mushroom'], section: 'pantry', place: 'pantry', unit: 'g', art: 'brown-mushroom',
    days: { pantry: 548 }, opened: { pantry: 90 }, kcal: 260, grams: { piece: 20, cup: 25 }, // FoodKeeper 385
  },
};
