bacon-butty:
  category: sandwich
  cuisine: british
  slots: [breakfast, lunch]
  moods: [quick, comforting]
  servings: 2
  minutes: 10
  colour: brown
  ingredients: [bacon 6 slice, bread 4 slice, ketchup 2 tbsp]
  en: |
    Bacon butty
    Fry the bacon over medium heat for 7 minutes, turning, until browned and crisp at the edges.
    Lift it out and press one side of each slice of bread into the hot fat for 30 seconds.
    Sandwich the bacon and ketchup between the fried sides.
  fr: |
    Bacon butty (sandwich anglais au bacon)
    Dorez le bacon 7 minutes à feu moyen en le retournant, jusqu’à ce que les bords croustillent.
    Retirez-le et pressez une face de chaque tranche de pain 30 secondes dans la graisse chaude.
    Refermez les faces dorées sur le bacon et le ketchup.
  es: |
    Sándwich inglés de beicon
    Fríe el beicon 7 minutos a fuego medio, dándole la vuelta, hasta que crujan los bordes.
    Sácalo y presiona una cara de cada rebanada 30 segundos en la grasa caliente.
    Pon el beicon y el kétchup entre las caras doradas.
  ja: |
    イギリス風ベーコンサンド
    ベーコンを中火で返しながら7分、縁がカリッとするまで焼く。
    取り出し、パンの片面を熱い脂に30秒押しつける。
    焼いた面を内側にして、ベーコンとケチャップを挟む。
  ko: |
    영국식 베이컨 샌드위치
    베이컨을 중불에서 뒤집어 가며 가장자리가 바삭해질 때까지 7분 굽는다.
    꺼낸 뒤 빵의 한쪽 면을 뜨거운 기름에 30초 눌러 굽는다.
    구운 면 사이에 베이컨과 케첩을 넣는다.
  zh: |
    英式培根三明治
    培根中火翻面煎7分钟，至边缘焦脆。
    盛出，把每片面包的一面在热油里压煎30秒。
    煎过的一面朝内，夹入培根和番茄酱。

ham-egg-cheese-muffin:
  category: sandwich
  cuisine: american
  slots: [breakfast]
  moods: [quick, comforting]
  servings: 2
  minutes: 12
  colour: golden
  loved: true
  ingredients: [english_muffin 2 piece, egg 2 piece, ham 2 slice, cheese 40 g, cooking_oil 2 tsp, black_pepper]
  en: |
    Ham, egg and cheese English muffin
    Split and toast the English muffins. Brown the ham in the oil over medium heat for 1 minute a side and lay it on the bases.
    Crack in the eggs, pierce the yolks, add pepper and fry for 2 minutes.
    Flip, top with the cheese and cover for 1 minute, until the eggs are set. Stack on the ham and close.
  fr: |
    Muffin anglais jambon, œuf et fromage
    Ouvrez et grillez les muffins. Dorez le jambon dans l’huile 1 minute par face à feu moyen et posez-le sur les bases.
    Cassez les œufs dans la poêle, percez les jaunes, poivrez et cuisez 2 minutes.
    Retournez, ajoutez le fromage et couvrez 1 minute, jusqu’à ce que les œufs soient pris. Posez sur le jambon et refermez.
  es: |
    Muffin inglés de jamón, huevo y queso
    Abre y tuesta los muffins. Dora el jamón en el aceite 1 minuto por lado a fuego medio y ponlo en las bases.
    Casca los huevos en la sartén, rompe las yemas, añade pimienta y fríe 2 minutos.
    Voltea, cubre con el queso y tapa 1 minuto, hasta que cuajen. Ponlos sobre el jamón y cierra.
  ja: |
    ハムエッグチーズマフィン
    イングリッシュマフィンを割って焼く。ハムを油で中火で片面1分ずつ焼き、下側にのせる。
    卵を割り入れて黄身をつぶし、こしょうをふって2分焼く。
    返してチーズをのせ、ふたをして固まるまで1分焼く。ハムに重ねて挟む。
  ko: |
    햄 에그 치즈 머핀
    잉글리시 머핀을 갈라 굽는다. 햄을 기름에 중불로 한 면에 1분씩 구워 아래쪽 빵에 올린다.
    달걀을 깨 넣고 노른자를 터뜨려 후추를 뿌리고 2분 부친다.
    뒤집어 치즈를 얹고 뚜껑을 덮어 1분 굳힌다. 햄 위에 올리고 빵을 덮는다.
  zh: |
    火腿芝士蛋麦芬
    英式麦芬剖开烤脆。火腿用油中火每面煎1分钟，放在底片上。
    锅中打入鸡蛋，戳破蛋黄，撒黑胡椒，煎2分钟。
    翻面放上奶酪，加盖1分钟至蛋凝固，叠在火腿上夹好。

