import { join } from 'node:path';

/** Makes a web build work offline. A new version waits until the user asks for it, or closes the app. */
export async function addServiceWorker(folder) {
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,wasm,woff2,png,svg,ico,webmanifest}'],
    // The default leaves out node_modules, under which Expo puts SQLite itself.
    globIgnores: ['sw.js'],
    swDest: join(folder, 'sw.js'),
    navigateFallback: '/index.html',
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    maximumFileSizeToCacheInBytes: 5_000_000,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
