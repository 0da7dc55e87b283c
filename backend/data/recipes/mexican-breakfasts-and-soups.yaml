huevos-rancheros:
  category: eggs
  cuisine: mexican
  slots: [breakfast, lunch]
  moods: [comforting]
  servings: 2
  minutes: 25
  colour: red
  loved: true
  ingredients: [egg 4 piece, corn_tortilla 4 piece, tomato 3 piece, onion 0.5 piece, chili 1 piece, refried_beans 160 g optional, cooking_oil 2 tbsp, salt]
  en: |
    Huevos rancheros
    Char the tomatoes, onion and chili in a dry pan over high heat for 8 minutes. Blend coarsely with salt and simmer in a little of the oil for 5 minutes.
    Warm the refried beans. Fry the tortillas in the remaining oil for 15 seconds a side, then the eggs over medium heat for 3 minutes, until set.
    Set an egg on each tortilla, spoon over the sauce and serve with the beans.
  fr: |
    Huevos rancheros (œufs à la sauce tomate pimentée)
    Grillez tomates, oignon et piment à sec 8 minutes à feu vif. Mixez grossièrement, salez et laissez mijoter 5 minutes dans un peu d’huile.
    Réchauffez les haricots. Passez les tortillas 15 secondes par face dans le reste d’huile, puis faites-y prendre les œufs 3 minutes à feu moyen.
    Posez un œuf sur chaque tortilla, nappez de sauce et servez avec les haricots.
  es: |
    Huevos rancheros
    Asa los tomates, la cebolla y el chile en una sartén seca 8 minutos a fuego fuerte. Muélelos con sal y sofríe la salsa 5 minutos en un poco del aceite.
    Calienta los frijoles. Pasa las tortillas por el resto del aceite 15 segundos por lado y fríe los huevos 3 minutos a fuego medio, hasta que cuajen.
    Pon un huevo sobre cada tortilla, baña con la salsa y sirve con los frijoles.
  ja: |
    ウエボス・ランチェロス
    トマト、玉ねぎ、唐辛子を強火で8分素焼きにする。塩と粗く攪拌し、油少々で5分煮る。
    豆を温める。残りの油でトルティーヤを片面15秒ずつ焼き、続けて卵を中火で3分、固まるまで焼く。
    トルティーヤに卵をのせてソースをかけ、豆を添える。
  ko: |
    우에보스 란체로스
    토마토, 양파, 고추를 마른 팬에 센 불로 8분 그을린다. 소금과 거칠게 갈아 기름 약간에 5분 끓인다.
    콩을 데운다. 남은 기름에 토르티야를 한 면당 15초 굽고 달걀을 중불에 3분, 굳도록 부친다.
    토르티야에 달걀을 올리고 소스를 끼얹어 콩과 낸다.
  zh: |
    墨西哥牧场煎蛋
    番茄、洋葱和辣椒用干锅大火烤8分钟至起焦斑，加盐粗粗打碎，用少许油熬5分钟。
    热好豆泥。余油把玉米饼每面煎15秒，再中火煎蛋3分钟至凝固。
    每张饼放一个蛋，浇上酱汁，配豆泥。

huevos-a-la-mexicana:
  category: eggs
  cuisine: mexican
  slots: [breakfast]
  moods: [quick, light]
  servings: 2
  minutes: 12
  colour: golden
  ingredients: [egg 5 piece, tomato 2 piece, onion 0.5 piece, chili 1 piece, cooking_oil 1.5 tbsp, salt]
  en: |
    Huevos a la mexicana (Mexican scrambled eggs)
    Fry the finely chopped onion and chili in the oil over medium heat for 3 minutes.
    Dice the tomatoes, add them with salt and cook for 3 minutes, until their liquid has gone.
    Pour in the lightly beaten eggs and fold for 2 minutes, until set.
  fr: |
    Œufs brouillés à la mexicaine
    Faites revenir l’oignon et le piment hachés dans l’huile 3 minutes à feu moyen.
    Ajoutez les tomates en dés, salez et laissez leur eau s’évaporer 3 minutes.
    Versez les œufs à peine battus et remuez 2 minutes, jusqu’à ce qu’ils soient pris.
  es: |
    Huevos a la mexicana
    Sofríe la cebolla y el chile picados en el aceite 3 minutos a fuego medio.
    Añade los tomates en cubitos y sal y cocina 3 minutos, hasta que se seque el jugo.
    Vierte los huevos apenas batidos y revuelve 2 minutos, hasta que cuajen.
  ja: |
    メキシコ風スクランブルエッグ
    みじん切りの玉ねぎと唐辛子を油で中火で3分炒める。
    角切りのトマトと塩を加え、水気が飛ぶまで3分炒める。
    軽く溶いた卵を流し、固まるまで2分混ぜる。
  ko: |
    멕시코식 스크램블드에그
    다진 양파와 고추를 기름에 중불로 3분 볶는다.
    깍둑 썬 토마토와 소금을 넣고 물기가 날아가도록 3분 볶는다.
    가볍게 푼 달걀을 붓고 굳을 때까지 2분 젓는다.
  zh: |
    墨西哥式炒蛋
    洋葱末和辣椒末用油中火炒3分钟。
    加番茄丁和盐，炒3分钟至收干。
    倒入略打散的蛋液，翻炒2分钟至凝固。

