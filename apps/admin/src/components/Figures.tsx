// A row of tiles, each with one number.
import { Ionicon } from './Ionicon';

interface Figure {
  icon: string;
  label: string;
  value: string;
  about: string;
}

export function Figures({ figures }: { figures: Figure[] }) {
  return (
    <ul className="grid gap-5 sm:grid-cols-2 xl:grid-cols-4">
      {figures.map(({ icon, label, value, about }) => (
        <li
          key={label}
          className="flex items-start justify-between gap-2 rounded-card bg-card px-5 py-4 shadow-soft"
        >
          <div className="min-w-0">
            <p className="font-medium text-muted">{label}</p>
            <p className="text-title font-bold tabular-nums">{value}</p>
            <p className="text-caption text-muted">{about}</p>
          </div>
          <span className="flex rounded-full bg-tint p-2.5 text-action">
            <Ionicon icon={icon} className="size-5" />
          </span>
        </li>
      ))}
    </ul>
  );
}
