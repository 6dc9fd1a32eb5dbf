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

/** This VM has no Intl. Here is as much of it as English messages and a plain date use. */
const Intl = {
  DateTimeFormat: class {
    format = (time) => new Date(time).toUTCString().slice(5, 16).replace(/^0/, '').replace('Sep', 'Sept');
  },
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
// A phone's Blob cannot be made from bytes or read, so only the class's name has to exist.
globalThis.Blob = class {};
