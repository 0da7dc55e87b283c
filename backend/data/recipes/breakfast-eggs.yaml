shakshuka:
  category: eggs
  cuisine: middle_eastern
  slots: [breakfast, lunch, dinner]
  moods: [comforting, light]
  servings: 2
  minutes: 30
  colour: red
  loved: true
  ingredients: [egg 4 piece, canned_tomato 400 g, bell_pepper 1 piece, onion 1 piece, cumin 1 tsp, bread 2 slice optional, olive_oil 2 tbsp, salt]
  en: |
    Shakshuka (eggs in spiced tomato sauce)
    Slice the onion and bell pepper and soften in the oil over medium heat for 8 minutes.
    Stir in the cumin, tomatoes and salt, and simmer for 10 minutes, until thick.
    Make hollows, crack in the eggs, cover and cook on low for 7 minutes, until set. Serve with the bread.
  fr: |
    Chakchouka
    Émincez l’oignon et le poivron et faites-les fondre dans l’huile 8 minutes à feu moyen.
    Ajoutez le cumin, les tomates et du sel, puis laissez épaissir 10 minutes.
    Creusez des puits, cassez-y les œufs, couvrez et laissez prendre 7 minutes à feu doux. Servez avec le pain.
  es: |
    Shakshuka (huevos en salsa de tomate especiada)
    Corta la cebolla y el pimiento en tiras y póchalos en el aceite 8 minutos a fuego medio.
    Añade el comino, el tomate y sal, y cuece 10 minutos, hasta que espese.
    Haz huecos, casca los huevos dentro, tapa y deja cuajar 7 minutos a fuego bajo. Sirve con el pan.
  ja: |
    シャクシュカ
    玉ねぎとパプリカを薄切りにし、油で中火で8分炒める。
    クミン、トマト缶、塩を加え、とろみがつくまで10分煮る。
    くぼみを作って卵を割り入れ、ふたをして弱火で固まるまで7分煮る。パンを添える。
  ko: |
    샥슈카 (에그 인 헬)
    양파와 파프리카를 채 썰어 기름에 중불로 8분 볶는다.
    쿠민, 토마토 통조림, 소금을 넣고 걸쭉해질 때까지 10분 끓인다.
    홈을 파서 달걀을 깨 넣고 뚜껑을 덮어 약불에서 7분 굳힌다. 빵을 곁들인다.
  zh: |
    北非蛋
    洋葱和甜椒切丝，用油中火炒8分钟至软。
    加入孜然、罐装番茄和盐，煮10分钟至浓稠。
    挖几个小坑，打入鸡蛋，加盖小火焖7分钟至凝固，配面包食用。

green-shakshuka:
  category: eggs
  cuisine: middle_eastern
  slots: [breakfast, lunch]
  moods: [adventurous, light]
  servings: 2
  minutes: 25
  colour: green
  ingredients: [egg 4 piece, chard 250 g, leek 1 piece, feta 50 g optional, olive_oil 2 tbsp, water 4 tbsp, salt]
  en: |
    Green shakshuka with chard and leek
    Slice the leek and chard stalks and soften in the oil over medium heat for 7 minutes.
    Add the shredded leaves, water and salt, and cook for 4 minutes, until wilted.
    Crack the eggs into hollows, cover and cook on low for 7 minutes, until set. Crumble over the feta.
  fr: |
    Chakchouka verte aux blettes et au poireau
    Émincez le poireau et les côtes de blettes et faites-les fondre dans l’huile 7 minutes à feu moyen.
    Ajoutez les feuilles ciselées, l’eau et du sel, et laissez tomber 4 minutes.
    Cassez les œufs dans des creux, couvrez et laissez prendre 7 minutes à feu doux. Émiettez la feta dessus.
  es: |
    Shakshuka verde de acelgas y puerro
    Corta el puerro y las pencas de acelga y póchalos en el aceite 7 minutos a fuego medio.
    Añade las hojas en tiras, el agua y sal, y cocina 4 minutos, hasta que se ablanden.
    Casca los huevos en unos huecos, tapa y deja cuajar 7 minutos a fuego bajo. Desmenuza el feta encima.
  ja: |
    スイスチャードのグリーンシャクシュカ
    リーキとスイスチャードの茎を薄切りにし、油で中火で7分炒める。
    刻んだ葉、水、塩を加え、しんなりするまで4分煮る。
    くぼみに卵を割り入れ、ふたをして弱火で固まるまで7分蒸す。フェタを崩して散らす。
  ko: |
    근대 그린 샥슈카
    리크와 근대 줄기를 얇게 썰어 기름에 중불로 7분 볶는다.
    채 썬 잎, 물, 소금을 넣고 숨이 죽을 때까지 4분 익힌다.
    홈에 달걀을 깨 넣고 뚜껑을 덮어 약불에서 7분 굳힌다. 페타를 부숴 뿌린다.
  zh: |
    青蔬北非蛋
    韭葱和莙荙菜梗切片，用油中火炒7分钟。
    加入切丝的菜叶、水和盐，煮4分钟至变软。
    挖坑打入鸡蛋，加盖小火焖7分钟至凝固，撒上捏碎的菲达奶酪。

