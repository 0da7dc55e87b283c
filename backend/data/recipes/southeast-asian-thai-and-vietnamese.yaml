shrimp-pad-thai:
  category: noodles
  cuisine: thai
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 35
  colour: orange
  loved: true
  ingredients: [rice_noodles 150 g, shrimp 180 g, egg 2 piece, bean_sprouts 120 g, tamarind 2 tbsp, fish_sauce 2 tbsp, sugar 2 tbsp, peanut 30 g optional, garlic_chives 30 g optional, cooking_oil 2 tbsp, water 80 ml]
  en: |
    Shrimp pad thai
    Soak the noodles in warm water for 20 minutes and drain. Mix the tamarind paste, fish sauce, sugar and measured water.
    Fry the peeled shrimp in the oil over high heat for 3 minutes, until opaque, and lift out.
    Toss the noodles with the sauce for 3 minutes, until tender. Push aside and scramble the eggs until set.
    Toss in the shrimp, bean sprouts and cut garlic chives for 2 minutes, and top with the crushed peanuts.
  fr: |
    Pad thaï aux crevettes
    Faites tremper les nouilles 20 minutes à l’eau tiède et égouttez. Mélangez la pâte de tamarin, la sauce de poisson, le sucre et l’eau mesurée.
    Saisissez les crevettes décortiquées 3 minutes dans l’huile à feu vif, jusqu’à ce qu’elles soient opaques, et réservez.
    Faites sauter les nouilles 3 minutes avec la sauce. Poussez-les de côté et brouillez les œufs jusqu’à ce qu’ils soient pris.
    Ajoutez crevettes, germes de soja et ciboulette, remuez 2 minutes et parsemez de cacahuètes concassées.
  es: |
    Pad thai de gambas
    Remoja los fideos 20 minutos en agua templada y escúrrelos. Mezcla la pasta de tamarindo, la salsa de pescado, el azúcar y el agua medida.
    Saltea las gambas peladas en el aceite 3 minutos a fuego fuerte, hasta que estén opacas, y sácalas.
    Saltea los fideos con la salsa 3 minutos. Apártalos a un lado y revuelve los huevos hasta que cuajen.
    Añade las gambas, los brotes y el cebollino, saltea 2 minutos y corona con el cacahuete picado.
  ja: |
    えびのパッタイ
    米麺をぬるま湯に20分浸して水気をきる。タマリンドペースト、ナンプラー、砂糖、分量の水を混ぜる。
    むきえびを油で強火で3分、火が通るまで炒めて取り出す。
    麺とたれを3分炒め、端に寄せて卵を固まるまで炒る。
    えび、もやし、切ったにらを加えて2分炒め、砕いたピーナッツを散らす。
  ko: |
    새우 팟타이
    쌀국수를 따뜻한 물에 20분 불려 건진다. 타마린드 페이스트, 피시소스, 설탕, 분량의 물을 섞는다.
    깐 새우를 기름에 센 불로 3분 불투명하게 볶아 덜어 둔다.
    면과 소스를 3분 볶고 한쪽으로 민 뒤 달걀을 저어 익힌다.
    새우, 숙주, 썬 부추를 넣어 2분 볶고 다진 땅콩을 뿌린다.
  zh: |
    泰式鲜虾炒河粉
    米粉用温水泡20分钟后沥干。罗望子酱、鱼露、糖和量好的水调成汁。
    虾仁用油大火炒3分钟至熟透，盛出。
    米粉加料汁炒3分钟至软，拨到一边，打入鸡蛋炒至凝固。
    加虾仁、豆芽和韭菜段炒2分钟，撒花生碎。

pad-kra-pao:
  category: stir_fry
  cuisine: thai
  slots: [lunch, dinner]
  moods: [quick, adventurous]
  servings: 2
  minutes: 20
  colour: brown
  ingredients: [ground_meat 280 g, basil 30 g, garlic 4 clove, chili 2 piece, oyster_sauce 2 tbsp, rice 140 g, cooking_oil 1 tbsp, water 40 ml]
  en: |
    Pad kra pao (Thai basil stir-fry)
    Cook the rice. Meanwhile, pound the garlic and chilies and fry in the oil over high heat for 30 seconds.
    Add the meat and stir-fry for 5 minutes, until browned and cooked through (74°C).
    Stir in the oyster sauce and water for 1 minute, wilt in the basil off the heat and spoon over the rice.
  fr: |
    Pad kra pao (sauté thaï au basilic)
    Faites cuire le riz. Pilez l’ail et les piments et saisissez-les 30 secondes dans l’huile à feu vif.
    Faites-y sauter la viande 5 minutes, jusqu’à ce qu’elle soit dorée et cuite (74°C).
    Remuez 1 minute avec la sauce d’huître et l’eau, ajoutez le basilic hors du feu et servez sur le riz.
  es: |
    Pad kra pao (salteado tailandés con albahaca)
    Cuece el arroz. Maja el ajo y los chiles y fríelos en el aceite 30 segundos a fuego fuerte.
    Saltea la carne 5 minutos, hasta que esté dorada y hecha (74°C).
    Remueve 1 minuto con la salsa de ostras y el agua, añade la albahaca fuera del fuego y sirve sobre el arroz.
  ja: |
    ガパオライス
    ご飯を炊く。にんにくと唐辛子をつぶし、油で強火で30秒炒める。
    ひき肉を加えて5分炒め、しっかり火を通す（74°C）。
    オイスターソースと水を加えて1分炒め、火を止めてバジルを混ぜ、ご飯にのせる。
  ko: |
    팟 카파오(태국식 바질 덮밥)
    밥을 짓는다. 마늘과 고추를 찧어 기름에 센 불로 30초 볶는다.
    다진 고기를 넣고 5분 볶아 완전히 익힌다(74°C).
    굴소스와 물을 넣어 1분 볶고 불을 끈 뒤 바질을 섞어 밥에 얹는다.
  zh: |
    泰式打抛肉饭
    焖上米饭。蒜和辣椒捣碎，用油大火爆30秒。
    下肉末炒5分钟，至焦香熟透（74°C）。
    加蚝油和水炒1分钟，关火拌入罗勒，盖在米饭上。

