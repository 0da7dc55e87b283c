gyeran-guk:
  category: soup
  cuisine: korean
  slots: [breakfast]
  moods: [quick, comforting, light]
  servings: 2
  minutes: 10
  colour: golden
  ingredients: [egg 3 piece, spring_onion 2 piece, soy_sauce 1 tbsp, cooked_rice 280 g, water 600 ml, salt, black_pepper]
  en: |
    Gyeran-guk (Korean egg soup)
    Boil the water with the soy sauce and the sliced white of the spring onions for 3 minutes.
    Stream in the beaten eggs and leave unstirred for 1 minute, until they float and set.
    Add the sliced green tops, salt and pepper, and serve with steaming hot rice.
  fr: |
    Gyeran-guk (soupe coréenne à l’œuf)
    Faites bouillir l’eau 3 minutes avec la sauce soja et le blanc des ciboules émincé.
    Versez les œufs battus en filet et laissez-les prendre 1 minute sans remuer.
    Ajoutez le vert émincé, salez, poivrez et servez avec le riz fumant.
  es: |
    Gyeran-guk (sopa coreana de huevo)
    Hierve el agua 3 minutos con la soja y lo blanco de las cebolletas en rodajas.
    Vierte el huevo batido en hilo y deja que cuaje 1 minuto sin remover.
    Añade lo verde picado, salpimienta y sirve con el arroz humeante.
  ja: |
    ケランクク（韓国風卵スープ）
    水にしょうゆと刻んだねぎの白い部分を入れ、3分煮る。
    溶き卵を回し入れ、浮いて固まるまで混ぜずに1分煮る。
    ねぎの青い部分、塩、こしょうを加え、熱々のご飯と出す。
  ko: |
    계란국
    물에 간장과 송송 썬 파 흰 부분을 넣고 3분 끓인다.
    푼 달걀을 둘러 붓고 떠올라 익을 때까지 젓지 않고 1분 둔다.
    파 잎과 소금, 후추를 넣고 뜨거운 밥과 낸다.
  zh: |
    韩式鸡蛋汤
    水中加酱油和葱白，煮3分钟。
    淋入蛋液，不要搅动，煮1分钟至浮起凝固。
    加葱花、盐和黑胡椒，配热透的米饭。

kongnamul-guk:
  category: soup
  cuisine: korean
  slots: [breakfast]
  moods: [quick, light]
  servings: 2
  minutes: 15
  colour: cream
  ingredients: [soybean_sprouts 220 g, garlic 2 clove, spring_onion 1 piece, cooked_rice 320 g, water 700 ml, salt]
  en: |
    Kongnamul-guk (soybean sprout soup)
    Rinse the soybean sprouts and put them in a pot with the water and salt.
    Cover and boil for 7 minutes without lifting the lid, which keeps them from smelling raw.
    Add the minced garlic and sliced spring onion for 2 minutes, check the salt and serve with steaming hot rice.
  fr: |
    Kongnamul-guk (soupe de pousses de soja)
    Rincez les pousses et mettez-les dans une casserole avec l’eau et du sel.
    Faites bouillir 7 minutes sans soulever le couvercle, pour éviter le goût de cru.
    Ajoutez ail haché et ciboule et cuisez 2 minutes, rectifiez le sel et servez avec le riz fumant.
  es: |
    Kongnamul-guk (sopa de brotes de soja)
    Lava los brotes y ponlos en una olla con el agua y sal.
    Hierve 7 minutos sin destapar, para que no sepan a crudo.
    Añade el ajo y la cebolleta picados y cocina 2 minutos, ajusta la sal y sirve con el arroz humeante.
  ja: |
    豆もやしのスープ
    豆もやしを洗い、水と塩とともに鍋に入れる。
    青臭くならないよう、ふたを開けずに7分煮る。
    刻んだにんにくとねぎを加えて2分煮て、塩で調え、熱々のご飯と出す。
  ko: |
    콩나물국
    콩나물을 씻어 물, 소금과 함께 냄비에 담는다.
    비린내가 나지 않게 뚜껑을 열지 않고 7분 끓인다.
    다진 마늘과 파를 넣어 2분 더 끓이고 간을 맞춰 뜨거운 밥과 낸다.
  zh: |
    韩式黄豆芽汤
    黄豆芽洗净，与水和盐一起下锅。
    加盖煮7分钟，中途不开盖，以免有豆腥味。
    加蒜末和葱花煮2分钟，调好咸淡，配热透的米饭。

