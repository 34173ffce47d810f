// Every city, active or not.
import { addOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../components/Panel';
import { PressLink } from '../../components/Press';
import { RecordTable } from '../../components/RecordTable';
import { TwoLines } from '../../components/TwoLines';
import { useReply } from '../../hooks/useReply';
import { PageTop } from '../../layout/PageParts';
import { ActivePill } from './ActivePill';

export function CitiesPage() {
  const { t } = useTranslation();
  return (
    <>
      <PageTop title={t('nav.cities')} about={t('cities.about')}>
        <PressLink to="new" look="primary" icon={addOutline}>
          {t('cities.add')}
        </PressLink>
      </PageTop>
      <Panel flush>
        <RecordTable
          source={useReply('listCities', {})}
          empty={t('now.noCity')}
          linkOf={({ id }) => id}
          columns={[
            {
              heading: t('now.city'),
              cell: (city) => (
                <TwoLines main={city.name} under={city.timezone} />
              ),
            },
            {
              heading: t('vehicles.title'),
              cell: ({ vehicleTypes }) =>
                vehicleTypes
                  .filter(({ active }) => active)
                  .map(({ label }) => label)
                  .join(', '),
            },
            {
              heading: t('cities.methods'),
              cell: ({ paymentKinds }) =>
                paymentKinds
                  .map((kind) => t(`payments.kinds.${kind}`))
                  .join(', '),
            },
            {
              heading: t('common.status'),
              cell: ({ active }) => <ActivePill active={active} />,
            },
          ]}
        />
      </Panel>
    </>
  );
}
