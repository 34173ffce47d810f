// A city's vehicle types, each with its tariff and what a typical ride costs.
import { exactPesos, fareFor, pesos, type VehicleKind } from '@ohtli/contract';
import type { CitySetup } from '@ohtli/contract/console';
import { addOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { FormButton } from '../../components/form/FormButton';
import { Panel } from '../../components/Panel';
import { Pill } from '../../components/Pill';
import { RecordTable } from '../../components/RecordTable';
import { TwoLines } from '../../components/TwoLines';
import { RATES, SAMPLE_RIDE, SAMPLE_TEXTS, TariffFields } from './TariffFields';

export function VehicleKinds({ id, vehicleTypes }: CitySetup) {
  const { t } = useTranslation();

  const add = (
    <FormButton
      endpoint="addVehicleKind"
      values={{ id, seats: 4, co2PerKm: 0.18, active: true }}
      icon={addOutline}
      label={t('vehicles.add')}
      submitLabel={t('common.save')}
    >
      <TariffFields isNew />
    </FormButton>
  );
  const editOf = (kind: VehicleKind) => (
    <FormButton
      endpoint="changeVehicleKind"
      values={{ ...kind, id }}
      label={t('common.edit')}
      title={kind.label}
      submitLabel={t('common.save')}
    >
      <TariffFields />
    </FormButton>
  );
  const nameOf = ({ label, code, active }: VehicleKind) => (
    <span className="flex items-center gap-3">
      <TwoLines main={label} under={code} />
      {!active && <Pill>{t('vehicles.hidden')}</Pill>}
    </span>
  );

  return (
    <Panel flush title={t('vehicles.title')} actions={add}>
      <RecordTable
        source={{ data: vehicleTypes }}
        empty={t('vehicles.empty')}
        columns={[
          { heading: t('common.name'), cell: nameOf },
          {
            heading: t('vehicles.seats'),
            numeric: true,
            cell: ({ seats }) => seats,
          },
          ...RATES.map((rate) => ({
            heading: t(`vehicles.${rate}`),
            numeric: true,
            cell: (kind: VehicleKind) => exactPesos(kind[rate]),
          })),
          {
            heading: t('vehicles.sample', SAMPLE_TEXTS),
            numeric: true,
            cell: (kind) => (
              <b className="text-body text-action">
                {pesos(fareFor(kind, SAMPLE_RIDE))}
              </b>
            ),
          },
          { cell: editOf },
        ]}
      />
    </Panel>
  );
}
