kimchi-jjigae:
  category: stew
  cuisine: korean
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 30
  colour: red
  loved: true
  ingredients: [kimchi 300 g, pork 180 g, tofu 200 g, cooked_rice 280 g, water 500 ml, cooking_oil 2 tsp, salt]
  en: |
    Kimchi jjigae (kimchi and pork stew)
    Fry the sliced pork and chopped, well-soured kimchi in the oil over medium heat for 6 minutes.
    Add the water and the kimchi brine and simmer for 15 minutes, until the pork is cooked through and tender.
    Add the sliced tofu for 4 minutes, salt to taste and serve with steaming hot rice.
  fr: |
    Kimchi jjigae (ragoût de kimchi au porc)
    Faites revenir le porc émincé et le kimchi bien fermenté 6 minutes dans l’huile à feu moyen.
    Ajoutez l’eau et le jus du kimchi et mijotez 15 minutes, jusqu’à ce que le porc soit cuit et tendre.
    Ajoutez le tofu tranché et cuisez 4 minutes, salez et servez avec le riz fumant.
  es: |
    Kimchi jjigae (guiso de kimchi y cerdo)
    Rehoga el cerdo en tiras y el kimchi bien fermentado en el aceite 6 minutos a fuego medio.
    Añade el agua y el jugo del kimchi y cuece 15 minutos, hasta que el cerdo esté hecho y tierno.
    Agrega el tofu en lonchas y cocina 4 minutos, sala y sirve con el arroz humeante.
  ja: |
    キムチチゲ
    薄切りの豚肉と酸味の出たキムチを油で中火で6分炒める。
    水とキムチの汁を加え、肉に火が通るまで15分煮る。
    切った豆腐を加えて4分煮て、塩で調え、熱々のご飯と出す。
  ko: |
    돼지고기 김치찌개
    썬 돼지고기와 신김치를 기름에 중불로 6분 볶는다.
    물과 김칫국물을 붓고 고기가 푹 익도록 15분 끓인다.
    두부를 썰어 넣고 4분 끓여 소금으로 간하고 뜨거운 밥과 낸다.
  zh: |
    猪肉泡菜汤
    猪肉片和切段的酸泡菜用油中火炒6分钟。
    加水和泡菜汁，煮15分钟至肉熟软。
    加豆腐片煮4分钟，加盐，配热透的米饭。

chamchi-jjigae:
  category: stew
  cuisine: korean
  slots: [lunch, dinner]
  moods: [quick, comforting, light]
  servings: 2
  minutes: 20
  colour: red
  ingredients: [canned_tuna 150 g, kimchi 280 g, onion 0.5 piece, cooked_rice 300 g, water 450 ml, cooking_oil 1 tbsp]
  en: |
    Chamchi jjigae (tuna and kimchi stew)
    Fry the chopped kimchi and sliced onion in the oil over medium heat for 4 minutes.
    Add the water and boil for 9 minutes, until the kimchi is soft.
    Add the tuna in chunks, simmer for 3 minutes without stirring and serve with steaming hot rice.
  fr: |
    Chamchi jjigae (ragoût de kimchi au thon)
    Faites revenir kimchi haché et oignon émincé 4 minutes dans l’huile à feu moyen.
    Ajoutez l’eau et faites bouillir 9 minutes, jusqu’à ce que le kimchi soit tendre.
    Ajoutez le thon en morceaux, mijotez 3 minutes sans remuer et servez avec le riz fumant.
  es: |
    Chamchi jjigae (guiso de atún y kimchi)
    Rehoga el kimchi picado y la cebolla en juliana en el aceite 4 minutos a fuego medio.
    Añade el agua y hierve 9 minutos, hasta que el kimchi se ablande.
    Agrega el atún en trozos, cuece 3 minutos sin remover y sirve con el arroz humeante.
  ja: |
    ツナキムチチゲ
    刻んだキムチと薄切りの玉ねぎを油で中火で4分炒める。
    水を加え、キムチが柔らかくなるまで9分煮る。
    ツナをくずさず入れて3分煮て、熱々のご飯と出す。
  ko: |
    참치 김치찌개
    썬 김치와 양파를 기름에 중불로 4분 볶는다.
    물을 붓고 김치가 무르도록 9분 끓인다.
    참치를 덩어리째 넣고 젓지 않고 3분 끓여 뜨거운 밥과 낸다.
  zh: |
    金枪鱼泡菜汤
    泡菜段和洋葱丝用油中火炒4分钟。
    加水煮9分钟至泡菜变软。
    放入金枪鱼块，不搅动煮3分钟，配热透的米饭。

