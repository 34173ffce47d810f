// A short status or badge.
import { View } from 'react-native';
import { Glyph, type GlyphName } from './Glyph';
import { Txt } from './Txt';

const LOOKS = {
  good: { ground: 'bg-badge', tone: 'action' },
  bad: { ground: 'bg-danger-tint', tone: 'danger' },
  waiting: { ground: 'bg-warning-tint', tone: 'ink' },
  plain: { ground: 'bg-info-tint', tone: 'ink' },
} as const;

interface Props {
  label: string;
  icon: GlyphName;
  look?: keyof typeof LOOKS;
}

export function Pill({ label, icon, look = 'good' }: Props) {
  const { ground, tone } = LOOKS[look];
  return (
    <View
      className={`flex-row items-center gap-1 self-start rounded-full px-2 py-0.5 ${ground}`}
    >
      <Glyph name={icon} size={12} colour={tone} />
      <Txt kind="caption" tone={tone}>
        {label}
      </Txt>
    </View>
  );
}
