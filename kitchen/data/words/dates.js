// The words of a date in a typed line, in the six languages.

/** What stands before a date. The first three kinds always speak of one; "by" and "made" may not. */
export const openings = {
  expiry: `exp|exp date|exp. date|expires|expire|expiry|expiry date|expiring|expiration|expiration date|use by|use-by|use by date|use before|use or freeze by|eat by|sell by|best before|best before end|best by|best if used by|bbe|bbd|good until|good till|good til|good thru|goes bad|goes off
dlc|ddm|dluo|à consommer avant|à consommer jusqu’au|à consommer de préférence avant|périme|périment|expirent|péremption|date de péremption
cad|vto|caducidad|fecha de caducidad|caduca|caducan|expira|vence en|vence dentro de|vencimiento|consumir antes de|consumir antes del
賞味期限|消費期限|유통기한|소비기한|保质期至|保质期到|有效期至|到期|到期日|到期日期|到期时间|过期时间|过期日期`,
  expired: `expired|périmée|périmés|périmées|expirée|expirés|caducado|caducada|caducados|caducadas|caducó|vencido|vencida|vencidos|vencidas|venció
期限切れ|过期|已过期|过期了`,
  shelfLife: '保质期|有效期',
  until: `bb|due|by|until|till|good for|use within|à consommer|avant|jusqu’au|jusqu’à
vence|vencen|antes de|antes del|hasta|期限|기한`,
  since: `opened|bought|purchased|made|cooked|baked|frozen|packed|from|since
ouvert|ouverte|acheté|achetée|achetés|achetées|fait|faite|cuit|cuite|congelé|congelée|depuis
abierto|abierta|comprado|comprada|comprados|compradas|hecho|hecha|cocinado|cocinada|congelado|congelada|desde
開封|開封日|購入|購入日|製造日|개봉|개봉일|구매|구매일|제조일|开封|生产日期|购买日期`,
};

export const closings = {
  expired: '过期了|期限切れ|に期限切れ',
  until: 'まで|までに|迄|期限|까지|만료|到期|过期|前|之前|前吃完',
  since: '開封|に開封|購入|に購入|に作った|に冷凍|개봉|구매|구입|담근|만든|开封|买的|做的',
};

export const links = 'on|in|is|the|on the|this|le|dans|el|en|dentro de|は|が|이|은';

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
  2: '再来週|再来週の|다다음주|다다음 주|下下',
};

/** What stands before a day of the month, by the months that it adds. */
export const monthsAway = {
  '-1': '先月|先月の|지난달|지난 달|上月|上个月',
  0: '今月|今月の|이번달|이번 달|本月|这个月',
  1: '来月|来月の|다음달|다음 달|下月|下个月',
};

/** What stands beside a weekday to mean the nearest such day before today, or after it. */
export const weekdayWords = { last: 'last|dernier|pasado', next: 'next|prochain|próximo' };

/** By the days from today. */
export const nearDays = {
  '-2': 'day before yesterday|avant-hier|anteayer|antes de ayer|antier|一昨日|おととい|그저께|그제|前天',
  '-1': 'yesterday|hier|ayer|昨日|어제|昨天',
  0: 'today|tonight|aujourd’hui|ce soir|hoy|今日|本日|오늘|今天',
  1: 'tomorrow|tmrw|demain|mañana|明日|あした|내일|낼|明天',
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
  lateAfter: '지남|지난|지났음',
  leftBefore: 'あと|残り|还有|还剩',
  leftAfter: 'left|남음|内吃完',
  hence: '後|后|以内|内|후|뒤',
};
