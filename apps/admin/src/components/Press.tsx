// A button, and a link that looks like one.
import { syncOutline } from 'ionicons/icons';
import type { ComponentProps } from 'react';
import { Link, type LinkProps } from 'react-router';
import { Ionicon } from './Ionicon';

const LOOKS = {
  primary: 'bg-action px-4 text-on-action hover:opacity-90',
  danger: 'bg-danger px-4 text-on-action hover:opacity-90',
  plain: 'border border-line bg-card px-4 text-ink hover:bg-well',
  quiet: 'px-2.5 text-muted hover:bg-well hover:text-ink',
};

export interface PressLook {
  look?: keyof typeof LOOKS;
  icon?: string;
}

const classesOf = (look: PressLook['look'] = 'plain') =>
  `inline-flex min-h-10 items-center justify-center gap-2 whitespace-nowrap rounded-control font-semibold transition active:opacity-70 disabled:opacity-60 ${LOOKS[look]}`;

type PressProps = PressLook & ComponentProps<'button'> & { busy?: boolean };

export function Press({ look, icon, busy, children, ...button }: PressProps) {
  return (
    <button
      type="button"
      className={classesOf(look)}
      disabled={busy}
      aria-busy={busy}
      {...button}
    >
      {busy ? (
        <Ionicon
          icon={syncOutline}
          className="size-[18px] motion-safe:animate-spin"
        />
      ) : (
        icon && <Ionicon icon={icon} />
      )}
      {children}
    </button>
  );
}

export function PressLink({
  look,
  icon,
  children,
  ...link
}: PressLook & LinkProps) {
  return (
    <Link className={classesOf(look)} {...link}>
      {icon && <Ionicon icon={icon} />}
      {children}
    </Link>
  );
}
