// Her trips: those that have ended, and those that she has booked.
import type { TripSummary } from '@ohtli/contract';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pastTripsQuery } from '../api/history';
import { scheduledTripsQuery } from '../api/trips';
import { CardList } from '../components/CardList';
import { Signpost } from '../components/Signpost';
import { UnderlinedTabs } from '../components/UnderlinedTabs';
import { Page } from '../layout/Page';
import { PastTripCard, ScheduledTripCard } from '../sections/history/TripCards';
import { TripTotals } from '../sections/history/TripTotals';
import { CancelDialog } from '../sections/trip/CancelDialog';
import type { TabProps } from '../types/routes';

const LISTS = ['past', 'scheduled'] as const;

export function TripsScreen({ route, navigation }: TabProps<'Trips'>) {
  const { t } = useTranslation();
  const list = route.params?.list ?? 'past';
  const [cancelling, setCancelling] = useState<TripSummary>();
  const queries = {
    past: useInfiniteQuery(pastTripsQuery),
    scheduled: useQuery(scheduledTripsQuery),
  };

  return (
    <Page title={t('history.title')} scroll={false}>
      <CardList
        query={queries[list]}
        header={
          <>
            <TripTotals />
            <UnderlinedTabs
              options={LISTS.map((value) => ({
                value,
                label: t(`history.${value}.tab`),
              }))}
              value={list}
              onChange={(other) => navigation.setParams({ list: other })}
            />
          </>
        }
        card={(trip) =>
          trip.status === 'scheduled' ? (
            <ScheduledTripCard
              trip={trip}
              onCancel={() => setCancelling(trip)}
            />
          ) : (
            <PastTripCard trip={trip} />
          )
        }
        empty={
          <Signpost
            icon={list === 'past' ? 'time-outline' : 'calendar-outline'}
            title={t(`history.${list}.empty`)}
            text={t(`history.${list}.emptyHint`)}
            action={{
              label: t('history.start'),
              onPress: () => navigation.navigate('Home'),
            }}
          />
        }
      />
      {cancelling && (
        <CancelDialog
          trip={cancelling}
          onClose={() => setCancelling(undefined)}
        />
      )}
    </Page>
  );
}
