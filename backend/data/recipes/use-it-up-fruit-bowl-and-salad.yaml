summer-fruit-salad-with-yogurt:
  category: cereal
  cuisine: french
  slots: [breakfast]
  moods: [quick, light]
  servings: 2
  minutes: 10
  colour: orange
  ingredients: [peach 2 piece, melon 300 g, berries 150 g, apricot 2 piece optional, yogurt 250 g optional]
  en: |
    Summer fruit salad with yogurt
    Cube the melon and slice the peaches and apricots over a bowl to catch the juice.
    Crush a few of the berries, fold in with the rest and leave for 5 minutes.
    Serve with the yogurt.
  fr: |
    Salade de fruits d’été au yaourt
    Coupez melon, pêches et abricots au-dessus d’un saladier.
    Écrasez quelques fruits rouges, ajoutez-les avec les autres et attendez 5 minutes.
    Servez avec le yaourt.
  es: |
    Macedonia de verano con yogur
    Trocea melón, melocotones y albaricoques sobre un bol.
    Chafa algunos frutos rojos, añádelos con el resto y espera 5 minutos.
    Sirve con el yogur.
  ja: |
    夏のフルーツサラダ ヨーグルト添え
    メロン、桃、あんずを切り、果汁ごとボウルに入れる。
    ベリーを少しつぶし、残りと一緒に混ぜて5分おく。
    ヨーグルトを添える。
  ko: |
    여름 과일 요거트 샐러드
    멜론, 복숭아, 살구를 썰어 즙째 볼에 담는다.
    베리를 조금 으깨 나머지와 함께 섞고 5분 둔다.
    요거트를 곁들인다.
  zh: |
    夏日水果酸奶沙拉
    蜜瓜、桃和杏切块，连汁放入碗中。
    压碎少许莓果，与其余的一起拌入，静置5分钟。
    配酸奶吃。
rainbow-fruit-salad:
  category: salad
  cuisine: american
  slots: [breakfast]
  moods: [quick, light]
  servings: 2
  minutes: 10
  colour: red
  loved: true
  ingredients: [berries 200 g, grape 200 g, banana 2 piece, kiwi 2 piece optional, orange 1 piece optional]
  en: |
    Rainbow fruit salad
    Halve the grapes and any large berries. Peel and slice the kiwis and bananas.
    Cut half the orange into pieces and squeeze the other half over the fruit.
    Fold gently and eat soon, before the banana browns.
  fr: |
    Salade de fruits arc-en-ciel
    Coupez les raisins et les gros fruits rouges en deux. Pelez et tranchez kiwis et bananes.
    Détaillez la moitié de l’orange et pressez l’autre sur les fruits.
    Mêlez délicatement et servez sans attendre.
  es: |
    Macedonia arcoíris
    Parte las uvas y los frutos rojos grandes. Pela y corta kiwis y plátanos.
    Trocea media naranja y exprime la otra mitad encima.
    Mezcla con cuidado y sirve pronto.
  ja: |
    レインボーフルーツサラダ
    ぶどうと大きいベリーは半分に、キウイとバナナは皮をむいて切る。
    オレンジは半分を切って加え、残りを搾りかける。
    さっくり混ぜ、早めに食べる。
  ko: |
    무지개 과일 샐러드
    포도와 큰 베리는 반 가르고 키위와 바나나는 껍질을 벗겨 썬다.
    오렌지 절반은 썰어 넣고 나머지는 짜 뿌린다.
    살살 섞어 바로 먹는다.
  zh: |
    彩虹水果沙拉
    葡萄和大颗莓果对半切，猕猴桃和香蕉去皮切片。
    半个橙子切块，另一半挤汁淋上。
    轻轻拌匀，尽快吃。