lox-bagel:
  category: sandwich
  cuisine: american
  slots: [breakfast, lunch]
  moods: [quick]
  servings: 2
  minutes: 8
  colour: pink
  loved: true
  ingredients: [bagel 2 piece, smoked_salmon 100 g, cream_cheese 80 g, red_onion 0.25 piece optional, capers 2 tsp optional, black_pepper]
  en: |
    Smoked salmon and cream cheese bagel
    Slice the onion paper-thin and soak it in cold water for 5 minutes to soften its bite.
    Split and toast the bagels and spread with the cream cheese.
    Add the smoked salmon, drained onion, capers and pepper, and close.
  fr: |
    Bagel au saumon fumé et au fromage frais
    Émincez très finement l’oignon et adoucissez-le 5 minutes dans l’eau froide.
    Ouvrez et grillez les bagels, puis tartinez-les de fromage frais.
    Ajoutez le saumon, l’oignon égoutté et les câpres, poivrez et refermez.
  es: |
    Bagel de salmón ahumado y queso crema
    Corta la cebolla muy fina y suavízala 5 minutos en agua fría.
    Abre y tuesta los bagels y úntalos con el queso crema.
    Añade el salmón, la cebolla escurrida, las alcaparras y pimienta, y cierra.
  ja: |
    スモークサーモンとクリームチーズのベーグル
    紫玉ねぎをごく薄く切り、冷水に5分さらす。
    ベーグルを横半分に切って焼き、クリームチーズを塗る。
    サーモン、水気を切った玉ねぎ、ケッパーをのせ、こしょうをふって挟む。
  ko: |
    훈제 연어 크림치즈 베이글
    적양파를 아주 얇게 썰어 찬물에 5분 담가 매운맛을 뺀다.
    베이글을 갈라 굽고 크림치즈를 바른다.
    연어, 물기 뺀 양파, 케이퍼, 후추를 올리고 덮는다.
  zh: |
    烟熏三文鱼贝果
    紫洋葱切极薄的片，用冷水泡5分钟去辣。
    贝果剖开烤脆，抹上奶油奶酪。
    放上三文鱼、沥干的洋葱和刺山柑，撒黑胡椒后夹好。

