kung-pao-chicken:
  category: stir_fry
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [adventurous]
  servings: 2
  minutes: 25
  colour: brown
  loved: true
  ingredients: [chicken 300 g, peanut 40 g, spring_onion 60 g, dried_chili 6 piece, sichuan_pepper 1 tsp optional, soy_sauce 2 tbsp, vinegar 1.5 tbsp, sugar 1 tbsp, cornstarch 1 tbsp, rice 140 g, cooking_oil 1.5 tbsp, water 45 ml]
  en: |
    Kung pao chicken
    Cook the rice. Dice the boneless chicken and toss with half the soy sauce and half the cornstarch. Mix the other halves with the vinegar, sugar and water.
    Sizzle the snipped dried chilies and Sichuan pepper in the oil for 20 seconds. Add the chicken and stir-fry over high heat for 5 minutes, until cooked through (74°C).
    Add the spring onions, in short lengths, and the sauce and toss for 1 minute. Stir in the roasted peanuts and serve with the rice.
  fr: |
    Poulet kung pao
    Faites cuire le riz. Enrobez le poulet en dés de la moitié de la sauce soja et de la fécule. Mélangez le reste avec le vinaigre, le sucre et l’eau.
    Faites grésiller piments et poivre du Sichuan 20 secondes dans l’huile. Faites-y sauter le poulet 5 minutes à feu vif, jusqu’à cuisson à cœur (74°C).
    Ajoutez la ciboule en tronçons et la sauce et remuez 1 minute. Incorporez les cacahuètes grillées et servez avec le riz.
  es: |
    Pollo kung pao
    Cuece el arroz. Mezcla el pollo en dados con la mitad de la salsa de soja y de la maicena. Junta el resto con el vinagre, el azúcar y el agua.
    Fríe las guindillas y la pimienta de Sichuan en el aceite 20 segundos. Saltea el pollo 5 minutos a fuego fuerte, hasta que esté hecho (74°C).
    Añade la cebolleta troceada y la salsa y remueve 1 minuto. Incorpora los cacahuetes tostados y sirve con el arroz.
  ja: |
    鶏肉とピーナッツの辛味炒め（宮保鶏丁）
    ご飯を炊く。角切りの鶏肉にしょうゆとコーンスターチの各半量をもみ込む。残りは酢、砂糖、水と混ぜる。
    唐辛子と花椒を油で20秒熱し、鶏肉を強火で5分炒めて火を通す（74°C）。
    ぶつ切りのねぎとたれを加えて1分炒め、炒ったピーナッツを混ぜてご飯に添える。
  ko: |
    궁보계정(쿵파오 치킨)
    밥을 짓는다. 깍둑 썬 닭고기에 간장과 전분을 절반씩 버무리고 나머지는 식초, 설탕, 물과 섞는다.
    건고추와 화자오를 기름에 20초 볶고 닭고기를 넣어 센 불에서 5분, 속까지 익힌다(74°C).
    토막 낸 파와 소스를 넣어 1분 볶고 볶은 땅콩을 섞어 밥과 함께 낸다.
  zh: |
    宫保鸡丁
    焖上米饭。鸡丁加一半酱油和一半淀粉抓匀，其余的与醋、糖和水调成碗汁。
    热油炝干辣椒段和花椒20秒，下鸡丁大火炒5分钟至熟透（74°C）。
    加葱段和碗汁炒1分钟，拌入熟花生米，配米饭吃。

red-braised-chicken-wings:
  category: stew
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 35
  colour: brown
  ingredients: [chicken_wing 450 g, soy_sauce 2 tbsp, sugar 1.5 tbsp, rice 130 g, cooking_oil 2 tsp, water 250 ml]
  en: |
    Red-braised chicken wings
    Cook the rice. Slash the wings and brown them in the oil over medium heat for 4 minutes a side.
    Sprinkle in the sugar and turn for 1 minute, until it melts to amber.
    Add the soy sauce and water, cover and simmer for 15 minutes, until cooked through (74°C).
    Boil uncovered for 4 minutes, until sticky, and serve with the rice.
  fr: |
    Ailes de poulet braisées à la sauce soja
    Faites cuire le riz. Entaillez les ailes et dorez-les dans l’huile à feu moyen, 4 minutes par face.
    Poudrez de sucre et remuez 1 minute, jusqu’à ce qu’il caramélise.
    Ajoutez la sauce soja et l’eau, couvrez et laissez mijoter 15 minutes, jusqu’à cuisson à cœur (74°C).
    Faites réduire 4 minutes à découvert et servez avec le riz.
  es: |
    Alitas de pollo estofadas en soja
    Cuece el arroz. Haz unos cortes a las alitas y dóralas en el aceite a fuego medio, 4 minutos por lado.
    Espolvorea el azúcar y remueve 1 minuto, hasta que caramelice.
    Añade la salsa de soja y el agua, tapa y cuece 15 minutos, hasta que estén hechas (74°C).
    Reduce 4 minutos sin tapa y sirve con el arroz.
  ja: |
    手羽の中華しょうゆ煮
    ご飯を炊く。手羽に切り込みを入れ、油で中火で片面4分ずつ焼く。
    砂糖をふり、あめ色に溶けるまで1分からめる。
    しょうゆと水を加え、ふたをして15分煮て中まで火を通す（74°C）。
    ふたを取って4分煮詰め、ご飯に添える。
  ko: |
    홍소 닭날개조림
    밥을 짓는다. 닭날개에 칼집을 넣고 기름에 중불로 한 면당 4분씩 굽는다.
    설탕을 뿌리고 갈색으로 녹을 때까지 1분 굴린다.
    간장과 물을 넣고 뚜껑을 덮어 15분, 속까지 익힌다(74°C).
    뚜껑을 열고 4분 졸여 밥과 함께 낸다.
  zh: |
    红烧鸡翅
    焖上米饭。鸡翅划几刀，用油中火每面煎4分钟。
    撒糖翻炒1分钟，炒出糖色。
    加酱油和水，加盖焖15分钟至熟透（74°C）。
    开盖大火收汁4分钟，配米饭吃。

