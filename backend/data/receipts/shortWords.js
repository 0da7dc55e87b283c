// How tills shorten names, beyond what kitchen's own abbreviations and the rules of mending cover.

/** The chains' own labels, as they lead a line. */
export const STORE_LABELS = {
  en: `gv|great value|mktsd|ms|mm|members mark|eq|ks|k s|kirk|kro|krgr|prsl|psst|sto|st|smpl trth|sig sel|sig|sgntr|o org|luc|pub|pblx|gw|hcf|heb|h e b|gg|mp|tj|tjs|wfm|wf|wfms|og|ov|weg|wgmn|wb|fl|sb|mjr|sprts|
js|ttd|so org|wr ess|wr|ess|wait|t fin|t|m|ms|asda|cp|coop|co op|jsm|hfc|pc bm|pcbm|pco|pc|nn|comp|cmp|sel|ww sel|no name|coles|woolworths|sstc|hri|htgf|365 ?wfm`,
  fr: 'crf|crfm|carf|mpx|mprix|auc|auch|mr|u|co|cso|lp|fpx|itm|rdf|pp|mdd|netto|m\\. ?ranou|bq|bte|pq|sht|pet|irres|selection|comp|pc|sn',
  es: 'gv|hac|hacend|crf|carref|ersk|alc|aurrera|mm|ks|sor|chedr|pq|pqt|paq|bja|bdja|bot',
};

const pairs = (list) =>
  new Map(list.split(/[|\n]/).map((pair) => pair.split('=')));