autumn-fruit-bowl:
  category: cereal
  cuisine: international
  slots: [breakfast]
  moods: [quick, light]
  servings: 2
  minutes: 10
  colour: golden
  ingredients: [pear 2 piece, grape 150 g, yogurt 300 g, plum 2 piece optional, persimmon 1 piece optional]
  en: |
    Autumn fruit and yogurt bowl
    Core and dice the pears, and halve the grapes.
    Stone and slice the plums; peel and slice the persimmon.
    Stir half the fruit through the yogurt and pile the rest on top.
  fr: |
    Bol de yaourt aux fruits d’automne
    Coupez les poires épépinées en dés et les raisins en deux.
    Tranchez les prunes dénoyautées et le kaki pelé.
    Mêlez la moitié des fruits au yaourt et couvrez du reste.
  es: |
    Bol de yogur con frutas de otoño
    Corta las peras sin corazón en dados y parte las uvas.
    Lamina las ciruelas sin hueso y el caqui pelado.
    Mezcla la mitad de la fruta con el yogur y pon el resto encima.
  ja: |
    秋の果物のヨーグルトボウル
    洋梨は芯を除いて角切り、ぶどうは半分に切る。
    プラムは種を除き、柿は皮をむいて切る。
    果物の半量をヨーグルトに混ぜ、残りをのせる。
  ko: |
    가을 과일 요거트 볼
    서양배는 씨를 빼고 깍둑 썰고 포도는 반 가른다.
    자두는 씨를 빼고 감은 껍질을 벗겨 썬다.
    과일 절반을 요거트에 섞고 나머지를 올린다.
  zh: |
    秋日水果酸奶碗
    梨去核切丁，葡萄对半切。
    李子去核切片，柿子去皮切片。
    一半水果拌入酸奶，其余铺在上面。
shuiguo-lao:
  category: cereal
  cuisine: chinese
  slots: [breakfast]
  moods: [quick, light, adventurous]
  servings: 2
  minutes: 10
  colour: pink
  ingredients: [watermelon 350 g, mango 1 piece, yogurt 350 g, dragon_fruit 150 g optional, lychee 100 g optional]
  en: |
    Shuiguo lao (chopped fruit in yogurt)
    Peel and cube the watermelon, mango and dragon fruit.
    Peel and stone the lychees.
    Heap the fruit in bowls and pour over the cold yogurt, stirred until runny.
  fr: |
    Shuiguo lao (fruits au yaourt à la chinoise)
    Pelez pastèque, mangue et fruit du dragon et coupez-les en cubes.
    Pelez et dénoyautez les litchis.
    Répartissez dans des bols et nappez de yaourt froid battu.
  es: |
    Shuiguo lao (fruta con yogur al estilo chino)
    Pela y corta en dados la sandía, el mango y la pitaya.
    Pela y deshuesa los lichis.
    Reparte en boles y cubre con el yogur frío batido.
  ja: |
    水果撈（中国風フルーツヨーグルト）
    すいか、マンゴー、ドラゴンフルーツは皮を除いて角切りにする。
    ライチは皮と種を除く。
    器に盛り、よく混ぜた冷たいヨーグルトをかける。
  ko: |
    수이궈라오 (중국식 과일 요거트)
    수박, 망고, 용과는 껍질을 벗겨 깍둑 썬다.
    리치는 껍질과 씨를 뺀다.
    그릇에 담고 잘 저은 찬 요거트를 붓는다.
  zh: |
    酸奶水果捞
    西瓜、芒果和火龙果去皮切块。
    荔枝去壳去核。
    装碗，浇上搅顺滑的冰酸奶。
mango-pineapple-smoothie:
  category: smoothie
  cuisine: caribbean
  slots: [breakfast]
  moods: [quick, light]
  servings: 2
  minutes: 8
  colour: golden
  ingredients: [mango 1 piece, pineapple 250 g, banana 1 piece, orange 1 piece optional, passion_fruit 40 g optional, water 200 ml]
  en: |
    Mango, pineapple and passion fruit smoothie
    Peel and chop the mango, pineapple and banana.
    Blend with the orange juice and cold water for 1 minute, until smooth.
    Pour out and spoon the passion fruit pulp on top.
  fr: |
    Smoothie mangue, ananas et passion
    Pelez et coupez mangue, ananas et banane.
    Mixez 1 minute avec le jus de l’orange et l’eau froide.
    Versez et ajoutez la pulpe de fruit de la passion.
  es: |
    Batido de mango, piña y maracuyá
    Pela y trocea el mango, la piña y el plátano.
    Tritura 1 minuto con el zumo de la naranja y el agua fría.
    Sirve con la pulpa de maracuyá encima.
  ja: |
    マンゴーとパインのトロピカルスムージー
    マンゴー、パイナップル、バナナの皮を除いて切る。
    オレンジの果汁、冷水と1分撹拌する。
    注いでパッションフルーツの果肉をのせる。
  ko: |
    망고 파인애플 패션프루트 스무디
    망고, 파인애플, 바나나는 껍질을 벗겨 썬다.
    오렌지즙, 찬물과 1분 간다.
    잔에 붓고 패션프루트 과육을 얹는다.
  zh: |
    芒果菠萝百香果昔
    芒果、菠萝和香蕉去皮切块。
    加橙汁和冷水搅打1分钟。
    倒入杯中，放上百香果肉。
