tomato-soup-with-toast:
  category: soup
  cuisine: american
  slots: [lunch, dinner]
  moods: [comforting, light]
  servings: 2
  minutes: 30
  colour: red
  loved: true
  ingredients: [canned_tomato 600 g, onion 1 piece, bread 4 slice, water 250 ml, olive_oil 3 tbsp, salt, black_pepper]
  en: |
    Tomato soup with toast
    Soften the chopped onion in the oil over medium heat for 8 minutes.
    Add the tomatoes and water, season and simmer for 15 minutes.
    Blend until smooth and serve with the bread, toasted and cut for dipping.
  fr: |
    Soupe de tomates et pain grillé
    Faites fondre l’oignon haché 8 minutes dans l’huile à feu moyen.
    Ajoutez les tomates et l’eau, assaisonnez et laissez mijoter 15 minutes.
    Mixez et servez avec le pain grillé en mouillettes.
  es: |
    Crema de tomate con tostadas
    Pocha la cebolla picada 8 minutos en el aceite a fuego medio.
    Añade el tomate y el agua, salpimienta y cuece 15 minutos.
    Tritura y sirve con el pan tostado para mojar.
  ja: |
    トマトスープとトースト
    刻んだ玉ねぎを油で中火で8分炒める。
    トマトと水を加え、塩こしょうして15分煮る。
    なめらかに撹拌し、焼いたパンを添える。
  ko: |
    토마토 수프와 토스트
    다진 양파를 기름에 중불로 8분 볶는다.
    토마토와 물을 넣고 소금, 후추로 간해 15분 끓인다.
    곱게 갈아 구운 빵과 함께 낸다.
  zh: |
    番茄浓汤配烤面包
    洋葱切碎，用油中火炒8分钟。
    加番茄、水、盐和胡椒，煮15分钟。
    打至顺滑，配烤面包蘸食。
carrot-and-lentil-soup:
  category: soup
  cuisine: british
  slots: [lunch, dinner]
  moods: [comforting, light]
  servings: 2
  minutes: 35
  colour: orange
  ingredients: [carrot 4 piece, red_lentils 120 g, onion 1 piece, cumin 1 tsp optional, water 850 ml, olive_oil 2 tbsp, salt]
  en: |
    Carrot and lentil soup
    Fry the chopped onion and carrots in the oil over medium heat for 6 minutes, then stir in the cumin.
    Add the rinsed lentils and water and simmer for 20 minutes, until the lentils collapse.
    Blend and salt well.
  fr: |
    Soupe de carottes aux lentilles corail
    Faites revenir oignon et carottes émincés 6 minutes dans l’huile à feu moyen, puis ajoutez le cumin.
    Ajoutez les lentilles rincées et l’eau et cuisez 20 minutes, jusqu’à ce qu’elles se défassent.
    Mixez et salez bien.
  es: |
    Crema de zanahoria y lentejas rojas
    Rehoga la cebolla y las zanahorias picadas 6 minutos en el aceite a fuego medio y añade el comino.
    Agrega las lentejas lavadas y el agua y cuece 20 minutos, hasta que se deshagan.
    Tritura y sala bien.
  ja: |
    にんじんとレンズ豆のポタージュ
    刻んだ玉ねぎとにんじんを油で中火で6分炒め、クミンを加える。
    洗ったレンズ豆と水を加え、豆が崩れるまで20分煮る。
    撹拌し、塩で味を調える。
  ko: |
    당근 렌틸 수프
    썬 양파와 당근을 기름에 중불로 6분 볶고 쿠민을 넣는다.
    씻은 렌틸콩과 물을 넣고 콩이 풀어지게 20분 끓인다.
    곱게 갈아 소금으로 간한다.
  zh: |
    胡萝卜红扁豆汤
    洋葱和胡萝卜切碎，用油中火炒6分钟，加孜然。
    加入洗净的红扁豆和水，煮20分钟至豆子软烂。
    打成浓汤，加盐调味。
