// The fields that a form is made of.
import { decimalPesos } from '@ohtli/contract';
import { centavosIn } from '@ohtli/contract/console';
import { useState, type ComponentProps } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { Labelled, Remark, type FieldNaming } from './Labelled';

type LineProps = FieldNaming &
  Pick<ComponentProps<'input'>, 'type' | 'autoComplete' | 'readOnly'>;

export function LineField({ name, label, hint, ...input }: LineProps) {
  const { register } = useFormContext();
  return (
    <Labelled name={name} label={label} hint={hint}>
      {(control) => (
        <input autoComplete="off" {...control} {...input} {...register(name)} />
      )}
    </Labelled>
  );
}

export function ParagraphField(naming: FieldNaming) {
  const { register } = useFormContext();
  return (
    <Labelled {...naming}>
      {(control) => (
        <textarea rows={3} {...control} {...register(naming.name)} />
      )}
    </Labelled>
  );
}

const UNITS = {
  plain: {
    read: (typed: string) => Number(typed.replace(',', '.')),
    write: String,
  },
  pesos: {
    read: (typed: string) => centavosIn(typed) ?? NaN,
    write: decimalPesos,
  },
};

/** Pesos are typed, and centavos are sent. */
export function NumberField({
  unit = 'plain',
  ...naming
}: FieldNaming & { unit?: keyof typeof UNITS }) {
  const { field } = useController({ name: naming.name });
  const value = field.value as number | null | undefined;
  // What was typed stays as it was typed, until something else sets the value.
  const [typed, setTyped] = useState<{ text: string; value: number | null }>();
  const written = typeof value === 'number' ? UNITS[unit].write(value) : '';

  function type(text: string) {
    const value = text.trim() ? UNITS[unit].read(text) : null;
    setTyped({ text, value });
    field.onChange(value);
  }

  return (
    <Labelled {...naming}>
      {(control) => (
        <div className="relative">
          {unit === 'pesos' && (
            <span className="absolute left-3 top-2.5 text-muted">$</span>
          )}
          <input
            {...control}
            {...field}
            className={`${control.className} tabular-nums ${unit === 'pesos' ? 'pl-6' : ''}`}
            inputMode="decimal"
            autoComplete="off"
            value={
              typed && Object.is(typed.value, value) ? typed.text : written
            }
            onChange={({ target }) => type(target.value)}
          />
        </div>
      )}
    </Labelled>
  );
}

type ChoiceProps = FieldNaming & {
  choices: { value: string; label: string }[];
};

export function MenuField({ choices, ...naming }: ChoiceProps) {
  const { register } = useFormContext();
  return (
    <Labelled {...naming}>
      {(control) => (
        <select {...control} {...register(naming.name)}>
          {choices.map(({ value, label }) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </select>
      )}
    </Labelled>
  );
}

export function TickField({
  name,
  label,
  value,
}: FieldNaming & { value?: string }) {
  const { register } = useFormContext();
  return (
    <label className="inline-flex min-h-10 cursor-pointer items-center gap-2 rounded-control border border-line px-3 font-medium has-[:checked]:border-brand has-[:checked]:bg-tint">
      <input
        type="checkbox"
        value={value}
        className="size-4"
        {...register(name)}
      />
      {label}
    </label>
  );
}

export function TicksField({ name, label, choices }: ChoiceProps) {
  return (
    <fieldset>
      <legend className="mb-1 font-medium">{label}</legend>
      <div className="flex flex-wrap gap-2">
        {choices.map((choice) => (
          <TickField key={choice.value} name={name} {...choice} />
        ))}
      </div>
      <Remark name={name} />
    </fieldset>
  );
}
