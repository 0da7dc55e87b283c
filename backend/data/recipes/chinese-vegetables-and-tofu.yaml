tomato-and-egg-stir-fry:
  category: stir_fry
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 20
  colour: red
  loved: true
  ingredients: [tomato 3 piece, egg 4 piece, rice 140 g, sugar 1 tsp optional, cooking_oil 2 tbsp, salt]
  en: |
    Tomato and egg stir-fry
    Cook the rice. Meanwhile, cut the tomatoes into wedges and beat the eggs with salt.
    Scramble the eggs in half the oil over high heat for 1 minute, in big soft curds, and lift out.
    Fry the tomatoes in the remaining oil with the sugar and salt over medium heat for 4 minutes, until saucy.
    Fold in the eggs for 1 minute, until set, and spoon over the rice.
  fr: |
    Œufs sautés à la tomate
    Faites cuire le riz. Pendant ce temps, coupez les tomates en quartiers et battez les œufs avec du sel.
    Brouillez les œufs en gros morceaux 1 minute dans la moitié de l’huile à feu vif, puis réservez.
    Faites fondre les tomates 4 minutes à feu moyen dans le reste d’huile, avec le sucre et du sel.
    Remettez les œufs 1 minute, jusqu’à ce qu’ils soient pris, et servez sur le riz.
  es: |
    Salteado chino de huevo y tomate
    Cuece el arroz. Mientras, corta los tomates en gajos y bate los huevos con sal.
    Revuelve los huevos en trozos grandes con la mitad del aceite 1 minuto a fuego fuerte y sácalos.
    Sofríe el tomate en el resto del aceite con el azúcar y sal 4 minutos a fuego medio, hasta que suelte su jugo.
    Devuelve el huevo 1 minuto, hasta que cuaje, y sirve sobre el arroz.
  ja: |
    トマトと卵の中華炒め
    ご飯を炊く。その間にトマトをくし形に切り、卵は塩を加えて溶く。
    油の半量で卵を強火で1分、大きくふんわり炒めて取り出す。
    残りの油でトマトを砂糖、塩と中火で4分、くずれるまで炒める。
    卵を戻して固まるまで1分炒め、ご飯にのせる。
  ko: |
    토마토 달걀볶음
    밥을 짓는 동안 토마토를 웨지로 썰고 달걀은 소금을 넣어 푼다.
    기름 절반에 달걀을 센 불로 1분 큼직하게 볶아 덜어 둔다.
    남은 기름에 토마토, 설탕, 소금을 넣고 즙이 나오도록 중불에서 4분 볶는다.
    달걀을 넣어 1분 더 익히고 밥에 얹는다.
  zh: |
    西红柿炒鸡蛋
    焖上米饭，西红柿切块，鸡蛋加盐打散。
    用一半的油大火把鸡蛋炒1分钟成大块，盛出。
    余油下西红柿、糖和盐，中火炒4分钟至出汁。
    倒回鸡蛋炒1分钟至熟，配米饭吃。

hot-and-sour-shredded-potatoes:
  category: stir_fry
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [quick]
  servings: 2
  minutes: 20
  colour: golden
  ingredients: [potato 2 piece, dried_chili 4 piece, vinegar 2 tbsp, rice 130 g, cooking_oil 2 tbsp, salt]
  en: |
    Hot and sour shredded potatoes with rice
    Cook the rice. Meanwhile, peel the potatoes, cut them into fine matchsticks, rinse until the water runs clear and drain well.
    Sizzle the snipped dried chilies in the oil over medium heat for 20 seconds.
    Add the potatoes and half the vinegar and toss over high heat for 4 minutes, until translucent but still crisp.
    Add salt and the remaining vinegar and serve with the rice.
  fr: |
    Julienne de pommes de terre aigre-piquante
    Faites cuire le riz. Pelez les pommes de terre, taillez-les en fine julienne, rincez jusqu’à ce que l’eau soit claire et égouttez.
    Faites grésiller les piments en morceaux 20 secondes dans l’huile à feu moyen.
    Ajoutez les pommes de terre et la moitié du vinaigre et faites sauter 4 minutes à feu vif : elles doivent être translucides et croquantes.
    Salez, ajoutez le reste de vinaigre et servez avec le riz.
  es: |
    Patatas en juliana agripicantes con arroz
    Cuece el arroz. Pela las patatas, córtalas en juliana fina, lávalas hasta que el agua salga clara y escúrrelas.
    Fríe las guindillas troceadas en el aceite 20 segundos a fuego medio.
    Añade las patatas y la mitad del vinagre y saltea 4 minutos a fuego fuerte, hasta que estén translúcidas pero crujientes.
    Añade sal y el resto del vinagre y sirve con el arroz.
  ja: |
    せん切りじゃがいもの酸辣炒め
    ご飯を炊く。じゃがいもは皮をむいて細いせん切りにし、水が澄むまで洗って水気をきる。
    ちぎった唐辛子を油で中火で20秒熱する。
    じゃがいもと酢の半量を加え、透き通って歯ざわりが残る程度に強火で4分炒める。
    塩と残りの酢を加え、ご飯に添える。
  ko: |
    쏸라 감자채볶음
    밥을 짓는다. 감자는 껍질을 벗겨 가늘게 채 썰고 맑은 물이 나올 때까지 헹궈 건진다.
    자른 건고추를 기름에 중불로 20초 볶는다.
    감자와 식초 절반을 넣고 투명하면서 아삭하게 센 불에서 4분 볶는다.
    소금과 남은 식초를 넣고 밥과 함께 낸다.
  zh: |
    酸辣土豆丝
    焖上米饭。土豆去皮切细丝，冲洗至水清，沥干。
    干辣椒剪段，用油中火炝20秒。
    下土豆丝和一半的醋，大火炒4分钟，至透明而仍爽脆。
    加盐和剩下的醋炒匀，配米饭吃。

