mushroom-risotto:
  category: rice
  cuisine: italian
  slots: [dinner]
  moods: [comforting]
  servings: 2
  minutes: 35
  colour: cream
  loved: true
  ingredients: [risotto_rice 160 g, mushroom 300 g, onion 0.5 piece, vegetable_stock 800 ml, cheese 50 g, olive_oil 2 tbsp, salt, black_pepper]
  en: |
    Mushroom risotto
    Fry the sliced mushrooms and chopped onion in the oil over medium-high heat for 8 minutes, then stir in the rice.
    Add the hot stock a ladle at a time over medium heat, stirring, for 18 minutes, until the rice is just tender.
    Off the heat, beat in the grated cheese, season and rest for 2 minutes.
  fr: |
    Risotto aux champignons
    Faites revenir champignons émincés et oignon haché 8 minutes dans l’huile, puis nacrez le riz.
    Versez le bouillon chaud louche par louche pendant 18 minutes, à feu moyen, en remuant.
    Hors du feu, liez au fromage râpé, assaisonnez et laissez reposer 2 minutes.
  es: |
    Risotto de setas
    Sofríe las setas laminadas y la cebolla picada 8 minutos en el aceite y añade el arroz.
    Vierte el caldo caliente cazo a cazo durante 18 minutos, a fuego medio y removiendo.
    Fuera del fuego, liga con el queso rallado, salpimienta y deja reposar 2 minutos.
  ja: |
    きのこのリゾット
    薄切りのきのことみじん切りの玉ねぎを油で8分炒め、米を加える。
    熱いブイヨンを少しずつ足し、混ぜながら中火で18分煮る。
    火を止めておろしたチーズを混ぜ、塩こしょうして2分おく。
  ko: |
    버섯 리소토
    썬 버섯과 다진 양파를 기름에 8분 볶고 쌀을 넣는다.
    뜨거운 채수를 한 국자씩 부으며 중불에서 18분 저어 익힌다.
    불을 끄고 간 치즈를 섞어 소금, 후추로 간한 뒤 2분 둔다.
  zh: |
    蘑菇烩饭
    蘑菇片和洋葱末用油炒8分钟，加米炒匀。
    分次加入热高汤，中火边搅边煮18分钟至米刚熟。
    离火拌入奶酪碎，加盐和胡椒，静置2分钟。
pizza-margherita:
  category: pizza
  cuisine: italian
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 30
  colour: red
  loved: true
  ingredients: [pizza_dough 350 g, passata 150 g, mozzarella 150 g, basil 2 sprig optional, olive_oil 1 tbsp, salt]
  en: |
    Pizza margherita
    Heat the oven to 250°C with a tray inside, and stretch the dough thinly on baking paper.
    Spread with the salted passata and add the drained, torn mozzarella and the oil.
    Bake on the hot tray for 10 minutes, until blistered, and top with the basil.
  fr: |
    Pizza margherita
    Chauffez le four à 250°C avec une plaque et étirez finement la pâte sur du papier cuisson.
    Étalez le coulis salé, puis ajoutez la mozzarella égouttée et l’huile.
    Cuisez 10 minutes sur la plaque chaude et parsemez de basilic.
  es: |
    Pizza margarita
    Calienta el horno a 250°C con la bandeja dentro y estira la masa sobre papel de horno.
    Extiende el tomate con sal y añade la mozzarella escurrida y el aceite.
    Hornea 10 minutos en la bandeja caliente y pon la albahaca.
  ja: |
    ピッツァ・マルゲリータ
    天板ごとオーブンを250°Cに熱し、生地をオーブンシートの上で薄くのばす。
    塩を混ぜたトマトピューレを塗り、水気をきったモッツァレラと油をのせる。
    熱い天板で10分焼き、バジルを散らす。
  ko: |
    마르게리타 피자
    팬을 넣은 채 오븐을 250°C로 예열하고 반죽을 종이 포일 위에 얇게 편다.
    소금 간한 토마토 퓌레를 바르고 물기 뺀 모차렐라와 기름을 올린다.
    뜨거운 팬에서 10분 굽고 바질을 얹는다.
  zh: |
    玛格丽特披萨
    烤箱连烤盘预热至250°C，面团在烘焙纸上抻薄。
    抹上加盐的番茄泥，放沥干撕块的马苏里拉，淋油。
    放在热烤盘上烤10分钟，撒罗勒。
