pork-schnitzel:
  category: skillet
  cuisine: german
  slots: [dinner]
  moods: [comforting]
  servings: 2
  minutes: 30
  colour: golden
  loved: true
  ingredients: [pork_loin 300 g, breadcrumbs 70 g, egg 1 piece, flour 20 g, cucumber 1 piece, lemon 0.5 piece, cooking_oil 3 tbsp, salt, black_pepper]
  en: |
    Pork schnitzel with cucumber salad
    Slice the cucumber thinly and dress with salt and half the lemon’s juice.
    Pound the pork to 5 mm, season, and coat in the flour, beaten egg and breadcrumbs.
    Fry in 1 cm of oil over medium-high heat for 3 minutes a side, until golden with no pink left. Serve with the cucumber and remaining lemon.
  fr: |
    Schnitzel de porc et salade de concombre
    Émincez le concombre et assaisonnez-le de sel et de la moitié du jus de citron.
    Aplatissez le porc à 5 mm, assaisonnez et passez-le dans la farine, l’œuf battu et la chapelure.
    Dorez dans 1 cm d’huile, 3 minutes par face, jusqu’à ce qu’il ne soit plus rosé. Servez avec le concombre et le reste de citron.
  es: |
    Schnitzel de cerdo con ensalada de pepino
    Lamina el pepino y alíñalo con sal y la mitad del zumo de limón.
    Aplana el cerdo a 5 mm, salpimienta y pásalo por harina, huevo batido y pan rallado.
    Fríe en 1 cm de aceite, 3 minutos por lado, hasta que no quede rosado. Sirve con el pepino y el resto del limón.
  ja: |
    ポークシュニッツェル
    きゅうりを薄く切り、塩とレモン汁の半量であえる。
    豚肉を5mm厚さにたたいて塩こしょうし、小麦粉、溶き卵、パン粉をつける。
    深さ1cmの油で片面3分ずつ、赤みがなくなるまで揚げ焼きにし、きゅうりと残りのレモンを添える。
  ko: |
    돼지고기 슈니첼
    오이를 얇게 썰어 소금과 레몬즙 절반에 버무린다.
    돼지고기를 5mm로 두드려 소금, 후추를 뿌리고 밀가루, 달걀물, 빵가루를 입힌다.
    1cm 깊이 기름에 면마다 3분, 붉은 기가 없게 튀기고 오이와 남은 레몬을 곁들인다.
  zh: |
    德式炸猪排配黄瓜沙拉
    黄瓜切薄片，用盐和一半柠檬汁拌匀。
    猪肉拍至5毫米厚，撒盐和胡椒，依次裹面粉、蛋液和面包糠。
    用1厘米深的油每面煎炸3分钟至熟透，配黄瓜和余下的柠檬。
bratwurst-with-sauerkraut:
  category: skillet
  cuisine: german
  slots: [dinner]
  moods: [comforting]
  servings: 2
  minutes: 35
  colour: golden
  ingredients: [sausage 4 piece, sauerkraut 350 g, potato 2 piece, apple 1 piece optional, water 150 ml, cooking_oil 2 tsp, salt]
  en: |
    Bratwurst with sauerkraut and potatoes
    Brown the sausages in the oil over medium heat for 6 minutes.
    Add the drained sauerkraut, grated apple and water, cover and simmer for 20 minutes, until the sausages are 74°C.
    Meanwhile, boil the quartered potatoes in salted water for 18 minutes and serve alongside.
  fr: |
    Saucisses grillées, choucroute et pommes de terre
    Dorez les saucisses 6 minutes dans l’huile à feu moyen.
    Ajoutez choucroute égouttée, pomme râpée et eau et laissez mijoter 20 minutes à couvert, jusqu’à 74°C à cœur.
    Servez avec les pommes de terre cuites 18 minutes à l’eau salée.
  es: |
    Salchichas con chucrut y patatas
    Dora las salchichas 6 minutos en el aceite a fuego medio.
    Añade el chucrut escurrido, la manzana rallada y el agua y cuece tapado 20 minutos, hasta 74°C.
    Sirve con las patatas en cuartos, hervidas 18 minutos con sal.
  ja: |
    ソーセージとザワークラウトの蒸し煮
    ソーセージを油で中火で6分焼く。
    汁をきったザワークラウト、おろしたりんご、水を加え、ふたをして74°Cになるまで20分煮る。
    切ったじゃがいもを塩湯で18分ゆでて添える。
  ko: |
    소시지와 사워크라우트
    소시지를 기름에 중불로 6분 굽는다.
    물기 뺀 사워크라우트, 간 사과, 물을 넣고 덮어 소시지가 74°C가 되게 20분 끓인다.
    썬 감자를 소금물에 18분 삶아 곁들인다.
  zh: |
    德式酸菜香肠配土豆
    香肠用油中火煎6分钟。
    加沥干的酸菜、苹果丝和水，加盖焖20分钟至香肠达74°C。
    土豆切块，用盐水煮18分钟作配菜。
