yogurt-with-honey-and-nuts:
  category: cereal
  cuisine: greek
  slots: [breakfast]
  moods: [quick, light]
  servings: 2
  minutes: 8
  colour: white
  ingredients: [yogurt 400 g, nuts 50 g, honey 2 tbsp]
  en: |
    Yogurt with honey and toasted nuts
    Toast the nuts in a dry pan over medium heat for 3 minutes, until fragrant, then break them up.
    Beat the yogurt smooth and spoon into bowls.
    Add the nuts and pour the honey over.
  fr: |
    Yaourt au miel et aux fruits à coque grillés
    Torréfiez les fruits à coque à sec 3 minutes à feu moyen, puis concassez-les.
    Lissez le yaourt et répartissez-le dans des bols.
    Ajoutez les fruits à coque et nappez de miel.
  es: |
    Yogur con miel y frutos secos tostados
    Tuesta los frutos secos en seco 3 minutos a fuego medio y trocéalos.
    Bate el yogur y repártelo en cuencos.
    Añade los frutos secos y riega con la miel.
  ja: |
    はちみつとナッツのヨーグルト
    ナッツを中火で香りが立つまで3分からいりし、砕く。
    ヨーグルトをなめらかに混ぜて器に盛る。
    ナッツをのせ、はちみつをかける。
  ko: |
    꿀 견과 요거트
    견과를 마른 팬에 중불로 3분 고소하게 볶아 부순다.
    요거트를 매끈하게 저어 그릇에 담는다.
    견과를 올리고 꿀을 뿌린다.
  zh: |
    蜂蜜坚果酸奶
    坚果用干锅中火焙3分钟至出香，掰碎。
    酸奶搅顺滑，盛入碗中。
    放上坚果，淋蜂蜜。

berry-yogurt-parfait:
  category: cereal
  cuisine: american
  slots: [breakfast]
  moods: [quick, light]
  servings: 2
  minutes: 5
  colour: pink
  loved: true
  ingredients: [yogurt 350 g, berries 200 g, granola 80 g]
  en: |
    Berry, yogurt and granola parfait
    Rinse the berries and crush a third of them with a fork to make a sauce.
    Layer the yogurt, crushed berries and half the granola in glasses.
    Top with the whole berries and remaining granola, and eat while it is crunchy.
  fr: |
    Verrine de yaourt, fruits rouges et granola
    Rincez les fruits et écrasez-en un tiers à la fourchette.
    Alternez dans des verres le yaourt, les fruits écrasés et la moitié du granola.
    Terminez par les fruits entiers et le reste du granola, et servez aussitôt.
  es: |
    Vasito de yogur, frutos rojos y granola
    Lava los frutos rojos y aplasta un tercio con un tenedor.
    Alterna en vasos el yogur, la fruta aplastada y la mitad de la granola.
    Corona con la fruta entera y el resto de la granola y sirve enseguida.
  ja: |
    ベリーとグラノーラのヨーグルトパフェ
    ベリーを洗い、三分の一をフォークでつぶしてソースにする。
    グラスにヨーグルト、ソース、半量のグラノーラを重ねる。
    残りのベリーとグラノーラをのせ、すぐに食べる。
  ko: |
    베리 그래놀라 요거트 파르페
    베리를 씻어 삼분의 일을 포크로 으깬다.
    유리잔에 요거트, 으깬 베리, 그래놀라 절반을 켜켜이 담는다.
    남은 베리와 그래놀라를 올려 바삭할 때 먹는다.
  zh: |
    莓果麦片酸奶杯
    莓果洗净，取三分之一用叉子压成酱。
    杯中分层放入酸奶、莓果酱和一半格兰诺拉麦片。
    顶上放整粒莓果和剩余麦片，趁脆食用。

