french-onion-soup:
  category: soup
  cuisine: french
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 4
  minutes: 75
  colour: brown
  loved: true
  ingredients: [onion 6 piece, vegetable_stock 1200 ml, baguette 200 g, cheese 160 g, butter 40 g, white_wine 100 ml optional, salt, black_pepper]
  en: |
    French onion soup
    Slice the onions and cook in the butter over medium heat for 40 minutes, stirring often, until deep brown.
    Scrape the pot clean with the wine, add the vegetable stock, salt and pepper, and simmer for 15 minutes.
    Ladle into ovenproof bowls, top with toasted baguette slices and grated cheese, and brown at 240°C for 6 minutes.
  fr: |
    Soupe à l’oignon gratinée
    Émincez les oignons et faites-les bien brunir dans le beurre 40 minutes à feu moyen, en remuant souvent.
    Déglacez au vin, ajoutez le bouillon, salez, poivrez et laissez frémir 15 minutes.
    Versez dans des bols allant au four, couvrez de baguette grillée et de fromage râpé, et gratinez à 240°C pendant 6 minutes.
  es: |
    Sopa de cebolla gratinada
    Corta las cebollas en juliana y dóralas bien en la mantequilla 40 minutos a fuego medio, removiendo a menudo.
    Desglasa con el vino, añade el caldo, salpimienta y cuece 15 minutos.
    Reparte en cuencos de horno, cubre con rebanadas de pan tostado y queso rallado y gratina a 240°C durante 6 minutos.
  ja: |
    オニオングラタンスープ
    玉ねぎを薄切りにし、バターで中火で40分、あめ色になるまで炒める。
    ワインで鍋底をこそげ、ブイヨン、塩、こしょうを加えて15分煮る。
    耐熱の器に注ぎ、焼いた薄切りバゲットとおろしたチーズをのせ、240°Cで6分焼く。
  ko: |
    프렌치 어니언 수프
    양파를 채 썰어 버터에 중불로 40분, 진한 갈색이 되도록 볶는다.
    와인을 부어 바닥을 긁고 채수, 소금, 후추를 넣어 15분 끓인다.
    오븐용 그릇에 담고 구운 바게트와 간 치즈를 올려 240°C에서 6분 굽는다.
  zh: |
    法式洋葱汤
    洋葱切丝，用黄油中火炒40分钟，勤翻动，至深褐色。
    倒白葡萄酒铲起锅底焦香，加蔬菜高汤、盐和黑胡椒，煮15分钟。
    盛入烤碗，放烤过的法棍片和奶酪丝，以240°C焗6分钟。

potage-parmentier:
  category: soup
  cuisine: french
  slots: [lunch, dinner]
  moods: [comforting, light]
  servings: 2
  minutes: 40
  colour: cream
  ingredients: [leek 2 piece, potato 2 piece, bread 2 slice, water 750 ml, olive_oil 3 tbsp, salt, black_pepper]
  en: |
    Potage Parmentier (leek and potato soup with croutons)
    Wash and slice the leeks, and sweat them in half of the oil over low heat for 8 minutes.
    Add the peeled, diced potatoes, the water and salt. Simmer for 20 minutes, until soft, then blend briefly.
    Fry the cubed bread in the remaining oil for 4 minutes, until golden, and scatter on the soup with pepper.
  fr: |
    Soupe poireaux-pommes de terre aux croûtons
    Lavez et émincez les poireaux, puis faites-les suer 8 minutes à feu doux dans la moitié de l’huile.
    Ajoutez les pommes de terre pelées en dés, l’eau et du sel. Laissez cuire 20 minutes, jusqu’à ce que tout soit tendre, puis mixez brièvement.
    Dorez le pain en cubes 4 minutes dans le reste d’huile, parsemez-en la soupe et poivrez.
  es: |
    Crema de puerro y patata con picatostes
    Lava y corta los puerros y póchalos 8 minutos a fuego bajo en la mitad del aceite.
    Añade las patatas peladas en dados, el agua y sal. Cuece 20 minutos, hasta que estén tiernas, y tritura.
    Dora el pan en dados 4 minutos en el resto del aceite y sírvelo sobre la crema con pimienta.
  ja: |
    リーキとじゃがいものポタージュ
    リーキを洗って薄切りにし、油の半量で弱火で8分炒める。
    皮をむいて角切りにしたじゃがいも、水、塩を加え、やわらかくなるまで20分煮て軽く攪拌する。
    角切りのパンを残りの油で4分こんがり焼き、こしょうとともに散らす。
  ko: |
    리크 감자 포타주
    리크를 씻어 썰고 기름 절반에 약불로 8분 볶는다.
    껍질 벗겨 깍둑 썬 감자, 물, 소금을 넣고 무르도록 20분 끓여 살짝 간다.
    깍둑 썬 빵을 남은 기름에 4분 노릇하게 구워 후추와 함께 올린다.
  zh: |
    法式韭葱土豆浓汤
    韭葱洗净切片，用一半的油小火炒8分钟。
    加去皮土豆丁、水和盐，煮20分钟至软，略打成浓汤。
    面包丁用剩余的油煎4分钟至金黄，与黑胡椒一起撒在汤上。

