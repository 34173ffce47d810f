// Who the company is, and whom to write to.
import { useTranslation } from 'react-i18next';
import { Field } from '../../components/Field';
import { Panel } from '../../components/Panel';
import type { useLeadForm } from '../../hooks/useLeadForm';

export function LeadFields({ form }: { form: ReturnType<typeof useLeadForm> }) {
  const { t } = useTranslation();
  const { control, setFocus, submit } = form;
  return (
    <Panel title={t('partners.companies.form')}>
      <Field
        control={control}
        name="companyName"
        label={t('partners.companies.companyName')}
        autoComplete="organization"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('contactName')}
      />
      <Field
        control={control}
        name="contactName"
        label={t('partners.companies.contactName')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('contactEmail')}
      />
      <Field
        control={control}
        name="contactEmail"
        label={t('partners.companies.contactEmail')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('fleetSize')}
      />
      <Field
        control={control}
        name="fleetSize"
        label={t('partners.companies.fleetSize')}
        placeholder={t('partners.companies.fleetPrompt')}
        inputMode="numeric"
        onSubmitEditing={submit}
      />
    </Panel>
  );
}
