// Holds a screen's main action in reach, clear of the home bar.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function ActionBar({ children }: { children?: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  if (!children) return null;
  return (
    <View
      style={{ paddingBottom: Math.max(bottom, 16) }}
      className="gap-2 px-5 pt-2"
    >
      {children}
    </View>
  );
}
