egg-bhurji:
  category: eggs
  cuisine: indian
  slots: [breakfast, lunch]
  moods: [quick, comforting]
  servings: 2
  minutes: 15
  colour: golden
  ingredients: [egg 4 piece, onion 1 piece, tomato 1 piece, green_chili 1 piece, turmeric 0.5 tsp, bread 4 slice optional, cooking_oil 1 tbsp, salt]
  en: |
    Egg bhurji (Indian scrambled eggs)
    Soften the finely chopped onion and green chili in the oil over medium heat for 4 minutes.
    Add the tomato, cut small, turmeric and salt and cook for 3 minutes, until pulpy.
    Stir in the beaten eggs for 2 minutes, until set in small curds. Serve with the toasted bread.
  fr: |
    Bhurji (œufs brouillés à l’indienne)
    Faites fondre l’oignon et le piment hachés 4 minutes dans l’huile à feu moyen.
    Ajoutez la tomate en dés, le curcuma et du sel et laissez compoter 3 minutes.
    Versez les œufs battus et remuez 2 minutes, jusqu’à ce qu’ils soient pris. Servez avec le pain grillé.
  es: |
    Bhurji (huevos revueltos al estilo indio)
    Pocha la cebolla y el chile picados en el aceite 4 minutos a fuego medio.
    Añade el tomate picado, la cúrcuma y sal y sofríe 3 minutos.
    Vierte los huevos batidos y remueve 2 minutos, hasta que cuajen. Sirve con el pan tostado.
  ja: |
    エッグブルジ（インド風炒り卵）
    みじん切りの玉ねぎと青唐辛子を油で中火で4分炒める。
    刻んだトマト、ターメリック、塩を加え、くずれるまで3分炒める。
    溶き卵を加えて固まるまで2分混ぜ、トーストを添える。
  ko: |
    에그 부르지(인도식 스크램블드에그)
    다진 양파와 풋고추를 기름에 중불로 4분 볶는다.
    다진 토마토, 강황, 소금을 넣고 으깨질 때까지 3분 볶는다.
    푼 달걀을 넣어 2분 저어 익히고 구운 빵을 곁들인다.
  zh: |
    印度香料炒蛋
    洋葱末和青辣椒末用油中火炒4分钟至软。
    加番茄丁、姜黄粉和盐，炒3分钟至软烂。
    倒入蛋液炒2分钟至凝固成碎块，配烤面包吃。

besan-chilla:
  category: pancakes
  cuisine: indian
  slots: [breakfast, lunch]
  moods: [light]
  servings: 2
  minutes: 25
  colour: golden
  ingredients: [chickpea_flour 130 g, onion 0.5 piece, tomato 1 piece, cumin 1 tsp, cooking_oil 1 tbsp, water 190 ml, salt]
  en: |
    Besan chilla (savoury chickpea flour pancakes)
    Whisk the chickpea flour, cumin, salt and water to a smooth, pourable batter.
    Stir in the very finely chopped onion and tomato.
    Spread thin rounds in an oiled pan over medium heat and cook for 2 minutes a side, until spotted brown and set through.
  fr: |
    Besan chilla (crêpes à la farine de pois chiche)
    Fouettez la farine, le cumin, du sel et l’eau en une pâte lisse et coulante.
    Incorporez l’oignon et la tomate hachés très fin.
    Étalez de fines crêpes dans une poêle huilée à feu moyen et cuisez 2 minutes par face, jusqu’à ce qu’elles soient dorées et prises.
  es: |
    Besan chilla (tortitas de harina de garbanzo)
    Bate la harina, el comino, sal y el agua hasta tener una masa lisa y fluida.
    Añade la cebolla y el tomate muy picados.
    Extiende tortitas finas en una sartén con aceite a fuego medio y hazlas 2 minutos por lado, hasta que estén doradas y cuajadas.
  ja: |
    ベサンチラ（ひよこ豆粉のお焼き）
    ひよこ豆粉、クミン、塩、水をなめらかに混ぜる。
    細かく刻んだ玉ねぎとトマトを加える。
    油をひいたフライパンに薄く広げ、中火で片面2分ずつ、中まで火が通るまで焼く。
  ko: |
    베산 칠라(병아리콩 가루 전)
    병아리콩 가루, 커민, 소금, 물을 매끈하게 푼다.
    곱게 다진 양파와 토마토를 섞는다.
    기름 두른 팬에 얇게 펴고 중불에서 한 면당 2분씩 속까지 노릇하게 부친다.
  zh: |
    印度鹰嘴豆煎饼
    鹰嘴豆粉加孜然、盐和水，搅成顺滑的稀糊。
    拌入切得很碎的洋葱和番茄。
    平底锅抹油，摊成薄饼，中火每面煎2分钟，至焦黄熟透。

