omelette-aux-fines-herbes:
  category: eggs
  cuisine: french
  slots: [breakfast, lunch]
  moods: [quick, light]
  servings: 2
  minutes: 10
  colour: golden
  ingredients: [egg 5 piece, chives 2 tbsp, parsley 10 g, butter 20 g, salt, black_pepper]
  en: |
    Omelette aux fines herbes (French herb omelette)
    Finely chop the chives and parsley, and beat them into the eggs with salt and pepper.
    Melt the butter over medium heat, pour in the eggs and stir briskly for 1 minute.
    Cover and cook on low for 2 minutes, until set but still pale, then roll onto a plate.
  fr: |
    Omelette aux fines herbes
    Ciselez la ciboulette et le persil, puis battez-les avec les œufs, du sel et du poivre.
    Faites fondre le beurre à feu moyen, versez les œufs et remuez vivement 1 minute.
    Couvrez et laissez prendre 2 minutes à feu doux, sans colorer, puis roulez l’omelette.
  es: |
    Tortilla francesa a las finas hierbas
    Pica el cebollino y el perejil y bátelos con los huevos, sal y pimienta.
    Derrite la mantequilla a fuego medio, vierte los huevos y remueve con brío 1 minuto.
    Tapa, deja cuajar 2 minutos a fuego bajo sin que se dore y enróllala.
  ja: |
    ハーブのオムレツ
    チャイブとパセリを刻み、卵、塩、こしょうと溶き混ぜる。
    中火でバターを溶かし、卵液を流して1分手早く混ぜる。
    ふたをして弱火で2分、焼き色をつけずに固まるまで火を通し、巻いて盛る。
  ko: |
    프렌치 허브 오믈렛
    차이브와 파슬리를 다져 달걀, 소금, 후추와 함께 푼다.
    중불에 버터를 녹이고 달걀물을 부어 1분간 빠르게 젓는다.
    뚜껑을 덮고 약불에서 2분간 색이 나지 않게 굳힌 뒤 말아 담는다.
  zh: |
    法式香草蛋卷
    细香葱和欧芹切碎，与鸡蛋、盐、黑胡椒一起打匀。
    中火化开黄油，倒入蛋液，快速搅动1分钟。
    加盖小火焖2分钟，至凝固而未上色，卷起装盘。

oeufs-cocotte:
  category: eggs
  cuisine: french
  slots: [breakfast, lunch]
  moods: [comforting]
  servings: 2
  minutes: 25
  colour: cream
  ingredients: [egg 4 piece, creme_fraiche 80 g, bread 2 slice, chives 1 tbsp optional, salt, black_pepper]
  en: |
    Oeufs cocotte (creamy baked eggs)
    Heat the oven to 180°C. Spoon the crème fraîche into ramekins, crack in the eggs, and add salt and pepper.
    Stand them in a dish of hot water reaching halfway up, and bake for 16 minutes, until set.
    Toast the bread and cut it into fingers. Serve with the eggs, snipping the chives on top.
  fr: |
    Œufs cocotte
    Chauffez le four à 180°C. Répartissez la crème dans des ramequins, cassez-y les œufs, salez et poivrez.
    Enfournez 16 minutes au bain-marie, avec de l’eau chaude à mi-hauteur, jusqu’à ce qu’ils soient pris.
    Grillez le pain et taillez-le en mouillettes. Servez avec les œufs parsemés de ciboulette.
  es: |
    Huevos en cocotte
    Calienta el horno a 180°C. Reparte la crème fraîche en cazuelitas, casca dentro los huevos y salpimienta.
    Hornea al baño maría, con agua caliente hasta media altura, 16 minutos, hasta que cuajen.
    Tuesta el pan, córtalo en tiras y sírvelo con los huevos espolvoreados de cebollino.
  ja: |
    卵のココット
    オーブンを180°Cに温める。ココットにクレームフレーシュを入れて卵を割り入れ、塩、こしょうをふる。
    半分の高さまで湯を張ったバットに並べ、固まるまで16分焼く。
    パンを焼いて棒状に切り、チャイブを散らした卵に添える。
  ko: |
    에그 코코트
    오븐을 180°C로 예열한다. 라메킨에 크렘 프레슈를 담고 달걀을 깨 넣어 소금, 후추를 뿌린다.
    뜨거운 물을 절반 높이로 부은 팬에 놓고 굳을 때까지 16분 굽는다.
    빵을 구워 길게 썰고 차이브를 뿌린 달걀에 곁들인다.
  zh: |
    法式奶油焗蛋盅
    烤箱预热至180°C。小烤盅里放法式酸奶油，打入鸡蛋，撒盐和黑胡椒。
    放进烤盘，注热水至半高，烤16分钟至凝固。
    面包烤脆切条，蛋上撒细香葱，一同上桌。

