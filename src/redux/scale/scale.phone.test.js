// The store, the scales' code and the phone's adapter, on real SQLite and a fake of the library's native module.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { Platform } from 'react-native';

import { decodeSamples, samplesOf } from '@/redux/model/values/samples';
import { changeFields } from '@/redux/shots/editor/editDraft';
import { openEditor } from '@/redux/shots/editor/openEditor';
import { saveDraft } from '@/redux/shots/editor/saveDraft';
import { appLeftForeground } from '@/redux/shots/editor/timerSlice';
import { resetTimer, startTimer, takeTime } from '@/redux/shots/editor/timerThunks';
import { weightsOf } from '@/redux/shots/editor/weighed';
import { deleteAllData, eraseEverything } from '@/redux/transfer/recovery/deleteThunks';
import { freshApps } from '@/testing/freshApps';
import { radio, resetRadio, switchBluetoothOff } from '@/testing/phone/fakeBleManager';
import { aBean } from '@/testing/records';
import { felicitaFrame } from '@/testing/scales/packetsOf.mjs';
import { gramsAt } from '@/testing/scales/pours.mjs';
import { StandInScale } from '@/testing/scales/standIn.mjs';

const { openApp } = freshApps();
const isAndroid = Platform.OS === 'android';
const CUP_G = 180;

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  resetRadio();
});
afterEach(() => jest.useRealTimers());

const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

function place(name, options) {
  radio.nearby.push(new StandInScale(name, options));
  return radio.nearby.at(-1);
}

async function start(folder) {
  const app = await openApp(folder ? undefined : { beans: [aBean({ id: 'bean' })] }, folder);
  app.device.loadBluetooth = async () => require('@/redux/device/bluetooth');
  const session = await app.loadScale();
  const draft = () => app.getState().editor.draft;
  return Object.assign(app, { session, release: session.hold(), draft, link: session.feed.get });
}

async function connect(app, seconds = 6) {
  app.session.search();
  await pass(seconds);
}

/** A new shot at its Start, with a cup on the scale. The usual pour drips from 6 s, and has 36 g at 26 s. */
async function startShot({ name = 'LUNAR-2A41', pour, typed, ...options } = {}) {
  const [app, scale] = [await start(), place(name, options)];
  scale.load = () => CUP_G;
  await connect(app);
  await app.dispatch(openEditor({ bean: 'bean' }));
  app.dispatch(changeFields({ doseG: '18', ...typed }));
  const startedAt = Date.now();
  scale.load = () => CUP_G + gramsAt((Date.now() - startedAt) / 1000, pour);
  app.dispatch(startTimer());
  return { app, scale };
}

const near = (value, within) => ({ asymmetricMatch: (actual) => actual !== '' && Math.abs(actual - value) <= within });
const USUAL = { yieldG: near(36, 0.1), timeS: near(26, 0.5), firstDripS: near(6.2, 0.3) };

