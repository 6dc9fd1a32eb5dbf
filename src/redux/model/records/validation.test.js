import { aShot } from '@/testing/records';
import { describeFault } from './faults';
import { validateRecord } from './validation';

const check = (pulledAt) => validateRecord('shots', aShot({ pulledAt }));

test.each(['2026-11-14T06:10Z', '2026-11-14 06:10:00.000Z', '2026-11-14T07:10:00+01:00', '2026-11-14T00:10:00-0600'])(
  '%s is stored in UTC',
  (pulledAt) => {
    expect(check(pulledAt).record.pulledAt).toBe('2026-11-14T06:10:00.000Z');
  },
);

test.each(['2026-11-14T07:10:00', '2026-02-30T07:10Z', '14/11/2026', 1763100000])('%s is no instant', (pulledAt) => {
  expect(check(pulledAt).faults.map(describeFault)).toEqual([
    'Pulled at must be a date and time such as 2026-11-14T07:10:00Z.',
  ]);
});