chinese-braised-chicken-and-potatoes:
  category: stew
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 4
  minutes: 45
  colour: brown
  ingredients: [chicken 800 g, potato 5 piece, ginger 25 g, soy_sauce 5 tbsp, cooking_oil 2 tbsp, water 450 ml]
  en: |
    Chinese braised chicken and potatoes
    Cut the chicken and peeled potatoes into chunks and slice the ginger.
    Brown the chicken with the ginger in the oil over high heat for 6 minutes, then stir in the soy sauce.
    Add the potatoes and water, cover and simmer for 25 minutes, until they are soft and the chicken is cooked through (74°C).
    Boil uncovered for 4 minutes, until the sauce clings.
  fr: |
    Poulet braisé aux pommes de terre à la chinoise
    Coupez le poulet et les pommes de terre pelées en morceaux et émincez le gingembre.
    Dorez le poulet et le gingembre 6 minutes dans l’huile à feu vif, puis ajoutez la sauce soja.
    Ajoutez les pommes de terre et l’eau, couvrez et laissez mijoter 25 minutes, jusqu’à ce qu’elles soient tendres et le poulet cuit (74°C).
    Faites réduire 4 minutes à découvert.
  es: |
    Pollo guisado con patatas al estilo chino
    Trocea el pollo y las patatas peladas y lamina el jengibre.
    Dora el pollo con el jengibre en el aceite 6 minutos a fuego fuerte y añade la salsa de soja.
    Agrega las patatas y el agua, tapa y cuece 25 minutos, hasta que estén tiernas y el pollo hecho (74°C).
    Reduce la salsa 4 minutos sin tapa.
  ja: |
    鶏肉とじゃがいもの中華煮込み
    鶏肉と皮をむいたじゃがいもを大きめに切り、しょうがは薄切りにする。
    鶏肉としょうがを油で強火で6分炒め、しょうゆをからめる。
    じゃがいもと水を加えてふたをし、いもがやわらかく鶏肉に火が通るまで25分煮る（74°C）。
    ふたを取って4分煮詰める。
  ko: |
    중국식 닭고기 감자조림
    닭고기와 껍질 벗긴 감자를 토막 내고 생강은 편으로 썬다.
    닭고기와 생강을 기름에 센 불로 6분 볶고 간장을 넣는다.
    감자와 물을 넣고 뚜껑을 덮어 감자가 무르고 닭이 익을 때까지 25분 끓인다(74°C).
    뚜껑을 열고 4분 졸인다.
  zh: |
    土豆炖鸡块
    鸡肉剁块，土豆去皮切块，姜切片。
    鸡块和姜片用油大火炒6分钟，加酱油炒上色。
    下土豆和水，加盖炖25分钟，至土豆软糯、鸡肉熟透（74°C）。
    开盖大火收汁4分钟。

steamed-chicken-with-shiitake:
  category: steamed
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 50
  colour: brown
  ingredients: [chicken_thigh 320 g, dried_shiitake 20 g, ginger 15 g, oyster_sauce 2 tbsp, cornstarch 2 tsp, rice 140 g, cooking_oil 1 tsp]
  en: |
    Cantonese steamed chicken with shiitake
    Soak the dried shiitake in hot water for 25 minutes, then slice. Cook the rice.
    Cut the boneless chicken into bite-size pieces and mix with the shiitake, shredded ginger, oyster sauce, cornstarch and oil.
    Spread on a deep plate and steam over high heat for 15 minutes, until cooked through (74°C). Spoon it over the rice.
  fr: |
    Poulet vapeur cantonais aux shiitakés
    Réhydratez les shiitakés 25 minutes à l’eau chaude et émincez-les. Faites cuire le riz.
    Mélangez le poulet désossé en bouchées avec les shiitakés, le gingembre en julienne, la sauce d’huître, la fécule et l’huile.
    Étalez dans une assiette creuse et cuisez 15 minutes à la vapeur vive, jusqu’à cuisson à cœur (74°C). Servez sur le riz.
  es: |
    Pollo al vapor cantonés con shiitake
    Remoja las shiitake 25 minutos en agua caliente y lamínalas. Cuece el arroz.
    Mezcla el pollo deshuesado y troceado con las setas, el jengibre en tiras, la salsa de ostras, la maicena y el aceite.
    Extiéndelo en un plato hondo y cuécelo al vapor fuerte 15 minutos, hasta que esté hecho (74°C). Sirve sobre el arroz.
  ja: |
    鶏肉と干ししいたけの広東風蒸し
    干ししいたけを湯で25分戻して薄切りにする。ご飯を炊く。
    鶏肉をひと口大に切り、しいたけ、せん切りのしょうが、オイスターソース、コーンスターチ、油と混ぜる。
    深皿に広げて強火で15分蒸し、中まで火を通す（74°C）。汁ごとご飯にのせる。
  ko: |
    광둥식 표고버섯 닭찜
    건표고를 뜨거운 물에 25분 불려 썬다. 밥을 짓는다.
    순살 닭고기를 한입 크기로 썰어 표고, 생강채, 굴소스, 전분, 기름에 버무린다.
    오목한 접시에 펴고 센 불에서 15분 쪄 속까지 익힌 뒤(74°C) 밥에 얹는다.
  zh: |
    冬菇蒸滑鸡
    干香菇用热水泡25分钟，切片。焖上米饭。
    去骨鸡腿切小块，加香菇、姜丝、蚝油、淀粉和油拌匀。
    铺在深盘里，大火蒸15分钟至熟透（74°C），连汁浇在米饭上。

