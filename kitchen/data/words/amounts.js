// The words of amounts, and of what else is typed beside a food.
// Spellings are parted by `|`; case, accents and width don't matter.

export const numberWords = {
  0.25: 'a quarter|quarter|un quart|un cuarto|cuarto',
  0.5: 'half a|half an|half of a|a half|half|1 demi|1 demie|un demi|une demi|une demie|demi|demie|medio|media|반|半分',
  0.75: 'three quarters|trois quarts|tres cuartos',
  1: 'a|an|one|un|une|una|uno|한|하나|ひと',
  2: 'two|a couple|couple|a pair|deux|dos|un par|두|둘|ふた',
  3: 'three|trois|tres|세|셋|석',
  4: 'four|quatre|cuatro|네|넷',
  5: 'five|cinq|cinco|다섯',
  6: 'six|seis|여섯',
  7: 'seven|sept|siete|일곱',
  8: 'eight|huit|ocho|여덟',
  9: 'nine|neuf|nueve|아홉',
  10: 'ten|dix|diez|열',
  11: 'eleven|onze|열한',
  12: 'twelve|douze|doce|열두',
  15: 'fifteen|quinze',
  20: 'twenty|vingt|veinte|스무',
  30: 'thirty|trente|treinta|서른',
  50: 'fifty|cinquante|cincuenta',
  100: 'a hundred|one hundred|cent|cien',
  200: 'two hundred|deux cents|doscientos',
  250: 'two hundred and fifty|deux cent cinquante|doscientos cincuenta',
  300: 'three hundred|trois cents|trescientos',
  400: 'four hundred|quatre cents|cuatrocientos',
  500: 'five hundred|cinq cents|quinientos',
};

/**
 * Each row is [units, spellings, how many of the unit one makes]. Of several units, the first that
 * the food is measured in is taken, or else the last. A final `s` or `es` is understood.
 * A `head` is a bunch of what is sold in bunches, and otherwise a piece.
 */
export const unitWords = [
  ['g', 'g|gr|grm|gm|gram|gramme|gramo|グラム|그램|克'],
  ['g', 'mg', 0.001],
  ['g', '斤|市斤|livre', 500],
  ['g', '两|兩', 50],
  ['g', '근', 600],
  ['kg', 'kg|kilo|kilogram|kilogramme|kilogramo|キロ|キログラム|킬로|킬로그램|키로|公斤|千克'],
  ['oz', 'oz|ounce|onza|盎司|オンス|온스'],
  ['lb', 'lb|pound|libra|磅|ポンド|파운드'],
  ['ml', 'ml|cc|millilitre|milliliter|mililitro|ミリリットル|ミリ|밀리리터|밀리|毫升'],
  ['ml', 'cl|centilitre|centilitro', 10],
  ['ml', 'dl|décilitre|decilitro', 100],
  ['ml', '合', 180],
  ['ml', 'pint|pt|pinte|pinta', 473],
  ['ml', 'quart|qt', 946],
  ['l', 'l|lt|ltr|litre|liter|litro|リットル|리터|升|公升'],
  ['fl_oz', 'fl oz|fl. oz|floz|fluid ounce|oz liq|液量oz|液盎司'],
  ['gal', 'gal|gallon|galón|ガロン|갤런|加仑'],
  ['cup', 'cup|tasse|verre|taza|vaso|カップ|컵|종이컵|공기|杯|碗'],
  ['tbsp', 'tbsp|tbs|tablespoon|cuillère à soupe|cuillères à soupe|cuillerée à soupe|cuillerées à soupe|cuil. à soupe|c. à soupe|c à soupe|c. à s|c.à.s|càs|cs|cuillère|cucharada|cda|大さじ|大匙|큰술|스푼|숟가락|숟갈|汤匙|大勺|勺'],
  ['tsp', 'tsp|teaspoon|cuillère à café|cuillères à café|cuillerée à café|cuillerées à café|cuillère à thé|cuillères à thé|cuil. à café|c. à café|c à café|c. à thé|c. à c|c.à.c|càc|cucharadita|cdta|小さじ|小匙|작은술|티스푼|茶匙|小勺'],
  ['pinch', 'pinch|pincée|pizca|つまみ|꼬집|小撮|撮'],
  ['piece', 'piece|pc|ct|count|ea|each|loaf|loaves|bulb|stalk|stick|ear|pièce|unité|unidad|ud|pieza|個|コ|ヶ|ケ|つ|玉|丁|尾|匹|株|切れ|切|개|개입|알|구|모|마리|포기|송이|덩이|토막|个|只|隻|颗|顆|棵|根|条|條|块|塊|头|朵|节|支'],
  ['head', 'head|tête|pied|cabeza'],
  ['piece', 'dozen|doz|douzaine|docena|ダース|打', 12],
  ['piece', 'dizaine|decena', 10],
  ['piece', '판', 30],
  ['piece', '손', 2],
  ['bottle piece', '本'],
  ['jar can pack piece', '통'],
  ['clove piece', 'clove|gousse|diente|かけ|쪽|톨|瓣'],
  ['clove slice', '片'],
  ['slice', 'slice|rasher|tranche|loncha|rebanada|rodaja|조각'],
  ['sheet slice piece', 'feuille|hoja|枚|장|张|張'],
  ['sheet', 'sheet|lámina'],
  ['sprig', 'sprig|brin|ramita|枝|줄기'],
  ['bunch', 'bunch|botte|manojo|atado|束|把|房|단|묶음'],
  ['can', 'can|tin|lata|缶|캔|罐|听'],
  ['can pack', 'boîte'],
  ['jar', 'jar|pot|bocal|bocaux|tarro|bote|frasco|坛'],
  ['bottle', 'bottle|bouteille|botella|병'],
  ['jar bottle', '瓶'],
  ['pack', 'pack|packet|package|pkg|pk|bag|box|carton|tub|punnet|tray|paquet|sachet|barquette|brique|paquete|bolsa|caja|bandeja|brik|malla|sobre|パック|袋|箱|팩|봉|봉지|박스|상자|망|包|盒|桶'],
  ['portion', 'portion|serving|ración|porción|人分|人前|食|인분|份'],
];

