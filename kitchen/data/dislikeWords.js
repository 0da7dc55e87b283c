// Words for what a cook avoids that mean more, or something else, than they do on a shop's label.
export const meanings = {
  wheat: 'wheat',
  soybeans: 'soy',
  chili: 'spicy|spicy food|hot food|épicé|piquant|picante|辛い|辛いもの|辛い物|激辛|매운맛|매운 음식|매운것|辣|辛辣|辣的',
  legumes: 'legumes|pulses',
  beans: '豆',
  dairy: '乳|奶',
  poultry: 'volaille|volailles',
  'tomato potato eggplant bell_pepper chili': 'nightshade|nightshades|solanacées|solanáceas|ナス科|가짓과|茄科',
};

// What people put around the food. On a label "no garlic" means the opposite.
export const before =
  /^(?:(?:no|not|without|avoid|allergic to|allergy to|intolerant to|sans|pas d[e’']|allergique (?:aux?|à l[a’']|à)|allergie (?:aux?|à l[a’']|à)|sin|nada de|al[eé]rgi(?:a|c[oa]) al?(?: l[oa]s?)?)(?:\s+|(?<=[’']))|不吃|不要|对|忌)/i;
export const after =
  /(?:[\s-]+(?:allergy|allergies|intolerance|free)|\s*(?:アレルギー|抜き|なし|が苦手|嫌い|알레르기|알러지|빼고|过敏))$/i;

// Allergens that are no food of ours, so avoiding one has to tick the allergen.
export const allergens = {
  sulphites: 'sulphite|sulphites|sulfite|sulfites|sulfito|sulfitos|亜硫酸塩|아황산염|아황산류|亚硫酸盐',
  crustaceans: 'crustacean|crustaceans|crustacés|crustáceos|甲殻類|갑각류|甲壳类',
  molluscs: 'mollusc|molluscs|mollusk|mollusks|mollusques|moluscos|軟体動物|연체동물|软体动物',
};