peach-cottage-cheese-bowl:
  category: cereal
  cuisine: american
  slots: [breakfast]
  moods: [quick, light]
  servings: 2
  minutes: 5
  colour: orange
  ingredients: [cottage_cheese 300 g, peach 2 piece, honey 1 tbsp, sunflower_seeds 2 tbsp optional]
  en: |
    Cottage cheese and peach bowl
    Stone and slice the peaches, and turn them in the honey.
    Spoon the cottage cheese into bowls.
    Add the peaches with their syrup and sprinkle with the sunflower seeds.
  fr: |
    Bol de cottage cheese à la pêche
    Dénoyautez et tranchez les pêches, puis enrobez-les de miel.
    Répartissez le cottage cheese dans des bols.
    Ajoutez les pêches avec leur jus et parsemez de graines de tournesol.
  es: |
    Bol de queso cottage con melocotón
    Deshuesa y corta los melocotones y mézclalos con la miel.
    Reparte el queso cottage en cuencos.
    Añade la fruta con su jugo y las pipas de girasol.
  ja: |
    桃とカッテージチーズのボウル
    桃の種を取って切り、はちみつをからめる。
    カッテージチーズを器に盛る。
    桃を汁ごとのせ、ひまわりの種を散らす。
  ko: |
    복숭아 코티지치즈 볼
    복숭아의 씨를 빼고 썰어 꿀에 버무린다.
    코티지치즈를 그릇에 담는다.
    복숭아를 즙째 올리고 해바라기씨를 뿌린다.
  zh: |
    蜜桃茅屋奶酪碗
    桃子去核切片，拌上蜂蜜。
    茅屋奶酪盛入碗中。
    连汁放上桃子，撒葵花籽。

everyday-fruit-salad:
  category: cereal
  cuisine: international
  slots: [breakfast]
  moods: [quick, light]
  servings: 2
  minutes: 10
  colour: orange
  ingredients: [apple 2 piece, banana 2 piece, orange 2 piece, grape 150 g optional]
  en: |
    Apple, banana and orange fruit salad
    Peel the oranges and cut them into pieces over a bowl, to catch what drips.
    Add the diced apples and halved grapes and toss, so that the apple stays white.
    Fold in the sliced bananas just before eating.
  fr: |
    Salade de pommes, bananes et oranges
    Pelez les oranges et coupez-les au-dessus d’un saladier pour en garder le jus.
    Ajoutez les pommes en dés et les raisins coupés en deux et mélangez, pour que la pomme reste blanche.
    Incorporez les bananes en rondelles au moment de servir.
  es: |
    Macedonia de manzana, plátano y naranja
    Pela las naranjas y trocéalas sobre un bol para recoger el zumo.
    Añade las manzanas en dados y las uvas en mitades y mezcla, para que la manzana no se oxide.
    Incorpora el plátano en rodajas justo antes de comer.
  ja: |
    りんご、バナナ、オレンジのフルーツサラダ
    オレンジの皮をむき、果汁を受けるようボウルの上で切る。
    角切りのりんごと半分に切ったぶどうを加え、変色しないよう果汁をからめる。
    食べる直前に輪切りのバナナを混ぜる。
  ko: |
    사과 바나나 오렌지 과일 샐러드
    오렌지의 껍질을 벗기고 즙을 받도록 볼 위에서 자른다.
    깍둑 썬 사과와 반으로 자른 포도를 넣고 갈변하지 않게 버무린다.
    먹기 직전에 썬 바나나를 섞는다.
  zh: |
    苹果香蕉橙子沙拉
    橙子去皮，在碗上方切块，接住果汁。
    加入苹果丁和对半切开的葡萄拌匀，以防苹果变色。
    吃前拌入香蕉片。

tropical-fruit-bowl:
  category: cereal
  cuisine: caribbean
  slots: [breakfast]
  moods: [quick, light]
  servings: 2
  minutes: 12
  colour: orange
  ingredients: [papaya 400 g, pineapple 300 g, lime 0.5 piece, desiccated_coconut 25 g]
  en: |
    Papaya and pineapple bowl with toasted coconut
    Stir the desiccated coconut in a dry pan over low heat for 3 minutes, until golden.
    Peel the papaya and pineapple, remove the seeds and core, and cut into chunks.
    Squeeze the lime over, toss and sprinkle with the coconut.
  fr: |
    Bol papaye et ananas à la noix de coco grillée
    Dorez la noix de coco à sec 3 minutes à feu doux, en remuant.
    Pelez la papaye et l’ananas, ôtez les graines et le cœur et coupez en morceaux.
    Arrosez de citron vert, mélangez et parsemez de coco.
  es: |
    Bol de papaya y piña con coco tostado
    Dora el coco rallado en seco 3 minutos a fuego bajo, removiendo.
    Pela la papaya y la piña, quita las semillas y el corazón y trocéalas.
    Exprime la lima encima, mezcla y espolvorea el coco.
  ja: |
    パパイヤとパイナップルのココナッツボウル
    ココナッツを弱火で色づくまで3分からいりする。
    パパイヤとパイナップルの皮、種、芯を除き、ひと口大に切る。
    ライムを搾ってあえ、ココナッツをふる。
  ko: |
    파파야 파인애플 코코넛 볼
    코코넛 가루를 마른 팬에 약불로 3분 노릇하게 볶는다.
    파파야와 파인애플의 껍질, 씨, 심을 없애고 한입 크기로 썬다.
    라임을 짜서 버무리고 코코넛을 뿌린다.
  zh: |
    椰香木瓜菠萝碗
    椰蓉用干锅小火炒3分钟至金黄。
    木瓜和菠萝去皮、去籽、去芯，切块。
    挤入青柠汁拌匀，撒上椰蓉。

