// The native module of react-native-ble-manager 12.5.3, after SwiftBleManager.swift, BleManager.java and
// Peripheral.java. The library's own JavaScript runs above it. Import this before the app first uses Bluetooth.
import { EventEmitter } from 'node:events';

import { NativeModules, PermissionsAndroid, Platform } from 'react-native';

const isAndroid = Platform.OS === 'android';
const events = new EventEmitter();
const PROPERTIES = { notify: 'Notify', write: 'Write', 'write-without-response': 'WriteWithoutResponse' };

/** The phone, and the stand-in scales around it. `allows` is the user's answer when the system asks for access. */
export const radio = {};

export function resetRadio() {
  for (const scale of radio.nearby ?? []) scale.stopSending();
  events.removeAllListeners();
  Object.assign(radio, { state: 'on', allows: true, nearby: [], asked: [], granted: [], starts: 0, calls: [] });
  Object.assign(radio, { androidApi: 36, isScanning: false, links: new Map() });
}
resetRadio();

const idOf = (scale) => `id-${scale.name}`;
const scaleOf = (id) => radio.nearby.find((scale) => idOf(scale) === id);
const longForm = (uuid) => (uuid.length === 4 ? `0000${uuid}-0000-1000-8000-00805f9b34fb` : uuid);

function drop(id) {
  const link = radio.links.get(id);
  if (!link) return;
  radio.links.delete(id);
  clearInterval(link.attempt);
  scaleOf(id).stopSending();
  scaleOf(id).removeAllListeners();
  link.pending?.('Device disconnected');
  setTimeout(() => events.emit('onDisconnectPeripheral', { peripheral: id }));
}

export function switchBluetoothOff() {
  radio.state = 'off';
  for (const id of radio.links.keys()) drop(id);
}

/** Android throws a SecurityException without these, which ends the app. */
function need(modern, older) {
  const permission = Platform.Version >= 31 ? modern : older;
  if (isAndroid && permission && !radio.granted.includes(`android.permission.${permission}`))
    throw new Error(`SecurityException: ${permission}`);
}

/** The scale that has this characteristic, or else an error for the callback. */
function reach(id, service, uuid, property, callback) {
  const scale = scaleOf(id);
  if (!radio.links.get(id)?.hasServices) return void callback('Peripheral not connected');
  if (service === scale.service && scale.characteristics[uuid]?.includes(property)) return scale;
  callback(`Could not find characteristic with UUID ${uuid}`);
}

const writer =
  (property) =>
  (id, service, uuid, bytes, ...rest) => {
    const scale = reach(id, service, uuid, property, rest.at(-1));
    scale?.receive(bytes, property === 'write');
    if (scale) rest.at(-1)();
  };

const methods = {
  isStarted: (callback) => callback(null, radio.starts > 0),
  start(_options, callback) {
    radio.starts += 1;
    if (!isAndroid) {
      radio.asked.push('Bluetooth');
      const { state } = radio;
      radio.state = 'unknown';
      setTimeout(() => (radio.state = radio.allows ? state : 'unauthorized'), 800);
    }
    callback();
  },
  // iOS has no manager to ask before the start.
  checkState: (callback) => (isAndroid || radio.starts > 0) && callback(radio.state),
  scan(_options, callback) {
    need('BLUETOOTH_SCAN', 'ACCESS_FINE_LOCATION');
    if (radio.state !== 'on') return isAndroid || callback();
    radio.isScanning = true;
    radio.nearby.forEach((scale, index) => {
      // A device's own name is missing until the phone has once been connected to it.
      const found = { id: idOf(scale), name: null, advertising: { localName: scale.name } };
      setTimeout(() => scale.isOn && radio.isScanning && events.emit('onDiscoverPeripheral', found), 300 * (index + 1));
    });
    callback();
  },
  stopScan(callback) {
    radio.isScanning = false;
    callback();
  },
  connect(id, _options, callback) {
    need('BLUETOOTH_CONNECT');
    const [scale, link] = [scaleOf(id), { pending: callback, waitedMs: 0 }];
    if (!scale) return callback(`Could not find peripheral ${id}.`);
    radio.links.set(id, link);
    link.attempt = setInterval(() => {
      // Android gives up after 30 s, and iOS never.
      if (!scale.isOn) return isAndroid && (link.waitedMs += 200) >= 30_000 && drop(id);
      clearInterval(link.attempt);
      link.pending = null;
      scale.once('off', () => drop(id));
      callback();
    }, 200);
  },
  disconnect(id, _force, callback) {
    drop(id);
    callback(scaleOf(id) ? null : 'Peripheral not found');
  },
  retrieveServices(id, _services, callback) {
    if (!radio.links.has(id)) return callback('Peripheral not found or not connected');
    radio.links.get(id).hasServices = true;
    const { service, characteristics } = scaleOf(id);
    const described = Object.entries(characteristics).map(([characteristic, properties]) => ({
      service,
      characteristic,
      properties: Object.fromEntries(properties.map((each) => [PROPERTIES[each], PROPERTIES[each]])),
    }));
    callback(null, { id, services: [{ uuid: service }], characteristics: described });
  },
  requestMTU: (_id, mtu, callback) => (isAndroid ? callback(null, mtu) : callback('Not supported')),
  startNotification(id, service, uuid, callback) {
    const scale = reach(id, service, uuid, 'notify', callback);
    if (!scale) return;
    const from = isAndroid ? [service, uuid].map(longForm) : [service, uuid];
    scale.on('packet', (value) =>
      events.emit('onDidUpdateValueForCharacteristic', {
        peripheral: id,
        service: from[0],
        characteristic: from[1],
        value,
      }),
    );
    scale.startSending();
    callback();
  },
  write: writer('write'),
  writeWithoutResponse: writer('write-without-response'),
};

NativeModules.BleManager = {};
for (const [name, method] of Object.entries(methods)) {
  NativeModules.BleManager[name] = (...args) => {
    radio.calls.push(name);
    method(...args);
  };
}
for (const name of ['onDiscoverPeripheral', 'onDisconnectPeripheral', 'onDidUpdateValueForCharacteristic']) {
  NativeModules.BleManager[name] = (listener) => {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  };
}

if (isAndroid) {
  jest.spyOn(Platform, 'Version', 'get').mockImplementation(() => radio.androidApi);
  jest.spyOn(PermissionsAndroid, 'check').mockImplementation(async (name) => radio.granted.includes(name));
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(async (names) => {
    radio.asked.push(...names.map((name) => name.split('.').at(-1)));
    if (radio.allows) radio.granted.push(...names);
    return Object.fromEntries(names.map((name) => [name, radio.allows ? 'granted' : 'denied']));
  });
}
