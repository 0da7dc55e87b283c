soupe-de-legumes:
  category: soup
  cuisine: french
  slots: [lunch, dinner]
  moods: [comforting, light]
  servings: 4
  minutes: 45
  colour: orange
  ingredients: [carrot 4 piece, potato 4 piece, leek 2 piece, zucchini 1 piece optional, celery 2 piece optional, water 1300 ml, olive_oil 3 tbsp, salt, black_pepper]
  en: |
    Soupe de légumes (blended vegetable soup)
    Soften the sliced leeks and celery in the oil over medium heat for 6 minutes.
    Add the carrots, potatoes and zucchini in chunks, the water and salt. Cover and simmer for 25 minutes, until very soft.
    Blend as smooth as you like and add pepper.
  fr: |
    Soupe de légumes moulinée
    Faites suer poireaux et céleri émincés dans l’huile 6 minutes à feu moyen.
    Ajoutez carottes, pommes de terre et courgette en morceaux, l’eau et du sel. Mijotez 25 minutes à couvert.
    Moulinez et poivrez.
  es: |
    Puré de verduras
    Pocha el puerro y el apio en rodajas en el aceite 6 minutos a fuego medio.
    Añade zanahoria, patata y calabacín troceados, el agua y sal. Cuece tapado 25 minutos.
    Tritura y pon pimienta.
  ja: |
    フランスの野菜ポタージュ
    薄切りのリーキとセロリを油で中火で6分炒める。
    切ったにんじん、じゃがいも、ズッキーニ、水、塩を加え、ふたをして25分煮る。
    好みのなめらかさに撹拌し、こしょうをふる。
  ko: |
    프랑스식 채소 수프
    썬 리크와 셀러리를 기름에 중불로 6분 볶는다.
    토막 낸 당근, 감자, 애호박과 물, 소금을 넣고 덮어 25분 끓인다.
    원하는 만큼 갈고 후추를 뿌린다.
  zh: |
    法式家常蔬菜浓汤
    韭葱和芹菜切片，用油中火炒6分钟。
    加胡萝卜、土豆、西葫芦块及水和盐，加盖煮25分钟至软烂。
    打成浓汤，撒胡椒。
green-vegetable-soup:
  category: soup
  cuisine: british
  slots: [lunch, dinner]
  moods: [light]
  servings: 2
  minutes: 25
  colour: green
  ingredients: [broccoli 300 g, spinach 120 g, zucchini 1 piece, onion 1 piece, yogurt 100 g optional, water 650 ml, olive_oil 2 tbsp, salt, black_pepper]
  en: |
    Broccoli, zucchini and spinach soup
    Soften the chopped onion and zucchini in the oil over medium heat for 6 minutes.
    Add the chopped broccoli, stalk too, with the water and salt. Simmer for 8 minutes, then add the spinach for 1 minute.
    Blend, add pepper and swirl in the yogurt.
  fr: |
    Velouté vert brocoli, courgette et épinards
    Faites fondre oignon et courgette en dés dans l’huile 6 minutes à feu moyen.
    Ajoutez le brocoli coupé, tige comprise, l’eau et du sel. Mijotez 8 minutes, puis 1 minute avec les épinards.
    Mixez, poivrez et marbrez de yaourt.
  es: |
    Crema verde de brócoli, calabacín y espinacas
    Pocha la cebolla y el calabacín picados en el aceite 6 minutos a fuego medio.
    Añade el brócoli troceado con su tallo, el agua y sal. Cuece 8 minutos y 1 más con las espinacas.
    Tritura y termina con pimienta y el yogur.
  ja: |
    緑の野菜のポタージュ
    刻んだ玉ねぎとズッキーニを油で中火で6分炒める。
    茎ごと切ったブロッコリー、水、塩を加えて8分、ほうれん草を加えて1分煮る。
    撹拌してこしょうをふり、ヨーグルトを回しかける。
  ko: |
    초록 채소 수프
    다진 양파와 애호박을 기름에 중불로 6분 볶는다.
    줄기째 썬 브로콜리, 물, 소금을 넣고 8분, 시금치를 넣고 1분 끓인다.
    갈아서 후추를 뿌리고 요거트를 두른다.
  zh: |
    西兰花西葫芦菠菜浓汤
    洋葱和西葫芦切丁，用油中火炒6分钟。
    加连梗切块的西兰花、水和盐煮8分钟，下菠菜再煮1分钟。
    打细，撒胡椒，淋酸奶。
