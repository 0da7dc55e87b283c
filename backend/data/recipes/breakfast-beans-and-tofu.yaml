tofu-scramble:
  category: skillet
  cuisine: american
  slots: [breakfast, lunch]
  moods: [quick, light]
  servings: 2
  minutes: 15
  colour: golden
  loved: true
  ingredients: [tofu 350 g, spinach 80 g, onion 0.5 piece, turmeric 0.5 tsp, olive_oil 1.5 tbsp, salt, black_pepper]
  en: |
    Tofu scramble with spinach
    Soften the chopped onion in the oil over medium heat for 4 minutes.
    Pat the tofu dry and crumble it in. Add the turmeric and plenty of salt and pepper, and fry for 6 minutes, until lightly golden.
    Fold in the spinach and cook for 2 minutes, until wilted.
  fr: |
    Tofu brouillé aux épinards
    Faites fondre l’oignon haché dans l’huile 4 minutes à feu moyen.
    Épongez le tofu et émiettez-le dans la poêle. Ajoutez le curcuma, salez et poivrez bien, puis dorez 6 minutes.
    Incorporez les épinards et laissez-les tomber 2 minutes.
  es: |
    Revuelto de tofu con espinacas
    Pocha la cebolla picada en el aceite 4 minutos a fuego medio.
    Seca el tofu y desmenúzalo encima. Añade la cúrcuma, salpimienta bien y dora 6 minutos.
    Incorpora las espinacas y cocina 2 minutos, hasta que se ablanden.
  ja: |
    ほうれん草の豆腐スクランブル
    みじん切りの玉ねぎを油で中火で4分炒める。
    水気を拭いた豆腐を崩し入れ、ターメリックと多めの塩、こしょうを加えて薄く色づくまで6分炒める。
    ほうれん草を加え、しんなりするまで2分炒める。
  ko: |
    시금치 두부 스크램블
    다진 양파를 기름에 중불로 4분 볶는다.
    물기를 닦은 두부를 으깨 넣고 강황, 넉넉한 소금과 후추를 더해 6분 노릇하게 볶는다.
    시금치를 넣고 숨이 죽을 때까지 2분 볶는다.
  zh: |
    菠菜炒豆腐碎
    洋葱末用油中火炒4分钟。
    豆腐吸干水分，捏碎下锅，加姜黄粉和足量的盐、黑胡椒，炒6分钟至微黄。
    拌入菠菜，炒2分钟至变软。

ful-medames:
  category: stew
  cuisine: middle_eastern
  slots: [breakfast, lunch]
  moods: [quick, adventurous, light]
  servings: 2
  minutes: 20
  colour: brown
  ingredients: [fava_beans 400 g, tomato 1 piece, garlic 2 clove, lemon 0.5 piece, cumin 1 tsp, parsley 2 tbsp optional, olive_oil 3 tbsp, water 150 ml, salt]
  en: |
    Ful medames (Egyptian stewed fava beans)
    Simmer the fava beans, canned and drained or fresh and skinned, with the water, cumin and salt over medium heat for 10 minutes, until very soft.
    Mash roughly with the crushed garlic and squeeze in the lemon.
    Dice the tomato, scatter it on top with the parsley and pour the oil over.
  fr: |
    Foul medames (fèves à l’égyptienne)
    Faites mijoter les fèves, en conserve et égouttées ou fraîches et pelées, 10 minutes à feu moyen avec l’eau, le cumin et du sel, jusqu’à ce qu’elles soient fondantes.
    Écrasez-les grossièrement avec l’ail pilé et pressez le citron dessus.
    Garnissez de tomate en dés et de persil, puis arrosez d’huile.
  es: |
    Ful medames (habas guisadas egipcias)
    Cuece las habas, en conserva y escurridas o frescas y peladas, con el agua, el comino y sal 10 minutos a fuego medio, hasta que estén muy tiernas.
    Aplástalas un poco con el ajo majado y exprime el limón.
    Cubre con el tomate en dados y el perejil y riega con el aceite.
  ja: |
    フール・メダンメス（エジプト風そら豆の煮込み）
    そら豆（水煮は汁を切り、生は薄皮をむく）を水、クミン、塩と中火で10分、やわらかく煮る。
    つぶしたにんにくを加えて粗くつぶし、レモンを搾る。
    角切りのトマトとパセリをのせ、油を回しかける。
  ko: |
    풀 메다메스 (이집트식 누에콩 조림)
    누에콩(통조림은 물을 빼고 생것은 속껍질을 벗긴다)을 물, 쿠민, 소금과 중불에서 10분 푹 끓인다.
    다진 마늘을 넣어 굵게 으깨고 레몬을 짜 넣는다.
    깍둑 썬 토마토와 파슬리를 올리고 기름을 두른다.
  zh: |
    埃及炖蚕豆
    蚕豆（罐装的沥干，新鲜的剥皮）加水、孜然和盐，中火煮10分钟至软烂。
    加入蒜泥粗略压碎，挤入柠檬汁。
    放上番茄丁和欧芹，淋上油。

