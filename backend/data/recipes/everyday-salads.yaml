chickpea-cucumber-and-tomato-salad:
  category: salad
  cuisine: international
  slots: [lunch]
  moods: [quick, light]
  servings: 2
  minutes: 10
  colour: red
  ingredients: [chickpeas 360 g, cucumber 1 piece, tomato 2 piece, lemon 0.5 piece, olive_oil 2 tbsp, salt, black_pepper]
  en: |
    Chickpea, cucumber and tomato salad
    Dice the cucumber and tomatoes and rinse the chickpeas.
    Whisk the lemon juice with the oil, salt and pepper.
    Toss everything and leave for 5 minutes to draw out the juices.
  fr: |
    Salade de pois chiches, concombre et tomate
    Coupez concombre et tomates en dés et rincez les pois chiches.
    Fouettez le jus du citron avec l’huile, sel et poivre.
    Mélangez le tout et laissez reposer 5 minutes.
  es: |
    Ensalada de garbanzos, pepino y tomate
    Corta el pepino y los tomates en dados y enjuaga los garbanzos.
    Bate el zumo de limón con el aceite, sal y pimienta.
    Mezcla todo y deja reposar 5 minutos.
  ja: |
    ひよこ豆ときゅうり、トマトのサラダ
    きゅうりとトマトを角切りにし、ひよこ豆をすすぐ。
    レモン汁、油、塩こしょうを混ぜる。
    全体をあえ、5分なじませる。
  ko: |
    병아리콩 오이 토마토 샐러드
    오이와 토마토를 깍둑 썰고 병아리콩을 헹군다.
    레몬즙, 기름, 소금, 후추를 섞는다.
    모두 버무려 5분 둔다.
  zh: |
    鹰嘴豆黄瓜番茄沙拉
    黄瓜和番茄切丁，鹰嘴豆冲净。
    柠檬汁加油、盐和胡椒搅匀。
    全部拌匀，静置5分钟入味。
tuna-and-white-bean-salad:
  category: salad
  cuisine: italian
  slots: [lunch]
  moods: [quick, light]
  servings: 2
  minutes: 10
  colour: cream
  ingredients: [canned_tuna 160 g, white_beans 300 g, onion 0.5 piece, vinegar 1 tbsp, olive_oil 2 tbsp, salt, black_pepper]
  en: |
    Tuna and white bean salad
    Slice the onion very thinly and leave it in the vinegar with salt for 5 minutes.
    Add the rinsed beans and the oil.
    Fold in the drained tuna in large flakes and add plenty of pepper.
  fr: |
    Salade de thon aux haricots blancs
    Émincez finement l’oignon et laissez-le 5 minutes dans le vinaigre salé.
    Ajoutez les haricots rincés et l’huile.
    Incorporez le thon égoutté en gros morceaux et poivrez bien.
  es: |
    Ensalada de alubias con atún
    Corta la cebolla muy fina y déjala 5 minutos en el vinagre con sal.
    Añade las alubias enjuagadas y el aceite.
    Incorpora el atún escurrido en lascas y mucha pimienta.
  ja: |
    ツナと白いんげん豆のサラダ
    玉ねぎをごく薄く切り、酢と塩に5分漬ける。
    すすいだ豆と油を加える。
    汁をきったツナをさっくり混ぜ、こしょうをきかせる。
  ko: |
    참치 흰강낭콩 샐러드
    양파를 아주 얇게 썰어 식초와 소금에 5분 절인다.
    헹군 콩과 기름을 넣는다.
    물기 뺀 참치를 가볍게 섞고 후추를 넉넉히 뿌린다.
  zh: |
    金枪鱼白豆沙拉
    洋葱切细丝，用醋和盐腌5分钟。
    加入冲净的白豆和油。
    轻轻拌入沥干的金枪鱼，多撒些胡椒。
