const { readFile } = require('node:fs/promises');
const { join } = require('node:path');

const { BABEL_PLUGINS } = require('./compileMessages.cjs');

const ROOT = join(__dirname, '..');

// Lingui would look for it in the folder that the script was called from.
process.env.LINGUI_CONFIG = join(ROOT, 'lingui.config.js');

/** Turns Lingui's macros into calls, as the app's Babel does. */
const messages = {
  name: 'messages',
  setup: (build) =>
    build.onLoad({ filter: /\.js$/ }, async ({ path }) => {
      const source = await readFile(path, 'utf8');
      if (!path.startsWith(join(ROOT, 'src')) || !source.includes('@lingui/core/macro')) return undefined;
      const { code } = require('@babel/core').transformSync(source, {
        cwd: ROOT,
        filename: path,
        configFile: false,
        plugins: BABEL_PLUGINS,
      });
      return { contents: code };
    }),
};

/** A script with the project's modules that it imports, as one file for Node, which cannot load them as they are. */
async function bundleSource(contents, options) {
  const { outputFiles } = await require('esbuild').build({
    stdin: { contents, resolveDir: ROOT },
    bundle: true,
    platform: 'node',
    write: false,
    logLevel: 'error',
    plugins: [messages],
    ...options,
  });
  return outputFiles[0].text;
}

module.exports = { bundleSource };
