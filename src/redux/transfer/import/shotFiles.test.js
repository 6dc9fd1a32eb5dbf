import { changesApi } from '@/redux/changes/changesApi';
import { shotsApi } from '@/redux/shots/shotsApi';
import { freshApps } from '@/testing/freshApps';
import { aBean } from '@/testing/records';
import * as files from '@/testing/shotFiles';
import { applyImport } from './importThunks';

const { beanconquerorZip, CLOCK, decentJson, decentText, flow, forVisualizer, gaggiMate, zipOf } = files;
const { openApp } = freshApps();

const FLOW = JSON.stringify(flow());
const sizes = ({ beans, shots, curves }) => [beans, shots, curves].map(({ length }) => length);

test('many files make one snapshot, and the same shots again change nothing that was typed since', async () => {
  const app = await openApp();
  await app.import(zipOf({ a: decentText(), b: decentText({ clock: CLOCK + 60 }), c: forVisualizer() }));
  expect(await app.snapshots()).toHaveLength(1);
  for (const { id } of (await app.records()).shots)
    await app.dispatch(shotsApi.endpoints.changeShot.initiate({ id, changes: { yieldG: 40, body: 2 } }));
  const before = await app.records();
  expect(sizes(before)).toEqual([1, 3, 3]);

  for (const file of [decentText(), decentJson(), forVisualizer()]) await app.import(file);
  expect(await app.records()).toEqual(before);
});

test('a shot that was deleted here stays away, with its curve', async () => {
  const app = await openApp();
  await app.import(decentText());
  const ids = (await app.records()).shots.map(({ id }) => id);
  await app.dispatch(changesApi.endpoints.deleteShots.initiate({ ids }));
  await app.import(decentText());
  expect(sizes(await app.records())).toEqual([1, 0, 0]);
});

test('a file without a bean offers those of the library, and joins the chosen one', async () => {
  const app = await openApp({ beans: [aBean({ roastDate: '2026-03-01' })] });
  expect((await app.preview(gaggiMate())).questions).toMatchObject([{ open: true, options: [{ value: 'Nyeri AA' }] }]);
  await app.dispatch(applyImport(await app.preview(gaggiMate(), { bean: 'Nyeri AA' }), 'merge'));
  expect(await app.records()).toMatchObject({ beans: [{ id: 'bean' }], shots: [{ beanId: 'bean' }] });
});

test('the bean that is named for a folder’s new shots does not move or rename those that are here', async () => {
  const app = await openApp();
  const importAs = async (bean, contents) =>
    app.dispatch(applyImport(await app.preview(zipOf(contents), { bean }), 'merge'));
  await importAs('First bag', [gaggiMate()]);
  await importAs('Second bag', [gaggiMate({ notes: { rating: 4 } }), gaggiMate({ timestamp: CLOCK + 9000 })]);
  const { beans, shots } = await app.records();
  const named = shots.map(({ beanId, overall }) => [beans.find(({ id }) => id === beanId).name, overall]);
  expect(named.sort()).toEqual([
    ['First bag', 4],
    ['Second bag', null],
  ]);
});

test('Beanconqueror’s folder adds curves to the shots that its zip brought, and counts those that it cannot', async () => {
  const app = await openApp();
  const zip = beanconquerorZip(['brew-1', 'brew-2', 'brew-3']);
  expect((await app.preview(zip)).notices).toContainEqual(expect.stringMatching(/^3 curves: The file is missing/));
  await app.import(zip);

  const folder = zipOf({
    'Download/Beanconqueror.zip': zip,
    'brews/brew-1_flow_profile.json': FLOW,
    'brews/brew-2_flow_profile.json': FLOW.slice(0, 500),
    'graphs/brew-3.json': FLOW,
  });
  expect((await app.preview(folder)).notices.filter((notice) => notice.includes('curve'))).toEqual([
    '1 curve: The file has no measurements that can be read.',
    expect.stringMatching(/^1 curve: The file is missing/),
  ]);
  for (const file of [folder, folder, forVisualizer()]) await app.import(file);
  const records = await app.records();
  expect([sizes(records), records.curves[0].shotId]).toEqual([[1, 3, 1], 'brew-1']);
});

test('two devices that imported one file merge into one shot with one curve', async () => {
  const [phone, tablet] = [await openApp(), await openApp()];
  await phone.import(zipOf({ a: decentText(), b: forVisualizer() }));
  await tablet.import(decentJson());
  await tablet.import(await phone.backup());
  expect((await tablet.records()).curves).toEqual((await phone.records()).curves);
  expect(sizes(await tablet.records())).toEqual([1, 2, 2]);
});
