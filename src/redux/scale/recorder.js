// Records the open shot. It follows the timer, and after the timer's stop it goes on for the last drips.
import { DRIPPING_G_PER_S } from '@/redux/model/scales/followCup';
import { LONGEST_RECORDING_S, readShot } from '@/redux/model/scales/readShot';
import { between, follows, lastOf } from '@/redux/model/scales/runs';
import { encodeSamples, LONGEST_GAP_S, valueAt } from '@/redux/model/values/samples';
import { elapsedAt, holdsTime } from '@/redux/model/values/timer';
import { editorOf } from '@/redux/shots/editor/editorSlice';
import { timerEnded, timerWentOn } from '@/redux/shots/editor/timerSlice';
import { doseOf, keepWeighed, weightsOf } from '@/redux/shots/editor/weighed';
import { rowsOf } from './packetFile';
import { scaleChanged } from './scaleSlice';

/** @import { Sample } from '@/redux/model/values/samples' */
/** @import { Timer } from '@/redux/model/values/timer' */
/** @import { Packet } from './packetFile' */
/** @typedef {Pick<import('@reduxjs/toolkit').Store<import('@/redux/store').State>, 'getState' | 'subscribe'> & { dispatch: import('@/redux/store').Dispatch }} Store */

/**
 * @typedef {object} Recording
 * @property {Timer | null} clock The timer as it last ran, or null during a pause.
 * @property {Sample[]} readings
 * @property {Packet[]} packets
 * @property {number[]} resumedAtS
 * @property {number} heardS When the latest reading since a pause came.
 * @property {import('@/redux/model/scales/readShot').WeighedShot | null} shot As it was last read.
 * @property {boolean} isOnTrack No reading has jumped since the shot was last read.
 * @property {boolean} hasEnded The flow's end stopped the timer.
 * @property {boolean} wasLost
 */

/** The shot is read, and put into its draft, this often. */
const READ_MS = 500;

/** What came this long before Start shows the zero. */
const BEFORE_START_MS = 2000;

/** A curve goes on for this long after the flow. */
const AFTER_FLOW_S = 5;

/** A smaller tare could pass for drift, and so shift the zero. */
const LEAST_TARE_G = 1;

/**
 * Whether the weight has risen in each of the last three seconds, which is longer than a hand presses on a cup.
 * @param {Sample[]} track
 */
function isFlowing(track) {
  const gramsBefore = (/** @type {number} */ seconds) => valueAt(track, lastOf(track)[0] - seconds);
  return [0, 1, 2].every((seconds) => gramsBefore(seconds) - gramsBefore(seconds + 1) > DRIPPING_G_PER_S);
}

/**
 * @param {Store} store
 * @param {import('./feed').Feed} feed
 * @param {() => void} tare
 */
