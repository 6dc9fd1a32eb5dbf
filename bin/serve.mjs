import { once } from 'node:events';
import { access } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';

import sirv from 'sirv';

/** Serves a web build to this computer alone. Any path that is not a file gets the app. */
export async function serve(folder, port) {
  await access(join(folder, 'index.html'));
  const server = createServer(
    sirv(folder, {
      // Looks on the disk for each request. Otherwise it would know only the build that it started with.
      dev: true,
      single: true,
      etag: true,
      setHeaders(response, path) {
        const isHashed = /[.-][0-9a-f]{32}\./.test(path);
        response.setHeader('Cache-Control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    }),
  );
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return { server, url: `http://localhost:${server.address().port}` };
}