three-cup-chicken:
  category: stew
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 30
  colour: brown
  ingredients: [chicken_thigh 350 g, basil 20 g, ginger 25 g, garlic 6 clove, soy_sauce 2 tbsp, shaoxing_wine 80 ml, sesame_oil 2 tbsp, sugar 2 tsp, rice 130 g]
  en: |
    Three-cup chicken (san bei ji)
    Cook the rice. Fry the sliced ginger and whole garlic in the sesame oil over medium-low heat for 3 minutes.
    Add the chicken, in chunks, and brown over medium heat for 5 minutes.
    Add the Shaoxing wine, soy sauce and sugar, cover and simmer for 10 minutes, until cooked through (74°C).
    Boil down to a glaze, fold in the basil and serve with the rice.
  fr: |
    Poulet aux trois tasses (san bei ji)
    Faites cuire le riz. Faites revenir le gingembre émincé et l’ail entier 3 minutes dans l’huile de sésame à feu assez doux.
    Dorez-y le poulet en morceaux 5 minutes à feu moyen.
    Ajoutez le vin, la sauce soja et le sucre, couvrez et laissez mijoter 10 minutes, jusqu’à cuisson à cœur (74°C).
    Réduisez à glace, incorporez le basilic et servez avec le riz.
  es: |
    Pollo tres tazas (san bei ji)
    Cuece el arroz. Sofríe el jengibre laminado y los ajos enteros en el aceite de sésamo 3 minutos a fuego medio-bajo.
    Dora el pollo troceado 5 minutos a fuego medio.
    Añade el vino, la salsa de soja y el azúcar, tapa y cuece 10 minutos, hasta que esté hecho (74°C).
    Reduce hasta glasear, mezcla con la albahaca y sirve con el arroz.
  ja: |
    三杯鶏（サンベイジー）
    ご飯を炊く。薄切りのしょうがと丸ごとのにんにくをごま油で弱めの中火で3分炒める。
    ぶつ切りの鶏肉を加え、中火で5分焼く。
    紹興酒、しょうゆ、砂糖を加え、ふたをして10分煮て火を通す（74°C）。
    照りが出るまで煮詰め、バジルを混ぜてご飯に添える。
  ko: |
    싼베이지(삼배계)
    밥을 짓는다. 편 생강과 통마늘을 참기름에 중약불로 3분 볶는다.
    토막 낸 닭고기를 넣고 중불에서 5분 굽는다.
    사오싱주, 간장, 설탕을 넣고 뚜껑을 덮어 10분, 속까지 익힌다(74°C).
    윤기 나게 졸인 뒤 바질을 섞어 밥과 함께 낸다.
  zh: |
    三杯鸡
    焖上米饭。姜片和整瓣蒜用麻油中小火煸3分钟。
    下鸡块，中火煎5分钟至上色。
    加绍兴酒、酱油和糖，加盖焖10分钟至熟透（74°C）。
    大火收汁，拌入罗勒，配米饭吃。

red-braised-pork-belly:
  category: stew
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 4
  minutes: 90
  colour: brown
  ingredients: [pork_belly 450 g, soy_sauce 4 tbsp, sugar 2 tbsp, shaoxing_wine 3 tbsp, star_anise 2 piece optional, rice 240 g, cooking_oil 2 tsp, water 600 ml]
  en: |
    Hong shao rou (red-braised pork belly)
    Cut the pork belly into 3 cm cubes, blanch for 3 minutes and pat dry.
    Melt the sugar in the oil over low heat until amber, then turn the pork in it over medium heat for 4 minutes.
    Add the Shaoxing wine, soy sauce, star anise and water, cover and simmer for 60 minutes, until tender. Cook the rice meanwhile.
    Boil uncovered for about 10 minutes, until syrupy, and serve with the rice.
  fr: |
    Hong shao rou (poitrine de porc braisée au caramel)
    Coupez la poitrine en cubes de 3 cm, blanchissez-la 3 minutes et épongez-la.
    Faites un caramel ambré avec le sucre et l’huile à feu doux, puis enrobez-en le porc 4 minutes à feu moyen.
    Ajoutez le vin, la sauce soja, la badiane et l’eau, couvrez et laissez mijoter 60 minutes, jusqu’à tendreté. Faites cuire le riz.
    Réduisez en sirop environ 10 minutes à découvert et servez avec le riz.
  es: |
    Hong shao rou (panceta estofada en soja)
    Corta la panceta en dados de 3 cm, escáldala 3 minutos y sécala.
    Carameliza el azúcar en el aceite a fuego bajo y rehoga en él la panceta 4 minutos a fuego medio.
    Añade el vino, la salsa de soja, el anís y el agua, tapa y cuece 60 minutos, hasta que esté tierna. Mientras, cuece el arroz.
    Reduce sin tapa unos 10 minutos, hasta almibarar, y sirve con el arroz.
  ja: |
    紅焼肉（中華風豚の角煮）
    豚バラ肉を3cm角に切り、3分下ゆでして水気をふく。
    油と砂糖を弱火であめ色に溶かし、肉を入れて中火で4分からめる。
    紹興酒、しょうゆ、八角、水を加え、ふたをしてやわらかくなるまで60分煮る。その間にご飯を炊く。
    ふたを取って10分ほど煮詰め、ご飯に添える。
  ko: |
    홍소육
    삼겹살을 3cm로 깍둑 썰어 3분 데치고 물기를 닦는다.
    기름에 설탕을 약불로 갈색이 나게 녹이고 고기를 넣어 중불에서 4분 굴린다.
    사오싱주, 간장, 팔각, 물을 넣고 뚜껑을 덮어 부드러워질 때까지 60분 조린다. 그동안 밥을 짓는다.
    뚜껑을 열고 10분쯤 졸여 밥과 함께 낸다.
  zh: |
    红烧肉
    五花肉切3厘米见方的块，焯水3分钟后擦干。
    油和糖小火炒成琥珀色，下肉块中火翻炒4分钟。
    加绍兴酒、酱油、八角和水，加盖小火炖60分钟至酥烂，同时焖上米饭。
    开盖收汁约10分钟至浓稠，配米饭吃。