piperade-with-eggs:
  category: eggs
  cuisine: french
  slots: [breakfast, lunch, dinner]
  moods: [light]
  servings: 2
  minutes: 35
  colour: red
  ingredients: [egg 4 piece, bell_pepper 2 piece, tomato 3 piece, onion 1 piece, cured_ham 4 slice, olive_oil 3 tbsp, salt]
  en: |
    Piperade (Basque peppers with eggs and ham)
    Slice the bell peppers and onion, and soften them in the oil over medium heat for 12 minutes.
    Chop the tomatoes, add them with salt and simmer for 12 minutes, until jammy.
    Stir in the beaten eggs and turn gently over low heat for 3 minutes, until set.
    Sear the cured ham in a dry pan for 30 seconds a side and lay it on top.
  fr: |
    Piperade aux œufs et au jambon cru
    Émincez les poivrons et l’oignon, et faites-les fondre dans l’huile 12 minutes à feu moyen.
    Ajoutez les tomates concassées, salez et laissez compoter 12 minutes.
    Versez les œufs battus et remuez 3 minutes à feu doux, jusqu’à ce qu’ils soient pris.
    Poêlez le jambon cru à sec 30 secondes par face et posez-le dessus.
  es: |
    Piperrada con huevos y jamón
    Corta en tiras los pimientos y la cebolla y póchalos en el aceite 12 minutos a fuego medio.
    Añade los tomates picados y sal y cocina 12 minutos, hasta que espese.
    Vierte los huevos batidos y remueve 3 minutos a fuego bajo, hasta que cuajen.
    Marca el jamón en una sartén sin aceite 30 segundos por lado y ponlo encima.
  ja: |
    卵と生ハムのピペラード
    パプリカと玉ねぎを細切りにし、油で中火で12分炒める。
    刻んだトマトと塩を加え、とろりとするまで12分煮る。
    溶き卵を加え、弱火で3分、固まるまでやさしく混ぜる。
    生ハムを油をひかずに片面30秒ずつ焼き、上にのせる。
  ko: |
    달걀 생햄 피페라드
    파프리카와 양파를 채 썰어 기름에 중불로 12분 볶는다.
    다진 토마토와 소금을 넣고 되직해지도록 12분 졸인다.
    푼 달걀을 넣고 약불에서 3분간 살살 저어 굳힌다.
    생햄을 마른 팬에 한 면당 30초 구워 위에 올린다.
  zh: |
    巴斯克甜椒炒蛋配火腿
    甜椒和洋葱切丝，用油中火炒12分钟至软。
    加番茄丁和盐，煮12分钟至浓稠。
    倒入蛋液，小火轻翻3分钟至凝固。
    生火腿用干锅每面煎30秒，铺在上面。

