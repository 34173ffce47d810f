// The first step of opening a city.
import { PAYMENT_KINDS } from '@ohtli/contract';
import { MEXICAN_ZONES } from '@ohtli/contract/console';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { ONCE_SAVED } from '../../components/form/AskBeforeLeaving';
import { EndpointForm } from '../../components/form/EndpointForm';
import { PageTop } from '../../layout/PageParts';
import { CityFields, NO_NOTICE } from './CityFields';

const BLANK_CITY = {
  name: '',
  timezone: MEXICAN_ZONES[0],
  paymentKinds: [...PAYMENT_KINDS],
  safetyNotice: NO_NOTICE,
};

export function NewCityPage() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  return (
    <>
      <PageTop
        backTo="/cities"
        title={t('cities.add')}
        about={t('cities.addAbout')}
      />
      <EndpointForm
        endpoint="addCity"
        values={BLANK_CITY}
        label={t('common.save')}
        onDone={({ id }) => navigate(`/cities/${id}`, ONCE_SAVED)}
      >
        <CityFields />
      </EndpointForm>
    </>
  );
}