potato-pancakes-with-applesauce:
  category: fritters
  cuisine: german
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 35
  colour: golden
  ingredients: [potato 3 piece, egg 2 piece, onion 0.5 piece, applesauce 200 g optional, cooking_oil 3 tbsp, salt]
  en: |
    Kartoffelpuffer (potato pancakes)
    Grate the peeled potatoes and onion, wring dry in a cloth and mix with the eggs and salt.
    Flatten spoonfuls in the hot oil and fry over medium heat for 4 minutes a side, until crisp and cooked through.
    Drain on paper and serve with the applesauce.
  fr: |
    Galettes de pommes de terre à l’allemande
    Râpez pommes de terre pelées et oignon, essorez et mêlez aux œufs et au sel.
    Aplatissez des cuillerées dans l’huile chaude et dorez 4 minutes par face à feu moyen.
    Égouttez et servez avec la compote.
  es: |
    Tortitas alemanas de patata
    Ralla las patatas peladas y la cebolla, exprímelas y mezcla con los huevos y sal.
    Aplana cucharadas en el aceite caliente y fríe 4 minutos por lado a fuego medio.
    Escurre y sirve con la compota de manzana.
  ja: |
    ドイツ風ポテトパンケーキ
    皮をむいたじゃがいもと玉ねぎを粗くおろして絞り、卵と塩を混ぜる。
    熱した油に平たく落とし、中火で片面4分ずつ中まで焼く。
    油をきり、りんごソースを添える。
  ko: |
    독일식 감자전
    껍질 벗긴 감자와 양파를 갈아 꼭 짜고 달걀, 소금과 섞는다.
    달군 기름에 납작하게 떠 넣어 중불로 면마다 4분 부친다.
    기름을 빼고 사과 소스를 곁들인다.
  zh: |
    德式土豆煎饼
    土豆去皮，与洋葱擦丝挤干，拌入鸡蛋和盐。
    舀入热油中压平，中火每面煎4分钟至酥脆熟透。
    沥油，配苹果泥。
swedish-meatballs:
  category: skillet
  cuisine: nordic
  slots: [dinner]
  moods: [comforting]
  servings: 2
  minutes: 30
  colour: brown
  ingredients: [meatballs 280 g, potato 3 piece, cream 120 ml, stock 150 ml, cooking_oil 2 tsp, salt, black_pepper]
  en: |
    Swedish meatballs in cream sauce
    Boil the quartered potatoes in salted water for 18 minutes, until tender.
    Brown the meatballs in the oil over medium heat for 8 minutes.
    Add the stock and cream and simmer for 8 minutes, until thickened and the meatballs are 74°C. Add pepper and serve with the potatoes.
  fr: |
    Boulettes suédoises à la crème
    Cuisez les pommes de terre en quartiers 18 minutes à l’eau salée.
    Dorez les boulettes 8 minutes dans l’huile à feu moyen.
    Ajoutez bouillon et crème et réduisez 8 minutes, jusqu’à 74°C à cœur. Poivrez et servez avec les pommes de terre.
  es: |
    Albóndigas suecas en salsa de nata
    Cuece las patatas en cuartos 18 minutos en agua con sal.
    Dora las albóndigas 8 minutos en el aceite a fuego medio.
    Añade caldo y nata y reduce 8 minutos, hasta 74°C en el centro. Pon pimienta y sirve con las patatas.
  ja: |
    スウェーデン風ミートボール
    切ったじゃがいもを塩湯で18分ゆでる。
    ミートボールを油で中火で8分焼く。
    ブイヨンと生クリームを加え、中心が74°Cになるまで8分煮詰める。こしょうをふり、いもを添える。
  ko: |
    스웨덴식 크림 미트볼
    썬 감자를 소금물에 18분 삶는다.
    미트볼을 기름에 중불로 8분 굽는다.
    육수와 생크림을 붓고 속이 74°C가 되게 8분 졸인다. 후추를 뿌리고 감자를 곁들인다.
  zh: |
    瑞典奶油肉丸
    土豆切块，用盐水煮18分钟。
    肉丸用油中火煎8分钟。
    加高汤和奶油煮8分钟，至汁浓、肉丸达74°C，撒胡椒，配土豆。
