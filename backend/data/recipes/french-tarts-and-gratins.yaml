ratatouille:
  category: stew
  cuisine: french
  slots: [lunch, dinner]
  moods: [light, comforting]
  servings: 4
  minutes: 65
  colour: red
  loved: true
  ingredients: [eggplant 2 piece, zucchini 2 piece, bell_pepper 2 piece, tomato 5 piece, onion 1 piece, garlic 3 clove, thyme 3 sprig optional, bread 4 slice optional, olive_oil 6 tbsp, salt]
  en: |
    Ratatouille
    Cut the vegetables into chunks. Brown the eggplant, then the zucchini, in most of the oil over medium-high heat for 7 minutes each, and set aside.
    Soften the onion and bell peppers in the remaining oil for 8 minutes, then add the tomatoes, crushed garlic, thyme and salt.
    Return everything to the pot and simmer, half covered, for 30 minutes, until soft and thick. Serve with the bread.
  fr: |
    Ratatouille
    Coupez les légumes en morceaux. Dorez les aubergines, puis les courgettes, 7 minutes chacune à feu assez vif dans presque toute l’huile. Réservez.
    Faites fondre l’oignon et les poivrons 8 minutes dans le reste d’huile, puis ajoutez tomates, ail écrasé, thym et sel.
    Réunissez le tout et laissez compoter 30 minutes à demi couvert. Servez avec le pain.
  es: |
    Ratatouille
    Trocea las verduras. Dora la berenjena y luego el calabacín en casi todo el aceite, 7 minutos cada uno a fuego medio-alto, y reserva.
    Pocha la cebolla y los pimientos 8 minutos en el resto y añade los tomates, el ajo machacado, el tomillo y sal.
    Júntalo todo y cuece medio tapado 30 minutos, hasta que esté tierno y espeso. Sirve con el pan.
  ja: |
    ラタトゥイユ
    野菜を大きめに切る。油の大半でなす、ズッキーニの順に強めの中火で7分ずつ焼いて取り出す。
    残りの油で玉ねぎとパプリカを8分炒め、トマト、つぶしたにんにく、タイム、塩を加える。
    すべて鍋に戻し、ふたをずらして30分、とろりとするまで煮る。パンを添える。
  ko: |
    라타투이
    채소를 큼직하게 썬다. 기름 대부분에 가지, 주키니 순으로 중강불에서 7분씩 구워 덜어 둔다.
    남은 기름에 양파와 파프리카를 8분 볶고 토마토, 으깬 마늘, 타임, 소금을 넣는다.
    모두 합쳐 뚜껑을 반쯤 덮고 되직해지도록 30분 끓인다. 빵을 곁들인다.
  zh: |
    普罗旺斯炖菜
    蔬菜切块。用大部分油以中大火先后煎茄子和西葫芦，各7分钟，盛出。
    余油炒洋葱和甜椒8分钟，加番茄、蒜末、百里香和盐。
    全部回锅，半盖锅盖炖30分钟至软烂浓稠，配面包吃。

provencal-vegetable-tian:
  category: bake
  cuisine: french
  slots: [lunch, dinner]
  moods: [light]
  servings: 2
  minutes: 80
  colour: red
  ingredients: [zucchini 2 piece, tomato 3 piece, potato 2 piece, mixed_herbs 2 tsp, olive_oil 4 tbsp, salt, black_pepper]
  en: |
    Provençal tian of zucchini, tomato and potato
    Heat the oven to 190°C. Slice the zucchini and tomatoes into thin rounds, and the potatoes thinner still.
    Stand them on edge, alternating, in a snug dish. Sprinkle with the oil, mixed herbs, salt and pepper.
    Bake covered for 35 minutes, then uncovered for 30 minutes, until the potato is tender and the tops are brown.
  fr: |
    Tian de courgettes, tomates et pommes de terre
    Chauffez le four à 190°C. Coupez courgettes et tomates en fines rondelles, et les pommes de terre plus finement encore.
    Rangez-les debout, bien serrées, en alternant. Ajoutez l’huile, les herbes, du sel et du poivre.
    Cuisez 35 minutes à couvert, puis 30 minutes à découvert, jusqu’à ce que tout soit tendre et doré.
  es: |
    Tian provenzal de calabacín, tomate y patata
    Calienta el horno a 190°C. Corta los calabacines y los tomates en rodajas finas, y las patatas aún más finas.
    Colócalas de canto, alternadas y apretadas, en una fuente. Añade el aceite, las hierbas, sal y pimienta.
    Hornea 35 minutos tapado y 30 minutos destapado, hasta que la patata esté tierna y dorada.
  ja: |
    ズッキーニとトマト、じゃがいものティアン
    オーブンを190°Cに温める。ズッキーニとトマトは薄い輪切りに、じゃがいもはさらに薄く切る。
    耐熱皿に交互に立てて詰め、油、ハーブ、塩、こしょうをかける。
    ふたをして35分、外して30分、じゃがいもがやわらかくなり焼き色がつくまで焼く。
  ko: |
    프로방스식 채소 티앙
    오븐을 190°C로 예열한다. 주키니와 토마토는 얇게, 감자는 더 얇게 동글동글 썬다.
    그릇에 번갈아 촘촘히 세우고 기름, 허브, 소금, 후추를 뿌린다.
    덮어서 35분, 열고 30분, 감자가 익고 윗면이 노릇해질 때까지 굽는다.
  zh: |
    普罗旺斯烤蔬菜片
    烤箱预热至190°C。西葫芦和番茄切薄圆片，土豆切得更薄。
    交替竖着码紧在烤盘里，淋油，撒混合香草、盐和黑胡椒。
    加盖烤35分钟，揭盖再烤30分钟，至土豆熟软、表面焦黄。

