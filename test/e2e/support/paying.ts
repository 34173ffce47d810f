// What she does to pay: in the app, and in the browser that it opens.
import { expect, type Page } from '@playwright/test';
import type { PassengerApp } from './passenger-app';

/** Presses a button of the app, and gives the window that it opens. */
export async function browserAfter(app: PassengerApp, button: string | RegExp) {
  const opened = app.page.waitForEvent('popup');
  await app.press(button);
  return opened;
}

export const pressIn = (page: Page, name: string | RegExp) =>
  // The window closes itself when it is done.
  page.getByRole('button', { name }).click({ noWaitAfter: true });

export async function typeCard(page: Page, number: string) {
  for (const [label, typed] of Object.entries({
    'Card number': number,
    Expiry: '12/30',
    CVV: '123',
  })) {
    const field = page
      .getByRole('group', { name: label })
      .frameLocator('iframe')
      .getByRole('textbox');
    await expect(field).toHaveAttribute('placeholder');
    await field.fill(typed);
  }
}

/** From Home, through the switch on Ride options, to Confirm. */
export async function confirmPayingBy(app: PassengerApp, method: RegExp) {
  await app.chooseDestination();
  await app.press(/^Payment method: /);
  await app.choice(method).click();
  await app.press(/^Continue · /);
  await app.sees('Confirm your ride');
}
