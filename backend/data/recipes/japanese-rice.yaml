oyakodon:
  category: rice
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 20
  colour: golden
  loved: true
  ingredients: [chicken_thigh 250 g, egg 3 piece, onion 0.5 piece, mentsuyu 4 tbsp, cooked_rice 360 g, water 120 ml]
  en: |
    Oyakodon (chicken and egg rice bowl)
    Slice the onion and cut the chicken into bite-size pieces.
    Simmer both in the double-strength mentsuyu and water over medium heat for 7 minutes, until the chicken reaches 74°C.
    Pour in the beaten eggs, cover for 2 minutes until set, and slide onto steaming hot rice.
  fr: |
    Oyakodon (bol de riz au poulet et à l’œuf)
    Émincez l’oignon et coupez le poulet en bouchées.
    Faites-les mijoter 7 minutes à feu moyen dans le mentsuyu (concentré deux fois) et l’eau, jusqu’à 74°C à cœur.
    Versez les œufs battus, laissez prendre 2 minutes à couvert et glissez sur le riz fumant.
  es: |
    Oyakodon (arroz con pollo y huevo)
    Corta la cebolla en juliana y el pollo en bocados.
    Cuécelos en el mentsuyu (doble concentración) y el agua 7 minutos a fuego medio, hasta que el pollo alcance 74°C.
    Vierte los huevos batidos, tapa 2 minutos hasta que cuajen y sirve sobre el arroz humeante.
  ja: |
    親子丼
    玉ねぎは薄切り、鶏肉はひと口大に切る。
    めんつゆ（二倍濃縮）と水で中火で7分、鶏肉の中心が74°Cになるまで煮る。
    溶き卵を回し入れ、ふたをして2分、固まったら熱々のご飯にのせる。
  ko: |
    오야코동
    양파는 채 썰고 닭고기는 한입 크기로 썬다.
    쯔유(두 배 농축)와 물에 넣고 닭고기 속이 74°C가 되도록 중불에서 7분 끓인다.
    푼 달걀을 두르고 뚜껑을 덮어 2분간 굳힌 뒤 뜨거운 밥에 얹는다.
  zh: |
    亲子盖饭
    洋葱切丝，鸡肉切小块。
    加日式面汁（两倍浓缩）和水，中火煮7分钟，至鸡肉中心达74°C。
    淋入蛋液，加盖焖2分钟至凝固，盖在热透的米饭上。

gyudon:
  category: rice
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 20
  colour: brown
  loved: true
  ingredients: [sliced_beef 250 g, onion 1 piece, mentsuyu 5 tbsp, cooked_rice 360 g, water 150 ml]
  en: |
    Gyudon (beef rice bowl)
    Slice the onion and simmer it in the double-strength mentsuyu and water for 5 minutes.
    Add the beef slice by slice, skim, and cook over low heat for 7 minutes, until no pink is left.
    Spoon over steaming hot rice with some of the liquid.
  fr: |
    Gyudon (bol de riz au bœuf)
    Émincez l’oignon et faites-le frémir 5 minutes dans le mentsuyu (concentré deux fois) et l’eau.
    Ajoutez le bœuf tranche par tranche, écumez et cuisez 7 minutes à feu doux, jusqu’à ce qu’il ne soit plus rosé.
    Servez sur le riz fumant avec un peu de jus.
  es: |
    Gyudon (arroz con ternera)
    Corta la cebolla en juliana y cuécela 5 minutos en el mentsuyu (doble concentración) y el agua.
    Añade la ternera loncha a loncha, espuma y cuece 7 minutos a fuego bajo, hasta que no quede rosada.
    Sirve sobre el arroz humeante con un poco de jugo.
  ja: |
    牛丼
    玉ねぎを薄切りにし、めんつゆ（二倍濃縮）と水で5分煮る。
    牛肉をほぐして加え、アクを取り、赤みがなくなるまで弱火で7分煮る。
    熱々のご飯に煮汁ごとのせる。
  ko: |
    규동
    양파를 채 썰어 쯔유(두 배 농축)와 물에 5분 끓인다.
    소고기를 한 장씩 넣고 거품을 걷으며 핏기가 없도록 약불에서 7분 조린다.
    뜨거운 밥에 국물과 함께 얹는다.
  zh: |
    日式牛肉盖饭
    洋葱切丝，用日式面汁（两倍浓缩）和水煮5分钟。
    逐片下牛肉，撇去浮沫，小火煮7分钟至完全变色。
    连汁浇在热透的米饭上。

