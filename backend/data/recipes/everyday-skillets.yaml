ground-beef-and-zucchini-skillet:
  category: skillet
  cuisine: american
  slots: [lunch, dinner]
  moods: [quick, light]
  servings: 2
  minutes: 20
  colour: brown
  ingredients: [ground_beef 250 g, zucchini 2 piece, tomato 2 piece, cheese 40 g optional, salt, black_pepper]
  en: |
    Ground beef and zucchini skillet
    Brown the seasoned beef over high heat for 6 minutes, to 71°C.
    Add the diced zucchini and tomatoes and cook for 8 minutes, until tender and the juices have thickened.
    Scatter with the grated cheese and cover for 2 minutes.
  fr: |
    Poêlée de bœuf haché aux courgettes
    Dorez le bœuf assaisonné 6 minutes à feu vif, jusqu’à 71°C.
    Ajoutez courgettes et tomates en dés et cuisez 8 minutes, jusqu’à ce que le jus réduise.
    Parsemez de fromage râpé et couvrez 2 minutes.
  es: |
    Salteado de carne picada y calabacín
    Dora la carne salpimentada 6 minutos a fuego fuerte, hasta 71°C.
    Añade calabacín y tomate en dados y cocina 8 minutos, hasta que el jugo reduzca.
    Esparce el queso rallado y tapa 2 minutos.
  ja: |
    ひき肉とズッキーニのトマト炒め
    ひき肉に塩こしょうし、強火で6分、71°Cまで炒める。
    角切りのズッキーニとトマトを加え、汁気が減るまで8分炒める。
    チーズを散らし、ふたをして2分おく。
  ko: |
    소고기 주키니 볶음
    다진 소고기에 소금, 후추를 뿌려 센 불로 6분, 71°C가 되게 볶는다.
    깍둑 썬 주키니와 토마토를 넣고 국물이 졸게 8분 볶는다.
    치즈를 뿌리고 2분 덮어 둔다.
  zh: |
    西葫芦番茄炒牛肉末
    牛肉末加盐和胡椒，大火炒6分钟至71°C。
    加西葫芦丁和番茄丁，炒8分钟至收汁。
    撒奶酪丝，加盖焖2分钟。
steak-with-potatoes-and-asparagus:
  category: skillet
  cuisine: american
  slots: [dinner]
  moods: [comforting]
  servings: 2
  minutes: 35
  colour: brown
  ingredients: [beef_steak 350 g, potato 2 piece, asparagus 250 g, cooking_oil 2 tbsp, salt, black_pepper]
  en: |
    Steak with fried potatoes and asparagus
    Dice and salt the potatoes and fry in most of the oil over medium heat for 18 minutes, until crisp and tender. Lift out.
    Season the steak and sear in the remaining oil over high heat for 4 minutes a side, to 63°C.
    Rest it for 5 minutes while you fry the asparagus in the pan, then return the potatoes to reheat.
  fr: |
    Steak, pommes sautées et asperges
    Faites sauter les pommes de terre en dés salées 18 minutes dans presque toute l’huile, puis réservez.
    Saisissez le steak assaisonné dans le reste d’huile, 4 minutes par face, jusqu’à 63°C.
    Laissez-le reposer 5 minutes, le temps de poêler les asperges et de réchauffer les pommes de terre.
  es: |
    Filete con patatas salteadas y espárragos
    Fríe las patatas en dados con sal 18 minutos en casi todo el aceite y resérvalas.
    Marca el filete salpimentado en el resto del aceite, 4 minutos por lado, hasta 63°C.
    Déjalo reposar 5 minutos mientras salteas los espárragos y recalientas las patatas.
  ja: |
    ステーキ ポテトとアスパラ添え
    角切りのじゃがいもに塩をふり、油の大半で中火で18分焼いて取り出す。
    牛肉に塩こしょうし、残りの油で強火で片面4分ずつ63°Cまで焼く。
    肉を5分休ませる間にアスパラを焼き、いもを戻して温める。
  ko: |
    감자와 아스파라거스를 곁들인 스테이크
    깍둑 썬 감자에 소금을 뿌려 기름 대부분에 중불로 18분 굽고 덜어 둔다.
    고기에 소금, 후추를 뿌려 남은 기름에 센 불로 면마다 4분, 63°C가 되게 굽는다.
    고기를 5분 두는 동안 아스파라거스를 굽고 감자를 다시 데운다.
  zh: |
    牛排配煎土豆和芦笋
    土豆切丁撒盐，用大部分油中火煎18分钟，盛出。
    牛排撒盐和胡椒，用余油大火每面煎4分钟至63°C。
    牛排静置5分钟，同时用原锅煎芦笋，倒回土豆加热。
