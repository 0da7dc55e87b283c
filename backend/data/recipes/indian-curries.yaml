dal-tadka:
  category: curry
  cuisine: indian
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 30
  colour: golden
  loved: true
  ingredients: [red_lentils 140 g, tomato 2 piece, garlic 4 clove, cumin 1.5 tsp, turmeric 0.5 tsp, rice 120 g, cooking_oil 2 tbsp, water 600 ml, salt]
  en: |
    Dal tadka (red lentils with sizzled garlic)
    Rinse the lentils and simmer in the water with the turmeric for 20 minutes, until they collapse. Cook the rice meanwhile.
    Fry the sliced garlic in the oil over medium heat for 1 minute, until golden. Add the cumin, then the tomatoes, cut small, and cook for 4 minutes.
    Stir it all into the lentils, salt well and serve with the rice.
  fr: |
    Dal tadka (lentilles corail à l’ail frit)
    Rincez les lentilles et faites-les fondre 20 minutes dans l’eau frémissante avec le curcuma. Faites cuire le riz.
    Blondissez l’ail émincé 1 minute dans l’huile à feu moyen. Ajoutez le cumin, puis les tomates en dés, et cuisez 4 minutes.
    Versez dans les lentilles, salez bien et servez avec le riz.
  es: |
    Dal tadka (lentejas rojas con refrito de ajo)
    Lava las lentejas y cuécelas en el agua con la cúrcuma 20 minutos, hasta que se deshagan. Mientras, cuece el arroz.
    Dora el ajo laminado en el aceite 1 minuto a fuego medio. Añade el comino y el tomate picado y sofríe 4 minutos.
    Viértelo en las lentejas, sala bien y sirve con el arroz.
  ja: |
    ダルタルカ（レンズ豆のカレー）
    レンズ豆を洗い、水とターメリックで煮くずれるまで20分煮る。その間にご飯を炊く。
    薄切りのにんにくを油で中火で1分色づかせ、クミン、刻んだトマトの順に加えて4分炒める。
    豆に混ぜて塩で調え、ご飯に添える。
  ko: |
    달 타드카(렌틸콩 커리)
    렌틸콩을 씻어 물, 강황과 함께 퍼질 때까지 20분 끓인다. 그동안 밥을 짓는다.
    편 마늘을 기름에 중불로 1분 노릇하게 볶고 커민과 다진 토마토를 넣어 4분 볶는다.
    렌틸콩에 섞고 소금으로 간해 밥과 함께 낸다.
  zh: |
    印度蒜香扁豆咖喱
    红扁豆洗净，加水和姜黄粉小火煮20分钟至化开，同时焖上米饭。
    蒜片用油中火炸1分钟至金黄，下孜然和番茄丁炒4分钟。
    倒入扁豆里搅匀，加盐调味，配米饭吃。

chana-masala:
  category: curry
  cuisine: indian
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 35
  colour: orange
  loved: true
  ingredients: [chickpeas 400 g, onion 1 piece, tomato 3 piece, ginger 15 g, garam_masala 1 tbsp, rice 120 g optional, cooking_oil 2 tbsp, water 200 ml, salt]
  en: |
    Chana masala (chickpea curry)
    Cook the rice. Brown the finely chopped onion in the oil over medium heat for 8 minutes.
    Add the grated ginger and garam masala for 1 minute, then the tomatoes, cut small, and salt for 6 minutes, until the oil separates.
    Add the chickpeas and water and simmer for 12 minutes, crushing a few to thicken. Serve with the rice.
  fr: |
    Chana masala (curry de pois chiches)
    Faites cuire le riz. Dorez l’oignon haché 8 minutes dans l’huile à feu moyen.
    Ajoutez le gingembre râpé et le garam masala et remuez 1 minute. Ajoutez les tomates en dés, salez et cuisez 6 minutes, jusqu’à ce que l’huile perle.
    Ajoutez les pois chiches et l’eau et laissez mijoter 12 minutes en en écrasant quelques-uns. Servez avec le riz.
  es: |
    Chana masala (curri de garbanzos)
    Cuece el arroz. Dora la cebolla picada en el aceite 8 minutos a fuego medio.
    Añade el jengibre rallado y el garam masala y rehoga 1 minuto. Incorpora el tomate picado y sal y sofríe 6 minutos, hasta que asome el aceite.
    Agrega los garbanzos y el agua y cuece 12 minutos, chafando algunos para espesar. Sirve con el arroz.
  ja: |
    チャナマサラ（ひよこ豆のカレー）
    ご飯を炊く。みじん切りの玉ねぎを油で中火で8分色づくまで炒める。
    おろししょうがとガラムマサラを1分、刻んだトマトと塩を油がにじむまで6分炒める。
    ひよこ豆と水を加え、少しつぶしながら12分煮てご飯に添える。
  ko: |
    차나 마살라(병아리콩 커리)
    밥을 짓는다. 다진 양파를 기름에 중불로 8분 갈색이 나게 볶는다.
    간 생강과 가람 마살라를 1분 볶고 다진 토마토와 소금을 넣어 기름이 배어날 때까지 6분 볶는다.
    병아리콩과 물을 넣고 일부를 으깨며 12분 끓여 밥과 함께 낸다.
  zh: |
    玛萨拉鹰嘴豆咖喱
    焖上米饭。洋葱末用油中火炒8分钟至焦黄。
    下姜蓉和玛萨拉粉炒1分钟，再加番茄丁和盐炒6分钟至出油。
    加鹰嘴豆和水煮12分钟，压碎少许豆子使汤汁变稠，配米饭吃。

