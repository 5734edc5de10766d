// npm runs this when packing and when installing from git, possibly before anything is installed.
import { execFileSync } from 'node:child_process';
import { existsSync, lstatSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { join } from 'node:path';

const { env } = process;

function npm(...args) {
  // The outer command's flags are inherited, and programs read its output.
  const ownFlags = ['--global=false', '--prefix=.', '--dry-run=false'];
  execFileSync(process.execPath, [env.npm_execpath, ...ownFlags, ...args], {
    stdio: ['ignore', process.stderr, process.stderr],
  });
}

/** `npm install --global` from git leaves a link to its temporary clone where the package is about to go. */
function replaceLinkWithFolder() {
  const modules = process.platform === 'win32' ? 'node_modules' : 'lib/node_modules';
  const destination = join(env.npm_config_global_prefix, modules, env.npm_package_name);
  if (lstatSync(destination, { throwIfNoEntry: false })?.isSymbolicLink()) {
    unlinkSync(destination);
    mkdirSync(destination);
  }
}

const isPacking = ['pack', 'publish'].includes(env.npm_command);
const isGlobal = env.npm_config_global === 'true';
const isTemporaryClone = process.cwd().includes(join('_cacache', 'tmp'));
const isCalledFromOutside = !realpathSync(env.INIT_CWD).startsWith(process.cwd());

// What is left is `npm ci` or `npm install` in a checkout, which needs no build.
if (isPacking || isCalledFromOutside || (isGlobal && !isTemporaryClone)) {
  if (!existsSync('node_modules/tsx')) npm('ci', '--ignore-scripts');
  npm('run', 'build:web');
  if (isGlobal && isTemporaryClone) replaceLinkWithFolder();
}
