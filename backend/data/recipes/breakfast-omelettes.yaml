spinach-omelette:
  category: eggs
  cuisine: international
  slots: [breakfast, lunch]
  moods: [quick, light]
  servings: 2
  minutes: 10
  colour: golden
  loved: true
  ingredients: [egg 4 piece, spinach 100 g, cheese 40 g, chives 1 tbsp optional, olive_oil 1 tbsp, salt, black_pepper]
  en: |
    Spinach and cheese omelette
    Beat the eggs with salt and pepper, and grate the cheese.
    Wilt the spinach in the oil over medium heat for 2 minutes, until its water has cooked off.
    Pour in the eggs and cook for 3 minutes, drawing the edges inward, until no liquid egg is left.
    Scatter over the cheese and chives, fold, and leave for 1 minute to melt.
  fr: |
    Omelette aux épinards et au fromage
    Battez les œufs avec du sel et du poivre, et râpez le fromage.
    Faites tomber les épinards dans l’huile 2 minutes à feu moyen, jusqu’à évaporation de leur eau.
    Versez les œufs et cuisez 3 minutes en ramenant les bords au centre, jusqu’à ce qu’ils soient pris.
    Parsemez de fromage et de ciboulette, pliez et laissez fondre 1 minute.
  es: |
    Tortilla de espinacas y queso
    Bate los huevos con sal y pimienta y ralla el queso.
    Saltea las espinacas en el aceite a fuego medio 2 minutos, hasta que se evapore su agua.
    Vierte los huevos y cocina 3 minutos, llevando los bordes al centro, hasta que cuajen.
    Reparte el queso y el cebollino, dobla y deja fundir 1 minuto.
  ja: |
    ほうれん草とチーズのオムレツ
    卵に塩、こしょうを加えて溶き、チーズはすりおろす。
    ほうれん草を油で中火で2分炒め、水分を飛ばす。
    卵を流し入れ、縁を中央に寄せながら、卵液が固まるまで3分焼く。
    チーズとチャイブを散らして半分に折り、1分おいて溶かす。
  ko: |
    시금치 치즈 오믈렛
    달걀에 소금과 후추를 넣어 풀고 치즈는 간다.
    기름을 두르고 시금치를 중불에서 2분 볶아 물기를 날린다.
    달걀물을 붓고 가장자리를 안으로 모으며 다 굳을 때까지 3분 익힌다.
    치즈와 차이브를 뿌리고 반으로 접어 1분 두어 녹인다.
  zh: |
    菠菜芝士欧姆蛋
    鸡蛋加盐和黑胡椒打散，奶酪擦丝。
    锅中放油，中火炒菠菜2分钟，炒干水分。
    倒入蛋液，边煎边把边缘往中间推，煎3分钟至完全凝固。
    撒上奶酪和细香葱，对折，静置1分钟让奶酪融化。

mushroom-omelette:
  category: eggs
  cuisine: british
  slots: [breakfast, lunch]
  moods: [quick, light, comforting]
  servings: 2
  minutes: 15
  colour: golden
  ingredients: [egg 4 piece, mushroom 200 g, butter 20 g, parsley 1 tbsp optional, salt, black_pepper]
  en: |
    Mushroom omelette
    Slice the mushrooms and fry in half the butter over high heat for 6 minutes, until browned. Tip onto a plate.
    Beat the eggs with salt and pepper. Cook in the remaining butter over medium heat for 3 minutes, stirring at first, until set.
    Spoon the mushrooms and chopped parsley over one half and fold.
  fr: |
    Omelette aux champignons
    Émincez les champignons et dorez-les 6 minutes à feu vif dans la moitié du beurre. Réservez.
    Battez les œufs, salez, poivrez. Cuisez-les 3 minutes à feu moyen dans le reste du beurre, en remuant au début, jusqu’à ce qu’ils soient pris.
    Garnissez une moitié de champignons et de persil haché, puis pliez.
  es: |
    Tortilla de champiñones
    Lamina los champiñones y dóralos 6 minutos a fuego fuerte con la mitad de la mantequilla. Reserva.
    Bate los huevos con sal y pimienta. Cuájalos 3 minutos a fuego medio en el resto de la mantequilla, removiendo al principio.
    Pon los champiñones y el perejil picado sobre una mitad y dobla.
  ja: |
    きのこのオムレツ
    きのこを薄切りにし、半量のバターで強火で6分、焼き色がつくまで炒めて取り出す。
    卵に塩、こしょうを加えて溶く。残りのバターで中火にかけ、最初は混ぜながら固まるまで3分焼く。
    片側にきのこと刻んだパセリをのせて折る。
  ko: |
    버섯 오믈렛
    버섯을 얇게 썰어 버터 절반에 센 불로 6분 노릇하게 볶아 덜어 둔다.
    달걀에 소금과 후추를 넣어 푼다. 남은 버터에 붓고 처음에는 저어 가며 중불에서 3분 굳힌다.
    한쪽에 버섯과 다진 파슬리를 올려 접는다.
  zh: |
    蘑菇欧姆蛋
    蘑菇切片，用一半黄油大火炒6分钟至焦黄，盛出。
    鸡蛋加盐和黑胡椒打散，用剩余黄油中火煎3分钟，先搅动几下，再煎至凝固。
    在半边铺上蘑菇和欧芹碎，对折。

