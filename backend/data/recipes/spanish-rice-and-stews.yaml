seafood-paella:
  category: rice
  cuisine: spanish
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 4
  minutes: 50
  colour: golden
  loved: true
  ingredients: [rice 360 g, shrimp 300 g, mussels 400 g, squid 250 g, tomato 2 piece, garlic 3 clove, fish_stock 1050 ml, saffron 1 pinch, olive_oil 5 tbsp, salt]
  en: |
    Seafood paella
    Fry the chopped squid in the oil in a wide pan over medium-high heat for 5 minutes. Add the minced garlic and grated tomatoes and cook for 6 minutes, until dark.
    Stir in the rice, then the hot fish stock, saffron and salt. Boil for 10 minutes without stirring.
    Press in the shrimp and scrubbed mussels. Cook on low for 9 minutes, until the rice is dry, the shrimp opaque and the mussels open; discard any still closed.
    Rest under a cloth for 5 minutes.
  fr: |
    Paella aux fruits de mer
    Dans une large poêle, dorez le calamar en morceaux dans l’huile 5 minutes à feu assez vif. Ajoutez l’ail haché et les tomates râpées, et réduisez 6 minutes.
    Mêlez-y le riz, puis le fumet chaud, le safran et du sel. Faites bouillir 10 minutes sans remuer.
    Enfoncez crevettes et moules grattées. Cuisez 9 minutes à feu doux : riz sec, crevettes opaques, moules ouvertes. Jetez celles restées fermées.
    Laissez reposer 5 minutes sous un linge.
  es: |
    Paella de marisco
    Sofríe el calamar troceado en el aceite en una paella 5 minutos a fuego medio-alto. Añade el ajo picado y el tomate rallado y reduce 6 minutos.
    Rehoga el arroz y añade el fumet caliente, el azafrán y sal. Hierve 10 minutos sin remover.
    Hunde las gambas y los mejillones limpios. Cuece 9 minutos a fuego bajo, hasta que el arroz esté seco, las gambas opacas y los mejillones abiertos; tira los cerrados.
    Deja reposar 5 minutos bajo un paño.
  ja: |
    魚介のパエリア
    広いフライパンで切ったいかを油で強めの中火で5分炒め、刻んだにんにくとすりおろしたトマトを加えて6分煮詰める。
    米を混ぜ、熱い魚のだし、サフラン、塩を加え、混ぜずに10分煮る。
    えびと洗ったムール貝を埋め、弱火で9分、水気がなくなり、えびに火が通って貝が開くまで炊く。開かない貝は捨てる。
    ふきんをかけて5分蒸らす。
  ko: |
    해산물 파에야
    넓은 팬에 썬 오징어를 기름에 중강불로 5분 볶고 다진 마늘과 간 토마토를 넣어 6분 졸인다.
    쌀을 섞고 뜨거운 생선 육수, 사프란, 소금을 넣어 젓지 않고 10분 끓인다.
    새우와 씻은 홍합을 눌러 넣고 약불에 9분, 물기가 없고 새우가 익고 홍합이 벌어질 때까지 익힌다. 안 벌어진 것은 버린다.
    면포를 덮어 5분 뜸 들인다.
  zh: |
    西班牙海鲜饭
    宽锅中用油以中大火炒鱿鱼块5分钟，加蒜末和番茄泥，炒6分钟至色深。
    拌入大米，倒入热的鱼高汤、藏红花和盐，不搅动煮10分钟。
    压入虾和刷净的青口，小火煮9分钟，至汤干、虾熟、青口张开，丢掉未开的。
    盖布焖5分钟。

valencian-chicken-paella:
  category: rice
  cuisine: spanish
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 4
  minutes: 70
  colour: golden
  ingredients: [chicken 750 g, rice 360 g, green_beans 250 g, tomato 2 piece, paprika 2 tsp, saffron 1 pinch, water 1400 ml, olive_oil 4 tbsp, salt]
  en: |
    Valencian chicken paella
    Salt the chicken pieces and brown in the oil in a wide pan over medium-high heat for 12 minutes. Add the cut green beans, grated tomatoes and paprika for 5 minutes.
    Add the water, saffron and salt, and simmer for 20 minutes.
    Scatter in the rice. Without stirring, cook for 8 minutes on high and 10 minutes on low, until dry and the chicken is at least 74°C. Rest for 5 minutes.
  fr: |
    Paella valencienne au poulet
    Salez les morceaux de poulet et dorez-les dans l’huile 12 minutes à feu assez vif dans une large poêle. Faites-y revenir haricots coupés, tomates râpées et paprika 5 minutes.
    Ajoutez l’eau, le safran et du sel, et laissez frémir 20 minutes.
    Répartissez le riz. Sans remuer, cuisez 8 minutes à feu vif et 10 minutes à feu doux : le riz doit être sec, le poulet à 74°C au moins. Laissez reposer 5 minutes.
  es: |
    Paella de pollo
    Sala el pollo troceado y dóralo en el aceite en una paella 12 minutos a fuego medio-alto. Sofríe con él las judías cortadas, el tomate rallado y el pimentón 5 minutos.
    Añade el agua, el azafrán y sal y cuece 20 minutos.
    Reparte el arroz. Sin remover, cuece 8 minutos a fuego fuerte y 10 minutos a fuego bajo, hasta que esté seco y el pollo a 74°C como mínimo. Deja reposar 5 minutos.
  ja: |
    鶏肉のバレンシア風パエリア
    ぶつ切りの鶏肉に塩をふり、広いフライパンで油で強めの中火で12分焼く。切ったいんげん、すりおろしたトマト、パプリカパウダーを加えて5分炒める。
    水、サフラン、塩を加えて20分煮る。
    米を散らし、混ぜずに強火で8分、弱火で10分炊く。水気がなくなり鶏肉が74°C以上になったら5分蒸らす。
  ko: |
    발렌시아식 치킨 파에야
    닭 토막에 소금을 뿌려 넓은 팬에서 기름에 중강불로 12분 굽는다. 썬 그린빈, 간 토마토, 파프리카 가루를 넣어 5분 볶는다.
    물, 사프란, 소금을 넣고 20분 끓인다.
    쌀을 고루 뿌리고 젓지 않은 채 센 불에 8분, 약불에 10분 익힌다. 물기가 없고 닭이 74°C 이상이면 5분 뜸 들인다.
  zh: |
    瓦伦西亚鸡肉饭
    鸡块撒盐，在宽锅中用油以中大火煎12分钟，加四季豆段、番茄泥和红椒粉炒5分钟。
    加水、藏红花和盐，煮20分钟。
    均匀撒入大米，不搅动，大火8分钟、小火10分钟，至汤干、鸡肉不低于74°C，静置5分钟。