di-san-xian:
  category: stir_fry
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 30
  colour: brown
  ingredients: [eggplant 300 g, potato 2 piece, green_bell_pepper 120 g, garlic 4 clove, soy_sauce 2 tbsp, rice 120 g, cooking_oil 4 tbsp, water 80 ml]
  en: |
    Di san xian (eggplant, potato and pepper stir-fry)
    Cook the rice. Cut the eggplant, peeled potatoes and green pepper into small wedges.
    Fry the potatoes in half the oil over medium heat for 10 minutes, until golden and tender, and lift out.
    Fry the eggplant in the remaining oil for 6 minutes, then add the green pepper and chopped garlic for 2 minutes.
    Add the potatoes, soy sauce and water, bubble for 2 minutes until glazed, and serve with the rice.
  fr: |
    Di san xian (aubergine, pommes de terre et poivron sautés)
    Faites cuire le riz. Coupez l’aubergine, les pommes de terre pelées et le poivron en petits quartiers.
    Dorez les pommes de terre 10 minutes dans la moitié de l’huile à feu moyen, jusqu’à tendreté, et réservez.
    Dorez l’aubergine 6 minutes dans le reste d’huile, puis ajoutez le poivron et l’ail haché et cuisez 2 minutes.
    Ajoutez pommes de terre, sauce soja et eau, faites réduire 2 minutes et servez avec le riz.
  es: |
    Di san xian (salteado de berenjena, patata y pimiento)
    Cuece el arroz. Corta en gajos pequeños la berenjena, las patatas peladas y el pimiento.
    Dora las patatas en la mitad del aceite 10 minutos a fuego medio, hasta que estén tiernas, y sácalas.
    Fríe la berenjena en el resto 6 minutos y añade el pimiento y el ajo picado y cocina 2 minutos.
    Incorpora las patatas, la salsa de soja y el agua, reduce 2 minutos y sirve con el arroz.
  ja: |
    地三鮮（なす、じゃがいも、ピーマンの炒め物）
    ご飯を炊く。なす、皮をむいたじゃがいも、ピーマンを小さめの乱切りにする。
    油の半量でじゃがいもを中火で10分、やわらかくなるまで焼いて取り出す。
    残りの油でなすを6分焼き、ピーマンと刻んだにんにくを加えて2分炒める。
    じゃがいも、しょうゆ、水を加えて2分煮からめ、ご飯に添える。
  ko: |
    지삼선
    밥을 짓는다. 가지, 껍질 벗긴 감자, 피망을 한입 크기로 썬다.
    기름 절반에 감자를 중불로 10분 노릇하게 익혀 덜어 둔다.
    남은 기름에 가지를 6분 굽고 피망과 다진 마늘을 넣어 2분 볶는다.
    감자, 간장, 물을 넣고 2분 졸여 밥과 함께 낸다.
  zh: |
    地三鲜
    焖上米饭。茄子、去皮的土豆和青椒切小滚刀块。
    用一半的油中火把土豆煎10分钟，至金黄熟软，盛出。
    余油把茄子煎6分钟，下青椒和蒜末炒2分钟。
    倒回土豆，加酱油和水烧2分钟收汁，配米饭吃。

