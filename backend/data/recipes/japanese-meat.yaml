teriyaki-chicken:
  category: skillet
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 20
  colour: brown
  loved: true
  ingredients: [chicken_thigh 350 g, soy_sauce 2 tbsp, mirin 3 tbsp, cooked_rice 300 g, cooking_oil 1 tsp]
  en: |
    Teriyaki chicken
    Flatten the boneless thighs and fry skin down in the oil over medium heat for 7 minutes, until crisp.
    Turn, cover and cook for 4 minutes, to 74°C. Wipe out the fat.
    Add the soy sauce and mirin and baste for 2 minutes until glossy. Slice and serve with steaming hot rice.
  fr: |
    Poulet teriyaki
    Aplatissez les hauts de cuisse désossés et dorez-les côté peau 7 minutes dans l’huile à feu moyen.
    Retournez, couvrez et cuisez 4 minutes, jusqu’à 74°C. Épongez le gras.
    Laquez 2 minutes avec sauce soja et mirin. Tranchez et servez avec le riz fumant.
  es: |
    Pollo teriyaki
    Aplana los contramuslos deshuesados y dóralos por la piel en el aceite 7 minutos a fuego medio.
    Dales la vuelta, tapa y cocina 4 minutos, hasta 74°C. Retira la grasa.
    Glasea 2 minutos con la soja y el mirin. Corta y sirve con el arroz humeante.
  ja: |
    鶏の照り焼き
    鶏肉の厚みをそろえ、油で皮目から中火で7分焼く。
    返してふたをし、中心が74°Cになるまで4分焼き、脂を拭く。
    しょうゆとみりんを2分煮からめ、切って熱々のご飯と出す。
  ko: |
    데리야키 치킨
    닭다리살을 고르게 펴서 기름에 껍질부터 중불로 7분 굽는다.
    뒤집어 뚜껑을 덮고 74°C가 되게 4분 익힌 뒤 기름을 닦는다.
    간장과 미림을 넣어 2분 조리고 썰어 뜨거운 밥과 낸다.
  zh: |
    照烧鸡腿
    去骨鸡腿摊平，皮朝下用油中火煎7分钟。
    翻面加盖煎4分钟至74°C，擦去余油。
    加酱油和味醂收汁2分钟，切块，配热透的米饭。

shogayaki:
  category: skillet
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 15
  colour: brown
  loved: true
  ingredients: [sliced_pork 260 g, ginger 15 g, soy_sauce 2 tbsp, mirin 2 tbsp, cabbage 120 g, cooked_rice 300 g, cooking_oil 2 tsp]
  en: |
    Shogayaki (ginger pork)
    Grate the ginger into the soy sauce and mirin. Shred the cabbage finely.
    Fry the pork in the oil over medium-high heat for 2 minutes a side, until no pink is left.
    Add the ginger mixture and toss for 1 minute. Serve with the cabbage and steaming hot rice.
  fr: |
    Shogayaki (porc au gingembre)
    Râpez le gingembre dans la sauce soja et le mirin. Émincez finement le chou.
    Poêlez le porc dans l’huile 2 minutes par face à feu assez vif, jusqu’à ce qu’il ne soit plus rosé.
    Enrobez-le de sauce 1 minute. Servez avec le chou et le riz fumant.
  es: |
    Shogayaki (cerdo al jengibre)
    Ralla el jengibre sobre la soja y el mirin. Corta la col muy fina.
    Fríe el cerdo en el aceite 2 minutos por lado a fuego vivo, hasta que no quede rosado.
    Añade la salsa y saltea 1 minuto. Sirve con la col y el arroz humeante.
  ja: |
    豚のしょうが焼き
    しょうがをすりおろし、しょうゆ、みりんと合わせる。キャベツはせん切りにする。
    豚肉を油で強めの中火で片面2分ずつ焼いて火を通す。
    たれを1分からめ、キャベツと熱々のご飯を添える。
  ko: |
    돼지고기 생강구이
    생강을 갈아 간장, 미림과 섞고 양배추는 곱게 채 썬다.
    돼지고기를 기름에 중강불로 한 면당 2분씩 구워 다 익힌다.
    양념을 넣고 1분 조려 양배추, 뜨거운 밥과 낸다.
  zh: |
    日式姜烧猪肉
    姜磨泥，与酱油、味醂调匀，卷心菜切细丝。
    猪肉用油中大火每面煎2分钟至熟透。
    倒入姜汁翻炒1分钟，配卷心菜和热透的米饭。

