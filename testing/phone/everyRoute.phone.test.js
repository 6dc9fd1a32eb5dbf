// Every route, with a full log, as the native side gets it: names for screen readers, and frames from Yoga.
import { readdirSync } from 'node:fs';

import { router } from 'expo-router';
import { act, configure, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import NativeView from 'react-native/Libraries/Components/View/ViewNativeComponent';

import { getAppStore } from '@/redux/start/appStore';
import { backupOf } from '@/testing/backupOf';
import { aPortion } from '@/testing/records';
import { aCurve } from '@/testing/curves';
import { seededLog } from '@/testing/seededLog';
import { openSqlite } from '@/testing/sqliteDriver';
import { picker } from './fakeDocumentPicker';
import RNFS from './fakeFs';
import { textOf } from './hostTree';
import {
  faultsOnEachDevice,
  headingOf,
  holdDevice,
  overlayFaults,
  screenFaults,
  topModal,
  topScreen,
} from './layoutFaults';
import { accessFaults, controlsIn } from './nativeAccess';
import { tap, toggle, type, wait } from './user';
import { drawnType, layOutWithYoga, startYoga } from './yogaLayout';

jest.unmock('react-native/Libraries/Components/View/View');
jest.unmock('react-native/Libraries/Text/Text');
// Jest has these methods on the mock of View, and not on that of the native view below it.
Object.assign(NativeView.prototype, {
  measure() {},
  measureInWindow() {},
  measureLayout() {},
  setNativeProps() {},
  getBoundingClientRect: () => ({ top: 0 }),
});
// A list that measures nothing draws no rows. These have the width of the narrowest list.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measures = (height) => () => ({ x: 0, y: 0, width: 264, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measures(600),
    measureFirstChildLayout: measures(600),
    measureItemLayout: measures(80),
  };
});

configure({ asyncUtilTimeout: 20_000 });

const log = seededLog({ shots: 24, beans: 3, until: Date.now() - 3_600_000 });
const [bean, machine, shot] = [log.beans.at(-1), log.machines[0], log.shots.at(-1)];
const { createdAt, updatedAt } = shot;
Object.assign(shot, { doseG: 18.5, yieldG: 138.25, grindSetting: '2.4.10', isPersonalBest: false });
log.events = [
  { id: 'event', name: 'Descaled', happenedAt: shot.pulledAt, machineId: machine.id, createdAt, updatedAt },
];
log.portions = [aPortion({ label: 'K1', beanId: bean.id })];
log.curves = log.shots.map((each) => aCurve(each, { peakBar: 9 }));
log.shots.push({ ...log.shots[0], id: 'heavy', doseG: 1800 });

const quarantinedId = () =>
  openSqlite(`${RNFS.DocumentDirectoryPath}/database/espresso-log.db`)
    .connection.prepare('SELECT id FROM quarantine')
    .get().id;

/** For each file of src/navigations: an address, and a text that shows once its data has been read. */
const ROUTES = {
  '(tabs)/index': ['/', /^Last shot/],
  '(tabs)/history': ['/history', /2\.4\.10/],
  '(tabs)/library': ['/library', /since roast/],
  '(tabs)/settings': ['/settings', 'Decimal places'],
  '+not-found': ['/nowhere', 'There is no page at this address'],
  'bean/[id]': [`/bean/${bean.id}`, '2.4.10'],
  'coffee/[id]': [`/coffee/${bean.id}`, 'Mean rating'],
  compare: [`/compare?shot=${shot.id}&other=${log.shots[0].id}`, 'Touch to read'],
  'equipment/[kind]/[id]': [`/equipment/machines/${machine.id}`, 'Descaled'],
  event: ['/event?id=event', 'Name'],
  export: ['/export', 'In the file'],
  feedback: ['/feedback', 'Message'],
  freeze: [`/freeze?bean=${bean.id}`, 'What to freeze'],
  import: ['/import', 'Import your shots'],
  'item/[kind]': [`/item/beans?id=${bean.id}`, 'Merge into…'],
  portion: ['/portion?id=portion', 'Thawed on'],
  'quarantine/[id]': [() => `/quarantine/${quarantinedId()}`, /must be a number from/],
  recipe: [`/recipe?bean=${bean.id}&shot=${shot.id}`, 'Recipe note'],
  recovery: ['/recovery', /Before replacing/],
  'shot-editor': [`/shot-editor?edit=${shot.id}`, 'Notes'],
  'shot/[id]': [`/shot/${shot.id}`, /^vs previous shot/],
  shots: ['/shots', /2\.4\.10/],
  statistics: ['/statistics', 'Shots over time'],
};