mango-chia-pudding:
  category: cereal
  cuisine: international
  slots: [breakfast]
  moods: [light, adventurous]
  servings: 2
  minutes: 130
  colour: golden
  ingredients: [mango 1 piece, chia_seeds 45 g, coconut_milk 150 ml, water 120 ml]
  en: |
    Mango and coconut chia pudding
    Whisk the chia seeds with the coconut milk and water. Wait 5 minutes and whisk again to break up clumps.
    Cover and refrigerate for at least 2 hours, or overnight, until set.
    Mash half the mango and stir it through, then dice the rest on top.
  fr: |
    Pudding de chia mangue et coco
    Fouettez les graines de chia avec le lait de coco et l’eau. Attendez 5 minutes et fouettez de nouveau.
    Couvrez et laissez prendre au réfrigérateur au moins 2 heures, ou toute la nuit.
    Incorporez la moitié de la mangue écrasée et garnissez du reste en dés.
  es: |
    Pudin de chía con mango y coco
    Bate la chía con la leche de coco y el agua. Espera 5 minutos y vuelve a batir.
    Tapa y refrigera al menos 2 horas, o toda la noche, hasta que cuaje.
    Mezcla con la mitad del mango aplastado y cubre con el resto en dados.
  ja: |
    マンゴーとココナッツのチアプディング
    チアシードをココナッツミルク、水と混ぜ、5分後にもう一度混ぜてだまをほぐす。
    ふたをして冷蔵庫で2時間以上、またはひと晩冷やし固める。
    マンゴーの半量をつぶして混ぜ、残りは角切りにしてのせる。
  ko: |
    망고 코코넛 치아 푸딩
    치아시드를 코코넛 밀크, 물과 섞고 5분 뒤 다시 저어 덩어리를 푼다.
    뚜껑을 덮어 냉장고에서 2시간 이상 또는 하룻밤 굳힌다.
    망고 절반을 으깨 섞고 나머지는 깍둑 썰어 올린다.
  zh: |
    芒果椰香奇亚籽布丁
    奇亚籽加椰浆和水搅匀，5分钟后再搅一次，打散结块。
    加盖冷藏至少2小时或过夜，至凝固。
    一半芒果压泥拌入，其余切丁放在上面。

watermelon-feta-breakfast-plate:
  category: salad
  cuisine: greek
  slots: [breakfast]
  moods: [quick, light, adventurous]
  servings: 2
  minutes: 8
  colour: pink
  ingredients: [watermelon 600 g, feta 100 g, mint 3 sprig, olive_oil 2 tsp, black_pepper]
  en: |
    Watermelon with feta and mint
    Cut the rind from well-chilled watermelon, slice it thickly and pick out the seeds.
    Spread on plates and break the feta over.
    Finish with torn mint, the oil and a little pepper.
  fr: |
    Pastèque à la feta et à la menthe
    Ôtez l’écorce de la pastèque bien froide, tranchez-la et épépinez-la.
    Disposez sur des assiettes et émiettez la feta dessus.
    Terminez par la menthe, l’huile et un peu de poivre.
  es: |
    Sandía con feta y menta
    Quita la corteza a la sandía bien fría, córtala en trozos gruesos y retira las pepitas.
    Repártela en platos y desmenuza el feta encima.
    Termina con la menta, el aceite y un poco de pimienta.
  ja: |
    すいかとフェタのミント風味
    よく冷やしたすいかの皮を除き、厚く切って種を取る。
    皿に並べ、フェタを崩してのせる。
    ちぎったミント、油、こしょう少々をかける。
  ko: |
    수박 페타 민트 플레이트
    차가운 수박의 껍질을 잘라 내고 도톰하게 썰어 씨를 뺀다.
    접시에 담고 페타를 부숴 올린다.
    뜯은 민트, 기름, 후추 약간을 뿌린다.
  zh: |
    西瓜薄荷菲达盘
    冰镇西瓜去皮，切厚片，去籽。
    摆盘，掰上菲达奶酪。
    撒撕碎的薄荷和少许黑胡椒，淋油。

