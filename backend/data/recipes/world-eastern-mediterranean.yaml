greek-salad:
  category: salad
  cuisine: greek
  slots: [lunch]
  moods: [quick, light]
  servings: 2
  minutes: 10
  colour: red
  loved: true
  ingredients: [tomato 3 piece, cucumber 1 piece, feta 150 g, olive 60 g, red_onion 0.5 piece optional, oregano 1 tsp optional, olive_oil 2 tbsp, salt]
  en: |
    Greek salad
    Cut the tomatoes and cucumber into large pieces and slice the onion thinly.
    Toss with the olives, half the oil and a little salt.
    Lay the feta on top and finish with the oregano and remaining oil.
  fr: |
    Salade grecque
    Coupez tomates et concombre en gros morceaux et émincez l’oignon.
    Mêlez aux olives, à la moitié de l’huile et à un peu de sel.
    Posez la feta dessus, avec l’origan et le reste d’huile.
  es: |
    Ensalada griega
    Corta tomates y pepino en trozos grandes y la cebolla muy fina.
    Mezcla con las aceitunas, la mitad del aceite y algo de sal.
    Pon el feta encima, con el orégano y el resto del aceite.
  ja: |
    ギリシャ風サラダ
    トマトときゅうりは大きめに、玉ねぎは薄く切る。
    オリーブ、油の半量、塩少々であえる。
    フェタをのせ、オレガノと残りの油をかける。
  ko: |
    그리스 샐러드
    토마토와 오이는 큼직하게, 양파는 얇게 썬다.
    올리브, 기름 절반, 소금 약간과 버무린다.
    페타를 올리고 오레가노와 남은 기름을 뿌린다.
  zh: |
    希腊沙拉
    番茄和黄瓜切大块，洋葱切细丝。
    加橄榄、一半油和少许盐拌匀。
    放上菲达奶酪，撒牛至，淋余油。
pork-souvlaki:
  category: grill
  cuisine: greek
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 35
  colour: brown
  ingredients: [pork 320 g, pita 2 piece, tzatziki 120 g, tomato 1 piece, lemon 0.5 piece, oregano 2 tsp, olive_oil 1 tbsp, salt]
  en: |
    Pork souvlaki with pita
    Cube the pork and marinate it in the lemon juice, oil, oregano and salt for 15 minutes.
    Skewer and grill over high heat for 10 minutes, turning, to 63°C, then rest for 3 minutes.
    Serve in the warmed pitas with the tzatziki and sliced tomato.
  fr: |
    Souvlakis de porc en pita
    Faites mariner le porc en cubes 15 minutes avec jus de citron, huile, origan et sel.
    Embrochez et grillez 10 minutes à feu vif en tournant, jusqu’à 63°C, puis laissez reposer 3 minutes.
    Servez dans les pitas chaudes avec le tzatziki et la tomate.
  es: |
    Souvlaki de cerdo con pita
    Marina el cerdo en dados 15 minutos con zumo de limón, aceite, orégano y sal.
    Ensártalo y ásalo 10 minutos a fuego fuerte, girando, hasta 63°C; deja reposar 3 minutos.
    Sirve en las pitas calientes con el tzatziki y el tomate.
  ja: |
    豚肉のスブラキ
    角切りの豚肉をレモン汁、油、オレガノ、塩に15分漬ける。
    串に刺し、返しながら強火で10分、63°Cまで焼いて3分休ませる。
    温めたピタにザジキ、トマトとはさむ。
  ko: |
    돼지고기 수블라키
    깍둑 썬 돼지고기를 레몬즙, 기름, 오레가노, 소금에 15분 재운다.
    꼬치에 꿰어 센 불에 돌려 가며 10분, 63°C가 되게 굽고 3분 둔다.
    데운 피타에 차지키, 토마토와 함께 싼다.
  zh: |
    希腊烤猪肉串配皮塔饼
    猪肉切块，用柠檬汁、油、牛至和盐腌15分钟。
    穿串，大火翻烤10分钟至63°C，静置3分钟。
    与酸奶黄瓜酱、番茄片一起包入热皮塔饼。
