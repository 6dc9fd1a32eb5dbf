// Stands in for BlueZ, the Bluetooth service of Linux, on a bus of its own. Chromium's real Web Bluetooth runs above it.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Message, sessionBus, Variant } from '@jellybrick/dbus-next';

import { launchOptions, onPath } from '../../scripts/chromium.cjs';

const ADAPTER = '/org/bluez/hci0';
const DEVICE = `${ADAPTER}/dev_02_00_00_00_00_01`;
const SERVICE = `${DEVICE}/service0010`;
const [PROPERTIES, OBJECTS] = ['Properties', 'ObjectManager'].map((name) => `org.freedesktop.DBus.${name}`);

const typed = (signature) => (value) => new Variant(signature, value);
const [text, flag, path, texts] = ['s', 'b', 'o', 'as'].map(typed);
const longUuid = (uuid) => text(uuid.length === 4 ? `0000${uuid}-0000-1000-8000-00805f9b34fb` : uuid);

/** A scale's service and characteristics, by their paths. */
const gattObjectsOf = ({ service, characteristics }) => [
  [SERVICE, 'GattService1', { UUID: longUuid(service), Device: path(DEVICE), Primary: flag(true) }],
  ...Object.entries(characteristics).flatMap(([uuid, flags], index) => {
    const at = `${SERVICE}/char00${index + 2}0`;
    return [
      [
        at,
        'GattCharacteristic1',
        { UUID: longUuid(uuid), Service: path(SERVICE), Flags: texts(flags), Notifying: flag(false) },
      ],
      [`${at}/desc00${index + 2}1`, 'GattDescriptor1', { UUID: longUuid('2902'), Characteristic: path(at) }],
    ];
  }),
];

/** Answers for one adapter, with one stand-in scale in its reach. */
function serve(bus, scale) {
  const adapter = {
    Address: text('02:00:00:00:00:00'),
    Name: text('phone'),
    Powered: flag(true),
    Discovering: flag(false),
  };
  const objects = new Map([[ADAPTER, { 'org.bluez.Adapter1': adapter }]]);
  let notifying;

  function add(at, kind, properties) {
    objects.set(at, { [`org.bluez.${kind}`]: properties });
    bus.send(Message.newSignal('/', OBJECTS, 'InterfacesAdded', 'oa{sa{sv}}', [at, objects.get(at)]));
  }
  function change(at, changes) {
    const [[kind, properties]] = Object.entries(objects.get(at));
    Object.assign(properties, changes);
    bus.send(Message.newSignal(at, PROPERTIES, 'PropertiesChanged', 'sa{sv}as', [kind, changes, []]));
  }
  function disconnect() {
    if (!objects.has(SERVICE)) return;
    scale.stopSending();
    change(DEVICE, { Connected: flag(false), ServicesResolved: flag(false) });
    for (const [at] of gattObjectsOf(scale).reverse()) {
      bus.send(Message.newSignal('/', OBJECTS, 'InterfacesRemoved', 'oas', [at, Object.keys(objects.get(at))]));
      objects.delete(at);
    }
  }
  scale.on('off', disconnect);
  scale.on('packet', (bytes) => change(notifying, { Value: new Variant('ay', Buffer.from(bytes)) }));

  /** Each gives its answer's signature and values, or nothing. */
  const methods = {
    GetManagedObjects: () => ['a{oa{sa{sv}}}', [Object.fromEntries(objects)]],
    GetAll: ({ path: at, body: [kind] }) => ['a{sv}', [objects.get(at)?.[kind] ?? {}]],
    StartDiscovery() {
      change(ADAPTER, { Discovering: flag(true) });
      if (objects.has(DEVICE)) return void setTimeout(() => change(DEVICE, { RSSI: new Variant('n', -51) }), 100);
      add(DEVICE, 'Device1', {
        ...{ Address: text('02:00:00:00:00:01'), Name: text(scale.name), Alias: text(scale.name) },
        ...{ Adapter: path(ADAPTER), RSSI: new Variant('n', -50), UUIDs: texts([]) },
        ...{ Paired: flag(false), Connected: flag(false), ServicesResolved: flag(false) },
      });
    },
    StopDiscovery: () => change(ADAPTER, { Discovering: flag(false) }),
    Connect() {
      if (!scale.isOn) throw new Error('le-connection-abort-by-local');
      change(DEVICE, { Connected: flag(true) });
      for (const object of gattObjectsOf(scale)) add(...object);
      change(DEVICE, { ServicesResolved: flag(true) });
    },
    Disconnect: disconnect,
    StartNotify({ path: at }) {
      notifying = at;
      change(at, { Notifying: flag(true) });
      scale.startSending();
    },
    StopNotify: () => scale.stopSending(),
    WriteValue: ({ body: [bytes, options] }) => scale.receive(bytes, options.type?.value !== 'command'),
  };
  bus.addMethodHandler((call) => {
    try {
      bus.send(Message.newMethodReturn(call, ...(methods[call.member]?.(call) ?? [])));
    } catch (error) {
      bus.send(Message.newError(call, 'org.bluez.Error.Failed', error.message));
    }
    return true;
  });
}

export const canStandIn = () => process.platform === 'linux' && onPath(['dbus-daemon']).some(existsSync);

/** Gives the options that launch a Chromium which finds this scale. */
export async function startBluez(scale) {
  const folder = await mkdtemp(join(tmpdir(), 'espresso-bus-'));
  const address = `unix:path=${join(folder, 'bus')}`;
  const daemon = spawn('dbus-daemon', ['--session', '--nofork', '--print-address', `--address=${address}`], {
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  await once(daemon, 'spawn');
  await once(daemon.stdout, 'data');
  const bus = sessionBus({ busAddress: address });
  serve(bus, scale);
  await bus.requestName('org.bluez', 0);
  const { args, ...others } = launchOptions();
  return {
    launchOptions: {
      ...others,
      args: [...args, '--enable-features=WebBluetooth'],
      env: { ...process.env, DBUS_SYSTEM_BUS_ADDRESS: address },
    },
    async stop() {
      scale.stopSending();
      scale.removeAllListeners();
      bus.disconnect();
      daemon.kill();
      await rm(folder, { recursive: true, force: true });
    },
  };
}

/** From now on, the first scale that the browser's chooser lists is chosen. */
export async function answerChooser(page) {
  const devtools = await page.context().newCDPSession(page);
  devtools.on('DeviceAccess.deviceRequestPrompted', ({ id, devices: [device] }) => {
    // The chooser reports again when a device changes, by which time it can be closed.
    if (device) devtools.send('DeviceAccess.selectPrompt', { id, deviceId: device.id }).catch(() => {});
  });
  await devtools.send('DeviceAccess.enable');
}
