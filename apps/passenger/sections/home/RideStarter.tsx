// The start of a ride, or what stands in its way.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Glyph } from '../../components/Glyph';
import { MenuRow } from '../../components/Menu';
import { Tap } from '../../components/Tap';
import { Txt } from '../../components/Txt';
import { useLapsingSchedule } from '../../hooks/useLapsingSchedule';
import { usePickup } from '../../hooks/usePickup';
import { useScreens } from '../../hooks/useScreens';
import { useIsOffline } from '../../store/connection';
import { useWhereabouts } from '../../store/whereabouts';
import { WhenSwitch } from '../booking/WhenSwitch';
import { UsualPlaces } from '../search/UsualPlaces';
import { NoLocation, NotServedHere } from './PickupObstacles';

export function RideStarter() {
  const { t } = useTranslation();
  const screens = useScreens();
  const { spot, chosen, city, outside } = usePickup();
  const status = useWhereabouts(({ status }) => status);
  const offline = useIsOffline();
  const start = () => screens.navigate('Search', { stop: 'dropoff' });
  useLapsingSchedule();

  if (offline || outside) {
    return (
      <>
        {!offline && <NotServedHere />}
        <ActionButton disabled label={t('ride.request')} onPress={start} />
      </>
    );
  }
  if (!spot && status !== 'locating')
    return <NoLocation denied={status === 'denied'} />;

  return (
    <View className="gap-1">
      {chosen && (
        <MenuRow
          icon="navigate-outline"
          title={t('ride.pickup')}
          detail={chosen.address}
          onPress={() => screens.navigate('Search', { stop: 'pickup' })}
        />
      )}
      <View className="flex-row items-center rounded-choice bg-well pr-1.5">
        <Tap
          onPress={start}
          className="h-14 grow flex-row items-center gap-3 px-4"
        >
          <Glyph name="search" colour="action" />
          <Txt kind="lead">{t('home.whereTo')}</Txt>
        </Tap>
        <WhenSwitch unset="now" city={city} />
      </View>
      <UsualPlaces stop="dropoff" most={3} />
    </View>
  );
}
