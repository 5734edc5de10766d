import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { PROJECT_ROOT } from './expo';
import { buildSite } from './web/site';

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { 'base-path': { type: 'string', default: '' } } });
  await buildSite(join(PROJECT_ROOT, 'dist'), values['base-path']);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
