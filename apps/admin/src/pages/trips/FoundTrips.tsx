// The trips that a search finds.
import { pesos, type InputOf } from '@ohtli/contract';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../components/Panel';
import { RecordTable } from '../../components/RecordTable';
import {
  PassengerLines,
  TripEnds,
  TripStatusPill,
} from '../../components/trip-parts';
import { TwoLines } from '../../components/TwoLines';
import { usePagedReply } from '../../hooks/useReply';
import { momentText, shortId } from '../../utils/formats';

export function FoundTrips(search: InputOf<'findTrips'>) {
  const { t } = useTranslation();
  return (
    <Panel flush>
      <RecordTable
        source={usePagedReply('findTrips', search)}
        empty={t(search.q ? 'trips.noMatch' : 'trips.none')}
        linkOf={({ id }) => `/trips/${id}`}
        columns={[
          {
            heading: t('trips.one'),
            cell: (trip) => (
              <TwoLines
                main={shortId(trip.id)}
                under={momentText(
                  trip.scheduledFor ?? trip.requestedAt,
                  trip.utcOffsetMin
                )}
              />
            ),
          },
          {
            heading: t('trips.passenger'),
            cell: (trip) => <PassengerLines {...trip} />,
          },
          {
            heading: t('trips.route'),
            cell: (trip) => (
              <div className="max-w-64">
                <TripEnds {...trip} />
              </div>
            ),
          },
          {
            heading: t('trips.driver'),
            cell: ({ driver }) =>
              driver && <TwoLines main={driver.name} under={driver.plate} />,
          },
          {
            heading: t('common.status'),
            cell: ({ status }) => <TripStatusPill status={status} />,
          },
          {
            heading: t('trips.fare'),
            numeric: true,
            cell: ({ fare, paymentMethod }) => (
              <TwoLines
                main={pesos(fare)}
                under={t(`payments.kinds.${paymentMethod.kind}`)}
              />
            ),
          },
        ]}
      />
    </Panel>
  );
}
