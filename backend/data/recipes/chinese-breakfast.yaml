chicken-and-ginger-congee:
  category: porridge
  cuisine: chinese
  slots: [breakfast, lunch]
  moods: [comforting, light]
  servings: 2
  minutes: 55
  colour: white
  loved: true
  ingredients: [rice 100 g, chicken 200 g, ginger 15 g, spring_onion 1 piece optional, water 1200 ml, salt]
  en: |
    Chicken and ginger congee
    Rinse the rice and simmer it in the water, half covered, for 40 minutes, stirring now and then, until the grains burst.
    Slice the boneless chicken thinly and toss it with salt and the shredded ginger.
    Stir it into the pot and simmer for 6 minutes, until cooked through (74°C).
    Season with salt and top with the sliced spring onion.
  fr: |
    Congee au poulet et au gingembre
    Rincez le riz et faites-le mijoter 40 minutes dans l’eau, à demi couvert, en remuant parfois, jusqu’à ce que les grains éclatent.
    Émincez le poulet désossé et mélangez-le avec du sel et le gingembre en julienne.
    Ajoutez-le au riz et laissez frémir 6 minutes, jusqu’à cuisson à cœur (74°C).
    Salez et parsemez d’oignon nouveau ciselé.
  es: |
    Congee de pollo y jengibre
    Lava el arroz y cuécelo en el agua a fuego suave, medio tapado, 40 minutos, removiendo a ratos, hasta que el grano se abra.
    Corta fino el pollo deshuesado y mézclalo con sal y el jengibre en tiras.
    Échalo a la olla y cuece 6 minutos, hasta que esté bien hecho (74°C).
    Sala y reparte por encima la cebolleta picada.
  ja: |
    鶏肉としょうがの中華粥
    米を洗って水と鍋に入れ、ふたをずらして時々混ぜながら、粒が割れるまで弱火で40分炊く。
    骨なしの鶏肉を薄いそぎ切りにし、塩とせん切りのしょうがをもみ込む。
    粥に加えて6分煮て、中まで火を通す（74°C）。
    塩で味を調え、小口切りのねぎをのせる。
  ko: |
    중국식 생강 닭죽
    쌀을 씻어 물을 붓고 뚜껑을 반쯤 덮어 가끔 저으며 쌀알이 퍼질 때까지 약불에서 40분 끓인다.
    순살 닭고기를 얇게 저며 소금과 채 썬 생강에 버무린다.
    죽에 넣고 6분 끓여 속까지 익힌다(74°C).
    소금으로 간하고 송송 썬 파를 올린다.
  zh: |
    姜丝鸡肉粥
    大米淘净加水，半盖锅盖小火熬40分钟，不时搅动，熬至米粒开花。
    去骨鸡肉切薄片，加盐和姜丝抓匀。
    鸡片下锅搅散，煮6分钟至熟透（74°C）。
    加盐调味，撒上葱花。

millet-and-sweet-potato-congee:
  category: porridge
  cuisine: chinese
  slots: [breakfast]
  moods: [comforting, light]
  servings: 2
  minutes: 40
  colour: golden
  ingredients: [millet 90 g, sweet_potato 1 piece, jujube 30 g, water 1000 ml]
  en: |
    Millet and sweet potato congee
    Rinse the millet, cut the peeled sweet potato into 2 cm cubes and pit the jujubes.
    Bring the water to a boil, add all three and simmer, half covered, for 30 minutes, stirring now and then, until creamy.
    Cover and rest off the heat for 5 minutes to thicken.
  fr: |
    Bouillie de millet à la patate douce
    Rincez le millet, coupez la patate douce pelée en dés de 2 cm et dénoyautez les jujubes.
    Versez le tout dans l’eau bouillante et laissez mijoter 30 minutes à demi couvert, en remuant parfois, jusqu’à consistance crémeuse.
    Couvrez et laissez épaissir 5 minutes hors du feu.
  es: |
    Gachas de mijo y boniato
    Lava el mijo, corta el boniato pelado en dados de 2 cm y deshuesa las azufaifas.
    Échalo todo al agua hirviendo y cuece a fuego suave, medio tapado, 30 minutos, removiendo a ratos, hasta que quede cremoso.
    Tapa y deja espesar 5 minutos fuera del fuego.
  ja: |
    さつまいものあわ粥
    あわを洗い、さつまいもは皮をむいて2cm角に切り、なつめは種を取る。
    湯を沸かしてすべて入れ、ふたをずらして時々混ぜながら、とろりとするまで弱火で30分煮る。
    火を止めてふたをし、5分蒸らす。
  ko: |
    고구마 좁쌀죽
    좁쌀은 씻고, 고구마는 껍질을 벗겨 2cm로 깍둑 썰고, 대추는 씨를 뺀다.
    끓는 물에 모두 넣고 뚜껑을 반쯤 덮어 가끔 저으며 걸쭉해질 때까지 약불에서 30분 끓인다.
    불을 끄고 뚜껑을 덮어 5분 뜸 들인다.
  zh: |
    红薯小米粥
    小米淘净，红薯去皮切成2厘米的块，红枣去核。
    水烧开后全部下锅，半盖锅盖小火熬30分钟，不时搅动，熬至浓稠。
    关火加盖焖5分钟。