thai-green-chicken-curry:
  category: curry
  cuisine: thai
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 4
  minutes: 30
  colour: green
  loved: true
  ingredients: [chicken 500 g, coconut_milk 400 ml, green_curry_paste 3 tbsp, eggplant 300 g, fish_sauce 1.5 tbsp, thai_basil 20 g optional, rice 260 g, cooking_oil 1 tbsp, water 200 ml]
  en: |
    Thai green curry with chicken
    Cook the rice. Fry the curry paste in the oil with a ladle of the coconut milk over medium heat for 3 minutes, until fragrant.
    Turn the sliced boneless chicken in it for 2 minutes.
    Add the remaining coconut milk, water and cubed eggplant. Simmer for 12 minutes, until it is soft and the chicken is cooked through (74°C).
    Stir in the fish sauce and Thai basil and serve with the rice.
  fr: |
    Curry vert thaï au poulet
    Faites cuire le riz. Faites revenir la pâte de curry 3 minutes à feu moyen dans l’huile avec une louche de lait de coco.
    Enrobez-en le poulet émincé 2 minutes.
    Ajoutez le reste de lait de coco, l’eau et l’aubergine en cubes. Laissez mijoter 12 minutes, jusqu’à ce qu’elle soit tendre et le poulet cuit (74°C).
    Incorporez la sauce de poisson et le basilic et servez avec le riz.
  es: |
    Curri verde tailandés de pollo
    Cuece el arroz. Sofríe la pasta de curri en el aceite con un cucharón de leche de coco 3 minutos a fuego medio.
    Rehoga el pollo en tiras 2 minutos.
    Añade el resto de la leche de coco, el agua y la berenjena en dados. Cuece 12 minutos, hasta que esté tierna y el pollo hecho (74°C).
    Agrega la salsa de pescado y la albahaca y sirve con el arroz.
  ja: |
    鶏肉のグリーンカレー
    ご飯を炊く。カレーペーストを油とお玉一杯のココナッツミルクで中火で3分炒める。
    そぎ切りの鶏肉を加えて2分からめる。
    残りのココナッツミルク、水、角切りのなすを加え、なすがやわらかく鶏肉に火が通るまで12分煮る（74°C）。
    ナンプラーとタイバジルを混ぜ、ご飯に添える。
  ko: |
    태국식 치킨 그린 커리
    밥을 짓는다. 커리 페이스트를 기름, 코코넛 밀크 한 국자와 중불에서 3분 볶는다.
    저민 닭고기를 넣고 2분 볶는다.
    남은 코코넛 밀크, 물, 깍둑 썬 가지를 넣고 가지가 무르고 닭이 익을 때까지 12분 끓인다(74°C).
    피시소스와 타이 바질을 섞어 밥과 함께 낸다.
  zh: |
    泰式绿咖喱鸡
    焖上米饭。咖喱酱加油和一勺椰浆，中火炒3分钟至出香。
    下鸡肉片翻炒2分钟。
    加剩下的椰浆、水和茄子块，煮12分钟，至茄子变软、鸡肉熟透（74°C）。
    加鱼露和九层塔，配米饭吃。

tom-yum-goong:
  category: soup
  cuisine: thai
  slots: [lunch, dinner]
  moods: [light, adventurous]
  servings: 2
  minutes: 25
  colour: orange
  ingredients: [shrimp 300 g, mushroom 150 g, lemongrass 2 piece, galangal 20 g, makrut_lime_leaf 4 piece optional, birds_eye_chili 2 piece, lime 2 piece, fish_sauce 2 tbsp, rice 120 g, water 750 ml]
  en: |
    Tom yum goong (hot and sour shrimp soup)
    Cook the rice. Peel the shrimp, simmer their shells in the water for 5 minutes and strain.
    Add the bruised lemongrass and chilies, sliced galangal and torn lime leaves and simmer for 5 minutes.
    Add the halved mushrooms for 3 minutes, then the shrimp for 3 minutes, until opaque.
    Off the heat, add the fish sauce and squeeze in the limes. Serve with the rice, leaving the woody aromatics in the bowl.
  fr: |
    Tom yum kung (soupe thaïe aux crevettes)
    Faites cuire le riz. Décortiquez les crevettes, faites frémir les carapaces 5 minutes dans l’eau et filtrez.
    Ajoutez la citronnelle et les piments écrasés, le galanga tranché et les feuilles de combava et laissez frémir 5 minutes.
    Cuisez-y les champignons coupés en deux 3 minutes, puis les crevettes 3 minutes, jusqu’à ce qu’elles soient opaques.
    Hors du feu, ajoutez la sauce de poisson et le jus des citrons verts. Servez avec le riz ; les aromates ne se mangent pas.
  es: |
    Tom yum kung (sopa tailandesa de gambas)
    Cuece el arroz. Pela las gambas, hierve las cáscaras en el agua 5 minutos y cuela.
    Añade la hierba limón y los chiles aplastados, la galanga en rodajas y las hojas de lima y cuece 5 minutos.
    Cuece las setas partidas 3 minutos y las gambas otros 3, hasta que estén opacas.
    Fuera del fuego, añade la salsa de pescado y el zumo de las limas. Sirve con el arroz; los aromáticos no se comen.
  ja: |
    トムヤムクン
    ご飯を炊く。えびの殻をむき、殻を水で5分煮てこす。
    たたいたレモングラスと唐辛子、薄切りのガランガル、ちぎったこぶみかんの葉を加えて5分煮る。
    半分に切ったきのこを3分煮て、えびを加えて火が通るまで3分煮る。
    火を止めてナンプラーとライムの汁を加え、ご飯に添える。かたい香草は食べずに残す。
  ko: |
    똠얌꿍
    밥을 짓는다. 새우 껍질을 벗겨 껍질만 물에 5분 끓이고 거른다.
    두드린 레몬그라스와 고추, 저민 갈랑갈, 찢은 라임잎을 넣고 5분 끓인다.
    반 자른 버섯을 3분 끓이고 새우를 넣어 불투명해질 때까지 3분 끓인다.
    불을 끄고 피시소스와 라임즙을 넣어 밥과 함께 낸다. 질긴 향신 재료는 먹지 않는다.
  zh: |
    冬阴功汤
    焖上米饭。虾剥壳，虾壳加水煮5分钟后滤出。
    汤里加拍松的香茅和辣椒、南姜片和撕开的青柠叶，煮5分钟。
    下对半切的蘑菇煮3分钟，再下虾仁煮3分钟至熟透。
    关火加鱼露，挤入青柠汁，配米饭吃，香料不必吃。

