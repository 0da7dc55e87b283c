salted-salmon-breakfast:
  category: grill
  cuisine: japanese
  slots: [breakfast, lunch, dinner]
  moods: [light]
  servings: 2
  minutes: 30
  colour: pink
  loved: true
  ingredients: [salmon 220 g, daikon 120 g, soy_sauce 2 tsp, cooked_rice 280 g, salt]
  en: |
    Shiozake (salted salmon with rice)
    Salt the salmon generously, chill for 15 minutes and pat dry.
    Grill over medium heat for 4 minutes a side, until the skin is crisp and the flesh flakes (63°C).
    Serve with grated, drained daikon sprinkled with soy sauce, and steaming hot rice.
  fr: |
    Shiozake (saumon au sel et riz)
    Salez généreusement le saumon, laissez 15 minutes au frais et épongez.
    Grillez 4 minutes par face à feu moyen, jusqu’à ce que la chair s’effeuille (63°C).
    Servez avec le daikon râpé et égoutté, arrosé de sauce soja, et le riz fumant.
  es: |
    Shiozake (salmón salado con arroz)
    Sala bien el salmón, refrigéralo 15 minutos y sécalo.
    Ásalo 4 minutos por lado a fuego medio, hasta que se separe en lascas (63°C).
    Sirve con el daikon rallado y escurrido, regado con soja, y el arroz humeante.
  ja: |
    焼き鮭定食
    鮭に強めに塩をふり、冷蔵庫に15分おいて水気を拭く。
    中火で片面4分ずつ、皮がパリッとして中心が63°Cになるまで焼く。
    しょうゆをかけた大根おろしと熱々のご飯を添える。
  ko: |
    연어 소금구이 정식
    연어에 소금을 넉넉히 뿌려 냉장고에 15분 두었다가 물기를 닦는다.
    중불에서 한 면당 4분씩 껍질이 바삭하고 속이 63°C가 되게 굽는다.
    간 무에 간장을 뿌려 곁들이고 뜨거운 밥과 낸다.
  zh: |
    盐烤三文鱼定食
    三文鱼抹足盐，冷藏15分钟后擦干。
    中火每面烤4分钟，至皮脆、中心达63°C。
    配淋了酱油的萝卜泥和热透的米饭。

saba-misoni:
  category: stew
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [comforting, adventurous]
  servings: 2
  minutes: 25
  colour: brown
  ingredients: [mackerel 240 g, miso 2 tbsp, mirin 4 tbsp, ginger 15 g, cooked_rice 280 g, water 180 ml]
  en: |
    Saba misoni (mackerel simmered in miso)
    Score the skin of the fillets, scald with boiling water and drain.
    Boil the water, mirin and sliced ginger. Add the fish skin up and simmer, covered, for 6 minutes.
    Dissolve in the miso and baste for 6 minutes, until thick and the fish flakes (63°C). Serve with steaming hot rice.
  fr: |
    Saba misoni (maquereau mijoté au miso)
    Incisez la peau des filets, ébouillantez-les et égouttez.
    Faites bouillir eau, mirin et gingembre émincé. Pochez-y le poisson 6 minutes à couvert, peau dessus.
    Délayez le miso et arrosez 6 minutes, jusqu’à ce que la chair s’effeuille (63°C). Servez avec le riz fumant.
  es: |
    Saba misoni (caballa guisada con miso)
    Haz cortes en la piel de los filetes, escáldalos y escurre.
    Hierve el agua, el mirin y el jengibre laminado. Cuece el pescado tapado 6 minutos, con la piel arriba.
    Disuelve el miso y riega 6 minutos, hasta que espese y el pescado alcance 63°C. Sirve con el arroz humeante.
  ja: |
    さばのみそ煮
    さばの皮に切り目を入れ、熱湯をかけて水気を切る。
    水、みりん、薄切りのしょうがを煮立て、皮を上にして入れ、落としぶたで6分煮る。
    みそを溶き、煮汁をかけながら63°Cになるまで6分煮詰め、熱々のご飯と出す。
  ko: |
    고등어 미소조림
    고등어 껍질에 칼집을 내고 끓는 물을 끼얹는다.
    물, 미림, 생강편을 끓여 껍질이 위로 오게 넣고 덮어 6분 조린다.
    미소를 풀고 국물을 끼얹으며 63°C가 되게 6분 조려 뜨거운 밥과 낸다.
  zh: |
    味噌煮青花鱼
    鱼皮划刀，用开水烫过沥干。
    水、味醂和姜片烧开，鱼皮朝上放入，加盖煮6分钟。
    化入味噌，边浇汁边煮6分钟至汁浓、鱼达63°C，配热透的米饭。