yu-xiang-eggplant:
  category: stir_fry
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [adventurous, comforting]
  servings: 2
  minutes: 30
  colour: red
  ingredients: [eggplant 450 g, doubanjiang 1.5 tbsp, garlic 4 clove, ginger 10 g, black_vinegar 1.5 tbsp, sugar 1 tbsp, cornstarch 1 tsp, rice 140 g, cooking_oil 3 tbsp, water 150 ml]
  en: |
    Yu xiang eggplant (Sichuan eggplant in garlic sauce)
    Cook the rice. Cut the eggplants into batons and fry in the oil over medium-high heat for 10 minutes, until soft and golden.
    Push them aside and fry the doubanjiang with the minced garlic and ginger for 1 minute.
    Mix the water, vinegar, sugar and cornstarch, pour in and simmer for 3 minutes, until glossy. Serve with the rice.
  fr: |
    Aubergines yu xiang du Sichuan
    Faites cuire le riz. Dorez les aubergines en bâtonnets 10 minutes dans l’huile à feu assez vif, jusqu’à ce qu’elles soient fondantes.
    Poussez-les de côté et faites revenir 1 minute le doubanjiang, l’ail et le gingembre hachés.
    Mélangez eau, vinaigre, sucre et fécule, versez et laissez épaissir 3 minutes. Servez avec le riz.
  es: |
    Berenjenas yu xiang de Sichuan
    Cuece el arroz. Fríe las berenjenas en bastones en el aceite 10 minutos a fuego medio-alto, hasta que estén tiernas y doradas.
    Apártalas a un lado y sofríe 1 minuto el doubanjiang con el ajo y el jengibre picados.
    Mezcla el agua, el vinagre, el azúcar y la maicena, viértelo y deja espesar 3 minutos. Sirve con el arroz.
  ja: |
    なすの魚香炒め（ユイシャンチエズ）
    ご飯を炊く。なすを棒状に切り、油で強めの中火で10分、やわらかくなるまで焼く。
    なすを端に寄せ、豆板醤と刻んだにんにく、しょうがを1分炒める。
    水、黒酢、砂糖、コーンスターチを混ぜて加え、3分煮からめてご飯に添える。
  ko: |
    어향가지
    밥을 짓는다. 가지를 막대 모양으로 썰어 기름에 중강불로 10분 부드럽게 굽는다.
    가지를 한쪽으로 밀고 두반장, 다진 마늘과 생강을 1분 볶는다.
    물, 흑초, 설탕, 전분을 섞어 붓고 윤기 나게 3분 졸여 밥과 함께 낸다.
  zh: |
    鱼香茄子
    焖上米饭。茄子切条，用油中大火煎10分钟至软而金黄。
    茄子拨到一边，下豆瓣酱和姜蒜末炒1分钟。
    水、香醋、糖和淀粉调成汁倒入，烧3分钟至浓亮，配米饭吃。

home-style-tofu:
  category: stir_fry
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 30
  colour: red
  ingredients: [tofu 400 g, green_bell_pepper 120 g, doubanjiang 1.5 tbsp, rice 140 g, cooking_oil 2 tbsp, water 120 ml]
  en: |
    Jiachang doufu (home-style tofu with peppers)
    Cook the rice. Pat the tofu dry and cut it into triangles 1 cm thick.
    Fry it in the oil over medium-high heat for 4 minutes a side, until golden.
    Add the doubanjiang and the green pepper, cut into squares, and stir for 2 minutes.
    Add the water, simmer for 4 minutes until nearly absorbed, and serve with the rice.
  fr: |
    Jiachang doufu (tofu sauté aux poivrons)
    Faites cuire le riz. Épongez le tofu et coupez-le en triangles de 1 cm d’épaisseur.
    Dorez-le dans l’huile à feu assez vif, 4 minutes par face.
    Ajoutez le doubanjiang et le poivron en carrés et remuez 2 minutes.
    Versez l’eau, laissez réduire 4 minutes et servez avec le riz.
  es: |
    Jiachang doufu (tofu salteado con pimiento)
    Cuece el arroz. Seca el tofu y córtalo en triángulos de 1 cm de grosor.
    Dóralo en el aceite a fuego medio-alto, 4 minutos por lado.
    Añade el doubanjiang y el pimiento en cuadros y remueve 2 minutos.
    Vierte el agua, deja reducir 4 minutos y sirve con el arroz.
  ja: |
    家常豆腐
    ご飯を炊く。豆腐は水気をふき、1cm厚さの三角に切る。
    油で強めの中火で片面4分ずつこんがり焼く。
    豆板醤と角切りのピーマンを加えて2分炒める。
    水を加えて汁気が少なくなるまで4分煮て、ご飯に添える。
  ko: |
    가상두부(중국식 두부 피망 볶음)
    밥을 짓는다. 두부는 물기를 닦아 1cm 두께 삼각형으로 썬다.
    기름에 중강불로 한 면당 4분씩 노릇하게 지진다.
    두반장과 네모나게 썬 피망을 넣고 2분 볶는다.
    물을 부어 4분 자작하게 졸이고 밥과 함께 낸다.
  zh: |
    家常豆腐
    焖上米饭。豆腐擦干，切成1厘米厚的三角片。
    用油中大火每面煎4分钟至金黄。
    下豆瓣酱和青椒片炒2分钟。
    加水烧4分钟至汤汁将干，配米饭吃。

