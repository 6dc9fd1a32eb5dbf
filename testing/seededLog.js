import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

import { blankRecord } from '@/redux/model/records/fields';

const COFFEES = [
  'Nyeri AA',
  'Huila Décaf',
  'Guji Hambela',
  'Cerrado',
  'Tarrazú',
  'Kayanza',
  'Gayo',
  'Santa Bárbara',
  'Café de Altura',
  'House Blend',
];
const ROASTERS = ['Example Roasters', 'Sample Street Coffee', 'Rösterei Muster'];
const NOTES = [
  'Blackcurrant, long finish',
  'Thin, sharp',
  'Cocoa and "round" body',
  'With milk',
  'Channelled at 12 s',
  'Süß, a little dry',
  'New puck screen.\nEven flow.',
];
const DAY_MS = 86_400_000;

/** A realistic log, the same for the same seed: bag after bag, each dialled in, ending at `until`. */
export function seededLog({ shots: shotCount, beans: beanCount = 50, seed = 1, until = Date.UTC(2026, 11, 1, 8) }) {
  const generator = xoroshiro128plus(seed);
  const between = (least, most) => unsafeUniformIntDistribution(least, most, generator);
  const oneOf = (choices) => choices[between(0, choices.length - 1)];
  const sometimes = (percent, value) => (between(1, 100) <= percent ? value : null);
  const hex = (digits) =>
    between(0, 16 ** digits - 1)
      .toString(16)
      .padStart(digits, '0');
  const uuid = () => `${hex(8)}-${hex(4)}-4${hex(3)}-a${hex(3)}-${hex(12)}`;

  const gap = Math.min(DAY_MS / 3, (12 * 365 * DAY_MS) / Math.max(shotCount, 1));
  const instantOf = (index) => new Date(Math.round(until - (shotCount - 1 - index) * gap)).toISOString();
  const item = (entity, values, createdAt = instantOf(0)) =>
    blankRecord(entity, { id: uuid(), createdAt, updatedAt: createdAt, ...values });

  const machines = ['Lever', 'Dual boiler'].map((name) => item('machines', { name }));
  const grinders = ['Flat 64', 'Hand mill'].map((name) => item('grinders', { name }));
  const baskets = [18, 20].map((nominalDoseG) => item('baskets', { name: `${nominalDoseG} g basket`, nominalDoseG }));
  const perBean = Math.ceil(shotCount / beanCount);
  const beans = Array.from({ length: beanCount }, (_, index) => {
    const opened = Date.parse(instantOf(Math.min(index * perBean, shotCount - 1)));
    const round = Math.floor(index / COFFEES.length);
    return item(
      'beans',
      {
        name: COFFEES[index % COFFEES.length] + (round ? ` lot ${round + 1}` : ''),
        roaster: oneOf(ROASTERS),
        process: oneOf(['Washed', 'Natural']),
        roastLevel: oneOf(['light', 'medium', 'dark']),
        roastDate: new Date(opened - between(5, 20) * DAY_MS).toISOString().slice(0, 10),
        bagWeightG: perBean <= 13 ? 250 : null,
      },
      new Date(opened).toISOString(),
    );
  });

  const shots = Array.from({ length: shotCount }, (_, index) => {
    const bag = Math.floor(index / perBean);
    const place = index % perBean;
    const grind = Math.max(11, 14 - place) + (place > 3 ? between(-1, 1) / 2 : 0);
    const rating = () => sometimes(35, between(1, 5));
    return item(
      'shots',
      {
        beanId: beans[bag].id,
        machineId: machines[bag % 2].id,
        grinderId: grinders[bag % 7 === 3 ? 1 : 0].id,
        basketId: sometimes(95, baskets[bag % 2].id),
        pulledAt: instantOf(index),
        utcOffsetMinutes: sometimes(90, 60),
        doseG: oneOf([18, 18, 18, 18.2, 18.5]),
        yieldG: sometimes(98, between(340, 420) / 10),
        timeS: sometimes(95, (610 - grind * 30 + between(-20, 20)) / 10),
        grindSetting: String(grind),
        tempC: sometimes(80, 93),
        preinfusionS: sometimes(50, 5),
        notes: sometimes(40, oneOf(NOTES)),
        sweetness: rating(),
        acidity: rating(),
        bitterness: rating(),
        body: rating(),
        overall: sometimes(75, between(2, 5)),
        isPersonalBest: place === Math.floor(perBean * 0.6),
      },
      instantOf(index),
    );
  });
  const preferences = { tempUnit: 'C', decimals: 1, lastBeanId: shots.at(-1)?.beanId ?? null };
  return { beans, machines, grinders, baskets, shots, preferences };
}
