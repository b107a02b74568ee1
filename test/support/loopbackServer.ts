import { once } from 'node:events';
import http from 'node:http';

const servers = [];

afterEach(() => {
  for (const server of servers.splice(0)) server.close().closeAllConnections();
});

/** Serves `handleRequest` on a free loopback port until the test ends. Resolves to its origin. */
export async function startLoopbackServer(handleRequest) {
  const server = http.createServer(handleRequest).listen(0, '127.0.0.1');
  servers.push(server);
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}
