kitsune-udon:
  category: noodles
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [quick, comforting, light]
  servings: 2
  minutes: 15
  colour: golden
  ingredients: [udon 400 g, aburaage 60 g, mentsuyu 150 ml, sugar 1 tbsp, spring_onion 1 piece optional, water 650 ml]
  en: |
    Kitsune udon (noodle soup with sweet fried tofu)
    Scald and halve the aburaage. Simmer for 6 minutes with the sugar, a quarter of the double-strength mentsuyu and a ladle of the water, until nearly dry.
    Boil the remaining water and mentsuyu and cook the pre-cooked udon in it for 3 minutes.
    Ladle into bowls and top with the aburaage and sliced spring onion.
  fr: |
    Kitsune udon (soupe de nouilles au tofu frit)
    Ébouillantez l’aburaage et coupez-le en deux. Mijotez-le 6 minutes avec le sucre, un quart du mentsuyu (concentré deux fois) et une louche d’eau, presque à sec.
    Faites bouillir le reste d’eau et de mentsuyu et cuisez-y les udon précuits 3 minutes.
    Servez en bols avec l’aburaage et la ciboule émincée.
  es: |
    Kitsune udon (sopa de fideos con tofu frito)
    Escalda el aburaage y pártelo. Cuécelo 6 minutos con el azúcar, un cuarto del mentsuyu (doble concentración) y un cazo del agua, hasta que casi se seque.
    Hierve el resto del agua y del mentsuyu y cuece los udon precocidos 3 minutos.
    Sirve con el aburaage y la cebolleta picada.
  ja: |
    きつねうどん
    油揚げは油抜きして半分に切り、砂糖、めんつゆ（二倍濃縮）の四分の一、お玉一杯の水で6分煮含める。
    残りの水とめんつゆを沸かし、ゆでうどんを3分煮る。
    器に盛り、油揚げと刻みねぎをのせる。
  ko: |
    유부우동
    유부를 데쳐 반으로 자르고 설탕, 쯔유(두 배 농축) 사분의 일, 물 한 국자에 6분 조린다.
    남은 물과 쯔유를 끓여 우동 사리를 3분 삶는다.
    그릇에 담고 유부와 송송 썬 파를 올린다.
  zh: |
    油豆皮乌冬面
    油豆皮烫过对切，加糖、四分之一的日式面汁（两倍浓缩）和一勺水煮6分钟至收汁。
    其余的水和面汁烧开，下熟乌冬面煮3分钟。
    盛碗，放上油豆皮和葱花。

yaki-udon:
  category: noodles
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 15
  colour: brown
  ingredients: [udon 400 g, sliced_pork 150 g, cabbage 200 g, mentsuyu 3 tbsp, cooking_oil 1 tbsp, black_pepper]
  en: |
    Yaki udon (stir-fried udon)
    Loosen the pre-cooked udon in hot water and drain. Cut the cabbage into squares.
    Fry the pork in the oil over high heat for 3 minutes, until no pink is left, then the cabbage for 2 minutes.
    Toss in the udon and double-strength mentsuyu for 2 minutes, until lightly caught, and season with pepper.
  fr: |
    Yaki udon (udon sautés)
    Détachez les udon précuits dans l’eau chaude et égouttez. Coupez le chou en carrés.
    Saisissez le porc 3 minutes dans l’huile, jusqu’à ce qu’il ne soit plus rosé, puis le chou 2 minutes.
    Sautez 2 minutes avec les udon et le mentsuyu (concentré deux fois), puis poivrez.
  es: |
    Yaki udon (udon salteados)
    Suelta los udon precocidos en agua caliente y escurre. Corta la col en cuadrados.
    Saltea el cerdo en el aceite 3 minutos a fuego fuerte, hasta que no quede rosado, y la col 2 minutos.
    Añade los udon y el mentsuyu (doble concentración), saltea 2 minutos y pon pimienta.
  ja: |
    焼きうどん
    ゆでうどんは湯でほぐして水気を切り、キャベツはざく切りにする。
    豚肉を油で強火で3分炒めて火を通し、キャベツを加えて2分炒める。
    うどんとめんつゆ（二倍濃縮）を加えて2分香ばしく炒め、こしょうをふる。
  ko: |
    야키우동
    우동 사리는 뜨거운 물에 풀어 건지고 양배추는 네모지게 썬다.
    돼지고기를 기름에 센 불로 3분 볶아 익히고 양배추를 넣어 2분 볶는다.
    우동과 쯔유(두 배 농축)를 넣고 2분 볶은 뒤 후추를 뿌린다.
  zh: |
    日式炒乌冬
    熟乌冬面用热水烫散沥干，卷心菜切片。
    猪肉用油大火炒3分钟至熟，加卷心菜炒2分钟。
    下乌冬面和日式面汁（两倍浓缩）炒2分钟，撒黑胡椒。