sausage-breakfast-burrito:
  category: wrap
  cuisine: american
  slots: [breakfast, lunch]
  moods: [quick, comforting]
  servings: 2
  minutes: 15
  colour: golden
  ingredients: [flour_tortilla 2 piece, sausage 2 piece, egg 3 piece, cheese 40 g, salsa 3 tbsp optional, salt]
  en: |
    Sausage and egg breakfast burrito
    Skin and crumble the sausages and fry over medium heat for 6 minutes, until browned and at 74°C.
    Add the eggs, beaten with a little salt, and stir for 2 minutes, until set.
    Spoon onto the warmed tortillas with the grated cheese and salsa. Fold in the sides and roll tightly.
  fr: |
    Burrito du matin à la saucisse et aux œufs
    Pelez et émiettez les saucisses, puis dorez-les 6 minutes à feu moyen, jusqu’à 74°C.
    Ajoutez les œufs battus avec un peu de sel et remuez 2 minutes, jusqu’à ce qu’ils soient pris.
    Répartissez sur les tortillas tiédies avec le fromage râpé et la salsa. Rabattez les côtés et roulez serré.
  es: |
    Burrito de desayuno de salchicha y huevo
    Pela y desmenuza las salchichas y dóralas 6 minutos a fuego medio, hasta 74°C.
    Añade los huevos batidos con un poco de sal y remueve 2 minutos, hasta que cuajen.
    Reparte en las tortillas calientes con el queso rallado y la salsa. Dobla los lados y enrolla.
  ja: |
    ソーセージと卵の朝食ブリトー
    ソーセージの皮を除いて崩し、中火で6分、74°Cになるまで炒める。
    塩少々を加えた溶き卵を入れ、固まるまで2分混ぜる。
    温めたトルティーヤにチーズ、サルサとのせ、両端を折ってきつく巻く。
  ko: |
    소시지 달걀 부리토
    소시지의 껍질을 벗겨 부수고 중불에서 74°C가 될 때까지 6분 볶는다.
    소금을 조금 넣어 푼 달걀을 붓고 굳을 때까지 2분 젓는다.
    데운 토르티야에 간 치즈, 살사와 함께 올리고 양옆을 접어 단단히 만다.
  zh: |
    香肠鸡蛋早餐卷
    香肠去肠衣捏碎，中火炒6分钟，至焦黄并达到74°C。
    倒入加少许盐的蛋液，炒2分钟至凝固。
    和奶酪丝、莎莎酱一起放在温热的饼皮上，折起两边卷紧。

ugandan-rolex:
  category: wrap
  cuisine: african
  slots: [breakfast, lunch]
  moods: [quick, adventurous]
  servings: 2
  minutes: 15
  colour: golden
  ingredients: [egg 4 piece, flour_tortilla 2 piece, cabbage 80 g, tomato 1 piece, cooking_oil 1 tbsp, salt]
  en: |
    Rolex (Ugandan rolled omelette wrap)
    Beat the eggs with salt and the very finely shredded cabbage.
    For each wrap, spread a share in a little oil over medium heat and cook for 2 minutes. Press a tortilla on top, cook for 1 minute more, until set, and flip.
    Lay thin slices of tomato on the egg, add salt and roll up.
  fr: |
    Rolex (omelette roulée ougandaise)
    Battez les œufs avec du sel et le chou très finement émincé.
    Pour chaque rouleau, étalez-en une part dans un peu d’huile et cuisez 2 minutes à feu moyen. Posez une tortilla dessus, laissez prendre 1 minute et retournez.
    Couvrez de fines rondelles de tomate, salez et roulez.
  es: |
    Rolex (rollo ugandés de huevo)
    Bate los huevos con sal y la col cortada muy fina.
    Para cada rollo, extiende una parte en un poco de aceite y cocina 2 minutos a fuego medio. Pon una tortilla encima, deja cuajar 1 minuto más y voltea.
    Cubre con rodajas finas de tomate, sala y enrolla.
  ja: |
    ロレックス（ウガンダの卵巻きラップ）
    卵に塩とごく細いせん切りのキャベツを混ぜる。
    一人分ずつ油をひいて広げ、中火で2分焼く。トルティーヤを重ね、固まるまでさらに1分焼いて返す。
    薄切りのトマトをのせ、塩をふって巻く。
  ko: |
    롤렉스 (우간다식 달걀 랩)
    달걀에 소금과 아주 가늘게 채 썬 양배추를 섞는다.
    기름을 조금 두르고 한 장 분량씩 펴서 중불에 2분 익힌다. 토르티야를 덮고 1분 더 굳힌 뒤 뒤집는다.
    얇게 썬 토마토를 올리고 소금을 뿌려 만다.
  zh: |
    乌干达鸡蛋卷饼
    鸡蛋加盐和切得极细的卷心菜丝打匀。
    每次取一份用少许油摊开，中火煎2分钟，盖上饼皮再煎1分钟至凝固，翻面。
    铺上番茄薄片，撒盐，卷起。