pork-and-green-pepper-stir-fry:
  category: stir_fry
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [quick]
  servings: 2
  minutes: 20
  colour: green
  ingredients: [pork 250 g, green_bell_pepper 240 g, soy_sauce 2 tbsp, rice 140 g, cooking_oil 1.5 tbsp, salt]
  en: |
    Hunan pork and green pepper stir-fry
    Cook the rice. Meanwhile, slice the pork very thinly, toss with half the soy sauce and cut the green peppers into strips.
    Press the green peppers into a dry pan with a little salt over high heat for 3 minutes, until blistered. Lift out.
    Stir-fry the pork in the oil for 3 minutes, until no pink is left.
    Toss with the green peppers and remaining soy sauce for 1 minute and serve with the rice.
  fr: |
    Porc sauté aux poivrons verts, façon Hunan
    Faites cuire le riz. Émincez très finement le porc, enrobez-le de la moitié de la sauce soja et taillez les poivrons en lanières.
    Faites cloquer les poivrons 3 minutes à sec, à feu vif, avec un peu de sel. Réservez.
    Faites sauter le porc 3 minutes dans l’huile, jusqu’à ce qu’il ne soit plus rosé.
    Ajoutez les poivrons et le reste de sauce, remuez 1 minute et servez avec le riz.
  es: |
    Cerdo salteado con pimiento verde al estilo de Hunan
    Cuece el arroz. Corta el cerdo muy fino, mézclalo con la mitad de la salsa de soja y haz tiras los pimientos.
    Tuesta los pimientos en seco con un poco de sal 3 minutos a fuego fuerte y sácalos.
    Saltea el cerdo en el aceite 3 minutos, hasta que no quede rosado.
    Añade los pimientos y el resto de la salsa, saltea 1 minuto y sirve con el arroz.
  ja: |
    豚肉とピーマンの湖南風炒め
    ご飯を炊く。豚肉はごく薄く切ってしょうゆの半量をもみ込み、ピーマンは細切りにする。
    ピーマンに塩少々をふり、油をひかず強火で3分焼きつけて取り出す。
    油で豚肉を赤みがなくなるまで3分炒める。
    ピーマンと残りのしょうゆを加えて1分炒め、ご飯に添える。
  ko: |
    후난식 돼지고기 피망볶음
    밥을 짓는다. 돼지고기는 아주 얇게 썰어 간장 절반에 버무리고 피망은 채 썬다.
    마른 팬에 피망과 소금 약간을 넣고 센 불에서 3분 눌러 구워 덜어 둔다.
    기름에 돼지고기를 붉은 기가 없어질 때까지 3분 볶는다.
    피망과 남은 간장을 넣어 1분 볶고 밥과 함께 낸다.
  zh: |
    青椒炒肉
    焖上米饭。猪肉切薄片，加一半酱油抓匀，青椒切条。
    青椒加少许盐，干锅大火按压煸3分钟至起虎皮，盛出。
    放油，把肉片炒3分钟至完全变色。
    倒回青椒，加剩下的酱油炒1分钟，配米饭吃。

twice-cooked-pork:
  category: stir_fry
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 45
  colour: red
  ingredients: [pork_belly 200 g, leek 2 piece, doubanjiang 1.5 tbsp, rice 120 g, cooking_oil 1 tsp]
  en: |
    Twice-cooked pork (hui guo rou)
    Simmer the pork belly whole in water for 25 minutes, until no pink is left, and cook the rice. Cool the pork in cold water, dry it and slice very thinly.
    Fry the slices in the oil over medium-high heat for 4 minutes, until they curl. Stir in the doubanjiang for 1 minute.
    Add the leeks, sliced on the slant, toss for 3 minutes and serve with the rice.
  fr: |
    Porc cuit deux fois (hui guo rou)
    Pochez la poitrine entière 25 minutes, jusqu’à ce qu’elle ne soit plus rosée, et faites cuire le riz. Rafraîchissez-la, épongez-la et tranchez-la très finement.
    Rissolez les tranches 4 minutes dans l’huile à feu assez vif, jusqu’à ce qu’elles s’incurvent. Ajoutez le doubanjiang et cuisez 1 minute.
    Ajoutez les poireaux émincés en biais, faites sauter 3 minutes et servez avec le riz.
  es: |
    Cerdo cocinado dos veces (hui guo rou)
    Cuece la panceta entera en agua 25 minutos, hasta que no quede rosada, y haz el arroz. Enfríala en agua, sécala y córtala muy fina.
    Fríe las lonchas en el aceite 4 minutos a fuego medio-alto, hasta que se ricen. Rehoga el doubanjiang 1 minuto.
    Añade los puerros cortados al bies, saltea 3 minutos y sirve con el arroz.
  ja: |
    四川風回鍋肉
    豚バラ肉を塊のまま赤みがなくなるまで25分ゆで、ご飯を炊く。肉は冷水で冷まし、水気をふいてごく薄く切る。
    油で強めの中火で肉が反るまで4分炒め、豆板醤を加えて1分炒める。
    斜め切りのリーキを加えて3分炒め、ご飯に添える。
  ko: |
    회과육
    삼겹살을 통째로 붉은 기가 없어질 때까지 25분 삶고 밥을 짓는다. 고기는 찬물에 식혀 물기를 닦고 아주 얇게 썬다.
    기름에 중강불로 고기가 말릴 때까지 4분 볶고 두반장을 넣어 1분 볶는다.
    어슷 썬 리크를 넣어 3분 볶고 밥과 함께 낸다.
  zh: |
    回锅肉
    整块五花肉煮25分钟至中心不见红，同时焖上米饭。肉过凉水，擦干切薄片。
    肉片用油中大火煸4分钟至卷起，下豆瓣酱炒1分钟。
    加斜切的韭葱炒3分钟，配米饭吃。

