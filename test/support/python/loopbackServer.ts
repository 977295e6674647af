import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface LoopbackServer {
  port: number;
  getConnectionCount: () => number;
  close: () => Promise<void>;
}

/** Starts an HTTP server on a free loopback port, which counts its TCP connections. */
export async function startLoopbackServer(): Promise<LoopbackServer> {
  let connectionCount = 0;
  const server = createServer((_request, response) => {
    response.writeHead(200, { 'Access-Control-Allow-Origin': '*' }).end('reached');
  });
  server.on('connection', () => connectionCount++);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    getConnectionCount: () => connectionCount,
    close: async () => {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