vegetable-upma:
  category: porridge
  cuisine: indian
  slots: [breakfast]
  moods: [quick, adventurous]
  servings: 2
  minutes: 20
  colour: cream
  ingredients: [semolina 120 g, onion 1 piece, mixed_vegetables 120 g, mustard_seeds 1 tsp, ginger 10 g, curry_leaf 1 sprig optional, cooking_oil 2 tbsp, water 400 ml, salt]
  en: |
    Vegetable upma (savoury semolina)
    Toast the semolina in a dry pan over medium heat for 4 minutes, until fragrant, and tip out.
    Heat the mustard seeds in the oil until they crackle, then fry the curry leaves and chopped onion and ginger for 3 minutes.
    Add the mixed vegetables, water and salt and boil for 3 minutes.
    Rain in the semolina, stirring. Cover, cook on low for 3 minutes and fluff.
  fr: |
    Upma (semoule épicée aux légumes)
    Torréfiez la semoule 4 minutes à sec à feu moyen et réservez.
    Faites éclater les graines de moutarde dans l’huile, puis revenir 3 minutes les feuilles de curry, l’oignon et le gingembre hachés.
    Ajoutez les légumes, l’eau et du sel et faites bouillir 3 minutes.
    Versez la semoule en pluie en remuant. Couvrez, cuisez 3 minutes à feu doux et égrenez.
  es: |
    Upma (sémola especiada con verduras)
    Tuesta la sémola en seco 4 minutos a fuego medio y resérvala.
    Haz saltar las semillas de mostaza en el aceite y sofríe 3 minutos las hojas de curri, la cebolla y el jengibre picados.
    Añade las verduras, el agua y sal y hierve 3 minutos.
    Echa la sémola en lluvia, removiendo. Tapa, cuece 3 minutos a fuego bajo y ahueca.
  ja: |
    野菜のウプマ
    セモリナ粉を中火で4分から炒りし、取り出す。
    油でマスタードシードをはじけさせ、カレーリーフ、刻んだ玉ねぎとしょうがを3分炒める。
    ミックスベジタブル、水、塩を加えて3分煮る。
    混ぜながら粉を少しずつ加え、ふたをして弱火で3分蒸してほぐす。
  ko: |
    채소 우프마
    세몰리나를 마른 팬에 중불로 4분 볶아 덜어 둔다.
    기름에 겨자씨를 튀기고 커리잎, 다진 양파와 생강을 3분 볶는다.
    모둠 채소, 물, 소금을 넣고 3분 끓인다.
    저으면서 세몰리나를 솔솔 넣고 뚜껑을 덮어 약불에서 3분 익힌 뒤 풀어 준다.
  zh: |
    印度蔬菜粗麦糊（Upma）
    粗麦粉干锅中火炒4分钟至出香，盛出。
    热油把芥末籽炸至爆开，下咖喱叶、洋葱末和姜末炒3分钟。
    加杂菜粒、水和盐，煮3分钟。
    边搅边撒入粗麦粉，加盖小火焖3分钟，拨松。

