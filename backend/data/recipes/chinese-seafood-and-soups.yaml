cantonese-steamed-fish:
  category: steamed
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [quick, light]
  servings: 2
  minutes: 20
  colour: white
  ingredients: [white_fish 320 g, ginger 20 g, spring_onion 3 piece, soy_sauce 2 tbsp, rice 130 g, cooking_oil 1.5 tbsp]
  en: |
    Cantonese steamed fish with ginger and spring onion
    Cook the rice. Meanwhile, shred the ginger and spring onions finely and lay the fish fillets on a plate with half the ginger.
    Steam over high heat for 8 minutes, until opaque and flaking (63°C), and pour off the liquid.
    Top with the spring onions and remaining ginger. Heat the oil until it shimmers and pour it over.
    Add the soy sauce and serve with the rice.
  fr: |
    Poisson vapeur cantonais au gingembre
    Faites cuire le riz. Taillez le gingembre et la ciboule en fine julienne et posez les filets sur une assiette avec la moitié du gingembre.
    Cuisez 8 minutes à la vapeur vive, jusqu’à ce que la chair soit opaque et s’effeuille (63°C), puis jetez le jus.
    Couvrez de ciboule et du reste de gingembre, et arrosez de l’huile brûlante.
    Ajoutez la sauce soja et servez avec le riz.
  es: |
    Pescado al vapor cantonés con jengibre
    Cuece el arroz. Corta el jengibre y la cebolleta en juliana fina y pon los filetes en un plato con la mitad del jengibre.
    Cuece al vapor fuerte 8 minutos, hasta que estén opacos y se separen en lascas (63°C), y tira el líquido.
    Cubre con la cebolleta y el resto del jengibre y vierte encima el aceite muy caliente.
    Añade la salsa de soja y sirve con el arroz.
  ja: |
    白身魚の広東風蒸し（清蒸魚）
    ご飯を炊く。しょうがとねぎを細いせん切りにし、皿に魚の切り身としょうがの半量をのせる。
    身が白くほぐれるまで強火で8分蒸し（63°C）、出た汁を捨てる。
    ねぎと残りのしょうがをのせ、熱々に熱した油をかける。
    しょうゆをかけ、ご飯に添える。
  ko: |
    광둥식 생선찜
    밥을 짓는다. 생강과 파를 곱게 채 썰고 접시에 생선 살과 생강 절반을 올린다.
    살이 하얗게 익어 부서질 때까지 센 불에서 8분 찌고(63°C) 고인 물을 버린다.
    파와 남은 생강을 올리고 뜨겁게 달군 기름을 끼얹는다.
    간장을 뿌려 밥과 함께 낸다.
  zh: |
    清蒸鱼
    焖上米饭。姜和葱切细丝，鱼柳装盘，铺上一半姜丝。
    大火蒸8分钟，至鱼肉变白、一拨即散（63°C），倒掉盘里的水。
    放上葱丝和剩下的姜丝，泼上烧热的油。
    淋酱油，配米饭吃。

