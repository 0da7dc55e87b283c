avocado-toast:
  category: toast
  cuisine: international
  slots: [breakfast, lunch]
  moods: [quick, light]
  servings: 2
  minutes: 8
  colour: green
  loved: true
  ingredients: [avocado 1 piece, bread 4 slice, lemon 0.5 piece, chili_flakes 1 pinch optional, olive_oil 2 tsp, salt]
  en: |
    Avocado toast
    Toast the bread for 3 minutes, until crisp.
    Crush the avocado with salt and a good squeeze of lemon, leaving some chunks.
    Spread it thickly and finish with the oil and chili flakes.
  fr: |
    Toast à l’avocat
    Grillez le pain 3 minutes, jusqu’à ce qu’il croustille.
    Écrasez grossièrement l’avocat avec du sel et un bon filet de citron.
    Tartinez généreusement et terminez par l’huile et le piment.
  es: |
    Tostada de aguacate
    Tuesta el pan 3 minutos, hasta que cruja.
    Aplasta el aguacate con sal y un buen chorro de limón, dejando algún trozo.
    Unta una capa gruesa y termina con el aceite y los copos de chile.
  ja: |
    アボカドトースト
    パンを3分カリッと焼く。
    アボカドに塩をふってレモンを搾り、粗くつぶす。
    厚く塗り、油と粗びき唐辛子をかける。
  ko: |
    아보카도 토스트
    빵을 3분 바삭하게 굽는다.
    아보카도에 소금을 넣고 레몬을 짜서 굵게 으깬다.
    두툼하게 바르고 기름과 칠리 플레이크를 뿌린다.
  zh: |
    牛油果吐司
    面包烤3分钟至酥脆。
    牛油果加盐，挤入柠檬汁，粗略压碎。
    厚厚地抹在面包上，淋油，撒辣椒碎。

peanut-butter-banana-toast:
  category: toast
  cuisine: american
  slots: [breakfast]
  moods: [quick, comforting]
  servings: 2
  minutes: 5
  colour: golden
  ingredients: [banana 2 piece, bread 4 slice, peanut_butter 3 tbsp, cinnamon 1 pinch optional]
  en: |
    Peanut butter and banana toast
    Toast the bread for 3 minutes, until golden.
    Spread with the peanut butter while hot, so that it melts a little.
    Cover with banana slices and dust with cinnamon.
  fr: |
    Tartine banane et beurre de cacahuète
    Faites dorer le pain 3 minutes au grille-pain.
    Tartinez-le encore chaud de beurre de cacahuète.
    Couvrez de rondelles de banane et saupoudrez de cannelle.
  es: |
    Tostada de plátano y crema de cacahuete
    Tuesta el pan 3 minutos, hasta que se dore.
    Úntalo en caliente con la crema de cacahuete.
    Cubre con rodajas de plátano y espolvorea la canela.
  ja: |
    ピーナッツバターバナナトースト
    パンを3分こんがり焼く。
    熱いうちにピーナッツバターを塗る。
    輪切りのバナナを並べ、シナモンをふる。
  ko: |
    땅콩버터 바나나 토스트
    빵을 3분 노릇하게 굽는다.
    뜨거울 때 땅콩버터를 바른다.
    썬 바나나를 올리고 계핏가루를 뿌린다.
  zh: |
    花生酱香蕉吐司
    面包烤3分钟至金黄。
    趁热抹上花生酱。
    铺上香蕉片，撒肉桂粉。