spanakopita:
  category: pie
  cuisine: greek
  slots: [lunch, dinner]
  moods: [comforting, adventurous]
  servings: 4
  minutes: 60
  colour: green
  ingredients: [spinach 600 g, feta 200 g, filo_pastry 220 g, egg 2 piece, dill 3 tbsp optional, olive_oil 5 tbsp, black_pepper]
  en: |
    Spanakopita (spinach and feta pie)
    Wilt the spinach over high heat for 3 minutes, squeeze dry, chop, and mix with the feta, eggs, dill and pepper.
    Line a dish with half the filo, oiling each sheet, add the filling and cover with the rest, oiled too.
    Score the top and bake at 180°C for 40 minutes, until golden and set.
  fr: |
    Spanakopita (tourte épinards-feta)
    Faites tomber les épinards 3 minutes, pressez, hachez et mêlez à la feta, aux œufs, à l’aneth et au poivre.
    Tapissez un plat de la moitié des feuilles de filo huilées, garnissez et couvrez du reste, huilé aussi.
    Incisez et cuisez 40 minutes à 180°C, jusqu’à ce que la farce soit prise.
  es: |
    Spanakopita (pastel de espinacas y feta)
    Saltea las espinacas 3 minutos, exprímelas, pícalas y mezcla con feta, huevos, eneldo y pimienta.
    Forra una fuente con la mitad de la filo, aceitando cada hoja, rellena y cubre igual con el resto.
    Marca las porciones y hornea 40 minutos a 180°C, hasta que cuaje y se dore.
  ja: |
    スパナコピタ（ほうれん草のパイ）
    ほうれん草を強火で3分炒めて絞り、刻んでフェタ、卵、ディル、こしょうと混ぜる。
    油を塗りながらフィロの半量を型に敷き、具を入れ、残りも同様に重ねる。
    切り目を入れ、180°Cで40分、中が固まるまで焼く。
  ko: |
    스파나코피타 (시금치 파이)
    시금치를 센 불에 3분 볶아 꼭 짜고 다져 페타, 달걀, 딜, 후추와 섞는다.
    필로 절반을 장마다 기름을 발라 깔고 소를 넣은 뒤 나머지도 같은 식으로 덮는다.
    칼집을 내고 180°C에서 속이 굳도록 40분 굽는다.
  zh: |
    希腊菠菜派
    菠菜大火炒3分钟，挤干切碎，拌入菲达奶酪、鸡蛋、莳萝和胡椒。
    一半酥皮逐张刷油铺入烤盘，放馅，再同样盖上其余酥皮。
    表面划口，以180°C烤40分钟至金黄凝固。
fasolakia:
  category: stew
  cuisine: greek
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 55
  colour: red
  ingredients: [green_beans 400 g, potato 2 piece, tomato 3 piece, onion 1 piece, water 200 ml, olive_oil 4 tbsp, salt, black_pepper]
  en: |
    Fasolakia (braised green beans and potatoes)
    Soften the chopped onion in the oil over medium heat for 6 minutes.
    Add the green beans, potatoes in wedges, grated tomatoes and water, and season.
    Cover and simmer for 40 minutes, until very soft and the sauce is thick.
  fr: |
    Fasolakia (haricots verts à la grecque)
    Faites fondre l’oignon haché 6 minutes dans l’huile.
    Ajoutez haricots, pommes de terre en quartiers, tomates râpées et eau, puis assaisonnez.
    Laissez mijoter 40 minutes à couvert, jusqu’à ce que tout soit fondant.
  es: |
    Fasolakia (judías verdes guisadas con patata)
    Pocha la cebolla picada 6 minutos en el aceite.
    Añade las judías, las patatas en gajos, el tomate rallado y el agua y salpimienta.
    Guisa tapado 40 minutos, hasta que todo esté muy tierno.
  ja: |
    いんげんとじゃがいものギリシャ風トマト煮
    刻んだ玉ねぎを油で中火で6分炒める。
    いんげん、くし形のじゃがいも、すりおろしたトマト、水、塩こしょうを加える。
    ふたをして40分、くたくたになるまで煮る。
  ko: |
    파솔라키아 (그린빈 감자 조림)
    다진 양파를 기름에 중불로 6분 볶는다.
    그린빈, 큼직하게 썬 감자, 간 토마토, 물, 소금, 후추를 넣는다.
    덮어서 아주 부드러워지게 40분 조린다.
  zh: |
    希腊番茄炖四季豆
    洋葱末用油中火炒6分钟。
    加四季豆、土豆块、番茄泥、水、盐和胡椒。
    加盖炖40分钟至软烂汁浓。
