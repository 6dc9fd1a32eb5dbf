// Walks the table of fields, so that a new row cannot be left out of a file, a comparison or a chart.
import Papa from 'papaparse';

import { compareShots } from '@/redux/model/display/comparison';
import { pointsOver } from '@/redux/model/display/dialIn';
import { formatField } from '@/redux/model/display/format';
import { tagNamesOf } from '@/redux/model/display/tagText';
import { CSV_HEADERS } from '@/redux/model/formats/csvFormat';
import { fieldValue, MEASURES, SHOT_FIELDS } from '@/redux/model/records/fields';
import { NO_FILTER } from '@/redux/model/records/historyFilter';
import { ENTITIES } from '@/redux/model/records/records';
import { selectBeanPage } from '@/redux/shots/beanSql';
import { selectCarryOver } from '@/redux/shots/editor/startSql';
import { selectShotDetail } from '@/redux/shots/shotSql';
import { exportShots } from '@/redux/transfer/export/exportThunks';
import { logOfEveryField } from './everyField';
import { freshApps } from './freshApps';

const { openApp } = freshApps();

const LOG = logOfEveryField();
const DISPLAY = { tempUnit: 'C', decimals: 1, tagNames: tagNamesOf(LOG.tags) };

async function exported(app, format) {
  await app.dispatch(exportShots(format, NO_FILTER));
  return app.shared.at(-1).bytes;
}

describe.each(SHOT_FIELDS)('$key', (field) => {
  let app, shot, previous;
  beforeEach(async () => {
    app = await openApp(LOG);
    ({ shot, previous } = await app.database.enqueue((sql) => selectShotDetail(sql, 'shot-1')));
  });

  test('reaches the text export and the comparison', async () => {
    const lines = String(await exported(app, 'text')).replace(/ +/g, ' ');
    expect(lines).toContain(`${field.label()} ${formatField(field, shot, DISPLAY)}`);
    expect(compareShots(previous, shot, DISPLAY)).toContainEqual(
      expect.objectContaining({ key: field.key, changed: true }),
    );
  });

  test('reaches CSV and the backup, and comes back from both', async () => {
    const csv = await exported(app, 'csv');
    const [row] = Papa.parse(String(csv), { header: true }).data;
    const value = field.kind === 'ids' ? formatField(field, shot, DISPLAY) : fieldValue(field, shot);
    expect(row[CSV_HEADERS[field.key]]).toBe(String(value));
    for (const file of [csv, await app.backup()]) {
      const other = await openApp();
      await other.import(file);
      expect(fieldValue(field, (await other.records()).shots[1])).toBe(fieldValue(field, LOG.shots[1]));
    }
  });

  test('is carried over as its row says, and charted when it is a number', async () => {
    const carried = await app.database.enqueue((sql) => selectCarryOver(sql, 'bean'));
    expect(carried[field.key]).toBe(field.carried ? shot[field.key] : undefined);
    const { shots } = await app.database.enqueue((sql) => selectBeanPage(sql, { beanId: 'bean' }));
    if (MEASURES.includes(field)) expect(pointsOver(shots, field).at(-1).y).toBe(fieldValue(field, shot));
  });
});

test('the released CSV columns keep their names and places, and the backup its keys', async () => {
  const app = await openApp(LOG);
  expect(String(await exported(app, 'csv'))).toMatch(
    /^\ufeffpulled_at,bean,roaster,roast_date,machine,grinder,basket,dose_g,yield_g,ratio,time_s,grind_setting,temperature_c,preinfusion_s,sweetness,acidity,bitterness,body,overall,personal_best,notes,shot_id,bean_id,machine_id,grinder_id,basket_id,created_at,updated_at\b/,
  );
  const released = require('./fixtures/releases/1.0.0/backup.json').data;
  const { data } = JSON.parse(await app.backup());
  for (const entity of ENTITIES.filter((each) => each in released)) {
    expect(Object.keys(data[entity][0])).toEqual(expect.arrayContaining(Object.keys(released[entity][0])));
  }
});