/** Short forms that the letters alone don't give away. An empty long form drops the word. */
export const SHORT_FORMS = {
  en: pairs(`evoo=olive oil|oj=orange juice|ap=all purpose|hh=half and half|bsb=chicken breast|sdls=seedless|sdlss=seedless|unsw=unsweetened|unswt=unsweetened|orig=original|nat=natural|ntrl=natural|prem=premium|clsc=classic|reg=regular|fam=family|asst=assorted|mxd=mixed|chpd=chopped|dcd=diced|crsh=crushed|lse=loose|bnch=bunch|frsh=fresh|xtra=extra|xfirm=extra firm|dbl=double|sngl=single|lt=light|dk=dark|drk=dark|rd=red|gld=gold|jmb=jumbo|jbo=jumbo|bby=baby|ital=italian|eng=english|brit=british|amer=american|atl=atlantic|ff=fat free|lf=low fat|rf=reduced fat|nf=nonfat|cf=cage free|shrp=sharp|mld=mild|thck=thick|chnk=chunk|crmy=creamy|hny=honey|rst=roast|rotis=rotisserie
bns=beans|beanz=baked beans|tom=tomato|tmto=tomato|pots=potatoes|pota=potato|ptato=potato|ban=banana|appl=apple|apl=apple|orng=orange|lmn=lemon|grp=grape|grps=grapes|straw=strawberry|stbry=strawberry|bry=berry|blubry=blueberry|rasp=raspberry|cran=cranberry|pnapl=pineapple|chry=cherry|pch=peach|crrt=carrot|cuc=cucumber|zuc=zucchini|zucc=zucchini|asp=asparagus|cab=cabbage|garl=garlic|grlc=garlic|oni=onion|pep=pepper|pepp=pepper|pprs=peppers|jal=jalapeno|sld=salad|sal=salad|sqsh=squash|crn=corn|frt=fruit
mozz=mozzarella|moz=mozzarella|parm=parmesan|prov=provolone|chz=cheese|cott=cottage|ygt=yogurt|yo=yogurt|marg=margarine|crmr=creamer|icecrm=ice cream|homo=whole|sskim=semi skimmed|mk=milk|eg=egg
chic=chicken|chckn=chicken|turk=turkey|trk=turkey|thi=thigh|drum=drumstick|drums=drumsticks|wng=wing|stk=steak|chp=chop|ln=loin|tndrln=tenderloin|sirl=sirloin|sausg=sausage|ssge=sausage|brgr=burger|shrmp=shrimp|fsh=fish|franks=hot dogs
tort=tortilla|bgl=bagel|muff=muffin|crois=croissant|bisc=biscuits|ckie=cookie|cky=cookie|crkr=cracker|crckr=cracker|crl=cereal|cer=cereal|flr=flour|sgr=sugar|rce=rice|spag=spaghetti|ndl=noodle|ndls=noodles|pza=pizza|brth=broth|vin=vinegar|ktchp=ketchup|mstd=mustard|syr=syrup|seas=seasoning|pwdr=powder|pdr=powder|cinn=cinnamon|cof=coffee|coff=coffee|cff=coffee|jc=juice|jui=juice|bev=beverage|sprk=sparkling|spk=sparkling|chard=chard|sauv=sauvignon|det=detergent|tiss=tissue|twl=towel|twls=towels|tp=toilet paper|mrj=|hmrj=|bi=|wt=|plu=|pkg=|cn=|btl=
chick=chicken|chik=chicken|br=breast|bst=breast|brs=breast|drmstk=drumstick|thg=thigh|tndr=tender|gnd=ground|bac=bacon|sau=sausage|mtbl=meatball|mtbls=meatballs|nug=nuggets|nugs=nuggets|shr=shredded|shd=shredded|sli=sliced|sl=sliced|sr=sour|cr=cream|che=cheese|chd=cheddar|mont=monterey|jck=jack|hlf=half|ic=ice cream|mil=milk|ygr=yogurt|bn=bean|garb=garbanzo|rom=romaine|cel=celery|cil=cilantro|mshrm=mushroom|blues=blueberries|blu=blue|berr=berry|lem=lemon|lim=lime|cant=cantaloupe|clem=clementine|mand=mandarin|wmelon=watermelon|muf=muffin|mfn=muffin|wrp=wrap|burr=burrito|sand=sandwich|sandw=sandwich|swich=sandwich|sndwch=sandwich|piz=pizza|pz=pizza|alf=alfredo|las=lasagna|mac=macaroni|chps=chips|crk=cracker|ckies=cookies|cke=cake|dnt=donut|rl=roll|rls=rolls|sou=soup|drs=dressing|mus=mustard|ket=ketchup|prsv=preserves|acv=cider vinegar|ol=olive|xv=extra virgin|bkg=baking|alm=almond|wlnt=walnut|wat=water|sod=sodium|nsa=|nas=|dt=diet|liq=liquid|bgs=bags|plts=plates|fd=food|calif=california|blnd=blend
slt=salt`),
  fr: pairs(`pj=jus|hle=huile|cr=crème|crem=crème|fr=frais|frs=frais|frche=fraîche|ep=épaisse|blc=blanc|blche=blanche|nr=noir|rg=rouge|rge=rouge|vrt=vert|jne=jaune|dx=doux|ent=entier|sup=supérieur|cplt=complet|pdre=poudre|rap=râpé|tr=tranches|tran=tranches|flt=filet|fil=filet|stk=steak|hach=haché|poul=poulet|poit=poitrine|poitr=poitrine|cuis=cuisse|bf=bœuf|sauc=saucisse|saum=saumon|lard=lardons|emm=emmental|fromg=fromage|frge=fromage|yaou=yaourt|yog=yogourt|beur=beurre|brre=beurre|lt=lait|tom=tomate|champ=champignon|oign=oignon|hv=haricots verts|pom=pomme|sal=salade|conf=confiture|compo=compote|bisc=biscuit|bag=baguette|pdm=pain de mie|mout=moutarde|vinaig=vinaigre|sce=sauce|croust=croustilles|pq=papier toilette|dd=|ppa=|ef=|pb=|ssa=|ve=|vbf=|vpf=|conso=|cat=|plaq=
yt=yaourt|yao=yaourt|jb=jambon|jbn=jambon|blcs=blancs|dde=dinde|prc=porc|ste=steak|crev=crevette|cab=cabillaud|maq=maquereau|cam=camembert|chev=chèvre|beu=beurre|ofs=œufs|pn=pain|har=haricots|cpte=compote|nect=nectar|sir=sirop|bonb=bonbon|gat=gâteau|piz=pizza|van=vanille|frse=fraise|cit=citron|abr=abricot|nois=noisette|mlu=moulu|dble=double|liq=liquide|bolo=bolognaise|bdx=bordeaux|deo=déodorant|mouch=mouchoirs|pce=|btl=`),
  es: pairs(`q=queso|qso=queso|hvo=huevo|hvos=huevos|lch=leche|lech=leche|yog=yogur|ygt=yogur|mant=mantequilla|ac=aceite|aceit=aceite|acte=aceite|jam=jamón|jmn=jamón|salch=salchicha|hamb=hamburguesa|burger=hamburguesa|fil=filete|cer=cerdo|vac=vacuno|tom=tomate|jit=jitomate|pim=pimiento|pto=pimiento|ceb=cebolla|pat=patata|champ=champiñón|champi=champiñón|manz=manzana|nar=naranja|plat=plátano|garb=garbanzo|tort=tortilla|gall=galleta|gta=galleta|choc=chocolate|choco=chocolate|merm=mermelada|cerv=cerveza|cza=cerveza|ref=refresco|beb=bebida|det=detergente|suav=suavizante|hig=higiénico|mayo=mayonesa|azuc=azúcar|bco=blanco|bca=blanca|ngo=negro|vde=verde|gde=grande|peq=pequeño|ext=extra|coc=cocido|rall=rallado|trit=triturado|ahum=ahumado|liq=líquido|int=integral|lonch=lonchas|desl=deslactosada|lac=lactosa|doc=docena|pza=|pz=|ve=|kgs=
pll=pollo|pol=pollo|ter=ternera|frij=frijol|agu=aguacate|zan=zanahoria|lim=limón|mel=melocotón|ens=ensalada|hel=helado|bat=batido|zum=zumo|har=harina|arr=arroz|mac=macarrones|croq=croquetas|magd=magdalenas|vain=vainilla|rdo=rallado|deo=desodorante|desod=desodorante|jab=jabón|sh=champú|shamp=champú|serv=servilletas`),
};