rajma-chawal:
  category: curry
  cuisine: indian
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 4
  minutes: 45
  colour: red
  ingredients: [kidney_beans 720 g, onion 2 piece, canned_tomato 400 g, garlic 5 clove, garam_masala 1.5 tbsp, rice 260 g, cooking_oil 3 tbsp, water 400 ml, salt]
  en: |
    Rajma chawal (kidney bean curry with rice)
    Brown the finely chopped onions in the oil over medium heat for 10 minutes. Stir in the crushed garlic and garam masala for 1 minute.
    Add the canned tomatoes and salt and cook for 8 minutes, until dark and thick.
    Add the kidney beans and water and simmer for 20 minutes, while you cook the rice.
    Mash a ladleful of the beans into the sauce and spoon over the rice.
  fr: |
    Rajma chawal (curry de haricots rouges au riz)
    Dorez les oignons hachés 10 minutes dans l’huile à feu moyen. Ajoutez l’ail écrasé et le garam masala et cuisez 1 minute.
    Ajoutez les tomates, salez et laissez réduire 8 minutes.
    Ajoutez les haricots et l’eau et laissez mijoter 20 minutes, le temps de cuire le riz.
    Écrasez une louche de haricots dans la sauce et servez sur le riz.
  es: |
    Rajma chawal (curri de alubias rojas con arroz)
    Dora la cebolla picada en el aceite 10 minutos a fuego medio. Rehoga el ajo machacado y el garam masala 1 minuto.
    Añade el tomate y sal y reduce 8 minutos.
    Agrega las alubias y el agua y cuece 20 minutos, mientras haces el arroz.
    Chafa un cucharón de alubias en la salsa y sirve sobre el arroz.
  ja: |
    ラジマ（赤いんげん豆のカレー）
    みじん切りの玉ねぎを油で中火で10分炒め、つぶしたにんにくとガラムマサラを加えて1分炒める。
    トマト缶と塩を加え、8分煮詰める。
    豆と水を加えて20分煮る。その間にご飯を炊く。
    豆をお玉一杯分つぶしてとろみをつけ、ご飯にかける。
  ko: |
    라즈마 차왈(강낭콩 커리 덮밥)
    다진 양파를 기름에 중불로 10분 볶고 다진 마늘과 가람 마살라를 넣어 1분 볶는다.
    토마토 통조림과 소금을 넣고 8분 되직하게 졸인다.
    강낭콩과 물을 넣어 20분 끓이는 동안 밥을 짓는다.
    콩 한 국자를 으깨 섞고 밥에 얹는다.
  zh: |
    印度红腰豆咖喱饭
    洋葱末用油中火炒10分钟至焦黄，下蒜泥和玛萨拉粉炒1分钟。
    加罐装番茄和盐，熬8分钟至浓稠。
    加红腰豆和水小火煮20分钟，同时焖上米饭。
    压碎一勺豆子拌入汤汁，浇在米饭上。