chicken-karaage:
  category: fritters
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 35
  colour: golden
  loved: true
  ingredients: [chicken_thigh 350 g, soy_sauce 1.5 tbsp, ginger 10 g, garlic 1 clove, potato_starch 45 g, cooked_rice 260 g, cooking_oil 2 tbsp]
  en: |
    Karaage (Japanese fried chicken)
    Cut the chicken into chunks and marinate for 15 minutes with the soy sauce and grated ginger and garlic.
    Coat in the potato starch and fry in oil 3 cm deep at 170°C for 4 minutes. Rest for 3 minutes.
    Fry again at 190°C for 1 minute, until crisp and 74°C inside. Serve with steaming hot rice.
  fr: |
    Karaage (poulet frit japonais)
    Marinez le poulet en morceaux 15 minutes avec la sauce soja, le gingembre et l’ail râpés.
    Roulez dans la fécule et faites frire 4 minutes dans 3 cm d’huile à 170°C. Laissez reposer 3 minutes.
    Replongez 1 minute à 190°C, jusqu’à 74°C à cœur. Servez avec le riz fumant.
  es: |
    Karaage (pollo frito japonés)
    Marina el pollo troceado 15 minutos con la soja y el jengibre y el ajo rallados.
    Rebózalo en la fécula y fríelo 4 minutos en 3 cm de aceite a 170°C. Deja reposar 3 minutos.
    Fríe 1 minuto más a 190°C, hasta que cruja y alcance 74°C. Sirve con el arroz humeante.
  ja: |
    鶏のから揚げ
    鶏肉を大きめに切り、しょうゆ、おろしたしょうがとにんにくに15分漬ける。
    片栗粉をまぶし、深さ3cm、170°Cの油で4分揚げて3分休ませる。
    190°Cで1分、中心が74°Cになるまで二度揚げし、熱々のご飯と出す。
  ko: |
    치킨 가라아게
    닭고기를 큼직하게 썰어 간장, 간 생강과 마늘에 15분 재운다.
    전분을 묻혀 3cm 깊이의 170°C 기름에 4분 튀기고 3분 둔다.
    190°C에서 1분 더 튀겨 속이 74°C가 되면 뜨거운 밥과 낸다.
  zh: |
    日式炸鸡块
    鸡肉切块，用酱油、姜泥和蒜泥腌15分钟。
    裹土豆淀粉，用3厘米深、170°C的油炸4分钟，静置3分钟。
    190°C复炸1分钟，至外脆、中心达74°C，配热透的米饭。

tonkatsu:
  category: fritters
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 30
  colour: golden
  ingredients: [pork_loin 260 g, panko 50 g, egg 1 piece, flour 2 tbsp, cabbage 150 g, tonkatsu_sauce 3 tbsp, cooked_rice 260 g, cooking_oil 2 tbsp, salt]
  en: |
    Tonkatsu (breaded pork cutlet)
    Cut the pork into cutlets, snip the fatty edges and salt. Coat in flour, beaten egg and panko.
    Fry in oil 2 cm deep at 170°C for 3 minutes a side, until golden and 63°C inside. Rest for 4 minutes.
    Slice and serve with finely shredded cabbage, tonkatsu sauce and steaming hot rice.
  fr: |
    Tonkatsu (porc pané japonais)
    Tranchez le porc, incisez le gras et salez. Passez dans la farine, l’œuf battu et le panko.
    Faites frire dans 2 cm d’huile à 170°C, 3 minutes par face, jusqu’à 63°C à cœur. Laissez reposer 4 minutes.
    Coupez et servez avec le chou émincé, la sauce tonkatsu et le riz fumant.
  es: |
    Tonkatsu (cerdo empanado japonés)
    Filetea el cerdo, haz cortes en la grasa y sala. Pásalo por harina, huevo batido y panko.
    Fríe en 2 cm de aceite a 170°C, 3 minutos por lado, hasta 63°C por dentro. Deja reposar 4 minutos.
    Corta y sirve con la col en tiras finas, la salsa tonkatsu y el arroz humeante.
  ja: |
    とんかつ
    豚肉は筋を切って塩をふり、小麦粉、溶き卵、パン粉をつける。
    深さ2cm、170°Cの油で片面3分ずつ、中心が63°Cになるまで揚げ、4分休ませる。
    切り分け、せん切りキャベツ、ソース、熱々のご飯を添える。
  ko: |
    돈가스
    등심의 힘줄을 끊고 소금을 뿌려 밀가루, 달걀물, 빵가루를 입힌다.
    2cm 깊이의 170°C 기름에 한 면당 3분씩 속이 63°C가 되게 튀기고 4분 둔다.
    썰어서 양배추채, 돈가스소스, 뜨거운 밥과 낸다.
  zh: |
    日式炸猪排
    猪排断筋撒盐，依次裹面粉、蛋液和面包糠。
    用2厘米深、170°C的油每面炸3分钟至中心63°C，静置4分钟。
    切条，配卷心菜丝、猪排酱和热透的米饭。