export function createRecorder({ dispatch, getState, subscribe }, feed, tare) {
  /** @type {Recording | null} */
  let recording = null;
  /** @type {ReturnType<typeof setInterval> | undefined} */
  let ticks;
  /** With the monotonic clock's reading. @type {Packet[]} */
  let recentPackets = [];
  /** @type {Sample[]} */
  let recentWeights = [];

  /** @param {Timer} clock */
  const secondsOn = (clock, now = performance.now()) => elapsedAt(clock, now) / 1000;

  /** @param {Partial<Recording>} start */
  function open(start) {
    const empty = { readings: [], packets: [], resumedAtS: [], heardS: -Infinity, shot: null, clock: null };
    recording = { ...empty, isOnTrack: false, hasEnded: false, wasLost: false, ...start };
    ticks = setInterval(read, READ_MS);
    return recording;
  }

  function finish() {
    if (!recording) return;
    const [{ packets }, { chosen }] = [recording, getState().scale];
    recording = null;
    clearInterval(ticks);
    feed.set({ cupG: null, flowGPerS: null });
    // "Delete all data" leaves no editor, and must leave no packets.
    if (chosen && getState().editor && packets.length > 0)
      dispatch(
        scaleChanged({ lastPackets: { name: chosen.name, at: new Date().toISOString(), rows: rowsOf(packets) } }),
      );
  }

  /** A shot that began without the scale has no zero, and is not weighed. @param {Timer} clock */
  function begin(clock) {
    finish();
    const { status, grams, problem } = feed.get();
    if (status !== 'connected' || problem || getState().editor?.draft.isEdit) return;
    /** @type {<T>(recent: [number, T][]) => [number, T][]} */
    const timed = (recent) => recent.map(([at, value]) => [secondsOn(clock, at), value]);
    const { readings } = open({ clock, readings: timed(recentWeights), packets: timed(recentPackets) });
    if (grams !== null) readings.push([0, grams]);
    if (Math.abs(grams ?? 0) >= LEAST_TARE_G) tare();
    read();
  }

  /** After a kill, the draft's curve stands in for the readings. @param {Timer} clock */
  function resume(clock) {
    const { weighed } = editorOf(getState()).draft;
    if (!recording && weighed) {
      const readings = [[0, 0], ...weightsOf(weighed)].map(
        ([seconds, grams]) => /** @type {Sample} */ ([seconds, grams + weighed.zeroG]),
      );
      open({ readings: between(readings, 0, clock.elapsedMs / 1000), wasLost: weighed.wasLost });
    }
    if (!recording || recording.clock) return;
    recording.clock = clock;
    recording.resumedAtS.push(clock.elapsedMs / 1000);
  }

  /**
   * Reads the shot, and puts what is known of it into the draft.
   * @param {boolean} [takesYield] Although the timer runs.
   */
  function read(takesYield = false) {
    if (!recording) return;
    const { clock, readings, resumedAtS, heardS, wasLost } = recording;
    const nowS = clock ? secondsOn(clock) : 0;
    const shot = readShot(readings, { doseG: doseOf(getState()), resumedAtS });
    recording.shot = shot;
    if (!shot) return;
    recording.isOnTrack = lastOf(shot.track)[0] === lastOf(readings)[0];
    const isHeard = clock !== null && nowS - heardS <= LONGEST_GAP_S && !shot.isUnheard;
    feed.set({ flowGPerS: isHeard ? shot.flowGPerS : null });

    const isRunning = getState().timer.status === 'running';
    const endS = isRunning && isHeard && shot.hasEnded ? shot.flowEndS : null;
    // What seemed to be the end was a stall.
    const goesOn = clock !== null && recording.hasEnded && isHeard && isFlowing(shot.track);
    if (endS !== null || goesOn) recording.hasEnded = !goesOn;
    const hasYield = isHeard && shot.hasCoffee && (takesYield || shot.hasEnded || (!isRunning && !recording.hasEnded));
    const curve = between(shot.track, 0, shot.hasEnded && shot.flowEndS ? shot.flowEndS + AFTER_FLOW_S : Infinity);
    const { hasEnded } = recording;
    dispatch(
      keepWeighed(
        { samples: encodeSamples({ weightG: curve }), zeroG: shot.zeroG, hasCoffee: shot.hasCoffee, hasEnded, wasLost },
        {
          firstDripS: shot.firstDripS,
          ...(hasYield && { yieldG: shot.weightG }),
          ...(endS !== null && { timeS: endS }),
          ...(goesOn && { yieldG: null, timeS: null }),
        },
      ),
    );
    if (endS !== null) dispatch(timerEnded(Math.round(endS * 1000)));
    if (goesOn) dispatch(timerWentOn(clock));
    // After a tap the pump is known to be off, so nothing that follows the settled weight is coffee.
    const isOver = !isRunning && isHeard && (hasEnded ? shot.isOver : shot.hasEnded);
    if (isOver || nowS > LONGEST_RECORDING_S) finish();
  }

  let before = getState();
  subscribe(() => {
    const [{ timer: was, editor: wasOpen }, state] = [before, getState()];
    before = state;
    const { timer, editor } = state;
    if (!editor || editor.isClosed || editor.draft.id !== wasOpen?.draft.id || !holdsTime(timer)) return finish();
    if (timer === was) return;
    if (timer.status === 'running')
      return timer.elapsedMs === 0 && timer !== recording?.clock ? begin(timer) : resume(timer);
    if (timer.status === 'paused' && recording) Object.assign(recording, { clock: null, heardS: -Infinity });
    if (timer.status === 'idle' && was.status === 'paused')
      resume({ ...timer, status: 'running', startedAt: performance.now() });
    read();
  });

  /** @type {<T>(recent: [number, T][], value: T) => [number, T][]} */
  function withLatest(recent, value) {
    const now = performance.now();
    return [...recent.filter(([at]) => now - at < BEFORE_START_MS), [now, value]];
  }

  return {
    /** @param {Packet[1]} bytes */
    addPacket(bytes) {
      recentPackets = withLatest(recentPackets, bytes);
      if (recording?.clock) recording.packets.push([secondsOn(recording.clock), bytes]);
    },

    /**
     * Returns what is in the cup. That is the reading itself, unless something disturbs the scale.
     * @param {number} grams
     */
    addWeight(grams) {
      recentWeights = withLatest(recentWeights, grams);
      if (!recording?.clock) return recording?.shot?.weightG ?? null;
      /** @type {Sample} */
      const reading = [secondsOn(recording.clock), grams];
      const { readings, shot } = recording;
      recording.isOnTrack &&= follows(lastOf(readings), reading);
      readings.push(reading);
      [recording.heardS] = reading;
      return shot && (recording.isOnTrack ? grams - shot.zeroG : shot.weightG);
    },

    lose() {
      [recentPackets, recentWeights] = [[], []];
      if (!recording) return;
      recording.heardS = -Infinity;
      recording.wasLost ||= !recording.shot?.hasEnded;
      read();
    },

    /** For a shot that is saved while its timer runs. */
    takeYield: () => read(true),

    /** A running timer pauses by itself. The wait for the last drips ends. */
    leaveForeground() {
      if (getState().timer.status === 'idle') finish();
    },
  };
}
