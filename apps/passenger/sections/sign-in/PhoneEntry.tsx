// Her phone number. It is Mexican unless she types a country code.
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '../../components/Field';
import { Glyph } from '../../components/Glyph';
import { Txt } from '../../components/Txt';

interface Props {
  control: Control<{ phone: string }>;
  onSubmit: () => void;
}

export function PhoneEntry({ control, onSubmit }: Props) {
  const { t } = useTranslation();
  const hasCountryCode = useWatch({ control, name: 'phone' }).includes('+');
  return (
    <View className="gap-2">
      <Field
        control={control}
        name="phone"
        label={t('signIn.phone')}
        placeholder={t('signIn.phonePlaceholder')}
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={onSubmit}
        prefix={
          <View className="justify-center rounded-control border border-line bg-well px-4">
            {hasCountryCode ? (
              <Glyph name="globe-outline" />
            ) : (
              <Txt kind="strong">MX +52</Txt>
            )}
          </View>
        }
      />
      <Txt kind="secondary">{t('signIn.phoneHint')}</Txt>
    </View>
  );
}