pumpkin-and-chestnut-veloute:
  category: soup
  cuisine: french
  slots: [lunch, dinner]
  moods: [comforting, light]
  servings: 2
  minutes: 40
  colour: orange
  ingredients: [squash 500 g, chestnut 150 g, onion 1 piece, water 650 ml, olive_oil 2 tbsp, salt, black_pepper]
  en: |
    Squash and chestnut velouté
    Soften the chopped onion in the oil over medium heat for 5 minutes.
    Add the peeled, cubed squash, most of the cooked, peeled chestnuts, the water and salt. Simmer for 25 minutes, until soft.
    Blend until silky, add pepper and crumble the remaining chestnuts on top.
  fr: |
    Velouté de courge aux châtaignes
    Faites fondre l’oignon haché dans l’huile 5 minutes à feu moyen.
    Ajoutez la courge pelée en cubes, presque toutes les châtaignes cuites et pelées, l’eau et du sel. Laissez cuire 25 minutes, jusqu’à ce que tout soit tendre.
    Mixez finement, poivrez et émiettez le reste des châtaignes dessus.
  es: |
    Crema de calabaza y castañas
    Pocha la cebolla picada en el aceite 5 minutos a fuego medio.
    Añade la calabaza pelada en dados, casi todas las castañas cocidas y peladas, el agua y sal. Cuece 25 minutos, hasta que esté tierna.
    Tritura muy fino, añade pimienta y desmenuza encima el resto de las castañas.
  ja: |
    かぼちゃと栗のポタージュ
    刻んだ玉ねぎを油で中火で5分炒める。
    皮をむいて角切りにしたかぼちゃ、ゆでたむき栗の大半、水、塩を加え、やわらかくなるまで25分煮る。
    なめらかに攪拌してこしょうをふり、残りの栗を砕いてのせる。
  ko: |
    호박 밤 수프
    다진 양파를 기름에 중불로 5분 볶는다.
    껍질 벗겨 썬 호박, 삶아 깐 밤 대부분, 물, 소금을 넣고 무르도록 25분 끓인다.
    곱게 갈아 후추를 뿌리고 남은 밤을 부숴 올린다.
  zh: |
    南瓜栗子浓汤
    洋葱碎用油中火炒5分钟。
    加去皮南瓜块、大部分熟栗仁、水和盐，煮25分钟至软。
    打至细滑，撒黑胡椒，剩余栗仁掰碎放在上面。

