chicken-potato-and-carrot-traybake:
  category: roast
  cuisine: international
  slots: [dinner]
  moods: [comforting]
  servings: 2
  minutes: 50
  colour: golden
  loved: true
  ingredients: [chicken_thigh 400 g, potato 3 piece, carrot 3 piece, olive_oil 2 tbsp, salt, black_pepper]
  en: |
    Chicken, potato and carrot traybake
    Heat the oven to 210°C and cut the potatoes and carrots into 3 cm chunks.
    Toss them on a tray with the chicken, oil, salt and pepper, leaving the chicken on top.
    Roast for 40 minutes, turning the vegetables once, until golden and the chicken reaches 74°C.
  fr: |
    Poulet au four, pommes de terre et carottes
    Chauffez le four à 210°C et coupez pommes de terre et carottes en morceaux de 3 cm.
    Mêlez-les sur une plaque avec l’huile, sel, poivre et le poulet, posé dessus.
    Rôtissez 40 minutes en retournant les légumes, jusqu’à 74°C au cœur du poulet.
  es: |
    Pollo al horno con patatas y zanahorias
    Calienta el horno a 210°C y corta patatas y zanahorias en trozos de 3 cm.
    Mézclalas en una bandeja con el aceite, sal, pimienta y el pollo, que debe quedar encima.
    Asa 40 minutos, volteando las verduras, hasta que el pollo alcance 74°C.
  ja: |
    鶏肉とじゃがいも、にんじんのオーブン焼き
    オーブンを210°Cに熱し、じゃがいもとにんじんを3cm大に切る。
    鶏肉とともに油と塩こしょうをからめ、鶏肉を上にして天板に広げる。
    途中で野菜を返し、鶏肉の中心が74°Cになるまで40分焼く。
  ko: |
    닭고기 감자 당근 오븐구이
    오븐을 210°C로 예열하고 감자와 당근을 3cm로 썬다.
    닭고기와 함께 기름, 소금, 후추에 버무려 닭이 위로 오게 팬에 편다.
    채소를 한 번 뒤집으며 닭 속이 74°C가 되도록 40분 굽는다.
  zh: |
    土豆胡萝卜烤鸡腿
    烤箱预热至210°C，土豆和胡萝卜切成3厘米的块。
    与鸡腿一起拌上油、盐和胡椒，铺入烤盘，鸡腿放在上面。
    烤40分钟，中途翻动蔬菜，至鸡肉中心达74°C。
sausage-pepper-and-onion-traybake:
  category: roast
  cuisine: american
  slots: [dinner]
  moods: [comforting]
  servings: 2
  minutes: 40
  colour: red
  ingredients: [sausage 4 piece, bell_pepper 2 piece, onion 1 piece, bread 4 slice optional, olive_oil 1 tbsp, salt]
  en: |
    Sheet-pan sausages with peppers and onion
    Heat the oven to 210°C. Cut the peppers and onion into thick strips and toss on a tray with the oil and salt.
    Add the sausages and roast for 30 minutes, turning once, until browned and 74°C inside.
    Pile onto the bread with the juices from the tray.
  fr: |
    Saucisses rôties aux poivrons et à l’oignon
    Chauffez le four à 210°C. Étalez poivrons et oignon en lanières sur une plaque avec l’huile et du sel.
    Ajoutez les saucisses et rôtissez 30 minutes en les retournant, jusqu’à 74°C à cœur.
    Servez sur le pain, arrosé du jus.
  es: |
    Salchichas al horno con pimientos y cebolla
    Calienta el horno a 210°C. Pon pimientos y cebolla en tiras en una bandeja con el aceite y sal.
    Añade las salchichas y asa 30 minutos, dándoles la vuelta, hasta 74°C en el centro.
    Sirve sobre el pan con el jugo.
  ja: |
    ソーセージとパプリカのオーブン焼き
    オーブンを210°Cに熱する。太めに切ったパプリカと玉ねぎに油と塩をからめ、天板に広げる。
    ソーセージをのせ、途中で返して中心が74°Cになるまで30分焼く。
    焼き汁ごとパンにのせる。
  ko: |
    소시지 파프리카 오븐구이
    오븐을 210°C로 예열한다. 파프리카와 양파를 굵게 썰어 기름, 소금에 버무려 팬에 편다.
    소시지를 올리고 한 번 뒤집으며 속이 74°C가 되도록 30분 굽는다.
    육즙과 함께 빵에 올린다.
  zh: |
    彩椒洋葱烤香肠
    烤箱预热至210°C。彩椒和洋葱切粗条，拌油和盐铺入烤盘。
    放上香肠烤30分钟，中途翻面，至中心达74°C。
    连同汤汁盛在面包上。