garlic-mushrooms-on-toast:
  category: toast
  cuisine: british
  slots: [breakfast, lunch]
  moods: [quick, comforting, light]
  servings: 2
  minutes: 15
  colour: brown
  ingredients: [mushroom 300 g, bread 4 slice, garlic 2 clove, thyme 2 sprig optional, olive_oil 2 tbsp, salt, black_pepper]
  en: |
    Garlic mushrooms on toast
    Slice the mushrooms thickly and fry in the oil over high heat for 7 minutes, stirring rarely, until well browned.
    Lower the heat, add the chopped garlic, thyme leaves, salt and pepper, and cook for 2 minutes.
    Toast the bread and pile the mushrooms on top.
  fr: |
    Tartine de champignons à l’ail
    Tranchez les champignons et dorez-les dans l’huile 7 minutes à feu vif, en remuant peu.
    Baissez le feu, ajoutez l’ail haché, le thym, du sel et du poivre, et cuisez 2 minutes.
    Grillez le pain et garnissez-le de champignons.
  es: |
    Tostada de champiñones al ajo
    Corta los champiñones en láminas gruesas y dóralos en el aceite 7 minutos a fuego fuerte, removiendo poco.
    Baja el fuego, añade el ajo picado, el tomillo, sal y pimienta, y cocina 2 minutos.
    Tuesta el pan y cúbrelo con los champiñones.
  ja: |
    ガーリックきのこトースト
    きのこを厚めに切り、油で強火で7分、あまり動かさずに焼きつける。
    火を弱め、刻んだにんにく、タイムの葉、塩、こしょうを加えて2分炒める。
    パンを焼き、きのこをたっぷりのせる。
  ko: |
    마늘 버섯 토스트
    버섯을 도톰하게 썰어 기름에 센 불로 자주 젓지 않고 7분 굽는다.
    불을 줄이고 다진 마늘, 타임 잎, 소금, 후추를 넣어 2분 볶는다.
    빵을 구워 버섯을 듬뿍 올린다.
  zh: |
    蒜香蘑菇吐司
    蘑菇切厚片，用油大火煎7分钟至焦黄，少翻动。
    转小火，加入蒜末、百里香叶、盐和黑胡椒，炒2分钟。
    面包烤脆，堆上蘑菇。

hummus-cucumber-toast:
  category: toast
  cuisine: international
  slots: [breakfast, lunch]
  moods: [quick, light]
  servings: 2
  minutes: 8
  colour: green
  ingredients: [hummus 120 g, bread 4 slice, cucumber 0.5 piece, sesame_seeds 2 tsp optional, salt, black_pepper]
  en: |
    Hummus and cucumber toast
    Slice the cucumber thinly, salt it and leave for 3 minutes, then pat dry.
    Toast the bread and spread it with the hummus.
    Overlap the cucumber on top and sprinkle with the sesame seeds and pepper.
  fr: |
    Tartine houmous et concombre
    Émincez le concombre, salez-le, laissez dégorger 3 minutes et épongez.
    Grillez le pain et tartinez-le de houmous.
    Disposez le concombre dessus, parsemez de sésame et poivrez.
  es: |
    Tostada de hummus y pepino
    Corta fino el pepino, sálalo, déjalo 3 minutos y sécalo.
    Tuesta el pan y úntalo con el hummus.
    Coloca el pepino encima y espolvorea el sésamo y pimienta.
  ja: |
    フムスときゅうりのトースト
    きゅうりを薄切りにして塩をふり、3分おいて水気を拭く。
    パンを焼いてフムスを塗る。
    きゅうりを重ねて並べ、ごまとこしょうをふる。
  ko: |
    후무스 오이 토스트
    오이를 얇게 썰어 소금을 뿌리고 3분 뒤 물기를 닦는다.
    빵을 구워 후무스를 바른다.
    오이를 겹쳐 올리고 깨와 후추를 뿌린다.
  zh: |
    鹰嘴豆泥黄瓜吐司
    黄瓜切薄片，撒盐腌3分钟，吸干水分。
    面包烤脆，抹上鹰嘴豆泥。
    叠放黄瓜片，撒芝麻和黑胡椒。

