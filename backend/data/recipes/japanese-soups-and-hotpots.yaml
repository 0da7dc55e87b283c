tofu-and-wakame-miso-soup:
  category: soup
  cuisine: japanese
  slots: [breakfast]
  moods: [quick, comforting, light]
  servings: 2
  minutes: 10
  colour: golden
  loved: true
  ingredients: [silken_tofu 200 g, miso 2 tbsp, wakame 3 g, dashi 450 ml, cooked_rice 280 g]
  en: |
    Miso soup with tofu, wakame and rice
    Bring the dashi to a simmer and cut the tofu into small cubes.
    Add the tofu and dried wakame and heat gently for 2 minutes.
    Dissolve the miso in it off the heat and serve with steaming hot rice.
  fr: |
    Soupe miso au tofu et au wakamé, avec riz
    Faites frémir le dashi et coupez le tofu en petits dés.
    Ajoutez tofu et wakamé séché et chauffez doucement 2 minutes.
    Délayez le miso hors du feu et servez avec le riz fumant.
  es: |
    Sopa de miso con tofu, wakame y arroz
    Calienta el dashi hasta que borbotee y corta el tofu en daditos.
    Añade el tofu y el wakame seco y calienta 2 minutos a fuego suave.
    Disuelve el miso fuera del fuego y sirve con el arroz humeante.
  ja: |
    豆腐とわかめのみそ汁とご飯
    だしを温め、豆腐をさいの目に切る。
    豆腐と乾燥わかめを入れ、弱火で2分煮る。
    火を止めてみそを溶き、熱々のご飯と出す。
  ko: |
    두부 미역 미소국과 밥
    다시를 끓이고 두부는 작게 깍둑 썬다.
    두부와 마른미역을 넣고 약불에서 2분 끓인다.
    불을 끄고 미소를 풀어 뜨거운 밥과 낸다.
  zh: |
    豆腐裙带菜味噌汤配米饭
    日式高汤煮至微沸，豆腐切小丁。
    下豆腐和干裙带菜，小火煮2分钟。
    关火化入味噌，配热透的米饭。

tonjiru:
  category: soup
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 30
  colour: golden
  ingredients: [sliced_pork 160 g, daikon 150 g, carrot 1 piece, taro 150 g, miso 3 tbsp, cooked_rice 280 g, water 650 ml, cooking_oil 2 tsp]
  en: |
    Tonjiru (pork and root vegetable miso soup)
    Peel and slice the daikon, carrot and taro. Fry the pork in the oil over medium heat for 3 minutes and stir them in.
    Add the water and half the miso, skim, and simmer for 15 minutes, until the taro is completely soft.
    Dissolve in the remaining miso off the heat and serve with steaming hot rice.
  fr: |
    Tonjiru (soupe miso au porc et aux racines)
    Pelez et émincez daikon, carotte et taro. Faites revenir le porc 3 minutes dans l’huile à feu moyen et ajoutez-les.
    Versez l’eau et la moitié du miso, écumez et mijotez 15 minutes, jusqu’à ce que le taro soit fondant.
    Délayez le reste du miso hors du feu et servez avec le riz fumant.
  es: |
    Tonjiru (sopa de miso con cerdo y raíces)
    Pela y corta el daikon, la zanahoria y el taro. Rehoga el cerdo en el aceite 3 minutos a fuego medio y añádelos.
    Agrega el agua y la mitad del miso, espuma y cuece 15 minutos, hasta que el taro esté muy tierno.
    Disuelve el resto del miso fuera del fuego y sirve con el arroz humeante.
  ja: |
    豚汁
    大根、にんじん、里いもは皮をむいて薄めに切る。豚肉を油で中火で3分炒め、野菜を加える。
    水と半量のみそを加えてアクを取り、里いもが柔らかくなるまで15分煮る。
    火を止めて残りのみそを溶き、熱々のご飯と出す。
  ko: |
    돈지루
    무, 당근, 토란은 껍질을 벗겨 납작하게 썬다. 돼지고기를 기름에 중불로 3분 볶고 채소를 넣는다.
    물과 미소 절반을 넣고 거품을 걷으며 토란이 푹 익도록 15분 끓인다.
    불을 끄고 남은 미소를 풀어 뜨거운 밥과 낸다.
  zh: |
    日式猪肉味噌汤
    白萝卜、胡萝卜和芋头去皮切片。猪肉用油中火炒3分钟，加入蔬菜。
    加水和一半味噌，撇沫，煮15分钟至芋头软透。
    关火化入剩余味噌，配热透的米饭。