salmon-broccoli-and-potato-traybake:
  category: roast
  cuisine: international
  slots: [dinner]
  moods: [comforting]
  servings: 2
  minutes: 40
  colour: pink
  loved: true
  ingredients: [salmon 280 g, potato 2 piece, broccoli 250 g, lemon 0.5 piece optional, olive_oil 2 tbsp, salt, black_pepper]
  en: |
    Salmon, broccoli and potato traybake
    Dice the potatoes, toss with half the oil and some salt, and roast at 210°C for 20 minutes.
    Add the salmon and small broccoli florets, coated in the remaining oil and seasoned.
    Roast for 13 minutes more, until the fish flakes (63°C), and squeeze the lemon over.
  fr: |
    Saumon au four, brocoli et pommes de terre
    Rôtissez les pommes de terre en dés 20 minutes à 210°C avec la moitié de l’huile et du sel.
    Ajoutez le saumon et le brocoli en fleurettes, huilés et assaisonnés.
    Poursuivez 13 minutes, jusqu’à ce que le poisson s’effeuille (63°C), et citronnez.
  es: |
    Salmón al horno con brócoli y patatas
    Asa las patatas en dados 20 minutos a 210°C con la mitad del aceite y sal.
    Añade el salmón y el brócoli en ramitos, salpimentados y con el resto del aceite.
    Hornea 13 minutos más, hasta que el pescado se separe en lascas (63°C), y riega con limón.
  ja: |
    鮭とブロッコリー、じゃがいものオーブン焼き
    角切りのじゃがいもに油の半量と塩をからめ、210°Cで20分焼く。
    鮭と小房のブロッコリーに残りの油と塩こしょうをからめて加える。
    身がほぐれる（63°C）までさらに13分焼き、レモンを搾る。
  ko: |
    연어 브로콜리 감자 오븐구이
    깍둑 썬 감자를 기름 절반과 소금에 버무려 210°C에서 20분 굽는다.
    연어와 잘게 나눈 브로콜리에 남은 기름, 소금, 후추를 발라 올린다.
    살이 결대로 갈라질 때(63°C)까지 13분 더 굽고 레몬을 짠다.
  zh: |
    西兰花土豆烤三文鱼
    土豆切丁，拌一半油和盐，以210°C烤20分钟。
    三文鱼和小朵西兰花抹上余油、盐和胡椒，放入烤盘。
    再烤13分钟至鱼肉易散开（63°C），挤上柠檬汁。
