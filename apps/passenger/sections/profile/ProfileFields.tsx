// Her name and e-mail.
import { useTranslation } from 'react-i18next';
import { Field } from '../../components/Field';
import { Panel } from '../../components/Panel';
import type { useProfileForm } from '../../hooks/useProfileForm';

export function ProfileFields({
  form,
}: {
  form: ReturnType<typeof useProfileForm>;
}) {
  const { t } = useTranslation();
  return (
    <Panel title={t('profile.aboutYou')} hint={t('profile.aboutYouHint')}>
      <Field
        control={form.control}
        name="name"
        label={t('profile.name')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <Field
        control={form.control}
        name="email"
        label={t('profile.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
      />
    </Panel>
  );
}