chicken-caesar-salad:
  category: salad
  cuisine: american
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 25
  colour: green
  loved: true
  ingredients: [chicken_breast 300 g, lettuce 250 g, bread 2 slice, parmesan 30 g, mayonnaise 3 tbsp, lemon 0.5 piece, olive_oil 1 tbsp, salt, black_pepper]
  en: |
    Chicken Caesar salad
    Flatten and season the chicken and fry it in the oil over medium-high heat for 5 minutes a side, to 74°C.
    While it rests, fry the cubed bread in the same pan for 4 minutes, until crisp.
    Mix the mayonnaise, lemon juice and grated parmesan, toss with the torn lettuce, and top with the sliced chicken and bread.
  fr: |
    Salade César au poulet
    Aplatissez et assaisonnez le poulet, puis dorez-le dans l’huile 5 minutes par face, jusqu’à 74°C.
    Pendant qu’il repose, dorez le pain en dés 4 minutes dans la même poêle.
    Mêlez mayonnaise, jus de citron et parmesan râpé, enrobez-en la laitue et ajoutez poulet émincé et croûtons.
  es: |
    Ensalada César con pollo
    Aplana y salpimienta el pollo y dóralo en el aceite 5 minutos por lado, hasta 74°C.
    Mientras reposa, tuesta el pan en dados 4 minutos en la misma sartén.
    Mezcla mayonesa, zumo de limón y parmesano rallado, aliña la lechuga y añade el pollo en tiras y el pan.
  ja: |
    チキンシーザーサラダ
    鶏肉を平らにして塩こしょうし、油で片面5分ずつ、74°Cになるまで焼く。
    肉を休ませる間に、角切りのパンを同じフライパンで4分焼く。
    マヨネーズ、レモン汁、おろしたパルメザンでレタスをあえ、切った鶏肉とパンをのせる。
  ko: |
    치킨 시저 샐러드
    닭고기를 납작하게 펴 소금, 후추를 뿌리고 기름에 면마다 5분, 74°C가 되게 굽는다.
    고기를 두는 동안 깍둑 썬 빵을 같은 팬에 4분 굽는다.
    마요네즈, 레몬즙, 간 파르메산에 상추를 버무리고 썬 닭고기와 빵을 올린다.
  zh: |
    鸡肉凯撒沙拉
    鸡胸拍平，撒盐和胡椒，用油每面煎5分钟至74°C。
    鸡肉静置时，用原锅把面包丁煎4分钟至脆。
    蛋黄酱、柠檬汁和帕玛森碎调匀拌生菜，放上鸡肉片和面包丁。
chicken-and-avocado-salad:
  category: salad
  cuisine: american
  slots: [lunch, dinner]
  moods: [quick, light]
  servings: 2
  minutes: 20
  colour: green
  ingredients: [chicken 280 g, avocado 1 piece, salad_greens 120 g, tomato 2 piece, olive_oil 2 tbsp, salt, black_pepper]
  en: |
    Warm chicken and avocado salad
    Cut the chicken into strips, season, and fry in half the oil over medium-high heat for 8 minutes, to 74°C.
    Chop the tomatoes and toss them with salt and the remaining oil, so that their juice makes a dressing.
    Fold in the salad greens and sliced avocado and top with the chicken.
  fr: |
    Salade tiède de poulet à l’avocat
    Dorez le poulet en lanières, assaisonné, 8 minutes dans la moitié de l’huile, jusqu’à 74°C.
    Coupez les tomates et mêlez-les au reste d’huile et à du sel : leur jus fera la sauce.
    Ajoutez la salade et l’avocat en lamelles, puis le poulet.
  es: |
    Ensalada templada de pollo y aguacate
    Dora el pollo en tiras, salpimentado, 8 minutos en la mitad del aceite, hasta 74°C.
    Trocea los tomates y mézclalos con sal y el resto del aceite: su jugo será el aliño.
    Añade las hojas y el aguacate en láminas y corona con el pollo.
  ja: |
    鶏肉とアボカドのサラダ
    細切りの鶏肉に塩こしょうし、油の半量で8分、74°Cになるまで焼く。
    刻んだトマトに塩と残りの油を混ぜ、ドレッシング代わりにする。
    葉野菜と薄切りのアボカドをあえ、鶏肉をのせる。
  ko: |
    닭고기 아보카도 샐러드
    길게 썬 닭고기에 소금, 후추를 뿌려 기름 절반에 8분, 74°C가 되게 굽는다.
    썬 토마토에 소금과 남은 기름을 섞어 즙을 낸다.
    샐러드 채소와 썬 아보카도를 섞고 닭고기를 올린다.
  zh: |
    鸡肉牛油果沙拉
    鸡肉切条，加盐和胡椒，用一半油煎8分钟至74°C。
    番茄切块，拌盐和余油，出汁作为沙拉汁。
    拌入沙拉菜和牛油果片，放上鸡肉。
