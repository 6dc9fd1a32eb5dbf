import { expect } from '@playwright/test';

import { loadLog, seededLog } from '../logs.mjs';

/** Walks the freezer and a coffee's page. It starts anywhere, and replaces the log. */
export async function tourCoffee(app, look, { longNames = false } = {}) {
  const see = async (name, sign) => {
    await sign.first().scrollIntoViewIfNeeded();
    await expect(sign.first()).toBeVisible();
    await look(name);
  };
  const stretch = (text) => (longNames ? `${text} `.padEnd(100, 'long name ').padEnd(190, 'W') : text);
  const log = await seededLog({ shots: 12, beans: 2, until: Date.now() - 3_600_000 });
  for (const bean of log.beans)
    Object.assign(bean, { name: stretch('Nyeri AA'), roaster: 'Example Roasters', bagWeightG: 500, archived: true });
  const bean = Object.assign(log.beans.at(-1), {
    archived: false,
    flavours: stretch('Blackcurrant'),
    region: stretch('Nyeri'),
    variety: 'Nyeri Peaberry',
    link: 'https://example.com/nyeri',
  });
  const { createdAt, updatedAt } = bean;
  log.tags = [
    ...(log.tags ?? []),
    { id: 'cassis', name: stretch('Blackcurrant').slice(0, 40), type: 'taste', createdAt, updatedAt },
  ];
  for (const shot of log.shots.slice(0, 3)) shot.tasteTagIds = 'cassis';
  await loadLog(app, log);

  await app.tab('Library');
  await app.tap('Freezer');
  await see('Library, an empty freezer', app.text('The freezer is empty'));
  await app.tap('Coffees');
  await see('Library, coffees', app.text(bean.flavours));
  await app.press(app.page.getByRole('button', { name: bean.name }));
  await see('Coffee', app.toggle('Buy again'));
  await see('Coffee, its taste', app.region('Taste').getByRole('listitem'));
  await see('Coffee, its bags', app.region('Bags'));

  await app.page.goto(`/bean/${bean.id}?part=details`);
  await app.tap('Weigh the bag');
  await see('Weigh the bag', app.field('Left in the bag'));
  await app.fill({ 'Left in the bag': 240 });
  await app.confirm('Save');
  await app.page.reload();
  await app.tap('Freeze');
  await see('Freeze', app.radio('Whole bag'));
  await app.press(app.radio('Portions'));
  await app.fill({ 'How many': 10, Each: 18, Label: stretch('K1') });
  await see('Freeze, portions', app.field('Each'));
  await app.tap('Save');
  await expect(app.region('Freezer')).toBeVisible();
  await app.page.reload();
  await see('Bean, portions', app.region('Freezer').getByRole('button').last());
  await app.press(app.region('Freezer').getByRole('button', { name: /^K1/ }).first());
  await see('Portion', app.toggle('Used up'));

  await app.page.goto('/library');
  await app.tap('Freezer');
  await see('Library, the freezer', app.text('Thaw', { exact: true }));
  await app.tab('Log');
  const line = app.page.getByRole('button', { name: /\b180\sg$/ });
  await see('Log, with a freezer', line);
  await app.press(line);
  await see('Log, the freezer', app.page.getByRole('dialog').getByRole('button', { name: 'K1' }));
  await app.page.goto('/');
}
