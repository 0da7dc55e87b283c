beef-bourguignon:
  category: stew
  cuisine: french
  slots: [dinner]
  moods: [comforting]
  servings: 4
  minutes: 195
  colour: brown
  loved: true
  ingredients: [stewing_beef 800 g, red_wine 600 ml, carrot 4 piece, onion 2 piece, mushroom 250 g, lardons 120 g, flour 2 tbsp, thyme 3 sprig optional, water 200 ml, cooking_oil 1 tbsp, salt, black_pepper]
  en: |
    Beef bourguignon
    Brown the lardons and quartered mushrooms in a pot over medium-high heat for 8 minutes, then remove and chill.
    Add the oil and brown the cubed beef in batches for 10 minutes. Stir in the sliced onions and carrots, then the flour.
    Add the wine, water, thyme, salt and pepper. Cover and barely simmer for 150 minutes, until fork-tender.
    Return the lardons and mushrooms, and simmer uncovered for 15 minutes, until the sauce is glossy.
  fr: |
    Bœuf bourguignon
    Dorez en cocotte les lardons et les champignons en quartiers 8 minutes à feu assez vif, puis réservez au frais.
    Ajoutez l’huile et colorez le bœuf en cubes 10 minutes, en plusieurs fois. Ajoutez oignons et carottes émincés, puis la farine.
    Mouillez de vin et d’eau, ajoutez thym, sel et poivre. Couvrez et laissez mijoter 150 minutes, jusqu’à ce que la viande soit fondante.
    Remettez lardons et champignons, et laissez réduire 15 minutes à découvert.
  es: |
    Ternera a la borgoñona
    Dora en una olla el beicon y los champiñones en cuartos 8 minutos a fuego medio-alto y resérvalos en frío.
    Añade el aceite y dora la carne en dados por tandas 10 minutos. Agrega la cebolla y la zanahoria cortadas y luego la harina.
    Moja con el vino y el agua y añade tomillo, sal y pimienta. Tapa y cuece muy suave 150 minutos, hasta que esté tierna.
    Devuelve el beicon y los champiñones y reduce destapado 15 minutos.
  ja: |
    牛肉のブルゴーニュ風赤ワイン煮
    鍋でベーコンと四つ割りのきのこを強めの中火で8分炒め、取り出して冷蔵する。
    油を足し、角切りの牛肉を数回に分けて10分焼く。切った玉ねぎとにんじん、小麦粉の順に加えて炒める。
    ワイン、水、タイム、塩、こしょうを加え、ふたをしてごく弱火で150分、やわらかくなるまで煮る。
    ベーコンときのこを戻し、ふたを外してつやが出るまで15分煮詰める。
  ko: |
    뵈프 부르기뇽
    냄비에 베이컨과 네 쪽 낸 버섯을 중강불로 8분 볶아 덜어 냉장한다.
    기름을 더해 깍둑 썬 소고기를 나눠 10분 굽고 썬 양파와 당근, 밀가루 순으로 넣어 볶는다.
    와인, 물, 타임, 소금, 후추를 넣고 덮어 아주 약한 불에서 150분, 연해질 때까지 끓인다.
    베이컨과 버섯을 다시 넣고 뚜껑을 열어 윤기 나게 15분 졸인다.
  zh: |
    勃艮第红酒炖牛肉
    培根丁和切块的蘑菇在炖锅中以中大火炒8分钟，盛出冷藏。
    加油，分批把牛肉块煎10分钟至上色，加洋葱片和胡萝卜片，再炒入面粉。
    加红酒、水、百里香、盐和黑胡椒，加盖微火炖150分钟至酥软。
    倒回培根和蘑菇，开盖收汁15分钟至油亮。

coq-au-vin:
  category: stew
  cuisine: french
  slots: [dinner]
  moods: [comforting]
  servings: 4
  minutes: 85
  colour: brown
  ingredients: [chicken 900 g, red_wine 500 ml, mushroom 250 g, lardons 130 g, onion 2 piece, flour 2 tbsp, water 150 ml, salt, black_pepper]
  en: |
    Coq au vin
    Fry the lardons in a pot over medium-high heat for 4 minutes, then brown the chicken pieces in their fat for 10 minutes. Lift out the chicken.
    Fry the quartered onions and mushrooms for 7 minutes, stir in the flour, then add the wine, water, salt and pepper.
    Return the chicken, cover and simmer for 40 minutes, until tender and at least 74°C. Uncover for 10 minutes to thicken.
  fr: |
    Coq au vin
    Rissolez les lardons en cocotte 4 minutes à feu assez vif, puis dorez les morceaux de poulet 10 minutes dans leur graisse. Retirez le poulet.
    Faites revenir oignons et champignons en quartiers 7 minutes, farinez, puis ajoutez vin, eau, sel et poivre.
    Remettez le poulet, couvrez et laissez mijoter 40 minutes, jusqu’à au moins 74°C à cœur. Réduisez 10 minutes à découvert.
  es: |
    Coq au vin (pollo al vino tinto)
    Fríe el beicon en una olla 4 minutos a fuego medio-alto y dora en su grasa el pollo troceado 10 minutos. Saca el pollo.
    Sofríe las cebollas y los champiñones en cuartos 7 minutos, añade la harina y luego el vino, el agua, sal y pimienta.
    Devuelve el pollo, tapa y cuece 40 minutos, hasta al menos 74°C. Reduce destapado 10 minutos.
  ja: |
    コック・オ・ヴァン（鶏の赤ワイン煮）
    鍋でベーコンを強めの中火で4分炒め、その脂でぶつ切りの鶏肉を10分焼いて鶏肉を取り出す。
    四つ割りの玉ねぎときのこを7分炒め、小麦粉をなじませてワイン、水、塩、こしょうを加える。
    鶏肉を戻してふたをし、40分煮て中心を74°C以上にする。ふたを外して10分煮詰める。
  ko: |
    코코뱅
    냄비에 베이컨을 중강불로 4분 볶고 그 기름에 닭 토막을 10분 구운 뒤 닭을 꺼낸다.
    네 쪽 낸 양파와 버섯을 7분 볶고 밀가루를 섞은 뒤 와인, 물, 소금, 후추를 넣는다.
    닭을 넣고 덮어 40분, 속이 74°C 이상이 되도록 끓인다. 뚜껑을 열고 10분 졸인다.
  zh: |
    法式红酒炖鸡
    培根丁中大火炒4分钟，用煎出的油把鸡块煎10分钟至上色，取出鸡块。
    切块的洋葱和蘑菇炒7分钟，拌入面粉，加红酒、水、盐和黑胡椒。
    放回鸡块，加盖炖40分钟，至中心不低于74°C，再开盖收汁10分钟。

