// Every screen, and what it is opened with.
import type { Parcel, Place, Point, Quote, ServiceCity } from '@ohtli/contract';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type Stop = 'pickup' | 'dropoff';

export type TabRoutes = {
  Home: undefined;
};

export type Routes = {
  Welcome: undefined;
  Code: undefined;
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Search: { stop: Stop };
  /** With `place`, she confirms where it is and its name is kept. */
  PickOnMap: { stop: Stop; place?: Place };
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
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;
