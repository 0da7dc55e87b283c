japchae:
  category: noodles
  cuisine: korean
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 30
  colour: brown
  loved: true
  ingredients: [glass_noodles 160 g, spinach 120 g, carrot 1 piece, mushroom 150 g, onion 0.5 piece, soy_sauce 3 tbsp, sugar 1.5 tbsp, sesame_oil 1 tbsp, cooking_oil 1 tbsp]
  en: |
    Vegetable japchae (Korean glass noodles)
    Boil the thick glass noodles for 7 minutes, until clear and chewy. Drain and snip shorter.
    Fry the thinly sliced onion, carrot and mushrooms in the oil over high heat for 4 minutes, then wilt in the spinach.
    Add the noodles, soy sauce and sugar, toss for 2 minutes until absorbed, and finish with the sesame oil.
  fr: |
    Japchae aux légumes
    Cuisez les vermicelles épais 7 minutes, jusqu’à ce qu’ils soient translucides. Égouttez et recoupez-les.
    Sautez oignon, carotte et champignons émincés 4 minutes dans l’huile à feu vif, puis faites tomber les épinards.
    Ajoutez vermicelles, sauce soja et sucre, remuez 2 minutes et terminez par l’huile de sésame.
  es: |
    Japchae de verduras
    Cuece los fideos gruesos 7 minutos, hasta que se transparenten. Escúrrelos y córtalos.
    Saltea la cebolla, la zanahoria y las setas en tiras en el aceite 4 minutos a fuego fuerte y añade las espinacas.
    Agrega los fideos, la soja y el azúcar, saltea 2 minutos y termina con el aceite de sésamo.
  ja: |
    野菜チャプチェ
    太めの春雨を透き通るまで7分ゆで、食べやすく切る。
    細切りの玉ねぎ、にんじん、きのこを油で強火で4分炒め、ほうれん草を加えてしんなりさせる。
    春雨、しょうゆ、砂糖を加えて2分炒め、ごま油で仕上げる。
  ko: |
    채소 잡채
    당면을 투명하고 쫄깃하게 7분 삶아 먹기 좋게 자른다.
    채 썬 양파, 당근, 버섯을 기름에 센 불로 4분 볶고 시금치를 넣어 숨을 죽인다.
    당면, 간장, 설탕을 넣어 2분 볶고 참기름에 버무린다.
  zh: |
    韩式蔬菜炒粉条
    粉条煮7分钟至透明，沥干剪短。
    洋葱、胡萝卜和蘑菇切丝，用油大火炒4分钟，加菠菜炒软。
    加粉条、酱油和糖炒2分钟至入味，淋香油。

tteokbokki:
  category: skillet
  cuisine: korean
  slots: [lunch, dinner]
  moods: [quick, comforting, adventurous]
  servings: 2
  minutes: 20
  colour: red
  loved: true
  ingredients: [rice_cakes_tteok 350 g, fish_cake 120 g, gochujang 3 tbsp, sugar 1.5 tbsp, spring_onion 2 piece, water 400 ml]
  en: |
    Tteokbokki (spicy rice cakes)
    Rinse the rice cakes. Bring the water, gochujang and sugar to the boil.
    Add the rice cakes and sliced fish cake and stir over medium heat for 9 minutes, until soft and thickly coated.
    Add the spring onions in lengths and cook for 1 minute.
  fr: |
    Tteokbokki (gâteaux de riz épicés)
    Rincez les tteok. Portez eau, gochujang et sucre à ébullition.
    Ajoutez tteok et galette de poisson tranchée et remuez 9 minutes à feu moyen, jusqu’à ce qu’ils soient moelleux et nappés.
    Ajoutez la ciboule en tronçons et cuisez 1 minute.
  es: |
    Tteokbokki (pasteles de arroz picantes)
    Enjuaga el tteok. Hierve el agua con el gochujang y el azúcar.
    Añade el tteok y el pastel de pescado en tiras y remueve 9 minutos a fuego medio, hasta que se ablande y espese.
    Agrega la cebolleta en trozos y cuece 1 minuto.
  ja: |
    トッポッキ
    トックを洗う。水、コチュジャン、砂糖を煮立てる。
    トックと切った練り物を入れ、柔らかくとろみがつくまで中火で9分混ぜながら煮る。
    ぶつ切りのねぎを加えて1分煮る。
  ko: |
    떡볶이
    떡을 헹군다. 물에 고추장과 설탕을 풀어 끓인다.
    떡과 썬 어묵을 넣고 말랑하고 걸쭉해지게 중불에서 9분 젓는다.
    큼직하게 썬 파를 넣고 1분 더 끓인다.
  zh: |
    辣炒年糕
    年糕冲洗一下。水加韩式辣酱和糖烧开。
    下年糕和鱼饼片，中火边搅边煮9分钟至软糯汁浓。
    加葱段再煮1分钟。

