// What the public is told about who runs the service.
import type { OperatorFacts } from '@ohtli/contract';
import type { Context } from '../context';

export const operatorFacts = ({ settings }: Context): OperatorFacts => ({
  name: settings.OPERATOR_NAME,
  address: settings.OPERATOR_ADDRESS,
  privacyEmail: settings.PRIVACY_EMAIL,
  driverApp: {
    ios: settings.DRIVER_APP_IOS_URL,
    android: settings.DRIVER_APP_ANDROID_URL,
  },
});