cantonese-shrimp-and-eggs:
  category: stir_fry
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 20
  colour: golden
  ingredients: [shrimp 200 g, egg 4 piece, rice 140 g, spring_onion 2 piece optional, cooking_oil 1.5 tbsp, salt, black_pepper]
  en: |
    Cantonese shrimp and scrambled eggs
    Cook the rice. Meanwhile, beat the eggs with salt and the sliced spring onions, and dry and pepper the peeled shrimp.
    Fry the shrimp in the oil over medium-high heat for 3 minutes, until opaque.
    Lower the heat, pour in the eggs and push them into wide folds for 2 minutes, until just set. Slide onto the rice.
  fr: |
    Œufs brouillés aux crevettes à la cantonaise
    Faites cuire le riz. Battez les œufs avec du sel et la ciboule ciselée, épongez et poivrez les crevettes décortiquées.
    Saisissez les crevettes 3 minutes dans l’huile à feu assez vif, jusqu’à ce qu’elles soient opaques.
    Baissez le feu, versez les œufs et ramenez-les en larges plis 2 minutes, jusqu’à ce qu’ils soient pris. Servez sur le riz.
  es: |
    Revuelto cantonés de gambas con arroz
    Cuece el arroz. Bate los huevos con sal y la cebolleta picada, y seca y sazona con pimienta las gambas peladas.
    Saltéalas en el aceite 3 minutos a fuego medio-alto, hasta que estén opacas.
    Baja el fuego, vierte los huevos y muévelos en pliegues amplios 2 minutos, hasta que cuajen. Sirve sobre el arroz.
  ja: |
    えびと卵のふんわり炒め
    ご飯を炊く。卵は塩と刻んだねぎを加えて溶き、むきえびは水気をふいてこしょうをふる。
    えびを油で強めの中火で3分、火が通るまで炒める。
    火を弱めて卵を流し、大きく寄せながら固まるまで2分炒めてご飯にのせる。
  ko: |
    광둥식 새우 달걀덮밥
    밥을 짓는다. 달걀은 소금과 송송 썬 파를 넣어 풀고 깐 새우는 물기를 닦아 후추를 뿌린다.
    새우를 기름에 중강불로 불투명해질 때까지 3분 볶는다.
    불을 줄여 달걀을 붓고 크게 밀어 가며 2분 익혀 밥에 얹는다.
  zh: |
    滑蛋虾仁饭
    焖上米饭。鸡蛋加盐和葱花打散，虾仁擦干，撒胡椒粉。
    虾仁用油中大火炒3分钟至变色熟透。
    转小火倒入蛋液，慢推2分钟至凝固，盖在米饭上。

steamed-garlic-shrimp-with-glass-noodles:
  category: steamed
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [light]
  servings: 2
  minutes: 25
  colour: pink
  ingredients: [shrimp 300 g, glass_noodles 110 g, garlic 8 clove, soy_sauce 2 tbsp, cooking_oil 2 tbsp, water 60 ml]
  en: |
    Steamed garlic shrimp with glass noodles
    Soak the thin glass noodles in hot water for 8 minutes, drain and spread on a deep plate. Butterfly the shrimp and lay them on top.
    Fry half the minced garlic in the oil over low heat for 2 minutes, until pale gold. Off the heat, add the rest with the soy sauce and measured water.
    Spoon it over and steam over high heat for 6 minutes, until the shrimp are opaque.
  fr: |
    Crevettes vapeur à l’ail sur vermicelles
    Faites tremper les vermicelles fins 8 minutes à l’eau chaude, égouttez et étalez dans un plat creux. Posez dessus les crevettes ouvertes en papillon.
    Blondissez la moitié de l’ail haché 2 minutes dans l’huile à feu doux. Hors du feu, ajoutez le reste, la sauce soja et l’eau mesurée.
    Nappez et cuisez 6 minutes à la vapeur vive, jusqu’à ce que les crevettes soient opaques.
  es: |
    Gambas al vapor con ajo y fideos de cristal
    Remoja los fideos finos 8 minutos en agua caliente, escúrrelos y ponlos en un plato hondo. Coloca encima las gambas abiertas en mariposa.
    Dora la mitad del ajo picado en el aceite 2 minutos a fuego bajo. Fuera del fuego, añade el resto, la salsa de soja y el agua medida.
    Repártelo por encima y cuece al vapor fuerte 6 minutos, hasta que las gambas estén opacas.
  ja: |
    えびと春雨のにんにく蒸し
    春雨を湯で8分戻して深皿に広げ、背開きにしたえびを並べる。
    刻んだにんにくの半量を油で弱火で2分色づかせ、火を止めて残りのにんにく、しょうゆ、分量の水を混ぜる。
    えびにかけ、火が通るまで強火で6分蒸す。
  ko: |
    마늘 새우 당면찜
    가는 당면을 뜨거운 물에 8분 불려 오목한 접시에 깔고 등을 가른 새우를 올린다.
    다진 마늘 절반을 기름에 약불로 2분 노릇하게 볶고 불을 끈 뒤 남은 마늘, 간장, 분량의 물을 섞는다.
    새우에 끼얹고 불투명하게 익을 때까지 센 불에서 6분 찐다.
  zh: |
    蒜蓉粉丝蒸虾
    粉丝用热水泡8分钟，沥干铺在深盘里，摆上开背的虾。
    一半蒜末用油小火炸2分钟至微黄，关火加入剩下的蒜末、酱油和量好的水。
    把蒜蓉汁浇在虾上，大火蒸6分钟至虾肉熟透。

