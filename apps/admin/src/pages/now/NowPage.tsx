// What needs attention, what is on the streets, and how the day is going.
import { useTranslation } from 'react-i18next';
import { Loaded, Nothing } from '../../components/Loaded';
import { Panel } from '../../components/Panel';
import { PressLink } from '../../components/Press';
import { useAddressText } from '../../hooks/useAddress';
import { useReply } from '../../hooks/useReply';
import { PageTop } from '../../layout/PageParts';
import { OpenAlerts } from '../alerts/OpenAlerts';
import { CityDay } from './CityDay';
import { LiveStreets } from './LiveStreets';

export function NowPage() {
  const { t } = useTranslation();
  const cities = useReply('listCities', {});
  const [cityId, setCityId] = useAddressText('city');
  const city = cities.data?.find(({ id }) => id === cityId) ?? cities.data?.[0];

  return (
    <>
      <PageTop title={t('nav.now')}>
        {city && (
          <select
            aria-label={t('now.city')}
            value={city.id}
            onChange={({ target }) => setCityId(target.value)}
            className="control font-semibold"
          >
            {cities.data?.map(({ id, name }) => (
              <option key={id} value={id}>
                {name}
              </option>
            ))}
          </select>
        )}
      </PageTop>
      <OpenAlerts />
      <Loaded source={cities}>
        {() =>
          city ? (
            <div key={city.id} className="space-y-5">
              <LiveStreets cityId={city.id} />
              <CityDay cityId={city.id} />
            </div>
          ) : (
            <Panel>
              <Nothing text={t('now.noCity')}>
                <PressLink to="/cities/new" look="primary">
                  {t('cities.add')}
                </PressLink>
              </Nothing>
            </Panel>
          )
        }
      </Loaded>
    </>
  );
}
