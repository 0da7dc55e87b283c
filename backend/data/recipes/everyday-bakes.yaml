macaroni-and-cheese:
  category: pasta
  cuisine: american
  slots: [lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 20
  colour: golden
  loved: true
  ingredients: [pasta 170 g, cheese 130 g, milk 400 ml, water 250 ml, salt, black_pepper]
  en: |
    One-pot macaroni and cheese
    Bring the milk, water and a little salt to a simmer and add the pasta.
    Cook over medium-low heat for 13 minutes, stirring often, until tender and the liquid is creamy.
    Off the heat, stir in the grated cheese a handful at a time, and add pepper.
  fr: |
    Macaronis au fromage
    Faites frémir le lait et l’eau un peu salés et versez les pâtes.
    Cuisez 13 minutes à feu assez doux en remuant, jusqu’à ce que le liquide soit crémeux.
    Hors du feu, incorporez peu à peu le fromage râpé et poivrez.
  es: |
    Macarrones con queso
    Calienta la leche y el agua con sal y, al primer hervor, echa la pasta.
    Cuece 13 minutos a fuego medio-bajo, removiendo, hasta que quede cremosa.
    Fuera del fuego, añade poco a poco el queso rallado y pimienta.
  ja: |
    マカロニチーズ
    牛乳、水、塩少々を煮立て、パスタを入れる。
    混ぜながら弱めの中火で13分、とろりとするまで煮る。
    火を止めてチーズを少しずつ溶かし、こしょうをふる。
  ko: |
    맥앤치즈
    우유, 물, 소금 약간을 끓이고 파스타를 넣는다.
    자주 저으며 중약불로 13분 걸쭉하게 익힌다.
    불을 끄고 간 치즈를 조금씩 녹인 뒤 후추를 뿌린다.
  zh: |
    芝士通心粉
    牛奶、水和少许盐煮至微沸，下意面。
    中小火煮13分钟，勤搅动，至面熟汁稠。
    离火分次拌入奶酪丝，撒胡椒。
shepherds-pie:
  category: pie
  cuisine: british
  slots: [dinner]
  moods: [comforting]
  servings: 4
  minutes: 75
  colour: golden
  ingredients: [ground_lamb 500 g, potato 5 piece, carrot 2 piece, onion 1 piece, stock 300 ml, peas 150 g optional, olive_oil 2 tbsp, salt, black_pepper]
  en: |
    Shepherd’s pie
    Brown the lamb with the diced onion and carrots over medium-high heat for 10 minutes, to 71°C, and spoon off the fat. Add the stock, season, simmer for 20 minutes until thick, and stir in the peas.
    Meanwhile boil the peeled potatoes in chunks for 18 minutes, then mash with the oil, salt and a splash of their water.
    Spread the mash over the meat in a dish, rough it up with a fork and bake at 200°C for 25 minutes, until golden.
  fr: |
    Shepherd’s pie (parmentier d’agneau)
    Dorez l’agneau avec oignon et carottes en dés 10 minutes, jusqu’à 71°C, et dégraissez. Mouillez de bouillon, assaisonnez, laissez réduire 20 minutes et ajoutez les petits pois.
    Entre-temps, cuisez les pommes de terre pelées 18 minutes à l’eau et écrasez-les avec l’huile, du sel et un peu de leur eau.
    Couvrez la viande de purée dans un plat, striez et faites dorer 25 minutes à 200°C.
  es: |
    Pastel de cordero y patata (shepherd’s pie)
    Dora el cordero con cebolla y zanahoria en dados 10 minutos, hasta 71°C, y retira la grasa. Añade el caldo, salpimienta, reduce 20 minutos e incorpora los guisantes.
    Mientras, cuece las patatas peladas 18 minutos y cháfalas con el aceite, sal y un poco de su agua.
    Cubre la carne con el puré en una fuente, ráyalo y hornea 25 minutos a 200°C, hasta que se dore.
  ja: |
    シェパーズパイ
    ラムひき肉と角切りの玉ねぎ、にんじんを10分、71°Cまで炒めて脂を除く。ブイヨンと塩こしょうを加えて20分煮詰め、グリーンピースを混ぜる。
    その間に皮をむいて切ったじゃがいもを18分ゆで、油、塩、ゆで汁少々とつぶす。
    耐熱皿に肉、ポテトの順に重ねて筋をつけ、200°Cで25分こんがり焼く。
  ko: |
    셰퍼드 파이
    다진 양고기와 잘게 썬 양파, 당근을 10분, 71°C가 되게 볶고 기름을 걷는다. 육수, 소금, 후추를 넣어 20분 졸이고 완두콩을 섞는다.
    그동안 껍질 벗겨 썬 감자를 18분 삶아 기름, 소금, 삶은 물 약간과 으깬다.
    그릇에 고기와 감자를 차례로 담고 결을 내 200°C에서 25분 노릇하게 굽는다.
  zh: |
    英式牧羊人派
    羊肉末与洋葱丁、胡萝卜丁炒10分钟至71°C，撇去油。加高汤、盐和胡椒煮20分钟至浓稠，拌入豌豆。
    同时将土豆去皮切块煮18分钟，加油、盐和少许原汤压成泥。
    肉馅入烤盘，盖上土豆泥并划纹，以200°C烤25分钟至金黄。
jacket-potato-with-beans:
  category: bake
  cuisine: british
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 65
  colour: orange
  ingredients: [potato 3 piece, baked_beans 400 g, cheese 60 g, cooking_oil 2 tsp, salt]
  en: |
    Jacket potatoes with beans and cheese
    Prick the potatoes, rub with the oil and salt and bake at 200°C for 60 minutes, until soft inside.
    Warm the baked beans over medium heat for 4 minutes.
    Split and fluff the potatoes and top with the beans and grated cheese.
  fr: |
    Pommes de terre au four, haricots et fromage
    Piquez les pommes de terre, huilez, salez et cuisez 60 minutes à 200°C.
    Réchauffez les haricots à la tomate 4 minutes à feu moyen.
    Fendez les pommes de terre et garnissez-les de haricots et de fromage râpé.
  es: |
    Patatas asadas con alubias y queso
    Pincha las patatas, frótalas con aceite y sal y ásalas 60 minutos a 200°C.
    Calienta las alubias con tomate 4 minutos a fuego medio.
    Abre las patatas y rellénalas con las alubias y el queso rallado.
  ja: |
    ジャケットポテト
    じゃがいもに穴をあけて油と塩をすり込み、200°Cで60分焼く。
    ベイクドビーンズを中火で4分温める。
    いもを割ってほぐし、豆とチーズをのせる。
  ko: |
    베이크드 빈 통감자 구이
    감자에 구멍을 내고 기름과 소금을 발라 200°C에서 60분 굽는다.
    베이크드 빈을 중불로 4분 데운다.
    감자를 갈라 속을 풀고 콩과 간 치즈를 올린다.
  zh: |
    焗豆奶酪烤土豆
    土豆扎孔，抹油和盐，以200°C烤60分钟至软。
    茄汁焗豆中火加热4分钟。
    土豆切开拨松，放上焗豆和奶酪丝。
tuna-and-sweetcorn-pasta-bake:
  category: bake
  cuisine: british
  slots: [dinner]
  moods: [comforting]
  servings: 4
  minutes: 40
  colour: golden
  ingredients: [canned_tuna 280 g, pasta 320 g, pasta_sauce 600 g, cheese 140 g, corn 200 g optional, salt]
  en: |
    Tuna pasta bake
    Boil the pasta in salted water for 7 minutes, so that it is still firm.
    Drain and mix in a dish with the pasta sauce, drained tuna and corn.
    Cover with the grated cheese and bake at 200°C for 20 minutes, until golden.
  fr: |
    Gratin de pâtes au thon
    Cuisez les pâtes 7 minutes à l’eau salée, en les gardant fermes.
    Mêlez-les dans un plat à la sauce, au thon égoutté et au maïs.
    Couvrez de fromage râpé et gratinez 20 minutes à 200°C.
  es: |
    Pasta gratinada con atún
    Cuece la pasta 7 minutos en agua con sal, para que quede firme.
    Mézclala en una fuente con la salsa, el atún escurrido y el maíz.
    Cubre con el queso rallado y hornea 20 minutos a 200°C.
  ja: |
    ツナのパスタグラタン
    パスタを塩湯で7分、かためにゆでる。
    耐熱皿でソース、汁をきったツナ、コーンと混ぜる。
    チーズをのせ、200°Cで20分焼く。
  ko: |
    참치 오븐 파스타
    파스타를 소금물에 7분 단단하게 삶는다.
    그릇에 소스, 물기 뺀 참치, 옥수수와 섞어 담는다.
    치즈를 덮어 200°C에서 20분 굽는다.
  zh: |
    金枪鱼焗意面
    意面用盐水煮7分钟，保持偏硬。
    沥干后在烤盘中与意面酱、金枪鱼和玉米粒拌匀。
    铺上奶酪丝，以200°C烤20分钟。
stuffed-peppers:
  category: bake
  cuisine: american
  slots: [dinner]
  moods: [comforting]
  servings: 2
  minutes: 50
  colour: red
  ingredients: [bell_pepper 3 piece, ground_meat 250 g, cooked_rice 180 g, pasta_sauce 250 g, salt, black_pepper]
  en: |
    Stuffed peppers
    Halve and seed the peppers and bake at 200°C for 15 minutes.
    Brown the seasoned ground meat over high heat for 6 minutes, then stir in the rice and half the pasta sauce.
    Fill the peppers, top with the remaining sauce and bake for 25 minutes, until tender and 74°C in the middle.
  fr: |
    Poivrons farcis à la viande et au riz
    Fendez et épépinez les poivrons et enfournez-les 15 minutes à 200°C.
    Dorez la viande assaisonnée 6 minutes, puis ajoutez le riz et la moitié de la sauce.
    Farcissez les poivrons, nappez du reste de sauce et cuisez 25 minutes, jusqu’à 74°C à cœur.
  es: |
    Pimientos rellenos de carne y arroz
    Parte y despepita los pimientos y hornéalos 15 minutos a 200°C.
    Dora la carne salpimentada 6 minutos y añade el arroz y la mitad de la salsa.
    Rellena los pimientos, cubre con el resto de la salsa y hornea 25 minutos, hasta 74°C en el centro.
  ja: |
    パプリカのライス肉詰め
    パプリカを半分に切って種を除き、200°Cで15分焼く。
    ひき肉に塩こしょうして6分炒め、ご飯とソースの半量を混ぜる。
    パプリカに詰めて残りのソースをかけ、中心が74°Cになるまで25分焼く。
  ko: |
    고기와 밥을 채운 파프리카 구이
    파프리카를 반 갈라 씨를 빼고 200°C에서 15분 굽는다.
    다진 고기에 소금, 후추를 뿌려 6분 볶고 밥과 소스 절반을 섞는다.
    속을 채우고 남은 소스를 얹어 가운데가 74°C가 되게 25분 굽는다.
  zh: |
    肉末米饭酿彩椒
    彩椒对半切开去籽，以200°C烤15分钟。
    肉末加盐和胡椒炒6分钟，拌入米饭和一半意面酱。
    填入彩椒，浇上余酱，烤25分钟至中心达74°C。
cauliflower-cheese:
  category: bake
  cuisine: british
  slots: [dinner]
  moods: [comforting]
  servings: 2
  minutes: 40
  colour: golden
  ingredients: [cauliflower 1 piece, cheddar 120 g, milk 400 ml, flour 30 g, cooking_oil 1.5 tbsp, salt, black_pepper]
  en: |
    Cauliflower cheese
    Boil the cauliflower florets in salted water for 5 minutes and drain well.
    Cook the flour in the oil for 1 minute, whisk in the milk and simmer for 4 minutes. Season and melt in most of the grated cheddar.
    Pour over the cauliflower in a dish, add the remaining cheddar and bake at 210°C for 20 minutes.
  fr: |
    Chou-fleur gratiné au cheddar
    Blanchissez les bouquets de chou-fleur 5 minutes à l’eau salée et égouttez bien.
    Cuisez la farine 1 minute dans l’huile, versez le lait en fouettant et laissez épaissir 4 minutes. Assaisonnez et ajoutez presque tout le cheddar.
    Nappez le chou-fleur, parsemez du reste de cheddar et gratinez 20 minutes à 210°C.
  es: |
    Coliflor gratinada con cheddar
    Cuece la coliflor en ramitos 5 minutos en agua con sal y escurre bien.
    Tuesta la harina 1 minuto en el aceite, añade la leche batiendo y cuece 4 minutos. Salpimienta y funde casi todo el cheddar.
    Cubre la coliflor, esparce el resto del queso y hornea 20 minutos a 210°C.
  ja: |
    カリフラワーチーズ
    小房のカリフラワーを塩湯で5分ゆで、よく湯をきる。
    小麦粉を油で1分炒め、牛乳でのばして4分煮る。塩こしょうし、チェダーの大半を溶かす。
    耐熱皿のカリフラワーにかけ、残りのチーズをのせて210°Cで20分焼く。
  ko: |
    콜리플라워 치즈 그라탱
    콜리플라워 송이를 소금물에 5분 삶아 물기를 뺀다.
    밀가루를 기름에 1분 볶고 우유를 풀어 4분 끓인다. 소금, 후추로 간하고 체더 대부분을 녹인다.
    콜리플라워에 붓고 남은 치즈를 뿌려 210°C에서 20분 굽는다.
  zh: |
    奶酪焗花菜
    花菜掰小朵，用盐水煮5分钟，沥干。
    面粉用油炒1分钟，搅入牛奶煮4分钟，加盐、胡椒和大部分奶酪丝。
    浇在花菜上，撒余下的奶酪，以210°C烤20分钟。
toad-in-the-hole:
  category: bake
  cuisine: british
  slots: [dinner]
  moods: [comforting, adventurous]
  servings: 4
  minutes: 50
  colour: golden
  ingredients: [sausage 8 piece, egg 3 piece, flour 140 g, milk 250 ml, cooking_oil 2 tbsp, salt]
  en: |
    Toad in the hole (sausages in batter)
    Whisk the eggs, flour, milk and salt to a smooth batter and let it stand.
    Roast the sausages in the oil in a metal tin at 220°C for 15 minutes.
    Pour the batter into the hot tin and bake for 25 minutes without opening the door, until risen and set and the sausages are 74°C.
  fr: |
    Toad in the hole (saucisses en pâte soufflée)
    Fouettez œufs, farine, lait et sel en pâte lisse et laissez reposer.
    Rôtissez les saucisses dans l’huile 15 minutes à 220°C, dans un plat en métal.
    Versez la pâte dans le plat brûlant et cuisez 25 minutes sans ouvrir, jusqu’à ce qu’elle soit gonflée et les saucisses à 74°C.
  es: |
    Toad in the hole (salchichas en masa al horno)
    Bate huevos, harina, leche y sal y deja reposar la masa.
    Asa las salchichas con el aceite 15 minutos a 220°C en un molde metálico.
    Vierte la masa en el molde caliente y hornea 25 minutos sin abrir, hasta que suba y cuaje y las salchichas estén a 74°C.
  ja: |
    トード・イン・ザ・ホール
    卵、小麦粉、牛乳、塩をなめらかに混ぜて休ませる。
    金属の型に油とソーセージを入れ、220°Cで15分焼く。
    熱い型に生地を流し、扉を開けずに25分、生地が固まりソーセージが74°Cになるまで焼く。
  ko: |
    토드 인 더 홀 (소시지 반죽 구이)
    달걀, 밀가루, 우유, 소금을 곱게 섞어 둔다.
    금속 틀에 기름과 소시지를 넣고 220°C에서 15분 굽는다.
    뜨거운 틀에 반죽을 붓고 문을 열지 않은 채 25분, 반죽이 익고 소시지가 74°C가 되게 굽는다.
  zh: |
    英式面糊烤香肠
    鸡蛋、面粉、牛奶和盐搅成顺滑面糊，静置。
    金属烤盘中放油和香肠，以220°C烤15分钟。
    趁热倒入面糊，不开门烤25分钟，至膨起凝固、香肠达74°C。
meatloaf-with-green-beans:
  category: bake
  cuisine: american
  slots: [dinner]
  moods: [comforting]
  servings: 4
  minutes: 75
  colour: brown
  ingredients: [ground_beef 600 g, green_beans 400 g, onion 1 piece, breadcrumbs 70 g, egg 1 piece, ketchup 6 tbsp, salt, black_pepper]
  en: |
    Meatloaf with green beans
    Mix the beef with the grated onion, breadcrumbs, egg, a third of the ketchup, salt and pepper.
    Shape into a loaf on a tray, spread with the remaining ketchup and bake at 180°C for 55 minutes, to 71°C.
    Rest for 10 minutes while you boil the green beans until tender, then slice.
  fr: |
    Pain de viande et haricots verts
    Mélangez le bœuf, l’oignon râpé, la chapelure, l’œuf, un tiers du ketchup, sel et poivre.
    Façonnez un pain, nappez du reste de ketchup et cuisez 55 minutes à 180°C, jusqu’à 71°C à cœur.
    Laissez reposer 10 minutes, le temps de cuire les haricots à l’eau, puis tranchez.
  es: |
    Rollo de carne con judías verdes
    Mezcla la carne con la cebolla rallada, el pan rallado, el huevo, un tercio del kétchup, sal y pimienta.
    Forma un rollo, úntalo con el resto del kétchup y hornea 55 minutos a 180°C, hasta 71°C.
    Deja reposar 10 minutos mientras hierves las judías y córtalo.
  ja: |
    ミートローフ いんげん添え
    ひき肉、すりおろした玉ねぎ、パン粉、卵、ケチャップの三分の一、塩こしょうを混ぜる。
    天板で形を整えて残りのケチャップを塗り、180°Cで55分、中心が71°Cになるまで焼く。
    10分休ませる間にいんげんをゆで、切った肉に添える。
  ko: |
    미트로프와 그린빈
    소고기에 간 양파, 빵가루, 달걀, 케첩 삼분의 일, 소금, 후추를 섞는다.
    덩어리로 빚어 남은 케첩을 바르고 180°C에서 55분, 속이 71°C가 되게 굽는다.
    10분 두는 동안 그린빈을 삶고 고기를 썰어 낸다.
  zh: |
    美式烤肉糕配四季豆
    牛肉末加洋葱泥、面包糠、鸡蛋、三分之一的番茄酱、盐和胡椒拌匀。
    整成长条，抹上余下的番茄酱，以180°C烤55分钟至71°C。
    静置10分钟后切片，同时把四季豆煮熟作配菜。
fig-and-goat-cheese-tart:
  category: pie
  cuisine: international
  slots: [lunch, dinner]
  moods: [adventurous]
  servings: 4
  minutes: 45
  colour: purple
  ingredients: [puff_pastry 280 g, fig 6 piece, goat_cheese 150 g, red_onion 2 piece, olive_oil 1 tbsp, salt, black_pepper]
  en: |
    Fig, onion and goat cheese tart
    Cook the sliced onions with the oil and salt over medium heat for 15 minutes, until soft and sweet.
    Spread over the pastry, leaving a 2 cm border, and add the quartered figs, goat cheese and pepper.
    Bake at 200°C for 22 minutes, until puffed and crisp underneath.
  fr: |
    Tarte fine figues, oignons et chèvre
    Faites fondre les oignons émincés 15 minutes dans l’huile avec du sel.
    Étalez-les sur la pâte en laissant 2 cm de bord ; ajoutez figues en quartiers, chèvre et poivre.
    Cuisez 22 minutes à 200°C, jusqu’à ce que le dessous croustille.
  es: |
    Hojaldre de higos, cebolla y queso de cabra
    Pocha la cebolla en juliana 15 minutos con el aceite y sal.
    Extiéndela sobre el hojaldre dejando 2 cm de borde y añade los higos en cuartos, el queso y pimienta.
    Hornea 22 minutos a 200°C, hasta que la base cruja.
  ja: |
    いちじくとシェーブルのパイ
    薄切りの玉ねぎを油と塩で中火で15分炒める。
    縁を2cm残してパイ生地に広げ、くし形のいちじく、チーズ、こしょうをのせる。
    200°Cで22分、底がさくっとするまで焼く。
  ko: |
    무화과 염소 치즈 타르트
    채 썬 양파를 기름, 소금과 중불로 15분 볶는다.
    가장자리 2cm를 남기고 파이지에 편 뒤 썬 무화과, 치즈, 후추를 올린다.
    200°C에서 바닥이 바삭해지게 22분 굽는다.
  zh: |
    无花果山羊奶酪酥皮挞
    洋葱丝加油和盐，中火炒15分钟至软甜。
    铺在酥皮上，留2厘米边，放无花果块、奶酪和胡椒。
    以200°C烤22分钟至底部酥脆。
baked-sweet-potato-with-cottage-cheese:
  category: bake
  cuisine: international
  slots: [lunch, dinner]
  moods: [light]
  servings: 2
  minutes: 40
  colour: orange
  ingredients: [sweet_potato 3 piece, cottage_cheese 250 g, spring_onion 2 piece, olive_oil 1 tbsp, salt, black_pepper]
  en: |
    Baked sweet potatoes with cottage cheese
    Halve the sweet potatoes lengthwise, rub with the oil and salt, and bake cut side down at 210°C for 35 minutes, until soft.
    Mix the cottage cheese with the sliced spring onions and pepper.
    Turn the halves over, crush the flesh and pile the cottage cheese on top.
  fr: |
    Patates douces rôties au cottage cheese
    Fendez les patates douces, huilez, salez et cuisez-les face coupée dessous 35 minutes à 210°C.
    Mêlez le cottage cheese aux oignons nouveaux émincés et poivrez.
    Retournez les patates, écrasez la chair et garnissez.
  es: |
    Boniatos asados con queso cottage
    Parte los boniatos a lo largo, úntalos con aceite y sal y ásalos boca abajo 35 minutos a 210°C.
    Mezcla el queso con la cebolleta picada y pimienta.
    Dales la vuelta, chafa la pulpa y pon el queso encima.
  ja: |
    焼きさつまいものカッテージチーズのせ
    さつまいもを縦半分に切って油と塩を塗り、切り口を下にして210°Cで35分焼く。
    カッテージチーズに小口切りのねぎとこしょうを混ぜる。
    いもを返して軽くつぶし、チーズをのせる。
  ko: |
    코티지 치즈를 올린 군고구마
    고구마를 길게 반 갈라 기름과 소금을 바르고 엎어서 210°C에서 35분 굽는다.
    코티지 치즈에 송송 썬 파와 후추를 섞는다.
    고구마를 뒤집어 속을 으깨고 치즈를 올린다.
  zh: |
    茅屋奶酪烤红薯
    红薯纵向对半切，抹油和盐，切面朝下以210°C烤35分钟。
    茅屋奶酪拌入葱花和胡椒。
    红薯翻面压松，堆上奶酪。