ground-pork-and-lettuce-congee:
  category: porridge
  cuisine: chinese
  slots: [breakfast, lunch]
  moods: [comforting, light]
  servings: 2
  minutes: 30
  colour: white
  ingredients: [cooked_rice 300 g, ground_pork 150 g, lettuce 100 g, ginger 10 g, water 900 ml, salt, black_pepper]
  en: |
    Ground pork and lettuce congee
    Keep back a splash of the water. Simmer the cooked rice in the rest for 20 minutes, whisking now and then to break the grains.
    Loosen the pork with the saved water, the minced ginger and salt.
    Stir it in and simmer for 5 minutes, until cooked through (71°C).
    Fold in the shredded lettuce off the heat and season with salt and pepper.
  fr: |
    Congee au porc haché et à la laitue
    Réservez un peu d’eau. Faites mijoter le riz cuit 20 minutes dans le reste, en fouettant parfois pour briser les grains.
    Détendez le porc avec l’eau réservée, le gingembre haché et du sel.
    Incorporez-le et laissez frémir 5 minutes, jusqu’à cuisson complète (71°C).
    Hors du feu, ajoutez la laitue en chiffonnade, salez et poivrez.
  es: |
    Congee de cerdo picado y lechuga
    Reserva un chorrito de agua. Cuece el arroz cocido en el resto 20 minutos, batiendo a ratos para romper el grano.
    Mezcla el cerdo con el agua reservada, el jengibre picado y sal.
    Incorpóralo y cuece 5 minutos, hasta que esté bien hecho (71°C).
    Añade la lechuga en juliana fuera del fuego y salpimienta.
  ja: |
    豚ひき肉とレタスの中華粥
    水を少し取り分け、残りでご飯を20分煮る。時々泡立て器で混ぜて粒をくずす。
    ひき肉に取り分けた水、しょうがのみじん切り、塩を混ぜてゆるめる。
    粥に加えてほぐし、5分煮て火を通す（71°C）。
    火を止めて細切りのレタスを混ぜ、塩、こしょうで調える。
  ko: |
    돼지고기 상추죽
    물을 조금 남기고 나머지에 밥을 넣어 거품기로 가끔 저어 으깨며 20분 끓인다.
    다진 돼지고기에 남긴 물, 다진 생강, 소금을 넣어 풀어 둔다.
    죽에 넣고 저으며 5분 끓여 완전히 익힌다(71°C).
    불을 끄고 채 썬 상추를 섞은 뒤 소금, 후추로 간한다.
  zh: |
    生菜肉末粥
    留出少许水，其余的水加米饭小火煮20分钟，不时用打蛋器搅碎米粒。
    肉末加留出的水、姜末和盐调散。
    肉末下锅搅开，煮5分钟至熟透（71°C）。
    关火拌入生菜丝，加盐和胡椒粉调味。

mushroom-and-spinach-congee:
  category: porridge
  cuisine: chinese
  slots: [breakfast]
  moods: [light, comforting]
  servings: 2
  minutes: 50
  colour: cream
  ingredients: [rice 110 g, mushroom 150 g, spinach 100 g, sesame_oil 2 tsp, cooking_oil 2 tsp, water 1200 ml, salt]
  en: |
    Mushroom and spinach congee
    Rinse the rice and simmer it in the water, half covered, for 35 minutes, stirring now and then.
    Brown the sliced mushrooms in the cooking oil over high heat for 5 minutes, then simmer them in the congee for 5 minutes.
    Stir in the chopped spinach for 1 minute and finish with salt and the sesame oil.
  fr: |
    Congee aux champignons et aux épinards
    Rincez le riz et faites-le mijoter 35 minutes dans l’eau, à demi couvert, en remuant parfois.
    Dorez les champignons émincés 5 minutes dans l’huile à feu vif, puis laissez-les frémir 5 minutes avec le riz.
    Ajoutez les épinards hachés, remuez 1 minute, salez et arrosez d’huile de sésame.
  es: |
    Congee de setas y espinacas
    Lava el arroz y cuécelo en el agua a fuego suave, medio tapado, 35 minutos, removiendo a ratos.
    Dora las setas laminadas en el aceite a fuego fuerte 5 minutos y cuécelas otros 5 con el arroz.
    Añade las espinacas picadas, remueve 1 minuto y termina con sal y el aceite de sésamo.
  ja: |
    きのことほうれん草の中華粥
    米を洗って水と鍋に入れ、ふたをずらして時々混ぜながら弱火で35分炊く。
    薄切りのきのこを油で強火で5分炒め、粥に加えて5分煮る。
    刻んだほうれん草を加えて1分煮て、塩とごま油で仕上げる。
  ko: |
    버섯 시금치죽
    쌀을 씻어 물을 붓고 뚜껑을 반쯤 덮어 가끔 저으며 약불에서 35분 끓인다.
    얇게 썬 버섯을 식용유에 센 불로 5분 볶은 뒤 죽에 넣어 5분 끓인다.
    잘게 썬 시금치를 넣어 1분 젓고 소금과 참기름으로 마무리한다.
  zh: |
    蘑菇菠菜粥
    大米淘净加水，半盖锅盖小火熬35分钟，不时搅动。
    蘑菇切片，用油大火炒5分钟至焦香，倒入粥里再煮5分钟。
    加入切碎的菠菜搅煮1分钟，放盐，淋香油。