napa-cabbage-tofu-and-glass-noodle-stew:
  category: stew
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [comforting, light]
  servings: 2
  minutes: 25
  colour: cream
  ingredients: [napa_cabbage 450 g, tofu 300 g, glass_noodles 80 g, soy_sauce 3 tbsp, cooking_oil 1.5 tbsp, water 500 ml, black_pepper]
  en: |
    Napa cabbage, tofu and glass noodle stew
    Slice the tofu thickly and brown it in the oil in a pot over medium-high heat for 3 minutes a side.
    Add the torn napa cabbage and soy sauce and stir for 3 minutes, until wilted.
    Add the water, push in the thick glass noodles, cover and simmer for 10 minutes, until tender. Season with pepper.
  fr: |
    Mijoté de chou chinois, tofu et vermicelles
    Dorez le tofu en tranches épaisses dans l’huile, en cocotte à feu assez vif, 3 minutes par face.
    Ajoutez le chou déchiré et la sauce soja et laissez tomber 3 minutes.
    Versez l’eau, enfoncez les vermicelles épais, couvrez et laissez mijoter 10 minutes. Poivrez.
  es: |
    Guiso de col china, tofu y fideos de cristal
    Dora el tofu en lonchas gruesas en una olla con el aceite, a fuego medio-alto, 3 minutos por lado.
    Añade la col troceada y la salsa de soja y rehoga 3 minutos.
    Vierte el agua, hunde los fideos gruesos, tapa y cuece 10 minutos, hasta que estén tiernos. Añade pimienta.
  ja: |
    白菜と豆腐の春雨煮込み
    豆腐を厚めに切り、鍋に油を熱して強めの中火で片面3分ずつ焼く。
    ちぎった白菜としょうゆを加え、しんなりするまで3分炒める。
    水と太めの春雨を加え、ふたをして10分煮て、こしょうをふる。
  ko: |
    배추 두부 당면찜
    두부를 도톰하게 썰어 기름 두른 냄비에 중강불로 한 면당 3분씩 지진다.
    찢은 배추와 간장을 넣고 숨이 죽도록 3분 볶는다.
    물을 붓고 당면을 잠기게 넣어 뚜껑을 덮고 10분 끓인 뒤 후추를 뿌린다.
  zh: |
    白菜豆腐炖粉条
    豆腐切厚片，锅里放油，中大火每面煎3分钟。
    下撕成块的白菜和酱油，炒3分钟至变软。
    加水，把粉条压入汤中，加盖炖10分钟至软，撒胡椒粉。

bitter-melon-with-eggs:
  category: stir_fry
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [adventurous]
  servings: 2
  minutes: 25
  colour: green
  ingredients: [bitter_melon 1 piece, egg 4 piece, rice 130 g, cooking_oil 1.5 tbsp, salt]
  en: |
    Stir-fried bitter melon with eggs
    Cook the rice. Halve and seed the bitter melon, slice thinly, salt for 10 minutes, then rinse and squeeze.
    Stir-fry it in the oil over medium-high heat for 3 minutes.
    Pour in the eggs, beaten with salt, and turn in large pieces for 2 minutes, until set. Serve with the rice.
  fr: |
    Concombre amer sauté aux œufs
    Faites cuire le riz. Épépinez et émincez le concombre amer, faites-le dégorger 10 minutes au sel, rincez et pressez.
    Faites-le sauter 3 minutes dans l’huile à feu assez vif.
    Versez les œufs battus et salés et retournez par gros morceaux 2 minutes, jusqu’à ce qu’ils soient pris. Servez avec le riz.
  es: |
    Melón amargo salteado con huevo
    Cuece el arroz. Despepita y lamina el melón amargo, déjalo con sal 10 minutos, enjuágalo y estrújalo.
    Saltéalo en el aceite 3 minutos a fuego medio-alto.
    Vierte los huevos batidos con sal y voltea en trozos grandes 2 minutos, hasta que cuajen. Sirve con el arroz.
  ja: |
    ゴーヤと卵の中華炒め
    ご飯を炊く。ゴーヤは種を除いて薄切りにし、塩をふって10分おき、洗って絞る。
    油で強めの中火で3分炒める。
    塩を加えた溶き卵を流し、大きく返しながら固まるまで2分炒め、ご飯に添える。
  ko: |
    여주 달걀볶음
    밥을 짓는다. 여주는 씨를 빼고 얇게 썰어 소금에 10분 절인 뒤 헹궈 짠다.
    기름에 중강불로 3분 볶는다.
    소금 넣어 푼 달걀을 붓고 큼직하게 뒤집으며 2분 익혀 밥과 함께 낸다.
  zh: |
    苦瓜炒蛋
    焖上米饭。苦瓜去瓤切薄片，加盐腌10分钟，冲洗后挤干。
    用油中大火炒3分钟。
    倒入加盐打散的蛋液，大块翻炒2分钟至凝固，配米饭吃。

