// A city's details, beside its boundary on the map.
import { decodeLine, PAYMENT_KINDS } from '@ohtli/contract';
import { MEXICAN_ZONES, type ServiceArea } from '@ohtli/contract/console';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { askServer } from '../../api/server';
import { Callout } from '../../components/Callout';
import { FileDrop } from '../../components/FileDrop';
import { AskBeforeLeaving } from '../../components/form/AskBeforeLeaving';
import {
  LineField,
  MenuField,
  ParagraphField,
  TicksField,
} from '../../components/form/fields';
import { Remark } from '../../components/form/Labelled';
import { Failure, Nothing } from '../../components/Loaded';
import { MapFrame } from '../../components/MapFrame';
import { Panel } from '../../components/Panel';

export const NO_NOTICE = { es: '', en: '' };

/** A city's own, or an upload. */
type Area = ServiceArea & { id: string };

function AreaMap({ id, outline }: Area) {
  const rings = useMemo(() => outline.map(decodeLine), [outline]);
  return (
    <div className="h-[30rem] overflow-hidden rounded-choice">
      <MapFrame frame={rings.flat()} frameKey={id} outline={rings} />
    </div>
  );
}

function BoundaryField({ area }: { area?: Area }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const [uploaded, setUploaded] = useState<Area>();
  const upload = useMutation({
    mutationFn: (file: Uint8Array<ArrayBuffer>) =>
      askServer('uploadBoundary', { file }),
    onSuccess(read) {
      setUploaded(read);
      setValue('boundaryId', read.id, {
        shouldDirty: true,
        shouldValidate: true,
      });
    },
  });
  const shown = uploaded ?? area;

  return (
    <Panel title={t('cities.boundary')}>
      <FileDrop
        label={t('cities.boundaryFile')}
        hint={t('cities.boundaryHint')}
        busy={upload.isPending}
        onFile={upload.mutate}
      />
      <Remark name="boundaryId" />
      <Failure source={upload} />
      {uploaded?.hasStreets === false && (
        <Callout kind="caution">{t('cities.noStreets')}</Callout>
      )}
      {shown ? (
        <AreaMap {...shown} />
      ) : (
        <Nothing text={t('cities.noBoundary')} />
      )}
    </Panel>
  );
}

export function CityFields({ area }: { area?: Area }) {
  const { t } = useTranslation();
  const zones = MEXICAN_ZONES.map((zone) => ({ value: zone, label: zone }));
  const methods = PAYMENT_KINDS.map((kind) => ({
    value: kind,
    label: t(`payments.kinds.${kind}`),
  }));
  return (
    <div className="grid gap-5 xl:grid-cols-2">
      <Panel title={t('trips.details')}>
        <LineField name="name" label={t('common.name')} />
        <MenuField
          name="timezone"
          label={t('cities.timezone')}
          choices={zones}
        />
        <TicksField
          name="paymentKinds"
          label={t('cities.methods')}
          choices={methods}
        />
        <ParagraphField name="safetyNotice.es" label={t('cities.noticeEs')} />
        <ParagraphField name="safetyNotice.en" label={t('cities.noticeEn')} />
        <Remark name="safetyNotice" hint={t('cities.noticeHint')} />
      </Panel>
      <BoundaryField area={area} />
      <AskBeforeLeaving />
    </div>
  );
}
