chicken-and-apricot-tagine:
  category: stew
  cuisine: north_african
  slots: [dinner]
  moods: [comforting, adventurous]
  servings: 2
  minutes: 50
  colour: golden
  ingredients: [chicken_thigh 380 g, dried_apricot 70 g, onion 1 piece, ras_el_hanout 1 tbsp, couscous 120 g, water 300 ml, olive_oil 1 tbsp, salt]
  en: |
    Chicken and apricot tagine
    Brown the salted chicken and sliced onion in the oil for 10 minutes, then stir in the ras el hanout.
    Add the apricots and water, cover and simmer for 30 minutes, until the chicken is tender and 74°C.
    Just cover the couscous with boiling water, leave for 5 minutes, fluff and serve with the tagine.
  fr: |
    Tajine de poulet aux abricots
    Dorez le poulet salé et l’oignon émincé 10 minutes dans l’huile, puis ajoutez le ras el hanout.
    Ajoutez abricots et eau et laissez mijoter 30 minutes à couvert, jusqu’à 74°C à cœur.
    Couvrez la semoule d’eau bouillante à hauteur, attendez 5 minutes, égrenez et servez.
  es: |
    Tayín de pollo con orejones
    Dora el pollo con sal y la cebolla en juliana 10 minutos en el aceite y añade el ras el hanout.
    Agrega los orejones y el agua y guisa tapado 30 minutos, hasta 74°C.
    Cubre justo el cuscús con agua hirviendo, espera 5 minutos, suéltalo y sirve.
  ja: |
    鶏肉とあんずのタジン
    塩をふった鶏肉と薄切りの玉ねぎを油で10分焼き、ラス・エル・ハヌートを加える。
    あんずと水を加え、ふたをして鶏肉が74°Cになるまで30分煮る。
    クスクスにひたひたの熱湯を注いで5分おき、ほぐして添える。
  ko: |
    닭고기 살구 타진
    소금 뿌린 닭과 채 썬 양파를 기름에 10분 굽고 라스 엘 하누트를 넣는다.
    살구와 물을 넣고 덮어 닭이 74°C가 되게 30분 끓인다.
    쿠스쿠스에 끓는 물을 자작하게 부어 5분 불리고 풀어 곁들인다.
  zh: |
    杏干鸡肉塔吉锅
    鸡腿撒盐，与洋葱丝用油煎10分钟，加摩洛哥混合香料。
    加杏干和水，加盖炖30分钟至鸡肉达74°C。
    古斯米加沸水刚好没过，焖5分钟，拨松搭配。
vegetable-couscous:
  category: stew
  cuisine: north_african
  slots: [dinner]
  moods: [comforting, adventurous]
  servings: 4
  minutes: 45
  colour: orange
  ingredients: [couscous 280 g, chickpeas 400 g, carrot 4 piece, turnip 2 piece, zucchini 2 piece, harissa 2 tbsp, water 1000 ml, olive_oil 4 tbsp, salt]
  en: |
    Vegetable couscous with harissa
    Fry the carrots and turnips in large pieces in the oil for 5 minutes. Add the harissa, water and salt and simmer for 15 minutes.
    Add the zucchini in chunks and the chickpeas and simmer for 15 minutes, until tender.
    Just cover the couscous with some of the broth, leave for 5 minutes, fluff and top with the rest.
  fr: |
    Couscous aux légumes et à la harissa
    Faites revenir carottes et navets en gros morceaux 5 minutes dans l’huile. Ajoutez harissa, eau et sel et cuisez 15 minutes.
    Ajoutez courgettes en tronçons et pois chiches pour 15 minutes.
    Mouillez la semoule de bouillon à hauteur, attendez 5 minutes, égrenez et couvrez de légumes.
  es: |
    Cuscús de verduras con harissa
    Rehoga zanahorias y nabos en trozos grandes 5 minutos en el aceite. Añade harissa, agua y sal y cuece 15 minutos.
    Agrega el calabacín troceado y los garbanzos y cuece 15 minutos.
    Cubre justo el cuscús con caldo, espera 5 minutos, suéltalo y pon el resto encima.
  ja: |
    野菜のクスクス
    大きく切ったにんじんとかぶを油で5分炒め、ハリッサ、水、塩を加えて15分煮る。
    切ったズッキーニとひよこ豆を加えて15分煮る。
    クスクスにひたひたの煮汁を注いで5分おき、ほぐして具をかける。
  ko: |
    하리사 채소 쿠스쿠스
    큼직하게 썬 당근과 순무를 기름에 5분 볶고 하리사, 물, 소금을 넣어 15분 끓인다.
    썬 주키니와 병아리콩을 넣고 15분 끓인다.
    쿠스쿠스에 국물을 자작하게 부어 5분 불리고 풀어 건더기를 얹는다.
  zh: |
    哈里萨蔬菜古斯米
    胡萝卜和芜菁切大块，用油炒5分钟，加哈里萨辣酱、水和盐煮15分钟。
    加西葫芦块和鹰嘴豆，再煮15分钟。
    古斯米加汤刚好没过，焖5分钟，拨松后浇上炖菜。
