kanitama-don:
  category: rice
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [quick]
  servings: 2
  minutes: 15
  colour: golden
  ingredients: [crab 120 g, egg 4 piece, cooked_rice 320 g, spring_onion 2 piece optional, cooking_oil 1 tbsp, salt]
  en: |
    Kanitama-don (crab omelette on rice)
    Beat the eggs with the cooked crab meat, sliced spring onions and salt.
    Pour half into half the hot oil, stir for 30 seconds over medium heat, then cook for 1 minute a side, until set. Repeat.
    Lay each omelette over a mound of steaming hot rice.
  fr: |
    Kanitama-don (omelette au crabe sur riz)
    Battez les œufs avec la chair de crabe cuite, les cébettes émincées et du sel.
    Versez-en la moitié dans la moitié de l’huile chaude, remuez 30 secondes à feu moyen, puis laissez prendre 1 minute par face. Recommencez.
    Posez chaque omelette sur un dôme de riz bien chaud.
  es: |
    Kanitama-don (tortilla de cangrejo con arroz)
    Bate los huevos con el cangrejo cocido, la cebolleta picada y sal.
    Vierte la mitad en la mitad del aceite, remueve 30 segundos a fuego medio y cuaja 1 minuto por lado. Repite.
    Pon cada tortilla sobre el arroz bien caliente.
  ja: |
    かに玉丼
    卵を溶き、ゆでたかにの身、刻みねぎ、塩を混ぜる。
    油と卵液を半量ずつ使い、中火で30秒混ぜてから片面1分ずつ焼き固める。残りも同様に焼く。
    熱々のご飯にかぶせる。
  ko: |
    게살 달걀덮밥
    달걀에 익힌 게살, 송송 썬 파, 소금을 넣어 푼다.
    기름과 달걀물을 절반씩 넣고 중불로 30초 저은 뒤 한 면당 1분씩 굳힌다. 나머지도 부친다.
    뜨거운 밥 위에 덮는다.
  zh: |
    蟹肉蛋盖饭
    鸡蛋加熟蟹肉、葱花和盐打匀。
    取一半油和蛋液，中火搅30秒，再每面煎1分钟至凝固；另一半照做。
    盖在热米饭上。
scallops-with-creamed-leeks:
  category: skillet
  cuisine: french
  slots: [dinner]
  moods: [comforting]
  servings: 2
  minutes: 25
  colour: cream
  ingredients: [scallops 300 g, leek 2 piece, cream 100 ml, olive_oil 1.5 tbsp, salt, black_pepper]
  en: |
    Scallops with creamed leeks
    Cook the finely sliced leeks in half the oil, covered, over low heat for 15 minutes. Add the cream, season and simmer for 2 minutes.
    Dry and salt the scallops. Sear in the remaining oil over high heat for 2 minutes a side, until golden and opaque.
    Set them on the leeks.
  fr: |
    Saint-Jacques à la fondue de poireaux
    Étuvez les poireaux émincés dans la moitié de l’huile 15 minutes à feu doux. Crémez, assaisonnez et mijotez 2 minutes.
    Épongez et salez les noix, puis saisissez-les dans le reste d’huile 2 minutes par face à feu vif, jusqu’à ce qu’elles soient opaques.
    Dressez sur la fondue.
  es: |
    Vieiras con puerros a la crema
    Pocha el puerro fino en la mitad del aceite, tapado, 15 minutos a fuego suave. Añade la nata, salpimienta y cuece 2 minutos.
    Seca y sala las vieiras y márcalas en el resto del aceite a fuego fuerte 2 minutos por lado, hasta que estén opacas.
    Sirve sobre el puerro.
  ja: |
    ほたてのソテー リーキのクリーム煮添え
    薄切りのリーキを油の半量で、ふたをして弱火で15分蒸し炒めにする。生クリームと塩こしょうを加えて2分煮る。
    ほたての水気をふいて塩をし、残りの油で強火で片面2分ずつ、中まで白くなるように焼く。
    リーキの上に盛る。
  ko: |
    관자구이와 리크 크림
    얇게 썬 리크를 기름 절반에 덮어 약불로 15분 익히고 크림, 소금, 후추를 넣어 2분 끓인다.
    관자는 물기를 닦고 간해 남은 기름에 센 불로 한 면당 2분씩, 속이 불투명해지게 굽는다.
    리크 위에 올린다.
  zh: |
    香煎扇贝配奶油韭葱
    韭葱切丝，用一半油加盖小火焖15分钟，加奶油调味煮2分钟。
    扇贝擦干撒盐，用余油大火每面煎2分钟，至金黄不透明。
    摆在韭葱上。
