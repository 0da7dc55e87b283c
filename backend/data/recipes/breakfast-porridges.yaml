banana-porridge:
  category: porridge
  cuisine: british
  slots: [breakfast]
  moods: [quick, comforting]
  servings: 2
  minutes: 10
  colour: cream
  loved: true
  ingredients: [oats 100 g, milk 450 ml, banana 2 piece, honey 1 tbsp optional, salt]
  en: |
    Creamy banana porridge
    Mash half the banana in a saucepan and add the oats, milk and a pinch of salt.
    Simmer over medium-low heat for 5 minutes, stirring, until thick and creamy.
    Top with the remaining banana, sliced, and the honey.
  fr: |
    Porridge crémeux à la banane
    Écrasez la moitié des bananes dans une casserole et ajoutez les flocons d’avoine, le lait et une pincée de sel.
    Laissez frémir 5 minutes à feu assez doux en remuant, jusqu’à épaississement.
    Garnissez du reste de banane en rondelles et de miel.
  es: |
    Gachas de avena con plátano
    Aplasta la mitad del plátano en un cazo y añade la avena, la leche y una pizca de sal.
    Cuece 5 minutos a fuego medio-bajo, removiendo, hasta que quede cremoso.
    Cubre con el resto del plátano en rodajas y la miel.
  ja: |
    バナナのミルクオートミール
    鍋でバナナの半量をつぶし、オートミール、牛乳、塩少々を加える。
    弱めの中火で混ぜながら、とろりとするまで5分煮る。
    残りのバナナを輪切りにしてのせ、はちみつをかける。
  ko: |
    바나나 오트밀 죽
    냄비에 바나나 절반을 으깨고 오트밀, 우유, 소금 약간을 넣는다.
    중약불에서 저으며 걸쭉해질 때까지 5분 끓인다.
    남은 바나나를 썰어 올리고 꿀을 뿌린다.
  zh: |
    香蕉牛奶燕麦粥
    在锅中压碎一半香蕉，加入燕麦、牛奶和少许盐。
    中小火边搅边煮5分钟至浓稠。
    剩余香蕉切片放上，淋蜂蜜。

apple-cinnamon-oatmeal:
  category: porridge
  cuisine: american
  slots: [breakfast]
  moods: [quick, comforting, light]
  servings: 2
  minutes: 15
  colour: golden
  ingredients: [oats 100 g, apple 2 piece, cinnamon 1 tsp, sugar 1 tbsp optional, water 500 ml, salt]
  en: |
    Apple cinnamon oatmeal
    Dice the apples and cook with the cinnamon, sugar and a splash of the water over medium heat for 5 minutes, until tender. Set half aside.
    Add the oats, remaining water and a pinch of salt, and simmer for 5 minutes, stirring, until thick.
    Spoon the reserved apple on top.
  fr: |
    Porridge pomme et cannelle
    Cuisez les pommes en dés avec la cannelle, le sucre et un peu de l’eau 5 minutes à feu moyen. Réservez-en la moitié.
    Ajoutez les flocons d’avoine, le reste d’eau et une pincée de sel, et laissez épaissir 5 minutes en remuant.
    Garnissez des pommes réservées.
  es: |
    Avena con manzana y canela
    Cuece las manzanas en dados con la canela, el azúcar y un poco del agua 5 minutos a fuego medio. Reserva la mitad.
    Añade la avena, el resto del agua y una pizca de sal y cuece 5 minutos, removiendo, hasta que espese.
    Cubre con la manzana reservada.
  ja: |
    アップルシナモンオートミール
    角切りのりんごをシナモン、砂糖、水少々と中火で5分煮て、半量を取り分ける。
    オートミール、残りの水、塩少々を加え、混ぜながらとろみがつくまで5分煮る。
    取り分けたりんごをのせる。
  ko: |
    사과 시나몬 오트밀
    깍둑 썬 사과에 계핏가루, 설탕, 물 약간을 넣고 중불에서 5분 익혀 절반을 덜어 둔다.
    오트밀, 남은 물, 소금 약간을 넣고 저으며 5분 걸쭉하게 끓인다.
    덜어 둔 사과를 올린다.
  zh: |
    苹果肉桂燕麦粥
    苹果切丁，加肉桂粉、糖和少量水，中火煮5分钟至软，盛出一半。
    加入燕麦、剩余的水和少许盐，边搅边煮5分钟至浓稠。
    放上盛出的苹果。

