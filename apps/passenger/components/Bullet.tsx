// One point of a list, marked by an icon or by its number.
import { View } from 'react-native';
import { Glyph, type GlyphName } from './Glyph';
import { Txt } from './Txt';

export function Bullet({
  mark,
  text,
}: {
  mark: GlyphName | number;
  text: string;
}) {
  return (
    <View className="flex-row items-center gap-3">
      <View className="h-10 w-10 items-center justify-center rounded-full bg-tint">
        {typeof mark === 'number' ? (
          <Txt kind="strong" tone="action">
            {mark}
          </Txt>
        ) : (
          <Glyph name={mark} colour="action" />
        )}
      </View>
      <Txt className="flex-1">{text}</Txt>
    </View>
  );
}
