// npm run dev:api: the database, map, API and fleet, with no bundler.
import { exitWith } from '@ohtli/api/errors/setup-error';
import { devEnvironment } from './environment';
import { launchDevServer, onInterrupt, printWelcome } from './launch';

const dev = await launchDevServer(devEnvironment()).catch(exitWith);
onInterrupt(() => dev.close());
printWelcome({ API: `${dev.ctx.settings.PUBLIC_URL}/api/v1` });