cilbir:
  category: eggs
  cuisine: turkish
  slots: [breakfast, lunch]
  moods: [quick, adventurous, comforting]
  servings: 2
  minutes: 15
  colour: white
  ingredients: [egg 4 piece, yogurt 250 g, garlic 1 clove, butter 25 g, paprika 1 tsp, bread 2 slice optional, salt]
  en: |
    Çılbır (Turkish poached eggs on yogurt)
    Stir the grated garlic and salt into the yogurt and spread it in warm bowls.
    Slide the eggs into barely simmering water and poach for 5 minutes, until set. Drain and lay on the yogurt.
    Melt the butter over medium heat until it foams, stir in the paprika off the heat and spoon over. Eat with the bread.
  fr: |
    Çılbır (œufs pochés turcs au yaourt)
    Mélangez le yaourt avec l’ail râpé et du sel, puis étalez-le dans des bols tièdes.
    Pochez les œufs 5 minutes dans l’eau frémissante, jusqu’à ce qu’ils soient pris. Égouttez et posez sur le yaourt.
    Faites mousser le beurre à feu moyen, ajoutez le paprika hors du feu et nappez. Servez avec le pain.
  es: |
    Çılbır (huevos turcos con yogur)
    Mezcla el yogur con el ajo rallado y sal y extiéndelo en cuencos templados.
    Escalfa los huevos 5 minutos en agua que apenas hierva, hasta que cuajen. Escúrrelos y ponlos sobre el yogur.
    Derrite la mantequilla a fuego medio hasta que espume, añade el pimentón fuera del fuego y riega. Acompaña con el pan.
  ja: |
    チュルブル（トルコ風ポーチドエッグ）
    ヨーグルトにおろしにんにくと塩を混ぜ、温めた器に広げる。
    静かに沸いた湯に卵を落として固まるまで5分ゆで、水気を切ってのせる。
    バターを中火で泡立つまで熱し、火を止めてパプリカパウダーを混ぜてかける。パンを添える。
  ko: |
    츨브르 (튀르키예식 요거트 수란)
    요거트에 간 마늘과 소금을 섞어 따뜻한 그릇에 편다.
    약하게 끓는 물에 달걀을 넣어 굳을 때까지 5분 익히고 건져 올린다.
    버터를 중불에서 거품이 나게 녹이고 불을 끈 뒤 파프리카 가루를 섞어 끼얹는다. 빵과 함께 먹는다.
  zh: |
    土耳其酸奶水波蛋
    酸奶加蒜泥和盐拌匀，铺在温热的碗里。
    鸡蛋滑入微沸的水中煮5分钟至凝固，沥干后放在酸奶上。
    黄油中火加热至起泡，离火拌入红椒粉，淋在蛋上，配面包食用。

bacon-and-eggs:
  category: eggs
  cuisine: american
  slots: [breakfast]
  moods: [quick, comforting]
  servings: 2
  minutes: 15
  colour: golden
  loved: true
  ingredients: [bacon 4 slice, egg 4 piece, bread 2 slice, black_pepper]
  en: |
    Bacon and eggs with toast
    Lay the bacon in a cold pan and fry over medium heat for 8 minutes, turning, until crisp. Lift out.
    Crack the eggs into the fat, cover and cook on low for 4 minutes, until set.
    Toast the bread and serve with the bacon and the eggs, peppered.
  fr: |
    Œufs au bacon et toasts
    Posez le bacon dans une poêle froide et dorez-le 8 minutes à feu moyen, en le retournant. Réservez.
    Cassez les œufs dans la graisse, couvrez et laissez prendre 4 minutes à feu doux.
    Grillez le pain et servez avec le bacon et les œufs poivrés.
  es: |
    Huevos con beicon y tostadas
    Pon el beicon en la sartén fría y fríelo 8 minutos a fuego medio, dándole la vuelta, hasta que cruja. Sácalo.
    Casca los huevos en la grasa, tapa y deja cuajar 4 minutos a fuego bajo.
    Tuesta el pan y sirve con el beicon y los huevos con pimienta.
  ja: |
    ベーコンエッグとトースト
    冷たいフライパンにベーコンを並べ、中火で返しながら8分カリッと焼いて取り出す。
    残った脂に卵を割り入れ、ふたをして弱火で固まるまで4分焼く。
    パンを焼き、ベーコンとこしょうをふった卵に添える。
  ko: |
    베이컨 에그와 토스트
    차가운 팬에 베이컨을 올려 중불에서 뒤집어 가며 8분 바삭하게 구워 꺼낸다.
    남은 기름에 달걀을 깨 넣고 뚜껑을 덮어 약불에서 4분 굳힌다.
    빵을 구워 베이컨, 후추 뿌린 달걀과 함께 낸다.
  zh: |
    培根煎蛋配吐司
    培根冷锅下锅，中火翻面煎8分钟至酥脆，盛出。
    用锅里的油煎鸡蛋，加盖小火煎4分钟至凝固。
    面包烤脆，与培根和撒了黑胡椒的煎蛋一起装盘。

