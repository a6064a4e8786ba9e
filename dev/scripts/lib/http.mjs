import { once } from 'node:events';
import { createServer } from 'node:http';

import { addCleanup, ScriptError } from './lifecycle.mjs';

/**
 * Serves `getResponse(url)`, which resolves to `{ status = 200, contentType, body }`, to any
 * origin. Port 0 takes a free port.
 */
export async function startHttpServer(getResponse, { host = '127.0.0.1', port = 0 } = {}) {
  const server = createServer(async (request, response) => {
    const url = URL.parse(request.url, 'http://localhost');
    const { status = 200, contentType, body } = url ? await getResponse(url) : { status: 400 };
    response.writeHead(status, {
      'Content-Type': contentType ?? 'text/plain',
      'Access-Control-Allow-Origin': '*',
    });
    response.end(body);
  });
  await once(server.listen(port, host), 'listening').catch((error) => {
    throw new ScriptError(
      `Cannot listen on port ${port} (${error.code}). Stop the program that uses it, or choose another port (see docs/development.md).`,
    );
  });
  const stop = addCleanup(() => {
    const closed = once(server.close(), 'close');
    server.closeAllConnections();
    return closed;
  });
  const boundPort = server.address().port;
  return { url: `http://127.0.0.1:${boundPort}`, port: boundPort, stop };
}

export function createJsonResponse(value, status = 200) {
  return { status, contentType: 'application/json', body: JSON.stringify(value) };
}

/** Resolves to `port`, or to any free port for 0. Rejects when `port` is in use. */
export async function findFreePort({ host, port } = {}) {
  const server = await startHttpServer(() => ({ status: 503 }), { host, port });
  await server.stop();
  return server.port;
}