aloo-paratha:
  category: pancakes
  cuisine: indian
  slots: [breakfast, lunch]
  moods: [comforting]
  servings: 2
  minutes: 50
  colour: golden
  ingredients: [potato 2 piece, whole_wheat_flour 150 g, garam_masala 1.5 tsp, yogurt 150 g, cooking_oil 1.5 tbsp, water 95 ml, salt]
  en: |
    Aloo paratha (potato-stuffed flatbread)
    Knead the flour, water and a little salt to a soft dough and rest it, covered, for 20 minutes.
    Meanwhile, boil the peeled, cubed potatoes for 15 minutes. Drain well, mash with the garam masala and salt, and cool.
    Wrap balls of potato in equal balls of dough, seal and roll gently to 5 mm thick.
    Cook in a hot pan for 2 minutes a side, brushing with the oil, until spotted brown. Serve with the yogurt.
  fr: |
    Aloo paratha (galettes farcies à la pomme de terre)
    Pétrissez la farine, l’eau et un peu de sel en pâte souple et laissez reposer 20 minutes à couvert.
    Cuisez les pommes de terre pelées en cubes 15 minutes à l’eau. Égouttez, écrasez avec le garam masala et du sel et laissez refroidir.
    Enfermez des boules de purée dans autant de boules de pâte et étalez doucement à 5 mm.
    Dorez à la poêle chaude 2 minutes par face en badigeonnant d’huile. Servez avec le yaourt.
  es: |
    Aloo paratha (pan plano relleno de patata)
    Amasa la harina, el agua y un poco de sal y deja reposar la masa tapada 20 minutos.
    Cuece las patatas peladas y troceadas 15 minutos. Escúrrelas, cháfalas con el garam masala y sal y deja enfriar.
    Envuelve bolas de patata en bolas iguales de masa, sella y estira con suavidad a 5 mm.
    Dóralas en una sartén caliente 2 minutos por lado, pintándolas con el aceite. Sirve con el yogur.
  ja: |
    アルーパラタ
    全粒粉、水、塩少々をやわらかくこね、覆って20分休ませる。
    皮をむいて切ったじゃがいもを15分ゆで、水気をきってガラムマサラ、塩とつぶして冷ます。
    丸めたいもを同じ大きさの生地で包み、そっと5mm厚さにのばす。
    熱したフライパンで油を塗りながら片面2分ずつ焼き、ヨーグルトを添える。
  ko: |
    알루 파라타
    통밀가루, 물, 소금 약간을 말랑하게 치대 덮어서 20분 둔다.
    껍질 벗겨 썬 감자를 15분 삶아 물기를 빼고 가람 마살라, 소금과 으깨 식힌다.
    둥글린 감자를 같은 크기의 반죽으로 감싸 5mm 두께로 살살 민다.
    달군 팬에 기름을 발라 가며 한 면당 2분씩 굽고 요거트를 곁들인다.
  zh: |
    印度土豆馅饼
    全麦粉加水和少许盐揉成软面团，盖好醒20分钟。
    土豆去皮切块煮15分钟，沥干，加玛萨拉粉和盐压成泥，放凉。
    用面剂子包入同样大小的土豆泥，收口后轻轻擀成5毫米厚。
    热锅里边刷油边烙，每面2分钟至起焦斑，配酸奶吃。

red-lentil-dosa:
  category: pancakes
  cuisine: indian
  slots: [breakfast, lunch]
  moods: [light, adventurous]
  servings: 2
  minutes: 55
  colour: orange
  ingredients: [red_lentils 150 g, ginger 10 g, green_chili 1 piece, onion 0.5 piece, cooking_oil 1 tbsp, water 180 ml, salt]
  en: |
    Red lentil dosa
    Rinse the lentils, soak in hot water for 30 minutes and drain.
    Blend them with the ginger, green chili, salt and measured water until completely smooth.
    Spiral a ladleful thinly over a lightly oiled pan on medium heat and press on some finely chopped onion.
    Cook for 3 minutes, until crisp, then flip for 1 minute. Repeat with the rest.
  fr: |
    Dosas aux lentilles corail
    Rincez les lentilles, faites-les tremper 30 minutes à l’eau chaude et égouttez.
    Mixez-les finement avec le gingembre, le piment, du sel et l’eau mesurée.
    Étalez une louche en spirale dans une poêle à peine huilée à feu moyen et parsemez d’oignon haché.
    Laissez croustiller 3 minutes, puis retournez 1 minute. Recommencez avec le reste.
  es: |
    Dosas de lentejas rojas
    Lava las lentejas, remójalas 30 minutos en agua caliente y escúrrelas.
    Tritúralas con el jengibre, el chile, sal y el agua medida hasta que no queden grumos.
    Extiende un cucharón en espiral en una sartén con poco aceite a fuego medio y reparte cebolla picada.
    Cocina 3 minutos, hasta que esté crujiente, y 1 minuto por el otro lado. Repite con el resto.
  ja: |
    赤レンズ豆のドーサ
    レンズ豆を洗って湯に30分浸し、水気をきる。
    しょうが、青唐辛子、塩、分量の水とミキサーでなめらかにする。
    薄く油をひいた中火のフライパンに渦を描いて薄く広げ、刻んだ玉ねぎをのせて押さえる。
    パリッとするまで3分焼き、返して1分焼く。残りも同様に焼く。
  ko: |
    붉은 렌틸콩 도사
    렌틸콩을 씻어 뜨거운 물에 30분 불려 건진다.
    생강, 풋고추, 소금, 분량의 물과 아주 곱게 간다.
    기름을 살짝 바른 중불 팬에 한 국자를 둥글게 얇게 펴고 다진 양파를 눌러 올린다.
    바삭하게 3분 굽고 뒤집어 1분 굽는다. 나머지도 똑같이 굽는다.
  zh: |
    红扁豆多萨薄饼
    红扁豆洗净，用热水泡30分钟，沥干。
    加姜、青辣椒、盐和量好的水，打成细腻的糊。
    平底锅抹薄油，中火下一勺糊转圈摊薄，撒洋葱末轻压。
    煎3分钟至脆，翻面再煎1分钟，其余照做。