clams-in-black-bean-sauce:
  category: stir_fry
  cuisine: chinese
  slots: [dinner]
  moods: [adventurous]
  servings: 2
  minutes: 45
  colour: brown
  ingredients: [clams 600 g, black_bean_sauce 1.5 tbsp, bell_pepper 1 piece, rice 140 g, cooking_oil 1 tbsp, water 50 ml, salt]
  en: |
    Clams in black bean sauce
    Soak the clams in cold salted water for 30 minutes, then scrub them, discarding any that are broken or will not close. Cook the rice meanwhile.
    Fry the diced bell pepper and black bean sauce in the oil over high heat for 1 minute.
    Add the clams and measured water, cover and cook for 5 minutes, until they open. Discard any still closed and serve with the rice.
  fr: |
    Palourdes sauce aux haricots noirs
    Faites dégorger les palourdes 30 minutes à l’eau froide salée, brossez-les et jetez celles qui sont cassées ou restent ouvertes. Faites cuire le riz.
    Faites revenir le poivron en dés et la sauce 1 minute dans l’huile à feu vif.
    Ajoutez les palourdes et l’eau mesurée, couvrez et laissez-les s’ouvrir 5 minutes. Jetez celles qui restent fermées et servez avec le riz.
  es: |
    Almejas en salsa de judías negras
    Purga las almejas 30 minutos en agua fría con sal, frótalas y desecha las rotas o las que no se cierren. Mientras, cuece el arroz.
    Sofríe el pimiento en dados y la salsa en el aceite 1 minuto a fuego fuerte.
    Añade las almejas y el agua medida, tapa y cuece 5 minutos, hasta que se abran. Desecha las cerradas y sirve con el arroz.
  ja: |
    あさりの豆豉炒め
    あさりを塩水で30分砂抜きしてこすり洗いし、割れたものや閉じないものは除く。その間にご飯を炊く。
    角切りのパプリカと豆豉醤を油で強火で1分炒める。
    あさりと分量の水を加え、ふたをして口が開くまで5分蒸す。開かないものは捨て、ご飯に添える。
  ko: |
    바지락 두시볶음
    바지락을 찬 소금물에 30분 해감해 문질러 씻고 깨졌거나 닫히지 않는 것은 버린다. 그동안 밥을 짓는다.
    깍둑 썬 파프리카과 두시장을 기름에 센 불로 1분 볶는다.
    바지락과 분량의 물을 넣고 뚜껑을 덮어 입이 벌어질 때까지 5분 익힌다. 안 벌어진 것은 버리고 밥과 함께 낸다.
  zh: |
    豉椒炒蛤蜊
    蛤蜊用冷盐水泡30分钟吐沙，刷净，丢掉破壳和不闭口的。同时焖上米饭。
    彩椒丁和豆豉酱用油大火炒1分钟。
    下蛤蜊和量好的水，加盖焖5分钟至开口，丢掉没开口的，配米饭吃。