soupe-au-pistou:
  category: soup
  cuisine: french
  slots: [lunch, dinner]
  moods: [light]
  servings: 4
  minutes: 45
  colour: green
  ingredients: [white_beans 480 g, zucchini 2 piece, green_beans 200 g, tomato 3 piece, pasta 100 g, basil 40 g, garlic 3 clove, water 1400 ml, olive_oil 5 tbsp, salt]
  en: |
    Soupe au pistou (Provençal vegetable soup with basil)
    Cut the zucchini, green beans and tomatoes small, and simmer in the salted water for 20 minutes.
    Add the white beans and the pasta, broken up if long, and cook for 10 minutes, until tender.
    Pound the garlic and basil to a paste, work in the oil and stir into the soup off the heat.
  fr: |
    Soupe au pistou
    Coupez menu les courgettes, les haricots verts et les tomates, et cuisez-les 20 minutes dans l’eau salée frémissante.
    Ajoutez les haricots blancs et les pâtes, cassées si elles sont longues, et laissez cuire 10 minutes, jusqu’à ce que tout soit tendre.
    Pilez l’ail et le basilic, montez à l’huile et mêlez à la soupe hors du feu.
  es: |
    Sopa provenzal de verduras al pistou
    Trocea los calabacines, las judías verdes y los tomates y cuécelos 20 minutos en el agua con sal.
    Añade las alubias y la pasta, partida si es larga, y cuece 10 minutos, hasta que esté tierna.
    Maja el ajo y la albahaca, liga con el aceite y mezcla con la sopa fuera del fuego.
  ja: |
    スープ・オ・ピストゥ（バジル風味の野菜スープ）
    ズッキーニ、さやいんげん、トマトを小さく切り、塩を加えた水で20分煮る。
    白いんげん豆とパスタ（長ければ折る）を加え、やわらかくなるまで10分煮る。
    にんにくとバジルをすりつぶして油でのばし、火を止めたスープに混ぜる。
  ko: |
    수프 오 피스투 (바질 채소 수프)
    주키니, 그린빈, 토마토를 잘게 썰어 소금 넣은 물에 20분 끓인다.
    흰강낭콩과 파스타(길면 부러뜨린다)를 넣고 부드러워지도록 10분 끓인다.
    마늘과 바질을 찧어 기름에 개고 불을 끈 수프에 섞는다.
  zh: |
    普罗旺斯罗勒蔬菜汤
    西葫芦、四季豆和番茄切小块，在加盐的水里煮20分钟。
    加白芸豆和意面（长的掰短），再煮10分钟至熟软。
    蒜和罗勒捣成泥，调入油，关火后拌进汤里。

potage-crecy:
  category: soup
  cuisine: french
  slots: [lunch, dinner]
  moods: [light, comforting]
  servings: 2
  minutes: 45
  colour: orange
  ingredients: [carrot 6 piece, onion 1 piece, rice 60 g, thyme 1 sprig optional, water 900 ml, olive_oil 2 tbsp, salt]
  en: |
    Potage Crécy (carrot and rice soup)
    Slice the carrots and onion, and sweat in the oil, covered, over low heat for 10 minutes.
    Add the rice, thyme, water and salt, and simmer for 25 minutes, until very soft.
    Take out the thyme and blend until smooth, thinning with hot water if needed.
  fr: |
    Potage Crécy
    Émincez les carottes et l’oignon, et faites-les suer à couvert dans l’huile 10 minutes à feu doux.
    Ajoutez le riz, le thym, l’eau et du sel, et laissez frémir 25 minutes, jusqu’à ce que tout soit fondant.
    Retirez le thym et mixez, en allongeant d’eau chaude au besoin.
  es: |
    Crema Crécy de zanahoria y arroz
    Corta las zanahorias y la cebolla y póchalas tapadas en el aceite 10 minutos a fuego bajo.
    Añade el arroz, el tomillo, el agua y sal y cuece 25 minutos, hasta que todo esté muy tierno.
    Retira el tomillo y tritura, aligerando con agua caliente si hace falta.
  ja: |
    ポタージュ・クレシー（にんじんのポタージュ）
    にんじんと玉ねぎを薄切りにし、油とともにふたをして弱火で10分蒸し炒めにする。
    米、タイム、水、塩を加え、くたくたになるまで25分煮る。
    タイムを除いて攪拌し、濃ければ湯でのばす。
  ko: |
    포타주 크레시 (당근 수프)
    당근과 양파를 얇게 썰어 기름에 넣고 뚜껑을 덮어 약불로 10분 익힌다.
    쌀, 타임, 물, 소금을 넣고 푹 무르도록 25분 끓인다.
    타임을 건지고 곱게 간다. 되직하면 뜨거운 물을 더한다.
  zh: |
    法式胡萝卜米浓汤
    胡萝卜和洋葱切片，加油盖上锅盖，小火焖炒10分钟。
    加大米、百里香、水和盐，煮25分钟至软烂。
    捞出百里香，打至顺滑，太稠可加热水。

