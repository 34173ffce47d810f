// She types her card, to save it or to approve one payment.
import { pesos } from '@ohtli/contract';
import { lockClosed } from 'ionicons/icons';
import { useActionState } from 'react';
import { ActionButton, buttonLook } from '../../components/ActionButton';
import { Glyph } from '../../components/Glyph';
import { SecureField } from './SecureField';
import type { FieldName, SecureForm } from './secure-form';
import { WORDS } from './words';

async function faultsOfSending(
  form: SecureForm
): Promise<(FieldName | 'refused')[]> {
  try {
    const wrong = await form.wrongFields();
    if (wrong.length === 0) await form.submit();
    return wrong;
  } catch {
    return ['refused'];
  }
}

export function CardEntry({ form }: { form: SecureForm }) {
  const [faults, send, sending] = useActionState(
    () => faultsOfSending(form),
    []
  );
  const field = (name: FieldName) => (
    <SecureField
      field={form.fields[name]}
      words={WORDS[name]}
      wrong={faults.includes(name)}
    />
  );

  return (
    <form action={send} className="flex flex-col gap-4">
      {field('number')}
      <div className="flex gap-4">
        {field('expiry')}
        {field('code')}
      </div>
      {faults.includes('refused') && (
        <p
          role="alert"
          className="rounded-control bg-danger-tint p-3 text-danger"
        >
          {WORDS.refused}
        </p>
      )}
      <p className="flex gap-2 text-secondary text-muted">
        <Glyph icon={lockClosed} className="mt-0.5 size-4" />
        {WORDS.privacy}
      </p>
      <ActionButton type="submit" busy={sending}>
        {form.amount ? WORDS.approve(pesos(form.amount)) : WORDS.save}
      </ActionButton>
      <a href={form.cancelUrl} className={buttonLook('quiet')}>
        {WORDS.cancel}
      </a>
    </form>
  );
}
