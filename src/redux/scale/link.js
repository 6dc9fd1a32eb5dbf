// One connection to a scale, from its greeting to its loss.
import { UserError } from '@/redux/model/problems/errors';
import { fromHex } from '@/redux/model/scales/packets';
import { createDecoder, scaleNamed } from '@/redux/model/scales/scales';
import { oneAtATime } from '@/redux/model/values/oneAtATime';
import { wait } from '@/redux/model/values/wait';

/** @import { Weight } from '@/redux/model/scales/decoders' */
/** @import { Bytes } from '@/redux/model/scales/packets' */
/** @import { FoundScale } from '@/redux/model/scales/scales' */

/**
 * @typedef {object} Listener
 * @property {(tare: () => void) => void} onConnected
 * @property {(bytes: Bytes) => void} onPacket
 * @property {(weight: Weight) => void} onWeight
 */

/** iOS would wait for ever for a scale that is off. */
const LONGEST_CONNECT_MS = 15_000;

/** Scales drop a command that follows another, or the subscription, too closely. */
const COMMAND_GAP_MS = 300;

const HEARTBEAT_MS = 1500;
const LOOK_MS = 500;

/** A scale that has sent one weight this many times in a row sends steadily, and not only changes. */
const STEADY_REPEATS = 3;
const LONGEST_SILENCE_MS = 5000;

/**
 * Listens to a scale. It fails with the reason why the link ended, or ends when the signal does.
 * @param {Pick<typeof import('@/redux/device/bluetooth'), 'connect'>} bluetooth
 * @param {FoundScale} found
 * @param {Listener} listener
 * @param {AbortSignal} signal
 */
export async function listen(bluetooth, { id, name }, { onConnected, onPacket, onWeight }, signal) {
  const scale = scaleNamed(name);
  if (!scale) throw new UserError({ code: 'notKnownScale', name });
  const decode = createDecoder(scale);
  let last = { weight: /** @type {Weight | null} */ (null), at: 0, repeats: 0 };
  let [isOpen, isSteady] = [true, false];
  let end = () => {};
  /** @type {Promise<void>} */
  const ended = new Promise((resolve) => (end = () => resolve()));

  /** @param {Bytes} bytes */
  function receive(bytes) {
    onPacket(bytes);
    for (const weight of decode(bytes)) {
      last = { weight, at: performance.now(), repeats: weight === last.weight ? last.repeats + 1 : 1 };
      isSteady ||= last.repeats >= STEADY_REPEATS;
      onWeight(weight);
    }
  }

  /** Silence is a dead link or, from a scale that sends only changes, an unchanged weight. */
  function judgeSilence() {
    const silentMs = performance.now() - last.at;
    if (isSteady && silentMs > LONGEST_SILENCE_MS) end();
    if (!isSteady && last.weight !== null && silentMs > LOOK_MS) onWeight(last.weight);
  }

  /** @param {(bytes: Bytes) => Promise<void>} write */
  const talk = async (write) => {
    const inTurn = oneAtATime();
    /** @param {string[]} commands */
    const send = (commands) =>
      inTurn(async () => {
        for (const command of commands) {
          // A link that is gone reports that by itself.
          if (isOpen) await write(fromHex(command)).catch(() => {});
          await wait(COMMAND_GAP_MS);
        }
      });
    inTurn(() => wait(COMMAND_GAP_MS));
    onConnected(() => send(scale.tare));
    for (; isOpen; await wait(HEARTBEAT_MS)) {
      await send([...(last.weight === null ? (scale.greeting ?? []) : []), ...(scale.heartbeat ?? [])]);
    }
  };

  const connection = bluetooth.connect(id, scale, { onPacket: receive, onLost: end });
  const [deadline, watch] = [setTimeout(end, LONGEST_CONNECT_MS), setInterval(judgeSilence, LOOK_MS)];
  signal.addEventListener('abort', end);
  try {
    // The systems' own errors say no more than that the scale is out of reach.
    const ready = connection.ready.catch((error) => (error instanceof UserError ? Promise.reject(error) : undefined));
    const write = await Promise.race([ready, ended]);
    if (write === null) throw new UserError({ code: 'notKnownScale', name });
    clearTimeout(deadline);
    if (write) await Promise.race([talk(write), ended]);
    if (!signal.aborted) throw new UserError({ code: 'scaleUnreachable' });
  } finally {
    isOpen = false;
    clearTimeout(deadline);
    clearInterval(watch);
    signal.removeEventListener('abort', end);
    connection.close();
  }
}