doenjang-jjigae:
  category: stew
  cuisine: korean
  slots: [breakfast, lunch, dinner]
  moods: [comforting, light]
  servings: 2
  minutes: 25
  colour: brown
  loved: true
  ingredients: [tofu 200 g, zucchini 0.5 piece, potato 1 piece, onion 0.5 piece, doenjang 3 tbsp, cooked_rice 280 g, water 500 ml]
  en: |
    Doenjang jjigae (soybean paste stew)
    Dice the potato, onion, zucchini and tofu. Dissolve the doenjang in the water.
    Boil the potato and onion in it over medium heat for 8 minutes.
    Add the zucchini and tofu for 6 minutes, until all is tender, and serve bubbling with steaming hot rice.
  fr: |
    Doenjang jjigae (ragoût à la pâte de soja)
    Coupez pomme de terre, oignon, courgette et tofu en dés. Délayez le doenjang dans l’eau.
    Cuisez-y pomme de terre et oignon 8 minutes à feu moyen.
    Ajoutez courgette et tofu et cuisez 6 minutes, jusqu’à tendreté, et servez bouillant avec le riz fumant.
  es: |
    Doenjang jjigae (guiso de pasta de soja)
    Corta en dados la patata, la cebolla, el calabacín y el tofu. Disuelve el doenjang en el agua.
    Cuece en ella la patata y la cebolla 8 minutos a fuego medio.
    Añade el calabacín y el tofu y cocina 6 minutos, hasta que estén tiernos, y sirve con el arroz humeante.
  ja: |
    テンジャンチゲ
    じゃがいも、玉ねぎ、ズッキーニ、豆腐を角切りにし、水にテンジャンを溶く。
    じゃがいもと玉ねぎを入れて中火で8分煮る。
    ズッキーニと豆腐を加えて柔らかくなるまで6分煮て、熱々のご飯と出す。
  ko: |
    된장찌개
    감자, 양파, 애호박, 두부를 깍둑 썰고 물에 된장을 푼다.
    감자와 양파를 넣고 중불에서 8분 끓인다.
    애호박과 두부를 넣고 6분 보글보글 끓여 뜨거운 밥과 낸다.
  zh: |
    韩式大酱汤
    土豆、洋葱、西葫芦和豆腐切丁，大酱用水化开。
    下土豆和洋葱，中火煮8分钟。
    加西葫芦和豆腐煮6分钟至软，配热透的米饭。