beans-on-toast:
  category: toast
  cuisine: british
  slots: [breakfast, lunch]
  moods: [quick, comforting]
  servings: 2
  minutes: 10
  colour: orange
  ingredients: [baked_beans 400 g, bread 4 slice, cheese 40 g, black_pepper]
  en: |
    Cheesy beans on toast
    Simmer the baked beans over medium-low heat for 5 minutes, stirring, until thickened.
    Toast the bread well, so that it stays crisp.
    Spoon the beans over, cover with the grated cheese and add pepper.
  fr: |
    Haricots à la tomate sur toast
    Faites mijoter les haricots 5 minutes à feu assez doux en remuant, jusqu’à ce que la sauce épaississe.
    Grillez bien le pain pour qu’il reste croustillant.
    Nappez-le de haricots, couvrez de fromage râpé et poivrez.
  es: |
    Tostadas con alubias y queso
    Calienta las alubias 5 minutos a fuego medio-bajo, removiendo, hasta que espese la salsa.
    Tuesta bien el pan para que aguante crujiente.
    Reparte las alubias encima, cubre con el queso rallado y añade pimienta.
  ja: |
    チーズビーンズトースト
    ベイクドビーンズを弱めの中火で混ぜながら5分煮詰める。
    ふやけないよう、パンをしっかり焼く。
    豆をかけ、おろしたチーズとこしょうをふる。
  ko: |
    치즈 빈스 토스트
    베이크드 빈스를 중약불에서 저으며 5분 걸쭉하게 끓인다.
    눅눅해지지 않게 빵을 바싹 굽는다.
    콩을 끼얹고 간 치즈와 후추를 뿌린다.
  zh: |
    芝士焗豆吐司
    茄汁焗豆用中小火边搅边煮5分钟至浓稠。
    面包烤得脆一些，以免泡软。
    浇上焗豆，撒奶酪丝和黑胡椒。

smoky-breakfast-beans:
  category: stew
  cuisine: british
  slots: [breakfast, lunch]
  moods: [quick, comforting, light]
  servings: 2
  minutes: 20
  colour: red
  ingredients: [beans 400 g, canned_tomato 300 g, onion 1 piece, smoked_paprika 1.5 tsp, olive_oil 2 tbsp, salt, black_pepper]
  en: |
    Smoky breakfast beans
    Fry the finely chopped onion in the oil over medium heat for 6 minutes, until sweet and golden.
    Stir in the smoked paprika, then the tomatoes, beans, salt and pepper.
    Simmer for 10 minutes, crushing a few beans, until thick.
  fr: |
    Haricots mijotés au paprika fumé
    Faites blondir l’oignon ciselé dans l’huile 6 minutes à feu moyen.
    Ajoutez le paprika fumé, puis les tomates, les haricots, du sel et du poivre.
    Laissez épaissir 10 minutes en écrasant quelques haricots.
  es: |
    Alubias con tomate y pimentón ahumado
    Dora la cebolla picada en el aceite 6 minutos a fuego medio.
    Añade el pimentón y enseguida el tomate, las alubias, sal y pimienta.
    Cuece 10 minutos, aplastando algunas alubias, hasta que espese.
  ja: |
    豆のスモーキートマト煮
    みじん切りの玉ねぎを油で中火で6分、色づくまで炒める。
    スモークパプリカを混ぜ、トマト缶、豆、塩、こしょうを加える。
    豆を少しつぶしながら、とろみがつくまで10分煮る。
  ko: |
    훈제 파프리카 토마토 콩조림
    곱게 다진 양파를 기름에 중불로 6분 노릇하게 볶는다.
    훈제 파프리카 가루를 섞고 토마토 통조림, 콩, 소금, 후추를 넣는다.
    콩을 조금 으깨며 걸쭉해질 때까지 10분 끓인다.
  zh: |
    烟熏风味茄汁豆
    洋葱末用油中火炒6分钟至金黄。
    拌入烟熏红椒粉，再加罐装番茄、豆子、盐和黑胡椒。
    煮10分钟至浓稠，其间压碎少量豆子。

