// Keeps the chosen scale connected for as long as a screen needs it. This file is the one lazy entry to the scales' code.
import { problemOf, UserError } from '@/redux/model/problems/errors';
import { IN_OUNCES } from '@/redux/model/scales/decoders';
import { SCALES } from '@/redux/model/scales/scales';
import { wait } from '@/redux/model/values/wait';
import { createFeed } from './feed';
import { listen } from './link';
import { exportPackets } from './packetFile';
import { createRecorder } from './recorder';
import { scaleChanged, scaleForgotten } from './scaleSlice';

/** @import { FoundScale } from '@/redux/model/scales/scales' */
/** @typedef {ReturnType<typeof createSession>} ScaleSession */

const RETRY_MS = 1000;

/** The link outlasts its screen, so that the next shot finds it open. After that, the scale can switch itself off. */
const LINGER_MS = 120_000;

/**
 * @param {import('./recorder').Store} store
 * @param {import('@/redux/device/device').Device} device
 */
export function createSession(store, device) {
  const feed = createFeed();
  let tare = () => {};
  const recorder = createRecorder(store, feed, () => tare());
  /** Ends the search or the link that is under way. */
  let work = new AbortController();
  let holders = 0;
  /** @type {ReturnType<typeof setTimeout> | undefined} */
  let lingering;
  const chosen = () => store.getState().scale.chosen;

  /** @param {Partial<import('./feed').ScaleState>} state */
  function showUnconnected(state) {
    feed.set({ problem: null, found: [], grams: null, ...state });
    recorder.lose();
  }

  /** @param {Parameters<typeof showUnconnected>[0]} state */
  function startOver(state) {
    work.abort();
    work = new AbortController();
    showUnconnected(state);
    return work.signal;
  }

  /** @param {{ asks: boolean }} how */
  async function readyBluetooth(how) {
    // The library cannot be loaded without its native module, as in Expo Go.
    const bluetooth = await device.loadBluetooth().catch(() => Promise.reject(new UserError({ code: 'noBluetooth' })));
    await bluetooth.prepare(how);
    return bluetooth;
  }

  /** @type {(scale: FoundScale) => import('./link').Listener} */
  const listenerFor = (scale) => ({
    onConnected(sendTare) {
      tare = sendTare;
      if (chosen()?.id !== scale.id) store.dispatch(scaleChanged({ chosen: scale }));
      feed.set({ status: 'connected', problem: null });
    },
    onPacket: recorder.addPacket,
    onWeight(weight) {
      if (weight === IN_OUNCES) {
        if (feed.get().problem?.code !== 'scaleInOunces') showUnconnected({ problem: { code: 'scaleInOunces' } });
      } else feed.set({ problem: null, grams: weight, cupG: recorder.addWeight(weight) });
    },
  });

  /**
   * Only a scale that has worked once is tried again.
   * @param {FoundScale} scale
   * @param {import('./feed').ScaleState['problem']} [earlier]
   */
  async function connect(scale, earlier = null) {
    const signal = startOver({ status: 'connecting', problem: earlier });
    for (; !signal.aborted; await wait(RETRY_MS)) {
      try {
        const bluetooth = await readyBluetooth({ asks: false });
        if (!signal.aborted) await listen(bluetooth, scale, listenerFor(scale), signal);
      } catch (error) {
        if (signal.aborted) return;
        const triesAgain = holders > 0 && chosen()?.id === scale.id;
        showUnconnected({ status: triesAgain ? 'connecting' : 'idle', problem: problemOf(error) });
        if (!triesAgain) return;
      }
    }
  }

  /** Connects to the chosen scale or the only one. Several others are listed. */
  async function search() {
    const signal = startOver({ status: 'searching' });
    const { found, problem } = await readyBluetooth({ asks: true })
      .then((bluetooth) => bluetooth.search({ scales: SCALES, signal }))
      .then(
        (scales) => ({ found: scales, problem: null }),
        (error) => ({ found: [], problem: problemOf(error) }),
      );
    if (signal.aborted) return;
    const known = chosen();
    // A browser can give the same scale a new id.
    const scale = found.find(({ name }) => name === known?.name) ?? (found.length === 1 ? found[0] : known);
    if (scale) connect(scale, problem);
    else feed.set({ status: 'idle', found, problem });
  }

  const disconnect = () => void startOver({ status: 'idle' });
  let { chosen: before } = store.getState().scale;
  store.subscribe(() => {
    const wasForgotten = before !== null && chosen() === null;
    before = chosen();
    if (wasForgotten) disconnect();
  });

  return {
    models: SCALES.map(({ model }) => model),
    feed,
    // The feed reports how these two go.
    search: () => void search(),
    connect: (/** @type {FoundScale} */ scale) => void connect(scale),
    forget: () => store.dispatch(scaleForgotten()),
    exportPackets: () => store.dispatch(exportPackets()),
    takeYield: recorder.takeYield,
    leaveForeground: recorder.leaveForeground,

    /** For a screen that uses the scale. Returns what ends that. */
    hold() {
      holders += 1;
      clearTimeout(lingering);
      const scale = chosen();
      if (scale && feed.get().status === 'idle') connect(scale);
      return () => {
        holders -= 1;
        if (holders === 0) lingering = setTimeout(disconnect, feed.get().status === 'connected' ? LINGER_MS : 0);
      };
    },
  };
}
