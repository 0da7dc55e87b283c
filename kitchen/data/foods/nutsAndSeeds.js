export default {
  nuts: {
    en: 'nuts', fr: 'fruits à coque|fruits à coques', es: 'frutos secos',
    ja: 'ナッツ|木の実', ko: '견과류|견과|너트', zh: '坚果|果仁',
    standIns: ['peanut'], alsoMeans: ['peanut', 'chestnut', 'ginkgo_nut'], allergens: ['tree_nuts'], section: 'pantry', place: 'pantry', unit: 'g', art: 'nuts',
    days: { pantry: 365, freezer: 270 }, opened: { pantry: 165 }, kcal: 607, grams: { cup: 130 }, // FoodKeeper 386
  },
  mixed_nuts: {
    en: 'mixed nuts|nut mix|assorted nuts',
    fr: 'mélange de noix|noix mélangées|mélange de fruits à coque',
    es: 'mezcla de frutos secos|cóctel de frutos secos|nueces mixtas',
    ja: 'ミックスナッツ', ko: '믹스넛|믹스너트|모둠견과|혼합견과', zh: '混合坚果|什锦坚果',
    parent: 'nuts', contains: ['peanut', 'almond', 'cashew', 'hazelnut', 'walnut', 'pecan', 'brazil_nut'], standIns: ['nuts'], allergens: ['tree_nuts', 'peanuts'],
  },
  trail_mix: {
    en: 'trail mix|fruit and nut mix', fr: 'mélange étudiant|mélange montagnard|mélange du randonneur', es: 'frutos secos con pasas',
    ja: 'トレイルミックス', ko: '하루견과|트레일믹스', zh: '每日坚果',
    contains: ['mixed_nuts', 'raisins', 'sunflower_seeds'], allergens: ['tree_nuts', 'peanuts', 'milk', 'soy'], section: 'pantry', place: 'pantry', unit: 'g', art: 'nuts',
    days: { pantry: 180 }, opened: { pantry: 30 }, kcal: 462, grams: { cup: 150 }, // SR 19059
  },
  almond: {
    en: 'almonds|flaked almonds|slivered almonds|blanched almonds', fr: 'amandes|amandes effilées', es: 'almendras|almendra laminada|almendra marcona',
    ja: 'アーモンド|アーモンドスライス', ko: '아몬드|아몬드슬라이스', zh: '巴旦木|杏仁|扁桃仁|杏仁片',
    parent: 'nuts', standIns: ['nuts', 'hazelnut', 'cashew'],
    days: { pantry: 120, fridge: 240, freezer: 300 }, opened: { pantry: 120 }, kcal: 579, grams: { piece: 1.2, cup: 143 }, // SR 12061, FoodKeeper 438
  },
  walnut: {
    en: 'walnuts|walnut halves|walnut pieces', fr: 'noix|cerneaux de noix|noix de Grenoble', es: 'nueces|nuez|nuez de Castilla',
    ja: 'くるみ|胡桃', ko: '호두', zh: '核桃|核桃仁|胡桃',
    parent: 'nuts', standIns: ['nuts', 'pecan', 'hazelnut'], alsoMeans: ['nuts'], kcal: 654, grams: { piece: 4, cup: 117 }, // SR 12155
  },
  cashew: {
    en: 'cashews|cashew nuts', fr: 'noix de cajou|cajou', es: 'anacardos|marañón|nuez de la India|castañas de cajú|merey',
    ja: 'カシューナッツ', ko: '캐슈넛|캐슈너트', zh: '腰果',
    parent: 'nuts', standIns: ['nuts', 'almond', 'macadamia'], kcal: 553, grams: { piece: 1.5, cup: 137 }, // SR 12087
  },
  hazelnut: {
    en: 'hazelnuts|filberts|cobnuts', fr: 'noisettes|avelines', es: 'avellanas',
    ja: 'ヘーゼルナッツ', ko: '헤이즐넛', zh: '榛子|榛仁',
    parent: 'nuts', standIns: ['nuts', 'almond', 'walnut'], kcal: 628, grams: { piece: 1.4, cup: 135 }, // SR 12120
  },
  pecan: {
    en: 'pecans|pecan nuts', fr: 'noix de pécan|pacanes', es: 'nueces pecanas|pacana|pecana|nuez pecán',
    ja: 'ピーカンナッツ|ペカンナッツ', ko: '피칸', zh: '碧根果|山核桃',
    parent: 'nuts', standIns: ['nuts', 'walnut'], kcal: 691, grams: { piece: 3, cup: 109 }, // SR 12142
  },
  pistachio: {
    en: 'pistachios|pistachio nuts', fr: 'pistaches', es: 'pistachos|pistaches',
    ja: 'ピスタチオ', ko: '피스타치오', zh: '开心果',
    parent: 'nuts', standIns: ['nuts', 'almond', 'cashew'], kcal: 560, grams: { piece: 0.7, cup: 123 }, // SR 12151
  },
  macadamia: {
    en: 'macadamias|macadamia nuts', fr: 'noix de macadamia|macadamia', es: 'nueces de macadamia|macadamia',
    ja: 'マカダミアナッツ|マカデミアナッツ', ko: '마카다미아', zh: '夏威夷果|澳洲坚果',
    parent: 'nuts', standIns: ['nuts', 'cashew'], kcal: 718, grams: { piece: 2.5, cup: 134 }, // SR 12131
  },
  brazil_nut: {
    en: 'Brazil nuts', fr: 'noix du Brésil', es: 'nueces de Brasil|coquitos de Brasil',
    ja: 'ブラジルナッツ', ko: '브라질너트|브라질넛', zh: '巴西坚果|鲍鱼果',
    parent: 'nuts', standIns: ['nuts'], kcal: 659, grams: { piece: 5, cup: 133 }, // SR 12078
  },
  pine_nuts: {
    en: 'pine nuts|pinenuts|pine kernels|pignoli', fr: 'pignons de pin|pignons|noix de pin', es: 'piñones|piñón',
    ja: '松の実|まつのみ', ko: '잣', zh: '松子|松仁|松子仁',
    contains: ['nuts'], standIns: ['almond', 'cashew', 'sunflower_seeds'], allergens: ['tree_nuts'], section: 'pantry', place: 'pantry', unit: 'g', art: 'nuts',
    days: { pantry: 60, fridge: 90, freezer: 270 }, kcal: 673, grams: { cup: 135 }, // SR 12147, FoodKeeper 653
  },
  peanut: {
    en: 'peanuts|groundnuts|monkey nuts|roasted peanuts', fr: 'cacahuètes|arachides|cacahouètes', es: 'cacahuetes|maní|cacahuates',
    ja: 'ピーナッツ|落花生|らっかせい|ピーナツ', ko: '땅콩|볶음땅콩|땅콩분태', zh: '花生|花生米|花生仁|花生碎',
    standIns: ['cashew'], allergens: ['peanuts'], section: 'pantry', place: 'pantry', unit: 'g', art: 'peanuts',
    days: { pantry: 120, fridge: 360, freezer: 720 }, kcal: 567, grams: { piece: 1, cup: 146 }, // SR 16087, FoodKeeper 441
  },
  chestnut: {
    en: 'chestnuts', fr: 'châtaignes|marrons', es: 'castañas',
    ja: '栗|くり|甘栗|むき栗|マロン', ko: '밤|깐밤|알밤|맛밤', zh: '栗子|板栗|板栗仁',
    allergens: ['tree_nuts'], section: 'produce', place: 'fridge', unit: 'g', art: 'chestnut',
    days: { pantry: 7, fridge: 21, freezer: 270 }, kcal: 196, grams: { piece: 8, cup: 145 }, // SR 12098
  },
  ginkgo_nut: {
    en: 'ginkgo nuts', fr: 'noix de ginkgo', es: 'nueces de ginkgo',
    ja: 'ぎんなん|銀杏', ko: '은행|깐은행', zh: '白果|银杏',
    allergens: ['tree_nuts'], section: 'produce', place: 'fridge', unit: 'g', art: 'nuts',
    days: { fridge: 30, freezer: 180 }, kcal: 182, grams: { piece: 2, cup: 155 }, // SR 12127
  },
  lotus_seeds: {
    en: 'lotus seeds', fr: 'graines de lotus', es: 'semillas de loto',
    ja: '蓮の実|はすのみ', ko: '연자육|연밥', zh: '莲子',
    section: 'pantry', place: 'pantry', unit: 'g', art: 'seeds',
    days: { pantry: 365 }, kcal: 332, grams: { piece: 1, cup: 130 }, // SR 12013
  },
  tiger_nuts: {
    en: 'tiger nuts', fr: 'souchet', es: 'chufas',
    ja: 'タイガーナッツ', ko: '타이거넛츠', zh: '油莎豆',
    section: 'pantry', place: 'pantry', unit: 'g', art: 'nuts', days: { pantry: 365 }, kcal: 410, grams: { cup: 150 },
  },
  sesame_seeds: {
    en: 'sesame seeds|sesame|black sesame|toasted sesame seeds|white sesame', fr: 'graines de sésame|sésame', es: 'semillas de sésamo|sésamo|ajonjolí',
    ja: 'ごま|胡麻|白ごま|黒ごま|いりごま|炒りごま|すりごま|白いりごま|白すりごま', ko: '참깨|깨|통깨|깨소금|볶은깨|검은깨|흑임자|볶음참깨', zh: '芝麻|白芝麻|黑芝麻|熟芝麻',
    allergens: ['sesame'], section: 'pantry', place: 'pantry', unit: 'g', art: 'seeds',
    days: { pantry: 365 }, kcal: 573, grams: { cup: 144 }, // SR 12023
  },
  chia_seeds: {
    en: 'chia seeds|chia', fr: 'graines de chia|chia', es: 'semillas de chía|chía',
    ja: 'チアシード', ko: '치아시드|치아씨드', zh: '奇亚籽',
    standIns: ['flaxseed'], section: 'pantry', place: 'pantry', unit: 'g', art: 'seeds',
    days: { pantry: 540 }, kcal: 486, grams: { cup: 170 }, // SR 12006, FoodKeeper 573
  },
  flaxseed: {
    en: 'flaxseed|linseed|flax seeds|ground flaxseed|flax|flaxseed meal', fr: 'graines de lin', es: 'semillas de lino|linaza',
    ja: '亜麻仁|あまに|フラックスシード', ko: '아마씨', zh: '亚麻籽',
    standIns: ['chia_seeds'], section: 'pantry', place: 'pantry', unit: 'g', art: 'seeds',
    days: { pantry: 730 }, kcal: 534, grams: { cup: 168 }, // SR 12220, FoodKeeper 503
  },
  pumpkin_seeds: {
    en: 'pumpkin seeds|pepitas', fr: 'graines de courge|graines de citrouille', es: 'pipas de calabaza|semillas de calabaza|pepitas',
    ja: 'かぼちゃの種|かぼちゃのたね|パンプキンシード', ko: '호박씨', zh: '南瓜子|南瓜籽',
    standIns: ['sunflower_seeds'], section: 'pantry', place: 'pantry', unit: 'g', art: 'seeds',
    days: { pantry: 180, fridge: 180 }, kcal: 559, grams: { cup: 129 }, // SR 12014, FoodKeeper 604
  },
  sunflower_seeds: {
    en: 'sunflower seeds|sunflower kernels', fr: 'graines de tournesol', es: 'pipas de girasol|semillas de girasol|pipas',
    ja: 'ひまわりの種|ひまわりのたね', ko: '해바라기씨', zh: '葵花籽|瓜子|葵花子|瓜子仁',
    standIns: ['pumpkin_seeds'], section: 'pantry', place: 'pantry', unit: 'g', art: 'seeds',
    days: { pantry: 360 }, kcal: 584, grams: { cup: 140 }, // SR 12036, FoodKeeper 608
  },
  hemp_seeds: {
    en: 'hemp seeds|hemp hearts', fr: 'graines de chanvre', es: 'semillas de cáñamo',
    ja: '麻の実|あさのみ|ヘンプシード', ko: '햄프씨드|대마씨', zh: '火麻仁',
    standIns: ['chia_seeds', 'flaxseed'], section: 'pantry', place: 'pantry', unit: 'g', art: 'seeds',
    days: { pantry: 365 }, kcal: 553, grams: { cup: 160 }, // SR 12012
  },
  poppy_seeds: {
    en: 'poppy seeds', fr: 'graines de pavot|pavot', es: 'semillas de amapola',
    ja: 'けしの実|ポピーシード', ko: '양귀비씨|포피시드', zh: '罂粟籽',
    section: 'pantry', place: 'pantry', unit: 'g', art: 'seeds', days: { pantry: 365 }, kcal: 525, grams: { cup: 140 },
  },
  mixed_seeds: {
    en: 'mixed seeds|seed mix|seeds', fr: 'mélange de graines', es: 'mezcla de semillas',
    ja: 'ミックスシード', ko: '씨앗믹스', zh: '混合种子',
    contains: ['sunflower_seeds', 'pumpkin_seeds', 'flaxseed', 'sesame_seeds'], standIns: ['sunflower_seeds', 'pumpkin_seeds'], section: 'pantry', place: 'pantry', unit: 'g', art: 'seeds',
    days: { pantry: 180 }, kcal: 565, grams: { cup: 140 },
  },
  perilla_seeds: {
    en: 'perilla seeds|perilla powder|ground perilla', fr: 'graines de périlla', es: 'semillas de perilla',
    ja: 'えごま|荏胡麻', ko: '들깨가루|들깨|들깻가루', zh: '苏子|紫苏籽',
    section: 'pantry', place: 'fridge', unit: 'g', art: 'seeds',
    days: { pantry: 60, fridge: 120, freezer: 365 }, kcal: 530, grams: { cup: 120 },
  },
  desiccated_coconut: {
    en: 'desiccated coconut|shredded coconut|coconut flakes|flaked coconut|grated coconut',
    fr: 'noix de coco râpée|coco râpé',
    es: 'coco rallado|coco deshidratado',
    ja: 'ココナッツファイン|ココナッツロング|ココナッツフレーク', ko: '코코넛가루|코코넛롱|코코넛슬라이스', zh: '椰蓉|椰丝',
    contains: ['coconut'], allergens: ['sulphites'], section: 'pantry', place: 'pantry', unit: 'g', art: 'coconut',
    days: { pantry: 365, freezer: 365 }, kcal: 660, grams: { cup: 85 }, // SR 12108, FoodKeeper 257
  },
  dried_fruit: {
    en: 'dried fruit|mixed dried fruit|dried mixed fruit', fr: 'fruits secs|fruits séchés', es: 'fruta deshidratada|fruta desecada|frutas secas',
    ja: 'ドライフルーツ', ko: '건과일|말린 과일', zh: '果干|水果干',
    allergens: ['sulphites'], section: 'pantry', place: 'pantry', unit: 'g', art: 'dried-fruit',
    days: { pantry: 180 }, opened: { fridge: 180 }, kcal: 280, grams: { cup: 150 }, // FoodKeeper 379
  },
  raisins: {
    en: 'raisins|sultanas|golden raisins|currants|dried currants',
    fr: 'raisins secs|raisin sec|raisins de Corinthe',
    es: 'pasas|uvas pasas|pasas sultanas|pasitas',
    ja: 'レーズン|干しぶどう|ほしぶどう', ko: '건포도', zh: '葡萄干|提子干',
    parent: 'dried_fruit', contains: ['grape'], standIns: ['dried_fruit', 'dried_cranberry', 'dates'],
    kcal: 299, // SR 09298
  },
  dates: {
    en: 'dates|medjool dates|medjool', fr: 'dattes', es: 'dátiles|dátil',
    ja: 'デーツ|なつめやし', ko: '대추야자', zh: '椰枣',
    parent: 'dried_fruit', standIns: ['prunes', 'raisins', 'dried_fig'], freeOf: ['sulphites'],
    days: { pantry: 60, fridge: 360, freezer: 548 }, kcal: 282, grams: { piece: 8, cup: 147 }, // SR 09087, FoodKeeper 260
  },
  prunes: {
    en: 'prunes|dried plums', fr: 'pruneaux', es: 'ciruelas pasas|ciruelas secas|ciruelas deshidratadas',
    ja: 'プルーン|ドライプルーン', ko: '푸룬|건자두|프룬', zh: '西梅干',
    parent: 'dried_fruit', contains: ['plum'], standIns: ['dates', 'dried_apricot'],
    kcal: 240, grams: { piece: 10, cup: 174 }, // SR 09291
  },
  dried_apricot: {
    en: 'dried apricots', fr: 'abricots secs|abricots moelleux|abricots séchés', es: 'orejones|albaricoques secos|orejones de albaricoque',
    ja: '干しあんず|ほしあんず|ドライアプリコット', ko: '건살구|말린 살구', zh: '杏干|杏脯',
    parent: 'dried_fruit', contains: ['apricot'], standIns: ['dried_fruit', 'raisins', 'prunes'], allergens: ['sulphites'],
    kcal: 241, grams: { piece: 7, cup: 130 }, // SR 09032
  },
  dried_cranberry: {
    en: 'dried cranberries|craisins',
    fr: 'canneberges séchées|cranberries séchées',
    es: 'arándanos deshidratados|arándanos secos|arándanos rojos deshidratados',
    ja: 'ドライクランベリー', ko: '건크랜베리|말린 크랜베리', zh: '蔓越莓干',
    parent: 'dried_fruit', contains: ['cranberry', 'sugar'], standIns: ['raisins', 'dried_fruit'], freeOf: ['sulphites'],
    kcal: 308, grams: { cup: 120 }, // SR 09079
  },
  dried_fig: {
    en: 'dried figs', fr: 'figues sèches|figues séchées', es: 'higos secos',
    ja: '干しいちじく|ほしいちじく|ドライいちじく', ko: '건무화과|말린 무화과', zh: '无花果干',
    parent: 'dried_fruit', contains: ['fig'], standIns: ['dates', 'prunes'],
    kcal: 249, grams: { piece: 16, cup: 149 }, // SR 09094
  },
  dried_mango: {
    en: 'dried mango', fr: 'mangue séchée', es: 'mango deshidratado',
    ja: 'ドライマンゴー', ko: '건망고', zh: '芒果干',
    parent: 'dried_fruit', contains: ['mango', 'sugar'], standIns: ['dried_apricot'], kcal: 319, // SR 09178
  },
  dried_apple: {
    en: 'dried apple|apple rings|apple chips', fr: 'pommes séchées', es: 'manzana deshidratada',
    ja: '干しりんご|ほしりんご|ドライアップル', ko: '사과말랭이|건사과', zh: '苹果干',
    parent: 'dried_fruit', contains: ['apple'], kcal: 243, grams: { cup: 86 }, // SR 09011
  },
  dried_cherry: {
    en: 'dried cherries', fr: 'cerises séchées', es: 'cerezas deshidratadas',
    ja: 'ドライチェリー', ko: '건체리', zh: '樱桃干',
    parent: 'dried_fruit', contains: ['cherry', 'sugar'], standIns: ['dried_cranberry', 'raisins'], kcal: 333, // SR 09044
  },
  dried_persimmon: {
    en: 'dried persimmons', fr: 'kakis séchés', es: 'caquis secos',
    ja: '干し柿|ほしがき|あんぽ柿', ko: '곶감|감말랭이', zh: '柿饼',
    parent: 'dried_fruit', contains: ['persimmon'],
    days: { pantry: 30, fridge: 60, freezer: 365 }, opened: { fridge: 30 }, kcal: 274, grams: { piece: 34, cup: 150 }, // SR 09264
  },
  jujube: {
    en: 'jujubes|red dates|chinese dates', fr: 'jujubes|dattes rouges', es: 'azufaifas|dátiles rojos',
    ja: 'なつめ|棗', ko: '대추|건대추', zh: '红枣|大枣|枣|枣子',
    parent: 'dried_fruit', standIns: ['dates'], kcal: 281, grams: { piece: 4, cup: 100 }, // SR 09147
  },
  goji_berries: {
    en: 'goji berries|goji|wolfberries', fr: 'baies de goji', es: 'bayas de goji',
    ja: 'クコの実|くこのみ|枸杞', ko: '구기자', zh: '枸杞|枸杞子',
    parent: 'dried_fruit', kcal: 349, grams: { cup: 90 }, // SR 09110
  },
};