quiche-lorraine:
  category: pie
  cuisine: french
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 4
  minutes: 60
  colour: golden
  loved: true
  ingredients: [lardons 200 g, shortcrust_pastry 230 g, egg 3 piece, cream 300 ml, black_pepper]
  en: |
    Quiche Lorraine
    Line a tart tin with the pastry, prick it and bake blind under paper and weights at 190°C for 15 minutes.
    Brown the lardons over medium heat for 5 minutes, drain and scatter in the tin.
    Pour in the eggs beaten with the cream and pepper. Bake for 30 minutes, until golden and set in the middle.
  fr: |
    Quiche lorraine
    Foncez un moule avec la pâte, piquez-la, lestez-la et cuisez-la à blanc à 190°C pendant 15 minutes.
    Rissolez les lardons 5 minutes à feu moyen, égouttez-les et répartissez-les sur le fond.
    Versez les œufs battus avec la crème et du poivre. Cuisez 30 minutes, jusqu’à ce que la quiche soit dorée et prise.
  es: |
    Quiche lorraine
    Forra un molde con la masa, pínchala y hornéala con papel y peso a 190°C durante 15 minutos.
    Dora el beicon 5 minutos a fuego medio, escúrrelo y repártelo sobre la base.
    Vierte los huevos batidos con la nata y pimienta. Hornea 30 minutos, hasta que se dore y cuaje el centro.
  ja: |
    キッシュ・ロレーヌ
    型に生地を敷いて穴をあけ、紙と重しをのせて190°Cで15分空焼きする。
    ベーコンを中火で5分炒め、脂をきって型に散らす。
    卵、生クリーム、こしょうを混ぜて流し、中心が固まって色づくまで30分焼く。
  ko: |
    키슈 로렌
    틀에 반죽을 깔고 구멍을 낸 뒤 종이와 누름돌을 얹어 190°C에서 15분 굽는다.
    베이컨을 중불에 5분 볶아 기름을 빼고 틀에 흩뿌린다.
    달걀, 생크림, 후추를 섞어 붓고 가운데가 굳고 노릇해지도록 30분 굽는다.
  zh: |
    洛林咸派
    派皮铺入模具，扎孔，垫纸压重物，以190°C烤15分钟。
    培根丁中火煎5分钟，沥油后撒在派底。
    鸡蛋与淡奶油、黑胡椒打匀倒入，烤30分钟至金黄、中心凝固。

leek-flamiche:
  category: pie
  cuisine: french
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 4
  minutes: 65
  colour: golden
  ingredients: [leek 4 piece, shortcrust_pastry 230 g, egg 3 piece, creme_fraiche 200 g, cooking_oil 2 tbsp, salt, black_pepper]
  en: |
    Flamiche (Picardy leek tart)
    Heat the oven to 200°C. Wash and slice the leeks, and cook in the oil over medium-low heat for 20 minutes, until soft and dry.
    Cool a little, then stir in the eggs, crème fraîche, salt and pepper.
    Pour into a tin lined with the pastry and bake low in the oven for 35 minutes, until set and golden.
  fr: |
    Flamiche aux poireaux
    Chauffez le four à 200°C. Lavez et émincez les poireaux, et faites-les fondre 20 minutes à feu assez doux dans l’huile, jusqu’à évaporation.
    Laissez tiédir, puis ajoutez les œufs, la crème, du sel et du poivre.
    Versez dans un moule foncé de pâte et cuisez 35 minutes en bas du four, jusqu’à ce que la garniture soit prise et dorée.
  es: |
    Flamiche (tarta de puerros)
    Calienta el horno a 200°C. Lava y corta los puerros y póchalos en el aceite 20 minutos a fuego medio-bajo, hasta que pierdan el agua.
    Deja templar y mezcla con los huevos, la crème fraîche, sal y pimienta.
    Vierte en un molde forrado con la masa y hornea en la parte baja 35 minutos, hasta que cuaje y se dore.
  ja: |
    フラミッシュ（リーキのタルト）
    オーブンを200°Cに温める。リーキを洗って薄切りにし、油で弱めの中火で20分、水気が飛ぶまで炒める。
    粗熱を取り、卵、クレームフレーシュ、塩、こしょうを混ぜる。
    生地を敷いた型に流し、下段で35分、固まって色づくまで焼く。
  ko: |
    플라미슈 (리크 타르트)
    오븐을 200°C로 예열한다. 리크를 씻어 썰고 기름에 중약불로 20분, 물기가 없어질 때까지 볶는다.
    한 김 식혀 달걀, 크렘 프레슈, 소금, 후추를 섞는다.
    반죽을 깐 틀에 붓고 아랫단에서 35분, 굳고 노릇해지도록 굽는다.
  zh: |
    皮卡第韭葱咸派
    烤箱预热至200°C。韭葱洗净切片，用油中小火炒20分钟，至变软收干。
    稍放凉，拌入鸡蛋、法式酸奶油、盐和黑胡椒。
    倒入铺好派皮的模具，放下层烤35分钟至凝固金黄。

