// Installs the package outside the checkout, as a user would, and runs its command.
import assert from 'node:assert/strict';
import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { after, before, test } from 'node:test';
import { pathToFileURL } from 'node:url';

import { name, version } from '../package.json';
import { PROJECT_ROOT } from './expo';

const scratch = mkdtempSync(join(tmpdir(), 'package-'));
const checkout = join(scratch, 'checkout');

function run(cwd: string, command: string, ...args: string[]): string {
  return execFileSync(command, args, { cwd, encoding: 'utf8', stdio: 'pipe', maxBuffer: Infinity });
}

/** Installs `source` under a new prefix, and returns the command. */
function install(folder: string, source: string): string {
  const prefix = join(scratch, folder);
  run(scratch, 'npm', 'install', '--global', '--prefix', prefix, '--no-audit', '--prefer-offline', source);
  assert.ok(!readdirSync(join(prefix, 'lib/node_modules', name, 'node_modules')).includes('react-native'));
  return join(prefix, 'bin', name);
}

async function freePort(): Promise<string> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return String(port);
}

async function assertServesPlanner(command: string): Promise<void> {
  const port = await freePort();
  const get = (path: string): Promise<Response> => fetch(`http://127.0.0.1:${port}${path}`);
  const server = spawn(command, ['--port', port], { cwd: scratch, stdio: ['ignore', 'pipe', 'inherit'] });
  try {
    await once(server.stdout, 'data', { signal: AbortSignal.timeout(60_000) });
    const page = await get('/goals/any-school');
    assert.equal(page.headers.get('cache-control'), 'no-cache');
    const [, entry = ''] = /src="([^"]*\/index-\w+\.js)"/.exec(await page.text()) ?? [];

    const bundle = await get(entry);
    assert.equal(bundle.headers.get('content-encoding'), 'gzip');
    assert.match(bundle.headers.get('cache-control') ?? '', /immutable/);
    assert.match(await bundle.text(), /Transfer Planner/);

    // One missing file would stop the browser from keeping the offline copy.
    const offlineFiles = [...(await (await get('/sw.js')).text()).matchAll(/url:"([^"]+)"/g)];
    assert.notEqual(offlineFiles.length, 0);
    for (const [, file] of offlineFiles) assert.equal((await get(`/${file}`)).status, 200, file);

    for (const [typed, refusal] of [
      [port, /is in use/],
      ['http', /must be 1 to 65535/],
    ] as const) {
      const { status, stderr } = spawnSync(command, ['--port', typed], { encoding: 'utf8' });
      assert.equal(status, 1);
      assert.match(stderr, refusal);
    }
  } finally {
    server.kill();
  }
}

before(() => {
  const filter = (path: string): boolean => !/^(\.git|node_modules|dist)$/.test(relative(PROJECT_ROOT, path));
  cpSync(PROJECT_ROOT, checkout, { recursive: true, filter });
  run(checkout, 'git', 'init');
  run(checkout, 'git', 'add', '.');
  run(
    checkout,
    'git',
    '-c',
    'user.name=test',
    '-c',
    'user.email=test@example.invalid',
    'commit',
    '-m',
    'Test',
  );
});
after(() => rmSync(scratch, { recursive: true }));

test('from npm pack, the command serves the planner', async () => {
  run(PROJECT_ROOT, 'npm', 'pack', '--pack-destination', scratch);
  await assertServesPlanner(install('from-tarball', join(scratch, `${name}-${version}.tgz`)));
});

test('from a git URL, the command serves the planner', async () => {
  await assertServesPlanner(install('from-git', `git+${pathToFileURL(checkout)}`));
});