finnish-salmon-soup:
  category: soup
  cuisine: nordic
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 30
  colour: cream
  ingredients: [salmon 250 g, potato 2 piece, leek 1 piece, cream 120 ml, dill 2 tbsp optional, water 600 ml, salt, black_pepper]
  en: |
    Lohikeitto (Finnish salmon soup)
    Simmer the diced potatoes and sliced leek in the salted water for 14 minutes.
    Add the cream and the skinned, cubed salmon and poach gently for 5 minutes, until opaque and flaking (63°C).
    Season and stir in the chopped dill.
  fr: |
    Soupe finlandaise au saumon
    Cuisez pommes de terre en dés et poireau émincé 14 minutes dans l’eau salée.
    Ajoutez la crème et le saumon en cubes sans peau et pochez 5 minutes, jusqu’à ce qu’il soit opaque (63°C).
    Assaisonnez et ajoutez l’aneth ciselé.
  es: |
    Sopa finlandesa de salmón
    Cuece las patatas en dados y el puerro en rodajas 14 minutos en el agua con sal.
    Añade la nata y el salmón en dados sin piel y cuece suave 5 minutos, hasta que esté opaco (63°C).
    Salpimienta y añade el eneldo picado.
  ja: |
    ロヒケイット（サーモンのクリームスープ）
    角切りのじゃがいもと薄切りのリーキを、塩を加えた水で14分煮る。
    生クリームと皮を除いて切った鮭を加え、身がほぐれる（63°C）まで弱火で5分煮る。
    塩こしょうし、刻んだディルを加える。
  ko: |
    핀란드식 연어 수프
    깍둑 썬 감자와 리크를 소금 넣은 물에 14분 끓인다.
    생크림과 껍질 벗겨 썬 연어를 넣고 살이 갈라질 때(63°C)까지 약불로 5분 익힌다.
    소금, 후추로 간하고 다진 딜을 넣는다.
  zh: |
    芬兰三文鱼汤
    土豆丁和韭葱片加水和盐煮14分钟。
    加奶油和去皮三文鱼块，小火煮5分钟至鱼肉易散（63°C）。
    加盐和胡椒，撒莳萝碎。