hambagu:
  category: skillet
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 30
  colour: brown
  ingredients: [ground_meat 280 g, onion 0.5 piece, egg 1 piece, panko 20 g, ketchup 3 tbsp, worcestershire_sauce 1.5 tbsp, cooked_rice 260 g, water 60 ml, cooking_oil 2 tsp, salt]
  en: |
    Hambagu (Japanese hamburg steak)
    Soften the finely chopped onion in half the oil and cool. Knead with the meat, egg, panko and salt, and shape into ovals.
    Brown in the remaining oil for 3 minutes, turn, add the water and cover for 8 minutes over low heat, to 74°C.
    Boil the ketchup and Worcestershire sauce in the pan for 1 minute, spoon over, and serve with steaming hot rice.
  fr: |
    Hambagu (steak haché japonais)
    Faites fondre l’oignon ciselé dans la moitié de l’huile. Une fois tiède, pétrissez avec viande, œuf, panko et sel, et formez des ovales.
    Dorez 3 minutes dans le reste d’huile, retournez, ajoutez l’eau et couvrez 8 minutes à feu doux, jusqu’à 74°C.
    Réduisez ketchup et sauce Worcestershire 1 minute dans la poêle, nappez et servez avec le riz fumant.
  es: |
    Hambagu (filete ruso japonés)
    Pocha la cebolla picada con la mitad del aceite y enfríala. Amasa con la carne, el huevo, el panko y sal, y forma óvalos.
    Dora 3 minutos con el resto del aceite, voltea, añade el agua y tapa 8 minutos a fuego bajo, hasta 74°C.
    Hierve el kétchup y la salsa inglesa 1 minuto en la sartén, salsea y sirve con el arroz humeante.
  ja: |
    ハンバーグ
    みじん切りの玉ねぎを半量の油で炒めて冷まし、ひき肉、卵、パン粉、塩と練って小判形にする。
    残りの油で3分焼いて返し、水を加えてふたをし、74°Cになるまで弱火で8分蒸し焼きにする。
    肉汁にケチャップとウスターソースを加えて1分煮詰めてかけ、熱々のご飯と出す。
  ko: |
    함박스테이크
    다진 양파를 기름 절반에 볶아 식히고 고기, 달걀, 빵가루, 소금과 치대어 타원형으로 빚는다.
    남은 기름에 3분 굽고 뒤집어 물을 넣고 덮어 74°C가 되게 약불에서 8분 익힌다.
    팬에 케첩과 우스터소스를 1분 끓여 끼얹고 뜨거운 밥과 낸다.
  zh: |
    日式汉堡排
    洋葱末用一半油炒软晾凉，与肉末、鸡蛋、面包糠和盐拌上劲，做成椭圆饼。
    用余油煎3分钟，翻面加水，加盖小火焖8分钟至74°C。
    锅中加番茄酱和伍斯特酱熬1分钟，浇在肉排上，配热透的米饭。

