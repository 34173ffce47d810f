// npm run dev, and dev:phone: the server and fleet, with the app's bundler.
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { exitWith, SetupError } from '@ohtli/api/errors/setup-error';
import { devEnvironment } from './server/environment';
import { freePort } from './server/free-port';
import { launchDevServer, onInterrupt, printWelcome } from './server/launch';
import { startTool, VITE_APPS } from './tools';

/** A phone reaches this computer by its address on the local network. */
function onLocalNetwork() {
  const host = Object.values(networkInterfaces())
    .flat()
    .find((each) => each?.family === 'IPv4' && !each.internal)?.address;
  if (!host)
    throw new SetupError("Connect this computer to the phone's network.");
  return {
    HOST: '0.0.0.0',
    PUBLIC_URL:
      process.env.PUBLIC_URL ?? `http://${host}:${devEnvironment().PORT}`,
  };
}

/** Asks for the page's script, so that the first visit isn't a blank minute. */
async function warmUp(appUrl: string): Promise<void> {
  const page = await fetch(appUrl).then(
    (response) => response.text(),
    () => ''
  );
  const [, script] = /<script src="([^"]+)"/.exec(page) ?? [];
  if (!script) return sleep(500).then(() => warmUp(appUrl));
  await (await fetch(new URL(script, appUrl))).arrayBuffer();
}

async function start(forPhone: boolean) {
  const dev = await launchDevServer(
    devEnvironment(forPhone ? onLocalNetwork() : {})
  );
  const serverUrl = dev.ctx.settings.PUBLIC_URL;
  const port = String(await freePort(8081));
  const appUrl = forPhone
    ? `exp://${new URL(serverUrl).hostname}:${port}`
    : `http://localhost:${port}`;

  const tools = [
    ...VITE_APPS.map((app) =>
      startTool(app, ['vite', 'build', '--watch', '--logLevel', 'warn'])
    ),
    startTool(
      forPhone ? 'dev/phone' : 'dev/browser',
      ['expo', 'start', '--port', port, forPhone ? '--lan' : '--localhost'],
      {
        env: { EXPO_PUBLIC_SERVER_URL: serverUrl },
      }
    ),
  ];
  process.on('exit', () => tools.forEach((tool) => tool.kill()));
  for (const tool of tools)
    tool.on('exit', () => process.kill(process.pid, 'SIGTERM'));
  onInterrupt(() => dev.close());

  if (!forPhone) {
    console.log('Bundling the app. The first time takes about a minute.');
    await warmUp(appUrl);
  }
  printWelcome({
    [forPhone ? 'In Expo Go' : 'App']: appUrl,
    Console: `${serverUrl}/console`,
    API: `${serverUrl}/api/v1`,
  });
}

await start(process.argv[2] === 'phone').catch(exitWith);
