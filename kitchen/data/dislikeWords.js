// How people word what they avoid. Model-written. `|` or a new line parts the words.

// Words that mean more, or something else, than they do on a shop's label.
export const meanings = {
  wheat: 'wheat|小麦|밀',
  wheat_gluten: 'celiac|coeliac|cœliaque|celíaco|celíaca|soy celíaco|soy celíaca|celiaquía',
  soybeans: 'soy|soya|soja|콩',
  chili: 'spicy|spicy food|hot food|épicé|épicée|épicés|épicées|piquant|pimenté|picante|picantes|辛い|辛いもの|辛い物|激辛|매운|매운맛|매운 음식|매운것|辣|辛辣|辣的',
  legumes: 'legumes|pulses',
  beans: '豆',
  dairy: '乳|奶|乳成分',
  poultry: 'volaille|volailles',
  beef: '牛|소',
  lamb: '羊|ラム',
  chicken: '鶏|鸡|닭',
  duck: '鸭|鴨|오리',
  nuts: 'tree nut|tree nuts',
  buckwheat: 'そば|蕎麦',
  shellfish: 'fruits de mer|marisco|mariscos',
  crab: '게',
  'fish shellfish': 'seafood|produits de la mer|productos del mar|魚介|魚介類|シーフード|海鮮|海鲜|水产|해산물|해물',
  'onion garlic leek shallot spring_onion chives garlic_chives': 'allium|alliums|alliacées|ネギ類|五辛|오신채',
  'tomato potato eggplant bell_pepper chili': 'nightshade|nightshades|solanacées|solanáceas|ナス科|가짓과|茄科',
};

// Allergens that are no food of ours, so avoiding one has to tick the allergen.
export const allergens = {
  sulphites: 'sulphite|sulphites|sulfite|sulfites|sulfito|sulfitos|亜硫酸塩|아황산염|아황산류|亚硫酸盐',
  crustaceans: 'crustacean|crustaceans|crustacés|crustáceos|甲殻類|갑각류|甲壳类',
  molluscs: 'mollusc|molluscs|mollusk|mollusks|mollusques|moluscos|軟体動物|연체동물|软体动物',
};

/** The foods that "free" is commonly said of. */
export const ALLERGEN_FOODS = 'wheat_gluten wheat dairy milk egg nuts peanut soybeans sesame_seeds fish shellfish celery mustard'.split(' ');

// `without` rules out what follows and `free` what comes before. `mock` marks an imitation.
// The words that join names on a label are in words.js; these add to them.
export const littleWords = {
  without: 'no|non|not|without|free from|free of|sans|sin|ノン|无|不含',
  free: 'free|不使用|なし|無し|抜き|フリー|무첨가|없는|프리',
  or: 'or|nor|ou|ni|o|u|/',
  and: '&|+|・|や|とか|及び|および|それと|あと|랑|이랑|하고|나|그리고|跟|还有|以及',
  with: 'from|but|except|apart from|other than|also|especially|sauf|surtout|aussi|pero|excepto|salvo|menos|también|tampoco|sobre todo|以外|特に|빼고|말고|제외|특히|除了|尤其',
  mock: 'vegan|vegetarian|veggie|plant based|mock|meatless|végétal|végétale|végane|végétarien|vegano|vegana|vegetariano|ヴィーガン|ビーガン|植物性|비건|식물성|纯素|植物',
  filler: `i|i'm|im|i've|we|we're|my|our|he|she|they|me|us|it|it's|them|am|is|are|be|has|have|had|a|an|the|of|to|at|as|so|too|any|all|some|do|does|don't|dont|doesn't|can't|cant|cannot|won't|never|neither
    eat|eats|eating|like|likes|want|stand|hate|hates|dislike|dislikes|avoid|avoids|avoiding|fan|keen|please|thanks|really|very|much|just|only|etc|that|which|contain|contains|containing|made
    allergic|allergy|allergies|intolerant|intolerance|sensitive|sensitivity|severe|severely|anything|everything|nothing|thing|things|stuff|food|foods|dish|dishes|product|products|kind|kinds|type|types|sort|sorts|other
    free range|wife|husband|partner|son|daughter|kid|kids|child|children|family|ok|okay|fine|general|taste|texture|smell|esp|such|including|incl|e|g|eg
    je|j|ne|n|pas|plus|jamais|suis|est|sont|ai|on|il|elle|nous|mon|ma|mes|le|la|les|l|de|d|du|des|un|une|ce|qui|que|tout|tous|toute|toutes|trop|très|rien|aucun|aucune|aime|aimons|déteste|mange|mangeons|supporte|digère|évite|éviter|veux|peux|manger
    allergique|allergiques|allergie|intolérant|intolérante|intolérance|contient|base de|plat|plats|cuisine|aliments|produits|fils|fille|femme|mari|enfants|merci
    yo|mi|mis|es|son|el|los|las|lo|del|nada|nunca|todo|todos|toda|todas|muy|mucho|ningún|ninguna|gusta|gustan|odio|como|come|comemos|comer|puedo|quiero|soporto|tolero|tengo|tiene|evito|evitar|lleve|tipo|por favor
    alergia|alérgico|alérgica|intolerante|intolerancia|soy alérgico|soy alérgica|soy intolerante|comida|comidas|plato|platos|cocina|cosas|alimentos|productos|hijo|hija|marido|mujer
    が|は|も|を|の|に|で|な|です|ます|など|類|系|全般|全部|すべて|私|子供|子ども|息子|娘|夫|妻|もの|物|料理|食べ物|苦手|にがて|嫌い|きらい|大嫌い|ダメ|駄目|無理|NG|アレルギー|不耐症|あり|ある|あります|食べられない|食べられません|食べれない|食べれません|食べない|食べません|入った|使った|避けたい
    이|가|은|는|을|를|도|에|의|요|거|것|건|류|등|저|제가|아이|모든|전부|다|너무|종류|음식|요리|들어간|못|안|먹어|먹음|먹습니다|먹는|먹어요|싫어|싫음|싫어요|싫어해|싫어해요|싫어함|싫습니다|있어|있어요|있음|있습니다|알레르기|알러지|불내증|돼요|됩니다|심해요|심함|심한|빼주세요|빼줘|없이|금지
    我|我们|孩子|对|不|吃|不吃|不要|不能|不爱|不喜欢|不放|不加|别放|讨厌|忌|忌口|过敏|不耐|不耐受|严重|有|含|都|也|很|太|的|了|等|类|所有|任何|一切|各种|东西|食物|食品|制品|动物|菜`,
};
