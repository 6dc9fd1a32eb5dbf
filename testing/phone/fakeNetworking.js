// The native half of React Native's XMLHttpRequest, on Node's HTTP client. It sends forms only.
import { EventEmitter } from 'node:events';
import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { fileURLToPath } from 'node:url';

const BOUNDARY = 'phone-boundary';

const events = new EventEmitter();
const requests = [];

const encodePart = ({ headers, string, uri }) => [
  `--${BOUNDARY}\r\n`,
  ...Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`),
  '\r\n',
  string ?? readFileSync(fileURLToPath(uri)),
  '\r\n',
];

export default {
  addListener(name, listener) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },

  sendRequest(method, _name, url, given, form, _type, _incremental, _timeout, onCreated, withCredentials) {
    const id = requests.length + 1;
    const complete = (error) => events.emit('didCompleteNetworkResponse', [id, error, false]);
    // Android builds the body with the type that it is given, so any but multipart spoils it.
    const type = `${given['content-type'] ?? 'multipart/form-data'}; boundary=${BOUNDARY}`;
    const headers = { ...given, 'content-type': type, ...(withCredentials && { cookie: 'visitor=1' }) };

    // Both phones follow a 302 by themselves, with a GET.
    const open = (address, options) =>
      request(address, { ...options, agent: false }, (response) => {
        response.resume();
        if (response.statusCode === 302) return void open(new URL(response.headers.location, address).href).end();
        events.emit('didReceiveNetworkResponse', [id, response.statusCode, response.headers, address]);
        response.on('end', () => complete(null));
      }).on('error', (error) => complete(error.message));
    const sent = open(url, { method, headers });
    for (const piece of form.getParts().flatMap(encodePart)) sent.write(piece);
    sent.end(`--${BOUNDARY}--\r\n`);
    requests.push(sent);
    onCreated(id);
  },

  abortRequest: (id) => requests[id - 1].destroy(),
};