yellowtail-teriyaki:
  category: skillet
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 25
  colour: brown
  ingredients: [yellowtail 240 g, soy_sauce 1.5 tbsp, mirin 3 tbsp, shishito_pepper 50 g optional, cooked_rice 300 g, cooking_oil 2 tsp, salt]
  en: |
    Buri teriyaki (glazed yellowtail)
    Salt the yellowtail lightly, leave for 10 minutes and dry. Prick the shishito peppers.
    Fry both in the oil over medium heat for 3 minutes a side, until the fish flakes (63°C). Lift out the peppers and wipe the pan.
    Baste with the soy sauce and mirin for 2 minutes. Serve with the peppers and steaming hot rice.
  fr: |
    Sériole teriyaki
    Salez un peu la sériole, attendez 10 minutes et épongez. Piquez les shishito.
    Poêlez le tout dans l’huile 3 minutes par face à feu moyen, jusqu’à 63°C à cœur. Réservez les shishito et essuyez la poêle.
    Laquez 2 minutes avec sauce soja et mirin. Servez avec les shishito et le riz fumant.
  es: |
    Pez limón teriyaki
    Sala un poco el pescado, espera 10 minutos y sécalo. Pincha los shishito.
    Dóralos en el aceite 3 minutos por lado a fuego medio, hasta que el pescado alcance 63°C. Saca los pimientos y limpia la grasa.
    Glasea 2 minutos con la soja y el mirin. Sirve con los pimientos y el arroz humeante.
  ja: |
    ぶりの照り焼き
    ぶりに軽く塩をふって10分おき、水気を拭く。ししとうは穴をあける。
    油で中火で片面3分ずつ、ぶりが63°Cになるまで焼く。ししとうを取り出し、脂を拭く。
    しょうゆとみりんを2分からめ、ししとうと熱々のご飯を添える。
  ko: |
    방어 데리야키
    방어에 소금을 살짝 뿌려 10분 뒤 물기를 닦고 꽈리고추는 구멍을 낸다.
    기름에 중불로 한 면당 3분씩 방어가 63°C가 되게 굽는다. 고추를 꺼내고 기름을 닦는다.
    간장과 미림에 2분 조려 고추, 뜨거운 밥과 낸다.
  zh: |
    照烧鰤鱼
    鰤鱼撒少许盐，10分钟后擦干，小青椒扎孔。
    用油中火每面煎3分钟至鱼达63°C，取出青椒，擦去余油。
    加酱油和味醂收汁2分钟，配青椒和热透的米饭。