full-english-breakfast:
  category: skillet
  cuisine: british
  slots: [breakfast, lunch]
  moods: [comforting]
  servings: 2
  minutes: 25
  colour: brown
  loved: true
  ingredients: [sausage 2 piece, bacon 2 slice, egg 2 piece, baked_beans 200 g, tomato 2 piece, mushroom 150 g optional, cooking_oil 2 tsp]
  en: |
    Full English breakfast
    Fry the sausages in the oil in a large pan over medium heat for 6 minutes, turning often.
    Add the bacon and the halved tomatoes and mushrooms. Cook for 8 minutes, until browned and the sausages reach 74°C. Keep warm.
    Fry the eggs in the same pan for 4 minutes, until set, while the baked beans simmer in a small pot. Serve together.
  fr: |
    Petit-déjeuner anglais complet
    Faites revenir les saucisses dans l’huile 6 minutes à feu moyen, dans une grande poêle.
    Ajoutez le bacon, les tomates et les champignons coupés en deux. Dorez 8 minutes, jusqu’à 74°C au cœur des saucisses. Gardez au chaud.
    Cuisez les œufs au plat 4 minutes, jusqu’à ce qu’ils soient pris, et réchauffez les haricots à part. Servez le tout.
  es: |
    Desayuno inglés completo
    Fríe las salchichas en el aceite 6 minutos a fuego medio, en una sartén grande.
    Añade el beicon y los tomates y champiñones en mitades. Dora 8 minutos, hasta que las salchichas alcancen 74°C. Mantén caliente.
    Fríe los huevos 4 minutos, hasta que cuajen, mientras calientas las alubias en un cazo. Sirve todo junto.
  ja: |
    イングリッシュ・ブレックファスト
    大きなフライパンに油を熱し、ソーセージを中火で転がしながら6分焼く。
    ベーコン、半分に切ったトマトときのこを加え、ソーセージの中心が74°Cになるまで8分焼いて保温する。
    同じフライパンで卵を固まるまで4分焼き、小鍋で温めたベイクドビーンズと盛り合わせる。
  ko: |
    잉글리시 브렉퍼스트
    큰 팬에 기름을 두르고 소시지를 중불에서 굴려 가며 6분 굽는다.
    베이컨, 반으로 자른 토마토와 버섯을 넣고 소시지 속이 74°C가 될 때까지 8분 구워 따뜻하게 둔다.
    같은 팬에 달걀을 굳을 때까지 4분 부치고, 냄비에 데운 베이크드 빈스와 함께 담는다.
  zh: |
    全套英式早餐
    大平底锅放油，中火翻动煎香肠6分钟。
    加入培根和对半切开的番茄、蘑菇，煎8分钟至香肠中心达到74°C，盛出保温。
    原锅煎蛋4分钟至凝固，另用小锅煮热茄汁焗豆，一起装盘。

boiled-eggs-and-soldiers:
  category: eggs
  cuisine: british
  slots: [breakfast]
  moods: [quick, comforting, light]
  servings: 2
  minutes: 12
  colour: golden
  ingredients: [egg 4 piece, bread 3 slice, butter 15 g, salt]
  en: |
    Boiled eggs and soldiers
    Lower the eggs into simmering water and cook for 7 minutes, until the whites are firm and the yolks have thickened.
    Meanwhile toast the bread, butter it and cut it into fingers.
    Stand the eggs in cups, slice off the tops and eat with salt and the toast.
  fr: |
    Œufs mollets et mouillettes
    Plongez les œufs 7 minutes dans l’eau frémissante, jusqu’à ce que le blanc soit ferme et le jaune épaissi.
    Pendant ce temps, grillez le pain, beurrez-le et taillez-le en mouillettes.
    Posez les œufs dans des coquetiers, décalottez-les et salez.
  es: |
    Huevos cocidos con tiras de tostada
    Cuece los huevos 7 minutos a hervor suave, hasta que la clara esté firme y la yema espesa.
    Mientras, tuesta el pan, úntalo con la mantequilla y córtalo en tiras.
    Pon los huevos en hueveras, ábrelos por arriba y cómelos con sal y las tostadas.
  ja: |
    ゆで卵とスティックトースト
    沸いた湯に卵をそっと入れ、白身が固まり黄身がねっとりするまで7分ゆでる。
    その間にパンを焼いてバターを塗り、棒状に切る。
    卵をエッグスタンドに立てて上を切り、塩をふってトーストと食べる。
  ko: |
    삶은 달걀과 스틱 토스트
    끓는 물에 달걀을 넣고 흰자가 단단하고 노른자가 되직해질 때까지 7분 삶는다.
    그동안 빵을 구워 버터를 바르고 길쭉하게 자른다.
    달걀을 컵에 세워 윗부분을 잘라 내고 소금을 뿌려 토스트와 먹는다.
  zh: |
    水煮蛋配吐司条
    鸡蛋轻轻放入沸水，煮7分钟至蛋白凝固、蛋黄浓稠。
    同时把面包烤脆，抹黄油，切成条。
    鸡蛋立在蛋杯里，切去顶部，撒盐，配吐司条吃。