denver-omelette:
  category: eggs
  cuisine: american
  slots: [breakfast, lunch]
  moods: [quick, comforting]
  servings: 2
  minutes: 15
  colour: golden
  ingredients: [egg 4 piece, ham 3 slice, bell_pepper 1 piece, onion 0.5 piece, cooking_oil 1 tbsp, salt, black_pepper]
  en: |
    Denver omelette with ham and peppers
    Dice the ham, bell pepper and onion. Fry in the oil over medium heat for 6 minutes, until soft.
    Beat the eggs with salt and pepper and pour them over.
    Cook for 4 minutes, lifting the edges so the egg runs underneath. Fold once it has set.
  fr: |
    Omelette Denver au jambon et au poivron
    Coupez le jambon, le poivron et l’oignon en dés. Faites-les revenir dans l’huile 6 minutes à feu moyen.
    Battez les œufs avec du sel et du poivre et versez-les dessus.
    Cuisez 4 minutes en soulevant les bords pour faire couler l’œuf dessous. Pliez quand l’omelette est prise.
  es: |
    Tortilla Denver de jamón y pimiento
    Corta en dados el jamón, el pimiento y la cebolla. Sofríelos en el aceite 6 minutos a fuego medio.
    Bate los huevos con sal y pimienta y viértelos encima.
    Cocina 4 minutos, levantando los bordes para que el huevo pase por debajo. Dobla cuando cuaje.
  ja: |
    ハムとパプリカのデンバーオムレツ
    ハム、パプリカ、玉ねぎを角切りにし、油で中火で6分、しんなりするまで炒める。
    卵に塩、こしょうを加えて溶き、流し入れる。
    縁を持ち上げて卵液を下に流しながら4分焼き、固まったら折る。
  ko: |
    햄 파프리카 덴버 오믈렛
    햄, 파프리카, 양파를 잘게 썰어 기름에 중불로 6분 부드럽게 볶는다.
    달걀에 소금과 후추를 넣고 풀어 붓는다.
    가장자리를 들어 달걀물을 밑으로 흘리며 4분 익히고, 다 굳으면 접는다.
  zh: |
    丹佛火腿甜椒蛋卷
    火腿、甜椒和洋葱切丁，用油中火炒6分钟至变软。
    鸡蛋加盐和黑胡椒打散，倒入锅中。
    不时掀起边缘让蛋液流到底部，煎4分钟，凝固后对折。

scrambled-eggs-on-toast:
  category: eggs
  cuisine: british
  slots: [breakfast, lunch]
  moods: [quick, comforting]
  servings: 2
  minutes: 10
  colour: golden
  loved: true
  ingredients: [egg 4 piece, bread 2 slice, butter 20 g, milk 2 tbsp, salt, black_pepper]
  en: |
    Scrambled eggs on toast
    Beat the eggs with the milk and a little salt. Toast the bread and spread it with half the butter.
    Melt the rest over low heat, add the eggs and stir slowly for 4 minutes, until set in soft folds.
    Pile onto the toast at once and grind pepper over.
  fr: |
    Œufs brouillés sur toast
    Battez les œufs avec le lait et un peu de sel. Grillez le pain et tartinez-le de la moitié du beurre.
    Faites fondre le reste à feu doux, ajoutez les œufs et remuez lentement 4 minutes, jusqu’à ce qu’ils soient pris mais moelleux.
    Déposez aussitôt sur les toasts et poivrez.
  es: |
    Huevos revueltos con tostada
    Bate los huevos con la leche y un poco de sal. Tuesta el pan y úntalo con la mitad de la mantequilla.
    Derrite el resto a fuego bajo, añade los huevos y remueve despacio 4 minutos, hasta que estén cuajados y tiernos.
    Sírvelos enseguida sobre las tostadas, con pimienta.
  ja: |
    スクランブルエッグトースト
    卵に牛乳と塩少々を加えて溶く。パンを焼き、半量のバターを塗る。
    残りのバターを弱火で溶かして卵を入れ、ふんわり固まるまで4分ゆっくり混ぜる。
    すぐにトーストにのせ、こしょうをふる。
  ko: |
    스크램블드에그 토스트
    달걀에 우유와 소금을 조금 넣어 푼다. 빵을 구워 버터 절반을 바른다.
    남은 버터를 약불에 녹이고 달걀을 부어 몽글몽글 굳을 때까지 4분 천천히 젓는다.
    바로 토스트에 올리고 후추를 뿌린다.
  zh: |
    嫩炒蛋吐司
    鸡蛋加牛奶和少许盐打散。面包烤脆，抹上一半黄油。
    小火融化剩余黄油，倒入蛋液，慢慢推炒4分钟至凝固而松软。
    立即盛在吐司上，撒黑胡椒。

