// The last look before she requests: the ride, its fare, music and safety.
import { isParcel } from '@ohtli/contract';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { profileQuery } from '../api/account';
import { ActionButton } from '../components/ActionButton';
import { OfflineNotice } from '../components/OfflineNotice';
import { usePayMethod } from '../hooks/usePayMethod';
import { useRideRequest } from '../hooks/useRideRequest';
import { Page } from '../layout/Page';
import { NewFareDialog } from '../sections/confirm/NewFareDialog';
import { RequestFailure } from '../sections/confirm/RequestFailure';
import { RideSummary } from '../sections/confirm/RideSummary';
import { SafetyNotice } from '../sections/confirm/SafetyNotice';
import { MusicChoice } from '../sections/profile/MusicChoice';
import { PinChoice } from '../sections/safety/PinChoice';
import { useIsOffline } from '../store/connection';
import type { ScreenProps } from '../types/routes';
import { wordingFor } from '../utils/labels';

export function ConfirmScreen({ route }: ScreenProps<'Confirm'>) {
  const { t } = useTranslation();
  const { city, parcel } = route.params;
  const { quote, ...request } = useRideRequest(route.params.quote);
  const method = usePayMethod(city);
  const offline = useIsOffline();
  const usualMusic = useQuery(profileQuery).data?.musicPreference;
  const [musicPreference, setMusic] = useState(usualMusic ?? null);

  const send = () =>
    method &&
    request.send({ paymentMethodId: method.id, musicPreference, ...parcel });

  return (
    <Page
      back
      title={t('ride.confirmTitle', wordingFor(quote))}
      actions={
        <>
          <OfflineNotice text={t('home.offline')} />
          {!offline && request.failure && (
            <RequestFailure
              failure={request.failure}
              quote={quote}
              city={city}
              onRetry={send}
              onClose={request.dismiss}
            />
          )}
          <ActionButton
            label={t('ride.request')}
            busy={request.busy}
            disabled={offline || !method}
            onPress={send}
          />
        </>
      }
    >
      <RideSummary quote={quote} method={method} parcel={parcel} />
      <SafetyNotice city={city} />
      {!isParcel(quote) && <PinChoice />}
      {!isParcel(quote) && (
        <MusicChoice
          title={t('ride.music')}
          value={musicPreference}
          onChange={setMusic}
        />
      )}
      {request.expired && (
        <NewFareDialog
          quote={quote}
          onConfirm={send}
          onClose={request.dismiss}
        />
      )}
    </Page>
  );
}