ham-and-egg-cups:
  category: eggs
  cuisine: american
  slots: [breakfast]
  moods: [light]
  servings: 2
  minutes: 25
  colour: pink
  ingredients: [egg 4 piece, ham 4 slice, cherry_tomato 8 piece, cooking_oil 1 tsp, black_pepper]
  en: |
    Baked ham and egg cups
    Heat the oven to 190°C. Oil one ramekin for each egg and line it with ham.
    Drop in the quartered tomatoes, crack an egg into each and add pepper.
    Bake for 16 minutes, until the eggs are set and the ham is crisp at the edges.
  fr: |
    Corolles de jambon aux œufs
    Chauffez le four à 190°C. Huilez un ramequin par œuf et tapissez-le de jambon.
    Ajoutez les tomates en quartiers, cassez un œuf dans chacun et poivrez.
    Enfournez 16 minutes, jusqu’à ce que les œufs soient pris et le jambon croustillant.
  es: |
    Cestitas de jamón y huevo
    Calienta el horno a 190°C. Engrasa un molde individual por huevo y fórralo con jamón.
    Reparte los tomates en cuartos, casca un huevo en cada uno y añade pimienta.
    Hornea 16 minutos, hasta que los huevos cuajen y el borde del jamón cruja.
  ja: |
    ハムエッグカップ
    オーブンを190°Cに予熱する。卵の数だけココットに油を塗り、ハムを敷く。
    四つ割りのミニトマトを入れ、卵を割り入れてこしょうをふる。
    卵が固まりハムの縁がカリッとするまで16分焼く。
  ko: |
    햄 에그 컵
    오븐을 190°C로 예열한다. 달걀 수만큼 라메킨에 기름을 바르고 햄을 깐다.
    네 쪽으로 자른 방울토마토를 넣고 달걀을 하나씩 깨 넣은 뒤 후추를 뿌린다.
    달걀이 굳고 햄 가장자리가 바삭해질 때까지 16분 굽는다.
  zh: |
    火腿鸡蛋杯
    烤箱预热至190°C。按鸡蛋个数给小烤碗抹油，铺入火腿片。
    放入切成四瓣的小番茄，各打入一个鸡蛋，撒黑胡椒。
    烤16分钟，至鸡蛋凝固、火腿边缘焦脆。

eggs-in-pepper-rings:
  category: eggs
  cuisine: international
  slots: [breakfast]
  moods: [quick, light]
  servings: 2
  minutes: 15
  colour: red
  ingredients: [egg 4 piece, bell_pepper 1 piece, cheese 40 g, olive_oil 1 tbsp, salt]
  en: |
    Eggs in bell pepper rings
    Cut the bell pepper into level rings 2 cm thick and fry in the oil over medium heat for 2 minutes a side.
    Crack an egg into each ring, pressing the ring down until the base seals, and add salt.
    Scatter with the grated cheese, cover and cook on low for 5 minutes, until set.
  fr: |
    Œufs en anneaux de poivron
    Taillez le poivron en anneaux réguliers de 2 cm et saisissez-les dans l’huile 2 minutes par face à feu moyen.
    Cassez un œuf dans chaque anneau en appuyant dessus le temps que le fond prenne, puis salez.
    Parsemez de fromage râpé, couvrez et laissez prendre 5 minutes à feu doux.
  es: |
    Huevos en aros de pimiento
    Corta el pimiento en aros de 2 cm y fríelos en el aceite 2 minutos por lado a fuego medio.
    Casca un huevo en cada aro, presionando el aro hasta que se selle la base, y sala.
    Reparte el queso rallado, tapa y deja cuajar 5 minutos a fuego bajo.
  ja: |
    パプリカリングの目玉焼き
    パプリカを2cm厚さの輪切りにし、油で中火で片面2分ずつ焼く。
    輪の中に卵を割り入れ、底が固まるまで輪を押さえて塩をふる。
    おろしたチーズを散らし、ふたをして弱火で固まるまで5分焼く。
  ko: |
    파프리카 링 달걀프라이
    파프리카를 2cm 두께의 링으로 썰어 기름에 중불로 한 면에 2분씩 굽는다.
    링 안에 달걀을 깨 넣고 바닥이 굳을 때까지 링을 눌러 준 뒤 소금을 뿌린다.
    간 치즈를 뿌리고 뚜껑을 덮어 약불에서 5분 굳힌다.
  zh: |
    甜椒圈煎蛋
    甜椒切成2厘米厚的圈，用油中火每面煎2分钟。
    每个圈里打入一个鸡蛋，按住甜椒圈至底部凝固，撒盐。
    撒上奶酪丝，加盖小火煎5分钟至凝固。

