cheese-arepas:
  category: pancakes
  cuisine: latin_american
  slots: [breakfast, lunch]
  moods: [comforting, adventurous]
  servings: 2
  minutes: 25
  colour: golden
  ingredients: [arepa_flour 140 g, cheese 100 g, butter 20 g, water 240 ml, salt]
  en: |
    Arepas de queso (Colombian cheese corn cakes)
    Mix the arepa flour with the warm water, salt and half of the butter, and rest for 5 minutes.
    Knead in the grated cheese and pat into rounds 1 cm thick, smoothing any cracks.
    Cook in the remaining butter over medium-low heat for 7 minutes a side, until crusty and golden.
  fr: |
    Arepas au fromage
    Mélangez la farine à arepas, l’eau tiède, du sel et la moitié du beurre. Laissez reposer 5 minutes.
    Incorporez le fromage râpé et formez des palets bien lisses de 1 cm d’épaisseur.
    Cuisez-les dans le reste du beurre 7 minutes par face à feu assez doux, jusqu’à ce qu’une croûte dorée se forme.
  es: |
    Arepas de queso
    Mezcla la harina con el agua tibia, sal y la mitad de la mantequilla y deja reposar 5 minutos.
    Amasa con el queso rallado y forma discos de 1 cm de grosor, sin grietas.
    Ásalas con el resto de la mantequilla 7 minutos por lado a fuego medio-bajo, hasta que tengan costra dorada.
  ja: |
    チーズのアレパ
    アレパ粉にぬるま湯、塩、バターの半量を混ぜ、5分おく。
    おろしたチーズを練り込み、ひびのないよう厚さ1cmの円形にする。
    残りのバターで弱めの中火で片面7分ずつ、こんがり焼く。
  ko: |
    치즈 아레파
    아레파 가루에 미지근한 물, 소금, 버터 절반을 섞어 5분 둔다.
    간 치즈를 넣어 치대고 갈라지지 않게 1cm 두께로 둥글게 빚는다.
    남은 버터에 중약불로 한 면당 7분, 겉이 노릇하고 단단해지도록 굽는다.
  zh: |
    哥伦比亚奶酪玉米饼
    预熟玉米粉加温水、盐和一半黄油拌匀，静置5分钟。
    揉入奶酪丝，拍成1厘米厚的圆饼，抹平裂缝。
    用剩余黄油中小火每面煎7分钟，至结出金黄脆壳。

gallo-pinto:
  category: rice
  cuisine: latin_american
  slots: [breakfast, lunch]
  moods: [quick, comforting]
  servings: 2
  minutes: 15
  colour: brown
  loved: true
  ingredients: [cooked_rice 320 g, beans 250 g, onion 1 piece, bell_pepper 0.5 piece, cilantro 10 g optional, water 60 ml, cooking_oil 2 tbsp, salt]
  en: |
    Gallo pinto (Costa Rican rice and beans)
    Fry the finely chopped onion and bell pepper in the oil over medium heat for 5 minutes.
    Add the beans, black or red, with the water and salt, and simmer for 3 minutes, crushing a few.
    Fold in the rice and fry for 4 minutes, until steaming hot throughout. Add the chopped cilantro.
  fr: |
    Gallo pinto (riz aux haricots du Costa Rica)
    Faites revenir l’oignon et le poivron hachés dans l’huile 5 minutes à feu moyen.
    Ajoutez les haricots, noirs ou rouges, l’eau et du sel, et laissez mijoter 3 minutes en en écrasant quelques-uns.
    Faites-y sauter le riz 4 minutes, jusqu’à ce qu’il soit brûlant à cœur. Ajoutez la coriandre ciselée.
  es: |
    Gallo pinto
    Sofríe la cebolla y el pimiento picados en el aceite 5 minutos a fuego medio.
    Añade los frijoles, negros o rojos, el agua y sal y cuece 3 minutos, majando unos pocos.
    Incorpora el arroz y saltea 4 minutos, hasta que todo humee. Añade el cilantro picado.
  ja: |
    ガジョ・ピント（豆の炒めご飯）
    みじん切りの玉ねぎとパプリカを油で中火で5分炒める。
    豆（黒か赤）、水、塩を加え、少しつぶしながら3分煮る。
    ご飯を加えて全体が熱々になるまで4分炒め、刻んだパクチーを混ぜる。
  ko: |
    가요 핀토 (콩 볶음밥)
    다진 양파와 파프리카를 기름에 중불로 5분 볶는다.
    콩(검은색이나 붉은색), 물, 소금을 넣고 조금 으깨며 3분 끓인다.
    밥을 넣어 속까지 뜨거워지도록 4분 볶고 다진 고수를 섞는다.
  zh: |
    哥斯达黎加豆子炒饭
    洋葱末和甜椒末用油中火炒5分钟。
    加豆（黑的或红的）、水和盐，煮3分钟，压碎少许。
    加米饭炒4分钟至完全热透，拌入香菜碎。

