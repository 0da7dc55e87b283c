spaghetti-aglio-e-olio:
  category: pasta
  cuisine: italian
  slots: [lunch, dinner]
  moods: [quick]
  servings: 2
  minutes: 15
  colour: golden
  ingredients: [spaghetti 200 g, garlic 4 clove, chili_flakes 0.5 tsp, parsley 2 tbsp optional, olive_oil 4 tbsp, salt]
  en: |
    Spaghetti aglio e olio (garlic and oil)
    Boil the spaghetti in salted water for 9 minutes and save a cup of the water.
    Meanwhile, cook the sliced garlic and chili flakes in the oil over low heat for 4 minutes, until pale gold.
    Toss in the spaghetti with a ladle of its water until glossy, then add the chopped parsley.
  fr: |
    Spaghettis à l’ail et à l’huile
    Cuisez les spaghettis 9 minutes à l’eau salée et gardez une tasse d’eau de cuisson.
    Faites blondir l’ail émincé avec le piment dans l’huile, 4 minutes à feu doux.
    Ajoutez les pâtes et une louche de leur eau, remuez pour lier et parsemez de persil haché.
  es: |
    Espaguetis con ajo y aceite
    Cuece los espaguetis 9 minutos en agua con sal y guarda una taza del agua.
    Dora apenas el ajo laminado con la guindilla en el aceite, 4 minutos a fuego bajo.
    Saltea la pasta con un cazo de su agua hasta que brille y añade el perejil picado.
  ja: |
    ペペロンチーノ
    スパゲッティを塩湯で9分ゆで、ゆで汁を取っておく。
    薄切りのにんにくと唐辛子を油に入れ、弱火で4分、薄く色づくまで熱する。
    麺とゆで汁少々を加えてつやが出るまであえ、刻んだパセリを散らす。
  ko: |
    알리오 올리오
    스파게티를 소금물에 9분 삶고 면수를 남겨 둔다.
    편 썬 마늘과 고추 플레이크를 기름에 넣고 약불에서 4분 노릇하게 볶는다.
    면과 면수 한 국자를 넣어 윤기 나게 섞고 다진 파슬리를 뿌린다.
  zh: |
    蒜香橄榄油意面
    意面用盐水煮9分钟，留一杯面汤。
    蒜片和辣椒碎入油，小火煸4分钟至微黄。
    加入意面和一勺面汤，翻拌至油亮，撒欧芹碎。
pasta-al-pomodoro:
  category: pasta
  cuisine: italian
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 25
  colour: red
  loved: true
  ingredients: [pasta 200 g, canned_tomato 400 g, garlic 2 clove, basil 2 sprig optional, olive_oil 3 tbsp, salt]
  en: |
    Pasta al pomodoro (tomato pasta)
    Soften the sliced garlic in the oil for 2 minutes, then crush in the tomatoes and add salt.
    Simmer over medium heat for 15 minutes, until thick, while you boil the pasta in salted water until al dente.
    Toss the drained pasta in the sauce and tear in the basil.
  fr: |
    Pâtes à la sauce tomate
    Faites revenir l’ail émincé 2 minutes dans l’huile, ajoutez les tomates écrasées et salez.
    Laissez épaissir 15 minutes à feu moyen et cuisez les pâtes al dente à l’eau salée.
    Égouttez-les, mêlez-les à la sauce et ajoutez le basilic.
  es: |
    Pasta con tomate
    Sofríe el ajo laminado 2 minutos en el aceite, añade el tomate chafado y sala.
    Deja espesar 15 minutos a fuego medio mientras cueces la pasta al dente en agua con sal.
    Escúrrela, mézclala con la salsa y añade la albahaca.
  ja: |
    トマトソースのパスタ
    薄切りのにんにくを油で2分炒め、トマトをつぶして加え、塩をふる。
    中火で15分煮詰める。その間にパスタを塩湯でアルデンテにゆでる。
    湯をきってソースとあえ、バジルをちぎって加える。
  ko: |
    포모도로 파스타
    편 썬 마늘을 기름에 2분 볶다가 토마토를 으깨 넣고 소금으로 간한다.
    중불에서 15분 졸이는 동안 파스타를 소금물에 알덴테로 삶는다.
    면을 건져 소스에 버무리고 바질을 뜯어 넣는다.
  zh: |
    番茄意面
    蒜片用油炒2分钟，加入压碎的番茄和盐。
    中火熬15分钟至浓稠，同时用盐水把意面煮至弹牙。
    捞出意面拌入酱汁，撕入罗勒。