luosong-tang:
  category: soup
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [comforting, light]
  servings: 2
  minutes: 45
  colour: red
  ingredients: [tomato 3 piece, cabbage 250 g, potato 2 piece, carrot 1 piece, onion 1 piece optional, sausage 2 piece optional, water 800 ml, cooking_oil 1.5 tbsp, salt, black_pepper]
  en: |
    Luosong tang (Shanghai tomato and cabbage soup)
    Fry the diced onion, carrot and sliced sausages in the oil over medium heat for 5 minutes.
    Chop and add the tomatoes and cook for 6 minutes, until pulpy.
    Add the diced potatoes, torn cabbage and water. Simmer for 25 minutes, until everything is soft and cooked through, and season.
  fr: |
    Luosong tang (soupe de Shanghai au chou)
    Faites revenir oignon et carotte en dés et saucisses en rondelles dans l’huile 5 minutes à feu moyen.
    Ajoutez les tomates concassées et laissez fondre 6 minutes.
    Ajoutez pommes de terre en dés, chou et eau. Mijotez 25 minutes et assaisonnez.
  es: |
    Luosong tang (sopa de col y tomate de Shanghái)
    Rehoga cebolla y zanahoria en dados y las salchichas en rodajas en el aceite 5 minutos a fuego medio.
    Añade el tomate picado y sofríe 6 minutos.
    Echa la patata en dados, la col y el agua. Cuece 25 minutos y salpimienta.
  ja: |
    羅宋湯（上海風トマトスープ）
    角切りの玉ねぎとにんじん、輪切りのソーセージを油で中火で5分炒める。
    刻んだトマトを加え、6分煮崩す。
    角切りのじゃがいも、ちぎったキャベツ、水を加えて25分煮て、塩こしょうする。
  ko: |
    뤄쑹탕 (상하이식 토마토 양배추 수프)
    깍둑 썬 양파, 당근과 썬 소시지를 기름에 중불로 5분 볶는다.
    다진 토마토를 넣고 6분 뭉근히 볶는다.
    썬 감자, 양배추, 물을 넣고 25분 끓여 간한다.
  zh: |
    上海罗宋汤
    洋葱丁、胡萝卜丁和香肠片用油中火炒5分钟。
    加番茄块炒6分钟至出沙。
    加土豆丁、卷心菜和水，煮25分钟至软烂，调味。