bolon-de-verde:
  category: fritters
  cuisine: latin_american
  slots: [breakfast]
  moods: [adventurous, comforting]
  servings: 2
  minutes: 35
  colour: golden
  ingredients: [plantain 2 piece, cheese 90 g, butter 20 g, cooking_oil 1 tbsp, salt]
  en: |
    Bolón de verde (green plantain and cheese balls)
    Peel the plantains, which should be green, cut into chunks and boil in salted water for 20 minutes, until soft.
    Mash while hot with the butter and a splash of their water. Work in the crumbled cheese and press into fist-size balls.
    Brown in the oil over medium heat for 6 minutes, turning, until crusty.
  fr: |
    Bolón de verde (boules de plantain au fromage)
    Pelez les plantains, choisis bien verts, tronçonnez-les et cuisez-les 20 minutes à l’eau salée, jusqu’à ce qu’ils soient tendres.
    Écrasez-les chauds avec le beurre et un peu d’eau de cuisson. Ajoutez le fromage émietté et formez de grosses boules.
    Dorez-les de tous côtés dans l’huile 6 minutes à feu moyen.
  es: |
    Bolón de verde con queso
    Pela los plátanos verdes, trocéalos y cuécelos en agua con sal 20 minutos, hasta que estén suaves.
    Májalos en caliente con la mantequilla y un poco de su agua. Mezcla el queso desmenuzado y forma bolas del tamaño de un puño.
    Dóralas en el aceite 6 minutos a fuego medio, girándolas.
  ja: |
    ボロン・デ・ベルデ（青バナナとチーズのだんご）
    青いプランテンの皮をむいてぶつ切りにし、やわらかくなるまで20分塩ゆでする。
    熱いうちにバターとゆで汁少々でつぶし、くずしたチーズを混ぜてこぶし大に丸める。
    油で中火で6分、転がしながらこんがり焼く。
  ko: |
    볼론 데 베르데 (플랜테인 치즈볼)
    풋 플랜테인의 껍질을 벗겨 토막 내고 소금물에 무르도록 20분 삶는다.
    뜨거울 때 버터, 삶은 물 약간과 으깨고 부순 치즈를 섞어 주먹 크기로 뭉친다.
    기름에 중불로 6분 굴려 가며 노릇하게 굽는다.
  zh: |
    厄瓜多尔青蕉奶酪球
    青大蕉去皮切段，在盐水中煮20分钟至软。
    趁热加黄油和少许煮蕉水捣碎，拌入奶酪碎，捏成拳头大的球。
    用油中火翻动着煎6分钟，至外壳金黄。

changua:
  category: soup
  cuisine: latin_american
  slots: [breakfast]
  moods: [quick, comforting, adventurous]
  servings: 2
  minutes: 15
  colour: white
  ingredients: [milk 400 ml, egg 2 piece, spring_onion 2 piece, bread 2 slice, cilantro 5 g optional, water 300 ml, salt]
  en: |
    Changua (Bogotá milk and egg soup)
    Simmer the milk, water, chopped spring onions and salt over medium heat for 4 minutes, without letting it boil over.
    Slip in the eggs and poach on low for 5 minutes, until set.
    Tear the toasted bread into bowls, ladle the soup and eggs over it and add the chopped cilantro.
  fr: |
    Changua (soupe colombienne au lait et à l’œuf)
    Faites frémir le lait, l’eau, les oignons nouveaux hachés et du sel 4 minutes à feu moyen, sans laisser déborder.
    Glissez-y les œufs et pochez-les 5 minutes à feu doux, jusqu’à ce qu’ils soient pris.
    Versez sur le pain grillé en morceaux et parsemez de coriandre.
  es: |
    Changua bogotana
    Hierve suave la leche con el agua, la cebolleta picada y sal 4 minutos a fuego medio, sin que se derrame.
    Desliza los huevos y cuécelos 5 minutos a fuego bajo, hasta que cuajen.
    Sirve sobre el pan tostado en trozos, con el cilantro picado.
  ja: |
    チャングア（ミルクと卵の朝スープ）
    牛乳、水、刻んだねぎ、塩を、ふきこぼさないよう中火で4分煮る。
    卵をそっと落とし、弱火で固まるまで5分煮る。
    焼いたパンをちぎって器に入れ、スープと卵を注いで刻んだパクチーを散らす。
  ko: |
    창구아 (우유 달걀 수프)
    우유, 물, 송송 썬 파, 소금을 넘치지 않게 중불에 4분 끓인다.
    달걀을 살며시 깨 넣고 약불에 굳도록 5분 익힌다.
    구운 빵을 찢어 담은 그릇에 붓고 다진 고수를 뿌린다.
  zh: |
    波哥大牛奶鸡蛋汤
    牛奶、水、葱花和盐以中火煮4分钟，注意别溢锅。
    轻轻打入鸡蛋，小火煮5分钟至凝固。
    烤面包撕块放入碗中，舀入汤和蛋，撒香菜碎。

