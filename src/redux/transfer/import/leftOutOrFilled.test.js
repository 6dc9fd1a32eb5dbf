// What a file does, when it is imported again, with blanks here and with what was deleted here.
import { deleteItem, deleteShots } from '@/redux/changes/changeSql';
import { discardQuarantine } from '@/redux/transfer/quarantine/listSql';
import { freshApps } from '@/testing/freshApps';
import { edit, exportCsv, forgetImports, merge, shotsOf, tickingClock } from '@/testing/mergeSteps';
import { aBean, aShot } from '@/testing/records';

const { openApp } = freshApps();
tickingClock();

test('a shot that was edited in release 1.0.0 takes the fields that it could not have, and keeps its edits', async () => {
  const app = await openApp();
  await merge(app, 'Date,Bean,Dose,Yield,Notes,Rating\n2026-11-01,Kenya,18,36,thin,2\n');
  await edit(app, (await shotsOf(app))[0].id, { notes: null, overall: 4 });
  forgetImports(app);
  await merge(app, 'Date,Bean,Dose,Yield,Notes,Rating,TDS,First drip,RPM\n2026-11-01,Kenya,18,36,thin,2,9.5,7,800\n');
  expect(await shotsOf(app)).toMatchObject([
    { notes: null, overall: 4, tdsPercent: 9.5, firstDripS: 7, grinderRpm: 800 },
  ]);
});

test('our CSV does not fill such a field again once it was cleared', async () => {
  const app = await openApp({ beans: [aBean()], shots: [aShot({ tdsPercent: 9.5 })] });
  const csv = await exportCsv(app);
  await edit(app, 'shot', { tdsPercent: null });
  await merge(app, csv);
  expect(await shotsOf(app)).toMatchObject([{ tdsPercent: null }]);
});

test('what was deleted or discarded here is counted as left out, until it is brought back', async () => {
  const sheet = 'Date,Bean,Dose,Yield\n2026-11-01,Kenya,18,36\n2026-11-02,Huila,18,37\nsoon,Kenya,18,38\n';
  const app = await openApp();
  await merge(app, sheet);
  const { id, beanId } = (await shotsOf(app))[1];
  await app.database.write(async (sql) => {
    await deleteShots(sql, { ids: [id] });
    await deleteItem(sql, { kind: 'beans', id: beanId });
    await discardQuarantine(sql, null);
  });
  const none = { added: 0, updated: 0, unchanged: 1, quarantined: 0 };
  expect((await merge(app, sheet)).outcome).toMatchObject({
    gone: 2,
    tallies: { shots: { ...none, leftOut: 2 }, beans: { ...none, leftOut: 1 } },
  });
  const { shots, beans } = (await merge(app, sheet, { 'add-again': 'yes' })).outcome.tallies;
  expect([shots, beans]).toEqual([
    { ...none, added: 1, quarantined: 1 },
    { ...none, added: 1 },
  ]);
});
