grilled-cheese-and-tomato:
  category: sandwich
  cuisine: american
  slots: [lunch]
  moods: [quick, comforting]
  servings: 2
  minutes: 12
  colour: golden
  loved: true
  ingredients: [cheese 120 g, bread 4 slice, tomato 1 piece, olive_oil 1 tbsp, black_pepper]
  en: |
    Grilled cheese and tomato sandwich
    Slice the tomato thinly, blot it dry and pepper it.
    Sandwich it in the bread between layers of grated cheese, and brush the outsides with the oil.
    Fry over medium-low heat for 4 minutes a side, pressing, until golden and melted.
  fr: |
    Sandwich grillé fromage-tomate
    Tranchez finement la tomate, épongez-la et poivrez.
    Glissez-la dans le pain entre des couches de fromage râpé et huilez l’extérieur.
    Dorez 4 minutes par face à feu assez doux en pressant, jusqu’à ce que le fromage fonde.
  es: |
    Sándwich de queso y tomate a la plancha
    Corta el tomate fino, sécalo y ponle pimienta.
    Mételo en el pan entre capas de queso rallado y pinta el exterior con el aceite.
    Dora 4 minutos por lado a fuego medio-bajo, presionando, hasta que se funda.
  ja: |
    トマト入りグリルドチーズサンド
    トマトを薄く切って水気をふき、こしょうをふる。
    おろしたチーズとともにパンにはさみ、外側に油を塗る。
    弱めの中火で押さえながら片面4分ずつ、チーズが溶けるまで焼く。
  ko: |
    토마토 그릴드 치즈 샌드위치
    토마토를 얇게 썰어 물기를 닦고 후추를 뿌린다.
    간 치즈와 함께 빵 사이에 넣고 겉에 기름을 바른다.
    중약불에서 누르며 면마다 4분, 치즈가 녹게 굽는다.
  zh: |
    番茄烤奶酪三明治
    番茄切薄片，吸干水分，撒胡椒。
    与奶酪丝一起夹入面包，外侧刷油。
    中小火边压边煎，每面4分钟至金黄、奶酪融化。
blt-sandwich:
  category: sandwich
  cuisine: american
  slots: [lunch]
  moods: [quick, comforting]
  servings: 2
  minutes: 15
  colour: golden
  loved: true
  ingredients: [bacon 6 slice, bread 4 slice, lettuce 50 g, tomato 1 piece, mayonnaise 2 tbsp optional, black_pepper]
  en: |
    BLT (bacon, lettuce and tomato sandwich)
    Fry the bacon over medium heat for 8 minutes, turning, until crisp.
    Toast the bread and spread it with the mayonnaise.
    Layer the lettuce, peppered tomato slices and bacon, close and halve.
  fr: |
    Sandwich BLT (bacon, laitue, tomate)
    Faites griller le bacon 8 minutes à feu moyen en le retournant.
    Toastez le pain et tartinez-le de mayonnaise.
    Garnissez de laitue, de tomate poivrée et de bacon, fermez et coupez.
  es: |
    Sándwich BLT (beicon, lechuga y tomate)
    Fríe el beicon 8 minutos a fuego medio, hasta que cruja.
    Tuesta el pan y úntalo con la mayonesa.
    Rellena con lechuga, tomate con pimienta y beicon, cierra y corta.
  ja: |
    BLTサンド
    ベーコンを中火で8分、返しながらカリッと焼く。
    パンをトーストしてマヨネーズを塗る。
    レタス、こしょうをふったトマトの輪切り、ベーコンをはさんで切る。
  ko: |
    BLT 샌드위치
    베이컨을 중불에서 뒤집어 가며 8분 바삭하게 굽는다.
    빵을 구워 마요네즈를 바른다.
    상추, 후추 뿌린 토마토, 베이컨을 넣고 반으로 자른다.
  zh: |
    培根生菜番茄三明治
    培根中火翻煎8分钟至脆。
    面包烤香，抹蛋黄酱。
    夹入生菜、撒了胡椒的番茄片和培根，对半切开。