french-watercress-soup:
  category: soup
  cuisine: french
  slots: [lunch, dinner]
  moods: [light]
  servings: 2
  minutes: 35
  colour: green
  ingredients: [watercress 200 g, potato 3 piece, shallot 2 piece, creme_fraiche 70 g, water 700 ml, cooking_oil 1 tbsp, salt]
  en: |
    Velouté de cresson (watercress soup)
    Soften the chopped shallots in the oil over medium heat for 3 minutes.
    Add the peeled, diced potatoes, water and salt, and simmer for 18 minutes, until tender.
    Drop in the well-washed watercress for 3 minutes, then blend with the crème fraîche.
  fr: |
    Velouté de cresson
    Faites suer les échalotes ciselées dans l’huile 3 minutes à feu moyen.
    Ajoutez les pommes de terre pelées en dés, l’eau et du sel, et laissez cuire 18 minutes, jusqu’à ce que tout soit tendre.
    Plongez-y le cresson bien lavé 3 minutes, puis mixez avec la crème.
  es: |
    Crema de berros
    Pocha las chalotas picadas en el aceite 3 minutos a fuego medio.
    Añade las patatas peladas en dados, el agua y sal y cuece 18 minutos, hasta que estén tiernas.
    Echa los berros bien lavados, cuece 3 minutos y tritura con la crème fraîche.
  ja: |
    クレソンのポタージュ
    刻んだエシャロットを油で中火で3分炒める。
    皮をむいて角切りにしたじゃがいも、水、塩を加え、やわらかくなるまで18分煮る。
    よく洗ったクレソンを加えて3分煮て、クレームフレーシュとともに攪拌する。
  ko: |
    물냉이 수프
    다진 샬롯을 기름에 중불로 3분 볶는다.
    껍질 벗겨 깍둑 썬 감자, 물, 소금을 넣고 무르도록 18분 끓인다.
    깨끗이 씻은 물냉이를 넣어 3분 끓이고 크렘 프레슈와 함께 간다.
  zh: |
    法式西洋菜浓汤
    红葱头切碎，用油中火炒3分钟。
    加去皮土豆丁、水和盐，煮18分钟至软。
    放入洗净的西洋菜煮3分钟，加法式酸奶油打匀。

salade-nicoise:
  category: salad
  cuisine: french
  slots: [lunch, dinner]
  moods: [quick, light]
  servings: 2
  minutes: 20
  colour: red
  loved: true
  ingredients: [canned_tuna 160 g, tomato 3 piece, egg 3 piece, salad_greens 80 g, olive 40 g, anchovy 20 g optional, olive_oil 3 tbsp, salt, black_pepper]
  en: |
    Salade niçoise
    Boil the eggs for 10 minutes, then cool, peel and quarter them.
    Cut the tomatoes into wedges, salt lightly and arrange on the salad greens.
    Add the tuna in large flakes, the eggs, olives and anchovies, and finish with the oil and pepper.
  fr: |
    Salade niçoise
    Faites durcir les œufs 10 minutes, refroidissez-les, écalez-les et coupez-les en quatre.
    Coupez les tomates en quartiers, salez-les légèrement et disposez-les sur la salade.
    Ajoutez le thon en gros morceaux, les œufs, les olives et les anchois. Arrosez d’huile et poivrez.
  es: |
    Ensalada nizarda
    Cuece los huevos 10 minutos, enfríalos, pélalos y córtalos en cuartos.
    Corta los tomates en gajos, sálalos un poco y ponlos sobre las hojas de ensalada.
    Añade el atún en lascas, los huevos, las aceitunas y las anchoas y aliña con el aceite y pimienta.
  ja: |
    ニース風サラダ
    卵を10分ゆでて冷まし、殻をむいて四つ割りにする。
    トマトをくし形に切って軽く塩をふり、葉野菜の上に並べる。
    大きくほぐしたツナ、卵、オリーブ、アンチョビをのせ、油とこしょうをかける。
  ko: |
    니수아즈 샐러드
    달걀을 10분 삶아 식힌 뒤 까서 네 쪽으로 자른다.
    토마토를 웨지로 썰어 소금을 살짝 뿌리고 샐러드 채소 위에 놓는다.
    큼직하게 부순 참치, 달걀, 올리브, 앤초비를 올리고 기름과 후추를 뿌린다.
  zh: |
    尼斯沙拉
    鸡蛋煮10分钟，过凉剥壳，切成四瓣。
    番茄切角，略撒盐，摆在沙拉菜上。
    放上大块金枪鱼、鸡蛋、橄榄和鳀鱼，淋油，撒黑胡椒。

