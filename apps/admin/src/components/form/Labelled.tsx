// A field's label above it, and its fault or hint below.
import { useId, type ReactNode } from 'react';
import { get, useFormState, type FieldError } from 'react-hook-form';

export interface FieldNaming {
  /** The field's path in the endpoint's input. */
  name: string;
  label: string;
  hint?: string;
}

export function Remark({
  id,
  name,
  hint,
}: {
  id?: string;
  name: string;
  hint?: string;
}) {
  const fault: FieldError | undefined = get(useFormState().errors, name);
  const message = fault?.message ?? fault?.root?.message;
  return (
    <p
      id={id}
      className={`mt-1 text-caption empty:hidden ${message ? 'font-medium text-danger' : 'text-muted'}`}
    >
      {message ?? hint}
    </p>
  );
}

interface ControlProps {
  id: string;
  className: string;
  'aria-invalid': boolean;
  'aria-describedby': string;
}

export function Labelled({
  name,
  label,
  hint,
  children,
}: FieldNaming & { children: (control: ControlProps) => ReactNode }) {
  const id = useId();
  const remarkId = useId();
  const { errors } = useFormState();
  return (
    <div className="min-w-0">
      <label htmlFor={id} className="mb-1 block font-medium">
        {label}
      </label>
      {children({
        id,
        className: 'control block w-full',
        'aria-invalid': Boolean(get(errors, name)),
        'aria-describedby': remarkId,
      })}
      <Remark id={remarkId} name={name} hint={hint} />
    </div>
  );
}