tomato-and-mustard-tart:
  category: pie
  cuisine: french
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 4
  minutes: 55
  colour: red
  ingredients: [tomato 5 piece, puff_pastry 230 g, mustard 3 tbsp, cheese 120 g, olive_oil 1 tbsp, salt, black_pepper]
  en: |
    Tomato and mustard tart
    Heat the oven to 200°C. Slice and salt the tomatoes, and drain them on paper for 15 minutes.
    Line a tin with the pastry, prick it, spread with the mustard and cover with the grated cheese.
    Overlap the tomatoes on top, add the oil and pepper, and bake for 35 minutes, until the base is crisp.
  fr: |
    Tarte à la tomate et à la moutarde
    Chauffez le four à 200°C. Tranchez et salez les tomates, et laissez-les dégorger 15 minutes sur du papier.
    Foncez un moule avec la pâte, piquez-la, tartinez-la de moutarde et couvrez de fromage râpé.
    Disposez les tomates en rosace, huilez, poivrez et cuisez 35 minutes, jusqu’à ce que le fond croustille.
  es: |
    Tarta de tomate y mostaza
    Calienta el horno a 200°C. Corta los tomates en rodajas, sálalos y escúrrelos sobre papel 15 minutos.
    Forra un molde con el hojaldre, pínchalo, úntalo de mostaza y cubre con el queso rallado.
    Coloca los tomates, añade el aceite y pimienta y hornea 35 minutos, hasta que la base esté crujiente.
  ja: |
    トマトとマスタードのタルト
    オーブンを200°Cに温める。トマトを輪切りにして塩をふり、紙の上で15分水気をきる。
    型にパイ生地を敷いて穴をあけ、マスタードを塗っておろしたチーズを広げる。
    トマトを重ねて並べ、油とこしょうをかけ、底がサクッとするまで35分焼く。
  ko: |
    토마토 머스터드 타르트
    오븐을 200°C로 예열한다. 토마토를 썰어 소금을 뿌리고 키친타월 위에서 15분 물기를 뺀다.
    틀에 파이지를 깔고 구멍을 낸 뒤 머스터드를 바르고 간 치즈를 덮는다.
    토마토를 겹쳐 올리고 기름과 후추를 뿌려 바닥이 바삭해지도록 35분 굽는다.
  zh: |
    番茄芥末酥皮挞
    烤箱预热至200°C。番茄切片撒盐，放厨房纸上控水15分钟。
    酥皮铺入模具，扎孔，抹黄芥末酱，铺奶酪丝。
    叠放番茄片，淋油撒黑胡椒，烤35分钟至挞底酥脆。

pissaladiere:
  category: pizza
  cuisine: french
  slots: [lunch, dinner]
  moods: [adventurous]
  servings: 4
  minutes: 75
  colour: golden
  ingredients: [onion 7 piece, pizza_dough 400 g, anchovy 50 g, olive 60 g, olive_oil 4 tbsp, black_pepper]
  en: |
    Pissaladière (onion and anchovy tart)
    Slice the onions and cook in the oil over low heat for 45 minutes, covered at first, until melting and pale gold.
    Heat the oven to 220°C. Stretch the dough over a baking sheet, spread with the onions and add pepper.
    Arrange the anchovies and olives on top and bake for 20 minutes, until the crust is brown.
  fr: |
    Pissaladière
    Émincez les oignons et laissez-les compoter dans l’huile 45 minutes à feu doux, d’abord à couvert, jusqu’à ce qu’ils blondissent.
    Chauffez le four à 220°C. Étirez la pâte sur une plaque, couvrez-la d’oignons et poivrez.
    Disposez les anchois et les olives, et cuisez 20 minutes, jusqu’à ce que les bords soient dorés.
  es: |
    Pissaladière (coca de cebolla y anchoas)
    Corta las cebollas en juliana y póchalas en el aceite 45 minutos a fuego bajo, tapadas al principio, hasta que estén rubias.
    Calienta el horno a 220°C. Estira la masa en una bandeja, cúbrela con la cebolla y añade pimienta.
    Reparte las anchoas y las aceitunas y hornea 20 minutos, hasta que el borde se dore.
  ja: |
    ピサラディエール（玉ねぎとアンチョビのピザ）
    玉ねぎを薄切りにし、初めはふたをして油で弱火で45分、薄く色づくまで炒める。
    オーブンを220°Cに温める。生地を天板にのばし、玉ねぎを広げてこしょうをふる。
    アンチョビとオリーブを並べ、縁が色づくまで20分焼く。
  ko: |
    피살라디에르 (양파 앤초비 타르트)
    양파를 채 썰어 처음엔 뚜껑을 덮고 기름에 약불로 45분, 옅은 금빛이 나도록 볶는다.
    오븐을 220°C로 예열한다. 도우를 팬에 펴고 양파를 덮어 후추를 뿌린다.
    앤초비와 올리브를 올리고 가장자리가 노릇해지도록 20분 굽는다.
  zh: |
    尼斯洋葱鳀鱼饼
    洋葱切丝，用油小火炒45分钟，起初加盖，至软烂微黄。
    烤箱预热至220°C。面团在烤盘上抻开，铺洋葱，撒黑胡椒。
    摆上鳀鱼和橄榄，烤20分钟至饼边金黄。