berry-overnight-oats:
  category: porridge
  cuisine: international
  slots: [breakfast]
  moods: [light]
  servings: 2
  minutes: 245
  colour: purple
  loved: true
  ingredients: [oats 100 g, berries 200 g, yogurt 150 g, milk 200 ml]
  en: |
    Berry overnight oats
    Crush half the berries and stir with the oats, yogurt and milk.
    Cover and refrigerate for at least 4 hours, or overnight, until thick.
    Stir well and top with the remaining berries.
  fr: |
    Overnight oats aux fruits rouges
    Écrasez la moitié des fruits et mêlez-les aux flocons d’avoine, au yaourt et au lait.
    Couvrez et laissez gonfler au réfrigérateur au moins 4 heures, ou toute la nuit.
    Remuez et garnissez du reste des fruits.
  es: |
    Avena nocturna con frutos rojos
    Aplasta la mitad de los frutos rojos y mézclalos con la avena, el yogur y la leche.
    Tapa y refrigera al menos 4 horas, o toda la noche, hasta que espese.
    Remueve y cubre con el resto de la fruta.
  ja: |
    ベリーのオーバーナイトオーツ
    ベリーの半量をつぶし、オートミール、ヨーグルト、牛乳と混ぜる。
    ふたをして冷蔵庫で4時間以上、またはひと晩おく。
    よく混ぜ、残りのベリーをのせる。
  ko: |
    베리 오버나이트 오트밀
    베리 절반을 으깨 오트밀, 요거트, 우유와 섞는다.
    뚜껑을 덮어 냉장고에 4시간 이상 또는 하룻밤 둔다.
    잘 저어 남은 베리를 올린다.
  zh: |
    莓果隔夜燕麦
    压碎一半莓果，与燕麦、酸奶和牛奶拌匀。
    加盖冷藏至少4小时或过夜，至浓稠。
    搅匀，放上剩余莓果。

chocolate-overnight-oats:
  category: porridge
  cuisine: international
  slots: [breakfast]
  moods: [comforting, light]
  servings: 2
  minutes: 245
  colour: brown
  ingredients: [oats 100 g, plant_milk 280 ml, banana 2 piece, cocoa_powder 1.5 tbsp, salt]
  en: |
    Chocolate banana overnight oats
    Mash half the banana with the cocoa and a pinch of salt until smooth, then stir in the plant milk and oats.
    Cover and refrigerate for at least 4 hours, or overnight.
    Stir, and slice the remaining banana over just before eating.
  fr: |
    Overnight oats cacao et banane
    Écrasez la moitié des bananes avec le cacao et une pincée de sel, puis ajoutez la boisson végétale et les flocons d’avoine.
    Couvrez et réfrigérez au moins 4 heures, ou toute la nuit.
    Remuez et ajoutez le reste de banane en rondelles au moment de servir.
  es: |
    Avena nocturna de cacao y plátano
    Aplasta la mitad del plátano con el cacao y una pizca de sal y añade la bebida vegetal y la avena.
    Tapa y refrigera al menos 4 horas, o toda la noche.
    Remueve y añade el resto del plátano en rodajas al servir.
  ja: |
    チョコバナナのオーバーナイトオーツ
    バナナの半量をココア、塩少々となめらかにつぶし、植物性ミルクとオートミールを混ぜる。
    ふたをして冷蔵庫で4時間以上、またはひと晩おく。
    食べる直前に混ぜ、残りのバナナを切ってのせる。
  ko: |
    초코 바나나 오버나이트 오트밀
    바나나 절반을 코코아, 소금 약간과 곱게 으깨고 식물성 우유와 오트밀을 섞는다.
    뚜껑을 덮어 냉장고에 4시간 이상 또는 하룻밤 둔다.
    먹기 직전에 저어 남은 바나나를 썰어 올린다.
  zh: |
    可可香蕉隔夜燕麦
    一半香蕉加可可粉和少许盐压成泥，拌入植物奶和燕麦。
    加盖冷藏至少4小时或过夜。
    吃前搅匀，放上剩余的香蕉片。

