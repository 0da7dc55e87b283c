american-pancakes:
  category: pancakes
  cuisine: american
  slots: [breakfast]
  moods: [quick, comforting]
  servings: 2
  minutes: 20
  colour: golden
  loved: true
  ingredients: [flour 150 g, milk 200 ml, egg 1 piece, baking_powder 2 tsp, sugar 1 tbsp, maple_syrup 2 tbsp optional, cooking_oil 1.5 tbsp, salt]
  en: |
    Fluffy American pancakes
    Mix the flour, baking powder, sugar and a pinch of salt. Stir in the milk, egg and most of the oil, leaving a few lumps, and rest for 5 minutes.
    Ladle small rounds into a lightly oiled pan over medium heat and cook for 2 minutes, until bubbles burst on top.
    Flip and cook for 1 minute, until springy. Stack and serve with the maple syrup.
  fr: |
    Pancakes moelleux
    Mélangez la farine, la levure chimique, le sucre et une pincée de sel. Ajoutez le lait, l’œuf et presque toute l’huile sans trop lisser, puis laissez reposer 5 minutes.
    Versez de petites louches dans une poêle huilée à feu moyen et cuisez 2 minutes, jusqu’à ce que des bulles éclatent.
    Retournez et cuisez 1 minute. Empilez et servez avec le sirop d’érable.
  es: |
    Tortitas americanas
    Mezcla la harina, la levadura química, el azúcar y una pizca de sal. Añade la leche, el huevo y casi todo el aceite sin batir mucho y deja reposar 5 minutos.
    Vierte porciones en una sartén engrasada a fuego medio y cocina 2 minutos, hasta que revienten las burbujas.
    Voltea y cocina 1 minuto. Apílalas y sirve con el sirope.
  ja: |
    ふんわりパンケーキ
    小麦粉、ベーキングパウダー、砂糖、塩少々を合わせ、牛乳、卵、油の大半をさっくり混ぜて5分休ませる。
    薄く油をひいたフライパンに丸く流し、中火で表面の泡がはじけるまで2分焼く。
    返して弾力が出るまで1分焼き、重ねてメープルシロップをかける。
  ko: |
    폭신한 팬케이크
    밀가루, 베이킹파우더, 설탕, 소금 약간에 우유, 달걀, 기름 대부분을 가볍게 섞어 5분 둔다.
    기름을 살짝 두른 팬에 둥글게 붓고 중불에서 기포가 터질 때까지 2분 굽는다.
    뒤집어 1분 더 굽고 쌓아서 메이플 시럽을 곁들인다.
  zh: |
    美式松饼
    面粉、泡打粉、糖和少许盐混合，加入牛奶、鸡蛋和大部分油略拌，静置5分钟。
    锅中抹薄油，舀入面糊，中火煎2分钟至表面气泡破开。
    翻面再煎1分钟至有弹性，叠起淋枫糖浆。

banana-oat-pancakes:
  category: pancakes
  cuisine: international
  slots: [breakfast]
  moods: [quick, comforting, light]
  servings: 2
  minutes: 20
  colour: golden
  loved: true
  ingredients: [banana 2 piece, egg 2 piece, oats 80 g, cooking_oil 2 tsp, salt]
  en: |
    Banana oat pancakes
    Blend the bananas, eggs, oats and a pinch of salt until smooth, and leave for 5 minutes to thicken.
    Spoon small rounds into an oiled pan over medium-low heat and cook for 2 minutes, until the edges are dry.
    Turn carefully and cook for 2 minutes more, until set through.
  fr: |
    Pancakes banane et avoine
    Mixez les bananes, les œufs, les flocons d’avoine et une pincée de sel, puis laissez épaissir 5 minutes.
    Déposez de petits ronds dans une poêle huilée à feu assez doux et cuisez 2 minutes, jusqu’à ce que les bords sèchent.
    Retournez délicatement et laissez prendre encore 2 minutes.
  es: |
    Tortitas de plátano y avena
    Tritura los plátanos, los huevos, la avena y una pizca de sal y deja espesar 5 minutos.
    Pon cucharadas en una sartén engrasada a fuego medio-bajo y cocina 2 minutos, hasta que se sequen los bordes.
    Voltea con cuidado y deja cuajar 2 minutos más.
  ja: |
    バナナとオートミールのパンケーキ
    バナナ、卵、オートミール、塩少々をミキサーにかけ、5分おく。
    油をひいたフライパンに小さく落とし、弱めの中火で縁が乾くまで2分焼く。
    そっと返し、中まで固まるようさらに2分焼く。
  ko: |
    바나나 오트밀 팬케이크
    바나나, 달걀, 오트밀, 소금 약간을 곱게 갈아 5분 둔다.
    기름 두른 팬에 작게 떠 놓고 중약불에서 가장자리가 마를 때까지 2분 굽는다.
    조심히 뒤집어 속까지 익도록 2분 더 굽는다.
  zh: |
    香蕉燕麦松饼
    香蕉、鸡蛋、燕麦和少许盐打成糊，静置5分钟。
    锅中抹油，舀入小份面糊，中小火煎2分钟至边缘变干。
    小心翻面，再煎2分钟至熟透。