vegetable-paella:
  category: rice
  cuisine: spanish
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 45
  colour: orange
  ingredients: [rice 180 g, artichoke 2 piece, bell_pepper 1 piece, tomato 2 piece, vegetable_stock 600 ml, smoked_paprika 1 tsp, olive_oil 3 tbsp, salt]
  en: |
    Vegetable paella with artichokes
    Trim the artichokes to their hearts and cut into wedges. Brown with the sliced bell pepper in the oil over medium-high heat for 8 minutes.
    Add the grated tomatoes and cook for 5 minutes, until dry. Stir in the paprika and rice.
    Add the hot vegetable stock and salt. Simmer unstirred for 18 minutes, until absorbed, and rest covered for 5 minutes.
  fr: |
    Paella de légumes aux artichauts
    Tournez les artichauts et coupez-les en quartiers. Dorez-les avec le poivron émincé dans l’huile 8 minutes à feu assez vif.
    Ajoutez les tomates râpées et réduisez 5 minutes. Mêlez-y le paprika et le riz.
    Versez le bouillon chaud et salez. Laissez absorber 18 minutes sans remuer, puis reposer 5 minutes à couvert.
  es: |
    Paella de verduras con alcachofas
    Limpia las alcachofas hasta el corazón y córtalas en gajos. Dóralas con el pimiento en tiras en el aceite 8 minutos a fuego medio-alto.
    Añade el tomate rallado y sofríe 5 minutos. Rehoga el pimentón y el arroz.
    Vierte el caldo caliente y sala. Cuece sin remover 18 minutos, hasta que se absorba, y deja reposar tapado 5 minutos.
  ja: |
    アーティチョークの野菜パエリア
    アーティチョークは芯だけにしてくし形に切り、細切りのパプリカと油で強めの中火で8分焼く。
    すりおろしたトマトを加えて5分煮詰め、パプリカパウダーと米を混ぜる。
    熱いブイヨンと塩を加え、混ぜずに18分、水気がなくなるまで炊き、ふたをして5分蒸らす。
  ko: |
    아티초크 채소 파에야
    아티초크는 속대만 남겨 웨지로 썰고 채 썬 파프리카와 기름에 중강불로 8분 굽는다.
    간 토마토를 넣어 5분 졸이고 파프리카 가루와 쌀을 섞는다.
    뜨거운 채수와 소금을 넣고 젓지 않은 채 물기가 없어지도록 18분 끓인 뒤 덮어 5분 뜸 들인다.
  zh: |
    西班牙洋蓟蔬菜饭
    洋蓟削至只剩嫩心，切角，与甜椒丝用油中大火煎8分钟。
    加番茄泥炒5分钟至收干，拌入红椒粉和大米。
    倒入热的蔬菜高汤，加盐，不搅动煮18分钟至汤干，加盖焖5分钟。

fideua:
  category: pasta
  cuisine: spanish
  slots: [lunch, dinner]
  moods: [adventurous]
  servings: 2
  minutes: 35
  colour: orange
  ingredients: [spaghetti 180 g, shrimp 250 g, fish_stock 550 ml, tomato 2 piece, garlic 3 clove, paprika 1 tsp, olive_oil 3 tbsp, salt]
  en: |
    Fideuà (toasted noodle paella with shrimp)
    Snap the spaghetti into 3 cm lengths and stir in half of the oil in a wide pan over medium heat for 4 minutes, until golden. Tip out.
    Fry the minced garlic, grated tomatoes and paprika in the remaining oil for 6 minutes. Add the spaghetti, hot fish stock and salt.
    Simmer unstirred for 8 minutes, press in the shrimp and cook for 5 minutes, until they are opaque and the pan is dry.
  fr: |
    Fideuà aux crevettes
    Cassez les spaghettis en tronçons de 3 cm et dorez-les 4 minutes à feu moyen dans une large poêle, avec la moitié de l’huile. Réservez.
    Faites revenir ail haché, tomates râpées et paprika 6 minutes dans le reste. Ajoutez les pâtes, le fumet chaud et du sel.
    Laissez frémir 8 minutes sans remuer, enfoncez les crevettes et cuisez 5 minutes, jusqu’à ce qu’elles soient opaques et le liquide absorbé.
  es: |
    Fideuá de gambas
    Parte los espaguetis en trozos de 3 cm y tuéstalos en una paella con la mitad del aceite 4 minutos a fuego medio. Sácalos.
    Sofríe el ajo picado, el tomate rallado y el pimentón en el resto 6 minutos. Añade la pasta, el fumet caliente y sal.
    Cuece sin remover 8 minutos, hunde las gambas y sigue 5 minutos, hasta que estén opacas y no quede caldo.
  ja: |
    えびのフィデウア（パスタのパエリア）
    スパゲッティを3cmに折り、広いフライパンで油の半量と中火で4分、色づくまで炒めて取り出す。
    残りの油で刻んだにんにく、すりおろしたトマト、パプリカパウダーを6分炒め、パスタ、熱い魚のだし、塩を加える。
    混ぜずに8分煮てえびを埋め、えびに火が通り水気がなくなるまで5分煮る。
  ko: |
    새우 피데우아 (파스타 파에야)
    스파게티를 3cm로 부러뜨려 넓은 팬에서 기름 절반에 중불로 4분 노릇하게 볶아 덜어 둔다.
    남은 기름에 다진 마늘, 간 토마토, 파프리카 가루를 6분 볶고 면, 뜨거운 생선 육수, 소금을 넣는다.
    젓지 않고 8분 끓인 뒤 새우를 눌러 넣고 새우가 익고 물기가 없어지도록 5분 더 끓인다.
  zh: |
    西班牙鲜虾烩短面
    意面掰成3厘米的段，在宽锅中用一半的油中火炒4分钟至金黄，盛出。
    余油炒蒜末、番茄泥和红椒粉6分钟，加意面、热鱼高汤和盐。
    不搅动煮8分钟，压入虾再煮5分钟，至虾熟汤干。