bircher-muesli:
  category: cereal
  cuisine: german
  slots: [breakfast]
  moods: [quick, light]
  servings: 2
  minutes: 20
  colour: cream
  ingredients: [apple 2 piece, oats 70 g, yogurt 250 g, nuts 25 g optional, water 80 ml]
  en: |
    Bircher muesli with grated apple
    Soak the oats in the water for 15 minutes, until soft.
    Grate the unpeeled apples coarsely and stir them in at once with the yogurt, before they brown.
    Scatter with the chopped nuts.
  fr: |
    Birchermüesli à la pomme râpée
    Faites tremper les flocons d’avoine 15 minutes dans l’eau.
    Râpez les pommes avec leur peau et incorporez-les aussitôt avec le yaourt, avant qu’elles ne brunissent.
    Parsemez de fruits à coque hachés.
  es: |
    Muesli Bircher con manzana rallada
    Remoja la avena en el agua 15 minutos, hasta que se ablande.
    Ralla las manzanas con piel y mézclalas enseguida con la avena y el yogur, antes de que se oxiden.
    Reparte los frutos secos picados.
  ja: |
    りんごのビルヒャーミューズリー
    オートミールを水に15分浸してやわらかくする。
    りんごを皮ごと粗くおろし、変色する前にヨーグルトと一緒に混ぜる。
    刻んだナッツを散らす。
  ko: |
    사과 비르허 뮤즐리
    오트밀을 물에 15분 불린다.
    사과를 껍질째 굵게 갈아 갈변하기 전에 요거트와 함께 섞는다.
    다진 견과를 뿌린다.
  zh: |
    瑞士苹果麦片
    燕麦用水泡15分钟至软。
    苹果连皮擦粗丝，趁未变色与酸奶一起拌入。
    撒上坚果碎。

shrimp-and-grits:
  category: porridge
  cuisine: american
  slots: [breakfast, lunch, dinner]
  moods: [comforting, adventurous]
  servings: 2
  minutes: 30
  colour: golden
  ingredients: [shrimp 250 g, cornmeal 100 g, cheese 50 g, bacon 2 slice, spring_onion 2 piece optional, water 600 ml, salt, black_pepper]
  en: |
    Shrimp and cheese grits
    Whisk the cornmeal into the boiling salted water and cook on low for 20 minutes, stirring often, until soft. Beat in the grated cheese.
    Meanwhile fry the chopped bacon over medium heat for 5 minutes. Add the peeled shrimp and pepper and fry for 4 minutes, until opaque.
    Spoon over the grits with the fat from the pan and scatter with the spring onions.
  fr: |
    Crevettes et semoule de maïs au fromage
    Versez la semoule de maïs en pluie dans l’eau bouillante salée et cuisez 20 minutes à feu doux en remuant souvent. Ajoutez le fromage râpé.
    Dorez le bacon haché 5 minutes à feu moyen. Ajoutez les crevettes décortiquées, poivrez et cuisez 4 minutes, jusqu’à ce qu’elles soient opaques.
    Versez sur la semoule avec le jus de cuisson et parsemez d’oignons nouveaux.
  es: |
    Gambas con sémola de maíz y queso
    Echa la sémola en el agua hirviendo con sal y cuece 20 minutos a fuego bajo, removiendo a menudo. Incorpora el queso rallado.
    Fríe el beicon picado 5 minutos a fuego medio. Añade las gambas peladas y pimienta y saltea 4 minutos, hasta que estén opacas.
    Sírvelas sobre la sémola con su grasa y la cebolleta picada.
  ja: |
    シュリンプ＆グリッツ
    塩を入れて沸かした湯にコーンミールをふり入れ、よく混ぜながら弱火で20分煮て、チーズを混ぜる。
    刻んだベーコンを中火で5分炒め、むきえびとこしょうを加えて不透明になるまで4分炒める。
    脂ごとグリッツにかけ、青ねぎを散らす。
  ko: |
    슈림프 앤 그리츠
    끓는 소금물에 콘밀을 풀고 자주 저으며 약불에서 20분 익힌 뒤 간 치즈를 섞는다.
    잘게 썬 베이컨을 중불에서 5분 볶고 깐 새우와 후추를 넣어 불투명해질 때까지 4분 볶는다.
    기름째 그리츠에 얹고 쪽파를 뿌린다.
  zh: |
    鲜虾芝士玉米糊
    把玉米面搅入加盐的沸水，小火煮20分钟，常搅动，再拌入奶酪丝。
    培根碎中火煎5分钟，加入虾仁和黑胡椒，炒4分钟至不透明。
    连油一起浇在玉米糊上，撒葱花。