turkish-breakfast-plate:
  category: salad
  cuisine: turkish
  slots: [breakfast, lunch]
  moods: [quick, light]
  servings: 2
  minutes: 10
  colour: red
  ingredients: [tomato 2 piece, cucumber 1 piece, cheese 120 g, olive 50 g optional, bread 2 slice optional, olive_oil 1 tbsp, salt]
  en: |
    Kahvaltı (Turkish cheese, tomato and cucumber plate)
    Cut the tomatoes into wedges and the cucumber into thick slices, and dress with the oil and salt.
    Slice the cheese and set it beside them with the olives.
    Warm the bread in a dry pan for 2 minutes and use it to mop the plate.
  fr: |
    Kahvaltı (assiette turque fromage, tomate et concombre)
    Coupez les tomates en quartiers et le concombre en rondelles épaisses, puis assaisonnez d’huile et de sel.
    Tranchez le fromage et disposez-le à côté, avec les olives.
    Tiédissez le pain 2 minutes à la poêle pour saucer.
  es: |
    Kahvaltı (desayuno turco de queso, tomate y pepino)
    Corta los tomates en gajos y el pepino en rodajas gruesas y alíñalos con el aceite y sal.
    Corta el queso en lonchas y ponlo al lado con las aceitunas.
    Calienta el pan 2 minutos en la sartén y úsalo para mojar.
  ja: |
    チーズ、トマト、きゅうりのトルコ風朝食プレート
    トマトはくし形、きゅうりは厚切りにし、油と塩をかける。
    チーズを切り、オリーブと盛り合わせる。
    パンをフライパンで2分温め、皿の汁をつけて食べる。
  ko: |
    튀르키예식 치즈 토마토 오이 아침 접시
    토마토는 웨지로, 오이는 도톰하게 썰어 기름과 소금을 뿌린다.
    치즈를 썰어 올리브와 함께 곁에 담는다.
    빵을 마른 팬에 2분 데워 접시의 즙에 찍어 먹는다.
  zh: |
    土耳其奶酪番茄黄瓜早餐盘
    番茄切瓣，黄瓜切厚片，加油和盐。
    奶酪切片，与橄榄一起摆在旁边。
    面包用干锅加热2分钟，蘸着盘中汁水吃。

turkey-avocado-roll-ups:
  category: wrap
  cuisine: american
  slots: [breakfast, lunch]
  moods: [quick, light]
  servings: 2
  minutes: 8
  colour: pink
  ingredients: [deli_turkey 8 slice, avocado 1.5 piece, cucumber 0.5 piece, salad_greens 40 g optional, salt, black_pepper]
  en: |
    Turkey and avocado roll-ups
    Mash the avocado with salt and pepper, and cut the cucumber into thin sticks.
    Overlap the turkey slices in pairs and spread with the avocado.
    Lay the cucumber and salad greens along one edge, roll up tightly and halve.
  fr: |
    Roulés de dinde à l’avocat
    Écrasez l’avocat avec du sel et du poivre et taillez le concombre en bâtonnets.
    Superposez les tranches de dinde deux par deux et tartinez-les d’avocat.
    Posez le concombre et la salade sur un bord, roulez serré et coupez en deux.
  es: |
    Rollitos de pavo y aguacate
    Aplasta el aguacate con sal y pimienta y corta el pepino en bastones.
    Solapa las lonchas de pavo de dos en dos y úntalas con el aguacate.
    Pon el pepino y las hojas en un borde, enrolla bien y corta por la mitad.
  ja: |
    ターキーハムのアボカドロール
    アボカドを塩、こしょうとつぶし、きゅうりは細い棒状に切る。
    ターキーハムを二枚ずつ重ね、アボカドを塗る。
    端にきゅうりと葉野菜をのせてきつく巻き、半分に切る。
  ko: |
    칠면조 햄 아보카도 말이
    아보카도를 소금, 후추와 으깨고 오이는 가는 막대 모양으로 썬다.
    칠면조 햄을 두 장씩 겹쳐 아보카도를 바른다.
    한쪽 끝에 오이와 샐러드 채소를 놓고 단단히 말아 반으로 자른다.
  zh: |
    火鸡牛油果卷
    牛油果加盐和黑胡椒压成泥，黄瓜切细条。
    火鸡肉片两两叠放，抹上牛油果泥。
    在一端放黄瓜和沙拉菜，卷紧后对半切开。

