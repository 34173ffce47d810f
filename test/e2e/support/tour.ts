// Walks through every screen of the app and the public pages, in one language.
import { addSeconds, RoutePath } from '@ohtli/contract';
import { answerTicket } from '@ohtli/api/services/support/tickets';
import * as tsx from 'tsx/cjs/api';
import { SPOTS } from '../../../dev/demo/spots';
import { methodOfKind, newCard, rideOn } from '../../support/payments';
import {
  latestCode,
  newDriver,
  newPassenger,
  newPhone,
} from '../../support/people';
import { addContact, newLinkToken } from '../../support/safety';
import type { PassengerApp } from './passenger-app';

// The app is not an ES module package, so Playwright can't import its TypeScript.
const subjects = tsx.require(
  '@ohtli/passenger/translations/subjects.ts',
  import.meta.url
);

/** A passenger with something to show on each screen. */
async function regular(server) {
  const ana = await newPassenger(server);
  const card = await newCard(server, ana);
  await ana.call('chooseDefaultMethod', { id: card.id });
  await ana.call('savePlace', { kind: 'home', point: SPOTS.delValle });
  await ana.call('saveSafety', { boardingPin: true });
  await addContact(ana);
  return { ana, card };
}

export class Tour {
  constructor(
    private readonly app: PassengerApp,
    private readonly language: 'es' | 'en',
    private readonly look: (screen: string) => Promise<void>
  ) {}

  /** The start of a text, up to its first blank. */
  private words(key: string) {
    const [subject, ...path] = key.split('.');
    const text = path.reduce(
      (texts, part) => texts[part],
      subjects[subject][this.language]
    );
    return text.split('{{')[0].trim();
  }

  private press = (key, role = 'button') =>
    this.app.page
      .getByRole(role, { name: key instanceof RegExp ? key : this.words(key) })
      .first()
      .click();

  private type = (key, text) => this.app.field(this.words(key)).fill(text);

  private async at(screen, key) {
    await this.app.sees(key instanceof RegExp ? key : this.words(key));
    await this.look(screen);
  }

  /** Opens a screen or a dialog, looks at it, and comes back. */
  private async peek(screen, key, back = 'common.back') {
    await this.press(key);
    await this.look(screen);
    await this.app.button(this.words(back)).last().click();
  }

  async signingUp() {
    const phone = newPhone();
    await this.app.open({ location: 'puebla' });
    await this.at('welcome', 'signIn.promise');
    await this.type('signIn.phone', phone);
    await this.press('signIn.sendCode');
    await this.at('code', 'signIn.codeTitle');
    await this.type('signIn.code', latestCode(this.app.server, phone));
    await this.type('profile.name', 'María Guadalupe Hernández');
    await this.look('profile-setup');
    await this.peek('new-contact', 'profile.addContact', 'common.cancel');
    await this.press('profile.saveAndGo');
    await this.at('home-outside', 'home.outside');
    await this.press('history.tab', 'tab');
    await this.at('history-empty', 'history.past.empty');
    await this.app.open({ location: 'denied' });
    await this.at('home-no-location', 'home.noLocation');
  }

  async riding() {
    const { server, page } = this.app;
    const { ana } = await regular(server);
    await server.fleet.command({ mode: 'hold' });
    await this.app.openSignedIn({ passenger: ana });
    await page.locator('.map-car').first().waitFor();
    await this.look('home');
    await this.press('home.whereTo');
    await this.peek('pick-on-map', 'search.onMap');
    await this.type('ride.dropoff', 'palacio');
    await this.at('search', /Bellas Artes/);
    await this.press(/^Palacio de Bellas Artes/);
    await this.at('ride-options', 'ride.carbonNeutral');
    await this.peek('schedule', 'booking.schedule', 'common.cancel');
    await page.getByRole('radio').last().click();
    await this.press('common.continue');
    await this.look('parcel');
    await this.press('ride.otherVehicles');
    await this.press('common.continue');
    await this.look('confirm');

    await server.fleet.command({ mode: 'off' });
    await server.advance(6 * 60);
    await this.press('ride.request');
    await this.at('new-fare', 'ride.newFare');
    await this.press('ride.acceptFare');
    await this.at('searching', 'trip.searching');
    await server.advance(3 * 60);
    await this.at('no-driver', 'trip.noDrivers');
    for (const key of ['common.retry', 'common.continue', 'ride.request'])
      await this.press(key);

    const driver = await newDriver(server, {
      at: { lat: 19.4222, lng: -99.1632 },
    });
    const { id } = await driver.accept();
    await this.at('driver-assigned', 'trip.arriving');
    await this.peek('cancel', 'common.cancel', 'trip.keep');
    const { url } = await ana.call('createShareLink', {
      id,
      token: newLinkToken(),
    });
    await this.peek('share', 'sharing.share');

    const { boardingPin: pin, polyline } = await ana.call('getTrip', { id });
    await driver.call('arriveAtPickup', { id });
    await driver.call('startTrip', { id, pin });
    await driver.moveTo(new RoutePath(polyline).at(1200));
    await page.goto(url);
    await this.at('shared-trip', /A12-BCD/);
    await page.goto(server.url);
    await this.at('in-progress', /A12-BCD/);
    await driver.call('completeTrip', { id });
    await this.press(/^4 /, 'radio');
    await this.look('trip-complete');
    await this.press('safety.notSafe');
    await this.look('emergency');
  }

  async herAccount() {
    const { server, page } = this.app;
    const { ana, card } = await regular(server);
    await ana.call('saveSafety', { boardingPin: false });
    await rideOn(server, ana, await methodOfKind(ana, 'transfer'));
    const { id: tripId } = await rideOn(server, ana, card);
    await ana.request({
      dropoff: SPOTS.zocalo,
      scheduledFor: addSeconds(server.ctx.clock.now(), 90_000).toISOString(),
    });
    const ticket = await ana.call('createTicket', {
      topic: 'lost_item',
      message: 'Olvidé un paraguas azul.',
      tripId,
    });
    await server.ctx.db.transaction((tx) =>
      answerTicket(
        server.ctx,
        { id: ticket.id, message: 'Lo tenemos en la oficina.' },
        tx
      )
    );

    await this.app.openSignedIn({ passenger: ana });
    await this.press('history.tab', 'tab');
    await this.at('history', 'trip.status.completed');
    await this.peek('trip-detail', 'trip.status.completed');
    await this.press('history.scheduled.tab', 'tab');
    await this.at('scheduled', 'history.cancel');

    await this.press('account.tab', 'tab');
    await this.look('account');
    await this.peek('personal-details', 'account.editProfile');
    await this.peek('payment-methods', 'payments.title');
    await this.press('places.title');
    await this.look('saved-places');
    await this.peek('save-place', 'places.work');
    await this.press('common.back');
    await this.peek('safety', 'safety.title');
    await this.peek('contacts', 'account.contacts');
    await this.peek('preferences', 'account.preferences');
    await this.press('support.title');
    await this.look('support');
    await this.peek('ticket', 'support.topics.lost_item');
    await this.peek('new-ticket', 'support.write');
    await this.press('common.back');
    await this.peek('drive-with-us', 'partners.drive.title');
    await this.peek('for-companies', 'partners.companies.title');
    await this.peek('delete-account', 'account.deletion.title');

    await page.route(/\/(api|health)/, (route) => route.abort());
    await page.reload();
    await this.at('home-offline', 'common.offline');
    await page.unrouteAll();
    for (const name of ['privacy', 'delete-account']) {
      await page.goto(`${server.url}/${name}`);
      await this.at(`page-${name}`, /Ohtli/);
    }
  }
}
