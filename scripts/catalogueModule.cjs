const { hash } = require('node:crypto');

const { formatter } = require('@lingui/format-po');

const { compile } = require('./compileMessages.cjs');

/** A .po file's entries, by Lingui's ids. */
const parseCatalogue = (content) => formatter().parse(content, {});

/** A .po file as a module of its translations. A message that it lacks stays English. */
function catalogueModule(content) {
  const entries = Object.entries(parseCatalogue(content)).filter(([, { translation }]) => translation);
  const messages = Object.fromEntries(entries.map(([id, { translation }]) => [id, compile(translation)]));
  return `module.exports = ${JSON.stringify(messages)};`;
}

// `process` and `getCacheKey` make this Jest's transformer too. With Jest's default cache key, a change to how messages
// are compiled would go unnoticed.
module.exports = {
  parseCatalogue,
  catalogueModule,
  process: (content) => ({ code: catalogueModule(content) }),
  getCacheKey: (content) => hash('sha256', catalogueModule(content)),
};
