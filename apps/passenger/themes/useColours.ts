// The theme's colours, for props that take no class name.
import { PALETTES, type Colours, type Scheme } from '@ohtli/theme';
import { useColorScheme } from 'react-native';

export const useScheme = (): Scheme =>
  useColorScheme() === 'dark' ? 'dark' : 'light';

export const useColours = (): Colours => PALETTES[useScheme()];