aloo-gobi:
  category: curry
  cuisine: indian
  slots: [lunch, dinner]
  moods: [comforting, light]
  servings: 2
  minutes: 35
  colour: golden
  ingredients: [cauliflower 450 g, potato 3 piece, tomato 1 piece, curry_powder 1 tbsp, cooking_oil 3 tbsp, water 60 ml, salt]
  en: |
    Aloo gobi (potato and cauliflower curry)
    Cut the peeled potatoes into 2 cm cubes and the cauliflower into florets. Fry both in the oil over medium-high heat for 8 minutes, until browned in spots.
    Stir in the curry powder and salt for 1 minute, then the tomato, cut small, and water.
    Cover and cook on low for 15 minutes, until tender, then uncover and let it dry out for 2 minutes.
  fr: |
    Aloo gobi (curry de pommes de terre et chou-fleur)
    Coupez les pommes de terre pelées en dés de 2 cm et le chou-fleur en fleurettes. Dorez-les 8 minutes dans l’huile à feu assez vif.
    Remuez 1 minute avec le curry et du sel, puis ajoutez la tomate en dés et l’eau.
    Couvrez et cuisez 15 minutes à feu doux, jusqu’à tendreté, puis laissez sécher 2 minutes à découvert.
  es: |
    Aloo gobi (curri de patata y coliflor)
    Corta las patatas peladas en dados de 2 cm y la coliflor en ramilletes. Dóralas en el aceite 8 minutos a fuego medio-alto.
    Rehoga 1 minuto con el curri y sal y añade el tomate picado y el agua.
    Tapa y cuece 15 minutos a fuego bajo, hasta que estén tiernas, y deja secar 2 minutos sin tapa.
  ja: |
    アルゴビ（じゃがいもとカリフラワーのスパイス炒め）
    皮をむいたじゃがいもを2cm角、カリフラワーを小房にし、油で強めの中火で8分焼き色をつける。
    カレー粉と塩を加えて1分炒め、刻んだトマトと水を加える。
    ふたをして弱火で15分やわらかく蒸し、ふたを取って2分水分を飛ばす。
  ko: |
    알루 고비(감자 콜리플라워 커리)
    껍질 벗긴 감자는 2cm로 깍둑 썰고 콜리플라워는 송이로 나눠 기름에 중강불로 8분 노릇하게 볶는다.
    카레 가루와 소금을 넣어 1분 볶고 다진 토마토와 물을 넣는다.
    뚜껑을 덮어 약불에서 15분 익힌 뒤 열고 2분 수분을 날린다.
  zh: |
    印度咖喱土豆花菜
    土豆去皮切2厘米的丁，花菜掰小朵，用油中大火煎8分钟至微焦。
    加咖喱粉和盐炒1分钟，放番茄丁和水。
    加盖小火焖15分钟至软，开盖再炒2分钟收干。

palak-paneer:
  category: curry
  cuisine: indian
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 30
  colour: green
  ingredients: [spinach 350 g, paneer 200 g, onion 1 piece, garlic 3 clove, garam_masala 2 tsp, rice 120 g, cooking_oil 1.5 tbsp, water 80 ml, salt]
  en: |
    Palak paneer (spinach and paneer curry)
    Cook the rice. Blanch the spinach for 1 minute, cool under the tap and blend with the measured water.
    Brown the cubed paneer in the oil over medium heat for 3 minutes and lift out.
    Fry the chopped onion for 7 minutes, then the crushed garlic and garam masala for 1 minute.
    Add the spinach, paneer and salt, simmer for 4 minutes and serve with the rice.
  fr: |
    Palak paneer (curry d’épinards au paneer)
    Faites cuire le riz. Blanchissez les épinards 1 minute, rafraîchissez-les et mixez avec l’eau mesurée.
    Dorez le paneer en cubes 3 minutes dans l’huile à feu moyen et réservez.
    Faites revenir l’oignon haché 7 minutes, puis l’ail écrasé et le garam masala 1 minute.
    Ajoutez épinards, paneer et sel, laissez mijoter 4 minutes et servez avec le riz.
  es: |
    Palak paneer (curri de espinacas con paneer)
    Cuece el arroz. Escalda las espinacas 1 minuto, enfríalas y tritúralas con el agua medida.
    Dora el paneer en dados en el aceite 3 minutos a fuego medio y sácalo.
    Sofríe la cebolla picada 7 minutos, y el ajo machacado y el garam masala 1 minuto.
    Añade las espinacas, el paneer y sal, cuece 4 minutos y sirve con el arroz.
  ja: |
    パラクパニール（ほうれん草とチーズのカレー）
    ご飯を炊く。ほうれん草を1分ゆでて冷水に取り、分量の水とミキサーにかける。
    角切りのパニールを油で中火で3分焼いて取り出す。
    刻んだ玉ねぎを7分炒め、つぶしたにんにくとガラムマサラを加えて1分炒める。
    ほうれん草、パニール、塩を加えて4分煮て、ご飯に添える。
  ko: |
    팔락 파니르(시금치 치즈 커리)
    밥을 짓는다. 시금치를 1분 데쳐 찬물에 식히고 분량의 물과 간다.
    깍둑 썬 파니르를 기름에 중불로 3분 구워 덜어 둔다.
    다진 양파를 7분 볶고 다진 마늘과 가람 마살라를 넣어 1분 볶는다.
    시금치, 파니르, 소금을 넣고 4분 끓여 밥과 함께 낸다.
  zh: |
    印度菠菜奶酪咖喱
    焖上米饭。菠菜焯1分钟后过凉，加量好的水打成泥。
    印度奶酪切丁，用油中火煎3分钟至金黄，盛出。
    洋葱末炒7分钟，下蒜泥和玛萨拉粉炒1分钟。
    加菠菜泥、奶酪和盐煮4分钟，配米饭吃。

