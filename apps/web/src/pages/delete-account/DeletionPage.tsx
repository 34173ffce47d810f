// She gives her number, proves that it is hers with a code, and the account goes.
import { pesos } from '@ohtli/contract';
import { useState } from 'react';
import { askServer } from '../../ask-server';
import { ActionButton } from '../../components/ActionButton';
import { PageShell } from '../../components/PageShell';
import { OneFieldForm } from './OneFieldForm';
import { WORDS } from './words';

const requestCode = askServer<'requestCode'>('post', '/sign-in/code');
const deleteAccount = askServer<'deleteAccountByCode'>(
  'post',
  '/account-deletion'
);

type Progress =
  { step: 'phone' | 'code'; phone: string } | { step: 'done'; owed: number };

export function DeletionPage() {
  const [progress, setProgress] = useState<Progress>({
    step: 'phone',
    phone: '',
  });

  if (progress.step === 'done') {
    return (
      <PageShell title={WORDS.done}>
        <p role="alert" className="text-muted">
          {progress.owed > 0
            ? WORDS.owed(pesos(progress.owed))
            : WORDS.farewell}
        </p>
      </PageShell>
    );
  }
  const { step, phone } = progress;

  async function sendPhone(typed: string) {
    const { error } = await requestCode({ phone: typed });
    // A code sent moments ago is still good.
    if (error && error.code !== 'code_too_soon')
      return error.fields?.phone ?? error.message;
    setProgress({ step: 'code', phone: typed });
  }

  async function sendCode(code: string) {
    const { data, error } = await deleteAccount({ phone, code });
    if (error) return error.fields?.code ?? error.message;
    setProgress({ step: 'done', owed: data.owed });
  }

  return (
    <PageShell title={WORDS.title}>
      {step === 'phone' ? (
        <>
          <ul className="flex list-disc flex-col gap-2 pl-5 text-muted">
            {WORDS.terms.map((term) => (
              <li key={term}>{term}</li>
            ))}
          </ul>
          <OneFieldForm
            key={step}
            label={WORDS.phone}
            type="tel"
            autoComplete="tel"
            initial={phone}
            send={sendPhone}
            button={{ children: WORDS.sendCode }}
          />
        </>
      ) : (
        <>
          <p className="text-muted">{WORDS.codeSent(phone)}</p>
          <OneFieldForm
            key={step}
            label={WORDS.code}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            send={sendCode}
            button={{ tone: 'alarm', children: WORDS.confirm }}
          />
          <ActionButton
            tone="quiet"
            onClick={() => setProgress({ step: 'phone', phone })}
          >
            {WORDS.anotherCode}
          </ActionButton>
        </>
      )}
    </PageShell>
  );
}
