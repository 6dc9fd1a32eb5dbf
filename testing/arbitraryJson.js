// JSON text as any program may spell it, with what JSON.stringify never writes.
import fc from 'fast-check';

const space = fc.constantFrom('', '', '', ' ', '\n  ', '\r\n\t');
const spaced = (text) => fc.tuple(space, text, space).map((parts) => parts.join(''));

const quoted = (characters, most) =>
  fc.array(fc.constantFrom(...characters), { maxLength: most }).map((all) => `"${all.join('')}"`);

const string = quoted([...'a[]{},: é€😀\ufeff', '\\"', '\\\\', '\\n', '\\/', '\\u00e9', '\\ud83d', '\\u0022'], 5);

/**
 * There are few keys, so that an object often repeats one. Keys like integers go first in an object, whatever their
 * place in the text.
 */
const key = fc.oneof(
  fc.constantFrom('"shots"', '"sh\\u006fts"', '"beans"', '"0"', '"7"', '"-1"', '"__proto__"', '"toJSON"', '"data"'),
  string,
);

const plain = fc.oneof(
  string,
  fc.constantFrom('0', '-0', '18', '18.0', '1.8e1', '36.569999694824', '1E400', '9007199254740993', 'true', 'null'),
);

const listOf = (value) =>
  fc.tuple(fc.array(spaced(value), { maxLength: 5 }), space).map(([all, end]) => `[${all}${end}]`);
const memberOf = (value) => fc.tuple(spaced(key), spaced(value)).map((pair) => pair.join(':'));
const objectOf = (value) => fc.array(memberOf(value), { maxLength: 5 }).map((all) => `{${all}}`);

const nested = (depth) =>
  depth === 0 ? plain : fc.oneof(plain, ...[listOf, objectOf].map((containerOf) => containerOf(nested(depth - 1))));

export const jsonObject = objectOf(nested(3));
export const jsonText = spaced(fc.oneof(jsonObject, listOf(nested(3))));