beet-and-goat-cheese-salad:
  category: salad
  cuisine: international
  slots: [lunch]
  moods: [light]
  servings: 2
  minutes: 45
  colour: purple
  ingredients: [beetroot 3 piece, goat_cheese 100 g, salad_greens 100 g, walnut 40 g, vinegar 1 tbsp, olive_oil 1 tbsp, salt]
  en: |
    Roasted beet and goat cheese salad
    Peel the beetroot, cut into thin wedges, toss with the oil and salt and roast at 200°C for 30 minutes.
    Add the walnuts for 5 minutes more, then sprinkle with the vinegar.
    Toss with the salad greens and crumble the goat cheese over.
  fr: |
    Salade de betteraves rôties au chèvre
    Pelez les betteraves, coupez-les en fins quartiers, huilez, salez et rôtissez 30 minutes à 200°C.
    Ajoutez les noix pour 5 minutes, puis arrosez de vinaigre.
    Mêlez à la salade et émiettez le chèvre dessus.
  es: |
    Ensalada de remolacha asada y queso de cabra
    Pela las remolachas, córtalas en gajos finos y ásalas con el aceite y sal 30 minutos a 200°C.
    Añade las nueces 5 minutos más y rocía con el vinagre.
    Mezcla con las hojas y desmenuza el queso encima.
  ja: |
    焼きビーツとシェーブルのサラダ
    ビーツの皮をむいて薄いくし形に切り、油と塩をからめて200°Cで30分焼く。
    くるみを加えてさらに5分焼き、酢をふる。
    葉野菜とあえ、チーズを崩してのせる。
  ko: |
    구운 비트 염소 치즈 샐러드
    비트 껍질을 벗겨 얇은 웨지로 썰고 기름, 소금에 버무려 200°C에서 30분 굽는다.
    호두를 넣어 5분 더 굽고 식초를 뿌린다.
    샐러드 채소와 섞고 치즈를 부숴 올린다.
  zh: |
    烤甜菜山羊奶酪沙拉
    甜菜去皮切薄角，拌油和盐，以200°C烤30分钟。
    加核桃再烤5分钟，淋上醋。
    与沙拉菜拌匀，撒上掰碎的山羊奶酪。