berry-spinach-smoothie:
  category: smoothie
  cuisine: american
  slots: [breakfast]
  moods: [quick, light]
  servings: 2
  minutes: 5
  colour: purple
  ingredients: [berries 250 g, banana 2 piece, spinach 60 g, avocado 0.5 piece optional, yogurt 150 g optional, water 250 ml]
  en: |
    Berry, banana and spinach smoothie
    Blend the spinach with the cold water for 30 seconds, until no flecks remain.
    Add the berries, bananas, avocado flesh and yogurt.
    Blend for 45 seconds, until thick and smooth.
  fr: |
    Smoothie fruits rouges, banane et épinards
    Mixez les épinards et l’eau froide 30 secondes.
    Ajoutez fruits rouges, bananes, chair d’avocat et yaourt.
    Mixez encore 45 secondes.
  es: |
    Batido de frutos rojos, plátano y espinacas
    Tritura las espinacas con el agua fría 30 segundos.
    Añade frutos rojos, plátanos, pulpa de aguacate y yogur.
    Tritura 45 segundos más.
  ja: |
    ベリーとバナナ、ほうれん草のスムージー
    ほうれん草と冷水を30秒撹拌する。
    ベリー、バナナ、アボカドの果肉、ヨーグルトを加える。
    なめらかになるまで45秒撹拌する。
  ko: |
    베리 바나나 시금치 스무디
    시금치와 찬물을 30초 간다.
    베리, 바나나, 아보카도 과육, 요거트를 넣는다.
    걸쭉해지게 45초 더 간다.
  zh: |
    莓果香蕉菠菜果昔
    菠菜加冷水搅打30秒。
    加莓果、香蕉、牛油果肉和酸奶。
    再打45秒至浓滑。
cobb-salad:
  category: salad
  cuisine: american
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 30
  colour: green
  loved: true
  ingredients: [chicken 250 g, salad_greens 150 g, avocado 1 piece, tomato 2 piece, egg 2 piece, bacon 3 slice optional, olive_oil 1 tbsp, salt, black_pepper]
  en: |
    Cobb salad
    Boil the eggs for 10 minutes, cool and peel. Crisp the bacon over medium heat for 5 minutes.
    Fry the flattened, seasoned chicken in the same pan, with a little of the oil, for 5 minutes a side, to 74°C.
    Dice all of it, with the avocado and tomatoes, and lay in rows on the chopped greens. Dress with the remaining oil, salt and pepper.
  fr: |
    Salade Cobb
    Cuisez les œufs 10 minutes, refroidissez et écalez. Grillez le bacon 5 minutes à feu moyen.
    Dorez le poulet aplati et assaisonné dans la même poêle, avec un peu d’huile, 5 minutes par face, jusqu’à 74°C.
    Coupez le tout en dés, avec avocat et tomates, et alignez sur la salade. Huilez et assaisonnez.
  es: |
    Ensalada Cobb
    Cuece los huevos 10 minutos, enfría y pela. Dora el beicon 5 minutos a fuego medio.
    Haz el pollo aplanado y salpimentado en esa sartén, con algo de aceite, 5 minutos por lado, hasta 74°C.
    Corta todo en dados, con el aguacate y el tomate, y ponlo en filas sobre las hojas. Aliña con aceite, sal y pimienta.
  ja: |
    コブサラダ
    卵を10分ゆでて冷やし、殻をむく。ベーコンを中火で5分焼く。
    平らにして塩こしょうした鶏肉を、油少々で片面5分ずつ、74°Cまで焼く。
    アボカド、トマトとともにすべて角切りにして葉野菜に並べ、残りの油と塩こしょうをかける。
  ko: |
    콥 샐러드
    달걀을 10분 삶아 식혀 깐다. 베이컨을 중불로 5분 굽는다.
    납작하게 펴 간한 닭을 기름 약간에 한 면당 5분씩, 74°C까지 굽는다.
    아보카도, 토마토와 함께 모두 깍둑 썰어 채소 위에 줄지어 담고 남은 기름, 소금, 후추를 뿌린다.
  zh: |
    科布沙拉
    鸡蛋煮10分钟，过凉去壳；培根中火煎5分钟。
    鸡肉拍平调味，原锅加少许油每面煎5分钟至74°C。
    连同牛油果、番茄全部切丁，排在菜叶上，淋余油，撒盐和胡椒。