jamaican-cornmeal-porridge:
  category: porridge
  cuisine: caribbean
  slots: [breakfast]
  moods: [quick, adventurous, comforting]
  servings: 2
  minutes: 20
  colour: golden
  ingredients: [cornmeal 80 g, coconut_milk 200 ml, sugar 2 tbsp, cinnamon 0.5 tsp, water 450 ml, salt]
  en: |
    Jamaican coconut cornmeal porridge
    Whisk fine cornmeal with a third of the water until smooth. Boil the rest with the cinnamon and a pinch of salt.
    Whisk in the cornmeal, then the coconut milk, and simmer on low for 15 minutes, stirring often, until no longer gritty.
    Sweeten with the sugar and serve hot.
  fr: |
    Bouillie jamaïcaine de maïs au coco
    Délayez une fine semoule de maïs dans un tiers de l’eau. Faites bouillir le reste avec la cannelle et une pincée de sel.
    Incorporez la semoule au fouet, puis le lait de coco, et cuisez 15 minutes à feu doux en remuant, jusqu’à ce que ce soit lisse.
    Sucrez et servez chaud.
  es: |
    Gachas jamaicanas de maíz y coco
    Disuelve harina fina de maíz en un tercio del agua. Hierve el resto con la canela y una pizca de sal.
    Incorpora el maíz batiendo, luego la leche de coco, y cuece 15 minutos a fuego bajo, removiendo, hasta que quede suave.
    Endulza con el azúcar y sirve caliente.
  ja: |
    ジャマイカ風コーンミールのココナッツ粥
    細びきのコーンミールを三分の一の水で溶く。残りの水はシナモン、塩少々と沸かす。
    コーンミール、ココナッツミルクの順に混ぜ入れ、ざらつきが消えるまで弱火で混ぜながら15分煮る。
    砂糖を加え、熱いうちに食べる。
  ko: |
    자메이카식 코코넛 옥수수죽
    고운 콘밀을 물 삼분의 일에 갠다. 남은 물은 계핏가루, 소금 약간과 끓인다.
    콘밀과 코코넛 밀크를 차례로 풀어 넣고 매끈해질 때까지 약불에서 저으며 15분 끓인다.
    설탕을 넣고 뜨겁게 낸다.
  zh: |
    牙买加椰香玉米粥
    细玉米面用三分之一的水调匀，其余的水加肉桂粉和少许盐烧开。
    依次搅入玉米糊和椰浆，小火边搅边煮15分钟至细滑。
    加糖，趁热吃。

nordic-rice-porridge:
  category: porridge
  cuisine: nordic
  slots: [breakfast]
  moods: [quick, comforting]
  servings: 2
  minutes: 20
  colour: white
  ingredients: [cooked_rice 300 g, milk 450 ml, sugar 1.5 tbsp, cinnamon 0.5 tsp, salt]
  en: |
    Risgrøt (milk porridge from leftover rice)
    Bring the rice, milk and a pinch of salt to a simmer over medium heat, breaking up any clumps.
    Cook on low for 15 minutes, stirring often, until creamy and steaming hot throughout.
    Sprinkle with the sugar and cinnamon.
  fr: |
    Risgrøt (bouillie nordique au reste de riz)
    Portez à frémissement le riz, le lait et une pincée de sel à feu moyen, en égrenant le riz.
    Cuisez 15 minutes à feu doux en remuant souvent, jusqu’à ce que ce soit crémeux et brûlant.
    Saupoudrez de sucre et de cannelle.
  es: |
    Risgrøt (gachas nórdicas de arroz cocido)
    Lleva a hervor suave el arroz, la leche y una pizca de sal a fuego medio, deshaciendo los grumos.
    Cuece 15 minutos a fuego bajo, removiendo a menudo, hasta que esté cremoso y bien caliente.
    Espolvorea el azúcar y la canela.
  ja: |
    残りご飯の北欧風ミルク粥
    ご飯、牛乳、塩少々を中火にかけ、ほぐしながら煮立たせる。
    弱火でよく混ぜながら、とろりとして全体が熱々になるまで15分煮る。
    砂糖とシナモンをふる。
  ko: |
    남은 밥으로 만드는 북유럽식 우유죽
    밥, 우유, 소금 약간을 중불에 올려 덩어리를 풀며 끓인다.
    약불에서 자주 저으며 걸쭉하고 속까지 뜨거워지도록 15분 끓인다.
    설탕과 계핏가루를 뿌린다.
  zh: |
    北欧牛奶米粥
    米饭、牛奶和少许盐用中火煮至微沸，把结块的米饭压散。
    转小火煮15分钟，常搅动，至浓稠且完全热透。
    撒上糖和肉桂粉。