salade-lyonnaise:
  category: salad
  cuisine: french
  slots: [lunch, dinner]
  moods: [quick]
  servings: 2
  minutes: 20
  colour: green
  ingredients: [salad_greens 160 g, lardons 130 g, egg 2 piece, bread 2 slice, vinegar 1 tbsp, mustard 1 tsp, cooking_oil 2 tbsp]
  en: |
    Salade lyonnaise (with lardons and poached egg)
    Brown the lardons over medium heat for 5 minutes, add the cubed bread and fry for 3 minutes, until crisp.
    Poach the eggs in barely simmering water for 5 minutes, until set.
    Whisk the mustard, vinegar and oil, toss with the salad greens, and top with the hot lardons, bread and eggs.
  fr: |
    Salade lyonnaise
    Rissolez les lardons 5 minutes à feu moyen, ajoutez le pain en cubes et dorez-le 3 minutes.
    Pochez les œufs 5 minutes à l’eau frémissante, jusqu’à ce qu’ils soient pris.
    Assaisonnez la salade de moutarde, vinaigre et huile fouettés, puis ajoutez lardons chauds, croûtons et œufs.
  es: |
    Ensalada lionesa con beicon y huevo escalfado
    Dora el beicon 5 minutos a fuego medio, añade el pan en dados y fríelo 3 minutos.
    Escalfa los huevos 5 minutos en agua a punto de hervir, hasta que cuajen.
    Bate la mostaza, el vinagre y el aceite, aliña las hojas y corona con el beicon caliente, el pan y los huevos.
  ja: |
    リヨン風サラダ
    ベーコンを中火で5分焼き、角切りのパンを加えてカリッとするまで3分炒める。
    静かに沸く湯に卵を落とし、固まるまで5分ゆでる。
    マスタード、酢、油を混ぜて葉野菜をあえ、熱いベーコン、パン、卵をのせる。
  ko: |
    리옹식 샐러드
    베이컨을 중불에 5분 굽고 깍둑 썬 빵을 넣어 바삭하게 3분 볶는다.
    약하게 끓는 물에 달걀을 깨 넣고 굳을 때까지 5분 익힌다.
    머스터드, 식초, 기름을 섞어 채소를 버무리고 뜨거운 베이컨, 빵, 수란을 올린다.
  zh: |
    里昂沙拉
    培根丁中火煎5分钟，加面包丁再煎3分钟至脆。
    鸡蛋打入微沸的水中，煮5分钟至凝固。
    黄芥末酱、醋和油调匀，拌入沙拉菜，放上热培根、面包丁和水波蛋。

warm-goat-cheese-salad:
  category: salad
  cuisine: french
  slots: [lunch, dinner]
  moods: [quick]
  servings: 2
  minutes: 15
  colour: green
  ingredients: [goat_cheese 130 g, salad_greens 130 g, baguette 100 g, walnut 30 g, vinegar 1 tbsp, honey 2 tsp optional, olive_oil 2 tbsp, salt]
  en: |
    Warm goat cheese salad (chèvre chaud)
    Heat the oven to 220°C. Slice the baguette and top each piece with a round of goat cheese and a thread of honey.
    Bake for 6 minutes, until soft and browning at the edges.
    Toss the salad greens and walnuts with the oil, vinegar and salt, and set the hot slices on top.
  fr: |
    Salade de chèvre chaud
    Chauffez le four à 220°C. Tranchez la baguette et garnissez chaque tranche d’une rondelle de chèvre et d’un filet de miel.
    Enfournez 6 minutes, jusqu’à ce que le fromage soit fondant et doré.
    Mélangez la salade et les noix avec l’huile, le vinaigre et du sel, et posez les toasts dessus.
  es: |
    Ensalada de queso de cabra caliente
    Calienta el horno a 220°C. Rebana la baguette y pon en cada trozo una rodaja de queso y un hilo de miel.
    Hornea 6 minutos, hasta que se ablande y se dore.
    Aliña las hojas y las nueces con el aceite, el vinagre y sal y coloca encima las tostas.
  ja: |
    シェーブルチーズの温サラダ
    オーブンを220°Cに温める。薄切りのバゲットに輪切りのチーズをのせ、はちみつをたらす。
    縁が色づくまで6分焼く。
    葉野菜とくるみを油、酢、塩であえ、熱いトーストをのせる。
  ko: |
    따뜻한 염소 치즈 샐러드
    오븐을 220°C로 예열한다. 썬 바게트에 염소 치즈를 올리고 꿀을 뿌린다.
    가장자리가 노릇해지도록 6분 굽는다.
    채소와 호두를 기름, 식초, 소금에 버무리고 뜨거운 토스트를 얹는다.
  zh: |
    热山羊奶酪沙拉
    烤箱预热至220°C。法棍切片，各放一片山羊奶酪，淋少许蜂蜜。
    烤6分钟至奶酪变软、边缘金黄。
    沙拉菜和核桃用油、醋、盐拌匀，放上热面包片。

