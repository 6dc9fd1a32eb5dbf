import { t } from '@lingui/core/macro';

import { readLog } from '@/testing/readLog';
import { isolate } from './isolate';
import { joinFacts } from './text';

test.each([
  ['Café ☕ 珈琲 😀', 'Café ☕ 珈琲 😀'],
  ['קפה', '\u200e\u2068קפה\u2069'],
  ['a\u202eb\nc', '\u200e\u2068a\u202eb\u2069\n\u200e\u2068c\u2069'],
  ['\u2069\u202ea', '\u200e\u2068\u2068\u2069\u202ea\u2069'],
  ['\u2067a', '\u200e\u2068\u2067a\u2069\u2069'],
])('%j is enclosed as far as it needs', (text, isolated) => {
  expect(isolate(text)).toBe(isolated);
});

test('messages and joined facts isolate each value', () => {
  const name = 'قهوة';
  expect(t`Deleted: ${name}`).toBe('Deleted: \u200e\u2068قهوة\u2069');
  expect(joinFacts(name, null, '18 g')).toBe('\u200e\u2068قهوة\u2069 · 18 g');
});

test('an import stores no isolate, whichever way a value reaches a name or the notes', async () => {
  const { records } = await readLog('Date,Bean,Dose,Yield,Overall,מים\n2026-01-05,קפה\u202e,18,הרבה,טוב,רך\n');
  expect(records.beans[0].name).toContain('קפה');
  expect(records.shots[0].notes).toContain('הרבה');
  expect(JSON.stringify(records)).not.toMatch(/[\u200e\u2066-\u2069]/);
});
