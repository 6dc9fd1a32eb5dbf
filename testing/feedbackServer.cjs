const { once } = require('node:events');
const { createServer } = require('node:http');

const busboy = require('busboy');

/** Resolves to a request's parts, in order: `{ name, text }` or `{ name, filename, mimeType, bytes }`. */
const readParts = (request) =>
  new Promise((resolve, reject) => {
    const parts = [];
    const parser = busboy({ headers: request.headers });
    parser.on('field', (name, text) => parts.push({ name, text }));
    parser.on('file', (name, stream, { filename, mimeType }) => {
      const chunks = [];
      stream.on('data', (chunk) => chunks.push(chunk));
      stream.on('end', () => parts.push({ name, filename, mimeType, bytes: Buffer.concat(chunks) }));
    });
    parser.on('close', () => resolve(parts)).on('error', reject);
    request.pipe(parser);
  });

/**
 * A stand-in for the feedback address, on loopback. It answers with `status`, or with null hangs
 * until `answer` is called. A redirect leads to a page that answers 200. After `stop` it is absent.
 */
async function startFeedbackServer(port = 0) {
  const waiting = [];
  const server = createServer(async (request, response) => {
    const headers = { 'Access-Control-Allow-Origin': '*', Location: '/welcome' };
    if (request.url === headers.Location) return void response.writeHead(200, headers).end('Welcome');
    const parts = await readParts(request).catch(() => null);
    standIn.requests.push({ method: request.method, path: request.url, headers: request.headers, parts });
    const answer = (status) => response.writeHead(status, headers).end();
    if (standIn.status === null) waiting.push(answer);
    else answer(parts ? standIn.status : 400);
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  const standIn = {
    url: `http://127.0.0.1:${server.address().port}/feedback`,
    status: 200,
    requests: [],
    answer: (status) => waiting.splice(0).forEach((answer) => answer(status)),
    stop: () =>
      new Promise((resolve) => {
        server.close(resolve);
        server.closeAllConnections();
      }),
  };
  return standIn;
}

module.exports = { startFeedbackServer };