mackerel-smorrebrod:
  category: sandwich
  cuisine: nordic
  slots: [lunch]
  moods: [quick, light, adventurous]
  servings: 2
  minutes: 10
  colour: brown
  ingredients: [canned_mackerel 160 g, rye_bread 4 slice, cream_cheese 60 g, radish 5 piece, black_pepper]
  en: |
    Mackerel smørrebrød (open rye sandwich)
    Spread the rye bread to its edges with the cream cheese.
    Drain the mackerel and lay it on in large flakes.
    Cover with thinly sliced radishes and plenty of pepper.
  fr: |
    Smørrebrød au maquereau
    Tartinez le pain de seigle de fromage frais jusqu’aux bords.
    Disposez dessus le maquereau égoutté en gros morceaux.
    Couvrez de fines rondelles de radis et poivrez bien.
  es: |
    Smørrebrød de caballa
    Unta el pan de centeno con el queso crema hasta los bordes.
    Pon encima la caballa escurrida en lascas.
    Cubre con rabanitos en láminas y mucha pimienta.
  ja: |
    さば缶のスモーブロー
    ライ麦パンの端までクリームチーズを塗る。
    汁をきったさばを大きくほぐしてのせる。
    薄切りのラディッシュを重ね、こしょうをきかせる。
  ko: |
    고등어 스뫼레브뢰드
    호밀빵 가장자리까지 크림치즈를 바른다.
    물기 뺀 고등어를 큼직하게 올린다.
    얇게 썬 래디시를 얹고 후추를 넉넉히 뿌린다.
  zh: |
    丹麦鲭鱼开放三明治
    黑麦面包上抹满奶油奶酪。
    鲭鱼沥干，掰成大块铺上。
    盖上小萝卜薄片，多撒胡椒。
borscht:
  category: soup
  cuisine: eastern_european
  slots: [lunch, dinner]
  moods: [comforting, light]
  servings: 4
  minutes: 55
  colour: purple
  ingredients: [beetroot 5 piece, cabbage 400 g, potato 4 piece, onion 1 piece, tomato_paste 3 tbsp, sour_cream 160 g, water 1700 ml, cooking_oil 3 tbsp, salt, black_pepper]
  en: |
    Borscht (beet soup)
    Fry the chopped onion, grated beetroot and tomato paste in the oil over medium heat for 10 minutes.
    Add the water, diced potatoes and shredded cabbage and simmer for 30 minutes, until tender.
    Season well and serve with the sour cream.
  fr: |
    Bortsch
    Faites revenir oignon haché, betteraves râpées et concentré 10 minutes dans l’huile.
    Ajoutez l’eau, les pommes de terre en dés et le chou émincé et cuisez 30 minutes.
    Assaisonnez bien et servez avec la crème.
  es: |
    Borsch (sopa de remolacha)
    Sofríe la cebolla picada, la remolacha rallada y el concentrado 10 minutos en el aceite.
    Añade el agua, las patatas en dados y el repollo en tiras y cuece 30 minutos.
    Salpimienta y sirve con la crema agria.
  ja: |
    ボルシチ
    刻んだ玉ねぎ、細切りのビーツ、トマトペーストを油で中火で10分炒める。
    水、角切りのじゃがいも、細切りのキャベツを加えて30分煮る。
    塩こしょうし、サワークリームを添える。
  ko: |
    보르시 (비트 수프)
    다진 양파, 채 썬 비트, 토마토 페이스트를 기름에 중불로 10분 볶는다.
    물, 깍둑 썬 감자, 채 썬 양배추를 넣고 30분 끓인다.
    소금, 후추로 간하고 사워크림을 올린다.
  zh: |
    红菜汤
    洋葱末、甜菜丝和番茄膏用油中火炒10分钟。
    加水、土豆丁和卷心菜丝，煮30分钟。
    加盐和胡椒，配酸奶油。