caldo-de-pollo:
  category: soup
  cuisine: mexican
  slots: [lunch, dinner]
  moods: [comforting, light]
  servings: 2
  minutes: 50
  colour: golden
  ingredients: [chicken 320 g, carrot 2 piece, zucchini 1 piece, onion 1 piece, corn 150 g optional, lime 1 piece optional, water 1100 ml, salt, black_pepper]
  en: |
    Caldo de pollo (chicken and vegetable soup)
    Simmer the chicken pieces and quartered onion in the salted water for 20 minutes, skimming.
    Add the carrots in chunks and the corn for 10 minutes, then the zucchini for 8 minutes, until tender and the chicken is past 74°C.
    Season and squeeze in the lime at the table.
  fr: |
    Caldo de pollo (bouillon de poulet mexicain)
    Mijotez morceaux de poulet et oignon en quartiers 20 minutes dans l’eau salée, en écumant.
    Ajoutez carottes en tronçons et maïs 10 minutes, puis la courgette 8 minutes (poulet à 74°C).
    Assaisonnez et pressez le citron vert à table.
  es: |
    Caldo de pollo con verduras
    Cuece el pollo troceado y la cebolla en cuartos 20 minutos en el agua con sal, espumando.
    Añade la zanahoria en trozos y el maíz 10 minutos, y luego el calabacín 8 minutos (pollo a 74°C).
    Salpimienta y exprime la lima en la mesa.
  ja: |
    メキシコ風鶏と野菜のスープ
    切った鶏肉と四つ割りの玉ねぎを塩水で、あくを取りながら20分煮る。
    乱切りのにんじんととうもろこしを加えて10分、ズッキーニを加えて8分煮る（鶏肉は74°C以上）。
    塩こしょうし、食卓でライムを搾る。
  ko: |
    멕시코식 닭고기 채소 수프
    토막 낸 닭과 양파를 소금물에 거품을 걷으며 20분 끓인다.
    썬 당근과 옥수수를 넣고 10분, 애호박을 넣고 8분 끓인다(닭 74°C 이상).
    간하고 먹을 때 라임을 짠다.
  zh: |
    墨西哥蔬菜鸡汤
    鸡块和洋葱块用盐水煮20分钟，撇去浮沫。
    加胡萝卜块和玉米煮10分钟，再加西葫芦煮8分钟（鸡肉达74°C）。
    调味，吃时挤青柠汁。
sukiyaki:
  category: stew
  cuisine: japanese
  slots: [dinner]
  moods: [comforting]
  servings: 2
  minutes: 25
  colour: brown
  loved: true
  ingredients: [sliced_beef 250 g, tofu 250 g, napa_cabbage 250 g, mushroom 120 g, chrysanthemum_greens 100 g optional, soy_sauce 4 tbsp, sugar 2.5 tbsp, water 200 ml, cooking_oil 1 tsp]
  en: |
    Sukiyaki
    Sear the beef in the oiled pot over medium-high heat for 1 minute and add the sugar, soy sauce and water.
    Push it aside, arrange the cubed tofu, chopped cabbage and mushrooms alongside and simmer for 8 minutes, until tender with no pink in the meat.
    Add the greens for 1 minute and eat from the pot.
  fr: |
    Sukiyaki de bœuf
    Saisissez le bœuf 1 minute dans la cocotte huilée, puis ajoutez sucre, sauce soja et eau.
    Rangez à côté tofu en cubes, chou coupé et champignons ; mijotez 8 minutes, jusqu’à cuisson complète.
    Ajoutez le shungiku 1 minute et servez dans la cocotte.
  es: |
    Sukiyaki de ternera
    Marca la carne 1 minuto en la cazuela engrasada y añade azúcar, soja y agua.
    Coloca al lado el tofu en dados, la col troceada y las setas y cuece 8 minutos, hasta que todo esté hecho.
    Añade las hojas 1 minuto y come de la cazuela.
  ja: |
    すき焼き
    油をひいた鍋で牛肉を1分焼き、砂糖、しょうゆ、水を加える。
    肉を寄せ、切った豆腐、白菜、きのこを並べて8分煮て火を通す。
    春菊を加えて1分煮て、鍋から取り分ける。
  ko: |
    스키야키
    기름 두른 냄비에 소고기를 1분 굽고 설탕, 간장, 물을 넣는다.
    고기를 밀어 두고 썬 두부, 배추, 버섯을 담아 8분 끓여 완전히 익힌다.
    쑥갓을 넣어 1분 끓이고 덜어 먹는다.
  zh: |
    寿喜烧
    锅抹油，煎牛肉1分钟，加糖、酱油和水。
    肉拨到一边，码入豆腐、白菜和菌菇，煮8分钟至熟透。
    下茼蒿煮1分钟，围锅而食。