gul-gukbap:
  category: soup
  cuisine: korean
  slots: [lunch, dinner]
  moods: [quick, comforting, adventurous]
  servings: 2
  minutes: 20
  colour: white
  ingredients: [oyster 200 g, daikon 200 g, cooked_rice 320 g, egg 1 piece optional, water 800 ml, salt]
  en: |
    Gul-gukbap (oyster soup with rice)
    Rinse the shucked oysters in salted water. Simmer the daikon, cut in matchsticks, in the measured water for 8 minutes.
    Add the oysters and boil for 4 minutes, until plump with curled edges. Trickle in the beaten egg, let it set, and salt.
    Ladle over the steaming hot rice.
  fr: |
    Gul-gukbap (soupe d’huîtres au riz)
    Rincez les huîtres décoquillées à l’eau salée. Cuisez le daikon en bâtonnets 8 minutes dans l’eau mesurée.
    Ajoutez les huîtres et faites bouillir 4 minutes. Versez l’œuf battu en filet, laissez prendre et salez.
    Servez sur le riz bien chaud.
  es: |
    Gul-gukbap (sopa de ostras con arroz)
    Lava las ostras sin concha en agua con sal. Cuece el daikon en bastones 8 minutos en el agua medida.
    Añade las ostras y hierve 4 minutos, hasta que se ricen. Cuaja el huevo batido en hilo y sala.
    Sirve sobre el arroz bien caliente.
  ja: |
    牡蠣のクッパ
    むき身の牡蠣を塩水で洗う。細切りの大根を分量の水で8分煮る。
    牡蠣を加えて4分煮立て、ふっくらしたら溶き卵を流して固め、塩で調える。
    熱々のご飯にかける。
  ko: |
    굴국밥
    굴은 소금물에 헹군다. 채 썬 무를 분량의 물에 8분 끓인다.
    굴을 넣고 통통해지게 4분 끓인 뒤 달걀물을 둘러 익히고 소금으로 간한다.
    뜨거운 밥에 붓는다.
  zh: |
    韩式牡蛎汤饭
    牡蛎肉用盐水洗净。白萝卜切丝，加量好的水煮8分钟。
    下牡蛎煮沸4分钟至边缘卷起，淋蛋液煮至凝固，加盐。
    浇在热米饭上。
jeonbok-juk:
  category: porridge
  cuisine: korean
  slots: [breakfast, lunch]
  moods: [comforting, adventurous, light]
  servings: 2
  minutes: 70
  colour: cream
  ingredients: [abalone 160 g, rice 150 g, sesame_oil 1.5 tbsp, carrot 0.5 piece optional, water 1100 ml, salt]
  en: |
    Jeonbok-juk (abalone porridge)
    Soak the rice for 30 minutes and drain. Scrub and shell the abalone, cut away the mouth and guts, and slice thinly.
    Fry the abalone, rice and finely diced carrot in the sesame oil over medium heat for 3 minutes.
    Add the water and simmer for 30 minutes, stirring often, until thick. Salt to taste.
  fr: |
    Jeonbok-juk (bouillie de riz aux ormeaux)
    Trempez le riz 30 minutes et égouttez. Brossez, décoquillez et videz les ormeaux, ôtez la bouche et émincez.
    Faites revenir ormeaux, riz et carotte en petits dés dans l’huile de sésame 3 minutes à feu moyen.
    Mouillez avec l’eau, mijotez 30 minutes en remuant et salez.
  es: |
    Jeonbok-juk (gachas de arroz con abulón)
    Remoja el arroz 30 minutos y escurre. Cepilla el abulón, quita concha, boca y vísceras y lamínalo.
    Rehoga abulón, arroz y zanahoria picada en el aceite de sésamo 3 minutos a fuego medio.
    Añade el agua, cuece 30 minutos removiendo y sala.
  ja: |
    あわび粥
    米を30分浸して水を切る。あわびはこすり洗いし、殻、口、肝を除いて薄切りにする。
    あわび、米、みじん切りのにんじんをごま油で中火で3分炒める。
    水を加え、混ぜながら30分煮て塩で調える。
  ko: |
    전복죽
    쌀을 30분 불려 건진다. 전복은 솔로 닦아 껍데기, 이빨, 내장을 떼고 얇게 썬다.
    전복, 쌀, 다진 당근을 참기름에 중불로 3분 볶는다.
    물을 붓고 저어 가며 30분 끓여 소금으로 간한다.
  zh: |
    韩式鲍鱼粥
    大米泡30分钟沥干。鲍鱼刷净，去壳、嘴和内脏，切薄片。
    鲍鱼、米和胡萝卜末用香油中火炒3分钟。
    加水，边搅边煮30分钟至稠，加盐。
