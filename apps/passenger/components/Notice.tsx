// Something that she should know, on a tinted ground.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Glyph, type GlyphName } from './Glyph';
import { Txt } from './Txt';

const LOOKS = {
  good: { ground: 'bg-tint', colour: 'action' },
  info: { ground: 'bg-info-tint', colour: 'info' },
  warning: { ground: 'bg-warning-tint', colour: 'ink' },
  danger: { ground: 'bg-danger-tint', colour: 'danger' },
} as const;

interface Props {
  look: keyof typeof LOOKS;
  icon: GlyphName;
  title?: string;
  text: string;
  children?: ReactNode;
}

export function Notice({ look, icon, title, text, children }: Props) {
  const { ground, colour } = LOOKS[look];
  return (
    <View
      role={look === 'danger' || look === 'warning' ? 'alert' : undefined}
      className={`flex-row gap-3 rounded-choice px-4 py-3 ${ground}`}
    >
      <Glyph name={icon} colour={colour} />
      <View className="flex-1 gap-0.5">
        {title !== undefined && <Txt kind="strong">{title}</Txt>}
        <Txt kind="secondary" tone="ink">
          {text}
        </Txt>
        {children}
      </View>
    </View>
  );
}

/** Why an action failed. Nothing while it hasn't. */
export function FailureNotice({ text }: { text?: string | null }) {
  return text ? <Notice look="danger" icon="alert-circle" text={text} /> : null;
}