shrimp-saganaki:
  category: skillet
  cuisine: greek
  slots: [dinner]
  moods: [light, adventurous]
  servings: 2
  minutes: 25
  colour: red
  ingredients: [shrimp 280 g, canned_tomato 400 g, feta 90 g, garlic 2 clove, olive_oil 2 tbsp, black_pepper]
  en: |
    Shrimp saganaki with tomato and feta
    Fry the sliced garlic in the oil for 1 minute, add the tomatoes and pepper and simmer for 12 minutes.
    Push in the peeled shrimp and crumble the feta over.
    Cover and cook over medium heat for 5 minutes, until the shrimp are opaque.
  fr: |
    Crevettes saganaki
    Faites revenir l’ail émincé 1 minute dans l’huile, ajoutez tomates et poivre et réduisez 12 minutes.
    Enfoncez-y les crevettes décortiquées et émiettez la feta.
    Couvrez 5 minutes à feu moyen, jusqu’à ce qu’elles soient opaques.
  es: |
    Gambas saganaki con tomate y feta
    Sofríe el ajo laminado 1 minuto en el aceite, añade tomate y pimienta y reduce 12 minutos.
    Hunde las gambas peladas y desmenuza el feta encima.
    Tapa 5 minutos a fuego medio, hasta que estén opacas.
  ja: |
    えびのサガナキ（トマトとフェタ煮）
    薄切りのにんにくを油で1分炒め、トマトとこしょうを加えて12分煮る。
    むきえびを入れ、フェタを崩してのせる。
    ふたをして中火で5分、えびが中まで白くなるよう煮る。
  ko: |
    새우 사가나키
    편 썬 마늘을 기름에 1분 볶고 토마토와 후추를 넣어 12분 졸인다.
    깐 새우를 넣고 페타를 부숴 올린다.
    덮어서 중불로 5분, 새우가 불투명해지게 익힌다.
  zh: |
    希腊番茄奶酪虾
    蒜片用油炒1分钟，加番茄和胡椒熬12分钟。
    放入虾仁，撒上菲达奶酪碎。
    加盖中火煮5分钟至虾完全变色。
avgolemono:
  category: soup
  cuisine: greek
  slots: [lunch, dinner]
  moods: [light, comforting, adventurous]
  servings: 2
  minutes: 45
  colour: cream
  ingredients: [chicken 300 g, rice 80 g, egg 2 piece, lemon 1 piece, water 1100 ml, salt, black_pepper]
  en: |
    Avgolemono (chicken and lemon soup)
    Simmer the chicken in the salted water for 20 minutes, to 74°C, then lift out and shred. Cook the rice in the broth for 15 minutes.
    Whisk the eggs with the lemon juice and slowly whisk in a few ladles of hot broth.
    Pour back into the pot with the chicken and stir over low heat, without boiling, until it thickens and reaches 71°C. Add pepper.
  fr: |
    Avgolemono (soupe de poulet au citron)
    Pochez le poulet 20 minutes dans l’eau salée, jusqu’à 74°C, puis effilochez-le. Cuisez le riz 15 minutes dans le bouillon.
    Fouettez œufs et jus de citron, puis détendez peu à peu de bouillon chaud.
    Reversez avec le poulet et remuez à feu doux, sans bouillir, jusqu’à 71°C. Poivrez.
  es: |
    Avgolemono (sopa de pollo y limón)
    Cuece el pollo 20 minutos en el agua con sal, hasta 74°C, y desmenúzalo. Cuece el arroz 15 minutos en el caldo.
    Bate los huevos con el zumo de limón y añade poco a poco caldo caliente.
    Vierte en la olla con el pollo y remueve a fuego bajo, sin hervir, hasta 71°C. Pon pimienta.
  ja: |
    アヴゴレモノ（鶏肉とレモンのスープ）
    塩を加えた水で鶏肉を20分、74°Cまで煮て取り出し、裂く。煮汁で米を15分煮る。
    卵とレモン汁を混ぜ、熱い煮汁を少しずつ加える。
    鶏肉とともに鍋に戻し、沸かさず弱火で71°Cまで混ぜてこしょうをふる。
  ko: |
    아브골레모노 (레몬 닭고기 수프)
    닭을 소금 넣은 물에 20분, 74°C가 되게 삶아 건져 찢는다. 국물에 쌀을 15분 끓인다.
    달걀과 레몬즙을 풀고 뜨거운 국물을 조금씩 섞는다.
    닭과 함께 냄비에 붓고 끓지 않게 약불로 71°C까지 저은 뒤 후추를 뿌린다.
  zh: |
    希腊柠檬鸡汤
    鸡肉用盐水煮20分钟至74°C，捞出撕丝。大米下汤煮15分钟。
    鸡蛋加柠檬汁打匀，慢慢搅入几勺热汤。
    连同鸡丝倒回锅中，小火搅至变稠并达71°C，不要煮沸，撒胡椒。