crepes-with-jam:
  category: pancakes
  cuisine: french
  slots: [breakfast]
  moods: [comforting]
  servings: 2
  minutes: 35
  colour: golden
  loved: true
  ingredients: [flour 125 g, egg 2 piece, milk 280 ml, jam 3 tbsp, cooking_oil 1 tbsp, salt]
  en: |
    Crêpes with jam
    Whisk the flour, eggs and a pinch of salt, adding the milk little by little until smooth. Rest for 15 minutes.
    Wipe a pan with oil, set it over medium-high heat and swirl in a thin layer of batter.
    Cook for 1 minute, until the edge lifts, then flip for 30 seconds. Repeat, spread with jam and fold.
  fr: |
    Crêpes à la confiture
    Fouettez la farine, les œufs et une pincée de sel en versant le lait peu à peu. Laissez reposer 15 minutes.
    Huilez une poêle, chauffez-la à feu assez vif et étalez-y une fine couche de pâte.
    Cuisez 1 minute, jusqu’à ce que le bord se décolle, puis 30 secondes sur l’autre face. Recommencez, tartinez de confiture et pliez.
  es: |
    Crepes con mermelada
    Bate la harina, los huevos y una pizca de sal, añadiendo la leche poco a poco. Deja reposar 15 minutos.
    Unta una sartén con aceite, ponla a fuego medio-alto y extiende una capa fina de masa.
    Cocina 1 minuto, hasta que se despegue el borde, y 30 segundos por el otro lado. Repite, unta con mermelada y dobla.
  ja: |
    ジャムのクレープ
    小麦粉、卵、塩少々に牛乳を少しずつ加えてなめらかに混ぜ、15分休ませる。
    フライパンに油を薄くひいて強めの中火にかけ、生地を薄く広げる。
    縁が浮くまで1分、返して30秒焼く。残りも焼き、ジャムを塗ってたたむ。
  ko: |
    잼 크레페
    밀가루, 달걀, 소금 약간에 우유를 조금씩 부어 매끈하게 섞고 15분 둔다.
    팬에 기름을 바르고 중강불로 달궈 반죽을 얇게 편다.
    가장자리가 들뜰 때까지 1분, 뒤집어 30초 굽는다. 나머지도 구워 잼을 바르고 접는다.
  zh: |
    果酱可丽饼
    面粉、鸡蛋加少许盐，分次倒入牛奶搅至顺滑，静置15分钟。
    平底锅抹油，中大火烧热，倒入面糊转成薄层。
    煎1分钟至边缘翘起，翻面再煎30秒。依次煎完，抹果酱折起。

galette-complete:
  category: pancakes
  cuisine: french
  slots: [breakfast, lunch, dinner]
  moods: [comforting, adventurous]
  servings: 2
  minutes: 45
  colour: brown
  ingredients: [buckwheat_flour 70 g, egg 3 piece, ham 2 slice, cheese 70 g, water 140 ml, cooking_oil 1 tbsp, salt]
  en: |
    Galette complète (buckwheat crêpe with ham and egg)
    Beat the buckwheat flour with the water, salt and a third of the eggs. Rest for 30 minutes.
    For each galette, spread a thin layer in a large, hot, oiled pan and cook for 2 minutes, until it comes away.
    Top with ham, grated cheese and an egg. Cover for 4 minutes over medium heat, until the egg sets, then fold in the edges.
  fr: |
    Galette complète
    Battez la farine de sarrasin avec l’eau, du sel et un tiers des œufs. Laissez reposer 30 minutes.
    Pour chaque galette, étalez finement la pâte dans une grande poêle chaude huilée et cuisez 2 minutes, jusqu’à ce qu’elle se décolle.
    Garnissez de jambon, de fromage râpé et d’un œuf. Couvrez 4 minutes à feu moyen pour le faire prendre, puis rabattez les bords.
  es: |
    Galette bretona de jamón, queso y huevo
    Bate la harina de sarraceno con el agua, sal y un tercio de los huevos. Deja reposar 30 minutos.
    Para cada galette, extiende una capa fina en una sartén grande, caliente y aceitada, y cocina 2 minutos, hasta que se despegue.
    Pon jamón, queso rallado y un huevo. Tapa 4 minutos a fuego medio, hasta que cuaje, y dobla los bordes.
  ja: |
    ガレット・コンプレット
    そば粉に水、塩、卵の三分の一量を加えてよく混ぜ、30分休ませる。
    油をひいて熱した大きめのフライパンに一枚分ずつ薄く広げ、はがれるまで2分焼く。
    ハム、おろしたチーズ、卵をのせ、ふたをして中火で4分焼く。卵が固まったら四辺を折る。
  ko: |
    갈레트 콩플레트 (햄 달걀 메밀 크레페)
    메밀가루에 물, 소금, 달걀 삼분의 일을 넣고 잘 섞어 30분 둔다.
    기름을 둘러 달군 큰 팬에 한 장씩 얇게 펴고 팬에서 떨어질 때까지 2분 굽는다.
    햄, 간 치즈, 달걀을 올리고 뚜껑을 덮어 중불에서 4분 익힌다. 달걀이 굳으면 가장자리를 접는다.
  zh: |
    布列塔尼火腿蛋荞麦饼
    荞麦粉加水、盐和三分之一的鸡蛋搅匀，静置30分钟。
    大平底锅烧热抹油，逐张摊成薄饼，煎2分钟至能离锅。
    放火腿、奶酪丝，打上鸡蛋，加盖中火煎4分钟至蛋凝固，折起四边。