persian-date-omelette:
  category: eggs
  cuisine: middle_eastern
  slots: [breakfast]
  moods: [quick, adventurous]
  servings: 2
  minutes: 10
  colour: golden
  ingredients: [egg 4 piece, dates 80 g, butter 20 g, cinnamon 1 pinch optional, salt]
  en: |
    Gheysava (Persian date omelette)
    Pit and halve the dates. Turn them in the butter over medium-low heat for 2 minutes, until soft and glossy.
    Pour the eggs, lightly beaten with salt, around them.
    Cover and cook for 4 minutes, until set, then dust with cinnamon.
  fr: |
    Gheysava (omelette persane aux dattes)
    Dénoyautez les dattes et ouvrez-les. Faites-les fondre dans le beurre 2 minutes à feu assez doux.
    Versez autour les œufs à peine battus et salés.
    Couvrez, laissez prendre 4 minutes et saupoudrez de cannelle.
  es: |
    Gheysava (tortilla persa de dátiles)
    Deshuesa y abre los dátiles. Rehógalos en la mantequilla 2 minutos a fuego medio-bajo, hasta que se ablanden.
    Vierte alrededor los huevos poco batidos con sal.
    Tapa, deja cuajar 4 minutos y espolvorea la canela.
  ja: |
    ペルシャ風デーツのオムレツ
    デーツは種を取って半分に切り、バターで弱めの中火で2分、やわらかくなるまで炒める。
    塩を加えて軽く溶いた卵をまわりに流す。
    ふたをして固まるまで4分焼き、シナモンをふる。
  ko: |
    페르시아식 대추야자 오믈렛
    대추야자는 씨를 빼고 반으로 갈라 버터에 중약불로 2분 부드럽게 볶는다.
    소금을 넣어 가볍게 푼 달걀을 둘레에 붓는다.
    뚜껑을 덮어 4분 굳히고 계핏가루를 뿌린다.
  zh: |
    波斯椰枣煎蛋
    椰枣去核对半切，用黄油中小火煎2分钟至软亮。
    鸡蛋加盐略打散，倒在椰枣周围。
    加盖煎4分钟至凝固，撒上肉桂粉。

strammer-max:
  category: toast
  cuisine: german
  slots: [breakfast, lunch]
  moods: [quick, comforting]
  servings: 2
  minutes: 10
  colour: golden
  ingredients: [bread 2 slice, ham 4 slice, egg 2 piece, pickles 50 g optional, cooking_oil 1 tbsp, black_pepper]
  en: |
    Strammer Max (ham and fried egg on bread)
    Fry the bread in half the oil over medium heat for 1 minute a side, then fold the ham on top.
    Fry the eggs in the remaining oil for 4 minutes, until set with lacy edges.
    Slide onto the ham, add pepper and serve with the sliced pickles.
  fr: |
    Strammer Max (tartine au jambon et à l’œuf)
    Dorez le pain dans la moitié de l’huile 1 minute par face à feu moyen, puis couvrez-le de jambon.
    Cuisez les œufs au plat 4 minutes dans le reste de l’huile, jusqu’à ce qu’ils soient pris.
    Glissez-les sur le jambon, poivrez et servez avec les cornichons.
  es: |
    Strammer Max (tosta de jamón y huevo frito)
    Dora el pan con la mitad del aceite 1 minuto por lado a fuego medio y cúbrelo con el jamón.
    Fríe los huevos en el resto del aceite 4 minutos, hasta que cuajen y tengan puntilla.
    Ponlos sobre el jamón, añade pimienta y sirve con los pepinillos.
  ja: |
    シュトラマー・マックス（ハムエッグのせパン）
    パンを半量の油で中火で片面1分ずつ焼き、ハムをのせる。
    残りの油で卵を4分、固まって縁がカリッとするまで焼く。
    ハムの上にのせてこしょうをふり、薄切りのピクルスを添える。
  ko: |
    슈트라머 막스 (독일식 햄 달걀 오픈 샌드위치)
    기름 절반에 빵을 중불로 한 면에 1분씩 굽고 햄을 올린다.
    남은 기름에 달걀을 굳고 가장자리가 바삭해질 때까지 4분 부친다.
    햄 위에 얹고 후추를 뿌려 썬 피클과 낸다.
  zh: |
    德式火腿煎蛋面包
    用一半油中火把面包每面煎1分钟，铺上火腿。
    用剩余的油煎蛋4分钟，至凝固、边缘焦脆。
    把蛋放在火腿上，撒黑胡椒，配酸黄瓜片。

