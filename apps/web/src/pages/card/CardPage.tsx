// The card form, its shape while it loads, or why it can't be shown.
import { Suspense, use } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { PageShell } from '../../components/PageShell';
import { CardEntry } from './CardEntry';
import type { SecureForm } from './secure-form';
import { WORDS } from './words';

interface Props {
  opening: Promise<SecureForm | 'unavailable' | null>;
}

function Opened({ opening }: Props) {
  const form = use(opening);
  if (!form) return <p role="alert">{WORDS.gone}</p>;
  if (form !== 'unavailable') return <CardEntry form={form} />;
  return (
    <>
      <p role="alert">{WORDS.unavailable}</p>
      <ActionButton onClick={() => location.reload()}>
        {WORDS.retry}
      </ActionButton>
    </>
  );
}

const loading = (
  <div
    role="status"
    aria-label={WORDS.loading}
    className="grid grid-cols-2 gap-4 motion-safe:animate-pulse"
  >
    <div className="col-span-2 mt-6 h-12 rounded-control bg-well" />
    <div className="mt-6 h-12 rounded-control bg-well" />
    <div className="mt-6 h-12 rounded-control bg-well" />
  </div>
);

export function CardPage({ opening }: Props) {
  return (
    <PageShell title={WORDS.page}>
      <Suspense fallback={loading}>
        <Opened opening={opening} />
      </Suspense>
    </PageShell>
  );
}