chilaquiles-rojos:
  category: skillet
  cuisine: mexican
  slots: [breakfast, lunch]
  moods: [quick, comforting, adventurous]
  servings: 2
  minutes: 18
  colour: red
  ingredients: [tortilla_chips 130 g, canned_tomato 400 g, chipotle_in_adobo 20 g, onion 0.5 piece, queso_fresco 60 g, sour_cream 3 tbsp optional, water 100 ml, cooking_oil 1 tbsp, salt]
  en: |
    Chilaquiles rojos (tortilla chips in chipotle sauce)
    Blend the tomatoes, chipotle, water, a little salt and most of the onion. Slice the rest of the onion finely.
    Heat the oil over medium heat, pour in the sauce and simmer for 10 minutes, until darker.
    Fold in the tortilla chips for 1 minute, so they just soften. Top with the crumbled cheese, sour cream and onion.
  fr: |
    Chilaquiles rouges
    Mixez les tomates, le chipotle, l’eau, un peu de sel et presque tout l’oignon. Émincez le reste.
    Versez dans l’huile chaude et laissez foncer 10 minutes à feu moyen.
    Enrobez-y les chips 1 minute, juste pour les assouplir. Garnissez de fromage émietté, de crème et d’oignon.
  es: |
    Chilaquiles rojos
    Licúa los tomates, el chipotle, el agua, poca sal y casi toda la cebolla. Corta el resto en plumas.
    Vierte la salsa en el aceite caliente y cuécela 10 minutos a fuego medio, hasta que oscurezca.
    Mezcla los totopos 1 minuto, sin que se deshagan. Sirve con el queso desmoronado, la crema y la cebolla.
  ja: |
    チラキレス（トルティーヤチップスのピリ辛煮）
    トマト、チポトレ、水、塩少々、玉ねぎの大半を攪拌する。残りの玉ねぎは薄切りにする。
    熱した油にソースを入れ、色が濃くなるまで中火で10分煮る。
    チップスを1分からめ、くずしたチーズ、サワークリーム、玉ねぎをのせる。
  ko: |
    칠라킬레스 로호스
    토마토, 치폴레, 물, 소금 약간, 양파 대부분을 간다. 남은 양파는 얇게 썬다.
    달군 기름에 소스를 붓고 색이 진해지도록 중불에 10분 끓인다.
    칩을 넣어 1분만 버무리고 부순 치즈, 사워크림, 양파를 올린다.
  zh: |
    墨西哥红酱烩玉米片
    番茄、奇波雷辣椒、水、少许盐和大部分洋葱打成汁，其余洋葱切细丝。
    油烧热，倒入酱汁，中火熬10分钟至颜色变深。
    放入玉米片拌1分钟至微软，撒奶酪碎，加酸奶油和洋葱丝。