tarte-flambee:
  category: pizza
  cuisine: french
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 30
  colour: cream
  ingredients: [pizza_dough 240 g, creme_fraiche 120 g, lardons 100 g, onion 1 piece, black_pepper]
  en: |
    Tarte flambée (Alsatian flammekueche)
    Heat the oven and a baking sheet to 250°C. Roll the dough as thin as you can on baking paper.
    Spread with the crème fraîche, add pepper, and scatter with paper-thin onion slices and the lardons.
    Slide onto the hot sheet and bake for 10 minutes, until the lardons sizzle and the edges are dark and crisp.
  fr: |
    Flammekueche
    Chauffez le four et sa plaque à 250°C. Abaissez la pâte le plus finement possible sur du papier cuisson.
    Nappez de crème, poivrez, puis répartissez l’oignon finement émincé et les lardons.
    Glissez sur la plaque chaude et cuisez 10 minutes, jusqu’à ce que les lardons grésillent et que les bords brunissent.
  es: |
    Tarta flambeada alsaciana
    Calienta el horno con la bandeja a 250°C. Estira la masa lo más fina posible sobre papel de hornear.
    Úntala con la crème fraîche, añade pimienta y reparte la cebolla muy fina y el beicon.
    Pásala a la bandeja caliente y hornea 10 minutos, hasta que el beicon chisporrotee y el borde se tueste.
  ja: |
    タルト・フランベ
    天板ごとオーブンを250°Cに温める。生地をオーブンシートの上でごく薄くのばす。
    クレームフレーシュを塗ってこしょうをふり、極薄切りの玉ねぎとベーコンを散らす。
    熱い天板に移し、ベーコンに火が通り縁がパリッとするまで10分焼く。
  ko: |
    타르트 플랑베
    오븐을 팬째 250°C로 달군다. 도우를 유산지 위에서 최대한 얇게 민다.
    크렘 프레슈를 바르고 후추를 뿌린 뒤 아주 얇게 썬 양파와 베이컨을 올린다.
    뜨거운 팬에 옮겨 베이컨이 지글거리고 가장자리가 바삭해지도록 10분 굽는다.
  zh: |
    阿尔萨斯火焰薄饼
    烤箱连烤盘预热至250°C。面团在烘焙纸上尽量擀薄。
    抹法式酸奶油，撒黑胡椒、极细的洋葱丝和培根丁。
    移到热烤盘上烤10分钟，至培根冒油、饼边焦脆。

tartiflette:
  category: bake
  cuisine: french
  slots: [dinner]
  moods: [comforting]
  servings: 4
  minutes: 60
  colour: golden
  ingredients: [potato 1000 g, reblochon 400 g, lardons 200 g, onion 2 piece, white_wine 80 ml optional, black_pepper]
  en: |
    Tartiflette
    Boil the potatoes for 20 minutes, until just tender, then peel and slice. Heat the oven to 200°C.
    Fry the lardons and sliced onions over medium heat for 8 minutes. Add the wine, potatoes and pepper, and tip into a dish.
    Split the reblochon through the middle, lay it on top rind up, and bake for 25 minutes, until bubbling and brown.
  fr: |
    Tartiflette
    Cuisez les pommes de terre 20 minutes à l’eau, pelez-les et tranchez-les. Chauffez le four à 200°C.
    Faites revenir lardons et oignons émincés 8 minutes à feu moyen. Ajoutez le vin, les pommes de terre et du poivre, puis versez dans un plat.
    Fendez le reblochon dans l’épaisseur, posez-le croûte vers le haut et faites gratiner 25 minutes.
  es: |
    Tartiflette (gratinado de patata y reblochon)
    Cuece las patatas 20 minutos, pélalas y córtalas en rodajas. Calienta el horno a 200°C.
    Sofríe el beicon y la cebolla en juliana 8 minutos a fuego medio. Añade el vino, las patatas y pimienta y pasa a una fuente.
    Abre el reblochon en dos discos, ponlos con la corteza hacia arriba y hornea 25 minutos, hasta que se dore.
  ja: |
    タルティフレット
    じゃがいもを20分ゆで、皮をむいて輪切りにする。オーブンを200°Cに温める。
    ベーコンと薄切りの玉ねぎを中火で8分炒め、ワイン、じゃがいも、こしょうを加えて耐熱皿に移す。
    ルブロションの厚みを半分に切って皮を上にのせ、こんがりするまで25分焼く。
  ko: |
    타르티플레트
    감자를 20분 삶아 껍질을 벗기고 썬다. 오븐을 200°C로 예열한다.
    베이컨과 채 썬 양파를 중불에 8분 볶고 와인, 감자, 후추를 섞어 그릇에 담는다.
    르블로숑을 가로로 반 갈라 껍질이 위로 오게 얹고 노릇하게 25분 굽는다.
  zh: |
    萨瓦奶酪焗土豆
    土豆煮20分钟，去皮切片。烤箱预热至200°C。
    培根丁和洋葱丝中火炒8分钟，加白葡萄酒、土豆和黑胡椒，倒入烤盘。
    瑞布罗申奶酪横剖两半，外皮朝上盖好，烤25分钟至冒泡金黄。

