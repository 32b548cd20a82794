import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

/** Serves the output of `npm run build:preview` on a free loopback port. */
export async function startPreviewServer(): Promise<{ url: string; stopServer: () => void }> {
  const server = createServer(sirv(path.join(__dirname, '../web/dist'), { etag: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, stopServer: () => void server.close() };
}
