// One city: its tariffs, details, boundary and traffic.
import type { CitySetup } from '@ohtli/contract/console';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { FilterBar } from '../../components/FilterBar';
import { EndpointForm } from '../../components/form/EndpointForm';
import { FormButton } from '../../components/form/FormButton';
import { Loaded } from '../../components/Loaded';
import { useAddressChoice, useRouteId } from '../../hooks/useAddress';
import { useReply } from '../../hooks/useReply';
import { PageTop } from '../../layout/PageParts';
import { ActivePill } from './ActivePill';
import { CityFields, NO_NOTICE } from './CityFields';
import { TrafficFactors } from './TrafficFactors';
import { VehicleKinds } from './VehicleKinds';

function Activation({ id, name, active }: CitySetup) {
  const { t } = useTranslation();
  const verb = active ? 'pause' : 'activate';
  return (
    <FormButton
      endpoint={`${verb}City`}
      values={{ id }}
      look={active ? 'plain' : 'primary'}
      destructive={active}
      label={t(`cities.${verb}`)}
      about={t(`cities.${verb}About`, { name })}
    />
  );
}

function CityDetails(city: CitySetup) {
  const { t } = useTranslation();
  const { id, name, timezone, paymentKinds } = city;
  const safetyNotice = city.safetyNotice ?? NO_NOTICE;
  return (
    <EndpointForm
      endpoint="changeCity"
      values={{ id, name, timezone, paymentKinds, safetyNotice }}
      label={t('common.save')}
    >
      <CityFields area={city} />
    </EndpointForm>
  );
}

const PARTS = {
  vehicles: VehicleKinds,
  details: CityDetails,
  traffic: TrafficFactors,
};

export function CityPage() {
  const { t } = useTranslation();
  const tabs = useAddressChoice('part', ['vehicles', 'details', 'traffic']);
  const Part = PARTS[tabs.chosen];
  return (
    <Loaded source={useReply('inspectCity', useRouteId())}>
      {(city) => (
        <>
          <PageTop
            backTo="/cities"
            title={city.name}
            status={<ActivePill active={city.active} />}
          >
            <Activation {...city} />
          </PageTop>
          {!city.hasStreets && (
            <Callout kind="caution">{t('cities.noStreets')}</Callout>
          )}
          <FilterBar {...tabs} labelOf={(part) => t(`cities.parts.${part}`)} />
          <Part key={city.id} {...city} />
        </>
      )}
    </Loaded>
  );
}