mizutaki:
  category: soup
  cuisine: japanese
  slots: [dinner]
  moods: [comforting, light]
  servings: 2
  minutes: 40
  colour: white
  ingredients: [chicken 350 g, napa_cabbage 350 g, mushroom 150 g, ponzu 4 tbsp, tofu 200 g optional, spring_onion 4 piece optional, water 900 ml, salt]
  en: |
    Mizutaki (chicken and vegetable hotpot)
    Simmer the chicken pieces in the lightly salted water for 20 minutes, skimming, to 74°C.
    Add the chopped cabbage, mushrooms, sliced spring onions and cubed tofu and simmer for 8 minutes, until tender.
    Eat from the pot with the ponzu, then drink the broth.
  fr: |
    Mizutaki (marmite de poulet aux légumes)
    Mijotez les morceaux de poulet 20 minutes dans l’eau peu salée, en écumant, jusqu’à 74°C.
    Ajoutez chou, champignons, ciboules et tofu coupés ; mijotez 8 minutes.
    Dégustez avec le ponzu, puis buvez le bouillon.
  es: |
    Mizutaki (cazuela de pollo y verduras)
    Cuece el pollo troceado 20 minutos en el agua con poca sal, espumando, hasta 74°C.
    Añade col, setas, cebolleta y tofu troceados y cuece 8 minutos.
    Come mojando en el ponzu y bebe luego el caldo.
  ja: |
    鶏の水炊き
    ぶつ切りの鶏肉を水と塩少々で、あくを取りながら20分、74°Cまで煮る。
    切った白菜、きのこ、ねぎ、豆腐を加えて8分煮る。
    ポン酢で食べ、スープも味わう。
  ko: |
    미즈타키 (닭고기 채소 전골)
    토막 낸 닭을 소금 약간 넣은 물에 거품을 걷으며 20분, 74°C까지 끓인다.
    썬 배추, 버섯, 대파, 두부를 넣고 8분 끓인다.
    폰즈에 찍어 먹고 국물을 마신다.
  zh: |
    日式鸡肉水炊锅
    鸡块入淡盐水，撇沫煮20分钟至74°C。
    加切好的白菜、菌菇、大葱和豆腐煮8分钟。
    蘸橙醋吃，最后喝汤。
beoseot-jeongol:
  category: soup
  cuisine: korean
  slots: [dinner]
  moods: [comforting, light]
  servings: 2
  minutes: 25
  colour: brown
  ingredients: [mushroom 350 g, tofu 300 g, zucchini 1 piece, soy_sauce 2.5 tbsp, onion 1 piece optional, minari 60 g optional, water 650 ml, salt]
  en: |
    Beoseot jeongol (mushroom and tofu hotpot)
    Slice the mushrooms, tofu, zucchini and onion and arrange in a ring in a wide pot.
    Add the water and soy sauce, bring to the boil and simmer for 12 minutes, until tender.
    Salt to taste, lay on the minari and cook for 1 minute.
  fr: |
    Beoseot jeongol (marmite de champignons)
    Tranchez champignons, tofu, courgette et oignon et rangez-les en couronne dans une sauteuse.
    Ajoutez eau et sauce soja ; mijotez 12 minutes.
    Salez, ajoutez le minari et cuisez 1 minute.
  es: |
    Beoseot jeongol (cazuela de setas y tofu)
    Lamina setas, tofu, calabacín y cebolla y colócalos en corona en una cazuela.
    Añade el agua y la soja y cuece 12 minutos.
    Sala, pon el minari y cuece 1 minuto.
  ja: |
    韓国風きのこ鍋
    きのこ、豆腐、ズッキーニ、玉ねぎを切り、浅い鍋に丸く並べる。
    水としょうゆを加え、煮立ててから12分煮る。
    塩で調え、せりをのせて1分煮る。
  ko: |
    버섯 두부전골
    버섯, 두부, 애호박, 양파를 썰어 전골냄비에 돌려 담는다.
    물과 간장을 붓고 끓어오르면 12분 끓인다.
    소금으로 간하고 미나리를 올려 1분 끓인다.
  zh: |
    韩式菌菇豆腐锅
    菌菇、豆腐、西葫芦和洋葱切片，在浅锅中码成一圈。
    加水和酱油，煮开后再煮12分钟。
    加盐，放水芹煮1分钟。
