import { expect, jest, test } from '@jest/globals';
import { Refused } from '@ohtli/contract';
import { eraseCache, queryCache } from '@ohtli/passenger/api/cache';
import { useRideDraft } from '@ohtli/passenger/store/ride';
import * as labels from '@ohtli/passenger/utils/labels';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { NativeModules, Platform, Text } from 'react-native';
import MapView, { Polyline } from 'react-native-maps';
import {
  idOf,
  NOW,
  quote,
  trip,
  tripSummary,
  user,
} from '../stand-ins/samples';
import {
  chooseDestination,
  mounted,
  press,
  pressInDialog,
  sees,
  signedInPhone,
  type,
} from './support/phone';

const refusing = (status, code) => () => {
  throw new Refused(status, { code, message: code });
};

async function request() {
  await press(/Continue · \$73/);
  await press('Request');
}

async function searching() {
  const phone = await signedInPhone();
  await chooseDestination();
  await request();
  await sees('Finding your driver');
  return phone;
}

test("a whole ride, on the phone's own map", async () => {
  const { backend, play } = await searching();
  expect(backend.received.requestTrip.quoteId).toBe(quote.id);

  await play('assigned');
  await sees('A12-BCD');
  await mounted('map-car');
  const map = screen.UNSAFE_getAllByType(MapView).at(-1);
  expect(map.findByType(Polyline).props.coordinates.at(-1)).toEqual({
    latitude: trip.pickup.lat,
    longitude: trip.pickup.lng,
  });

  // She is told on any screen, with no push vendor.
  await press('Back');
  await play('arrived');
  await press('Driver arrived');
  await sees('Your driver is here');
  await play('started');
  // An event that arrives late changes nothing.
  await play('assigned');
  await sees('15 min to go');
  await play('completed');
  await press('5 stars', 'radio');
  await type('Comment (optional)', 'Very kind');
  await press('Not now');
  await press('Keep writing');
  // Her rating was saved, and its reply lost.
  backend.replies.getTrip = backend.replies.rateTrip;
  backend.replies.rateTrip = refusing(409, 'already_rated');
  await press('Send rating');
  await sees('Where to?');
  expect(backend.received.rateTrip).toMatchObject({ id: trip.id, rating: 5 });
});

async function pickOnTheSystemPicker(day, time) {
  const picked = (text) => ({ timestamp: Date.parse(text), utcOffset: 0 });
  if (Platform.OS === 'ios') {
    return fireEventAsync(await mounted('when-picker'), 'change', {
      nativeEvent: picked(`${day}T${time}Z`),
    });
  }
  const { RNCDatePicker, RNCTimePicker } = NativeModules;
  RNCDatePicker.open.mockResolvedValue({
    action: 'dateSetAction',
    ...picked(day),
  });
  // Android's time dialog keeps the day of the value that it is opened with.
  RNCTimePicker.open.mockImplementation(async ({ value }) => ({
    action: 'timeSetAction',
    ...picked(`${new Date(value).toISOString().slice(0, 10)}T${time}Z`),
  }));
  await press(/Jul 12, 1:00/);
}

test("a booking from Madrid, on the phone's own picker, whose reply is lost", async () => {
  const scheduledFor = '2027-07-15T14:00:00.000Z';
  const { backend } = await signedInPhone();
  await chooseDestination();
  await press('Schedule: choose when');
  await pickOnTheSystemPicker('2027-07-15', '08:00');
  await pressInDialog('Schedule');
  await waitFor(() =>
    expect(backend.received.createQuotes).toMatchObject({ scheduledFor })
  );

  const booked = { status: 'scheduled', scheduledFor };
  backend.replies.requestTrip = () => {
    throw new Error('No reply');
  };
  backend.replies.listTrips = ({ status }) =>
    status === 'scheduled' ? [{ ...tripSummary, ...booked }] : [];
  await request();
  await sees("It's booked.");
  await sees(/Jul 15, 8:00/);
});