molletes:
  category: toast
  cuisine: mexican
  slots: [breakfast, lunch]
  moods: [quick, comforting]
  servings: 2
  minutes: 15
  colour: golden
  ingredients: [baguette 180 g, refried_beans 200 g, cheese 80 g, salsa 100 g]
  en: |
    Molletes (bean and cheese toasts)
    Heat the oven to 220°C. Split the baguette, pull out a little crumb and toast for 3 minutes.
    Spread with the refried beans, cover with grated cheese and bake for 6 minutes, until bubbling.
    Spoon the salsa over just before eating.
  fr: |
    Molletes (tartines gratinées aux haricots)
    Chauffez le four à 220°C. Fendez la baguette, ôtez un peu de mie et grillez-la 3 minutes.
    Tartinez de purée de haricots, couvrez de fromage râpé et gratinez 6 minutes.
    Ajoutez la salsa au moment de servir.
  es: |
    Molletes
    Calienta el horno a 220°C. Abre el pan, quítale un poco de miga y tuéstalo 3 minutos.
    Unta los frijoles, cubre con queso rallado y hornea 6 minutos, hasta que burbujee.
    Pon la salsa encima al servir.
  ja: |
    モジェテス（豆とチーズのトースト）
    オーブンを220°Cに温める。バゲットを縦に割って中身を少し除き、3分焼く。
    豆のペーストを塗っておろしたチーズをのせ、ふつふつするまで6分焼く。
    食べる直前にサルサをのせる。
  ko: |
    모예테스 (콩 치즈 토스트)
    오븐을 220°C로 예열한다. 바게트를 갈라 속을 조금 파내고 3분 굽는다.
    리프라이드 빈을 바르고 간 치즈를 덮어 보글거리도록 6분 굽는다.
    먹기 직전에 살사를 얹는다.
  zh: |
    墨西哥豆泥奶酪烤面包
    烤箱预热至220°C。法棍剖开，挖去少许面包心，烤3分钟。
    抹豆泥，铺奶酪丝，烤6分钟至冒泡。
    吃前舀上莎莎酱。

enfrijoladas:
  category: wrap
  cuisine: mexican
  slots: [breakfast, lunch, dinner]
  moods: [quick, comforting, adventurous]
  servings: 2
  minutes: 20
  colour: brown
  ingredients: [beans 320 g, corn_tortilla 6 piece, onion 1 piece, avocado 1 piece, chipotle_in_adobo 15 g optional, water 250 ml, cooking_oil 1.5 tbsp, salt]
  en: |
    Enfrijoladas (tortillas in bean sauce) with avocado
    Slice the onion and brown most of it in half of the oil over medium heat for 6 minutes.
    Blend it with the beans, chipotle, water and salt, then simmer for 4 minutes, until it coats a spoon.
    Soften the tortillas in the remaining oil for 15 seconds a side, coat in the sauce and fold. Top with more sauce, sliced avocado and the raw onion.
  fr: |
    Enfrijoladas à l’avocat
    Émincez l’oignon et dorez-en la plus grande part dans la moitié de l’huile, 6 minutes à feu moyen.
    Mixez avec les haricots, le chipotle, l’eau et du sel, puis laissez frémir 4 minutes, jusqu’à ce que la sauce nappe.
    Assouplissez les tortillas 15 secondes par face dans le reste d’huile, trempez-les et pliez-les. Couvrez de sauce, d’avocat en lamelles et d’oignon cru.
  es: |
    Enfrijoladas con aguacate
    Corta la cebolla en plumas y dora casi toda en la mitad del aceite 6 minutos a fuego medio.
    Licúala con los frijoles, el chipotle, el agua y sal y cuece 4 minutos, hasta que cubra la cuchara.
    Pasa las tortillas por el resto del aceite 15 segundos por lado, báñalas y dóblalas. Sirve con más salsa, aguacate y la cebolla cruda.
  ja: |
    エンフリホラーダス（トルティーヤの豆ソースがけ）
    玉ねぎを薄切りにし、大半を油の半量で中火で6分炒める。
    豆、チポトレ、水、塩と攪拌し、とろみがつくまで4分煮る。
    トルティーヤを残りの油で片面15秒ずつ温め、ソースにくぐらせて折る。残りのソース、切ったアボカド、生の玉ねぎをのせる。
  ko: |
    엔프리홀라다스 (콩 소스 토르티야)
    양파를 채 썰어 대부분을 기름 절반에 중불로 6분 볶는다.
    콩, 치폴레, 물, 소금과 함께 갈아 걸쭉해지도록 4분 끓인다.
    토르티야를 남은 기름에 한 면당 15초 데워 소스에 적셔 접는다. 남은 소스, 썬 아보카도, 생양파를 올린다.
  zh: |
    牛油果豆酱玉米饼
    洋葱切丝，取大部分用一半的油中火炒6分钟至焦黄。
    与豆、奇波雷辣椒、水和盐打成酱，煮4分钟至能挂勺。
    玉米饼用余油每面煎15秒，蘸满豆酱后对折，浇上剩余的酱，放牛油果片和生洋葱丝。