khai-jiao:
  category: eggs
  cuisine: thai
  slots: [breakfast, lunch]
  moods: [quick, comforting]
  servings: 2
  minutes: 10
  colour: golden
  ingredients: [egg 4 piece, cooked_rice 300 g, fish_sauce 2 tsp, sriracha 1 tbsp optional, cooking_oil 3 tbsp, water 15 ml]
  en: |
    Khai jiao (crispy Thai omelette on rice)
    Reheat the rice until steaming hot throughout. Beat the eggs with the fish sauce and water until frothy.
    Heat half the oil in a wok until it shimmers and pour in half the eggs, which will puff at once.
    Fry for 1 minute a side, until browned and set, then make the second one. Serve on the rice with the sriracha.
  fr: |
    Khai jiao (omelette thaïe croustillante sur riz)
    Réchauffez le riz jusqu’à ce qu’il soit brûlant à cœur. Faites mousser les œufs avec la sauce de poisson et l’eau.
    Chauffez fortement la moitié de l’huile au wok et versez la moitié des œufs, qui gonflent aussitôt.
    Cuisez 1 minute par face, jusqu’à ce qu’ils soient dorés et pris, puis recommencez. Servez sur le riz avec la sriracha.
  es: |
    Khai jiao (tortilla tailandesa crujiente con arroz)
    Recalienta el arroz hasta que humee por completo. Bate los huevos con la salsa de pescado y el agua hasta que espumen.
    Calienta bien la mitad del aceite en un wok y vierte la mitad del huevo, que se inflará enseguida.
    Fríe 1 minuto por lado, hasta que esté dorada y cuajada, y haz la segunda. Sirve sobre el arroz con la sriracha.
  ja: |
    カイジャオ（タイ風卵焼きご飯）
    ご飯を中まで熱々に温める。卵にナンプラーと水を加え、泡立つまで溶く。
    中華鍋で油の半量をよく熱し、卵の半量を流して一気にふくらませる。
    片面1分ずつ色づいて固まるまで焼き、残りも同様に焼く。ご飯にのせてシラチャーソースをかける。
  ko: |
    카이찌여우(태국식 오믈렛 덮밥)
    밥을 속까지 뜨겁게 데운다. 달걀에 피시소스와 물을 넣고 거품 나게 푼다.
    웍에 기름 절반을 뜨겁게 달구고 달걀 절반을 부어 부풀린다.
    한 면당 1분씩 노릇하게 익히고 나머지도 부친다. 밥에 올려 스리라차를 뿌린다.
  zh: |
    泰式煎蛋饭
    米饭加热至完全热透。鸡蛋加鱼露和水打至起泡。
    炒锅里把一半的油烧热，倒入一半蛋液，让它迅速蓬起。
    每面煎1分钟至金黄凝固，再煎第二份，盖在米饭上，淋是拉差辣酱。

thai-pineapple-fried-rice:
  category: rice
  cuisine: thai
  slots: [lunch, dinner]
  moods: [quick]
  servings: 2
  minutes: 15
  colour: golden
  ingredients: [cooked_rice 400 g, pineapple 200 g, cashew 50 g, onion 0.5 piece, curry_powder 2 tsp, soy_sauce 1.5 tbsp, cooking_oil 2 tbsp]
  en: |
    Thai pineapple fried rice with cashews
    Toast the cashews in the oil over medium heat for 2 minutes and lift out.
    Sear the diced onion and well-drained pineapple over high heat for 3 minutes, until browned at the edges.
    Add the rice, curry powder and soy sauce and toss for 4 minutes, until steaming hot throughout. Stir in the cashews.
  fr: |
    Riz sauté thaï à l’ananas et aux noix de cajou
    Dorez les noix de cajou 2 minutes dans l’huile à feu moyen et réservez.
    Saisissez l’oignon et l’ananas égoutté, en dés, 3 minutes à feu vif.
    Ajoutez le riz, le curry et la sauce soja et faites sauter 4 minutes, jusqu’à ce qu’il soit brûlant à cœur. Remettez les noix de cajou.
  es: |
    Arroz frito tailandés con piña y anacardos
    Dora los anacardos en el aceite 2 minutos a fuego medio y sácalos.
    Saltea la cebolla y la piña escurrida, en dados, 3 minutos a fuego fuerte.
    Añade el arroz, el curri y la salsa de soja y saltea 4 minutos, hasta que humee por completo. Incorpora los anacardos.
  ja: |
    タイ風パイナップルチャーハン
    カシューナッツを油で中火で2分炒めて取り出す。
    角切りの玉ねぎと汁気をきったパイナップルを強火で3分焼きつける。
    ご飯、カレー粉、しょうゆを加えて全体が熱々になるまで4分炒め、ナッツを戻す。
  ko: |
    태국식 파인애플 볶음밥
    캐슈너트를 기름에 중불로 2분 볶아 건진다.
    깍둑 썬 양파와 물기 뺀 파인애플을 센 불에서 3분 노릇하게 볶는다.
    밥, 카레 가루, 간장을 넣고 속까지 뜨거워지도록 4분 볶은 뒤 캐슈너트를 섞는다.
  zh: |
    泰式腰果菠萝炒饭
    腰果用油中火炒2分钟，盛出。
    洋葱丁和沥干的菠萝丁大火炒3分钟至边缘微焦。
    加米饭、咖喱粉和酱油炒4分钟至完全热透，拌入腰果。

