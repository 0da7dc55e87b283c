strawberry-banana-smoothie:
  category: smoothie
  cuisine: american
  slots: [breakfast]
  moods: [quick, light]
  servings: 2
  minutes: 5
  colour: pink
  loved: true
  ingredients: [strawberry 250 g, banana 2 piece, milk 350 ml]
  en: |
    Strawberry banana smoothie
    Hull the strawberries and break the bananas into pieces.
    Blend with the cold milk on high for 1 minute, until smooth.
    Pour into glasses and drink while frothy.
  fr: |
    Smoothie fraise et banane
    Équeutez les fraises et coupez les bananes en morceaux.
    Mixez avec le lait froid 1 minute à pleine vitesse.
    Versez dans des verres et buvez bien mousseux.
  es: |
    Batido de fresa y plátano
    Quita el rabito a las fresas y trocea los plátanos.
    Tritura con la leche fría 1 minuto a máxima potencia.
    Sirve en vasos mientras tenga espuma.
  ja: |
    いちごバナナスムージー
    いちごのへたを取り、バナナは折る。
    冷たい牛乳とミキサーで1分、なめらかになるまで回す。
    グラスに注ぎ、泡が消えないうちに飲む。
  ko: |
    딸기 바나나 스무디
    딸기는 꼭지를 떼고 바나나는 토막 낸다.
    차가운 우유와 함께 믹서에 1분 곱게 간다.
    잔에 따라 거품이 있을 때 마신다.
  zh: |
    草莓香蕉奶昔
    草莓去蒂，香蕉掰成段。
    加冷牛奶高速搅打1分钟至顺滑。
    倒入杯中，趁有泡沫时饮用。

green-smoothie:
  category: smoothie
  cuisine: international
  slots: [breakfast]
  moods: [quick, light]
  servings: 2
  minutes: 5
  colour: green
  ingredients: [spinach 80 g, banana 3 piece, apple 2 piece, water 300 ml]
  en: |
    Spinach, apple and banana green smoothie
    Wash the spinach and blend it with the cold water for 30 seconds, until no flecks are left.
    Add the cored, chopped apples and the bananas.
    Blend for 1 minute more and drink at once, before it darkens.
  fr: |
    Smoothie vert épinards, pomme et banane
    Lavez les épinards et mixez-les 30 secondes avec l’eau froide.
    Ajoutez les pommes épépinées en morceaux et les bananes.
    Mixez encore 1 minute et buvez aussitôt, avant qu’il ne fonce.
  es: |
    Batido verde de espinacas, manzana y plátano
    Lava las espinacas y tritúralas con el agua fría 30 segundos.
    Añade las manzanas troceadas sin corazón y los plátanos.
    Tritura 1 minuto más y bebe enseguida, antes de que se oscurezca.
  ja: |
    ほうれん草とりんご、バナナのグリーンスムージー
    洗ったサラダほうれん草を冷水とミキサーで30秒回す。
    芯を除いて切ったりんごとバナナを加える。
    さらに1分回し、色が変わる前に飲む。
  ko: |
    시금치 사과 바나나 그린 스무디
    시금치를 씻어 찬물과 함께 30초 곱게 간다.
    씨를 빼고 썬 사과와 바나나를 넣는다.
    1분 더 갈아 색이 변하기 전에 마신다.
  zh: |
    菠菜苹果香蕉绿果昔
    嫩菠菜洗净，加冷水搅打30秒至细腻。
    加入去核切块的苹果和香蕉。
    再打1分钟，趁未变色立即饮用。

