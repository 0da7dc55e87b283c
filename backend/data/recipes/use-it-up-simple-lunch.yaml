turkey-melt:
  category: sandwich
  cuisine: american
  slots: [lunch]
  moods: [quick, comforting]
  servings: 2
  minutes: 10
  colour: golden
  ingredients: [deli_turkey 120 g, bread 4 slice, cheese 70 g, olive_oil 2 tsp, black_pepper]
  en: |
    Turkey melt
    Sandwich the turkey between layers of cheese in the bread, with a little pepper.
    Brush the outsides with the oil.
    Fry over medium heat for 3 minutes a side, pressing, until golden and melted.
  fr: |
    Croque à la dinde
    Garnissez le pain de dinde entre deux couches de fromage et poivrez.
    Huilez l’extérieur.
    Dorez à feu moyen 3 minutes par face, en pressant.
  es: |
    Sándwich caliente de pavo y queso
    Rellena el pan con el pavo entre dos capas de queso y algo de pimienta.
    Unta el exterior con el aceite.
    Dora a fuego medio 3 minutos por lado, presionando.
  ja: |
    ターキーとチーズのホットサンド
    ターキーをチーズではさんでこしょうをふり、パンにはさむ。
    外側に油を塗る。
    中火で押さえながら片面3分ずつ焼く。
  ko: |
    칠면조 햄 치즈 멜트
    빵에 치즈, 칠면조 햄, 치즈 순으로 넣고 후추를 뿌린다.
    겉면에 기름을 바른다.
    중불로 눌러 가며 한 면당 3분씩 굽는다.
  zh: |
    火鸡奶酪热三明治
    面包中夹入两层奶酪，中间放火鸡片，撒胡椒。
    外侧刷油。
    中火边压边煎，每面3分钟至奶酪融化。
turkey-and-hummus-pinwheels:
  category: wrap
  cuisine: american
  slots: [lunch]
  moods: [quick, light]
  servings: 2
  minutes: 8
  colour: cream
  ingredients: [deli_turkey 140 g, hummus 100 g, flour_tortilla 3 piece, black_pepper]
  en: |
    Turkey and hummus pinwheels
    Warm the tortillas in a dry pan for 15 seconds a side, so they bend.
    Spread to the edges with the hummus, add pepper and cover with the turkey.
    Roll tightly and cut into thick rounds.
  fr: |
    Roulés de dinde au houmous
    Assouplissez les tortillas à la poêle 15 secondes par face.
    Tartinez de houmous, poivrez et couvrez de dinde.
    Roulez serré et coupez en tronçons.
  es: |
    Rollitos de pavo y hummus
    Calienta las tortillas en seco 15 segundos por lado.
    Unta el hummus, pon pimienta y cubre con el pavo.
    Enrolla apretando y corta en rodajas gruesas.
  ja: |
    ターキーとフムスのロールサンド
    トルティーヤを片面15秒ずつ温める。
    フムスを端まで塗り、こしょうをふってターキーを並べる。
    きつく巻いて厚めに切る。
  ko: |
    칠면조 햄 후무스 롤
    토르티야를 마른 팬에 한 면당 15초씩 데운다.
    후무스를 바르고 후추를 뿌려 칠면조 햄을 깐다.
    단단히 말아 도톰하게 썬다.
  zh: |
    火鸡鹰嘴豆泥卷
    薄饼干锅每面烘15秒。
    抹满鹰嘴豆泥，撒胡椒，铺火鸡片。
    卷紧，切厚段。
