// A browser's own digest takes only a whole buffer, and copies it.
import { toHex } from '@/redux/model/values/byteFile';
import { nextTurn } from './nextTurn';

const STEP_BYTES = 2 ** 16;

/** @type {typeof import('./longHash').withLongHash} */
export async function withLongHash(job) {
  const hash = (await import('@noble/hashes/sha2.js')).sha256.create();
  const [encoder, room] = [new TextEncoder(), new Uint8Array(STEP_BYTES)];
  let waiting = '';

  function step() {
    // Half a pair at the end of such a slice finds no room, and so stays with its other half.
    const { read, written } = encoder.encodeInto(waiting.slice(0, STEP_BYTES), room);
    hash.update(room.subarray(0, written));
    waiting = waiting.slice(read);
  }

  function catchUp() {
    while (waiting) step();
  }

  /** The page would otherwise sit idle while the database reads the next rows. */
  async function stepBetweenTasks() {
    for (await nextTurn(); waiting; await nextTurn()) step();
  }

  return job({
    add(text) {
      const isStepping = waiting !== '';
      catchUp();
      waiting = text;
      if (!isStepping) stepBetweenTasks();
    },
    async digest() {
      catchUp();
      return toHex(hash.digest());
    },
  });
}
