sweet-potatoes-with-hummus-and-spinach:
  category: bake
  cuisine: middle_eastern
  slots: [lunch, dinner]
  moods: [comforting, light]
  servings: 2
  minutes: 50
  colour: orange
  ingredients: [sweet_potato 3 piece, hummus 140 g, spinach 150 g, olive_oil 1 tbsp, salt, black_pepper]
  en: |
    Baked sweet potatoes with hummus and spinach
    Halve the sweet potatoes, rub with half the oil and bake cut side down at 210°C for 35 minutes, until soft.
    Wilt the spinach in the remaining oil over medium heat for 2 minutes and season.
    Fluff the flesh with salt and top with the spinach and hummus.
  fr: |
    Patates douces au houmous et aux épinards
    Fendez les patates douces, frottez-les de la moitié de l’huile et enfournez, chair dessous, 35 minutes à 210°C.
    Faites tomber les épinards 2 minutes dans le reste d’huile ; assaisonnez.
    Écrasez la chair, salez et garnissez d’épinards et de houmous.
  es: |
    Boniatos asados con hummus y espinacas
    Parte los boniatos, úntalos con la mitad del aceite y ásalos boca abajo 35 minutos a 210°C.
    Saltea las espinacas 2 minutos en el resto y salpimienta.
    Ahueca la pulpa, sala y cubre con espinacas y hummus.
  ja: |
    焼きいものフムスとほうれん草のせ
    さつまいもを縦に割って油の半量を塗り、切り口を下に210°Cで35分焼く。
    ほうれん草を残りの油で2分炒め、塩こしょうする。
    いもをほぐして塩をふり、ほうれん草とフムスをのせる。
  ko: |
    후무스 시금치 군고구마
    고구마를 반 갈라 기름 절반을 바르고 엎어서 210°C에서 35분 굽는다.
    시금치를 남은 기름에 2분 볶아 간한다.
    고구마 속을 풀어 소금을 뿌리고 시금치와 후무스를 올린다.
  zh: |
    烤红薯配鹰嘴豆泥和菠菜
    红薯对半切，抹一半油，切面朝下210°C烤35分钟至软。
    菠菜用余油炒2分钟，调味。
    拨松薯肉撒盐，放菠菜和鹰嘴豆泥。
garlicky-spinach-pasta:
  category: pasta
  cuisine: italian
  slots: [lunch, dinner]
  moods: [quick]
  servings: 2
  minutes: 15
  colour: green
  ingredients: [pasta 180 g, spinach 250 g, garlic 4 clove, olive_oil 3 tbsp, salt, black_pepper]
  en: |
    Garlicky spinach pasta
    Boil the pasta in salted water for about 10 minutes, saving a cup of the water.
    Meanwhile fry the sliced garlic in the oil over low heat for 3 minutes, until pale gold. Wilt in the spinach for 2 minutes.
    Toss with the pasta, a splash of its water, salt and pepper.
  fr: |
    Pâtes aux épinards et à l’ail
    Cuisez les pâtes environ 10 minutes à l’eau salée ; gardez une tasse d’eau.
    Entre-temps, blondissez l’ail émincé dans l’huile 3 minutes à feu doux, puis faites-y tomber les épinards 2 minutes.
    Mêlez aux pâtes avec un peu d’eau de cuisson, sel et poivre.
  es: |
    Pasta con espinacas al ajillo
    Cuece la pasta unos 10 minutos en agua con sal y guarda una taza.
    Mientras, dora el ajo laminado en el aceite 3 minutos a fuego suave y rehoga las espinacas 2 minutos.
    Mezcla con la pasta, algo de su agua, sal y pimienta.
  ja: |
    ほうれん草のガーリックパスタ
    パスタを塩水で約10分ゆで、ゆで汁を取っておく。
    その間に薄切りのにんにくを油で弱火で3分炒め、ほうれん草を加えて2分炒める。
    パスタ、ゆで汁少々、塩こしょうとあえる。
  ko: |
    시금치 마늘 파스타
    파스타를 소금물에 약 10분 삶고 면수를 남긴다.
    그동안 편 마늘을 기름에 약불로 3분, 시금치를 넣고 2분 볶는다.
    파스타, 면수 약간, 소금, 후추와 섞는다.
  zh: |
    蒜香菠菜意面
    意面用盐水煮约10分钟，留一杯面汤。
    同时用油小火煸蒜片3分钟，下菠菜炒2分钟。
    加意面、少许面汤、盐和胡椒拌匀。