butadon:
  category: rice
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 15
  colour: brown
  ingredients: [pork_loin 280 g, soy_sauce 2 tbsp, sugar 1.5 tbsp, cooked_rice 360 g, water 3 tbsp, cooking_oil 2 tsp, black_pepper]
  en: |
    Butadon (glazed pork rice bowl)
    Cut the pork into 5 mm slices and sear in the oil over high heat for 2 minutes a side, until no pink is left. Lift out.
    Boil the soy sauce, sugar and water in the pan for 1 minute, until syrupy, and turn the pork in it.
    Fan over steaming hot rice and finish with pepper.
  fr: |
    Butadon (bol de riz au porc laqué)
    Tranchez le porc à 5 mm et saisissez-le dans l’huile 2 minutes par face, jusqu’à ce qu’il ne soit plus rosé. Réservez.
    Réduisez sauce soja, sucre et eau 1 minute dans la poêle, puis enrobez-en le porc.
    Disposez sur le riz fumant et poivrez.
  es: |
    Butadon (arroz con cerdo glaseado)
    Corta el cerdo en filetes de 5 mm y dóralo en el aceite 2 minutos por lado, hasta que no quede rosado. Reserva.
    Reduce la soja, el azúcar y el agua 1 minuto en la sartén y baña el cerdo.
    Colócalo sobre el arroz humeante y añade pimienta.
  ja: |
    帯広風豚丼
    豚肉を5mm厚さに切り、油で強火で片面2分ずつ、火が通るまで焼いて取り出す。
    しょうゆ、砂糖、水を1分煮詰め、豚肉を戻してからめる。
    熱々のご飯に並べ、こしょうをふる。
  ko: |
    부타동
    돼지고기를 5mm 두께로 썰어 기름에 센 불로 한 면당 2분씩 속까지 구워 꺼낸다.
    팬에 간장, 설탕, 물을 1분 졸이고 고기를 넣어 버무린다.
    뜨거운 밥에 둘러 담고 후추를 뿌린다.
  zh: |
    带广猪肉盖饭
    猪肉切5毫米厚片，用油大火每面煎2分钟至熟透，盛出。
    锅中加酱油、糖和水熬1分钟，倒回肉片裹汁。
    铺在热透的米饭上，撒黑胡椒。

chicken-soboro-don:
  category: rice
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 15
  colour: golden
  ingredients: [ground_chicken 220 g, egg 3 piece, soy_sauce 2 tbsp, sugar 1 tbsp, ginger 8 g, cooked_rice 360 g, salt]
  en: |
    Soboro don (minced chicken and egg bowl)
    Beat the eggs with salt and stir in a non-stick pan over medium-low heat for 3 minutes, into fine, set crumbs. Lift out.
    Stir the chicken, soy sauce, sugar and grated ginger over medium heat for 6 minutes, until nearly dry and at 74°C.
    Arrange side by side on steaming hot rice.
  fr: |
    Soboro don (riz au poulet haché et à l’œuf)
    Battez les œufs salés et remuez-les 3 minutes à feu assez doux dans une poêle antiadhésive, en fines miettes bien prises. Réservez.
    Remuez poulet, sauce soja, sucre et gingembre râpé 6 minutes à feu moyen, presque à sec et jusqu’à 74°C.
    Disposez côte à côte sur le riz fumant.
  es: |
    Soboro don (arroz con pollo picado y huevo)
    Bate los huevos con sal y remuévelos 3 minutos a fuego suave en sartén antiadherente, hasta tener migas cuajadas. Reserva.
    Cocina el pollo con la soja, el azúcar y el jengibre rallado 6 minutos a fuego medio, hasta que esté casi seco y a 74°C.
    Reparte ambos sobre el arroz humeante.
  ja: |
    鶏そぼろ丼
    卵に塩を混ぜ、弱めの中火で3分炒って細かい炒り卵にし、取り出す。
    ひき肉、しょうゆ、砂糖、おろししょうがを中火で6分、汁気が飛び74°Cになるまで炒る。
    熱々のご飯に半分ずつのせる。
  ko: |
    닭고기 소보로 덮밥
    달걀에 소금을 풀어 중약불에서 3분간 저으며 보슬보슬하게 익혀 덜어 둔다.
    닭고기, 간장, 설탕, 간 생강을 물기가 없고 74°C가 되도록 중불에서 6분 볶는다.
    뜨거운 밥에 반씩 올린다.
  zh: |
    鸡肉松双色盖饭
    鸡蛋加盐打散，用不粘锅中小火炒3分钟成熟蛋碎，盛出。
    鸡肉末加酱油、糖和姜泥，中火炒6分钟，至汁干并达74°C。
    并排铺在热透的米饭上。

