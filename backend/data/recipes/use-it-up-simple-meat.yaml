chicken-and-broccoli-rice-pot:
  category: rice
  cuisine: american
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 35
  colour: green
  ingredients: [chicken 300 g, broccoli 250 g, rice 150 g, water 320 ml, olive_oil 1 tbsp, salt, black_pepper]
  en: |
    Chicken and broccoli rice pot
    Season the diced chicken well and brown in the oil over medium-high heat for 5 minutes.
    Stir in the rice, water and salt, bring to a boil, cover and cook over low heat for 10 minutes.
    Lay small broccoli florets on top, cover for 7 minutes more, until the chicken reaches 74°C, and rest for 5 minutes off the heat.
  fr: |
    Riz au poulet et au brocoli
    Dorez le poulet en dés, bien assaisonné, dans l’huile 5 minutes à feu assez vif.
    Ajoutez riz, eau et sel, portez à ébullition et cuisez 10 minutes à couvert, à feu doux.
    Posez le brocoli en fleurettes, couvrez 7 minutes (poulet à 74°C), puis laissez reposer 5 minutes.
  es: |
    Arroz con pollo y brócoli
    Dora el pollo en dados, bien salpimentado, en el aceite 5 minutos a fuego vivo.
    Añade arroz, agua y sal, lleva a ebullición, tapa y cuece 10 minutos a fuego suave.
    Pon el brócoli en ramitos, tapa 7 minutos más (pollo a 74°C) y deja reposar 5 minutos.
  ja: |
    鶏肉とブロッコリーのピラフ
    角切りの鶏肉に塩こしょうし、油で強めの中火で5分焼く。
    米、水、塩を加えて沸かし、ふたをして弱火で10分炊く。
    小房のブロッコリーをのせて7分、鶏肉が74°Cになるまで加熱し、5分蒸らす。
  ko: |
    닭고기 브로콜리 솥밥
    깍둑 썬 닭고기에 간을 해 기름에 중강불로 5분 굽는다.
    쌀, 물, 소금을 넣고 끓으면 덮어 약불로 10분 익힌다.
    작게 썬 브로콜리를 올려 7분, 닭이 74°C가 되게 익히고 5분 뜸 들인다.
  zh: |
    西兰花鸡肉焖饭
    鸡丁加盐和胡椒，用油中大火煎5分钟。
    加米、水和盐烧开，加盖小火焖10分钟。
    铺上小朵西兰花再焖7分钟，至鸡肉74°C，关火焖5分钟。
lemon-chicken-with-zucchini:
  category: skillet
  cuisine: greek
  slots: [lunch, dinner]
  moods: [quick, light]
  servings: 2
  minutes: 20
  colour: golden
  loved: true
  ingredients: [chicken 320 g, zucchini 2 piece, lemon 1 piece, olive_oil 2 tbsp, salt, black_pepper]
  en: |
    Lemon chicken with zucchini
    Brown thick slices of zucchini in half the oil over high heat for 5 minutes. Salt and lift out.
    Fry the seasoned chicken pieces in the rest over medium-high heat for 8 minutes, to 74°C.
    Return the zucchini, add the lemon zest and juice and toss for 1 minute to glaze.
  fr: |
    Poulet au citron et aux courgettes
    Dorez les courgettes en rondelles épaisses dans la moitié de l’huile 5 minutes à feu vif. Salez et réservez.
    Sautez les morceaux de poulet assaisonnés dans le reste 8 minutes, jusqu’à 74°C.
    Remettez les courgettes avec le zeste et le jus du citron ; mêlez 1 minute.
  es: |
    Pollo al limón con calabacín
    Dora el calabacín en rodajas gruesas en la mitad del aceite 5 minutos a fuego fuerte. Sala y saca.
    Haz el pollo troceado y salpimentado en el resto 8 minutos, hasta 74°C.
    Añade el calabacín, la ralladura y el zumo de limón y saltea 1 minuto.
  ja: |
    鶏肉とズッキーニのレモン炒め
    厚切りのズッキーニを油の半量で強火で5分焼き、塩をして取り出す。
    一口大の鶏肉に塩こしょうし、残りの油で8分、74°Cまで焼く。
    ズッキーニ、おろしたレモンの皮、果汁を加え、1分からめる。
  ko: |
    레몬 닭고기 애호박 볶음
    도톰하게 썬 애호박을 기름 절반에 센 불로 5분 구워 소금을 뿌리고 덜어 둔다.
    썰어 간한 닭고기를 남은 기름에 8분, 74°C까지 굽는다.
    애호박, 레몬 제스트와 즙을 넣고 1분 볶는다.
  zh: |
    柠檬西葫芦煎鸡
    西葫芦切厚片，用一半油大火煎5分钟，撒盐盛出。
    鸡块调味，用余油煎8分钟至74°C。
    倒回西葫芦，加柠檬皮屑和汁炒1分钟。