smoked-salmon-scrambled-eggs:
  category: eggs
  cuisine: nordic
  slots: [breakfast, lunch]
  moods: [quick, light]
  servings: 2
  minutes: 10
  colour: golden
  ingredients: [egg 4 piece, smoked_salmon 80 g, cream 3 tbsp, dill 1 tbsp optional, cooking_oil 1 tsp, black_pepper]
  en: |
    Scrambled eggs with smoked salmon
    Beat the eggs with the cream and pepper. Cut the smoked salmon into ribbons.
    Warm the oil over low heat and stir the eggs in it for 4 minutes, until softly set.
    Fold in the smoked salmon, heat for 30 seconds and scatter with dill.
  fr: |
    Œufs brouillés au saumon fumé
    Battez les œufs avec la crème et du poivre. Taillez le saumon en lanières.
    Chauffez l’huile à feu doux et remuez-y les œufs 4 minutes, jusqu’à ce qu’ils soient pris.
    Incorporez le saumon, chauffez 30 secondes et parsemez d’aneth.
  es: |
    Revuelto de salmón ahumado
    Bate los huevos con la nata y pimienta. Corta el salmón en tiras.
    Calienta el aceite a fuego bajo y remueve los huevos 4 minutos, hasta que cuajen.
    Incorpora el salmón, calienta 30 segundos y espolvorea el eneldo.
  ja: |
    スモークサーモンのスクランブルエッグ
    卵に生クリームとこしょうを加えて溶く。サーモンは細切りにする。
    油を弱火で温め、卵を入れてやわらかく固まるまで4分混ぜる。
    サーモンを加えて30秒温め、ディルを散らす。
  ko: |
    훈제 연어 스크램블드에그
    달걀에 생크림과 후추를 넣어 푼다. 훈제 연어는 길게 썬다.
    약불에 기름을 데우고 달걀을 부어 부드럽게 굳을 때까지 4분 젓는다.
    연어를 섞어 30초 데우고 딜을 뿌린다.
  zh: |
    烟熏三文鱼炒蛋
    鸡蛋加淡奶油和黑胡椒打散，三文鱼切条。
    小火热油，倒入蛋液推炒4分钟至凝固。
    拌入三文鱼加热30秒，撒上莳萝。

strapatsada:
  category: eggs
  cuisine: greek
  slots: [breakfast, lunch]
  moods: [quick, light]
  servings: 2
  minutes: 15
  colour: orange
  ingredients: [egg 4 piece, tomato 3 piece, feta 60 g, oregano 0.5 tsp optional, olive_oil 2 tbsp, black_pepper]
  en: |
    Strapatsada (Greek tomato and feta scramble)
    Grate the tomatoes coarsely and discard the skins.
    Cook the pulp in the oil over medium-high heat for 8 minutes, until thick.
    Lower the heat, add the beaten eggs and stir for 3 minutes, until set. Crumble over the feta and add oregano and pepper.
  fr: |
    Strapatsada (brouillade grecque à la tomate et à la feta)
    Râpez grossièrement les tomates et jetez la peau.
    Faites réduire la pulpe dans l’huile 8 minutes à feu assez vif.
    Baissez le feu, ajoutez les œufs battus et remuez 3 minutes, jusqu’à ce qu’ils soient pris. Ajoutez la feta émiettée, l’origan et du poivre.
  es: |
    Strapatsada (revuelto griego de tomate y feta)
    Ralla los tomates y desecha la piel.
    Fríe la pulpa en el aceite a fuego medio-alto 8 minutos, hasta que espese.
    Baja el fuego, añade los huevos batidos y remueve 3 minutos, hasta que cuajen. Termina con feta desmenuzado, orégano y pimienta.
  ja: |
    ストラパツァーダ（トマトとフェタのギリシャ風炒り卵）
    トマトを粗くすりおろし、皮を除く。
    油とともに強めの中火で8分、とろりとするまで煮詰める。
    火を弱めて溶き卵を加え、固まるまで3分混ぜる。フェタを崩してのせ、オレガノとこしょうをふる。
  ko: |
    스트라파차다 (그리스식 토마토 페타 스크램블)
    토마토를 강판에 굵게 갈고 껍질은 버린다.
    기름과 함께 중강불에서 8분 되직하게 졸인다.
    불을 줄이고 푼 달걀을 넣어 굳을 때까지 3분 젓는다. 페타를 부숴 올리고 오레가노와 후추를 뿌린다.
  zh: |
    希腊番茄菲达炒蛋
    番茄擦成粗泥，去皮。
    加油用中大火炒8分钟至浓稠。
    转小火，倒入打散的鸡蛋炒3分钟至凝固，撒上捏碎的菲达奶酪、牛至和黑胡椒。

