// The packets of a shot, as the file that `npm run replay-scale` reads.
import { exportName } from '@/redux/model/formats/exportName';
import { toHex } from '@/redux/model/values/byteFile';

/** @typedef {[seconds: number, bytes: import('@/redux/model/scales/packets').Bytes]} Packet */

/** @param {Packet[]} packets */
export const rowsOf = (packets) =>
  packets.map(([seconds, bytes]) => `${seconds.toFixed(3)},${toHex(bytes)}\r\n`).join('');

/**
 * The file's name has the scale's, by which its decoder is found.
 * @returns {import('@/redux/store').Thunk<Promise<void>>}
 */
export const exportPackets =
  () =>
  async (_dispatch, getState, { device }) => {
    const { lastPackets } = getState().scale;
    if (!lastPackets) return;
    const name = exportName(
      `packets-${lastPackets.name.replace(/[^\w -]/g, '')}`.replaceAll(' ', '_'),
      lastPackets.at,
      'csv',
    );
    const bytes = new TextEncoder().encode(`time_s,packet\r\n${lastPackets.rows}`);
    await device.sharing.share(await device.sharing.prepare(name, 'text/csv', (append) => append(bytes)));
  };
