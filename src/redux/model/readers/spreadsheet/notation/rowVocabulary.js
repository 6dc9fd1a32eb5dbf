// What people write in rows that are no shots, and in cells that repeat another. Without case and accents.
import { orWords } from '@/redux/model/readers/foreign/orWords';

/** "Ø", the sign for an average, folds to "o". */
export const TOTALS_LABEL =
  /^(grand )?(totals?|totale?s?|sum|summe|summary|gesamt|averages?|avg|mean|median|min|max|count|durchschnitt|mittelwert|schnitt|moyenne|promedio|media|gemiddelde?|o|summen|totaux|somme|moyennes|medias|totali|somma|medie|totais|totaal|totalen|suma|sumy|razem|lacznie|srednia|srednio|maks|[合総总小][計计]|(平均|最大|最小)[値值]?)[\s:.]*(\(.*\))?$/;

export const DITTO = /^("|''|〃|“|”|„|\^|same|ditto|dito|idem|j\.?w\.?|同上)$/i;

/** A word for the log itself, or for a part of it. */
export const LOG_WORD = orWords(
  /^(logs?|logbook|journal|diary|diario|tagebuch|protokoll|tracker|history|data|notes|notizen|shots?|brews?|bezuge|dial|dialing|dialling|session|logbuch|carnet|registro|logboek|dziennik|shoty|(sheet|table|tabelle|blatt|feuil|feuille|hoja|foglio|folha|planilha|blad|arkusz)\d*)$/,
  '記録 ログ$ 日記 シート$ 记录 日志 日记 工作表',
);

/** A word that can stand in a title, and names no bean by itself. */
export const TITLE_WORD =
  /^(espresso|coffee|kaffee|cafe|caffe|koffie|kawa|kawy|in|of|at|our|mein|meine|mon|mi|il|mio|meu|mijn|moj|a)$/;

const PERIOD =
  /\d+(st|nd|rd|th|er)?|q\d|[ap]m|week|woche|kw|semaine|semana|settimana|day|tag|jour|dia|giorno|tydzien|dzien|r|[年月日号第週周曜星期火水木金土天一二三四五六]+/;
const WEEKDAY =
  /(mon|tues?|wed(nes)?|thu(rs)?|fri|sat(ur)?|sun)(day)?|\w+tag|mittwoch|(lun|mar|mercre|jeu|vendre|same)di|dimanche|lunes|martes|miercoles|jueves|viernes|sabado|domingo|(lune|marte|mercole|giove|vener)di|sabato|domenica|segunda|terca|quarta|quinta|sexta|feira|\w*dag|poniedzialek|wtorek|sroda|czwartek|piatek|sobota|niedziela/;
const MONTH =
  /jan(uary?|vier|uari|eiro)?|enero|gennaio|fe[bv](r[a-z]+|ereiro|braio)?|mar(s|z|ch|zo|co)?|maart|a[pbv]r(il|ile)?|ma[iy]o?|maggio|mei|ju[nl](e|y|i|io|ho)?|juin|juillet|giugno|luglio|aug(ust|ustus)?|aout|agosto|se(pt?|tt?)(i?emb[a-z]+)?|o[cktu]t([ou]b[a-z]+)?|nov(i?emb[a-z]+)?|d[ei][cz](i?emb[a-z]+)?|styczen|stycznia|luty|lutego|marzec|marca|kwiecien|kwietnia|maja?|czerwiec|czerwca|lipiec|lipca|sierpien|sierpnia|wrzesien|wrzesnia|pazdziernika?|listopada?|grudzien|grudnia/;

/** A word of a date or a period. */
export const CALENDAR_WORD = new RegExp(`^(${PERIOD.source}|${WEEKDAY.source}|${MONTH.source})$`);