squid-and-celery-stir-fry:
  category: stir_fry
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [quick, light]
  servings: 2
  minutes: 20
  colour: white
  ingredients: [squid 300 g, celery 4 piece, ginger 15 g, rice 130 g, cooking_oil 1.5 tbsp, salt, black_pepper]
  en: |
    Squid and celery stir-fry
    Cook the rice. Meanwhile, score the inside of the cleaned squid in a lattice, cut into pieces, blanch for 30 seconds and drain.
    Stir-fry the shredded ginger and sliced celery in the oil over high heat for 2 minutes.
    Add the squid, salt and pepper and toss for 1 minute, until opaque throughout. Serve with the rice.
  fr: |
    Calamars sautés au céleri
    Faites cuire le riz. Quadrillez l’intérieur des calamars nettoyés, coupez-les en morceaux, blanchissez 30 secondes et égouttez.
    Faites sauter le gingembre en julienne et le céleri émincé 2 minutes dans l’huile à feu vif.
    Ajoutez les calamars, salez, poivrez et remuez 1 minute, jusqu’à ce qu’ils soient opaques. Servez avec le riz.
  es: |
    Calamar salteado con apio
    Cuece el arroz. Marca en rejilla el interior del calamar limpio, trocéalo, escáldalo 30 segundos y escurre.
    Saltea el jengibre en tiras y el apio laminado en el aceite 2 minutos a fuego fuerte.
    Añade el calamar, salpimienta y saltea 1 minuto, hasta que esté opaco. Sirve con el arroz.
  ja: |
    いかとセロリの塩炒め
    ご飯を炊く。下処理したいかの内側に格子の切り目を入れてひと口大に切り、30秒湯通しする。
    せん切りのしょうがと斜め切りのセロリを油で強火で2分炒める。
    いか、塩、こしょうを加え、中まで白くなるまで1分炒めてご飯に添える。
  ko: |
    오징어 셀러리볶음
    밥을 짓는다. 손질한 오징어 안쪽에 격자 칼집을 넣고 썰어 30초 데친다.
    생강채와 어슷 썬 셀러리를 기름에 센 불로 2분 볶는다.
    오징어, 소금, 후추를 넣고 속까지 하얘지게 1분 볶아 밥과 함께 낸다.
  zh: |
    西芹炒鱿鱼
    焖上米饭。鱿鱼洗净，内侧打花刀后切块，焯30秒捞出。
    姜丝和西芹片用油大火炒2分钟。
    下鱿鱼、盐和胡椒粉，炒1分钟至熟透变白，配米饭吃。

shrimp-with-asparagus-and-cashews:
  category: stir_fry
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [quick]
  servings: 2
  minutes: 20
  colour: green
  ingredients: [shrimp 250 g, asparagus 250 g, cashew 40 g, rice 130 g, cooking_oil 1.5 tbsp, salt, black_pepper]
  en: |
    Shrimp stir-fry with asparagus and cashews
    Cook the rice. Meanwhile, season the peeled shrimp with salt and pepper and slice the asparagus on the slant.
    Toast the cashews in the oil over low heat for 3 minutes, until golden, and lift out.
    Stir-fry the asparagus with salt over high heat for 2 minutes, then add the shrimp for 3 minutes, until opaque.
    Toss in the cashews and serve with the rice.
  fr: |
    Crevettes sautées aux asperges et aux noix de cajou
    Faites cuire le riz. Salez et poivrez les crevettes décortiquées et coupez les asperges en biais.
    Dorez les noix de cajou 3 minutes dans l’huile à feu doux et réservez.
    Faites sauter les asperges salées 2 minutes à feu vif, puis les crevettes 3 minutes, jusqu’à ce qu’elles soient opaques.
    Ajoutez les noix de cajou et servez avec le riz.
  es: |
    Gambas salteadas con espárragos y anacardos
    Cuece el arroz. Salpimienta las gambas peladas y corta los espárragos al bies.
    Dora los anacardos en el aceite 3 minutos a fuego bajo y sácalos.
    Saltea los espárragos con sal 2 minutos a fuego fuerte y añade las gambas y cocina 3 minutos, hasta que estén opacas.
    Incorpora los anacardos y sirve con el arroz.
  ja: |
    えびとアスパラのカシューナッツ炒め
    ご飯を炊く。むきえびに塩、こしょうをふり、アスパラは斜め切りにする。
    カシューナッツを油で弱火で3分色づくまで炒め、取り出す。
    アスパラに塩をふって強火で2分炒め、えびを加えて火が通るまで3分炒める。
    ナッツを戻し、ご飯に添える。
  ko: |
    새우 아스파라거스 캐슈너트 볶음
    밥을 짓는다. 깐 새우는 소금, 후추로 밑간하고 아스파라거스는 어슷 썬다.
    캐슈너트를 기름에 약불로 3분 노릇하게 볶아 건진다.
    아스파라거스에 소금을 뿌려 센 불로 2분 볶고 새우를 넣어 불투명해질 때까지 3분 볶는다.
    캐슈너트를 섞어 밥과 함께 낸다.
  zh: |
    腰果芦笋炒虾仁
    焖上米饭。虾仁加盐和胡椒粉抓匀，芦笋斜切成段。
    腰果用油小火炒3分钟至金黄，盛出。
    芦笋加盐大火炒2分钟，下虾仁炒3分钟至变色熟透。
    拌入腰果，配米饭吃。