french-lentil-salad:
  category: salad
  cuisine: french
  slots: [lunch, dinner]
  moods: [light]
  servings: 2
  minutes: 35
  colour: brown
  ingredients: [lentils 160 g, carrot 1 piece, shallot 1 piece, mustard 2 tsp, vinegar 2 tbsp, parsley 10 g optional, olive_oil 3 tbsp, salt]
  en: |
    Warm French lentil salad
    Cover the lentils and diced carrot with plenty of cold water and simmer for 25 minutes, until tender but whole.
    Meanwhile, steep the minced shallot in the vinegar with salt, then whisk in the mustard and oil.
    Drain the lentils and carrot, toss with the shallot mixture while warm, and add the chopped parsley.
  fr: |
    Salade tiède de lentilles
    Couvrez largement d’eau froide les lentilles et la carotte en dés, et laissez frémir 25 minutes : elles doivent être tendres mais entières.
    Faites macérer l’échalote ciselée dans le vinaigre salé, puis ajoutez la moutarde et l’huile en fouettant.
    Égouttez lentilles et carotte, assaisonnez-les encore chaudes et ajoutez le persil haché.
  es: |
    Ensalada templada de lentejas a la mostaza
    Cubre bien de agua fría las lentejas y la zanahoria en dados y cuece 25 minutos, hasta que estén tiernas pero enteras.
    Macera la chalota picada en el vinagre con sal y bate con la mostaza y el aceite.
    Escurre las lentejas y la zanahoria, alíñalas en caliente y añade el perejil picado.
  ja: |
    レンズ豆の温サラダ
    レンズ豆と角切りのにんじんをたっぷりの水から25分、形が残る程度にやわらかくゆでる。
    みじん切りのエシャロットを酢と塩に浸し、マスタードと油を混ぜる。
    豆とにんじんの湯をきって温かいうちにあえ、刻んだパセリを加える。
  ko: |
    프랑스식 렌틸콩 샐러드
    렌틸콩과 깍둑 썬 당근에 찬물을 넉넉히 붓고 퍼지지 않게 25분 삶는다.
    다진 샬롯을 식초와 소금에 재웠다가 머스터드와 기름을 섞는다.
    콩과 당근의 물기를 빼 따뜻할 때 버무리고 다진 파슬리를 넣는다.
  zh: |
    法式温小扁豆沙拉
    小扁豆和胡萝卜丁加足量冷水，煮25分钟至软而不烂。
    红葱头末用醋和盐略腌，再加黄芥末酱和油搅匀。
    豆和胡萝卜沥干，趁热拌入酱汁，撒欧芹碎。

