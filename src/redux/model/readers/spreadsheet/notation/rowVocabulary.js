// What people write in rows in place of a shot's values. Without case and accents.
import { orWords } from '@/redux/model/readers/foreign/orWords';

/** The label of a row of totals, averages or targets. "Ø", the sign for an average, is "o" without its stroke. */
export const TOTALS_LABEL =
  /^(grand )?(totals?|totale?s?|sum|summe|summary|gesamt|averages?|avg|mean|median|min|max|count|targets?|goal|ziel|durchschnitt|mittelwert|schnitt|moyenne|promedio|media|gemiddelde?|o|summen|totaux|somme|moyennes|medias|totali|somma|medie|totais|totaal|totalen|suma|sumy|razem|lacznie|srednia|srednio|maks|[合総总小][計计]|(平均|最大|最小)[値值]?)[\s:.]*(\(.*\))?$/;

/** A word that is more often in a remark, such as "NEW BAG" or "cleaned the grinder", than in a bean's name. */
export const REMARK_WORD = orWords(
  /\b(new(?! guinea)|after|clean\w*|descal\w*|backflush\w*|chang\w*|switch\w*|open\w*|neue?[rs]?|\w*reinig\w*|entkalk\w*|nouve(au|lle)|nettoy\w*|detartr\w*|nuev[ao]|limpi\w*|nuov[ao]|puli\w*|(?<!mundo )nov[ao]|limpeza|nieuwe?|ontkalk\w*|now[ay]|czyszcz\w*)\b/,
  '新しい 開封 掃除 清掃 新包 开封 清洁 除垢',
);

/** A word that shows the date beside it to be another than that of the shots. */
export const OTHER_DATE_WORD = orWords(
  /\b(roast\w*|\w*rost\w*|torr\w*|tost\w*|tueste|gebrand|palon\w*|bought|purchased|ordered|opened|frozen|best before|due|since|start(ed)?|created|updated|exported|gekauft|geoffnet|seit|stand)\b/,
  '焙煎 購入 開封 烘焙 购买 开封',
);

/** A word for the log itself, or for a part of it. */
export const LOG_WORD = orWords(
  /^(logs?|logbook|journal|diary|diario|tagebuch|protokoll|tracker|history|data|notes|notizen|shots?|brews?|recipes?|rezepte?|pulls?|tries|attempts?|bezuge|dial|dialing|dialling|sessions?|logbuch|carnet|registro|logboek|dziennik|shoty|(sheet|table|tabelle|blatt|feuil|feuille|hoja|foglio|folha|planilha|blad|arkusz)\d*)$/,
  '記録 ログ$ 日記 シート$ 记录 日志 日记 工作表',
);

/** A word that can stand in a title, and names no bean by itself. */
export const TITLE_WORD =
  /^(espresso|coffees?|beans?|bohnen|about|details|info|setup|kaffee|cafe|caffe|koffie|kawa|kawy|in|of|at|our|mein|meine|mon|mi|il|mio|meu|mijn|moj|a)$/;

const PERIOD =
  /\d+(st|nd|rd|th|er)?|q\d|[ap]m|week|woche|kw|semaine|semana|settimana|day|tag|jour|dia|giorno|tydzien|dzien|r|[年月日号第週周曜星期火水木金土天一二三四五六]+/;
const WEEKDAY =
  /(mon|tues?|wed(nes)?|thu(rs)?|fri|sat(ur)?|sun)(day)?|\w+tag|mittwoch|(lun|mar|mercre|jeu|vendre|same)di|dimanche|lunes|martes|miercoles|jueves|viernes|sabado|domingo|(lune|marte|mercole|giove|vener)di|sabato|domenica|segunda|terca|quarta|quinta|sexta|feira|\w*dag|poniedzialek|wtorek|sroda|czwartek|piatek|sobota|niedziela/;
const MONTH =
  /jan(uary?|vier|uari|eiro)?|enero|gennaio|fe[bv](r[a-z]+|ereiro|braio)?|mar(s|z|ch|zo|co)?|maart|a[pbv]r(il|ile)?|ma[iy]o?|maggio|mei|ju[nl](e|y|i|io|ho)?|juin|juillet|giugno|luglio|aug(ust|ustus)?|aout|agosto|se(pt?|tt?)(i?emb[a-z]+)?|o[cktu]t([ou]b[a-z]+)?|nov(i?emb[a-z]+)?|d[ei][cz](i?emb[a-z]+)?|styczen|stycznia|luty|lutego|marzec|marca|kwiecien|kwietnia|maja?|czerwiec|czerwca|lipiec|lipca|sierpien|sierpnia|wrzesien|wrzesnia|pazdziernika?|listopada?|grudzien|grudnia/;

/** A word of a date or a period. */
export const CALENDAR_WORD = new RegExp(`^(${PERIOD.source}|${WEEKDAY.source}|${MONTH.source})$`);

/** What people write under a header such as "Milk" for a shot without any. */
export const NO_TAG =
  /^(none|keine?[rs]?|ohne|aucune?|sans|ningun[oa]|sin|nessun[oa]|senza|geen|brak|bez|nenhuma?|sem|なし|无)$/;