dutch-baby:
  category: pancakes
  cuisine: american
  slots: [breakfast]
  moods: [comforting]
  servings: 2
  minutes: 30
  colour: golden
  ingredients: [egg 3 piece, flour 90 g, milk 160 ml, butter 25 g, sugar 1.5 tbsp, lemon 0.5 piece optional, salt]
  en: |
    Dutch baby (puffed oven pancake)
    Heat the oven to 220°C with an ovenproof frying pan in it. Whisk the eggs, flour, milk and a pinch of salt until smooth.
    Swirl the butter in the hot pan, pour in the batter and bake for 16 minutes without opening the door, until risen, brown and set.
    Sprinkle with the sugar and squeeze the lemon over.
  fr: |
    Dutch baby (crêpe soufflée au four)
    Chauffez le four à 220°C avec une poêle en fonte dedans. Fouettez les œufs, la farine, le lait et une pincée de sel.
    Faites fondre le beurre dans la poêle brûlante, versez la pâte et enfournez 16 minutes sans ouvrir, jusqu’à ce qu’elle soit gonflée et prise.
    Saupoudrez de sucre et arrosez de citron.
  es: |
    Dutch baby (tortita inflada al horno)
    Calienta el horno a 220°C con una sartén de hierro dentro. Bate los huevos, la harina, la leche y una pizca de sal.
    Derrite la mantequilla en la sartén, vierte la masa y hornea 16 minutos sin abrir, hasta que suba, se dore y cuaje.
    Espolvorea el azúcar y exprime el limón encima.
  ja: |
    ダッチベイビー
    スキレットごとオーブンを220°Cに予熱する。卵、小麦粉、牛乳、塩少々をなめらかに混ぜる。
    熱いスキレットにバターを溶かして生地を流し、扉を開けずに16分、ふくらんで固まるまで焼く。
    砂糖をふり、レモンを搾る。
  ko: |
    더치 베이비
    무쇠 팬을 넣은 채 오븐을 220°C로 예열한다. 달걀, 밀가루, 우유, 소금 약간을 매끈하게 섞는다.
    뜨거운 팬에 버터를 녹이고 반죽을 부어 문을 열지 않고 부풀어 익을 때까지 16분 굽는다.
    설탕을 뿌리고 레몬을 짠다.
  zh: |
    荷兰宝贝烤松饼
    铸铁锅随烤箱预热至220°C。鸡蛋、面粉、牛奶和少许盐搅成顺滑面糊。
    在热锅中化开黄油，倒入面糊，不开门烤16分钟，至鼓起、焦黄熟透。
    撒糖，挤上柠檬汁。

