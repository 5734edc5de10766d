#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import sirv from 'sirv';

// The browser keeps the records under this address, so a busy port is an error and never a reason to move.
const HOST = '127.0.0.1';
const DEFAULT_PORT = '4173';
const SITE = fileURLToPath(new URL('../dist', import.meta.url));
const HASHED_FILES = /^\/(_expo|assets)\/.+\.\w+$/;

const USAGE = `Usage: transfer-exam-study-planner [--port ${DEFAULT_PORT}]

Serves the planner to this computer only. Your browser keeps the records, separately for each port.`;

function fail(message) {
  console.error(message);
  process.exit(1);
}

function readOptions() {
  try {
    return parseArgs({
      options: { port: { type: 'string', default: DEFAULT_PORT }, help: { type: 'boolean', short: 'h' } },
    }).values;
  } catch (error) {
    return fail(`${error.message}\n\n${USAGE}`);
  }
}

function setHeaders(response, path) {
  response.setHeader('X-Content-Type-Options', 'nosniff');
  if (HASHED_FILES.test(path)) response.setHeader('Cache-Control', 'public, max-age=31536000, immutable');
}

function serve(port) {
  if (!/^[1-9]\d*$/.test(port) || Number(port) > 65535) fail(`The port must be 1 to 65535, not "${port}".`);
  if (!existsSync(join(SITE, 'index.html'))) fail('The planner is not built yet. Run: npm run build:web');

  // `dev` looks on disk at each request, so a new build is served without a restart.
  createServer(sirv(SITE, { dev: true, single: true, etag: true, gzip: true, setHeaders }))
    .on('error', (error) =>
      fail(
        error.code === 'EADDRINUSE'
          ? `Port ${port} is in use. Your records belong to this port: stop the other program and start again.`
          : error.message,
      ),
    )
    .listen(Number(port), HOST, () => console.log(`The planner is at http://${HOST}:${port}`));
}

const { port, help } = readOptions();
if (help) console.log(USAGE);
else serve(port);