lime-chicken-with-smashed-avocado:
  category: grill
  cuisine: mexican
  slots: [lunch, dinner]
  moods: [light]
  servings: 2
  minutes: 25
  colour: green
  ingredients: [chicken 320 g, avocado 1 piece, lime 1 piece, olive_oil 1 tbsp, salt, black_pepper]
  en: |
    Lime chicken with smashed avocado
    Flatten the boneless chicken and marinate for 10 minutes in the oil, lime zest, half the juice, salt and pepper.
    Griddle over medium-high heat for 5 minutes a side, to 74°C.
    Crush the avocado with the remaining juice and salt and spoon over the sliced chicken.
  fr: |
    Poulet au citron vert, écrasé d’avocat
    Aplatissez le poulet désossé et marinez-le 10 minutes avec huile, zeste, moitié du jus, sel et poivre.
    Grillez à feu assez vif 5 minutes par face, jusqu’à 74°C.
    Écrasez l’avocat avec le reste du jus et du sel ; servez sur le poulet tranché.
  es: |
    Pollo a la lima con aguacate
    Aplana el pollo sin hueso y marínalo 10 minutos con aceite, ralladura, la mitad del zumo, sal y pimienta.
    Hazlo a la plancha a fuego vivo 5 minutos por lado, hasta 74°C.
    Chafa el aguacate con el resto del zumo y sal y sirve sobre el pollo en tiras.
  ja: |
    ライムチキン アボカドのせ
    鶏肉を平らにし、油、ライムの皮、果汁の半量、塩こしょうに10分漬ける。
    強めの中火で片面5分ずつ、74°Cまで焼く。
    アボカドを残りの果汁と塩でつぶし、切った鶏肉にのせる。
  ko: |
    라임 치킨과 으깬 아보카도
    닭 살코기를 납작하게 펴 기름, 라임 제스트, 즙 절반, 소금, 후추에 10분 재운다.
    중강불로 한 면당 5분씩, 74°C까지 굽는다.
    아보카도를 남은 즙, 소금과 으깨 썬 닭에 얹는다.
  zh: |
    青柠煎鸡配牛油果泥
    去骨鸡肉拍平，用油、青柠皮屑、一半青柠汁、盐和胡椒腌10分钟。
    中大火每面煎5分钟至74°C。
    牛油果加余汁和盐压泥，铺在切好的鸡肉上。
chicken-fajita-skillet:
  category: skillet
  cuisine: mexican
  slots: [lunch, dinner]
  moods: [quick, light]
  servings: 2
  minutes: 20
  colour: red
  ingredients: [chicken 320 g, bell_pepper 2 piece, onion 1 piece, taco_seasoning 1 tbsp optional, cooking_oil 2 tbsp, salt, black_pepper]
  en: |
    Chicken fajita skillet
    Cut the chicken, peppers and onion into strips and toss with the taco seasoning, salt and black pepper.
    Char the vegetables in half the oil over high heat for 6 minutes and lift out.
    Sear the chicken in the rest for 6 minutes, to 74°C, then toss it all with a splash of water to loosen the browned bits.
  fr: |
    Poêlée de poulet façon fajitas
    Coupez poulet, poivrons et oignon en lanières ; enrobez d’épices à tacos, de sel et de poivre.
    Saisissez les légumes dans la moitié de l’huile 6 minutes à feu vif et réservez.
    Dorez le poulet dans le reste 6 minutes, jusqu’à 74°C. Remettez les légumes et déglacez d’un peu d’eau.
  es: |
    Fajitas de pollo al plato
    Corta pollo, pimientos y cebolla en tiras y mezcla con el sazonador para tacos, sal y pimienta.
    Tuesta la verdura en la mitad del aceite 6 minutos a fuego fuerte y sácala.
    Dora el pollo en el resto 6 minutos, hasta 74°C, y mezcla todo con un poco de agua.
  ja: |
    鶏肉とパプリカのファヒータ風
    鶏肉、パプリカ、玉ねぎを細切りにし、タコスシーズニングと塩こしょうをまぶす。
    野菜を油の半量で強火で6分焼き、取り出す。
    残りの油で鶏肉を6分、74°Cまで焼き、野菜と水少々を加えて混ぜる。
  ko: |
    치킨 파히타 볶음
    닭고기, 파프리카, 양파를 길게 썰어 타코 시즈닝, 소금, 후추에 버무린다.
    채소를 기름 절반에 센 불로 6분 구워 덜어 둔다.
    남은 기름에 닭을 6분, 74°C까지 굽고 채소와 물 약간을 넣어 섞는다.
  zh: |
    法希塔风味甜椒鸡柳
    鸡肉、甜椒和洋葱切条，拌上塔可调味料、盐和胡椒。
    蔬菜用一半油大火煎6分钟，盛出。
    余油煎鸡肉6分钟至74°C，加蔬菜和少许水炒匀。
