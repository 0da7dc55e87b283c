export default {
  plain: `bio|biologique|frais|fraîche|fraîchement|surgelé|surgelée|congelé|congelée|nature|naturel|naturelle|pur|pure|vrai|cru|crue|extra|supérieur|supérieure|classique|tradition|traditionnel|maison|fermier|fermière|artisanal|label rouge|aop|aoc|igp|plein air|élevé|élevées|origine|france|français|française|qualité|bon|bonne|beau|bel|belle|joli|jolie|bien|très|assez|pas trop|mûr|jeune|nouveau|nouvelle|vieux|affiné|rassis|reste|restant|ordinaire|spécial|sauvage|véritable
gros|grosse|grand|grande|petit|petite|moyen|moyenne|mini|maxi|taille|calibre|fin|fine|finement|grossièrement|épais|épaisse|long|longue|rond|ronde|plat|entier|entière|demi|demie|moitié|quart|tiers|un|une|deux|trois|quatre|cinq|six|huit|dix|douzaine|dizaine|quelques|peu|environ|facultatif|votre|choix|au choix|volonté|selon|type|même|autant
rouge|vert|verte|jaune|blanc|blanche|noir|noire|brun|brune|blond|blonde|roux|rousse|violet|doré|doux|douce|fort|forte|piquant|sucré|sucrée|salé|salée|amer|chaud|chaude|froid|froide|tiède|bouillant|bouillante|glacé|glacée|mou|molle|dur|ferme|tendre|maigre|gras|allégé|allégée|léger|légère|écrémé|demi-écrémé|demi-sel|liquide|complet|complète|vierge|pasteurisé|uht|mg|matière grasse|non traité|non traitée|température ambiante
râpé|râpée|émincé|émincée|coupé|coupée|tranché|tranchée|ciselé|ciselée|concassé|concassée|écrasé|écrasée|pelé|pelée|épluché|épluchée|dénoyauté|dénoyautée|décortiqué|décortiquée|égoutté|égouttée|lavé|lavée|effilé|effilée|mondé|mondée|fondu|fondue|ramolli|battu|tamisé|tamisée|pressé|pressée|grillé|grillée|torréfié|désossé|désossée|vidé|paré|mariné|marinée|émietté|pilé|pilée|du moulin
tranche|morceau|cube|rondelle|lamelle|lanière|quartier|copeau|bâton|bâtonnet|brin|branche|tige|feuille|bouquet|botte|gousse|tête|pied|cœur|fleurette|grappe|grain|zeste|écorce|chair|pulpe|filet|pavé|dos|darne|escalope|aiguillette|cuisse|côte|rôti|épaule|bûche|boule|plaque|plaquette|tablette|carré|rouleau|portion|part|pièce|racine|éclat|cerneau|pointe|soupçon|trait|goutte|larme|poignée|pincée|dose|dosette
paquet|sachet|sac|pot|bocal|bouteille|brique|briquette|barquette|tube|flacon|pack|lot|vrac|verre|tasse|bol|louche|cuillère|cuillerée|cuiller|cuil|cuillère à soupe|cuillère à café|cuillère à thé|cuillère à dessert|cuillerée à soupe|cuillerée à café|cuil à soupe|cuil à café|c à soupe|c à café|c à thé|c à s|c à c|càs|càc|cs|cc|rase|bombée|kg|kilo|gr|gramme|livre|litre|ml|cl|dl|cm
carrefour|auchan|leclerc|monoprix|casino|lidl|marque repère|président|lactel|candia|elle et vire|bridel|danone|herta|fleury michon|panzani|barilla|lustucru|bonduelle|cassegrain|d’aucy|amora|maille|knorr|maggi|ducros|vahiné|francine|bonne maman|andros|nestlé|picard|findus|saupiquet|petit navire|lesieur|puget|bjorg|harrys|entremont|soignon|loué`
    ,
  product: 'pâte|sauce|purée|coulis|préparation|plat|poêlée|gratin|tarte|tourte|feuilleté|terrine|mousse|dessert|entremets|barre|extrait|arôme|essence|concentré|marinade|farce|garniture|fond|fleur|blanquette|tajine|risotto|paella|omelette|beignet|galette|petit pot|substitut|chili con carne|couscous royal|cassoulet|brochette|crumble|clafoutis',
  nonfood: 'corps|corporel|corporelle|visage|mains|cheveux|douche|bain|solaire|hydratant|hydratante|démaquillant|démaquillante|ménager|ménagère|essentielle|chat|chien|litière|senteur|moule à|gélules|comprimés|moteur|argan|ricin|karité',
  parts: 'steak|viande|côtelettes|pilons|hauts de cuisse|gigot|foie|noix|poisson',
  with: 'avec|à|au|aux|saveur|goût|parfum|aromatisé|aromatisée|fourré|fourrée|façon|sur',
  in: 'dans|en',
  for: 'pour',
  and: 'et',
  pause: 'ou',
  without: 'sans|réduit en|pauvre en|allégé en|non',
  canned: 'à l’huile|au naturel|au sirop|conserve|en conserve|boîte|en boîte|appertisé',
  dried: 'sec|sèche|séché|séchée|déshydraté|déshydratée|lyophilisé|lyophilisée',
  smoked: 'fumé|fumée',
  powder: 'poudre|en poudre',
  ground: 'moulu|moulue',
  minced: 'haché|hachée|hachis',
  cooked: 'cuit|cuite|précuit|précuite|bouilli',
  fried: 'frit|frite',
  breaded: 'pané|panée',
  pickled: 'au vinaigre|lactofermenté',
  coated: 'confit|confite|enrobé|enrobée|farci|farcie|caramélisé|caramélisée',
  seed: 'graine|en graines',
  glutenFree: 'sans gluten',
  lactoseFree: 'sans lactose|délactosé',
  dairyFree: 'sans lait|sans produits laitiers',
  vegetarian: 'végétarien|végétarienne|veggie|sans viande',
  vegan: 'vegan|végane|végétal|végétale|végétaux|végétalien|végétalienne|sans œuf',
  drink: 'boisson',
  mix: 'mélange|assortiment',
  seasoning: 'assaisonnement|épices',
  sparkling: 'gazeuse|pétillant|pétillante',
};
