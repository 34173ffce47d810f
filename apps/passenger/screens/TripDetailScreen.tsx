// A past trip: its route, its receipt and its rating.
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { listedTrip } from '../api/history';
import { tripQuery } from '../api/trips';
import { Loaded } from '../components/Loaded';
import { OfflineNotice } from '../components/OfflineNotice';
import { Skeleton } from '../components/Skeleton';
import { Page } from '../layout/Page';
import { TripActions } from '../sections/history/TripActions';
import { TripRating } from '../sections/history/TripRating';
import { TripRecap } from '../sections/history/TripRecap';
import { TripMoney } from '../sections/payments/TripMoney';
import type { ScreenProps } from '../types/routes';
import { wordingFor } from '../utils/labels';

export function TripDetailScreen({ route }: ScreenProps<'TripDetail'>) {
  const { t } = useTranslation();
  const { tripId } = route.params;
  const { data: whole, error, refetch } = useQuery(tripQuery(tripId));
  // The history's copy shows at once, and offline it may be the only one.
  const listed = listedTrip(tripId);
  const known =
    listed && listed.version > (whole?.version ?? 0) ? listed : whole;

  return (
    <Page back title={t('history.detail', known ? wordingFor(known) : {})}>
      <OfflineNotice text={t('common.lastSaved')} />
      <Loaded
        query={{ data: known, error, refetch }}
        skeleton={<Skeleton height={190} />}
      >
        {(trip) => (
          <>
            <TripRecap trip={trip} polyline={whole?.polyline} />
            <TripMoney trip={trip} />
            <TripRating trip={trip} />
            <TripActions trip={trip} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