turkey-cream-cheese-breakfast-wrap:
  category: wrap
  cuisine: american
  slots: [breakfast, lunch]
  moods: [quick, light]
  servings: 2
  minutes: 8
  colour: cream
  ingredients: [deli_turkey 6 slice, flour_tortilla 2 piece, cream_cheese 60 g, spinach 40 g, black_pepper]
  en: |
    Warm turkey, spinach and cream cheese wrap
    Spread the tortillas with the cream cheese and add pepper.
    Layer on the spinach and turkey, tuck in the ends and roll.
    Toast in a dry pan over medium heat for 2 minutes a side, until crisp and hot through.
  fr: |
    Wrap chaud dinde, épinards et fromage frais
    Tartinez les tortillas de fromage frais et poivrez.
    Ajoutez les épinards et la dinde, rentrez les bords et roulez.
    Grillez à sec 2 minutes par face à feu moyen, jusqu’à ce que le cœur soit chaud.
  es: |
    Wrap caliente de pavo, espinacas y queso crema
    Unta las tortillas con el queso crema y añade pimienta.
    Pon las espinacas y el pavo, mete los extremos y enrolla.
    Tuesta en seco 2 minutos por lado a fuego medio, hasta que crujan y estén calientes.
  ja: |
    ターキーとクリームチーズのホットラップ
    トルティーヤにクリームチーズを塗り、こしょうをふる。
    ほうれん草とターキーハムを重ね、両端を折って巻く。
    油をひかずに中火で片面2分ずつ、中が熱くなるまで焼く。
  ko: |
    칠면조 햄 시금치 크림치즈 랩
    토르티야에 크림치즈를 바르고 후추를 뿌린다.
    시금치와 칠면조 햄을 올리고 양끝을 접어 만다.
    마른 팬에 중불로 한 면에 2분씩, 속까지 뜨겁게 굽는다.
  zh: |
    火鸡菠菜奶酪热卷
    饼皮抹上奶油奶酪，撒黑胡椒。
    铺上菠菜和火鸡肉片，折起两端卷好。
    干锅中火每面烙2分钟，至外脆内热。

apple-peanut-butter-wrap:
  category: wrap
  cuisine: american
  slots: [breakfast]
  moods: [quick, comforting]
  servings: 2
  minutes: 8
  colour: golden
  ingredients: [apple 1 piece, tortilla 2 piece, peanut_butter 4 tbsp, raisins 20 g optional]
  en: |
    Toasted apple and peanut butter wrap
    Spread the tortillas with the peanut butter.
    Cover half of each with very thin apple slices and the raisins, and fold.
    Toast in a dry pan over medium heat for 2 minutes a side, until golden, and cut into wedges.
  fr: |
    Wrap grillé pomme et beurre de cacahuète
    Tartinez les tortillas de beurre de cacahuète.
    Couvrez-en la moitié de très fines lamelles de pomme et de raisins secs, puis pliez.
    Dorez à sec 2 minutes par face à feu moyen et coupez en pointes.
  es: |
    Wrap tostado de manzana y crema de cacahuete
    Unta las tortillas con la crema de cacahuete.
    Cubre la mitad con láminas muy finas de manzana y las pasas, y dobla.
    Dora en seco 2 minutos por lado a fuego medio y corta en triángulos.
  ja: |
    りんごとピーナッツバターのホットラップ
    トルティーヤにピーナッツバターを塗る。
    半面にごく薄く切ったりんごとレーズンをのせて折る。
    油をひかずに中火で片面2分ずつ焼き、切り分ける。
  ko: |
    사과 땅콩버터 랩
    토르티야에 땅콩버터를 바른다.
    반쪽에 아주 얇게 썬 사과와 건포도를 올려 접는다.
    마른 팬에 중불로 한 면에 2분씩 노릇하게 구워 자른다.
  zh: |
    苹果花生酱烙饼
    饼皮抹上花生酱。
    半边铺上苹果薄片和葡萄干，对折。
    干锅中火每面烙2分钟至金黄，切成角。

