/** Adds a service worker to an exported browser app, so that it reloads with no network. */
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { generateSW } from 'workbox-build';

const directory = process.argv[2];
if (!directory) throw new Error('Usage: serviceWorker.mts <exported app folder>');

// The script is a file of its own, because the server's content security policy forbids inline ones.
const REGISTRATION = '<script src="/register-sw.js" defer></script>';
const pagePath = path.join(directory, 'index.html');
const page = await readFile(pagePath, 'utf8');
await writeFile(
  pagePath,
  page.replace(REGISTRATION, '').replace('</body>', `${REGISTRATION}</body>`),
);

// Only the app's own files are stored. API calls match no route here and always reach the network.
const { count, size, warnings } = await generateSW({
  globDirectory: directory,
  globPatterns: ['**/*'],
  // The default leaves out node_modules, which is in the path of the exported fonts.
  globIgnores: ['metadata.json', '**/*.map'],
  swDest: path.join(directory, 'sw.js'),
  maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/health/, /\.json$/],
  inlineWorkboxRuntime: true,
  // A new version waits for open tabs to close, since they still need the old version's files.
  clientsClaim: true,
  mode: 'production',
  sourcemap: false,
});

// A warning means that a file was left out, and the app would break offline.
if (warnings.length > 0) throw new Error(warnings.join('\n'));
console.log(`The service worker stores ${count} files (${(size / 1024 / 1024).toFixed(1)} MB).`);