beef-miyeok-guk:
  category: soup
  cuisine: korean
  slots: [breakfast, lunch, dinner]
  moods: [comforting, light]
  servings: 2
  minutes: 40
  colour: green
  loved: true
  ingredients: [beef 140 g, wakame 12 g, soy_sauce 1.5 tbsp, sesame_oil 1 tbsp, garlic 2 clove, cooked_rice 300 g, water 900 ml, salt]
  en: |
    Miyeok-guk (beef and seaweed soup)
    Soak the dried wakame for 10 minutes, squeeze and cut up. Slice the beef small.
    Fry both in the sesame oil with the soy sauce and minced garlic over medium heat for 4 minutes.
    Add the water and simmer for 22 minutes, until tender. Salt, and serve with steaming hot rice.
  fr: |
    Miyeok-guk (soupe de bœuf aux algues)
    Réhydratez le wakamé séché 10 minutes, pressez-le et coupez-le. Émincez le bœuf.
    Faites-les revenir 4 minutes à feu moyen dans l’huile de sésame avec sauce soja et ail haché.
    Ajoutez l’eau et mijotez 22 minutes, jusqu’à tendreté. Salez et servez avec le riz fumant.
  es: |
    Miyeok-guk (sopa de ternera y algas)
    Remoja el wakame seco 10 minutos, escúrrelo y córtalo. Trocea fina la ternera.
    Rehógalos en el aceite de sésamo con la soja y el ajo picado 4 minutos a fuego medio.
    Añade el agua y cuece 22 minutos, hasta que estén tiernos. Sala y sirve con el arroz humeante.
  ja: |
    牛肉のわかめスープ
    乾燥わかめを10分戻し、絞って切る。牛肉は小さく切る。
    ごま油、しょうゆ、刻んだにんにくと中火で4分炒める。
    水を加えて柔らかくなるまで22分煮て、塩で調え、熱々のご飯と出す。
  ko: |
    소고기 미역국
    마른미역을 10분 불려 물기를 짜서 자르고 소고기는 잘게 썬다.
    참기름에 간장, 다진 마늘과 함께 중불로 4분 볶는다.
    물을 붓고 부드러워지도록 22분 끓여 소금으로 간하고 뜨거운 밥과 낸다.
  zh: |
    韩式牛肉海带汤
    干裙带菜泡10分钟，挤干切段，牛肉切小片。
    用香油加酱油和蒜末中火炒4分钟。
    加水煮22分钟至软，加盐，配热透的米饭。

sogogi-muguk:
  category: soup
  cuisine: korean
  slots: [breakfast, lunch, dinner]
  moods: [comforting, light]
  servings: 2
  minutes: 30
  colour: cream
  ingredients: [beef 160 g, daikon 300 g, soy_sauce 1 tbsp, garlic 2 clove, sesame_oil 2 tsp, cooked_rice 300 g, water 800 ml, salt]
  en: |
    Sogogi muguk (beef and radish soup)
    Cut the daikon into thin squares and the beef into small slices.
    Fry both in the sesame oil and soy sauce over medium heat for 4 minutes.
    Add the water and minced garlic, skim, and simmer for 18 minutes, until tender. Salt, and serve with steaming hot rice.
  fr: |
    Sogogi muguk (soupe de bœuf au radis blanc)
    Coupez le daikon en fins carrés et le bœuf en petites lamelles.
    Faites-les revenir 4 minutes à feu moyen avec l’huile de sésame et la sauce soja.
    Ajoutez eau et ail haché, écumez et mijotez 18 minutes, jusqu’à tendreté. Salez et servez avec le riz fumant.
  es: |
    Sogogi muguk (sopa de ternera y rábano)
    Corta el daikon en cuadrados finos y la ternera en tiritas.
    Rehógalos con el aceite de sésamo y la soja 4 minutos a fuego medio.
    Añade el agua y el ajo picado, espuma y cuece 18 minutos, hasta que estén tiernos. Sala y sirve con el arroz humeante.
  ja: |
    牛肉と大根の韓国風スープ
    大根は薄い色紙切り、牛肉は小さく切る。
    ごま油としょうゆで中火で4分炒める。
    水と刻んだにんにくを加え、アクを取って柔らかくなるまで18分煮る。塩で調え、熱々のご飯と出す。
  ko: |
    소고기 뭇국
    무는 나박 썰고 소고기는 잘게 썬다.
    참기름과 간장에 중불로 4분 볶는다.
    물과 다진 마늘을 넣고 거품을 걷으며 18분 푹 끓인다. 소금으로 간해 뜨거운 밥과 낸다.
  zh: |
    韩式牛肉萝卜汤
    白萝卜切薄方片，牛肉切小片。
    用香油和酱油中火炒4分钟。
    加水和蒜末，撇沫，煮18分钟至软，加盐，配热透的米饭。

