import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import { ROOT } from './run.mjs';

const require = createRequire(import.meta.url);

const SLAB = '@expo-google-fonts/bitter/700Bold/Bitter_700Bold.ttf';

const range = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);

/** Writes the web build's fonts, with only the glyphs that it can show. */
export async function trimFonts() {
  const subsetFont = require('subset-font');
  const fonts = {
    icons: [
      '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
      Object.values(require('../src/components/theme/iconGlyphs.json')),
    ],
    slab: [SLAB, [...range(0x20, 0x17f), ...range(0x2010, 0x2026), 0x202f, 0x2192, 0x2212]],
    // Romanian, Cyrillic and Vietnamese, for names. index.html has the same ranges.
    'slab-more': [SLAB, [...range(0x180, 0x52f), ...range(0x1e00, 0x1eff)]],
  };
  const folder = join(ROOT, 'public', 'fonts');
  await mkdir(folder, { recursive: true });
  for (const [name, [source, codePoints]] of Object.entries(fonts)) {
    const font = await readFile(require.resolve(source));
    const trimmed = await subsetFont(font, String.fromCodePoint(...codePoints), { targetFormat: 'woff2' });
    await writeFile(join(folder, `${name}.woff2`), trimmed);
  }
}