bibim-guksu:
  category: noodles
  cuisine: korean
  slots: [lunch, dinner]
  moods: [quick, light, adventurous]
  servings: 2
  minutes: 15
  colour: red
  ingredients: [somen 180 g, cucumber 1 piece, gochujang 3 tbsp, vinegar 2 tbsp, sugar 1 tbsp, sesame_oil 1 tbsp]
  en: |
    Bibim guksu (spicy cold noodles)
    Mix the gochujang, vinegar, sugar and sesame oil. Shred the cucumber.
    Boil the somen for 3 minutes, rub under cold water and drain very well.
    Toss with the dressing and pile the cucumber on top.
  fr: |
    Bibim guksu (nouilles froides épicées)
    Mélangez gochujang, vinaigre, sucre et huile de sésame. Taillez le concombre en julienne.
    Cuisez les somen 3 minutes, frottez-les sous l’eau froide et égouttez soigneusement.
    Enrobez-les de sauce et couvrez de concombre.
  es: |
    Bibim guksu (fideos fríos picantes)
    Mezcla el gochujang, el vinagre, el azúcar y el aceite de sésamo. Corta el pepino en juliana.
    Cuece los somen 3 minutos, frótalos bajo el grifo y escúrrelos muy bien.
    Mézclalos con la salsa y corona con el pepino.
  ja: |
    ビビンそうめん
    コチュジャン、酢、砂糖、ごま油を混ぜる。きゅうりはせん切りにする。
    そうめんを3分ゆで、冷水でもみ洗いしてよく水気を切る。
    たれであえ、きゅうりをのせる。
  ko: |
    비빔국수
    고추장, 식초, 설탕, 참기름을 섞고 오이는 채 썬다.
    소면을 3분 삶아 찬물에 비벼 헹구고 물기를 꼭 뺀다.
    양념에 비벼 오이를 올린다.
  zh: |
    韩式辣拌面
    韩式辣酱、醋、糖和香油调匀，黄瓜切丝。
    素面煮3分钟，用凉水搓洗后充分沥干。
    拌入酱汁，放上黄瓜丝。

janchi-guksu:
  category: noodles
  cuisine: korean
  slots: [lunch, dinner]
  moods: [comforting, light]
  servings: 2
  minutes: 25
  colour: golden
  ingredients: [somen 180 g, dried_anchovy 25 g, zucchini 0.5 piece, egg 2 piece, soy_sauce 1.5 tbsp, water 1000 ml, salt]
  en: |
    Janchi guksu (noodles in anchovy soup)
    Gut the dried anchovies, simmer in the water for 12 minutes and remove. Season with soy sauce and salt.
    Add the shredded zucchini for 2 minutes, then stream in the beaten eggs and let them set.
    Boil the somen separately for 3 minutes, rinse, divide between bowls and ladle the hot soup over.
  fr: |
    Janchi guksu (nouilles au bouillon d’anchois)
    Videz les anchois, faites-les frémir 12 minutes dans l’eau et retirez-les. Assaisonnez de sauce soja et de sel.
    Ajoutez la courgette en julienne et cuisez 2 minutes, puis faites-y prendre les œufs battus.
    Cuisez les somen à part 3 minutes, rincez-les et couvrez-les de bouillon brûlant.
  es: |
    Janchi guksu (fideos en caldo de anchoa)
    Limpia las anchoas, cuécelas en el agua 12 minutos y retíralas. Sazona con soja y sal.
    Añade el calabacín en juliana, cocina 2 minutos y vierte el huevo batido hasta que cuaje.
    Cuece los somen aparte 3 minutos, enjuágalos y cúbrelos con el caldo caliente.
  ja: |
    チャンチグクス
    わたを除いた煮干しを水で12分煮出して取り出し、しょうゆと塩で調える。
    細切りのズッキーニを2分煮て、溶き卵を回し入れて固める。
    別に3分ゆでて洗ったそうめんに熱い汁をかける。
  ko: |
    잔치국수
    내장 뺀 멸치를 물에 12분 끓여 건지고 간장과 소금으로 간한다.
    채 썬 애호박을 2분 끓이고 푼 달걀을 둘러 익힌다.
    소면을 따로 3분 삶아 헹궈 담고 뜨거운 국물을 붓는다.
  zh: |
    韩式喜面
    鳀鱼干去内脏，加水煮12分钟后捞出，用酱油和盐调味。
    下西葫芦丝煮2分钟，淋入蛋液煮至凝固。
    素面另煮3分钟，过水盛碗，浇上热汤。