spinach-stuffed-chicken:
  category: bake
  cuisine: american
  slots: [dinner]
  moods: [comforting]
  servings: 2
  minutes: 40
  colour: golden
  ingredients: [chicken 400 g, spinach 150 g, cheese 70 g, olive_oil 1 tbsp, salt, black_pepper]
  en: |
    Chicken stuffed with spinach and cheese
    Wilt the spinach in a hot pan for 2 minutes, squeeze dry, chop and mix with the grated cheese.
    Cut a pocket in each boneless piece of chicken, or fold it round the filling, and secure with toothpicks.
    Oil, season and bake at 200°C for 25 minutes, to 74°C. Remove the picks.
  fr: |
    Poulet farci aux épinards et au fromage
    Faites tomber les épinards 2 minutes, pressez, hachez et mêlez au fromage râpé.
    Fendez le poulet désossé, farcissez-le et fermez avec des piques.
    Huilez, assaisonnez et enfournez 25 minutes à 200°C, jusqu’à 74°C. Retirez les piques.
  es: |
    Pollo relleno de espinacas y queso
    Saltea las espinacas 2 minutos, escurre, pica y mezcla con el queso rallado.
    Abre el pollo sin hueso, rellénalo y cierra con palillos.
    Unta de aceite, salpimienta y hornea 25 minutos a 200°C, hasta 74°C. Quita los palillos.
  ja: |
    鶏肉のほうれん草チーズ詰め
    ほうれん草を2分炒めて絞り、刻んでチーズと混ぜる。
    鶏肉に袋状の切り目を入れて詰め、ようじで留める。
    油と塩こしょうをして200°Cで25分、74°Cまで焼き、ようじを抜く。
  ko: |
    시금치 치즈를 채운 닭구이
    시금치를 2분 볶아 꼭 짜고 다져 간 치즈와 섞는다.
    닭 살코기에 칼집을 깊게 내 속을 채우고 꼬치로 여민다.
    기름을 바르고 간해 200°C에서 25분, 74°C까지 굽고 꼬치를 뺀다.
  zh: |
    菠菜奶酪酿鸡
    菠菜炒2分钟，挤干切碎，拌入奶酪丝。
    去骨鸡肉切出口袋，填馅后用牙签封口。
    抹油调味，200°C烤25分钟至74°C，取下牙签。
yogurt-chicken-with-cucumber:
  category: grill
  cuisine: turkish
  slots: [lunch, dinner]
  moods: [light]
  servings: 2
  minutes: 35
  colour: cream
  ingredients: [chicken 320 g, yogurt 250 g, cucumber 1 piece, olive_oil 1 tbsp, salt, black_pepper]
  en: |
    Yogurt-marinated chicken with cucumber
    Coat the cubed chicken in a third of the yogurt, the oil, salt and pepper and chill for 15 minutes.
    Grill on high for 12 minutes, turning, until charred in spots and 74°C inside.
    Dice the cucumber into the remaining yogurt, salt it and serve under the chicken.
  fr: |
    Poulet mariné au yaourt, concombre frais
    Marinez le poulet en cubes 15 minutes au frais avec un tiers du yaourt, l’huile, sel et poivre.
    Grillez à feu vif 12 minutes en retournant, jusqu’à 74°C.
    Mêlez le concombre en dés au reste du yaourt, salez et servez sous le poulet.
  es: |
    Pollo marinado en yogur con pepino
    Marina el pollo en dados 15 minutos en frío con un tercio del yogur, aceite, sal y pimienta.
    Ásalo al grill fuerte 12 minutos, girándolo, hasta 74°C.
    Mezcla el pepino picado con el resto del yogur, sala y sirve bajo el pollo.
  ja: |
    ヨーグルトチキン きゅうりソース
    角切りの鶏肉をヨーグルトの三分の一、油、塩こしょうに冷蔵庫で15分漬ける。
    グリルの強火で返しながら12分、74°Cまで焼く。
    残りのヨーグルトに刻んだきゅうりと塩を混ぜ、鶏肉の下に敷く。
  ko: |
    요거트 닭구이와 오이 소스
    깍둑 썬 닭을 요거트 삼분의 일, 기름, 소금, 후추에 15분 냉장해 재운다.
    그릴 센 불에 뒤집으며 12분, 74°C까지 굽는다.
    남은 요거트에 다진 오이와 소금을 섞어 닭 밑에 깐다.
  zh: |
    酸奶烤鸡配黄瓜酱
    鸡块用三分之一酸奶、油、盐和胡椒冷藏腌15分钟。
    大火翻烤12分钟，至微焦且中心74°C。
    余下酸奶拌黄瓜丁和盐，垫在鸡肉下。
chicken-sweet-potato-and-apple-traybake:
  category: roast
  cuisine: american
  slots: [dinner]
  moods: [comforting]
  servings: 2
  minutes: 45
  colour: orange
  ingredients: [chicken 400 g, sweet_potato 2 piece, apple 1 piece, olive_oil 1.5 tbsp, salt, black_pepper]
  en: |
    Chicken, sweet potato and apple traybake
    Toss the chicken pieces and cubed sweet potatoes with the oil, salt and pepper and roast at 210°C for 20 minutes.
    Add the apple in wedges and turn everything in the juices.
    Roast for 15 minutes more, until the edges caramelise and the chicken reaches 74°C.
  fr: |
    Poulet rôti aux patates douces et à la pomme
    Mêlez morceaux de poulet, patates douces en cubes, huile, sel et poivre. Enfournez 20 minutes à 210°C.
    Ajoutez la pomme en quartiers et retournez le tout dans le jus.
    Poursuivez 15 minutes, jusqu’à 74°C à cœur.
  es: |
    Pollo al horno con boniato y manzana
    Mezcla el pollo troceado y el boniato en dados con aceite, sal y pimienta. Asa 20 minutos a 210°C.
    Añade la manzana en gajos y remueve en los jugos.
    Asa 15 minutos más, hasta que el pollo llegue a 74°C.
  ja: |
    鶏肉とさつまいも、りんごのオーブン焼き
    切った鶏肉とさつまいもに油と塩こしょうをからめ、210°Cで20分焼く。
    くし形のりんごを加え、焼き汁をからめる。
    さらに15分、鶏肉が74°Cになるまで焼く。
  ko: |
    닭고기 고구마 사과 오븐구이
    토막 낸 닭과 고구마를 기름, 소금, 후추에 버무려 210°C에서 20분 굽는다.
    조각낸 사과를 넣고 육즙에 뒤적인다.
    닭이 74°C가 되도록 15분 더 굽는다.
  zh: |
    红薯苹果烤鸡
    鸡块和红薯块拌油、盐和胡椒，210°C烤20分钟。
    加苹果瓣，翻拌裹上烤汁。
    再烤15分钟，至鸡肉中心74°C。