broccoli-cheddar-soup:
  category: soup
  cuisine: american
  slots: [lunch, dinner]
  moods: [comforting, light]
  servings: 2
  minutes: 25
  colour: green
  ingredients: [broccoli 350 g, cheddar 100 g, potato 1 piece, milk 250 ml, water 400 ml, salt, black_pepper]
  en: |
    Broccoli cheddar soup
    Simmer the diced potato and broccoli stalk in the salted water for 10 minutes.
    Add the florets and cook, covered, for 5 minutes, then add the milk and blend roughly.
    Reheat without boiling and stir in the grated cheddar until melted. Add pepper.
  fr: |
    Soupe de brocoli au cheddar
    Cuisez la pomme de terre et la tige du brocoli en dés 10 minutes dans l’eau salée.
    Ajoutez les fleurettes, couvrez 5 minutes, puis versez le lait et mixez grossièrement.
    Réchauffez sans bouillir, faites-y fondre le cheddar râpé et poivrez.
  es: |
    Crema de brócoli y cheddar
    Cuece la patata y el tallo del brócoli en dados 10 minutos en el agua con sal.
    Añade los ramitos, tapa 5 minutos, vierte la leche y tritura un poco.
    Calienta sin que hierva, funde el cheddar rallado y pon pimienta.
  ja: |
    ブロッコリーとチェダーのスープ
    角切りのじゃがいもとブロッコリーの茎を、塩を加えた水で10分煮る。
    小房を加えてふたをして5分煮て、牛乳を加えて粗く撹拌する。
    沸かさずに温め、おろしたチェダーを溶かしてこしょうをふる。
  ko: |
    브로콜리 체더 수프
    깍둑 썬 감자와 브로콜리 줄기를 소금 넣은 물에 10분 끓인다.
    송이를 넣고 덮어 5분 익힌 뒤 우유를 부어 거칠게 간다.
    끓지 않게 데워 간 체더를 녹이고 후추를 뿌린다.
  zh: |
    西兰花切达奶酪汤
    土豆和西兰花茎切丁，加水和盐煮10分钟。
    放入花球加盖煮5分钟，倒入牛奶略打碎。
    加热但不煮沸，拌入切达奶酪丝至融化，撒胡椒。
squash-and-coconut-soup:
  category: soup
  cuisine: international
  slots: [lunch, dinner]
  moods: [comforting, adventurous]
  servings: 2
  minutes: 35
  colour: orange
  ingredients: [squash 650 g, coconut_milk 200 ml, onion 1 piece, ginger 20 g, water 400 ml, cooking_oil 1 tbsp, salt]
  en: |
    Squash, ginger and coconut soup
    Soften the chopped onion and ginger in the oil over medium heat for 5 minutes.
    Add the peeled, cubed squash, the water and salt, cover and simmer for 20 minutes, until soft.
    Blend with the coconut milk and warm through.
  fr: |
    Velouté de courge au gingembre et au lait de coco
    Faites fondre l’oignon et le gingembre hachés 5 minutes dans l’huile à feu moyen.
    Ajoutez la courge pelée en cubes, l’eau et du sel et cuisez 20 minutes à couvert.
    Mixez avec le lait de coco et réchauffez.
  es: |
    Crema de calabaza con jengibre y coco
    Pocha la cebolla y el jengibre picados 5 minutos en el aceite a fuego medio.
    Añade la calabaza pelada en dados, el agua y sal y cuece tapado 20 minutos.
    Tritura con la leche de coco y calienta.
  ja: |
    かぼちゃのココナッツジンジャースープ
    刻んだ玉ねぎとしょうがを油で中火で5分炒める。
    皮をむいて切ったかぼちゃ、水、塩を加え、ふたをして20分煮る。
    ココナッツミルクを加えて撹拌し、温める。
  ko: |
    호박 생강 코코넛 수프
    다진 양파와 생강을 기름에 중불로 5분 볶는다.
    껍질 벗겨 썬 호박, 물, 소금을 넣고 덮어 20분 끓인다.
    코코넛 밀크와 함께 갈아 데운다.
  zh: |
    姜香椰奶南瓜汤
    洋葱和姜切碎，用油中火炒5分钟。
    加去皮南瓜块、水和盐，加盖煮20分钟至软。
    加椰浆打匀，再加热。
