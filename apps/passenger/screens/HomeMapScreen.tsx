// Home: where she is, the cars around her, and "Where to?".
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineNotice } from '../components/OfflineNotice';
import { MapPage } from '../layout/MapPage';
import { Greeting } from '../sections/home/Greeting';
import { HomeControls } from '../sections/home/HomeControls';
import { LiveTripCards } from '../sections/home/LiveTripCards';
import { NeighbourhoodMap } from '../sections/home/NeighbourhoodMap';
import { RideStarter } from '../sections/home/RideStarter';
import { UnfinishedSafety } from '../sections/safety/UnfinishedSafety';

export function HomeMapScreen() {
  const { t } = useTranslation();
  const [recentred, setRecentred] = useState(0);
  return (
    <MapPage
      map={<NeighbourhoodMap recentred={recentred} />}
      controls={<HomeControls onRecentre={() => setRecentred(recentred + 1)} />}
    >
      <Greeting />
      <OfflineNotice text={t('home.offline')} />
      <UnfinishedSafety />
      <LiveTripCards />
      <RideStarter />
    </MapPage>
  );
}