tuna-melt:
  category: sandwich
  cuisine: american
  slots: [lunch]
  moods: [quick, comforting]
  servings: 2
  minutes: 15
  colour: golden
  ingredients: [canned_tuna 140 g, bread 4 slice, cheese 70 g, mayonnaise 2 tbsp, cooking_oil 2 tsp, black_pepper]
  en: |
    Tuna melt
    Mash the well-drained tuna with the mayonnaise and pepper.
    Spread it on half the bread, cover with sliced cheese and close.
    Fry in the oil over medium heat for 3 minutes a side, until crisp and melted.
  fr: |
    Croque au thon
    Écrasez le thon bien égoutté avec la mayonnaise et du poivre.
    Tartinez-en la moitié du pain, couvrez de fromage et refermez.
    Dorez dans l’huile 3 minutes par face à feu moyen.
  es: |
    Sándwich caliente de atún y queso
    Mezcla el atún bien escurrido con la mayonesa y pimienta.
    Extiéndelo en la mitad del pan, cubre con queso y cierra.
    Dora en el aceite 3 minutos por lado a fuego medio.
  ja: |
    ツナメルト
    汁をよくきったツナにマヨネーズとこしょうを混ぜる。
    チーズとともにパンにはさむ。
    油で中火で片面3分ずつ、チーズが溶けるまで焼く。
  ko: |
    참치 멜트 샌드위치
    물기를 꼭 뺀 참치에 마요네즈와 후추를 섞는다.
    치즈와 함께 빵 사이에 넣는다.
    기름 두른 팬에 중불로 면마다 3분 굽는다.
  zh: |
    金枪鱼奶酪热三明治
    金枪鱼沥干，拌蛋黄酱和胡椒。
    与奶酪片一起夹入面包。
    用油中火每面煎3分钟至奶酪融化。
cucumber-and-cream-cheese-sandwich:
  category: sandwich
  cuisine: british
  slots: [lunch]
  moods: [quick, light]
  servings: 2
  minutes: 12
  colour: green
  ingredients: [cucumber 0.5 piece, bread 4 slice, cream_cheese 120 g, watercress 30 g optional, salt, black_pepper]
  en: |
    Cucumber and cream cheese sandwich
    Slice the cucumber thinly, salt it lightly, leave for 5 minutes and blot dry.
    Spread all the bread to its edges with the cream cheese and add pepper.
    Overlap the cucumber on half the slices, add the watercress, close and cut into triangles.
  fr: |
    Sandwich au concombre et au fromage frais
    Émincez le concombre, salez un peu, laissez dégorger 5 minutes et épongez.
    Tartinez tout le pain de fromage frais jusqu’aux bords et poivrez.
    Rangez le concombre sur la moitié des tranches, ajoutez le cresson, refermez et coupez en triangles.
  es: |
    Sándwich de pepino y queso crema
    Corta el pepino fino, sálalo un poco, espera 5 minutos y sécalo.
    Unta todo el pan con el queso crema hasta los bordes y pon pimienta.
    Reparte el pepino en la mitad de las rebanadas, añade los berros, cierra y corta en triángulos.
  ja: |
    きゅうりとクリームチーズのサンドイッチ
    きゅうりを薄く切って軽く塩をふり、5分おいて水気をふく。
    すべてのパンの端までクリームチーズを塗り、こしょうをふる。
    きゅうりをずらして並べ、クレソンとともにはさんで三角に切る。
  ko: |
    오이 크림치즈 샌드위치
    오이를 얇게 썰어 소금을 살짝 뿌리고 5분 두었다가 물기를 닦는다.
    모든 빵에 가장자리까지 크림치즈를 바르고 후추를 뿌린다.
    빵 절반에 오이를 겹쳐 깔고 물냉이를 올린 뒤 덮어 세모로 자른다.
  zh: |
    黄瓜奶油奶酪三明治
    黄瓜切薄片，略撒盐，静置5分钟后吸干。
    每片面包抹满奶油奶酪，撒胡椒。
    在一半面包上叠放黄瓜，加西洋菜，合上后切成三角。
