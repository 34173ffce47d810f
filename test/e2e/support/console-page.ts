// What an operator does in the console, in English.
import { expect, type Page } from '@playwright/test';
import { TEST_OPERATOR } from '../../../dev/demo/operator';

export const DESKTOP = { width: 1360, height: 860 };

export class ConsolePage {
  constructor(readonly page: Page) {}

  async signIn(url: string, { email, password } = TEST_OPERATOR) {
    await this.page.goto(url);
    await this.fill({ Email: email, Password: password });
    await this.press('Sign in');
  }

  visit = (path: string) =>
    this.page.goto(new URL(`/console/${path}`, this.page.url()).href);
  open = (name: string) =>
    this.page.getByRole('navigation').getByRole('link', { name }).click();
  tab = (name: string) => this.page.getByRole('tab', { name }).click();
  row = (hasText: string) => this.page.getByRole('row').filter({ hasText });
  press = (name: string, within = this.page) =>
    within.getByRole('button', { name, exact: true }).click();
  sees = (text: string | RegExp) =>
    expect(this.page.getByText(text).first()).toBeVisible();

  upload = (buffer: Buffer) =>
    this.page
      .locator('[type=file]')
      .setInputFiles({ name: 'archivo', mimeType: 'text/plain', buffer });

  async fill(fields: Record<string, string>, within = this.page) {
    for (const [label, text] of Object.entries(fields))
      await within.getByLabel(label, { exact: true }).fill(text);
  }

  /** Presses a button, fills in the dialog that it opens, and sends it. */
  async act(name: string, fields = {}, within = this.page) {
    await this.press(name, within);
    const form = this.page.getByRole('dialog').locator('form');
    await this.fill(fields, form);
    await form.locator('[type=submit]').click();
    await expect(form).toBeHidden();
  }

  /** Adds a city with one vehicle type, and leaves it inactive. */
  async prepareCity(name: string, boundary: Buffer) {
    await this.open('Cities');
    await this.page.getByRole('link', { name: 'Add city' }).click();
    await this.fill({ Name: name });
    await this.upload(boundary);
    await expect(this.page.locator('.map-outline')).toBeVisible();
    await this.press('Save');
    await this.act('Add type', {
      Name: 'Auto',
      Code: 'car',
      'Base fare': '12',
      'Per km': '5,40',
      'Per minute': '$1.90',
      'Minimum fare': '38',
    });
  }
}