chopped-garden-salad-with-avocado:
  category: salad
  cuisine: american
  slots: [lunch]
  moods: [quick, light]
  servings: 2
  minutes: 15
  colour: green
  ingredients: [salad_greens 120 g, cucumber 1 piece, tomato 2 piece, avocado 2 piece, bell_pepper 1 piece optional, lemon 0.5 piece optional, olive_oil 1 tbsp, salt, black_pepper]
  en: |
    Chopped garden salad with avocado
    Chop the greens, cucumber, tomatoes and pepper small enough to eat with a spoon.
    Mash a quarter of the avocado with the lemon juice, oil, salt, pepper and a spoonful of water.
    Dice the remaining avocado and toss everything in the dressing.
  fr: |
    Salade du jardin à l’avocat
    Coupez menu salade, concombre, tomates et poivron.
    Écrasez un quart des avocats avec jus de citron, huile, sel, poivre et une cuillerée d’eau.
    Ajoutez le reste d’avocat en dés et mêlez le tout.
  es: |
    Ensalada picada de la huerta con aguacate
    Pica menudos las hojas, el pepino, los tomates y el pimiento.
    Chafa un cuarto del aguacate con zumo de limón, aceite, sal, pimienta y una cucharada de agua.
    Añade el resto en dados y mezcla todo.
  ja: |
    アボカドのチョップドサラダ
    葉野菜、きゅうり、トマト、パプリカを細かく切る。
    アボカドの四分の一をレモン汁、油、塩こしょう、水少々とつぶす。
    残りを角切りにし、全体をあえる。
  ko: |
    아보카도 찹 샐러드
    잎채소, 오이, 토마토, 파프리카를 잘게 썬다.
    아보카도 사분의 일을 레몬즙, 기름, 소금, 후추, 물 약간과 으깬다.
    나머지는 깍둑 썰어 모두 버무린다.
  zh: |
    牛油果田园碎沙拉
    菜叶、黄瓜、番茄和甜椒切小丁。
    四分之一牛油果加柠檬汁、油、盐、胡椒和一勺水压成酱。
    其余切丁，全部拌匀。
fattoush:
  category: salad
  cuisine: middle_eastern
  slots: [lunch]
  moods: [quick, adventurous, light]
  servings: 2
  minutes: 20
  colour: green
  ingredients: [tomato 3 piece, cucumber 1 piece, salad_greens 100 g, bread 3 slice, radish 5 piece optional, lemon 0.5 piece, sumac 2 tsp optional, olive_oil 3 tbsp, salt, black_pepper]
  en: |
    Fattoush (crisp bread salad)
    Tear the bread small and fry in half the oil over medium heat for 5 minutes, until crisp.
    Chop the tomatoes, cucumber and greens and slice the radishes.
    Dress with the lemon juice, sumac, remaining oil, salt and pepper, and toss in the bread at the last moment.
  fr: |
    Fattouche
    Dorez le pain en petits morceaux dans la moitié de l’huile 5 minutes à feu moyen.
    Coupez tomates, concombre et salade ; émincez les radis.
    Assaisonnez de citron, de sumac, du reste d’huile, de sel et de poivre. Ajoutez le pain au dernier moment.
  es: |
    Fattoush (ensalada con pan crujiente)
    Fríe el pan en trocitos en la mitad del aceite 5 minutos a fuego medio.
    Trocea tomates, pepino y hojas y lamina los rabanitos.
    Aliña con limón, zumaque, el resto del aceite, sal y pimienta y añade el pan al final.
  ja: |
    ファットゥーシュ（揚げパンのサラダ）
    小さくちぎったパンを油の半量で中火で5分、カリッと焼く。
    トマト、きゅうり、葉野菜を切り、ラディッシュを薄切りにする。
    レモン汁、スマック、残りの油、塩こしょうであえ、直前にパンを混ぜる。
  ko: |
    파투시 (바삭한 빵 샐러드)
    잘게 찢은 빵을 기름 절반에 중불로 5분 바삭하게 굽는다.
    토마토, 오이, 잎채소를 썰고 래디시를 얇게 썬다.
    레몬즙, 수막, 남은 기름, 소금, 후추에 버무리고 마지막에 빵을 넣는다.
  zh: |
    黎凡特脆面包沙拉
    面包撕小块，用一半油中火煎5分钟至脆。
    番茄、黄瓜和菜叶切块，小萝卜切片。
    加柠檬汁、漆树粉、余油、盐和胡椒拌匀，吃前拌入面包。