german-breakfast-plate:
  category: salad
  cuisine: german
  slots: [breakfast, lunch]
  moods: [quick, light]
  servings: 2
  minutes: 8
  colour: pink
  ingredients: [ham 6 slice, cheese 100 g, apple 1 piece, mustard 2 tsp optional]
  en: |
    German ham, cheese and apple plate
    Cut the cheese into sticks and the cored apple into thin wedges.
    Spread the ham thinly with the mustard and roll each slice round a stick of cheese and a wedge of apple.
    Serve with the remaining cheese and apple alongside.
  fr: |
    Assiette allemande jambon, fromage et pomme
    Taillez le fromage en bâtonnets et la pomme épépinée en fins quartiers.
    Tartinez le jambon d’un peu de moutarde et roulez chaque tranche autour d’un bâtonnet et d’un quartier.
    Servez avec le reste de fromage et de pomme.
  es: |
    Plato alemán de jamón, queso y manzana
    Corta el queso en bastones y la manzana sin corazón en gajos finos.
    Unta el jamón con la mostaza y enrolla cada loncha alrededor de un bastón y un gajo.
    Sirve con el resto del queso y la manzana.
  ja: |
    ハム、チーズ、りんごのドイツ風朝食プレート
    チーズは棒状に、りんごは芯を除いて薄いくし形に切る。
    ハムにマスタードを薄く塗り、チーズとりんごを巻く。
    残りのチーズとりんごを添える。
  ko: |
    독일식 햄 치즈 사과 플레이트
    치즈는 막대 모양으로, 사과는 씨를 빼고 얇은 웨지로 썬다.
    햄에 머스터드를 얇게 바르고 치즈와 사과를 한 조각씩 넣어 만다.
    남은 치즈와 사과를 곁들인다.
  zh: |
    德式火腿奶酪苹果盘
    奶酪切条，苹果去核切薄瓣。
    火腿薄薄抹上黄芥末酱，每片卷入一条奶酪和一瓣苹果。
    剩余的奶酪和苹果摆在旁边。

grapefruit-avocado-bowl:
  category: salad
  cuisine: american
  slots: [breakfast]
  moods: [quick, light, adventurous]
  servings: 2
  minutes: 10
  colour: pink
  ingredients: [grapefruit 1 piece, avocado 1 piece, mandarin 2 piece, pomegranate 0.5 piece optional, olive_oil 2 tsp, salt]
  en: |
    Grapefruit, mandarin and avocado bowl
    Cut the peel and pith from the grapefruit and free its segments over a bowl. Squeeze what is left into a cup.
    Add the mandarin segments and sliced avocado to the bowl.
    Whisk the oil and a pinch of salt into the cup, pour over and scatter with the pomegranate seeds.
  fr: |
    Bol pamplemousse, mandarine et avocat
    Pelez le pamplemousse à vif et levez les suprêmes au-dessus d’un bol. Pressez les membranes dans une tasse.
    Ajoutez au bol les quartiers de mandarine et l’avocat en lamelles.
    Fouettez le jus avec l’huile et une pincée de sel, arrosez et parsemez de grenade.
  es: |
    Bol de pomelo, mandarina y aguacate
    Pela el pomelo a lo vivo y saca los gajos sobre un bol. Exprime lo que quede en una taza.
    Añade al bol los gajos de mandarina y el aguacate en láminas.
    Bate el zumo con el aceite y una pizca de sal, riega y reparte la granada.
  ja: |
    グレープフルーツとみかん、アボカドのボウル
    グレープフルーツの皮をむいて果肉を器に取り出し、残りはカップに搾る。
    器にみかんの房と薄切りのアボカドを加える。
    果汁に油と塩少々を混ぜてかけ、ざくろを散らす。
  ko: |
    자몽 귤 아보카도 볼
    자몽의 껍질을 벗겨 과육만 그릇에 발라내고 남은 것은 컵에 짠다.
    그릇에 귤과 썬 아보카도를 더한다.
    즙에 기름과 소금 약간을 섞어 끼얹고 석류알을 뿌린다.
  zh: |
    西柚橘子牛油果碗
    西柚去皮和白瓤，把果肉剔入碗中，剩余部分挤汁到杯里。
    碗中加入橘瓣和牛油果片。
    果汁加油和少许盐搅匀淋上，撒石榴籽。