gratin-dauphinois:
  category: bake
  cuisine: french
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 4
  minutes: 80
  colour: cream
  ingredients: [potato 1100 g, cream 300 ml, milk 400 ml, garlic 2 clove, salad_greens 150 g optional, olive_oil 1 tbsp, salt, black_pepper]
  en: |
    Gratin dauphinois with green salad
    Heat the oven to 170°C. Peel the potatoes and slice them 3 mm thick, without rinsing.
    Simmer gently in the milk and cream with the crushed garlic, salt and pepper for 10 minutes, stirring so they don’t stick.
    Bake in a shallow dish for 50 minutes, until brown and tender. Serve with the salad greens tossed in the oil.
  fr: |
    Gratin dauphinois et salade verte
    Chauffez le four à 170°C. Pelez les pommes de terre et tranchez-les à 3 mm, sans les rincer.
    Faites-les frémir 10 minutes dans le lait et la crème avec l’ail écrasé, du sel et du poivre, en remuant.
    Cuisez 50 minutes dans un plat à gratin, jusqu’à ce qu’elles soient fondantes et dorées. Servez avec la salade assaisonnée d’huile.
  es: |
    Gratén delfinés con ensalada verde
    Calienta el horno a 170°C. Pela las patatas y córtalas en láminas de 3 mm, sin lavarlas.
    Cuécelas suavemente 10 minutos en la leche y la nata con el ajo machacado, sal y pimienta, removiendo.
    Hornea en una fuente 50 minutos, hasta que estén tiernas y doradas. Sirve con la ensalada aliñada con el aceite.
  ja: |
    グラタン・ドフィノワ
    オーブンを170°Cに温める。じゃがいもは皮をむいて3mm厚さに切り、水にさらさない。
    牛乳、生クリーム、つぶしたにんにく、塩、こしょうとともに、混ぜながら弱火で10分煮る。
    浅い耐熱皿で50分、やわらかく色づくまで焼く。油であえた葉野菜を添える。
  ko: |
    그라탱 도피누아 (감자 그라탱)
    오븐을 170°C로 예열한다. 감자는 껍질을 벗겨 3mm 두께로 썰고 헹구지 않는다.
    우유, 생크림, 으깬 마늘, 소금, 후추와 함께 저어 가며 약불에 10분 끓인다.
    얕은 그릇에 담아 부드럽고 노릇해지도록 50분 굽는다. 기름에 버무린 채소를 곁들인다.
  zh: |
    法式奶油焗土豆
    烤箱预热至170°C。土豆去皮，切成3毫米的片，不要冲洗。
    与牛奶、淡奶油、蒜末、盐和黑胡椒一起小火煮10分钟，搅动防粘。
    倒入浅烤盘烤50分钟至绵软金黄，配用油拌过的沙拉菜。

endive-and-ham-gratin:
  category: bake
  cuisine: french
  slots: [lunch, dinner]
  moods: [comforting, adventurous]
  servings: 2
  minutes: 55
  colour: cream
  ingredients: [endive 4 piece, ham 4 slice, milk 350 ml, cheese 70 g, butter 25 g, flour 25 g, salt, black_pepper]
  en: |
    Endives au jambon (endive and ham gratin)
    Core the endives and steam for 20 minutes, until tender. Squeeze dry, roll each in ham and lay in a dish.
    Melt the butter, stir in the flour, then whisk in the milk and simmer for 5 minutes, until thick. Add salt and pepper.
    Pour over the rolls, top with grated cheese and bake at 200°C for 20 minutes, until browned.
  fr: |
    Endives au jambon
    Ôtez le cône des endives et cuisez-les 20 minutes à la vapeur. Pressez-les, roulez-les dans le jambon et rangez-les dans un plat.
    Faites un roux avec le beurre et la farine, versez le lait en fouettant et laissez épaissir 5 minutes. Salez et poivrez.
    Nappez, parsemez de fromage râpé et gratinez à 200°C pendant 20 minutes.
  es: |
    Endibias gratinadas con jamón
    Quita el tronco a las endibias y cuécelas al vapor 20 minutos. Escúrrelas bien, envuélvelas en jamón y ponlas en una fuente.
    Derrite la mantequilla, añade la harina y luego la leche y bate 5 minutos al fuego, hasta que espese. Salpimienta.
    Cubre con la salsa y el queso rallado y gratina a 200°C durante 20 minutos.
  ja: |
    チコリとハムのグラタン
    チコリは芯をくり抜いて20分蒸す。水気を絞ってハムで巻き、耐熱皿に並べる。
    バターで小麦粉を炒め、牛乳を加えて混ぜながらとろみがつくまで5分煮て、塩、こしょうをする。
    ソースとおろしたチーズをかけ、200°Cで20分こんがり焼く。
  ko: |
    엔다이브 햄 그라탱
    엔다이브의 심을 도려내고 20분 찐다. 물기를 짜고 햄으로 말아 그릇에 담는다.
    버터에 밀가루를 볶고 우유를 부어 걸쭉해지도록 5분 저어 끓인 뒤 소금, 후추로 간한다.
    소스와 간 치즈를 덮어 200°C에서 20분 노릇하게 굽는다.
  zh: |
    火腿焗菊苣
    菊苣去芯，蒸20分钟至软，挤干水分，用火腿卷好排入烤盘。
    黄油炒面粉，倒入牛奶边搅边煮5分钟至浓稠，加盐和黑胡椒。
    浇在菊苣卷上，撒奶酪丝，以200°C烤20分钟至金黄。