lentejas-con-chorizo:
  category: stew
  cuisine: spanish
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 4
  minutes: 60
  colour: brown
  loved: true
  ingredients: [lentils 320 g, chorizo 180 g, potato 2 piece, carrot 2 piece, onion 1 piece, paprika 1 tsp optional, water 1400 ml, olive_oil 2 tbsp, salt]
  en: |
    Lentejas con chorizo (Spanish lentil stew)
    Soften the chopped onion and carrots in the oil over medium heat for 6 minutes. Stir in the sliced chorizo and paprika.
    Add the rinsed lentils and the water, and simmer half covered for 20 minutes.
    Add the potatoes in chunks and salt, and cook for 25 minutes, until everything is tender and the stew has thickened.
  fr: |
    Lentilles au chorizo
    Faites suer l’oignon et les carottes coupés dans l’huile 6 minutes à feu moyen. Ajoutez le chorizo en rondelles et le paprika.
    Versez les lentilles rincées et l’eau, et laissez mijoter 20 minutes à demi couvert.
    Ajoutez les pommes de terre en morceaux, salez et cuisez 25 minutes, jusqu’à ce que tout soit tendre et lié.
  es: |
    Lentejas con chorizo
    Sofríe la cebolla y las zanahorias picadas en el aceite 6 minutos a fuego medio. Añade el chorizo en rodajas y el pimentón.
    Echa las lentejas lavadas y el agua y cuece medio tapado 20 minutos.
    Añade las patatas chascadas y sal y cuece 25 minutos, hasta que todo esté tierno y el caldo espese.
  ja: |
    レンズ豆とチョリソーの煮込み
    刻んだ玉ねぎとにんじんを油で中火で6分炒め、輪切りのチョリソーとパプリカパウダーを混ぜる。
    洗ったレンズ豆と水を加え、ふたをずらして20分煮る。
    ひと口大のじゃがいもと塩を加え、やわらかくとろみがつくまで25分煮る。
  ko: |
    초리조 렌틸콩 스튜
    다진 양파와 당근을 기름에 중불로 6분 볶고 썬 초리조와 파프리카 가루를 섞는다.
    헹군 렌틸콩과 물을 넣고 뚜껑을 반쯤 덮어 20분 끓인다.
    큼직하게 썬 감자와 소금을 넣고 모두 무르고 걸쭉해지도록 25분 끓인다.
  zh: |
    西班牙辣香肠炖小扁豆
    洋葱丁和胡萝卜丁用油中火炒6分钟，拌入辣香肠片和红椒粉。
    加洗净的小扁豆和水，半盖锅盖炖20分钟。
    加土豆块和盐，再炖25分钟至软烂汤浓。

sevillian-spinach-and-chickpeas:
  category: stew
  cuisine: spanish
  slots: [lunch, dinner]
  moods: [quick, light, adventurous]
  servings: 2
  minutes: 20
  colour: green
  ingredients: [chickpeas 350 g, spinach 300 g, bread 1 slice, garlic 3 clove, cumin 1 tsp, paprika 1 tsp, water 150 ml, olive_oil 3 tbsp, salt]
  en: |
    Espinacas con garbanzos (Sevillian spinach and chickpeas)
    Fry the bread and whole garlic in the oil over medium heat for 4 minutes, until golden. Lift out and pound with the cumin, paprika and water.
    Wilt the spinach in the same pan for 3 minutes.
    Add the chickpeas, the paste and salt, and simmer for 8 minutes, until thick.
  fr: |
    Épinards aux pois chiches à la sévillane
    Dorez le pain et l’ail entier dans l’huile 4 minutes à feu moyen. Retirez-les et pilez-les avec le cumin, le paprika et l’eau.
    Faites tomber les épinards 3 minutes dans la même poêle.
    Ajoutez les pois chiches, le mélange pilé et du sel, et laissez épaissir 8 minutes.
  es: |
    Espinacas con garbanzos
    Fríe el pan y los ajos enteros en el aceite 4 minutos a fuego medio. Sácalos y májalos con el comino, el pimentón y el agua.
    Rehoga las espinacas en la misma sartén 3 minutos.
    Añade los garbanzos, el majado y sal y cuece 8 minutos, hasta que espese.
  ja: |
    ほうれん草とひよこ豆のセビリア風
    パンと丸ごとのにんにくを油で中火で4分こんがり焼いて取り出し、クミン、パプリカパウダー、水とすりつぶす。
    同じフライパンでほうれん草を3分炒める。
    ひよこ豆、ペースト、塩を加え、とろみがつくまで8分煮る。
  ko: |
    세비야식 시금치 병아리콩 조림
    빵과 통마늘을 기름에 중불로 4분 노릇하게 구워 건지고 쿠민, 파프리카 가루, 물과 찧는다.
    같은 팬에 시금치를 3분 볶는다.
    병아리콩, 찧은 양념, 소금을 넣고 되직해지도록 8분 끓인다.
  zh: |
    塞维利亚菠菜烩鹰嘴豆
    面包和整瓣蒜用油中火煎4分钟至金黄，取出，加孜然、红椒粉和水捣成糊。
    原锅炒菠菜3分钟至软。
    加鹰嘴豆、捣好的糊和盐，煮8分钟至浓稠。

easy-fabada:
  category: stew
  cuisine: spanish
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 4
  minutes: 55
  colour: orange
  ingredients: [white_beans 900 g, chorizo 200 g, pancetta 150 g, onion 1 piece, water 750 ml, salt]
  en: |
    Easy fabada (Asturian beans with chorizo)
    Put the whole chorizo, thickly cut pancetta and halved onion in the water. Simmer covered for 30 minutes, until the meats are cooked through.
    Blend the onion with a ladle of the beans and a little of the liquid, and return to the pot with the other beans.
    Simmer gently for 15 minutes, shaking the pot, until creamy. Slice the chorizo and taste for salt.
  fr: |
    Fabada simplifiée (haricots blancs au chorizo)
    Mettez le chorizo entier, la poitrine en gros morceaux et l’oignon coupé en deux dans l’eau. Laissez frémir 30 minutes à couvert, jusqu’à cuisson complète.
    Mixez l’oignon avec une louche de haricots et un peu de bouillon, puis reversez avec le reste des haricots.
    Laissez lier 15 minutes à feu doux en secouant la cocotte. Tranchez le chorizo et rectifiez le sel.
  es: |
    Fabada fácil
    Pon en el agua el chorizo entero, la panceta en trozos y la cebolla partida. Cuece tapado 30 minutos, hasta que las carnes estén hechas.
    Tritura la cebolla con un cazo de alubias y un poco de caldo y devuélvelo a la olla con el resto de las alubias.
    Cuece suave 15 minutos, meneando la olla, hasta que ligue. Trocea el chorizo y ajusta de sal.
  ja: |
    手軽なファバーダ（白いんげん豆の煮込み）
    水に丸ごとのチョリソー、厚切りのパンチェッタ、半分に切った玉ねぎを入れ、ふたをして中まで火が通るまで30分煮る。
    玉ねぎをお玉一杯の豆と煮汁少々で攪拌し、残りの豆と鍋に戻す。
    鍋をゆすりながら弱火で15分、とろりとするまで煮る。チョリソーを切り、塩で調える。
  ko: |
    간단 파바다 (초리조 흰강낭콩 스튜)
    물에 통 초리조, 두툼하게 썬 판체타, 반 가른 양파를 넣고 덮어 속까지 익도록 30분 끓인다.
    양파를 콩 한 국자, 국물 약간과 갈아 남은 콩과 함께 냄비에 넣는다.
    냄비를 흔들며 약불에 15분 걸쭉하게 끓인다. 초리조를 썰고 소금으로 간한다.
  zh: |
    简易阿斯图里亚斯炖豆
    整根辣香肠、厚切意式培根和对切的洋葱放入水中，加盖煮30分钟至熟透。
    捞出洋葱，与一勺豆和少许汤打成泥，连同其余的豆倒回锅中。
    小火煮15分钟至浓稠，不时晃锅。香肠切片，加盐调味。