croque-monsieur:
  category: sandwich
  cuisine: french
  slots: [breakfast, lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 20
  colour: golden
  loved: true
  ingredients: [bread 4 slice, ham 2 slice, cheese 100 g, creme_fraiche 60 g, black_pepper]
  en: |
    Croque-monsieur
    Heat the oven to 220°C. Grate the cheese and mix it with the crème fraîche and pepper.
    Spread half of this on half of the bread, add the ham and close the sandwiches.
    Spread the rest on top and bake for 10 minutes, until bubbling and browned.
  fr: |
    Croque-monsieur
    Chauffez le four à 220°C. Râpez le fromage et mélangez-le à la crème avec du poivre.
    Étalez-en la moitié sur la moitié des tranches, ajoutez le jambon et refermez.
    Nappez du reste et enfournez 10 minutes, jusqu’à ce que le dessus soit gratiné.
  es: |
    Croque-monsieur
    Calienta el horno a 220°C. Ralla el queso y mézclalo con la crème fraîche y pimienta.
    Unta la mitad en la mitad del pan, pon el jamón y cierra los sándwiches.
    Cubre con el resto y hornea 10 minutos, hasta que burbujee y se dore.
  ja: |
    クロックムッシュ
    オーブンを220°Cに温める。チーズをおろし、クレームフレーシュ、こしょうと混ぜる。
    半量をパンの半数に塗り、ハムをのせて残りのパンではさむ。
    残りを上に塗り、焼き色がつくまで10分焼く。
  ko: |
    크로크무슈
    오븐을 220°C로 예열한다. 치즈를 갈아 크렘 프레슈, 후추와 섞는다.
    절반을 빵 절반에 바르고 햄을 올린 뒤 남은 빵으로 덮는다.
    나머지를 위에 바르고 노릇해질 때까지 10분 굽는다.
  zh: |
    法式火腿奶酪焗三明治
    烤箱预热至220°C。奶酪擦丝，与法式酸奶油、黑胡椒拌匀。
    取一半抹在半数面包上，放火腿，盖上其余面包。
    剩下的抹在顶部，烤10分钟至冒泡金黄。

fromage-blanc-with-berries:
  category: cereal
  cuisine: french
  slots: [breakfast]
  moods: [quick, light]
  servings: 2
  minutes: 8
  colour: pink
  ingredients: [fromage_blanc 400 g, berries 200 g, honey 2 tbsp, nuts 30 g]
  en: |
    Fromage blanc with crushed berries and honey
    Toast the nuts in a dry pan over medium heat for 3 minutes, then chop them.
    Crush half of the berries with the honey.
    Whisk the fromage blanc smooth, ripple in the crushed berries, and top with the whole ones and the nuts.
  fr: |
    Fromage blanc aux fruits rouges et au miel
    Torréfiez les fruits à coque à sec 3 minutes à feu moyen, puis concassez-les.
    Écrasez la moitié des fruits rouges avec le miel.
    Lissez le fromage blanc, marbrez-le de ce coulis et garnissez du reste des fruits rouges et des éclats grillés.
  es: |
    Queso fresco batido con frutos rojos y miel
    Tuesta los frutos secos en una sartén 3 minutos a fuego medio y pícalos.
    Aplasta la mitad de los frutos rojos con la miel.
    Alisa el queso batido, vetéalo con el puré y corona con el resto de la fruta y los frutos secos.
  ja: |
    フロマージュブランのベリーとはちみつがけ
    ナッツを中火で3分からいりし、刻む。
    ベリーの半量をはちみつと合わせてつぶす。
    なめらかにしたフロマージュブランにさっと混ぜ、残りのベリーとナッツをのせる。
  ko: |
    베리와 꿀을 얹은 프로마주 블랑
    견과류를 마른 팬에 중불로 3분 볶아 다진다.
    베리 절반을 꿀과 함께 으깬다.
    부드럽게 푼 프로마주 블랑에 가볍게 섞고 남은 베리와 견과류를 올린다.
  zh: |
    莓果蜂蜜白奶酪
    坚果用干锅中火焙3分钟，切碎。
    一半莓果加蜂蜜压成泥。
    白奶酪搅顺滑，拌入果泥划出纹路，放上其余莓果和坚果。

apple-matafan:
  category: pancakes
  cuisine: french
  slots: [breakfast]
  moods: [comforting]
  servings: 2
  minutes: 25
  colour: golden
  ingredients: [apple 2 piece, flour 90 g, egg 2 piece, milk 120 ml, sugar 2 tbsp, cooking_oil 1.5 tbsp]
  en: |
    Matafan (thick Savoyard apple pancake)
    Whisk the flour, eggs, milk and half of the sugar. Fold in the apples, peeled and very thinly sliced.
    Pour into an oiled pan, cover and cook over medium-low heat for 10 minutes, until nearly set.
    Turn it over with a plate, cook for 5 minutes, until firm in the middle, and sprinkle with the remaining sugar.
  fr: |
    Matafan aux pommes
    Fouettez la farine, les œufs, le lait et la moitié du sucre. Ajoutez les pommes pelées, en très fines lamelles.
    Versez dans une poêle huilée, couvrez et laissez presque prendre 10 minutes à feu assez doux.
    Retournez à l’aide d’une assiette, cuisez 5 minutes, jusqu’à ce que le centre soit ferme, et poudrez du reste de sucre.
  es: |
    Matafan (tortita gruesa de manzana)
    Bate la harina, los huevos, la leche y la mitad del azúcar. Añade las manzanas peladas en láminas muy finas.
    Vierte en una sartén con el aceite, tapa y cocina 10 minutos a fuego medio-bajo, hasta que casi cuaje.
    Dale la vuelta con un plato, cocina 5 minutos, hasta que el centro esté firme, y espolvorea el resto del azúcar.
  ja: |
    マタファン（りんごの厚焼きパンケーキ）
    小麦粉、卵、牛乳、砂糖の半量を混ぜ、皮をむいてごく薄く切ったりんごを加える。
    油をひいたフライパンに流し、ふたをして弱めの中火で10分、ほぼ固まるまで焼く。
    皿を使って返し、中心が固まるまで5分焼いて残りの砂糖をふる。
  ko: |
    마타팡 (도톰한 사과 팬케이크)
    밀가루, 달걀, 우유, 설탕 절반을 섞고 껍질 벗겨 아주 얇게 썬 사과를 넣는다.
    기름 두른 팬에 붓고 뚜껑을 덮어 중약불에서 거의 굳을 때까지 10분 굽는다.
    접시로 뒤집어 속이 익도록 5분 더 굽고 남은 설탕을 뿌린다.
  zh: |
    萨瓦苹果厚煎饼
    面粉、鸡蛋、牛奶和一半的糖搅匀，拌入去皮切得极薄的苹果片。
    倒入抹油的平底锅，加盖中小火煎10分钟至基本凝固。
    借盘子翻面，再煎5分钟至中心熟透，撒上剩余的糖。

ham-and-cheese-croissants:
  category: sandwich
  cuisine: french
  slots: [breakfast, lunch]
  moods: [quick, comforting]
  servings: 2
  minutes: 18
  colour: golden
  ingredients: [croissant 2 piece, ham 2 slice, cheese 60 g, cream 2 tbsp, black_pepper]
  en: |
    Baked ham and cheese croissants
    Heat the oven to 180°C. Stir the grated cheese into the cream with some pepper.
    Split the croissants and fill with the ham and most of the cheese mixture.
    Dab the rest on top and bake for 10 minutes, until crisp and melted.
  fr: |
    Croissants au jambon
    Chauffez le four à 180°C. Mélangez le fromage râpé à la crème et poivrez.
    Fendez les croissants et garnissez-les du jambon et de presque tout le mélange.
    Étalez le reste dessus et enfournez 10 minutes, jusqu’à ce qu’ils croustillent.
  es: |
    Cruasanes gratinados de jamón y queso
    Calienta el horno a 180°C. Mezcla el queso rallado con la nata y pimienta.
    Abre los cruasanes y rellénalos con el jamón y casi toda la mezcla.
    Pon el resto encima y hornea 10 minutos, hasta que estén crujientes.
  ja: |
    ハムチーズクロワッサン
    オーブンを180°Cに温める。おろしたチーズに生クリームとこしょうを混ぜる。
    クロワッサンに切り込みを入れ、ハムとチーズの大半をはさむ。
    残りを上にのせ、カリッとするまで10分焼く。
  ko: |
    햄 치즈 크루아상
    오븐을 180°C로 예열한다. 간 치즈에 생크림과 후추를 섞는다.
    크루아상을 갈라 햄과 치즈 대부분을 채운다.
    나머지를 위에 얹고 바삭해지도록 10분 굽는다.
  zh: |
    火腿奶酪焗可颂
    烤箱预热至180°C。奶酪丝与淡奶油、黑胡椒拌匀。
    可颂剖开，夹入火腿和大部分奶酪糊。
    余下的抹在表面，烤10分钟至酥脆。

radish-tartines:
  category: toast
  cuisine: french
  slots: [breakfast, lunch]
  moods: [quick, light]
  servings: 2
  minutes: 8
  colour: pink
  ingredients: [radish 150 g, baguette 160 g, butter 35 g, chives 1 tbsp optional, salt]
  en: |
    Radish and butter tartines
    Mash the soft butter with the snipped chives.
    Split the baguette lengthwise and spread the butter on thickly.
    Slice the radishes thinly, pat dry and overlap them on top. Add salt just before eating.
  fr: |
    Tartines radis-beurre
    Travaillez le beurre mou avec la ciboulette ciselée.
    Fendez la baguette et beurrez-la généreusement.
    Émincez les radis, épongez-les et disposez-les en écailles. Salez au dernier moment.
  es: |
    Tostas de rabanitos con mantequilla
    Mezcla la mantequilla blanda con el cebollino picado.
    Abre la baguette a lo largo y úntala con generosidad.
    Lamina los rabanitos, sécalos y colócalos encima. Sala justo antes de comer.
  ja: |
    ラディッシュとバターのタルティーヌ
    やわらかくしたバターに刻んだチャイブを混ぜる。
    バゲットを縦に割り、バターを厚めに塗る。
    薄切りにして水気をふいたラディッシュを並べ、食べる直前に塩をふる。
  ko: |
    래디시 버터 타르틴
    말랑한 버터에 송송 썬 차이브를 섞는다.
    바게트를 길게 갈라 버터를 도톰하게 바른다.
    래디시를 얇게 썰어 물기를 닦아 올리고 먹기 직전에 소금을 뿌린다.
  zh: |
    樱桃萝卜黄油法棍
    软化的黄油拌入细香葱末。
    法棍纵向剖开，厚厚抹上黄油。
    樱桃萝卜切薄片，吸干水分后铺上，吃前撒盐。

jambon-beurre:
  category: sandwich
  cuisine: french
  slots: [lunch]
  moods: [quick]
  servings: 2
  minutes: 5
  colour: golden
  ingredients: [baguette 250 g, ham 4 slice, butter 30 g, pickles 40 g optional]
  en: |
    Jambon-beurre (Parisian ham baguette)
    Cut the baguette into portions and open each along one side.
    Spread soft butter over both cut faces, right to the ends.
    Lay in the ham in loose folds, add the sliced pickles and press shut.
  fr: |
    Jambon-beurre
    Coupez la baguette en tronçons et ouvrez-les sur un côté.
    Étalez le beurre mou sur les deux faces, jusqu’aux extrémités.
    Glissez-y le jambon en chiffonnade et les cornichons émincés, puis refermez.
  es: |
    Bocadillo parisino de jamón y mantequilla
    Corta la baguette en porciones y ábrelas por un lado.
    Unta las dos caras con mantequilla blanda hasta las puntas.
    Rellena con el jamón en pliegues y los pepinillos laminados y cierra.
  ja: |
    ジャンボン・ブール
    バゲットを人数分に切り、横から切り込みを入れる。
    やわらかくしたバターを切り口の両面に端まで塗る。
    ハムをふんわり折ってはさみ、薄切りのピクルスを加えて閉じる。
  ko: |
    잠봉뵈르
    바게트를 나눠 자르고 옆면을 가른다.
    말랑한 버터를 안쪽 양면에 끝까지 바른다.
    햄을 느슨하게 접어 넣고 얇게 썬 피클을 올려 덮는다.
  zh: |
    巴黎火腿黄油法棍
    法棍切段，从侧面剖开。
    两个切面都抹满软化的黄油。
    火腿松松地叠入，加酸黄瓜片，合拢压紧。

cheese-souffle:
  category: eggs
  cuisine: french
  slots: [lunch, dinner]
  moods: [adventurous, comforting]
  servings: 2
  minutes: 50
  colour: golden
  ingredients: [egg 3 piece, cheese 100 g, milk 220 ml, butter 35 g, flour 30 g, salt, black_pepper]
  en: |
    Cheese soufflé
    Heat the oven to 190°C and grease a deep dish with a little of the butter.
    Melt the rest, stir in the flour, then whisk in the milk and simmer for 3 minutes. Off the heat, add the grated cheese, egg yolks, salt and pepper.
    Whip the egg whites stiff and fold them in. Bake in the dish for 30 minutes with the door shut, until tall and set, and serve at once.
  fr: |
    Soufflé au fromage
    Chauffez le four à 190°C et beurrez un moule à bords hauts.
    Faites un roux avec le reste du beurre et la farine, ajoutez le lait et fouettez 3 minutes à frémissement. Hors du feu, ajoutez fromage râpé, jaunes, sel et poivre.
    Incorporez les blancs en neige ferme. Cuisez dans le moule 30 minutes sans ouvrir le four, jusqu’à ce qu’il soit levé et pris, et servez aussitôt.
  es: |
    Suflé de queso
    Calienta el horno a 190°C y unta un molde alto con un poco de la mantequilla.
    Derrite el resto, añade la harina y luego la leche y cuece 3 minutos batiendo. Fuera del fuego, agrega el queso rallado, las yemas, sal y pimienta.
    Incorpora las claras a punto de nieve. Hornea en el molde 30 minutos sin abrir, hasta que suba y cuaje, y sirve enseguida.
  ja: |
    スフレ・オ・フロマージュ（塩味のチーズスフレ）
    オーブンを190°Cに温め、深い型にバター少々を塗る。
    残りのバターで小麦粉を炒め、牛乳を加えて混ぜながら3分煮る。火を止め、おろしたチーズ、卵黄、塩、こしょうを混ぜる。
    固く泡立てた卵白をさっくり混ぜて型に入れ、扉を開けずに30分焼く。ふくらんで固まったらすぐ食べる。
  ko: |
    치즈 수플레
    오븐을 190°C로 예열하고 깊은 틀에 버터를 조금 바른다.
    남은 버터에 밀가루를 볶고 우유를 부어 저으며 3분 끓인다. 불을 끄고 간 치즈, 노른자, 소금, 후추를 섞는다.
    단단하게 거품 낸 흰자를 살살 섞어 틀에 담고 문을 열지 않은 채 30분 굽는다. 부풀고 속이 굳으면 바로 낸다.
  zh: |
    奶酪舒芙蕾
    烤箱预热至190°C，深烤碗内抹少许黄油。
    其余黄油炒面粉，倒入牛奶边搅边煮3分钟。离火，拌入奶酪丝、蛋黄、盐和黑胡椒。
    蛋白打至硬挺后翻拌进去，入碗烤30分钟，中途不开门，蓬起凝固后立即食用。

socca:
  category: pancakes
  cuisine: french
  slots: [lunch, dinner]
  moods: [adventurous]
  servings: 2
  minutes: 50
  colour: golden
  ingredients: [chickpea_flour 160 g, onion 0.5 piece, rosemary 1 sprig, water 320 ml, olive_oil 4 tbsp, salt, black_pepper]
  en: |
    Socca (chickpea pancake from Nice)
    Whisk the chickpea flour with the water, salt and half of the oil. Rest for 30 minutes while a wide baking pan heats in the oven at 240°C.
    Coat the hot pan with the remaining oil, pour in the batter and scatter with finely sliced onion and rosemary.
    Bake high in the oven for 15 minutes, until set and blistered. Eat hot with plenty of black pepper.
  fr: |
    Socca niçoise
    Fouettez la farine de pois chiche, l’eau, du sel et la moitié de l’huile. Laissez reposer 30 minutes et chauffez une grande plaque à rebords à 240°C.
    Huilez-la avec le reste, versez la pâte et parsemez d’oignon émincé et de romarin.
    Cuisez 15 minutes en haut du four, jusqu’à ce qu’elle soit prise et cloquée. Poivrez bien et servez chaud.
  es: |
    Socca (torta de garbanzo de Niza)
    Bate la harina de garbanzo con el agua, sal y la mitad del aceite. Deja reposar 30 minutos y calienta una bandeja en el horno a 240°C.
    Úntala con el resto del aceite, vierte la masa y reparte la cebolla en juliana fina y el romero.
    Hornea en la parte alta 15 minutos, hasta que cuaje y se tueste. Sirve caliente con mucha pimienta.
  ja: |
    ソッカ（ひよこ豆粉の薄焼き）
    ひよこ豆粉、水、塩、油の半量を混ぜて30分休ませる。その間に天板ごとオーブンを240°Cに温める。
    天板に残りの油を広げて生地を流し、薄切りの玉ねぎとローズマリーを散らす。
    上段で15分、固まって焦げ目がつくまで焼き、こしょうをたっぷりふる。
  ko: |
    소카 (니스식 병아리콩 전)
    병아리콩 가루, 물, 소금, 기름 절반을 섞어 30분 둔다. 그동안 넓은 팬을 넣고 오븐을 240°C로 달군다.
    팬에 남은 기름을 두르고 반죽을 부은 뒤 채 썬 양파와 로즈마리를 뿌린다.
    윗단에서 15분, 굳고 군데군데 그을릴 때까지 구워 후추를 듬뿍 뿌린다.
  zh: |
    尼斯鹰嘴豆薄饼
    鹰嘴豆粉加水、盐和一半的油搅匀，静置30分钟，同时将大烤盘放入烤箱预热至240°C。
    热烤盘抹上剩余的油，倒入面糊，撒洋葱细丝和迷迭香。
    放上层烤15分钟至凝固起焦斑，多撒黑胡椒趁热吃。

pan-bagnat:
  category: sandwich
  cuisine: french
  slots: [lunch]
  moods: [comforting]
  servings: 2
  minutes: 35
  colour: red
  ingredients: [baguette 220 g, canned_tuna 140 g, tomato 2 piece, egg 2 piece, olive 30 g, basil 5 g optional, olive_oil 3 tbsp, salt]
  en: |
    Pan bagnat (Niçoise tuna sandwich)
    Boil the eggs for 10 minutes, then cool, peel and slice. Slice and salt the tomatoes.
    Split the baguette and soak the crumb with the oil and the liquid from the tomatoes.
    Fill with tomato, tuna, egg, olives and basil. Wrap tightly and press under a board for 15 minutes.
  fr: |
    Pan bagnat
    Faites durcir les œufs 10 minutes, refroidissez-les, écalez-les et tranchez-les. Tranchez et salez les tomates.
    Ouvrez le pain et imbibez la mie d’huile et du jus des tomates.
    Garnissez de tomate, thon, œuf, olives et basilic. Emballez serré et pressez 15 minutes sous une planche.
  es: |
    Pan bagnat (bocadillo nizardo de atún)
    Cuece los huevos 10 minutos, enfríalos, pélalos y córtalos. Corta los tomates en rodajas y sálalos.
    Abre la baguette y empapa la miga con el aceite y el jugo del tomate.
    Rellena con tomate, atún, huevo, aceitunas y albahaca. Envuelve y prensa 15 minutos bajo una tabla.
  ja: |
    パン・バーニャ（ニース風ツナサンド）
    卵を10分ゆでて冷まし、殻をむいて輪切りにする。トマトは薄切りにして塩をふる。
    バゲットを開き、油とトマトから出た汁をしみ込ませる。
    トマト、ツナ、卵、オリーブ、バジルをはさんできつく包み、重しをして15分おく。
  ko: |
    팡 바냐 (니스식 참치 샌드위치)
    달걀을 10분 삶아 식힌 뒤 까서 썬다. 토마토는 썰어 소금을 뿌린다.
    바게트를 갈라 기름과 토마토에서 나온 즙을 적신다.
    토마토, 참치, 달걀, 올리브, 바질을 채워 단단히 싸고 도마로 15분 눌러 둔다.
  zh: |
    尼斯金枪鱼三明治
    鸡蛋煮10分钟，过凉剥壳切片。番茄切片撒盐。
    法棍剖开，淋上油和番茄渗出的汁。
    夹入番茄、金枪鱼、鸡蛋、橄榄和罗勒，包紧后用砧板压15分钟。
