// A full-width button. While it waits it shows so, and can't be pressed again.
import { ActivityIndicator } from 'react-native';
import { useColours } from '../themes/useColours';
import { Glyph, type GlyphName } from './Glyph';
import { Tap } from './Tap';
import { Txt } from './Txt';

const LOOKS = {
  primary: { ground: 'bg-action', tone: 'on-action' },
  secondary: { ground: 'bg-well', tone: 'ink' },
  danger: { ground: 'bg-danger-tint', tone: 'danger' },
  alarm: { ground: 'bg-danger', tone: 'on-action' },
  link: { ground: '', tone: 'action' },
} as const;

export interface Action {
  label: string;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  icon?: GlyphName;
  busy?: boolean;
  disabled?: boolean;
}

export function ActionButton({
  label,
  onPress,
  look = 'primary',
  icon,
  busy,
  disabled,
}: Action) {
  const colours = useColours();
  const { ground, tone } = LOOKS[look];
  return (
    <Tap
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      className={`flex-row items-center justify-center gap-2 rounded-control px-4 ${look === 'link' ? '' : 'py-[15px]'} ${ground}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colours[tone]} />
      ) : (
        icon && <Glyph name={icon} colour={tone} />
      )}
      <Txt kind="strong" tone={tone} className="shrink text-center">
        {label}
      </Txt>
    </Tap>
  );
}
