export default {
  plain: `organic|fresh|freshly|frozen|chilled|natural|all natural|naturally|raw|pure|real|plain|original|classic|traditional|premium|select|selects|choice|prime|finest|best|fancy|gourmet|artisan|homemade|homestyle|home style|style|old fashioned|authentic|deluxe|signature|simply|essential|value|basics|everyday|regular|standard|quality|good|great|new|local|farm|farmhouse|country|garden|rustic|heirloom|conventional|seasonal|imported|leftover|ripe|unripe|overripe|young|mature|aged|vintage|reserve|month|year|old|day old|stale
large|extra large|small|medium|big|jumbo|giant|mini|baby|petite|little|tiny|king|colossal|xl|size|sized|bite size|family|family size|party size|snack size|personal|individual|single|singles|double|triple|twin|long|short|wide|thin|thinly|thick|thickly|fine|finely|coarse|coarsely|roughly|lightly|extra|super|ultra|very|half|halves|halved|quarter|quartered|whole|round|flat|curly|about|approx|optional|more|some|few|a|an|one|two|three|four|five|six|twelve|dozen|each|per|total|my|our|your
red|green|yellow|white|black|brown|purple|pink|golden|gold|blue|dark|light|lite|rainbow|tricolor|tri color|mixed|assorted|variety|blend|medley|trio|hot|cold|warm|lukewarm|boiling|iced|room temperature|sweet|sweetened|unsweetened|salted|unsalted|sour|tart|bitter|spicy|mild|sharp|strong|rich|smooth|creamy|crunchy|chunky|crisp|crispy|soft|hard|firm|tender|juicy|lean|skinny|heavy|dry roasted|extra dry|brut|savory|savoury|zesty|tangy|seasoned|unseasoned|unflavored|unflavoured|marinated|cured|uncured|dry cured|dry aged|toasted|fire roasted|hickory|applewood|mesquite|oak|unsmoked
sliced|slices|diced|dice|chopped|cubed|cubes|shredded|shreds|grated|shaved|crumbled|crumbles|crushed|cracked|mashed|peeled|unpeeled|pitted|seeded|seedless|deseeded|cored|trimmed|washed|unwashed|rinsed|drained|cut|cuts|torn|julienne|julienned|matchstick|spiralized|slivered|flaked|flakes|blanched|shelled|hulled|in shell|shell on|deveined|tail on|tail off|boneless|skinless|bone in|skin on|with skin|split|beaten|melted|softened|sifted|packed|divided|squeezed|pressed|cold pressed|expeller pressed|whipped|spreadable|rolled|steel cut|stone ground|milled|sprouted|instant|quick|easy|cook|cooking|baking|roasting|frying|grilling|eating|table|microwave|microwavable|ready|ready to eat|ready to cook|ready to use|to taste|to serve|to go|as needed|garnish|uncooked|prepared|refrigerated|thawed|defrosted|previously|concentrated|from concentrate|not from concentrate|filtered|unfiltered|refined|unrefined|bleached|unbleached|enriched|fortified|iodized|pasteurized|pasteurised|homogenized|uht|cultured|strained|active|virgin|distilled|purified|granulated|liquid|solid|decaffeinated|roast|baked|fresh baked|deli|carved
fillets|breast|thigh|leg|loin|tenderloin|tenders|cutlets|chops|shank|shoulder|belly|joint|greens|pieces|chunks|strips|sticks|spears|wedges|rings|rounds|coins|segments|sections|florets|crowns|hearts|heads|stalks|stems|sprigs|leaf|root|bulbs|tips|tops|ears|cob|on the cob|kernels|pods|pearls|balls|log|block|wheel|brick|bunch|bunched|cluster|vine|on the vine|vine ripened|loose|bulk|zest|rind|peel|pulp|flesh|fruit|portions|sheets|links|threads|grain|whole grain|wholegrain|multigrain|whole wheat|wholemeal|wheat|spray|bits|ends|squares
pack|pk|package|packet|multipack|bag|bagged|box|boxed|carton|bottle|bottled|jar|tub|tube|tray|punnet|clamshell|container|case|sachet|pouch|cups|pot|glass|count|ct|pc|pcs|ea|kg|kilo|gram|gr|lb|lbs|pound|oz|ounce|fl|ml|cl|ltr|litre|liter|gal|gallon|qt|quart|pt|pint|tbsp|tbs|tablespoon|tsp|teaspoon|pinch|dash|splash|knob|handful|inch|cm|percent|grade|aa|class|type|usda|certified|kosher|halal|fair trade|fairtrade|non gmo|gmo
free range|cage free|pasture raised|pastured|grass fed|grassfed|corn fed|vegetarian fed|air chilled|wild|wild caught|line caught|farmed|farm raised|sustainable|outdoor bred|hothouse|angus|fat|low fat|lowfat|nonfat|non fat|fat free|full fat|reduced fat|milkfat|milk fat|part skim|skim|skimmed|semi|sodium|calorie|calories|diet|added|vitamin|vitamin d|vitamin a|omega|dha|calcium|protein|fiber|fibre|probiotic|high|healthy|antibiotics|hormones|preservatives
italian|french|spanish|greek|english|british|scottish|irish|american|mexican|thai|indian|chinese|japanese|korean|asian|mediterranean|german|dutch|californian|california|atlantic|pacific|alaskan|norwegian|sea|himalayan|persian|hass|gala|fuji|navel|valencia|roma|rigate
great value|kirkland|trader joes|whole foods|kroger|market pantry|good and gather|tesco|sainsburys|asda|waitrose|morrisons|aldi|lidl|heinz|kraft|barilla|del monte|dole|green giant|birds eye|hunts|campbells|knorr|mccormick|goya|quaker|kelloggs|nestle|tyson|perdue|oscar mayer|land o lakes|kerrygold|horizon|organic valley|chobani|dannon|danone|silk|alpro|sargento|tillamook|bobs red mill|king arthur|pillsbury|driscolls|earthbound farm|blue diamond
filet|concentrate|spirals|ribbons|twists|crust|rising crust|thin crust|jug|canister|shaker|squeeze|resealable|snack pack|grown|picked|harvest|harvested|brand|recipe|edition|limited edition|hand picked|hand cut|handmade|hand made|kids|delicious|ultimate|complete|supreme|special|plant|potted|living|hydroponic|fresh cut|riced|steamable|steam in bag|kirby|kumato|lacinato|tuscan|beefsteak|campari|bing|anjou|yukon gold|idaho|european|swiss style|tropical|breakfast
on bottom|cane`,
  product: `kit|meal|dinner|entree|bowl|bar|bites|puffs|thins|clusters|crunch|treats|shake|cocktail|punch|shot|elixir|refresher|cooler|blast|extract|essence|flavoring|flavouring|glaze|topping|filling|coating|batter|dough|replacer|starter|dessert|tarts|cobbler|crumble|parfait|sundae|bake|casserole|gratin|risotto|pilaf|paella|stir fry|stroganoff|tikka|korma|vindaloo|biryani|alfredo|carbonara|parmigiana|enchiladas|tacos|fajitas|quesadilla|fritters|poppers|pockets|sliders|scramble|omelette|omelet|frittata|lo mein|chow mein|pad thai|patties|straws|chews|drops|leather|bark|brittle|truffles|baby food|stage|formula|infant|toddler|germ|grass|blossom
meatloaf|pot pie|pot roast|chili con carne|tandoori|nuggets|dippers|melts
pâte`,
  nonfood: `scent|scented|unscented|fragrance|fragrance free|body|hand|face|facial|hair|skin care|lip|nail|bath|shower|shave|shaving|cleaning|cleansing|moisturizing|moisturising|essential oil|dog|cat|puppy|kitten|pet|litter|diaper|capsules|softgels|caplets|supplement|relief|cough|balm|scrub|wash|mask|refill|remover|maker|cutter|slicer|opener|holder|mould|mold|liners|toy|motor|engine`,
  parts: 'steak|fillet|breast|thigh|leg|wings|drumsticks|loin|tenderloin|tenders|cutlets|chops|ribs|shank|shoulder|belly|joint|mince|meat|cloves|nuts|beans|berries|fish|greens|sirloin|vegetables',
  with: 'with|plus|made with|featuring|topped with|filled with|stuffed with|infused with|hint|touch|on',
  in: 'in|packed in',
  for: 'for|from|by',
  and: 'and',
  pause: 'or',
  without: 'no|no added|without|low|lower|reduced|less|zero|non',
  free: 'free',
  flavour: 'flavor|flavour|flavored|flavoured|infused',
  canned: 'canned|can|tinned|tin|jarred',
  dried: 'dried|dry|dehydrated|freeze dried|sun dried',
  smoked: 'smoked',
  powder: 'powder|powdered|granules',
  ground: 'ground',
  minced: 'minced',
  cooked: 'cooked|precooked|boiled|steamed|grilled|rotisserie|oven roasted|poached|braised|roasted',
  fried: 'fried|sauteed|scrambled',
  breaded: 'breaded|battered|crumbed|crusted|tempura',
  pickled: 'pickled|fermented|preserved',
  coated: 'covered|coated|dipped|candied|crystallized|crystallised|glace|stuffed|creamed',
  seed: 'seed',
  glutenFree: 'gluten free|wheat free|no gluten|without gluten|grain free',
  lactoseFree: 'lactose free|no lactose',
  dairyFree: 'dairy free|non dairy|milk free|no dairy',
  vegetarian: 'vegetarian|veggie|meatless|meat free',
  vegan: 'vegan|plant based|egg free|eggless|soy|soya|hemp|beyond|impossible|mock|faux|substitute|alternative|fishless|chickenless|beefless',
  drink: 'drink|beverage',
  salad: 'salad|salad kit',
  mix: 'mix',
  seasoning: 'seasoning|rub|spice|spice mix|spice blend',
  sauce: 'sauce|marinade',
  paste: 'paste|puree|base',
  spread: 'spread',
  sparkling: 'sparkling|carbonated|fizzy',
};