async function open(route) {
  const [address, sign] = ROUTES[route];
  renderRouter('./src/navigations', { initialUrl: typeof address === 'string' ? address : address() });
  await screen.findAllByText(sign);
}

const toDetails = async () => fireEvent.press(await screen.findByRole('radio', { name: 'Details' }));

beforeAll(async () => {
  await startYoga();
  // Made during a render, the store would keep the ticks of that render's fake clock.
  getAppStore();
  holdDevice('phone');
  picker.choice = { name: 'backup.json', bytes: backupOf(log) };
  await open('import');
  for (const name of ['Choose file', 'Replace', 'Confirm']) await tap(name);
  await screen.findByText('Import complete');
  screen.unmount();
});

test('no route is left out', () => {
  const files = readdirSync('src/navigations', { recursive: true }).filter((file) => /(?<!_layout)\.js$/.test(file));
  expect(Object.keys(ROUTES).sort()).toEqual(files.map((file) => file.slice(0, -3).replaceAll('\\', '/')).sort());
});

test.each(Object.keys(ROUTES))('%s has names, and fits each device', async (route) => {
  await open(route);
  expect(controlsIn(topScreen())).not.toEqual([]);
  expect(accessFaults(screen.UNSAFE_root)).toEqual([]);
  expect(faultsOnEachDevice(screenFaults)).toEqual([]);
});

test.each([
  ['Discard unsaved changes?', 'event', () => type('Name', 'Gayo').then(() => act(() => router.back()))],
  ['Replace current personal best?', 'shot/[id]', () => toggle('Personal best', true)],
  ['Delete all data?', '(tabs)/settings', () => tap(/^Delete all data/)],
  ['Fields in the editor', '(tabs)/settings', () => tap(/^Fields in the editor/)],
  [/^Restore/, 'recovery', () => tap(/^Restore snapshot/)],
  ['Filter', '(tabs)/history', () => tap(/^Filter/)],
  ['Recipe', 'shot/[id]', () => tap('Share')],
  ['Merge into…', 'item/[kind]', () => tap('Merge into…')],
  ['Weigh the bag', 'bean/[id]', () => toDetails().then(() => tap('Weigh the bag'))],
  ['Timer', 'shot-editor', () => tap('Timer')],
])('"%s" has names, and is centred on each device', async (title, route, show) => {
  await open(route);
  wait(1000);
  await show();
  await screen.findAllByLabelText('Dismiss', { includeHiddenElements: true });
  expect(textOf(headingOf(topModal()))).toMatch(title);
  expect(accessFaults(topModal())).toEqual([]);
  expect(faultsOnEachDevice(overlayFaults)).toEqual([]);
});

test.each([
  ['phone', false],
  ['phone on its side', false],
  ['iPad', true],
  ['iPad on its side', true],
])('on the %s, Notes is beside Dose: %s', async (device, isBeside) => {
  await open('shot-editor');
  holdDevice(device);
  const frames = layOutWithYoga(topScreen());
  const [dose, notes] = ['Dose (g)', 'Notes'].map((name) => frames.get(screen.getByLabelText(name)));
  expect(notes.left > dose.right).toBe(isBeside);
});

test('another text size shows at once, and keeps what was typed', async () => {
  holdDevice('phone');
  await open('event');
  await type('Name', 'Gasket');
  const measure = () => {
    const field = screen.getByLabelText('Name');
    return [drawnType(field).fontSize, layOutWithYoga(topScreen()).get(field).height];
  };
  expect(measure()).toEqual([16, 50]);
  holdDevice('phone', 2);
  expect(measure()).toEqual([32, 68]);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gasket');
});