chicken-noodle-soup:
  category: soup
  cuisine: american
  slots: [lunch, dinner]
  moods: [comforting, light]
  servings: 2
  minutes: 40
  colour: golden
  loved: true
  ingredients: [chicken 300 g, pasta 90 g, carrot 2 piece, celery 2 piece, water 1100 ml, olive_oil 1 tbsp, salt, black_pepper]
  en: |
    Chicken noodle soup
    Brown the chicken in the oil over medium-high heat for 5 minutes, then add the sliced carrots and celery.
    Add the water and salt and simmer for 20 minutes, until the chicken reaches 74°C. Lift it out and shred it.
    Boil the pasta in the soup for 9 minutes, return the chicken and add pepper.
  fr: |
    Soupe de poulet aux petites pâtes
    Dorez le poulet 5 minutes dans l’huile à feu assez vif et ajoutez carottes et céleri émincés.
    Versez l’eau, salez et laissez frémir 20 minutes, jusqu’à 74°C à cœur. Retirez le poulet et effilochez-le.
    Cuisez les pâtes 9 minutes dans la soupe, remettez le poulet et poivrez.
  es: |
    Sopa de pollo con fideos
    Dora el pollo 5 minutos en el aceite a fuego medio-alto y añade zanahoria y apio en rodajas.
    Vierte el agua, sala y cuece 20 minutos, hasta que el pollo alcance 74°C. Sácalo y desmenúzalo.
    Cuece la pasta 9 minutos en la sopa, devuelve el pollo y pon pimienta.
  ja: |
    チキンヌードルスープ
    鶏肉を油で強めの中火で5分焼き、薄切りのにんじんとセロリを加える。
    水と塩を加え、鶏肉が74°Cになるまで20分煮て、取り出して裂く。
    スープでパスタを9分煮て、鶏肉を戻しこしょうをふる。
  ko: |
    치킨 누들 수프
    닭고기를 기름에 중강불로 5분 굽고 썬 당근과 셀러리를 넣는다.
    물과 소금을 넣어 닭이 74°C가 되게 20분 끓인 뒤 건져 찢는다.
    국물에 파스타를 9분 삶고 닭을 다시 넣어 후추를 뿌린다.
  zh: |
    美式鸡肉面汤
    鸡肉用油中大火煎5分钟，加入胡萝卜片和西芹片。
    加水和盐煮20分钟至鸡肉达74°C，捞出撕成丝。
    意面下汤煮9分钟，放回鸡丝，撒胡椒。
split-pea-and-ham-soup:
  category: soup
  cuisine: british
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 4
  minutes: 85
  colour: green
  ingredients: [split_peas 350 g, ham 8 slice, onion 1 piece, carrot 2 piece, water 1800 ml, cooking_oil 1 tbsp, salt, black_pepper]
  en: |
    Split pea and ham soup
    Soften the diced onion and carrots in the oil over medium heat for 6 minutes.
    Add the rinsed split peas and water, boil for 10 minutes, then simmer for 55 minutes, stirring now and then, until they fall apart.
    Add the chopped ham, heat for 5 minutes and season.
  fr: |
    Soupe de pois cassés au jambon
    Faites revenir oignon et carottes en dés 6 minutes dans l’huile à feu moyen.
    Ajoutez les pois rincés et l’eau, faites bouillir 10 minutes puis mijoter 55 minutes en remuant parfois.
    Ajoutez le jambon coupé, chauffez 5 minutes et assaisonnez.
  es: |
    Sopa de guisantes secos con jamón
    Rehoga la cebolla y la zanahoria en dados 6 minutos en el aceite a fuego medio.
    Añade los guisantes lavados y el agua, hierve 10 minutos y cuece suave 55 minutos, removiendo a ratos.
    Agrega el jamón picado, calienta 5 minutos y salpimienta.
  ja: |
    割りえんどう豆とハムのスープ
    角切りの玉ねぎとにんじんを油で中火で6分炒める。
    洗った豆と水を加えて10分沸かし、時々混ぜながら弱火で55分煮崩す。
    刻んだハムを加えて5分温め、塩こしょうする。
  ko: |
    말린 완두콩 햄 수프
    깍둑 썬 양파와 당근을 기름에 중불로 6분 볶는다.
    씻은 콩과 물을 넣어 10분 끓이고 가끔 저으며 약불로 55분 푹 익힌다.
    썬 햄을 넣어 5분 데우고 소금, 후추로 간한다.
  zh: |
    火腿干豌豆汤
    洋葱和胡萝卜切丁，用油中火炒6分钟。
    加洗净的干豌豆和水，滚煮10分钟，再小火煮55分钟至软烂，不时搅动。
    加火腿丁煮5分钟，用盐和胡椒调味。