poulet-basquaise:
  category: stew
  cuisine: french
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 4
  minutes: 60
  colour: red
  ingredients: [chicken 900 g, bell_pepper 3 piece, canned_tomato 400 g, onion 2 piece, garlic 3 clove, rice 240 g optional, olive_oil 2 tbsp, salt, black_pepper]
  en: |
    Poulet basquaise (Basque chicken with peppers)
    Season the chicken pieces with salt and pepper, brown in the oil over medium-high heat for 10 minutes, and lift out.
    Soften the sliced bell peppers, onions and garlic in the same pot for 8 minutes, then add the tomatoes and chicken.
    Cover and simmer for 30 minutes, until the chicken reaches 74°C. Meanwhile, boil the rice for about 12 minutes to serve with it.
  fr: |
    Poulet basquaise
    Salez et poivrez les morceaux de poulet, dorez-les dans l’huile 10 minutes à feu assez vif et réservez.
    Faites fondre poivrons, oignons et ail émincés 8 minutes dans la cocotte, puis ajoutez les tomates et le poulet.
    Couvrez et laissez mijoter 30 minutes, jusqu’à 74°C à cœur. Servez avec le riz, cuit environ 12 minutes à l’eau.
  es: |
    Pollo a la vasca con pimientos
    Salpimienta el pollo troceado, dóralo en el aceite 10 minutos a fuego medio-alto y sácalo.
    Pocha en la misma olla los pimientos, las cebollas y el ajo cortados 8 minutos y añade el tomate y el pollo.
    Tapa y cuece 30 minutos, hasta 74°C en el centro. Acompaña con el arroz, hervido unos 12 minutos.
  ja: |
    鶏肉のバスク風煮込み
    ぶつ切りの鶏肉に塩、こしょうをふり、油で強めの中火で10分焼いて取り出す。
    同じ鍋で細切りのパプリカ、玉ねぎ、にんにくを8分炒め、トマトと鶏肉を加える。
    ふたをして30分、中心が74°Cになるまで煮る。米を約12分ゆでて添える。
  ko: |
    바스크식 닭 파프리카 조림
    닭 토막에 소금, 후추를 뿌려 기름에 중강불로 10분 굽고 꺼낸다.
    같은 냄비에 채 썬 파프리카, 양파, 마늘을 8분 볶고 토마토와 닭을 넣는다.
    덮어서 30분, 속이 74°C가 되도록 끓인다. 쌀을 약 12분 삶아 곁들인다.
  zh: |
    巴斯克甜椒炖鸡
    鸡块撒盐和黑胡椒，用油中大火煎10分钟，盛出。
    原锅炒甜椒丝、洋葱丝和蒜片8分钟，加番茄和鸡块。
    加盖炖30分钟，至中心达74°C。另将大米煮约12分钟，配着吃。

creamy-tarragon-chicken:
  category: skillet
  cuisine: french
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 25
  colour: cream
  ingredients: [chicken_breast 320 g, cream 150 ml, tarragon 3 sprig, pasta 140 g, cooking_oil 1 tbsp, salt, black_pepper]
  en: |
    Creamy tarragon chicken with pasta
    Boil the pasta in salted water for about 10 minutes, until tender. Drain, saving a ladle of the water.
    Meanwhile, slice the chicken into thin cutlets, add salt and pepper, and fry in the oil over medium-high heat for 3 minutes a side.
    Add the cream, chopped tarragon and saved water. Simmer for 5 minutes, until the chicken reaches 74°C, and spoon over the pasta.
  fr: |
    Poulet à la crème et à l’estragon
    Cuisez les pâtes environ 10 minutes à l’eau salée et égouttez-les en gardant une louche d’eau.
    Détaillez le poulet en escalopes, salez, poivrez et dorez-les dans l’huile 3 minutes par face à feu assez vif.
    Ajoutez la crème, l’estragon ciselé et l’eau réservée. Laissez mijoter 5 minutes, jusqu’à 74°C à cœur, et servez sur les pâtes.
  es: |
    Pollo a la crema de estragón con pasta
    Cuece la pasta en agua con sal unos 10 minutos, escúrrela y guarda un cazo del agua.
    Filetea el pollo, salpiméntalo y dóralo en el aceite 3 minutos por lado a fuego medio-alto.
    Añade la nata, el estragón picado y el agua. Cuece 5 minutos, hasta 74°C en el centro, y sirve sobre la pasta.
  ja: |
    鶏むね肉のタラゴンクリーム煮
    パスタを約10分塩ゆでし、ゆで汁をお玉一杯残して湯をきる。
    鶏肉をそぎ切りにして塩、こしょうをふり、油で強めの中火で片面3分ずつ焼く。
    生クリーム、刻んだタラゴン、ゆで汁を加えて5分煮て、中心が74°Cになったらパスタにかける。
  ko: |
    타라곤 크림 치킨과 파스타
    파스타를 소금물에 약 10분 삶고 면수 한 국자를 남겨 건진다.
    닭가슴살을 얇게 저며 소금, 후추를 뿌리고 기름에 중강불로 한 면당 3분 굽는다.
    생크림, 다진 타라곤, 면수를 넣고 5분, 속이 74°C가 되도록 끓여 파스타에 얹는다.
  zh: |
    龙蒿奶油鸡配意面
    意面在盐水中煮约10分钟至熟，留一勺面汤后沥干。
    鸡胸片成薄片，撒盐和黑胡椒，用油中大火每面煎3分钟。
    加淡奶油、龙蒿碎和面汤煮5分钟，至鸡肉达74°C，浇在意面上。

chicken-with-forty-cloves-of-garlic:
  category: roast
  cuisine: french
  slots: [lunch, dinner]
  moods: [comforting, adventurous]
  servings: 4
  minutes: 105
  colour: golden
  ingredients: [whole_chicken 1300 g, garlic 40 clove, thyme 5 sprig, bread 4 slice, water 100 ml, olive_oil 3 tbsp, salt, black_pepper]
  en: |
    Chicken with forty cloves of garlic
    Heat the oven to 190°C. Rub the chicken with the oil, salt and pepper, and set it in a pot on the unpeeled garlic, thyme and water.
    Bake covered for 60 minutes, then uncovered for 25 minutes, until brown and 74°C in the thigh.
    Rest for 10 minutes and carve. Squeeze the soft garlic onto the toasted bread and eat with the chicken.
  fr: |
    Poulet aux quarante gousses d’ail
    Chauffez le four à 190°C. Frottez le poulet d’huile, de sel et de poivre, et posez-le en cocotte sur l’ail en chemise, le thym et l’eau.
    Cuisez 60 minutes à couvert, puis 25 minutes à découvert, jusqu’à 74°C dans la cuisse.
    Laissez reposer 10 minutes et découpez. Servez avec le pain grillé tartiné d’ail confit.
  es: |
    Pollo a los cuarenta dientes de ajo
    Calienta el horno a 190°C. Unta el pollo con el aceite, sal y pimienta y ponlo en una olla sobre los ajos sin pelar, el tomillo y el agua.
    Hornea 60 minutos tapado y 25 minutos destapado, hasta que se dore y el muslo alcance 74°C.
    Deja reposar 10 minutos y trincha. Sirve con el pan tostado untado con los ajos.
  ja: |
    丸鶏とたっぷりにんにくのロースト
    オーブンを190°Cに温める。鶏に油、塩、こしょうをすり込み、皮つきのにんにく、タイム、水を入れた鍋に置く。
    ふたをして60分、外して25分、ももの中心が74°Cになるまで焼く。
    10分休ませて切り分け、にんにくの中身を焼いたパンに塗って添える。
  ko: |
    마늘 마흔 쪽 통닭구이
    오븐을 190°C로 예열한다. 닭에 기름, 소금, 후추를 바르고 껍질째인 마늘, 타임, 물을 담은 냄비에 놓는다.
    덮어서 60분, 열고 25분, 넓적다리 속이 74°C가 되도록 굽는다.
    10분 두었다가 자르고 마늘을 구운 빵에 짜 발라 곁들인다.
  zh: |
    四十瓣蒜烤鸡
    烤箱预热至190°C。整鸡抹油、盐和黑胡椒，放入垫有带皮蒜瓣、百里香和水的锅中。
    加盖烤60分钟，揭盖再烤25分钟，至鸡腿中心达74°C。
    静置10分钟后切开，把软蒜挤在烤面包上配着吃。

