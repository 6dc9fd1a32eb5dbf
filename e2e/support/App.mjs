import { expect } from '@playwright/test';
import escapeRegExp from 'lodash/escapeRegExp.js';

import { touch } from './touch.mjs';
import { translatorTo } from './translator.mjs';

/** These read a draft first. Until then the screen stays, with controls of the same names as the editor's. */
const OPENS_EDITOR = /^(New shot|Duplicate|Repeat|Resume$|Edit$)/;

/** Drives the app as a person would: by roles and the names on screen. */
export class App {
  constructor(page) {
    this.page = page;
  }

  /** What the app calls these English words, as a name to look for and as the source of a pattern. */
  say = (words) => words;
  #pattern = (words) => words;
  /** For a browser that is set to another language. */
  inLanguage(language) {
    this.say = translatorTo(language);
    this.#pattern = (words) => this.say(words).source ?? escapeRegExp(this.say(words)).replace(/\s/g, '\\s');
  }

  /** Screens behind the one in front stay in the page, hidden. */
  text = (text, options) => this.page.getByText(this.say(text), options).filter({ visible: true });
  button = (name) => this.page.getByRole('button', { name: this.say(name), exact: true });
  radio = (name) => this.page.getByRole('radio', { name: this.say(name), exact: true });
  toggle = (name) => this.page.getByRole('switch', { name: this.say(name) });
  field = (name) => this.page.getByRole('textbox', { name: new RegExp(`^${this.#pattern(name)}( \\(|$)`) });
  region = (name) => this.page.getByRole('region', { name: this.say(name) });
  title = (name) => this.page.getByRole('heading', { level: 1, name: this.say(name), exact: true });
  picker = (label) => this.page.getByRole('button', { name: new RegExp(`^${this.#pattern(label)}:`) });
  shotRows = () => this.page.getByRole('button', { name: /\d\d:\d\d.*→/ }).filter({ hasNotText: 'Mean' });

  /** With the mouse, or after `byTouch` with a finger. */
  press = (control) => control.click();
  byTouch() {
    this.press = (control) => touch(this.page, control);
  }

  async #pressNamed(words, control) {
    await this.press(control);
    if (OPENS_EDITOR.test(words)) await expect(this.page).toHaveURL(/\/(shot-editor|item\/)/);
  }

  tap = (name) => this.#pressNamed(name, this.button(name));
  /** Taps the control whose name starts with these words. */
  open = (words) =>
    this.#pressNamed(words, this.page.getByRole('button', { name: new RegExp(`^${this.#pattern(words)}`) }));
  /** Waits for the tab's screen, since the one before it may have controls of the same names. */
  async tab(name) {
    const tab = this.page.getByRole('tab', { name: this.say(name) });
    await this.press(tab);
    await expect(tab).toHaveAttribute('aria-selected', 'true');
  }

  confirm = (name) =>
    this.press(this.page.getByRole('dialog').getByRole('button', { name: this.say(name), exact: true }));

  /** Fills fields by their labels. */
  async fill(fields) {
    for (const [name, value] of Object.entries(fields)) await this.field(name).fill(String(value));
  }

  async pick(label, option) {
    await this.press(this.picker(label));
    await this.press(this.page.getByRole('radio', { name: option }));
  }

  /** From any tab, and back on Library. */
  async addItem(kind, fields) {
    await this.tab('Library');
    await this.press(this.radio(`${kind}s`));
    await this.tap(`Add ${kind.toLowerCase()}`);
    await this.fill(fields);
    await this.tap('Save');
    await expect(this.title('Library')).toBeVisible();
  }

  /** From any tab, and back on Log, which then shows the bean. */
  async addBean(name = 'Nyeri AA', fields = {}) {
    await this.tab('Log');
    const picker = this.picker('Bean');
    await picker.or(this.button('Add bean')).waitFor();
    if (await picker.isVisible()) await picker.click();
    await this.tap('Add bean');
    if (Object.keys(fields).some((label) => !['Roaster', 'Roast date'].includes(label)))
      await this.open('More details');
    await this.fill({ Name: name, ...fields });
    await this.tap('Save');

    await expect(this.page.getByRole('button', { name: `Bean: ${name}` })).toBeVisible();
  }

  /** Saves the open editor, and waits for Shot detail. */
  async saveShot() {
    await this.tap('Save');
    await expect(this.title('Shot')).toBeVisible();
  }

  /** From Log, ending on the shot's detail. */
  async openNewShot(fields, { rating, best } = {}) {
    await this.tap('New shot');
    await this.fill(fields);
    if (rating) await this.press(this.radio(`Overall ${rating}`));
    if (best) await this.press(this.toggle('Personal best'));
    await this.saveShot();
  }

  /** From Log, and back on it. */
  async logShot(fields, options) {
    await this.openNewShot(fields, options);
    await this.tap('Back');
  }
}