lamb-kofte-with-bulgur:
  category: grill
  cuisine: turkish
  slots: [dinner]
  moods: [adventurous]
  servings: 2
  minutes: 30
  colour: brown
  ingredients: [ground_lamb 280 g, bulgur 110 g, onion 0.5 piece, cumin 2 tsp, yogurt 120 g, cucumber 0.5 piece optional, salt, black_pepper]
  en: |
    Lamb köfte with bulgur and yogurt
    Grate and squeeze the onion, knead it with the lamb, cumin, salt and pepper, and shape into small ovals.
    Boil the bulgur for 12 minutes and drain. Grill the köfte over medium-high heat for 4 minutes a side, to 71°C.
    Serve with the yogurt, mixed with the grated cucumber and salt.
  fr: |
    Köfte d’agneau, boulgour et yaourt
    Râpez et pressez l’oignon, pétrissez-le avec l’agneau, le cumin, sel et poivre et formez des boulettes plates.
    Cuisez le boulgour 12 minutes. Grillez les köfte 4 minutes par face, jusqu’à 71°C.
    Servez avec le yaourt salé, mêlé au concombre râpé.
  es: |
    Köfte de cordero con bulgur y yogur
    Ralla y exprime la cebolla, amásala con el cordero, comino, sal y pimienta y forma óvalos.
    Cuece el bulgur 12 minutos. Asa los köfte 4 minutos por lado, hasta 71°C.
    Sirve con el yogur mezclado con el pepino rallado y sal.
  ja: |
    ラムのキョフテ ブルグル添え
    玉ねぎをすりおろして絞り、ひき肉、クミン、塩こしょうと練って小判形にする。
    ブルグルを12分ゆでる。キョフテは片面4分ずつ71°Cまで焼く。
    おろしたきゅうりと塩を混ぜたヨーグルトを添える。
  ko: |
    양고기 쾨프테와 불구르
    양파를 갈아 짜서 양고기, 쿠민, 소금, 후추와 치대고 타원형으로 빚는다.
    불구르를 12분 삶는다. 쾨프테는 면마다 4분, 71°C가 되게 굽는다.
    간 오이와 소금을 섞은 요거트를 곁들인다.
  zh: |
    土耳其羊肉饼配碎麦
    洋葱擦泥挤干，与羊肉末、孜然、盐和胡椒揉匀，做成椭圆小饼。
    碎麦煮12分钟沥干。肉饼每面烤4分钟至71°C。
    酸奶拌黄瓜丝和盐，一同上桌。