turkey-and-avocado-wrap:
  category: wrap
  cuisine: american
  slots: [lunch]
  moods: [quick, light]
  servings: 2
  minutes: 8
  colour: green
  ingredients: [deli_turkey 6 slice, flour_tortilla 2 piece, avocado 1 piece, salad_greens 50 g, salt, black_pepper]
  en: |
    Turkey and avocado wrap
    Warm the tortillas in a dry pan for 20 seconds a side.
    Mash the avocado with salt and pepper and spread it over them.
    Add the turkey and salad greens, tuck in the sides and roll tightly.
  fr: |
    Wrap dinde-avocat
    Tiédissez les tortillas à sec, 20 secondes par face.
    Tartinez-les d’avocat écrasé, salé et poivré.
    Ajoutez la dinde et la salade, rabattez les côtés et roulez serré.
  es: |
    Wrap de pavo y aguacate
    Calienta las tortillas en seco 20 segundos por lado.
    Úntalas con el aguacate chafado con sal y pimienta.
    Añade el pavo y las hojas, dobla los lados y enrolla.
  ja: |
    ターキーとアボカドのラップサンド
    トルティーヤをフライパンで片面20秒ずつ温める。
    塩こしょうしてつぶしたアボカドを塗る。
    ターキーと葉野菜をのせ、端を折ってきつく巻く。
  ko: |
    칠면조 아보카도 랩
    토르티야를 마른 팬에 면마다 20초 데운다.
    소금, 후추를 넣어 으깬 아보카도를 바른다.
    칠면조 햄과 채소를 올리고 양옆을 접어 단단히 만다.
  zh: |
    火鸡牛油果生菜卷饼
    薄饼用干锅每面烘20秒。
    牛油果加盐和胡椒压成泥，抹在饼上。
    放火鸡片和沙拉菜，折边卷紧。
hummus-and-crunchy-vegetable-wrap:
  category: wrap
  cuisine: international
  slots: [lunch]
  moods: [quick, light]
  servings: 2
  minutes: 10
  colour: orange
  ingredients: [hummus 180 g, flour_tortilla 2 piece, carrot 1 piece, cucumber 0.5 piece, salt]
  en: |
    Hummus and crunchy vegetable wrap
    Grate the carrot, cut the cucumber into sticks and salt them lightly.
    Spread the hummus over the tortillas and lay the vegetables across the middle.
    Fold in the sides, roll up and halve.
  fr: |
    Wrap au houmous et aux crudités
    Râpez la carotte, taillez le concombre en bâtonnets et salez un peu.
    Tartinez les tortillas de houmous et posez les légumes au centre.
    Rabattez les côtés, roulez et coupez.
  es: |
    Wrap de hummus y verduras crujientes
    Ralla la zanahoria, corta el pepino en bastones y sala un poco.
    Unta las tortillas con el hummus y pon las verduras en el centro.
    Dobla los lados, enrolla y corta.
  ja: |
    フムスと野菜のラップサンド
    にんじんはせん切り、きゅうりは棒状に切り、軽く塩をふる。
    トルティーヤにフムスを塗り、中央に野菜をのせる。
    端を折って巻き、半分に切る。
  ko: |
    후무스 채소 랩
    당근은 채 썰고 오이는 길게 썰어 소금을 살짝 뿌린다.
    토르티야에 후무스를 바르고 가운데에 채소를 올린다.
    양옆을 접어 말고 반으로 자른다.
  zh: |
    鹰嘴豆泥蔬菜卷
    胡萝卜擦丝，黄瓜切条，略撒盐。
    薄饼抹上鹰嘴豆泥，中间放蔬菜。
    折边卷起，对半切开。