creamy-chicken-and-spinach:
  category: skillet
  cuisine: american
  slots: [dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 20
  colour: cream
  ingredients: [chicken_breast 320 g, spinach 150 g, mushroom 200 g, cream 150 ml, olive_oil 1 tbsp, salt, black_pepper]
  en: |
    Creamy chicken with mushrooms and spinach
    Slice the chicken into thin cutlets, season, and brown in the oil over medium-high heat for 3 minutes a side.
    Add the sliced mushrooms and fry for 5 minutes.
    Add the cream and spinach and simmer for 4 minutes, until the sauce thickens and the chicken reaches 74°C.
  fr: |
    Poulet à la crème, champignons et épinards
    Dorez le poulet en fines escalopes assaisonnées dans l’huile, 3 minutes par face.
    Ajoutez les champignons émincés pour 5 minutes.
    Ajoutez crème et épinards et laissez frémir 4 minutes, jusqu’à 74°C à cœur.
  es: |
    Pollo con nata, champiñones y espinacas
    Dora el pollo en filetes salpimentados en el aceite, 3 minutos por lado.
    Añade los champiñones laminados y saltea 5 minutos.
    Agrega la nata y las espinacas y cuece 4 minutos, hasta que el pollo alcance 74°C.
  ja: |
    鶏肉ときのこ、ほうれん草のクリーム煮
    そぎ切りの鶏肉に塩こしょうし、油で片面3分ずつ焼く。
    薄切りのきのこを加えて5分炒める。
    生クリームとほうれん草を加え、鶏肉が74°Cになるまで4分煮る。
  ko: |
    버섯 시금치 크림 치킨
    얇게 저민 닭고기에 소금, 후추를 뿌려 기름에 면마다 3분 굽는다.
    썬 버섯을 넣고 5분 볶는다.
    생크림과 시금치를 넣고 닭이 74°C가 되게 4분 끓인다.
  zh: |
    奶油蘑菇菠菜鸡
    鸡胸片薄，撒盐和胡椒，用油每面煎3分钟。
    加蘑菇片炒5分钟。
    加奶油和菠菜煮4分钟，至汁浓、鸡肉达74°C。
bangers-and-mash:
  category: skillet
  cuisine: british
  slots: [dinner]
  moods: [comforting]
  servings: 2
  minutes: 35
  colour: brown
  ingredients: [sausage 4 piece, potato 3 piece, onion 1 piece, milk 100 ml, water 100 ml, cooking_oil 1 tbsp, salt, black_pepper]
  en: |
    Bangers and mash with onions
    Boil the peeled, chopped potatoes in salted water for 18 minutes, then drain and mash with the warm milk and pepper.
    Meanwhile, fry the sausages and sliced onion in the oil over medium heat for 18 minutes, until brown and 74°C inside.
    Add the measured water to the pan, scrape and boil for 2 minutes, and spoon it all over the mash.
  fr: |
    Saucisses-purée aux oignons
    Cuisez les pommes de terre pelées 18 minutes à l’eau salée, puis écrasez-les avec le lait chaud et du poivre.
    Dorez saucisses et oignon émincé 18 minutes dans l’huile à feu moyen, jusqu’à 74°C à cœur.
    Déglacez avec l’eau, réduisez 2 minutes et servez sur la purée.
  es: |
    Salchichas con puré y cebolla
    Cuece las patatas peladas 18 minutos en agua con sal y cháfalas con la leche caliente y pimienta.
    Dora las salchichas y la cebolla en juliana 18 minutos en el aceite, hasta 74°C en el centro.
    Desglasa con el agua, reduce 2 minutos y sirve sobre el puré.
  ja: |
    ソーセージとマッシュポテト
    皮をむいて切ったじゃがいもを塩湯で18分ゆで、温めた牛乳とこしょうを加えてつぶす。
    ソーセージと薄切りの玉ねぎを油で中火で18分、中心が74°Cになるまで焼く。
    分量の水を加えて2分煮詰め、ポテトにかける。
  ko: |
    소시지와 매시트포테이토
    껍질 벗겨 썬 감자를 소금물에 18분 삶아 데운 우유, 후추와 으깬다.
    소시지와 채 썬 양파를 기름에 중불로 18분, 속이 74°C가 되게 굽는다.
    분량의 물을 부어 2분 졸이고 감자 위에 얹는다.
  zh: |
    英式香肠土豆泥
    土豆去皮切块，用盐水煮18分钟，沥干后加热牛奶和胡椒压成泥。
    香肠和洋葱丝用油中火煎18分钟至中心达74°C。
    锅中加水煮2分钟收汁，浇在土豆泥上。
one-pan-chicken-and-rice:
  category: rice
  cuisine: international
  slots: [dinner]
  moods: [comforting]
  servings: 2
  minutes: 40
  colour: golden
  ingredients: [chicken 350 g, rice 150 g, onion 1 piece, mixed_vegetables 200 g, water 320 ml, cooking_oil 1 tbsp, salt, black_pepper]
  en: |
    One-pan chicken and rice
    Brown the seasoned chicken pieces and chopped onion in the oil over medium-high heat for 8 minutes.
    Stir in the rice, vegetables, water and salt, and bring to a boil.
    Cover and cook over low heat for 20 minutes, until the rice is tender and the chicken reaches 74°C. Rest for 5 minutes.
  fr: |
    Poulet au riz en cocotte
    Dorez le poulet assaisonné et l’oignon haché 8 minutes dans l’huile.
    Ajoutez riz, légumes, eau et sel et portez à ébullition.
    Cuisez 20 minutes à couvert et à feu doux, jusqu’à 74°C au cœur du poulet. Laissez reposer 5 minutes.
  es: |
    Pollo con arroz y verduras a la sartén
    Dora el pollo salpimentado y la cebolla picada 8 minutos en el aceite.
    Añade arroz, verduras, agua y sal y lleva a ebullición.
    Tapa y cuece 20 minutos a fuego bajo, hasta que el pollo alcance 74°C. Deja reposar 5 minutos.
  ja: |
    フライパンチキンピラフ
    塩こしょうした鶏肉と刻んだ玉ねぎを油で8分炒める。
    米、野菜、水、塩を加えて沸かす。
    ふたをして弱火で20分、鶏肉が74°Cになるまで炊き、5分蒸らす。
  ko: |
    원팬 치킨 라이스
    소금, 후추 뿌린 닭고기와 다진 양파를 기름에 8분 볶는다.
    쌀, 채소, 물, 소금을 넣고 끓인다.
    덮어서 약불로 20분, 닭이 74°C가 되게 익히고 5분 뜸 들인다.
  zh: |
    一锅鸡肉焖饭
    鸡块加盐和胡椒，与洋葱末用油炒8分钟。
    加大米、什锦蔬菜、水和盐烧开。
    加盖小火焖20分钟至饭熟、鸡肉达74°C，再静置5分钟。
chili-con-carne:
  category: stew
  cuisine: american
  slots: [dinner]
  moods: [comforting]
  servings: 4
  minutes: 50
  colour: red
  loved: true
  ingredients: [ground_beef 500 g, kidney_beans 480 g, canned_tomato 800 g, onion 1 piece, chili_powder 1 tbsp, cumin 2 tsp optional, sour_cream 80 g optional, cooking_oil 1 tbsp, salt]
  en: |
    Chili con carne
    Soften the chopped onion in the oil for 5 minutes, then brown the beef over high heat, to 71°C.
    Stir in the chili powder and cumin, then the tomatoes, beans and salt.
    Simmer, half covered, for 35 minutes, until thick, and top with the sour cream.
  fr: |
    Chili con carne
    Faites fondre l’oignon haché 5 minutes dans l’huile, puis dorez le bœuf à feu vif, jusqu’à 71°C.
    Ajoutez les épices à chili, le cumin, les tomates, les haricots et du sel.
    Laissez mijoter 35 minutes à demi couvert et servez avec la crème.
  es: |
    Chili con carne
    Pocha la cebolla picada 5 minutos en el aceite y dora la carne a fuego fuerte, hasta 71°C.
    Añade el chile en polvo, el comino, el tomate, las alubias y sal.
    Guisa medio tapado 35 minutos y sirve con la crema agria.
  ja: |
    チリコンカン
    刻んだ玉ねぎを油で5分炒め、ひき肉を加えて強火で71°Cまで炒める。
    チリパウダー、クミン、トマト、豆、塩を加える。
    ふたをずらして35分煮込み、サワークリームをのせる。
  ko: |
    칠리 콘 카르네
    다진 양파를 기름에 5분 볶고 소고기를 넣어 센 불로 71°C가 되게 볶는다.
    칠리 파우더, 쿠민, 토마토, 콩, 소금을 넣는다.
    반쯤 덮어 35분 끓이고 사워크림을 올린다.
  zh: |
    墨西哥辣豆肉酱
    洋葱末用油炒5分钟，加牛肉末大火炒至71°C。
    加墨西哥辣椒粉和孜然炒香，放番茄、红腰豆和盐。
    半盖炖35分钟至浓稠，配酸奶油。
bean-corn-and-rice-skillet:
  category: rice
  cuisine: american
  slots: [lunch, dinner]
  moods: [quick]
  servings: 2
  minutes: 15
  colour: red
  ingredients: [cooked_rice 320 g, beans 240 g, corn 140 g, salsa 200 g, cooking_oil 1 tbsp, salt]
  en: |
    Bean, corn and rice skillet
    Char the corn in the oil over high heat for 4 minutes.
    Add the rice and fry for 3 minutes, breaking up the lumps.
    Stir in the beans, salsa and salt and cook for 4 minutes, until steaming hot throughout.
  fr: |
    Poêlée de riz, haricots et maïs
    Faites griller le maïs 4 minutes dans l’huile à feu vif.
    Ajoutez le riz et faites-le sauter 3 minutes en l’égrenant.
    Ajoutez haricots, salsa et sel et cuisez 4 minutes, jusqu’à ce que tout soit brûlant.
  es: |
    Sartén de arroz, frijoles y maíz
    Tuesta el maíz 4 minutos en el aceite a fuego fuerte.
    Añade el arroz y saltéalo 3 minutos, soltándolo.
    Agrega frijoles, salsa y sal y cocina 4 minutos, hasta que todo humee.
  ja: |
    豆とコーンのサルサライス
    コーンを油で強火で4分、焼き色がつくまで炒める。
    ご飯を加え、ほぐしながら3分炒める。
    豆、サルサ、塩を加え、全体が熱々になるまで4分炒める。
  ko: |
    콩 옥수수 살사 볶음밥
    옥수수를 기름에 센 불로 4분 볶는다.
    밥을 넣고 풀어 가며 3분 볶는다.
    콩, 살사, 소금을 넣고 속까지 뜨겁게 4분 볶는다.
  zh: |
    莎莎酱豆子玉米炒饭
    玉米粒用油大火炒4分钟至微焦。
    加米饭炒散3分钟。
    加豆子、莎莎酱和盐，炒4分钟至完全热透。
salmon-fishcakes:
  category: fritters
  cuisine: british
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 40
  colour: golden
  ingredients: [canned_salmon 200 g, potato 2 piece, breadcrumbs 40 g, peas 200 g, cooking_oil 2 tbsp, salt, black_pepper]
  en: |
    Salmon fishcakes with peas
    Boil the peeled, chopped potatoes for 15 minutes, drain, steam dry and mash.
    Mix in the drained salmon, salt and pepper, shape into cakes and press into the breadcrumbs.
    Fry in the oil over medium heat for 4 minutes a side, until crisp. Boil the peas for 3 minutes and serve alongside.
  fr: |
    Croquettes de saumon et petits pois
    Cuisez les pommes de terre pelées 15 minutes, égouttez bien et écrasez.
    Ajoutez le saumon égoutté, sel et poivre, formez des galettes et passez-les dans la chapelure.
    Dorez-les dans l’huile 4 minutes par face. Servez avec les petits pois cuits 3 minutes à l’eau.
  es: |
    Pastelitos de salmón con guisantes
    Cuece las patatas peladas 15 minutos, escúrrelas bien y cháfalas.
    Mezcla con el salmón escurrido, sal y pimienta, forma tortitas y pásalas por pan rallado.
    Dóralas en el aceite 4 minutos por lado. Sirve con los guisantes hervidos 3 minutos.
  ja: |
    鮭缶のフィッシュケーキ
    皮をむいて切ったじゃがいもを15分ゆで、水気を飛ばしてつぶす。
    汁をきった鮭と塩こしょうを混ぜ、小判形にしてパン粉をつける。
    油で中火で片面4分ずつ焼き、3分ゆでたグリーンピースを添える。
  ko: |
    연어 감자 피시케이크
    껍질 벗겨 썬 감자를 15분 삶아 물기를 날리고 으깬다.
    물기 뺀 연어, 소금, 후추를 섞어 납작하게 빚고 빵가루를 묻힌다.
    기름에 중불로 면마다 4분 굽고 3분 삶은 완두콩을 곁들인다.
  zh: |
    三文鱼土豆饼配豌豆
    土豆去皮切块煮15分钟，沥干压成泥。
    拌入沥干的三文鱼、盐和胡椒，做成饼，裹面包糠。
    用油中火每面煎4分钟，配煮了3分钟的豌豆。
pork-and-cabbage-skillet:
  category: skillet
  cuisine: american
  slots: [dinner]
  moods: [light, comforting]
  servings: 2
  minutes: 25
  colour: golden
  ingredients: [pork 320 g, cabbage 400 g, apple 1 piece, mustard 1 tbsp optional, cooking_oil 2 tbsp, salt, black_pepper]
  en: |
    Pork, cabbage and apple skillet
    Slice the pork thinly, season and fry in the oil over high heat for 5 minutes, until no pink is left. Lift out.
    Fry the shredded cabbage and sliced apple with salt over medium heat for 10 minutes, until soft and browned.
    Return the pork with the mustard and a splash of water and toss for 1 minute.
  fr: |
    Poêlée de porc au chou et à la pomme
    Saisissez le porc émincé et assaisonné 5 minutes dans l’huile, jusqu’à ce qu’il ne soit plus rosé. Réservez.
    Faites dorer le chou et la pomme émincés avec du sel 10 minutes à feu moyen.
    Remettez le porc avec la moutarde et un filet d’eau et remuez 1 minute.
  es: |
    Cerdo salteado con repollo y manzana
    Saltea el cerdo en tiras salpimentado 5 minutos en el aceite, hasta que no quede rosado. Resérvalo.
    Dora el repollo y la manzana en tiras con sal 10 minutos a fuego medio.
    Devuelve el cerdo con la mostaza y un chorrito de agua y remueve 1 minuto.
  ja: |
    豚肉とキャベツ、りんごのソテー
    薄切りの豚肉に塩こしょうし、油で強火で5分、赤みがなくなるまで焼いて取り出す。
    細切りのキャベツとりんごに塩をふり、中火で10分炒める。
    豚肉を戻し、マスタードと水少々を1分からめる。
  ko: |
    돼지고기 양배추 사과 볶음
    얇게 썬 돼지고기에 소금, 후추를 뿌려 기름에 센 불로 5분, 붉은 기가 없게 볶아 덜어 둔다.
    채 썬 양배추와 사과에 소금을 뿌려 중불로 10분 볶는다.
    고기, 머스터드, 물 약간을 넣고 1분 섞는다.
  zh: |
    苹果卷心菜炒猪肉
    猪肉切薄片，加盐和胡椒，用油大火炒5分钟至完全变色，盛出。
    卷心菜丝和苹果片加盐，中火炒10分钟。
    倒回猪肉，加芥末酱和少许水炒1分钟。
jambalaya:
  category: rice
  cuisine: american
  slots: [dinner]
  moods: [comforting, adventurous]
  servings: 4
  minutes: 45
  colour: orange
  ingredients: [smoked_sausage 3 piece, shrimp 300 g, rice 280 g, bell_pepper 1 piece, onion 1 piece, celery 2 piece, canned_tomato 400 g, cajun_seasoning 1 tbsp, water 480 ml, cooking_oil 1 tbsp, salt]
  en: |
    Sausage and shrimp jambalaya
    Fry the sliced sausages with the diced onion, bell pepper and celery in the oil over medium-high heat for 8 minutes.
    Add the Cajun seasoning, rice, tomatoes, water and salt, cover and cook over low heat for 20 minutes.
    Stir in the peeled shrimp and cover for 6 minutes, until they are opaque and the sausage is 71°C.
  fr: |
    Jambalaya saucisse et crevettes
    Faites revenir les saucisses en rondelles avec oignon, poivron et céleri en dés 8 minutes dans l’huile.
    Ajoutez épices cajun, riz, tomates, eau et sel et cuisez 20 minutes à couvert, à feu doux.
    Ajoutez les crevettes décortiquées et couvrez 6 minutes, jusqu’à ce qu’elles soient opaques et la saucisse à 71°C.
  es: |
    Jambalaya de salchicha y gambas
    Sofríe las salchichas en rodajas con cebolla, pimiento y apio en dados 8 minutos en el aceite.
    Añade las especias cajún, el arroz, el tomate, el agua y sal y cuece tapado 20 minutos a fuego bajo.
    Agrega las gambas peladas y tapa 6 minutos, hasta que estén opacas y la salchicha a 71°C.
  ja: |
    ジャンバラヤ
    輪切りのソーセージと角切りの玉ねぎ、パプリカ、セロリを油で8分炒める。
    ケイジャンスパイス、米、トマト、水、塩を加え、ふたをして弱火で20分炊く。
    むきえびを混ぜてふたをし、えびが白くソーセージが71°Cになるまで6分加熱する。
  ko: |
    잠발라야
    썬 소시지와 깍둑 썬 양파, 파프리카, 셀러리를 기름에 8분 볶는다.
    케이준 시즈닝, 쌀, 토마토, 물, 소금을 넣고 덮어 약불로 20분 익힌다.
    깐 새우를 섞고 덮어 새우가 불투명해지고 소시지가 71°C가 되게 6분 익힌다.
  zh: |
    香肠鲜虾什锦饭
    香肠片与洋葱丁、彩椒丁、西芹丁用油炒8分钟。
    加卡真调料、大米、番茄、水和盐，加盖小火焖20分钟。
    拌入虾仁再焖6分钟，至虾变色、香肠达71°C。
beef-and-root-vegetable-stew:
  category: stew
  cuisine: british
  slots: [dinner]
  moods: [comforting]
  servings: 4
  minutes: 150
  colour: brown
  ingredients: [stewing_beef 700 g, potato 4 piece, carrot 4 piece, onion 2 piece, water 900 ml, cooking_oil 2 tbsp, salt, black_pepper]
  en: |
    Beef, potato and carrot stew
    Season the beef and brown it deeply in the oil over high heat, in batches. Add the sliced onions and cook for 8 minutes.
    Add the water, scrape the pot, cover and simmer gently for 90 minutes.
    Add the potatoes and carrots in chunks and simmer for 35 minutes, until all is tender. Crush a little potato to thicken.
  fr: |
    Ragoût de bœuf, pommes de terre et carottes
    Faites bien dorer le bœuf assaisonné dans l’huile, en plusieurs fois. Ajoutez les oignons émincés pour 8 minutes.
    Versez l’eau, grattez les sucs et laissez mijoter 90 minutes à couvert.
    Ajoutez pommes de terre et carottes en morceaux et cuisez 35 minutes, jusqu’à ce que tout soit tendre. Écrasez un peu de pomme de terre pour lier.
  es: |
    Estofado de ternera con patatas y zanahorias
    Dora bien la carne salpimentada en el aceite, por tandas. Añade la cebolla en juliana y rehoga 8 minutos.
    Vierte el agua, raspa el fondo y guisa tapado 90 minutos.
    Añade patatas y zanahorias troceadas y cuece 35 minutos, hasta que todo esté tierno. Chafa algo de patata para espesar.
  ja: |
    牛肉と根菜の英国風シチュー
    牛肉に塩こしょうし、油で強火でしっかり焼く。薄切りの玉ねぎを加えて8分炒める。
    水を加えて鍋底をこそげ、ふたをして弱火で90分煮る。
    大きく切ったじゃがいもとにんじんを加えてやわらかくなるまで35分煮て、いもを少しつぶす。
  ko: |
    소고기 감자 당근 스튜
    소고기에 소금, 후추를 뿌려 기름에 센 불로 진하게 굽고 채 썬 양파를 넣어 8분 볶는다.
    물을 붓고 바닥을 긁은 뒤 덮어 약불로 90분 끓인다.
    큼직하게 썬 감자와 당근을 넣어 부드러워지게 35분 끓이고 감자를 조금 으깬다.
  zh: |
    英式土豆胡萝卜炖牛肉
    牛肉撒盐和胡椒，用油大火分批煎至深褐色，加洋葱丝炒8分钟。
    加水刮起锅底，加盖小火炖90分钟。
    加土豆块和胡萝卜块炖35分钟至软烂，压碎少许土豆增稠。
cajun-shrimp-and-corn-skillet:
  category: skillet
  cuisine: american
  slots: [lunch, dinner]
  moods: [quick, light, adventurous]
  servings: 2
  minutes: 15
  colour: orange
  ingredients: [shrimp 300 g, corn 300 g, bell_pepper 1 piece, cajun_seasoning 2 tsp, olive_oil 2 tbsp, salt]
  en: |
    Cajun shrimp and corn skillet
    Toss the peeled shrimp with the Cajun seasoning and salt.
    Char the corn and diced bell pepper in the oil over high heat for 6 minutes.
    Add the shrimp and cook for 4 minutes, until opaque.
  fr: |
    Poêlée cajun de crevettes et de maïs
    Enrobez les crevettes décortiquées d’épices cajun et de sel.
    Faites griller maïs et poivron en dés 6 minutes dans l’huile à feu vif.
    Ajoutez les crevettes et cuisez 4 minutes, jusqu’à ce qu’elles soient opaques.
  es: |
    Gambas cajún con maíz
    Mezcla las gambas peladas con las especias cajún y sal.
    Tuesta el maíz y el pimiento en dados 6 minutos en el aceite a fuego fuerte.
    Añade las gambas y saltea 4 minutos, hasta que estén opacas.
  ja: |
    えびとコーンのケイジャン炒め
    むきえびにケイジャンスパイスと塩をまぶす。
    コーンと角切りのパプリカを油で強火で6分炒める。
    えびを加え、中まで白くなるよう4分炒める。
  ko: |
    케이준 새우 옥수수 볶음
    깐 새우에 케이준 시즈닝과 소금을 버무린다.
    옥수수와 깍둑 썬 파프리카를 기름에 센 불로 6분 볶는다.
    새우를 넣고 불투명해지게 4분 볶는다.
  zh: |
    卡真玉米炒虾
    虾仁拌上卡真调料和盐。
    玉米粒和彩椒丁用油大火炒6分钟至微焦。
    加虾仁炒4分钟至完全变色。