test('a time that has passed is dropped, and a forgotten quote is renewed', async () => {
  const { backend } = await signedInPhone();
  const pickup = { ...trip.pickup, address: 'Colima 200' };
  useRideDraft.setState({ pickup, scheduledFor: NOW });
  await sees('Colima 200');
  await chooseDestination();
  await press(/Continue · \$73/);
  expect(backend.received.createQuotes.scheduledFor).toBeNull();

  const fresh = { ...quote, id: idOf(30), fare: 8100 };
  backend.replies.createQuotes = {
    ...backend.replies.createQuotes,
    quotes: [fresh],
  };
  backend.replies.requestTrip = refusing(404, 'not_found');
  await press('Request');
  await sees('$81');

  backend.replies.requestTrip = trip;
  await press(/\$81/);
  await sees('Finding your driver');
  expect(backend.received.requestTrip.quoteId).toBe(fresh.id);
});

test('she can sign out before she has a profile', async () => {
  const { backend } = await signedInPhone();
  backend.replies.getProfile = { ...user, name: '' };
  await queryCache.invalidateQueries({ queryKey: ['profile'] });
  await sees('Set up your profile');
  await press('Sign out');
  await sees('Sign out?');
  await pressInDialog('Sign out');
  await sees('Send code');
});

test('each screen of a ride waits on one request at most', async () => {
  const { backend, play } = await signedInPhone();
  await press(/Where to\?/);
  await sees(trip.pickup.address);

  backend.answersOnly = ['searchPlaces'];
  await type('Destination', 'bellas artes');
  await sees('Palacio de Bellas Artes');
  backend.answersOnly = ['createQuotes'];
  await press(/Palacio de Bellas Artes/);
  await press(/Continue · \$73/);
  backend.answersOnly = ['requestTrip'];
  await press('Request');
  await sees('Finding your driver');
  await play('assigned');
  await sees('A12-BCD');
  await play('completed');
  expect(await sees('We offset 0.79 kg of CO₂')).toHaveLength(1);
});

test('a position redraws the ETA, and no other text', async () => {
  const { play } = await searching();
  await play('assigned');
  await sees('Arriving in 5 min');
  await waitFor(() =>
    expect(queryCache.isFetching() + queryCache.isMutating()).toBe(0)
  );

  // A component that renders again is given a new props object.
  const before = new Set(
    screen.UNSAFE_getAllByType(Text).map(({ props }) => props)
  );
  await play('nearer');
  const redrawn = screen
    .UNSAFE_getAllByType(Text)
    .filter(({ props }) => !before.has(props));
  expect(redrawn.map(({ props }) => props.children)).toEqual([
    'Arriving in 2 min',
    `600 m from ${trip.pickup.address}`,
  ]);
});

test('Home appears from the cache before any reply', async () => {
  const { backend, launch } = await signedInPhone();
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('ohtli.cache')).toContain('Zócalo')
  );

  // The app is killed: its memory goes, and it writes nothing more.
  const onDisk = await AsyncStorage.getItem('ohtli.cache');
  await screen.unmountAsync();
  await eraseCache();
  const read = AsyncStorage.getItem.getMockImplementation();
  const readAsItWas = async (key) =>
    key === 'ohtli.cache' ? onDisk : read(key);
  backend.answersOnly = [];
  await AsyncStorage.getItem.withImplementation(readAsItWas, async () => {
    await launch();
    await sees(/, Ana$/);
    await sees('Zócalo');
  });
});

test('a screen that crashes is reported without her data, and she can carry on', async () => {
  const { services } = await signedInPhone();
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  const broken = jest.spyOn(labels, 'vehicleName').mockImplementation(() => {
    throw new TypeError('Ana Torres');
  });
  await chooseDestination();
  await sees('Something went wrong');
  broken.mockRestore();
  quiet.mockRestore();

  const [[report]] = services.crashes.report.mock.calls;
  expect(report.message + report.stack).not.toContain('Ana Torres');
  await press('Retry');
  await sees('Where to?');
});