warm-plums-with-yogurt:
  category: cereal
  cuisine: british
  slots: [breakfast]
  moods: [quick, comforting, light]
  servings: 2
  minutes: 15
  colour: purple
  ingredients: [plum 5 piece, yogurt 350 g, sugar 1.5 tbsp, cinnamon 1 pinch optional, water 3 tbsp]
  en: |
    Warm stewed plums with yogurt
    Stone and quarter the plums and put them in a pan with the sugar, cinnamon and water.
    Cover and simmer over medium-low heat for 8 minutes, until soft but not collapsed.
    Cool for 3 minutes and spoon over the cold yogurt.
  fr: |
    Prunes tièdes au yaourt
    Dénoyautez les prunes, coupez-les en quartiers et mettez-les dans une casserole avec le sucre, la cannelle et l’eau.
    Couvrez et cuisez 8 minutes à feu assez doux, sans les laisser se défaire.
    Laissez tiédir 3 minutes et versez sur le yaourt froid.
  es: |
    Ciruelas templadas con yogur
    Deshuesa y cuartea las ciruelas y ponlas en un cazo con el azúcar, la canela y el agua.
    Tapa y cuece 8 minutos a fuego medio-bajo, hasta que estén tiernas pero enteras.
    Deja templar 3 minutos y sirve sobre el yogur frío.
  ja: |
    温かいプラム煮のヨーグルト
    プラムは種を取って四つ割りにし、砂糖、シナモン、水と鍋に入れる。
    ふたをして弱めの中火で8分、形が残る程度に煮る。
    3分冷まし、冷たいヨーグルトにかける。
  ko: |
    따뜻한 자두 조림 요거트
    자두의 씨를 빼고 네 쪽으로 잘라 설탕, 계핏가루, 물과 냄비에 넣는다.
    뚜껑을 덮고 중약불에서 모양이 남을 만큼 8분 익힌다.
    3분 식혀 차가운 요거트에 얹는다.
  zh: |
    温煮李子配酸奶
    李子去核切成四瓣，与糖、肉桂粉和水一起入锅。
    加盖中小火煮8分钟，至软而不烂。
    晾3分钟，浇在冷酸奶上。

melon-cured-ham-mozzarella-plate:
  category: salad
  cuisine: italian
  slots: [breakfast, lunch]
  moods: [quick, light]
  servings: 2
  minutes: 8
  colour: orange
  ingredients: [melon 500 g, cured_ham 4 slice, mozzarella 125 g, basil 2 sprig optional, olive_oil 2 tsp, black_pepper]
  en: |
    Melon with prosciutto and mozzarella
    Seed the melon, cut it into slim wedges and slice off the rind.
    Drain the mozzarella, tear it among the melon and drape the cured ham over.
    Finish with the basil, oil and pepper.
  fr: |
    Melon, jambon cru et mozzarella
    Épépinez le melon, coupez-le en fines tranches et ôtez l’écorce.
    Égouttez la mozzarella, déchirez-la entre les tranches et ajoutez le jambon en chiffonnade.
    Terminez par le basilic, l’huile et du poivre.
  es: |
    Melón con jamón y mozzarella
    Quita las pepitas al melón, córtalo en tajadas finas y retira la corteza.
    Escurre la mozzarella, repártela en trozos entre el melón y pon el jamón encima.
    Termina con la albahaca, el aceite y pimienta.
  ja: |
    生ハムメロンとモッツァレラ
    メロンの種を取り、細いくし形に切って皮を除く。
    水気を切ったモッツァレラをちぎって並べ、生ハムをふんわりのせる。
    バジル、油、こしょうで仕上げる。
  ko: |
    멜론 프로슈토 모차렐라
    멜론의 씨를 빼고 가는 웨지로 썰어 껍질을 도려낸다.
    물기 뺀 모차렐라를 찢어 사이사이에 놓고 생햄을 얹는다.
    바질, 기름, 후추를 뿌린다.
  zh: |
    蜜瓜火腿配马苏里拉
    蜜瓜去籽，切细瓣，去皮。
    马苏里拉沥干撕块，摆在瓜间，铺上生火腿。
    放罗勒，淋油，撒黑胡椒。