syrniki:
  category: pancakes
  cuisine: eastern_european
  slots: [breakfast]
  moods: [adventurous, comforting]
  servings: 2
  minutes: 25
  colour: golden
  ingredients: [cottage_cheese 350 g, egg 1 piece, flour 70 g, sugar 1.5 tbsp, cooking_oil 1.5 tbsp, salt]
  en: |
    Syrniki (cottage cheese pancakes)
    Wring the cottage cheese dry in a cloth and mash it with the egg, sugar, a pinch of salt and most of the flour.
    Pat into rounds 2 cm thick, dusting them with the remaining flour.
    Fry in the oil over medium-low heat, covered, for 5 minutes a side, until golden and set inside.
  fr: |
    Syrniki (galettes de fromage frais)
    Essorez le cottage cheese dans un linge et écrasez-le avec l’œuf, le sucre, une pincée de sel et presque toute la farine.
    Façonnez des palets de 2 cm d’épaisseur et farinez-les avec le reste.
    Dorez-les dans l’huile à couvert, 5 minutes par face à feu assez doux, jusqu’à ce que le cœur soit pris.
  es: |
    Syrniki (tortitas de queso cottage)
    Exprime el queso en un paño y aplástalo con el huevo, el azúcar, una pizca de sal y casi toda la harina.
    Forma discos de 2 cm de grosor y pásalos por el resto de la harina.
    Dóralos en el aceite, tapados, 5 minutos por lado a fuego medio-bajo, hasta que cuajen por dentro.
  ja: |
    スィルニキ（カッテージチーズのパンケーキ）
    カッテージチーズを布巾で絞り、卵、砂糖、塩少々、小麦粉の大半と練る。
    2cm厚さの円形にし、残りの粉をまぶす。
    油をひいてふたをし、弱めの中火で片面5分ずつ、中まで焼く。
  ko: |
    시르니키 (코티지치즈 팬케이크)
    코티지치즈를 면포로 꼭 짜서 달걀, 설탕, 소금 약간, 밀가루 대부분과 으깨 섞는다.
    2cm 두께로 둥글게 빚어 남은 밀가루를 묻힌다.
    기름을 두르고 뚜껑을 덮어 중약불에서 한 면에 5분씩 속까지 익힌다.
  zh: |
    东欧奶渣饼
    茅屋奶酪用布拧干，加鸡蛋、糖、少许盐和大部分面粉压匀。
    做成2厘米厚的圆饼，裹上剩余面粉。
    锅中放油，加盖中小火每面煎5分钟，至金黄熟透。

polish-apple-pancakes:
  category: pancakes
  cuisine: eastern_european
  slots: [breakfast]
  moods: [comforting]
  servings: 2
  minutes: 25
  colour: golden
  ingredients: [apple 2 piece, flour 130 g, kefir 200 ml, egg 1 piece, baking_soda 0.5 tsp, sugar 1 tbsp, cooking_oil 1.5 tbsp]
  en: |
    Racuchy (Polish apple and kefir pancakes)
    Whisk the kefir, egg and sugar, then stir in the flour and baking soda to make a thick batter.
    Fold in the peeled apples, cut into small thin slices.
    Fry spoonfuls in the oil over medium-low heat for 3 minutes a side, until golden and cooked through.
  fr: |
    Racuchy (beignets polonais aux pommes et au kéfir)
    Fouettez le kéfir, l’œuf et le sucre, puis ajoutez la farine et le bicarbonate pour obtenir une pâte épaisse.
    Incorporez les pommes pelées, en fines lamelles.
    Dorez des cuillerées dans l’huile 3 minutes par face à feu assez doux, jusqu’à cuisson à cœur.
  es: |
    Racuchy (tortitas polacas de manzana y kéfir)
    Bate el kéfir, el huevo y el azúcar y añade la harina y el bicarbonato hasta tener una masa espesa.
    Incorpora las manzanas peladas en láminas pequeñas.
    Fríe cucharadas en el aceite 3 minutos por lado a fuego medio-bajo, hasta que estén doradas y hechas.
  ja: |
    ラツーヒ（ポーランドのりんごパンケーキ）
    ケフィア、卵、砂糖を混ぜ、小麦粉と重曹を加えてもったりした生地にする。
    皮をむいていちょう切りにしたりんごを混ぜる。
    油にスプーンで落とし、弱めの中火で片面3分ずつ、中まで焼く。
  ko: |
    라추히 (폴란드식 사과 팬케이크)
    케피어, 달걀, 설탕을 풀고 밀가루와 베이킹소다를 섞어 되직하게 반죽한다.
    껍질 벗겨 작고 얇게 썬 사과를 섞는다.
    기름에 한 숟가락씩 놓고 중약불에서 한 면에 3분씩 속까지 부친다.
  zh: |
    波兰苹果小煎饼
    开菲尔、鸡蛋和糖打匀，拌入面粉和小苏打成稠面糊。
    加入去皮切小薄片的苹果。
    逐勺放入油中，中小火每面煎3分钟，至金黄熟透。