chicken-paprikash:
  category: stew
  cuisine: eastern_european
  slots: [dinner]
  moods: [comforting]
  servings: 2
  minutes: 45
  colour: orange
  ingredients: [chicken 380 g, onion 1 piece, paprika 1.5 tbsp, sour_cream 120 g, pasta 130 g, water 200 ml, cooking_oil 1 tbsp, salt]
  en: |
    Chicken paprikash
    Brown the salted chicken pieces and chopped onion in the oil for 10 minutes, then stir in the paprika off the heat.
    Add the water, cover and simmer for 25 minutes, to 74°C, while you boil the pasta.
    Loosen the sour cream with some sauce, stir it in without boiling and serve over the pasta.
  fr: |
    Poulet au paprika à la hongroise
    Dorez le poulet salé et l’oignon haché 10 minutes dans l’huile, puis ajoutez le paprika hors du feu.
    Versez l’eau et laissez mijoter 25 minutes à couvert, jusqu’à 74°C ; cuisez les pâtes.
    Détendez la crème d’un peu de sauce, incorporez-la sans bouillir et servez sur les pâtes.
  es: |
    Pollo al pimentón a la húngara
    Dora el pollo con sal y la cebolla picada 10 minutos en el aceite y añade el pimentón fuera del fuego.
    Vierte el agua y guisa tapado 25 minutos, hasta 74°C; cuece la pasta.
    Aligera la crema con algo de salsa, incorpórala sin hervir y sirve sobre la pasta.
  ja: |
    パプリカチキン
    塩をふった鶏肉と刻んだ玉ねぎを油で10分炒め、火を止めてパプリカ粉を混ぜる。
    水を加え、ふたをして74°Cになるまで25分煮る。パスタをゆでる。
    煮汁でのばしたサワークリームを沸かさずに混ぜ、パスタにかける。
  ko: |
    치킨 파프리카시
    소금 뿌린 닭과 다진 양파를 기름에 10분 볶고 불을 끈 뒤 파프리카 가루를 섞는다.
    물을 붓고 덮어 74°C가 되게 25분 끓이고 파스타를 삶는다.
    국물에 푼 사워크림을 끓지 않게 섞어 파스타에 얹는다.
  zh: |
    匈牙利红椒鸡
    鸡块撒盐，与洋葱末用油炒10分钟，离火拌入红椒粉。
    加水，加盖炖25分钟至74°C，同时煮意面。
    酸奶油用少许汤汁调稀后拌入，不要煮沸，浇在面上。
haluski:
  category: noodles
  cuisine: eastern_european
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 35
  colour: golden
  ingredients: [cabbage 450 g, pasta 160 g, onion 1 piece, butter 45 g, salt, black_pepper]
  en: |
    Haluski (buttered cabbage and pasta)
    Cook the chopped cabbage and onion in the butter with salt over medium heat for 25 minutes, stirring, until deep gold.
    Boil the pasta in salted water until tender.
    Drain and toss with the cabbage and a great deal of pepper.
  fr: |
    Haluski (pâtes au chou fondant)
    Faites dorer chou et oignon coupés 25 minutes dans le beurre avec du sel, à feu moyen.
    Cuisez les pâtes à l’eau salée.
    Égouttez, mêlez au chou et poivrez généreusement.
  es: |
    Haluski (pasta con repollo dorado)
    Dora el repollo y la cebolla troceados 25 minutos en la mantequilla con sal, a fuego medio.
    Cuece la pasta en agua con sal.
    Escurre y mezcla con el repollo y mucha pimienta.
  ja: |
    ハルシュキ（キャベツのバターパスタ）
    刻んだキャベツと玉ねぎをバターと塩で中火で25分、あめ色に炒める。
    パスタを塩湯でゆでる。
    湯をきってキャベツとあえ、こしょうをたっぷりふる。
  ko: |
    할루슈키 (양배추 버터 파스타)
    썬 양배추와 양파를 버터, 소금과 중불로 25분 갈색이 나게 볶는다.
    파스타를 소금물에 삶는다.
    건져서 양배추와 섞고 후추를 듬뿍 뿌린다.
  zh: |
    东欧黄油卷心菜面
    卷心菜和洋葱切块，加黄油和盐中火炒25分钟至金棕色。
    意面用盐水煮熟。
    沥干后与卷心菜拌匀，多撒胡椒。