cantonese-fish-congee:
  category: porridge
  cuisine: chinese
  slots: [breakfast, lunch]
  moods: [light]
  servings: 2
  minutes: 55
  colour: white
  ingredients: [white_fish 250 g, rice 100 g, ginger 15 g, cilantro 10 g, white_pepper 1 pinch optional, cooking_oil 2 tsp, water 1200 ml, salt]
  en: |
    Cantonese fish congee
    Rinse the rice and simmer it in the water, half covered, for 45 minutes, stirring now and then, until silky.
    Slice the boneless fish thinly and toss it with the oil, salt, white pepper and shredded ginger.
    Slip it into the bubbling congee and cook for 3 minutes, until opaque and flaking (63°C).
    Season with salt and scatter over the cilantro.
  fr: |
    Congee cantonais au poisson
    Rincez le riz et faites-le mijoter 45 minutes dans l’eau, à demi couvert, en remuant parfois, jusqu’à ce qu’il soit soyeux.
    Émincez le poisson sans arêtes et mélangez-le avec l’huile, du sel, le poivre blanc et le gingembre en julienne.
    Pochez-le 3 minutes dans le congee bouillant, jusqu’à ce qu’il soit opaque et s’effeuille (63°C).
    Salez et parsemez de coriandre.
  es: |
    Congee cantonés de pescado
    Lava el arroz y cuécelo en el agua a fuego suave, medio tapado, 45 minutos, removiendo a ratos, hasta que quede sedoso.
    Lamina el pescado sin espinas y mézclalo con el aceite, sal, la pimienta blanca y el jengibre en tiras.
    Cuécelo 3 minutos en el congee hirviendo, hasta que esté opaco y se separe en lascas (63°C).
    Sala y espolvorea el cilantro.
  ja: |
    白身魚の広東粥
    米を洗って水と鍋に入れ、ふたをずらして時々混ぜながら、なめらかになるまで弱火で45分炊く。
    骨を除いた魚をそぎ切りにし、油、塩、白こしょう、せん切りのしょうがであえる。
    煮立った粥に入れ、身が白くほぐれるまで3分煮る（63°C）。
    塩で調え、パクチーを散らす。
  ko: |
    광둥식 생선죽
    쌀을 씻어 물을 붓고 뚜껑을 반쯤 덮어 가끔 저으며 부드러워질 때까지 약불에서 45분 끓인다.
    가시를 뺀 생선을 얇게 저며 식용유, 소금, 흰 후추, 생강채에 버무린다.
    끓는 죽에 넣고 살이 하얗게 익어 부서질 때까지 3분 끓인다(63°C).
    소금으로 간하고 고수를 뿌린다.
  zh: |
    生滚鱼片粥
    大米淘净加水，半盖锅盖小火熬45分钟，不时搅动，熬至绵滑。
    鱼肉去刺切薄片，加油、盐、白胡椒粉和姜丝拌匀。
    鱼片滑入滚粥中煮3分钟，至鱼肉变白、一拨即散（63°C）。
    加盐调味，撒上香菜。

