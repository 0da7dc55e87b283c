pork-chops-with-peaches:
  category: skillet
  cuisine: american
  slots: [dinner]
  moods: [comforting]
  servings: 2
  minutes: 25
  colour: golden
  loved: true
  ingredients: [pork_chop 400 g, peach 2 piece, onion 1 piece, olive_oil 1 tbsp, salt, black_pepper]
  en: |
    Pork chops with peaches
    Season the chops and fry in the oil over medium-high heat for 4 minutes a side, to 63°C. Lift out to rest.
    Soften the sliced onion in the pan over medium heat for 5 minutes.
    Add the peaches in wedges and a splash of water, cook for 4 minutes until syrupy, and spoon over the pork.
  fr: |
    Côtes de porc aux pêches
    Assaisonnez les côtes et dorez-les dans l’huile à feu assez vif 4 minutes par face, jusqu’à 63°C à cœur. Laissez reposer.
    Faites fondre l’oignon émincé dans la poêle 5 minutes à feu moyen.
    Ajoutez les pêches en quartiers et un peu d’eau, laissez confire 4 minutes et nappez la viande.
  es: |
    Chuletas de cerdo con melocotón
    Salpimienta las chuletas y dóralas en el aceite a fuego medio-alto 4 minutos por lado, hasta 63°C. Déjalas reposar.
    Pocha la cebolla en juliana en la sartén 5 minutos a fuego medio.
    Añade el melocotón en gajos y un poco de agua, reduce 4 minutos y sirve sobre la carne.
  ja: |
    ポークソテー 桃のソース
    豚肉に塩こしょうし、油で強めの中火で片面4分ずつ、中心が63°Cになるまで焼いて休ませる。
    同じフライパンで薄切りの玉ねぎを中火で5分炒める。
    くし形の桃と水少々を加え、とろりとするまで4分煮て肉にかける。
  ko: |
    복숭아 폭찹
    고기에 소금, 후추를 뿌려 기름에 중강불로 한 면당 4분씩, 속이 63°C가 되게 구워 휴지한다.
    같은 팬에 채 썬 양파를 중불로 5분 볶는다.
    조각낸 복숭아와 물 약간을 넣고 4분 졸여 고기에 얹는다.
  zh: |
    蜜桃煎猪排
    猪排撒盐和胡椒，用油中大火每面煎4分钟，至中心63°C，取出静置。
    原锅中火炒洋葱丝5分钟。
    加桃块和少许水，煮4分钟至汁浓，浇在猪排上。
peach-and-burrata-salad:
  category: salad
  cuisine: italian
  slots: [lunch]
  moods: [quick, light]
  servings: 2
  minutes: 10
  colour: orange
  ingredients: [peach 2 piece, burrata 150 g, tomato 2 piece, bread 2 slice optional, olive_oil 1 tbsp, salt, black_pepper]
  en: |
    Peach, tomato and burrata salad
    Cut the peaches and tomatoes into wedges, salt them and leave for 5 minutes.
    Tear the burrata over them and add the oil and pepper.
    Toast the bread to mop up the juices.
  fr: |
    Salade de pêches, tomates et burrata
    Coupez pêches et tomates en quartiers, salez et attendez 5 minutes.
    Ouvrez la burrata dessus, arrosez d’huile et poivrez.
    Grillez le pain pour saucer.
  es: |
    Ensalada de melocotón, tomate y burrata
    Corta melocotones y tomates en gajos, sala y espera 5 minutos.
    Abre la burrata encima y añade el aceite y pimienta.
    Tuesta el pan para mojar.
  ja: |
    桃とトマトのブッラータサラダ
    桃とトマトをくし形に切り、塩をふって5分おく。
    ブッラータを割ってのせ、油とこしょうをかける。
    パンを焼いて添える。
  ko: |
    복숭아 토마토 부라타 샐러드
    복숭아와 토마토를 조각내 소금을 뿌려 5분 둔다.
    부라타를 찢어 올리고 기름과 후추를 뿌린다.
    빵을 구워 곁들인다.
  zh: |
    蜜桃番茄布拉塔沙拉
    桃和番茄切瓣，撒盐静置5分钟。
    撕开布拉塔放上，淋油撒胡椒。
    面包烤脆，蘸汁吃。