bugeo-guk:
  category: soup
  cuisine: korean
  slots: [breakfast]
  moods: [quick, light, adventurous]
  servings: 2
  minutes: 20
  colour: cream
  ingredients: [dried_pollock 40 g, egg 2 piece, sesame_oil 1 tbsp, garlic 2 clove, spring_onion 1 piece, cooked_rice 280 g, water 800 ml, salt]
  en: |
    Bugeo-guk (dried pollock soup)
    Wet the dried pollock, squeeze, tear into strips and remove any bones. Fry in the sesame oil over medium heat for 2 minutes.
    Add the water and minced garlic and boil for 12 minutes, until milky.
    Salt, stream in the beaten eggs with the sliced spring onion and let them set for 1 minute. Serve with steaming hot rice.
  fr: |
    Bugeo-guk (soupe de lieu séché)
    Mouillez le lieu, pressez-le, effilochez-le et ôtez les arêtes. Faites-le revenir 2 minutes dans l’huile de sésame à feu moyen.
    Ajoutez eau et ail haché et faites bouillir 12 minutes, jusqu’à un aspect laiteux.
    Salez, versez œufs battus et ciboule et laissez prendre 1 minute. Servez avec le riz fumant.
  es: |
    Bugeo-guk (sopa de abadejo seco)
    Moja el abadejo, escúrrelo, deshébralo y quita las espinas. Rehógalo en el aceite de sésamo 2 minutos a fuego medio.
    Añade el agua y el ajo picado y hierve 12 minutos, hasta que blanquee.
    Sala, vierte el huevo batido con la cebolleta y deja cuajar 1 minuto. Sirve con el arroz humeante.
  ja: |
    プゴク（干しだらのスープ）
    干しだらを湿らせて絞り、裂いて骨を除く。ごま油で中火で2分炒める。
    水と刻んだにんにくを加え、白濁するまで12分煮る。
    塩で調え、溶き卵と刻みねぎを入れて1分固め、熱々のご飯と出す。
  ko: |
    북엇국
    북어를 물에 적셔 짜고 찢어 가시를 골라낸 뒤 참기름에 중불로 2분 볶는다.
    물과 다진 마늘을 넣고 뽀얗게 12분 끓인다.
    소금으로 간하고 푼 달걀과 파를 넣어 1분 익힌 뒤 뜨거운 밥과 낸다.
  zh: |
    明太鱼干汤
    明太鱼干打湿挤干，撕条去刺，用香油中火炒2分钟。
    加水和蒜末，煮12分钟至汤色发白。
    加盐，淋入蛋液和葱花，煮1分钟至凝固，配热透的米饭。

gamja-guk:
  category: soup
  cuisine: korean
  slots: [breakfast]
  moods: [quick, comforting, light]
  servings: 2
  minutes: 20
  colour: cream
  ingredients: [potato 2 piece, onion 0.5 piece, soy_sauce 1 tbsp, cooked_rice 220 g, water 700 ml, cooking_oil 2 tsp, salt, black_pepper]
  en: |
    Gamja-guk (clear potato soup)
    Peel the potatoes and cut into half-moons 1 cm thick. Slice the onion.
    Fry both in the oil over medium heat for 3 minutes, then add the soy sauce and water.
    Simmer for 10 minutes until tender, season with salt and pepper, and serve with steaming hot rice.
  fr: |
    Gamja-guk (soupe claire aux pommes de terre)
    Pelez les pommes de terre et coupez-les en demi-lunes de 1 cm. Émincez l’oignon.
    Faites revenir 3 minutes dans l’huile à feu moyen, puis ajoutez sauce soja et eau.
    Cuisez 10 minutes, jusqu’à tendreté. Salez, poivrez et servez avec le riz fumant.
  es: |
    Gamja-guk (sopa clara de patata)
    Pela las patatas y córtalas en medias lunas de 1 cm. Corta la cebolla en juliana.
    Rehógalas en el aceite 3 minutos a fuego medio y añade la soja y el agua.
    Cuece 10 minutos, hasta que estén tiernas, salpimienta y sirve con el arroz humeante.
  ja: |
    韓国風じゃがいもスープ
    じゃがいもは皮をむいて1cm厚さの半月切り、玉ねぎは薄切りにする。
    油で中火で3分炒め、しょうゆと水を加える。
    柔らかくなるまで10分煮て、塩こしょうで調え、熱々のご飯と出す。
  ko: |
    감잣국
    감자는 껍질을 벗겨 1cm 두께 반달로 썰고 양파는 채 썬다.
    기름에 중불로 3분 볶고 간장과 물을 넣는다.
    감자가 익도록 10분 끓여 소금, 후추로 간하고 뜨거운 밥과 낸다.
  zh: |
    韩式土豆清汤
    土豆去皮，切1厘米厚的半圆片，洋葱切丝。
    用油中火炒3分钟，加酱油和水。
    煮10分钟至软，加盐和黑胡椒，配热透的米饭。