laba-congee:
  category: porridge
  cuisine: chinese
  slots: [breakfast]
  moods: [comforting, adventurous]
  servings: 4
  minutes: 105
  colour: purple
  ingredients: [glutinous_rice 150 g, adzuki_beans 80 g, peanut 50 g, jujube 60 g, chestnut 80 g optional, rock_sugar 30 g, water 2000 ml]
  en: |
    Laba congee (sweet eight-treasure porridge)
    Boil the dried adzuki beans in the water, half covered, for 40 minutes. Add the rinsed glutinous rice and the peanuts and simmer for 30 minutes.
    Add the pitted jujubes and peeled chestnuts. Simmer for 20 minutes, stirring often, until it is thick and the beans are soft.
    Stir in the rock sugar over low heat for 5 minutes, until dissolved.
  fr: |
    Bouillie de Laba aux huit trésors
    Faites bouillir les azukis secs 40 minutes dans l’eau, à demi couvert. Ajoutez le riz gluant rincé et les cacahuètes et laissez mijoter 30 minutes.
    Ajoutez les jujubes dénoyautés et les châtaignes pelées. Laissez épaissir 20 minutes en remuant souvent, jusqu’à ce que les azukis soient tendres.
    Faites-y fondre le sucre candi 5 minutes à feu doux.
  es: |
    Gachas Laba de los ocho tesoros
    Hierve los azukis secos en el agua, medio tapados, 40 minutos. Añade el arroz glutinoso lavado y los cacahuetes y cuece 30 minutos a fuego suave.
    Agrega las azufaifas sin hueso y las castañas peladas. Cuece 20 minutos, removiendo a menudo, hasta que espese y los azukis estén tiernos.
    Disuelve dentro el azúcar cande 5 minutos a fuego bajo.
  ja: |
    八宝粥（臘八粥）
    乾燥小豆と水を鍋に入れ、ふたをずらして40分ゆでる。洗ったもち米とピーナッツを加え、弱火で30分煮る。
    種を取ったなつめとむき栗を加え、よく混ぜながら小豆がやわらかくなりとろみがつくまで20分煮る。
    氷砂糖を加え、弱火で5分混ぜて溶かす。
  ko: |
    팔보죽(라바죽)
    마른 팥에 물을 붓고 뚜껑을 반쯤 덮어 40분 삶는다. 씻은 찹쌀과 땅콩을 넣고 약불에서 30분 끓인다.
    씨 뺀 대추와 깐 밤을 넣고 자주 저으며 팥이 무르고 걸쭉해질 때까지 20분 끓인다.
    얼음설탕을 넣고 약불에서 5분 저어 녹인다.
  zh: |
    腊八粥
    干红豆加水，半盖锅盖煮40分钟，再下淘净的糯米和花生，小火煮30分钟。
    加入去核的红枣和栗子仁，勤搅动，再熬20分钟至豆软粥稠。
    放冰糖，小火搅5分钟至化开。

scallion-pancakes:
  category: pancakes
  cuisine: chinese
  slots: [breakfast, lunch]
  moods: [comforting]
  servings: 2
  minutes: 55
  colour: golden
  ingredients: [flour 200 g, spring_onion 60 g, five_spice 0.5 tsp, cooking_oil 3 tbsp, water 125 ml, salt]
  en: |
    Scallion pancakes (cong you bing)
    Heat the water until hot, stir it into the flour, knead until smooth and rest, covered, for 30 minutes.
    Halve the dough, roll thin, brush with half the oil and sprinkle with salt, the five-spice and chopped spring onions.
    Roll each sheet into a rope, coil it and roll it out to 5 mm thick.
    Fry in the remaining oil over medium heat for 3 minutes a side, until crisp and golden.
  fr: |
    Galettes à la ciboule (cong you bing)
    Chauffez l’eau, versez-la sur la farine, pétrissez en pâte lisse et laissez reposer 30 minutes à couvert.
    Divisez en deux, étalez finement, badigeonnez de la moitié de l’huile et parsemez de sel, de cinq-épices et de ciboule hachée.
    Roulez chaque abaisse en boudin, enroulez en escargot et aplatissez à 5 mm.
    Dorez dans le reste d’huile à feu moyen, 3 minutes par face.
  es: |
    Tortas de cebolleta (cong you bing)
    Calienta el agua, mézclala con la harina, amasa hasta que quede lisa y deja reposar tapada 30 minutos.
    Divide en dos, estira fino, pinta con la mitad del aceite y reparte sal, las cinco especias y la cebolleta picada.
    Enrolla cada lámina, forma una espiral y aplánala a 5 mm.
    Dora en el resto del aceite a fuego medio, 3 minutos por lado.
  ja: |
    ツォンヨゥピン（ねぎ餅）
    分量の水を熱めに温めて小麦粉に混ぜ、なめらかにこね、覆って30分休ませる。
    半分に分けて薄くのばし、油の半量を塗り、塩、五香粉、刻んだねぎを散らす。
    棒状に巻いてから渦巻きにし、5mm厚さにのばす。
    残りの油で中火で片面3分ずつ、カリッと焼く。
  ko: |
    총유빙(중국식 파 전병)
    물을 뜨겁게 데워 밀가루에 붓고 매끈하게 치댄 뒤 덮어서 30분 둔다.
    반으로 나눠 얇게 밀고 기름 절반을 바른 뒤 소금, 오향분, 다진 파를 뿌린다.
    길게 말아 달팽이 모양으로 감고 5mm 두께로 민다.
    남은 기름에 중불로 한 면당 3분씩 바삭하게 굽는다.
  zh: |
    葱油饼
    水烧热，倒入面粉揉成光滑面团，盖好醒30分钟。
    分成两份擀薄，刷上一半的油，撒盐、五香粉和葱花。
    卷成长条再盘起，擀成5毫米厚的饼。
    用剩下的油中火每面烙3分钟，至金黄酥脆。

