// One of the filled icons of `ionicons/icons`, in the colour of its text.

interface Props {
  icon: string;
  className?: string;
}

export function Glyph({ icon, className = 'size-5' }: Props) {
  const mask = `url("${icon}") center / contain no-repeat`;
  return (
    <span
      aria-hidden
      className={`inline-block shrink-0 bg-[currentColor] ${className}`}
      style={{ mask, WebkitMask: mask }}
    />
  );
}
