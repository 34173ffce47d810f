// Any trip, by phone, plate or id.
import { TRIP_GROUPS } from '@ohtli/contract/console';
import { useTranslation } from 'react-i18next';
import { FilterBar, Finder } from '../../components/FilterBar';
import { useAddressChoice, useAddressText } from '../../hooks/useAddress';
import { PageTop } from '../../layout/PageParts';
import { FoundTrips } from './FoundTrips';

export function TripsPage() {
  const { t } = useTranslation();
  const [q, search] = useAddressText('q');
  const tabs = useAddressChoice('group', ['all', ...TRIP_GROUPS]);
  return (
    <>
      <PageTop title={t('nav.trips')} />
      <FilterBar
        {...tabs}
        labelOf={(group) =>
          t(group === 'all' ? 'common.all' : `trips.groups.${group}`)
        }
      >
        <Finder label={t('trips.search')} text={q} onSearch={search} />
      </FilterBar>
      <FoundTrips
        q={q}
        group={tabs.chosen === 'all' ? undefined : tabs.chosen}
      />
    </>
  );
}