larb-gai:
  category: salad
  cuisine: thai
  slots: [lunch, dinner]
  moods: [quick, light, adventurous]
  servings: 2
  minutes: 20
  colour: green
  ingredients: [ground_chicken 380 g, lettuce 150 g, mint 20 g, shallot 2 piece, lime 2 piece, fish_sauce 2 tbsp, chili_flakes 1 tsp, rice 25 g, water 50 ml]
  en: |
    Larb gai (Thai chicken and mint salad)
    Toast the raw rice in a dry pan over medium heat for 6 minutes, until deep golden, and pound to a coarse powder.
    Cook the chicken with the water over medium-high heat for 6 minutes, breaking it up, until cooked through (74°C).
    Off the heat, add the fish sauce, lime juice, chili flakes, sliced shallots, mint and pounded rice. Scoop up with the lettuce leaves.
  fr: |
    Larb gai (salade thaïe de poulet à la menthe)
    Torréfiez le riz cru 6 minutes à sec à feu moyen, jusqu’à ce qu’il soit bien doré, et pilez-le.
    Cuisez le poulet avec l’eau 6 minutes à feu assez vif en l’émiettant, jusqu’à cuisson complète (74°C).
    Hors du feu, ajoutez sauce de poisson, jus de citron vert, piment, échalotes émincées, menthe et riz pilé. Dégustez dans les feuilles de laitue.
  es: |
    Larb gai (ensalada tailandesa de pollo y menta)
    Tuesta el arroz crudo en seco 6 minutos a fuego medio, hasta que esté bien dorado, y májalo.
    Cocina el pollo con el agua 6 minutos a fuego medio-alto, desmenuzándolo, hasta que esté hecho (74°C).
    Fuera del fuego, añade la salsa de pescado, el zumo de lima, el chile, la chalota en tiras, la menta y el arroz. Cómelo en las hojas de lechuga.
  ja: |
    ラープガイ（鶏ひき肉とミントのサラダ）
    生米を中火で6分濃いきつね色にから炒りし、粗くすりつぶす。
    ひき肉と水を強めの中火でほぐしながら6分炒り、火を通す（74°C）。
    火を止めてナンプラー、ライムの汁、唐辛子、薄切りのエシャロット、ミント、炒り米を混ぜ、レタスにのせて食べる。
  ko: |
    랍 까이(태국식 닭고기 민트 샐러드)
    생쌀을 마른 팬에 중불로 6분 진하게 볶아 굵게 빻는다.
    다진 닭고기와 물을 중강불에서 6분 풀어 가며 완전히 익힌다(74°C).
    불을 끄고 피시소스, 라임즙, 고춧가루, 채 썬 샬롯, 민트, 볶은 쌀가루를 섞어 상추에 싸 먹는다.
  zh: |
    泰式薄荷拌鸡肉末
    生米干锅中火炒6分钟至深黄，捣成粗粉。
    鸡肉末加水，中大火炒6分钟，炒散至熟透（74°C）。
    关火拌入鱼露、青柠汁、辣椒碎、红葱头丝、薄荷和炒米粉，用生菜叶包着吃。

chicken-satay-with-peanut-sauce:
  category: grill
  cuisine: thai
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 40
  colour: golden
  loved: true
  ingredients: [chicken 320 g, peanut_butter 3 tbsp, coconut_milk 160 ml, red_curry_paste 1.5 tbsp, sugar 2 tsp, rice 120 g, salt]
  en: |
    Chicken satay with peanut sauce
    Cut the boneless chicken into strips and marinate for 20 minutes with salt and a third each of the coconut milk and curry paste. Cook the rice.
    Simmer the remaining coconut milk and curry paste with the peanut butter and sugar for 3 minutes, thinning with water if needed.
    Thread the chicken onto soaked skewers and grill over high heat for 4 minutes a side, until charred and cooked through (74°C).
    Serve with the sauce and rice.
  fr: |
    Satay de poulet, sauce cacahuète
    Faites mariner le poulet en lanières 20 minutes avec du sel et un tiers du lait de coco et de la pâte de curry. Faites cuire le riz.
    Faites frémir le reste 3 minutes avec le beurre de cacahuète et le sucre, en détendant à l’eau au besoin.
    Enfilez le poulet sur des piques trempées et grillez à feu vif 4 minutes par face, jusqu’à cuisson à cœur (74°C).
    Servez avec la sauce et le riz.
  es: |
    Satay de pollo con salsa de cacahuete
    Marina el pollo en tiras 20 minutos con sal y un tercio de la leche de coco y de la pasta de curri. Cuece el arroz.
    Cuece el resto 3 minutos con la crema de cacahuete y el azúcar, aligerando con agua si hace falta.
    Ensarta el pollo en brochetas remojadas y ásalo a fuego fuerte 4 minutos por lado, hasta que esté hecho (74°C).
    Sirve con la salsa y el arroz.
  ja: |
    チキンサテ ピーナッツソース添え
    細長く切った鶏肉を、塩と、ココナッツミルクとカレーペースト各三分の一に20分漬ける。ご飯を炊く。
    残りをピーナッツバター、砂糖と3分煮る。かたければ水でのばす。
    水に浸した串に鶏肉を刺し、強火で片面4分ずつ焼いて火を通す（74°C）。
    ソースとご飯を添える。
  ko: |
    치킨 사테와 땅콩 소스
    길게 썬 닭고기를 소금, 코코넛 밀크와 커리 페이스트 각 삼분의 일에 20분 재운다. 밥을 짓는다.
    나머지에 땅콩버터와 설탕을 넣어 3분 끓이고 되직하면 물로 푼다.
    물에 불린 꼬치에 닭고기를 꿰어 센 불에서 한 면당 4분씩 속까지 굽는다(74°C).
    소스, 밥과 함께 낸다.
  zh: |
    沙爹鸡肉串配花生酱
    鸡肉切条，加盐和各三分之一的椰浆、咖喱酱腌20分钟。焖上米饭。
    剩下的椰浆和咖喱酱加花生酱、糖煮3分钟，太稠就加点水。
    鸡肉穿在泡过水的竹签上，大火每面烤4分钟至熟透（74°C）。
    配蘸酱和米饭吃。