bajirak-kalguksu:
  category: noodles
  cuisine: korean
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 50
  colour: white
  ingredients: [wheat_noodles 200 g, clams 450 g, zucchini 0.5 piece, garlic 2 clove, water 1200 ml, salt]
  en: |
    Bajirak kalguksu (clam noodle soup)
    Purge the clams in salted water for 30 minutes and scrub. Boil in the measured water for 4 minutes and lift out, discarding any still closed.
    Add the noodles, shredded zucchini and minced garlic and boil for about 6 minutes, until tender and slightly thickened.
    Return the clams for 1 minute and salt to taste.
  fr: |
    Bajirak kalguksu (soupe de nouilles aux palourdes)
    Faites dégorger les palourdes 30 minutes à l’eau salée et brossez-les. Ouvrez-les 4 minutes dans l’eau bouillante et retirez-les ; jetez les fermées.
    Cuisez-y nouilles, courgette en julienne et ail haché environ 6 minutes, jusqu’à tendreté.
    Remettez les palourdes 1 minute et salez.
  es: |
    Bajirak kalguksu (sopa de fideos con almejas)
    Purga las almejas 30 minutos en agua con sal y frótalas. Hiérvelas en el agua medida 4 minutos y sácalas; desecha las cerradas.
    Cuece ahí los fideos, el calabacín en juliana y el ajo picado unos 6 minutos, hasta que estén tiernos.
    Devuelve las almejas 1 minuto y sala.
  ja: |
    あさりのカルグクス
    あさりを塩水で30分砂抜きして洗う。分量の水で4分煮て取り出し、開かないものは捨てる。
    麺、細切りのズッキーニ、刻んだにんにくを入れ、柔らかくなるまで約6分煮る。
    あさりを戻して1分温め、塩で調える。
  ko: |
    바지락 칼국수
    바지락을 소금물에 30분 해감해 씻는다. 분량의 물에 4분 끓여 건지고 입을 안 연 것은 버린다.
    면, 채 썬 애호박, 다진 마늘을 넣고 6분쯤 끓여 익힌다.
    바지락을 다시 넣어 1분 끓이고 소금으로 간한다.
  zh: |
    蛤蜊刀切面
    蛤蜊用盐水吐沙30分钟后洗净，用量好的水煮4分钟捞出，不开口的丢掉。
    原汤下面条、西葫芦丝和蒜末，煮约6分钟至熟。
    倒回蛤蜊煮1分钟，加盐。

kongguksu:
  category: noodles
  cuisine: korean
  slots: [lunch]
  moods: [quick, adventurous]
  servings: 2
  minutes: 15
  colour: white
  ingredients: [somen 160 g, tofu 250 g, soy_milk 450 ml, sesame_seeds 2 tbsp, cucumber 0.5 piece, salt]
  en: |
    Quick kongguksu (noodles in cold soy milk)
    Blend the tofu, sesame seeds and well-chilled unsweetened soy milk for 2 minutes, until silky. Salt to taste.
    Boil the somen for 3 minutes, rinse until cold and drain.
    Pour the soup around the noodles and top with shredded cucumber.
  fr: |
    Kongguksu express (nouilles au lait de soja glacé)
    Mixez tofu, sésame et lait de soja non sucré bien froid 2 minutes, jusqu’à une texture soyeuse. Salez.
    Cuisez les somen 3 minutes, rafraîchissez et égouttez.
    Versez la soupe autour et garnissez de concombre en julienne.
  es: |
    Kongguksu rápido (fideos en leche de soja fría)
    Tritura el tofu, el sésamo y la leche de soja sin azúcar bien fría 2 minutos, hasta que quede fina. Sala.
    Cuece los somen 3 minutos, enfríalos y escurre.
    Vierte la sopa alrededor y corona con pepino en juliana.
  ja: |
    簡単コングクス
    豆腐、ごま、よく冷えた無調整豆乳をミキサーに2分かけ、塩で調える。
    そうめんを3分ゆで、冷水で締めて水気を切る。
    スープを注ぎ、せん切りのきゅうりをのせる。
  ko: |
    두부 콩국수
    두부, 깨, 차가운 무가당 두유를 믹서에 2분 곱게 갈아 소금으로 간한다.
    소면을 3분 삶아 찬물에 헹궈 건진다.
    콩국을 붓고 채 썬 오이를 올린다.
  zh: |
    快手豆浆冷面
    豆腐、芝麻和冰镇无糖豆浆搅打2分钟至细滑，加盐。
    素面煮3分钟，过凉沥干。
    倒入豆浆，放上黄瓜丝。

deulgireum-makguksu:
  category: noodles
  cuisine: korean
  slots: [lunch, dinner]
  moods: [quick, light, adventurous]
  servings: 2
  minutes: 10
  colour: brown
  ingredients: [soba 190 g, perilla_oil 3 tbsp, soy_sauce 2 tbsp, nori 2 sheet]
  en: |
    Deulgireum makguksu (soba with perilla oil)
    Boil the soba for about 5 minutes, rinse until cold and squeeze out the water.
    Toss with the perilla oil and soy sauce.
    Toast the nori briefly in a dry pan and crumble it thickly over the top.
  fr: |
    Deulgireum makguksu (soba à l’huile de périlla)
    Cuisez les soba environ 5 minutes, rafraîchissez-les et pressez-les.
    Mêlez-les à l’huile de périlla et à la sauce soja.
    Grillez vite le nori à sec et émiettez-le généreusement dessus.
  es: |
    Deulgireum makguksu (soba con aceite de perilla)
    Cuece los soba unos 5 minutos, enfríalos y escúrrelos apretando.
    Mézclalos con el aceite de perilla y la soja.
    Tuesta un momento el nori en seco y desmenúzalo por encima.
  ja: |
    えごま油のマッククス
    そばを約5分ゆで、冷水で締めて水気を絞る。
    えごま油としょうゆであえる。
    のりをさっとあぶり、たっぷりもんでかける。
  ko: |
    들기름 막국수
    메밀면을 5분쯤 삶아 찬물에 헹구고 물기를 짠다.
    들기름과 간장에 버무린다.
    김을 마른 팬에 살짝 구워 듬뿍 부숴 올린다.
  zh: |
    苏子油荞麦面
    荞麦面煮约5分钟，过凉后挤干。
    拌入苏子油和酱油。
    海苔用干锅略烘，揉碎后厚厚撒上。

