// The app on a phone, in Expo Go: the real services, inside the demo city.
import { OhtliApp } from '@ohtli/passenger/App';
import { phoneServices } from '@ohtli/passenger/services/phone';
import { registerRootComponent } from 'expo';
import { SPOTS } from '../demo/spots';
import { consoleCrashes } from '../stand-ins/app/console-crashes';
import { withInAppNotices } from '../stand-ins/app/in-app-notices';
import { standingAt } from '../stand-ins/app/pretend-whereabouts';

const real = phoneServices(String(process.env.EXPO_PUBLIC_SERVER_URL));

const services = withInAppNotices({
  ...real,
  ...(!process.env.EXPO_PUBLIC_REAL_LOCATION &&
    standingAt(SPOTS.roma, real.feed)),
  crashes: consoleCrashes,
});

registerRootComponent(() => <OhtliApp services={services} />);
