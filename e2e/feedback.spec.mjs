import { readFileSync } from 'node:fs';

import { FEEDBACK_PORT } from '../scripts/testBuild.mjs';
import { startFeedbackServer } from '../testing/feedbackServer.cjs';
import { aPicture, colourOf, PLACE_IN_EXIF, sizeOf } from './support/pictures.mjs';
import { test as base, expect } from './support/test.mjs';

const { version } = JSON.parse(readFileSync(new URL('../package.json', import.meta.url)));

const MESSAGE = 'The timer paused at 25,5 s ☕';

const test = base.extend({
  server: async ({ app }, provide) => {
    const server = await startFeedbackServer(FEEDBACK_PORT);
    await app.tab('Settings');
    await app.open('Feedback');
    await app.fill({ Message: MESSAGE });
    await provide(server);
    await server.stop();
  },
});

// The build knows one port, so these tests take turns.
test.describe.configure({ mode: 'default' });

const thumbnails = ({ page }) => page.getByRole('img', { name: /^Screenshot \d$/ });
const toast = ({ page }, text) => page.getByRole('alert').filter({ hasText: text });

async function choose(app, files) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap('Add screenshot');
  await (await chooser).setFiles(files);
}

async function attachOne(app) {
  await choose(app, await aPicture(app.page));
  await expect(thumbnails(app)).toHaveCount(1);
}

async function expectDraftKept(app, cause) {
  await expect(toast(app, `Feedback could not be sent. ${cause}`)).toBeVisible();
  await expect(app.field('Message')).toHaveValue(MESSAGE);
  await expect(thumbnails(app)).toHaveCount(1);
}

const storedScreenshots = ({ page }) =>
  page.evaluate(async () => {
    const files = await (await navigator.storage.getDirectory()).getDirectoryHandle('files');
    const folder = await files.getDirectoryHandle('feedback', { create: true });
    return (await Array.fromAsync(folder.keys())).length;
  });

test('one multipart POST carries what the screen shows, and a 2xx clears the draft', async ({ app, page, server }) => {
  server.status = 204;
  await page.context().addCookies([{ name: 'visitor', value: '1', url: server.url }]);
  await app.fill({ 'E-mail': ' barista@example.com ' });
  const photo = await aPicture(page, { width: 2400, height: 1800, type: 'jpeg' });
  await choose(app, [photo, await aPicture(page)]);
  await expect(thumbnails(app)).toHaveCount(2);
  expect(server.requests).toEqual([]);

  await app.tap('Send');
  await expect(toast(app, 'Feedback sent')).toBeVisible();

  expect(server.requests).toMatchObject([{ method: 'POST', path: '/feedback' }]);
  const [{ headers, parts }] = server.requests;
  expect(headers.cookie).toBeUndefined();
  expect(parts).toMatchObject([
    { name: 'message', text: MESSAGE },
    { name: 'email', text: 'barista@example.com' },
    { name: 'diagnostics' },
    { name: 'screenshot', filename: 'screenshot-1.jpg', mimeType: 'image/jpeg' },
    { name: 'screenshot', filename: 'screenshot-2.jpg', mimeType: 'image/jpeg' },
  ]);
  const diagnostics = JSON.parse(parts[2].text);
  expect(diagnostics).toEqual({
    appVersion: version,
    os: expect.any(String),
    deviceModel: expect.any(String),
    locale: 'en-GB',
  });
  for (const value of Object.values(diagnostics)) await expect(app.text(value, { exact: true })).toBeVisible();

  const jpegs = parts.slice(3).map(({ bytes }) => bytes);
  expect(jpegs.map((bytes) => bytes.toString('hex', 0, 3))).toEqual(['ffd8ff', 'ffd8ff']);
  expect([photo.buffer, jpegs[0]].map((bytes) => bytes.includes(PLACE_IN_EXIF))).toEqual([true, false]);
  expect(await sizeOf(page, jpegs[0])).toEqual([1600, 1200]);
  expect(await sizeOf(page, jpegs[1])).toEqual([90, 160]);

  await expect.poll(() => storedScreenshots(app)).toBe(0);
  await expect(app.text('Message is required.')).toBeHidden();
  await page.reload();
  await expect(app.field('Message')).toHaveValue('');
  await expect(app.field('E-mail')).toHaveValue('');
  await expect(thumbnails(app)).toHaveCount(0);
});

test('acceptance check 11: offline, Send shows an error and the draft is kept', async ({ app, page, server }) => {
  await attachOne(app);
  await page.context().setOffline(true);
  await app.tap('Send');
  await expectDraftKept(app, 'The device is offline');

  await page.context().setOffline(false);
  await page.reload();
  await expect(app.field('Message')).toHaveValue(MESSAGE);
  await expect(thumbnails(app)).toHaveCount(1);
  expect(server.requests).toEqual([]);

  await app.tap('Send');
  await expect(toast(app, 'Feedback sent')).toBeVisible();
  expect(await sizeOf(page, server.requests[0].parts.at(-1).bytes)).toEqual([90, 160]);
});

test('a 4xx, a 5xx and an absent server each keep the draft', async ({ app, server }) => {
  await attachOne(app);
  for (const status of [413, 500]) {
    server.status = status;
    await app.tap('Send');
    await expectDraftKept(app, `The server answered with error ${status}.`);
  }
  await server.stop();
  await app.tap('Send');
  await expectDraftKept(app, 'The device is offline, or the server cannot be reached.');
  expect(server.requests).toHaveLength(2);
});