gamja-sujebi:
  category: dumplings
  cuisine: korean
  slots: [lunch, dinner]
  moods: [comforting, light]
  servings: 2
  minutes: 50
  colour: cream
  ingredients: [flour 180 g, potato 1 piece, dried_anchovy 20 g, soy_sauce 1.5 tbsp, water 1200 ml, salt]
  en: |
    Sujebi (hand-torn dough and potato soup)
    Knead the flour with salt and just enough of the water for a soft dough. Cover and rest for 30 minutes.
    Meanwhile simmer the gutted anchovies in the remaining water for 12 minutes and remove. Add the sliced potato and soy sauce for 4 minutes.
    Stretch the dough thin, tear it into the pot and boil for 5 minutes, until floating and cooked through. Salt to taste.
  fr: |
    Sujebi (soupe de pâte déchirée aux pommes de terre)
    Pétrissez farine, sel et juste assez d’eau pour une pâte souple. Laissez reposer 30 minutes à couvert.
    Infusez les anchois vidés 12 minutes dans le reste d’eau frémissante et retirez-les. Ajoutez pomme de terre tranchée et sauce soja et cuisez 4 minutes.
    Étirez la pâte, déchirez-la dans la soupe et cuisez 5 minutes, jusqu’à ce qu’elle flotte. Salez.
  es: |
    Sujebi (sopa de masa y patata)
    Amasa la harina con sal y el agua justa para una masa blanda. Tapa y deja reposar 30 minutos.
    Cuece las anchoas limpias 12 minutos en el resto del agua y retíralas. Añade la patata en láminas y la soja y cocina 4 minutos.
    Estira la masa, échala a pellizcos y hierve 5 minutos, hasta que flote y esté cocida. Sala.
  ja: |
    スジェビ（韓国風すいとん）
    小麦粉に塩と水適量を加えて柔らかくこね、覆って30分休ませる。
    残りの水でわたを除いた煮干しを12分煮出して取り出し、切ったじゃがいもとしょうゆを4分煮る。
    生地を薄くのばしてちぎり入れ、浮いて火が通るまで5分煮て塩で調える。
  ko: |
    감자 수제비
    밀가루에 소금과 물을 조금씩 넣어 말랑하게 반죽하고 덮어 30분 둔다.
    남은 물에 내장 뺀 멸치를 12분 끓여 건지고 썬 감자와 간장을 넣어 4분 끓인다.
    반죽을 얇게 떼어 넣고 떠올라 익도록 5분 끓인 뒤 소금으로 간한다.
  zh: |
    韩式土豆面片汤
    面粉加盐和适量水揉成软面团，盖好醒30分钟。
    其余的水煮去内脏的鳀鱼干12分钟后捞出，加土豆片和酱油煮4分钟。
    面团抻薄揪入锅中，煮5分钟至浮起熟透，加盐。

bulgogi:
  category: stir_fry
  cuisine: korean
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 35
  colour: brown
  loved: true
  ingredients: [sliced_beef 280 g, onion 1 piece, soy_sauce 2.5 tbsp, sugar 1.5 tbsp, garlic 2 clove, sesame_oil 2 tsp, cooked_rice 300 g, black_pepper]
  en: |
    Bulgogi (sweet soy beef)
    Mix the beef with the soy sauce, sugar, minced garlic, sesame oil and pepper and chill for 20 minutes.
    Spread in a very hot pan with the sliced onion and leave for 2 minutes to sear.
    Toss for 4 minutes, until caramelised and no pink is left. Serve with steaming hot rice.
  fr: |
    Bulgogi (bœuf mariné coréen)
    Marinez le bœuf 20 minutes au frais avec sauce soja, sucre, ail haché, huile de sésame et poivre.
    Étalez-le dans une poêle très chaude avec l’oignon émincé et saisissez 2 minutes.
    Sautez 4 minutes, jusqu’à ce qu’il caramélise et ne soit plus rosé. Servez avec le riz fumant.
  es: |
    Bulgogi (ternera marinada coreana)
    Marina la ternera 20 minutos en frío con la soja, el azúcar, el ajo picado, el aceite de sésamo y pimienta.
    Extiéndela en una sartén muy caliente con la cebolla en juliana y dora 2 minutos.
    Saltea 4 minutos, hasta que caramelice y no quede rosada. Sirve con el arroz humeante.
  ja: |
    プルコギ
    牛肉にしょうゆ、砂糖、刻んだにんにく、ごま油、こしょうをもみ込み、冷蔵庫に20分おく。
    よく熱したフライパンに薄切りの玉ねぎと広げ、2分焼きつける。
    赤みがなくなり照りが出るまで4分炒め、熱々のご飯と出す。
  ko: |
    소불고기
    소고기를 간장, 설탕, 다진 마늘, 참기름, 후추에 버무려 냉장고에 20분 재운다.
    달군 팬에 채 썬 양파와 펼쳐 2분 굽는다.
    핏기가 없고 윤기 나게 4분 볶아 뜨거운 밥과 낸다.
  zh: |
    韩式烤牛肉
    牛肉加酱油、糖、蒜末、香油和黑胡椒，冷藏腌20分钟。
    与洋葱丝铺入烧热的锅中，煎2分钟。
    翻炒4分钟至焦香熟透，配热透的米饭。