pork-chops-with-apples-and-parsnips:
  category: roast
  cuisine: british
  slots: [dinner]
  moods: [comforting]
  servings: 2
  minutes: 45
  colour: golden
  ingredients: [pork_chop 360 g, apple 2 piece, parsnip 2 piece, sage 2 sprig optional, olive_oil 2 tbsp, salt, black_pepper]
  en: |
    Pork chops with apples and parsnips
    Cut the parsnips into batons, toss with most of the oil and roast at 210°C for 20 minutes.
    Season the chops and sear them in the remaining oil over high heat for 2 minutes a side.
    Add them to the tray with the apples in wedges and the sage. Roast for 12 minutes, to 63°C, and rest for 3 minutes.
  fr: |
    Côtes de porc aux pommes et aux panais
    Rôtissez les panais en bâtonnets 20 minutes à 210°C avec presque toute l’huile.
    Assaisonnez les côtes et saisissez-les 2 minutes par face dans le reste d’huile.
    Ajoutez-les sur la plaque avec les pommes en quartiers et la sauge. Cuisez 12 minutes, jusqu’à 63°C, puis laissez reposer 3 minutes.
  es: |
    Chuletas de cerdo con manzana y chirivía
    Asa las chirivías en bastones 20 minutos a 210°C con casi todo el aceite.
    Salpimienta las chuletas y márcalas 2 minutos por lado en el aceite restante.
    Pásalas a la bandeja con las manzanas en gajos y la salvia. Asa 12 minutos, hasta 63°C, y deja reposar 3 minutos.
  ja: |
    豚肉とりんご、パースニップのロースト
    棒状に切ったパースニップに油の大半をからめ、210°Cで20分焼く。
    豚肉に塩こしょうし、残りの油で強火で片面2分ずつ焼く。
    くし形のりんご、セージと天板に加え、63°Cになるまで12分焼いて3分休ませる。
  ko: |
    사과와 파스닙을 곁들인 폭찹
    막대 모양으로 썬 파스닙을 기름 대부분에 버무려 210°C에서 20분 굽는다.
    돼지고기에 소금, 후추를 뿌려 남은 기름에 센 불로 면마다 2분 지진다.
    웨지로 썬 사과, 세이지와 함께 팬에 올려 63°C가 되게 12분 굽고 3분 둔다.
  zh: |
    苹果欧防风烤猪排
    欧防风切条，拌上大部分油，以210°C烤20分钟。
    猪排撒盐和胡椒，用余油大火每面煎2分钟。
    与苹果块、鼠尾草一同放入烤盘，烤12分钟至63°C，静置3分钟。
cauliflower-and-chickpea-traybake:
  category: roast
  cuisine: international
  slots: [lunch, dinner]
  moods: [light]
  servings: 2
  minutes: 40
  colour: orange
  ingredients: [cauliflower 0.5 piece, chickpeas 240 g, sweet_potato 1 piece, cumin 2 tsp, olive_oil 2 tbsp, salt]
  en: |
    Cauliflower, sweet potato and chickpea traybake
    Heat the oven to 220°C. Break up the cauliflower, dice the sweet potato and pat the chickpeas dry.
    Toss them with the oil, cumin and salt and spread in one layer.
    Roast for 30 minutes, stirring once, until the vegetables are tender and the chickpeas crisp.
  fr: |
    Chou-fleur, patate douce et pois chiches rôtis
    Chauffez le four à 220°C. Détaillez le chou-fleur, coupez la patate douce en dés et séchez les pois chiches.
    Mêlez-les à l’huile, au cumin et au sel et étalez sur une plaque.
    Rôtissez 30 minutes en remuant une fois, jusqu’à ce que les légumes soient tendres.
  es: |
    Coliflor, boniato y garbanzos asados
    Calienta el horno a 220°C. Trocea la coliflor, corta el boniato en dados y seca los garbanzos.
    Mézclalos con el aceite, el comino y sal y extiéndelos en una bandeja.
    Asa 30 minutos, removiendo una vez, hasta que las verduras estén tiernas.
  ja: |
    カリフラワーとひよこ豆のクミンロースト
    オーブンを220°Cに熱する。カリフラワーは小房に、さつまいもは角切りにし、豆の水気をふく。
    油、クミン、塩をからめ、天板に重ならないよう広げる。
    途中で混ぜ、野菜がやわらかくなるまで30分焼く。
  ko: |
    콜리플라워 고구마 병아리콩 구이
    오븐을 220°C로 예열한다. 콜리플라워와 고구마를 한입 크기로 썰고 콩의 물기를 닦는다.
    기름, 쿠민, 소금에 버무려 겹치지 않게 편다.
    한 번 뒤섞으며 채소가 부드러워질 때까지 30분 굽는다.
  zh: |
    孜然烤花菜红薯鹰嘴豆
    烤箱预热至220°C。花菜掰小朵，红薯切丁，鹰嘴豆擦干。
    拌上油、孜然和盐，平铺在烤盘中。
    烤30分钟，中途翻动，至蔬菜变软、豆子酥脆。