creamy-avocado-pasta:
  category: pasta
  cuisine: international
  slots: [lunch, dinner]
  moods: [quick, adventurous]
  servings: 2
  minutes: 15
  colour: green
  ingredients: [pasta 170 g, avocado 1 piece, lemon 0.5 piece, olive_oil 1 tbsp, salt, black_pepper]
  en: |
    Creamy avocado pasta
    Boil the pasta in salted water for about 10 minutes, saving a cup of the water.
    Blend the avocado with the lemon zest and juice, oil, salt and enough of the water to pour.
    Toss with the pasta off the heat and add plenty of pepper.
  fr: |
    Pâtes à la crème d’avocat
    Cuisez les pâtes environ 10 minutes à l’eau salée ; gardez une tasse d’eau.
    Mixez l’avocat avec zeste et jus de citron, huile, sel et un peu d’eau de cuisson.
    Mêlez aux pâtes hors du feu et poivrez bien.
  es: |
    Pasta con crema de aguacate
    Cuece la pasta unos 10 minutos en agua con sal y guarda una taza.
    Tritura el aguacate con ralladura y zumo de limón, aceite, sal y algo del agua.
    Mezcla con la pasta fuera del fuego y pon pimienta.
  ja: |
    アボカドクリームパスタ
    パスタを塩水で約10分ゆで、ゆで汁を取っておく。
    アボカドをレモンの皮と果汁、油、塩、ゆで汁適量と撹拌する。
    火から下ろしてパスタとあえ、こしょうをふる。
  ko: |
    아보카도 크림 파스타
    파스타를 소금물에 약 10분 삶고 면수를 남긴다.
    아보카도를 레몬 제스트와 즙, 기름, 소금, 면수와 간다.
    불을 끄고 파스타와 버무려 후추를 뿌린다.
  zh: |
    牛油果酱意面
    意面用盐水煮约10分钟，留一杯面汤。
    牛油果加柠檬皮屑和汁、油、盐及适量面汤打成酱。
    离火拌入意面，撒胡椒。
pasta-with-yogurt-and-browned-onions:
  category: pasta
  cuisine: greek
  slots: [lunch, dinner]
  moods: [comforting, adventurous]
  servings: 2
  minutes: 35
  colour: cream
  ingredients: [pasta 170 g, yogurt 220 g, onion 2 piece, olive_oil 2 tbsp, salt, black_pepper]
  en: |
    Pasta with yogurt and browned onions
    Cook the sliced onions in the oil with salt over medium heat for 25 minutes, stirring, until deep brown.
    Meanwhile boil the pasta for about 10 minutes and whisk a few spoonfuls of its water into the yogurt.
    Toss the drained pasta with the yogurt off the heat, season and heap on the onions.
  fr: |
    Pâtes au yaourt et aux oignons caramélisés
    Faites brunir les oignons émincés et salés dans l’huile 25 minutes à feu moyen.
    Entre-temps, cuisez les pâtes environ 10 minutes et détendez le yaourt avec un peu de leur eau.
    Mêlez pâtes et yaourt hors du feu, assaisonnez et couvrez d’oignons.
  es: |
    Pasta con yogur y cebolla caramelizada
    Dora la cebolla en juliana con el aceite y sal 25 minutos a fuego medio.
    Mientras, cuece la pasta unos 10 minutos y aligera el yogur con algo de su agua.
    Mezcla pasta y yogur fuera del fuego, salpimienta y cubre con la cebolla.
  ja: |
    あめ色玉ねぎのヨーグルトパスタ
    薄切りの玉ねぎを油と塩で中火で25分、あめ色に炒める。
    その間にパスタを約10分ゆで、ゆで汁少々でヨーグルトをのばす。
    火から下ろしてあえ、塩こしょうして玉ねぎをのせる。
  ko: |
    볶은 양파 요거트 파스타
    채 썬 양파를 기름, 소금과 중불로 25분 갈색이 나게 볶는다.
    그동안 파스타를 약 10분 삶고 면수 약간으로 요거트를 푼다.
    불을 끄고 버무려 간한 뒤 양파를 올린다.
  zh: |
    焦香洋葱酸奶意面
    洋葱丝加油和盐，中火炒25分钟至深褐色。
    同时将意面煮约10分钟，用几勺面汤调开酸奶。
    离火拌匀并调味，铺上洋葱。