turkey-and-egg-chef-salad:
  category: salad
  cuisine: american
  slots: [lunch]
  moods: [quick, light]
  servings: 2
  minutes: 18
  colour: green
  ingredients: [deli_turkey 150 g, egg 4 piece, salad_greens 150 g, vinegar 2 tsp optional, olive_oil 1.5 tbsp, salt, black_pepper]
  en: |
    Turkey and egg chef’s salad
    Boil the eggs for 10 minutes, cool in cold water and peel.
    Mash one yolk with the vinegar, oil, a spoonful of water, salt and pepper, and toss with the greens.
    Top with the turkey in ribbons and the rest of the eggs, quartered.
  fr: |
    Salade du chef à la dinde et aux œufs
    Cuisez les œufs 10 minutes, refroidissez et écalez.
    Écrasez un jaune avec le vinaigre, l’huile, une cuillerée d’eau, sel et poivre ; mêlez à la salade.
    Ajoutez la dinde en rubans et le reste des œufs en quartiers.
  es: |
    Ensalada del chef con pavo y huevo
    Cuece los huevos 10 minutos, enfría y pela.
    Chafa una yema con el vinagre, el aceite, una cucharada de agua, sal y pimienta y aliña las hojas.
    Añade el pavo en tiras y el resto del huevo en cuartos.
  ja: |
    ターキーと卵のシェフサラダ
    卵を10分ゆで、冷やして殻をむく。
    黄身ひとつを酢、油、水少々、塩こしょうとつぶし、葉野菜をあえる。
    細切りのターキーと、切った残りの卵をのせる。
  ko: |
    칠면조 햄 달걀 셰프 샐러드
    달걀을 10분 삶아 식혀 깐다.
    노른자 하나를 식초, 기름, 물 약간, 소금, 후추와 으깨 채소를 버무린다.
    길게 썬 칠면조 햄과 조각낸 남은 달걀을 올린다.
  zh: |
    火鸡鸡蛋主厨沙拉
    鸡蛋煮10分钟，过凉去壳。
    取一个蛋黄加醋、油、少许水、盐和胡椒压匀，拌入菜叶。
    放上火鸡条和切瓣的其余鸡蛋。
tuna-stuffed-avocados:
  category: salad
  cuisine: latin_american
  slots: [lunch]
  moods: [quick, light]
  servings: 2
  minutes: 10
  colour: green
  ingredients: [avocado 2 piece, canned_tuna 160 g, lime 1 piece, salt, black_pepper]
  en: |
    Tuna-stuffed avocados
    Halve and stone the avocados and scoop out most of the flesh, keeping the shells.
    Mash half the flesh with the lime juice, salt and pepper, and dice the rest.
    Fold both with the drained tuna and pile into the shells.
  fr: |
    Avocats farcis au thon
    Ouvrez et dénoyautez les avocats, puis évidez-les en gardant les coques.
    Écrasez la moitié de la chair avec le jus de citron vert, sel et poivre ; coupez le reste en dés.
    Mêlez au thon égoutté et garnissez les coques.
  es: |
    Aguacates rellenos de atún
    Abre los aguacates, quita el hueso y vacíalos guardando las cáscaras.
    Chafa la mitad de la pulpa con el zumo de lima, sal y pimienta y corta el resto en dados.
    Mezcla con el atún escurrido y rellena.
  ja: |
    アボカドのツナ詰め
    アボカドを半分に割って種を除き、皮を残して果肉をくり抜く。
    半量をライム果汁、塩こしょうとつぶし、残りは角切りにする。
    汁気を切ったツナとあえ、皮に詰める。
  ko: |
    참치 아보카도 보트
    아보카도를 반 갈라 씨를 빼고 껍질을 남겨 속을 파낸다.
    절반은 라임즙, 소금, 후추와 으깨고 나머지는 깍둑 썬다.
    기름 뺀 참치와 섞어 껍질에 담는다.
  zh: |
    金枪鱼酿牛油果
    牛油果对半去核，挖出果肉，留壳。
    一半果肉加青柠汁、盐和胡椒压泥，其余切丁。
    拌入沥干的金枪鱼，填回壳中。
