// One of Ionicons' drawings, in the colour of the text around it.

export function Ionicon({
  icon,
  className = 'size-[18px]',
}: {
  icon: string;
  className?: string;
}) {
  return (
    <span
      aria-hidden
      className={`inline-block shrink-0 ${className}`}
      // The library's own constant, which is a data URL of an SVG.
      dangerouslySetInnerHTML={{ __html: icon.slice(icon.indexOf('<svg')) }}
    />
  );
}