baingan-bharta:
  category: curry
  cuisine: indian
  slots: [lunch, dinner]
  moods: [adventurous]
  servings: 2
  minutes: 50
  colour: brown
  ingredients: [eggplant 600 g, onion 1 piece, tomato 2 piece, green_chili 1 piece, cumin 1.5 tsp, rice 130 g, cooking_oil 2 tbsp, salt]
  en: |
    Baingan bharta (smoky mashed eggplant curry)
    Prick the eggplants and broil for 25 minutes, turning, until blackened and collapsed. Peel and mash. Cook the rice meanwhile.
    Fry the chopped onion and green chili in the oil over medium heat for 5 minutes. Add the cumin and tomatoes, cut small, for 5 minutes.
    Stir in the eggplant and salt, fry for 6 minutes and serve with the rice.
  fr: |
    Baingan bharta (curry d’aubergines fumées)
    Piquez les aubergines et passez-les 25 minutes sous le gril en les tournant, jusqu’à ce qu’elles noircissent. Pelez et écrasez. Faites cuire le riz.
    Faites revenir l’oignon et le piment hachés 5 minutes dans l’huile à feu moyen. Ajoutez le cumin et les tomates en dés et cuisez 5 minutes.
    Incorporez les aubergines, salez, cuisez 6 minutes et servez avec le riz.
  es: |
    Baingan bharta (curri de berenjena asada)
    Pincha las berenjenas y ásalas bajo el grill 25 minutos, girándolas, hasta que se ennegrezcan. Pélalas y cháfalas. Cuece el arroz.
    Sofríe la cebolla y el chile picados en el aceite 5 minutos a fuego medio. Añade el comino y el tomate picado y cocina otros 5 minutos.
    Incorpora la berenjena y sal, cocina 6 minutos y sirve con el arroz.
  ja: |
    ベイガンバルタ（焼きなすのカレー）
    なすに穴をあけ、グリルで返しながら25分黒く焼き、皮をむいてつぶす。その間にご飯を炊く。
    刻んだ玉ねぎと青唐辛子を油で中火で5分炒め、クミンと刻んだトマトを加えて5分炒める。
    なすと塩を加えて6分炒め、ご飯に添える。
  ko: |
    바잉간 바르타(구운 가지 커리)
    가지에 구멍을 내 그릴에서 뒤집어 가며 25분 검게 굽고 껍질을 벗겨 으깬다. 그동안 밥을 짓는다.
    다진 양파와 풋고추를 기름에 중불로 5분 볶고 커민과 다진 토마토를 넣어 5분 볶는다.
    가지와 소금을 넣고 6분 볶아 밥과 함께 낸다.
  zh: |
    印度烤茄泥咖喱
    茄子扎孔，用烤箱上火烤25分钟，不时翻动，至皮焦肉软，去皮压成泥。同时焖上米饭。
    洋葱末和青辣椒末用油中火炒5分钟，加孜然和番茄丁炒5分钟。
    下茄泥和盐炒6分钟，配米饭吃。