thai-red-curry-with-salmon:
  category: curry
  cuisine: thai
  slots: [lunch, dinner]
  moods: [quick]
  servings: 2
  minutes: 20
  colour: red
  ingredients: [salmon 260 g, coconut_milk 200 ml, red_curry_paste 2 tbsp, rice 120 g, cooking_oil 2 tsp, salt]
  en: |
    Choo chee salmon (thick Thai red curry)
    Cook the rice. Meanwhile, salt the salmon lightly, sear in the oil over medium-high heat for 2 minutes a side and lift out.
    Fry the curry paste with a third of the coconut milk over medium heat for 3 minutes, until the oil separates, then add the rest.
    Simmer the salmon in it for 4 minutes, basting, until opaque and flaking (63°C). Serve with the rice.
  fr: |
    Saumon chu chi au curry rouge
    Faites cuire le riz. Salez légèrement le saumon, saisissez-le dans l’huile à feu assez vif 2 minutes par face et réservez.
    Faites revenir la pâte de curry 3 minutes à feu moyen avec un tiers du lait de coco, puis ajoutez le reste.
    Laissez-y mijoter le saumon 4 minutes en l’arrosant, jusqu’à ce qu’il s’effeuille (63°C). Servez avec le riz.
  es: |
    Salmón chu chi al curri rojo
    Cuece el arroz. Sala un poco el salmón, márcalo en el aceite a fuego medio-alto 2 minutos por lado y sácalo.
    Sofríe la pasta de curri con un tercio de la leche de coco 3 minutos a fuego medio y añade el resto.
    Cuece el salmón en la salsa 4 minutos, regándolo, hasta que se separe en lascas (63°C). Sirve con el arroz.
  ja: |
    鮭のチューチー（濃厚レッドカレー）
    ご飯を炊く。鮭に軽く塩をふり、油で強めの中火で片面2分ずつ焼いて取り出す。
    カレーペーストとココナッツミルクの三分の一を中火で3分、油が浮くまで炒め、残りを加える。
    鮭を戻し、ソースをかけながら身がほぐれるまで4分煮て（63°C）、ご飯に添える。
  ko: |
    연어 추치(진한 레드 커리)
    밥을 짓는다. 연어에 소금을 살짝 뿌려 기름에 중강불로 한 면당 2분씩 구워 덜어 둔다.
    커리 페이스트와 코코넛 밀크 삼분의 일을 중불에서 3분 볶고 나머지를 붓는다.
    연어를 넣고 소스를 끼얹으며 살이 부서질 만큼 4분 익혀(63°C) 밥과 함께 낸다.
  zh: |
    泰式红咖喱三文鱼
    焖上米饭。三文鱼撒少许盐，用油中大火每面煎2分钟，盛出。
    咖喱酱加三分之一的椰浆，中火炒3分钟至出油，再倒入其余椰浆。
    放回三文鱼，边浇汁边煮4分钟至熟透（63°C），配米饭吃。

water-spinach-and-tofu-stir-fry:
  category: stir_fry
  cuisine: thai
  slots: [lunch, dinner]
  moods: [quick]
  servings: 2
  minutes: 20
  colour: green
  ingredients: [water_spinach 300 g, tofu 250 g, garlic 5 clove, chili 1 piece optional, soy_sauce 2 tbsp, rice 130 g, cooking_oil 2 tbsp]
  en: |
    Pad pak boong (water spinach stir-fry) with tofu
    Cook the rice. Meanwhile, cut the water spinach into lengths and smash the garlic and chili.
    Pat the tofu dry, cube it and brown it in the oil over medium-high heat for 7 minutes.
    Turn the heat to its highest and add the garlic and chili, then the water spinach and soy sauce. Toss for 2 minutes and serve with the rice.
  fr: |
    Liserons d’eau sautés au tofu
    Faites cuire le riz. Tronçonnez les liserons d’eau et écrasez l’ail et le piment.
    Dorez le tofu épongé, en cubes, 7 minutes dans l’huile à feu assez vif.
    À feu maximal, ajoutez l’ail et le piment, puis les liserons et la sauce soja. Faites sauter 2 minutes et servez avec le riz.
  es: |
    Espinaca de agua salteada con tofu
    Cuece el arroz. Trocea la espinaca de agua y aplasta el ajo y el chile.
    Dora el tofu, seco y en dados, en el aceite 7 minutos a fuego medio-alto.
    A fuego máximo, añade el ajo y el chile, y luego la espinaca y la salsa de soja. Saltea 2 minutos y sirve con el arroz.
  ja: |
    空心菜と豆腐のタイ風炒め
    ご飯を炊く。空心菜はざく切りにし、にんにくと唐辛子はたたきつぶす。
    水きりして角切りにした豆腐を油で強めの中火で7分焼く。
    強火にしてにんにくと唐辛子、空心菜、しょうゆの順に加え、2分炒めてご飯に添える。
  ko: |
    태국식 공심채 두부볶음
    밥을 짓는다. 공심채는 토막 내고 마늘과 고추는 으깬다.
    물기를 닦아 깍둑 썬 두부를 기름에 중강불로 7분 굽는다.
    가장 센 불로 올려 마늘과 고추, 공심채, 간장을 차례로 넣고 2분 볶아 밥과 함께 낸다.
  zh: |
    泰式空心菜炒豆腐
    焖上米饭。空心菜切段，蒜和辣椒拍碎。
    豆腐擦干切丁，用油中大火煎7分钟至金黄。
    开最大火，下蒜和辣椒，再下空心菜和酱油，翻炒2分钟，配米饭吃。

pho-ga:
  category: noodles
  cuisine: vietnamese
  slots: [breakfast, lunch, dinner]
  moods: [comforting]
  servings: 4
  minutes: 80
  colour: cream
  loved: true
  ingredients: [chicken 750 g, rice_noodles 300 g, onion 1 piece, ginger 40 g, star_anise 2 piece, fish_sauce 4 tbsp, cilantro 20 g optional, lime 1 piece optional, water 2200 ml, salt]
  en: |
    Pho ga (Vietnamese chicken noodle soup)
    Char the halved onion and ginger in a dry pot over high heat for 5 minutes.
    Add the bone-in chicken, star anise and water. Simmer gently for 30 minutes, skimming, until cooked through (74°C).
    Shred the meat, simmer the bones for 20 minutes more, strain, and season with the fish sauce and salt.
    Boil the noodles for about 4 minutes, drain into bowls and add the chicken and boiling broth. Serve with the cilantro and lime.
  fr: |
    Phở gà (soupe vietnamienne au poulet)
    Faites noircir l’oignon et le gingembre fendus 5 minutes à sec dans une marmite à feu vif.
    Ajoutez le poulet avec ses os, la badiane et l’eau. Laissez frémir 30 minutes en écumant, jusqu’à cuisson à cœur (74°C).
    Effilochez la chair, laissez frémir les os encore 20 minutes, filtrez et assaisonnez de nuoc-mâm et de sel.
    Cuisez les nouilles environ 4 minutes, répartissez-les avec le poulet et le bouillon brûlant. Servez avec la coriandre et le citron vert.
  es: |
    Pho ga (sopa vietnamita de pollo y fideos)
    Chamusca la cebolla y el jengibre partidos en una olla seca 5 minutos a fuego fuerte.
    Añade el pollo con hueso, el anís y el agua. Cuece suavemente 30 minutos, espumando, hasta que esté hecho (74°C).
    Desmenuza la carne, cuece los huesos 20 minutos más, cuela y sazona con la salsa de pescado y sal.
    Cuece los fideos unos 4 minutos y repártelos con el pollo y el caldo hirviendo. Sirve con el cilantro y la lima.
  ja: |
    フォーガー（鶏肉のフォー）
    半分に切った玉ねぎとしょうがを、油をひかない鍋で強火で5分焦がす。
    骨付きの鶏肉、八角、水を加え、あくを取りながら弱火で30分煮て火を通す（74°C）。
    肉を裂き、骨を戻してさらに20分煮てこし、ヌクマムと塩で調える。
    麺を4分ほどゆでて器に盛り、鶏肉と熱いスープを加え、パクチーとライムを添える。
  ko: |
    퍼 가(닭고기 쌀국수)
    반 가른 양파와 생강을 마른 냄비에 센 불로 5분 그을린다.
    뼈 있는 닭고기, 팔각, 물을 넣고 거품을 걷으며 약불에서 30분, 속까지 익힌다(74°C).
    살은 찢고 뼈는 20분 더 끓여 거른 뒤 피시소스와 소금으로 간한다.
    면을 4분쯤 삶아 담고 닭고기와 끓는 국물을 부어 고수, 라임과 낸다.
  zh: |
    越南鸡肉河粉
    洋葱和姜对半切开，干锅大火烙5分钟至焦。
    加带骨鸡肉、八角和水，小火煮30分钟至熟透（74°C），撇去浮沫。
    鸡肉撕成丝，骨头回锅再煮20分钟，滤出汤，加鱼露和盐。
    河粉煮约4分钟捞入碗中，放鸡丝，浇滚汤，配香菜和青柠。