buckwheat-kasha-with-mushrooms:
  category: porridge
  cuisine: eastern_european
  slots: [breakfast, lunch, dinner]
  moods: [adventurous, comforting, light]
  servings: 2
  minutes: 25
  colour: brown
  ingredients: [buckwheat 140 g, mushroom 250 g, onion 1 piece, dill 1 tbsp optional, cooking_oil 2 tbsp, water 300 ml, salt]
  en: |
    Buckwheat kasha with mushrooms
    Toast the buckwheat in a dry saucepan over medium heat for 3 minutes. Add the water and salt, cover and cook on low for 15 minutes, until absorbed.
    Meanwhile fry the sliced onion and mushrooms in the oil over medium-high heat for 10 minutes, until browned.
    Fork them through the buckwheat with the dill.
  fr: |
    Kacha de sarrasin aux champignons
    Torréfiez le sarrasin à sec 3 minutes à feu moyen. Ajoutez l’eau et du sel, couvrez et cuisez 15 minutes à feu doux, jusqu’à absorption.
    Pendant ce temps, dorez l’oignon et les champignons émincés dans l’huile 10 minutes à feu assez vif.
    Mêlez-les au sarrasin avec l’aneth.
  es: |
    Kasha de trigo sarraceno con champiñones
    Tuesta el trigo sarraceno en seco 3 minutos a fuego medio. Añade el agua y sal, tapa y cuece 15 minutos a fuego bajo, hasta que se absorba.
    Mientras, dora la cebolla y los champiñones laminados en el aceite 10 minutos a fuego medio-alto.
    Mézclalos con el grano y el eneldo.
  ja: |
    そばの実ときのこのカーシャ
    そばの実を中火で3分からいりする。水と塩を加えてふたをし、水気がなくなるまで弱火で15分炊く。
    その間に薄切りの玉ねぎときのこを油で強めの中火で10分炒める。
    ディルとともにそばの実に混ぜる。
  ko: |
    버섯 메밀 카샤
    메밀을 마른 냄비에 중불로 3분 볶는다. 물과 소금을 넣고 뚜껑을 덮어 물이 스밀 때까지 약불에서 15분 익힌다.
    그동안 썬 양파와 버섯을 기름에 중강불로 10분 노릇하게 볶는다.
    딜과 함께 메밀에 섞는다.
  zh: |
    蘑菇荞麦饭
    荞麦用干锅中火炒3分钟，加水和盐，盖盖小火焖15分钟至水分收干。
    同时用油中大火炒洋葱丝和蘑菇片10分钟至焦黄。
    连同莳萝一起拌入荞麦。

pumpkin-millet-porridge:
  category: porridge
  cuisine: eastern_european
  slots: [breakfast]
  moods: [adventurous, comforting]
  servings: 2
  minutes: 40
  colour: orange
  ingredients: [millet 90 g, pumpkin 300 g, milk 400 ml, honey 1.5 tbsp optional, water 200 ml, salt]
  en: |
    Ukrainian pumpkin and millet kasha
    Simmer the diced pumpkin in the water, covered, for 10 minutes, then mash it in the pan.
    Scald and rinse the millet to remove its bitterness, and add it with the milk and a pinch of salt.
    Cook on low for 25 minutes, stirring now and then, until soft. Sweeten with the honey.
  fr: |
    Kacha ukrainienne au potiron et au millet
    Cuisez le potiron en dés dans l’eau 10 minutes à couvert, puis écrasez-le dans la casserole.
    Ébouillantez et rincez le millet pour ôter son amertume, puis ajoutez-le avec le lait et une pincée de sel.
    Cuisez 25 minutes à feu doux en remuant parfois, jusqu’à ce qu’il soit tendre. Sucrez au miel.
  es: |
    Kasha ucraniana de calabaza y mijo
    Cuece la calabaza en dados en el agua, tapada, 10 minutos y aplástala en el cazo.
    Escalda y enjuaga el mijo para quitarle el amargor y añádelo con la leche y una pizca de sal.
    Cuece 25 minutos a fuego bajo, removiendo a ratos, hasta que esté tierno. Endulza con la miel.
  ja: |
    かぼちゃときびのウクライナ風ミルク粥
    角切りのかぼちゃを水とともにふたをして10分煮て、鍋の中でつぶす。
    きびは熱湯をかけて洗い苦みを除き、牛乳、塩少々と加える。
    時々混ぜながら弱火で25分やわらかく煮て、はちみつを加える。
  ko: |
    우크라이나식 호박 기장 우유죽
    깍둑 썬 호박에 물을 붓고 뚜껑을 덮어 10분 익힌 뒤 으깬다.
    기장은 끓는 물을 부어 헹궈 쓴맛을 빼고 우유, 소금 약간과 함께 넣는다.
    가끔 저으며 약불에서 25분 푹 끓이고 꿀을 넣는다.
  zh: |
    乌克兰南瓜小米奶粥
    南瓜丁加水，盖盖煮10分钟，在锅中压成泥。
    小米用开水烫过冲净去苦味，与牛奶和少许盐一起下锅。
    小火煮25分钟至软烂，不时搅动，加蜂蜜调味。