bok-choy-and-shiitake-on-rice:
  category: stir_fry
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [quick, light]
  servings: 2
  minutes: 20
  colour: green
  ingredients: [bok_choy 350 g, shiitake 200 g, soy_sauce 1.5 tbsp, rice 150 g, cooking_oil 2 tbsp, salt]
  en: |
    Bok choy and shiitake on rice
    Cook the rice. Meanwhile, quarter the bok choy lengthwise and slice the shiitake thickly.
    Brown the shiitake in the oil over medium-high heat for 5 minutes, then stir in the soy sauce.
    Add the bok choy and a little salt and toss over high heat for 3 minutes, until the stems are just tender. Pile onto the rice.
  fr: |
    Pak-choï et shiitakés sur riz
    Faites cuire le riz. Fendez les pak-choïs en quatre et tranchez les shiitakés.
    Dorez les shiitakés 5 minutes dans l’huile à feu assez vif, puis ajoutez la sauce soja.
    Ajoutez le pak-choï et un peu de sel et faites sauter 3 minutes à feu vif, jusqu’à ce que les côtes soient juste tendres. Servez sur le riz.
  es: |
    Pak choi con shiitake sobre arroz
    Cuece el arroz. Corta el pak choi en cuartos a lo largo y las shiitake en láminas gruesas.
    Dora las setas en el aceite 5 minutos a fuego medio-alto y añade la salsa de soja.
    Agrega el pak choi y un poco de sal y saltea 3 minutos a fuego fuerte, hasta que los tallos estén al dente. Sirve sobre el arroz.
  ja: |
    チンゲン菜としいたけの炒め丼
    ご飯を炊く。チンゲン菜は縦四つ割り、しいたけは厚切りにする。
    しいたけを油で強めの中火で5分焼き、しょうゆをからめる。
    チンゲン菜と塩少々を加え、軸がしんなりするまで強火で3分炒めてご飯にのせる。
  ko: |
    청경채 표고버섯 덮밥
    밥을 짓는다. 청경채는 길게 네 쪽으로 가르고 표고버섯은 도톰하게 썬다.
    표고버섯을 기름에 중강불로 5분 굽고 간장을 넣는다.
    청경채와 소금 약간을 넣고 줄기가 살짝 익도록 센 불에서 3분 볶아 밥에 얹는다.
  zh: |
    香菇油菜盖饭
    焖上米饭。小油菜竖切成四瓣，香菇切厚片。
    香菇用油中大火煎5分钟，加酱油炒匀。
    下油菜和少许盐，大火炒3分钟至菜帮断生，盖在米饭上。

lotus-root-and-snow-pea-stir-fry:
  category: stir_fry
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [light]
  servings: 2
  minutes: 25
  colour: green
  ingredients: [lotus_root 200 g, snow_peas 150 g, carrot 1 piece, water_chestnut 80 g optional, garlic 3 clove, rice 130 g, cooking_oil 1.5 tbsp, salt]
  en: |
    Lotus root and snow pea stir-fry
    Cook the rice. Peel and thinly slice the lotus root, carrot and water chestnuts, and string the snow peas.
    Blanch them all in salted boiling water for 2 minutes and drain.
    Sizzle the sliced garlic in the oil over high heat for 15 seconds, add the vegetables and salt, and toss for 2 minutes. Serve with the rice.
  fr: |
    Sauté de racine de lotus et de pois gourmands
    Faites cuire le riz. Pelez et émincez le lotus, la carotte et les châtaignes d’eau, et effilez les pois gourmands.
    Blanchissez le tout 2 minutes à l’eau salée et égouttez.
    Saisissez l’ail émincé 15 secondes dans l’huile à feu vif, ajoutez les légumes, salez et faites sauter 2 minutes. Servez avec le riz.
  es: |
    Salteado de raíz de loto y tirabeques
    Cuece el arroz. Pela y lamina el loto, la zanahoria y las castañas de agua, y quita las hebras a los tirabeques.
    Escáldalo todo 2 minutos en agua con sal y escurre.
    Fríe el ajo laminado en el aceite 15 segundos a fuego fuerte, añade las verduras y sal y saltea 2 minutos. Sirve con el arroz.
  ja: |
    れんこんと絹さやの塩炒め
    ご飯を炊く。れんこん、にんじん、黒くわいは皮をむいて薄切りにし、絹さやは筋を取る。
    塩を加えた湯ですべて2分ゆで、湯をきる。
    薄切りのにんにくを油で強火で15秒熱し、野菜と塩を加えて2分炒め、ご飯に添える。
  ko: |
    연근 껍질완두 볶음
    밥을 짓는다. 연근, 당근, 물밤은 껍질을 벗겨 얇게 썰고 껍질완두는 심을 뗀다.
    끓는 소금물에 모두 2분 데쳐 건진다.
    편 마늘을 기름에 센 불로 15초 볶고 채소와 소금을 넣어 2분 볶아 밥과 함께 낸다.
  zh: |
    荷塘小炒
    焖上米饭。莲藕、胡萝卜和马蹄去皮切薄片，荷兰豆撕去老筋。
    全部放入加盐的开水里焯2分钟，捞出。
    大火热油爆蒜片15秒，下蔬菜和盐翻炒2分钟，配米饭吃。