blanquette-de-veau:
  category: stew
  cuisine: french
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 4
  minutes: 125
  colour: white
  ingredients: [veal 800 g, carrot 3 piece, onion 1 piece, mushroom 250 g, creme_fraiche 150 g, flour 35 g, butter 35 g, rice 240 g optional, water 1100 ml, salt]
  en: |
    Blanquette de veau (creamy veal stew)
    Bring the cubed veal to a simmer in the salted water and skim. Add the sliced carrots and onion, cover and cook gently for 75 minutes.
    Add the quartered mushrooms for 15 minutes, until the veal is tender. Boil the rice separately for about 12 minutes.
    Cook the flour in the butter for 1 minute, whisk in most of the cooking liquid and simmer for 10 minutes.
    Stir in the crème fraîche, drained veal and vegetables, heat through and serve on the rice.
  fr: |
    Blanquette de veau
    Portez le veau en morceaux à frémissement dans l’eau salée et écumez. Ajoutez carottes et oignon émincés, couvrez et laissez mijoter 75 minutes.
    Ajoutez les champignons en quartiers et poursuivez 15 minutes : la viande doit être tendre. Cuisez le riz à part environ 12 minutes.
    Cuisez la farine 1 minute dans le beurre, mouillez de presque tout le bouillon en fouettant et laissez épaissir 10 minutes.
    Ajoutez la crème, la viande et les légumes égouttés, réchauffez et servez avec le riz.
  es: |
    Blanqueta de ternera
    Lleva a hervor suave la ternera troceada en el agua con sal y espuma. Añade la zanahoria y la cebolla cortadas, tapa y cuece 75 minutos.
    Agrega los champiñones en cuartos y cuece 15 minutos, hasta que la carne esté tierna. Hierve aparte el arroz unos 12 minutos.
    Rehoga la harina en la mantequilla 1 minuto, añade casi todo el caldo batiendo y cuece 10 minutos.
    Incorpora la crème fraîche, la carne y las verduras escurridas, calienta y sirve con el arroz.
  ja: |
    仔牛のブランケット
    角切りの仔牛肉を塩を加えた水で煮立て、あくを取る。切ったにんじんと玉ねぎを加え、ふたをして弱火で75分煮る。
    四つ割りのきのこを加え、肉がやわらかくなるまで15分煮る。米は別に約12分ゆでる。
    バターで小麦粉を1分炒め、煮汁の大半でのばして10分煮る。
    クレームフレーシュ、汁をきった肉と野菜を加えて温め、ご飯に添える。
  ko: |
    블랑케트 드 보 (송아지 크림 스튜)
    썬 송아지고기를 소금 넣은 물에 끓여 거품을 걷는다. 썬 당근과 양파를 넣고 덮어 약불에 75분 끓인다.
    네 쪽 낸 버섯을 넣고 고기가 연해지도록 15분 더 끓인다. 쌀은 따로 약 12분 삶는다.
    버터에 밀가루를 1분 볶고 국물 대부분을 부어 저으며 10분 끓인다.
    크렘 프레슈와 건진 고기, 채소를 넣어 데우고 밥에 얹는다.
  zh: |
    法式白汁炖小牛肉
    小牛肉块放入盐水煮开，撇沫，加胡萝卜片和洋葱片，加盖小火炖75分钟。
    加蘑菇块再炖15分钟至肉软。大米另煮约12分钟。
    黄油炒面粉1分钟，搅入大部分肉汤，煮10分钟。
    加法式酸奶油和捞出的肉菜，热透后配米饭。

pot-au-feu:
  category: stew
  cuisine: french
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 4
  minutes: 210
  colour: brown
  ingredients: [stewing_beef 900 g, carrot 4 piece, leek 3 piece, turnip 3 piece, potato 4 piece, mustard 2 tbsp optional, water 2500 ml, salt, black_pepper]
  en: |
    Pot-au-feu (beef simmered with winter vegetables)
    Bring the beef slowly to a simmer in the water. Skim, add salt and pepper, and keep barely bubbling for 135 minutes.
    Add the carrots, leeks and turnips in large pieces. After 20 minutes, add the peeled potatoes and cook for 30 minutes more, until all is tender.
    Serve the liquid as a soup, then the sliced beef and vegetables with the mustard.
  fr: |
    Pot-au-feu
    Portez lentement le bœuf à frémissement dans l’eau. Écumez, salez, poivrez et laissez à peine frémir 135 minutes.
    Ajoutez carottes, poireaux et navets en gros morceaux. Après 20 minutes, ajoutez les pommes de terre pelées et laissez cuire 30 minutes, jusqu’à ce que tout soit tendre.
    Servez le bouillon, puis la viande tranchée et les légumes avec la moutarde.
  es: |
    Pot-au-feu (cocido francés de ternera)
    Lleva despacio la carne a hervor en el agua. Espuma, salpimienta y cuece muy suave 135 minutos.
    Añade zanahorias, puerros y nabos en trozos grandes. A los 20 minutos, echa las patatas peladas y cuece 30 minutos más, hasta que todo esté tierno.
    Sirve primero el caldo y después la carne cortada y las verduras con la mostaza.
  ja: |
    牛肉のポトフ
    牛肉を水からゆっくり煮立ててあくを取り、塩、こしょうをしてごく弱火で135分煮る。
    大きく切ったにんじん、リーキ、かぶを加える。20分後に皮をむいたじゃがいもを加え、やわらかくなるまで30分煮る。
    煮汁はスープとして、切った肉と野菜はマスタードを添えて出す。
  ko: |
    포토푀
    소고기를 물에 넣어 천천히 끓이고 거품을 걷은 뒤 소금, 후추를 넣어 아주 약하게 135분 끓인다.
    크게 썬 당근, 리크, 순무를 넣는다. 20분 뒤 껍질 벗긴 감자를 넣고 모두 무르도록 30분 더 끓인다.
    국물은 수프로, 썬 고기와 채소는 머스터드와 함께 낸다.
  zh: |
    法式清炖牛肉蔬菜锅
    牛肉冷水下锅慢慢煮开，撇沫，加盐和黑胡椒，微火炖135分钟。
    加入大块的胡萝卜、韭葱和芜菁，20分钟后放去皮土豆，再炖30分钟至软。
    先喝汤，再把切片的牛肉和蔬菜蘸黄芥末酱吃。