vegan-banana-pancakes:
  category: pancakes
  cuisine: american
  slots: [breakfast]
  moods: [quick, comforting]
  servings: 2
  minutes: 20
  colour: golden
  ingredients: [flour 140 g, banana 2 piece, plant_milk 180 ml, baking_powder 2 tsp, cooking_oil 1 tbsp, salt]
  en: |
    Vegan banana pancakes
    Mash half the banana, whisk in the plant milk, then fold in the flour, baking powder and a pinch of salt.
    Cook small ladlefuls in the oil over medium heat for 3 minutes, until bubbly and dry at the edges.
    Flip, cook for 2 minutes and serve with the remaining banana, sliced.
  fr: |
    Pancakes végans à la banane
    Écrasez la moitié des bananes, ajoutez la boisson végétale, puis la farine, la levure chimique et une pincée de sel.
    Cuisez de petites louches dans l’huile 3 minutes à feu moyen, jusqu’à ce que les bords sèchent.
    Retournez, cuisez 2 minutes et servez avec le reste de banane en rondelles.
  es: |
    Tortitas veganas de plátano
    Aplasta la mitad del plátano, añade la bebida vegetal y luego la harina, la levadura química y una pizca de sal.
    Cocina porciones en el aceite 3 minutos a fuego medio, hasta que burbujeen y se sequen los bordes.
    Voltea, cocina 2 minutos y sirve con el resto del plátano en rodajas.
  ja: |
    ヴィーガンバナナパンケーキ
    バナナの半量をつぶして植物性ミルクを混ぜ、小麦粉、ベーキングパウダー、塩少々をさっくり合わせる。
    油をひいて丸く流し、中火で泡が出て縁が乾くまで3分焼く。
    返して2分焼き、残りのバナナを切って添える。
  ko: |
    비건 바나나 팬케이크
    바나나 절반을 으깨 식물성 우유를 섞고 밀가루, 베이킹파우더, 소금 약간을 가볍게 섞는다.
    기름 두른 팬에 작게 붓고 중불에서 기포가 생기고 가장자리가 마를 때까지 3분 굽는다.
    뒤집어 2분 굽고 남은 바나나를 썰어 곁들인다.
  zh: |
    纯素香蕉松饼
    一半香蕉压泥，加植物奶搅匀，再拌入面粉、泡打粉和少许盐。
    锅中放油，舀入面糊，中火煎3分钟至冒泡、边缘变干。
    翻面煎2分钟，配上剩余的香蕉片。

