export default {
  plain: `ecológico|ecológica|eco|bio|orgánico|orgánica|fresco|fresca|congelado|congelada|ultracongelado|ultracongelada|descongelado|refrigerado|natural|puro|pura|crudo|cruda|extra|superior|selección|selecto|especial|clásico|clásica|original|tradicional|casero|casera|artesano|artesana|gourmet|premium|calidad|categoría|campero|campera|nacional|maduro|madura|tierno|tierna|nuevo|nueva|viejo|añejo|curado|curada|semicurado|reserva|ibérico|ibérica|cebo|bellota|salvaje|variado|variada|surtido|mezcla|buen|buena|bien|muy|estilo|tipo|receta
grande|pequeño|pequeña|mediano|mediana|gordo|gorda|mini|maxi|baby|familiar|tamaño|fino|fina|extrafino|extrafina|grueso|gruesa|largo|larga|redondo|redonda|entero|entera|medio|media|mitad|cuarto|un|una|uno|unos|unas|dos|tres|cuatro|cinco|seis|docena|par|poco|aprox|opcional|al gusto|xl
rojo|roja|verde|amarillo|amarilla|blanco|blanca|negro|negra|morado|morada|moreno|dulce|salado|salada|picante|suave|intenso|fuerte|caliente|frío|fría|tibio|tibia|duro|blando|magro|magra|ligero|ligera|light|desnatado|desnatada|semidesnatado|semidesnatada|descremado|descremada|semi|integral|virgen|refinado|líquido|líquida|cremoso|cremosa|azucarado|azucarada|edulcorado|pasteurizado|pasteurizada|uht|mg|materia grasa|calcio|añadido|añadida
rallado|rallada|cortado|cortada|troceado|troceada|laminado|laminada|loncheado|fileteado|fileteada|pelado|pelada|lavado|lavada|limpio|limpia|deshuesado|deshuesada|escurrido|machacado|derretida|exprimido|exprimida|recién|tostado|tostada|adobado|adobada|marinado|marinada|aliñado|aliñada|desmigado|abierto|abierta|corte
loncha|rodaja|rebanada|trozo|dado|taco|taquito|tira|lámina|gajo|cuña|rama|ramita|hoja|manojo|diente|cabeza|corazón|cogollo|grano|ralladura|filete|lomo|medallón|suprema|escalopín|chuleta|porción|ración|pieza|unidad|ud|uds|pizca|chorro|chorrito|puñado|pastilla|tableta|bola|rulo
paquete|bolsa|bandeja|malla|bote|tarro|frasco|botella|botellín|garrafa|brik|brick|tarrina|caja|sobre|pack|granel|vaso|taza|cucharada|cucharadita|cda|cdta|kg|kilo|gr|gramo|libra|litro|ml|cl
hacendado|mercadona|carrefour|dia|eroski|lidl|pascual|puleva|central lechera asturiana|danone|campofrío|el pozo|gallo|carbonell|calvo|pescanova|bimbo|gallina blanca|knorr|nestlé|lala|la costeña|herdez|goya|luengo|orlando|hero
palitos|bastones|bastoncitos|floretes|arreglo|centro|porciones|tacos|escamas|virutas|copos|gigante|dúo|cuartos
secreto|presa|pluma|lagarto|aguja|cinta|babilla|tapa|contra|escalope|freír|guisar|plancha`,
  product: 'salsa|puré|plato|salteado|revuelto|guiso|potaje|paella|postre|barrita|snack|aperitivo|extracto|aroma|esencia|concentrado|masa|base|papilla|potito|tarrito|sustituto|flor|fajitas|chili con carne|pudding|tortitas|fideuá|migas|pisto|pâte',
  nonfood: 'deliplus|bosque verde|compy|corporal|facial|manos|pies|cabello|capilar|labial|uñas|ducha|baño|solar|hidratante|desmaquillante|micelar|oxigenada|destilada|esencial|perro|gato|mascota|perfumado|perfumada|limpieza|molde para|comprimidos|recambio|motor|depilatoria|dental|argán|ricino|mosqueta',
  parts: 'carne|bistec|pechuga|muslos|contramuslos|alitas|costillas|solomillo|pescado|hígado',
  with: 'con|a|al|sabor|sabores|relleno|rellena',
  in: 'en',
  for: 'para',
  and: 'y|e',
  pause: 'o|u',
  without: 'sin|bajo en|baja en|reducido en|no',
  canned: 'lata|en lata|en bote|de bote|enlatado|enlatada|conserva|en conserva|en almíbar|al natural|en su jugo|en aceite',
  dried: 'seco|seca|deshidratado|deshidratada|desecado|desecada|liofilizado',
  smoked: 'ahumado|ahumada',
  powder: 'polvo|en polvo|granulado',
  ground: 'molido|molida',
  minced: 'picado|picada',
  cooked: 'cocido|cocida|precocido|hervido|asado|asada|al horno|braseado|braseada',
  fried: 'frito|frita|prefrito|prefrita',
  breaded: 'empanado|rebozado|rebozada|empanizado|a la romana',
  pickled: 'encurtido|encurtida|en vinagre|en escabeche|agridulce',
  coated: 'confitado|confitada|bañado|bañada|caramelizado|caramelizada|garrapiñado|garrapiñada|escarchada',
  seed: 'semilla',
  glutenFree: 'sin gluten',
  lactoseFree: 'sin lactosa|deslactosado|deslactosada',
  dairyFree: 'sin leche|sin lácteos',
  vegetarian: 'vegetariano|vegetariana|veggie|sin carne',
  vegan: 'vegano|vegana|vegetal|sin huevo',
  drink: 'bebida',
  mix: 'preparado',
  salad: 'ensalada',
  seasoning: 'especias|condimento',
  sparkling: 'con gas|espumoso',
};
