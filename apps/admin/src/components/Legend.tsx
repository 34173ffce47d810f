// What the colours of a chart or a map stand for.

export function Legend({
  entries,
}: {
  entries: { colour: string; label: string }[];
}) {
  return (
    <ul className="flex flex-wrap gap-x-4 text-caption text-muted">
      {entries.map(({ colour, label }) => (
        <li key={label} className="flex items-center gap-1.5">
          <span className={`size-2.5 rounded-full ${colour}`} />
          {label}
        </li>
      ))}
    </ul>
  );
}