garlic-chicken-with-mushrooms:
  category: skillet
  cuisine: spanish
  slots: [dinner]
  moods: [comforting, light]
  servings: 2
  minutes: 25
  colour: brown
  ingredients: [chicken 320 g, mushroom 300 g, garlic 5 clove, olive_oil 2 tbsp, salt, black_pepper]
  en: |
    Garlic chicken with mushrooms
    Brown the seasoned chicken pieces in the oil over medium-high heat for 6 minutes.
    Add the quartered mushrooms and fry for 6 minutes, until golden.
    Add the sliced garlic for 1 minute, then a good splash of water. Simmer for 4 minutes, until glossy and the chicken reaches 74°C.
  fr: |
    Poulet sauté à l’ail et aux champignons
    Dorez les morceaux de poulet assaisonnés dans l’huile 6 minutes à feu assez vif.
    Ajoutez les champignons en quartiers et sautez 6 minutes.
    Ajoutez l’ail émincé 1 minute, déglacez à l’eau et mijotez 4 minutes, jusqu’à 74°C.
  es: |
    Pollo con champiñones al ajillo
    Dora el pollo troceado y salpimentado en el aceite 6 minutos a fuego vivo.
    Añade los champiñones en cuartos y saltea 6 minutos.
    Rehoga el ajo laminado 1 minuto, moja con un chorro de agua y cuece 4 minutos, hasta 74°C.
  ja: |
    鶏肉ときのこのガーリックソテー
    一口大の鶏肉に塩こしょうし、油で強めの中火で6分焼く。
    切ったきのこを加えて6分炒める。
    薄切りのにんにくを1分炒め、水少々を加えて4分、鶏肉が74°Cになるまで煮からめる。
  ko: |
    닭고기 버섯 마늘볶음
    썰어 간한 닭고기를 기름에 중강불로 6분 굽는다.
    썬 버섯을 넣고 6분 볶는다.
    편 마늘을 1분 볶고 물을 조금 부어 4분, 닭이 74°C가 되게 졸인다.
  zh: |
    蒜香蘑菇鸡
    鸡块调味，用油中大火煎6分钟。
    加蘑菇块炒6分钟至金黄。
    下蒜片炒1分钟，加少许水烧4分钟，至鸡肉74°C。
hummus-crusted-chicken:
  category: bake
  cuisine: middle_eastern
  slots: [dinner]
  moods: [adventurous]
  servings: 2
  minutes: 40
  colour: golden
  ingredients: [chicken 380 g, hummus 120 g, tomato 3 piece, olive_oil 1 tbsp, salt, black_pepper]
  en: |
    Hummus-crusted chicken with tomatoes
    Toss the tomato wedges with the oil and salt in a baking dish.
    Set the seasoned boneless chicken on top and spread thickly with the hummus.
    Bake at 220°C for 25 minutes, until the crust is golden and the chicken reaches 74°C.
  fr: |
    Poulet en croûte de houmous
    Mêlez les tomates en quartiers, l’huile et du sel dans un plat.
    Posez le poulet désossé et assaisonné, puis couvrez de houmous.
    Enfournez 25 minutes à 220°C, jusqu’à 74°C à cœur.
  es: |
    Pollo en costra de hummus
    Mezcla el tomate en gajos con aceite y sal en una fuente.
    Pon el pollo sin hueso salpimentado y cúbrelo de hummus.
    Hornea 25 minutos a 220°C, hasta que se dore y llegue a 74°C.
  ja: |
    鶏肉のフムス焼き
    くし形のトマトを耐熱皿で油と塩であえる。
    塩こしょうした鶏肉をのせ、フムスを厚く塗る。
    220°Cで25分、中心が74°Cになるまで焼く。
  ko: |
    후무스 치킨 구이
    조각낸 토마토를 오븐 그릇에서 기름, 소금에 버무린다.
    간한 닭 살코기를 올리고 후무스를 두껍게 바른다.
    220°C에서 25분, 속이 74°C가 되게 굽는다.
  zh: |
    鹰嘴豆泥焗鸡
    番茄瓣放入烤盘，拌油和盐。
    放上调味的去骨鸡肉，厚抹鹰嘴豆泥。
    220°C烤25分钟，至金黄且中心74°C。