kenchinjiru:
  category: soup
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [light, adventurous]
  servings: 2
  minutes: 40
  colour: brown
  ingredients: [firm_tofu 200 g, daikon 150 g, lotus_root 100 g, carrot 1 piece, dried_shiitake 10 g, soy_sauce 2 tbsp, sesame_oil 1 tbsp, cooked_rice 260 g, water 700 ml, salt]
  en: |
    Kenchinjiru (temple vegetable soup)
    Soak the dried shiitake in the warmed water for 15 minutes, keeping the liquid. Slice them and the peeled vegetables thinly.
    Fry the vegetables in the sesame oil over medium heat for 4 minutes, then crumble in the tofu.
    Simmer with the shiitake and their liquid for 15 minutes, until tender. Season with soy sauce and salt and serve with steaming hot rice.
  fr: |
    Kenchinjiru (soupe de légumes des temples)
    Trempez les shiitakés 15 minutes dans l’eau tiède et gardez-la. Émincez-les, ainsi que les légumes pelés.
    Faites revenir les légumes 4 minutes dans l’huile de sésame à feu moyen, puis émiettez-y le tofu.
    Mijotez 15 minutes avec les shiitakés et leur eau. Assaisonnez de sauce soja et de sel et servez avec le riz fumant.
  es: |
    Kenchinjiru (sopa de verduras de los templos)
    Remoja las shiitake 15 minutos en el agua tibia y guárdala. Lamínalas junto con las verduras peladas.
    Rehoga las verduras en el aceite de sésamo 4 minutos a fuego medio y desmiga el tofu encima.
    Cuece 15 minutos con las shiitake y su agua. Sazona con soja y sal y sirve con el arroz humeante.
  ja: |
    けんちん汁
    干ししいたけをぬるま湯で15分戻し、戻し汁は取っておく。皮をむいた野菜とともに薄切りにする。
    野菜をごま油で中火で4分炒め、豆腐をくずし入れる。
    しいたけと戻し汁を加えて15分煮て、しょうゆと塩で調え、熱々のご飯と出す。
  ko: |
    겐친지루
    건표고를 미지근한 물에 15분 불리고 물은 남긴다. 표고와 껍질 벗긴 채소를 얇게 썬다.
    채소를 참기름에 중불로 4분 볶고 두부를 으깨 넣는다.
    표고와 불린 물을 넣어 15분 끓이고 간장과 소금으로 간해 뜨거운 밥과 낸다.
  zh: |
    建长素菜汤
    干香菇用温水泡15分钟，留水备用，与去皮的蔬菜一起切薄片。
    蔬菜用香油中火炒4分钟，掰入豆腐。
    加香菇和泡菇水煮15分钟至软，用酱油和盐调味，配热透的米饭。

mille-feuille-nabe:
  category: stew
  cuisine: japanese
  slots: [dinner]
  moods: [comforting]
  servings: 2
  minutes: 30
  colour: cream
  ingredients: [napa_cabbage 600 g, pork_belly 220 g, ponzu 4 tbsp, water 300 ml, salt]
  en: |
    Mille-feuille nabe (pork and napa cabbage hotpot)
    Slice the pork very thinly, layer it between the napa cabbage leaves and cut the stack into 5 cm lengths.
    Pack cut side up in a pot, add the water and a little salt, cover and simmer for 15 minutes, until soft and no pink is left.
    Serve from the pot with the ponzu for dipping.
  fr: |
    Nabe mille-feuille au porc et au chou chinois
    Tranchez le porc très fin, intercalez-le entre les feuilles de chou et coupez en tronçons de 5 cm.
    Serrez-les debout dans une cocotte, ajoutez l’eau et un peu de sel et mijotez 15 minutes à couvert, jusqu’à ce que le porc soit cuit.
    Servez dans la cocotte, avec le ponzu pour tremper.
  es: |
    Nabe milhojas de cerdo y col china
    Corta el cerdo muy fino, altérnalo con las hojas de col y parte la pila en trozos de 5 cm.
    Colócalos de pie en una olla, añade el agua y algo de sal y cuece tapado 15 minutos, hasta que no quede rosado.
    Sirve en la olla, con el ponzu para mojar.
  ja: |
    豚バラと白菜のミルフィーユ鍋
    白菜と薄切りの豚バラを交互に重ね、5cm幅に切る。
    切り口を上にして鍋に詰め、水と塩少々を加え、ふたをして肉に火が通るまで15分煮る。
    鍋ごと出し、ポン酢で食べる。
  ko: |
    밀푀유나베
    배춧잎과 얇게 썬 삼겹살을 번갈아 쌓아 5cm 폭으로 썬다.
    단면이 보이게 냄비에 채우고 물과 소금 약간을 넣어 덮은 뒤 고기가 다 익도록 15분 끓인다.
    냄비째 내어 폰즈에 찍어 먹는다.
  zh: |
    白菜五花肉千层锅
    五花肉切薄片，与白菜叶交替叠放，切5厘米段。
    切口朝上码入锅中，加水和少许盐，加盖煮15分钟至菜软肉熟。
    连锅上桌，蘸柚子醋吃。

