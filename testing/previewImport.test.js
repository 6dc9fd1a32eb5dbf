import { spawnSync } from 'node:child_process';
import { truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { backupOf } from './backupOf';
import { freshApps } from './freshApps';
import { decentText, gaggiMate } from './shotFiles';

const { newFolder } = freshApps();

const previewImport = (...args) =>
  spawnSync(process.execPath, ['--max-old-space-size=96', 'scripts/preview-import.mjs', ...args], { encoding: 'utf8' });

const resultOf = (sample) => JSON.parse(previewImport(join(__dirname, 'fixtures/samples', sample)).stdout);

test('prints the records and the quarantine of a backup', () => {
  const result = resultOf('backup-unknown-bean.json');
  expect(Object.entries(result).map(([key, list]) => `${list.length} ${key}`)).toEqual([
    '2 beans',
    '1 machines',
    '1 grinders',
    '1 baskets',
    '0 portions',
    '0 tags',
    '3 shots',
    '0 events',
    '0 curves',
    '0 photos',
    '1 quarantined',
    '0 questions',
  ]);
  expect(result.shots[1]).toMatchObject({ doseG: 18.5, grindSetting: '11' });
});

test('prints what the preview would ask', () => {
  expect(resultOf('day-or-month.csv')).toMatchObject({ shots: [], questions: [{ id: 'date-order' }] });
});

test('reads a folder, takes answers, and spells out each curve', () => {
  const folder = newFolder();
  writeFileSync(join(folder, 'a.shot'), decentText());
  writeFileSync(join(folder, 'b.json'), gaggiMate());
  expect(previewImport(folder).stderr).toContain('--answer bean=VALUE');
  const { beans, curves } = JSON.parse(previewImport(folder, '--answer', 'bean=Huila').stdout);
  expect(beans.map(({ name }) => name)).toEqual(['Nariño Honey', 'Huila']);
  expect(curves[1]).toMatchObject({ peaks: { pressureBar: 9, flowGPerS: 2 }, series: { stepS: 0.2 } });
});

const withShots = (text) => backupOf({}).replace('"shots":[]', `"shots":${text}`);

test.each([
  ['150 MB', () => '', 150_000_001],
  ['250,000 records', () => withShots(`[${'{},'.repeat(5_000_000)}{}]`)],
  ['32 levels', () => withShots('['.repeat(5_000_000) + ']'.repeat(5_000_000))],
  ['cut off', () => backupOf({}).slice(0, -9)],
])('refuses a file within a small heap: %s', (cause, content, size = 0) => {
  const path = join(newFolder(), 'file.json');
  writeFileSync(path, content());
  if (size) truncateSync(path, size);
  expect(previewImport(path)).toMatchObject({ status: 1, stdout: '', stderr: expect.stringContaining(cause) });
});