peanut-butter-banana-smoothie:
  category: smoothie
  cuisine: american
  slots: [breakfast]
  moods: [quick, comforting]
  servings: 2
  minutes: 5
  colour: cream
  ingredients: [banana 2 piece, peanut_butter 3 tbsp, plant_milk 400 ml, salt]
  en: |
    Peanut butter banana smoothie
    Pour the cold plant milk into the blender first, so that nothing sticks.
    Add the bananas, frozen if you have them, the peanut butter and a pinch of salt.
    Blend for 1 minute, until thick and smooth.
  fr: |
    Smoothie banane et beurre de cacahuète
    Versez d’abord la boisson végétale froide dans le blender, pour que rien n’attache.
    Ajoutez les bananes, congelées si possible, le beurre de cacahuète et une pincée de sel.
    Mixez 1 minute, jusqu’à ce que ce soit onctueux.
  es: |
    Batido de plátano y crema de cacahuete
    Vierte primero la bebida vegetal fría en la batidora, para que nada se pegue.
    Añade los plátanos, mejor congelados, la crema de cacahuete y una pizca de sal.
    Tritura 1 minuto, hasta que quede espeso y fino.
  ja: |
    ピーナッツバターバナナスムージー
    くっつかないよう、冷たい植物性ミルクを先にミキサーに入れる。
    バナナ（あれば冷凍）、ピーナッツバター、塩少々を加える。
    とろりとなめらかになるまで1分回す。
  ko: |
    땅콩버터 바나나 스무디
    들러붙지 않게 차가운 식물성 우유를 믹서에 먼저 붓는다.
    바나나(있으면 얼린 것), 땅콩버터, 소금 약간을 넣는다.
    걸쭉하고 고와질 때까지 1분 간다.
  zh: |
    花生酱香蕉奶昔
    先把冷的植物奶倒入搅拌机，以免粘底。
    加入香蕉（冷冻的更好）、花生酱和少许盐。
    搅打1分钟至浓稠顺滑。

carrot-orange-ginger-smoothie:
  category: smoothie
  cuisine: international
  slots: [breakfast]
  moods: [quick, light, adventurous]
  servings: 2
  minutes: 8
  colour: orange
  ingredients: [carrot 2 piece, orange 3 piece, banana 2 piece, ginger 10 g optional, water 200 ml]
  en: |
    Carrot, orange and ginger smoothie
    Grate the carrots and ginger finely. Peel the oranges and remove any pips.
    Blend them with the cold water on high for 1 minute.
    Add the bananas and blend for 30 seconds more, until silky.
  fr: |
    Smoothie carotte, orange et gingembre
    Râpez finement les carottes et le gingembre. Pelez et épépinez les oranges.
    Mixez-les avec l’eau froide 1 minute à pleine vitesse.
    Ajoutez les bananes et mixez encore 30 secondes.
  es: |
    Batido de zanahoria, naranja y jengibre
    Ralla fino las zanahorias y el jengibre. Pela las naranjas y quita las pepitas.
    Tritura con el agua fría 1 minuto a máxima potencia.
    Añade los plátanos y tritura 30 segundos más, hasta que quede sedoso.
  ja: |
    にんじんとオレンジのジンジャースムージー
    にんじんとしょうがをすりおろし、オレンジは皮と種を除く。
    冷水とともにミキサーで1分回す。
    バナナを加え、なめらかになるまでさらに30秒回す。
  ko: |
    당근 오렌지 생강 스무디
    당근과 생강을 곱게 갈고 오렌지는 껍질과 씨를 없앤다.
    찬물과 함께 믹서에 1분 간다.
    바나나를 넣고 매끈해질 때까지 30초 더 간다.
  zh: |
    胡萝卜香橙生姜果昔
    胡萝卜和姜擦细，橙子去皮去籽。
    加冷水高速搅打1分钟。
    加入香蕉再打30秒至细滑。

beetroot-berry-smoothie:
  category: smoothie
  cuisine: nordic
  slots: [breakfast]
  moods: [quick, light, adventurous]
  servings: 2
  minutes: 8
  colour: purple
  ingredients: [berries 250 g, beetroot 1 piece, banana 2 piece, apple_juice 300 ml]
  en: |
    Beetroot and berry smoothie
    Peel the beetroot and grate it finely.
    Blend it with the apple juice for 1 minute, until no longer gritty.
    Add the berries and bananas and blend for 30 seconds more.
  fr: |
    Smoothie betterave et fruits rouges
    Pelez la betterave et râpez-la finement.
    Mixez-la 1 minute avec le jus de pomme, jusqu’à ce que ce soit lisse.
    Ajoutez les fruits rouges et les bananes et mixez encore 30 secondes.
  es: |
    Batido de remolacha y frutos rojos
    Pela la remolacha y rállala fina.
    Tritúrala con el zumo de manzana 1 minuto, hasta que no queden grumos.
    Añade los frutos rojos y los plátanos y tritura 30 segundos más.
  ja: |
    ビーツとベリーのスムージー
    ビーツの皮をむいてすりおろす。
    りんごジュースとミキサーで1分、ざらつきがなくなるまで回す。
    ベリーとバナナを加え、さらに30秒回す。
  ko: |
    비트 베리 스무디
    비트의 껍질을 벗겨 강판에 곱게 간다.
    사과 주스와 함께 믹서에 1분 곱게 간다.
    베리와 바나나를 넣고 30초 더 간다.
  zh: |
    莓果甜菜根果昔
    甜菜根去皮擦细。
    加苹果汁搅打1分钟至无颗粒。
    加入莓果和香蕉再打30秒。

