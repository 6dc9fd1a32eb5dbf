import { curveOf } from '@/redux/model/records/curves';
import { encodeSamples } from '@/redux/model/values/samples';

/**
 * An invented shot, ten times a second: nothing until the first drip, then a steady flow up to the yield, then three
 * still seconds. With `peakBar`, the machine's pressure and temperature are known too.
 */
export function pull({ firstDripS = 6, flow = 2, yieldG = 36, peakBar, jitter = 0 } = {}) {
  const timeS = firstDripS + yieldG / flow;
  const over = (lengthS, valueAt) =>
    Array.from({ length: Math.round(lengthS * 10) + 1 }, (_, step) => [
      step / 10,
      valueAt(step / 10) + jitter * Math.sin(step ** 2),
    ]);
  return {
    weightG: over(timeS + 3, (s) => Math.min(yieldG, Math.max(0, s - firstDripS) * flow)),
    ...(peakBar && {
      pressureBar: over(timeS, (s) => peakBar * Math.min(s / firstDripS, 1 - (s - firstDripS) / 60)),
      tempC: over(timeS, (s) => 93 - 3 * Math.exp(-s / 4)),
    }),
  };
}

export const aCurve = (shot, options) => curveOf(shot, encodeSamples(pull(options)));
