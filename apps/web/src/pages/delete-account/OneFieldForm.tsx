// A step of the page: one field, one button, and the server's refusal beside them.
import { useActionState, useState, type ComponentProps } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { LabelledField } from '../../components/LabelledField';

interface Props extends ComponentProps<typeof LabelledField> {
  button: ComponentProps<typeof ActionButton>;
  initial?: string;
  /** Resolves to what went wrong, if anything did. */
  send: (typed: string) => Promise<string | undefined>;
}

export function OneFieldForm({ button, initial = '', send, ...field }: Props) {
  const [typed, setTyped] = useState(initial);
  const [fault, submit, busy] = useActionState(() => send(typed), undefined);
  return (
    <form action={submit} className="flex flex-col gap-3">
      <LabelledField
        {...field}
        value={typed}
        onChange={({ target }) => setTyped(target.value)}
        fault={busy ? undefined : fault}
      />
      <ActionButton type="submit" busy={busy} {...button} />
    </form>
  );
}