jianbing:
  category: pancakes
  cuisine: chinese
  slots: [breakfast]
  moods: [quick, adventurous]
  servings: 2
  minutes: 15
  colour: golden
  ingredients: [flour 80 g, egg 2 piece, spring_onion 2 piece, sweet_bean_sauce 1 tbsp, lettuce 40 g, crackers 30 g optional, cooking_oil 2 tsp, water 150 ml]
  en: |
    Jianbing (Chinese breakfast crêpe)
    Whisk the flour and water smooth. Swirl half into a large oiled pan and cook over medium heat for 1 minute.
    Break an egg on top, spread it out, scatter with chopped spring onion and cook for 1 minute.
    Flip and cook for 1 minute, until the egg is set, brushing the top with sweet bean sauce.
    Fold around lettuce and crackers, then make the second one.
  fr: |
    Jianbing (crêpe chinoise à l’œuf)
    Fouettez la farine et l’eau. Étalez la moitié dans une grande poêle huilée et cuisez 1 minute à feu moyen.
    Cassez un œuf dessus, étalez-le, parsemez de ciboule et cuisez 1 minute.
    Retournez et cuisez 1 minute, jusqu’à ce que l’œuf soit pris, en badigeonnant de sauce de haricots sucrée.
    Repliez sur de la laitue et des crackers, puis faites la seconde.
  es: |
    Jianbing (crepe china con huevo)
    Bate la harina con el agua. Extiende la mitad en una sartén grande con aceite y cocina 1 minuto a fuego medio.
    Casca un huevo encima, extiéndelo, añade cebolleta picada y cocina 1 minuto.
    Dale la vuelta y deja 1 minuto, hasta que el huevo cuaje, mientras la untas con salsa dulce de judías.
    Dóblala con lechuga y galletas saladas dentro y haz la segunda.
  ja: |
    ジェンビン（中国風クレープ）
    小麦粉と水をよく混ぜ、油をひいた大きなフライパンに半量を広げて中火で1分焼く。
    卵を割り落として広げ、刻んだねぎを散らして1分焼く。
    返して卵が固まるまで1分焼き、上面に甜麺醤を塗る。
    レタスとクラッカーを包んでたたむ。残りも同様に焼く。
  ko: |
    젠빙(중국식 달걀 전병)
    밀가루와 물을 곱게 풀어 기름 두른 큰 팬에 절반을 펴고 중불에서 1분 굽는다.
    달걀을 깨 올려 펴 바르고 다진 파를 뿌려 1분 굽는다.
    뒤집어 달걀이 익을 때까지 1분 구우며 윗면에 첨면장을 바른다.
    상추와 크래커를 넣어 접고 나머지도 똑같이 만든다.
  zh: |
    家常煎饼果子
    面粉加水搅成糊，大平底锅抹油，倒入一半摊开，中火烙1分钟。
    磕一个鸡蛋摊匀，撒葱花，再烙1分钟。
    翻面烙1分钟至蛋液凝固，同时刷上甜面酱。
    放生菜和薄脆饼干叠起，再照样做第二张。

beijing-zucchini-pancakes:
  category: pancakes
  cuisine: chinese
  slots: [breakfast, lunch]
  moods: [light]
  servings: 2
  minutes: 30
  colour: green
  ingredients: [zucchini 2 piece, egg 2 piece, flour 100 g, cooking_oil 1.5 tbsp, salt]
  en: |
    Hutazi (Beijing zucchini pancakes)
    Grate the zucchini, salt it and leave for 5 minutes, keeping the liquid it gives off.
    Stir in the eggs and flour to make a pourable batter.
    Spread thin rounds in the oil over medium heat and cook for 3 minutes a side, until freckled and set in the middle.
  fr: |
    Hutazi (crêpes pékinoises à la courgette)
    Râpez les courgettes, salez et laissez 5 minutes, en gardant leur eau.
    Incorporez les œufs et la farine pour obtenir une pâte coulante.
    Étalez de fines galettes dans l’huile à feu moyen et cuisez 3 minutes par face, jusqu’à ce qu’elles soient dorées et prises.
  es: |
    Hutazi (tortitas pequinesas de calabacín)
    Ralla el calabacín, sálalo y déjalo 5 minutos, sin tirar el agua que suelte.
    Añade los huevos y la harina hasta tener una masa fluida.
    Extiende tortitas finas en el aceite a fuego medio y hazlas 3 minutos por lado, hasta que estén doradas y cuajadas.
  ja: |
    フーターズ（北京風ズッキーニのおやき）
    ズッキーニを細くおろして塩をふり、5分おく。出た水分は捨てない。
    卵と小麦粉を混ぜ、流れるくらいの生地にする。
    油を熱して薄く広げ、中火で片面3分ずつ、焼き色がつき中が固まるまで焼く。
  ko: |
    후타쯔(베이징식 애호박 달걀전)
    애호박을 채 쳐 소금을 뿌리고 5분 둔다. 나온 물은 버리지 않는다.
    달걀과 밀가루를 섞어 흐르는 반죽을 만든다.
    기름 두른 팬에 얇게 펴고 중불에서 한 면당 3분씩 속까지 노릇하게 부친다.
  zh: |
    西葫芦糊塌子
    西葫芦擦丝，加盐腌5分钟，出的水不要倒。
    加入鸡蛋和面粉，搅成能流动的面糊。
    锅里放油，摊成薄饼，中火每面烙3分钟，至两面焦黄、中间熟透。