south-indian-lemon-rice:
  category: rice
  cuisine: indian
  slots: [breakfast, lunch]
  moods: [quick, adventurous]
  servings: 2
  minutes: 10
  colour: golden
  ingredients: [cooked_rice 400 g, lemon 1 piece, peanut 50 g, mustard_seeds 1 tsp, turmeric 0.5 tsp, curry_leaf 1 sprig optional, cooking_oil 1.5 tbsp, salt]
  en: |
    South Indian lemon rice
    Fry the peanuts in the oil over medium heat for 2 minutes, then add the mustard seeds and curry leaves until they crackle.
    Add the turmeric, rice and salt and toss for 4 minutes, until steaming hot throughout.
    Squeeze in the lemon off the heat and mix well.
  fr: |
    Riz au citron de l’Inde du Sud
    Dorez les cacahuètes 2 minutes dans l’huile à feu moyen, puis faites crépiter les graines de moutarde et les feuilles de curry.
    Ajoutez le curcuma, le riz et du sel et remuez 4 minutes, jusqu’à ce qu’il soit brûlant à cœur.
    Hors du feu, pressez le citron et mélangez.
  es: |
    Arroz al limón del sur de la India
    Fríe los cacahuetes en el aceite 2 minutos a fuego medio y añade las semillas de mostaza y las hojas de curri hasta que crepiten.
    Agrega la cúrcuma, el arroz y sal y saltea 4 minutos, hasta que humee por completo.
    Exprime el limón fuera del fuego y mezcla.
  ja: |
    南インドのレモンライス
    ピーナッツを油で中火で2分炒め、マスタードシードとカレーリーフを加えてはじけさせる。
    ターメリック、ご飯、塩を加え、全体が熱々になるまで4分炒める。
    火を止めてレモンを搾り、よく混ぜる。
  ko: |
    남인도식 레몬 라이스
    땅콩을 기름에 중불로 2분 볶고 겨자씨와 커리잎을 넣어 톡톡 튀게 볶는다.
    강황, 밥, 소금을 넣고 속까지 뜨거워지도록 4분 볶는다.
    불을 끄고 레몬즙을 짜 넣어 섞는다.
  zh: |
    南印度柠檬饭
    花生用油中火炒2分钟，下芥末籽和咖喱叶炒至噼啪作响。
    加姜黄粉、米饭和盐，翻炒4分钟至完全热透。
    关火挤入柠檬汁，拌匀。

