import { createRequire } from 'node:module';

import { ROOT } from './run.mjs';

/**
 * The exports of some of the project's pure modules, by their paths from the root. Their imports
 * have no file extensions, so Node cannot load them as they are.
 */
export async function loadSource(...paths) {
  const { build } = await import('esbuild');
  const { outputFiles } = await build({
    stdin: { contents: paths.map((path) => `export * from './${path}';`).join('\n'), resolveDir: ROOT },
    bundle: true,
    platform: 'node',
    write: false,
    logLevel: 'error',
  });
  const module = { exports: {} };
  new Function('module', 'require', outputFiles[0].text)(module, createRequire(import.meta.url));
  return module.exports;
}
