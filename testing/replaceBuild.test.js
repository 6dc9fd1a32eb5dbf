import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { replaceBuild } from '@/scripts/replaceBuild.mjs';

const root = fs.mkdtempSync(join(tmpdir(), 'espresso-builds-'));
afterAll(() => fs.rmSync(root, { recursive: true }));
afterEach(() => jest.restoreAllMocks());

function build(folder, name) {
  const next = fs.mkdtempSync(join(root, 'next-'));
  fs.mkdirSync(join(next, 'js'));
  for (const path of ['.fingerprint', 'index.html', 'sw.js', 'js/shared', `js/${name}`]) {
    fs.writeFileSync(join(next, path), name);
  }
  replaceBuild(folder, next);
}

const scriptsIn = (folder) => fs.readdirSync(join(folder, 'js')).join(' ');

test('the files of five earlier builds stay, however often the same one is built', () => {
  const folder = join(root, 'many');
  for (const name of 'abcdefgggg') build(folder, name);
  expect(scriptsIn(folder)).toBe('b c d e f g shared');
  expect(fs.readFileSync(join(folder, 'index.html'), 'utf8')).toBe('g');
});

test('a file that a later build uses again counts as new', () => {
  const folder = join(root, 'again');
  for (const name of 'abcdefag') build(folder, name);
  expect(scriptsIn(folder)).toBe('a c d e f g shared');
});

test('the page, the service worker and the stamp arrive after the files that they name', () => {
  const folder = join(root, 'order');
  const rename = jest.spyOn(fs, 'renameSync');
  build(folder, 'a');
  expect(rename.mock.calls.map(([, to]) => to).slice(-3)).toEqual(
    ['index.html', 'sw.js', '.fingerprint'].map((name) => join(folder, name)),
  );
});