steak-frites-with-shallots:
  category: skillet
  cuisine: french
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 30
  colour: brown
  loved: true
  ingredients: [beef_steak 340 g, french_fries 350 g, shallot 4 piece, butter 25 g, water 50 ml, cooking_oil 1 tbsp, salt, black_pepper]
  en: |
    Steak frites with shallots
    Bake the fries at 220°C for about 20 minutes, until crisp.
    Season the steak with salt and pepper, and sear in the oil over high heat for about 4 minutes a side, to 63°C. Rest on a warm plate.
    Soften the sliced shallots in the same pan with the butter over medium-low heat for 7 minutes. Stir in the water and spoon over the steak, with the fries beside it.
  fr: |
    Steak-frites à l’échalote
    Cuisez les frites au four à 220°C environ 20 minutes, jusqu’à ce qu’elles croustillent.
    Salez et poivrez la viande, et saisissez-la dans l’huile environ 4 minutes par face à feu vif, jusqu’à 63°C. Laissez reposer au chaud.
    Dans la même poêle, faites fondre les échalotes émincées au beurre 7 minutes à feu assez doux. Déglacez à l’eau, nappez et servez avec les frites.
  es: |
    Filete con chalotas y patatas fritas
    Hornea las patatas a 220°C unos 20 minutos, hasta que estén crujientes.
    Salpimienta la carne y márcala en el aceite a fuego fuerte unos 4 minutos por lado, hasta 63°C. Déjala reposar.
    Pocha en la misma sartén las chalotas en juliana con la mantequilla 7 minutos a fuego medio-bajo. Añade el agua, salsea y sirve con las patatas.
  ja: |
    ステーキ・フリット エシャロットソース
    フライドポテトを220°Cのオーブンで約20分、カリッと焼く。
    肉に塩、こしょうをふり、油で強火で片面約4分ずつ、中心が63°Cになるまで焼いて休ませる。
    同じフライパンで薄切りのエシャロットをバターで弱めの中火で7分炒める。水でのばして肉にかけ、ポテトを添える。
  ko: |
    샬롯 소스 스테이크 프리트
    감자튀김을 220°C 오븐에서 약 20분 바삭하게 굽는다.
    고기에 소금, 후추를 뿌려 기름에 센 불로 한 면당 약 4분, 속이 63°C가 되도록 굽고 휴지시킨다.
    같은 팬에 채 썬 샬롯을 버터에 중약불로 7분 볶는다. 물을 섞어 고기에 얹고 감자튀김을 곁들인다.
  zh: |
    红葱汁牛排配薯条
    薯条以220°C烤约20分钟至脆。
    牛排撒盐和黑胡椒，用油大火每面煎约4分钟，至中心达63°C，取出静置。
    原锅用黄油中小火炒红葱头丝7分钟，加水搅匀，浇在牛排上，配薯条。

normandy-pork-chops:
  category: skillet
  cuisine: french
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 30
  colour: cream
  ingredients: [pork_chop 380 g, apple 2 piece, cider 150 ml, cream 100 ml, cooking_oil 1 tbsp, salt, black_pepper]
  en: |
    Normandy pork chops with apples and cider
    Season the chops with salt and pepper, brown in the oil over medium-high heat for 3 minutes a side, and lift out.
    Fry the apple wedges for 5 minutes, until golden, then add the cider and boil it down by half.
    Add the cream and chops, and simmer for 5 minutes, until the pork reaches 63°C. Rest for 3 minutes.
  fr: |
    Côtes de porc à la normande
    Salez et poivrez les côtes, dorez-les dans l’huile 3 minutes par face à feu assez vif et réservez.
    Dorez les pommes en quartiers 5 minutes, versez le cidre et réduisez de moitié.
    Ajoutez la crème et la viande, et laissez mijoter 5 minutes, jusqu’à 63°C à cœur. Laissez reposer 3 minutes.
  es: |
    Chuletas de cerdo con manzana y sidra
    Salpimienta las chuletas, dóralas en el aceite 3 minutos por lado a fuego medio-alto y sácalas.
    Dora las manzanas en gajos 5 minutos, vierte la sidra y reduce a la mitad.
    Añade la nata y las chuletas y cuece 5 minutos, hasta 63°C en el centro. Deja reposar 3 minutos.
  ja: |
    豚肉とりんごのノルマンディー風
    豚肉に塩、こしょうをふり、油で強めの中火で片面3分ずつ焼いて取り出す。
    くし形のりんごを5分焼き、シードルを加えて半量に煮詰める。
    生クリームと肉を加えて5分、中心が63°Cになるまで煮て、3分休ませる。
  ko: |
    노르망디식 사과 폭찹
    돼지고기에 소금, 후추를 뿌려 기름에 중강불로 한 면당 3분 굽고 꺼낸다.
    웨지로 썬 사과를 5분 굽고 시드르를 부어 절반으로 졸인다.
    생크림과 고기를 넣고 5분, 속이 63°C가 되도록 끓인 뒤 3분 둔다.
  zh: |
    诺曼底苹果猪排
    猪排撒盐和黑胡椒，用油中大火每面煎3分钟，取出。
    苹果角煎5分钟至金黄，倒入苹果酒，收至一半。
    加淡奶油和猪排煮5分钟，至中心达63°C，静置3分钟。

