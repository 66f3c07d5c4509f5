import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';

const servers: Server[] = [];

export function stopServers() {
  for (const server of servers.splice(0)) server.close().closeAllConnections();
}
afterEach(stopServers);

/** Serves on this machine until the test ends, and gives the address. */
export async function serve(respond: RequestListener): Promise<string> {
  const server = createServer(respond).listen(0, '127.0.0.1');
  servers.push(server);
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}