corn-chowder:
  category: soup
  cuisine: american
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 30
  colour: cream
  ingredients: [corn 280 g, potato 2 piece, bacon 3 slice, milk 350 ml, water 300 ml, salt, black_pepper]
  en: |
    Corn and bacon chowder
    Fry the chopped bacon in a pot over medium heat for 6 minutes, until crisp, and lift it out.
    Add the diced potatoes and water to the fat and simmer, covered, for 12 minutes.
    Add the corn and milk, heat gently for 5 minutes and mash a little to thicken. Season and top with the bacon.
  fr: |
    Chaudrée de maïs au lard
    Rissolez le lard coupé 6 minutes à feu moyen dans une casserole et réservez-le.
    Ajoutez les pommes de terre en dés et l’eau et cuisez 12 minutes à couvert.
    Ajoutez maïs et lait, chauffez 5 minutes doucement et écrasez un peu. Assaisonnez et parsemez de lard.
  es: |
    Sopa cremosa de maíz y beicon
    Dora el beicon troceado 6 minutos en una olla a fuego medio y sácalo.
    Añade las patatas en dados y el agua y cuece tapado 12 minutos.
    Agrega maíz y leche, calienta 5 minutos y chafa un poco. Salpimienta y corona con el beicon.
  ja: |
    コーンチャウダー
    刻んだベーコンを鍋で中火で6分炒めて取り出す。
    角切りのじゃがいもと水を入れ、ふたをして12分煮る。
    コーンと牛乳を加えて弱火で5分温め、軽くつぶす。塩こしょうしてベーコンをのせる。
  ko: |
    베이컨 콘 차우더
    썬 베이컨을 냄비에서 중불로 6분 볶아 덜어 둔다.
    깍둑 썬 감자와 물을 넣고 덮어 12분 끓인다.
    옥수수와 우유를 넣어 약불로 5분 데우고 살짝 으깬다. 소금, 후추로 간하고 베이컨을 올린다.
  zh: |
    培根玉米浓汤
    培根切碎，在锅中中火煎6分钟至脆，盛出。
    放入土豆丁和水，加盖煮12分钟。
    加玉米和牛奶小火煮5分钟，略压碎增稠，加盐和胡椒，撒上培根。
celeriac-and-apple-soup:
  category: soup
  cuisine: british
  slots: [lunch, dinner]
  moods: [light, adventurous]
  servings: 2
  minutes: 40
  colour: cream
  ingredients: [celeriac 500 g, apple 1 piece, onion 1 piece, nuts 40 g, water 700 ml, olive_oil 2 tbsp, salt, black_pepper]
  en: |
    Celeriac and apple soup with toasted nuts
    Peel and dice the celeriac, apple and onion and cook them in the oil over medium heat for 8 minutes.
    Add the water, simmer for 20 minutes until soft, then blend and season.
    Toast the chopped nuts in a dry pan for 3 minutes and scatter them over.
  fr: |
    Velouté de céleri-rave à la pomme
    Pelez et coupez en dés céleri-rave, pomme et oignon et faites-les suer 8 minutes dans l’huile.
    Versez l’eau, cuisez 20 minutes, puis mixez et assaisonnez.
    Grillez les fruits à coque concassés 3 minutes à sec et parsemez-en la soupe.
  es: |
    Crema de apionabo y manzana
    Pela y trocea el apionabo, la manzana y la cebolla y rehógalos 8 minutos en el aceite.
    Añade el agua, cuece 20 minutos, tritura y salpimienta.
    Tuesta los frutos secos picados 3 minutos en seco y repártelos por encima.
  ja: |
    根セロリとりんごのポタージュ
    根セロリ、りんご、玉ねぎの皮をむいて角切りにし、油で中火で8分炒める。
    水を加えて20分煮て、撹拌し塩こしょうする。
    刻んだナッツを3分からいりして散らす。
  ko: |
    셀러리악 사과 수프
    셀러리악, 사과, 양파의 껍질을 벗겨 썰고 기름에 중불로 8분 볶는다.
    물을 부어 20분 끓인 뒤 갈아 소금, 후추로 간한다.
    다진 견과를 마른 팬에 3분 볶아 뿌린다.
  zh: |
    根芹苹果浓汤
    根芹、苹果和洋葱去皮切丁，用油中火炒8分钟。
    加水煮20分钟至软，打匀后加盐和胡椒。
    坚果切碎干炒3分钟，撒在汤上。