baked-eggs-with-creamed-kale:
  category: eggs
  cuisine: nordic
  slots: [breakfast, lunch]
  moods: [comforting, light]
  servings: 2
  minutes: 25
  colour: green
  ingredients: [egg 4 piece, kale 150 g, cream 100 ml, nutmeg 1 pinch optional, salt, black_pepper]
  en: |
    Baked eggs with creamed kale
    Heat the oven to 190°C. Strip the kale from its stalks, boil for 4 minutes, squeeze dry and chop.
    Simmer it with the cream, nutmeg, salt and pepper in a small ovenproof pan for 2 minutes.
    Crack the eggs into hollows and bake for 12 minutes, until set.
  fr: |
    Œufs au four sur chou kale à la crème
    Chauffez le four à 190°C. Effeuillez le chou, blanchissez-le 4 minutes, pressez-le et hachez-le.
    Faites-le mijoter 2 minutes avec la crème, la muscade, du sel et du poivre dans une petite poêle allant au four.
    Cassez les œufs dans des creux et enfournez 12 minutes, jusqu’à ce qu’ils soient pris.
  es: |
    Huevos al horno con kale a la crema
    Calienta el horno a 190°C. Quita los tallos al kale, hiérvelo 4 minutos, exprímelo y pícalo.
    Cuécelo 2 minutos con la nata, la nuez moscada, sal y pimienta en una sartén pequeña apta para horno.
    Casca los huevos en unos huecos y hornea 12 minutos, hasta que cuajen.
  ja: |
    ケールのクリーム煮と卵のオーブン焼き
    オーブンを190°Cに予熱する。ケールは茎を除いて4分ゆで、絞って刻む。
    スキレットで生クリーム、ナツメグ、塩、こしょうと2分煮る。
    くぼみに卵を割り入れ、固まるまでオーブンで12分焼く。
  ko: |
    크림 케일 달걀 오븐 구이
    오븐을 190°C로 예열한다. 케일은 줄기를 떼고 4분 데쳐 꼭 짜서 다진다.
    작은 오븐용 팬에서 생크림, 넛맥, 소금, 후추와 2분 끓인다.
    홈에 달걀을 깨 넣고 굳을 때까지 12분 굽는다.
  zh: |
    奶油羽衣甘蓝焗蛋
    烤箱预热至190°C。羽衣甘蓝去梗，煮4分钟，挤干切碎。
    放入可进烤箱的小锅，加淡奶油、肉豆蔻、盐和黑胡椒煮2分钟。
    挖坑打入鸡蛋，烤12分钟至凝固。

kedgeree:
  category: rice
  cuisine: british
  slots: [breakfast, lunch, dinner]
  moods: [adventurous, comforting]
  servings: 2
  minutes: 25
  colour: golden
  ingredients: [white_fish 200 g, cooked_rice 300 g, egg 2 piece, onion 1 piece, curry_powder 2 tsp, parsley 2 tbsp optional, cooking_oil 2 tbsp, salt]
  en: |
    Kedgeree (curried rice with fish and eggs)
    Boil the eggs for 9 minutes, then peel and quarter. Poach the fish in salted water for 6 minutes, until opaque and flaking (63°C).
    Soften the chopped onion in the oil over medium heat for 5 minutes and stir in the curry powder.
    Add the rice and a splash of the poaching water, and stir for 4 minutes, until steaming hot throughout.
    Fold in the flaked fish, add salt and top with the eggs and parsley.
  fr: |
    Kedgeree (riz au curry, poisson et œufs)
    Cuisez les œufs 9 minutes, écalez-les et coupez-les en quartiers. Pochez le poisson 6 minutes à l’eau salée, jusqu’à ce qu’il s’effeuille (63°C).
    Faites fondre l’oignon haché dans l’huile 5 minutes à feu moyen, puis ajoutez le curry.
    Ajoutez le riz et un peu d’eau de pochage et remuez 4 minutes, jusqu’à ce qu’il soit brûlant à cœur.
    Incorporez le poisson effeuillé, salez et garnissez d’œufs et de persil.
  es: |
    Kedgeree (arroz al curri con pescado y huevo)
    Cuece los huevos 9 minutos, pélalos y cuartéalos. Escalfa el pescado 6 minutos en agua con sal, hasta que se separe en lascas (63°C).
    Pocha la cebolla picada en el aceite 5 minutos a fuego medio y añade el curri.
    Agrega el arroz y un chorrito del agua del pescado y remueve 4 minutos, hasta que todo humee.
    Incorpora el pescado en lascas, sala y corona con los huevos y el perejil.
  ja: |
    ケジャリー（白身魚と卵のカレーピラフ）
    卵は9分ゆでて殻をむき、四つ割りにする。魚は塩を入れた湯で6分、身がほぐれるまで（63°C）ゆでる。
    みじん切りの玉ねぎを油で中火で5分炒め、カレー粉を混ぜる。
    ご飯とゆで汁少々を加え、全体が熱々になるまで4分炒める。
    ほぐした魚を混ぜて塩で調え、卵とパセリをのせる。
  ko: |
    케저리 (생선 달걀 카레 볶음밥)
    달걀은 9분 삶아 껍질을 벗기고 네 쪽으로 자른다. 생선은 소금물에 살이 부서질 때까지(63°C) 6분 익힌다.
    다진 양파를 기름에 중불로 5분 볶고 카레 가루를 섞는다.
    밥과 생선 삶은 물을 조금 넣고 속까지 뜨거워지도록 4분 볶는다.
    부순 생선을 섞고 소금으로 간한 뒤 달걀과 파슬리를 올린다.
  zh: |
    英式咖喱鱼蛋饭
    鸡蛋煮9分钟，剥壳切瓣。鱼用盐水煮6分钟，至变白易散（63°C）。
    洋葱末用油中火炒5分钟，拌入咖喱粉。
    加入米饭和少许煮鱼的水，炒4分钟至完全热透。
    拌入掰碎的鱼肉，加盐，放上鸡蛋和欧芹。

