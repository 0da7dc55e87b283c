beef-with-gai-lan:
  category: stir_fry
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [quick]
  servings: 2
  minutes: 20
  colour: green
  ingredients: [gai_lan 300 g, beef 250 g, oyster_sauce 2 tbsp, cooked_rice 300 g optional, cooking_oil 1.5 tbsp]
  en: |
    Beef with gai lan
    Slice the gai lan on the slant, boil for 2 minutes and drain.
    Sear the thinly sliced beef in the oil over high heat for 3 minutes, until no pink is left.
    Toss with the gai lan and oyster sauce for 1 minute. Serve with the steaming hot rice.
  fr: |
    Bœuf sauté au brocoli chinois
    Coupez le gai lan en biais, ébouillantez 2 minutes et égouttez.
    Saisissez le bœuf émincé dans l’huile 3 minutes à feu vif, jusqu’à cuisson complète.
    Sautez 1 minute avec le gai lan et la sauce d’huître. Servez avec le riz bien chaud.
  es: |
    Ternera con brócoli chino
    Corta el gai lan al bies, hiérvelo 2 minutos y escurre.
    Saltea la carne en láminas en el aceite 3 minutos a fuego fuerte, hasta que no quede rosada.
    Saltea 1 minuto con el gai lan y la salsa de ostras. Sirve con el arroz bien caliente.
  ja: |
    牛肉とカイランの炒め物
    カイランを斜め切りにし、2分ゆでる。
    薄切りの牛肉を油で強火で3分、赤みがなくなるまで炒める。
    カイランとオイスターソースを加えて1分炒め、熱々のご飯を添える。
  ko: |
    소고기 카이란 볶음
    카이란을 어슷 썰어 2분 데친다.
    얇게 썬 소고기를 기름에 센 불로 3분, 붉은 기가 없게 볶는다.
    카이란과 굴소스를 넣어 1분 볶고 뜨거운 밥과 낸다.
  zh: |
    芥蓝炒牛肉
    芥蓝斜切，焯水2分钟沥干。
    牛肉切薄片，热油大火炒3分钟至熟。
    加芥蓝和蚝油炒1分钟，配热米饭。
hari-hari-nabe:
  category: soup
  cuisine: japanese
  slots: [dinner]
  moods: [quick, comforting, light]
  servings: 2
  minutes: 15
  colour: green
  ingredients: [mizuna 200 g, sliced_pork 250 g, mentsuyu 80 ml, aburaage 40 g optional, water 600 ml]
  en: |
    Hari-hari nabe (mizuna and pork hotpot)
    Boil the water with the mentsuyu and the aburaage in strips.
    Add the pork and simmer for 3 minutes, skimming, until no pink is left.
    Add the mizuna in short lengths and eat after 1 minute, while it is crisp.
  fr: |
    Hari-hari nabe (marmite de porc au mizuna)
    Faites bouillir l’eau, le mentsuyu et l’aburaage en lanières.
    Pochez-y le porc 3 minutes en écumant, jusqu’à cuisson complète.
    Ajoutez le mizuna en tronçons et servez après 1 minute, encore croquant.
  es: |
    Hari-hari nabe (cazuela de cerdo y mizuna)
    Hierve el agua con el mentsuyu y el aburaage en tiras.
    Cuece el cerdo 3 minutos, espumando, hasta que no quede rosado.
    Añade la mizuna troceada y sirve tras 1 minuto, aún crujiente.
  ja: |
    豚肉と水菜のはりはり鍋
    水、めんつゆ、短冊切りの油揚げを煮立てる。
    豚肉を入れ、あくを取りながら3分煮て火を通す。
    ざく切りの水菜を加え、1分煮て食べる。
  ko: |
    하리하리 나베
    물에 쯔유와 채 썬 유부를 넣고 끓인다.
    돼지고기를 넣고 거품을 걷으며 3분 끓여 완전히 익힌다.
    썬 경수채를 넣고 1분 뒤 아삭할 때 먹는다.
  zh: |
    日式水菜猪肉锅
    水加日式面露和油豆皮条煮开。
    下猪肉片，撇沫煮3分钟至熟透。
    放入水菜段，煮1分钟趁脆吃。