smashed-chickpea-sandwich:
  category: sandwich
  cuisine: american
  slots: [lunch]
  moods: [quick]
  servings: 2
  minutes: 10
  colour: green
  ingredients: [chickpeas 200 g, avocado 1 piece, bread 4 slice, lemon 0.5 piece optional, salt, black_pepper]
  en: |
    Smashed chickpea and avocado sandwich
    Rinse the chickpeas and crush them coarsely with a fork.
    Mash in the avocado, lemon juice, salt and pepper.
    Toast the bread and fill it generously.
  fr: |
    Sandwich à l’écrasé de pois chiches et d’avocat
    Rincez les pois chiches et écrasez-les à la fourchette.
    Incorporez l’avocat, le jus du citron, sel et poivre.
    Toastez le pain et garnissez-le généreusement.
  es: |
    Sándwich de garbanzos y aguacate
    Enjuaga los garbanzos y cháfalos con un tenedor.
    Incorpora el aguacate, el zumo de limón, sal y pimienta.
    Tuesta el pan y rellénalo bien.
  ja: |
    ひよこ豆とアボカドのサンドイッチ
    ひよこ豆をすすぎ、フォークで粗くつぶす。
    アボカド、レモン汁、塩こしょうを加えてつぶし混ぜる。
    トーストしたパンにたっぷりはさむ。
  ko: |
    병아리콩 아보카도 샌드위치
    병아리콩을 헹궈 포크로 굵게 으깬다.
    아보카도, 레몬즙, 소금, 후추를 넣고 으깨 섞는다.
    구운 빵 사이에 듬뿍 넣는다.
  zh: |
    鹰嘴豆牛油果三明治
    鹰嘴豆冲净，用叉子粗略压碎。
    加牛油果、柠檬汁、盐和胡椒压匀。
    面包烤香，夹入馅料。
