// Her position, from expo-location.
import * as Location from 'expo-location';
import type { Locator } from '../locator';

const LAST_KNOWN_MAX_AGE_MS = 2 * 60_000;

export const deviceLocator: Locator = {
  async isAllowed({ ask }) {
    const { granted } = await (ask
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    return granted;
  },

  watch(onPosition) {
    let waiting = true;
    const report = ({ coords }: Location.LocationObject) => {
      waiting = false;
      onPosition({ lat: coords.latitude, lng: coords.longitude });
    };
    // A failure looks like a position that never comes, which the app handles.
    const noPosition = () => null;

    // A first fix can take long, so start from the last one.
    void Location.getLastKnownPositionAsync({
      maxAge: LAST_KNOWN_MAX_AGE_MS,
    }).then((last) => waiting && last && report(last), noPosition);
    const watching = Location.watchPositionAsync(
      { accuracy: Location.Accuracy.High, distanceInterval: 15 },
      report
    ).catch(noPosition);

    return () => {
      waiting = false;
      void watching.then((subscription) => subscription?.remove());
    };
  },
};
