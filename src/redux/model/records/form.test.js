import { aBean, anItem, aShot } from '@/testing/records';
import { readForm } from './form';

const readShot = (base, changes, tempUnit = 'C') => readForm('shots', aShot(base), changes, tempUnit);

test.each(['doseG', 'yieldG', 'timeS', 'preinfusionS'])('%s takes a comma or a point, zero, and blank', (key) => {
  const read = (text) => readShot({ [key]: 1 }, { [key]: text }).record[key];
  expect(['18,5', ' 18.5 ', '18.', ',5', '0', '-0', ''].map(read)).toEqual([18.5, 18.5, 18, 0.5, 0, 0, null]);
});

test('the numbers of beans and baskets take a comma too', () => {
  expect(readForm('beans', aBean(), { bagWeightG: '18,5' }, 'C').record.bagWeightG).toBe(18.5);
  expect(readForm('baskets', anItem('baskets'), { nominalDoseG: '18,5' }, 'C').record.nominalDoseG).toBe(18.5);
});

test('a bag weight or a grinder speed can have a grouping mark, and a dose cannot', () => {
  const weights = ['1,000', '1.000', '1 000', '2.500', '0.250', '250,5'];
  expect(weights.map((bagWeightG) => readForm('beans', aBean(), { bagWeightG }, 'C').record.bagWeightG)).toEqual([
    1000, 1000, 1000, 2500, 0.25, 250.5,
  ]);
  expect(readShot({}, { grinderRpm: '1,400', doseG: '18.250' }).record).toMatchObject({
    grinderRpm: 1400,
    doseG: 18.25,
  });
});

test.each(['301', '-1', '1e2', '0x10', '1.2.3', '28 s', '.', 'Infinity'])(
  'a time of "%s" is refused, and the text stays',
  (timeS) => {
    const form = readShot({}, { timeS });
    expect(form).toMatchObject({ record: undefined, values: { timeS }, valid: { timeS: null } });
    expect(form.errors).toEqual({ timeS: 'Time must be a number from 0 to 300 s.' });
  },
);

test('°F is stored as °C, within 158 to 212', () => {
  expect(['158', '212', '199,4'].map((tempC) => readShot({}, { tempC }, 'F').record.tempC)).toEqual([
    70,
    100,
    expect.closeTo(93, 9),
  ]);
  expect(readShot({}, { tempC: '93' }, 'F').errors.tempC).toMatch(/212 °F\. 93 fits °C, which/);
  expect(readShot({}, { tempC: '200' }, 'C').errors.tempC).toMatch(/100 °C\. 200 fits °F, which/);
  expect(readShot({}, { tempC: '120' }, 'F').errors.tempC).toBe('Temperature must be a number from 158 to 212 °F.');
});

test.each([
  ['１８．５', 18.5],
  ['１８、５', 18.5],
  ['１，０００', 1000],
  ['١٨٫٥', 18.5],
  ['۱٬۹۸۰', 1980],
  ['১৮.৫', 18.5],
  ['1.000,5', 1000.5],
  ['1,000.50', 1000.5],
  ['12\u202f500', 12_500],
  ['1.250.000', 1_250_000],
  ['1,000,5', undefined],
  ['18²', undefined],
])('a price of %s is %s', (price, stored) => {
  expect(readForm('beans', aBean(), { price }, 'C').record?.price).toBe(stored);
});

test('an untouched °F field and date keep their stored values exactly', () => {
  const base = { tempC: 93.123456, pulledAt: '2026-11-15T05:30:42.123Z', utcOffsetMinutes: -360 };
  const { values } = readShot(base, {}, 'F');
  expect(values).toMatchObject({ tempC: '199.62', pulledAt: '2026-11-14T23:30' });
  expect(readShot(base, { ...values, doseG: '18' }, 'F').record).toEqual(aShot({ ...base, doseG: 18 }));
  expect(readShot(base, values, 'F').isChanged).toBe(false);
});

test('a shot from another zone is edited on that clock', () => {
  const base = { pulledAt: '2026-11-15T05:30:42.123Z', utcOffsetMinutes: -367 };
  expect(readShot(base, { pulledAt: '2026-11-14T22:00' }).record).toMatchObject({
    pulledAt: '2026-11-15T04:07:00.000Z',
    utcOffsetMinutes: -367,
  });
  expect(readShot(base, { pulledAt: '' }).errors).toEqual({ pulledAt: 'Pulled at is required.' });
});

test.each([
  [{ name: '  ' }, 'Name is required.'],
  [{ name: 'n'.repeat(201) }, 'Name can have at most 200 characters.'],
  [{ notes: 'n'.repeat(20_001) }, 'Notes can have at most 20,000 characters.'],
  [{ notes: 'a\0b' }, 'Notes has a character that cannot be stored.'],
  [{ roastDate: '2026-02-30' }, 'Roast date must be a date such as 2026-11-14.'],
])('a bean with bad text gets a message that names the cause (%#)', (changes, message) => {
  expect(Object.values(readForm('beans', aBean(), changes, 'C').errors)).toEqual([message]);
});

test.each([
  ['7072-01-05T07:00', 'Pulled at is in the future.'],
  ['0027-01-05T07:00', 'Pulled at needs a year of four digits.'],
])('a date of %s is refused', (pulledAt, message) => {
  expect(readShot({}, { pulledAt })).toMatchObject({ record: undefined, errors: { pulledAt: message } });
});

test('limits count characters as people do', () => {
  expect(readForm('beans', aBean(), { name: '😀'.repeat(200) }, 'C').errors).toEqual({});
});

test('a bag cannot be frozen before it was roasted', () => {
  const { errors } = readForm('beans', aBean({ roastDate: '2026-12-20' }), { frozenDate: '2026-12-01' }, 'C');
  expect(errors).toEqual({ frozenDate: 'The bag was roasted after that day.' });
});