roast-chicken-with-plums:
  category: roast
  cuisine: british
  slots: [dinner]
  moods: [comforting, adventurous]
  servings: 2
  minutes: 50
  colour: purple
  ingredients: [chicken 450 g, plum 4 piece, onion 1 piece, olive_oil 1 tbsp, salt, black_pepper]
  en: |
    Roast chicken with plums
    Toss the chicken pieces and onion wedges with the oil, salt and pepper, and roast at 200°C for 15 minutes.
    Add the halved, stoned plums and roast for 20 minutes, until the chicken reaches 74°C.
    Crush a few plums into the juices to make a sauce.
  fr: |
    Poulet rôti aux prunes
    Mêlez morceaux de poulet, oignon en quartiers, huile, sel et poivre. Enfournez 15 minutes à 200°C.
    Ajoutez les prunes dénoyautées et poursuivez 20 minutes, jusqu’à 74°C à cœur.
    Écrasez quelques prunes dans le jus pour lier la sauce.
  es: |
    Pollo asado con ciruelas frescas
    Mezcla el pollo troceado y la cebolla en gajos con aceite, sal y pimienta. Asa 15 minutos a 200°C.
    Añade las ciruelas en mitades sin hueso y asa 20 minutos, hasta que el pollo llegue a 74°C.
    Aplasta unas ciruelas en el jugo para hacer la salsa.
  ja: |
    鶏肉とプラムのオーブン焼き
    大きめに切った鶏肉と玉ねぎに油と塩こしょうをからめ、200°Cで15分焼く。
    半分に切って種を除いたプラムを加え、肉の中心が74°Cになるまで20分焼く。
    プラムを少しつぶして焼き汁と混ぜ、ソースにする。
  ko: |
    자두 닭고기 오븐구이
    토막 낸 닭과 양파를 기름, 소금, 후추에 버무려 200°C에서 15분 굽는다.
    반 갈라 씨를 뺀 자두를 넣고 닭 속이 74°C가 되도록 20분 굽는다.
    자두 몇 쪽을 육즙에 으깨 소스를 만든다.
  zh: |
    李子烤鸡
    鸡块和洋葱块拌油、盐和胡椒，200°C烤15分钟。
    加入对半去核的李子，再烤20分钟，至鸡肉中心74°C。
    将几块李子压入烤汁作酱。
apricot-goat-cheese-tartines:
  category: toast
  cuisine: french
  slots: [breakfast, lunch]
  moods: [quick, light]
  servings: 2
  minutes: 12
  colour: orange
  ingredients: [apricot 5 piece, goat_cheese 100 g, bread 4 slice, honey 2 tsp optional, black_pepper]
  en: |
    Apricot and goat cheese tartines
    Toast the bread lightly and cover with the sliced goat cheese.
    Top with the quartered apricots and grill on high for 4 minutes, until the edges brown.
    Finish with the honey and pepper.
  fr: |
    Tartines abricot-chèvre
    Toastez légèrement le pain et couvrez-le de rondelles de chèvre.
    Ajoutez les abricots en quartiers et dorez 4 minutes sous le gril.
    Arrosez de miel et poivrez.
  es: |
    Tostas de albaricoque y queso de cabra
    Tuesta un poco el pan y cúbrelo con el queso en rodajas.
    Pon los albaricoques en cuartos y gratina 4 minutos, hasta dorar.
    Termina con la miel y pimienta.
  ja: |
    あんずとシェーブルのタルティーヌ
    パンを軽く焼き、切ったチーズをのせる。
    四つ割りのあんずをのせ、グリルで焼き色がつくまで4分焼く。
    はちみつとこしょうをかける。
  ko: |
    살구 염소치즈 타르틴
    빵을 살짝 굽고 썬 치즈를 올린다.
    조각낸 살구를 얹어 그릴에서 노릇하게 4분 굽는다.
    꿀과 후추를 뿌린다.
  zh: |
    鲜杏山羊奶酪烤面包
    面包略烤，铺上奶酪片。
    放上杏瓣，上火烤4分钟至边缘金黄。
    淋蜂蜜，撒胡椒。