lablabi:
  category: soup
  cuisine: north_african
  slots: [lunch, dinner]
  moods: [quick, adventurous]
  servings: 2
  minutes: 20
  colour: orange
  ingredients: [chickpeas 400 g, bread 3 slice, harissa 1 tbsp, garlic 3 clove, cumin 2 tsp, water 650 ml, olive_oil 2 tbsp, salt]
  en: |
    Lablabi (Tunisian chickpea soup)
    Fry the crushed garlic and cumin in half the oil over medium heat for 1 minute.
    Add the chickpeas, water and salt and simmer for 14 minutes.
    Tear the bread into bowls, ladle the soup over and stir in the harissa and remaining oil.
  fr: |
    Lablabi (soupe tunisienne de pois chiches)
    Faites revenir l’ail écrasé et le cumin 1 minute dans la moitié de l’huile.
    Ajoutez pois chiches, eau et sel et laissez frémir 14 minutes.
    Versez sur le pain déchiré dans les bols, avec la harissa et le reste d’huile.
  es: |
    Lablabi (sopa tunecina de garbanzos)
    Sofríe el ajo majado y el comino 1 minuto en la mitad del aceite.
    Añade garbanzos, agua y sal y cuece 14 minutos.
    Vierte sobre el pan troceado en cuencos y añade la harissa y el resto del aceite.
  ja: |
    ラブラビ（チュニジアのひよこ豆スープ）
    つぶしたにんにくとクミンを油の半量で1分炒める。
    ひよこ豆、水、塩を加えて14分煮る。
    ちぎったパンを入れた器に注ぎ、ハリッサと残りの油を混ぜる。
  ko: |
    라블라비 (튀니지 병아리콩 수프)
    으깬 마늘과 쿠민을 기름 절반에 1분 볶는다.
    병아리콩, 물, 소금을 넣고 14분 끓인다.
    뜯은 빵을 담은 그릇에 붓고 하리사와 남은 기름을 섞는다.
  zh: |
    突尼斯鹰嘴豆汤
    蒜泥和孜然用一半油炒1分钟。
    加鹰嘴豆、水和盐，煮14分钟。
    面包撕入碗中，浇上热汤，拌入哈里萨辣酱和余油。
chermoula-sardines:
  category: roast
  cuisine: north_african
  slots: [dinner]
  moods: [adventurous]
  servings: 2
  minutes: 45
  colour: green
  ingredients: [sardine 350 g, potato 2 piece, cilantro 30 g, garlic 2 clove, lemon 1 piece, cumin 2 tsp, olive_oil 2 tbsp, salt]
  en: |
    Chermoula sardines with potatoes
    Chop the cilantro and garlic finely and mix with the cumin, lemon juice, oil and salt.
    Toss the thinly sliced potatoes with half of it and bake, covered, at 200°C for 25 minutes.
    Add the cleaned sardines, coated in the rest, and bake uncovered for 12 minutes, until opaque and flaking (63°C).
  fr: |
    Sardines à la chermoula et pommes de terre
    Hachez coriandre et ail et mêlez au cumin, au jus de citron, à l’huile et au sel.
    Enrobez de la moitié les pommes de terre émincées et cuisez 25 minutes à 200°C, à couvert.
    Ajoutez les sardines vidées, enduites du reste, et cuisez 12 minutes à découvert, jusqu’à ce qu’elles soient opaques (63°C).
  es: |
    Sardinas con chermula y patatas
    Pica el cilantro y el ajo y mezcla con comino, zumo de limón, aceite y sal.
    Unta con la mitad las patatas en rodajas finas y hornea tapado 25 minutos a 200°C.
    Añade las sardinas limpias con el resto y hornea destapado 12 minutos, hasta que estén opacas (63°C).
  ja: |
    いわしとじゃがいものチェルムーラ焼き
    パクチーとにんにくを刻み、クミン、レモン汁、油、塩と混ぜる。
    半量を薄切りのじゃがいもにからめ、覆って200°Cで25分焼く。
    下処理したいわしに残りを塗ってのせ、覆わずに身がほぐれる（63°C）まで12分焼く。
  ko: |
    셰르물라 정어리 감자 구이
    고수와 마늘을 다져 쿠민, 레몬즙, 기름, 소금과 섞는다.
    절반을 얇게 썬 감자에 버무려 덮고 200°C에서 25분 굽는다.
    손질한 정어리에 나머지를 발라 올리고 덮지 않은 채 살이 갈라질 때(63°C)까지 12분 굽는다.
  zh: |
    摩洛哥香草酱烤沙丁鱼
    香菜和蒜切末，加孜然、柠檬汁、油和盐调匀。
    一半拌土豆薄片，加盖以200°C烤25分钟。
    沙丁鱼洗净，抹上余酱放入，揭盖烤12分钟至鱼肉易散（63°C）。
