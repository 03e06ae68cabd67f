import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

interface WebServer {
  port: number;
  url: string;
  stop(): Promise<void>;
}

/** Serves a web build to this machine, as a static host would. Port 0 takes any free one. */
export async function serveWeb(directory: string, port = 0): Promise<WebServer> {
  const server = createServer(sirv(directory, { single: true, etag: true })).listen(port, 'localhost');
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  return {
    port: address.port,
    url: `http://localhost:${address.port}`,
    stop: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}