sweet-and-sour-pork:
  category: stir_fry
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 30
  colour: orange
  ingredients: [pork 280 g, pineapple 150 g, bell_pepper 1 piece, ketchup 4 tbsp, vinegar 2 tbsp, sugar 1 tbsp, cornstarch 4 tbsp, rice 120 g, cooking_oil 2 tbsp, water 60 ml, salt]
  en: |
    Sweet and sour pork with pineapple
    Cook the rice. Cut the pork into 2 cm cubes, salt and dampen them, and coat well in the cornstarch.
    Fry in oil 1 cm deep over medium-high heat for 6 minutes, turning, until crisp and cooked through (63°C). Rest on a rack for 3 minutes.
    Pour off the oil and fry the diced bell pepper and pineapple for 2 minutes. Add the ketchup, vinegar, sugar and water and boil until syrupy.
    Toss the pork in the sauce and serve with the rice.
  fr: |
    Porc aigre-doux à l’ananas
    Faites cuire le riz. Coupez le porc en dés de 2 cm, salez, humectez et enrobez bien de fécule.
    Faites frire dans 1 cm d’huile à feu assez vif 6 minutes, jusqu’à ce qu’il soit croustillant et cuit (63°C). Laissez reposer 3 minutes sur une grille.
    Videz l’huile et faites sauter le poivron et l’ananas en dés 2 minutes. Ajoutez ketchup, vinaigre, sucre et eau et réduisez en sirop.
    Enrobez le porc de sauce et servez avec le riz.
  es: |
    Cerdo agridulce con piña
    Cuece el arroz. Corta el cerdo en dados de 2 cm, sálalo, humedécelo y rebózalo bien en la maicena.
    Fríelo en 1 cm de aceite a fuego medio-alto 6 minutos, hasta que esté crujiente y hecho (63°C). Déjalo 3 minutos en una rejilla.
    Retira el aceite y saltea el pimiento y la piña en dados 2 minutos. Añade el kétchup, el vinagre, el azúcar y el agua y deja espesar.
    Mezcla el cerdo con la salsa y sirve con el arroz.
  ja: |
    パイナップル入り広東風酢豚
    ご飯を炊く。豚肉を2cm角に切って塩をふり、軽く湿らせてコーンスターチをしっかりまぶす。
    深さ1cmの油で強めの中火で6分、カリッと火が通るまで揚げ（63°C）、網で3分休ませる。
    油をあけ、角切りのパプリカとパイナップルを2分炒め、ケチャップ、酢、砂糖、水を加えて煮詰める。
    肉をからめ、ご飯に添える。
  ko: |
    광둥식 파인애플 탕수육
    밥을 짓는다. 돼지고기를 2cm로 깍둑 썰어 소금을 뿌리고 살짝 적셔 전분을 고루 입힌다.
    1cm 깊이 기름에 중강불로 6분 바삭하게 튀겨 익히고(63°C) 망에서 3분 둔다.
    기름을 따라 내고 깍둑 썬 파프리카과 파인애플을 2분 볶은 뒤 케첩, 식초, 설탕, 물을 넣어 졸인다.
    고기를 버무려 밥과 함께 낸다.
  zh: |
    菠萝咕咾肉
    焖上米饭。猪肉切2厘米的块，加盐，略沾湿后裹满淀粉。
    锅里放1厘米深的油，中大火炸6分钟至酥脆熟透（63°C），捞出静置3分钟。
    倒出油，下彩椒块和菠萝块炒2分钟，加番茄酱、醋、糖和水熬浓。
    倒入肉块裹匀，配米饭吃。

moo-shu-pork:
  category: stir_fry
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 30
  colour: golden
  ingredients: [pork 180 g, egg 3 piece, cucumber 1 piece, wood_ear 10 g, soy_sauce 2 tbsp, rice 130 g, cooking_oil 2 tbsp]
  en: |
    Moo shu pork with egg and cucumber
    Cook the rice. Soak the dried wood ears in warm water for 20 minutes, rinse and tear. Slice the pork and cucumber thinly.
    Scramble the eggs in half the oil over high heat until set, and lift out.
    Stir-fry the pork in the remaining oil for 3 minutes, until no pink is left, then add the wood ears for 3 minutes.
    Toss with the cucumber, eggs and soy sauce for 1 minute and serve with the rice.
  fr: |
    Porc mu xu aux œufs et au concombre
    Faites cuire le riz. Réhydratez les champignons noirs 20 minutes à l’eau tiède, rincez et déchirez-les. Émincez le porc et le concombre.
    Brouillez les œufs dans la moitié de l’huile à feu vif jusqu’à ce qu’ils soient pris, et réservez.
    Faites sauter le porc 3 minutes dans le reste d’huile, jusqu’à ce qu’il ne soit plus rosé, puis les champignons 3 minutes.
    Ajoutez concombre, œufs et sauce soja, remuez 1 minute et servez avec le riz.
  es: |
    Cerdo mu shu con huevo y pepino
    Cuece el arroz. Remoja las orejas de Judas 20 minutos en agua templada, enjuágalas y trocéalas. Lamina el cerdo y el pepino.
    Cuaja los huevos revueltos en la mitad del aceite a fuego fuerte y sácalos.
    Saltea el cerdo en el resto 3 minutos, hasta que no quede rosado, y añade las setas y cocina otros 3 minutos.
    Incorpora el pepino, el huevo y la salsa de soja, saltea 1 minuto y sirve con el arroz.
  ja: |
    ムーシューロー（豚肉ときくらげの卵炒め）
    ご飯を炊く。乾燥きくらげをぬるま湯で20分戻し、洗ってちぎる。豚肉ときゅうりは薄切りにする。
    油の半量で卵を強火で固まるまで炒め、取り出す。
    残りの油で豚肉を赤みがなくなるまで3分炒め、きくらげを加えて3分炒める。
    きゅうり、卵、しょうゆを加えて1分炒め、ご飯に添える。
  ko: |
    무쉬러우(돼지고기 목이버섯 달걀볶음)
    밥을 짓는다. 마른 목이버섯은 따뜻한 물에 20분 불려 헹구고 찢는다. 돼지고기와 오이는 얇게 썬다.
    기름 절반에 달걀을 센 불로 볶아 익힌 뒤 덜어 둔다.
    남은 기름에 돼지고기를 붉은 기가 없어지게 3분 볶고 목이버섯을 넣어 3분 볶는다.
    오이, 달걀, 간장을 넣어 1분 볶고 밥과 함께 낸다.
  zh: |
    木须肉
    焖上米饭。干木耳用温水泡20分钟，洗净撕小朵，猪肉和黄瓜切薄片。
    用一半的油大火把鸡蛋炒熟，盛出。
    余油把肉片炒3分钟至完全变色，下木耳炒3分钟。
    加黄瓜、鸡蛋和酱油炒1分钟，配米饭吃。

