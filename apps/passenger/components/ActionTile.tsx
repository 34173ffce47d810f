// One of a row of actions: an icon over a word.
import { Glyph, type GlyphName } from './Glyph';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface Props {
  icon: GlyphName;
  label: string;
  /** Says more than `label` to a screen reader. */
  name?: string;
  danger?: boolean;
  onPress: () => void;
}

export function ActionTile({ icon, label, name, danger, onPress }: Props) {
  const tone = danger ? 'danger' : 'ink';
  return (
    <Tap
      aria-label={name}
      onPress={() => onPress()}
      className={`flex-1 items-center gap-1 rounded-choice py-3 ${danger ? 'bg-danger-tint' : 'bg-well'}`}
    >
      <Glyph name={icon} size={22} colour={tone} />
      <Txt kind="caption" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Txt>
    </Tap>
  );
}
