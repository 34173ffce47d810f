// Picks the screens by state: signed out, profile missing, or signed in.
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { profileQuery } from '../api/account';
import { Loaded } from '../components/Loaded';
import { Page } from '../layout/Page';
import { CodeScreen } from '../screens/CodeScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { ProfileSetupScreen } from '../screens/ProfileSetupScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { SafetyWatch } from '../sections/safety/SafetyWatch';
import { useRideBookmark } from '../store/ride';
import { useSession, useToken } from '../store/session';
import { useColours, useScheme } from '../themes/useColours';
import { SignedInScreens } from './SignedInScreens';
import { Stack, STACK_OPTIONS } from './stack';

const giveUpOnCode = () => void useSession.setState({ awaitedCode: null });

function SignedOutScreens() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen
        name="Code"
        component={CodeScreen}
        listeners={{ beforeRemove: giveUpOnCode }}
      />
    </Stack.Navigator>
  );
}

function HerScreens() {
  const profile = useQuery(profileQuery);
  if (!profile.data) {
    return (
      <Page>
        <Loaded query={profile}>{() => null}</Loaded>
      </Page>
    );
  }
  if (profile.data.name) {
    return (
      <>
        <SignedInScreens />
        <SafetyWatch />
      </>
    );
  }
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Navigator>
  );
}

/** The code entry, or the trip, that was on screen when the app closed. */
function whereSheLeftOff() {
  if (useSession.getState().awaitedCode)
    return { routes: [{ name: 'Welcome' }, { name: 'Code' }] };
  const tripId = useRideBookmark.getState().openTripId;
  return tripId
    ? { routes: [{ name: 'Tabs' }, { name: 'Trip', params: { tripId } }] }
    : undefined;
}

export function Root() {
  const signedIn = useToken(({ token }) => token !== null);
  const { action, page, card, ink, line, danger } = useColours();
  const theme = {
    ...DefaultTheme,
    dark: useScheme() === 'dark',
    colors: {
      primary: action,
      background: page,
      card,
      text: ink,
      border: line,
      notification: danger,
    },
  };
  return (
    <NavigationContainer
      theme={theme}
      initialState={whereSheLeftOff()}
      documentTitle={{ enabled: false }}
    >
      {signedIn ? <HerScreens /> : <SignedOutScreens />}
    </NavigationContainer>
  );
}