halloumi-and-vegetable-traybake:
  category: roast
  cuisine: international
  slots: [lunch, dinner]
  moods: [light]
  servings: 2
  minutes: 40
  colour: golden
  ingredients: [halloumi 200 g, zucchini 1 piece, bell_pepper 2 piece, red_onion 1 piece, olive_oil 1 tbsp, black_pepper]
  en: |
    Halloumi and vegetable traybake
    Cut the zucchini, peppers and onion into chunks and toss with the oil and black pepper.
    Roast at 220°C for 18 minutes, then stir.
    Lay the sliced halloumi on top and roast for 12 minutes, until its edges brown.
  fr: |
    Halloumi et légumes rôtis
    Coupez courgette, poivrons et oignon en morceaux, huilez et poivrez.
    Rôtissez 18 minutes à 220°C, puis remuez.
    Couvrez de tranches de halloumi et faites dorer encore 12 minutes.
  es: |
    Halloumi con verduras asadas
    Trocea el calabacín, los pimientos y la cebolla y mézclalos con el aceite y pimienta.
    Asa 18 minutos a 220°C y remueve.
    Pon encima el halloumi en lonchas y hornea 12 minutos, hasta que se dore.
  ja: |
    ハルーミと夏野菜のオーブン焼き
    ズッキーニ、パプリカ、玉ねぎを大きめに切り、油とこしょうをからめる。
    220°Cで18分焼いて混ぜる。
    薄く切ったハルーミをのせ、縁が色づくまで12分焼く。
  ko: |
    할루미 채소 오븐구이
    주키니, 파프리카, 양파를 큼직하게 썰어 기름과 후추에 버무린다.
    220°C에서 18분 굽고 뒤섞는다.
    썬 할루미를 올려 가장자리가 노릇해지게 12분 굽는다.
  zh: |
    哈罗米奶酪烤时蔬
    西葫芦、彩椒和洋葱切块，拌上油和黑胡椒。
    以220°C烤18分钟后翻动。
    铺上哈罗米奶酪片，再烤12分钟至边缘金黄。
baked-fish-with-tomatoes-and-potatoes:
  category: roast
  cuisine: international
  slots: [dinner]
  moods: [light]
  servings: 2
  minutes: 45
  colour: red
  ingredients: [white_fish 320 g, potato 2 piece, tomato 3 piece, olive_oil 2 tbsp, salt, black_pepper]
  en: |
    Baked fish with tomatoes and potatoes
    Slice the potatoes thinly, coat with half the oil, salt them and bake at 200°C for 25 minutes.
    Lay the seasoned fish on top, cover with sliced tomatoes and drizzle with the remaining oil.
    Bake for 14 minutes, until the fish is opaque and flakes (63°C).
  fr: |
    Poisson au four, tomates et pommes de terre
    Émincez les pommes de terre, salez, mêlez à la moitié de l’huile et cuisez 25 minutes à 200°C.
    Posez dessus le poisson assaisonné, les tomates en rondelles et le reste d’huile.
    Enfournez 14 minutes, jusqu’à ce que le poisson soit opaque et s’effeuille (63°C).
  es: |
    Pescado al horno con tomate y patatas
    Corta las patatas finas, sálalas, úntalas con la mitad del aceite y hornea 25 minutos a 200°C.
    Pon encima el pescado salpimentado, el tomate en rodajas y el resto del aceite.
    Hornea 14 minutos, hasta que esté opaco y se separe en lascas (63°C).
  ja: |
    白身魚とトマト、じゃがいもの重ね焼き
    薄切りのじゃがいもに油の半量と塩をからめ、200°Cで25分焼く。
    塩こしょうした魚と輪切りのトマトを重ね、残りの油をかける。
    身が白くなりほぐれる（63°C）まで14分焼く。
  ko: |
    흰살생선 토마토 감자 구이
    얇게 썬 감자에 기름 절반과 소금을 묻혀 200°C에서 25분 굽는다.
    소금, 후추로 간한 생선과 썬 토마토를 올리고 남은 기름을 뿌린다.
    살이 불투명해지고 갈라질 때(63°C)까지 14분 굽는다.
  zh: |
    番茄土豆烤鱼
    土豆切薄片，拌一半油和盐，以200°C烤25分钟。
    放上撒了盐和胡椒的鱼，盖上番茄片，淋余油。
    烤14分钟至鱼肉变白易散（63°C）。