white-bean-and-kale-soup:
  category: soup
  cuisine: italian
  slots: [lunch, dinner]
  moods: [light, comforting]
  servings: 2
  minutes: 25
  colour: green
  ingredients: [white_beans 480 g, kale 150 g, garlic 3 clove, rosemary 1 sprig optional, water 600 ml, olive_oil 2 tbsp, salt, black_pepper]
  en: |
    Tuscan white bean and kale soup
    Warm the sliced garlic and rosemary in the oil over low heat for 3 minutes.
    Add the beans and water, simmer for 8 minutes, and mash half the beans.
    Add the shredded kale and cook for 8 minutes, until tender. Remove the rosemary and season well.
  fr: |
    Soupe toscane aux haricots blancs et au kale
    Chauffez l’ail émincé et le romarin 3 minutes dans l’huile à feu doux.
    Ajoutez haricots et eau, cuisez 8 minutes et écrasez la moitié des haricots.
    Ajoutez le kale émincé pour 8 minutes, retirez le romarin et assaisonnez.
  es: |
    Sopa toscana de alubias y kale
    Calienta el ajo laminado y el romero 3 minutos en el aceite a fuego bajo.
    Añade las alubias y el agua, cuece 8 minutos y chafa la mitad.
    Agrega el kale en tiras, cuece 8 minutos, retira el romero y salpimienta.
  ja: |
    白いんげん豆とケールのスープ
    薄切りのにんにくとローズマリーを油で弱火で3分熱する。
    豆と水を加えて8分煮て、豆の半量をつぶす。
    刻んだケールを加えて8分煮る。ローズマリーを除き、塩こしょうする。
  ko: |
    흰강낭콩 케일 수프
    편 썬 마늘과 로즈메리를 기름에 약불로 3분 볶는다.
    콩과 물을 넣어 8분 끓이고 콩 절반을 으깬다.
    채 썬 케일을 넣어 8분 익히고 로즈메리를 건진 뒤 소금, 후추로 간한다.
  zh: |
    托斯卡纳白豆羽衣甘蓝汤
    蒜片和迷迭香用油小火煸3分钟。
    加白豆和水煮8分钟，压碎一半豆子。
    加羽衣甘蓝丝煮8分钟，取出迷迭香，加盐和胡椒。
mushroom-barley-soup:
  category: soup
  cuisine: american
  slots: [lunch, dinner]
  moods: [comforting, light]
  servings: 2
  minutes: 55
  colour: brown
  ingredients: [mushroom 350 g, barley 100 g, onion 1 piece, carrot 1 piece, water 1000 ml, olive_oil 2 tbsp, salt, black_pepper]
  en: |
    Mushroom barley soup
    Fry the sliced mushrooms in the oil over high heat for 8 minutes, until deep brown.
    Add the diced onion and carrot and cook over medium heat for 5 minutes.
    Add the barley and water, season well, and simmer, covered, for 35 minutes, until the grains are tender.
  fr: |
    Soupe d’orge aux champignons
    Faites bien brunir les champignons émincés 8 minutes dans l’huile à feu vif.
    Ajoutez oignon et carotte en dés et cuisez 5 minutes à feu moyen.
    Ajoutez l’orge et l’eau, assaisonnez et laissez mijoter 35 minutes à couvert.
  es: |
    Sopa de cebada y champiñones
    Dora bien los champiñones laminados 8 minutos en el aceite a fuego fuerte.
    Añade cebolla y zanahoria en dados y rehoga 5 minutos a fuego medio.
    Agrega la cebada y el agua, salpimienta y cuece tapado 35 minutos.
  ja: |
    きのこと大麦のスープ
    薄切りのきのこを油で強火で8分、濃く色づくまで焼く。
    角切りの玉ねぎとにんじんを加え、中火で5分炒める。
    大麦、水、塩こしょうを加え、ふたをして35分煮る。
  ko: |
    버섯 보리 수프
    썬 버섯을 기름에 센 불로 8분 진한 갈색이 나게 볶는다.
    깍둑 썬 양파와 당근을 넣고 중불로 5분 볶는다.
    보리, 물, 소금, 후추를 넣고 덮어 35분 끓인다.
  zh: |
    蘑菇大麦汤
    蘑菇切片，用油大火煎8分钟至深褐色。
    加洋葱丁和胡萝卜丁，中火炒5分钟。
    加大麦、水、盐和胡椒，加盖煮35分钟至麦粒变软。