test('a redirect is no delivery, and the screen says so until the message is sent', async ({ app, page, server }) => {
  server.status = 302;
  await attachOne(app);
  await app.tap('Send');
  await expectDraftKept(app, 'The server answered with a redirect');

  await page.reload();
  const trace = app.text(/^Not sent \(.*\d\d:\d\d\)\. The server answered with a redirect/);
  await expect(trace).toBeVisible();
  server.status = 200;
  await app.tap('Send');
  await expect(toast(app, 'Feedback sent')).toBeVisible();
  await expect(trace).toBeHidden();
});

test('what is transparent is sent on white, and a long screenshot stays wide enough to read', async ({
  app,
  page,
  server,
}) => {
  const pictures = [
    { colour: 'transparent', width: 1, height: 1 },
    { colour: 'rgb(255 0 0 / 20%)' },
    { width: 1080, height: 12_000 },
  ];
  await choose(app, await Promise.all(pictures.map((picture) => aPicture(page, picture))));
  await expect(thumbnails(app)).toHaveCount(3, { timeout: 60_000 });
  await app.tap('Send');
  await expect(toast(app, 'Feedback sent')).toBeVisible();
  const [clear, veiled, long] = server.requests[0].parts.slice(-3).map(({ bytes }) => bytes);
  expect(await colourOf(page, clear)).toEqual([255, 255, 255]);
  expect(await colourOf(page, veiled)).toEqual([255, 204, 204].map((value) => expect.closeTo(value, -1)));
  expect(await sizeOf(page, long)).toEqual([720, 8000]);
});

test('20 s of silence ends the attempt, and nothing is retried unasked', async ({ app, page, server }) => {
  server.status = null;
  await attachOne(app);
  await page.clock.install({ time: 0 });
  await page.clock.pauseAt(60_000);
  await app.tap('Send');
  await expect.poll(() => server.requests.length).toBe(1);

  await page.clock.fastForward(19_900);
  await expect(app.button('Sending')).toBeDisabled();
  await page.clock.fastForward(100);
  await page.clock.resume();
  await expectDraftKept(app, 'There was no answer in 20 seconds.');

  await page.clock.fastForward('10:00');
  await expect(app.button('Send')).toBeEnabled();
  expect(server.requests).toHaveLength(1);
});

test('a double tap sends once, also after leaving the screen, and only what was chosen', async ({ app, server }) => {
  server.status = null;
  await app.toggle('Include diagnostics').click();
  await expect(app.text('App version')).toBeHidden();
  await app.button('Send').dblclick();
  await expect.poll(() => server.requests.length).toBe(1);

  await app.tap('Back');
  await app.open('Feedback');
  await expect(app.button('Sending')).toBeDisabled();
  await expect(app.field('Message')).not.toBeEditable();
  server.answer(200);
  await expect(toast(app, 'Feedback sent')).toBeVisible();
  expect(server.requests.map(({ parts }) => parts)).toEqual([[{ name: 'message', text: MESSAGE }]]);
  await expect(app.toggle('Include diagnostics')).not.toBeChecked();
});

test('a field at fault says why, keeps its text and stops the sending', async ({ app, server }) => {
  await app.fill({ Message: '  ' });
  await app.tap('Send');
  await expect(app.text('Message is required.')).toBeVisible();
  await expect(app.field('Message')).toBeFocused();

  await app.fill({ Message: 'x'.repeat(2003) });
  await app.tap('Send');
  await expect(app.text('2,003 / 2,000')).toBeVisible();
  await expect(app.text('Message can have at most 2,000 characters. It has 3 more.')).toBeVisible();

  await app.fill({ Message: 'x'.repeat(2000), 'E-mail': 'barista@' });
  await app.tap('Send');
  await expect(app.text('E-mail must be an address')).toBeVisible();
  await expect(app.field('E-mail')).toBeFocused();
  expect(server.requests).toEqual([]);
});

test('three screenshots fit, one can be removed, and another kind of file is refused', async ({
  app,
  page,
  server,
}) => {
  await choose(app, { name: 'notes.png', mimeType: 'image/png', buffer: Buffer.from('Not a picture') });
  await expect(toast(app, 'not a picture that this device can read')).toBeVisible();

  await choose(app, await Promise.all([10, 20, 30, 40].map((width) => aPicture(page, { width }))));
  await expect(toast(app, 'Feedback holds 3 screenshots')).toBeVisible();
  await expect(app.button('Add screenshot')).toBeHidden();

  await app.tap('Remove screenshot 2');
  await expect.poll(() => storedScreenshots(app)).toBe(2);
  await app.tap('Send');
  await expect(toast(app, 'Feedback sent')).toBeVisible();
  const sizes = await Promise.all(server.requests[0].parts.slice(-2).map(({ bytes }) => sizeOf(page, bytes)));
  expect(sizes.map(([width]) => width)).toEqual([10, 30]);
});

test('Use system e-mail opens a mail with the message, and keeps the draft', async ({ app, page, server }) => {
  // No mail app is started: the link is caught on its way to the system.
  await page.evaluate(() => void (window.open = (link) => (window.openedLink = link)));
  await app.tap('Use system e-mail');
  const link = await (await page.waitForFunction(() => window.openedLink)).jsonValue();

  const [start, body] = decodeURIComponent(link).split('&body=');
  expect(start).toBe('mailto:feedback@example.com?subject=Espresso Shot Logger feedback');
  expect(body).toContain(`${MESSAGE}\r\n\r\nApp version: ${version}\r\n`);
  await expect(app.field('Message')).toHaveValue(MESSAGE);
  expect(server.requests).toEqual([]);
});