labneh-style-pita-roll:
  category: wrap
  cuisine: middle_eastern
  slots: [breakfast, lunch]
  moods: [quick, light]
  servings: 2
  minutes: 8
  colour: white
  ingredients: [greek_yogurt 200 g, pita 2 piece, cucumber 0.5 piece, olive 40 g, olive_oil 1 tbsp, salt]
  en: |
    Labneh-style yogurt and cucumber pita
    Pour any liquid off the yogurt and stir in a good pinch of salt.
    Warm the pitas in a dry pan over medium heat for 1 minute and spread thickly with the yogurt.
    Add sticks of cucumber, the sliced olives and the oil, and roll up.
  fr: |
    Pita roulée façon labné et concombre
    Égouttez le yaourt et ajoutez une bonne pincée de sel.
    Tiédissez les pitas à sec 1 minute à feu moyen et tartinez-les généreusement de yaourt.
    Ajoutez des bâtonnets de concombre, les olives tranchées et l’huile, puis roulez.
  es: |
    Pita de yogur estilo labneh y pepino
    Quita el suero al yogur y mézclalo con una buena pizca de sal.
    Calienta las pitas en seco 1 minuto a fuego medio y úntalas con abundante yogur.
    Añade bastones de pepino, las aceitunas en rodajas y el aceite, y enrolla.
  ja: |
    ラブネ風ヨーグルトときゅうりのピタロール
    ギリシャヨーグルトの水気を捨て、塩を多めのひとつまみ混ぜる。
    ピタを中火で1分から焼きし、ヨーグルトを厚く塗る。
    棒状のきゅうり、輪切りのオリーブ、油をのせて巻く。
  ko: |
    라브네식 요거트 오이 피타 롤
    그릭 요거트의 물을 따라 내고 소금을 넉넉히 한 꼬집 섞는다.
    피타를 마른 팬에 중불로 1분 데우고 요거트를 두툼하게 바른다.
    길게 썬 오이, 썬 올리브, 기름을 올려 만다.
  zh: |
    浓酸奶黄瓜皮塔卷
    希腊酸奶倒去乳清，拌入一大撮盐。
    皮塔饼用干锅中火加热1分钟，厚厚抹上酸奶。
    放上黄瓜条和橄榄片，淋油，卷起。

sausage-onion-bap:
  category: sandwich
  cuisine: british
  slots: [breakfast, lunch]
  moods: [quick, comforting]
  servings: 2
  minutes: 20
  colour: brown
  ingredients: [sausage 3 piece, burger_bun 2 piece, onion 1 piece, mustard 2 tsp optional, cooking_oil 2 tsp]
  en: |
    Sausage and fried onion bap
    Fry the sausages and sliced onion in the oil over medium heat for 14 minutes, turning, until the onion is sticky and the sausages reach 74°C.
    Split the sausages lengthways and brown the cut sides for 1 minute.
    Spread the buns with the mustard and fill with the sausages and onion.
  fr: |
    Petit pain à la saucisse et aux oignons
    Cuisez les saucisses et l’oignon émincé dans l’huile 14 minutes à feu moyen, jusqu’à ce que l’oignon soit confit et les saucisses à 74°C.
    Fendez les saucisses et dorez-les 1 minute côté coupé.
    Tartinez les pains de moutarde et garnissez-les de saucisses et d’oignon.
  es: |
    Bollo de salchicha con cebolla
    Fríe las salchichas y la cebolla en tiras en el aceite 14 minutos a fuego medio, hasta que la cebolla se caramelice y las salchichas alcancen 74°C.
    Abre las salchichas a lo largo y dóralas 1 minuto por el corte.
    Unta los panes con la mostaza y rellénalos con las salchichas y la cebolla.
  ja: |
    ソーセージと炒め玉ねぎのバンズサンド
    ソーセージと薄切りの玉ねぎを油で中火で14分、玉ねぎが色づきソーセージが74°Cになるまで焼く。
    ソーセージを縦に割り、切り口を1分焼く。
    バンズにマスタードを塗り、ソーセージと玉ねぎを挟む。
  ko: |
    소시지 양파 번
    소시지와 채 썬 양파를 기름에 중불로 14분, 양파가 갈색이 되고 소시지가 74°C가 될 때까지 굽는다.
    소시지를 길게 갈라 단면을 1분 굽는다.
    번에 머스터드를 바르고 소시지와 양파를 넣는다.
  zh: |
    香肠洋葱夹包
    香肠和洋葱丝用油中火翻煎14分钟，至洋葱焦软、香肠达到74°C。
    香肠纵向剖开，切面煎1分钟。
    面包抹黄芥末酱，夹入香肠和洋葱。

