import { loadSource } from '../scripts/loadSource.mjs';
import { backupOf } from '../testing/backupOf.js';
import { chooseFile, confirmImport, fileOf } from './support/dataSteps.mjs';
import { expect, test } from './support/test.mjs';

test('every field of the table reaches the import preview, Shot detail, the editor and the charts', async ({
  app,
  page,
}) => {
  const { SHOT_FIELDS, MEASURES, logOfEveryField, formatField, shortLabelOf, NAME_KEYS } = await loadSource(
    'testing/everyField',
    ...['records/fields', 'records/records', 'display/format'].map((name) => `src/redux/model/${name}`),
  );
  const log = logOfEveryField();
  const shot = { ...log.shots[1] };
  for (const { key, refersTo } of SHOT_FIELDS) if (refersTo) shot[NAME_KEYS[refersTo]] = `Name of ${shot[key]}`;
  const tagNames = Object.fromEntries(log.tags.map(({ id, name }) => [id, name]));
  const shown = (field) => formatField(field, shot, { tempUnit: 'C', decimals: 1, tagNames });
  const stored = SHOT_FIELDS.filter(({ derive }) => !derive);
  const front = page.getByRole('main').filter({ visible: true });

  await page.goto('/import');
  await chooseFile(app, fileOf('log.json', backupOf(log)));
  for (const field of stored) await expect(app.region('First shots')).toContainText(field.label() + shown(field));
  await confirmImport(app);

  async function expectControl({ key, kind, label, refersTo }) {
    if (refersTo) await expect(app.button(`${label()}: Name of ${shot[key]}`)).toBeVisible();
    else if (kind === 'ids') await expect(page.getByRole('checkbox', { name: tagNames[shot[key]] })).toBeChecked();
    else if (kind === 'rating') await expect(app.radio(`${label()} ${shot[key]}`)).toBeChecked();
    else await expect(app.field(label())).toHaveValue(String(shot[key]));
  }
  // Without the first shot, no comparison can stand in for a fact that is missing.
  await page.goto('/shot/shot-0');
  await app.tap('Delete');
  await expect(app.text('Shot deleted')).toBeVisible();
  await page.goto('/shot/shot-1');
  await app.open('More ratings');
  for (const field of SHOT_FIELDS) {
    if (field.kind === 'rating' || field.key === 'tasteTagIds') await expectControl(field);
    else await expect(front).toContainText(shown(field));
  }
  await app.tap('Edit');
  for (const field of stored.filter(({ key }) => key !== 'tasteTagIds')) await expectControl(field);

  await page.goto('/bean/bean');
  await app.radio('Charts').click();
  for (const field of MEASURES) {
    await app.radio('More').click();
    await app.radio(shortLabelOf(field)).click();
    await expect(page.getByRole('img', { name: `${field.label()} by shot: shot 1, ${shown(field)}.` })).toBeVisible();
  }
});