duck-breast-with-cherries:
  category: skillet
  cuisine: french
  slots: [dinner]
  moods: [adventurous]
  servings: 2
  minutes: 35
  colour: red
  ingredients: [duck_breast 350 g, cherry 200 g, potato 2 piece, salt, black_pepper]
  en: |
    Duck breast with cherries
    Score and season the duck. Cook skin down from a cold pan over medium heat for 12 minutes, then turn and cook for about 6 minutes, to 74°C. Let it rest.
    Meanwhile boil the diced potatoes for 8 minutes. Drain, brown in the duck fat for 6 minutes and lift out.
    Pour off the fat, simmer the stoned cherries with a splash of water for 4 minutes and spoon over the sliced duck.
  fr: |
    Magret de canard aux cerises
    Quadrillez et assaisonnez le magret. Cuisez-le à feu moyen, départ à froid, 12 minutes côté peau puis environ 6 côté chair, jusqu’à 74°C. Laissez reposer.
    Entre-temps, ébouillantez les pommes de terre en dés 8 minutes. Égouttez, dorez 6 minutes dans la graisse et réservez.
    Dégraissez, mijotez les cerises dénoyautées 4 minutes avec un peu d’eau et nappez le magret tranché.
  es: |
    Magret de pato con cerezas
    Marca la piel y salpimienta. Desde la sartén fría, hazlo a fuego medio 12 minutos por la piel y unos 6 por la carne, hasta 74°C. Deja reposar.
    Mientras, hierve las patatas en dados 8 minutos. Escurre, dóralas 6 minutos en la grasa y sácalas.
    Retira la grasa, cuece las cerezas sin hueso 4 minutos con un poco de agua y sirve sobre el pato en lonchas.
  ja: |
    鴨のソテー さくらんぼソース
    鴨の皮に切り目を入れて塩こしょうし、冷たいフライパンから中火で皮目を12分、裏を約6分、74°Cまで焼いて休ませる。
    その間に角切りのじゃがいもを8分ゆで、鴨の脂で6分焼いて取り出す。
    脂を捨て、種を除いたさくらんぼを水少々で4分煮て、切った鴨にかける。
  ko: |
    체리 소스 오리 가슴살
    오리 껍질에 칼집을 내 간하고 찬 팬에서 중불로 껍질 쪽 12분, 뒤집어 약 6분, 74°C까지 구워 휴지한다.
    그동안 깍둑 썬 감자를 8분 삶아 오리 기름에 6분 구워 꺼낸다.
    기름을 버리고 씨 뺀 체리를 물 약간과 4분 졸여 썬 오리에 얹는다.
  zh: |
    樱桃煎鸭胸
    鸭皮划刀调味，冷锅皮朝下中火煎12分钟，翻面煎约6分钟至74°C，取出静置。
    同时将土豆丁煮8分钟，沥干后用鸭油煎6分钟盛出。
    倒掉油，去核樱桃加少许水煮4分钟，浇在鸭片上。
cherry-yogurt-bowl-with-toasted-oats:
  category: cereal
  cuisine: international
  slots: [breakfast]
  moods: [quick, light]
  servings: 2
  minutes: 10
  colour: pink
  ingredients: [cherry 250 g, yogurt 350 g, oats 60 g]
  en: |
    Warm cherry and yogurt bowl
    Toast the oats in a dry pan over medium heat for 3 minutes, then tip out.
    Simmer the stoned cherries in the pan with a splash of water for 4 minutes, until juicy.
    Spoon over the yogurt and scatter with the oats.
  fr: |
    Yaourt aux cerises poêlées
    Grillez l’avoine à sec 3 minutes à feu moyen et réservez.
    Mijotez les cerises dénoyautées 4 minutes avec un peu d’eau.
    Versez sur le yaourt et parsemez d’avoine.
  es: |
    Yogur con cerezas templadas
    Tuesta la avena en seco 3 minutos a fuego medio y sácala.
    Cuece las cerezas sin hueso 4 minutos con un poco de agua.
    Viértelas sobre el yogur y esparce la avena.
  ja: |
    温かいさくらんぼのヨーグルト
    オートミールを中火で3分からいりして取り出す。
    種を除いたさくらんぼを水少々で4分煮る。
    ヨーグルトにかけ、オートミールを散らす。
  ko: |
    따뜻한 체리 요거트 볼
    오트밀을 마른 팬에 중불로 3분 볶아 덜어 둔다.
    씨 뺀 체리를 물 약간과 4분 졸인다.
    요거트에 얹고 오트밀을 뿌린다.
  zh: |
    暖樱桃酸奶碗
    燕麦中火干炒3分钟盛出。
    去核樱桃加少许水煮4分钟至出汁。
    浇在酸奶上，撒燕麦。