menemen:
  category: eggs
  cuisine: turkish
  slots: [breakfast, lunch]
  moods: [quick, comforting, adventurous]
  servings: 2
  minutes: 20
  colour: red
  ingredients: [egg 4 piece, tomato 3 piece, bell_pepper 1 piece, bread 2 slice optional, olive_oil 2 tbsp, salt]
  en: |
    Menemen (Turkish eggs with tomato and pepper)
    Finely chop the bell pepper and soften it in the oil over medium heat for 5 minutes.
    Peel and chop the tomatoes, add them with salt and simmer for 8 minutes, until saucy.
    Crack in the eggs and stir loosely for 3 minutes, until set in streaks. Scoop from the pan with the bread.
  fr: |
    Menemen (œufs turcs à la tomate et au poivron)
    Hachez le poivron et faites-le fondre dans l’huile 5 minutes à feu moyen.
    Ajoutez les tomates pelées et concassées, salez et laissez compoter 8 minutes.
    Cassez-y les œufs et remuez à peine 3 minutes, jusqu’à ce qu’ils soient pris. Dégustez dans la poêle avec le pain.
  es: |
    Menemen (huevos turcos con tomate y pimiento)
    Pica el pimiento y póchalo en el aceite 5 minutos a fuego medio.
    Añade los tomates pelados y picados, sala y cuece 8 minutos, hasta tener una salsa.
    Casca los huevos encima y remueve un poco 3 minutos, hasta que cuajen. Come de la sartén con el pan.
  ja: |
    メネメン（トルコ風トマトとパプリカの卵とじ）
    パプリカを細かく刻み、油で中火で5分炒める。
    皮をむいて刻んだトマトと塩を加え、ソース状になるまで8分煮る。
    卵を割り入れ、大きく混ぜながら固まるまで3分火を通す。パンですくって食べる。
  ko: |
    메네멘 (튀르키예식 토마토 달걀 볶음)
    파프리카를 잘게 썰어 기름에 중불로 5분 볶는다.
    껍질 벗겨 다진 토마토와 소금을 넣고 소스처럼 될 때까지 8분 끓인다.
    달걀을 깨 넣고 굳을 때까지 3분 가볍게 젓는다. 빵으로 떠먹는다.
  zh: |
    土耳其番茄甜椒烩蛋
    甜椒切碎，用油中火炒5分钟至软。
    加入去皮切碎的番茄和盐，煮8分钟成酱状。
    打入鸡蛋，轻轻划散，煮3分钟至凝固，用面包舀着吃。

