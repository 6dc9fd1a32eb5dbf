// Each maker's packets, as weights. A decoder is made for one connection, since it may hold half a frame or the unit.
import { toHex } from '@/redux/model/values/byteFile';
import { bigEndian, createFramer, littleEndian, signed, sumOf, xorOf } from './packets';

/** @import { Bytes, Framing } from './packets' */

/** Stands for a weight that is in ounces and cannot be converted with certainty. */
export const IN_OUNCES = 'ounces';

/** @typedef {number | typeof IN_OUNCES} Weight In grams. */
/** @typedef {(packet: Bytes) => Weight[]} Decoder */

const GRAMS_PER_OUNCE = 28.349523125;
const MINUS = 0x2d;

/**
 * @param {Framing} framing
 * @param {(frame: Bytes) => Weight | Weight[]} read
 * @returns {Decoder}
 */
function framed(framing, read) {
  const framesOf = createFramer(framing);
  return (packet) => framesOf(packet).flatMap(read);
}

/** @param {unknown} isNegative */
const signOf = (isNegative) => (isNegative ? -1 : 1);

/** @type {Framing} */
const ACAIA_FRAMING = {
  headers: ['EFDD'],
  lengthOf: (start) => start[3] + 5,
  isSound(frame) {
    const body = frame.slice(3, -2);
    return [0, 1].every((parity) => sumOf(body.filter((_, at) => at % 2 === parity)) === frame.at(parity - 2));
  },
};

const ACAIA = { status: 0x08, events: 0x0c, weight: 0x05, ounces: 0x05 };

/** The length of each kind of event: weight, battery, timer, key and acknowledgement. @type {Record<number, number>} */
const ACAIA_EVENT_LENGTHS = { 0x05: 6, 0x06: 1, 0x07: 3, 0x08: 1, 0x0b: 2 };

/**
 * The weights among a frame's chain of events.
 * @param {Bytes} frame
 */
function acaiaWeightsIn(frame) {
  const weights = [];
  const events = frame[2] === ACAIA.events ? frame.slice(4, -2) : [];
  // An unknown kind has no length, which ends the loop.
  for (let at = 0; at + ACAIA_EVENT_LENGTHS[events[at]] < events.length; at += 1 + ACAIA_EVENT_LENGTHS[events[at]]) {
    const [places, flags] = events.slice(at + 5);
    if (events[at] === ACAIA.weight && places >= 1 && places <= 4)
      weights.push({ digits: events.slice(at + 1, at + 5), places, sign: signOf(flags & 0x02) });
  }
  return weights;
}

export function acaia() {
  let gramsPerUnit = 1;
  return framed(ACAIA_FRAMING, (frame) => {
    if (frame[2] === ACAIA.status && frame[3] > 2) gramsPerUnit = frame[5] === ACAIA.ounces ? GRAMS_PER_OUNCE : 1;
    return acaiaWeightsIn(frame).map(
      ({ digits, places, sign }) => (sign * littleEndian(digits) * gramsPerUnit) / 10 ** places,
    );
  });
}

/**
 * Umbras send either byte order, and the wrong one gives the larger number. Where their status has the unit is not
 * known, but only ounces need three decimal places.
 */
export const acaiaUmbra = () =>
  framed(ACAIA_FRAMING, (frame) =>
    acaiaWeightsIn(frame).map(({ digits, places, sign }) =>
      places > 2 ? IN_OUNCES : (sign * Math.min(littleEndian(digits), bigEndian(digits))) / 10 ** places,
    ),
  );

/** It sends grams, whatever its display shows. */
export const bookoo = () =>
  framed({ headers: ['030B', '030D', '030F'], lengthOf: () => 20, isSound: (frame) => xorOf(frame) === 0 }, (frame) =>
    frame[1] === 0x0b ? (signOf(frame[6] === MINUS) * bigEndian(frame.slice(7, 10))) / 100 : [],
  );

/** The first scales send a wrong checksum, so it is not checked. Later firmware adds three bytes, which are skipped. */
export const decent = () =>
  framed({ headers: ['03CE', '03CA', '030A', '030B', '030F', '03AA'], lengthOf: () => 7 }, (frame) =>
    frame[1] === 0xce || frame[1] === 0xca ? signed(bigEndian(frame.slice(2, 4)), 16) / 10 : [],
  );

/** @param {Bytes} frame */
const felicitaParts = (frame) => /^([-+ ])(\d{6})( g|oz)$/.exec(String.fromCharCode(...frame.slice(2, 11)));

export const felicita = () =>
  framed(
    {
      headers: ['0102'],
      lengthOf: () => 18,
      isSound: (frame) => toHex(frame.slice(-2)) === '0d0a' && felicitaParts(frame) !== null,
    },
    (frame) => {
      const [, sign, digits, unit] = felicitaParts(frame) ?? [];
      return unit === 'oz' ? IN_OUNCES : (signOf(sign === '-') * Number(digits)) / 100;
    },
  );

/** What one step of the number weighs, by the unit's code. */
const DIFLUID_GRAMS = [0.1, GRAMS_PER_OUNCE / 1000];

export const difluid = () =>
  framed(
    {
      headers: ['DFDF'],
      lengthOf: (start) => start[4] + 6,
      isSound: (frame) => sumOf(frame.slice(0, -1)) === frame.at(-1),
    },
    (frame) =>
      toHex(frame.slice(2, 5)) === '03000d' && frame[17] in DIFLUID_GRAMS
        ? signed(bigEndian(frame.slice(5, 9)), 32) * DIFLUID_GRAMS[frame[17]]
        : [],
  );

/** Real scales leave the checksum at zero. Byte 14 reports an overload. */
export const timemoreDot = () =>
  framed({ headers: ['A55A'], lengthOf: (start) => start[4] * 256 + start[5] + 8 }, (frame) =>
    frame[2] === 1 && frame[3] === 1 && frame[5] >= 9 && frame[14] === 0
      ? signed(bigEndian(frame.slice(6, 10)), 32) / 10
      : [],
  );

/**
 * One byte is too little to find a frame by, so each packet stands alone. Of its two weights, the first is the
 * dripper's and the second the whole scale's.
 * @returns {Decoder}
 */
export const timemoreDuo = () => (packet) =>
  packet[0] === 0x10 && packet.length >= 9 ? [signed(littleEndian(packet.slice(5, 9)), 32) / 10] : [];

export const varia = () =>
  framed(
    { headers: ['FA'], lengthOf: (start) => start[2] + 4, isSound: (frame) => xorOf(frame.slice(1)) === 0 },
    (frame) =>
      frame[1] === 1 && frame[2] === 3
        ? (signOf(frame[3] & 0x10) * (bigEndian(frame.slice(3, 6)) & 0xfffff)) / 100
        : [],
  );

/**
 * It has no header, so each packet stands alone.
 * @returns {Decoder}
 */
export const skale = () => (packet) => {
  const power = signed(packet[4] ?? 0xff, 8);
  const isWeight = [4, 5, 9].includes(packet.length) && Math.abs(power) <= 4;
  return isWeight ? [signed(littleEndian(packet.slice(1, 4)), 24) * 10 ** power] : [];
};

export const eureka = () =>
  framed(
    { headers: ['AA0941'], lengthOf: () => 11 },
    (frame) => (signOf(frame[6]) * littleEndian(frame.slice(7, 9))) / 10,
  );
