// A button that shows only an icon, bare or on a raised tile.
import { raised } from '../themes/shadow';
import { Glyph, type GlyphName } from './Glyph';
import { Tap } from './Tap';

interface Props {
  icon: GlyphName;
  label: string;
  onPress: () => void;
  tile?: boolean;
  disabled?: boolean;
}

export function GlyphButton({ icon, label, onPress, tile, disabled }: Props) {
  return (
    <Tap
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={tile && raised}
      className={`h-11 w-11 items-center justify-center rounded-control ${tile ? 'bg-card' : ''}`}
    >
      <Glyph name={icon} size={22} colour={tile ? 'ink' : 'muted'} />
    </Tap>
  );
}