roast-sausages-with-grapes:
  category: roast
  cuisine: italian
  slots: [dinner]
  moods: [comforting, adventurous]
  servings: 2
  minutes: 40
  colour: purple
  ingredients: [sausage 4 piece, grape 300 g, onion 1 piece, bread 2 slice optional, olive_oil 1 tbsp, black_pepper]
  en: |
    Roast sausages with grapes
    Toss the sausages and onion wedges with the oil and roast at 200°C for 15 minutes.
    Turn them, add the grapes and roast for 15 minutes, until the grapes burst and the sausages reach 74°C.
    Add pepper and serve with the bread for the juices.
  fr: |
    Saucisses rôties aux raisins
    Huilez saucisses et quartiers d’oignon et enfournez 15 minutes à 200°C.
    Retournez, ajoutez le raisin et poursuivez 15 minutes, jusqu’à 74°C à cœur.
    Poivrez et servez avec le pain.
  es: |
    Salchichas asadas con uvas
    Unta de aceite las salchichas y la cebolla en gajos y asa 15 minutos a 200°C.
    Dales la vuelta, añade las uvas y asa 15 minutos, hasta 74°C en el centro.
    Pon pimienta y sirve con el pan.
  ja: |
    ソーセージとぶどうのロースト
    ソーセージとくし形の玉ねぎに油をからめ、200°Cで15分焼く。
    返してぶどうを加え、ソーセージの中心が74°Cになるまで15分焼く。
    こしょうをふり、パンを添える。
  ko: |
    포도 소시지 오븐구이
    소시지와 조각낸 양파를 기름에 버무려 200°C에서 15분 굽는다.
    뒤집고 포도를 넣어 소시지 속이 74°C가 되도록 15분 굽는다.
    후추를 뿌리고 빵을 곁들인다.
  zh: |
    葡萄烤香肠
    香肠和洋葱块拌油，200°C烤15分钟。
    翻面，加葡萄再烤15分钟，至香肠中心74°C。
    撒胡椒，配面包蘸汁。
chicken-and-grape-salad:
  category: salad
  cuisine: american
  slots: [lunch]
  moods: [light]
  servings: 2
  minutes: 25
  colour: cream
  ingredients: [chicken 300 g, grape 200 g, yogurt 100 g, celery 2 piece optional, salt, black_pepper]
  en: |
    Chicken and grape salad
    Simmer the chicken gently in salted water for 15 minutes, to 74°C. Cool briefly and dice.
    Halve the grapes and slice the celery thinly.
    Fold everything through the yogurt and season well.
  fr: |
    Salade de poulet au raisin
    Pochez le poulet 15 minutes à l’eau salée, jusqu’à 74°C. Laissez tiédir et coupez en dés.
    Coupez les raisins en deux et émincez le céleri.
    Liez avec le yaourt et assaisonnez bien.
  es: |
    Ensalada de pollo con uvas
    Cuece el pollo a fuego suave en agua con sal 15 minutos, hasta 74°C. Templa y corta en dados.
    Parte las uvas y lamina el apio.
    Mezcla con el yogur y salpimienta.
  ja: |
    鶏肉とぶどうのヨーグルトサラダ
    鶏肉を塩水で弱火で15分、74°Cまでゆで、粗熱を取って角切りにする。
    ぶどうは半分に、セロリは薄切りにする。
    ヨーグルトであえ、塩こしょうする。
  ko: |
    닭고기 포도 샐러드
    닭고기를 소금물에 약불로 15분, 74°C까지 삶아 한 김 식혀 깍둑 썬다.
    포도는 반 가르고 셀러리는 얇게 썬다.
    요거트에 버무려 소금, 후추로 간한다.
  zh: |
    葡萄鸡肉沙拉
    鸡肉入盐水小火煮15分钟至74°C，稍凉切丁。
    葡萄对半切，芹菜切薄片。
    加酸奶拌匀，用盐和胡椒调味。
melon-cucumber-and-feta-salad:
  category: salad
  cuisine: french
  slots: [lunch]
  moods: [quick, light]
  servings: 2
  minutes: 10
  colour: orange
  ingredients: [melon 500 g, cucumber 1 piece, feta 150 g, mint 2 sprig optional, olive_oil 1.5 tbsp, black_pepper]
  en: |
    Melon, cucumber and feta salad
    Peel, seed and cube the melon, and slice the cucumber.
    Toss with the oil and plenty of pepper.
    Crumble on the feta and tear over the mint.
  fr: |
    Salade de melon, concombre et feta
    Pelez, épépinez et coupez le melon en cubes ; émincez le concombre.
    Mêlez avec l’huile et poivrez bien.
    Émiettez la feta et parsemez de menthe.
  es: |
    Ensalada de melón, pepino y feta
    Corta el melón limpio en dados y el pepino en rodajas.
    Aliña con el aceite y bastante pimienta.
    Desmenuza el feta y reparte la menta.
  ja: |
    メロンときゅうりのフェタサラダ
    メロンは皮と種を除いて角切り、きゅうりは輪切りにする。
    油とたっぷりのこしょうであえる。
    フェタを崩し、ミントを散らす。
  ko: |
    멜론 오이 페타 샐러드
    멜론은 껍질과 씨를 빼고 깍둑 썰고 오이는 얇게 썬다.
    기름과 후추에 버무린다.
    페타를 부숴 올리고 민트를 뿌린다.
  zh: |
    蜜瓜黄瓜菲达沙拉
    蜜瓜去皮去籽切块，黄瓜切片。
    加油和胡椒拌匀。
    撒上菲达碎和薄荷。