minari-samgyeopsal:
  category: grill
  cuisine: korean
  slots: [dinner]
  moods: [quick, adventurous]
  servings: 2
  minutes: 20
  colour: green
  ingredients: [minari 150 g, pork_belly 250 g, garlic 6 clove, ssamjang 2 tbsp optional, salt]
  en: |
    Pork belly with minari
    Salt the sliced pork belly and fry over medium-high heat for 4 minutes a side, until crisp with no pink left. Snip into pieces.
    Brown the sliced garlic in the fat for 2 minutes.
    Add the minari in lengths, toss for 2 minutes and eat with the ssamjang.
  fr: |
    Poitrine de porc grillée au minari
    Salez les tranches de poitrine et grillez-les à feu assez vif 4 minutes par face, bien cuites. Découpez.
    Dorez l’ail émincé 2 minutes dans la graisse.
    Sautez-y le minari en tronçons 2 minutes et servez avec le ssamjang.
  es: |
    Panceta a la plancha con minari
    Sala las lonchas de panceta y hazlas a fuego vivo 4 minutos por lado, sin que queden rosadas. Trocea.
    Dora el ajo laminado 2 minutos en la grasa.
    Saltea el minari troceado 2 minutos y sirve con el ssamjang.
  ja: |
    せりのサムギョプサル
    豚バラに塩をふり、強めの中火で片面4分ずつ中まで焼いて切る。
    出た脂で薄切りのにんにくを2分焼く。
    ざく切りのせりを2分炒め、サムジャンで食べる。
  ko: |
    미나리 삼겹살
    삼겹살에 소금을 뿌려 중강불로 한 면당 4분씩 속까지 구워 자른다.
    나온 기름에 편 마늘을 2분 굽는다.
    썬 미나리를 넣어 2분 볶고 쌈장에 찍어 먹는다.
  zh: |
    韩式水芹烤五花肉
    五花肉片撒盐，中大火每面煎4分钟至焦脆熟透，剪成小块。
    用煎出的油煎蒜片2分钟。
    下水芹段炒2分钟，蘸包饭酱吃。
luffa-with-eggs:
  category: stir_fry
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [quick, light]
  servings: 2
  minutes: 15
  colour: green
  ingredients: [luffa 400 g, egg 4 piece, garlic 2 clove, cooked_rice 300 g optional, cooking_oil 1 tbsp, salt]
  en: |
    Luffa with eggs
    Scramble the eggs in half the oil over medium-high heat for 1 minute and lift out.
    Fry the chopped garlic and the peeled, chunked luffa in the rest for 4 minutes, until soft and juicy.
    Return the eggs, salt and toss until set. Serve over the steaming hot rice.
  fr: |
    Luffa sauté aux œufs
    Brouillez les œufs dans la moitié de l’huile 1 minute à feu assez vif ; réservez.
    Sautez l’ail haché et le luffa pelé en morceaux 4 minutes dans le reste.
    Remettez les œufs, salez et laissez prendre. Servez sur le riz bien chaud.
  es: |
    Lufa salteada con huevo
    Revuelve los huevos en la mitad del aceite 1 minuto a fuego vivo y sácalos.
    Saltea en el resto el ajo picado y la lufa pelada y troceada 4 minutos.
    Añade el huevo, sala y cuaja. Sirve sobre el arroz bien caliente.
  ja: |
    へちまと卵の炒め物
    油の半量で卵を強めの中火で1分炒め、取り出す。
    残りの油で刻んだにんにくと、皮をむいて乱切りにしたへちまを4分炒める。
    卵を戻して塩をふり、火を通して熱々のご飯にのせる。
  ko: |
    수세미 달걀볶음
    기름 절반에 달걀을 중강불로 1분 볶아 덜어 둔다.
    남은 기름에 다진 마늘과 껍질 벗겨 썬 수세미를 4분 볶는다.
    달걀과 소금을 넣어 완전히 익히고 뜨거운 밥에 얹는다.
  zh: |
    丝瓜炒蛋
    用一半油中大火炒蛋1分钟，盛出。
    余油炒蒜末和去皮的丝瓜滚刀块4分钟至软。
    倒回鸡蛋，加盐炒至凝固，配热米饭。