lentil-and-roasted-carrot-salad:
  category: salad
  cuisine: international
  slots: [lunch, dinner]
  moods: [light, adventurous]
  servings: 2
  minutes: 35
  colour: orange
  ingredients: [lentils 140 g, carrot 4 piece, orange 1 piece, arugula 50 g optional, olive_oil 2 tbsp, salt, black_pepper]
  en: |
    Lentil, roasted carrot and orange salad
    Cut the carrots into batons and roast with half the oil and some salt at 220°C for 25 minutes.
    Meanwhile, simmer the lentils for 22 minutes, until tender, and drain.
    Dress them with the juice of half the orange, the remaining oil, salt and pepper. Add the carrots, arugula and the rest of the orange in pieces.
  fr: |
    Salade de lentilles, carottes rôties et orange
    Rôtissez les carottes en bâtonnets 25 minutes à 220°C avec la moitié de l’huile et du sel.
    Cuisez les lentilles 22 minutes à l’eau frémissante et égouttez.
    Assaisonnez-les du jus de la moitié de l’orange, du reste d’huile, de sel et de poivre. Ajoutez carottes, roquette et le reste d’orange.
  es: |
    Ensalada de lentejas, zanahoria asada y naranja
    Asa las zanahorias en bastones 25 minutos a 220°C con la mitad del aceite y sal.
    Cuece las lentejas 22 minutos y escúrrelas.
    Alíñalas con el zumo de la mitad de la naranja, el resto del aceite, sal y pimienta. Añade zanahoria, rúcula y la naranja restante.
  ja: |
    レンズ豆と焼きにんじん、オレンジのサラダ
    棒状のにんじんに油の半量と塩をからめ、220°Cで25分焼く。
    レンズ豆を22分ゆでて湯をきる。
    オレンジ半量の果汁、残りの油、塩こしょうであえ、にんじん、ルッコラ、残りの果肉を混ぜる。
  ko: |
    렌틸콩 구운 당근 오렌지 샐러드
    길게 썬 당근을 기름 절반, 소금에 버무려 220°C에서 25분 굽는다.
    렌틸콩을 22분 삶아 건진다.
    오렌지 절반의 즙, 남은 기름, 소금, 후추에 버무리고 당근, 루콜라, 남은 과육을 섞는다.
  zh: |
    小扁豆烤胡萝卜香橙沙拉
    胡萝卜切条，拌一半油和盐，以220°C烤25分钟。
    小扁豆煮22分钟至软，沥干。
    用一半橙子的汁、余油、盐和胡椒拌匀，加入胡萝卜、芝麻菜和剩余橙肉。
quinoa-black-bean-and-mango-salad:
  category: salad
  cuisine: american
  slots: [lunch, dinner]
  moods: [adventurous]
  servings: 2
  minutes: 25
  colour: golden
  ingredients: [quinoa 110 g, black_beans 240 g, mango 1 piece, lime 1 piece, cilantro 3 tbsp optional, olive_oil 2 tbsp, salt]
  en: |
    Quinoa, black bean and mango salad
    Rinse the quinoa, boil it for 14 minutes, then drain and spread out to cool.
    Dice the mango, rinse the beans and chop the cilantro.
    Toss everything with the lime juice, oil and salt.
  fr: |
    Salade de quinoa, haricots noirs et mangue
    Rincez le quinoa, cuisez-le 14 minutes, égouttez et laissez tiédir.
    Coupez la mangue en dés, rincez les haricots et hachez la coriandre.
    Mélangez le tout avec le jus du citron vert, l’huile et du sel.
  es: |
    Ensalada de quinoa, frijoles negros y mango
    Lava la quinoa, cuécela 14 minutos, escurre y deja enfriar.
    Corta el mango en dados, enjuaga los frijoles y pica el cilantro.
    Mezcla todo con el zumo de lima, el aceite y sal.
  ja: |
    キヌアと黒いんげん豆、マンゴーのサラダ
    キヌアを洗って14分ゆで、湯をきって冷ます。
    マンゴーは角切りにし、豆はすすぎ、パクチーは刻む。
    ライム果汁、油、塩で全体をあえる。
  ko: |
    퀴노아 블랙빈 망고 샐러드
    퀴노아를 씻어 14분 삶고 건져 식힌다.
    망고는 깍둑 썰고 콩은 헹구고 고수는 다진다.
    라임즙, 기름, 소금에 모두 버무린다.
  zh: |
    藜麦黑豆芒果沙拉
    藜麦洗净煮14分钟，沥干摊凉。
    芒果切丁，黑豆冲净，香菜切碎。
    加青柠汁、油和盐拌匀。