yakisoba:
  category: noodles
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 20
  colour: brown
  loved: true
  ingredients: [ramen_noodles 260 g, sliced_pork 140 g, cabbage 150 g, bean_sprouts 100 g, tonkatsu_sauce 5 tbsp, pickled_ginger 15 g optional, cooking_oil 1.5 tbsp]
  en: |
    Yakisoba (Japanese fried noodles)
    Boil the fresh noodles until barely tender, rinse, and fry in half the oil over high heat for 3 minutes until crisp in spots. Lift out.
    Fry the pork in the remaining oil until no pink is left, then the chopped cabbage and bean sprouts for 3 minutes.
    Toss with the noodles and tonkatsu sauce for 1 minute and top with pickled ginger.
  fr: |
    Yakisoba (nouilles sautées japonaises)
    Cuisez les nouilles fraîches al dente, rincez-les et grillez-les 3 minutes à feu vif dans la moitié de l’huile. Réservez.
    Cuisez le porc à cœur dans le reste d’huile, puis le chou coupé et les pousses de soja 3 minutes.
    Sautez 1 minute avec les nouilles et la sauce tonkatsu, puis garnissez de gingembre mariné.
  es: |
    Yakisoba (fideos fritos japoneses)
    Cuece los fideos frescos al dente, enjuágalos y tuéstalos 3 minutos a fuego fuerte con la mitad del aceite. Reserva.
    Haz bien el cerdo con el resto del aceite y saltea la col troceada y los brotes 3 minutos.
    Mezcla 1 minuto con los fideos y la salsa tonkatsu y corona con jengibre encurtido.
  ja: |
    ソース焼きそば
    生の中華麺を固めにゆでて洗い、半量の油で強火で3分焼きつけて取り出す。
    残りの油で豚肉に火を通し、ざく切りのキャベツともやしを3分炒める。
    麺とソースを加えて1分炒め、紅しょうがを添える。
  ko: |
    야키소바
    생면을 꼬들하게 삶아 헹구고 기름 절반에 센 불로 3분 구워 덜어 둔다.
    남은 기름에 돼지고기를 다 익히고 썬 양배추와 숙주를 3분 볶는다.
    면과 돈가스소스를 넣어 1분 볶고 초생강을 올린다.
  zh: |
    日式炒面
    鲜面条煮至偏硬，过水，用一半油大火煎3分钟，盛出。
    余油炒熟猪肉，加卷心菜片和豆芽炒3分钟。
    倒回面条，加猪排酱炒1分钟，放上红姜。