bhindi-do-pyaza:
  category: curry
  cuisine: indian
  slots: [lunch, dinner]
  moods: [adventurous]
  servings: 2
  minutes: 30
  colour: green
  ingredients: [okra 350 g, onion 2 piece, curry_powder 2 tsp, rice 130 g, cooking_oil 2.5 tbsp, salt]
  en: |
    Bhindi do pyaza (spiced okra with onions)
    Cook the rice. Dry the okra thoroughly, cut into 2 cm pieces and slice the onions thickly.
    Fry the okra in the oil, uncovered, over medium-high heat for 8 minutes, until no longer sticky.
    Add the onions and cook over medium heat for 7 minutes, until browned at the edges.
    Stir in the curry powder and salt for 2 minutes and serve with the rice.
  fr: |
    Bhindi do pyaza (gombos épicés aux oignons)
    Faites cuire le riz. Séchez bien les gombos, coupez-les en tronçons de 2 cm et émincez grossièrement les oignons.
    Poêlez les gombos 8 minutes dans l’huile à feu assez vif, à découvert, jusqu’à ce qu’ils ne collent plus.
    Ajoutez les oignons et dorez 7 minutes à feu moyen.
    Remuez 2 minutes avec le curry et du sel et servez avec le riz.
  es: |
    Bhindi do pyaza (okra especiada con cebolla)
    Cuece el arroz. Seca bien la okra, córtala en trozos de 2 cm y haz tiras gruesas las cebollas.
    Fríe la okra en el aceite, sin tapar, 8 minutos a fuego medio-alto, hasta que pierda la baba.
    Añade la cebolla y dórala 7 minutos a fuego medio.
    Rehoga 2 minutos con el curri y sal y sirve con el arroz.
  ja: |
    オクラと玉ねぎのサブジ
    ご飯を炊く。オクラは水気をよくふいて2cmに切り、玉ねぎは厚めに切る。
    オクラを油でふたをせず強めの中火で8分、粘りが消えるまで炒める。
    玉ねぎを加え、中火で縁が色づくまで7分炒める。
    カレー粉と塩を加えて2分炒め、ご飯に添える。
  ko: |
    빈디 도 피아자(오크라 양파 커리 볶음)
    밥을 짓는다. 오크라는 물기를 잘 닦아 2cm로 썰고 양파는 굵게 채 썬다.
    오크라를 기름에 뚜껑 없이 중강불로 8분, 끈기가 없어지게 볶는다.
    양파를 넣고 중불에서 7분 노릇하게 볶는다.
    카레 가루와 소금을 넣어 2분 볶고 밥과 함께 낸다.
  zh: |
    印度洋葱炒秋葵
    焖上米饭。秋葵彻底擦干，切2厘米的段，洋葱切粗丝。
    秋葵用油中大火敞锅炒8分钟，至不再发黏。
    下洋葱，中火炒7分钟至边缘焦黄。
    加咖喱粉和盐炒2分钟，配米饭吃。

dhaba-egg-curry:
  category: curry
  cuisine: indian
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 35
  colour: orange
  ingredients: [egg 4 piece, onion 1 piece, tomato 3 piece, curry_powder 1 tbsp, rice 130 g, cooking_oil 2 tbsp, water 180 ml, salt]
  en: |
    Dhaba-style egg curry
    Cook the rice. Boil the eggs for 10 minutes, cool, peel and prick them.
    Blister them in the oil over medium heat for 2 minutes and lift out. Brown the finely chopped onion for 8 minutes.
    Stir in the curry powder, then the grated tomatoes and salt, and cook for 5 minutes.
    Add the water and eggs, simmer for 5 minutes and serve with the rice.
  fr: |
    Curry d’œufs à l’indienne
    Faites cuire le riz. Cuisez les œufs 10 minutes, refroidissez-les, écalez-les et piquez-les.
    Dorez-les 2 minutes dans l’huile à feu moyen et réservez. Dorez l’oignon haché 8 minutes.
    Ajoutez le curry, puis les tomates râpées et du sel, et cuisez 5 minutes.
    Ajoutez l’eau et les œufs, laissez mijoter 5 minutes et servez avec le riz.
  es: |
    Curri indio de huevos
    Cuece el arroz. Hierve los huevos 10 minutos, enfríalos, pélalos y pínchalos.
    Dóralos en el aceite 2 minutos a fuego medio y sácalos. Dora la cebolla picada 8 minutos.
    Añade el curri, el tomate rallado y sal y sofríe 5 minutos.
    Agrega el agua y los huevos, cuece 5 minutos y sirve con el arroz.
  ja: |
    ゆで卵のインドカレー
    ご飯を炊く。卵を10分ゆでて冷まし、殻をむいて数か所刺す。
    油で中火で2分焼いて取り出し、みじん切りの玉ねぎを8分炒める。
    カレー粉、すりおろしたトマト、塩の順に加えて5分炒める。
    水と卵を加えて5分煮て、ご飯に添える。
  ko: |
    인도식 달걀 커리
    밥을 짓는다. 달걀을 10분 삶아 식히고 껍데기를 벗겨 콕콕 찌른다.
    기름에 중불로 2분 굴려 덜어 내고 다진 양파를 8분 볶는다.
    카레 가루, 간 토마토, 소금을 차례로 넣고 5분 볶는다.
    물과 달걀을 넣어 5분 끓이고 밥과 함께 낸다.
  zh: |
    印度鸡蛋咖喱
    焖上米饭。鸡蛋煮10分钟，过凉剥壳，扎几个小孔。
    用油中火煎2分钟至起皱，盛出，再把洋葱末炒8分钟至焦黄。
    依次加咖喱粉、番茄蓉和盐，炒5分钟。
    加水和鸡蛋煮5分钟，配米饭吃。

