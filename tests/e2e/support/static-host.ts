import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import sirv from 'sirv';

export interface StaticHost {
  origin: string;
  /** The folder to put the site in. */
  site: string;
  stop: () => void;
}

/** A host with no rewrite rules: it serves the files that exist, and the site's 404 page for the rest. */
export async function withStaticHost(basePath: string, run: (host: StaticHost) => Promise<void>) {
  const root = await mkdtemp(join(tmpdir(), 'host-'));
  const site = join(root, basePath);
  const files = sirv(root, { dev: true, etag: true });
  const server = createServer((request, response) =>
    files(request, response, async () => {
      const page = request.url?.startsWith(basePath) ? await readFile(join(site, '404.html')) : '';
      response.writeHead(404, { 'Content-Type': 'text/html' }).end(page);
    }),
  ).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const stop = () => server.close().closeAllConnections();
  await run({ origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, site, stop });
  stop();
  await rm(root, { recursive: true });
}