salmon-foil-yaki:
  category: steamed
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [light]
  servings: 2
  minutes: 25
  colour: pink
  ingredients: [salmon 260 g, enoki 150 g, onion 0.5 piece, ponzu 3 tbsp, water 150 ml, cooking_oil 2 tsp, salt]
  en: |
    Salmon foil-yaki with enoki and ponzu
    Oil a sheet of foil for each person. Pile on sliced onion, salted salmon and trimmed enoki, and seal tightly.
    Set in a pan with the water, cover and steam over medium heat for 14 minutes, until the fish flakes (63°C).
    Open at the table and pour in the ponzu.
  fr: |
    Papillote de saumon aux enoki et au ponzu
    Huilez une feuille d’aluminium par personne. Garnissez d’oignon émincé, de saumon salé et d’enoki, puis fermez bien.
    Cuisez 14 minutes à feu moyen dans une poêle couverte avec l’eau, jusqu’à 63°C à cœur.
    Ouvrez à table et arrosez de ponzu.
  es: |
    Papillote de salmón con enoki y ponzu
    Engrasa un trozo de aluminio por persona. Pon cebolla en juliana, el salmón con sal y las enoki, y cierra bien.
    Cuece en una sartén tapada con el agua 14 minutos a fuego medio, hasta que el pescado alcance 63°C.
    Abre en la mesa y riega con el ponzu.
  ja: |
    鮭のホイル焼き
    油を塗ったホイルに薄切りの玉ねぎ、塩をふった鮭、えのきをのせて包む。
    フライパンに並べて水を注ぎ、ふたをして中火で14分、63°Cになるまで蒸し焼きにする。
    食卓で開き、ポン酢をかける。
  ko: |
    연어 포일구이
    기름 바른 포일에 양파채, 소금 뿌린 연어, 팽이버섯을 올려 꼭 싼다.
    팬에 놓고 물을 부어 덮은 뒤 63°C가 되게 중불에서 14분 익힌다.
    식탁에서 열어 폰즈를 뿌린다.
  zh: |
    锡纸金针菇三文鱼
    锡纸抹油，放洋葱丝、撒了盐的三文鱼和金针菇，包严。
    放入锅中，加水加盖，中火焖14分钟至鱼达63°C。
    上桌打开，淋柚子醋。

salmon-chan-chan-yaki:
  category: skillet
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [quick, comforting, adventurous]
  servings: 2
  minutes: 20
  colour: orange
  ingredients: [salmon 280 g, cabbage 300 g, miso 2 tbsp, mirin 2 tbsp, butter 15 g, cooking_oil 2 tsp]
  en: |
    Chan chan yaki (miso butter salmon and cabbage)
    Brown the salmon in the oil over medium heat for 3 minutes and turn it.
    Pack chopped cabbage around it, pour on the miso mixed with mirin, and cover for 6 minutes, until the fish flakes (63°C).
    Add the butter and break the salmon through the cabbage.
  fr: |
    Chan chan yaki (saumon et chou au beurre de miso)
    Dorez le saumon 3 minutes dans l’huile à feu moyen et retournez-le.
    Entourez de chou coupé, versez le miso délayé au mirin et couvrez 6 minutes, jusqu’à 63°C à cœur.
    Ajoutez le beurre et effeuillez le saumon dans le chou.
  es: |
    Chan chan yaki (salmón y col con miso)
    Dora el salmón en el aceite 3 minutos a fuego medio y dale la vuelta.
    Rodéalo de col troceada, vierte el miso mezclado con el mirin y tapa 6 minutos, hasta 63°C.
    Añade la mantequilla y desmiga el salmón entre la col.
  ja: |
    鮭のちゃんちゃん焼き
    鮭を油で中火で3分焼いて返す。
    ざく切りのキャベツを周りに入れ、みりんで溶いたみそをかけ、ふたをして63°Cになるまで6分蒸し焼きにする。
    バターをのせ、鮭をほぐして混ぜる。
  ko: |
    연어 찬찬야키
    연어를 기름에 중불로 3분 굽고 뒤집는다.
    썬 양배추를 둘러 넣고 미림에 푼 미소를 끼얹어 덮은 뒤 63°C가 되게 6분 익힌다.
    버터를 올리고 연어를 부숴 섞는다.
  zh: |
    北海道味噌三文鱼铁板烧
    三文鱼用油中火煎3分钟，翻面。
    四周放卷心菜片，淋上用味醂调开的味噌，加盖焖6分钟至63°C。
    放黄油，把鱼拨散拌匀。

