nasi-goreng:
  category: rice
  cuisine: indonesian
  slots: [breakfast, lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 15
  colour: brown
  ingredients: [cooked_rice 400 g, egg 2 piece, shallot 3 piece, chili 1 piece, kecap_manis 2 tbsp, cucumber 0.5 piece optional, cooking_oil 2 tbsp, salt]
  en: |
    Nasi goreng (Indonesian fried rice)
    Fry the eggs in the oil over medium-high heat for 3 minutes, until crisp-edged and set, and lift out.
    Pound the shallots and chili with salt and fry for 2 minutes, until fragrant.
    Add the rice and kecap manis and toss over high heat for 4 minutes, until steaming hot throughout.
    Top with the eggs and sliced cucumber.
  fr: |
    Nasi goreng (riz sauté indonésien)
    Faites frire les œufs 3 minutes dans l’huile à feu assez vif, jusqu’à ce qu’ils soient pris, et réservez.
    Pilez les échalotes et le piment avec du sel et faites-les revenir 2 minutes.
    Ajoutez le riz et le kecap manis et faites sauter 4 minutes à feu vif, jusqu’à ce qu’il soit brûlant à cœur.
    Garnissez des œufs et de rondelles de concombre.
  es: |
    Nasi goreng (arroz frito indonesio)
    Fríe los huevos en el aceite 3 minutos a fuego medio-alto, hasta que cuajen, y sácalos.
    Maja las chalotas y el chile con sal y sofríelos 2 minutos.
    Añade el arroz y el kecap manis y saltea 4 minutos a fuego fuerte, hasta que humee por completo.
    Corona con los huevos y el pepino en rodajas.
  ja: |
    ナシゴレン
    卵を油で強めの中火で3分、固まるまで目玉焼きにして取り出す。
    エシャロットと唐辛子を塩とすりつぶし、2分炒める。
    ご飯とケチャップマニスを加え、全体が熱々になるまで強火で4分炒める。
    目玉焼きと薄切りのきゅうりを添える。
  ko: |
    나시고렝
    달걀을 기름에 중강불로 3분 완숙으로 부쳐 덜어 둔다.
    샬롯과 고추를 소금과 찧어 2분 볶는다.
    밥과 케찹 마니스를 넣고 속까지 뜨거워지도록 센 불에서 4분 볶는다.
    달걀프라이와 썬 오이를 올린다.
  zh: |
    印尼炒饭
    鸡蛋用油中大火煎3分钟至边脆、蛋黄凝固，盛出。
    红葱头和辣椒加盐捣碎，炒2分钟至出香。
    加米饭和印尼甜酱油，大火炒4分钟至完全热透。
    放上煎蛋和黄瓜片。

gado-gado:
  category: salad
  cuisine: indonesian
  slots: [lunch, dinner]
  moods: [adventurous]
  servings: 2
  minutes: 30
  colour: green
  ingredients: [potato 2 piece, green_beans 150 g, cabbage 150 g, egg 2 piece, peanut_butter 5 tbsp, kecap_manis 1.5 tbsp, lime 1 piece, chili 1 piece optional, water 100 ml, salt]
  en: |
    Gado-gado (vegetables with peanut sauce)
    Boil the cubed potatoes in salted water for 15 minutes, adding the green beans for the last 5 and the sliced cabbage for the last 2. Drain.
    Boil the eggs for 10 minutes, cool, peel and halve.
    Heat the measured water and whisk it into the peanut butter with the kecap manis, lime juice, minced chili and salt. Pour over the vegetables and eggs.
  fr: |
    Gado-gado (légumes à la sauce cacahuète)
    Cuisez les pommes de terre en cubes 15 minutes à l’eau salée, avec les haricots verts les 5 dernières et le chou émincé les 2 dernières. Égouttez.
    Cuisez les œufs 10 minutes, refroidissez, écalez et coupez en deux.
    Chauffez l’eau mesurée et fouettez-la avec le beurre de cacahuète, le kecap manis, le jus de citron vert, le piment haché et du sel. Nappez légumes et œufs.
  es: |
    Gado-gado (verduras con salsa de cacahuete)
    Cuece las patatas en dados 15 minutos en agua con sal, con las judías los últimos 5 y la col en tiras los últimos 2. Escurre.
    Cuece los huevos 10 minutos, enfríalos, pélalos y pártelos.
    Calienta el agua medida y bátela con la crema de cacahuete, el kecap manis, el zumo de lima, el chile picado y sal. Viértela sobre las verduras y los huevos.
  ja: |
    ガドガド
    角切りのじゃがいもを塩を加えた湯で15分ゆでる。残り5分でいんげん、残り2分でざく切りのキャベツを加え、湯をきる。
    卵を10分ゆでて冷まし、殻をむいて半分に切る。
    分量の水を温め、ピーナッツバター、ケチャップマニス、ライムの汁、刻んだ唐辛子、塩と混ぜて野菜と卵にかける。
  ko: |
    가도가도
    깍둑 썬 감자를 소금물에 15분 삶되 5분 남았을 때 줄기콩을, 2분 남았을 때 썬 양배추를 넣고 건진다.
    달걀을 10분 삶아 식히고 껍데기를 벗겨 반으로 자른다.
    분량의 물을 데워 땅콩버터, 케찹 마니스, 라임즙, 다진 고추, 소금과 섞어 채소와 달걀에 붓는다.
  zh: |
    印尼加多加多沙拉
    土豆块用盐水煮15分钟，最后5分钟下四季豆，最后2分钟下圆白菜丝，都煮熟后捞出。
    鸡蛋煮10分钟，过凉剥壳，对半切开。
    量好的水烧热，与花生酱、甜酱油、青柠汁、辣椒末和盐搅匀，浇在蔬菜和鸡蛋上。

tempeh-satay:
  category: grill
  cuisine: indonesian
  slots: [lunch, dinner]
  moods: [adventurous]
  servings: 2
  minutes: 30
  colour: brown
  ingredients: [tempeh 250 g, peanut_butter 3 tbsp, kecap_manis 3 tbsp, lime 1 piece, rice 120 g, cooking_oil 2 tsp, water 70 ml, salt]
  en: |
    Tempeh satay with peanut sauce
    Cook the rice. Cube the tempeh, steam for 8 minutes and toss with the oil, salt and two thirds of the kecap manis.
    Thread onto soaked skewers and grill over medium-high heat for 8 minutes, turning, until sticky and charred.
    Heat the water and whisk it with the peanut butter, lime juice and remaining kecap manis. Spoon over and serve with the rice.
  fr: |
    Satay de tempeh, sauce cacahuète
    Faites cuire le riz. Cuisez le tempeh en cubes 8 minutes à la vapeur et enrobez-le d’huile, de sel et de deux tiers du kecap manis.
    Enfilez sur des piques trempées et grillez 8 minutes à feu assez vif en tournant, jusqu’à caramélisation.
    Chauffez l’eau et fouettez-la avec le beurre de cacahuète, le jus de citron vert et le reste de kecap. Nappez et servez avec le riz.
  es: |
    Satay de tempeh con salsa de cacahuete
    Cuece el arroz. Haz el tempeh en dados al vapor 8 minutos y mézclalo con el aceite, sal y dos tercios del kecap manis.
    Ensártalo en brochetas remojadas y ásalo 8 minutos a fuego medio-alto, girándolo, hasta que caramelice.
    Calienta el agua y bátela con la crema de cacahuete, el zumo de lima y el resto del kecap. Salsea y sirve con el arroz.
  ja: |
    テンペのサテ
    ご飯を炊く。角切りのテンペを8分蒸し、油、塩、ケチャップマニスの三分の二をからめる。
    水に浸した串に刺し、強めの中火で返しながら8分香ばしく焼く。
    水を温めてピーナッツバター、ライムの汁、残りのケチャップマニスと混ぜてかけ、ご飯に添える。
  ko: |
    템페 사테와 땅콩 소스
    밥을 짓는다. 깍둑 썬 템페를 8분 쪄서 기름, 소금, 케찹 마니스 삼분의 이에 버무린다.
    물에 불린 꼬치에 꿰어 중강불에서 돌려 가며 8분 굽는다.
    물을 데워 땅콩버터, 라임즙, 남은 케찹 마니스와 섞어 끼얹고 밥과 함께 낸다.
  zh: |
    沙爹天贝串
    焖上米饭。天贝切块蒸8分钟，拌上油、盐和三分之二的甜酱油。
    穿在泡过水的竹签上，中大火翻烤8分钟至焦香。
    水烧热，与花生酱、青柠汁和剩下的甜酱油搅匀，浇在串上，配米饭吃。

lamb-satay-with-sweet-soy:
  category: grill
  cuisine: indonesian
  slots: [lunch, dinner]
  moods: [adventurous]
  servings: 2
  minutes: 30
  colour: brown
  ingredients: [lamb 320 g, kecap_manis 4 tbsp, shallot 2 piece, tomato 1 piece, chili 1 piece optional, rice 120 g, salt, black_pepper]
  en: |
    Lamb satay with sweet soy (sate kambing)
    Cook the rice. Cut the lamb into 2 cm cubes, toss with salt, pepper and half the kecap manis, and thread onto soaked skewers.
    In a clean bowl, mix the remaining kecap manis with the sliced shallots and chili and the tomato, cut small.
    Grill over high heat for 8 minutes, turning, until charred and 63°C inside. Rest for 3 minutes and serve with the sauce and rice.
  fr: |
    Satay d’agneau au soja sucré (sate kambing)
    Faites cuire le riz. Coupez l’agneau en dés de 2 cm, enrobez de sel, de poivre et de la moitié du kecap manis, et enfilez sur des piques trempées.
    Dans un bol propre, mélangez le reste de kecap avec les échalotes et le piment émincés et la tomate en dés.
    Grillez 8 minutes à feu vif en tournant, jusqu’à 63°C à cœur. Laissez reposer 3 minutes et servez avec le condiment et le riz.
  es: |
    Satay de cordero con soja dulce (sate kambing)
    Cuece el arroz. Corta el cordero en dados de 2 cm, mézclalo con sal, pimienta y la mitad del kecap manis y ensártalo en brochetas remojadas.
    En un cuenco limpio, mezcla el resto del kecap con la chalota y el chile en rodajas y el tomate en dados.
    Asa 8 minutos a fuego fuerte, girando, hasta 63°C en el centro. Reposa 3 minutos y sirve con la salsa y el arroz.
  ja: |
    サテカンビン（ラムの串焼き）
    ご飯を炊く。ラム肉を2cm角に切り、塩、こしょう、ケチャップマニスの半量をからめ、水に浸した串に刺す。
    清潔な器で残りのケチャップマニス、薄切りのエシャロットと唐辛子、角切りのトマトを混ぜる。
    強火で返しながら8分、中が63°Cになるまで焼く。3分休ませ、たれとご飯を添える。
  ko: |
    사테 캄빙(양고기 꼬치)
    밥을 짓는다. 양고기를 2cm로 깍둑 썰어 소금, 후추, 케찹 마니스 절반에 버무리고 물에 불린 꼬치에 꿴다.
    깨끗한 그릇에 남은 케찹 마니스, 얇게 썬 샬롯과 고추, 깍둑 썬 토마토를 섞는다.
    센 불에서 돌려 가며 8분, 속이 63°C가 되게 굽는다. 3분 두었다가 양념장, 밥과 함께 낸다.
  zh: |
    印尼甜酱油沙爹羊肉串
    焖上米饭。羊肉切2厘米的丁，拌上盐、胡椒粉和一半甜酱油，穿在泡过水的竹签上。
    另取干净的碗，把剩下的甜酱油与红葱头片、辣椒圈和番茄丁拌成蘸料。
    大火翻烤8分钟至中心63°C，静置3分钟，配蘸料和米饭吃。

beef-rendang:
  category: curry
  cuisine: indonesian
  slots: [dinner]
  moods: [adventurous, comforting]
  servings: 4
  minutes: 160
  colour: brown
  ingredients: [stewing_beef 650 g, coconut_milk 400 ml, shallot 6 piece, red_chili 5 piece, galangal 30 g, lemongrass 2 piece, ground_coriander 1 tbsp, desiccated_coconut 30 g, rice 240 g, cooking_oil 1 tbsp, water 300 ml, salt]
  en: |
    Beef rendang
    Blend the shallots, chilies, galangal and ground coriander to a paste and fry in the oil over medium heat for 6 minutes.
    Add the cubed beef, bruised lemongrass, coconut milk, water and salt. Simmer, half covered, for 120 minutes, stirring now and then, until tender.
    Toast the desiccated coconut in a dry pan until brown, pound it and stir it in. Cook the rice.
    Stir the beef uncovered for 20 minutes, until dark and nearly dry, and serve with the rice.
  fr: |
    Rendang de bœuf
    Mixez échalotes, piments, galanga et coriandre moulue et faites revenir cette pâte 6 minutes dans l’huile à feu moyen.
    Ajoutez le bœuf en cubes, la citronnelle écrasée, le lait de coco, l’eau et du sel. Laissez mijoter 120 minutes à demi couvert, en remuant parfois, jusqu’à tendreté.
    Brunissez la noix de coco à sec, pilez-la et incorporez-la. Faites cuire le riz.
    Remuez 20 minutes à découvert, jusqu’à ce que la viande soit foncée et presque sèche, et servez avec le riz.
  es: |
    Rendang de ternera
    Tritura las chalotas, los chiles, la galanga y el cilantro molido y sofríe la pasta en el aceite 6 minutos a fuego medio.
    Añade la ternera en dados, la hierba limón aplastada, la leche de coco, el agua y sal. Cuece medio tapado 120 minutos, removiendo a ratos, hasta que esté tierna.
    Tuesta el coco rallado en seco, májalo e incorpóralo. Cuece el arroz.
    Remueve 20 minutos sin tapa, hasta que quede oscuro y casi seco, y sirve con el arroz.
  ja: |
    牛肉のルンダン
    エシャロット、唐辛子、ガランガル、コリアンダーをペーストにし、油で中火で6分炒める。
    角切りの牛肉、たたいたレモングラス、ココナッツミルク、水、塩を加え、ふたをずらして時々混ぜ、やわらかくなるまで120分煮る。
    ココナッツを茶色くから炒りし、すって加える。ご飯を炊く。
    ふたを取り、色が濃く汁気がほぼなくなるまで20分炒り煮にしてご飯に添える。
  ko: |
    소고기 른당
    샬롯, 고추, 갈랑갈, 고수 가루를 곱게 갈아 기름에 중불로 6분 볶는다.
    깍둑 썬 소고기, 두드린 레몬그라스, 코코넛 밀크, 물, 소금을 넣고 뚜껑을 반쯤 덮어 가끔 저으며 부드러워질 때까지 120분 끓인다.
    코코넛 가루를 마른 팬에 갈색으로 볶아 빻아 넣는다. 밥을 짓는다.
    뚜껑을 열고 색이 짙고 국물이 거의 없어질 때까지 20분 저어 밥과 함께 낸다.
  zh: |
    仁当牛肉
    红葱头、辣椒、南姜和芫荽籽粉打成酱，用油中火炒6分钟。
    加牛肉块、拍松的香茅、椰浆、水和盐，半盖锅盖小火炖120分钟至软，不时搅动。
    椰蓉干锅炒至褐色，捣细后拌入。焖上米饭。
    开盖翻炒20分钟，至色深汁干，配米饭吃。

telur-balado:
  category: eggs
  cuisine: indonesian
  slots: [lunch, dinner]
  moods: [adventurous]
  servings: 2
  minutes: 30
  colour: red
  ingredients: [egg 4 piece, red_chili 4 piece, shallot 3 piece, tomato 1 piece, rice 130 g, cooking_oil 2 tbsp, salt]
  en: |
    Telur balado (eggs in spicy sauce)
    Cook the rice. Boil the eggs for 10 minutes, cool, peel, dry and prick them.
    Roll them in the oil over medium heat for 3 minutes, until blistered, and lift out.
    Blend the seeded chilies, shallots and tomato coarsely with salt and fry for 8 minutes, until the oil separates.
    Turn the eggs in the sauce and serve with the rice.
  fr: |
    Telur balado (œufs au piment et à la tomate)
    Faites cuire le riz. Cuisez les œufs 10 minutes, refroidissez, écalez, séchez et piquez-les.
    Faites-les cloquer 3 minutes dans l’huile à feu moyen et réservez.
    Mixez grossièrement piments épépinés, échalotes, tomate et sel, et faites revenir 8 minutes, jusqu’à ce que l’huile perle.
    Roulez les œufs dans la sauce et servez avec le riz.
  es: |
    Telur balado (huevos en salsa de chile y tomate)
    Cuece el arroz. Hierve los huevos 10 minutos, enfríalos, pélalos, sécalos y pínchalos.
    Dóralos en el aceite 3 minutos a fuego medio y sácalos.
    Tritura un poco los chiles sin semillas, las chalotas y el tomate con sal y sofríe 8 minutos, hasta que asome el aceite.
    Baña los huevos en la salsa y sirve con el arroz.
  ja: |
    トゥルールバラド（ゆで卵の唐辛子ソース）
    ご飯を炊く。卵を10分ゆでて冷まし、殻をむいて水気をふき、数か所刺す。
    油で中火で3分転がして焼き、取り出す。
    種を除いた唐辛子、エシャロット、トマト、塩を粗くミキサーにかけ、油がにじむまで8分炒める。
    卵をからめ、ご飯に添える。
  ko: |
    틀루르 발라도(매운 양념 달걀)
    밥을 짓는다. 달걀을 10분 삶아 식히고 껍데기를 벗겨 물기를 닦은 뒤 콕콕 찌른다.
    기름에 중불로 3분 굴려 겉을 익히고 덜어 둔다.
    씨 뺀 홍고추, 샬롯, 토마토, 소금을 굵게 갈아 기름이 배어날 때까지 8분 볶는다.
    달걀을 버무려 밥과 함께 낸다.
  zh: |
    印尼辣酱虎皮蛋
    焖上米饭。鸡蛋煮10分钟，过凉剥壳，擦干后扎几个小孔。
    用油中火滚煎3分钟至起虎皮，盛出。
    去籽的红辣椒、红葱头和番茄加盐粗粗打碎，炒8分钟至出油。
    放入鸡蛋裹匀，配米饭吃。

nasi-lemak:
  category: rice
  cuisine: malaysian
  slots: [breakfast, lunch]
  moods: [adventurous, comforting]
  servings: 2
  minutes: 30
  colour: white
  ingredients: [rice 130 g, coconut_milk 100 ml, egg 2 piece, dried_anchovy 25 g, peanut 25 g, cucumber 0.5 piece, sambal 2 tbsp, cooking_oil 1 tbsp, water 130 ml, salt]
  en: |
    Nasi lemak (coconut rice with sambal)
    Bring the rinsed rice to a boil with the coconut milk, water and salt. Cover, cook on low for 15 minutes and rest for 10.
    Meanwhile, boil the eggs for 10 minutes, cool, peel and halve.
    Fry the peanuts and dried anchovies in the oil over medium heat for 4 minutes, until crisp.
    Mound the rice and arrange them around it with the eggs, sliced cucumber and sambal.
  fr: |
    Nasi lemak (riz au lait de coco et sambal)
    Portez le riz rincé à ébullition avec le lait de coco, l’eau et du sel. Couvrez, cuisez 15 minutes à feu doux et laissez reposer 10 minutes.
    Cuisez les œufs 10 minutes, refroidissez, écalez et coupez en deux.
    Faites croustiller les cacahuètes et les anchois séchés 4 minutes dans l’huile à feu moyen.
    Disposez-les autour du riz avec les œufs, le concombre tranché et le sambal.
  es: |
    Nasi lemak (arroz de coco con sambal)
    Lleva a ebullición el arroz lavado con la leche de coco, el agua y sal. Tapa, cuece 15 minutos a fuego bajo y reposa 10.
    Cuece los huevos 10 minutos, enfríalos, pélalos y pártelos.
    Fríe los cacahuetes y las anchoas secas en el aceite 4 minutos a fuego medio, hasta que crujan.
    Colócalos alrededor del arroz con los huevos, el pepino en rodajas y el sambal.
  ja: |
    ナシレマ
    洗った米をココナッツミルク、水、塩と煮立て、ふたをして弱火で15分炊き、10分蒸らす。
    その間に卵を10分ゆでて冷まし、殻をむいて半分に切る。
    ピーナッツと煮干しを油で中火で4分カリッと炒める。
    ご飯の周りに、卵、薄切りのきゅうり、サンバルとともに盛る。
  ko: |
    나시 르막
    씻은 쌀에 코코넛 밀크, 물, 소금을 넣어 끓으면 뚜껑을 덮고 약불에서 15분 익힌 뒤 10분 뜸 들인다.
    그동안 달걀을 10분 삶아 식히고 껍데기를 벗겨 반으로 자른다.
    땅콩과 멸치를 기름에 중불로 4분 바삭하게 볶는다.
    밥 둘레에 달걀, 썬 오이, 삼발과 함께 담는다.
  zh: |
    马来椰浆饭
    米淘净，加椰浆、水和盐烧开，加盖小火焖15分钟，关火再焖10分钟。
    同时把鸡蛋煮10分钟，过凉剥壳，对半切开。
    花生和小鱼干用油中火炒4分钟至酥脆。
    与鸡蛋、黄瓜片和参巴酱一起摆在米饭周围。

cekodok-pisang:
  category: fritters
  cuisine: malaysian
  slots: [breakfast]
  moods: [quick, comforting]
  servings: 2
  minutes: 20
  colour: brown
  ingredients: [banana 3 piece, flour 100 g, baking_powder 0.5 tsp, sugar 2 tsp optional, cooking_oil 2 tbsp, salt]
  en: |
    Cekodok pisang (Malaysian banana fritters)
    Mash the very ripe bananas and stir in the flour, baking powder, sugar and a pinch of salt to make a thick batter.
    Heat oil 3 cm deep in a small pot to 170°C.
    Fry teaspoonfuls in batches for 4 minutes, turning, until deep brown and cooked in the middle. Drain and eat warm.
  fr: |
    Cekodok pisang (beignets malaisiens à la banane)
    Écrasez les bananes très mûres et incorporez la farine, la levure chimique, le sucre et une pincée de sel.
    Chauffez 3 cm d’huile à 170°C dans une petite casserole.
    Faites frire de petites cuillerées par fournées 4 minutes en les tournant, jusqu’à ce qu’elles soient brunes et cuites à cœur. Égouttez et servez tiède.
  es: |
    Cekodok pisang (buñuelos malayos de plátano)
    Chafa los plátanos muy maduros y mézclalos con la harina, la levadura química, el azúcar y una pizca de sal.
    Calienta 3 cm de aceite a 170°C en un cazo.
    Fríe cucharaditas por tandas 4 minutos, girándolas, hasta que estén tostadas y hechas por dentro. Escurre y sirve templados.
  ja: |
    チュコドピサン（バナナの揚げだんご）
    完熟バナナをつぶし、小麦粉、ベーキングパウダー、砂糖、塩ひとつまみを混ぜる。
    小鍋に油を深さ3cm入れ、170°Cに熱する。
    小さなスプーンで落とし、返しながら4分、濃く色づき中に火が通るまで揚げる。油をきって温かいうちに食べる。
  ko: |
    츠코독 피상(말레이시아 바나나 튀김)
    푹 익은 바나나를 으깨 밀가루, 베이킹파우더, 설탕, 소금 한 꼬집을 섞는다.
    작은 냄비에 기름을 3cm 깊이로 붓고 170°C로 달군다.
    작은 숟가락으로 떠 넣어 굴려 가며 4분, 진한 갈색으로 속까지 튀긴다. 기름을 빼고 따뜻할 때 먹는다.
  zh: |
    马来炸香蕉球
    熟透的香蕉压成泥，拌入面粉、泡打粉、糖和一小撮盐，调成稠糊。
    小锅里倒3厘米深的油，烧至170°C。
    用小勺分批下锅，翻动着炸4分钟，至深褐色、中间熟透，沥油趁热吃。

roti-john:
  category: sandwich
  cuisine: malaysian
  slots: [breakfast, lunch]
  moods: [quick, comforting]
  servings: 2
  minutes: 20
  colour: golden
  ingredients: [baguette 150 g, egg 3 piece, ground_beef 100 g, onion 0.5 piece, curry_powder 1 tsp, sweet_chili_sauce 2 tbsp optional, cooking_oil 1 tbsp, salt]
  en: |
    Roti john (Malaysian omelette sandwich)
    Fry the beef, chopped onion and curry powder in half the oil over medium-high heat for 5 minutes, until cooked through (71°C). Stir into the beaten eggs with salt.
    Halve the baguette and open each piece flat.
    Pour half the mixture into the oiled pan, press a piece on top, cut side down, and cook over medium heat for 3 minutes, until set. Flip for 1 minute and repeat.
    Add the sweet chili sauce and fold shut.
  fr: |
    Roti john (sandwich malaisien à l’omelette)
    Rissolez le bœuf, l’oignon haché et le curry 5 minutes dans la moitié de l’huile, jusqu’à cuisson complète (71°C). Mélangez aux œufs battus et salez.
    Coupez la baguette en deux et ouvrez chaque morceau à plat.
    Versez la moitié du mélange dans la poêle huilée, pressez un pain dessus côté mie et laissez prendre 3 minutes à feu moyen. Retournez 1 minute et recommencez.
    Arrosez de sauce pimentée douce et refermez.
  es: |
    Roti john (bocadillo malayo de tortilla)
    Fríe la carne, la cebolla picada y el curri en la mitad del aceite 5 minutos, hasta que esté hecha (71°C). Mézclalo con los huevos batidos y sal.
    Parte la baguete en dos y abre cada trozo como un libro.
    Vierte la mitad de la mezcla en la sartén con aceite, aprieta encima un pan por la miga y deja cuajar 3 minutos a fuego medio. Dale la vuelta 1 minuto y repite.
    Añade la salsa de chile dulce y cierra.
  ja: |
    ロティジョン（マレーシアのオムレツサンド）
    ひき肉、刻んだ玉ねぎ、カレー粉を油の半量で5分炒めて火を通し（71°C）、塩とともに溶き卵に混ぜる。
    バゲットを半分に切り、それぞれ開く。
    油をひいて卵液の半量を流し、パンの切り口を押しつけて中火で固まるまで3分焼く。返して1分焼き、残りも同様にする。
    スイートチリソースをかけて閉じる。
  ko: |
    로티 존(말레이시아 오믈렛 샌드위치)
    소고기, 다진 양파, 카레 가루를 기름 절반에 5분 볶아 익히고(71°C) 소금과 함께 푼 달걀에 섞는다.
    바게트를 반으로 잘라 각각 펼친다.
    기름 두른 팬에 달걀물 절반을 붓고 빵 단면을 눌러 얹어 중불에서 3분 익힌다. 뒤집어 1분 굽고 나머지도 만든다.
    스위트 칠리 소스를 뿌려 접는다.
  zh: |
    马来煎蛋约翰面包
    牛肉末、洋葱末和咖喱粉用一半的油炒5分钟至熟透（71°C），加盐拌入蛋液。
    法棍切成两段，分别剖开摊平。
    锅里抹油，倒入一半蛋液，把面包切面朝下压上，中火煎3分钟至凝固，翻面煎1分钟，再做另一份。
    淋甜辣酱后合起。

chicken-adobo:
  category: stew
  cuisine: filipino
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 4
  minutes: 50
  colour: brown
  loved: true
  ingredients: [chicken 800 g, vinegar 100 ml, soy_sauce 75 ml, garlic 8 clove, bay_leaf 3 piece optional, rice 260 g, cooking_oil 1 tbsp, water 200 ml, black_pepper]
  en: |
    Chicken adobo
    Brown the chicken pieces in the oil over medium-high heat for 8 minutes, then add the smashed garlic for 1 minute.
    Add the vinegar, soy sauce, water, bay leaves and plenty of pepper. Cover and simmer for 25 minutes, until tender (74°C). Cook the rice meanwhile.
    Boil uncovered for 8 minutes, turning the chicken, until glossy. Serve with the rice.
  fr: |
    Poulet adobo
    Dorez les morceaux de poulet 8 minutes dans l’huile à feu assez vif, puis ajoutez l’ail écrasé et cuisez 1 minute.
    Ajoutez vinaigre, sauce soja, eau, laurier et beaucoup de poivre. Couvrez et laissez mijoter 25 minutes, jusqu’à tendreté (74°C). Faites cuire le riz.
    Réduisez 8 minutes à découvert en retournant le poulet. Servez avec le riz.
  es: |
    Adobo filipino de pollo
    Dora el pollo troceado en el aceite 8 minutos a fuego medio-alto y añade los ajos aplastados y cocina 1 minuto.
    Agrega el vinagre, la salsa de soja, el agua, el laurel y mucha pimienta. Tapa y cuece 25 minutos, hasta que esté tierno (74°C). Mientras, cuece el arroz.
    Reduce 8 minutos sin tapa, girando el pollo. Sirve con el arroz.
  ja: |
    チキンアドボ
    ぶつ切りの鶏肉を油で強めの中火で8分焼き、つぶしたにんにくを加えて1分炒める。
    酢、しょうゆ、水、ローリエ、たっぷりのこしょうを加え、ふたをして25分やわらかく煮る（74°C）。その間にご飯を炊く。
    ふたを取って肉を返しながら8分煮詰め、ご飯に添える。
  ko: |
    치킨 아도보
    토막 낸 닭고기를 기름에 중강불로 8분 굽고 으깬 마늘을 넣어 1분 볶는다.
    식초, 간장, 물, 월계수잎, 넉넉한 후추를 넣고 뚜껑을 덮어 25분 부드럽게 익힌다(74°C). 그동안 밥을 짓는다.
    뚜껑을 열고 닭을 뒤집으며 8분 졸여 밥과 함께 낸다.
  zh: |
    菲律宾阿斗波炖鸡
    鸡块用油中大火煎8分钟，下拍碎的蒜炒1分钟。
    加醋、酱油、水、香叶和足量黑胡椒，加盖炖25分钟至软烂（74°C），同时焖上米饭。
    开盖翻动着收汁8分钟，配米饭吃。

pork-sinigang:
  category: soup
  cuisine: filipino
  slots: [lunch, dinner]
  moods: [adventurous, comforting]
  servings: 4
  minutes: 85
  colour: orange
  ingredients: [pork 600 g, tamarind 4 tbsp, tomato 3 piece, daikon 300 g, spinach 200 g, rice 240 g, water 1700 ml, salt]
  en: |
    Pork sinigang (sour tamarind soup)
    Bring the cubed pork to a boil in the water and skim. Add the quartered tomatoes, cover and simmer for 55 minutes, until tender.
    Add the sliced daikon and tamarind paste and simmer for 15 minutes, while you cook the rice.
    Wilt in the spinach for 1 minute, salt generously and serve with the rice.
  fr: |
    Sinigang de porc (soupe acidulée au tamarin)
    Portez le porc en cubes à ébullition dans l’eau et écumez. Ajoutez les tomates en quartiers, couvrez et laissez frémir 55 minutes, jusqu’à tendreté.
    Ajoutez le radis blanc tranché et la pâte de tamarin et poursuivez 15 minutes, le temps de cuire le riz.
    Faites-y tomber les épinards 1 minute, salez bien et servez avec le riz.
  es: |
    Sinigang de cerdo (sopa agria de tamarindo)
    Lleva a ebullición el cerdo troceado en el agua y espuma. Añade los tomates en cuartos, tapa y cuece 55 minutos, hasta que esté tierno.
    Agrega el daikon en rodajas y la pasta de tamarindo y cuece 15 minutos, mientras haces el arroz.
    Añade las espinacas y cocina 1 minuto, sala bien y sirve con el arroz.
  ja: |
    豚肉のシニガン
    角切りの豚肉と水を煮立ててあくを取り、くし形のトマトを加え、ふたをしてやわらかくなるまで55分煮る。
    薄切りの大根とタマリンドペーストを加えて15分煮る。その間にご飯を炊く。
    ほうれん草を加えて1分煮て、塩でしっかり調え、ご飯に添える。
  ko: |
    돼지고기 시니강
    깍둑 썬 돼지고기를 물에 끓여 거품을 걷고 큼직하게 썬 토마토를 넣어 뚜껑을 덮고 55분 부드럽게 익힌다.
    썬 무와 타마린드 페이스트를 넣고 15분 끓이는 동안 밥을 짓는다.
    시금치를 넣어 1분 끓이고 소금으로 간해 밥과 함께 낸다.
  zh: |
    菲律宾罗望子酸汤猪肉
    猪肉块加水烧开，撇去浮沫，下番茄块，加盖炖55分钟至软。
    加白萝卜片和罗望子酱煮15分钟，同时焖上米饭。
    下菠菜煮1分钟，放足盐，配米饭吃。

tortang-talong:
  category: eggs
  cuisine: filipino
  slots: [breakfast, lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 35
  colour: golden
  ingredients: [eggplant 320 g, egg 3 piece, rice 110 g, ketchup 2 tbsp optional, cooking_oil 1.5 tbsp, salt, black_pepper]
  en: |
    Tortang talong (Filipino eggplant omelette)
    Cook the rice. Prick the slender eggplants and broil for 15 minutes, turning, until blackened and soft.
    Peel them, leaving the stems on, and flatten with a fork. Soak in the eggs, beaten with salt and pepper.
    Fry in the oil over medium heat with the remaining egg poured over, for 3 minutes a side, until golden and set. Serve with the rice and ketchup.
  fr: |
    Tortang talong (omelette philippine à l’aubergine)
    Faites cuire le riz. Piquez des aubergines fines et passez-les 15 minutes sous le gril en les tournant, jusqu’à ce qu’elles soient noires et tendres.
    Pelez-les en gardant la queue, aplatissez à la fourchette et trempez dans les œufs battus, salés et poivrés.
    Dorez dans l’huile à feu moyen, arrosées du reste d’œuf, 3 minutes par face, jusqu’à ce qu’il soit pris. Servez avec le riz et le ketchup.
  es: |
    Tortang talong (tortilla filipina de berenjena)
    Cuece el arroz. Pincha unas berenjenas finas y ásalas bajo el grill 15 minutos, girándolas, hasta que estén negras y blandas.
    Pélalas dejando el tallo, aplástalas con un tenedor y báñalas en los huevos batidos con sal y pimienta.
    Fríelas en el aceite a fuego medio, con el huevo sobrante encima, 3 minutos por lado, hasta que cuaje. Sirve con el arroz y el kétchup.
  ja: |
    トルタンタロン（焼きなすのオムレツ）
    ご飯を炊く。長なすに穴をあけ、グリルで返しながら15分、黒くやわらかくなるまで焼く。
    へたを残して皮をむき、フォークで平らにつぶし、塩、こしょうを加えた溶き卵に浸す。
    油を熱して残りの卵もかけ、中火で片面3分ずつ固まるまで焼く。ご飯とケチャップを添える。
  ko: |
    토르탕 탈롱(필리핀식 가지 오믈렛)
    밥을 짓는다. 가지에 구멍을 내 그릴에서 뒤집어 가며 15분 검고 부드럽게 굽는다.
    꼭지를 남기고 껍질을 벗겨 포크로 납작하게 누른 뒤 소금, 후추 넣은 달걀물에 담근다.
    기름 두른 팬에 올려 남은 달걀물을 붓고 중불에서 한 면당 3분씩 익힌다. 밥, 케첩과 함께 낸다.
  zh: |
    菲律宾茄子煎蛋
    焖上米饭。长茄子扎孔，用烤箱上火烤15分钟，不时翻动，至皮焦肉软。
    留蒂去皮，用叉子压扁，浸入加了盐和胡椒粉的蛋液。
    下油锅，浇上余下的蛋液，中火每面煎3分钟至金黄凝固，配米饭和番茄酱吃。

corned-beef-silog:
  category: rice
  cuisine: filipino
  slots: [breakfast, lunch]
  moods: [quick, comforting]
  servings: 2
  minutes: 20
  colour: red
  ingredients: [corned_beef 160 g, cooked_rice 320 g, egg 2 piece, garlic 5 clove, cooking_oil 1.5 tbsp, salt]
  en: |
    Cornsilog (corned beef, garlic rice and egg)
    Fry the chopped garlic in two thirds of the oil over medium-low heat for 3 minutes, until golden.
    Add the rice and salt and toss over high heat for 4 minutes, until steaming hot throughout. Mound on plates.
    Fry the crumbled corned beef for 4 minutes, until crisp in places, and spoon it alongside.
    Fry the eggs in the remaining oil for 3 minutes, until set, and lay on top.
  fr: |
    Cornsilog (corned-beef, riz à l’ail et œuf)
    Blondissez l’ail haché 3 minutes dans deux tiers de l’huile à feu assez doux.
    Ajoutez le riz, salez et faites sauter 4 minutes à feu vif, jusqu’à ce qu’il soit brûlant à cœur. Dressez.
    Rissolez le corned-beef émietté 4 minutes et disposez-le à côté.
    Cuisez les œufs au plat 3 minutes dans le reste d’huile, jusqu’à ce qu’ils soient pris, et posez-les dessus.
  es: |
    Cornsilog (carne en conserva, arroz al ajo y huevo)
    Dora el ajo picado en dos tercios del aceite 3 minutos a fuego medio-bajo.
    Añade el arroz y sal y saltea 4 minutos a fuego fuerte, hasta que humee por completo. Emplata.
    Fríe la carne desmenuzada 4 minutos, hasta que se tueste, y ponla al lado.
    Fríe los huevos en el resto del aceite 3 minutos, hasta que cuajen, y colócalos encima.
  ja: |
    コーンシログ（コンビーフとガーリックライス）
    刻んだにんにくを油の三分の二で弱めの中火で3分色づかせる。
    ご飯と塩を加え、全体が熱々になるまで強火で4分炒めて皿に盛る。
    ほぐしたコンビーフを4分香ばしく炒めて添える。
    残りの油で卵を固まるまで3分焼いてのせる。
  ko: |
    콘실로그(콘비프 마늘밥)
    다진 마늘을 기름 삼분의 이에 중약불로 3분 노릇하게 볶는다.
    밥과 소금을 넣고 속까지 뜨거워지도록 센 불에서 4분 볶아 담는다.
    부순 콘비프를 4분 바삭하게 볶아 곁들인다.
    남은 기름에 달걀을 3분 완숙으로 부쳐 올린다.
  zh: |
    菲律宾咸牛肉蒜香饭
    蒜末用三分之二的油中小火炒3分钟至金黄。
    加米饭和盐，大火炒4分钟至完全热透，装盘。
    咸牛肉弄碎，炒4分钟至微焦，盛在旁边。
    余油把鸡蛋煎3分钟至凝固，盖在饭上。

chicken-tinola:
  category: soup
  cuisine: filipino
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 4
  minutes: 50
  colour: cream
  ingredients: [chicken 750 g, papaya 400 g, ginger 40 g, spinach 150 g, fish_sauce 3 tbsp, rice 240 g, cooking_oil 1 tbsp, water 1300 ml]
  en: |
    Chicken tinola (ginger and green papaya soup)
    Fry the shredded ginger in the oil over medium heat for 1 minute. Add the bone-in chicken pieces and fish sauce and turn for 5 minutes.
    Add the water, cover and simmer for 20 minutes. Cook the rice meanwhile.
    Add the peeled green papaya, in wedges, and simmer for 12 minutes, until it is tender and the chicken is cooked through (74°C).
    Wilt in the spinach and serve with the rice.
  fr: |
    Tinola (soupe de poulet au gingembre et à la papaye verte)
    Faites revenir le gingembre en julienne 1 minute dans l’huile à feu moyen. Ajoutez le poulet avec ses os et la sauce de poisson et remuez 5 minutes.
    Versez l’eau, couvrez et laissez frémir 20 minutes. Faites cuire le riz.
    Ajoutez la papaye verte pelée, en quartiers, et poursuivez 12 minutes, jusqu’à ce qu’elle soit tendre et le poulet cuit (74°C).
    Faites-y tomber les épinards et servez avec le riz.
  es: |
    Tinola (sopa de pollo, jengibre y papaya verde)
    Sofríe el jengibre en tiras en el aceite 1 minuto a fuego medio. Añade el pollo con hueso y la salsa de pescado y rehoga 5 minutos.
    Vierte el agua, tapa y cuece 20 minutos. Mientras, cuece el arroz.
    Agrega la papaya verde pelada, en gajos, y cuece 12 minutos, hasta que esté tierna y el pollo hecho (74°C).
    Añade las espinacas hasta que se ablanden y sirve con el arroz.
  ja: |
    ティノーラ（鶏肉と青パパイヤのスープ）
    せん切りのしょうがを油で中火で1分炒め、骨付きの鶏肉とナンプラーを加えて5分炒める。
    水を注ぎ、ふたをして20分煮る。その間にご飯を炊く。
    皮をむいて切った青パパイヤを加え、やわらかくなり鶏肉に火が通るまで12分煮る（74°C）。
    ほうれん草をさっと煮て、ご飯に添える。
  ko: |
    치킨 티놀라(그린 파파야 닭국)
    생강채를 기름에 중불로 1분 볶고 뼈 있는 닭고기와 피시소스를 넣어 5분 볶는다.
    물을 붓고 뚜껑을 덮어 20분 끓인다. 그동안 밥을 짓는다.
    껍질 벗겨 썬 그린 파파야를 넣고 파파야가 무르고 닭이 익을 때까지 12분 끓인다(74°C).
    시금치를 넣어 숨을 죽이고 밥과 함께 낸다.
  zh: |
    菲律宾青木瓜姜丝鸡汤
    姜丝用油中火炒1分钟，下带骨鸡块和鱼露炒5分钟。
    加水，加盖煮20分钟，同时焖上米饭。
    下去皮的青木瓜块煮12分钟，至木瓜变软、鸡肉熟透（74°C）。
    放菠菜烫软，配米饭吃。

champorado:
  category: porridge
  cuisine: filipino
  slots: [breakfast]
  moods: [comforting, adventurous]
  servings: 2
  minutes: 30
  colour: brown
  ingredients: [glutinous_rice 110 g, cocoa_powder 3 tbsp, sugar 3 tbsp, coconut_milk 80 ml, water 700 ml, salt]
  en: |
    Champorado (chocolate rice porridge)
    Simmer the rinsed glutinous rice in the water for 18 minutes, stirring often, until soft.
    Mix the cocoa powder smooth with a ladle of the hot liquid. Stir it in with the sugar and a pinch of salt and cook for 5 minutes, until thick.
    Swirl the coconut milk over each bowl.
  fr: |
    Champorado (bouillie de riz au cacao)
    Faites mijoter le riz gluant rincé 18 minutes dans l’eau en remuant souvent.
    Délayez le cacao dans une louche de liquide chaud. Ajoutez-le avec le sucre et une pincée de sel et laissez épaissir 5 minutes.
    Arrosez chaque bol de lait de coco.
  es: |
    Champorado (gachas filipinas de arroz y cacao)
    Cuece el arroz glutinoso lavado en el agua 18 minutos, removiendo a menudo, hasta que esté blando.
    Disuelve el cacao en un cucharón del líquido caliente. Añádelo con el azúcar y una pizca de sal y deja espesar 5 minutos.
    Riega cada cuenco con la leche de coco.
  ja: |
    チャンポラード（チョコレート粥）
    洗ったもち米を水でよく混ぜながら、やわらかくなるまで18分煮る。
    ココアを熱い煮汁少々で溶き、砂糖、塩ひとつまみと加えてとろりとするまで5分煮る。
    器に盛り、ココナッツミルクを回しかける。
  ko: |
    참포라도(초콜릿 찹쌀죽)
    씻은 찹쌀을 물에 넣고 자주 저으며 부드러워질 때까지 18분 끓인다.
    코코아 가루를 뜨거운 죽물 한 국자에 개어 설탕, 소금 한 꼬집과 넣고 5분 걸쭉하게 끓인다.
    그릇에 담고 코코넛 밀크를 두른다.
  zh: |
    菲律宾巧克力糯米粥
    糯米淘净加水，勤搅动，小火煮18分钟至软。
    可可粉用一勺热米汤调开，连同糖和一小撮盐倒入，再煮5分钟至浓稠。
    盛碗后淋上椰浆。