zaatar-pita-with-tomato:
  category: toast
  cuisine: middle_eastern
  slots: [breakfast, lunch]
  moods: [quick, adventurous, light]
  servings: 2
  minutes: 15
  colour: green
  ingredients: [pita 2 piece, zaatar 2 tbsp, tomato 2 piece, mint 2 sprig optional, olive_oil 3 tbsp, salt]
  en: |
    Quick za’atar manakish on pita
    Heat the oven to 220°C. Stir the za’atar into the oil and spread it over the pitas.
    Bake for 4 minutes, until bubbling but still soft enough to fold.
    Top with the sliced tomatoes, mint and a little salt, and fold in half.
  fr: |
    Manouché express au zaatar
    Chauffez le four à 220°C. Mélangez le zaatar et l’huile et étalez sur les pitas.
    Enfournez 4 minutes : elles doivent grésiller tout en restant souples.
    Garnissez de tomates en rondelles et de menthe, salez et pliez.
  es: |
    Manakish rápido de zaatar
    Calienta el horno a 220°C. Mezcla el zaatar con el aceite y extiéndelo sobre las pitas.
    Hornea 4 minutos, hasta que burbujeen pero sigan flexibles.
    Cubre con el tomate en rodajas, la menta y un poco de sal, y dobla.
  ja: |
    ピタで作るザアタルのマナキーシュ
    オーブンを220°Cに予熱する。ザアタルを油と混ぜてピタに塗る。
    ふつふつして、まだ折れるやわらかさが残る程度に4分焼く。
    薄切りのトマトとミントをのせ、塩少々をふって半分に折る。
  ko: |
    자타르 피타 마나키시
    오븐을 220°C로 예열한다. 자타르를 기름에 섞어 피타에 바른다.
    보글거리되 접을 수 있을 만큼 부드럽게 4분 굽는다.
    썬 토마토와 민트를 올리고 소금을 조금 뿌려 반으로 접는다.
  zh: |
    扎塔香料皮塔饼
    烤箱预热至220°C。扎塔香料与油调匀，抹在皮塔饼上。
    烤4分钟，至表面冒泡而饼身仍软。
    放上番茄片和薄荷，撒少许盐，对折。

ricotta-fig-toast:
  category: toast
  cuisine: italian
  slots: [breakfast]
  moods: [quick, light]
  servings: 2
  minutes: 8
  colour: purple
  ingredients: [ricotta 150 g, fig 4 piece, bread 4 slice, honey 1 tbsp optional, salt]
  en: |
    Ricotta and fig toast
    Beat the ricotta with a pinch of salt for 1 minute, until smooth.
    Toast the bread and spread it with the ricotta.
    Top with the sliced figs and a thread of honey.
  fr: |
    Tartine ricotta et figues
    Fouettez la ricotta 1 minute avec une pincée de sel pour la lisser.
    Grillez le pain et tartinez-le de ricotta.
    Garnissez de figues tranchées et d’un filet de miel.
  es: |
    Tostada de ricota e higos
    Bate la ricota 1 minuto con una pizca de sal, hasta que quede lisa.
    Tuesta el pan y úntalo con la ricota.
    Cubre con los higos en rodajas y un hilo de miel.
  ja: |
    リコッタといちじくのトースト
    リコッタに塩少々を加え、なめらかになるまで1分練る。
    パンを焼いてリコッタを塗る。
    薄切りのいちじくをのせ、はちみつをかける。
  ko: |
    리코타 무화과 토스트
    리코타에 소금을 조금 넣고 매끈해질 때까지 1분 젓는다.
    빵을 구워 리코타를 바른다.
    썬 무화과를 올리고 꿀을 뿌린다.
  zh: |
    里科塔无花果吐司
    里科塔奶酪加少许盐，搅打1分钟至顺滑。
    面包烤脆，抹上奶酪。
    铺上无花果片，淋蜂蜜。

welsh-rarebit:
  category: toast
  cuisine: british
  slots: [breakfast, lunch]
  moods: [quick, comforting]
  servings: 2
  minutes: 12
  colour: golden
  ingredients: [cheese 120 g, bread 4 slice, mustard 2 tsp, milk 2 tbsp, black_pepper]
  en: |
    Welsh rarebit (mustardy cheese on toast)
    Grate the cheese and mash it to a paste with the mustard, milk and pepper.
    Toast the bread lightly and spread the paste right to the edges.
    Put under a hot grill for 4 minutes, until bubbling and spotted brown.
  fr: |
    Welsh rarebit (toast gratiné à la moutarde)
    Râpez le fromage et travaillez-le en pâte avec la moutarde, le lait et du poivre.
    Grillez légèrement le pain et tartinez-le jusqu’aux bords.
    Passez 4 minutes sous le gril, jusqu’à ce que le dessus bouillonne et dore.
  es: |
    Welsh rarebit (tostada galesa de queso)
    Ralla el queso y haz una pasta con la mostaza, la leche y pimienta.
    Tuesta un poco el pan y úntalo hasta los bordes.
    Gratina 4 minutos, hasta que burbujee y se dore.
  ja: |
    ウェルシュ・レアビット（マスタードチーズトースト）
    チーズをおろし、マスタード、牛乳、こしょうと練る。
    パンを軽く焼き、端までしっかり塗る。
    トースターで4分、ふつふつと焼き色がつくまで焼く。
  ko: |
    웰시 레어빗 (머스터드 치즈 토스트)
    치즈를 갈아 머스터드, 우유, 후추와 되직하게 섞는다.
    빵을 살짝 구워 가장자리까지 바른다.
    뜨거운 오븐 그릴에서 보글거리고 노릇해질 때까지 4분 굽는다.
  zh: |
    威尔士芥末芝士吐司
    奶酪擦丝，与黄芥末酱、牛奶和黑胡椒拌成糊。
    面包略烤，把奶酪糊抹满到边缘。
    用烤箱上火烤4分钟，至冒泡焦黄。