caldo-verde:
  category: soup
  cuisine: portuguese
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 35
  colour: green
  ingredients: [potato 3 piece, kale 150 g, chorizo 80 g, onion 1 piece, water 900 ml, olive_oil 1 tbsp, salt]
  en: |
    Caldo verde (kale and potato soup)
    Fry the sliced chorizo in the oil for 4 minutes, to 71°C, and lift out. Soften the chopped onion in its fat.
    Add the peeled, diced potatoes, water and salt, simmer for 18 minutes and blend.
    Add the kale, shredded hair-thin, simmer for 5 minutes and top with the chorizo.
  fr: |
    Caldo verde (soupe portugaise au chou)
    Dorez le chorizo en rondelles 4 minutes dans l’huile, jusqu’à 71°C, et réservez. Faites fondre l’oignon dans le gras.
    Ajoutez pommes de terre pelées en dés, eau et sel, cuisez 18 minutes et mixez.
    Ajoutez le chou ciselé très fin pour 5 minutes et garnissez de chorizo.
  es: |
    Caldo verde portugués
    Dora el chorizo en rodajas 4 minutos en el aceite, hasta 71°C, y sácalo. Pocha la cebolla en su grasa.
    Añade las patatas peladas en dados, el agua y sal, cuece 18 minutos y tritura.
    Agrega la col en hilos, cuece 5 minutos y corona con el chorizo.
  ja: |
    カルド・ヴェルデ（ケールのスープ）
    輪切りのチョリソを油で4分、71°Cまで焼いて取り出し、その脂で刻んだ玉ねぎを炒める。
    皮をむいて切ったじゃがいも、水、塩を加え、18分煮て撹拌する。
    ごく細く切ったケールを5分煮て、チョリソをのせる。
  ko: |
    칼두 베르드 (케일 감자 수프)
    썬 초리소를 기름에 4분, 71°C가 되게 구워 덜고 그 기름에 다진 양파를 볶는다.
    껍질 벗겨 썬 감자, 물, 소금을 넣고 18분 끓여 간다.
    아주 가늘게 썬 케일을 5분 끓이고 초리소를 올린다.
  zh: |
    葡式甘蓝土豆汤
    辣肠片用油煎4分钟至71°C后盛出，用余油炒软洋葱末。
    加去皮土豆丁、水和盐，煮18分钟后打匀。
    加羽衣甘蓝细丝煮5分钟，放上辣肠。
pork-and-clams-alentejana:
  category: skillet
  cuisine: portuguese
  slots: [dinner]
  moods: [adventurous]
  servings: 2
  minutes: 50
  colour: orange
  ingredients: [pork 280 g, clams 350 g, potato 2 piece, white_wine 120 ml, garlic 3 clove, paprika 2 tsp, olive_oil 2 tbsp, salt]
  en: |
    Pork and clams Alentejo style
    Soak the clams in cold salted water for 30 minutes. Meanwhile rub the cubed pork with the paprika, crushed garlic and salt. Fry the diced potatoes in the oil over medium heat for 18 minutes and lift out.
    Brown the pork in the pan for 7 minutes, until no pink is left.
    Add the wine and scrubbed clams and cover for 6 minutes, until they open. Discard any that stay closed and stir in the potatoes.
  fr: |
    Porc aux palourdes à l’alentejana
    Faites dégorger les palourdes 30 minutes dans l’eau froide salée. Entre-temps, frottez le porc en cubes de paprika, d’ail écrasé et de sel. Dorez les pommes de terre en dés 18 minutes dans l’huile et réservez.
    Saisissez le porc 7 minutes, jusqu’à ce qu’il ne soit plus rosé.
    Ajoutez vin et palourdes lavées et laissez ouvrir 6 minutes à couvert. Jetez celles restées fermées et ajoutez les pommes de terre.
  es: |
    Cerdo con almejas a la alentejana
    Deja las almejas 30 minutos en agua fría con sal. Mientras, adoba el cerdo en dados con pimentón, ajo majado y sal. Fríe las patatas en dados 18 minutos en el aceite y sácalas.
    Dora el cerdo 7 minutos, hasta que no quede rosado.
    Añade el vino y las almejas limpias y tapa 6 minutos, hasta que se abran. Desecha las cerradas y mezcla con las patatas.
  ja: |
    豚肉とあさりのアレンテージョ風
    あさりは冷たい塩水で30分砂抜きする。その間に角切りの豚肉にパプリカ粉、にんにく、塩をもみ込む。角切りのじゃがいもを油で18分焼いて取り出す。
    豚肉を赤みがなくなるまで7分焼く。
    ワインと洗ったあさりを加えて6分蒸す。開かないものは捨て、いもを混ぜる。
  ko: |
    알렌테주식 돼지고기 조개 볶음
    조개는 찬 소금물에 30분 해감한다. 그동안 깍둑 썬 돼지고기에 파프리카 가루, 다진 마늘, 소금을 바른다. 깍둑 썬 감자는 기름에 18분 구워 덜어 둔다.
    고기를 붉은 기가 없게 7분 볶는다.
    와인과 씻은 조개를 넣고 덮어 6분 익힌다. 입을 안 벌린 것은 버리고 감자를 섞는다.
  zh: |
    葡式蛤蜊炒猪肉
    蛤蜊用冷盐水泡30分钟吐沙。同时将猪肉丁用红椒粉、蒜泥和盐抓匀。土豆丁用油煎18分钟后盛出。
    猪肉煎7分钟至熟透。
    加酒和洗净的蛤蜊，加盖焖6分钟至开口，丢弃未开口的，拌入土豆。