spinach-doenjang-guk:
  category: soup
  cuisine: korean
  slots: [breakfast]
  moods: [quick, light]
  servings: 2
  minutes: 15
  colour: green
  ingredients: [spinach 180 g, doenjang 2.5 tbsp, garlic 1 clove, cooked_rice 300 g, water 700 ml]
  en: |
    Spinach doenjang-guk (soybean paste soup)
    Dissolve the doenjang in the water and boil for 4 minutes.
    Add the washed, halved spinach and minced garlic and simmer for 4 minutes, until silky.
    Serve with steaming hot rice to spoon into the soup.
  fr: |
    Doenjang-guk aux épinards
    Délayez le doenjang dans l’eau et faites bouillir 4 minutes.
    Ajoutez les épinards lavés et coupés et l’ail haché, et laissez fondre 4 minutes.
    Servez avec le riz fumant, à plonger dans la soupe.
  es: |
    Doenjang-guk de espinacas
    Disuelve el doenjang en el agua y hierve 4 minutos.
    Añade las espinacas lavadas y partidas y el ajo picado y cuece 4 minutos, hasta que estén tiernas.
    Sirve con el arroz humeante para echarlo en la sopa.
  ja: |
    ほうれん草のテンジャンスープ
    水にテンジャンを溶き、4分煮立てる。
    洗って半分に切ったほうれん草と刻んだにんにくを加え、4分煮る。
    熱々のご飯を添え、汁に浸して食べる。
  ko: |
    시금치 된장국
    물에 된장을 풀어 4분 끓인다.
    씻어 반으로 자른 시금치와 다진 마늘을 넣고 부드럽게 4분 끓인다.
    뜨거운 밥을 곁들여 말아 먹는다.
  zh: |
    菠菜大酱汤
    大酱用水化开，煮4分钟。
    加洗净切段的菠菜和蒜末，煮4分钟至软。
    配热透的米饭，泡汤吃。

eomuk-guk:
  category: soup
  cuisine: korean
  slots: [lunch, dinner]
  moods: [quick, comforting, light]
  servings: 2
  minutes: 20
  colour: golden
  ingredients: [fish_cake 220 g, daikon 180 g, soy_sauce 1.5 tbsp, cooked_rice 280 g, water 800 ml, salt, black_pepper]
  en: |
    Eomuk-guk (fish cake soup)
    Slice the daikon thinly and boil in the water for 10 minutes, until translucent.
    Add the fish cake in bite-size pieces and the soy sauce, and simmer for 5 minutes, until puffed.
    Season with salt and plenty of pepper and serve with steaming hot rice.
  fr: |
    Eomuk-guk (soupe aux galettes de poisson)
    Émincez le daikon et faites-le bouillir 10 minutes dans l’eau, jusqu’à ce qu’il soit translucide.
    Ajoutez les galettes en morceaux et la sauce soja, et laissez gonfler 5 minutes.
    Salez, poivrez bien et servez avec le riz fumant.
  es: |
    Eomuk-guk (sopa de pastel de pescado)
    Lamina el daikon y hiérvelo en el agua 10 minutos, hasta que esté translúcido.
    Añade el pastel de pescado troceado y la soja y cuece 5 minutos, hasta que se hinche.
    Salpimienta bien y sirve con el arroz humeante.
  ja: |
    韓国おでんスープ
    大根を薄切りにし、水で透き通るまで10分煮る。
    ひと口大の練り物としょうゆを加え、ふくらむまで5分煮る。
    塩と多めのこしょうで調え、熱々のご飯と出す。
  ko: |
    어묵국
    무를 얇게 썰어 물에 투명해지도록 10분 끓인다.
    한입 크기 어묵과 간장을 넣고 부풀 때까지 5분 끓인다.
    소금과 넉넉한 후추로 간해 뜨거운 밥과 낸다.
  zh: |
    韩式鱼饼汤
    白萝卜切薄片，加水煮10分钟至透明。
    加鱼饼块和酱油，煮5分钟至涨起。
    加盐和足量黑胡椒，配热透的米饭。

tteokguk:
  category: soup
  cuisine: korean
  slots: [breakfast, lunch]
  moods: [comforting]
  servings: 2
  minutes: 30
  colour: white
  ingredients: [rice_cakes_tteok 320 g, beef 120 g, egg 1 piece, soy_sauce 1 tbsp, spring_onion 1 piece, nori 1 sheet optional, water 900 ml, cooking_oil 2 tsp, salt]
  en: |
    Tteokguk (rice cake soup)
    Soak the sliced rice cakes in cold water. Fry the finely sliced beef in the oil and soy sauce for 3 minutes, add the measured water and simmer for 15 minutes.
    Add the drained rice cakes and boil for 4 minutes, until soft and floating.
    Stream in the beaten egg and let it set for 1 minute. Salt, and top with spring onion and crumbled nori.
  fr: |
    Tteokguk (soupe aux gâteaux de riz)
    Faites tremper les rondelles de tteok. Saisissez le bœuf émincé 3 minutes avec l’huile et la sauce soja, ajoutez l’eau et mijotez 15 minutes.
    Ajoutez les tteok égouttés et cuisez 4 minutes, jusqu’à ce qu’ils flottent.
    Versez l’œuf battu et laissez prendre 1 minute. Salez et parsemez de ciboule et de nori.
  es: |
    Tteokguk (sopa de pasteles de arroz)
    Remoja las láminas de tteok. Rehoga la ternera en tiritas 3 minutos con el aceite y la soja, añade el agua y cuece 15 minutos.
    Agrega el tteok escurrido y hierve 4 minutos, hasta que flote.
    Vierte el huevo batido y deja cuajar 1 minuto. Sala y corona con cebolleta y nori.
  ja: |
    トックク
    薄切りのトックを水に浸す。細切りの牛肉を油としょうゆで3分炒め、分量の水で15分煮る。
    トックを加え、柔らかく浮くまで4分煮る。
    溶き卵を入れて1分固め、塩で調えてねぎともみのりをのせる。
  ko: |
    떡국
    떡국떡을 찬물에 담근다. 잘게 썬 소고기를 기름과 간장에 3분 볶고 분량의 물을 부어 15분 끓인다.
    떡을 건져 넣고 떠오를 때까지 4분 끓인다.
    푼 달걀을 넣어 1분 익히고 소금으로 간한 뒤 파와 김가루를 올린다.
  zh: |
    韩式年糕汤
    年糕片泡凉水。牛肉丝用油和酱油炒3分钟，加量好的水煮15分钟。
    下年糕煮4分钟至变软浮起。
    淋入蛋液煮1分钟至凝固，加盐，撒葱花和海苔碎。

