tortilla-de-patatas:
  category: eggs
  cuisine: spanish
  slots: [breakfast, lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 40
  colour: golden
  loved: true
  ingredients: [potato 400 g, egg 5 piece, onion 1 piece, olive_oil 4 tbsp, salt]
  en: |
    Tortilla de patatas (Spanish omelette)
    Peel and thinly slice the potatoes and onion. Cook in oil 1 cm deep over medium-low heat for 20 minutes, until soft, then drain.
    Stir into the beaten eggs with salt and leave for 5 minutes.
    Cook in a small oiled pan over medium-low heat for 5 minutes. Turn with a plate and cook for 4 minutes more, until set in the middle.
  fr: |
    Tortilla espagnole aux pommes de terre
    Pelez et émincez les pommes de terre et l’oignon. Faites-les confire dans 1 cm d’huile 20 minutes à feu assez doux, puis égouttez.
    Mêlez-les aux œufs battus et salés, et laissez reposer 5 minutes.
    Cuisez 5 minutes à feu assez doux dans une petite poêle huilée. Retournez avec une assiette et laissez prendre à cœur 4 minutes.
  es: |
    Tortilla de patatas
    Pela y lamina las patatas y la cebolla. Póchalas en 1 cm de aceite 20 minutos a fuego medio-bajo y escúrrelas.
    Mézclalas con los huevos batidos y sal y deja reposar 5 minutos.
    Cuaja en una sartén pequeña aceitada 5 minutos a fuego medio-bajo. Dale la vuelta con un plato y hazla 4 minutos más, hasta que cuaje el centro.
  ja: |
    スペイン風オムレツ
    じゃがいもと玉ねぎの皮をむいて薄切りにし、深さ1cmの油で弱めの中火で20分やわらかく煮て油をきる。
    塩を加えた溶き卵に混ぜ、5分おく。
    油をひいた小さめのフライパンで弱めの中火で5分焼く。皿で返し、中心が固まるまで4分焼く。
  ko: |
    스페인식 감자 오믈렛
    감자와 양파는 껍질을 벗겨 얇게 썰고 1cm 깊이의 기름에 중약불로 20분 익혀 건진다.
    소금 넣어 푼 달걀에 섞어 5분 둔다.
    기름 두른 작은 팬에 중약불로 5분 굽고 접시로 뒤집어 속이 굳도록 4분 더 굽는다.
  zh: |
    西班牙土豆蛋饼
    土豆和洋葱去皮切薄片，在1厘米深的油中以中小火浸炸20分钟至软，沥油。
    拌入加盐的蛋液，静置5分钟。
    小平底锅抹油，中小火煎5分钟，借盘子翻面，再煎4分钟至中心凝固。

pan-con-tomate:
  category: toast
  cuisine: spanish
  slots: [breakfast]
  moods: [quick, light]
  servings: 2
  minutes: 8
  colour: red
  loved: true
  ingredients: [bread 4 slice, tomato 2 piece, garlic 1 clove, olive_oil 2 tbsp, salt]
  en: |
    Pan con tomate (Spanish tomato toast)
    Halve the tomatoes and grate the flesh coarsely, discarding the skins.
    Toast the bread for 3 minutes, until crisp, and rub lightly with the cut garlic.
    Spoon on the tomato, then the oil and a little salt.
  fr: |
    Pain à la tomate
    Coupez les tomates en deux et râpez leur chair, sans la peau.
    Grillez le pain 3 minutes et frottez-le légèrement d’ail.
    Couvrez de tomate, arrosez d’huile et salez.
  es: |
    Pan con tomate
    Parte los tomates por la mitad y rállalos, desechando la piel.
    Tuesta el pan 3 minutos y frótalo ligeramente con el ajo.
    Reparte el tomate, riega con el aceite y sala.
  ja: |
    パン・コン・トマテ
    トマトを半分に切って粗くすりおろし、皮は除く。
    パンを3分カリッと焼き、にんにくの切り口を軽くこすりつける。
    トマトをのせ、油と塩をかける。
  ko: |
    판 콘 토마테
    토마토를 반 갈라 강판에 굵게 갈고 껍질은 버린다.
    빵을 3분 바삭하게 굽고 마늘 단면을 살짝 문지른다.
    토마토를 얹고 기름과 소금을 뿌린다.
  zh: |
    西班牙番茄面包
    番茄对切，擦成粗泥，去掉皮。
    面包烤3分钟至脆，用蒜的切面轻擦。
    铺上番茄泥，淋油撒盐。

huevos-rotos:
  category: eggs
  cuisine: spanish
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 30
  colour: golden
  ingredients: [egg 4 piece, potato 500 g, cured_ham 60 g, olive_oil 4 tbsp, salt]
  en: |
    Huevos rotos (broken eggs over potatoes and ham)
    Cut the potatoes into sticks and fry in oil 2 cm deep over medium heat for 12 minutes, then on high for 3 minutes, until golden. Drain and salt.
    Pour off most of the oil and fry the eggs for 3 minutes, basting, until set and lacy.
    Pile the eggs and ham on the potatoes and cut through everything at the table.
  fr: |
    Huevos rotos (œufs cassés, frites et jambon cru)
    Taillez les pommes de terre en bâtonnets et faites-les frire dans 2 cm d’huile 12 minutes à feu moyen, puis 3 minutes à feu vif. Égouttez et salez.
    Retirez presque toute l’huile et faites frire les œufs 3 minutes en les arrosant, jusqu’à ce qu’ils soient pris.
    Posez œufs et jambon sur les frites et coupez le tout à table.
  es: |
    Huevos rotos con jamón
    Corta las patatas en bastones y fríelas en 2 cm de aceite 12 minutos a fuego medio y 3 minutos a fuego fuerte. Escurre y sala.
    Retira casi todo el aceite y fríe los huevos 3 minutos, regándolos, hasta que cuajen con puntilla.
    Pon los huevos y el jamón sobre las patatas y rómpelos en la mesa.
  ja: |
    ウエボス・ロトス（くずし卵のせポテト）
    じゃがいもを棒状に切り、深さ2cmの油で中火で12分、強火で3分揚げる。油をきって塩をふる。
    油を少し残し、卵に油をかけながら固まるまで3分揚げ焼きにする。
    ポテトに卵と生ハムをのせ、食卓で切りくずす。
  ko: |
    우에보스 로토스 (달걀 하몽 감자)
    감자를 막대 모양으로 썰어 2cm 깊이의 기름에 중불로 12분, 센 불로 3분 튀겨 건지고 소금을 뿌린다.
    기름을 조금만 남기고 달걀에 끼얹어 가며 굳을 때까지 3분 부친다.
    감자 위에 달걀과 생햄을 올리고 식탁에서 잘라 섞는다.
  zh: |
    西班牙火腿碎蛋薯条
    土豆切条，在2厘米深的油中以中火炸12分钟，再大火炸3分钟至金黄，沥油撒盐。
    留少许油，边淋油边煎蛋3分钟，至凝固、边缘焦脆。
    把蛋和火腿放在薯条上，上桌后切碎拌开。

revuelto-with-asparagus-and-shrimp:
  category: eggs
  cuisine: spanish
  slots: [lunch, dinner]
  moods: [quick, light]
  servings: 2
  minutes: 15
  colour: golden
  ingredients: [egg 4 piece, asparagus 200 g, shrimp 150 g, garlic 2 clove, olive_oil 2 tbsp, salt]
  en: |
    Revuelto (Spanish scramble with asparagus and shrimp)
    Trim the asparagus, cut into short lengths and fry in the oil over medium heat for 5 minutes.
    Add the sliced garlic, peeled shrimp and salt, and cook for 3 minutes, until the shrimp are opaque.
    Crack in the eggs and stir over low heat for 2 minutes, until set in soft folds.
  fr: |
    Œufs brouillés aux asperges et aux crevettes
    Parez les asperges, tronçonnez-les et faites-les sauter dans l’huile 5 minutes à feu moyen.
    Ajoutez l’ail émincé, les crevettes décortiquées et du sel, et cuisez 3 minutes, jusqu’à ce qu’elles soient opaques.
    Cassez-y les œufs et remuez 2 minutes à feu doux, jusqu’à ce qu’ils soient pris.
  es: |
    Revuelto de espárragos y gambas
    Limpia y trocea los espárragos y saltéalos en el aceite 5 minutos a fuego medio.
    Añade el ajo laminado, las gambas peladas y sal y cocina 3 minutos, hasta que estén opacas.
    Casca los huevos y remueve 2 minutos a fuego bajo, hasta que cuajen.
  ja: |
    アスパラとえびのレブエルト（卵炒め）
    アスパラは根元を落として短く切り、油で中火で5分炒める。
    薄切りのにんにく、むきえび、塩を加え、えびの色が変わるまで3分炒める。
    卵を割り入れ、弱火で2分、ふんわり固まるまで混ぜる。
  ko: |
    아스파라거스 새우 레부엘토 (달걀볶음)
    아스파라거스는 밑동을 잘라 짧게 썰고 기름에 중불로 5분 볶는다.
    편 마늘, 깐 새우, 소금을 넣고 새우가 불투명해지도록 3분 볶는다.
    달걀을 깨 넣고 약불에서 2분, 부드럽게 굳을 때까지 젓는다.
  zh: |
    西班牙芦笋虾仁炒蛋
    芦笋去老根切段，用油中火炒5分钟。
    加蒜片、虾仁和盐，炒3分钟至虾仁不透明。
    打入鸡蛋，小火翻炒2分钟至凝固。

huevos-a-la-flamenca:
  category: eggs
  cuisine: spanish
  slots: [breakfast, lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 35
  colour: red
  ingredients: [egg 4 piece, canned_tomato 400 g, chorizo 70 g, peas 100 g, onion 1 piece, olive_oil 1 tbsp, salt]
  en: |
    Huevos a la flamenca (baked eggs with chorizo and peas)
    Heat the oven to 200°C. Soften the chopped onion in the oil over medium heat for 6 minutes.
    Add the tomatoes, peas and salt, simmer for 10 minutes, until thick, and divide between baking dishes.
    Crack in the eggs, ring with thin chorizo slices and bake for 12 minutes, until the eggs are set and the chorizo sizzles.
  fr: |
    Œufs à la flamenca
    Chauffez le four à 200°C. Faites fondre l’oignon haché dans l’huile 6 minutes à feu moyen.
    Ajoutez tomates, petits pois et sel, laissez épaissir 10 minutes et répartissez dans des cassolettes.
    Cassez-y les œufs, entourez de fines rondelles de chorizo et enfournez 12 minutes, jusqu’à ce qu’ils soient pris.
  es: |
    Huevos a la flamenca
    Calienta el horno a 200°C. Pocha la cebolla picada en el aceite 6 minutos a fuego medio.
    Añade el tomate, los guisantes y sal, deja espesar 10 minutos y reparte en cazuelitas.
    Casca los huevos, rodéalos de rodajas finas de chorizo y hornea 12 minutos, hasta que cuajen.
  ja: |
    フラメンカエッグ
    オーブンを200°Cに温める。刻んだ玉ねぎを油で中火で6分炒める。
    トマト、グリーンピース、塩を加えて10分煮詰め、耐熱皿に分ける。
    卵を割り入れて薄切りのチョリソーを並べ、卵が固まるまで12分焼く。
  ko: |
    플라멩카 에그
    오븐을 200°C로 예열한다. 다진 양파를 기름에 중불로 6분 볶는다.
    토마토, 완두콩, 소금을 넣고 10분 졸여 오븐 그릇에 나눠 담는다.
    달걀을 깨 넣고 얇게 썬 초리조를 둘러 달걀이 굳도록 12분 굽는다.
  zh: |
    弗拉门戈烤蛋
    烤箱预热至200°C。洋葱碎用油中火炒6分钟。
    加番茄、豌豆和盐，煮10分钟至浓稠，分装进小烤盘。
    打入鸡蛋，围上辣香肠薄片，烤12分钟至蛋凝固。

shepherds-migas:
  category: skillet
  cuisine: spanish
  slots: [breakfast, lunch]
  moods: [adventurous, comforting]
  servings: 2
  minutes: 55
  colour: orange
  ingredients: [bread 200 g, chorizo 80 g, garlic 4 clove, grape 150 g, water 70 ml, olive_oil 2 tbsp, salt]
  en: |
    Migas del pastor (fried bread with chorizo and grapes)
    Cut the bread, best when stale, into tiny cubes. Sprinkle with the water and a little salt, cover and leave for 30 minutes.
    Fry the crushed garlic and diced chorizo in the oil over medium heat for 5 minutes, until cooked through.
    Add the bread and keep turning for 15 minutes, until loose and golden. Serve with the grapes.
  fr: |
    Migas du berger au chorizo et au raisin
    Coupez le pain, rassis de préférence, en tout petits dés. Aspergez d’eau un peu salée, couvrez et attendez 30 minutes.
    Faites bien cuire l’ail écrasé et le chorizo en dés dans l’huile, 5 minutes à feu moyen.
    Ajoutez le pain et remuez 15 minutes, jusqu’à ce qu’il soit doré et détaché. Servez avec le raisin.
  es: |
    Migas del pastor con uvas
    Pica el pan, mejor si es de días, en daditos. Salpícalo con el agua y un poco de sal, tapa y deja 30 minutos.
    Fríe bien los ajos chafados y el chorizo en dados en el aceite 5 minutos a fuego medio.
    Añade el pan y voltéalo 15 minutos, hasta que quede suelto y dorado. Sirve con las uvas.
  ja: |
    ミガス（パンとチョリソーの炒めもの）
    パン（固くなったものがよい）を細かい角切りにし、水と塩少々をふって覆い、30分おく。
    つぶしたにんにくと角切りのチョリソーを油で中火で5分炒め、火を通す。
    パンを加え、パラリと色づくまで15分炒める。ぶどうを添える。
  ko: |
    미가스 (초리조 빵 볶음)
    빵(굳은 것이 좋다)을 잘게 썰어 물과 소금을 조금 뿌리고 덮어 30분 둔다.
    으깬 마늘과 깍둑 썬 초리조를 기름에 중불로 5분 볶아 익힌다.
    빵을 넣고 고슬고슬 노릇해지도록 15분 볶는다. 포도를 곁들인다.
  zh: |
    牧羊人香肠炒面包粒
    面包（放干的更好）切小丁，洒水和少许盐，盖好放30分钟。
    拍碎的蒜和辣香肠丁用油中火炒5分钟至熟透。
    加面包不停翻炒15分钟，至松散金黄，配葡萄吃。

zarangollo:
  category: eggs
  cuisine: spanish
  slots: [breakfast, lunch, dinner]
  moods: [light]
  servings: 2
  minutes: 35
  colour: green
  ingredients: [zucchini 2 piece, egg 4 piece, onion 1 piece, olive_oil 3 tbsp, salt]
  en: |
    Zarangollo (Murcian zucchini and eggs)
    Soften the finely sliced onion in the oil over medium-low heat for 8 minutes.
    Add the thinly sliced zucchini and salt, and cook for 18 minutes, until collapsing and no longer watery.
    Crack in the eggs and fold for 3 minutes, until set.
  fr: |
    Zarangollo (brouillade de courgettes)
    Faites fondre l’oignon émincé dans l’huile 8 minutes à feu assez doux.
    Ajoutez les courgettes en fines rondelles, salez et laissez compoter 18 minutes, jusqu’à évaporation de leur eau.
    Cassez-y les œufs et remuez 3 minutes, jusqu’à ce qu’ils soient pris.
  es: |
    Zarangollo murciano
    Pocha la cebolla en juliana en el aceite 8 minutos a fuego medio-bajo.
    Añade el calabacín en láminas y sal y cocina 18 minutos, hasta que se deshaga y pierda el agua.
    Casca los huevos y remueve 3 minutos, hasta que cuajen.
  ja: |
    サランゴージョ（ズッキーニの卵炒め）
    薄切りの玉ねぎを油で弱めの中火で8分炒める。
    薄切りのズッキーニと塩を加え、くたっとして水気が飛ぶまで18分炒める。
    卵を割り入れ、固まるまで3分混ぜる。
  ko: |
    사랑고요 (주키니 달걀볶음)
    채 썬 양파를 기름에 중약불로 8분 볶는다.
    얇게 썬 주키니와 소금을 넣고 푹 무르고 물기가 없어지도록 18분 볶는다.
    달걀을 깨 넣고 굳을 때까지 3분 섞는다.
  zh: |
    穆尔西亚西葫芦炒蛋
    洋葱丝用油中小火炒8分钟。
    加西葫芦薄片和盐，炒18分钟至软烂收干。
    打入鸡蛋，翻拌3分钟至凝固。

gambas-al-ajillo:
  category: skillet
  cuisine: spanish
  slots: [lunch, dinner]
  moods: [quick]
  servings: 2
  minutes: 12
  colour: pink
  loved: true
  ingredients: [shrimp 300 g, garlic 6 clove, bread 4 slice, dried_chili 1 piece optional, olive_oil 5 tbsp, salt]
  en: |
    Gambas al ajillo (garlic shrimp)
    Peel the shrimp, dry them well and add salt.
    Warm the sliced garlic and chili in the oil over medium-low heat for 3 minutes, until barely golden.
    Turn the heat to high and fry the shrimp for 3 minutes, until opaque. Serve sizzling, with the bread for the oil.
  fr: |
    Gambas à l’ail
    Décortiquez les crevettes, séchez-les bien et salez.
    Faites blondir l’ail émincé et le piment dans l’huile 3 minutes à feu assez doux.
    Saisissez-y les crevettes 3 minutes à feu vif, jusqu’à ce qu’elles soient opaques. Servez grésillant, avec le pain pour saucer.
  es: |
    Gambas al ajillo
    Pela las gambas, sécalas bien y sálalas.
    Dora apenas el ajo laminado y la guindilla en el aceite 3 minutos a fuego medio-bajo.
    Sube el fuego y fríe las gambas 3 minutos, hasta que estén opacas. Sirve enseguida con el pan para mojar.
  ja: |
    えびのアヒージョ
    えびは殻をむき、水気をよくふいて塩をふる。
    薄切りのにんにくと唐辛子を油で弱めの中火で3分、薄く色づくまで熱する。
    強火にしてえびを入れ、中まで白くなるまで3分煮る。熱々にパンを添える。
  ko: |
    감바스 알 아히요
    새우는 껍질을 까고 물기를 잘 닦아 소금을 뿌린다.
    편 마늘과 건고추를 기름에 중약불로 3분, 살짝 노릇해지도록 익힌다.
    센 불로 올려 새우를 불투명해질 때까지 3분 익힌다. 뜨거울 때 빵과 낸다.
  zh: |
    西班牙蒜香虾
    虾去壳，擦干后撒盐。
    蒜片和干辣椒用油中小火煸3分钟至微黄。
    转大火下虾，煎3分钟至不透明，趁热配面包蘸油吃。

patatas-a-lo-pobre:
  category: skillet
  cuisine: spanish
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 40
  colour: golden
  ingredients: [potato 600 g, bell_pepper 2 piece, onion 1 piece, vinegar 1 tbsp, olive_oil 5 tbsp, salt]
  en: |
    Patatas a lo pobre (slow-fried potatoes and peppers)
    Peel the potatoes and slice 5 mm thick. Cut the bell peppers and onion into strips.
    Turn everything in the oil with salt, cover and cook over medium-low heat for 25 minutes, stirring now and then, until tender.
    Uncover, brown on high for 5 minutes and sprinkle with the vinegar.
  fr: |
    Pommes de terre du pauvre aux poivrons
    Pelez les pommes de terre et tranchez-les à 5 mm. Coupez poivrons et oignon en lanières.
    Enrobez le tout d’huile, salez, couvrez et laissez confire 25 minutes à feu assez doux, en remuant parfois.
    Découvrez, dorez 5 minutes à feu vif et arrosez de vinaigre.
  es: |
    Patatas a lo pobre
    Pela las patatas y córtalas en rodajas de 5 mm. Corta los pimientos y la cebolla en tiras.
    Mezcla todo con el aceite y sal, tapa y pocha 25 minutos a fuego medio-bajo, moviendo a ratos, hasta que esté tierno.
    Destapa, dora 5 minutos a fuego fuerte y rocía con el vinagre.
  ja: |
    じゃがいもとパプリカのオイル蒸し焼き
    じゃがいもは皮をむいて5mm厚さに、パプリカと玉ねぎは細切りにする。
    油と塩をからめてふたをし、ときどき混ぜながら弱めの中火で25分、やわらかくなるまで火を通す。
    ふたを外して強火で5分焼きつけ、酢をふる。
  ko: |
    파타타스 아 로 포브레 (감자 파프리카 볶음)
    감자는 껍질을 벗겨 5mm 두께로, 파프리카와 양파는 채 썬다.
    기름과 소금에 버무려 덮고 가끔 저으며 중약불에 25분 부드럽게 익힌다.
    뚜껑을 열고 센 불에 5분 노릇하게 구워 식초를 뿌린다.
  zh: |
    西班牙甜椒焖土豆
    土豆去皮，切5毫米的片；甜椒和洋葱切条。
    加油和盐拌匀，加盖中小火焖25分钟至软，不时翻动。
    开盖大火煎5分钟至上色，淋醋。

escalivada-on-toast:
  category: toast
  cuisine: spanish
  slots: [lunch, dinner]
  moods: [light, adventurous]
  servings: 2
  minutes: 75
  colour: red
  ingredients: [eggplant 1 piece, bell_pepper 2 piece, onion 1 piece, bread 4 slice, olive_oil 3 tbsp, salt]
  en: |
    Escalivada (Catalan roast vegetables) on toast
    Prick the eggplant, halve the onion and rub them and the bell peppers with a little oil. Roast at 210°C for 50 minutes, until charred and soft.
    Cover for 15 minutes, then peel, remove the pepper seeds and tear everything into strips.
    Toss with the remaining oil and salt, and heap on the toasted bread.
  fr: |
    Tartines d’escalivade
    Piquez l’aubergine, coupez l’oignon en deux et huilez-les légèrement avec les poivrons. Rôtissez à 210°C pendant 50 minutes, jusqu’à ce que la peau noircisse.
    Couvrez 15 minutes, puis pelez, épépinez les poivrons et déchirez le tout en lanières.
    Assaisonnez du reste d’huile et de sel, et servez sur le pain grillé.
  es: |
    Tostas de escalivada
    Pincha la berenjena, parte la cebolla y úntalas, junto con los pimientos, con un poco de aceite. Asa a 210°C durante 50 minutos, hasta que estén tostados y blandos.
    Tapa 15 minutos, pela, despepita los pimientos y haz tiras.
    Aliña con el resto del aceite y sal y sirve sobre el pan tostado.
  ja: |
    エスカリバーダ（焼き野菜）のトースト
    なすに穴をあけ、玉ねぎは半分に切り、パプリカとともに油少々を塗る。210°Cで50分、皮が焦げるまで焼く。
    覆って15分蒸らし、皮とパプリカの種を除いて細く裂く。
    残りの油と塩であえ、焼いたパンにのせる。
  ko: |
    에스칼리바다 (구운 채소) 토스트
    가지에 구멍을 내고 양파는 반 갈라 파프리카와 함께 기름을 조금 바른다. 210°C에서 50분, 껍질이 그을리도록 굽는다.
    덮어 15분 두었다가 껍질과 파프리카 씨를 없애고 길게 찢는다.
    남은 기름과 소금에 버무려 구운 빵에 올린다.
  zh: |
    加泰罗尼亚烤蔬菜面包
    茄子扎孔，洋葱对切，与甜椒一起抹少许油，以210°C烤50分钟至皮焦肉软。
    盖住焖15分钟，剥皮，甜椒去籽，全部撕成条。
    拌入余油和盐，堆在烤面包上。

gazpacho:
  category: soup
  cuisine: spanish
  slots: [lunch, dinner]
  moods: [light]
  servings: 2
  minutes: 75
  colour: red
  loved: true
  ingredients: [tomato 6 piece, cucumber 0.5 piece, bell_pepper 0.5 piece, bread 2 slice, garlic 1 clove, vinegar 1 tbsp, water 100 ml, olive_oil 4 tbsp, salt]
  en: |
    Gazpacho
    Chop the tomatoes, peeled cucumber and bell pepper, saving a spoonful of each for the top.
    Blend with the bread, garlic, vinegar, water and salt for 2 minutes, then blend in the oil until creamy.
    Sieve, chill for 60 minutes and serve with the saved vegetables, finely diced.
  fr: |
    Gaspacho andalou
    Coupez les tomates, le concombre pelé et le poivron, en gardant une cuillerée de chaque.
    Mixez 2 minutes avec le pain, l’ail, le vinaigre, l’eau et du sel, puis émulsionnez avec l’huile.
    Passez, réfrigérez 60 minutes et servez avec les légumes réservés en petits dés.
  es: |
    Gazpacho andaluz
    Trocea los tomates, el pepino pelado y el pimiento y aparta una cucharada de cada uno.
    Tritura 2 minutos con el pan, el ajo, el vinagre, el agua y sal y emulsiona con el aceite.
    Cuela, enfría 60 minutos y sirve con la verdura reservada bien picada.
  ja: |
    ガスパチョ
    トマト、皮をむいたきゅうり、パプリカをざく切りにし、飾り用に少しずつ取り分ける。
    パン、にんにく、酢、水、塩と2分ミキサーにかけ、油を加えてなめらかにする。
    こして60分冷やし、細かく切った飾りの野菜をのせる。
  ko: |
    가스파초
    토마토, 껍질 벗긴 오이, 파프리카를 썰고 고명용으로 조금씩 남긴다.
    빵, 마늘, 식초, 물, 소금과 2분 갈고 기름을 넣어 부드럽게 더 간다.
    체에 내려 60분 차게 두고 남긴 채소를 잘게 썰어 올린다.
  zh: |
    西班牙番茄冷汤
    番茄、去皮黄瓜和甜椒切块，各留一勺作点缀。
    与面包、蒜、醋、水和盐一起搅打2分钟，再加油打至浓滑。
    过筛，冷藏60分钟，撒上切成细丁的蔬菜。

salmorejo:
  category: soup
  cuisine: spanish
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 75
  colour: orange
  ingredients: [tomato 5 piece, bread 110 g, garlic 1 clove, egg 2 piece, cured_ham 40 g optional, olive_oil 4 tbsp, salt]
  en: |
    Salmorejo (thick chilled tomato soup)
    Blend and sieve the tomatoes, then soak the torn bread in them for 10 minutes.
    Blend again with the garlic and salt, trickling in the oil until thick and smooth. Chill for 50 minutes.
    Meanwhile, boil the eggs for 10 minutes and cool. Peel, chop and scatter over the soup with the diced ham.
  fr: |
    Salmorejo de Cordoue
    Mixez et passez les tomates, puis faites-y tremper le pain en morceaux 10 minutes.
    Mixez de nouveau avec l’ail et du sel, en versant l’huile en filet. Réfrigérez cette crème 50 minutes.
    Faites durcir les œufs 10 minutes et refroidissez-les. Écalez, hachez et parsemez sur la soupe avec le jambon en dés.
  es: |
    Salmorejo cordobés
    Tritura y cuela los tomates y remoja en ellos el pan troceado 10 minutos.
    Tritura de nuevo con el ajo y sal, añadiendo el aceite en hilo, hasta que quede espeso y fino. Enfría 50 minutos.
    Cuece los huevos 10 minutos y enfríalos. Pélalos, pícalos y repártelos por encima con el jamón en taquitos.
  ja: |
    サルモレホ（濃厚な冷製トマトスープ）
    トマトをミキサーにかけてこし、ちぎったパンを10分浸す。
    にんにくと塩を加え、油を少しずつ注ぎながらなめらかに攪拌し、50分冷やす。
    卵を10分ゆでて冷まし、殻をむいて刻み、刻んだ生ハムとともにのせる。
  ko: |
    살모레호 (걸쭉한 토마토 냉수프)
    토마토를 갈아 체에 내리고 찢은 빵을 10분 담근다.
    마늘과 소금을 넣고 기름을 조금씩 부으며 곱게 갈아 50분 차게 둔다.
    달걀을 10분 삶아 식힌 뒤 까서 다지고 잘게 썬 생햄과 함께 올린다.
  zh: |
    科尔多瓦番茄浓冷汤
    番茄打碎过筛，放入撕碎的面包泡10分钟。
    加蒜和盐再打，边打边慢慢倒油，至浓稠细滑，冷藏50分钟。
    鸡蛋煮10分钟，过凉剥壳切碎，与火腿丁一起撒在汤上。

ajoblanco:
  category: soup
  cuisine: spanish
  slots: [lunch, dinner]
  moods: [adventurous]
  servings: 2
  minutes: 75
  colour: white
  ingredients: [almond 90 g, bread 70 g, garlic 1 clove, vinegar 1 tbsp, grape 120 g, water 450 ml, olive_oil 2 tbsp, salt]
  en: |
    Ajoblanco (chilled almond soup with grapes)
    Soak the crustless bread and blanched almonds in the cold water for 10 minutes.
    Blend with the garlic and salt for 3 minutes, until perfectly smooth, then blend in the oil and vinegar.
    Chill for 60 minutes and serve with the halved grapes.
  fr: |
    Ajoblanco (soupe froide d’amandes au raisin)
    Faites tremper la mie du pain et les amandes mondées 10 minutes dans l’eau froide.
    Mixez très finement 3 minutes avec l’ail et du sel, puis incorporez l’huile et le vinaigre.
    Réfrigérez 60 minutes et servez avec les grains de raisin coupés en deux.
  es: |
    Ajoblanco con uvas
    Remoja la miga del pan y las almendras peladas en el agua fría 10 minutos.
    Tritura con el ajo y sal 3 minutos, hasta que quede muy fino, y emulsiona con el aceite y el vinagre.
    Enfría 60 minutos y sirve con las uvas partidas.
  ja: |
    アホブランコ（アーモンドの冷製スープ）
    耳を除いたパンと皮なしアーモンドを冷水に10分浸す。
    にんにくと塩を加えて3分なめらかに攪拌し、油と酢を加えてさらに回す。
    60分冷やし、半分に切ったぶどうを浮かべる。
  ko: |
    아호블랑코 (아몬드 냉수프)
    테두리 뗀 빵과 껍질 벗긴 아몬드를 찬물에 10분 불린다.
    마늘, 소금과 3분 아주 곱게 갈고 기름과 식초를 넣어 더 간다.
    60분 차게 두었다가 반 가른 포도를 올린다.
  zh: |
    西班牙巴旦木冷汤
    去边面包和去皮巴旦木在冷水中泡10分钟。
    加蒜和盐搅打3分钟至极细，再打入油和醋。
    冷藏60分钟，放上对切的葡萄。

sopa-de-ajo:
  category: soup
  cuisine: spanish
  slots: [lunch, dinner]
  moods: [comforting, light, adventurous]
  servings: 2
  minutes: 30
  colour: orange
  ingredients: [bread 120 g, garlic 6 clove, egg 2 piece, paprika 2 tsp, water 850 ml, olive_oil 3 tbsp, salt]
  en: |
    Sopa de ajo (Castilian garlic soup)
    Fry the sliced garlic in the oil over medium-low heat for 2 minutes, then add the thinly sliced bread and turn for 4 minutes, until golden.
    Off the heat, stir in the paprika. Add the water and salt, and simmer for 15 minutes.
    Trail in the beaten eggs and cook for 2 minutes, until set in threads.
  fr: |
    Soupe à l’ail castillane
    Faites blondir l’ail émincé dans l’huile 2 minutes à feu assez doux, puis dorez-y le pain en fines tranches 4 minutes.
    Hors du feu, ajoutez le paprika. Versez l’eau, salez et laissez frémir 15 minutes.
    Versez les œufs battus en filet et laissez-les prendre 2 minutes.
  es: |
    Sopa de ajo
    Dora el ajo laminado en el aceite 2 minutos a fuego medio-bajo, añade el pan en rebanadas finas y rehógalo 4 minutos.
    Fuera del fuego, echa el pimentón. Añade el agua y sal y cuece 15 minutos.
    Vierte los huevos batidos en hilo y deja que cuajen 2 minutos.
  ja: |
    ソパ・デ・アホ（にんにくスープ）
    薄切りのにんにくを油で弱めの中火で2分炒め、薄切りのパンを加えて色づくまで4分炒める。
    火から外してパプリカパウダーを混ぜ、水と塩を加えて15分煮る。
    溶き卵を細く流し入れ、固まるまで2分煮る。
  ko: |
    소파 데 아호 (마늘 수프)
    편 마늘을 기름에 중약불로 2분 볶고 얇게 썬 빵을 넣어 노릇하게 4분 볶는다.
    불에서 내려 파프리카 가루를 섞고 물과 소금을 넣어 15분 끓인다.
    푼 달걀을 가늘게 둘러 붓고 굳도록 2분 끓인다.
  zh: |
    卡斯蒂利亚大蒜汤
    蒜片用油中小火煸2分钟，加面包薄片翻炒4分钟至金黄。
    离火拌入红椒粉，加水和盐，煮15分钟。
    淋入蛋液，煮2分钟至蛋花凝固。

ensalada-campera:
  category: salad
  cuisine: spanish
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 45
  colour: golden
  ingredients: [potato 450 g, canned_tuna 120 g, egg 2 piece, tomato 2 piece, bell_pepper 1 piece, vinegar 1.5 tbsp, olive_oil 3 tbsp, salt]
  en: |
    Ensalada campera (Spanish country potato salad)
    Boil the potatoes in their skins for 25 minutes, until tender, adding the eggs for the last 10 minutes.
    Cool both in cold water, peel and cut into chunks. Dice the tomatoes and bell pepper.
    Fold everything together with the tuna, oil, vinegar and salt.
  fr: |
    Salade campagnarde espagnole au thon
    Cuisez les pommes de terre en robe 25 minutes à l’eau, en ajoutant les œufs pour les 10 dernières minutes.
    Rafraîchissez, pelez et coupez le tout en morceaux. Taillez tomates et poivron en dés.
    Mélangez délicatement avec le thon, l’huile, le vinaigre et du sel.
  es: |
    Ensalada campera
    Cuece las patatas con piel 25 minutos, hasta que estén tiernas, y añade los huevos los últimos 10 minutos.
    Enfríalo todo en agua, pela y trocea. Pica los tomates y el pimiento.
    Mezcla con cuidado con el atún, el aceite, el vinagre y sal.
  ja: |
    スペインの田舎風ポテトサラダ
    じゃがいもを皮ごと25分ゆで、最後の10分は卵も一緒にゆでる。
    冷水で冷まして皮と殻をむき、大きめに切る。トマトとパプリカは角切りにする。
    すべてをツナ、油、酢、塩とさっくりあえる。
  ko: |
    스페인 시골풍 감자 샐러드
    감자를 껍질째 25분 삶고 마지막 10분은 달걀도 함께 삶는다.
    찬물에 식혀 껍질을 벗기고 큼직하게 썬다. 토마토와 파프리카는 깍둑 썬다.
    모두 참치, 기름, 식초, 소금과 살살 버무린다.
  zh: |
    西班牙乡村土豆沙拉
    土豆带皮煮25分钟至软，最后10分钟放入鸡蛋同煮。
    过凉后去皮剥壳切块，番茄和甜椒切丁。
    全部与金枪鱼、油、醋和盐轻轻拌匀。

galician-octopus:
  category: salad
  cuisine: spanish
  slots: [lunch, dinner]
  moods: [adventurous]
  servings: 2
  minutes: 75
  colour: red
  ingredients: [octopus 600 g, potato 400 g, paprika 2 tsp, olive_oil 3 tbsp, salt]
  en: |
    Pulpo a la gallega (Galician octopus)
    Lower the cleaned octopus, more tender if frozen and thawed, into boiling water. Simmer for about 45 minutes, until a skewer slides in, and lift out.
    Boil the peeled, thickly sliced potatoes in the same water for 15 minutes, until tender.
    Snip the octopus into rounds over the potatoes, and finish with salt, paprika and the oil.
  fr: |
    Poulpe à la galicienne
    Plongez le poulpe nettoyé, plus tendre s’il a été congelé, dans l’eau bouillante. Laissez frémir environ 45 minutes, jusqu’à ce qu’une pique y entre, puis sortez-le.
    Cuisez les pommes de terre pelées, en rondelles épaisses, 15 minutes dans la même eau.
    Coupez le poulpe en rondelles dessus, puis ajoutez sel, paprika et huile.
  es: |
    Pulpo a la gallega
    Mete el pulpo limpio, más tierno si se ha congelado y descongelado, en agua hirviendo. Cuécelo suave unos 45 minutos, hasta que se pinche con facilidad, y sácalo.
    Cuece en la misma agua las patatas peladas en rodajas gruesas 15 minutos.
    Corta el pulpo con tijera sobre las patatas y aliña con sal, el pimentón y el aceite.
  ja: |
    たこのガリシア風
    下処理したたこ（冷凍して解凍するとやわらかい）を熱湯に入れ、串が通るまで弱火で約45分ゆでて取り出す。
    皮をむいて厚切りにしたじゃがいもを同じ湯で15分ゆでる。
    たこを輪切りにしてじゃがいもにのせ、塩、パプリカパウダー、油をかける。
  ko: |
    갈리시아식 문어 (풀포)
    손질한 문어(얼렸다 녹이면 더 연하다)를 끓는 물에 넣고 꼬치가 쑥 들어가도록 약불에 약 45분 삶아 건진다.
    껍질 벗겨 두툼하게 썬 감자를 같은 물에 15분 삶는다.
    문어를 동글게 잘라 감자에 올리고 소금, 파프리카 가루, 기름을 뿌린다.
  zh: |
    加利西亚章鱼
    处理好的章鱼（冷冻再解冻的更嫩）放入沸水，小火煮约45分钟，至竹签能轻松扎入，捞出。
    土豆去皮切厚片，用原汤煮15分钟至软。
    章鱼剪成圆片铺在土豆上，撒盐和红椒粉，淋油。

madrid-calamari-sandwich:
  category: sandwich
  cuisine: spanish
  slots: [lunch, dinner]
  moods: [quick, adventurous]
  servings: 2
  minutes: 20
  colour: golden
  ingredients: [squid 300 g, baguette 220 g, flour 50 g, lemon 0.5 piece, olive_oil 3 tbsp, salt]
  en: |
    Bocadillo de calamares (Madrid fried squid sandwich)
    Cut the cleaned squid into rings, dry very well, add salt and toss in the flour, shaking off the excess.
    Fry in batches in oil 3 cm deep at 180°C for 2 minutes, until golden and opaque. Drain on paper.
    Pack into the split baguette and squeeze the lemon over.
  fr: |
    Sandwich madrilène aux calamars frits
    Coupez les calamars nettoyés en anneaux, séchez-les bien, salez et farinez sans excès.
    Faites-les frire par fournées dans 3 cm d’huile à 180°C pendant 2 minutes, jusqu’à ce qu’ils soient dorés. Égouttez.
    Garnissez-en la baguette fendue et citronnez.
  es: |
    Bocadillo de calamares
    Corta los calamares limpios en anillas, sécalos muy bien, sálalos y enharínalos, sacudiendo el exceso.
    Fríelos por tandas en 3 cm de aceite a 180°C durante 2 minutos, hasta que se doren. Escúrrelos sobre papel.
    Rellena el pan abierto y exprime el limón por encima.
  ja: |
    いかフライのボカディージョ
    下処理したいかを輪切りにして水気をよくふき、塩をふって小麦粉を薄くまぶす。
    深さ3cm、180°Cの油で数回に分けて2分ずつ、色づくまで揚げて油をきる。
    切り開いたバゲットにはさみ、レモンを搾る。
  ko: |
    마드리드식 오징어튀김 샌드위치
    손질한 오징어를 링으로 썰어 물기를 잘 닦고 소금을 뿌려 밀가루를 얇게 묻힌다.
    3cm 깊이의 180°C 기름에 나눠 넣고 2분씩 노릇하게 튀겨 건진다.
    가른 바게트에 채우고 레몬을 짜 뿌린다.
  zh: |
    马德里炸鱿鱼三明治
    鱿鱼洗净切圈，充分擦干，撒盐，薄薄裹上面粉。
    在3厘米深、180°C的油中分批炸2分钟，至金黄熟透，沥油。
    夹入剖开的法棍，挤上柠檬汁。

arroz-a-la-cubana:
  category: rice
  cuisine: spanish
  slots: [lunch, dinner]
  moods: [comforting, quick]
  servings: 2
  minutes: 20
  colour: red
  ingredients: [rice 160 g, egg 2 piece, passata 250 g, banana 2 piece, olive_oil 3 tbsp, salt]
  en: |
    Arroz a la cubana (rice with tomato, egg and banana)
    Boil the rice in salted water for about 14 minutes, until tender. Alongside, simmer the passata with a third of the oil and salt until thick.
    Halve the bananas lengthwise and fry in the remaining oil over medium heat for 2 minutes a side. Then fry the eggs for 3 minutes, until set.
    Drain the rice, turn it out of a cup and serve with the sauce, egg and banana.
  fr: |
    Riz à la cubaine
    Cuisez le riz environ 14 minutes à l’eau salée. À côté, faites épaissir le coulis avec un tiers de l’huile et du sel.
    Fendez les bananes et dorez-les 2 minutes par face à feu moyen dans le reste d’huile. Faites-y ensuite prendre les œufs 3 minutes.
    Égouttez le riz, moulez-le dans une tasse et servez avec la sauce, l’œuf et la banane.
  es: |
    Arroz a la cubana
    Hierve el arroz en agua con sal unos 14 minutos. A la vez, fríe el tomate con un tercio del aceite y sal hasta que espese.
    Abre los plátanos a lo largo y dóralos en el resto 2 minutos por lado a fuego medio. Fríe después los huevos 3 minutos, hasta que cuajen.
    Escurre el arroz, moldéalo con una taza y sirve con el tomate, el huevo y el plátano.
  ja: |
    キューバ風ライス（目玉焼きとバナナ添え）
    米を約14分塩ゆでする。その間にトマトピューレを油の三分の一量と塩で煮詰める。
    縦半分に切ったバナナを残りの油で中火で片面2分ずつ焼き、続けて卵を固まるまで3分焼く。
    湯をきったご飯をカップで抜き、ソース、卵、バナナを添える。
  ko: |
    아로스 아 라 쿠바나 (토마토 달걀 바나나 밥)
    쌀을 소금물에 약 14분 삶는다. 그동안 토마토 퓌레를 기름 삼분의 일, 소금과 졸인다.
    길게 반 가른 바나나를 남은 기름에 중불로 한 면당 2분 굽고 달걀을 굳도록 3분 부친다.
    물기 뺀 밥을 컵으로 모양 내 담고 소스, 달걀, 바나나를 곁들인다.
  zh: |
    古巴式番茄煎蛋饭
    大米在盐水中煮约14分钟至熟。同时把番茄泥加三分之一的油和盐熬稠。
    香蕉纵切两半，用余油中火每面煎2分钟，再煎蛋3分钟至凝固。
    米饭沥干，用杯子扣出，配番茄汁、煎蛋和香蕉。

padron-pepper-and-pork-bocadillo:
  category: sandwich
  cuisine: spanish
  slots: [lunch, dinner]
  moods: [quick]
  servings: 2
  minutes: 20
  colour: green
  ingredients: [pork_loin 220 g, padron_pepper 150 g, baguette 220 g, cheese 50 g optional, olive_oil 2 tbsp, salt]
  en: |
    Bocadillo de lomo (pork loin and Padrón pepper sandwich)
    Fry the Padrón peppers in the oil over high heat for 5 minutes, until blistered. Add salt and pull off the stems.
    Slice the pork thinly, salt it and fry in the same pan for 2 minutes a side, until no pink is left. Melt the cheese on top.
    Wipe the pan with the split baguette, then fill it with the pork and peppers.
  fr: |
    Sandwich au porc et aux piments de Padrón
    Faites cloquer les piments dans l’huile 5 minutes à feu vif. Salez et équeutez.
    Tranchez finement le porc, salez et poêlez-le 2 minutes par face, jusqu’à ce qu’il ne soit plus rosé. Laissez fondre le fromage dessus.
    Saucez la poêle avec la baguette fendue, puis garnissez-la de viande et de piments.
  es: |
    Bocadillo de lomo con pimientos de Padrón
    Fríe los pimientos en el aceite 5 minutos a fuego fuerte, hasta que se ampollen. Sálalos y quítales el rabo.
    Filetea fino el lomo, sálalo y hazlo en la misma sartén 2 minutos por lado, hasta que no quede rosado. Funde el queso encima.
    Pasa el pan abierto por la sartén y rellénalo con el lomo y los pimientos.
  ja: |
    豚ロースとパドロンのボカディージョ
    パドロンを油で強火で5分、皮がふくれるまで焼き、塩をふってへたを取る。
    豚肉を薄く切って塩をふり、同じフライパンで片面2分ずつ、赤みがなくなるまで焼いてチーズをのせて溶かす。
    開いたバゲットに焼き汁を吸わせ、肉とパドロンをはさむ。
  ko: |
    돼지 등심 파드론 고추 샌드위치
    파드론 고추를 기름에 센 불로 5분, 껍질이 부풀도록 굽고 소금을 뿌려 꼭지를 뗀다.
    등심을 얇게 썰어 소금을 뿌리고 같은 팬에 한 면당 2분, 분홍빛이 없어지도록 구운 뒤 치즈를 얹어 녹인다.
    가른 바게트로 팬의 육즙을 닦고 고기와 고추를 채운다.
  zh: |
    猪里脊帕德龙青椒三明治
    小青椒用油大火煎5分钟至起虎皮，撒盐去蒂。
    猪肉切薄片撒盐，原锅每面煎2分钟至无粉红色，放上奶酪使其融化。
    剖开的法棍蘸净锅中肉汁，夹入猪肉和青椒。