steak-and-eggs:
  category: skillet
  cuisine: american
  slots: [breakfast, lunch, dinner]
  moods: [quick, comforting]
  servings: 2
  minutes: 20
  colour: brown
  ingredients: [beef_steak 250 g, egg 4 piece, tomato 2 piece, cooking_oil 1 tbsp, salt, black_pepper]
  en: |
    Steak and eggs
    Dry the steak and season with salt and pepper. Sear in half the oil over high heat for about 4 minutes a side, to 63°C, and rest it for 5 minutes.
    Lower the heat to medium, add the remaining oil and fry the halved tomatoes and the eggs for 4 minutes, until the eggs are set.
    Slice the steak across the grain and serve alongside.
  fr: |
    Steak et œufs au plat
    Épongez le steak, salez, poivrez. Saisissez-le à feu vif dans la moitié de l’huile environ 4 minutes par face, jusqu’à 63°C, et laissez reposer 5 minutes.
    Passez à feu moyen, ajoutez le reste d’huile et cuisez les demi-tomates et les œufs 4 minutes, jusqu’à ce qu’ils soient pris.
    Tranchez la viande contre le fil et servez ensemble.
  es: |
    Filete con huevos
    Seca el filete y salpiméntalo. Márcalo a fuego fuerte con la mitad del aceite unos 4 minutos por lado, hasta 63°C, y déjalo reposar 5 minutos.
    Baja a fuego medio, añade el resto del aceite y fríe los tomates en mitades y los huevos 4 minutos, hasta que cuajen.
    Corta la carne a contrafibra y sirve todo junto.
  ja: |
    ステーキ＆エッグ
    肉の水気を拭いて塩、こしょうをふる。半量の油で強火で片面約4分ずつ、中心が63°Cになるまで焼き、5分休ませる。
    中火にして残りの油を足し、半分に切ったトマトと卵を、卵が固まるまで4分焼く。
    肉を繊維を断つように切って盛り合わせる。
  ko: |
    스테이크 앤 에그
    고기의 물기를 닦고 소금과 후추를 뿌린다. 기름 절반에 센 불로 한 면에 약 4분씩 63°C까지 굽고 5분 휴지한다.
    중불로 줄여 남은 기름을 두르고 반으로 자른 토마토와 달걀을 달걀이 굳을 때까지 4분 굽는다.
    고기를 결 반대로 썰어 함께 담는다.
  zh: |
    牛排煎蛋
    牛排擦干，撒盐和黑胡椒，用一半油大火每面煎约4分钟至中心63°C，静置5分钟。
    转中火，加入剩余的油，煎对半切开的番茄和鸡蛋4分钟，至鸡蛋凝固。
    牛排逆纹切片，一起装盘。