imam-bayildi:
  category: bake
  cuisine: turkish
  slots: [lunch, dinner]
  moods: [adventurous]
  servings: 2
  minutes: 65
  colour: purple
  ingredients: [eggplant 2 piece, tomato 3 piece, onion 2 piece, garlic 3 clove, olive_oil 4 tbsp, salt]
  en: |
    İmam bayıldı (stuffed eggplant)
    Halve and score the eggplants, brush with half the oil, salt them and roast at 200°C for 25 minutes.
    Soften the sliced onions and garlic in the remaining oil for 12 minutes, add the cut-up tomatoes and salt, and cook for 5 minutes.
    Press hollows in the eggplants, fill them and bake, covered, for 25 minutes. Serve just warm.
  fr: |
    Imam bayildi (aubergines farcies)
    Fendez et incisez les aubergines, badigeonnez de la moitié de l’huile, salez et rôtissez 25 minutes à 200°C.
    Faites fondre oignons et ail 12 minutes dans le reste d’huile, puis 5 minutes avec les tomates coupées et du sel.
    Creusez les aubergines, farcissez et cuisez 25 minutes à couvert. Servez tiède.
  es: |
    Imam bayildi (berenjenas rellenas)
    Parte y marca las berenjenas, úntalas con la mitad del aceite, sala y asa 25 minutos a 200°C.
    Pocha cebolla y ajo 12 minutos en el resto del aceite, y 5 minutos más con el tomate picado y sal.
    Ahueca las berenjenas, rellénalas y hornea tapado 25 minutos. Sirve templado.
  ja: |
    イマム・バユルドゥ（なすの野菜詰め）
    なすを縦半分に切って切り目を入れ、油の半量と塩を塗り200°Cで25分焼く。
    薄切りの玉ねぎとにんにくを残りの油で12分炒め、刻んだトマトと塩を加えて5分煮る。
    なすをくぼませて詰め、覆って25分焼き、粗熱を取る。
  ko: |
    이맘 바이을드 (채소를 채운 가지)
    가지를 반 갈라 칼집을 내고 기름 절반과 소금을 발라 200°C에서 25분 굽는다.
    썬 양파와 마늘을 남은 기름에 12분 볶고 토마토와 소금을 넣어 5분 익힌다.
    가지를 눌러 속을 채우고 덮어 25분 구운 뒤 한 김 식힌다.
  zh: |
    土耳其酿茄子
    茄子对半切开划刀，刷一半油，撒盐，以200°C烤25分钟。
    洋葱丝和蒜片用余油炒12分钟，加番茄丁和盐煮5分钟。
    茄肉压出凹槽，填馅加盖烤25分钟，放温食用。
gozleme:
  category: wrap
  cuisine: turkish
  slots: [lunch]
  moods: [adventurous]
  servings: 2
  minutes: 40
  colour: golden
  ingredients: [flour 170 g, yogurt 140 g, spinach 120 g, feta 100 g, olive_oil 1 tbsp, salt]
  en: |
    Gözleme (spinach and feta flatbread)
    Knead the flour, yogurt and salt to a soft dough and rest it for 15 minutes.
    Roll into thin rounds, cover half of each with the chopped spinach and crumbled feta, then fold and seal.
    Brush with the oil and fry over medium heat for 4 minutes a side, until spotted brown and cooked through.
  fr: |
    Gözleme aux épinards et à la feta
    Pétrissez farine, yaourt et sel en pâte souple et laissez reposer 15 minutes.
    Abaissez en fins disques, garnissez à moitié d’épinards hachés et de feta, pliez et soudez.
    Huilez et cuisez à la poêle 4 minutes par face à feu moyen.
  es: |
    Gözleme de espinacas y feta
    Amasa la harina con el yogur y sal y deja reposar 15 minutos.
    Estira discos finos, cubre la mitad con espinacas picadas y feta, dobla y sella.
    Pinta con el aceite y cocina en sartén 4 minutos por lado a fuego medio.
  ja: |
    ほうれん草とフェタのギョズレメ
    小麦粉、ヨーグルト、塩をこね、15分休ませる。
    薄い円形にのばし、刻んだほうれん草とフェタをのせて半分に折り、閉じる。
    油を塗り、中火で片面4分ずつ焼く。
  ko: |
    시금치 페타 괴즐레메
    밀가루, 요거트, 소금을 반죽해 15분 둔다.
    얇고 둥글게 밀어 다진 시금치와 페타를 올리고 반 접어 붙인다.
    기름을 발라 중불에서 면마다 4분 굽는다.
  zh: |
    土耳其菠菜奶酪馅饼
    面粉、酸奶和盐揉成软面团，醒15分钟。
    擀成薄圆片，半边放菠菜碎和菲达奶酪，对折捏紧。
    刷油，中火每面烙4分钟至熟。