jollof-rice:
  category: rice
  cuisine: african
  slots: [dinner]
  moods: [comforting, adventurous]
  servings: 4
  minutes: 60
  colour: orange
  ingredients: [rice 320 g, chicken_drumstick 700 g, canned_tomato 400 g, red_bell_pepper 2 piece, onion 1 piece, chili 1 piece, curry_powder 1 tbsp, water 400 ml, cooking_oil 3 tbsp, salt]
  en: |
    Jollof rice with chicken
    Blend the tomatoes, peppers, onion and chili. Brown the salted chicken in the oil for 8 minutes and lift out.
    Fry the purée with the curry powder in the same pot for 12 minutes, until dark and thick.
    Add the rinsed rice, water, salt and chicken, cover tightly and cook over low heat for 30 minutes, until the rice is tender and the chicken 74°C.
  fr: |
    Riz jollof au poulet
    Mixez tomates, poivrons, oignon et piment. Dorez le poulet salé 8 minutes dans l’huile et réservez.
    Faites réduire la purée avec le curry 12 minutes dans la cocotte.
    Ajoutez riz rincé, eau, sel et poulet et cuisez 30 minutes à couvert, à feu doux, jusqu’à 74°C à cœur.
  es: |
    Arroz jollof con pollo
    Tritura tomate, pimientos, cebolla y chile. Dora el pollo con sal 8 minutos en el aceite y resérvalo.
    Fríe el puré con el curry 12 minutos en la misma olla.
    Añade el arroz lavado, el agua, sal y el pollo y cuece tapado 30 minutos a fuego bajo, hasta 74°C.
  ja: |
    チキンのジョロフライス
    トマト、パプリカ、玉ねぎ、唐辛子を撹拌する。塩をふった鶏肉を油で8分焼いて取り出す。
    同じ鍋でピューレとカレー粉を12分炒め煮にする。
    洗った米、水、塩、鶏肉を加え、ふたをして弱火で30分、鶏肉が74°Cになるまで炊く。
  ko: |
    치킨 졸로프 라이스
    토마토, 파프리카, 양파, 고추를 간다. 소금 뿌린 닭을 기름에 8분 구워 덜어 둔다.
    같은 냄비에 간 채소와 카레 가루를 12분 볶는다.
    씻은 쌀, 물, 소금, 닭을 넣고 덮어 약불로 30분, 닭이 74°C가 되게 익힌다.
  zh: |
    西非鸡肉辣椒饭
    番茄、红椒、洋葱和辣椒打成泥。鸡腿撒盐，用油煎8分钟后盛出。
    原锅把菜泥和咖喱粉炒12分钟至浓稠。
    加洗净的米、水、盐和鸡腿，盖严小火焖30分钟至饭熟、鸡肉达74°C。
