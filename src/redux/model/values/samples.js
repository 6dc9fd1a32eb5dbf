// A curve's series as one short text, such as "0.1;weightG:0 0 12 40 _ 85". It starts with the seconds between values.
// Each series has a value for 0 s and for every step after it, as the change in hundredths. "_" is a gap.
import round from 'lodash/round';
import sortedIndexBy from 'lodash/sortedIndexBy';

/** @typedef {[seconds: number, value: number]} Sample */
/** @typedef {(typeof SERIES_KEYS)[number]} SeriesKey */
/** @typedef {{ stepS: number } & Partial<Record<SeriesKey, (number | null)[]>>} Series */

/** Flow is that into the cup. It is stored only when a file gives it, and otherwise follows from the weight. */
export const SERIES_KEYS = /** @type {const} */ (['weightG', 'flowGPerS', 'pressureBar', 'tempC']);

/** A long curve, or one with several series, gets a longer step. That keeps every curve within about 2 KB. */
const MOST_VALUES = 600;

const LONGEST_TEXT = 20_000;
const LONGEST_S = 3600;
const LARGEST_VALUE = 10_000;

/** No line is drawn between two samples that are further apart. */
export const LONGEST_GAP_S = 1.5;

const VALUE = String.raw`(?:-?\d{1,7}|_)`;
const SAMPLES = new RegExp(String.raw`^(?:0\.[1-9]|[1-9]\d?(?:\.\d)?)(?:;[A-Za-z]{1,30}:${VALUE}(?: ${VALUE})*)+$`);

/** A series with a name that this release does not know is kept, and not drawn. @param {string} text */
export const isSamples = (text) => text.length <= LONGEST_TEXT && SAMPLES.test(text);

/**
 * The place of the first sample at or after a time.
 * @param {Sample[]} samples
 * @param {number} seconds
 */
export const indexAt = (samples, seconds) => sortedIndexBy(samples, [seconds, 0], (sample) => sample[0]);

/**
 * The value on the line between the samples around a time. Outside them it is the nearest one's.
 * @param {Sample[]} samples At least one, in order.
 * @param {number} seconds
 */
export function valueAt(samples, seconds) {
  const next = indexAt(samples, seconds);
  const [[fromS, from], [toS, to]] = [samples[next - 1] ?? samples[0], samples[next] ?? samples[next - 1]];
  return fromS === toS ? to : from + ((to - from) * (seconds - fromS)) / (toS - fromS);
}

/**
 * Whether nothing was measured around a time.
 * @param {Sample[]} samples
 * @param {number} seconds
 */
export function isInGap(samples, seconds) {
  const next = indexAt(samples, seconds);
  const [before, after] = [samples[next - 1]?.[0] ?? 0, samples[next]?.[0] ?? seconds];
  return after - before > LONGEST_GAP_S;
}

/**
 * @param {Sample[]} samples
 * @param {number} stepS
 */
function encodeSeries(samples, stepS) {
  const cells = [];
  const steps = Math.round(samples[samples.length - 1][0] / stepS);
  const [peakS, peak] = samples.reduce((most, sample) => (sample[1] > most[1] ? sample : most));
  for (let step = 0, previous = 0; step <= steps; step += 1) {
    // The highest value is kept, though it lies between two steps.
    const value = step === Math.round(peakS / stepS) ? peak : valueAt(samples, step * stepS);
    const hundredths = isInGap(samples, step * stepS) ? null : Math.round(value * 100);
    cells.push(hundredths === null ? '_' : hundredths - previous);
    previous = hundredths ?? previous;
  }
  return cells.join(' ');
}

/** @param {Sample} sample */
const isUsable = ([seconds, value]) => seconds >= 0 && seconds <= LONGEST_S && Math.abs(value) <= LARGEST_VALUE;

/**
 * @param {Partial<Record<SeriesKey, Sample[]>>} measured Each series has its own times, counted from the shot's start.
 * @returns {string | null} null when no series has two usable samples.
 */
export function encodeSamples(measured) {
  const series = SERIES_KEYS.flatMap((key) => {
    const samples = (measured[key] ?? []).filter(isUsable).sort(([a], [b]) => a - b);
    return samples.length > 1 ? { key, samples } : [];
  });
  if (series.length === 0) return null;
  const lengthS = Math.max(...series.map(({ samples }) => samples[samples.length - 1][0]));
  const stepS = Math.max(1, Math.ceil((lengthS * series.length * 10) / MOST_VALUES)) / 10;
  return [stepS, ...series.map(({ key, samples }) => `${key}:${encodeSeries(samples, stepS)}`)].join(';');
}

/**
 * @param {string} text
 * @returns {Series} Without any series, if damage has garbled the text.
 */
export function decodeSamples(text) {
  if (!isSamples(text)) return { stepS: 1 };
  const [stepS, ...parts] = text.split(';');
  const series = parts.map((part) => {
    const [key, cells] = part.split(':');
    let hundredths = 0;
    return [key, cells.split(' ').map((cell) => (cell === '_' ? null : (hundredths += Number(cell)) / 100))];
  });
  return { ...Object.fromEntries(series), stepS: Number(stepS) };
}

/**
 * One series with its times, without the gaps.
 * @param {Series} series
 * @param {SeriesKey} key
 * @returns {Sample[]}
 */
export const samplesOf = ({ stepS, ...series }, key) =>
  (series[key] ?? []).flatMap((value, step) => (value === null ? [] : [[round(step * stepS, 1), value]]));

/** In seconds. @param {Series} series */
export const lengthOf = (series) =>
  Math.max(0, ...SERIES_KEYS.map((key) => ((series[key]?.length ?? 0) - 1) * series.stepS));