celtuce-with-sliced-pork:
  category: stir_fry
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [quick]
  servings: 2
  minutes: 20
  colour: green
  ingredients: [celtuce 400 g, pork 200 g, garlic 2 clove, cooked_rice 300 g optional, cooking_oil 1.5 tbsp, salt]
  en: |
    Celtuce with sliced pork
    Peel the celtuce thickly. Slice it, the pork and the garlic thinly.
    Stir-fry the salted pork and garlic in the oil over high heat for 3 minutes, until no pink is left.
    Add the celtuce and salt and toss for 2 minutes. Serve with the steaming hot rice.
  fr: |
    Porc sauté à la laitue asperge
    Pelez largement la laitue asperge. Émincez-la, ainsi que le porc et l’ail.
    Sautez le porc salé et l’ail dans l’huile 3 minutes à feu vif, jusqu’à cuisson complète.
    Ajoutez le légume, salez et sautez 2 minutes. Servez avec le riz bien chaud.
  es: |
    Cerdo con lechuga de tallo
    Pela bien el tallo y lamínalo, igual que el cerdo y el ajo.
    Saltea el cerdo con sal y el ajo en el aceite 3 minutos a fuego fuerte, hasta que no quede rosado.
    Añade el tallo y sal y saltea 2 minutos. Sirve con el arroz bien caliente.
  ja: |
    茎レタスと豚肉の炒め物
    茎レタスは皮を厚くむき、豚肉、にんにくとともに薄切りにする。
    塩をした豚肉とにんにくを油で強火で3分炒め、火を通す。
    茎レタスと塩を加えて2分炒め、熱々のご飯を添える。
  ko: |
    줄기상추 돼지고기 볶음
    줄기상추는 껍질을 두껍게 벗겨 고기, 마늘과 함께 얇게 썬다.
    소금 간한 고기와 마늘을 기름에 센 불로 3분 볶아 완전히 익힌다.
    줄기상추와 소금을 넣어 2분 볶고 뜨거운 밥과 낸다.
  zh: |
    莴笋炒肉片
    莴笋削去厚皮，与猪肉、蒜分别切薄片。
    肉片加盐，与蒜用油大火炒3分钟至熟透。
    下莴笋和盐炒2分钟，配热米饭。
