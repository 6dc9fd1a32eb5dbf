// Makes a curve of what another app or a machine measured.
import { readShot } from '@/redux/model/scales/readShot';
import { encodeSamples } from '@/redux/model/values/samples';
import { toCelsius } from '@/redux/model/values/units';

/** @import { Sample, SeriesKey } from '@/redux/model/values/samples' */
/** @typedef {Partial<Record<SeriesKey, Sample[]>>} Measured As a file has it, with NaN for what is no number. */

/** No water for coffee is this hot in °C, or this cool in °F. */
const FAHRENHEIT_FROM = 150;

/** A machine without a scale or a sensor writes zeros. @param {Sample[]} [samples] */
function recorded(samples = []) {
  const numbers = samples.filter((sample) => sample.every(Number.isFinite)).sort(([a], [b]) => a - b);
  return numbers.some(([, value]) => value > 0) ? numbers : [];
}

/** @type {(samples: Sample[], change: (value: number) => number) => Sample[]} */
const mapValues = (samples, change) => samples.map(([seconds, value]) => [seconds, change(value)]);

/** @param {Sample[]} samples */
function inCelsius(samples) {
  const warm = samples.filter(([, degrees]) => degrees > 0);
  const isFahrenheit = warm.filter(([, degrees]) => degrees > FAHRENHEIT_FROM).length > warm.length / 2;
  return isFahrenheit ? mapValues(warm, toCelsius) : warm;
}

/**
 * The weight goes through the rules for a scale, which leave out tares, knocks and the lifting of the cup. The flow then
 * follows from it, as on any other shot, since each app smooths its own in another way.
 * @param {Measured} measured
 * @param {number | null} [doseG]
 */
export function readCurve({ weightG, flowGPerS, pressureBar, tempC }, doseG) {
  const weighed = readShot(recorded(weightG), { doseG });
  const track = weighed?.weightG ? weighed.track : [];
  const atLeastZero = (/** @type {Sample[]} */ samples) => mapValues(samples, (value) => Math.max(0, value));
  const samples = encodeSamples({
    weightG: atLeastZero(track),
    flowGPerS: track.length > 0 ? [] : atLeastZero(recorded(flowGPerS)),
    pressureBar: atLeastZero(recorded(pressureBar)),
    tempC: inCelsius(recorded(tempC)),
  });
  return { samples, weighed };
}
