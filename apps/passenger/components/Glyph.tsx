// An icon. It is decoration: the control around it carries the name.
import Ionicons from '@expo/vector-icons/Ionicons';
import type { Colour } from '@ohtli/theme';
import { View } from 'react-native';
import { useColours } from '../themes/useColours';

export type GlyphName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: GlyphName;
  size?: number;
  colour?: Colour;
}

export function Glyph({ name, size = 20, colour = 'ink' }: Props) {
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={useColours()[colour]}
    />
  );
}

export function RoundGlyph({
  className = 'bg-well',
  ...glyph
}: Props & { className?: string }) {
  return (
    <View
      className={`h-10 w-10 items-center justify-center rounded-full ${className}`}
    >
      <Glyph {...glyph} />
    </View>
  );
}
