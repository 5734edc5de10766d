// npm's packaging steps. Plain JavaScript, since they can run before anything is installed.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, realpathSync, renameSync, writeFileSync } from 'node:fs';

const MANIFEST = 'package.json';
const FULL_MANIFEST = 'package.json.full';

function npm(...args) {
  // The outer command's flags are inherited, and its output is read by programs.
  const ownFlags = ['--global=false', '--location=project', '--dry-run=false', '--include=dev'];
  execFileSync(process.execPath, [process.env.npm_execpath, ...ownFlags, ...args], {
    stdio: ['ignore', process.stderr, process.stderr],
  });
}

function build() {
  if (!existsSync('node_modules/tsx')) npm('ci', '--ignore-scripts');
  npm('run', 'build:web');
}

function restoreManifest() {
  if (existsSync(FULL_MANIFEST)) renameSync(FULL_MANIFEST, MANIFEST);
}

const STEPS = {
  // The only step of an install from a git URL. It also follows `npm ci` in a checkout, which needs no build.
  prepare() {
    const isCheckout = realpathSync(process.env.INIT_CWD).startsWith(process.cwd());
    if (!isCheckout && !existsSync(FULL_MANIFEST)) build();
  },

  // The package holds the built site, so its users need the file server and none of React Native.
  // The checkout keeps the rest under `dependencies`, where `expo prebuild` looks for them.
  prepack() {
    restoreManifest();
    build();
    // npm would fail on a missing folder, and then skip the step that restores the manifest.
    mkdirSync(process.env.npm_config_pack_destination ?? '.', { recursive: true });
    const { dependencies, devDependencies, main, ...rest } = JSON.parse(readFileSync(MANIFEST, 'utf8'));
    renameSync(MANIFEST, FULL_MANIFEST);
    writeFileSync(MANIFEST, JSON.stringify({ ...rest, dependencies: { sirv: dependencies.sirv } }, null, 2));
  },

  postpack: restoreManifest,
};

STEPS[process.env.npm_lifecycle_event]();