spanakorizo:
  category: rice
  cuisine: greek
  slots: [lunch, dinner]
  moods: [comforting, light]
  servings: 2
  minutes: 35
  colour: green
  ingredients: [spinach 400 g, rice 130 g, lemon 0.5 piece, water 400 ml, olive_oil 3 tbsp, salt, black_pepper]
  en: |
    Spanakorizo (Greek spinach rice)
    Wilt the roughly chopped spinach in the oil over medium heat for 3 minutes.
    Add the rice, water and salt, cover and simmer for 18 minutes, until soft and moist.
    Stir in the lemon juice and pepper and rest for 5 minutes.
  fr: |
    Spanakorizo (riz grec aux épinards)
    Faites tomber les épinards hachés dans l’huile 3 minutes à feu moyen.
    Ajoutez riz, eau et sel ; mijotez 18 minutes à couvert.
    Ajoutez jus de citron et poivre, puis laissez reposer 5 minutes.
  es: |
    Spanakorizo (arroz griego con espinacas)
    Rehoga las espinacas troceadas en el aceite 3 minutos a fuego medio.
    Añade arroz, agua y sal, tapa y cuece 18 minutos, hasta que quede meloso.
    Pon el zumo de limón y pimienta y deja reposar 5 minutos.
  ja: |
    スパナコリゾ（ギリシャのほうれん草ご飯）
    ざく切りのほうれん草を油で中火で3分炒める。
    米、水、塩を加え、ふたをして弱火で18分煮る。
    レモン汁とこしょうを混ぜ、5分蒸らす。
  ko: |
    스파나코리조 (그리스식 시금치밥)
    썬 시금치를 기름에 중불로 3분 볶는다.
    쌀, 물, 소금을 넣고 덮어 약불로 18분 익힌다.
    레몬즙과 후추를 섞고 5분 뜸 들인다.
  zh: |
    希腊菠菜烩饭
    菠菜切段，用油中火炒3分钟。
    加米、水和盐，加盖小火煮18分钟至软润。
    拌入柠檬汁和胡椒，焖5分钟。