avocado-date-shake:
  category: smoothie
  cuisine: middle_eastern
  slots: [breakfast]
  moods: [quick, adventurous]
  servings: 2
  minutes: 10
  colour: green
  ingredients: [avocado 1 piece, milk 450 ml, dates 60 g]
  en: |
    Avocado and date shake
    Pit the dates, soak them in hot water for 5 minutes and drain.
    Blend with the cold milk for 1 minute, until dissolved.
    Scoop in the avocado and blend for 30 seconds, until thick and velvety.
  fr: |
    Lait frappé à l’avocat et aux dattes
    Dénoyautez les dattes, trempez-les 5 minutes dans l’eau chaude et égouttez.
    Mixez-les 1 minute avec le lait froid.
    Ajoutez la chair de l’avocat et mixez 30 secondes, jusqu’à ce que ce soit velouté.
  es: |
    Batido de aguacate y dátiles
    Deshuesa los dátiles, remójalos 5 minutos en agua caliente y escurre.
    Tritúralos con la leche fría 1 minuto, hasta que se deshagan.
    Añade el aguacate y tritura 30 segundos, hasta que quede cremoso.
  ja: |
    アボカドとデーツのシェイク
    デーツの種を取り、湯に5分浸して水気を切る。
    冷たい牛乳とミキサーで1分回す。
    アボカドを加え、とろりとするまで30秒回す。
  ko: |
    아보카도 대추야자 셰이크
    대추야자의 씨를 빼고 뜨거운 물에 5분 불려 건진다.
    차가운 우유와 함께 1분 곱게 간다.
    아보카도를 넣고 걸쭉해질 때까지 30초 간다.
  zh: |
    牛油果椰枣奶昔
    椰枣去核，用热水泡5分钟后沥干。
    加冷牛奶搅打1分钟至细腻。
    挖入牛油果，再打30秒至浓稠丝滑。

pineapple-coconut-smoothie:
  category: smoothie
  cuisine: caribbean
  slots: [breakfast]
  moods: [quick, light]
  servings: 2
  minutes: 8
  colour: golden
  ingredients: [pineapple 350 g, coconut_milk 150 ml, banana 1 piece, lime 0.5 piece optional, water 150 ml]
  en: |
    Pineapple coconut smoothie
    Peel and core the pineapple and cut it into chunks.
    Blend with the banana, coconut milk and cold water for 1 minute, until frothy.
    Sharpen with a squeeze of lime and pour.
  fr: |
    Smoothie ananas et coco
    Pelez l’ananas, ôtez le cœur et coupez-le en morceaux.
    Mixez 1 minute avec la banane, le lait de coco et l’eau froide.
    Relevez d’un filet de citron vert et servez.
  es: |
    Batido de piña y coco
    Pela la piña, quítale el corazón y trocéala.
    Tritúrala con el plátano, la leche de coco y el agua fría 1 minuto, hasta que espume.
    Añade un chorrito de lima y sirve.
  ja: |
    パイナップルとココナッツのスムージー
    パイナップルの皮と芯を除き、ひと口大に切る。
    バナナ、ココナッツミルク、冷水とミキサーで1分回す。
    ライムを搾って注ぐ。
  ko: |
    파인애플 코코넛 스무디
    파인애플의 껍질과 심을 없애고 토막 낸다.
    바나나, 코코넛 밀크, 찬물과 함께 1분 간다.
    라임을 짜 넣고 잔에 따른다.
  zh: |
    菠萝椰香果昔
    菠萝去皮去芯，切块。
    加香蕉、椰浆和冷水搅打1分钟至起泡。
    挤入青柠汁，倒入杯中。