white-fish-nitsuke:
  category: stew
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [quick, light]
  servings: 2
  minutes: 20
  colour: brown
  ingredients: [white_fish 300 g, soy_sauce 2 tbsp, mirin 4 tbsp, ginger 10 g, cooked_rice 300 g, water 150 ml]
  en: |
    Nitsuke (soy-simmered white fish)
    Boil the water, soy sauce, mirin and sliced ginger in a pan that just fits the fish.
    Add the fish, lay baking paper on top and simmer for 8 minutes, until opaque and flaking (63°C).
    Lift out, reduce the liquid for 3 minutes and pour it over. Serve with steaming hot rice.
  fr: |
    Nitsuke (poisson blanc mijoté au soja)
    Faites bouillir eau, sauce soja, mirin et gingembre émincé dans une petite sauteuse.
    Ajoutez le poisson, couvrez de papier cuisson et laissez frémir 8 minutes, jusqu’à ce qu’il soit opaque (63°C).
    Retirez-le, réduisez le jus 3 minutes et nappez. Servez avec le riz fumant.
  es: |
    Nitsuke (pescado blanco guisado en soja)
    Hierve el agua, la soja, el mirin y el jengibre laminado en una sartén pequeña.
    Añade el pescado, cubre con papel de horno y cuece 8 minutos, hasta que esté opaco (63°C).
    Sácalo, reduce el jugo 3 minutos y salsea. Sirve con el arroz humeante.
  ja: |
    白身魚の煮つけ
    小さめの鍋に水、しょうゆ、みりん、薄切りのしょうがを煮立てる。
    魚を入れて落としぶたをし、中心が63°Cになるまで8分煮る。
    魚を盛り、煮汁を3分煮詰めてかけ、熱々のご飯と出す。
  ko: |
    일본식 흰살생선조림
    작은 냄비에 물, 간장, 미림, 생강편을 끓인다.
    생선을 넣고 종이 포일을 덮어 속이 63°C가 되게 8분 조린다.
    생선을 담고 국물을 3분 졸여 끼얹은 뒤 뜨거운 밥과 낸다.
  zh: |
    日式酱煮白身鱼
    小锅中把水、酱油、味醂和姜片烧开。
    放鱼，盖上烘焙纸，煮8分钟至肉色变白、达63°C。
    盛出鱼，汤汁收3分钟后浇上，配热透的米饭。

tamagoyaki:
  category: eggs
  cuisine: japanese
  slots: [breakfast, lunch]
  moods: [quick, light]
  servings: 2
  minutes: 15
  colour: golden
  loved: true
  ingredients: [egg 4 piece, sugar 1 tbsp, soy_sauce 1 tsp, cooked_rice 260 g, water 2 tbsp, cooking_oil 2 tsp]
  en: |
    Tamagoyaki (rolled omelette) with rice
    Beat the eggs with the sugar, soy sauce and water.
    Cook a thin layer in an oiled pan over medium heat for 1 minute and roll it up. Oil again, pour the next layer under the roll, and repeat until all is used and set.
    Rest for 2 minutes, slice thickly and serve with steaming hot rice.
  fr: |
    Tamagoyaki (omelette roulée) et riz
    Battez les œufs avec le sucre, la sauce soja et l’eau.
    Cuisez une fine couche 1 minute à feu moyen dans une poêle huilée et roulez-la. Huilez, versez la suivante sous le rouleau et répétez, jusqu’à ce que tout soit pris.
    Laissez reposer 2 minutes, tranchez et servez avec le riz fumant.
  es: |
    Tamagoyaki (tortilla enrollada) con arroz
    Bate los huevos con el azúcar, la soja y el agua.
    Cuaja una capa fina 1 minuto a fuego medio en la sartén engrasada y enróllala. Engrasa, vierte otra bajo el rollo y repite hasta cuajarlo todo.
    Deja reposar 2 minutos, corta y sirve con el arroz humeante.
  ja: |
    卵焼きとご飯
    卵に砂糖、しょうゆ、水を加えて溶く。
    油をひいて薄く流し、中火で1分焼いて巻く。油を足し、卵の下にも流して巻くのを繰り返し、中まで火を通す。
    2分おいて切り、熱々のご飯と出す。
  ko: |
    다마고야키와 밥
    달걀에 설탕, 간장, 물을 넣어 푼다.
    기름 두른 팬에 얇게 부어 중불에서 1분 익혀 만다. 기름을 바르고 달걀물을 이어 부어 말기를 반복하며 속까지 익힌다.
    2분 두었다가 썰어 뜨거운 밥과 낸다.
  zh: |
    玉子烧配米饭
    鸡蛋加糖、酱油和水打匀。
    锅抹油，倒薄薄一层，中火煎1分钟后卷起。再抹油倒蛋液，反复卷至用完且熟透。
    静置2分钟，切厚块，配热透的米饭。