beef-and-broccoli:
  category: stir_fry
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 20
  colour: brown
  loved: true
  ingredients: [beef 250 g, broccoli 300 g, garlic 3 clove, oyster_sauce 3 tbsp, cornstarch 2 tsp, rice 140 g, cooking_oil 1.5 tbsp, water 80 ml]
  en: |
    Beef and broccoli
    Cook the rice. Meanwhile, slice the beef thinly across the grain and toss with the cornstarch and a third of the oyster sauce.
    Blanch the broccoli florets for 2 minutes and drain.
    Sear the beef in the oil over high heat for 3 minutes, until no pink is left, adding the chopped garlic near the end.
    Add the broccoli, water and remaining oyster sauce, toss for 1 minute and serve with the rice.
  fr: |
    Bœuf sauté au brocoli
    Faites cuire le riz. Émincez le bœuf contre le fil et enrobez-le de fécule et d’un tiers de la sauce d’huître.
    Blanchissez les fleurettes de brocoli 2 minutes et égouttez.
    Saisissez le bœuf 3 minutes dans l’huile à feu vif, jusqu’à ce qu’il ne soit plus rosé, avec l’ail haché vers la fin.
    Ajoutez le brocoli, l’eau et le reste de sauce, remuez 1 minute et servez avec le riz.
  es: |
    Ternera con brócoli
    Cuece el arroz. Corta fina la ternera a contrahebra y mézclala con la maicena y un tercio de la salsa de ostras.
    Escalda los ramilletes de brócoli 2 minutos y escurre.
    Dora la ternera en el aceite 3 minutos a fuego fuerte, hasta que no quede rosada, con el ajo picado al final.
    Añade el brócoli, el agua y el resto de la salsa, saltea 1 minuto y sirve con el arroz.
  ja: |
    牛肉とブロッコリーのオイスター炒め
    ご飯を炊く。牛肉は繊維を断って薄切りにし、コーンスターチとオイスターソースの三分の一をもみ込む。
    小房に分けたブロッコリーを2分ゆでる。
    牛肉を油で強火で3分、赤みがなくなるまで炒め、終わり際に刻んだにんにくを加える。
    ブロッコリー、水、残りのソースを加えて1分炒め、ご飯に添える。
  ko: |
    소고기 브로콜리 볶음
    밥을 짓는다. 소고기는 결 반대로 얇게 썰어 전분과 굴소스 삼분의 일에 버무린다.
    브로콜리를 송이로 나눠 2분 데친다.
    소고기를 기름에 센 불로 3분, 붉은 기가 없어지게 볶고 끝 무렵 다진 마늘을 넣는다.
    브로콜리, 물, 남은 굴소스를 넣어 1분 볶고 밥과 함께 낸다.
  zh: |
    西兰花炒牛肉
    焖上米饭。牛肉逆纹切薄片，加淀粉和三分之一的蚝油抓匀。
    西兰花掰小朵，焯2分钟捞出。
    牛肉用油大火炒3分钟至完全变色，快好时下蒜末。
    加西兰花、水和剩下的蚝油炒1分钟，配米饭吃。

chinese-tomato-beef-stew:
  category: stew
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 4
  minutes: 125
  colour: red
  ingredients: [stewing_beef 650 g, tomato 5 piece, potato 4 piece, ginger 20 g, cooking_oil 2 tbsp, water 700 ml, salt]
  en: |
    Chinese tomato and beef stew
    Cube the beef, cover with cold water, bring to a boil for 3 minutes and rinse.
    Fry the sliced ginger and two thirds of the tomatoes, cut small, in the oil over medium heat for 6 minutes, until pulpy.
    Add the beef and measured water, cover and simmer for 80 minutes.
    Add the peeled, cubed potatoes, remaining tomatoes and salt. Simmer for 25 minutes, until all is tender.
  fr: |
    Bœuf mijoté à la tomate à la chinoise
    Coupez le bœuf en cubes, couvrez d’eau froide, faites bouillir 3 minutes et rincez.
    Faites compoter le gingembre émincé et deux tiers des tomates en dés 6 minutes dans l’huile à feu moyen.
    Ajoutez le bœuf et l’eau mesurée, couvrez et laissez mijoter 80 minutes.
    Ajoutez les pommes de terre pelées en cubes, le reste des tomates et du sel. Poursuivez 25 minutes, jusqu’à ce que tout soit tendre.
  es: |
    Estofado chino de ternera y tomate
    Trocea la ternera, cúbrela con agua fría, hiérvela 3 minutos y enjuágala.
    Sofríe el jengibre laminado y dos tercios del tomate picado en el aceite 6 minutos a fuego medio.
    Añade la ternera y el agua medida, tapa y cuece 80 minutos a fuego suave.
    Agrega las patatas peladas y troceadas, el tomate restante y sal. Cuece 25 minutos, hasta que todo esté tierno.
  ja: |
    牛肉とトマトの中華煮込み
    牛肉を角切りにして水からゆで、3分煮立てて洗う。
    薄切りのしょうがと刻んだトマトの三分の二を、油で中火で6分くずれるまで炒める。
    牛肉と分量の水を加え、ふたをして弱火で80分煮る。
    皮をむいて切ったじゃがいも、残りのトマト、塩を加え、やわらかくなるまで25分煮る。
  ko: |
    중국식 토마토 소고기찜
    소고기를 깍둑 썰어 찬물에 넣고 3분 끓인 뒤 헹군다.
    편 생강과 다진 토마토 삼분의 이를 기름에 중불로 6분 으깨지게 볶는다.
    소고기와 분량의 물을 넣고 뚜껑을 덮어 약불에서 80분 끓인다.
    껍질 벗겨 썬 감자, 남은 토마토, 소금을 넣고 모두 부드러워질 때까지 25분 끓인다.
  zh: |
    西红柿土豆炖牛腩
    牛腩切块，冷水下锅，煮开3分钟后冲净。
    姜片和三分之二的西红柿块用油中火炒6分钟至出沙。
    加牛腩和量好的水，加盖小火炖80分钟。
    下去皮的土豆块、剩下的西红柿和盐，再炖25分钟至软烂。