tabbouleh-with-chickpeas:
  category: salad
  cuisine: middle_eastern
  slots: [lunch]
  moods: [light]
  servings: 2
  minutes: 25
  colour: green
  ingredients: [parsley 80 g, bulgur 70 g, tomato 3 piece, chickpeas 200 g, lemon 1 piece, mint 3 sprig optional, olive_oil 3 tbsp, salt]
  en: |
    Tabbouleh with chickpeas
    Boil the bulgur for 10 minutes, rinse cold and drain well.
    Finely chop the parsley, mint and tomatoes.
    Toss everything with the chickpeas, lemon juice, oil and salt.
  fr: |
    Taboulé libanais aux pois chiches
    Cuisez le boulgour 10 minutes, rafraîchissez et égouttez.
    Hachez finement persil, menthe et tomates.
    Mélangez le tout avec pois chiches, jus de citron, huile et sel.
  es: |
    Tabulé con garbanzos
    Cuece el bulgur 10 minutos, enfríalo y escúrrelo.
    Pica fino el perejil, la menta y los tomates.
    Mezcla todo con los garbanzos, el zumo de limón, el aceite y sal.
  ja: |
    ひよこ豆入りタブーリ
    ブルグルを10分ゆで、冷水で洗って水気をきる。
    パセリ、ミント、トマトを細かく刻む。
    ひよこ豆、レモン汁、油、塩と全体をあえる。
  ko: |
    병아리콩 타불레
    불구르를 10분 삶아 찬물에 헹구고 물기를 뺀다.
    파슬리, 민트, 토마토를 잘게 다진다.
    병아리콩, 레몬즙, 기름, 소금과 모두 버무린다.
  zh: |
    鹰嘴豆塔布勒沙拉
    碎麦煮10分钟，过冷水沥干。
    欧芹、薄荷和番茄切细碎。
    加鹰嘴豆、柠檬汁、油和盐拌匀。
mujaddara:
  category: rice
  cuisine: middle_eastern
  slots: [lunch, dinner]
  moods: [comforting, adventurous]
  servings: 2
  minutes: 45
  colour: brown
  ingredients: [lentils 120 g, rice 90 g, onion 2 piece, cumin 1 tsp optional, water 600 ml, olive_oil 3 tbsp, salt]
  en: |
    Mujaddara (lentils and rice with onions)
    Simmer the lentils in the water, covered, for 15 minutes. Add the rice, cumin and salt and cook over low heat for 20 minutes, until absorbed.
    Meanwhile, fry the sliced onions in the oil over medium heat for 25 minutes, until deep brown.
    Fold half the onions and their oil through the rice and pile the rest on top.
  fr: |
    Moujaddara (lentilles et riz aux oignons)
    Cuisez les lentilles 15 minutes dans l’eau, à couvert. Ajoutez riz, cumin et sel et poursuivez 20 minutes à feu doux.
    Faites brunir les oignons émincés 25 minutes dans l’huile à feu moyen.
    Mêlez-en la moitié au riz avec leur huile et disposez le reste dessus.
  es: |
    Mujaddara (lentejas con arroz y cebolla)
    Cuece las lentejas tapadas 15 minutos en el agua. Añade arroz, comino y sal y sigue 20 minutos a fuego bajo.
    Fríe la cebolla en juliana 25 minutos en el aceite, hasta que esté bien tostada.
    Mezcla la mitad y su aceite con el arroz y pon el resto encima.
  ja: |
    ムジャッダラ（レンズ豆ご飯）
    レンズ豆を分量の水でふたをして15分煮る。米、クミン、塩を加えて弱火で20分炊く。
    薄切りの玉ねぎを油で中火で25分、濃いあめ色に炒める。
    半量を油ごと混ぜ込み、残りをのせる。
  ko: |
    무자다라 (렌틸콩 양파 밥)
    렌틸콩을 물에 넣고 덮어 15분 끓인다. 쌀, 쿠민, 소금을 넣고 약불로 20분 익힌다.
    채 썬 양파를 기름에 중불로 25분 진한 갈색이 나게 볶는다.
    절반은 기름째 밥에 섞고 나머지는 위에 올린다.
  zh: |
    中东焦洋葱小扁豆饭
    小扁豆加水，加盖煮15分钟，放大米、孜然和盐，小火焖20分钟。
    洋葱丝用油中火炒25分钟至深褐色。
    一半连油拌入饭中，其余铺在上面。
