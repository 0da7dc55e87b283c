export default {
  fish: {
    en: 'fish|fish fillets|whole fish', fr: 'poisson|filets de poisson', es: 'pescado|filetes de pescado',
    ja: '魚|さかな|鮮魚|魚の切り身|魚類', ko: '생선|생선살', zh: '鱼|鱼肉|鱼片|鲜鱼|鱼块|鱼类',
    allergens: ['fish'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'fish',
    days: { fridge: 1, freezer: 90 }, kcal: 120, grams: { piece: 150 }, // FoodKeeper 146
  },
  white_fish: {
    en: 'white fish|whitefish|white fish fillets', fr: 'poisson blanc|filets de poisson blanc', es: 'pescado blanco',
    ja: '白身魚|しろみざかな', ko: '흰살생선', zh: '白肉鱼|白身鱼',
    parent: 'fish', standIns: ['fish'], art: 'white-fillet',
    days: { fridge: 1, freezer: 180 }, kcal: 82, // SR 15015, FoodKeeper 144
  },
  cod: {
    en: 'cod|cod fillets|cod loin|scrod', fr: 'cabillaud|dos de cabillaud|morue fraîche|skrei', es: 'bacalao|bacalao fresco|lomos de bacalao',
    ja: 'たら|鱈|真鱈|まだら|生たら', ko: '대구|대구살|생대구', zh: '鳕鱼|鳕鱼片|真鳕',
    parent: 'white_fish', standIns: ['white_fish', 'haddock', 'hake', 'pollock'],
  },
  hake: {
    en: 'hake|whiting', fr: 'merlu|colin|merlan', es: 'merluza|pescadilla|lomos de merluza|bacaladilla',
    ja: 'メルルーサ|ホキ', ko: '민대구|헤이크', zh: '无须鳕',
    parent: 'white_fish', standIns: ['white_fish', 'cod', 'haddock', 'pollock'], kcal: 90, // SR 15132
  },
  haddock: {
    en: 'haddock', fr: 'églefin|aiglefin', es: 'eglefino',
    ja: 'ハドック|コダラ', ko: '해덕', zh: '黑线鳕',
    parent: 'white_fish', standIns: ['white_fish', 'cod', 'hake', 'pollock'], kcal: 74, // SR 15033
  },
  pollock: {
    en: 'pollock|pollack|coley|alaska pollock|saithe', fr: 'lieu noir|colin d’Alaska|lieu jaune|goberge|filet de lieu', es: 'abadejo|abadejo de Alaska|fogonero',
    ja: 'すけそうだら|スケトウダラ|助宗鱈', ko: '명태|동태|생태|동태살|동태포', zh: '狭鳕|明太鱼',
    parent: 'white_fish', standIns: ['white_fish', 'cod', 'hake', 'haddock'], kcal: 70, // SR 15266
  },
  tilapia: {
    en: 'tilapia', fr: 'tilapia', es: 'tilapia|mojarra',
    ja: 'ティラピア', ko: '틸라피아|역돔', zh: '罗非鱼|非洲鲫',
    parent: 'white_fish', standIns: ['white_fish', 'cod', 'pollock', 'sole'],
    kcal: 96, grams: { piece: 115 }, // SR 15261
  },
  sea_bass: {
    en: 'sea bass|seabass|branzino|striped bass|bass|barramundi', fr: 'bar|loup de mer|filet de bar', es: 'lubina|róbalo|corvina',
    ja: 'すずき|鱸', ko: '농어', zh: '鲈鱼|海鲈鱼|鳜鱼|桂鱼',
    parent: 'white_fish', standIns: ['white_fish', 'sea_bream', 'snapper'],
    kcal: 97, grams: { piece: 130 }, // SR 15091
  },
  sea_bream: {
    en: 'sea bream|bream|porgy|dorade', fr: 'dorade|daurade|dorade royale', es: 'dorada|besugo',
    ja: '鯛|真鯛|まだい', ko: '도미|참돔', zh: '鲷鱼|真鲷|加吉鱼',
    parent: 'white_fish', standIns: ['white_fish', 'sea_bass', 'snapper'], kcal: 105, // SR 15090
  },
  sole: {
    en: 'sole|flounder|plaice|lemon sole|dover sole|turbot', fr: 'sole|limande|plie|carrelet|turbot', es: 'lenguado|platija|rodaballo',
    ja: 'かれい|鰈|ひらめ|平目|舌平目', ko: '가자미|광어|넙치|서대', zh: '比目鱼|龙利鱼|鳎鱼|多宝鱼',
    parent: 'white_fish', standIns: ['white_fish', 'tilapia', 'cod'],
    kcal: 70, grams: { piece: 130 }, // SR 15028
  },
  halibut: {
    en: 'halibut', fr: 'flétan', es: 'fletán|halibut',
    ja: 'おひょう|カラスガレイ', ko: '큰넙치|할리벗', zh: '大比目鱼|鸦片鱼',
    parent: 'white_fish', standIns: ['white_fish', 'cod'], kcal: 91, // SR 15036
  },
  snapper: {
    en: 'snapper|red snapper|rockfish|ocean perch|redfish', fr: 'vivaneau|sébaste|rascasse', es: 'huachinango|pargo|gallineta',
    ja: '赤魚|あかうお|金目鯛|きんめだい|めばる', ko: '우럭|적어|볼락|옥돔', zh: '红鲷鱼|红鱼',
    parent: 'white_fish', standIns: ['white_fish', 'sea_bream', 'sea_bass'], kcal: 100, // SR 15101
  },
  monkfish: {
    en: 'monkfish', fr: 'lotte|baudroie', es: 'rape',
    ja: 'あんこう|鮟鱇', ko: '아귀|아구', zh: '鮟鱇鱼|安康鱼',
    parent: 'white_fish', standIns: ['white_fish'], kcal: 76, // SR 15054
  },
  catfish: {
    en: 'catfish|basa|swai|pangasius|river cobbler', fr: 'pangasius|panga|poisson-chat|silure', es: 'panga|bagre|basa',
    ja: 'なまず|バサ|パンガシウス', ko: '메기|팡가시우스', zh: '巴沙鱼|鲶鱼|黄颡鱼|清江鱼',
    parent: 'white_fish', standIns: ['white_fish', 'tilapia'], kcal: 119, // SR 15234
  },
  grouper: {
    en: 'grouper|mahi mahi', fr: 'mérou|mahi-mahi', es: 'mero|cherna',
    ja: 'クエ|シイラ', ko: '다금바리|능성어', zh: '石斑鱼',
    parent: 'white_fish', standIns: ['white_fish'], kcal: 92, // SR 15031
  },
  perch: {
    en: 'perch|walleye|zander|pike', fr: 'perche|sandre|doré jaune|brochet', es: 'perca|lucioperca',
    ja: 'パーチ', ko: '퍼치', zh: '河鲈|梭鲈',
    parent: 'white_fish', standIns: ['white_fish'], kcal: 91, // SR 15060
  },
  yellow_croaker: {
    en: 'yellow croaker|croaker', fr: 'courbine jaune|maigre commun', es: 'corvina amarilla',
    ja: 'いしもち|キグチ', ko: '조기|굴비|부세|참조기', zh: '黄花鱼|黄鱼|大黄鱼|小黄鱼',
    parent: 'white_fish', standIns: ['white_fish'], kcal: 104, // SR 15020
  },
  pomfret: {
    en: 'pomfret|pompano', fr: 'stromatée', es: 'pámpano|palometa',
    ja: 'まながつお', ko: '병어', zh: '鲳鱼|金鲳鱼|平鱼',
    parent: 'white_fish', kcal: 146, grams: { piece: 200 }, // SR 15007
  },
  hairtail: {
    en: 'hairtail|beltfish|cutlassfish', fr: 'poisson sabre', es: 'pez sable',
    ja: '太刀魚|たちうお', ko: '갈치|은갈치', zh: '带鱼|带鱼段',
    parent: 'fish', kcal: 140, grams: { piece: 90 },
  },
  carp: {
    en: 'carp|grass carp|crucian carp', fr: 'carpe', es: 'carpa',
    ja: '鯉', ko: '잉어|붕어', zh: '草鱼|鲤鱼|鲫鱼|鲢鱼|黑鱼|鱼头',
    parent: 'fish', standIns: ['white_fish'], kcal: 127, grams: { piece: 500 }, // SR 15008
  },
  salmon: {
    en: 'salmon|salmon fillets|salmon steaks|sockeye|atlantic salmon|coho', fr: 'saumon|pavés de saumon|filets de saumon|darnes de saumon', es: 'salmón|lomos de salmón|filetes de salmón',
    ja: '鮭|さけ|しゃけ|サーモン|生鮭|銀鮭|秋鮭|紅鮭|塩鮭|甘塩鮭', ko: '연어|생연어|연어 필렛|연어 스테이크', zh: '三文鱼|鲑鱼|三文鱼排',
    parent: 'fish', standIns: ['trout'], art: 'salmon-fillet',
    days: { fridge: 1, freezer: 60 }, kcal: 208, grams: { piece: 140 }, // SR 15236, FoodKeeper 146
  },
  trout: {
    en: 'trout|rainbow trout|steelhead|arctic char', fr: 'truite|omble|omble chevalier', es: 'trucha',
    ja: 'ニジマス|虹鱒|鱒|トラウト', ko: '송어|무지개송어', zh: '鳟鱼|虹鳟',
    parent: 'fish', standIns: ['salmon'], art: 'salmon-fillet', kcal: 141, // SR 15240
  },
  mackerel: {
    en: 'mackerel|mackerel fillets', fr: 'maquereau|maquereaux', es: 'caballa|verdel|macarela',
    ja: 'さば|鯖|塩さば|真さば|塩鯖', ko: '고등어|자반고등어|간고등어|순살 고등어', zh: '鲭鱼|青花鱼|鲐鱼',
    parent: 'fish', standIns: ['sardine', 'horse_mackerel', 'spanish_mackerel', 'saury'],
    kcal: 205, grams: { piece: 120 }, // SR 15046
  },
  spanish_mackerel: {
    en: 'Spanish mackerel|king mackerel', fr: 'thazard', es: 'pez sierra|carite',
    ja: 'さわら|鰆', ko: '삼치', zh: '鲅鱼|马鲛鱼',
    parent: 'fish', standIns: ['mackerel'], kcal: 139, // SR 15051
  },
  horse_mackerel: {
    en: 'horse mackerel|jack mackerel', fr: 'chinchard', es: 'jurel|chicharro',
    ja: 'あじ|鯵|真あじ|あじの開き', ko: '전갱이', zh: '竹荚鱼',
    parent: 'fish', standIns: ['mackerel', 'sardine'], kcal: 158, grams: { piece: 80 }, // SR 15050
  },
  atka_mackerel: {
    en: 'Atka mackerel', fr: 'maquereau d’Atka', es: 'caballa de Atka',
    ja: 'ほっけ|ほっけの開き', ko: '임연수|임연수어|이면수', zh: '多线鱼',
    parent: 'fish', standIns: ['mackerel'], kcal: 115,
  },
  saury: {
    en: 'saury|pacific saury', fr: 'balaou', es: 'paparda',
    ja: 'さんま|秋刀魚', ko: '꽁치|과메기', zh: '秋刀鱼',
    parent: 'fish', standIns: ['mackerel', 'sardine'], kcal: 290, grams: { piece: 100 },
  },
  sardine: {
    en: 'sardines|fresh sardines|sprats', fr: 'sardines|sardines fraîches', es: 'sardinas|sardinas frescas|boquerones|parrochas',
    ja: 'いわし|鰯|真いわし', ko: '정어리', zh: '沙丁鱼',
    parent: 'fish', standIns: ['mackerel', 'herring'], kcal: 160, grams: { piece: 50 },
  },
  fresh_anchovy: {
    en: 'fresh anchovies', fr: 'anchois frais', es: 'anchoas frescas',
    ja: 'かたくちいわし|片口いわし', ko: '생멸치', zh: '鲜鳀鱼',
    parent: 'fish', standIns: ['sardine'], alsoMeans: ['anchovy'], kcal: 131, grams: { piece: 15 },
  },
  herring: {
    en: 'herring', fr: 'hareng', es: 'arenque',
    ja: 'にしん|鰊', ko: '청어', zh: '鲱鱼',
    parent: 'fish', standIns: ['mackerel', 'sardine'], kcal: 158, // SR 15039
  },
  smelt: {
    en: 'smelt|capelin', fr: 'éperlans|capelan', es: 'eperlano|pejerrey|capelán',
    ja: 'ししゃも|わかさぎ|柳葉魚', ko: '열빙어|시샤모|빙어', zh: '多春鱼|胡瓜鱼',
    parent: 'fish', kcal: 97, grams: { piece: 20 }, // SR 15099
  },
  red_mullet: {
    en: 'red mullet', fr: 'rouget|rouget barbet', es: 'salmonetes',
    ja: 'ひめじ', ko: '노랑촉수', zh: '红鲻鱼',
    parent: 'fish', standIns: ['sea_bream'], kcal: 117, grams: { piece: 90 }, // SR 15055
  },
  yellowtail: {
    en: 'yellowtail|hamachi|amberjack', fr: 'sériole', es: 'pez limón|seriola',
    ja: 'ぶり|鰤|はまち|かんぱち|いなだ', ko: '방어|부시리', zh: '鰤鱼|黄尾鱼',
    parent: 'fish', standIns: ['salmon', 'mackerel', 'spanish_mackerel'],
    kcal: 146, grams: { piece: 100 }, // SR 15135
  },
  fresh_tuna: {
    en: 'fresh tuna|tuna steaks|ahi|ahi tuna|sashimi tuna|tuna loin', fr: 'thon frais|steak de thon|pavé de thon|thon rouge', es: 'atún fresco|lomo de atún|filete de atún|atún rojo',
    ja: 'まぐろ|鮪|本まぐろ|びんちょう|中トロ|ネギトロ|きはだ', ko: '생참치|참치회|참다랑어|참치 스테이크', zh: '金枪鱼|鲜金枪鱼|金枪鱼排',
    parent: 'fish', standIns: ['swordfish', 'salmon', 'skipjack'], art: 'salmon-fillet', kcal: 109, // SR 15127
  },
  skipjack: {
    en: 'skipjack|bonito', fr: 'bonite', es: 'bonito|bonito fresco',
    ja: 'かつお|鰹|かつおのたたき', ko: '가다랑어', zh: '鲣鱼',
    parent: 'fish', standIns: ['fresh_tuna'], kcal: 103, // SR 15123
  },
  swordfish: {
    en: 'swordfish|marlin', fr: 'espadon', es: 'pez espada|emperador',
    ja: 'めかじき|かじき|かじきまぐろ', ko: '황새치', zh: '剑鱼|旗鱼',
    parent: 'fish', standIns: ['fresh_tuna'], kcal: 144, // SR 15110
  },
  sablefish: {
    en: 'sablefish|black cod', fr: 'morue charbonnière', es: 'bacalao negro',
    ja: '銀だら|ぎんだら|銀鱈', ko: '은대구', zh: '银鳕鱼',
    parent: 'fish', standIns: ['salmon', 'cod'], art: 'white-fillet', kcal: 195, // SR 15074
  },
  eel: {
    en: 'eel|unagi', fr: 'anguille|congre', es: 'anguila|congrio',
    ja: 'うなぎ|鰻|うなぎの蒲焼|あなご|穴子', ko: '장어|민물장어|붕장어', zh: '鳗鱼|黄鳝|鳝鱼|烤鳗',
    contains: ['fish', 'wheat', 'soybeans'], allergens: ['soy', 'gluten'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'fish',
    days: { fridge: 2, freezer: 90 }, kcal: 184, grams: { piece: 150 }, // SR 15025
  },
  smoked_salmon: {
    en: 'smoked salmon|lox|gravlax|hot smoked salmon', fr: 'saumon fumé|gravlax', es: 'salmón ahumado',
    ja: 'スモークサーモン', ko: '훈제연어', zh: '烟熏三文鱼|熏三文鱼',
    contains: ['salmon'], standIns: ['smoked_trout'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'salmon-fillet',
    days: { fridge: 14, freezer: 270 }, opened: { fridge: 3 }, kcal: 117, grams: { piece: 25, slice: 25, cup: 136 }, // SR 15077, FoodKeeper 166
  },
  smoked_trout: {
    en: 'smoked trout', fr: 'truite fumée', es: 'trucha ahumada',
    ja: 'スモークトラウト', ko: '훈제송어', zh: '烟熏鳟鱼',
    contains: ['trout'], standIns: ['smoked_salmon', 'smoked_mackerel'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'salmon-fillet',
    days: { fridge: 14, freezer: 270 }, opened: { fridge: 3 }, kcal: 170, grams: { piece: 60, slice: 25 }, // FoodKeeper 166
  },
  smoked_mackerel: {
    en: 'smoked mackerel', fr: 'maquereau fumé', es: 'caballa ahumada',
    ja: '燻製さば|スモークさば', ko: '훈제고등어', zh: '烟熏鲭鱼',
    contains: ['mackerel'], standIns: ['smoked_trout', 'canned_mackerel'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'fish',
    days: { fridge: 14, freezer: 180 }, opened: { fridge: 3 }, kcal: 300, grams: { piece: 80 }, // FoodKeeper 165
  },
  smoked_haddock: {
    en: 'smoked haddock|smoked cod', fr: 'haddock|églefin fumé', es: 'bacalao ahumado',
    ja: '燻製たら', ko: '훈제 대구', zh: '烟熏黑线鳕',
    contains: ['haddock', 'cod'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'white-fillet',
    days: { fridge: 3, freezer: 180 }, kcal: 116, grams: { piece: 140 }, // SR 15035
  },
  kipper: {
    en: 'kippers|smoked herring', fr: 'hareng fumé|harengs fumés|hareng saur', es: 'arenque ahumado',
    ja: '燻製にしん', ko: '훈제청어', zh: '烟熏鲱鱼',
    contains: ['herring'], standIns: ['smoked_mackerel'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'fish',
    days: { fridge: 14, freezer: 180 }, opened: { fridge: 3 }, kcal: 217, grams: { piece: 65 }, // SR 15042, FoodKeeper 165
  },
  pickled_herring: {
    en: 'pickled herring|rollmops', fr: 'rollmops|hareng mariné', es: 'arenque en vinagre',
    ja: 'にしんの酢漬け', ko: '청어 절임', zh: '腌鲱鱼',
    contains: ['herring', 'vinegar', 'onion'], allergens: ['mustard'], section: 'meat_fish', place: 'fridge', unit: 'jar', art: 'jar',
    days: { fridge: 120 }, opened: { fridge: 7 }, kcal: 262, grams: { piece: 30, cup: 140 }, // SR 15041, FoodKeeper 163
  },
  canned_tuna: {
    en: 'canned tuna|tuna|tinned tuna|tuna chunks|chunk light tuna|albacore|tuna fish|tuna in oil|tuna in water|tuna in brine|tuna in olive oil|tuna in sunflower oil', fr: 'thon en conserve|thon|thon en boîte|thon au naturel|miettes de thon|thon à l’huile|thon à l’huile d’olive|thon albacore', es: 'atún en lata|atún|atún claro|atún en aceite|atún en aceite de oliva|atún en agua|atún al natural|bonito del norte|ventresca',
    ja: 'ツナ缶|ツナ|シーチキン|ライトツナ|ツナフレーク', ko: '참치캔|참치|참치 통조림|살코기 참치|캔참치|동원참치', zh: '金枪鱼罐头|吞拿鱼|吞拿鱼罐头|油浸金枪鱼|水浸金枪鱼',
    contains: ['fresh_tuna', 'soybeans'], standIns: ['canned_salmon', 'canned_mackerel'], alsoMeans: ['fresh_tuna'], allergens: ['fish', 'soy'], section: 'pantry', place: 'pantry', unit: 'can', art: 'fish-tin',
    days: { pantry: 1095 }, opened: { fridge: 3 }, kcal: 128, grams: { piece: 120, can: 120, cup: 154 }, // SR 15126, FoodKeeper 618
  },
  canned_sardines: {
    en: 'canned sardines|tinned sardines|sardines in oil|sardines in olive oil|sardines in tomato sauce|pilchards', fr: 'sardines en conserve|sardines à l’huile|sardines en boîte|sardines à l’huile d’olive', es: 'sardinas en lata|sardinas en aceite|sardinillas|sardinas en aceite de oliva|sardinas en tomate',
    ja: 'オイルサーディン|いわし缶', ko: '정어리 통조림|오일사딘', zh: '沙丁鱼罐头',
    contains: ['sardine'], standIns: ['canned_mackerel', 'canned_tuna'], section: 'pantry', place: 'pantry', unit: 'can', art: 'fish-tin',
    days: { pantry: 730 }, opened: { fridge: 3 }, kcal: 208, grams: { piece: 12, can: 90, cup: 150 }, // SR 15088, FoodKeeper 372
  },
  canned_mackerel: {
    en: 'canned mackerel|tinned mackerel|mackerel in oil', fr: 'maquereau en conserve|maquereaux en boîte|maquereaux au vin blanc', es: 'caballa en lata|caballa en aceite|melva',
    ja: 'さば缶|鯖缶|さば水煮|さば水煮缶|鯖水煮|さばの水煮', ko: '고등어 통조림|고등어캔', zh: '鲭鱼罐头|茄汁鲭鱼',
    contains: ['mackerel'], standIns: ['canned_sardines', 'canned_tuna', 'canned_salmon'], section: 'pantry', place: 'pantry', unit: 'can', art: 'fish-tin',
    days: { pantry: 730 }, opened: { fridge: 3 }, kcal: 156, grams: { piece: 150, can: 150, cup: 190 }, // SR 15048, FoodKeeper 372
  },
  canned_salmon: {
    en: 'canned salmon|tinned salmon|pink salmon', fr: 'saumon en conserve|saumon en boîte', es: 'salmón en lata|salmón enlatado',
    ja: '鮭缶|さけ缶|鮭水煮', ko: '연어 통조림|연어캔', zh: '三文鱼罐头',
    contains: ['salmon'], standIns: ['canned_tuna', 'canned_mackerel'], section: 'pantry', place: 'pantry', unit: 'can', art: 'fish-tin',
    days: { pantry: 730 }, opened: { fridge: 3 }, kcal: 138, grams: { piece: 170, can: 170, cup: 160 }, // SR 15260, FoodKeeper 372
  },
  canned_saury: {
    en: 'canned saury', fr: 'balaou en conserve', es: 'paparda en lata',
    ja: 'さんま缶|さんま蒲焼', ko: '꽁치 통조림|꽁치캔', zh: '秋刀鱼罐头',
    contains: ['saury'], standIns: ['canned_mackerel'], allergens: ['soy', 'gluten'], section: 'pantry', place: 'pantry', unit: 'can', art: 'fish-tin',
    days: { pantry: 730 }, opened: { fridge: 3 }, kcal: 230, grams: { can: 200 }, // FoodKeeper 372
  },
  canned_dace: {
    en: 'canned dace|fried dace', fr: 'vandoise frite en conserve', es: 'dace frito en lata',
    ja: '豆豉入り魚の缶詰', ko: '두시 황어 통조림', zh: '豆豉鲮鱼|鲮鱼罐头',
    contains: ['fish'], allergens: ['soy', 'gluten'], section: 'pantry', place: 'pantry', unit: 'can', art: 'fish-tin',
    days: { pantry: 730 }, opened: { fridge: 3 }, kcal: 470, grams: { can: 184 }, // FoodKeeper 372
  },
  salmon_flakes: {
    en: 'salmon flakes', fr: 'miettes de saumon', es: 'salmón desmigado',
    ja: '鮭フレーク|さけフレーク|鮭ほぐし', ko: '연어 플레이크', zh: '三文鱼松',
    contains: ['salmon'], standIns: ['canned_salmon'], allergens: ['soy'], section: 'pantry', place: 'pantry', unit: 'jar', art: 'jar',
    days: { pantry: 180 }, opened: { fridge: 7 }, kcal: 210, grams: { cup: 130 },
  },
  anchovy: {
    en: 'anchovies|anchovy|anchovy fillets|anchovy paste', fr: 'anchois|filets d’anchois|crème d’anchois', es: 'anchoas|filetes de anchoa|anchoas en aceite de oliva',
    ja: 'アンチョビ|アンチョビペースト', ko: '앤초비|안초비|엔초비', zh: '鳀鱼罐头|凤尾鱼|油浸鳀鱼',
    contains: ['fish'], section: 'pantry', place: 'pantry', unit: 'can', art: 'fish-tin',
    days: { pantry: 365, fridge: 60 }, opened: { fridge: 3 }, kcal: 210, grams: { piece: 4, can: 45, cup: 200 }, // SR 15002
  },
  dried_anchovy: {
    en: 'dried anchovies|niboshi|ikan bilis|dried anchovy', fr: 'anchois séchés', es: 'anchoas secas|charales',
    ja: '煮干し|にぼし|いりこ', ko: '멸치|국물용 멸치|잔멸치|볶음용 멸치|다시멸치|건멸치|마른 멸치|디포리', zh: '小鱼干|鳀鱼干|海蜒',
    contains: ['anchovy'], section: 'pantry', place: 'pantry', unit: 'g', art: 'fish',
    days: { pantry: 90, fridge: 180, freezer: 365 }, kcal: 330, grams: { piece: 2, cup: 45 },
  },
  salt_cod: {
    en: 'salt cod|saltfish|salted cod|bacalao', fr: 'morue|morue salée|morue dessalée', es: 'bacalao salado|bacalao desalado|bacalao en salazón|migas de bacalao',
    ja: '塩だら|干しだら|棒だら', ko: '염장 대구', zh: '咸鳕鱼|马介休|咸鱼',
    contains: ['cod'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'white-fillet',
    days: { pantry: 30, fridge: 180, freezer: 365 }, kcal: 290, grams: { piece: 100 }, // SR 15018
  },
  dried_pollock: {
    en: 'dried pollock|hwangtae|bugeo', fr: 'colin séché', es: 'abadejo seco',
    ja: '干しすけとうだら|プゴ', ko: '황태|황태채|북어|북어채|황태포|먹태|코다리', zh: '明太鱼干|干明太鱼',
    contains: ['pollock'], section: 'pantry', place: 'pantry', unit: 'g', art: 'fish',
    days: { pantry: 90, freezer: 365 }, kcal: 350, grams: { piece: 70, cup: 30 },
  },
  shirasu: {
    en: 'shirasu|whitebait|baby sardines', fr: 'shirasu|alevins de sardine', es: 'shirasu|chanquetes',
    ja: 'しらす|しらす干し|釜揚げしらす|ちりめんじゃこ|じゃこ|ちりめん', ko: '시라스|실치|뱅어포', zh: '银鱼|小银鱼|吻仔鱼',
    contains: ['sardine', 'anchovy'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'fish',
    days: { fridge: 4, freezer: 30 }, kcal: 113, grams: { cup: 80 },
  },
  mentaiko: {
    en: 'mentaiko|tarako|pollock roe|cod roe', fr: 'mentaiko|œufs de cabillaud|œufs de colin', es: 'mentaiko|huevas de bacalao|huevas de abadejo',
    ja: '明太子|めんたいこ|辛子明太子|たらこ|鱈子', ko: '명란젓|명란|백명란', zh: '明太子|鳕鱼子',
    contains: ['pollock', 'chili', 'wheat', 'soybeans'], allergens: ['soy', 'gluten'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'sushi',
    days: { fridge: 7, freezer: 60 }, kcal: 126, grams: { piece: 35, cup: 230 },
  },
  fish_roe: {
    en: 'fish roe|roe|tobiko|masago|lumpfish roe', fr: 'œufs de poisson|œufs de lump|tobiko', es: 'huevas|huevas de pescado|sucedáneo de caviar',
    ja: '魚卵|とびこ|とびっこ|数の子|かずのこ', ko: '날치알|생선알', zh: '鱼子|鱼籽|飞鱼籽',
    contains: ['fish', 'wheat', 'soybeans'], allergens: ['soy', 'gluten'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'sushi',
    days: { fridge: 7, freezer: 90 }, opened: { fridge: 2 }, kcal: 143, grams: { cup: 224 }, // SR 15072, FoodKeeper 147
  },
  salmon_roe: {
    en: 'salmon roe|ikura|trout roe', fr: 'œufs de saumon|œufs de truite', es: 'huevas de salmón',
    ja: 'いくら|筋子|すじこ', ko: '연어알', zh: '三文鱼籽|鲑鱼子',
    parent: 'fish_roe', contains: ['salmon', 'wheat', 'soybeans'], standIns: ['fish_roe'], kcal: 250,
  },
  caviar: {
    en: 'caviar', fr: 'caviar', es: 'caviar',
    ja: 'キャビア', ko: '캐비어|캐비아', zh: '鱼子酱',
    parent: 'fish_roe', kcal: 264, // SR 15012
  },
  bonito_flakes: {
    en: 'bonito flakes|katsuobushi|dried bonito', fr: 'bonite séchée|katsuobushi|flocons de bonite', es: 'copos de bonito|katsuobushi|bonito seco',
    ja: 'かつお節|鰹節|かつおぶし|削り節|けずりぶし|花かつお|おかか|かつおパック', ko: '가쓰오부시|가츠오부시|가다랑어포', zh: '木鱼花|柴鱼片|鲣鱼片|鲣节',
    contains: ['skipjack'], section: 'pantry', place: 'pantry', unit: 'g', art: 'fish',
    days: { pantry: 365 }, opened: { fridge: 30 }, kcal: 350, grams: { piece: 2.5, cup: 12 },
  },
  shrimp: {
    en: 'shrimp|prawns|king prawns|tiger prawns|jumbo shrimp|shrmp', fr: 'crevettes|gambas|crevettes roses|crevettes décortiquées|crevettes grises', es: 'gambas|camarones|camarón|langostinos|gambones|gambón',
    ja: 'えび|海老|むきえび|むき海老|ブラックタイガー|バナメイ|甘えび|車海老', ko: '새우|새우살|칵테일새우|대하|흰다리새우|생새우', zh: '虾|虾仁|大虾|鲜虾|基围虾|对虾|明虾|白虾|青虾',
    standIns: ['scallops', 'langoustine'], allergens: ['crustaceans', 'sulphites'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'shrimp',
    days: { fridge: 1, freezer: 180 }, kcal: 85, grams: { piece: 15, cup: 145 }, // SR 15270, FoodKeeper 151
  },
  dried_shrimp: {
    en: 'dried shrimp|dried prawns', fr: 'crevettes séchées', es: 'camarón seco|camarones secos|gambas secas',
    ja: '干しえび|ほしえび|干し海老|桜えび|さくらえび|桜海老', ko: '건새우|마른 새우|보리새우', zh: '虾米|虾皮|海米|虾干|开洋',
    contains: ['shrimp'], section: 'pantry', place: 'pantry', unit: 'g', art: 'shrimp',
    days: { pantry: 90, fridge: 180, freezer: 365 }, kcal: 255, grams: { piece: 1, cup: 70 },
  },
  salted_shrimp: {
    en: 'salted shrimp|saeujeot', fr: 'crevettes fermentées', es: 'camarones fermentados',
    ja: 'アミの塩辛', ko: '새우젓|육젓|추젓', zh: '咸虾酱|韩式虾酱',
    contains: ['shrimp'], standIns: ['fish_sauce'], section: 'pantry', place: 'fridge', unit: 'jar', art: 'jar',
    days: { fridge: 180, freezer: 365 }, kcal: 55, grams: { cup: 260 },
  },
  langoustine: {
    en: 'langoustines|scampi', fr: 'langoustines', es: 'cigalas',
    ja: '手長えび|スカンピ', ko: '딱새우', zh: '海螯虾',
    standIns: ['shrimp'], allergens: ['crustaceans', 'sulphites'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'shrimp',
    days: { fridge: 1, freezer: 180 }, kcal: 90, grams: { piece: 20 }, // FoodKeeper 151
  },
  crayfish: {
    en: 'crayfish|crawfish', fr: 'écrevisses', es: 'cangrejos de río',
    ja: 'ザリガニ', ko: '민물가재|가재', zh: '小龙虾|龙虾尾',
    standIns: ['shrimp'], allergens: ['crustaceans'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'lobster',
    days: { fridge: 1, freezer: 180 }, kcal: 77, grams: { piece: 8, cup: 145 }, // SR 15145, FoodKeeper 151
  },
  lobster: {
    en: 'lobster|lobster tails', fr: 'homard|langouste', es: 'langosta|bogavante',
    ja: 'ロブスター|オマール海老|伊勢海老|いせえび', ko: '랍스터|바닷가재|랍스타', zh: '龙虾|波士顿龙虾',
    standIns: ['shrimp', 'crab'], allergens: ['crustaceans'], section: 'meat_fish', place: 'fridge', unit: 'piece', art: 'lobster',
    days: { fridge: 1, freezer: 180 }, kcal: 77, grams: { piece: 150, cup: 145 }, // SR 15147, FoodKeeper 158
  },
  crab: {
    en: 'crab|crabmeat|crab meat|crab legs|king crab|snow crab', fr: 'crabe|chair de crabe|tourteau|araignée de mer', es: 'cangrejo|jaiba|centollo|buey de mar|carne de cangrejo|nécora',
    ja: 'かに|蟹|ずわいがに|たらばがに|かに缶', ko: '꽃게|게살|대게|홍게|킹크랩', zh: '螃蟹|蟹|蟹肉|大闸蟹|梭子蟹',
    standIns: ['crab_stick', 'shrimp'], allergens: ['crustaceans'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'crab',
    days: { fridge: 1, freezer: 60 }, kcal: 87, grams: { piece: 100, cup: 135, can: 120 }, // SR 15139, FoodKeeper 154
  },
  crab_stick: {
    en: 'crab sticks|imitation crab|surimi|seafood sticks|imitation crab meat', fr: 'surimi|bâtonnets de surimi|bâtonnets de crabe|simili-crabe', es: 'palitos de cangrejo|surimi|palitos de mar|kanikama|gulas',
    ja: 'カニカマ|かにかまぼこ|かに風味かまぼこ', ko: '게맛살|맛살|크래미', zh: '蟹棒|蟹柳|蟹肉棒|蟹味棒',
    contains: ['pollock', 'crab', 'egg'], standIns: ['crab'], allergens: ['gluten', 'soy'], section: 'meat_fish', place: 'fridge', unit: 'pack', art: 'fish-cake-with-swirl',
    days: { fridge: 14, freezer: 270 }, opened: { fridge: 3 }, kcal: 99, grams: { piece: 17, cup: 140 }, // SR 15109, FoodKeeper 149
  },
  fish_cake: {
    en: 'fish cakes|fishcakes|eomuk|satsuma-age', fr: 'galettes de poisson|pâte de poisson', es: 'pastel de pescado|pasta de pescado',
    ja: 'さつま揚げ|さつまあげ|薩摩揚げ|練り物|おでん種', ko: '어묵|오뎅|사각어묵|부산어묵', zh: '鱼饼|鱼糕|甜不辣|鱼豆腐',
    contains: ['white_fish', 'egg', 'wheat', 'soybeans'], allergens: ['gluten', 'soy', 'crustaceans'], section: 'meat_fish', place: 'fridge', unit: 'pack', art: 'fish-cake-with-swirl',
    days: { fridge: 7, freezer: 60 }, opened: { fridge: 3 }, kcal: 135, grams: { piece: 50, sheet: 50 },
  },
  chikuwa: {
    en: 'chikuwa', fr: 'chikuwa', es: 'chikuwa',
    ja: 'ちくわ|竹輪|焼きちくわ', ko: '치쿠와|구멍어묵', zh: '竹轮',
    parent: 'fish_cake', standIns: ['fish_cake', 'crab_stick'], kcal: 120, grams: { piece: 30 },
  },
  kamaboko: {
    en: 'kamaboko|narutomaki', fr: 'kamaboko', es: 'kamaboko',
    ja: 'かまぼこ|蒲鉾|なると|笹かま', ko: '가마보코|찐어묵', zh: '鱼板|鸣门卷',
    parent: 'fish_cake', standIns: ['fish_cake', 'crab_stick'],
    kcal: 95, grams: { piece: 120, slice: 10 },
  },
  hanpen: {
    en: 'hanpen', fr: 'hanpen', es: 'hanpen',
    ja: 'はんぺん', ko: '한펜', zh: '半片鱼糕',
    parent: 'fish_cake', contains: ['white_fish', 'egg', 'nagaimo'],
    kcal: 94, grams: { piece: 100 },
  },
  fish_balls: {
    en: 'fish balls', fr: 'boulettes de poisson', es: 'albóndigas de pescado',
    ja: 'つみれ|魚団子', ko: '피시볼|어묵볼', zh: '鱼丸|鱼蛋',
    parent: 'fish_cake', standIns: ['fish_cake'], kcal: 110, grams: { piece: 15 },
  },
  fish_sausage: {
    en: 'fish sausage', fr: 'saucisse de poisson', es: 'salchicha de pescado',
    ja: '魚肉ソーセージ|ぎょにくソーセージ|おさかなソーセージ', ko: '어육소시지|분홍소시지', zh: '鱼肉肠|鳕鱼肠',
    contains: ['white_fish', 'egg', 'pork'], allergens: ['gluten', 'soy', 'crustaceans', 'milk'], section: 'pantry', place: 'pantry', unit: 'piece', art: 'sausage',
    days: { pantry: 90, fridge: 90 }, opened: { fridge: 2 }, kcal: 160, grams: { piece: 70 },
  },
  squid: {
    en: 'squid|calamari|squid rings|squid tubes', fr: 'calamars|calmars|encornets|anneaux de calamar', es: 'calamares|calamar|chipirones|anillas de calamar|pota',
    ja: 'いか|烏賊|するめいか|やりいか|ほたるいか', ko: '오징어|한치|물오징어|꼴뚜기', zh: '鱿鱼|鱿鱼须|鱿鱼圈',
    standIns: ['cuttlefish', 'shrimp'], allergens: ['molluscs'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'squid',
    days: { fridge: 1, freezer: 180 }, kcal: 92, grams: { piece: 200, cup: 140 }, // SR 15175, FoodKeeper 152
  },
  cuttlefish: {
    en: 'cuttlefish', fr: 'seiche|blanc de seiche', es: 'sepia|choco|jibia',
    ja: 'こういか|もんごういか', ko: '갑오징어', zh: '墨鱼|乌贼|目鱼|墨鱼仔',
    standIns: ['squid'], allergens: ['molluscs'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'squid',
    days: { fridge: 1, freezer: 180 }, kcal: 79, grams: { piece: 250 }, // SR 15163
  },
  dried_squid: {
    en: 'dried squid|shredded squid', fr: 'calamar séché', es: 'calamar seco',
    ja: 'するめ|さきいか|あたりめ', ko: '진미채|마른 오징어|오징어채|건오징어', zh: '鱿鱼干|鱿鱼丝',
    contains: ['squid'], allergens: ['soy', 'milk'], section: 'pantry', place: 'pantry', unit: 'g', art: 'squid',
    days: { pantry: 90, freezer: 365 }, opened: { fridge: 21 }, kcal: 300, grams: { piece: 70, cup: 60 },
  },
  octopus: {
    en: 'octopus|baby octopus', fr: 'poulpe|pieuvre', es: 'pulpo|pulpo cocido',
    ja: 'たこ|蛸|ゆでだこ|真だこ|蒸しだこ', ko: '문어|낙지|주꾸미|쭈꾸미', zh: '章鱼|八爪鱼',
    allergens: ['molluscs'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'octopus',
    days: { fridge: 1, freezer: 90 }, kcal: 82, grams: { piece: 700, cup: 150 }, // SR 15166
  },
  mussels: {
    en: 'mussels', fr: 'moules|moules de bouchot', es: 'mejillones|mejillón|choritos',
    ja: 'ムール貝|むーるがい', ko: '홍합|홍합살|담치', zh: '青口|贻贝|淡菜|海虹|青口贝',
    standIns: ['clams'], allergens: ['molluscs'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'oyster',
    days: { fridge: 1, freezer: 60 }, kcal: 86, grams: { piece: 10, cup: 150 }, // SR 15164, FoodKeeper 157
  },
  clams: {
    en: 'clams|cockles|littleneck clams|razor clams', fr: 'palourdes|coques|praires|couteaux', es: 'almejas|berberechos|chirlas|navajas|coquinas',
    ja: 'あさり|浅蜊|しじみ|はまぐり|蛤', ko: '바지락|조개|모시조개|조갯살|꼬막|동죽|재첩|백합조개', zh: '蛤蜊|花蛤|花甲|蚬子|蛏子|文蛤',
    standIns: ['mussels'], alsoMeans: ['mussels', 'scallops', 'oyster', 'abalone', 'whelk'], allergens: ['molluscs'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'oyster',
    days: { fridge: 1, freezer: 60 }, kcal: 86, grams: { piece: 9, cup: 225 }, // SR 15157, FoodKeeper 157
  },
  canned_clams: {
    en: 'canned clams|tinned clams', fr: 'palourdes en conserve', es: 'almejas en lata|berberechos al natural',
    ja: 'あさり缶|あさり水煮', ko: '바지락 통조림', zh: '蛤蜊罐头',
    contains: ['clams'], section: 'pantry', place: 'pantry', unit: 'can', art: 'fish-tin',
    days: { pantry: 730 }, opened: { fridge: 3 }, kcal: 142, grams: { can: 100, cup: 160 }, // SR 15160, FoodKeeper 372
  },
  canned_mussels: {
    en: 'canned mussels|smoked mussels', fr: 'moules en conserve|moules à l’escabèche', es: 'mejillones en escabeche|mejillones en lata',
    ja: 'ムール貝の缶詰', ko: '홍합 통조림', zh: '贻贝罐头',
    contains: ['mussels', 'vinegar', 'paprika'], section: 'pantry', place: 'pantry', unit: 'can', art: 'fish-tin',
    days: { pantry: 730 }, opened: { fridge: 3 }, kcal: 170, grams: { can: 70 }, // FoodKeeper 372
  },
  scallops: {
    en: 'scallops|sea scallops|bay scallops', fr: 'noix de Saint-Jacques|Saint-Jacques|pétoncles|coquilles Saint-Jacques', es: 'vieiras|zamburiñas|callo de hacha',
    ja: 'ほたて|帆立|ほたて貝柱|ベビーほたて|貝柱|ほたて貝|帆立貝', ko: '가리비|관자|키조개', zh: '扇贝|带子|扇贝肉|鲜贝',
    standIns: ['shrimp'], allergens: ['molluscs'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'oyster',
    days: { fridge: 1, freezer: 180 }, kcal: 69, grams: { piece: 25, cup: 200 }, // SR 15172, FoodKeeper 150
  },
  dried_scallops: {
    en: 'dried scallops|conpoy', fr: 'pétoncles séchés', es: 'vieiras secas',
    ja: '干し貝柱|ほしかいばしら', ko: '말린 관자', zh: '干贝|瑶柱',
    contains: ['scallops'], standIns: ['dried_shrimp'], section: 'pantry', place: 'pantry', unit: 'g', art: 'oyster',
    days: { pantry: 180, fridge: 365 }, kcal: 265, grams: { piece: 4, cup: 120 },
  },
  oyster: {
    en: 'oysters', fr: 'huîtres', es: 'ostras|ostiones',
    ja: '牡蠣|かきむき身|生がき|加熱用かき', ko: '굴|생굴|석화', zh: '生蚝|牡蛎|海蛎子|蚝',
    allergens: ['molluscs'], section: 'meat_fish', place: 'fridge', unit: 'piece', art: 'oyster',
    days: { fridge: 2, freezer: 60 }, kcal: 81, grams: { piece: 25, cup: 248 }, // SR 15171, FoodKeeper 157
  },
  abalone: {
    en: 'abalone', fr: 'ormeaux', es: 'abulón|oreja de mar',
    ja: 'あわび|鮑', ko: '전복', zh: '鲍鱼',
    allergens: ['molluscs'], section: 'meat_fish', place: 'fridge', unit: 'piece', art: 'oyster',
    days: { fridge: 1, freezer: 60 }, kcal: 105, grams: { piece: 40 }, // SR 15155
  },
  whelk: {
    en: 'whelks|conch|winkles', fr: 'bulots|bigorneaux', es: 'caracoles de mar|bígaros|cañaíllas',
    ja: 'つぶ貝|さざえ', ko: '골뱅이|소라|우렁이', zh: '海螺|田螺|花螺|螺蛳',
    allergens: ['molluscs'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'oyster',
    days: { fridge: 1, freezer: 60 }, kcal: 137, grams: { piece: 15 }, // SR 15177
  },
  snails: {
    en: 'snails|escargots', fr: 'escargots', es: 'caracoles',
    ja: 'エスカルゴ', ko: '달팽이|에스카르고', zh: '蜗牛',
    allergens: ['molluscs'], notFor: ['pescatarian'], section: 'frozen', place: 'freezer', unit: 'piece', art: 'oyster',
    days: { freezer: 180, fridge: 1 }, kcal: 90, grams: { piece: 5 },
  },
  sea_urchin: {
    en: 'sea urchin|uni', fr: 'oursins', es: 'erizos de mar',
    ja: 'うに|雲丹', ko: '성게|성게알', zh: '海胆',
    allergens: ['molluscs'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'sushi',
    days: { fridge: 2 }, kcal: 120, grams: { piece: 10 },
  },
  shellfish: {
    en: 'shellfish|crustaceans|molluscs|mollusks', fr: 'coquillages et crustacés|coquillages|crustacés|mollusques', es: 'crustáceos y moluscos|crustáceos|moluscos',
    ja: '貝・甲殻類|貝|貝類|甲殻類', ko: '조개·갑각류|조개류|패류|갑각류', zh: '虾蟹贝类|贝类|甲壳类|虾蟹',
    alsoMeans: ['shrimp', 'langoustine', 'crayfish', 'lobster', 'crab', 'squid', 'cuttlefish', 'octopus', 'mussels', 'clams', 'scallops', 'oyster', 'abalone', 'whelk', 'sea_urchin', 'fish_cake'],
    allergens: ['crustaceans', 'molluscs'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'oyster',
    days: { fridge: 1, freezer: 60 }, kcal: 80,
  },
  mixed_seafood: {
    en: 'mixed seafood|seafood|seafood mix|seafood medley', fr: 'fruits de mer|cocktail de fruits de mer|produits de la mer', es: 'mariscos|mezcla de mariscos|preparado de paella|productos del mar|pescado y marisco',
    ja: 'シーフードミックス|シーフード|魚介|魚介類', ko: '모둠 해물|해물|해산물|해물믹스|어패류|수산물', zh: '海鲜|什锦海鲜|海鲜拼盘|海产品|水产',
    contains: ['shrimp', 'squid', 'mussels', 'clams', 'scallops'], standIns: ['shrimp'], alsoMeans: ['fish', 'shellfish', 'shrimp', 'langoustine', 'crayfish', 'lobster', 'crab', 'squid', 'cuttlefish', 'octopus', 'mussels', 'clams', 'scallops', 'oyster', 'abalone', 'whelk', 'sea_urchin'], allergens: ['fish'], section: 'frozen', place: 'freezer', unit: 'g', art: 'shrimp',
    days: { freezer: 180, fridge: 1 }, kcal: 85, grams: { cup: 150 },
  },
  sashimi: {
    en: 'sashimi', fr: 'sashimi', es: 'sashimi',
    ja: '刺身|さしみ|お造り|刺身盛り合わせ', ko: '생선회|모둠회|사시미|광어회', zh: '刺身|生鱼片',
    contains: ['salmon', 'fresh_tuna', 'white_fish'], allergens: ['crustaceans', 'molluscs'], section: 'meat_fish', place: 'fridge', unit: 'pack', art: 'sushi',
    days: { fridge: 1 }, kcal: 130, grams: { piece: 12, slice: 12 },
  },
};
