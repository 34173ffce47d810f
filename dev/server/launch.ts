// Starts a dev server for a person at a terminal.
import type { Environment } from '@ohtli/api/config/settings';
import { TEST_LOGINS } from '../demo/logins';
import { TEST_OPERATOR } from '../demo/operator';
import { SmsInbox } from '../stand-ins/server/sms-inbox';
import { startDevServer } from './dev-server';
import { prepareDatabase } from './prepare';

export async function launchDevServer(environment: Environment) {
  await prepareDatabase(environment, (progress) =>
    console.log(`Map: ${progress}`)
  );
  const sms = new SmsInbox(({ to, text }) =>
    console.log(`SMS to ${to}: ${text}`)
  );
  return startDevServer(environment, { sms, fleetMode: 'drive' });
}

export function printWelcome(addresses: Record<string, string>): void {
  const line = (label: string, value: string) =>
    `  ${label.padEnd(14)}${value}`;
  console.log(
    [
      '\nOhtli is running. Ctrl-C stops it.\n',
      ...Object.entries(addresses).map(([name, url]) => line(name, url)),
      '\nTest logins. Any other phone works too, and codes are printed here.\n',
      ...TEST_LOGINS.map(({ phone, note }) => line(phone, note)),
      line('Console', `${TEST_OPERATOR.email}  ${TEST_OPERATOR.password}`),
      '',
    ].join('\n')
  );
}

export function onInterrupt(stop: () => Promise<void>): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      stopping ??= stop().finally(() => process.exit());
    });
  }
}
