import { expect, test } from './support/test.mjs';

test('a bean is added, and a shot timed, rated and marked, by keyboard alone', async ({ app, page }) => {
  const { keyboard } = page;
  async function press(control, key = 'Enter') {
    await expect(control).toBeVisible();
    for (
      let stops = 0;
      stops < 80 && !(await control.evaluate((node) => node === document.activeElement));
      stops += 1
    ) {
      await keyboard.press('Tab');
    }
    await expect(control).toBeFocused();
    await keyboard.press(key);
  }

  await press(app.button('Add bean'));
  await expect(app.field('Name')).toBeFocused();
  await keyboard.type('Gayo');
  await press(app.button(/^More details/));
  await press(app.radio('Dark'), 'Space');
  await expect(app.radio('Dark')).toBeChecked();
  await press(app.button('Save'));

  await press(app.button('New shot'), 'Space');
  await expect(app.title('New shot')).toBeVisible();
  await press(app.button('Bean: Gayo'));
  await press(app.radio('Gayo'), 'Space');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(app.button('Bean: Gayo')).toBeFocused();
  await press(app.field('Dose'), '9');
  await press(app.radio('Overall 4'));
  await press(app.toggle('Personal best'), 'Space');

  await press(app.button('Timer'));
  await press(app.button('Start'));
  for (let stops = 0; stops < 12; stops += 1) await keyboard.press('Tab');
  await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  await keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await press(app.button('Save'));
  await press(page.getByRole('button', { name: /^Use [\d.]+ s/ }));
  await expect(app.text('4 of 5')).toBeVisible();
  await expect(app.text('This is the marked personal best')).toBeVisible();
  await press(app.button('Back'));
  await press(page.getByRole('tab', { name: 'History' }));
  await press(app.shotRows());
  await expect(app.title('Shot')).toBeVisible();
});
