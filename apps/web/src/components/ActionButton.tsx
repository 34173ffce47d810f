// A full-width button. While it waits it shows so, and can't be pressed again.
import type { ComponentProps } from 'react';

const TONES = {
  primary: 'bg-action text-on-action',
  quiet: 'bg-well text-ink',
  danger: 'bg-danger-tint text-danger',
  alarm: 'bg-danger text-on-action',
};

/** For a link that should look like a button. */
export const buttonLook = (tone: keyof typeof TONES) =>
  `flex min-h-12 w-full items-center justify-center gap-2 rounded-control px-4 py-2 text-center font-bold hover:opacity-90 active:opacity-75 disabled:opacity-60 ${TONES[tone]}`;

interface Props extends Omit<ComponentProps<'button'>, 'className'> {
  tone?: keyof typeof TONES;
  busy?: boolean;
}

export function ActionButton({
  tone = 'primary',
  busy = false,
  disabled,
  children,
  ...button
}: Props) {
  return (
    <button
      type="button"
      className={buttonLook(tone)}
      disabled={busy || disabled}
      aria-busy={busy}
      {...button}
    >
      {busy && (
        <span className="size-4 rounded-full border-2 border-[currentColor] border-r-transparent motion-safe:animate-spin" />
      )}
      {children}
    </button>
  );
}