eggplant-parmigiana:
  category: bake
  cuisine: italian
  slots: [dinner]
  moods: [comforting]
  servings: 4
  minutes: 75
  colour: red
  ingredients: [eggplant 3 piece, pasta_sauce 600 g, mozzarella 300 g, breadcrumbs 40 g, olive_oil 4 tbsp, salt]
  en: |
    Eggplant parmigiana
    Cut the eggplants into 1 cm slices, brush with the oil, salt them and roast at 220°C for 25 minutes.
    Layer in a dish with the pasta sauce and sliced mozzarella, and top with the breadcrumbs.
    Bake at 190°C for 30 minutes, until bubbling, and let settle for 10 minutes.
  fr: |
    Aubergines à la parmigiana
    Coupez les aubergines en tranches de 1 cm, huilez, salez et rôtissez 25 minutes à 220°C.
    Alternez-les dans un plat avec la sauce et la mozzarella, puis couvrez de chapelure.
    Gratinez 30 minutes à 190°C et laissez reposer 10 minutes.
  es: |
    Berenjenas a la parmesana
    Corta las berenjenas en lonchas de 1 cm, úntalas de aceite, sala y asa 25 minutos a 220°C.
    Altérnalas en una fuente con la salsa y la mozzarella y cubre con el pan rallado.
    Hornea 30 minutos a 190°C y deja reposar 10 minutos.
  ja: |
    なすのパルミジャーナ
    なすを1cm厚さに切って油と塩をつけ、220°Cで25分焼く。
    耐熱皿にソース、モッツァレラと交互に重ね、パン粉をふる。
    190°Cで30分焼き、10分落ち着かせる。
  ko: |
    가지 파르미자나
    가지를 1cm 두께로 썰어 기름과 소금을 바르고 220°C에서 25분 굽는다.
    그릇에 소스, 모차렐라와 켜켜이 담고 빵가루를 뿌린다.
    190°C에서 30분 굽고 10분 둔다.
  zh: |
    意式焗茄子
    茄子切1厘米厚片，刷油撒盐，以220°C烤25分钟。
    与意面酱、马苏里拉片层层铺入烤盘，撒面包糠。
    以190°C烤30分钟，静置10分钟。