hachis-parmentier:
  category: bake
  cuisine: french
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 4
  minutes: 60
  colour: golden
  ingredients: [ground_beef 500 g, potato 1000 g, onion 2 piece, milk 200 ml, butter 40 g, cheese 70 g optional, salt, black_pepper]
  en: |
    Hachis Parmentier (French beef and potato bake)
    Boil the peeled potatoes for 20 minutes, until soft. Mash with the milk, half of the butter and salt.
    Meanwhile, soften the chopped onions in the remaining butter over medium heat for 8 minutes. Add the beef, salt and pepper, and brown for 7 minutes, to 71°C.
    Spread the meat in a dish, cover with the mash and grated cheese, and bake at 200°C for 20 minutes, until golden.
  fr: |
    Hachis parmentier
    Cuisez les pommes de terre pelées 20 minutes à l’eau. Écrasez-les avec le lait, la moitié du beurre et du sel.
    Faites fondre les oignons hachés 8 minutes à feu moyen dans le reste du beurre. Ajoutez le bœuf, salez, poivrez et dorez 7 minutes, jusqu’à 71°C.
    Étalez la viande dans un plat, couvrez de purée et de fromage râpé, et gratinez à 200°C pendant 20 minutes.
  es: |
    Parmentier de carne (pastel de carne y patata)
    Cuece las patatas peladas 20 minutos y hazlas puré con la leche, la mitad de la mantequilla y sal.
    Pocha la cebolla picada 8 minutos a fuego medio en el resto. Añade la carne, salpimienta y dórala 7 minutos, hasta 71°C.
    Extiéndela en una fuente, cubre con el puré y el queso rallado y gratina a 200°C durante 20 minutos.
  ja: |
    アッシ・パルマンティエ
    皮をむいたじゃがいもを20分ゆで、牛乳、バターの半量、塩とつぶす。
    残りのバターで刻んだ玉ねぎを中火で8分炒め、ひき肉、塩、こしょうを加えて7分、71°Cになるまで炒める。
    耐熱皿に肉、マッシュポテト、おろしたチーズを重ね、200°Cで20分こんがり焼く。
  ko: |
    아시 파르망티에 (소고기 감자 그라탱)
    껍질 벗긴 감자를 20분 삶아 우유, 버터 절반, 소금과 으깬다.
    남은 버터에 다진 양파를 중불로 8분 볶고 소고기, 소금, 후추를 넣어 7분, 71°C가 되도록 볶는다.
    그릇에 고기, 으깬 감자, 간 치즈 순으로 담아 200°C에서 20분 노릇하게 굽는다.
  zh: |
    法式牛肉末焗土豆泥
    土豆去皮煮20分钟，加牛奶、一半黄油和盐压成泥。
    余下黄油中火炒洋葱碎8分钟，加牛肉末、盐和黑胡椒炒7分钟，至71°C。
    烤盘里依次铺肉末、土豆泥和奶酪丝，以200°C烤20分钟至金黄。

tomates-farcies:
  category: bake
  cuisine: french
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 4
  minutes: 70
  colour: red
  ingredients: [tomato 8 piece, ground_meat 500 g, rice 180 g, onion 1 piece, garlic 2 clove, parsley 15 g optional, water 200 ml, olive_oil 2 tbsp, salt, black_pepper]
  en: |
    Tomates farcies (stuffed tomatoes on rice)
    Heat the oven to 180°C. Cut lids off the tomatoes, scoop out and chop the pulp, and mix it in a dish with the rice, boiling water and salt.
    Mix the meat with the minced onion, garlic, parsley, salt and pepper. Fill the tomatoes, replace the lids, set on the rice and drizzle with the oil.
    Bake covered for 30 minutes, then uncovered for 20 minutes, until the rice is tender and the filling reaches 74°C.
  fr: |
    Tomates farcies au riz
    Chauffez le four à 180°C. Décalottez et évidez les tomates. Mêlez la pulpe hachée au riz, à l’eau bouillante et à du sel dans un plat.
    Mélangez la viande, l’oignon, l’ail et le persil hachés, du sel et du poivre. Farcissez les tomates, coiffez-les, posez-les sur le riz et huilez.
    Cuisez 30 minutes à couvert, puis 20 minutes à découvert, jusqu’à ce que le riz soit tendre et la farce à 74°C.
  es: |
    Tomates rellenos de carne sobre arroz
    Calienta el horno a 180°C. Corta una tapa a los tomates, vacíalos y mezcla la pulpa picada en una fuente con el arroz, el agua hirviendo y sal.
    Mezcla la carne con la cebolla, el ajo y el perejil picados, sal y pimienta. Rellena, tapa, coloca sobre el arroz y riega con el aceite.
    Hornea 30 minutos cubierto y 20 minutos descubierto, hasta que el arroz esté tierno y el relleno alcance 74°C.
  ja: |
    トマトのファルシ
    オーブンを180°Cに温める。トマトの上部を切って中をくり抜き、刻んだ果肉を米、熱湯、塩と耐熱皿で混ぜる。
    ひき肉に刻んだ玉ねぎ、にんにく、パセリ、塩、こしょうを混ぜて詰め、上部をかぶせて米の上に並べ、油をかける。
    ホイルで覆って30分、外して20分、米がやわらかくなり肉の中心が74°Cになるまで焼く。
  ko: |
    토마토 파르시 (고기 채운 토마토)
    오븐을 180°C로 예열한다. 토마토 윗부분을 자르고 속을 파내 다진 뒤 그릇에 쌀, 끓는 물, 소금과 섞는다.
    고기에 다진 양파, 마늘, 파슬리, 소금, 후추를 섞어 채우고 윗부분을 덮어 쌀 위에 놓고 기름을 뿌린다.
    포일을 덮어 30분, 벗기고 20분, 쌀이 익고 고기 속이 74°C가 되도록 굽는다.
  zh: |
    法式酿番茄焗饭
    烤箱预热至180°C。番茄切下顶盖，挖出果肉切碎，在烤盘中与大米、沸水和盐拌匀。
    肉末加洋葱末、蒜末、欧芹碎、盐和黑胡椒拌匀，填入番茄，盖上顶盖，放在米上，淋油。
    盖锡纸烤30分钟，揭开再烤20分钟，至米熟、肉馅达74°C。