coffee-oat-smoothie:
  category: smoothie
  cuisine: american
  slots: [breakfast]
  moods: [quick, light]
  servings: 2
  minutes: 8
  colour: brown
  ingredients: [banana 2 piece, coffee 150 ml, milk 300 ml, oats 40 g]
  en: |
    Coffee, banana and oat smoothie
    Grind the oats in the blender for 20 seconds, to a powder.
    Add the milk and strong, cold brewed coffee, and let soften for 3 minutes.
    Add the bananas and blend for 1 minute, until creamy.
  fr: |
    Smoothie café, banane et avoine
    Réduisez les flocons d’avoine en poudre au blender pendant 20 secondes.
    Ajoutez le lait et le café fort refroidi et laissez gonfler 3 minutes.
    Ajoutez les bananes et mixez 1 minute.
  es: |
    Batido de café, plátano y avena
    Muele la avena en la batidora 20 segundos.
    Añade la leche y el café cargado y frío y deja reposar 3 minutos.
    Agrega los plátanos y tritura 1 minuto, hasta que quede cremoso.
  ja: |
    コーヒーとバナナのオーツスムージー
    オートミールをミキサーで20秒回して粉にする。
    牛乳と冷ました濃いコーヒーを加え、3分ふやかす。
    バナナを加え、なめらかになるまで1分回す。
  ko: |
    커피 바나나 오트 스무디
    오트밀을 믹서에 20초 갈아 가루로 만든다.
    우유와 식힌 진한 커피를 붓고 3분 불린다.
    바나나를 넣고 부드러워질 때까지 1분 간다.
  zh: |
    咖啡香蕉燕麦奶昔
    燕麦用搅拌机打20秒成粉。
    加入牛奶和放凉的浓咖啡，泡3分钟。
    加入香蕉，搅打1分钟至绵滑。

kiwi-pear-smoothie:
  category: smoothie
  cuisine: international
  slots: [breakfast]
  moods: [quick, light]
  servings: 2
  minutes: 8
  colour: green
  ingredients: [kiwi 3 piece, pear 2 piece, avocado 0.5 piece, mint 2 sprig optional, water 250 ml]
  en: |
    Kiwi, pear and avocado smoothie
    Blend the cored ripe pears, avocado, mint leaves and cold water for 1 minute, until smooth.
    Peel the kiwis, add them and pulse for 10 seconds only, since crushed seeds taste bitter.
    Pour into glasses and drink at once.
  fr: |
    Smoothie kiwi, poire et avocat
    Mixez 1 minute les poires mûres épépinées, l’avocat, la menthe et l’eau froide.
    Ajoutez les kiwis pelés et mixez 10 secondes seulement, car les graines broyées sont amères.
    Versez dans des verres et buvez aussitôt.
  es: |
    Batido de kiwi, pera y aguacate
    Tritura 1 minuto las peras maduras sin corazón, el aguacate, la menta y el agua fría.
    Añade los kiwis pelados y tritura solo 10 segundos, porque las semillas molidas amargan.
    Sirve en vasos y bebe enseguida.
  ja: |
    キウイと洋梨、アボカドのスムージー
    芯を除いた完熟の洋梨、アボカド、ミントの葉、冷水をミキサーで1分回す。
    皮をむいたキウイを加え、種がつぶれて苦くならないよう10秒だけ回す。
    グラスに注いですぐに飲む。
  ko: |
    키위 배 아보카도 스무디
    씨를 뺀 잘 익은 배, 아보카도, 민트 잎, 찬물을 1분 곱게 간다.
    껍질 벗긴 키위를 넣고 씨가 갈려 쓴맛이 나지 않게 10초만 간다.
    잔에 따라 바로 마신다.
  zh: |
    牛油果猕猴桃香梨果昔
    熟透的梨去核，与牛油果、薄荷叶和冷水搅打1分钟至顺滑。
    加入去皮的猕猴桃，只打10秒，以免籽碎了发苦。
    倒入杯中立即饮用。