gnocchi-alla-sorrentina:
  category: bake
  cuisine: italian
  slots: [dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 20
  colour: red
  ingredients: [gnocchi 400 g, pasta_sauce 300 g, mozzarella 125 g, spinach 80 g optional, salt]
  en: |
    Baked gnocchi with tomato and mozzarella
    Boil the gnocchi in salted water for 2 minutes, until they float.
    Heat the pasta sauce in an ovenproof pan, wilt the spinach in it and add the drained gnocchi.
    Top with the mozzarella and put under a hot grill for 6 minutes, until browned.
  fr: |
    Gnocchis gratinés à la sorrentine
    Pochez les gnocchis 2 minutes à l’eau salée, jusqu’à ce qu’ils remontent.
    Chauffez la sauce dans une poêle allant au four et ajoutez épinards et gnocchis.
    Couvrez de mozzarella et gratinez 6 minutes sous le gril.
  es: |
    Ñoquis a la sorrentina
    Cuece los ñoquis 2 minutos en agua con sal, hasta que floten.
    Calienta la salsa en una sartén apta para horno y añade espinacas y ñoquis.
    Cubre con la mozzarella y gratina 6 minutos.
  ja: |
    ニョッキのトマトグラタン
    ニョッキを塩湯で2分、浮くまでゆでる。
    オーブン対応のフライパンでソースを温め、ほうれん草とニョッキを加える。
    モッツァレラをのせ、グリルで6分焼き色をつける。
  ko: |
    토마토 모차렐라 뇨키 그라탱
    뇨키를 소금물에 2분, 떠오를 때까지 삶는다.
    오븐용 팬에 소스를 데우고 시금치와 뇨키를 넣는다.
    모차렐라를 올려 그릴에서 6분 노릇하게 굽는다.
  zh: |
    番茄奶酪焗土豆团子
    土豆团子用盐水煮2分钟至浮起。
    用可进烤箱的锅加热意面酱，放入菠菜和团子。
    铺上马苏里拉，用上火烤6分钟至金黄。
minestrone:
  category: soup
  cuisine: italian
  slots: [lunch, dinner]
  moods: [comforting, light]
  servings: 4
  minutes: 45
  colour: red
  ingredients: [beans 480 g, canned_tomato 400 g, pasta 140 g, carrot 2 piece, zucchini 1 piece, onion 1 piece, water 1400 ml, olive_oil 4 tbsp, salt, black_pepper]
  en: |
    Minestrone
    Dice the onion, carrots and zucchini and cook in the oil over medium heat for 10 minutes.
    Add the tomatoes, beans and water, season well and simmer for 15 minutes.
    Add the pasta and simmer for 10 minutes, until tender.
  fr: |
    Minestrone
    Faites suer oignon, carottes et courgette en dés 10 minutes dans l’huile.
    Ajoutez tomates, haricots et eau, assaisonnez et laissez mijoter 15 minutes.
    Versez les pâtes et cuisez encore 10 minutes.
  es: |
    Sopa minestrone
    Rehoga cebolla, zanahorias y calabacín en dados 10 minutos en el aceite.
    Añade tomate, alubias y agua, salpimienta y cuece 15 minutos.
    Echa la pasta y cuece 10 minutos más.
  ja: |
    ミネストローネ
    角切りの玉ねぎ、にんじん、ズッキーニを油で中火で10分炒める。
    トマト、豆、水、塩こしょうを加えて15分煮る。
    パスタを加え、さらに10分煮る。
  ko: |
    미네스트로네
    깍둑 썬 양파, 당근, 주키니를 기름에 중불로 10분 볶는다.
    토마토, 콩, 물, 소금, 후추를 넣고 15분 끓인다.
    파스타를 넣고 10분 더 끓인다.
  zh: |
    意式蔬菜汤
    洋葱、胡萝卜和西葫芦切丁，用油中火炒10分钟。
    加番茄、豆子、水、盐和胡椒，煮15分钟。
    下意面再煮10分钟。
panzanella:
  category: salad
  cuisine: italian
  slots: [lunch]
  moods: [light, adventurous]
  servings: 2
  minutes: 25
  colour: red
  ingredients: [bread 5 slice, tomato 4 piece, cucumber 0.5 piece, vinegar 1 tbsp, olive_oil 3 tbsp, salt, black_pepper]
  en: |
    Panzanella (tomato and bread salad)
    Chop and salt the tomatoes and cucumber, and leave for 10 minutes to release their juice.
    Meanwhile, tear the bread and fry it in half the oil over medium heat for 5 minutes, until crisp.
    Toss everything with the vinegar, remaining oil and pepper, and let it soak for 10 minutes.
  fr: |
    Panzanella (salade de pain à la tomate)
    Coupez et salez tomates et concombre et laissez-les dégorger 10 minutes.
    Dorez le pain en morceaux 5 minutes dans la moitié de l’huile.
    Mélangez le tout avec le vinaigre, le reste d’huile et du poivre et laissez imbiber 10 minutes.
  es: |
    Panzanella (ensalada de pan y tomate)
    Trocea y sala los tomates y el pepino y deja que suelten su jugo 10 minutos.
    Dora el pan troceado 5 minutos en la mitad del aceite.
    Mezcla todo con el vinagre, el resto del aceite y pimienta y deja reposar 10 minutos.
  ja: |
    パンツァネッラ（パンとトマトのサラダ）
    トマトときゅうりを切って塩をふり、10分おく。
    ちぎったパンを油の半量で中火で5分焼く。
    野菜の汁ごと酢、残りの油、こしょうであえ、10分なじませる。
  ko: |
    판차넬라 (빵 토마토 샐러드)
    토마토와 오이를 썰어 소금을 뿌리고 10분 둔다.
    뜯은 빵을 기름 절반에 중불로 5분 굽는다.
    채소 즙째 식초, 남은 기름, 후추에 모두 버무려 10분 둔다.
  zh: |
    托斯卡纳面包沙拉
    番茄和黄瓜切块撒盐，静置10分钟出汁。
    面包撕块，用一半油中火煎5分钟至脆。
    加醋、余油和胡椒全部拌匀，浸10分钟。
tortellini-and-chard-soup:
  category: soup
  cuisine: italian
  slots: [lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 15
  colour: golden
  ingredients: [tortellini 250 g, stock 800 ml, chard 150 g, parmesan 20 g optional, black_pepper]
  en: |
    Tortellini in broth with chard
    Bring the stock to a boil and simmer the sliced chard stalks in it for 4 minutes.
    Add the tortellini and shredded leaves and simmer for 4 minutes, until tender and hot through.
    Serve with the grated parmesan and pepper.
  fr: |
    Tortellinis en bouillon aux blettes
    Portez le bouillon à ébullition et cuisez-y les côtes de blettes émincées 4 minutes.
    Ajoutez les tortellinis et le vert ciselé et laissez frémir 4 minutes.
    Servez avec le parmesan râpé et du poivre.
  es: |
    Tortellini en caldo con acelgas
    Hierve el caldo y cuece en él las pencas picadas 4 minutos.
    Añade los tortellini y las hojas en tiras y cuece 4 minutos.
    Sirve con el parmesano rallado y pimienta.
  ja: |
    トルテッリーニとふだん草のスープ
    ブイヨンを沸かし、刻んだふだん草の茎を4分煮る。
    トルテッリーニと刻んだ葉を加え、中まで熱くなるよう4分煮る。
    おろしたパルメザンとこしょうをふる。
  ko: |
    토르텔리니 근대 수프
    육수를 끓여 썬 근대 줄기를 4분 익힌다.
    토르텔리니와 채 썬 잎을 넣고 속까지 뜨겁게 4분 끓인다.
    간 파르메산과 후추를 뿌린다.
  zh: |
    莙荙菜意式馄饨汤
    高汤烧开，放入切片的莙荙菜梗煮4分钟。
    加意式馄饨和菜叶丝，煮4分钟至熟透。
    撒帕玛森碎和胡椒。
chicken-cacciatore:
  category: stew
  cuisine: italian
  slots: [dinner]
  moods: [comforting]
  servings: 2
  minutes: 45
  colour: red
  ingredients: [chicken 450 g, canned_tomato 400 g, mushroom 200 g, rosemary 1 sprig optional, olive 40 g optional, olive_oil 2 tbsp, salt, black_pepper]
  en: |
    Chicken cacciatore
    Season the chicken pieces and brown them in the oil over medium-high heat for 8 minutes.
    Add the quartered mushrooms and the rosemary and cook for 5 minutes.
    Add the tomatoes and olives and simmer, half covered, for 25 minutes, until the sauce is thick and the chicken reaches 74°C.
  fr: |
    Poulet cacciatore
    Assaisonnez les morceaux de poulet et dorez-les 8 minutes dans l’huile.
    Ajoutez les champignons en quartiers et le romarin et cuisez 5 minutes.
    Ajoutez tomates et olives et laissez mijoter 25 minutes à demi couvert, jusqu’à 74°C à cœur.
  es: |
    Pollo a la cazadora
    Salpimienta el pollo troceado y dóralo 8 minutos en el aceite.
    Añade los champiñones en cuartos y el romero y rehoga 5 minutos.
    Agrega el tomate y las aceitunas y guisa medio tapado 25 minutos, hasta que el pollo alcance 74°C.
  ja: |
    鶏肉のカチャトーラ
    鶏肉に塩こしょうし、油で強めの中火で8分焼く。
    四つ割りのきのことローズマリーを加えて5分炒める。
    トマトとオリーブを加え、ふたをずらして鶏肉が74°Cになるまで25分煮る。
  ko: |
    치킨 카차토레
    닭고기에 소금, 후추를 뿌려 기름에 중강불로 8분 굽는다.
    큼직하게 썬 버섯과 로즈메리를 넣고 5분 볶는다.
    토마토와 올리브를 넣고 뚜껑을 반쯤 덮어 닭이 74°C가 되게 25분 끓인다.
  zh: |
    意式猎人烩鸡
    鸡块撒盐和胡椒，用油中大火煎8分钟。
    加蘑菇块和迷迭香炒5分钟。
    加番茄和橄榄，半盖炖25分钟至汁浓、鸡肉达74°C。
turkey-piccata:
  category: skillet
  cuisine: italian
  slots: [dinner]
  moods: [quick, adventurous]
  servings: 2
  minutes: 20
  colour: golden
  ingredients: [turkey_breast 300 g, orzo 130 g, lemon 1 piece, capers 1 tbsp, butter 25 g, olive_oil 1 tbsp, salt, black_pepper]
  en: |
    Turkey piccata with orzo
    Boil the orzo in salted water for 9 minutes and save a ladle of the water.
    Slice the turkey into thin cutlets, season and fry in the oil over medium-high heat for 3 minutes a side, to 74°C.
    Add the lemon juice, capers, saved water and butter, swirl for 1 minute, and serve over the orzo.
  fr: |
    Piccata de dinde au citron et orzo
    Cuisez l’orzo 9 minutes à l’eau salée et gardez une louche d’eau.
    Dorez la dinde en fines escalopes assaisonnées dans l’huile, 3 minutes par face, jusqu’à 74°C.
    Ajoutez jus de citron, câpres, eau réservée et beurre, liez 1 minute et servez sur l’orzo.
  es: |
    Piccata de pavo con orzo
    Cuece el orzo 9 minutos en agua con sal y guarda un cazo del agua.
    Dora el pavo en filetes finos salpimentados en el aceite, 3 minutos por lado, hasta 74°C.
    Añade zumo de limón, alcaparras, el agua y la mantequilla, liga 1 minuto y sirve sobre el orzo.
  ja: |
    ターキーのレモンケッパーソテー
    オルゾを塩湯で9分ゆで、ゆで汁を少し取っておく。
    薄くそいだターキーに塩こしょうし、油で片面3分ずつ74°Cまで焼く。
    レモン汁、ケッパー、ゆで汁、バターを1分からめ、オルゾにのせる。
  ko: |
    칠면조 피카타와 오르조
    오르조를 소금물에 9분 삶고 면수 한 국자를 남긴다.
    얇게 저민 칠면조에 소금, 후추를 뿌려 기름에 면마다 3분, 74°C가 되게 굽는다.
    레몬즙, 케이퍼, 면수, 버터를 넣고 1분 졸여 오르조에 올린다.
  zh: |
    柠檬酸豆火鸡排配米粒面
    米粒面用盐水煮9分钟，留一勺面汤。
    火鸡胸片薄，撒盐和胡椒，用油每面煎3分钟至74°C。
    加柠檬汁、酸豆、面汤和黄油，晃锅1分钟，盛在面上。
saltimbocca:
  category: skillet
  cuisine: italian
  slots: [dinner]
  moods: [quick, light, adventurous]
  servings: 2
  minutes: 20
  colour: brown
  ingredients: [veal 280 g, cured_ham 4 slice, sage 2 sprig, white_wine 80 ml, spinach 250 g, olive_oil 2 tbsp, black_pepper]
  en: |
    Veal saltimbocca with spinach
    Pound the veal thin, pepper it, and pin the ham and sage leaves on top with toothpicks.
    Fry in the oil over medium-high heat for 2 minutes a side, to 63°C, and rest for 3 minutes.
    Boil the wine in the pan for 1 minute and pour it over the meat, then wilt the spinach in the pan to serve alongside.
  fr: |
    Saltimbocca de veau aux épinards
    Aplatissez le veau, poivrez et fixez dessus le jambon et la sauge avec des piques.
    Saisissez dans l’huile 2 minutes par face, jusqu’à 63°C, et laissez reposer 3 minutes.
    Déglacez au vin 1 minute, nappez la viande, puis faites tomber les épinards dans la poêle.
  es: |
    Saltimbocca de ternera con espinacas
    Aplana la ternera, ponle pimienta y sujeta encima el jamón y la salvia con palillos.
    Dórala en el aceite 2 minutos por lado, hasta 63°C, y deja reposar 3 minutos.
    Hierve el vino 1 minuto en la sartén, riega la carne y saltea ahí las espinacas.
  ja: |
    仔牛のサルティンボッカ
    仔牛肉をたたいて薄くし、こしょうをふって生ハムとセージをようじで留める。
    油で片面2分ずつ63°Cまで焼き、取り出して3分休ませる。
    ワインを1分煮詰めて肉にかけ、同じフライパンでほうれん草を炒めて添える。
  ko: |
    송아지 살팀보카
    송아지 고기를 얇게 두드려 후추를 뿌리고 생햄과 세이지를 꼬치로 고정한다.
    기름에 면마다 2분, 63°C가 되게 굽고 꺼내 3분 둔다.
    와인을 팬에 1분 끓여 고기에 붓고, 그 팬에 시금치를 볶아 곁들인다.
  zh: |
    火腿鼠尾草煎小牛肉
    小牛肉拍薄撒胡椒，用牙签固定上火腿和鼠尾草。
    用油每面煎2分钟至63°C，取出静置3分钟。
    锅中倒酒煮1分钟淋在肉上，再用原锅炒软菠菜作配菜。
acqua-pazza:
  category: skillet
  cuisine: italian
  slots: [dinner]
  moods: [quick, light, adventurous]
  servings: 2
  minutes: 20
  colour: red
  ingredients: [white_fish 320 g, cherry_tomato 250 g, garlic 2 clove, bread 4 slice, water 150 ml, olive_oil 2 tbsp, salt]
  en: |
    Fish in acqua pazza (tomato broth)
    Fry the sliced garlic in the oil for 1 minute, add the halved tomatoes, water and salt, and boil for 7 minutes.
    Lay in the salted fish, cover and simmer for 6 minutes, until opaque and flaking (63°C).
    Toast the bread and serve it to soak up the broth.
  fr: |
    Poisson à l’acqua pazza
    Faites revenir l’ail émincé 1 minute dans l’huile, ajoutez tomates coupées, eau et sel et faites bouillir 7 minutes.
    Déposez le poisson salé, couvrez et pochez 6 minutes, jusqu’à ce qu’il s’effeuille (63°C).
    Servez avec le pain grillé pour saucer.
  es: |
    Pescado al acqua pazza
    Sofríe el ajo laminado 1 minuto en el aceite, añade los tomates partidos, el agua y sal y hierve 7 minutos.
    Pon el pescado con sal, tapa y cuece 6 minutos, hasta que esté opaco (63°C).
    Sirve con el pan tostado para mojar.
  ja: |
    白身魚のアクアパッツァ
    薄切りのにんにくを油で1分炒め、半分に切ったトマト、水、塩を加えて7分煮立てる。
    塩をふった魚を入れ、ふたをして身がほぐれる（63°C）まで6分煮る。
    焼いたパンを添える。
  ko: |
    아쿠아 파차
    편 썬 마늘을 기름에 1분 볶고 반 가른 토마토, 물, 소금을 넣어 7분 끓인다.
    소금 뿌린 생선을 넣고 덮어 살이 갈라질 때(63°C)까지 6분 익힌다.
    구운 빵을 곁들여 국물에 찍어 먹는다.
  zh: |
    意式番茄水煮鱼
    蒜片用油炒1分钟，加对半切的小番茄、水和盐，煮7分钟。
    放入撒了盐的鱼，加盖煮6分钟至鱼肉变白易散（63°C）。
    配烤面包蘸汤。
polenta-with-mushrooms:
  category: skillet
  cuisine: italian
  slots: [dinner]
  moods: [comforting, adventurous]
  servings: 2
  minutes: 35
  colour: golden
  ingredients: [cornmeal 120 g, mushroom 350 g, cheese 60 g, garlic 2 clove, water 700 ml, olive_oil 2 tbsp, salt, black_pepper]
  en: |
    Soft polenta with garlic mushrooms
    Whisk the cornmeal into the boiling salted water and cook over low heat for 25 minutes, stirring often.
    Brown the sliced mushrooms in the oil over high heat for 8 minutes, add the chopped garlic for 1 minute, and season.
    Beat the grated cheese into the polenta and spoon the mushrooms over.
  fr: |
    Polenta crémeuse aux champignons
    Versez la semoule de maïs en pluie dans l’eau bouillante salée et cuisez 25 minutes à feu doux en remuant.
    Dorez les champignons émincés 8 minutes dans l’huile, ajoutez l’ail haché 1 minute et assaisonnez.
    Incorporez le fromage râpé à la polenta et couvrez de champignons.
  es: |
    Polenta cremosa con setas
    Echa la harina de maíz en lluvia al agua hirviendo con sal y cuece 25 minutos a fuego bajo, removiendo.
    Dora las setas laminadas 8 minutos en el aceite, añade el ajo picado 1 minuto y salpimienta.
    Mezcla el queso rallado con la polenta y pon las setas encima.
  ja: |
    きのこソテーのせポレンタ
    塩を加えた熱湯にコーンミールをふり入れ、混ぜながら弱火で25分煮る。
    切ったきのこを油で強火で8分焼き、刻んだにんにくと1分炒めて塩こしょうする。
    ポレンタにおろしたチーズを混ぜ、きのこをのせる。
  ko: |
    버섯을 올린 폴렌타
    끓는 소금물에 옥수숫가루를 풀고 자주 저으며 약불로 25분 익힌다.
    썬 버섯을 기름에 센 불로 8분 볶고 다진 마늘을 넣어 1분 볶은 뒤 소금, 후추로 간한다.
    폴렌타에 간 치즈를 섞고 버섯을 올린다.
  zh: |
    蒜香蘑菇配玉米糊
    玉米面搅入沸盐水中，小火煮25分钟，勤搅动。
    蘑菇片用油大火煎8分钟，加蒜末炒1分钟，放盐和胡椒。
    玉米糊拌入奶酪碎，铺上蘑菇。
beef-lasagna:
  category: bake
  cuisine: italian
  slots: [dinner]
  moods: [comforting]
  servings: 4
  minutes: 80
  colour: red
  loved: true
  ingredients: [ground_beef 400 g, lasagna_sheets 220 g, pasta_sauce 700 g, ricotta 250 g, mozzarella 180 g, water 150 ml, salt, black_pepper]
  en: |
    Beef lasagna
    Brown the seasoned beef over high heat for 7 minutes, to 71°C, add the pasta sauce and water, and simmer for 5 minutes.
    Layer the sauce, lasagna sheets and ricotta in a dish, ending with sauce and the mozzarella.
    Bake at 190°C for 30 minutes under foil and 15 minutes uncovered. Rest for 10 minutes.
  fr: |
    Lasagnes au bœuf
    Dorez le bœuf assaisonné 7 minutes à feu vif, jusqu’à 71°C, ajoutez sauce et eau et laissez mijoter 5 minutes.
    Alternez sauce, feuilles de lasagne et ricotta dans un plat ; finissez par la sauce et la mozzarella.
    Cuisez à 190°C, 30 minutes sous aluminium puis 15 minutes à découvert. Laissez reposer 10 minutes.
  es: |
    Lasaña de carne
    Dora la carne salpimentada 7 minutos, hasta 71°C, añade la salsa y el agua y cuece 5 minutos.
    Alterna salsa, placas y ricota en una fuente y termina con salsa y mozzarella.
    Hornea a 190°C, 30 minutos con aluminio y 15 minutos sin él. Deja reposar 10 minutos.
  ja: |
    ラザニア
    ひき肉に塩こしょうして強火で7分、71°Cまで炒め、ソースと水を加えて5分煮る。
    耐熱皿にソース、ラザニア、リコッタを順に重ね、最後はソースとモッツァレラにする。
    190°Cでホイルをかけて30分、外して15分焼き、10分おく。
  ko: |
    소고기 라자냐
    소고기에 소금, 후추를 뿌려 센 불로 7분, 71°C가 되게 볶고 소스와 물을 넣어 5분 끓인다.
    그릇에 소스, 라자냐 면, 리코타를 켜켜이 담고 소스와 모차렐라로 덮는다.
    190°C에서 포일을 덮어 30분, 벗겨 15분 굽고 10분 둔다.
  zh: |
    牛肉千层面
    牛肉末加盐和胡椒，大火炒7分钟至71°C，加意面酱和水煮5分钟。
    烤盘中交替铺肉酱、面皮和里科塔，顶层铺肉酱和马苏里拉。
    以190°C盖锡纸烤30分钟，揭开再烤15分钟，静置10分钟。
salami-tortilla-pizza:
  category: pizza
  cuisine: american
  slots: [lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 18
  colour: red
  ingredients: [flour_tortilla 2 piece, salami 60 g, cheese 100 g, pasta_sauce 100 g]
  en: |
    Tortilla pizza with salami
    Crisp the tortillas on a tray at 220°C for 3 minutes.
    Turn them over, spread thinly with the pasta sauce and add the grated cheese and sliced salami.
    Bake for 6 minutes, until bubbling and brown at the edges.
  fr: |
    Pizza-tortilla au salami
    Passez les tortillas 3 minutes au four à 220°C.
    Retournez-les, étalez la sauce et ajoutez le fromage râpé et le salami.
    Enfournez 6 minutes, jusqu’à ce que les bords dorent.
  es: |
    Pizza de salami en tortilla de trigo
    Tuesta las tortillas 3 minutos en el horno a 220°C.
    Dales la vuelta, extiende la salsa y añade el queso rallado y el salami.
    Hornea 6 minutos, hasta que se doren los bordes.
  ja: |
    サラミのトルティーヤピザ
    トルティーヤを220°Cで3分焼く。
    裏返してソースを薄く塗り、チーズとサラミをのせる。
    縁が色づくまで6分焼く。
  ko: |
    살라미 토르티야 피자
    토르티야를 220°C에서 3분 굽는다.
    뒤집어 소스를 얇게 바르고 치즈와 살라미를 올린다.
    가장자리가 노릇해지게 6분 굽는다.
  zh: |
    萨拉米薄饼披萨
    薄饼以220°C烤3分钟。
    翻面，薄薄抹上意面酱，放奶酪丝和萨拉米片。
    再烤6分钟至边缘金黄。
pappa-al-pomodoro:
  category: soup
  cuisine: italian
  slots: [lunch, dinner]
  moods: [comforting, adventurous]
  servings: 2
  minutes: 30
  colour: red
  ingredients: [tomato 5 piece, bread 5 slice, garlic 2 clove, basil 3 sprig optional, water 350 ml, olive_oil 3 tbsp, salt]
  en: |
    Pappa al pomodoro (tomato and bread soup)
    Fry the sliced garlic in the oil for 1 minute, grate in the tomatoes, add salt and simmer for 12 minutes.
    Add the water and the torn bread, stale if you have it.
    Stir over low heat for 10 minutes, until thick and soft, and tear in the basil.
  fr: |
    Pappa al pomodoro (soupe de pain à la tomate)
    Faites revenir l’ail émincé 1 minute dans l’huile, ajoutez les tomates râpées, salez et cuisez 12 minutes.
    Ajoutez l’eau et le pain en morceaux, rassis de préférence.
    Remuez 10 minutes à feu doux, jusqu’à ce que la soupe soit épaisse, et ajoutez le basilic.
  es: |
    Pappa al pomodoro (sopa toscana de pan y tomate)
    Sofríe el ajo laminado 1 minuto en el aceite, añade el tomate rallado y sal y cuece 12 minutos.
    Agrega el agua y el pan troceado, mejor si está duro.
    Remueve 10 minutos a fuego bajo, hasta que espese, y añade la albahaca.
  ja: |
    パッパ・アル・ポモドーロ（トマトのパンがゆ）
    薄切りのにんにくを油で1分炒め、すりおろしたトマトと塩を加えて12分煮る。
    水とちぎったパンを加える。
    弱火で混ぜながら10分煮て、バジルをちぎり入れる。
  ko: |
    파파 알 포모도로 (토마토 빵 수프)
    편 썬 마늘을 기름에 1분 볶고 간 토마토와 소금을 넣어 12분 끓인다.
    물과 뜯은 빵을 넣는다.
    약불에서 10분 걸쭉하게 젓고 바질을 뜯어 넣는다.
  zh: |
    托斯卡纳番茄面包汤
    蒜片用油炒1分钟，加番茄泥和盐煮12分钟。
    加水和撕碎的面包。
    小火搅煮10分钟至浓稠，撕入罗勒。
steak-tagliata:
  category: salad
  cuisine: italian
  slots: [lunch, dinner]
  moods: [quick]
  servings: 2
  minutes: 18
  colour: brown
  ingredients: [beef_steak 350 g, arugula 80 g, cherry_tomato 200 g, parmesan 30 g, olive_oil 2 tbsp, salt, black_pepper]
  en: |
    Steak tagliata with arugula
    Season the steak and sear in half the oil over high heat for 4 minutes a side, to 63°C. Rest for 5 minutes.
    Toss the arugula and halved tomatoes with the remaining oil and salt.
    Slice the steak thinly, lay it on top with its juices and shave the parmesan over.
  fr: |
    Tagliata de bœuf à la roquette
    Saisissez le steak assaisonné dans la moitié de l’huile, 4 minutes par face, jusqu’à 63°C. Laissez reposer 5 minutes.
    Assaisonnez roquette et tomates coupées du reste d’huile et de sel.
    Ajoutez la viande émincée, son jus et des copeaux de parmesan.
  es: |
    Tagliata de ternera con rúcula
    Marca el filete salpimentado en la mitad del aceite, 4 minutos por lado, hasta 63°C. Deja reposar 5 minutos.
    Aliña la rúcula y los tomates partidos con el resto del aceite y sal.
    Pon encima la carne en láminas, su jugo y lascas de parmesano.
  ja: |
    牛肉のタリアータ
    牛肉に塩こしょうし、油の半量で強火で片面4分ずつ63°Cまで焼き、5分休ませる。
    ルッコラと半分に切ったトマトを残りの油と塩であえる。
    薄く切った肉を肉汁ごとのせ、パルメザンを削る。
  ko: |
    소고기 탈리아타
    고기에 소금, 후추를 뿌려 기름 절반에 센 불로 면마다 4분, 63°C가 되게 굽고 5분 둔다.
    루콜라와 반 가른 토마토를 남은 기름과 소금에 버무린다.
    얇게 썬 고기를 육즙째 올리고 파르메산을 저며 얹는다.
  zh: |
    意式芝麻菜牛排片
    牛排撒盐和胡椒，用一半油大火每面煎4分钟至63°C，静置5分钟。
    芝麻菜和对半切的小番茄拌余油和盐。
    牛排切薄片，连汁铺上，刨上帕玛森。
pear-and-blue-cheese-pizza:
  category: pizza
  cuisine: italian
  slots: [lunch, dinner]
  moods: [adventurous]
  servings: 2
  minutes: 30
  colour: golden
  ingredients: [pizza_dough 300 g, pear 1 piece, blue_cheese 110 g, nuts 30 g optional, olive_oil 1 tbsp, black_pepper]
  en: |
    Pear and blue cheese pizza
    Heat the oven to 250°C with a tray inside, and stretch the dough thinly on baking paper.
    Brush with the oil, cover with the cored, thinly sliced pear and crumble on the blue cheese.
    Bake on the hot tray for 10 minutes, until the crust is brown, and finish with the chopped nuts and pepper.
  fr: |
    Pizza à la poire et au bleu
    Chauffez le four à 250°C avec une plaque et étirez finement la pâte sur du papier cuisson.
    Huilez, couvrez de fines lamelles de poire et émiettez le bleu.
    Faites dorer 10 minutes sur la plaque chaude, puis parsemez de fruits à coque concassés et poivrez.
  es: |
    Pizza de pera y queso azul
    Calienta el horno a 250°C con la bandeja dentro y estira la masa fina sobre papel de horno.
    Pinta con el aceite, cubre con la pera en láminas y desmenuza el queso azul.
    Hornea 10 minutos en la bandeja caliente, hasta que se dore, y termina con los frutos secos picados y pimienta.
  ja: |
    洋梨とブルーチーズのピザ
    天板ごとオーブンを250°Cに熱し、生地をオーブンシートの上で薄くのばす。
    油を塗り、芯を除いて薄く切った洋梨を並べ、ブルーチーズを崩してのせる。
    熱い天板で10分こんがり焼き、刻んだナッツとこしょうを散らす。
  ko: |
    서양배 블루치즈 피자
    팬을 넣은 채 오븐을 250°C로 예열하고 반죽을 종이 포일 위에 얇게 편다.
    기름을 바르고 씨를 빼 얇게 썬 배와 부순 블루치즈를 올린다.
    뜨거운 팬에서 10분 노릇하게 굽고 다진 견과와 후추를 뿌린다.
  zh: |
    西洋梨蓝纹奶酪披萨
    烤箱连烤盘预热至250°C，面团在烘焙纸上抻薄。
    刷油，铺上去核切薄片的梨，撒蓝纹奶酪碎。
    放在热烤盘上烤10分钟至饼边金黄，撒坚果碎和胡椒。
