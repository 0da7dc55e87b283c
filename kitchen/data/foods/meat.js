export default {
  meat: {
    en: 'meat', fr: 'viande', es: 'carne',
    ja: '肉|お肉|精肉', ko: '고기|육류|정육', zh: '肉|肉类|鲜肉',
    notFor: ['pescatarian'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'cut-of-meat',
    days: { fridge: 2, freezer: 120 }, kcal: 210,
  },
  red_meat: {
    en: 'red meat', fr: 'viande rouge', es: 'carne roja',
    ja: '牛・豚・羊肉|赤肉', ko: '붉은 고기|적색육', zh: '红肉',
    contains: ['meat'], alsoMeans: ['beef', 'pork', 'lamb', 'goat_meat', 'venison'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'cut-of-meat',
    days: { fridge: 3, freezer: 120 }, kcal: 210,
  },
  poultry: {
    en: 'poultry', fr: 'volailles|viande de volaille', es: 'aves|carne de ave',
    ja: '家禽|家禽類', ko: '가금류', zh: '禽肉|禽类|家禽',
    contains: ['meat'], alsoMeans: ['chicken', 'turkey', 'duck', 'goose', 'quail', 'guinea_fowl'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'poultry-leg',
    days: { fridge: 1, freezer: 270 }, kcal: 215,
  },
  chicken: {
    en: 'chicken|chicken pieces|chicken parts|chicken meat|diced chicken|chkn|chix|ckn', fr: 'poulet|morceaux de poulet|volaille|sauté de poulet|plt', es: 'pollo|pollo troceado|carne de pollo|piezas de pollo|presas de pollo',
    ja: '鶏肉|とりにく|とり肉|鳥肉|鶏|チキン|若鶏|若どり|かしわ|鶏こま', ko: '닭고기|닭|닭볶음탕용|볶음탕용 닭|닭도리탕용|절단육|계육|닭살', zh: '鸡肉|鸡|鸡块|鸡丁|鸡肉块|鸡肉丁',
    contains: ['meat'], standIns: ['turkey_breast'], notFor: ['pescatarian'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'poultry-leg',
    days: { fridge: 1, freezer: 270 }, kcal: 215, grams: { cup: 140 }, // SR 05006, FoodKeeper 116
  },
  chicken_breast: {
    en: 'chicken breast|chicken breast fillets|chicken fillets|chicken breast halves|chicken tenders|chicken tenderloins|chicken cutlets|chicken mini fillets|chicken strips|chkn brst|chicken brst|chkn breast', fr: 'blancs de poulet|filets de poulet|escalopes de poulet|poitrines de poulet|aiguillettes de poulet|suprêmes de poulet|émincé de poulet|filet plt', es: 'pechuga de pollo|pechugas de pollo|pechuga|filetes de pollo|solomillos de pollo|suprema de pollo|pechuga pollo|pechuga de ave',
    ja: '鶏むね肉|鶏胸肉|とりむねにく|とりむね|鶏むね|鶏胸|むね肉|胸肉|ささみ|ささ身|鶏ささみ|笹身|若鶏むね|若どりむね', ko: '닭가슴살|닭안심|닭안심살|가슴살', zh: '鸡胸肉|鸡胸|鸡脯肉|鸡大胸|鸡小胸|鸡里脊|鸡柳',
    parent: 'chicken', standIns: ['chicken', 'chicken_thigh', 'turkey_breast'],
    kcal: 120, grams: { piece: 180, cup: 140 }, // SR 05062
  },
  chicken_thigh: {
    en: 'chicken thighs|chicken thigh fillets|thigh fillets|chicken skinless thigh|chkn thigh|chicken thgh', fr: 'hauts de cuisse de poulet|hauts de cuisse|hauts de cuisses de poulet|hauts de cuisses', es: 'contramuslos de pollo|contramuslos|muslos de pollo|muslos|sobremuslos|trutro de pollo',
    ja: '鶏もも肉|とりももにく|とりもも|鶏もも|鶏腿肉|もも肉|若鶏もも|若どりもも|鳥もも|せせり', ko: '닭다리살|닭정육|닭허벅지살|닭넓적다리', zh: '鸡腿肉|去骨鸡腿|鸡腿排|鸡上腿|鸡扒',
    parent: 'chicken', standIns: ['chicken', 'chicken_breast'],
    kcal: 121, grams: { piece: 120, cup: 140 }, // SR 05096
  },
  chicken_drumstick: {
    en: 'chicken drumsticks|drumsticks|chicken legs|chicken leg quarters|leg quarters|chicken drums', fr: 'pilons de poulet|pilons|cuisses de poulet|cuisse plt', es: 'jamoncitos de pollo|piernas de pollo|muslitos de pollo|cuartos traseros de pollo|pierna y muslo|traseros de pollo',
    ja: '鶏ドラムスティック|骨付き鶏もも肉|骨付きもも|骨付き鶏肉|チキンレッグ', ko: '닭다리|북채|닭북채|닭장각', zh: '鸡腿|琵琶腿|鸡小腿|鸡全腿|手枪腿',
    parent: 'chicken', standIns: ['chicken', 'chicken_thigh'], kcal: 161, grams: { piece: 90 }, // SR 05066
  },
  chicken_wing: {
    en: 'chicken wings|wings|drumettes|wingettes|party wings', fr: 'ailes de poulet|manchons de poulet|ailerons de poulet', es: 'alitas de pollo|alas de pollo|alitas',
    ja: '手羽先|てばさき|手羽元|てばもと|手羽中|てばなか|手羽|鶏手羽', ko: '닭날개|닭봉|닭윙', zh: '鸡翅|鸡翅中|鸡中翅|翅中|鸡翅根|翅根|鸡翅膀|鸡全翅|鸡翼',
    contains: ['chicken'], standIns: ['chicken_drumstick'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'poultry-leg', days: { fridge: 1, freezer: 270 }, kcal: 191, grams: { piece: 50, cup: 140 }, // SR 05100
  },
  whole_chicken: {
    en: 'whole chicken|roasting chicken|fryer chicken|broiler chicken|stewing hen|capon|cornish hen|poussin', fr: 'poulet entier|poulet fermier|poulet prêt à cuire|poulet pac|coquelet|chapon|poularde', es: 'pollo entero|pollo campero|pollo de corral|gallina|picantón',
    ja: '丸鶏|まるどり|ホールチキン', ko: '생닭|영계|토종닭|백숙용 닭|삼계닭|닭 한마리', zh: '整鸡|三黄鸡|土鸡|老母鸡|童子鸡|乌鸡|清远鸡',
    parent: 'chicken', unit: 'piece', days: { fridge: 1, freezer: 360 }, grams: { piece: 1100 }, // FoodKeeper 113
  },
  cooked_chicken: {
    en: 'cooked chicken|rotisserie chicken|roast chicken|roasted chicken|shredded chicken|leftover chicken|grilled chicken|cooked chicken breast|pulled chicken', fr: 'poulet cuit|poulet rôti|restes de poulet|poulet grillé|effiloché de poulet', es: 'pollo cocido|pollo asado|pollo rostizado|pollo desmenuzado|pollo deshebrado',
    ja: 'サラダチキン|蒸し鶏|むしどり|ローストチキン|ゆで鶏', ko: '익힌 닭고기|삶은 닭고기|삶은 닭가슴살|훈제 닭가슴살|전기구이 통닭|수비드 닭가슴살', zh: '熟鸡肉|烤鸡|烧鸡|鸡丝|即食鸡胸肉|白切鸡|盐焗鸡',
    contains: ['chicken'], standIns: ['cooked_turkey', 'canned_chicken', 'deli_chicken'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'poultry-leg',
    days: { fridge: 3, freezer: 120 }, kcal: 190, grams: { piece: 600, cup: 140 }, // SR 05013, FoodKeeper 141
  },
  cooked_turkey: {
    en: 'cooked turkey|roast turkey|leftover turkey', fr: 'dinde cuite|dinde rôtie|restes de dinde', es: 'pavo asado|pavo horneado',
    ja: 'ローストターキー', ko: '구운 칠면조', zh: '烤火鸡',
    contains: ['turkey'], standIns: ['cooked_chicken'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'poultry-leg',
    days: { fridge: 3, freezer: 120 }, kcal: 160, grams: { cup: 140 }, // FoodKeeper 135
  },
  turkey: {
    en: 'turkey|whole turkey|turkey thighs|turkey legs|turkey drumsticks|turkey wings', fr: 'dinde|dindon|cuisse de dinde|sauté de dinde', es: 'pavo|guajolote|muslo de pavo|carne de pavo',
    ja: '七面鳥|しちめんちょう|ターキー', ko: '칠면조|칠면조고기', zh: '火鸡|火鸡肉|火鸡腿',
    contains: ['meat'], standIns: ['chicken'], notFor: ['pescatarian'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'poultry-leg',
    days: { fridge: 1, freezer: 270 }, kcal: 143, grams: { cup: 140 }, // SR 05165, FoodKeeper 121
  },
  turkey_breast: {
    en: 'turkey breast|turkey cutlets|turkey steaks|turkey tenderloin|turkey escalopes|turkey crown', fr: 'escalopes de dinde|filet de dinde|poitrine de dinde|rôti de dinde', es: 'filetes de pavo|solomillo de pavo|pechuga de pavo fresca',
    ja: '七面鳥むね肉|ターキーブレスト', ko: '칠면조 가슴살', zh: '火鸡胸肉|火鸡胸',
    parent: 'turkey', standIns: ['turkey', 'chicken_breast'],
    kcal: 114, grams: { piece: 130, cup: 140 }, // SR 05710
  },
  duck: {
    en: 'duck|whole duck|duckling|duck legs', fr: 'canard|canette|cuisses de canard', es: 'pato|muslos de pato',
    ja: '鴨肉|かもにく|鴨|かも肉|合鴨|あいがも', ko: '오리고기|오리|생오리|오리로스', zh: '鸭肉|鸭|鸭子|鸭腿|老鸭|鸭翅',
    contains: ['meat'], notFor: ['pescatarian'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'poultry-leg',
    days: { fridge: 1, freezer: 180 }, kcal: 404, // SR 05139, FoodKeeper 123
  },
  duck_breast: {
    en: 'duck breast|duck fillets', fr: 'magret de canard|magret|filet de canard|aiguillettes de canard|poitrine de canard', es: 'magret de pato|pechuga de pato',
    ja: '鴨ロース|合鴨ロース|鴨むね肉', ko: '오리 가슴살', zh: '鸭胸|鸭胸肉|鸭脯肉',
    parent: 'duck', standIns: ['duck'], kcal: 200, grams: { piece: 300 },
  },
  goose: {
    en: 'goose', fr: 'oie', es: 'ganso|oca',
    ja: 'ガチョウ|鵞鳥', ko: '거위고기|거위', zh: '鹅肉|鹅|大鹅',
    contains: ['meat'], standIns: ['duck'], notFor: ['pescatarian'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'poultry-leg',
    days: { fridge: 1, freezer: 180 }, kcal: 371, // SR 05146, FoodKeeper 125
  },
  quail: {
    en: 'quail', fr: 'cailles', es: 'codornices|codorniz',
    ja: 'うずら肉|鶉肉', ko: '메추라기|메추리고기', zh: '鹌鹑',
    contains: ['meat'], notFor: ['pescatarian'], section: 'meat_fish', place: 'fridge', unit: 'piece', art: 'poultry-leg',
    days: { fridge: 1, freezer: 180 }, kcal: 192, grams: { piece: 110 }, // SR 05157, FoodKeeper 127
  },
  guinea_fowl: {
    en: 'guinea fowl|guinea hen', fr: 'pintade|pintadeau', es: 'pintada|gallina de Guinea',
    ja: 'ホロホロ鳥|ほろほろちょう', ko: '뿔닭', zh: '珍珠鸡',
    contains: ['meat'], standIns: ['chicken'], notFor: ['pescatarian'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'poultry-leg',
    days: { fridge: 1, freezer: 180 }, kcal: 158, grams: { piece: 700 }, // SR 05151
  },
  beef: {
    en: 'beef|wagyu|angus beef', fr: 'bœuf|boeuf|viande de bœuf|viande bovine', es: 'carne de res|res|ternera|vacuno|carne de vacuno|carne de ternera|carne de vaca|buey|añojo',
    ja: '牛肉|ぎゅうにく|ビーフ|和牛|国産牛|牛もも', ko: '소고기|쇠고기|한우|우육|육우', zh: '牛肉|黄牛肉|牛腿肉|牛后腿肉|和牛',
    contains: ['meat'], notFor: ['pescatarian'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'cut-of-meat',
    days: { fridge: 3, freezer: 120 }, kcal: 214, grams: { piece: 200, cup: 150 }, // SR 13795, FoodKeeper 40
  },
  beef_steak: {
    en: 'steak|beef steak|sirloin|sirloin steak|ribeye|rib eye|ribeye steak|rump steak|strip steak|ny strip|t-bone|porterhouse|round steak|minute steak|cube steak|frying steak|flat iron steak|top sirloin', fr: 'steak|bifteck|steak de bœuf|entrecôte|faux-filet|rumsteck|pavé de bœuf|côte de bœuf|contre-filet|surlonge', es: 'filete de ternera|bistec|bistec de res|bife|entrecot|chuletón|filete de res|lomo de res|bife de chorizo|churrasco|solomo',
    ja: '牛ステーキ肉|ステーキ|ステーキ肉|サーロイン|リブロース|牛ロース|ランプ肉|ミスジ|牛ステーキ', ko: '스테이크용 소고기|스테이크|등심|소등심|소고기 등심|채끝|채끝살|꽃등심|부채살|살치살|척아이롤', zh: '牛排|西冷|西冷牛排|眼肉|肉眼|上脑|牛扒',
    parent: 'beef', standIns: ['beef'], kcal: 201, grams: { piece: 225 }, // SR 13929
  },
  beef_tenderloin: {
    en: 'beef tenderloin|fillet steak|filet mignon|beef fillet|fillet of beef', fr: 'filet de bœuf|tournedos|chateaubriand', es: 'solomillo de ternera|solomillo de vacuno|lomo fino',
    ja: '牛ヒレ肉|牛ヒレ|牛フィレ', ko: '소 안심|안심|소고기 안심', zh: '牛里脊|牛柳|菲力|菲力牛排',
    parent: 'beef_steak', standIns: ['beef_steak'], kcal: 247, grams: { piece: 170 }, // SR 13917
  },
  flank_steak: {
    en: 'flank steak|skirt steak|hanger steak|bavette steak|flap steak|london broil', fr: 'bavette|onglet|hampe|bifteck de flanc', es: 'arrachera|entraña|vacío|falda de res|matambre',
    ja: '牛ハラミ|ハラミ|サガリ', ko: '치마살|안창살|토시살', zh: '牛腹肉排|侧腹牛排|牛横膈膜肉',
    parent: 'beef_steak', standIns: ['beef_steak'], kcal: 155, grams: { piece: 500 }, // SR 13970
  },
  stewing_beef: {
    en: 'stewing beef|beef stew meat|stew meat|beef chuck|chuck|chuck roast|braising steak|stewing steak|diced beef|casserole steak|beef cubes|chuck steak|beef cheeks', fr: 'bœuf à braiser|bœuf à bourguignon|bœuf à mijoter|paleron|macreuse|gîte|joue de bœuf|cubes de bœuf|bœuf à ragoût|rôti de palette', es: 'ternera para guisar|carne para guisar|carne para estofado|aguja de ternera|diezmillo|carrillada de ternera|ragú de ternera',
    ja: '牛角切り肉|牛カレー用|牛シチュー用|牛肩肉|牛肉カレー用', ko: '소고기 국거리|국거리|우둔살|우둔|홍두깨살|설도|장조림용 소고기', zh: '炖牛肉块|牛肉块|牛肩肉|牛肋条',
    parent: 'beef', standIns: ['beef'], kcal: 128, // SR 23093
  },
  beef_brisket: {
    en: 'beef brisket|brisket', fr: 'poitrine de bœuf|pointe de poitrine', es: 'pecho de res|pecho de ternera|suadero',
    ja: '牛バラブロック|ブリスケット', ko: '양지|양지머리|소고기 양지', zh: '牛腩|牛胸肉',
    parent: 'stewing_beef', standIns: ['stewing_beef'], kcal: 251, // SR 13803
  },
  beef_shank: {
    en: 'beef shank|beef shin|shin of beef', fr: 'jarret de bœuf', es: 'morcillo|chambarete|jarrete de ternera',
    ja: '牛すね肉|牛すね|すね肉', ko: '사태|아롱사태|소고기 사태', zh: '牛腱|牛腱子|腱子肉|金钱腱',
    parent: 'stewing_beef', standIns: ['stewing_beef'], kcal: 128, // SR 13227
  },
  beef_roast: {
    en: 'beef roasting joint|beef roast|beef joint|topside|silverside|rump roast|prime rib|rib roast|eye of round|top round|tri-tip', fr: 'rôti de bœuf|rosbif|bœuf à rôtir', es: 'redondo de ternera|cuete de res|peceto|picaña',
    ja: '牛ももブロック|牛かたまり肉|ローストビーフ用', ko: '로스트용 소고기|소고기 덩어리', zh: '整块牛肉|牛霖|牛臀肉',
    parent: 'beef', kcal: 170, grams: { piece: 1200 }, // FoodKeeper 36
  },
  sliced_beef: {
    en: 'thinly sliced beef|sliced beef|shaved beef|shaved steak|beef strips|stir-fry beef|beef stir fry strips|hot pot beef', fr: 'émincé de bœuf|bœuf à fondue|lanières de bœuf|viande à fondue chinoise', es: 'ternera en tiras|tiras de ternera|fajitas de res|res en tiras',
    ja: '牛薄切り肉|牛肉薄切り|牛こま切れ肉|牛こま|牛小間|牛切り落とし|牛肉切り落とし|牛切落し|牛バラ|牛バラ肉|牛肩ロース|牛しゃぶしゃぶ用|すき焼き用', ko: '불고기용 소고기|불고기감|불고기용|소고기 불고기용|차돌박이|우삼겹|샤브샤브용 소고기', zh: '肥牛|肥牛卷|肥牛片|牛肉片|牛肉卷|牛肉丝',
    parent: 'beef', standIns: ['beef', 'beef_steak'],
    days: { fridge: 2, freezer: 120 }, kcal: 230, grams: { piece: 20, slice: 20, cup: 150 },
  },
  beef_short_ribs: {
    en: 'beef short ribs|short ribs|beef ribs|flanken', fr: 'plat de côtes|bouts de côtes de bœuf|travers de bœuf', es: 'costillas de res|costilla de ternera|asado de tira|tira de asado',
    ja: '牛カルビ|カルビ|骨付きカルビ', ko: '소갈비|갈비|LA갈비|찜갈비|갈비살|소갈비살', zh: '牛小排|牛仔骨|牛排骨|牛肋排',
    contains: ['beef'], standIns: ['stewing_beef'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'meat-on-bone',
    days: { fridge: 3, freezer: 120 }, kcal: 388, grams: { piece: 120, cup: 150 }, // SR 13147
  },
  oxtail: {
    en: 'oxtail', fr: 'queue de bœuf', es: 'rabo de toro|cola de res|rabo de ternera',
    ja: '牛テール', ko: '소꼬리|꼬리반골', zh: '牛尾',
    contains: ['beef'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'meat-on-bone',
    days: { fridge: 3, freezer: 120 }, kcal: 250, grams: { piece: 100 },
  },
  beef_tendon: {
    en: 'beef tendon', fr: 'tendon de bœuf', es: 'tendón de res',
    ja: '牛すじ|牛すじ肉|牛筋|すじ肉', ko: '스지|소힘줄|도가니', zh: '牛筋|牛蹄筋|牛板筋',
    contains: ['beef'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'cut-of-meat',
    days: { fridge: 1, freezer: 90 }, kcal: 155, // FoodKeeper 77
  },
  beef_bones: {
    en: 'beef bones|marrow bones|soup bones|bone marrow', fr: 'os à moelle|os de bœuf', es: 'huesos de res|hueso de ternera|tuétano|hueso de caña',
    ja: '牛骨|ぎゅうこつ', ko: '사골|잡뼈|우족', zh: '牛骨|牛棒骨|牛骨头',
    contains: ['beef'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'meat-on-bone',
    days: { fridge: 3, freezer: 120 }, kcal: 100, grams: { piece: 150 },
  },
  veal: {
    en: 'veal|veal cutlets|veal chops|veal escalopes|veal shank|osso buco', fr: 'veau|escalopes de veau|côtes de veau|rôti de veau|sauté de veau|veau à blanquette|jarret de veau|tendron de veau', es: 'ternera lechal|ternera blanca|osobuco|ossobuco',
    ja: '仔牛肉|子牛肉|こうしにく', ko: '송아지고기', zh: '小牛肉|犊牛肉',
    contains: ['beef'], standIns: ['pork_loin', 'turkey_breast'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'cut-of-meat',
    days: { fridge: 3, freezer: 120 }, kcal: 144, grams: { piece: 140 }, // SR 17088, FoodKeeper 57
  },
  pork: {
    en: 'pork|diced pork|pork leg|pork stew meat|pig|pig meat', fr: 'porc|viande de porc|sauté de porc|rouelle de porc|cochon', es: 'cerdo|carne de cerdo|puerco|carne de puerco|chancho|magro de cerdo|pierna de cerdo|secreto ibérico',
    ja: '豚肉|ぶたにく|ぶた肉|豚|ポーク|豚もも|豚もも肉', ko: '돼지고기|돈육|한돈|돼지|뒷다리살|돼지 뒷다리', zh: '猪肉|瘦肉|猪瘦肉|后腿肉|黑猪肉|土猪肉|精肉|猪',
    contains: ['meat'], notFor: ['pescatarian'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'cut-of-meat',
    days: { fridge: 3, freezer: 120 }, kcal: 211, grams: { piece: 150, cup: 150 }, // SR 10003, FoodKeeper 60
  },
  pork_chop: {
    en: 'pork chops|pork loin chops|pork steaks|pork loin steaks|pork cutlets', fr: 'côtes de porc|côtelettes de porc|escalopes de porc', es: 'chuletas de cerdo|chuletas de puerco|chuletas|filetes de cerdo',
    ja: '豚ロース厚切り|とんかつ用|豚ロースとんかつ用|ポークチョップ|ポークソテー用', ko: '돼지 등심 스테이크|돈가스용 돼지고기|돈까스용|폭찹', zh: '猪排|大排|猪大排|猪扒',
    parent: 'pork', standIns: ['pork', 'pork_loin', 'pork_tenderloin'],
    kcal: 198, grams: { piece: 170 }, // SR 10020
  },
  pork_loin: {
    en: 'pork loin|pork roast|pork loin roast|pork joint|loin of pork', fr: 'longe de porc|rôti de porc|filet de porc|carré de porc', es: 'lomo de cerdo|cinta de lomo|lomo|filetes de lomo|lomo adobado',
    ja: '豚ロース|豚ロース肉|ロース肉', ko: '돼지 등심|돼지고기 등심|잡채용 돼지고기', zh: '猪通脊|通脊|猪外脊|大里脊',
    parent: 'pork', standIns: ['pork', 'pork_tenderloin', 'pork_chop'],
    kcal: 198, grams: { piece: 900, slice: 100 }, // SR 10020
  },
  pork_tenderloin: {
    en: 'pork tenderloin|pork fillet|pork medallions', fr: 'filet mignon de porc|filet mignon|médaillons de porc', es: 'solomillo de cerdo|solomillo|solomillo ibérico',
    ja: '豚ヒレ肉|豚ヒレ|ヒレ肉|豚フィレ', ko: '돼지 안심|돼지고기 안심', zh: '猪里脊|里脊|里脊肉|小里脊',
    parent: 'pork', standIns: ['pork', 'pork_loin'], kcal: 120, grams: { piece: 450 }, // SR 10218
  },
  pork_belly: {
    en: 'pork belly|belly pork|side pork', fr: 'poitrine de porc|flanc de porc|lard frais', es: 'panceta de cerdo|panceta fresca|barriga de cerdo',
    ja: '豚バラ肉|豚バラ|ぶたばら|バラ肉|豚バラブロック|三枚肉', ko: '삼겹살|오겹살|통삼겹|대패삼겹살|삼겹|돼지 삼겹살', zh: '五花肉|猪五花|五花|三层肉|带皮五花肉',
    parent: 'pork', standIns: ['pork', 'pork_shoulder'], art: 'bacon',
    kcal: 518, grams: { piece: 400, slice: 25 }, // SR 10005
  },
  pork_shoulder: {
    en: 'pork shoulder|pork butt|boston butt|pork neck|pork collar|pork shoulder steaks', fr: 'échine de porc|épaule de porc|échine|palette de porc', es: 'paleta de cerdo|aguja de cerdo|espaldilla de cerdo|bondiola|cabeza de lomo',
    ja: '豚肩ロース|豚肩ロース肉|豚肩肉|肩ロース|豚かたまり肉', ko: '돼지 목살|목살|앞다리살|돼지 앞다리|목심|전지|항정살|돼지고기 앞다리살', zh: '梅花肉|前腿肉|猪肩肉|猪颈肉|前尖|夹心肉',
    parent: 'pork', standIns: ['pork'], kcal: 236, grams: { piece: 1500 }, // SR 10070, FoodKeeper 74
  },
  sliced_pork: {
    en: 'thinly sliced pork|sliced pork|pork strips|stir-fry pork|shaved pork', fr: 'émincé de porc|lanières de porc', es: 'cerdo en tiras|tiras de cerdo',
    ja: '豚薄切り肉|豚肉薄切り|豚こま切れ肉|豚こま|豚小間|豚こま肉|ぶたこま|豚切り落とし|豚肉切り落とし|豚切落し|豚しゃぶ用|豚バラ薄切り|豚バラ薄切り肉|豚ロース薄切り|生姜焼き用', ko: '불고기용 돼지고기|제육용|제육볶음용|돼지고기 불고기용', zh: '猪肉片|肉片|肉丝|猪肉丝',
    parent: 'pork', standIns: ['pork', 'pork_belly', 'pork_loin', 'pork_shoulder'],
    days: { fridge: 2, freezer: 120 }, grams: { piece: 20, slice: 20, cup: 150 },
  },
  pork_ribs: {
    en: 'pork ribs|ribs|spare ribs|spareribs|baby back ribs|back ribs', fr: 'travers de porc|côtes levées|ribs de porc|coustellous', es: 'costillas de cerdo|costillas|costillar|costillitas|costilla de puerco',
    ja: 'スペアリブ|豚スペアリブ|バックリブ', ko: '돼지갈비|등갈비|쪽갈비|돼지 등갈비', zh: '排骨|猪排骨|肋排|小排|猪肋排|仔排',
    contains: ['pork'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'meat-on-bone',
    days: { fridge: 3, freezer: 120 }, kcal: 277, grams: { piece: 70 }, // SR 10088, FoodKeeper 72
  },
  pork_hock: {
    en: 'pork hock|pork knuckle|pork shank|ham hock', fr: 'jarret de porc|jambonneau', es: 'codillo|codillo de cerdo|chamorro',
    ja: '豚すね肉|アイスバイン', ko: '돼지 사태|돼지 정강이', zh: '猪肘|肘子|蹄髈',
    contains: ['pork'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'meat-on-bone',
    days: { fridge: 3, freezer: 120 }, kcal: 240, grams: { piece: 600 },
  },
  pork_trotter: {
    en: 'pig’s trotters|pork trotters|pigs feet|pork feet', fr: 'pieds de porc|pattes de porc', es: 'manitas de cerdo|patas de cerdo',
    ja: '豚足|とんそく|てびち', ko: '돼지족|족발|미니족', zh: '猪蹄|猪脚|猪手',
    contains: ['pork'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'meat-on-bone',
    days: { fridge: 1, freezer: 90 }, kcal: 212, grams: { piece: 250 }, // SR 10102, FoodKeeper 77
  },
  pork_bones: {
    en: 'pork bones|pork neck bones', fr: 'os de porc', es: 'huesos de cerdo|espinazo',
    ja: '豚骨|げんこつ', ko: '돼지 등뼈|등뼈|돼지뼈', zh: '猪骨|筒骨|猪骨头|棒骨|脊骨|龙骨',
    contains: ['pork'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'meat-on-bone',
    days: { fridge: 3, freezer: 120 }, kcal: 150, grams: { piece: 150 },
  },
  lamb: {
    en: 'lamb|mutton|diced lamb|lamb stew meat|lamb neck', fr: 'agneau|mouton|sauté d’agneau|collier d’agneau', es: 'cordero|borrego|carnero|carne de cordero|lechazo',
    ja: 'ラム肉|羊肉|ひつじにく|マトン|ジンギスカン', ko: '양고기', zh: '羊肉|羔羊肉|羊肉卷|羊肉片|肥羊|羊蝎子',
    contains: ['meat'], notFor: ['pescatarian'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'cut-of-meat',
    days: { fridge: 3, freezer: 120 }, kcal: 267, grams: { piece: 150, cup: 150 }, // SR 17001, FoodKeeper 53
  },
  lamb_chop: {
    en: 'lamb chops|lamb cutlets|rack of lamb|lamb steaks|lamb loin chops', fr: 'côtelettes d’agneau|côtes d’agneau|carré d’agneau', es: 'chuletas de cordero|chuletillas|costillas de cordero',
    ja: 'ラムチョップ|ラムラック', ko: '양갈비|프렌치랙', zh: '羊排|羊小排|羊肋排',
    parent: 'lamb', standIns: ['lamb'], art: 'meat-on-bone', kcal: 310, grams: { piece: 85 }, // SR 17023
  },
  lamb_leg: {
    en: 'leg of lamb|lamb leg|lamb shoulder|lamb joint|lamb shanks', fr: 'gigot d’agneau|gigot|épaule d’agneau|souris d’agneau', es: 'pierna de cordero|paletilla de cordero',
    ja: 'ラムもも肉|ラム肩肉', ko: '양 다리살|양 어깨살', zh: '羊腿|羊腿肉|羊肩肉|羊腱',
    parent: 'lamb', standIns: ['lamb'], art: 'meat-on-bone', kcal: 230, grams: { piece: 1600 }, // SR 17011
  },
  goat_meat: {
    en: 'goat meat|goat', fr: 'chevreau|cabri|viande de chèvre', es: 'cabrito|chivo|carne de cabra',
    ja: 'ヤギ肉|山羊肉', ko: '염소고기|흑염소', zh: '山羊肉',
    contains: ['meat'], standIns: ['lamb'], notFor: ['pescatarian'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'cut-of-meat',
    days: { fridge: 3, freezer: 120 }, kcal: 109, // SR 17168, FoodKeeper 71
  },
  rabbit: {
    en: 'rabbit|rabbit legs', fr: 'lapin|cuisses de lapin|râble de lapin', es: 'conejo',
    ja: 'うさぎ肉|兎肉', ko: '토끼고기', zh: '兔肉|兔子|兔腿',
    contains: ['meat'], standIns: ['chicken_thigh', 'chicken_drumstick'], notFor: ['pescatarian'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'meat-on-bone',
    days: { fridge: 2, freezer: 270 }, kcal: 136, grams: { piece: 1000 }, // SR 17177, FoodKeeper 595
  },
  venison: {
    en: 'venison|deer meat|elk', fr: 'chevreuil|cerf|biche|venaison|orignal', es: 'venado|ciervo',
    ja: '鹿肉|しかにく', ko: '사슴고기', zh: '鹿肉',
    contains: ['meat'], standIns: ['beef'], notFor: ['pescatarian'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'cut-of-meat',
    days: { fridge: 3, freezer: 120 }, kcal: 120, // SR 17164, FoodKeeper 76
  },
  ground_meat: {
    en: 'ground meat|mince|minced meat|meatloaf mix|beef and pork mince|pork and beef mince|ground beef and pork|ground pork and beef', fr: 'viande hachée|haché|hachis|farce', es: 'carne picada|carne molida|carne picada mixta|picadillo|burger meat',
    ja: 'ひき肉|挽き肉|挽肉|ひきにく|合いびき肉|合い挽き肉|合挽肉|合挽|合びき|あいびき肉|ミンチ|牛豚ひき肉|牛豚合挽', ko: '다진 고기|간 고기|다짐육|민찌', zh: '肉末|肉馅|绞肉|肉糜|肉沫|肉碎',
    contains: ['beef', 'pork'], standIns: ['plant_mince'], notFor: ['pescatarian'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'mince',
    days: { fridge: 1, freezer: 90 }, kcal: 250, grams: { cup: 225 }, // FoodKeeper 43
  },
  ground_beef: {
    en: 'ground beef|beef mince|minced beef|ground chuck|ground sirloin|ground round|hamburger meat|steak mince|grnd beef|grd beef|gr beef', fr: 'bœuf haché|viande hachée de bœuf|haché de bœuf|viande hachée pur bœuf', es: 'carne molida de res|carne picada de ternera|carne picada de vacuno|molida de res|picada de vacuno',
    ja: '牛ひき肉|牛挽き肉|牛挽肉|牛ミンチ|ぎゅうひきにく', ko: '다진 소고기|소고기 다짐육|간 소고기|다진 쇠고기|한우 다짐육', zh: '牛肉末|牛肉馅|牛绞肉|牛肉糜|牛肉碎',
    parent: 'ground_meat', contains: ['beef'], standIns: ['ground_meat', 'ground_pork', 'ground_turkey', 'ground_lamb', 'plant_mince'],
    kcal: 215, // SR 23567
  },
  ground_pork: {
    en: 'ground pork|pork mince|minced pork|grnd pork', fr: 'porc haché|haché de porc|viande hachée de porc', es: 'carne molida de cerdo|carne picada de cerdo|cerdo molido|molida de cerdo',
    ja: '豚ひき肉|豚挽き肉|豚挽肉|豚ミンチ|ぶたひきにく', ko: '다진 돼지고기|돼지고기 다짐육|간 돼지고기|돼지 다짐육', zh: '猪肉末|猪肉馅|猪绞肉|猪肉糜|猪肉碎',
    parent: 'ground_meat', contains: ['pork'], standIns: ['ground_meat', 'ground_chicken', 'ground_turkey', 'ground_beef'],
    kcal: 263, // SR 10219
  },
  ground_chicken: {
    en: 'ground chicken|chicken mince|minced chicken', fr: 'poulet haché|haché de poulet', es: 'pollo molido|carne picada de pollo|carne molida de pollo',
    ja: '鶏ひき肉|鶏挽き肉|鶏挽肉|鶏ミンチ|とりひきにく|とりひき肉', ko: '다진 닭고기|닭고기 다짐육', zh: '鸡肉末|鸡肉馅|鸡肉糜',
    parent: 'ground_meat', contains: ['chicken'], standIns: ['ground_turkey', 'ground_pork', 'ground_meat'],
    kcal: 143, // SR 05332, FoodKeeper 115
  },
  ground_turkey: {
    en: 'ground turkey|turkey mince|minced turkey|grnd turkey', fr: 'dinde hachée|dindon haché', es: 'pavo molido|carne picada de pavo|carne molida de pavo',
    ja: '七面鳥ひき肉|ターキーミンチ', ko: '다진 칠면조', zh: '火鸡肉末|火鸡肉馅',
    parent: 'ground_meat', contains: ['turkey'], standIns: ['ground_chicken', 'ground_pork', 'ground_beef', 'ground_meat'],
    kcal: 148, // SR 05305, FoodKeeper 115
  },
  ground_lamb: {
    en: 'ground lamb|lamb mince|minced lamb', fr: 'agneau haché|haché d’agneau', es: 'cordero molido|carne picada de cordero',
    ja: 'ラムひき肉|ラムミンチ', ko: '다진 양고기', zh: '羊肉末|羊肉馅',
    parent: 'ground_meat', contains: ['lamb'], standIns: ['ground_beef', 'ground_meat'], kcal: 282, // SR 17224, FoodKeeper 50
  },
  ground_veal: {
    en: 'ground veal|veal mince', fr: 'veau haché|haché de veau', es: 'ternera blanca picada',
    ja: '仔牛ひき肉', ko: '다진 송아지고기', zh: '小牛肉末',
    parent: 'ground_meat', contains: ['veal'], standIns: ['ground_pork', 'ground_beef'], kcal: 197, // SR 17142, FoodKeeper 59
  },
  chicken_liver: {
    en: 'chicken livers', fr: 'foies de volaille|foies de poulet', es: 'higaditos de pollo|hígados de pollo',
    ja: '鶏レバー|とりレバー|鶏肝', ko: '닭간', zh: '鸡肝',
    contains: ['chicken'], standIns: ['liver'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'cut-of-meat',
    days: { fridge: 1, freezer: 90 }, kcal: 119, grams: { piece: 44 }, // SR 05027, FoodKeeper 130
  },
  liver: {
    en: 'liver|beef liver|calf’s liver|lamb’s liver|pork liver', fr: 'foie|foie de veau|foie de génisse|foie de porc', es: 'hígado|hígado de res|hígado de ternera|hígado de cerdo',
    ja: 'レバー|豚レバー|牛レバー', ko: '소간|돼지간', zh: '猪肝|牛肝|羊肝',
    contains: ['beef', 'pork', 'lamb'], standIns: ['chicken_liver'], alsoMeans: ['chicken_liver', 'pate', 'foie_gras'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'cut-of-meat',
    days: { fridge: 1, freezer: 90 }, kcal: 135, grams: { slice: 80 }, // SR 13325, FoodKeeper 77
  },
  chicken_gizzard: {
    en: 'chicken gizzards|gizzards|giblets|chicken hearts', fr: 'gésiers|gésiers de volaille|cœurs de poulet', es: 'mollejas de pollo|mollejas|menudencias',
    ja: '砂肝|すなぎも|砂ずり|鶏ハツ', ko: '닭근위|닭똥집|닭모래집|닭염통', zh: '鸡胗|鸡心|鸡杂|鸡肫',
    contains: ['chicken'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'poultry-leg',
    days: { fridge: 1, freezer: 90 }, kcal: 94, grams: { piece: 25 }, // SR 05023, FoodKeeper 130
  },
  chicken_feet: {
    en: 'chicken feet', fr: 'pattes de poulet', es: 'patas de pollo',
    ja: '鶏の足|鶏足', ko: '닭발|무뼈닭발', zh: '鸡爪|凤爪|鸡脚',
    contains: ['chicken'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'poultry-leg',
    days: { fridge: 1, freezer: 90 }, kcal: 215, grams: { piece: 35 }, // FoodKeeper 130
  },
  chicken_carcass: {
    en: 'chicken carcass|chicken bones|chicken backs', fr: 'carcasse de poulet', es: 'carcasa de pollo|huacal de pollo',
    ja: '鶏の骨|鶏がら肉', ko: '닭뼈', zh: '鸡架|鸡骨架',
    contains: ['chicken'], section: 'meat_fish', place: 'fridge', unit: 'piece', art: 'poultry-leg',
    days: { fridge: 1, freezer: 90 }, kcal: 150, grams: { piece: 300 },
  },
  beef_tongue: {
    en: 'beef tongue|ox tongue', fr: 'langue de bœuf', es: 'lengua de res|lengua de ternera',
    ja: '牛タン|ぎゅうたん|タン塩', ko: '우설', zh: '牛舌',
    contains: ['beef'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'cut-of-meat',
    days: { fridge: 1, freezer: 90 }, kcal: 224, grams: { slice: 15 }, // SR 13339, FoodKeeper 77
  },
  tripe: {
    en: 'tripe|honeycomb tripe', fr: 'tripes|gras-double', es: 'callos|mondongo|pancita|guatitas',
    ja: 'ハチノス|センマイ', ko: '천엽|벌집양|깐양', zh: '牛肚|毛肚|牛百叶|金钱肚',
    contains: ['beef'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'cut-of-meat',
    days: { fridge: 1, freezer: 90 }, kcal: 85, // SR 13341, FoodKeeper 77
  },
  offal: {
    en: 'offal|chitterlings|lamb kidneys|beef kidney|beef heart|sweetbreads|organ meat|pig ears', fr: 'abats|rognons|ris de veau', es: 'casquería|riñones|vísceras|tripas|chinchulines',
    ja: 'ホルモン|もつ|豚もつ|牛もつ|白もつ|内臓', ko: '곱창|대창|막창|내장', zh: '下水|肥肠|猪大肠|猪肚|猪腰|腰花|猪心|牛杂|羊杂|内脏',
    contains: ['beef', 'pork', 'lamb'], alsoMeans: ['liver', 'chicken_liver', 'chicken_gizzard', 'tripe', 'beef_tongue', 'pate', 'foie_gras', 'andouillette'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'cut-of-meat',
    days: { fridge: 1, freezer: 90 }, kcal: 160, // FoodKeeper 77
  },
  meatballs: {
    en: 'meatballs|beef meatballs|pork meatballs|swedish meatballs', fr: 'boulettes de viande|boulettes|boulettes de bœuf', es: 'albóndigas',
    ja: 'ミートボール|肉団子|にくだんご', ko: '미트볼|고기완자|동그랑땡', zh: '肉丸|肉丸子|丸子|牛肉丸|贡丸|狮子头',
    contains: ['beef', 'pork', 'breadcrumbs', 'egg', 'onion', 'garlic', 'milk', 'soybeans'], allergens: ['gluten', 'milk', 'soy'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'mince',
    days: { fridge: 2, freezer: 90 }, kcal: 286, grams: { piece: 28 }, // SR 07972
  },
  burger_patty: {
    en: 'burger patties|burgers|beef burgers|hamburger patties|beef patties|hamburgers|quarter pounders|burger patty', fr: 'steaks hachés|steak haché|galettes de bœuf|burgers', es: 'hamburguesas|carne para hamburguesa|hamburguesas de ternera|burger',
    ja: 'ハンバーグ|パティ|ハンバーガーパティ', ko: '햄버거 패티|패티|함박스테이크|떡갈비', zh: '汉堡肉饼|肉饼|牛肉饼|汉堡排',
    contains: ['beef', 'pork', 'onion', 'wheat', 'egg', 'milk', 'soybeans'], standIns: ['ground_beef'], allergens: ['gluten', 'egg', 'milk', 'soy', 'sulphites'], section: 'meat_fish', place: 'fridge', unit: 'piece', art: 'mince',
    days: { fridge: 1, freezer: 90 }, kcal: 254, grams: { piece: 113 }, // SR 23572, FoodKeeper 43
  },
  meat_skewers: {
    en: 'meat skewers|kebabs|kabobs|chicken skewers', fr: 'brochettes|brochettes de poulet|brochettes de bœuf', es: 'brochetas|pinchos morunos|pinchitos',
    ja: '焼き鳥|やきとり|焼鳥|串焼き', ko: '꼬치|닭꼬치|양꼬치', zh: '肉串|羊肉串|烤串|牛肉串',
    contains: ['chicken', 'pork', 'beef', 'lamb', 'onion'], allergens: ['soy', 'gluten'], section: 'meat_fish', place: 'fridge', unit: 'piece', art: 'meat-on-bone',
    days: { fridge: 1, freezer: 90 }, kcal: 180, grams: { piece: 70 }, // FoodKeeper 106
  },
  marinated_beef: {
    en: 'marinated beef|bulgogi|carne asada', fr: 'bœuf mariné|bulgogi', es: 'res marinada|bulgogi',
    ja: '味付け牛肉|プルコギ|味付けカルビ', ko: '양념 소불고기|소불고기|불고기|양념갈비', zh: '腌制牛肉|黑椒牛柳',
    contains: ['beef', 'soy_sauce', 'garlic', 'onion', 'sugar', 'pear'], allergens: ['sesame'], section: 'meat_fish', place: 'fridge', unit: 'g', art: 'cut-of-meat',
    days: { fridge: 2, freezer: 90 }, kcal: 190,
  },
  plant_mince: {
    en: 'plant-based mince|vegan mince|veggie mince|meatless crumbles|soy crumbles|beyond beef|impossible beef|plant-based ground|plant mince', fr: 'haché végétal|sans-viande haché', es: 'picada vegetal|carne vegetal|carne vegana',
    ja: '大豆ミンチ|植物肉|代替肉', ko: '식물성 다짐육|대체육|식물성 고기', zh: '植物肉末|植物肉|素肉末',
    contains: ['peas', 'wheat', 'soybeans'], standIns: ['soy_protein'], allergens: ['soy', 'gluten'], section: 'other', place: 'fridge', unit: 'g', art: 'tofu',
    days: { fridge: 7, freezer: 120 }, opened: { fridge: 3 }, kcal: 190, grams: { cup: 200 },
  },
  soy_protein: {
    en: 'textured soy protein|tvp|textured vegetable protein|soy curls|soya chunks|soya mince|soy protein', fr: 'protéines de soja texturées|protéines de soja', es: 'soja texturizada|soya texturizada|carne de soya',
    ja: '大豆ミート|ソイミート|大豆のお肉', ko: '콩고기|콩단백', zh: '大豆蛋白|素肉|大豆拉丝蛋白',
    contains: ['soybeans'], allergens: ['soy'], section: 'pantry', place: 'pantry', unit: 'g', art: 'tofu',
    days: { pantry: 730 }, kcal: 330, grams: { cup: 95 }, // FoodKeeper 171
  },
  seitan: {
    en: 'seitan|wheat meat|mock duck', fr: 'seitan', es: 'seitán',
    ja: 'セイタン|グルテンミート|生麩', ko: '밀고기|세이탄', zh: '面筋|烤麸|油面筋',
    contains: ['flour'], standIns: ['firm_tofu', 'tempeh'], allergens: ['gluten', 'soy'], section: 'other', place: 'fridge', unit: 'g', art: 'tofu',
    days: { fridge: 21, freezer: 180 }, opened: { fridge: 4 }, kcal: 140, grams: { cup: 140 },
  },
  quorn: {
    en: 'Quorn|mycoprotein|quorn mince|quorn pieces', fr: 'Quorn|mycoprotéine', es: 'Quorn|micoproteína',
    ja: 'クォーン|マイコプロテイン', ko: '퀀|마이코프로틴', zh: '菌蛋白肉|真菌蛋白',
    contains: ['egg', 'mushroom'], allergens: ['gluten', 'milk'], section: 'frozen', place: 'freezer', unit: 'g', art: 'tofu',
    days: { freezer: 360, fridge: 1 }, kcal: 95, grams: { cup: 130 },
  },
  veggie_burger: {
    en: 'veggie burgers|vegetarian burgers|vegan burgers|plant-based burgers|bean burgers|black bean burgers|beyond burger|impossible burger', fr: 'steaks végétaux|steak végétal|galettes végétales|steak de soja|burger végétal', es: 'hamburguesas vegetales|hamburguesas veganas|hamburguesa vegetal',
    ja: 'ベジバーガー|大豆ハンバーグ|豆腐ハンバーグ', ko: '식물성 패티|베지버거|비건 패티', zh: '素汉堡饼|植物肉饼',
    contains: ['beans', 'peas', 'onion', 'soybeans'], allergens: ['soy', 'gluten', 'egg', 'milk'], section: 'frozen', place: 'freezer', unit: 'piece', art: 'falafel',
    days: { freezer: 360, fridge: 3 }, kcal: 177, grams: { piece: 80 }, // SR 16147, FoodKeeper 327
  },
  veggie_sausage: {
    en: 'veggie sausages|vegetarian sausages|vegan sausages|plant-based sausages|veggie dogs|tofu dogs', fr: 'saucisses végétales|saucisses végétariennes', es: 'salchichas vegetales|salchichas veganas',
    ja: '大豆ソーセージ|ベジソーセージ', ko: '비건 소시지|콩소시지', zh: '素香肠|素肠|素火腿',
    contains: ['peas', 'onion', 'soybeans'], allergens: ['soy', 'gluten', 'egg', 'sulphites'], section: 'other', place: 'fridge', unit: 'pack', art: 'tofu',
    days: { fridge: 14, freezer: 60 }, opened: { fridge: 3 }, kcal: 255, grams: { piece: 50 }, // SR 16107
  },
  plant_chicken: {
    en: 'plant-based chicken|vegan chicken|meatless chicken|veggie nuggets|vegan nuggets|plant chicken', fr: 'émincé végétal|nuggets végétaux|aiguillettes végétales', es: 'pollo vegetal|heura|nuggets veganos',
    ja: '大豆からあげ|ソイナゲット', ko: '비건 너겟|식물성 치킨', zh: '植物鸡肉|植物鸡块',
    contains: ['peas', 'soybeans'], allergens: ['soy', 'gluten'], section: 'frozen', place: 'freezer', unit: 'g', art: 'tofu',
    days: { freezer: 360, fridge: 3 }, kcal: 200, grams: { piece: 20 }, // FoodKeeper 327
  },
};
