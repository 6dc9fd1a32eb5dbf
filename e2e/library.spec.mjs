import { expect, test } from './support/test.mjs';

test('an item in use is archived instead of deleted, stays on its shots, and can be restored', async ({ app }) => {
  await app.addItem('Basket', { Name: 'Double', 'Nominal dose': '18,5' });
  await app.addBean();
  await app.tap('New shot');
  await app.pick('Basket', 'Double 18.5 g');
  await app.fill({ Dose: 18 });
  await app.saveShot();
  await app.tap('Back');

  await app.tab('Library');
  await app.radio('Baskets').click();
  await app.open('Double');
  await app.tap('Edit');
  await app.tap('Delete');
  await app.confirm('Archive instead');
  await expect(app.text('Archived', { exact: true })).toBeVisible();
  await app.tap('Back');

  await app.tab('Log');
  await app.open('Last shot');
  await app.tap('Edit');
  await expect(app.button('Basket: Double, 18.5 g · Archived')).toBeVisible();
  await app.tap('Cancel');
  await app.tap('Duplicate');
  await app.tap('Basket: None');
  await expect(app.text('Nothing in the library yet.')).toBeVisible();
  await app.tap('Close');
  await app.tap('Cancel');
  await app.tap('Back');

  await app.tab('Library');
  await app.tap('Archived');
  await app.open('Double');
  await app.tap('Edit');
  await app.tap('Restore');
  await app.tap('Back');
  await app.tap('In use');
  await expect(app.text('Double', { exact: true })).toBeVisible();
});

test('a bean needs a name, keeps every field, and is deleted when no shot uses it', async ({ app, page }) => {
  const fields = {
    Name: 'Nyeri',
    Roaster: 'Example',
    Origin: 'Kenya',
    Process: 'Washed',
    'Bag weight': '250',
    Notes: 'Gift',
  };
  await app.tap('Add bean');
  await app.tap('Save');
  await expect(app.text('Name is required.', { exact: true })).toBeVisible();
  await app.open('More details');
  await app.fill({ ...fields, Name: 'n'.repeat(201) });
  await expect(app.text('Name can have at most 200 characters.', { exact: true })).toBeVisible();
  await app.fill(fields);
  await app.radio('Light').click();
  await page.getByLabel('Roast date').fill('2025-10-02');
  await app.tap('Save');

  await app.open('Dial-in');
  await app.tap('Edit');
  await app.open('More details');
  for (const [name, value] of Object.entries(fields)) await expect(app.field(name)).toHaveValue(value);
  await expect(app.radio('Light')).toBeChecked();
  await expect(page.getByLabel('Roast date', { exact: true })).toHaveValue('2025-10-02');
  await app.tap('Delete');
  await app.confirm('Delete');
  await expect(app.text('No beans yet')).toBeVisible();
});
