// A trip's or a driver's alerts, and how each was resolved.
import type { InputOf } from '@ohtli/contract';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../components/Panel';
import { Pill } from '../../components/Pill';
import { RecordTable } from '../../components/RecordTable';
import { TwoLines } from '../../components/TwoLines';
import { usePagedReply } from '../../hooks/useReply';
import { momentText } from '../../utils/formats';

export function FoundAlerts(search: InputOf<'findAlerts'>) {
  const { t } = useTranslation();
  const source = usePagedReply('findAlerts', search);
  // Nearly every trip has none, which needs no saying.
  if (search.tripId && !source.data?.length) return null;

  return (
    <Panel flush title={t('alerts.title')}>
      <RecordTable
        source={source}
        empty={t('alerts.none')}
        linkOf={search.tripId ? undefined : ({ tripId }) => `/trips/${tripId}`}
        columns={[
          {
            heading: t('alerts.one'),
            cell: ({ kind, raisedAt }) => (
              <TwoLines
                main={t(`alerts.kinds.${kind}`)}
                under={momentText(raisedAt)}
              />
            ),
          },
          {
            heading: t('alerts.resolution'),
            cell: ({ resolution }) => <p className="max-w-md">{resolution}</p>,
          },
          {
            heading: t('alerts.resolvedBy'),
            cell: ({ resolvedAt, resolvedBy }) =>
              resolvedAt ? (
                <TwoLines main={resolvedBy} under={momentText(resolvedAt)} />
              ) : (
                <Pill tone="bad">{t('alerts.open')}</Pill>
              ),
          },
        ]}
      />
    </Panel>
  );
}