niratama:
  category: eggs
  cuisine: japanese
  slots: [breakfast, lunch]
  moods: [quick, light]
  servings: 2
  minutes: 10
  colour: golden
  ingredients: [egg 4 piece, garlic_chives 80 g, soy_sauce 2 tsp, cooked_rice 280 g, cooking_oil 1 tbsp, salt]
  en: |
    Niratama (garlic chive eggs) on rice
    Cut the garlic chives into 3 cm lengths and beat the eggs with salt.
    Fry the garlic chives in the oil over high heat for 30 seconds, add the eggs and fold for 90 seconds, until set.
    Sizzle the soy sauce at the pan’s edge and tip onto steaming hot rice.
  fr: |
    Niratama (œufs à la ciboule de Chine) sur riz
    Coupez la ciboule de Chine en tronçons de 3 cm et battez les œufs salés.
    Saisissez-la 30 secondes dans l’huile, ajoutez les œufs et remuez 90 secondes, jusqu’à ce qu’ils soient pris.
    Faites grésiller la sauce soja au bord de la poêle et versez sur le riz fumant.
  es: |
    Niratama (revuelto de cebollino chino) con arroz
    Corta el cebollino en trozos de 3 cm y bate los huevos con sal.
    Saltéalo en el aceite 30 segundos a fuego fuerte, añade los huevos y remueve 90 segundos, hasta que cuajen.
    Vierte la soja por el borde y sirve sobre el arroz humeante.
  ja: |
    にら玉丼
    にらは3cm長さに切り、卵は塩を加えて溶く。
    にらを油で強火で30秒炒め、卵を加えて固まるまで90秒大きく混ぜる。
    鍋肌からしょうゆを回し、熱々のご飯にのせる。
  ko: |
    부추 달걀 덮밥
    부추는 3cm로 썰고 달걀은 소금을 넣어 푼다.
    부추를 기름에 센 불로 30초 볶고 달걀을 부어 90초간 저으며 다 익힌다.
    팬 가장자리에 간장을 두르고 뜨거운 밥에 올린다.
  zh: |
    日式韭菜蛋盖饭
    韭菜切3厘米段，鸡蛋加盐打散。
    韭菜用油大火炒30秒，倒入蛋液推炒90秒至凝固。
    沿锅边烹入酱油，盖在热透的米饭上。

