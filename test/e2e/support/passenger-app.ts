// The passenger's app, driven in English by what she sees.
import { expect, type Page } from '@playwright/test';
import { newPassenger } from '../../support/people';
import type { TestServer } from '../../support/server';

export class PassengerApp {
  constructor(
    readonly page: Page,
    readonly server: TestServer
  ) {}

  button = (name: string | RegExp) =>
    this.page.getByRole('button', { name, exact: true });
  choice = (name: string | RegExp) =>
    this.page.getByRole('radio', { name, exact: true });
  field = (name: string | RegExp) =>
    this.page.getByRole('textbox', { name, exact: true });
  /** Screens under the top one stay in the page, hidden. */
  text = (words: string | RegExp) =>
    this.page.getByText(words).filter({ visible: true });

  press = (name: string | RegExp) => this.button(name).click();
  openTab = (name: string) => this.page.getByRole('tab', { name }).click();
  sees = (words: string | RegExp) =>
    expect(this.text(words).first()).toBeVisible();

  /** `location` is one of the dev panel's choices. */
  async open({ location = 'roma', storage = {} } = {}) {
    await this.page.goto(`${this.server.url}/health`);
    await this.page.evaluate(
      (values) => void Object.assign(localStorage, values),
      { 'dev.location': location, ...storage }
    );
    await this.page.goto(this.server.url);
  }

  /** Opens the app as a passenger who has signed in before, and returns her. */
  async openSignedIn({ location = 'roma', passenger = undefined } = {}) {
    const her = passenger ?? (await newPassenger(this.server));
    const session = { state: { userId: her.id }, version: 0 };
    await this.open({
      location,
      storage: {
        'ohtli.token': her.token,
        'ohtli.session': JSON.stringify(session),
      },
    });
    return her as Awaited<ReturnType<typeof newPassenger>>;
  }

  /** From Home to Ride options. */
  async chooseDestination(
    typed = 'palacio bellas artes',
    name = /^Palacio de Bellas Artes/
  ) {
    await this.press('Where to?');
    await this.field('Destination').fill(typed);
    await this.button(name).first().click();
    await expect(this.page.getByRole('radio').first()).toBeVisible();
  }

  /** From Home to Confirm. */
  async reachConfirm() {
    await this.chooseDestination();
    await this.press(/^Continue · /);
    await this.sees('Confirm your ride');
  }

  /** From Home to the trip's screen. */
  async requestRide() {
    await this.reachConfirm();
    await this.press('Request');
    await expect(this.text('Confirm your ride')).toBeHidden();
  }
}
