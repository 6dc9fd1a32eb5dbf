// What people write in rows that are no shots. Without case and accents.

/** "Ø", the sign for an average, folds to "o". */
export const TOTALS_LABEL =
  /^(grand )?(totals?|totale?s?|sum|summe|summary|gesamt|averages?|avg|mean|median|min|max|count|durchschnitt|mittelwert|schnitt|moyenne|promedio|media|gemiddelde?|o)\b[\s:.]*(\(.*\))?$/;

/** A word for the log itself, or for a part of it. */
export const LOG_WORD =
  /^(logs?|logbook|journal|diary|diario|tagebuch|protokoll|tracker|history|data|notes|notizen|shots?|brews?|bezuge|dial|dialing|dialling|session|(sheet|table|tabelle|blatt|feuil|feuille|hoja|foglio|folha|planilha|blad)\d*)$/;

/** A word that can stand in a title, and names no bean by itself. */
export const TITLE_WORD = /^(espresso|coffee|kaffee|cafe|caffe|koffie|in|of|at|our|mein|meine|mon|mi|il|mio|a)$/;

/** A word of a date or a period. */
export const CALENDAR_WORD =
  /^(\d+(st|nd|rd|th|er)?|q\d|[ap]m|week|woche|kw|semaine|semana|settimana|day|tag|jour|dia|giorno|(mon|tues?|wed(nes)?|thu(rs)?|fri|sat(ur)?|sun)(day)?|\w+tag|mittwoch|(lun|mar|mercre|jeu|vendre|same)di|dimanche|jan(uary?|vier|uari|eiro)?|enero|gennaio|fe[bv](r[a-z]+|ereiro|braio)?|mar(s|z|ch|zo|co)?|maart|a[pbv]r(il|ile)?|ma[iy]o?|maggio|mei|ju[nl](e|y|i|io|ho)?|juin|juillet|giugno|luglio|aug(ust|ustus)?|aout|agosto|se(pt?|tt?)(i?emb[a-z]+)?|o[cktu]t([ou]b[a-z]+)?|nov(i?emb[a-z]+)?|d[ei][cz](i?emb[a-z]+)?)$/;