tattie-scones:
  category: pancakes
  cuisine: british
  slots: [breakfast, lunch]
  moods: [comforting, light]
  servings: 2
  minutes: 35
  colour: golden
  ingredients: [potato 2 piece, flour 80 g, tomato 2 piece, cooking_oil 2 tbsp, salt]
  en: |
    Tattie scones with fried tomatoes
    Boil the peeled potatoes in chunks for 15 minutes. Drain well, mash with half the oil and salt, and work in the flour.
    Pat into rounds 5 mm thick and quarter them. Cook in a dry pan over medium heat for 3 minutes a side, until spotted brown.
    Fry the halved tomatoes in the remaining oil for 4 minutes and serve on top.
  fr: |
    Galettes écossaises de pomme de terre et tomates poêlées
    Cuisez les pommes de terre pelées 15 minutes à l’eau, en morceaux. Égouttez, écrasez avec la moitié de l’huile et du sel, puis incorporez la farine.
    Formez des disques de 5 mm et coupez-les en quatre. Dorez-les à sec 3 minutes par face à feu moyen.
    Poêlez les demi-tomates 4 minutes dans le reste d’huile et posez-les dessus.
  es: |
    Tortas escocesas de patata con tomate
    Hierve las patatas peladas y troceadas 15 minutos. Escurre, aplasta con la mitad del aceite y sal e incorpora la harina.
    Forma discos de 5 mm y córtalos en cuartos. Dóralos en seco 3 minutos por lado a fuego medio.
    Fríe los tomates en mitades 4 minutos en el resto del aceite y ponlos encima.
  ja: |
    ポテトスコーンと焼きトマト
    皮をむいて切ったじゃがいもを15分ゆでる。水気を切り、半量の油と塩でつぶして小麦粉を混ぜる。
    5mm厚さの円形にのばして十字に切り、油をひかずに中火で片面3分ずつ焼く。
    半分に切ったトマトを残りの油で4分焼いてのせる。
  ko: |
    스코틀랜드식 감자 스콘과 구운 토마토
    껍질 벗겨 토막 낸 감자를 15분 삶는다. 물기를 빼고 기름 절반, 소금과 으깬 뒤 밀가루를 섞는다.
    5mm 두께로 둥글게 펴 십자로 자르고 마른 팬에 중불로 한 면에 3분씩 굽는다.
    반으로 자른 토마토를 남은 기름에 4분 구워 올린다.
  zh: |
    苏格兰土豆饼配煎番茄
    土豆去皮切块煮15分钟，沥干，加一半油和盐压成泥，揉入面粉。
    按成5毫米厚的圆饼，切成四角，干锅中火每面烙3分钟至出现焦斑。
    番茄对半切开，用剩余的油煎4分钟，放在饼上。

blueberry-muffins:
  category: baking
  cuisine: american
  slots: [breakfast]
  moods: [comforting]
  servings: 6
  minutes: 35
  colour: golden
  loved: true
  ingredients: [blueberry 200 g, flour 250 g, yogurt 220 g, egg 2 piece, sugar 100 g, baking_powder 2.5 tsp, vegetable_oil 80 ml, salt]
  en: |
    Blueberry yogurt muffins
    Heat the oven to 190°C and line a muffin tin. Whisk the eggs, sugar, yogurt and oil.
    Fold in the flour, baking powder and a pinch of salt until barely mixed, then the blueberries.
    Fill the cases three-quarters full and bake for 22 minutes, until a skewer comes out clean.
  fr: |
    Muffins aux myrtilles et au yaourt
    Chauffez le four à 190°C et garnissez un moule de caissettes. Fouettez les œufs, le sucre, le yaourt et l’huile.
    Incorporez à peine la farine, la levure chimique et une pincée de sel, puis les myrtilles.
    Remplissez aux trois quarts et enfournez 22 minutes, jusqu’à ce qu’une pique ressorte sèche.
  es: |
    Muffins de arándanos y yogur
    Calienta el horno a 190°C y pon cápsulas en un molde. Bate los huevos, el azúcar, el yogur y el aceite.
    Incorpora sin batir la harina, la levadura química y una pizca de sal, y luego los arándanos.
    Llena tres cuartos de cada cápsula y hornea 22 minutos, hasta que un palillo salga limpio.
  ja: |
    ブルーベリーヨーグルトマフィン
    オーブンを190°Cに予熱し、型に紙カップを敷く。卵、砂糖、ヨーグルト、油を混ぜる。
    小麦粉、ベーキングパウダー、塩少々をさっくり合わせ、ブルーベリーを加える。
    七分目まで入れ、竹串に生地がつかなくなるまで22分焼く。
  ko: |
    블루베리 요거트 머핀
    오븐을 190°C로 예열하고 틀에 유산지 컵을 깐다. 달걀, 설탕, 요거트, 기름을 섞는다.
    밀가루, 베이킹파우더, 소금 약간을 가볍게 섞고 블루베리를 넣는다.
    컵의 사분의 삼까지 채워 꼬치에 반죽이 묻지 않을 때까지 22분 굽는다.
  zh: |
    蓝莓酸奶玛芬
    烤箱预热至190°C，模具放入纸杯。鸡蛋、糖、酸奶和油搅匀。
    加入面粉、泡打粉和少许盐略拌，再拌入蓝莓。
    装至七分满，烤22分钟，至竹签插入不带面糊。