reina-pepiada-arepas:
  category: sandwich
  cuisine: latin_american
  slots: [lunch, dinner]
  moods: [adventurous]
  servings: 2
  minutes: 30
  colour: green
  ingredients: [arepa_flour 140 g, cooked_chicken 180 g, avocado 1 piece, mayonnaise 2 tbsp, water 240 ml, cooking_oil 1 tsp, salt]
  en: |
    Reina pepiada (arepas with chicken and avocado)
    Knead the arepa flour with the warm water and salt, rest for 5 minutes and shape into rounds 2 cm thick.
    Cook in an oiled pan over medium-low heat for 9 minutes a side, until they sound hollow when tapped.
    Mash the avocado with the mayonnaise and salt, and mix in the shredded chicken. Slit the arepas and fill.
  fr: |
    Arepas reina pepiada (poulet et avocat)
    Pétrissez la farine à arepas avec l’eau tiède et du sel, attendez 5 minutes et formez des palets de 2 cm d’épaisseur.
    Cuisez-les dans une poêle huilée 9 minutes par face à feu assez doux, jusqu’à ce qu’ils sonnent creux.
    Écrasez l’avocat avec la mayonnaise et du sel, ajoutez le poulet effiloché et garnissez les arepas fendues.
  es: |
    Arepas reina pepiada
    Amasa la harina con el agua tibia y sal, deja reposar 5 minutos y forma discos de 2 cm de grosor.
    Ásalas en una sartén aceitada 9 minutos por lado a fuego medio-bajo, hasta que suenen huecas.
    Tritura el aguacate con la mayonesa y sal y mezcla el pollo desmechado. Abre las arepas y rellénalas.
  ja: |
    チキンとアボカドのアレパサンド
    アレパ粉をぬるま湯、塩と練って5分おき、厚さ2cmの円形にする。
    油をひいて弱めの中火で片面9分ずつ、たたくと軽い音がするまで焼く。
    アボカドをマヨネーズ、塩とつぶして裂いた鶏肉を混ぜ、切り込みを入れたアレパに詰める。
  ko: |
    레이나 페피아다 (치킨 아보카도 아레파)
    아레파 가루를 미지근한 물, 소금과 치대 5분 두었다가 2cm 두께로 둥글게 빚는다.
    기름 바른 팬에 중약불로 한 면당 9분, 두드리면 빈 소리가 날 때까지 굽는다.
    아보카도를 마요네즈, 소금과 으깨고 찢은 닭고기를 섞어 가른 아레파에 채운다.
  zh: |
    委内瑞拉鸡肉牛油果夹饼
    预熟玉米粉加温水和盐揉匀，静置5分钟，做成2厘米厚的圆饼。
    锅中抹油，中小火每面烙9分钟，至轻敲有空响。
    牛油果加蛋黄酱和盐压成泥，拌入熟鸡丝，填进剖开的饼里。

lomo-saltado:
  category: stir_fry
  cuisine: latin_american
  slots: [lunch, dinner]
  moods: [comforting, adventurous]
  servings: 2
  minutes: 30
  colour: brown
  loved: true
  ingredients: [beef_steak 300 g, french_fries 300 g, onion 1 piece, tomato 2 piece, soy_sauce 2 tbsp, vinegar 1.5 tbsp, cooking_oil 2 tbsp, black_pepper]
  en: |
    Lomo saltado (Peruvian beef stir-fry with fries)
    Bake the fries at 220°C for about 20 minutes, until crisp. Cut the beef into strips and the onion and tomatoes into wedges.
    Season the beef with pepper, sear in the oil over very high heat for 3 minutes, until no pink is left, and lift out.
    Stir-fry the onion for 2 minutes and the tomatoes for 1 minute. Toss with the beef, soy sauce and vinegar, and last the fries.
  fr: |
    Lomo saltado (sauté de bœuf péruvien)
    Cuisez les frites à 220°C environ 20 minutes. Taillez le bœuf en lanières, l’oignon et les tomates en quartiers.
    Poivrez le bœuf, saisissez-le dans l’huile 3 minutes à feu très vif, jusqu’à ce qu’il ne soit plus rosé, et réservez.
    Faites sauter l’oignon 2 minutes, puis les tomates 1 minute. Ajoutez le bœuf, la sauce soja, le vinaigre et enfin les frites.
  es: |
    Lomo saltado
    Hornea las papas a 220°C unos 20 minutos. Corta la carne en tiras y la cebolla y los tomates en gajos.
    Sazona la carne con pimienta, séllala en el aceite 3 minutos a fuego muy fuerte, hasta que no quede rosada, y sácala.
    Saltea la cebolla 2 minutos y el tomate 1 minuto. Añade la carne, la salsa de soja, el vinagre y, al final, las papas.
  ja: |
    ロモ・サルタード
    フライドポテトを220°Cで約20分焼く。牛肉は細切り、玉ねぎとトマトはくし形に切る。
    牛肉にこしょうをふり、油で強火で3分、赤みがなくなるまで炒めて取り出す。
    玉ねぎを2分、トマトを1分炒め、肉、しょうゆ、酢をからめて最後にポテトを合わせる。
  ko: |
    로모 살타도 (페루식 소고기 볶음)
    감자튀김을 220°C에서 약 20분 굽는다. 소고기는 길게, 양파와 토마토는 웨지로 썬다.
    고기에 후추를 뿌려 기름에 아주 센 불로 3분, 분홍빛이 없어지도록 볶아 덜어 둔다.
    양파를 2분, 토마토를 1분 볶고 고기, 간장, 식초를 섞은 뒤 마지막에 감자튀김을 넣는다.
  zh: |
    秘鲁薯条炒牛柳
    薯条以220°C烤约20分钟至脆。牛肉切条，洋葱和番茄切角。
    牛肉撒黑胡椒，用油猛火炒3分钟至无粉红色，盛出。
    洋葱炒2分钟，番茄炒1分钟，加牛肉、酱油和醋翻匀，最后拌入薯条。