chickpea-flour-omelette:
  category: pancakes
  cuisine: international
  slots: [breakfast, lunch]
  moods: [adventurous, light]
  servings: 2
  minutes: 25
  colour: golden
  ingredients: [chickpea_flour 120 g, zucchini 1 piece, spring_onion 2 piece, water 180 ml, olive_oil 2 tbsp, salt, black_pepper]
  en: |
    Chickpea flour omelette with zucchini
    Whisk the chickpea flour with the water, salt and pepper, and rest for 10 minutes.
    Stir in the grated, squeezed zucchini and the sliced spring onions.
    Spread thinly in the hot oil, in batches, and cook over medium heat for 3 minutes a side, until browned and dry inside.
  fr: |
    Galette de pois chiches à la courgette
    Fouettez la farine de pois chiches avec l’eau, du sel et du poivre, et laissez reposer 10 minutes.
    Ajoutez la courgette râpée et essorée et les oignons nouveaux émincés.
    Étalez finement dans l’huile chaude, en plusieurs fois, et cuisez 3 minutes par face à feu moyen, jusqu’à ce que le cœur soit sec.
  es: |
    Tortilla de harina de garbanzo y calabacín
    Bate la harina de garbanzo con el agua, sal y pimienta y deja reposar 10 minutos.
    Añade el calabacín rallado y exprimido y las cebolletas en rodajas.
    Extiende una capa fina en el aceite caliente, por tandas, y cocina 3 minutos por lado a fuego medio, hasta que cuaje por dentro.
  ja: |
    ひよこ豆粉とズッキーニのオムレツ風
    ひよこ豆粉に水、塩、こしょうを混ぜ、10分休ませる。
    粗くおろして絞ったズッキーニと、小口切りの青ねぎを混ぜる。
    熱した油に数回に分けて薄く広げ、中火で片面3分ずつ、中まで焼く。
  ko: |
    병아리콩 가루 주키니 부침
    병아리콩 가루에 물, 소금, 후추를 섞어 10분 둔다.
    채 쳐서 꼭 짠 주키니와 송송 썬 쪽파를 섞는다.
    달군 기름에 나누어 얇게 펴고 중불에서 한 면에 3분씩 속까지 부친다.
  zh: |
    鹰嘴豆粉西葫芦饼
    鹰嘴豆粉加水、盐和黑胡椒搅匀，静置10分钟。
    拌入擦丝挤干的西葫芦和葱花。
    分次在热油中摊薄，中火每面煎3分钟，至焦黄熟透。

