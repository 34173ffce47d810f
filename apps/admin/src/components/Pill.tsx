// A status, on a tint that says how it stands.
import type { ReactNode } from 'react';

const TONES = {
  good: 'bg-badge text-action',
  moving: 'bg-info-tint text-ink',
  waiting: 'bg-warning-tint text-ink',
  bad: 'bg-danger-tint text-danger',
  idle: 'bg-well text-muted',
};
export type Tone = keyof typeof TONES;

export function Pill({
  tone = 'idle',
  children,
}: {
  tone?: Tone;
  children: ReactNode;
}) {
  return (
    <span
      className={`inline-block whitespace-nowrap rounded-full px-2.5 py-1 text-caption font-semibold ${TONES[tone]}`}
    >
      {children}
    </span>
  );
}