xinjiang-cumin-lamb:
  category: stir_fry
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [quick, adventurous]
  servings: 2
  minutes: 20
  colour: brown
  ingredients: [lamb 300 g, onion 1 piece, cumin 1.5 tbsp, chili_flakes 2 tsp, cilantro 20 g optional, rice 130 g, cooking_oil 1 tbsp, salt]
  en: |
    Xinjiang cumin lamb
    Cook the rice. Meanwhile, slice the lamb and onion thinly and salt the lamb.
    Sear the lamb in the oil over high heat for 4 minutes, until the pan is dry and no pink is left. Add the onion for 2 minutes.
    Toss with the cumin and chili flakes for 30 seconds, add the cilantro and serve with the rice.
  fr: |
    Agneau au cumin du Xinjiang
    Faites cuire le riz. Émincez finement l’agneau et l’oignon et salez la viande.
    Saisissez l’agneau 4 minutes dans l’huile à feu vif, jusqu’à ce qu’il soit sec et ne soit plus rosé. Ajoutez l’oignon et cuisez 2 minutes.
    Remuez 30 secondes avec le cumin et le piment, ajoutez la coriandre et servez avec le riz.
  es: |
    Cordero al comino de Xinjiang
    Cuece el arroz. Corta finos el cordero y la cebolla y sala la carne.
    Dora el cordero en el aceite 4 minutos a fuego fuerte, hasta que no quede jugo ni color rosado. Añade la cebolla y cocina 2 minutos.
    Saltea 30 segundos con el comino y el chile, añade el cilantro y sirve con el arroz.
  ja: |
    ラム肉のクミン炒め
    ご飯を炊く。ラム肉と玉ねぎを薄切りにし、肉に塩をふる。
    肉を油で強火で4分、水分が飛び赤みがなくなるまで炒め、玉ねぎを加えて2分炒める。
    クミンと唐辛子を加えて30秒炒め、パクチーを混ぜてご飯に添える。
  ko: |
    쯔란 양고기볶음
    밥을 짓는다. 양고기와 양파를 얇게 썰고 고기에 소금을 뿌린다.
    고기를 기름에 센 불로 4분, 물기와 붉은 기가 없어지게 볶고 양파를 넣어 2분 볶는다.
    쯔란과 고춧가루를 넣어 30초 볶고 고수를 섞어 밥과 함께 낸다.
  zh: |
    孜然羊肉
    焖上米饭。羊肉切薄片加盐抓匀，洋葱切丝。
    羊肉用油大火炒4分钟，至水分收干、完全变色，下洋葱炒2分钟。
    撒孜然和辣椒面炒30秒，拌入香菜，配米饭吃。

steamed-ribs-with-taro:
  category: steamed
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [adventurous, comforting]
  servings: 2
  minutes: 55
  colour: brown
  ingredients: [pork_ribs 380 g, taro 350 g, black_bean_sauce 2 tbsp, cornstarch 1 tbsp, cooking_oil 1 tsp]
  en: |
    Steamed ribs with taro and black bean sauce
    Mix the ribs, cut into 3 cm pieces, with the black bean sauce, cornstarch and oil, and leave for 15 minutes.
    Peel and cube the taro, wearing gloves, spread it in a deep plate and lay the ribs on top.
    Steam over medium-high heat for 35 minutes, until the taro is soft and the ribs are tender with no pink at the bone.
  fr: |
    Travers de porc vapeur au taro et aux haricots noirs
    Mélangez les travers en morceaux de 3 cm avec la sauce aux haricots noirs, la fécule et l’huile, et laissez 15 minutes.
    Avec des gants, pelez le taro, coupez-le en cubes, étalez-le dans un plat creux et posez la viande dessus.
    Cuisez 35 minutes à la vapeur, jusqu’à ce que le taro soit fondant et la viande tendre, sans trace rosée à l’os.
  es: |
    Costillas al vapor con taro y salsa de judías negras
    Mezcla las costillas, en trozos de 3 cm, con la salsa, la maicena y el aceite y déjalas 15 minutos.
    Con guantes, pela y trocea el taro, extiéndelo en un plato hondo y pon encima las costillas.
    Cuece al vapor 35 minutos, hasta que el taro esté blando y la carne tierna, sin rosa junto al hueso.
  ja: |
    スペアリブと里いもの豆豉蒸し
    3cmに切ったスペアリブに豆豉醤、コーンスターチ、油をもみ込み、15分おく。
    手袋をして里いもの皮をむいて切り、深皿に広げて肉をのせる。
    いもがやわらかく、骨の際の赤みがなくなるまで強めの中火で35分蒸す。
  ko: |
    토란 돼지갈비 두시찜
    3cm로 토막 낸 갈비를 두시장, 전분, 기름에 버무려 15분 둔다.
    장갑을 끼고 토란 껍질을 벗겨 썬 뒤 오목한 접시에 깔고 갈비를 올린다.
    토란이 무르고 뼈 주변에 붉은 기가 없을 때까지 중강불에서 35분 찐다.
  zh: |
    豉汁芋头蒸排骨
    排骨剁成3厘米的段，加豆豉酱、淀粉和油拌匀，腌15分钟。
    戴手套把芋头去皮切块，铺在深盘里，码上排骨。
    中大火蒸35分钟，至芋头粉糯、排骨软嫩且骨边不见红。