adasi:
  category: stew
  cuisine: middle_eastern
  slots: [breakfast, lunch]
  moods: [adventurous, comforting, light]
  servings: 2
  minutes: 50
  colour: brown
  ingredients: [lentils 150 g, onion 1 piece, potato 1 piece, turmeric 0.5 tsp, olive_oil 2 tbsp, water 750 ml, salt]
  en: |
    Adasi (Persian breakfast lentils)
    Fry the chopped onion in the oil over medium heat for 8 minutes, until deep gold, and stir in the turmeric.
    Add the rinsed lentils, diced potato and water. Cover and simmer for 35 minutes, until very soft.
    Add salt and mash a little, so that it turns thick and creamy.
  fr: |
    Adassi (lentilles persanes du matin)
    Dorez bien l’oignon haché dans l’huile 8 minutes à feu moyen, puis ajoutez le curcuma.
    Ajoutez les lentilles rincées, la pomme de terre en dés et l’eau. Couvrez et laissez mijoter 35 minutes, jusqu’à ce que tout soit fondant.
    Salez et écrasez un peu pour lier.
  es: |
    Adasi (lentejas persas de desayuno)
    Dora bien la cebolla picada en el aceite 8 minutos a fuego medio y añade la cúrcuma.
    Agrega las lentejas lavadas, la patata en dados y el agua. Tapa y cuece 35 minutos, hasta que estén muy tiernas.
    Sala y aplasta un poco para que queden cremosas.
  ja: |
    アダシ（ペルシャの朝のレンズ豆煮）
    みじん切りの玉ねぎを油で中火で8分、きつね色に炒めてターメリックを混ぜる。
    洗ったレンズ豆、角切りのじゃがいも、水を加え、ふたをしてやわらかくなるまで35分煮る。
    塩で調え、少しつぶしてとろみをつける。
  ko: |
    아다시 (페르시아식 렌틸콩 죽)
    다진 양파를 기름에 중불로 8분 진하게 볶고 강황을 섞는다.
    헹군 렌틸콩, 깍둑 썬 감자, 물을 넣고 뚜껑을 덮어 35분 푹 끓인다.
    소금으로 간하고 조금 으깨 걸쭉하게 만든다.
  zh: |
    波斯早餐小扁豆羹
    洋葱末用油中火炒8分钟至深金黄色，拌入姜黄粉。
    加入洗净的小扁豆、土豆丁和水，加盖煮35分钟至软烂。
    加盐，稍稍压碎使其浓稠。

balila:
  category: stew
  cuisine: middle_eastern
  slots: [breakfast, lunch]
  moods: [quick, adventurous, light]
  servings: 2
  minutes: 15
  colour: cream
  ingredients: [chickpeas 400 g, lemon 0.5 piece, garlic 1 clove, cumin 1 tsp, olive_oil 2 tbsp, water 200 ml, salt]
  en: |
    Balila (warm Lebanese chickpeas with cumin)
    Simmer the chickpeas in the water over medium heat for 10 minutes, until very soft and little liquid is left.
    Pound the garlic with salt, squeeze in the lemon and stir into the pan, crushing some of the chickpeas.
    Serve warm, sprinkled with the cumin and the oil.
  fr: |
    Balila (pois chiches tièdes au cumin)
    Faites mijoter les pois chiches dans l’eau 10 minutes à feu moyen, jusqu’à ce qu’il reste peu de liquide.
    Pilez l’ail avec du sel, pressez-y le citron et versez dans la casserole en écrasant quelques pois chiches.
    Servez tiède, avec le cumin et l’huile.
  es: |
    Balila (garbanzos libaneses con comino)
    Cuece los garbanzos en el agua 10 minutos a fuego medio, hasta que quede poco líquido.
    Maja el ajo con sal, exprime el limón y añádelo al cazo, aplastando algunos garbanzos.
    Sirve templado, con el comino y el aceite por encima.
  ja: |
    バリラ（レバノン風ひよこ豆の温菜）
    ひよこ豆を水と中火にかけ、汁気が少なくなるまで10分煮る。
    にんにくを塩とすりつぶしてレモンを搾り、鍋に加えて豆を一部つぶす。
    温かいうちにクミンと油をかける。
  ko: |
    발릴라 (레바논식 따뜻한 병아리콩)
    병아리콩에 물을 붓고 중불에서 국물이 자작해질 때까지 10분 끓인다.
    마늘을 소금과 찧고 레몬을 짜서 냄비에 넣은 뒤 콩을 일부 으깬다.
    따뜻할 때 쿠민과 기름을 뿌려 낸다.
  zh: |
    黎巴嫩孜然鹰嘴豆
    鹰嘴豆加水，中火煮10分钟，至软烂、汤汁将干。
    大蒜加盐捣成泥，挤入柠檬汁，拌进锅里，压碎部分豆子。
    撒孜然、淋油，趁热吃。