nikujaga:
  category: stew
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 35
  colour: brown
  ingredients: [sliced_beef 200 g, potato 3 piece, onion 1 piece, carrot 1 piece, mentsuyu 6 tbsp, water 250 ml, cooking_oil 2 tsp]
  en: |
    Nikujaga (beef and potato stew)
    Cut the vegetables into large chunks. Fry the beef in the oil over medium heat for 2 minutes and stir them in.
    Add the water and double-strength mentsuyu, skim, and simmer half covered for 18 minutes, until the potatoes are tender.
    Leave off the heat for 5 minutes to soak up the flavour.
  fr: |
    Nikujaga (mijoté de bœuf aux pommes de terre)
    Coupez les légumes en gros morceaux. Faites revenir le bœuf 2 minutes dans l’huile à feu moyen et ajoutez-les.
    Versez eau et mentsuyu (concentré deux fois), écumez et mijotez 18 minutes à demi couvert, jusqu’à ce que tout soit tendre.
    Laissez s’imprégner 5 minutes hors du feu.
  es: |
    Nikujaga (guiso de ternera y patatas)
    Corta las verduras en trozos grandes. Rehoga la ternera en el aceite 2 minutos a fuego medio y añádelas.
    Vierte el agua y el mentsuyu (doble concentración), espuma y cuece medio tapado 18 minutos, hasta que la patata esté tierna.
    Deja reposar 5 minutos para que tome sabor.
  ja: |
    肉じゃが
    野菜は大きめに切る。牛肉を油で中火で2分炒め、野菜を加える。
    水とめんつゆ（二倍濃縮）を加えてアクを取り、落としぶたをしてじゃがいもが柔らかくなるまで18分煮る。
    火を止めて5分おき、味を含ませる。
  ko: |
    니쿠자가
    채소는 큼직하게 썬다. 소고기를 기름에 중불로 2분 볶고 채소를 넣는다.
    물과 쯔유(두 배 농축)를 붓고 거품을 걷은 뒤 뚜껑을 반쯤 덮어 감자가 익도록 18분 조린다.
    불을 끄고 5분 두어 간이 배게 한다.
  zh: |
    日式土豆炖肉
    蔬菜切大块。牛肉用油中火炒2分钟，加入蔬菜。
    加水和日式面汁（两倍浓缩），撇沫，半盖炖18分钟至土豆软烂。
    关火焖5分钟入味。

miso-pork-and-cabbage:
  category: stir_fry
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 15
  colour: brown
  ingredients: [sliced_pork 220 g, cabbage 300 g, miso 2 tbsp, mirin 2 tbsp, cooked_rice 300 g, cooking_oil 2 tsp]
  en: |
    Miso pork and cabbage stir-fry
    Tear the cabbage into pieces and loosen the miso with the mirin.
    Fry the pork in the oil over high heat for 3 minutes, until no pink is left, then the cabbage for 3 minutes.
    Toss with the miso for 1 minute and serve with steaming hot rice.
  fr: |
    Sauté de porc et de chou au miso
    Déchirez le chou et délayez le miso dans le mirin.
    Saisissez le porc 3 minutes dans l’huile, jusqu’à ce qu’il ne soit plus rosé, puis le chou 3 minutes.
    Enrobez de miso 1 minute et servez avec le riz fumant.
  es: |
    Salteado de cerdo y col con miso
    Trocea la col con las manos y diluye el miso en el mirin.
    Saltea el cerdo en el aceite 3 minutos a fuego fuerte, hasta que no quede rosado, y la col 3 minutos.
    Mezcla con el miso 1 minuto y sirve con el arroz humeante.
  ja: |
    豚肉とキャベツのみそ炒め
    キャベツは手でちぎり、みそはみりんで溶く。
    豚肉を油で強火で3分炒めて火を通し、キャベツを加えて3分炒める。
    みそを1分からめ、熱々のご飯と出す。
  ko: |
    돼지고기 양배추 미소볶음
    양배추는 손으로 뜯고 미소는 미림에 푼다.
    돼지고기를 기름에 센 불로 3분 볶아 익히고 양배추를 넣어 3분 볶는다.
    미소를 넣고 1분 볶아 뜨거운 밥과 낸다.
  zh: |
    味噌卷心菜炒肉
    卷心菜撕片，味噌用味醂调开。
    猪肉用油大火炒3分钟至熟，加卷心菜炒3分钟。
    加味噌炒1分钟，配热透的米饭。

steamed-pork-and-bean-sprouts:
  category: steamed
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 15
  colour: cream
  ingredients: [sliced_pork 250 g, bean_sprouts 300 g, ponzu 4 tbsp, cooked_rice 300 g, water 50 ml, black_pepper]
  en: |
    Steamed pork and bean sprouts with ponzu
    Heap the bean sprouts in a pan, drape the pork over in one layer and add pepper.
    Pour in the water, cover and steam over medium heat for 8 minutes, until no pink is left.
    Spoon over the ponzu and eat with steaming hot rice.
  fr: |
    Porc et pousses de soja à la vapeur, sauce ponzu
    Disposez les pousses dans une sauteuse, étalez le porc dessus en une couche et poivrez.
    Ajoutez l’eau et cuisez 8 minutes à couvert à feu moyen, jusqu’à ce que la viande ne soit plus rosée.
    Arrosez de ponzu et accompagnez de riz fumant.
  es: |
    Cerdo y brotes al vapor con ponzu
    Pon los brotes en una sartén, cúbrelos con una capa de cerdo y añade pimienta.
    Vierte el agua, tapa y cuece 8 minutos a fuego medio, hasta que no quede rosado.
    Riega con el ponzu y acompaña con el arroz humeante.
  ja: |
    豚もやしのポン酢蒸し
    フライパンにもやしを敷き、豚肉を重ならないよう広げてこしょうをふる。
    水を加えてふたをし、赤みがなくなるまで中火で8分蒸す。
    ポン酢をかけ、熱々のご飯と食べる。
  ko: |
    돼지고기 숙주찜
    팬에 숙주를 깔고 돼지고기를 겹치지 않게 펴서 후추를 뿌린다.
    물을 붓고 덮어 핏기가 없도록 중불에서 8분 찐다.
    폰즈를 뿌려 뜨거운 밥과 먹는다.
  zh: |
    柚子醋豆芽蒸肉片
    锅底铺豆芽，平铺一层猪肉片，撒黑胡椒。
    加水加盖，中火蒸8分钟至肉熟透。
    淋柚子醋，配热透的米饭。