banana-bread:
  category: baking
  cuisine: american
  slots: [breakfast]
  moods: [comforting]
  servings: 6
  minutes: 75
  colour: brown
  loved: true
  ingredients: [banana 4 piece, flour 240 g, sugar 80 g, baking_powder 3 tsp, vegetable_oil 80 ml, salt]
  en: |
    Banana bread
    Heat the oven to 180°C and line a long, deep cake tin. Mash very ripe bananas with the sugar and oil.
    Fold in the flour, baking powder and a pinch of salt, and scrape into the tin.
    Bake for 50 minutes, until a skewer comes out clean. Cool for 15 minutes before slicing.
  fr: |
    Banana bread (cake à la banane)
    Chauffez le four à 180°C et chemisez un moule à cake. Écrasez des bananes très mûres avec le sucre et l’huile.
    Incorporez la farine, la levure chimique et une pincée de sel, puis versez dans le moule.
    Enfournez 50 minutes, jusqu’à ce qu’une pique ressorte sèche. Attendez 15 minutes avant de trancher.
  es: |
    Pan de plátano
    Calienta el horno a 180°C y forra un molde alargado. Aplasta plátanos muy maduros con el azúcar y el aceite.
    Incorpora la harina, la levadura química y una pizca de sal y vierte en el molde.
    Hornea 50 minutos, hasta que un palillo salga limpio. Deja enfriar 15 minutos antes de cortar.
  ja: |
    バナナブレッド
    オーブンを180°Cに予熱し、パウンド型に紙を敷く。完熟バナナを砂糖、油とつぶす。
    小麦粉、ベーキングパウダー、塩少々をさっくり混ぜ、型に流す。
    竹串に生地がつかなくなるまで50分焼き、15分冷まして切る。
  ko: |
    바나나 브레드
    오븐을 180°C로 예열하고 파운드 틀에 유산지를 깐다. 푹 익은 바나나를 설탕, 기름과 으깬다.
    밀가루, 베이킹파우더, 소금 약간을 가볍게 섞어 틀에 붓는다.
    꼬치에 반죽이 묻지 않을 때까지 50분 굽고 15분 식혀 썬다.
  zh: |
    香蕉面包
    烤箱预热至180°C，长条模铺烘焙纸。熟透的香蕉加糖和油压成泥。
    拌入面粉、泡打粉和少许盐，倒入模具。
    烤50分钟至竹签插入不带面糊，晾15分钟再切片。

swedish-bacon-oven-pancake:
  category: pancakes
  cuisine: nordic
  slots: [breakfast, lunch, dinner]
  moods: [comforting, adventurous]
  servings: 4
  minutes: 45
  colour: golden
  ingredients: [bacon 8 slice, egg 4 piece, milk 600 ml, flour 180 g, salt]
  en: |
    Fläskpannkaka (Swedish bacon oven pancake)
    Heat the oven to 220°C. Dice the bacon and cook it in a roasting tin for 8 minutes, until it browns.
    Whisk the flour and a little salt with half the milk until smooth, then whisk in the rest and the eggs.
    Pour over the bacon and bake for 25 minutes, until puffed, brown and set.
  fr: |
    Fläskpannkaka (crêpe suédoise au lard, au four)
    Chauffez le four à 220°C. Faites-y dorer le lard en dés 8 minutes dans un grand plat.
    Fouettez la farine et un peu de sel avec la moitié du lait, puis ajoutez le reste et les œufs.
    Versez sur le lard et enfournez 25 minutes, jusqu’à ce que la pâte soit gonflée, dorée et prise.
  es: |
    Fläskpannkaka (tortita sueca de beicon al horno)
    Calienta el horno a 220°C. Dora el beicon en dados en una fuente 8 minutos.
    Bate la harina y un poco de sal con la mitad de la leche y añade luego el resto y los huevos.
    Vierte sobre el beicon y hornea 25 minutos, hasta que suba, se dore y cuaje.
  ja: |
    スウェーデン風ベーコンのオーブンパンケーキ
    オーブンを220°Cに予熱し、角切りのベーコンを深めの天板で8分焼く。
    小麦粉と塩少々を半量の牛乳で溶き、残りの牛乳と卵を混ぜる。
    ベーコンの上に流し、ふくらんで固まるまで25分焼く。
  ko: |
    스웨덴식 베이컨 오븐 팬케이크
    오븐을 220°C로 예열하고 잘게 썬 베이컨을 깊은 오븐 팬에 8분 굽는다.
    밀가루와 소금 약간을 우유 절반에 풀고 남은 우유와 달걀을 섞는다.
    베이컨 위에 부어 부풀고 노릇하게 굳을 때까지 25분 굽는다.
  zh: |
    瑞典培根烤饼
    烤箱预热至220°C，培根丁放在深烤盘里烤8分钟至焦黄。
    面粉和少许盐先用一半牛奶调匀，再加入其余牛奶和鸡蛋。
    倒在培根上，烤25分钟至鼓起、金黄凝固。

