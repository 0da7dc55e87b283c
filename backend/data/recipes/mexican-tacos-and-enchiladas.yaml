mushroom-quesadillas:
  category: wrap
  cuisine: mexican
  slots: [lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 20
  colour: golden
  loved: true
  ingredients: [mushroom 300 g, tortilla 4 piece, cheese 130 g, onion 0.5 piece, cooking_oil 1 tbsp, salt]
  en: |
    Mushroom quesadillas
    Fry the sliced mushrooms and onion in the oil over high heat for 7 minutes, until brown and dry. Add salt.
    Cover half of each tortilla with grated cheese and mushrooms, and fold.
    Toast in the wiped pan over medium heat for 2 minutes a side, until spotted and melted inside.
  fr: |
    Quesadillas aux champignons
    Dorez les champignons et l’oignon émincés dans l’huile 7 minutes à feu vif, jusqu’à évaporation. Salez.
    Garnissez la moitié de chaque tortilla de fromage râpé et de champignons, puis pliez.
    Dorez dans la poêle essuyée 2 minutes par face à feu moyen, jusqu’à ce que le fromage fonde.
  es: |
    Quesadillas de hongos
    Saltea los hongos y la cebolla en láminas en el aceite 7 minutos a fuego fuerte, hasta que se doren. Sala.
    Cubre la mitad de cada tortilla con queso rallado y hongos y dóblala.
    Dóralas en la sartén limpia 2 minutos por lado a fuego medio, hasta que se funda el queso.
  ja: |
    きのこのケサディーヤ
    薄切りのきのこと玉ねぎを油で強火で7分、水気が飛ぶまで炒めて塩をふる。
    トルティーヤの半面におろしたチーズときのこをのせて折る。
    ふいたフライパンで中火で片面2分ずつ、チーズが溶けるまで焼く。
  ko: |
    버섯 케사디야
    썬 버섯과 양파를 기름에 센 불로 7분, 물기 없이 볶아 소금을 뿌린다.
    토르티야 반쪽에 간 치즈와 버섯을 올려 접는다.
    닦은 팬에 중불로 한 면당 2분, 치즈가 녹도록 굽는다.
  zh: |
    蘑菇奶酪夹饼
    蘑菇片和洋葱丝用油大火炒7分钟至焦黄收干，加盐。
    每张薄饼的半边铺奶酪丝和蘑菇，对折。
    擦净锅，中火每面烙2分钟，至起焦斑、奶酪融化。

crispy-potato-tacos:
  category: wrap
  cuisine: mexican
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 35
  colour: golden
  ingredients: [potato 400 g, corn_tortilla 8 piece, lettuce 80 g, salsa 120 g, cooking_oil 3 tbsp, salt, black_pepper]
  en: |
    Tacos dorados de papa (crispy potato tacos)
    Boil the peeled potato chunks for 15 minutes, until soft. Drain and mash with salt and pepper.
    Warm the tortillas until they bend, spread with the potato and fold.
    Fry in the oil over medium-high heat for 3 minutes a side, until crisp. Top with shredded lettuce and the salsa.
  fr: |
    Tacos croustillants à la pomme de terre
    Cuisez les pommes de terre pelées en morceaux 15 minutes à l’eau. Égouttez, écrasez, salez et poivrez.
    Chauffez les tortillas pour les assouplir, garnissez-les de purée et pliez-les.
    Faites-les croustiller dans l’huile 3 minutes par face à feu assez vif. Couvrez de laitue ciselée et de salsa.
  es: |
    Tacos dorados de papa
    Cuece las papas peladas en trozos 15 minutos. Escúrrelas y machácalas con sal y pimienta.
    Calienta las tortillas para que no se rompan, rellénalas y dóblalas.
    Fríelas en el aceite 3 minutos por lado a fuego medio-alto, hasta que crujan. Sirve con lechuga picada y la salsa.
  ja: |
    じゃがいもの揚げ焼きタコス
    皮をむいて切ったじゃがいもを15分ゆで、湯をきって塩、こしょうとつぶす。
    トルティーヤを温めてやわらかくし、じゃがいもをはさむ。
    油で強めの中火で片面3分ずつカリッと焼き、せん切りのレタスとサルサをのせる。
  ko: |
    바삭한 감자 타코
    껍질 벗겨 썬 감자를 15분 삶아 건지고 소금, 후추와 으깬다.
    토르티야를 데워 부드럽게 한 뒤 감자를 넣고 접는다.
    기름에 중강불로 한 면당 3분 바삭하게 굽고 채 썬 양상추와 살사를 올린다.
  zh: |
    脆皮土豆塔可
    土豆去皮切块，煮15分钟至软，沥干，加盐和黑胡椒压成泥。
    玉米饼烘软，抹上土豆泥对折。
    用油中大火每面煎3分钟至酥脆，放生菜丝和莎莎酱。

chicken-tinga-tacos:
  category: wrap
  cuisine: mexican
  slots: [lunch, dinner]
  moods: [quick, adventurous]
  servings: 2
  minutes: 20
  colour: red
  ingredients: [cooked_chicken 250 g, canned_tomato 300 g, onion 1 piece, chipotle_in_adobo 30 g, tortilla 4 piece, avocado 0.5 piece optional, cooking_oil 1 tbsp, salt]
  en: |
    Chicken tinga tacos
    Soften the sliced onion in the oil over medium heat for 6 minutes. Blend the tomatoes with the chipotle and salt.
    Add the sauce and shredded chicken, and simmer for 10 minutes, until thick and steaming hot (74°C).
    Pile into the warmed tortillas with slices of avocado.
  fr: |
    Tacos de poulet tinga
    Faites fondre l’oignon émincé dans l’huile 6 minutes à feu moyen. Mixez les tomates avec le chipotle et du sel.
    Ajoutez la sauce et le poulet effiloché, et laissez épaissir 10 minutes, jusqu’à 74°C.
    Garnissez-en les tortillas chaudes, avec des lamelles d’avocat.
  es: |
    Tacos de tinga de pollo
    Acitrona la cebolla en plumas en el aceite 6 minutos a fuego medio. Licúa los tomates con el chipotle y sal.
    Añade la salsa y el pollo deshebrado y cuece 10 minutos, hasta que espese y alcance 74°C.
    Sirve en las tortillas calientes con rebanadas de aguacate.
  ja: |
    チキンティンガのタコス
    薄切りの玉ねぎを油で中火で6分炒める。トマトをチポトレ、塩と攪拌する。
    ソースと裂いた鶏肉を加え、汁気が減って熱々（74°C）になるまで10分煮る。
    温めたトルティーヤにアボカドの薄切りとともにはさむ。
  ko: |
    치킨 팅가 타코
    채 썬 양파를 기름에 중불로 6분 볶는다. 토마토를 치폴레, 소금과 간다.
    소스와 찢은 닭고기를 넣고 되직하고 뜨거워지도록(74°C) 10분 끓인다.
    데운 토르티야에 썬 아보카도와 함께 담는다.
  zh: |
    烟熏辣鸡丝塔可
    洋葱丝用油中火炒6分钟。番茄加奇波雷辣椒和盐打成酱。
    倒入酱汁和熟鸡丝，煮10分钟至浓稠热透（74°C）。
    与牛油果片一起包入热薄饼。

carnitas-tacos:
  category: wrap
  cuisine: mexican
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 4
  minutes: 140
  colour: brown
  ingredients: [pork_shoulder 800 g, orange 1 piece, onion 1 piece, garlic 4 clove, corn_tortilla 12 piece, cilantro 15 g optional, water 400 ml, salt]
  en: |
    Carnitas tacos (slow-cooked crisp pork)
    Put large chunks of the pork in a pot with the garlic, half of the onion, the water and salt. Squeeze in the orange, cover and simmer for 100 minutes, until tender.
    Uncover and boil dry, about 15 minutes, then fry the pork in its own fat over medium heat for 10 minutes, until crisp-edged.
    Shred and serve in the warmed tortillas with the remaining onion and the cilantro, chopped.
  fr: |
    Tacos de carnitas (porc confit)
    Mettez le porc en gros morceaux en cocotte avec l’ail, la moitié de l’oignon, l’eau, du sel et le jus de l’orange. Couvrez et laissez mijoter 100 minutes à feu doux, jusqu’à ce que la viande soit fondante.
    Découvrez, faites évaporer environ 15 minutes, puis rissolez le porc dans sa graisse 10 minutes à feu moyen.
    Effilochez et servez dans les tortillas chaudes avec le reste d’oignon et la coriandre hachés.
  es: |
    Tacos de carnitas
    Pon el cerdo en trozos grandes en una olla con el ajo, la mitad de la cebolla, el agua, sal y el jugo de la naranja. Tapa y cuece suave 100 minutos, hasta que esté tierno.
    Destapa, deja secar unos 15 minutos y dora la carne en su grasa 10 minutos a fuego medio.
    Deshébrala y sírvela en las tortillas calientes con el resto de la cebolla y el cilantro picados.
  ja: |
    カルニータスのタコス
    大きく切った豚肉、にんにく、玉ねぎの半量、水、塩、オレンジの搾り汁を鍋に入れ、ふたをして弱火で100分やわらかく煮る。
    ふたを外して約15分水分を飛ばし、出た脂で中火で10分カリッと焼く。
    ほぐして温めたトルティーヤにのせ、刻んだ残りの玉ねぎとパクチーを散らす。
  ko: |
    카르니타스 타코
    크게 썬 돼지고기, 마늘, 양파 절반, 물, 소금, 오렌지즙을 냄비에 넣고 덮어 약불에 100분 연하게 익힌다.
    뚜껑을 열고 약 15분 물기를 날린 뒤 나온 기름에 중불로 10분 바삭하게 굽는다.
    찢어서 데운 토르티야에 담고 남은 양파와 고수를 다져 올린다.
  zh: |
    墨西哥手撕猪肉塔可
    猪肉切大块，与蒜、一半洋葱、水和盐入锅，挤入橙汁，加盖小火炖100分钟至酥软。
    开盖煮约15分钟收干，再用锅中猪油中火煎10分钟至边缘焦脆。
    撕碎后包入热玉米饼，撒切碎的剩余洋葱和香菜。

carne-asada-tacos:
  category: wrap
  cuisine: mexican
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 35
  colour: brown
  loved: true
  ingredients: [beef_steak 320 g, tortilla 6 piece, lime 2 piece, onion 0.5 piece, cilantro 15 g, cooking_oil 1 tbsp, salt, black_pepper]
  en: |
    Carne asada tacos
    Rub the steak with the oil, salt, pepper and a squeeze of lime, and leave for 15 minutes. Chop the onion and cilantro together.
    Pat dry and sear in a very hot pan for about 4 minutes a side, to 63°C. Rest for 5 minutes and chop small.
    Warm the tortillas in the same pan and fill with the meat, onion and cilantro. Squeeze over the remaining lime.
  fr: |
    Tacos de carne asada (bœuf grillé)
    Frottez la viande d’huile, de sel, de poivre et d’un filet de citron vert, et attendez 15 minutes. Hachez l’oignon et la coriandre.
    Épongez et saisissez environ 4 minutes par face à feu très vif, jusqu’à 63°C. Laissez reposer 5 minutes et coupez menu.
    Chauffez les tortillas dans la poêle, garnissez de viande, d’oignon et de coriandre, et pressez le reste du citron vert.
  es: |
    Tacos de carne asada
    Unta la carne con el aceite, sal, pimienta y un chorro de lima y déjala 15 minutos. Pica la cebolla y el cilantro.
    Sécala y ásala en una sartén muy caliente unos 4 minutos por lado, hasta 63°C. Deja reposar 5 minutos y pícala.
    Calienta ahí las tortillas y rellénalas con la carne, la cebolla y el cilantro. Exprime el resto de la lima.
  ja: |
    カルネ・アサーダのタコス
    牛肉に油、塩、こしょう、ライム汁少々をすり込んで15分おく。玉ねぎとパクチーを刻む。
    水気をふき、よく熱したフライパンで片面約4分ずつ、中心が63°Cになるまで焼く。5分休ませて細かく切る。
    同じフライパンで温めたトルティーヤに肉、玉ねぎ、パクチーをのせ、残りのライムを搾る。
  ko: |
    카르네 아사다 타코
    소고기에 기름, 소금, 후추, 라임즙 약간을 발라 15분 둔다. 양파와 고수를 다진다.
    물기를 닦고 아주 뜨거운 팬에 한 면당 약 4분, 속이 63°C가 되도록 굽는다. 5분 두었다가 잘게 썬다.
    같은 팬에 데운 토르티야에 고기, 양파, 고수를 담고 남은 라임을 짜 뿌린다.
  zh: |
    墨西哥烤牛肉塔可
    牛排抹油、盐、黑胡椒和少许青柠汁，腌15分钟。洋葱和香菜切碎。
    擦干后在极热的锅中每面煎约4分钟，至中心达63°C，静置5分钟后切小丁。
    原锅烘热薄饼，包入牛肉、洋葱和香菜，挤上剩余青柠汁。

baja-fish-tacos:
  category: wrap
  cuisine: mexican
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 30
  colour: golden
  ingredients: [white_fish 300 g, corn_tortilla 6 piece, cabbage 150 g, flour 70 g, mayonnaise 3 tbsp, lime 1 piece, water 100 ml, cooking_oil 2 tbsp, salt]
  en: |
    Baja fish tacos
    Shred the cabbage and toss with salt and half of the lime. Squeeze the other half into the mayonnaise.
    Whisk the flour with the ice-cold water and salt. Coat strips of the fish in it and fry in oil 3 cm deep at 180°C for 4 minutes, until golden and opaque inside (63°C).
    Drain and tuck into the warmed tortillas with the cabbage and mayonnaise.
  fr: |
    Tacos de poisson de Basse-Californie
    Émincez le chou, salez-le et pressez-y la moitié du citron vert. Pressez le reste dans la mayonnaise.
    Fouettez la farine, l’eau glacée et du sel. Trempez-y le poisson en lanières et faites-le dorer dans 3 cm d’huile à 180°C pendant 4 minutes (63°C à cœur).
    Égouttez et glissez dans les tortillas chaudes avec le chou et la mayonnaise.
  es: |
    Tacos de pescado estilo Baja
    Corta fina la col y alíñala con sal y la mitad de la lima. Exprime el resto en la mayonesa.
    Bate la harina con el agua helada y sal. Capea el pescado en tiras y fríelo en 3 cm de aceite a 180°C durante 4 minutos, hasta que esté dorado y opaco (63°C).
    Escúrrelo y sírvelo en las tortillas calientes con la col y la mayonesa.
  ja: |
    バハ風フィッシュタコス
    せん切りのキャベツを塩とライム汁の半量であえる。残りの汁はマヨネーズに混ぜる。
    小麦粉、冷水、塩の衣を棒状に切った魚につけ、深さ3cm、180°Cの油で4分、色づいて火が通るまで（63°C）揚げる。
    油をきり、温めたトルティーヤにキャベツ、マヨネーズとはさむ。
  ko: |
    바하 피시 타코
    채 썬 양배추를 소금과 라임즙 절반에 버무린다. 남은 즙은 마요네즈에 섞는다.
    밀가루, 얼음물, 소금을 섞어 길게 썬 생선에 입히고 3cm 깊이의 180°C 기름에 4분, 노릇하고 속이 익도록(63°C) 튀긴다.
    기름을 빼고 데운 토르티야에 양배추, 마요네즈와 담는다.
  zh: |
    下加州炸鱼塔可
    卷心菜切丝，用盐和一半青柠汁拌匀，其余青柠汁调入蛋黄酱。
    面粉加冰水和盐调糊，鱼切条挂糊，在3厘米深、180°C的油中炸4分钟，至金黄熟透（63°C）。
    沥油，与菜丝、蛋黄酱一起包入热玉米饼。

enchiladas-verdes:
  category: bake
  cuisine: mexican
  slots: [lunch, dinner]
  moods: [comforting, adventurous]
  servings: 2
  minutes: 45
  colour: green
  ingredients: [cooked_chicken 220 g, tomatillo 400 g, corn_tortilla 6 piece, chili 1 piece, onion 0.5 piece, cheese 70 g, cilantro 15 g optional, cooking_oil 2 tbsp, salt]
  en: |
    Enchiladas verdes with chicken
    Simmer the husked tomatillos, chili and onion in water for 10 minutes, until dull green. Blend with the cilantro, salt and a ladle of the water.
    Soften the tortillas in the hot oil for 10 seconds a side, roll around the shredded chicken and lay in a dish.
    Cover with the sauce and grated cheese, and bake at 200°C for 18 minutes, until bubbling and 74°C inside.
  fr: |
    Enchiladas vertes au poulet
    Pochez les tomatilles sans leur enveloppe, le piment et l’oignon 10 minutes. Mixez avec la coriandre, du sel et une louche d’eau de cuisson.
    Assouplissez les tortillas 10 secondes par face dans l’huile chaude, roulez-y le poulet effiloché et rangez dans un plat.
    Couvrez de sauce et de fromage râpé, et gratinez à 200°C pendant 18 minutes, jusqu’à 74°C à cœur.
  es: |
    Enchiladas verdes de pollo
    Hierve los tomatillos sin cáscara, el chile y la cebolla 10 minutos. Licúa con el cilantro, sal y un cucharón del agua.
    Pasa las tortillas por el aceite caliente 10 segundos por lado, enróllalas con el pollo deshebrado y ponlas en una fuente.
    Cubre con la salsa y queso rallado y hornea a 200°C durante 18 minutos, hasta 74°C en el centro.
  ja: |
    チキンのエンチラーダス・ベルデス
    外皮をむいたトマティーヨ、唐辛子、玉ねぎを10分ゆで、パクチー、塩、ゆで汁お玉一杯と攪拌する。
    トルティーヤを熱い油で片面10秒ずつ温め、裂いた鶏肉を巻いて耐熱皿に並べる。
    ソースとおろしたチーズをかけ、200°Cで18分、中心が74°Cになるまで焼く。
  ko: |
    치킨 엔칠라다 베르데
    겉껍질 벗긴 토마티요, 고추, 양파를 10분 삶아 고수, 소금, 삶은 물 한 국자와 간다.
    토르티야를 뜨거운 기름에 한 면당 10초 데우고 찢은 닭고기를 말아 그릇에 놓는다.
    소스와 간 치즈를 덮어 200°C에서 18분, 속이 74°C가 되도록 굽는다.
  zh: |
    墨西哥绿酱焗鸡肉玉米卷
    去壳的墨西哥酸浆、辣椒和洋葱煮10分钟，加香菜、盐和一勺煮菜水打成酱。
    玉米饼在热油中每面过10秒，卷入熟鸡丝，排入烤盘。
    浇酱撒奶酪丝，以200°C烤18分钟，至中心达74°C。

rajas-con-crema-tacos:
  category: wrap
  cuisine: mexican
  slots: [lunch, dinner]
  moods: [adventurous, comforting]
  servings: 2
  minutes: 35
  colour: green
  ingredients: [poblano 4 piece, sour_cream 130 g, onion 1 piece, tortilla 4 piece, corn 120 g optional, cooking_oil 1 tbsp, salt]
  en: |
    Rajas con crema (creamy poblano tacos)
    Blacken the poblanos over a flame or under high top heat for 8 minutes. Cover for 10 minutes, then peel, seed and cut into strips.
    Fry the sliced onion and corn kernels in the oil over medium heat for 6 minutes.
    Add the strips, sour cream and salt, warm on low for 3 minutes and spoon into the hot tortillas.
  fr: |
    Tacos de poblanos à la crème
    Noircissez les poblanos à la flamme ou sous le gril 8 minutes. Couvrez 10 minutes, puis pelez, épépinez et taillez en lanières.
    Faites revenir l’oignon émincé et le maïs dans l’huile 6 minutes à feu moyen.
    Ajoutez les lanières, la crème et du sel, chauffez 3 minutes à feu doux et garnissez les tortillas chaudes.
  es: |
    Tacos de rajas con crema
    Tatema los poblanos a la llama 8 minutos. Déjalos sudar tapados 10 minutos, pélalos, desvénalos y córtalos en rajas.
    Sofríe la cebolla en plumas y el maíz en el aceite 6 minutos a fuego medio.
    Añade las rajas, la crema y sal, calienta 3 minutos a fuego bajo y sirve en las tortillas calientes.
  ja: |
    ポブラノのクリーム煮タコス
    ポブラノを直火かグリルで8分、黒く焼く。覆って10分蒸らし、皮と種を除いて細切りにする。
    薄切りの玉ねぎとコーンを油で中火で6分炒める。
    ポブラノ、サワークリーム、塩を加えて弱火で3分温め、熱いトルティーヤにはさむ。
  ko: |
    포블라노 크림 타코
    포블라노를 직화나 그릴에 8분 검게 굽는다. 덮어 10분 두었다가 껍질과 씨를 없애고 채 썬다.
    채 썬 양파와 옥수수알을 기름에 중불로 6분 볶는다.
    포블라노, 사워크림, 소금을 넣고 약불에 3분 데워 따뜻한 토르티야에 담는다.
  zh: |
    奶油波布拉诺椒塔可
    波布拉诺椒用明火或上火烤8分钟至皮黑，盖住焖10分钟，去皮去籽切条。
    洋葱丝和玉米粒用油中火炒6分钟。
    加椒条、酸奶油和盐，小火热3分钟，包入热薄饼。

skillet-tacos-al-pastor:
  category: wrap
  cuisine: mexican
  slots: [lunch, dinner]
  moods: [adventurous]
  servings: 2
  minutes: 45
  colour: red
  ingredients: [pork 320 g, pineapple 200 g, chipotle_in_adobo 35 g, corn_tortilla 6 piece, onion 0.5 piece, oregano 1 tsp, cooking_oil 1 tbsp, salt]
  en: |
    Skillet tacos al pastor (pork and pineapple)
    Blend the chipotle, oregano, salt and a few chunks of the pineapple. Coat the thinly sliced pork and chill for 20 minutes.
    Dice the remaining pineapple, sear in the oil over high heat for 3 minutes and lift out. Sear the pork for 7 minutes, until charred and no pink is left.
    Chop the pork and serve in the warmed tortillas with the pineapple and minced onion.
  fr: |
    Tacos al pastor à la poêle
    Mixez le chipotle, l’origan, du sel et quelques morceaux d’ananas. Enrobez-en le porc émincé et réfrigérez 20 minutes.
    Saisissez le reste d’ananas en dés dans l’huile 3 minutes à feu vif et réservez. Saisissez le porc 7 minutes, jusqu’à ce qu’il soit grillé et cuit à cœur.
    Hachez-le et servez dans les tortillas chaudes avec l’ananas et l’oignon ciselé.
  es: |
    Tacos al pastor en sartén
    Licúa el chipotle, el orégano, sal y unos trozos de la piña. Adoba el cerdo en filetes finos y refrigera 20 minutos.
    Dora el resto de la piña en cubos en el aceite 3 minutos a fuego fuerte y sácala. Asa el cerdo 7 minutos, hasta que se tueste y no quede rosado.
    Pícalo y sírvelo en las tortillas calientes con la piña y la cebolla picada.
  ja: |
    フライパンで作るタコス・アル・パストール
    チポトレ、オレガノ、塩、パイナップル数切れを攪拌し、薄切りの豚肉にからめて冷蔵庫で20分おく。
    残りのパイナップルを角切りにし、油で強火で3分焼いて取り出す。豚肉を7分、焦げ目がつき赤みがなくなるまで焼く。
    肉を刻み、パイナップル、みじん切りの玉ねぎと温めたトルティーヤにのせる。
  ko: |
    팬에 굽는 타코 알 파스토르
    치폴레, 오레가노, 소금, 파인애플 몇 조각을 갈아 얇게 썬 돼지고기에 버무리고 20분 냉장한다.
    남은 파인애플을 깍둑 썰어 기름에 센 불로 3분 굽고 덜어 둔다. 고기를 7분, 그을리고 분홍빛이 없어지도록 굽는다.
    고기를 잘게 썰어 파인애플, 다진 양파와 함께 데운 토르티야에 담는다.
  zh: |
    菠萝猪肉塔可
    奇波雷辣椒、牛至、盐和几块菠萝打成酱，拌入猪肉薄片，冷藏20分钟。
    其余菠萝切丁，用油大火煎3分钟后盛出。猪肉煎7分钟，至焦香且无粉红色。
    猪肉切碎，与菠萝、洋葱末一起包入热玉米饼。
