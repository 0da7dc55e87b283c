export default {
  cabbage: {
    en: 'cabbage|green cabbage|white cabbage|pointed cabbage|sweetheart cabbage|hispi',
    fr: 'chou|chou blanc|chou pointu|chou cabus|chou pommé',
    es: 'repollo|col|col blanca|col repollo',
    ja: 'キャベツ|春キャベツ|千切りキャベツ', ko: '양배추', zh: '卷心菜|包菜|圆白菜|甘蓝|洋白菜|高丽菜|包心菜|莲花白|椰菜',
    standIns: ['napa_cabbage'], section: 'produce', place: 'fridge', unit: 'piece', art: 'cabbage',
    days: { fridge: 11, freezer: 330 }, kcal: 25, grams: { piece: 900, cup: 89 }, // SR 11109, FoodKeeper 278
  },
  red_cabbage: {
    en: 'red cabbage|purple cabbage', fr: 'chou rouge', es: 'lombarda|col lombarda|col morada|repollo morado',
    ja: '紫キャベツ|むらさききゃべつ|赤キャベツ', ko: '적양배추|적채', zh: '紫甘蓝|紫包菜',
    parent: 'cabbage', standIns: ['cabbage'], kcal: 31, // SR 11112
  },
  savoy_cabbage: {
    en: 'savoy cabbage|savoy', fr: 'chou vert|chou de Milan|chou frisé|chou de Savoie', es: 'col de Milán|repollo rizado|col de Saboya',
    ja: 'ちりめんキャベツ|サボイキャベツ', ko: '사보이양배추', zh: '皱叶甘蓝',
    parent: 'cabbage', standIns: ['cabbage', 'napa_cabbage'], kcal: 27, // SR 11114
  },
  coleslaw_mix: {
    en: 'coleslaw mix|slaw mix|broccoli slaw', fr: 'mélange pour salade de chou', es: 'mezcla para ensalada de col',
    ja: 'コールスローミックス', ko: '코울슬로믹스', zh: '卷心菜沙拉丝',
    contains: ['cabbage', 'carrot'], standIns: ['cabbage'], section: 'produce', place: 'fridge', unit: 'pack', art: 'cabbage',
    days: { pantry: 0, fridge: 4 }, opened: { fridge: 2 }, kcal: 28, grams: { cup: 75 }, // FoodKeeper 415
  },
  napa_cabbage: {
    en: 'napa cabbage|chinese cabbage|chinese leaf|chinese leaves|wombok|nappa cabbage',
    fr: 'chou chinois|chou nappa|pe-tsaï',
    es: 'col china|repollo chino|col napa',
    ja: '白菜|はくさい', ko: '배추|알배추|알배기배추|배춧잎|봄동|얼갈이|얼갈이배추|절임배추', zh: '大白菜|白菜|娃娃菜|黄芽白',
    standIns: ['cabbage', 'bok_choy'], section: 'produce', place: 'fridge', unit: 'piece', art: 'cabbage',
    days: { fridge: 11, freezer: 330 }, kcal: 16, grams: { piece: 1000, cup: 76 }, // SR 11119, FoodKeeper 278
  },
  bok_choy: {
    en: 'bok choy|pak choi|pak choy|bok choi|tatsoi', fr: 'pak choï|bok choy', es: 'pak choi|bok choy',
    ja: 'チンゲン菜|青梗菜|ちんげんさい|ターサイ|パクチョイ', ko: '청경채', zh: '小白菜|上海青|青菜|油菜|小油菜|青江菜|鸡毛菜',
    standIns: ['komatsuna', 'choy_sum', 'napa_cabbage', 'chard'], section: 'produce', place: 'fridge', unit: 'g', art: 'leafy-green',
    days: { fridge: 3, freezer: 330 }, kcal: 13, grams: { piece: 120, cup: 70, bunch: 300 }, // SR 11116, FoodKeeper 275
  },
  choy_sum: {
    en: 'choy sum|yu choy|choi sum', fr: 'choy sum', es: 'choy sum',
    ja: '菜心|さいしん|菜の花|なのはな|なばな', ko: '초이삼|유채나물', zh: '菜心|菜薹|菜苔|红菜苔',
    standIns: ['bok_choy', 'gai_lan'], section: 'produce', place: 'fridge', unit: 'bunch', art: 'leafy-green',
    days: { fridge: 4, freezer: 240 }, kcal: 22, grams: { piece: 30, cup: 70, bunch: 300 },
  },
  gai_lan: {
    en: 'Chinese broccoli|gai lan|kai lan', fr: 'brocoli chinois|gai lan', es: 'brócoli chino|kai lan',
    ja: 'カイラン|芥藍', ko: '카이란', zh: '芥蓝|芥兰',
    standIns: ['broccolini', 'choy_sum'], section: 'produce', place: 'fridge', unit: 'bunch', art: 'leafy-green',
    days: { fridge: 4, freezer: 330 }, kcal: 30, grams: { piece: 35, cup: 88, bunch: 350 }, // SR 11994, FoodKeeper 276
  },
  broccoli_rabe: {
    en: 'broccoli rabe|rapini|turnip greens|turnip tops', fr: 'rapini|brocoli-rave|fanes de navet', es: 'grelos|nabizas',
    ja: 'かぶの葉|かぶのは|ラピーニ', ko: '순무청|라피니', zh: '芜菁叶|西洋菜薹',
    standIns: ['broccolini', 'kale'], section: 'produce', place: 'fridge', unit: 'bunch', art: 'leafy-green',
    days: { fridge: 4, freezer: 330 }, kcal: 22, grams: { cup: 40, bunch: 400 }, // SR 11096, FoodKeeper 276
  },
  spinach: {
    en: 'spinach|baby spinach|leaf spinach', fr: 'épinards|pousses d’épinard|épinards en branches', es: 'espinacas|brotes de espinaca',
    ja: 'ほうれん草|ほうれんそう|菠薐草|法蓮草', ko: '시금치|포항초|섬초', zh: '菠菜|嫩菠菜',
    standIns: ['kale', 'chard', 'komatsuna'], section: 'produce', place: 'fridge', unit: 'g', art: 'leafy-green',
    days: { fridge: 5, freezer: 240 }, kcal: 23, grams: { cup: 30, bunch: 340 }, // SR 11457, FoodKeeper 291
  },
  kale: {
    en: 'kale|curly kale|cavolo nero|lacinato kale|tuscan kale', fr: 'chou kale|kale', es: 'kale|col rizada|col kale',
    ja: 'ケール', ko: '케일', zh: '羽衣甘蓝',
    standIns: ['chard', 'spinach', 'collard_greens'], section: 'produce', place: 'fridge', unit: 'bunch', art: 'leafy-green',
    days: { fridge: 4, freezer: 300 }, kcal: 49, grams: { cup: 25, bunch: 200 }, // SR 11233, FoodKeeper 423
  },
  chard: {
    en: 'chard|swiss chard|rainbow chard|silverbeet|beet greens', fr: 'blettes|bettes|bette à carde', es: 'acelgas',
    ja: 'スイスチャード|ふだんそう', ko: '근대|적근대', zh: '莙荙菜|牛皮菜|瑞士甜菜',
    standIns: ['spinach', 'kale'], section: 'produce', place: 'fridge', unit: 'bunch', art: 'leafy-green',
    days: { fridge: 11, freezer: 240 }, kcal: 19, grams: { piece: 48, cup: 36, bunch: 350 }, // SR 11147, FoodKeeper 550
  },
  collard_greens: {
    en: 'collard greens|collards|spring greens', fr: 'chou cavalier|feuilles de chou vert', es: 'berza|col gallega',
    ja: 'コラードグリーン', ko: '콜라드그린', zh: '宽叶羽衣甘蓝',
    standIns: ['kale', 'chard'], section: 'produce', place: 'fridge', unit: 'bunch', art: 'leafy-green',
    days: { fridge: 4, freezer: 330 }, kcal: 32, grams: { cup: 36, bunch: 350 }, // SR 11161, FoodKeeper 287
  },
  mustard_greens: {
    en: 'mustard greens|gai choy', fr: 'feuilles de moutarde', es: 'hojas de mostaza',
    ja: 'からし菜|からしな|わさび菜', ko: '갓|겨자잎|청갓|홍갓', zh: '芥菜|盖菜',
    standIns: ['kale', 'collard_greens'], allergens: ['mustard'], section: 'produce', place: 'fridge', unit: 'bunch', art: 'leafy-green',
    days: { fridge: 3, freezer: 330 }, kcal: 27, grams: { cup: 56, bunch: 300 }, // SR 11270, FoodKeeper 287
  },
  komatsuna: {
    en: 'komatsuna|mustard spinach', fr: 'komatsuna', es: 'komatsuna',
    ja: '小松菜|こまつな', ko: '고마쓰나|소송채', zh: '小松菜',
    standIns: ['spinach', 'bok_choy'], section: 'produce', place: 'fridge', unit: 'bunch', art: 'leafy-green',
    days: { fridge: 4, freezer: 330 }, kcal: 22, grams: { piece: 40, cup: 50, bunch: 250 }, // SR 11274, FoodKeeper 287
  },
  mizuna: {
    en: 'mizuna', fr: 'mizuna', es: 'mizuna',
    ja: '水菜|みずな|みず菜|京菜', ko: '경수채|미즈나', zh: '京水菜|水菜',
    standIns: ['arugula'], section: 'produce', place: 'fridge', unit: 'bunch', art: 'leafy-green',
    days: { fridge: 5 }, kcal: 23, grams: { piece: 40, cup: 30, bunch: 200 }, // FoodKeeper 291
  },
  water_spinach: {
    en: 'water spinach|morning glory|ong choy|kangkong', fr: 'liseron d’eau', es: 'espinaca de agua',
    ja: '空心菜|空芯菜|くうしんさい', ko: '공심채|모닝글로리', zh: '空心菜|通菜|蕹菜',
    standIns: ['spinach'], section: 'produce', place: 'fridge', unit: 'bunch', art: 'leafy-green',
    days: { fridge: 3, freezer: 330 }, kcal: 19, grams: { cup: 56, bunch: 300 }, // SR 11503, FoodKeeper 287
  },
  chrysanthemum_greens: {
    en: 'chrysanthemum greens|shungiku|crown daisy', fr: 'chrysanthème comestible', es: 'hojas de crisantemo',
    ja: '春菊|しゅんぎく|菊菜', ko: '쑥갓', zh: '茼蒿|蒿子秆|皇帝菜',
    standIns: ['spinach', 'mizuna'], section: 'produce', place: 'fridge', unit: 'bunch', art: 'leafy-green',
    days: { fridge: 3, freezer: 330 }, kcal: 24, grams: { cup: 25, bunch: 200 }, // SR 11157, FoodKeeper 287
  },
  amaranth_greens: {
    en: 'amaranth greens|callaloo', fr: 'feuilles d’amarante|brèdes', es: 'quelites|quintoniles|hojas de amaranto',
    ja: 'ひゆな|ヒユ菜', ko: '비름나물|비름', zh: '苋菜|红苋菜',
    standIns: ['spinach'], section: 'produce', place: 'fridge', unit: 'bunch', art: 'leafy-green',
    days: { fridge: 3, freezer: 330 }, kcal: 23, grams: { cup: 28, bunch: 300 }, // SR 11003, FoodKeeper 287
  },
  sweet_potato_leaves: {
    en: 'sweet potato leaves', fr: 'feuilles de patate douce', es: 'hojas de camote',
    ja: 'さつまいもの葉|芋づる', ko: '고구마순|고구마줄기', zh: '红薯叶|地瓜叶|番薯叶',
    contains: ['sweet_potato'], standIns: ['water_spinach'], section: 'produce', place: 'fridge', unit: 'bunch', art: 'leafy-green',
    days: { fridge: 3, freezer: 330 }, kcal: 42, grams: { cup: 35, bunch: 300 }, // SR 11505, FoodKeeper 287
  },
  malabar_spinach: {
    en: 'Malabar spinach', fr: 'baselle', es: 'espinaca de Malabar',
    ja: 'つるむらさき', ko: '말라바시금치', zh: '木耳菜|落葵',
    standIns: ['spinach'], section: 'produce', place: 'fridge', unit: 'bunch', art: 'leafy-green',
    days: { fridge: 3, freezer: 330 }, kcal: 19, grams: { cup: 44, bunch: 200 }, // SR 11587, FoodKeeper 287
  },
  molokhia: {
    en: 'molokhia|jute leaves|mulukhiyah', fr: 'corète|mloukhia', es: 'molokhia|hojas de yute',
    ja: 'モロヘイヤ', ko: '몰로키야', zh: '麻叶|帝王菜',
    standIns: ['spinach'], section: 'produce', place: 'fridge', unit: 'bunch', art: 'leafy-green',
    days: { fridge: 3, freezer: 330 }, kcal: 34, grams: { cup: 28, bunch: 100 }, // SR 11231, FoodKeeper 287
  },
  radish_greens: {
    en: 'radish greens|young summer radish', fr: 'fanes de radis', es: 'hojas de rábano',
    ja: '大根の葉|大根葉|だいこんのは', ko: '열무|무청|시래기', zh: '萝卜缨|萝卜叶',
    contains: ['daikon'], standIns: ['komatsuna'], section: 'produce', place: 'fridge', unit: 'bunch', art: 'leafy-green',
    days: { fridge: 3, freezer: 330 }, kcal: 23, grams: { cup: 55, bunch: 500 }, // FoodKeeper 287
  },
  shepherds_purse: {
    en: 'shepherd’s purse|shepherds purse', fr: 'bourse-à-pasteur', es: 'bolsa de pastor',
    ja: 'なずな', ko: '냉이', zh: '荠菜',
    section: 'produce', place: 'fridge', unit: 'g', art: 'leafy-green',
    days: { fridge: 3, freezer: 330 }, kcal: 31, grams: { cup: 40, bunch: 150 }, // FoodKeeper 287
  },
  aster_greens: {
    en: 'aster greens|chwinamul', fr: 'feuilles d’aster', es: 'hojas de áster',
    ja: 'シラヤマギク', ko: '취나물|곤드레|곤드레나물', zh: '东风菜|马兰头',
    section: 'produce', place: 'fridge', unit: 'g', art: 'leafy-green',
    days: { fridge: 3, freezer: 330 }, kcal: 30, grams: { cup: 40, bunch: 200 }, // FoodKeeper 287
  },
  mallow_greens: {
    en: 'mallow greens|curled mallow', fr: 'feuilles de mauve', es: 'hojas de malva',
    ja: 'おかのり|冬葵', ko: '아욱', zh: '冬寒菜|冬葵',
    standIns: ['spinach', 'chard'], section: 'produce', place: 'fridge', unit: 'bunch', art: 'leafy-green',
    days: { fridge: 3, freezer: 330 }, kcal: 30, grams: { cup: 40, bunch: 250 }, // FoodKeeper 287
  },
  purslane: {
    en: 'purslane', fr: 'pourpier', es: 'verdolagas',
    ja: 'すべりひゆ', ko: '쇠비름', zh: '马齿苋',
    standIns: ['watercress'], section: 'produce', place: 'fridge', unit: 'bunch', art: 'leafy-green',
    days: { fridge: 3 }, kcal: 20, grams: { cup: 43, bunch: 250 }, // SR 11427, FoodKeeper 287
  },
  borage: {
    en: 'borage', fr: 'bourrache', es: 'borraja',
    ja: 'ボリジ', ko: '보리지', zh: '琉璃苣',
    standIns: ['chard'], section: 'produce', place: 'fridge', unit: 'bunch', art: 'leafy-green',
    days: { fridge: 3, freezer: 330 }, kcal: 21, grams: { cup: 89, bunch: 500 }, // SR 11613, FoodKeeper 287
  },
  dandelion_greens: {
    en: 'dandelion greens', fr: 'pissenlits', es: 'diente de león',
    ja: 'たんぽぽの葉', ko: '민들레잎', zh: '蒲公英|婆婆丁',
    standIns: ['arugula'], section: 'produce', place: 'fridge', unit: 'bunch', art: 'leafy-green',
    days: { fridge: 3, freezer: 330 }, kcal: 45, grams: { cup: 55, bunch: 250 }, // SR 11207, FoodKeeper 287
  },
  salad_greens: {
    en: 'salad greens|mixed greens|salad leaves|mixed salad|spring mix|mesclun|baby greens|salad mix|mixed leaves|baby leaf salad|salad blend',
    fr: 'salade verte|salade|mesclun|jeunes pousses|salade mélangée|mélange printanier',
    es: 'hojas de ensalada|mezcla de lechugas|brotes tiernos|ensalada mezcla|mézclum|ensalada gourmet',
    ja: 'サラダ用葉野菜|ベビーリーフ|サラダミックス|ミックスリーフ', ko: '샐러드채소|어린잎채소|어린잎|쌈채소|베이비채소|샐러드믹스', zh: '沙拉菜|混合生菜|沙拉叶',
    standIns: ['spinach'], section: 'produce', place: 'fridge', unit: 'pack', art: 'green-salad',
    days: { fridge: 4 }, kcal: 17, grams: { cup: 36 }, // FoodKeeper 415
  },
  lettuce: {
    en: 'lettuce|butter lettuce|butterhead lettuce|bibb lettuce|boston lettuce|leaf lettuce|lettuce leaves|round lettuce|red leaf lettuce',
    fr: 'laitue|batavia|feuille de chêne|laitue Boston|cœur de laitue',
    es: 'lechuga|hoja de roble|lechuga batavia|lechuga trocadero|lechuga mantecosa',
    ja: 'レタス|サニーレタス|リーフレタス|サラダ菜|サンチュ|グリーンリーフ', ko: '상추|적상추|청상추|꽃상추|버터헤드', zh: '生菜|叶生菜|奶油生菜|油麦菜',
    parent: 'salad_greens', standIns: ['salad_greens'], section: 'produce', place: 'fridge', unit: 'piece', art: 'leafy-green',
    days: { fridge: 5 }, kcal: 15, grams: { piece: 300, cup: 36 }, // SR 11253, FoodKeeper 291
  },
  romaine: {
    en: 'romaine lettuce|romaine|cos lettuce|romaine hearts|little gem|gem lettuce',
    fr: 'laitue romaine|romaine|sucrine|salade romaine',
    es: 'lechuga romana|cogollos|lechuga orejona|cogollos de lechuga|corazones de lechuga',
    ja: 'ロメインレタス|コスレタス', ko: '로메인|로메인상추', zh: '罗马生菜',
    parent: 'lettuce', standIns: ['lettuce', 'iceberg_lettuce', 'salad_greens'],
    days: { fridge: 11 }, kcal: 17, grams: { piece: 400, cup: 47 }, // SR 11251, FoodKeeper 290
  },
  iceberg_lettuce: {
    en: 'iceberg lettuce|iceberg', fr: 'laitue iceberg|salade iceberg|iceberg', es: 'lechuga iceberg|iceberg',
    ja: '玉レタス|たまれたす|アイスバーグレタス', ko: '양상추', zh: '球生菜|结球生菜|西生菜',
    parent: 'lettuce', standIns: ['lettuce', 'romaine', 'salad_greens'],
    days: { fridge: 11 }, kcal: 14, grams: { piece: 540, cup: 72 }, // SR 11252, FoodKeeper 290
  },
  arugula: {
    en: 'arugula|rocket|wild rocket|rucola', fr: 'roquette', es: 'rúcula|arúgula|rúgula',
    ja: 'ルッコラ', ko: '루꼴라|루콜라', zh: '芝麻菜',
    parent: 'salad_greens', standIns: ['salad_greens', 'watercress', 'spinach'], art: 'leafy-green',
    days: { fridge: 5 }, kcal: 25, grams: { cup: 20, bunch: 100 }, // SR 11959, FoodKeeper 678
  },
  lambs_lettuce: {
    en: 'lamb’s lettuce|lambs lettuce|corn salad|mache', fr: 'mâche|doucette', es: 'canónigos',
    ja: 'マーシュ', ko: '마타리상추|콘샐러드잎', zh: '羊生菜|野苣',
    parent: 'salad_greens', standIns: ['salad_greens', 'spinach'], kcal: 21, grams: { cup: 30 }, // SR 11190
  },
  watercress: {
    en: 'watercress', fr: 'cresson', es: 'berros',
    ja: 'クレソン', ko: '물냉이|크레송', zh: '西洋菜|豆瓣菜',
    parent: 'salad_greens', standIns: ['arugula', 'salad_greens'], art: 'leafy-green',
    kcal: 11, grams: { cup: 34, bunch: 100, sprig: 3 }, // SR 11591
  },
  escarole: {
    en: 'escarole|frisée|curly endive', fr: 'scarole|frisée|chicorée frisée|salade frisée', es: 'escarola',
    ja: 'エンダイブ', ko: '치커리', zh: '苦菊|苦苣',
    parent: 'salad_greens', standIns: ['salad_greens', 'endive'], section: 'produce', place: 'fridge', unit: 'piece',
    days: { fridge: 5 }, kcal: 17, grams: { piece: 500, cup: 50 }, // SR 11213, FoodKeeper 291
  },
  endive: {
    en: 'endive|belgian endive|chicory|witloof', fr: 'endives|chicon', es: 'endibias|endivia',
    ja: 'チコリ|アンディーブ', ko: '엔다이브', zh: '菊苣|玉兰菜',
    standIns: ['radicchio'], section: 'produce', place: 'fridge', unit: 'piece', art: 'leafy-green',
    days: { fridge: 10 }, kcal: 17, grams: { piece: 100, cup: 90 }, // SR 11151
  },
  radicchio: {
    en: 'radicchio|red chicory', fr: 'trévise|radicchio', es: 'radicchio|achicoria roja',
    ja: 'トレビス|ラディッキオ', ko: '라디치오|라디키오', zh: '红菊苣',
    standIns: ['endive'], section: 'produce', place: 'fridge', unit: 'piece', art: 'cabbage',
    days: { fridge: 18 }, kcal: 23, grams: { piece: 250, cup: 40 }, // SR 11952, FoodKeeper 674
  },
  pea_shoots: {
    en: 'pea shoots|pea sprouts', fr: 'pousses de pois', es: 'brotes de guisante',
    ja: '豆苗|とうみょう', ko: '완두순', zh: '豌豆苗|豌豆尖|豆苗',
    contains: ['peas'], standIns: ['spinach', 'watercress'], section: 'produce', place: 'fridge', unit: 'pack', art: 'seedling',
    days: { fridge: 5 }, kcal: 27, grams: { cup: 30, bunch: 100 },
  },
  microgreens: {
    en: 'microgreens|alfalfa sprouts|alfalfa|broccoli sprouts|sunflower sprouts|sprouts',
    fr: 'graines germées|micropousses|luzerne',
    es: 'germinados|brotes de alfalfa|microbrotes',
    ja: 'スプラウト|ブロッコリースプラウト|アルファルファ', ko: '새싹채소|새싹', zh: '芽苗菜|苜蓿芽',
    standIns: ['radish_sprouts'], section: 'produce', place: 'fridge', unit: 'pack', art: 'seedling',
    days: { fridge: 5 }, kcal: 23, grams: { cup: 33 }, // SR 11001
  },
  radish_sprouts: {
    en: 'radish sprouts|kaiware', fr: 'pousses de radis', es: 'brotes de rábano',
    ja: 'かいわれ大根|かいわれ|貝割れ大根|貝割れ|かいわれだいこん', ko: '무순', zh: '萝卜苗',
    contains: ['daikon'], standIns: ['microgreens'], section: 'produce', place: 'fridge', unit: 'pack', art: 'seedling',
    days: { fridge: 5 }, kcal: 43, grams: { cup: 38 }, // SR 11676
  },
  cress: {
    en: 'cress|salad cress|garden cress', fr: 'cresson alénois', es: 'mastuerzo',
    ja: 'ガーデンクレス', ko: '크레스', zh: '独行菜',
    standIns: ['microgreens', 'watercress'], allergens: ['mustard'], section: 'produce', place: 'fridge', unit: 'pack', art: 'seedling',
    days: { fridge: 5 }, kcal: 32, grams: { cup: 50 }, // SR 11203
  },
};
