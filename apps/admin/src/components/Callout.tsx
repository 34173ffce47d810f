// A message that stands out from the page.
import { alertCircle, informationCircle, warning } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { Ionicon } from './Ionicon';

const KINDS = {
  fault: { icon: alertCircle, colours: 'bg-danger-tint text-danger' },
  caution: { icon: warning, colours: 'bg-warning-tint' },
  hint: { icon: informationCircle, colours: 'bg-info-tint' },
};

interface CalloutProps {
  kind: keyof typeof KINDS;
  action?: ReactNode;
  children: ReactNode;
}

export function Callout({ kind, action, children }: CalloutProps) {
  const { icon, colours } = KINDS[kind];
  return (
    <div
      role={kind === 'fault' ? 'alert' : 'note'}
      className={`flex items-center gap-3 rounded-control px-4 py-3 ${colours}`}
    >
      <Ionicon icon={icon} className="size-5" />
      <p className="min-w-0 flex-1">{children}</p>
      {action}
    </div>
  );
}