zucchini-and-rice-gratin:
  category: bake
  cuisine: french
  slots: [lunch, dinner]
  moods: [comforting, light]
  servings: 2
  minutes: 50
  colour: green
  ingredients: [zucchini 2 piece, cooked_rice 220 g, egg 2 piece, cheese 70 g, olive_oil 1 tbsp, salt, black_pepper]
  en: |
    Provençal zucchini and rice gratin
    Heat the oven to 190°C. Grate the zucchini and cook in the oil with salt over medium-high heat for 8 minutes, until soft.
    Off the heat, stir in the rice, then the beaten eggs, pepper and half of the grated cheese.
    Spread in a dish, top with the remaining cheese and bake for 25 minutes, until set, golden and steaming hot throughout.
  fr: |
    Gratin de courgettes au riz
    Chauffez le four à 190°C. Râpez les courgettes et faites-les fondre 8 minutes à feu assez vif dans l’huile, avec du sel.
    Hors du feu, ajoutez le riz, puis les œufs battus, du poivre et la moitié du fromage râpé.
    Étalez dans un plat, parsemez du reste de fromage et cuisez 25 minutes, jusqu’à ce que ce soit pris, doré et brûlant à cœur.
  es: |
    Gratinado de calabacín y arroz
    Calienta el horno a 190°C. Ralla los calabacines y rehógalos en el aceite con sal 8 minutos a fuego medio-alto.
    Fuera del fuego, añade el arroz, los huevos batidos, pimienta y la mitad del queso rallado.
    Extiende en una fuente, cubre con el resto del queso y hornea 25 minutos, hasta que cuaje, se dore y humee por dentro.
  ja: |
    ズッキーニとご飯のグラタン
    オーブンを190°Cに温める。ズッキーニを粗くおろし、油と塩で強めの中火で8分炒める。
    火を止め、ご飯、溶き卵、こしょう、おろしたチーズの半量を混ぜる。
    耐熱皿に広げて残りのチーズをかけ、中まで熱々になって固まるまで25分焼く。
  ko: |
    주키니 라이스 그라탱
    오븐을 190°C로 예열한다. 주키니를 채 쳐 기름과 소금에 중강불로 8분 볶는다.
    불을 끄고 밥, 푼 달걀, 후추, 간 치즈 절반을 섞는다.
    그릇에 펴고 남은 치즈를 뿌려 속까지 뜨겁고 굳을 때까지 25분 굽는다.
  zh: |
    普罗旺斯西葫芦焗饭
    烤箱预热至190°C。西葫芦擦丝，加油和盐中大火炒8分钟至软。
    离火，拌入米饭、蛋液、黑胡椒和一半奶酪丝。
    铺入烤盘，撒剩余奶酪，烤25分钟至凝固金黄、中心热透。

salt-cod-brandade:
  category: bake
  cuisine: french
  slots: [lunch, dinner]
  moods: [comforting, adventurous]
  servings: 4
  minutes: 55
  colour: cream
  ingredients: [salt_cod 400 g, potato 800 g, milk 300 ml, garlic 4 clove, olive_oil 7 tbsp, black_pepper]
  en: |
    Brandade (salt cod and potato gratin)
    Use desalted salt cod; if it is still salted, soak it in the fridge a day ahead, changing the water often. Boil the peeled potatoes for 20 minutes, until soft.
    Poach the salt cod and garlic in the milk over low heat for 10 minutes, until it flakes, then remove the skin and bones.
    Mash the salt cod, garlic and potatoes, beating in the oil, pepper and enough of the milk to make it supple.
    Spread in a dish and bake at 220°C for 15 minutes, until golden.
  fr: |
    Brandade de morue parmentière
    Prenez de la morue dessalée, ou faites-la tremper au frais dès la veille en changeant souvent l’eau. Cuisez les pommes de terre pelées 20 minutes à l’eau.
    Pochez la morue et l’ail dans le lait 10 minutes à feu doux, jusqu’à ce qu’elle s’effeuille, puis ôtez peau et arêtes.
    Écrasez morue, ail et pommes de terre en incorporant l’huile, du poivre et assez de lait pour assouplir.
    Étalez dans un plat et dorez à 220°C pendant 15 minutes.
  es: |
    Brandada de bacalao gratinada
    Usa bacalao desalado, o remójalo en la nevera desde la víspera cambiando el agua a menudo. Cuece las patatas peladas 20 minutos, hasta que estén tiernas.
    Escalfa el bacalao y los ajos en la leche 10 minutos a fuego bajo, hasta que se separe en lascas, y quita piel y espinas.
    Aplasta bacalao, ajos y patatas, ligando con el aceite, pimienta y la leche que admita.
    Extiende en una fuente y gratina a 220°C durante 15 minutos.
  ja: |
    ブランダード（塩だらとじゃがいものグラタン）
    たらは塩抜き済みのものを使う（塩漬けのままなら前日から冷蔵庫で水に浸し、何度か水を替える）。皮をむいたじゃがいもを20分ゆでる。
    たらとにんにくを牛乳で弱火で10分、身がほぐれるまで煮て、皮と骨を除く。
    たら、にんにく、じゃがいもをつぶし、油、こしょう、煮汁適量を加えてなめらかに練る。
    耐熱皿に広げ、220°Cで15分こんがり焼く。
  ko: |
    브랑다드 (염장 대구 감자 그라탱)
    대구는 소금기를 뺀 것을 쓴다(염장 상태면 전날부터 냉장고에서 물을 자주 갈며 담가 둔다). 껍질 벗긴 감자를 20분 삶는다.
    대구와 마늘을 우유에 넣고 약불로 10분, 살이 부서질 때까지 익혀 껍질과 가시를 없앤다.
    대구, 마늘, 감자를 으깨며 기름, 후추, 끓인 우유 적당량을 섞어 부드럽게 만든다.
    그릇에 펴 담고 220°C에서 15분 노릇하게 굽는다.
  zh: |
    法式咸鳕鱼焗土豆泥
    选用已泡去盐分的咸鳕鱼（未泡的需提前一天冷藏浸泡，勤换水）。土豆去皮煮20分钟至软。
    鳕鱼和蒜在牛奶中小火煮10分钟，至鱼肉能散开，去皮去刺。
    鱼、蒜和土豆一起压碎，搅入油、黑胡椒和适量煮鱼的牛奶，至柔滑。
    铺入烤盘，以220°C烤15分钟至金黄。