zaru-soba:
  category: noodles
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [quick, light]
  servings: 2
  minutes: 15
  colour: brown
  ingredients: [soba 200 g, mentsuyu 100 ml, spring_onion 1 piece, wasabi 1 tsp optional, nori 1 sheet optional, water 120 ml]
  en: |
    Zaru soba (cold noodles with dipping sauce)
    Boil the soba for about 5 minutes, until tender, rub under cold running water and drain well.
    Dilute the double-strength mentsuyu with the cold water in small cups.
    Top the soba with shredded nori and dunk each mouthful, adding sliced spring onion and wasabi to taste.
  fr: |
    Zaru soba (nouilles froides à tremper)
    Cuisez les soba environ 5 minutes, frottez-les sous l’eau froide et égouttez bien.
    Allongez le mentsuyu (concentré deux fois) d’eau froide dans des coupelles.
    Parsemez de nori en lanières et trempez les nouilles, avec ciboule émincée et wasabi à votre goût.
  es: |
    Zaru soba (fideos fríos para mojar)
    Cuece los soba unos 5 minutos, frótalos bajo el grifo y escúrrelos bien.
    Diluye el mentsuyu (doble concentración) con el agua fría en cuencos pequeños.
    Pon nori en tiras sobre los fideos y mójalos, con cebolleta picada y wasabi al gusto.
  ja: |
    ざるそば
    そばを約5分ゆで、冷水でもみ洗いして水気を切る。
    めんつゆ（二倍濃縮）を冷水で割る。
    刻みのりをのせ、小口切りのねぎとわさびを添えてつゆにつけて食べる。
  ko: |
    자루소바
    메밀면을 5분쯤 삶아 찬물에 비벼 헹구고 물기를 뺀다.
    쯔유(두 배 농축)에 찬물을 섞어 종지에 담는다.
    면에 김채를 올리고 송송 썬 파와 고추냉이를 곁들여 찍어 먹는다.
  zh: |
    日式笼屉荞麦面
    荞麦面煮约5分钟，用凉水搓洗后沥干。
    日式面汁（两倍浓缩）兑凉水，分入小碗。
    面上撒海苔丝，配葱花和山葵蘸汁吃。

curry-udon:
  category: noodles
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 20
  colour: brown
  ingredients: [udon 400 g, sliced_pork 120 g, onion 0.5 piece, curry_roux 45 g, mentsuyu 3 tbsp, water 650 ml]
  en: |
    Curry udon
    Simmer the sliced onion and pork in the water and double-strength mentsuyu for 6 minutes, skimming, until no pink is left.
    Melt in the curry roux and stir over low heat for 3 minutes, until thickened.
    Add the pre-cooked udon and simmer for 3 minutes, until hot and coated.
  fr: |
    Udon au curry
    Faites frémir oignon émincé et porc 6 minutes dans l’eau et le mentsuyu (concentré deux fois), en écumant, jusqu’à ce que la viande soit cuite.
    Faites fondre le roux de curry et remuez 3 minutes à feu doux.
    Ajoutez les udon précuits et mijotez 3 minutes, jusqu’à ce qu’ils soient bien nappés.
  es: |
    Udon al curry
    Cuece la cebolla en juliana y el cerdo 6 minutos en el agua y el mentsuyu (doble concentración), espumando, hasta que no quede rosado.
    Disuelve el curry y remueve 3 minutos a fuego bajo, hasta que espese.
    Añade los udon precocidos y cuece 3 minutos más.
  ja: |
    カレーうどん
    薄切りの玉ねぎと豚肉を水とめんつゆ（二倍濃縮）で6分、アクを取りながら煮て火を通す。
    ルウを溶かし、弱火で3分混ぜてとろみをつける。
    ゆでうどんを加えて3分煮込む。
  ko: |
    카레우동
    채 썬 양파와 돼지고기를 물과 쯔유(두 배 농축)에 넣고 거품을 걷으며 6분 끓여 익힌다.
    고형 카레를 풀고 약불에서 3분 저어 걸쭉하게 한다.
    우동 사리를 넣고 3분 더 끓인다.
  zh: |
    咖喱乌冬面
    洋葱丝和猪肉加水和日式面汁（两倍浓缩）煮6分钟至熟，撇去浮沫。
    化入咖喱块，小火搅3分钟至浓稠。
    下熟乌冬面再煮3分钟。

