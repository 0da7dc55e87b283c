egg-fried-rice:
  category: rice
  cuisine: chinese
  slots: [breakfast, lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 10
  colour: golden
  loved: true
  ingredients: [cooked_rice 400 g, egg 3 piece, spring_onion 3 piece, cooking_oil 2 tbsp, salt]
  en: |
    Egg fried rice
    Break up the cold rice, beat the eggs with salt and slice the spring onions.
    Scramble the eggs in the oil over high heat for 1 minute, until just set.
    Add the rice and toss for 4 minutes, until the grains separate and are steaming hot throughout.
    Toss in the spring onions and season with salt.
  fr: |
    Riz sauté aux œufs
    Égrenez le riz froid, battez les œufs avec du sel et ciselez la ciboule.
    Brouillez les œufs 1 minute dans l’huile à feu vif, jusqu’à ce qu’ils soient pris.
    Ajoutez le riz et faites sauter 4 minutes, jusqu’à ce qu’il se détache et soit brûlant à cœur.
    Incorporez la ciboule et salez.
  es: |
    Arroz frito con huevo
    Desgrana el arroz frío, bate los huevos con sal y pica la cebolleta.
    Revuelve los huevos en el aceite 1 minuto a fuego fuerte, hasta que cuajen.
    Añade el arroz y saltea 4 minutos, hasta que esté suelto y humee por completo.
    Incorpora la cebolleta y ajusta de sal.
  ja: |
    卵チャーハン
    冷やご飯をほぐし、卵は塩を加えて溶き、ねぎは小口切りにする。
    油を強火で熱し、卵を固まるまで1分炒める。
    ご飯を加え、パラリとして全体が熱々になるまで4分炒める。
    ねぎを混ぜ、塩で調える。
  ko: |
    중국식 달걀볶음밥
    찬밥은 풀어 두고 달걀은 소금을 넣어 풀고 파는 송송 썬다.
    기름에 달걀을 센 불로 1분 볶아 익힌다.
    밥을 넣고 고슬고슬하고 속까지 뜨거워지도록 4분 볶는다.
    파를 섞고 소금으로 간한다.
  zh: |
    蛋炒饭
    冷米饭拨散，鸡蛋加盐打匀，葱切葱花。
    大火热油，倒入蛋液炒1分钟至凝固。
    下米饭翻炒4分钟，至粒粒分明、完全热透。
    撒葱花炒匀，加盐调味。

yangzhou-fried-rice:
  category: rice
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 15
  colour: golden
  ingredients: [cooked_rice 400 g, shrimp 120 g, ham 3 slice, egg 2 piece, peas 80 g, carrot 0.5 piece optional, cooking_oil 2 tbsp, salt]
  en: |
    Yangzhou fried rice
    Scramble the eggs finely in half the oil over high heat until set, and lift out.
    Stir-fry the peeled shrimp, peas and finely diced carrot and ham in the remaining oil for 3 minutes, until the shrimp are opaque.
    Add the rice and toss for 4 minutes, until steaming hot throughout. Return the eggs and season with salt.
  fr: |
    Riz cantonais (riz sauté de Yangzhou)
    Brouillez finement les œufs dans la moitié de l’huile à feu vif jusqu’à ce qu’ils soient pris, puis réservez.
    Faites sauter 3 minutes dans le reste d’huile les crevettes décortiquées, les petits pois, la carotte et le jambon en petits dés, jusqu’à ce que les crevettes soient opaques.
    Ajoutez le riz et faites sauter 4 minutes, jusqu’à ce qu’il soit brûlant à cœur. Remettez les œufs et salez.
  es: |
    Arroz tres delicias de Yangzhou
    Cuaja los huevos en migas con la mitad del aceite a fuego fuerte y sácalos.
    Saltea 3 minutos en el resto del aceite las gambas peladas, los guisantes y la zanahoria y el jamón en daditos, hasta que las gambas estén opacas.
    Añade el arroz y saltea 4 minutos, hasta que humee por completo. Devuelve el huevo y sala.
  ja: |
    揚州チャーハン
    油の半量を強火で熱し、細かい炒り卵を作って取り出す。
    残りの油でむきえび、グリーンピース、小さな角切りのにんじんとハムを、えびに火が通るまで3分炒める。
    ご飯を加えて全体が熱々になるまで4分炒め、卵を戻して塩で調える。
  ko: |
    양저우 볶음밥
    기름 절반에 달걀을 센 불로 잘게 볶아 익힌 뒤 덜어 둔다.
    남은 기름에 깐 새우, 완두콩, 잘게 썬 당근과 햄을 넣고 새우가 불투명해질 때까지 3분 볶는다.
    밥을 넣어 속까지 뜨거워지도록 4분 볶고 달걀을 넣은 뒤 소금으로 간한다.
  zh: |
    扬州炒饭
    用一半的油大火把鸡蛋炒熟炒碎，盛出。
    余油下虾仁、豌豆、胡萝卜丁和火腿丁炒3分钟，至虾仁变色熟透。
    下米饭炒4分钟至完全热透，倒回鸡蛋，加盐炒匀。

beef-and-lettuce-fried-rice:
  category: rice
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [quick]
  servings: 2
  minutes: 15
  colour: brown
  ingredients: [cooked_rice 400 g, ground_beef 180 g, lettuce 150 g, soy_sauce 2 tbsp, cooking_oil 1 tbsp, black_pepper]
  en: |
    Cantonese beef and lettuce fried rice
    Brown the beef in the oil over high heat for 5 minutes, breaking it up, until cooked through (71°C).
    Add the rice and toss for 4 minutes, until steaming hot throughout, then pour the soy sauce around the edge of the pan.
    Toss in the shredded lettuce and plenty of pepper for 20 seconds, so that it stays crisp.
  fr: |
    Riz sauté au bœuf et à la laitue
    Dorez le bœuf 5 minutes dans l’huile à feu vif en l’émiettant, jusqu’à cuisson complète (71°C).
    Faites-y sauter le riz 4 minutes, jusqu’à ce qu’il soit brûlant à cœur, puis versez la sauce soja sur le bord de la poêle.
    Ajoutez la laitue en lanières, poivrez bien et remuez 20 secondes : elle doit rester croquante.
  es: |
    Arroz frito con ternera y lechuga
    Dora la carne en el aceite 5 minutos a fuego fuerte, desmenuzándola, hasta que esté bien hecha (71°C).
    Saltea con el arroz 4 minutos, hasta que humee por completo, y vierte la salsa de soja por el borde de la sartén.
    Añade la lechuga en tiras y bastante pimienta y remueve 20 segundos, para que siga crujiente.
  ja: |
    牛ひき肉のレタスチャーハン
    油を強火で熱し、ひき肉をほぐしながら5分炒めて火を通す（71°C）。
    ご飯を加えて全体が熱々になるまで4分炒め、鍋肌からしょうゆを回し入れる。
    細切りのレタスとたっぷりのこしょうを加え、歯ざわりが残るよう20秒炒める。
  ko: |
    소고기 상추 볶음밥
    기름에 다진 소고기를 센 불로 5분 풀어 가며 볶아 완전히 익힌다(71°C).
    밥을 넣어 속까지 뜨거워지도록 4분 볶고 팬 가장자리에 간장을 두른다.
    채 썬 상추와 후추를 넉넉히 넣고 아삭함이 남도록 20초 볶는다.
  zh: |
    生菜牛肉炒饭
    大火热油，下牛肉末炒5分钟，炒散至熟透（71°C）。
    下米饭炒4分钟至完全热透，沿锅边淋入酱油。
    加生菜丝，多撒些黑胡椒，翻炒20秒，保持爽脆。

claypot-rice-with-chinese-sausage:
  category: rice
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 55
  colour: brown
  ingredients: [rice 180 g, chinese_sausage 3 piece, bok_choy 200 g, soy_sauce 1.5 tbsp, cooking_oil 1 tbsp, water 240 ml]
  en: |
    Claypot rice with Chinese sausage
    Rinse the rice and soak it in the water in a heavy pot for 20 minutes. Boil for 4 minutes, until holes appear on top.
    Lay on the sliced Chinese sausage, cover and cook on low for 12 minutes, until it is cooked through (71°C).
    Trickle the oil around the edge and cook over medium heat for 3 minutes to form a crust. Rest for 5 minutes.
    Blanch the bok choy for 2 minutes, lay it on top and pour over the soy sauce.
  fr: |
    Riz en cocotte à la saucisse chinoise
    Rincez le riz et faites-le tremper 20 minutes dans l’eau, en cocotte. Faites bouillir 4 minutes, jusqu’à ce que des trous se forment.
    Posez la saucisse en rondelles, couvrez et cuisez 12 minutes à feu doux, jusqu’à cuisson à cœur (71°C).
    Versez l’huile sur le pourtour et laissez une croûte se former 3 minutes à feu moyen. Laissez reposer 5 minutes.
    Blanchissez le pak-choï 2 minutes, posez-le dessus et arrosez de sauce soja.
  es: |
    Arroz en cazuela con salchicha china
    Lava el arroz y remójalo en el agua 20 minutos en una cazuela gruesa. Hiérvelo 4 minutos, hasta que se abran agujeros.
    Pon encima la salchicha en rodajas, tapa y cuece 12 minutos a fuego bajo, hasta que esté hecha (71°C).
    Vierte el aceite por el borde y deja 3 minutos a fuego medio para que haga costra. Reposa 5 minutos.
    Escalda el pak choi 2 minutos, colócalo encima y riega con la salsa de soja.
  ja: |
    腸詰めの土鍋ご飯（ボウジャイファン）
    米を洗い、厚手の鍋で水に20分浸す。火にかけ、表面に穴があくまで4分煮立てる。
    薄切りの腸詰めをのせてふたをし、弱火で12分炊いて火を通す（71°C）。
    鍋肌から油を回し、中火で3分おこげを作り、5分蒸らす。
    チンゲン菜を2分ゆでてのせ、しょうゆをかける。
  ko: |
    중국 소시지 솥밥(뽀짜이판)
    쌀을 씻어 두꺼운 냄비에서 물에 20분 불린 뒤 표면에 구멍이 생길 때까지 4분 끓인다.
    얇게 썬 소시지를 올리고 뚜껑을 덮어 약불에서 12분, 속까지 익힌다(71°C).
    가장자리에 기름을 두르고 중불에서 3분 누룽지를 만든 뒤 5분 뜸 들인다.
    청경채를 2분 데쳐 올리고 간장을 끼얹는다.
  zh: |
    腊肠煲仔饭
    大米淘净，放砂锅里加水泡20分钟，再煮4分钟至表面出现小孔。
    铺上腊肠片，加盖小火焖12分钟至熟透（71°C）。
    沿锅边淋油，中火烧3分钟结出锅巴，关火焖5分钟。
    小油菜焯2分钟摆上，淋酱油。

scallion-oil-noodles:
  category: noodles
  cuisine: chinese
  slots: [breakfast, lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 20
  colour: brown
  loved: true
  ingredients: [wheat_noodles 180 g, spring_onion 90 g, soy_sauce 3 tbsp, sugar 2 tsp, cooking_oil 3 tbsp]
  en: |
    Shanghai scallion oil noodles
    Dry the spring onions, cut into lengths and fry in the oil over medium-low heat for 12 minutes, until browned and crisp. Lift them out.
    Add the soy sauce and sugar to the oil and let it bubble on low for 30 seconds.
    Boil the noodles for about 4 minutes, until tender. Drain, toss in the pan and top with the spring onions.
  fr: |
    Nouilles de Shanghai à l’huile de ciboule
    Séchez la ciboule, tronçonnez-la et faites-la frire 12 minutes dans l’huile à feu assez doux, jusqu’à ce qu’elle croustille. Réservez-la.
    Ajoutez la sauce soja et le sucre à l’huile et laissez bouillonner 30 secondes à feu doux.
    Cuisez les nouilles environ 4 minutes, égouttez, mélangez à la sauce et garnissez de ciboule.
  es: |
    Fideos de Shanghái con aceite de cebolleta
    Seca la cebolleta, trocéala y fríela en el aceite 12 minutos a fuego medio-bajo, hasta que esté tostada y crujiente. Sácala.
    Añade al aceite la salsa de soja y el azúcar y deja burbujear 30 segundos a fuego bajo.
    Cuece los fideos unos 4 minutos, escúrrelos, mézclalos con la salsa y corona con la cebolleta.
  ja: |
    上海風ねぎ油あえ麺
    ねぎは水気をふいてぶつ切りにし、油で弱めの中火で12分、カリッと色づくまで揚げ焼きして取り出す。
    油にしょうゆと砂糖を加え、弱火で30秒煮立てる。
    麺を4分ほどゆでて湯をきり、たれであえてねぎをのせる。
  ko: |
    상하이 파기름 비빔면
    파는 물기를 닦아 토막 내고 기름에 중약불로 12분, 바삭한 갈색이 되도록 튀겨 건진다.
    기름에 간장과 설탕을 넣고 약불에서 30초 끓인다.
    면을 4분쯤 삶아 건져 양념에 비비고 파를 올린다.
  zh: |
    葱油拌面
    小葱擦干切段，用油中小火熬12分钟至焦黄酥脆，捞出。
    葱油里加酱油和糖，小火煮30秒至冒泡。
    面条煮约4分钟至熟，捞出拌匀，放上葱酥。

cold-sesame-noodles:
  category: noodles
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [quick]
  servings: 2
  minutes: 15
  colour: cream
  ingredients: [wheat_noodles 180 g, tahini 4 tbsp, cucumber 1 piece, soy_sauce 2 tbsp, vinegar 1 tbsp, garlic 1 clove, water 60 ml]
  en: |
    Cold sesame noodles with cucumber
    Boil the noodles for about 4 minutes, until tender, then rinse cold and drain well.
    Stir the water into the tahini little by little until smooth. Add the soy sauce, vinegar and crushed garlic.
    Cut the cucumber into matchsticks and toss with the noodles and sauce.
  fr: |
    Nouilles froides au sésame et au concombre
    Cuisez les nouilles environ 4 minutes, rincez-les à l’eau froide et égouttez bien.
    Délayez peu à peu le tahini avec l’eau. Ajoutez la sauce soja, le vinaigre et l’ail écrasé.
    Taillez le concombre en julienne et mélangez-le aux nouilles et à la sauce.
  es: |
    Fideos fríos con sésamo y pepino
    Cuece los fideos unos 4 minutos, enfríalos bajo el grifo y escúrrelos bien.
    Diluye el tahini con el agua poco a poco. Añade la salsa de soja, el vinagre y el ajo machacado.
    Corta el pepino en bastoncitos y mézclalo con los fideos y la salsa.
  ja: |
    ごまだれ冷やし麺（麻醤涼麺）
    麺を4分ほどゆで、冷水でしめて水気をよくきる。
    練りごまを水で少しずつのばし、しょうゆ、酢、おろしにんにくを混ぜる。
    きゅうりをせん切りにし、麺、たれとあえる。
  ko: |
    마장 냉비빔면
    면을 4분쯤 삶아 찬물에 헹구고 물기를 뺀다.
    참깨 페이스트에 물을 조금씩 넣어 풀고 간장, 식초, 다진 마늘을 섞는다.
    오이를 채 썰어 면, 소스와 비빈다.
  zh: |
    麻酱凉面
    面条煮约4分钟至熟，过凉水后沥干。
    芝麻酱分次加水澥开，加酱油、醋和蒜泥。
    黄瓜切丝，与面条、麻酱汁拌匀。

hot-oil-noodles:
  category: noodles
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [quick, adventurous]
  servings: 2
  minutes: 15
  colour: red
  ingredients: [wheat_noodles 200 g, bok_choy 150 g, garlic 3 clove, chili_flakes 2 tsp, soy_sauce 2 tbsp, vinegar 1 tbsp, cooking_oil 3 tbsp]
  en: |
    You po mian (hot oil chili noodles)
    Boil the noodles for about 5 minutes, adding the bok choy for the last minute, and drain.
    Put the soy sauce and vinegar in heatproof bowls, add the noodles and bok choy, and heap the minced garlic and chili flakes on top.
    Heat the oil until it shimmers, pour it carefully over the heap so that it sizzles, and toss.
  fr: |
    You po mian (nouilles à l’huile brûlante et au piment)
    Cuisez les nouilles environ 5 minutes, avec le pak-choï la dernière minute, et égouttez.
    Versez la sauce soja et le vinaigre dans des bols résistants à la chaleur, ajoutez nouilles et pak-choï, puis l’ail haché et le piment en petit tas.
    Chauffez fortement l’huile, versez-la prudemment sur le tas pour qu’il grésille, et mélangez.
  es: |
    You po mian (fideos con chile y aceite caliente)
    Cuece los fideos unos 5 minutos, con el pak choi el último minuto, y escurre.
    Pon la salsa de soja y el vinagre en cuencos resistentes al calor, añade los fideos y el pak choi y amontona encima el ajo picado y el chile.
    Calienta bien el aceite, viértelo con cuidado sobre el montón para que chisporrotee y mezcla.
  ja: |
    ヨウポー麺（油溌麺）
    麺を5分ほどゆで、上げる少し前にチンゲン菜も加えて湯をきる。
    耐熱の器にしょうゆと酢を入れ、麺とチンゲン菜を盛り、刻んだにんにくと唐辛子をのせる。
    油を熱々に熱し、薬味の上に注意してジュッとかけ、よく混ぜる。
  ko: |
    유포면(뜨거운 기름 고추 비빔면)
    면을 5분쯤 삶다가 건지기 조금 전에 청경채를 넣고 함께 건진다.
    내열 그릇에 간장과 식초를 넣고 면과 청경채를 담은 뒤 다진 마늘과 고춧가루를 소복이 올린다.
    기름을 뜨겁게 달궈 양념 위에 조심히 부은 뒤 비빈다.
  zh: |
    油泼面
    面条煮约5分钟，快熟时下小油菜，一起捞出。
    耐热碗里放酱油和醋，盛入面条和青菜，顶上堆蒜末和辣椒面。
    油烧至滚烫，小心泼在蒜末和辣椒面上，拌匀。

zhajiangmian:
  category: noodles
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 25
  colour: brown
  ingredients: [wheat_noodles 180 g, ground_pork 200 g, sweet_bean_sauce 4 tbsp, cucumber 1 piece, cooking_oil 1 tbsp, water 120 ml]
  en: |
    Zhajiangmian (Beijing pork and bean sauce noodles)
    Fry the pork in the oil over medium heat for 5 minutes, until browned and cooked through (71°C).
    Stir in the sweet bean sauce for 1 minute, add the water and simmer for 10 minutes, until thick and glossy.
    Boil the noodles for about 5 minutes, drain, and top with the sauce and shredded cucumber.
  fr: |
    Zhajiangmian (nouilles pékinoises au porc)
    Dorez le porc 5 minutes dans l’huile à feu moyen, jusqu’à cuisson complète (71°C).
    Ajoutez la sauce de haricots, remuez 1 minute, mouillez avec l’eau et laissez épaissir 10 minutes à feu doux.
    Cuisez les nouilles environ 5 minutes, égouttez et garnissez de sauce et de concombre en julienne.
  es: |
    Zhajiangmian (fideos pequineses con cerdo)
    Dora el cerdo en el aceite 5 minutos a fuego medio, hasta que esté bien hecho (71°C).
    Rehoga la salsa dulce de judías 1 minuto, añade el agua y deja espesar 10 minutos a fuego suave.
    Cuece los fideos unos 5 minutos, escúrrelos y cúbrelos con la salsa y el pepino en juliana.
  ja: |
    北京風ジャージャー麺
    ひき肉を油で中火で5分炒め、しっかり火を通す（71°C）。
    甜麺醤を加えて1分炒め、水を注いでつやが出るまで10分煮詰める。
    麺を5分ほどゆでて湯をきり、肉みそとせん切りのきゅうりをのせる。
  ko: |
    베이징식 자장몐
    다진 돼지고기를 기름에 중불로 5분 볶아 완전히 익힌다(71°C).
    첨면장을 넣어 1분 볶고 물을 부어 윤기 나게 10분 졸인다.
    면을 5분쯤 삶아 건지고 소스와 오이채를 올린다.
  zh: |
    炸酱面
    肉末用油中火炒5分钟，至焦香熟透（71°C）。
    下甜面酱炒1分钟，加水小火熬10分钟至浓稠油亮。
    面条煮约5分钟捞出，浇上炸酱，码上黄瓜丝。

dan-dan-noodles:
  category: noodles
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [quick, adventurous]
  servings: 2
  minutes: 20
  colour: red
  ingredients: [wheat_noodles 180 g, ground_pork 150 g, pickled_mustard_greens 40 g, tahini 2 tbsp, soy_sauce 2 tbsp, chili_oil 2 tbsp, sichuan_pepper 0.5 tsp, cooking_oil 1 tsp]
  en: |
    Sichuan dan dan noodles
    Fry the pork in the cooking oil over high heat for 5 minutes, until crisp and cooked through (71°C). Add the chopped pickled mustard greens for 1 minute.
    Mix the tahini, soy sauce, chili oil and ground Sichuan pepper in the bowls.
    Boil the noodles for about 4 minutes and loosen the sauce with a small ladle of their water.
    Add the drained noodles, top with the pork and toss.
  fr: |
    Nouilles dan dan du Sichuan
    Rissolez le porc 5 minutes dans l’huile à feu vif, jusqu’à cuisson complète (71°C). Ajoutez les feuilles de moutarde hachées et cuisez 1 minute.
    Mélangez dans les bols le tahini, la sauce soja, l’huile pimentée et le poivre du Sichuan moulu.
    Cuisez les nouilles environ 4 minutes et détendez la sauce avec une petite louche de leur eau.
    Ajoutez les nouilles égouttées et le porc, puis mélangez.
  es: |
    Fideos dan dan de Sichuan
    Fríe el cerdo en el aceite 5 minutos a fuego fuerte, hasta que esté crujiente y hecho (71°C). Añade las hojas de mostaza picadas y cocina 1 minuto.
    Mezcla en los cuencos el tahini, la salsa de soja, el aceite de chile y la pimienta de Sichuan molida.
    Cuece los fideos unos 4 minutos y aligera la salsa con un cacito de su agua.
    Añade los fideos escurridos y el cerdo y mezcla.
  ja: |
    四川風汁なし担々麺
    ひき肉を油で強火で5分、カリッと火が通るまで炒め（71°C）、刻んだ高菜漬けを加えて1分炒める。
    器に練りごま、しょうゆ、ラー油、ひいた花椒を混ぜる。
    麺を4分ほどゆで、ゆで汁少々でたれをのばす。
    湯をきった麺と肉をのせ、よく混ぜる。
  ko: |
    쓰촨 탄탄면
    다진 돼지고기를 식용유에 센 불로 5분 바싹 볶아 익히고(71°C) 다진 갓절임을 넣어 1분 볶는다.
    그릇에 참깨 페이스트, 간장, 고추기름, 화자오 가루를 섞는다.
    면을 4분쯤 삶고 면수를 작은 국자로 떠 넣어 소스를 푼다.
    건진 면과 고기를 올려 비빈다.
  zh: |
    担担面
    肉末用油大火炒5分钟至酥香熟透（71°C），加切碎的腌芥菜炒1分钟。
    碗里放芝麻酱、酱油、辣椒油和花椒粉调匀。
    面条煮约4分钟，舀一小勺面汤把调料化开。
    捞入面条，盖上肉臊拌匀。

chicken-chow-mein:
  category: noodles
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 20
  colour: brown
  ingredients: [egg_noodles 160 g, chicken 220 g, cabbage 200 g, carrot 1 piece, soy_sauce 2 tbsp, oyster_sauce 1 tbsp optional, cooking_oil 2 tbsp]
  en: |
    Chicken chow mein
    Boil the noodles for 3 minutes, until barely tender, then rinse and drain.
    Cut the boneless chicken into strips and stir-fry in the oil over high heat for 5 minutes, until cooked through (74°C).
    Add the shredded cabbage and carrot and toss for 2 minutes.
    Add the noodles, soy sauce and oyster sauce and fry for 3 minutes, until they catch in places.
  fr: |
    Chow mein au poulet
    Cuisez les nouilles 3 minutes, encore fermes, rincez et égouttez.
    Faites sauter le poulet en lanières 5 minutes dans l’huile à feu vif, jusqu’à cuisson à cœur (74°C).
    Ajoutez le chou et la carotte en julienne et remuez 2 minutes.
    Ajoutez les nouilles, la sauce soja et la sauce d’huître et laissez légèrement griller 3 minutes.
  es: |
    Chow mein de pollo
    Cuece los fideos 3 minutos, al dente, enjuágalos y escúrrelos.
    Saltea el pollo en tiras en el aceite 5 minutos a fuego fuerte, hasta que esté hecho (74°C).
    Añade la col y la zanahoria en juliana y saltea 2 minutos.
    Incorpora los fideos y las salsas de soja y de ostras y fríe 3 minutos, hasta que se tuesten un poco.
  ja: |
    鶏肉の中華焼きそば
    麺をかために3分ゆで、水で洗って水気をきる。
    細切りの鶏肉を油で強火で5分炒め、中まで火を通す（74°C）。
    せん切りのキャベツとにんじんを加えて2分炒める。
    麺、しょうゆ、オイスターソースを加え、所々焼き色がつくまで3分炒める。
  ko: |
    치킨 차우멘
    면을 3분 꼬들하게 삶아 헹구고 물기를 뺀다.
    채 썬 닭고기를 기름에 센 불로 5분 볶아 속까지 익힌다(74°C).
    채 썬 양배추와 당근을 넣고 2분 볶는다.
    면, 간장, 굴소스를 넣고 군데군데 눋도록 3분 볶는다.
  zh: |
    鸡丝炒面
    面条煮3分钟至刚断生，过水沥干。
    鸡肉切丝，用油大火炒5分钟至熟透（74°C）。
    下圆白菜丝和胡萝卜丝炒2分钟。
    加面条、酱油和蚝油，炒3分钟至略带焦香。

beef-chow-fun:
  category: noodles
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 25
  colour: brown
  ingredients: [rice_noodles 170 g, sliced_beef 200 g, bean_sprouts 150 g, spring_onion 3 piece, soy_sauce 3 tbsp, cornstarch 2 tsp, cooking_oil 2 tbsp]
  en: |
    Beef chow fun
    Toss the beef with the cornstarch and a third of the soy sauce and leave for 10 minutes.
    Boil wide rice noodles for about 5 minutes, until barely tender, then rinse and drain well.
    Sear the beef in half the oil over high heat for 2 minutes, until no pink is left, and lift out.
    Sear the noodles in the remaining oil for 2 minutes. Add the bean sprouts, spring onion lengths, beef and remaining soy sauce and toss for 2 minutes.
  fr: |
    Chow fun (nouilles de riz sautées au bœuf)
    Enrobez le bœuf de fécule et d’un tiers de la sauce soja et laissez 10 minutes.
    Cuisez de larges nouilles de riz environ 5 minutes, encore fermes, rincez et égouttez bien.
    Saisissez le bœuf 2 minutes dans la moitié de l’huile à feu vif, jusqu’à ce qu’il ne soit plus rosé, et réservez.
    Saisissez les nouilles 2 minutes dans le reste d’huile. Ajoutez germes de soja, tronçons de ciboule, bœuf et reste de sauce, et faites sauter 2 minutes.
  es: |
    Chow fun (tallarines de arroz con ternera)
    Mezcla la ternera con la maicena y un tercio de la salsa de soja y déjala 10 minutos.
    Cuece tallarines de arroz anchos unos 5 minutos, al dente, enjuaga y escurre bien.
    Dora la ternera en la mitad del aceite 2 minutos a fuego fuerte, hasta que no quede rosada, y sácala.
    Tuesta los tallarines 2 minutos en el resto del aceite. Añade los brotes, la cebolleta troceada, la ternera y la salsa restante y saltea 2 minutos.
  ja: |
    牛肉のホーファン炒め
    牛肉にコーンスターチとしょうゆの三分の一をもみ込み、10分おく。
    幅広の米麺をかために5分ほどゆで、洗って水気をよくきる。
    油の半量で牛肉を強火で2分、赤みがなくなるまで焼いて取り出す。
    残りの油で麺を2分焼きつけ、もやし、ぶつ切りのねぎ、牛肉、残りのしょうゆを加えて2分炒める。
  ko: |
    소고기 차우펀(볶음 쌀국수)
    소고기에 전분과 간장 삼분의 일을 버무려 10분 둔다.
    넓은 쌀국수를 5분쯤 꼬들하게 삶아 헹구고 물기를 뺀다.
    기름 절반에 소고기를 센 불로 2분, 붉은 기가 없어지게 볶아 덜어 둔다.
    남은 기름에 면을 2분 지진 뒤 숙주, 토막 낸 파, 소고기, 남은 간장을 넣고 2분 볶는다.
  zh: |
    干炒牛河
    牛肉加淀粉和三分之一的酱油抓匀，腌10分钟。
    宽河粉煮约5分钟至刚软，过水沥干。
    用一半的油大火把牛肉炒2分钟至完全变色，盛出。
    余油把河粉煎2分钟，加豆芽、葱段、牛肉和剩下的酱油翻炒2分钟。

green-bean-braised-noodles:
  category: noodles
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 30
  colour: brown
  ingredients: [wheat_noodles 170 g, green_beans 250 g, pork 150 g, garlic 4 clove, soy_sauce 3 tbsp, cooking_oil 1.5 tbsp, water 500 ml]
  en: |
    Men mian (braised noodles with green beans and pork)
    Brown the thinly sliced pork in the oil over medium-high heat for 3 minutes. Add the halved green beans for 3 minutes.
    Add the soy sauce and water, bring to a boil and spread the noodles on top.
    Cover and simmer for 12 minutes, turning the noodles twice and adding a splash of water if dry, until everything is tender.
    Toss with the minced garlic off the heat.
  fr: |
    Nouilles braisées aux haricots verts et au porc
    Dorez le porc émincé 3 minutes dans l’huile à feu assez vif. Ajoutez les haricots coupés en deux et cuisez 3 minutes.
    Versez la sauce soja et l’eau, portez à ébullition et étalez les nouilles dessus.
    Couvrez et laissez mijoter 12 minutes, en retournant deux fois les nouilles et en mouillant au besoin, jusqu’à ce que tout soit tendre.
    Incorporez l’ail haché hors du feu.
  es: |
    Fideos estofados con judías verdes y cerdo
    Dora el cerdo en láminas en el aceite 3 minutos a fuego medio-alto. Añade las judías partidas y cocina otros 3 minutos.
    Vierte la salsa de soja y el agua, lleva a ebullición y extiende encima los fideos.
    Tapa y cuece 12 minutos, volteando los fideos dos veces y añadiendo agua si se secan, hasta que todo esté tierno.
    Mezcla con el ajo picado fuera del fuego.
  ja: |
    いんげんと豚肉の蒸し煮麺
    薄切りの豚肉を油で強めの中火で3分炒め、半分に切ったいんげんを加えて3分炒める。
    しょうゆと水を加えて煮立て、麺を上に広げる。
    ふたをして全体がやわらかくなるまで12分蒸し煮にする。途中で麺を二度返し、乾いたら水を足す。
    火を止め、刻んだにんにくを混ぜる。
  ko: |
    먼몐(줄기콩 돼지고기 찜국수)
    얇게 썬 돼지고기를 기름에 중강불로 3분 볶고 반 자른 줄기콩을 넣어 3분 볶는다.
    간장과 물을 부어 끓으면 면을 위에 펼친다.
    뚜껑을 덮고 모두 부드러워질 때까지 12분 익힌다. 면을 두 번 뒤집고 마르면 물을 조금 더한다.
    불을 끄고 다진 마늘을 섞는다.
  zh: |
    豆角焖面
    猪肉切薄片，用油中大火煸3分钟，下掰成段的豆角炒3分钟。
    加酱油和水烧开，把面条铺在上面。
    加盖焖12分钟至面和豆角熟透，中途翻两次面，太干就补点水。
    关火拌入蒜末。

pork-and-pickled-greens-noodle-soup:
  category: noodles
  cuisine: chinese
  slots: [breakfast, lunch]
  moods: [quick, comforting]
  servings: 2
  minutes: 20
  colour: cream
  ingredients: [wheat_noodles 160 g, pork 150 g, pickled_mustard_greens 100 g, cornstarch 1 tsp, bamboo_shoots 60 g optional, cooking_oil 1 tbsp, water 800 ml, salt]
  en: |
    Noodle soup with pork and pickled mustard greens
    Shred the pork, toss with the cornstarch and stir-fry in the oil over high heat for 3 minutes, until no pink is left.
    Add the rinsed, chopped pickled mustard greens and the shredded cooked bamboo shoots for 2 minutes. Pour in the water, simmer for 5 minutes and taste for salt.
    Boil the noodles separately for about 4 minutes, drain and ladle the soup over them.
  fr: |
    Soupe de nouilles au porc et aux feuilles de moutarde
    Taillez le porc en lanières, enrobez-le de fécule et faites-le sauter 3 minutes dans l’huile à feu vif, jusqu’à ce qu’il ne soit plus rosé.
    Ajoutez les feuilles de moutarde rincées et hachées et le bambou cuit émincé et cuisez 2 minutes. Versez l’eau, laissez frémir 5 minutes et rectifiez le sel.
    Cuisez les nouilles à part environ 4 minutes, égouttez et couvrez de soupe.
  es: |
    Sopa de fideos con cerdo y hojas de mostaza
    Corta el cerdo en tiras, mézclalo con la maicena y saltéalo en el aceite 3 minutos a fuego fuerte, hasta que no quede rosado.
    Añade las hojas de mostaza enjuagadas y picadas y el bambú cocido en tiras y cocina 2 minutos. Vierte el agua, cuece 5 minutos y prueba de sal.
    Cuece los fideos aparte unos 4 minutos, escúrrelos y cúbrelos con la sopa.
  ja: |
    豚肉と高菜の汁そば
    豚肉を細切りにしてコーンスターチをまぶし、油で強火で3分、赤みがなくなるまで炒める。
    洗って刻んだ高菜漬けと細切りのゆでたけのこを2分炒め、水を注いで5分煮て塩で調える。
    別鍋で麺を4分ほどゆでて器に盛り、スープをかける。
  ko: |
    돼지고기 갓절임 탕면
    돼지고기를 채 썰어 전분에 버무리고 기름에 센 불로 3분, 붉은 기가 없어지게 볶는다.
    헹궈 다진 갓절임과 채 썬 삶은 죽순을 2분 볶고 물을 부어 5분 끓인 뒤 소금으로 간한다.
    면을 따로 4분쯤 삶아 건지고 국물을 붓는다.
  zh: |
    雪菜肉丝面
    猪肉切丝，加淀粉抓匀，用油大火炒3分钟至完全变色。
    下洗净切碎的雪菜和熟笋丝炒2分钟，加水煮5分钟，酌情放盐。
    另起锅把面条煮约4分钟，捞入碗中，浇上汤料。

ants-climbing-a-tree:
  category: noodles
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [quick, adventurous]
  servings: 2
  minutes: 20
  colour: red
  ingredients: [glass_noodles 140 g, ground_pork 150 g, doubanjiang 1.5 tbsp, spring_onion 2 piece, cooking_oil 1 tbsp, water 250 ml]
  en: |
    Ants climbing a tree (spicy glass noodles with pork)
    Soak the thin glass noodles in warm water for 10 minutes, drain and snip shorter.
    Meanwhile, fry the pork in the oil over medium-high heat for 4 minutes, until cooked through (71°C). Stir in the doubanjiang for 1 minute.
    Add the measured water and noodles and simmer for 4 minutes, until absorbed. Toss with the sliced spring onions.
  fr: |
    Fourmis grimpant à l’arbre (vermicelles épicés au porc)
    Faites tremper les vermicelles fins 10 minutes dans de l’eau tiède, égouttez et recoupez-les.
    Pendant ce temps, rissolez le porc 4 minutes dans l’huile à feu assez vif, jusqu’à cuisson complète (71°C). Ajoutez le doubanjiang et cuisez 1 minute.
    Ajoutez l’eau mesurée et les vermicelles et laissez absorber 4 minutes. Mélangez avec la ciboule ciselée.
  es: |
    Hormigas que suben al árbol (fideos picantes con cerdo)
    Remoja los fideos finos 10 minutos en agua templada, escúrrelos y córtalos.
    Mientras, fríe el cerdo en el aceite 4 minutos a fuego medio-alto, hasta que esté hecho (71°C). Rehoga el doubanjiang 1 minuto.
    Añade el agua medida y los fideos y cuece 4 minutos, hasta que la absorban. Mezcla con la cebolleta picada.
  ja: |
    四川風麻婆春雨（螞蟻上樹）
    春雨をぬるま湯で10分戻し、水気をきって食べやすく切る。
    その間にひき肉を油で強めの中火で4分炒めて火を通し（71°C）、豆板醤を加えて1分炒める。
    分量の水と春雨を加えて汁気がなくなるまで4分煮て、刻んだねぎを混ぜる。
  ko: |
    마이상수(매운 돼지고기 당면 볶음)
    가는 당면을 따뜻한 물에 10분 불려 건지고 짧게 자른다.
    그동안 다진 돼지고기를 기름에 중강불로 4분 볶아 익히고(71°C) 두반장을 넣어 1분 볶는다.
    분량의 물과 당면을 넣고 국물이 배도록 4분 졸인 뒤 송송 썬 파를 섞는다.
  zh: |
    蚂蚁上树
    粉丝用温水泡10分钟，沥干剪短。
    同时用油中大火把肉末炒4分钟至熟透（71°C），下豆瓣酱炒1分钟。
    加入量好的水和粉丝，烧4分钟至汤汁收干，撒葱花拌匀。

pork-and-napa-cabbage-jiaozi:
  category: dumplings
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 4
  minutes: 60
  colour: white
  loved: true
  ingredients: [ground_pork 400 g, napa_cabbage 400 g, dumpling_wrappers 400 g, ginger 15 g, soy_sauce 2 tbsp, black_vinegar 4 tbsp, salt]
  en: |
    Jiaozi (boiled pork and napa cabbage dumplings)
    Chop the napa cabbage finely, salt it for 10 minutes and squeeze dry.
    Beat the pork with the soy sauce and grated ginger until sticky, then mix in the napa cabbage.
    Spoon the filling onto the wrappers, wet the rims, fold and pinch shut.
    Boil in batches for 7 minutes, until plump and cooked through (71°C). Serve with the black vinegar.
  fr: |
    Jiaozi (raviolis au porc et au chou chinois)
    Hachez finement le chou, faites-le dégorger 10 minutes au sel et pressez-le.
    Travaillez le porc avec la sauce soja et le gingembre râpé jusqu’à ce qu’il colle, puis ajoutez le chou.
    Garnissez les feuilles de pâte, mouillez les bords, pliez et soudez.
    Pochez par fournées 7 minutes, jusqu’à cuisson à cœur (71°C). Trempez dans le vinaigre noir.
  es: |
    Jiaozi (empanadillas hervidas de cerdo y col china)
    Pica fina la col, déjala con sal 10 minutos y estrújala.
    Trabaja el cerdo con la salsa de soja y el jengibre rallado hasta que quede pegajoso y añade la col.
    Rellena las obleas, moja los bordes, dobla y sella.
    Hiérvelas por tandas 7 minutos, hasta que estén hechas por dentro (71°C). Mójalas en el vinagre negro.
  ja: |
    豚肉と白菜の水餃子
    白菜をみじん切りにし、塩をふって10分おいて絞る。
    ひき肉にしょうゆとおろししょうがを加えて粘るまで練り、白菜を混ぜる。
    皮にあんをのせ、縁をぬらして包む。
    数回に分けて7分ゆで、中まで火を通す（71°C）。黒酢をつけて食べる。
  ko: |
    자오쯔(돼지고기 배추 물만두)
    배추를 잘게 다져 소금에 10분 절인 뒤 꼭 짠다.
    돼지고기에 간장과 간 생강을 넣어 끈기 나게 치대고 배추를 섞는다.
    만두피에 소를 올리고 가장자리에 물을 발라 빚는다.
    나눠서 7분씩 삶아 속까지 익히고(71°C) 흑초에 찍어 먹는다.
  zh: |
    猪肉白菜饺子
    白菜剁碎，加盐腌10分钟，挤干水分。
    肉馅加酱油和姜末搅打上劲，拌入白菜。
    饺子皮放馅，边缘蘸水，对折捏紧。
    分批下锅煮7分钟，至饺子鼓起、馅心熟透（71°C），蘸香醋吃。

shrimp-wonton-soup:
  category: dumplings
  cuisine: chinese
  slots: [breakfast, lunch, dinner]
  moods: [comforting, light]
  servings: 2
  minutes: 35
  colour: cream
  ingredients: [shrimp 120 g, ground_pork 100 g, dumpling_wrappers 140 g, chicken_stock 700 ml, spring_onion 2 piece, nori 1 sheet optional, salt, black_pepper]
  en: |
    Shrimp and pork wonton soup
    Chop the peeled shrimp and beat with the pork, half the chopped spring onions, salt and pepper until sticky.
    Put a little on each wrapper, wet the edges, fold and pinch the corners together.
    Boil the wontons in water for 5 minutes, until cooked through (71°C), and heat the stock in another pan.
    Serve them in the stock with the torn nori and remaining spring onion.
  fr: |
    Soupe de wontons aux crevettes et au porc
    Hachez les crevettes décortiquées et travaillez-les avec le porc, la moitié de la ciboule, du sel et du poivre.
    Déposez un peu de farce sur chaque feuille, mouillez les bords, pliez et réunissez les pointes.
    Pochez les wontons 5 minutes à l’eau, jusqu’à cuisson à cœur (71°C), et chauffez le bouillon à part.
    Servez-les dans le bouillon avec le nori déchiré et le reste de ciboule.
  es: |
    Sopa de wonton de gambas y cerdo
    Pica las gambas peladas y trabájalas con el cerdo, la mitad de la cebolleta picada, sal y pimienta.
    Pon un poco en cada oblea, moja los bordes, dobla y une las puntas.
    Hiérvelos en agua 5 minutos, hasta que estén hechos (71°C), y calienta el caldo aparte.
    Sírvelos en el caldo con el nori troceado y el resto de la cebolleta.
  ja: |
    えびワンタンスープ
    むきえびを刻み、ひき肉、刻んだねぎの半量、塩、こしょうと粘るまで練る。
    皮に少しずつのせ、縁をぬらして折り、両端を合わせる。
    湯で5分ゆでて中まで火を通し（71°C）、別鍋でスープを温める。
    スープに入れ、ちぎったのりと残りのねぎを散らす。
  ko: |
    새우 완탕
    깐 새우를 다져 돼지고기, 다진 파 절반, 소금, 후추와 끈기 나게 치댄다.
    피에 조금씩 올리고 가장자리에 물을 발라 접은 뒤 양 끝을 붙인다.
    끓는 물에 5분 삶아 속까지 익히고(71°C) 육수는 따로 데운다.
    육수에 담고 찢은 김과 남은 파를 올린다.
  zh: |
    鲜虾馄饨
    虾仁剁碎，加肉馅、一半葱花、盐和胡椒粉搅打上劲。
    每张皮放少许馅，边缘蘸水，对折后捏合两角。
    馄饨用清水煮5分钟至熟透（71°C），另起锅烧热鸡汤。
    馄饨捞入汤中，撒上紫菜和剩下的葱花。

hong-kong-macaroni-soup:
  category: soup
  cuisine: chinese
  slots: [breakfast, lunch]
  moods: [quick, comforting, light]
  servings: 2
  minutes: 15
  colour: cream
  ingredients: [macaroni 130 g, ham 4 slice, mixed_vegetables 120 g, chicken_stock 700 ml, salt, black_pepper]
  en: |
    Hong Kong macaroni soup with ham
    Boil the macaroni in salted water for about 9 minutes, until soft, and drain.
    Meanwhile, simmer the mixed vegetables in the stock for 4 minutes.
    Ladle over the macaroni and top with the ham, cut into strips, and some pepper.
  fr: |
    Soupe hongkongaise de macaronis au jambon
    Cuisez les macaronis environ 9 minutes à l’eau salée, bien tendres, et égouttez.
    Pendant ce temps, faites frémir les légumes 4 minutes dans le bouillon.
    Versez sur les macaronis, garnissez de jambon en lanières et poivrez.
  es: |
    Sopa hongkonesa de macarrones con jamón
    Cuece los macarrones en agua con sal unos 9 minutos, hasta que estén blandos, y escúrrelos.
    Mientras, cuece las verduras en el caldo 4 minutos.
    Viértelo sobre los macarrones y añade el jamón en tiras y pimienta.
  ja: |
    香港式ハムのマカロニスープ
    マカロニを塩を加えた湯で9分ほどやわらかくゆで、湯をきる。
    その間にミックスベジタブルをスープで4分煮る。
    マカロニにかけ、細切りのハムをのせてこしょうをふる。
  ko: |
    홍콩식 햄 마카로니 수프
    마카로니를 소금물에 9분쯤 부드럽게 삶아 건진다.
    그동안 모둠 채소를 육수에 4분 끓인다.
    마카로니에 붓고 채 썬 햄과 후추를 올린다.
  zh: |
    港式火腿通粉
    通心粉用盐水煮约9分钟至软，捞出。
    同时把杂菜粒放入鸡汤煮4分钟。
    连汤浇在通心粉上，放火腿丝，撒胡椒粉。

shanghai-stir-fried-rice-cakes:
  category: stir_fry
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [quick]
  servings: 2
  minutes: 20
  colour: brown
  ingredients: [rice_cakes_tteok 350 g, napa_cabbage 300 g, shiitake 120 g, soy_sauce 2 tbsp, cooking_oil 2 tbsp, water 100 ml]
  en: |
    Chao nian gao (Shanghai stir-fried rice cakes)
    Rinse and separate the sliced rice cakes, and slice the shiitake and napa cabbage.
    Brown the shiitake in the oil over high heat for 3 minutes, then add the napa cabbage for 2 minutes.
    Lay the rice cakes on top, add the water, cover and cook over medium heat for 4 minutes, until soft and chewy.
    Add the soy sauce and toss for 1 minute, until coated.
  fr: |
    Chao nian gao (gâteaux de riz sautés de Shanghai)
    Rincez et séparez les tranches de gâteau de riz, émincez les shiitakés et le chou.
    Dorez les shiitakés 3 minutes dans l’huile à feu vif, puis ajoutez le chou et cuisez 2 minutes.
    Posez les gâteaux de riz dessus, versez l’eau, couvrez et cuisez 4 minutes à feu moyen, jusqu’à ce qu’ils soient moelleux.
    Ajoutez la sauce soja et remuez 1 minute pour bien enrober.
  es: |
    Chao nian gao (pasteles de arroz salteados de Shanghái)
    Enjuaga y separa las láminas de pastel de arroz y corta en tiras las shiitake y la col.
    Dora las setas en el aceite 3 minutos a fuego fuerte y añade la col y cocina 2 minutos.
    Pon encima los pasteles, vierte el agua, tapa y cuece 4 minutos a fuego medio, hasta que se ablanden.
    Añade la salsa de soja y saltea 1 minuto, hasta que se impregnen.
  ja: |
    上海風餅炒め（炒年糕）
    薄切りのトックを洗ってほぐし、しいたけと白菜は細切りにする。
    しいたけを油で強火で3分炒め、白菜を加えて2分炒める。
    トックをのせて水を加え、ふたをして中火で4分、もっちりするまで蒸す。
    しょうゆを加え、1分炒めてからめる。
  ko: |
    상하이식 떡볶음(차오녠가오)
    떡국떡은 헹궈 떼어 놓고 표고버섯과 배추는 채 썬다.
    표고버섯을 기름에 센 불로 3분 볶고 배추를 넣어 2분 볶는다.
    떡을 올리고 물을 부어 뚜껑을 덮고 중불에서 4분 말랑하게 익힌다.
    간장을 넣고 1분 고루 볶는다.
  zh: |
    白菜香菇炒年糕
    年糕片冲洗后分开，香菇切片，白菜切丝。
    香菇用油大火炒3分钟，下白菜炒2分钟。
    铺上年糕，加水，加盖中火焖4分钟至软糯。
    加酱油翻炒1分钟，裹匀即可。
