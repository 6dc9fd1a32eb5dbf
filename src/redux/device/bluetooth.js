// Finds a scale, and carries packets to and from it. What they mean is for `model/scales`.
import { PermissionsAndroid, Platform } from 'react-native';
import BleManager, { BleScanMode } from 'react-native-ble-manager';

import { UserError } from '@/redux/model/problems/errors';
import { fullUuid, scaleNamed } from '@/redux/model/scales/scales';
import { wait } from '@/redux/model/values/wait';

/** @import { Bytes } from '@/redux/model/scales/packets' */
/** @import { FoundScale, Scale } from '@/redux/model/scales/scales' */

/**
 * @typedef {object} Connection
 * @property {Promise<((bytes: Bytes) => Promise<void>) | null>} ready Gives the function that writes, once packets can
 *   arrive, or null for a device without the scale's service. It may never settle.
 * @property {() => void} close At any stage.
 */

const LOOK_MS = 100;
const LONGEST_SEARCH_MS = 10_000;

/** Another scale nearby has this long to show itself after the first. */
const AFTER_FIRST_MS = 1500;

const needsLocation = () => Platform.OS === 'android' && Platform.Version < 31;

/** iOS reports no state while it asks the user for access. */
const PASSING_STATES = ['unknown', 'resetting', 'turning_on'];

/** @param {boolean} asks */
async function hasAndroidAccess(asks) {
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } = PermissionsAndroid.PERMISSIONS;
  // Up to Android 11 only a search needs a permission.
  if (!asks) return needsLocation() || PermissionsAndroid.check(BLUETOOTH_CONNECT);
  const needed = needsLocation() ? [ACCESS_FINE_LOCATION] : [BLUETOOTH_SCAN, BLUETOOTH_CONNECT];
  const answers = await PermissionsAndroid.requestMultiple(needed);
  return Object.values(answers).every((answer) => answer === PermissionsAndroid.RESULTS.GRANTED);
}

/**
 * Fails with the reason why Bluetooth cannot be used now.
 * @param {{ asks: boolean }} how Whether the system may ask the user for access.
 */
export async function prepare({ asks }) {
  if (Platform.OS === 'android' && !(await hasAndroidAccess(asks))) throw new UserError({ code: 'noBluetoothAccess' });
  // On iOS a second start would replace the manager that holds the link.
  if (!(await BleManager.isStarted())) {
    await BleManager.start({ showAlert: false }).catch(() => Promise.reject(new UserError({ code: 'noBluetooth' })));
  }
  let state = await BleManager.checkState();
  for (; PASSING_STATES.includes(state); state = await BleManager.checkState()) await wait(LOOK_MS);
  if (state === 'unauthorized') throw new UserError({ code: 'noBluetoothAccess' });
  if (state !== 'on') throw new UserError({ code: state === 'unsupported' ? 'noBluetooth' : 'bluetoothOff' });
}

/**
 * The scales nearby. In a browser it is the one that the user chose, or none.
 * @param {{ scales: Scale[], signal: AbortSignal }} search A browser has to be told the scales. Importing them there
 *   would move them into the code that loads at start.
 * @returns {Promise<FoundScale[]>}
 */
export async function search({ signal }) {
  /** @type {Map<string, FoundScale>} */
  const found = new Map();
  let leftMs = LONGEST_SEARCH_MS;
  const listener = BleManager.onDiscoverPeripheral(({ id, name: knownName, advertising }) => {
    const name = [advertising?.localName, knownName].find((each) => each && scaleNamed(each));
    if (!name) return;
    found.set(id, { id, name });
    leftMs = Math.min(leftMs, AFTER_FIRST_MS);
  });
  try {
    // Android never answers if Bluetooth has just been switched off.
    await Promise.race([BleManager.scan({ scanMode: BleScanMode.LowLatency }), wait(AFTER_FIRST_MS)]);
    for (; leftMs > 0 && !signal.aborted; leftMs -= LOOK_MS) await wait(LOOK_MS);
  } finally {
    listener.remove();
    await BleManager.stopScan();
  }
  if (found.size === 0) throw new UserError({ code: needsLocation() ? 'noScaleFoundWithoutLocation' : 'noScaleFound' });
  return [...found.values()];
}

/**
 * @param {string} id
 * @param {Scale} scale
 * @param {{ onPacket: (bytes: Bytes) => void, onLost: () => void }} handlers
 * @returns {Connection}
 */
export function connect(id, { channels, mtu, wantsResponse }, { onPacket, onLost }) {
  /** @type {import('react-native').EventSubscription[]} */
  const listeners = [];
  let isClosed = false;

  async function subscribe() {
    await BleManager.connect(id);
    const { characteristics = [] } = await BleManager.retrieveServices(id);
    if (mtu && Platform.OS === 'android') await BleManager.requestMTU(id, mtu).catch(() => {});
    /** Both systems give some UUIDs in their short form. @param {string} service @param {string} uuid */
    const find = (service, uuid) =>
      characteristics.find((each) => fullUuid(each.service) === service && fullUuid(each.characteristic) === uuid);
    const [channel] = channels.flatMap(({ service, notify, write }) => {
      const [from, to] = [find(service, notify), find(service, write)];
      return from && to ? { from, to } : [];
    });
    if (!channel || isClosed) return null;
    const { from, to } = channel;
    listeners.push(
      BleManager.onDisconnectPeripheral(({ peripheral }) => void (peripheral === id && onLost())),
      BleManager.onDidUpdateValueForCharacteristic(
        ({ peripheral, value }) => void (peripheral === id && onPacket(value)),
      ),
    );
    await BleManager.startNotification(id, from.service, from.characteristic);
    const { Write, WriteWithoutResponse } = to.properties;
    const method = Write && (wantsResponse || !WriteWithoutResponse) ? 'write' : 'writeWithoutResponse';
    return (/** @type {Bytes} */ bytes) => BleManager[method](id, to.service, to.characteristic, bytes);
  }

  return {
    ready: subscribe(),
    close() {
      isClosed = true;
      for (const listener of listeners) listener.remove();
      BleManager.disconnect(id).catch(() => {});
    },
  };
}