dairy-free-cream-of-mushroom-soup:
  category: soup
  cuisine: international
  slots: [lunch, dinner]
  moods: [comforting, light]
  servings: 2
  minutes: 30
  colour: brown
  ingredients: [mushroom 400 g, potato 2 piece, plant_milk 350 ml, water 300 ml, olive_oil 2 tbsp, salt, black_pepper]
  en: |
    Dairy-free cream of mushroom soup
    Brown the sliced mushrooms in the oil over high heat for 8 minutes and set a few aside.
    Add the diced potatoes, water and salt, cover and simmer for 12 minutes, until soft.
    Blend briefly with the unsweetened plant milk, warm through, add pepper and top with the saved mushrooms.
  fr: |
    Velouté de champignons végétal
    Dorez les champignons émincés dans l’huile 8 minutes à feu vif ; réservez-en un peu.
    Ajoutez pommes de terre en dés, eau et sel ; mijotez 12 minutes à couvert.
    Mixez avec la boisson végétale non sucrée, réchauffez, poivrez et garnissez de champignons.
  es: |
    Crema de champiñones sin lácteos
    Dora los champiñones laminados en el aceite 8 minutos a fuego fuerte y aparta unos pocos.
    Añade la patata en dados, el agua y sal, tapa y cuece 12 minutos.
    Tritura con la bebida vegetal sin azúcar, calienta y termina con pimienta y los champiñones.
  ja: |
    植物性ミルクのきのこポタージュ
    薄切りのきのこを油で強火で8分炒め、少し取り分ける。
    角切りのじゃがいも、水、塩を加え、ふたをして12分煮る。
    無糖の植物性ミルクと撹拌して温め、こしょうときのこをのせる。
  ko: |
    비건 버섯 크림수프
    썬 버섯을 기름에 센 불로 8분 볶아 조금 덜어 둔다.
    깍둑 썬 감자, 물, 소금을 넣고 덮어 12분 끓인다.
    무가당 식물성 우유와 갈아 데우고 후추와 남긴 버섯을 올린다.
  zh: |
    植物奶蘑菇浓汤
    蘑菇片用油大火炒8分钟，留出少许。
    加土豆丁、水和盐，加盖煮12分钟至软。
    加无糖植物奶打细后加热，撒胡椒，放上留出的蘑菇。
roasted-carrot-and-sweet-potato-soup:
  category: soup
  cuisine: british
  slots: [lunch, dinner]
  moods: [comforting, light]
  servings: 2
  minutes: 50
  colour: orange
  ingredients: [carrot 4 piece, sweet_potato 2 piece, onion 1 piece, water 750 ml, olive_oil 2 tbsp, salt, black_pepper]
  en: |
    Roasted carrot and sweet potato soup
    Peel the vegetables, cut into chunks, toss with the oil and salt and roast at 210°C for 30 minutes, until browned.
    Tip into a pot with the water and simmer for 8 minutes.
    Blend until smooth and season well.
  fr: |
    Velouté de carottes et patates douces rôties
    Pelez et coupez les légumes, huilez, salez et enfournez 30 minutes à 210°C.
    Mijotez-les 8 minutes dans l’eau.
    Mixez finement et assaisonnez.
  es: |
    Crema de zanahoria y boniato asados
    Pela y trocea la verdura, aliña con aceite y sal y asa 30 minutos a 210°C.
    Cuécela 8 minutos en el agua.
    Tritura fino y salpimienta.
  ja: |
    焼きにんじんとさつまいものポタージュ
    野菜は皮をむいて切り、油と塩をからめて210°Cで30分焼く。
    鍋に移し、水を加えて8分煮る。
    なめらかに撹拌し、塩こしょうで調える。
  ko: |
    구운 당근 고구마 수프
    채소는 껍질을 벗겨 썰고 기름, 소금에 버무려 210°C에서 30분 굽는다.
    냄비에 옮겨 물과 8분 끓인다.
    곱게 갈아 간한다.
  zh: |
    烤胡萝卜红薯浓汤
    蔬菜去皮切块，拌油和盐，210°C烤30分钟至上色。
    倒入锅中，加水煮8分钟。
    打至细滑，调味。