mandu-guk:
  category: soup
  cuisine: korean
  slots: [lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 15
  colour: cream
  ingredients: [dumplings 380 g, stock 800 ml, egg 1 piece, spring_onion 1 piece, salt, black_pepper]
  en: |
    Mandu-guk (Korean dumpling soup)
    Bring the stock to the boil and slide in the dumplings, frozen or fresh.
    Simmer for 7 minutes, until they float and reach 74°C inside.
    Add the beaten egg and sliced spring onion, let set for 1 minute, and season with salt and pepper.
  fr: |
    Mandu-guk (soupe coréenne aux raviolis)
    Portez le bouillon à ébullition et plongez-y les raviolis, frais ou surgelés.
    Laissez frémir 7 minutes, jusqu’à ce qu’ils flottent et atteignent 74°C.
    Ajoutez œuf battu et ciboule, laissez prendre 1 minute, salez et poivrez.
  es: |
    Mandu-guk (sopa coreana de empanadillas)
    Hierve el caldo y echa las empanadillas, frescas o congeladas.
    Cuece 7 minutos, hasta que floten y alcancen 74°C por dentro.
    Añade el huevo batido y la cebolleta, deja cuajar 1 minuto y salpimienta.
  ja: |
    マンドゥクク（餃子スープ）
    スープを沸かし、餃子を入れる。冷凍のままでもよい。
    浮いて中心が74°Cになるまで7分煮る。
    溶き卵と刻みねぎを加えて1分固め、塩こしょうで調える。
  ko: |
    만둣국
    육수를 끓여 만두를 넣는다. 냉동 만두는 그대로 넣는다.
    떠오르고 속이 74°C가 되도록 7분 끓인다.
    푼 달걀과 파를 넣어 1분 익히고 소금, 후추로 간한다.
  zh: |
    韩式饺子汤
    高汤烧开，下饺子，冷冻的无需解冻。
    煮7分钟至浮起、中心达74°C。
    加蛋液和葱花，煮1分钟至凝固，用盐和黑胡椒调味。

bajirak-tang:
  category: soup
  cuisine: korean
  slots: [lunch, dinner]
  moods: [light, adventurous]
  servings: 2
  minutes: 45
  colour: white
  ingredients: [clams 500 g, garlic 2 clove, green_chili 1 piece, cooked_rice 380 g, water 700 ml, salt]
  en: |
    Bajirak-tang (clear clam soup with chili)
    Soak the clams in salted water in the dark for 30 minutes, then scrub them.
    Bring to the boil in the measured water with the sliced garlic, skim, and cook for 4 minutes until open. Discard any that stay closed.
    Add the sliced chili for 1 minute, salt lightly and serve with steaming hot rice.
  fr: |
    Bajirak-tang (soupe claire de palourdes)
    Faites dégorger les palourdes 30 minutes dans de l’eau salée, à l’obscurité, puis brossez-les.
    Portez à ébullition dans l’eau mesurée avec l’ail émincé, écumez et cuisez 4 minutes. Jetez celles qui restent fermées.
    Ajoutez le piment émincé et cuisez 1 minute, salez peu et servez avec le riz fumant.
  es: |
    Bajirak-tang (sopa clara de almejas)
    Purga las almejas 30 minutos en agua con sal, a oscuras, y frótalas.
    Hiérvelas en el agua medida con el ajo laminado, espuma y cuece 4 minutos. Desecha las cerradas.
    Añade el chile en rodajas y cocina 1 minuto, sala un poco y sirve con el arroz humeante.
  ja: |
    あさりの韓国風スープ
    あさりを塩水に浸し、暗所で30分砂抜きして洗う。
    分量の水と薄切りのにんにくで煮立て、アクを取って4分煮る。開かないものは捨てる。
    小口切りの青唐辛子を加えて1分煮て、塩で調え、熱々のご飯と出す。
  ko: |
    바지락탕
    바지락을 소금물에 담가 어두운 곳에서 30분 해감하고 씻는다.
    분량의 물에 마늘편과 넣고 끓으면 거품을 걷으며 4분 익힌다. 입을 안 연 것은 버린다.
    송송 썬 고추를 넣어 1분 끓이고 소금으로 간해 뜨거운 밥과 낸다.
  zh: |
    韩式蛤蜊清汤
    蛤蜊泡盐水，避光吐沙30分钟后搓净。
    加量好的水和蒜片烧开，撇沫，煮4分钟，不开口的丢掉。
    加青辣椒圈煮1分钟，略加盐，配热透的米饭。

baechu-doenjang-guk:
  category: soup
  cuisine: korean
  slots: [breakfast, lunch, dinner]
  moods: [comforting, light]
  servings: 2
  minutes: 25
  colour: golden
  ingredients: [napa_cabbage 300 g, doenjang 2.5 tbsp, dried_anchovy 15 g, cooked_rice 360 g, water 850 ml]
  en: |
    Baechu-guk (napa cabbage and doenjang soup)
    Gut the dried anchovies, simmer them in the water for 8 minutes and scoop them out.
    Dissolve in the doenjang and add the napa cabbage in strips.
    Simmer for 12 minutes, until soft and sweet, and serve with steaming hot rice.
  fr: |
    Baechu-guk (soupe de chou chinois au doenjang)
    Videz les anchois séchés, faites-les frémir 8 minutes dans l’eau et retirez-les.
    Délayez le doenjang et ajoutez le chou en lanières.
    Mijotez 12 minutes, jusqu’à ce qu’il soit fondant, et servez avec le riz fumant.
  es: |
    Baechu-guk (sopa de col china y doenjang)
    Limpia las anchoas secas, cuécelas en el agua 8 minutos y retíralas.
    Disuelve el doenjang y añade la col en tiras.
    Cuece 12 minutos, hasta que esté tierna y dulce, y sirve con el arroz humeante.
  ja: |
    白菜のテンジャンスープ
    煮干しのわたを除き、水で8分煮出して取り出す。
    テンジャンを溶き、ざく切りの白菜を加える。
    甘く柔らかくなるまで12分煮て、熱々のご飯と出す。
  ko: |
    배추 된장국
    내장을 뺀 멸치를 물에 8분 끓여 건져 낸다.
    된장을 풀고 길쭉하게 썬 배추를 넣는다.
    단맛이 나고 부드러워지게 12분 끓여 뜨거운 밥과 낸다.
  zh: |
    白菜大酱汤
    鳀鱼干去内脏，加水煮8分钟后捞出。
    化入大酱，放白菜条。
    煮12分钟至软甜，配热透的米饭。

kimchi-kongnamul-gukbap:
  category: soup
  cuisine: korean
  slots: [breakfast, lunch]
  moods: [quick, light, adventurous]
  servings: 2
  minutes: 20
  colour: red
  ingredients: [kimchi 160 g, soybean_sprouts 160 g, egg 2 piece, cooked_rice 280 g, water 800 ml, salt]
  en: |
    Kimchi and soybean sprout gukbap (rice in soup)
    Boil the chopped kimchi and its brine in the water for 6 minutes.
    Add the soybean sprouts and boil uncovered for 4 minutes. Salt to taste.
    Add the rice, crack in the eggs and simmer for 5 minutes, until they are set and the rice is steaming hot.
  fr: |
    Gukbap au kimchi et aux pousses de soja
    Faites bouillir le kimchi haché et son jus 6 minutes dans l’eau.
    Ajoutez les pousses et cuisez 4 minutes à découvert. Salez.
    Ajoutez le riz, cassez-y les œufs et laissez frémir 5 minutes, jusqu’à ce qu’ils soient pris et le riz brûlant.
  es: |
    Gukbap de kimchi y brotes de soja
    Hierve el kimchi picado y su jugo en el agua 6 minutos.
    Añade los brotes y cuece 4 minutos sin tapar. Sala al gusto.
    Agrega el arroz, casca los huevos y cuece 5 minutos, hasta que cuajen y el arroz esté muy caliente.
  ja: |
    キムチと豆もやしのクッパ
    刻んだキムチを漬け汁ごと水で6分煮る。
    豆もやしを加え、ふたをせず4分煮て塩で調える。
    ご飯を入れて卵を割り落とし、卵が固まりご飯が熱々になるまで5分煮る。
  ko: |
    김치 콩나물국밥
    송송 썬 김치를 국물째 물에 넣고 6분 끓인다.
    콩나물을 넣고 뚜껑을 연 채 4분 끓여 소금으로 간한다.
    밥을 넣고 달걀을 깨 넣어 달걀이 다 익고 밥이 뜨거워지게 5분 끓인다.
  zh: |
    泡菜豆芽汤饭
    泡菜切碎，连汁加水煮6分钟。
    下黄豆芽，开盖煮4分钟，加盐。
    放米饭，打入鸡蛋，煮5分钟至蛋凝固、饭热透。

ojingeo-muguk:
  category: soup
  cuisine: korean
  slots: [lunch, dinner]
  moods: [quick, light, adventurous]
  servings: 2
  minutes: 20
  colour: red
  ingredients: [squid 250 g, daikon 250 g, gochugaru 1 tbsp, soy_sauce 1.5 tbsp, garlic 2 clove, cooked_rice 300 g, water 750 ml, cooking_oil 2 tsp, salt]
  en: |
    Ojingeo muguk (spicy squid and radish soup)
    Slice the daikon thinly and stir in the oil with the gochugaru and soy sauce over low heat for 2 minutes.
    Add the water and boil for 10 minutes.
    Add the cleaned squid in strips and the minced garlic for 3 minutes, until opaque. Salt, and serve with steaming hot rice.
  fr: |
    Ojingeo muguk (soupe épicée de calmar au radis)
    Remuez le daikon émincé 2 minutes à feu doux avec l’huile, le gochugaru et la sauce soja.
    Ajoutez l’eau et faites bouillir 10 minutes.
    Pochez-y le calmar en lanières avec l’ail haché 3 minutes, jusqu’à ce qu’il soit opaque. Salez et servez avec le riz fumant.
  es: |
    Ojingeo muguk (sopa picante de calamar y rábano)
    Rehoga el daikon laminado con el aceite, el gochugaru y la soja 2 minutos a fuego bajo.
    Añade el agua y hierve 10 minutos.
    Cuece el calamar limpio en tiras y el ajo picado 3 minutos, hasta que esté opaco. Sala y sirve con el arroz humeante.
  ja: |
    いかと大根のピリ辛スープ
    薄切りの大根を油、粉唐辛子、しょうゆと弱火で2分炒める。
    水を加えて10分煮る。
    下処理して切ったいかと刻んだにんにくを加え、白くなるまで3分煮る。塩で調え、熱々のご飯と出す。
  ko: |
    오징어 뭇국
    나박 썬 무를 기름, 고춧가루, 간장과 약불에서 2분 볶는다.
    물을 붓고 10분 끓인다.
    손질해 썬 오징어와 다진 마늘을 넣고 하얗게 익도록 3분 끓인다. 소금으로 간해 뜨거운 밥과 낸다.
  zh: |
    鱿鱼萝卜辣汤
    萝卜片加油、辣椒粉和酱油，小火炒2分钟。
    加水煮10分钟。
    下处理好的鱿鱼条和蒜末，煮3分钟至变白，加盐，配热透的米饭。

oi-naeng-guksu:
  category: noodles
  cuisine: korean
  slots: [lunch]
  moods: [quick, light, adventurous]
  servings: 2
  minutes: 20
  colour: green
  ingredients: [somen 180 g, cucumber 1 piece, wakame 6 g, vinegar 4 tbsp, soy_sauce 2 tbsp, sugar 1.5 tbsp, sesame_seeds 1 tbsp optional, water 500 ml, salt]
  en: |
    Oi naeng-guksu (noodles in chilled cucumber soup)
    Soak the dried wakame for 8 minutes, blanch for 30 seconds, rinse cold and cut up. Shred the cucumber.
    Stir the vinegar, soy sauce, sugar and salt into the ice-cold water until it tastes sharp and bright.
    Boil the somen for 3 minutes and rinse until cold. Top with the cucumber, wakame and sesame seeds and pour the soup over.
  fr: |
    Oi naeng-guksu (nouilles en soupe glacée au concombre)
    Trempez le wakamé séché 8 minutes, blanchissez-le 30 secondes, rafraîchissez et coupez. Taillez le concombre en julienne.
    Mélangez vinaigre, sauce soja, sucre et sel à l’eau glacée, pour un goût bien acidulé.
    Cuisez les somen 3 minutes et rafraîchissez-les. Garnissez de concombre, de wakamé et de sésame, puis versez la soupe.
  es: |
    Oi naeng-guksu (fideos en sopa fría de pepino)
    Remoja el wakame seco 8 minutos, escáldalo 30 segundos, enfríalo y córtalo. Corta el pepino en juliana.
    Disuelve el vinagre, la salsa de soja, el azúcar y sal en el agua helada, hasta que sepa bien agridulce.
    Cuece los somen 3 minutos y enfríalos bajo el grifo. Corona con el pepino, el wakame y el sésamo y vierte la sopa.
  ja: |
    きゅうりとわかめの韓国風冷やしそうめん
    乾燥わかめを8分戻し、30秒ゆでて冷やして切る。きゅうりはせん切りにする。
    よく冷えた水に酢、しょうゆ、砂糖、塩を溶かし、甘酸っぱく調える。
    そうめんを3分ゆでて冷水で締め、きゅうり、わかめ、ごまをのせてスープを注ぐ。
  ko: |
    오이 미역 냉국수
    마른미역을 8분 불려 30초 데치고 찬물에 헹궈 자른다. 오이는 채 썬다.
    아주 찬 물에 식초, 간장, 설탕, 소금을 녹여 새콤하게 간한다.
    소면을 3분 삶아 찬물에 헹궈 담고 오이, 미역, 깨를 올린 뒤 냉국을 붓는다.
  zh: |
    韩式黄瓜冷汤面
    干裙带菜泡8分钟，焯30秒，过凉切段，黄瓜切丝。
    冰水中加醋、酱油、糖和盐，调成酸甜味。
    素面煮3分钟，过凉后盛碗，放上黄瓜、裙带菜和芝麻，浇上冷汤。

deulkkae-beoseot-tang:
  category: soup
  cuisine: korean
  slots: [lunch, dinner]
  moods: [quick, comforting, adventurous]
  servings: 2
  minutes: 20
  colour: cream
  ingredients: [oyster_mushroom 250 g, perilla_seeds 40 g, soy_sauce 1.5 tbsp, cooked_rice 280 g, water 600 ml, cooking_oil 2 tsp, salt]
  en: |
    Deulkkae-tang (mushroom and perilla seed soup)
    Tear the mushrooms and fry in the oil with the soy sauce over medium heat for 3 minutes.
    Add the water and simmer for 7 minutes while you grind the perilla seeds to a powder.
    Stir in the powder and simmer for 3 minutes, until creamy. Salt, and serve with steaming hot rice.
  fr: |
    Deulkkae-tang (soupe de pleurotes au périlla)
    Effilochez les pleurotes et faites-les revenir 3 minutes à feu moyen avec l’huile et la sauce soja.
    Ajoutez l’eau et laissez frémir 7 minutes. Réduisez les graines de périlla en poudre.
    Incorporez-les et laissez épaissir 3 minutes. Salez et servez avec le riz fumant.
  es: |
    Deulkkae-tang (sopa de setas y semillas de perilla)
    Desgarra las setas y rehógalas con el aceite y la soja 3 minutos a fuego medio.
    Añade el agua y cuece 7 minutos mientras mueles las semillas.
    Incorpóralas y cuece 3 minutos, hasta que quede cremosa. Sala y sirve con el arroz humeante.
  ja: |
    きのこのえごまスープ
    ひらたけを裂き、油としょうゆで中火で3分炒める。
    水を加えて7分煮る間に、えごまの実をすって粉にする。
    えごまを加えてとろりとするまで3分煮て、塩で調え、熱々のご飯と出す。
  ko: |
    들깨 버섯탕
    느타리버섯을 찢어 기름과 간장에 중불로 3분 볶는다.
    물을 붓고 7분 끓이는 동안 들깨를 곱게 간다.
    들깻가루를 풀어 걸쭉하게 3분 끓이고 소금으로 간해 뜨거운 밥과 낸다.
  zh: |
    苏子蘑菇汤
    平菇撕条，用油和酱油中火炒3分钟。
    加水煮7分钟，同时把苏子磨成粉。
    搅入苏子粉煮3分钟至浓滑，加盐，配热透的米饭。

dak-gomtang:
  category: soup
  cuisine: korean
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 4
  minutes: 70
  colour: white
  ingredients: [whole_chicken 1100 g, garlic 10 clove, spring_onion 100 g, cooked_rice 600 g, water 2000 ml, salt, black_pepper]
  en: |
    Dak gomtang (Korean chicken soup)
    Simmer the chicken with the water, garlic and green of the spring onions for 45 minutes, skimming, until tender and past 74°C.
    Lift it out and shred the meat. Strain the liquid, return the meat with the sliced white of the spring onions and boil for 3 minutes.
    Season well with salt and pepper and ladle over steaming hot rice.
  fr: |
    Dak gomtang (soupe de poulet coréenne)
    Pochez le poulet 45 minutes dans l’eau avec l’ail et le vert de la ciboule, en écumant, jusqu’à tendreté et au moins 74°C.
    Effilochez-le. Filtrez le bouillon, remettez la chair avec le blanc de ciboule émincé et faites bouillir 3 minutes.
    Salez, poivrez bien et versez sur le riz fumant.
  es: |
    Dak gomtang (sopa coreana de pollo)
    Cuece el pollo con el agua, el ajo y lo verde de la cebolleta 45 minutos, espumando, hasta que esté tierno y supere 74°C.
    Desmenúzalo. Cuela el caldo, devuelve la carne con lo blanco de la cebolleta en rodajas y hierve 3 minutos.
    Salpimienta bien y sirve sobre el arroz humeante.
  ja: |
    タッコムタン
    丸鶏を水、にんにく、ねぎの青い部分と、アクを取りながら74°Cを超えて柔らかくなるまで45分煮る。
    肉を裂く。汁をこし、肉と小口切りのねぎの白い部分を入れて3分煮る。
    塩こしょうでしっかり調え、熱々のご飯にかける。
  ko: |
    닭곰탕
    닭을 물, 마늘, 대파 잎과 함께 거품을 걷으며 74°C를 넘고 푹 익도록 45분 끓인다.
    살을 찢고 국물을 거른 뒤 살과 송송 썬 대파 흰 부분을 넣어 3분 끓인다.
    소금, 후추로 간해 뜨거운 밥에 붓는다.
  zh: |
    韩式清炖鸡汤
    整鸡加水、大蒜和葱叶，撇沫炖45分钟，至软烂且超过74°C。
    捞出撕成丝，汤过滤后放回鸡丝，加葱白圈煮3分钟。
    用盐和黑胡椒调味，浇在热透的米饭上。
