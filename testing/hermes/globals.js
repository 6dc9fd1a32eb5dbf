// What a phone has and this older VM lacks. Add nothing that a phone lacks too: finding that is the point of the run.
import { TextDecoder } from 'expo/src/winter/TextDecoder';

function at(index) {
  return this[index < 0 ? this.length + index : index];
}
for (const type of [Array, String, Object.getPrototypeOf(Uint8Array)]) {
  Object.defineProperty(type.prototype, 'at', { value: at, writable: true, configurable: true });
}

class TextEncoder {
  encode = (text) => Uint8Array.from(unescape(encodeURIComponent(text)), (byte) => byte.charCodeAt(0));
}

/** As much of Intl as English messages use. */
const Intl = {
  NumberFormat: class {
    format = String;
  },
  PluralRules: class {
    select = (count) => (count === 1 ? 'one' : 'other');
  },
};

// React Native names its global object in all these ways.
Object.assign(globalThis, { TextDecoder, TextEncoder, Intl, global: globalThis, window: globalThis, self: globalThis });
globalThis.process = { env: { NODE_ENV: 'production' } };
// A phone's cannot be made of bytes or read, so only its name is of use.
globalThis.Blob = class {};