/** Words that look like a cut or misread food, and are none. */
export const PLAIN_WORDS = {
  en: 'misc|grocery|produce|general|merch|dept|item|manager|clearance|sale|club|store|market|super|saver|mart|card|main|side|base|comp|cont|part|port|star|stand|band|plus|mega|multi|count|fee|order|cash|cart|pump|racket|silver|panel|pastel|chain|chair|spring|bench|plant|stone|brand|house|prairie|lucerne|meyer|eureka|cavendish|ataulfo|kent|tommy|atkins|rainier|concord|thompson|flame|cotton|chiquita|fyffes|driscoll|sunkist|wonky|imperfect|ripen|perfectly|punnet|perkg|saigon|ceylon',
  fr: 'divers|alim|alimentation|rayon|marque|prix|promo|offre|format|super|marché|règle|craie|coque|cavendish|italia|chasselas|muscat|victoria|espagne|maroc|primeur|chiquita|import',
  es: 'varios|oferta|marca|precio|super|formato|ahorro|sección|tienda|canarias|tabasco|ataulfo|manila|valencia',
};

/** Letters that an OCR engine takes for one another, a group to each word. */
export const LOOKALIKES = {
  latin: 'hmnw uv vy il lt it oqdc eb ef fp cg og bs br rk',
  ja: 'か力 に二 ろ口 と卜 ー一- た夕 え工 は八 お才 ち千 み三 そん しつ くけ うわ るろ ぬめ こゆ 鶏鸡 塩盐 豚腞 乳孔 玉王 豆亘 菜莱 葱忽 麺面 醤酱 焼烧 茶荼',
  // Hangul is compared letter by letter.
  ko: 'ᅩᅮᅳᅭᅲ ᅡᅣ ᅥᅧᅵ ᅢᅦ ᄆᄇᄋ ᄀᄏᄁ ᄃᄐᄄᄅ ᄉᄊ ᄌᄎᄍ ᄑᄒ ᆷᆸᆼ',
  'zh-Hans': '瓜爪 土士 卜ト下 蕉焦 菜莱采 干千于 肉内 米来 鱼角 蛋蚕 豆亘 奶扔仍 油由 茄加 椒极 葱忽 姜美 蒜菻 菇茹姑 笋笄 虾吓 鸡鸣 鸭鸦 牛午生 羊芊 白自 大太犬 面而 包色 饼拼 茶荼 酒洒 果呆 苹萃 梨犁 桃挑 橙澄 柚抽 糖塘 盐监 醋酷 腐府 薯著 芹芦 韭非 肠场 饺绞 汤场 水永 玉王',
};