yasai-itame:
  category: stir_fry
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [quick, light]
  servings: 2
  minutes: 15
  colour: golden
  ingredients: [cabbage 250 g, pork 200 g, carrot 1 piece, bean_sprouts 150 g optional, bell_pepper 1 piece optional, soy_sauce 1.5 tbsp, cooking_oil 1.5 tbsp, salt, black_pepper]
  en: |
    Yasai itame (pork and vegetable stir-fry)
    Fry the thinly sliced, seasoned pork in the oil over high heat for 3 minutes, until no pink is left.
    Add the thinly sliced carrot and pepper for 2 minutes, then the torn cabbage and bean sprouts for 3 minutes.
    Pour the soy sauce round the edge of the pan and toss.
  fr: |
    Yasai itame (sauté de porc aux légumes)
    Sautez le porc émincé et assaisonné dans l’huile 3 minutes à feu vif, jusqu’à cuisson complète.
    Ajoutez carotte et poivron émincés 2 minutes, puis chou et pousses 3 minutes.
    Versez la sauce soja sur les bords et mêlez.
  es: |
    Yasai itame (salteado de cerdo y verduras)
    Saltea el cerdo en láminas salpimentado en el aceite 3 minutos a fuego fuerte, hasta que no quede rosado.
    Añade zanahoria y pimiento finos 2 minutos, y luego la col y los brotes 3 minutos.
    Vierte la soja por el borde y mezcla.
  ja: |
    肉野菜炒め
    薄切りの豚肉に塩こしょうし、油で強火で3分炒めて火を通す。
    薄切りのにんじんとピーマンを加えて2分、キャベツともやしを加えて3分炒める。
    鍋肌からしょうゆを回し入れる。
  ko: |
    일본식 돼지고기 채소볶음
    얇게 썰어 간한 고기를 기름에 센 불로 3분 볶아 완전히 익힌다.
    얇게 썬 당근과 피망을 넣고 2분, 양배추와 숙주를 넣고 3분 볶는다.
    팬 가장자리에 간장을 둘러 섞는다.
  zh: |
    日式猪肉炒杂蔬
    猪肉片调味，用油大火炒3分钟至熟透。
    加胡萝卜片和青椒炒2分钟，再加卷心菜和豆芽炒3分钟。
    沿锅边淋酱油炒匀。
mixed-vegetable-stir-fry:
  category: stir_fry
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [quick, light]
  servings: 2
  minutes: 20
  colour: green
  ingredients: [broccoli 250 g, bell_pepper 1 piece, mushroom 200 g, carrot 1 piece optional, cooked_rice 320 g optional, soy_sauce 2 tbsp, cooking_oil 2 tbsp]
  en: |
    Mixed vegetable stir-fry
    Brown the sliced mushrooms in the oil over high heat for 3 minutes.
    Add small broccoli florets, the thinly sliced carrot and a splash of water and cover for 3 minutes.
    Add the pepper in strips and the soy sauce and toss for 2 minutes. Serve over the steaming hot rice.
  fr: |
    Wok de légumes variés
    Dorez les champignons émincés dans l’huile 3 minutes à feu vif.
    Ajoutez fleurettes de brocoli, carotte émincée et un peu d’eau ; couvrez 3 minutes.
    Sautez 2 minutes avec le poivron en lanières et la sauce soja. Servez sur le riz bien chaud.
  es: |
    Wok de verduras variadas
    Dora las setas laminadas en el aceite 3 minutos a fuego fuerte.
    Añade el brócoli en ramitos, la zanahoria fina y un poco de agua y tapa 3 minutos.
    Saltea 2 minutos con el pimiento en tiras y la soja. Sirve sobre el arroz bien caliente.
  ja: |
    彩り野菜の中華炒め
    薄切りのきのこを油で強火で3分炒める。
    小房のブロッコリー、薄切りのにんじん、水少々を加え、ふたをして3分蒸す。
    細切りのパプリカとしょうゆを加えて2分炒め、熱々のご飯にのせる。
  ko: |
    모둠 채소볶음
    썬 버섯을 기름에 센 불로 3분 볶는다.
    작게 썬 브로콜리, 얇게 썬 당근, 물 약간을 넣고 3분 덮어 둔다.
    채 썬 파프리카와 간장을 넣어 2분 볶고 뜨거운 밥에 얹는다.
  zh: |
    素炒什锦
    蘑菇片用油大火炒3分钟。
    加小朵西兰花、胡萝卜片和少许水，加盖焖3分钟。
    加甜椒条和酱油炒2分钟，盖在热米饭上。
