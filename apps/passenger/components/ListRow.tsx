// A row with a round icon: a place, a contact, an entry of a menu.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RoundGlyph, type GlyphName } from './Glyph';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface Props {
  icon: GlyphName;
  title: string;
  detail?: string;
  /** Stands at the row's end. */
  children?: ReactNode;
  onPress?: () => void;
}

const ROW = 'flex-row items-center gap-3 py-2';

export function ListRow({ icon, title, detail, children, onPress }: Props) {
  const content = (
    <>
      <RoundGlyph name={icon} />
      <View className="flex-1">
        <Txt kind="strong" numberOfLines={2}>
          {title}
        </Txt>
        {!!detail && (
          <Txt kind="secondary" numberOfLines={2}>
            {detail}
          </Txt>
        )}
      </View>
      {children}
    </>
  );
  return onPress ? (
    <Tap onPress={() => onPress()} className={ROW}>
      {content}
    </Tap>
  ) : (
    <View className={ROW}>{content}</View>
  );
}
