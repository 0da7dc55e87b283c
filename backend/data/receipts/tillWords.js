// What tills print besides items. Patterns meet folded text (lower case, no accents, hiragana for
// katakana). Latin words must stand alone. Japanese is also listed as a Chinese model spells it.
const words = (latin, others) => new RegExp(`(?<![a-z])(?:${latin})(?![a-z])|${others}`);

export const SUBTOTAL = words('s[ou]b.?t[o0]ta[l1i]|sous.?total|s/total|net sales', '小 ?[計计]|소 ?계');

export const TOTAL = words(
  '^[^a-z]*(?:[a-z]{1,2} |x+ )*(?:(?:grand|order|importe) ?)?t[o0]t(?:a[l1i](?:e|ttc|eur|due|for|a?pa[gy][ae]r)?)?|' +
    'balance(?: ?due| ?to ?pay)?$|(?:amount|bal) ?due|(?:net |reste )?a ?payer|montant ?(?:du|ttc)|a ?pagar',
  '合 ?[計计]|总[计额金价]|[应实][收付]|[買买]上[げ計计]|^합 ?계|총 ?(?:합계|액|구매)|[결받][제을] ?(?:대상|금)|판매 ?(?:총액|합계)',
);

export const DISCOUNT = words(
  'discount|savings?|saved?|coupon|cpn|promo(?:tion|cion)?|rebate|voided|refund|markdown|multibuy|' +
    '(?:reg(?:ular)?|original|member|card|sale|was|unit) ?price|price ?(?:cut|reduction)|you ?pay|was|' +
    'remises?|reduc(?:tion)?s?|rabais|economies?|avantages?|annulation|descuentos?|dto|dcto|ahorro|rebaja',
  '[値值割]引|くーぽん|할인|에누리|쿠폰|折扣|优惠|折让|抹零|节省',
);

/** Tax, payment, loyalty and the like. A line that also names a food is still an item. */
export const NO_ITEM = words(
  'tax(?:es)?|vat|[ghp]st|cash|change|tend(?:er(?:ed)?)?|visa|master ?card|amex|debit|credit|eft(?:pos)?|' +
    'ebt|card|payment|paid|amount|balance|rounding|tip|gratuity|points?|loyalty|rewards?|deposit|crv|tare|' +
    'items?|tel|phone|' +
    't[vu]a|t.?p.?s|t.?[vu].?q|ttc|ht|especes?|rendu|monnaie|cb|carte|cheque|fidelite|cagnotte|consigne|' +
    'articles?|montant|eco.?part(?:icipation)?|' +
    'i.?v.?a|igic|ieps|efectivo|cambio|tarjeta|entregado|entrega|imponible|cuota|puntos|importe|articulos?|redondeo',
  '[外内費费]税|税[額额率合抜]|[対对]象|[現现]金|[預预]|[釣钓]|くれじっと|ぽいんと|点数|電話|电话|番号|担当|責|れじ ?(?:no|#|\\d)|' +
    '支[払付]|找零|微信|积分|会员|收银|[单店机卡桌]号|件数|' +
    '[과면]세|부가|카드|현금|거스름|포인트|적립|승인|전화|사업자|대표|번호|금액|보증금',
);

/** Column headings and aisle names: never the first half of an item. */
export const HEADING = words(
  '^(?:grocery|produce|dairy|meat|bakery|deli|frozen|seafood|refrig.*|baked ?goods|epicerie|cremerie|' +
    'boucherie|surgeles|fruits.{0,4}legum.*|fruteria|carniceria|pescaderia|charcuteria)$|' +
    'descrip[ct]ion|designation|qty|qte|cant',
  '品名|名称|数量|单价|상품명|단가|수량',
);

/** Words of a quantity or weight line, with the ways in which "lb" is misread. */
export const MEASURE_WORDS =
  /(?<![a-z])(?:[l1i]bs?|kgs?|g|oz|l|ea|each|at|for|x|qty|wt|net|pcs?|eur|euros?|e|uds?|un|pz|peso|poids)(?![a-z])|[個个点份瓶袋盒包斤単单価价円元개원]|(?<=\d ?)[こ二]め?/g;

/** A date on such a line is not the day of purchase. */
export const OTHER_DATE = words(
  'exp(?:ires?|iry)?|until|through|thru|valid[eo]?|returns?|before|jusqu.?au|valable|avant|hasta|caduc[a-z]*',
  '期限|有効|有效|まで|까지|유효',
);

export const LANGUAGE_MARKS = {
  en: /\b(?:tax|cash|change|thank|you|your|store|vat|card|items?|the)\b/g,
  fr: /\b(?:t[vu]a|ttc|merci|[vu]otre|siret|especes|carte|payer|sous|caisse|rue|epicerie|cb|du|et)\b/g,
  es: /\b(?:iva|gracias|factura|tarjeta|efectivo|cambio|importe|descripcion|compra|pagar|[cn]if)\b/g,
  ja: /[円計領ぁ-ゖ]|[外内费]税|对象额/g,
  ko: /[가-힣]/g,
  'zh-Hans': /现金|找零|[金总]额|数量|支付|收银|电话|合计|单[号价]|应[收付]|欢迎|谢谢/g,
};

export const DAY_FIRST_MARKS = /£|\b(?:vat|abn|eftpos|aud|nzd|gbp|co\.uk)\b/;
/** A state and its ZIP code. */
export const MONTH_FIRST_MARKS = /[a-z,] ?(?:a[klrz]|c[aot]|d[ce]|fl|ga|hi|i[adln]|k[sy]|la|m[adeinost]|n[cdehjmvy]|o[hkr]|pa|ri|s[cd]|t[nx]|ut|v[at]|w[aivy]),? ?\d{5}(?:-\d{4})?$/m;

export const MONTHS = [
  'jan|ene', 'fe[bv]', 'mar', 'a[pvb]r', 'ma[yi]', 'jun|juin', 'jul|juil', 'aug|aou|ago', 'sep', 'oct', 'nov', 'd[ei]c',
];