garlic-scapes-with-pork:
  category: stir_fry
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 15
  colour: green
  ingredients: [garlic_scapes 250 g, pork 200 g, soy_sauce 1.5 tbsp, cooked_rice 300 g optional, cooking_oil 1 tbsp]
  en: |
    Garlic scapes with pork
    Cut the pork into strips and the scapes into short lengths.
    Stir-fry the pork in the oil over high heat for 3 minutes, until no pink is left.
    Add the scapes, soy sauce and a splash of water and cook for 4 minutes, until they wrinkle. Serve with the steaming hot rice.
  fr: |
    Porc sauté aux tiges d’ail
    Coupez le porc en lanières et les tiges en tronçons.
    Sautez le porc dans l’huile 3 minutes à feu vif, jusqu’à cuisson complète.
    Ajoutez tiges, sauce soja et un peu d’eau ; cuisez 4 minutes. Servez avec le riz bien chaud.
  es: |
    Cerdo con tallos de ajo
    Corta el cerdo en tiras y los tallos en trozos.
    Saltea el cerdo en el aceite 3 minutos a fuego fuerte, hasta que no quede rosado.
    Añade los tallos, la soja y un poco de agua y cocina 4 minutos. Sirve con el arroz bien caliente.
  ja: |
    にんにくの芽と豚肉の炒め物
    豚肉は細切り、にんにくの芽は食べやすく切る。
    豚肉を油で強火で3分炒め、火を通す。
    にんにくの芽、しょうゆ、水少々を加えて4分炒め、熱々のご飯を添える。
  ko: |
    마늘종 돼지고기 볶음
    고기는 채 썰고 마늘종은 짧게 자른다.
    고기를 기름에 센 불로 3분 볶아 완전히 익힌다.
    마늘종, 간장, 물 약간을 넣어 4분 볶고 뜨거운 밥과 낸다.
  zh: |
    蒜薹炒肉
    猪肉切丝，蒜薹切段。
    热油大火炒肉丝3分钟至熟透。
    加蒜薹、酱油和少许水炒4分钟至起皱，配热米饭。
shungiku-tamago-toji-don:
  category: rice
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [quick, light]
  servings: 2
  minutes: 12
  colour: green
  ingredients: [chrysanthemum_greens 150 g, egg 4 piece, mentsuyu 50 ml, cooked_rice 320 g, water 120 ml]
  en: |
    Shungiku and egg rice bowl
    Simmer the chopped stems of the greens in the mentsuyu and water for 2 minutes.
    Add the leaves, pour on the beaten eggs, cover and cook over low heat for 3 minutes, until set.
    Slide onto the steaming hot rice.
  fr: |
    Donburi aux œufs et au shungiku
    Mijotez les tiges de shungiku coupées 2 minutes dans le mentsuyu et l’eau.
    Ajoutez les feuilles et les œufs battus ; couvrez et laissez prendre 3 minutes à feu doux.
    Glissez sur le riz bien chaud.
  es: |
    Donburi de huevo y shungiku
    Cuece los tallos troceados 2 minutos en el mentsuyu y el agua.
    Añade las hojas y el huevo batido, tapa y cuaja 3 minutos a fuego suave.
    Sirve sobre el arroz bien caliente.
  ja: |
    春菊の卵とじ丼
    めんつゆと水で、切った春菊の茎を2分煮る。
    葉を加えて溶き卵を回し入れ、ふたをして弱火で3分、固まるまで煮る。
    熱々のご飯にのせる。
  ko: |
    쑥갓 달걀덮밥
    쯔유와 물에 썬 쑥갓 줄기를 2분 끓인다.
    잎을 넣고 푼 달걀을 둘러 덮은 뒤 약불로 3분 굳힌다.
    뜨거운 밥에 얹는다.
  zh: |
    茼蒿滑蛋盖饭
    茼蒿梗切段，用日式面露和水煮2分钟。
    加叶子，淋蛋液，加盖小火煮3分钟至凝固。
    盖在热米饭上。