ham-and-cheese-muffins:
  category: baking
  cuisine: british
  slots: [breakfast, lunch]
  moods: [comforting]
  servings: 6
  minutes: 35
  colour: golden
  ingredients: [ham 5 slice, cheese 120 g, flour 250 g, milk 220 ml, egg 2 piece, baking_powder 3 tsp, cooking_oil 4 tbsp, black_pepper]
  en: |
    Savoury ham and cheese muffins
    Heat the oven to 190°C and oil a muffin tin. Toss the flour, baking powder and pepper with the diced ham and most of the grated cheese.
    Whisk the eggs, milk and remaining oil, and stir in until just combined.
    Spoon into the tin, top with the remaining cheese and bake for 22 minutes, until a skewer comes out clean.
  fr: |
    Muffins salés au jambon et au fromage
    Chauffez le four à 190°C et huilez un moule à muffins. Mêlez la farine, la levure chimique et du poivre avec le jambon en dés et presque tout le fromage râpé.
    Fouettez les œufs, le lait et le reste d’huile et incorporez-les sans insister.
    Remplissez le moule, parsemez du reste de fromage et enfournez 22 minutes, jusqu’à ce qu’une pique ressorte sèche.
  es: |
    Muffins salados de jamón y queso
    Calienta el horno a 190°C y engrasa un molde de magdalenas. Mezcla la harina, la levadura química y pimienta con el jamón picado y casi todo el queso rallado.
    Bate los huevos, la leche y el resto del aceite e incorpóralos sin trabajar la masa.
    Reparte en el molde, cubre con el resto del queso y hornea 22 minutos, hasta que un palillo salga limpio.
  ja: |
    ハムとチーズのおかずマフィン
    オーブンを190°Cに予熱し、型に油を塗る。小麦粉、ベーキングパウダー、こしょうに角切りのハムとチーズの大半を合わせる。
    卵、牛乳、残りの油を溶いて加え、さっくり混ぜる。
    型に入れて残りのチーズをのせ、竹串に生地がつかなくなるまで22分焼く。
  ko: |
    햄 치즈 식사 머핀
    오븐을 190°C로 예열하고 틀에 기름을 바른다. 밀가루, 베이킹파우더, 후추에 잘게 썬 햄과 간 치즈 대부분을 섞는다.
    달걀, 우유, 남은 기름을 풀어 넣고 가볍게 섞는다.
    틀에 담고 남은 치즈를 올려 꼬치에 반죽이 묻지 않을 때까지 22분 굽는다.
  zh: |
    火腿芝士咸玛芬
    烤箱预热至190°C，模具抹油。面粉、泡打粉、黑胡椒与火腿丁和大部分奶酪丝拌匀。
    鸡蛋、牛奶和剩余的油打匀后倒入，拌至不见干粉。
    舀入模具，撒剩余奶酪，烤22分钟至竹签插入不带面糊。