tomato-and-mozzarella-pasta-salad:
  category: salad
  cuisine: italian
  slots: [lunch]
  moods: [quick]
  servings: 2
  minutes: 20
  colour: red
  ingredients: [pasta 160 g, tomato 3 piece, mozzarella 125 g, basil 3 sprig optional, olive_oil 2 tbsp, salt, black_pepper]
  en: |
    Caprese pasta salad
    Boil the pasta in salted water until just tender, rinse cold and drain well.
    Dice the tomatoes and leave them for 5 minutes with the oil, salt and pepper.
    Toss with the pasta, torn mozzarella and basil.
  fr: |
    Salade de pâtes tomate-mozzarella
    Cuisez les pâtes à l’eau salée, rafraîchissez-les et égouttez.
    Laissez mariner les tomates en dés 5 minutes avec l’huile, sel et poivre.
    Ajoutez les pâtes, la mozzarella en morceaux et le basilic.
  es: |
    Ensalada de pasta caprese
    Cuece la pasta en agua con sal, enfríala y escúrrela.
    Macera el tomate en dados 5 minutos con el aceite, sal y pimienta.
    Mezcla con la pasta, la mozzarella troceada y la albahaca.
  ja: |
    カプレーゼ風パスタサラダ
    パスタを塩湯でゆで、冷水で冷やして水気をきる。
    角切りのトマトに油と塩こしょうを混ぜ、5分おく。
    パスタ、ちぎったモッツァレラ、バジルとあえる。
  ko: |
    카프레제 파스타 샐러드
    파스타를 소금물에 삶아 찬물에 헹구고 물기를 뺀다.
    깍둑 썬 토마토를 기름, 소금, 후추에 5분 재운다.
    파스타, 찢은 모차렐라, 바질과 버무린다.
  zh: |
    番茄马苏里拉意面沙拉
    意面用盐水煮熟，过冷水沥干。
    番茄切丁，加油、盐和胡椒腌5分钟。
    与意面、撕块的马苏里拉和罗勒拌匀。
chicken-waldorf-salad:
  category: salad
  cuisine: american
  slots: [lunch]
  moods: [quick]
  servings: 2
  minutes: 10
  colour: cream
  ingredients: [cooked_chicken 220 g, apple 1 piece, celery 2 piece, mayonnaise 3 tbsp, grape 100 g optional, walnut 30 g optional, salt, black_pepper]
  en: |
    Chicken Waldorf salad
    Dice the chicken and apple, slice the celery and halve the grapes.
    Fold them through the mayonnaise and season.
    Crumble the walnuts over just before serving.
  fr: |
    Salade Waldorf au poulet
    Coupez poulet et pomme en dés, émincez le céleri et fendez les raisins.
    Liez avec la mayonnaise et assaisonnez.
    Parsemez de noix concassées au moment de servir.
  es: |
    Ensalada Waldorf con pollo
    Corta el pollo y la manzana en dados, el apio en rodajas y las uvas por la mitad.
    Mezcla con la mayonesa y salpimienta.
    Reparte las nueces troceadas al servir.
  ja: |
    チキンのウォルドーフサラダ
    鶏肉とりんごは角切り、セロリは薄切り、ぶどうは半分に切る。
    マヨネーズであえ、塩こしょうする。
    食べる直前にくるみを砕いて散らす。
  ko: |
    치킨 월도프 샐러드
    닭고기와 사과는 깍둑 썰고 셀러리는 얇게, 포도는 반으로 썬다.
    마요네즈에 버무려 소금, 후추로 간한다.
    먹기 직전에 호두를 부숴 뿌린다.
  zh: |
    鸡肉华尔道夫沙拉
    熟鸡肉和苹果切丁，西芹切片，葡萄对半切。
    拌入蛋黄酱，加盐和胡椒。
    上桌前撒上核桃碎。