negi-shio-chicken:
  category: stir_fry
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 20
  colour: golden
  ingredients: [chicken 320 g, spring_onion 80 g, sesame_oil 1 tbsp, cooked_rice 300 g, salt, black_pepper]
  en: |
    Negi shio chicken (with salted spring onion)
    Chop the spring onions finely and mix with half the sesame oil, salt and plenty of pepper.
    Cut the chicken into bite-size pieces, salt, and brown in the remaining oil over medium heat for 8 minutes, to 74°C.
    Toss with the spring onions for 2 minutes, until softened, and serve on steaming hot rice.
  fr: |
    Poulet negi shio (à la ciboule et au sel)
    Hachez la ciboule et mêlez-la à la moitié de l’huile de sésame, au sel et à beaucoup de poivre.
    Dorez le poulet en bouchées, salé, 8 minutes à feu moyen dans le reste d’huile, jusqu’à 74°C.
    Faites tomber la ciboule 2 minutes avec lui et servez sur le riz fumant.
  es: |
    Pollo negi shio (con cebolleta y sal)
    Pica la cebolleta y mézclala con la mitad del aceite de sésamo, sal y mucha pimienta.
    Dora el pollo troceado y salado con el resto del aceite 8 minutos a fuego medio, hasta 74°C.
    Saltea con la cebolleta 2 minutos y sirve sobre el arroz humeante.
  ja: |
    ねぎ塩チキン
    ねぎをみじん切りにし、半量のごま油、塩、多めのこしょうと混ぜる。
    ひと口大の鶏肉に塩をふり、残りのごま油で中火で8分、74°Cになるまで焼く。
    ねぎだれを2分炒め合わせ、熱々のご飯にのせる。
  ko: |
    대파 소금 닭구이
    대파를 다져 참기름 절반, 소금, 넉넉한 후추와 섞는다.
    한입 크기 닭고기에 소금을 뿌려 남은 참기름에 중불로 8분, 74°C가 되게 굽는다.
    파를 넣고 2분 볶아 뜨거운 밥에 올린다.
  zh: |
    葱盐鸡肉
    大葱切末，拌入一半香油、盐和足量黑胡椒。
    鸡肉切块撒盐，用剩余香油中火煎8分钟至74°C。
    加葱末炒2分钟，盖在热透的米饭上。

chicken-tsukune:
  category: skillet
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 25
  colour: brown
  ingredients: [ground_chicken 280 g, spring_onion 2 piece, potato_starch 1 tbsp, teriyaki_sauce 3 tbsp, cooked_rice 300 g, cooking_oil 2 tsp, salt]
  en: |
    Tsukune (glazed chicken patties)
    Knead the chicken with the chopped spring onions, potato starch and salt until sticky. Shape into small patties with wet hands.
    Fry in the oil over medium heat for 3 minutes, then turn and cover for 5 minutes, to 74°C.
    Glaze with the teriyaki sauce for 1 minute and serve with steaming hot rice.
  fr: |
    Tsukune (boulettes de poulet laquées)
    Pétrissez poulet, ciboule hachée, fécule et sel. Formez de petits palets, les mains mouillées.
    Dorez 3 minutes dans l’huile à feu moyen, retournez et couvrez 5 minutes, jusqu’à 74°C.
    Laquez 1 minute de sauce teriyaki et servez avec le riz fumant.
  es: |
    Tsukune (albóndigas de pollo glaseadas)
    Amasa el pollo con la cebolleta picada, la fécula y sal. Forma tortitas con las manos mojadas.
    Dóralas en el aceite 3 minutos a fuego medio, voltea y tapa 5 minutos, hasta 74°C.
    Glasea 1 minuto con la salsa teriyaki y sirve con el arroz humeante.
  ja: |
    鶏つくね
    ひき肉、刻みねぎ、片栗粉、塩を粘りが出るまで練り、ぬらした手で小判形にする。
    油で中火で3分焼き、返してふたをし、74°Cになるまで5分焼く。
    照り焼きのたれを1分からめ、熱々のご飯と出す。
  ko: |
    츠쿠네
    닭고기, 다진 파, 전분, 소금을 끈기 나게 치대어 젖은 손으로 동글납작하게 빚는다.
    기름에 중불로 3분 굽고 뒤집어 덮은 채 74°C가 되게 5분 익힌다.
    데리야키소스에 1분 조려 뜨거운 밥과 낸다.
  zh: |
    照烧鸡肉饼
    鸡肉末加葱花、土豆淀粉和盐搅上劲，湿手做成小饼。
    用油中火煎3分钟，翻面加盖煎5分钟至74°C。
    加照烧汁收1分钟，配热透的米饭。