sundubu-jjigae:
  category: stew
  cuisine: korean
  slots: [lunch, dinner]
  moods: [quick, comforting, adventurous]
  servings: 2
  minutes: 20
  colour: red
  ingredients: [silken_tofu 400 g, ground_pork 100 g, egg 2 piece, gochugaru 1.5 tbsp, soy_sauce 2 tbsp, spring_onion 2 piece, garlic 2 clove, cooked_rice 260 g, water 350 ml, cooking_oil 1 tbsp]
  en: |
    Sundubu jjigae (spicy soft tofu stew)
    Fry the pork with the chopped spring onions and garlic in the oil for 4 minutes, to 71°C. Stir in the gochugaru and soy sauce over low heat.
    Add the water and big spoonfuls of tofu and boil for 6 minutes.
    Crack in the eggs, cover for 4 minutes until set, and serve with steaming hot rice.
  fr: |
    Sundubu jjigae (ragoût épicé au tofu soyeux)
    Faites revenir porc, ciboule et ail hachés 4 minutes dans l’huile, jusqu’à 71°C. Ajoutez gochugaru et sauce soja à feu doux.
    Versez l’eau, ajoutez le tofu à la cuillère et faites bouillir 6 minutes.
    Cassez-y les œufs, laissez prendre 4 minutes à couvert et servez avec le riz fumant.
  es: |
    Sundubu jjigae (guiso picante de tofu sedoso)
    Sofríe el cerdo con la cebolleta y el ajo picados en el aceite 4 minutos, hasta 71°C. Añade el gochugaru y la soja a fuego bajo.
    Agrega el agua y el tofu a cucharadas y hierve 6 minutos.
    Casca los huevos, tapa 4 minutos hasta que cuajen y sirve con el arroz humeante.
  ja: |
    スンドゥブチゲ
    ひき肉と刻んだねぎ、にんにくを油で4分、71°Cになるまで炒め、弱火で粉唐辛子としょうゆを混ぜる。
    水と大きくすくった豆腐を加え、6分煮る。
    卵を割り入れ、ふたをして4分固め、熱々のご飯と出す。
  ko: |
    순두부찌개
    돼지고기와 다진 파, 마늘을 기름에 4분, 71°C가 되게 볶고 약불에서 고춧가루와 간장을 섞는다.
    물을 붓고 순두부를 크게 떠 넣어 6분 끓인다.
    달걀을 깨 넣고 덮어 4분간 다 익혀 뜨거운 밥과 낸다.
  zh: |
    韩式嫩豆腐汤
    肉末和葱蒜末用油炒4分钟至71°C，转小火加辣椒粉和酱油。
    加水，大勺舀入嫩豆腐，煮6分钟。
    打入鸡蛋，加盖煮4分钟至凝固，配热透的米饭。

budae-jjigae:
  category: stew
  cuisine: korean
  slots: [lunch, dinner]
  moods: [comforting, adventurous]
  servings: 3
  minutes: 25
  colour: red
  ingredients: [luncheon_meat 200 g, hot_dog 140 g, kimchi 200 g, instant_noodles 120 g, gochujang 2 tbsp, onion 1 piece, baked_beans 100 g optional, processed_cheese 20 g optional, water 900 ml]
  en: |
    Budae jjigae (army stew)
    Slice the luncheon meat, hot dogs, onion and kimchi and arrange in a wide pot with the baked beans and gochujang.
    Add the water and boil for 12 minutes, until the meats are hot right through.
    Add the noodles without their sachet, lay the cheese on top and cook for 3 minutes.
  fr: |
    Budae jjigae (ragoût de l’armée)
    Tranchez viande en conserve, saucisses, oignon et kimchi et disposez-les dans une sauteuse avec haricots et gochujang.
    Ajoutez l’eau et faites bouillir 12 minutes, jusqu’à ce que les viandes soient brûlantes.
    Ajoutez les nouilles sans leur sachet, posez le fromage et cuisez 3 minutes.
  es: |
    Budae jjigae (guiso del ejército)
    Corta la carne en lata, las salchichas, la cebolla y el kimchi y ponlos en una cazuela con las alubias y el gochujang.
    Añade el agua y hierve 12 minutos, hasta que las carnes estén muy calientes.
    Echa los fideos sin su sobre, pon el queso encima y cuece 3 minutos.
  ja: |
    プデチゲ
    ランチョンミート、ソーセージ、玉ねぎ、キムチを切り、ベイクドビーンズ、コチュジャンと浅鍋に並べる。
    水を加え、中まで熱くなるよう12分煮る。
    即席麺の麺だけを入れ、チーズをのせて3分煮る。
  ko: |
    부대찌개
    통조림 햄, 소시지, 양파, 김치를 썰어 베이크드빈, 고추장과 전골냄비에 담는다.
    물을 붓고 속까지 뜨겁게 12분 끓인다.
    라면 사리를 넣고 치즈를 얹어 3분 끓인다.
  zh: |
    部队锅
    午餐肉、香肠、洋葱和泡菜切片，与焗豆、韩式辣酱码入锅中。
    加水煮12分钟至热透。
    下方便面饼，不放料包，盖上芝士煮3分钟。