curd-rice:
  category: rice
  cuisine: indian
  slots: [lunch]
  moods: [light, comforting]
  servings: 2
  minutes: 35
  colour: white
  ingredients: [rice 120 g, yogurt 350 g, cucumber 0.5 piece, mustard_seeds 1 tsp, cooking_oil 1 tbsp, water 420 ml, salt]
  en: |
    Curd rice (South Indian yogurt rice)
    Simmer the rice in the water, covered, for 20 minutes, until very soft. Mash lightly and spread out to cool for 10 minutes.
    Stir in the yogurt, finely diced cucumber and salt.
    Heat the mustard seeds in the oil over medium heat for 30 seconds, until they crackle, pour over and serve at once.
  fr: |
    Riz au yaourt de l’Inde du Sud
    Cuisez le riz 20 minutes dans l’eau à couvert, jusqu’à ce qu’il soit très tendre. Écrasez-le un peu et laissez tiédir 10 minutes, étalé.
    Incorporez le yaourt, le concombre en petits dés et du sel.
    Faites éclater les graines de moutarde 30 secondes dans l’huile à feu moyen, versez dessus et servez aussitôt.
  es: |
    Arroz con yogur del sur de la India
    Cuece el arroz tapado en el agua 20 minutos, hasta que esté muy blando. Cháfalo un poco y déjalo templar extendido 10 minutos.
    Mezcla con el yogur, el pepino en daditos y sal.
    Haz saltar las semillas de mostaza en el aceite 30 segundos a fuego medio, viértelo encima y sirve enseguida.
  ja: |
    カードライス（ヨーグルトご飯）
    米と水をふたをして20分、ごくやわらかく炊く。軽くつぶして広げ、10分冷ます。
    ヨーグルト、細かく切ったきゅうり、塩を混ぜる。
    マスタードシードを油で中火で30秒はじけさせてかけ、すぐに食べる。
  ko: |
    커드 라이스(남인도식 요거트 밥)
    쌀에 물을 붓고 뚜껑을 덮어 20분 푹 익힌다. 살짝 으깨 펼쳐서 10분 식힌다.
    요거트, 잘게 썬 오이, 소금을 섞는다.
    겨자씨를 기름에 중불로 30초 튀겨 끼얹고 바로 낸다.
  zh: |
    南印度酸奶饭
    大米加水，加盖小火煮20分钟至软烂，略压碎后摊开晾10分钟。
    拌入酸奶、黄瓜丁和盐。
    芥末籽用油中火炸30秒至爆开，浇在饭上，随即食用。

khichdi:
  category: rice
  cuisine: indian
  slots: [breakfast, lunch, dinner]
  moods: [comforting, light]
  servings: 2
  minutes: 35
  colour: golden
  ingredients: [rice 100 g, red_lentils 100 g, cumin 1.5 tsp, turmeric 0.5 tsp, cooking_oil 1.5 tbsp, water 850 ml, salt]
  en: |
    Khichdi (soft rice and lentils)
    Rinse the rice and lentils together until the water runs clear.
    Sizzle the cumin in the oil over medium heat for 20 seconds, then stir in the turmeric, rice and lentils for 1 minute.
    Add the water and salt and simmer, half covered, for 25 minutes, stirring now and then, until soft and creamy.
  fr: |
    Khichdi (riz fondant aux lentilles)
    Rincez ensemble le riz et les lentilles jusqu’à ce que l’eau soit claire.
    Faites grésiller le cumin 20 secondes dans l’huile à feu moyen, puis remuez 1 minute avec le curcuma, le riz et les lentilles.
    Ajoutez l’eau et du sel et laissez mijoter 25 minutes à demi couvert, en remuant parfois, jusqu’à consistance crémeuse.
  es: |
    Khichdi (arroz meloso con lentejas)
    Lava juntos el arroz y las lentejas hasta que el agua salga clara.
    Fríe el comino en el aceite 20 segundos a fuego medio y rehoga 1 minuto la cúrcuma, el arroz y las lentejas.
    Añade el agua y sal y cuece medio tapado 25 minutos, removiendo a ratos, hasta que quede cremoso.
  ja: |
    キチュリ（レンズ豆のお粥）
    米とレンズ豆を合わせ、水が澄むまで洗う。
    クミンを油で中火で20秒熱し、ターメリック、米、豆を加えて1分炒める。
    水と塩を加え、ふたをずらして時々混ぜながら、とろりとするまで25分煮る。
  ko: |
    키치디(인도식 렌틸콩죽)
    쌀과 렌틸콩을 맑은 물이 나올 때까지 씻는다.
    커민을 기름에 중불로 20초 볶고 강황, 쌀, 렌틸콩을 넣어 1분 볶는다.
    물과 소금을 넣고 뚜껑을 반쯤 덮어 가끔 저으며 부드럽게 퍼질 때까지 25분 끓인다.
  zh: |
    印度扁豆烩饭
    大米和红扁豆一起淘洗至水清。
    孜然用油中火炸20秒，下姜黄粉、米和扁豆炒1分钟。
    加水和盐，半盖锅盖小火煮25分钟，不时搅动，至软烂浓稠。