french-toast:
  category: toast
  cuisine: american
  slots: [breakfast]
  moods: [quick, comforting]
  servings: 2
  minutes: 15
  colour: golden
  loved: true
  ingredients: [bread 4 slice, egg 2 piece, milk 120 ml, butter 15 g, cinnamon 0.5 tsp optional, maple_syrup 2 tbsp optional, salt]
  en: |
    French toast
    Whisk the eggs with the milk, cinnamon and a pinch of salt. Soak the bread for 30 seconds a side.
    Fry in the butter over medium heat for 3 minutes a side, until golden and set in the middle.
    Serve hot with the maple syrup.
  fr: |
    Pain perdu à la cannelle
    Fouettez les œufs avec le lait, la cannelle et une pincée de sel. Trempez-y le pain 30 secondes par face.
    Dorez-le dans le beurre 3 minutes par face à feu moyen, jusqu’à ce que le cœur soit pris.
    Servez chaud avec le sirop d’érable.
  es: |
    Tostadas francesas
    Bate los huevos con la leche, la canela y una pizca de sal. Empapa el pan 30 segundos por lado.
    Dóralo en la mantequilla 3 minutos por lado a fuego medio, hasta que cuaje por dentro.
    Sirve caliente con el sirope de arce.
  ja: |
    シナモンフレンチトースト
    卵、牛乳、シナモン、塩少々を混ぜ、パンを片面30秒ずつ浸す。
    バターで中火で片面3分ずつ、中まで火が通るようこんがり焼く。
    熱いうちにメープルシロップをかける。
  ko: |
    시나몬 프렌치토스트
    달걀에 우유, 계핏가루, 소금을 조금 넣어 풀고 빵을 한 면에 30초씩 적신다.
    버터에 중불로 한 면에 3분씩 속까지 노릇하게 굽는다.
    뜨거울 때 메이플 시럽을 곁들인다.
  zh: |
    肉桂法式吐司
    鸡蛋加牛奶、肉桂粉和少许盐打匀，面包每面浸30秒。
    用黄油中火每面煎3分钟，至金黄、中心熟透。
    趁热淋上枫糖浆。