french-sausages-with-lentils:
  category: stew
  cuisine: french
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 4
  minutes: 55
  colour: brown
  ingredients: [sausage 6 piece, lentils 300 g, carrot 3 piece, onion 1 piece, water 900 ml, cooking_oil 1 tbsp, salt, black_pepper]
  en: |
    Saucisses-lentilles (sausages with lentils)
    Brown the sausages in the oil over medium heat for 6 minutes, then add the chopped onion and carrots for 5 minutes.
    Add the rinsed lentils and the water, cover and simmer for 35 minutes, until the lentils are tender and the sausages reach 74°C.
    Boil off any excess liquid, and only now add salt and pepper.
  fr: |
    Saucisses aux lentilles
    Dorez les saucisses dans l’huile 6 minutes à feu moyen, puis faites revenir avec elles l’oignon et les carottes coupés 5 minutes.
    Ajoutez les lentilles rincées et l’eau, couvrez et laissez mijoter 35 minutes, jusqu’à ce qu’elles soient tendres et les saucisses à 74°C.
    Réduisez le jus au besoin, puis salez et poivrez.
  es: |
    Lentejas con salchichas a la francesa
    Dora las salchichas en el aceite 6 minutos a fuego medio y sofríe con ellas la cebolla y las zanahorias picadas 5 minutos.
    Añade las lentejas lavadas y el agua, tapa y cuece 35 minutos, hasta que estén tiernas y las salchichas alcancen 74°C.
    Reduce el líquido si sobra y salpimienta al final.
  ja: |
    ソーセージとレンズ豆の煮込み
    ソーセージを油で中火で6分焼き、刻んだ玉ねぎとにんじんを加えて5分炒める。
    洗ったレンズ豆と水を加えてふたをし、35分、豆がやわらかくソーセージの中心が74°Cになるまで煮る。
    汁が多ければ煮詰め、最後に塩、こしょうで調える。
  ko: |
    소시지 렌틸콩 스튜
    소시지를 기름에 중불로 6분 굽고 썬 양파와 당근을 넣어 5분 볶는다.
    헹군 렌틸콩과 물을 넣고 덮어 35분, 콩이 무르고 소시지 속이 74°C가 되도록 끓인다.
    국물이 많으면 졸이고 마지막에 소금, 후추로 간한다.
  zh: |
    法式香肠炖小扁豆
    香肠用油中火煎6分钟，加洋葱丁和胡萝卜丁炒5分钟。
    加洗净的小扁豆和水，加盖炖35分钟，至豆软、香肠中心达74°C。
    汤多就略收干，最后加盐和黑胡椒。

rabbit-with-mustard:
  category: stew
  cuisine: french
  slots: [dinner]
  moods: [adventurous, comforting]
  servings: 4
  minutes: 80
  colour: cream
  ingredients: [rabbit 1100 g, mustard 4 tbsp, white_wine 250 ml, creme_fraiche 150 g, shallot 3 piece, pasta 240 g optional, cooking_oil 2 tbsp, salt]
  en: |
    Lapin à la moutarde (rabbit in mustard sauce)
    Salt the rabbit pieces and brown in the oil over medium-high heat for 10 minutes. Add the sliced shallots for 3 minutes.
    Stir in the wine and half of the mustard. Cover and cook on low for 50 minutes, turning once, until tender and at least 74°C.
    Boil the pasta for about 10 minutes. Stir the crème fraîche and remaining mustard into the rabbit, warm through and serve together.
  fr: |
    Lapin à la moutarde
    Salez les morceaux de lapin et dorez-les dans l’huile 10 minutes à feu assez vif. Faites suer avec eux les échalotes émincées 3 minutes.
    Ajoutez le vin et la moitié de la moutarde. Couvrez et laissez mijoter 50 minutes, en retournant une fois, jusqu’à au moins 74°C à cœur.
    Cuisez les pâtes environ 10 minutes. Liez la sauce avec la crème et le reste de moutarde, réchauffez et servez ensemble.
  es: |
    Conejo a la mostaza
    Sala el conejo troceado y dóralo en el aceite 10 minutos a fuego medio-alto. Añade las chalotas cortadas y rehoga 3 minutos.
    Agrega el vino y la mitad de la mostaza. Tapa y cuece a fuego bajo 50 minutos, girándolo una vez, hasta que esté tierno y a 74°C como mínimo.
    Cuece la pasta unos 10 minutos. Liga la salsa con la crème fraîche y el resto de la mostaza, calienta y sirve todo junto.
  ja: |
    うさぎのマスタード煮
    ぶつ切りのうさぎ肉に塩をふり、油で強めの中火で10分焼く。薄切りのエシャロットを加えて3分炒める。
    ワインとマスタードの半量を加えてふたをし、途中で返しながら弱火で50分、やわらかく中心が74°C以上になるまで煮る。
    パスタを約10分ゆでる。鍋にクレームフレーシュと残りのマスタードを加えて温め、盛り合わせる。
  ko: |
    토끼고기 머스터드 조림
    토끼고기 토막에 소금을 뿌려 기름에 중강불로 10분 굽고 썬 샬롯을 넣어 3분 볶는다.
    와인과 머스터드 절반을 넣고 덮어 한 번 뒤집으며 약불에 50분, 연하고 속이 74°C 이상이 되도록 익힌다.
    파스타를 약 10분 삶는다. 냄비에 크렘 프레슈와 남은 머스터드를 섞어 데우고 함께 낸다.
  zh: |
    法式芥末炖兔肉
    兔肉块撒盐，用油中大火煎10分钟，加红葱头片炒3分钟。
    加白葡萄酒和一半黄芥末酱，加盖小火炖50分钟，中途翻面，至肉软且中心不低于74°C。
    意面煮约10分钟。锅中拌入法式酸奶油和剩余黄芥末酱，热透后配意面。

duck-breast-with-sarladaise-potatoes:
  category: skillet
  cuisine: french
  slots: [dinner]
  moods: [adventurous, comforting]
  servings: 2
  minutes: 45
  colour: brown
  ingredients: [duck_breast 380 g, potato 500 g, garlic 3 clove, parsley 10 g, salt, black_pepper]
  en: |
    Duck breast with Sarladaise potatoes
    Score the duck skin, add salt and pepper, and lay it skin down in a cold pan. Cook over medium heat for 12 minutes, spooning the fat into a second pan.
    Fry the thinly sliced potatoes in that fat over medium heat for 20 minutes, until tender and golden. Add the chopped garlic, parsley and salt for 2 minutes.
    Meanwhile, turn the duck and cook on low for about 10 minutes, to 74°C. Rest, slice and serve on the potatoes.
  fr: |
    Magret de canard et pommes sarladaises
    Quadrillez la peau, salez, poivrez et posez le magret côté peau dans une poêle froide. Cuisez 12 minutes à feu moyen en transvasant la graisse dans une sauteuse.
    Dorez-y les pommes de terre en fines rondelles 20 minutes à feu moyen. Ajoutez ail et persil hachés et du sel, et faites sauter 2 minutes.
    Entre-temps, retournez le magret et cuisez-le environ 10 minutes à feu doux, jusqu’à 74°C. Laissez reposer, tranchez et servez ensemble.
  es: |
    Magret de pato con patatas al ajo y perejil
    Marca la piel, salpimienta y pon el pato con la piel abajo en una sartén fría. Cocina 12 minutos a fuego medio, pasando la grasa a otra sartén.
    Fríe en ella las patatas en rodajas finas 20 minutos a fuego medio, hasta dorarlas. Añade el ajo y el perejil picados y sal y saltea 2 minutos.
    Mientras, gira el pato y hazlo unos 10 minutos a fuego bajo, hasta 74°C. Deja reposar, filetea y sirve con las patatas.
  ja: |
    鴨胸肉のソテー サルラ風ポテト添え
    鴨の皮に切り目を入れて塩、こしょうをふり、冷たいフライパンに皮を下にして置く。中火で12分焼き、脂は別のフライパンに移す。
    その脂で薄切りのじゃがいもを中火で20分こんがり焼き、刻んだにんにく、パセリ、塩を加えて2分炒める。
    その間に鴨を返し、弱火で約10分、中心が74°Cになるまで焼く。休ませて切り、盛り合わせる。
  ko: |
    오리 가슴살과 사를라식 감자
    오리 껍질에 칼집을 내고 소금, 후추를 뿌려 찬 팬에 껍질이 아래로 가게 놓는다. 중불에 12분 구우며 기름을 다른 팬에 옮긴다.
    그 기름에 얇게 썬 감자를 중불로 20분 노릇하게 굽고 다진 마늘, 파슬리, 소금을 넣어 2분 볶는다.
    그동안 오리를 뒤집어 약불에 약 10분, 속이 74°C가 되도록 굽는다. 잠시 두었다 썰어 감자에 올린다.
  zh: |
    煎鸭胸配鸭油土豆
    鸭皮划刀，撒盐和黑胡椒，皮朝下放入冷锅，中火煎12分钟，把鸭油舀到另一口锅里。
    用鸭油中火煎土豆薄片20分钟至熟软金黄，加蒜末、欧芹碎和盐炒2分钟。
    其间将鸭胸翻面，小火煎约10分钟至中心达74°C，静置后切片，配土豆。