butter-chicken:
  category: curry
  cuisine: indian
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 4
  minutes: 45
  colour: orange
  loved: true
  ingredients: [chicken 600 g, canned_tomato 400 g, cream 150 ml, butter 40 g, yogurt 100 g, garlic 4 clove, ginger 20 g, garam_masala 1.5 tbsp, rice 260 g, salt]
  en: |
    Butter chicken (murgh makhani)
    Cube the boneless chicken and marinate with the yogurt, salt and half the garam masala for 15 minutes. Cook the rice.
    Sear it in half the butter over medium-high heat for 5 minutes and lift out.
    Fry the grated garlic and ginger with the remaining garam masala for 1 minute. Add the blended tomatoes and simmer for 10 minutes.
    Add the chicken, cream and remaining butter and simmer for 8 minutes, until cooked through (74°C). Salt and serve with the rice.
  fr: |
    Poulet au beurre (butter chicken)
    Faites mariner le poulet en cubes 15 minutes avec le yaourt, du sel et la moitié du garam masala. Faites cuire le riz.
    Saisissez-le 5 minutes dans la moitié du beurre à feu assez vif et réservez.
    Faites revenir 1 minute l’ail et le gingembre râpés avec le reste d’épices. Ajoutez les tomates mixées et laissez mijoter 10 minutes.
    Ajoutez poulet, crème et reste de beurre et poursuivez 8 minutes, jusqu’à cuisson à cœur (74°C). Salez et servez avec le riz.
  es: |
    Pollo a la mantequilla (murgh makhani)
    Marina el pollo en dados 15 minutos con el yogur, sal y la mitad del garam masala. Cuece el arroz.
    Dóralo en la mitad de la mantequilla 5 minutos a fuego medio-alto y sácalo.
    Sofríe 1 minuto el ajo y el jengibre rallados con el resto de las especias. Añade el tomate triturado y cuece 10 minutos.
    Agrega el pollo, la nata y la mantequilla restante y cuece 8 minutos, hasta que esté hecho (74°C). Sala y sirve con el arroz.
  ja: |
    バターチキンカレー
    ひと口大の鶏肉をヨーグルト、塩、ガラムマサラの半量に15分漬ける。ご飯を炊く。
    バターの半量で強めの中火で5分焼き、取り出す。
    おろしたにんにくとしょうが、残りのガラムマサラを1分炒め、なめらかにしたトマト缶を加えて10分煮る。
    鶏肉、生クリーム、残りのバターを加えて8分煮て火を通し（74°C）、塩で調えてご飯に添える。
  ko: |
    버터 치킨 커리
    깍둑 썬 닭고기를 요거트, 소금, 가람 마살라 절반에 15분 재운다. 밥을 짓는다.
    버터 절반에 중강불로 5분 구워 덜어 둔다.
    간 마늘과 생강, 남은 가람 마살라를 1분 볶고 곱게 간 토마토를 넣어 10분 끓인다.
    닭고기, 생크림, 남은 버터를 넣고 8분 끓여 속까지 익힌다(74°C). 소금으로 간해 밥과 함께 낸다.
  zh: |
    印度黄油鸡
    鸡肉切块，加酸奶、盐和一半玛萨拉粉腌15分钟。焖上米饭。
    用一半黄油中大火煎5分钟，盛出。
    姜蒜蓉和剩下的玛萨拉粉炒1分钟，加打碎的罐装番茄煮10分钟。
    加鸡块、奶油和剩下的黄油，煮8分钟至熟透（74°C），放盐，配米饭吃。