radish-cottage-cheese-toast:
  category: toast
  cuisine: eastern_european
  slots: [breakfast, lunch]
  moods: [quick, light]
  servings: 2
  minutes: 10
  colour: white
  ingredients: [cottage_cheese 250 g, radish 8 piece, bread 4 slice, chives 2 tbsp, salt, black_pepper]
  en: |
    Twarożek (Polish radish and cottage cheese toast)
    Dice the radishes finely and snip the chives.
    Mash the cottage cheese a little with a fork, then stir in both with salt and pepper.
    Toast the bread for 3 minutes and heap the mixture on top.
  fr: |
    Twarożek (tartine polonaise aux radis)
    Taillez les radis en petits dés et ciselez la ciboulette.
    Écrasez un peu le cottage cheese à la fourchette, ajoutez-les, salez et poivrez.
    Grillez le pain 3 minutes et garnissez-le généreusement.
  es: |
    Twarożek (tostada polaca de rabanitos y queso)
    Pica finos los rabanitos y el cebollino.
    Aplasta un poco el queso cottage con un tenedor, mézclalo con ambos y salpimienta.
    Tuesta el pan 3 minutos y cúbrelo con la mezcla.
  ja: |
    ラディッシュとカッテージチーズのトースト
    ラディッシュは小さな角切り、チャイブは小口切りにする。
    カッテージチーズをフォークで軽くつぶし、野菜、塩、こしょうを混ぜる。
    パンを3分焼き、たっぷりのせる。
  ko: |
    폴란드식 래디시 코티지치즈 토스트
    래디시는 잘게 썰고 차이브는 송송 썬다.
    코티지치즈를 포크로 살짝 으깨 채소, 소금, 후추와 섞는다.
    빵을 3분 구워 듬뿍 올린다.
  zh: |
    波兰樱桃萝卜奶酪吐司
    樱桃萝卜切小丁，细香葱切碎。
    茅屋奶酪用叉子略压，拌入萝卜、细香葱、盐和黑胡椒。
    面包烤3分钟，堆上拌好的奶酪。

sardines-on-toast:
  category: toast
  cuisine: british
  slots: [breakfast, lunch]
  moods: [quick, light]
  servings: 2
  minutes: 10
  colour: brown
  ingredients: [canned_sardines 120 g, bread 4 slice, tomato 2 piece, lemon 0.25 piece optional, black_pepper]
  en: |
    Grilled sardines and tomato on toast
    Toast the bread lightly and cover with thin slices of tomato.
    Drain the sardines, split them and lay them on top.
    Put under a hot grill for 3 minutes, until sizzling, then add pepper and a squeeze of lemon.
  fr: |
    Tartine grillée aux sardines et à la tomate
    Grillez légèrement le pain et couvrez-le de fines rondelles de tomate.
    Égouttez les sardines, ouvrez-les et posez-les dessus.
    Passez 3 minutes sous le gril, puis poivrez et arrosez de citron.
  es: |
    Tostada gratinada de sardinas y tomate
    Tuesta un poco el pan y cúbrelo con rodajas finas de tomate.
    Escurre las sardinas, ábrelas y ponlas encima.
    Gratina 3 minutos, hasta que chisporroteen, y añade pimienta y limón.
  ja: |
    オイルサーディンとトマトのトースト
    パンを軽く焼き、薄切りのトマトを並べる。
    サーディンの油を切り、開いてのせる。
    トースターで3分焼き、こしょうをふってレモンを搾る。
  ko: |
    정어리 토마토 토스트
    빵을 살짝 구워 얇게 썬 토마토를 깐다.
    정어리의 기름을 빼고 반으로 갈라 올린다.
    뜨거운 오븐 그릴에서 3분 굽고 후추와 레몬즙을 뿌린다.
  zh: |
    沙丁鱼番茄吐司
    面包略烤，铺上番茄薄片。
    罐装沙丁鱼沥干，剖开放在上面。
    用烤箱上火烤3分钟至滋滋作响，撒黑胡椒，挤柠檬汁。

dakos:
  category: toast
  cuisine: greek
  slots: [breakfast, lunch]
  moods: [quick, light]
  servings: 2
  minutes: 20
  colour: red
  ingredients: [tomato 3 piece, bread 4 slice, feta 80 g, olive 30 g optional, olive_oil 2 tbsp, salt]
  en: |
    Dakos (Cretan tomato and feta toast)
    Dry the bread in the oven at 180°C for 10 minutes, until hard and golden.
    Grate the tomatoes, salt them and spoon over the bread with half the oil. Leave for 3 minutes to soak in.
    Top with the crumbled feta, the olives and the remaining oil.
  fr: |
    Dakos (tartine crétoise tomate et feta)
    Séchez le pain au four 10 minutes à 180°C, jusqu’à ce qu’il soit dur et doré.
    Râpez les tomates, salez et étalez sur le pain avec la moitié de l’huile. Laissez imbiber 3 minutes.
    Ajoutez la feta émiettée, les olives et le reste d’huile.
  es: |
    Dakos (tosta cretense de tomate y feta)
    Seca el pan en el horno a 180°C 10 minutos, hasta que esté duro y dorado.
    Ralla los tomates, sálalos y repártelos sobre el pan con la mitad del aceite. Deja empapar 3 minutos.
    Cubre con el feta desmenuzado, las aceitunas y el resto del aceite.
  ja: |
    ダコス（クレタ風トマトとフェタのラスク）
    パンを180°Cのオーブンで10分、硬く色づくまで焼く。
    トマトをおろして塩をふり、半量の油とともにのせて3分しみ込ませる。
    崩したフェタとオリーブをのせ、残りの油をかける。
  ko: |
    다코스 (크레타식 토마토 페타 토스트)
    빵을 180°C 오븐에서 10분 단단하고 노릇하게 말린다.
    토마토를 갈아 소금을 넣고 기름 절반과 함께 빵에 올려 3분 스며들게 한다.
    부순 페타와 올리브를 올리고 남은 기름을 뿌린다.
  zh: |
    克里特番茄菲达脆面包
    面包放入180°C烤箱烤10分钟，至干硬金黄。
    番茄擦成泥，加盐，连同一半油浇在面包上，浸3分钟。
    放上捏碎的菲达奶酪和橄榄，淋上剩余的油。

