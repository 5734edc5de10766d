import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { runExpo } from '../expo';
import { writePages } from './pages';
import { writeServiceWorker } from './service-worker';

/** `planner`, `/planner` and `/planner/` all mean `/planner`; the root is empty. */
function readBasePath(typed: string): string {
  const segments = typed.split('/').filter(Boolean);
  if (!segments.every((segment) => /^[\w~-][\w.~-]*$/.test(segment))) {
    throw new Error(
      `A base path has only letters, digits and . _ - ~, such as /planner. This does not: ${typed}`,
    );
  }
  return segments.map((segment) => `/${segment}`).join('');
}

async function compressBundles(folder: string): Promise<void> {
  for (const name of await readdir(folder, { recursive: true })) {
    const file = join(folder, name);
    if (/\.(js|css)$/.test(name)) await writeFile(`${file}.gz`, gzipSync(await readFile(file)));
  }
}

/** Replaces the folder `site` with the static web build. */
export async function buildSite(site: string, typedBasePath: string): Promise<void> {
  const basePath = readBasePath(typedBasePath);
  runExpo(['export', '--platform', 'web', '--output-dir', site], { WEB_BASE_PATH: basePath });
  // Only Expo's update service reads this file.
  await rm(join(site, 'metadata.json'));
  // GitHub Pages hides folders such as _expo without it.
  await writeFile(join(site, '.nojekyll'), '');
  await writePages(site, basePath);
  await writeServiceWorker(site, basePath);
  await compressBundles(join(site, '_expo'));
}