patatas-a-la-riojana:
  category: stew
  cuisine: spanish
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 45
  colour: orange
  ingredients: [potato 600 g, chorizo 130 g, onion 1 piece, paprika 2 tsp, water 550 ml, olive_oil 1 tbsp, salt]
  en: |
    Patatas a la riojana (potato and chorizo stew)
    Soften the chopped onion in the oil over medium heat for 6 minutes, then fry the sliced chorizo with it for 2 minutes.
    Peel the potatoes and cut partway, snapping off rough chunks that will thicken the stew. Stir in with the paprika.
    Add the water and salt, and simmer for 28 minutes, until tender and thick.
  fr: |
    Pommes de terre au chorizo de la Rioja
    Faites fondre l’oignon haché dans l’huile 6 minutes à feu moyen, puis revenir le chorizo en rondelles 2 minutes.
    Pelez les pommes de terre, entaillez-les et cassez-les en morceaux pour libérer l’amidon. Ajoutez-les avec le paprika.
    Versez l’eau, salez et laissez mijoter 28 minutes, jusqu’à ce qu’elles soient tendres et le jus lié.
  es: |
    Patatas a la riojana
    Pocha la cebolla picada en el aceite 6 minutos a fuego medio y rehoga el chorizo en rodajas 2 minutos.
    Pela y chasca las patatas para que suelten el almidón. Añádelas con el pimentón.
    Cubre con el agua, sala y cuece 28 minutos, hasta que estén tiernas y el caldo espese.
  ja: |
    じゃがいもとチョリソーのリオハ風煮込み
    刻んだ玉ねぎを油で中火で6分炒め、輪切りのチョリソーを加えて2分炒める。
    じゃがいもは皮をむき、包丁を途中まで入れて割る。パプリカパウダーとともに加える。
    水と塩を加え、やわらかくとろみがつくまで28分煮る。
  ko: |
    리오하식 감자 초리조 스튜
    다진 양파를 기름에 중불로 6분 볶고 썬 초리조를 넣어 2분 볶는다.
    감자는 껍질을 벗기고 칼을 반쯤 넣어 뚝뚝 쪼갠 뒤 파프리카 가루와 함께 넣는다.
    물과 소금을 넣고 무르고 걸쭉해지도록 28분 끓인다.
  zh: |
    里奥哈辣香肠炖土豆
    洋葱碎用油中火炒6分钟，加辣香肠片炒2分钟。
    土豆去皮，下刀一半后掰成块，便于出淀粉，与红椒粉一起下锅。
    加水和盐，炖28分钟至软、汤汁变浓。

marmitako:
  category: stew
  cuisine: spanish
  slots: [lunch, dinner]
  moods: [comforting, adventurous]
  servings: 2
  minutes: 50
  colour: orange
  ingredients: [fresh_tuna 280 g, potato 500 g, bell_pepper 1 piece, onion 1 piece, tomato 2 piece, paprika 1 tsp, water 550 ml, olive_oil 2 tbsp, salt]
  en: |
    Marmitako (Basque tuna and potato stew)
    Soften the chopped onion and bell pepper in the oil over medium heat for 8 minutes. Add the grated tomatoes and paprika for 4 minutes.
    Add the peeled potatoes in rough chunks, the water and salt, and simmer for 25 minutes, until tender.
    Add the cubed tuna, cover and cook on the lowest heat for 4 minutes, until opaque throughout (63°C).
  fr: |
    Marmitako (ragoût basque de thon)
    Faites fondre l’oignon et le poivron hachés dans l’huile 8 minutes à feu moyen. Ajoutez tomates râpées et paprika, et cuisez 4 minutes.
    Ajoutez les pommes de terre pelées en morceaux, l’eau et du sel, et laissez cuire 25 minutes, jusqu’à ce que tout soit tendre.
    Ajoutez le thon en cubes, couvrez et cuisez 4 minutes à feu très doux, jusqu’à ce qu’il soit opaque à cœur (63°C).
  es: |
    Marmitako
    Pocha la cebolla y el pimiento picados en el aceite 8 minutos a fuego medio. Sofríe el tomate rallado y el pimentón 4 minutos.
    Añade las patatas peladas y chascadas, el agua y sal y cuece 25 minutos, hasta que estén tiernas.
    Echa el atún en dados, tapa y deja 4 minutos al mínimo, hasta que esté opaco por dentro (63°C).
  ja: |
    マルミタコ（まぐろとじゃがいもの煮込み）
    刻んだ玉ねぎとパプリカを油で中火で8分炒め、すりおろしたトマトとパプリカパウダーを加えて4分炒める。
    皮をむいて乱切りにしたじゃがいも、水、塩を加え、やわらかくなるまで25分煮る。
    角切りのまぐろを加えてふたをし、とろ火で4分、中まで色が変わるまで（63°C）煮る。
  ko: |
    마르미타코 (참치 감자 스튜)
    다진 양파와 파프리카를 기름에 중불로 8분 볶고 간 토마토와 파프리카 가루를 넣어 4분 볶는다.
    껍질 벗겨 큼직하게 썬 감자, 물, 소금을 넣고 무르도록 25분 끓인다.
    깍둑 썬 참치를 넣고 덮어 가장 약한 불에 4분, 속까지 불투명하게(63°C) 익힌다.
  zh: |
    巴斯克金枪鱼炖土豆
    洋葱碎和甜椒碎用油中火炒8分钟，加番茄泥和红椒粉炒4分钟。
    加去皮土豆块、水和盐，炖25分钟至软。
    放入金枪鱼块，加盖微火焖4分钟，至内部完全变色（63°C）。