lamb-navarin:
  category: stew
  cuisine: french
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 4
  minutes: 110
  colour: brown
  ingredients: [lamb 750 g, new_potato 500 g, carrot 4 piece, turnip 3 piece, peas 200 g, tomato_paste 2 tbsp, water 700 ml, cooking_oil 1 tbsp, salt, black_pepper]
  en: |
    Navarin of lamb with spring vegetables
    Brown the cubed lamb in the oil over high heat for 10 minutes, then fry the tomato paste with it for 1 minute.
    Add the water, salt and pepper, cover and simmer for 50 minutes.
    Add the potatoes, carrots and turnips in chunks and cook for 30 minutes, until all is tender. Add the peas and boil uncovered for 6 minutes.
  fr: |
    Navarin d’agneau printanier
    Colorez l’agneau en morceaux dans l’huile 10 minutes à feu vif, puis faites revenir le concentré 1 minute.
    Ajoutez l’eau, salez, poivrez, couvrez et laissez mijoter 50 minutes.
    Ajoutez pommes de terre, carottes et navets en morceaux et laissez cuire 30 minutes, jusqu’à ce que tout soit tendre. Terminez avec les petits pois, 6 minutes à découvert.
  es: |
    Navarín de cordero con verduras de primavera
    Dora el cordero troceado en el aceite 10 minutos a fuego fuerte y rehoga el tomate concentrado 1 minuto.
    Añade el agua, salpimienta, tapa y cuece suave 50 minutos.
    Agrega patatas, zanahorias y nabos en trozos y cuece 30 minutos, hasta que todo esté tierno. Echa los guisantes y hierve destapado 6 minutos.
  ja: |
    ラムと春野菜のナヴァラン
    角切りのラムを油で強火で10分焼き、トマトペーストを加えて1分炒める。
    水、塩、こしょうを加え、ふたをして弱火で50分煮る。
    大きめに切ったじゃがいも、にんじん、かぶを加えてやわらかくなるまで30分煮る。グリーンピースを加え、ふたを外して6分煮る。
  ko: |
    나바랭 (봄 채소 양고기 스튜)
    깍둑 썬 양고기를 기름에 센 불로 10분 굽고 토마토 페이스트를 넣어 1분 볶는다.
    물, 소금, 후추를 넣고 덮어 약불에 50분 끓인다.
    큼직하게 썬 감자, 당근, 순무를 넣고 모두 무르도록 30분 끓인다. 완두콩을 넣고 뚜껑을 열어 6분 끓인다.
  zh: |
    法式春蔬炖羊肉
    羊肉块用油大火煎10分钟，加番茄膏炒1分钟。
    加水、盐和黑胡椒，加盖小火炖50分钟。
    加土豆、胡萝卜和芜菁块，炖30分钟至软，再放豌豆，开盖煮6分钟。

choucroute-garnie:
  category: stew
  cuisine: french
  slots: [lunch, dinner]
  moods: [comforting, adventurous]
  servings: 4
  minutes: 95
  colour: golden
  ingredients: [sauerkraut 900 g, smoked_sausage 4 piece, bacon 150 g, potato 4 piece, onion 1 piece, white_wine 250 ml, water 250 ml, black_pepper]
  en: |
    Choucroute garnie (Alsatian sauerkraut with sausages)
    Rinse and squeeze the sauerkraut. Fry the bacon and sliced onion in a pot over medium heat for 6 minutes.
    Add the sauerkraut, wine, water and pepper, cover and simmer for 45 minutes.
    Bury the peeled, halved potatoes and the sausages in it. Cook for 35 minutes, until the potatoes are tender and the sausages reach 71°C.
  fr: |
    Choucroute garnie
    Rincez et pressez la choucroute. Faites revenir le lard et l’oignon émincé en cocotte 6 minutes à feu moyen.
    Ajoutez la choucroute, le vin, l’eau et du poivre, couvrez et laissez mijoter 45 minutes.
    Enfouissez-y les pommes de terre pelées, coupées en deux, et les saucisses. Cuisez 35 minutes, jusqu’à ce que tout soit tendre et les saucisses à 71°C.
  es: |
    Chucrut alsaciano con salchichas
    Lava y escurre el chucrut. Sofríe el beicon y la cebolla en juliana en una olla 6 minutos a fuego medio.
    Añade el chucrut, el vino, el agua y pimienta, tapa y cuece 45 minutos.
    Hunde las patatas peladas y partidas y las salchichas. Cuece 35 minutos, hasta que las patatas estén tiernas y las salchichas alcancen 71°C.
  ja: |
    シュークルート
    ザワークラウトを洗って絞る。鍋でベーコンと薄切りの玉ねぎを中火で6分炒める。
    ザワークラウト、ワイン、水、こしょうを加え、ふたをして弱火で45分煮る。
    皮をむいて半分に切ったじゃがいもとソーセージを埋め、35分、いもがやわらかくソーセージが71°Cになるまで煮る。
  ko: |
    슈크루트 가르니
    사워크라우트를 헹궈 짠다. 냄비에 베이컨과 채 썬 양파를 중불로 6분 볶는다.
    사워크라우트, 와인, 물, 후추를 넣고 덮어 약불에 45분 끓인다.
    껍질 벗겨 반 가른 감자와 소시지를 묻고 35분, 감자가 익고 소시지가 71°C가 되도록 끓인다.
  zh: |
    阿尔萨斯酸菜香肠锅
    德国酸菜冲洗后挤干。培根和洋葱丝在锅中以中火炒6分钟。
    加酸菜、白葡萄酒、水和黑胡椒，加盖小火炖45分钟。
    埋入去皮对切的土豆和香肠，炖35分钟，至土豆软、香肠中心达71°C。