gochujang-jjigae:
  category: stew
  cuisine: korean
  slots: [lunch, dinner]
  moods: [comforting, adventurous]
  servings: 2
  minutes: 30
  colour: red
  ingredients: [pork 200 g, potato 2 piece, zucchini 0.5 piece, gochujang 2.5 tbsp, soy_sauce 1 tbsp, cooked_rice 260 g, water 550 ml, cooking_oil 2 tsp]
  en: |
    Gochujang jjigae (spicy pork and potato stew)
    Brown the thinly sliced pork in the oil for 4 minutes, then fry the gochujang with it over low heat for 1 minute.
    Add the water, soy sauce and cubed potatoes and simmer for 12 minutes.
    Add the sliced zucchini for 6 minutes, until everything is tender. Serve with steaming hot rice.
  fr: |
    Gochujang jjigae (ragoût épicé de porc aux pommes de terre)
    Dorez le porc émincé 4 minutes dans l’huile, puis faites-y revenir le gochujang 1 minute à feu doux.
    Ajoutez eau, sauce soja et pommes de terre en cubes et mijotez 12 minutes.
    Ajoutez la courgette tranchée et cuisez 6 minutes, jusqu’à ce que tout soit tendre. Servez avec le riz fumant.
  es: |
    Gochujang jjigae (guiso picante de cerdo y patata)
    Dora el cerdo en tiras en el aceite 4 minutos y sofríe el gochujang 1 minuto a fuego bajo.
    Añade el agua, la soja y las patatas en dados y cuece 12 minutos.
    Agrega el calabacín en rodajas y cocina 6 minutos, hasta que todo esté tierno. Sirve con el arroz humeante.
  ja: |
    コチュジャンチゲ
    薄切りの豚肉を油で4分炒め、コチュジャンを加えて弱火で1分炒める。
    水、しょうゆ、角切りのじゃがいもを加えて12分煮る。
    切ったズッキーニを加えて柔らかくなるまで6分煮て、熱々のご飯と出す。
  ko: |
    고추장찌개
    얇게 썬 돼지고기를 기름에 4분 볶고 고추장을 넣어 약불에서 1분 볶는다.
    물, 간장, 깍둑 썬 감자를 넣고 12분 끓인다.
    애호박을 썰어 넣고 6분 푹 끓여 뜨거운 밥과 낸다.
  zh: |
    辣酱猪肉土豆汤
    猪肉片用油炒4分钟，加韩式辣酱小火炒1分钟。
    加水、酱油和土豆块煮12分钟。
    加西葫芦片煮6分钟至全部熟软，配热透的米饭。