broccoli-and-cheese-stuffed-potatoes:
  category: bake
  cuisine: american
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 80
  colour: golden
  ingredients: [potato 3 piece, broccoli 200 g, cheese 100 g, olive_oil 1 tbsp, salt, black_pepper]
  en: |
    Twice-baked potatoes with broccoli and cheese
    Prick, oil and salt the potatoes and bake at 200°C for 55 minutes, until soft.
    Boil the chopped broccoli for 3 minutes. Halve the potatoes and mash their flesh with it, pepper and most of the grated cheese.
    Refill the skins, add the remaining cheese and bake for 12 minutes, until bubbling.
  fr: |
    Pommes de terre farcies au brocoli
    Piquez, huilez et salez les pommes de terre ; enfournez 55 minutes à 200°C.
    Ébouillantez le brocoli haché 3 minutes. Écrasez-le avec leur chair, du poivre et presque tout le fromage râpé.
    Garnissez les peaux, couvrez du reste de fromage et gratinez 12 minutes.
  es: |
    Patatas rellenas de brócoli y queso
    Pincha las patatas, úntalas de aceite y sal y asa 55 minutos a 200°C.
    Hierve el brócoli picado 3 minutos. Cháfalo con la pulpa, pimienta y casi todo el queso rallado.
    Rellena las pieles, cubre con el resto del queso y hornea 12 minutos.
  ja: |
    ブロッコリーとチーズのスタッフドポテト
    じゃがいもに穴をあけて油と塩をまぶし、200°Cで55分焼く。
    刻んだブロッコリーを3分ゆで、くり抜いたいも、こしょう、チーズの大半とつぶす。
    皮に詰めて残りのチーズをのせ、12分焼く。
  ko: |
    브로콜리 치즈 통감자구이
    감자를 찔러 기름과 소금을 바르고 200°C에서 55분 굽는다.
    다진 브로콜리를 3분 데쳐 파낸 감자 속, 후추, 치즈 대부분과 으깬다.
    껍질에 채우고 남은 치즈를 올려 12분 굽는다.
  zh: |
    西兰花奶酪焗土豆
    土豆扎孔，抹油和盐，200°C烤55分钟至软。
    西兰花切碎焯3分钟，与挖出的土豆肉、胡椒和大部分奶酪压匀。
    填回皮中，撒余下奶酪再烤12分钟。
roasted-carrots-on-hummus:
  category: roast
  cuisine: middle_eastern
  slots: [lunch]
  moods: [adventurous, light]
  servings: 2
  minutes: 35
  colour: orange
  ingredients: [carrot 6 piece, hummus 200 g, bread 2 slice, olive_oil 1 tbsp, salt, black_pepper]
  en: |
    Roasted carrots on hummus
    Halve the carrots lengthwise, toss with the oil, salt and pepper and roast at 220°C for 25 minutes, until charred at the tips.
    Spread the hummus over plates and pile on the carrots.
    Toast the bread for scooping.
  fr: |
    Carottes rôties sur houmous
    Fendez les carottes, huilez, assaisonnez et enfournez 25 minutes à 220°C.
    Étalez le houmous dans les assiettes et posez-y les carottes.
    Servez avec le pain grillé.
  es: |
    Zanahorias asadas sobre hummus
    Abre las zanahorias a lo largo, aliña con aceite, sal y pimienta y asa 25 minutos a 220°C.
    Extiende el hummus en los platos y pon encima las zanahorias.
    Sirve con el pan tostado.
  ja: |
    ローストにんじんのフムス添え
    にんじんを縦に割り、油と塩こしょうをからめて220°Cで25分焼く。
    皿にフムスを広げ、にんじんを盛る。
    焼いたパンですくって食べる。
  ko: |
    구운 당근과 후무스
    당근을 길게 갈라 기름, 소금, 후추에 버무려 220°C에서 25분 굽는다.
    접시에 후무스를 펴고 당근을 올린다.
    구운 빵으로 떠먹는다.
  zh: |
    烤胡萝卜配鹰嘴豆泥
    胡萝卜纵剖，拌油、盐和胡椒，220°C烤25分钟至微焦。
    盘中抹开鹰嘴豆泥，放上胡萝卜。
    配烤面包蘸食。
