import { UserError } from '@/redux/model/problems/errors';

/** @import * as Phone from './bluetooth' */

/** Most browsers forget them with the page, and the user then has to choose again. @type {Map<string, BluetoothDevice>} */
const chosen = new Map();

/** @type {typeof Phone.prepare} */
export async function prepare() {
  if (!navigator.bluetooth) throw new UserError({ code: 'noWebBluetooth' });
  if (!(await navigator.bluetooth.getAvailability())) throw new UserError({ code: 'noBluetooth' });
}

/** The browser's filter minds the case, which differs between a maker's models. @param {string} name */
const spellingsOf = (name) => [name, name.toUpperCase(), name.toLowerCase(), name[0] + name.slice(1).toLowerCase()];

/** @type {typeof Phone.search} */
export async function search({ scales }) {
  const prefixes = new Set(scales.flatMap((scale) => scale.prefixes.flatMap(spellingsOf)));
  try {
    const device = await navigator.bluetooth.requestDevice({
      filters: [...prefixes].map((namePrefix) => ({ namePrefix })),
      optionalServices: scales.flatMap(({ channels }) => channels.map(({ service }) => service)),
    });
    chosen.set(device.id, device);
    return [{ id: device.id, name: device.name ?? '' }];
  } catch (error) {
    // The chooser was closed.
    if (error instanceof DOMException && error.name === 'NotFoundError') return [];
    throw error;
  }
}

/** @type {typeof Phone.connect} */
export function connect(id, { channels, wantsResponse }, { onPacket, onLost }) {
  const closing = new AbortController();
  const { signal } = closing;

  async function subscribe() {
    const device = chosen.get(id) ?? (await navigator.bluetooth.getDevices?.())?.find((each) => each.id === id);
    const server = device?.gatt;
    if (!server || signal.aborted) throw new UserError({ code: 'scaleNotChosen' });
    signal.addEventListener('abort', () => server.disconnect());
    await server.connect();
    device.addEventListener('gattserverdisconnected', onLost, { signal });
    for (const { service: uuid, notify, write } of channels) {
      const service = await server.getPrimaryService(uuid).catch((error) => {
        if (error.name !== 'NotFoundError') throw error;
      });
      if (!service) continue;
      const [from, to] = [await service.getCharacteristic(notify), await service.getCharacteristic(write)];
      const onChange = () => from.value && onPacket([...new Uint8Array(from.value.buffer)]);
      from.addEventListener('characteristicvaluechanged', onChange, { signal });
      await from.startNotifications();
      const hasResponse = to.properties.write && (wantsResponse || !to.properties.writeWithoutResponse);
      return (/** @type {number[]} */ bytes) =>
        to[hasResponse ? 'writeValueWithResponse' : 'writeValueWithoutResponse'](Uint8Array.from(bytes));
    }
    return null;
  }

  return { ready: subscribe(), close: () => closing.abort() };
}