strawberry-cream-cheese-toast:
  category: toast
  cuisine: american
  slots: [breakfast]
  moods: [quick, light]
  servings: 2
  minutes: 10
  colour: pink
  ingredients: [strawberry 200 g, cream_cheese 80 g, bread 4 slice, sugar 2 tsp optional]
  en: |
    Strawberry and cream cheese toast
    Slice the strawberries, toss with the sugar and leave for 5 minutes, until glossy.
    Toast the bread, let it cool a moment and spread with the cream cheese.
    Spoon the strawberries on top.
  fr: |
    Tartine aux fraises et au fromage frais
    Émincez les fraises, mêlez-les au sucre et laissez macérer 5 minutes.
    Grillez le pain, laissez-le tiédir et tartinez-le de fromage frais.
    Garnissez de fraises.
  es: |
    Tostada de fresas y queso crema
    Lamina las fresas, mézclalas con el azúcar y déjalas macerar 5 minutos.
    Tuesta el pan, deja que se temple y úntalo con el queso crema.
    Reparte las fresas encima.
  ja: |
    いちごとクリームチーズのトースト
    いちごを薄切りにして砂糖をまぶし、つやが出るまで5分おく。
    パンを焼いて少し冷まし、クリームチーズを塗る。
    いちごをのせる。
  ko: |
    딸기 크림치즈 토스트
    딸기를 썰어 설탕에 버무리고 윤기가 날 때까지 5분 둔다.
    빵을 구워 한 김 식히고 크림치즈를 바른다.
    딸기를 올린다.
  zh: |
    草莓奶油奶酪吐司
    草莓切片，拌糖腌5分钟至出汁。
    面包烤脆，稍凉后抹上奶油奶酪。
    铺上草莓。

cheese-tomato-toast:
  category: toast
  cuisine: british
  slots: [breakfast, lunch]
  moods: [quick, comforting]
  servings: 2
  minutes: 10
  colour: golden
  ingredients: [bread 4 slice, cheese 100 g, tomato 2 piece, salt, black_pepper]
  en: |
    Cheese and tomato on toast
    Toast one side of the bread under a hot grill for 2 minutes.
    Turn it, cover with thin slices of tomato, season with salt and pepper and top with the grated cheese.
    Grill for 4 minutes, until melted and bubbling.
  fr: |
    Toast gratiné tomate et fromage
    Dorez une face du pain 2 minutes sous le gril.
    Retournez-le, couvrez de fines rondelles de tomate, salez, poivrez et ajoutez le fromage râpé.
    Gratinez 4 minutes, jusqu’à ce que le fromage bouillonne.
  es: |
    Tostada gratinada de queso y tomate
    Tuesta una cara del pan 2 minutos bajo el gratinador.
    Dale la vuelta, cúbrelo con rodajas finas de tomate, salpimienta y añade el queso rallado.
    Gratina 4 minutos, hasta que se funda y burbujee.
  ja: |
    トマトチーズトースト
    パンの片面をトースターで2分焼く。
    裏返して薄切りのトマトを並べ、塩、こしょうをふってチーズをのせる。
    チーズが溶けてふつふつするまで4分焼く。
  ko: |
    토마토 치즈 토스트
    빵의 한쪽 면을 오븐 그릴에서 2분 굽는다.
    뒤집어 얇게 썬 토마토를 깔고 소금, 후추, 간 치즈를 올린다.
    치즈가 녹아 보글거릴 때까지 4분 굽는다.
  zh: |
    番茄芝士吐司
    面包单面用烤箱上火烤2分钟。
    翻面，铺番茄薄片，撒盐、黑胡椒和奶酪丝。
    再烤4分钟，至奶酪融化冒泡。