sweet-potato-and-peanut-stew:
  category: stew
  cuisine: african
  slots: [dinner]
  moods: [comforting, adventurous]
  servings: 2
  minutes: 35
  colour: orange
  ingredients: [sweet_potato 2 piece, peanut_butter 70 g, canned_tomato 300 g, onion 1 piece, spinach 100 g optional, water 400 ml, cooking_oil 1 tbsp, salt]
  en: |
    West African sweet potato and peanut stew
    Soften the chopped onion in the oil over medium heat for 5 minutes.
    Add the cubed sweet potatoes, tomatoes, water and salt and simmer, covered, for 18 minutes.
    Stir in the peanut butter and spinach and simmer for 5 minutes, until thick.
  fr: |
    Mafé de patates douces
    Faites fondre l’oignon haché 5 minutes dans l’huile.
    Ajoutez patates douces en cubes, tomates, eau et sel et cuisez 18 minutes à couvert.
    Incorporez le beurre de cacahuète et les épinards et laissez épaissir 5 minutes.
  es: |
    Guiso africano de boniato y cacahuete
    Pocha la cebolla picada 5 minutos en el aceite.
    Añade boniato en dados, tomate, agua y sal y cuece tapado 18 minutos.
    Incorpora la crema de cacahuete y las espinacas y deja espesar 5 minutos.
  ja: |
    さつまいものマフェ（ピーナッツ煮込み）
    刻んだ玉ねぎを油で中火で5分炒める。
    角切りのさつまいも、トマト、水、塩を加え、ふたをして18分煮る。
    ピーナッツバターとほうれん草を混ぜ、5分煮る。
  ko: |
    서아프리카식 고구마 땅콩 스튜
    다진 양파를 기름에 중불로 5분 볶는다.
    깍둑 썬 고구마, 토마토, 물, 소금을 넣고 덮어 18분 끓인다.
    땅콩버터와 시금치를 섞어 5분 걸쭉하게 끓인다.
  zh: |
    西非花生酱炖红薯
    洋葱末用油中火炒5分钟。
    加红薯块、番茄、水和盐，加盖煮18分钟。
    拌入花生酱和菠菜，再煮5分钟至浓稠。
sukuma-wiki-with-ugali:
  category: skillet
  cuisine: african
  slots: [lunch, dinner]
  moods: [light, adventurous]
  servings: 2
  minutes: 30
  colour: green
  ingredients: [collard_greens 300 g, cornmeal 160 g, tomato 2 piece, onion 1 piece, water 500 ml, cooking_oil 2 tbsp, salt]
  en: |
    Sukuma wiki with ugali (greens and cornmeal)
    Boil the water, beat in the cornmeal and cook over low heat for 12 minutes, turning and pressing, until stiff. Cover.
    Fry the chopped onion and tomatoes in the oil over medium heat for 7 minutes.
    Add the finely shredded greens and salt, cook for 7 minutes until tender, and serve with wedges of the ugali.
  fr: |
    Sukuma wiki et ugali
    Versez la farine de maïs dans l’eau bouillante et travaillez-la 12 minutes à feu doux, jusqu’à ce qu’elle soit ferme. Couvrez.
    Faites revenir oignon et tomates hachés 7 minutes dans l’huile.
    Ajoutez le chou ciselé et du sel, cuisez 7 minutes et servez avec l’ugali.
  es: |
    Sukuma wiki con ugali
    Echa la harina de maíz al agua hirviendo y trabájala 12 minutos a fuego bajo, hasta que esté firme. Tapa.
    Sofríe cebolla y tomate picados 7 minutos en el aceite.
    Añade la berza en tiras finas y sal, cocina 7 minutos y sirve con el ugali.
  ja: |
    スクマウィキとウガリ
    熱湯にコーンミールを入れ、弱火で12分かたくなるまで練り、ふたをする。
    刻んだ玉ねぎとトマトを油で中火で7分炒める。
    細切りの青菜と塩を加えて7分炒め、ウガリに添える。
  ko: |
    수쿠마 위키와 우갈리
    끓는 물에 옥수숫가루를 넣고 약불로 12분 되직하게 치댄 뒤 덮어 둔다.
    다진 양파와 토마토를 기름에 중불로 7분 볶는다.
    채 썬 잎채소와 소금을 넣어 7분 볶고 우갈리와 낸다.
  zh: |
    东非炒甘蓝叶配玉米糕
    水烧开，搅入玉米面，小火翻压12分钟至成硬团，加盖保温。
    洋葱和番茄切碎，用油中火炒7分钟。
    加甘蓝叶细丝和盐炒7分钟，配玉米糕食用。