nigerian-egg-sauce-with-plantain:
  category: eggs
  cuisine: african
  slots: [breakfast, lunch]
  moods: [adventurous, comforting]
  servings: 2
  minutes: 25
  colour: orange
  ingredients: [egg 4 piece, plantain 1 piece, tomato 3 piece, onion 1 piece, chili 1 piece, cooking_oil 3 tbsp, salt]
  en: |
    Nigerian egg sauce with fried plantain
    Peel the ripe plantain, slice it on the slant and fry in the oil over medium heat for 3 minutes a side, until deep gold. Lift out.
    Fry the chopped onion, chili and tomatoes in the same pan with salt for 10 minutes, until thick.
    Pour in the beaten eggs, leave for 1 minute, then fold for 2 minutes, until set. Serve with the plantain.
  fr: |
    Œufs en sauce à la nigériane et plantain frit
    Pelez la banane plantain mûre, tranchez-la en biais et dorez-la dans l’huile 3 minutes par face à feu moyen. Réservez.
    Dans la même poêle, faites réduire 10 minutes l’oignon, le piment et les tomates hachés, avec du sel.
    Versez les œufs battus, attendez 1 minute, puis remuez 2 minutes, jusqu’à ce qu’ils soient pris. Servez avec le plantain.
  es: |
    Huevos en salsa nigeriana con plátano frito
    Pela el plátano macho maduro, córtalo al bies y dóralo en el aceite 3 minutos por lado a fuego medio. Sácalo.
    Sofríe en la misma sartén la cebolla, el chile y los tomates picados con sal 10 minutos, hasta que espese.
    Vierte los huevos batidos, espera 1 minuto y remueve 2 minutos, hasta que cuajen. Sirve con el plátano.
  ja: |
    ナイジェリア風エッグソースと揚げプランテン
    熟したプランテンの皮をむいて斜め切りにし、油で中火で片面3分ずつ焼いて取り出す。
    同じフライパンで刻んだ玉ねぎ、唐辛子、トマトに塩をふり、とろみがつくまで10分炒める。
    溶き卵を流して1分おき、固まるまで2分混ぜる。プランテンを添える。
  ko: |
    나이지리아식 달걀 소스와 플랜테인 구이
    잘 익은 플랜테인의 껍질을 벗겨 어슷 썰고 기름에 중불로 한 면에 3분씩 구워 꺼낸다.
    같은 팬에 다진 양파, 고추, 토마토와 소금을 넣고 걸쭉해질 때까지 10분 볶는다.
    푼 달걀을 붓고 1분 둔 뒤 굳을 때까지 2분 젓는다. 플랜테인을 곁들인다.
  zh: |
    尼日利亚番茄蛋酱配煎大蕉
    熟透的大蕉去皮斜切片，用油中火每面煎3分钟至金黄，盛出。
    原锅加入切碎的洋葱、辣椒、番茄和盐，炒10分钟至浓稠。
    倒入蛋液，静置1分钟，再翻炒2分钟至凝固，配大蕉食用。

pesto-eggs:
  category: eggs
  cuisine: international
  slots: [breakfast, lunch]
  moods: [quick]
  servings: 2
  minutes: 10
  colour: green
  ingredients: [egg 4 piece, pesto 2 tbsp, bread 2 slice, ricotta 60 g optional, black_pepper]
  en: |
    Pesto eggs on toast
    Spread the pesto over a non-stick pan and warm over medium-low heat until it just sizzles.
    Crack in the eggs, cover and cook for 4 minutes, until set.
    Toast the bread, spread with the ricotta and top with the eggs and some pepper.
  fr: |
    Œufs au pesto sur toast
    Étalez le pesto dans une poêle antiadhésive et chauffez à feu assez doux jusqu’à ce qu’il grésille.
    Cassez-y les œufs, couvrez et laissez prendre 4 minutes.
    Grillez le pain, tartinez-le de ricotta, posez les œufs dessus et poivrez.
  es: |
    Tostada de huevos al pesto
    Extiende el pesto en una sartén antiadherente y caliéntalo a fuego medio-bajo hasta que chisporrotee.
    Casca los huevos encima, tapa y deja cuajar 4 minutos.
    Tuesta el pan, úntalo con la ricota y corona con los huevos y pimienta.
  ja: |
    ジェノベーゼ目玉焼きトースト
    フライパンにジェノベーゼソースを広げ、弱めの中火でふつふつするまで温める。
    卵を割り入れ、ふたをして固まるまで4分焼く。
    パンを焼いてリコッタを塗り、卵をのせてこしょうをふる。
  ko: |
    페스토 에그 토스트
    코팅 팬에 페스토를 펴고 중약불에서 지글거릴 때까지 데운다.
    달걀을 깨 넣고 뚜껑을 덮어 4분 굳힌다.
    빵을 구워 리코타를 바르고 달걀을 올린 뒤 후추를 뿌린다.
  zh: |
    青酱煎蛋吐司
    青酱在不粘锅里摊开，中小火加热至滋滋作响。
    打入鸡蛋，加盖煎4分钟至凝固。
    面包烤脆，抹上里科塔奶酪，放上煎蛋，撒黑胡椒。
