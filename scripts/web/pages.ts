import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { linking } from '@/shell/linking';

const MARKER = '<!-- release tags -->';

// A meta tag holds on any host, where a header would need each host's own configuration.
const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  // react-native-web writes its styles into the page as it runs.
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: https://tile.openstreetmap.org",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

type Screens = Record<string, string | { screens: Screens }>;

function pathsOf(screens: Screens): string[] {
  return Object.values(screens).flatMap((screen) =>
    typeof screen === 'string' ? screen : pathsOf(screen.screens),
  );
}

/** Kept out of the template because the development server needs `eval`, and has no base path. */
function releaseTags(basePath: string): string {
  return [
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />`,
    `<link rel="manifest" href="${basePath}/manifest.webmanifest" />`,
    `<link rel="icon" href="${basePath}/icons/favicon.png" />`,
    `<link rel="apple-touch-icon" href="${basePath}/icons/apple-touch.png" />`,
  ].join('\n    ');
}

/** Completes the page and copies it to each route, so that a host needs no rewrite rules. */
export async function writePages(site: string, basePath: string): Promise<void> {
  const template = await readFile(join(site, 'index.html'), 'utf8');
  if (!template.includes(MARKER)) throw new Error(`public/index.html has lost its ${MARKER} line.`);
  const page = template.replace(MARKER, releaseTags(basePath));

  const fixedRoutes = pathsOf(linking.config?.screens as Screens).filter((path) => !path.includes(':'));
  for (const file of ['index.html', '404.html', ...fixedRoutes.map((route) => `${route}/index.html`)]) {
    await mkdir(dirname(join(site, file)), { recursive: true });
    await writeFile(join(site, file), page);
  }
}