classic-cheeseburger:
  category: sandwich
  cuisine: american
  slots: [lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 20
  colour: brown
  loved: true
  ingredients: [ground_beef 280 g, burger_bun 2 piece, cheese 40 g, pickles 30 g optional, salt, black_pepper]
  en: |
    Classic cheeseburger
    Shape the beef into patties a little wider than the buns and season well.
    Fry over medium-high heat for 4 minutes a side, to 71°C, adding the cheese and a lid for the last 1 minute.
    Toast the buns in the pan and fill with the patties and sliced pickles.
  fr: |
    Cheeseburger maison
    Façonnez le bœuf en steaks un peu plus larges que les pains et assaisonnez.
    Cuisez 4 minutes par face à feu assez vif, jusqu’à 71°C ; posez le fromage et couvrez 1 minute avant la fin.
    Toastez les pains dans la poêle et garnissez-les des steaks et de cornichons.
  es: |
    Hamburguesa con queso
    Forma hamburguesas algo más anchas que los panes y salpimienta.
    Hazlas 4 minutos por lado a fuego medio-alto, hasta 71°C; pon el queso y tapa 1 minuto antes del final.
    Tuesta los panes en la sartén y rellénalos con la carne y los pepinillos.
  ja: |
    チーズバーガー
    ひき肉をバンズより少し大きい円形にまとめ、塩こしょうする。
    強めの中火で片面4分ずつ71°Cまで焼き、最後の1分はチーズをのせてふたをする。
    バンズを焼き、パティと薄切りのピクルスをはさむ。
  ko: |
    치즈버거
    소고기를 번보다 조금 넓게 빚어 소금, 후추를 뿌린다.
    중강불에서 면마다 4분, 71°C가 되게 굽고 마지막 1분은 치즈를 올려 덮는다.
    번을 팬에 구워 패티와 피클을 넣는다.
  zh: |
    经典芝士汉堡
    牛肉末整成比面包略大的肉饼，撒盐和胡椒。
    中大火每面煎4分钟至71°C，最后1分钟放奶酪并加盖。
    面包在锅中烘香，夹入肉饼和酸黄瓜片。
philly-cheesesteak:
  category: sandwich
  cuisine: american
  slots: [lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 20
  colour: brown
  ingredients: [beef 250 g, baguette 180 g, onion 1 piece, cheese 70 g, cooking_oil 1 tbsp, salt, black_pepper]
  en: |
    Philly cheesesteak
    Fry the sliced onion in the oil over medium heat for 8 minutes, until golden.
    Turn the heat to high, add the beef sliced paper-thin, season and cook for 3 minutes, until no pink is left.
    Melt the cheese on top under a lid for 1 minute and scoop into the split baguette.
  fr: |
    Cheesesteak de Philadelphie
    Faites dorer l’oignon émincé 8 minutes dans l’huile à feu moyen.
    Ajoutez à feu vif le bœuf tranché très fin, assaisonnez et cuisez 3 minutes, jusqu’à ce qu’il ne soit plus rosé.
    Faites fondre le fromage dessus 1 minute à couvert et garnissez la baguette.
  es: |
    Philly cheesesteak (bocadillo de ternera y queso)
    Dora la cebolla en juliana 8 minutos en el aceite a fuego medio.
    Sube el fuego, añade la carne cortada finísima, salpimienta y hazla 3 minutos, hasta que no quede rosada.
    Funde el queso encima 1 minuto con tapa y rellena el pan.
  ja: |
    フィリーチーズステーキ
    薄切りの玉ねぎを油で中火で8分炒める。
    強火にしてごく薄切りの牛肉を加え、塩こしょうして赤みがなくなるまで3分炒める。
    チーズをのせてふたをして1分溶かし、バゲットにはさむ。
  ko: |
    필리 치즈스테이크
    채 썬 양파를 기름에 중불로 8분 볶는다.
    센 불로 올려 아주 얇게 썬 소고기를 넣고 소금, 후추로 간해 붉은 기가 없게 3분 볶는다.
    치즈를 올려 덮고 1분 녹인 뒤 바게트에 넣는다.
  zh: |
    费城芝士牛肉三明治
    洋葱丝用油中火炒8分钟至金黄。
    转大火，下极薄的牛肉片，加盐和胡椒炒3分钟至完全变色。
    放奶酪加盖焖1分钟，夹入剖开的法棍。
barbecue-chicken-wrap:
  category: wrap
  cuisine: american
  slots: [lunch, dinner]
  moods: [quick, light]
  servings: 2
  minutes: 12
  colour: brown
  ingredients: [cooked_chicken 220 g, flour_tortilla 2 piece, barbecue_sauce 4 tbsp, cabbage 120 g, salt]
  en: |
    Barbecue chicken and slaw wrap
    Shred the cabbage finely and scrunch it with a little salt.
    Pull the chicken apart and heat it with the barbecue sauce and a splash of water for 4 minutes, to 74°C.
    Warm the tortillas, fill with the chicken and cabbage and roll up.
  fr: |
    Wrap de poulet barbecue au chou
    Émincez finement le chou et massez-le avec un peu de sel.
    Effilochez le poulet et chauffez-le 4 minutes avec la sauce et un filet d’eau, jusqu’à 74°C.
    Tiédissez les tortillas, garnissez et roulez.
  es: |
    Wrap de pollo barbacoa con repollo
    Corta el repollo muy fino y masajéalo con un poco de sal.
    Deshilacha el pollo y caliéntalo 4 minutos con la salsa y un chorrito de agua, hasta 74°C.
    Calienta las tortillas, rellena y enrolla.
  ja: |
    バーベキューチキンのラップサンド
    キャベツをせん切りにし、塩少々でもむ。
    裂いた鶏肉をソースと水少々で4分、74°Cになるまで温める。
    温めたトルティーヤに鶏肉とキャベツをのせて巻く。
  ko: |
    바비큐 치킨 랩
    양배추를 곱게 채 썰어 소금 약간에 주무른다.
    찢은 닭고기에 소스와 물 약간을 넣고 4분, 74°C가 되게 데운다.
    데운 토르티야에 닭고기와 양배추를 올려 만다.
  zh: |
    烧烤酱鸡肉卷
    卷心菜切细丝，加少许盐抓软。
    熟鸡肉撕丝，加烧烤酱和少许水加热4分钟至74°C。
    薄饼烘热，包入鸡肉和卷心菜卷起。
ham-and-pickle-sandwich:
  category: sandwich
  cuisine: british
  slots: [lunch]
  moods: [quick, light]
  servings: 2
  minutes: 5
  colour: pink
  ingredients: [ham 4 slice, bread 4 slice, cheese 70 g, pickles 40 g optional]
  en: |
    Ham, cheese and pickle sandwich
    Cut the cheese into thick slices, and slice and blot the pickles.
    Lay the cheese on half the bread and fold the ham on top.
    Add the pickles, close, press and halve.
  fr: |
    Sandwich jambon, fromage et cornichons
    Coupez le fromage en tranches épaisses ; émincez et épongez les cornichons.
    Posez le fromage puis le jambon sur la moitié du pain.
    Ajoutez les cornichons, refermez, pressez et coupez.
  es: |
    Sándwich de jamón, queso y pepinillos
    Corta el queso grueso; lamina y seca los pepinillos.
    Pon el queso y el jamón sobre la mitad del pan.
    Añade los pepinillos, cierra, presiona y corta.
  ja: |
    ハムとチーズ、ピクルスのサンドイッチ
    チーズは厚めに切り、ピクルスは薄く切って水気をふく。
    パンの半量にチーズと折ったハムをのせる。
    ピクルスを重ねてはさみ、軽く押さえて切る。
  ko: |
    햄 치즈 피클 샌드위치
    치즈는 도톰하게 썰고 피클은 얇게 썰어 물기를 닦는다.
    빵 절반에 치즈와 접은 햄을 올린다.
    피클을 얹어 덮고 살짝 눌러 자른다.
  zh: |
    火腿奶酪酸黄瓜三明治
    奶酪切厚片，酸黄瓜切片吸干。
    在一半面包上铺奶酪和折起的火腿。
    加酸黄瓜，盖上面包，轻压后切开。
portobello-burger:
  category: sandwich
  cuisine: american
  slots: [lunch, dinner]
  moods: [light, adventurous]
  servings: 2
  minutes: 25
  colour: brown
  ingredients: [portobello 250 g, burger_bun 2 piece, onion 1 piece, balsamic_vinegar 2 tbsp, olive_oil 3 tbsp, salt, black_pepper]
  en: |
    Balsamic portobello burger
    Fry the sliced onion in half the oil over medium heat for 10 minutes and push it aside.
    Add the remaining oil and the seasoned mushroom caps and cook for 5 minutes a side, pressing. Glaze it all with the vinegar.
    Toast the buns and fill with the mushrooms and onion.
  fr: |
    Burger de portobello au balsamique
    Faites fondre l’oignon émincé 10 minutes dans la moitié de l’huile et poussez-le de côté.
    Cuisez les chapeaux assaisonnés dans le reste d’huile, 5 minutes par face en pressant. Déglacez au vinaigre.
    Toastez les pains et garnissez-les de champignons et d’oignon.
  es: |
    Hamburguesa de portobello al balsámico
    Pocha la cebolla en juliana 10 minutos en la mitad del aceite y apártala.
    Haz los sombreros salpimentados en el resto del aceite, 5 minutos por lado, presionando. Glasea con el vinagre.
    Tuesta los panes y rellénalos con las setas y la cebolla.
  ja: |
    ポートベローのバルサミコバーガー
    薄切りの玉ねぎを油の半量で中火で10分炒め、端に寄せる。
    残りの油で塩こしょうしたきのこを押さえながら片面5分ずつ焼き、酢をからめる。
    焼いたバンズにきのこと玉ねぎをはさむ。
  ko: |
    발사믹 포토벨로 버거
    채 썬 양파를 기름 절반에 중불로 10분 볶아 한쪽으로 민다.
    남은 기름에 소금, 후추 뿌린 버섯을 누르며 면마다 5분 굽고 식초를 둘러 졸인다.
    구운 번에 버섯과 양파를 넣는다.
  zh: |
    意式黑醋大褐菇汉堡
    洋葱丝用一半油中火炒10分钟，拨到一边。
    加余油，蘑菇撒盐和胡椒，边压边煎，每面5分钟，淋醋收汁。
    面包烘香，夹入蘑菇和洋葱。
brie-and-apple-toastie:
  category: sandwich
  cuisine: british
  slots: [lunch]
  moods: [quick, adventurous]
  servings: 2
  minutes: 12
  colour: golden
  ingredients: [brie 120 g, apple 1 piece, bread 4 slice, honey 2 tsp optional, olive_oil 2 tsp, black_pepper]
  en: |
    Brie and apple toastie
    Slice the brie, and cut the apple as thinly as you can.
    Layer both in the bread with the honey and pepper.
    Fry in the oil over medium-low heat for 3 minutes a side, until the brie runs.
  fr: |
    Croque au brie et à la pomme
    Tranchez le brie et coupez la pomme en lamelles très fines.
    Garnissez-en le pain, avec le miel et du poivre.
    Dorez dans l’huile 3 minutes par face à feu assez doux, jusqu’à ce que le brie coule.
  es: |
    Sándwich caliente de brie y manzana
    Corta el brie en lonchas y la manzana muy fina.
    Rellena el pan con ambos, la miel y pimienta.
    Dora en el aceite 3 minutos por lado a fuego medio-bajo, hasta que se funda.
  ja: |
    ブリーとりんごのホットサンド
    ブリーを切り、りんごはごく薄く切る。
    はちみつ、こしょうとともにパンにはさむ。
    油で弱めの中火で片面3分ずつ、チーズがとろけるまで焼く。
  ko: |
    브리 사과 토스트 샌드위치
    브리를 썰고 사과는 아주 얇게 썬다.
    꿀, 후추와 함께 빵 사이에 넣는다.
    기름 두른 팬에 중약불로 면마다 3분, 치즈가 녹게 굽는다.
  zh: |
    布里奶酪苹果热三明治
    布里奶酪切片，苹果切极薄片。
    与蜂蜜、胡椒一起夹入面包。
    用油中小火每面煎3分钟至奶酪流心。
reuben-sandwich:
  category: sandwich
  cuisine: american
  slots: [lunch]
  moods: [quick, adventurous]
  servings: 2
  minutes: 15
  colour: brown
  ingredients: [corned_beef 160 g, rye_bread 4 slice, sauerkraut 120 g, emmental 60 g, mayonnaise 2 tbsp, ketchup 1 tbsp, cooking_oil 2 tsp]
  en: |
    Reuben sandwich
    Mix the mayonnaise and ketchup and spread on the bread.
    Fill with the sliced corned beef, the sauerkraut squeezed dry, and the cheese.
    Fry in the oil over medium-low heat for 4 minutes a side, until hot through and melted.
  fr: |
    Sandwich Reuben
    Mélangez mayonnaise et ketchup et tartinez-en le pain.
    Garnissez de corned-beef tranché, de choucroute essorée et de fromage.
    Dorez dans l’huile 4 minutes par face à feu assez doux.
  es: |
    Sándwich Reuben
    Mezcla la mayonesa con el kétchup y unta el pan.
    Rellena con la carne en lonchas, el chucrut escurrido y el queso.
    Dora en el aceite 4 minutos por lado a fuego medio-bajo.
  ja: |
    ルーベンサンド
    マヨネーズとケチャップを混ぜてパンに塗る。
    コンビーフ、水気を絞ったザワークラウト、チーズをはさむ。
    油で弱めの中火で片面4分ずつ、中まで熱くなるよう焼く。
  ko: |
    루벤 샌드위치
    마요네즈와 케첩을 섞어 빵에 바른다.
    콘비프, 물기 짠 사워크라우트, 치즈를 넣는다.
    기름 두른 팬에 중약불로 면마다 4분, 속까지 뜨겁게 굽는다.
  zh: |
    鲁宾三明治
    蛋黄酱和番茄酱调匀，抹在面包上。
    夹入咸牛肉片、挤干的酸菜和奶酪。
    用油中小火每面煎4分钟至热透。