savoury-soy-milk-soup:
  category: soup
  cuisine: chinese
  slots: [breakfast]
  moods: [quick, adventurous, light]
  servings: 2
  minutes: 10
  colour: cream
  ingredients: [soy_milk 600 ml, black_vinegar 4 tsp, soy_sauce 2 tsp, bread 2 slice, spring_onion 1 piece, chili_oil 1 tsp optional, cooking_oil 1 tbsp]
  en: |
    Xian doujiang (savoury soy milk soup)
    Cube the bread and fry it in the oil over medium heat for 4 minutes, until crisp.
    Divide the vinegar and soy sauce between bowls.
    Bring the unsweetened soy milk just to a boil, pour it in and leave unstirred for 2 minutes to form soft curds.
    Top with the bread, sliced spring onion and chili oil.
  fr: |
    Xian doujiang (soupe salée au lait de soja)
    Coupez le pain en dés et dorez-le 4 minutes dans l’huile à feu moyen.
    Répartissez le vinaigre et la sauce soja dans des bols.
    Portez le lait de soja non sucré à ébullition, versez-le et laissez cailler 2 minutes sans remuer.
    Garnissez de croûtons, de ciboule et d’huile pimentée.
  es: |
    Xian doujiang (sopa salada de leche de soja)
    Corta el pan en dados y dóralo en el aceite 4 minutos a fuego medio.
    Reparte el vinagre y la salsa de soja en cuencos.
    Lleva a ebullición la leche de soja sin azúcar, viértela y deja que cuaje 2 minutos sin remover.
    Corona con el pan, la cebolleta picada y el aceite de chile.
  ja: |
    シェントウジャン（鹹豆漿）
    パンを角切りにし、油で中火で4分カリッと焼く。
    器に黒酢としょうゆを分け入れる。
    無調整豆乳を沸く直前まで温めて注ぎ、混ぜずに2分おいてゆるく固める。
    パンと小口切りのねぎをのせ、ラー油をたらす。
  ko: |
    셴더우장(짭짤한 두유 수프)
    빵을 깍둑 썰어 기름에 중불로 4분 바삭하게 굽는다.
    그릇에 흑초와 간장을 나눠 담는다.
    무가당 두유가 끓어오르면 그릇에 붓고 젓지 않은 채 2분 두어 몽글하게 굳힌다.
    빵과 송송 썬 파를 올리고 고추기름을 뿌린다.
  zh: |
    咸豆浆
    面包切丁，用油中火煎4分钟至酥脆。
    把香醋和酱油分到碗里。
    无糖豆浆煮开后冲入碗中，不要搅动，静置2分钟凝成豆花状。
    放上面包丁和葱花，淋辣椒油。

chinese-steamed-egg-with-shrimp:
  category: steamed
  cuisine: chinese
  slots: [breakfast, lunch]
  moods: [light, comforting]
  servings: 2
  minutes: 25
  colour: golden
  ingredients: [egg 4 piece, shrimp 120 g, soy_sauce 2 tsp, sesame_oil 2 tsp, water 300 ml, salt]
  en: |
    Chinese steamed egg with shrimp
    Warm the water to lukewarm, beat it with the eggs and a little salt, and strain into a shallow dish.
    Cover with a plate and steam over medium-low heat for 10 minutes.
    Lay the peeled shrimp on top and steam for 5 minutes more, until they are opaque and the egg is set.
    Spoon over the soy sauce and sesame oil.
  fr: |
    Flan d’œufs vapeur aux crevettes
    Tiédissez l’eau, battez-la avec les œufs et un peu de sel, puis filtrez dans un plat creux.
    Couvrez d’une assiette et cuisez 10 minutes à la vapeur douce.
    Posez les crevettes décortiquées et poursuivez 5 minutes, jusqu’à ce qu’elles soient opaques et le flan pris.
    Arrosez de sauce soja et d’huile de sésame.
  es: |
    Huevo al vapor con gambas al estilo chino
    Templa el agua, bátela con los huevos y un poco de sal y cuélalo sobre un plato hondo.
    Tapa con otro plato y cuece al vapor suave 10 minutos.
    Coloca las gambas peladas y cuece 5 minutos más, hasta que estén opacas y el huevo cuajado.
    Riega con la salsa de soja y el aceite de sésamo.
  ja: |
    えびの中華風茶碗蒸し
    水をぬるま湯にして卵、塩少々と混ぜ、こして浅い器に入れる。
    皿でふたをし、弱めの中火で10分蒸す。
    むきえびをのせ、えびの色が変わり卵が固まるまでさらに5分蒸す。
    しょうゆとごま油をかける。
  ko: |
    중국식 새우 달걀찜
    물을 미지근하게 데워 달걀, 소금 약간과 풀고 체에 걸러 얕은 그릇에 담는다.
    접시로 덮어 중약불에서 10분 찐다.
    깐 새우를 올리고 새우가 불투명해지고 달걀이 굳을 때까지 5분 더 찐다.
    간장과 참기름을 끼얹는다.
  zh: |
    虾仁蒸蛋
    水烧至温热，与鸡蛋和少许盐打匀，过筛倒入浅碗。
    盖上盘子，中小火蒸10分钟。
    摆上虾仁再蒸5分钟，至虾仁变色熟透、蛋羹凝固。
    淋上酱油和香油。