hot-and-sour-soup:
  category: soup
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [light]
  servings: 2
  minutes: 25
  colour: brown
  ingredients: [tofu 300 g, mushroom 150 g, egg 3 piece, bamboo_shoots 80 g optional, vegetable_stock 900 ml, soy_sauce 2 tbsp, black_vinegar 3 tbsp, white_pepper 1 tsp, cornstarch 3 tbsp, water 60 ml]
  en: |
    Hot and sour soup
    Cut the tofu, mushrooms and cooked bamboo shoots into strips and simmer in the stock with the soy sauce for 8 minutes.
    Mix the cornstarch with the water, stir it in and simmer for 1 minute, until thickened.
    Trickle in the beaten eggs and cook for 1 minute, until set in ribbons.
    Stir in the vinegar and white pepper off the heat.
  fr: |
    Potage pékinois aigre-piquant
    Taillez le tofu, les champignons et le bambou cuit en lanières et faites-les frémir 8 minutes dans le bouillon avec la sauce soja.
    Délayez la fécule dans l’eau, versez et laissez épaissir 1 minute.
    Ajoutez les œufs battus en filet et laissez prendre 1 minute.
    Hors du feu, incorporez le vinaigre et le poivre blanc.
  es: |
    Sopa agripicante
    Corta en tiras el tofu, las setas y el bambú cocido y cuécelos 8 minutos en el caldo con la salsa de soja.
    Disuelve la maicena en el agua, añádela y deja espesar 1 minuto.
    Vierte los huevos batidos en hilo y deja cuajar 1 minuto.
    Añade el vinagre y la pimienta blanca fuera del fuego.
  ja: |
    酸辣湯（サンラータン）
    豆腐、きのこ、ゆでたけのこを細切りにし、しょうゆを加えたスープで8分煮る。
    水で溶いたコーンスターチを加え、1分煮てとろみをつける。
    溶き卵を細く流し、固まるまで1分煮る。
    火を止めて黒酢と白こしょうを加える。
  ko: |
    산라탕
    두부, 버섯, 삶은 죽순을 채 썰어 간장을 넣은 채수에 8분 끓인다.
    물에 푼 전분을 넣고 걸쭉해지게 1분 끓인다.
    푼 달걀을 가늘게 둘러 1분 익힌다.
    불을 끄고 흑초와 흰 후추를 넣는다.
  zh: |
    酸辣汤
    豆腐、蘑菇和熟笋切丝，放入加了酱油的素高汤煮8分钟。
    淀粉加水调开，倒入煮1分钟至变稠。
    细细淋入蛋液，煮1分钟至蛋花凝固。
    关火，加香醋和白胡椒粉。

celery-and-tofu-stir-fry:
  category: stir_fry
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [quick]
  servings: 2
  minutes: 20
  colour: green
  ingredients: [celery 5 piece, firm_tofu 250 g, soy_sauce 2 tbsp, rice 130 g, cooking_oil 1.5 tbsp]
  en: |
    Celery and tofu stir-fry
    Cook the rice. Meanwhile, press the tofu dry, cut it into strips and slice the celery thinly on the slant.
    Fry the tofu in the oil over medium-high heat for 7 minutes, until golden and chewy, then add the soy sauce.
    Toss in the celery over high heat for 2 minutes, keeping it crunchy, and serve with the rice.
  fr: |
    Sauté de céleri au tofu
    Faites cuire le riz. Pressez le tofu, taillez-le en bâtonnets et émincez le céleri en biais.
    Dorez le tofu 7 minutes dans l’huile à feu assez vif, puis ajoutez la sauce soja.
    Faites-y sauter le céleri 2 minutes à feu vif, en le gardant croquant, et servez avec le riz.
  es: |
    Salteado de apio y tofu
    Cuece el arroz. Prensa el tofu, córtalo en tiras y lamina el apio al bies.
    Dora el tofu en el aceite 7 minutos a fuego medio-alto y añade la salsa de soja.
    Saltea con el apio 2 minutos a fuego fuerte, dejándolo crujiente, y sirve con el arroz.
  ja: |
    セロリと豆腐の中華炒め
    ご飯を炊く。豆腐はしっかり水きりして棒状に切り、セロリは斜め薄切りにする。
    豆腐を油で強めの中火で7分こんがり焼き、しょうゆをからめる。
    セロリを加えて強火で2分シャキッと炒め、ご飯に添える。
  ko: |
    셀러리 두부볶음
    밥을 짓는다. 두부는 눌러 물기를 빼서 길쭉하게 썰고 셀러리는 얇게 어슷 썬다.
    두부를 기름에 중강불로 7분 노릇하게 굽고 간장을 넣는다.
    셀러리를 넣어 센 불에서 2분 아삭하게 볶고 밥과 함께 낸다.
  zh: |
    芹菜炒豆腐
    焖上米饭。老豆腐压干水分切条，芹菜斜切薄片。
    豆腐用油中大火煎7分钟至金黄筋道，加酱油。
    下芹菜大火炒2分钟，保持脆嫩，配米饭吃。

