// The one table of scales. A new one is a row here, and a decoder.
/* eslint-disable lingui/no-unlocalized-strings -- Makers' names are the same in every language. */
import round from 'lodash/round';

import * as decoders from './decoders';

/** @import { Decoder } from './decoders' */

/**
 * A service, and its characteristics for weights and for commands.
 * @typedef {{ service: string, notify: string, write: string }} Channel
 */

/**
 * Commands are in hex.
 * @typedef {object} Scale
 * @property {string} model
 * @property {string[]} prefixes Its advertised name starts with one of them. Services cannot tell: six makers share one.
 * @property {Channel[]} channels It has one of them.
 * @property {() => Decoder} decoder
 * @property {string[]} [greeting] Sent after subscribing, and again until weights arrive.
 * @property {string[]} tare
 * @property {string[]} [heartbeat] Without it, the scale stops sending.
 * @property {boolean} [wantsResponse] The kind of write to use, where the characteristic allows both.
 * @property {number} [mtu] The packet size to ask Android for.
 */

/** @typedef {{ id: string, name: string }} FoundScale The system's id for a device, and its advertised name. */

/** A UUID in full and in lower case. @param {string} uuid */
export const fullUuid = (uuid) => (uuid.length === 4 ? `0000${uuid}-0000-1000-8000-00805f9b34fb` : uuid).toLowerCase();

/** @type {(service: string, notify: string, write?: string) => Channel} */
const channel = (service, notify, write = notify) => ({
  service: fullUuid(service),
  notify: fullUuid(notify),
  write: fullUuid(write),
});

const ACAIA = {
  greeting: ['EFDD0B3031323334353637383930313233349A6D', 'EFDD0C0900010102020503041506'],
  tare: ['EFDD04000000'],
  heartbeat: ['EFDD0002000200'],
  mtu: 247,
};

/** @type {Scale[]} */
export const SCALES = [
  {
    ...ACAIA,
    model: 'Acaia Lunar/Pearl/Pyxis',
    prefixes: ['ACAIA', 'PROCH', 'LUNAR', 'PEARL', 'PYXIS', 'CINCO'],
    // Those from 2021 on, and the older ones. Some Lunars of 2021 have the older service.
    channels: [
      channel(
        '49535343-fe7d-4ae5-8fa9-9fafd205e455',
        '49535343-1e4d-4bd9-ba61-23c647249616',
        '49535343-8841-43f4-a8d4-ecbe34729bb3',
      ),
      channel('1820', '2a80'),
    ],
    decoder: decoders.acaia,
  },
  {
    ...ACAIA,
    model: 'Acaia Umbra',
    prefixes: ['UMBRA'],
    channels: [
      channel(
        '0000fe40-cc7a-482a-984a-7f2ed5b3e58f',
        '0000fe42-8e22-4541-9d4c-21edae82ed19',
        '0000fe41-8e22-4541-9d4c-21edae82ed19',
      ),
    ],
    decoder: decoders.acaiaUmbra,
  },
  {
    model: 'BOOKOO Themis',
    prefixes: ['BOOKOO_SC'],
    channels: [channel('0ffe', 'ff11', 'ff12')],
    decoder: decoders.bookoo,
    tare: ['030A01000008'],
    wantsResponse: true,
  },
  {
    model: 'Decent Scale',
    prefixes: ['Decent Scale', 'EspressiScale'],
    channels: [channel('fff0', 'fff4', '36f5')],
    decoder: decoders.decent,
    greeting: ['030A0101000009'],
    // Firmware 1.0 drops commands.
    tare: ['030F000000000C', '030F000000000C'],
  },
  {
    model: 'DiFluid Microbalance',
    prefixes: ['Microbalance', 'Mb'],
    channels: [channel('00ee', 'aa01'), channel('00dd', 'aa01')],
    decoder: decoders.difluid,
    greeting: ['DFDF01040100C4', 'DFDF01000101C1'],
    tare: ['DFDF03020101C5'],
    wantsResponse: true,
  },
  {
    model: 'Eureka Precisa',
    prefixes: ['CFS-9002', 'LSJ-001'],
    channels: [channel('fff0', 'fff1', 'fff2')],
    decoder: decoders.eureka,
    greeting: ['AA033600'],
    tare: ['AA023131'],
  },
  {
    model: 'Felicita',
    prefixes: ['FELICITA'],
    channels: [channel('ffe0', 'ffe1')],
    decoder: decoders.felicita,
    tare: ['54'],
  },
  {
    model: 'Skale',
    prefixes: ['Skale'],
    channels: [channel('ff08', 'ef81', 'ef80')],
    decoder: decoders.skale,
    greeting: ['ED', 'EC', '03'],
    tare: ['10'],
  },
  {
    model: 'Timemore Dot',
    prefixes: ['TIMEMORE_Dot'],
    channels: [channel('fff0', 'fff1', 'fff2')],
    decoder: decoders.timemoreDot,
    greeting: ['A55A0306000100E8A7'],
    tare: ['A55A030D000064D1'],
  },
  {
    model: 'Timemore Black Mirror Duo',
    prefixes: ['Timemore Scale'],
    channels: [channel('181d', '2a9d', '553f4e49-bf21-4468-9c6c-0e4fb5b17697')],
    decoder: decoders.timemoreDuo,
    tare: ['00'],
    wantsResponse: true,
  },
  {
    model: 'Varia AKU',
    prefixes: ['Varia AKU', 'AKU MINI', 'AKU SCALE'],
    channels: [channel('fff0', 'fff1', 'fff2')],
    decoder: decoders.varia,
    tare: ['FA82010182'],
  },
];

/** @param {string} name As advertised. */
export const scaleNamed = (name) =>
  SCALES.find(({ prefixes }) => prefixes.some((prefix) => name.trim().toLowerCase().startsWith(prefix.toLowerCase())));

/** No coffee scale takes this much, so a heavier weight is a damaged packet. */
const HEAVIEST_G = 10_000;

/**
 * A new decoder, whose weights are within reason and free of float noise.
 * @param {Scale} scale
 * @returns {Decoder}
 */
export function createDecoder(scale) {
  const decode = scale.decoder();
  return (packet) =>
    decode(packet).flatMap((weight) => {
      if (weight === decoders.IN_OUNCES) return weight;
      // Adding 0 turns -0 into 0.
      return Math.abs(weight) <= HEAVIEST_G ? round(weight, 4) + 0 : [];
    });
}