garlic-chive-pockets:
  category: dumplings
  cuisine: chinese
  slots: [breakfast, lunch]
  moods: [comforting]
  servings: 2
  minutes: 55
  colour: golden
  ingredients: [garlic_chives 150 g, egg 3 piece, flour 180 g, sesame_oil 2 tsp optional, cooking_oil 2 tbsp, water 110 ml, salt]
  en: |
    Jiucai hezi (garlic chive and egg pockets)
    Heat the water, knead it into the flour and rest the dough, covered, for 25 minutes.
    Scramble the eggs finely in half the cooking oil until set. Cool, then mix with the chopped garlic chives, sesame oil and salt.
    Roll the dough into thin 15 cm rounds, fill, fold in half and pinch shut.
    Fry in the remaining oil, covered, over medium-low heat for 4 minutes a side, until golden.
  fr: |
    Chaussons à la ciboulette chinoise et à l’œuf
    Chauffez l’eau, pétrissez-la avec la farine et laissez reposer 25 minutes à couvert.
    Brouillez finement les œufs dans la moitié de l’huile jusqu’à ce qu’ils soient pris. Une fois froids, ajoutez la ciboulette hachée, l’huile de sésame et du sel.
    Étalez de fins disques de 15 cm, garnissez, pliez et soudez.
    Dorez à couvert dans le reste d’huile, à feu assez doux, 4 minutes par face.
  es: |
    Empanadillas de cebollino chino y huevo
    Calienta el agua, amásala con la harina y deja reposar la masa tapada 25 minutos.
    Cuaja los huevos en migas con la mitad del aceite. Ya fríos, mézclalos con el cebollino picado, el aceite de sésamo y sal.
    Estira discos finos de 15 cm, rellena, dobla y sella.
    Dóralas tapadas en el resto del aceite, a fuego medio-bajo, 4 minutos por lado.
  ja: |
    にらと卵のおやき（韮菜盒子）
    分量の水を熱めに温めて小麦粉とこね、覆って25分休ませる。
    油の半量で細かい炒り卵を作って冷まし、刻んだにら、ごま油、塩と混ぜる。
    生地を直径15cmに薄くのばし、具をのせて半月形に閉じる。
    残りの油でふたをして、弱めの中火で片面4分ずつこんがり焼く。
  ko: |
    주차이허쯔(부추 달걀 군만두)
    물을 데워 밀가루와 치대고 덮어서 25분 둔다.
    식용유 절반에 달걀을 잘게 볶아 익힌 뒤 식혀서 다진 부추, 참기름, 소금과 섞는다.
    반죽을 지름 15cm로 얇게 밀어 소를 넣고 반으로 접어 붙인다.
    남은 기름에 뚜껑을 덮고 중약불에서 한 면당 4분씩 노릇하게 굽는다.
  zh: |
    韭菜盒子
    水烧热，和入面粉揉成团，盖好醒25分钟。
    用一半的油把鸡蛋炒熟炒碎，放凉后拌入韭菜末、香油和盐。
    面团擀成直径15厘米的薄皮，放馅对折捏紧。
    用剩下的油加盖，中小火每面烙4分钟至金黄。