sichuan-mapo-tofu:
  category: stir_fry
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [adventurous, comforting]
  servings: 2
  minutes: 25
  colour: red
  loved: true
  ingredients: [tofu 400 g, ground_meat 100 g, doubanjiang 2 tbsp, garlic 3 clove, sichuan_pepper 1 tsp, cornstarch 2 tsp, rice 140 g, cooking_oil 2 tbsp, water 220 ml, salt]
  en: |
    Sichuan mapo tofu
    Cook the rice. Cube the tofu and steep it in hot salted water for 5 minutes.
    Fry the meat in the oil over medium-high heat for 4 minutes, until cooked through (74°C). Add the doubanjiang and minced garlic for 1 minute.
    Add the drained tofu and most of the measured water and simmer for 5 minutes.
    Mix the cornstarch with the rest, stir in gently and boil for 1 minute. Dust with ground Sichuan pepper and serve with the rice.
  fr: |
    Mapo tofu du Sichuan
    Faites cuire le riz. Coupez le tofu en dés et laissez-le 5 minutes dans de l’eau chaude salée.
    Rissolez la viande 4 minutes dans l’huile à feu assez vif, jusqu’à cuisson complète (74°C). Ajoutez le doubanjiang et l’ail haché et cuisez 1 minute.
    Ajoutez le tofu égoutté et presque toute l’eau mesurée et laissez mijoter 5 minutes.
    Délayez la fécule dans le reste, incorporez et faites bouillir 1 minute. Poudrez de poivre du Sichuan et servez avec le riz.
  es: |
    Mapo tofu de Sichuan
    Cuece el arroz. Corta el tofu en dados y déjalo 5 minutos en agua caliente con sal.
    Fríe la carne en el aceite 4 minutos a fuego medio-alto, hasta que esté hecha (74°C). Añade el doubanjiang y el ajo picado y cocina 1 minuto.
    Agrega el tofu escurrido y casi toda el agua medida y cuece 5 minutos.
    Disuelve la maicena en el resto, incorpórala y hierve 1 minuto. Espolvorea pimienta de Sichuan molida y sirve con el arroz.
  ja: |
    四川麻婆豆腐
    ご飯を炊く。豆腐を角切りにし、塩を加えた熱湯に5分つける。
    ひき肉を油で強めの中火で4分炒めて火を通し（74°C）、豆板醤と刻んだにんにくを加えて1分炒める。
    湯をきった豆腐と分量の水の大半を加え、5分煮る。
    残りの水で溶いたコーンスターチを混ぜて1分煮立て、ひいた花椒をふってご飯に添える。
  ko: |
    쓰촨식 마파두부
    밥을 짓는다. 두부는 깍둑 썰어 뜨거운 소금물에 5분 담근다.
    다진 고기를 기름에 중강불로 4분 볶아 익히고(74°C) 두반장과 다진 마늘을 넣어 1분 볶는다.
    건진 두부와 분량의 물 대부분을 넣고 5분 끓인다.
    남은 물에 푼 전분을 넣어 1분 끓이고 화자오 가루를 뿌려 밥과 함께 낸다.
  zh: |
    麻婆豆腐
    焖上米饭。豆腐切丁，用热盐水泡5分钟。
    肉末用油中大火炒4分钟至熟透（74°C），下豆瓣酱和蒜末炒1分钟。
    放入沥干的豆腐和大部分量好的水，小火烧5分钟。
    余下的水调开淀粉，轻推入锅煮1分钟，撒花椒粉，配米饭吃。