/** Spoons that Japanese writes before their number: 大さじ2. */
export const leadingUnits = '大さじ|小さじ|大匙|小匙|カップ';

/** Names that begin like a unit. */
export const unitsInNames = 'pot roast|pot pie|pot noodle|pot sticker|pot-au-feu|pack choi|bottle gourd|head cheese|cup noodle|stick cinnamon|sticks cinnamon|stick of cinnamon|sticks of cinnamon|pied de porc|pieds de porc|pieds de mouton|tête de veau|tête de moine|cabeza de lomo|玉米|包菜|包子|装饰';

/** After a size, these say that it is the size of each. */
export const eachWords = 'each|ea|apiece|chacun|chacune|cada uno|cada una|c/u|入り|入|ずつ|짜리|씩|装';

/** These may stand between a count and its unit, or follow it: "2 large cans", "eggs 12 large". */
export const sizeWords = 'large|medium|small|big|xl|gros|grosse|grosses|moyens|petit|petite|petits|petites|grand|grande|grands|grandes|medianos|medianas|pequeños';

/** These follow a count and stay in the name: "salmon 2 fillets". */
export const countedParts = 'left|fillet|fillets|steaks|breasts|thighs|chops|filet|filets|pavés|escalopes|filete|filetes|lomos';

/** Amounts that give no number. */
export const vagueAmounts =
  'a little|a bit of|a few|a lot of|a handful of|some|to taste|un peu de|un peu d’|quelques|un poco de|al gusto|少々|適量|適宜|少量|약간|조금|적당량|适量|少许|若干|一些|一点';

/** A number before these, or after these, is part of the name: "7 grain bread", "Omega 3". */
export const countedInNames = 'grain|spice|seed|layer|minute|month|year|inch|percent|épices|mois|especias|meses|cheese pizza|cheese blend|bean salad|fat|and half|& half|écrémé|sel|leches cake|枚切';
export const numberedInNames = 'type|tipo|omega|size|talla|taille|calibre|spf|stage|no|no.|n°|nº|#|grade';

export const priceWords = {
  before: '$|us$|£|€|¥|₩',
  after: '$|€|¢|円|元|块钱|块多|원|원어치|원짜리|euro|euros|eur|usd|dollar|dollars|dólares|bucks|quid|pesos|yen|cents',
  leadIn: '@|at|for|à|pour|por',
  per: '/|per|a|le|la|el|por|一|每',
  tax: '税込|税込み|税抜|税抜き|税別',
};

/** What heads a part of a list, and is never an item. */
export const headings = `shopping|shopping list|grocery list|groceries|to buy|ingredients|produce|dairy|bakery|deli|frozen|household|other|fridge|freezer|pantry|cupboard|meat and fish|fruit and veg
courses|liste de courses|à acheter|ingrédients|fruits et légumes|produits laitiers|crèmerie|boucherie|boulangerie|épicerie|surgelés|frigo|congélateur|placard
compra|lista de la compra|lista de compras|ingredientes|frutas y verduras|lácteos|carnicería|panadería|congelados|nevera|refrigerador|congelador|despensa
買い物リスト|買い物|買うもの|材料|乳製品|調味料|日用品|冷蔵庫|冷凍庫|野菜室|장보기|장보기 목록|살 것|재료|유제품|냉장고|냉동실|购物清单|食材|乳制品|调料|日用品|冰箱|冷冻|冷藏`;
