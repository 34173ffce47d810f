// All text, in the theme's sizes and colours.
import { Text, type TextProps } from 'react-native';

const KINDS = {
  display: 'text-display font-extrabold',
  title: 'text-title font-bold',
  heading: 'text-heading font-bold',
  lead: 'text-lead font-bold',
  strong: 'text-body font-semibold',
  body: 'text-body',
  small: 'text-secondary font-semibold',
  secondary: 'text-secondary',
  caption: 'text-caption font-semibold',
  label: 'text-label font-semibold uppercase tracking-wide',
};

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  action: 'text-action',
  'on-action': 'text-on-action',
  danger: 'text-danger',
};
export type Tone = keyof typeof TONES;

interface Props extends TextProps {
  kind?: keyof typeof KINDS;
  tone?: Tone;
}

export function Txt({ kind = 'body', tone, className = '', ...text }: Props) {
  const quiet = kind === 'secondary' || kind === 'label';
  return (
    <Text
      role={kind === 'title' || kind === 'heading' ? 'heading' : undefined}
      maxFontSizeMultiplier={1.6}
      className={`${KINDS[kind]} ${TONES[tone ?? (quiet ? 'muted' : 'ink')]} ${className}`}
      {...text}
    />
  );
}
