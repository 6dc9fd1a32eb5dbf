// One invented shot, as each app or machine would write it: 18 g in, first drip at 6 s, 36 g out at 24 s, up to 9 bar.
import { strToU8, zipSync } from 'fflate';

import { pull } from './curves';

/** 2026-03-14 07:30:00 UTC. */
export const CLOCK = 1_773_473_400;

const PULL = pull({ peakBar: 9 });

/** Five times a second. The pump stops at 24 s, and the scale goes on for three more. */
const moments = (untilS = 24) =>
  PULL.weightG
    .map(([s, grams], at) => ({ s, grams, bar: PULL.pressureBar[at]?.[1] ?? 0, degrees: PULL.tempC[at]?.[1] ?? 93 }))
    .filter(({ s }, at) => at % 2 === 0 && s <= untilS);

const column = (key) => moments().map((moment) => moment[key].toFixed(2));

/** None of these may be stored. */
export const SECRETS = { bluetooth_address: 'C4:11:22:33:44:55', scale_bluetooth_name: 'LUNAR-77', my_name: 'Quentin' };

const SETTINGS = {
  ...SECRETS,
  advanced_shot: '{exit_if 1 name {fill up}} {exit_if 0 name pour}',
  bean_brand: 'Quay Roasters',
  bean_type: 'Nariño Honey',
  beverage_type: 'Espresso',
  drink_weight: '36.4',
  espresso_enjoyment: '80',
  espresso_notes: 'Plum {and} cocoa.\ndrink_weight 99',
  grinder_dose_weight: '18.0',
  grinder_model: 'Flat 64',
  grinder_setting: '.9 / sp=5',
  profile_title: 'Slow ramp',
  roast_date: '28.02.2026',
};

/** `settings` are written between braces, and `lines` stand before them. */
export const decentText = ({ clock = CLOCK, settings = {}, lines = [] } = {}) =>
  [
    `clock ${clock}`,
    'local_time {Sat Mar 14 13:00:00 IST 2026}',
    `espresso_elapsed {${column('s').join(' ')}}`,
    `espresso_pressure {0.0 ${column('bar').join(' ')}}`,
    `espresso_weight {0.0 ${column('grams').join(' ')}}`,
    `espresso_temperature_basket {99.0 ${column('degrees').join(' ')}}`,
    'profile {\n  "title": "Slow ramp",\n  "notes": "An open brace { stays open"\n}',
    ...lines,
    'settings {',
    ...Object.entries({ ...SETTINGS, ...settings }).map(([key, value]) => `\t${key} {${value}}`),
    '}',
    'machine {\n\tserial {\u0001\u0000{\n}\n',
  ].join('\n');

export const decentJson = (settings = {}) =>
  JSON.stringify(
    {
      version: '2',
      clock: `${CLOCK}`,
      date: 'Sat Mar 14 13:00:00 IST 2026',
      elapsed: column('s'),
      pressure: { pressure: ['0.0', ...column('bar')] },
      temperature: { basket: ['99.0', ...column('degrees')] },
      totals: { weight: ['0.0', ...column('grams')] },
      profile: { title: 'Slow ramp', beverage_type: 'espresso', steps: [{ name: 'pour' }] },
      meta: {
        bean: { brand: 'Quay Roasters', type: 'Nariño Honey', roast_date: '28.02.2026' },
        shot: { enjoyment: '80', notes: SETTINGS.espresso_notes },
        grinder: { model: 'Flat 64', setting: '.9 / sp=5' },
        ...{ in: '0', out: '36.4', time: '24.0' },
      },
      app: { data: { settings: { ...SECRETS, DSx_bean_weight: '18', ...settings } } },
    },
    null,
    2,
  );

export const gaggiMate = ({ hasScale = true, ...more } = {}) =>
  JSON.stringify({
    timestamp: CLOCK + 100,
    profile: { label: 'Slow ramp' },
    samples: moments().map(({ s, grams, bar, degrees }) => ({
      ...{ t: s * 1000, cp: bar, ct: degrees, tp: 12, fl: 3, vf: 3 },
      ...{ v: hasScale ? grams : 0, ev: 2 * grams },
    })),
    duration: 24_000,
    volume: hasScale ? 36 : 0,
    notes: null,
    ...more,
  });

