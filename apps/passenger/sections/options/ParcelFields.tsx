// Who receives the package, and what the driver should know of it.
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Field } from '../../components/Field';
import { Txt } from '../../components/Txt';
import type { useRideOptions } from '../../hooks/useRideOptions';

export function ParcelFields({
  form,
}: {
  form: ReturnType<typeof useRideOptions>['parcelForm'];
}) {
  const { t } = useTranslation();
  const { control } = form;
  // Under Confirm, this screen closes because the package has been requested.
  const unsaved = useIsFocused() && form.unsaved;
  return (
    <>
      <Field
        control={control}
        name="parcelRecipientName"
        label={t('ride.recipientName')}
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('parcelRecipientPhone')}
      />
      <Field
        control={control}
        name="parcelRecipientPhone"
        label={t('ride.recipientPhone')}
        inputMode="tel"
      />
      <Field
        control={control}
        name="parcelNotes"
        label={t('ride.parcelNotes')}
      />
      <Txt kind="secondary">{t('ride.recipientHint')}</Txt>
      <DiscardGuard form={{ unsaved }} />
    </>
  );
}