describe('connecting', () => {
  test('asks for Bluetooth only at Connect, and for no location', async () => {
    const [app] = [await start(), place('Kitchen speaker'), place('BOOKOO_SC 1042')];
    await pass(5);
    expect([radio.calls, radio.asked]).toEqual([[], []]);

    await connect(app);
    expect(radio.asked).toEqual(isAndroid ? ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT'] : ['Bluetooth']);
    expect(app.link()).toMatchObject({ status: 'connected', grams: 0 });
    expect(radio).toMatchObject({ starts: 1, isScanning: false });
    expect(String(await app.backup())).not.toContain('BOOKOO');
  });

  if (isAndroid) {
    test('asks for location up to Android 11, and names it when nothing is found', async () => {
      radio.androidApi = 30;
      const app = await start();
      await connect(app, 15);
      expect([radio.asked, app.link().problem.code]).toEqual([['ACCESS_FINE_LOCATION'], 'noScaleFoundWithoutLocation']);
      place('FELICITA');
      await connect(app);
      expect(app.link().status).toBe('connected');
    });
  }

  test.each(['LUNAR-2A41', 'ACAIAL'])('greets %s, and keeps it awake', async (name) => {
    const [app, scale] = [await start(), place(name)];
    scale.load = () => 18.2;
    await connect(app, 12);
    expect(app.link().grams).toBe(18.2);
    const commands = scale.commands.map(({ hex }) => hex.slice(0, 6));
    expect(commands.slice(0, 6)).toEqual(['efdd0b', 'efdd0c', 'efdd00', 'efdd00', 'efdd00', 'efdd00']);
    expect(scale.commands.filter(({ hasResponse }) => hasResponse)).toEqual([]);
    expect(radio.calls.includes('requestMTU')).toBe(isAndroid);
  });

  test.each([
    ['noBluetoothAccess', () => (radio.allows = false)],
    ['bluetoothOff', () => (radio.state = 'off')],
    ['noBluetooth', () => (radio.state = 'unsupported')],
    ['noScaleFound', () => place('Kitchen speaker')],
    ['notKnownScale', () => place('MB Audio')],
  ])('names the problem %s, and remembers nothing', async (code, arrange) => {
    const app = await start();
    arrange();
    await connect(app, 15);
    expect(app.link()).toMatchObject({ status: 'idle', problem: { code } });
    expect([app.getState().scale.chosen, radio.links.size]).toEqual([null, 0]);
  });

  test('lets the user choose among several', async () => {
    const [app] = [await start(), place('FELICITA'), place('BOOKOO_SC 1042')];
    await connect(app);
    expect(app.link().found.map(({ name }) => name)).toEqual(['FELICITA', 'BOOKOO_SC 1042']);
    app.session.connect(app.link().found[1]);
    await pass(2);
    expect([...radio.links.keys()]).toEqual(['id-BOOKOO_SC 1042']);
  });

  test('reconnects after a restart without a search, whenever the scale is switched on', async () => {
    const [first, scale] = [await start(), place('FELICITA')];
    await connect(first);
    first.release();
    await pass(125);
    expect(radio.links.size).toBe(0);

    Object.assign(radio, { calls: [], asked: [] });
    scale.switchOff();
    const app = await start(first.folder);
    await pass(40);
    expect(app.link().problem.code).toBe('scaleUnreachable');
    scale.isOn = true;
    await pass(3);
    expect(app.link()).toMatchObject({ status: 'connected', problem: null });
    expect([radio.calls.includes('scan'), radio.asked]).toEqual([false, []]);
  });

  test('takes a silent link for a lost one, and waits for Bluetooth to come back', async () => {
    const [app, scale] = [await start(), place('FELICITA')];
    await connect(app);
    scale.stopSending();
    await pass(8);
    expect(radio.calls.filter((call) => call === 'connect')).toHaveLength(2);
    switchBluetoothOff();
    await pass(3);
    expect(app.link()).toMatchObject({ grams: null, problem: { code: 'bluetoothOff' } });
    radio.state = 'on';
    await pass(3);
    expect(app.link().grams).toBe(0);
  });

  test('forgetting the scale closes the link', async () => {
    const [app] = [await start(), place('FELICITA')];
    await connect(app);
    app.session.forget();
    await pass(5);
    expect([app.link().status, radio.links.size]).toEqual(['idle', 0]);
  });
});

describe('a shot', () => {
  test.each([
    ['a quick tare', { tareMs: 200 }],
    ['a late tare', { tareMs: 5500 }],
    ['a scale that ignores the tare', { tareMs: 999_000, name: 'BOOKOO_SC 1042', hertz: 20 }],
    ['a scale that sends only changes', { name: 'FELICITA', sendsOnlyChanges: true }],
  ])('logs itself, with %s', async (_, options) => {
    const { app } = await startShot(options);
    await pass(16);
    expect(app.link()).toMatchObject({ cupG: near(18, 0.3), flowGPerS: near(1.8, 0.2) });
    expect(app.getState().timer.status).toBe('running');
    await pass(15);
    expect(await app.dispatch(saveDraft())).toEqual({ id: app.draft().id });

    const { shots, curves } = await app.records();
    expect(shots).toMatchObject([USUAL]);
    expect(curves).toMatchObject([{ shotId: shots[0].id }]);
    expect(samplesOf(decodeSamples(curves[0].samples), 'weightG')).toContainEqual([16, near(18, 0.3)]);
  });

  test('ends its time at a tap, and counts the last drips but not the lifted cup', async () => {
    const { app, scale } = await startShot();
    await pass(24);
    app.dispatch(takeTime());
    await pass(3.5);
    scale.load = () => CUP_G + 44;
    await pass(0.3);
    scale.load = () => 0;
    await pass(5);
    expect(app.draft().changes).toMatchObject({ timeS: '24.0', yieldG: '36.0' });
  });

  test('stays ended when the cup is taken just then', async () => {
    const { app, scale } = await startShot({ pour: { stages: [[20, 1.8], [30, 0.08]] } }); // prettier-ignore
    while (app.getState().timer.status === 'running') await pass(0.1);
    const [{ timer }, liftedAt, cupG] = [app.getState(), Date.now(), scale.load()];
    scale.load = () => (Date.now() - liftedAt < 1200 ? cupG + (Date.now() - liftedAt) / 300 : 0);
    for (let step = 0; step < 10; step += 1) {
      await pass(0.5);
      expect(app.getState().timer).toBe(timer);
    }
    expect(app.draft().changes.yieldG).toEqual(near(36.2, 0.2));
  });

  test('goes on after a stall that passed for its end', async () => {
    const { app } = await startShot({ pour: { stages: [[15, 2.4], [8, 0], [5, 2]] } }); // prettier-ignore
    await pass(27);
    expect(app.draft().changes.yieldG).toBe('36.0');
    await pass(5);
    expect([app.getState().timer.status, app.draft().changes.timeS]).toEqual(['running', '']);
    await pass(8);
    expect(app.draft().changes).toMatchObject({ timeS: near(34, 0.5), yieldG: '46.0' });
  });

  test('keeps what was typed, before or after', async () => {
    const { app } = await startShot({ typed: { firstDripS: '5' } });
    await pass(25);
    app.dispatch(takeTime());
    app.dispatch(changeFields({ yieldG: '35' }));
    await pass(10);
    expect(app.draft().changes).toMatchObject({ firstDripS: '5', yieldG: '35' });
    app.dispatch(resetTimer());
    expect(app.draft().changes).toMatchObject({ firstDripS: '5', yieldG: '35' });
  });

  test('has no curve or values after Reset', async () => {
    const { app } = await startShot();
    await pass(31);
    app.dispatch(resetTimer());
    await pass(2);
    await app.dispatch(saveDraft());
    expect(await app.records()).toMatchObject({ shots: [{ doseG: 18, yieldG: null, timeS: null }], curves: [] });
  });

  test('saved while it runs has the weight so far', async () => {
    const { app } = await startShot();
    await pass(21);
    app.session.takeYield();
    await app.dispatch(saveDraft(['time']));
    expect(await app.records()).toMatchObject({ shots: [{ yieldG: near(27, 0.3) }], curves: [{}] });
  });

  test('without coffee on the scale has no yield and no curve', async () => {
    const { app } = await startShot({ pour: { stages: [] } });
    await pass(28);
    app.dispatch(takeTime());
    await pass(2);
    await app.dispatch(saveDraft());
    expect(await app.records()).toMatchObject({ shots: [{ timeS: 28, yieldG: null }], curves: [] });
  });

  test('survives a dropped link', async () => {
    const { app, scale } = await startShot();
    await pass(12);
    scale.switchOff();
    await pass(4);
    expect([app.getState().timer.status, app.draft().weighed.wasLost]).toEqual(['running', true]);
    scale.isOn = true;
    await pass(15);
    expect(app.draft().changes).toMatchObject(USUAL);
  });

  test('with a flat battery keeps its curve, runs on, and gets no yield', async () => {
    const { app, scale } = await startShot();
    await pass(16);
    scale.switchOff();
    await pass(30);
    expect(app.getState().timer.status).toBe('running');
    app.dispatch(takeTime());
    await app.dispatch(saveDraft());
    const { shots, curves } = await app.records();
    expect(shots).toMatchObject([{ yieldG: null, timeS: 46, firstDripS: USUAL.firstDripS }]);
    expect(samplesOf(decodeSamples(curves[0].samples), 'weightG').at(-1)).toEqual([near(16, 0.2), near(18, 0.3)]);
  });

  test('is not recorded in the background, and its timer stays paused', async () => {
    const { app } = await startShot();
    await pass(12);
    app.dispatch(appLeftForeground(performance.now()));
    await pass(25);
    expect(app.getState().timer).toMatchObject({ status: 'paused', elapsedMs: 12_000 });
    expect([weightsOf(app.draft().weighed).at(-1)[0], app.draft().changes.yieldG]).toEqual([near(12, 0.2), undefined]);

    app.dispatch(startTimer());
    await pass(6);
    // The flow ended unseen, so the time is still the user's to take.
    expect(app.getState().timer.status).toBe('running');
    expect(app.draft().changes.yieldG).toBe('36.0');
  });

  test('comes back paused after a kill, with its curve, and can go on', async () => {
    const { app: killed } = await startShot({ pour: { stages: [[30, 1.2]] } });
    await pass(14.2);
    await killed.database.enqueue(async () => {});
    killed.close();
    const now = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(now);
    radio.nearby[0].removeAllListeners();

    const app = await start(killed.folder);
    await app.dispatch(openEditor({ bean: 'bean' }));
    expect(app.getState().timer).toMatchObject({ status: 'paused', elapsedMs: near(14_000, 500) });
    expect(weightsOf(app.draft().weighed).at(-1)).toEqual([near(14, 0.7), near(9.6, 1)]);
    await pass(4);
    app.dispatch(startTimer());
    await pass(25);
    expect(app.draft().changes).toMatchObject({ yieldG: '36.0', firstDripS: USUAL.firstDripS });
  });

  test('takes no ounces for grams', async () => {
    const { app, scale } = await startShot({ name: 'FELICITA' });
    await pass(12);
    scale.packetOf = (grams) => felicitaFrame(grams / 28.35, 'oz');
    await pass(20);
    app.dispatch(takeTime());
    expect(app.link()).toMatchObject({ grams: null, problem: { code: 'scaleInOunces' } });
    expect(app.draft().changes.yieldG).toBeUndefined();
  });

  test('leaves packets that replay to the same values, until the data is deleted', async () => {
    const { app: first } = await startShot();
    await pass(31);
    await first.dispatch(saveDraft());
    const app = await start(first.folder);
    await app.session.exportPackets();
    const [{ name, bytes }] = app.shared;
    expect(name).toMatch(/^espresso-packets-LUNAR-2A41-[\d-]+\.csv$/);

    writeFileSync(join(app.folder, name), bytes);
    const command = ['scripts/replay-scale.mjs', join(app.folder, name), '--scale', 'LUNAR-2A41'];
    expect(JSON.parse(execFileSync(process.execPath, command))).toMatchObject(USUAL);

    await app.dispatch(deleteAllData());
    expect(app.getState().scale).toMatchObject({ chosen: { name: 'LUNAR-2A41' }, lastPackets: null });
    await app.dispatch(eraseEverything());
    expect(await app.device.keyValues.get('scale')).toEqual({ chosen: null, lastPackets: null });
  });
});