semolina-porridge-with-cherries:
  category: porridge
  cuisine: german
  slots: [breakfast]
  moods: [quick, comforting]
  servings: 2
  minutes: 15
  colour: cream
  ingredients: [semolina 60 g, milk 500 ml, cherry 200 g, sugar 2 tbsp, salt]
  en: |
    Grießbrei (semolina porridge with cherries)
    Pit the cherries and cook with half the sugar over medium heat for 5 minutes, until syrupy.
    In another pan bring the milk, remaining sugar and a pinch of salt to a simmer, and whisk in the semolina.
    Stir on low for 4 minutes, until thick, and serve with the cherries on top.
  fr: |
    Grießbrei (semoule au lait et cerises)
    Dénoyautez les cerises et faites-les compoter 5 minutes à feu moyen avec la moitié du sucre.
    À part, faites frémir le lait avec le reste du sucre et une pincée de sel, puis versez la semoule en pluie.
    Remuez 4 minutes à feu doux, jusqu’à épaississement, et nappez de cerises.
  es: |
    Grießbrei (sémola con leche y cerezas)
    Deshuesa las cerezas y cuécelas con la mitad del azúcar 5 minutos a fuego medio, hasta que suelten un almíbar.
    Aparte, calienta la leche con el resto del azúcar y una pizca de sal y añade la sémola en lluvia.
    Remueve 4 minutos a fuego bajo, hasta que espese, y sirve con las cerezas.
  ja: |
    セモリナのミルク粥 さくらんぼソース
    さくらんぼの種を取り、半量の砂糖と中火で5分煮る。
    別の鍋で牛乳、残りの砂糖、塩少々を沸かし、セモリナを混ぜながらふり入れる。
    弱火でとろみがつくまで4分混ぜ、さくらんぼをかける。
  ko: |
    체리를 올린 독일식 세몰리나 죽
    체리의 씨를 빼고 설탕 절반과 중불에서 5분 졸인다.
    다른 냄비에 우유, 남은 설탕, 소금 약간을 끓이고 세몰리나를 저으며 넣는다.
    약불에서 4분 걸쭉하게 젓고 체리를 올린다.
  zh: |
    德式樱桃麦糊
    樱桃去核，加一半糖，中火煮5分钟至出糖浆。
    另起一锅，把牛奶、剩余的糖和少许盐煮至微沸，搅入粗麦粉。
    小火搅4分钟至浓稠，浇上樱桃。