gemista:
  category: bake
  cuisine: greek
  slots: [lunch, dinner]
  moods: [comforting, light]
  servings: 2
  minutes: 95
  colour: red
  ingredients: [tomato 4 piece, bell_pepper 2 piece, rice 100 g, onion 1 piece, zucchini 1 piece optional, mint 3 sprig optional, water 250 ml, olive_oil 3 tbsp, salt, black_pepper]
  en: |
    Gemista (Greek rice-stuffed tomatoes and peppers)
    Cut lids from the tomatoes and peppers. Seed the peppers, and scoop out and chop the tomato pulp.
    Soften the grated onion and zucchini in half the oil over medium heat for 6 minutes. Add the pulp, rice, chopped mint and half the water, season and simmer for 5 minutes.
    Fill the shells loosely, put on the lids and stand in a dish with the remaining oil and water. Bake at 190°C for 45 minutes covered and 20 minutes uncovered, until the rice is soft.
  fr: |
    Gemista (tomates et poivrons farcis au riz)
    Coupez un chapeau aux tomates et aux poivrons. Épépinez les poivrons, évidez les tomates et hachez leur pulpe.
    Faites fondre oignon et courgette râpés 6 minutes dans la moitié de l’huile. Ajoutez pulpe, riz, menthe ciselée et la moitié de l’eau, assaisonnez et mijotez 5 minutes.
    Farcissez sans tasser, remettez les chapeaux et rangez dans un plat avec le reste d’huile et d’eau. Cuisez à 190°C, 45 minutes à couvert puis 20 minutes à découvert, jusqu’à ce que le riz soit tendre.
  es: |
    Gemista (tomates y pimientos rellenos de arroz)
    Corta una tapa a tomates y pimientos. Despepita los pimientos, vacía los tomates y pica su pulpa.
    Pocha la cebolla y el calabacín rallados 6 minutos en la mitad del aceite. Añade pulpa, arroz, menta picada y la mitad del agua, salpimienta y cuece 5 minutos.
    Rellena sin apretar, pon las tapas y colócalos en una fuente con el resto del aceite y del agua. Hornea a 190°C, 45 minutos cubierto y 20 minutos descubierto, hasta que el arroz esté tierno.
  ja: |
    ゲミスタ（トマトとパプリカの米詰め焼き）
    トマトとパプリカの上部をふた用に切る。パプリカは種を除き、トマトは果肉をくり抜いて刻む。
    おろした玉ねぎとズッキーニを油の半量で中火で6分炒める。果肉、米、刻んだミント、水の半量、塩こしょうを加えて5分煮る。
    ゆるく詰めてふたをのせ、残りの油と水を入れた耐熱皿に並べる。190°Cで覆って45分、覆いを外して20分、米がやわらかくなるまで焼く。
  ko: |
    게미스타 (쌀을 채운 토마토 파프리카 구이)
    토마토와 파프리카의 윗부분을 뚜껑용으로 자른다. 파프리카는 씨를 빼고 토마토는 속을 파내 다진다.
    간 양파와 애호박을 기름 절반에 중불로 6분 볶는다. 토마토 속, 쌀, 다진 민트, 물 절반, 소금, 후추를 넣고 5분 끓인다.
    속을 헐겁게 채워 뚜껑을 얹고 남은 기름, 물과 오븐 그릇에 담는다. 190°C에서 덮어 45분, 열고 20분, 쌀이 익게 굽는다.
  zh: |
    希腊米饭酿番茄彩椒
    番茄和彩椒切下顶盖。彩椒去籽，番茄挖出果肉切碎。
    洋葱和西葫芦擦碎，用一半油中火炒6分钟。加番茄肉、大米、薄荷碎、一半水、盐和胡椒，煮5分钟。
    松松地填入馅料，放回顶盖，与余下的油和水放入烤盘。以190°C加盖烤45分钟，揭盖再烤20分钟至米软。