papas-con-chorizo-tacos:
  category: wrap
  cuisine: mexican
  slots: [breakfast, lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 25
  colour: orange
  ingredients: [potato 300 g, chorizo 120 g, tortilla 4 piece, onion 0.5 piece, salt]
  en: |
    Potato and chorizo tacos
    Dice the potatoes small, boil in salted water for 7 minutes, until barely tender, and drain.
    Crumble the skinned chorizo into a pan with the chopped onion and fry over medium heat for 6 minutes, to 71°C.
    Brown the potatoes in its fat for 6 minutes, then spoon into the warmed tortillas.
  fr: |
    Tacos de pommes de terre au chorizo
    Cuisez les pommes de terre en petits dés 7 minutes à l’eau salée, puis égouttez.
    Poêlez le chorizo pelé et émietté avec l’oignon haché 6 minutes à feu moyen, jusqu’à 71°C.
    Dorez les pommes de terre 6 minutes dans sa graisse et garnissez les tortillas chaudes.
  es: |
    Tacos de papas con chorizo
    Cuece las papas en cubitos 7 minutos en agua con sal y escúrrelas.
    Fríe el chorizo sin piel y desmenuzado con la cebolla picada 6 minutos a fuego medio, hasta 71°C.
    Dora las papas en su grasa 6 minutos y sirve en las tortillas calientes.
  ja: |
    じゃがいもとチョリソーのタコス
    じゃがいもを小さな角切りにして7分塩ゆでし、湯をきる。
    皮を除いてほぐしたチョリソーと刻んだ玉ねぎを中火で6分、71°Cになるまで炒める。
    その脂でじゃがいもを6分焼きつけ、温めたトルティーヤにはさむ。
  ko: |
    감자 초리조 타코
    감자를 잘게 깍둑 썰어 소금물에 7분 삶아 건진다.
    껍질 벗겨 부순 초리조와 다진 양파를 중불에 6분, 71°C가 되도록 볶는다.
    그 기름에 감자를 6분 노릇하게 볶아 데운 토르티야에 담는다.
  zh: |
    土豆辣香肠塔可
    土豆切小丁，在盐水中煮7分钟，沥干。
    辣香肠去肠衣捏碎，与洋葱碎中火炒6分钟，至71°C。
    用炒出的油煎土豆6分钟至金黄，包入热好的薄饼。

sopa-de-tortilla:
  category: soup
  cuisine: mexican
  slots: [lunch, dinner]
  moods: [comforting, adventurous]
  servings: 2
  minutes: 35
  colour: red
  ingredients: [corn_tortilla 6 piece, tomato 4 piece, onion 0.5 piece, dried_chili 1 piece, vegetable_stock 700 ml, avocado 1 piece, cooking_oil 3 tbsp, salt]
  en: |
    Sopa de tortilla (tortilla soup with avocado)
    Cut the tortillas into strips, fry in the oil over medium-high heat for 5 minutes, until crisp, and lift out.
    Fry the chopped onion, tomatoes and seeded chili in the same pot for 8 minutes. Blend with the vegetable stock and salt, and simmer for 15 minutes.
    Ladle over the strips and top with diced avocado.
  fr: |
    Soupe de tortillas à l’avocat
    Coupez les tortillas en lanières, rendez-les croustillantes dans l’huile 5 minutes à feu assez vif et réservez.
    Faites revenir l’oignon et les tomates coupés avec le piment épépiné 8 minutes. Mixez avec le bouillon et du sel, et laissez frémir 15 minutes.
    Versez sur les lanières et garnissez de dés d’avocat.
  es: |
    Sopa de tortilla
    Corta las tortillas en tiras, fríelas en el aceite 5 minutos a fuego medio-alto, hasta que crujan, y sácalas.
    Sofríe ahí la cebolla y los tomates picados con el chile sin semillas 8 minutos. Licúa con el caldo y sal y hierve suave 15 minutos.
    Sirve sobre las tiras, con el aguacate en cubos.
  ja: |
    トルティーヤスープ
    トルティーヤを細切りにし、油で強めの中火で5分カリッと焼いて取り出す。
    同じ鍋で刻んだ玉ねぎ、トマト、種を除いた唐辛子を8分炒める。ブイヨン、塩と攪拌し、15分煮る。
    トルティーヤの上に注ぎ、角切りのアボカドをのせる。
  ko: |
    토르티야 수프
    토르티야를 채 썰어 기름에 중강불로 5분 바삭하게 튀겨 건진다.
    같은 냄비에 썬 양파, 토마토, 씨 뺀 건고추를 8분 볶는다. 채수, 소금과 갈아 15분 끓인다.
    토르티야 위에 붓고 깍둑 썬 아보카도를 올린다.
  zh: |
    墨西哥玉米饼汤
    玉米饼切条，用油中大火煎5分钟至脆，捞出。
    原锅炒洋葱碎、番茄块和去籽干辣椒8分钟，加蔬菜高汤和盐打匀，再煮15分钟。
    浇在饼条上，放牛油果丁。

sopa-de-fideo:
  category: soup
  cuisine: mexican
  slots: [lunch, dinner]
  moods: [comforting, light]
  servings: 2
  minutes: 25
  colour: orange
  ingredients: [spaghetti 150 g, tomato 3 piece, onion 0.5 piece, garlic 1 clove, water 850 ml, cooking_oil 2 tbsp, salt]
  en: |
    Sopa de fideo (Mexican tomato noodle soup)
    Blend the tomatoes, onion and garlic until smooth.
    Snap the spaghetti short and stir in the oil over medium heat for 3 minutes, until golden. Add the purée and fry for 4 minutes.
    Add the water and salt, and simmer for 12 minutes, until tender.
  fr: |
    Soupe mexicaine aux vermicelles et à la tomate
    Mixez finement les tomates, l’oignon et l’ail.
    Cassez les spaghettis menu et dorez-les dans l’huile 3 minutes à feu moyen. Ajoutez la purée et faites revenir 4 minutes.
    Versez l’eau, salez et laissez cuire 12 minutes à petits bouillons, jusqu’à ce que les pâtes soient tendres.
  es: |
    Sopa de fideo
    Licúa los tomates con la cebolla y el ajo.
    Parte el espagueti en trocitos y dóralo en el aceite 3 minutos a fuego medio. Añade el licuado y sofríe 4 minutos.
    Agrega el agua y sal y hierve suave 12 minutos, hasta que esté tierno.
  ja: |
    ソパ・デ・フィデオ（トマトのパスタスープ）
    トマト、玉ねぎ、にんにくをなめらかに攪拌する。
    短く折ったスパゲッティを油で中火で3分色づくまで炒め、ピューレを加えて4分炒める。
    水と塩を加え、やわらかくなるまで12分煮る。
  ko: |
    소파 데 피데오 (토마토 국수 수프)
    토마토, 양파, 마늘을 곱게 간다.
    짧게 부러뜨린 스파게티를 기름에 중불로 3분 노릇하게 볶고 간 채소를 넣어 4분 볶는다.
    물과 소금을 넣고 면이 익도록 12분 끓인다.
  zh: |
    墨西哥番茄短面汤
    番茄、洋葱和蒜打成细泥。
    意面掰短，用油中火炒3分钟至金黄，加番茄泥炒4分钟。
    加水和盐，煮12分钟至面软。

calabacitas:
  category: skillet
  cuisine: mexican
  slots: [lunch, dinner]
  moods: [light]
  servings: 2
  minutes: 25
  colour: green
  ingredients: [zucchini 2 piece, corn 200 g, tomato 2 piece, onion 0.5 piece, tortilla 4 piece, chili 1 piece optional, cooking_oil 2 tbsp, salt]
  en: |
    Calabacitas (zucchini and corn with tortillas)
    Fry the chopped onion and chili with the corn kernels in the oil over medium-high heat for 5 minutes.
    Add the diced zucchini, tomatoes and salt. Cover and cook on medium-low for 10 minutes, until tender.
    Warm the tortillas in a dry pan for 20 seconds a side and use them for scooping.
  fr: |
    Calabacitas (courgettes au maïs)
    Faites revenir l’oignon et le piment hachés avec le maïs dans l’huile 5 minutes à feu assez vif.
    Ajoutez courgettes et tomates en dés, salez, couvrez et laissez cuire 10 minutes à feu assez doux, jusqu’à ce que tout soit tendre.
    Servez avec les tortillas, chauffées à sec 20 secondes par face.
  es: |
    Calabacitas con elote
    Sofríe la cebolla y el chile picados con los granos de maíz en el aceite 5 minutos a fuego medio-alto.
    Añade las calabacitas y los tomates en cubos y sal. Tapa y cocina 10 minutos a fuego medio-bajo, hasta que estén tiernas.
    Acompaña con las tortillas, calentadas en el comal 20 segundos por lado.
  ja: |
    カラバシータス（ズッキーニとコーンの炒め煮）
    刻んだ玉ねぎと唐辛子、コーンを油で強めの中火で5分炒める。
    角切りのズッキーニとトマト、塩を加え、ふたをして弱めの中火で10分、やわらかく煮る。
    トルティーヤを片面20秒ずつから焼きして添える。
  ko: |
    칼라바시타스 (주키니 옥수수 볶음)
    다진 양파와 고추, 옥수수알을 기름에 중강불로 5분 볶는다.
    깍둑 썬 주키니와 토마토, 소금을 넣고 덮어 중약불에 10분 부드럽게 익힌다.
    토르티야를 마른 팬에 한 면당 20초 데워 곁들인다.
  zh: |
    墨西哥玉米烩西葫芦
    洋葱碎、辣椒碎和玉米粒用油中大火炒5分钟。
    加西葫芦丁、番茄丁和盐，加盖中小火焖10分钟至软。
    薄饼用干锅每面烘20秒，裹着吃。

mexican-picadillo:
  category: stew
  cuisine: mexican
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 4
  minutes: 40
  colour: red
  ingredients: [ground_beef 500 g, potato 3 piece, carrot 2 piece, tomato 4 piece, onion 1 piece, tortilla 8 piece optional, water 250 ml, cooking_oil 1 tbsp, salt, black_pepper]
  en: |
    Mexican picadillo (ground beef with potato and carrot)
    Brown the beef and chopped onion in the oil over medium-high heat for 8 minutes, to 71°C.
    Add the finely diced potatoes and carrots, then the tomatoes blended with the water, salt and pepper.
    Cover and simmer for 20 minutes, until tender. Serve with the warmed tortillas.
  fr: |
    Picadillo mexicain
    Dorez le bœuf et l’oignon haché dans l’huile 8 minutes à feu assez vif, jusqu’à 71°C.
    Ajoutez pommes de terre et carottes en petits dés, puis les tomates mixées avec l’eau, du sel et du poivre.
    Couvrez et laissez cuire 20 minutes à feu doux, jusqu’à ce que tout soit tendre. Servez avec les tortillas chaudes.
  es: |
    Picadillo mexicano
    Dora la carne con la cebolla picada en el aceite 8 minutos a fuego medio-alto, hasta 71°C.
    Añade las papas y las zanahorias en cubitos y los tomates licuados con el agua, sal y pimienta.
    Tapa y cuece 20 minutos, hasta que estén tiernas. Sirve con las tortillas calientes.
  ja: |
    ピカディージョ（ひき肉と野菜のトマト煮）
    ひき肉と刻んだ玉ねぎを油で強めの中火で8分、71°Cになるまで炒める。
    小さな角切りのじゃがいもとにんじんを加える。トマトは水、塩、こしょうとミキサーにかけて注ぐ。
    ふたをしてやわらかくなるまで20分煮る。温めたトルティーヤを添える。
  ko: |
    피카디요 (다진 소고기 감자 조림)
    소고기와 다진 양파를 기름에 중강불로 8분, 71°C가 되도록 볶는다.
    잘게 썬 감자와 당근을 넣고 토마토를 물, 소금, 후추와 갈아 붓는다.
    덮어서 무르도록 20분 끓인다. 데운 토르티야를 곁들인다.
  zh: |
    墨西哥土豆烩牛肉末
    牛肉末和洋葱碎用油中大火炒8分钟，至71°C。
    加土豆丁和胡萝卜丁；番茄与水、盐、黑胡椒打成汁后倒入。
    加盖炖20分钟至软，配热薄饼。

camarones-a-la-diabla:
  category: skillet
  cuisine: mexican
  slots: [lunch, dinner]
  moods: [adventurous]
  servings: 2
  minutes: 25
  colour: red
  ingredients: [shrimp 320 g, tomato 3 piece, chipotle_in_adobo 40 g, garlic 3 clove, rice 140 g, cooking_oil 2 tbsp, salt]
  en: |
    Camarones a la diabla (shrimp in fiery chipotle sauce)
    Boil the rice in salted water for about 12 minutes, until tender, and drain.
    Blend the tomatoes, chipotle, garlic and salt, and fry in the oil over medium heat for 10 minutes, until thick and dark.
    Add the peeled shrimp and simmer for 4 minutes, until opaque. Serve with the rice.
  fr: |
    Crevettes à la diable
    Cuisez le riz environ 12 minutes à l’eau salée et égouttez-le.
    Mixez tomates, chipotle, ail et sel, puis faites épaissir dans l’huile 10 minutes à feu moyen.
    Ajoutez les crevettes décortiquées et laissez mijoter 4 minutes, jusqu’à ce qu’elles soient opaques. Servez avec le riz.
  es: |
    Camarones a la diabla
    Hierve el arroz en agua con sal unos 12 minutos y escúrrelo.
    Licúa los tomates, el chipotle, el ajo y sal y sofríe en el aceite 10 minutos a fuego medio, hasta que espese.
    Añade los camarones pelados y cuece 4 minutos, hasta que estén opacos. Sirve con el arroz.
  ja: |
    えびのディアブラ（辛口チポトレ煮）
    米を約12分塩ゆでし、湯をきる。
    トマト、チポトレ、にんにく、塩を攪拌し、油で中火で10分、濃くなるまで煮詰める。
    むきえびを加えて中まで白くなるまで4分煮て、ご飯に添える。
  ko: |
    디아블라 새우 (매운 치폴레 새우)
    쌀을 소금물에 약 12분 삶아 건진다.
    토마토, 치폴레, 마늘, 소금을 갈아 기름에 중불로 10분 되직하게 졸인다.
    깐 새우를 넣고 불투명해지도록 4분 끓여 밥과 낸다.
  zh: |
    墨西哥魔鬼辣虾
    大米在盐水中煮约12分钟至熟，沥干。
    番茄、奇波雷辣椒、蒜和盐打成酱，用油中火炒10分钟至浓稠色深。
    加虾仁煮4分钟至不透明，配米饭。

veracruz-style-fish:
  category: skillet
  cuisine: mexican
  slots: [lunch, dinner]
  moods: [light, adventurous]
  servings: 2
  minutes: 30
  colour: red
  ingredients: [white_fish 400 g, tomato 4 piece, onion 1 piece, olive 50 g, capers 1 tbsp, jalapeno 1 piece, olive_oil 3 tbsp, salt]
  en: |
    Pescado a la veracruzana (fish with tomato and olives)
    Soften the sliced onion and jalapeño in the oil over medium heat for 5 minutes.
    Chop the tomatoes, add them with the olives and capers, and simmer for 10 minutes, until saucy.
    Nestle in the lightly salted fish, cover and cook for 8 minutes, until opaque and flaking (63°C).
  fr: |
    Poisson à la mode de Veracruz
    Faites fondre l’oignon et le jalapeño émincés dans l’huile 5 minutes à feu moyen.
    Ajoutez les tomates concassées, les olives et les câpres, et laissez mijoter 10 minutes.
    Déposez-y le poisson légèrement salé, couvrez et cuisez 8 minutes, jusqu’à ce qu’il soit opaque (63°C).
  es: |
    Pescado a la veracruzana
    Sofríe la cebolla y el jalapeño en tiras en el aceite 5 minutos a fuego medio.
    Añade los tomates picados, las aceitunas y las alcaparras y cuece 10 minutos.
    Acomoda el pescado con poca sal, tapa y cocina 8 minutos, hasta que esté opaco (63°C).
  ja: |
    白身魚のベラクルス風
    薄切りの玉ねぎとハラペーニョを油で中火で5分炒める。
    刻んだトマト、オリーブ、ケイパーを加えて10分煮る。
    軽く塩をした魚を入れてふたをし、身がほぐれるまで（63°C）8分煮る。
  ko: |
    베라크루스식 생선조림
    채 썬 양파와 할라피뇨를 기름에 중불로 5분 볶는다.
    다진 토마토, 올리브, 케이퍼를 넣고 10분 끓인다.
    소금을 살짝 뿌린 생선을 넣고 덮어 속이 불투명하게(63°C) 8분 익힌다.
  zh: |
    韦拉克鲁斯番茄橄榄烩鱼
    洋葱丝和辣椒丝用油中火炒5分钟。
    加番茄丁、橄榄和刺山柑，煮10分钟成酱。
    放入略撒盐的鱼，加盖煮8分钟，至鱼肉变白易散（63°C）。