yudofu:
  category: stew
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [light, adventurous]
  servings: 2
  minutes: 35
  colour: white
  ingredients: [silken_tofu 500 g, kombu 8 g, mizuna 100 g, soy_sauce 2 tbsp, ginger 10 g, cooked_rice 280 g, water 700 ml]
  en: |
    Yudofu (Kyoto tofu hotpot)
    Soak the kombu in the water for 20 minutes, then bring to a bare simmer.
    Add the tofu in large cubes and warm for 5 minutes without boiling. Add the cut mizuna for 1 minute.
    Lift into bowls, season with soy sauce and grated ginger, and eat with steaming hot rice.
  fr: |
    Yudofu (marmite de tofu de Kyoto)
    Trempez le kombu 20 minutes dans l’eau, puis portez à léger frémissement.
    Chauffez-y le tofu en gros cubes 5 minutes sans bouillir. Ajoutez le mizuna coupé et cuisez 1 minute.
    Servez en bols avec sauce soja, gingembre râpé et riz fumant.
  es: |
    Yudofu (cazuela de tofu de Kioto)
    Remoja el kombu 20 minutos en el agua y caliéntala sin que llegue a hervir.
    Calienta en ella el tofu en dados grandes 5 minutos. Añade la mizuna cortada y cocina 1 minuto.
    Sirve en cuencos con soja, jengibre rallado y el arroz humeante.
  ja: |
    湯豆腐
    昆布を水に20分浸し、沸騰直前まで温める。
    大きく切った豆腐を煮立てずに5分温め、切った水菜を加えて1分煮る。
    器に取り、しょうゆとおろししょうがで熱々のご飯と食べる。
  ko: |
    유도후
    다시마를 물에 20분 담갔다가 끓기 직전까지 데운다.
    큼직하게 썬 두부를 끓지 않게 5분 데우고 썬 경수채를 넣어 1분 익힌다.
    건져서 간장과 간 생강을 곁들여 뜨거운 밥과 먹는다.
  zh: |
    京都汤豆腐
    昆布用水泡20分钟，加热至将沸。
    豆腐切大块，微火温5分钟，加水菜段煮1分钟。
    捞入碗中，加酱油和姜泥，配热透的米饭。

japanese-cream-stew:
  category: stew
  cuisine: japanese
  slots: [dinner]
  moods: [comforting]
  servings: 4
  minutes: 40
  colour: cream
  ingredients: [chicken 500 g, potato 3 piece, carrot 1 piece, onion 1 piece, broccoli 200 g, milk 500 ml, flour 45 g, butter 40 g, water 400 ml, salt]
  en: |
    Japanese cream stew
    Cut the chicken, potatoes, carrot and onion into chunks and cook in the butter over medium heat for 5 minutes. Stir in the flour.
    Add the water gradually and simmer, covered, for 15 minutes, stirring now and then, until tender and the chicken reaches 74°C.
    Add the milk and broccoli florets, stir over low heat for 8 minutes until thick, and salt well.
  fr: |
    Ragoût japonais à la béchamel
    Faites suer poulet, pommes de terre, carotte et oignon en morceaux 5 minutes dans le beurre à feu moyen. Saupoudrez de farine et mélangez.
    Versez l’eau peu à peu et mijotez 15 minutes à couvert en remuant parfois, jusqu’à tendreté et 74°C à cœur.
    Ajoutez lait et fleurettes de brocoli, épaississez 8 minutes à feu doux et salez bien.
  es: |
    Estofado cremoso japonés
    Rehoga el pollo, las patatas, la zanahoria y la cebolla troceados en la mantequilla 5 minutos a fuego medio. Añade la harina.
    Vierte el agua poco a poco y cuece tapado 15 minutos, removiendo a ratos, hasta que esté tierno y el pollo a 74°C.
    Agrega la leche y el brócoli, espesa 8 minutos a fuego bajo y sala bien.
  ja: |
    クリームシチュー
    鶏肉、じゃがいも、にんじん、玉ねぎをひと口大に切り、バターで中火で5分炒めて小麦粉をなじませる。
    水を少しずつ加え、ふたをして時々混ぜながら、鶏肉が74°Cになるまで15分煮る。
    牛乳と小房のブロッコリーを加えて弱火で8分とろみをつけ、塩で調える。
  ko: |
    크림 스튜
    닭고기, 감자, 당근, 양파를 한입 크기로 썰어 버터에 중불로 5분 볶고 밀가루를 섞는다.
    물을 조금씩 붓고 덮어 가끔 저으며 닭이 74°C가 되게 15분 끓인다.
    우유와 브로콜리를 넣고 약불에서 8분 걸쭉하게 끓여 소금으로 간한다.
  zh: |
    日式奶油炖菜
    鸡肉、土豆、胡萝卜和洋葱切块，用黄油中火炒5分钟，拌入面粉。
    分次加水，加盖炖15分钟，不时搅动，至菜软、鸡肉达74°C。
    加牛奶和西兰花，小火搅煮8分钟至浓稠，加盐调味。