pea-and-mint-soup:
  category: soup
  cuisine: british
  slots: [lunch]
  moods: [quick, light]
  servings: 2
  minutes: 18
  colour: green
  ingredients: [peas 450 g, spring_onion 4 piece, mint 3 sprig, bread 2 slice optional, water 550 ml, olive_oil 2 tbsp, salt]
  en: |
    Pea and mint soup
    Soften the sliced spring onions in the oil over medium heat for 3 minutes.
    Add the water and salt, bring to a boil, and cook the peas in it for 5 minutes.
    Blend with the mint leaves and serve with the bread.
  fr: |
    Velouté de petits pois à la menthe
    Faites fondre les oignons nouveaux émincés 3 minutes dans l’huile à feu moyen.
    Versez l’eau, salez, portez à ébullition et cuisez-y les petits pois 5 minutes.
    Mixez avec la menthe et servez avec le pain.
  es: |
    Crema de guisantes y menta
    Pocha las cebolletas en rodajas 3 minutos en el aceite a fuego medio.
    Añade el agua y sal y, cuando hierva, cuece los guisantes 5 minutos.
    Tritura con la menta y sirve con el pan.
  ja: |
    グリーンピースとミントのスープ
    小口切りのねぎを油で中火で3分炒める。
    水と塩を加えて沸かし、グリーンピースを5分煮る。
    ミントの葉と撹拌し、パンを添える。
  ko: |
    완두콩 민트 수프
    송송 썬 파를 기름에 중불로 3분 볶는다.
    물과 소금을 넣어 끓으면 완두콩을 5분 익힌다.
    민트 잎과 함께 갈아 빵을 곁들인다.
  zh: |
    薄荷豌豆汤
    葱花用油中火炒3分钟。
    加水和盐烧开，下豌豆煮5分钟。
    加薄荷叶打匀，配面包食用。
fish-and-leek-chowder:
  category: soup
  cuisine: british
  slots: [lunch, dinner]
  moods: [comforting, light]
  servings: 2
  minutes: 30
  colour: cream
  ingredients: [white_fish 280 g, leek 1 piece, potato 2 piece, milk 350 ml, water 250 ml, cooking_oil 1 tbsp, salt, black_pepper]
  en: |
    Fish and leek chowder
    Soften the sliced leek in the oil over medium heat for 5 minutes.
    Add the diced potatoes and water, cover and simmer for 12 minutes, then crush a few pieces.
    Add the milk and the fish in chunks and poach gently for 6 minutes, until opaque and flaking (63°C). Season.
  fr: |
    Chaudrée de poisson au poireau
    Faites fondre le poireau émincé 5 minutes dans l’huile à feu moyen.
    Ajoutez les pommes de terre en dés et l’eau, couvrez 12 minutes et écrasez quelques morceaux.
    Ajoutez le lait et le poisson en cubes et pochez 6 minutes, jusqu’à ce qu’il s’effeuille (63°C). Assaisonnez.
  es: |
    Sopa cremosa de pescado y puerro
    Pocha el puerro en rodajas 5 minutos en el aceite a fuego medio.
    Añade las patatas en dados y el agua, cuece tapado 12 minutos y chafa algunos trozos.
    Agrega la leche y el pescado troceado y cuece suave 6 minutos, hasta que esté opaco (63°C). Salpimienta.
  ja: |
    白身魚とリーキのチャウダー
    薄切りのリーキを油で中火で5分炒める。
    角切りのじゃがいもと水を加え、ふたをして12分煮て少しつぶす。
    牛乳とひと口大の魚を加え、身がほぐれる（63°C）まで弱火で6分煮て塩こしょうする。
  ko: |
    흰살생선 리크 차우더
    썬 리크를 기름에 중불로 5분 볶는다.
    깍둑 썬 감자와 물을 넣고 덮어 12분 끓인 뒤 조금 으깬다.
    우유와 토막 낸 생선을 넣고 살이 갈라질 때(63°C)까지 약불로 6분 익혀 소금, 후추로 간한다.
  zh: |
    韭葱鱼肉浓汤
    韭葱切片，用油中火炒5分钟。
    加土豆丁和水，加盖煮12分钟，压碎少许。
    加牛奶和鱼块，小火煮6分钟至鱼肉变白易散（63°C），加盐和胡椒。