pork-rib-corn-and-carrot-soup:
  category: soup
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 4
  minutes: 90
  colour: golden
  ingredients: [pork_ribs 700 g, corn 450 g, carrot 3 piece, ginger 15 g optional, water 1800 ml, salt]
  en: |
    Pork rib, corn and carrot soup
    Cover the chopped ribs with cold water, boil for 3 minutes and rinse.
    Simmer them in the measured water with the sliced ginger, covered, for 45 minutes.
    Add the corn cobs and carrots, cut into thick chunks, and simmer for 30 minutes, until the meat pulls from the bone. Season with salt.
  fr: |
    Soupe de travers de porc au maïs et aux carottes
    Couvrez les travers en morceaux d’eau froide, faites bouillir 3 minutes et rincez.
    Faites-les frémir 45 minutes à couvert dans l’eau mesurée avec le gingembre émincé.
    Ajoutez les épis de maïs et les carottes en tronçons et poursuivez 30 minutes, jusqu’à ce que la viande se détache. Salez.
  es: |
    Sopa de costillas con maíz y zanahoria
    Cubre las costillas troceadas con agua fría, hiérvelas 3 minutos y enjuágalas.
    Cuécelas tapadas 45 minutos en el agua medida con el jengibre laminado.
    Añade las mazorcas y las zanahorias en trozos gruesos y cuece 30 minutos, hasta que la carne se suelte del hueso. Sala.
  ja: |
    スペアリブととうもろこしのスープ
    ぶつ切りのスペアリブを水からゆで、3分煮立てて洗う。
    分量の水、薄切りのしょうがと鍋に入れ、ふたをして弱火で45分煮る。
    大きく切ったとうもろこしとにんじんを加え、肉が骨から外れるまで30分煮て塩で調える。
  ko: |
    옥수수 당근 돼지갈비탕
    토막 낸 갈비를 찬물에 넣고 3분 끓인 뒤 헹군다.
    분량의 물과 편 생강을 넣고 뚜껑을 덮어 약불에서 45분 끓인다.
    큼직하게 썬 옥수수와 당근을 넣고 살이 뼈에서 떨어질 때까지 30분 끓여 소금으로 간한다.
  zh: |
    玉米胡萝卜排骨汤
    排骨剁块，冷水下锅，煮开3分钟后冲净。
    加量好的水和姜片，加盖小火煲45分钟。
    下玉米段和胡萝卜块，再煲30分钟至肉能脱骨，加盐调味。