dry-fried-green-beans:
  category: stir_fry
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [adventurous]
  servings: 2
  minutes: 25
  colour: green
  ingredients: [green_beans 400 g, ground_pork 120 g, garlic 3 clove, dried_chili 4 piece, soy_sauce 1.5 tbsp, rice 140 g, cooking_oil 2 tbsp]
  en: |
    Dry-fried green beans with pork
    Cook the rice. Dry the green beans and fry in the oil over medium heat for 12 minutes, until wrinkled and fully tender. Lift out.
    Fry the pork over high heat for 4 minutes, until cooked through (71°C), then add the chopped garlic and dried chilies for 30 seconds.
    Toss with the green beans and soy sauce for 1 minute and serve with the rice.
  fr: |
    Haricots verts sautés à sec au porc
    Faites cuire le riz. Séchez les haricots et poêlez-les 12 minutes dans l’huile à feu moyen, jusqu’à ce qu’ils soient fripés et bien tendres. Réservez.
    Rissolez le porc 4 minutes à feu vif, jusqu’à cuisson complète (71°C), puis ajoutez l’ail et les piments hachés et cuisez 30 secondes.
    Faites sauter 1 minute avec les haricots et la sauce soja et servez avec le riz.
  es: |
    Judías verdes salteadas en seco con cerdo
    Cuece el arroz. Seca las judías y fríelas en el aceite 12 minutos a fuego medio, hasta que estén arrugadas y bien tiernas. Sácalas.
    Fríe el cerdo 4 minutos a fuego fuerte, hasta que esté hecho (71°C), y añade el ajo y las guindillas picados y cocina 30 segundos.
    Saltea 1 minuto con las judías y la salsa de soja y sirve con el arroz.
  ja: |
    いんげんとひき肉の四川風炒め
    ご飯を炊く。いんげんの水気をふき、油で中火で12分、しわが寄ってやわらかくなるまで焼いて取り出す。
    ひき肉を強火で4分炒めて火を通し（71°C）、刻んだにんにくと唐辛子を加えて30秒炒める。
    いんげんとしょうゆを加えて1分炒め、ご飯に添える。
  ko: |
    쓰촨식 줄기콩 볶음
    밥을 짓는다. 줄기콩은 물기를 닦고 기름에 중불로 12분, 쭈글쭈글하게 푹 익혀 덜어 둔다.
    다진 돼지고기를 센 불로 4분 볶아 익히고(71°C) 다진 마늘과 건고추를 넣어 30초 볶는다.
    줄기콩과 간장을 넣어 1분 볶고 밥과 함께 낸다.
  zh: |
    干煸四季豆
    焖上米饭。四季豆擦干，用油中火煸12分钟，至表皮起皱、完全熟透，盛出。
    肉末大火炒4分钟至熟透（71°C），下蒜末和干辣椒段炒30秒。
    倒回四季豆，加酱油炒1分钟，配米饭吃。

hand-torn-cabbage-with-bacon:
  category: stir_fry
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [quick]
  servings: 2
  minutes: 20
  colour: green
  ingredients: [cabbage 450 g, bacon 4 slice, vinegar 1 tbsp, rice 140 g, cooking_oil 2 tsp, salt, black_pepper]
  en: |
    Hand-torn cabbage with bacon
    Cook the rice. Meanwhile, tear the cabbage into large pieces, leaving out the thick ribs, and dry well.
    Fry the chopped bacon in the oil over medium heat for 4 minutes, until browned.
    Add the cabbage and toss over the highest heat for 4 minutes, until charred at the edges.
    Splash the vinegar around the pan, season with salt and pepper and serve with the rice.
  fr: |
    Chou sauté au lard à la chinoise
    Faites cuire le riz. Déchirez le chou en grands morceaux, sans les grosses côtes, et séchez-le.
    Dorez le lard en morceaux 4 minutes dans l’huile à feu moyen.
    Ajoutez le chou et faites sauter 4 minutes à feu très vif, jusqu’à ce que les bords grillent.
    Déglacez au vinaigre, salez, poivrez et servez avec le riz.
  es: |
    Col salteada con beicon al estilo chino
    Cuece el arroz. Rompe la col a mano en trozos grandes, sin los nervios gruesos, y sécala.
    Dora el beicon troceado en el aceite 4 minutos a fuego medio.
    Añade la col y saltea 4 minutos a fuego máximo, hasta que se tuesten los bordes.
    Rocía con el vinagre, salpimienta y sirve con el arroz.
  ja: |
    ちぎりキャベツとベーコンの中華炒め
    ご飯を炊く。キャベツは太い芯を除いて大きくちぎり、水気をふく。
    切ったベーコンを油で中火で4分こんがり炒める。
    キャベツを加え、縁が焦げるまで強火で4分炒める。
    鍋肌から酢を回し、塩、こしょうで調えてご飯に添える。
  ko: |
    중국식 양배추 베이컨 볶음
    밥을 짓는다. 양배추는 굵은 심을 빼고 손으로 크게 찢어 물기를 닦는다.
    썬 베이컨을 기름에 중불로 4분 노릇하게 볶는다.
    양배추를 넣고 가장자리가 그을리도록 가장 센 불에서 4분 볶는다.
    식초를 두르고 소금, 후추로 간해 밥과 함께 낸다.
  zh: |
    培根手撕包菜
    焖上米饭。包菜去粗梗，手撕成大片，沥干。
    培根切片，用油中火煸4分钟至焦黄。
    下包菜，最大火翻炒4分钟至边缘微焦。
    沿锅边烹醋，加盐和胡椒粉，配米饭吃。