asparagus-pork-rolls:
  category: skillet
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 20
  colour: brown
  ingredients: [sliced_pork 220 g, asparagus 200 g, mentsuyu 3 tbsp, cooked_rice 300 g, cooking_oil 2 tsp, black_pepper]
  en: |
    Asparagus nikumaki (pork rolls)
    Trim the asparagus, wind a slice of pork tightly around each spear and add pepper.
    Brown seam down in the oil over medium heat, turning, for 4 minutes. Cover for 3 minutes, until no pink is left.
    Roll in the double-strength mentsuyu until glazed, halve, and serve with steaming hot rice.
  fr: |
    Nikumaki (roulés de porc aux asperges)
    Parez les asperges, enroulez chacune d’une tranche de porc et poivrez.
    Dorez 4 minutes dans l’huile à feu moyen, soudure dessous d’abord. Couvrez 3 minutes, jusqu’à ce que le porc soit cuit.
    Glacez au mentsuyu (concentré deux fois), coupez en deux et servez avec le riz fumant.
  es: |
    Nikumaki (rollitos de cerdo y espárragos)
    Limpia los espárragos, envuelve cada uno en una loncha de cerdo y pon pimienta.
    Dóralos en el aceite 4 minutos a fuego medio, empezando por el cierre. Tapa 3 minutos, hasta que no queden rosados.
    Glasea con el mentsuyu (doble concentración), parte y sirve con el arroz humeante.
  ja: |
    アスパラの肉巻き
    アスパラの根元を落とし、豚肉をきつく巻いてこしょうをふる。
    巻き終わりを下にして油で中火で4分転がし、ふたをして3分火を通す。
    めんつゆ（二倍濃縮）をからめて半分に切り、熱々のご飯と出す。
  ko: |
    아스파라거스 돼지고기말이
    아스파라거스 밑동을 자르고 돼지고기로 단단히 말아 후추를 뿌린다.
    이음매부터 기름에 중불로 4분 굴려 굽고 덮어서 3분간 다 익힌다.
    쯔유(두 배 농축)에 조려 반으로 잘라 뜨거운 밥과 낸다.
  zh: |
    芦笋猪肉卷
    芦笋去老根，用猪肉片卷紧，撒黑胡椒。
    收口朝下，用油中火滚煎4分钟，加盖焖3分钟至熟透。
    加日式面汁（两倍浓缩）收汁，对切，配热透的米饭。

