// A form's text field, with its label above and its error below.
import { useState, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useColours } from '../themes/useColours';
import { Txt } from './Txt';

interface Props<Typed extends FieldValues, Clean> extends TextInputProps {
  control: Control<Typed, unknown, Clean>;
  name: Path<Typed>;
  label: string;
  /** Stands before the input, as a country code does. */
  prefix?: ReactNode;
}

export function FieldFault({ message }: { message?: string }) {
  return message ? (
    <Txt kind="secondary" tone="danger" role="alert">
      {message}
    </Txt>
  ) : null;
}

export function Field<Typed extends FieldValues, Clean>({
  control,
  name,
  label,
  prefix,
  ...input
}: Props<Typed, Clean>) {
  const colours = useColours();
  const { field, fieldState } = useController({ control, name });
  const [focused, setFocused] = useState(false);
  const calmBorder = focused ? 'border-brand' : 'border-line';

  return (
    <View className="gap-1.5">
      <Txt kind="small" aria-hidden>
        {label}
      </Txt>
      <View className="flex-row gap-3">
        {prefix}
        <TextInput
          ref={field.ref}
          aria-label={label}
          aria-invalid={fieldState.invalid}
          value={String(field.value ?? '')}
          onChangeText={field.onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          placeholderTextColor={colours.muted}
          maxFontSizeMultiplier={1.6}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 rounded-control border-[1.5px] bg-card px-4 py-3.5 text-[16px] text-ink web:outline-none ${input.multiline ? 'min-h-20' : ''} ${fieldState.invalid ? 'border-danger' : calmBorder}`}
          {...input}
        />
      </View>
      <FieldFault message={fieldState.error?.message} />
    </View>
  );
}
