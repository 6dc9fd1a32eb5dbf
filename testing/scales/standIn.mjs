// A scale as its Bluetooth side behaves, for the fake of the phone's library and for the stand-in of BlueZ.
import { EventEmitter } from 'node:events';

import { PACKET_OF } from './packetsOf.mjs';

const NEW_ACAIA = {
  service: '49535343-fe7d-4ae5-8fa9-9fafd205e455',
  characteristics: {
    '49535343-1e4d-4bd9-ba61-23c647249616': ['notify'],
    '49535343-8841-43f4-a8d4-ecbe34729bb3': ['write', 'write-without-response'],
  },
  wakesOn: 'efdd0c0900010102020503041506',
  tare: 'efdd04000000',
};

/** From the protocols, and not from the app's table. */
const MODELS = {
  'LUNAR-2A41': NEW_ACAIA,
  ACAIAL: {
    ...NEW_ACAIA,
    service: '1820',
    characteristics: { '2a80': ['notify', 'write-without-response'] },
    packetOf: PACKET_OF['LUNAR-2A41'],
  },
  'BOOKOO_SC 1042': {
    service: '0ffe',
    characteristics: { ff11: ['notify'], ff12: ['write', 'write-without-response'] },
    tare: '030a01000008',
  },
  FELICITA: { service: 'ffe0', characteristics: { ffe1: ['notify', 'write'] }, tare: '54' },
  'MB Audio': { service: '110b', characteristics: {} },
  'Kitchen speaker': { service: '110b', characteristics: {} },
};

/** It emits each `packet`, and `off`. What lies on it is `load()`. */
export class StandInScale extends EventEmitter {
  load = () => 0;
  isOn = true;
  /** Each command in hex, and whether it was written with a response. */
  commands = [];
  #tareG = 0;
  #isAwake = false;
  #stream;

  constructor(name, { hertz = 10, tareMs = 700, sendsOnlyChanges = false } = {}) {
    super();
    Object.assign(this, { name, hertz, tareMs, sendsOnlyChanges, packetOf: PACKET_OF[name], ...MODELS[name] });
  }

  startSending() {
    let last;
    this.stopSending();
    this.#stream = setInterval(() => {
      const grams = Math.round((this.load() - this.#tareG) * 10) / 10;
      if ((this.wakesOn && !this.#isAwake) || (this.sendsOnlyChanges && grams === last)) return;
      last = grams;
      this.emit('packet', this.packetOf(grams), grams);
    }, 1000 / this.hertz);
  }

  stopSending() {
    clearInterval(this.#stream);
    this.#isAwake = false;
  }

  receive(bytes, hasResponse) {
    const hex = Buffer.from(bytes).toString('hex');
    this.commands.push({ hex, hasResponse });
    if (hex === this.wakesOn) this.#isAwake = true;
    if (hex === this.tare) setTimeout(() => (this.#tareG = this.load()), this.tareMs);
  }

  /** As a flat battery does, or a step out of range. */
  switchOff() {
    this.isOn = false;
    this.stopSending();
    this.emit('off');
  }
}
