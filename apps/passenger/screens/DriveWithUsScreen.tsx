// What it takes to drive for Ohtli, and the way to the driver app.
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { fetchOperatorFacts } from '../api/support';
import { ActionButton } from '../components/ActionButton';
import { Bullet } from '../components/Bullet';
import { Panel } from '../components/Panel';
import { useServices } from '../contexts/services';
import { Page } from '../layout/Page';
import { Pitch } from '../sections/partners/Pitch';
import { toastFailure } from '../utils/toast';

export function DriveWithUsScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'partners.drive' });
  const { system } = useServices();
  const openStore = useMutation({
    async mutationFn() {
      const { ios, android } = (await fetchOperatorFacts()).driverApp;
      await system.open(Platform.OS === 'ios' ? ios : android);
    },
    onError: toastFailure,
  });

  return (
    <Page
      back
      title={t('title')}
      actions={
        <ActionButton
          icon="download-outline"
          label={t('getApp')}
          busy={openStore.isPending}
          onPress={openStore.mutate}
        />
      }
    >
      <Pitch vehicle="car" headline={t('headline')} text={t('pitch')} />
      <Panel title={t('criteria')}>
        <Bullet mark="id-card-outline" text={t('licence')} />
        <Bullet mark="shield-checkmark-outline" text={t('record')} />
        <Bullet mark="car-outline" text={t('car')} />
        <Bullet mark="sparkles-outline" text={t('hygiene')} />
      </Panel>
      <Panel title={t('onboarding')}>
        <Bullet mark={1} text={t('register')} />
        <Bullet mark={2} text={t('interview')} />
        <Bullet mark={3} text={t('training')} />
      </Panel>
    </Page>
  );
}