lemon-tuna-pasta:
  category: pasta
  cuisine: italian
  slots: [lunch, dinner]
  moods: [quick]
  servings: 2
  minutes: 15
  colour: cream
  ingredients: [pasta 180 g, canned_tuna 160 g, lemon 1 piece, olive_oil 2.5 tbsp, salt, black_pepper]
  en: |
    Lemon and tuna pasta
    Boil the pasta in salted water for about 10 minutes, saving a cup of the water.
    Fork the drained tuna with the oil, lemon zest, half the juice and plenty of pepper.
    Toss with the pasta and enough of the water to turn it creamy. Add more juice to taste.
  fr: |
    Pâtes au thon et au citron
    Cuisez les pâtes environ 10 minutes à l’eau salée ; gardez une tasse d’eau.
    Émiettez le thon égoutté avec l’huile, le zeste, la moitié du jus et du poivre.
    Mêlez aux pâtes, liez à l’eau de cuisson et ajustez en citron.
  es: |
    Pasta con atún y limón
    Cuece la pasta unos 10 minutos en agua con sal y guarda una taza.
    Desmiga el atún escurrido con el aceite, la ralladura, la mitad del zumo y pimienta.
    Mezcla con la pasta, liga con el agua y ajusta de limón.
  ja: |
    ツナとレモンのパスタ
    パスタを塩水で約10分ゆで、ゆで汁を取っておく。
    汁気を切ったツナに油、おろしたレモンの皮、果汁の半量、こしょうを混ぜる。
    パスタとゆで汁適量であえ、残りの果汁で調える。
  ko: |
    레몬 참치 파스타
    파스타를 소금물에 약 10분 삶고 면수를 남긴다.
    기름 뺀 참치에 올리브유, 레몬 제스트, 즙 절반, 후추를 섞는다.
    파스타와 면수를 넣어 버무리고 남은 즙으로 맛을 맞춘다.
  zh: |
    柠檬金枪鱼意面
    意面用盐水煮约10分钟，留一杯面汤。
    金枪鱼沥干，加油、柠檬皮屑、一半柠檬汁和胡椒拌散。
    加意面和适量面汤拌至顺滑，按口味补柠檬汁。
ninjin-shirishiri:
  category: stir_fry
  cuisine: japanese
  slots: [breakfast, lunch]
  moods: [quick, light]
  servings: 2
  minutes: 15
  colour: orange
  ingredients: [carrot 4 piece, canned_tuna 140 g, egg 3 piece, cooking_oil 1.5 tbsp, salt, black_pepper]
  en: |
    Ninjin shirishiri (carrot, tuna and egg)
    Shred the carrots and stir-fry in the oil over medium heat for 5 minutes, until soft and sweet.
    Stir in the drained tuna and season.
    Pour in the beaten eggs, wait 20 seconds, then stir until set.
  fr: |
    Ninjin shirishiri (carottes sautées au thon)
    Râpez les carottes et sautez-les dans l’huile 5 minutes à feu moyen.
    Ajoutez le thon égoutté et assaisonnez.
    Versez les œufs battus, attendez 20 secondes et remuez jusqu’à ce qu’ils soient pris.
  es: |
    Ninjin shirishiri (zanahoria con atún y huevo)
    Ralla las zanahorias y saltéalas en el aceite 5 minutos a fuego medio.
    Añade el atún escurrido y salpimienta.
    Vierte el huevo batido, espera 20 segundos y remueve hasta cuajar.
  ja: |
    にんじんしりしり
    せん切りのにんじんを油で中火で5分炒める。
    汁気を切ったツナを加え、塩こしょうする。
    溶き卵を入れて20秒待ち、固まるまで炒める。
  ko: |
    당근 참치 달걀볶음
    채 썬 당근을 기름에 중불로 5분 볶는다.
    기름 뺀 참치를 넣고 간한다.
    푼 달걀을 붓고 20초 뒤 저어 완전히 익힌다.
  zh: |
    冲绳金枪鱼蛋炒胡萝卜丝
    胡萝卜擦丝，用油中火炒5分钟至软。
    加沥干的金枪鱼，调味。
    倒入蛋液，等20秒再炒至凝固。