salmon-and-spring-vegetable-traybake:
  category: roast
  cuisine: international
  slots: [dinner]
  moods: [light]
  servings: 2
  minutes: 25
  colour: pink
  ingredients: [salmon 280 g, asparagus 250 g, tomato 2 piece, zucchini 1 piece optional, lemon 0.5 piece optional, olive_oil 1.5 tbsp, salt, black_pepper]
  en: |
    Salmon, asparagus and tomato traybake
    Toss the trimmed asparagus, tomato wedges and sliced zucchini with the oil and salt and roast at 210°C for 6 minutes.
    Add the seasoned salmon and roast for 12 minutes, until it flakes (63°C).
    Squeeze over the lemon and spoon on the juices.
  fr: |
    Saumon, asperges et tomates au four
    Huilez et salez asperges parées, tomates en quartiers et courgette en rondelles ; enfournez 6 minutes à 210°C.
    Ajoutez le saumon assaisonné et cuisez 12 minutes (63°C).
    Citronnez et arrosez du jus de cuisson.
  es: |
    Salmón al horno con espárragos y tomate
    Aliña con aceite y sal los espárragos limpios, el tomate en gajos y el calabacín en rodajas; asa 6 minutos a 210°C.
    Añade el salmón salpimentado y asa 12 minutos (63°C).
    Exprime el limón y riega con los jugos.
  ja: |
    鮭とアスパラ、トマトのオーブン焼き
    根元を落としたアスパラ、切ったトマトとズッキーニに油と塩をからめ、210°Cで6分焼く。
    塩こしょうした鮭を加え、12分焼く（63°C）。
    レモンを搾り、焼き汁をかける。
  ko: |
    연어 아스파라거스 토마토 오븐구이
    손질한 아스파라거스, 썬 토마토와 애호박을 기름, 소금에 버무려 210°C에서 6분 굽는다.
    간한 연어를 올려 12분 굽는다(63°C).
    레몬을 짜고 구운 즙을 끼얹는다.
  zh: |
    芦笋番茄烤三文鱼
    芦笋去老根，与番茄瓣、西葫芦片拌油和盐，210°C烤6分钟。
    放上调味的三文鱼烤12分钟（63°C）。
    挤柠檬汁，浇上烤汁。