red-braised-hairtail:
  category: stew
  cuisine: chinese
  slots: [dinner]
  moods: [comforting]
  servings: 2
  minutes: 30
  colour: brown
  ingredients: [hairtail 400 g, soy_sauce 2 tbsp, ginger 15 g, cooked_rice 300 g optional, water 200 ml, cooking_oil 2 tbsp]
  en: |
    Red-braised hairtail
    Cut the cleaned hairtail into lengths, dry well and fry in the oil over medium heat for 3 minutes a side.
    Add the sliced ginger, soy sauce and water and simmer for 12 minutes, until the fish flakes (63°C).
    Boil down the sauce and serve with the steaming hot rice, minding the bones.
  fr: |
    Poisson sabre braisé au soja
    Tronçonnez le poisson vidé, épongez-le et dorez-le dans l’huile 3 minutes par face à feu moyen.
    Ajoutez gingembre émincé, sauce soja et eau ; mijotez 12 minutes (63°C).
    Réduisez la sauce et servez avec le riz bien chaud. Attention aux arêtes.
  es: |
    Pez sable guisado con soja
    Trocea el pescado limpio, sécalo y dóralo en el aceite 3 minutos por lado a fuego medio.
    Añade el jengibre laminado, la soja y el agua y guisa 12 minutos (63°C).
    Reduce la salsa y sirve con el arroz bien caliente. Cuidado con las espinas.
  ja: |
    太刀魚の中華風しょうゆ煮
    下処理した太刀魚を筒切りにして水気をふき、油で中火で片面3分ずつ焼く。
    薄切りのしょうが、しょうゆ、水を加えて12分煮る（63°C）。
    煮汁を詰め、熱々のご飯を添える。骨に注意する。
  ko: |
    갈치 간장조림
    손질한 갈치를 토막 내 물기를 닦고 기름에 중불로 한 면당 3분씩 굽는다.
    편 생강, 간장, 물을 넣고 12분 조린다(63°C).
    국물을 졸여 뜨거운 밥과 낸다. 가시를 조심한다.
  zh: |
    红烧带鱼
    带鱼洗净切段擦干，用油中火每面煎3分钟。
    加姜片、酱油和水烧12分钟至熟（63°C）。
    收汁，配热米饭，小心鱼刺。
sanma-shioyaki:
  category: grill
  cuisine: japanese
  slots: [dinner]
  moods: [comforting]
  servings: 2
  minutes: 30
  colour: golden
  ingredients: [saury 280 g, daikon 150 g, cooked_rice 300 g, soy_sauce 2 tsp optional, salt]
  en: |
    Sanma shioyaki (salt-grilled saury)
    Salt the saury, leave for 10 minutes and wipe dry.
    Grill on high for 6 minutes a side, until the skin blisters and the flesh flakes (63°C).
    Grate the daikon, splash it with the soy sauce and serve with the fish and steaming hot rice.
  fr: |
    Sanma grillé au sel
    Salez les balaous, attendez 10 minutes et épongez.
    Grillez à feu vif 6 minutes par face, jusqu’à ce que la peau cloque (63°C).
    Râpez le daikon, arrosez-le de sauce soja et servez avec le poisson et le riz bien chaud.
  es: |
    Sanma shioyaki (paparda a la parrilla)
    Sala la paparda, espera 10 minutos y sécala.
    Ásala al grill fuerte 6 minutos por lado, hasta que la piel se tueste (63°C).
    Ralla el daikon, riégalo con la soja y sirve con el pescado y el arroz bien caliente.
  ja: |
    さんまの塩焼き
    さんまに塩をふって10分おき、水気をふく。
    グリルの強火で片面6分ずつ、こんがり焼く（63°C）。
    大根おろしにしょうゆをかけ、熱々のご飯と添える。
  ko: |
    꽁치 소금구이
    꽁치에 소금을 뿌려 10분 두었다가 물기를 닦는다.
    그릴 센 불에 한 면당 6분씩 노릇하게 굽는다(63°C).
    간 무에 간장을 뿌려 뜨거운 밥과 곁들인다.
  zh: |
    盐烤秋刀鱼
    秋刀鱼撒盐腌10分钟，擦干。
    大火每面烤6分钟，至皮起泡肉熟（63°C）。
    萝卜磨泥淋酱油，与鱼和热米饭同食。