endive-and-blue-cheese-salad:
  category: salad
  cuisine: french
  slots: [lunch]
  moods: [quick, light, adventurous]
  servings: 2
  minutes: 10
  colour: cream
  ingredients: [endive 3 piece, blue_cheese 90 g, walnut 40 g, apple 1 piece, vinegar 1 tbsp, olive_oil 2 tbsp, black_pepper]
  en: |
    Endive, blue cheese and walnut salad
    Mash a spoonful of the blue cheese with the vinegar, oil and pepper in a salad bowl.
    Cut the bitter cores out of the endives, slice them with the apple and toss in the bowl.
    Crumble over the walnuts and the remaining blue cheese.
  fr: |
    Salade d’endives au bleu et aux noix
    Dans un saladier, écrasez une cuillerée de bleu avec le vinaigre, l’huile et du poivre.
    Ôtez le cône amer des endives, émincez-les avec la pomme et mélangez.
    Émiettez dessus les noix et le reste du bleu.
  es: |
    Ensalada de endibias, queso azul y nueces
    Aplasta en una ensaladera una cucharada del queso con el vinagre, el aceite y pimienta.
    Quita el tronco amargo a las endibias, córtalas con la manzana y mezcla.
    Desmenuza por encima las nueces y el resto del queso.
  ja: |
    チコリとブルーチーズ、くるみのサラダ
    ボウルでブルーチーズひとさじをつぶし、酢、油、こしょうと混ぜる。
    チコリは苦い芯を除き、りんごとともに薄く切ってあえる。
    くるみと残りのチーズを砕いて散らす。
  ko: |
    엔다이브 블루치즈 호두 샐러드
    볼에 블루치즈 한 숟가락을 으깨 식초, 기름, 후추와 섞는다.
    엔다이브의 쓴 심을 도려내고 사과와 함께 썰어 버무린다.
    호두와 남은 치즈를 부숴 올린다.
  zh: |
    菊苣蓝纹奶酪核桃沙拉
    取一勺蓝纹奶酪，加醋、油和黑胡椒碾匀。
    菊苣去掉苦芯，与苹果一起切片，拌入酱汁。
    核桃和剩余奶酪掰碎撒上。

breton-mackerel-and-potato-salad:
  category: salad
  cuisine: french
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 30
  colour: cream
  ingredients: [canned_mackerel 180 g, potato 3 piece, red_onion 0.5 piece, vinegar 2 tbsp, cooking_oil 2 tbsp, salt, black_pepper]
  en: |
    Breton mackerel and warm potato salad
    Simmer the potatoes in salted water for 22 minutes, until a knife slides in.
    Meanwhile, slice the onion into fine rings and soak it in the vinegar.
    Peel and slice the hot potatoes, toss with the onion, vinegar, oil and pepper, and flake the mackerel on top.
  fr: |
    Salade tiède de pommes de terre au maquereau
    Cuisez les pommes de terre 22 minutes à l’eau salée, jusqu’à ce qu’une lame y entre sans peine.
    Pendant ce temps, faites mariner l’oignon en fines rondelles dans le vinaigre.
    Pelez et tranchez les pommes de terre chaudes, mêlez-les à l’oignon, au vinaigre, à l’huile et au poivre, et effeuillez le maquereau dessus.
  es: |
    Ensalada templada de patata y caballa
    Cuece las patatas en agua con sal 22 minutos, hasta que el cuchillo entre con facilidad.
    Mientras, macera la cebolla en aros finos en el vinagre.
    Pela y corta las patatas calientes, mézclalas con la cebolla, el vinagre, el aceite y pimienta y pon la caballa encima.
  ja: |
    さば缶とじゃがいものブルターニュ風サラダ
    じゃがいもを塩ゆでにし、串が通るまで22分火を通す。
    その間に玉ねぎを薄い輪切りにして酢に漬ける。
    じゃがいもは熱いうちに皮をむいて切り、玉ねぎ、酢、油、こしょうであえ、さばをほぐしてのせる。
  ko: |
    브르타뉴식 고등어 감자 샐러드
    감자를 소금물에 칼이 쑥 들어갈 때까지 22분 삶는다.
    그동안 양파를 얇은 링으로 썰어 식초에 담근다.
    뜨거운 감자를 까서 썰고 양파, 식초, 기름, 후추에 버무린 뒤 고등어를 부숴 올린다.
  zh: |
    布列塔尼鲭鱼土豆沙拉
    土豆在盐水中煮22分钟，至刀能轻松插入。
    其间将洋葱切细圈，用醋浸泡。
    土豆趁热去皮切片，与洋葱、醋、油和黑胡椒拌匀，放上掰开的鲭鱼。