baked-camembert-with-potatoes:
  category: bake
  cuisine: french
  slots: [dinner]
  moods: [comforting]
  servings: 2
  minutes: 45
  colour: cream
  ingredients: [camembert 250 g, potato 500 g, apple 1 piece, rosemary 1 sprig optional, olive_oil 1 tbsp, salt, black_pepper]
  en: |
    Baked Camembert with roast potatoes and apple
    Cut the potatoes into bite-size pieces, toss with the oil and salt, and roast at 200°C for 20 minutes.
    Score the Camembert, set it in a small dish with rosemary and pepper, and add apple wedges to the potatoes.
    Bake both for 15 minutes, until the potatoes are tender and the cheese is molten enough for dipping.
  fr: |
    Camembert rôti, pommes de terre et pomme
    Coupez les pommes de terre en bouchées, huilez, salez et rôtissez à 200°C pendant 20 minutes.
    Quadrillez le camembert, posez-le dans un petit plat avec romarin et poivre, et ajoutez la pomme en quartiers aux pommes de terre.
    Enfournez le tout 15 minutes, jusqu’à pouvoir tremper les morceaux tendres dans le fromage coulant.
  es: |
    Camembert al horno con patatas y manzana
    Trocea las patatas, mézclalas con el aceite y sal y ásalas a 200°C durante 20 minutos.
    Haz unos cortes al camembert, ponlo en una cazuelita con romero y pimienta y añade la manzana en gajos a las patatas.
    Hornea todo 15 minutos, hasta que las patatas estén tiernas y el queso fundido para mojar.
  ja: |
    焼きカマンベールとローストポテト
    じゃがいもをひと口大に切って油と塩をまぶし、200°Cで20分焼く。
    カマンベールに切り目を入れて小さな耐熱皿に置き、ローズマリーとこしょうをのせる。じゃがいもにくし形のりんごを加える。
    ともに15分焼き、とろけたチーズをやわらかくなった具につけて食べる。
  ko: |
    구운 카망베르와 감자, 사과
    감자를 한입 크기로 썰어 기름과 소금에 버무리고 200°C에서 20분 굽는다.
    카망베르에 칼집을 내 작은 그릇에 담고 로즈마리와 후추를 올린다. 감자에는 웨지로 썬 사과를 더한다.
    함께 15분 구워 익은 감자와 사과를 녹은 치즈에 찍어 먹는다.
  zh: |
    烤卡芒贝尔配土豆苹果
    土豆切小块，拌油和盐，以200°C烤20分钟。
    奶酪表面划口，放入小烤碗，加迷迭香和黑胡椒；苹果切角，加到土豆里。
    一起再烤15分钟，至土豆熟软、奶酪融化，蘸着吃。

coquillettes-with-ham:
  category: pasta
  cuisine: french
  slots: [lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 15
  colour: cream
  ingredients: [pasta 180 g, ham 3 slice, cheese 60 g, butter 25 g, salt, black_pepper]
  en: |
    Coquillettes au jambon (buttered pasta with ham)
    Boil the pasta, a small shape if you have one, in salted water for about 8 minutes, until tender. Drain, saving a ladle of the water.
    Over low heat, stir in the butter, grated cheese and saved water for 1 minute, until creamy.
    Fold in the diced ham and add pepper.
  fr: |
    Coquillettes au jambon
    Cuisez les pâtes environ 8 minutes à l’eau bouillante salée. Égouttez-les en gardant une louche d’eau.
    À feu doux, liez-les 1 minute avec le beurre, le fromage râpé et l’eau réservée.
    Ajoutez le jambon en petits dés et poivrez.
  es: |
    Coditos con jamón, mantequilla y queso
    Cuece la pasta en agua con sal unos 8 minutos, hasta que esté tierna. Escúrrela y guarda un cazo del agua.
    A fuego bajo, remuévela 1 minuto con la mantequilla, el queso rallado y el agua, hasta que quede cremosa.
    Añade el jamón en daditos y pimienta.
  ja: |
    ハムとチーズのコキエット
    パスタ（あれば小粒のもの）を約8分塩ゆでし、ゆで汁をお玉一杯残して湯をきる。
    弱火でバター、おろしたチーズ、ゆで汁と1分混ぜ、とろりとさせる。
    角切りのハムを混ぜ、こしょうをふる。
  ko: |
    햄 치즈 코키예트 파스타
    파스타(되도록 작은 것)를 소금물에 약 8분 삶고 면수 한 국자를 남겨 건진다.
    약불에서 버터, 간 치즈, 면수와 1분 저어 크리미하게 만든다.
    잘게 썬 햄을 섞고 후추를 뿌린다.
  zh: |
    法式火腿黄油小弯管面
    意面（小粒的最好）在盐水中煮约8分钟至熟，留一勺面汤后沥干。
    小火加黄油、奶酪丝和面汤，搅1分钟至浓滑。
    拌入火腿丁，撒黑胡椒。
