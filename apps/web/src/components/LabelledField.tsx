// A text field with its label, and its fault beside it.
import { useId, type ComponentProps } from 'react';

interface Props extends Omit<ComponentProps<'input'>, 'className' | 'id'> {
  label: string;
  fault?: string;
}

export function LabelledField({ label, fault, ...input }: Props) {
  const id = useId();
  return (
    <div className="flex flex-col gap-1">
      <label htmlFor={id} className="text-secondary font-semibold">
        {label}
      </label>
      <input
        id={id}
        className={`min-h-12 rounded-control border bg-card px-4 placeholder:text-muted ${fault ? 'border-danger' : 'border-line'}`}
        aria-invalid={Boolean(fault)}
        aria-describedby={fault && `${id}-fault`}
        {...input}
      />
      {fault && (
        <p
          id={`${id}-fault`}
          role="alert"
          className="text-secondary text-danger"
        >
          {fault}
        </p>
      )}
    </div>
  );
}