banh-mi-op-la:
  category: sandwich
  cuisine: vietnamese
  slots: [breakfast, lunch]
  moods: [quick]
  servings: 2
  minutes: 10
  colour: golden
  ingredients: [egg 4 piece, baguette 160 g, cucumber 0.5 piece, soy_sauce 2 tsp, cilantro 10 g optional, cooking_oil 1 tbsp, black_pepper]
  en: |
    Banh mi op la (fried egg baguette)
    Split the baguette and toast it for 2 minutes, until crackly. Slice the cucumber into long strips.
    Fry the eggs in the oil over medium-high heat for 2 minutes, then turn for 1 minute, until lacy and set.
    Fill the baguette with the cucumber, eggs and cilantro and sprinkle with the soy sauce and pepper.
  fr: |
    Bánh mì aux œufs au plat
    Fendez la baguette et faites-la croustiller 2 minutes. Taillez le concombre en longues lamelles.
    Faites frire les œufs 2 minutes dans l’huile à feu assez vif, puis retournez-les 1 minute, jusqu’à ce qu’ils soient pris.
    Garnissez le pain de concombre, d’œufs et de coriandre, arrosez de sauce soja et poivrez.
  es: |
    Banh mi de huevo frito
    Abre la baguete y tuéstala 2 minutos. Corta el pepino en tiras largas.
    Fríe los huevos en el aceite 2 minutos a fuego medio-alto y 1 minuto por el otro lado, hasta que tengan puntilla y cuajen.
    Rellena el pan con el pepino, los huevos y el cilantro y aliña con la salsa de soja y pimienta.
  ja: |
    目玉焼きのバインミー
    バゲットに切り込みを入れて2分パリッと焼く。きゅうりは縦に薄く切る。
    卵を油で強めの中火で2分焼き、返して固まるまで1分焼く。
    きゅうり、卵、パクチーをはさみ、しょうゆとこしょうをふる。
  ko: |
    달걀프라이 반미
    바게트를 갈라 2분 바삭하게 굽고 오이는 길게 저민다.
    달걀을 기름에 중강불로 2분 부치고 뒤집어 1분 더 익힌다.
    오이, 달걀, 고수를 채우고 간장과 후추를 뿌린다.
  zh: |
    越南煎蛋法棍
    法棍剖开，烤2分钟至酥脆，黄瓜切长片。
    鸡蛋用油中大火煎2分钟，翻面再煎1分钟至凝固。
    把黄瓜、煎蛋和香菜夹入法棍，淋酱油，撒胡椒粉。

vietnamese-tofu-in-tomato-sauce:
  category: skillet
  cuisine: vietnamese
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 25
  colour: red
  ingredients: [tofu 400 g, tomato 4 piece, spring_onion 3 piece, rice 130 g, cooking_oil 2 tbsp, water 80 ml, salt, black_pepper]
  en: |
    Vietnamese tofu in tomato sauce
    Cook the rice. Dry and cube the tofu, brown it in the oil over medium-high heat for 8 minutes and lift out.
    Fry the white parts of the spring onions for 30 seconds, then the tomatoes, cut small, with salt for 5 minutes, until they collapse.
    Add the tofu and water and simmer for 6 minutes. Finish with pepper and the sliced green tops, and serve with the rice.
  fr: |
    Tofu à la tomate à la vietnamienne
    Faites cuire le riz. Dorez le tofu épongé, en cubes, 8 minutes dans l’huile à feu assez vif et réservez.
    Faites revenir le blanc de la ciboule 30 secondes, puis fondre les tomates en dés 5 minutes avec du sel.
    Ajoutez le tofu et l’eau et laissez mijoter 6 minutes. Poivrez, parsemez du vert ciselé et servez avec le riz.
  es: |
    Tofu con tomate a la vietnamita
    Cuece el arroz. Dora el tofu, seco y en dados, en el aceite 8 minutos a fuego medio-alto y sácalo.
    Sofríe lo blanco de la cebolleta 30 segundos y el tomate picado con sal 5 minutos, hasta que se deshaga.
    Añade el tofu y el agua y cuece 6 minutos. Termina con pimienta y lo verde picado y sirve con el arroz.
  ja: |
    ベトナム風豆腐のトマト煮
    ご飯を炊く。水きりして角切りにした豆腐を油で強めの中火で8分焼き、取り出す。
    ねぎの白い部分を30秒炒め、刻んだトマトと塩を加えてくずれるまで5分炒める。
    豆腐と水を加えて6分煮て、こしょうとねぎの青い部分を散らし、ご飯に添える。
  ko: |
    베트남식 두부 토마토조림
    밥을 짓는다. 물기를 닦아 깍둑 썬 두부를 기름에 중강불로 8분 구워 덜어 둔다.
    파 흰 부분을 30초 볶고 다진 토마토와 소금을 넣어 으깨질 때까지 5분 볶는다.
    두부와 물을 넣어 6분 조리고 후추와 파 푸른 부분을 뿌려 밥과 함께 낸다.
  zh: |
    越南番茄烧豆腐
    焖上米饭。豆腐擦干切块，用油中大火煎8分钟至金黄，盛出。
    葱白爆30秒，下番茄丁和盐炒5分钟至软烂。
    加豆腐和水烧6分钟，撒胡椒粉和葱花，配米饭吃。