beer-braised-duck:
  category: stew
  cuisine: chinese
  slots: [dinner]
  moods: [adventurous, comforting]
  servings: 4
  minutes: 80
  colour: brown
  ingredients: [duck 650 g, beer 500 ml, ginger 30 g, soy_sauce 4 tbsp, dried_chili 5 piece optional, rice 240 g]
  en: |
    Pijiu ya (beer-braised duck)
    Chop the duck into chunks and brown it skin down in a dry pot over medium heat for 10 minutes. Spoon off most of the fat.
    Add the sliced ginger and dried chilies for 1 minute, then the soy sauce and beer.
    Cover and simmer for 50 minutes, until tender (at least 74°C). Cook the rice meanwhile.
    Boil uncovered for 8 minutes to thicken, and serve with the rice.
  fr: |
    Canard braisé à la bière à la chinoise
    Dorez le canard en morceaux côté peau, à sec, 10 minutes à feu moyen. Retirez l’essentiel de la graisse.
    Ajoutez le gingembre émincé et les piments et remuez 1 minute, puis versez la sauce soja et la bière.
    Couvrez et laissez mijoter 50 minutes, jusqu’à tendreté (au moins 74°C). Faites cuire le riz.
    Réduisez 8 minutes à découvert et servez avec le riz.
  es: |
    Pato guisado con cerveza al estilo chino
    Dora el pato troceado por la piel, sin aceite, 10 minutos a fuego medio. Retira casi toda la grasa.
    Añade el jengibre laminado y las guindillas, rehoga 1 minuto y vierte la salsa de soja y la cerveza.
    Tapa y cuece 50 minutos, hasta que esté tierno (al menos 74°C). Mientras, cuece el arroz.
    Reduce 8 minutos sin tapa y sirve con el arroz.
  ja: |
    鴨のビール煮（啤酒鴨）
    ぶつ切りの鴨を油をひかず皮目から中火で10分焼き、脂をほとんど除く。
    薄切りのしょうがと唐辛子を1分炒め、しょうゆとビールを注ぐ。
    ふたをしてやわらかくなるまで50分煮る（74°C以上）。その間にご飯を炊く。
    ふたを取って8分煮詰め、ご飯に添える。
  ko: |
    중국식 맥주 오리찜
    토막 낸 오리를 마른 냄비에 껍질부터 중불로 10분 굽고 기름을 대부분 걷어 낸다.
    편 생강과 건고추를 1분 볶고 간장과 맥주를 붓는다.
    뚜껑을 덮고 부드러워질 때까지 50분 끓인다(74°C 이상). 그동안 밥을 짓는다.
    뚜껑을 열고 8분 졸여 밥과 함께 낸다.
  zh: |
    啤酒鸭
    鸭肉剁块，皮朝下干锅中火煸10分钟，舀出大部分鸭油。
    下姜片和干辣椒炒1分钟，加酱油和啤酒。
    加盖焖50分钟至软烂（至少74°C），同时焖上米饭。
    开盖收汁8分钟，配米饭吃。

black-pepper-beef-with-king-oyster-mushrooms:
  category: stir_fry
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [quick]
  servings: 2
  minutes: 20
  colour: brown
  ingredients: [beef_steak 260 g, king_oyster_mushroom 250 g, soy_sauce 2 tbsp, rice 140 g, cooking_oil 2 tbsp, black_pepper 1.5 tsp]
  en: |
    Black pepper beef with king oyster mushrooms
    Cook the rice. Cut the steak and mushrooms into 2 cm cubes and toss the steak with half the soy sauce.
    Brown the mushrooms in half the oil over medium-high heat for 6 minutes and lift out.
    Sear the steak in the remaining oil over high heat for 3 minutes, to 63°C.
    Toss with the mushrooms, coarse black pepper and remaining soy sauce, rest for 3 minutes and serve with the rice.
  fr: |
    Bœuf au poivre noir et aux pleurotes eryngii
    Faites cuire le riz. Coupez le bœuf et les pleurotes en dés de 2 cm et enrobez la viande de la moitié de la sauce soja.
    Dorez les pleurotes 6 minutes dans la moitié de l’huile à feu assez vif et réservez.
    Saisissez le bœuf 3 minutes à feu vif dans le reste d’huile, jusqu’à 63°C.
    Ajoutez pleurotes, poivre concassé et reste de sauce, laissez reposer 3 minutes et servez avec le riz.
  es: |
    Ternera a la pimienta negra con setas eryngii
    Cuece el arroz. Corta la carne y las setas en dados de 2 cm y mezcla la carne con la mitad de la salsa de soja.
    Dora las setas en la mitad del aceite 6 minutos a fuego medio-alto y sácalas.
    Sella la carne en el resto 3 minutos a fuego fuerte, hasta 63°C.
    Mezcla con las setas, la pimienta gruesa y la salsa restante, reposa 3 minutos y sirve con el arroz.
  ja: |
    牛肉とエリンギの黒こしょう炒め
    ご飯を炊く。牛肉とエリンギを2cm角に切り、肉にしょうゆの半量をからめる。
    油の半量でエリンギを強めの中火で6分焼いて取り出す。
    残りの油で肉を強火で3分、63°Cになるまで焼く。
    エリンギ、粗びき黒こしょう、残りのしょうゆをからめ、3分休ませてご飯に添える。
  ko: |
    흑후추 소고기 새송이볶음
    밥을 짓는다. 소고기와 새송이를 2cm로 깍둑 썰고 고기는 간장 절반에 버무린다.
    기름 절반에 새송이를 중강불로 6분 구워 덜어 둔다.
    남은 기름에 고기를 센 불로 3분, 63°C가 되게 굽는다.
    새송이, 굵은 후추, 남은 간장을 넣어 섞고 3분 두었다가 밥과 함께 낸다.
  zh: |
    黑椒杏鲍菇牛肉粒
    焖上米饭。牛排和杏鲍菇切2厘米的丁，牛肉加一半酱油抓匀。
    用一半的油中大火把杏鲍菇煎6分钟，盛出。
    余油大火把牛肉煎3分钟，至中心63°C。
    加杏鲍菇、黑胡椒碎和剩下的酱油炒匀，静置3分钟，配米饭吃。
