import { readFileSync } from 'node:fs';

import { fileURLToPath } from 'node:url';

import { expect } from '@playwright/test';

import { backupOf } from '../../testing/backupOf.js';

export const sample = (name) => fileURLToPath(new URL(`../../testing/fixtures/samples/${name}`, import.meta.url));

export const fileOf = (name, content) => ({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });

/** backup.json after a change to its data, with a checksum that matches. */
export function editedBackup(change) {
  const { data } = JSON.parse(readFileSync(sample('backup.json')));
  change(data);
  return fileOf('edited.json', backupOf(data));
}

/** On Import. */
export async function chooseFile(app, file) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap('Choose file');
  await (await chooser).setFiles(file);
}

/** From a preview to the report. */
export async function confirmImport(app, mode = 'Merge') {
  await app.tap(mode);
  await app.confirm('Confirm');
  await expect(app.text('Import complete')).toBeVisible();
}

/** From anywhere, ending on the report. */
export async function importFile(app, file, mode) {
  await app.page.goto('/import');
  await chooseFile(app, file);
  await confirmImport(app, mode);
}

/** The name and text of the file that a tap downloads. */
export async function download(app, tap) {
  const started = app.page.waitForEvent('download');
  await tap();
  const file = await started;
  return { name: file.suggestedFilename(), text: readFileSync(await file.path(), 'utf8') };
}

/** On Export. */
export async function exportAs(app, ...choices) {
  for (const name of choices) await app.page.getByRole('radio', { name }).click();
  return download(app, () => app.tap('Export file'));
}
