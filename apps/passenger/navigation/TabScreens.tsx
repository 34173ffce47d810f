// The tabs. They lie under every other screen, so what must always run is here.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { usePrefetchQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { payMethodsQuery } from '../api/payments';
import { Glyph, type GlyphName } from '../components/Glyph';
import { Txt } from '../components/Txt';
import { useLanguageOnServer } from '../hooks/useAppLanguage';
import { useKeptHistory } from '../hooks/useKeptHistory';
import { useLiveTrips } from '../hooks/useLiveTrips';
import { useLocating } from '../hooks/useLocating';
import { AccountScreen } from '../screens/AccountScreen';
import { useUnansweredRequest } from '../hooks/useNewTrip';
import { usePushNotices } from '../hooks/usePushNotices';
import { useTripCues } from '../hooks/useTripCues';
import { HomeMapScreen } from '../screens/HomeMapScreen';
import { TripsScreen } from '../screens/TripsScreen';
import type { TabRoutes } from '../types/routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

const tab = (title: string, chosen: GlyphName, idle: GlyphName) => ({
  title,
  tabBarLabel: ({ focused }: { focused: boolean }) => (
    <Txt
      kind="caption"
      tone={focused ? 'action' : 'muted'}
      maxFontSizeMultiplier={1.2}
    >
      {title}
    </Txt>
  ),
  tabBarIcon: ({ focused }: { focused: boolean }) => (
    <Glyph
      size={24}
      name={focused ? chosen : idle}
      colour={focused ? 'action' : 'muted'}
    />
  ),
});

export function TabScreens() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  useLocating();
  useKeptHistory();
  useLiveTrips();
  useUnansweredRequest();
  useTripCues();
  usePushNotices();
  useLanguageOnServer();
  // So that Ride options waits for its fares alone.
  usePrefetchQuery(payMethodsQuery);

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: 60 + bottom },
      }}
    >
      <Tabs.Screen
        name="Home"
        component={HomeMapScreen}
        options={tab(t('home.tab'), 'map', 'map-outline')}
      />
      <Tabs.Screen
        name="Trips"
        component={TripsScreen}
        options={tab(t('history.tab'), 'time', 'time-outline')}
      />
      <Tabs.Screen
        name="Account"
        component={AccountScreen}
        options={tab(t('account.tab'), 'person', 'person-outline')}
      />
    </Tabs.Navigator>
  );
}