hake-in-green-sauce:
  category: skillet
  cuisine: spanish
  slots: [lunch, dinner]
  moods: [quick, light]
  servings: 2
  minutes: 20
  colour: green
  ingredients: [white_fish 380 g, parsley 20 g, garlic 3 clove, white_wine 80 ml, flour 1 tbsp, peas 120 g optional, water 180 ml, olive_oil 3 tbsp, salt]
  en: |
    Merluza en salsa verde (fish in parsley sauce)
    Warm the minced garlic in the oil over medium-low heat for 2 minutes, then stir in the flour for 1 minute.
    Stir in the wine, water, peas, salt and half of the chopped parsley, and simmer for 4 minutes.
    Add the fish and cook for 3 minutes a side, swirling the pan, until opaque and flaking (63°C). Add the remaining parsley.
  fr: |
    Merlu en sauce verte
    Faites suer l’ail haché dans l’huile 2 minutes à feu assez doux, puis cuisez-y la farine 1 minute.
    Délayez avec le vin et l’eau, ajoutez petits pois, sel et la moitié du persil haché, et laissez frémir 4 minutes.
    Cuisez-y le poisson 3 minutes par face en faisant tourner la poêle, jusqu’à ce qu’il soit opaque (63°C). Ajoutez le reste du persil.
  es: |
    Merluza en salsa verde
    Sofríe el ajo picado en el aceite 2 minutos a fuego medio-bajo y rehoga la harina 1 minuto.
    Añade el vino, el agua, los guisantes, sal y la mitad del perejil picado y cuece 4 minutos.
    Pon el pescado y hazlo 3 minutos por lado, meneando la cazuela, hasta que esté opaco (63°C). Añade el resto del perejil.
  ja: |
    白身魚のサルサ・ベルデ煮
    刻んだにんにくを油で弱めの中火で2分熱し、小麦粉を加えて1分炒める。
    ワインと水でのばし、グリーンピース、塩、刻んだパセリの半量を加えて4分煮る。
    魚を入れ、鍋をゆすりながら片面3分ずつ、身がほぐれるまで（63°C）煮て、残りのパセリを加える。
  ko: |
    파슬리 소스 흰살생선 조림
    다진 마늘을 기름에 중약불로 2분 볶고 밀가루를 넣어 1분 볶는다.
    와인과 물로 풀고 완두콩, 소금, 다진 파슬리 절반을 넣어 4분 끓인다.
    생선을 넣고 팬을 돌려 가며 한 면당 3분, 속이 불투명하게(63°C) 익힌 뒤 남은 파슬리를 넣는다.
  zh: |
    巴斯克欧芹汁烩鱼
    蒜末用油中小火煸2分钟，加面粉炒1分钟。
    搅入白葡萄酒和水，加豌豆、盐和一半欧芹碎，煮4分钟。
    放入鱼，边晃锅边每面煮3分钟，至鱼肉变白易散（63°C），撒剩余欧芹。

pollo-al-ajillo:
  category: skillet
  cuisine: spanish
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 40
  colour: golden
  ingredients: [chicken 500 g, garlic 10 clove, white_wine 150 ml, bread 2 slice optional, olive_oil 3 tbsp, salt, black_pepper]
  en: |
    Pollo al ajillo (Spanish garlic chicken)
    Crack the unpeeled garlic, fry in the oil over medium-low heat for 4 minutes, until golden, and lift out.
    Cut the chicken into small pieces, add salt and pepper, and brown over medium-high heat for 12 minutes.
    Add the garlic and wine, and simmer half covered for 15 minutes, until syrupy and the chicken reaches 74°C. Serve with the bread.
  fr: |
    Poulet à l’ail à l’espagnole
    Écrasez l’ail en chemise, dorez-le dans l’huile 4 minutes à feu assez doux et retirez-le.
    Coupez le poulet en petits morceaux, salez, poivrez et dorez-le 12 minutes à feu assez vif.
    Ajoutez l’ail et le vin, et laissez réduire 15 minutes à demi couvert, jusqu’à 74°C à cœur. Servez avec le pain.
  es: |
    Pollo al ajillo
    Chafa los ajos sin pelar, dóralos en el aceite 4 minutos a fuego medio-bajo y sácalos.
    Corta el pollo en trozos pequeños, salpimienta y dóralo 12 minutos a fuego medio-alto.
    Añade los ajos y el vino y reduce medio tapado 15 minutos, hasta que el pollo alcance 74°C. Sirve con el pan.
  ja: |
    鶏肉のにんにく白ワイン煮
    にんにくを皮ごとつぶし、油で弱めの中火で4分色づけて取り出す。
    鶏肉を小さめに切って塩、こしょうをふり、強めの中火で12分焼く。
    にんにくとワインを加え、ふたをずらして15分、中心が74°Cになるまで煮詰める。パンを添える。
  ko: |
    포요 알 아히요 (마늘 닭볶음)
    마늘을 껍질째 으깨 기름에 중약불로 4분 노릇하게 굽고 건진다.
    닭을 작게 토막 내 소금, 후추를 뿌리고 중강불에 12분 굽는다.
    마늘과 와인을 넣고 반쯤 덮어 15분, 속이 74°C가 되도록 졸인다. 빵을 곁들인다.
  zh: |
    西班牙蒜香鸡
    蒜带皮拍裂，用油中小火煎4分钟至金黄，捞出。
    鸡肉切小块，撒盐和黑胡椒，中大火煎12分钟。
    加蒜和白葡萄酒，半盖锅盖烧15分钟，至汁浓、鸡肉达74°C，配面包吃。

albondigas-in-almond-sauce:
  category: stew
  cuisine: spanish
  slots: [lunch, dinner]
  moods: [comforting, adventurous]
  servings: 4
  minutes: 45
  colour: golden
  ingredients: [ground_meat 550 g, almond 60 g, bread 4 slice, egg 1 piece, garlic 4 clove, white_wine 150 ml, water 350 ml, olive_oil 3 tbsp, salt, black_pepper]
  en: |
    Albóndigas (Spanish meatballs in almond sauce)
    Dampen and crumble half of the bread. Knead with the meat, egg, a little minced garlic, salt and pepper, and roll into small balls.
    Fry the almonds and the remaining bread and garlic in the oil over medium heat for 3 minutes. Lift out and blend with the wine and water.
    Brown the balls in the same pan for 6 minutes, add the sauce and salt, and simmer for 15 minutes, until they reach 74°C.
  fr: |
    Albóndigas (boulettes en sauce aux amandes)
    Humectez et émiettez la moitié du pain. Malaxez avec la viande, l’œuf, un peu d’ail haché, du sel et du poivre, et formez des boulettes.
    Dorez les amandes et le reste du pain et de l’ail dans l’huile 3 minutes à feu moyen. Mixez-les avec le vin et l’eau.
    Dorez les boulettes 6 minutes dans la même poêle, ajoutez la sauce, salez et laissez mijoter 15 minutes, jusqu’à 74°C à cœur.
  es: |
    Albóndigas en salsa de almendras
    Humedece y desmiga la mitad del pan. Amasa con la carne, el huevo, un poco del ajo picado, sal y pimienta y forma bolitas.
    Fríe las almendras y el resto del pan y del ajo en el aceite 3 minutos a fuego medio. Tritúralos con el vino y el agua.
    Dora las albóndigas en la misma sartén 6 minutos, añade la salsa y sal y cuece 15 minutos, hasta 74°C en el centro.
  ja: |
    アルボンディガス（肉だんごのアーモンドソース煮）
    パンの半量を湿らせてほぐし、ひき肉、卵、刻んだにんにく少々、塩、こしょうと練って小さく丸める。
    アーモンドと残りのパン、にんにくを油で中火で3分焼いて取り出し、ワイン、水と攪拌する。
    同じフライパンで肉だんごを6分焼き、ソースと塩を加えて15分、中心が74°Cになるまで煮る。
  ko: |
    알본디가스 (아몬드 소스 미트볼)
    빵 절반을 적셔 부수고 고기, 달걀, 다진 마늘 약간, 소금, 후추와 치대 작게 빚는다.
    아몬드와 남은 빵, 마늘을 기름에 중불로 3분 구워 건지고 와인, 물과 간다.
    같은 팬에 완자를 6분 굽고 소스와 소금을 넣어 15분, 속이 74°C가 되도록 끓인다.
  zh: |
    西班牙巴旦木酱肉丸
    一半面包打湿捏碎，与肉末、鸡蛋、少许蒜末、盐和黑胡椒揉匀，搓成小丸子。
    巴旦木和其余面包、蒜用油中火煎3分钟，捞出，加白葡萄酒和水打成汁。
    原锅煎肉丸6分钟，加酱汁和盐煮15分钟，至中心达74°C。