duck-a-l-orange:
  category: stew
  cuisine: french
  slots: [dinner]
  moods: [comforting]
  servings: 2
  minutes: 100
  colour: orange
  ingredients: [duck 400 g, orange 2 piece, carrot 3 piece, salt, black_pepper]
  en: |
    Braised duck à l’orange
    Season the duck pieces and brown skin down over medium heat for 10 minutes. Pour off the fat.
    Add the thickly sliced carrots, a strip of orange zest, the orange juice and water to come halfway up. Cover and simmer for 75 minutes, until tender and past 74°C.
    Skim, then boil the sauce for 5 minutes, until glossy.
  fr: |
    Canard à l’orange en cocotte
    Assaisonnez les morceaux de canard et dorez-les côté peau 10 minutes à feu moyen. Dégraissez.
    Ajoutez les carottes en tronçons, un ruban de zeste, le jus des oranges et de l’eau à mi-hauteur. Mijotez 75 minutes à couvert, au-delà de 74°C à cœur.
    Dégraissez et réduisez la sauce 5 minutes.
  es: |
    Pato a la naranja
    Salpimienta el pato troceado y dóralo por la piel 10 minutos a fuego medio. Retira la grasa.
    Añade la zanahoria en trozos, una tira de piel de naranja, el zumo y agua hasta la mitad. Guisa tapado 75 minutos, hasta que esté tierno y supere 74°C.
    Desgrasa y reduce la salsa 5 minutos.
  ja: |
    鴨のオレンジ煮
    切った鴨に塩こしょうし、皮目を中火で10分焼いて脂を捨てる。
    厚切りのにんじん、オレンジの皮少々と果汁、半分の高さまでの水を加え、ふたをして75分、74°C以上で柔らかくなるまで煮る。
    脂をすくい、5分煮詰める。
  ko: |
    오렌지 오리 조림
    토막 낸 오리에 간을 해 껍질 쪽을 중불로 10분 굽고 기름을 버린다.
    도톰하게 썬 당근, 오렌지 껍질 약간과 즙, 반쯤 잠길 물을 넣고 덮어 75분, 74°C 이상으로 부드럽게 익힌다.
    기름을 걷고 5분 졸인다.
  zh: |
    法式香橙炖鸭
    鸭块调味，皮朝下中火煎10分钟，倒掉油。
    加胡萝卜块、一条橙皮、橙汁，添水至一半高，加盖炖75分钟，至软烂且超过74°C。
    撇油，收汁5分钟。
ensalada-malaguena:
  category: salad
  cuisine: spanish
  slots: [lunch, dinner]
  moods: [light, adventurous]
  servings: 2
  minutes: 30
  colour: orange
  ingredients: [orange 2 piece, potato 2 piece, canned_tuna 140 g, onion 0.5 piece optional, olive_oil 2 tbsp, salt]
  en: |
    Málaga orange and potato salad
    Boil the potatoes in chunks in salted water for 15 minutes, until tender. Drain and cool a little.
    Peel and chop the oranges, saving the juice, and slice the onion finely.
    Toss with the drained tuna, the juice, oil and salt.
  fr: |
    Salade de Malaga à l’orange
    Cuisez les pommes de terre en morceaux 15 minutes à l’eau salée. Égouttez et laissez tiédir.
    Pelez et coupez les oranges en gardant le jus ; émincez l’oignon.
    Mêlez le tout avec le thon égoutté, l’huile et du sel.
  es: |
    Ensalada malagueña con atún
    Cuece las patatas troceadas 15 minutos en agua con sal. Escurre y deja templar.
    Pela y trocea las naranjas guardando el zumo y corta fina la cebolla.
    Mezcla todo con el atún escurrido, el aceite y sal.
  ja: |
    マラガ風オレンジとじゃがいものサラダ
    一口大のじゃがいもを塩水で15分ゆで、粗熱を取る。
    オレンジは皮をむいて切り、果汁は取っておく。玉ねぎは薄切りにする。
    汁気を切ったツナ、果汁、油、塩と全体をあえる。
  ko: |
    말라가식 오렌지 감자 샐러드
    토막 낸 감자를 소금물에 15분 삶아 한 김 식힌다.
    오렌지는 껍질을 벗겨 즙을 받으며 썰고 양파는 채 썬다.
    기름 뺀 참치, 즙, 기름, 소금과 버무린다.
  zh: |
    马拉加香橙土豆沙拉
    土豆块用盐水煮15分钟至软，沥干稍凉。
    橙子去皮切块，留汁；洋葱切细丝。
    与沥干的金枪鱼、橙汁、油和盐拌匀。