tuna-cucumber-boats:
  category: salad
  cuisine: american
  slots: [lunch]
  moods: [quick, light]
  servings: 2
  minutes: 10
  colour: green
  ingredients: [canned_tuna 280 g, cucumber 2 piece, yogurt 120 g, olive_oil 1 tbsp, salt, black_pepper]
  en: |
    Tuna and cucumber boats
    Halve the cucumbers lengthwise, scrape out the seeds and salt lightly.
    Mix the drained tuna with the yogurt, oil and plenty of pepper.
    Pat the cucumbers dry, heap with the tuna and cut into lengths.
  fr: |
    Barquettes de concombre au thon
    Fendez les concombres, épépinez-les et salez un peu.
    Mêlez le thon égoutté au yaourt et à l’huile ; poivrez bien.
    Épongez les concombres, garnissez et tronçonnez.
  es: |
    Barquitas de pepino con atún
    Abre los pepinos a lo largo, quita las semillas y sala un poco.
    Mezcla el atún escurrido con el yogur, el aceite y pimienta.
    Seca el pepino, rellena y trocea.
  ja: |
    きゅうりのツナボート
    きゅうりを縦半分に切って種を取り、軽く塩をする。
    汁気を切ったツナにヨーグルト、油、こしょうを混ぜる。
    きゅうりの水気をふいて詰め、食べやすく切る。
  ko: |
    오이 참치 보트
    오이를 길게 갈라 씨를 긁어내고 소금을 살짝 뿌린다.
    기름 뺀 참치에 요거트, 올리브유, 후추를 섞는다.
    오이의 물기를 닦고 채워 먹기 좋게 썬다.
  zh: |
    金枪鱼黄瓜船
    黄瓜纵剖去籽，撒少许盐。
    金枪鱼沥干，拌酸奶、油和胡椒。
    黄瓜擦干，填馅切段。
