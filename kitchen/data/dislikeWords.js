// Words for what a cook avoids that mean more, or something else, than they do on a shop's label.
export default {
  wheat: 'wheat',
  soybeans: 'soy',
  chili: 'spicy|spicy food|hot food|épicé|piquant|picante|辛い|辛いもの|辛い物|激辛|매운맛|매운 음식|매운것|辣|辛辣|辣的',
  legumes: 'legumes|pulses',
  beans: '豆',
  dairy: '乳|奶',
  poultry: 'volaille|volailles',
};