spaghetti-napolitan:
  category: pasta
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 20
  colour: red
  ingredients: [spaghetti 180 g, hot_dog 90 g, onion 0.5 piece, green_bell_pepper 80 g, ketchup 7 tbsp, cooking_oil 1 tbsp, salt]
  en: |
    Spaghetti Napolitan (ketchup spaghetti)
    Boil the spaghetti in salted water for 1 minute longer than the packet says.
    Slice the hot dogs, onion and green pepper and fry in the oil over medium heat for 5 minutes, until browned and hot through.
    Fry the ketchup with them for 2 minutes until it darkens, then toss in the spaghetti.
  fr: |
    Spaghettis napolitan à la japonaise
    Cuisez les spaghettis à l’eau salée 1 minute de plus qu’indiqué.
    Émincez saucisses, oignon et poivron et dorez-les 5 minutes dans l’huile à feu moyen.
    Ajoutez le ketchup, laissez-le foncer 2 minutes, puis mêlez-y les spaghettis.
  es: |
    Espaguetis napolitan a la japonesa
    Cuece los espaguetis en agua con sal 1 minuto más de lo indicado.
    Corta las salchichas, la cebolla y el pimiento y dóralos en el aceite 5 minutos a fuego medio.
    Sofríe el kétchup 2 minutos, hasta que oscurezca, y mezcla con la pasta.
  ja: |
    ナポリタン
    スパゲッティを塩を入れた湯で表示より1分長くゆでる。
    ソーセージ、玉ねぎ、ピーマンを薄切りにし、油で中火で5分炒める。
    ケチャップを加えて2分炒めて酸味を飛ばし、麺をからめる。
  ko: |
    나폴리탄 스파게티
    스파게티를 소금물에 표시 시간보다 1분 더 삶는다.
    소시지, 양파, 피망을 얇게 썰어 기름에 중불로 5분 볶는다.
    케첩을 넣고 색이 짙어지게 2분 볶은 뒤 면을 버무린다.
  zh: |
    日式那不勒斯意面
    意面用盐水煮，比包装时间多1分钟。
    香肠、洋葱和青椒切片，用油中火炒5分钟。
    加番茄酱炒2分钟至颜色变深，拌入意面。

mentaiko-spaghetti:
  category: pasta
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [quick, adventurous]
  servings: 2
  minutes: 15
  colour: pink
  ingredients: [spaghetti 180 g, mentaiko 70 g, butter 25 g, nori 1 sheet, salt]
  en: |
    Mentaiko spaghetti
    Boil the spaghetti in lightly salted water until al dente and save a ladle of the water.
    Scrape the mentaiko from its skin and stir in the melted butter with the saved water over low heat for 2 minutes, until opaque.
    Toss with the spaghetti and top with shredded nori.
  fr: |
    Spaghettis au mentaiko
    Cuisez les spaghettis al dente à l’eau peu salée et gardez une louche d’eau.
    Retirez la peau du mentaiko et remuez-le 2 minutes à feu doux avec le beurre et l’eau réservée, jusqu’à ce qu’il soit opaque.
    Mêlez aux spaghettis et parsemez de nori en lanières.
  es: |
    Espaguetis con mentaiko
    Cuece los espaguetis al dente con poca sal y guarda un cazo del agua.
    Quita la piel al mentaiko y remuévelo con la mantequilla y esa agua 2 minutos a fuego bajo, hasta que esté opaco.
    Mezcla con la pasta y corona con nori en tiras.
  ja: |
    明太子スパゲッティ
    スパゲッティを薄めの塩でゆで、ゆで汁をお玉一杯取っておく。
    薄皮を除いた明太子をバター、ゆで汁と弱火で2分、白っぽくなるまで混ぜる。
    麺をあえ、刻みのりをのせる。
  ko: |
    명란 파스타
    스파게티를 옅은 소금물에 삶고 면수를 한 국자 남긴다.
    껍질 벗긴 명란을 버터, 면수와 함께 약불에서 2분, 불투명해질 때까지 젓는다.
    면을 버무리고 김채를 올린다.
  zh: |
    明太子意面
    意面用淡盐水煮至弹牙，留一勺面汤。
    明太子去膜，与黄油和面汤小火搅2分钟至变色熟透。
    拌入意面，撒海苔丝。

