// The service for companies, and a form to be contacted about it.
import type { Lead } from '@ohtli/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Bullet } from '../components/Bullet';
import { DiscardGuard } from '../components/DiscardGuard';
import { Panel } from '../components/Panel';
import { Signpost } from '../components/Signpost';
import { SubmitButton } from '../components/SubmitButton';
import { useLeadForm } from '../hooks/useLeadForm';
import { Page } from '../layout/Page';
import { LeadFields } from '../sections/partners/LeadFields';
import { Pitch } from '../sections/partners/Pitch';
import type { ScreenProps } from '../types/routes';

export function ForCompaniesScreen({
  navigation,
}: ScreenProps<'ForCompanies'>) {
  const { t } = useTranslation();
  const [sent, setSent] = useState<Lead>();
  const form = useLeadForm(setSent);
  const title = t('partners.companies.title');

  if (sent) {
    return (
      <Page back title={title}>
        <Signpost
          icon="checkmark"
          title={t('partners.companies.sent')}
          text={t('partners.companies.sentHint', { email: sent.contactEmail })}
          action={{ label: t('common.done'), onPress: navigation.goBack }}
        />
      </Page>
    );
  }
  return (
    <Page
      back
      title={title}
      actions={
        <SubmitButton label={t('partners.companies.send')} form={form} />
      }
    >
      <Pitch
        vehicle="van"
        headline={t('partners.companies.headline')}
        text={t('partners.companies.pitch')}
      />
      <Panel>
        <Bullet mark="wallet-outline" text={t('partners.companies.billing')} />
        <Bullet
          mark="stats-chart-outline"
          text={t('partners.companies.platform')}
        />
      </Panel>
      <LeadFields form={form} />
      <DiscardGuard form={form} />
    </Page>
  );
}