chicken-and-berry-salad:
  category: salad
  cuisine: american
  slots: [lunch, dinner]
  moods: [quick, light]
  servings: 2
  minutes: 20
  colour: green
  ingredients: [chicken 320 g, berries 180 g, salad_greens 120 g, olive_oil 2 tbsp, salt, black_pepper]
  en: |
    Chicken salad with berry dressing
    Flatten and season the chicken and fry in a little of the oil over medium-high heat for 5 minutes a side, to 74°C.
    Crush a third of the berries with the remaining oil, salt and pepper.
    Toss the greens in this dressing and top with the sliced chicken and remaining berries.
  fr: |
    Salade de poulet aux fruits rouges
    Aplatissez et assaisonnez le poulet, puis dorez-le dans un peu d’huile 5 minutes par face, jusqu’à 74°C.
    Écrasez un tiers des fruits avec le reste d’huile, sel et poivre.
    Assaisonnez-en la salade et ajoutez le poulet tranché et les autres fruits.
  es: |
    Ensalada de pollo con frutos rojos
    Aplana y salpimienta el pollo y dóralo en un poco del aceite 5 minutos por lado, hasta 74°C.
    Chafa un tercio de la fruta con el resto del aceite, sal y pimienta.
    Aliña las hojas y añade el pollo en tiras y la fruta restante.
  ja: |
    チキンとベリーのサラダ
    鶏肉を平らにして塩こしょうし、油少々で片面5分ずつ、74°Cまで焼く。
    ベリーの三分の一を残りの油、塩こしょうとつぶす。
    葉野菜をあえ、切った鶏肉と残りのベリーをのせる。
  ko: |
    베리 치킨 샐러드
    닭고기를 납작하게 펴 간하고 기름 약간에 한 면당 5분씩, 74°C까지 굽는다.
    베리 삼분의 일을 남은 기름, 소금, 후추와 으깬다.
    채소를 버무리고 썬 닭과 남은 베리를 올린다.
  zh: |
    莓果鸡肉沙拉
    鸡肉拍平调味，用少许油每面煎5分钟至74°C。
    三分之一莓果加余油、盐和胡椒压成酱汁。
    拌入菜叶，放上鸡肉片和剩余莓果。