moules-marinieres:
  category: steamed
  cuisine: french
  slots: [lunch, dinner]
  moods: [quick]
  servings: 2
  minutes: 20
  colour: cream
  ingredients: [mussels 1000 g, white_wine 150 ml, shallot 2 piece, butter 25 g, parsley 10 g optional, bread 2 slice optional, black_pepper]
  en: |
    Moules marinières (mussels in white wine)
    Scrub and debeard the mussels, discarding any that are cracked or stay open when tapped.
    Soften the minced shallots in the butter in a large pot over medium heat for 3 minutes. Add the wine and bring to a boil.
    Add the mussels, cover and cook on high for 5 minutes, until open; discard any still closed. Add parsley and pepper, and serve with the bread.
  fr: |
    Moules marinières
    Grattez et ébarbez les moules. Jetez celles qui sont cassées ou restent ouvertes quand vous les tapotez.
    Dans un faitout, faites suer les échalotes ciselées au beurre 3 minutes à feu moyen. Versez le vin et portez à ébullition.
    Ajoutez les moules, couvrez et faites-les ouvrir 5 minutes à feu vif ; jetez celles restées fermées. Persillez, poivrez et servez avec le pain.
  es: |
    Mejillones al vino blanco a la francesa
    Limpia los mejillones y desecha los rotos o los que no se cierren al golpearlos.
    Pocha las chalotas picadas en la mantequilla en una olla grande 3 minutos a fuego medio. Añade el vino y lleva a ebullición.
    Echa los mejillones, tapa y cuece 5 minutos a fuego fuerte, hasta que se abran; tira los cerrados. Añade perejil y pimienta y sirve con el pan.
  ja: |
    ムール貝の白ワイン蒸し
    ムール貝をこすり洗いして足糸を取る。割れたものや、たたいても閉じないものは捨てる。
    大鍋で刻んだエシャロットをバターで中火で3分炒め、ワインを加えて煮立てる。
    貝を入れてふたをし、口が開くまで強火で5分蒸す。開かない貝は捨て、パセリとこしょうをふってパンを添える。
  ko: |
    물 마리니에르 (화이트와인 홍합찜)
    홍합을 문질러 씻고 수염을 뗀다. 깨졌거나 두드려도 닫히지 않는 것은 버린다.
    큰 냄비에 다진 샬롯을 버터에 중불로 3분 볶고 와인을 부어 끓인다.
    홍합을 넣고 덮어 센 불에 5분, 입이 벌어질 때까지 찐다. 안 벌어진 것은 버리고 파슬리, 후추를 뿌려 빵과 낸다.
  zh: |
    法式白葡萄酒煮青口
    青口刷净去足丝，破壳或轻敲不闭合的丢掉。
    大锅中用黄油中火炒红葱头末3分钟，倒白葡萄酒煮开。
    放入青口，加盖大火焖5分钟至开口，丢掉未开的。撒欧芹和黑胡椒，配面包。

fish-meuniere:
  category: skillet
  cuisine: french
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 30
  colour: golden
  ingredients: [white_fish 340 g, potato 400 g, butter 45 g, lemon 0.5 piece, flour 2 tbsp, parsley 5 g optional, cooking_oil 1 tbsp, salt]
  en: |
    Sole meunière (white fish in brown butter)
    Boil the peeled potatoes in salted water for 20 minutes, until tender.
    Salt the fish fillets, dust with flour and fry in the oil over medium-high heat for about 3 minutes a side, until opaque and flaking (63°C).
    Wipe the pan and foam the butter for 2 minutes, until light brown. Squeeze in the lemon, add the parsley and pour over the fish and potatoes.
  fr: |
    Filets de poisson meunière
    Cuisez les pommes de terre pelées 20 minutes à l’eau salée.
    Salez et farinez les filets, puis dorez-les dans l’huile environ 3 minutes par face à feu assez vif, jusqu’à ce que la chair soit opaque (63°C).
    Essuyez la poêle et faites-y un beurre noisette en 2 minutes. Citronnez, persillez et versez sur le poisson et les pommes de terre.
  es: |
    Pescado a la meunière
    Cuece las patatas peladas en agua con sal 20 minutos, hasta que estén tiernas.
    Sala y enharina los filetes y fríelos en el aceite unos 3 minutos por lado a fuego medio-alto, hasta que estén opacos (63°C).
    Limpia la sartén y tuesta la mantequilla 2 minutos. Añade el zumo del limón y el perejil y vierte sobre el pescado y las patatas.
  ja: |
    白身魚のムニエル
    皮をむいたじゃがいもをやわらかくなるまで20分塩ゆでする。
    魚に塩をふって小麦粉をまぶし、油で強めの中火で片面約3分ずつ、身が白くほぐれるまで（63°C）焼く。
    フライパンをふいてバターを2分、薄茶色に焦がす。レモン汁とパセリを加え、魚とじゃがいもにかける。
  ko: |
    흰살생선 뫼니에르
    껍질 벗긴 감자를 소금물에 20분 삶는다.
    생선에 소금을 뿌리고 밀가루를 묻혀 기름에 중강불로 한 면당 약 3분, 속이 불투명해질 때까지(63°C) 굽는다.
    팬을 닦고 버터를 2분간 갈색이 나게 끓인다. 레몬즙과 파슬리를 넣어 생선과 감자에 끼얹는다.
  zh: |
    法式焦黄油煎鱼
    土豆去皮，在盐水中煮20分钟至软。
    鱼柳撒盐拍面粉，用油中大火每面煎约3分钟，至鱼肉变白易散（63°C）。
    擦净锅，把黄油加热2分钟至浅褐色，挤入柠檬汁，加欧芹，浇在鱼和土豆上。