honey-mustard-drumsticks:
  category: roast
  cuisine: american
  slots: [dinner]
  moods: [comforting]
  servings: 2
  minutes: 50
  colour: golden
  ingredients: [chicken_drumstick 500 g, sweet_potato 2 piece, honey 2 tbsp, mustard 2 tbsp, cooking_oil 1 tbsp, salt]
  en: |
    Honey mustard drumsticks with sweet potatoes
    Cut the sweet potatoes into wedges and toss on a tray with the drumsticks, oil and salt.
    Roast at 200°C for 25 minutes.
    Brush the chicken with the honey mixed with the mustard and roast for 18 minutes, until sticky and 74°C by the bone.
  fr: |
    Pilons miel-moutarde et patates douces
    Coupez les patates douces en quartiers et mêlez-les sur une plaque aux pilons, à l’huile et au sel.
    Rôtissez 25 minutes à 200°C.
    Badigeonnez le poulet de miel mêlé à la moutarde et poursuivez 18 minutes, jusqu’à 74°C près de l’os.
  es: |
    Jamoncitos de pollo con miel, mostaza y boniato
    Corta los boniatos en gajos y mézclalos en una bandeja con el pollo, el aceite y sal.
    Asa 25 minutos a 200°C.
    Pinta el pollo con la miel mezclada con la mostaza y asa 18 minutos, hasta 74°C junto al hueso.
  ja: |
    骨付き鶏とさつまいものハニーマスタード焼き
    くし形に切ったさつまいもと鶏肉に油と塩をからめ、天板に並べる。
    200°Cで25分焼く。
    はちみつとマスタードを混ぜて鶏肉に塗り、骨のきわが74°Cになるまで18分焼く。
  ko: |
    허니 머스터드 닭다리와 고구마 구이
    웨지로 썬 고구마와 닭다리를 기름, 소금에 버무려 팬에 편다.
    200°C에서 25분 굽는다.
    꿀과 머스터드를 섞어 닭에 바르고 뼈 근처가 74°C가 되게 18분 굽는다.
  zh: |
    蜂蜜芥末烤鸡腿配红薯
    红薯切角，与鸡腿一起拌油和盐，铺入烤盘。
    以200°C烤25分钟。
    蜂蜜和芥末酱调匀刷在鸡腿上，再烤18分钟至近骨处达74°C。
maple-tofu-with-brussels-sprouts:
  category: roast
  cuisine: american
  slots: [dinner]
  moods: [light, adventurous]
  servings: 2
  minutes: 40
  colour: brown
  ingredients: [tofu 400 g, brussels_sprouts 350 g, maple_syrup 2 tbsp, soy_sauce 2 tbsp, cooking_oil 2 tbsp]
  en: |
    Maple-roasted tofu with Brussels sprouts
    Press the tofu dry and tear it into chunks. Halve the sprouts and toss both with the oil.
    Roast at 220°C for 25 minutes, until crisp at the edges.
    Toss with the maple syrup and soy sauce and roast for 5 minutes more, until glazed.
  fr: |
    Tofu et choux de Bruxelles rôtis à l’érable
    Pressez le tofu et cassez-le en morceaux. Coupez les choux en deux et huilez le tout.
    Rôtissez 25 minutes à 220°C, jusqu’à ce que les bords croustillent.
    Enrobez de sirop d’érable et de sauce soja et laissez laquer 5 minutes au four.
  es: |
    Tofu y coles de Bruselas asados con arce
    Prensa el tofu y trocéalo. Parte las coles por la mitad y mezcla todo con el aceite.
    Asa 25 minutos a 220°C, hasta que los bordes crujan.
    Baña con el sirope de arce y la salsa de soja y hornea 5 minutos más.
  ja: |
    豆腐と芽キャベツのメープルしょうゆ焼き
    豆腐は水きりしてちぎり、半分に切った芽キャベツと油をからめる。
    220°Cで25分、縁がカリッとするまで焼く。
    メープルシロップとしょうゆをからめ、さらに5分焼く。
  ko: |
    메이플 간장 두부와 방울양배추 구이
    두부는 물기를 눌러 빼서 뜯고, 반 가른 방울양배추와 기름에 버무린다.
    220°C에서 가장자리가 바삭해지게 25분 굽는다.
    메이플 시럽과 간장을 버무려 5분 더 굽는다.
  zh: |
    枫糖烤豆腐抱子甘蓝
    豆腐压干掰块，抱子甘蓝对半切，一起拌油。
    以220°C烤25分钟至边缘焦脆。
    拌入枫糖浆和酱油，再烤5分钟至挂汁。
