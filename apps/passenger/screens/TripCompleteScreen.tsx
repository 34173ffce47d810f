// The ride is over: what it cost, and how it went.
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../components/ActionButton';
import { Loaded } from '../components/Loaded';
import { Skeleton } from '../components/Skeleton';
import { SubmitButton } from '../components/SubmitButton';
import { useRatingForm } from '../hooks/useRatingForm';
import { useScreens } from '../hooks/useScreens';
import { useTrip } from '../hooks/useTrip';
import { Page } from '../layout/Page';
import { TripDue } from '../sections/payments/TripMoney';
import { AlertBanner } from '../sections/safety/AlertStatus';
import { HelpLink } from '../sections/safety/HelpLink';
import { SafeArrival } from '../sections/safety/SafeArrival';
import {
  CompletedHeading,
  CompletedSummary,
} from '../sections/trip/CompletedSummary';
import { RatingFields } from '../sections/trip/RatingFields';
import type { ScreenProps } from '../types/routes';

export function TripCompleteScreen({ route }: ScreenProps<'TripComplete'>) {
  const { t } = useTranslation();
  const { tripId } = route.params;
  const { goHome } = useScreens();
  const form = useRatingForm(tripId, goHome);
  return (
    <Page
      actions={
        <>
          <SubmitButton label={t('trip.sendRating')} form={form} />
          <ActionButton
            look="link"
            label={t('common.notNow')}
            onPress={goHome}
          />
        </>
      }
    >
      <Loaded
        query={useTrip(tripId)}
        skeleton={<Skeleton count={2} height={200} />}
      >
        {(trip) => (
          <>
            <CompletedHeading trip={trip} />
            <AlertBanner trip={trip} />
            <SafeArrival trip={trip} />
            <CompletedSummary trip={trip} />
            <TripDue trip={trip} />
            <RatingFields trip={trip} form={form} />
            <HelpLink trip={trip} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