warm-chicken-liver-salad:
  category: salad
  cuisine: french
  slots: [lunch, dinner]
  moods: [quick, light, adventurous]
  servings: 2
  minutes: 15
  colour: brown
  ingredients: [chicken_liver 300 g, salad_greens 130 g, shallot 2 piece, vinegar 2 tbsp, olive_oil 3 tbsp, salt, black_pepper]
  en: |
    Warm chicken liver salad
    Trim and halve the chicken livers, pat dry and season with salt and pepper.
    Sear in half of the oil over medium-high heat for 4 minutes. Add the minced shallots and cook for 4 minutes more, until the livers reach 74°C.
    Swirl in the vinegar and remaining oil, and tip everything over the salad greens.
  fr: |
    Salade de foies de volaille
    Parez les foies, coupez-les en deux, épongez-les, salez et poivrez.
    Saisissez-les 4 minutes à feu assez vif dans la moitié de l’huile. Ajoutez les échalotes ciselées et cuisez encore 4 minutes, jusqu’à 74°C à cœur.
    Déglacez au vinaigre, ajoutez le reste d’huile et versez sur la salade.
  es: |
    Ensalada templada de higaditos de pollo
    Limpia los higaditos, pártelos por la mitad, sécalos y salpimienta.
    Dóralos 4 minutos a fuego medio-alto en la mitad del aceite. Añade las chalotas picadas y cocina 4 minutos más, hasta 74°C en el centro.
    Desglasa con el vinagre y el resto del aceite y vuelca sobre las hojas.
  ja: |
    鶏レバーの温サラダ
    レバーは筋を除いて半分に切り、水気をふいて塩、こしょうをふる。
    油の半量で強めの中火で4分焼き、刻んだエシャロットを加えてさらに4分、中心が74°Cになるまで炒める。
    酢と残りの油を回し入れ、汁ごと葉野菜にかける。
  ko: |
    따뜻한 닭 간 샐러드
    닭 간을 손질해 반으로 자르고 물기를 닦아 소금, 후추를 뿌린다.
    기름 절반에 중강불로 4분 굽고 다진 샬롯을 넣어 속이 74°C가 되도록 4분 더 익힌다.
    식초와 남은 기름을 두르고 국물째 채소 위에 붓는다.
  zh: |
    法式温鸡肝沙拉
    鸡肝去筋对切，擦干，撒盐和黑胡椒。
    用一半的油中大火煎4分钟，加红葱头末再炒4分钟，至中心达74°C。
    淋入醋和剩余的油，连汁倒在沙拉菜上。

beetroot-and-lambs-lettuce-salad:
  category: salad
  cuisine: french
  slots: [lunch]
  moods: [quick, light]
  servings: 2
  minutes: 18
  colour: purple
  ingredients: [beetroot 300 g, lambs_lettuce 125 g, egg 4 piece, vinegar 1 tbsp, olive_oil 3 tbsp, salt, black_pepper]
  en: |
    Beetroot and lamb’s lettuce salad with eggs
    Boil the eggs for 10 minutes, then cool and peel them.
    Dice the beetroot, ready-cooked and peeled, and toss with the vinegar, oil, salt and pepper.
    Fold in the lamb’s lettuce at the last moment and crumble the eggs over it.
  fr: |
    Salade mâche-betterave aux œufs
    Faites durcir les œufs 10 minutes, refroidissez-les et écalez-les.
    Coupez en dés la betterave cuite et pelée, et assaisonnez-la de vinaigre, d’huile, de sel et de poivre.
    Ajoutez la mâche au dernier moment et émiettez les œufs en mimosa.
  es: |
    Ensalada de remolacha, canónigos y huevo
    Cuece los huevos 10 minutos, enfríalos y pélalos.
    Corta en dados la remolacha cocida y pelada y alíñala con el vinagre, el aceite, sal y pimienta.
    Añade los canónigos en el último momento y desmenuza los huevos encima.
  ja: |
    ビーツとマーシュのミモザサラダ
    卵を10分ゆで、冷まして殻をむく。
    ゆでて皮をむいてあるビーツを角切りにし、酢、油、塩、こしょうであえる。
    食べる直前にマーシュを合わせ、卵を細かくくずして散らす。
  ko: |
    비트 마셰 달걀 샐러드
    달걀을 10분 삶아 식히고 껍데기를 깐다.
    미리 익혀 껍질 벗긴 비트를 깍둑 썰어 식초, 기름, 소금, 후추에 버무린다.
    먹기 직전에 콘샐러드잎(마셰)을 섞고 달걀을 부숴 올린다.
  zh: |
    甜菜根野苣鸡蛋沙拉
    鸡蛋煮10分钟，过凉剥壳。
    去皮的熟甜菜根切丁，用醋、油、盐和黑胡椒拌匀。
    上桌前拌入野苣，把鸡蛋捏碎撒上。
