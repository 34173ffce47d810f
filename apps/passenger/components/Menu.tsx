// A card of rows that each lead somewhere.
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { raised } from '../themes/shadow';
import { Glyph } from './Glyph';
import { ListRow } from './ListRow';
import { Txt } from './Txt';

export function Menu({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}) {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <Txt kind="label" role="heading" className="px-1">
          {title}
        </Txt>
      )}
      <View style={raised} className="rounded-card bg-card px-4 py-2">
        {children}
      </View>
    </View>
  );
}

export function MenuRow(row: Omit<ComponentProps<typeof ListRow>, 'children'>) {
  return (
    <ListRow {...row}>
      <Glyph name="chevron-forward" size={18} colour="muted" />
    </ListRow>
  );
}
