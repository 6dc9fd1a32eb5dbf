// The words that stand beside a term in a header, in each of the app's languages. Without case and accents.
import { orWords } from '@/redux/model/readers/foreign/orWords';

/** A header with one of these words, which is no term, is a column of notes. */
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
export const SPARE_WORDS = setOf(`shot espresso name used amount value level of label log entry drink
  grado nivel niveau livello grau`);

/** Terms that are too common to name a field when another term, or an unknown word, stands beside them. */
export const WEAK_TERMS = setOf(`in out uit dry start when day tag data created best coffee bean
  beans cafe caffe kaffee koffie bag rating score result quality kawa general global geral beste`);

/** Other words for "weight". */
export const WEIGHT_WORDS = /\b(mass|wt|amt|qty)\b/g;

/** A header with one of these words, which is no term, is about something that a shot has no field for. */
export const OTHER_WORDS = orWords(
  /\b(target|goal|planned|expected|next|previous|prev|change|diff|delta|avg|average|ziel\w*|soll\w*|cible|objetivo|obiettivo|alvo|doel\w*|docelow[ay]|id|no|nr|number|count|index|flow\w*|water|milk|steam\w*|days?|age|price|cost|humidity|room|ambient|tamp\w*|retention|grind\w* (time|duration))\b/,
  `目標 予定 次回 前回 平均 番号 流量 ミルク 日数 価格 湿度 室温 気温 タンピング 目标 计划 下次 上次 序号 编号 流速 牛奶 天数 价格 压粉`,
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
