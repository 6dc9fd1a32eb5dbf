import { createRequire } from 'node:module';

import { bundleSource } from './bundleSource.cjs';

/** The exports of some of the project's pure modules, by their paths from the root. They speak English. */
export async function loadSource(...paths) {
  const code = await bundleSource(
    ['src/redux/model/values/language', ...paths].map((path) => `export * from './${path}';`).join('\n'),
  );
  const module = { exports: {} };
  new Function('module', 'require', code)(module, createRequire(import.meta.url));
  module.exports.speakEnglish();
  return module.exports;
}