winter-vegetable-and-sausage-traybake:
  category: roast
  cuisine: british
  slots: [dinner]
  moods: [comforting]
  servings: 2
  minutes: 50
  colour: brown
  ingredients: [brussels_sprouts 250 g, carrot 2 piece, sausage 4 piece, parsnip 1 piece optional, apple 1 piece optional, olive_oil 1 tbsp, salt, black_pepper]
  en: |
    Sausage, sprout and root traybake
    Toss the carrots and parsnip in batons with the oil, salt and pepper and roast with the sausages at 200°C for 15 minutes.
    Add the halved Brussels sprouts and the apple in wedges and turn in the fat.
    Roast for 22 minutes, until browned and the sausages reach 74°C.
  fr: |
    Saucisses rôties aux légumes d’hiver
    Huilez et assaisonnez carottes et panais en bâtons ; enfournez avec les saucisses 15 minutes à 200°C.
    Ajoutez les choux de Bruxelles coupés en deux et la pomme en quartiers ; mêlez.
    Poursuivez 22 minutes, jusqu’à 74°C à cœur.
  es: |
    Salchichas al horno con verduras de invierno
    Aliña zanahoria y chirivía en bastones con aceite, sal y pimienta y asa con las salchichas 15 minutos a 200°C.
    Añade las coles de Bruselas en mitades y la manzana en gajos y remueve.
    Asa 22 minutos, hasta que las salchichas lleguen a 74°C.
  ja: |
    ソーセージと冬野菜のロースト
    棒状に切ったにんじんとパースニップに油と塩こしょうをからめ、ソーセージと200°Cで15分焼く。
    半分に切った芽キャベツとくし形のりんごを加えて混ぜる。
    ソーセージが74°Cになるまで22分焼く。
  ko: |
    소시지 겨울 채소 오븐구이
    길게 썬 당근과 파스닙을 기름, 소금, 후추에 버무려 소시지와 200°C에서 15분 굽는다.
    반 가른 방울양배추와 조각낸 사과를 넣고 뒤적인다.
    소시지가 74°C가 되도록 22분 굽는다.
  zh: |
    冬蔬烤香肠
    胡萝卜和欧防风切条，拌油、盐和胡椒，与香肠200°C烤15分钟。
    加对半切的抱子甘蓝和苹果瓣，翻匀。
    再烤22分钟，至香肠中心74°C。
garden-frittata:
  category: eggs
  cuisine: italian
  slots: [breakfast, lunch, dinner]
  moods: [light]
  servings: 2
  minutes: 25
  colour: golden
  ingredients: [egg 6 piece, spinach 100 g, mushroom 150 g, bell_pepper 1 piece optional, tomato 1 piece optional, olive_oil 1.5 tbsp, salt, black_pepper]
  en: |
    Garden frittata
    Fry the sliced mushrooms and pepper in the oil in an ovenproof pan over medium-high heat for 6 minutes, then wilt in the spinach.
    Pour in the beaten, seasoned eggs, top with the sliced tomato and cook over low heat for 6 minutes.
    Finish under a hot grill for 4 minutes, until set in the middle.
  fr: |
    Frittata du jardin
    Sautez champignons et poivron émincés dans l’huile 6 minutes, dans une poêle allant au four, puis faites-y tomber les épinards.
    Versez les œufs battus et assaisonnés, posez la tomate en rondelles et cuisez 6 minutes à feu doux.
    Terminez 4 minutes sous le gril, jusqu’à ce que le centre soit pris.
  es: |
    Frittata de la huerta
    Saltea setas y pimiento laminados en el aceite 6 minutos, en una sartén apta para horno, y rehoga las espinacas.
    Vierte el huevo batido y salpimentado, pon el tomate en rodajas y cuaja 6 minutos a fuego suave.
    Gratina 4 minutos, hasta que cuaje el centro.
  ja: |
    野菜たっぷりフリッタータ
    オーブン対応のフライパンで薄切りのきのことパプリカを油で6分炒め、ほうれん草を加える。
    塩こしょうした溶き卵を流し、輪切りのトマトをのせて弱火で6分焼く。
    グリルで4分、中心が固まるまで焼く。
  ko: |
    채소 듬뿍 프리타타
    오븐용 팬에 썬 버섯과 파프리카를 기름으로 6분 볶고 시금치를 넣어 숨을 죽인다.
    간한 달걀물을 붓고 썬 토마토를 올려 약불로 6분 익힌다.
    그릴에서 4분, 가운데까지 굳힌다.
  zh: |
    田园意式烘蛋
    用可进烤箱的锅，以油炒蘑菇片和甜椒6分钟，下菠菜炒软。
    倒入调味的蛋液，铺番茄片，小火煎6分钟。
    上火烤4分钟至中心凝固。