tofu-steak:
  category: skillet
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [light]
  servings: 2
  minutes: 25
  colour: golden
  ingredients: [firm_tofu 350 g, potato_starch 2 tbsp, soy_sauce 2 tbsp, mirin 2 tbsp, cooked_rice 240 g, cooking_oil 1 tbsp]
  en: |
    Japanese tofu steak
    Cut the tofu into 2 cm slabs, press between towels for 10 minutes and dust with the potato starch.
    Fry in the oil over medium heat for 4 minutes a side, until crisp.
    Turn in the soy sauce and mirin for 1 minute until glazed, and serve with steaming hot rice.
  fr: |
    Steak de tofu à la japonaise
    Tranchez le tofu à 2 cm, pressez-le 10 minutes dans un linge et poudrez-le de fécule.
    Dorez-le dans l’huile 4 minutes par face à feu moyen.
    Laquez 1 minute avec sauce soja et mirin et servez avec le riz fumant.
  es: |
    Filete de tofu a la japonesa
    Corta el tofu en lonchas de 2 cm, prénsalo 10 minutos en un paño y pásalo por la fécula.
    Dóralo en el aceite 4 minutos por lado a fuego medio.
    Glasea 1 minuto con la soja y el mirin y sirve con el arroz humeante.
  ja: |
    豆腐ステーキ
    豆腐を2cm厚さに切り、10分水切りして片栗粉をまぶす。
    油で中火で片面4分ずつカリッと焼く。
    しょうゆとみりんを1分からめ、熱々のご飯と出す。
  ko: |
    두부 스테이크
    두부를 2cm 두께로 썰어 10분 눌러 물기를 빼고 전분을 묻힌다.
    기름에 중불로 한 면당 4분씩 바삭하게 굽는다.
    간장과 미림에 1분 조려 뜨거운 밥과 낸다.
  zh: |
    日式豆腐排
    豆腐切2厘米厚片，压10分钟去水，裹土豆淀粉。
    用油中火每面煎4分钟至酥脆。
    加酱油和味醂收汁1分钟，配热透的米饭。

goya-champuru:
  category: stir_fry
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [adventurous]
  servings: 2
  minutes: 25
  colour: green
  ingredients: [bitter_melon 200 g, firm_tofu 250 g, sliced_pork 120 g, egg 2 piece, soy_sauce 1 tbsp, bonito_flakes 3 g optional, cooking_oil 1 tbsp, salt]
  en: |
    Goya champuru (Okinawan bitter melon stir-fry)
    Seed and thinly slice the bitter melon, salt for 10 minutes and rinse.
    Brown the torn, drained tofu in the oil over high heat for 4 minutes. Add the pork and bitter melon for 4 minutes, until no pink is left.
    Stir in the beaten eggs and soy sauce until set, and top with bonito flakes.
  fr: |
    Goya champuru (sauté de margose d’Okinawa)
    Épépinez et émincez la margose, faites-la dégorger 10 minutes au sel et rincez.
    Dorez le tofu égoutté et rompu 4 minutes dans l’huile à feu vif. Ajoutez porc et margose et cuisez 4 minutes, jusqu’à ce que la viande soit cuite.
    Faites-y prendre les œufs battus avec la sauce soja et parsemez de bonite.
  es: |
    Goya champuru (salteado de melón amargo)
    Despepita y lamina el melón amargo, déjalo 10 minutos con sal y enjuaga.
    Dora el tofu escurrido y troceado en el aceite 4 minutos a fuego fuerte. Añade el cerdo y el melón y cocina 4 minutos, hasta que la carne esté hecha.
    Cuaja los huevos batidos con la soja y corona con el bonito.
  ja: |
    ゴーヤチャンプルー
    ゴーヤはわたを除いて薄切りにし、塩をふって10分おいて洗う。
    水切りしてちぎった豆腐を油で強火で4分焼き、豚肉とゴーヤを加えて火が通るまで4分炒める。
    溶き卵としょうゆを加えて固まるまで炒め、かつお節をのせる。
  ko: |
    고야 찬푸루
    여주는 속을 파고 얇게 썰어 소금에 10분 절여 헹군다.
    물기 뺀 두부를 뜯어 기름에 센 불로 4분 굽고 돼지고기와 여주를 넣어 4분간 다 익힌다.
    푼 달걀과 간장을 넣어 굳을 때까지 볶고 가쓰오부시를 올린다.
  zh: |
    冲绳苦瓜杂炒
    苦瓜去瓤切薄片，盐腌10分钟后冲洗。
    豆腐沥干掰块，用油大火煎4分钟，加猪肉和苦瓜炒4分钟至肉熟。
    倒入蛋液和酱油炒至凝固，撒木鱼花。