falafel-pita:
  category: sandwich
  cuisine: middle_eastern
  slots: [lunch, dinner]
  moods: [quick]
  servings: 2
  minutes: 15
  colour: brown
  ingredients: [falafel 180 g, pita 2 piece, hummus 100 g, tomato 2 piece, olive_oil 2 tsp, salt]
  en: |
    Falafel pita with hummus
    Fry the falafel in the oil over medium heat for 7 minutes, turning, until crisp and hot through.
    Chop and salt the tomatoes, and warm and split the pitas.
    Spread the hummus inside and fill with the falafel and tomatoes.
  fr: |
    Pita aux falafels et au houmous
    Dorez les falafels 7 minutes dans l’huile à feu moyen en les tournant.
    Coupez et salez les tomates ; chauffez et ouvrez les pitas.
    Tartinez de houmous et garnissez de falafels et de tomate.
  es: |
    Pita de falafel con hummus
    Dora el falafel 7 minutos en el aceite a fuego medio, girándolo.
    Pica y sala los tomates; calienta y abre las pitas.
    Úntalas con el hummus y rellena con falafel y tomate.
  ja: |
    ファラフェルのピタサンド
    ファラフェルを油で中火で7分、転がしながら焼く。
    トマトを刻んで塩をふり、ピタは温めて開く。
    内側にフムスを塗り、ファラフェルとトマトを詰める。
  ko: |
    팔라펠 피타 샌드위치
    팔라펠을 기름에 중불로 7분 굴려 가며 굽는다.
    토마토는 썰어 소금을 뿌리고 피타는 데워 벌린다.
    안에 후무스를 바르고 팔라펠과 토마토를 채운다.
  zh: |
    炸豆丸子皮塔饼
    豆丸子用油中火翻煎7分钟至热透。
    番茄切丁撒盐，皮塔饼烘热剖开。
    内侧抹鹰嘴豆泥，填入丸子和番茄。
chicken-shawarma:
  category: wrap
  cuisine: middle_eastern
  slots: [lunch, dinner]
  moods: [adventurous]
  servings: 2
  minutes: 40
  colour: golden
  ingredients: [chicken_thigh 350 g, pita 2 piece, yogurt 150 g, cumin 2 tsp, paprika 2 tsp, garlic 2 clove, lemon 0.5 piece, cucumber 0.5 piece, olive_oil 1 tbsp, salt]
  en: |
    Chicken shawarma
    Coat the boneless chicken in the cumin, paprika, oil, lemon juice, salt and half the crushed garlic.
    Roast at 220°C for 25 minutes, until charred at the edges and 74°C inside, then slice thinly.
    Stir the remaining garlic into the yogurt, and wrap it with the chicken and sliced cucumber in the warm pitas.
  fr: |
    Chawarma de poulet
    Enrobez le poulet désossé de cumin, paprika, huile, jus de citron, sel et de la moitié de l’ail écrasé.
    Rôtissez 25 minutes à 220°C, jusqu’à 74°C à cœur, puis émincez.
    Mêlez le reste d’ail au yaourt et roulez dans les pitas chaudes avec poulet et concombre.
  es: |
    Shawarma de pollo
    Unta el pollo deshuesado con comino, pimentón, aceite, zumo de limón, sal y la mitad del ajo majado.
    Asa 25 minutos a 220°C, hasta 74°C en el centro, y córtalo fino.
    Mezcla el resto del ajo con el yogur y envuelve en las pitas calientes con el pollo y el pepino.
  ja: |
    チキンシャワルマ
    鶏肉にクミン、パプリカ粉、油、レモン汁、塩、おろしにんにくの半量をもみ込む。
    220°Cで25分、中心が74°Cになるまで焼いて薄く切る。
    残りのにんにくを混ぜたヨーグルト、きゅうりとともに温めたピタで包む。
  ko: |
    치킨 샤와르마
    순살 닭에 쿠민, 파프리카 가루, 기름, 레몬즙, 소금, 다진 마늘 절반을 바른다.
    220°C에서 25분, 속이 74°C가 되게 구워 얇게 썬다.
    남은 마늘을 섞은 요거트, 오이와 함께 데운 피타에 싼다.
  zh: |
    鸡肉沙威玛
    去骨鸡腿抹上孜然、红椒粉、油、柠檬汁、盐和一半蒜泥。
    以220°C烤25分钟至中心达74°C，切薄片。
    余下蒜泥拌入酸奶，与鸡肉、黄瓜片一起卷入热皮塔饼。
