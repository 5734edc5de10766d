import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Serves `dist/` on loopback for as long as the job runs. */
export async function whileServing(port: string, job: (site: string) => Promise<void>): Promise<void> {
  const server = spawn(process.execPath, ['bin/serve.mjs', '--port', port], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  try {
    await once(server.stdout, 'readable');
    // With nothing to read it has ended, and whatever answers on that port is not ours.
    if (server.stdout.read() === null) throw new Error(`The planner could not be served on port ${port}`);
    await job(`http://127.0.0.1:${port}`);
  } finally {
    server.kill();
  }
}