matar-pulao:
  category: rice
  cuisine: indian
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 35
  colour: cream
  ingredients: [basmati_rice 160 g, peas 200 g, onion 1 piece, garam_masala 1.5 tsp, cooking_oil 2 tbsp, water 300 ml, salt]
  en: |
    Matar pulao (spiced rice with peas)
    Fry the thinly sliced onion in the oil over medium heat for 10 minutes, until deep golden.
    Stir in the garam masala, peas and well-rinsed rice for 1 minute.
    Add the water and salt, bring to a boil, cover and cook on low for 12 minutes. Rest for 5 minutes and fluff.
  fr: |
    Matar pulao (riz épicé aux petits pois)
    Faites bien dorer l’oignon émincé 10 minutes dans l’huile à feu moyen.
    Ajoutez le garam masala, les petits pois et le riz rincé et remuez 1 minute.
    Versez l’eau, salez, portez à ébullition, couvrez et cuisez 12 minutes à feu doux. Laissez reposer 5 minutes et égrenez.
  es: |
    Matar pulao (arroz especiado con guisantes)
    Dora bien la cebolla en juliana en el aceite 10 minutos a fuego medio.
    Rehoga 1 minuto el garam masala, los guisantes y el arroz lavado.
    Añade el agua y sal, lleva a ebullición, tapa y cuece 12 minutos a fuego bajo. Reposa 5 minutos y ahueca.
  ja: |
    グリーンピースのプラオ
    薄切りの玉ねぎを油で中火で10分、きつね色に炒める。
    ガラムマサラ、グリーンピース、洗った米を加えて1分炒める。
    水と塩を加えて煮立て、ふたをして弱火で12分炊く。5分蒸らしてほぐす。
  ko: |
    완두콩 풀라오
    채 썬 양파를 기름에 중불로 10분 진한 갈색이 나게 볶는다.
    가람 마살라, 완두콩, 씻은 쌀을 넣고 1분 볶는다.
    물과 소금을 넣어 끓으면 뚜껑을 덮고 약불에서 12분 익힌다. 5분 뜸 들여 섞는다.
  zh: |
    印度豌豆香料饭
    洋葱丝用油中火炒10分钟至深金黄色。
    加玛萨拉粉、豌豆和淘净的米炒1分钟。
    加水和盐烧开，加盖小火焖12分钟，关火再焖5分钟后拨松。