shrimp-summer-rolls:
  category: wrap
  cuisine: vietnamese
  slots: [lunch, dinner]
  moods: [light]
  servings: 2
  minutes: 30
  colour: white
  ingredients: [shrimp 220 g, rice_paper 8 sheet, rice_noodles 70 g, lettuce 100 g, mint 15 g, hoisin_sauce 3 tbsp, water 30 ml]
  en: |
    Goi cuon (shrimp summer rolls)
    Simmer the peeled shrimp for 3 minutes, until opaque, then cool and halve lengthwise. Boil the thin noodles for 3 minutes and rinse cold.
    Wet each sheet of rice paper in warm water for 3 seconds and lay on lettuce, mint, noodles and shrimp.
    Fold in the sides and roll tightly. Thin the hoisin sauce with the measured water for dipping.
  fr: |
    Rouleaux de printemps aux crevettes
    Pochez les crevettes décortiquées 3 minutes, jusqu’à ce qu’elles soient opaques, refroidissez et fendez-les. Cuisez les vermicelles 3 minutes et rincez à froid.
    Trempez chaque galette 3 secondes dans l’eau tiède et garnissez de laitue, menthe, vermicelles et crevettes.
    Rabattez les côtés et roulez serré. Servez avec la sauce hoisin détendue avec l’eau mesurée.
  es: |
    Rollitos vietnamitas de gambas
    Cuece las gambas peladas 3 minutos, hasta que estén opacas, enfríalas y ábrelas a lo largo. Cuece los fideos finos 3 minutos y enfríalos.
    Moja cada oblea 3 segundos en agua templada y pon lechuga, menta, fideos y gambas.
    Dobla los lados y enrolla apretando. Sirve con la salsa hoisin aligerada con el agua medida.
  ja: |
    えびの生春巻き
    むきえびを火が通るまで3分ゆで、冷まして厚みを半分に切る。ビーフンは3分ゆでて冷水で洗う。
    ライスペーパーをぬるま湯に3秒くぐらせ、レタス、ミント、ビーフン、えびをのせる。
    両端を折ってきつく巻き、分量の水でのばした海鮮醤を添える。
  ko: |
    새우 월남쌈(고이꾸온)
    깐 새우를 불투명하게 3분 삶아 식히고 반으로 저민다. 가는 쌀국수는 3분 삶아 찬물에 헹군다.
    라이스페이퍼를 따뜻한 물에 3초 적셔 상추, 민트, 국수, 새우를 올린다.
    양옆을 접어 단단히 말고 분량의 물로 푼 해선장에 찍어 먹는다.
  zh: |
    越南鲜虾米纸卷
    虾仁煮3分钟至熟透，放凉后对半片开。细米粉煮3分钟，过凉水。
    米纸在温水里浸3秒，放上生菜、薄荷、米粉和虾。
    折起两边卷紧，海鲜酱加量好的水调稀作蘸料。

lemongrass-beef-noodle-bowl:
  category: noodles
  cuisine: vietnamese
  slots: [lunch, dinner]
  moods: [adventurous]
  servings: 2
  minutes: 25
  colour: brown
  ingredients: [sliced_beef 240 g, rice_noodles 140 g, lemongrass 2 piece, salad_greens 100 g, carrot 1 piece, fish_sauce 3 tbsp, lime 1 piece, sugar 1.5 tbsp, cooking_oil 1 tbsp, water 70 ml]
  en: |
    Bun bo xao (lemongrass beef noodle bowl)
    Toss the beef with the minced tender part of the lemongrass and a third of the fish sauce. Stir the rest with the lime juice, sugar and water.
    Boil the noodles for about 4 minutes, rinse cold and put in bowls with the shredded salad greens and carrot.
    Sear the beef in the oil over high heat for 3 minutes, until no pink is left. Pile it on top and pour over the dressing.
  fr: |
    Bo bun au bœuf à la citronnelle
    Mélangez le bœuf avec le cœur de citronnelle haché et un tiers du nuoc-mâm. Mélangez le reste avec le jus de citron vert, le sucre et l’eau.
    Cuisez les vermicelles environ 4 minutes, rincez à froid et répartissez avec la salade émincée et la carotte râpée.
    Saisissez le bœuf 3 minutes dans l’huile à feu vif, jusqu’à ce qu’il ne soit plus rosé. Posez-le dessus et arrosez de sauce.
  es: |
    Bun bo xao (fideos con ternera y hierba limón)
    Mezcla la ternera con lo tierno de la hierba limón picado y un tercio de la salsa de pescado. Junta el resto con el zumo de lima, el azúcar y el agua.
    Cuece los fideos unos 4 minutos, enfríalos y repártelos con la ensalada y la zanahoria en juliana.
    Dora la ternera en el aceite 3 minutos a fuego fuerte, hasta que no quede rosada. Ponla encima y riega con el aliño.
  ja: |
    ブンボーサオ（レモングラス牛肉のあえ麺）
    牛肉に刻んだレモングラスのやわらかい部分とヌクマムの三分の一をもみ込む。残りはライムの汁、砂糖、水と混ぜる。
    米麺を4分ほどゆでて冷水で洗い、細切りの葉野菜、にんじんと器に盛る。
    牛肉を油で強火で3分、赤みがなくなるまで炒めてのせ、たれをかける。
  ko: |
    분보싸오(레몬그라스 소고기 비빔 쌀국수)
    소고기를 다진 레몬그라스 속대와 피시소스 삼분의 일에 버무린다. 나머지는 라임즙, 설탕, 물과 섞는다.
    면을 4분쯤 삶아 찬물에 헹구고 채 썬 샐러드 채소, 당근과 담는다.
    소고기를 기름에 센 불로 3분, 붉은 기가 없어지게 볶아 올리고 소스를 붓는다.
  zh: |
    越南香茅牛肉拌米粉
    牛肉片加切碎的香茅嫩芯和三分之一的鱼露拌匀，其余鱼露加青柠汁、糖和水调成汁。
    米粉煮约4分钟，过凉后与切丝的沙拉菜、胡萝卜一起装碗。
    牛肉用油大火炒3分钟至完全变色，盖在米粉上，浇上料汁。