omurice:
  category: rice
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 25
  colour: golden
  loved: true
  ingredients: [egg 4 piece, cooked_rice 320 g, chicken 120 g, onion 0.5 piece, ketchup 5 tbsp, cooking_oil 1.5 tbsp, salt]
  en: |
    Omurice (omelette with ketchup rice)
    Dice the chicken and onion and fry in half the oil over medium heat for 5 minutes, to 74°C.
    Add most of the ketchup, then the rice, and fry for 3 minutes until steaming hot. Mound on plates.
    Beat the eggs with salt. Cook one thin omelette each in the remaining oil for 2 minutes, until set, tuck around the rice and top with ketchup.
  fr: |
    Omurice (omelette au riz et au ketchup)
    Faites revenir poulet et oignon en dés dans la moitié de l’huile 5 minutes à feu moyen, jusqu’à 74°C.
    Ajoutez presque tout le ketchup, puis le riz, et sautez 3 minutes, jusqu’à ce qu’il fume. Dressez en dômes.
    Battez les œufs salés. Faites prendre une fine omelette par personne 2 minutes dans l’huile restante, couvrez-en le riz et décorez de ketchup.
  es: |
    Omurice (tortilla rellena de arroz)
    Sofríe el pollo y la cebolla en dados con la mitad del aceite 5 minutos a fuego medio, hasta 74°C.
    Añade casi todo el kétchup y el arroz y saltea 3 minutos, hasta que humee. Emplata.
    Bate los huevos con sal. Cuaja una tortilla fina por persona 2 minutos con el resto del aceite, envuelve el arroz y decora con kétchup.
  ja: |
    オムライス
    鶏肉と玉ねぎを角切りにし、半量の油で中火で5分、74°Cになるまで炒める。
    ケチャップの大半とご飯を加え、熱々になるまで3分炒めて皿に盛る。
    卵に塩を混ぜ、残りの油で一人分ずつ2分焼き固める。ご飯を包み、残りのケチャップをかける。
  ko: |
    오므라이스
    닭고기와 양파를 잘게 썰어 기름 절반에 74°C가 되도록 중불에서 5분 볶는다.
    케첩 대부분과 밥을 넣고 속까지 뜨겁게 3분 볶아 접시에 담는다.
    달걀에 소금을 풀어 남은 기름에 한 장씩 2분간 익힌 뒤 밥을 감싸고 케첩을 뿌린다.
  zh: |
    蛋包饭
    鸡肉和洋葱切丁，用一半油中火炒5分钟至74°C。
    加大部分番茄酱和米饭，炒3分钟至热透，装盘。
    鸡蛋加盐打散，用余油每份摊2分钟至凝固，包住米饭，挤上番茄酱。

salmon-onigiri:
  category: rice
  cuisine: japanese
  slots: [breakfast, lunch]
  moods: [quick, light]
  servings: 2
  minutes: 20
  colour: white
  ingredients: [cooked_rice 360 g, salmon 130 g, nori 1 sheet, salt]
  en: |
    Salmon onigiri (rice balls)
    Salt the salmon well and grill over medium heat for 4 minutes a side, until it flakes (63°C). Discard skin and bones.
    Heat the rice until steaming, then cool just enough to handle.
    With wet, salted hands, press it into triangles around the flaked salmon and wrap in strips of nori.
  fr: |
    Onigiri au saumon
    Salez bien le saumon et grillez-le 4 minutes par face à feu moyen, jusqu’à ce qu’il s’effeuille (63°C). Ôtez peau et arêtes.
    Chauffez le riz jusqu’à ce qu’il fume, puis laissez-le tiédir un peu.
    Les mains mouillées et salées, formez des triangles fourrés de saumon et entourez-les de nori.
  es: |
    Onigiri de salmón
    Sala bien el salmón y ásalo 4 minutos por lado a fuego medio, hasta que se desmigue (63°C). Quita piel y espinas.
    Calienta el arroz hasta que humee y deja que se temple un poco.
    Con las manos mojadas y con sal, forma triángulos rellenos de salmón y envuélvelos en nori.
  ja: |
    鮭おにぎり
    鮭にしっかり塩をふり、中火で片面4分ずつ、中心が63°Cになるまで焼き、皮と骨を除いてほぐす。
    ご飯を熱々に温め、粗熱を取る。
    手に水と塩をつけ、鮭を包んで三角に握り、のりを巻く。
  ko: |
    연어 오니기리
    연어에 소금을 넉넉히 뿌려 중불에서 한 면당 4분씩 63°C가 되게 굽고 껍질과 가시를 발라낸다.
    밥을 뜨겁게 데워 한 김 식힌다.
    손에 물과 소금을 묻혀 연어를 넣고 세모로 빚은 뒤 김을 두른다.
  zh: |
    三文鱼饭团
    三文鱼抹足盐，中火每面烤4分钟至63°C，去皮去刺后拨碎。
    米饭热透，稍晾至不烫手。
    手沾水和盐，包入鱼肉捏成三角形，裹上海苔。