arroz-con-pollo:
  category: rice
  cuisine: latin_american
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 4
  minutes: 55
  colour: green
  ingredients: [chicken 750 g, rice 320 g, cilantro 70 g, onion 1 piece, garlic 4 clove, mixed_vegetables 250 g, water 600 ml, cooking_oil 2 tbsp, salt, black_pepper]
  en: |
    Arroz con pollo (Peruvian green rice with chicken)
    Season the chicken pieces with salt and pepper, and brown in the oil over medium-high heat for 10 minutes. Add the chopped onion and garlic for 4 minutes.
    Blend the cilantro with the water, pour in and simmer covered for 10 minutes.
    Stir in the rice, mixed vegetables and salt. Cover and cook on low for 20 minutes, until the rice is tender and the chicken reaches 74°C.
  fr: |
    Arroz con pollo (riz vert péruvien au poulet)
    Salez et poivrez les morceaux de poulet et dorez-les dans l’huile 10 minutes à feu assez vif. Ajoutez l’oignon et l’ail hachés et faites revenir 4 minutes.
    Mixez la coriandre avec l’eau, versez et laissez mijoter 10 minutes à couvert.
    Ajoutez le riz, les légumes et du sel. Couvrez et cuisez 20 minutes à feu doux, jusqu’à ce que le riz soit tendre et le poulet à 74°C.
  es: |
    Arroz con pollo peruano
    Salpimienta las presas de pollo y dóralas en el aceite 10 minutos a fuego medio-alto. Sofríe con ellas la cebolla y el ajo picados 4 minutos.
    Licúa el cilantro con el agua, viértelo y cuece tapado 10 minutos.
    Añade el arroz, las verduras y sal. Tapa y cocina 20 minutos a fuego bajo, hasta que el arroz granee y el pollo alcance 74°C.
  ja: |
    アロス・コン・ポヨ（鶏とパクチーの炊き込みご飯）
    ぶつ切りの鶏肉に塩、こしょうをふり、油で強めの中火で10分焼く。刻んだ玉ねぎとにんにくを加えて4分炒める。
    パクチーを水と攪拌して加え、ふたをして10分煮る。
    米、ミックスベジタブル、塩を混ぜ、ふたをして弱火で20分、米が炊けて鶏肉が74°Cになるまで火を通す。
  ko: |
    아로스 콘 포요 (페루식 고수 닭고기 밥)
    닭 토막에 소금, 후추를 뿌려 기름에 중강불로 10분 굽고 다진 양파와 마늘을 넣어 4분 볶는다.
    고수를 물과 갈아 붓고 덮어 10분 끓인다.
    쌀, 믹스 채소, 소금을 섞고 덮어 약불에 20분, 밥이 익고 닭이 74°C가 되도록 익힌다.
  zh: |
    秘鲁香菜鸡肉焖饭
    鸡块撒盐和黑胡椒，用油中大火煎10分钟，加洋葱碎和蒜末炒4分钟。
    香菜加水打成汁倒入，加盖煮10分钟。
    拌入大米、杂菜和盐，加盖小火焖20分钟，至饭熟、鸡肉达74°C。

weeknight-feijoada:
  category: stew
  cuisine: latin_american
  slots: [lunch, dinner]
  moods: [comforting, adventurous]
  servings: 4
  minutes: 50
  colour: brown
  ingredients: [black_beans 720 g, smoked_sausage 300 g, bacon 100 g, garlic 5 clove, rice 220 g, collard_greens 250 g, orange 1 piece optional, water 500 ml, cooking_oil 1 tbsp, salt]
  en: |
    Weeknight feijoada (Brazilian black bean stew)
    Cut up the bacon and sausage, and brown over medium heat for 8 minutes, adding most of the minced garlic at the end.
    Add the beans and water, mash a ladleful and simmer for 25 minutes, until thick and the sausage reaches 71°C. Meanwhile, boil the rice for about 12 minutes.
    Fry the finely shredded collard greens with the oil, remaining garlic and salt on high for 3 minutes. Serve everything with orange slices.
  fr: |
    Feijoada simplifiée
    Rissolez le lard en dés et la saucisse en rondelles 8 minutes à feu moyen, en ajoutant presque tout l’ail haché à la fin.
    Ajoutez haricots et eau, écrasez-en une louche et laissez épaissir 25 minutes (saucisse à 71°C). Cuisez le riz environ 12 minutes à l’eau.
    Faites sauter le chou ciselé avec l’huile, le reste d’ail et du sel 3 minutes à feu vif. Servez le tout avec l’orange en tranches.
  es: |
    Feijoada sencilla
    Dora el beicon en dados y la salchicha en rodajas 8 minutos a fuego medio y añade al final casi todo el ajo picado.
    Agrega los frijoles y el agua, aplasta un cazo y cuece 25 minutos, hasta que espese y la salchicha alcance 71°C. Hierve el arroz unos 12 minutos.
    Saltea la berza en tiras finas con el aceite, el resto del ajo y sal 3 minutos a fuego fuerte. Sirve todo con la naranja en rodajas.
  ja: |
    手軽なフェイジョアーダ
    角切りのベーコンと輪切りのソーセージを中火で8分焼き、最後に刻んだにんにくの大半を加える。
    豆と水を加えてお玉一杯分をつぶし、とろみがつきソーセージが71°Cになるまで25分煮る。米は約12分ゆでる。
    せん切りのコラードを油、残りのにんにく、塩と強火で3分炒め、切ったオレンジとともに盛り合わせる。
  ko: |
    간단 페이조아다
    깍둑 썬 베이컨과 썬 소시지를 중불에 8분 굽고 마지막에 다진 마늘 대부분을 넣는다.
    콩과 물을 넣고 한 국자를 으깨 걸쭉하고 소시지가 71°C가 되도록 25분 끓인다. 쌀은 약 12분 삶는다.
    가늘게 채 썬 콜라드를 기름, 남은 마늘, 소금과 센 불에 3분 볶고 썬 오렌지와 모두 함께 낸다.
  zh: |
    家常巴西黑豆炖肉
    培根丁和香肠片中火煎8分钟，最后加入大部分蒜末。
    加黑豆和水，压碎一勺豆，炖25分钟至浓稠、香肠达71°C。另将大米煮约12分钟。
    宽叶羽衣甘蓝切细丝，加油、剩余蒜末和盐大火炒3分钟，与橙片一同配着吃。

