// The words of a date in a typed line, in the six languages.

/** What stands before a date. The first three kinds always speak of one; "by" and "made" may not. */
export const openings = {
  expiry: `expires|expire|expiry|expiry date|expiring|expiration|expiration date|use by|use-by|use before|eat by|sell by|best before|best before end|best by|good until|good till|good thru
dlc|ddm|dluo|à consommer avant|à consommer jusqu’au|à consommer de préférence avant|périme|péremption
caducidad|fecha de caducidad|caduca|caducan|vencimiento|consumir antes de|consumir antes del
賞味期限|消費期限|유통기한|소비기한|保质期至|保质期到|有效期至|到期|到期日|过期`,
  expired: 'expired|caducado|caducada|caducó|vencido|vencida|venció',
  shelfLife: '保质期|有效期',
  until: `exp|bb|bbe|bbd|due|by|until|till|good for|use within|à consommer|avant|jusqu’au|jusqu’à
cad|vto|vence|vencen|antes de|antes del|hasta|期限|기한`,
  since: `opened|bought|made|ouvert|ouverte|acheté|achetée|achetés|achetées|abierto|abierta|comprado|comprada|comprados|compradas
開封|購入|개봉|구매|生产日期`,
};

export const closings = {
  until: 'まで|までに|迄|期限|까지|만료|到期|过期|前|之前|前吃完',
  since: '開封|に開封|購入|に購入|개봉|구매|구입|开封|买的',
};

export const links = 'on|in|the|on the|this|le|dans|el|en|は|が';

export const months = [
  'january|jan|janvier|janv|enero|ene',
  'february|feb|février|févr|fév|febrero',
  'march|mar|mars|marzo',
  'april|apr|avril|avr|abril|abr',
  'may|mai|mayo',
  'june|jun|juin|junio',
  'july|jul|juillet|juil|julio',
  'august|aug|août|agosto|ago',
  'september|sep|sept|septembre|septiembre',
  'october|oct|octobre|octubre',
  'november|nov|novembre|noviembre',
  'december|dec|décembre|diciembre|dic',
];

/** From Monday. */
export const weekdays = [
  'monday|mon|lundi|lunes|月曜|月曜日|월요일|周一|星期一',
  'tuesday|tue|tues|mardi|martes|火曜|火曜日|화요일|周二|星期二',
  'wednesday|wed|mercredi|miércoles|水曜|水曜日|수요일|周三|星期三',
  'thursday|thu|thurs|jeudi|jueves|木曜|木曜日|목요일|周四|星期四',
  'friday|fri|vendredi|viernes|金曜|金曜日|금요일|周五|星期五',
  'saturday|sat|samedi|sábado|土曜|土曜日|토요일|周六|星期六',
  'sunday|sun|dimanche|domingo|日曜|日曜日|일요일|周日|周天|星期日|星期天',
];

/** What stands before a weekday, by the weeks that it adds. */
export const weeks = {
  '-1': '先週|先週の|지난주|지난 주|上|上个',
  0: '今週|今週の|이번주|이번 주|本|这|这个',
  1: '来週|来週の|다음주|다음 주|下|下个',
};

/** What stands beside a weekday to mean the nearest such day before today, or after it. */
export const weekdayWords = { last: 'last|dernier|pasado', next: 'next|prochain|próximo' };

/** By the days from today. */
export const nearDays = {
  '-2': 'day before yesterday|avant-hier|anteayer|antier|一昨日|おととい|그저께|그제|前天',
  '-1': 'yesterday|hier|ayer|昨日|어제|昨天',
  0: 'today|tonight|aujourd’hui|ce soir|hoy|今日|本日|오늘|今天',
  1: 'tomorrow|demain|mañana|明日|あした|내일|明天',
  2: 'day after tomorrow|après-demain|après demain|pasado mañana|明後日|あさって|모레|내일모레|后天',
  3: '大后天',
};

/** Times that name no one day. */
export const vagueTimes = 'soon|week|next week|今週|来週|이번주|다음주|本周|下周';

/** By their length in days. */
export const spans = {
  1: 'day|days|jour|jours|día|días|日|日間|일|天',
  7: 'week|weeks|semaine|semaines|semana|semanas|週間|주|주일|周',
  30: 'month|months|mois|mes|meses|ヶ月|か月|개월|个月',
};

export const spanWords = {
  one: 'a|one|un|une|una',
  agoBefore: 'il y a|depuis|hace',
  agoAfter: 'ago|前|전|전에',
  henceBefore: 'あと|残り|还有',
  henceAfter: '後|后|以内|内|후|뒤|남음',
};