kale-apple-and-grape-salad:
  category: salad
  cuisine: american
  slots: [lunch]
  moods: [quick, light]
  servings: 2
  minutes: 15
  colour: green
  ingredients: [kale 150 g, apple 1 piece, grape 150 g, cheese 80 g, celery 2 piece optional, lemon 0.5 piece optional, olive_oil 2 tbsp, salt, black_pepper]
  en: |
    Kale, apple and grape salad
    Strip and shred the kale and rub with the oil, lemon juice and salt for 2 minutes, until soft.
    Slice the apple and celery thinly and halve the grapes.
    Toss together with the crumbled cheese and pepper.
  fr: |
    Salade de kale, pomme et raisin
    Émincez le kale sans ses côtes et massez-le 2 minutes avec huile, jus de citron et sel.
    Émincez pomme et céleri ; coupez les raisins en deux.
    Mêlez le tout avec le fromage émietté et poivrez.
  es: |
    Ensalada de kale, manzana y uvas
    Corta fino el kale sin tallos y masajéalo 2 minutos con aceite, zumo de limón y sal.
    Lamina la manzana y el apio y parte las uvas.
    Mezcla con el queso desmenuzado y pimienta.
  ja: |
    ケールとりんご、ぶどうのサラダ
    ケールは茎を除いて刻み、油、レモン汁、塩で2分もむ。
    りんごとセロリは薄切り、ぶどうは半分に切る。
    崩したチーズ、こしょうと全体をあえる。
  ko: |
    케일 사과 포도 샐러드
    케일은 줄기를 떼고 채 썰어 기름, 레몬즙, 소금으로 2분 주무른다.
    사과와 셀러리는 얇게 썰고 포도는 반 가른다.
    부순 치즈, 후추와 버무린다.
  zh: |
    羽衣甘蓝苹果葡萄沙拉
    羽衣甘蓝去梗切丝，加油、柠檬汁和盐揉2分钟至软。
    苹果和芹菜切薄片，葡萄对半切。
    加奶酪碎和胡椒拌匀。
shrimp-and-mango-salad:
  category: salad
  cuisine: thai
  slots: [lunch, dinner]
  moods: [quick, adventurous, light]
  servings: 2
  minutes: 15
  colour: orange
  ingredients: [shrimp 280 g, mango 1 piece, cucumber 1 piece, lime 1 piece, avocado 1 piece optional, cilantro 10 g optional, cooking_oil 2 tsp, salt]
  en: |
    Shrimp, mango and cucumber salad
    Peel and salt the shrimp and fry in the oil over high heat for 2 minutes a side, until opaque.
    Dice the mango, cucumber and avocado and chop the cilantro.
    Toss with the warm shrimp, the lime juice and salt.
  fr: |
    Salade de crevettes, mangue et concombre
    Saisissez les crevettes décortiquées et salées dans l’huile 2 minutes par face, jusqu’à ce qu’elles soient opaques.
    Coupez mangue, concombre et avocat en dés ; ciselez la coriandre.
    Mêlez aux crevettes avec le jus de citron vert et du sel.
  es: |
    Ensalada de gambas, mango y pepino
    Saltea las gambas peladas con sal en el aceite 2 minutos por lado, hasta que estén opacas.
    Corta mango, pepino y aguacate en dados y pica el cilantro.
    Mezcla con las gambas, el zumo de lima y sal.
  ja: |
    えびとマンゴー、きゅうりのサラダ
    むきえびに塩をし、油で強火で片面2分ずつ、中まで焼く。
    マンゴー、きゅうり、アボカドを角切りにし、パクチーを刻む。
    えび、ライム果汁、塩とあえる。
  ko: |
    새우 망고 오이 샐러드
    깐 새우에 소금을 뿌려 기름에 센 불로 한 면당 2분씩 속까지 굽는다.
    망고, 오이, 아보카도는 깍둑 썰고 고수는 다진다.
    새우, 라임즙, 소금과 버무린다.
  zh: |
    芒果黄瓜鲜虾沙拉
    虾仁撒盐，用油大火每面煎2分钟至不透明。
    芒果、黄瓜和牛油果切丁，香菜切碎。
    加虾仁、青柠汁和盐拌匀。
