#!/usr/bin/env node
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import sirv from 'sirv';

// The browser keeps the records under this address, so a busy port is an error and never a reason to move.
const HOST = '127.0.0.1';
const DEFAULT_PORT = '4173';

const { port } = parseArgs({ options: { port: { type: 'string', default: DEFAULT_PORT } } }).values;
const site = fileURLToPath(new URL('../dist', import.meta.url));

createServer(sirv(site, { single: true, etag: true }))
  .on('error', (error) => {
    console.error(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use. Your records belong to this port: stop the other program and start again.`
        : error.message,
    );
    process.exit(1);
  })
  .listen(Number(port), HOST, () => console.log(`The planner is at http://${HOST}:${port}`));