egg-in-a-hole:
  category: toast
  cuisine: american
  slots: [breakfast]
  moods: [quick, comforting, light]
  servings: 2
  minutes: 10
  colour: golden
  ingredients: [egg 2 piece, bread 2 slice, butter 20 g, salt, black_pepper]
  en: |
    Egg in a hole
    Stamp a round out of each slice of bread with a glass. Fry the slices and rounds in the butter over medium heat for 1 minute.
    Crack an egg into each hole, add salt and pepper and cook for 3 minutes.
    Flip and cook for 2 minutes, until set. Serve with the crisp rounds.
  fr: |
    Œuf dans son toast
    Évidez chaque tranche de pain avec un verre. Dorez tranches et disques dans le beurre 1 minute à feu moyen.
    Cassez un œuf dans chaque trou, salez, poivrez et cuisez 3 minutes.
    Retournez et laissez prendre 2 minutes. Servez avec les disques croustillants.
  es: |
    Huevo en nido de pan
    Saca un círculo de cada rebanada con un vaso. Dora rebanadas y círculos en la mantequilla 1 minuto a fuego medio.
    Casca un huevo en cada hueco, salpimienta y cocina 3 minutos.
    Voltea y deja cuajar 2 minutos. Sirve con los círculos tostados.
  ja: |
    くりぬきエッグトースト
    パンの中央をコップで抜き、抜いた部分と一緒にバターで中火で1分焼く。
    穴に卵を割り入れ、塩、こしょうをふって3分焼く。
    返して固まるまで2分焼き、丸いパンを添える。
  ko: |
    에그 인 어 홀 토스트
    컵으로 빵 가운데를 찍어 내고, 찍어 낸 조각과 함께 버터에 중불로 1분 굽는다.
    구멍에 달걀을 깨 넣고 소금과 후추를 뿌려 3분 익힌다.
    뒤집어 2분 굳히고 동그란 조각과 함께 낸다.
  zh: |
    吐司洞洞蛋
    用杯子在面包中间压出圆洞，连同圆片用黄油中火煎1分钟。
    每个洞里打入一个鸡蛋，撒盐和黑胡椒，煎3分钟。
    翻面再煎2分钟至凝固，配上煎脆的圆片。