kkaennip-jeon:
  category: fritters
  cuisine: korean
  slots: [lunch, dinner]
  moods: [adventurous]
  servings: 2
  minutes: 30
  colour: golden
  ingredients: [perilla_leaf 20 g, ground_meat 250 g, egg 2 piece, flour 3 tbsp, cooking_oil 2 tbsp, salt, black_pepper]
  en: |
    Kkaennip-jeon (stuffed perilla leaves)
    Knead the meat with salt and pepper. Dust the leaves with the flour, spread a thin layer of meat on half of each and fold.
    Coat in the beaten eggs.
    Fry in the oil over medium-low heat for 4 minutes a side, to 74°C.
  fr: |
    Kkaennip-jeon (feuilles de périlla farcies)
    Assaisonnez la viande. Farinez les feuilles, garnissez-en la moitié d’une fine couche de viande et repliez.
    Passez-les dans les œufs battus.
    Dorez dans l’huile à feu assez doux 4 minutes par face, jusqu’à 74°C.
  es: |
    Kkaennip-jeon (hojas de perilla rellenas)
    Salpimienta la carne. Enharina las hojas, pon una capa fina de carne en media hoja y dobla.
    Pásalas por el huevo batido.
    Fríe en el aceite a fuego medio-bajo 4 minutos por lado, hasta 74°C.
  ja: |
    えごまの葉の肉詰めジョン
    ひき肉に塩こしょうして練る。葉に小麦粉をまぶし、肉を薄くのせて二つに折る。
    溶き卵にくぐらせる。
    油で弱めの中火で片面4分ずつ、74°Cまで焼く。
  ko: |
    깻잎전
    고기에 소금, 후추를 넣어 치댄다. 깻잎에 밀가루를 묻히고 고기를 얇게 펴 반 접는다.
    달걀물을 입힌다.
    기름에 중약불로 한 면당 4분씩, 74°C까지 부친다.
  zh: |
    韩式苏子叶肉饼
    肉末加盐和胡椒拌上劲。叶子拍面粉，铺薄薄一层肉后对折。
    裹上蛋液。
    用油中小火每面煎4分钟，至中心74°C。
nameko-oroshi-soba:
  category: noodles
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [quick, light, adventurous]
  servings: 2
  minutes: 15
  colour: brown
  ingredients: [nameko 100 g, soba 180 g, daikon 200 g, mentsuyu 100 ml, water 500 ml]
  en: |
    Nameko and grated daikon soba
    Grate the daikon and drain it lightly.
    Simmer the rinsed nameko in the water and mentsuyu for 3 minutes.
    Boil the soba separately for 5 minutes and drain. Ladle over the broth and top with the daikon.
  fr: |
    Soba aux nameko et daikon râpé
    Râpez le daikon et égouttez-le un peu.
    Mijotez les nameko rincés 3 minutes dans l’eau et le mentsuyu.
    Cuisez les soba à part 5 minutes, égouttez, couvrez de bouillon et de daikon.
  es: |
    Soba con nameko y daikon rallado
    Ralla el daikon y escúrrelo un poco.
    Cuece las nameko lavadas 3 minutos en el agua con el mentsuyu.
    Hierve la soba aparte 5 minutos, escurre y cubre con el caldo y el daikon.
  ja: |
    なめこおろしそば
    大根をおろし、軽く水気を切る。
    洗ったなめこを水とめんつゆで3分煮る。
    そばを別に5分ゆでて湯を切り、つゆをかけて大根おろしをのせる。
  ko: |
    나메코 무즙 소바
    무를 갈아 물기를 살짝 뺀다.
    헹군 나메코를 물과 쯔유에 3분 끓인다.
    소바를 따로 5분 삶아 건지고 국물과 간 무를 올린다.
  zh: |
    滑子菇萝卜泥荞麦面
    白萝卜磨泥，略沥水。
    滑子菇洗净，用水和日式面露煮3分钟。
    荞麦面另煮5分钟捞出，浇汤，放萝卜泥。
