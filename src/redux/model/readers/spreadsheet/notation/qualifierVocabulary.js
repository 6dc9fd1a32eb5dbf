// The words that stand beside a term in a header, in each of the app's languages. Without case and accents.
import { orWords } from '@/redux/model/readers/foreign/orWords';

/** A header that is no known term, but has one of these words, is a column of notes. */
export const NOTE_WORDS = orWords(
  /\b(notes?|comments?|remarks?|\w*notiz(en)?|\w*notities|notatki)\b/,
  'メモ ノート 备注 笔记',
);

/** @param {string} words */
const setOf = (words) => new Set(words.split(/\s+/));

/** Words that only join others. */
export const LINKING_WORDS = setOf('the my to de du d l la le del della dello dell di da do et y e und');

/** Words that mark what was measured, as against what was aimed at. */
export const MEASURED_WORDS = orWords(
  /\b(real|actual|measured|weighed|final|ist|reel|reelle|reale|effettiv[ao]|werkelijke?|rzeczywist[ay])\b/g,
  '実際の 実測 实际',
);

/** Words that add nothing to the rest of a header. */
export const FILLER_WORDS = setOf(`shot espresso name used amount value level of label log entry drink
  grado nivel niveau livello grau`);

/** Terms that are too common to name a field when another term, or an unknown word, stands beside them. */
export const WEAK_TERMS = setOf(`in out uit dry start when day tag data created best coffee bean
  beans cafe caffe kaffee koffie bag rating score result quality kawa general global geral beste machine maschine zubereitung preparation`);

/** Other words for "weight". */
export const WEIGHT_WORDS = /\b(mass|wt|amt|qty)\b/g;

/** A title with one of these words stands over what is aimed at, and not over shots. */
export const TARGET_TITLE = orWords(
  /\b(targets?|goals?|aims?|aiming|plan(ned)?|recipes?|ziel\w*|soll\w*|rezept\w*|cibles?|objectifs?|recettes?|objetivos?|recetas?|obiettiv[oi]|ricett[ae]|alvos?|receitas?|doel\w*|recept\w*|cele?|przepis\w*)\b/,
  '目標 予定 レシピ 目标 计划 配方',
);

/** With one of these words, a header is no value of the shot itself: "Target dose", "Next grind", "Bean id". */
export const OTHER_WORDS = orWords(
  /\b(target|goal|planned|expected|next|previous|prev|change|diff|delta|avg|average|ziel\w*|soll\w*|cible|objetivo|obiettivo|alvo|doel\w*|docelow[ay]|id|no|nr|number|count|index|days?|age|price|cost|grind\w* (time|duration))\b/,
  '目標 予定 次回 前回 平均 番号 日数 価格 目标 计划 下次 上次 序号 编号 天数 价格',
);

/** With one of these words, a header measures something else than the shot: "Milk temp". It can still be its rating. */
export const OTHER_SUBJECTS = orWords(
  /\b(flow\w*|water|milk|milch\w*|lait|leche|steam\w*|humidity|room|ambient|tamp\w*|retention)\b/,
  '流量 ミルク 湿度 室温 気温 タンピング 流速 牛奶 压粉',
);

/** Each unit, by its spellings in headers and cells. */
export const UNIT_WORDS = {
  g: 'g gr gm gms grs gram grams gramm gramme grammes gramos grammi gramas gramy gramach グラム 克',
  ml: 'ml cc 毫升',
  oz: 'oz ounce ounces',
  s: 's sec secs second seconds sek sekunden secondes seg segs segundos secondi seconden sekundy sekund sekundach ss 秒',
  ms: 'ms millis milliseconds',
  min: 'min mins minute minutes minuten minutos minuti minuty 分 分钟',
  bar: 'bar bars bares 気圧 巴',
  psi: 'psi',
  rpm: 'rpm',
  ppm: 'ppm',
  percent: 'percent pct',
  c: 'c celsius degc 度 摄氏度',
  f: 'f fahrenheit degf',
};