rhubarb-porridge:
  category: porridge
  cuisine: british
  slots: [breakfast]
  moods: [quick, comforting, light]
  servings: 2
  minutes: 15
  colour: pink
  ingredients: [rhubarb 250 g, oats 90 g, milk 450 ml, sugar 3 tbsp]
  en: |
    Porridge with stewed rhubarb
    Chop the rhubarb stalks and stew with the sugar and a splash of water over low heat for 10 minutes, until soft.
    Meanwhile simmer the oats in the milk for 5 minutes, stirring, until creamy.
    Swirl the rhubarb through.
  fr: |
    Porridge à la rhubarbe
    Faites compoter les tiges de rhubarbe en tronçons avec le sucre et un peu d’eau 10 minutes à feu doux.
    Entre-temps, cuisez l’avoine dans le lait 5 minutes en remuant.
    Marbrez de compote.
  es: |
    Gachas con compota de ruibarbo
    Cuece los tallos de ruibarbo troceados con el azúcar y un poco de agua 10 minutos a fuego suave.
    Mientras, cuece la avena en la leche 5 minutos, removiendo.
    Sirve con la compota.
  ja: |
    ルバーブのオートミール粥
    ルバーブの茎を切り、砂糖と水少々で弱火で10分煮る。
    その間にオートミールを牛乳で混ぜながら5分煮る。
    ルバーブをのせて軽く混ぜる。
  ko: |
    루바브 오트밀 죽
    루바브 줄기를 썰어 설탕, 물 약간과 약불로 10분 졸인다.
    그동안 오트밀을 우유에 저으며 5분 끓인다.
    루바브를 얹어 살짝 섞는다.
  zh: |
    食用大黄燕麦粥
    大黄茎切段，加糖和少许水小火煮10分钟至软。
    同时用牛奶边搅边煮燕麦5分钟。
    拌入大黄酱。
persimmon-and-cured-ham-salad:
  category: salad
  cuisine: japanese
  slots: [lunch]
  moods: [quick, light, adventurous]
  servings: 2
  minutes: 10
  colour: orange
  ingredients: [persimmon 2 piece, cured_ham 60 g, mozzarella 125 g, salad_greens 60 g optional, olive_oil 1 tbsp, black_pepper]
  en: |
    Persimmon, cured ham and mozzarella salad
    Peel the persimmons and cut into thin wedges.
    Lay on the greens with the torn mozzarella and ham.
    Dress with the oil and pepper.
  fr: |
    Salade de kaki, jambon cru et mozzarella
    Pelez les kakis et coupez-les en fins quartiers.
    Disposez sur la salade avec la mozzarella et le jambon.
    Arrosez d’huile et poivrez.
  es: |
    Ensalada de caqui, jamón y mozzarella
    Pela los caquis y córtalos en gajos finos.
    Ponlos sobre las hojas con la mozzarella y el jamón.
    Aliña con el aceite y pimienta.
  ja: |
    柿と生ハム、モッツァレラのサラダ
    柿は皮をむき、薄いくし形に切る。
    葉野菜の上に、ちぎったモッツァレラ、生ハムと盛る。
    油とこしょうをかける。
  ko: |
    단감 생햄 모차렐라 샐러드
    감은 껍질을 벗겨 얇게 썬다.
    채소 위에 찢은 모차렐라, 생햄과 함께 담는다.
    기름과 후추를 뿌린다.
  zh: |
    柿子火腿马苏里拉沙拉
    柿子去皮切薄瓣。
    与撕开的马苏里拉和火腿一起摆在菜叶上。
    淋油，撒胡椒。