smash-burger-tacos:
  category: wrap
  cuisine: american
  slots: [lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 20
  colour: brown
  ingredients: [ground_meat 260 g, tortilla 4 piece, cheese 60 g, cooking_oil 1 tsp, salt, black_pepper]
  en: |
    Smash burger tacos
    Press the meat thinly over one side of each tortilla, right to the edge, and season.
    Fry meat side down in the oiled pan over medium-high heat for 3 minutes, until crusty and 74°C.
    Flip, add the cheese, cover for 1 minute to melt, and fold.
  fr: |
    Tacos smash burger
    Étalez la viande finement sur chaque tortilla, jusqu’au bord, et assaisonnez.
    Cuisez côté viande dans la poêle huilée 3 minutes à feu assez vif, jusqu’à 74°C.
    Retournez, ajoutez le fromage, couvrez 1 minute et pliez.
  es: |
    Tacos smash burger con queso
    Extiende la carne fina sobre cada tortilla, hasta el borde, y salpimienta.
    Hazlas por el lado de la carne en la sartén engrasada 3 minutos a fuego vivo, hasta 74°C.
    Gira, pon el queso, tapa 1 minuto y dobla.
  ja: |
    スマッシュバーガータコス
    ひき肉をトルティーヤの端まで薄く広げ、塩こしょうする。
    油をひき、肉の面を強めの中火で3分、74°Cまで焼く。
    返してチーズをのせ、ふたをして1分おき、折る。
  ko: |
    스매시 버거 타코
    고기를 토르티야 끝까지 얇게 펴고 간한다.
    기름 두른 팬에 고기 쪽을 중강불로 3분, 74°C까지 굽는다.
    뒤집어 치즈를 올리고 1분 덮었다가 접는다.
  zh: |
    汉堡肉饼塔可
    肉末在每张饼上薄薄压满，撒盐和胡椒。
    锅抹油，肉面朝下中大火煎3分钟至74°C。
    翻面放奶酪，加盖1分钟，对折。
ground-meat-and-sweet-potato-skillet:
  category: skillet
  cuisine: american
  slots: [lunch, dinner]
  moods: [comforting]
  servings: 2
  minutes: 30
  colour: orange
  ingredients: [ground_meat 280 g, sweet_potato 2 piece, bell_pepper 1 piece, cooking_oil 1 tbsp, salt, black_pepper]
  en: |
    Ground meat and sweet potato skillet
    Brown the seasoned meat in the oil over medium-high heat for 6 minutes, breaking it up (74°C).
    Add the finely diced sweet potatoes and pepper and a splash of water, cover and cook over medium heat for 10 minutes.
    Uncover and fry for 4 minutes, until tender with crisp edges.
  fr: |
    Poêlée de viande hachée à la patate douce
    Dorez la viande assaisonnée dans l’huile 6 minutes à feu assez vif (74°C).
    Ajoutez patates douces et poivron en petits dés et un peu d’eau ; couvrez 10 minutes à feu moyen.
    Découvrez et laissez rissoler 4 minutes.
  es: |
    Salteado de carne picada y boniato
    Dora la carne salpimentada en el aceite 6 minutos a fuego vivo (74°C).
    Añade boniato y pimiento en daditos y un poco de agua; tapa 10 minutos a fuego medio.
    Destapa y dora 4 minutos.
  ja: |
    ひき肉とさつまいもの炒め物
    塩こしょうしたひき肉を油で強めの中火で6分炒める（74°C）。
    小さく切ったさつまいもとパプリカ、水少々を加え、ふたをして中火で10分蒸す。
    ふたを取り、4分こんがり炒める。
  ko: |
    다진 고기 고구마 볶음
    간한 고기를 기름에 중강불로 6분 볶는다(74°C).
    잘게 썬 고구마와 파프리카, 물 약간을 넣고 덮어 중불로 10분 익힌다.
    뚜껑을 열고 4분 노릇하게 볶는다.
  zh: |
    肉末炒红薯丁
    肉末调味，用油中大火炒散6分钟（74°C）。
    加红薯丁、甜椒丁和少许水，加盖中火焖10分钟。
    开盖再炒4分钟至边缘焦香。
burger-bowl:
  category: salad
  cuisine: american
  slots: [lunch, dinner]
  moods: [quick, light]
  servings: 2
  minutes: 15
  colour: brown
  ingredients: [ground_meat 300 g, salad_greens 120 g, tomato 2 piece, olive_oil 1 tbsp, salt, black_pepper]
  en: |
    Burger bowl
    Season the meat and shape it into small, thin patties.
    Fry over medium-high heat for 3 minutes a side, to 74°C.
    Toss the greens and diced tomatoes with the oil and salt and top with the hot patties.
  fr: |
    Salade façon burger
    Assaisonnez la viande et formez de petits steaks fins.
    Poêlez à feu assez vif 3 minutes par face, jusqu’à 74°C.
    Posez-les sur la salade et les tomates en dés, huilées et salées.
  es: |
    Bol de hamburguesa con ensalada
    Salpimienta la carne y forma hamburguesitas finas.
    Hazlas a fuego vivo 3 minutos por lado, hasta 74°C.
    Sirve sobre las hojas y el tomate en dados, aliñados con aceite y sal.
  ja: |
    バーガーサラダボウル
    ひき肉に塩こしょうし、小さく薄いパティにする。
    強めの中火で片面3分ずつ、74°Cまで焼く。
    葉野菜と角切りのトマトを油と塩であえ、パティをのせる。
  ko: |
    버거 샐러드 볼
    고기에 간을 해 작고 얇은 패티로 빚는다.
    중강불로 한 면당 3분씩, 74°C까지 굽는다.
    채소와 썬 토마토를 기름, 소금에 버무리고 패티를 올린다.
  zh: |
    汉堡肉沙拉碗
    肉末调味，做成小薄饼。
    中大火每面煎3分钟至74°C。
    菜叶和番茄丁拌油和盐，放上热肉饼。
joes-special:
  category: skillet
  cuisine: american
  slots: [breakfast, lunch, dinner]
  moods: [quick]
  servings: 2
  minutes: 15
  colour: green
  ingredients: [ground_meat 220 g, spinach 180 g, egg 4 piece, olive_oil 2 tsp, salt, black_pepper]
  en: |
    Joe’s special (meat, spinach and egg scramble)
    Brown the seasoned meat in the oil over medium-high heat for 6 minutes (74°C).
    Add the spinach and cook for 3 minutes, until its water has gone.
    Lower the heat, pour in the beaten eggs and stir for 2 minutes, until set.
  fr: |
    Joe’s special (brouillade de viande aux épinards)
    Dorez la viande assaisonnée dans l’huile 6 minutes à feu assez vif (74°C).
    Ajoutez les épinards et laissez leur eau s’évaporer 3 minutes.
    Baissez le feu, versez les œufs battus et remuez 2 minutes, jusqu’à ce qu’ils soient pris.
  es: |
    Revuelto de carne picada y espinacas
    Dora la carne salpimentada en el aceite 6 minutos a fuego vivo (74°C).
    Añade las espinacas y cocina 3 minutos, hasta que pierdan el agua.
    Baja el fuego, vierte el huevo batido y remueve 2 minutos, hasta cuajar.
  ja: |
    ひき肉とほうれん草の卵炒め
    塩こしょうしたひき肉を油で強めの中火で6分炒める（74°C）。
    ほうれん草を加え、3分炒めて水分を飛ばす。
    火を弱めて溶き卵を入れ、固まるまで2分混ぜる。
  ko: |
    다진 고기 시금치 스크램블
    간한 고기를 기름에 중강불로 6분 볶는다(74°C).
    시금치를 넣고 물기가 날아가게 3분 볶는다.
    불을 줄이고 푼 달걀을 부어 2분 저어 굳힌다.
  zh: |
    肉末菠菜炒蛋
    肉末调味，用油中大火炒6分钟（74°C）。
    加菠菜炒3分钟至水分收干。
    转小火，倒入蛋液炒2分钟至凝固。
tefteli-meatballs-with-rice-and-carrot:
  category: stew
  cuisine: eastern_european
  slots: [dinner]
  moods: [comforting]
  servings: 2
  minutes: 55
  colour: orange
  ingredients: [ground_meat 300 g, rice 70 g, carrot 3 piece, water 350 ml, cooking_oil 1 tbsp, salt, black_pepper]
  en: |
    Tefteli (rice meatballs braised with carrots)
    Parboil the rice for 8 minutes, cool under the tap and knead into the well-seasoned meat. Roll into balls.
    Brown in the oil over medium heat for 6 minutes, then add the grated carrots and fry for 4 minutes.
    Add the water and salt, cover and simmer for 25 minutes, until the rice is soft and the centres reach 74°C.
  fr: |
    Tefteli (boulettes au riz et aux carottes)
    Précuisez le riz 8 minutes, rafraîchissez-le et mêlez-le à la viande assaisonnée. Formez des boulettes.
    Dorez-les dans l’huile 6 minutes à feu moyen, puis 4 minutes avec les carottes râpées.
    Ajoutez l’eau, salez et mijotez 25 minutes à couvert, jusqu’à 74°C.
  es: |
    Tefteli (albóndigas con arroz y zanahoria)
    Hierve el arroz 8 minutos, enfríalo y amásalo con la carne salpimentada. Forma bolas.
    Dóralas en el aceite 6 minutos a fuego medio y 4 más con la zanahoria rallada.
    Añade el agua y sal, tapa y guisa 25 minutos, hasta 74°C.
  ja: |
    テフテリ（米入り肉団子のにんじん煮）
    米を8分ゆでて冷まし、塩こしょうしたひき肉と練って丸める。
    油で中火で6分焼き、おろしたにんじんを加えて4分炒める。
    水と塩を加え、ふたをして25分、中心が74°Cになるまで煮る。
  ko: |
    테프텔리 (쌀 미트볼 당근조림)
    쌀을 8분 삶아 식히고 간한 고기와 치대 동그랗게 빚는다.
    기름에 중불로 6분 굽고 간 당근을 넣어 4분 볶는다.
    물과 소금을 넣고 덮어 25분, 속이 74°C가 되게 조린다.
  zh: |
    俄式胡萝卜炖米肉丸
    大米煮8分钟过凉，与调味的肉末拌匀，搓成丸子。
    用油中火煎6分钟，加胡萝卜丝炒4分钟。
    加水和盐，加盖炖25分钟，至米软且中心74°C。
sausage-potato-and-broccoli-traybake:
  category: roast
  cuisine: american
  slots: [dinner]
  moods: [comforting]
  servings: 2
  minutes: 45
  colour: golden
  ingredients: [sausage 4 piece, potato 2 piece, broccoli 300 g, olive_oil 1 tbsp, salt, black_pepper]
  en: |
    Sausage, potato and broccoli traybake
    Toss the diced potatoes with half the oil and salt and roast with the sausages at 210°C for 20 minutes.
    Turn them and add the broccoli florets, tossed with the remaining oil and pepper.
    Roast for 15 minutes, until the tips char and the sausages reach 74°C.
  fr: |
    Saucisses, pommes de terre et brocoli au four
    Enfournez les saucisses et les pommes de terre en dés, salées et mêlées à la moitié de l’huile, 20 minutes à 210°C.
    Retournez et ajoutez les fleurettes de brocoli huilées et poivrées.
    Poursuivez 15 minutes, jusqu’à 74°C à cœur.
  es: |
    Salchichas al horno con patata y brócoli
    Asa las salchichas y la patata en dados con sal y la mitad del aceite 20 minutos a 210°C.
    Remueve y añade el brócoli con el resto del aceite y pimienta.
    Asa 15 minutos, hasta que las salchichas lleguen a 74°C.
  ja: |
    ソーセージとじゃがいも、ブロッコリーのオーブン焼き
    角切りのじゃがいもに油の半量と塩をからめ、ソーセージと210°Cで20分焼く。
    返して、残りの油とこしょうをからめたブロッコリーを加える。
    ソーセージが74°Cになるまで15分焼く。
  ko: |
    소시지 감자 브로콜리 오븐구이
    깍둑 썬 감자를 기름 절반과 소금에 버무려 소시지와 210°C에서 20분 굽는다.
    뒤집고 남은 기름과 후추에 버무린 브로콜리를 넣는다.
    소시지가 74°C가 되도록 15분 굽는다.
  zh: |
    土豆西兰花烤香肠
    土豆丁拌一半油和盐，与香肠210°C烤20分钟。
    翻面，加入拌了余油和胡椒的西兰花。
    再烤15分钟，至香肠中心74°C。
sausage-bean-and-spinach-stew:
  category: stew
  cuisine: italian
  slots: [lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 20
  colour: brown
  ingredients: [sausage 3 piece, beans 360 g, spinach 150 g, water 200 ml, olive_oil 2 tsp, black_pepper]
  en: |
    Sausage, bean and spinach stew
    Brown the thickly sliced sausages in the oil over medium heat for 7 minutes.
    Add the beans and water and simmer for 6 minutes, crushing some to thicken, until the sausage reaches 74°C.
    Wilt in the spinach for 2 minutes and add pepper.
  fr: |
    Mijoté de saucisses, haricots et épinards
    Dorez les saucisses en tronçons dans l’huile 7 minutes à feu moyen.
    Ajoutez haricots et eau ; mijotez 6 minutes en en écrasant quelques-uns (saucisse à 74°C).
    Faites-y tomber les épinards 2 minutes et poivrez.
  es: |
    Alubias con salchichas y espinacas
    Dora las salchichas troceadas en el aceite 7 minutos a fuego medio.
    Añade las alubias y el agua y cuece 6 minutos, chafando algunas (salchicha a 74°C).
    Incorpora las espinacas 2 minutos y pon pimienta.
  ja: |
    ソーセージと豆、ほうれん草の煮込み
    厚切りのソーセージを油で中火で7分焼く。
    豆と水を加え、少しつぶしながら6分煮る（ソーセージは74°C）。
    ほうれん草を加えて2分煮て、こしょうをふる。
  ko: |
    소시지 콩 시금치 스튜
    도톰하게 썬 소시지를 기름에 중불로 7분 굽는다.
    콩과 물을 넣고 조금 으깨며 6분 끓인다(소시지 74°C).
    시금치를 넣어 2분 익히고 후추를 뿌린다.
  zh: |
    香肠菠菜炖豆
    香肠切厚片，用油中火煎7分钟。
    加豆子和水煮6分钟，压碎一些增稠（香肠达74°C）。
    下菠菜煮2分钟，撒胡椒。
hutspot-with-sausage:
  category: skillet
  cuisine: international
  slots: [dinner]
  moods: [comforting]
  servings: 2
  minutes: 35
  colour: orange
  ingredients: [carrot 4 piece, potato 3 piece, sausage 3 piece, cooking_oil 1 tsp, salt, black_pepper]
  en: |
    Hutspot (carrot and potato mash) with sausage
    Boil the carrots and potatoes in chunks in salted water for 20 minutes, until soft.
    Meanwhile fry the sausages in the oil over medium heat for 14 minutes, turning, to 74°C.
    Drain the vegetables, mash roughly with the pan juices and pepper, and top with the sausages.
  fr: |
    Stoemp aux carottes et saucisses
    Cuisez carottes et pommes de terre en morceaux 20 minutes à l’eau salée.
    Entre-temps, dorez les saucisses dans l’huile 14 minutes à feu moyen, jusqu’à 74°C.
    Écrasez les légumes égouttés avec le jus de la poêle, poivrez et posez les saucisses dessus.
  es: |
    Puré de zanahoria y patata con salchichas
    Cuece zanahorias y patatas troceadas 20 minutos en agua con sal.
    Mientras, dora las salchichas en el aceite 14 minutos a fuego medio, hasta 74°C.
    Escurre la verdura, aplástala con el jugo de la sartén y pimienta y sirve con las salchichas.
  ja: |
    ヒュッツポット（にんじんのマッシュとソーセージ）
    切ったにんじんとじゃがいもを塩水で20分ゆでる。
    その間にソーセージを油で中火で14分、74°Cまで焼く。
    野菜の湯を切り、焼き汁とこしょうで粗くつぶしてソーセージをのせる。
  ko: |
    당근 감자 매시와 소시지
    썬 당근과 감자를 소금물에 20분 삶는다.
    그동안 소시지를 기름에 중불로 14분, 74°C까지 굽는다.
    채소를 건져 팬의 육즙, 후추와 으깨고 소시지를 올린다.
  zh: |
    荷兰胡萝卜土豆泥配香肠
    胡萝卜和土豆切块，盐水煮20分钟至软。
    同时用油中火翻煎香肠14分钟至74°C。
    蔬菜沥干，加煎汁和胡椒粗压成泥，放上香肠。
ham-and-mushroom-pasta:
  category: pasta
  cuisine: italian
  slots: [lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 20
  colour: brown
  ingredients: [pasta 180 g, mushroom 250 g, ham 4 slice, olive_oil 2 tbsp, salt, black_pepper]
  en: |
    Ham and mushroom pasta
    Boil the pasta in salted water for about 10 minutes, saving a cup of the water.
    Meanwhile brown the sliced mushrooms in the oil over high heat for 6 minutes, then add the ham in strips for 2 minutes.
    Toss with the pasta, pepper and enough of the water to make it glossy.
  fr: |
    Pâtes au jambon et aux champignons
    Cuisez les pâtes environ 10 minutes à l’eau salée ; gardez une tasse d’eau.
    Entre-temps, dorez les champignons émincés dans l’huile 6 minutes à feu vif, puis 2 minutes avec le jambon en lanières.
    Mêlez aux pâtes, poivrez et liez avec l’eau de cuisson.
  es: |
    Pasta con jamón y champiñones
    Cuece la pasta unos 10 minutos en agua con sal y guarda una taza.
    Mientras, dora los champiñones laminados en el aceite 6 minutos a fuego fuerte y 2 más con el jamón en tiras.
    Mezcla con la pasta, pimienta y algo del agua.
  ja: |
    ハムときのこのパスタ
    パスタを塩水で約10分ゆで、ゆで汁を取っておく。
    その間に薄切りのきのこを油で強火で6分、細切りのハムを加えて2分炒める。
    パスタ、こしょう、ゆで汁適量を加えてあえる。
  ko: |
    햄 버섯 파스타
    파스타를 소금물에 약 10분 삶고 면수를 남긴다.
    그동안 썬 버섯을 기름에 센 불로 6분, 채 썬 햄을 넣고 2분 볶는다.
    파스타, 후추, 면수를 넣어 윤기 나게 섞는다.
  zh: |
    火腿蘑菇意面
    意面用盐水煮约10分钟，留一杯面汤。
    同时用油大火炒蘑菇片6分钟，加火腿丝再炒2分钟。
    加意面、胡椒和适量面汤拌匀。