tuna-mayo-onigiri:
  category: rice
  cuisine: japanese
  slots: [breakfast, lunch]
  moods: [quick, light]
  servings: 2
  minutes: 10
  colour: white
  ingredients: [cooked_rice 360 g, canned_tuna 80 g, mayonnaise 1.5 tbsp, nori 1 sheet, salt]
  en: |
    Tuna mayo onigiri
    Drain the tuna well and mash it with the mayonnaise.
    Heat the rice until steaming, cool slightly, and spread portions on lightly salted cling film.
    Put tuna in the middle, gather up, press into triangles, unwrap and fold nori around each.
  fr: |
    Onigiri au thon et à la mayonnaise
    Égouttez bien le thon et écrasez-le avec la mayonnaise.
    Chauffez le riz jusqu’à ce qu’il fume, laissez tiédir et étalez-le par portions sur du film légèrement salé.
    Garnissez de thon, refermez, pressez en triangles, ôtez le film et habillez de nori.
  es: |
    Onigiri de atún con mayonesa
    Escurre bien el atún y mézclalo con la mayonesa.
    Calienta el arroz hasta que humee, témplalo y extiende porciones sobre film con un poco de sal.
    Rellena con atún, cierra, forma triángulos, quita el film y envuelve en nori.
  ja: |
    ツナマヨおにぎり
    ツナの汁気をよく切り、マヨネーズであえる。
    熱々に温めたご飯の粗熱を取り、塩をふったラップに広げる。
    ツナを包んで三角に握り、ラップを外してのりを巻く。
  ko: |
    참치마요 삼각김밥
    참치는 기름을 꼭 짜서 마요네즈에 버무린다.
    밥을 뜨겁게 데워 한 김 식히고 소금을 살짝 뿌린 랩에 편다.
    참치를 넣고 세모로 뭉친 뒤 랩을 벗기고 김으로 싼다.
  zh: |
    金枪鱼蛋黄酱饭团
    金枪鱼沥干，拌入蛋黄酱。
    米饭热透后稍晾，分份摊在撒了盐的保鲜膜上。
    包入金枪鱼捏成三角形，去掉保鲜膜，裹上海苔。

miso-yaki-onigiri:
  category: rice
  cuisine: japanese
  slots: [breakfast, lunch]
  moods: [quick, comforting, light]
  servings: 2
  minutes: 20
  colour: brown
  ingredients: [cooked_rice 380 g, miso 1.5 tbsp, mirin 1 tbsp, sesame_oil 2 tsp]
  en: |
    Miso yaki onigiri (grilled rice balls)
    Warm the rice and press it very firmly into flat triangles. Mix the miso and mirin.
    Fry in the sesame oil over medium heat for 4 minutes a side, until crusty and steaming hot inside.
    Spread with the miso and toast for 30 seconds a side over low heat.
  fr: |
    Yaki onigiri au miso
    Tiédissez le riz et pressez-le fermement en triangles plats. Mélangez miso et mirin.
    Dorez dans l’huile de sésame 4 minutes par face à feu moyen, jusqu’à ce que le cœur soit brûlant.
    Tartinez de miso et grillez 30 secondes par face à feu doux.
  es: |
    Yaki onigiri con miso
    Templa el arroz y apriétalo bien en triángulos planos. Mezcla el miso y el mirin.
    Dóralos en el aceite de sésamo 4 minutos por lado a fuego medio, hasta que estén crujientes y muy calientes por dentro.
    Unta el miso y tuesta 30 segundos por lado a fuego bajo.
  ja: |
    みそ焼きおにぎり
    温めたご飯を固めの平たい三角に握る。みそとみりんを混ぜる。
    ごま油で中火で片面4分ずつ、中まで熱くカリッと焼く。
    みそを塗り、弱火で片面30秒ずつ焼く。
  ko: |
    미소 구운 주먹밥
    데운 밥을 납작한 세모로 단단히 뭉친다. 미소와 미림을 섞는다.
    참기름에 중불로 한 면당 4분씩 속까지 뜨겁고 바삭하게 굽는다.
    미소를 바르고 약불에서 한 면당 30초씩 굽는다.
  zh: |
    味噌烤饭团
    米饭加热后捏成紧实的扁三角形，味噌与味醂调匀。
    用香油中火每面煎4分钟，至外脆里烫。
    抹上味噌，小火每面再煎30秒。

umeboshi-ochazuke:
  category: rice
  cuisine: japanese
  slots: [breakfast]
  moods: [quick, light, adventurous]
  servings: 2
  minutes: 10
  colour: white
  ingredients: [cooked_rice 340 g, umeboshi 2 piece, green_tea 400 ml, nori 1 sheet, salt]
  en: |
    Umeboshi ochazuke (rice in green tea)
    Heat the rice until steaming and divide between deep bowls.
    Stone the umeboshi and set it on top with torn nori and a little salt.
    Pour hot green tea around the edge and break up the umeboshi as you eat.
  fr: |
    Ochazuke à l’umeboshi (riz au thé vert)
    Chauffez le riz jusqu’à ce qu’il fume et répartissez-le dans des bols.
    Ajoutez l’umeboshi dénoyautée, le nori déchiré et un peu de sel.
    Versez le thé vert chaud tout autour et écrasez l’umeboshi en mangeant.
  es: |
    Ochazuke de umeboshi (arroz con té verde)
    Calienta el arroz hasta que humee y repártelo en cuencos.
    Pon encima la umeboshi sin hueso, el nori troceado y un poco de sal.
    Vierte el té verde caliente por el borde y deshaz la umeboshi al comer.
  ja: |
    梅茶漬け
    ご飯を熱々に温めて茶碗に盛る。
    種を除いた梅干し、ちぎったのり、塩少々をのせる。
    熱い緑茶を注ぎ、梅をくずしながら食べる。
  ko: |
    우메보시 오차즈케
    밥을 뜨겁게 데워 그릇에 담는다.
    씨를 뺀 우메보시와 찢은 김을 올리고 소금을 살짝 뿌린다.
    뜨거운 녹차를 붓고 우메보시를 으깨 가며 먹는다.
  zh: |
    梅子茶泡饭
    米饭热透，盛入碗中。
    放上去核的梅干、撕碎的海苔和少许盐。
    沿碗边冲入热绿茶，边拨散梅干边吃。

