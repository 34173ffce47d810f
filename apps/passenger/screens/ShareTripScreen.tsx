// Sharing a trip, and the links that she has given out.
import { useTranslation } from 'react-i18next';
import { Loaded } from '../components/Loaded';
import { OfflineNotice } from '../components/OfflineNotice';
import { useTrip } from '../hooks/useTrip';
import { Page } from '../layout/Page';
import { GivenLinks } from '../sections/sharing/GivenLinks';
import { LinkHandover } from '../sections/sharing/LinkHandover';
import { TextToContacts } from '../sections/sharing/TextToContacts';
import type { ScreenProps } from '../types/routes';

export function ShareTripScreen({ route }: ScreenProps<'ShareTrip'>) {
  const { t } = useTranslation();
  return (
    <Page back title={t('sharing.title')}>
      <OfflineNotice text={t('sharing.offline')} />
      <Loaded query={useTrip(route.params.tripId)}>
        {(trip) => (
          <>
            <LinkHandover trip={trip} />
            <TextToContacts tripId={trip.id} />
            <GivenLinks trip={trip} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