keema-matar:
  category: curry
  cuisine: indian
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 35
  colour: brown
  ingredients: [ground_meat 260 g, peas 150 g, onion 1 piece, tomato 2 piece, curry_powder 1.5 tbsp, rice 120 g, cooking_oil 1 tbsp, water 120 ml, salt]
  en: |
    Keema matar (ground meat and pea curry)
    Cook the rice. Brown the chopped onion in the oil over medium heat for 7 minutes.
    Add the meat and fry over high heat for 5 minutes, breaking it up, then stir in the curry powder and salt.
    Add the tomatoes, cut small, and water, cover and simmer for 12 minutes, until the meat is cooked through (74°C).
    Add the peas, cook uncovered for 4 minutes and serve with the rice.
  fr: |
    Keema matar (curry de viande hachée aux petits pois)
    Faites cuire le riz. Dorez l’oignon haché 7 minutes dans l’huile à feu moyen.
    Rissolez-y la viande 5 minutes à feu vif en l’émiettant, puis ajoutez le curry et du sel.
    Ajoutez les tomates en dés et l’eau, couvrez et laissez mijoter 12 minutes, jusqu’à cuisson complète (74°C).
    Ajoutez les petits pois, cuisez 4 minutes à découvert et servez avec le riz.
  es: |
    Keema matar (curri de carne picada y guisantes)
    Cuece el arroz. Dora la cebolla picada en el aceite 7 minutos a fuego medio.
    Fríe la carne 5 minutos a fuego fuerte, desmenuzándola, y añade el curri y sal.
    Agrega el tomate picado y el agua, tapa y cuece 12 minutos, hasta que la carne esté hecha (74°C).
    Añade los guisantes, cuece 4 minutos sin tapa y sirve con el arroz.
  ja: |
    キーママタル（ひき肉とグリーンピースのカレー）
    ご飯を炊く。刻んだ玉ねぎを油で中火で7分炒める。
    ひき肉をほぐしながら強火で5分炒め、カレー粉と塩を混ぜる。
    刻んだトマトと水を加え、ふたをして12分煮て火を通す（74°C）。
    グリーンピースを加えてふたをせず4分煮て、ご飯に添える。
  ko: |
    키마 마타르(다진 고기 완두콩 커리)
    밥을 짓는다. 다진 양파를 기름에 중불로 7분 볶는다.
    고기를 넣어 센 불에서 5분 풀어 가며 볶고 카레 가루와 소금을 섞는다.
    다진 토마토와 물을 넣고 뚜껑을 덮어 12분, 완전히 익힌다(74°C).
    완두콩을 넣어 뚜껑 없이 4분 끓이고 밥과 함께 낸다.
  zh: |
    印度豌豆肉末咖喱
    焖上米饭。洋葱末用油中火炒7分钟至焦黄。
    下肉末大火炒5分钟炒散，加咖喱粉和盐。
    加番茄丁和水，加盖焖12分钟至熟透（74°C）。
    放豌豆，开盖煮4分钟，配米饭吃。