wafu-mushroom-pasta:
  category: pasta
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [quick, comforting, light]
  servings: 2
  minutes: 20
  colour: brown
  ingredients: [pasta 180 g, mushroom 250 g, butter 25 g, soy_sauce 1.5 tbsp, salt, black_pepper]
  en: |
    Wafu mushroom pasta with soy butter
    Boil the pasta in salted water until al dente, saving a little of the water.
    Brown the sliced mushrooms in half the butter over medium-high heat for 6 minutes, stirring seldom.
    Sizzle in the soy sauce, then toss with the pasta, saved water, remaining butter and pepper.
  fr: |
    Pâtes wafu aux champignons et beurre-soja
    Cuisez les pâtes al dente à l’eau salée et gardez un peu d’eau.
    Dorez les champignons émincés 6 minutes à feu assez vif dans la moitié du beurre, en remuant peu.
    Déglacez à la sauce soja, puis liez avec les pâtes, l’eau réservée et le reste du beurre. Poivrez.
  es: |
    Pasta wafu con setas, soja y mantequilla
    Cuece la pasta al dente con sal y guarda un poco del agua.
    Dora las setas laminadas con la mitad de la mantequilla 6 minutos a fuego vivo, sin moverlas mucho.
    Añade la soja y liga con la pasta, el agua reservada, el resto de la mantequilla y pimienta.
  ja: |
    きのこのバターしょうゆパスタ
    パスタを塩ゆでし、ゆで汁を少し取っておく。
    薄切りのきのこを半量のバターで強めの中火で6分、あまり動かさず焼く。
    しょうゆを回し入れ、パスタ、ゆで汁、残りのバター、こしょうをからめる。
  ko: |
    버섯 간장버터 파스타
    파스타를 소금물에 삶고 면수를 조금 남긴다.
    썬 버섯을 버터 절반에 중강불로 6분 노릇하게 굽는다.
    간장을 두르고 면, 면수, 남은 버터, 후추를 넣어 버무린다.
  zh: |
    和风黄油酱油蘑菇意面
    意面用盐水煮至弹牙，留少许面汤。
    蘑菇片用一半黄油中大火煎6分钟，少翻动。
    烹入酱油，加意面、面汤、剩余黄油和黑胡椒拌匀。

miso-ramen:
  category: noodles
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 20
  colour: golden
  ingredients: [ramen_noodles 260 g, ground_pork 150 g, bean_sprouts 150 g, miso 3 tbsp, garlic 2 clove, chicken_stock 750 ml, corn 60 g optional, sesame_oil 2 tsp]
  en: |
    Miso ramen
    Fry the pork and chopped garlic in the sesame oil over high heat for 4 minutes, to 71°C, then the bean sprouts for 1 minute.
    Add the stock and corn, simmer for 4 minutes and dissolve the miso in it off the heat.
    Boil the fresh noodles separately until springy, drain into bowls and ladle the soup over.
  fr: |
    Ramen au miso
    Saisissez porc et ail haché 4 minutes dans l’huile de sésame, jusqu’à 71°C, puis les pousses de soja 1 minute.
    Ajoutez bouillon et maïs, laissez frémir 4 minutes et délayez le miso hors du feu.
    Cuisez les nouilles fraîches à part, égouttez-les dans des bols et versez la soupe.
  es: |
    Ramen de miso
    Saltea el cerdo y el ajo picado en el aceite de sésamo 4 minutos a fuego fuerte, hasta 71°C, y los brotes 1 minuto.
    Añade el caldo y el maíz, cuece 4 minutos y disuelve el miso fuera del fuego.
    Cuece los fideos frescos aparte, repártelos en cuencos y vierte la sopa.
  ja: |
    みそラーメン
    ひき肉と刻んだにんにくをごま油で強火で4分、71°Cになるまで炒め、もやしを1分炒める。
    スープとコーンを加えて4分煮て、火を止めてみそを溶く。
    生の中華麺を別にゆでて丼に入れ、具ごとスープを注ぐ。
  ko: |
    미소라멘
    돼지고기와 다진 마늘을 참기름에 센 불로 4분, 71°C가 되게 볶고 숙주를 1분 볶는다.
    육수와 옥수수를 넣어 4분 끓이고 불을 끈 뒤 미소를 푼다.
    따로 삶은 생면을 그릇에 담고 국물을 붓는다.
  zh: |
    味噌拉面
    肉末和蒜末用香油大火炒4分钟至71°C，加豆芽炒1分钟。
    加高汤和玉米煮4分钟，关火化入味噌。
    鲜面条另锅煮熟，捞入碗中，浇上汤料。