aji-ponzu-nanban:
  category: skillet
  cuisine: japanese
  slots: [dinner]
  moods: [light]
  servings: 2
  minutes: 25
  colour: golden
  ingredients: [horse_mackerel 300 g, onion 1 piece, ponzu 4 tbsp, cooked_rice 300 g optional, cooking_oil 1 tbsp, salt]
  en: |
    Horse mackerel nanban with ponzu
    Slice the onion very thinly and steep it in the ponzu.
    Salt the fish fillets, dry them and fry skin down in the oil over medium heat for 4 minutes. Turn and cook for 2 minutes, until they flake (63°C).
    Cover with the onion and ponzu for 10 minutes. Serve with the steaming hot rice.
  fr: |
    Chinchard mariné au ponzu
    Émincez très finement l’oignon et couvrez-le de ponzu.
    Salez et épongez les filets. Dorez-les dans l’huile à feu moyen 4 minutes côté peau, puis 2 côté chair (63°C).
    Laissez mariner 10 minutes sous l’oignon. Servez avec le riz bien chaud.
  es: |
    Jurel marinado con ponzu
    Corta la cebolla muy fina y cúbrela con el ponzu.
    Sala y seca los filetes. Fríelos en el aceite a fuego medio 4 minutos por la piel y 2 por la carne (63°C).
    Marina 10 minutos bajo la cebolla. Sirve con el arroz bien caliente.
  ja: |
    焼きあじのポン酢南蛮
    玉ねぎをごく薄く切り、ポン酢に漬ける。
    三枚おろしのあじに塩をして水気をふき、油で中火で皮目を4分、裏を2分焼く（63°C）。
    玉ねぎをポン酢ごとかけて10分おき、熱々のご飯を添える。
  ko: |
    전갱이 폰즈 난반
    양파를 아주 얇게 썰어 폰즈에 재운다.
    전갱이 살에 소금을 뿌리고 물기를 닦아 기름에 중불로 껍질 쪽 4분, 뒤집어 2분 굽는다(63°C).
    양파와 폰즈를 덮어 10분 두고 뜨거운 밥과 낸다.
  zh: |
    橙醋南蛮渍竹荚鱼
    洋葱切极细丝，泡入橙醋。
    鱼柳撒盐擦干，用油中火皮朝下煎4分钟，翻面煎2分钟（63°C）。
    连汁盖上洋葱浸10分钟，配热米饭。
buri-daikon:
  category: stew
  cuisine: japanese
  slots: [dinner]
  moods: [comforting, light]
  servings: 2
  minutes: 50
  colour: brown
  ingredients: [yellowtail 260 g, daikon 400 g, mentsuyu 80 ml, ginger 10 g optional, water 350 ml]
  en: |
    Buri daikon (simmered yellowtail and radish)
    Boil the daikon in thick half-moons for 15 minutes and drain. Scald the yellowtail pieces with boiling water and rinse.
    Simmer both with the measured water, mentsuyu and sliced ginger, partly covered, for 20 minutes, until the daikon is amber and the fish flakes.
    Baste over higher heat for 3 minutes to glaze.
  fr: |
    Buri daikon (sériole mijotée au radis)
    Cuisez le daikon en demi-lunes épaisses 15 minutes à l’eau. Ébouillantez et rincez la sériole en morceaux.
    Mijotez le tout 20 minutes, à demi couvert, avec l’eau mesurée, le mentsuyu et le gingembre émincé.
    Montez le feu et arrosez 3 minutes pour glacer.
  es: |
    Buri daikon (pez limón guisado con rábano)
    Hierve el daikon en medias lunas gruesas 15 minutos. Escalda el pescado troceado y enjuágalo.
    Guisa ambos 20 minutos, medio tapados, con el agua medida, el mentsuyu y el jengibre laminado.
    Sube el fuego y riega 3 minutos para glasear.
  ja: |
    ぶり大根
    厚い半月切りの大根を15分下ゆでする。切ったぶりは熱湯をかけて洗う。
    分量の水、めんつゆ、薄切りのしょうがと合わせ、落としぶたをして20分煮る。
    火を強め、煮汁をかけながら3分煮詰める。
  ko: |
    일본식 방어 무조림
    도톰한 반달로 썬 무를 15분 삶는다. 토막 낸 방어는 끓는 물을 끼얹어 헹군다.
    분량의 물, 쯔유, 편 생강과 함께 반쯤 덮어 20분 조린다.
    불을 올려 국물을 끼얹으며 3분 졸인다.
  zh: |
    鰤鱼炖萝卜
    白萝卜切厚半圆片煮15分钟；鱼块用开水烫后洗净。
    加量好的水、日式面露和姜片，半盖炖20分钟至入味熟透。
    转大火浇汁收3分钟。