kerala-fish-molee:
  category: curry
  cuisine: indian
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 25
  colour: golden
  ingredients: [fish 300 g, coconut_milk 250 ml, onion 1 piece, ginger 15 g, green_chili 2 piece, turmeric 1 tsp, curry_leaf 2 sprig optional, rice 120 g, cooking_oil 1 tbsp, water 100 ml, salt]
  en: |
    Kerala fish molee (coconut fish curry)
    Cook the rice. Cut the fish into large pieces and rub with salt and half the turmeric.
    Soften the sliced onion and ginger with the slit green chilies and curry leaves in the oil over medium heat for 6 minutes.
    Add the remaining turmeric, coconut milk, water and salt and simmer for 4 minutes.
    Poach the fish in it for 6 minutes, until opaque and flaking (63°C). Serve with the rice.
  fr: |
    Molee du Kerala (curry de poisson au lait de coco)
    Faites cuire le riz. Frottez le poisson en gros morceaux de sel et de la moitié du curcuma.
    Faites fondre l’oignon et le gingembre émincés, les piments fendus et les feuilles de curry 6 minutes dans l’huile à feu moyen.
    Ajoutez le reste de curcuma, le lait de coco, l’eau et du sel et laissez frémir 4 minutes.
    Pochez-y le poisson 6 minutes, jusqu’à ce qu’il soit opaque et s’effeuille (63°C). Servez avec le riz.
  es: |
    Molee de Kerala (curri de pescado con coco)
    Cuece el arroz. Frota el pescado en trozos grandes con sal y la mitad de la cúrcuma.
    Pocha la cebolla y el jengibre en tiras, los chiles abiertos y las hojas de curri en el aceite 6 minutos a fuego medio.
    Añade el resto de la cúrcuma, la leche de coco, el agua y sal y cuece 4 minutos.
    Escalfa el pescado 6 minutos, hasta que esté opaco y se separe en lascas (63°C). Sirve con el arroz.
  ja: |
    ケララ風フィッシュモーリー
    ご飯を炊く。魚を大きめに切り、塩とターメリックの半量をまぶす。
    薄切りの玉ねぎとしょうが、切り目を入れた青唐辛子、カレーリーフを油で中火で6分炒める。
    残りのターメリック、ココナッツミルク、水、塩を加えて4分煮る。
    魚を入れて身がほぐれるまで6分煮て（63°C）、ご飯に添える。
  ko: |
    케랄라 피시 몰리(코코넛 생선 커리)
    밥을 짓는다. 생선을 큼직하게 썰어 소금과 강황 절반을 바른다.
    채 썬 양파와 생강, 가른 풋고추, 커리잎을 기름에 중불로 6분 볶는다.
    남은 강황, 코코넛 밀크, 물, 소금을 넣고 4분 끓인다.
    생선을 넣어 살이 부서질 만큼 6분 익히고(63°C) 밥과 함께 낸다.
  zh: |
    喀拉拉椰香鱼咖喱
    焖上米饭。鱼肉切大块，抹上盐和一半姜黄粉。
    洋葱丝、姜丝、剖开的青辣椒和咖喱叶用油中火炒6分钟。
    加剩下的姜黄粉、椰浆、水和盐，煮4分钟。
    下鱼块小火煮6分钟，至熟透、一拨即散（63°C），配米饭吃。

kerala-pumpkin-olan:
  category: curry
  cuisine: indian
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 30
  colour: cream
  ingredients: [squash 400 g, beans 200 g, coconut_milk 200 ml, green_chili 2 piece, rice 120 g, coconut_oil 2 tsp optional, water 200 ml, salt]
  en: |
    Olan (Kerala squash and bean coconut stew)
    Cook the rice. Peel and seed the squash and cut it into small slices 1 cm thick.
    Simmer it in the water with the slit green chilies and salt, covered, for 10 minutes, until tender.
    Add the beans and coconut milk and heat gently for 5 minutes, without boiling. Stir in the coconut oil and serve with the rice.
  fr: |
    Olan (courge et haricots au lait de coco du Kerala)
    Faites cuire le riz. Pelez et épépinez la courge et coupez-la en petites tranches de 1 cm.
    Cuisez-la 10 minutes à couvert dans l’eau avec les piments fendus et du sel, jusqu’à tendreté.
    Ajoutez les haricots et le lait de coco et chauffez 5 minutes sans bouillir. Incorporez l’huile de coco et servez avec le riz.
  es: |
    Olan (calabaza y alubias con coco de Kerala)
    Cuece el arroz. Pela y despepita la calabaza y córtala en láminas pequeñas de 1 cm.
    Cuécela tapada en el agua con los chiles abiertos y sal 10 minutos, hasta que esté tierna.
    Añade las alubias y la leche de coco y calienta 5 minutos sin que hierva. Agrega el aceite de coco y sirve con el arroz.
  ja: |
    オーラン（かぼちゃと豆のココナッツ煮）
    ご飯を炊く。かぼちゃは皮と種を除き、1cm厚さのひと口大に切る。
    水、切り目を入れた青唐辛子、塩と鍋に入れ、ふたをしてやわらかくなるまで10分煮る。
    豆とココナッツミルクを加えて煮立てずに5分温め、ココナッツオイルを混ぜてご飯に添える。
  ko: |
    올란(케랄라식 호박 콩 코코넛 스튜)
    밥을 짓는다. 호박은 껍질과 씨를 없애고 1cm 두께로 작게 썬다.
    물, 가른 풋고추, 소금을 넣고 뚜껑을 덮어 10분 부드럽게 익힌다.
    콩과 코코넛 밀크를 넣어 끓지 않게 5분 데우고 코코넛 오일을 섞어 밥과 함께 낸다.
  zh: |
    喀拉拉椰浆南瓜炖豆
    焖上米饭。南瓜去皮去籽，切成1厘米厚的小片。
    加水、剖开的青辣椒和盐，加盖煮10分钟至软。
    加豆子和椰浆，小火加热5分钟，不要煮沸，拌入椰子油，配米饭吃。