chakalaka-beans:
  category: stew
  cuisine: african
  slots: [breakfast, lunch]
  moods: [adventurous, light]
  servings: 2
  minutes: 25
  colour: orange
  ingredients: [beans 300 g, carrot 2 piece, bell_pepper 1 piece, tomato 3 piece, onion 1 piece, curry_powder 1 tbsp, cooking_oil 2 tbsp, salt]
  en: |
    Chakalaka (South African curried beans)
    Fry the chopped onion and bell pepper in the oil over medium heat for 5 minutes, then stir in the curry powder.
    Grate the carrots, chop the tomatoes and add both with salt. Cover and cook for 10 minutes, until saucy.
    Stir in the beans and simmer for 4 minutes.
  fr: |
    Chakalaka (haricots sud-africains au curry)
    Faites revenir l’oignon et le poivron hachés dans l’huile 5 minutes à feu moyen, puis ajoutez le curry.
    Ajoutez les carottes râpées, les tomates concassées et du sel. Couvrez et laissez compoter 10 minutes.
    Incorporez les haricots et laissez mijoter 4 minutes.
  es: |
    Chakalaka (alubias sudafricanas al curri)
    Sofríe la cebolla y el pimiento picados en el aceite 5 minutos a fuego medio y añade el curri.
    Agrega las zanahorias ralladas, los tomates picados y sal. Tapa y cuece 10 minutos, hasta tener una salsa.
    Incorpora las alubias y cuece 4 minutos.
  ja: |
    チャカラカ（南アフリカ風豆のカレー煮）
    刻んだ玉ねぎとパプリカを油で中火で5分炒め、カレー粉を混ぜる。
    粗くおろしたにんじん、刻んだトマト、塩を加え、ふたをして10分煮る。
    豆を加えて4分煮る。
  ko: |
    차칼라카 (남아공식 카레 콩볶음)
    다진 양파와 파프리카를 기름에 중불로 5분 볶고 카레 가루를 섞는다.
    채 친 당근, 다진 토마토, 소금을 넣고 뚜껑을 덮어 10분 익힌다.
    콩을 넣고 4분 끓인다.
  zh: |
    南非咖喱蔬菜烩豆
    洋葱和甜椒切碎，用油中火炒5分钟，拌入咖喱粉。
    加入胡萝卜丝、番茄碎和盐，加盖煮10分钟至出汁。
    倒入豆子再煮4分钟。

tofu-breakfast-burrito:
  category: wrap
  cuisine: american
  slots: [breakfast, lunch]
  moods: [quick, comforting]
  servings: 2
  minutes: 15
  colour: golden
  ingredients: [tofu 250 g, flour_tortilla 2 piece, salsa 6 tbsp, avocado 1 piece, cooking_oil 1 tbsp, salt]
  en: |
    Tofu breakfast burrito
    Crumble the drained tofu into the oil, add salt and fry over medium-high heat for 7 minutes, until browned. Stir in the salsa for 1 minute.
    Mash the avocado over the warmed tortillas, add the tofu, fold in the sides and roll.
    Toast seam side down in a dry pan for 2 minutes to seal.
  fr: |
    Burrito du matin au tofu
    Émiettez le tofu égoutté dans l’huile, salez et dorez 7 minutes à feu assez vif. Ajoutez la salsa et remuez 1 minute.
    Écrasez l’avocat sur les tortillas tiédies, ajoutez le tofu, rabattez les côtés et roulez.
    Grillez à sec 2 minutes, soudure dessous.
  es: |
    Burrito de desayuno con tofu
    Desmenuza el tofu escurrido en el aceite, sala y dora 7 minutos a fuego medio-alto. Añade la salsa y remueve 1 minuto.
    Aplasta el aguacate sobre las tortillas calientes, pon el tofu, dobla los lados y enrolla.
    Tuesta en seco 2 minutos, con el cierre hacia abajo.
  ja: |
    豆腐の朝食ブリトー
    水切りした豆腐を油に崩し入れ、塩をふって強めの中火で7分炒める。サルサを加えて1分混ぜる。
    温めたトルティーヤにアボカドをつぶして塗り、豆腐をのせて両端を折って巻く。
    巻き終わりを下にして、油をひかずに2分焼く。
  ko: |
    두부 아침 부리토
    물기 뺀 두부를 기름에 으깨 넣고 소금을 뿌려 중강불에서 7분 볶는다. 살사를 넣고 1분 섞는다.
    데운 토르티야에 아보카도를 으깨 바르고 두부를 올려 양옆을 접어 만다.
    이음매를 아래로 해 마른 팬에 2분 굽는다.
  zh: |
    豆腐早餐卷饼
    豆腐沥干捏碎，加油和盐，中大火炒7分钟至焦黄，加入莎莎酱炒1分钟。
    把牛油果压泥抹在温热的饼皮上，放上豆腐，折起两边卷紧。
    收口朝下，干锅烙2分钟。

