kimchi-fried-rice:
  category: rice
  cuisine: korean
  slots: [lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 15
  colour: red
  loved: true
  ingredients: [cooked_rice 380 g, kimchi 220 g, egg 2 piece, sesame_oil 2 tsp, cooking_oil 1.5 tbsp]
  en: |
    Kimchi fried rice
    Fry the eggs in half the oil over medium heat for 4 minutes, until set, and lift out.
    Fry the chopped kimchi in the remaining oil for 4 minutes, until its edges brown.
    Add the rice and a splash of kimchi brine and fry over high heat for 4 minutes, until steaming hot. Stir in the sesame oil and top with the eggs.
  fr: |
    Riz sauté au kimchi
    Cuisez les œufs au plat 4 minutes à feu moyen dans la moitié de l’huile, jusqu’à ce qu’ils soient pris. Réservez.
    Dorez le kimchi haché 4 minutes dans le reste d’huile.
    Sautez-y le riz avec un peu de jus de kimchi 4 minutes à feu vif, jusqu’à ce qu’il fume. Ajoutez l’huile de sésame et les œufs.
  es: |
    Arroz frito con kimchi
    Fríe los huevos con la mitad del aceite 4 minutos a fuego medio, hasta que cuajen. Reserva.
    Dora el kimchi picado 4 minutos con el resto.
    Saltea el arroz con un poco de jugo de kimchi 4 minutos a fuego fuerte, hasta que humee. Añade el aceite de sésamo y los huevos.
  ja: |
    キムチチャーハン
    半量の油で卵を中火で4分、固めの目玉焼きにして取り出す。
    残りの油で刻んだキムチを4分炒める。
    ご飯とキムチの汁少々を加えて強火で熱々になるまで4分炒め、ごま油を混ぜて卵をのせる。
  ko: |
    김치볶음밥
    기름 절반에 달걀을 중불로 4분 완숙으로 부쳐 덜어 둔다.
    남은 기름에 송송 썬 김치를 4분 볶는다.
    밥과 김칫국물 약간을 넣고 센 불에서 속까지 뜨겁게 4분 볶은 뒤 참기름을 섞고 달걀을 올린다.
  zh: |
    泡菜炒饭
    用一半油中火煎蛋4分钟至凝固，盛出。
    余油炒泡菜碎4分钟至微焦。
    加米饭和少许泡菜汁，大火炒4分钟至热透，拌入香油，放上煎蛋。

bibimbap:
  category: rice
  cuisine: korean
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 30
  colour: red
  loved: true
  ingredients: [cooked_rice 340 g, spinach 150 g, carrot 1 piece, bean_sprouts 120 g, shiitake 80 g, egg 2 piece, gochujang 2 tbsp, sesame_oil 1 tbsp, cooking_oil 1 tbsp, salt]
  en: |
    Vegetable bibimbap
    Blanch the bean sprouts for 2 minutes and the spinach for 30 seconds. Squeeze, and season each with salt and sesame oil.
    Fry the shredded carrot, then the sliced shiitake, in the oil with salt for 3 minutes each. Fry the eggs until set.
    Arrange everything on steaming hot rice, add the gochujang and mix well at the table.
  fr: |
    Bibimbap aux légumes
    Blanchissez les pousses 2 minutes et les épinards 30 secondes. Pressez et assaisonnez de sel et d’huile de sésame.
    Sautez la carotte en julienne, puis les shiitakés émincés, 3 minutes chacun avec huile et sel. Cuisez les œufs au plat, bien pris.
    Disposez sur le riz fumant, ajoutez le gochujang et mélangez à table.
  es: |
    Bibimbap de verduras
    Escalda los brotes 2 minutos y las espinacas 30 segundos. Escurre y aliña con sal y aceite de sésamo.
    Saltea la zanahoria en juliana y luego las shiitake laminadas, 3 minutos cada una, con aceite y sal. Fríe los huevos hasta que cuajen.
    Coloca todo sobre el arroz humeante, añade el gochujang y mezcla en la mesa.
  ja: |
    野菜ビビンバ
    もやしは2分、ほうれん草は30秒ゆでて絞り、それぞれ塩とごま油であえる。
    細切りのにんじんと薄切りのしいたけを油と塩で3分ずつ炒め、卵は固めの目玉焼きにする。
    熱々のご飯に盛り、コチュジャンを加えてよく混ぜて食べる。
  ko: |
    나물 비빔밥
    숙주는 2분, 시금치는 30초 데쳐 짜고 각각 소금과 참기름에 무친다.
    채 썬 당근과 표고를 기름에 소금 간해 3분씩 볶고 달걀은 완숙으로 부친다.
    뜨거운 밥에 둘러 담고 고추장을 넣어 비벼 먹는다.
  zh: |
    韩式蔬菜拌饭
    豆芽焯2分钟，菠菜焯30秒，挤干后分别用盐和香油拌匀。
    胡萝卜丝和香菇片加油、盐各炒3分钟，鸡蛋煎至凝固。
    码在热透的米饭上，加韩式辣酱拌匀吃。

gyeran-bap:
  category: rice
  cuisine: korean
  slots: [breakfast, lunch]
  moods: [quick, comforting, light]
  servings: 2
  minutes: 10
  colour: golden
  ingredients: [egg 4 piece, cooked_rice 300 g, soy_sauce 1.5 tbsp, sesame_oil 2 tsp, cooking_oil 2 tsp]
  en: |
    Gyeran bap (fried egg and soy sauce rice)
    Fry the eggs in the oil over medium-high heat for 3 minutes, until lacy, then flip for 1 minute to set.
    Slide onto steaming hot rice.
    Add the soy sauce and sesame oil and chop everything together with a spoon.
  fr: |
    Gyeran bap (riz à l’œuf frit et au soja)
    Faites frire les œufs 3 minutes dans l’huile à feu assez vif, puis retournez-les 1 minute pour qu’ils prennent.
    Glissez-les sur le riz fumant.
    Arrosez de sauce soja et d’huile de sésame et mélangez à la cuillère.
  es: |
    Gyeran bap (arroz con huevo frito y soja)
    Fríe los huevos en el aceite 3 minutos a fuego vivo y voltéalos 1 minuto para que cuajen.
    Ponlos sobre el arroz humeante.
    Añade la soja y el aceite de sésamo y rómpelo todo con la cuchara.
  ja: |
    ケランパプ（目玉焼きご飯）
    卵を油で強めの中火で3分焼き、返して1分固める。
    熱々のご飯にのせる。
    しょうゆとごま油をかけ、スプーンでくずして混ぜる。
  ko: |
    간장계란밥
    달걀을 기름에 중강불로 3분 부치고 뒤집어 1분 더 익힌다.
    뜨거운 밥에 올린다.
    간장과 참기름을 두르고 숟가락으로 잘라 가며 비빈다.
  zh: |
    韩式酱油煎蛋拌饭
    鸡蛋用油中大火煎3分钟，翻面再煎1分钟至凝固。
    盖在热透的米饭上。
    淋酱油和香油，用勺子切碎拌匀。

gimbap:
  category: rice
  cuisine: korean
  slots: [lunch]
  moods: [comforting]
  servings: 2
  minutes: 35
  colour: green
  ingredients: [cooked_rice 400 g, nori 3 sheet, egg 2 piece, ham 3 slice, carrot 1 piece, cucumber 0.5 piece, sesame_oil 1 tbsp, cooking_oil 2 tsp, salt]
  en: |
    Gimbap (Korean seaweed rice rolls)
    Heat the rice until steaming, season with salt and most of the sesame oil, and let it cool a little.
    Cook the beaten eggs in the oil as a flat omelette until set, then fry the shredded carrot for 2 minutes. Cut the omelette, ham and cucumber into strips.
    Spread rice thinly on the nori, line up the fillings and roll tightly. Brush with sesame oil and slice.
  fr: |
    Gimbap (rouleaux de riz coréens)
    Chauffez le riz jusqu’à ce qu’il fume, assaisonnez de sel et de presque toute l’huile de sésame, et laissez tiédir.
    Cuisez les œufs battus en omelette plate bien prise dans l’huile, puis la carotte en julienne 2 minutes. Taillez omelette, jambon et concombre en lanières.
    Étalez le riz sur le nori, garnissez et roulez serré. Lustrez d’huile de sésame et tranchez.
  es: |
    Gimbap (rollos de arroz coreanos)
    Calienta el arroz hasta que humee, alíñalo con sal y casi todo el aceite de sésamo y témplalo.
    Cuaja los huevos batidos en una tortilla plana en el aceite y saltea la zanahoria en juliana 2 minutos. Corta en tiras la tortilla, el jamón y el pepino.
    Extiende el arroz sobre el nori, rellena y enrolla apretando. Pinta con aceite de sésamo y corta.
  ja: |
    キンパ
    熱々のご飯に塩とごま油の大半を混ぜ、粗熱を取る。
    油で卵を平たく焼き固め、細切りのにんじんを2分炒める。卵、ハム、きゅうりを細長く切る。
    のりにご飯を薄く広げて具をきつく巻き、ごま油を塗って切る。
  ko: |
    김밥
    뜨겁게 데운 밥에 소금과 참기름 대부분을 섞어 한 김 식힌다.
    기름에 달걀지단을 부치고 채 썬 당근을 2분 볶는다. 지단, 햄, 오이를 길게 썬다.
    김에 밥을 얇게 펴고 속을 올려 단단히 만 뒤 참기름을 발라 썬다.
  zh: |
    韩式紫菜包饭
    米饭热透，拌入盐和大部分香油，稍晾。
    用油摊熟蛋饼，胡萝卜丝炒2分钟。蛋饼、火腿和黄瓜切条。
    海苔上薄铺米饭，放馅卷紧，刷香油后切段。

gim-jumeokbap:
  category: rice
  cuisine: korean
  slots: [breakfast]
  moods: [quick, light]
  servings: 2
  minutes: 10
  colour: white
  ingredients: [cooked_rice 360 g, nori 3 sheet, sesame_oil 1 tbsp, sesame_seeds 1 tbsp, salt]
  en: |
    Jumeokbap (seaweed rice balls)
    Toast the nori in a dry pan for 30 seconds and crumble it finely.
    Heat the rice until steaming and mix with the nori, sesame oil, sesame seeds and salt.
    When cool enough to handle, squeeze into bite-size balls.
  fr: |
    Jumeokbap (boulettes de riz aux algues)
    Grillez le nori 30 secondes à sec et émiettez-le finement.
    Chauffez le riz jusqu’à ce qu’il fume et mêlez-y nori, huile de sésame, sésame et sel.
    Dès qu’il a tiédi, pressez-le en petites boules.
  es: |
    Jumeokbap (bolitas de arroz con alga)
    Tuesta el nori 30 segundos en una sartén seca y desmenúzalo.
    Calienta el arroz hasta que humee y mézclalo con el nori, el aceite de sésamo, el sésamo y sal.
    Cuando no queme, forma bolitas apretadas.
  ja: |
    チュモッパ（のりの丸おにぎり）
    のりをフライパンで30秒あぶり、細かくもむ。
    熱々のご飯にのり、ごま油、ごま、塩を混ぜる。
    粗熱が取れたらひと口大に丸める。
  ko: |
    김가루 주먹밥
    김을 마른 팬에 30초 구워 잘게 부순다.
    뜨겁게 데운 밥에 김, 참기름, 깨, 소금을 섞는다.
    한 김 식으면 한입 크기로 꼭꼭 뭉친다.
  zh: |
    韩式海苔饭团
    海苔用干锅烘30秒，揉碎。
    米饭热透，拌入海苔、香油、芝麻和盐。
    不烫手时捏成小球。

kongnamul-bap:
  category: rice
  cuisine: korean
  slots: [lunch, dinner]
  moods: [light]
  servings: 2
  minutes: 50
  colour: cream
  ingredients: [short_grain_rice 180 g, soybean_sprouts 250 g, soy_sauce 2 tbsp, sesame_oil 1 tbsp, spring_onion 1 piece, gochugaru 1 tsp optional, water 200 ml]
  en: |
    Kongnamul-bap (soybean sprout rice)
    Rinse the rice and soak it in the water for 20 minutes, then heap the soybean sprouts on top.
    Cover, bring to the boil and cook over low heat for 14 minutes. Rest for 8 minutes with the lid on.
    Mix the soy sauce, sesame oil, gochugaru and chopped spring onion and stir into each bowl.
  fr: |
    Kongnamul-bap (riz aux pousses de soja)
    Rincez le riz, trempez-le 20 minutes dans l’eau, puis couvrez-le de pousses.
    Portez à ébullition à couvert et cuisez 14 minutes à feu doux. Laissez reposer 8 minutes sans ouvrir.
    Mélangez sauce soja, huile de sésame, gochugaru et ciboule hachée et assaisonnez chaque bol.
  es: |
    Kongnamul-bap (arroz con brotes de soja)
    Lava el arroz, remójalo 20 minutos en el agua y pon los brotes encima.
    Tapa, lleva a ebullición y cuece 14 minutos a fuego bajo. Deja reposar 8 minutos sin abrir.
    Mezcla la soja, el aceite de sésamo, el gochugaru y la cebolleta picada y aliña cada cuenco.
  ja: |
    豆もやしの炊き込みご飯
    米をといで分量の水に20分浸し、豆もやしをのせる。
    ふたをして沸騰させ、弱火で14分炊き、8分蒸らす。
    しょうゆ、ごま油、粉唐辛子、刻みねぎを合わせ、ご飯に混ぜて食べる。
  ko: |
    콩나물밥
    쌀을 씻어 분량의 물에 20분 불리고 콩나물을 얹는다.
    뚜껑을 덮고 끓으면 약불에서 14분 익힌 뒤 8분 뜸 들인다.
    간장, 참기름, 고춧가루, 다진 파로 양념장을 만들어 비벼 먹는다.
  zh: |
    黄豆芽焖饭
    米淘净，用量好的水泡20分钟，铺上黄豆芽。
    加盖烧开，小火煮14分钟，关火焖8分钟。
    酱油、香油、辣椒粉和葱花调汁，拌饭吃。

chamchi-mayo-deopbap:
  category: rice
  cuisine: korean
  slots: [lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 15
  colour: golden
  ingredients: [canned_tuna 140 g, egg 2 piece, onion 1 piece, soy_sauce 1.5 tbsp, mayonnaise 2 tbsp, cooked_rice 320 g, water 3 tbsp, cooking_oil 1 tbsp]
  en: |
    Chamchi mayo deopbap (tuna mayo rice bowl)
    Scramble the eggs in half the oil for 2 minutes, until set, and lift out.
    Brown the sliced onion in the rest over medium heat for 5 minutes, then simmer with the soy sauce and water for 2 minutes.
    Top steaming hot rice with the onion, eggs and drained tuna, and zigzag with mayonnaise.
  fr: |
    Chamchi mayo deopbap (bol de riz thon-mayonnaise)
    Brouillez les œufs 2 minutes dans la moitié de l’huile, jusqu’à ce qu’ils soient pris. Réservez.
    Dorez l’oignon émincé 5 minutes dans le reste à feu moyen, puis mijotez-le 2 minutes avec sauce soja et eau.
    Garnissez le riz fumant d’oignon, d’œufs et de thon égoutté, puis zébrez de mayonnaise.
  es: |
    Chamchi mayo deopbap (arroz con atún y mayonesa)
    Revuelve los huevos con la mitad del aceite 2 minutos, hasta que cuajen. Reserva.
    Dora la cebolla en juliana con el resto 5 minutos a fuego medio y cuécela 2 minutos con la soja y el agua.
    Cubre el arroz humeante con la cebolla, el huevo, el atún escurrido y un hilo de mayonesa.
  ja: |
    韓国風ツナマヨ丼
    半量の油で卵を2分炒って火を通し、取り出す。
    残りの油で薄切りの玉ねぎを中火で5分炒め、しょうゆと水で2分煮る。
    熱々のご飯に玉ねぎ、卵、汁気を切ったツナをのせ、マヨネーズをかける。
  ko: |
    참치마요 덮밥
    기름 절반에 달걀을 2분 볶아 다 익혀 덜어 둔다.
    남은 기름에 채 썬 양파를 중불로 5분 볶고 간장과 물에 2분 조린다.
    뜨거운 밥에 양파, 달걀, 기름 뺀 참치를 올리고 마요네즈를 뿌린다.
  zh: |
    金枪鱼蛋黄酱盖饭
    用一半油炒蛋2分钟至凝固，盛出。
    余油中火炒洋葱丝5分钟，加酱油和水煮2分钟。
    热透的米饭上放洋葱、鸡蛋和沥干的金枪鱼，挤上蛋黄酱。

folded-gimbap:
  category: rice
  cuisine: korean
  slots: [breakfast, lunch]
  moods: [quick, comforting]
  servings: 2
  minutes: 15
  colour: green
  ingredients: [cooked_rice 240 g, luncheon_meat 100 g, egg 2 piece, nori 2 sheet, cooking_oil 1 tsp]
  en: |
    Folded gimbap with luncheon meat and egg
    Brown the sliced luncheon meat in the oil over medium heat for 2 minutes a side, then fry the eggs until set. Heat the rice until steaming.
    Slit each nori sheet from the middle to one edge. Cover two quarters with rice, one with egg and one with meat.
    Fold quarter over quarter from the slit, press and halve.
  fr: |
    Gimbap plié à l’œuf et au jambon en conserve
    Dorez la viande tranchée 2 minutes par face dans l’huile à feu moyen, puis cuisez les œufs bien pris. Chauffez le riz jusqu’à ce qu’il fume.
    Fendez chaque feuille de nori du centre à un bord. Garnissez deux quarts de riz, un d’œuf et un de viande.
    Repliez quart sur quart depuis la fente, pressez et coupez en deux.
  es: |
    Gimbap doblado con carne en lata y huevo
    Dora la carne en lonchas en el aceite 2 minutos por lado a fuego medio y fríe los huevos hasta que cuajen. Calienta el arroz hasta que humee.
    Corta cada nori del centro a un borde. Cubre dos cuartos con arroz, uno con huevo y otro con carne.
    Dobla cuarto sobre cuarto desde el corte, presiona y parte.
  ja: |
    ポークと卵の折りたたみキンパ
    切ったランチョンミートを油で中火で片面2分ずつ焼き、卵も固めに焼く。ご飯は熱々に温める。
    のりの中心から一辺へ切り込みを入れ、四区画のうち二つにご飯、残りに卵と肉をのせる。
    切り込みから順に折りたたみ、押さえて半分に切る。
  ko: |
    햄 달걀 접는 김밥
    썬 통조림 햄을 기름에 중불로 한 면당 2분씩 굽고 달걀을 완숙으로 부친다. 밥은 뜨겁게 데운다.
    김 가운데에서 한쪽 끝까지 자르고 네 칸 중 두 칸에 밥, 나머지에 달걀과 햄을 올린다.
    자른 곳부터 한 칸씩 접어 누르고 반으로 썬다.
  zh: |
    午餐肉鸡蛋折叠饭团
    午餐肉片用油中火每面煎2分钟，鸡蛋煎至凝固，米饭热透。
    海苔从中心向一边剪开，分四格，两格铺饭，其余放蛋和肉。
    从剪口起逐格折叠，压紧后对切。

yachae-juk:
  category: porridge
  cuisine: korean
  slots: [breakfast]
  moods: [comforting, light]
  servings: 2
  minutes: 25
  colour: cream
  ingredients: [cooked_rice 300 g, carrot 0.5 piece, zucchini 0.5 piece, sesame_oil 1 tbsp, water 750 ml, salt]
  en: |
    Yachae-juk (vegetable rice porridge)
    Chop the carrot and zucchini finely and soften in the sesame oil over medium heat for 3 minutes.
    Add the rice and water and bring to the boil.
    Stir over low heat for 15 minutes, until creamy and steaming hot, and salt to taste.
  fr: |
    Yachae-juk (bouillie de riz aux légumes)
    Hachez carotte et courgette et faites-les fondre 3 minutes dans l’huile de sésame à feu moyen.
    Ajoutez riz et eau et portez à ébullition.
    Remuez 15 minutes à feu doux, jusqu’à une texture crémeuse, et salez.
  es: |
    Yachae-juk (gachas de arroz con verduras)
    Pica la zanahoria y el calabacín y póchalos en el aceite de sésamo 3 minutos a fuego medio.
    Añade el arroz y el agua y lleva a ebullición.
    Remueve 15 minutos a fuego bajo, hasta que quede cremoso, y sala.
  ja: |
    韓国風野菜がゆ
    にんじんとズッキーニをみじん切りにし、ごま油で中火で3分炒める。
    ご飯と水を加えて煮立てる。
    とろりとするまで弱火で15分混ぜながら煮て、塩で調える。
  ko: |
    야채죽
    당근과 애호박을 잘게 다져 참기름에 중불로 3분 볶는다.
    밥과 물을 넣고 끓인다.
    푹 퍼지도록 약불에서 15분 저어 가며 끓이고 소금으로 간한다.
  zh: |
    韩式蔬菜粥
    胡萝卜和西葫芦切末，用香油中火炒3分钟。
    加米饭和水烧开。
    小火边搅边煮15分钟至绵稠，加盐。

hobak-juk:
  category: porridge
  cuisine: korean
  slots: [breakfast]
  moods: [comforting, light, adventurous]
  servings: 2
  minutes: 35
  colour: orange
  ingredients: [kabocha 600 g, rice_flour 40 g, sugar 1.5 tbsp, pine_nuts 10 g optional, water 650 ml, salt]
  en: |
    Hobak-juk (Korean pumpkin porridge)
    Peel, seed and cube the kabocha. Simmer in most of the water for 15 minutes, until soft, and mash smooth.
    Whisk the rice flour into the remaining cold water, pour in and stir over low heat for 7 minutes, until thick and glossy.
    Season with the sugar and a little salt and top with pine nuts.
  fr: |
    Hobak-juk (bouillie de potiron coréenne)
    Pelez, épépinez et coupez le kabocha. Cuisez-le 15 minutes dans presque toute l’eau et écrasez-le finement.
    Délayez la farine de riz dans le reste d’eau froide, versez et remuez 7 minutes à feu doux, jusqu’à épaississement.
    Sucrez, salez un peu et parsemez de pignons.
  es: |
    Hobak-juk (gachas coreanas de calabaza)
    Pela, despepita y trocea la kabocha. Cuécela 15 minutos en casi toda el agua y hazla puré.
    Deslíe la harina de arroz en el resto del agua fría, añádela y remueve 7 minutos a fuego bajo, hasta que espese.
    Sazona con el azúcar y algo de sal y corona con piñones.
  ja: |
    ホバクチュク（かぼちゃがゆ）
    かぼちゃは皮と種を除いて切り、大半の水で15分煮てなめらかにつぶす。
    残りの水で溶いた米粉を加え、とろみがつくまで弱火で7分混ぜる。
    砂糖と塩少々で調え、松の実をのせる。
  ko: |
    단호박죽
    단호박은 껍질과 씨를 없애고 썰어 물 대부분에 15분 삶아 곱게 으깬다.
    남은 찬물에 쌀가루를 풀어 붓고 약불에서 7분 걸쭉하게 젓는다.
    설탕과 소금 약간으로 간하고 잣을 올린다.
  zh: |
    韩式南瓜粥
    南瓜去皮去籽切块，用大部分水煮15分钟，压成细泥。
    粘米粉用剩余凉水调开倒入，小火搅7分钟至浓稠。
    加糖和少许盐，撒松子。

jjajang-bap:
  category: rice
  cuisine: korean
  slots: [lunch, dinner]
  moods: [comforting, adventurous]
  servings: 2
  minutes: 30
  colour: brown
  ingredients: [pork 160 g, onion 2 piece, chunjang 3 tbsp, sugar 2 tsp, potato_starch 1 tbsp, cooked_rice 320 g, water 280 ml, cooking_oil 2 tbsp]
  en: |
    Jjajang-bap (pork and black paste over rice)
    Brown the diced pork in the oil over high heat for 4 minutes, then the diced onions for 5 minutes.
    Fry the chunjang and sugar with them over low heat for 2 minutes. Add most of the water and simmer for 7 minutes, until no pink is left.
    Thicken for 1 minute with the potato starch mixed into the remaining water, and ladle over steaming hot rice.
  fr: |
    Jjajang-bap (riz au porc et à la pâte de soja noire)
    Dorez le porc en dés 4 minutes dans l’huile à feu vif, puis les oignons en dés 5 minutes.
    Ajoutez chunjang et sucre et cuisez 2 minutes à feu doux. Versez presque toute l’eau et mijotez 7 minutes, jusqu’à ce que le porc soit cuit.
    Liez 1 minute avec la fécule délayée dans l’eau restante et versez sur le riz fumant.
  es: |
    Jjajang-bap (arroz con cerdo y pasta de soja negra)
    Dora el cerdo en dados en el aceite 4 minutos a fuego fuerte y la cebolla picada 5 minutos.
    Sofríe el chunjang y el azúcar 2 minutos a fuego bajo. Añade casi toda el agua y cuece 7 minutos, hasta que el cerdo esté hecho.
    Espesa 1 minuto con la fécula desleída en el resto del agua y sirve sobre el arroz humeante.
  ja: |
    チャジャンご飯
    角切りの豚肉を油で強火で4分、角切りの玉ねぎを加えて5分炒める。
    チュンジャンと砂糖を弱火で2分炒め合わせ、大半の水で肉に火が通るまで7分煮る。
    残りの水で溶いた片栗粉で1分とろみをつけ、熱々のご飯にかける。
  ko: |
    짜장밥
    깍둑 썬 돼지고기를 기름에 센 불로 4분, 양파를 넣고 5분 볶는다.
    춘장과 설탕을 넣어 약불에서 2분 볶고 물 대부분을 부어 고기가 다 익게 7분 끓인다.
    남은 물에 푼 전분을 넣어 1분 끓이고 뜨거운 밥에 얹는다.
  zh: |
    韩式炸酱饭
    猪肉丁用油大火炒4分钟，加洋葱丁炒5分钟。
    加春酱和糖小火炒2分钟，倒入大部分水煮7分钟至肉熟。
    土豆淀粉用余水调开，勾芡煮1分钟，浇在热透的米饭上。

yangbaechu-ssambap:
  category: rice
  cuisine: korean
  slots: [lunch, dinner]
  moods: [quick, light, adventurous]
  servings: 2
  minutes: 20
  colour: green
  ingredients: [cabbage 350 g, cooked_rice 320 g, tofu 150 g, ssamjang 3 tbsp]
  en: |
    Cabbage ssambap with tofu ssamjang
    Steam the whole cabbage leaves for 7 minutes, until supple, and cut out the thick ribs.
    Crumble the tofu into a dry pan, cook off its water over medium heat for 4 minutes and stir in the ssamjang.
    Roll spoonfuls of steaming hot rice in the leaves and top each with the tofu.
  fr: |
    Ssambap de chou au ssamjang de tofu
    Cuisez les feuilles de chou 7 minutes à la vapeur et ôtez les grosses côtes.
    Desséchez le tofu émietté 4 minutes à la poêle à feu moyen, puis ajoutez le ssamjang.
    Roulez des cuillerées de riz fumant dans les feuilles et coiffez-les de tofu.
  es: |
    Ssambap de col con ssamjang de tofu
    Cuece las hojas de col 7 minutos al vapor y quita los nervios gruesos.
    Seca el tofu desmigado en una sartén 4 minutos a fuego medio y mezcla con el ssamjang.
    Enrolla cucharadas de arroz humeante en las hojas y corona con el tofu.
  ja: |
    キャベツのサンパ 豆腐サムジャンのせ
    キャベツの葉をしんなりするまで7分蒸し、太い軸を除く。
    豆腐をくずして中火で4分から炒りし、サムジャンを混ぜる。
    熱々のご飯をひと口ずつ葉で包み、豆腐をのせる。
  ko: |
    양배추 쌈밥과 두부쌈장
    양배추 잎을 7분 쪄서 굵은 심을 잘라 낸다.
    두부를 으깨 마른 팬에 중불로 4분 볶아 물기를 날리고 쌈장을 섞는다.
    뜨거운 밥을 한 숟가락씩 잎에 말고 두부쌈장을 올린다.
  zh: |
    豆腐包饭酱卷心菜包饭
    卷心菜叶蒸7分钟至软，去掉粗梗。
    豆腐捏碎，干锅中火炒4分钟去水，拌入包饭酱。
    用菜叶卷起一勺勺热透的米饭，顶上放豆腐酱。