spaghetti-carbonara:
  category: pasta
  cuisine: italian
  slots: [lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 20
  colour: golden
  loved: true
  ingredients: [spaghetti 180 g, bacon 4 slice, egg 2 piece, parmesan 50 g, salt, black_pepper]
  en: |
    Spaghetti carbonara
    Boil the spaghetti in salted water for 9 minutes and save a cup of the water.
    Fry the chopped bacon over medium heat for 6 minutes, until crisp. Beat the eggs with the grated parmesan and plenty of pepper.
    Add the spaghetti, eggs and a ladle of the water to the bacon, and stir over very low heat until the sauce is thick and reaches 71°C.
  fr: |
    Spaghettis carbonara
    Cuisez les spaghettis 9 minutes à l’eau salée et gardez une tasse d’eau de cuisson.
    Rissolez le lard coupé 6 minutes à feu moyen. Battez les œufs avec le parmesan râpé et beaucoup de poivre.
    Ajoutez au lard les pâtes, les œufs et une louche d’eau, puis remuez à feu très doux jusqu’à ce que la sauce nappe et atteigne 71°C.
  es: |
    Espaguetis a la carbonara
    Cuece los espaguetis 9 minutos en agua con sal y guarda una taza del agua.
    Dora el beicon troceado 6 minutos a fuego medio. Bate los huevos con el parmesano rallado y mucha pimienta.
    Añade al beicon la pasta, el huevo y un cazo del agua, y remueve a fuego mínimo hasta que la salsa espese y alcance 71°C.
  ja: |
    カルボナーラ
    スパゲッティを塩湯で9分ゆで、ゆで汁を取っておく。
    刻んだベーコンを中火で6分炒める。卵におろしたパルメザンとたっぷりのこしょうを混ぜる。
    ベーコンに麺、卵液、ゆで汁少々を加え、ごく弱火でとろみがつき71°Cになるまで混ぜる。
  ko: |
    카르보나라
    스파게티를 소금물에 9분 삶고 면수를 남겨 둔다.
    썬 베이컨을 중불에서 6분 볶는다. 달걀에 간 파르메산과 후추를 넉넉히 넣어 푼다.
    베이컨에 면, 달걀물, 면수 한 국자를 넣고 아주 약한 불에서 걸쭉해지고 71°C가 될 때까지 젓는다.
  zh: |
    培根蛋酱意面
    意面用盐水煮9分钟，留一杯面汤。
    培根切碎，中火煎6分钟至脆。鸡蛋加帕玛森碎和足量黑胡椒打匀。
    锅中加入意面、蛋液和一勺面汤，微火搅至酱汁浓稠并达到71°C。
spaghetti-bolognese:
  category: pasta
  cuisine: italian
  slots: [dinner]
  moods: [comforting]
  servings: 4
  minutes: 55
  colour: red
  loved: true
  ingredients: [ground_beef 450 g, spaghetti 360 g, canned_tomato 800 g, onion 1 piece, carrot 1 piece, celery 1 piece optional, olive_oil 2 tbsp, salt, black_pepper]
  en: |
    Spaghetti bolognese
    Finely chop the onion, carrot and celery and soften them in the oil over medium heat for 8 minutes.
    Brown the beef with them until no pink is left, add the tomatoes, season, and simmer for 35 minutes.
    Boil the spaghetti in salted water until al dente, drain and toss with the sauce.
  fr: |
    Spaghettis bolognaise
    Hachez l’oignon, la carotte et le céleri et faites-les fondre 8 minutes dans l’huile à feu moyen.
    Faites-y dorer le bœuf jusqu’à ce qu’il ne soit plus rosé, ajoutez les tomates, assaisonnez et laissez mijoter 35 minutes.
    Cuisez les spaghettis al dente à l’eau salée, égouttez et mêlez à la sauce.
  es: |
    Espaguetis a la boloñesa
    Pica la cebolla, la zanahoria y el apio y póchalos 8 minutos en el aceite a fuego medio.
    Dora la carne hasta que no quede rosada, añade el tomate, salpimienta y cuece 35 minutos a fuego lento.
    Cuece los espaguetis al dente en agua con sal, escurre y mezcla con la salsa.
  ja: |
    ミートソーススパゲッティ
    玉ねぎ、にんじん、セロリをみじん切りにし、油で中火で8分炒める。
    ひき肉を加えて赤みがなくなるまで炒め、トマトと塩こしょうを加えて35分煮る。
    スパゲッティを塩湯でアルデンテにゆで、ソースとあえる。
  ko: |
    볼로네제 스파게티
    양파, 당근, 셀러리를 다져 기름에 중불로 8분 볶는다.
    소고기를 넣어 붉은 기가 없게 볶고 토마토, 소금, 후추를 넣어 35분 끓인다.
    스파게티를 소금물에 알덴테로 삶아 소스에 버무린다.
  zh: |
    意大利肉酱面
    洋葱、胡萝卜和西芹切末，用油中火炒8分钟。
    下牛肉末炒至完全变色，加番茄、盐和胡椒，小火炖35分钟。
    意面用盐水煮至弹牙，捞出与肉酱拌匀。
broccoli-pasta:
  category: pasta
  cuisine: italian
  slots: [lunch, dinner]
  moods: [quick]
  servings: 2
  minutes: 20
  colour: green
  ingredients: [broccoli 350 g, pasta 180 g, garlic 3 clove, olive_oil 3 tbsp, salt, black_pepper]
  en: |
    Broccoli and garlic pasta
    Boil the pasta and small broccoli florets together in salted water for 10 minutes, saving a cup of the water.
    Fry the sliced garlic in the oil over low heat for 2 minutes.
    Add the pasta, broccoli and a ladle of the water, and stir hard until the florets break into a sauce. Add pepper.
  fr: |
    Pâtes au brocoli et à l’ail
    Cuisez ensemble les pâtes et le brocoli en fleurettes 10 minutes à l’eau salée ; gardez une tasse d’eau.
    Faites revenir l’ail émincé 2 minutes dans l’huile à feu doux.
    Ajoutez pâtes, brocoli et une louche d’eau, remuez jusqu’à ce que le brocoli se défasse en sauce et poivrez.
  es: |
    Pasta con brócoli y ajo
    Cuece la pasta con el brócoli en ramitos 10 minutos en agua con sal y guarda una taza del agua.
    Sofríe el ajo laminado 2 minutos en el aceite a fuego bajo.
    Añade pasta, brócoli y un cazo del agua, remueve hasta que el brócoli se deshaga y pon pimienta.
  ja: |
    くたくたブロッコリーのパスタ
    パスタと小房に分けたブロッコリーを塩湯で10分ゆで、ゆで汁を取っておく。
    薄切りのにんにくを油で弱火で2分炒める。
    パスタ、ブロッコリー、ゆで汁少々を加え、崩しながらあえてこしょうをふる。
  ko: |
    브로콜리 마늘 파스타
    파스타와 잘게 나눈 브로콜리를 소금물에 10분 삶고 면수를 남겨 둔다.
    편 썬 마늘을 기름에 약불로 2분 볶는다.
    파스타, 브로콜리, 면수 한 국자를 넣고 브로콜리를 으깨며 섞은 뒤 후추를 뿌린다.
  zh: |
    蒜香西兰花意面
    意面和切小朵的西兰花用盐水同煮10分钟，留一杯面汤。
    蒜片用油小火煸2分钟。
    加入意面、西兰花和一勺面汤，用力拌至西兰花碎成酱，撒胡椒。
pasta-alla-norma:
  category: pasta
  cuisine: italian
  slots: [dinner]
  moods: [comforting]
  servings: 2
  minutes: 30
  colour: red
  ingredients: [eggplant 1 piece, pasta 180 g, pasta_sauce 300 g, ricotta 60 g optional, olive_oil 3 tbsp, salt]
  en: |
    Pasta alla Norma (eggplant pasta)
    Dice and salt the eggplant and fry it in the oil over medium-high heat for 12 minutes, until brown and soft.
    Add the pasta sauce and simmer for 8 minutes while you boil the pasta in salted water until al dente.
    Toss together and spoon the ricotta on top.
  fr: |
    Pâtes alla Norma, à l’aubergine
    Coupez l’aubergine en dés, salez et faites-la dorer 12 minutes dans l’huile à feu assez vif.
    Ajoutez la sauce et laissez mijoter 8 minutes ; cuisez les pâtes al dente à l’eau salée.
    Mélangez le tout et couronnez de ricotta.
  es: |
    Pasta a la Norma, con berenjena
    Corta la berenjena en dados, sala y fríela 12 minutos en el aceite a fuego medio-alto, hasta que esté tierna.
    Añade la salsa y cuece 8 minutos mientras hierves la pasta al dente en agua con sal.
    Mézclalo todo y reparte la ricota por encima.
  ja: |
    なすのトマトパスタ（ノルマ風）
    なすを角切りにして塩をふり、油で強めの中火で12分、やわらかくなるまで焼く。
    パスタソースを加えて8分煮る。パスタは塩湯でアルデンテにゆでる。
    全体をあえ、リコッタをのせる。
  ko: |
    가지 토마토 파스타 (알라 노르마)
    가지를 깍둑 썰어 소금을 뿌리고 기름에 중강불로 12분 부드럽게 굽는다.
    파스타 소스를 넣어 8분 끓이고, 파스타는 소금물에 알덴테로 삶는다.
    함께 버무리고 리코타를 올린다.
  zh: |
    诺玛茄子意面
    茄子切丁撒盐，用油中大火煎12分钟至金黄变软。
    加意面酱煮8分钟，同时用盐水把意面煮至弹牙。
    拌匀后放上里科塔奶酪。
pesto-pasta-with-green-beans:
  category: pasta
  cuisine: italian
  slots: [lunch, dinner]
  moods: [quick]
  servings: 2
  minutes: 20
  colour: green
  ingredients: [pasta 160 g, pesto 80 g, green_beans 150 g, potato 1 piece optional, salt]
  en: |
    Pesto pasta with green beans
    Peel and finely dice the potato, and halve the green beans.
    Boil both with the pasta in salted water for 11 minutes, until tender, and save a ladle of the water.
    Drain and toss off the heat with the pesto, loosened with the saved water.
  fr: |
    Pâtes au pesto et aux haricots verts
    Épluchez la pomme de terre, coupez-la en petits dés et coupez les haricots en deux.
    Cuisez-les avec les pâtes 11 minutes à l’eau salée et gardez une louche d’eau.
    Égouttez et mêlez hors du feu au pesto détendu avec cette eau.
  es: |
    Pasta al pesto con judías verdes
    Pela la patata, córtala en daditos y parte las judías por la mitad.
    Cuécelas con la pasta 11 minutos en agua con sal y guarda un cazo del agua.
    Escurre y mezcla fuera del fuego con el pesto aligerado con esa agua.
  ja: |
    いんげん入りジェノベーゼ
    じゃがいもは皮をむいて小さな角切りに、いんげんは半分に切る。
    パスタと一緒に塩湯で11分ゆで、ゆで汁を少し取っておく。
    湯をきり、ゆで汁でのばしたバジルペーストであえる。
  ko: |
    그린빈 페스토 파스타
    감자는 껍질을 벗겨 잘게 깍둑 썰고 그린빈은 반으로 자른다.
    파스타와 함께 소금물에 11분 삶고 면수 한 국자를 남긴다.
    물기를 빼고 면수로 푼 페스토에 버무린다.
  zh: |
    四季豆青酱意面
    土豆去皮切小丁，四季豆对半切。
    与意面一起用盐水煮11分钟至熟透，留一勺面汤。
    沥干后离火，拌入用面汤调稀的青酱。
pasta-e-ceci:
  category: pasta
  cuisine: italian
  slots: [lunch, dinner]
  moods: [comforting, adventurous]
  servings: 2
  minutes: 25
  colour: orange
  ingredients: [chickpeas 240 g, pasta 120 g, tomato_paste 3 tbsp, garlic 2 clove, water 650 ml, olive_oil 3 tbsp, salt, black_pepper]
  en: |
    Pasta e ceci (pasta with chickpeas)
    Fry the chopped garlic and tomato paste in the oil over medium heat for 2 minutes.
    Add the chickpeas, crush a third of them, then add the water and salt and bring to a boil.
    Add the pasta and simmer for 14 minutes, stirring, until tender and thickly sauced. Finish with pepper.
  fr: |
    Pasta e ceci (pâtes aux pois chiches)
    Faites revenir l’ail haché et le concentré 2 minutes dans l’huile à feu moyen.
    Ajoutez les pois chiches, écrasez-en un tiers, versez l’eau, salez et portez à ébullition.
    Cuisez-y les pâtes 14 minutes en remuant, jusqu’à ce que le jus soit épais. Poivrez.
  es: |
    Pasta con garbanzos
    Sofríe el ajo picado y el concentrado de tomate 2 minutos en el aceite a fuego medio.
    Añade los garbanzos, chafa un tercio, vierte el agua, sala y lleva a ebullición.
    Cuece ahí la pasta 14 minutos, removiendo, hasta que quede melosa. Pon pimienta.
  ja: |
    ひよこ豆の煮込みパスタ
    刻んだにんにくとトマトペーストを油で中火で2分炒める。
    ひよこ豆を加えて一部をつぶし、水と塩を加えて沸かす。
    パスタを入れ、混ぜながらとろりとするまで14分煮て、こしょうをふる。
  ko: |
    병아리콩 파스타 (파스타 에 체치)
    다진 마늘과 토마토 페이스트를 기름에 중불로 2분 볶는다.
    병아리콩을 넣어 일부를 으깨고 물과 소금을 넣어 끓인다.
    파스타를 넣고 저어 가며 14분 걸쭉하게 끓인 뒤 후추를 뿌린다.
  zh: |
    鹰嘴豆烩意面
    蒜末和番茄膏用油中火炒2分钟。
    加入鹰嘴豆并压碎一部分，加水和盐煮开。
    下意面边搅边煮14分钟至面熟汁稠，撒胡椒。
creamy-mushroom-pasta:
  category: pasta
  cuisine: italian
  slots: [lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 20
  colour: cream
  ingredients: [mushroom 300 g, pasta 180 g, cream 150 ml, garlic 2 clove optional, olive_oil 1 tbsp, salt, black_pepper]
  en: |
    Creamy mushroom pasta
    Boil the pasta in salted water until al dente and save a ladle of the water.
    Meanwhile, brown the sliced mushrooms in the oil over high heat for 7 minutes, adding the chopped garlic at the end.
    Add the cream, simmer for 2 minutes, season, and toss with the pasta and saved water.
  fr: |
    Pâtes à la crème et aux champignons
    Cuisez les pâtes al dente à l’eau salée et gardez une louche d’eau.
    Faites dorer les champignons émincés 7 minutes dans l’huile à feu vif, avec l’ail haché à la fin.
    Crémez, laissez frémir 2 minutes, assaisonnez et ajoutez les pâtes et leur eau.
  es: |
    Pasta con champiñones y nata
    Cuece la pasta al dente en agua con sal y guarda un cazo del agua.
    Dora los champiñones laminados 7 minutos en el aceite a fuego fuerte, con el ajo picado al final.
    Añade la nata, cuece 2 minutos, salpimienta y mezcla con la pasta y su agua.
  ja: |
    きのこのクリームパスタ
    パスタを塩湯でアルデンテにゆで、ゆで汁を少し取っておく。
    薄切りのきのこを油で強火で7分焼き、最後に刻んだにんにくを加える。
    生クリームを加えて2分煮て、塩こしょうし、パスタとゆで汁をあえる。
  ko: |
    버섯 크림 파스타
    파스타를 소금물에 알덴테로 삶고 면수 한 국자를 남긴다.
    썬 버섯을 기름에 센 불로 7분 볶고 마지막에 다진 마늘을 넣는다.
    생크림을 부어 2분 끓이고 소금, 후추로 간해 면과 면수를 섞는다.
  zh: |
    奶油蘑菇意面
    意面用盐水煮至弹牙，留一勺面汤。
    蘑菇切片，用油大火煎7分钟，最后加蒜末。
    倒入奶油煮2分钟，加盐和胡椒，拌入意面和面汤。
sausage-and-fennel-pasta:
  category: pasta
  cuisine: italian
  slots: [dinner]
  moods: [comforting, adventurous]
  servings: 2
  minutes: 30
  colour: golden
  ingredients: [sausage 3 piece, fennel 1 piece, pasta 170 g, parmesan 20 g optional, olive_oil 1 tbsp, salt]
  en: |
    Sausage and fennel pasta
    Skin the sausages, break them into the oil and brown over medium-high heat for 6 minutes, to 74°C.
    Add the thinly sliced fennel, cover and cook gently for 12 minutes, while you boil the pasta in salted water until al dente.
    Toss everything with a ladle of the cooking water and the grated parmesan.
  fr: |
    Pâtes à la saucisse et au fenouil
    Émiettez la chair des saucisses dans l’huile et dorez-la 6 minutes à feu assez vif, jusqu’à 74°C.
    Ajoutez le fenouil émincé et laissez fondre 12 minutes à couvert ; cuisez les pâtes al dente à l’eau salée.
    Mélangez le tout avec une louche d’eau de cuisson et le parmesan râpé.
  es: |
    Pasta con salchicha e hinojo
    Desmenuza las salchichas sin piel en el aceite y dóralas 6 minutos a fuego medio-alto, hasta 74°C.
    Añade el hinojo en juliana y póchalo tapado 12 minutos; cuece la pasta al dente en agua con sal.
    Mezcla todo con un cazo del agua de cocción y el parmesano rallado.
  ja: |
    ソーセージとフェンネルのパスタ
    ソーセージの皮を除いてほぐし、油で強めの中火で6分、74°Cになるまで炒める。
    薄切りのフェンネルを加え、ふたをして弱火で12分蒸す。パスタは塩湯でアルデンテにゆでる。
    ゆで汁少々とおろしたパルメザンを加えて全体をあえる。
  ko: |
    소시지 펜넬 파스타
    소시지 껍질을 벗겨 으깨고 기름에 중강불로 6분, 74°C가 되게 볶는다.
    얇게 썬 펜넬을 넣고 덮어 약불로 12분 익힌다. 파스타는 소금물에 알덴테로 삶는다.
    면수 한 국자와 간 파르메산을 넣고 모두 버무린다.
  zh: |
    香肠球茎茴香意面
    香肠去肠衣捏碎，用油中大火炒6分钟至74°C。
    加茴香薄片，加盖小火焖12分钟，同时用盐水把意面煮至弹牙。
    加一勺面汤和帕玛森碎，全部拌匀。
tuna-and-tomato-pasta:
  category: pasta
  cuisine: italian
  slots: [lunch, dinner]
  moods: [quick]
  servings: 2
  minutes: 20
  colour: red
  ingredients: [canned_tuna 140 g, pasta 180 g, canned_tomato 400 g, olive 40 g optional, olive_oil 2 tbsp, salt, black_pepper]
  en: |
    Tuna and tomato pasta
    Simmer the tomatoes with the oil, olives, salt and pepper over medium heat for 12 minutes, until thick.
    Meanwhile, boil the pasta in salted water until al dente.
    Warm the drained tuna in the sauce for 1 minute and fold in the pasta.
  fr: |
    Pâtes au thon et à la tomate
    Faites réduire les tomates avec l’huile, les olives, sel et poivre 12 minutes à feu moyen.
    Pendant ce temps, cuisez les pâtes al dente à l’eau salée.
    Réchauffez le thon égoutté 1 minute dans la sauce et ajoutez les pâtes.
  es: |
    Pasta con atún y tomate
    Reduce el tomate con el aceite, las aceitunas, sal y pimienta 12 minutos a fuego medio.
    Mientras, cuece la pasta al dente en agua con sal.
    Calienta el atún escurrido 1 minuto en la salsa e incorpora la pasta.
  ja: |
    ツナのトマトパスタ
    トマト、油、オリーブ、塩こしょうを中火で12分煮詰める。
    その間にパスタを塩湯でアルデンテにゆでる。
    汁をきったツナをソースで1分温め、パスタをあえる。
  ko: |
    참치 토마토 파스타
    토마토에 기름, 올리브, 소금, 후추를 넣고 중불에서 12분 졸인다.
    그동안 파스타를 소금물에 알덴테로 삶는다.
    물기 뺀 참치를 소스에 1분 데우고 면을 섞는다.
  zh: |
    金枪鱼番茄意面
    番茄加油、橄榄、盐和胡椒，中火熬12分钟至浓稠。
    同时用盐水把意面煮至弹牙。
    金枪鱼沥干，入酱加热1分钟，拌入意面。
spaghetti-alle-vongole:
  category: pasta
  cuisine: italian
  slots: [dinner]
  moods: [adventurous]
  servings: 2
  minutes: 45
  colour: cream
  ingredients: [clams 500 g, spaghetti 180 g, garlic 3 clove, white_wine 80 ml, parsley 2 tbsp optional, olive_oil 2 tbsp, salt]
  en: |
    Spaghetti alle vongole (with clams)
    Soak the clams in cold salted water for 30 minutes and rinse. Boil the spaghetti for 8 minutes.
    Sizzle the sliced garlic in the oil, add the clams and wine, and cover over high heat for 5 minutes, until they open. Discard any that stay closed.
    Toss the spaghetti in the juices for 1 minute with the chopped parsley.
  fr: |
    Spaghettis aux palourdes
    Faites dégorger les palourdes 30 minutes dans l’eau froide salée et rincez. Cuisez les spaghettis 8 minutes.
    Faites revenir l’ail émincé dans l’huile, ajoutez palourdes et vin et laissez ouvrir 5 minutes à feu vif, à couvert. Jetez celles restées fermées.
    Remuez les pâtes 1 minute dans le jus avec le persil haché.
  es: |
    Espaguetis con almejas
    Deja las almejas 30 minutos en agua fría con sal y enjuágalas. Cuece los espaguetis 8 minutos.
    Sofríe el ajo laminado en el aceite, añade almejas y vino y tapa 5 minutos a fuego fuerte, hasta que se abran. Desecha las cerradas.
    Saltea la pasta 1 minuto en el jugo con el perejil picado.
  ja: |
    ボンゴレ・ビアンコ
    あさりは冷たい塩水で30分砂抜きして洗う。スパゲッティを8分ゆでる。
    薄切りのにんにくを油で熱し、あさりとワインを加え、ふたをして強火で5分蒸す。開かないものは捨てる。
    麺と刻んだパセリを加え、1分あえる。
  ko: |
    봉골레 파스타
    조개를 찬 소금물에 30분 해감해 헹군다. 스파게티는 8분 삶는다.
    편 썬 마늘을 기름에 볶다가 조개와 와인을 넣고 덮어 센 불로 5분 익힌다. 입을 안 벌린 것은 버린다.
    면과 다진 파슬리를 넣고 1분 버무린다.
  zh: |
    白酒蛤蜊意面
    蛤蜊用冷盐水泡30分钟吐沙后洗净。意面煮8分钟。
    蒜片用油爆香，加蛤蜊和白葡萄酒，加盖大火焖5分钟至开口，未开口的丢弃。
    加入意面和欧芹碎，翻拌1分钟。
lemon-ricotta-and-spinach-pasta:
  category: pasta
  cuisine: italian
  slots: [lunch, dinner]
  moods: [quick]
  servings: 2
  minutes: 15
  colour: cream
  ingredients: [pasta 180 g, ricotta 200 g, spinach 150 g, lemon 0.5 piece, olive_oil 1 tbsp, salt, black_pepper]
  en: |
    Lemon, ricotta and spinach pasta
    Boil the pasta in salted water until al dente, adding the spinach for the last 1 minute.
    Beat the ricotta with the oil, the lemon’s zest and juice, salt, pepper and a ladle of the cooking water.
    Drain the pasta and spinach and stir them into the ricotta.
  fr: |
    Pâtes ricotta, épinards et citron
    Cuisez les pâtes al dente à l’eau salée, en ajoutant les épinards 1 minute avant la fin.
    Fouettez la ricotta avec l’huile, le zeste et le jus du citron, sel, poivre et une louche d’eau de cuisson.
    Égouttez pâtes et épinards et mêlez-les à la ricotta.
  es: |
    Pasta con ricota, espinacas y limón
    Cuece la pasta al dente en agua con sal y añade las espinacas 1 minuto antes del final.
    Bate la ricota con el aceite, la ralladura y el zumo del limón, sal, pimienta y un cazo del agua.
    Escurre la pasta y las espinacas y mézclalas con la ricota.
  ja: |
    ほうれん草とリコッタのレモンパスタ
    パスタを塩湯でゆで、ゆで上がる1分前にほうれん草を加える。
    リコッタに油、レモンの皮と果汁、塩こしょう、ゆで汁少々を混ぜる。
    湯をきったパスタとほうれん草をあえる。
  ko: |
    레몬 리코타 시금치 파스타
    파스타를 소금물에 삶다가 건지기 1분 전에 시금치를 넣는다.
    리코타에 기름, 레몬 제스트와 즙, 소금, 후추, 면수 한 국자를 섞는다.
    면과 시금치를 건져 리코타에 버무린다.
  zh: |
    柠檬里科塔菠菜意面
    意面用盐水煮至弹牙，出锅前1分钟放入菠菜。
    里科塔加油、柠檬皮屑和汁、盐、胡椒及一勺面汤搅匀。
    捞出意面和菠菜，拌入奶酪酱。
pasta-with-quick-meat-sauce:
  category: pasta
  cuisine: american
  slots: [lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 20
  colour: red
  ingredients: [ground_meat 225 g, pasta 170 g, pasta_sauce 350 g, cheese 30 g optional, salt, black_pepper]
  en: |
    Pasta with quick meat sauce
    Brown the seasoned ground meat over high heat for 6 minutes, breaking it up, until it reaches 74°C.
    Add the pasta sauce and simmer for 10 minutes while you boil the pasta in salted water until al dente.
    Drain, toss with the sauce and grate the cheese over.
  fr: |
    Pâtes express à la viande hachée
    Faites dorer la viande assaisonnée 6 minutes à feu vif en l’égrenant, jusqu’à 74°C.
    Ajoutez la sauce et laissez mijoter 10 minutes ; cuisez les pâtes al dente à l’eau salée.
    Égouttez, mêlez à la sauce et râpez le fromage dessus.
  es: |
    Pasta rápida con carne picada
    Dora la carne salpimentada 6 minutos a fuego fuerte, desmenuzándola, hasta 74°C.
    Añade la salsa y cuece 10 minutos mientras hierves la pasta al dente en agua con sal.
    Escurre, mezcla con la salsa y ralla el queso encima.
  ja: |
    時短ミートパスタ
    ひき肉に塩こしょうし、強火で6分、74°Cになるまでほぐし炒める。
    パスタソースを加えて10分煮る。パスタは塩湯でアルデンテにゆでる。
    湯をきってソースとあえ、チーズをおろしかける。
  ko: |
    간단 미트소스 파스타
    다진 고기에 소금, 후추를 뿌려 센 불에서 6분, 74°C가 되게 볶는다.
    파스타 소스를 넣어 10분 끓이고, 파스타는 소금물에 알덴테로 삶는다.
    면을 건져 소스에 버무리고 치즈를 갈아 올린다.
  zh: |
    快手肉酱意面
    肉末加盐和胡椒，大火炒散6分钟至74°C。
    加意面酱煮10分钟，同时用盐水把意面煮至弹牙。
    捞出拌酱，擦上奶酪丝。
smoked-salmon-pasta:
  category: pasta
  cuisine: italian
  slots: [lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 15
  colour: pink
  ingredients: [smoked_salmon 120 g, pasta 180 g, cream_cheese 100 g, peas 100 g optional, salt, black_pepper]
  en: |
    Creamy smoked salmon pasta
    Boil the pasta in salted water until al dente, adding the peas for the last 3 minutes. Save a cup of the water.
    Melt the cream cheese over low heat with enough of the water to make a smooth sauce.
    Add the pasta, peas and torn smoked salmon, stir for 2 minutes until it is opaque, and add pepper.
  fr: |
    Pâtes crémeuses au saumon fumé
    Cuisez les pâtes al dente à l’eau salée, avec les petits pois les 3 dernières minutes. Gardez une tasse d’eau.
    Faites fondre le fromage frais à feu doux avec assez de cette eau pour une sauce lisse.
    Ajoutez pâtes, petits pois et saumon en lanières, remuez 2 minutes jusqu’à ce qu’il soit opaque et poivrez.
  es: |
    Pasta cremosa con salmón ahumado
    Cuece la pasta al dente en agua con sal, con los guisantes los últimos 3 minutos. Guarda una taza del agua.
    Funde el queso crema a fuego bajo con el agua justa para una salsa lisa.
    Añade pasta, guisantes y salmón en tiras, remueve 2 minutos hasta que esté opaco y pon pimienta.
  ja: |
    スモークサーモンのクリームパスタ
    パスタを塩湯でゆで、最後の3分でグリーンピースを加える。ゆで汁を取っておく。
    クリームチーズを弱火にかけ、ゆで汁でなめらかにのばす。
    パスタ、豆、ちぎったサーモンを加え、色が変わるまで2分混ぜてこしょうをふる。
  ko: |
    훈제 연어 크림 파스타
    파스타를 소금물에 삶다가 마지막 3분에 완두콩을 넣는다. 면수를 남겨 둔다.
    크림치즈를 약불에 올려 면수로 부드럽게 푼다.
    면, 완두콩, 찢은 연어를 넣고 연어가 불투명해지게 2분 저은 뒤 후추를 뿌린다.
  zh: |
    烟熏三文鱼奶油意面
    意面用盐水煮至弹牙，最后3分钟加入豌豆，留一杯面汤。
    奶油奶酪小火加热，用面汤调成顺滑的酱。
    加入意面、豌豆和撕碎的三文鱼，拌2分钟至鱼肉变色，撒胡椒。
zucchini-pasta:
  category: pasta
  cuisine: italian
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 25
  colour: green
  ingredients: [zucchini 2 piece, pasta 180 g, cheese 60 g, basil 2 sprig optional, olive_oil 3 tbsp, salt, black_pepper]
  en: |
    Pasta with golden zucchini
    Slice the zucchini thinly and fry it with salt in the oil over medium-high heat for 15 minutes, until golden and collapsing.
    Boil the pasta in salted water until al dente and add it to the pan with a ladle of its water.
    Off the heat, stir in the finely grated cheese until creamy, then the basil and pepper.
  fr: |
    Pâtes aux courgettes fondantes
    Faites dorer les courgettes en fines rondelles salées 15 minutes dans l’huile à feu assez vif.
    Cuisez les pâtes al dente à l’eau salée et ajoutez-les avec une louche de leur eau.
    Hors du feu, liez avec le fromage râpé fin, puis ajoutez basilic et poivre.
  es: |
    Pasta con calabacín dorado
    Fríe el calabacín en rodajas finas con sal en el aceite, 15 minutos a fuego medio-alto, hasta que se dore.
    Cuece la pasta al dente en agua con sal y pásala a la sartén con un cazo de su agua.
    Fuera del fuego, liga con el queso rallado fino y añade albahaca y pimienta.
  ja: |
    ズッキーニとチーズのパスタ
    ズッキーニを薄い輪切りにして塩をふり、油で強めの中火で15分、くったりするまで焼く。
    パスタを塩湯でアルデンテにゆで、ゆで汁少々とともに加える。
    火を止めておろしたチーズを混ぜ、バジルとこしょうを加える。
  ko: |
    주키니 치즈 파스타
    주키니를 얇게 썰어 소금을 뿌리고 기름에 중강불로 15분 노릇하게 볶는다.
    파스타를 소금물에 알덴테로 삶아 면수 한 국자와 함께 넣는다.
    불을 끄고 곱게 간 치즈를 섞은 뒤 바질과 후추를 더한다.
  zh: |
    香煎西葫芦意面
    西葫芦切薄片加盐，用油中大火煎15分钟至金黄软烂。
    意面用盐水煮至弹牙，连同一勺面汤倒入锅中。
    离火拌入奶酪碎至浓滑，加罗勒和胡椒。
