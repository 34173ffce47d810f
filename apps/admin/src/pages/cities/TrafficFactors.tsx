// A factor for each hour, with the ones that the city's own trips suggest.
import type { CitySetup } from '@ohtli/contract/console';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { AskBeforeLeaving } from '../../components/form/AskBeforeLeaving';
import { EndpointForm } from '../../components/form/EndpointForm';
import { NumberField } from '../../components/form/fields';
import { Failure } from '../../components/Loaded';
import { Panel } from '../../components/Panel';
import { Press } from '../../components/Press';
import { useReply } from '../../hooks/useReply';
import { hourText, numberText } from '../../utils/formats';

function FactorFields({ id, trafficFactors }: CitySetup) {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const fit = useReply('fitTrafficFactors', { id });
  const fitted = fit.data?.factors;

  const takeFitted = () =>
    fitted?.forEach((factor, hour) =>
      setValue(`trafficFactors.${hour}`, factor, { shouldDirty: true })
    );

  return (
    <>
      <Failure source={fit} />
      {fit.data && (
        <Callout
          kind="hint"
          action={
            fitted && (
              <Press onClick={takeFitted}>{t('traffic.useFitted')}</Press>
            )
          }
        >
          {t(fitted ? 'traffic.fitted' : 'traffic.tooFew', {
            trips: numberText(fit.data.tripCount),
          })}
        </Callout>
      )}
      <div className="grid grid-cols-4 gap-3 md:grid-cols-6 xl:grid-cols-12">
        {trafficFactors.map((_, hour) => (
          <NumberField
            key={hour}
            name={`trafficFactors.${hour}`}
            label={hourText(hour)}
            hint={fitted?.[hour]?.toString()}
          />
        ))}
      </div>
    </>
  );
}

export function TrafficFactors(city: CitySetup) {
  const { t } = useTranslation();
  const { id, trafficFactors } = city;
  return (
    <Panel title={t('traffic.title')}>
      <p className="text-muted">{t('traffic.about')}</p>
      <EndpointForm
        endpoint="setTrafficFactors"
        values={{ id, trafficFactors }}
        label={t('common.save')}
      >
        <FactorFields {...city} />
        <AskBeforeLeaving />
      </EndpointForm>
    </Panel>
  );
}
