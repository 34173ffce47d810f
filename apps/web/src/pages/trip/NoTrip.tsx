// The page when it has no trip to show, and why.
import { cloudOffline, flag, lockClosed } from 'ionicons/icons';
import { ActionButton } from '../../components/ActionButton';
import { Glyph } from '../../components/Glyph';
import { PageShell } from '../../components/PageShell';
import { WORDS } from './words';

const ICONS = {
  link_expired: flag,
  link_unavailable: lockClosed,
  unreachable: cloudOffline,
};

export function NoTrip({ why }: { why: keyof typeof ICONS }) {
  const emblem = (
    <span className="grid size-14 place-items-center rounded-full bg-well text-muted">
      <Glyph icon={ICONS[why]} className="size-7" />
    </span>
  );
  return (
    <PageShell title={WORDS[why].title} emblem={emblem}>
      <p role="alert" className="text-muted">
        {WORDS[why].detail}
      </p>
      {why === 'unreachable' && (
        <ActionButton onClick={() => location.reload()}>
          {WORDS.retry}
        </ActionButton>
      )}
    </PageShell>
  );
}
