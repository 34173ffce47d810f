// Every screen, and what it is opened with.
import type {
  Parcel,
  Place,
  Point,
  Quote,
  SavedPlace,
  ServiceCity,
  TripSummary,
} from '@ohtli/contract';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type Stop = 'pickup' | 'dropoff';
export type PlaceLabel = Pick<SavedPlace, 'kind' | 'name'>;
/** What she is picking a place for: an end of a ride, or to save it as this. */
export type PlacePurpose = Stop | PlaceLabel;

export type TabRoutes = {
  Home: undefined;
  Trips: { list?: 'past' | 'scheduled' } | undefined;
  Account: undefined;
};

type AccountRoutes = {
  TripDetail: { tripId: string };
  PersonalDetails: undefined;
  Contacts: undefined;
  SavedPlaces: undefined;
  SavePlace: PlaceLabel;
  Preferences: undefined;
  DeleteAccount: undefined;
  Support: undefined;
  NewTicket: { trip: TripSummary } | undefined;
  Ticket: { ticketId: string };
  DriveWithUs: undefined;
  ForCompanies: undefined;
};

export type Routes = AccountRoutes & {
  Welcome: undefined;
  Code: undefined;
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Search: { stop: Stop };
  /** With `place`, she confirms where it is and its name is kept. */
  PickOnMap: { purpose: PlacePurpose; place?: Place };
  RideOptions: {
    pickup: Point;
    dropoff: Point;
    vehicleCode?: string;
    parcel?: Parcel;
  };
  Confirm: { quote: Quote; city: ServiceCity; parcel?: Parcel };
  Trip: { tripId: string };
  TripComplete: { tripId: string };
  PaymentMethods: undefined;
  ShareTrip: { tripId: string };
  Emergency: { tripId: string };
  Safety: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

export type TabProps<Name extends keyof TabRoutes> = BottomTabScreenProps<
  TabRoutes,
  Name
>;