hitsumabushi:
  category: rice
  cuisine: japanese
  slots: [lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 15
  colour: brown
  ingredients: [eel 180 g, cooked_rice 350 g, green_tea 1 tsp, spring_onion 1 piece optional, water 300 ml, salt]
  en: |
    Hitsumabushi (grilled eel on rice with tea)
    Warm ready-grilled, glazed eel under a medium grill for 5 minutes, until sizzling, and cut into strips.
    Lay it on the steaming hot rice with the sliced spring onion.
    Brew the green tea in the hot water for 1 minute with a little salt. Eat half the bowl, then pour the tea over the rest.
  fr: |
    Hitsumabushi (anguille grillée, riz et thé)
    Réchauffez l’anguille déjà grillée et laquée 5 minutes sous le gril, puis coupez-la en lanières.
    Posez-la sur le riz bien chaud avec la cébette émincée.
    Infusez le thé 1 minute dans l’eau chaude à peine salée. Mangez la moitié du bol et arrosez le reste de thé.
  es: |
    Hitsumabushi (anguila con arroz y té)
    Calienta la anguila ya asada y glaseada 5 minutos al grill y córtala en tiras.
    Ponla sobre el arroz bien caliente con la cebolleta picada.
    Infusiona el té 1 minuto en el agua caliente con algo de sal. Come medio bol y riega el resto con el té.
  ja: |
    ひつまぶし
    うなぎの蒲焼きをグリルの中火で5分温め、短冊に切る。
    熱々のご飯にのせ、刻みねぎを散らす。
    緑茶を湯で1分いれて塩少々を加える。半分はそのまま、残りはお茶漬けにする。
  ko: |
    히쓰마부시
    양념 장어구이를 그릴 중불에 5분 데워 길게 썬다.
    뜨거운 밥에 올리고 송송 썬 파를 뿌린다.
    녹차를 뜨거운 물에 1분 우려 소금을 조금 넣는다. 절반은 그대로, 나머지는 차를 부어 먹는다.
  zh: |
    鳗鱼茶泡饭
    蒲烧鳗鱼中火烤5分钟至热透，切条。
    铺在热米饭上，撒葱花。
    绿茶用热水泡1分钟，加少许盐。先吃一半，余下的浇茶吃。
albap:
  category: rice
  cuisine: korean
  slots: [lunch, dinner]
  moods: [quick, adventurous]
  servings: 2
  minutes: 15
  colour: orange
  ingredients: [fish_roe 80 g, cooked_rice 400 g, kimchi 120 g, nori 1 sheet optional, cooking_oil 1 tbsp]
  en: |
    Albap (sizzling rice with roe)
    Oil a heavy pan, press in the rice and top with the finely chopped kimchi and the roe.
    Cover and cook over medium-low heat for 8 minutes, until steaming hot throughout and crackling underneath.
    Crumble on the nori and stir at the table.
  fr: |
    Albap (riz grésillant aux œufs de poisson)
    Huilez une poêle épaisse, tassez-y le riz et couvrez de kimchi haché et d’œufs de poisson.
    Cuisez 8 minutes à couvert, à feu assez doux, jusqu’à ce que le riz soit brûlant et croustille dessous.
    Émiettez le nori et mélangez à table.
  es: |
    Albap (arroz crujiente con huevas)
    Engrasa una sartén gruesa, extiende el arroz y cubre con el kimchi picado y las huevas.
    Tapa y cocina 8 minutos a fuego medio-bajo, hasta que humee y cruja por debajo.
    Desmenuza el nori y mezcla en la mesa.
  ja: |
    アルパプ（とびこの石焼き風ご飯）
    厚手のフライパンに油を塗ってご飯を広げ、刻んだキムチととびこをのせる。
    ふたをして弱めの中火で8分、中まで熱くおこげができるまで焼く。
    のりを散らし、混ぜて食べる。
  ko: |
    알밥
    뚝배기에 기름을 바르고 밥을 담아 다진 김치와 날치알을 올린다.
    덮어서 중약불로 8분, 속까지 뜨겁고 바닥이 눋게 익힌다.
    김을 부숴 올리고 비벼 먹는다.
  zh: |
    韩式鱼籽饭
    厚底锅抹油，铺米饭，放泡菜末和鱼籽。
    加盖中小火焖8分钟，至热透并结出锅巴。
    撒海苔碎，拌匀吃。
harako-meshi:
  category: rice
  cuisine: japanese
  slots: [dinner]
  moods: [adventurous]
  servings: 2
  minutes: 60
  colour: orange
  ingredients: [salmon 180 g, salmon_roe 50 g, rice 160 g, soy_sauce 1.5 tbsp, water 220 ml]
  en: |
    Harako-meshi (salmon and roe rice)
    Rinse and soak the rice for 20 minutes. Meanwhile simmer the salmon in pieces in the measured water and soy sauce for 5 minutes, until it flakes (63°C), and lift out.
    Drain the rice, bring it to a boil in that liquid and cook, covered, over low heat for 13 minutes. Lay the salmon on top and rest, covered, for 10 minutes.
    Spoon the cured roe over each bowl.
  fr: |
    Harako-meshi (riz au saumon et à ses œufs)
    Rincez et trempez le riz 20 minutes. Entre-temps, pochez le saumon en morceaux 5 minutes dans l’eau mesurée et la sauce soja (63°C) ; réservez.
    Portez ce jus à ébullition avec le riz égoutté et cuisez 13 minutes à couvert et à feu doux. Ajoutez le saumon et laissez reposer 10 minutes.
    Garnissez d’œufs de saumon.
  es: |
    Harako-meshi (arroz con salmón y huevas)
    Lava y remoja el arroz 20 minutos. Mientras, cuece el salmón troceado 5 minutos en el agua medida y la soja (63°C) y sácalo.
    Lleva ese caldo a ebullición con el arroz escurrido y cuece, tapado, 13 minutos a fuego suave. Añade el salmón y reposa 10 minutos.
    Corona con las huevas curadas.
  ja: |
    はらこ飯
    米をといで20分浸す。その間に切った鮭を分量の水としょうゆで5分煮て（63°C）、取り出す。
    水を切った米を煮汁に入れて沸かし、ふたをして弱火で13分炊き、鮭をのせて10分蒸らす。
    器に盛り、いくらをのせる。
  ko: |
    하라코메시 (연어 연어알 솥밥)
    쌀을 씻어 20분 불린다. 그동안 썬 연어를 분량의 물과 간장에 5분 익혀(63°C) 건진다.
    그 국물에 건진 쌀을 넣고 끓으면 덮어 약불로 13분 익힌 뒤 연어를 올려 10분 뜸 들인다.
    절인 연어알을 얹는다.
  zh: |
    三文鱼鱼籽焖饭
    米洗净泡20分钟。同时将三文鱼块用量好的水和酱油煮5分钟（63°C），捞出。
    米沥干放入鱼汤烧开，加盖小火煮13分钟，放鱼焖10分钟。
    盛碗，铺上腌鱼籽。
mentaiko-tamagoyaki:
  category: eggs
  cuisine: japanese
  slots: [breakfast, lunch]
  moods: [quick, light]
  servings: 2
  minutes: 15
  colour: golden
  ingredients: [mentaiko 50 g, egg 4 piece, cooked_rice 300 g, water 2 tbsp, cooking_oil 2 tsp]
  en: |
    Mentaiko rolled omelette with rice
    Beat the eggs with the water. Pour a thin layer into the oiled pan over medium-low heat, lay the mentaiko along one edge and roll up.
    Add the rest in thin layers, rolling each time, for about 6 minutes, until set through.
    Slice and serve with the steaming hot rice.
  fr: |
    Omelette roulée au mentaiko
    Battez les œufs avec l’eau. Versez-en une fine couche dans la poêle huilée à feu assez doux, posez le mentaiko au bord et roulez.
    Ajoutez le reste couche par couche en roulant, environ 6 minutes, jusqu’à cuisson complète.
    Tranchez et servez avec le riz bien chaud.
  es: |
    Tortilla enrollada de mentaiko
    Bate los huevos con el agua. Vierte una capa fina en la sartén engrasada a fuego medio-bajo, pon el mentaiko en un borde y enrolla.
    Añade el resto por capas, enrollando, unos 6 minutos, hasta cuajar del todo.
    Corta y sirve con el arroz bien caliente.
  ja: |
    明太子の卵焼き
    卵を水と溶く。油をひいて弱めの中火で薄く流し、端に明太子を置いて巻く。
    残りも薄く流しては巻き、約6分で中まで火を通す。
    切り分け、熱々のご飯を添える。
  ko: |
    명란 달걀말이
    달걀에 물을 넣어 푼다. 기름 두른 팬에 중약불로 얇게 붓고 끝에 명란을 놓아 만다.
    나머지도 얇게 부어 말며 약 6분, 속까지 익힌다.
    썰어서 뜨거운 밥과 낸다.
  zh: |
    明太子玉子烧
    鸡蛋加水打匀。锅抹油，中小火摊一薄层，一端放明太子卷起。
    余下蛋液分次摊薄再卷，约6分钟至熟透。
    切块，配热米饭。
cullen-skink:
  category: soup
  cuisine: british
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 35
  colour: cream
  ingredients: [smoked_haddock 250 g, potato 2 piece, milk 450 ml, onion 1 piece, water 250 ml, cooking_oil 1 tbsp, black_pepper]
  en: |
    Cullen skink (smoked haddock soup)
    Soften the chopped onion in the oil over medium heat for 5 minutes. Add the diced potatoes and water and simmer, covered, for 12 minutes.
    Add the milk and haddock and poach gently for 6 minutes, until it flakes (63°C).
    Skin and flake the haddock, crush some potato to thicken the soup, and add pepper.
  fr: |
    Cullen skink (soupe écossaise au haddock)
    Faites fondre l’oignon haché dans l’huile 5 minutes à feu moyen. Ajoutez pommes de terre en dés et eau ; mijotez 12 minutes à couvert.
    Ajoutez lait et haddock et pochez 6 minutes (63°C).
    Ôtez la peau, effeuillez le poisson, écrasez quelques dés pour lier et poivrez.
  es: |
    Cullen skink (sopa de eglefino ahumado)
    Pocha la cebolla picada en el aceite 5 minutos a fuego medio. Añade la patata en dados y el agua y cuece tapado 12 minutos.
    Añade la leche y el pescado y cuece suave 6 minutos (63°C).
    Quita la piel, desmígalo, aplasta algo de patata y pon pimienta.
  ja: |
    カレンスキンク（燻製だらのスープ）
    刻んだ玉ねぎを油で中火で5分炒め、角切りのじゃがいもと水を加えてふたをし、12分煮る。
    牛乳とたらを加え、弱火で6分煮る（63°C）。
    皮を除いて身をほぐし、いもを少しつぶしてこしょうをふる。
  ko: |
    컬런 스킹크 (훈제 대구 수프)
    다진 양파를 기름에 중불로 5분 볶고 깍둑 썬 감자와 물을 넣어 덮어 12분 끓인다.
    우유와 생선을 넣고 약불로 6분 익힌다(63°C).
    껍질을 빼고 살을 부순 뒤 감자를 조금 으깨고 후추를 뿌린다.
  zh: |
    苏格兰熏鳕鱼浓汤
    洋葱末用油中火炒5分钟，加土豆丁和水，加盖煮12分钟。
    加牛奶和熏鱼，小火煮6分钟（63°C）。
    鱼去皮拨散，压碎部分土豆增稠，撒胡椒。
grilled-sardines-with-pipirrana:
  category: grill
  cuisine: spanish
  slots: [lunch, dinner]
  moods: [quick, light]
  servings: 2
  minutes: 20
  colour: red
  ingredients: [sardine 350 g, tomato 2 piece, bell_pepper 1 piece, bread 2 slice optional, olive_oil 1 tbsp, salt]
  en: |
    Grilled sardines with pipirrana
    Dice the tomatoes and pepper finely and dress with the oil and salt.
    Salt the cleaned sardines and cook on a very hot griddle for 3 minutes a side, until the flesh lifts from the bone (63°C).
    Serve on the bread with the salad.
  fr: |
    Sardines grillées et pipirrana
    Coupez tomates et poivron en petits dés ; assaisonnez d’huile et de sel.
    Salez les sardines vidées et grillez-les à feu très vif 3 minutes par face (63°C).
    Servez sur le pain avec la salade.
  es: |
    Sardinas a la plancha con pipirrana
    Pica fino el tomate y el pimiento y aliña con aceite y sal.
    Sala las sardinas limpias y hazlas en la plancha muy caliente 3 minutos por lado (63°C).
    Sirve sobre el pan con la pipirrana.
  ja: |
    いわしのグリル ピピラーナ添え
    トマトとピーマンを細かく切り、油と塩であえる。
    わたを除いたいわしに塩をし、強火で片面3分ずつ焼く（63°C）。
    パンにのせ、サラダを添える。
  ko: |
    정어리구이와 피피라나
    토마토와 피망을 잘게 썰어 기름, 소금에 버무린다.
    손질한 정어리에 소금을 뿌려 센 불에 한 면당 3분씩 굽는다(63°C).
    빵에 올리고 샐러드를 곁들인다.
  zh: |
    烤沙丁鱼配番茄甜椒沙拉
    番茄和甜椒切小丁，拌油和盐。
    沙丁鱼去内脏撒盐，大火每面煎烤3分钟（63°C）。
    放在面包上，配沙拉。
atun-encebollado:
  category: skillet
  cuisine: spanish
  slots: [lunch, dinner]
  moods: [comforting, light]
  servings: 2
  minutes: 35
  colour: brown
  ingredients: [fresh_tuna 320 g, onion 2 piece, white_wine 100 ml, bread 2 slice optional, olive_oil 2 tbsp, salt, black_pepper]
  en: |
    Atún encebollado (tuna with onions)
    Cook the sliced onions in the oil with salt over medium-low heat for 20 minutes, until golden.
    Add the wine and boil for 2 minutes.
    Add the seasoned tuna in large cubes, cover and cook for 5 minutes, until opaque (63°C). Serve with the bread.
  fr: |
    Thon aux oignons à l’andalouse
    Faites fondre les oignons émincés et salés dans l’huile 20 minutes à feu assez doux.
    Mouillez de vin et faites bouillir 2 minutes.
    Ajoutez le thon assaisonné en gros cubes et cuisez 5 minutes à couvert (63°C). Servez avec le pain.
  es: |
    Atún encebollado
    Pocha la cebolla en juliana con el aceite y sal 20 minutos a fuego medio-bajo.
    Añade el vino y hierve 2 minutos.
    Incorpora el atún salpimentado en tacos, tapa y cocina 5 minutos (63°C). Sirve con el pan.
  ja: |
    まぐろのスペイン風玉ねぎ煮
    薄切りの玉ねぎを油と塩で、弱めの中火で20分炒める。
    ワインを加えて2分煮立てる。
    塩こしょうした角切りのまぐろを入れ、ふたをして5分煮る（63°C）。パンを添える。
  ko: |
    스페인식 참치 양파조림
    채 썬 양파를 기름, 소금과 중약불로 20분 볶는다.
    와인을 붓고 2분 끓인다.
    큼직하게 썰어 간한 참치를 넣고 덮어 5분 익힌다(63°C). 빵과 낸다.
  zh: |
    西班牙洋葱烩金枪鱼
    洋葱丝加油和盐，中小火炒20分钟至金黄。
    倒入葡萄酒煮2分钟。
    放入调味的金枪鱼块，加盖焖5分钟（63°C），配面包。
carp-and-tofu-soup:
  category: soup
  cuisine: chinese
  slots: [lunch, dinner]
  moods: [comforting, light]
  servings: 2
  minutes: 40
  colour: white
  ingredients: [carp 400 g, silken_tofu 300 g, ginger 15 g, spring_onion 1 piece optional, water 900 ml, cooking_oil 1.5 tbsp, salt]
  en: |
    Crucian carp and tofu soup
    Dry the cleaned carp and fry with the sliced ginger in the oil over medium heat for 4 minutes a side.
    Pour in the water, boiling, and keep at a lively boil for 15 minutes, until milky.
    Add the cubed tofu and salt and simmer for 8 minutes. Scatter with the spring onion, and mind the fine bones.
  fr: |
    Soupe de carpe au tofu
    Épongez la carpe vidée et dorez-la avec le gingembre émincé dans l’huile, 4 minutes par face à feu moyen.
    Versez l’eau bouillante et faites bouillir 15 minutes, jusqu’à ce que le bouillon blanchisse.
    Ajoutez le tofu en cubes, salez et mijotez 8 minutes. Parsemez de cébette ; attention aux arêtes.
  es: |
    Sopa de carpa y tofu
    Seca la carpa limpia y dórala con el jengibre laminado en el aceite, 4 minutos por lado a fuego medio.
    Vierte el agua hirviendo y hierve con fuerza 15 minutos, hasta que blanquee.
    Añade el tofu en dados y sal y cuece 8 minutos. Pon la cebolleta; cuidado con las espinas.
  ja: |
    ふなと豆腐の白湯スープ
    下処理した魚の水気をふき、薄切りのしょうがと油で中火で片面4分ずつ焼く。
    熱湯を注ぎ、白く濁るまで15分煮立てる。
    角切りの豆腐と塩を加えて8分煮て、ねぎを散らす。小骨に注意する。
  ko: |
    붕어 두부탕
    손질한 붕어의 물기를 닦고 편 생강과 기름에 중불로 한 면당 4분씩 굽는다.
    끓는 물을 붓고 뽀얘지게 15분 팔팔 끓인다.
    썬 두부와 소금을 넣어 8분 끓이고 파를 뿌린다. 잔가시를 조심한다.
  zh: |
    鲫鱼豆腐汤
    鲫鱼洗净擦干，与姜片用油中火每面煎4分钟。
    冲入开水，大火滚15分钟至汤色奶白。
    加豆腐块和盐煮8分钟，撒葱花，小心细刺。
mussels-in-tomato-sauce:
  category: stew
  cuisine: spanish
  slots: [lunch, dinner]
  moods: [light]
  servings: 2
  minutes: 25
  colour: red
  ingredients: [mussels 500 g, tomato 3 piece, onion 1 piece, bread 3 slice optional, olive_oil 2 tbsp, black_pepper]
  en: |
    Mussels in tomato sauce
    Scrub and debeard the mussels, discarding any that are cracked or won’t close.
    Soften the chopped onion in the oil over medium heat for 6 minutes. Grate in the tomatoes, add pepper and cook for 8 minutes.
    Add the mussels, cover and cook over high heat for 5 minutes. Discard any that stay shut and serve with the bread.
  fr: |
    Moules à la tomate
    Grattez et ébarbez les moules ; jetez celles qui sont cassées ou ne se ferment pas.
    Faites fondre l’oignon haché dans l’huile 6 minutes à feu moyen. Râpez-y les tomates, poivrez et cuisez 8 minutes.
    Ouvrez-y les moules 5 minutes à couvert, à feu vif. Jetez celles restées fermées et servez avec le pain.
  es: |
    Mejillones en salsa de tomate
    Limpia los mejillones y desecha los rotos o los que no se cierren.
    Pocha la cebolla picada en el aceite 6 minutos a fuego medio. Añade el tomate rallado y pimienta y sofríe 8 minutos.
    Echa los mejillones, tapa y cuece 5 minutos a fuego fuerte. Tira los cerrados y sirve con el pan.
  ja: |
    ムール貝のトマト煮
    ムール貝を洗って足糸を取り、割れたものや閉じないものは捨てる。
    刻んだ玉ねぎを油で中火で6分炒め、おろしたトマトとこしょうを加えて8分煮る。
    貝を入れてふたをし、強火で5分蒸す。開かないものは捨て、パンを添える。
  ko: |
    홍합 토마토 스튜
    홍합을 씻어 수염을 떼고 깨졌거나 닫히지 않는 것은 버린다.
    다진 양파를 기름에 중불로 6분 볶고 간 토마토와 후추를 넣어 8분 끓인다.
    홍합을 넣고 덮어 센 불로 5분 익힌다. 안 열린 것은 버리고 빵과 낸다.
  zh: |
    番茄烩青口
    青口刷净去须，破壳或不闭合的丢弃。
    洋葱末用油中火炒6分钟，加番茄泥和胡椒煮8分钟。
    下青口，加盖大火焖5分钟，丢弃未开口的，配面包。