roasted-cauliflower-with-tahini:
  category: roast
  cuisine: middle_eastern
  slots: [lunch, dinner]
  moods: [adventurous]
  servings: 2
  minutes: 40
  colour: golden
  ingredients: [cauliflower 1 piece, tahini 4 tbsp, lemon 0.5 piece, pomegranate 0.5 piece, water 50 ml, olive_oil 2 tbsp, salt]
  en: |
    Cauliflower steaks with tahini and pomegranate
    Cut the cauliflower into thick slabs, oil and salt them, and roast at 220°C for 30 minutes, turning once.
    Whisk the tahini with the lemon juice, water and salt until pourable.
    Spoon over the cauliflower and scatter with the pomegranate seeds.
  fr: |
    Chou-fleur rôti, tahini et grenade
    Coupez le chou-fleur en tranches épaisses, huilez, salez et rôtissez 30 minutes à 220°C en les retournant.
    Fouettez le tahini avec le jus de citron, l’eau et du sel.
    Nappez le chou-fleur et parsemez de grains de grenade.
  es: |
    Coliflor asada con tahini y granada
    Corta la coliflor en filetes gruesos y ásalos con aceite y sal 30 minutos a 220°C, volteándolos.
    Bate el tahini con el zumo de limón, el agua y sal.
    Riega la coliflor y reparte los granos de granada.
  ja: |
    カリフラワーステーキ タヒニとざくろ添え
    厚切りのカリフラワーに油と塩を塗り、途中で返して220°Cで30分焼く。
    タヒニをレモン汁、水、塩でのばす。
    カリフラワーにかけ、ざくろの実を散らす。
  ko: |
    타히니와 석류를 올린 콜리플라워 스테이크
    두툼하게 썬 콜리플라워에 기름과 소금을 발라 220°C에서 뒤집어 가며 30분 굽는다.
    타히니에 레몬즙, 물, 소금을 넣어 푼다.
    콜리플라워에 끼얹고 석류알을 뿌린다.
  zh: |
    芝麻酱石榴烤花菜排
    花菜切厚片，抹油和盐，以220°C烤30分钟，中途翻面。
    芝麻酱加柠檬汁、水和盐调稀。
    淋在花菜上，撒石榴籽。
bamia:
  category: stew
  cuisine: middle_eastern
  slots: [dinner]
  moods: [comforting, adventurous]
  servings: 4
  minutes: 110
  colour: red
  ingredients: [lamb 600 g, okra 400 g, canned_tomato 400 g, garlic 5 clove, rice 240 g optional, water 500 ml, olive_oil 1 tbsp, salt, black_pepper]
  en: |
    Bamia (lamb and okra stew)
    Brown the cubed, seasoned lamb in the oil over high heat for 8 minutes, then stir in the sliced garlic.
    Add the tomatoes and water, cover and simmer for 70 minutes, until tender.
    Add the whole okra and simmer without stirring for 20 minutes, while you boil the rice to serve with it.
  fr: |
    Bamia (ragoût d’agneau aux gombos)
    Dorez l’agneau en cubes assaisonné 8 minutes dans l’huile, puis ajoutez l’ail émincé.
    Ajoutez tomates et eau et laissez mijoter 70 minutes à couvert, jusqu’à ce qu’il soit tendre.
    Ajoutez les gombos entiers pour 20 minutes, sans remuer, et cuisez le riz en accompagnement.
  es: |
    Bamia (guiso de cordero y okra)
    Dora el cordero troceado y salpimentado 8 minutos en el aceite y añade el ajo laminado.
    Agrega tomate y agua y guisa tapado 70 minutos, hasta que esté tierno.
    Añade la okra entera y cuece 20 minutos sin remover, mientras hierves el arroz para acompañar.
  ja: |
    バミア（ラムとオクラの煮込み）
    角切りのラムに塩こしょうして油で8分焼き、薄切りのにんにくを加える。
    トマトと水を加え、ふたをしてやわらかくなるまで70分煮る。
    オクラを丸ごと加えて混ぜずに20分煮る。米を炊いて添える。
  ko: |
    바미아 (양고기 오크라 스튜)
    깍둑 썬 양고기에 소금, 후추를 뿌려 기름에 8분 굽고 편 썬 마늘을 넣는다.
    토마토와 물을 넣고 덮어 부드러워지게 70분 끓인다.
    오크라를 통째로 넣어 젓지 않고 20분 끓이고 밥을 지어 곁들인다.
  zh: |
    中东秋葵炖羊肉
    羊肉切块，加盐和胡椒，用油煎8分钟，放蒜片。
    加番茄和水，加盖炖70分钟至软。
    放入整根秋葵，不搅动炖20分钟，同时煮米饭搭配。