chicken-biryani:
  category: rice
  cuisine: indian
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 4
  minutes: 75
  colour: orange
  ingredients: [chicken 650 g, basmati_rice 320 g, onion 3 piece, yogurt 200 g, ginger 25 g, garam_masala 2 tbsp, turmeric 1 tsp, mint 20 g, cooking_oil 4 tbsp, water 60 ml, salt]
  en: |
    Chicken biryani
    Mix the chicken pieces with the yogurt, grated ginger, garam masala, turmeric and salt.
    Fry the sliced onions in the oil in a heavy pot over medium heat for 18 minutes, until brown. Lift out half, add the chicken and cook for 10 minutes.
    Boil the rinsed rice in plenty of salted water for 5 minutes and drain.
    Layer the mint, rice and saved onions over the chicken and sprinkle with the measured water.
    Cover tightly and cook on very low heat for 20 minutes, until the chicken reaches 74°C. Rest for 10 minutes.
  fr: |
    Biryani de poulet
    Mélangez le poulet en morceaux avec le yaourt, le gingembre râpé, le garam masala, le curcuma et du sel.
    Brunissez les oignons émincés 18 minutes dans l’huile, en cocotte à feu moyen. Réservez-en la moitié, ajoutez le poulet et cuisez 10 minutes.
    Précuisez le riz rincé 5 minutes à grande eau salée et égouttez.
    Couvrez le poulet de menthe, de riz et des oignons réservés, puis arrosez de l’eau mesurée.
    Fermez bien et cuisez 20 minutes à feu très doux, jusqu’à 74°C à cœur. Laissez reposer 10 minutes.
  es: |
    Biryani de pollo
    Mezcla el pollo troceado con el yogur, el jengibre rallado, el garam masala, la cúrcuma y sal.
    Tuesta la cebolla en juliana en una olla con el aceite 18 minutos a fuego medio. Saca la mitad, añade el pollo y cocina 10 minutos.
    Hierve el arroz lavado 5 minutos en abundante agua con sal y escúrrelo.
    Cubre el pollo con la menta, el arroz y la cebolla reservada y rocía con el agua medida.
    Tapa bien y cuece 20 minutos a fuego mínimo, hasta que el pollo alcance 74°C. Reposa 10 minutos.
  ja: |
    チキンビリヤニ
    切った鶏肉にヨーグルト、おろししょうが、ガラムマサラ、ターメリック、塩をもみ込む。
    厚手の鍋で薄切りの玉ねぎを油で中火で18分茶色く炒める。半量を取り出し、鶏肉を加えて10分炒め煮にする。
    洗った米を塩を加えたたっぷりの湯で5分ゆで、湯をきる。
    鶏肉の上にミント、米、取り出した玉ねぎを重ね、分量の水をふる。
    ぴったりふたをしてごく弱火で20分、鶏肉が74°Cになるまで炊き、10分蒸らす。
  ko: |
    치킨 비리야니
    토막 낸 닭고기를 요거트, 간 생강, 가람 마살라, 강황, 소금에 버무린다.
    두꺼운 냄비에 채 썬 양파를 기름에 중불로 18분 갈색이 나게 볶는다. 절반을 덜고 닭고기를 넣어 10분 익힌다.
    씻은 쌀을 넉넉한 소금물에 5분 삶아 건진다.
    닭고기 위에 민트, 쌀, 덜어 둔 양파를 켜켜이 올리고 분량의 물을 뿌린다.
    뚜껑을 꼭 덮고 아주 약한 불에서 20분, 닭이 74°C가 되게 익힌 뒤 10분 뜸 들인다.
  zh: |
    印度鸡肉香饭
    鸡块加酸奶、姜蓉、玛萨拉粉、姜黄粉和盐拌匀。
    厚底锅里用油中火把洋葱丝炒18分钟至褐色，盛出一半，下鸡块烧10分钟。
    米淘净，用足量盐水煮5分钟，沥干。
    在鸡块上依次铺薄荷、米和盛出的洋葱，洒上量好的水。
    盖严，最小火焖20分钟至鸡肉达到74°C，关火再焖10分钟。

paneer-kathi-rolls:
  category: wrap
  cuisine: indian
  slots: [lunch, dinner]
  moods: [quick]
  servings: 2
  minutes: 20
  colour: orange
  ingredients: [paneer 180 g, flour_tortilla 4 piece, bell_pepper 1 piece, onion 1 piece, yogurt 80 g, garam_masala 2 tsp, cooking_oil 1 tbsp, salt]
  en: |
    Paneer kathi rolls
    Cut the paneer into fingers and coat with half the yogurt, the garam masala and salt.
    Fry the sliced onion and bell pepper in the oil over high heat for 4 minutes. Add the paneer and turn for 4 minutes, until browned.
    Warm the tortillas for 20 seconds a side, spread with the remaining yogurt, fill and roll tightly.
  fr: |
    Kathi rolls au paneer
    Coupez le paneer en bâtonnets et enrobez-le de la moitié du yaourt, de garam masala et de sel.
    Faites sauter l’oignon et le poivron émincés 4 minutes dans l’huile à feu vif. Dorez-y le paneer 4 minutes.
    Chauffez les tortillas 20 secondes par face, tartinez du reste de yaourt, garnissez et roulez serré.
  es: |
    Rollos kathi de paneer
    Corta el paneer en bastones y úntalo con la mitad del yogur, el garam masala y sal.
    Saltea la cebolla y el pimiento en tiras en el aceite 4 minutos a fuego fuerte. Añade el paneer y dóralo 4 minutos.
    Calienta las tortillas 20 segundos por lado, úntalas con el resto del yogur, rellena y enrolla.
  ja: |
    パニールのカティロール
    パニールを棒状に切り、ヨーグルトの半量、ガラムマサラ、塩をからめる。
    細切りの玉ねぎとパプリカを油で強火で4分炒め、パニールを加えて4分焼き色をつける。
    トルティーヤを片面20秒ずつ温め、残りのヨーグルトを塗って具をきつく巻く。
  ko: |
    파니르 카티 롤
    파니르를 막대 모양으로 썰어 요거트 절반, 가람 마살라, 소금에 버무린다.
    채 썬 양파와 파프리카을 기름에 센 불로 4분 볶고 파니르를 넣어 4분 노릇하게 굽는다.
    토르티야를 한 면당 20초씩 데워 남은 요거트를 바르고 속을 넣어 단단히 만다.
  zh: |
    印度奶酪卷饼
    印度奶酪切条，裹上一半酸奶、玛萨拉粉和盐。
    洋葱丝和彩椒丝用油大火炒4分钟，下奶酪煎4分钟至上色。
    薄饼每面烘20秒，抹上剩下的酸奶，放馅卷紧。