bauernfruhstuck:
  category: eggs
  cuisine: german
  slots: [breakfast, lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 30
  colour: golden
  ingredients: [potato 2 piece, egg 4 piece, bacon 4 slice, onion 1 piece, pickles 60 g optional, cooking_oil 1 tbsp, salt]
  en: |
    Bauernfrühstück (German farmer’s breakfast)
    Slice the potatoes, boil in salted water for 6 minutes and drain well.
    Fry them in the oil with the chopped bacon and onion over medium-high heat for 12 minutes, until browned.
    Pour over the beaten eggs, cover and cook on low for 5 minutes, until set. Serve with the pickles.
  fr: |
    Bauernfrühstück (omelette paysanne allemande)
    Coupez les pommes de terre en rondelles, cuisez-les 6 minutes à l’eau salée et égouttez bien.
    Dorez-les dans l’huile avec le lard et l’oignon hachés, 12 minutes à feu assez vif.
    Versez les œufs battus, couvrez et laissez prendre 5 minutes à feu doux. Servez avec les cornichons.
  es: |
    Bauernfrühstück (desayuno campesino alemán)
    Corta las patatas en rodajas, cuécelas 6 minutos en agua con sal y escúrrelas bien.
    Dóralas en el aceite con el beicon y la cebolla picados, 12 minutos a fuego medio-alto.
    Vierte los huevos batidos, tapa y deja cuajar 5 minutos a fuego bajo. Sirve con los pepinillos.
  ja: |
    ドイツ風農夫のオムレツ
    じゃがいもを薄い輪切りにし、6分塩ゆでして水気を切る。
    刻んだベーコン、玉ねぎとともに、油で強めの中火で12分こんがり焼く。
    溶き卵を流してふたをし、弱火で5分、固まるまで焼く。ピクルスを添える。
  ko: |
    독일식 농부 오믈렛
    감자를 얇게 썰어 소금물에 6분 삶고 물기를 뺀다.
    잘게 썬 베이컨, 양파와 함께 기름에 중강불로 12분 노릇하게 볶는다.
    푼 달걀을 붓고 뚜껑을 덮어 약불에서 5분 굳힌다. 피클을 곁들인다.
  zh: |
    德式农夫早餐
    土豆切片，用盐水煮6分钟，沥干。
    与切碎的培根、洋葱一起用油中大火煎12分钟至焦黄。
    倒入蛋液，加盖小火焖5分钟至凝固，配酸黄瓜食用。

zucchini-frittata:
  category: eggs
  cuisine: italian
  slots: [breakfast, lunch, dinner]
  moods: [light]
  servings: 2
  minutes: 25
  colour: golden
  ingredients: [egg 5 piece, zucchini 2 piece, cheese 40 g, basil 2 sprig optional, olive_oil 2 tbsp, salt, black_pepper]
  en: |
    Zucchini frittata
    Slice the zucchini thinly and fry in the oil over medium-high heat for 8 minutes, until golden.
    Beat the eggs with the grated cheese, torn basil, salt and pepper, and pour over.
    Cover and cook on low for 8 minutes. Turn with the help of a plate and cook for 2 minutes more, until set through.
  fr: |
    Frittata aux courgettes
    Émincez les courgettes et dorez-les dans l’huile 8 minutes à feu assez vif.
    Battez les œufs avec le fromage râpé, le basilic, du sel et du poivre, puis versez.
    Couvrez et cuisez 8 minutes à feu doux. Retournez à l’aide d’une assiette et cuisez encore 2 minutes, jusqu’à ce que le centre soit pris.
  es: |
    Frittata de calabacín
    Corta los calabacines en rodajas finas y dóralos en el aceite 8 minutos a fuego medio-alto.
    Bate los huevos con el queso rallado, la albahaca, sal y pimienta, y viértelos encima.
    Tapa y cocina 8 minutos a fuego bajo. Dale la vuelta con un plato y deja 2 minutos más, hasta que cuaje por dentro.
  ja: |
    ズッキーニのフリッタータ
    ズッキーニを薄切りにし、油で強めの中火で8分、色づくまで炒める。
    卵におろしたチーズ、ちぎったバジル、塩、こしょうを混ぜて流し入れる。
    ふたをして弱火で8分焼く。皿を使って返し、中まで固まるようさらに2分焼く。
  ko: |
    주키니 프리타타
    주키니를 얇게 썰어 기름에 중강불로 8분 노릇하게 볶는다.
    달걀에 간 치즈, 뜯은 바질, 소금, 후추를 섞어 붓는다.
    뚜껑을 덮고 약불에서 8분 익힌다. 접시를 대고 뒤집어 속까지 굳도록 2분 더 익힌다.
  zh: |
    意式西葫芦烘蛋
    西葫芦切薄片，用油中大火煎8分钟至金黄。
    鸡蛋加奶酪碎、撕碎的罗勒、盐和黑胡椒打匀，倒入锅中。
    加盖小火烘8分钟，借助盘子翻面，再煎2分钟至熟透。

asparagus-goat-cheese-frittata:
  category: eggs
  cuisine: italian
  slots: [breakfast, lunch]
  moods: [quick, light]
  servings: 2
  minutes: 20
  colour: green
  ingredients: [egg 5 piece, asparagus 200 g, goat_cheese 60 g, spring_onion 2 piece optional, olive_oil 1 tbsp, salt]
  en: |
    Asparagus and goat cheese frittata
    Trim the asparagus and cut it and the spring onions into short lengths. Fry in the oil in an ovenproof pan over medium heat for 5 minutes.
    Pour in the eggs, beaten with salt, dot with the goat cheese and cook on low for 5 minutes.
    Finish under a hot grill for 3 minutes, until puffed and set in the middle.
  fr: |
    Frittata aux asperges et au chèvre
    Parez les asperges et tronçonnez-les avec les oignons nouveaux. Faites-les revenir dans l’huile 5 minutes à feu moyen, dans une poêle allant au four.
    Versez les œufs battus et salés, parsemez de chèvre et cuisez 5 minutes à feu doux.
    Passez 3 minutes sous le gril, jusqu’à ce que la frittata soit gonflée et prise.
  es: |
    Frittata de espárragos y queso de cabra
    Limpia los espárragos y trocéalos con las cebolletas. Saltéalos en el aceite 5 minutos a fuego medio, en una sartén apta para horno.
    Vierte los huevos batidos con sal, reparte el queso y cocina 5 minutos a fuego bajo.
    Gratina 3 minutos, hasta que suba y cuaje el centro.
  ja: |
    アスパラとシェーブルのフリッタータ
    アスパラの硬い部分を除き、青ねぎとともに短く切る。オーブン対応のフライパンで、油で中火で5分炒める。
    塩を加えた溶き卵を流し、チーズを散らして弱火で5分焼く。
    高温のグリルで3分、ふくらんで中央が固まるまで焼く。
  ko: |
    아스파라거스 염소 치즈 프리타타
    아스파라거스는 밑동을 자르고 쪽파와 함께 짧게 썬다. 오븐용 팬에 기름을 두르고 중불에서 5분 볶는다.
    소금을 넣어 푼 달걀을 붓고 치즈를 얹어 약불에서 5분 익힌다.
    뜨거운 오븐 그릴에서 가운데가 부풀고 굳을 때까지 3분 굽는다.
  zh: |
    芦笋山羊奶酪烘蛋
    芦笋去老根，和小葱一起切段，在可进烤箱的锅中用油中火炒5分钟。
    倒入加盐打散的蛋液，点缀山羊奶酪，小火煎5分钟。
    用烤箱上火烤3分钟，至鼓起、中心凝固。

kuku-sabzi:
  category: eggs
  cuisine: middle_eastern
  slots: [breakfast, lunch]
  moods: [adventurous, light]
  servings: 2
  minutes: 30
  colour: green
  ingredients: [egg 4 piece, parsley 50 g, cilantro 50 g, spring_onion 4 piece, dill 20 g optional, walnut 25 g optional, olive_oil 2 tbsp, salt]
  en: |
    Kuku sabzi (Persian herb frittata)
    Finely chop the parsley, cilantro, dill, spring onions and walnuts, and stir into the eggs, beaten with salt.
    Heat the oil in a small pan, spread in the mixture, cover and cook over medium-low heat for 10 minutes.
    Cut into quarters, turn each one and cook uncovered for 5 minutes, until firm.
  fr: |
    Kuku sabzi (omelette persane aux herbes)
    Hachez finement le persil, la coriandre, l’aneth, les oignons nouveaux et les noix, puis mêlez-les aux œufs battus et salés.
    Chauffez l’huile dans une petite poêle, étalez-y le mélange, couvrez et cuisez 10 minutes à feu assez doux.
    Coupez en quartiers, retournez-les et cuisez 5 minutes à découvert, jusqu’à ce qu’ils soient fermes.
  es: |
    Kuku sabzi (tortilla persa de hierbas)
    Pica fino el perejil, el cilantro, el eneldo, las cebolletas y las nueces, y mézclalos con los huevos batidos con sal.
    Calienta el aceite en una sartén pequeña, extiende la mezcla, tapa y cocina 10 minutos a fuego medio-bajo.
    Corta en cuartos, dales la vuelta y cocina 5 minutos sin tapa, hasta que estén firmes.
  ja: |
    クク・サブジ（ペルシャ風ハーブオムレツ）
    パセリ、パクチー、ディル、青ねぎ、くるみをみじん切りにし、塩を加えた溶き卵に混ぜる。
    小さめのフライパンに油を熱して広げ、ふたをして弱めの中火で10分焼く。
    十字に切って返し、ふたをせずにしっかり固まるまで5分焼く。
  ko: |
    쿠쿠 사브지 (페르시아식 허브 오믈렛)
    파슬리, 고수, 딜, 쪽파, 호두를 곱게 다져 소금을 넣고 푼 달걀에 섞는다.
    작은 팬에 기름을 달궈 반죽을 펴고 뚜껑을 덮어 중약불에서 10분 익힌다.
    십자로 잘라 뒤집고 뚜껑 없이 단단해질 때까지 5분 익힌다.
  zh: |
    波斯香草蛋饼
    欧芹、香菜、莳萝、小葱和核桃切碎，拌入加盐打散的蛋液。
    小锅热油，倒入摊平，加盖中小火煎10分钟。
    切成四块，逐块翻面，开盖再煎5分钟至熟透。

cottage-cheese-scrambled-eggs:
  category: eggs
  cuisine: american
  slots: [breakfast]
  moods: [quick, light]
  servings: 2
  minutes: 10
  colour: golden
  ingredients: [egg 4 piece, cottage_cheese 120 g, spring_onion 2 piece, cooking_oil 2 tsp, salt, black_pepper]
  en: |
    Cottage cheese scrambled eggs
    Drain any liquid from the cottage cheese and whisk it with the eggs, salt and pepper.
    Slice the spring onions and soften them in the oil over medium-low heat for 1 minute.
    Add the eggs, wait 30 seconds, then fold gently for 3 minutes, until fluffy and set.
  fr: |
    Œufs brouillés au cottage cheese
    Égouttez le cottage cheese et fouettez-le avec les œufs, du sel et du poivre.
    Émincez les oignons nouveaux et faites-les suer dans l’huile 1 minute à feu assez doux.
    Versez les œufs, attendez 30 secondes, puis remuez délicatement 3 minutes, jusqu’à ce qu’ils soient pris.
  es: |
    Huevos revueltos con queso cottage
    Escurre el queso cottage y bátelo con los huevos, sal y pimienta.
    Corta las cebolletas y rehógalas en el aceite 1 minuto a fuego medio-bajo.
    Añade los huevos, espera 30 segundos y remueve con suavidad 3 minutos, hasta que cuajen.
  ja: |
    カッテージチーズのスクランブルエッグ
    カッテージチーズの水気を切り、卵、塩、こしょうと混ぜる。
    青ねぎを小口切りにし、油で弱めの中火で1分炒める。
    卵液を入れて30秒待ち、ふんわり固まるまで3分やさしく混ぜる。
  ko: |
    코티지치즈 스크램블드에그
    코티지치즈의 물기를 빼고 달걀, 소금, 후추와 섞는다.
    쪽파를 송송 썰어 기름에 중약불로 1분 볶는다.
    달걀물을 붓고 30초 기다린 뒤 폭신하게 굳을 때까지 3분 살살 젓는다.
  zh: |
    茅屋奶酪炒蛋
    茅屋奶酪沥去水分，与鸡蛋、盐和黑胡椒打匀。
    小葱切花，用油中小火炒1分钟。
    倒入蛋液，等30秒，再轻轻翻炒3分钟至蓬松凝固。

chipsi-mayai:
  category: eggs
  cuisine: african
  slots: [breakfast, lunch]
  moods: [adventurous, comforting]
  servings: 2
  minutes: 30
  colour: golden
  ingredients: [potato 2 piece, egg 4 piece, tomato 2 piece, onion 0.5 piece, cooking_oil 3 tbsp, salt]
  en: |
    Chipsi mayai (Tanzanian potato omelette)
    Cut the potatoes into thin sticks, dry them and fry in the oil over medium-high heat for 15 minutes, until golden and tender.
    Pour over the eggs, beaten with salt. Cook over medium heat for 4 minutes, turn with a plate and cook for 2 minutes more, until set.
    Slice the tomatoes and onion very thinly, toss with salt and heap on top.
  fr: |
    Chipsi mayai (omelette tanzanienne aux frites)
    Taillez les pommes de terre en fins bâtonnets, séchez-les et dorez-les dans l’huile 15 minutes à feu assez vif.
    Versez les œufs battus et salés. Cuisez 4 minutes à feu moyen, retournez avec une assiette et laissez prendre encore 2 minutes.
    Émincez très finement les tomates et l’oignon, salez et disposez dessus.
  es: |
    Chipsi mayai (tortilla tanzana de patatas fritas)
    Corta las patatas en bastones finos, sécalas y fríelas en el aceite 15 minutos a fuego medio-alto, hasta que estén doradas y tiernas.
    Vierte los huevos batidos con sal. Cocina 4 minutos a fuego medio, voltea con un plato y deja cuajar 2 minutos más.
    Corta muy finos los tomates y la cebolla, sálalos y ponlos encima.
  ja: |
    チプシ・マヤイ（タンザニアのポテトオムレツ）
    じゃがいもを細い棒状に切って水気を拭き、油で強めの中火で15分、こんがり揚げ焼きにする。
    塩を加えた溶き卵を流して中火で4分焼き、皿で返して固まるまでさらに2分焼く。
    トマトと玉ねぎをごく薄く切り、塩であえてのせる。
  ko: |
    칩시 마야이 (탄자니아식 감자튀김 오믈렛)
    감자를 가는 막대 모양으로 썰어 물기를 닦고 기름에 중강불로 15분 노릇하게 튀기듯 굽는다.
    소금을 넣어 푼 달걀을 붓고 중불에서 4분 익힌 뒤 접시로 뒤집어 2분 더 굳힌다.
    토마토와 양파를 아주 얇게 썰어 소금에 버무려 올린다.
  zh: |
    坦桑尼亚薯条蛋饼
    土豆切细条，擦干，用油中大火煎15分钟至金黄熟透。
    倒入加盐的蛋液，中火煎4分钟，借助盘子翻面，再煎2分钟至凝固。
    番茄和洋葱切极薄的片，加盐拌匀，堆在蛋饼上。

broccoli-egg-bites:
  category: eggs
  cuisine: american
  slots: [breakfast, lunch]
  moods: [light]
  servings: 3
  minutes: 35
  colour: golden
  ingredients: [egg 6 piece, broccoli 200 g, cheese 80 g, milk 4 tbsp, cooking_oil 2 tsp, salt]
  en: |
    Broccoli and cheese egg bites
    Heat the oven to 180°C and oil small ovenproof cups well. Chop the broccoli small, boil for 2 minutes and drain.
    Share the broccoli and grated cheese among the cups. Beat the eggs with the milk and salt and fill each three-quarters full.
    Bake for 20 minutes, until firm in the centre. Cool briefly before unmoulding.
  fr: |
    Mini-frittatas au brocoli et au fromage
    Chauffez le four à 180°C et huilez bien de petits moules. Hachez le brocoli, blanchissez-le 2 minutes et égouttez.
    Répartissez le brocoli et le fromage râpé dans les moules. Battez les œufs avec le lait et du sel et remplissez aux trois quarts.
    Enfournez 20 minutes, jusqu’à ce que le centre soit ferme. Laissez tiédir avant de démouler.
  es: |
    Bocaditos de huevo, brócoli y queso
    Calienta el horno a 180°C y engrasa bien unos moldes individuales. Pica el brócoli, hiérvelo 2 minutos y escurre.
    Reparte el brócoli y el queso rallado en los moldes. Bate los huevos con la leche y sal y llénalos hasta tres cuartos.
    Hornea 20 minutos, hasta que el centro esté firme. Deja templar antes de desmoldar.
  ja: |
    ブロッコリーとチーズのミニオムレツ
    オーブンを180°Cに予熱し、小さな耐熱カップに油を塗る。ブロッコリーは刻んで2分ゆで、水気を切る。
    型にブロッコリーとおろしたチーズを入れ、牛乳と塩を混ぜた溶き卵を七分目まで注ぐ。
    中央が固まるまで20分焼き、粗熱を取って型から外す。
  ko: |
    브로콜리 치즈 에그 바이트
    오븐을 180°C로 예열하고 작은 오븐용 틀에 기름을 바른다. 브로콜리는 잘게 썰어 2분 데쳐 물기를 뺀다.
    틀에 브로콜리와 간 치즈를 나눠 담고, 우유와 소금을 넣어 푼 달걀을 틀의 사분의 삼까지 붓는다.
    가운데가 단단해질 때까지 20분 굽고 한 김 식혀 꺼낸다.
  zh: |
    西兰花芝士鸡蛋杯
    烤箱预热至180°C，小烤杯抹油。西兰花切碎，焯水2分钟后沥干。
    把西兰花和奶酪丝分入模具，鸡蛋加牛奶和盐打匀，倒至七分满。
    烤20分钟至中心凝固，稍凉后脱模。

polish-sausage-scramble:
  category: eggs
  cuisine: eastern_european
  slots: [breakfast, lunch]
  moods: [quick, comforting]
  servings: 2
  minutes: 15
  colour: golden
  ingredients: [egg 4 piece, sausage 2 piece, onion 1 piece, cooking_oil 2 tsp, salt, black_pepper]
  en: |
    Jajecznica (Polish scrambled eggs with sausage)
    Slice the sausages and dice the onion.
    Fry both in the oil over medium heat for 8 minutes, until browned and the sausage reaches 74°C.
    Crack in the eggs, season with salt and pepper and stir on low for 3 minutes, until set.
  fr: |
    Jajecznica (œufs brouillés polonais à la saucisse)
    Coupez les saucisses en rondelles et l’oignon en dés.
    Dorez-les dans l’huile 8 minutes à feu moyen, jusqu’à 74°C au cœur de la saucisse.
    Cassez-y les œufs, salez, poivrez et remuez 3 minutes à feu doux, jusqu’à ce qu’ils soient pris.
  es: |
    Jajecznica (revuelto polaco con salchicha)
    Corta las salchichas en rodajas y pica la cebolla.
    Dóralas en el aceite 8 minutos a fuego medio, hasta que la salchicha alcance 74°C.
    Casca los huevos encima, salpimienta y remueve 3 minutos a fuego bajo, hasta que cuajen.
  ja: |
    ポーランド風ソーセージ入り炒り卵
    ソーセージは輪切り、玉ねぎは粗みじんにする。
    油で中火で8分、焼き色がつきソーセージの中心が74°Cになるまで炒める。
    卵を割り入れて塩、こしょうをふり、弱火で固まるまで3分混ぜる。
  ko: |
    폴란드식 소시지 스크램블드에그
    소시지는 동그랗게 썰고 양파는 다진다.
    기름에 중불로 8분, 노릇해지고 소시지 속이 74°C가 될 때까지 볶는다.
    달걀을 깨 넣고 소금과 후추로 간해 약불에서 굳을 때까지 3분 젓는다.
  zh: |
    波兰香肠炒蛋
    香肠切片，洋葱切丁。
    用油中火炒8分钟，至焦黄且香肠中心达到74°C。
    打入鸡蛋，加盐和黑胡椒，小火炒3分钟至凝固。