pear-quinoa-porridge:
  category: porridge
  cuisine: international
  slots: [breakfast]
  moods: [comforting, light]
  servings: 2
  minutes: 25
  colour: cream
  ingredients: [quinoa 100 g, pear 2 piece, almond_milk 400 ml, cardamom 1 pinch optional, salt]
  en: |
    Pear and cardamom quinoa porridge
    Rinse the quinoa well and put it in a pan with the almond milk, cardamom and a pinch of salt.
    Grate in half the pear and simmer, partly covered, on low for 20 minutes, until the grains have burst.
    Slice the remaining pear over the top.
  fr: |
    Porridge de quinoa à la poire et à la cardamome
    Rincez bien le quinoa et mettez-le dans une casserole avec le lait d’amande, la cardamome et une pincée de sel.
    Râpez-y la moitié des poires et cuisez 20 minutes à feu doux, à demi couvert, jusqu’à ce que les grains éclatent.
    Garnissez du reste de poire en lamelles.
  es: |
    Gachas de quinoa con pera y cardamomo
    Lava bien la quinoa y ponla en un cazo con la bebida de almendra, el cardamomo y una pizca de sal.
    Ralla dentro la mitad de la pera y cuece 20 minutos a fuego bajo, medio tapado, hasta que se abran los granos.
    Cubre con el resto de la pera en láminas.
  ja: |
    洋梨とカルダモンのキヌア粥
    キヌアをよく洗い、アーモンドミルク、カルダモン、塩少々と鍋に入れる。
    洋梨の半量をおろして加え、ふたをずらして弱火で20分、粒がはじけるまで煮る。
    残りの洋梨を薄切りにしてのせる。
  ko: |
    서양배 카다멈 퀴노아 죽
    퀴노아를 잘 헹궈 아몬드 우유, 카다멈, 소금 약간과 냄비에 넣는다.
    배 절반을 갈아 넣고 뚜껑을 살짝 열어 알이 터질 때까지 약불에서 20분 끓인다.
    남은 배를 썰어 올린다.
  zh: |
    香梨豆蔻藜麦粥
    藜麦洗净，与杏仁奶、小豆蔻和少许盐一起入锅。
    擦入一半梨，半盖锅盖小火煮20分钟至藜麦开花。
    剩余的梨切片放上。

banana-baked-oats:
  category: bake
  cuisine: american
  slots: [breakfast]
  moods: [comforting]
  servings: 4
  minutes: 40
  colour: golden
  ingredients: [oats 200 g, banana 3 piece, plant_milk 350 ml, nuts 50 g, cooking_oil 1 tbsp, salt]
  en: |
    Banana and nut baked oats
    Heat the oven to 180°C and oil a small baking dish.
    Mash very ripe bananas in it, then stir in the oats, plant milk and a pinch of salt. Scatter with the chopped nuts.
    Bake for 30 minutes, until golden and firm in the centre, and cut into squares.
  fr: |
    Avoine au four, banane et fruits à coque
    Chauffez le four à 180°C et huilez un petit plat.
    Écrasez-y des bananes bien mûres, puis ajoutez les flocons d’avoine, la boisson végétale et une pincée de sel. Parsemez de fruits à coque hachés.
    Enfournez 30 minutes, jusqu’à ce que le centre soit ferme, et coupez en carrés.
  es: |
    Avena al horno con plátano y frutos secos
    Calienta el horno a 180°C y engrasa una fuente pequeña.
    Aplasta en ella plátanos muy maduros y mezcla con la avena, la bebida vegetal y una pizca de sal. Reparte los frutos secos picados.
    Hornea 30 minutos, hasta que el centro esté firme, y corta en cuadrados.
  ja: |
    バナナとナッツのベイクドオーツ
    オーブンを180°Cに予熱し、小さめの耐熱皿に油を塗る。
    皿の中で完熟バナナをつぶし、オートミール、植物性ミルク、塩少々を混ぜて刻んだナッツを散らす。
    中央が固まるまで30分焼き、四角く切る。
  ko: |
    바나나 견과 베이크드 오트밀
    오븐을 180°C로 예열하고 작은 오븐 그릇에 기름을 바른다.
    그릇에 잘 익은 바나나를 으깨고 오트밀, 식물성 우유, 소금 약간을 섞은 뒤 다진 견과를 뿌린다.
    가운데가 단단해질 때까지 30분 구워 네모나게 자른다.
  zh: |
    香蕉坚果烤燕麦
    烤箱预热至180°C，小烤盘抹油。
    在盘中压碎熟透的香蕉，拌入燕麦、植物奶和少许盐，撒坚果碎。
    烤30分钟至金黄、中心凝固，切成方块。