natto-okra-rice-bowl:
  category: rice
  cuisine: japanese
  slots: [breakfast, lunch]
  moods: [quick, light, adventurous]
  servings: 2
  minutes: 10
  colour: brown
  ingredients: [natto 90 g, okra 80 g, cooked_rice 320 g, soy_sauce 1 tbsp, salt]
  en: |
    Natto and okra rice bowl
    Rub the okra with salt, boil for 2 minutes, cool and slice thinly.
    Whip the natto until stringy, then stir in the okra and soy sauce.
    Spoon over steaming hot rice.
  fr: |
    Bol de riz au natto et aux gombos
    Frottez les gombos de sel, ébouillantez-les 2 minutes, rafraîchissez et émincez.
    Battez le natto jusqu’à ce qu’il file, puis ajoutez gombos et sauce soja.
    Déposez sur le riz fumant.
  es: |
    Arroz con natto y okra
    Frota la okra con sal, hiérvela 2 minutos, enfríala y córtala fina.
    Bate el natto hasta que haga hilos y añade la okra y la soja.
    Sirve sobre el arroz humeante.
  ja: |
    オクラ納豆ご飯
    オクラは塩で板ずりして2分ゆで、冷まして小口切りにする。
    納豆をよく練り、オクラとしょうゆを混ぜる。
    熱々のご飯にかける。
  ko: |
    오크라 낫토 덮밥
    오크라를 소금으로 문질러 2분 데치고 식혀 송송 썬다.
    낫토를 실이 나도록 저은 뒤 오크라와 간장을 섞는다.
    뜨거운 밥에 얹는다.
  zh: |
    秋葵纳豆拌饭
    秋葵用盐搓过，焯2分钟，过凉后切薄片。
    纳豆搅至拉丝，拌入秋葵和酱油。
    浇在热透的米饭上。

egg-zosui:
  category: porridge
  cuisine: japanese
  slots: [breakfast]
  moods: [quick, comforting, light]
  servings: 2
  minutes: 10
  colour: cream
  ingredients: [cooked_rice 250 g, egg 2 piece, mentsuyu 4 tbsp, spring_onion 1 piece, water 500 ml]
  en: |
    Tamago zosui (egg and rice soup)
    Boil the water and double-strength mentsuyu. Rinse the rice briefly so that the grains separate.
    Simmer the rice for 4 minutes, until plump and steaming hot.
    Stream in the beaten eggs, cover for 2 minutes over low heat until set, and add sliced spring onion.
  fr: |
    Zosui (soupe de riz à l’œuf)
    Portez l’eau et le mentsuyu (concentré deux fois) à ébullition. Rincez le riz pour l’égrener.
    Faites-le frémir 4 minutes, jusqu’à ce qu’il soit gonflé et brûlant.
    Versez les œufs battus en filet, laissez prendre 2 minutes à couvert à feu doux et parsemez de ciboule.
  es: |
    Zosui (sopa de arroz con huevo)
    Hierve el agua con el mentsuyu (doble concentración). Enjuaga el arroz para soltarlo.
    Cuécelo 4 minutos, hasta que esté hinchado y muy caliente.
    Vierte el huevo batido en hilo, tapa 2 minutos a fuego bajo hasta que cuaje y añade cebolleta picada.
  ja: |
    卵雑炊
    水とめんつゆ（二倍濃縮）を煮立てる。ご飯はさっと洗ってぬめりを取る。
    ご飯を入れ、ふっくら熱くなるまで4分煮る。
    溶き卵を回し入れ、ふたをして弱火で2分固め、刻みねぎを散らす。
  ko: |
    달걀 조스이
    물과 쯔유(두 배 농축)를 끓이고 밥은 살짝 헹군다.
    밥을 넣고 속까지 뜨겁게 퍼지도록 4분 끓인다.
    푼 달걀을 두르고 뚜껑을 덮어 약불에서 2분 익힌 뒤 송송 썬 파를 뿌린다.
  zh: |
    日式鸡蛋杂炊
    水加日式面汁（两倍浓缩）烧开，米饭略冲散。
    下米饭煮4分钟，至饱满热透。
    淋入蛋液，加盖小火焖2分钟至凝固，撒葱花。