asparagus-mimosa:
  category: salad
  cuisine: french
  slots: [lunch]
  moods: [quick, light]
  servings: 2
  minutes: 20
  colour: green
  ingredients: [asparagus 400 g, egg 4 piece, bread 2 slice, olive_oil 2 tbsp, salt, black_pepper]
  en: |
    Asparagus mimosa
    Boil the eggs for 10 minutes, then cool, peel and chop finely.
    Trim the asparagus and simmer in salted water for 4 minutes, until just tender.
    Drain, dress with the oil, cover with the egg and season. Serve with the toasted bread.
  fr: |
    Asperges mimosa
    Cuisez les œufs 10 minutes, refroidissez, écalez et hachez-les.
    Parez les asperges et cuisez-les 4 minutes à l’eau salée.
    Égouttez, huilez, couvrez d’œuf et assaisonnez. Servez avec le pain grillé.
  es: |
    Espárragos mimosa
    Cuece los huevos 10 minutos, enfría, pela y pica.
    Limpia los espárragos y cuécelos 4 minutos en agua con sal.
    Escurre, riega con el aceite, cubre con el huevo y salpimienta. Sirve con el pan tostado.
  ja: |
    アスパラのミモザサラダ
    卵を10分ゆで、冷やして殻をむき、刻む。
    アスパラは根元を落とし、塩水で4分ゆでる。
    水気を切って油と卵をかけ、塩こしょうする。焼いたパンを添える。
  ko: |
    아스파라거스 미모사
    달걀을 10분 삶아 식혀 껍질을 벗기고 다진다.
    아스파라거스는 밑동을 잘라 소금물에 4분 데친다.
    건져 기름과 달걀을 올려 간하고 구운 빵을 곁들인다.
  zh: |
    法式蛋碎芦笋
    鸡蛋煮10分钟，过凉去壳切碎。
    芦笋去老根，盐水煮4分钟。
    沥干淋油，铺蛋碎并调味，配烤面包。
cream-of-celery-soup:
  category: soup
  cuisine: british
  slots: [lunch, dinner]
  moods: [comforting, light]
  servings: 2
  minutes: 35
  colour: green
  ingredients: [celery 8 piece, potato 2 piece, milk 250 ml, onion 1 piece optional, water 400 ml, olive_oil 1.5 tbsp, salt, black_pepper]
  en: |
    Cream of celery soup
    Soften the sliced celery and onion in the oil over medium heat for 8 minutes.
    Add the diced potatoes and water and simmer for 18 minutes, until very tender.
    Blend with the milk until smooth, warm through and season.
  fr: |
    Velouté de céleri branche
    Faites suer céleri et oignon émincés dans l’huile 8 minutes à feu moyen.
    Ajoutez les pommes de terre en dés et l’eau ; mijotez 18 minutes.
    Mixez avec le lait, réchauffez et assaisonnez.
  es: |
    Crema de apio
    Pocha el apio y la cebolla picados en el aceite 8 minutos a fuego medio.
    Añade las patatas en dados y el agua y cuece 18 minutos.
    Tritura con la leche, calienta y salpimienta.
  ja: |
    セロリのポタージュ
    薄切りのセロリと玉ねぎを油で中火で8分炒める。
    角切りのじゃがいもと水を加え、18分煮る。
    牛乳と撹拌して温め、塩こしょうする。
  ko: |
    셀러리 크림수프
    썬 셀러리와 양파를 기름에 중불로 8분 볶는다.
    깍둑 썬 감자와 물을 넣고 18분 끓인다.
    우유와 곱게 갈아 데우고 간한다.
  zh: |
    西芹浓汤
    芹菜和洋葱切片，用油中火炒8分钟。
    加土豆丁和水，煮18分钟至软烂。
    加牛奶打细，回锅加热并调味。
pork-and-celery-stir-fry:
  category: stir_fry
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [quick]
  servings: 2
  minutes: 20
  colour: green
  ingredients: [celery 5 piece, pork 200 g, soy_sauce 1.5 tbsp, cooked_rice 300 g optional, cooking_oil 1.5 tbsp]
  en: |
    Shredded pork with celery
    Cut the pork into thin strips and mix with half the soy sauce. Cut the celery into matchsticks.
    Stir-fry the pork in the oil over high heat for 3 minutes, until no pink is left.
    Add the celery and remaining soy sauce and toss for 2 minutes. Serve with the steaming hot rice.
  fr: |
    Porc sauté au céleri
    Mêlez le porc en fines lanières à la moitié de la sauce soja. Taillez le céleri en bâtonnets.
    Saisissez le porc dans l’huile 3 minutes à feu vif, jusqu’à ce qu’il ne soit plus rosé.
    Ajoutez céleri et reste de sauce, sautez 2 minutes. Servez avec le riz bien chaud.
  es: |
    Cerdo salteado con apio
    Mezcla el cerdo en tiras finas con la mitad de la soja. Corta el apio en bastones.
    Saltea el cerdo en el aceite 3 minutos a fuego fuerte, hasta que no quede rosado.
    Añade el apio y el resto de la soja y saltea 2 minutos. Sirve con el arroz bien caliente.
  ja: |
    豚肉とセロリの細切り炒め
    細切りの豚肉にしょうゆの半量をもみ込む。セロリも細切りにする。
    油で強火で3分、赤みがなくなるまで炒める。
    セロリと残りのしょうゆを加えて2分炒め、熱々のご飯を添える。
  ko: |
    돼지고기 셀러리 볶음
    채 썬 고기를 간장 절반에 버무리고 셀러리도 채 썬다.
    기름에 센 불로 3분, 붉은 기가 없게 볶는다.
    셀러리와 남은 간장을 넣어 2분 볶고 뜨거운 밥과 낸다.
  zh: |
    芹菜炒肉丝
    猪肉切丝，用一半酱油抓匀；芹菜切细段。
    热油大火炒肉丝3分钟至熟透。
    下芹菜和剩余酱油炒2分钟，配热米饭。