sunday-roast-chicken:
  category: roast
  cuisine: british
  slots: [dinner]
  moods: [comforting]
  servings: 4
  minutes: 100
  colour: golden
  loved: true
  ingredients: [whole_chicken 1300 g, potato 5 piece, lemon 1 piece, thyme 4 sprig optional, olive_oil 1 tbsp, salt, black_pepper]
  en: |
    Roast chicken with potatoes
    Heat the oven to 200°C. Dry the chicken, season it well and put the halved lemon and thyme inside.
    Set it in a roasting tin among the potatoes, quartered, oiled and salted.
    Roast for 75 minutes, turning the potatoes in the fat, until the thigh reaches 74°C. Rest for 15 minutes before carving.
  fr: |
    Poulet rôti du dimanche et pommes de terre
    Chauffez le four à 200°C. Séchez le poulet, assaisonnez-le et glissez dedans le citron coupé et le thym.
    Posez-le dans un plat, entouré des pommes de terre en quartiers, huilées et salées.
    Rôtissez 75 minutes en les retournant dans le jus, jusqu’à 74°C dans la cuisse. Laissez reposer 15 minutes.
  es: |
    Pollo asado con patatas
    Calienta el horno a 200°C. Seca el pollo, salpimiéntalo y mete dentro el limón partido y el tomillo.
    Ponlo en una fuente con las patatas en cuartos, con aceite y sal.
    Asa 75 minutos, volteando las patatas, hasta 74°C en el muslo. Deja reposar 15 minutos.
  ja: |
    丸鶏のローストチキン
    オーブンを200°Cに熱する。鶏の水気をふいて塩こしょうし、半分に切ったレモンとタイムを詰める。
    天板にのせ、大きく切って油と塩をからめたじゃがいもを周りに置く。
    いもを返しながら、ももが74°Cになるまで75分焼き、15分休ませる。
  ko: |
    감자를 곁들인 로스트 치킨
    오븐을 200°C로 예열한다. 닭의 물기를 닦아 소금, 후추를 바르고 반 가른 레몬과 타임을 넣는다.
    팬에 놓고 큼직하게 썰어 기름과 소금에 버무린 감자를 두른다.
    감자를 뒤집으며 넓적다리가 74°C가 되게 75분 굽고 15분 둔다.
  zh: |
    土豆烤全鸡
    烤箱预热至200°C。鸡擦干，抹盐和胡椒，塞入切开的柠檬和百里香。
    放入烤盘，周围摆上拌了油和盐的土豆块。
    烤75分钟，中途翻动土豆，至鸡腿达74°C，静置15分钟再切。