mushroom-takikomi-gohan:
  category: rice
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [comforting, light]
  servings: 4
  minutes: 60
  colour: brown
  ingredients: [short_grain_rice 360 g, shimeji 200 g, aburaage 60 g, carrot 1 piece, soy_sauce 3 tbsp, mirin 2 tbsp, water 420 ml]
  en: |
    Mushroom takikomi gohan (mixed rice)
    Rinse the rice and soak it in the water for 25 minutes. Separate the shimeji and cut the carrot and aburaage into thin strips.
    Stir in the soy sauce and mirin and lay the rest on top without mixing.
    Cover, bring to the boil and cook over low heat for 13 minutes. Rest for 10 minutes, then fluff.
  fr: |
    Takikomi gohan (riz aux champignons)
    Rincez le riz et faites-le tremper 25 minutes dans l’eau. Séparez les shimeji, taillez carotte et aburaage en julienne.
    Ajoutez sauce soja et mirin, puis posez la garniture dessus sans mélanger.
    Couvrez, portez à ébullition et cuisez 13 minutes à feu doux. Laissez reposer 10 minutes et aérez.
  es: |
    Takikomi gohan (arroz con setas)
    Lava el arroz y remójalo 25 minutos en el agua. Separa las shimeji y corta la zanahoria y el aburaage en tiras.
    Añade la soja y el mirin y pon lo demás encima sin mezclar.
    Tapa, lleva a ebullición y cuece 13 minutos a fuego bajo. Deja reposar 10 minutos y ahueca.
  ja: |
    きのこの炊き込みご飯
    米をとぎ、分量の水に25分浸す。しめじはほぐし、にんじんと油揚げは細切りにする。
    しょうゆとみりんを混ぜ、具を上に広げる。
    ふたをして沸騰させ、弱火で13分炊き、10分蒸らして混ぜる。
  ko: |
    일본식 버섯 솥밥
    쌀을 씻어 분량의 물에 25분 불린다. 만가닥버섯은 가르고 당근과 유부는 채 썬다.
    간장과 미림을 섞고 재료를 위에 얹는다.
    뚜껑을 덮고 끓으면 약불에서 13분 익힌 뒤 10분 뜸 들여 섞는다.
  zh: |
    日式菌菇焖饭
    米淘净，用量好的水泡25分钟。蟹味菇掰散，胡萝卜和油豆皮切丝。
    调入酱油和味醂，配料铺在上面，不要搅拌。
    加盖烧开，小火煮13分钟，关火焖10分钟后拌松。

eggplant-kabayaki-don:
  category: rice
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [quick, light, adventurous]
  servings: 2
  minutes: 20
  colour: brown
  ingredients: [eggplant 350 g, soy_sauce 2 tbsp, mirin 3 tbsp, cooked_rice 340 g, cooking_oil 1.5 tbsp]
  en: |
    Eggplant kabayaki rice bowl
    Peel the slender eggplants and microwave, covered, for 5 minutes until soft. Slit lengthways and open out flat.
    Brown in the oil over medium heat for 3 minutes a side.
    Add the soy sauce and mirin, baste for 2 minutes until sticky, and lay on steaming hot rice.
  fr: |
    Bol de riz à l’aubergine kabayaki
    Pelez des aubergines fines et attendrissez-les 5 minutes à couvert au micro-ondes. Fendez-les et ouvrez-les à plat.
    Dorez-les dans l’huile 3 minutes par face à feu moyen.
    Laquez 2 minutes avec sauce soja et mirin, puis posez sur le riz fumant.
  es: |
    Arroz con berenjena kabayaki
    Pela unas berenjenas finas y ablándalas tapadas 5 minutos en el microondas. Ábrelas como un libro.
    Dóralas en el aceite 3 minutos por lado a fuego medio.
    Glaséalas 2 minutos con la soja y el mirin y sirve sobre el arroz humeante.
  ja: |
    なすの蒲焼き丼
    なすの皮をむき、ラップをしてレンジで5分加熱し、縦に切り目を入れて開く。
    油で中火で片面3分ずつ焼く。
    しょうゆとみりんを2分煮からめ、熱々のご飯にのせる。
  ko: |
    가지 가바야키 덮밥
    가지 껍질을 벗겨 덮개를 씌우고 전자레인지에 5분 익힌 뒤 길게 갈라 펼친다.
    기름에 중불로 한 면당 3분씩 굽는다.
    간장과 미림을 넣고 2분 조려 뜨거운 밥에 올린다.
  zh: |
    蒲烧茄子盖饭
    茄子去皮，加盖微波5分钟至软，纵向划开摊平。
    用油中火每面煎3分钟。
    加酱油和味醂烧2分钟至浓稠，铺在热透的米饭上。

