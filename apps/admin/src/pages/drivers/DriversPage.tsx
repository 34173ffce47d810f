// Every driver that the driver app has admitted.
import { spacedPhone } from '@ohtli/contract';
import { DUTIES, type ListedDriver } from '@ohtli/contract/console';
import { useTranslation } from 'react-i18next';
import { FilterBar, Finder } from '../../components/FilterBar';
import { Panel } from '../../components/Panel';
import { RecordTable } from '../../components/RecordTable';
import { TwoLines } from '../../components/TwoLines';
import { useAddressChoice, useAddressText } from '../../hooks/useAddress';
import { usePagedReply } from '../../hooks/useReply';
import { PageTop } from '../../layout/PageParts';
import { AverageRating, DutyPill, PlateTag } from './driver-parts';

const portraitOf = ({ photoUrl, name, phone }: ListedDriver) => (
  <span className="flex items-center gap-3">
    <img
      src={photoUrl}
      alt=""
      loading="lazy"
      className="size-9 rounded-full bg-well object-cover"
    />
    <TwoLines main={name} under={spacedPhone(phone)} />
  </span>
);

export function DriversPage() {
  const { t } = useTranslation();
  const [q, search] = useAddressText('q');
  const tabs = useAddressChoice('duty', ['all', ...DUTIES]);
  const duty = tabs.chosen === 'all' ? undefined : tabs.chosen;

  return (
    <>
      <PageTop title={t('nav.drivers')} />
      <FilterBar
        {...tabs}
        labelOf={(tab) =>
          t(tab === 'all' ? 'common.all' : `drivers.duties.${tab}`)
        }
      >
        <Finder label={t('drivers.search')} text={q} onSearch={search} />
      </FilterBar>
      <Panel flush>
        <RecordTable
          source={usePagedReply('findDrivers', { q, duty })}
          empty={t('drivers.empty')}
          linkOf={({ id }) => id}
          columns={[
            { heading: t('trips.driver'), cell: portraitOf },
            {
              heading: t('drivers.plate'),
              cell: (driver) => <PlateTag {...driver} />,
            },
            {
              heading: t('trips.vehicle'),
              cell: (driver) => `${driver.vehicleMake} ${driver.vehicleColor}`,
            },
            {
              heading: t('drivers.service'),
              cell: (driver) => (
                <TwoLines main={driver.vehicleLabel} under={driver.cityName} />
              ),
            },
            {
              heading: t('drivers.ratings'),
              cell: (driver) => <AverageRating {...driver} />,
            },
            {
              heading: t('common.status'),
              cell: (driver) => <DutyPill {...driver} />,
            },
          ]}
        />
      </Panel>
    </>
  );
}