turkish-salami-tost:
  category: sandwich
  cuisine: turkish
  slots: [breakfast, lunch]
  moods: [quick, comforting]
  servings: 2
  minutes: 12
  colour: golden
  ingredients: [bread 4 slice, salami 60 g, cheese 80 g, tomato_paste 1 tbsp, olive_oil 1 tbsp]
  en: |
    Karışık tost (Turkish pressed salami toastie)
    Spread the bread thinly with the tomato paste and sandwich with the salami and sliced cheese.
    Brush the outsides with the oil and lay in a pan over medium-low heat, with a heavy pot on top.
    Cook for 3 minutes a side, until flat, crisp and melted.
  fr: |
    Karışık tost (croque turc au salami)
    Tartinez finement le pain de concentré de tomate et garnissez de salami et de fromage.
    Huilez l’extérieur et posez dans une poêle à feu assez doux, sous une casserole lourde.
    Cuisez 3 minutes par face, jusqu’à ce que le pain croustille et le fromage fonde.
  es: |
    Karışık tost (sándwich turco de salami)
    Unta el pan con una capa fina de concentrado de tomate y rellénalo con el salami y el queso.
    Pinta el exterior con el aceite y ponlo en la sartén a fuego medio-bajo, con una olla pesada encima.
    Cocina 3 minutos por lado, hasta que cruja y se funda el queso.
  ja: |
    トルコ風サラミとチーズのホットサンド
    パンにトマトペーストを薄く塗り、サラミとチーズを挟む。
    外側に油を塗って弱めの中火のフライパンに入れ、重い鍋をのせる。
    カリッとしてチーズが溶けるまで片面3分ずつ焼く。
  ko: |
    튀르키예식 살라미 치즈 토스트
    빵에 토마토 페이스트를 얇게 바르고 살라미와 치즈를 넣는다.
    겉에 기름을 발라 중약불의 팬에 놓고 무거운 냄비로 누른다.
    바삭해지고 치즈가 녹을 때까지 한 면에 3분씩 굽는다.
  zh: |
    土耳其萨拉米压烤三明治
    面包薄薄抹上番茄膏，夹入萨拉米和奶酪片。
    外侧刷油，放入中小火的锅中，压上一口重锅。
    每面煎3分钟，至扁平酥脆、奶酪融化。

ham-cheese-breakfast-quesadilla:
  category: wrap
  cuisine: american
  slots: [breakfast, lunch]
  moods: [quick, comforting]
  servings: 2
  minutes: 12
  colour: golden
  ingredients: [tortilla 2 piece, egg 2 piece, ham 2 slice, cheese 60 g, cooking_oil 2 tsp, black_pepper]
  en: |
    Ham and egg breakfast quesadilla
    Beat the eggs with pepper and the chopped ham. Scramble in the oil over medium heat for 2 minutes, until set.
    Cover half of each tortilla with the grated cheese and the eggs, and fold.
    Wipe the pan and toast for 2 minutes a side, until crisp and melted.
  fr: |
    Quesadilla du matin au jambon et aux œufs
    Battez les œufs avec du poivre et le jambon haché. Brouillez-les dans l’huile 2 minutes à feu moyen, jusqu’à ce qu’ils soient pris.
    Couvrez la moitié de chaque tortilla de fromage râpé et d’œufs, puis pliez.
    Essuyez la poêle et dorez 2 minutes par face, jusqu’à ce que le fromage fonde.
  es: |
    Quesadilla de huevo con jamón
    Bate los huevos con pimienta y el jamón picado. Revuélvelos en el aceite 2 minutos a fuego medio, hasta que cuajen.
    Cubre la mitad de cada tortilla con queso rallado y huevo, y dobla.
    Limpia la sartén y dora 2 minutos por lado, hasta que se funda el queso.
  ja: |
    ハムと卵の朝食ケサディーヤ
    卵にこしょうと刻んだハムを混ぜ、油で中火で固まるまで2分炒める。
    トルティーヤの半面にチーズと卵をのせて折る。
    フライパンを拭き、チーズが溶けるまで片面2分ずつ焼く。
  ko: |
    햄 달걀 케사디야
    달걀에 후추와 다진 햄을 섞어 기름에 중불로 굳을 때까지 2분 볶는다.
    토르티야 반쪽에 간 치즈와 달걀을 올려 접는다.
    팬을 닦고 치즈가 녹을 때까지 한 면에 2분씩 굽는다.
  zh: |
    火腿鸡蛋芝士馅饼
    鸡蛋加黑胡椒和火腿碎打匀，用油中火炒2分钟至凝固。
    在饼皮半边铺上奶酪丝和炒蛋，对折。
    擦净锅，每面烙2分钟，至酥脆、奶酪融化。
