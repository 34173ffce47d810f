// The screens of a passenger who is signed in and has a profile.
import { ConfirmScreen } from '../screens/ConfirmScreen';
import { PaymentMethodsScreen } from '../screens/PaymentMethodsScreen';
import { EmergencyHelpScreen } from '../screens/EmergencyHelpScreen';
import { PickOnMapScreen } from '../screens/PickOnMapScreen';
import { PlaceSearchScreen } from '../screens/PlaceSearchScreen';
import { RideOptionsScreen } from '../screens/RideOptionsScreen';
import { SafetyChoicesScreen } from '../screens/SafetyChoicesScreen';
import { ShareTripScreen } from '../screens/ShareTripScreen';
import { TripCompleteScreen } from '../screens/TripCompleteScreen';
import { TripScreen } from '../screens/TripScreen';
import { accountScreens } from './account-screens';
import { Stack, STACK_OPTIONS } from './stack';
import { TabScreens } from './TabScreens';

export function SignedInScreens() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabScreens} />
      {accountScreens}
      <Stack.Screen name="Search" component={PlaceSearchScreen} />
      <Stack.Screen name="PickOnMap" component={PickOnMapScreen} />
      <Stack.Screen name="RideOptions" component={RideOptionsScreen} />
      <Stack.Screen name="Confirm" component={ConfirmScreen} />
      <Stack.Screen name="PaymentMethods" component={PaymentMethodsScreen} />
      <Stack.Screen name="Trip" component={TripScreen} />
      <Stack.Screen name="TripComplete" component={TripCompleteScreen} />
      <Stack.Screen name="ShareTrip" component={ShareTripScreen} />
      <Stack.Screen name="Emergency" component={EmergencyHelpScreen} />
      <Stack.Screen name="Safety" component={SafetyChoicesScreen} />
    </Stack.Navigator>
  );
}
