/** What tills and shopping lists shorten. */
export const abbreviations = {
  en: {
    'w/': 'with', org: 'organic', orgnc: 'organic', chkn: 'chicken', chk: 'chicken', ckn: 'chicken', chix: 'chicken', brst: 'breast', brsts: 'breast', thgh: 'thigh',
    bnls: 'boneless', bnlss: 'boneless', sknls: 'skinless', skls: 'skinless', grnd: 'ground', grd: 'ground', bf: 'beef', prk: 'pork', trky: 'turkey', tky: 'turkey',
    ssg: 'sausage', saus: 'sausage', bcn: 'bacon', slmn: 'salmon', flt: 'fillet', smkd: 'smoked', smk: 'smoked', rstd: 'roasted', frz: 'frozen', frzn: 'frozen', fzn: 'frozen',
    chs: 'cheese', chse: 'cheese', ched: 'cheddar', chdr: 'cheddar', shrd: 'shredded', shred: 'shredded', slcd: 'sliced', slc: 'sliced', crm: 'cream', hvy: 'heavy', whp: 'whipping',
    mlk: 'milk', whl: 'whole', bttr: 'butter', btr: 'butter', unsltd: 'unsalted', sltd: 'salted', yog: 'yogurt', ygrt: 'yogurt', yogh: 'yogurt', grk: 'greek', pln: 'plain', van: 'vanilla',
    wht: 'white', ww: 'whole wheat', brd: 'bread', brn: 'brown', blk: 'black', grn: 'green', ylw: 'yellow', yel: 'yellow', swt: 'sweet', lg: 'large', lrg: 'large', lge: 'large', sm: 'small', sml: 'small', med: 'medium',
    toms: 'tomatoes', ptto: 'potato', onn: 'onion', brocc: 'broccoli', broc: 'broccoli', cauli: 'cauliflower', cuke: 'cucumber', cukes: 'cucumber', mush: 'mushroom', shrooms: 'mushrooms',
    lett: 'lettuce', spin: 'spinach', avo: 'avocado', avos: 'avocado', bnna: 'banana', strawb: 'strawberry', strawbs: 'strawberry', strwb: 'strawberry', bluebs: 'blueberry', ppr: 'pepper',
    veg: 'vegetable', veggies: 'vegetables', choc: 'chocolate', pnt: 'peanut', pnut: 'peanut', pb: 'peanut butter', almd: 'almond', jce: 'juice', wtr: 'water', sce: 'sauce', drsg: 'dressing', sug: 'sugar',
    gf: 'gluten free', barbeque: 'barbecue', yoghurt: 'yogurt', yoghurts: 'yogurt',
  },
  fr: {
    plt: 'poulet', jbon: 'jambon', jamb: 'jambon', pdt: 'pomme de terre', from: 'fromage', yrt: 'yaourt', choc: 'chocolat', choco: 'chocolat', champi: 'champignon', champis: 'champignon',
    nat: 'nature', ecr: 'ecreme', surg: 'surgele', fum: 'fume', crm: 'creme', esc: 'escalope', ss: 'sans', leg: 'legumes', mozza: 'mozzarella',
  },
  es: {
    'c/': 'con', 's/': 'sin', pech: 'pechuga', desn: 'desnatada', ent: 'entera', nat: 'natural', aove: 'aceite de oliva', cong: 'congelado', yogurt: 'yogur', yogurts: 'yogur', integ: 'integral',
  },
};

/** Traditional characters of everyday food words, each followed by its simplified form. */
export const traditionalPairs =
  '雞鸡鷄鸡鴨鸭鵝鹅豬猪魚鱼蝦虾蠔蚝貝贝魷鱿鮭鲑鱈鳕鱸鲈鯉鲤鯽鲫鰻鳗鮪鲔鯖鲭鯛鲷鯧鲳鱒鳟鮑鲍蜆蚬蠣蛎帶带鵪鹌鶉鹑腸肠臘腊絞绞腳脚頭头蔥葱薑姜蘿萝蔔卜蘋苹檸柠蘆芦筍笋蓮莲萵莴莧苋薺荠蘭兰藍蓝鳳凤櫻樱棗枣饅馒餃饺餅饼麵面麪面飯饭麥麦蕎荞穀谷糧粮' +
  '醬酱鹽盐鹹咸鮮鲜凍冻乾干濕湿湯汤滷卤燒烧燻熏醃腌漬渍麗丽紅红綠绿黃黄藥药葉叶絲丝條条塊块顆颗個个隻只盤盘盃杯兩两錢钱漿浆優优煉炼鬆松雲云餛馄飩饨捲卷漢汉蘇苏鈉钠膠胶澱淀髮发發发衛卫紙纸潔洁劑剂無无機机義义韓韩國国產产東东廣广臺台灣湾' +
  '蠶蚕莖茎蕃番馬马鈴铃龍龙欖榄層层陳陈濃浓淨净脫脱純纯礦矿氣气樂乐烏乌蓋盖針针銀银鍋锅豐丰級级裝装號号適适許许點点調调雜杂長长圓圆線线軟软殼壳類类貢贡蔘参參参蔴麻';