ozoni:
  category: soup
  cuisine: japanese
  slots: [breakfast, lunch]
  moods: [quick, light, adventurous]
  servings: 2
  minutes: 20
  colour: golden
  ingredients: [mochi 200 g, chicken_thigh 120 g, spinach 80 g, mentsuyu 4 tbsp, water 500 ml]
  en: |
    Ozoni (mochi and chicken soup)
    Cut the chicken small and simmer in the water and double-strength mentsuyu for 7 minutes, to 74°C. Add the cut spinach for 1 minute.
    Grill the mochi for 5 minutes, until puffed and spotted brown.
    Ladle the soup over it. Take small bites and chew well, as mochi can cause choking.
  fr: |
    Ozoni (soupe au mochi et au poulet)
    Pochez le poulet en petits morceaux 7 minutes dans l’eau et le mentsuyu (concentré deux fois), jusqu’à 74°C. Ajoutez les épinards coupés et cuisez 1 minute.
    Grillez les mochi 5 minutes, jusqu’à ce qu’ils gonflent et dorent.
    Versez la soupe dessus. Mâchez bien, par petites bouchées : on peut s’étouffer avec le mochi.
  es: |
    Ozoni (sopa de mochi y pollo)
    Cuece el pollo en trocitos 7 minutos en el agua y el mentsuyu (doble concentración), hasta 74°C. Añade las espinacas cortadas y cocina 1 minuto.
    Tuesta el mochi 5 minutos, hasta que se infle y se dore.
    Vierte la sopa encima. Come a bocados pequeños y mastica bien, pues es fácil atragantarse con el mochi.
  ja: |
    お雑煮
    小さく切った鶏肉を水とめんつゆ（二倍濃縮）で7分、74°Cになるまで煮て、切ったほうれん草を加えて1分煮る。
    餅をふくらんで焼き色がつくまで5分焼く。
    椀に入れて汁を注ぐ。のどに詰まらせないよう少しずつよくかんで食べる。
  ko: |
    오조니
    잘게 썬 닭고기를 물과 쯔유(두 배 농축)에 74°C가 되게 7분 끓이고 썬 시금치를 넣어 1분 익힌다.
    모치를 부풀고 노릇해지도록 5분 굽는다.
    그릇에 담고 국을 붓는다. 목에 걸리지 않게 조금씩 꼭꼭 씹어 먹는다.
  zh: |
    日式年糕杂煮
    鸡肉切小块，用水和日式面汁（两倍浓缩）煮7分钟至74°C，加菠菜段煮1分钟。
    年糕烤5分钟至鼓起微焦。
    放入碗中浇汤。小口细嚼，以防噎住。