dakbokkeumtang:
  category: stew
  cuisine: korean
  slots: [dinner]
  moods: [comforting]
  servings: 4
  minutes: 50
  colour: red
  ingredients: [chicken_drumstick 1000 g, potato 4 piece, carrot 1 piece, onion 2 piece, gochujang 4 tbsp, soy_sauce 4 tbsp, water 600 ml]
  en: |
    Dakbokkeumtang (spicy braised chicken)
    Slash the drumsticks, blanch for 3 minutes and drain. Cut the vegetables into large chunks.
    Simmer the chicken with the water, gochujang and soy sauce, covered, for 15 minutes.
    Add the vegetables and cook uncovered over medium heat for 20 minutes, until tender, thickened and the chicken is past 74°C.
  fr: |
    Dakbokkeumtang (poulet braisé épicé)
    Entaillez les pilons, blanchissez-les 3 minutes et égouttez. Coupez les légumes en gros morceaux.
    Mijotez le poulet 15 minutes à couvert avec l’eau, le gochujang et la sauce soja.
    Ajoutez les légumes et cuisez 20 minutes à découvert à feu moyen, jusqu’à tendreté et au moins 74°C à cœur.
  es: |
    Dakbokkeumtang (pollo guisado picante)
    Haz cortes en los muslos, escáldalos 3 minutos y escurre. Trocea las verduras en grande.
    Cuece el pollo tapado 15 minutos con el agua, el gochujang y la soja.
    Añade las verduras y cuece sin tapa 20 minutos a fuego medio, hasta que espese y el pollo supere 74°C.
  ja: |
    タッポックムタン
    鶏肉に切り目を入れて3分下ゆでする。野菜は大きめに切る。
    鶏肉を水、コチュジャン、しょうゆで、ふたをして15分煮る。
    野菜を加え、ふたをせず中火で20分、肉が74°Cを超えて汁にとろみがつくまで煮る。
  ko: |
    닭볶음탕
    닭다리에 칼집을 내어 3분 데치고 채소는 큼직하게 썬다.
    닭에 물, 고추장, 간장을 넣고 덮어 15분 끓인다.
    채소를 넣고 뚜껑을 연 채 중불에서 20분, 닭이 74°C를 넘고 국물이 걸쭉해지게 조린다.
  zh: |
    韩式辣炖鸡
    鸡腿划刀，焯3分钟沥干，蔬菜切大块。
    鸡腿加水、韩式辣酱和酱油，加盖煮15分钟。
    加蔬菜，开盖中火炖20分钟，至汁浓菜软、鸡肉超过74°C。

jjimdak:
  category: stew
  cuisine: korean
  slots: [dinner]
  moods: [comforting]
  servings: 4
  minutes: 45
  colour: brown
  ingredients: [chicken_thigh 700 g, glass_noodles 120 g, potato 2 piece, carrot 1 piece, soy_sauce 7 tbsp, brown_sugar 3 tbsp, garlic 5 clove, dried_chili 2 piece optional, water 700 ml]
  en: |
    Jjimdak (soy-braised chicken with glass noodles)
    Soak the thick glass noodles in warm water. Simmer the chicken in chunks with the measured water, soy sauce, sugar, minced garlic and dried chilies for 10 minutes.
    Add the potatoes and carrot in chunks and cook for 15 minutes, until tender and the chicken is past 74°C.
    Add the drained noodles and boil for 5 minutes, until clear and glossy.
  fr: |
    Jjimdak (poulet braisé au soja et aux vermicelles)
    Trempez les vermicelles épais dans de l’eau tiède. Mijotez le poulet en morceaux 10 minutes avec eau, sauce soja, sucre, ail haché et piments.
    Ajoutez pommes de terre et carotte en morceaux et cuisez 15 minutes, jusqu’à tendreté et au moins 74°C.
    Ajoutez les vermicelles égouttés et faites bouillir 5 minutes, jusqu’à ce qu’ils soient translucides.
  es: |
    Jjimdak (pollo a la soja con fideos de cristal)
    Remoja los fideos gruesos en agua tibia. Cuece el pollo troceado 10 minutos con el agua, la soja, el azúcar, el ajo picado y los chiles.
    Añade las patatas y la zanahoria en trozos y cuece 15 minutos, hasta que estén tiernas y el pollo supere 74°C.
    Agrega los fideos escurridos y hierve 5 minutos, hasta que se transparenten.
  ja: |
    チムタク
    太めの春雨をぬるま湯で戻す。切った鶏肉を水、しょうゆ、砂糖、刻んだにんにく、唐辛子で10分煮る。
    乱切りのじゃがいもとにんじんを加え、肉が74°Cを超えるまで15分煮る。
    春雨を加え、透き通って照りが出るまで5分煮る。
  ko: |
    찜닭
    당면을 미지근한 물에 불린다. 토막 낸 닭을 물, 간장, 설탕, 다진 마늘, 건고추와 10분 끓인다.
    큼직한 감자와 당근을 넣고 닭이 74°C를 넘도록 15분 익힌다.
    당면을 건져 넣고 투명하고 윤기 나게 5분 조린다.
  zh: |
    安东炖鸡
    粉条用温水泡软。鸡块加水、酱油、红糖、蒜末和干辣椒煮10分钟。
    加土豆块和胡萝卜块炖15分钟，至菜软、鸡肉超过74°C。
    下粉条煮5分钟至透亮。