artichokes-with-cured-ham:
  category: skillet
  cuisine: spanish
  slots: [lunch, dinner]
  moods: [light]
  servings: 2
  minutes: 35
  colour: green
  ingredients: [artichoke 6 piece, cured_ham 80 g, garlic 3 clove, bread 2 slice optional, olive_oil 2 tbsp, salt]
  en: |
    Artichokes with cured ham
    Trim the artichokes to their hearts, quarter, remove the chokes and boil in salted water for 15 minutes, until tender.
    Fry the sliced garlic in the oil over medium heat for 1 minute, add the drained artichokes and brown for 5 minutes.
    Stir in the diced ham and serve with the bread.
  fr: |
    Artichauts sautés au jambon cru
    Tournez les artichauts, coupez en quatre, ôtez le foin et cuisez 15 minutes à l’eau salée.
    Faites revenir l’ail émincé 1 minute dans l’huile à feu moyen, puis dorez-y les artichauts égouttés 5 minutes.
    Ajoutez le jambon en dés et servez avec le pain.
  es: |
    Alcachofas con jamón
    Limpia las alcachofas hasta el corazón, cuartéalas, quita la pelusa y cuece 15 minutos en agua con sal.
    Fríe el ajo laminado 1 minuto en el aceite a fuego medio y dora las alcachofas escurridas 5 minutos.
    Añade el jamón en tacos y sirve con el pan.
  ja: |
    アーティチョークの生ハム炒め
    アーティチョークは芯だけにして四つ割りにし、綿毛を除いて塩水で15分ゆでる。
    薄切りのにんにくを油で中火で1分炒め、アーティチョークを加えて5分焼く。
    刻んだ生ハムを混ぜ、パンを添える。
  ko: |
    하몬 아티초크 볶음
    아티초크는 속만 남겨 쪼개고 털을 긁어낸 뒤 소금물에 15분 삶는다.
    편 마늘을 기름에 중불로 1분 볶고 아티초크를 넣어 5분 굽는다.
    잘게 썬 생햄을 섞고 빵과 낸다.
  zh: |
    火腿炒洋蓟
    洋蓟削至嫩心，切瓣去绒毛，盐水煮15分钟至软。
    蒜片用油中火炒1分钟，下沥干的洋蓟煎5分钟。
    拌入火腿丁，配面包。
salmon-with-fennel-and-orange:
  category: roast
  cuisine: french
  slots: [dinner]
  moods: [light]
  servings: 2
  minutes: 35
  colour: orange
  ingredients: [salmon 280 g, fennel 1 piece, orange 1 piece, olive_oil 1 tbsp, salt, black_pepper]
  en: |
    Roast salmon with fennel and orange
    Slice the fennel thinly, toss with the oil and salt and roast at 200°C for 15 minutes.
    Add the seasoned salmon and half the orange in slices. Roast for 12 minutes, until the fish flakes (63°C).
    Squeeze the other half over it.
  fr: |
    Saumon rôti au fenouil et à l’orange
    Émincez le fenouil, huilez, salez et enfournez 15 minutes à 200°C.
    Ajoutez le saumon assaisonné et la moitié de l’orange en tranches ; cuisez 12 minutes (63°C).
    Pressez l’autre moitié dessus.
  es: |
    Salmón al horno con hinojo y naranja
    Lamina el hinojo, aliña con aceite y sal y asa 15 minutos a 200°C.
    Añade el salmón salpimentado y media naranja en rodajas y asa 12 minutos (63°C).
    Exprime encima la otra mitad.
  ja: |
    鮭とフェンネルのオレンジ焼き
    薄切りのフェンネルに油と塩をからめ、200°Cで15分焼く。
    塩こしょうした鮭と輪切りのオレンジ半分をのせ、12分焼く（63°C）。
    残りのオレンジを搾る。
  ko: |
    펜넬 오렌지 연어구이
    얇게 썬 펜넬을 기름, 소금에 버무려 200°C에서 15분 굽는다.
    간한 연어와 얇게 썬 오렌지 절반을 올려 12분 굽는다(63°C).
    남은 오렌지를 짜 뿌린다.
  zh: |
    茴香头香橙烤三文鱼
    茴香头切薄片，拌油和盐，200°C烤15分钟。
    放上调味的三文鱼和半个橙子的切片，烤12分钟（63°C）。
    挤上剩余橙汁。
