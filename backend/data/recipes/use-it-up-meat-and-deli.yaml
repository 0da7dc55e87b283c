gammon-egg-and-pineapple:
  category: skillet
  cuisine: british
  slots: [lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 20
  colour: pink
  ingredients: [gammon 350 g, egg 2 piece, pineapple 200 g, peas 150 g optional, cooking_oil 1 tbsp, black_pepper]
  en: |
    Gammon, egg and pineapple
    Snip the fat of the gammon steaks and fry in half the oil over medium-high heat for 4 minutes a side, to 63°C. Lift out to rest.
    Brown the pineapple rings in the pan for 2 minutes a side, and boil the peas for 3 minutes.
    Fry the eggs in the remaining oil until set, add pepper and pile everything on the gammon.
  fr: |
    Jambon grillé à l’ananas et à l’œuf
    Entaillez le gras des tranches et dorez-les dans la moitié de l’huile 4 minutes par face à feu assez vif, jusqu’à 63°C. Laissez reposer.
    Dorez l’ananas 2 minutes par face et cuisez les petits pois 3 minutes à l’eau.
    Cuisez bien les œufs au plat dans le reste d’huile, poivrez et dressez sur la viande.
  es: |
    Lacón a la plancha con piña y huevo
    Haz cortes en la grasa y dora los filetes en la mitad del aceite 4 minutos por lado a fuego vivo, hasta 63°C. Deja reposar.
    Dora la piña 2 minutos por lado y hierve los guisantes 3 minutos.
    Fríe los huevos en el resto del aceite hasta cuajar, pon pimienta y sirve todo sobre la carne.
  ja: |
    ギャモンステーキ 卵とパイナップル添え
    肉の脂に切り目を入れ、油の半量で強めの中火で片面4分ずつ、63°Cまで焼いて休ませる。
    パイナップルを片面2分ずつ焼き、グリーンピースを3分ゆでる。
    残りの油で固めの目玉焼きを作り、こしょうをふって肉に盛る。
  ko: |
    개먼 스테이크와 달걀, 파인애플
    고기 비계에 칼집을 내고 기름 절반에 중강불로 한 면당 4분씩, 63°C까지 구워 휴지한다.
    파인애플을 한 면당 2분씩 굽고 완두콩을 3분 삶는다.
    남은 기름에 달걀을 완숙으로 부쳐 후추를 뿌리고 고기 위에 담는다.
  zh: |
    英式腌猪排配菠萝煎蛋
    肉排肥边剪口，用一半油中大火每面煎4分钟至63°C，取出静置。
    菠萝圈每面煎2分钟，豌豆煮3分钟。
    余油煎蛋至凝固，撒胡椒，一起放在肉排上。
roast-beef-and-cheese-melt:
  category: sandwich
  cuisine: american
  slots: [lunch]
  moods: [quick, comforting]
  servings: 2
  minutes: 15
  colour: brown
  ingredients: [roast_beef 160 g, bread 4 slice, cheese 70 g, onion 0.5 piece optional, cooking_oil 1 tbsp]
  en: |
    Roast beef and cheese melt
    Brown the sliced onion in half the oil over medium heat for 6 minutes.
    Sandwich it in the bread with the roast beef and sliced cheese.
    Fry in the remaining oil for 3 minutes a side, pressing, until hot through and melted.
  fr: |
    Sandwich chaud au rosbif et au fromage
    Dorez l’oignon émincé dans la moitié de l’huile 6 minutes à feu moyen.
    Garnissez le pain de rosbif, d’oignon et de fromage.
    Dorez dans le reste d’huile 3 minutes par face, en pressant.
  es: |
    Sándwich caliente de rosbif y queso
    Dora la cebolla en juliana en la mitad del aceite 6 minutos a fuego medio.
    Rellena el pan con rosbif, cebolla y queso.
    Tuéstalo en el resto del aceite 3 minutos por lado, presionando.
  ja: |
    ローストビーフとチーズのホットサンド
    薄切りの玉ねぎを油の半量で中火で6分炒める。
    ローストビーフ、チーズとともにパンにはさむ。
    残りの油で押さえながら片面3分ずつ焼く。
  ko: |
    로스트비프 치즈 멜트
    채 썬 양파를 기름 절반에 중불로 6분 볶는다.
    로스트비프, 치즈와 함께 빵 사이에 넣는다.
    남은 기름에 눌러 가며 한 면당 3분씩 굽는다.
  zh: |
    烤牛肉奶酪热三明治
    洋葱丝用一半油中火炒6分钟。
    与烤牛肉片、奶酪一起夹入面包。
    用余油边压边煎，每面3分钟至奶酪融化。
deli-sub:
  category: sandwich
  cuisine: american
  slots: [lunch]
  moods: [quick]
  servings: 2
  minutes: 10
  colour: pink
  ingredients: [cold_cuts 140 g, bread 180 g, cheese 50 g, tomato 1 piece optional, olive_oil 1 tbsp, black_pepper]
  en: |
    Deli sub
    Split the bread and drizzle the inside with the oil.
    Layer in the sliced cheese, loosely folded cold cuts and sliced tomato.
    Add pepper, press shut and cut in half.
  fr: |
    Sandwich à la charcuterie
    Fendez le pain et arrosez la mie d’huile.
    Garnissez de fromage, de charcuterie en chiffonnade et de rondelles de tomate.
    Poivrez, refermez en pressant et coupez en deux.
  es: |
    Bocadillo de fiambre y queso
    Abre el pan y riega la miga con el aceite.
    Rellena con el queso, el fiambre y el tomate en rodajas.
    Pon pimienta, cierra apretando y parte por la mitad.
  ja: |
    コールドカットのサブサンド
    パンに切り込みを入れ、内側に油をかける。
    チーズ、ふんわり折ったハム類、薄切りのトマトをはさむ。
    こしょうをふり、押さえて半分に切る。
  ko: |
    콜드컷 서브 샌드위치
    빵을 갈라 안쪽에 기름을 뿌린다.
    치즈, 접은 콜드컷, 썬 토마토를 넣는다.
    후추를 뿌리고 눌러 반으로 자른다.
  zh: |
    冷切肉潜艇三明治
    面包剖开，内侧淋油。
    铺上奶酪片、冷切肉和番茄片。
    撒胡椒，压紧对半切。
boudin-noir-aux-pommes:
  category: skillet
  cuisine: french
  slots: [lunch, dinner]
  moods: [comforting, adventurous]
  servings: 2
  minutes: 30
  colour: brown
  ingredients: [black_pudding 250 g, apple 2 piece, potato 2 piece, cooking_oil 1 tbsp, salt, black_pepper]
  en: |
    Black pudding with apples and mash
    Boil the potatoes in chunks for 15 minutes, then mash with a little of their water and season.
    Meanwhile fry the apple wedges in the oil over medium heat for 8 minutes, until golden.
    Add the black pudding and cook gently for 10 minutes, turning, to 71°C. Serve on the mash.
  fr: |
    Boudin noir aux deux pommes
    Cuisez les pommes de terre en morceaux 15 minutes à l’eau, écrasez-les avec un peu d’eau de cuisson et assaisonnez.
    Entre-temps, dorez les pommes en quartiers dans l’huile 8 minutes à feu moyen.
    Ajoutez le boudin et cuisez doucement 10 minutes en le retournant, jusqu’à 71°C. Servez sur la purée.
  es: |
    Morcilla con manzana y puré
    Cuece las patatas troceadas 15 minutos, aplástalas con un poco de su agua y salpimienta.
    Mientras, dora la manzana en gajos en el aceite 8 minutos a fuego medio.
    Añade la morcilla y hazla suave 10 minutos, girándola, hasta 71°C. Sirve sobre el puré.
  ja: |
    ブーダンノワール りんご添え
    切ったじゃがいもを15分ゆで、ゆで汁少々とつぶして塩こしょうする。
    その間にくし形のりんごを油で中火で8分焼く。
    ブーダンを加え、返しながら弱火で10分、71°Cまで焼いて、いもの上に盛る。
  ko: |
    사과를 곁들인 부댕 누아르
    썬 감자를 15분 삶아 삶은 물 약간과 으깨 간한다.
    그동안 조각낸 사과를 기름에 중불로 8분 굽는다.
    블랙푸딩을 넣고 뒤집으며 약불로 10분, 71°C까지 익혀 감자 위에 담는다.
  zh: |
    法式血肠配苹果土豆泥
    土豆块煮15分钟，加少许原汤压泥并调味。
    同时将苹果瓣用油中火煎8分钟。
    放入血肠，小火翻煎10分钟至71°C，摆在土豆泥上。
patty-melt:
  category: sandwich
  cuisine: american
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 30
  colour: golden
  loved: true
  ingredients: [burger_patty 230 g, bread 4 slice, cheese 60 g, onion 1 piece, cooking_oil 1 tbsp, salt, black_pepper]
  en: |
    Patty melt
    Brown the sliced onion in half the oil over medium heat for 12 minutes and lift out.
    Season the patties and fry for 4 minutes a side, to 71°C. Sandwich each in the bread with cheese and onion.
    Wipe the pan and toast in the remaining oil for 2 minutes a side, until the cheese runs.
  fr: |
    Patty melt (croque au steak haché)
    Dorez l’oignon émincé dans la moitié de l’huile 12 minutes à feu moyen ; réservez.
    Cuisez les steaks assaisonnés 4 minutes par face, jusqu’à 71°C. Glissez-les dans le pain avec fromage et oignon.
    Essuyez la poêle et dorez dans le reste d’huile 2 minutes par face.
  es: |
    Patty melt (sándwich de hamburguesa)
    Dora la cebolla en juliana en la mitad del aceite 12 minutos a fuego medio y sácala.
    Haz las hamburguesas salpimentadas 4 minutos por lado, hasta 71°C. Ponlas en el pan con queso y cebolla.
    Limpia la sartén y tuesta en el resto del aceite 2 minutos por lado.
  ja: |
    パティメルト
    薄切りの玉ねぎを油の半量で中火で12分炒め、取り出す。
    塩こしょうしたパティを片面4分ずつ、71°Cまで焼き、チーズ、玉ねぎとパンにはさむ。
    フライパンをふき、残りの油で片面2分ずつ焼く。
  ko: |
    패티 멜트
    채 썬 양파를 기름 절반에 중불로 12분 볶아 덜어 둔다.
    간한 패티를 한 면당 4분씩, 71°C까지 구워 치즈, 양파와 빵에 끼운다.
    팬을 닦고 남은 기름에 한 면당 2분씩 굽는다.
  zh: |
    美式肉饼奶酪三明治
    洋葱丝用一半油中火炒12分钟，盛出。
    肉饼调味，每面煎4分钟至71°C，与奶酪、洋葱夹入面包。
    擦净锅，用余油每面煎2分钟至奶酪融化。
hot-dogs-with-fried-onions:
  category: sandwich
  cuisine: american
  slots: [lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 20
  colour: golden
  ingredients: [hot_dog 4 piece, hot_dog_bun 4 piece, onion 1 piece, mustard 1 tbsp optional, cooking_oil 1 tbsp]
  en: |
    Hot dogs with fried onions
    Fry the sliced onion in the oil over medium heat for 10 minutes, until golden.
    Add the hot dogs and turn for 5 minutes, until browned and steaming hot.
    Warm the buns in the pan, fill, and top with the onion and mustard.
  fr: |
    Hot-dogs aux oignons fondus
    Dorez l’oignon émincé dans l’huile 10 minutes à feu moyen.
    Ajoutez les saucisses et faites-les rouler 5 minutes, jusqu’à ce qu’elles soient brûlantes.
    Tiédissez les pains, garnissez et ajoutez oignon et moutarde.
  es: |
    Perritos calientes con cebolla
    Dora la cebolla en juliana en el aceite 10 minutos a fuego medio.
    Añade las salchichas y gíralas 5 minutos, hasta que estén bien calientes.
    Calienta los panes, rellena y termina con la cebolla y la mostaza.
  ja: |
    炒め玉ねぎのホットドッグ
    薄切りの玉ねぎを油で中火で10分炒める。
    ソーセージを加え、転がしながら5分、中まで熱く焼く。
    温めたパンにはさみ、玉ねぎとマスタードをのせる。
  ko: |
    볶은 양파 핫도그
    채 썬 양파를 기름에 중불로 10분 볶는다.
    소시지를 넣고 굴려 가며 5분, 속까지 뜨겁게 굽는다.
    데운 빵에 끼우고 양파와 머스터드를 올린다.
  zh: |
    炒洋葱热狗
    洋葱丝用油中火炒10分钟至金黄。
    放入热狗肠，翻煎5分钟至热透。
    面包烘热，夹入香肠，加洋葱和芥末酱。
liver-and-onions:
  category: skillet
  cuisine: british
  slots: [dinner]
  moods: [comforting, adventurous]
  servings: 2
  minutes: 30
  colour: brown
  ingredients: [liver 300 g, onion 2 piece, potato 3 piece, cooking_oil 2 tbsp, salt, black_pepper]
  en: |
    Liver and onions with mash
    Boil the potatoes in chunks for 15 minutes, then mash with a little of their water and season.
    Meanwhile brown the sliced onions in the oil over medium heat for 15 minutes and push aside.
    Fry the thinly sliced, seasoned liver for 3 minutes a side, to 71°C. Stir in a splash of water and serve on the mash.
  fr: |
    Foie aux oignons et purée
    Cuisez les pommes de terre en morceaux 15 minutes à l’eau, écrasez-les avec un peu d’eau de cuisson et assaisonnez.
    Entre-temps, dorez les oignons émincés dans l’huile 15 minutes à feu moyen.
    Poêlez-y le foie assaisonné en fines tranches 3 minutes par face, jusqu’à 71°C. Déglacez à l’eau et servez sur la purée.
  es: |
    Hígado encebollado con puré
    Cuece las patatas troceadas 15 minutos, aplástalas con un poco de su agua y salpimienta.
    Mientras, dora la cebolla en juliana en el aceite 15 minutos a fuego medio.
    Haz el hígado en filetes finos salpimentados 3 minutos por lado, hasta 71°C. Añade un poco de agua y sirve sobre el puré.
  ja: |
    レバーと玉ねぎのソテー
    切ったじゃがいもを15分ゆで、ゆで汁少々とつぶして塩こしょうする。
    その間に薄切りの玉ねぎを油で中火で15分炒め、端に寄せる。
    薄く切って塩こしょうしたレバーを片面3分ずつ、71°Cまで焼く。水少々をからめ、いもの上に盛る。
  ko: |
    양파와 으깬 감자를 곁들인 간구이
    썬 감자를 15분 삶아 삶은 물 약간과 으깨 간한다.
    그동안 채 썬 양파를 기름에 중불로 15분 볶아 한쪽으로 민다.
    얇게 썰어 밑간한 간을 한 면당 3분씩, 71°C까지 굽고 물을 조금 섞어 감자 위에 담는다.
  zh: |
    洋葱煎肝配土豆泥
    土豆块煮15分钟，加少许原汤压泥并调味。
    同时将洋葱丝用油中火炒15分钟，拨到锅边。
    肝切薄片调味，每面煎3分钟至71°C，加少许水炒匀，盖在土豆泥上。
kamo-nanban-soba:
  category: noodles
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [quick, adventurous]
  servings: 2
  minutes: 20
  colour: brown
  ingredients: [duck 200 g, soba 180 g, spring_onion 6 piece, mentsuyu 100 ml, water 550 ml]
  en: |
    Kamo nanban (duck and spring onion soba)
    Brown the boneless duck skin down over medium heat for 6 minutes, with the spring onions in short lengths alongside. Slice the duck thinly.
    Simmer both in the water and mentsuyu for 3 minutes, until the duck reaches 74°C.
    Boil the soba separately for 5 minutes, drain and ladle the soup over.
  fr: |
    Kamo nanban (soba au canard et à la ciboule)
    Dorez le canard désossé côté peau 6 minutes à feu moyen avec les ciboules en tronçons, puis émincez-le.
    Mijotez le tout 3 minutes dans l’eau et le mentsuyu, jusqu’à 74°C.
    Cuisez les soba à part 5 minutes, égouttez et couvrez de soupe.
  es: |
    Kamo nanban (soba con pato y cebolleta)
    Dora el pato sin hueso por la piel 6 minutos a fuego medio con la cebolleta troceada. Lamina el pato.
    Cuece ambos 3 minutos en el agua con el mentsuyu, hasta 74°C.
    Hierve la soba aparte 5 minutos, escurre y cubre con la sopa.
  ja: |
    鴨南蛮そば
    鴨の皮目とぶつ切りのねぎを中火で6分焼き、鴨を薄く切る。
    水とめんつゆで3分、鴨が74°Cになるまで煮る。
    そばを別に5分ゆでて湯を切り、つゆを具ごとかける。
  ko: |
    가모난반 (오리 소바)
    뼈 없는 오리의 껍질 쪽과 토막 낸 대파를 중불로 6분 굽고 오리를 얇게 썬다.
    물과 쯔유에 3분, 오리가 74°C가 되게 끓인다.
    소바를 따로 5분 삶아 건지고 국물을 붓는다.
  zh: |
    鸭肉大葱荞麦面
    去骨鸭肉皮朝下，与大葱段中火煎6分钟，鸭肉切薄片。
    放入水和日式面露煮3分钟，至鸭肉74°C。
    荞麦面另煮5分钟捞出，浇汤。
bostock:
  category: toast
  cuisine: french
  slots: [breakfast]
  moods: [comforting, adventurous]
  servings: 2
  minutes: 25
  colour: golden
  ingredients: [brioche 120 g, almond 50 g, egg 1 piece, butter 30 g, sugar 2.5 tbsp, berries 100 g optional]
  en: |
    Bostock (baked almond brioche)
    Grind the almonds finely with the sugar, then beat in the soft butter and the egg.
    Spread thickly over slices of the brioche, stale if you have it, and press in the berries.
    Bake at 180°C for 16 minutes, until the topping is puffed, golden and set.
  fr: |
    Bostock (brioche aux amandes)
    Mixez finement les amandes avec le sucre, puis incorporez le beurre mou et l’œuf.
    Tartinez-en des tranches de brioche, rassise de préférence, et enfoncez-y les fruits rouges.
    Enfournez 16 minutes à 180°C, jusqu’à ce que la crème soit dorée et prise.
  es: |
    Bostock (brioche horneado con almendra)
    Muele las almendras con el azúcar y bate con la mantequilla blanda y el huevo.
    Unta bien las rebanadas de brioche, mejor si está duro, y hunde los frutos rojos.
    Hornea 16 minutos a 180°C, hasta que la crema se dore y cuaje.
  ja: |
    ボストック
    アーモンドを砂糖と細かくひき、やわらかくしたバターと卵を混ぜる。
    切ったブリオッシュに厚く塗り、ベリーを押し込む。
    180°Cで16分、クリームが色づいて固まるまで焼く。
  ko: |
    보스톡 (아몬드 브리오슈 구이)
    아몬드를 설탕과 곱게 갈고 말랑한 버터와 달걀을 섞는다.
    썬 브리오슈에 두껍게 바르고 베리를 눌러 박는다.
    180°C에서 16분, 크림이 노릇하게 익을 때까지 굽는다.
  zh: |
    法式杏仁烤布里欧修
    杏仁加糖打成细粉，拌入软化的黄油和鸡蛋。
    厚厚地抹在布里欧修片上，按入莓果。
    以180°C烤16分钟，至表面金黄凝固。
pate-tartines-with-salad:
  category: toast
  cuisine: french
  slots: [lunch]
  moods: [quick]
  servings: 2
  minutes: 10
  colour: brown
  ingredients: [pate 120 g, bread 4 slice, salad_greens 80 g, pickles 40 g optional, olive_oil 1 tbsp, salt, black_pepper]
  en: |
    Pâté tartines with salad
    Toast the bread and let it cool slightly.
    Spread thickly with the pâté and top with the sliced pickles.
    Toss the greens with the oil, salt and pepper and serve alongside.
  fr: |
    Tartines de pâté et salade
    Grillez le pain et laissez-le tiédir.
    Tartinez de pâté et ajoutez les cornichons émincés.
    Servez avec la salade assaisonnée d’huile, de sel et de poivre.
  es: |
    Tostas de paté con ensalada
    Tuesta el pan y deja que se temple.
    Unta el paté y pon los pepinillos laminados.
    Aliña las hojas con aceite, sal y pimienta y sirve al lado.
  ja: |
    パテのタルティーヌとサラダ
    パンを焼き、少し冷ます。
    パテを厚く塗り、薄切りのピクルスをのせる。
    葉野菜を油と塩こしょうであえて添える。
  ko: |
    파테 타르틴과 샐러드
    빵을 구워 한 김 식힌다.
    파테를 두툼하게 바르고 썬 피클을 올린다.
    채소를 기름, 소금, 후추에 버무려 곁들인다.
  zh: |
    肉酱烤面包配沙拉
    面包烤脆，稍放凉。
    厚厚抹上肉酱，放酸黄瓜片。
    菜叶拌油、盐和胡椒，配着吃。
char-siu-rice-with-greens:
  category: rice
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 15
  colour: red
  ingredients: [char_siu 200 g, cooked_rice 350 g, choy_sum 200 g, soy_sauce 1 tbsp optional, cooking_oil 1 tsp, salt]
  en: |
    Char siu rice with choy sum
    Slice the char siu, lay it on the rice in a heatproof dish and steam for 8 minutes, until both are steaming hot throughout.
    Boil the choy sum with the oil and salt for 2 minutes and drain.
    Tuck it beside the meat and drizzle with the soy sauce.
  fr: |
    Riz au porc laqué et choy sum
    Tranchez le porc laqué, posez-le sur le riz et chauffez 8 minutes à la vapeur, jusqu’à ce que tout soit brûlant.
    Ébouillantez le choy sum 2 minutes avec l’huile et du sel ; égouttez.
    Dressez à côté et arrosez de sauce soja.
  es: |
    Arroz con char siu y choy sum
    Lamina el char siu, ponlo sobre el arroz y calienta 8 minutos al vapor, hasta que todo humee.
    Hierve el choy sum 2 minutos con el aceite y sal y escurre.
    Ponlo al lado y riega con la soja.
  ja: |
    香港風チャーシュー飯
    切ったチャーシューをご飯にのせ、中まで熱くなるよう8分蒸す。
    菜心を油と塩を入れた湯で2分ゆでる。
    肉に添え、しょうゆをかける。
  ko: |
    차슈 덮밥
    썬 차슈를 밥에 올려 속까지 뜨겁게 8분 찐다.
    초이삼을 기름, 소금 넣은 물에 2분 데친다.
    고기 옆에 담고 간장을 뿌린다.
  zh: |
    菜心叉烧饭
    叉烧切片铺在米饭上，蒸8分钟至热透。
    菜心加油和盐焯2分钟，沥干。
    摆在肉旁，淋酱油。
kefir-okroshka:
  category: soup
  cuisine: eastern_european
  slots: [lunch]
  moods: [light, adventurous]
  servings: 2
  minutes: 35
  colour: white
  ingredients: [kefir 600 ml, cucumber 1 piece, potato 2 piece, egg 2 piece, salt, black_pepper]
  en: |
    Okroshka (cold kefir soup)
    Boil the diced potatoes and whole eggs for 12 minutes, until tender and hard, then cool in cold water.
    Peel and chop the eggs and dice the cucumber.
    Stir everything into the cold kefir, thin with a little water, season and chill for 10 minutes.
  fr: |
    Okrochka (soupe froide au kéfir)
    Cuisez pommes de terre en dés et œufs 12 minutes à l’eau, puis refroidissez-les.
    Écalez et hachez les œufs ; coupez le concombre en dés.
    Mêlez le tout au kéfir froid, allongez d’un peu d’eau, assaisonnez et réfrigérez 10 minutes.
  es: |
    Okroshka (sopa fría de kéfir)
    Cuece la patata en dados y los huevos 12 minutos y enfríalos en agua.
    Pela y pica los huevos y corta el pepino en dados.
    Mezcla con el kéfir frío, aligera con agua, salpimienta y enfría 10 minutos.
  ja: |
    オクローシカ（ケフィアの冷製スープ）
    角切りのじゃがいもと卵を12分ゆで、冷水で冷やす。
    卵は殻をむいて刻み、きゅうりは角切りにする。
    冷たいケフィアに混ぜて水少々でのばし、塩こしょうして10分冷やす。
  ko: |
    오크로시카 (케피르 냉수프)
    깍둑 썬 감자와 달걀을 12분 삶아 찬물에 식힌다.
    달걀은 까서 다지고 오이는 깍둑 썬다.
    찬 케피르에 섞어 물로 농도를 맞추고 간해 10분 냉장한다.
  zh: |
    俄式开菲尔冷汤
    土豆丁和鸡蛋煮12分钟，过冷水。
    鸡蛋去壳切碎，黄瓜切丁。
    拌入冰开菲尔，加少许水并调味，冷藏10分钟。