moqueca:
  category: stew
  cuisine: latin_american
  slots: [lunch, dinner]
  moods: [adventurous, comforting]
  servings: 2
  minutes: 35
  colour: orange
  ingredients: [white_fish 340 g, coconut_milk 250 ml, tomato 2 piece, bell_pepper 1 piece, onion 1 piece, lime 1 piece, rice 120 g optional, cilantro 10 g optional, olive_oil 1 tbsp, salt]
  en: |
    Moqueca (Brazilian fish and coconut stew)
    Cut the fish into large pieces, add salt and squeeze over the lime. Boil the rice for about 12 minutes, until tender.
    Layer rings of onion, bell pepper and tomato in a pot with the oil and salt. Cover and cook over medium heat for 10 minutes.
    Add the fish and coconut milk, cover and simmer for 8 minutes, until opaque and flaking (63°C). Add the cilantro and serve with the rice.
  fr: |
    Moqueca (poisson brésilien au lait de coco)
    Coupez le poisson en gros morceaux, salez et arrosez de citron vert. Cuisez le riz environ 12 minutes à l’eau.
    Superposez en cocotte oignon, poivron et tomates en rondelles, avec l’huile et du sel. Couvrez et cuisez 10 minutes à feu moyen.
    Ajoutez le poisson et le lait de coco, couvrez et laissez mijoter 8 minutes, jusqu’à ce qu’il soit opaque (63°C). Parsemez de coriandre et servez avec le riz.
  es: |
    Moqueca de pescado
    Corta el pescado en trozos grandes, sálalo y rocíalo con la lima. Hierve el arroz unos 12 minutos.
    Pon en una olla capas de cebolla, pimiento y tomate en aros, con el aceite y sal. Tapa y cocina 10 minutos a fuego medio.
    Añade el pescado y la leche de coco, tapa y cuece 8 minutos, hasta que esté opaco (63°C). Agrega el cilantro y sirve con el arroz.
  ja: |
    ムケッカ（魚のココナッツミルク煮）
    魚を大きめに切り、塩とライム汁をふる。米は約12分ゆでる。
    鍋に輪切りの玉ねぎ、パプリカ、トマトを重ねて油と塩をかけ、ふたをして中火で10分蒸し煮にする。
    魚とココナッツミルクを加え、ふたをして身がほぐれるまで（63°C）8分煮る。パクチーを散らし、ご飯を添える。
  ko: |
    모케카 (브라질식 코코넛 생선 스튜)
    생선을 큼직하게 썰어 소금과 라임즙을 뿌린다. 쌀은 약 12분 삶는다.
    냄비에 링으로 썬 양파, 파프리카, 토마토를 겹쳐 담고 기름과 소금을 뿌려 덮은 채 중불에 10분 익힌다.
    생선과 코코넛 밀크를 넣고 덮어 속이 불투명하게(63°C) 8분 끓인다. 고수를 뿌려 밥과 낸다.
  zh: |
    巴西椰奶炖鱼
    鱼切大块，撒盐，挤上青柠汁。大米煮约12分钟至熟。
    锅中层层铺上洋葱圈、甜椒圈和番茄片，加油和盐，加盖中火焖10分钟。
    加鱼和椰奶，加盖煮8分钟至鱼肉变白易散（63°C），撒香菜，配米饭。

milanesa-napolitana:
  category: bake
  cuisine: latin_american
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 30
  colour: golden
  ingredients: [beef_steak 280 g, breadcrumbs 80 g, egg 1 piece, passata 120 g, ham 2 slice, mozzarella 100 g, cooking_oil 3 tbsp, salt]
  en: |
    Milanesa napolitana (Argentine breaded steak with ham and cheese)
    Heat the oven to 220°C. Pound the beef to 5 mm thick, add salt, and coat in beaten egg, then breadcrumbs.
    Fry in the oil over medium-high heat for 2 minutes a side, until golden, and lay on a baking sheet.
    Top with the passata, ham and mozzarella. Bake for 7 minutes, until melted and no pink is left in the beef.
  fr: |
    Milanesa napolitana (escalope panée argentine gratinée)
    Chauffez le four à 220°C. Aplatissez le bœuf à 5 mm, salez et passez-le dans l’œuf battu, puis la chapelure.
    Dorez-le dans l’huile 2 minutes par face à feu assez vif et posez-le sur une plaque.
    Couvrez de coulis, de jambon et de mozzarella. Enfournez 7 minutes, jusqu’à ce que le fromage fonde et que la viande ne soit plus rosée.
  es: |
    Milanesa napolitana
    Calienta el horno a 220°C. Aplana la carne a 5 mm, sálala y pásala por huevo batido y pan rallado.
    Fríela en el aceite 2 minutos por lado a fuego medio-alto y ponla en una bandeja.
    Cubre con el tomate, el jamón y la mozzarella. Hornea 7 minutos, hasta que se funda y la carne no quede rosada.
  ja: |
    ミラネサ・ナポリターナ（ハムチーズのせ牛カツ）
    オーブンを220°Cに温める。牛肉を5mm厚さにたたいて塩をふり、溶き卵、パン粉の順につける。
    油で強めの中火で片面2分ずつ揚げ焼きにし、天板に並べる。
    トマトピューレ、ハム、モッツァレラをのせ、チーズが溶けて肉の赤みがなくなるまで7分焼く。
  ko: |
    밀라네사 나폴리타나 (햄 치즈 비프커틀릿)
    오븐을 220°C로 예열한다. 소고기를 5mm 두께로 두드려 소금을 뿌리고 달걀물, 빵가루 순으로 입힌다.
    기름에 중강불로 한 면당 2분 노릇하게 지져 오븐 팬에 놓는다.
    토마토 퓌레, 햄, 모차렐라를 올려 치즈가 녹고 고기에 분홍빛이 없도록 7분 굽는다.
  zh: |
    阿根廷火腿奶酪焗牛排
    烤箱预热至220°C。牛肉拍成5毫米厚，撒盐，依次裹蛋液和面包糠。
    用油中大火每面煎2分钟至金黄，放入烤盘。
    铺番茄泥、火腿和马苏里拉，烤7分钟，至奶酪融化、牛肉无粉红色。