rosemary-lamb-chops-with-new-potatoes:
  category: roast
  cuisine: british
  slots: [dinner]
  moods: [comforting]
  servings: 2
  minutes: 45
  colour: brown
  ingredients: [lamb_chop 340 g, new_potato 400 g, green_beans 200 g, rosemary 2 sprig, olive_oil 1 tbsp, salt, black_pepper]
  en: |
    Rosemary lamb chops with new potatoes
    Halve the potatoes, toss with the oil and salt, and roast at 220°C for 22 minutes.
    Stir in the green beans and lay on the chops, rubbed with chopped rosemary, salt and pepper.
    Roast for 15 minutes, turning the lamb once, to 63°C, and rest for 3 minutes.
  fr: |
    Côtelettes d’agneau au romarin et grenailles
    Rôtissez les pommes de terre coupées en deux, huilées et salées, 22 minutes à 220°C.
    Ajoutez les haricots verts et les côtelettes frottées de romarin haché, de sel et de poivre.
    Poursuivez 15 minutes en retournant l’agneau, jusqu’à 63°C, et laissez reposer 3 minutes.
  es: |
    Chuletas de cordero al romero con patatas nuevas
    Asa las patatas partidas, con el aceite y sal, 22 minutos a 220°C.
    Añade las judías verdes y las chuletas frotadas con romero picado, sal y pimienta.
    Asa 15 minutos, volteando el cordero, hasta 63°C, y deja reposar 3 minutos.
  ja: |
    ラムチョップと新じゃがのローズマリー焼き
    半分に切った新じゃがに油と塩をからめ、220°Cで22分焼く。
    いんげんを混ぜ、刻んだローズマリーと塩こしょうをすり込んだラムをのせる。
    途中で返して63°Cになるまで15分焼き、3分休ませる。
  ko: |
    로즈메리 양갈비와 알감자 구이
    반 가른 감자를 기름과 소금에 버무려 220°C에서 22분 굽는다.
    그린빈을 섞고 다진 로즈메리, 소금, 후추를 문지른 양갈비를 올린다.
    한 번 뒤집으며 63°C가 되게 15분 굽고 3분 둔다.
  zh: |
    迷迭香烤羊排配小土豆
    小土豆对半切，拌油和盐，以220°C烤22分钟。
    拌入四季豆，放上抹了迷迭香碎、盐和胡椒的羊排。
    烤15分钟，中途翻面，至63°C后静置3分钟。
barbecue-ribs-with-corn:
  category: roast
  cuisine: american
  slots: [dinner]
  moods: [comforting]
  servings: 4
  minutes: 175
  colour: brown
  ingredients: [pork_ribs 1000 g, barbecue_sauce 150 ml, corn 400 g, salt, black_pepper]
  en: |
    Oven barbecue ribs with corn
    Season the ribs, wrap tightly in foil and bake at 150°C for 150 minutes, until tender.
    Unwrap, brush with the barbecue sauce and roast at 220°C for 12 minutes, until sticky.
    Boil the corn for 4 minutes and serve it with the ribs, cut between the bones.
  fr: |
    Travers de porc barbecue et maïs
    Assaisonnez les travers, emballez-les d’aluminium et cuisez 150 minutes à 150°C, jusqu’à ce qu’ils soient tendres.
    Déballez, nappez de sauce barbecue et laquez 12 minutes à 220°C.
    Faites bouillir le maïs 4 minutes et servez avec les travers découpés.
  es: |
    Costillas barbacoa al horno con maíz
    Salpimienta las costillas, envuélvelas en aluminio y hornea 150 minutos a 150°C, hasta que estén tiernas.
    Destapa, pinta con la salsa barbacoa y glasea 12 minutos a 220°C.
    Hierve el maíz 4 minutos y sírvelo con las costillas cortadas.
  ja: |
    バーベキュースペアリブ コーン添え
    スペアリブに塩こしょうしてホイルで包み、150°Cで150分、やわらかくなるまで焼く。
    ホイルを開いてバーベキューソースを塗り、220°Cで12分焼く。
    コーンを4分ゆで、切り分けた肉に添える。
  ko: |
    바비큐 폭립과 옥수수
    등갈비에 소금, 후추를 뿌려 포일로 싸고 150°C에서 150분 부드럽게 익힌다.
    포일을 벗겨 바비큐 소스를 바르고 220°C에서 12분 굽는다.
    옥수수를 4분 삶아 자른 갈비에 곁들인다.
  zh: |
    美式烤肋排配玉米
    肋排撒盐和胡椒，用锡纸包紧，以150°C烤150分钟至软烂。
    打开刷上烧烤酱，以220°C烤12分钟。
    玉米煮4分钟，配切开的肋排食用。