shirasu-egg-rice-bowl:
  category: rice
  cuisine: japanese
  slots: [breakfast, lunch]
  moods: [quick, light, adventurous]
  servings: 2
  minutes: 10
  colour: golden
  ingredients: [shirasu 50 g, egg 3 piece, cooked_rice 300 g, ponzu 1 tbsp, shiso 3 g optional, cooking_oil 2 tsp]
  en: |
    Shirasu and egg rice bowl
    Sizzle the shirasu in the oil over medium heat for 1 minute.
    Add the beaten eggs and fold for 2 minutes, until set in large curds.
    Pile on steaming hot rice and finish with ponzu and shredded shiso.
  fr: |
    Bol de riz aux shirasu et à l’œuf
    Faites grésiller les shirasu 1 minute dans l’huile à feu moyen.
    Ajoutez les œufs battus et remuez largement 2 minutes, jusqu’à ce qu’ils soient pris.
    Servez sur le riz fumant avec le ponzu et le shiso ciselé.
  es: |
    Arroz con shirasu y huevo
    Saltea el shirasu en el aceite 1 minuto a fuego medio.
    Añade los huevos batidos y remueve despacio 2 minutos, hasta que cuajen.
    Sirve sobre el arroz humeante con el ponzu y el shiso en tiras.
  ja: |
    しらす卵丼
    しらすを油で中火で1分炒める。
    溶き卵を加え、大きく混ぜながら2分火を通す。
    熱々のご飯にのせ、ポン酢と細切りの大葉をかける。
  ko: |
    시라스 달걀 덮밥
    시라스를 기름에 중불로 1분 볶는다.
    푼 달걀을 붓고 크게 저으며 2분간 다 익힌다.
    뜨거운 밥에 올리고 폰즈와 채 썬 시소를 뿌린다.
  zh: |
    小银鱼炒蛋盖饭
    小银鱼用油中火炒1分钟。
    倒入蛋液，轻推2分钟至凝固。
    盖在热透的米饭上，淋柚子醋，撒紫苏丝。

japanese-curry-rice:
  category: curry
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 4
  minutes: 45
  colour: brown
  loved: true
  ingredients: [pork 350 g, potato 2 piece, carrot 1 piece, onion 2 piece, curry_roux 100 g, cooked_rice 700 g, water 750 ml, cooking_oil 1 tbsp]
  en: |
    Japanese curry rice
    Cut the pork and vegetables into chunks and brown in the oil over medium heat for 6 minutes.
    Add the water, skim, and simmer for 20 minutes, until the pork is cooked through and the potatoes are tender.
    Melt in the curry roux off the heat, stir over low heat for 5 minutes until thick, and serve with steaming hot rice.
  fr: |
    Curry japonais
    Coupez porc et légumes en morceaux et dorez-les 6 minutes dans l’huile à feu moyen.
    Ajoutez l’eau, écumez et laissez mijoter 20 minutes, jusqu’à ce que tout soit cuit et tendre.
    Faites fondre le roux de curry hors du feu, épaississez 5 minutes à feu doux et servez avec le riz fumant.
  es: |
    Curry japonés con arroz
    Trocea el cerdo y las verduras y dóralos en el aceite 6 minutos a fuego medio.
    Añade el agua, espuma y cuece 20 minutos, hasta que todo esté hecho y tierno.
    Disuelve el curry fuera del fuego, espesa 5 minutos a fuego bajo y sirve con el arroz humeante.
  ja: |
    カレーライス
    豚肉と野菜をひと口大に切り、油で中火で6分炒める。
    水を加えてアクを取り、肉に火が通りじゃがいもが柔らかくなるまで20分煮る。
    火を止めてルウを溶かし、弱火で5分とろみをつけ、熱々のご飯にかける。
  ko: |
    일본식 카레라이스
    돼지고기와 채소를 큼직하게 썰어 기름에 중불로 6분 볶는다.
    물을 붓고 거품을 걷으며 고기와 감자가 푹 익도록 20분 끓인다.
    불을 끄고 고형 카레를 푼 뒤 약불에서 5분 저어 뜨거운 밥에 얹는다.
  zh: |
    日式咖喱饭
    猪肉和蔬菜切块，用油中火炒6分钟。
    加水撇沫，煮20分钟至肉熟、土豆软。
    关火化开咖喱块，再小火搅煮5分钟至浓稠，浇在热透的米饭上。

