import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { freshApps } from './freshApps';
import { felicitaFrame } from './scales/packetsOf.mjs';
import { pour } from './scales/pours.mjs';

const { newFolder } = freshApps();
const hex = (bytes) => Buffer.from(bytes).toString('hex');

function replay(lines, ...options) {
  const path = join(newFolder(), 'shot.csv');
  writeFileSync(path, lines.join('\n'));
  const { status, stdout, stderr } = spawnSync(process.execPath, ['scripts/replay-scale.mjs', path, ...options]);
  return status === 0 ? JSON.parse(stdout) : String(stderr);
}

test('a trace and its packets give the same shot, and a malformed packet is dropped', () => {
  const readings = pour();
  const shot = replay(['time_s,weight_g', ...readings]);
  expect(shot).toEqual({ firstDripS: 6.2, timeS: expect.closeTo(26, 0), yieldG: 36, readings });
  const packets = readings.map(([seconds, grams]) => [seconds, hex(felicitaFrame(grams, ' g'))]);
  expect(replay(['time_s,packet', '9,01022b', '9,zz', ...packets], '--scale', 'Felicita Arc')).toEqual(shot);
});

test.each([
  ['needs --scale', ['time_s,packet', '0,00'], []],
  ['No scale has the name “Toaster”', ['time_s,packet', '0,00'], ['--scale', 'Toaster']],
  ['set to ounces', ['time_s,packet', `0,${hex(felicitaFrame(1, 'oz'))}`], ['--scale', 'FELICITA']],
  ['“soon” in time_s', ['time_s,weight_g', 'soon,1'], []],
])('a refusal says: %s', (cause, lines, options) => {
  expect(replay(lines, ...options)).toContain(cause);
});