galbi-jjim:
  category: stew
  cuisine: korean
  slots: [dinner]
  moods: [comforting, adventurous]
  servings: 4
  minutes: 130
  colour: brown
  ingredients: [beef_short_ribs 800 g, asian_pear 0.5 piece, daikon 300 g, carrot 1 piece, soy_sauce 6 tbsp, sugar 2 tbsp, garlic 5 clove, chestnut 80 g optional, water 800 ml]
  en: |
    Galbi-jjim (braised short ribs)
    Blanch the ribs for 5 minutes and rinse. Grate the pear and garlic into the soy sauce and sugar.
    Simmer the ribs with this mixture and the water, covered, over low heat for 80 minutes.
    Skim off the fat, add the daikon and carrot in chunks and the peeled chestnuts, and cook uncovered for 30 minutes, until the meat is tender and glazed.
  fr: |
    Galbi-jjim (plat de côtes braisé)
    Blanchissez la viande 5 minutes et rincez-la. Râpez poire et ail dans la sauce soja et le sucre.
    Mijotez-la avec ce mélange et l’eau 80 minutes à couvert, à feu doux.
    Dégraissez, ajoutez daikon et carotte en morceaux et les châtaignes pelées, et cuisez 30 minutes à découvert, jusqu’à ce que la viande soit fondante.
  es: |
    Galbi-jjim (costillas de ternera estofadas)
    Escalda las costillas 5 minutos y enjuágalas. Ralla la pera y el ajo sobre la soja y el azúcar.
    Cuécelas con esa mezcla y el agua, tapadas, 80 minutos a fuego bajo.
    Desgrasa, añade el daikon y la zanahoria en trozos y las castañas peladas, y cuece 30 minutos sin tapa, hasta que la carne esté tierna.
  ja: |
    カルビチム
    骨付きカルビを5分下ゆでして洗う。梨とにんにくをすりおろし、しょうゆ、砂糖と混ぜる。
    肉をたれと水に入れ、ふたをして弱火で80分煮る。
    脂を除き、大きく切った大根とにんじん、むき栗を加え、ふたをせず柔らかくなるまで30分煮る。
  ko: |
    소갈비찜
    갈비를 5분 데쳐 헹군다. 배와 마늘을 갈아 간장, 설탕과 섞는다.
    갈비에 양념과 물을 넣고 덮어 약불에서 80분 끓인다.
    기름을 걷고 큼직한 무와 당근, 깐 밤을 넣어 뚜껑을 연 채 고기가 연해지도록 30분 조린다.
  zh: |
    韩式炖牛排骨
    牛排骨焯5分钟后冲净。梨和蒜磨泥，与酱油、糖调匀。
    排骨加酱汁和水，加盖小火炖80分钟。
    撇油，加萝卜块、胡萝卜块和去皮栗子，开盖炖30分钟至肉酥汁亮。