hayashi-rice:
  category: stew
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 30
  colour: brown
  ingredients: [sliced_beef 200 g, onion 1 piece, mushroom 100 g, ketchup 4 tbsp, worcestershire_sauce 2 tbsp, flour 1.5 tbsp, butter 20 g, cooked_rice 340 g, water 300 ml]
  en: |
    Hayashi rice (beef and onion stew)
    Slice the onion and mushrooms and soften in the butter over medium heat for 7 minutes.
    Dust the beef with the flour and brown it in the pan. Add the ketchup and fry for 2 minutes.
    Add the water and Worcestershire sauce and simmer for 12 minutes, until glossy and no pink is left. Serve with steaming hot rice.
  fr: |
    Riz hayashi (ragoût de bœuf à l’oignon)
    Faites fondre oignon et champignons émincés 7 minutes dans le beurre à feu moyen.
    Farinez le bœuf et dorez-le dans la poêle. Ajoutez le ketchup et remuez 2 minutes.
    Mouillez d’eau et de sauce Worcestershire et mijotez 12 minutes, jusqu’à ce que la viande soit cuite. Servez avec le riz fumant.
  es: |
    Arroz hayashi (guiso de ternera y cebolla)
    Pocha la cebolla y las setas laminadas en la mantequilla 7 minutos a fuego medio.
    Enharina la ternera y dórala en la sartén. Añade el kétchup y sofríe 2 minutos.
    Agrega el agua y la salsa inglesa y cuece 12 minutos, hasta que espese y la carne esté hecha. Sirve con el arroz humeante.
  ja: |
    ハヤシライス
    玉ねぎときのこを薄切りにし、バターで中火で7分炒める。
    小麦粉をまぶした牛肉を加えて焼き、ケチャップを入れて2分炒める。
    水とウスターソースを加え、肉に火が通りとろみがつくまで12分煮て、熱々のご飯にかける。
  ko: |
    하이라이스
    양파와 버섯을 얇게 썰어 버터에 중불로 7분 볶는다.
    밀가루를 묻힌 소고기를 넣어 굽고 케첩을 더해 2분 볶는다.
    물과 우스터소스를 넣고 고기가 익고 걸쭉해지도록 12분 끓여 뜨거운 밥에 얹는다.
  zh: |
    日式牛肉烩饭
    洋葱和蘑菇切片，用黄油中火炒7分钟。
    牛肉裹面粉下锅煎上色，加番茄酱炒2分钟。
    加水和伍斯特酱煮12分钟至肉熟汁浓，浇在热透的米饭上。

katsudon:
  category: rice
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 35
  colour: golden
  ingredients: [pork_loin 220 g, egg 3 piece, panko 40 g, flour 2 tbsp, onion 0.5 piece, mentsuyu 4 tbsp, cooked_rice 320 g, water 140 ml, cooking_oil 2 tbsp]
  en: |
    Katsudon (pork cutlet and egg bowl)
    Pound the pork into cutlets. Beat the eggs, and coat the pork in flour, a little of the egg and the panko.
    Fry in oil 1 cm deep at 170°C for 3 minutes a side, to 63°C. Rest for 3 minutes and slice.
    Simmer the sliced onion in the double-strength mentsuyu and water for 4 minutes. Add the pork and remaining egg, cover for 2 minutes until set, and slide onto steaming hot rice.
  fr: |
    Katsudon (bol de riz au porc pané)
    Aplatissez le porc en escalopes. Battez les œufs et panez-le avec la farine, un peu d’œuf et le panko.
    Faites frire dans 1 cm d’huile à 170°C, 3 minutes par face, jusqu’à 63°C à cœur. Laissez reposer 3 minutes et tranchez.
    Cuisez l’oignon émincé 4 minutes dans le mentsuyu (concentré deux fois) et l’eau. Ajoutez porc et œuf restant, laissez prendre 2 minutes à couvert et glissez sur le riz fumant.
  es: |
    Katsudon (arroz con cerdo empanado y huevo)
    Aplana el cerdo en filetes. Bate los huevos y pásalo por harina, un poco de huevo y panko.
    Fríe en 1 cm de aceite a 170°C, 3 minutos por lado, hasta 63°C. Deja reposar 3 minutos y corta.
    Cuece la cebolla en juliana 4 minutos en el mentsuyu (doble concentración) y el agua. Añade el cerdo y el resto del huevo, tapa 2 minutos hasta que cuaje y sirve sobre el arroz humeante.
  ja: |
    カツ丼
    豚肉をたたき、小麦粉、溶き卵の一部、パン粉の順に衣をつける。
    深さ1cm、170°Cの油で片面3分ずつ、中心が63°Cになるまで揚げ、3分休ませて切る。
    薄切りの玉ねぎをめんつゆ（二倍濃縮）と水で4分煮る。カツと残りの卵を入れ、ふたをして2分固め、熱々のご飯にのせる。
  ko: |
    가츠동
    돼지고기를 두드려 펴고 밀가루, 달걀물 조금, 빵가루 순으로 입힌다.
    1cm 깊이의 170°C 기름에 한 면당 3분씩 속이 63°C가 되게 튀기고 3분 두었다 썬다.
    채 썬 양파를 쯔유(두 배 농축)와 물에 4분 끓인다. 돈가스와 남은 달걀물을 넣고 덮어 2분 굳힌 뒤 뜨거운 밥에 얹는다.
  zh: |
    日式炸猪排盖饭
    猪肉拍松，依次裹面粉、少许蛋液和面包糠。
    用1厘米深、170°C的油每面炸3分钟至中心63°C，静置3分钟后切条。
    洋葱丝用日式面汁（两倍浓缩）和水煮4分钟，放入猪排和剩余蛋液，加盖焖2分钟至凝固，盖在热透的米饭上。
