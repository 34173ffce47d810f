// A card on a page.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { raised } from '../themes/shadow';
import { Txt } from './Txt';

interface Props {
  title?: string;
  hint?: string;
  children?: ReactNode;
}

export function Panel({ title, hint, children }: Props) {
  return (
    <View style={raised} className="gap-3 rounded-card bg-card p-5">
      {title !== undefined && (
        <View className="gap-1">
          <Txt kind="strong" role="heading">
            {title}
          </Txt>
          {hint !== undefined && <Txt kind="secondary">{hint}</Txt>}
        </View>
      )}
      {children}
    </View>
  );
}