tomato-and-pepper-rice:
  category: rice
  cuisine: portuguese
  slots: [lunch, dinner]
  moods: [comforting, light]
  servings: 2
  minutes: 35
  colour: red
  ingredients: [tomato 4 piece, bell_pepper 1 piece, rice 150 g, water 450 ml, olive_oil 2 tbsp, salt, black_pepper]
  en: |
    Arroz de tomate (soupy tomato and pepper rice)
    Soften the diced pepper in the oil over medium heat for 5 minutes.
    Grate in the tomatoes and cook for 7 minutes, until thick.
    Add the rice, water and salt and simmer for 16 minutes, stirring now and then, until tender but still loose. Add pepper.
  fr: |
    Riz portugais à la tomate
    Faites fondre le poivron en dés dans l’huile 5 minutes à feu moyen.
    Râpez-y les tomates et réduisez 7 minutes.
    Ajoutez riz, eau et sel ; mijotez 16 minutes en remuant parfois, en le gardant coulant. Poivrez.
  es: |
    Arroz caldoso de tomate y pimiento
    Pocha el pimiento picado en el aceite 5 minutos a fuego medio.
    Añade el tomate rallado y sofríe 7 minutos.
    Echa arroz, agua y sal y cuece 16 minutos, removiendo a ratos. Pon pimienta.
  ja: |
    ポルトガル風トマトご飯
    角切りのパプリカを油で中火で5分炒める。
    トマトをすりおろして加え、7分煮詰める。
    米、水、塩を加え、時々混ぜて16分、汁気が残る程度に煮てこしょうをふる。
  ko: |
    포르투갈식 토마토밥
    잘게 썬 파프리카를 기름에 중불로 5분 볶는다.
    토마토를 갈아 넣고 7분 졸인다.
    쌀, 물, 소금을 넣고 가끔 저으며 16분 촉촉하게 끓여 후추를 뿌린다.
  zh: |
    葡式番茄甜椒烩饭
    甜椒丁用油中火炒5分钟。
    擦入番茄泥，煮7分钟至浓。
    加米、水和盐，不时搅动煮16分钟，至米熟带汤，撒胡椒。
cucumber-and-egg-fried-rice:
  category: rice
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [quick]
  servings: 2
  minutes: 15
  colour: golden
  ingredients: [cucumber 1 piece, egg 4 piece, cooked_rice 380 g, cooking_oil 1.5 tbsp, salt, black_pepper]
  en: |
    Cucumber and egg fried rice
    Seed and dice the cucumber. Scramble the eggs in the oil over high heat for 1 minute.
    Add the rice and fry for 4 minutes, breaking up lumps, until steaming hot throughout.
    Toss in the cucumber for 1 minute, so it stays crisp, and season.
  fr: |
    Riz sauté aux œufs et au concombre
    Épépinez le concombre et coupez-le en dés. Brouillez les œufs dans l’huile 1 minute à feu vif.
    Ajoutez le riz et sautez 4 minutes, jusqu’à ce qu’il soit brûlant.
    Ajoutez le concombre 1 minute et assaisonnez.
  es: |
    Arroz frito con huevo y pepino
    Corta el pepino sin semillas en dados. Revuelve los huevos en el aceite 1 minuto a fuego fuerte.
    Añade el arroz y saltea 4 minutos, hasta que humee por completo.
    Saltea con el pepino 1 minuto y salpimienta.
  ja: |
    きゅうりと卵のチャーハン
    きゅうりは種を除いて角切りにする。卵を油で強火で1分炒める。
    ご飯を加え、全体が熱くなるまで4分炒める。
    きゅうりを加えて1分炒め、塩こしょうする。
  ko: |
    오이 달걀볶음밥
    오이는 씨를 빼고 잘게 썬다. 달걀을 기름에 센 불로 1분 볶는다.
    밥을 넣고 속까지 뜨겁게 4분 볶는다.
    오이를 넣어 1분 볶고 간한다.
  zh: |
    黄瓜蛋炒饭
    黄瓜去籽切丁。热油大火炒蛋1分钟。
    下米饭炒散4分钟至热透。
    加黄瓜炒1分钟，用盐和胡椒调味。