salmon-with-creamed-leeks:
  category: skillet
  cuisine: french
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 35
  colour: pink
  ingredients: [salmon 300 g, leek 3 piece, creme_fraiche 80 g, mustard 1 tsp optional, water 60 ml, olive_oil 1 tbsp, salt, black_pepper]
  en: |
    Salmon on creamed leeks
    Wash and finely slice the leeks. Cook covered with the oil, water and salt over medium-low heat for 15 minutes, until melting.
    Stir in the crème fraîche and mustard, and lay the salmon on top with salt and pepper.
    Cover and cook on low for 10 minutes, until the fish is opaque and flakes (63°C).
  fr: |
    Saumon sur fondue de poireaux
    Lavez et émincez les poireaux. Faites-les fondre à couvert avec l’huile, l’eau et du sel, 15 minutes à feu assez doux.
    Ajoutez la crème et la moutarde, puis posez dessus le saumon salé et poivré.
    Couvrez et cuisez 10 minutes à feu doux, jusqu’à ce que la chair soit opaque et s’effeuille (63°C).
  es: |
    Salmón sobre puerros a la crema
    Lava y corta finos los puerros. Póchalos tapados con el aceite, el agua y sal 15 minutos a fuego medio-bajo.
    Añade la crème fraîche y la mostaza y coloca encima el salmón salpimentado.
    Tapa y cocina 10 minutos a fuego bajo, hasta que esté opaco y se separe en lascas (63°C).
  ja: |
    サーモンとリーキのクリーム蒸し
    リーキを洗って薄切りにし、油、水、塩とともにふたをして弱めの中火で15分蒸し煮にする。
    クレームフレーシュとマスタードを混ぜ、塩、こしょうをふったサーモンをのせる。
    ふたをして弱火で10分、身がほぐれるまで（63°C）火を通す。
  ko: |
    크림 리크에 올린 연어
    리크를 씻어 얇게 썰고 기름, 물, 소금과 함께 덮어 중약불에 15분 익힌다.
    크렘 프레슈와 머스터드를 섞고 소금, 후추를 뿌린 연어를 올린다.
    덮어서 약불에 10분, 살이 불투명하고 부서질 때까지(63°C) 익힌다.
  zh: |
    奶油韭葱焖三文鱼
    韭葱洗净切细，加油、水和盐，加盖中小火焖15分钟至软烂。
    拌入法式酸奶油和黄芥末酱，放上撒了盐和黑胡椒的三文鱼。
    加盖小火焖10分钟，至鱼肉不透明且易散（63°C）。

sea-bream-baked-with-fennel:
  category: roast
  cuisine: french
  slots: [lunch, dinner]
  moods: [light]
  servings: 2
  minutes: 50
  colour: white
  ingredients: [sea_bream 400 g, fennel 2 piece, lemon 1 piece, olive_oil 3 tbsp, salt, black_pepper]
  en: |
    Sea bream baked on fennel
    Heat the oven to 200°C. Slice the fennel thinly, toss with most of the oil and salt, and roast for 25 minutes.
    Lay the fish fillets on top with the remaining oil, salt, pepper and half of the lemon in slices.
    Bake for 12 minutes, until opaque and flaking (63°C). Squeeze over the rest of the lemon.
  fr: |
    Daurade au fenouil
    Chauffez le four à 200°C. Émincez le fenouil, mêlez-le à presque toute l’huile et à du sel, et rôtissez-le 25 minutes.
    Posez dessus les filets avec le reste d’huile, du sel, du poivre et la moitié du citron en rondelles.
    Cuisez 12 minutes, jusqu’à ce que la chair soit opaque (63°C). Pressez dessus le reste du citron.
  es: |
    Dorada al horno con hinojo
    Calienta el horno a 200°C. Lamina el hinojo, mézclalo con casi todo el aceite y sal y ásalo 25 minutos.
    Pon encima los lomos con el resto del aceite, sal, pimienta y la mitad del limón en rodajas.
    Hornea 12 minutos, hasta que el pescado esté opaco (63°C), y exprime el resto del limón.
  ja: |
    鯛とフェンネルのオーブン焼き
    オーブンを200°Cに温める。フェンネルを薄切りにして油の大半と塩をまぶし、25分焼く。
    鯛の切り身をのせ、残りの油、塩、こしょうをかけて、レモンの半量を輪切りにしてのせる。
    12分、身が白くほぐれるまで（63°C）焼き、残りのレモンを搾る。
  ko: |
    도미 펜넬 오븐구이
    오븐을 200°C로 예열한다. 펜넬을 얇게 썰어 기름 대부분과 소금에 버무려 25분 굽는다.
    도미 살을 얹고 남은 기름, 소금, 후추를 뿌린 뒤 레몬 절반을 썰어 올린다.
    12분, 살이 불투명해질 때까지(63°C) 굽고 남은 레몬을 짜 뿌린다.
  zh: |
    球茎茴香烤鲷鱼
    烤箱预热至200°C。茴香切薄片，拌入大部分油和盐，烤25分钟。
    放上鱼柳，淋剩余的油，撒盐和黑胡椒，一半柠檬切片铺上。
    烤12分钟至鱼肉变白易散（63°C），挤上剩余柠檬汁。

mushroom-and-potato-persillade:
  category: skillet
  cuisine: french
  slots: [lunch, dinner]
  moods: [comforting, light]
  servings: 2
  minutes: 35
  colour: brown
  ingredients: [mushroom 400 g, potato 500 g, garlic 3 clove, parsley 15 g, olive_oil 3 tbsp, salt, black_pepper]
  en: |
    Poêlée forestière (mushrooms and potatoes with parsley)
    Fry the quartered mushrooms in a third of the oil over high heat for 7 minutes, until browned, and set aside.
    Dice and dry the potatoes, and fry in the remaining oil over medium heat for 18 minutes, until golden and tender.
    Return the mushrooms with the chopped garlic, parsley, salt and pepper, and toss for 2 minutes.
  fr: |
    Poêlée forestière en persillade
    Dorez les champignons en quartiers 7 minutes à feu vif dans un tiers de l’huile, puis réservez.
    Coupez les pommes de terre en dés, séchez-les et rissolez-les 18 minutes à feu moyen dans le reste, jusqu’à ce qu’elles soient tendres.
    Remettez les champignons avec l’ail et le persil hachés, salez, poivrez et faites sauter 2 minutes.
  es: |
    Salteado de setas y patatas con ajo y perejil
    Dora las setas en cuartos 7 minutos a fuego fuerte en un tercio del aceite y resérvalas.
    Corta las patatas en dados, sécalas y fríelas en el resto 18 minutos a fuego medio, hasta que estén tiernas y doradas.
    Devuelve las setas con el ajo y el perejil picados, salpimienta y saltea 2 minutos.
  ja: |
    きのことじゃがいものペルシヤード
    四つ割りのきのこを油の三分の一量で強火で7分焼き、取り出す。
    じゃがいもを角切りにして水気をふき、残りの油で中火で18分、こんがりやわらかく焼く。
    きのこを戻し、刻んだにんにくとパセリ、塩、こしょうを加えて2分炒める。
  ko: |
    버섯 감자 페르시야드 볶음
    네 쪽 낸 버섯을 기름 삼분의 일에 센 불로 7분 볶아 덜어 둔다.
    감자를 깍둑 썰어 물기를 닦고 남은 기름에 중불로 18분, 노릇하게 속까지 익힌다.
    버섯과 다진 마늘, 파슬리, 소금, 후추를 넣고 2분 볶는다.
  zh: |
    法式蒜香欧芹蘑菇土豆
    蘑菇切块，用三分之一的油大火煎7分钟至上色，盛出。
    土豆切丁擦干，用余油中火煎18分钟至金黄熟软。
    倒回蘑菇，加蒜末、欧芹碎、盐和黑胡椒，翻炒2分钟。