silken-tofu-egg-rice-bowl:
  category: rice
  cuisine: japanese
  slots: [breakfast, lunch, dinner]
  moods: [quick, comforting, light]
  servings: 2
  minutes: 12
  colour: golden
  ingredients: [silken_tofu 300 g, egg 2 piece, soy_sauce 2 tbsp, cooked_rice 300 g, water 120 ml]
  en: |
    Silken tofu and egg rice bowl
    Boil the water and soy sauce, spoon in the tofu in large pieces and simmer for 4 minutes.
    Pour on the beaten eggs, cover and cook over low heat for 3 minutes, until set.
    Ladle over the steaming hot rice.
  fr: |
    Donburi de tofu soyeux aux œufs
    Faites bouillir eau et sauce soja, puis mijotez-y le tofu en gros morceaux 4 minutes.
    Versez les œufs battus, couvrez et laissez prendre 3 minutes à feu doux.
    Servez sur le riz bien chaud.
  es: |
    Donburi de tofu sedoso y huevo
    Hierve el agua con la soja y cuece el tofu en trozos grandes 4 minutos.
    Vierte el huevo batido, tapa y cuaja 3 minutos a fuego suave.
    Sirve sobre el arroz bien caliente.
  ja: |
    豆腐の卵とじ丼
    水としょうゆを煮立て、豆腐を大きくすくい入れて4分煮る。
    溶き卵を回し入れ、ふたをして弱火で3分、固まるまで煮る。
    熱々のご飯にかける。
  ko: |
    순두부 달걀덮밥
    물과 간장을 끓이고 순두부를 큼직하게 떠 넣어 4분 끓인다.
    푼 달걀을 둘러 덮고 약불로 3분 굳힌다.
    뜨거운 밥에 얹는다.
  zh: |
    嫩豆腐鸡蛋盖饭
    水和酱油煮开，舀入大块豆腐煮4分钟。
    淋蛋液，加盖小火煮3分钟至凝固。
    浇在热米饭上。
silken-tofu-and-tomato-soup:
  category: soup
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [quick, light]
  servings: 2
  minutes: 15
  colour: red
  ingredients: [silken_tofu 350 g, tomato 3 piece, egg 2 piece, spring_onion 1 piece optional, water 500 ml, cooking_oil 1 tbsp, salt]
  en: |
    Silken tofu and tomato soup
    Chop the tomatoes and fry in the oil over medium heat for 4 minutes, until pulpy.
    Add the water, cubed tofu and salt and simmer for 5 minutes.
    Trickle in the beaten eggs, simmer for 1 minute until set, and add the sliced spring onion.
  fr: |
    Soupe de tofu soyeux à la tomate
    Faites fondre les tomates en dés dans l’huile 4 minutes à feu moyen.
    Ajoutez l’eau, le tofu en cubes et du sel ; mijotez 5 minutes.
    Versez les œufs battus en filet, laissez prendre 1 minute et parsemez de cébette.
  es: |
    Sopa de tofu sedoso y tomate
    Sofríe el tomate picado en el aceite 4 minutos a fuego medio.
    Añade el agua, el tofu en dados y sal y cuece 5 minutos.
    Vierte el huevo batido en hilo, cuaja 1 minuto y añade la cebolleta picada.
  ja: |
    絹豆腐とトマトの卵スープ
    ざく切りのトマトを油で中火で4分炒める。
    水、角切りの豆腐、塩を加えて5分煮る。
    溶き卵を流して1分煮固め、刻みねぎを散らす。
  ko: |
    토마토 순두부 달걀국
    썬 토마토를 기름에 중불로 4분 볶는다.
    물, 썬 순두부, 소금을 넣고 5분 끓인다.
    달걀물을 둘러 1분 익히고 송송 썬 파를 넣는다.
  zh: |
    番茄豆腐蛋花汤
    番茄切块，用油中火炒4分钟至出沙。
    加水、豆腐块和盐煮5分钟。
    淋蛋液煮1分钟至凝固，撒葱花。
