// Typed navigation, and the moves that replace the whole stack.
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import type { Routes } from '../types/routes';

export function useScreens() {
  const navigation = useNavigation<NativeStackNavigationProp<Routes>>();
  return useMemo(
    () => ({
      ...navigation,
      goHome: () => navigation.popTo('Tabs', { screen: 'Home' }),
      /** Opens a screen with only Home behind it. */
      startOver<Name extends keyof Routes>(name: Name, params: Routes[Name]) {
        navigation.reset({
          index: 1,
          routes: [{ name: 'Tabs' }, { name, params }],
        });
      },
    }),
    [navigation]
  );
}