chicken-yassa:
  category: stew
  cuisine: african
  slots: [dinner]
  moods: [adventurous]
  servings: 2
  minutes: 55
  colour: golden
  ingredients: [chicken 400 g, onion 3 piece, lemon 1 piece, mustard 2 tbsp, rice 130 g, water 150 ml, cooking_oil 2 tbsp, salt, black_pepper]
  en: |
    Chicken yassa (with lemon and onions)
    Brown the seasoned chicken pieces in the oil over medium-high heat for 8 minutes and lift out.
    Cook the sliced onions in the pot over medium heat for 15 minutes, then add the mustard, lemon juice and water.
    Return the chicken and simmer, covered, for 25 minutes, to 74°C, while you boil the rice to serve with it.
  fr: |
    Poulet yassa
    Dorez le poulet assaisonné 8 minutes dans l’huile et réservez.
    Faites fondre les oignons émincés 15 minutes, puis ajoutez moutarde, jus de citron et eau.
    Remettez le poulet et laissez mijoter 25 minutes à couvert, jusqu’à 74°C ; cuisez le riz en accompagnement.
  es: |
    Pollo yassa, con limón y cebolla
    Dora el pollo salpimentado 8 minutos en el aceite y resérvalo.
    Pocha la cebolla en juliana 15 minutos y añade mostaza, zumo de limón y agua.
    Devuelve el pollo y guisa tapado 25 minutos, hasta 74°C; hierve el arroz para acompañar.
  ja: |
    ヤッサ（鶏肉と玉ねぎのレモン煮）
    鶏肉に塩こしょうし、油で8分焼いて取り出す。
    薄切りの玉ねぎを中火で15分炒め、マスタード、レモン汁、水を加える。
    鶏肉を戻し、ふたをして74°Cになるまで25分煮る。米を炊いて添える。
  ko: |
    치킨 야사 (레몬 양파 닭조림)
    닭에 소금, 후추를 뿌려 기름에 8분 굽고 덜어 둔다.
    채 썬 양파를 중불로 15분 볶고 머스터드, 레몬즙, 물을 넣는다.
    닭을 넣고 덮어 74°C가 되게 25분 조리고 밥을 지어 곁들인다.
  zh: |
    塞内加尔柠檬洋葱鸡
    鸡块撒盐和胡椒，用油煎8分钟后盛出。
    洋葱丝中火炒15分钟，加芥末酱、柠檬汁和水。
    放回鸡块，加盖炖25分钟至74°C，同时煮米饭搭配。
jerk-chicken-with-pineapple:
  category: grill
  cuisine: caribbean
  slots: [dinner]
  moods: [adventurous]
  servings: 2
  minutes: 70
  colour: brown
  ingredients: [chicken_thigh 450 g, pineapple 300 g, spring_onion 4 piece, chili 1 piece, allspice 2 tsp, thyme 3 sprig, lime 1 piece, cooking_oil 1 tbsp, salt]
  en: |
    Jerk chicken with pineapple
    Blend the spring onions, chili, allspice, thyme leaves, lime juice, oil and salt. Coat the chicken and chill for 30 minutes.
    Roast with the pineapple in wedges at 210°C for 30 minutes, to 74°C.
    Finish under a hot grill for 3 minutes, until charred in spots.
  fr: |
    Poulet jerk à l’ananas
    Mixez oignons nouveaux, piment, piment de la Jamaïque, thym, jus de citron vert, huile et sel. Enduisez le poulet et réfrigérez 30 minutes.
    Rôtissez avec l’ananas en quartiers 30 minutes à 210°C, jusqu’à 74°C.
    Terminez 3 minutes sous le gril.
  es: |
    Pollo jerk con piña
    Tritura cebolletas, chile, pimienta de Jamaica, tomillo, zumo de lima, aceite y sal. Unta el pollo y refrigera 30 minutos.
    Asa con la piña en gajos 30 minutos a 210°C, hasta 74°C.
    Termina 3 minutos bajo el grill.
  ja: |
    ジャークチキンと焼きパイナップル
    ねぎ、唐辛子、オールスパイス、タイム、ライム果汁、油、塩を撹拌し、鶏肉に塗って30分冷蔵する。
    切ったパイナップルと210°Cで30分、74°Cになるまで焼く。
    グリルで3分、焦げ目をつける。
  ko: |
    저크 치킨과 구운 파인애플
    파, 고추, 올스파이스, 타임, 라임즙, 기름, 소금을 갈아 닭에 바르고 30분 냉장한다.
    썬 파인애플과 210°C에서 30분, 74°C가 되게 굽는다.
    그릴에서 3분 그을린다.
  zh: |
    牙买加香辣烤鸡配菠萝
    葱、辣椒、多香果、百里香、青柠汁、油和盐打成酱，抹在鸡腿上冷藏30分钟。
    与菠萝块一起以210°C烤30分钟至74°C。
    再用上火烤3分钟至微焦。
