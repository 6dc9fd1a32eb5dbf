import fc from 'fast-check';

import { acaiaFrame, difluidFrame, felicitaFrame, PACKET_OF } from '@/testing/scales/packetsOf.mjs';
import { IN_OUNCES } from './decoders';
import { fromHex } from './packets';
import { createDecoder, scaleNamed, SCALES } from './scales';

const decode = (name, packets) => packets.flatMap(createDecoder(scaleNamed(name)));

test.each([
  ['ACAIAL', 'EFDD0C0C05DF060000010007000002F30D', 175.9],
  ['pearls', 'EFDD0C08053400000001023D07', -5.2],
  ['UMBRA', 'EFDD0C080500000056010C0967', 8.6],
  ['UMBRA', 'EFDD0C08053400000001023D07', -5.2],
  ['BOOKOO_SC_U', '030B000000012B0007DA2B000550009601000016', 20.1],
  ['Decent Scale', '03CE00650000A8', 10.1],
  ['EspressiScale', '03CE00650102040000A8', 10.1],
  ['FELICITA', '01022B303130303130206743585122960D0A', 100.1],
  ['Microbalance', 'DFDF03000D000002F800000000000A27B000A9', 76],
  ['TIMEMORE_Dot', 'A55A01010009000001DA00000000000000', 47.4],
  ['Timemore Scale', '107808000078080000', 216.8],
  ['Varia AKU', 'FA01031002CDDD', -7.17],
  ['Skale', '00C9FDFFFF', -56.7],
  ['Skale', '00C9FDFF', -56.7],
  ['LSJ-001', 'AA0941000000006C010000', 36.4],
])('%s reads %s as %d g', (name, packet, grams) => {
  expect(decode(name, [fromHex(packet)])).toEqual([grams]);
});

test('ounces are converted where the protocol is known, and named where it is not', () => {
  const status = (unit) => acaiaFrame(0x08, [90, unit, 0, 0, 0, 0]);
  const one = acaiaFrame(0x0c, [5, 0xe8, 3, 0, 0, 3, 0]);
  expect(decode('LUNAR', [status(5), one, status(2), one])).toEqual([28.3495, 1]);
  expect(decode('Microbalance', [difluidFrame(1000, 1), difluidFrame(1000, 2)])).toEqual([28.3495]);
  expect(decode('UMBRA', [one])).toEqual([IN_OUNCES]);
  expect(decode('FELICITA', [felicitaFrame(1, 'oz')])).toEqual([IN_OUNCES]);
});

test('an Acaia weight is found behind other events, and not behind an unknown one', () => {
  const weight = [5, 100, 0, 0, 0, 1, 0];
  expect(decode('LUNAR', [acaiaFrame(0x0c, [0x0b, 0, 0xe0, ...weight, 6, 80])])).toEqual([10]);
  expect(decode('LUNAR', [acaiaFrame(0x0c, [0x33, ...weight])])).toEqual([]);
});

test('packets about other things are no weights', () => {
  const bookoo = [3, 0x0d, ...Array(17).fill(0), 0x0e];
  expect(decode('BOOKOO_SC', [bookoo])).toEqual([]);
  expect(decode('Decent Scale', [fromHex('030A00006402A0'), fromHex('03AA01010000A9')])).toEqual([]);
  expect(decode('TIMEMORE_Dot', [fromHex('A55A01010009000001DA00000000010000')])).toEqual([]);
});

test('every scale has packets to be tested with', () => {
  expect(new Set(Object.keys(PACKET_OF).map(scaleNamed))).toEqual(new Set(SCALES));
  expect(scaleNamed('Kitchen speaker')).toBeUndefined();
});

const WITHOUT_HEADER = ['Skale', 'Timemore Scale'];
const WITH_CHECKSUM = ['LUNAR-2A41', 'UMBRA-77', 'BOOKOO_SC 1042', 'Microbalance', 'AKU MINI SCALE'];

const weight = fc.integer({ min: -9000, max: 20_000 }).map((tenths) => tenths / 10);
const weights = fc.array(weight, { minLength: 1, maxLength: 8 });

describe.each(Object.entries(PACKET_OF))('%s', (name, packetOf) => {
  test('reads any weight', () => {
    fc.assert(fc.property(weights, (all) => void expect(decode(name, all.map(packetOf))).toEqual(all)));
  });

  test('gives only weights within reason for any bytes, and reads the next packet', () => {
    const garbage = fc.array(fc.array(fc.nat(255), { maxLength: 30 }));
    fc.assert(
      fc.property(garbage, weight, fc.nat(20), (packets, grams, cut) => {
        const read = decode(name, [
          ...packets.map((bytes) => [...packetOf(1).slice(0, cut), ...bytes]),
          packetOf(grams),
        ]);
        expect(read.at(-1)).toBe(grams);
        expect(read.filter((each) => each !== IN_OUNCES && !(Math.abs(each) <= 10_000))).toEqual([]);
      }),
    );
  });

  test('drops a packet that is cut off', () => {
    fc.assert(
      fc.property(weight, weight, fc.nat(), (lost, grams, cut) => {
        const whole = name === 'Skale' ? 4 : packetOf(lost).length;
        expect(decode(name, [packetOf(lost).slice(0, cut % whole), packetOf(grams)])).toEqual([grams]);
      }),
    );
  });

  if (!WITHOUT_HEADER.includes(name)) {
    test('reads frames that are split and joined anywhere', () => {
      fc.assert(
        fc.property(weights, fc.infiniteStream(fc.integer({ min: 1, max: 45 })), (all, sizes) => {
          const [stream, packets] = [all.flatMap(packetOf), []];
          while (stream.length > 0) packets.push(stream.splice(0, sizes.next().value));
          expect(decode(name, packets)).toEqual(all);
        }),
        { numRuns: 500 },
      );
    });
  }

  if (WITH_CHECKSUM.includes(name)) {
    test('drops a packet with a garbled byte, and no other', () => {
      fc.assert(
        fc.property(weight, weight, fc.nat(), fc.integer({ min: 1, max: 255 }), (lost, grams, at, flip) => {
          const garbled = packetOf(lost).map((byte, place, all) => (place === at % all.length ? byte ^ flip : byte));
          expect(decode(name, [packetOf(grams), garbled, packetOf(grams)])).toEqual([grams, grams]);
        }),
      );
    });
  }
});