tuna-tomato-somen:
  category: noodles
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [quick, light]
  servings: 2
  minutes: 10
  colour: red
  ingredients: [somen 180 g, tomato 2 piece, canned_tuna 120 g, mentsuyu 4 tbsp, olive_oil 1 tbsp, water 80 ml]
  en: |
    Chilled somen with tuna and tomato
    Dice the tomatoes and mix with the drained tuna, double-strength mentsuyu, cold water and oil.
    Boil the somen for 2 minutes, rinse until cold and squeeze gently dry.
    Spoon the topping and all its liquid over the noodles.
  fr: |
    Somen froids au thon et à la tomate
    Mélangez les tomates en dés, le thon égoutté, le mentsuyu (concentré deux fois), l’eau froide et l’huile.
    Cuisez les somen 2 minutes, rincez-les à l’eau froide et pressez-les doucement.
    Nappez-les de la garniture et de son jus.
  es: |
    Somen fríos con atún y tomate
    Mezcla el tomate en dados con el atún escurrido, el mentsuyu (doble concentración), el agua fría y el aceite.
    Cuece los somen 2 minutos, enfríalos bajo el grifo y escúrrelos bien.
    Cúbrelos con la mezcla y todo su jugo.
  ja: |
    ツナトマトそうめん
    トマトを角切りにし、汁気を切ったツナ、めんつゆ（二倍濃縮）、冷水、オリーブ油と混ぜる。
    そうめんを2分ゆで、冷水で締めて水気を切る。
    具を汁ごとかける。
  ko: |
    참치 토마토 냉소면
    토마토를 깍둑 썰어 기름 뺀 참치, 쯔유(두 배 농축), 찬물, 올리브유와 섞는다.
    소면을 2분 삶아 찬물에 헹구고 물기를 짠다.
    면 위에 국물째 끼얹는다.
  zh: |
    金枪鱼番茄凉素面
    番茄切丁，与沥干的金枪鱼、日式面汁（两倍浓缩）、凉水和橄榄油拌匀。
    素面煮2分钟，过凉水后挤干。
    连料带汁浇在面上。