baked-feta-pasta:
  category: pasta
  cuisine: international
  slots: [dinner]
  moods: [comforting]
  servings: 2
  minutes: 35
  colour: orange
  loved: true
  ingredients: [cherry_tomato 400 g, feta 150 g, pasta 170 g, garlic 2 clove optional, olive_oil 2 tbsp, salt, black_pepper]
  en: |
    Baked feta and tomato pasta
    Put the feta in a dish among the tomatoes and sliced garlic, add the oil and pepper, and bake at 200°C for 30 minutes, until the tomatoes burst.
    Boil the pasta in salted water until al dente.
    Mash the feta and tomatoes together and stir in the pasta with a splash of its water.
  fr: |
    Pâtes à la feta rôtie et aux tomates cerises
    Mettez la feta dans un plat avec tomates, ail émincé, huile et poivre et cuisez 30 minutes à 200°C.
    Cuisez les pâtes al dente à l’eau salée.
    Écrasez feta et tomates, puis ajoutez les pâtes et un peu de leur eau.
  es: |
    Pasta con feta y tomates cherry al horno
    Pon el feta en una fuente con los tomates, el ajo laminado, el aceite y pimienta y hornea 30 minutos a 200°C.
    Cuece la pasta al dente en agua con sal.
    Chafa el feta con los tomates y añade la pasta con un poco de su agua.
  ja: |
    ベイクドフェタパスタ
    耐熱皿にフェタ、トマト、薄切りのにんにくを入れ、油とこしょうをかけて200°Cで30分焼く。
    パスタを塩湯でアルデンテにゆでる。
    フェタとトマトをつぶし、パスタとゆで汁少々をあえる。
  ko: |
    구운 페타 토마토 파스타
    그릇에 페타, 토마토, 편 썬 마늘을 담고 기름과 후추를 뿌려 200°C에서 30분 굽는다.
    파스타를 소금물에 알덴테로 삶는다.
    페타와 토마토를 으깨고 면과 면수 약간을 섞는다.
  zh: |
    烤菲达奶酪番茄意面
    烤盘中放菲达奶酪、小番茄和蒜片，加油和胡椒，以200°C烤30分钟。
    意面用盐水煮至弹牙。
    把奶酪和番茄压成酱，拌入意面和少许面汤。
buffalo-wings:
  category: roast
  cuisine: american
  slots: [dinner]
  moods: [comforting, adventurous]
  servings: 2
  minutes: 50
  colour: orange
  ingredients: [chicken_wing 600 g, hot_sauce 4 tbsp, butter 25 g, celery 3 piece, salt]
  en: |
    Baked Buffalo wings with celery
    Dry and salt the wings and bake on a rack at 220°C for 45 minutes, turning once, until crisp and at least 74°C.
    Melt the butter with the hot sauce over low heat.
    Toss the wings in the sauce and serve with the celery in sticks.
  fr: |
    Ailes de poulet Buffalo au four
    Séchez et salez les ailes, puis cuisez-les sur une grille 45 minutes à 220°C en les retournant, jusqu’à 74°C au moins.
    Faites fondre le beurre à feu doux avec la sauce piquante.
    Enrobez-en les ailes et servez avec le céleri en bâtonnets.
  es: |
    Alitas Buffalo al horno con apio
    Seca y sala las alitas y hornéalas en rejilla 45 minutos a 220°C, volteándolas, hasta al menos 74°C.
    Funde la mantequilla con la salsa picante a fuego bajo.
    Baña las alitas y sírvelas con el apio en bastones.
  ja: |
    バッファローウィング
    手羽の水気をふいて塩をふり、網にのせて220°Cで45分、途中で返して74°C以上になるまで焼く。
    バターとホットソースを弱火で溶かす。
    手羽にからめ、スティック状のセロリを添える。
  ko: |
    오븐 버펄로 윙
    닭 날개의 물기를 닦고 소금을 뿌려 망에 올린 뒤 220°C에서 뒤집어 가며 45분, 74°C 이상이 되게 굽는다.
    버터와 핫소스를 약불에 녹인다.
    날개를 버무리고 셀러리 스틱을 곁들인다.
  zh: |
    布法罗辣鸡翅
    鸡翅擦干撒盐，放烤架上以220°C烤45分钟，中途翻面，至皮脆且不低于74°C。
    黄油与辣酱小火融化。
    给鸡翅裹上酱汁，配西芹条。