argentine-beef-empanadas:
  category: pie
  cuisine: latin_american
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 4
  minutes: 80
  colour: golden
  ingredients: [ground_beef 300 g, shortcrust_pastry 400 g, onion 2 piece, olive 60 g, cumin 2 tsp, paprika 2 tsp, cooking_oil 1 tbsp, salt]
  en: |
    Argentine beef empanadas
    Soften the chopped onions in the oil over medium heat for 8 minutes. Add the beef, cumin, paprika and salt, and cook for 7 minutes, to 71°C.
    Stir in the chopped olives and chill for 25 minutes. Cut the pastry into 12 cm rounds, fill, fold and crimp tightly.
    Bake at 220°C for 20 minutes, until well browned.
  fr: |
    Empanadas argentines au bœuf
    Faites fondre les oignons hachés dans l’huile 8 minutes à feu moyen. Ajoutez bœuf, cumin, paprika et sel, et cuisez 7 minutes, jusqu’à 71°C.
    Ajoutez les olives hachées et réfrigérez 25 minutes. Découpez des disques de pâte de 12 cm, garnissez, pliez et ourlez.
    Cuisez à 220°C pendant 20 minutes, jusqu’à ce qu’elles soient bien dorées.
  es: |
    Empanadas argentinas de carne
    Rehoga las cebollas picadas en el aceite 8 minutos a fuego medio. Añade la carne, el comino, el pimentón y sal y cocina 7 minutos, hasta 71°C.
    Mezcla las aceitunas picadas y enfría 25 minutos. Corta discos de masa de 12 cm, rellena, dobla y haz el repulgue.
    Hornea a 220°C durante 20 minutos, hasta que estén bien doradas.
  ja: |
    アルゼンチン風牛肉のエンパナーダ
    刻んだ玉ねぎを油で中火で8分炒め、ひき肉、クミン、パプリカパウダー、塩を加えて7分、71°Cになるまで炒める。
    刻んだオリーブを混ぜて25分冷やす。生地を直径12cmに抜いて具を包み、縁をひねって閉じる。
    220°Cで20分、こんがり焼く。
  ko: |
    아르헨티나식 소고기 엠파나다
    다진 양파를 기름에 중불로 8분 볶고 소고기, 쿠민, 파프리카 가루, 소금을 넣어 7분, 71°C가 되도록 볶는다.
    다진 올리브를 섞어 25분 식힌다. 반죽을 지름 12cm로 찍어 소를 넣고 접어 단단히 여민다.
    220°C에서 20분 노릇하게 굽는다.
  zh: |
    阿根廷牛肉酥饺
    洋葱碎用油中火炒8分钟，加牛肉末、孜然、红椒粉和盐炒7分钟，至71°C。
    拌入橄榄碎，冷藏25分钟。派皮切成直径12厘米的圆片，包馅对折，捏紧花边。
    以220°C烤20分钟至金黄。