simmered-chicken-wings-and-daikon:
  category: stew
  cuisine: japanese
  slots: [dinner]
  moods: [comforting]
  servings: 2
  minutes: 45
  colour: brown
  ingredients: [chicken_wing 400 g, daikon 400 g, mentsuyu 6 tbsp, cooked_rice 260 g, water 350 ml, cooking_oil 1 tsp]
  en: |
    Simmered chicken wings and daikon
    Peel the daikon and cut into 2 cm half-moons. Brown the wings in the oil over medium heat for 5 minutes.
    Add the daikon, water and double-strength mentsuyu and simmer, covered, for 25 minutes, until tender and the chicken is past 74°C.
    Reduce uncovered for 5 minutes and serve with steaming hot rice.
  fr: |
    Ailes de poulet mijotées au daikon
    Pelez le daikon et coupez-le en demi-lunes de 2 cm. Dorez les ailes 5 minutes dans l’huile à feu moyen.
    Ajoutez daikon, eau et mentsuyu (concentré deux fois) et mijotez 25 minutes à couvert, jusqu’à tendreté et au moins 74°C.
    Réduisez 5 minutes à découvert et servez avec le riz fumant.
  es: |
    Alitas guisadas con daikon
    Pela el daikon y córtalo en medias lunas de 2 cm. Dora las alitas en el aceite 5 minutos a fuego medio.
    Añade el daikon, el agua y el mentsuyu (doble concentración) y cuece tapado 25 minutos, hasta que esté tierno y el pollo supere 74°C.
    Reduce 5 minutos sin tapa y sirve con el arroz humeante.
  ja: |
    手羽先と大根の煮物
    大根は皮をむいて2cm厚さの半月切りにする。手羽先を油で中火で5分焼く。
    大根、水、めんつゆ（二倍濃縮）を加えてふたをし、柔らかくなり肉が74°Cを超えるまで25分煮る。
    ふたを取って5分煮詰め、熱々のご飯と出す。
  ko: |
    닭날개 무조림
    무는 껍질을 벗겨 2cm 두께 반달로 썬다. 닭날개를 기름에 중불로 5분 굽는다.
    무, 물, 쯔유(두 배 농축)를 넣고 덮어 무가 무르고 닭이 74°C를 넘도록 25분 조린다.
    뚜껑을 열고 5분 졸여 뜨거운 밥과 낸다.
  zh: |
    日式萝卜炖鸡翅
    白萝卜去皮，切2厘米厚的半圆块。鸡翅用油中火煎5分钟。
    加萝卜、水和日式面汁（两倍浓缩），加盖炖25分钟，至萝卜软、鸡肉超过74°C。
    开盖收汁5分钟，配热透的米饭。

ponzu-chicken-with-maitake:
  category: stir_fry
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [quick, light]
  servings: 2
  minutes: 20
  colour: brown
  ingredients: [chicken_breast 280 g, maitake 150 g, ponzu 3 tbsp, cooked_rice 280 g, cooking_oil 1 tbsp, salt]
  en: |
    Ponzu chicken with maitake
    Slice the chicken on the slant 1 cm thick and salt lightly. Tear up the maitake.
    Fry both in the oil over medium heat for 3 minutes a side, until browned and the chicken reaches 74°C.
    Add the ponzu, toss for 30 seconds and serve with steaming hot rice.
  fr: |
    Poulet au ponzu et aux maitake
    Escalopez le poulet à 1 cm et salez peu. Effeuillez les maitake.
    Dorez le tout dans l’huile 3 minutes par face à feu moyen, jusqu’à 74°C à cœur.
    Déglacez 30 secondes au ponzu et servez avec le riz fumant.
  es: |
    Pollo al ponzu con maitake
    Corta el pollo al bies en láminas de 1 cm y sálalo un poco. Desgaja las maitake.
    Dora ambos en el aceite 3 minutos por lado a fuego medio, hasta que el pollo alcance 74°C.
    Saltea 30 segundos con el ponzu y sirve con el arroz humeante.
  ja: |
    鶏むね肉とまいたけのポン酢炒め
    鶏肉は1cm厚さのそぎ切りにして塩をふり、まいたけはほぐす。
    油で中火で片面3分ずつ、鶏肉が74°Cになるまで一緒に焼く。
    ポン酢を30秒からめ、熱々のご飯と出す。
  ko: |
    닭가슴살 잎새버섯 폰즈볶음
    닭고기는 1cm 두께로 저며 소금을 살짝 뿌리고 버섯은 찢는다.
    기름에 중불로 한 면당 3분씩, 닭이 74°C가 되도록 함께 굽는다.
    폰즈를 넣고 30초 볶아 뜨거운 밥과 낸다.
  zh: |
    柚子醋舞茸炒鸡胸
    鸡胸斜切1厘米厚片，撒少许盐，舞茸撕开。
    一起用油中火每面煎3分钟，至鸡肉达74°C。
    加柚子醋炒30秒，配热透的米饭。

