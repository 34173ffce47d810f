// A box for each digit. One unseen input lies over them, so that pasting and
// the phone's autofill work.
import { LIMITS } from '@ohtli/contract';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { FieldFault } from '../../components/Field';
import { Txt } from '../../components/Txt';

interface Props {
  control: Control<{ code: string }>;
  onFilled: () => void;
}

export function CodeBoxes({ control, onFilled }: Props) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'code' });

  function type(text: string) {
    const digits = text.replace(/\D/g, '').slice(0, LIMITS.codeDigits);
    if (digits === field.value) return;
    field.onChange(digits);
    if (digits.length === LIMITS.codeDigits) onFilled();
  }

  const borderAt = (index: number) => {
    if (fieldState.invalid) return 'border-danger';
    return index === field.value.length ? 'border-brand' : 'border-line';
  };

  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        {Array.from({ length: LIMITS.codeDigits }, (_, index) => (
          <View
            key={index}
            aria-hidden
            className={`h-16 flex-1 items-center justify-center rounded-control border-2 bg-card ${borderAt(index)}`}
          >
            <Txt kind="heading" role={undefined}>
              {field.value[index]}
            </Txt>
          </View>
        ))}
        <TextInput
          ref={field.ref}
          autoFocus
          caretHidden
          aria-label={t('signIn.code')}
          value={field.value}
          onChangeText={type}
          inputMode="numeric"
          autoComplete="one-time-code"
          textContentType="oneTimeCode"
          // iOS sends no touches to a view that is wholly transparent.
          className="absolute inset-0 text-transparent opacity-[0.02]"
        />
      </View>
      <FieldFault message={fieldState.error?.message} />
    </View>
  );
}