sweet-potato-breakfast-bowl:
  category: porridge
  cuisine: american
  slots: [breakfast]
  moods: [quick, comforting, light]
  servings: 2
  minutes: 20
  colour: orange
  ingredients: [sweet_potato 2 piece, nuts 30 g, maple_syrup 1 tbsp, cinnamon 0.5 tsp optional, salt]
  en: |
    Sweet potato breakfast bowl with toasted nuts
    Peel and dice the sweet potatoes and boil for 12 minutes, until very soft.
    Meanwhile toast the nuts in a dry pan over medium heat for 3 minutes and chop them.
    Lift out the sweet potatoes and whip with the cinnamon, a pinch of salt and a little of their water. Top with the nuts and maple syrup.
  fr: |
    Bol de patate douce à l’érable
    Pelez les patates douces, coupez-les en dés et cuisez-les 12 minutes à l’eau, jusqu’à ce qu’elles soient fondantes.
    Torréfiez les fruits à coque à sec 3 minutes à feu moyen et hachez-les.
    Prélevez les patates douces et fouettez-les avec la cannelle, une pincée de sel et un peu d’eau de cuisson. Garnissez de fruits à coque et de sirop d’érable.
  es: |
    Bol de boniato con frutos secos
    Pela y trocea los boniatos y hiérvelos 12 minutos, hasta que estén muy tiernos.
    Tuesta los frutos secos en seco 3 minutos a fuego medio y pícalos.
    Saca los boniatos y bátelos con la canela, una pizca de sal y un poco del agua de cocción. Cubre con los frutos secos y el sirope.
  ja: |
    さつまいもとナッツの朝食ボウル
    さつまいもの皮をむいて角切りにし、やわらかくなるまで12分ゆでる。
    ナッツを中火で3分からいりして刻む。
    いもを取り出し、シナモン、塩少々、ゆで汁少々となめらかに練る。ナッツとメープルシロップをかける。
  ko: |
    고구마 견과 볼
    고구마의 껍질을 벗겨 깍둑 썰고 12분 푹 삶는다.
    견과를 마른 팬에 중불로 3분 볶아 다진다.
    고구마를 건져 계핏가루, 소금 약간, 삶은 물 조금과 곱게 으깬다. 견과와 메이플 시럽을 올린다.
  zh: |
    坚果红薯泥早餐碗
    红薯去皮切丁，煮12分钟至软烂。
    坚果用干锅中火焙3分钟，切碎。
    红薯捞出，加肉桂粉、少许盐和少量煮薯水搅成泥，撒坚果，淋枫糖浆。

savoury-oatmeal-with-bacon:
  category: porridge
  cuisine: american
  slots: [breakfast, lunch]
  moods: [quick, comforting, adventurous]
  servings: 2
  minutes: 15
  colour: cream
  ingredients: [oats 100 g, bacon 3 slice, cheese 40 g, spring_onion 2 piece optional, water 500 ml, black_pepper]
  en: |
    Savoury oatmeal with bacon and cheese
    Fry the chopped bacon in a saucepan over medium heat for 5 minutes, until crisp, and lift it out.
    Stir the oats in the fat for 1 minute, add the water and simmer for 5 minutes, until creamy.
    Melt in the grated cheese and top with the bacon, sliced spring onions and pepper.
  fr: |
    Porridge salé au bacon et au fromage
    Faites croustiller le bacon haché dans une casserole 5 minutes à feu moyen, puis réservez.
    Remuez les flocons d’avoine 1 minute dans la graisse, ajoutez l’eau et laissez épaissir 5 minutes.
    Faites-y fondre le fromage râpé et garnissez de bacon, d’oignons nouveaux et de poivre.
  es: |
    Avena salada con beicon y queso
    Fríe el beicon picado en un cazo 5 minutos a fuego medio, hasta que cruja, y sácalo.
    Rehoga la avena 1 minuto en la grasa, añade el agua y cuece 5 minutos, hasta que quede cremosa.
    Funde dentro el queso rallado y cubre con el beicon, la cebolleta y pimienta.
  ja: |
    ベーコンとチーズのオートミールリゾット
    刻んだベーコンを鍋で中火で5分カリッと炒め、取り出す。
    残った脂でオートミールを1分炒め、水を加えてとろりとするまで5分煮る。
    チーズを溶かし込み、ベーコン、青ねぎ、こしょうを散らす。
  ko: |
    베이컨 치즈 오트밀
    잘게 썬 베이컨을 냄비에서 중불로 5분 바삭하게 볶아 꺼낸다.
    남은 기름에 오트밀을 1분 볶고 물을 부어 5분 걸쭉하게 끓인다.
    간 치즈를 녹여 섞고 베이컨, 쪽파, 후추를 올린다.
  zh: |
    培根芝士咸燕麦粥
    培根碎在小锅中用中火煎5分钟至酥脆，盛出。
    用锅里的油炒燕麦1分钟，加水煮5分钟至浓稠。
    拌入奶酪丝至融化，撒上培根、葱花和黑胡椒。
