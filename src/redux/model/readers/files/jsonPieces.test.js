// Whatever the text, and wherever its pieces end, the reader agrees with JSON.parse.
import { createHash } from 'node:crypto';

import fc from 'fast-check';

import { readBackup } from '@/redux/model/readers/backupReader';
import { openFile } from '@/redux/model/readers/openFile';
import { fileOf } from '@/redux/model/values/byteFile';
import { jsonObject, jsonText } from '@/testing/arbitraryJson';
import { sha256 } from '@/testing/nodeDevice';
import { asFile } from '@/testing/readLog';
import { createSplitter, eachText, TEXT_BYTES } from './fileText';
import { createJsonParser, parseJson } from './jsonPieces';

const pause = async () => {};
const lengths = fc.array(fc.oneof(fc.integer({ min: 1, max: 4 }), fc.integer({ min: 1, max: 80 })), { minLength: 1 });

function parseInPieces(text, pieceLengths) {
  const parser = createJsonParser(Infinity);
  for (let [at, count] = [0, 0]; at < text.length; count += 1) {
    parser.push(text.slice(at, (at += pieceLengths[count % pieceLengths.length])));
  }
  return parser.finish();
}

/** With the order of keys, and the numbers that JSON cannot tell apart. */
const spell = (json) =>
  JSON.stringify(json, (_, value) => (typeof value === 'number' ? [`${value}`, `${1 / value}`] : value));

const resultOf = ({ json, fault }) => (fault ? 'refused' : spell(json));

function expectedOf(text) {
  try {
    return spell(JSON.parse(text));
  } catch {
    return 'refused';
  }
}

/** Spaces before a text, so that a piece of its file ends at one of its bytes. */
const paddingFor = (text, place) => ' '.repeat(TEXT_BYTES - (place % Buffer.byteLength(text)));

test('valid text', () => {
  const agrees = (text, cuts) => expect(resultOf(parseInPieces(text, cuts))).toBe(spell(JSON.parse(text)));
  fc.assert(fc.property(jsonText, lengths, agrees), { numRuns: 2000 });
});

test('text with a character added, changed or left out', () => {
  const edit = fc.tuple(fc.nat(), fc.nat(1), fc.constantFrom('', ...'[]{},:"\\0. ', 'null'));
  const agrees = (valid, edits, cuts) => {
    const text = edits.reduce((before, [place, length, added]) => {
      const at = place % (before.length + 1);
      return before.slice(0, at) + added + before.slice(at + length);
    }, valid);
    expect(resultOf(parseInPieces(text, cuts))).toBe(expectedOf(text));
  };
  fc.assert(fc.property(jsonText, fc.array(edit, { minLength: 1, maxLength: 2 }), lengths, agrees), { numRuns: 4000 });
});

test.each(['[{},]', '[{}{}]', '[,{}]', '[{},,{}]', '[{}.5]', '[{}}', '{"a":[{}]]', '[][]', '[]]', '{[]:0}', ''])(
  '%p is refused wherever it is cut',
  (text) => {
    for (let length = 1; length <= 9; length += 1) expect(parseInPieces(text, [length]).fault).toBe('notJson');
  },
);

test('a text that ends early is cut off', () => {
  const isCutOff = (text, place, cuts) => {
    expect(parseInPieces(text.slice(0, 1 + (place % (text.length - 1))), cuts).fault).toBe('cutOff');
  };
  fc.assert(fc.property(jsonObject, fc.nat(), lengths, isCutOff), { numRuns: 1000 });
});

test('a piece of a file can end inside a character, and the file must not', async () => {
  const text = '["é€😀\ufeff"]';
  for (let place = 0; place < Buffer.byteLength(text); place += 1) {
    expect(await parseJson(asFile(paddingFor(text, place) + text), pause)).toEqual({ json: JSON.parse(text) });
  }
  const cut = Buffer.from(`${' '.repeat(TEXT_BYTES - 3)}[]é`).subarray(0, -1);
  expect((await parseJson(fileOf([cut]), pause)).fault).toBe('notUtf8');
});

test('the checksum is that of JSON.stringify, however the file is spelled and ordered', async () => {
  const order = fc.shuffledSubarray([0, 1, 2], { minLength: 3 });
  async function holds(data, places, place, isChanged) {
    const digest = createHash('sha256').update(JSON.stringify(JSON.parse(data)) + (isChanged ? ' ' : ''));
    const members = ['"format":"espresso-log-backup"', `"checksumSha256":"${digest.digest('hex')}"`, `"data":${data}`];
    const rest = `${places.map((index) => members[index])}}`;
    const { json } = await openFile(asFile(`{"data":[]${paddingFor(rest, place)},${rest}`), pause);
    expect((await readBackup(json, sha256, pause)).facts.checksum).toBe(isChanged ? 'invalid' : 'valid');
  }
  await fc.assert(fc.asyncProperty(jsonObject, order, fc.nat(), fc.boolean(), holds), { numRuns: 400 });
});

test('the parts of a text are those of split, wherever its pieces end', async () => {
  const part = fc.oneof(
    fc.constantFrom('', 'é', '</ro'),
    fc.nat(2 * TEXT_BYTES).map((length) => 'x'.repeat(length)),
  );
  async function agrees(parts, place) {
    const text = [paddingFor('</row></row>', place), ...parts].join('</row>');
    const found = [];
    const splitter = createSplitter(/<\/row>/, (each) => found.push(each));
    await eachText(asFile(text), pause, splitter.push);
    found.push(splitter.lastPart());
    expect(found).toEqual(text.split('</row>'));
  }
  await fc.assert(fc.asyncProperty(fc.array(part, { maxLength: 5 }), fc.nat(), agrees), { numRuns: 200 });
});