rice-and-peas-with-plantain:
  category: rice
  cuisine: caribbean
  slots: [lunch, dinner]
  moods: [comforting, adventurous]
  servings: 2
  minutes: 30
  colour: brown
  ingredients: [rice 130 g, kidney_beans 240 g, coconut_milk 150 ml, plantain 1 piece, thyme 2 sprig optional, water 160 ml, cooking_oil 1 tbsp, salt]
  en: |
    Jamaican coconut rice and beans with plantain
    Bring the rinsed rice, beans, coconut milk, water, thyme and salt to a boil.
    Cover and cook over low heat for 18 minutes, then rest for 5 minutes.
    Fry the sliced ripe plantain in the oil over medium heat for 3 minutes a side and serve on top.
  fr: |
    Riz coco aux haricots rouges et banane plantain
    Portez à ébullition riz rincé, haricots, lait de coco, eau, thym et sel.
    Cuisez 18 minutes à couvert, à feu doux, puis laissez reposer 5 minutes.
    Dorez la banane plantain mûre en tranches dans l’huile, 3 minutes par face, et servez dessus.
  es: |
    Arroz con coco, frijoles y plátano maduro
    Lleva a ebullición el arroz lavado, los frijoles, la leche de coco, el agua, el tomillo y sal.
    Cuece tapado 18 minutos a fuego bajo y deja reposar 5 minutos.
    Fríe el plátano maduro en rodajas en el aceite, 3 minutos por lado, y sírvelo encima.
  ja: |
    ライス＆ピーズ プランテン添え
    洗った米、豆、ココナッツミルク、水、タイム、塩を沸かす。
    ふたをして弱火で18分炊き、5分蒸らす。
    熟したプランテンを切り、油で片面3分ずつ焼いてのせる。
  ko: |
    자메이카 코코넛 콩밥과 플랜틴
    씻은 쌀, 콩, 코코넛 밀크, 물, 타임, 소금을 끓인다.
    덮어서 약불로 18분 익히고 5분 뜸 들인다.
    익은 플랜틴을 썰어 기름에 면마다 3분 구워 올린다.
  zh: |
    牙买加椰香红豆饭配煎大蕉
    洗净的米加红腰豆、椰浆、水、百里香和盐烧开。
    加盖小火焖18分钟，再静置5分钟。
    熟大蕉切片，用油每面煎3分钟，放在饭上。
jamaican-corned-beef-and-cabbage:
  category: skillet
  cuisine: caribbean
  slots: [lunch, dinner]
  moods: [quick, light]
  servings: 2
  minutes: 20
  colour: pink
  ingredients: [corned_beef 240 g, cabbage 350 g, tomato 1 piece, onion 1 piece, cooking_oil 1 tbsp, black_pepper]
  en: |
    Jamaican corned beef and cabbage
    Fry the sliced onion and cut-up tomato in the oil over medium heat for 4 minutes.
    Add the shredded cabbage, cover and cook for 6 minutes, until just tender.
    Break in the corned beef, add plenty of pepper and stir for 4 minutes, until hot through.
  fr: |
    Corned-beef au chou à la jamaïcaine
    Faites revenir oignon et tomate coupés 4 minutes dans l’huile.
    Ajoutez le chou émincé et couvrez 6 minutes.
    Émiettez le corned-beef, poivrez bien et remuez 4 minutes, jusqu’à ce que tout soit chaud.
  es: |
    Carne en lata con repollo a la jamaicana
    Sofríe la cebolla y el tomate picados 4 minutos en el aceite.
    Añade el repollo en tiras y tapa 6 minutos.
    Desmenuza la carne, pon mucha pimienta y remueve 4 minutos, hasta que esté bien caliente.
  ja: |
    ジャマイカ風コンビーフキャベツ
    切った玉ねぎとトマトを油で中火で4分炒める。
    細切りのキャベツを加え、ふたをして6分蒸す。
    コンビーフをほぐし入れ、こしょうをきかせて4分炒める。
  ko: |
    자메이카식 콘비프 양배추 볶음
    썬 양파와 토마토를 기름에 중불로 4분 볶는다.
    채 썬 양배추를 넣고 덮어 6분 익힌다.
    콘비프를 부숴 넣고 후추를 넉넉히 뿌려 4분 볶는다.
  zh: |
    牙买加咸牛肉炒卷心菜
    洋葱丝和番茄丁用油中火炒4分钟。
    加卷心菜丝，加盖焖6分钟。
    放入掰碎的咸牛肉，多撒胡椒，炒4分钟至热透。
