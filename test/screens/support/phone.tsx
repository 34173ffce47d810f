// The app with the phone's own map and picker, on canned replies and events.
import { afterEach, jest } from '@jest/globals';
import { forgetAccount } from '@ohtli/passenger/api/client';
import { OhtliApp } from '@ohtli/passenger/App';
import { phoneServices } from '@ohtli/passenger/services/phone';
import {
  act,
  fireEvent,
  fireEventAsync,
  renderAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { SPOTS } from '../../../dev/demo/spots';
import { standingAt } from '../../../dev/stand-ins/app/pretend-whereabouts';
import { CannedBackend } from '../../stand-ins/canned-backend';
import { ScriptedFeed } from '../../stand-ins/scripted-feed';

afterEach(() => act(forgetAccount));

const layout = { x: 0, y: 0, width: 390, height: 844 };

/** Waits for something to appear, laying views out as a phone would. */
const find = (look) =>
  waitFor(
    () => {
      for (const page of screen.queryAllByTestId('map-page'))
        fireEvent(page, 'layout', { nativeEvent: { layout } });
      for (const map of screen.queryAllByTestId('map'))
        fireEvent(map, 'mapReady');
      return look();
    },
    { timeout: 30_000 }
  );

export const sees = (text) => find(() => screen.getAllByText(text));
export const mounted = (testId) => find(() => screen.getByTestId(testId));

export async function press(name, role = 'button') {
  await fireEventAsync.press(
    await find(() => screen.getByRole(role, { name, disabled: false }))
  );
}

/** For an action with the same words as the button that opened its dialog. */
export async function pressInDialog(text) {
  await fireEventAsync.press((await sees(text)).at(-1));
}

export async function type(label, text) {
  await fireEventAsync.changeText(
    await find(() => screen.getByLabelText(label)),
    text
  );
}

export async function signedInPhone() {
  const backend = new CannedBackend();
  const feed = new ScriptedFeed();
  const keychain = new Map();
  const services = {
    ...phoneServices(backend.url),
    ...standingAt(SPOTS.roma, feed),
    backend,
    crashes: { report: jest.fn() },
    secrets: {
      get: async (key) => keychain.get(key),
      set: async (key, value) => keychain.set(key, value),
      remove: async (key) => keychain.delete(key),
    },
  };
  const launch = () => renderAsync(<OhtliApp services={services} />);

  await launch();
  await type('Your mobile number', '55 1234 5678');
  await press('Send code');
  await type('6-digit code', '123456');
  await sees('Ciudad de México');
  return {
    backend,
    services,
    launch,
    play: (step) => act(async () => feed.play(step)),
  };
}

export async function chooseDestination() {
  await press(/Where to\?/);
  await type('Destination', 'bellas artes');
  await press(/Palacio de Bellas Artes/);
}