cabbage-and-ground-beef-soup:
  category: soup
  cuisine: american
  slots: [lunch, dinner]
  moods: [comforting, light]
  servings: 4
  minutes: 45
  colour: red
  ingredients: [ground_beef 450 g, cabbage 500 g, canned_tomato 800 g, rice 100 g, water 1200 ml, salt, black_pepper]
  en: |
    Cabbage roll soup
    Brown the beef in a large pot over high heat for 7 minutes, to 71°C.
    Add the chopped cabbage, tomatoes and water, season well and simmer for 15 minutes.
    Stir in the rice and simmer, covered, for 18 minutes, until tender.
  fr: |
    Soupe façon chou farci
    Faites dorer le bœuf 7 minutes à feu vif dans un faitout, jusqu’à 71°C.
    Ajoutez le chou coupé, les tomates et l’eau, assaisonnez et cuisez 15 minutes.
    Versez le riz et laissez mijoter 18 minutes à couvert.
  es: |
    Sopa de repollo con carne y arroz
    Dora la carne 7 minutos en una olla a fuego fuerte, hasta 71°C.
    Añade el repollo troceado, el tomate y el agua, salpimienta y cuece 15 minutos.
    Echa el arroz y cuece tapado 18 minutos.
  ja: |
    巻かないロールキャベツスープ
    ひき肉を鍋で強火で7分、71°Cになるまで炒める。
    ざく切りのキャベツ、トマト、水、塩こしょうを加えて15分煮る。
    米を加え、ふたをして18分煮る。
  ko: |
    양배추 소고기 토마토 수프
    다진 소고기를 냄비에서 센 불로 7분, 71°C가 되게 볶는다.
    썬 양배추, 토마토, 물, 소금, 후추를 넣고 15분 끓인다.
    쌀을 넣고 덮어 18분 끓인다.
  zh: |
    卷心菜牛肉末汤
    牛肉末在汤锅中大火炒7分钟至71°C。
    加卷心菜块、番茄、水、盐和胡椒，煮15分钟。
    加入大米，加盖煮18分钟至熟。
sweet-potato-and-black-bean-soup:
  category: soup
  cuisine: american
  slots: [lunch, dinner]
  moods: [light, adventurous]
  servings: 2
  minutes: 30
  colour: brown
  ingredients: [sweet_potato 2 piece, black_beans 240 g, salsa 200 g, lime 0.5 piece optional, water 550 ml, olive_oil 1 tbsp, salt]
  en: |
    Sweet potato and black bean soup
    Dice the sweet potatoes and fry them in the oil over medium-high heat for 5 minutes.
    Add the salsa, beans, water and salt and simmer for 18 minutes, until tender.
    Mash a little to thicken and sharpen with the lime juice.
  fr: |
    Soupe de patate douce aux haricots noirs
    Faites revenir les patates douces en dés 5 minutes dans l’huile à feu assez vif.
    Ajoutez salsa, haricots, eau et sel et laissez mijoter 18 minutes.
    Écrasez un peu pour épaissir et relevez de citron vert.
  es: |
    Sopa de boniato y frijoles negros
    Saltea los boniatos en dados 5 minutos en el aceite a fuego medio-alto.
    Añade la salsa, los frijoles, el agua y sal y cuece 18 minutos.
    Chafa un poco para espesar y añade el zumo de lima.
  ja: |
    さつまいもと黒いんげん豆のサルサスープ
    角切りのさつまいもを油で強めの中火で5分炒める。
    サルサ、豆、水、塩を加えて18分煮る。
    軽くつぶしてとろみをつけ、ライムを搾る。
  ko: |
    고구마 블랙빈 수프
    깍둑 썬 고구마를 기름에 중강불로 5분 볶는다.
    살사, 콩, 물, 소금을 넣고 18분 끓인다.
    살짝 으깨 걸쭉하게 만들고 라임을 짠다.
  zh: |
    红薯黑豆汤
    红薯切丁，用油中大火炒5分钟。
    加莎莎酱、黑豆、水和盐，煮18分钟至软。
    略压碎增稠，挤入青柠汁。