godeungeo-jorim:
  category: stew
  cuisine: korean
  slots: [lunch, dinner]
  moods: [adventurous]
  servings: 2
  minutes: 35
  colour: red
  ingredients: [mackerel 280 g, daikon 300 g, soy_sauce 3 tbsp, gochugaru 1.5 tbsp, garlic 3 clove, cooked_rice 280 g, water 350 ml]
  en: |
    Godeungeo jorim (spicy braised mackerel and radish)
    Line a pot with the daikon in 1 cm slices, add the water and boil for 10 minutes.
    Lay the mackerel pieces on top and spread with the soy sauce, gochugaru and minced garlic.
    Simmer for 15 minutes, basting, until the daikon is soft and the fish flakes (63°C). Serve with steaming hot rice.
  fr: |
    Godeungeo jorim (maquereau braisé au radis)
    Tapissez une cocotte de daikon en tranches de 1 cm, ajoutez l’eau et faites bouillir 10 minutes.
    Posez le maquereau en tronçons et couvrez de sauce soja, de gochugaru et d’ail haché.
    Mijotez 15 minutes en arrosant, jusqu’à ce que la chair s’effeuille (63°C). Servez avec le riz fumant.
  es: |
    Godeungeo jorim (caballa picante con rábano)
    Cubre una olla con el daikon en rodajas de 1 cm, añade el agua y hierve 10 minutos.
    Pon encima la caballa en trozos con la soja, el gochugaru y el ajo picado.
    Cuece 15 minutos, regando, hasta que el daikon esté tierno y el pescado a 63°C. Sirve con el arroz humeante.
  ja: |
    さばと大根の韓国風煮つけ
    1cm厚さの大根を鍋に敷き、水を加えて10分煮る。
    切ったさばをのせ、しょうゆ、粉唐辛子、刻んだにんにくをかける。
    煮汁をかけながら、さばが63°Cになり大根が柔らかくなるまで15分煮て、熱々のご飯と出す。
  ko: |
    고등어 무조림
    1cm 두께 무를 냄비에 깔고 물을 부어 10분 끓인다.
    고등어 토막을 올리고 간장, 고춧가루, 다진 마늘을 끼얹는다.
    국물을 끼얹으며 무가 무르고 생선이 63°C가 되게 15분 조려 뜨거운 밥과 낸다.
  zh: |
    韩式萝卜炖青花鱼
    锅底铺1厘米厚的萝卜片，加水煮10分钟。
    放上鱼块，加酱油、辣椒粉和蒜末。
    边浇汁边炖15分钟，至萝卜软、鱼达63°C，配热透的米饭。

daegu-tang:
  category: stew
  cuisine: korean
  slots: [lunch, dinner]
  moods: [light]
  servings: 2
  minutes: 25
  colour: white
  ingredients: [cod 350 g, daikon 200 g, soybean_sprouts 100 g, garlic 3 clove, watercress 40 g optional, cooked_rice 300 g, water 800 ml, salt]
  en: |
    Daegu-tang (clear cod stew)
    Boil the thinly sliced daikon in the salted water for 10 minutes.
    Add the cod in large pieces, the soybean sprouts and minced garlic. Simmer uncovered for 7 minutes, skimming, until the fish flakes (63°C).
    Check the salt, wilt the watercress on top and serve with steaming hot rice.
  fr: |
    Daegu-tang (marmite claire de cabillaud)
    Faites bouillir le daikon émincé 10 minutes dans l’eau salée.
    Ajoutez cabillaud en gros morceaux, pousses de soja et ail haché. Pochez 7 minutes à découvert en écumant, jusqu’à 63°C.
    Rectifiez le sel, faites tomber le cresson dessus et servez avec le riz fumant.
  es: |
    Daegu-tang (cazuela clara de bacalao)
    Hierve el daikon laminado 10 minutos en el agua con sal.
    Añade el bacalao en trozos grandes, los brotes y el ajo picado. Cuece 7 minutos sin tapa, espumando, hasta 63°C.
    Ajusta la sal, pon los berros encima y sirve con el arroz humeante.
  ja: |
    テグタン（たらの澄まし鍋）
    薄切りの大根を塩を入れた水で10分煮る。
    大きく切ったたら、豆もやし、刻んだにんにくを加え、アクを取りながら63°Cになるまで7分煮る。
    塩で調えてクレソンをさっと煮て、熱々のご飯と出す。
  ko: |
    맑은 대구탕
    나박 썬 무를 소금 넣은 물에 10분 끓인다.
    대구 토막, 콩나물, 다진 마늘을 넣고 뚜껑을 연 채 거품을 걷으며 63°C가 되게 7분 끓인다.
    간을 맞추고 물냉이를 올려 숨이 죽으면 뜨거운 밥과 낸다.
  zh: |
    韩式鳕鱼清汤
    萝卜片用加了盐的水煮10分钟。
    加鳕鱼块、黄豆芽和蒜末，开盖撇沫煮7分钟至鱼达63°C。
    调好咸淡，放西洋菜烫软，配热透的米饭。