okonomiyaki:
  category: pancakes
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 30
  colour: brown
  loved: true
  ingredients: [cabbage 300 g, flour 100 g, egg 2 piece, sliced_pork 120 g, tonkatsu_sauce 3 tbsp, mayonnaise 1.5 tbsp, bonito_flakes 3 g optional, water 110 ml, cooking_oil 1 tbsp]
  en: |
    Okonomiyaki (cabbage pancake)
    Whisk the flour, water and eggs and fold in the finely chopped cabbage.
    Spread into rounds 2 cm thick in the oiled pan, lay the pork on top and cook over medium heat for 5 minutes.
    Flip, cover for 6 minutes, then flip back for 2 minutes, until set through and no pink is left. Top with tonkatsu sauce, mayonnaise and bonito flakes.
  fr: |
    Okonomiyaki (galette au chou)
    Fouettez farine, eau et œufs, puis incorporez le chou haché.
    Formez des galettes de 2 cm dans la poêle huilée, couvrez de porc et cuisez 5 minutes à feu moyen.
    Retournez, couvrez 6 minutes, puis retournez encore 2 minutes, jusqu’à cuisson à cœur. Garnissez de sauce tonkatsu, de mayonnaise et de bonite.
  es: |
    Okonomiyaki (torta de col)
    Bate la harina, el agua y los huevos e incorpora la col picada.
    Forma tortas de 2 cm en la sartén con aceite, pon el cerdo encima y cocina 5 minutos a fuego medio.
    Voltea, tapa 6 minutos y voltea otros 2 minutos, hasta que todo esté hecho. Cubre con salsa tonkatsu, mayonesa y bonito.
  ja: |
    お好み焼き
    小麦粉、水、卵を混ぜ、粗みじんのキャベツを加える。
    油をひいて2cm厚さに丸く広げ、豚肉をのせて中火で5分焼く。
    返してふたをして6分、再び返して2分、中まで火を通す。ソース、マヨネーズ、かつお節をかける。
  ko: |
    오코노미야키
    밀가루, 물, 달걀을 풀고 잘게 썬 양배추를 섞는다.
    기름 두른 팬에 2cm 두께로 펴고 돼지고기를 얹어 중불에서 5분 굽는다.
    뒤집어 덮고 6분, 다시 뒤집어 2분간 속까지 익힌다. 돈가스소스, 마요네즈, 가쓰오부시를 뿌린다.
  zh: |
    大阪烧
    面粉、水和鸡蛋搅匀，拌入卷心菜碎。
    锅中放油，摊成2厘米厚的圆饼，铺上猪肉，中火煎5分钟。
    翻面加盖煎6分钟，再翻面煎2分钟至熟透，加猪排酱、蛋黄酱和木鱼花。