moyashi-tamago:
  category: stir_fry
  cuisine: japanese
  slots: [breakfast, lunch, dinner]
  moods: [quick, light]
  servings: 2
  minutes: 10
  colour: golden
  ingredients: [bean_sprouts 250 g, egg 4 piece, soy_sauce 1 tbsp, cooked_rice 300 g optional, cooking_oil 1 tbsp, black_pepper]
  en: |
    Bean sprout and egg stir-fry
    Scramble the beaten eggs in half the oil over medium-high heat for 1 minute and lift out.
    Stir-fry the bean sprouts in the rest over high heat for 3 minutes, until hot through.
    Return the eggs, add the soy sauce and pepper and toss until set. Serve with the steaming hot rice.
  fr: |
    Œufs sautés aux pousses de soja
    Brouillez les œufs dans la moitié de l’huile 1 minute à feu assez vif et réservez.
    Sautez les pousses dans le reste 3 minutes à feu vif.
    Remettez les œufs avec sauce soja et poivre jusqu’à ce qu’ils soient pris. Servez avec le riz bien chaud.
  es: |
    Salteado de brotes de soja y huevo
    Revuelve los huevos en la mitad del aceite 1 minuto a fuego vivo y sácalos.
    Saltea los brotes en el resto 3 minutos a fuego fuerte.
    Añade el huevo, la salsa de soja y pimienta y cuaja. Sirve con el arroz bien caliente.
  ja: |
    もやしの卵炒め
    油の半量で溶き卵を強めの中火で1分炒め、取り出す。
    残りの油でもやしを強火で3分炒める。
    卵を戻し、しょうゆとこしょうを加えて火を通す。熱々のご飯を添える。
  ko: |
    숙주 달걀볶음
    기름 절반에 푼 달걀을 중강불로 1분 볶아 덜어 둔다.
    남은 기름에 숙주를 센 불로 3분 볶는다.
    달걀, 간장, 후추를 넣어 완전히 익히고 뜨거운 밥과 낸다.
  zh: |
    豆芽炒鸡蛋
    用一半油中大火炒蛋液1分钟，盛出。
    余油大火炒豆芽3分钟至熟。
    倒回鸡蛋，加酱油和胡椒炒至凝固，配热米饭。
egg-roll-in-a-bowl:
  category: stir_fry
  cuisine: american
  slots: [lunch, dinner]
  moods: [quick]
  servings: 2
  minutes: 15
  colour: brown
  ingredients: [coleslaw_mix 350 g, ground_meat 300 g, soy_sauce 2 tbsp, garlic 2 clove optional, cooking_oil 1 tsp]
  en: |
    Egg roll in a bowl
    Brown the meat in the oil over high heat for 6 minutes, breaking it up, until no pink is left (74°C).
    Add the chopped garlic and the coleslaw mix and stir-fry for 4 minutes, until just wilted.
    Toss with the soy sauce.
  fr: |
    Poêlée de chou façon pâté impérial
    Dorez la viande dans l’huile 6 minutes à feu vif en l’émiettant (74°C).
    Ajoutez l’ail haché et le mélange de chou ; sautez 4 minutes.
    Mêlez avec la sauce soja.
  es: |
    Rollito de primavera en bol
    Dora la carne en el aceite 6 minutos a fuego fuerte, deshaciéndola (74°C).
    Añade el ajo picado y la mezcla de col y saltea 4 minutos.
    Mezcla con la salsa de soja.
  ja: |
    ひき肉とせん切りキャベツの春巻き風炒め
    ひき肉を油で強火で6分、ほぐしながら炒める（74°C）。
    刻んだにんにくとキャベツミックスを加え、4分炒める。
    しょうゆをからめる。
  ko: |
    다진 고기 양배추채 볶음
    고기를 기름에 센 불로 6분 풀어 가며 볶는다(74°C).
    다진 마늘과 양배추 믹스를 넣고 4분 볶는다.
    간장을 둘러 섞는다.
  zh: |
    春卷馅风味肉末炒菜丝
    肉末用油大火炒散6分钟至熟（74°C）。
    加蒜末和卷心菜丝炒4分钟至变软。
    淋酱油炒匀。
