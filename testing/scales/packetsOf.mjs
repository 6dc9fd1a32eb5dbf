// Each scale's packet for a weight, built from the protocols and not from the app's decoders.

const hex = (text) => [...Buffer.from(text, 'hex')];
const big = (value, length) => Array.from({ length }, (_, at) => (value >> (8 * (length - 1 - at))) & 0xff);
const little = (value, length) => big(value, length).reverse();
const xor = (bytes) => bytes.reduce((all, byte) => all ^ byte, 0);
const sum = (bytes) => bytes.reduce((all, byte) => all + byte, 0) & 0xff;
const tenths = (grams) => Math.round(grams * 10);
const size = (grams, steps) => Math.round(Math.abs(grams) * steps);
const withXor = (bytes, from = 0) => [...bytes, xor(bytes.slice(from))];

export function acaiaFrame(command, payload) {
  const body = [payload.length + 1, ...payload];
  return [0xef, 0xdd, command, ...body, ...[0, 1].map((parity) => sum(body.filter((_, at) => at % 2 === parity)))];
}

export function difluidFrame(steps, unit) {
  const bytes = [...hex('DFDF03000D'), ...big(steps, 4), ...Array(8).fill(0), unit];
  return [...bytes, sum(bytes)];
}

export const felicitaFrame = (amount, unit) => [
  ...Buffer.from(`\x01\x02${amount < 0 ? '-' : '+'}${String(size(amount, 100)).padStart(6, '0')}${unit}CXQ"~\r\n`),
];

/** By an advertised name. */
export const PACKET_OF = {
  'LUNAR-2A41': (grams) => acaiaFrame(0x0c, [5, ...little(size(grams, 100), 4), 2, grams < 0 ? 2 : 0]),
  'UMBRA-77': (grams) => acaiaFrame(0x0c, [5, ...big(size(grams, 10), 4), 1, grams < 0 ? 2 : 0]),
  'BOOKOO_SC 1042': (grams) =>
    withXor([
      ...hex('030B00000001'),
      grams < 0 ? 0x2d : 0x2b,
      ...big(size(grams, 100), 3),
      ...hex('2B0000500096010000'),
    ]),
  'Decent Scale': (grams) => withXor([3, 0xce, ...big(tenths(grams), 2), 0, 0]),
  Microbalance: (grams) => difluidFrame(tenths(grams), 0),
  'CFS-9002': (grams) => [...hex('AA0941000000'), Number(grams < 0), ...little(size(grams, 10), 2), 0, 0],
  FELICITA: (grams) => felicitaFrame(grams, ' g'),
  Skale: (grams) => [0, ...little(tenths(grams), 3), 0xff],
  TIMEMORE_Dot: (grams) => [...hex('A55A01010009'), ...big(tenths(grams), 4), ...Array(7).fill(0)],
  'Timemore Scale': (grams) => [0x10, ...little(0, 4), ...little(tenths(grams), 4)],
  'AKU MINI SCALE': (grams) => withXor([...hex('FA0103'), ...big(size(grams, 100) + (grams < 0 ? 0x100000 : 0), 3)], 1),
};
