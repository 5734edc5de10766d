import { join } from 'node:path';

import { generateSW } from 'workbox-build';

/** Writes the worker that keeps the whole site offline. A new version waits until the student accepts it. */
export async function writeServiceWorker(site: string, basePath: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: join(site, 'sw.js'),
    globDirectory: site,
    globPatterns: ['index.html', 'manifest.webmanifest', '{_expo,assets,icons}/**'],
    globIgnores: ['**/*.{gz,map}'],
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
    navigateFallback: `${basePath}/index.html`,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
