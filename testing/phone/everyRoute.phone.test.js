// Every route, with a full log, as the native side gets it: names for screen readers, and frames from Yoga.
import { readdirSync } from 'node:fs';

import { router } from 'expo-router';
import { act, configure, renderRouter, screen } from 'expo-router/testing-library';
import { Dimensions, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { textWidth } from '@/components/theme/textWidth';
import { getAppStore } from '@/redux/start/appStore';
import { backupOf } from '@/testing/backupOf';
import { seededLog } from '@/testing/seededLog';
import { openSqlite } from '@/testing/sqliteDriver';
import { picker } from './fakeDocumentPicker';
import RNFS from './fakeFs';
import { hostAncestors, textOf } from './hostTree';
import { accessFaults, controlsIn, spokenName } from './nativeAccess';
import { tap, toggle, type, wait } from './user';
import { drawnType, layOutWithYoga, startYoga } from './yogaLayout';

jest.unmock('react-native/Libraries/Components/View/View');
jest.unmock('react-native/Libraries/Text/Text');
jest.mock('react-native/Libraries/Components/View/ViewNativeComponent', () => ({
  __esModule: true,
  default: require('@react-native/jest-preset/jest/mockNativeComponent').default('RCTView'),
}));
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

const DEVICES = {
  'small phone': { width: 320, height: 568, scale: 2, insets: { top: 20 } },
  phone: { width: 390, height: 844, scale: 3, insets: { top: 47, bottom: 34 } },
  'phone on its side': { width: 844, height: 390, scale: 3, insets: { left: 47, right: 47, bottom: 21 } },
  'Android on its side': { width: 640, height: 360, scale: 2, insets: { top: 24, right: 48 } },
  iPad: { width: 820, height: 1180, scale: 2, insets: { top: 24, bottom: 20 } },
  'iPad on its side': { width: 1180, height: 820, scale: 2, insets: { top: 24, bottom: 20 } },
};
const LARGEST_TEXT = Platform.OS === 'ios' ? 3.571 : 2;

/** Changes the device and its text size under the running app. */
function hold(name, fontScale = 1) {
  const { insets, ...size } = DEVICES[name];
  useSafeAreaInsets.mockReturnValue({ top: 0, right: 0, bottom: 0, left: 0, ...insets });
  act(() => Dimensions.set({ window: { ...size, fontScale }, screen: { ...size, fontScale } }));
}

const hosts = (matches, root = screen.UNSAFE_root) =>
  root.findAll((each) => typeof each.type === 'string' && matches(each));
const topScreen = () => hosts(({ props }) => props.role === 'main').at(-1);
const topModal = () => hosts(({ type }) => type === 'Modal').at(-1);

/** Runs `findFaults` on each device, at the usual and the largest text size. */
function faultsOnEachDevice(findFaults) {
  const faults = Object.keys(DEVICES).flatMap((name) =>
    [1, LARGEST_TEXT].flatMap((fontScale) => {
      hold(name, fontScale);
      return findFaults().map((fault) => `${name}, text × ${fontScale}: ${fault}`);
    }),
  );
  hold('phone');
  return faults;
}

function controlFaults(root, frames) {
  const { left, right } = useSafeAreaInsets.getMockImplementation()();
  const { width } = Dimensions.get('window');
  return controlsIn(root)
    .filter((control) => frames.has(control) && !control.props.testID?.endsWith('backdrop'))
    .flatMap((control) => {
      const frame = frames.get(control);
      return [
        (frame.left < left - 1 || frame.right > width - right + 1) && 'is outside the safe area',
        control.props.onClick && frame.height < 44 && 'is too low for a thumb',
        ...(control.type === 'TextInput' && !control.props.multiline ? fieldFaults(control, frame) : []),
      ]
        .filter(Boolean)
        .map((fault) => `"${spokenName(control)}" ${fault}`);
    });
}

const fieldFaults = (field, { innerWidth, height }) => [
  drawnType(field).lineHeight > height && 'is lower than its text',
  field.props.selectTextOnFocus &&
    textWidth(field.props.value, drawnType(field)) > innerWidth &&
    'is narrower than its figure',
];

function screenFaults() {
  const [root, frames] = [topScreen(), layOutWithYoga(screen.root)];
  const scroller = hosts((each) => each.type === 'RCTScrollView' && frames.has(each), root).at(-1);
  const { height } = frames.get(scroller);
  return [...controlFaults(root, frames), ...(height < 100 ? [`only ${height} dp are left to scroll in`] : [])];
}

/** The painted surface is centred in the window, and its controls are centred on it. */
function overlayFaults() {
  const modal = topModal();
  const frames = layOutWithYoga(modal);
  const window = Dimensions.get('window');
  const [heading] = hosts(({ props }) => props.role === 'heading', modal);
  const isPainted = ({ props }) => /^#/.test(StyleSheet.flatten(props.style)?.backgroundColor);
  const surfaces = hostAncestors(heading)
    .filter((each) => frames.has(each) && isPainted(each))
    .map((each) => frames.get(each));
  expect(surfaces).not.toEqual([]);
  return [
    ...surfaces.flatMap(({ left, right, top, bottom, width }) => [
      Math.abs(left - (window.width - right)) > 1 && `a surface lies from ${left} to ${right}`,
      width > 640 && `a surface is ${width} wide`,
      (top < 0 || bottom > window.height + 1) && `a surface reaches from ${top} down to ${bottom}`,
    ]),
    ...controlFaults(modal, frames),
  ].filter(Boolean);
}

const log = seededLog({ shots: 24, beans: 3, until: Date.now() - 3_600_000 });
const [bean, machine, shot] = [log.beans.at(-1), log.machines[0], log.shots.at(-1)];
const { createdAt, updatedAt } = shot;
Object.assign(shot, { doseG: 18.5, yieldG: 138.25, grindSetting: '2.4.10', isPersonalBest: false });
log.events = [
  { id: 'event', name: 'Descaled', happenedAt: shot.pulledAt, machineId: machine.id, createdAt, updatedAt },
];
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
  '+not-found': ['/nowhere', 'Nothing is at this address'],
  'bean/[id]': [`/bean/${bean.id}`, '2.4.10'],
  compare: [`/compare?shot=${shot.id}&other=${log.shots[0].id}`, 'vs chosen shot'],
  'equipment/[kind]/[id]': [`/equipment/machines/${machine.id}`, 'Descaled'],
  event: ['/event?id=event', 'Name'],
  export: ['/export', 'In the file'],
  feedback: ['/feedback', 'Message'],
  import: ['/import', 'Bring your shots'],
  'item/[kind]': [`/item/beans?id=${bean.id}`, 'Merge into…'],
  'quarantine/[id]': [() => `/quarantine/${quarantinedId()}`, /must be a number from/],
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

beforeAll(async () => {
  await startYoga();
  // Made during a render, the store would keep the ticks of that render's fake clock.
  getAppStore();
  hold('phone');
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
  ['Timer', 'shot-editor', () => tap('Timer')],
])('"%s" has names, and is centred on each device', async (title, route, show) => {
  await open(route);
  wait(1000);
  await show();
  await screen.findAllByLabelText('Dismiss', { includeHiddenElements: true });
  expect(textOf(hosts(({ props }) => props.role === 'heading', topModal())[0])).toMatch(title);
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
  hold(device);
  const frames = layOutWithYoga(topScreen());
  const [dose, notes] = ['Dose (g)', 'Notes'].map((name) => frames.get(screen.getByLabelText(name)));
  expect(notes.left > dose.right).toBe(isBeside);
});

test('another text size shows at once, and keeps what was typed', async () => {
  hold('phone');
  await open('event');
  await type('Name', 'Gasket');
  const measure = () => {
    const field = screen.getByLabelText('Name');
    return [drawnType(field).fontSize, layOutWithYoga(topScreen()).get(field).height];
  };
  expect(measure()).toEqual([16, 50]);
  hold('phone', 2);
  expect(measure()).toEqual([32, 68]);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gasket');
});