bean-and-cheese-burritos:
  category: wrap
  cuisine: mexican
  slots: [lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 15
  colour: golden
  ingredients: [beans 360 g, flour_tortilla 4 piece, cheese 70 g, cooking_oil 1 tbsp, salt, black_pepper]
  en: |
    Bean and cheese burritos
    Fry the beans in the oil over medium heat for 5 minutes, mashing with splashes of water until creamy. Season.
    Warm the tortillas, fill with the beans and grated cheese and roll up.
    Toast seam down in a dry pan for 2 minutes a side.
  fr: |
    Burritos aux haricots et au fromage
    Faites revenir les haricots dans l’huile 5 minutes à feu moyen en les écrasant avec un peu d’eau. Assaisonnez.
    Garnissez les tortillas tiédies de haricots et de fromage râpé, puis roulez.
    Dorez à sec 2 minutes par face, soudure d’abord.
  es: |
    Burritos de frijoles con queso
    Fríe los frijoles en el aceite 5 minutos a fuego medio, machacándolos con algo de agua. Salpimienta.
    Rellena las tortillas calientes con frijoles y queso rallado y enrolla.
    Tuesta en seco 2 minutos por lado, empezando por el cierre.
  ja: |
    豆とチーズのブリトー
    豆を油で中火で5分、水少々を加えてつぶしながら炒め、塩こしょうする。
    温めたトルティーヤに豆とチーズをのせて巻く。
    巻き終わりから片面2分ずつ焼く。
  ko: |
    콩 치즈 부리토
    콩을 기름에 중불로 5분, 물을 조금씩 넣고 으깨며 볶아 간한다.
    데운 토르티야에 콩과 치즈를 넣고 만다.
    마른 팬에 이음매부터 한 면당 2분씩 굽는다.
  zh: |
    豆泥奶酪卷饼
    豆子用油中火炒5分钟，边加少许水边压成泥，调味。
    薄饼烘热，包入豆泥和奶酪丝。
    接口朝下，干锅每面煎2分钟。
bean-avocado-and-tomato-salad:
  category: salad
  cuisine: mexican
  slots: [lunch]
  moods: [quick, light]
  servings: 2
  minutes: 10
  colour: red
  ingredients: [beans 360 g, avocado 1 piece, tomato 3 piece, olive_oil 1 tbsp, salt, black_pepper]
  en: |
    Bean, avocado and tomato salad
    Dice the tomatoes, salt them and leave for 5 minutes, so their juice makes the dressing.
    Stir in the oil, pepper and rinsed beans.
    Fold in the diced avocado just before eating.
  fr: |
    Salade de haricots, avocat et tomate
    Salez les tomates en dés et laissez-les rendre leur jus 5 minutes.
    Ajoutez l’huile, du poivre et les haricots rincés.
    Incorporez l’avocat en dés au dernier moment.
  es: |
    Ensalada de alubias, aguacate y tomate
    Sala el tomate en dados y deja que suelte el jugo 5 minutos.
    Añade el aceite, pimienta y las alubias enjuagadas.
    Incorpora el aguacate en dados al servir.
  ja: |
    豆とアボカド、トマトのサラダ
    角切りのトマトに塩をふり、5分おいて汁を出す。
    油、こしょう、すすいだ豆を混ぜる。
    食べる直前に角切りのアボカドを加える。
  ko: |
    콩 아보카도 토마토 샐러드
    깍둑 썬 토마토에 소금을 뿌려 5분 두어 즙을 낸다.
    기름, 후추, 헹군 콩을 섞는다.
    먹기 직전에 썬 아보카도를 넣는다.
  zh: |
    牛油果番茄拌豆
    番茄切丁撒盐，静置5分钟出汁。
    加油、胡椒和冲净的豆子拌匀。
    吃前拌入牛油果丁。
apple-and-cheese-salad:
  category: salad
  cuisine: british
  slots: [lunch]
  moods: [quick, light]
  servings: 2
  minutes: 10
  colour: green
  ingredients: [apple 2 piece, cheese 120 g, salad_greens 120 g, vinegar 2 tsp optional, olive_oil 1.5 tbsp, salt, black_pepper]
  en: |
    Apple and cheese salad
    Grate a quarter of one apple and stir it with the vinegar, oil, salt and pepper.
    Slice the rest of the apples thinly and toss with the greens and this dressing.
    Crumble or shave the cheese on top.
  fr: |
    Salade de pommes au fromage
    Râpez un quart de pomme et mêlez-le au vinaigre, à l’huile, au sel et au poivre.
    Émincez le reste des pommes et mélangez avec la salade et cette sauce.
    Parsemez de fromage en copeaux.
  es: |
    Ensalada de manzana y queso
    Ralla un cuarto de manzana y mézclalo con vinagre, aceite, sal y pimienta.
    Lamina el resto y mezcla con las hojas y el aliño.
    Reparte el queso en lascas.
  ja: |
    りんごとチーズのサラダ
    りんごを少しすりおろし、酢、油、塩こしょうと混ぜる。
    残りは薄切りにし、葉野菜と一緒にあえる。
    チーズを崩してのせる。
  ko: |
    사과 치즈 샐러드
    사과를 조금 갈아 식초, 기름, 소금, 후추와 섞는다.
    나머지는 얇게 썰어 채소와 함께 버무린다.
    치즈를 부숴 올린다.
  zh: |
    苹果奶酪沙拉
    取少许苹果磨泥，加醋、油、盐和胡椒调匀。
    其余切薄片，与菜叶和酱汁拌匀。
    撒上奶酪碎。
avocado-and-egg-toast:
  category: toast
  cuisine: american
  slots: [breakfast, lunch]
  moods: [quick, light]
  servings: 2
  minutes: 12
  colour: green
  loved: true
  ingredients: [avocado 1 piece, egg 2 piece, bread 2 slice, olive_oil 2 tsp, salt, black_pepper]
  en: |
    Avocado toast with a fried egg
    Toast the bread and crush the avocado onto it with salt.
    Fry the eggs in the oil over medium heat for 4 minutes, covering at the end, until set.
    Put one on each toast and add pepper.
  fr: |
    Tartine d’avocat à l’œuf au plat
    Grillez le pain et écrasez-y l’avocat avec du sel.
    Cuisez les œufs dans l’huile 4 minutes à feu moyen, en couvrant à la fin, jusqu’à ce qu’ils soient pris.
    Posez-les sur les tartines et poivrez.
  es: |
    Tostada de aguacate con huevo
    Tuesta el pan y chafa encima el aguacate con sal.
    Fríe los huevos en el aceite 4 minutos a fuego medio, tapando al final, hasta cuajar.
    Ponlos sobre las tostadas con pimienta.
  ja: |
    目玉焼きのせアボカドトースト
    パンを焼き、アボカドを塩とつぶしてのせる。
    卵を油で中火で4分、最後にふたをして固まるまで焼く。
    トーストにのせ、こしょうをふる。
  ko: |
    아보카도 달걀 토스트
    빵을 굽고 아보카도를 소금과 으깨 바른다.
    달걀을 기름에 중불로 4분, 끝에 뚜껑을 덮어 완숙으로 부친다.
    토스트에 올리고 후추를 뿌린다.
  zh: |
    牛油果煎蛋吐司
    面包烤脆，牛油果加盐压泥抹上。
    鸡蛋用油中火煎4分钟，最后加盖至凝固。
    放在吐司上，撒胡椒。
banana-egg-pancakes-with-berries:
  category: pancakes
  cuisine: american
  slots: [breakfast]
  moods: [quick, light]
  servings: 2
  minutes: 20
  colour: golden
  ingredients: [banana 2 piece, egg 4 piece, berries 150 g, cooking_oil 2 tsp]
  en: |
    Flourless banana pancakes with berries
    Mash the bananas smooth and beat in the eggs.
    Fry small spoonfuls in the oil over medium-low heat for 2 minutes, turn gently and cook for 1 more, until set.
    Warm the berries in the pan until they run and spoon over.
  fr: |
    Pancakes banane sans farine aux fruits rouges
    Écrasez finement les bananes et battez-les avec les œufs.
    Cuisez par petites cuillerées dans l’huile à feu assez doux 2 minutes, puis 1 sur l’autre face.
    Faites fondre les fruits dans la poêle et nappez.
  es: |
    Tortitas de plátano sin harina con frutos rojos
    Chafa bien los plátanos y bátelos con los huevos.
    Cuaja cucharadas pequeñas en el aceite a fuego medio-bajo 2 minutos y 1 más por el otro lado.
    Calienta la fruta en la sartén y ponla encima.
  ja: |
    粉なしバナナパンケーキ ベリー添え
    バナナをなめらかにつぶし、卵を混ぜる。
    油をひいて小さく流し、弱めの中火で2分、そっと返して1分焼き固める。
    ベリーを汁が出るまで温めてかける。
  ko: |
    밀가루 없는 바나나 팬케이크
    바나나를 곱게 으깨 달걀과 섞는다.
    기름에 작게 떠 넣어 중약불로 2분, 살살 뒤집어 1분 익힌다.
    베리를 즙이 나게 데워 얹는다.
  zh: |
    无面粉香蕉松饼配莓果
    香蕉压成细泥，加鸡蛋打匀。
    小勺舀入油锅，中小火煎2分钟，轻轻翻面再煎1分钟至凝固。
    莓果加热至出汁，浇在上面。
avocado-banana-smoothie:
  category: smoothie
  cuisine: vietnamese
  slots: [breakfast]
  moods: [quick, light]
  servings: 2
  minutes: 5
  colour: green
  ingredients: [avocado 1 piece, banana 2 piece, plant_milk 400 ml]
  en: |
    Avocado and banana smoothie
    Scoop the avocado into a blender and add the peeled bananas.
    Pour in the cold plant milk and blend for 45 seconds, until silky.
    Thin with a little water if needed and drink at once.
  fr: |
    Smoothie avocat-banane
    Mettez la chair de l’avocat et les bananes dans un blender.
    Ajoutez la boisson végétale froide et mixez 45 secondes.
    Allongez d’eau au besoin et buvez aussitôt.
  es: |
    Batido de aguacate y plátano
    Pon la pulpa del aguacate y los plátanos en la batidora.
    Añade la bebida vegetal fría y tritura 45 segundos.
    Aligera con agua si hace falta y sirve enseguida.
  ja: |
    アボカドとバナナのスムージー
    アボカドの果肉とバナナをミキサーに入れる。
    冷たい植物性ミルクを注ぎ、45秒撹拌する。
    濃ければ水でのばし、すぐに飲む。
  ko: |
    아보카도 바나나 스무디
    아보카도 과육과 바나나를 믹서에 넣는다.
    찬 식물성 우유를 붓고 45초 간다.
    되직하면 물을 더해 바로 마신다.
  zh: |
    牛油果香蕉奶昔
    牛油果肉和香蕉放入搅拌机。
    倒入冰植物奶，搅打45秒。
    太稠可加水，立即饮用。
pan-fried-apple-and-banana-yogurt:
  category: cereal
  cuisine: international
  slots: [breakfast]
  moods: [quick, comforting, light]
  servings: 2
  minutes: 12
  colour: golden
  ingredients: [apple 2 piece, banana 1 piece, yogurt 350 g, cooking_oil 1 tsp]
  en: |
    Pan-fried apple and banana on yogurt
    Fry the diced apples in the oil over medium heat for 5 minutes, until softening.
    Add the sliced banana and a spoonful of water and cook for 2 minutes, until sticky.
    Spoon warm over the cold yogurt.
  fr: |
    Yaourt aux pommes et banane poêlées
    Poêlez les pommes en dés dans l’huile 5 minutes à feu moyen.
    Ajoutez la banane en rondelles et une cuillerée d’eau ; laissez confire 2 minutes.
    Servez tiède sur le yaourt froid.
  es: |
    Yogur con manzana y plátano salteados
    Saltea la manzana en dados en el aceite 5 minutos a fuego medio.
    Añade el plátano en rodajas y una cucharada de agua y cocina 2 minutos.
    Sirve templado sobre el yogur frío.
  ja: |
    焼きりんごとバナナのヨーグルト
    角切りのりんごを油で中火で5分焼く。
    輪切りのバナナと水少々を加え、とろりとするまで2分炒める。
    温かいうちにヨーグルトにのせる。
  ko: |
    구운 사과 바나나 요거트
    깍둑 썬 사과를 기름에 중불로 5분 굽는다.
    썬 바나나와 물 약간을 넣고 2분 졸인다.
    따뜻할 때 찬 요거트에 얹는다.
  zh: |
    煎苹果香蕉酸奶碗
    苹果丁用油中火煎5分钟至软。
    加香蕉片和一勺水，炒2分钟至黏稠。
    趁温热铺在冷酸奶上。
banana-rice-porridge:
  category: porridge
  cuisine: international
  slots: [breakfast]
  moods: [comforting]
  servings: 2
  minutes: 35
  colour: cream
  ingredients: [banana 2 piece, rice 90 g, milk 500 ml, water 200 ml, salt]
  en: |
    Banana rice porridge
    Simmer the rice in the water with a pinch of salt for 7 minutes, until nearly dry.
    Add the milk and cook over low heat for 20 minutes, stirring often, until creamy.
    Mash in half the banana to sweeten it and slice the rest on top.
  fr: |
    Riz au lait du matin à la banane
    Cuisez le riz dans l’eau à peine salée 7 minutes.
    Ajoutez le lait et cuisez 20 minutes à feu doux en remuant souvent.
    Incorporez la moitié des bananes écrasées et posez le reste en rondelles.
  es: |
    Gachas de arroz con leche y plátano
    Cuece el arroz en el agua con una pizca de sal 7 minutos.
    Añade la leche y cuece 20 minutos a fuego suave, removiendo.
    Endulza con la mitad del plátano chafado y pon el resto en rodajas.
  ja: |
    バナナのミルク粥
    米を水と塩少々で7分煮る。
    牛乳を加え、混ぜながら弱火で20分煮る。
    バナナの半量をつぶして混ぜ、残りは輪切りにしてのせる。
  ko: |
    바나나 우유죽
    쌀을 물과 소금 약간에 7분 끓인다.
    우유를 붓고 자주 저으며 약불로 20분 끓인다.
    바나나 절반은 으깨 섞고 나머지는 썰어 올린다.
  zh: |
    香蕉牛奶粥
    大米加水和一撮盐煮7分钟至水将干。
    加牛奶，小火勤搅煮20分钟至浓稠。
    一半香蕉压泥拌入，其余切片放上。