maple-tempeh-with-squash:
  category: skillet
  cuisine: american
  slots: [breakfast, lunch]
  moods: [adventurous, light]
  servings: 2
  minutes: 25
  colour: orange
  ingredients: [tempeh 200 g, squash 350 g, maple_syrup 2 tbsp, smoked_paprika 1 tsp, cooking_oil 2 tbsp, water 3 tbsp, salt]
  en: |
    Smoky maple tempeh with fried squash
    Cut the peeled squash into 1 cm dice and cook in half the oil with salt, covered, over medium heat for 10 minutes, until tender. Tip out.
    Slice the tempeh thinly and fry in the remaining oil for 3 minutes a side.
    Add the maple syrup, smoked paprika, water and salt, and bubble for 2 minutes, until sticky. Serve on the squash.
  fr: |
    Tempeh fumé à l’érable et courge poêlée
    Cuisez la courge pelée, en dés de 1 cm, dans la moitié de l’huile avec du sel, 10 minutes à couvert et à feu moyen. Réservez.
    Tranchez finement le tempeh et dorez-le dans le reste d’huile 3 minutes par face.
    Ajoutez le sirop d’érable, le paprika, l’eau et du sel, et laissez laquer 2 minutes. Servez sur la courge.
  es: |
    Tempeh ahumado al arce con calabaza
    Cocina la calabaza pelada, en dados de 1 cm, con la mitad del aceite y sal, tapada, 10 minutos a fuego medio. Sácala.
    Corta el tempeh en lonchas finas y dóralo en el resto del aceite 3 minutos por lado.
    Añade el sirope, el pimentón, el agua y sal y deja glasear 2 minutos. Sirve sobre la calabaza.
  ja: |
    テンペのメープル焼きとかぼちゃのソテー
    皮をむいたかぼちゃを1cm角に切り、半量の油と塩でふたをして中火で10分蒸し焼きにし、取り出す。
    テンペを薄切りにし、残りの油で片面3分ずつ焼く。
    メープルシロップ、スモークパプリカ、水、塩を加えて2分煮からめ、かぼちゃにのせる。
  ko: |
    메이플 템페와 호박 구이
    껍질 벗긴 호박을 1cm로 깍둑 썰어 기름 절반과 소금을 넣고 뚜껑을 덮어 중불에서 10분 익혀 꺼낸다.
    템페를 얇게 썰어 남은 기름에 한 면에 3분씩 굽는다.
    메이플 시럽, 훈제 파프리카 가루, 물, 소금을 넣고 2분 졸여 호박 위에 올린다.
  zh: |
    枫糖天贝配煎南瓜
    南瓜去皮切成1厘米的丁，加一半油和盐，盖盖中火焖煎10分钟至软，盛出。
    天贝切薄片，用剩余的油每面煎3分钟。
    加入枫糖浆、烟熏红椒粉、水和盐，收汁2分钟，铺在南瓜上。