jeyuk-bokkeum:
  category: stir_fry
  cuisine: korean
  slots: [lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 20
  colour: red
  loved: true
  ingredients: [sliced_pork 280 g, onion 1 piece, gochujang 2.5 tbsp, soy_sauce 1 tbsp, sugar 2 tsp, cooked_rice 300 g, cooking_oil 2 tsp]
  en: |
    Jeyuk bokkeum (spicy pork stir-fry)
    Fry the pork with the sugar in the oil over high heat for 4 minutes, until browned.
    Add the thickly sliced onion, gochujang and soy sauce.
    Toss over medium heat for 5 minutes, until sticky and no pink is left. Serve with steaming hot rice.
  fr: |
    Jeyuk bokkeum (porc sauté épicé)
    Dorez le porc avec le sucre 4 minutes dans l’huile à feu vif.
    Ajoutez l’oignon en grosses lamelles, le gochujang et la sauce soja.
    Sautez 5 minutes à feu moyen, jusqu’à ce que la viande soit cuite et laquée. Servez avec le riz fumant.
  es: |
    Jeyuk bokkeum (cerdo salteado picante)
    Dora el cerdo con el azúcar en el aceite 4 minutos a fuego fuerte.
    Añade la cebolla en tiras gruesas, el gochujang y la soja.
    Saltea 5 minutos a fuego medio, hasta que esté hecho y glaseado. Sirve con el arroz humeante.
  ja: |
    チェユクポックム
    豚肉と砂糖を油で強火で4分、焼き色がつくまで炒める。
    厚めに切った玉ねぎ、コチュジャン、しょうゆを加える。
    肉に火が通り照りが出るまで中火で5分炒め、熱々のご飯と出す。
  ko: |
    제육볶음
    돼지고기와 설탕을 기름에 센 불로 4분 노릇하게 볶는다.
    굵게 썬 양파, 고추장, 간장을 넣는다.
    고기가 다 익고 양념이 배게 중불에서 5분 볶아 뜨거운 밥과 낸다.
  zh: |
    韩式辣炒猪肉
    猪肉加糖，用油大火炒4分钟至上色。
    加粗洋葱丝、韩式辣酱和酱油。
    中火炒5分钟至肉熟汁浓，配热透的米饭。

dakgalbi:
  category: stir_fry
  cuisine: korean
  slots: [dinner]
  moods: [comforting, adventurous]
  servings: 2
  minutes: 30
  colour: red
  ingredients: [chicken_thigh 350 g, cabbage 250 g, sweet_potato 1 piece, gochujang 3 tbsp, soy_sauce 1 tbsp, perilla_leaf 10 g optional, water 80 ml, cooking_oil 1 tbsp]
  en: |
    Dakgalbi (spicy chicken with cabbage and sweet potato)
    Toss the chicken in chunks with the gochujang and soy sauce. Chop the cabbage and slice the sweet potato 5 mm thick.
    Put the vegetables in the oiled pan, top with the chicken, add the water and cover for 8 minutes over medium heat.
    Stir-fry uncovered for 8 minutes, until tender and the chicken reaches 74°C. Fold in the torn perilla leaves.
  fr: |
    Dakgalbi (poulet épicé au chou et à la patate douce)
    Enrobez le poulet en morceaux de gochujang et de sauce soja. Coupez le chou et tranchez la patate douce à 5 mm.
    Mettez les légumes dans la poêle huilée, puis le poulet et l’eau, et couvrez 8 minutes à feu moyen.
    Sautez 8 minutes à découvert, jusqu’à tendreté et 74°C à cœur. Ajoutez le périlla déchiré.
  es: |
    Dakgalbi (pollo picante con col y boniato)
    Mezcla el pollo troceado con el gochujang y la soja. Trocea la col y corta el boniato en láminas de 5 mm.
    Pon las verduras en la sartén con aceite, encima el pollo y el agua, y tapa 8 minutos a fuego medio.
    Saltea 8 minutos sin tapa, hasta que esté tierno y el pollo a 74°C. Añade la perilla troceada.
  ja: |
    タッカルビ
    切った鶏肉をコチュジャンとしょうゆであえる。キャベツはざく切り、さつまいもは5mm厚さに切る。
    油をひいて野菜、鶏肉の順に入れ、水を加えてふたをし、中火で8分蒸す。
    ふたを取り、鶏肉が74°Cになるまで8分炒め、ちぎったえごまの葉を混ぜる。
  ko: |
    닭갈비
    썬 닭고기를 고추장과 간장에 버무린다. 양배추는 큼직하게, 고구마는 5mm 두께로 썬다.
    기름 두른 팬에 채소와 닭을 올리고 물을 부어 덮은 뒤 중불에서 8분 익힌다.
    뚜껑을 열고 닭이 74°C가 되게 8분 볶아 깻잎을 뜯어 넣는다.
  zh: |
    春川辣炒鸡
    鸡块用韩式辣酱和酱油拌匀。卷心菜切片，红薯切5毫米厚片。
    锅中放油，铺蔬菜和鸡肉，加水加盖，中火焖8分钟。
    开盖炒8分钟至菜软、鸡肉达74°C，拌入撕碎的苏子叶。

samgyeopsal-ssam:
  category: grill
  cuisine: korean
  slots: [dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 20
  colour: golden
  ingredients: [pork_belly 280 g, lettuce 150 g, ssamjang 2 tbsp, garlic 6 clove, salt]
  en: |
    Samgyeopsal (grilled pork belly in lettuce wraps)
    Slice the pork 8 mm thick, salt it and grill in a hot pan for 4 minutes a side, until crisp and no pink is left.
    Brown the halved garlic in the fat for 2 minutes while you snip the pork into pieces.
    Wrap pork, garlic and a dab of ssamjang in each lettuce leaf.
  fr: |
    Samgyeopsal (poitrine de porc grillée en feuilles de laitue)
    Tranchez le porc à 8 mm, salez et grillez 4 minutes par face à la poêle, jusqu’à ce qu’il soit croustillant et cuit à cœur.
    Dorez l’ail coupé en deux 2 minutes dans le gras et découpez le porc.
    Enveloppez porc, ail et un peu de ssamjang dans chaque feuille de laitue.
  es: |
    Samgyeopsal (panceta a la plancha con lechuga)
    Corta la panceta en lonchas de 8 mm, sálala y hazla a la plancha 4 minutos por lado, hasta que cruja y no quede rosada.
    Dora los ajos partidos 2 minutos en la grasa y trocea la carne.
    Envuelve carne, ajo y un poco de ssamjang en cada hoja de lechuga.
  ja: |
    サムギョプサル
    豚バラを8mm厚さに切って塩をふり、片面4分ずつ、中まで火が通りカリッとするまで焼く。
    出た脂で半分に切ったにんにくを2分焼き、肉をひと口大に切る。
    レタスに肉、にんにく、サムジャンをのせて包む。
  ko: |
    삼겹살 구이와 상추쌈
    삼겹살을 8mm 두께로 썰어 소금을 뿌리고 달군 팬에 한 면당 4분씩 속까지 바삭하게 굽는다.
    나온 기름에 반 가른 마늘을 2분 굽고 고기를 한입 크기로 자른다.
    상추에 고기, 마늘, 쌈장을 올려 싸 먹는다.
  zh: |
    韩式烤五花肉生菜包
    五花肉切8毫米厚片，撒盐，热锅每面煎4分钟至焦脆熟透。
    用煎出的油把对切的蒜煎2分钟，肉剪成小块。
    用生菜包上肉、蒜和包饭酱吃。

bossam:
  category: stew
  cuisine: korean
  slots: [dinner]
  moods: [adventurous]
  servings: 4
  minutes: 90
  colour: cream
  ingredients: [pork_shoulder 800 g, napa_cabbage 400 g, kimchi 300 g, doenjang 2 tbsp, onion 1 piece, ginger 20 g, water 1500 ml, salt]
  en: |
    Bossam (simmered pork with cabbage wraps)
    Boil the water with the doenjang, halved onion and sliced ginger. Add the pork in two pieces and simmer, covered, for 60 minutes, until tender.
    Meanwhile salt the napa cabbage leaves for 40 minutes, until limp, then rinse and squeeze.
    Rest the pork for 10 minutes, slice thinly and wrap in the leaves with kimchi.
  fr: |
    Bossam (porc poché en feuilles de chou)
    Faites bouillir l’eau avec doenjang, oignon coupé et gingembre émincé. Pochez-y le porc en deux morceaux 60 minutes à couvert, jusqu’à tendreté.
    Faites dégorger les feuilles de chou 40 minutes au sel, rincez et pressez.
    Laissez reposer le porc 10 minutes, tranchez-le fin et enveloppez-le dans les feuilles avec le kimchi.
  es: |
    Bossam (cerdo cocido envuelto en col)
    Hierve el agua con el doenjang, la cebolla partida y el jengibre laminado. Cuece el cerdo en dos piezas, tapado, 60 minutos, hasta que esté tierno.
    Deja las hojas de col con sal 40 minutos, enjuaga y escurre.
    Reposa el cerdo 10 minutos, córtalo fino y envuélvelo en las hojas con kimchi.
  ja: |
    ポッサム
    水にテンジャン、半割りの玉ねぎ、薄切りのしょうがを煮立て、二つに切った豚肉をふたをして60分、柔らかくゆでる。
    白菜の葉に塩をふって40分おき、洗って絞る。
    肉を10分休ませて薄く切り、キムチと白菜で包む。
  ko: |
    보쌈
    물에 된장, 반 가른 양파, 생강편을 끓이고 두 덩이로 자른 고기를 넣어 덮은 뒤 60분 푹 삶는다.
    그동안 배춧잎을 소금에 40분 절여 헹구고 짠다.
    고기를 10분 두었다 얇게 썰어 김치와 배추에 싸 먹는다.
  zh: |
    韩式菜包肉
    水加大酱、对切的洋葱和姜片烧开，猪肉切两大块放入，加盖煮60分钟至软。
    同时把白菜叶用盐腌40分钟，冲洗挤干。
    肉静置10分钟后切薄片，与泡菜一起用菜叶包着吃。

dubu-kimchi:
  category: stir_fry
  cuisine: korean
  slots: [lunch, dinner]
  moods: [quick, adventurous]
  servings: 2
  minutes: 20
  colour: red
  ingredients: [firm_tofu 400 g, kimchi 250 g, sliced_pork 160 g, sesame_oil 1 tbsp]
  en: |
    Dubu kimchi (warm tofu with fried kimchi and pork)
    Fry the pork in half the sesame oil over medium heat for 4 minutes, until no pink is left.
    Add the chopped kimchi and fry for 7 minutes, until soft, then stir in the remaining oil.
    Simmer the tofu in water for 4 minutes, drain, slice and arrange around the kimchi.
  fr: |
    Dubu kimchi (tofu chaud, kimchi sauté et porc)
    Cuisez le porc 4 minutes à feu moyen dans la moitié de l’huile de sésame, jusqu’à ce qu’il ne soit plus rosé.
    Ajoutez le kimchi coupé, faites-le fondre 7 minutes et versez le reste d’huile.
    Pochez le tofu 4 minutes, égouttez, tranchez et disposez autour.
  es: |
    Dubu kimchi (tofu caliente con kimchi y cerdo)
    Saltea el cerdo con la mitad del aceite de sésamo 4 minutos a fuego medio, hasta que no quede rosado.
    Añade el kimchi troceado, sofríe 7 minutos y agrega el resto del aceite.
    Cuece el tofu en agua 4 minutos, escúrrelo, córtalo y colócalo alrededor.
  ja: |
    豆腐キムチ
    豚肉を半量のごま油で中火で4分炒めて火を通す。
    切ったキムチを加えて7分炒め、残りのごま油を混ぜる。
    豆腐を4分ゆでて水気を切り、切ってキムチの周りに並べる。
  ko: |
    두부김치
    돼지고기를 참기름 절반에 중불로 4분 볶아 다 익힌다.
    썬 김치를 넣고 7분 볶은 뒤 남은 참기름을 섞는다.
    두부를 4분 데쳐 물기를 빼고 썰어 둘러 담는다.
  zh: |
    豆腐配泡菜炒肉
    猪肉用一半香油中火炒4分钟至熟。
    加泡菜段炒7分钟至软，拌入剩余香油。
    豆腐用水煮4分钟，沥干切片，围在四周。

ojingeo-bokkeum:
  category: stir_fry
  cuisine: korean
  slots: [lunch, dinner]
  moods: [quick, light, adventurous]
  servings: 2
  minutes: 20
  colour: red
  ingredients: [squid 320 g, onion 1 piece, gochujang 2.5 tbsp, soy_sauce 1 tbsp, garlic 2 clove, cooked_rice 300 g, cooking_oil 1 tbsp]
  en: |
    Ojingeo bokkeum (spicy stir-fried squid)
    Score the cleaned squid and cut into strips. Mix the gochujang, soy sauce and minced garlic.
    Char the sliced onion in the oil over high heat for 3 minutes.
    Add the squid and the paste and toss for 3 minutes, until curled and opaque. Serve over steaming hot rice.
  fr: |
    Ojingeo bokkeum (calmar sauté épicé)
    Quadrillez le calmar nettoyé et coupez-le en lanières. Mélangez gochujang, sauce soja et ail haché.
    Saisissez l’oignon émincé 3 minutes dans l’huile à feu vif.
    Sautez-y calmar et sauce 3 minutes, jusqu’à ce qu’il soit opaque. Servez sur le riz fumant.
  es: |
    Ojingeo bokkeum (calamar salteado picante)
    Marca el calamar limpio en rombos y córtalo en tiras. Mezcla el gochujang, la soja y el ajo picado.
    Tuesta la cebolla en tiras en el aceite 3 minutos a fuego fuerte.
    Saltea el calamar con la salsa 3 minutos, hasta que esté opaco. Sirve sobre el arroz humeante.
  ja: |
    オジンオポックム
    下処理したいかに切り目を入れて短冊に切る。コチュジャン、しょうゆ、刻んだにんにくを混ぜる。
    切った玉ねぎを油で強火で3分炒める。
    いかとたれを加え、白く丸まるまで3分炒めて熱々のご飯にのせる。
  ko: |
    오징어볶음
    손질한 오징어에 칼집을 내어 썬다. 고추장, 간장, 다진 마늘을 섞는다.
    채 썬 양파를 기름에 센 불로 3분 볶는다.
    오징어와 양념을 넣고 하얗게 말리도록 3분 볶아 뜨거운 밥에 얹는다.
  zh: |
    韩式辣炒鱿鱼
    鱿鱼处理干净，打花刀切条。韩式辣酱、酱油和蒜末调匀。
    洋葱丝用油大火炒3分钟。
    加鱿鱼和酱炒3分钟至卷起变白，盖在热透的米饭上。

sausage-yachae-bokkeum:
  category: stir_fry
  cuisine: korean
  slots: [lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 15
  colour: red
  ingredients: [hot_dog 180 g, bell_pepper 1 piece, onion 0.5 piece, ketchup 3 tbsp, cooked_rice 280 g, cooking_oil 2 tsp]
  en: |
    Ssoya (Korean sausage and vegetable stir-fry)
    Score the hot dogs and cut into short lengths. Cut the bell pepper and onion into squares.
    Fry everything in the oil over medium-high heat for 5 minutes, until the cuts open and the centres are steaming.
    Toss with the ketchup for 1 minute and serve with steaming hot rice.
  fr: |
    Ssoya (saucisses sautées aux légumes)
    Entaillez les saucisses et tronçonnez-les. Coupez poivron et oignon en carrés.
    Sautez le tout 5 minutes dans l’huile à feu assez vif, jusqu’à ce que les saucisses s’ouvrent et soient brûlantes.
    Enrobez de ketchup 1 minute et servez avec le riz fumant.
  es: |
    Ssoya (salchichas salteadas con verduras)
    Haz cortes en las salchichas y trocéalas. Corta el pimiento y la cebolla en cuadrados.
    Saltea todo en el aceite 5 minutos a fuego vivo, hasta que se abran y estén muy calientes.
    Mezcla con el kétchup 1 minuto y sirve con el arroz humeante.
  ja: |
    ソーセージと野菜のケチャップ炒め
    ソーセージに切り目を入れて短く切り、パプリカと玉ねぎは角切りにする。
    油で強めの中火で5分、切り目が開いて中まで熱くなるよう炒める。
    ケチャップを1分からめ、熱々のご飯と出す。
  ko: |
    소시지 야채볶음
    소시지에 칼집을 내어 짧게 자르고 파프리카와 양파는 네모지게 썬다.
    기름에 중강불로 5분, 칼집이 벌어지고 속까지 뜨겁게 볶는다.
    케첩을 넣고 1분 볶아 뜨거운 밥과 낸다.
  zh: |
    韩式香肠炒蔬菜
    香肠划刀切段，彩椒和洋葱切块。
    用油中大火炒5分钟，至刀口绽开、内部热透。
    加番茄酱炒1分钟，配热透的米饭。

ori-buchu-bokkeum:
  category: stir_fry
  cuisine: korean
  slots: [lunch, dinner]
  moods: [quick, adventurous]
  servings: 2
  minutes: 20
  colour: brown
  ingredients: [duck_breast 300 g, garlic_chives 100 g, onion 0.5 piece, cooked_rice 280 g, salt, black_pepper]
  en: |
    Ori buchu bokkeum (duck with garlic chives)
    Slice the duck 5 mm thick, season with salt and pepper, and fry in a dry pan over medium heat for 6 minutes, to 74°C.
    Spoon off most of the fat and fry the sliced onion with the duck for 3 minutes.
    Toss in the garlic chives in lengths for 30 seconds and serve with steaming hot rice.
  fr: |
    Ori buchu bokkeum (canard à la ciboule de Chine)
    Tranchez le canard à 5 mm, salez, poivrez et poêlez à sec 6 minutes à feu moyen, jusqu’à 74°C.
    Retirez presque tout le gras et ajoutez l’oignon émincé et cuisez 3 minutes.
    Sautez 30 secondes avec la ciboule de Chine en tronçons et servez avec le riz fumant.
  es: |
    Ori buchu bokkeum (pato con cebollino chino)
    Corta el pato en láminas de 5 mm, salpimienta y dóralo sin aceite 6 minutos a fuego medio, hasta 74°C.
    Retira casi toda la grasa y saltea la cebolla en tiras 3 minutos.
    Añade el cebollino en trozos, cocina 30 segundos y sirve con el arroz humeante.
  ja: |
    鴨とにらの韓国風炒め
    鴨を5mm厚さに切って塩こしょうし、油をひかず中火で6分、74°Cになるまで焼く。
    脂の大半を除き、薄切りの玉ねぎを加えて3分炒める。
    切ったにらを30秒炒め合わせ、熱々のご飯と出す。
  ko: |
    오리 부추볶음
    오리고기를 5mm 두께로 썰어 소금, 후추를 뿌리고 마른 팬에 중불로 6분, 74°C가 되게 굽는다.
    기름을 대부분 덜고 채 썬 양파를 넣어 3분 볶는다.
    썬 부추를 넣고 30초 볶아 뜨거운 밥과 낸다.
  zh: |
    韩式韭菜炒鸭肉
    鸭胸切5毫米厚片，撒盐和黑胡椒，干锅中火煎6分钟至74°C。
    舀出大部分油，加洋葱丝炒3分钟。
    下韭菜段炒30秒，配热透的米饭。
