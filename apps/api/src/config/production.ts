// Every setting of a production server: its own, and its gateways'.
import { kannelSettings } from '../gateways/kannel';
import { namesPayPal, payPalSettings } from '../gateways/paypal/settings';
import { smtpSettings } from '../gateways/smtp';
import { readSettings, serverSettings, type Environment } from './settings';

const withoutPayPal = serverSettings.extend({
  ...kannelSettings.shape,
  ...smtpSettings.shape,
});
export const productionSettings = withoutPayPal.extend(payPalSettings.shape);

/** Checked together, so that one message names all that is missing. */
export const readProductionSettings = (environment: Environment) =>
  readSettings(
    namesPayPal(environment) ? productionSettings : withoutPayPal,
    environment
  );