smashed-pea-toast:
  category: toast
  cuisine: british
  slots: [breakfast, lunch]
  moods: [quick, light]
  servings: 2
  minutes: 10
  colour: green
  ingredients: [peas 250 g, bread 4 slice, lemon 0.5 piece, mint 3 sprig optional, olive_oil 2 tbsp, salt]
  en: |
    Smashed pea and mint toast
    Boil the peas for 3 minutes, until tender, and drain.
    Crush them with the oil, chopped mint, salt and a squeeze of lemon.
    Toast the bread, spread with the peas and grate a little lemon zest over.
  fr: |
    Tartine de petits pois écrasés à la menthe
    Cuisez les petits pois 3 minutes à l’eau bouillante et égouttez.
    Écrasez-les avec l’huile, la menthe ciselée, du sel et un filet de citron.
    Grillez le pain, tartinez et râpez un peu de zeste dessus.
  es: |
    Tostada de guisantes con menta
    Hierve los guisantes 3 minutos, hasta que estén tiernos, y escurre.
    Aplástalos con el aceite, la menta picada, sal y un chorrito de limón.
    Tuesta el pan, úntalo y ralla encima un poco de piel de limón.
  ja: |
    つぶしグリーンピースとミントのトースト
    グリーンピースを3分ゆで、水気を切る。
    油、刻んだミント、塩を加え、レモンを搾ってつぶす。
    焼いたパンに塗り、レモンの皮を少し削る。
  ko: |
    완두콩 민트 토스트
    완두콩을 3분 삶아 건진다.
    기름, 다진 민트, 소금, 레몬즙을 넣고 으깬다.
    구운 빵에 바르고 레몬 껍질을 조금 갈아 올린다.
  zh: |
    薄荷豌豆泥吐司
    豌豆煮3分钟至软，沥干。
    加油、薄荷碎、盐和柠檬汁压碎。
    抹在烤脆的面包上，擦少许柠檬皮屑。