porotos-granados:
  category: stew
  cuisine: latin_american
  slots: [lunch, dinner]
  moods: [comforting, adventurous]
  servings: 2
  minutes: 45
  colour: orange
  ingredients: [beans 300 g, squash 350 g, corn 200 g, onion 1 piece, basil 10 g, paprika 1 tsp optional, water 500 ml, cooking_oil 2 tbsp, salt]
  en: |
    Porotos granados (Chilean bean, squash and corn stew)
    Soften the chopped onion in the oil over medium heat for 6 minutes, then stir in the paprika.
    Add the peeled, diced squash, the beans, water and salt, and simmer for 18 minutes, until the squash collapses.
    Blend the corn kernels with the basil and a ladle of the liquid. Stir in and cook for 10 minutes, until creamy.
  fr: |
    Porotos granados (haricots, courge et maïs)
    Faites fondre l’oignon haché dans l’huile 6 minutes à feu moyen, puis ajoutez le paprika.
    Ajoutez la courge pelée en dés, les haricots, l’eau et du sel, et laissez mijoter 18 minutes, jusqu’à ce qu’elle se défasse.
    Mixez le maïs avec le basilic et une louche de jus. Versez et laissez lier 10 minutes en remuant.
  es: |
    Porotos granados
    Sofríe la cebolla picada en el aceite 6 minutos a fuego medio y añade el pimentón.
    Agrega el zapallo pelado en cubos, los porotos, el agua y sal y cuece 18 minutos, hasta que se deshaga.
    Muele el maíz con la albahaca y un cucharón del caldo. Incorpóralo y revuelve 10 minutos, hasta que quede cremoso.
  ja: |
    ポロトス・グラナードス（豆とかぼちゃ、コーンの煮込み）
    刻んだ玉ねぎを油で中火で6分炒め、パプリカパウダーを混ぜる。
    皮をむいて角切りにしたかぼちゃ、豆、水、塩を加え、煮くずれるまで18分煮る。
    コーンをバジル、煮汁お玉一杯と攪拌して加え、混ぜながらとろりとするまで10分煮る。
  ko: |
    포로토스 그라나도스 (콩 호박 옥수수 스튜)
    다진 양파를 기름에 중불로 6분 볶고 파프리카 가루를 섞는다.
    껍질 벗겨 깍둑 썬 호박, 콩, 물, 소금을 넣고 호박이 뭉개지도록 18분 끓인다.
    옥수수알을 바질, 국물 한 국자와 갈아 넣고 저으며 걸쭉하게 10분 끓인다.
  zh: |
    智利南瓜玉米炖豆
    洋葱碎用油中火炒6分钟，拌入红椒粉。
    加去皮南瓜丁、豆、水和盐，炖18分钟至南瓜化开。
    玉米粒加罗勒和一勺汤打碎，倒入锅中，边搅边煮10分钟至浓滑。

andean-quinoa-soup:
  category: soup
  cuisine: latin_american
  slots: [lunch, dinner]
  moods: [light, comforting]
  servings: 2
  minutes: 35
  colour: golden
  ingredients: [quinoa 100 g, potato 2 piece, carrot 2 piece, onion 1 piece, oregano 1 tsp optional, water 1000 ml, cooking_oil 2 tbsp, salt, black_pepper]
  en: |
    Sopa de quinua (Andean quinoa soup)
    Rinse the quinoa well. Fry the chopped onion and diced carrots in the oil over medium heat for 7 minutes, until golden.
    Add the quinoa, cubed potatoes, water, salt and pepper.
    Simmer for 20 minutes, until the grains uncurl and the potato is soft, then rub in the oregano.
  fr: |
    Soupe andine au quinoa
    Rincez bien le quinoa. Dorez l’oignon haché et les carottes en dés dans l’huile 7 minutes à feu moyen.
    Ajoutez le quinoa, les pommes de terre en cubes, l’eau, du sel et du poivre.
    Laissez frémir 20 minutes, jusqu’à ce que le germe se détache et que tout soit tendre, puis ajoutez l’origan.
  es: |
    Sopa de quinua
    Lava bien la quinua. Dora la cebolla picada y las zanahorias en cubitos en el aceite 7 minutos a fuego medio.
    Añade la quinua, las papas en cubos, el agua, sal y pimienta.
    Cuece 20 minutos, hasta que el grano reviente y la papa esté tierna, y frota encima el orégano.
  ja: |
    アンデス風キヌアスープ
    キヌアをよく洗う。刻んだ玉ねぎと角切りのにんじんを油で中火で7分、色づくまで炒める。
    キヌア、角切りのじゃがいも、水、塩、こしょうを加える。
    粒が開いていもがやわらかくなるまで20分煮て、オレガノをもみ入れる。
  ko: |
    안데스 퀴노아 수프
    퀴노아를 잘 헹군다. 다진 양파와 깍둑 썬 당근을 기름에 중불로 7분 노릇하게 볶는다.
    퀴노아, 깍둑 썬 감자, 물, 소금, 후추를 넣는다.
    알갱이가 퍼지고 감자가 무르도록 20분 끓인 뒤 오레가노를 비벼 넣는다.
  zh: |
    安第斯藜麦汤
    藜麦淘洗干净。洋葱碎和胡萝卜丁用油中火炒7分钟至金黄。
    加藜麦、土豆块、水、盐和黑胡椒。
    煮20分钟至藜麦开花、土豆变软，搓入牛至。