atsuage-and-komatsuna-stir-fry:
  category: stir_fry
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [quick, light]
  servings: 2
  minutes: 15
  colour: green
  ingredients: [atsuage 250 g, komatsuna 200 g, soy_sauce 1.5 tbsp, ginger 10 g, cooked_rice 260 g, cooking_oil 2 tsp]
  en: |
    Atsuage and komatsuna with ginger
    Blot the atsuage and slice it thickly. Cut the komatsuna into 4 cm lengths.
    Brown the atsuage in the oil over medium-high heat for 4 minutes. Add the stems, then the leaves, and fry for 2 minutes.
    Toss with the soy sauce and grated ginger and serve with steaming hot rice.
  fr: |
    Atsuage et komatsuna au gingembre
    Épongez l’atsuage et tranchez-le épais. Coupez le komatsuna en tronçons de 4 cm.
    Dorez l’atsuage 4 minutes dans l’huile à feu assez vif. Ajoutez les tiges, puis les feuilles, et sautez 2 minutes.
    Assaisonnez de sauce soja et de gingembre râpé et servez avec le riz fumant.
  es: |
    Atsuage y komatsuna con jengibre
    Seca el atsuage y córtalo grueso. Corta la komatsuna en trozos de 4 cm.
    Dora el atsuage en el aceite 4 minutos a fuego vivo. Añade los tallos, luego las hojas, y saltea 2 minutos.
    Sazona con la soja y el jengibre rallado y sirve con el arroz humeante.
  ja: |
    厚揚げと小松菜のしょうが炒め
    厚揚げは油を押さえて厚めに切り、小松菜は4cm長さに切る。
    厚揚げを油で強めの中火で4分焼き、茎、葉の順に加えて2分炒める。
    しょうゆとおろししょうがをからめ、熱々のご飯と出す。
  ko: |
    튀긴 두부 소송채볶음
    튀긴 두부는 기름기를 닦아 도톰하게 썰고 소송채는 4cm로 썬다.
    두부를 기름에 중강불로 4분 굽고 줄기, 잎 순으로 넣어 2분 볶는다.
    간장과 간 생강을 버무려 뜨거운 밥과 낸다.
  zh: |
    姜汁小松菜炒油豆腐
    厚油豆腐吸去油切厚片，小松菜切4厘米段。
    油豆腐用油中大火煎4分钟，先下菜梗再下菜叶，炒2分钟。
    加酱油和姜泥炒匀，配热透的米饭。

tamago-sando:
  category: sandwich
  cuisine: japanese
  slots: [breakfast, lunch]
  moods: [quick, comforting]
  servings: 2
  minutes: 20
  colour: cream
  ingredients: [egg 4 piece, sandwich_bread 4 slice, mayonnaise 3 tbsp, salt, black_pepper]
  en: |
    Tamago sando (Japanese egg sandwich)
    Boil the eggs for 11 minutes, cool in cold water and peel.
    Mash the yolks smooth with the mayonnaise, salt and pepper, then fold in the finely chopped whites.
    Sandwich thickly in the bread, press lightly, trim the crusts and halve.
  fr: |
    Tamago sando (sandwich japonais aux œufs)
    Cuisez les œufs 11 minutes, rafraîchissez-les et écalez-les.
    Écrasez les jaunes avec mayonnaise, sel et poivre, puis ajoutez les blancs hachés.
    Garnissez généreusement le pain, pressez un peu, ôtez la croûte et coupez en deux.
  es: |
    Tamago sando (sándwich japonés de huevo)
    Cuece los huevos 11 minutos, enfríalos y pélalos.
    Machaca las yemas con la mayonesa, sal y pimienta y añade las claras picadas.
    Rellena bien el pan, presiona un poco, quita la corteza y parte por la mitad.
  ja: |
    たまごサンド
    卵を11分ゆで、冷水に取って殻をむく。
    黄身をマヨネーズ、塩、こしょうでなめらかにし、刻んだ白身を混ぜる。
    パンにたっぷりはさんで軽く押さえ、耳を落として半分に切る。
  ko: |
    다마고 산도
    달걀을 11분 삶아 찬물에 식혀 껍데기를 벗긴다.
    노른자를 마요네즈, 소금, 후추와 곱게 으깨고 다진 흰자를 섞는다.
    식빵에 두툼하게 넣고 살짝 눌러 테두리를 잘라 반으로 썬다.
  zh: |
    日式鸡蛋三明治
    鸡蛋煮11分钟，过凉剥壳。
    蛋黄加蛋黄酱、盐和黑胡椒压成泥，拌入蛋白碎。
    厚厚夹入吐司，轻压，去边后对切。