beef-and-burdock-shigureni:
  category: skillet
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [adventurous]
  servings: 2
  minutes: 25
  colour: brown
  ingredients: [sliced_beef 220 g, burdock 120 g, ginger 15 g, soy_sauce 2 tbsp, mirin 3 tbsp, cooked_rice 300 g, water 120 ml, cooking_oil 2 tsp]
  en: |
    Beef and burdock shigureni
    Scrub the burdock, shave it thinly and soak for 5 minutes. Shred the ginger.
    Fry both in the oil over medium heat for 3 minutes, then add the beef and stir until no pink is left.
    Simmer with the soy sauce, mirin and water for 10 minutes, until nearly dry. Serve on steaming hot rice.
  fr: |
    Shigureni de bœuf à la bardane
    Brossez la bardane, taillez-la en copeaux et faites-la tremper 5 minutes. Émincez le gingembre.
    Faites-les revenir 3 minutes dans l’huile à feu moyen, puis le bœuf jusqu’à ce qu’il ne soit plus rosé.
    Mijotez 10 minutes avec sauce soja, mirin et eau, presque à sec. Servez sur le riz fumant.
  es: |
    Shigureni de ternera y bardana
    Frota la bardana, córtala en virutas y remójala 5 minutos. Corta el jengibre en tiras.
    Rehógalos en el aceite 3 minutos a fuego medio y añade la ternera hasta que no quede rosada.
    Cuece 10 minutos con la soja, el mirin y el agua, hasta que casi se seque. Sirve sobre el arroz humeante.
  ja: |
    牛肉とごぼうのしぐれ煮
    ごぼうはささがきにして5分水にさらし、しょうがはせん切りにする。
    油で中火で3分炒め、牛肉を加えて赤みがなくなるまで炒める。
    しょうゆ、みりん、水で汁気がほぼなくなるまで10分煮て、熱々のご飯にのせる。
  ko: |
    소고기 우엉조림
    우엉은 얇게 깎아 5분 물에 담그고 생강은 채 썬다.
    기름에 중불로 3분 볶고 소고기를 넣어 핏기가 없게 볶는다.
    간장, 미림, 물을 넣고 10분 바특하게 조려 뜨거운 밥에 올린다.
  zh: |
    牛蒡牛肉时雨煮
    牛蒡刷净削薄片，泡水5分钟，姜切丝。
    用油中火炒3分钟，加牛肉炒至完全变色。
    加酱油、味醂和水煮10分钟至汁将干，盖在热透的米饭上。

piman-nikuzume:
  category: skillet
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 25
  colour: green
  ingredients: [green_bell_pepper 200 g, ground_meat 240 g, onion 0.5 piece, potato_starch 1 tbsp, ponzu 2 tbsp, cooked_rice 260 g, water 3 tbsp, cooking_oil 2 tsp, salt]
  en: |
    Piman nikuzume (pan-fried stuffed peppers)
    Cut the peppers into boats, seed them and dust inside with the potato starch. Knead the meat with the finely chopped onion and salt and press it in.
    Brown meat side down in the oil over medium heat for 4 minutes. Turn, add the water and cover for 7 minutes over low heat, to 74°C.
    Spoon over the ponzu and serve with steaming hot rice.
  fr: |
    Piman nikuzume (poivrons farcis à la poêle)
    Coupez les poivrons en barquettes, épépinez et poudrez de fécule. Farcissez de viande pétrie avec l’oignon ciselé et du sel.
    Dorez côté farce 4 minutes dans l’huile à feu moyen. Retournez, ajoutez l’eau et couvrez 7 minutes à feu doux, jusqu’à 74°C.
    Arrosez de ponzu et servez avec le riz fumant.
  es: |
    Piman nikuzume (pimientos rellenos a la sartén)
    Corta los pimientos en barquitas, límpialos y espolvorea la fécula. Rellena con la carne amasada con la cebolla picada y sal.
    Dóralos por la carne en el aceite 4 minutos a fuego medio. Voltea, añade el agua y tapa 7 minutos a fuego bajo, hasta 74°C.
    Riega con el ponzu y sirve con el arroz humeante.
  ja: |
    ピーマンの肉詰め
    ピーマンを縦に割って種を除き、内側に片栗粉をふる。ひき肉、みじん切りの玉ねぎ、塩を練って詰める。
    油で肉の面から中火で4分焼き、返して水を加え、ふたをして74°Cになるまで弱火で7分蒸す。
    ポン酢をかけ、熱々のご飯と出す。
  ko: |
    피망 고기 채움 구이
    피망을 길게 갈라 씨를 빼고 안쪽에 전분을 묻힌다. 고기를 다진 양파, 소금과 치대어 채운다.
    기름에 고기 쪽부터 중불로 4분 굽고 뒤집어 물을 넣고 덮어 74°C가 되게 약불에서 7분 익힌다.
    폰즈를 뿌려 뜨거운 밥과 낸다.
  zh: |
    日式青椒酿肉
    青椒纵切去籽，内侧撒土豆淀粉。肉末加洋葱末和盐拌上劲，填入青椒。
    肉面朝下用油中火煎4分钟，翻面加水，加盖小火焖7分钟至74°C。
    淋柚子醋，配热透的米饭。