tofu-sheets-with-green-peppers:
  category: stir_fry
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [quick, adventurous]
  servings: 2
  minutes: 15
  colour: cream
  ingredients: [tofu_sheets 200 g, bell_pepper 2 piece, soy_sauce 1.5 tbsp, cooked_rice 300 g optional, cooking_oil 1.5 tbsp]
  en: |
    Tofu sheets with peppers
    Cut the tofu sheets into diamonds, boil for 2 minutes and drain.
    Stir-fry the sliced peppers in the oil over high heat for 2 minutes.
    Add the tofu sheets, soy sauce and a splash of water and simmer for 3 minutes. Serve with the steaming hot rice.
  fr: |
    Feuilles de tofu aux poivrons
    Coupez les feuilles de tofu en losanges, ébouillantez 2 minutes et égouttez.
    Sautez les poivrons émincés dans l’huile 2 minutes à feu vif.
    Ajoutez tofu, sauce soja et un peu d’eau ; mijotez 3 minutes. Servez avec le riz bien chaud.
  es: |
    Láminas de tofu con pimiento
    Corta el tofu en rombos, hiérvelo 2 minutos y escurre.
    Saltea el pimiento en tiras en el aceite 2 minutos a fuego fuerte.
    Añade el tofu, la soja y un poco de agua y cuece 3 minutos. Sirve con el arroz bien caliente.
  ja: |
    干し豆腐とピーマンの炒め物
    干し豆腐をひし形に切り、2分ゆでる。
    切ったピーマンを油で強火で2分炒める。
    干し豆腐、しょうゆ、水少々を加えて3分煮て、熱々のご飯を添える。
  ko: |
    건두부 피망 볶음
    건두부를 마름모로 썰어 2분 데친다.
    썬 피망을 기름에 센 불로 2분 볶는다.
    건두부, 간장, 물 약간을 넣어 3분 졸이고 뜨거운 밥과 낸다.
  zh: |
    青椒干豆腐
    干豆腐切菱形片，焯水2分钟。
    青椒切片，热油大火炒2分钟。
    加干豆腐、酱油和少许水烧3分钟，配热米饭。
kinugasa-don:
  category: rice
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 15
  colour: golden
  ingredients: [aburaage 60 g, egg 3 piece, mentsuyu 50 ml, cooked_rice 320 g, spring_onion 2 piece optional, water 150 ml]
  en: |
    Kinugasa-don (aburaage and egg rice bowl)
    Simmer the aburaage in strips in the mentsuyu and water for 4 minutes.
    Add the sliced spring onions and beaten eggs, cover and cook over low heat for 3 minutes, until set.
    Slide onto the steaming hot rice.
  fr: |
    Kinugasa-don (riz au tofu frit et aux œufs)
    Mijotez l’aburaage en lanières 4 minutes dans le mentsuyu et l’eau.
    Ajoutez cébettes émincées et œufs battus ; couvrez et laissez prendre 3 minutes à feu doux.
    Glissez sur le riz bien chaud.
  es: |
    Kinugasa-don (arroz con tofu frito y huevo)
    Cuece el aburaage en tiras 4 minutos en el mentsuyu y el agua.
    Añade la cebolleta en rodajas y el huevo batido, tapa y cuaja 3 minutos a fuego suave.
    Sirve sobre el arroz bien caliente.
  ja: |
    衣笠丼
    短冊切りの油揚げをめんつゆと水で4分煮る。
    斜め切りのねぎと溶き卵を加え、ふたをして弱火で3分、固まるまで煮る。
    熱々のご飯にのせる。
  ko: |
    유부 달걀덮밥
    채 썬 유부를 쯔유와 물에 4분 조린다.
    썬 파와 푼 달걀을 넣고 덮어 약불로 3분 굳힌다.
    뜨거운 밥에 얹는다.
  zh: |
    衣笠丼（油豆皮鸡蛋盖饭）
    油豆皮切条，用日式面露和水煮4分钟。
    加葱段和蛋液，加盖小火煮3分钟至凝固。
    盖在热米饭上。