strawberry-spinach-salad:
  category: salad
  cuisine: american
  slots: [lunch]
  moods: [quick, light]
  servings: 2
  minutes: 10
  colour: green
  ingredients: [spinach 140 g, strawberry 250 g, feta 100 g, nuts 50 g, balsamic_vinegar 1 tbsp optional, olive_oil 1 tbsp, black_pepper]
  en: |
    Strawberry, spinach and feta salad
    Toast the nuts in a dry pan over medium heat for 3 minutes.
    Crush a few strawberries with the oil, vinegar and pepper, and slice the rest.
    Toss the spinach, young leaves for choice, in this dressing and add the strawberries, crumbled feta and nuts.
  fr: |
    Salade d’épinards, fraises et feta
    Grillez les fruits à coque 3 minutes à sec, à feu moyen.
    Écrasez quelques fraises avec l’huile, le vinaigre et du poivre ; émincez les autres.
    Assaisonnez-en les épinards, jeunes de préférence, et ajoutez fraises, feta émiettée et fruits à coque.
  es: |
    Ensalada de espinacas, fresas y feta
    Tuesta los frutos secos 3 minutos en seco a fuego medio.
    Chafa unas fresas con el aceite, el vinagre y pimienta y lamina el resto.
    Aliña las espinacas, mejor si son tiernas, y añade las fresas, el feta desmenuzado y los frutos secos.
  ja: |
    いちごとほうれん草、フェタのサラダ
    ナッツを中火で3分からいりする。
    いちご数粒をつぶして油、酢、こしょうと混ぜ、残りは薄く切る。
    生食用のほうれん草をあえ、いちご、崩したフェタ、ナッツをのせる。
  ko: |
    딸기 시금치 페타 샐러드
    견과를 마른 팬에 중불로 3분 볶는다.
    딸기 몇 알을 으깨 기름, 식초, 후추와 섞고 나머지는 썬다.
    어린 시금치를 버무리고 딸기, 부순 페타, 견과를 올린다.
  zh: |
    草莓菠菜菲达沙拉
    坚果中火干炒3分钟。
    取几颗草莓压碎，与油、醋和胡椒调匀，其余切片。
    用酱汁拌嫩菠菜，放上草莓、菲达奶酪碎和坚果。
watermelon-and-halloumi-salad:
  category: salad
  cuisine: greek
  slots: [lunch]
  moods: [quick, light, adventurous]
  servings: 2
  minutes: 12
  colour: pink
  ingredients: [watermelon 500 g, halloumi 180 g, mint 3 sprig, cucumber 0.5 piece optional, olive_oil 1 tbsp, black_pepper]
  en: |
    Watermelon and halloumi salad
    Cut the watermelon and cucumber into chunks.
    Slice the halloumi and fry it in the oil over medium-high heat for 2 minutes a side, until golden.
    Lay it hot on the watermelon and cucumber, with torn mint and pepper.
  fr: |
    Salade de pastèque au halloumi
    Coupez la pastèque et le concombre en morceaux.
    Dorez le halloumi en tranches dans l’huile, 2 minutes par face à feu assez vif.
    Posez-le tout chaud dessus, avec la menthe et du poivre.
  es: |
    Ensalada de sandía y halloumi
    Trocea la sandía y el pepino.
    Dora el halloumi en lonchas en el aceite, 2 minutos por lado a fuego medio-alto.
    Ponlo caliente encima, con la menta y pimienta.
  ja: |
    すいかと焼きハルーミのサラダ
    すいかときゅうりをひと口大に切る。
    切ったハルーミを油で強めの中火で片面2分ずつ焼く。
    熱いうちにのせ、ミントとこしょうを散らす。
  ko: |
    수박 할루미 샐러드
    수박과 오이를 한입 크기로 썬다.
    썬 할루미를 기름에 중강불로 면마다 2분 굽는다.
    뜨거울 때 올리고 민트와 후추를 뿌린다.
  zh: |
    西瓜哈罗米奶酪沙拉
    西瓜和黄瓜切块。
    哈罗米切片，用油中大火每面煎2分钟至金黄。
    趁热放在瓜块上，撒薄荷和胡椒。