baked-trout-with-dill-potatoes:
  category: roast
  cuisine: nordic
  slots: [dinner]
  moods: [light]
  servings: 2
  minutes: 30
  colour: pink
  ingredients: [trout 280 g, potato 2 piece, yogurt 120 g, dill 2 tbsp, olive_oil 1 tbsp, salt, black_pepper]
  en: |
    Baked trout with potatoes and dill sauce
    Boil the potatoes in chunks in salted water for 16 minutes, until tender.
    Oil and season the trout fillets and bake at 200°C for 10 minutes, until opaque and flaking (63°C).
    Mix the yogurt with the chopped dill and salt and spoon it over both.
  fr: |
    Truite au four, pommes de terre et sauce à l’aneth
    Cuisez les pommes de terre en morceaux 16 minutes à l’eau salée.
    Huilez et assaisonnez les filets et enfournez 10 minutes à 200°C, jusqu’à ce qu’ils s’effeuillent (63°C).
    Nappez le tout de yaourt salé, mêlé à l’aneth ciselé.
  es: |
    Trucha al horno con patatas y salsa de eneldo
    Cuece las patatas troceadas 16 minutos en agua con sal.
    Unta los filetes con aceite, salpimienta y hornea 10 minutos a 200°C, hasta que estén opacos (63°C).
    Sirve con el yogur mezclado con el eneldo picado y sal.
  ja: |
    ますのオーブン焼き ディルソース
    切ったじゃがいもを塩湯で16分ゆでる。
    ますに油と塩こしょうをつけ、200°Cで身がほぐれる（63°C）まで10分焼く。
    ヨーグルトに刻んだディルと塩を混ぜ、魚といもにかける。
  ko: |
    딜 소스를 곁들인 송어 구이
    썬 감자를 소금물에 16분 삶는다.
    송어에 기름, 소금, 후추를 발라 200°C에서 살이 갈라질 때(63°C)까지 10분 굽는다.
    요거트에 다진 딜과 소금을 섞어 생선과 감자에 얹는다.
  zh: |
    烤鳟鱼配土豆莳萝酱
    土豆切块，用盐水煮16分钟。
    鳟鱼柳抹油、盐和胡椒，以200°C烤10分钟至鱼肉易散（63°C）。
    酸奶拌莳萝碎和盐，浇在鱼和土豆上。