tandoori-chicken:
  category: roast
  cuisine: indian
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 70
  colour: red
  ingredients: [chicken_drumstick 500 g, yogurt 120 g, garam_masala 1 tbsp, paprika 1 tbsp, lemon 1 piece, naan 2 piece optional, cooking_oil 2 tsp, salt]
  en: |
    Oven tandoori chicken
    Skin the drumsticks and slash them to the bone.
    Rub with the yogurt, garam masala, paprika, oil, salt and the juice of half the lemon. Chill for 30 minutes while the oven heats to 230°C.
    Roast on a rack for 30 minutes, turning once, until charred in places and 74°C at the bone.
    Serve with the warmed naan and the remaining lemon.
  fr: |
    Poulet tandoori au four
    Retirez la peau des pilons et entaillez-les jusqu’à l’os.
    Enduisez-les de yaourt, garam masala, paprika, huile, sel et du jus de la moitié du citron. Réservez 30 minutes au frais et chauffez le four à 230°C.
    Rôtissez 30 minutes sur une grille en retournant une fois, jusqu’à ce qu’ils soient grillés et à 74°C près de l’os.
    Servez avec les naans chauds et le reste du citron.
  es: |
    Pollo tandoori al horno
    Quita la piel a los muslos y hazles cortes hasta el hueso.
    Úntalos con el yogur, el garam masala, el pimentón, el aceite, sal y el zumo de la mitad del limón. Refrigera 30 minutos y calienta el horno a 230°C.
    Ásalos en una rejilla 30 minutos, girándolos una vez, hasta que se tuesten y alcancen 74°C junto al hueso.
    Sirve con el naan caliente y el resto del limón.
  ja: |
    タンドリーチキン
    骨付き鶏肉の皮を除き、骨まで切り込みを入れる。
    ヨーグルト、ガラムマサラ、パプリカパウダー、油、塩、レモン半量の汁をもみ込んで30分冷蔵し、オーブンを230°Cに予熱する。
    網にのせ、途中で返して30分、焦げ目がつき骨の際が74°Cになるまで焼く。
    温めたナンと残りのレモンを添える。
  ko: |
    오븐 탄두리 치킨
    닭다리는 껍질을 벗기고 뼈까지 칼집을 낸다.
    요거트, 가람 마살라, 파프리카 가루, 기름, 소금, 레몬 절반의 즙을 발라 30분 냉장하고 오븐을 230°C로 예열한다.
    망에 올려 한 번 뒤집으며 30분, 군데군데 그을리고 뼈 쪽이 74°C가 되게 굽는다.
    데운 난과 남은 레몬을 곁들인다.
  zh: |
    坦都里烤鸡
    鸡腿去皮，划几刀深至骨头。
    抹上酸奶、玛萨拉粉、红椒粉、油、盐和一半柠檬的汁，冷藏腌30分钟，烤箱预热至230°C。
    放在烤架上烤30分钟，中途翻面，至表面微焦、骨边达到74°C。
    配热馕和剩下的柠檬吃。