macarrones-con-chorizo:
  category: pasta
  cuisine: spanish
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 30
  colour: red
  ingredients: [pasta 180 g, chorizo 100 g, canned_tomato 400 g, cheese 50 g, olive_oil 1 tbsp, salt]
  en: |
    Macarrones con chorizo (Spanish chorizo pasta bake)
    Fry the diced chorizo in the oil over medium heat for 3 minutes. Add the crushed tomatoes and simmer for 12 minutes, until thick.
    Meanwhile, boil the pasta in salted water for about 9 minutes, until just tender, and drain.
    Mix in a dish, cover with grated cheese and bake at 230°C for 7 minutes, until browned.
  fr: |
    Gratin de pâtes au chorizo
    Faites revenir le chorizo en dés dans l’huile 3 minutes à feu moyen. Ajoutez les tomates écrasées et laissez épaissir 12 minutes.
    Cuisez les pâtes environ 9 minutes à l’eau salée et égouttez-les.
    Mélangez dans un plat, couvrez de fromage râpé et gratinez à 230°C pendant 7 minutes.
  es: |
    Macarrones con chorizo
    Sofríe el chorizo en dados en el aceite 3 minutos a fuego medio. Añade el tomate triturado y deja espesar 12 minutos.
    Mientras, cuece la pasta en agua con sal unos 9 minutos y escúrrela.
    Mezcla en una fuente, cubre con queso rallado y gratina a 230°C durante 7 minutos.
  ja: |
    チョリソーとトマトのマカロニ焼き
    角切りのチョリソーを油で中火で3分炒め、つぶしたトマトを加えて12分煮詰める。
    その間にパスタを約9分塩ゆでし、湯をきる。
    耐熱皿で混ぜておろしたチーズをかけ、230°Cで7分こんがり焼く。
  ko: |
    초리조 오븐 파스타
    깍둑 썬 초리조를 기름에 중불로 3분 볶고 으깬 토마토를 넣어 12분 졸인다.
    그동안 파스타를 소금물에 약 9분 삶아 건진다.
    그릇에 섞어 담고 간 치즈를 덮어 230°C에서 7분 노릇하게 굽는다.
  zh: |
    西班牙辣香肠焗通心粉
    辣香肠丁用油中火炒3分钟，加压碎的番茄煮12分钟至浓稠。
    其间将意面在盐水中煮约9分钟，沥干。
    在烤盘中拌匀，铺奶酪丝，以230°C烤7分钟至金黄。

chard-with-potatoes-and-paprika:
  category: skillet
  cuisine: spanish
  slots: [lunch, dinner]
  moods: [light]
  servings: 2
  minutes: 30
  colour: green
  ingredients: [chard 500 g, potato 450 g, garlic 4 clove, paprika 1 tsp, olive_oil 4 tbsp, salt]
  en: |
    Acelgas con patatas (chard and potatoes with garlic oil)
    Boil the peeled potato chunks and sliced chard stems in salted water for 12 minutes. Add the leaves for 5 minutes, until all is tender, and drain well.
    Fry the sliced garlic in the oil over medium heat for 2 minutes, until golden. Off the heat, stir in the paprika.
    Add the vegetables and toss over medium heat for 2 minutes.
  fr: |
    Blettes et pommes de terre à l’ail et au paprika
    Cuisez les pommes de terre pelées en morceaux et les côtes émincées 12 minutes à l’eau salée. Ajoutez les feuilles, poursuivez 5 minutes, puis égouttez bien.
    Dorez l’ail émincé dans l’huile 2 minutes à feu moyen. Hors du feu, ajoutez le paprika.
    Faites-y sauter les légumes 2 minutes à feu moyen.
  es: |
    Acelgas rehogadas con patatas
    Cuece las patatas peladas en trozos y las pencas cortadas 12 minutos en agua con sal. Añade las hojas, cuece 5 minutos y escurre bien.
    Dora el ajo laminado en el aceite 2 minutos a fuego medio. Fuera del fuego, añade el pimentón.
    Rehoga ahí las verduras 2 minutos a fuego medio.
  ja: |
    スイスチャードとじゃがいものにんにく炒め
    皮をむいて切ったじゃがいもとスイスチャードの茎を12分塩ゆでし、葉を加えてさらに5分ゆでて水気をよくきる。
    薄切りのにんにくを油で中火で2分色づけ、火から外してパプリカパウダーを混ぜる。
    野菜を加え、中火で2分炒め合わせる。
  ko: |
    근대 감자 마늘볶음
    껍질 벗겨 썬 감자와 근대 줄기를 소금물에 12분 삶고 잎을 넣어 5분 더 삶아 물기를 뺀다.
    편 마늘을 기름에 중불로 2분 노릇하게 볶고 불에서 내려 파프리카 가루를 섞는다.
    채소를 넣고 중불에 2분 볶는다.
  zh: |
    蒜香莙荙菜烩土豆
    去皮土豆块和切段的菜梗在盐水中煮12分钟，加菜叶再煮5分钟，沥干。
    蒜片用油中火煸2分钟至金黄，离火拌入红椒粉。
    倒入蔬菜，中火翻炒2分钟。