shrimp-grapefruit-and-avocado-salad:
  category: salad
  cuisine: american
  slots: [lunch, dinner]
  moods: [quick, light, adventurous]
  servings: 2
  minutes: 15
  colour: pink
  ingredients: [shrimp 250 g, grapefruit 1 piece, avocado 1 piece, salad_greens 100 g, olive_oil 2 tbsp, salt, black_pepper]
  en: |
    Shrimp, grapefruit and avocado salad
    Cut the grapefruit into segments over a bowl, and whisk its juice with half the oil, salt and pepper.
    Fry the peeled shrimp in the remaining oil over high heat for 4 minutes, until opaque.
    Toss the salad greens in the dressing and add the grapefruit, sliced avocado and shrimp.
  fr: |
    Salade de crevettes, pamplemousse et avocat
    Levez les suprêmes du pamplemousse et fouettez son jus avec la moitié de l’huile, sel et poivre.
    Saisissez les crevettes décortiquées 4 minutes dans le reste d’huile, jusqu’à ce qu’elles soient opaques.
    Assaisonnez la salade et ajoutez pamplemousse, avocat en lamelles et crevettes.
  es: |
    Ensalada de gambas, pomelo y aguacate
    Saca los gajos del pomelo y bate su zumo con la mitad del aceite, sal y pimienta.
    Saltea las gambas peladas 4 minutos en el resto del aceite, hasta que estén opacas.
    Aliña las hojas y añade el pomelo, el aguacate en láminas y las gambas.
  ja: |
    えびとグレープフルーツ、アボカドのサラダ
    グレープフルーツの果肉を取り出し、果汁に油の半量と塩こしょうを混ぜる。
    むきえびを残りの油で強火で4分、中まで白くなるまで炒める。
    葉野菜をあえ、果肉、薄切りのアボカド、えびをのせる。
  ko: |
    새우 자몽 아보카도 샐러드
    자몽 과육을 발라내고 즙에 기름 절반, 소금, 후추를 섞는다.
    깐 새우를 남은 기름에 센 불로 4분, 불투명해질 때까지 볶는다.
    채소를 버무리고 자몽, 썬 아보카도, 새우를 올린다.
  zh: |
    鲜虾西柚牛油果沙拉
    西柚取肉，汁加一半油、盐和胡椒搅匀。
    虾仁用余油大火炒4分钟至完全变色。
    用酱汁拌沙拉菜，放上西柚、牛油果片和虾仁。
potato-egg-and-radish-salad:
  category: salad
  cuisine: american
  slots: [lunch]
  moods: [comforting]
  servings: 2
  minutes: 30
  colour: cream
  ingredients: [potato 3 piece, egg 3 piece, mayonnaise 3 tbsp, radish 6 piece optional, salt, black_pepper]
  en: |
    Potato, egg and radish salad
    Boil the potatoes in chunks in salted water for 14 minutes, until tender, then drain and let cool.
    Boil the eggs for 10 minutes, chill in cold water, peel and quarter.
    Fold both with the mayonnaise and sliced radishes, and season.
  fr: |
    Salade de pommes de terre, œufs et radis
    Cuisez les pommes de terre en morceaux 14 minutes à l’eau salée et laissez tiédir.
    Faites durcir les œufs 10 minutes, rafraîchissez, écalez et coupez en quartiers.
    Mêlez le tout à la mayonnaise et aux radis émincés, puis assaisonnez.
  es: |
    Ensalada de patata, huevo y rabanitos
    Cuece las patatas troceadas 14 minutos en agua con sal y deja templar.
    Cuece los huevos 10 minutos, enfríalos, pélalos y córtalos en cuartos.
    Mezcla todo con la mayonesa y los rabanitos en rodajas y salpimienta.
  ja: |
    卵とラディッシュのポテトサラダ
    ひと口大のじゃがいもを塩湯で14分ゆで、冷ます。
    卵を10分ゆでて冷水に取り、殻をむいてくし形に切る。
    マヨネーズと薄切りのラディッシュであえ、塩こしょうする。
  ko: |
    감자 달걀 래디시 샐러드
    한입 크기 감자를 소금물에 14분 삶아 식힌다.
    달걀을 10분 삶아 찬물에 식히고 까서 큼직하게 썬다.
    마요네즈, 얇게 썬 래디시와 섞고 소금, 후추로 간한다.
  zh: |
    土豆鸡蛋小萝卜沙拉
    土豆切块，用盐水煮14分钟，沥干放凉。
    鸡蛋煮10分钟，过冷水，剥壳切瓣。
    与蛋黄酱和小萝卜片拌匀，加盐和胡椒。
