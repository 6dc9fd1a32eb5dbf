import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { loadSource } from '../scripts/loadSource.mjs';
import { chooseFile, confirmImport, fileOf } from './support/dataSteps.mjs';
import { expect, test } from './support/test.mjs';

const invented = () => loadSource('testing/shotFiles');

async function openLatestShot(app) {
  await app.tap('Open History');
  await app.shotRows().first().click();
}

test('several files make one preview, and each shot comes once, with its curve', async ({ app, page }) => {
  const { decentJson, decentText, meticulous } = await invented();
  const files = [
    fileOf('a.shot', decentText()),
    fileOf('a.json', decentJson()),
    fileOf('b.json', meticulous()),
    fileOf('list.txt', 'Milk, beans'),
  ];
  await page.goto('/import');
  await chooseFile(app, files);
  await expect(app.text('4 files', { exact: true })).toBeVisible();
  await expect(app.button('Merge')).toBeDisabled();
  await app.fill({ Name: 'Nariño Honey' });
  await expect(app.text('2 curves', { exact: true })).toBeVisible();
  await expect(app.text(/1 file is left out.*list\.txt/)).toBeVisible();
  await confirmImport(app);

  await chooseFile(app, files[1]);
  await expect(app.text(/1 unchanged/).first()).toBeVisible();
  await page.goto('/history');
  await expect(app.shotRows()).toHaveCount(2);
  await app.shotRows().first().click();
  await expect(app.region('Curve')).toContainText(/Previous.*Time to 10 g ±0\.0 s.*Peak pressure ±0\.0 bar9\.0 bar/);
});

test('Beanconqueror’s folder brings its graphs', async ({ app, page }, { outputDir }) => {
  const { beanconquerorZip, flow } = await invented();
  const contents = {
    'Beanconqueror.zip': beanconquerorZip(['a']),
    'brews/a_flow_profile.json': JSON.stringify(flow()),
  };
  const folder = join(outputDir, 'Export');
  for (const [name, content] of Object.entries(contents)) {
    mkdirSync(dirname(join(folder, name)), { recursive: true });
    writeFileSync(join(folder, name), content);
  }
  await page.goto('/import');
  const chooser = page.waitForEvent('filechooser');
  await app.tap('Choose folder');
  await (await chooser).setFiles(folder);
  await confirmImport(app);
  await openLatestShot(app);
  await expect(app.region('Curve')).toContainText('Time to 10 g11.0 s');
});