tororo-soba:
  category: noodles
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [quick, light, adventurous]
  servings: 2
  minutes: 15
  colour: white
  ingredients: [soba 180 g, nagaimo 200 g, mentsuyu 6 tbsp, spring_onion 1 piece, water 150 ml]
  en: |
    Tororo soba (noodles with grated nagaimo)
    Peel the nagaimo, in gloves if your skin is sensitive, and grate it finely.
    Boil the soba for about 5 minutes, rinse until cold and drain into bowls.
    Pour on the double-strength mentsuyu mixed with the cold water and top with the nagaimo and sliced spring onion.
  fr: |
    Tororo soba (nouilles à l’igname râpée)
    Pelez le nagaimo, avec des gants si votre peau est sensible, et râpez-le finement.
    Cuisez les soba environ 5 minutes, rafraîchissez-les et répartissez-les en bols.
    Arrosez de mentsuyu (concentré deux fois) allongé d’eau froide, puis ajoutez nagaimo et ciboule émincée.
  es: |
    Tororo soba (fideos con ñame rallado)
    Pela el nagaimo, con guantes si tienes la piel sensible, y rállalo fino.
    Cuece los soba unos 5 minutos, enfríalos y repártelos en cuencos.
    Riega con el mentsuyu (doble concentración) diluido en el agua fría y corona con el nagaimo y cebolleta picada.
  ja: |
    とろろそば
    長いもは皮をむいてすりおろす。かぶれやすい人は手袋を使う。
    そばを約5分ゆで、冷水で締めて器に盛る。
    冷水で割っためんつゆ（二倍濃縮）をかけ、とろろと刻みねぎをのせる。
  ko: |
    도로로 소바
    마는 껍질을 벗겨 곱게 간다. 피부가 예민하면 장갑을 낀다.
    메밀면을 5분쯤 삶아 찬물에 헹궈 담는다.
    찬물에 탄 쯔유(두 배 농축)를 붓고 간 마와 송송 썬 파를 올린다.
  zh: |
    山药泥荞麦面
    山药去皮磨成泥，皮肤敏感者戴手套。
    荞麦面煮约5分钟，过凉后盛碗。
    浇上兑了凉水的日式面汁（两倍浓缩），放山药泥和葱花。

sesame-soy-milk-udon:
  category: noodles
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [quick, comforting, adventurous]
  servings: 2
  minutes: 15
  colour: cream
  ingredients: [udon 400 g, soy_milk 400 ml, miso 2.5 tbsp, sesame_seeds 3 tbsp, bok_choy 150 g, chili_oil 2 tsp, water 200 ml]
  en: |
    Sesame soy milk udon
    Grind the sesame seeds and stir with the miso and unsweetened soy milk until smooth.
    Simmer the pre-cooked udon and quartered bok choy in the water, covered, for 3 minutes.
    Add the sesame mixture, heat gently for 3 minutes without boiling, and finish with chili oil.
  fr: |
    Udon au lait de soja et au sésame
    Pilez le sésame et délayez-le avec le miso et le lait de soja non sucré.
    Cuisez les udon précuits et le pak-choï en quartiers 3 minutes dans l’eau, à couvert.
    Ajoutez le mélange, chauffez 3 minutes sans bouillir et arrosez d’huile pimentée.
  es: |
    Udon con leche de soja y sésamo
    Muele el sésamo y mézclalo con el miso y la leche de soja sin azúcar.
    Cuece los udon precocidos y el pak choi en cuartos 3 minutos en el agua, tapados.
    Añade la mezcla, calienta 3 minutos sin que hierva y termina con aceite de chile.
  ja: |
    ごま豆乳うどん
    ごまをすり、みそと無調整豆乳を混ぜる。
    ゆでうどんと四つ割りのチンゲン菜を水に入れ、ふたをして3分煮る。
    ごま豆乳を加えて沸かさないよう3分温め、ラー油をかける。
  ko: |
    참깨 두유 우동
    참깨를 갈아 미소, 무가당 두유와 고루 섞는다.
    우동 사리와 네 쪽으로 가른 청경채를 물에 넣고 덮어 3분 끓인다.
    두유를 붓고 끓지 않게 3분 데운 뒤 고추기름을 두른다.
  zh: |
    芝麻豆浆乌冬面
    芝麻磨碎，与味噌和无糖豆浆调匀。
    熟乌冬面和切开的小油菜加水，加盖煮3分钟。
    倒入芝麻豆浆，小火加热3分钟，不要煮沸，淋辣椒油。
