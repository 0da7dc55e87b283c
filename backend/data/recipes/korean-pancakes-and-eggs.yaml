kimchi-jeon:
  category: pancakes
  cuisine: korean
  slots: [lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 20
  colour: orange
  ingredients: [kimchi 250 g, flour 140 g, onion 0.5 piece, water 160 ml, cooking_oil 3 tbsp]
  en: |
    Kimchi jeon (kimchi pancake)
    Chop the kimchi and onion and stir briefly with the flour, cold water and a splash of kimchi brine.
    Spread thinly in the hot oil, one pancake at a time, and fry over medium-high heat for 4 minutes.
    Flip, press and fry for 3 minutes, until crisp and cooked through.
  fr: |
    Kimchi jeon (galette au kimchi)
    Hachez kimchi et oignon et mélangez vite avec farine, eau froide et un peu de jus de kimchi.
    Étalez finement dans l’huile chaude, une galette à la fois, et cuisez 4 minutes à feu assez vif.
    Retournez, pressez et cuisez 3 minutes, jusqu’à ce qu’elle croustille.
  es: |
    Kimchi jeon (torta de kimchi)
    Pica el kimchi y la cebolla y mezcla con la harina, el agua fría y un poco de jugo de kimchi.
    Extiende tortas finas, de una en una, en el aceite caliente y fríe 4 minutos a fuego vivo.
    Voltea, presiona y fríe 3 minutos, hasta que estén crujientes y hechas.
  ja: |
    キムチチヂミ
    キムチと玉ねぎを刻み、小麦粉、冷水、キムチの汁少々とさっと混ぜる。
    熱した油に一枚ずつ薄く広げ、強めの中火で4分焼く。
    返して押さえ、カリッとするまで3分焼く。
  ko: |
    김치전
    김치와 양파를 잘게 썰어 밀가루, 찬물, 김칫국물 약간과 가볍게 섞는다.
    달군 기름에 한 장씩 얇게 펴서 중강불로 4분 부친다.
    뒤집어 눌러 가며 바삭하게 3분 더 부친다.
  zh: |
    泡菜饼
    泡菜和洋葱切碎，与面粉、凉水和少许泡菜汁略拌。
    油烧热，逐张摊薄，中大火煎4分钟。
    翻面压一压，再煎3分钟至酥脆熟透。

haemul-pajeon:
  category: pancakes
  cuisine: korean
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 25
  colour: golden
  ingredients: [spring_onion 120 g, shrimp 160 g, flour 120 g, egg 1 piece, soy_sauce 1.5 tbsp, vinegar 1 tbsp, water 170 ml, cooking_oil 3 tbsp, salt]
  en: |
    Haemul pajeon (shrimp and spring onion pancake)
    Whisk the flour, cold water and salt. Halve the spring onions and chop the peeled shrimp.
    For each pancake, line up spring onions in the hot oil, pour on batter, add shrimp and some beaten egg, and fry over medium heat for 4 minutes.
    Flip for 4 minutes, until crisp and the shrimp is opaque. Serve with the soy sauce mixed with vinegar.
  fr: |
    Haemul pajeon (galette aux crevettes et à la ciboule)
    Fouettez farine, eau froide et sel. Coupez les ciboules en deux et hachez les crevettes décortiquées.
    Pour chaque galette, alignez des ciboules dans l’huile chaude, couvrez de pâte, de crevettes et d’œuf battu, et cuisez 4 minutes à feu moyen.
    Retournez 4 minutes, jusqu’à ce que les crevettes soient opaques. Trempez dans la sauce soja vinaigrée.
  es: |
    Haemul pajeon (torta de gambas y cebolleta)
    Bate la harina, el agua fría y sal. Parte las cebolletas y trocea las gambas peladas.
    Para cada torta, alinea cebolletas en el aceite caliente, cubre con masa, gambas y huevo batido y fríe 4 minutos a fuego medio.
    Voltea 4 minutos, hasta que cruja y las gambas estén opacas. Moja en la soja con vinagre.
  ja: |
    えびとねぎのチヂミ
    小麦粉、冷水、塩を混ぜる。ねぎは半分の長さに、むきえびは粗く切る。
    熱した油にねぎを並べ、生地、えび、溶き卵をのせて一枚ずつ中火で4分焼く。
    返してえびに火が通るまで4分焼き、酢じょうゆで食べる。
  ko: |
    새우 파전
    밀가루, 찬물, 소금을 섞는다. 쪽파는 반으로 자르고 새우살은 굵게 썬다.
    달군 기름에 쪽파를 깔고 반죽, 새우, 달걀물을 올려 한 장씩 중불에서 4분 부친다.
    뒤집어 새우가 다 익게 4분 부치고 초간장에 찍어 먹는다.
  zh: |
    韩式鲜虾葱饼
    面粉、凉水和盐调成糊。小葱对半切，虾仁切块。
    热油中排好葱，浇面糊，放虾仁，淋蛋液，逐张中火煎4分钟。
    翻面煎4分钟至饼脆虾熟，蘸加了醋的酱油吃。

gamja-jeon:
  category: pancakes
  cuisine: korean
  slots: [breakfast, lunch]
  moods: [comforting, light]
  servings: 2
  minutes: 30
  colour: golden
  ingredients: [potato 4 piece, onion 0.5 piece, soy_sauce 1 tbsp, vinegar 2 tsp, cooking_oil 2.5 tbsp, salt]
  en: |
    Gamja-jeon (chewy potato pancakes)
    Finely grate the peeled potatoes and onion into a sieve over a bowl. After 10 minutes, pour off the liquid and mix the white sediment and salt into the pulp.
    Fry thin rounds in the oil over medium heat for 4 minutes a side, until golden and translucent.
    Serve with the soy sauce mixed with vinegar.
  fr: |
    Gamja-jeon (galettes de pommes de terre coréennes)
    Râpez finement pommes de terre pelées et oignon dans une passoire sur un bol. Après 10 minutes, jetez le liquide et mêlez le dépôt blanc et du sel à la pulpe.
    Dorez de fines galettes dans l’huile 4 minutes par face à feu moyen.
    Trempez-les dans la sauce soja vinaigrée.
  es: |
    Gamja-jeon (tortitas coreanas de patata)
    Ralla finas las patatas peladas y la cebolla en un colador sobre un bol. A los 10 minutos, tira el líquido y mezcla el poso blanco y sal con la pulpa.
    Fríe tortitas finas en el aceite 4 minutos por lado a fuego medio, hasta dorarlas.
    Mójalas en la soja con vinagre.
  ja: |
    じゃがいものチヂミ
    皮をむいたじゃがいもと玉ねぎをすりおろし、ボウルに重ねたざるに10分おく。上澄みを捨て、沈んだでんぷんと塩を混ぜ戻す。
    油に薄く広げ、中火で片面4分ずつこんがり焼く。
    酢じょうゆで食べる。
  ko: |
    감자전
    껍질 벗긴 감자와 양파를 갈아 체에 10분 밭친다. 윗물은 버리고 가라앉은 녹말과 소금을 건더기에 섞는다.
    기름에 얇게 펴서 중불로 한 면당 4분씩 노릇하게 부친다.
    초간장에 찍어 먹는다.
  zh: |
    韩式土豆饼
    土豆去皮，与洋葱磨成泥，滤汁静置10分钟。倒掉清水，把沉淀的淀粉和盐拌回。
    用油摊成薄饼，中火每面煎4分钟至金黄透亮。
    蘸加了醋的酱油吃。

hobak-jeon:
  category: fritters
  cuisine: korean
  slots: [lunch, dinner]
  moods: [light]
  servings: 2
  minutes: 25
  colour: golden
  ingredients: [zucchini 2 piece, egg 2 piece, flour 4 tbsp, cooked_rice 240 g, cooking_oil 1.5 tbsp, salt]
  en: |
    Hobak-jeon (egg-dipped zucchini) with rice
    Slice the zucchini 6 mm thick, salt for 10 minutes and pat dry.
    Dust with flour and dip in the beaten eggs.
    Fry in the oil over medium-low heat for 2 minutes a side, until set and pale gold. Serve with steaming hot rice.
  fr: |
    Hobak-jeon (courgettes dorées à l’œuf) et riz
    Tranchez les courgettes à 6 mm, faites dégorger 10 minutes au sel et épongez.
    Farinez-les et passez-les dans les œufs battus.
    Poêlez dans l’huile 2 minutes par face à feu assez doux, jusqu’à ce que l’œuf soit pris. Servez avec le riz fumant.
  es: |
    Hobak-jeon (calabacín rebozado) con arroz
    Corta el calabacín en rodajas de 6 mm, déjalo 10 minutos con sal y sécalo.
    Pásalo por harina y huevo batido.
    Fríe en el aceite 2 minutos por lado a fuego suave, hasta que cuaje y se dore. Sirve con el arroz humeante.
  ja: |
    ズッキーニのジョンとご飯
    ズッキーニを6mmの輪切りにし、塩をふって10分おき、水気を拭く。
    小麦粉をまぶし、溶き卵にくぐらせる。
    油で弱めの中火で片面2分ずつ卵が固まるまで焼き、熱々のご飯と出す。
  ko: |
    애호박전과 밥
    애호박을 6mm 두께로 썰어 소금에 10분 절이고 물기를 닦는다.
    밀가루를 묻히고 달걀물에 담근다.
    기름에 중약불로 한 면당 2분씩 노릇하게 익혀 뜨거운 밥과 낸다.
  zh: |
    韩式煎西葫芦配米饭
    西葫芦切6毫米厚片，盐腌10分钟后擦干。
    裹面粉，蘸蛋液。
    用油中小火每面煎2分钟至蛋液凝固微黄，配热透的米饭。

gyeran-mari:
  category: eggs
  cuisine: korean
  slots: [breakfast, lunch]
  moods: [quick, light]
  servings: 2
  minutes: 15
  colour: golden
  ingredients: [egg 4 piece, carrot 0.5 piece, spring_onion 1 piece, cooked_rice 260 g, cooking_oil 2 tsp, salt]
  en: |
    Gyeran-mari (vegetable rolled omelette) with rice
    Beat the eggs with salt and the very finely chopped carrot and spring onion.
    Pour a thin layer into the oiled pan over medium-low heat. When nearly set, roll it, add more and keep rolling, for about 7 minutes, until set through.
    Cool a little, slice and serve with steaming hot rice.
  fr: |
    Gyeran-mari (omelette roulée aux légumes) et riz
    Battez les œufs avec du sel, la carotte et la ciboule hachées très fin.
    Versez une fine couche dans la poêle huilée à feu assez doux. Roulez-la presque prise, reversez et continuez environ 7 minutes, jusqu’à cuisson à cœur.
    Laissez tiédir, tranchez et servez avec le riz fumant.
  es: |
    Gyeran-mari (tortilla enrollada con verduras) con arroz
    Bate los huevos con sal y la zanahoria y la cebolleta muy picadas.
    Vierte una capa fina en la sartén con aceite a fuego suave. Enróllala casi cuajada, añade más y repite unos 7 minutos, hasta que cuaje del todo.
    Templa, corta y sirve con el arroz humeante.
  ja: |
    ケランマリとご飯
    卵に塩とみじん切りのにんじん、ねぎを混ぜる。
    油をひいて弱めの中火で薄く流し、巻いては足しを繰り返して約7分、中まで火を通す。
    粗熱を取って切り、熱々のご飯と出す。
  ko: |
    계란말이와 밥
    달걀에 소금과 곱게 다진 당근, 파를 넣어 푼다.
    기름 두른 팬에 중약불로 얇게 붓고 말면서 이어 붓기를 반복해 7분쯤 속까지 익힌다.
    한 김 식혀 썰고 뜨거운 밥과 낸다.
  zh: |
    韩式蔬菜蛋卷配米饭
    鸡蛋加盐、胡萝卜末和葱末打匀。
    锅抹油，中小火倒薄薄一层，将凝固时卷起，再续蛋液，反复约7分钟至熟透。
    稍凉切块，配热透的米饭。

gyeran-jjim:
  category: eggs
  cuisine: korean
  slots: [breakfast]
  moods: [quick, comforting, light]
  servings: 2
  minutes: 15
  colour: golden
  ingredients: [egg 4 piece, spring_onion 1 piece, sesame_oil 1 tsp, cooked_rice 260 g, water 160 ml, salt]
  en: |
    Gyeran-jjim (fluffy steamed eggs) with rice
    Beat the eggs with the water, salt and chopped spring onion in a small, heavy pot.
    Stir over medium heat for 4 minutes, scraping the base, until mostly in soft curds.
    Cover with a domed lid for 3 minutes over very low heat, until puffed and set. Add the sesame oil and serve with steaming hot rice.
  fr: |
    Gyeran-jjim (œufs soufflés coréens) et riz
    Battez œufs, eau, sel et ciboule hachée dans une petite casserole épaisse.
    Remuez 4 minutes à feu moyen en raclant le fond, jusqu’à ce qu’ils soient presque pris.
    Couvrez d’un couvercle bombé 3 minutes à feu très doux, pour qu’ils gonflent et prennent. Arrosez d’huile de sésame et servez avec le riz fumant.
  es: |
    Gyeran-jjim (huevos esponjosos) con arroz
    Bate los huevos con el agua, sal y la cebolleta picada en un cazo grueso.
    Remueve 4 minutos a fuego medio, raspando el fondo, hasta que casi cuajen.
    Cubre con una tapa abombada 3 minutos a fuego mínimo, hasta que suban y cuajen. Añade el aceite de sésamo y sirve con el arroz humeante.
  ja: |
    ケランチムとご飯
    厚手の小鍋で卵、水、塩、刻みねぎを混ぜる。
    底をこそげながら中火で4分、ほぼ固まるまで混ぜる。
    深いふたをしてごく弱火で3分、ふくらんで固まったらごま油をかけ、熱々のご飯と出す。
  ko: |
    뚝배기 계란찜과 밥
    뚝배기에 달걀, 물, 소금, 다진 파를 넣어 푼다.
    바닥을 긁으며 중불에서 4분 몽글몽글하게 젓는다.
    오목한 뚜껑을 덮고 아주 약한 불에서 3분 부풀려 다 익힌 뒤 참기름을 둘러 뜨거운 밥과 낸다.
  zh: |
    韩式砂锅蒸蛋配米饭
    小砂锅中把鸡蛋、水、盐和葱花打匀。
    中火边刮锅底边搅4分钟，至大半凝固。
    扣上深盖，微火焖3分钟至蓬起熟透，淋香油，配热透的米饭。

gilgeori-toast:
  category: sandwich
  cuisine: korean
  slots: [breakfast, lunch]
  moods: [quick, comforting, adventurous]
  servings: 2
  minutes: 15
  colour: golden
  ingredients: [sandwich_bread 4 slice, egg 3 piece, cabbage 120 g, butter 20 g, ketchup 2 tbsp, sugar 2 tsp, salt]
  en: |
    Gilgeori toast (Korean street toast)
    Toast the bread in half the butter and lift out. Beat the eggs with the finely shredded cabbage and salt.
    Fry bread-size squares of the mixture in the remaining butter over medium heat for 3 minutes a side, until set.
    Lay on the toast, sprinkle with sugar, add ketchup and close.
  fr: |
    Gilgeori toast (sandwich de rue coréen)
    Dorez le pain dans la moitié du beurre. Battez les œufs avec le chou finement émincé et du sel.
    Cuisez des carrés de la taille du pain dans le reste du beurre, 3 minutes par face à feu moyen, jusqu’à ce qu’ils soient pris.
    Posez sur le pain, saupoudrez de sucre, ajoutez le ketchup et refermez.
  es: |
    Gilgeori toast (sándwich callejero coreano)
    Dora el pan con la mitad de la mantequilla. Bate los huevos con la col en tiras finas y sal.
    Cuaja cuadrados del tamaño del pan con el resto, 3 minutos por lado a fuego medio.
    Ponlos sobre el pan, espolvorea el azúcar, añade kétchup y cierra.
  ja: |
    韓国屋台トースト
    半量のバターで食パンを焼いて取り出す。卵にせん切りキャベツと塩を混ぜる。
    残りのバターでパンの大きさに広げ、中火で片面3分ずつ焼き固める。
    パンにのせ、砂糖とケチャップをかけてはさむ。
  ko: |
    길거리 토스트
    버터 절반에 식빵을 구워 둔다. 달걀에 곱게 채 썬 양배추와 소금을 섞는다.
    남은 버터에 식빵 크기로 펴서 중불로 한 면당 3분씩 다 익힌다.
    빵에 올리고 설탕과 케첩을 뿌려 덮는다.
  zh: |
    韩式街头吐司
    用一半黄油煎香吐司。鸡蛋加卷心菜细丝和盐打匀。
    用剩余黄油摊成吐司大小，中火每面煎3分钟至凝固。
    放在吐司上，撒糖、挤番茄酱后夹好。

dubu-jorim:
  category: skillet
  cuisine: korean
  slots: [lunch, dinner]
  moods: [quick, light, adventurous]
  servings: 2
  minutes: 20
  colour: red
  ingredients: [firm_tofu 350 g, soy_sauce 2.5 tbsp, gochugaru 1 tbsp, spring_onion 2 piece, garlic 2 clove, cooked_rice 260 g, water 120 ml, cooking_oil 1 tbsp]
  en: |
    Dubu jorim (spicy braised tofu)
    Slice the tofu 1 cm thick, dry it and fry in the oil over medium heat for 3 minutes a side.
    Mix the soy sauce, gochugaru, water and chopped spring onions and garlic, and pour over.
    Simmer for 6 minutes, basting, until almost dry. Serve with steaming hot rice.
  fr: |
    Dubu jorim (tofu braisé épicé)
    Tranchez le tofu à 1 cm, épongez et dorez dans l’huile 3 minutes par face à feu moyen.
    Versez dessus sauce soja, gochugaru, eau, ciboule et ail hachés, mélangés.
    Mijotez 6 minutes en arrosant, presque à sec. Servez avec le riz fumant.
  es: |
    Dubu jorim (tofu guisado picante)
    Corta el tofu en lonchas de 1 cm, sécalo y dóralo en el aceite 3 minutos por lado a fuego medio.
    Mezcla la soja, el gochugaru, el agua y la cebolleta y el ajo picados y viértelo encima.
    Cuece 6 minutos, regando, hasta que casi se seque. Sirve con el arroz humeante.
  ja: |
    豆腐のピリ辛煮
    豆腐を1cm厚さに切って水気を拭き、油で中火で片面3分ずつ焼く。
    しょうゆ、粉唐辛子、水、刻んだねぎとにんにくを混ぜてかける。
    煮汁をかけながら6分煮詰め、熱々のご飯と出す。
  ko: |
    두부조림
    두부를 1cm 두께로 썰어 물기를 닦고 기름에 중불로 한 면당 3분씩 부친다.
    간장, 고춧가루, 물, 다진 파와 마늘을 섞어 붓는다.
    국물을 끼얹으며 6분 조려 뜨거운 밥과 낸다.
  zh: |
    韩式辣烧豆腐
    豆腐切1厘米厚片擦干，用油中火每面煎3分钟。
    酱油、辣椒粉、水和葱蒜末调匀后倒入。
    边浇汁边烧6分钟至汁将干，配热透的米饭。

chamchi-jeon:
  category: fritters
  cuisine: korean
  slots: [lunch, dinner]
  moods: [quick, light]
  servings: 2
  minutes: 20
  colour: golden
  ingredients: [canned_tuna 160 g, egg 2 piece, onion 0.5 piece, flour 2 tbsp, cooked_rice 260 g, cooking_oil 1.5 tbsp, salt, black_pepper]
  en: |
    Chamchi-jeon (Korean tuna fritters)
    Mix the well-drained tuna with the eggs, finely chopped onion, flour, salt and pepper.
    Drop spoonfuls into the oil over medium heat and flatten slightly.
    Fry for 3 minutes a side, until golden and set through. Serve with steaming hot rice.
  fr: |
    Chamchi-jeon (galettes de thon coréennes)
    Mélangez le thon bien égoutté, les œufs, l’oignon ciselé, la farine, le sel et le poivre.
    Déposez des cuillerées dans l’huile à feu moyen et aplatissez un peu.
    Dorez 3 minutes par face, jusqu’à cuisson à cœur. Servez avec le riz fumant.
  es: |
    Chamchi-jeon (tortitas coreanas de atún)
    Mezcla el atún bien escurrido con los huevos, la cebolla picada, la harina, sal y pimienta.
    Echa cucharadas en el aceite a fuego medio y aplánalas un poco.
    Fríe 3 minutos por lado, hasta que se doren y cuajen. Sirve con el arroz humeante.
  ja: |
    ツナのジョン
    汁気を切ったツナに卵、みじん切りの玉ねぎ、小麦粉、塩、こしょうを混ぜる。
    中火で熱した油にスプーンで落とし、軽く平らにする。
    片面3分ずつ中まで焼き、熱々のご飯と出す。
  ko: |
    참치전
    기름 뺀 참치에 달걀, 다진 양파, 밀가루, 소금, 후추를 섞는다.
    중불로 달군 기름에 한 숟가락씩 떠 넣고 살짝 누른다.
    한 면당 3분씩 속까지 노릇하게 부쳐 뜨거운 밥과 낸다.
  zh: |
    韩式金枪鱼煎饼
    金枪鱼沥干，加鸡蛋、洋葱末、面粉、盐和黑胡椒拌匀。
    中火热油，一勺勺舀入，稍压平。
    每面煎3分钟至金黄熟透，配热透的米饭。