lecso:
  category: stew
  cuisine: eastern_european
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 40
  colour: red
  ingredients: [bell_pepper 4 piece, smoked_sausage 2 piece, tomato 3 piece, onion 1 piece, paprika 2 tsp optional, cooking_oil 1 tbsp, salt]
  en: |
    Lecsó (Hungarian pepper and sausage stew)
    Fry the sliced sausages and onion in the oil over medium heat for 6 minutes, then stir in the paprika off the heat.
    Add the peppers in wide strips and a little salt, cover and cook over medium heat for 10 minutes.
    Add the cut-up tomatoes and simmer uncovered for 15 minutes, until soft and thick.
  fr: |
    Lecsó (ragoût hongrois de poivrons à la saucisse)
    Faites revenir saucisses et oignon émincés 6 minutes dans l’huile à feu moyen, puis ajoutez le paprika hors du feu.
    Ajoutez les poivrons en larges lanières, salez un peu et cuisez 10 minutes à couvert, à feu moyen.
    Ajoutez les tomates coupées et laissez compoter 15 minutes à découvert.
  es: |
    Lecsó (guiso húngaro de pimientos y salchicha)
    Sofríe las salchichas en rodajas y la cebolla en juliana 6 minutos en el aceite y añade el pimentón fuera del fuego.
    Agrega los pimientos en tiras anchas y algo de sal y cocina tapado 10 minutos a fuego medio.
    Añade el tomate troceado y cuece destapado 15 minutos, hasta que espese.
  ja: |
    レチョー（パプリカとソーセージの煮込み）
    輪切りのソーセージと薄切りの玉ねぎを油で中火で6分炒め、火を止めてパプリカ粉を混ぜる。
    太めに切ったパプリカと塩少々を加え、ふたをして中火で10分蒸し煮にする。
    ざく切りのトマトを加え、ふたを外してとろりとするまで15分煮る。
  ko: |
    레초 (헝가리식 파프리카 소시지 스튜)
    썬 소시지와 양파를 기름에 중불로 6분 볶고 불을 끈 뒤 파프리카 가루를 섞는다.
    굵게 썬 파프리카와 소금 약간을 넣고 덮어 중불로 10분 익힌다.
    썬 토마토를 넣고 뚜껑을 연 채 15분 걸쭉하게 졸인다.
  zh: |
    匈牙利彩椒番茄炖香肠
    香肠片和洋葱丝用油中火炒6分钟，离火拌入红椒粉。
    加彩椒宽条和少许盐，加盖中火焖10分钟。
    加番茄块，开盖炖15分钟至软烂浓稠。
tavce-gravce:
  category: bake
  cuisine: eastern_european
  slots: [lunch, dinner]
  moods: [comforting, adventurous]
  servings: 2
  minutes: 45
  colour: orange
  ingredients: [white_beans 480 g, onion 1 piece, bell_pepper 1 piece, paprika 1 tbsp, water 250 ml, cooking_oil 3 tbsp, salt]
  en: |
    Tavče gravče (Macedonian paprika beans)
    Soften the sliced onion and bell pepper in the oil over medium heat for 10 minutes, then stir in the paprika.
    Add the beans, water and salt, crushing a few beans to thicken.
    Bake in a shallow dish at 200°C for 30 minutes, until a crust forms.
  fr: |
    Tavče gravče (haricots au four au paprika)
    Faites fondre oignon et poivron émincés 10 minutes dans l’huile, puis ajoutez le paprika.
    Ajoutez haricots, eau et sel, en écrasant quelques haricots.
    Enfournez dans un plat 30 minutes à 200°C, jusqu’à ce qu’une croûte se forme.
  es: |
    Tavče gravče (alubias al horno con pimentón)
    Pocha cebolla y pimiento en tiras 10 minutos en el aceite y añade el pimentón.
    Agrega alubias, agua y sal y chafa unas pocas.
    Hornea en una cazuela 30 minutos a 200°C, hasta que se forme costra.
  ja: |
    タフチェ・グラフチェ（白いんげん豆のオーブン焼き）
    薄切りの玉ねぎとパプリカを油で中火で10分炒め、パプリカ粉を混ぜる。
    豆、水、塩を加え、豆を少しつぶす。
    浅い耐熱皿に移し、200°Cで30分、表面が色づくまで焼く。
  ko: |
    타브체 그라브체 (마케도니아식 콩 구이)
    채 썬 양파와 파프리카를 기름에 중불로 10분 볶고 파프리카 가루를 섞는다.
    콩, 물, 소금을 넣고 콩을 조금 으깬다.
    얕은 그릇에 담아 200°C에서 겉이 노릇해지게 30분 굽는다.
  zh: |
    马其顿红椒焗白豆
    洋葱丝和彩椒丝用油中火炒10分钟，拌入红椒粉。
    加白豆、水和盐，压碎少许豆子。
    倒入浅烤盘，以200°C烤30分钟至表面结壳。