vaca-atolada:
  category: stew
  cuisine: latin_american
  slots: [lunch, dinner]
  moods: [comforting, adventurous]
  servings: 4
  minutes: 170
  colour: golden
  ingredients: [beef_short_ribs 750 g, cassava 600 g, onion 1 piece, tomato 2 piece, garlic 4 clove, water 1300 ml, cooking_oil 1 tbsp, salt, black_pepper]
  en: |
    Vaca atolada (Brazilian beef rib and cassava stew)
    Season the ribs with salt and pepper, and brown in the oil over high heat for 10 minutes. Add the chopped onion, garlic and tomatoes for 5 minutes.
    Add the water, cover and simmer for 105 minutes. Skim off the fat.
    Peel the cassava thickly, cut into chunks and remove the woody core. Boil in the stew uncovered for 40 minutes, until it falls apart and the beef is tender.
  fr: |
    Vaca atolada (plat de côtes au manioc)
    Salez et poivrez la viande, et dorez-la dans l’huile 10 minutes à feu vif. Ajoutez oignon, ail et tomates hachés et faites revenir 5 minutes.
    Versez l’eau, couvrez et laissez mijoter 105 minutes. Dégraissez.
    Pelez largement le manioc, tronçonnez-le et ôtez sa fibre centrale. Faites-le bouillir avec la viande 40 minutes à découvert, jusqu’à ce que tout se défasse.
  es: |
    Vaca atolada (costilla de res con yuca)
    Salpimienta las costillas y dóralas en el aceite 10 minutos a fuego fuerte. Sofríe con ellas la cebolla, el ajo y los tomates picados 5 minutos.
    Añade el agua, tapa y cuece suave 105 minutos. Desgrasa.
    Pela bien la yuca, trocéala y quítale la fibra central. Hiérvela en el guiso destapado 40 minutos, hasta que se deshaga y la carne esté tierna.
  ja: |
    バカ・アトラーダ（牛バラとキャッサバの煮込み）
    肉に塩、こしょうをふり、油で強火で10分焼く。刻んだ玉ねぎ、にんにく、トマトを加えて5分炒める。
    水を加えてふたをし、弱火で105分煮て脂をすくう。
    キャッサバは皮を厚くむいて切り、芯を除いて加える。ふたをせず40分、煮くずれて肉がやわらかくなるまで煮る。
  ko: |
    바카 아톨라다 (소갈비 카사바 스튜)
    갈비에 소금, 후추를 뿌려 기름에 센 불로 10분 굽고 다진 양파, 마늘, 토마토를 넣어 5분 볶는다.
    물을 붓고 덮어 약불에 105분 끓인 뒤 기름을 걷는다.
    카사바는 껍질을 두껍게 벗겨 토막 내고 심을 빼 넣는다. 뚜껑을 열고 40분, 카사바가 풀어지고 고기가 연해지도록 끓인다.
  zh: |
    巴西木薯炖牛肋
    牛肋撒盐和黑胡椒，用油大火煎10分钟，加切碎的洋葱、蒜和番茄炒5分钟。
    加水，盖上锅盖小火炖105分钟，撇去浮油。
    木薯厚厚削皮，切块去硬芯，入锅开盖煮40分钟，至木薯化开、牛肉软烂。

tacu-tacu-with-onion-relish:
  category: skillet
  cuisine: latin_american
  slots: [breakfast, lunch, dinner]
  moods: [adventurous, comforting]
  servings: 2
  minutes: 25
  colour: golden
  ingredients: [beans 280 g, cooked_rice 280 g, onion 1 piece, lime 1 piece, chili 1 piece, cooking_oil 3 tbsp, salt]
  en: |
    Tacu tacu (crisp Peruvian rice and bean cake)
    Slice half of the onion finely, rinse, and toss with salt, half of the minced chili and the squeezed lime.
    Fry the rest of the onion, chopped, and chili in a third of the oil over medium heat for 4 minutes. Mash in the beans, then mix in the rice and salt.
    Press into thick ovals and fry in the remaining oil for 5 minutes a side, until crusty and steaming hot throughout. Top with the raw onion.
  fr: |
    Tacu tacu (galette péruvienne de riz et haricots)
    Émincez la moitié de l’oignon, rincez-la et assaisonnez-la de sel, de la moitié du piment haché et du jus de citron vert.
    Faites revenir le reste d’oignon haché et de piment 4 minutes à feu moyen dans un tiers de l’huile. Écrasez-y les haricots, ajoutez le riz et salez.
    Formez d’épais ovales et dorez-les 5 minutes par face dans le reste d’huile, jusqu’à ce qu’ils soient brûlants à cœur. Couvrez d’oignon mariné.
  es: |
    Tacu tacu con salsa criolla
    Corta la mitad de la cebolla en plumas, enjuágala y alíñala con sal, la mitad del ají picado y el jugo de la lima.
    Sofríe el resto de la cebolla picada y del ají en un tercio del aceite 4 minutos a fuego medio. Aplasta ahí los frejoles y mezcla el arroz y sal.
    Forma óvalos gruesos y dóralos en el resto del aceite 5 minutos por lado, hasta que tengan costra y humeen por dentro. Corona con la criolla.
  ja: |
    タクタク（豆とご飯のお焼き）
    玉ねぎの半量を薄切りにして水にさらし、塩、刻んだ唐辛子の半量、ライム汁であえる。
    残りの玉ねぎを刻み、残りの唐辛子と油の三分の一量で中火で4分炒める。豆を加えてつぶし、ご飯と塩を混ぜる。
    厚い小判形にし、残りの油で片面5分ずつ、表面がカリッと中が熱々になるまで焼いて玉ねぎをのせる。
  ko: |
    타쿠 타쿠 (페루식 콩밥전)
    양파 절반을 얇게 썰어 헹구고 소금, 다진 고추 절반, 라임즙에 버무린다.
    남은 양파를 다져 남은 고추와 기름 삼분의 일에 중불로 4분 볶는다. 콩을 넣어 으깨고 밥과 소금을 섞는다.
    도톰한 타원으로 눌러 남은 기름에 한 면당 5분, 겉은 바삭하고 속까지 뜨겁게 굽고 양파무침을 올린다.
  zh: |
    秘鲁香煎豆饭饼
    一半洋葱切细丝，冲水后加盐、一半辣椒末和青柠汁拌匀。
    其余洋葱切碎，与剩下的辣椒用三分之一的油中火炒4分钟，加豆压碎，拌入米饭和盐。
    压成厚椭圆饼，用余油每面煎5分钟，至外脆、内里热透，放上洋葱丝。
