import { system } from '@/testing/phone/fakeLocalization';
import { systemOffsets } from './timeZone';

test('after each journey, offsets are those of the new zone, to the minute of a change of the clocks', () => {
  jest.useFakeTimers();
  const offsetAt = systemOffsets();
  const offsetsIn = (timeZone, ...instants) => {
    system.timeZone = timeZone;
    jest.advanceTimersByTime(1000);
    return instants.map((instant) => offsetAt(Date.parse(instant)));
  };
  expect(offsetsIn('Asia/Kathmandu', '2026-03-29T00:59:59.999Z', '2026-03-28T18:15Z')).toEqual([345, 345]);
  expect(offsetsIn('Europe/London', '2026-03-29T00:59:59.999Z', '2026-03-29T01:00Z', '2026-01-01T00:00Z')).toEqual([
    0, 60, 0,
  ]);
  expect(offsetsIn('America/St_Johns', '2026-01-01T00:00Z', '2026-07-01T00:00Z')).toEqual([-210, -150]);
});