kartoffelmad:
  category: toast
  cuisine: nordic
  slots: [breakfast, lunch]
  moods: [adventurous, light]
  servings: 2
  minutes: 30
  colour: cream
  ingredients: [potato 250 g, rye_bread 4 slice, mayonnaise 2 tbsp, onion 0.5 piece, chives 1 tbsp optional, cooking_oil 1 tbsp, salt, black_pepper]
  en: |
    Kartoffelmad (Danish potato on rye)
    Boil the potatoes in their skins in salted water for 20 minutes, until tender. Cool in cold water, peel and slice.
    Meanwhile slice the onion thinly and fry in the oil over medium heat for 10 minutes, until brown and crisp at the edges.
    Spread the rye bread with the mayonnaise, overlap the potato on top and finish with salt, pepper, the onion and the snipped chives.
  fr: |
    Kartoffelmad (tartine danoise à la pomme de terre)
    Cuisez les pommes de terre avec leur peau 20 minutes à l’eau salée, jusqu’à ce qu’elles soient tendres. Rafraîchissez-les, pelez-les et tranchez-les.
    Pendant ce temps, faites frire l’oignon finement émincé dans l’huile 10 minutes à feu moyen, jusqu’à ce qu’il soit bien doré.
    Tartinez le pain de seigle de mayonnaise, disposez-y les rondelles, salez, poivrez et parsemez d’oignon et de ciboulette ciselée.
  es: |
    Kartoffelmad (tosta danesa de patata)
    Cuece las patatas con piel 20 minutos en agua con sal, hasta que estén tiernas. Enfríalas en agua, pélalas y córtalas en rodajas.
    Mientras, fríe la cebolla en juliana fina en el aceite 10 minutos a fuego medio, hasta que esté bien dorada.
    Unta el pan de centeno con la mayonesa, coloca la patata, salpimienta y corona con la cebolla y el cebollino picado.
  ja: |
    デンマーク風じゃがいものオープンサンド
    じゃがいもは皮ごと、やわらかくなるまで20分塩ゆでする。冷水で冷まして皮をむき、輪切りにする。
    その間に油を熱し、薄切りの玉ねぎを中火で10分、縁がカリッと色づくまで炒める。
    ライ麦パンにマヨネーズを塗ってじゃがいもを並べ、塩、こしょうをふり、玉ねぎと刻んだチャイブをのせる。
  ko: |
    덴마크식 감자 오픈 샌드위치
    감자를 껍질째 소금물에 20분 푹 삶는다. 찬물에 식혀 껍질을 벗기고 동글게 썬다.
    그동안 가늘게 채 썬 양파를 기름에 중불로 10분, 가장자리가 바삭하고 갈색이 나도록 볶는다.
    호밀빵에 마요네즈를 바르고 감자를 겹쳐 올린 뒤 소금, 후추, 양파, 송송 썬 차이브를 뿌린다.
  zh: |
    丹麦土豆开放式三明治
    土豆带皮用盐水煮20分钟至软，过凉后去皮切片。
    同时把洋葱切细丝，用油中火煎10分钟，至焦黄、边缘酥脆。
    黑麦面包抹上蛋黄酱，叠放土豆片，撒盐、黑胡椒、洋葱和细香葱末。

berry-french-toast-bake:
  category: bake
  cuisine: american
  slots: [breakfast]
  moods: [comforting]
  servings: 4
  minutes: 55
  colour: purple
  ingredients: [bread 8 slice, berries 250 g, egg 4 piece, milk 400 ml, sugar 3 tbsp, cooking_oil 1 tsp, salt]
  en: |
    Berry French toast bake
    Oil a baking dish and fill it with the torn bread and the berries.
    Whisk the eggs, milk, a pinch of salt and most of the sugar, pour over and soak for 15 minutes while the oven heats to 180°C.
    Sprinkle with the remaining sugar and bake for 35 minutes, until puffed and set in the centre.
  fr: |
    Pain perdu au four aux fruits rouges
    Huilez un plat et remplissez-le de pain en morceaux et de fruits rouges.
    Fouettez les œufs, le lait, une pincée de sel et presque tout le sucre, versez et laissez imbiber 15 minutes pendant que le four chauffe à 180°C.
    Saupoudrez du reste de sucre et enfournez 35 minutes, jusqu’à ce que le centre soit pris.
  es: |
    Tostada francesa al horno con frutos rojos
    Engrasa una fuente y llénala con el pan troceado y los frutos rojos.
    Bate los huevos, la leche, una pizca de sal y casi todo el azúcar, vierte y deja empapar 15 minutos mientras el horno se calienta a 180°C.
    Espolvorea el resto del azúcar y hornea 35 minutos, hasta que cuaje el centro.
  ja: |
    ベリーのパンプディング
    耐熱皿に油を塗り、ちぎったパンとベリーを入れる。
    卵、牛乳、塩少々、砂糖の大半を混ぜて注ぎ、15分浸す。オーブンを180°Cに予熱する。
    残りの砂糖をふり、ふくらんで中央が固まるまで35分焼く。
  ko: |
    베리 프렌치토스트 오븐 구이
    오븐 그릇에 기름을 바르고 찢은 빵과 베리를 담는다.
    달걀, 우유, 소금 약간, 설탕 대부분을 섞어 붓고 15분 적시는 동안 오븐을 180°C로 예열한다.
    남은 설탕을 뿌리고 가운데가 굳을 때까지 35분 굽는다.
  zh: |
    莓果烤吐司布丁
    烤盘抹油，放入撕块的面包和莓果。
    鸡蛋、牛奶、少许盐和大部分糖打匀后倒入，浸15分钟，烤箱预热至180°C。
    撒上剩余的糖，烤35分钟至鼓起、中心凝固。
