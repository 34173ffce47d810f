// Who answers for her data, what is done with it, and her rights.
import type { OperatorFacts } from '@ohtli/contract';
import { Suspense, use } from 'react';
import type { Outcome } from '../../ask-server';
import { ActionButton, buttonLook } from '../../components/ActionButton';
import { PageShell } from '../../components/PageShell';
import { WORDS } from './words';

interface Props {
  operator: Promise<Outcome<OperatorFacts>>;
}

function OperatorAddress({ operator }: Props) {
  const { data, error } = use(operator);
  if (error) {
    return (
      <>
        <p role="alert">{error.message}</p>
        <ActionButton onClick={() => location.reload()}>
          {WORDS.retry}
        </ActionButton>
      </>
    );
  }
  return (
    <address className="not-italic">
      <p className="font-bold">{data.name}</p>
      <p>{data.address}</p>
      <a
        href={`mailto:${data.privacyEmail}`}
        className="inline-flex min-h-11 items-center font-semibold text-action underline"
      >
        {data.privacyEmail}
      </a>
    </address>
  );
}

export function PrivacyPage({ operator }: Props) {
  return (
    <PageShell title={WORDS.title}>
      <section className="flex flex-col gap-2 rounded-choice bg-tint p-4">
        <h2 className="text-secondary font-semibold text-muted">
          {WORDS.controller}
        </h2>
        <Suspense
          fallback={
            <div aria-busy className="h-24 rounded-control bg-line/60" />
          }
        >
          <OperatorAddress operator={operator} />
        </Suspense>
      </section>
      {WORDS.sections.map(({ heading, paragraphs }) => (
        <section key={heading} className="flex flex-col gap-2">
          <h2 className="text-lead font-bold">{heading}</h2>
          {paragraphs.map((text) => (
            <p key={text} className="text-muted">
              {text}
            </p>
          ))}
        </section>
      ))}
      <a
        href={`/delete-account${location.search}`}
        className={buttonLook('quiet')}
      >
        {WORDS.deleteAccount}
      </a>
    </PageShell>
  );
}