winter-melon-and-pork-meatball-soup:
  category: soup
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [light, comforting]
  servings: 2
  minutes: 30
  colour: white
  ingredients: [winter_melon 400 g, ground_pork 220 g, ginger 10 g, glass_noodles 60 g, water 900 ml, salt, black_pepper]
  en: |
    Winter melon and pork meatball soup
    Beat the pork with the grated ginger, salt and a splash of the water until sticky.
    Peel, seed and slice the winter melon and simmer it in the remaining water for 5 minutes.
    Drop in small balls of the pork and poach gently for 6 minutes, skimming, until cooked through (71°C).
    Add the thin glass noodles for 4 minutes and season with salt and pepper.
  fr: |
    Soupe de courge cireuse aux boulettes de porc
    Travaillez le porc avec le gingembre râpé, du sel et un peu d’eau jusqu’à ce qu’il colle.
    Pelez, épépinez et tranchez la courge, puis faites-la frémir 5 minutes dans le reste d’eau.
    Pochez-y de petites boulettes 6 minutes en écumant, jusqu’à cuisson à cœur (71°C).
    Ajoutez les vermicelles fins et cuisez 4 minutes, salez et poivrez.
  es: |
    Sopa de calabaza china con albóndigas de cerdo
    Trabaja el cerdo con el jengibre rallado, sal y un chorrito del agua hasta que quede pegajoso.
    Pela, despepita y lamina la calabaza y cuécela 5 minutos en el resto del agua.
    Echa bolitas de carne y cuécelas suavemente 6 minutos, espumando, hasta que estén hechas (71°C).
    Añade los fideos finos, cocina 4 minutos y salpimienta.
  ja: |
    冬瓜と肉だんごのスープ
    ひき肉におろししょうが、塩、水少々を加えて粘るまで練る。
    冬瓜は皮と種を除いて薄切りにし、残りの水で5分煮る。
    肉を小さく丸めて落とし、あくを取りながら6分煮て火を通す（71°C）。
    春雨を加えて4分煮て、塩、こしょうで調える。
  ko: |
    동과 완자탕
    돼지고기에 간 생강, 소금, 물 약간을 넣고 끈기 나게 치댄다.
    동과는 껍질과 씨를 없애고 썰어 남은 물에 5분 끓인다.
    고기를 작게 빚어 넣고 거품을 걷으며 6분, 속까지 익힌다(71°C).
    가는 당면을 넣어 4분 끓이고 소금, 후추로 간한다.
  zh: |
    冬瓜丸子汤
    肉馅加姜末、盐和少许水搅打上劲。
    冬瓜去皮去瓤切片，用剩下的水煮5分钟。
    挤入小丸子，小火煮6分钟至熟透（71°C），撇去浮沫。
    下粉丝煮4分钟，加盐和胡椒粉。

suan-cai-yu:
  category: stew
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [adventurous]
  servings: 2
  minutes: 30
  colour: golden
  ingredients: [white_fish 350 g, pickled_mustard_greens 180 g, ginger 15 g, dried_chili 6 piece, sichuan_pepper 1 tsp optional, cornstarch 1 tbsp, rice 130 g, cooking_oil 3 tbsp, water 700 ml, salt]
  en: |
    Suan cai yu (fish with pickled mustard greens)
    Cook the rice. Slice the boneless fish thinly and toss with the cornstarch and a little salt.
    Fry the rinsed, sliced pickled mustard greens and ginger in a third of the oil over medium heat for 3 minutes. Add the water and simmer for 10 minutes.
    Slip in the fish and poach for 3 minutes, until opaque and flaking (63°C).
    Sizzle the dried chilies and Sichuan pepper in the remaining oil for 20 seconds, pour over and serve with the rice.
  fr: |
    Suan cai yu (poisson aux feuilles de moutarde marinées)
    Faites cuire le riz. Émincez le poisson sans arêtes et enrobez-le de fécule et d’un peu de sel.
    Faites revenir les feuilles de moutarde rincées et le gingembre émincés 3 minutes dans un tiers de l’huile à feu moyen. Versez l’eau et laissez frémir 10 minutes.
    Pochez le poisson 3 minutes, jusqu’à ce qu’il soit opaque et s’effeuille (63°C).
    Faites grésiller piments et poivre du Sichuan 20 secondes dans le reste d’huile, versez dessus et servez avec le riz.
  es: |
    Suan cai yu (pescado con hojas de mostaza encurtidas)
    Cuece el arroz. Lamina el pescado sin espinas y mézclalo con la maicena y un poco de sal.
    Sofríe las hojas de mostaza enjuagadas y el jengibre, en tiras, en un tercio del aceite 3 minutos a fuego medio. Añade el agua y cuece 10 minutos.
    Escalfa el pescado 3 minutos, hasta que esté opaco y se separe en lascas (63°C).
    Fríe las guindillas y la pimienta de Sichuan en el resto del aceite 20 segundos, viértelo encima y sirve con el arroz.
  ja: |
    酸菜魚（白身魚と高菜漬けの煮込み）
    ご飯を炊く。骨を除いた魚をそぎ切りにし、コーンスターチと塩少々をまぶす。
    洗って切った高菜漬けとしょうがを油の三分の一で中火で3分炒め、水を加えて10分煮る。
    魚を入れ、身が白くほぐれるまで3分煮る（63°C）。
    残りの油で唐辛子と花椒を20秒熱してかけ、ご飯に添える。
  ko: |
    쏸차이위(갓절임 생선탕)
    밥을 짓는다. 가시 뺀 생선을 얇게 저며 전분과 소금 약간에 버무린다.
    헹궈 썬 갓절임과 생강을 기름 삼분의 일에 중불로 3분 볶고 물을 부어 10분 끓인다.
    생선을 넣고 살이 하얗게 익을 때까지 3분 끓인다(63°C).
    남은 기름에 건고추와 화자오를 20초 달궈 끼얹고 밥과 함께 낸다.
  zh: |
    酸菜鱼
    焖上米饭。鱼肉去刺片成薄片，加淀粉和少许盐抓匀。
    酸菜洗净切段，与姜片用三分之一的油中火炒3分钟，加水煮10分钟。
    滑入鱼片，煮3分钟至变白熟透（63°C）。
    余油炝干辣椒和花椒20秒，浇在鱼上，配米饭吃。