oden:
  category: stew
  cuisine: japanese
  slots: [dinner]
  moods: [comforting, light, adventurous]
  servings: 2
  minutes: 60
  colour: brown
  ingredients: [daikon 400 g, chikuwa 160 g, egg 4 piece, konjac 150 g, mentsuyu 120 ml, water 800 ml]
  en: |
    Oden (daikon, egg and fish cake hotpot)
    Peel the daikon, cut into 2 cm rounds and boil with the eggs for 10 minutes. Peel the eggs. Cut the konjac into triangles and scald it.
    Simmer all three gently in the water and double-strength mentsuyu for 30 minutes, until a skewer slides through the daikon.
    Add the halved chikuwa and simmer for 10 minutes.
  fr: |
    Oden (pot-au-feu japonais)
    Pelez le daikon, tranchez-le à 2 cm et faites-le bouillir 10 minutes avec les œufs. Écalez-les. Ébouillantez le konjac coupé en triangles.
    Mijotez le tout 30 minutes dans l’eau et le mentsuyu (concentré deux fois), jusqu’à ce que le daikon soit fondant.
    Ajoutez les chikuwa coupés en deux et laissez frémir 10 minutes.
  es: |
    Oden (cocido japonés)
    Pela el daikon, córtalo en rodajas de 2 cm y hiérvelo con los huevos 10 minutos. Pélalos. Escalda el konjac en triángulos.
    Cuece todo a fuego suave en el agua y el mentsuyu (doble concentración) 30 minutos, hasta que el daikon esté muy tierno.
    Añade el chikuwa partido y cuece 10 minutos.
  ja: |
    おでん
    大根は皮をむいて2cmの輪切りにし、卵と10分ゆでる。卵は殻をむき、こんにゃくは三角に切って湯通しする。
    水とめんつゆ（二倍濃縮）で、大根に串が通るまで弱火で30分煮る。
    半分に切ったちくわを加えて10分煮る。
  ko: |
    일본식 오뎅
    무는 껍질을 벗겨 2cm로 썰고 달걀과 10분 삶는다. 달걀은 까고 곤약은 세모로 썰어 데친다.
    물과 쯔유(두 배 농축)에 넣고 무가 푹 무르도록 약불에서 30분 끓인다.
    반으로 자른 치쿠와를 넣고 10분 더 끓인다.
  zh: |
    关东煮
    白萝卜去皮切2厘米厚片，与鸡蛋同煮10分钟，鸡蛋剥壳。魔芋切三角焯水。
    加水和日式面汁（两倍浓缩），小火煮30分钟至萝卜软透。
    加对切的竹轮再煮10分钟。

kabocha-soy-milk-miso-soup:
  category: soup
  cuisine: japanese
  slots: [breakfast]
  moods: [quick, comforting, light, adventurous]
  servings: 2
  minutes: 20
  colour: orange
  ingredients: [kabocha 400 g, onion 0.5 piece, soy_milk 350 ml, miso 2 tbsp, water 250 ml, cooking_oil 1 tbsp]
  en: |
    Kabocha and soy milk miso soup
    Seed the kabocha and slice it 1 cm thick. Soften the sliced onion in the oil over medium heat for 3 minutes.
    Add the kabocha and water, cover and simmer for 8 minutes, until its edges crumble.
    Stir in the unsweetened soy milk and miso and heat for 2 minutes without boiling.
  fr: |
    Soupe miso au kabocha et au lait de soja
    Épépinez le kabocha et tranchez-le à 1 cm. Faites fondre l’oignon émincé 3 minutes dans l’huile à feu moyen.
    Ajoutez kabocha et eau et cuisez 8 minutes à couvert, jusqu’à ce qu’il se défasse un peu.
    Incorporez lait de soja non sucré et miso et chauffez 2 minutes sans bouillir.
  es: |
    Sopa de miso con kabocha y leche de soja
    Despepita la kabocha y córtala en láminas de 1 cm. Pocha la cebolla en juliana en el aceite 3 minutos a fuego medio.
    Añade la kabocha y el agua y cuece tapado 8 minutos, hasta que empiece a deshacerse.
    Incorpora la leche de soja sin azúcar y el miso y calienta 2 minutos sin hervir.
  ja: |
    かぼちゃの豆乳みそ汁
    かぼちゃは種を除いて1cm厚さに切る。薄切りの玉ねぎを油で中火で3分炒める。
    かぼちゃと水を加え、ふたをして角がくずれるまで8分煮る。
    無調整豆乳とみそを加え、沸かさずに2分温める。
  ko: |
    단호박 두유 미소국
    단호박은 씨를 빼고 1cm 두께로 썬다. 채 썬 양파를 기름에 중불로 3분 볶는다.
    단호박과 물을 넣고 덮어 모서리가 뭉개지도록 8분 끓인다.
    무가당 두유와 미소를 풀고 끓지 않게 2분 데운다.
  zh: |
    南瓜豆浆味噌汤
    南瓜去籽切1厘米厚片。洋葱丝用油中火炒3分钟。
    加南瓜和水，加盖煮8分钟至边角软化。
    调入无糖豆浆和味噌，加热2分钟，不要煮沸。
