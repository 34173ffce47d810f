// One driver: what passengers say, alerts, trips, and suspension.
import type { ListedDriver } from '@ohtli/contract/console';
import { banOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { FilterBar } from '../../components/FilterBar';
import { FormButton } from '../../components/form/FormButton';
import { Loaded } from '../../components/Loaded';
import { useAddressChoice, useRouteId } from '../../hooks/useAddress';
import { useReply } from '../../hooks/useReply';
import { PageTop } from '../../layout/PageParts';
import { FoundAlerts } from '../alerts/FoundAlerts';
import { FoundTrips } from '../trips/FoundTrips';
import { DutyPill } from './driver-parts';
import { DriverComments, DriverFacts, RatingSpread } from './DriverRecord';

function Suspension({ id, name, duty }: ListedDriver) {
  const { t } = useTranslation();
  return duty === 'suspended' ? (
    <FormButton
      endpoint="reinstateDriver"
      values={{ id }}
      look="primary"
      label={t('drivers.reinstate')}
      about={t('drivers.reinstateAbout', { name })}
    />
  ) : (
    <FormButton
      endpoint="suspendDriver"
      values={{ id }}
      destructive
      icon={banOutline}
      label={t('drivers.suspend')}
      about={t('drivers.suspendAbout', { name })}
    />
  );
}

export function DriverPage() {
  const { t } = useTranslation();
  const tabs = useAddressChoice('part', ['comments', 'alerts', 'trips']);
  return (
    <Loaded source={useReply('inspectDriver', useRouteId())}>
      {(driver) => (
        <>
          <PageTop
            backTo="/drivers"
            title={driver.name}
            status={<DutyPill {...driver} />}
            about={`${driver.vehicleLabel} · ${driver.cityName}`}
          >
            <Suspension {...driver} />
          </PageTop>
          <div className="grid gap-5 md:grid-cols-2">
            <DriverFacts {...driver} />
            <RatingSpread {...driver} />
          </div>
          <FilterBar {...tabs} labelOf={(part) => t(`drivers.parts.${part}`)} />
          {tabs.chosen === 'comments' && <DriverComments {...driver} />}
          {tabs.chosen === 'alerts' && <FoundAlerts driverId={driver.id} />}
          {tabs.chosen === 'trips' && <FoundTrips driverId={driver.id} />}
        </>
      )}
    </Loaded>
  );
}