banana-yogurt-bowl:
  category: cereal
  cuisine: international
  slots: [breakfast]
  moods: [quick, light]
  servings: 2
  minutes: 5
  colour: cream
  ingredients: [yogurt 350 g, banana 2 piece, berries 150 g]
  en: |
    Banana and berry yogurt bowl
    Mash half the banana until runny and beat it into the yogurt to sweeten it.
    Spoon into bowls and slice the remaining banana over.
    Add the rinsed berries, halving any large ones.
  fr: |
    Bol de yaourt, banane et fruits rouges
    Réduisez la moitié des bananes en purée et battez-la avec le yaourt pour le sucrer.
    Répartissez dans des bols et ajoutez le reste de banane en rondelles.
    Garnissez de fruits rouges rincés, les plus gros coupés en deux.
  es: |
    Bol de yogur con plátano y frutos rojos
    Haz puré la mitad del plátano y bátelo con el yogur para endulzarlo.
    Reparte en cuencos y añade el resto del plátano en rodajas.
    Cubre con los frutos rojos lavados, partiendo los grandes.
  ja: |
    バナナとベリーのヨーグルトボウル
    バナナの半量をとろとろにつぶし、ヨーグルトに混ぜて甘みをつける。
    器に盛り、残りのバナナを輪切りにしてのせる。
    洗ったベリーを、大きいものは半分に切って散らす。
  ko: |
    바나나 베리 요거트 볼
    바나나 절반을 곱게 으깨 요거트에 섞어 단맛을 낸다.
    그릇에 담고 남은 바나나를 썰어 올린다.
    씻은 베리를 큰 것은 반으로 잘라 얹는다.
  zh: |
    香蕉莓果酸奶碗
    一半香蕉压成细泥，拌入酸奶增甜。
    盛入碗中，放上剩余的香蕉片。
    加入洗净的莓果，大颗的对半切开。

apple-rings-with-peanut-butter:
  category: cereal
  cuisine: american
  slots: [breakfast]
  moods: [quick, light]
  servings: 2
  minutes: 5
  colour: golden
  ingredients: [apple 2 piece, peanut_butter 4 tbsp, dried_fruit 30 g, pumpkin_seeds 1 tbsp optional]
  en: |
    Apple rings with peanut butter
    Core the apples, slice into rings 1 cm thick and pat dry.
    Spread each ring with the peanut butter.
    Press the chopped dried fruit and the pumpkin seeds on top.
  fr: |
    Anneaux de pomme au beurre de cacahuète
    Évidez les pommes, coupez-les en anneaux de 1 cm et épongez-les.
    Tartinez-les de beurre de cacahuète.
    Parsemez de fruits séchés hachés et de graines de courge en appuyant un peu.
  es: |
    Aros de manzana con crema de cacahuete
    Descorazona las manzanas, córtalas en aros de 1 cm y sécalos.
    Úntalos con la crema de cacahuete.
    Reparte la fruta deshidratada picada y las pipas de calabaza, presionando un poco.
  ja: |
    りんごリングのピーナッツバターのせ
    りんごの芯を抜いて1cm厚さの輪切りにし、水気を拭く。
    ピーナッツバターを塗る。
    刻んだドライフルーツとかぼちゃの種をのせて軽く押さえる。
  ko: |
    땅콩버터 사과 링
    사과의 심을 빼고 1cm 두께의 링으로 썰어 물기를 닦는다.
    땅콩버터를 바른다.
    다진 말린 과일과 호박씨를 올려 살짝 누른다.
  zh: |
    花生酱苹果圈
    苹果去核，切成1厘米厚的圈，吸干水分。
    每片抹上花生酱。
    撒上切碎的果干和南瓜籽，轻轻按实。
