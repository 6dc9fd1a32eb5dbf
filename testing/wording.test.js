import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parseSync, traverse } from '@babel/core';

import { findAdvice } from './advice';

const SOURCE = join(__dirname, '..', 'src');

/** The advisory words in a file's strings and JSX text. Comments and names are not shown to users. */
function adviceIn(code) {
  const found = [];
  traverse(parseSync(code, { configFile: false, parserOpts: { plugins: ['jsx'] } }), {
    'StringLiteral|JSXText|TemplateElement': ({ node }) =>
      void found.push(...findAdvice((node.value.cooked ?? node.value).replace(/\s+/g, ' '))),
  });
  return found;
}

test('acceptance check 12: no string in the source advises or judges', () => {
  const files = readdirSync(SOURCE, { recursive: true }).filter((file) => /(?<!\.test)\.js$/.test(file));
  expect(files.length).toBeGreaterThan(100);
  const findings = files.flatMap((file) =>
    adviceIn(readFileSync(join(SOURCE, file), 'utf8')).map((word) => `${file}: ${word}`),
  );
  expect(findings).toEqual([]);
});

test('the scan finds a planted word in a string, a template and JSX', () => {
  const planted =
    'const a = "A Better shot"; const b = `${a} is under-extracted`; <Text>Ground too\n  fine</Text>; // should';
  expect(adviceIn(planted)).toEqual(['Better', 'under-extracted', 'too fine']);
});