habas-con-jamon:
  category: skillet
  cuisine: spanish
  slots: [lunch, dinner]
  moods: [light, adventurous]
  servings: 2
  minutes: 30
  colour: green
  ingredients: [fava_beans 400 g, cured_ham 70 g, spring_onion 3 piece, egg 2 piece, water 100 ml, olive_oil 2 tbsp, salt]
  en: |
    Habas con jamón (fava beans with ham and egg)
    Soften the sliced spring onions in the oil over medium heat for 4 minutes.
    Add the shelled fava beans and water, cover and cook on low for 15 minutes, until tender.
    Stir in the diced ham, crack the eggs on top and add a little salt. Cover for 5 minutes, until set.
  fr: |
    Fèves au jambon cru et à l’œuf
    Faites fondre les oignons nouveaux émincés dans l’huile 4 minutes à feu moyen.
    Ajoutez les fèves écossées et l’eau, couvrez et laissez cuire 15 minutes à feu doux, jusqu’à ce qu’elles soient tendres.
    Mêlez-y le jambon en dés, cassez les œufs dessus et salez peu. Couvrez 5 minutes, jusqu’à ce qu’ils soient pris.
  es: |
    Habas con jamón y huevo
    Pocha las cebolletas picadas en el aceite 4 minutos a fuego medio.
    Añade las habas desgranadas y el agua, tapa y cuece 15 minutos a fuego bajo, hasta que estén tiernas.
    Mezcla el jamón en taquitos, casca encima los huevos y sala poco. Tapa 5 minutos, hasta que cuajen.
  ja: |
    そら豆と生ハムの卵落とし
    小口切りのねぎを油で中火で4分炒める。
    さやから出したそら豆と水を加え、ふたをして弱火で15分、やわらかくなるまで煮る。
    刻んだ生ハムを混ぜて卵を割り入れ、塩少々をふり、ふたをして固まるまで5分蒸す。
  ko: |
    하몽 누에콩 볶음과 달걀
    송송 썬 파를 기름에 중불로 4분 볶는다.
    깐 누에콩과 물을 넣고 덮어 약불에 15분 부드럽게 익힌다.
    잘게 썬 생햄을 섞고 달걀을 깨 올려 소금을 조금 뿌린 뒤 덮어 굳도록 5분 익힌다.
  zh: |
    西班牙火腿蚕豆焖蛋
    葱花用油中火炒4分钟。
    加去荚的蚕豆和水，加盖小火焖15分钟至软。
    拌入火腿丁，打上鸡蛋，撒少许盐，加盖焖5分钟至凝固。

trinxat:
  category: skillet
  cuisine: spanish
  slots: [lunch, dinner]
  moods: [comforting, adventurous]
  servings: 2
  minutes: 45
  colour: green
  ingredients: [cabbage 450 g, potato 450 g, bacon 4 slice, garlic 3 clove, olive_oil 2 tbsp, salt]
  en: |
    Trinxat (Pyrenean cabbage and potato cake)
    Boil the chopped cabbage and peeled potato chunks in salted water for 22 minutes, until very soft. Drain well and mash coarsely.
    Crisp the bacon in the oil over medium heat for 5 minutes and lift out. Fry the sliced garlic for 1 minute.
    Stir in the mash, press flat and brown for 5 minutes a side, turning it with a plate. Top with the bacon.
  fr: |
    Trinxat (galette catalane de chou et pommes de terre)
    Cuisez le chou coupé et les pommes de terre pelées en morceaux 22 minutes à l’eau salée. Égouttez bien et écrasez grossièrement.
    Rissolez le lard dans l’huile 5 minutes à feu moyen et retirez-le. Faites-y blondir l’ail émincé 1 minute.
    Ajoutez l’écrasé, tassez et dorez 5 minutes par face, en retournant avec une assiette. Couvrez du lard.
  es: |
    Trinxat de la Cerdaña
    Cuece la col y las patatas peladas, troceadas, 22 minutos en agua con sal. Escurre bien y chafa con un tenedor.
    Dora el beicon en el aceite 5 minutos a fuego medio y sácalo. Fríe el ajo laminado 1 minuto.
    Añade la verdura, aplánala y dórala 5 minutos por lado, girándola con un plato. Corona con el beicon.
  ja: |
    トリンチャット（キャベツとじゃがいものお焼き）
    ざく切りのキャベツと皮をむいて切ったじゃがいもを22分塩ゆでし、水気をよくきって粗くつぶす。
    ベーコンを油で中火で5分カリッと焼いて取り出し、薄切りのにんにくを1分炒める。
    つぶした野菜を混ぜて平らに押さえ、皿で返しながら片面5分ずつ焼き、ベーコンをのせる。
  ko: |
    트린샤트 (양배추 감자전)
    썬 양배추와 껍질 벗겨 썬 감자를 소금물에 22분 푹 삶아 물기를 빼고 거칠게 으깬다.
    베이컨을 기름에 중불로 5분 바삭하게 구워 건지고 편 마늘을 1분 볶는다.
    으깬 채소를 섞어 납작하게 누르고 접시로 뒤집어 가며 한 면당 5분 구워 베이컨을 올린다.
  zh: |
    比利牛斯卷心菜土豆饼
    卷心菜和去皮土豆切块，在盐水中煮22分钟至软烂，沥干后粗粗压碎。
    培根用油中火煎5分钟至脆，取出，再煸蒜片1分钟。
    拌入菜泥压平，借盘子翻面，每面煎5分钟，放上培根。

trout-a-la-navarra:
  category: skillet
  cuisine: spanish
  slots: [lunch, dinner]
  moods: [quick]
  servings: 2
  minutes: 20
  colour: golden
  ingredients: [trout 500 g, cured_ham 4 slice, flour 2 tbsp, lemon 0.5 piece, olive_oil 2 tbsp, salt]
  en: |
    Trucha a la navarra (trout with cured ham)
    Warm the ham in the oil over medium heat for 30 seconds, then tuck it inside the cleaned trout.
    Salt the fish lightly and dust with flour.
    Fry in the same oil for about 6 minutes a side, until crisp and opaque at the bone (63°C). Serve with the lemon.
  fr: |
    Truite à la navarraise
    Passez le jambon 30 secondes dans l’huile à feu moyen, puis glissez-le dans les truites vidées.
    Salez légèrement le poisson et farinez-le.
    Dorez-le dans la même huile environ 6 minutes par face, jusqu’à ce qu’il soit opaque à l’arête (63°C). Servez avec le citron.
  es: |
    Trucha a la navarra
    Pasa el jamón por el aceite 30 segundos a fuego medio y mételo dentro de las truchas limpias.
    Sálalas poco y enharínalas.
    Fríelas en el mismo aceite unos 6 minutos por lado, hasta que estén opacas junto a la espina (63°C). Sirve con el limón.
  ja: |
    ますのナバーラ風（生ハム詰め）
    生ハムを油で中火で30秒焼き、わたを除いたますの腹に詰める。
    軽く塩をふり、小麦粉をまぶす。
    同じ油で片面約6分ずつ、骨のまわりまで火が通るまで（63°C）焼き、レモンを添える。
  ko: |
    나바라식 하몽 송어구이
    생햄을 기름에 중불로 30초 구워 손질한 송어 배 속에 넣는다.
    소금을 살짝 뿌리고 밀가루를 묻힌다.
    같은 기름에 한 면당 약 6분, 뼈 주위까지 불투명하게(63°C) 굽고 레몬을 곁들인다.
  zh: |
    纳瓦拉火腿煎鳟鱼
    火腿用油中火煎30秒，塞进处理干净的鳟鱼腹中。
    鱼身略撒盐，拍上面粉。
    用原油每面煎约6分钟，至皮脆、贴骨处熟透（63°C），配柠檬。

