// The screens that the Trips and Account tabs lead to.
import { ContactsScreen } from '../screens/ContactsScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { DriveWithUsScreen } from '../screens/DriveWithUsScreen';
import { ForCompaniesScreen } from '../screens/ForCompaniesScreen';
import { NewTicketScreen } from '../screens/NewTicketScreen';
import { PersonalDetailsScreen } from '../screens/PersonalDetailsScreen';
import { PreferencesScreen } from '../screens/PreferencesScreen';
import { SavedPlacesScreen } from '../screens/SavedPlacesScreen';
import { SavePlaceScreen } from '../screens/SavePlaceScreen';
import { SupportScreen } from '../screens/SupportScreen';
import { TicketScreen } from '../screens/TicketScreen';
import { TripDetailScreen } from '../screens/TripDetailScreen';
import { Stack } from './stack';

export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="TripDetail" component={TripDetailScreen} />
    <Stack.Screen name="PersonalDetails" component={PersonalDetailsScreen} />
    <Stack.Screen name="Contacts" component={ContactsScreen} />
    <Stack.Screen name="SavedPlaces" component={SavedPlacesScreen} />
    <Stack.Screen name="SavePlace" component={SavePlaceScreen} />
    <Stack.Screen name="Preferences" component={PreferencesScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="Support" component={SupportScreen} />
    <Stack.Screen name="NewTicket" component={NewTicketScreen} />
    <Stack.Screen name="Ticket" component={TicketScreen} />
    <Stack.Screen name="DriveWithUs" component={DriveWithUsScreen} />
    <Stack.Screen name="ForCompanies" component={ForCompaniesScreen} />
  </Stack.Group>
);