export function gaggiuino({ inTenths, timestamp = CLOCK + 200 } = {}) {
  const points = moments().map(({ s, grams, bar, degrees }) => ({
    ...{ timeInShot: s * (inTenths ? 1 : 1000), shotWeight: grams },
    ...{ pressure: bar, temperature: degrees },
  }));
  const lists = Object.keys(points[0]).map((key) => [key, points.map((point) => Math.round(point[key] * 10))]);
  const profile = { name: 'Slow ramp', phases: [{}], globalStopConditions: { weight: 50 } };
  return JSON.stringify({
    timestamp,
    duration: 240,
    datapoints: inTenths ? Object.fromEntries(lists) : points,
    profile,
  });
}

export const meticulous = () =>
  JSON.stringify({
    time: CLOCK + 300.25,
    profile_name: 'Slow ramp',
    data: moments(27).map(({ s, grams, bar, degrees }) => ({
      ...{ time: s * 1000, profile_time: Math.min(s, 24) * 1000, status: s > 24 ? 'retracting' : 'Pour' },
      shot: { weight: grams, pressure: bar },
      sensors: { tube: s === 3 ? 'NaN' : degrees },
    })),
    profile: { final_weight: 50 },
  });

/** A row for each measurement. The cup is pressed down and lifted in the end. */
export function sepCsv(meta = {}) {
  const stated = {
    ...{ Date: '2026-03-14T08:45:00.500', Dose: '18', Weight: '36', 'Extraction time': '24.04', Operator: 'Quentin' },
    ...{ Beans: ' Nariño Honey ', Roastery: 'Quay Roasters', 'Roasting Date': '2026-02-28', 'Unit system': 'metric' },
    ...{ 'Grinder Brand': 'Flat', 'Grinder Model': '64', ...meta },
  };
  return [
    'information_type,elapsed,pressure,current_total_shot_weight,flow_out,water_temperature_basket,metatype,metadata,comment',
    ...Object.entries(stated).map(([name, value]) => `meta,,,,,,${name},"${value}",text,`),
    ...moments(27).flatMap(({ s, grams, bar }) => [`moment,${s},,${grams},,,,,`, `moment,${s},${bar || -5.2},,,,,,`]),
    ...[52, 44, -180, -180].map((grams, at) => `moment,${27.2 + at / 5},,${grams},,,,,`),
  ].join('\n');
}

/** It runs through midnight. */
export function flow() {
  const entries = (valuesOf) =>
    moments(30).map((moment, at) => ({
      timestamp: new Date(Date.UTC(2026, 0, 1, 23, 59, 50) + moment.s * 1000).toISOString().slice(11, 23),
      brew_time: `${Math.floor(moment.s)}.${at}`,
      ...valuesOf(moment),
    }));
  return {
    weight: entries(({ grams }) => ({ actual_weight: grams > 30 ? 43 : grams, not_mutated_weight: grams })),
    waterFlow: [],
    pressureFlow: entries(({ bar, s }) => (s === 3 ? {} : { actual_pressure: bar })),
  };
}

const config = (uuid) => ({ uuid, unix_timestamp: CLOCK + 400 });
const BEAN = { name: 'Nariño Honey', roaster: 'Quay Roasters', roastingDate: '2026-02-28T12:00:00.000Z' };
const PREPARATION = { name: 'Lever', style_type: 'ESPRESSO' };

const brew = (uuid) => ({
  ...{ config: config(uuid), grind_weight: 18, brew_beverage_quantity: 36, grind_size: 11 },
  ...{ brew_time: 24, coordinates: { latitude: 51.123456 } },
});

export const forVisualizer = (more) =>
  JSON.stringify({
    ...{ bean: BEAN, brew: brew('brew-1'), mill: { name: 'Flat 64' }, preparation: PREPARATION },
    ...{ brewFlow: flow(), ...more },
  });

/** A zip of texts or bytes, by their paths. */
export const zipOf = (files) =>
  zipSync(Object.fromEntries(Object.entries(files).map(([name, it]) => [name, it.buffer ? it : strToU8(it)])));

/** Beanconqueror.zip, with brews that name their flow files. */
export const beanconquerorZip = (brewIds) =>
  zipOf({
    'Beanconqueror.json': JSON.stringify({
      BEANS: [{ ...BEAN, config: config('bean') }],
      MILL: [{ name: 'Flat 64', config: config('mill') }],
      PREPARATION: [{ ...PREPARATION, config: config('lever') }],
      BREWS: brewIds.map((id) => ({
        ...{ ...brew(id), bean: 'bean', mill: 'mill', method_of_preparation: 'lever' },
        flow_profile: `brews/${id}_flow_profile.json`,
      })),
    }),
  });