galician-tuna-empanada:
  category: pie
  cuisine: spanish
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 4
  minutes: 70
  colour: golden
  ingredients: [canned_tuna 280 g, puff_pastry 400 g, onion 2 piece, bell_pepper 1 piece, canned_tomato 200 g, egg 1 piece, olive_oil 2 tbsp, salt]
  en: |
    Empanada de atún (Spanish tuna pie)
    Soften the chopped onions and bell pepper in the oil over medium heat for 12 minutes. Add the tomato and salt, and cook for 8 minutes, until dry.
    Stir in the drained tuna and cool. Spread over half of the pastry, cover with the rest and crimp the edges.
    Cut a vent, brush with beaten egg and bake at 200°C for 30 minutes, until deep golden.
  fr: |
    Empanada au thon
    Faites fondre oignons et poivron hachés dans l’huile 12 minutes à feu moyen. Ajoutez la tomate, salez et laissez dessécher 8 minutes.
    Ajoutez le thon égoutté et laissez tiédir. Étalez sur la moitié de la pâte, couvrez du reste et soudez les bords.
    Percez une cheminée, dorez à l’œuf et cuisez à 200°C pendant 30 minutes, jusqu’à belle coloration.
  es: |
    Empanada de atún
    Pocha las cebollas y el pimiento picados en el aceite 12 minutos a fuego medio. Añade el tomate y sal y reduce 8 minutos.
    Mezcla el atún escurrido y deja templar. Extiende sobre la mitad del hojaldre, tapa con el resto y sella los bordes.
    Abre una chimenea, pinta con huevo batido y hornea a 200°C durante 30 minutos, hasta que esté bien dorada.
  ja: |
    ツナのエンパナーダ
    刻んだ玉ねぎとパプリカを油で中火で12分炒め、トマトと塩を加えて水気がなくなるまで8分煮る。
    汁をきったツナを混ぜて冷ます。パイ生地の半量に広げ、残りをかぶせて縁を閉じる。
    空気穴をあけて溶き卵を塗り、200°Cで30分こんがり焼く。
  ko: |
    참치 엠파나다 파이
    다진 양파와 파프리카를 기름에 중불로 12분 볶고 토마토와 소금을 넣어 물기 없이 8분 졸인다.
    기름 뺀 참치를 섞어 식힌다. 파이지 절반에 펴고 나머지로 덮어 가장자리를 여민다.
    숨구멍을 내고 달걀물을 발라 200°C에서 30분 노릇하게 굽는다.
  zh: |
    西班牙金枪鱼馅饼
    洋葱碎和甜椒碎用油中火炒12分钟，加番茄和盐，炒8分钟至收干。
    拌入沥干的金枪鱼，放凉后铺在一半酥皮上，盖上另一半，捏紧边缘。
    开一个气孔，刷蛋液，以200°C烤30分钟至金黄。

white-beans-with-clams:
  category: stew
  cuisine: spanish
  slots: [lunch, dinner]
  moods: [light, adventurous]
  servings: 2
  minutes: 30
  colour: cream
  ingredients: [white_beans 420 g, clams 400 g, onion 1 piece, garlic 3 clove, white_wine 100 ml, parsley 10 g optional, water 200 ml, olive_oil 2 tbsp, salt]
  en: |
    Fabes con almejas (white beans with clams)
    Soften the minced onion and garlic in the oil over medium heat for 8 minutes. Add the beans and water, and simmer for 10 minutes, crushing a few.
    Steam the purged, rinsed clams with the wine in a covered pan on high for 5 minutes, until open; discard any still closed.
    Add the clams and their strained liquid to the beans with the parsley, and taste for salt.
  fr: |
    Haricots blancs aux palourdes
    Faites fondre l’oignon et l’ail hachés dans l’huile 8 minutes à feu moyen. Ajoutez les haricots et l’eau, et laissez mijoter 10 minutes en en écrasant quelques-uns.
    Faites ouvrir les palourdes dégorgées avec le vin, 5 minutes à couvert sur feu vif ; jetez celles restées fermées.
    Ajoutez-les aux haricots avec leur jus filtré et le persil, et rectifiez le sel.
  es: |
    Fabes con almejas
    Pocha la cebolla y el ajo picados en el aceite 8 minutos a fuego medio. Añade las alubias y el agua y cuece 10 minutos, chafando unas pocas.
    Abre las almejas purgadas con el vino, tapadas, 5 minutos a fuego fuerte; tira las cerradas.
    Añádelas a las alubias con su jugo colado y el perejil y ajusta de sal.
  ja: |
    白いんげん豆とあさりの煮込み
    刻んだ玉ねぎとにんにくを油で中火で8分炒め、豆と水を加えて少しつぶしながら10分煮る。
    砂抜きしたあさりをワインとともにふたをして強火で5分、口が開くまで蒸す。開かないものは捨てる。
    あさり、こした蒸し汁、パセリを豆に加え、塩で調える。
  ko: |
    바지락 흰강낭콩 스튜
    다진 양파와 마늘을 기름에 중불로 8분 볶고 콩과 물을 넣어 조금 으깨며 10분 끓인다.
    해감한 바지락을 와인과 함께 덮어 센 불에 5분, 입이 벌어지도록 찐다. 안 벌어진 것은 버린다.
    바지락, 거른 국물, 파슬리를 콩에 넣고 소금으로 간한다.
  zh: |
    蛤蜊烩白芸豆
    洋葱末和蒜末用油中火炒8分钟，加豆和水煮10分钟，压碎少许豆。
    吐净沙的蛤蜊加白葡萄酒，盖上锅盖大火焖5分钟至开口，丢掉未开的。
    把蛤蜊、滤过的汤汁和欧芹加入豆中，加盐调味。