xoi-lac:
  category: rice
  cuisine: vietnamese
  slots: [breakfast]
  moods: [comforting]
  servings: 2
  minutes: 60
  colour: cream
  ingredients: [glutinous_rice 160 g, peanut 60 g, sesame_seeds 1.5 tbsp, sugar 2 tsp optional, water 150 ml, salt]
  en: |
    Xoi lac (peanut sticky rice with sesame salt)
    Boil the raw peanuts for 25 minutes, until nearly tender, while the glutinous rice soaks in warm water. Drain both.
    Bring them to a boil with the measured water and a little salt, cover and cook on very low heat for 15 minutes. Rest for 10 minutes.
    Toast the sesame seeds for 2 minutes, crush with the sugar and a little salt, and sprinkle over.
  fr: |
    Xôi lạc (riz gluant aux cacahuètes)
    Faites bouillir les cacahuètes crues 25 minutes pendant que le riz gluant trempe à l’eau tiède. Égouttez le tout.
    Portez à ébullition avec l’eau mesurée et un peu de sel, couvrez et cuisez 15 minutes à feu très doux. Laissez reposer 10 minutes.
    Torréfiez le sésame 2 minutes, pilez-le avec le sucre et un peu de sel, et parsemez-en le riz.
  es: |
    Xoi lac (arroz glutinoso con cacahuetes)
    Hierve los cacahuetes crudos 25 minutos mientras el arroz se remoja en agua templada. Escurre ambos.
    Llévalos a ebullición con el agua medida y un poco de sal, tapa y cuece 15 minutos a fuego mínimo. Reposa 10 minutos.
    Tuesta el sésamo 2 minutos, májalo con el azúcar y un poco de sal y espolvoréalo.
  ja: |
    ソイラック（ピーナッツおこわ）
    生のピーナッツを25分ゆで、その間もち米をぬるま湯に浸す。どちらも水気をきる。
    分量の水、塩少々と煮立て、ふたをしてごく弱火で15分炊き、10分蒸らす。
    ごまを2分炒り、砂糖、塩少々と軽くすってふりかける。
  ko: |
    쏘이락(베트남식 땅콩 찰밥)
    생땅콩을 25분 삶는 동안 찹쌀을 따뜻한 물에 불리고 둘 다 건진다.
    분량의 물, 소금 약간과 끓인 뒤 뚜껑을 덮어 아주 약한 불에서 15분 익히고 10분 뜸 들인다.
    참깨를 2분 볶아 설탕, 소금 약간과 빻아서 뿌린다.
  zh: |
    越南花生糯米饭
    生花生煮25分钟至将软，同时用温水浸泡糯米，分别沥干。
    一起加量好的水和少许盐烧开，加盖最小火焖15分钟，关火再焖10分钟。
    芝麻炒2分钟，加糖和少许盐捣碎，撒在饭上。

ca-kho-to:
  category: stew
  cuisine: vietnamese
  slots: [lunch, dinner]
  moods: [adventurous, comforting]
  servings: 2
  minutes: 40
  colour: brown
  ingredients: [mackerel 300 g, fish_sauce 2 tbsp, sugar 2 tbsp, shallot 2 piece, rice 140 g, cooking_oil 2 tsp, water 200 ml, black_pepper]
  en: |
    Ca kho to (Vietnamese caramel-braised mackerel)
    Cook the rice. Melt the sugar in the oil over medium heat for 3 minutes, until dark amber, then stir in the sliced shallots.
    Turn the mackerel steaks in the caramel and add the fish sauce and water, standing back as it spits.
    Simmer, half covered, for 25 minutes, turning once, until the fish flakes (63°C) and the sauce is syrupy. Pepper generously and serve with the rice.
  fr: |
    Cá kho tộ (maquereau au caramel)
    Faites cuire le riz. Faites un caramel foncé avec le sucre et l’huile, 3 minutes à feu moyen, puis ajoutez les échalotes émincées.
    Retournez-y les darnes et versez le nuoc-mâm et l’eau, en prenant garde aux projections.
    Laissez mijoter 25 minutes à demi couvert en retournant une fois, jusqu’à ce que la chair s’effeuille (63°C) et la sauce nappe. Poivrez bien et servez avec le riz.
  es: |
    Ca kho to (caballa caramelizada vietnamita)
    Cuece el arroz. Funde el azúcar en el aceite 3 minutos a fuego medio, hasta que oscurezca, y añade la chalota en tiras.
    Pasa las rodajas de caballa por el caramelo y vierte la salsa de pescado y el agua, con cuidado porque salpica.
    Cuece medio tapado 25 minutos, girándolas una vez, hasta que se separen en lascas (63°C) y la salsa espese. Añade mucha pimienta y sirve con el arroz.
  ja: |
    さばのベトナム風カラメル煮
    ご飯を炊く。砂糖と油を中火で3分濃いあめ色に溶かし、薄切りのエシャロットを混ぜる。
    筒切りのさばをからめ、はねに注意してヌクマムと水を加える。
    ふたをずらし、途中で返して25分、身がほぐれ（63°C）煮汁がとろりとするまで煮る。こしょうを多めにふり、ご飯に添える。
  ko: |
    까코또(베트남식 고등어 캐러멜조림)
    밥을 짓는다. 기름에 설탕을 중불로 3분 진한 갈색으로 녹이고 채 썬 샬롯을 넣는다.
    고등어 토막을 굴린 뒤 튀지 않게 조심하며 피시소스와 물을 붓는다.
    뚜껑을 반쯤 덮고 한 번 뒤집으며 살이 익고(63°C) 국물이 걸쭉해질 때까지 25분 조린다. 후추를 넉넉히 뿌려 밥과 함께 낸다.
  zh: |
    越南焦糖烧鲭鱼
    焖上米饭。糖和油中火炒3分钟至深琥珀色，下红葱头丝炒匀。
    放入鲭鱼段裹上糖色，加鱼露和水，小心飞溅。
    半盖锅盖烧25分钟，中途翻面，至鱼肉熟透（63°C）、汤汁浓稠，多撒胡椒粉，配米饭吃。