tomato-dough-drop-soup:
  category: soup
  cuisine: chinese
  slots: [breakfast, lunch, dinner]
  moods: [quick, comforting, light]
  servings: 2
  minutes: 20
  colour: orange
  ingredients: [tomato 2 piece, flour 130 g, egg 2 piece, spring_onion 1 piece optional, cooking_oil 1 tbsp, water 900 ml, salt]
  en: |
    Geda tang (tomato and dough drop soup)
    Drip a little of the water into the flour, stirring with chopsticks, until it all forms tiny lumps.
    Fry the tomatoes, cut small, in the oil over medium heat for 4 minutes, add the remaining water and bring to a boil.
    Sprinkle in the lumps, stirring, and simmer for 4 minutes.
    Drizzle in the beaten eggs, cook for 1 minute until set, and add salt and the sliced spring onion.
  fr: |
    Geda tang (soupe de tomate aux petites pâtes fraîches)
    Versez un peu d’eau goutte à goutte sur la farine en remuant aux baguettes, pour former de tout petits grumeaux.
    Faites revenir les tomates en dés 4 minutes dans l’huile à feu moyen, ajoutez le reste d’eau et portez à ébullition.
    Versez les grumeaux en pluie en remuant et laissez frémir 4 minutes.
    Ajoutez les œufs battus en filet, laissez prendre 1 minute, salez et parsemez de ciboule.
  es: |
    Geda tang (sopa de tomate con bolitas de masa)
    Gotea un poco del agua sobre la harina, removiendo con palillos, hasta formar grumos diminutos.
    Sofríe el tomate picado en el aceite 4 minutos a fuego medio, añade el resto del agua y lleva a ebullición.
    Echa los grumos en lluvia, removiendo, y cuece 4 minutos.
    Vierte los huevos batidos en hilo, deja cuajar 1 minuto y añade sal y la cebolleta picada.
  ja: |
    トマトと卵の中華すいとん（ガーダタン）
    小麦粉に水を少しずつたらし、菜箸で混ぜて細かいそぼろ状にする。
    刻んだトマトを油で中火で4分炒め、残りの水を加えて煮立てる。
    混ぜながら生地を散らし入れ、4分煮る。
    溶き卵を回し入れて固まるまで1分煮て、塩と刻んだねぎを加える。
  ko: |
    거다탕(토마토 달걀 수제비)
    밀가루에 물을 조금씩 떨어뜨리며 젓가락으로 저어 자잘한 덩어리를 만든다.
    다진 토마토를 기름에 중불로 4분 볶고 남은 물을 부어 끓인다.
    저으면서 반죽을 흩뿌려 넣고 4분 끓인다.
    푼 달걀을 둘러 1분 익히고 소금과 송송 썬 파를 넣는다.
  zh: |
    西红柿疙瘩汤
    往面粉里一点点滴水，边滴边用筷子搅成细小的面疙瘩。
    西红柿切丁，用油中火炒4分钟，加入剩下的水烧开。
    边搅边撒入面疙瘩，煮4分钟。
    淋入蛋液煮1分钟至凝固，加盐和葱花。

chinese-shredded-potato-pancakes:
  category: pancakes
  cuisine: chinese
  slots: [breakfast]
  moods: [comforting]
  servings: 2
  minutes: 30
  colour: golden
  ingredients: [potato 2 piece, carrot 1 piece, flour 50 g, spring_onion 2 piece optional, cooking_oil 2 tbsp, water 40 ml, salt, black_pepper]
  en: |
    Tudou si bing (shredded potato pancakes)
    Peel and shred the potatoes and carrot, toss with salt and leave for 3 minutes, without rinsing.
    Mix in the flour, water, pepper and chopped spring onions.
    Press thin rounds into the oil over medium heat and fry for 5 minutes a side, until crisp outside and tender within.
  fr: |
    Galettes chinoises de pomme de terre râpée
    Pelez et râpez les pommes de terre et la carotte, salez et laissez 3 minutes, sans rincer.
    Incorporez la farine, l’eau, du poivre et la ciboule hachée.
    Aplatissez de fines galettes dans l’huile à feu moyen et cuisez 5 minutes par face, jusqu’à ce qu’elles soient croustillantes et tendres à cœur.
  es: |
    Tortitas chinas de patata rallada
    Pela y ralla las patatas y la zanahoria, sálalas y déjalas 3 minutos, sin enjuagar.
    Mezcla con la harina, el agua, pimienta y la cebolleta picada.
    Aplasta tortitas finas en el aceite a fuego medio y fríelas 5 minutos por lado, hasta que estén crujientes y tiernas por dentro.
  ja: |
    中華風せん切りじゃがいものおやき
    じゃがいもとにんじんは皮をむいてせん切りにし、水にさらさず塩をふって3分おく。
    小麦粉、水、こしょう、刻んだねぎを混ぜる。
    油を熱して薄く広げ、中火で片面5分ずつ、外はカリッと中はやわらかく焼く。
  ko: |
    중국식 감자채전
    감자와 당근은 껍질을 벗겨 채 썰고 헹구지 않은 채 소금에 3분 절인다.
    밀가루, 물, 후추, 다진 파를 섞는다.
    기름 두른 팬에 얇게 눌러 펴고 중불에서 한 면당 5분씩 겉은 바삭하고 속은 부드럽게 부친다.
  zh: |
    土豆丝饼
    土豆和胡萝卜去皮擦丝，不要过水，加盐腌3分钟。
    拌入面粉、水、胡椒粉和葱花。
    锅里放油，摊成薄饼，中火每面煎5分钟，至外脆里软。