chickpea-fatteh:
  category: skillet
  cuisine: middle_eastern
  slots: [breakfast, lunch]
  moods: [quick, adventurous, comforting]
  servings: 2
  minutes: 15
  colour: white
  ingredients: [chickpeas 240 g, yogurt 250 g, pita 1 piece, garlic 1 clove, tahini 1 tbsp optional, pine_nuts 15 g optional, olive_oil 1.5 tbsp, salt]
  en: |
    Fatteh (chickpeas with yogurt and crisp pita)
    Simmer the chickpeas in salted water for 8 minutes. Beat the yogurt with the tahini, crushed garlic and salt.
    Fry the torn pita in the oil over medium heat for 4 minutes, adding the pine nuts near the end, until golden.
    Layer the pita, the drained hot chickpeas and the yogurt in bowls, top with the pine nuts and eat at once.
  fr: |
    Fatteh (pois chiches, yaourt et pita croustillante)
    Chauffez les pois chiches 8 minutes dans l’eau salée frémissante. Battez le yaourt avec le tahini, l’ail pilé et du sel.
    Dorez la pita en morceaux dans l’huile 4 minutes à feu moyen, en ajoutant les pignons à la fin.
    Superposez pita, pois chiches égouttés et yaourt dans des bols, parsemez de pignons et servez aussitôt.
  es: |
    Fatteh (garbanzos con yogur y pita crujiente)
    Hierve los garbanzos 8 minutos en agua con sal. Bate el yogur con el tahini, el ajo majado y sal.
    Dora la pita troceada en el aceite 4 minutos a fuego medio y añade los piñones al final.
    Pon en cuencos la pita, los garbanzos escurridos y el yogur, corona con los piñones y sirve enseguida.
  ja: |
    ファッテ（ひよこ豆とピタのヨーグルトがけ）
    ひよこ豆を8分塩ゆでする。ヨーグルトにタヒニ、つぶしたにんにく、塩を混ぜる。
    ちぎったピタを油で中火で4分炒め、最後に松の実を加えて色づける。
    器にピタ、湯を切った豆、ヨーグルトの順に重ね、松の実をのせてすぐ食べる。
  ko: |
    팟테 (병아리콩 요거트 피타 볼)
    병아리콩을 소금물에 8분 삶는다. 요거트에 타히니, 다진 마늘, 소금을 섞는다.
    찢은 피타를 기름에 중불로 4분 볶다가 마지막에 잣을 넣어 노릇하게 한다.
    그릇에 피타, 건진 콩, 요거트를 차례로 담고 잣을 올려 바로 먹는다.
  zh: |
    酸奶鹰嘴豆脆饼碗
    鹰嘴豆用盐水煮8分钟。酸奶加芝麻酱、蒜泥和盐搅匀。
    皮塔饼撕块，用油中火煎4分钟至金黄，快好时加入松子。
    碗中依次铺上脆饼、沥干的热豆和酸奶，撒松子，立即食用。

maharagwe:
  category: stew
  cuisine: african
  slots: [breakfast, lunch]
  moods: [adventurous, comforting]
  servings: 2
  minutes: 25
  colour: orange
  ingredients: [kidney_beans 400 g, coconut_milk 200 ml, tomato 2 piece, onion 1 piece, cooking_oil 2 tsp, salt]
  en: |
    Maharagwe (Swahili coconut beans)
    Fry the chopped onion in the oil over medium heat for 5 minutes.
    Chop the tomatoes, add them with salt and cook for 5 minutes, until pulpy.
    Add the beans and coconut milk and simmer gently for 10 minutes, until the sauce coats a spoon.
  fr: |
    Maharagwe (haricots rouges swahilis au coco)
    Faites revenir l’oignon haché dans l’huile 5 minutes à feu moyen.
    Ajoutez les tomates concassées, salez et laissez fondre 5 minutes.
    Ajoutez les haricots et le lait de coco et laissez frémir 10 minutes, jusqu’à ce que la sauce nappe la cuillère.
  es: |
    Maharagwe (alubias suajilis con coco)
    Sofríe la cebolla picada en el aceite 5 minutos a fuego medio.
    Añade los tomates picados y sal y cocina 5 minutos, hasta que se deshagan.
    Agrega las alubias y la leche de coco y cuece suavemente 10 minutos, hasta que la salsa cubra la cuchara.
  ja: |
    マハラグウェ（スワヒリ風豆のココナッツ煮）
    みじん切りの玉ねぎを油で中火で5分炒める。
    刻んだトマトと塩を加え、崩れるまで5分炒める。
    豆とココナッツミルクを加え、とろみがつくまで弱火で10分煮る。
  ko: |
    마하라궤 (스와힐리식 코코넛 강낭콩 조림)
    다진 양파를 기름에 중불로 5분 볶는다.
    다진 토마토와 소금을 넣고 뭉그러질 때까지 5분 익힌다.
    강낭콩과 코코넛 밀크를 넣고 걸쭉해질 때까지 10분 뭉근히 끓인다.
  zh: |
    东非椰浆红腰豆
    洋葱末用油中火炒5分钟。
    加入番茄碎和盐，炒5分钟至软烂。
    倒入红腰豆和椰浆，小火煮10分钟至汤汁能挂勺。