lamb-and-daikon-soup:
  category: soup
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 4
  minutes: 100
  colour: white
  ingredients: [lamb 700 g, daikon 700 g, ginger 30 g, cilantro 15 g optional, water 1800 ml, salt, black_pepper]
  en: |
    Clear lamb and daikon soup
    Cube the lamb, cover with cold water, boil for 3 minutes and rinse.
    Simmer it in the measured water with the smashed ginger, covered, for 60 minutes.
    Add the peeled daikon, in chunks, and simmer for 25 minutes, until it is translucent and the lamb is tender.
    Season well with salt and pepper and scatter over the cilantro.
  fr: |
    Bouillon d’agneau au radis blanc
    Coupez l’agneau en cubes, couvrez d’eau froide, faites bouillir 3 minutes et rincez.
    Faites-le frémir 60 minutes à couvert dans l’eau mesurée avec le gingembre écrasé.
    Ajoutez le radis pelé en morceaux et poursuivez 25 minutes, jusqu’à ce qu’il soit translucide et l’agneau tendre.
    Salez, poivrez bien et parsemez de coriandre.
  es: |
    Sopa de cordero y daikon
    Trocea el cordero, cúbrelo con agua fría, hiérvelo 3 minutos y enjuágalo.
    Cuécelo tapado 60 minutos en el agua medida con el jengibre aplastado.
    Añade el daikon pelado y troceado y cuece 25 minutos, hasta que esté translúcido y el cordero tierno.
    Salpimienta bien y espolvorea el cilantro.
  ja: |
    ラム肉と大根のスープ
    ラム肉を角切りにして水からゆで、3分煮立てて洗う。
    分量の水、つぶしたしょうがと鍋に入れ、ふたをして弱火で60分煮る。
    皮をむいて乱切りにした大根を加え、透き通って肉がやわらかくなるまで25分煮る。
    塩、こしょうで調え、パクチーを散らす。
  ko: |
    양고기 뭇국
    양고기를 깍둑 썰어 찬물에 넣고 3분 끓인 뒤 헹군다.
    분량의 물과 으깬 생강을 넣고 뚜껑을 덮어 약불에서 60분 끓인다.
    껍질 벗겨 썬 무를 넣고 무가 투명하고 고기가 부드러워질 때까지 25분 끓인다.
    소금, 후추로 간하고 고수를 뿌린다.
  zh: |
    白萝卜羊肉汤
    羊肉切块，冷水下锅，煮开3分钟后冲净。
    加量好的水和拍松的姜，加盖小火炖60分钟。
    下去皮的萝卜块，再炖25分钟，至萝卜透明、羊肉软烂。
    加盐和胡椒粉调味，撒香菜。
