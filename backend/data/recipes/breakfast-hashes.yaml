corned-beef-hash:
  category: skillet
  cuisine: american
  slots: [breakfast, lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 30
  colour: brown
  ingredients: [corned_beef 200 g, potato 2 piece, onion 1 piece, cooking_oil 1 tbsp, black_pepper]
  en: |
    Corned beef hash
    Dice the potatoes, boil for 6 minutes and drain.
    Fry them with the chopped onion in the oil over medium-high heat for 8 minutes.
    Add the diced corned beef and pepper, press flat and cook for 8 minutes, turning once, until crusty and hot through.
  fr: |
    Poêlée de corned-beef aux pommes de terre
    Coupez les pommes de terre en dés, cuisez-les 6 minutes à l’eau et égouttez.
    Faites-les sauter dans l’huile avec l’oignon haché 8 minutes à feu assez vif.
    Ajoutez le corned-beef en dés, poivrez, tassez et laissez croûter 8 minutes en retournant une fois.
  es: |
    Salteado de corned beef con patatas
    Corta las patatas en dados, hiérvelas 6 minutos y escurre.
    Saltéalas en el aceite con la cebolla picada 8 minutos a fuego medio-alto.
    Añade la carne en dados y pimienta, aplasta y cocina 8 minutos, volteando una vez, hasta que haga costra.
  ja: |
    コンビーフハッシュ
    じゃがいもを角切りにして6分ゆで、水気を切る。
    刻んだ玉ねぎとともに油で強めの中火で8分炒める。
    コンビーフとこしょうを加えて平らに押し、途中で返して8分カリッと焼く。
  ko: |
    콘비프 해시
    감자를 깍둑 썰어 6분 삶고 물기를 뺀다.
    다진 양파와 함께 기름에 중강불로 8분 볶는다.
    콘비프와 후추를 넣고 납작하게 눌러, 한 번 뒤집으며 8분 바삭하게 굽는다.
  zh: |
    咸牛肉煎土豆
    土豆切丁，煮6分钟后沥干。
    与洋葱碎一起用油中大火炒8分钟。
    加入咸牛肉丁和黑胡椒，压平煎8分钟，中途翻一次，至焦脆热透。

sweet-potato-bacon-apple-hash:
  category: skillet
  cuisine: american
  slots: [breakfast, lunch]
  moods: [comforting, light]
  servings: 2
  minutes: 25
  colour: orange
  ingredients: [sweet_potato 2 piece, bacon 4 slice, apple 1 piece, sage 1 sprig optional, cooking_oil 2 tsp, salt]
  en: |
    Sweet potato, bacon and apple hash
    Fry the chopped bacon in the oil over medium heat for 5 minutes, until crisp, and lift out.
    Add the sweet potatoes in 1 cm dice with salt, cover and cook for 10 minutes, stirring now and then.
    Add the diced apple and shredded sage and fry uncovered for 5 minutes, until tender. Return the bacon.
  fr: |
    Poêlée de patate douce, bacon et pomme
    Faites croustiller le bacon haché dans l’huile 5 minutes à feu moyen, puis réservez.
    Ajoutez les patates douces en dés de 1 cm, salez, couvrez et cuisez 10 minutes en remuant parfois.
    Ajoutez la pomme en dés et la sauge ciselée et dorez 5 minutes à découvert. Remettez le bacon.
  es: |
    Salteado de boniato, beicon y manzana
    Fríe el beicon picado en el aceite 5 minutos a fuego medio, hasta que cruja, y sácalo.
    Añade los boniatos en dados de 1 cm y sal, tapa y cocina 10 minutos, removiendo a ratos.
    Agrega la manzana en dados y la salvia y saltea 5 minutos sin tapa, hasta que estén tiernos. Devuelve el beicon.
  ja: |
    さつまいもとベーコン、りんごのハッシュ
    刻んだベーコンを油で中火で5分カリッと炒め、取り出す。
    1cm角のさつまいもと塩を入れ、ふたをして時々混ぜながら10分蒸し焼きにする。
    角切りのりんごと刻んだセージを加え、ふたを外してやわらかくなるまで5分炒め、ベーコンを戻す。
  ko: |
    고구마 베이컨 사과 해시
    잘게 썬 베이컨을 기름에 중불로 5분 바삭하게 볶아 꺼낸다.
    1cm로 깍둑 썬 고구마와 소금을 넣고 뚜껑을 덮어 가끔 저으며 10분 익힌다.
    깍둑 썬 사과와 세이지를 넣고 뚜껑 없이 부드러워질 때까지 5분 볶은 뒤 베이컨을 섞는다.
  zh: |
    培根苹果煎红薯
    培根切碎，用油中火煎5分钟至酥脆，盛出。
    放入切成1厘米丁的红薯和盐，加盖焖煎10分钟，不时翻动。
    加入苹果丁和鼠尾草丝，开盖炒5分钟至软，倒回培根。

potatoes-obrien:
  category: skillet
  cuisine: american
  slots: [breakfast, lunch]
  moods: [comforting, light]
  servings: 2
  minutes: 35
  colour: golden
  ingredients: [potato 3 piece, egg 2 piece, bell_pepper 1 piece, onion 1 piece, paprika 1 tsp optional, cooking_oil 2 tbsp, salt]
  en: |
    Potatoes O’Brien (home fries with peppers) and eggs
    Dice the potatoes, boil in salted water for 5 minutes, drain and let them steam dry.
    Fry in the oil over medium-high heat for 10 minutes, turning only when a crust has formed.
    Add the diced bell pepper, onion, paprika and salt, and fry for 7 minutes, until tender.
    Make hollows, crack in the eggs, cover and cook on low for 5 minutes, until set.
  fr: |
    Pommes de terre sautées O’Brien aux poivrons et aux œufs
    Coupez les pommes de terre en dés, cuisez-les 5 minutes à l’eau salée, égouttez et laissez sécher.
    Rissolez-les dans l’huile 10 minutes à feu assez vif, en ne les retournant qu’une fois dorées.
    Ajoutez le poivron et l’oignon en dés, le paprika et du sel, et cuisez 7 minutes, jusqu’à ce que tout soit tendre.
    Creusez des puits, cassez-y les œufs, couvrez et laissez prendre 5 minutes à feu doux.
  es: |
    Patatas O’Brien con pimiento y huevo
    Corta las patatas en dados, hiérvelas 5 minutos con sal, escúrrelas y deja que se sequen.
    Fríelas en el aceite 10 minutos a fuego medio-alto, moviéndolas solo cuando hagan costra.
    Añade el pimiento y la cebolla en dados, el pimentón y sal, y saltea 7 minutos, hasta que estén tiernos.
    Haz huecos, casca los huevos dentro, tapa y deja cuajar 5 minutos a fuego bajo.
  ja: |
    ポテト・オブライエン（パプリカ入り炒めポテト）の卵のせ
    じゃがいもを角切りにして5分塩ゆでし、湯を切って水分を飛ばす。
    油で強めの中火で10分、焼き目がついてから返しながら焼く。
    角切りのパプリカと玉ねぎ、パプリカパウダー、塩を加え、やわらかくなるまで7分炒める。
    くぼみを作って卵を割り入れ、ふたをして弱火で固まるまで5分焼く。
  ko: |
    포테이토 오브라이언 (달걀을 올린 파프리카 감자볶음)
    감자를 깍둑 썰어 소금물에 5분 삶고 건져 물기를 날린다.
    기름에 중강불로 10분, 겉이 노릇해진 뒤에 뒤집어 가며 굽는다.
    깍둑 썬 파프리카와 양파, 파프리카 가루, 소금을 넣고 부드러워질 때까지 7분 볶는다.
    홈을 파서 달걀을 깨 넣고 뚜껑을 덮어 약불에서 굳을 때까지 5분 익힌다.
  zh: |
    美式甜椒煎土豆配蛋
    土豆切丁，用盐水煮5分钟，沥干晾去水汽。
    用油中大火煎10分钟，结出脆壳再翻动。
    加入甜椒丁、洋葱丁、红椒粉和盐，炒7分钟至软。
    拨出小坑，打入鸡蛋，加盖小火焖5分钟至凝固。

bubble-and-squeak:
  category: skillet
  cuisine: british
  slots: [breakfast, lunch]
  moods: [comforting, light]
  servings: 2
  minutes: 35
  colour: golden
  ingredients: [potato 3 piece, cabbage 250 g, onion 1 piece, cooking_oil 2 tbsp, salt, black_pepper]
  en: |
    Bubble and squeak (potato and cabbage cake)
    Boil the potatoes in chunks for 10 minutes, add the shredded cabbage and boil for 4 more. Drain well and crush with salt and pepper.
    Soften the sliced onion in the oil over medium heat for 5 minutes, stir in the mash and press flat.
    Fry for 6 minutes a side, turning with a plate, until darkly crusted.
  fr: |
    Bubble and squeak (galette de pommes de terre au chou)
    Cuisez les pommes de terre en morceaux 10 minutes à l’eau, ajoutez le chou émincé et poursuivez 4 minutes. Égouttez, écrasez, salez, poivrez.
    Faites fondre l’oignon émincé dans l’huile 5 minutes à feu moyen, ajoutez l’écrasée et tassez.
    Dorez 6 minutes par face, en retournant à l’aide d’une assiette.
  es: |
    Bubble and squeak (torta de patata y col)
    Hierve las patatas troceadas 10 minutos, añade la col en tiras y cuece 4 más. Escurre bien y aplasta con sal y pimienta.
    Pocha la cebolla en el aceite 5 minutos a fuego medio, mezcla con el puré y aplana.
    Dora 6 minutos por lado, volteando con un plato, hasta que haga costra.
  ja: |
    バブル・アンド・スクイーク（じゃがいもとキャベツのお焼き）
    ひと口大のじゃがいもを10分ゆで、細切りのキャベツを加えてさらに4分ゆでる。水気を切り、塩、こしょうをふってつぶす。
    薄切りの玉ねぎを油で中火で5分炒め、つぶした具を混ぜて平らに押す。
    皿を使って返し、片面6分ずつこんがり焼く。
  ko: |
    버블 앤 스퀵 (감자 양배추 부침)
    토막 낸 감자를 10분 삶다가 채 썬 양배추를 넣고 4분 더 삶는다. 물기를 빼고 소금, 후추를 넣어 으깬다.
    채 썬 양파를 기름에 중불로 5분 볶고 으깬 것을 섞어 납작하게 누른다.
    접시로 뒤집어 한 면에 6분씩 진하게 굽는다.
  zh: |
    英式卷心菜土豆饼
    土豆切块煮10分钟，加入卷心菜丝再煮4分钟，沥干，加盐和黑胡椒压碎。
    洋葱丝用油中火炒5分钟，拌入土豆泥，压平。
    每面煎6分钟至焦脆，借助盘子翻面。

pyttipanna:
  category: skillet
  cuisine: nordic
  slots: [breakfast, lunch, dinner]
  moods: [comforting, adventurous]
  servings: 2
  minutes: 30
  colour: golden
  ingredients: [potato 3 piece, ham 6 slice, onion 1 piece, beetroot 1 piece optional, cooking_oil 2 tbsp, salt, black_pepper]
  en: |
    Pyttipanna (Swedish ham and potato hash)
    Cut the potatoes, onion and ham into 1 cm dice. Dice the beetroot too, boil it for 15 minutes, until tender, and drain.
    Meanwhile fry the potatoes in the oil over medium heat for 15 minutes, until golden and soft inside.
    Add the onion and ham and fry for 6 minutes. Season with salt and pepper and serve the beetroot on the side.
  fr: |
    Pyttipanna (poêlée suédoise au jambon)
    Taillez les pommes de terre, l’oignon, le jambon et la betterave en dés de 1 cm. Cuisez la betterave 15 minutes à l’eau et égouttez.
    Pendant ce temps, rissolez les pommes de terre dans l’huile 15 minutes à feu moyen, jusqu’à ce qu’elles soient tendres.
    Ajoutez l’oignon et le jambon et dorez 6 minutes. Salez, poivrez et servez avec la betterave.
  es: |
    Pyttipanna (salteado sueco de patata y jamón)
    Corta las patatas, la cebolla, el jamón y la remolacha en dados de 1 cm. Hierve la remolacha 15 minutos y escúrrela.
    Mientras, fríe las patatas en el aceite 15 minutos a fuego medio, hasta que estén doradas y tiernas.
    Añade la cebolla y el jamón y saltea 6 minutos. Salpimienta y sirve con la remolacha.
  ja: |
    ピッティパンナ（スウェーデン風ハムとポテトの炒め物）
    じゃがいも、玉ねぎ、ハム、ビーツを1cm角に切る。ビーツはやわらかくなるまで15分ゆでる。
    その間にじゃがいもを油で中火で15分、中まで火が通るよう炒める。
    玉ねぎとハムを加えて6分炒め、塩、こしょうで調えてビーツを添える。
  ko: |
    퓌티판나 (스웨덴식 햄 감자볶음)
    감자, 양파, 햄, 비트를 1cm로 깍둑 썬다. 비트는 부드러워질 때까지 15분 삶아 건진다.
    그동안 감자를 기름에 중불로 15분, 노릇하고 속이 익을 때까지 볶는다.
    양파와 햄을 넣어 6분 볶고 소금과 후추로 간해 비트를 곁들인다.
  zh: |
    瑞典火腿炒土豆丁
    土豆、洋葱、火腿和甜菜根切成1厘米的丁。甜菜根煮15分钟至软，沥干。
    同时用油中火煎土豆15分钟，至金黄熟透。
    加入洋葱和火腿炒6分钟，加盐和黑胡椒，配甜菜根食用。

rosti-with-smoked-salmon:
  category: fritters
  cuisine: german
  slots: [breakfast, lunch]
  moods: [comforting, light]
  servings: 2
  minutes: 30
  colour: golden
  ingredients: [potato 3 piece, smoked_salmon 100 g, sour_cream 4 tbsp, chives 1 tbsp optional, cooking_oil 2 tbsp, salt]
  en: |
    Potato rösti with smoked salmon
    Grate the potatoes coarsely, wring them dry in a towel and toss with salt.
    Press handfuls into cakes 1 cm thick in the hot oil. Fry over medium heat for 7 minutes a side, until crisp and cooked through.
    Top with the sour cream, smoked salmon and chives.
  fr: |
    Röstis au saumon fumé
    Râpez grossièrement les pommes de terre, essorez-les dans un torchon et salez.
    Tassez-les dans l’huile chaude en galettes de 1 cm. Dorez 7 minutes par face à feu moyen, jusqu’à ce qu’elles soient cuites à cœur.
    Garnissez de crème aigre, de saumon et de ciboulette.
  es: |
    Rösti de patata con salmón ahumado
    Ralla gruesas las patatas, exprímelas en un paño y sálalas.
    Forma tortitas de 1 cm en el aceite caliente y fríelas 7 minutos por lado a fuego medio, hasta que estén crujientes y hechas.
    Corona con la crema agria, el salmón y el cebollino.
  ja: |
    レシュティのスモークサーモンのせ
    じゃがいもを粗くおろし、布巾で絞って塩を混ぜる。
    熱した油に1cm厚さに丸く広げ、中火で片面7分ずつ、中まで火が通るようカリッと焼く。
    サワークリーム、サーモン、チャイブをのせる。
  ko: |
    훈제 연어 감자 뢰스티
    감자를 굵게 채 쳐 면포로 꼭 짜고 소금을 섞는다.
    달군 기름에 1cm 두께로 둥글게 눌러 놓고 중불에서 한 면에 7분씩 속까지 바삭하게 부친다.
    사워크림, 훈제 연어, 차이브를 올린다.
  zh: |
    烟熏三文鱼土豆丝饼
    土豆擦粗丝，用布拧干，拌入盐。
    放入热油中压成1厘米厚的小饼，中火每面煎7分钟至酥脆熟透。
    放上酸奶油、三文鱼和细香葱。

sweet-potato-black-bean-hash:
  category: skillet
  cuisine: american
  slots: [breakfast, lunch]
  moods: [comforting]
  servings: 2
  minutes: 25
  colour: orange
  ingredients: [sweet_potato 2 piece, black_beans 240 g, onion 1 piece, cumin 1 tsp, avocado 0.5 piece optional, olive_oil 2 tbsp, salt]
  en: |
    Sweet potato and black bean hash
    Cut the sweet potatoes and onion into 1 cm dice. Cook in the oil with salt, covered, over medium heat for 10 minutes.
    Uncover, raise the heat and fry for 4 minutes, until browned and tender.
    Stir in the cumin and beans and heat for 3 minutes. Top with the sliced avocado.
  fr: |
    Poêlée de patate douce aux haricots noirs
    Taillez les patates douces et l’oignon en dés de 1 cm. Cuisez-les dans l’huile avec du sel, à couvert, 10 minutes à feu moyen.
    Découvrez, montez le feu et dorez 4 minutes, jusqu’à ce que tout soit tendre.
    Ajoutez le cumin et les haricots et chauffez 3 minutes. Garnissez de lamelles d’avocat.
  es: |
    Salteado de boniato y frijoles negros
    Corta los boniatos y la cebolla en dados de 1 cm. Cocínalos tapados en el aceite, con sal, 10 minutos a fuego medio.
    Destapa, sube el fuego y dora 4 minutos, hasta que estén tiernos.
    Añade el comino y los frijoles y calienta 3 minutos. Corona con el aguacate en láminas.
  ja: |
    さつまいもと黒いんげん豆のハッシュ
    さつまいもと玉ねぎを1cm角に切り、油と塩を加えてふたをし、中火で10分蒸し焼きにする。
    ふたを外して火を強め、焼き色がつくまで4分炒める。
    クミンと豆を加えて3分温め、薄切りのアボカドをのせる。
  ko: |
    고구마 블랙빈 해시
    고구마와 양파를 1cm로 깍둑 썰어 기름과 소금을 넣고 뚜껑을 덮어 중불에서 10분 익힌다.
    뚜껑을 열고 불을 올려 노릇해질 때까지 4분 볶는다.
    쿠민과 콩을 넣어 3분 데우고 썬 아보카도를 올린다.
  zh: |
    黑豆煎红薯丁
    红薯和洋葱切成1厘米的丁，加油和盐，盖上盖中火焖煎10分钟。
    开盖转大火，炒4分钟至焦黄熟软。
    拌入孜然和黑豆加热3分钟，放上牛油果片。

mushroom-kale-potato-hash:
  category: skillet
  cuisine: international
  slots: [breakfast, lunch]
  moods: [comforting, light]
  servings: 2
  minutes: 30
  colour: brown
  ingredients: [potato 2 piece, mushroom 250 g, kale 100 g, garlic 2 clove optional, olive_oil 2 tbsp, salt, black_pepper]
  en: |
    Mushroom, kale and potato hash
    Dice the potatoes small and fry in the oil over medium heat, covered, for 10 minutes, shaking the pan often.
    Add the quartered mushrooms and fry uncovered on high for 7 minutes, until browned and the potatoes are soft.
    Add the shredded kale, sliced garlic, salt and pepper, and toss for 3 minutes, until wilted.
  fr: |
    Poêlée de pommes de terre, champignons et kale
    Cuisez les pommes de terre en petits dés dans l’huile, à couvert, 10 minutes à feu moyen, en secouant souvent.
    Ajoutez les champignons en quartiers et dorez 7 minutes à feu vif, à découvert, jusqu’à ce que tout soit tendre.
    Ajoutez le kale et l’ail émincés, salez, poivrez et remuez 3 minutes.
  es: |
    Salteado de patata, champiñones y kale
    Fríe las patatas en dados pequeños en el aceite, tapadas, 10 minutos a fuego medio, moviendo a menudo.
    Añade los champiñones en cuartos y dora 7 minutos a fuego fuerte, sin tapa, hasta que la patata esté tierna.
    Agrega el kale en tiras, el ajo laminado, sal y pimienta, y saltea 3 minutos.
  ja: |
    きのことケールのポテトハッシュ
    じゃがいもを小さな角切りにし、油を入れてふたをし、時々ゆすりながら中火で10分焼く。
    四つ割りのきのこを加え、ふたを外して強火で7分、いもがやわらかくなるまで炒める。
    細切りのケール、薄切りのにんにく、塩、こしょうを加えて3分炒める。
  ko: |
    버섯 케일 감자 해시
    감자를 작게 깍둑 썰어 기름에 넣고 뚜껑을 덮어 자주 흔들며 중불에서 10분 익힌다.
    네 쪽으로 자른 버섯을 넣고 뚜껑 없이 센 불에서 감자가 익을 때까지 7분 볶는다.
    채 썬 케일, 저민 마늘, 소금, 후추를 넣고 3분 볶는다.
  zh: |
    蘑菇羽衣甘蓝煎土豆
    土豆切小丁，加油盖盖，中火煎10分钟，常晃动锅子。
    加入切块的蘑菇，开盖大火炒7分钟，至焦黄、土豆变软。
    加入羽衣甘蓝丝、蒜片、盐和黑胡椒，炒3分钟。

turkey-apple-breakfast-patties:
  category: skillet
  cuisine: american
  slots: [breakfast, lunch]
  moods: [quick, light]
  servings: 2
  minutes: 20
  colour: brown
  ingredients: [ground_turkey 250 g, apple 2 piece, sage 2 sprig, cooking_oil 1 tbsp, salt, black_pepper]
  en: |
    Turkey and sage patties with fried apple
    Grate a quarter of the apple, squeeze it dry and mix with the turkey, chopped sage, salt and pepper. Shape into thin patties.
    Fry in the oil over medium heat for 5 minutes a side, until they reach 74°C.
    Cut the remaining apple into wedges and brown in the same pan for 4 minutes to serve alongside.
  fr: |
    Palets de dinde à la sauge et pommes poêlées
    Râpez un quart des pommes, pressez et mêlez à la dinde avec la sauge hachée, du sel et du poivre. Formez de fins palets.
    Cuisez-les dans l’huile 5 minutes par face à feu moyen, jusqu’à 74°C à cœur.
    Dorez le reste des pommes en quartiers 4 minutes dans la même poêle et servez ensemble.
  es: |
    Medallones de pavo y salvia con manzana
    Ralla una cuarta parte de la manzana, exprímela y mézclala con el pavo, la salvia picada, sal y pimienta. Forma medallones finos.
    Fríelos en el aceite 5 minutos por lado a fuego medio, hasta que alcancen 74°C.
    Dora el resto de la manzana en gajos 4 minutos en la misma sartén y sirve junto.
  ja: |
    ターキーとセージのパティ 焼きりんご添え
    りんごの四分の一をおろして絞り、ひき肉、刻んだセージ、塩、こしょうと混ぜて薄い円形にする。
    油で中火で片面5分ずつ、中心が74°Cになるまで焼く。
    残りのりんごをくし形に切り、同じフライパンで4分焼いて添える。
  ko: |
    칠면조 세이지 패티와 사과 구이
    사과의 사분의 일을 갈아 꼭 짜고 다진 칠면조, 다진 세이지, 소금, 후추와 섞어 얇게 빚는다.
    기름에 중불로 한 면에 5분씩, 속이 74°C가 될 때까지 굽는다.
    남은 사과를 웨지로 썰어 같은 팬에 4분 구워 곁들인다.
  zh: |
    鼠尾草火鸡肉饼配煎苹果
    取四分之一的苹果擦丝挤干，与火鸡肉末、鼠尾草碎、盐和黑胡椒拌匀，做成薄饼。
    用油中火每面煎5分钟，至中心达到74°C。
    剩余苹果切瓣，用原锅煎4分钟，一起装盘。

danish-apple-bacon:
  category: skillet
  cuisine: nordic
  slots: [breakfast, lunch]
  moods: [adventurous, comforting]
  servings: 2
  minutes: 25
  colour: golden
  ingredients: [bacon 6 slice, apple 2 piece, onion 1 piece, rye_bread 2 slice optional, black_pepper]
  en: |
    Æbleflæsk (Danish apples with bacon)
    Fry the bacon over medium heat for 7 minutes, until crisp, and lift it out.
    Cook the sliced onion and apple wedges in the fat for 12 minutes, until golden and starting to collapse.
    Add pepper, heap onto the rye bread and lay the bacon on top.
  fr: |
    Æbleflæsk (pommes au lard à la danoise)
    Faites croustiller le lard 7 minutes à feu moyen, puis réservez.
    Cuisez l’oignon émincé et les pommes en quartiers 12 minutes dans la graisse, jusqu’à ce qu’ils compotent.
    Poivrez, déposez sur le pain de seigle et couvrez de lard.
  es: |
    Æbleflæsk (manzanas con beicon a la danesa)
    Fríe el beicon 7 minutos a fuego medio, hasta que cruja, y sácalo.
    Cocina en la grasa la cebolla en tiras y la manzana en gajos 12 minutos, hasta que empiecen a deshacerse.
    Añade pimienta, sirve sobre el pan de centeno y pon el beicon encima.
  ja: |
    デンマーク風りんごとベーコンの炒め煮
    ベーコンを中火で7分カリッと焼いて取り出す。
    残った脂で薄切りの玉ねぎとくし形のりんごを12分、崩れ始めるまで炒める。
    こしょうをふってライ麦パンに盛り、ベーコンをのせる。
  ko: |
    덴마크식 사과 베이컨 볶음
    베이컨을 중불에서 7분 바삭하게 구워 꺼낸다.
    남은 기름에 채 썬 양파와 웨지로 썬 사과를 뭉그러지기 시작할 때까지 12분 볶는다.
    후추를 뿌려 호밀빵에 얹고 베이컨을 올린다.
  zh: |
    丹麦苹果培根
    培根中火煎7分钟至酥脆，盛出。
    用锅里的油炒洋葱丝和苹果瓣12分钟，至金黄软烂。
    撒黑胡椒，堆在黑麦面包上，再放上培根。

callaloo-with-plantain:
  category: skillet
  cuisine: caribbean
  slots: [breakfast, lunch]
  moods: [adventurous, quick, light]
  servings: 2
  minutes: 20
  colour: green
  ingredients: [spinach 300 g, plantain 1 piece, tomato 2 piece, onion 1 piece, thyme 2 sprig optional, chili 0.5 piece optional, cooking_oil 2 tbsp, salt]
  en: |
    Jamaican callaloo-style spinach with plantain
    Peel and slice the ripe plantain and fry in the oil over medium heat for 3 minutes a side, until golden. Lift out.
    Soften the chopped onion, tomatoes and chili with the thyme in the same pan for 5 minutes.
    Add the spinach and salt, cover and steam for 3 minutes, until tender. Serve with the plantain.
  fr: |
    Épinards façon callaloo et banane plantain
    Pelez et tranchez la banane plantain mûre et dorez-la dans l’huile 3 minutes par face à feu moyen. Réservez.
    Faites fondre l’oignon, les tomates et le piment hachés avec le thym 5 minutes dans la même poêle.
    Ajoutez les épinards, salez, couvrez et étuvez 3 minutes. Servez avec le plantain.
  es: |
    Espinacas al estilo callaloo con plátano macho
    Pela y corta el plátano maduro y dóralo en el aceite 3 minutos por lado a fuego medio. Sácalo.
    Sofríe en la misma sartén la cebolla, los tomates y el chile picados con el tomillo 5 minutos.
    Añade las espinacas y sal, tapa y cuece 3 minutos. Sirve con el plátano.
  ja: |
    ほうれん草のカラルー風 プランテン添え
    熟したプランテンの皮をむいて切り、油で中火で片面3分ずつ焼いて取り出す。
    同じフライパンで刻んだ玉ねぎ、トマト、唐辛子をタイムと5分炒める。
    ほうれん草と塩を加え、ふたをして3分蒸す。プランテンを添える。
  ko: |
    자메이카 칼랄루식 시금치와 플랜테인
    잘 익은 플랜테인의 껍질을 벗겨 썰고 기름에 중불로 한 면에 3분씩 구워 꺼낸다.
    같은 팬에 다진 양파, 토마토, 고추를 타임과 함께 5분 볶는다.
    시금치와 소금을 넣고 뚜껑을 덮어 3분 익힌다. 플랜테인을 곁들인다.
  zh: |
    牙买加风味焖菠菜配大蕉
    熟透的大蕉去皮切片，用油中火每面煎3分钟至金黄，盛出。
    原锅炒切碎的洋葱、番茄、辣椒和百里香5分钟。
    加入菠菜和盐，加盖焖3分钟至软，配大蕉食用。

katogo:
  category: stew
  cuisine: african
  slots: [breakfast, lunch]
  moods: [adventurous, comforting]
  servings: 2
  minutes: 40
  colour: orange
  ingredients: [plantain 2 piece, tomato 2 piece, onion 1 piece, peanut_butter 2 tbsp, water 450 ml, cooking_oil 2 tsp, salt]
  en: |
    Katogo (Ugandan plantain in peanut sauce)
    Soften the chopped onion and tomatoes in the oil over medium heat for 6 minutes.
    Add the green plantains, peeled and cut into chunks, with the water and salt. Cover and simmer for 22 minutes, until tender.
    Loosen the peanut butter with a ladle of the liquid, stir it in and simmer for 5 minutes, until creamy.
  fr: |
    Katogo (plantain ougandais à l’arachide)
    Faites fondre l’oignon et les tomates hachés dans l’huile 6 minutes à feu moyen.
    Ajoutez les plantains verts pelés et tronçonnés, l’eau et du sel. Couvrez et laissez mijoter 22 minutes, jusqu’à ce qu’ils soient tendres.
    Délayez le beurre de cacahuète avec une louche de jus, incorporez-le et laissez épaissir 5 minutes.
  es: |
    Katogo (plátano ugandés en salsa de cacahuete)
    Sofríe la cebolla y los tomates picados en el aceite 6 minutos a fuego medio.
    Añade los plátanos verdes pelados y troceados, el agua y sal. Tapa y cuece 22 minutos, hasta que estén tiernos.
    Diluye la crema de cacahuete con un cazo del caldo, incorpórala y deja espesar 5 minutos.
  ja: |
    カトゴ（ウガンダ風プランテンのピーナッツ煮）
    刻んだ玉ねぎとトマトを油で中火で6分炒める。
    皮をむいてぶつ切りにした青いプランテン、水、塩を加え、ふたをしてやわらかくなるまで22分煮る。
    ピーナッツバターを煮汁で溶いて加え、とろりとするまで5分煮る。
  ko: |
    카토고 (우간다식 플랜테인 땅콩 조림)
    다진 양파와 토마토를 기름에 중불로 6분 볶는다.
    껍질 벗겨 토막 낸 풋플랜테인과 물, 소금을 넣고 뚜껑을 덮어 부드러워질 때까지 22분 끓인다.
    땅콩버터를 국물에 개어 넣고 걸쭉해질 때까지 5분 끓인다.
  zh: |
    乌干达花生酱炖大蕉
    洋葱和番茄切碎，用油中火炒6分钟。
    加入去皮切块的青大蕉、水和盐，加盖煮22分钟至软。
    用一勺汤汁调开花生酱，倒入锅中再煮5分钟至浓稠。

brussels-sprout-chorizo-hash:
  category: skillet
  cuisine: international
  slots: [breakfast, lunch]
  moods: [comforting, adventurous]
  servings: 2
  minutes: 25
  colour: green
  ingredients: [brussels_sprouts 300 g, chorizo 80 g, potato 2 piece, olive_oil 2 tsp, salt]
  en: |
    Brussels sprout and chorizo hash
    Dice the potatoes small, boil in salted water for 6 minutes and drain. Shred the sprouts.
    Fry the diced chorizo in the oil over medium heat for 3 minutes, add the potatoes and fry for 6 minutes, until crisp and the chorizo reaches 71°C.
    Add the sprouts and toss on high for 5 minutes, until tender and charred in spots.
  fr: |
    Poêlée de choux de Bruxelles au chorizo
    Cuisez les pommes de terre en petits dés 6 minutes à l’eau salée et égouttez. Émincez les choux.
    Faites suer le chorizo en dés dans l’huile 3 minutes à feu moyen, ajoutez les pommes de terre et dorez 6 minutes, jusqu’à 71°C pour le chorizo.
    Ajoutez les choux et faites sauter 5 minutes à feu vif, jusqu’à ce qu’ils soient tendres et grillés.
  es: |
    Salteado de coles de Bruselas con chorizo
    Hierve las patatas en dados pequeños 6 minutos con sal y escurre. Lamina las coles.
    Fríe el chorizo en dados en el aceite 3 minutos a fuego medio, añade las patatas y dora 6 minutos, hasta que el chorizo alcance 71°C.
    Agrega las coles y saltea 5 minutos a fuego fuerte, hasta que estén tiernas y tostadas.
  ja: |
    芽キャベツとチョリソーのハッシュ
    じゃがいもを小さな角切りにして6分塩ゆでする。芽キャベツは薄切りにする。
    角切りのチョリソーを油で中火で3分炒め、いもを加えて6分、チョリソーが71°Cになるまで焼く。
    芽キャベツを加え、強火で5分、焦げ目がつくまで炒める。
  ko: |
    방울양배추 초리조 해시
    감자를 작게 깍둑 썰어 소금물에 6분 삶아 건진다. 방울양배추는 채 썬다.
    깍둑 썬 초리조를 기름에 중불로 3분 볶고 감자를 넣어 초리조가 71°C가 될 때까지 6분 굽는다.
    방울양배추를 넣고 센 불에서 군데군데 그을도록 5분 볶는다.
  zh: |
    抱子甘蓝辣肠煎土豆
    土豆切小丁，用盐水煮6分钟后沥干。抱子甘蓝切丝。
    辣肠丁用油中火炒3分钟，加入土豆煎6分钟，至焦脆且辣肠达到71°C。
    加入抱子甘蓝，大火炒5分钟至变软微焦。

halloumi-breakfast-skillet:
  category: skillet
  cuisine: greek
  slots: [breakfast, lunch]
  moods: [quick, comforting]
  servings: 2
  minutes: 15
  colour: golden
  ingredients: [halloumi 180 g, tomato 2 piece, mushroom 200 g, mint 2 sprig optional, olive_oil 1 tbsp, black_pepper]
  en: |
    Fried halloumi with tomatoes and mushrooms
    Halve the mushrooms and tomatoes and fry, cut side down, in the oil over medium-high heat for 6 minutes.
    Push them aside, add the sliced halloumi and fry for 2 minutes a side, until golden.
    Finish with pepper and torn mint, and eat while hot.
  fr: |
    Halloumi poêlé, tomates et champignons
    Coupez les champignons et les tomates en deux et dorez-les dans l’huile, côté coupé, 6 minutes à feu assez vif.
    Poussez-les de côté et dorez le halloumi en tranches 2 minutes par face.
    Poivrez, parsemez de menthe et servez bien chaud.
  es: |
    Halloumi a la plancha con tomate y champiñones
    Parte los champiñones y los tomates y dóralos en el aceite por el corte 6 minutos a fuego medio-alto.
    Apártalos y dora el halloumi en lonchas 2 minutos por lado.
    Termina con pimienta y menta y sirve caliente.
  ja: |
    ハルーミとトマト、きのこのソテー
    きのことトマトを半分に切り、切り口を下にして油で強めの中火で6分焼く。
    端に寄せ、薄切りのハルーミを片面2分ずつこんがり焼く。
    こしょうとちぎったミントを散らし、熱いうちに食べる。
  ko: |
    할루미 토마토 버섯 구이
    버섯과 토마토를 반으로 잘라 단면이 아래로 가게 기름에 중강불로 6분 굽는다.
    한쪽으로 밀고 썬 할루미를 한 면에 2분씩 노릇하게 굽는다.
    후추와 뜯은 민트를 뿌려 뜨거울 때 먹는다.
  zh: |
    煎哈罗米奶酪配番茄蘑菇
    蘑菇和番茄对半切开，切面朝下用油中大火煎6分钟。
    推到一边，放入哈罗米奶酪片，每面煎2分钟至金黄。
    撒黑胡椒和撕碎的薄荷，趁热吃。

saltfish-buljol:
  category: salad
  cuisine: caribbean
  slots: [breakfast, lunch]
  moods: [adventurous, light]
  servings: 2
  minutes: 35
  colour: red
  ingredients: [salt_cod 150 g, tomato 2 piece, onion 0.5 piece, bell_pepper 1 piece, avocado 1 piece, lime 0.5 piece optional, olive_oil 1 tbsp, black_pepper]
  en: |
    Buljol (Trinidadian saltfish with avocado)
    Rinse the salt cod and boil for 10 minutes. Drain and repeat in fresh water, until opaque, flaking and only pleasantly salty.
    Shred it, removing skin and bones, and mix with the tomatoes, onion and bell pepper, all cut small.
    Warm the oil and pour it over, squeeze in the lime, add pepper and serve with the sliced avocado.
  fr: |
    Buljol (chiquetaille de morue à l’avocat)
    Rincez la morue et faites-la bouillir 10 minutes. Égouttez et recommencez dans de l’eau propre, jusqu’à ce qu’elle s’effeuille et soit dessalée.
    Effilochez-la sans peau ni arêtes et mêlez-la aux tomates, à l’oignon et au poivron en petits dés.
    Arrosez d’huile chaude et de citron vert, poivrez et servez avec l’avocat en lamelles.
  es: |
    Buljol (bacalao trinitense con aguacate)
    Enjuaga el bacalao y hiérvelo 10 minutos. Escurre y repite con agua limpia, hasta que se separe en lascas y quede desalado.
    Desmígalo sin piel ni espinas y mézclalo con los tomates, la cebolla y el pimiento picados.
    Riega con el aceite caliente y la lima, añade pimienta y sirve con el aguacate en láminas.
  ja: |
    ブルジョル（トリニダード風塩だらのサラダ）
    塩だらを洗って10分ゆでる。湯を替えてもう一度ゆで、身がほぐれ塩気がほどよくなるまで塩抜きする。
    皮と骨を除いてほぐし、細かく切ったトマト、玉ねぎ、パプリカと混ぜる。
    温めた油をかけてライムを搾り、こしょうをふって薄切りのアボカドを添える。
  ko: |
    불졸 (트리니다드식 염장 대구 샐러드)
    염장 대구를 헹궈 10분 삶는다. 물을 갈아 살이 부서지고 짠맛이 알맞아질 때까지 한 번 더 삶는다.
    껍질과 가시를 빼고 찢어 잘게 썬 토마토, 양파, 파프리카와 섞는다.
    데운 기름을 붓고 라임을 짠 뒤 후추를 뿌려 썬 아보카도와 낸다.
  zh: |
    特立尼达咸鳕鱼拌牛油果
    咸鳕鱼冲净，煮10分钟，换水再煮一次，至鱼肉易散、咸度适中。
    去皮去刺撕碎，与切小丁的番茄、洋葱和甜椒拌匀。
    淋上热油，挤入青柠汁，撒黑胡椒，配牛油果片。
