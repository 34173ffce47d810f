// A vehicle type's fields, over the fare that they give as they are typed.
import {
  distanceText,
  durationText,
  fareFor,
  pesos,
  tariffSchema,
} from '@ohtli/contract';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  LineField,
  NumberField,
  TickField,
} from '../../components/form/fields';

export const RATES = ['baseFare', 'perKm', 'perMin', 'minFare'] as const;
export const SAMPLE_RIDE = { distanceM: 5000, durationS: 20 * 60 };
export const SAMPLE_TEXTS = {
  distance: distanceText(SAMPLE_RIDE.distanceM),
  duration: durationText(SAMPLE_RIDE.durationS),
};

export function TariffFields({ isNew = false }) {
  const { t } = useTranslation();
  const tariff = tariffSchema.safeParse(useWatch()).data;
  return (
    <>
      <div className="grid grid-cols-2 gap-4">
        <LineField name="label" label={t('common.name')} />
        <LineField
          name="code"
          label={t('vehicles.code')}
          hint={t(isNew ? 'vehicles.codeHint' : 'vehicles.codeFixed')}
          readOnly={!isNew}
        />
        {RATES.map((rate) => (
          <NumberField
            key={rate}
            name={rate}
            unit="pesos"
            label={t(`vehicles.${rate}`)}
            hint={rate === 'baseFare' ? t('vehicles.baseFareHint') : undefined}
          />
        ))}
        <NumberField name="seats" label={t('vehicles.seats')} />
        <NumberField name="co2PerKm" label={t('vehicles.co2PerKm')} />
      </div>
      <TickField name="active" label={t('vehicles.offer')} />
      <p className="flex items-center justify-between rounded-choice bg-tint px-4 py-3 font-semibold">
        {t('vehicles.sample', SAMPLE_TEXTS)}
        <output className="text-title font-bold text-action">
          {tariff ? pesos(fareFor(tariff, SAMPLE_RIDE)) : '–'}
        </output>
      </p>
    </>
  );
}
